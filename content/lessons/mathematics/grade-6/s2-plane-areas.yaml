title: مساحة الأشكال الهندسية المستوية
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 1
printedPage: 45
syllabus: 7-1
image: 🔺
skills:
  - code: triangle-and-compound-area
    title: ربط مساحة المثلث بالمستطيل وحساب المساحات المركّبة
    prerequisite: 6/triangle-area
    tip: ارسموا مثلثًا قاعدته حافة ورقة ورأسه على الحافة المقابلة. ليقصّه طفلكم ويغطّه بالقطعتين الباقيتين، فيرى أنّه نصف الورقة.
steps:
  - explain: كَمْ بَلَاطَةً تُغَطِّي شُرْفَتَنَا؟ ثَلَاثَةُ صُفُوفٍ، فِي كُلٍّ مِنْهَا خَمْسٌ. الْمِسَاحَةُ عَدَدُ الْوَحَدَاتِ الْمُرَبَّعَةِ. ((+)) فِي الْمُسْتَطِيلِ نَضْرِبُ الطُّولَ فِي الْعَرْضِ، وَفِي الْمُرَبَّعِ نَضْرِبُ الضِّلْعَ فِي نَفْسِهِ.
    heading: نَتَذَكَّرُ الْمِسَاحَةَ
    image: grid xxxxx xxxxx xxxxx ; text 5 × 3 = 15
  - example: طَرَّزَتْ جَدَّتِي مُثَلَّثًا عَلَى وِسَادَةٍ. ((+)) نَرْسُمُ ارْتِفَاعَهُ، ((+)) فَنَجِدُ لِكُلِّ جُزْءٍ أَحْمَرَ جُزْءًا يُطَابِقُهُ. إِذَنْ، مِسَاحَةُ الْمُثَلَّثِ نِصْفُ مِسَاحَةِ الْمُسْتَطِيلِ الْمُشْتَرِكِ مَعَهُ فِي الْقَاعِدَةِ وَالِارْتِفَاعِ.
    heading: الْمُثَلَّثُ نِصْفُ الْمُسْتَطِيلِ
    image: svg mathematics-6/embroidered-triangle
    caption: ١/٢ × الْقَاعِدَةُ × الِارْتِفَاعُ
  - ask: half-rectangle
  - ask: double-triangle
  - ask: triangle-area
  - example: نُرِيدُ دَهْنَ هَذِهِ الْوَاجِهَةِ، فَنُجَزِّئُهَا إِلَى شَكْلَيْنِ. ((+)) مِسَاحَةُ الْمُسْتَطِيلِ ثَمَانِيَةَ عَشَرَ. ((+)) وَمِسَاحَةُ الْمُثَلَّثِ نِصْفُ سِتَّةٍ فِي اثْنَيْنِ، أَيْ سِتَّةٌ. الْمَجْمُوعُ أَرْبَعَةٌ وَعِشْرُونَ مِتْرًا مُرَبَّعًا.
    heading: نُجَزِّئُ ثُمَّ نَجْمَعُ
    image: svg mathematics-6/house-front
    caption: ١٨ + ٦ = ٢٤ م^٢
  - ask: compound-area
  - example: مَا مِسَاحَةُ الْمِنْطَقَةِ الزَّرْقَاءِ؟ ((+)) الْمُسْتَطِيلُ كُلُّهُ أَرْبَعٌ وَعِشْرُونَ وَحْدَةً مُرَبَّعَةً. نَطْرَحُ مِسَاحَةَ الْمُرَبَّعِ الْأَبْيَضِ، فَتَبْقَى عِشْرُونَ.
    heading: نَطْرَحُ الْجُزْءَ الْفَارِغَ
    image: grid xxxxxx xx..xx xx..xx xxxxxx ; text 6 × 4 − 2 × 2 = 20
  - ask: remaining-garden
