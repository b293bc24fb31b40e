title: الأعداد ضمن ٩٩٩٩٩٩
semester: 1
unit: 1
unitTitle: الأعداد الكبيرة
order: 1
printedPage: 5
syllabus: 1-1
image: 🌱
skills:
  - code: numbers-to-999999
    title: قراءة الأعداد من ستّ منازل وكتابتها
    prerequisite: 3/place-value-to-99999
    tip: ارموا حجر النرد ستّ مرّات واكتبوا الأرقام متجاورة، وليحوّط طفلكم كلّ ثلاثة أرقام من اليمين ثم يقرأ العدد.
steps:
  - explain: يَعُدُّ مُزَارِعٌ شَتَلَاتِ مَشْتَلِهِ، فَيَصِلُ إِلَى أَكْبَرِ عَدَدٍ مِنْ خَمْسِ مَنَازِلَ. يَزِيدُ شَتْلَةً، ((+)) فَتَصِيرُ مِئَةَ أَلْفٍ. نَحْتَاجُ الْآنَ إِلَى مَنْزِلَةٍ سَادِسَةٍ، هِيَ مِئَاتُ الْأُلُوفِ.
    heading: مِئَةُ أَلْفٍ
    image: places 99999 100000
    caption: ٩٩٩٩٩ + ١ = ١٠٠٠٠٠
  - ask: read-abacus
  - example: لِنَقْرَأَ الْعَدَدَ، نَفْصِلُ ثَلَاثَةَ أَرْقَامٍ مِنَ الْيَمِينِ لِلْوَاحِدَاتِ. ((+)) نَبْدَأُ بِالْآلَافِ، ثَلَاثُمِئَةٍ وَخَمْسَةٌ وَعِشْرُونَ أَلْفًا، ((+)) وَمِئَةٌ وَأَرْبَعُونَ.
    heading: الْآلَافُ ثُمَّ الْوَاحِدَاتُ
    image: places 325140 ; text 325 ألفًا | و140
  - ask: read-number
  - example: نَكْتُبُ سَبْعَمِئَةٍ وَعِشْرِينَ أَلْفًا وَخَمْسَةً وَأَرْبَعِينَ. نَضَعُ الْآلَافَ، ((+)) ثُمَّ الْوَاحِدَاتِ. لَا مِئَاتِ فِيهَا، ((+)) فَنَحْفَظُ مَنْزِلَتَهَا بِصِفْرٍ.
    heading: الصِّفْرُ يَحْفَظُ الْمَنْزِلَةَ
    image: places 720??? ~ places 720?45 ~ places 720045
    caption: ٧٢٠ أَلْفًا وَ٤٥
  - ask: nursery-sales
  - ask: standard-form
  - ask: number-line
  - example: كَمْ عَشَرَةً فِي هَذَا الْعَدَدِ؟ ((+)) نَحْذِفُ صِفْرًا مِنَ الْيَمِينِ. ((+)) وَلِنَعْرِفَ كَمْ مِئَةً فِيهِ نَحْذِفُ صِفْرَيْنِ، ((+)) وَلِلْآلَافِ ثَلَاثَةَ أَصْفَارٍ.
    heading: عَدَدٌ وَاحِدٌ بِأَسْمَاءٍ كَثِيرَةٍ
    image: text 418000 | = 41800 عشرة | = 4180 مئة | = 418 ألفًا
  - ask: rename-number
