title: محيط المربع
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 2
printedPage: 86
syllabus: 10-2
image: 🧵
skills:
  - code: square-perimeter
    title: إيجاد محيط المربّع وطول ضلعه
    prerequisite: 4/square-properties
    tip: ليقس طفلكم ضلعًا واحدًا من منديل مربّع ويحسب محيطه، ثم لفّوا خيطًا حول المنديل وقيسوه للتحقّق.
steps:
  - explain: تَخِيطُ خَالَتِي شَرِيطًا حَوْلَ وِسَادَةٍ مُرَبَّعَةٍ، ضِلْعُهَا أَرْبَعُونَ سَنْتِيمِتْرًا. طُولُ الشَّرِيطِ هُوَ مُحِيطُهَا، ((+)) أَيْ مَجْمُوعُ أَطْوَالِ أَضْلَاعِهَا الْأَرْبَعَةِ.
    heading: الْمُحِيطُ دَوْرَةٌ كَامِلَةٌ
    image: shape square sides 40 40 40 40 unit سم color red ; text 40 + 40 + 40 + 40 = 160
  - example: أَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ، فَيَكْفِي أَنْ نَعْرِفَ وَاحِدًا مِنْهَا. الضِّلْعُ هُنَا سَبْعَةُ سَنْتِيمِتْرَاتٍ. ((+)) نَضْرِبُهُ فِي أَرْبَعَةٍ، فَالْمُحِيطُ ثَمَانِيَةٌ وَعِشْرُونَ سَنْتِيمِتْرًا.
    heading: نَضْرِبُ بَدَلَ أَنْ نَجْمَعَ
    image: shape square sides 7 unit سم marks ; text 4 × 7 = 28
    caption: مُحِيطُ الْمُرَبَّعِ = ٤ × طُولِ الضِّلْعِ
  - ask: perimeter
    with: { side: 9 }
  - ask: playground-lap
  - example: ثَنَيْنَا سِلْكًا طُولُهُ ثَمَانِيَةٌ وَأَرْبَعُونَ سَنْتِيمِتْرًا، فَصَارَ مُرَبَّعًا. مَا طُولُ ضِلْعِهِ؟ ((+)) نَقْسِمُ الْمُحِيطَ عَلَى أَرْبَعَةٍ، فَالضِّلْعُ اثْنَا عَشَرَ سَنْتِيمِتْرًا.
    heading: مِنَ الْمُحِيطِ إِلَى الضِّلْعِ
    image: shape square sides ? marks ~ tape 12 | 12 | 12 | 12 total 48
    caption: طُولُ الضِّلْعِ = الْمُحِيطُ ÷ ٤
  - ask: side-from-perimeter
  - ask: decimal-side
  - ask: fence-cost
  - ask: adjacent-squares
