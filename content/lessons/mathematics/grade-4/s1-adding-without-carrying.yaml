title: الجمع ضمن الملايين دون حمل
semester: 1
unit: 2
unitTitle: جمع الأعداد وطرحها ضمن الملايين
order: 1
printedPage: 27
syllabus: 2-1
image: 🥒
skills:
  - code: add-millions-without-carrying
    title: الجمع ضمن الملايين دون حمل
    prerequisite: 3/add-to-99999
    tip: أعطوا طفلكم ورقة مربّعات ليكتب رقمًا واحدًا في كلّ مربّع. أملوا عليه عددين مختلفين في عدد المنازل، وتأكّدوا أنّ الآحاد تحت الآحاد.
steps:
  - explain: قَطَفَ مُزَارِعُو الْأَغْوَارِ الْخِيَارَ فِي مَوْسِمَيْنِ، وَنُرِيدُ مَجْمُوعَ الْكِيلُوغْرَامَاتِ. نَكْتُبُ الْعَدَدَ الْأَوَّلَ، ((+)) وَتَحْتَهُ الثَّانِيَ، كُلُّ رَقْمٍ فِي مَنْزِلَتِهِ.
    heading: كُلُّ رَقْمٍ فِي مَنْزِلَتِهِ
    image: places 2431506 1254273
  - example: نَجْمَعُ مِنَ الْيَمِينِ. ((+)) سِتَّةٌ وَثَلَاثَةٌ، تِسْعَةٌ. ((+)) ثُمَّ الْعَشَرَاتُ، ((+)) فَالْمِئَاتُ، ((+)) فَآحَادُ الْأُلُوفِ، ((+)) فَعَشَرَاتُهَا، ((+)) فَمِئَاتُهَا. ((+)) وَأَخِيرًا، مِلْيُونَانِ وَمِلْيُونٌ، ثَلَاثَةُ مَلَايِينَ.
    heading: نَبْدَأُ بِالْآحَادِ
    image: column 2431506 + 1254273 =
  - ask: add-in-columns
  - example: الْعَدَدُ الثَّانِي هُنَا أَقْصَرُ، فَنَضَعُ الْآحَادَ تَحْتَ الْآحَادِ. نَجْمَعُ، وَنُنْزِلُ الْأَرْقَامَ الَّتِي لَا شَيْءَ تَحْتَهَا. وَلِلتَّحَقُّقِ نُبَدِّلُ الْعَدَدَيْنِ، فَيَبْقَى النَّاتِجُ نَفْسَهُ.
    heading: عَدَدَانِ مُخْتَلِفَا الطُّولِ
    image: column 5316240 + 42135 =
    caption: نتحقّق بخاصيّة التبديل
  - ask: unequal-lengths
  - ask: check-by-swapping
  - ask: factory-output
  - example: ضَاعَ رَقْمٌ مِنْ عَمَلِيَّةِ الْجَمْعِ! نَنْظُرُ إِلَى عَمُودِهِ. ثَلَاثَةٌ وَكَمْ تُسَاوِي ثَمَانِيَةً؟ ((+)) نَطْرَحُ، فَنَجِدُ أَنَّهُ خَمْسَةٌ.
    heading: الرَّقْمُ النَّاقِصُ
    image: table _ | 2 | 0 | 4 | 1 | 3 | 6 | 2 / + | 5 | 7 | 1 | 2 | ? | 1 | 4 / = | 7 | 7 | 5 | 3 | 8 | 7 | 6 header none highlight 1-6 3-6 ; text 8 − 3 = 5
  - ask: missing-digit
  - ask: three-addends
