title: المربع
semester: 1
unit: 4
unitTitle: الهندسة والقياس (١)
order: 2
printedPage: 78
syllabus: 4-2
image: 🟦
fewFacts: true
skills:
  - code: square-sides-and-vertices
    title: أضلاع المربّع ورؤوسه
    prerequisite: 1/name-four-plane-shapes
    tip: اختاروا بلاطة مربّعة في البيت. ليضع طفلكم حبّة على كلّ رأس، ويقس أحد الأضلاع بخيط، ثم يجرّب الخيط نفسه على الأضلاع الباقية.
steps:
  - explain: صَنَعَتْ تَالَا مُرَبَّعًا مِنْ عِيدَانٍ مُتَسَاوِيَةٍ. كُلُّ عُودٍ قِطْعَةٌ مُسْتَقِيمَةٌ، نُسَمِّيهَا ضِلْعًا. وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةُ أَضْلَاعٍ.
    heading: أَضْلَاعُ الْمُرَبَّعِ
    image: svg mathematics-2/s1-stick-square
  - explain: يَلْتَقِي كُلُّ ضِلْعَيْنِ فِي نُقْطَةٍ اسْمُهَا الرَّأْسُ. لِهَذَا الْمُرَبَّعِ أَرْبَعَةُ رُؤُوسٍ، ((+)) أَلِفٌ، ((+)) وَبَاءٌ، ((+)) وَجِيمٌ، ((+)) وَدَالٌ.
    heading: رُؤُوسُ الْمُرَبَّعِ
    image: shape square names أ ب جـ د focus vertex-1 vertex-2 vertex-3 vertex-4
  - ask: tap-parts
    row: 1
    with: { rotation: 0 }
  - example: نَعُدُّ الْوَحَدَاتِ عَلَى شَبَكَةِ الْمُرَبَّعَاتِ. طُولُ كُلِّ ضِلْعٍ ثَلَاثُ وَحَدَاتٍ. أَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ، ((+)) وَلَوْ أَدَرْنَاهُ.
    heading: أَضْلَاعٌ مُتَسَاوِيَةٌ
    image: grid 3 3 ~ shape square sides 3 3 3 3 rotate 30
  - ask: select-squares
    with: { rotation: 45 }
  - ask: mint-bed
    with: { length: 6, sideIndex: 2 }
  - ask: missing-vertex
    row: 1
  - example: كَمْ مُرَبَّعًا فِي الشُّبَّاكِ؟ ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ. ((+)) وَالشُّبَّاكُ كُلُّهُ مُرَبَّعٌ خَامِسٌ!
    heading: مُرَبَّعَاتٌ صَغِيرَةٌ وَكَبِيرَةٌ
    image: svg mathematics-2/s1-window-panes focus square-1 square-2 square-3 square-4 square-5
  - ask: count-squares
    row: 3
  - choose: نُزَيِّنُ الْجِدَارَ بِهَذَا النَّمَطِ. مَا الشَّكْلُ التَّالِي؟
    image: 🟦 🔶 🔶 🟦 🔶 🔶 ?
    correct: 🟦
    incorrect:
      - 🔶 => بَعْدَ مُرَبَّعَيْنِ مَائِلَيْنِ يَبْدَأُ النَّمَطُ مِنْ جَدِيدٍ.
    skill: none
    hint: نَبْحَثُ عَنِ الْجُزْءِ الَّذِي يَتَكَرَّرُ.
    solution: يَتَكَرَّرُ مُرَبَّعٌ أَزْرَقُ، ثُمَّ مُرَبَّعَانِ مَائِلَانِ.
    solutionImage: table 🟦 | 🔶 | 🔶 | 🟦 | 🔶 | 🔶 | 🟦 header none highlight 1-7
    exercise: 4
