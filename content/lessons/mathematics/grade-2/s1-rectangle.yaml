title: المستطيل
semester: 1
unit: 4
unitTitle: الهندسة والقياس (١)
order: 3
printedPage: 81
syllabus: 4-3
image: 🚪
skills:
  - code: rectangle-opposite-sides
    title: أضلاع المستطيل المتقابلة ورؤوسه
    prerequisite: 2/square-sides-and-vertices
    tip: أعطوا طفلكم ورقة مستطيلة، وليطوِها حتى ينطبق كلّ ضلع على الضلع المقابل له. ثم اسألوه هل ينطبق الضلع الطويل على القصير.
steps:
  - explain: مَلْعَبُ مَدْرَسَتِنَا مُسْتَطِيلٌ، لَهُ أَرْبَعَةُ أَضْلَاعٍ. ((+)) هَذَانِ ضِلْعَانِ مُتَقَابِلَانِ، ((+)) وَهَذَانِ مُتَقَابِلَانِ أَيْضًا. ((+)) وَلَهُ أَرْبَعَةُ رُؤُوسٍ، نَقِفُ عِنْدَهَا لِلضَّرْبَةِ الرُّكْنِيَّةِ.
    heading: أَضْلَاعٌ وَرُؤُوسٌ
    image: svg mathematics-2/s1-football-pitch
  - ask: opposite-side
    with: { sideIndex: 2, rotation: 0 }
  - example: نَعُدُّ الْوَحَدَاتِ. ((+)) فِي الْأَعْلَى خَمْسٌ، ((+)) وَفِي الْأَسْفَلِ خَمْسٌ. ((+)) وَعَلَى كُلِّ جَانِبٍ ثَلَاثٌ. فَكُلُّ ضِلْعٍ يُسَاوِي الضِّلْعَ الْمُقَابِلَ لَهُ.
    heading: الضِّلْعَانِ الْمُتَقَابِلَانِ مُتَسَاوِيَانِ
    image: svg mathematics-2/s1-rectangle-units
  - ask: count-units
    row: 1
    with: { rowCount: 2, columnCount: 6 }
  - ask: rug-side
    row: 2
  - ask: missing-vertex
    row: 1
  - example: قَسَمْنَا الْخِزَانَةَ بِقِطْعَةٍ مُسْتَقِيمَةٍ. ((+)) هَذَا الْبَابُ مُسْتَطِيلٌ، ((+)) وَهَذَا مُسْتَطِيلٌ. ((+)) وَالْخِزَانَةُ كُلُّهَا مُسْتَطِيلٌ ثَالِثٌ.
    heading: نَقْسِمُ وَنَعُدُّ
    image: svg mathematics-2/s1-wardrobe focus rectangle-1 rectangle-2 rectangle-3
  - ask: count-rectangles
    row: 2
  - ask: cut-rectangle
    row: 1