bank:
  - template: half-rectangle
    vars: { area: 18..96 by 2 }
    where: area != 48
    count: 8
    number: مِسَاحَةُ الْمُسْتَطِيلِ $area سم^٢. مَا مِسَاحَةُ الْمُثَلَّثِ الْمُلَوَّنِ؟
    image: svg mathematics-6/triangle-in-rectangle
    answer: ${area / 2}
    errors:
      - ${2 * area} => الْمُثَلَّثُ جُزْءٌ مِنَ الْمُسْتَطِيلِ، فَمِسَاحَتُهُ أَصْغَرُ.
      - $area => الْمُثَلَّثُ لَا يُغَطِّي الْمُسْتَطِيلَ كُلَّهُ.
    hint: يَشْتَرِكُ الشَّكْلَانِ فِي الْقَاعِدَةِ وَالِارْتِفَاعِ.
    solution: مِسَاحَةُ الْمُثَلَّثِ نِصْفُ مِسَاحَةِ الْمُسْتَطِيلِ.
    solutionImage: tape ${area / 2} | ${area / 2} total $area shade 1 ; text $area ÷ 2 = ${area / 2} سم^2
  - template: double-triangle
    wordProblem: true
    vars: { side: 4..12, area: side * side / 2 }
    count: 7
    number: قَطَعْنَا عَجِينَةً مُرَبَّعَةً عَلَى قُطْرِهَا. مِسَاحَةُ كُلِّ مُثَلَّثٍ $area سم^٢. مَا مِسَاحَةُ الْمُرَبَّعِ؟
    answer: ${2 * area}
    errors:
      - ${area / 2} => الْمُرَبَّعُ أَكْبَرُ مِنَ الْمُثَلَّثِ، فَلَا نَأْخُذُ النِّصْفَ.
      - ${4 * area} => الْقُطْرُ يَقْسِمُ الْمُرَبَّعَ إِلَى مُثَلَّثَيْنِ، لَا أَرْبَعَةٍ.
    hint: كَمْ مُثَلَّثًا يُغَطِّي الْمُرَبَّعَ؟
    solution: فِي الْمُرَبَّعِ مُثَلَّثَانِ مُتَطَابِقَانِ، فَنَضْرِبُ فِي ٢.
    solutionImage: shape square diagonals 1 color yellow ; text 2 × $area = ${2 * area} سم^2
  - template: triangle-area
    vars: { base: 7..12, height: 5..base-1, area: base * height / 2 }
    where: area % 1 == 0
    count: 10
    number: مَا مِسَاحَةُ هَذَا الْمُثَلَّثِ؟
    image: shape polygon 0:0 $base:0 2:$height sides $base height $height unit سم
    answer: $area
    errors:
      - ${base * height} => هَذِهِ مِسَاحَةُ الْمُسْتَطِيلِ الْمُحِيطِ بِهِ. نَأْخُذُ نِصْفَهَا.
      - ${base + height} => نَضْرِبُ الْقَاعِدَةَ فِي الِارْتِفَاعِ، وَلَا نَجْمَعُهُمَا.
    hint: نَتَخَيَّلُ مُسْتَطِيلًا لَهُ قَاعِدَةُ الْمُثَلَّثِ وَارْتِفَاعُهُ.
    solution: نَأْخُذُ نِصْفَ نَاتِجِ ضَرْبِ الْقَاعِدَةِ فِي الِارْتِفَاعِ.
    solutionImage: text 1/2 × $base × $height | = $area سم^2
    exercise: 2
  - template: compound-area
    vars: { top: 4..7, extension: 2..4 by 2, height: 3..6, base: top + extension, triangleArea: extension * height / 2 }
    count: 8
    number: يَتَكَوَّنُ الشَّكْلُ مِنْ مُسْتَطِيلٍ وَمُثَلَّثٍ. كَمْ مِتْرًا مُرَبَّعًا مِسَاحَتُهُ؟
    where: top != height
    image: shape polygon 0:0 $base:0 $base:$height $extension:$height sides $base _ $top height $height unit م
    answer: ${top * height + triangleArea}
    errors:
      - ${top * height} => هَذِهِ مِسَاحَةُ الْمُسْتَطِيلِ وَحْدَهُ.
      - ${base * height} => حَسَبْنَا الْمُثَلَّثَ كَأَنَّهُ مُسْتَطِيلٌ كَامِلٌ.
    hint: قَاعِدَةُ الْمُثَلَّثِ هِيَ الْفَرْقُ بَيْنَ الضِّلْعَيْنِ السُّفْلِيِّ وَالْعُلْوِيِّ.
    solution: قَاعِدَةُ الْمُثَلَّثِ $base − $top = $extension م. نَحْسُبُ الْمِسَاحَتَيْنِ وَنَجْمَعُهُمَا.
    solutionImage: text $top × $height = ${top * height} | 1/2 × $extension × $height = $triangleArea | ${top * height} + $triangleArea = ${top * height + triangleArea} م^2
    exercise: 3
  - template: remaining-garden
    wordProblem: true
    vars: { longSide: 9..14, shortSide: 7..8, poolSide: [3, 5], gardenArea: longSide * shortSide, poolArea: poolSide * poolSide }
    count: 8
    number: حَدِيقَةٌ مُسْتَطِيلَةٌ بُعْدَاهَا $longSide م وَ$shortSide م، فِيهَا بِرْكَةٌ مُرَبَّعَةٌ ضِلْعُهَا $poolSide م. مَا الْمِسَاحَةُ الْبَاقِيَةُ لِلزِّرَاعَةِ؟
    answer: ${gardenArea - poolArea}
    errors:
      - $gardenArea => نَسِينَا أَنْ نَطْرَحَ مِسَاحَةَ الْبِرْكَةِ.
      - ${gardenArea - poolSide} => طَرَحْنَا طُولَ ضِلْعِ الْبِرْكَةِ بَدَلَ مِسَاحَتِهَا.
    hint: نَحْسُبُ مِسَاحَةَ الْحَدِيقَةِ، ثُمَّ مِسَاحَةَ الْبِرْكَةِ.
    solution: نَطْرَحُ مِسَاحَةَ الْبِرْكَةِ مِنْ مِسَاحَةِ الْحَدِيقَةِ.
    solutionImage: text $longSide × $shortSide = $gardenArea | $poolSide × $poolSide = $poolArea | $gardenArea − $poolArea = ${gardenArea - poolArea} م^2
    exercise: 3
