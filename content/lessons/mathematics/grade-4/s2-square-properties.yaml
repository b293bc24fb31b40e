title: المربع وخواصه
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 1
printedPage: 82
syllabus: 10-1
image: 🟦
skills:
  - code: square-properties
    title: خواصّ أضلاع المربّع وزواياه وقطريه
    prerequisite: 4/parallel-and-perpendicular
    tip: قيسوا بخيط أضلاع بلاطة مربّعة وقطريها، ثم اطووا ورقة مربّعة ليجد طفلكم محاور تماثلها الأربعة.
steps:
  - explain: بَلَاطَةُ بَيْتِ جَدِّي مُرَبَّعَةٌ. أَضْلَاعُهَا الْأَرْبَعَةُ مُتَسَاوِيَةٌ، وَزَوَايَاهَا الْأَرْبَعُ قَوَائِمُ. كُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ فِيهَا مُتَوَازِيَانِ، وَكُلُّ ضِلْعَيْنِ مُتَجَاوِرَيْنِ مُتَعَامِدَانِ.
    heading: أَضْلَاعُ الْمُرَبَّعِ وَزَوَايَاهُ
    image: shape square marks names جـ ب أ د
    caption: مَجْمُوعُ الزَّوَايَا ٤ × ٩٠° = ٣٦٠°
  - ask: side-length
  - ask: side-relations
  - example: الْقُطْرُ يَصِلُ بَيْنَ رَأْسَيْنِ مُتَقَابِلَيْنِ. قُطْرَا الْمُرَبَّعِ مُتَسَاوِيَانِ، وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ. فَإِذَا كَانَ الْقُطْرُ عَشَرَةَ سَنْتِيمِتْرَاتٍ، فَمِنْ نُقْطَةِ التَّقَاطُعِ إِلَى أَيِّ رَأْسٍ خَمْسَةٌ.
    heading: قُطْرَا الْمُرَبَّعِ
    image: svg mathematics-4/square-diagonals
    caption: أ جـ = ١٠، س ب = ٥
  - ask: half-diagonal
  - ask: kite-sticks
  - example: مِحْوَرُ التَّمَاثُلِ خَطٌّ نَطْوِي الشَّكْلَ عِنْدَهُ، فَيَنْطَبِقُ نِصْفَاهُ. نَطْوِي وَرَقَةً مُرَبَّعَةً مِنْ مُنْتَصَفِهَا ((+)) رَأْسِيًّا، ((+)) ثُمَّ أُفُقِيًّا، ((+)) ثُمَّ عِنْدَ كُلِّ قُطْرٍ. لِلْمُرَبَّعِ أَرْبَعَةُ مَحَاوِرِ تَمَاثُلٍ.
    heading: نَطْوِي لِنَجِدَ مَحَاوِرَ التَّمَاثُلِ
    image: svg mathematics-4/square-symmetry-axes
  - tap: نَخْتَارُ كُلَّ مُرَبَّعٍ رُسِمَ فِيهِ مِحْوَرُ تَمَاثُلٍ.
    image: svg mathematics-4/square-candidate-axes
    regions: diagonal, median
    incorrect:
      - offset => أَحَدُ الْجُزْأَيْنِ أَعْرَضُ مِنَ الْآخَرِ.
      - oblique => إِذَا طَوَيْنَا هُنَا، لَا تَقَعُ الرُّؤُوسُ بَعْضُهَا عَلَى بَعْضٍ.
    hint: نَتَخَيَّلُ الطَّيَّ عِنْدَ الْخَطِّ. هَلْ يَنْطَبِقُ الْجُزْآنِ؟
    solution: مِحْوَرُ الْمُرَبَّعِ يَمُرُّ بِرَأْسَيْنِ مُتَقَابِلَيْنِ، أَوْ بِمُنْتَصَفَيْ ضِلْعَيْنِ مُتَقَابِلَيْنِ.
    solutionImage: svg mathematics-4/square-symmetry-axes
    exercise: 3
  - ask: property-values
    row: 2
  - ask: identify-square
