title: المستطيل والمربع
semester: 2
unit: 8
unitTitle: الهندسة والقياس
order: 2
printedPage: 64
syllabus: 8-2
image: 🪟
skills:
  - code: rectangle-square-diagonals
    title: خصائص المستطيل والمربع وأقطارهما
    prerequisite: 5/quadrilateral-angles
    tip: ليرسم طفلكم قطري ورقة مستطيلة وأخرى مربّعة، ويقيس أنصافهما، ثم يفحص زاوية التقاطع بركن دفتر.
steps:
  - explain: شُبَّاكُ بَيْتِنَا مُسْتَطِيلٌ، كُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ فِيهِ مُتَسَاوِيَانِ. وَالْبَلَاطَةُ مُرَبَّعَةٌ، أَضْلَاعُهَا كُلُّهَا مُتَسَاوِيَةٌ. وَزَوَايَا الشَّكْلَيْنِ قَوَائِمُ.
    heading: الْأَضْلَاعُ وَالزَّوَايَا
    image: shape rectangle marks & shape square marks color yellow
  - example: فِي الْمُسْتَطِيلِ وَالْمُرَبَّعِ، الْقُطْرَانِ مُتَسَاوِيَانِ، وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ. إِذَا كَانَ أَحَدُهُمَا عَشَرَةَ سَنْتِيمِتْرَاتٍ، فَالْآخَرُ عَشَرَةٌ، ((+)) وَكُلُّ نِصْفٍ خَمْسَةٌ.
    heading: الْقُطْرَانِ
    image: svg mathematics-5/rectangle-diagonals ; text ¯(م ب) = 10 ÷ 2 = 5 سم
  - ask: half-diagonal
  - ask: whole-diagonal
  - explain: نَرْسُمُ الْأَقْطَارَ. ((+)) قُطْرَا الْمُرَبَّعِ مُتَعَامِدَانِ، أَيْ بَيْنَهُمَا زَاوِيَةٌ قَائِمَةٌ. ((+)) أَمَّا قُطْرَا الْمُسْتَطِيلِ، فَلَا يَتَعَامَدَانِ إِلَّا إِذَا كَانَ مُرَبَّعًا.
    heading: مَتَى يَتَعَامَدُ الْقُطْرَانِ؟
    image: svg mathematics-5/diagonal-angles
  - simulation: نَقِيسُ زَاوِيَةً بَيْنَ قُطْرَيْ مُرَبَّعٍ، ثُمَّ زَاوِيَةً بَيْنَ قُطْرَيْ مُسْتَطِيلٍ.
    type: measuring
    config: { tool: protractor, values: [90, 60] }
  - sort: نُصَنِّفُ خَصَائِصَ الْمُرَبَّعِ وَالْمُسْتَطِيلِ.
    groups:
      - لِلْمُرَبَّعِ وَحْدَهُ => قُطْرَانِ مُتَعَامِدَانِ، ٤ أَضْلَاعٍ مُتَسَاوِيَةٍ
      - لِلشَّكْلَيْنِ => قُطْرَانِ مُتَسَاوِيَانِ، زَوَايَا قَوَائِمُ
    hint: نَتَخَيَّلُ مُسْتَطِيلًا طَوِيلًا، وَنَفْحَصُ الْخَاصِّيَّةَ فِيهِ.
    solution: يَمْتَازُ الْمُرَبَّعُ بِتَسَاوِي أَضْلَاعِهِ كُلِّهَا، وَتَعَامُدِ قُطْرَيْهِ.
    solutionImage: shape square marks diagonals & shape rectangle marks diagonals
  - example: هَذَا مُسْتَطِيلٌ وَبِجَانِبِهِ مُرَبَّعٌ. ((+)) لِلْمِسَاحَةِ، نَضْرِبُ بُعْدَيْ كُلِّ شَكْلٍ، ((+)) ثُمَّ نَجْمَعُ.
    heading: مِسَاحَةُ شَكْلٍ مُرَكَّبٍ
    image: grid xxxx.. xxxxoo xxxxoo ; text 4 × 3 + 2 × 2 | = 12 + 4 = 16
  - ask: compound-area
  - example: لِلْمُحِيطِ، نَدُورُ حَوْلَ الشَّكْلِ، ((+)) وَنَجْمَعُ أَطْوَالَ أَضْلَاعِهِ الْخَارِجِيَّةِ. لَا نَحْسِبُ الْخَطَّ الْفَاصِلَ بَيْنَ الْمُسْتَطِيلِ وَالْمُرَبَّعِ.
    heading: مُحِيطُ الشَّكْلِ نَفْسِهِ
    image: svg mathematics-5/compound-perimeter ; text 6 + 2 + 2 + 1 + 4 + 3 = 18
  - ask: compound-perimeter
