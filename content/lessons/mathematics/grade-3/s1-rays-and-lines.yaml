title: الشعاع والمستقيم
semester: 1
unit: 4
unitTitle: الهندسة والقياس
order: 1
printedPage: 67
syllabus: 4-1
image: 🔦
skills:
  - code: identify-ray-and-line
    title: تمييز القطعة المستقيمة والشعاع والمستقيم وتسميتها
    prerequisite: 2/count-segments-and-curves
    tip: العبوا بالذراعين. قبضتان مغلقتان قطعة مستقيمة، وقبضة وإصبع يشير شعاع، وإصبعان يشيران مستقيم. قولوا الاسم وليمثّله طفلكم، ثم يرسمه بالمسطرة.
steps:
  - explain: الْقِطْعَةُ الْمُسْتَقِيمَةُ لَهَا طَرَفَانِ. نَمُدُّهَا ((+)) مِنْ طَرَفٍ وَاحِدٍ بِلَا نِهَايَةٍ، فَنَحْصُلُ عَلَى شُعَاعٍ. وَنَمُدُّهَا ((+)) مِنَ الطَّرَفَيْنِ، فَنَحْصُلُ عَلَى مُسْتَقِيمٍ. السَّهْمُ يَعْنِي أَنَّ الْخَطَّ يَسْتَمِرُّ.
    heading: نَمُدُّ الْقِطْعَةَ الْمُسْتَقِيمَةَ
    image: svg mathematics-3/s1-segment-ray-line
  - ask: match-figures
    with: { rotation: 0 }
  - ask: identify-from-story
    row: 1
  - example: نُسَمِّي الشُّعَاعَ مِنْ نُقْطَةِ بِدَايَتِهِ. هَذَا الشُّعَاعُ ((أ ب|أَلِفْ بَاءْ))، ((+)) وَهَذَا الشُّعَاعُ ((ب أ|بَاءْ أَلِفْ))، وَهُمَا مُخْتَلِفَانِ. أَمَّا ((+)) الْمُسْتَقِيمُ وَالْقِطْعَةُ، فَلَا يُهِمُّ فِيهِمَا تَرْتِيبُ الْحَرْفَيْنِ.
    heading: اسْمُ الشُّعَاعِ يَبْدَأُ مِنْ بِدَايَتِهِ
    image: svg mathematics-3/s1-ray-names
    caption: الْعَلَامَةُ فَوْقَ الْحَرْفَيْنِ تَدُلُّ عَلَى نَوْعِ الشَّكْلِ
  - ask: name-ray
    with: { rotation: 180 }
  - ask: tap-valid-names
  - example: لِنَرْسُمَ شُعَاعًا، نُعَيِّنُ نُقْطَتَيْنِ، ((+)) وَنَضَعُ الْمِسْطَرَةَ عَلَيْهِمَا. ((+)) نَرْسُمُ مِنْ نُقْطَةِ الْبِدَايَةِ، وَنَتَجَاوَزُ الثَّانِيَةَ، ((+)) ثُمَّ نَضَعُ سَهْمًا.
    heading: نَرْسُمُ الشُّعَاعَ م ن
    image: svg mathematics-3/s1-draw-ray
  - ask: choose-drawing
  - ask: label-figure
    row: 1
  - explain: مِنْ نُقْطَةٍ وَاحِدَةٍ، نَرْسُمُ شُعَاعًا، ((+)) وَثَانِيًا، ((+)) وَثَالِثًا، ((+)) وَأَشِعَّةً لَا تَنْتَهِي، كَضَوْءِ الْمِصْبَاحِ.
    heading: أَشِعَّةٌ كَثِيرَةٌ وَبِدَايَةٌ وَاحِدَةٌ
    image: svg mathematics-3/s1-rays-from-point
  - ask: count-rays
    row: 1
