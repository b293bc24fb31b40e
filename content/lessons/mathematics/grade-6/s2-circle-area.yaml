title: مساحة الدائرة
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 7
printedPage: 68
syllabus: 7-7
image: 🍕
skills:
  - code: circle-area
    title: حساب مساحة الدائرة والمنطقة المظلّلة
    prerequisite: 6/circle-circumference
    tip: ليقس طفلكم قطري رغيفين صغير وكبير، ويحسب مساحة كلّ منهما. ذكّروه أن يبدأ بنصف القطر ويضربه في نفسه.
steps:
  - video:
      - explain: مَا مِسَاحَةُ مَنْقُوشَةِ الزَّعْتَرِ؟ نُقَطِّعُ دَائِرَتَهَا قِطَعًا مُتَسَاوِيَةً.
        image: svg mathematics-6/circle-sectors
      - explain: نَصُفُّ الْقِطَعَ مُتَعَاكِسَةً، فَلَا تَتَغَيَّرُ الْمِسَاحَةُ.
        image: svg mathematics-6/rearranged-sectors-16
      - explain: كُلَّمَا صَغُرَتِ الْقِطَعُ اقْتَرَبْنَا مِنْ مُسْتَطِيلٍ، طُولُهُ نِصْفُ الْمُحِيطِ، وَعَرْضُهُ نِصْفُ الْقُطْرِ.
        image: svg mathematics-6/rearranged-sectors-32
  - explain: نِصْفُ الْمُحِيطِ هُوَ نِصْفُ الْقُطْرِ فِي ((ط|طَاءٍ)). ((+)) فَلِإِيجَادِ مِسَاحَةِ الدَّائِرَةِ، نَضْرِبُ نِصْفَ الْقُطْرِ فِي نَفْسِهِ، ثُمَّ فِي ((ط|طَاءٍ)).
    heading: مِنَ الْمُسْتَطِيلِ إِلَى الدَّائِرَةِ
    image: shape rectangle 3.14 1 sides "نق × ط" نق ; text الْمِسَاحَةُ = نق × نق × ط
  - example: نِصْفُ قُطْرِ الْمَنْقُوشَةِ ((+)) عَشَرَةُ سَنْتِمِتْرَاتٍ. عَشَرَةٌ فِي عَشَرَةٍ مِئَةٌ، ((+)) فَالْمِسَاحَةُ ثَلَاثُمِئَةٍ وَأَرْبَعَةَ عَشَرَ سَنْتِمِتْرًا مُرَبَّعًا.
    heading: مِسَاحَةُ الْمَنْقُوشَةِ
    image: circle radius 10 unit سم ; text 10 × 10 × 3.14 = 314
  - ask: from-radius
    with: { radius: 4 }
  - example: نَبْحَثُ دَائِمًا عَنْ نِصْفِ الْقُطْرِ. مُحِيطُ صَحْنٍ أَرْبَعَةٌ وَأَرْبَعُونَ سَنْتِمِتْرًا، فَقُطْرُهُ أَرْبَعَةَ عَشَرَ، ((+)) وَنِصْفُ قُطْرِهِ سَبْعَةٌ. ((+)) الْآنَ نَحْسُبُ الْمِسَاحَةَ.
    heading: إِذَا عَرَفْنَا الْمُحِيطَ أَوِ الْقُطْرَ
    image: text ق = 44 ÷ 22/7 = 14 | نق = 14 ÷ 2 = 7 | 7 × 7 × 22/7 = 154 سم^2
  - ask: straw-tray
  - ask: from-circumference
    with: { radius: 5 }
  - example: حَوْلَ النَّافُورَةِ مَمَرٌّ عَلَى شَكْلِ حَلْقَةٍ. ((+)) نَحْسُبُ مِسَاحَةَ الدَّائِرَةِ الْكُبْرَى، ((+)) ثُمَّ الصُّغْرَى، ((+)) وَالْفَرْقُ بَيْنَهُمَا مِسَاحَةُ الْمَمَرِّ.
    heading: مِسَاحَةُ الْحَلْقَةِ
    image: svg mathematics-6/ring-radii ; text 3 × 3 × 3.14 = 28.26 | 2 × 2 × 3.14 = 12.56 | 28.26 − 12.56 = 15.7
  - ask: ring-area
  - number: مَا مِسَاحَةُ الْمِنْطَقَةِ الْمُلَوَّنَةِ مِنْ هَذَا الْمُرَبَّعِ؟ (ط = ٣,١٤)
    image: svg mathematics-6/circle-in-square
    answer: 86
    errors:
      - 314 => هَذِهِ مِسَاحَةُ الدَّائِرَةِ الْبَيْضَاءِ.
      - 400 => هَذِهِ مِسَاحَةُ الْمُرَبَّعِ كُلِّهِ.
    hint: قُطْرُ الدَّائِرَةِ يُسَاوِي ضِلْعَ الْمُرَبَّعِ.
    solution: نَطْرَحُ مِسَاحَةَ الدَّائِرَةِ مِنْ مِسَاحَةِ الْمُرَبَّعِ.
    solutionImage: text 20 × 20 = 400 | 10 × 10 × 3.14 = 314 | 400 − 314 = 86 سم^2
    exercise: 3
  - ask: scaled-radius
