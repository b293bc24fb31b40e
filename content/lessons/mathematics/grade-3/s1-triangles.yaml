title: المثلّث
semester: 1
unit: 4
unitTitle: الهندسة والقياس
order: 4
printedPage: 86
syllabus: 4-4
image: 🔺
skills:
  - code: classify-triangles-by-angles
    title: عناصر المثلّث وأنواعه من حيث الزوايا
    prerequisite: 3/classify-angles
    tip: قصّوا مثلّثات مختلفة من كرتونة، وليفحص طفلكم أوسع زاوية في كلّ منها بركن ورقة، ثم يفرزها في ثلاث كومات ويسمّيها.
steps:
  - explain: نَصِلُ ((+)) بَيْنَ ثَلَاثِ نِقَاطٍ، فَيَتَكَوَّنُ مُثَلَّثٌ، لَهُ ثَلَاثَةُ رُؤُوسٍ، وَثَلَاثَةُ أَضْلَاعٍ، وَثَلَاثُ زَوَايَا. أَمَّا ((+)) النِّقَاطُ الَّتِي عَلَى مُسْتَقِيمٍ وَاحِدٍ، فَلَا تُكَوِّنُ مُثَلَّثًا.
    heading: مِنْ ثَلَاثِ نِقَاطٍ
    image: svg mathematics-3/s1-three-points
  - example: نُسَمِّي ((+)) الضِّلْعَ بِطَرَفَيْهِ، فَهَذَا الضِّلْعُ ((أ ب|أَلِفْ بَاءْ)). وَنُسَمِّي ((+)) الزَّاوِيَةَ وَرَأْسُهَا فِي الْوَسَطِ، فَهَذِهِ الزَّاوِيَةُ ((أ د ب|أَلِفْ دَالْ بَاءْ)).
    heading: نُسَمِّي الْأَضْلَاعَ وَالزَّوَايَا
    image: shape triangle 9 8 6 names أ ب د focus side-1 vertex-3
  - ask: tap-side
  - ask: tap-angle-vertex
  - example: نَفْحَصُ أَوْسَعَ زَاوِيَةٍ. هُنَا الزَّوَايَا كُلُّهَا حَادَّةٌ، فَالْمُثَلَّثُ حَادُّ الزَّوَايَا. ((+)) وَهُنَا زَاوِيَةٌ قَائِمَةٌ، فَهُوَ قَائِمُ الزَّاوِيَةِ. ((+)) وَهُنَا زَاوِيَةٌ مُنْفَرِجَةٌ، فَهُوَ مُنْفَرِجُ الزَّاوِيَةِ.
    heading: أَنْوَاعُ الْمُثَلَّثِ
    image: svg mathematics-3/s1-triangle-types
    caption: فِي كُلِّ مُثَلَّثٍ زَاوِيَتَانِ حَادَّتَانِ عَلَى الْأَقَلِّ
  - ask: match-triangles
  - ask: classify-triangle
    row: 3
  - ask: classify-from-story
    row: 1
  - ask: third-vertex
    row: 1
    with: { drawingNumber: 1 }
  - example: كَمْ مُثَلَّثًا هُنَا؟ نَعُدُّ الصَّغِيرَةَ أَوَّلًا. ((+)) وَاحِدٌ، ((+)) اِثْنَانِ. وَهُمَا مَعًا يُكَوِّنَانِ ((+)) مُثَلَّثًا كَبِيرًا، فَالْمُثَلَّثَاتُ ثَلَاثَةٌ.
    heading: مُثَلَّثَاتٌ دَاخِلَ مُثَلَّثٍ
    image: svg mathematics-3/s1-count-triangles-1 focus 1 2 3
  - ask: count-triangles
    row: 1
  - homeTask: نَبْحَثُ فِي الْبَيْتِ عَنْ مُسْتَطِيلٍ وَمُرَبَّعٍ وَمُثَلَّثٍ، وَنَفْحَصُ زَوَايَاهَا بِرُكْنِ وَرَقَةٍ. نَكْتُبُ هُنَا اسْمَ كُلِّ غَرَضٍ، وَشَكْلَهُ، وَأَنْوَاعَ زَوَايَاهُ.
    image: 🚪 🖼️ 📐