bank:
  - template: match-figures
    vars: { rotation: [0, 15, 165, 195] }
    count: 4
    match: نَصِلُ كُلَّ شَكْلٍ بِاسْمِهِ.
    pairs:
      - <lines ray rotate $rotation> => شُعَاعٌ
      - <lines segment rotate $rotation> => قِطْعَةٌ مُسْتَقِيمَةٌ
      - <lines straight rotate $rotation> => مُسْتَقِيمٌ
    hint: نَنْظُرُ إِلَى الطَّرَفَيْنِ. أَيْنَ يَتَوَقَّفُ الْخَطُّ؟ وَأَيْنَ يَسْتَمِرُّ؟
    solution: الْقِطْعَةُ بِلَا أَسْهُمٍ، وَلِلشُّعَاعِ سَهْمٌ وَاحِدٌ، وَلِلْمُسْتَقِيمِ سَهْمَانِ.
    solutionImage: svg mathematics-3/s1-segment-ray-line
  - template: identify-from-story
    wordProblem: true
    table: |
      story; figure; name; reason
      يَخْرُجُ ضَوْءٌ رَفِيعٌ مِنْ مِصْبَاحِ سَلْمَى، وَيَمْضِي فِي اتِّجَاهٍ وَاحِدٍ بِلَا نِهَايَةٍ.; ray; شُعَاعٌ; لَهُ بِدَايَةٌ، وَلَيْسَتْ لَهُ نِهَايَةٌ
      شَدَّتْ أُمِّي حَبْلَ الْغَسِيلِ بَيْنَ عَمُودَيْنِ حَتَّى اسْتَقَامَ.; segment; قِطْعَةٌ مُسْتَقِيمَةٌ; لَهُ طَرَفَانِ يَتَوَقَّفُ عِنْدَهُمَا
      تَخَيَّلَ عُمَرُ طَرِيقًا لَا يَنْحَنِي، وَيَمْتَدُّ مِنَ الْجِهَتَيْنِ بِلَا نِهَايَةٍ.; straight; مُسْتَقِيمٌ; لَيْسَتْ لَهُ بِدَايَةٌ وَلَا نِهَايَةٌ
      رَسَمَتْ نُورُ بِالْمِسْطَرَةِ خَطًّا بَيْنَ نُقْطَتَيْنِ، وَتَوَقَّفَتْ عِنْدَهُمَا.; segment; قِطْعَةٌ مُسْتَقِيمَةٌ; لَهُ طَرَفَانِ يَتَوَقَّفُ عِنْدَهُمَا
      رَسَمَ آدَمُ قِطْعَةً مُسْتَقِيمَةً، ثُمَّ مَدَّهَا مِنْ طَرَفٍ وَاحِدٍ بِلَا نِهَايَةٍ.; ray; شُعَاعٌ; لَهُ بِدَايَةٌ، وَلَيْسَتْ لَهُ نِهَايَةٌ
      رَسَمَتْ جَنَى شُعَاعًا، ثُمَّ مَدَّتْهُ مِنْ جِهَةِ بِدَايَتِهِ بِلَا نِهَايَةٍ.; straight; مُسْتَقِيمٌ; لَيْسَتْ لَهُ بِدَايَةٌ وَلَا نِهَايَةٌ
    choose: $story مَا الشَّكْلُ الَّذِي يُمَثِّلُ ذَلِكَ؟
    correct: $name
    incorrect: &figureMistakes
      - ${if(figure == 'ray', '', 'شُعَاعٌ => الشُّعَاعُ يَبْدَأُ مِنْ نُقْطَةٍ، وَيَمْتَدُّ مِنْ جِهَةٍ وَاحِدَةٍ.')}
      - ${if(figure == 'segment', '', 'قِطْعَةٌ مُسْتَقِيمَةٌ => الْقِطْعَةُ الْمُسْتَقِيمَةُ تَتَوَقَّفُ عِنْدَ طَرَفَيْهَا كِلَيْهِمَا.')}
      - ${if(figure == 'straight', '', 'مُسْتَقِيمٌ => الْمُسْتَقِيمُ يَمْتَدُّ مِنَ الْجِهَتَيْنِ بِلَا نِهَايَةٍ.')}
    hint: هَلْ لِهَذَا الْخَطِّ بِدَايَةٌ؟ وَهَلْ لَهُ نِهَايَةٌ؟
    solution: هَذَا الْخَطُّ $reason، فَهُوَ $name.
    solutionImage: lines $figure
  - template: identify-figure
    table: |
      figure; name; reason
      ray; شُعَاعٌ; لَهُ سَهْمٌ فِي جِهَةٍ وَاحِدَةٍ
      segment; قِطْعَةٌ مُسْتَقِيمَةٌ; يَتَوَقَّفُ عِنْدَ النُّقْطَتَيْنِ
      straight; مُسْتَقِيمٌ; لَهُ سَهْمٌ فِي كُلِّ جِهَةٍ
    vars: { rotation: [20, 35, 150, 200, 330] }
    count: 6
    choose: مَا اسْمُ الشَّكْلِ الْمَرْسُومِ كُلِّهِ؟
    image: lines $figure names س ل rotate $rotation
    correct: $name
    incorrect: *figureMistakes
    hint: نَعُدُّ الْأَسْهُمَ، لَا النِّقَاطَ.
    solution: هَذَا الْخَطُّ $reason، فَهُوَ $name.
    solutionImage: lines $figure names س ل rotate $rotation ; text $name
  - template: name-ray
    table: &pointNames |
      first; second
      س; ص
      ل; م
      ن; ع
      د; ب
      م; ك
    vars: { rotation: [0, 25, 155, 180, 205] }
    count: 7
    fill: نُسَمِّي الشَّكْلَ الْمَرْسُومَ.
    image: lines ray names $first $second rotate $rotation
    answer: _الشُّعَاعُ_ _${first}_ _${second}_
    incorrect:
      - الْمُسْتَقِيمُ => لِلْمُسْتَقِيمِ سَهْمَانِ، وَهُنَا سَهْمٌ وَاحِدٌ.
    hint: نَكْتُبُ نَوْعَ الشَّكْلِ، ثُمَّ النُّقْطَةَ الَّتِي يَبْدَأُ مِنْهَا، ثُمَّ الْأُخْرَى.
    solution: يَبْدَأُ مِنْ $first وَيَمُرُّ بِالنُّقْطَةِ $second، فَهُوَ الشُّعَاعُ $first $second.
    solutionImage: lines ray names $first $second rotate $rotation ; text الشُّعَاعُ $first $second
    exercise: 2
  - template: tap-valid-names
    table: *pointNames
    vars: { figure: [segment, straight], name: "if(figure == 'segment', 'الْقِطْعَةُ', 'الْمُسْتَقِيمُ')", otherName: "if(figure == 'segment', 'الْمُسْتَقِيمُ', 'الْقِطْعَةُ')" }
    count: 6
    tap: نَخْتَارُ كُلَّ اسْمٍ يَصْلُحُ لِلشَّكْلِ الْمَرْسُومِ كُلِّهِ.
    image: lines $figure names $first $second
    correct: [$name $first $second, $name $second $first]
    incorrect:
      - الشُّعَاعُ $first $second => لِلشُّعَاعِ سَهْمٌ وَاحِدٌ.
      - $otherName $second $first => ${if(figure == 'segment', 'لِلْمُسْتَقِيمِ سَهْمَانِ، وَهَذَا الْخَطُّ يَتَوَقَّفُ عِنْدَ طَرَفَيْهِ.', 'الْقِطْعَةُ جُزْءٌ مِنْهُ، وَالشَّكْلُ كُلُّهُ يَمْتَدُّ مِنَ الْجِهَتَيْنِ.')}
    hint: نُحَدِّدُ نَوْعَ الشَّكْلِ. هَلْ يُهِمُّ تَرْتِيبُ الْحَرْفَيْنِ فِي اسْمِهِ؟
    solution: تَرْتِيبُ الْحَرْفَيْنِ لَا يُغَيِّرُ الْقِطْعَةَ وَلَا الْمُسْتَقِيمَ، فَلِلشَّكْلِ اسْمَانِ.
    solutionImage: lines $figure names $first $second ; text $name $first $second | $name $second $first
    exercise: 2
  - template: choose-drawing
    table: *pointNames
    vars: { rotation: [0, 180] }
    count: 5
    choose: أَيُّ رَسْمٍ هُوَ الشُّعَاعُ $first $second؟
    correct: <lines ray names $first $second rotate $rotation>
    incorrect:
      - <lines ray names $second $first rotate ${180 - rotation}> => هَذَا يَبْدَأُ مِنْ $second، فَهُوَ الشُّعَاعُ $second $first.
      - <lines straight names $first $second rotate $rotation> => هَذَا مُسْتَقِيمٌ، فَهُوَ يَمْتَدُّ مِنَ الْجِهَتَيْنِ.
      - <lines segment names $first $second rotate $rotation> => هَذِهِ قِطْعَةٌ مُسْتَقِيمَةٌ، فَهِيَ لَا تَمْتَدُّ.
    hint: الْحَرْفُ الْأَوَّلُ فِي الِاسْمِ هُوَ نُقْطَةُ الْبِدَايَةِ.
    solution: نَبْدَأُ مِنْ $first، وَنَتَجَاوَزُ $second، ثُمَّ نَضَعُ السَّهْمَ.
    solutionImage: lines segment names $first $second rotate $rotation ~ lines ray names $first $second rotate $rotation
    exercise: 3
  - template: label-figure
    table: |
      drawing; lineName; rayName; reversedRayName; segmentName
      s1-joined-lines-1; س ص; س ع; ع س; ص ع
      s1-joined-lines-2; د م; م ل; ل م; د ل
    label: نُسَمِّي كُلَّ خَطٍّ مُلَوَّنٍ فِي الشَّكْلِ.
    image: svg mathematics-3/$drawing
    labels:
      - line => الْمُسْتَقِيمُ $lineName
      - ray => الشُّعَاعُ $rayName
      - segment => الْقِطْعَةُ $segmentName
    extra: [الشُّعَاعُ $reversedRayName]
    hint: نَتَتَبَّعُ كُلَّ لَوْنٍ إِلَى طَرَفَيْهِ، وَنَنْتَبِهُ إِلَى بِدَايَةِ الشُّعَاعِ.
    solution: فِي الشَّكْلِ الْمُسْتَقِيمُ $lineName، وَالشُّعَاعُ $rayName، وَالْقِطْعَةُ $segmentName.
    solutionImage: svg mathematics-3/$drawing focus line ray segment
    exercise: 2
  - template: count-rays
    table: |
      drawing; rayCount; lineCount; rayRegions
      s1-count-rays-1; 3; 5; 1 2 3
      s1-count-rays-2; 4; 5; 1 2 3 4
      s1-count-rays-3; 2; 4; 1 2
    number: كَمْ شُعَاعًا مَرْسُومًا يَبْدَأُ مِنَ النُّقْطَةِ م؟
    image: svg mathematics-3/$drawing
    answer: $rayCount
    errors:
      - $lineCount => عَدَدْنَا الْخُطُوطَ كُلَّهَا. الْخَطُّ الَّذِي يَنْتَهِي بِنُقْطَةٍ قِطْعَةٌ مُسْتَقِيمَةٌ.
    hint: نَتَتَبَّعُ كُلَّ خَطٍّ مِنْ م. هَلْ يَتَوَقَّفُ أَمْ يَسْتَمِرُّ؟
    solution: نَعُدُّ الْخُطُوطَ الَّتِي لَهَا سَهْمٌ، فَنَجِدُ $rayCount.
    solutionImage: svg mathematics-3/$drawing focus $rayRegions
  - choose: كَمْ شُعَاعًا نَسْتَطِيعُ أَنْ نَرْسُمَ مِنْ نُقْطَةٍ وَاحِدَةٍ؟
    correct: أَشِعَّةً لَا تَنْتَهِي
    incorrect:
      - شُعَاعًا وَاحِدًا => نُدِيرُ الْمِسْطَرَةَ قَلِيلًا، فَنَرْسُمُ شُعَاعًا آخَرَ.
      - شُعَاعَيْنِ مُتَعَاكِسَيْنِ => نَسْتَطِيعُ أَنْ نَرْسُمَ أَشِعَّةً أُخْرَى فَوْقَهُمَا وَتَحْتَهُمَا.
    hint: فِي كَمِ اتِّجَاهٍ يَخْرُجُ الضَّوْءُ مِنَ الْمِصْبَاحِ؟
    solution: بَيْنَ كُلِّ شُعَاعَيْنِ مَكَانٌ لِشُعَاعٍ جَدِيدٍ، فَالْأَشِعَّةُ لَا تَنْتَهِي.
    solutionImage: svg mathematics-3/s1-rays-from-point
    exercise: 3
page:
  rule: لِلْقِطْعَةِ الْمُسْتَقِيمَةِ طَرَفَانِ. وَلِلشُّعَاعِ بِدَايَةٌ يَبْدَأُ بِهَا اسْمُهُ، وَلَا نِهَايَةَ لَهُ. وَالْمُسْتَقِيمُ يَمْتَدُّ مِنَ الْجِهَتَيْنِ.
  example: { text: الشُّعَاعُ د و, image: lines ray names د و }
  exercises:
    - { text: أَكْتُبُ نَوْعَ كُلِّ شَكْلٍ, image: lines straight & lines ray rotate 180 }
    - { text: أُسَمِّي الشَّكْلَ بِطَرِيقَتَيْنِ, image: lines segment names ك ع }
    - { text: أَرْسُمُ بِالْمِسْطَرَةِ, items: [الشُّعَاعَ ص د, الْمُسْتَقِيمَ ك و] }
