title: 'الكسور: النصف والثلث والربع'
semester: 2
unit: 9
unitTitle: الكسور
order: 1
printedPage: 79
syllabus: 9-1
image: 🥧
skills:
  - code: identify-half-third-quarter
    title: النصف والثلث والربع من شكل أو مجموعة
    prerequisite: 2/division-as-equal-sharing
    tip: اقسموا رغيفًا نصفين، وآخر أثلاثًا، وثالثًا أرباعًا، وليسمِّ طفلكم كلّ قطعة ويتأكّد من تساوي القطع بوضع بعضها فوق بعض.
steps:
  - video:
      - explain: خَرَجَ رَغِيفُ الطَّابُونِ سَاخِنًا! الرَّغِيفُ الْكَامِلُ هُوَ الْوَاحِدُ الصَّحِيحُ.
        image: 🫓 & fraction 1/1 circle
        caption: الْوَاحِدُ الصَّحِيحُ
      - explain: إِذَا قَسَمْنَاهُ قِسْمَيْنِ مُتَسَاوِيَيْنِ، فَكُلُّ قِسْمٍ نِصْفٌ.
        image: fraction 1/2 circle & text 1/2
        caption: نِصْفٌ
      - explain: وَإِذَا قَسَمْنَاهُ ثَلَاثَةَ أَقْسَامٍ مُتَسَاوِيَةٍ، فَكُلُّ قِسْمٍ ثُلُثٌ.
        image: fraction 1/3 circle & text 1/3
        caption: ثُلُثٌ
      - explain: وَالرُّبُعُ قِسْمٌ مِنْ أَرْبَعَةِ أَقْسَامٍ مُتَسَاوِيَةٍ. لِنَكْتُبَ الْكَسْرَ، نَضَعُ وَاحِدًا فَوْقَ الْخَطِّ، وَعَدَدَ الْأَقْسَامِ تَحْتَهُ.
        image: fraction 1/4 circle & text 1/4
        caption: رُبُعٌ
  - example: أَقْسَامُ الرَّغِيفِ الْأَوَّلِ ثَلَاثَةٌ مُتَسَاوِيَةٌ، فَهِيَ أَثْلَاثٌ. ((+)) وَأَقْسَامُ الثَّانِي ثَلَاثَةٌ أَيْضًا، لَكِنَّ فِيهَا الْكَبِيرَ وَالصَّغِيرَ، فَلَيْسَتْ أَثْلَاثًا.
    heading: هَلِ الْأَقْسَامُ مُتَسَاوِيَةٌ؟
    image: svg mathematics-2/equal-and-unequal-thirds
  - ask: equal-partition
    row: 2
  - ask: shaded-fraction
    row: 3
  - match: نَصِلُ كُلَّ كَسْرٍ بِاسْمِهِ.
    pairs: [١/٢ => نِصْفٌ 🔊, ١/٣ => ثُلُثٌ 🔊, ١/٤ => رُبُعٌ 🔊]
    hint: الْعَدَدُ تَحْتَ الْخَطِّ هُوَ عَدَدُ الْأَقْسَامِ.
    solution: النِّصْفُ وَاحِدٌ مِنِ اثْنَيْنِ، وَالثُّلُثُ مِنْ ثَلَاثَةٍ، وَالرُّبُعُ مِنْ أَرْبَعَةٍ.
    solutionImage: fraction 1/2 ; fraction 1/3 ; fraction 1/4
  - ask: parts-in-whole
    row: 2
  - example: مَا ثُلُثُ سِتِّ حَبَّاتِ خَوْخٍ؟ نُوَزِّعُهَا بِالتَّسَاوِي، عَلَى مَجْمُوعَةٍ أُولَى، ((+)) وَثَانِيَةٍ، ((+)) وَثَالِثَةٍ. الثُّلُثُ ((+)) مَجْمُوعَةٌ وَاحِدَةٌ مِنْهَا، أَيْ حَبَّتَانِ.
    heading: كَسْرٌ مِنْ مَجْمُوعَةٍ
    image: groups 3 2 🍑 focus 1
  - ask: fraction-in-set
    row: 2
  - ask: share-of-set
    row: 3
    with: { share: 2 }
