title: مقارنة الأعداد ضمن ٩٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩
order: 4
printedPage: 57
syllabus: 3-4
image: 🏫
skills:
  - code: compare-to-999
    title: مقارنة الأعداد ضمن ٩٩٩ وترتيبها
    prerequisite: 2/compare-to-99
    tip: أحضروا ثلاثة كتب سميكة، وليكتب طفلكم أعداد صفحاتها تحت بعضها. ليقارن المئات أوّلًا، ثم ليصفّ الكتب تصاعديًّا.
steps:
  - explain: فِي مَدْرَسَةِ هِبَةَ ((٤١٢|أَرْبَعُمِئَةٍ وَاثْنَتَا عَشْرَةَ)) طَالِبَةً، ((+)) وَفِي مَدْرَسَةِ نُورَ ((٣٨٩|ثَلَاثُمِئَةٍ وَتِسْعٌ وَثَمَانُونَ)). ((+)) نَبْدَأُ بِأَعْلَى مَنْزِلَةٍ، وَهِيَ الْمِئَاتُ. أَرْبَعُ مِئَاتٍ أَكْثَرُ مِنْ ثَلَاثٍ، ((+)) فَالْعَدَدُ الْأَوَّلُ أَكْبَرُ.
    heading: نَبْدَأُ بِالْمِئَاتِ
    image: places 412 389 focus 100 ; text 412 > 389
  - ask: compare-hundreds
    with: { a: 297, b: 503 }
  - example: نُقَارِنُ هَذَيْنِ ((+)) الْعَدَدَيْنِ. ((+)) الْمِئَاتُ مُتَسَاوِيَةٌ، ((+)) فَنَنْتَقِلُ إِلَى الْعَشَرَاتِ. عَشَرَتَانِ أَقَلُّ مِنْ سِتٍّ، ((+)) فَالْأَوَّلُ أَصْغَرُ. وَلَوْ تَسَاوَتِ الْعَشَرَاتُ أَيْضًا، لَقَارَنَّا الْآحَادَ.
    heading: إِذَا تَسَاوَتِ الْمِئَاتُ
    image: places 728 761 focus 100 10 ; text 728 < 761
  - ask: compare-lower-places
    row: 1
  - ask: compare-forms
    row: 1
  - example: نُرَتِّبُ ((+)) ثَلَاثَةَ ((+)) أَعْدَادٍ تَصَاعُدِيًّا. ((+)) ((٩٨|ثَمَانِيَةٌ وَتِسْعُونَ)) بِلَا مِئَاتٍ، فَهُوَ الْأَصْغَرُ. ((+)) وَالْآخَرَانِ مِئَاتُهُمَا مُتَسَاوِيَةٌ، فَنُرَتِّبُهُمَا بِالْعَشَرَاتِ.
    heading: نُرَتِّبُ تَصَاعُدِيًّا
    image: places 250 98 205 focus 100 10
    caption: ٩٨ ، ٢٠٥ ، ٢٥٠
  - ask: olive-groves
    row: 1
  - ask: order-four
    row: 2
  - ask: complete-comparison
