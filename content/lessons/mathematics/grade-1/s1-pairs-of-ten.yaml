title: 'العدد ١٠ ومكوناته: مكونات العشرة'
semester: 1
unit: 5
unitTitle: الأعداد من ١٠ إلى ٢٠
order: 2
printedPage: 89
syllabus: 5-1
image: 👐
skills:
  - code: number-pairs-of-10
    title: مكوّنات العدد ١٠
    prerequisite: 1/number-pairs-to-9
    tip: ارفعوا بعض أصابع يديكم، وليقل طفلكم بسرعة كم إصبعًا مطويّة تكمل العشرة، ثم تبادلوا الأدوار.
steps:
  - explain: فِي يَدَيْنَا عَشْرُ أَصَابِعَ. هُنَا ثَمَانٍ مَرْفُوعَةٌ، وَاثْنَتَانِ مَطْوِيَّتَانِ. ((+)) وَهُنَا خَمْسٌ وَخَمْسٌ. الْمَرْفُوعُ وَالْمَطْوِيُّ مُكَوِّنَانِ لِلْعَشَرَةِ دَائِمًا.
    heading: الْعَشَرَةُ فِي يَدَيْنَا
    image: svg mathematics-1/s1-eight-fingers ~ svg mathematics-1/s1-five-fingers
  - example: نَبْحَثُ عَنِ الْمُكَوِّنَاتِ بِالتَّرْتِيبِ. عَشَرَةٌ وَصِفْرٌ، ((+)) تِسْعَةٌ وَوَاحِدٌ، ((+)) ثَمَانِيَةٌ وَاثْنَانِ، ((+)) سَبْعَةٌ وَثَلَاثَةٌ، ((+)) سِتَّةٌ وَأَرْبَعَةٌ، ((+)) خَمْسَةٌ وَخَمْسَةٌ. وَنَسْتَطِيعُ أَنْ نُبَدِّلَ كُلَّ مُكَوِّنَيْنِ.
    heading: مُكَوِّنَاتُ الْعَدَدِ ١٠
    image: svg mathematics-1/s1-pairs-of-ten
  - ask: read-frame
    with: { first: 7 }
  - ask: fill-tray
    with: { first: 6 }
  - example: نَرْسُمُ عَشَرَةَ أَقْرَاصٍ، وَقَدْ رَسَمْنَا ثَلَاثَةً. ((+)) نَمْلَأُ الْمُرَبَّعَاتِ الْفَارِغَةَ وَنَعُدُّهَا، فَنَجِدُهَا سَبْعَةً. ((+)) الْعَشَرَةُ ثَلَاثَةٌ وَسَبْعَةٌ.
    heading: نُكْمِلُ الْعَشَرَةَ
    image: frame 3 + 7 ; text 10 = 3 و 7
  - ask: complete-bond
    with: { first: 2 }
  - ask: match-parts
    with: { first: 1, second: 4, third: 7 }
  - ask: select-pairs
    with: { first: 5, other: 2 }
  - ask: knock-down-cans
    with: { first: 1 }
