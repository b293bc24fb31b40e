title: القيمة المنزلية للرقم ضمن الأعداد الكبيرة
semester: 1
unit: 1
unitTitle: الأعداد الكبيرة
order: 3
printedPage: 18
syllabus: 1-3
image: 🧮
skills:
  - code: place-value-in-millions
    title: القيمة المنزلية والصورة الموسّعة ضمن الملايين
    prerequisite: 4/millions
    tip: اكتبوا عددًا من سبع منازل، وأشيروا إلى رقم فيه ليقول طفلكم منزلته ثم قيمته. بدّلوا مكانه مع رقم آخر واسألوه كيف تغيّرت قيمته.
steps:
  - explain: فِي هَذَا الْعَدَدِ أَرْبَعَتَانِ، فَهَلْ لَهُمَا الْقِيمَةُ نَفْسُهَا؟ ((+)) هَذِهِ فِي الْمِئَاتِ، فَقِيمَتُهَا أَرْبَعُمِئَةٍ. ((+)) وَهَذِهِ فِي آحَادِ الْمَلَايِينِ، فَقِيمَتُهَا أَرْبَعَةُ مَلَايِينَ.
    heading: الْمَنْزِلَةُ تُحَدِّدُ الْقِيمَةَ
    image: places 4716425 focus 100 1000000
    caption: القيمتان ٤٠٠ و٤٠٠٠٠٠٠
  - ask: select-digit
  - example: مَا الْقِيمَةُ الْمَنْزِلِيَّةُ لِلثَّمَانِيَةِ؟ هِيَ فِي عَشَرَاتِ الْأُلُوفِ. ((+)) نَكْتُبُهَا، وَنَضَعُ صِفْرًا مَكَانَ كُلِّ رَقْمٍ عَلَى يَمِينِهَا. قِيمَتُهَا ثَمَانُونَ أَلْفًا.
    heading: نَجِدُ قِيمَةَ الرَّقْمِ
    image: places 6285139 80000 highlight 10000
  - ask: digit-value
  - ask: match-values
  - example: الصُّورَةُ الْمُوَسَّعَةُ مَجْمُوعُ قِيَمِ الْأَرْقَامِ. ((+)) هُنَا سَبْعُمِئَةٍ، وَخَمْسُونَ أَلْفًا، وَمِلْيُونَانِ. أَمَّا الصِّفْرُ فَقِيمَتُهُ صِفْرٌ فِي كُلِّ مَنْزِلَةٍ.
    heading: الصُّورَةُ الْمُوَسَّعَةُ
    image: places 2050700 ; text 700 + 50000 + 2000000
  - ask: expanded-form
  - ask: same-value
  - ask: copying-mistake
  - ask: digit-conditions