bank:
  - template: perimeter
    vars: { side: 5..35 }
    where: side != 7
    count: 10
    number: مَا مُحِيطُ هَذَا الْمُرَبَّعِ بِالسَّنْتِيمِتْرِ؟
    image: shape square sides $side unit سم marks
    answer: ${4 * side}
    errors:
      - ${2 * side} => جَمَعْنَا ضِلْعَيْنِ، وَلِلْمُرَبَّعِ أَرْبَعَةُ أَضْلَاعٍ.
      - ${side + 4} => نَضْرِبُ طُولَ الضِّلْعِ فِي ٤، وَلَا نَزِيدُ عَلَيْهِ ٤.
      - ${side * side} => نَضْرِبُ طُولَ الضِّلْعِ فِي عَدَدِ الْأَضْلَاعِ، لَا فِي نَفْسِهِ.
    hint: كَمْ مَرَّةً يَتَكَرَّرُ طُولُ الضِّلْعِ حَوْلَ الْمُرَبَّعِ؟
    solution: الْمُحِيطُ ٤ × $side = ${4 * side} سم.
    solutionImage: shape square sides $side $side $side $side unit سم focus side-1 side-2 side-3 side-4
  - template: playground-lap
    wordProblem: true
    vars: { side: 105..245 by 5 }
    count: 6
    number: مَشَى خَالِدٌ دَوْرَةً كَامِلَةً حَوْلَ حَدِيقَةٍ مُرَبَّعَةٍ، طُولُ ضِلْعِهَا $side م. كَمْ مِتْرًا مَشَى؟
    answer: ${4 * side}
    errors:
      - ${2 * side} => هَذَا طُولُ نِصْفِ دَوْرَةٍ.
      - ${side + 4} => طُولُ الضِّلْعِ يَتَكَرَّرُ ٤ مَرَّاتٍ، فَنَضْرِبُ.
    hint: طُولُ الدَّوْرَةِ الْكَامِلَةِ هُوَ مُحِيطُ الْحَدِيقَةِ.
    solution: مَشَى خَالِدٌ ${4 * side} م.
    solutionImage: column $side × 4 =
  - template: side-from-perimeter
    vars: { side: 6..32 }
    where: side != 12
    count: 10
    number: مُرَبَّعٌ مُحِيطُهُ ${4 * side} سم. مَا طُولُ ضِلْعِهِ بِالسَّنْتِيمِتْرِ؟
    image: shape square sides ? marks
    answer: $side
    errors:
      - ${16 * side} => الضِّلْعُ أَقْصَرُ مِنَ الْمُحِيطِ، فَنَقْسِمُ وَلَا نَضْرِبُ.
      - ${2 * side} => هَذَا طُولُ ضِلْعَيْنِ مَعًا.
    hint: نُوَزِّعُ الْمُحِيطَ عَلَى الْأَضْلَاعِ بِالتَّسَاوِي.
    solution: طُولُ الضِّلْعِ ${4 * side} ÷ ٤ = $side سم.
    solutionImage: tape $side | $side | $side | $side total ${4 * side}
    exercise: 2
  - template: decimal-side
    vars: { side: [1.2, 1.5, 2.1, 2.5, 3.2] }
    count: 5
    number: سَجَّادَةٌ مُرَبَّعَةٌ طُولُ ضِلْعِهَا $side م. مَا مُحِيطُهَا بِالْمِتْرِ؟
    answer: ${4 * side}
    format: decimal
    errors:
      - ${2 * side} => هَذَا مَجْمُوعُ ضِلْعَيْنِ، وَبَقِيَ ضِلْعَانِ.
      - ${40 * side} => نَسِينَا الْفَاصِلَةَ الْعَشْرِيَّةَ.
    hint: نَجْمَعُ ضِلْعَيْنِ، ثُمَّ نَجْمَعُ النَّاتِجَ مَعَ نَفْسِهِ.
    solution: مَجْمُوعُ الْأَضْلَاعِ الْأَرْبَعَةِ ${4 * side} م.
    solutionImage: text $side + $side = ${2 * side} | ${2 * side} + ${2 * side} = ${4 * side}
  - template: fence-cost
    wordProblem: true
    vars: { side: 8..25, price: [3, 5, 6, 7] }
    count: 7
    number: بُسْتَانٌ مُرَبَّعٌ ضِلْعُهُ $side م. نُحِيطُهُ بِسِيَاجٍ ثَمَنُ مِتْرِهِ $price دَنَانِيرَ. كَمْ دِينَارًا نَدْفَعُ؟
    answer: ${4 * side * price}
    errors:
      - ${side * price} => هَذَا ثَمَنُ سِيَاجِ ضِلْعٍ وَاحِدٍ.
      - ${4 * side} => هَذَا طُولُ السِّيَاجِ، وَبَقِيَ أَنْ نَحْسُبَ ثَمَنَهُ.
    hint: نَجِدُ الْمُحِيطَ أَوَّلًا، ثُمَّ نَضْرِبُهُ فِي ثَمَنِ الْمِتْرِ.
    solution: طُولُ السِّيَاجِ ${4 * side} م، وَثَمَنُهُ ${count(4 * side * price, 'دِينَارٌ/دَنَانِيرُ')}.
    solutionImage: text 4 × $side = ${4 * side} | ${4 * side} × $price = ${4 * side * price}
    exercise: 3
  - template: adjacent-squares
    vars: { side: 5..20 by 5 }
    count: 4
    number: بَلَاطَتَانِ مُرَبَّعَتَانِ، ضِلْعُ كُلٍّ مِنْهُمَا $side سم. كَمْ سَنْتِيمِتْرًا مُحِيطُ الشَّكْلِ كُلِّهِ؟
    image: grid xo
    answer: ${6 * side}
    errors:
      - ${8 * side} => الضِّلْعَانِ الْمُتَلَاصِقَانِ دَاخِلَ الشَّكْلِ، فَلَا نَحْسُبُهُمَا.
      - ${7 * side} => الْخَطُّ الدَّاخِلِيُّ لَيْسَ مِنَ الْمُحِيطِ.
    hint: نَدُورُ بِإِصْبَعِنَا حَوْلَ الشَّكْلِ، وَنَعُدُّ الْأَضْلَاعَ الْخَارِجِيَّةَ.
    solution: حَوْلَ الشَّكْلِ ٦ قِطَعٍ، طُولُ كُلٍّ مِنْهَا $side سم.
    solutionImage: grid xo ; text 6 × $side = ${6 * side}
page:
  rule: لِأَجِدَ مُحِيطَ الْمُرَبَّعِ أَضْرِبُ طُولَ ضِلْعِهِ فِي ٤، وَلِأَجِدَ طُولَ ضِلْعِهِ أَقْسِمُ مُحِيطَهُ عَلَى ٤.
  example: { text: الْمُحِيطُ ٤ × ١٣ = ٥٢ سم, image: shape square sides 13 unit سم marks }
  exercises:
    - { text: أَجِدُ مُحِيطَ الْمُرَبَّعِ, items: [ضِلْعُهُ ١٦ سم, ضِلْعُهُ ١١٢ م] }
    - { text: أَجِدُ طُولَ ضِلْعِ الْمُرَبَّعِ, items: [مُحِيطُهُ ٦٨ سم] }
    - { text: أَحْسُبُ ثَمَنَ سِيَاجِ حَوْضٍ مُرَبَّعٍ, items: [ضِلْعُهُ ٦ م، وَثَمَنُ الْمِتْرِ ٨ دَنَانِيرَ] }
