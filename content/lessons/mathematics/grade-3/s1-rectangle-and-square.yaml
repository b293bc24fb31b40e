title: المستطيل والمربّع
semester: 1
unit: 4
unitTitle: الهندسة والقياس
order: 3
printedPage: 79
syllabus: 4-3
image: 🪟
skills:
  - code: rectangle-and-square-properties
    title: خواصّ المستطيل والمربّع ورسمهما
    prerequisite: 2/rectangle-opposite-sides
    tip: ليقس طفلكم بخيط ضلعين متجاورين من طاولة أو بلاطة، ويتوقّع طولي الضلعين الآخرين قبل قياسهما، ثم يفحص الزوايا بركن دفتره.
steps:
  - explain: الْمُسْتَطِيلُ شَكْلٌ رُبَاعِيٌّ مُغْلَقٌ. نَعُدُّ الْوَحَدَاتِ. ((+)) خَمْسٌ هُنَا، وَخَمْسٌ تُقَابِلُهَا. ((+)) وَثَلَاثٌ تُقَابِلُهَا ثَلَاثٌ. كُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ مُتَسَاوِيَانِ، ((+)) وَزَوَايَاهُ الْأَرْبَعُ قَوَائِمُ.
    heading: الْمُسْتَطِيلُ
    image: svg mathematics-3/s1-rectangle-properties
  - ask: tap-equal-side
  - ask: tap-rectangles
  - example: مَا طُولُ الضِّلْعِ الْمَجْهُولِ فِي هَذَا الْمُسْتَطِيلِ؟ لَا نَحْتَاجُ إِلَى مِسْطَرَةٍ. ((+)) يُقَابِلُهُ ضِلْعٌ طُولُهُ سَبْعَةُ سَنْتِمِتْرَاتٍ، ((+)) فَهُوَ مِثْلُهُ.
    heading: نَعْرِفُ الطُّولَ دُونَ قِيَاسٍ
    image: shape rectangle 7 4 sides 7 4 ? unit سم focus side-1 ~ shape rectangle 7 4 sides 7 4 7 unit سم
  - ask: rectangle-side
  - explain: وَالْمُرَبَّعُ شَكْلٌ رُبَاعِيٌّ مُغْلَقٌ، زَوَايَاهُ قَوَائِمُ، وَأَضْلَاعُهُ الْأَرْبَعَةُ كُلُّهَا مُتَسَاوِيَةٌ. وَإِذَا ((+)) أَدَرْنَاهُ، بَقِيَ مُرَبَّعًا.
    heading: الْمُرَبَّعُ
    image: shape square 4 sides 4 4 4 4 marks color green ~ shape square 4 sides 4 4 4 4 marks color green rotate 30
  - ask: square-side
  - ask: explain-non-square
    row: 1
  - example: لِنَرْسُمَ مُسْتَطِيلًا، نُعَيِّنُ رَأْسًا. نَعُدُّ ((+)) خَمْسَ وَحَدَاتٍ أُفُقِيًّا، ((+)) ثُمَّ وَحْدَتَيْنِ رَأْسِيًّا، ((+)) ثُمَّ نَرْجِعُ خَمْسَ وَحَدَاتٍ. ((+)) وَنَصِلُ الرُّؤُوسَ بِالْمِسْطَرَةِ.
    heading: نَرْسُمُ عَلَى شَبَكَةِ الْمُرَبَّعَاتِ
    image: svg mathematics-3/s1-draw-rectangle
  - ask: fourth-vertex
    row: 1
  - ask: frame-sticks