bank:
  - template: equal-partition
    table: &fractions |
      partCount; name; objectName; countedName; plural; illustration
      ٢; نِصْفٌ; نِصْفَ; نِصْفًا; نِصْفَيْنِ; partitions-2
      ٣; ثُلُثٌ; ثُلُثَ; ثُلُثًا; أَثْلَاثٍ; partitions-3
      ٤; رُبُعٌ; رُبُعَ; رُبُعًا; أَرْبَاعٍ; partitions-4
    tap: أَيُّ رَغِيفٍ مَقْسُومٌ إِلَى $plural؟
    image: svg mathematics-2/$illustration
    regions: equal
    incorrect:
      - unequal => هَذِهِ الْأَقْسَامُ غَيْرُ مُتَسَاوِيَةٍ.
      - other-count => الْأَقْسَامُ مُتَسَاوِيَةٌ، لَكِنَّ عَدَدَهَا غَيْرُ الْمَطْلُوبِ.
    hint: نَعُدُّ الْأَقْسَامَ، وَنَتَأَكَّدُ أَنَّهَا مُتَسَاوِيَةٌ.
    solution: أَقْسَامُ هَذَا الرَّغِيفِ مُتَسَاوِيَةٌ، وَكُلُّ قِسْمٍ $name.
    solutionImage: fraction 1/$partCount circle
  - template: shaded-fraction
    table: *fractions
    vars: { layoutIndex: 1..2 }
    count: 6
    choose: أَيُّ كَسْرٍ يُمَثِّلُ الْجُزْءَ الْمُظَلَّلَ؟
    image: fraction 1/$partCount ${if(layoutIndex == 1, 'circle', '')}
    correct: ١/$partCount
    incorrect:
      - ١/$partCount2 => نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُظَلَّلُ.
      - $partCount/١ => نَكْتُبُ عَدَدَ الْأَقْسَامِ تَحْتَ الْخَطِّ، لَا فَوْقَهُ.
    hint: الْعَدَدُ تَحْتَ الْخَطِّ هُوَ عَدَدُ الْأَقْسَامِ.
    solution: الْمُظَلَّلُ وَاحِدٌ مِنْ أَصْلِ ${say(partCount, gen)}، فَهُوَ $name.
    solutionImage: fraction 1/$partCount circle & text 1/$partCount
  - template: parts-in-whole
    table: *fractions
    number: كَمْ $countedName فِي الْوَاحِدِ الصَّحِيحِ؟
    image: fraction 1/$partCount
    answer: $partCount
    errors:
      - ${partCount - 1} => نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُظَلَّلُ.
    hint: الْوَاحِدُ الصَّحِيحُ هُوَ الشَّكْلُ كُلُّهُ.
    solution: الْأَقْسَامُ كُلُّهَا تُكَوِّنُ الْوَاحِدَ الصَّحِيحَ، وَعَدَدُهَا ${say(partCount)}.
    solutionImage: fraction $partCount/$partCount
    exercise: 2
  - template: fraction-in-set
    table: *fractions
    vars: { position: 1..4 }
    where: position <= partCount
    count: 9
    choose: أَيُّ كَسْرٍ يُمَثِّلُ التُّفَّاحَةَ الْخَضْرَاءَ؟
    image: ${repeat('🍎', position - 1)}🍏${repeat('🍎', partCount - position)}
    correct: ١/$partCount
    incorrect:
      - ١/$partCount2 => نَعُدُّ التُّفَّاحَ كُلَّهُ، الْأَحْمَرَ وَالْأَخْضَرَ.
      - ١/$partCount3 => نَعُدُّ التُّفَّاحَ كُلَّهُ، الْأَحْمَرَ وَالْأَخْضَرَ.
    hint: الْخَضْرَاءُ وَاحِدَةٌ مِنْ كَمْ تُفَّاحَةٍ؟
    solution: الْخَضْرَاءُ وَاحِدَةٌ، وَعَدَدُ التُّفَّاحِ كُلِّهِ ${say(partCount)}.
    solutionImage: fraction 1/$partCount circle & text 1/$partCount
    exercise: 3
  - template: share-of-set
    wordProblem: true
    table: *fractions
    vars: { share: 1..5, total: share * partCount, fruit: [🍊, 🍓] }
    where: total < 13
    count: 18
    number: أَعْطَتْ لِينُ أَخَاهَا $objectName هَذِهِ الْحَبَّاتِ. كَمْ حَبَّةً أَعْطَتْهُ؟
    image: $fruit*$total
    answer: $share
    errors:
      - $total => هَذِهِ الْحَبَّاتُ كُلُّهَا، وَهِيَ أَعْطَتْهُ جُزْءًا مِنْهَا.
      - ${if(partCount < 3, '', join([total - share, 'هَذَا مَا بَقِيَ مَعَهَا، لَا مَا أَعْطَتْهُ.'], ' => '))}
    hint: نُوَزِّعُ الْحَبَّاتِ بِالتَّسَاوِي. كَمْ مَجْمُوعَةً نَحْتَاجُ لِهَذَا الْكَسْرِ؟
    solution: كُلُّ مَجْمُوعَةٍ $name، وَعَدَدُ حَبَّاتِهَا ${say(share)}.
    solutionImage: groups $partCount $share $fruit focus 1
    exercise: 3
page:
  rule: النِّصْفُ وَاحِدٌ مِنْ قِسْمَيْنِ مُتَسَاوِيَيْنِ، وَالثُّلُثُ وَاحِدٌ مِنْ ثَلَاثَةٍ، وَالرُّبُعُ وَاحِدٌ مِنْ أَرْبَعَةٍ.
  example: { text: الْجُزْءُ الْمُظَلَّلُ ١/٣, image: fraction 1/3 }
  exercises:
    - { text: أَكْتُبُ الْكَسْرَ وَاسْمَهُ, image: fraction 1/4 }
    - { text: كَمْ قِسْمًا فِي الْوَاحِدِ الصَّحِيحِ؟, items: [☐ أَثْلَاثٍ, ☐ أَرْبَاعٍ] }
    - { text: أُحَوِّطُ ثُلُثَ الْمَجْمُوعَةِ, image: 🌷*9 }