bank:
  - template: tap-parts
    table: |
      part; otherPart; plural; correction; explanation
      vertex; side; رُؤُوسَ; هَذَا ضِلْعٌ، وَالرَّأْسُ نُقْطَةٌ.; لِلْمُرَبَّعِ أَرْبَعَةُ رُؤُوسٍ.
      side; vertex; أَضْلَاعَ; هَذَا رَأْسٌ، وَالضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ.; لِلْمُرَبَّعِ أَرْبَعَةُ أَضْلَاعٍ.
    vars: { rotation: [0, 45] }
    count: 4
    tap: نَخْتَارُ $plural الْمُرَبَّعِ كُلَّهَا.
    image: shape square rotate $rotation
    regions: $part-1, $part-2, $part-3, $part-4
    among: $otherPart-1, $otherPart-2, $otherPart-3, $otherPart-4
    feedback: $correction
    hint: الضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ، وَالرَّأْسُ مُلْتَقَى ضِلْعَيْنِ.
    solution: $explanation
    solutionImage: shape square rotate $rotation focus $part-1 $part-2 $part-3 $part-4
  - template: count-parts
    table: |
      part; singularName; explanation
      vertex; رَأْسًا; لِلْمُرَبَّعِ أَرْبَعَةُ رُؤُوسٍ.
      side; ضِلْعًا; لِلْمُرَبَّعِ أَرْبَعَةُ أَضْلَاعٍ.
    number: كَمْ $singularName لِلْمُرَبَّعِ؟
    image: shape square rotate 20 color orange
    answer: 4
    errors:
      - 8 => عَدَدْنَا الْأَضْلَاعَ وَالرُّؤُوسَ مَعًا.
      - 5 => عَدَدْنَا الْأَوَّلَ مَرَّتَيْنِ.
    hint: الضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ، وَالرَّأْسُ مُلْتَقَى ضِلْعَيْنِ.
    solution: $explanation
    solutionImage: shape square rotate 20 color orange focus $part-1 $part-2 $part-3 $part-4
  - template: select-squares
    vars: { rotation: [15, 30, 45, 60, 75] }
    count: 5
    tap: نَخْتَارُ كُلَّ الْمُرَبَّعَاتِ.
    correct: [<shape square color green>, <shape square rotate $rotation color purple>]
    incorrect:
      - <shape rectangle ${if(rotation > 40, '3 5', '5 3')} color green> => لَهُ أَرْبَعَةُ أَضْلَاعٍ، لَكِنَّهَا لَيْسَتْ كُلُّهَا مُتَسَاوِيَةً.
      - <shape ${if(rotation % 30 == 0, 'pentagon', 'triangle')} color purple> => أَضْلَاعُهُ مُتَسَاوِيَةٌ، لَكِنَّهَا لَيْسَتْ أَرْبَعَةً.
    hint: نَعُدُّ الْأَضْلَاعَ، ثُمَّ نُقَارِنُ أَطْوَالَهَا.
    solution: يَبْقَى الْمُرَبَّعُ مُرَبَّعًا إِذَا أَدَرْنَاهُ.
    solutionImage: shape square color green ~ shape square rotate $rotation color purple
  - template: mint-bed
    wordProblem: true
    vars: { length: [2, 3, 5, 6, 7, 8, 9], sideIndex: 2..4 }
    count: 8
    number: حَوْضُ النَّعْنَاعِ مُرَبَّعٌ. كَمْ شِبْرًا طُولُ الضِّلْعِ الْمَطْلُوبِ؟
    image: shape square sides $length ${['? _ _', '_ ? _', '_ _ ?'][sideIndex - 1]} color green
    answer: $length
    errors:
      - 4 => هَذَا عَدَدُ الْأَضْلَاعِ، وَنُرِيدُ الطُّولَ.
    hint: مَاذَا نَعْرِفُ عَنْ أَطْوَالِ أَضْلَاعِ الْمُرَبَّعِ؟
    solution: أَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ.
    solutionImage: shape square sides $length $length $length $length color green
    exercise: 2
  - template: missing-vertex
    table: |
      figureIndex; length
      1; 3
      2; 2
      3; 3
    tap: أَيْنَ الرَّأْسُ الرَّابِعُ لِلْمُرَبَّعِ؟
    image: svg mathematics-2/s1-square-vertex-$figureIndex
    regions: point-1
    feedback: مَعَ هَذِهِ النُّقْطَةِ لَا تَتَسَاوَى الْأَضْلَاعُ.
    hint: نَعُدُّ وَحَدَاتِ ضِلْعٍ مَرْسُومٍ، وَنَمْشِي مِثْلَهَا.
    solution: أَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ.
    solutionImage: svg mathematics-2/s1-square-vertex-$figureIndex highlight point-1 ~ grid $length $length
    exercise: 2
  - template: count-squares
    table: |
      figure; squareCount; squares; correction
      rotated-tile; 2; square-1 square-2; الشَّكْلُ الْمَائِلُ مُرَبَّعٌ أَيْضًا.
      nested-tile; 3; square-1 square-2 square-3; الْبَلَاطَةُ كُلُّهَا مُرَبَّعٌ أَيْضًا.
      overlapping-frames; 3; square-1 square-2 square-3; فِي الْوَسَطِ مُرَبَّعٌ صَغِيرٌ أَيْضًا.
      tile-row; 4; square-1 square-2 square-3 square-4; بَقِيَ مُرَبَّعٌ لَمْ نَعُدَّهُ.
      tile-block; 6; square-1 square-2 square-3 square-4 square-5 square-6; أَرْبَعُ بَلَاطَاتٍ هُنَا تُكَوِّنُ مُرَبَّعًا كَبِيرًا.
    number: كَمْ مُرَبَّعًا فِي الرَّسْمِ، مِنْ كُلِّ الْأَحْجَامِ؟
    image: svg mathematics-2/s1-$figure
    answer: $squareCount
    errors:
      - ${squareCount - 1} => $correction
    hint: نَعُدُّ الصَّغِيرَةَ، ثُمَّ نَبْحَثُ عَنِ الْكَبِيرَةِ.
    solution: عَدَدُ الْمُرَبَّعَاتِ ${say(squareCount)}.
    solutionImage: svg mathematics-2/s1-$figure focus $squares
    exercise: 3
page:
  rule: أَضْلَاعُ الْمُرَبَّعِ أَرْبَعَةٌ، وَكُلُّهَا بِطُولٍ وَاحِدٍ. وَرُؤُوسُهُ أَرْبَعَةٌ أَيْضًا.
  example: { text: طُولُ كُلِّ ضِلْعٍ وَحْدَتَانِ, image: grid 2 2 }
  exercises:
    - { text: أُسَمِّي رُؤُوسَ الْمُرَبَّعِ, image: shape square names ك ل م ن }
    - { text: أَكْتُبُ طُولَ الضِّلْعِ, image: 'shape square sides 5 ? _ _' }
    - { text: أَعُدُّ الْمُرَبَّعَاتِ, image: svg mathematics-2/s1-nested-tile }
    - { text: أُكْمِلُ النَّمَطَ, image: '🟩 🟩 🔷 🟩 🟩 ?' }
