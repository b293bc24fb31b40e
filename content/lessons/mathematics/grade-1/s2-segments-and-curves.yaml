title: الاستقامة والانحناء
semester: 2
unit: 11
unitTitle: الهندسة
order: 1
printedPage: 86
syllabus: 11-1
image: 🌈
fewFacts: true
skills:
  - code: identify-segment-and-curve
    title: تمييز القطعة المستقيمة من المنحنى
    prerequisite: 1/count-to-5
    tip: شدّوا خيطًا مع طفلكم ثم أرخوه، وليسمِّ شكله كلّ مرّة. ثم ليمرّر إصبعه على حافة كتاب وحافة صحن، وليقل أيّهما منحنية.
steps:
  - explain: شَدَّتْ هَلَا الْحَبْلَ مَعَ أَخِيهَا، فَصَارَ مِثْلَ قِطْعَةٍ مُسْتَقِيمَةٍ. ((+)) ثُمَّ أَرْخَيَاهُ، فَتَقَوَّسَ. هَذَا الشَّكْلُ اسْمُهُ مُنْحَنًى.
    heading: قِطْعَةٌ مُسْتَقِيمَةٌ وَمُنْحَنًى
    image: svg mathematics-1/taut-and-slack-rope
  - example: نُمَرِّرُ إِصْبَعَنَا ((+)) عَلَى عَمُودِ الْقَارِبِ. لَا يَتَغَيَّرُ اتِّجَاهُهُ، فَهُوَ قِطْعَةٌ مُسْتَقِيمَةٌ. ((+)) أَمَّا خَطُّ الْمَوْجِ فَيَتَقَوَّسُ، فَهُوَ مُنْحَنًى.
    heading: نَتْبَعُ الْخَطَّ بِإِصْبَعِنَا
    image: svg mathematics-1/fishing-boat
  - ask: name-path
    row: 2
    with: { rotation: 0 }
  - ask: select-segments
    with: { rotation: 30 }
  - trace: الثَّمَانِيَةُ تُشْبِهُ قِطْعَتَيْنِ مُسْتَقِيمَتَيْنِ. هَيَّا نَكْتُبُهَا!
    glyph: ٨
    skill: none
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: قِطْعَةٌ صَاعِدَةٌ، ثُمَّ قِطْعَةٌ نَازِلَةٌ.
  - trace: الْخَمْسَةُ مُنْحَنًى. هَيَّا نَكْتُبُهَا!
    glyph: ٥
    skill: none
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَدُورُ حَتَّى نَرْجِعَ إِلَى الْبِدَايَةِ.
  - ask: sort-lines
    with: { rotation: 60 }
  - example: كَمْ قِطْعَةً مُسْتَقِيمَةً حَوْلَ شُبَّاكِ جَدَّتِي؟ ((+)) وَاحِدَةٌ، ((+)) اِثْنَتَانِ، ((+)) ثَلَاثٌ. ((+)) وَفِي الْأَعْلَى مُنْحَنًى، فَلَا نَعُدُّهُ.
    heading: نَعُدُّ الْقِطَعَ الْمُسْتَقِيمَةَ
    image: svg mathematics-1/arched-window
  - ask: count-segments
    row: 1
  - ask: count-segments-with-curve
    row: 2