bank:
  - template: from-radius
    vars: { radius: 3..15 }
    where: radius != 10
    count: 11
    number: مَا مِسَاحَةُ الدَّائِرَةِ؟ (ط = ٣,١٤)
    image: circle radius $radius unit سم
    answer: ${radius * radius * 3.14}
    errors:
      - ${radius * 6.28} => هَذَا الْمُحِيطُ. نَضْرِبُ نِصْفَ الْقُطْرِ فِي نَفْسِهِ، لَا فِي ٢.
      - ${radius * 3.14} => نَسِينَا أَنْ نَضْرِبَ نِصْفَ الْقُطْرِ فِي نَفْسِهِ.
      - ${radius * radius} => بَقِيَ أَنْ نَضْرِبَ فِي ط.
    hint: نَضْرِبُ نِصْفَ الْقُطْرِ فِي نَفْسِهِ، ثُمَّ فِي ط.
    solution: الْمِسَاحَةُ نق × نق × ط، وَنِصْفُ الْقُطْرِ $radius سم.
    solutionImage: text $radius × $radius × 3.14 | = ${radius * radius} × 3.14 | = ${radius * radius * 3.14} سم^2
  - template: straw-tray
    wordProblem: true
    vars: { radius: 5..16, diameter: 2 * radius, area: radius * radius * 3.14 }
    count: 9
    number: نَسَجَتْ خَالَتِي طَبَقَ قَشٍّ دَائِرِيًّا قُطْرُهُ $diameter سم. مَا مِسَاحَتُهُ؟
    caption: ط = π = ٣,١٤
    answer: $area
    errors:
      - ${4 * area} => ضَرَبْنَا الْقُطْرَ فِي نَفْسِهِ، وَنَحْتَاجُ إِلَى نِصْفِ الْقُطْرِ.
      - ${diameter * 3.14} => هَذَا مُحِيطُ الطَّبَقِ، لَا مِسَاحَتُهُ.
    hint: نَجِدُ نِصْفَ الْقُطْرِ أَوَّلًا.
    solution: نِصْفُ الْقُطْرِ $radius سم، وَالْمِسَاحَةُ $area سم^٢.
    solutionImage: text نق = $diameter ÷ 2 = $radius | $radius × $radius × 3.14 | = $area سم^2
  - template: from-circumference
    vars: { radius: [3, 4, 5, 6, 8, 9, 15], circumference: radius * 6.28, area: radius * radius * 3.14 }
    count: 7
    number: مُحِيطُ دَائِرَةٍ $circumference م. مَا مِسَاحَتُهَا؟
    caption: ط = π = ٣,١٤
    answer: $area
    errors:
      - ${4 * area} => قِسْمَةُ الْمُحِيطِ عَلَى ط تُعْطِي الْقُطْرَ. نَأْخُذُ نِصْفَهُ.
      - $radius => هَذَا نِصْفُ الْقُطْرِ. نُكْمِلُ لِنَجِدَ الْمِسَاحَةَ.
    hint: مِنَ الْمُحِيطِ نَجِدُ الْقُطْرَ، ثُمَّ نِصْفَهُ.
    solution: نِصْفُ الْقُطْرِ $radius م، وَالْمِسَاحَةُ $area م^٢.
    solutionImage: text $circumference ÷ 3.14 = ${2 * radius} | نق = ${2 * radius} ÷ 2 = $radius | $radius × $radius × 3.14 = $area
    exercise: 2
  - template: ring-area
    vars: { inner: 3..6, outer: inner+2..inner+4, outerArea: outer * outer * 3.14, innerArea: inner * inner * 3.14 }
    count: 8
    number: نِصْفَا الْقُطْرَيْنِ $outer سم وَ$inner سم. مَا مِسَاحَةُ الْحَلْقَةِ؟ (ط = ٣,١٤)
    image: svg mathematics-6/ring
    answer: ${outerArea - innerArea}
    errors:
      - ${(outer - inner) ^ 2 * 3.14} => نَطْرَحُ الْمِسَاحَتَيْنِ، لَا نِصْفَيِ الْقُطْرَيْنِ.
      - $outerArea => نَسِينَا أَنْ نَطْرَحَ مِسَاحَةَ الدَّائِرَةِ الْبَيْضَاءِ.
    hint: نَحْسُبُ مِسَاحَةَ كُلِّ دَائِرَةٍ وَحْدَهَا.
    solution: مِسَاحَةُ الْحَلْقَةِ هِيَ الْفَرْقُ بَيْنَ الْمِسَاحَتَيْنِ، أَيْ ${outerArea - innerArea} سم^٢.
    solutionImage: text $outer × $outer × 3.14 = $outerArea | $inner × $inner × 3.14 = $innerArea | $outerArea − $innerArea | = ${outerArea - innerArea}
    exercise: 3
  - template: scaled-radius
    vars: { radius: 3..6, factor: 2..3, largeRadius: radius * factor }
    count: 6
    choose: نِصْفَا قُطْرَيْ دَائِرَتَيْنِ $radius سم وَ$largeRadius سم. مَا نِسْبَةُ مِسَاحَةِ الصُّغْرَى إِلَى مِسَاحَةِ الْكُبْرَى؟
    where: largeRadius <= 16
    correct: "١ : ${factor * factor}"
    incorrect:
      - "١ : $factor => هَذِهِ نِسْبَةُ نِصْفَيِ الْقُطْرَيْنِ. فِي الْمِسَاحَةِ يُضْرَبُ كُلٌّ مِنْهُمَا فِي نَفْسِهِ."
      - "${factor * factor} : ١ => هَذِهِ نِسْبَةُ الْكُبْرَى إِلَى الصُّغْرَى."
    hint: نَكْتُبُ الْمِسَاحَتَيْنِ، وَنَقْسِمُ الْحَدَّيْنِ عَلَى ط.
    solution: ضُرِبَ نِصْفُ الْقُطْرِ فِي $factor، فَضُرِبَتِ الْمِسَاحَةُ فِي ${factor * factor}.
    solutionImage: text ($radius × $radius × ط)/($largeRadius × $largeRadius × ط) | = ${radius * radius}/${largeRadius * largeRadius} = 1/${factor * factor}
page:
  rule: نَجِدُ مِسَاحَةَ الدَّائِرَةِ بِضَرْبِ نِصْفِ قُطْرِهَا فِي نَفْسِهِ، ثُمَّ فِي ط. مِسَاحَةُ الْحَلْقَةِ هِيَ الْفَرْقُ بَيْنَ مِسَاحَتَيْ دَائِرَتَيْهَا.
  example: { text: "٥ × ٥ × ٣,١٤ = ٧٨,٥ سم^٢", image: circle radius 5 unit سم }
  exercises:
    - { text: نَجِدُ مِسَاحَةَ الدَّائِرَةِ, items: [نق = ٢ م, ق = ٧ سم] }
    - { text: نَجِدُ الْمِسَاحَةَ مِنَ الْمُحِيطِ, items: ["الْمُحِيطُ ٧٥,٣٦ سم"] }
    - { text: نَجِدُ مِسَاحَةَ حَلْقَةٍ نِصْفَا قُطْرَيْهَا ١٢ سم وَ٧ سم, image: svg mathematics-6/ring }
