title: المثلث
semester: 1
unit: 4
unitTitle: الهندسة والقياس (١)
order: 4
printedPage: 84
syllabus: 4-4
image: 🔺
fewFacts: true
skills:
  - code: triangle-sides-and-vertices
    title: تمييز المثلّث بأضلاعه ورؤوسه
    prerequisite: 2/square-sides-and-vertices
    tip: اكسروا عيدان معكرونة بأطوال مختلفة، وليصنع طفلكم مثلّثات رفيعة وعريضة ومقلوبة. ليضع قطعة عجين على كلّ رأس ويعدّ الرؤوس والأضلاع.
steps:
  - explain: خَبَزَتْ أُمِّي فَطِيرَةَ سَبَانِخَ عَلَى شَكْلِ مُثَلَّثٍ. نَعُدُّ أَضْلَاعَهُ. ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ. ((+)) وَتَلْتَقِي الْأَضْلَاعُ فِي ثَلَاثَةِ رُؤُوسٍ.
    heading: ثَلَاثَةُ أَضْلَاعٍ وَثَلَاثَةُ رُؤُوسٍ
    image: svg mathematics-2/s1-spinach-pie
  - ask: tap-parts
    row: 1
    with: { outline: triangle 6 5 4 }
  - example: نَصِلُ ثَلَاثَ نِقَاطٍ بِالْمِسْطَرَةِ. ((+)) مِنْ أَلِفٍ إِلَى بَاءٍ، ((+)) ثُمَّ إِلَى جِيمٍ، ((+)) ثُمَّ نَعُودُ فَنُغْلِقُ الشَّكْلَ. هَذَا مُثَلَّثٌ أَيْضًا، مَعَ أَنَّهُ مَائِلٌ وَأَضْلَاعَهُ مُخْتَلِفَةٌ.
    heading: نَرْسُمُ مُثَلَّثًا
    image: svg mathematics-2/s1-join-triangle
  - explain: هَذَانِ لَيْسَا مُثَلَّثَيْنِ. الْأَوَّلُ مَفْتُوحٌ، وَالثَّانِي فِيهِ خَطٌّ مُنْحَنٍ.
    heading: نَنْتَبِهُ
    image: svg mathematics-2/s1-open-triangle & svg mathematics-2/s1-curved-triangle
  - ask: select-triangles
    row: 1
  - ask: sort-by-vertices
    with: { rotation: 180 }
  - example: نَقُصُّ وَرَقَةً مُسْتَطِيلَةً ((+)) مِنْ رَأْسٍ إِلَى الرَّأْسِ الْمُقَابِلِ. ((+)) لِكُلِّ جُزْءٍ ثَلَاثَةُ أَضْلَاعٍ، فَهُمَا مُثَلَّثَانِ.
    heading: مُثَلَّثَاتٌ دَاخِلَ الْأَشْكَالِ
    image: shape rectangle 5 3 diagonals 1 color yellow ~ shape polygon 0:0 5:3 0:3 color yellow & shape polygon 0:0 5:0 5:3 color yellow
  - ask: cut-piece
    row: 1
  - ask: count-triangles
    row: 3
  - ask: stick-triangles
    with: { triangleCount: 3 }