bank:
  - template: tap-side
    table: &vertexNames |
      first; second; third; sides
      س; ص; ع; 8 7 6
      ل; م; ن; 9 5 7
      د; ك; و; 7 8 5
    vars: { sideNumber: 1..3, names: '[first, second, third]', start: 'names[sideNumber]', end: 'names[sideNumber % 3 + 1]' }
    count: 5
    tap: أَيْنَ الضِّلْعُ $start $end فِي هَذَا الْمُثَلَّثِ؟
    image: shape triangle $sides names $first $second $third
    regions: side-$sideNumber
    among: side-1, side-2, side-3
    feedback: هَذَا الضِّلْعُ يَصِلُ إِلَى الرَّأْسِ ${names[(sideNumber + 1) % 3 + 1]}، وَهُوَ لَيْسَ فِي الِاسْمِ.
    hint: الضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ، نُسَمِّيهَا بِالرَّأْسَيْنِ اللَّذَيْنِ عَلَى طَرَفَيْهَا.
    solution: هُوَ الْقِطْعَةُ الَّتِي تَصِلُ الرَّأْسَ $start بِالرَّأْسِ $end.
    solutionImage: shape triangle $sides names $first $second $third highlight side-$sideNumber
  - template: tap-angle-vertex
    table: *vertexNames
    vars: { vertexNumber: 1..3, names: '[first, second, third]', vertex: 'names[vertexNumber]', next: 'names[vertexNumber % 3 + 1]', previous: 'names[(vertexNumber + 1) % 3 + 1]' }
    count: 5
    tap: أَيْنَ رَأْسُ الزَّاوِيَةِ $previous $vertex $next؟
    image: shape triangle $sides names $first $second $third color orange
    regions: vertex-$vertexNumber
    among: vertex-1, vertex-2, vertex-3
    feedback: هَذَا رَأْسُ زَاوِيَةٍ أُخْرَى. حَرْفُ الرَّأْسِ يَأْتِي فِي وَسَطِ الِاسْمِ.
    hint: نُمَرِّرُ إِصْبَعَنَا عَلَى الْحُرُوفِ بِالتَّرْتِيبِ. أَيْنَ يَنْعَطِفُ؟
    solution: رَأْسُهَا $vertex، وَضِلْعَاهَا $vertex $previous، وَ$vertex $next.
    solutionImage: shape triangle $sides names $first $second $third color orange highlight vertex-$vertexNumber
  - template: match-triangles
    vars: { acuteSides: [8 9 10, 9 8 7, 7 9 8], obtuseSides: [9 4 6, 10 6 5, 5 10 6], base: 5..7 }
    count: 5
    match: نَصِلُ كُلَّ مُثَلَّثٍ بِنَوْعِهِ.
    pairs:
      - <shape right-triangle $base 4 marks> => قَائِمُ الزَّاوِيَةِ
      - <shape triangle $acuteSides marks> => حَادُّ الزَّوَايَا
      - <shape triangle $obtuseSides marks> => مُنْفَرِجُ الزَّاوِيَةِ
    hint: نُقَارِنُ أَوْسَعَ زَاوِيَةٍ فِي كُلِّ مُثَلَّثٍ بِرُكْنِ وَرَقَةٍ.
    solution: أَوْسَعُ زَاوِيَةٍ فِي الْمُثَلَّثِ هِيَ الَّتِي تُحَدِّدُ نَوْعَهُ.
    solutionImage: svg mathematics-3/s1-triangle-types
    exercise: 2
  - template: classify-triangle
    table: |
      figure; type; name; reason; widestVertex
      triangle 8 9 10; acute; حَادُّ الزَّوَايَا; حَادَّةٌ; 2
      right-triangle 6 4; right; قَائِمُ الزَّاوِيَةِ; قَائِمَةٌ; 1
      triangle 9 4 6; obtuse; مُنْفَرِجُ الزَّاوِيَةِ; مُنْفَرِجَةٌ; 3
    vars: { rotation: [15, 40, 160, 200, 320] }
    count: 9
    choose: مَا نَوْعُ هَذَا الْمُثَلَّثِ مِنْ حَيْثُ زَوَايَاهُ؟
    image: shape $figure marks rotate $rotation color green
    correct: $name
    incorrect: &triangleMistakes
      - ${if(type == 'acute', '', 'حَادُّ الزَّوَايَا => لَا تَكْفِي زَاوِيَتَانِ حَادَّتَانِ. نَفْحَصُ الزَّاوِيَةَ الثَّالِثَةَ.')}
      - ${if(type == 'right', '', 'قَائِمُ الزَّاوِيَةِ => لَيْسَ فِيهِ زَاوِيَةٌ تُطَابِقُ رُكْنَ الْوَرَقَةِ.')}
      - ${if(type == 'obtuse', '', 'مُنْفَرِجُ الزَّاوِيَةِ => لَيْسَ فِيهِ زَاوِيَةٌ أَوْسَعُ مِنَ الْقَائِمَةِ.')}
    hint: نَبْحَثُ عَنْ أَوْسَعِ زَاوِيَةٍ، وَنُقَارِنُهَا بِالْقَائِمَةِ.
    solution: أَوْسَعُ زَوَايَاهُ $reason، فَهُوَ $name.
    solutionImage: shape $figure marks rotate $rotation color green highlight vertex-$widestVertex
    exercise: 2
  - template: classify-from-story
    wordProblem: true
    table: |
      story; type; name; figure
      قَصَّتْ لِينَا وَرَقَةً مُثَلَّثَةً، فِيهَا زَاوِيَتَانِ حَادَّتَانِ وَزَاوِيَةٌ قَائِمَةٌ.; right; قَائِمُ الزَّاوِيَةِ; right-triangle 6 4
      صَنَعَتْ أُمِّي فَطِيرَةَ سَبَانِخَ مُثَلَّثَةً، كُلُّ زَاوِيَةٍ فِيهَا أَصْغَرُ مِنَ الْقَائِمَةِ.; acute; حَادُّ الزَّوَايَا; triangle 8 9 10
      لِسَقْفِ بَيْتِنَا وَاجِهَةٌ مُثَلَّثَةٌ، زَاوِيَتُهَا الْعُلْيَا أَكْبَرُ مِنَ الْقَائِمَةِ.; obtuse; مُنْفَرِجُ الزَّاوِيَةِ; triangle 10 6 5
      قَصَّ مَجْدٌ رُكْنَ وَرَقَةٍ مُسْتَطِيلَةٍ بِخَطٍّ مُسْتَقِيمٍ، فَسَقَطَ مِنْهَا مُثَلَّثٌ.; right; قَائِمُ الزَّاوِيَةِ; right-triangle 5 3
      لِقَارِبٍ شِرَاعٌ مُثَلَّثٌ، فِيهِ زَاوِيَتَانِ حَادَّتَانِ وَزَاوِيَةٌ مُنْفَرِجَةٌ.; obtuse; مُنْفَرِجُ الزَّاوِيَةِ; triangle 5 10 6
    choose: $story مَا نَوْعُ الْمُثَلَّثِ؟
    correct: $name
    incorrect: *triangleMistakes
    hint: نَرْسُمُ الْمُثَلَّثَ. مَا نَوْعُ أَوْسَعِ زَاوِيَةٍ فِيهِ؟
    solution: نُسَمِّي الْمُثَلَّثَ بِأَوْسَعِ زَوَايَاهُ، فَهُوَ $name.
    solutionImage: shape $figure marks
    exercise: 2
  - template: third-vertex
    table: |
      type; name; description
      obtuse; مُنْفَرِجُ الزَّاوِيَةِ; تَكُونُ إِحْدَى الزَّوَايَا أَوْسَعَ مِنَ الْقَائِمَةِ
      right; قَائِمُ الزَّاوِيَةِ; تَكُونُ إِحْدَى الزَّوَايَا قَائِمَةً
      acute; حَادُّ الزَّوَايَا; تَكُونُ الزَّوَايَا الثَّلَاثُ حَادَّةً
    vars: { drawingNumber: 1..3 }
    count: 7
    tap: أَيْنَ نَضَعُ الرَّأْسَ الثَّالِثَ لِيَتَكَوَّنَ مُثَلَّثٌ $name؟
    image: svg mathematics-3/s1-third-vertex-$drawingNumber
    regions: $type
    among: acute, right, obtuse
    incorrect:
      - $type2 => مِنْ هَذِهِ النُّقْطَةِ $description2.
      - $type3 => مِنْ هَذِهِ النُّقْطَةِ $description3.
    hint: نَتَخَيَّلُ ضِلْعَيْنِ مِنَ النُّقْطَةِ إِلَى طَرَفَيِ الْقِطْعَةِ، ثُمَّ نَفْحَصُ الزَّوَايَا.
    solution: مِنْ هَذِهِ النُّقْطَةِ $description.
    solutionImage: svg mathematics-3/s1-third-vertex-$drawingNumber route start $type end
    exercise: 3
  - template: count-triangles
    table: |
      drawingNumber; triangleCount; smallCount; triangleRegions
      2; 5; 4; 1 2 3 4 5
      3; 6; 3; 1 2 3 4 5 6
      4; 2; 1; 1 2
    number: كَمْ مُثَلَّثًا فِي الشَّكْلِ، صَغِيرًا كَانَ أَوْ كَبِيرًا؟
    image: svg mathematics-3/s1-count-triangles-$drawingNumber
    answer: $triangleCount
    errors:
      - $smallCount => بَقِيَ مَا يَتَكَوَّنُ مِنْ أَكْثَرَ مِنْ جُزْءٍ. نَنْظُرُ إِلَى الشَّكْلِ كُلِّهِ أَيْضًا.
    hint: نَعُدُّ الصَّغِيرَةَ، ثُمَّ نَبْحَثُ عَنْ أَجْزَاءٍ مُتَجَاوِرَةٍ تُكَوِّنُ مُثَلَّثًا.
    solution: نُلَوِّنُ الْمُثَلَّثَاتِ وَاحِدًا بَعْدَ وَاحِدٍ، فَنَجِدُ $triangleCount.
    solutionImage: svg mathematics-3/s1-count-triangles-$drawingNumber focus $triangleRegions
  - template: count-acute-angles
    table: |
      figure; acuteCount; otherCount; acuteRegions; reason
      right-triangle 7 4; 2; 3; vertex-2 vertex-3; إِحْدَى زَوَايَاهُ قَائِمَةٌ، وَالْأُخْرَيَانِ حَادَّتَانِ
      triangle 9 8 7; 3; 2; vertex-1 vertex-2 vertex-3; زَوَايَاهُ الثَّلَاثُ أَصْغَرُ مِنَ الْقَائِمَةِ
      triangle 10 6 5; 2; 3; vertex-1 vertex-2; إِحْدَى زَوَايَاهُ مُنْفَرِجَةٌ، وَالْأُخْرَيَانِ حَادَّتَانِ
    number: كَمْ زَاوِيَةً حَادَّةً فِي هَذَا الْمُثَلَّثِ؟
    image: shape $figure marks color purple
    answer: $acuteCount
    errors:
      - $otherCount => نَفْحَصُ أَوْسَعَ زَاوِيَةٍ مِنْ جَدِيدٍ. هَلْ هِيَ أَصْغَرُ مِنَ الْقَائِمَةِ؟
      - 1 => فِي كُلِّ مُثَلَّثٍ زَاوِيَتَانِ حَادَّتَانِ عَلَى الْأَقَلِّ.
    hint: نَفْحَصُ كُلَّ زَاوِيَةٍ بِرُكْنِ وَرَقَةٍ.
    solution: $reason.
    solutionImage: shape $figure marks color purple highlight $acuteRegions
    exercise: 2
page:
  rule: لِلْمُثَلَّثِ ثَلَاثَةُ رُؤُوسٍ وَثَلَاثَةُ أَضْلَاعٍ وَثَلَاثُ زَوَايَا. وَهُوَ حَادُّ الزَّوَايَا، أَوْ قَائِمُ الزَّاوِيَةِ، أَوْ مُنْفَرِجُ الزَّاوِيَةِ.
  example: { text: الْمُثَلَّثُ ك ل م قَائِمُ الزَّاوِيَةِ, image: shape right-triangle 7 3 names ك ل م marks }
  exercises:
    - { text: أُسَمِّي الرُّؤُوسَ وَالْأَضْلَاعَ وَالزَّوَايَا, image: shape triangle 9 7 6 names ن د س }
    - { text: أَكْتُبُ نَوْعَ كُلِّ مُثَلَّثٍ, image: shape triangle 11 5 7 & shape triangle 6 6 6 }
    - { text: أَرْسُمُ عَلَى وَرَقِ الْمُرَبَّعَاتِ مُثَلَّثًا, items: [قَائِمَ الزَّاوِيَةِ, مُنْفَرِجَ الزَّاوِيَةِ] }