bank:
  - template: read-frame
    vars: { first: 1..9, second: 10 - first }
    count: 9
    fill: نُكْمِلُ مُكَوِّنَيِ الْعَدَدِ مِنَ الصُّورَةِ.
    image: frame $first + $second
    answer: ١٠ = _${first}_ و _${second}_
    anyOrder: true
    incorrect:
      - ${max(first, second) + 1} => نُعِيدُ عَدَّ كُلِّ لَوْنٍ وَحْدَهُ.
    hint: نَعُدُّ الْأَزْرَقَ، ثُمَّ نَعُدُّ الْأَصْفَرَ.
    solution: &solution الْعَشَرَةُ ${say(first)} وَ${say(second)}.
    solutionImage: &frame frame $first + $second ; text 10 = $first و $second
    exercise: 4
  - template: fill-tray
    wordProblem: true
    vars: { first: 2..9, second: 10 - first }
    count: 8
    number: تَتَّسِعُ الصِّينِيَّةُ لِعَشْرِ كَعَكَاتٍ، وَفِيهَا هَذَا. كَمْ كَعْكَةً نَزِيدُ لِنَمْلَأَهَا؟
    image: 🍪*$first
    answer: $second
    errors:
      - ١٠ => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => هَكَذَا نَزِيدُ عَلَى الْعَشَرَةِ.
    hint: نَطْوِي إِصْبَعًا لِكُلِّ كَعْكَةٍ، وَنَعُدُّ الْأَصَابِعَ الْبَاقِيَةَ.
    solution: *solution
    solutionImage: *frame
    exercise: 4
  - template: complete-bond
    vars: { first: 0..10, second: 10 - first }
    count: 11
    number: الْعَدَدُ كُلُّهُ فِي الْأَعْلَى. مَا الْمُكَوِّنُ النَّاقِصُ؟
    image: bond 10 $first ?
    answer: $second
    errors:
      - ${second + 1} => هَكَذَا نَزِيدُ عَلَى الْعَشَرَةِ.
      - ${if(second == 0, 10, second - 1)} => ${if(second == 0, 'الْعَشَرَةُ كَامِلَةٌ، وَلَا يَنْقُصُهَا شَيْءٌ.', 'هَكَذَا نَصِلُ إِلَى التِّسْعَةِ، وَيَنْقُصُنَا وَاحِدٌ.')}
    hint: نَطْوِي مِنْ أَصَابِعِنَا بِقَدْرِ الْعَدَدِ، وَنَعُدُّ الْبَاقِيَ.
    solution: *solution
    solutionImage: *frame
    exercise: 4
  - template: match-parts
    vars: { first: 0..2, second: 4..6, third: 7..9 }
    where: first + third != 10
    count: 5
    match: نَصِلُ كُلَّ عَدَدٍ بِمَا يُكْمِلُهُ عَشَرَةً.
    pairs:
      - $second => ${10 - second}
      - $first => ${10 - first}
      - $third => ${10 - third}
    hint: نَطْوِي مِنْ أَصَابِعِنَا بِقَدْرِ الْعَدَدِ، وَنَعُدُّ الْبَاقِيَ.
    solution: كُلُّ عَدَدَيْنِ هُنَا يُكْمِلَانِ الْعَشَرَةَ.
    solutionImage: text 10 = $second و ${10 - second} | 10 = $first و ${10 - first} | 10 = $third و ${10 - third}
    exercise: 4
  - template: select-pairs
    vars: { first: 5..8, other: 1..4 }
    count: 5
    tap: نَخْتَارُ كُلَّ بِطَاقَةٍ فِيهَا مُكَوِّنَانِ لِلْعَشَرَةِ.
    correct: ['$first و ${10 - first}', '$other و ${10 - other}']
    incorrect:
      - $first و ${9 - first} => هَذَانِ مُكَوِّنَانِ لِلتِّسْعَةِ.
      - ${other + 1} و ${10 - other} => هَذَانِ مَعًا أَكْثَرُ مِنْ عَشَرَةٍ.
    hint: نَرْفَعُ أَصَابِعَ لِكُلِّ مُكَوِّنٍ، وَنَعُدُّهَا مَعًا.
    solution: كُلُّ عَدَدَيْنِ هُنَا يُكْمِلَانِ الْعَشَرَةَ.
    solutionImage: frame $first + ${10 - first} & frame $other + ${10 - other} ; text $first و ${10 - first} | $other و ${10 - other}
    exercise: 4
  - template: knock-down-cans
    wordProblem: true
    vars: { first: 1..7, second: 10 - first }
    count: 6
    number: رَمَيْنَا الْكُرَةَ عَلَى عَشْرِ عُلَبٍ. هَذَا مَا بَقِيَ وَاقِفًا، فَكَمْ وَقَعَ؟
    image: array 1 $first 🥫
    answer: $second
    errors:
      - $first => هَذَا مَا بَقِيَ، وَنُرِيدُ مَا وَقَعَ.
    hint: الْوَاقِفُ وَالْوَاقِعُ مَعًا عَشَرَةٌ.
    solution: *solution
    solutionImage: 🥫*10 cross $second ; text 10 = $first و $second
    exercise: 4
page: s1-number-ten.yaml