bank:
  - template: tap-equal-side
    vars: { width: 5..7, height: 3..4, sideNumber: 1..4, oppositeNumber: (sideNumber + 1) % 4 + 1, sideNames: "['س ص', 'ص ع', 'ع ل', 'ل س']" }
    count: 5
    tap: هَذَا مُسْتَطِيلٌ. أَيُّ ضِلْعٍ آخَرَ يُسَاوِي الضِّلْعَ ${sideNames[sideNumber]}؟
    image: shape rectangle $width $height names س ص ع ل highlight side-$sideNumber
    regions: side-$oppositeNumber
    among: side-${sideNumber % 4 + 1}, side-${(sideNumber + 2) % 4 + 1}
    feedback: هَذَا الضِّلْعُ يُجَاوِرُهُ، وَيَلْتَقِي بِهِ عِنْدَ رَأْسٍ. نَبْحَثُ عَنِ الْمُقَابِلِ.
    hint: الضِّلْعَانِ الْمُتَقَابِلَانِ لَا يَلْتَقِيَانِ.
    solution: الضِّلْعُ ${sideNames[oppositeNumber]} يُقَابِلُ الضِّلْعَ ${sideNames[sideNumber]}، فَهُوَ يُسَاوِيهِ.
    solutionImage: shape rectangle $width $height names س ص ع ل highlight side-$sideNumber side-$oppositeNumber
  - template: tap-rectangles
    vars: { width: 5..7, rotation: [20, 35, 150] }
    count: 4
    tap: نَخْتَارُ كُلَّ مُسْتَطِيلٍ.
    correct: ['<shape rectangle 3 ${width - 1}>', '<shape rectangle $width 2 rotate $rotation>']
    incorrect:
      - <shape parallelogram $width 3> => أَضْلَاعُهُ الْمُتَقَابِلَةُ مُتَسَاوِيَةٌ، لَكِنَّ زَوَايَاهُ لَيْسَتْ قَوَائِمَ.
      - <shape right-trapezoid $width 3 3> => فِيهِ قَائِمَتَانِ، وَلِلْمُسْتَطِيلِ أَرْبَعُ زَوَايَا قَوَائِمَ.
    hint: نَفْحَصُ الزَّوَايَا الْأَرْبَعَ بِرُكْنِ وَرَقَةٍ، وَلَوْ كَانَ الشَّكْلُ مَائِلًا.
    solution: زَوَايَا هَذَيْنِ الشَّكْلَيْنِ قَوَائِمُ، وَأَضْلَاعُهُمَا الْمُتَقَابِلَةُ مُتَسَاوِيَةٌ.
    solutionImage: shape rectangle 3 ${width - 1} marks & shape rectangle $width 2 rotate $rotation marks
    exercise: 2
  - template: rectangle-side
    vars: { width: 5..9, height: 2..width-2, sideNumber: 3..4, length: 'if(sideNumber == 3, width, height)' }
    count: 9
    number: هَذَا مُسْتَطِيلٌ. كَمْ سَنْتِمِتْرًا طُولُ الضِّلْعِ الْمَجْهُولِ؟
    image: shape rectangle $width $height sides $width $height ${if(sideNumber == 3, '?', '_ ?')} unit سم
    answer: $length
    errors:
      - ${width + height - length} => هَذَا طُولُ الضِّلْعِ الْمُجَاوِرِ. نَنْظُرُ إِلَى الضِّلْعِ الْمُقَابِلِ.
      - ${width + height} => جَمَعْنَا ضِلْعَيْنِ، وَالْمَطْلُوبُ طُولُ ضِلْعٍ وَاحِدٍ.
    hint: أَيُّ ضِلْعٍ يُقَابِلُ الضِّلْعَ الْمَجْهُولَ؟
    solution: الضِّلْعَانِ الْمُتَقَابِلَانِ مُتَسَاوِيَانِ، فَطُولُهُ $length سم.
    solutionImage: shape rectangle $width $height sides $width $height $width $height unit سم focus side-${sideNumber - 2} side-$sideNumber
  - template: square-side
    vars: { side: 3..9, sideName: [ك ن, ن د, د م] }
    count: 5
    number: م ك ن د مُرَبَّعٌ. كَمْ سَنْتِمِتْرًا طُولُ الضِّلْعِ $sideName؟
    image: shape square $side sides $side unit سم names م ك ن د color green
    answer: $side
    errors:
      - ${side * 4} => هَذَا مَجْمُوعُ الْأَضْلَاعِ الْأَرْبَعَةِ، وَالْمَطْلُوبُ ضِلْعٌ وَاحِدٌ.
      - ${side * 2} => هَذَا طُولُ ضِلْعَيْنِ مَعًا.
    hint: مَاذَا نَعْرِفُ عَنْ أَطْوَالِ أَضْلَاعِ الْمُرَبَّعِ؟
    solution: أَضْلَاعُ الْمُرَبَّعِ كُلُّهَا مُتَسَاوِيَةٌ، فَطُولُهُ $side سم.
    solutionImage: shape square $side sides $side $side $side $side unit سم names م ك ن د color green
  - template: explain-non-square
    table: |
      figure; hasEqualSides; hasRightAngles
      rhombus 8 6 sides 5 5 5 5; yes; no
      rectangle 5 4 sides 5 4 5 4; no; yes
      rhombus 10 6 sides 3 3 3 3; yes; no
      rectangle 4 6 sides 4 6 4 6; no; yes
    choose: لِمَاذَا لَيْسَ هَذَا الشَّكْلُ مُرَبَّعًا؟
    image: shape $figure
    correct: ${if(hasEqualSides == 'yes', 'زَوَايَاهُ لَيْسَتْ قَوَائِمَ', 'أَضْلَاعُهُ لَا تَتَسَاوَى كُلُّهَا')}
    incorrect:
      - ${if(hasRightAngles == 'yes', 'زَوَايَاهُ لَيْسَتْ قَوَائِمَ => زَوَايَاهُ تُطَابِقُ رُكْنَ الْوَرَقَةِ. نَنْظُرُ إِلَى الْأَطْوَالِ.', 'أَضْلَاعُهُ لَا تَتَسَاوَى كُلُّهَا => الْأَطْوَالُ الْمَكْتُوبَةُ مُتَسَاوِيَةٌ. نَفْحَصُ الزَّوَايَا.')}
      - ${if(hasRightAngles == 'yes', 'أَضْلَاعُهُ الْمُتَقَابِلَةُ مُتَسَاوِيَةٌ => هَذَا صَحِيحٌ فِي الْمُرَبَّعِ أَيْضًا، فَلَيْسَ هُوَ السَّبَبَ.', 'يَقِفُ عَلَى أَحَدِ رُؤُوسِهِ => الْمُرَبَّعُ يَبْقَى مُرَبَّعًا كَيْفَمَا أَدَرْنَاهُ.')}
    hint: لِلْمُرَبَّعِ شَرْطٌ فِي أَضْلَاعِهِ، وَشَرْطٌ فِي زَوَايَاهُ. أَيُّهُمَا نَاقِصٌ؟
    solution: ${if(hasEqualSides == 'yes', 'أَضْلَاعُهُ مُتَسَاوِيَةٌ، لَكِنَّ فِيهِ زَاوِيَتَيْنِ حَادَّتَيْنِ وَزَاوِيَتَيْنِ مُنْفَرِجَتَيْنِ.', 'زَوَايَاهُ قَوَائِمُ، لَكِنَّ طُولَهُ يَخْتَلِفُ عَنْ عَرْضِهِ.')} نُقَارِنُهُ بِالْمُرَبَّعِ.
    solutionImage: shape $figure marks ~ shape square marks color green
    exercise: 2
  - template: fourth-vertex
    table: |
      drawingNumber; shapeName; width; height
      1; مُسْتَطِيلٌ; 4; 2
      2; مُرَبَّعٌ; 3; 3
      3; مُسْتَطِيلٌ; 5; 3
      4; مُرَبَّعٌ; 2; 2
      5; مُسْتَطِيلٌ; 2; 3
    tap: أَيْنَ نَضَعُ الرَّأْسَ الرَّابِعَ لِيَكْتَمِلَ $shapeName؟
    image: svg mathematics-3/s1-fourth-vertex-$drawingNumber
    regions: target
    among: horizontal-offset, vertical-offset, diagonal-offset
    incorrect:
      - horizontal-offset => هُنَا لَا يَتَسَاوَى الضِّلْعَانِ الْأُفُقِيَّانِ. نَعُدُّ وَحَدَاتِهِمَا.
      - vertical-offset => هُنَا لَا يَتَسَاوَى الضِّلْعَانِ الرَّأْسِيَّانِ. نَعُدُّ وَحَدَاتِهِمَا.
    feedback: هُنَا يَمِيلُ الضِّلْعَانِ الْجَدِيدَانِ، فَلَا تَكُونُ الزَّوَايَا قَوَائِمَ.
    hint: نَعُدُّ وَحَدَاتِ ضِلْعٍ مَرْسُومٍ، وَنَعُدُّ مِثْلَهَا لِلضِّلْعِ الَّذِي سَيُقَابِلُهُ.
    solution: طُولُ كُلِّ ضِلْعٍ أُفُقِيٍّ $width، وَطُولُ كُلِّ ضِلْعٍ رَأْسِيٍّ $height.
    solutionImage: svg mathematics-3/s1-fourth-vertex-$drawingNumber route start target end
    exercise: 3
  - template: frame-sticks
    wordProblem: true
    vars: { width: 25..60 by 5, height: 15..width-10 by 5 }
    count: 5
    number: يَصْنَعُ جَدِّي إِطَارًا مُسْتَطِيلًا. قَصَّ ثَلَاثَ خَشَبَاتٍ أَطْوَالُهَا ${if(width % 10 == 0, width, height)} سم، وَ$width سم، وَ$height سم. كَمْ سَنْتِمِتْرًا طُولُ الرَّابِعَةِ؟
    answer: ${if(width % 10 == 0, height, width)}
    errors:
      - ${if(width % 10 == 0, width, height)} => عِنْدَهُ خَشَبَتَانِ بِهَذَا الطُّولِ. أَيُّ خَشَبَةٍ لَيْسَ لَهَا مَا يُقَابِلُهَا؟
      - ${width + height + if(width % 10 == 0, width, height)} => جَمَعْنَا الْأَطْوَالَ، وَالْمَطْلُوبُ طُولُ ضِلْعٍ وَاحِدٍ.
    hint: نَرْسُمُ الْإِطَارَ، وَنَجْعَلُ الْخَشَبَتَيْنِ الْمُتَسَاوِيَتَيْنِ مُتَقَابِلَتَيْنِ.
    solution: يَحْتَاجُ إِلَى خَشَبَتَيْنِ مِنْ كُلِّ طُولٍ، فَالرَّابِعَةُ ${if(width % 10 == 0, height, width)} سم.
    solutionImage: shape rectangle $width $height sides $width $height $width $height unit سم color orange
  - template: count-grid-units
    vars: { width: 4..7, height: 2..3 }
    count: 4
    fill: نَعُدُّ الْوَحَدَاتِ عَلَى أَضْلَاعِ الْمُسْتَطِيلِ الْمُلَوَّنِ.
    image: grid $height $width
    answer: الْأَطْوَلُ _${width}_ وَالْأَقْصَرُ _${height}_
    incorrect:
      - ${width + 1} => عَدَدْنَا الْخُطُوطَ. الْوَحْدَةُ هِيَ الْمَسَافَةُ بَيْنَ خَطَّيْنِ.
      - ${width * height} => هَذَا عَدَدُ الْمُرَبَّعَاتِ كُلِّهَا، وَنُرِيدُ طُولَ ضِلْعٍ.
    hint: ضِلْعُ الْمُرَبَّعِ الصَّغِيرِ وَحْدَةٌ. نَعُدُّ مِنْ رَأْسٍ إِلَى الرَّأْسِ الَّذِي يَلِيهِ.
    solution: طُولُ كُلٍّ مِنَ الضِّلْعَيْنِ الطَّوِيلَيْنِ $width، وَكُلٍّ مِنَ الْقَصِيرَيْنِ $height.
    solutionImage: grid $height $width ~ shape rectangle $width $height sides $width $height $width $height
    exercise: 3
page:
  rule: زَوَايَا الْمُسْتَطِيلِ وَالْمُرَبَّعِ قَوَائِمُ. فِي الْمُسْتَطِيلِ يَتَسَاوَى كُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ، وَفِي الْمُرَبَّعِ تَتَسَاوَى الْأَضْلَاعُ كُلُّهَا.
  example: { text: كُلُّ ضِلْعٍ يُسَاوِي مَا يُقَابِلُهُ, image: shape rectangle 6 2 sides 6 2 6 2 marks }
  exercises:
    - { text: أَجِدُ الطُّولَيْنِ الْمَجْهُولَيْنِ, image: 'shape rectangle 8 5 sides 8 5 ? ?' }
    - { text: أَفْحَصُ الزَّوَايَا، وَأُحَوِّطُ الْمُرَبَّعَ, image: shape rhombus & shape square rotate 20 }
    - { text: أَرْسُمُ عَلَى وَرَقِ الْمُرَبَّعَاتِ, items: [مُرَبَّعًا ضِلْعُهُ ٥, مُسْتَطِيلًا ضِلْعَاهُ ٦ وَ٤] }
