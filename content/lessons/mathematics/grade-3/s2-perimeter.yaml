title: المحيط
semester: 2
unit: 10
unitTitle: الهندسة والقياس
order: 5
printedPage: 111
syllabus: 10-5
image: 🖼️
skills:
  - code: count-perimeter-units
    title: إيجاد المحيط بعدّ الوحدات وجمع الأضلاع
    prerequisite: 3/rectangle-and-square-properties
    tip: حدّدوا مستطيلًا على بلاط الغرفة، وليمشِ طفلكم على حدوده ويعدّ أضلاع البلاطات حتى يرجع إلى البداية.
steps:
  - video:
      - explain: تُرِيدُ جَدَّتِي سِيَاجًا حَوْلَ حَوْضِ النَّعْنَاعِ. طُولُ الْخَطِّ الَّذِي يُحِيطُ بِالشَّكْلِ يُسَمَّى الْمُحِيطَ.
        image: grid 2 4
      - explain: ضِلْعُ الْمُرَبَّعِ الصَّغِيرِ وَحْدَةٌ. نَدُورُ وَنَعُدُّ. ((+)) أَرْبَعُ وَحَدَاتٍ، ((+)) ثُمَّ وَحْدَتَانِ، ((+)) ثُمَّ أَرْبَعٌ، ((+)) ثُمَّ وَحْدَتَانِ.
        image: svg mathematics-3/garden-perimeter
      - explain: رَجَعْنَا إِلَى الْبِدَايَةِ. نَجْمَعُ أَطْوَالَ الْأَضْلَاعِ، فَالْمُحِيطُ اثْنَتَا عَشْرَةَ وَحْدَةً.
        image: shape rectangle 4 2 sides 4 2 4 2 color green
        caption: ٤ + ٢ + ٤ + ٢ = ١٢
  - ask: identify-perimeter
    row: 1
  - example: هَذَا مُرَبَّعٌ، عَلَى كُلِّ ضِلْعٍ مِنْهُ وَحْدَتَانِ. نَعُدُّ الْوَحَدَاتِ عَلَى حُدُودِهِ، لَا الْمُرَبَّعَاتِ دَاخِلَهُ. مُحِيطُهُ ثَمَانِي وَحَدَاتٍ.
    heading: نَعُدُّ عَلَى الْحُدُودِ
    image: grid 2 2
    caption: ٢ + ٢ + ٢ + ٢ = ٨
  - ask: rectangle-perimeter
    with: { height: 2, width: 5 }
  - example: لِهَذَا الشَّكْلِ سِتَّةُ أَضْلَاعٍ. نَبْدَأُ مِنَ الْأَسْفَلِ. ((+)) أَرْبَعَةٌ، وَثَلَاثَةٌ، وَاثْنَانِ. ((+)) لَا نَنْسَى ضِلْعَيِ الدَّرَجَةِ، ((+)) ثُمَّ الضِّلْعَ الْأَخِيرَ. الْمُحِيطُ أَرْبَعَ عَشْرَةَ وَحْدَةً.
    heading: نَجْمَعُ الْأَضْلَاعَ كُلَّهَا
    image: svg mathematics-3/l-shape-perimeter
    caption: ٤ + ٣ + ٢ + ٢ + ٢ + ١ = ١٤
  - ask: triangle-perimeter
  - ask: l-shape-perimeter
  - ask: fence-length
