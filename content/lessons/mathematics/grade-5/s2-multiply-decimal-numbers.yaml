title: ضرب عددين عشريين
semester: 2
unit: 7
unitTitle: ضرب الأعداد العشرية وقسمتها
order: 3
printedPage: 38
syllabus: 7-3
image: 🍇
skills:
  - code: multiply-decimal-numbers
    title: ضرب عددين عشريين وتقدير الناتج
    prerequisite: 5/decimal-number-times-decimal-fraction
    tip: قيسوا طول غرفة وعرضها بالمتر وأعشاره، وليقدّر طفلكم مساحتها بالتقريب، ثم يحسبها ويقارن.
steps:
  - explain: مَا مِسَاحَةُ عَرِيشَةِ الْعِنَبِ هَذِهِ؟ نُقَرِّبُ طُولَهَا إِلَى أَرْبَعَةٍ، وَعَرْضَهَا إِلَى ثَلَاثَةٍ. فَمِسَاحَتُهَا اثْنَا عَشَرَ مِتْرًا مُرَبَّعًا تَقْرِيبًا.
    heading: نُقَدِّرُ قَبْلَ أَنْ نَحْسِبَ
    image: shape rectangle 4.3 2.8 sides 4.3 2.8 unit م color green
  - ask: estimate
  - example: نَضْرِبُ ثَلَاثَةً وَأَرْبَعِينَ ((+)) فِي ثَمَانِيَةٍ، ((+)) ثُمَّ فِي عِشْرِينَ، ((+)) وَنَجْمَعُ. ((+)) نَفْصِلُ مَنْزِلَتَيْنِ، وَاحِدَةً لِكُلِّ عَدَدٍ. النَّاتِجُ قَرِيبٌ مِنْ تَقْدِيرِنَا.
    heading: الْمِسَاحَةُ بِالضَّبْطِ
    image: column 4.3 × 2.8 =
  - ask: column-product
    with: { scale: 10 }
  - ask: decimal-position
  - example: نَضْرِبُ ثَلَاثَةً وَنِصْفًا فِي عَدَدٍ أَصْغَرَ مِنَ الْوَاحِدِ، فَيَصْغُرُ. ((+)) وَفِي الْوَاحِدِ، فَيَبْقَى كَمَا هُوَ. ((+)) وَفِي عَدَدٍ أَكْبَرَ مِنَ الْوَاحِدِ، فَيَكْبُرُ.
    heading: هَلْ يَكْبُرُ الْعَدَدُ دَائِمًا؟
    image: text 3.5 × 0.9 = 3.15 | 3.5 × 1 = 3.5 | 3.5 × 1.1 = 3.85
  - ask: predict-size
  - ask: column-product
    with: { scale: 100 }
  - ask: price