bank:
  - template: opposite-side
    vars: { sideIndex: 1..4, rotation: [0, 20], oppositeIndex: (sideIndex + 1) % 4 + 1 }
    count: 6
    tap: أَيْنَ الضِّلْعُ الْمُقَابِلُ لِلضِّلْعِ الْمُلَوَّنِ؟
    image: shape rectangle 5 3 rotate $rotation color white highlight side-$sideIndex
    regions: side-$oppositeIndex
    among: side-${sideIndex % 4 + 1}, side-${(sideIndex + 2) % 4 + 1}
    feedback: هَذَا يَلْتَقِي مَعَهُ فِي رَأْسٍ، فَلَا يُقَابِلُهُ.
    hint: نَبْحَثُ عَنِ الضِّلْعِ الَّذِي لَا يَلْمِسُهُ.
    solution: الضِّلْعَانِ الْمُتَقَابِلَانِ لَا يَلْتَقِيَانِ.
    solutionImage: shape rectangle 5 3 rotate $rotation color white highlight side-$sideIndex side-$oppositeIndex
  - template: count-parts
    table: |
      part; singularName; explanation
      vertex; رَأْسًا; لِلْمُسْتَطِيلِ أَرْبَعَةُ رُؤُوسٍ، مِثْلَ الْمُرَبَّعِ.
      side; ضِلْعًا; لِلْمُسْتَطِيلِ أَرْبَعَةُ أَضْلَاعٍ، مِثْلَ الْمُرَبَّعِ.
    number: كَمْ $singularName لِلْمُسْتَطِيلِ؟
    image: shape rectangle 7 3 color purple
    answer: 4
    errors:
      - 2 => نَدُورُ حَوْلَ الشَّكْلِ كُلِّهِ وَنَحْنُ نَعُدُّ.
      - 8 => عَدَدْنَا الْأَضْلَاعَ وَالرُّؤُوسَ مَعًا.
    hint: الضِّلْعُ قِطْعَةٌ مُسْتَقِيمَةٌ، وَالرَّأْسُ مُلْتَقَى ضِلْعَيْنِ.
    solution: $explanation
    solutionImage: shape rectangle 7 3 color purple focus $part-1 $part-2 $part-3 $part-4
  - template: count-units
    table: |
      axis; sideName
      horizontal; السُّفْلِيِّ
      vertical; الْأَيْمَنِ
    vars:
      rowCount: 2..4
      columnCount: 2..7
      length: if(axis == 'horizontal', columnCount, rowCount)
    where: rowCount != columnCount && rowCount + columnCount - length != length + 1
    count: 10
    number: كَمْ وَحْدَةً طُولُ الضِّلْعِ $sideName لِلْمُسْتَطِيلِ الْأَزْرَقِ؟
    image: grid $rowCount $columnCount
    answer: $length
    errors:
      - ${rowCount + columnCount - length} => هَذَا طُولُ الضِّلْعِ الْمُجَاوِرِ.
      - ${length + 1} => نَعُدُّ الْمَسَافَاتِ، لَا الْخُطُوطَ.
    hint: نَعُدُّ الْمُرَبَّعَاتِ الزَّرْقَاءَ عَلَى هَذَا الضِّلْعِ.
    solution: طُولُهُ ${count(length, 'وَحْدَةٌ/وَحَدَاتٌ')}، مِثْلَ مُقَابِلِهِ.
    solutionImage: grid $rowCount $columnCount ~ shape rectangle $columnCount $rowCount sides $columnCount $rowCount $columnCount $rowCount
    exercise: 2
  - template: rug-side
    wordProblem: true
    table: |
      axis; labels
      horizontal; ? _
      vertical; _ ?
    vars: { width: 6..12, height: 3..7, length: "if(axis == 'horizontal', width, height)" }
    where: width - height > 1 && width < 3 * height
    count: 12
    number: بِسَاطُ جَدَّتِي مُسْتَطِيلٌ. كَمْ شِبْرًا طُولُ الضِّلْعِ الْمَطْلُوبِ؟
    image: shape rectangle $width $height sides $width $height $labels color red
    answer: $length
    errors:
      - ${width + height - length} => هَذَا طُولُ الضِّلْعِ الْمُجَاوِرِ.
      - ${width + height} => لَا نَحْتَاجُ إِلَى الْجَمْعِ.
    hint: نَنْظُرُ إِلَى الضِّلْعِ الْمُقَابِلِ.
    solution: الضِّلْعَانِ الْمُتَقَابِلَانِ مُتَسَاوِيَانِ.
    solutionImage: shape rectangle $width $height sides $width $height $width $height color red highlight ${if(axis == 'horizontal', 'side-1 side-3', 'side-2 side-4')}
    exercise: 2
  - template: missing-vertex
    table: |
      figureIndex; rowCount; columnCount
      1; 3; 5
      2; 2; 4
      3; 3; 2
    tap: أَيْنَ الرَّأْسُ الرَّابِعُ لِلْمُسْتَطِيلِ؟
    image: svg mathematics-2/s1-rectangle-vertex-$figureIndex
    regions: point-1
    feedback: هُنَا لَا يَتَسَاوَى الضِّلْعَانِ الْمُتَقَابِلَانِ.
    hint: نَعُدُّ وَحَدَاتِ الضِّلْعِ الْمُقَابِلِ، وَنَمْشِي مِثْلَهَا.
    solution: الضِّلْعَانِ الْمُتَقَابِلَانِ مُتَسَاوِيَانِ.
    solutionImage: svg mathematics-2/s1-rectangle-vertex-$figureIndex highlight point-1 ~ grid $rowCount $columnCount
    exercise: 2
  - template: count-rectangles
    table: |
      figure; rectangleCount; rectangles; correction
      picture-frame; 2; rectangle-1 rectangle-2; لِلْإِطَارِ حَافَّةٌ دَاخِلِيَّةٌ وَحَافَّةٌ خَارِجِيَّةٌ.
      bus; 4; rectangle-1 rectangle-2 rectangle-3 rectangle-4; جِسْمُ الْحَافِلَةِ مُسْتَطِيلٌ أَيْضًا.
      two-drawers; 3; rectangle-1 rectangle-2 rectangle-3; الدُّرْجَانِ مَعًا يُكَوِّنَانِ مُسْتَطِيلًا ثَالِثًا.
      wardrobe; 3; rectangle-1 rectangle-2 rectangle-3; الْبَابَانِ مَعًا يُكَوِّنَانِ مُسْتَطِيلًا ثَالِثًا.
    number: كَمْ مُسْتَطِيلًا فِي الرَّسْمِ، مِنْ كُلِّ الْأَحْجَامِ؟
    image: svg mathematics-2/s1-$figure
    answer: $rectangleCount
    errors:
      - ${rectangleCount - 1} => $correction
    hint: نَعُدُّ الصَّغِيرَةَ، ثُمَّ نَبْحَثُ عَنِ الْكَبِيرَةِ.
    solution: عَدَدُ الْمُسْتَطِيلَاتِ ${say(rectangleCount)}.
    solutionImage: svg mathematics-2/s1-$figure focus $rectangles
    exercise: 3
  - template: cut-rectangle
    table: |
      parts; cut; firstError; firstFeedback; secondError; secondFeedback; partShape
      مُرَبَّعَيْنِ; middle; lengthwise; أَضْلَاعُ كُلِّ جُزْءٍ لَيْسَتْ كُلُّهَا مُتَسَاوِيَةً.; diagonal; هَذَانِ مُثَلَّثَانِ.; square
      مُسْتَطِيلَيْنِ مُتَسَاوِيَيْنِ; lengthwise; off-center; هَذَانِ مُسْتَطِيلَانِ، لَكِنَّ أَحَدَهُمَا أَكْبَرُ.; diagonal; هَذَانِ مُثَلَّثَانِ.; rectangle 4 1
      مُثَلَّثَيْنِ; diagonal; middle; هَذَانِ مُرَبَّعَانِ.; lengthwise; هَذَانِ مُسْتَطِيلَانِ.; right-triangle 2 1
    choose: أَيُّ خَطٍّ يَقْسِمُ الْمُسْتَطِيلَ إِلَى $parts؟
    correct: <svg mathematics-2/s1-rectangle-cut-$cut>
    incorrect:
      - <svg mathematics-2/s1-rectangle-cut-$firstError> => $firstFeedback
      - <svg mathematics-2/s1-rectangle-cut-$secondError> => $secondFeedback
    hint: نَنْظُرُ إِلَى أَضْلَاعِ كُلِّ جُزْءٍ.
    solution: نَقُصُّ عَلَى الْخَطِّ، فَنَحْصُلُ عَلَى $parts.
    solutionImage: svg mathematics-2/s1-rectangle-cut-$cut ~ shape $partShape & shape $partShape
    exercise: 4
page:
  rule: رُؤُوسُ الْمُسْتَطِيلِ أَرْبَعَةٌ، وَأَضْلَاعُهُ أَرْبَعَةٌ. وَكُلُّ ضِلْعٍ بِطُولِ الضِّلْعِ الَّذِي يُقَابِلُهُ.
  example: { text: ضِلْعَانِ طُولُهُمَا ٤، وَضِلْعَانِ طُولُهُمَا ٢, image: grid 2 4 }
  exercises:
    - { text: أُلَوِّنُ كُلَّ ضِلْعَيْنِ مُتَقَابِلَيْنِ بِلَوْنٍ, image: shape rectangle 6 2 color white }
    - { text: أَكْتُبُ الطُّولَيْنِ النَّاقِصَيْنِ, image: 'shape rectangle 7 4 sides 7 4 ? ?' }
    - { text: أَعُدُّ الْمُسْتَطِيلَاتِ, image: svg mathematics-2/s1-two-drawers }
    - { text: أَقْسِمُهُ إِلَى ثَلَاثَةِ مُرَبَّعَاتٍ, image: shape rectangle 6 2 color yellow }
