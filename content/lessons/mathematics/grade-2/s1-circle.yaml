title: الدائرة
semester: 1
unit: 4
unitTitle: الهندسة والقياس (١)
order: 5
printedPage: 87
syllabus: 4-5
image: ⭕
fewFacts: true
skills:
  - code: circle-and-center
    title: تمييز الدائرة وتعيين مركزها
    prerequisite: 1/name-four-plane-shapes
    tip: اطووا رغيفًا مدوّرًا على نصفه وافتحوه، ثم اطووه باتجاه آخر. ليضع طفلكم زيتونة حيث التقى الخطّان، وليخبركم باسم هذه النقطة.
steps:
  - video:
      - explain: نَدُورُ بِالْقَلَمِ حَوْلَ قِطْعَةِ نُقُودٍ، ((+)) فَنَرْسُمُ دَائِرَةً. لَيْسَ لَهَا أَضْلَاعٌ وَلَا رُؤُوسٌ.
        image: svg mathematics-2/s1-coin-outline
      - explain: وَلِدَائِرَةٍ أَكْبَرَ، نُثَبِّتُ طَرَفَ خَيْطٍ، وَنَشُدُّهُ، ((+)) وَنَدُورُ بِالطَّرَفِ الْآخَرِ.
        image: svg mathematics-2/s1-string-circle
      - explain: نَقُصُّ الدَّائِرَةَ، ((+)) وَنَطْوِيهَا حَتَّى يَنْطَبِقَ نِصْفَاهَا.
        image: svg mathematics-2/s1-folded-circle
      - explain: نَفْتَحُهَا، وَنَطْوِيهَا ((+)) فِي اتِّجَاهٍ ثَانٍ، ((+)) وَثَالِثٍ. ((+)) تَلْتَقِي خُطُوطُ الطَّيِّ فِي نُقْطَةٍ، هِيَ مَرْكَزُ الدَّائِرَةِ.
        image: svg mathematics-2/s1-circle-folds
        caption: مَرْكَزُ الدَّائِرَةِ
  - ask: drawing-tool
    row: 1
  - ask: tap-center
    with: { figureIndex: 2 }
  - example: كَمْ دَائِرَةً هُنَا؟ ((+)) وَاحِدَةٌ، ((+)) اِثْنَتَانِ. أَمَّا الْبَالُونَانِ الْآخَرَانِ فَمَمْطُوطَانِ كَالْبَيْضَةِ، فَلَيْسَا دَائِرَتَيْنِ.
    heading: نَعُدُّ الدَّوَائِرَ
    image: svg mathematics-2/s1-balloons focus circle-1 circle-2
  - ask: select-circles
    row: 1
  - ask: count-circles
    row: 3
  - example: هَذِهِ الْقِطْعَةُ تَمُرُّ بِالْمَرْكَزِ، فَتَقْسِمُ الدَّائِرَةَ إِلَى قِسْمَيْنِ مُتَسَاوِيَيْنِ. ((+)) وَهَذِهِ لَا تَمُرُّ بِهِ، فَأَحَدُ الْقِسْمَيْنِ أَكْبَرُ.
    heading: قِسْمَانِ مُتَسَاوِيَانِ
    image: svg mathematics-2/s1-circle-diameter-1 ~ svg mathematics-2/s1-circle-chord-1
  - ask: share-manousheh
    with: { diameterIndex: 3, chordIndex: 2 }
  - ask: select-halved-circles
    with: { startIndex: 3 }
  - homeTask: نَرْسُمُ دَائِرَةً حَوْلَ كُوبٍ، وَنَقُصُّهَا مَعَ أَحَدِ الْكِبَارِ. نَطْوِيهَا عَلَى نِصْفِهَا فِي ثَلَاثَةِ اتِّجَاهَاتٍ، وَنَفْتَحُهَا بَعْدَ كُلِّ مَرَّةٍ. نَكْتُبُ هُنَا أَيْنَ الْتَقَتِ الْخُطُوطُ.
    image: 🥛 ✏️ ✂️
