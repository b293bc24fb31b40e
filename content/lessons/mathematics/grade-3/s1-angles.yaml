title: الزاوية وأنواعها
semester: 1
unit: 4
unitTitle: الهندسة والقياس
order: 2
printedPage: 72
syllabus: 4-2
image: 📐
skills:
  - code: name-angle
    title: رأس الزاوية وضلعاها وتسميتها
    prerequisite: 3/identify-ray-and-line
    tip: ارسموا زاوية واكتبوا عليها ثلاثة حروف. يمرّر طفلكم إصبعه من ضلع إلى الرأس إلى الضلع الآخر وهو يقرأ الحروف، ثم يعود بالعكس.
  - code: classify-angles
    title: الزاوية الحادّة والقائمة والمنفرجة والمستقيمة
    prerequisite: 3/name-angle
    tip: افتحوا باب الغرفة فتحات مختلفة، وليقارن طفلكم كلّ فتحة بركن دفتره على الأرض ويسمّي نوع الزاوية.
steps:
  - explain: هَذَا شُعَاعٌ، ((+)) وَهَذَا آخَرُ مِنَ النُّقْطَةِ نَفْسِهَا. إِنَّهُمَا يُكَوِّنَانِ زَاوِيَةً. ((+)) النُّقْطَةُ رَأْسُ الزَّاوِيَةِ، ((+)) وَالشُّعَاعَانِ ضِلْعَاهَا.
    heading: رَأْسٌ وَضِلْعَانِ
    image: svg mathematics-3/s1-angle-parts
  - ask: tap-angle-part
    with: { part: vertex }
  - example: نُسَمِّي الزَّاوِيَةَ بِثَلَاثَةِ حُرُوفٍ، وَالرَّأْسُ فِي الْوَسَطِ. هَذِهِ ((+)) الزَّاوِيَةُ ((+)) ((س م ل|سِينْ مِيمْ لَامْ))، أَوْ ((+)) ((ل م س|لَامْ مِيمْ سِينْ)). وَقَدْ نَكْتَفِي بِرَأْسِهَا، فَنَقُولُ ((+)) الزَّاوِيَةُ ((م|مِيمْ)).
    heading: نُسَمِّي الزَّاوِيَةَ
    image: angle 50 names س م ل ; table س م ل | ل م س | م header none focus 1-2 1-3
  - ask: vertex-from-name
  - ask: tap-angle-names
  - video:
      - explain: نَفْتَحُ الضِّلْعَيْنِ ((+)) مِثْلَ رُكْنِ الدَّفْتَرِ. هَذِهِ زَاوِيَةٌ قَائِمَةٌ، وَعَلَامَتُهَا مُرَبَّعٌ صَغِيرٌ.
        image: svg mathematics-3/s1-right-angle
        caption: زَاوِيَةٌ قَائِمَةٌ
      - explain: نُضَيِّقُ ((+)) الْفَتْحَةَ. الزَّاوِيَةُ الْحَادَّةُ أَصْغَرُ مِنَ الْقَائِمَةِ.
        image: svg mathematics-3/s1-acute-angle
        caption: زَاوِيَةٌ حَادَّةٌ
      - explain: نَضَعُ قَائِمَةً ((+)) بِجَانِبِ قَائِمَةٍ، ((+)) فَتَتَكَوَّنُ زَاوِيَةٌ مُسْتَقِيمَةٌ.
        image: svg mathematics-3/s1-straight-angle
        caption: زَاوِيَةٌ مُسْتَقِيمَةٌ
      - explain: وَالزَّاوِيَةُ ((+)) الْمُنْفَرِجَةُ أَكْبَرُ مِنَ الْقَائِمَةِ، وَأَصْغَرُ مِنَ الْمُسْتَقِيمَةِ.
        image: svg mathematics-3/s1-obtuse-angle
        caption: زَاوِيَةٌ مُنْفَرِجَةٌ
  - ask: order-angle-types
  - example: هَذِهِ الزَّاوِيَةُ مَائِلَةٌ. نَضَعُ ((+)) رُكْنَ وَرَقَةٍ عَلَى رَأْسِهَا، وَحَافَّتَهَا عَلَى ضِلْعٍ. الْفَتْحَةُ أَوْسَعُ مِنَ الرُّكْنِ، فَالزَّاوِيَةُ مُنْفَرِجَةٌ.
    heading: نَفْحَصُ بِرُكْنِ وَرَقَةٍ
    image: svg mathematics-3/s1-test-angle
  - ask: classify-angle
    row: 1
  - ask: sort-angles
  - ask: clock-hands
    row: 3
