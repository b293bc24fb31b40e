title: القطعة المستقيمة والخط المنحني
semester: 1
unit: 4
unitTitle: الهندسة والقياس (١)
order: 1
printedPage: 74
syllabus: 4-1
image: 🪁
fewFacts: true
skills:
  - code: count-segments-and-curves
    title: تمييز القطع المستقيمة والخطوط المنحنية وعدّها
    prerequisite: 1/identify-segment-and-curve
    tip: ارسموا نقطتين، وليصل طفلكم بينهما بالمسطرة ثم بخطّ منحنٍ. ضعوا خيطًا على كلّ خطّ، وقارنوا الخيطين لتعرفوا أيّ الطريقين أقصر.
steps:
  - explain: مَشَتِ النَّمْلَةُ إِلَى الْقَمْحِ عَلَى قِطْعَةٍ مُسْتَقِيمَةٍ. ((+)) لِلْقِطْعَةِ نُقْطَةُ بِدَايَةٍ، ((+)) وَنُقْطَةُ نِهَايَةٍ. ((+)) وَطَارَتِ النَّحْلَةُ فِي خَطٍّ غَيْرِ مُسْتَقِيمٍ، اسْمُهُ الْخَطُّ الْمُنْحَنِي.
    heading: طَرِيقَانِ مُخْتَلِفَانِ
    image: svg mathematics-2/s1-ant-and-bee
  - ask: sort-lines
    with: { rotation: 40 }
  - example: نُسَمِّي النِّقَاطَ بِالْحُرُوفِ. هُنَا نُقْطَتَانِ، سِينٌ وَصَادٌ. ((+)) نُثَبِّتُ الْمِسْطَرَةَ عِنْدَهُمَا، ((+)) وَنَصِلُ بَيْنَهُمَا بِالْقَلَمِ. هَذِهِ الْقِطْعَةُ أَقْصَرُ طَرِيقٍ بَيْنَ النُّقْطَتَيْنِ.
    heading: نَرْسُمُ بِالْمِسْطَرَةِ
    image: svg mathematics-2/s1-join-points
  - ask: tap-endpoints
    with: { figureIndex: 1 }
  - ask: shortest-path
    with: { figureIndex: 1 }
  - example: نَعُدُّ الْقِطَعَ الْمُسْتَقِيمَةَ فِي الطَّائِرَةِ. ((+)) وَاحِدَةٌ، ((+)) اِثْنَتَانِ، ((+)) ثَلَاثٌ، ((+)) أَرْبَعٌ. ((+)) أَمَّا ذَيْلُهَا فَخَطٌّ مُنْحَنٍ وَاحِدٌ.
    heading: نَعُدُّ الْخُطُوطَ
    image: svg mathematics-2/s1-kite focus segment-1 segment-2 segment-3 segment-4 curve-1
  - ask: tap-curves
    row: 1
  - ask: count-segments
    row: 2
  - ask: count-curves
    row: 4
  - homeTask: نَبْحَثُ فِي الْبَيْتِ عَنْ ثَلَاثِ حَوَافَّ مُسْتَقِيمَةٍ، وَثَلَاثِ حَوَافَّ مُنْحَنِيَةٍ. نَمُرُّ عَلَيْهَا بِإِصْبَعِنَا، وَنَكْتُبُ هُنَا أَيْنَ وَجَدْنَاهَا.
    image: 🚪 🍽️ 📕
