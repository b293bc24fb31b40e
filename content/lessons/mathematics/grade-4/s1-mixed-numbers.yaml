title: العدد الكسري
semester: 1
unit: 4
unitTitle: الكسور العادية والأعداد الكسرية
order: 4
printedPage: 80
syllabus: 4-4
image: 🫓
skills:
  - code: convert-and-compare-mixed-numbers
    title: قراءة الأعداد الكسرية وتحويلها ومقارنتها
    prerequisite: 4/divide-with-remainder
    tip: قطّعوا ثلاثة أرغفة أرباعًا وخذوا منها ربعًا. ليصف طفلكم الباقي بطريقتين، بعدد الأرباع، وبعدد الأرغفة الكاملة والأرباع الزائدة.
steps:
  - explain: عَلَى الْمَائِدَةِ مَنْقُوشَتَانِ كَامِلَتَانِ، وَثُلُثَا مَنْقُوشَةٍ. هَذَا عَدَدٌ كَسْرِيٌّ، فِيهِ عَدَدٌ صَحِيحٌ وَكَسْرٌ. نَكْتُبُ الْعَدَدَ الصَّحِيحَ عَلَى يَسَارِ الْكَسْرِ، وَنَبْدَأُ الْقِرَاءَةَ بِهِ. ((+)) نَجِدُهُ عَلَى خَطِّ الْأَعْدَادِ بَعْدَ الِاثْنَيْنِ بِثُلُثَيْنِ.
    heading: عَدَدٌ صَحِيحٌ وَكَسْرٌ
    image: fraction 8/3 circle ; line 0 3 by 1/3 labels 0 1 2 3 mark 8/3
    caption: ٢ ٢/٣
  - ask: read-picture
  - ask: number-line
  - example: كَمْ ثُلُثًا عَلَى الْمَائِدَةِ؟ ((+)) نَضْرِبُ الْمَقَامَ فِي الْعَدَدِ الصَّحِيحِ، وَنَزِيدُ الْبَسْطَ، فَنَجِدُ ثَمَانِيَةَ أَثْلَاثٍ. هَذَا كَسْرٌ غَيْرُ حَقِيقِيٍّ. فَالْكَسْرُ لَا يَكُونُ حَقِيقِيًّا، إِلَّا إِذَا كَانَ بَسْطُهُ أَصْغَرَ مِنْ مَقَامِهِ.
    heading: إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ
    image: fraction 8/3 circle ; text (3 × 2) + 2 = 8
    caption: ٢ ٢/٣ = ٨/٣
  - ask: sort-fractions
  - ask: to-improper
  - example: وَلِنُحَوِّلَ أَحَدَ عَشَرَ رُبْعًا إِلَى عَدَدٍ كَسْرِيٍّ، ((+)) نَقْسِمُ الْبَسْطَ عَلَى الْمَقَامِ. النَّاتِجُ هُوَ الْعَدَدُ الصَّحِيحُ، وَالْبَاقِي هُوَ الْبَسْطُ، وَالْمَقَامُ لَا يَتَغَيَّرُ.
    heading: إِلَى عَدَدٍ كَسْرِيٍّ
    image: fraction 11/4 circle ; text 11 ÷ 4 = 2 والباقي 3
    caption: ١١/٤ = ٢ ٣/٤
  - ask: to-mixed
  - ask: measuring-scoop
  - example: لِلْمُقَارَنَةِ نَبْدَأُ بِالْعَدَدَيْنِ الصَّحِيحَيْنِ. الْخَمْسَةُ أَكْبَرُ مِنَ الْأَرْبَعَةِ، فَالْأَوَّلُ أَكْبَرُ. ((+)) وَإِذَا تَسَاوَيَا قَارَنَّا الْكَسْرَيْنِ، ((+)) بَعْدَ تَوْحِيدِ الْمَقَامَيْنِ.
    heading: نُقَارِنُ عَدَدَيْنِ كَسْرِيَّيْنِ
    image: text 5 1/6 > 4 5/6 | 3 1/2 < 3 5/8 | لأنّ 4/8 < 5/8
  - ask: compare-mixed
    row: 1
