title: التحويل بين وحدات القياس
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 5
printedPage: 96
syllabus: 10-5
image: 📏
skills:
  - code: convert-measurement-units
    title: التحويل بين وحدات الطول والكتلة والزمن والحجم
    prerequisite: 4/multiply-2-digit-by-2-digit
    tip: اقرؤوا ما كُتب على كيس الأرزّ وقارورة الماء، وليحوّله طفلكم إلى غرامات ومللترات. اسألوه أوّلًا هل سيكبر العدد أم يصغر.
steps:
  - explain: الْكِيلُومِتْرُ أَلْفُ مِتْرٍ، ((+)) وَالْمِتْرُ مِئَةُ سَنْتِيمِتْرٍ، ((+)) وَالسَّنْتِيمِتْرُ عَشَرَةُ مِلِّيمِتْرَاتٍ. تَبْعُدُ مَدْرَسَةُ لَيَانَ كِيلُومِتْرَيْنِ، أَيْ أَلْفَيْ مِتْرٍ. لِلتَّحْوِيلِ إِلَى وَحْدَةٍ أَصْغَرَ نَضْرِبُ، وَإِلَى وَحْدَةٍ أَكْبَرَ نَقْسِمُ.
    heading: وَحَدَاتُ الطُّولِ
    image: text 1 كم = 1000 م | 1 م = 100 سم | 1 سم = 10 ملم
  - match: نَصِلُ كُلَّ طُولٍ بِوَحْدَتِهِ الْمُنَاسِبَةِ.
    pairs:
      - مِنْ غَزَّةَ إِلَى يَافَا => كم
      - طُولُ الْمَلْعَبِ => م
      - طُولُ الْقَلَمِ => سم
      - طُولُ النَّمْلَةِ => ملم
    hint: كُلَّمَا كَبُرَ الطُّولُ اخْتَرْنَا وَحْدَةً أَكْبَرَ.
    solution: الْكِيلُومِتْرُ لِمَا بَيْنَ الْمُدُنِ، وَالْمِتْرُ لِلْمَلْعَبِ، وَالسَّنْتِيمِتْرُ لِلْقَلَمِ، وَالْمِلِّيمِتْرُ لِلنَّمْلَةِ.
    solutionImage: flow 🛣️ كم | 🏟️ م | ✏️ سم | 🐜 ملم
  - ask: length-to-smaller-unit
  - example: الْكِيلُوغْرَامُ أَلْفُ غْرَامٍ. كَمْ كِيلُوغْرَامًا فِي ثَلَاثَةِ آلَافِ غْرَامٍ؟ نُحَوِّلُ إِلَى وَحْدَةٍ أَكْبَرَ، ((+)) فَنَقْسِمُ عَلَى أَلْفٍ، وَنَجِدُ ثَلَاثَةً. وَاللِّتْرُ أَلْفُ مِلِّيلِتْرٍ، وَنِصْفُهُ خَمْسُمِئَةٍ.
    heading: الْكُتْلَةُ وَالْحَجْمُ
    image: scales "3000 غم" | "3 كغم" ; text 3000 ÷ 1000 = 3
    caption: ١ لِتْرٌ = ١٠٠٠ مِلِّيلِتْرٍ
  - ask: to-larger-unit
  - ask: juice-volume
  - example: الْيَوْمُ أَرْبَعٌ وَعِشْرُونَ سَاعَةً، ((+)) وَالسَّاعَةُ سِتُّونَ دَقِيقَةً، ((+)) وَالدَّقِيقَةُ سِتُّونَ ثَانِيَةً. رِحْلَتُنَا سَاعَتَانِ وَعِشْرُونَ دَقِيقَةً. ((+)) نُحَوِّلُ السَّاعَتَيْنِ، ثُمَّ نُضِيفُ الدَّقَائِقَ، فَنَجِدُ مِئَةً وَأَرْبَعِينَ دَقِيقَةً.
    heading: وَحَدَاتُ الزَّمَنِ
    image: text يَوْمٌ = 24 سَاعَةً | سَاعَةٌ = 60 دَقِيقَةً | دَقِيقَةٌ = 60 ثَانِيَةً ; tape 60 | 60 | 20 total 140
  - ask: time-to-smaller-unit
  - ask: compare-measures
    with: { offset: -0.25 }