bank:
  - template: compare-hundreds
    vars: { a: 85..899, b: 101..899, sign: "if(a > b, '>', '<')" }
    where: (digit(a, 100) - digit(b, 100)) * (a % 100 - b % 100) < 0 && abs(a - b) < 300
    count: 8
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: "$a _${sign}_ $b"
    incorrect:
      - ${if(a > b, '<', '>')} => نَفْتَحُ الْإِشَارَةَ نَحْوَ الْمِئَاتِ الْأَكْثَرِ.
      - = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
    hint: نَبْدَأُ بِأَعْلَى مَنْزِلَةٍ.
    solution: الْعَدَدُ الْأَكْبَرُ مِئَاتُهُ أَكْثَرُ.
    solutionImage: places $a $b focus 100 ; text $a $sign $b
  - template: compare-lower-places
    table: |
      decidingPlace; focusRegions; explanation
      10; 100 10; الْمِئَاتُ مُتَسَاوِيَةٌ، فَقَارَنَّا الْعَشَرَاتِ.
      1; 100 10 1; الْمِئَاتُ وَالْعَشَرَاتُ مُتَسَاوِيَةٌ، فَقَارَنَّا الْآحَادَ.
    vars:
      hundreds: 1..9
      tens: 0..9
      ones: 0..9
      a: 100 * hundreds + 10 * tens + ones
      b: 100 * hundreds + if(decidingPlace == 10, 10 * ones + tens, 10 * tens + 9 - ones)
      sign: if(a > b, '>', '<')
    where: a != b
    count: 8
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: "$a _${sign}_ $b"
    incorrect:
      - ${if(a > b, '<', '>')} => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
      - = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
    hint: نُقَارِنُ الْمِئَاتِ، ثُمَّ الْعَشَرَاتِ، ثُمَّ الْآحَادَ.
    solution: $explanation
    solutionImage: places $a $b focus $focusRegions ; text $a $sign $b
  - template: compare-forms
    table: |
      form; offset; expression
      expanded; 0; $ones + ${10 * tens} + ${100 * hundreds}
      tens; 0; ${10 * hundreds + tens} عَشَرَةً
      expanded; 1; $ones + ${10 * tens} + ${100 * hundreds}
      tens; 1; ${10 * hundreds + tens} عَشَرَةً
    vars:
      hundreds: 2..9
      tens: 1..9
      ones: 1..9
      a: 100 * hundreds + 10 * tens + if(form == 'tens', 0, ones)
      b: if(offset == 0, a, if(form == 'tens', 100 * tens + 10 * hundreds, 100 * ones + 10 * tens + hundreds))
      sign: if(a == b, '=', if(a > b, '>', '<'))
    where: distinct(hundreds, tens, ones)
    count: 8
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: "$expression _${sign}_ $b"
    incorrect:
      - ${if(a > b, '<', '>')} => نَكْتُبُ الْعَدَدَ الْأَوَّلَ بِالرُّمُوزِ، ثُمَّ نُقَارِنُ.
      - ${if(a == b, '<', '=')} => نَكْتُبُ الْعَدَدَ الْأَوَّلَ بِالرُّمُوزِ، ثُمَّ نُقَارِنُ.
    hint: مَا الْعَدَدُ الَّذِي عَلَى الْيَمِينِ؟
    solution: ${if(a == b, 'هُمَا صُورَتَانِ لِلْعَدَدِ نَفْسِهِ.', 'الْعَدَدُ الْأَكْبَرُ مِئَاتُهُ أَكْثَرُ.')}
    solutionImage: text $expression = $a | $a $sign $b
    exercise: 2
  - template: olive-groves
    wordProblem: true
    table: |
      extreme; adjective; correction
      max; أَكْبَرُ; فِي الْجَدْوَلِ عَدَدٌ أَكْبَرُ مِنْهُ.
      min; أَصْغَرُ; فِي الْجَدْوَلِ عَدَدٌ أَصْغَرُ مِنْهُ.
    vars:
      a: 210..790
      b: a-60..a+60
      c: a-110..a+110
      amount: if(extreme == 'max', max(a, b, c), min(a, b, c))
      columnIndex: if(amount == a, 1, if(amount == b, 2, 3))
    where: distinct(a, b, c)
    count: 6
    tap: هَذِهِ أَعْدَادُ أَشْجَارِ الزَّيْتُونِ فِي ثَلَاثِ مَزَارِعَ. أَيُّهَا $adjective؟
    image: table 🌳 | 🌳 | 🌳 / $a | $b | $c
    regions: 2-$columnIndex
    among: 2-1, 2-2, 2-3
    feedback: $correction
    hint: نُقَارِنُ الْمِئَاتِ، ثُمَّ الْعَشَرَاتِ، ثُمَّ الْآحَادَ.
    solution: $adjective عَدَدٍ هُوَ ${say(amount)}.
    solutionImage: places $a $b $c focus 100 10 ; text $amount
    exercise: 3
  - template: order-four
    table: |
      direction; orderName; explanation
      1; تَصَاعُدِيًّا; نَبْدَأُ بِأَصْغَرِ عَدَدٍ، وَنَنْتَهِي بِأَكْبَرِ عَدَدٍ.
      -1; تَنَازُلِيًّا; نَبْدَأُ بِأَكْبَرِ عَدَدٍ، وَنَنْتَهِي بِأَصْغَرِ عَدَدٍ.
    vars:
      a: 1..9
      b: 1..9
      c: 0..9
      ascending: sort(100 * a + 10 * b + c, 100 * a + 10 * c + b, 100 * b + 10 * a + c, 100 * c + 10 * b + a)
      values: if(direction > 0, ascending, reverse(ascending))
    where: distinct(a, b, c)
    count: 8
    order: نُرَتِّبُ الْأَعْدَادَ $orderName.
    items: ${values}
    hint: نُقَارِنُ الْمِئَاتِ، ثُمَّ الْعَشَرَاتِ، ثُمَّ الْآحَادَ.
    solution: $explanation
    solutionImage: text ${join(values, ' | ')}
    exercise: 3
  - template: complete-comparison
    table: |
      direction; sign; tensCorrection; hundredsCorrection
      1; >; آحَادُهُ أَكْثَرُ، لَكِنَّ عَشَرَاتِهِ أَقَلُّ.; مِئَاتُهُ أَقَلُّ، فَهُوَ أَصْغَرُ.
      -1; <; آحَادُهُ أَقَلُّ، لَكِنَّ عَشَرَاتِهِ أَكْثَرُ.; مِئَاتُهُ أَكْثَرُ، فَهُوَ أَكْبَرُ.
    vars:
      hundreds: 2..8
      tens: 2..7
      ones: 2..7
      value: 100 * hundreds + 10 * tens + ones
      greater: value + 10 - ones
      lesser: value - ones - 1
      expected: if(direction > 0, greater, lesser)
    count: 6
    fill: أَيُّ عَدَدٍ يَجْعَلُ الْمُقَارَنَةَ صَحِيحَةً؟
    answer: _${expected}_ $sign $value
    incorrect:
      - ${if(direction > 0, lesser, greater)} => $tensCorrection
      - ${100 * hundreds + if(direction > 0, -1, 101)} => $hundredsCorrection
    hint: فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    solution: الْمِئَاتُ مُتَسَاوِيَةٌ، فَقَارَنَّا الْعَشَرَاتِ.
    solutionImage: places $expected $value focus 100 10 ; text $expected $sign $value
page:
  rule: أُقَارِنُ الْمِئَاتِ أَوَّلًا. فَإِنْ تَسَاوَتْ قَارَنْتُ الْعَشَرَاتِ، فَإِنْ تَسَاوَتْ قَارَنْتُ الْآحَادَ.
  example: { text: ٥٨٤ > ٥٤٨, image: places 584 548 }
  exercises:
    - { text: أَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: [٣٩٩ ☐ ٤٠٢, ٨١٧ ☐ ٨١٣] }
    - { text: أَكْتُبُ بِالرُّمُوزِ، ثُمَّ أُقَارِنُ, items: [٥ + ٢٠٠ ☐ ٢٥٠, ٤٦ عَشَرَةً ☐ ٤٦٠] }
    - { text: أُرَتِّبُ تَنَازُلِيًّا, items: [٦٠٩ ، ٩٦ ، ٦٩٠ ، ٩٠٦] }