bank:
  - template: side-length
    vars: { side: 3..25 }
    count: 7
    number: مَا طُولُ أ ب فِي هَذَا الْمُرَبَّعِ؟
    image: shape square names جـ ب أ د sides $side ? unit سم
    answer: $side
    errors:
      - ${side * 4} => هَذَا مَجْمُوعُ الْأَضْلَاعِ، وَنُرِيدُ ضِلْعًا وَاحِدًا.
    hint: مَا الْعَلَاقَةُ بَيْنَ أَطْوَالِ أَضْلَاعِ الْمُرَبَّعِ؟
    solution: أَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ، فَطُولُ كُلٍّ مِنْهَا $side سم.
    solutionImage: shape square sides $side $side $side $side unit سم marks
  - template: side-relations
    table: |
      name; relation; expected; candidates; reason
      جـ ب; يُوَازِي; side-3; side-2, side-3, side-4; الْمُتَقَابِلَانِ مُتَوَازِيَانِ
      أ ب; يُوَازِي; side-4; side-1, side-3, side-4; الْمُتَقَابِلَانِ مُتَوَازِيَانِ
      أ د; يُوَازِي; side-1; side-1, side-2, side-4; الْمُتَقَابِلَانِ مُتَوَازِيَانِ
      جـ ب; يُعَامِدُ; side-2, side-4; side-2, side-3, side-4; الْمُتَجَاوِرَانِ مُتَعَامِدَانِ
      أ ب; يُعَامِدُ; side-1, side-3; side-1, side-3, side-4; الْمُتَجَاوِرَانِ مُتَعَامِدَانِ
      د جـ; يُعَامِدُ; side-1, side-3; side-1, side-2, side-3; الْمُتَجَاوِرَانِ مُتَعَامِدَانِ
    tap: نَخْتَارُ كُلَّ ضِلْعٍ $relation الضِّلْعَ $name.
    image: shape square names جـ ب أ د
    regions: $expected
    among: $candidates
    feedback: الْمُتَوَازِيَانِ لَا يَلْتَقِيَانِ، وَالْمُتَعَامِدَانِ يَلْتَقِيَانِ فِي زَاوِيَةٍ قَائِمَةٍ.
    hint: نَجِدُ الضِّلْعَ $name، ثُمَّ نَنْظُرُ أَيُّ الْأَضْلَاعِ يَلْتَقِي بِهِ.
    solution: فِي الْمُرَبَّعِ، الضِّلْعَانِ $reason.
    solutionImage: shape square names جـ ب أ د marks highlight ${join(split(expected, ','), ' ')}
  - template: half-diagonal
    vars: { diagonal: 6..40 by 2, vertex: [أ, ب, جـ, د] }
    where: diagonal != 10
    count: 10
    number: فِي الْمُرَبَّعِ، أ جـ = $diagonal سم. مَا طُولُ س $vertex بِالسَّنْتِيمِتْرِ؟
    image: svg mathematics-4/square-diagonals
    answer: ${diagonal / 2}
    errors:
      - $diagonal => هَذَا طُولُ الْقُطْرِ كُلِّهِ، وَالنُّقْطَةُ س فِي مُنْتَصَفِهِ.
      - ${diagonal * 2} => الْقِطْعَةُ جُزْءٌ مِنَ الْقُطْرِ، فَهِيَ أَقْصَرُ مِنْهُ.
    hint: أَيْنَ تَقَعُ النُّقْطَةُ س مِنْ كُلِّ قُطْرٍ؟
    solution: الْقُطْرَانِ مُتَسَاوِيَانِ، وَالْقِطْعَةُ س $vertex نِصْفُ قُطْرٍ.
    solutionImage: svg mathematics-4/square-diagonals ; text $diagonal ÷ 2 = ${diagonal / 2}
    exercise: 2
  - template: kite-sticks
    wordProblem: true
    vars: { half: 21..48 }
    count: 8
    number: طَائِرَةٌ وَرَقِيَّةٌ مُرَبَّعَةٌ، عُودَاهَا قُطْرَاهَا. مِنْ تَقَاطُعِهِمَا إِلَى أَحَدِ رُؤُوسِهَا $half سم. كَمْ سَنْتِيمِتْرًا طُولُ الْعُودِ؟
    answer: ${half * 2}
    errors:
      - $half => هَذَا طُولُ نِصْفِ الْعُودِ.
      - ${half * 4} => هَذَا طُولُ الْعُودَيْنِ مَعًا.
    hint: قُطْرَا الْمُرَبَّعِ يُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ.
    solution: الْعُودُ نِصْفَانِ، طُولُ كُلٍّ مِنْهُمَا $half سم.
    solutionImage: shape square diagonals rotate 45 ; text 2 × $half = ${half * 2}
    exercise: 2
  - template: property-values
    table: |
      question; expected; mistake; feedback; explanation; picture
      كَمْ دَرَجَةً قِيَاسُ زَاوِيَةِ الْمُرَبَّعِ؟; 90; 360; هَذَا مَجْمُوعُ الزَّوَايَا الْأَرْبَعِ.; كُلُّ زَاوِيَةٍ فِيهِ قَائِمَةٌ، وَقِيَاسُهَا ٩٠°.; shape square angles 90
      كَمْ دَرَجَةً مَجْمُوعُ زَوَايَا الْمُرَبَّعِ؟; 360; 90; هَذَا قِيَاسُ زَاوِيَةٍ وَاحِدَةٍ.; فِيهِ أَرْبَعُ زَوَايَا قَوَائِمَ، وَمَجْمُوعُهَا ٣٦٠°.; shape square marks ؛ text 4 × 90 = 360
      كَمْ مِحْوَرَ تَمَاثُلٍ لِلْمُرَبَّعِ؟; 4; 2; نَعُدُّ الْقُطْرَيْنِ، وَالْخَطَّيْنِ الرَّأْسِيَّ وَالْأُفُقِيَّ.; لَهُ مِحْوَرٌ رَأْسِيٌّ، وَآخَرُ أُفُقِيٌّ، وَمِحْوَرَانِ عَلَى قُطْرَيْهِ.; svg mathematics-4/square-symmetry-axes
      كَمْ قُطْرًا لِلْمُرَبَّعِ؟; 2; 4; الرُّؤُوسُ أَرْبَعَةٌ، وَكُلُّ قُطْرٍ يَصِلُ بَيْنَ اثْنَيْنِ مِنْهَا.; لَهُ قُطْرَانِ، يَصِلُ كُلٌّ مِنْهُمَا بَيْنَ رَأْسَيْنِ مُتَقَابِلَيْنِ.; shape square diagonals
    number: $question
    image: shape square
    answer: $expected
    errors:
      - $mistake => $feedback
    hint: نَرْسُمُ مُرَبَّعًا عَلَى وَرَقَةٍ، وَنُحَدِّدُ عَلَيْهِ الْمَطْلُوبَ.
    solution: $explanation
    solutionImage: $picture
  - template: identify-square
    vars: { rotation: [15, 30, 45, 60, 70] }
    count: 5
    choose: أَيُّ هَذِهِ الْأَشْكَالِ مُرَبَّعٌ؟
    correct: <shape square rotate $rotation>
    incorrect:
      - <shape rectangle 7 4> => زَوَايَاهُ قَوَائِمُ، لَكِنَّ أَضْلَاعَهُ لَيْسَتْ كُلُّهَا مُتَسَاوِيَةً.
      - <shape rhombus 8 4> => أَضْلَاعُهُ مُتَسَاوِيَةٌ، لَكِنَّ زَوَايَاهُ لَيْسَتْ قَوَائِمَ.
    hint: نَفْحَصُ الْأَضْلَاعَ وَالزَّوَايَا مَعًا.
    solution: أَضْلَاعُهُ مُتَسَاوِيَةٌ وَزَوَايَاهُ قَوَائِمُ، فَهُوَ مُرَبَّعٌ مَهْمَا أَدَرْنَاهُ.
    solutionImage: shape square rotate $rotation marks ~ shape square marks
page:
  rule: أَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ، وَزَوَايَاهُ قَوَائِمُ. قُطْرَاهُ مُتَسَاوِيَانِ، وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ.
  example: { text: إِذَا كَانَ أ جـ = ١٤ سم، فَإِنَّ س د = ٧ سم, image: svg mathematics-4/square-diagonals }
  exercises:
    - { text: أَرْسُمُ الْمُرَبَّعَ أ ب جـ د عَلَى وَرَقِ مُرَبَّعَاتٍ، وَأُكْمِلُ, items: [أ ب يُوَازِي ☐, أ د يُعَامِدُ ☐] }
    - { text: أَجِدُ طُولَ قُطْرِ الْمُرَبَّعِ, items: [نِصْفُهُ ٩ سم] }
    - { text: أَطْوِي وَرَقَةً مُرَبَّعَةً, items: [عَدَدُ مَحَاوِرِ التَّمَاثُلِ ☐] }