bank:
  - template: read-picture
    vars: { bottom: 4..8, top: 1..bottom-1, whole: 1..2, improper: whole * bottom + top }
    where: gcd(top, bottom) == 1 && improper != 11
    count: 6
    choose: كلّ دائرة واحد صحيح. ما العدد الكسريّ الذي يمثّل الأجزاء الملوّنة؟
    image: fraction $improper/$bottom circle
    correct: $whole $top/$bottom
    incorrect:
      - ${whole + 1} $top/$bottom => الدائرة الأخيرة ليست كاملة، فلا نعدّها مع العدد الصحيح.
      - $whole ${bottom - top}/$bottom => عددنا الأجزاء البيضاء، والبسط عدد الأجزاء الملوّنة.
    hint: نعدّ الدوائر الكاملة، ثم نكتب كسر الدائرة الأخيرة.
    solution: العدد الصحيح $whole، والكسر $top/$bottom.
    solutionImage: fraction $improper/$bottom circle ; text $whole $top/$bottom
  - template: number-line
    vars: { bottom: 4..6, top: 1..bottom-1, start: 1..7, offset: 0..1, whole: start + offset, improper: whole * bottom + top }
    where: gcd(top, bottom) == 1
    count: 6
    choose: ما العدد الكسريّ الذي تمثّله النقطة؟
    image: line $start ${start + 2} by 1/$bottom labels $start ${start + 1} ${start + 2} mark $improper/$bottom
    correct: $whole $top/$bottom
    incorrect:
      - ${whole + 1} ${bottom - top}/$bottom => عددنا رجوعًا من ${whole + 1}، والنقطة لم تصل إليه بعد.
      - $whole $top/${bottom + 1} => نعدّ المسافات بين العددين الصحيحين، لا العلامات.
    hint: ما العدد الصحيح الذي قبل النقطة؟ وإلى كم جزءًا قُسم الواحد؟
    solution: قُسم الواحد إلى $bottom أجزاء، والنقطة بعد العدد $whole بمقدار $top/$bottom.
    solutionImage: line $start ${start + 2} by 1/$bottom labels $start ${start + 1} ${start + 2} jump $whole $improper/$bottom
  - template: sort-fractions
    vars: { first: 3..5, second: 6..10, gap: 1..2 }
    count: 4
    sort: نصنّف الكسور.
    groups:
      - كسر حقيقيّ => ${first - gap}/$first، ${second - 1}/$second
      - كسر غير حقيقيّ => ${second + gap}/$first، $second/$second
    hint: الكسر الحقيقيّ بسطه أصغر من مقامه.
    solution: إذا كان البسط أكبر من المقام أو يساويه، فالكسر غير حقيقيّ.
    solutionImage: table حقيقيّ | غير حقيقيّ / ${first - gap}/$first | ${second + gap}/$first / ${second - 1}/$second | $second/$second steps
  - template: to-improper
    vars: { bottom: 3..9, top: 1..bottom-1, whole: 2..7, improper: whole * bottom + top }
    where: gcd(top, bottom) == 1 && improper != 8
    count: 9
    number: نحوّل إلى كسر غير حقيقيّ. ما البسط؟
    caption: $whole $top/$bottom = ☐/$bottom
    answer: $improper
    errors:
      - ${whole + top} => في كلّ واحد صحيح $bottom أجزاء، فنضرب $bottom في $whole أوّلًا.
      - ${whole * bottom} => بقي أن نزيد البسط.
      - ${whole * top + bottom} => نضرب العدد الصحيح في المقام، لا في البسط.
    hint: نضرب المقام في العدد الصحيح، ثم نزيد البسط.
    solution: في العدد الصحيح ${count(whole * bottom, 'جُزْءٌ/أَجْزَاءٌ')}، ونزيد $top، فالبسط $improper.
    solutionImage: text $bottom × $whole = ${whole * bottom} | ${whole * bottom} + $top = $improper | $whole $top/$bottom = $improper/$bottom
    exercise: 2
  - template: to-mixed
    vars: { bottom: 3..9, top: 1..bottom-1, whole: 2..8, improper: whole * bottom + top }
    where: gcd(top, bottom) == 1 && distinct(whole, whole + 1, top, bottom) && improper != 11
    count: 9
    fill: نحوّل إلى عدد كسريّ.
    answer: $improper/$bottom = _${whole}_ _${top}_/$bottom
    incorrect:
      - ${whole + 1} => ${whole + 1} × $bottom = ${(whole + 1) * bottom}، وهو أكبر من $improper.
    hint: نقسم $improper على $bottom. الناتج للعدد الصحيح، والباقي للبسط.
    solution: الناتج $whole هو العدد الصحيح، والباقي $top هو البسط.
    solutionImage: text $improper ÷ $bottom = $whole والباقي $top | $improper/$bottom = $whole $top/$bottom
    exercise: 2
  - template: measuring-scoop
    wordProblem: true
    vars: { bottom: 2..4, top: 1..bottom-1, whole: 1..4, improper: whole * bottom + top }
    where: gcd(top, bottom) == 1 && improper != 8 && improper != 11 && whole + top != whole * bottom
    count: 7
    number: تحتاج الهريسة إلى $whole $top/$bottom كوب من السميد، وسَعة مِغرفتنا ١/$bottom كوب. كم مرّةً نملؤها؟
    answer: $improper
    errors:
      - ${whole + top} => الكوب الكامل يحتاج إلى ${count(bottom, 'مِغْرَفَةٌ/مَغَارِفُ', gen)}.
      - ${whole * bottom} => هذا للأكواب الكاملة، وبقي الكسر.
    hint: نحوّل العدد الكسريّ إلى كسر غير حقيقيّ، وننظر إلى بسطه.
    solution: $whole $top/$bottom = $improper/$bottom، فنملؤها ${count(improper, 'مَرَّةٌ/مَرَّاتٌ', acc)}.
    solutionImage: fraction $improper/$bottom circle
    exercise: 2
  - template: compare-mixed
    table: |
      sign; wholeGap; topGap; firstOther; secondOther
      >; 0; -1; <; =
      <; 1; -1; >; =
      =; 0; 0; >; <
      >; -1; 1; <; =
      <; 0; 1; >; =
    vars:
      whole: 2..8
      bottom: 3..5
      top: 1..bottom-1
      common: 2 * bottom
      other: 2 * top + topGap
      otherWhole: whole + wholeGap
    where: gcd(top, bottom) == 1 && other != top
    count: 10
    fill: نضع إشارة المقارنة المناسبة.
    answer: $whole $top/$bottom _${sign}_ $otherWhole $other/$common
    incorrect:
      - $firstOther => ${if(wholeGap == 0, 'العددان الصحيحان متساويان، فنوحّد مقامَي الكسرين قبل مقارنتهما.', 'نبدأ بالعددين الصحيحين. إذا اختلفا، فلا ننظر إلى الكسرين.')}
      - $secondOther => ${if(wholeGap == 0, 'نوحّد مقامَي الكسرين، ثم نقارن البسطين.', 'العددان الصحيحان مختلفان.')}
    hint: نقارن العددين الصحيحين أوّلًا، فإن تساويا قارنّا الكسرين.
    solution: ${if(wholeGap == 0, 'تساوى العددان الصحيحان، فقارنّا الكسرين بعد توحيد المقامين.', 'اختلف العددان الصحيحان، وصاحب الأكبر منهما هو الأكبر.')}
    solutionImage: text $whole $top/$bottom = $whole ${2 * top}/$common | $whole ${2 * top}/$common $sign $otherWhole $other/$common
    exercise: 3
page:
  rule: العدد الكسريّ عدد صحيح وكسر. أحوّله إلى كسر غير حقيقيّ بضرب المقام في العدد الصحيح وزيادة البسط، وأعيده بالقسمة.
  example: { text: ١ ٢/٥ = ٧/٥, image: fraction 7/5 circle }
  exercises:
    - { text: أرسم ما يمثّل العدد, items: [١ ٥/٦, ٣ ١/٤] }
    - { text: أحوّل إلى الصورة الأخرى, items: [٥ ٢/٧, ٢٣/٦] }
    - { text: أضع إشارة المقارنة, items: [٤ ٣/٤ ☐ ٤ ٥/٨] }
