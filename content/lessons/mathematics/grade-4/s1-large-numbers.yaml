title: الأعداد الكبيرة
semester: 1
unit: 1
unitTitle: الأعداد الكبيرة
order: 2
printedPage: 13
syllabus: 1-2
image: 🔭
skills:
  - code: millions
    title: قراءة الأعداد بالملايين والمليارات وكتابتها
    prerequisite: 4/numbers-to-999999
    tip: حين تسمعون عددًا بالملايين في برنامج علميّ، اطلبوا من طفلكم أن يكتبه بالأرقام ويلوّن كلّ ثلاث منازل بلون.
steps:
  - explain: نَزِيدُ وَاحِدًا عَلَى أَكْبَرِ عَدَدٍ مِنْ سِتِّ مَنَازِلَ، ((+)) فَنَصِلُ إِلَى الْمِلْيُونِ. الْمِلْيُونُ أَلْفُ أَلْفٍ، وَفِيهِ سِتَّةُ أَصْفَارٍ.
    heading: الْمِلْيُونُ
    image: places 999999 1000000
    caption: ٩٩٩٩٩٩ + ١ = ١٠٠٠٠٠٠
  - ask: count-across-million
    with: { millions: 2 }
  - video:
      - explain: كَيْفَ نَقْرَأُ عَدَدًا طَوِيلًا؟ نَفْصِلُ كُلَّ ثَلَاثَةِ أَرْقَامٍ مِنَ الْيَمِينِ.
        image: places 24500300
        caption: الواحدات، الآلاف، الملايين
      - explain: نَبْدَأُ بِمَجْمُوعَةِ الْمَلَايِينِ. أَرْبَعَةٌ وَعِشْرُونَ مِلْيُونًا.
        image: places 24500300 highlight 1000000 10000000
        caption: ٢٤ مليونًا
      - explain: ثُمَّ نَقْرَأُ مَجْمُوعَةَ الْآلَافِ. خَمْسُمِئَةِ أَلْفٍ.
        image: places 24500300 highlight 1000 10000 100000
        caption: ٢٤ مليونًا و٥٠٠ ألف
      - explain: ثُمَّ الْوَاحِدَاتِ. الْعَدَدُ أَرْبَعَةٌ وَعِشْرُونَ مِلْيُونًا، وَخَمْسُمِئَةِ أَلْفٍ، وَثَلَاثُمِئَةٍ.
        image: places 24500300 highlight 1 10 100
        caption: ٢٤ مليونًا و٥٠٠ ألف و٣٠٠
  - ask: read-chart
  - ask: match-readings
  - example: طَبَعَتْ مَطْبَعَةٌ ثَلَاثَةَ مَلَايِينَ وَأَرْبَعِينَ أَلْفَ دَفْتَرٍ. نَكْتُبُ الْمَلَايِينَ، ((+)) ثُمَّ الْآلَافَ، ((+)) وَنَمْلَأُ كُلَّ مَنْزِلَةٍ فَارِغَةٍ بِصِفْرٍ.
    heading: مِنَ الْكَلِمَاتِ إِلَى الْأَرْقَامِ
    image: places 3?????? ~ places 3?40??? ~ places 3040000
    caption: ٣ ملايين و٤٠ ألفًا
  - ask: astronomy-club
    row: 1
  - ask: words-to-digits
  - example: الْمِلْيَارُ أَلْفُ مِلْيُونٍ، وَلَهُ عَشْرُ مَنَازِلَ. ((+)) لِنَكْتُبَ خَمْسَةَ مِلْيَارَاتٍ وَسِتِّينَ مِلْيُونًا، نَضَعُ خَمْسَةً فِي الْمِلْيَارَاتِ، وَسِتِّينَ فِي الْمَلَايِينِ.
    heading: الْمِلْيَارُ
    image: places 1000000000 5060000000
    caption: ٥ مليارات و٦٠ مليونًا
  - ask: billions