bank:
  - template: read-abacus
    vars:
      hundredThousands: 1..6
      thousands: 1..5
      hundreds: 1..6
      tens: 1..4
      ones: 1..5
      value: hundredThousands * 100000 + thousands * 1000 + hundreds * 100 + tens * 10 + ones
    count: 7
    number: ما العدد المُمَثَّل على المِعْداد؟
    image: abacus $value
    answer: $value
    errors:
      - ${value - hundredThousands * 90000} => العمود الفارغ منزلة أيضًا، ونكتب فيها صفرًا.
      - ${ones * 100000 + tens * 10000 + hundreds * 1000 + thousands * 100 + hundredThousands} => عكسنا الأرقام. رقم مئات الألوف يُكتب في أقصى اليسار.
    hint: نعدّ خرز كلّ عمود، ونكتب رقمًا لكلّ عمود من الأعمدة الستّة.
    solution: عمود عشرات الألوف فارغ فرقمه صفر، والعدد $value.
    solutionImage: abacus $value ; text $value
  - template: read-number
    vars: { thousands: 111..989, units: 111..989, value: thousands * 1000 + units }
    where: thousands % 100 > 10 && units % 100 > 10 && thousands > 210 && thousands != units
    count: 7
    choose: كيف نقرأ هذا العدد؟
    caption: $value
    correct: $thousands ألفًا و$units
    incorrect:
      - $units ألفًا و$thousands => الأرقام الثلاثة التي على اليمين هي الواحدات، وليست الآلاف.
      - ${floor(value / 10000)} ألفًا و${value % 10000} => للواحدات ثلاث منازل، فنفصل من اليمين ثلاثة أرقام.
    hint: نفصل ثلاثة أرقام من اليمين، ونبدأ القراءة بما بقي.
    solution: نقرؤه ${words(value)}.
    solutionImage: places $value ; text $thousands ألفًا | و$units
  - template: nursery-sales
    wordProblem: true
    table: |
      event; noun
      باع مشتل في قلقيلية; شَتْلَةٌ/شَتَلَاتٌ
      طبعت مطبعة في نابلس; دَفْتَرٌ/دَفَاتِرُ
      أنتج مصنع في الخليل; صَحْنٌ/صُحُونٌ
    vars: { thousands: 120..980 by 10, units: 12..98, value: thousands * 1000 + units }
    where: thousands % 100 > 10 && thousands != 720
    count: 9
    number: $event ${words(value, acc, if(noun == 'شَتْلَةٌ/شَتَلَاتٌ', 'f', 'm'))} ${singular(noun, acc)}. نكتب العدد بالأرقام.
    answer: $value
    errors:
      - ${thousands * 100 + units} => للواحدات ثلاث منازل، فنكتب صفرًا في منزلة المئات.
      - ${thousands * 1000 + units * 10} => لا مئات في الواحدات، فمكان الصفر منزلة المئات.
      - ${thousands * 100000 + units} => كتبنا أصفار الألف كلّها، والواحدات تحلّ محلّها.
    hint: نكتب عدد الآلاف، ثم نملأ على يمينه ثلاث منازل.
    solution: في الآلاف $thousands، وفي الواحدات $units، ونضع صفرًا في منزلة المئات.
    solutionImage: places ${thousands}??? ~ places $value
    exercise: 2
  - template: standard-form
    vars: { high: 1..9, middle: 1..9, low: 1..9, value: high * 100000 + middle * 1000 + low * 10 }
    where: distinct(high, middle, low)
    count: 7
    number: هذه صورة موسَّعة لعدد. نكتبه بالصورة المختصرة.
    caption: ${low * 10} + ${middle * 1000} + ${high * 100000}
    answer: $value
    errors:
      - ${high * 100 + middle * 10 + low} => حذفنا المنازل الفارغة، فتغيّرت قيم الأرقام.
      - ${value + middle * 9000} => العدد ${middle * 1000} فيه ثلاثة أصفار، فرقمه في آحاد الألوف.
      - ${value - high * 90000} => نسينا صفر عشرات الألوف.
    hint: نرسم ستّ منازل، ونضع كلّ رقم في منزلته، ثم نملأ الباقي بالأصفار.
    solution: الرقم $low في العشرات، و$middle في آحاد الألوف، و$high في مئات الألوف.
    solutionImage: places ${high}?${middle}?${low}? ~ places $value
    exercise: 3
  - template: number-line
    vars: { start: 121000..895000 by 1000, index: 2..3, value: start + index * 1000 }
    where: digit(start, 1000) >= 1 && digit(start, 1000) <= 5
    count: 6
    number: ما العدد الناقص على خطّ الأعداد؟
    image: line $start ${start + 3000} by 1000 ask $value
    answer: $value
    errors:
      - ${value - 999} => زدنا واحدًا، والمسافة بين كلّ علامتين ألف.
      - ${value - 900} => زدنا مئة، والمسافة بين كلّ علامتين ألف.
    hint: ننظر إلى أوّل عددين من اليسار. كم يزيد العدد في كلّ خطوة؟
    solution: نزيد ألفًا في كلّ خطوة، فبعد ${value - 1000} يأتي $value.
    solutionImage: line $start ${start + 3000} by 1000 jump ${value - 1000} $value
  - template: rename-number
    table: |
      name; unit; zeros; plural; otherUnit; otherPlural
      مئةً; 100; صفرين; المئات; 1000; الآلاف
      ألفًا; 1000; ثلاثة أصفار; الآلاف; 100; المئات
      عشرةً; 10; صفرًا واحدًا; العشرات; 100; المئات
    vars: { value: 112000..989000 by 1000 }
    where: digit(value, 1000) > 0 && value != 418000
    count: 9
    number: كم $name في هذا العدد كلّه؟
    caption: $value
    answer: ${value / unit}
    errors:
      - ${value / otherUnit} => هذا عدد $otherPlural، والمطلوب عدد $plural.
      - 0 => هذا رقم منزلة واحدة، والمنازل الأكبر منها فيها الكثير من $plural.
    hint: كم صفرًا في $unit؟ نحذف من يمين العدد أصفارًا بعددها.
    solution: نحذف $zeros من اليمين، فعدد $plural ${value / unit}.
    solutionImage: text $value | = ${value / unit} × $unit
    exercise: 4
page:
  rule: أفصل ثلاثة أرقام من اليمين للواحدات، وأقرأ الآلاف أوّلًا ثم الواحدات.
  example: { text: ٥١٨٠٦٢ أقرؤه ٥١٨ ألفًا و٦٢, image: places 518062 }
  exercises:
    - { text: أمثّل على المعداد وأقرأ, items: [٣٩٠٤١٦, ٥٣٨٢٠٤] }
    - { text: أكتب بالأرقام, items: [تسعمئة ألف وستّون, مئة وأحد عشر ألفًا وأربعة] }
    - { text: أكتب بالصورة المختصرة, items: [٢٠٠ + ٥٠٠٠ + ٤٠٠٠٠٠] }
    - { text: أكمل, items: [٨٦٣٠٠٠ = ☐ مئة] }
