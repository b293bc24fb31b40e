title: المستطيل وخواصه
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 3
printedPage: 89
syllabus: 10-3
image: 🚪
skills:
  - code: rectangle-properties
    title: خواصّ أضلاع المستطيل وقطريه ومحاور تماثله
    prerequisite: 4/square-properties
    tip: ليقس طفلكم قطري ورقة دفتر، ثم يطويها من المنتصف وعند القطر، ويخبركم أيّ الطيّات تجعل النصفين ينطبقان.
steps:
  - explain: مَلْعَبُ مَدْرَسَتِنَا مُسْتَطِيلٌ. زَوَايَاهُ الْأَرْبَعُ قَوَائِمُ، وَكُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ فِيهِ مُتَسَاوِيَانِ. نُسَمِّي ((+)) الضِّلْعَ الْأَطْوَلَ الطُّولَ، ((+)) وَالْمُجَاوِرَ لَهُ الْعَرْضَ.
    heading: الطُّولُ وَالْعَرْضُ
    image: shape rectangle 28 15 sides 28 15 28 15 unit م marks focus side-1 side-2
  - ask: opposite-side
  - example: قِسْنَا قُطْرَ صُورَةٍ مُسْتَطِيلَةٍ، فَكَانَ ثَلَاثِينَ سَنْتِيمِتْرًا. الْقُطْرُ الْآخَرُ ثَلَاثُونَ أَيْضًا، فَقُطْرَا الْمُسْتَطِيلِ مُتَسَاوِيَانِ. وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ، ((+)) فَكُلُّ نِصْفٍ خَمْسَةَ عَشَرَ.
    heading: قُطْرَا الْمُسْتَطِيلِ
    image: svg mathematics-4/rectangle-diagonals ; text 30 ÷ 2 = 15
  - ask: diagonal-segments
  - ask: gate-braces
  - example: نَطْوِي الْمُسْتَطِيلَ مِنْ مُنْتَصَفِهِ ((+)) رَأْسِيًّا ((+)) أَوْ أُفُقِيًّا، فَيَنْطَبِقُ نِصْفَاهُ. ((+)) وَنَطْوِيهِ عِنْدَ قُطْرِهِ، فَلَا يَنْطَبِقَانِ. لِلْمُسْتَطِيلِ مِحْوَرَا تَمَاثُلٍ، وَلَيْسَ الْقُطْرُ مِنْهُمَا.
    heading: هَلِ الْقُطْرُ مِحْوَرُ تَمَاثُلٍ؟
    image: svg mathematics-4/rectangle-symmetry-axes ~ svg mathematics-4/rectangle-diagonal-fold
  - tap: نَخْتَارُ كُلَّ مُسْتَطِيلٍ رُسِمَ فِيهِ مِحْوَرُ تَمَاثُلٍ.
    image: svg mathematics-4/rectangle-candidate-axes
    regions: vertical, horizontal
    incorrect:
      - diagonal => عِنْدَ الطَّيِّ عَلَى الْقُطْرِ يَبْرُزُ رَأْسَانِ، وَلَا يَنْطَبِقُ الْجُزْآنِ.
      - offset => هَذَا الْخَطُّ لَا يَمُرُّ بِالْمُنْتَصَفِ.
    hint: نَتَخَيَّلُ الطَّيَّ عِنْدَ الْخَطِّ. هَلْ يَنْطَبِقُ الْجُزْآنِ؟
    solution: مِحْوَرُ الْمُسْتَطِيلِ يَمُرُّ بِمُنْتَصَفَيْ ضِلْعَيْنِ مُتَقَابِلَيْنِ.
    solutionImage: svg mathematics-4/rectangle-symmetry-axes
    exercise: 3
  - explain: إِذَا سَاوَى طُولُ الْمُسْتَطِيلِ عَرْضَهُ، صَارَ مُرَبَّعًا وَتَعَامَدَ قُطْرَاهُ. فَكُلُّ مُرَبَّعٍ مُسْتَطِيلٌ، وَلَيْسَ كُلُّ مُسْتَطِيلٍ مُرَبَّعًا.
    heading: الْمُرَبَّعُ مُسْتَطِيلٌ خَاصٌّ
    image: shape rectangle 7 4 marks diagonals & shape square marks diagonals
  - sort: مَتَى يَصِحُّ هَذَا فِي الْمُسْتَطِيلِ؟
    groups:
      - دَائِمًا => الزَّوَايَا قَوَائِمُ، الْقُطْرَانِ مُتَسَاوِيَانِ
      - إِذَا كَانَ مُرَبَّعًا فَقَطْ => كُلُّ الْأَضْلَاعِ مُتَسَاوِيَةٌ، الْقُطْرَانِ مُتَعَامِدَانِ
    hint: نُجَرِّبُ كُلَّ خَاصِّيَّةٍ عَلَى مُسْتَطِيلٍ طَوِيلٍ، كَالْبَابِ.
    solution: لَا تَتَسَاوَى أَضْلَاعُ الْمُسْتَطِيلِ كُلُّهَا، وَلَا يَتَعَامَدُ قُطْرَاهُ، إِلَّا إِذَا كَانَ مُرَبَّعًا.
    solutionImage: shape rectangle 7 4 marks diagonals & shape square marks diagonals
  - ask: trim-to-square
