title: أجزاء الشكل
semester: 2
unit: 11
unitTitle: الهندسة
order: 4
printedPage: 96
syllabus: 11-4
image: 🫓
fewFacts: true
skills:
  - code: identify-half-and-quarter
    title: نصف الشكل وربعه
    prerequisite: 1/name-four-plane-shapes
    tip: ليقسم طفلكم شريحة خبز بين اثنين ثم بين أربعة، وليضع القطع بعضها فوق بعض ليتأكّد من تساويها، ثم ليسمِّ كلّ قطعة.
steps:
  - video:
      - explain: خَبَزَتْ أُمِّي مَنْقُوشَةَ زَعْتَرٍ. كَيْفَ يَتَقَاسَمُهَا سَامِي وَلَمَى بِالْعَدْلِ؟
        image: 👦 🫓 👧
      - explain: نَقْسِمُهَا قِسْمَيْنِ مُتَسَاوِيَيْنِ. ((+)) كُلُّ قِسْمٍ اسْمُهُ نِصْفٌ.
        image: fraction 0/2 circle ~ fraction 1/2 circle
        caption: نِصْفٌ
      - explain: جَاءَ صَدِيقَانِ، فَصَارَ الْأَطْفَالُ أَرْبَعَةً!
        image: 👦👧 🫓 👦👧
      - explain: نَقْسِمُهَا أَرْبَعَةَ أَقْسَامٍ مُتَسَاوِيَةٍ. ((+)) كُلُّ قِسْمٍ اسْمُهُ رُبُعٌ.
        image: fraction 0/4 circle ~ fraction 1/4 circle
        caption: رُبُعٌ
  - example: لِهَذِهِ الْكَعْكَةِ قِسْمَانِ مُتَسَاوِيَانِ، فَهُمَا نِصْفَانِ. ((+)) وَلِهَذِهِ قِسْمٌ كَبِيرٌ وَقِسْمٌ صَغِيرٌ، فَلَيْسَا نِصْفَيْنِ.
    heading: هَلِ الْقِسْمَانِ مُتَسَاوِيَانِ؟
    image: svg mathematics-1/equal-and-unequal-halves
  - ask: equal-shares
    row: 1
    with: { outline: rectangle }
  - ask: equal-shares
    row: 2
    with: { outline: square }
  - ask: name-part
    row: 3
  - example: كَيْفَ نَكْتُبُ الْكَسْرَ؟ لِلنِّصْفِ نَكْتُبُ وَاحِدًا فَوْقَ الْخَطِّ، وَاثْنَيْنِ تَحْتَهُ. ((+)) وَلِلرُّبُعِ نَكْتُبُ أَرْبَعَةً تَحْتَ الْخَطِّ، لِأَنَّ الْأَقْسَامَ أَرْبَعَةٌ.
    heading: نَكْتُبُ النِّصْفَ وَالرُّبُعَ
    image: fraction 1/2 circle & text 1/2 ; fraction 1/4 circle & text 1/4
  - trace: نَكْتُبُ عَدَدَ الْأَرْبَاعِ فِي الْمَنْقُوشَةِ.
    glyph: ٤
    skill: none
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: فِي الْمَنْقُوشَةِ أَرْبَعَةُ أَرْبَاعٍ.
    exercise: 2
  - ask: write-fraction
    row: 7
  - ask: select-picture
    row: 1
    with: { layoutIndex: 2 }
  - homeTask: نَطْوِي وَرَقَةً مِنْ وَسَطِهَا، ثُمَّ نَفْتَحُهَا وَنُلَوِّنُ نِصْفَهَا. وَنَطْوِي وَرَقَةً مِثْلَهَا مَرَّتَيْنِ، وَنُلَوِّنُ رُبُعَهَا. أَيُّ الْجُزْأَيْنِ أَكْبَرُ؟
    image: 📄 🖍️
