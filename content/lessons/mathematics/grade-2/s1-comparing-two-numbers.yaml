title: المقارنة بين عددين
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩
order: 1
printedPage: 4
syllabus: 1-1
image: ⚖️
skills:
  - code: compare-to-99
    title: مقارنة عددين ضمن ٩٩
    prerequisite: 1/compare-to-20
    tip: اختاروا سعرين من فاتورة الدكّان، واطلبوا من طفلكم أن يحوّط رقم العشرات في كلّ منهما ثم يقول أيّهما أكبر ولماذا.
steps:
  - explain: جَمَعَتْ ((+)) لَيْلَى ((٤٢|اِثْنَتَيْنِ وَأَرْبَعِينَ)) زَيْتُونَةً، ((+)) وَجَمَعَ سَامِي ((٣٧|سَبْعًا وَثَلَاثِينَ)). مَنْ جَمَعَ أَكْثَرَ؟ نُقَارِنُ الْعَشَرَاتِ أَوَّلًا. مَعَ لَيْلَى أَرْبَعُ عَشَرَاتٍ، وَمَعَ سَامِي ثَلَاثٌ. ((+)) عَدَدُ لَيْلَى أَكْبَرُ، فَنَفْتَحُ الْإِشَارَةَ نَحْوَهُ.
    heading: نَبْدَأُ بِالْعَشَرَاتِ
    image: blocks 42 & text ☐ & blocks 37 ; text 42 > 37
  - example: نُقَارِنُ ((٥٣|ثَلَاثَةً وَخَمْسِينَ))، ((+)) وَ((٥٨|ثَمَانِيَةً وَخَمْسِينَ)). ((+)) الْعَشَرَاتُ مُتَسَاوِيَةٌ، ((+)) فَنُقَارِنُ الْآحَادَ. ثَلَاثَةٌ أَصْغَرُ مِنْ ثَمَانِيَةٍ، ((+)) فَالْعَدَدُ الْأَوَّلُ أَصْغَرُ. وَلَوْ تَسَاوَتِ الْآحَادُ أَيْضًا، لَتَسَاوَى الْعَدَدَانِ.
    heading: إِذَا تَسَاوَتِ الْعَشَرَاتُ
    image: places 53 58 focus 10 1 ; text 53 < 58
  - ask: compare-blocks
    with: { a: 29, b: 41 }
  - ask: compare-numerals
    row: 1
    with: { tens: 7, ones: 6, otherOnes: 2 }
  - ask: compare-place-counts
    row: 1
    with: { tens: 6, ones: 4 }
  - example: عَلَى خَطِّ الْأَعْدَادِ، تَكْبُرُ الْأَعْدَادُ نَحْوَ الْيَمِينِ. ((+)) ((٧١|وَاحِدٌ وَسَبْعُونَ)) عَلَى يَمِينِ ((+)) ((٦٨|ثَمَانِيَةٍ وَسِتِّينَ))، فَهُوَ أَكْبَرُ.
    heading: نُقَارِنُ عَلَى خَطِّ الْأَعْدَادِ
    image: line 67 72 mark 68 71 focus 71 68
    caption: ٧١ > ٦٨
  - ask: compare-on-line
    row: 1
    with: { value: 49 }
  - example: نُرَتِّبُ مَقَاسَاتِ أَحْذِيَتِنَا تَصَاعُدِيًّا. ((+)) نَبْدَأُ بِالْأَصْغَرِ، ((+)) ثُمَّ الْأَكْبَرِ مِنْهُ، ((+)) ثُمَّ أَكْبَرِهَا. وَفِي التَّرْتِيبِ التَّنَازُلِيِّ نَبْدَأُ بِالْأَكْبَرِ.
    heading: نُقَارِنُ ثَلَاثَةَ أَعْدَادٍ
    image: table 👞 | 👟 | 👢 / 43 | 29 | 38 focus 2-2 2-3 2-1
    caption: ٢٩ ، ٣٨ ، ٤٣
  - ask: shop-prices
    row: 1
  - ask: order-three
    row: 2
