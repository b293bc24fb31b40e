title: المربع والمستطيل والمثلث والدائرة
semester: 2
unit: 11
unitTitle: الهندسة
order: 2
printedPage: 88
syllabus: 11-2
image: 🔺
fewFacts: true
skills:
  - code: name-four-plane-shapes
    title: تمييز المربّع والمستطيل والمثلّث والدائرة
    prerequisite: 1/identify-segment-and-curve
    tip: قصّوا من كرتونة مربّعًا ومستطيلًا ومثلّثًا ودائرة. ليتحسّس طفلكم كلّ شكل وعيناه مغمضتان ويسمّه، ثم ليجد مثله في البيت.
steps:
  - explain: فِي مَطْبَخِنَا أَشْكَالٌ! حَافَّةُ الرَّغِيفِ مُدَوَّرَةٌ، وَشَكْلُهَا دَائِرَةٌ. ((+)) وَهَذِهِ الْقِطْعَةُ مِنَ الْفَطِيرَةِ تُشْبِهُ الْمُثَلَّثَ. نَرْسُمُهُ بِثَلَاثِ قِطَعٍ مُسْتَقِيمَةٍ.
    heading: دَائِرَةٌ وَمُثَلَّثٌ
    image: 🫓 & shape circle color orange ; 🍕 & shape triangle color red
  - explain: وَهَذَا الشُّبَّاكُ مُرَبَّعٌ، طُولُهُ مِثْلُ عَرْضِهِ. ((+)) وَالْبَابُ مُسْتَطِيلٌ، طُولُهُ أَكْبَرُ مِنْ عَرْضِهِ.
    heading: مُرَبَّعٌ وَمُسْتَطِيلٌ
    image: 🪟 & shape square ; 🚪 & shape rectangle 3 6 color green
  - example: رَسَمَتْ مَيْسُ بَيْتَهَا. ((+)) الْجِدَارُ مُرَبَّعٌ، ((+)) وَالسَّقْفُ مُثَلَّثٌ. ((+)) السُّورُ مُسْتَطِيلٌ، ((+)) وَالشَّمْسُ دَائِرَةٌ.
    heading: نَبْحَثُ عَنِ الْأَشْكَالِ
    image: svg mathematics-1/shape-house focus square triangle rectangle circle
  - ask: name-shape
    row: 2
    with: { rotation: 0 }
  - ask: select-shapes
    row: 3
    with: { color: green }
  - ask: count-in-train
    row: 3
  - example: هَذِهِ وَرَقَةٌ مُسْتَطِيلَةٌ. ((+)) نَقُصُّهَا عَلَى الْخَطِّ، ((+)) فَنَحْصُلُ عَلَى مُثَلَّثَيْنِ. الْمُثَلَّثُ يَبْقَى مُثَلَّثًا كَيْفَمَا أَدَرْنَاهُ.
    heading: نَصْنَعُ أَشْكَالًا جَدِيدَةً
    image: shape rectangle 6 3 diagonals 1 ~ shape right-triangle 6 3 & shape right-triangle 6 3 rotate 180
  - ask: divided-shape
    row: 2
  - ask: select-shapes
    row: 1
    with: { color: purple }
  - example: فِي هَذَا التَّطْرِيزِ نَمَطٌ يَتَكَرَّرُ. مُرَبَّعٌ، ((+)) دَائِرَةٌ، ((+)) مُرَبَّعٌ، ((+)) دَائِرَةٌ. مَاذَا بَعْدَهَا؟ ((+)) مُرَبَّعٌ!
    heading: نُكْمِلُ النَّمَطَ
    image: 🟥 🔴 🟥 🔴 🟥 steps
  - ask: continue-pattern
    row: 2