bank:
  - template: tap-parts
    table: |
      part; otherPart; plural; correction; explanation
      vertex; side; رُؤُوسَ; هَذَا ضِلْعٌ، وَالرَّأْسُ نُقْطَةٌ.; لِلْمُثَلَّثِ ثَلَاثَةُ رُؤُوسٍ.
      side; vertex; أَضْلَاعَ; هَذَا رَأْسٌ، وَالضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ.; لِلْمُثَلَّثِ ثَلَاثَةُ أَضْلَاعٍ.
    vars: { outline: [triangle 6 5 4, right-triangle 5 3, triangle rotate 180] }
    count: 6
    tap: نَخْتَارُ $plural الْمُثَلَّثِ كُلَّهَا.
    image: shape $outline
    regions: $part-1, $part-2, $part-3
    among: $otherPart-1, $otherPart-2, $otherPart-3
    feedback: $correction
    hint: الضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ، وَالرَّأْسُ مُلْتَقَى ضِلْعَيْنِ.
    solution: $explanation
    solutionImage: shape $outline focus $part-1 $part-2 $part-3
  - template: select-triangles
    table: |
      firstShape; secondShape; nonTriangle; correction; quadrilateral
      triangle rotate 180; right-triangle 7 2; curved-triangle; فِيهِ خَطٌّ مُنْحَنٍ.; trapezoid 7 2 5
      triangle 3 6 6; triangle 8 6 3 rotate 20; open-triangle; هَذَا الشَّكْلُ مَفْتُوحٌ.; rhombus 4 6
      right-triangle 4 4 rotate 90; triangle 9 5 5; curved-triangle; فِيهِ خَطٌّ مُنْحَنٍ.; square rotate 45
      triangle rotate 30; triangle 2 6 6 rotate 90; open-triangle; هَذَا الشَّكْلُ مَفْتُوحٌ.; polygon 0:0 3:2 6:0 3:6
    tap: نَخْتَارُ كُلَّ الْمُثَلَّثَاتِ.
    correct: [<shape $firstShape>, <shape $secondShape>]
    incorrect:
      - <svg mathematics-2/s1-$nonTriangle> => $correction
      - <shape $quadrilateral> => لِهَذَا الشَّكْلِ أَرْبَعَةُ أَضْلَاعٍ.
    hint: نَبْحَثُ عَنْ شَكْلٍ مُغْلَقٍ، وَنَعُدُّ أَضْلَاعَهُ الْمُسْتَقِيمَةَ.
    solution: لِلْمُثَلَّثِ ثَلَاثَةُ أَضْلَاعٍ.
    solutionImage: shape $firstShape focus side-1 side-2 side-3 & shape $secondShape focus side-1 side-2 side-3
    exercise: 2
  - template: sort-by-vertices
    vars: { rotation: [25, 90, 150, 180] }
    count: 4
    sort: نُصَنِّفُ الْأَشْكَالَ حَسَبَ عَدَدِ رُؤُوسِهَا.
    groups:
      - ثَلَاثَةُ رُؤُوسٍ 🔊 => <shape triangle 5 4 3 rotate $rotation color red>، <shape triangle 3 5 5 color green>
      - أَرْبَعَةُ رُؤُوسٍ 🔊 => <shape square rotate 45 color red>، <shape rectangle 5 2 rotate $rotation color green>
    hint: نَلْمِسُ كُلَّ رَأْسٍ وَنَعُدُّهُ.
    solution: لِلْمُثَلَّثِ ثَلَاثَةُ رُؤُوسٍ، وَلِلْمُرَبَّعِ وَالْمُسْتَطِيلِ أَرْبَعَةٌ.
    solutionImage: shape triangle 5 4 3 rotate $rotation color red focus vertex-1 vertex-2 vertex-3 & shape square rotate 45 color red focus vertex-1 vertex-2 vertex-3 vertex-4
  - template: cut-piece
    table: |
      sheet; piece; otherTriangle; otherShape
      square diagonals 1; polygon 0:0 4:0 4:4; polygon 0:0 8:0 8:2; rectangle 4 2
      rectangle 8 2 diagonals 1; polygon 0:0 8:0 8:2; triangle; rectangle 4 2
      square diagonals; polygon 0:0 4:0 2:2; triangle 2 6 6; square
    choose: نَقُصُّ الْوَرَقَةَ كَمَا فِي الرَّسْمِ. مَا شَكْلُ كُلِّ قِطْعَةٍ؟
    image: shape $sheet color yellow
    correct: <shape $piece color yellow>
    incorrect:
      - <shape $otherTriangle color yellow> => هَذَا مُثَلَّثٌ، لَكِنَّ شَكْلَهُ مُخْتَلِفٌ.
      - <shape $otherShape color yellow> => لِهَذَا الشَّكْلِ أَرْبَعَةُ أَضْلَاعٍ.
    hint: نُغَطِّي الْوَرَقَةَ بِيَدِنَا، وَنَتْرُكُ قِطْعَةً وَاحِدَةً.
    solution: هَذَا الْمُثَلَّثُ يَنْطَبِقُ عَلَى الْقِطْعَةِ.
    solutionImage: shape $sheet color yellow ~ shape $piece color yellow
    exercise: 3
  - template: count-triangles
    table: |
      figure; triangleCount; triangles; errorCount; correction
      paper-fish; 2; triangle-1 triangle-2; 1; الذَّيْلُ مُثَلَّثٌ أَيْضًا.
      paper-tree; 3; triangle-1 triangle-2 triangle-3; 4; لِلْجِذْعِ أَرْبَعَةُ أَضْلَاعٍ، فَلَا نَعُدُّهُ.
      bunting; 4; triangle-1 triangle-2 triangle-3 triangle-4; 6; لِلرَّايَةِ الزَّرْقَاءِ أَرْبَعَةُ أَضْلَاعٍ، فَلَا نَعُدُّهَا.
      split-tent; 3; triangle-1 triangle-2 triangle-3; 2; الْخَيْمَةُ كُلُّهَا مُثَلَّثٌ ثَالِثٌ.
    number: كَمْ مُثَلَّثًا فِي الرَّسْمِ، مِنْ كُلِّ الْأَحْجَامِ؟
    image: svg mathematics-2/s1-$figure
    answer: $triangleCount
    errors:
      - $errorCount => $correction
    hint: نَبْحَثُ عَنْ شَكْلٍ مُغْلَقٍ، وَنَعُدُّ أَضْلَاعَهُ الْمُسْتَقِيمَةَ.
    solution: عَدَدُ الْمُثَلَّثَاتِ ${say(triangleCount)}.
    solutionImage: svg mathematics-2/s1-$figure focus $triangles
    exercise: 3
  - template: stick-triangles
    wordProblem: true
    vars: { triangleCount: 2..5 }
    count: 4
    number: يَصْنَعُ زَيْدٌ هَذِهِ الْمُثَلَّثَاتِ، بِعُودٍ لِكُلِّ ضِلْعٍ. كَمْ عُودًا يَحْتَاجُ؟
    image: ${repeat('🔺 ', triangleCount)}
    answer: ${3 * triangleCount}
    errors:
      - $triangleCount => هَذَا عَدَدُ الْمُثَلَّثَاتِ.
      - ${4 * triangleCount} => لِلْمُثَلَّثِ ثَلَاثَةُ أَضْلَاعٍ.
    hint: نَعُدُّ أَضْلَاعَ الْمُثَلَّثَاتِ كُلِّهَا.
    solution: لِكُلِّ مُثَلَّثٍ ثَلَاثَةُ عِيدَانٍ.
    solutionImage: ${repeat('🔺 ', triangleCount)} ; text 3 ${repeat('+ 3 ', triangleCount - 1)} = ${3 * triangleCount}
page:
  rule: الْمُثَلَّثُ شَكْلٌ مُغْلَقٌ مِنْ ثَلَاثِ قِطَعٍ مُسْتَقِيمَةٍ، هِيَ أَضْلَاعُهُ. وَعَدَدُ رُؤُوسِهِ ثَلَاثَةٌ.
  example: { text: رُؤُوسُهُ س، ص، ع, image: shape triangle 6 5 4 names س ص ع }
  exercises:
    - { text: أُلَوِّنُ الْأَضْلَاعَ، وَأُحَوِّطُ الرُّؤُوسَ, image: shape right-triangle 6 3 color white }
    - { text: أُحَوِّطُ الْمُثَلَّثَ, image: shape trapezoid & shape triangle rotate 180 & shape rhombus }
    - { text: أَعُدُّ الْمُثَلَّثَاتِ, image: svg mathematics-2/s1-paper-tree }