bank:
  - template: compare-blocks
    vars: { a: 12..59, b: 12..59, sign: "if(a > b, '>', '<')" }
    where: (digit(a, 10) - digit(b, 10)) * (a % 10 - b % 10) < 0
    count: 6
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    image: blocks $a & text ☐ & blocks $b
    answer: $a _${sign}_ $b
    incorrect:
      - ${if(a > b, '<', '>')} => نَفْتَحُ الْإِشَارَةَ نَحْوَ الْعَشَرَاتِ الْأَكْثَرِ.
      - = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
    hint: كُلُّ عَمُودٍ عَشَرَةٌ. نَعُدُّ الْأَعْمِدَةَ أَوَّلًا.
    solution: الْعَدَدُ الْأَكْبَرُ عَشَرَاتُهُ أَكْثَرُ.
    solutionImage: places $a $b focus 10 ; text $a $sign $b
  - template: compare-numerals
    table: |
      pairKind; focusRegions; explanation
      sameTens; 10 1; الْعَشَرَاتُ مُتَسَاوِيَةٌ، فَقَارَنَّا الْآحَادَ.
      reversed; 10; الْعَدَدُ الْأَكْبَرُ عَشَرَاتُهُ أَكْثَرُ.
    vars:
      tens: 1..9
      ones: 1..9
      otherOnes: 0..9
      a: 10 * tens + ones
      b: if(pairKind == 'reversed', 10 * ones + tens, 10 * tens + otherOnes)
      sign: if(a > b, '>', '<')
    where: a != b
    count: 10
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $a _${sign}_ $b
    incorrect:
      - ${if(a > b, '<', '>')} => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
      - = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
    hint: نُقَارِنُ الْعَشَرَاتِ، ثُمَّ الْآحَادَ.
    solution: $explanation
    solutionImage: places $a $b focus $focusRegions ; text $a $sign $b
  - template: compare-place-counts
    table: |
      pairKind
      equal
      reversed
    vars:
      tens: 3..9
      ones: 3..9
      a: 10 * tens + ones
      b: if(pairKind == 'equal', a, 10 * ones + tens)
      sign: if(a == b, '=', if(a > b, '>', '<'))
    where: tens != ones
    count: 6
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $ones آحَادٍ وَ $tens عَشَرَاتٍ _${sign}_ $b
    incorrect:
      - ${if(a > b, '<', '>')} => نَكْتُبُ الْعَدَدَ الْأَوَّلَ بِالرُّمُوزِ، ثُمَّ نُقَارِنُ.
      - ${if(a == b, '<', '=')} => نَكْتُبُ الْعَدَدَ الْأَوَّلَ بِالرُّمُوزِ، ثُمَّ نُقَارِنُ.
    hint: نَكْتُبُ الْعَدَدَ الْأَوَّلَ بِالرُّمُوزِ، ثُمَّ نُقَارِنُ.
    solution: ${if(a == b, 'تَسَاوَتِ الْعَشَرَاتُ وَالْآحَادُ، فَالْعَدَدَانِ مُتَسَاوِيَانِ.', 'الْعَدَدُ الْأَكْبَرُ عَشَرَاتُهُ أَكْثَرُ.')}
    solutionImage: places $a $b ; text $a $sign $b
  - template: compare-on-line
    table: |
      direction; relation; explanation; correction
      1; أَكْبَرَ; الْأَعْدَادُ الْأَكْبَرُ عَلَى يَمِينِ النُّقْطَةِ.; الْأَعْدَادُ عَلَى يَسَارِهِ أَصْغَرُ مِنْهُ.
      -1; أَصْغَرَ; الْأَعْدَادُ الْأَصْغَرُ عَلَى يَسَارِ النُّقْطَةِ.; الْأَعْدَادُ عَلَى يَمِينِهِ أَكْبَرُ مِنْهُ.
    vars: { value: 19..91 }
    where: value % 10 == 9 || value % 10 < 2
    count: 6
    tap: نَخْتَارُ كُلَّ عَدَدٍ $relation مِنَ الْعَدَدِ الْمُلَوَّنِ.
    image: line ${value - 2} ${value + 2} mark $value
    regions: ${value + direction}, ${value + 2 * direction}
    among: ${value - 2}, ${value - 1}, ${value + 1}, ${value + 2}
    feedback: $correction
    hint: فِي أَيِّ اتِّجَاهٍ تَكْبُرُ الْأَعْدَادُ؟
    solution: $explanation
    solutionImage: line ${value - 2} ${value + 2} mark $value highlight ${value + direction} ${value + 2 * direction}
    exercise: 2
  - template: shop-prices
    wordProblem: true
    table: |
      extreme; adjective; correction
      max; الْأَغْلَى; هُنَاكَ ثَمَنٌ أَكْبَرُ مِنْ هَذَا.
      min; الْأَرْخَصُ; هُنَاكَ ثَمَنٌ أَصْغَرُ مِنْ هَذَا.
    vars:
      a: 35..95
      b: 35..95
      c: 35..95
      price: if(extreme == 'max', max(a, b, c), min(a, b, c))
      columnIndex: if(price == a, 1, if(price == b, 2, 3))
    where: distinct(a, b, c) && max(a, b, c) - min(a, b, c) < 18 && !distinct(digit(a, 10), digit(b, 10), digit(c, 10))
    count: 6
    tap: هَذِهِ الْأَثْمَانُ بِالْقُرُوشِ. أَيُّهَا $adjective؟
    image: table 📒 | 📏 | 🖍️ / $a | $b | $c
    regions: 2-$columnIndex
    among: 2-1, 2-2, 2-3
    feedback: $correction
    hint: نُقَارِنُ الْعَشَرَاتِ، ثُمَّ الْآحَادَ.
    solution: الثَّمَنُ $adjective ${say(price)}.
    solutionImage: table 📒 | 📏 | 🖍️ / $a | $b | $c highlight 2-$columnIndex
    exercise: 3
  - template: order-three
    table: |
      direction; orderName; explanation
      1; تَصَاعُدِيًّا; نَبْدَأُ بِأَصْغَرِ عَدَدٍ، وَنَنْتَهِي بِأَكْبَرِ عَدَدٍ.
      -1; تَنَازُلِيًّا; نَبْدَأُ بِأَكْبَرِ عَدَدٍ، وَنَنْتَهِي بِأَصْغَرِ عَدَدٍ.
    vars:
      tens: 1..9
      ones: 1..9
      otherOnes: 0..9
      ascending: sort(10 * tens + ones, 10 * ones + tens, 10 * tens + otherOnes)
      values: if(direction > 0, ascending, reverse(ascending))
    where: distinct(tens, ones, otherOnes)
    count: 8
    order: نُرَتِّبُ الْأَعْدَادَ $orderName.
    items: ${values}
    hint: نُقَارِنُ الْعَشَرَاتِ، ثُمَّ الْآحَادَ.
    solution: $explanation
    solutionImage: places ${values[1]} ${values[2]} ${values[3]}
    exercise: 3
page:
  rule: لِمُقَارَنَةِ عَدَدَيْنِ أُقَارِنُ الْعَشَرَاتِ أَوَّلًا، فَإِذَا تَسَاوَتْ أُقَارِنُ الْآحَادَ.
  example: { text: ٥١ > ٤٧, image: 'blocks 51 & text > & blocks 47' }
  exercises:
    - { text: أَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: [٦٢ ☐ ٢٦, ٨٥ ☐ ٨٨, ٤٤ ☐ ٤٤] }
    - { text: أُحَوِّطُ الْأَعْدَادَ الْأَكْبَرَ مِنْ ٣٩, image: line 37 42 mark 39 }
    - { text: أُحَوِّطُ الْأَكْبَرَ، ثُمَّ أُرَتِّبُ تَصَاعُدِيًّا, items: [٧٣ ، ١٦ ، ٤٤, ٩٥ ، ٩٠ ، ٥٩] }