bank:
  - template: equal-shares
    wordProblem: true
    table: |
      partCount; partition; parts; name
      2; halves; نِصْفَيْنِ; نِصْفٌ
      4; quarters; أَرْبَاعٍ; رُبُعٌ
    vars: { outline: [square, rectangle] }
    count: 4
    tap: خَبَزْنَا ثَلَاثَ كَعْكَاتٍ. أَيُّهَا مَقْسُومَةٌ إِلَى $parts؟
    image: svg mathematics-1/$outline-$partition
    regions: equal
    incorrect:
      - unequal => هَذِهِ الْأَقْسَامُ غَيْرُ مُتَسَاوِيَةٍ.
      - other-count => الْأَقْسَامُ مُتَسَاوِيَةٌ، لَكِنَّ عَدَدَهَا غَيْرُ الْمَطْلُوبِ.
    hint: نَعُدُّ الْأَقْسَامَ، وَنَتَأَكَّدُ أَنَّهَا مُتَسَاوِيَةٌ.
    solution: أَقْسَامُ هَذِهِ الْكَعْكَةِ مُتَسَاوِيَةٌ، وَكُلُّ قِسْمٍ $name.
    solutionImage: svg mathematics-1/$outline-$partition highlight equal
  - template: name-part
    table: &shadedShapes |
      picture; partCount
      fraction 1/2 circle; 2
      fraction 1/2; 2
      svg mathematics-1/shaded-square-half; 2
      svg mathematics-1/shaded-triangle-half; 2
      fraction 1/4 circle; 4
      fraction 1/4; 4
      svg mathematics-1/shaded-square-quarter; 4
      svg mathematics-1/shaded-diagonal-quarter; 4
    choose: مَا اسْمُ الْجُزْءِ الْمُلَوَّنِ؟
    image: $picture
    correct: ${if(partCount == 2, 'نِصْفٌ', 'رُبُعٌ')} 🔊
    incorrect:
      - ${if(partCount == 2, 'رُبُعٌ 🔊 => الرُّبُعُ وَاحِدٌ مِنْ أَرْبَعَةِ أَقْسَامٍ مُتَسَاوِيَةٍ.', 'نِصْفٌ 🔊 => النِّصْفُ وَاحِدٌ مِنْ قِسْمَيْنِ مُتَسَاوِيَيْنِ.')}
    hint: نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُلَوَّنُ.
    solution: &solution ${if(partCount == 2, 'النِّصْفُ وَاحِدٌ مِنْ قِسْمَيْنِ مُتَسَاوِيَيْنِ.', 'الرُّبُعُ وَاحِدٌ مِنْ أَرْبَعَةِ أَقْسَامٍ مُتَسَاوِيَةٍ.')}
    solutionImage: $picture ; text 1/$partCount
    exercise: 2
  - template: write-fraction
    table: *shadedShapes
    fill: نَكْتُبُ الْكَسْرَ لِلْجُزْءِ الْمُلَوَّنِ.
    image: $picture
    answer: ١/_${partCount}_
    incorrect:
      - ${partCount - 1} => عَدَدْنَا الْأَبْيَضَ وَحْدَهُ، وَنَسِينَا الْقِسْمَ الْمُلَوَّنَ.
      - ${6 - partCount} => الْعَدَدُ تَحْتَ الْخَطِّ هُوَ عَدَدُ الْأَقْسَامِ.
    hint: نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُلَوَّنُ.
    solution: *solution
    solutionImage: $picture ; text 1/$partCount
    exercise: 2
  - template: select-picture
    table: |
      partCount
      2
      4
    vars:
      layoutIndex: 1..2
      layout: if(layoutIndex == 1, ' circle', '')
    count: 4
    choose: أَيُّ صُورَةٍ تُمَثِّلُ هَذَا الْكَسْرَ؟
    caption: ١/$partCount
    correct: <fraction 1/$partCount$layout>
    incorrect:
      - <fraction 1/$partCount2$layout> => الْعَدَدُ تَحْتَ الْخَطِّ هُوَ عَدَدُ الْأَقْسَامِ.
      - <fraction $partCount/$partCount$layout> => هَذَا الشَّكْلُ مُلَوَّنٌ كُلُّهُ، وَنُرِيدُ قِسْمًا وَاحِدًا.
    hint: نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُلَوَّنُ.
    solution: *solution
    solutionImage: fraction 1/$partCount$layout & text 1/$partCount
    exercise: 3
page:
  rule: النِّصْفُ وَاحِدٌ مِنْ قِسْمَيْنِ مُتَسَاوِيَيْنِ، وَالرُّبُعُ وَاحِدٌ مِنْ أَرْبَعَةِ أَقْسَامٍ مُتَسَاوِيَةٍ.
  example: { text: النِّصْفُ ١/٢ ، وَالرُّبُعُ ١/٤, image: fraction 1/2 circle & fraction 1/4 circle }
  exercises:
    - { text: أُحَوِّطُ الشَّكْلَ الْمَقْسُومَ إِلَى نِصْفَيْنِ, image: svg mathematics-1/square-halves }
    - { text: أَكْتُبُ الْكَسْرَ وَأَقْرَؤُهُ, image: fraction 1/4 }
    - { text: أُلَوِّنُ رُبُعَ الشَّكْلِ, image: fraction 0/4 circle }