bank:
  - template: drawing-tool
    table: |
      tool; firstError; secondError
      🪙; 📕; 📐
      💿; 🎲; 📏
      🍪; ✉️; 📐
      🛞; 📦; 📱
    choose: حَوْلَ أَيِّ شَيْءٍ نَرْسُمُ دَائِرَةً؟
    correct: $tool
    incorrect:
      - $firstError => حَوَافُّهُ مُسْتَقِيمَةٌ، فَنَرْسُمُ بِهِ أَضْلَاعًا.
      - $secondError => حَوَافُّهُ مُسْتَقِيمَةٌ، فَنَرْسُمُ بِهِ أَضْلَاعًا.
    hint: نَنْظُرُ إِلَى حَافَّةِ كُلِّ شَيْءٍ.
    solution: الْحَافَّةُ الْمُدَوَّرَةُ تَرْسُمُ دَائِرَةً.
    solutionImage: $tool ~ shape circle color white
  - template: tap-center
    vars: { figureIndex: 1..4 }
    count: 4
    tap: طَوَيْنَا الدَّائِرَةَ وَفَتَحْنَاهَا. أَيْنَ مَرْكَزُهَا؟
    image: svg mathematics-2/s1-circle-center-$figureIndex
    regions: center
    feedback: خُطُوطُ الطَّيِّ لَا تَلْتَقِي هُنَا.
    hint: نَتْبَعُ خُطُوطَ الطَّيِّ بِإِصْبَعِنَا.
    solution: الْمَرْكَزُ حَيْثُ تَلْتَقِي خُطُوطُ الطَّيِّ.
    solutionImage: svg mathematics-2/s1-circle-center-$figureIndex highlight center
    exercise: 2
  - template: select-circles
    table: |
      firstColor; secondColor; rotation; polygon
      red; blue; 0; hexagon
      green; yellow; 90; octagon
      purple; orange; 40; pentagon
    tap: نَخْتَارُ كُلَّ الدَّوَائِرِ.
    correct: [<shape circle color $firstColor>, <shape circle color white>]
    incorrect:
      - <shape oval rotate $rotation color $firstColor> => هَذَا مَمْطُوطٌ كَالْبَيْضَةِ.
      - <shape $polygon color $secondColor> => لِهَذَا الشَّكْلِ أَضْلَاعٌ وَرُؤُوسٌ.
    hint: أَيُّهَا مُدَوَّرٌ تَمَامًا، مِثْلَ قِطْعَةِ النُّقُودِ؟
    solution: الدَّائِرَةُ مُدَوَّرَةٌ تَمَامًا، مَهْمَا كَانَ لَوْنُهَا.
    solutionImage: 🪙 & shape circle color $firstColor & shape circle color white
  - template: count-circles
    table: |
      figure; circleCount; circles; errorCount; correction
      traffic-light; 3; circle-1 circle-2 circle-3; 4; الصُّنْدُوقُ مُسْتَطِيلٌ، فَلَا نَعُدُّهُ.
      caterpillar; 5; circle-1 circle-2 circle-3 circle-4 circle-5; 6; وَرَقَةُ الشَّجَرِ مَمْطُوطَةٌ، فَلَا نَعُدُّهَا.
      tractor; 4; circle-1 circle-2 circle-3 circle-4; 2; دَاخِلَ كُلِّ عَجَلَةٍ دَائِرَةٌ صَغِيرَةٌ.
      balloons; 2; circle-1 circle-2; 4; الْبَالُونُ الْمَمْطُوطُ لَيْسَ دَائِرَةً.
    number: كَمْ دَائِرَةً فِي الرَّسْمِ؟
    image: svg mathematics-2/s1-$figure
    answer: $circleCount
    errors:
      - $errorCount => $correction
    hint: أَيُّهَا مُدَوَّرٌ تَمَامًا، مِثْلَ قِطْعَةِ النُّقُودِ؟
    solution: عَدَدُ الدَّوَائِرِ ${say(circleCount)}.
    solutionImage: svg mathematics-2/s1-$figure focus $circles
  - template: share-manousheh
    wordProblem: true
    vars: { diameterIndex: 1..3, chordIndex: 1..3 }
    count: 6
    choose: يَقْتَسِمُ أَخَوَانِ مَنْقُوشَةً بِالتَّسَاوِي. كَيْفَ يَقْطَعَانِهَا؟
    correct: <svg mathematics-2/s1-circle-diameter-$diameterIndex>
    incorrect:
      - <svg mathematics-2/s1-circle-chord-$chordIndex> => هُنَا أَحَدُ الْقِسْمَيْنِ أَكْبَرُ.
      - <svg mathematics-2/s1-circle-chord-${chordIndex % 3 + 1}> => هُنَا أَحَدُ الْقِسْمَيْنِ أَكْبَرُ.
    hint: هَلْ تَمُرُّ الْقِطْعَةُ بِالْمَرْكَزِ؟
    solution: يَتَسَاوَى الْقِسْمَانِ حِينَ نَمُرُّ بِالْمَرْكَزِ.
    solutionImage: svg mathematics-2/s1-circle-diameter-$diameterIndex
    exercise: 3
  - template: select-halved-circles
    vars: { startIndex: 1..3, firstIndex: startIndex % 3 + 1, secondIndex: firstIndex % 3 + 1 }
    count: 3
    tap: نَخْتَارُ كُلَّ دَائِرَةٍ قِسْمَاهَا مُتَسَاوِيَانِ.
    correct:
      - <svg mathematics-2/s1-circle-diameter-$firstIndex>
      - <svg mathematics-2/s1-circle-diameter-$secondIndex>
    incorrect:
      - <svg mathematics-2/s1-circle-chord-$firstIndex> => هُنَا أَحَدُ الْقِسْمَيْنِ أَكْبَرُ.
      - <svg mathematics-2/s1-circle-chord-$startIndex> => هُنَا أَحَدُ الْقِسْمَيْنِ أَكْبَرُ.
    hint: هَلْ تَمُرُّ الْقِطْعَةُ بِالْمَرْكَزِ؟
    solution: يَتَسَاوَى الْقِسْمَانِ حِينَ نَمُرُّ بِالْمَرْكَزِ.
    solutionImage: svg mathematics-2/s1-circle-diameter-$firstIndex & svg mathematics-2/s1-circle-diameter-$secondIndex
    exercise: 3
page:
  rule: أَطْوِي الدَّائِرَةَ عَلَى نِصْفِهَا فِي اتِّجَاهَيْنِ، فَيَلْتَقِي خَطَّا الطَّيِّ فِي مَرْكَزِهَا.
  example: { text: النُّقْطَةُ الْحَمْرَاءُ هِيَ الْمَرْكَزُ, image: svg mathematics-2/s1-circle-folds }
  exercises:
    - { text: أَعُدُّ الدَّوَائِرَ, image: svg mathematics-2/s1-caterpillar }
    - { text: أُحَوِّطُ مَرْكَزَ الدَّائِرَةِ, image: svg mathematics-2/s1-circle-center-3 }
    - { text: أُحَوِّطُ الدَّائِرَةَ الْمَقْسُومَةَ بِالتَّسَاوِي, image: svg mathematics-2/s1-circle-chord-3 & svg mathematics-2/s1-circle-diameter-2 }