bank:
  - template: length-to-smaller-unit
    table: |
      large; small; factor; mistake
      كم; م; 1000; 100
      م; سم; 100; 10
      سم; ملم; 10; 100
    vars: { n: 3..9 }
    count: 8
    number: نُحَوِّلُ إِلَى الْوَحْدَةِ الصُّغْرَى.
    caption: $n $large = ☐ $small
    answer: ${n * factor}
    errors:
      - ${n * mistake} => ضَرَبْنَا فِي $mistake، لَكِنَّ ١ $large = $factor $small.
    hint: كَمْ وَحْدَةً صَغِيرَةً فِي الْوَحْدَةِ الْكَبِيرَةِ؟ نَضْرِبُ فِي هَذَا الْعَدَدِ.
    solution: نَضْرِبُ فِي $factor، فَنَجِدُ ${n * factor} $small.
    solutionImage: text 1 $large = $factor $small | $n × $factor = ${n * factor}
  - template: to-larger-unit
    table: &metric-units |
      large; small; factor
      كم; م; 1000
      م; سم; 100
      كغم; غم; 1000
    vars: { n: 4..18 }
    count: 8
    number: نُحَوِّلُ إِلَى الْوَحْدَةِ الْكُبْرَى.
    caption: ${n * factor} $small = ☐ $large
    answer: $n
    errors:
      - ${n * 10} => قَسَمْنَا عَلَى ${factor / 10}، لَكِنَّ ١ $large = $factor $small.
    hint: كَمْ وَحْدَةً صَغِيرَةً فِي الْوَحْدَةِ الْكَبِيرَةِ؟ نَقْسِمُ عَلَى هَذَا الْعَدَدِ.
    solution: نَقْسِمُ عَلَى $factor، فَنَجِدُ $n $large.
    solutionImage: text $factor $small = 1 $large | ${n * factor} ÷ $factor = $n
  - template: juice-volume
    wordProblem: true
    vars: { n: 1.5..5.5 by 1 }
    count: 5
    number: أَعَدَّتْ أُمِّي $n لِتْرًا مِنَ الْعَصِيرِ. كَمْ مِلِّيلِتْرًا أَعَدَّتْ؟
    answer: ${n * 1000}
    errors:
      - ${floor(n) * 1000 + 5} => خَمْسَةُ أَعْشَارِ اللِّتْرِ نِصْفُهُ، أَيْ ٥٠٠ مِلِّيلِتْرٍ.
      - ${n * 100} => فِي اللِّتْرِ أَلْفُ مِلِّيلِتْرٍ، لَا مِئَةٌ.
    hint: الْكَسْرُ ٠,٥ هُوَ النِّصْفُ. نُحَوِّلُ اللِّتْرَاتِ الْكَامِلَةَ، ثُمَّ نِصْفَ اللِّتْرِ.
    solution: نُضِيفُ ٥٠٠ مِلِّيلِتْرٍ لِنِصْفِ اللِّتْرِ، فَنَجِدُ ${n * 1000} مِلِّيلِتْرٍ.
    solutionImage: text ${floor(n)} × 1000 = ${floor(n) * 1000} | ${floor(n) * 1000} + 500 = ${n * 1000}
  - template: time-to-smaller-unit
    table: |
      noun; small; factor; mistake; fact
      يَوْمٌ/أَيَّامٌ; سَاعَةً; 24; 12; فِي الْيَوْمِ بِلَيْلِهِ وَنَهَارِهِ ٢٤ سَاعَةً
      سَاعَةٌ/سَاعَاتٌ; دَقِيقَةً; 60; 100; فِي السَّاعَةِ ٦٠ دَقِيقَةً
      دَقِيقَةٌ/دَقَائِقُ; ثَانِيَةً; 60; 100; فِي الدَّقِيقَةِ ٦٠ ثَانِيَةً
    vars: { n: 3..9 }
    count: 8
    number: كَمْ $small فِي ${count(n, noun, gen)}؟
    answer: ${n * factor}
    errors:
      - ${n * mistake} => $fact، لَا $mistake.
      - ${n + factor} => الْعَدَدُ $factor يَتَكَرَّرُ $n مَرَّاتٍ، فَنَضْرِبُ.
    hint: نَتَذَكَّرُ الْعَلَاقَةَ بَيْنَ الْوَحْدَتَيْنِ، ثُمَّ نَضْرِبُ.
    solution: $fact، فَنَضْرِبُ فِي $factor.
    solutionImage: column $factor × $n =
    exercise: 2
  - template: time-to-larger-unit
    table: |
      noun; large; factor; fact
      سَاعَةٌ/سَاعَاتٌ; يَوْمًا; 24; فِي الْيَوْمِ ٢٤ سَاعَةً
      دَقِيقَةٌ/دَقَائِقُ; سَاعَةً; 60; فِي السَّاعَةِ ٦٠ دَقِيقَةً
    vars: { n: 2..6 }
    count: 6
    number: كَمْ $large فِي ${count(n * factor, noun, gen)}؟
    answer: $n
    errors:
      - ${n * factor - factor} => طَرَحْنَا $factor مَرَّةً وَاحِدَةً، وَنُرِيدُ عَدَدَ مَرَّاتِ تَكَرُّرِهِ.
      - ${n * factor * factor} => نُحَوِّلُ إِلَى وَحْدَةٍ أَكْبَرَ، فَنَقْسِمُ وَلَا نَضْرِبُ.
    hint: نَتَذَكَّرُ الْعَلَاقَةَ بَيْنَ الْوَحْدَتَيْنِ، ثُمَّ نَقْسِمُ.
    solution: $fact، فَنَقْسِمُ عَلَى $factor.
    solutionImage: text $factor × $n = ${n * factor} | ${n * factor} ÷ $factor = $n
  - template: compound-measure
    table: *metric-units
    vars: { n: 2..7, remainder: 15..85 by 5 }
    count: 7
    number: نَكْتُبُ الْقِيَاسَ بِالْوَحْدَةِ الصُّغْرَى.
    caption: $n $large وَ$remainder $small = ☐ $small
    answer: ${n * factor + remainder}
    errors:
      - ${n + remainder} => الْوَحْدَتَانِ مُخْتَلِفَتَانِ، فَنُحَوِّلُ قَبْلَ أَنْ نَجْمَعَ.
      - ${n * factor / 10 + remainder} => نَتَذَكَّرُ أَنَّ ١ $large = $factor $small.
      - ${n * factor} => بَقِيَ أَنْ نُضِيفَ $remainder $small.
    hint: نُحَوِّلُ الْوَحْدَةَ الْكَبِيرَةَ أَوَّلًا، ثُمَّ نُضِيفُ الْبَاقِيَ.
    solution: $n $large = ${n * factor} $small، ثُمَّ نُضِيفُ $remainder $small.
    solutionImage: text $n × $factor = ${n * factor} | ${n * factor} + $remainder = ${n * factor + remainder}
  - template: compare-measures
    table: *metric-units
    vars: { n: 2..6, offset: [-0.6, -0.25, 0.2, 0.5], other: (n + offset) * factor }
    count: 7
    fill: نَضَعُ إِشَارَةَ الْمُقَارَنَةِ الْمُنَاسِبَةَ.
    answer: $n $large _${if(offset < 0, '>', '<')}_ $other $small
    incorrect:
      - ${if(offset < 0, '<', '>')} => نُوَحِّدُ الْوَحْدَةَ أَوَّلًا، ثُمَّ نَفْتَحُ الْإِشَارَةَ نَحْوَ الْأَكْبَرِ.
      - = => بَعْدَ التَّحْوِيلِ نَجِدُ ${n * factor} $small، لَا $other $small.
    hint: نُحَوِّلُ الْقِيَاسَ الْأَوَّلَ إِلَى الْوَحْدَةِ الصُّغْرَى، ثُمَّ نُقَارِنُ.
    solution: $n $large = ${n * factor} $small، وَهَذَا ${if(offset < 0, 'أَكْبَرُ', 'أَصْغَرُ')} مِنْ $other $small.
    solutionImage: text $n × $factor = ${n * factor} | ${n * factor} ${if(offset < 0, '>', '<')} $other
    exercise: 3
page:
  rule: أَضْرِبُ لِأُحَوِّلَ إِلَى وَحْدَةٍ أَصْغَرَ، وَأَقْسِمُ لِأُحَوِّلَ إِلَى وَحْدَةٍ أَكْبَرَ.
  example: { text: ٣ م = ٣٠٠ سم, image: tape 100 | 100 | 100 total 300 }
  exercises:
    - { text: أُحَوِّلُ, items: [١٢ سم = ☐ ملم, ٧٠٠٠ غم = ☐ كغم] }
    - { text: كَمْ دَقِيقَةً؟, items: [٤ سَاعَاتٍ, سَاعَةٌ وَرُبْعٌ] }
    - { text: أُقَارِنُ, items: [٢ كم ☐ ٩٥٠ م] }