bank:
  - template: opposite-side
    vars: { a: 7..18, b: 4..12, index: 3..4 }
    where: a > b + 1 && a < 2.5 * b
    count: 12
    number: مَا طُولُ ${if(index == 3, 'أ د', 'د جـ')} فِي هَذَا الْمُسْتَطِيلِ؟
    image: shape rectangle $a $b names جـ ب أ د sides $a $b ${if(index == 3, '?', '_ ?')} unit سم
    answer: ${if(index == 3, a, b)}
    errors:
      - ${if(index == 3, b, a)} => هَذَا طُولُ الضِّلْعِ الْمُجَاوِرِ، وَكُلُّ ضِلْعٍ يُسَاوِي الَّذِي يُقَابِلُهُ.
      - ${a + b} => هَذَا مَجْمُوعُ ضِلْعَيْنِ، وَنُرِيدُ ضِلْعًا وَاحِدًا.
    hint: نَبْحَثُ عَنِ الضِّلْعِ الْمُقَابِلِ لَهُ.
    solution: الضِّلْعَانِ الْمُتَقَابِلَانِ مُتَسَاوِيَانِ، فَطُولُهُ ${if(index == 3, a, b)} سم.
    solutionImage: shape rectangle $a $b sides $a $b $a $b marks
  - template: diagonal-segments
    table: |
      given; givenFactor; target; targetFactor; mistakeFactor; reason
      أ جـ; 2; ب د; 2; 1; الْقِطْعَتَانِ قُطْرَانِ، وَقُطْرَا الْمُسْتَطِيلِ مُتَسَاوِيَانِ
      ب د; 2; س أ; 1; 2; الْمَعْلُومُ قُطْرٌ كَامِلٌ، وَالْمَطْلُوبُ نِصْفُ قُطْرٍ
      س جـ; 1; ب د; 2; 1; الْمَعْلُومُ نِصْفُ قُطْرٍ، وَالْمَطْلُوبُ قُطْرٌ كَامِلٌ
      س أ; 1; س ب; 1; 2; كُلٌّ مِنَ الْقِطْعَتَيْنِ نِصْفُ قُطْرٍ
    vars: { half: 4..24 }
    count: 14
    number: فِي الْمُسْتَطِيلِ، $given = ${half * givenFactor} سم. مَا طُولُ $target بِالسَّنْتِيمِتْرِ؟
    image: svg mathematics-4/rectangle-diagonals
    answer: ${half * targetFactor}
    errors:
      - ${half * mistakeFactor} => $reason.
    hint: نَتَتَبَّعُ كُلَّ قِطْعَةٍ. أَقُطْرٌ كَامِلٌ هِيَ أَمْ نِصْفُ قُطْرٍ؟
    solution: $reason، فَالطُّولُ ${half * targetFactor} سم.
    solutionImage: svg mathematics-4/rectangle-diagonals ; tape $half | $half total ${half * 2}
    exercise: 2
  - template: gate-braces
    wordProblem: true
    vars: { diagonal: 125..245 by 5 }
    count: 7
    number: عَلَى قُطْرَيْ بَوَّابَةٍ مُسْتَطِيلَةٍ دِعَامَتَانِ، طُولُ إِحْدَاهُمَا $diagonal سم. كَمْ سَنْتِيمِتْرًا طُولُهُمَا مَعًا؟
    answer: ${2 * diagonal}
    errors:
      - $diagonal => هَذَا طُولُ دِعَامَةٍ وَاحِدَةٍ.
      - ${4 * diagonal} => لِلْمُسْتَطِيلِ قُطْرَانِ، لَا أَرْبَعَةٌ.
    hint: مَا الْعَلَاقَةُ بَيْنَ طُولَيْ قُطْرَيِ الْمُسْتَطِيلِ؟
    solution: الْقُطْرَانِ مُتَسَاوِيَانِ، فَمَجْمُوعُهُمَا ${2 * diagonal} سم.
    solutionImage: shape rectangle 4 3 diagonals ; text $diagonal + $diagonal = ${2 * diagonal}
    exercise: 2
  - template: trim-to-square
    vars: { a: 14..30, b: 9..21 }
    where: a > b + 3 && a < 2 * b
    count: 7
    number: كَمْ سَنْتِيمِتْرًا نَقُصُّ مِنْ طُولِ هَذِهِ الْوَرَقَةِ لِتَصِيرَ مُرَبَّعَةً؟
    image: shape rectangle $a $b sides $a $b unit سم
    answer: ${a - b}
    errors:
      - $b => هَذَا ضِلْعُ الْمُرَبَّعِ الْبَاقِي، وَنُرِيدُ مَا نَقُصُّهُ.
    hint: يَصِيرُ الْمُسْتَطِيلُ مُرَبَّعًا حِينَ يُسَاوِي طُولُهُ عَرْضَهُ.
    solution: نَقُصُّ $a − $b = ${a - b} سم، فَتَتَسَاوَى الْأَضْلَاعُ.
    solutionImage: shape rectangle $a $b sides $a $b ~ shape square sides $b $b marks
page:
  rule: زَوَايَا الْمُسْتَطِيلِ قَوَائِمُ، وَكُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ مُتَسَاوِيَانِ. قُطْرَاهُ مُتَسَاوِيَانِ، وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ.
  example: { text: إِذَا كَانَ س أ = ٨ سم، فَإِنَّ ب د = ١٦ سم, image: svg mathematics-4/rectangle-diagonals }
  exercises:
    - { text: أُكْمِلُ أَطْوَالَ أَضْلَاعِ الْمُسْتَطِيلِ, items: [١١ ، ٦ ، ☐ ، ☐] }
    - { text: قُطْرُ مُسْتَطِيلٍ ٢٦ سم. أُكْمِلُ, items: [الْقُطْرُ الْآخَرُ ☐, نِصْفُ الْقُطْرِ ☐] }
    - { text: أَرْسُمُ مُسْتَطِيلًا وَمَحَاوِرَ تَمَاثُلِهِ, items: [طُولُهُ ٨ سم، وَعَرْضُهُ ٤ سم] }