bank:
  - template: identify-perimeter
    table: |
      boundaryTask; surfaceTask; sideTask
      خِيَاطَةُ شَرِيطٍ حَوْلَ مِفْرَشٍ; تَغْطِيَةُ طَاوِلَةٍ بِمِفْرَشٍ; مَدُّ حَبْلٍ عَلَى طُولِ جِدَارٍ وَاحِدٍ
      صُنْعُ إِطَارٍ لِصُورَةٍ; تَلْوِينُ الصُّورَةِ كُلِّهَا; قِيَاسُ عَرْضِ الصُّورَةِ
      بِنَاءُ سُورٍ حَوْلَ السَّاحَةِ; تَبْلِيطُ أَرْضِ السَّاحَةِ; قِيَاسُ طُولِ السَّاحَةِ
    choose: أَيُّ عَمَلٍ نَحْتَاجُ فِيهِ إِلَى الْمُحِيطِ؟
    correct: $boundaryTask
    incorrect:
      - $surfaceTask => هَذَا يُغَطِّي دَاخِلَ الشَّكْلِ، وَالْمُحِيطُ طُولُ حُدُودِهِ.
      - $sideTask => هَذَا ضِلْعٌ وَاحِدٌ، وَالْمُحِيطُ دَوْرَةٌ كَامِلَةٌ.
    hint: فِي أَيِّ عَمَلٍ نَمُرُّ بِحُدُودِ الشَّكْلِ كُلِّهَا؟
    solution: الْمُحِيطُ طُولُ الْحُدُودِ كُلِّهَا، كَالسِّيَاجِ حَوْلَ الْحَوْضِ.
    solutionImage: svg mathematics-3/garden-perimeter
  - template: rectangle-perimeter
    vars: { height: 1..3, width: 3..8, perimeter: 2 * (width + height) }
    count: 13
    number: كَمْ وَحْدَةً مُحِيطُ الشَّكْلِ الْمُلَوَّنِ؟
    image: grid $height $width
    answer: $perimeter
    errors:
      - ${width * height} => هَذَا عَدَدُ الْمُرَبَّعَاتِ. نَعُدُّ الْوَحَدَاتِ عَلَى الْحُدُودِ.
      - ${width + height} => جَمَعْنَا ضِلْعَيْنِ، وَلِلشَّكْلِ أَرْبَعَةُ أَضْلَاعٍ.
    hint: نَبْدَأُ مِنْ رَأْسٍ، وَنَعُدُّ الْوَحَدَاتِ حَتَّى نَرْجِعَ إِلَيْهِ.
    solution: الْمُحِيطُ $width + $height + $width + $height = $perimeter.
    solutionImage: shape rectangle $width $height sides $width $height $width $height
  - template: triangle-perimeter
    vars: { a: 5..7, b: 4..6, c: 4..6 }
    count: 7
    number: كَمْ سَنْتِمِتْرًا مُحِيطُ الْمُثَلَّثِ؟
    image: shape triangle $a $b $c sides $a $b $c unit سم
    answer: ${a + b + c}
    errors:
      - ${b + c} => جَمَعْنَا ضِلْعَيْنِ، وَبَقِيَ الثَّالِثُ.
    hint: نَدُورُ حَوْلَ الْمُثَلَّثِ، وَنَمُرُّ بِكُلِّ ضِلْعٍ مَرَّةً.
    solution: الْمُحِيطُ $a + $b + $c = ${a + b + c} سم.
    solutionImage: shape triangle $a $b $c sides $a $b $c unit سم focus side-1 side-2 side-3
    exercise: 2
  - template: l-shape-perimeter
    vars: { width: 3..6, topWidth: 1..width-1, perimeter: 2 * width + 4 }
    count: 10
    number: كَمْ وَحْدَةً مُحِيطُ الشَّكْلِ الْمُلَوَّنِ؟
    image: grid ${repeat('x', topWidth)} ${repeat('x', width)}
    answer: $perimeter
    errors:
      - ${width + topWidth} => هَذَا عَدَدُ الْمُرَبَّعَاتِ. نَعُدُّ الْوَحَدَاتِ عَلَى الْحُدُودِ.
      - ${perimeter - 1} => نَقَصَتْ وَحْدَةٌ. هَلْ عَدَدْنَا الضِّلْعَ الْقَصِيرَ عِنْدَ الدَّرَجَةِ؟
    hint: لِلشَّكْلِ سِتَّةُ أَضْلَاعٍ. نَعُدُّ وَحَدَاتِ كُلِّ ضِلْعٍ.
    solution: الْمُحِيطُ $width + ١ + ${width - topWidth} + ١ + $topWidth + ٢ = $perimeter.
    solutionImage: shape polygon 0:0 $width:0 $width:1 $topWidth:1 $topWidth:2 0:2 sides $width 1 ${width - topWidth} 1 $topWidth 2
  - template: fence-length
    wordProblem: true
    vars: { width: 6..9, height: 3..5, perimeter: 2 * (width + height) }
    count: 8
    number: حَظِيرَةُ دَجَاجٍ مُسْتَطِيلَةٌ، طُولُهَا $width أَمْتَارٍ وَعَرْضُهَا $height أَمْتَارٍ. كَمْ مِتْرًا طُولُ السِّيَاجِ حَوْلَهَا؟
    answer: $perimeter
    errors:
      - ${width + height} => هَذَا يَكْفِي لِضِلْعَيْنِ، وَتَبْقَى الْحَظِيرَةُ مَفْتُوحَةً.
      - ${width * height} => لِنَجِدَ الْمُحِيطَ نَجْمَعُ الْأَضْلَاعَ، وَلَا نَضْرِبُهَا.
    hint: نَرْسُمُ الْمُسْتَطِيلَ، وَنَكْتُبُ طُولَ كُلِّ ضِلْعٍ عَلَيْهِ.
    solution: طُولُ السِّيَاجِ $width + $height + $width + $height = $perimeter مِتْرًا.
    solutionImage: shape rectangle $width $height sides $width $height $width $height unit م
    exercise: 2
page:
  rule: الْمُحِيطُ طُولُ الْخَطِّ الَّذِي يُحِيطُ بِالشَّكْلِ. أَجِدُهُ بِجَمْعِ أَطْوَالِ أَضْلَاعِهِ كُلِّهَا.
  example: { text: ٣ + ٢ + ٣ + ٢ = ١٠ وَحَدَاتٍ, image: grid 2 3 }
  exercises:
    - { text: أُلَوِّنُ حُدُودَ الشَّكْلِ، وَأَجِدُ مُحِيطَهُ, image: grid .xx. xxxx }
    - { text: أَجِدُ مُحِيطَ حَدِيقَةٍ هَذِهِ أَطْوَالُ أَضْلَاعِهَا, items: [٨ م, ٦ م, ٥ م] }