bank:
  - template: sort-lines
    vars: { rotation: [20, 40, 140, 160] }
    count: 4
    sort: نَضَعُ كُلَّ خَطٍّ مَعَ اسْمِهِ.
    groups:
      - قِطْعَةٌ مُسْتَقِيمَةٌ 🔊 => <lines segment rotate $rotation>، <lines segment>
      - خَطٌّ مُنْحَنٍ 🔊 => <lines curve>، <lines curve rotate ${180 - rotation}>
    hint: هَلْ يَنْطَبِقُ الْخَطُّ عَلَى حَافَّةِ الْمِسْطَرَةِ؟
    solution: الْقِطْعَةُ تَبْقَى مُسْتَقِيمَةً كَيْفَمَا أَدَرْنَاهَا.
    solutionImage: 📏 & lines segment & lines segment rotate $rotation ; 🌈 & lines curve & lines curve rotate ${180 - rotation}
  - template: tap-endpoints
    vars: { figureIndex: 1..3 }
    count: 3
    tap: أَيْنَ تَبْدَأُ الْقِطْعَةُ الْمُسْتَقِيمَةُ، وَأَيْنَ تَنْتَهِي؟
    image: svg mathematics-2/s1-endpoints-$figureIndex
    regions: point-1, point-2
    feedback: هَذِهِ النُّقْطَةُ عَلَى خَطٍّ مُنْحَنٍ.
    hint: نَجِدُ الْخَطَّ الْمُسْتَقِيمَ، ثُمَّ نَلْمِسُ طَرَفَيْهِ.
    solution: عَلَى طَرَفَيِ الْقِطْعَةِ نُقْطَةُ بِدَايَةٍ، وَنُقْطَةُ نِهَايَةٍ.
    solutionImage: svg mathematics-2/s1-endpoints-$figureIndex highlight point-1 point-2
    exercise: 2
  - template: shortest-path
    wordProblem: true
    vars: { figureIndex: 1..3 }
    count: 3
    tap: يُرِيدُ الْأَرْنَبُ أَقْصَرَ طَرِيقٍ إِلَى الْجَزَرَةِ. أَيَّ طَرِيقٍ يَخْتَارُ؟
    image: svg mathematics-2/s1-rabbit-paths-$figureIndex
    regions: segment
    incorrect:
      - curve => الِانْحِنَاءُ يُطِيلُ الطَّرِيقَ.
      - polyline => هَذِهِ عِدَّةُ قِطَعٍ، فَالطَّرِيقُ أَطْوَلُ.
    hint: أَيُّ طَرِيقٍ لَا يَتَغَيَّرُ اتِّجَاهُهُ؟
    solution: أَقْصَرُ طَرِيقٍ قِطْعَةٌ مُسْتَقِيمَةٌ وَاحِدَةٌ.
    solutionImage: svg mathematics-2/s1-rabbit-paths-$figureIndex highlight segment
    exercise: 2
  - template: tap-curves
    table: &figures |
      figure; segmentCount; curveCount; segments; curves
      sail; 3; 2; segment-1 segment-2 segment-3; curve-1 curve-2
      cottage; 5; 1; segment-1 segment-2 segment-3 segment-4 segment-5; curve-1
      sunrise; 6; 1; segment-1 segment-2 segment-3 segment-4 segment-5 segment-6; curve-1
      teacup; 4; 3; segment-1 segment-2 segment-3 segment-4; curve-1 curve-2 curve-3
      jellyfish; 1; 4; segment-1; curve-1 curve-2 curve-3 curve-4
    tap: نَخْتَارُ كُلَّ خَطٍّ مُنْحَنٍ.
    image: svg mathematics-2/s1-$figure
    regions: ${split(curves)}
    feedback: هَذِهِ قِطْعَةٌ مُسْتَقِيمَةٌ.
    hint: هَلْ يَنْطَبِقُ الْخَطُّ عَلَى حَافَّةِ الْمِسْطَرَةِ؟
    solution: الْخَطُّ الْمُنْحَنِي لَا نَرْسُمُهُ بِالْمِسْطَرَةِ.
    solutionImage: svg mathematics-2/s1-$figure highlight $curves
  - template: count-segments
    table: *figures
    number: كَمْ قِطْعَةً مُسْتَقِيمَةً فِي الرَّسْمِ؟
    image: svg mathematics-2/s1-$figure
    answer: $segmentCount
    errors:
      - ${segmentCount + curveCount} => لَا نَعُدُّ الْخُطُوطَ الْمُنْحَنِيَةَ.
      - ${segmentCount - 1} => بَقِيَتْ قِطْعَةٌ لَمْ نَعُدَّهَا.
    hint: نَتْبَعُ الْخُطُوطَ بِإِصْبَعِنَا، وَنَعُدُّ الْمُسْتَقِيمَةَ مِنْهَا.
    solution: عَدَدُ الْقِطَعِ الْمُسْتَقِيمَةِ ${say(segmentCount)}.
    solutionImage: svg mathematics-2/s1-$figure focus $segments
    exercise: 3
  - template: count-curves
    table: *figures
    number: كَمْ خَطًّا مُنْحَنِيًا فِي الرَّسْمِ؟
    image: svg mathematics-2/s1-$figure
    answer: $curveCount
    errors:
      - ${segmentCount + curveCount} => لَا نَعُدُّ الْقِطَعَ الْمُسْتَقِيمَةَ.
      - ${curveCount - 1} => بَقِيَ خَطٌّ لَمْ نَعُدَّهُ.
    hint: نَتْبَعُ كُلَّ خَطٍّ مِنْ أَوَّلِهِ إِلَى آخِرِهِ.
    solution: عَدَدُ الْخُطُوطِ الْمُنْحَنِيَةِ ${say(curveCount)}.
    solutionImage: svg mathematics-2/s1-$figure focus $curves
    exercise: 3
  - template: count-polygon-segments
    table: |
      outline; segmentCount
      polygon 0:0 6:0 6:2 2:2 2:4 0:4; 6
      polygon 0:1 4:1 4:0 7:2 4:4 4:3 0:3; 7
      polygon 0:0 6:0 6:4 3:2 0:4; 5
      polygon 1:0 6:0 7:2 0:2; 4
    number: كَمْ قِطْعَةً مُسْتَقِيمَةً فِي الرَّسْمِ؟
    image: shape $outline color green
    answer: $segmentCount
    errors:
      - ${segmentCount - 1} => بَقِيَتْ قِطْعَةٌ لَمْ نَعُدَّهَا.
      - ${segmentCount + 1} => نَعُدُّ كُلَّ قِطْعَةٍ مَرَّةً وَاحِدَةً.
    hint: نَتْبَعُ كُلَّ خَطٍّ مِنْ أَوَّلِهِ إِلَى آخِرِهِ.
    solution: تَبْدَأُ قِطْعَةٌ جَدِيدَةٌ كُلَّمَا تَغَيَّرَ الِاتِّجَاهُ. عَدَدُهَا $segmentCount.
    solutionImage: shape $outline color green focus side-1 side-2 side-3 side-4 ${if(segmentCount > 4, 'side-5', '')} ${if(segmentCount > 5, 'side-6', '')} ${if(segmentCount > 6, 'side-7', '')}
    exercise: 3
page:
  rule: أَرْسُمُ الْقِطْعَةَ الْمُسْتَقِيمَةَ بِالْمِسْطَرَةِ بَيْنَ نُقْطَتَيْنِ. وَالْخَطُّ الَّذِي يَتَقَوَّسُ خَطٌّ مُنْحَنٍ.
  example: { text: قِطْعَةٌ مُسْتَقِيمَةٌ، وَخَطٌّ مُنْحَنٍ, image: lines segment names أ ب & lines curve }
  exercises:
    - { text: أُلَوِّنُ الْخُطُوطَ الْمُنْحَنِيَةَ, image: svg mathematics-2/s1-jellyfish }
    - { text: أُسَمِّي نُقْطَتَيِ الْبِدَايَةِ وَالنِّهَايَةِ, image: lines segment names م ن }
    - { text: أَعُدُّ الْقِطَعَ الْمُسْتَقِيمَةَ, image: shape pentagon }
