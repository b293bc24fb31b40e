title: محيط الدائرة
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 6
printedPage: 65
syllabus: 7-6
image: 🧵
skills:
  - code: circle-circumference
    title: حساب محيط الدائرة وإيجاد نصف قطرها منه
    prerequisite: 6/circle-parts
    tip: ليقس طفلكم قطر طنجرة ويضربه في ٣٫١٤، ثم يقصّ خيطًا بهذا الطول ويلفّه حولها ليتحقّق من حسابه.
steps:
  - explain: نَلُفُّ خَيْطًا حَوْلَ صَحْنِ الزَّعْتَرِ، ((+)) ثُمَّ نَمُدُّهُ. طُولُهُ هُوَ مُحِيطُ الدَّائِرَةِ. ((+)) نَقِيسُهُ بِالْقُطْرِ، فَنَجِدُ فِيهِ ثَلَاثَةَ أَقْطَارٍ وَجُزْءًا صَغِيرًا.
    heading: كَمْ قُطْرًا فِي الْمُحِيطِ؟
    image: svg mathematics-6/unrolled-circumference
  - explain: نَاتِجُ قِسْمَةِ الْمُحِيطِ عَلَى الْقُطْرِ ثَابِتٌ فِي كُلِّ الدَّوَائِرِ. نُسَمِّيهِ النِّسْبَةَ التَّقْرِيبِيَّةَ، وَرَمْزُهَا ((ط|طَاءٌ)) أَوْ ((π|بَايْ)). قِيمَتُهَا تَقْرِيبًا ((٣,١٤|ثَلَاثَةٌ وَأَرْبَعَةَ عَشَرَ مِنْ مِئَةٍ))، أَوْ ((٢٢/٧|اِثْنَانِ وَعِشْرُونَ عَلَى سَبْعَةٍ)).
    heading: النِّسْبَةُ التَّقْرِيبِيَّةُ
    image: table _ | الْمُحِيطُ | الْقُطْرُ | النَّاتِجُ / ☕ | 15.7 | 5 | 3.14 / 🍽️ | 62.8 | 20 | 3.14 steps
    caption: ط أَوْ π، نَحْوُ ٣,١٤
  - example: لِإِيجَادِ الْمُحِيطِ، نَضْرِبُ الْقُطْرَ فِي النِّسْبَةِ التَّقْرِيبِيَّةِ. ((+)) قُطْرُ الْبِرْكَةِ أَرْبَعَةُ أَمْتَارٍ، ((+)) فَمُحِيطُهَا نَحْوُ اثْنَيْ عَشَرَ مِتْرًا وَنِصْفٍ.
    heading: الْمُحِيطُ = ق × ط
    image: circle diameter 4 unit م ; text 4 × 3.14 = 12.56 م
  - ask: from-diameter
    with: { diameter: 6 }
  - example: نِصْفُ قُطْرِ دُفٍّ سَبْعَةُ سَنْتِمِتْرَاتٍ، فَقُطْرُهُ أَرْبَعَةَ عَشَرَ. ((+)) مَعَ مُضَاعَفَاتِ السَّبْعَةِ نَخْتَارُ الْكَسْرَ، لِيَسْهُلَ الِاخْتِصَارُ. ((+)) الْمُحِيطُ أَرْبَعَةٌ وَأَرْبَعُونَ سَنْتِمِتْرًا.
    heading: الْمُحِيطُ = ٢ × نق × ط
    image: text ق = 2 × 7 = 14 | 14 × 22/7 | = 2 × 22 = 44 سم
  - ask: from-radius
  - ask: wheel-distance
  - example: مُحِيطُ حَوْضٍ اثْنَانِ وَعِشْرُونَ مِتْرًا. نَقْسِمُهُ عَلَى النِّسْبَةِ التَّقْرِيبِيَّةِ، ((+)) فَالْقُطْرُ سَبْعَةُ أَمْتَارٍ، ((+)) وَنِصْفُهُ ثَلَاثَةٌ وَنِصْفٌ.
    heading: مِنَ الْمُحِيطِ إِلَى نِصْفِ الْقُطْرِ
    image: text ق = 22 ÷ 22/7 | = 22 × 7/22 = 7 م | نق = 7 ÷ 2 = 3.5 م
  - ask: find-radius
  - ask: doubled-radius
  - homeTask: نَقِيسُ بِخَيْطٍ مُحِيطَ كُوبٍ وَصَحْنٍ وَطَنْجَرَةٍ. نَقْسِمُ كُلَّ مُحِيطٍ عَلَى قُطْرِهِ. مَاذَا نُلَاحِظُ؟
    image: 🧵 🍽️ 📏