bank:
  - template: estimate
    vars: { a: 2.1..14.9 by 0.1, b: 2.1..8.9 by 0.1 }
    where: denominator(a) > 2 && denominator(b) > 2
    count: 8
    number: نُقَرِّبُ كُلَّ عَدَدٍ لِأَقْرَبِ عَدَدٍ صَحِيحٍ، ثُمَّ نَضْرِبُ.
    caption: $a × $b
    answer: ${round(a) * round(b)}
    errors:
      - ${floor(a) * floor(b)} => حَذَفْنَا الْأَعْشَارَ. إِذَا كَانَتْ ٥ أَوْ أَكْثَرَ، نَزِيدُ الْآحَادَ وَاحِدًا.
    hint: نُقَارِنُ رَقْمَ الْأَعْشَارِ بِالْخَمْسَةِ.
    solution: النَّاتِجُ ${round(a) * round(b)} تَقْرِيبًا.
    solutionImage: text $a × $b | ≈ ${round(a)} × ${round(b)} = ${round(a) * round(b)}
    exercise: 2
  - template: column-product
    vars: { scale: [10, 100], digits: scale+2..6*scale, b: 1.2..4.9 by 0.1, a: digits / scale }
    where: digits * b * 10 % 10 != 0
    count: 13
    columns: نَضْرِبُ، ثُمَّ نَضَعُ الْفَاصِلَةَ.
    problem: $a × $b
    hint: نَبْدَأُ السَّطْرَ الثَّانِيَ بِصِفْرٍ، وَنَضَعُ الْفَاصِلَةَ بَعْدَ الْجَمْعِ.
    solution: نَفْصِلُ مَنَازِلَ الْعَدَدَيْنِ مَعًا، فَالنَّاتِجُ ${a * b}.
    solutionImage: column $a × $b =
  - template: decimal-position
    vars: { digitsA: 112..689, digitsB: 12..48, countA: 1..2, a: digitsA / 10^countA, b: digitsB / 10 }
    where: digitsA * digitsB % 10 != 0
    count: 7
    number: نَعْلَمُ أَنَّ $digitsA × $digitsB = ${digitsA * digitsB}. مَا نَاتِجُ هَذَا الضَّرْبِ؟
    caption: $a × $b
    answer: ${a * b}
    errors:
      - ${a * b * 10} => عَدَدْنَا مَنَازِلَ عَدَدٍ وَاحِدٍ، وَنَسِينَا الْآخَرَ.
      - ${a * b / 10} => فَصَلْنَا مَنْزِلَةً زَائِدَةً.
    hint: نَجْمَعُ الْمَنَازِلَ الْعَشْرِيَّةَ، وَنَعُدُّ مِنْ يَمِينِ النَّاتِجِ.
    solution: الْأَرْقَامُ نَفْسُهَا، وَنَضَعُ الْفَاصِلَةَ بِعَدِّ الْمَنَازِلِ.
    solutionImage: text الْمَنَازِلُ $countA + 1 = ${countA + 1} | $a × $b = ${a * b}
  - template: predict-size
    vars: { a: 2.1..9.9 by 0.1, smallFactor: 0.71..0.99 by 0.02, largeFactor: 1.1..1.6 by 0.1 }
    where: denominator(a) > 1
    count: 6
    order: نُرَتِّبُ مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ، دُونَ أَنْ نَضْرِبَ.
    items: [$a × $smallFactor, $a, $a × $largeFactor]
    hint: نُقَارِنُ الْعَدَدَ الَّذِي نَضْرِبُ فِيهِ بِالْوَاحِدِ.
    solution: الضَّرْبُ فِي $smallFactor يُصَغِّرُ الْعَدَدَ، وَفِي $largeFactor يُكَبِّرُهُ.
    solutionImage: text $a × $smallFactor = ${a * smallFactor} | $a × 1 = $a | $a × $largeFactor = ${a * largeFactor}
    exercise: 2
  - template: price
    wordProblem: true
    vars: { price: 4.2..8.8 by 0.1, mass: 1.2..3.8 by 0.1 }
    where: price * mass * 100 % 10 != 0
    count: 8
    number: ثَمَنُ كِيلُوغْرَامِ الْكُنَافَةِ $price دِينَارٍ. كَمْ دِينَارًا ثَمَنُ $mass كغم؟
    answer: ${price * mass}
    errors:
      - ${price * mass * 10} => فِي الْعَدَدَيْنِ مَعًا مَنْزِلَتَانِ عَشْرِيَّتَانِ، لَا مَنْزِلَةٌ وَاحِدَةٌ.
      - ${price + mass} => جَمَعْنَا الثَّمَنَ وَالْكُتْلَةَ، وَالصَّوَابُ أَنْ نَضْرِبَهُمَا.
    hint: نَضْرِبُ ثَمَنَ الْكِيلُوغْرَامِ فِي الْكُتْلَةِ، وَنَتَحَقَّقُ بِالتَّقْدِيرِ.
    solution: الثَّمَنُ ${price * mass} دِينَارٍ.
    solutionImage: column $price × $mass =
    exercise: 3
page:
  rule: نَضْرِبُ عَمُودِيًّا دُونَ فَوَاصِلَ، ثُمَّ نَفْصِلُ مَنَازِلَ الْعَدَدَيْنِ مَعًا، وَنَتَحَقَّقُ بِالتَّقْدِيرِ.
  example: { text: "٢,٧ × ١,٣ = ٣,٥١", image: column 2.7 × 1.3 = }
  exercises:
    - { text: نَجِدُ النَّاتِجَ, items: ["٥,٦ × ٢,٤", "٣,٠٨ × ١,٧"] }
    - { text: نُقَدِّرُ النَّاتِجَ, items: ["٨,٩ × ٦,٢"] }
    - { text: "مَا ثَمَنُ ٢,٥ م مِنَ الْقُمَاشِ؟", items: ["ثَمَنُ الْمِتْرِ ٣,٩ دِينَارٍ"] }
