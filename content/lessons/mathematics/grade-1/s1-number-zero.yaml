title: العدد صفر
semester: 1
unit: 3
unitTitle: الجمع ضمن العدد ٩
order: 1
printedPage: 58
syllabus: 3-1
image: 🍽️
fewFacts: true
skills:
  - code: recognize-zero
    title: تمييز الصفر وقراءته وكتابته
    prerequisite: 1/count-to-9
    tip: أخفوا في يدكم بضع حبّات أو لا شيء، ثم افتحوها ليقول طفلكم العدد ويكتبه، ونبّهوه إلى أنّ الصفر نقطة والخمسة حلقة.
steps:
  - explain: فِي الصَّحْنِ كَعْكَتَانِ. ((+)) أَكَلَ كَرِيمٌ كَعْكَةً، فَبَقِيَتْ وَاحِدَةٌ. ((+)) وَأَكَلَتْ أُخْتُهُ الْأُخْرَى، فَلَمْ يَبْقَ شَيْءٌ. الصَّحْنُ فَارِغٌ، وَعَدَدُ الْكَعْكِ فِيهِ صِفْرٌ.
    heading: لَمْ يَبْقَ شَيْءٌ
    image: svg mathematics-1/s1-emptying-plate
  - ask: find-empty-box
    row: 2
    with: { object: 🍪 }
  - example: فِي الصُّنْدُوقِ خَمْسُ كُرَاتٍ. نَكْتُبُ ((٥|خَمْسَةً))، وَهِيَ حَلْقَةٌ. ((+)) وَهَذَا الصُّنْدُوقُ فَارِغٌ. نَكْتُبُ ((٠|صِفْرًا))، وَهُوَ نُقْطَةٌ صَغِيرَةٌ.
    heading: صِفْرٌ أَمْ خَمْسَةٌ؟
    image: groups 1 5 ⚽ & svg mathematics-1/s1-numeral-5 ~ groups 1 0 & svg mathematics-1/s1-numeral-0
  - trace: نَكْتُبُ الْعَدَدَ صِفْرًا.
    glyph: ٠
    hint: نَلْمِسُ اللَّوْحَ لَمْسَةً وَاحِدَةً.
    solution: الصِّفْرُ نُقْطَةٌ صَغِيرَةٌ.
    exercise: 2
  - ask: match-frames
    with: { other: 1 }
  - example: كَمْ قِطَّةً فِي الصُّورَةِ؟ نَرَى أَرَانِبَ، وَلَا نَرَى أَيَّ قِطَّةٍ. ((+)) عَدَدُ الْأَرَانِبِ ثَلَاثَةٌ، وَعَدَدُ الْقِطَطِ صِفْرٌ.
    heading: شَيْءٌ غَيْرُ مَوْجُودٍ
    image: 🐇*3 ; table 🐇 | 🐈 / 3 | 0
  - ask: count-fruit
    row: 1
    with: { pearCount: 4 }
  - ask: count-fruit
    row: 2
    with: { pearCount: 3 }
  - video:
      - explain: عَلَى الشَّجَرَةِ ثَلَاثُ بُرْتُقَالَاتٍ.
        image: groups 1 3 🍊
        caption: ٣
      - explain: قَطَفَتْ سَلْمَى بُرْتُقَالَةً، فَبَقِيَتِ اثْنَتَانِ.
        image: groups 1 2 🍊
        caption: ٢
      - explain: وَقَطَفَتْ أُخْرَى، فَبَقِيَتْ وَاحِدَةٌ.
        image: groups 1 1 🍊
        caption: ١
      - explain: ثُمَّ قَطَفَتِ الْأَخِيرَةَ. لَمْ يَبْقَ شَيْءٌ، وَالْعَدَدُ صِفْرٌ.
        image: groups 1 0
        caption: ٠
  - ask: count-remaining-birds
    row: 1
    with: { total: 6 }