bank:
  - template: count-across-million
    vars: { millions: 1..9, value: millions * 1000000 }
    count: 5
    number: نعدّ بزيادة مئة ألف كلّ مرّة. ما العدد التالي؟
    image: text ${value - 300000} | ${value - 200000} | ${value - 100000}
    answer: $value
    errors:
      - ${value - 90000} => زدنا عشرة آلاف، والزيادة مئة ألف.
      - ${value + 900000} => زدنا مليونًا، والزيادة مئة ألف.
      - ${value / 10} => ينقص صفر. في المليون ستّة أصفار.
    hint: كم تصير ٩٠٠ ألف إذا زدناها ١٠٠ ألف؟
    solution: ٩٠٠ ألف و١٠٠ ألف تساوي ألف ألف، أي مليونًا كاملًا، فنصل إلى $value.
    solutionImage: places ${value - 100000} $value
  - template: read-chart
    vars:
      millions: 11..989
      thousands: 111..989
      units: 111..989
      value: millions * 1000000 + thousands * 1000 + units
    where: millions % 100 > 10 && thousands % 100 > 10 && distinct(millions, thousands, units)
    count: 9
    fill: نكمل قراءة العدد.
    image: places $value
    answer: _${millions}_ مليونًا و _${thousands}_ ألفًا و$units
    incorrect:
      - $units => هذه مجموعة الواحدات، ونقرؤها في النهاية.
    hint: نقرأ من اليسار مجموعة بعد مجموعة، ونذكر اسمها بعدها.
    solution: نقرؤه ${words(value)}.
    solutionImage: text $millions مليونًا | و$thousands ألفًا | و$units
  - template: match-readings
    vars: { millions: 3..9, figure: 3..9, base: millions * 1000000 }
    where: millions != figure
    count: 6
    match: نصل كلّ عدد بقراءته.
    pairs:
      - ${base + figure} => $millions ملايين و$figure
      - ${base + figure * 1000} => $millions ملايين و$figure آلاف
      - ${base + figure * 10000} => $millions ملايين و${figure * 10} ألفًا
      - ${base + figure * 100000} => $millions ملايين و${figure * 100} ألف
    hint: الملايين متساوية، فنقرأ مجموعة الآلاف في كلّ عدد.
    solution: مجموعة الآلاف هي الأرقام الثلاثة التي على يمين الملايين. إذا كانت أصفارًا فلا نقرؤها.
    solutionImage: places ${base + figure * 1000} ${base + figure * 10000} ${base + figure * 100000}
  - template: astronomy-club
    wordProblem: true
    table: |
      planet; millions
      الأرض تبعد; 150
      عُطارِد يبعد; 58
      الزُّهَرة تبعد; 108
      المِرّيخ يبعد; 228
      المُشتري يبعد; 778
    number: قرأت دانا في نادي الفلك أنّ $planet عن الشمس نحو ${words(millions * 1000000, gen)} من الكيلومترات. نكتب العدد بالأرقام.
    answer: ${millions * 1000000}
    errors:
      - ${millions * 1000} => هذه آلاف. على يمين الملايين مجموعتان، الآلاف والواحدات.
      - ${millions * 100000} => ينقص صفر. نكتب عدد الملايين كاملًا، ثم ستّة أصفار.
    hint: نكتب عدد الملايين، ثم نملأ المجموعتين اللتين على يمينه.
    solution: نكتب $millions في مجموعة الملايين، وعلى يمينه ستّة أصفار.
    solutionImage: places ${millions}?????? ~ places ${millions * 1000000}
    exercise: 2
  - template: words-to-digits
    vars:
      millions: 2..9
      thousands: 12..95
      units: 200..900 by 100
      value: millions * 1000000 + thousands * 1000 + units
    count: 10
    number: نكتب بالأرقام «${words(value)}».
    answer: $value
    errors:
      - ${millions * 100000 + thousands * 1000 + units} => لمجموعة الآلاف ثلاث منازل، فنضع صفرًا في مئات الألوف.
      - ${millions * 1000000 + thousands * 10000 + units} => هذه ${thousands * 10} ألفًا. مكان الصفر على يسار $thousands.
    hint: كلّ مجموعة على يمين الملايين تحتاج إلى ثلاثة أرقام، ولو كان بعضها أصفارًا.
    solution: في الملايين $millions، وفي الآلاف $thousands وعلى يساره صفر، وفي الواحدات $units.
    solutionImage: places ${millions}?????? ~ places ${millions}0${thousands}??? ~ places $value
    exercise: 2
  - template: billions
    vars: { billions: 3..9, millions: 20..90 by 10, value: billions * 1000000000 + millions * 1000000 }
    where: billions != 5
    count: 7
    choose: أيّ هذه الأعداد $billions مليارات و$millions مليونًا؟
    correct: $value
    incorrect:
      - ${value / 1000} => هذا $billions ملايين و$millions ألفًا. للمليار عشر منازل.
      - ${billions * 1000000000 + millions * 10000000} => في مجموعة الملايين هنا ${millions * 10}، لا $millions.
      - ${billions * 1000000000 + millions * 1000} => وضعنا $millions في مجموعة الآلاف، ومكانه مجموعة الملايين.
    hint: المجموعات من اليمين هي الواحدات، ثم الآلاف، ثم الملايين، ثم المليارات.
    solution: نكتب $billions في المجموعة الرابعة، و$millions في الثالثة، ونملأ باقي المنازل بالأصفار.
    solutionImage: places $value
    exercise: 3
page:
  rule: المليون ألف ألف، والمليار ألف مليون. أفصل كلّ ثلاثة أرقام من اليمين، ثم أقرأ المجموعات من اليسار.
  example: { text: ١٢ مليونًا و٣٤٥ ألفًا و٨٠٠, image: places 12345800 }
  exercises:
    - { text: أحوّط مجموعة الملايين وأقرأ العدد, items: [٩٣١٠٤٥٠, ٤٧٠٠٨٢٠٠] }
    - { text: أكتب بالأرقام, items: [ثلاثمئة وعشرون مليونًا, ٤ ملايين و١٥ ألفًا] }
    - { text: أمثّل على لوحة المنازل, items: [٧ مليارات و١١٠ ملايين] }