bank:
  - template: select-digit
    table: &places |
      name; unit; exponent
      مئات الألوف; 100000; 5
      عشرات الألوف; 10000; 4
      آحاد الألوف; 1000; 3
    vars: { value: 1234567..9876543, figure: "digit(value, unit)" }
    where: distinct(digit(value, 1), digit(value, 10), digit(value, 100), digit(value, 1000), digit(value, 10000), digit(value, 100000), digit(value, 1000000))
    count: 6
    tap: نختار الرقم الذي في منزلة $name.
    letters: ${floor(value / unit / 10)}_${figure}_${padded(value % unit, exponent)}
    feedback: نعدّ من اليمين ثلاث منازل للواحدات، ثم تبدأ منازل الألوف.
    hint: بعد الآحاد والعشرات والمئات تأتي آحاد الألوف، ثم عشراتها، ثم مئاتها.
    solution: الرقم الذي في منزلة $name هو $figure.
    solutionImage: places $value highlight $unit
  - template: digit-value
    table: |
      name; unit
      مئات الألوف; 100000
      آحاد الملايين; 1000000
      عشرات الألوف; 10000
      آحاد الألوف; 1000
    vars: { value: 1234567..9876543, figure: "digit(value, unit)" }
    where: figure > 0
    count: 12
    number: ما القيمة المنزلية للرقم المُظلَّل؟
    image: places $value highlight $unit
    answer: ${figure * unit}
    errors:
      - $figure => هذا هو الرقم نفسه، وقيمته تعتمد على منزلته.
      - ${figure * unit / 10} => ينقص صفر. نعدّ المنازل التي على يمين الرقم.
      - ${figure * unit * 10} => زاد صفر. نعدّ المنازل التي على يمين الرقم، ولا نعدّ منزلته.
    hint: نكتب الرقم، ثم صفرًا مكان كلّ رقم على يمينه.
    solution: الرقم $figure في منزلة $name، فقيمته ${figure * unit}.
    solutionImage: places $value ${figure * unit} highlight $unit
  - template: match-values
    vars: { figure: 5..9, base: 1111000..1111444 by 111, extra: figure - 1 }
    count: 5
    match: نصل كلّ عدد بقيمة الرقم $figure فيه.
    pairs:
      - ${base + 123000 + extra * 1000000} => $figure ملايين
      - ${base + 2013000 + extra * 100000} => ${figure * 100} ألف
      - ${base + 3102000 + extra * 10000} => ${figure * 10} ألفًا
      - ${base + 1320000 + extra * 1000} => $figure آلاف
    hint: نحدّد مجموعة الرقم $figure، ثم منزلته داخل المجموعة.
    solution: كلّما انتقل الرقم منزلة إلى اليسار، صارت قيمته عشرة أمثالها.
    solutionImage: text ${figure * 1000} | ${figure * 10000} | ${figure * 100000} | ${figure * 1000000}
  - template: expanded-form
    vars: { high: 1..9, middle: 1..9, low: 1..9, value: high * 1000000 + middle * 100000 + low * 1000 }
    where: distinct(high, middle, low)
    count: 7
    fill: نكمل الصورة الموسَّعة للعدد $value.
    answer: _${low * 1000}_ + _${middle * 100000}_ + ${high * 1000000}
    anyOrder: true
    incorrect:
      - ${middle * 10000} => على يمين الرقم $middle خمس منازل، فلقيمته خمسة أصفار.
      - ${low * 100} => الرقم $low في آحاد الألوف، لا في المئات.
    hint: نجد قيمة كلّ رقم غير الصفر.
    solution: الرقم $low في آحاد الألوف، و$middle في مئات الألوف، و$high في آحاد الملايين.
    solutionImage: places ${low * 1000} ${middle * 100000} ${high * 1000000}
    exercise: 2
  - template: same-value
    vars: { millions: 3..9 }
    count: 4
    tap: نختار كلّ بطاقة قيمتها $millions ملايين.
    correct: ["${millions * 1000000}", "${millions * 1000} ألف"]
    incorrect:
      - ${millions * 100} ألف => هذا أقلّ من مليون، فالمليون ١٠٠٠ ألف.
      - ${millions * 10000000} => هذا ${millions * 10} مليونًا، ففيه سبعة أصفار.
    hint: المليون ألف ألف. نكتب كلّ بطاقة بالأرقام ونعدّ أصفارها.
    solution: كلّ مليون ١٠٠٠ ألف، وللعدد $millions ملايين ستّة أصفار.
    solutionImage: text $millions ملايين | = ${millions * 1000} ألف | = ${millions * 1000000}
    exercise: 2
  - template: copying-mistake
    wordProblem: true
    table: *places
    vars: { value: 1200000..3900000 by 100, figure: "digit(value, unit)" }
    where: figure >= 2
    count: 6
    number: باع مخبز في سنة ${count(value, 'رَغِيفٌ/أَرْغِفَةٌ', acc)}. أخطأ المحاسب، فكتب صفرًا في منزلة $name. كم نقص العدد؟
    answer: ${figure * unit}
    errors:
      - $figure => ينقص العدد بقيمة الرقم المنزلية، لا بالرقم وحده.
      - ${value - figure * unit} => هذا العدد الذي كتبه المحاسب، والمطلوب مقدار النقص.
    hint: أيّ رقم كان في تلك المنزلة؟ وما قيمته؟
    solution: كان في منزلة $name الرقم $figure، فنقص العدد ${figure * unit}.
    solutionImage: places $value ${value - figure * unit} highlight $unit
  - template: digit-conditions
    vars:
      figure: 5..9
      head: 1..4
      other: 1..4
      hundreds: 1..4
      ones: 2..4 by 2
      tail: hundreds * 100 + 30 + ones
      value: head * 1000000 + other * 100000 + figure * 10000 + 1000 + tail
    count: 5
    choose: أنا عدد زوجيّ من سبع منازل، وقيمة الرقم $figure عندي ${figure * 10} ألفًا. مَن أنا؟
    correct: $value
    incorrect:
      - ${value + 1} => رقم آحاده فرديّ، فالعدد فرديّ.
      - ${head * 1000000 + figure * 100000 + other * 10000 + 1000 + tail} => قيمة الرقم $figure هنا ${figure * 100} ألف.
      - ${value % 1000000} => لهذا العدد ستّ منازل.
    hint: نفحص عدد المنازل، ثم رقم الآحاد، ثم منزلة الرقم $figure.
    solution: للعدد $value سبع منازل، وآحاده زوجيّ، والرقم $figure في عشرات الألوف.
    solutionImage: places $value focus 1 10000
    exercise: 3
page:
  rule: قيمة الرقم تعتمد على منزلته، والصورة الموسّعة للعدد هي مجموع قيم أرقامه.
  example: { text: قيمة الرقم ٣ هنا ٣٠٠٠٠٠, image: places 8364120 highlight 100000 }
  exercises:
    - { text: أكتب القيمة المنزلية للرقم ٦, items: [٦١٤٠٢٧٥, ٢٩٦٨٠٣١] }
    - { text: أكتب بالصورة الموسّعة, items: [٥٠٧٠٠٤٠, ٩٢٠٠٦٠٠] }
    - { text: أكتب عددًا من سبع منازل, items: [قيمة الرقم ٨ فيه ٨ آلاف] }