bank:
  - template: find-empty-box
    table: |
      first; second; third; index
      0; 1; 4; 1
      5; 0; 1; 2
      1; 3; 0; 3
    vars: { object: [🍪, 🖍️] }
    count: 6
    tap: أَيُّ عُلْبَةٍ عَدَدُ مَا فِيهَا صِفْرٌ؟
    image: groups 1 $first $object & groups 1 $second $object & groups 1 $third $object
    regions: $index
    feedback: هَذِهِ الْعُلْبَةُ لَيْسَتْ فَارِغَةً.
    hint: نَتَذَكَّرُ الصَّحْنَ بَعْدَ أَنْ أُكِلَ الْكَعْكُ.
    solution: الْعُلْبَةُ الْفَارِغَةُ عَدَدُ مَا فِيهَا صِفْرٌ.
    solutionImage: groups 1 0 ; text 0
  - template: match-frames
    vars: { other: [1, 2, 7, 9] }
    count: 4
    match: نَعُدُّ النِّقَاطَ، وَنَصِلُهَا بِعَدَدِهَا.
    pairs:
      - <frame 5> => ٥
      - <frame 0> => ٠
      - <frame $other> => $other
    hint: نَعُدُّ الْأَقْرَاصَ، وَلَا نَعُدُّ الْمُرَبَّعَاتِ.
    solution: الْإِطَارُ الْفَارِغُ لَهُ الصِّفْرُ.
    solutionImage: frame 0 & text 0 ; frame 5 & text 5 ; frame $other & text $other
    exercise: 2
  - template: count-fruit
    table: |
      orangeCount
      0
      2
    vars: { pearCount: 3..7 }
    count: 8
    number: كَمْ بُرْتُقَالَةً فِي الصُّورَةِ؟
    image: 🍐*$pearCount🍊*$orangeCount
    answer: $orangeCount
    errors:
      - ${pearCount + orangeCount} => نَعُدُّ الْبُرْتُقَالَ، وَنَتْرُكُ الْإِجَّاصَ.
      - ${if(orangeCount == 0, 1, 0)} => ${if(orangeCount == 0, 'لَا نَرَى هُنَا أَيَّ بُرْتُقَالَةٍ.', 'يُوجَدُ هُنَا بُرْتُقَالٌ، فَلَيْسَ عَدَدُهُ صِفْرًا.')}
    hint: نَبْحَثُ عَنِ الْبُرْتُقَالِ أَوَّلًا. هَلْ نَرَاهُ؟
    solution: عَدَدُ الْبُرْتُقَالِ ${say(orangeCount)}.
    solutionImage: table 🍐 | 🍊 / $pearCount | $orangeCount highlight 2-2
    exercise: 3
  - template: count-remaining-birds
    wordProblem: true
    table: |
      event; remaining
      طَارَتْ كُلُّهَا; 0
      طَارَتْ كُلُّهَا إِلَّا وَاحِدًا; 1
    vars: { total: 3..8 }
    count: 7
    number: كَانَتْ هَذِهِ الْعَصَافِيرُ عَلَى الْغُصْنِ، ثُمَّ $event. كَمْ بَقِيَ؟
    image: 🐦*$total
    answer: $remaining
    errors:
      - $total => هَذَا عَدَدُهَا قَبْلَ أَنْ تَطِيرَ.
      - ${1 - remaining} => ${if(remaining == 0, 'لَمْ يَبْقَ أَيُّ عُصْفُورٍ.', 'بَقِيَ عُصْفُورٌ لَمْ يَطِرْ.')}
    hint: نَتَخَيَّلُ الْغُصْنَ بَعْدَ أَنْ طَارَتْ.
    solution: عَدَدُ الْعَصَافِيرِ الْبَاقِيَةِ ${say(remaining)}.
    solutionImage: 🐦*$total cross ${total - remaining} ; text $remaining
    exercise: 3
page:
  rule: إِذَا لَمْ أَجِدْ شَيْئًا أَعُدُّهُ فَالْعَدَدُ صِفْرٌ، وَأَكْتُبُهُ نُقْطَةً.
  example: { text: صُنْدُوقٌ فَارِغٌ, image: groups 1 0 & svg mathematics-1/s1-numeral-0 }
  exercises:
    - { text: أُحَوِّطُ الْعُلْبَةَ الْفَارِغَةَ, image: groups 1 2 🍬 & groups 1 0 & groups 1 1 🍬 }
    - { text: أُحَوِّطُ كُلَّ صِفْرٍ, items: [٥, ٠, ١, ٠] }
    - { text: أَكْتُبُ عَدَدَ الْأَسْمَاكِ, image: 🐢🐢🐢 }