bank:
  - template: name-shape
    table: |
      figure; name; firstName; secondName; explanation
      square; مُرَبَّعٌ; مُثَلَّثٌ; دَائِرَةٌ; هَذَا مُرَبَّعٌ مِثْلُ الشُّبَّاكِ، طُولُهُ مِثْلُ عَرْضِهِ.
      rectangle 6 3; مُسْتَطِيلٌ; مُرَبَّعٌ; مُثَلَّثٌ; هَذَا مُسْتَطِيلٌ، طُولُهُ أَكْبَرُ مِنْ عَرْضِهِ.
      triangle; مُثَلَّثٌ; مُرَبَّعٌ; مُسْتَطِيلٌ; هَذَا مُثَلَّثٌ، فِيهِ ثَلَاثُ قِطَعٍ مُسْتَقِيمَةٍ.
      circle; دَائِرَةٌ; مُرَبَّعٌ; مُثَلَّثٌ; هَذِهِ دَائِرَةٌ، حَافَّتُهَا مُدَوَّرَةٌ.
    vars: { rotation: [0, 25] }
    where: figure != 'circle' || rotation == 0
    count: 7
    choose: مَا اسْمُ هَذَا الشَّكْلِ؟
    image: shape $figure rotate $rotation color yellow
    correct: $name 🔊
    incorrect:
      - $firstName 🔊 => $explanation
      - $secondName 🔊 => $explanation
    hint: أَيُشْبِهُ الرَّغِيفَ، أَمْ قِطْعَةَ الْفَطِيرَةِ، أَمِ الشُّبَّاكَ، أَمِ الْبَابَ؟
    solution: $explanation
    solutionImage: shape $figure color yellow ; text $name
  - template: select-shapes
    table: |
      plural; firstShape; secondShape; similarShape; similarFeedback; otherShape; otherFeedback
      الْمُرَبَّعَاتِ; square; square rotate 25; rectangle 6 3; هَذَا مُسْتَطِيلٌ، طُولُهُ أَكْبَرُ مِنْ عَرْضِهِ.; right-triangle 4 4; هَذَا مُثَلَّثٌ، فِيهِ ثَلَاثُ قِطَعٍ مُسْتَقِيمَةٍ.
      الْمُسْتَطِيلَاتِ; rectangle 6 3; rectangle 2 5; oval; هَذَا مُنْحَنًى، وَحَوَافُّ الْمُسْتَطِيلِ مُسْتَقِيمَةٌ.; right-triangle 6 3; هَذَا مُثَلَّثٌ، فِيهِ ثَلَاثُ قِطَعٍ مُسْتَقِيمَةٍ.
      الْمُثَلَّثَاتِ; triangle; right-triangle 5 4; square rotate 45; هَذَا مُرَبَّعٌ مَائِلٌ، فِيهِ أَرْبَعُ قِطَعٍ مُسْتَقِيمَةٍ.; rectangle 6 3; هَذَا مُسْتَطِيلٌ، طُولُهُ أَكْبَرُ مِنْ عَرْضِهِ.
    vars: { color: [green, purple] }
    count: 6
    tap: نَخْتَارُ كُلَّ $plural.
    correct: [<shape $firstShape color $color>, <shape $secondShape color orange>]
    incorrect:
      - <shape $similarShape color $color> => $similarFeedback
      - <shape $otherShape color orange> => $otherFeedback
    hint: نَنْظُرُ إِلَى حَوَافِّ الشَّكْلِ، لَا إِلَى لَوْنِهِ.
    solution: اِسْمُ الشَّكْلِ لَا يَتَغَيَّرُ إِذَا لَوَّنَّاهُ أَوْ أَدَرْنَاهُ.
    solutionImage: shape $firstShape color $color & shape $secondShape color orange
  - template: count-in-train
    wordProblem: true
    table: |
      countedName; shapeCount; symbol
      مُرَبَّعًا; 3; 🟨
      مُثَلَّثًا; 1; 🔻
      دَائِرَةً; 5; 🟢
    number: صَنَعَ زَيْدٌ قِطَارًا مِنَ الْوَرَقِ. كَمْ $countedName فِيهِ؟
    image: svg mathematics-1/shape-train
    answer: $shapeCount
    errors:
      - ${shapeCount - 1} => بَقِيَ شَكْلٌ لَمْ نَعُدَّهُ.
      - ${shapeCount + 2} => عَدَدْنَا أَشْكَالًا مِنْ نَوْعٍ آخَرَ.
    hint: نَلْمِسُ كُلَّ شَكْلٍ مَطْلُوبٍ، وَنَعُدُّهُ مَرَّةً وَاحِدَةً.
    solution: الْعَدَدُ ${say(shapeCount)}.
    solutionImage: svg mathematics-1/shape-train ; array 1 $shapeCount $symbol
  - template: divided-shape
    table: |
      picture; partShape; incorrectShape; plural
      shape square diagonals 1; right-triangle 4 4; square; مُثَلَّثَاتٌ
      svg mathematics-1/divided-rectangle; square; rectangle 6 3; مُرَبَّعَاتٌ
      shape square diagonals; triangle 10 7 7; square; مُثَلَّثَاتٌ
      fraction 2/2; rectangle 7 2; square; مُسْتَطِيلَاتٌ
      svg mathematics-1/divided-square; square; triangle; مُرَبَّعَاتٌ
    choose: نَقُصُّ الْوَرَقَةَ كَمَا فِي الرَّسْمِ. مَا شَكْلُ كُلِّ قِطْعَةٍ؟
    image: $picture
    correct: <shape $partShape>
    incorrect:
      - <shape $incorrectShape> => نَنْظُرُ إِلَى حَوَافِّ قِطْعَةٍ وَاحِدَةٍ بَعْدَ الْقَصِّ.
    hint: نُغَطِّي الْوَرَقَةَ بِيَدِنَا، وَنَتْرُكُ قِطْعَةً وَاحِدَةً.
    solution: الْقِطَعُ النَّاتِجَةُ $plural.
    solutionImage: $picture ~ shape $partShape
    exercise: 2
  - template: continue-pattern
    table: |
      pattern; next; last; other; name
      🔺 🔴 🔺 🔴 🔺; 🔴; 🔺; 🟥; دَائِرَةٌ
      🟥 🔺 🟥 🔺 🟥; 🔺; 🟥; 🔴; مُثَلَّثٌ
      🔴 🔺 🟥 🔴 🔺; 🟥; 🔺; 🔴; مُرَبَّعٌ
      🟥 🔴 🔺 🟥 🔴; 🔺; 🔴; 🟥; مُثَلَّثٌ
      🔴 🟥 🟥 🔴 🟥 🟥; 🔴; 🟥; 🔺; دَائِرَةٌ
    wordProblem: true
    choose: تُطَرِّزُ جَدَّتِي هَذَا النَّمَطَ. مَا الشَّكْلُ التَّالِي؟
    image: $pattern ?
    correct: $next
    incorrect:
      - $last => كَرَّرْنَا الشَّكْلَ الْأَخِيرَ. نَرْجِعُ إِلَى بِدَايَةِ النَّمَطِ.
      - $other => هَذَا الشَّكْلُ يُغَيِّرُ تَرْتِيبَ النَّمَطِ.
    hint: نُسَمِّي الْأَشْكَالَ مِنَ الْيَمِينِ، وَنَسْمَعُ مَا يَتَكَرَّرُ.
    solution: الشَّكْلُ التَّالِي $name.
    solutionImage: $pattern $next steps
    exercise: 3
page:
  rule: أَعْرِفُ الشَّكْلَ مِنْ حَوَافِّهِ، وَلَا يَتَغَيَّرُ اسْمُهُ إِذَا أَدَرْتُهُ.
  example: { text: مُرَبَّعٌ وَمُثَلَّثٌ وَمُسْتَطِيلٌ وَدَائِرَةٌ, image: svg mathematics-1/shape-house }
  exercises:
    - { text: أُسَمِّي كُلَّ شَكْلٍ, image: shape triangle rotate 180 & shape circle & shape rectangle 2 4 }
    - { text: أُسَمِّي الْأَشْكَالَ النَّاتِجَةَ, image: shape rectangle 6 3 diagonals }
    - { text: أُكْمِلُ النَّمَطَ, image: '🔵 🟦 🔵 🟦 🔵 ?' }