bank:
  - template: name-path
    wordProblem: true
    table: |
      figure; name; explanation
      segment; قِطْعَةٌ مُسْتَقِيمَةٌ; هَذَا الْخَطُّ لَا يَتَقَوَّسُ، فَهُوَ قِطْعَةٌ مُسْتَقِيمَةٌ.
      curve; مُنْحَنًى; هَذَا الْخَطُّ يَتَقَوَّسُ، فَهُوَ مُنْحَنًى.
    vars: { rotation: [0, 25, 155] }
    count: 6
    choose: مَشَتْ سُلَحْفَاةٌ عَلَى الرَّمْلِ، وَتَرَكَتْ هَذَا الْخَطَّ. مَا اسْمُهُ؟
    image: lines $figure rotate $rotation
    correct: $name 🔊
    incorrect:
      - $name2 🔊 => $explanation
    hint: نَتْبَعُ الْخَطَّ بِإِصْبَعِنَا. هَلْ يَتَقَوَّسُ؟
    solution: $explanation
    solutionImage: lines $figure rotate $rotation ; text $name
  - template: select-segments
    vars: { rotation: [30, 60, 90, 135] }
    count: 4
    tap: نَخْتَارُ كُلَّ قِطْعَةٍ مُسْتَقِيمَةٍ.
    correct: [<lines segment>, <lines segment rotate $rotation>]
    incorrect:
      - <lines curve rotate $rotation> => هَذَا الْخَطُّ يَتَقَوَّسُ، فَهُوَ مُنْحَنًى.
      - <lines curve> => هَذَا الْخَطُّ يَتَقَوَّسُ، فَهُوَ مُنْحَنًى.
    hint: نَتْبَعُ الْخَطَّ بِإِصْبَعِنَا. هَلْ يَتَقَوَّسُ؟
    solution: الْقِطْعَةُ تَبْقَى مُسْتَقِيمَةً كَيْفَمَا أَدَرْنَاهَا.
    solutionImage: lines segment & lines segment rotate $rotation
  - template: sort-lines
    vars: { rotation: [30, 60, 120, 150] }
    count: 4
    sort: نَضَعُ كُلَّ خَطٍّ مَعَ اسْمِهِ.
    groups:
      - 📏 قِطْعَةٌ مُسْتَقِيمَةٌ 🔊 => <lines segment>، <lines segment rotate $rotation>
      - 🌈 مُنْحَنًى 🔊 => <lines curve rotate $rotation>، <lines closed>
    hint: نَتْبَعُ الْخَطَّ بِإِصْبَعِنَا. هَلْ يَتَقَوَّسُ؟
    solution: الْقِطْعَةُ الْمُسْتَقِيمَةُ مِثْلُ حَافَّةِ الْمِسْطَرَةِ، وَالْمُنْحَنَى يَتَقَوَّسُ.
    solutionImage: 📏 & lines segment & lines segment rotate $rotation ; 🌈 & lines curve rotate $rotation & lines closed
  - template: count-segments
    table: |
      figure; segmentCount; stages
      lines broken; 4; rotate 0
      shape triangle; 3; focus side-1 side-2 side-3
      shape trapezoid; 4; focus side-1 side-2 side-3 side-4
      shape pentagon; 5; focus side-1 side-2 side-3 side-4 side-5
      shape hexagon; 6; focus side-1 side-2 side-3 side-4 side-5 side-6
    number: كَمْ قِطْعَةً مُسْتَقِيمَةً فِي الرَّسْمِ؟
    image: $figure
    answer: $segmentCount
    errors:
      - ${segmentCount - 1} => بَقِيَتْ قِطْعَةٌ لَمْ نَعُدَّهَا.
      - ${segmentCount + 1} => نَعُدُّ كُلَّ قِطْعَةٍ مَرَّةً وَاحِدَةً.
    hint: نَتْبَعُ الْخُطُوطَ بِإِصْبَعِنَا، وَنَعُدُّ الْمُسْتَقِيمَةَ مِنْهَا.
    solution: عَدَدُ الْقِطَعِ الْمُسْتَقِيمَةِ ${say(segmentCount)}.
    solutionImage: $figure $stages ; text $segmentCount
    exercise: 2
  - template: count-segments-with-curve
    table: |
      illustration; segmentCount
      bowl; 1
      ice-cream; 2
      tent; 3
      bag; 4
      hut; 5
    number: كَمْ قِطْعَةً مُسْتَقِيمَةً فِي الرَّسْمِ؟
    image: svg mathematics-1/$illustration
    answer: $segmentCount
    errors:
      - ${segmentCount + 1} => فِي الرَّسْمِ مُنْحَنًى، فَلَا نَعُدُّهُ.
      - ${segmentCount - 1} => بَقِيَتْ قِطْعَةٌ لَمْ نَعُدَّهَا.
    hint: نَتْبَعُ الْخُطُوطَ بِإِصْبَعِنَا، وَنَعُدُّ الْمُسْتَقِيمَةَ مِنْهَا.
    solution: عَدَدُ الْقِطَعِ الْمُسْتَقِيمَةِ ${say(segmentCount)}.
    solutionImage: svg mathematics-1/$illustration-segments ; text $segmentCount
    exercise: 2
page:
  rule: الْقِطْعَةُ الْمُسْتَقِيمَةُ مِثْلُ الْحَبْلِ الْمَشْدُودِ، وَالْمُنْحَنَى خَطٌّ يَتَقَوَّسُ.
  example: { text: قِطْعَةٌ مُسْتَقِيمَةٌ، وَمُنْحَنًى, image: lines segment & lines curve }
  exercises:
    - { text: أُحَوِّطُ الْقِطْعَةَ الْمُسْتَقِيمَةَ, image: lines closed & lines segment rotate 40 & lines curve }
    - { text: أَعُدُّ الْقِطَعَ الْمُسْتَقِيمَةَ, image: shape rhombus }