page:
  rule: إِذَا اشْتَرَكَ مُثَلَّثٌ وَمُسْتَطِيلٌ فِي الْقَاعِدَةِ وَالِارْتِفَاعِ، فَمِسَاحَةُ الْمُثَلَّثِ نِصْفُ مِسَاحَةِ الْمُسْتَطِيلِ. نُجَزِّئُ الشَّكْلَ الْمُرَكَّبَ إِلَى أَشْكَالٍ نَعْرِفُهَا.
  example: { text: مِسَاحَةُ كُلِّ مُثَلَّثٍ ١٠ سم^٢, image: shape rectangle 5 4 sides 5 4 diagonals 1 unit سم }
  exercises:
    - { text: نَجِدُ مِسَاحَةَ الْمُسْتَطِيلِ إِذَا كَانَتْ مِسَاحَةُ الْمُلَوَّنِ ١٣ سم^٢, image: svg mathematics-6/triangle-in-rectangle }
    - { text: نَجِدُ مِسَاحَةَ الْمُثَلَّثِ, items: ["قَاعِدَتُهُ ٦ م وَارْتِفَاعُهُ ٣,٥ م"] }
    - { text: نَجِدُ الْمِسَاحَةَ الْمُلَوَّنَةَ, image: grid .dxxxxb. dxx..xxb }