bank:
  - template: half-diagonal
    vars: { diagonal: 12..40 by 2, segment: [م ب, م د, م جـ] }
    count: 9
    number: فِي الْمُسْتَطِيلِ، ¯(أ جـ) = $diagonal سم. كَمْ سَنْتِيمِتْرًا طُولُ ¯($segment)؟
    image: svg mathematics-5/rectangle-diagonals
    answer: ${diagonal / 2}
    errors:
      - $diagonal => هَذَا طُولُ الْقُطْرِ كُلِّهِ، وَالنُّقْطَةُ م فِي مُنْتَصَفِهِ.
    hint: هَلِ الْقِطْعَةُ قُطْرٌ كَامِلٌ أَمْ جُزْءٌ مِنْهُ؟
    solution: الْقُطْرَانِ مُتَسَاوِيَانِ، وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ.
    solutionImage: svg mathematics-5/rectangle-diagonals ; text $diagonal ÷ 2 = ${diagonal / 2}
  - template: whole-diagonal
    vars: { half: 2.5..9.5 by 0.5 }
    count: 8
    number: فِي الْمُسْتَطِيلِ، ¯(أ م) = $half سم. كَمْ سَنْتِيمِتْرًا طُولُ ¯(ب د)؟
    image: svg mathematics-5/rectangle-diagonals
    answer: ${half * 2}
    errors:
      - $half => هَذَا نِصْفُ الْقُطْرِ، وَالْمَطْلُوبُ قُطْرٌ كَامِلٌ.
      - ${half * 4} => هَذَا طُولُ الْقُطْرَيْنِ مَعًا.
    hint: نَجِدُ طُولَ ¯(أ جـ) أَوَّلًا، ثُمَّ نُقَارِنُ الْقُطْرَيْنِ.
    solution: طُولُ ¯(أ جـ) ${half * 2} سم، وَالْقُطْرُ الْآخَرُ يُسَاوِيهِ.
    solutionImage: svg mathematics-5/rectangle-diagonals ; text 2 × $half = ${half * 2}
  - template: frame-perimeter
    wordProblem: true
    vars: { base: 30..60 by 5, height: 15..base-10 by 5 }
    count: 8
    number: لَوْحَةُ تَطْرِيزٍ مُسْتَطِيلَةٌ، طُولُهَا $base سم وَعَرْضُهَا $height سم. كَمْ سَنْتِيمِتْرًا مِنَ الشَّرِيطِ يُحِيطُ بِهَا؟
    answer: ${2 * (base + height)}
    errors:
      - ${base + height} => جَمَعْنَا ضِلْعَيْنِ، وَلِكُلٍّ مِنْهُمَا ضِلْعٌ يُقَابِلُهُ.
      - ${base * height} => هَذِهِ الْمِسَاحَةُ، وَالْمَطْلُوبُ الْمُحِيطُ.
    hint: كُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ مُتَسَاوِيَانِ. نَجْمَعُ الْأَضْلَاعَ الْأَرْبَعَةَ.
    solution: الْمُحِيطُ ٢ × ($base + $height) = ${2 * (base + height)} سم.
    solutionImage: shape rectangle $base $height sides $base $height $base $height
    exercise: 2
  - template: square-side
    wordProblem: true
    vars: { side: 6..25 }
    count: 7
    number: بَلَاطَةٌ مُرَبَّعَةٌ مُحِيطُهَا ${4 * side} سم. كَمْ سَنْتِيمِتْرًا طُولُ ضِلْعِهَا؟
    answer: $side
    errors:
      - ${2 * side} => هَذَا طُولُ ضِلْعَيْنِ مَعًا.
      - ${16 * side} => ضَرَبْنَا، وَالضِّلْعُ أَقْصَرُ مِنَ الْمُحِيطِ.
    hint: يَتَوَزَّعُ الْمُحِيطُ عَلَى أَضْلَاعٍ مُتَسَاوِيَةٍ.
    solution: طُولُ الضِّلْعِ ${4 * side} ÷ ٤ = $side سم.
    solutionImage: shape square sides $side $side $side $side marks
    exercise: 2
  - template: compound-area
    vars: &compoundDimensions { side: 2..4, height: side+2..6, base: height+1..9 }
    count: 8
    number: الشَّكْلُ مُسْتَطِيلٌ وَبِجَانِبِهِ مُرَبَّعٌ. كَمْ مِتْرًا مُرَبَّعًا مِسَاحَتُهُ؟
    image: &compoundFigure shape polygon 0:0 ${base + side}:0 ${base + side}:$side $base:$side $base:$height 0:$height sides _ $side _ _ $base $height unit م
    answer: ${base * height + side * side}
    errors:
      - ${base * height} => هَذِهِ مِسَاحَةُ الْمُسْتَطِيلِ، وَبَقِيَ الْمُرَبَّعُ.
      - ${base * height + side} => أَضَفْنَا ضِلْعَ الْمُرَبَّعِ بَدَلَ مِسَاحَتِهِ.
    hint: نَجِدُ مِسَاحَةَ كُلِّ جُزْءٍ وَحْدَهُ، ثُمَّ نَجْمَعُ.
    solution: نَجْمَعُ مِسَاحَتَيِ الْمُسْتَطِيلِ وَالْمُرَبَّعِ.
    solutionImage: text $base × $height = ${base * height} | $side × $side = ${side * side} | ${base * height} + ${side * side} = ${base * height + side * side}
    exercise: 2
  - template: compound-perimeter
    vars: *compoundDimensions
    count: 6
    number: الشَّكْلُ مُسْتَطِيلٌ وَبِجَانِبِهِ مُرَبَّعٌ. كَمْ مِتْرًا مُحِيطُهُ؟
    image: *compoundFigure
    answer: ${2 * (base + side + height)}
    errors:
      - ${base + side + height} => جَمَعْنَا الْأَطْوَالَ الْمَكْتُوبَةَ، وَلِلشَّكْلِ سِتَّةُ أَضْلَاعٍ.
      - ${2 * (base + height) + 4 * side} => جَمَعْنَا الْمُحِيطَيْنِ، وَالْخَطُّ الْفَاصِلُ لَيْسَ مِنَ الْمُحِيطِ.
    hint: نَجِدُ الْأَطْوَالَ النَّاقِصَةَ مِنْ خَصَائِصِ الشَّكْلَيْنِ، ثُمَّ نَجْمَعُ الْأَضْلَاعَ السِّتَّةَ.
    solution: الْقَاعِدَةُ ${base + side} م، وَالضِّلْعُ الْقَائِمُ فَوْقَ الْمُرَبَّعِ ${height - side} م، فَالْمُحِيطُ ${2 * (base + side + height)} م.
    solutionImage: text $base + $side = ${base + side} | $height − $side = ${height - side} | ${base + side} + $side + $side + ${height - side} + $base + $height | = ${2 * (base + side + height)}
    exercise: 2
  - number: كَمْ دَرَجَةً قِيَاسُ الزَّاوِيَةِ بَيْنَ قُطْرَيِ الْمُرَبَّعِ؟
    image: shape square diagonals
    answer: 90
    errors: [45 => هَذِهِ الزَّاوِيَةُ بَيْنَ الْقُطْرِ وَالضِّلْعِ.]
    hint: نَتَذَكَّرُ مَا يَمْتَازُ بِهِ قُطْرَا الْمُرَبَّعِ.
    solution: قُطْرَا الْمُرَبَّعِ مُتَعَامِدَانِ، فَالزَّاوِيَةُ ٩٠°.
    solutionImage: lines perpendicular rotate 45
page:
  rule: فِي الْمُسْتَطِيلِ وَالْمُرَبَّعِ يَتَسَاوَى الْقُطْرَانِ وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ، وَفِي الْمُرَبَّعِ يَتَعَامَدَانِ أَيْضًا.
  example: { text: الْقُطْرُ ٨ سم، فَنِصْفُهُ ٤ سم, image: svg mathematics-5/rectangle-diagonals }
  exercises:
    - { text: فِي الشَّكْلِ ¯(ب د) = ١١ سم. نَجِدُ, items: [¯(أ جـ), ¯(أ م)] }
    - { text: نَجِدُ الْمُحِيطَ وَالْمِسَاحَةَ, items: [مُرَبَّعٌ ضِلْعُهُ ٧ م, مُسْتَطِيلٌ بُعْدَاهُ ٩ م وَ٤ م] }