bank:
  - template: add-in-columns
    vars: { first: 1101011..6565656, second: 1101011..4444444 }
    where: carries(first, second) == 0
    count: 11
    columns: نجد ناتج الجمع.
    problem: $first + $second
    hint: نبدأ بالآحاد، ونجمع رقمَي كلّ منزلة.
    solution: نجمع منزلة بعد منزلة من اليمين، فالناتج ${first + second}.
    solutionImage: column $first + $second =
  - template: unequal-lengths
    vars: { first: 1210000..6540000 by 1000, second: 11000..34000 by 1000 }
    where: carries(first, second) == 0 && first + second * 100 < 10000000
    count: 8
    number: نرتّب العددين عموديًّا على ورقة، ونجد ناتج الجمع.
    caption: $first + $second
    answer: ${first + second}
    errors:
      - ${first + second * 100} => رتّبنا العددين من اليسار. نضع الآحاد تحت الآحاد.
      - ${first + second * 10} => انزاح العدد الثاني منزلة إلى اليسار. نضع الآحاد تحت الآحاد.
    hint: للعدد الثاني خمس منازل، فيبدأ تحت الآحاد وينتهي تحت عشرات الألوف.
    solution: تبقى الملايين ومئات الألوف كما هي، والناتج ${first + second}.
    solutionImage: column $first + $second =
    exercise: 2
  - template: check-by-swapping
    vars: { first: 4100000..6500000 by 1000, second: 1100000..3400000 by 1000, total: first + second }
    where: carries(first, second) == 0
    count: 4
    choose: كيف نتحقّق بخاصيّة التبديل؟
    image: column $first + $second =
    correct: $second + $first
    incorrect:
      - $first − $second => في التبديل نغيّر ترتيب العددين، وتبقى العمليّة جمعًا.
      - $total + $second => الناتج هو ما نريد الوصول إليه مرّة أخرى، فلا نجمعه.
    hint: نبحث عن عمليّة فيها العددان نفساهما، ولها الناتج نفسه.
    solution: تبديل العددين لا يغيّر ناتج جمعهما.
    solutionImage: column $second + $first =
    exercise: 2
  - template: factory-output
    wordProblem: true
    table: |
      event; noun
      أنتج مصنع ألبان; عُلْبَةٌ/عُلَبٌ
      صنعت مَصْبَنة في نابلس; قِطْعَةٌ/قِطَعٌ
      أنتجت مزرعة دواجن; بَيْضَةٌ/بَيْضَاتٌ
    vars: { first: 1110000..2550000 by 100, second: 1010000..1440000 by 100 }
    where: carries(first, second) == 0 && first > second
    count: 9
    number: $event ${count(first, noun, acc)} في سنة، و${count(second, noun, acc)} في السنة التالية. ما مجموع الإنتاج؟
    answer: ${first + second}
    errors:
      - ${first - second} => هذا الفرق بين السنتين، والمطلوب مجموعهما.
      - ${(first + second) % 1000000} => نسينا جمع الملايين.
    hint: المجموع يعني الجمع. نكتب العددين عموديًّا على ورقة.
    solution: نجمع إنتاج السنتين، فالمجموع ${count(first + second, noun)}.
    solutionImage: column $first + $second =
    exercise: 2
  - template: missing-digit
    vars:
      first: 1101011..6565656
      second: 1101011..4444444
      exponent: 1..5
      unit: 10 ^ exponent
      top: digit(first, unit)
      hidden: digit(second, unit)
      firstRow: join(reverse(split(first, '')), ' | ')
      lowCells: join(reverse(split(padded(second % unit, exponent), '')), ' | ')
      highCells: join(reverse(split(floor(second / unit / 10), '')), ' | ')
      totalRow: join(reverse(split(first + second, '')), ' | ')
    where: carries(first, second) == 0 && top > 0 && hidden > 0
    count: 8
    number: ما الرقم الناقص في عمليّة الجمع؟
    image: table _ | $firstRow / + | $lowCells | ? | $highCells / = | $totalRow header none
    answer: $hidden
    errors:
      - ${top + hidden} => هذا رقم الناتج. نبحث عمّا نزيده على $top لنصل إليه.
      - ${2 * top + hidden} => جمعنا الرقمين الظاهرين، والسفليّ منهما هو الناتج، فنطرح.
    hint: ننظر إلى عمود الرقم الناقص. كم نزيد على رقمه العلويّ لنصل إلى رقم الناتج؟
    solution: $top + $hidden = ${top + hidden}، فالرقم الناقص $hidden.
    solutionImage: column $first + $second = highlight $unit
    exercise: 3
  - template: three-addends
    table: |
      first; second; third
      3120415; 2406132; 1251240
      1532104; 4213061; 2041523
      2304152; 1140325; 5432011
      4011623; 2625140; 241115
      1263010; 3102547; 24321
    columns: نجمع الأعداد الثلاثة.
    problem: $first + $second + $third
    hint: في كلّ عمود نجمع أوّل رقمين، ثم نزيد الثالث إن وُجد.
    solution: نبدأ بالآحاد كما في جمع عددين، فالناتج ${first + second + third}.
    solutionImage: column $first + $second + $third =
page:
  rule: أضع الآحاد تحت الآحاد، وأجمع أرقام كلّ منزلة بدءًا من اليمين. أتحقّق بتبديل العددين.
  example: { text: أجمع عموديًّا, image: column 4205361 + 3172418 = }
  exercises:
    - { text: أجد ناتج الجمع, items: [٦١٤٢٠٣٥ + ٢٧٣١٥٤٢] }
    - { text: أرتّب عموديًّا، وأجمع، ثم أتحقّق, items: [٣٥٢٠٤١٦ + ٦٧٢٥١] }
    - { text: أجد العدد الناقص, items: [٢٣٠٠٠٠٠ + ☐ = ٧٨٠٠٠٠٠] }