bank:
  - template: from-diameter
    vars: { diameter: [3, 6, 8, 9, 11, 12, 15, 30, 40, 50] }
    count: 10
    number: مَا مُحِيطُ الدَّائِرَةِ؟ (ط = ٣,١٤)
    image: circle diameter $diameter unit سم
    answer: ${diameter * 3.14}
    errors:
      - ${diameter * 6.28} => الْمَرْسُومُ هُوَ الْقُطْرُ كُلُّهُ، فَلَا نَضْرِبُهُ فِي ٢.
      - ${diameter * 1.57} => ضَرَبْنَا نِصْفَ الْقُطْرِ، فَنَتَجَ نِصْفُ الْمُحِيطِ.
      - ${diameter * 314} => نَسِينَا الْفَاصِلَةَ. الْمُحِيطُ قَرِيبٌ مِنْ ثَلَاثَةِ أَقْطَارٍ.
    hint: نَضْرِبُ الْقُطْرَ فِي النِّسْبَةِ التَّقْرِيبِيَّةِ.
    solution: الْمُحِيطُ $diameter × ٣,١٤ = ${diameter * 3.14} سم.
    solutionImage: column 3.14 × $diameter =
  - template: from-radius
    vars: { radius: 17.5..49 by 3.5, diameter: 2 * radius, circumference: diameter * 22 / 7 }
    count: 9
    number: مَا مُحِيطُ الدَّائِرَةِ؟ (ط = ٢٢/٧)
    image: circle radius $radius unit م
    answer: $circumference
    errors:
      - ${circumference / 2} => الْمَرْسُومُ نِصْفُ قُطْرٍ، فَنَضْرِبُهُ فِي ٢ أَوَّلًا.
      - $diameter => هَذَا الْقُطْرُ. بَقِيَ أَنْ نَضْرِبَهُ فِي ط.
    hint: نَجِدُ الْقُطْرَ، ثُمَّ نَقْسِمُهُ عَلَى ٧ وَنَضْرِبُ فِي ٢٢.
    solution: الْقُطْرُ $diameter م، وَالْمُحِيطُ $circumference م.
    solutionImage: text ق = 2 × $radius = $diameter | $diameter × 22/7 | = ${diameter / 7} × 22 = $circumference م
  - template: wheel-distance
    wordProblem: true
    vars: { diameter: 49..70 by 7, turnCount: [3, 5, 10], circumference: diameter * 22 / 7 }
    count: 8
    number: قُطْرُ عَجَلَةِ دَرَّاجَةِ سَامِرٍ $diameter سم. كَمْ سَنْتِمِتْرًا تَقْطَعُ فِي $turnCount دَوْرَاتٍ؟
    caption: ط = π = ٢٢/٧
    answer: ${circumference * turnCount}
    errors:
      - $circumference => هَذِهِ مَسَافَةُ دَوْرَةٍ وَاحِدَةٍ.
      - ${diameter * turnCount} => تَقْطَعُ الْعَجَلَةُ فِي الدَّوْرَةِ طُولَ مُحِيطِهَا، لَا طُولَ قُطْرِهَا.
    hint: فِي كُلِّ دَوْرَةٍ تَقْطَعُ الْعَجَلَةُ طُولَ مُحِيطِهَا.
    solution: نَحْسُبُ الْمُحِيطَ، وَنَضْرِبُهُ فِي عَدَدِ الدَّوْرَاتِ.
    solutionImage: text $diameter × 22/7 = $circumference | $circumference × $turnCount = ${circumference * turnCount} سم
  - template: find-radius
    vars: { radius: [2, 3, 4, 5, 6, 15, 20, 25, 50], circumference: 6.28 * radius }
    count: 8
    number: مُحِيطُ دَائِرَةٍ $circumference سم. مَا طُولُ نِصْفِ قُطْرِهَا؟
    caption: ط = π = ٣,١٤
    answer: $radius
    errors:
      - ${2 * radius} => هَذَا الْقُطْرُ. بَقِيَ أَنْ نَأْخُذَ نِصْفَهُ.
      - ${circumference / 2} => هَذَا نِصْفُ الْمُحِيطِ. نَقْسِمُهُ عَلَى ط.
    hint: نَقْسِمُ الْمُحِيطَ عَلَى ط لِنَجِدَ الْقُطْرَ أَوَّلًا.
    solution: الْقُطْرُ ${2 * radius} سم، وَنِصْفُهُ $radius سم.
    solutionImage: text $circumference ÷ 3.14 = ${2 * radius} | ${2 * radius} ÷ 2 = $radius سم
    exercise: 2
  - template: doubled-radius
    wordProblem: true
    vars: { ribbonCm: 45..95 by 5 }
    count: 6
    number: يُحِيطُ بِمِفْرَشٍ دَائِرِيٍّ شَرِيطٌ طُولُهُ $ribbonCm سم. لَوْ ضَرَبْنَا نِصْفَ قُطْرِ الْمِفْرَشِ فِي ٢، فَمَا طُولُ الشَّرِيطِ اللَّازِمِ؟
    answer: ${2 * ribbonCm}
    errors:
      - ${4 * ribbonCm} => يُضْرَبُ الْقُطْرُ فِي ٢، فَيُضْرَبُ الْمُحِيطُ فِي ٢، لَا فِي ٤.
      - $ribbonCm => كَبُرَتِ الدَّائِرَةُ، فَيَطُولُ مُحِيطُهَا.
    hint: مَاذَا يَحْدُثُ لِنَاتِجِ الضَّرْبِ إِذَا تَضَاعَفَ أَحَدُ عَوَامِلِهِ؟
    solution: يَتَضَاعَفُ الْمُحِيطُ كَمَا تَضَاعَفَ نِصْفُ الْقُطْرِ.
    solutionImage: table نِصْفُ الْقُطْرِ | الْمُحِيطُ / نق | $ribbonCm سم / 2 × نق | ${2 * ribbonCm} سم steps
page:
  rule: نَجِدُ مُحِيطَ الدَّائِرَةِ بِضَرْبِ قُطْرِهَا فِي النِّسْبَةِ التَّقْرِيبِيَّةِ ط أَوْ π، وَقِيمَتُهَا نَحْوُ ٣,١٤ أَوْ ٢٢/٧.
  example: { text: "٥ × ٣,١٤ = ١٥,٧ سم", image: circle diameter 5 unit سم }
  exercises:
    - { text: نَخْتَارُ قِيمَةَ ط الْأَنْسَبَ وَنَجِدُ الْمُحِيطَ, items: [ق = ٢٥ سم, نق = ٥٦ م, نق = ٨ سم] }
    - { text: نَجِدُ نِصْفَ الْقُطْرِ, items: ["الْمُحِيطُ ١٨٨,٤ سم (ط = ٣,١٤)"] }