bank:
  - template: tap-angle-part
    table: &pointNames |
      first; vertex; last
      أ; د; ع
      ك; ن; ص
      ب; ل; و
      ع; س; د
      ن; ب; م
    vars: { part: [vertex, side-1, side-2], sweep: [55, 75, 115], rotation: [0, 20, 100] }
    count: 6
    tap: أَيْنَ ${if(part == 'vertex', 'رَأْسُ الزَّاوِيَةِ', join(['الضِّلْعُ', vertex, if(part == 'side-1', first, last)], ' '))}؟
    image: angle $sweep names $first $vertex $last rotate $rotation
    regions: $part
    feedback: ${if(part == 'vertex', 'هَذَا ضِلْعٌ. الرَّأْسُ نُقْطَةٌ يَبْدَأُ مِنْهَا الضِّلْعَانِ.', 'نَبْحَثُ عَنِ الشُّعَاعِ الَّذِي يَبْدَأُ مِنَ الْحَرْفِ الْأَوَّلِ، وَيَمُرُّ بِالثَّانِي.')}
    hint: ضِلْعَا الزَّاوِيَةِ شُعَاعَانِ يَبْدَآنِ مِنْ رَأْسِهَا.
    solution: الرَّأْسُ $vertex، وَالضِّلْعَانِ هُمَا الشُّعَاعُ $vertex $first وَالشُّعَاعُ $vertex $last.
    solutionImage: angle $sweep names $first $vertex $last rotate $rotation highlight $part
  - template: vertex-from-name
    table: *pointNames
    choose: نُرِيدُ أَنْ نَرْسُمَ الزَّاوِيَةَ $first $vertex $last. مِنْ أَيِّ نُقْطَةٍ يَبْدَأُ ضِلْعَاهَا؟
    correct: $vertex
    incorrect:
      - $first => الْحَرْفُ الْأَوَّلُ نُقْطَةٌ عَلَى أَحَدِ الضِّلْعَيْنِ، وَلَيْسَ الرَّأْسَ.
      - $last => الْحَرْفُ الْأَخِيرُ نُقْطَةٌ عَلَى أَحَدِ الضِّلْعَيْنِ، وَلَيْسَ الرَّأْسَ.
    hint: يَبْدَأُ الضِّلْعَانِ مِنَ الرَّأْسِ. أَيْنَ نَكْتُبُ حَرْفَهُ فِي الِاسْمِ؟
    solution: الرَّأْسُ هُوَ الْحَرْفُ الْأَوْسَطُ $vertex. نَرْسُمُ مِنْهُ شُعَاعًا يَمُرُّ بِالنُّقْطَةِ $first، وَآخَرَ بِالنُّقْطَةِ $last.
    solutionImage: angle 60 names $first $vertex $last
  - template: tap-angle-names
    table: *pointNames
    vars: { sweep: [45, 70, 120], rotation: [0, 15], arrangement: 1..2 }
    count: 5
    tap: نَخْتَارُ كُلَّ اسْمٍ صَحِيحٍ لِهَذِهِ الزَّاوِيَةِ.
    image: angle $sweep names $first $vertex $last rotate $rotation
    words: ${if(arrangement == 1, last, vertex)} / ${if(arrangement == 1, vertex, last)} / $first $vertex $last / $vertex $first $last / $last $vertex $first
    correct: [$first $vertex $last, $last $vertex $first, $vertex]
    incorrect:
      - $vertex $first $last => نَكْتُبُ حَرْفَ الرَّأْسِ فِي الْوَسَطِ، لَا فِي الْبِدَايَةِ.
      - $last => إِذَا سَمَّيْنَاهَا بِحَرْفٍ وَاحِدٍ، فَهُوَ حَرْفُ الرَّأْسِ.
    hint: نَجِدُ الرَّأْسَ أَوَّلًا. يَأْتِي حَرْفُهُ وَحْدَهُ، أَوْ فِي الْوَسَطِ.
    solution: رَأْسُهَا $vertex، فَهِيَ الزَّاوِيَةُ $vertex، أَوْ $first $vertex $last، أَوْ $last $vertex $first.
    solutionImage: angle $sweep names $first $vertex $last rotate $rotation focus side-1 vertex side-2
  - template: order-angle-types
    skill: classify-angles
    table: |
      direction; description
      ascending; مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ
      descending; مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ
    order: نُرَتِّبُ أَنْوَاعَ الزَّوَايَا $description.
    items: ${if(direction == 'ascending', ['حَادَّةٌ', 'قَائِمَةٌ', 'مُنْفَرِجَةٌ', 'مُسْتَقِيمَةٌ'], ['مُسْتَقِيمَةٌ', 'مُنْفَرِجَةٌ', 'قَائِمَةٌ', 'حَادَّةٌ'])}
    hint: نَتَخَيَّلُ كِتَابًا نَفْتَحُهُ شَيْئًا فَشَيْئًا حَتَّى يَنْبَسِطَ.
    solution: الْحَادَّةُ أَصْغَرُهَا، ثُمَّ الْقَائِمَةُ، ثُمَّ الْمُنْفَرِجَةُ، وَالْمُسْتَقِيمَةُ أَكْبَرُهَا.
    solutionImage: angle 40 & angle 90 ; angle 130 & angle 180
    exercise: 2
  - template: classify-angle
    skill: classify-angles
    table: |
      sweep; name; reason
      50; حَادَّةٌ; أَصْغَرُ مِنَ الْقَائِمَةِ
      90; قَائِمَةٌ; تُطَابِقُ رُكْنَ الْوَرَقَةِ
      125; مُنْفَرِجَةٌ; أَكْبَرُ مِنَ الْقَائِمَةِ وَأَصْغَرُ مِنَ الْمُسْتَقِيمَةِ
      180; مُسْتَقِيمَةٌ; تُسَاوِي قَائِمَتَيْنِ
      30; حَادَّةٌ; أَصْغَرُ مِنَ الْقَائِمَةِ
      145; مُنْفَرِجَةٌ; أَكْبَرُ مِنَ الْقَائِمَةِ وَأَصْغَرُ مِنَ الْمُسْتَقِيمَةِ
    vars: { rotation: [15, 30, 160, 200] }
    count: 9
    choose: مَا نَوْعُ هَذِهِ الزَّاوِيَةِ؟
    image: angle $sweep rotate $rotation
    correct: $name
    incorrect: &angleMistakes
      - ${if(sweep < 90, '', 'حَادَّةٌ => الْحَادَّةُ فَتْحَتُهَا أَضْيَقُ مِنْ رُكْنِ الْوَرَقَةِ.')}
      - ${if(sweep == 90, '', 'قَائِمَةٌ => الْقَائِمَةُ تُطَابِقُ رُكْنَ الْوَرَقَةِ تَمَامًا.')}
      - ${if(sweep > 90 && sweep < 180, '', 'مُنْفَرِجَةٌ => الْمُنْفَرِجَةُ أَوْسَعُ مِنَ الْقَائِمَةِ، وَلَا تَصِلُ إِلَى الْمُسْتَقِيمَةِ.')}
      - ${if(sweep == 180, '', 'مُسْتَقِيمَةٌ => ضِلْعَا الْمُسْتَقِيمَةِ يُكَوِّنَانِ خَطًّا مُسْتَقِيمًا وَاحِدًا.')}
    hint: نُقَارِنُ الْفَتْحَةَ بِرُكْنِ وَرَقَةٍ. مَيْلُ الزَّاوِيَةِ لَا يُغَيِّرُ نَوْعَهَا.
    solution: هَذِهِ الزَّاوِيَةُ $reason، فَهِيَ $name.
    solutionImage: angle $sweep rotate $rotation ~ angle $sweep
    exercise: 2
  - template: sort-angles
    skill: classify-angles
    vars: { acute: 30..45 by 5, obtuse: 120..135 by 5, rotation: [0, 10, 20] }
    count: 4
    sort: نُصَنِّفُ الزَّوَايَا حَسَبَ نَوْعِهَا.
    groups:
      - حَادَّةٌ => <angle $acute rotate $rotation>، <angle ${acute + 20} rotate 120>
      - مُنْفَرِجَةٌ => <angle $obtuse rotate $rotation>، <angle ${obtuse + 20} rotate 190>
    hint: هَلِ الْفَتْحَةُ أَضْيَقُ مِنْ رُكْنِ الْوَرَقَةِ، أَمْ أَوْسَعُ؟
    solution: الْأَضْيَقُ مِنَ الْقَائِمَةِ حَادَّةٌ، وَالْأَوْسَعُ مِنْهَا هُنَا مُنْفَرِجَةٌ.
    solutionImage: svg mathematics-3/s1-acute-angle ~ svg mathematics-3/s1-obtuse-angle
    exercise: 2
  - template: clock-hands
    skill: classify-angles
    wordProblem: true
    table: |
      hour; event; sweep; rotation; name
      2; رَجَعَتْ رِيمُ مِنَ الْمَدْرَسَةِ; 60; 30; حَادَّةٌ
      9; نَامَ أَخِي الصَّغِيرُ; 90; 90; قَائِمَةٌ
      8; بَدَأَتِ الْحِصَّةُ الْأُولَى; 120; 90; مُنْفَرِجَةٌ
      6; خَرَجَ أَبِي إِلَى عَمَلِهِ; 180; 270; مُسْتَقِيمَةٌ
      11; وَصَلْنَا إِلَى بَيْتِ جَدِّي; 30; 90; حَادَّةٌ
      3; تَغَدَّتِ الْأُسْرَةُ; 90; 0; قَائِمَةٌ
      4; بَدَأَتْ مُبَارَاةُ الْحَارَةِ; 120; 330; مُنْفَرِجَةٌ
    choose: $event فِي هَذَا الْوَقْتِ. مَا نَوْعُ الزَّاوِيَةِ بَيْنَ الْعَقْرَبَيْنِ؟
    image: clock ${hour}:00
    correct: $name
    incorrect: *angleMistakes
    hint: الْعَقْرَبَانِ ضِلْعَانِ، وَمَرْكَزُ السَّاعَةِ هُوَ الرَّأْسُ.
    solution: نَرْسُمُ الْعَقْرَبَيْنِ وَحْدَهُمَا، فَتَظْهَرُ زَاوِيَةٌ $name.
    solutionImage: clock ${hour}:00 ~ angle $sweep rotate $rotation
    exercise: 3
  - template: label-angle-types
    skill: classify-angles
    table: |
      drawing
      s1-angles-in-slide
      s1-angles-in-house
    label: نُسَمِّي نَوْعَ كُلِّ زَاوِيَةٍ مُلَوَّنَةٍ.
    image: svg mathematics-3/$drawing
    labels: [acute => حَادَّةٌ, right => قَائِمَةٌ, obtuse => مُنْفَرِجَةٌ]
    extra: [مُسْتَقِيمَةٌ]
    hint: نَجِدُ الْقَائِمَةَ أَوَّلًا، ثُمَّ نُقَارِنُ بِهَا الزَّاوِيَتَيْنِ الْأُخْرَيَيْنِ.
    solution: الضَّيِّقَةُ حَادَّةٌ، وَذَاتُ الْمُرَبَّعِ الصَّغِيرِ قَائِمَةٌ، وَالْوَاسِعَةُ مُنْفَرِجَةٌ.
    solutionImage: svg mathematics-3/$drawing focus acute right obtuse
    exercise: 2
  - number: مِنْ كَمْ زَاوِيَةً قَائِمَةً تَتَكَوَّنُ الزَّاوِيَةُ الْمُسْتَقِيمَةُ؟
    skill: classify-angles
    image: angle 180
    answer: 2
    errors:
      - 1 => رُكْنُ وَرَقَةٍ وَاحِدٌ يُغَطِّي نِصْفَهَا.
      - 4 => أَرْبَعُ زَوَايَا قَوَائِمَ تَصْنَعُ دَوْرَةً كَامِلَةً.
    hint: كَمْ رُكْنَ وَرَقَةٍ نَضَعُ عِنْدَ الرَّأْسِ لِنُغَطِّيَهَا؟
    solution: قَائِمَتَانِ مُتَجَاوِرَتَانِ تُكَوِّنَانِ زَاوِيَةً مُسْتَقِيمَةً.
    solutionImage: svg mathematics-3/s1-straight-angle
    exercise: 2
page:
  rule: لِلزَّاوِيَةِ رَأْسٌ وَضِلْعَانِ. الْحَادَّةُ أَصْغَرُ مِنَ الْقَائِمَةِ، وَالْمُسْتَقِيمَةُ قَائِمَتَانِ، وَالْمُنْفَرِجَةُ بَيْنَ الْقَائِمَةِ وَالْمُسْتَقِيمَةِ.
  example: { text: الزَّاوِيَةُ ك و د قَائِمَةٌ، وَرَأْسُهَا و, image: angle 90 names ك و د }
  exercises:
    - { text: أَكْتُبُ رَأْسَ الزَّاوِيَةِ، وَضِلْعَيْهَا، وَاسْمَهَا, image: angle 40 names ص ع ن }
    - { text: أَرْسُمُ بِالْمِسْطَرَةِ زَاوِيَةً, items: [حَادَّةً, مُنْفَرِجَةً, مُسْتَقِيمَةً] }
    - { text: أَكْتُبُ نَوْعَ زَاوِيَةِ الْعَقْرَبَيْنِ عِنْدَ السَّاعَةِ, items: ['١:٠٠', '٥:٠٠'] }
