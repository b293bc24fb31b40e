title: مكونات الأعداد (أولًا)
semester: 1
unit: 3
unitTitle: الجمع ضمن العدد ٩
order: 2
printedPage: 61
syllabus: 3-2
image: 🤲
skills:
  - code: number-pairs-to-5
    title: مكوّنات الأعداد ٣ و٤ و٥
    prerequisite: 1/recognize-zero
    tip: وزّعوا ٥ أزرار على يديكم وافتحوا يدًا واحدة، وليعرف طفلكم كم في الأخرى. اتركوا إحدى اليدين فارغة أحيانًا.
steps:
  - explain: تَقْسِمُ نُورُ ثَلَاثَ حَبَّاتِ خَوْخٍ فِي عُلْبَتَيْنِ. ثَلَاثَةٌ وَصِفْرٌ، ((+)) أَوْ صِفْرٌ وَثَلَاثَةٌ، ((+)) أَوِ اثْنَانِ وَوَاحِدٌ، ((+)) أَوْ وَاحِدٌ وَاثْنَانِ. كُلَّ مَرَّةٍ نَجِدُ جُزْأَيْنِ، نُسَمِّيهِمَا مُكَوِّنَيِ الْعَدَدِ ثَلَاثَةٍ.
    heading: مُكَوِّنَاتُ الْعَدَدِ ٣
    image: groups 1 3 🍑 & text 3 و 0 & groups 1 0 🍑 ~ groups 1 0 🍑 & text 0 و 3 & groups 1 3 🍑 ~ groups 1 2 🍑 & text 2 و 1 & groups 1 1 🍑 ~ groups 1 1 🍑 & text 1 و 2 & groups 1 2 🍑
  - example: نَبْحَثُ عَنْ مُكَوِّنَاتِ الْأَرْبَعَةِ بِلَوْنَيْنِ. أَرْبَعَةٌ وَصِفْرٌ، ((+)) ثَلَاثَةٌ وَوَاحِدٌ، ((+)) اِثْنَانِ وَاثْنَانِ، ((+)) وَاحِدٌ وَثَلَاثَةٌ، ((+)) صِفْرٌ وَأَرْبَعَةٌ. اِثْنَانِ وَاثْنَانِ مُكَوِّنَانِ مُتَسَاوِيَانِ.
    heading: مُكَوِّنَاتُ الْعَدَدِ ٤
    image: svg mathematics-1/s1-pairs-of-four
  - ask: read-parts
    with: { total: 4, first: 1, fruit: 🍓 }
  - ask: find-whole
    with: { total: 5, first: 4 }
  - ask: select-pairs
    with: { total: 4, first: 3 }
  - explain: وَهَذِهِ مُكَوِّنَاتُ الْخَمْسَةِ. خَمْسَةٌ وَصِفْرٌ، ((+)) أَرْبَعَةٌ وَوَاحِدٌ، ((+)) ثَلَاثَةٌ وَاثْنَانِ. ((+)) ثُمَّ نُبَدِّلُ كُلَّ مُكَوِّنَيْنِ. اِثْنَانِ وَثَلَاثَةٌ مُكَوِّنَانِ مُتَتَالِيَانِ، أَحَدُهُمَا يَلِي الْآخَرَ.
    heading: مُكَوِّنَاتُ الْعَدَدِ ٥
    image: svg mathematics-1/s1-pairs-of-five
  - ask: choose-special-pair
    row: 2
  - example: مَعَنَا خَمْسَةُ أَقْرَاصٍ، نَرَى مِنْهَا اثْنَيْنِ. كَمِ اخْتَبَأَ؟ ((+)) نُكْمِلُ حَتَّى الْخَمْسَةِ، فَنَجِدُ ثَلَاثَةً. ((+)) نَكْتُبُ الْعَدَدَ كُلَّهُ فِي الْأَعْلَى، ((+)) وَتَحْتَهُ ((+)) مُكَوِّنَاهُ.
    heading: الْمُكَوِّنُ النَّاقِصُ
    image: frame 2 + 3 ~ bond 5 2 3
  - ask: find-hidden-part
    with: { total: 5, first: 1 }
  - ask: complete-bond
    with: { total: 3, first: 3 }
bank:
  - template: read-parts
    vars: { total: 3..5, first: 1..total - 1, fruit: [🍓, 🍑], second: total - first }
    count: 10
    fill: نُكْمِلُ مُكَوِّنَيِ الْعَدَدِ مِنَ الصُّورَةِ.
    image: groups 1 $first $fruit & groups 1 $second $fruit
    answer: $total = _${first}_ و _${second}_
    anyOrder: true
    incorrect:
      - $total => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ جُزْأَيْهِ.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ وَحْدَهَا.
    solution: &solution ${say(first)} وَ${say(second)} مُكَوِّنَانِ لِلْعَدَدِ ${say(total, gen)}.
    solutionImage: groups 1 $first $fruit & groups 1 $second $fruit ; text $total = $first و $second
  - template: find-whole
    vars: { total: 3..5, first: 1..total - 1, second: total - first }
    count: 8
    number: هَذَانِ مُكَوِّنَانِ لِأَيِّ عَدَدٍ؟
    image: dice $first $second
    caption: ☐ = $first و $second
    answer: $total
    errors:
      - $first => هَذَا مُكَوِّنٌ وَاحِدٌ. نَعُدُّ الْآخَرَ مَعَهُ.
    hint: نَعُدُّ نِقَاطَ الْبِطَاقَتَيْنِ مَعًا.
    solution: *solution
    solutionImage: array 1 $total split $first ; text $total = $first و $second
  - template: select-pairs
    vars: { total: 3..5, first: 2..total - 1, second: total - first }
    count: 6
    tap: نَخْتَارُ كُلَّ بِطَاقَةٍ فِيهَا مُكَوِّنَانِ لِهَذَا الْعَدَدِ.
    caption: $total
    correct: [$first و $second, $total و ٠]
    incorrect:
      - $total و ١ => هَذَانِ مَعًا أَكْثَرُ مِنَ الْعَدَدِ.
      - ${first - 1} و $second => هَذَانِ مَعًا أَقَلُّ مِنَ الْعَدَدِ.
    hint: نَرْفَعُ أَصَابِعَ لِكُلِّ مُكَوِّنٍ، وَنَعُدُّهَا مَعًا.
    solution: الصِّفْرُ يَصْلُحُ مُكَوِّنًا، إِذَا كَانَ مَعَهُ الْعَدَدُ كُلُّهُ.
    solutionImage: array 1 $total split $first & text $first و $second ; array 1 $total & text $total و 0
    exercise: 3
  - template: find-hidden-part
    wordProblem: true
    vars: { total: 3..5, first: 1..total - 1, second: total - first }
    count: 7
    number: عِنْدَ نُورَ ${count(total, 'أَرْنَبٌ/أَرَانِبُ')}. هَذَا مَا نَرَاهُ، فَكَمِ اخْتَبَأَ فِي الصُّنْدُوقِ؟
    image: 🐇*$first 📦
    caption: $total = $first و ☐
    answer: $second
    errors:
      - $total => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
    hint: نَرْفَعُ أَصَابِعَ بِقَدْرِ الْعَدَدِ كُلِّهِ، وَنَطْوِي مَا نَعْرِفُهُ.
    solution: *solution
    solutionImage: 🐇*$first 📦 ~ 🐇*$first 🐇*$second highlight 2 ; text $total = $first و $second
    exercise: 2
  - template: complete-bond
    vars: { total: 3..5, first: 0..total, second: total - first }
    count: 10
    number: الْعَدَدُ كُلُّهُ فِي الْأَعْلَى. مَا الْمُكَوِّنُ النَّاقِصُ؟
    image: bond $total $first ?
    answer: $second
    errors:
      - ${second + 1} => يَصِيرُ الْمُكَوِّنَانِ مَعًا أَكْثَرَ مِنَ الْعَدَدِ.
    hint: نَرْفَعُ أَصَابِعَ بِقَدْرِ الْعَدَدِ كُلِّهِ، وَنَطْوِي مَا نَعْرِفُهُ.
    solution: *solution
    solutionImage: frame $first + $second ; text $total = $first و $second
    exercise: 2
  - template: choose-special-pair
    table: |
      kind; total; first; second; otherPair; reason
      مُتَسَاوِيَانِ; 4; 2; 2; ٣ و ١; هَذَانِ مُكَوِّنَانِ لَهُ، لَكِنَّهُمَا مُخْتَلِفَانِ.
      مُتَتَالِيَانِ; 5; 2; 3; ١ و ٤; هَذَانِ مُكَوِّنَانِ لَهُ، لَكِنَّ بَيْنَهُمَا أَعْدَادًا.
      مُتَتَالِيَانِ; 3; 1; 2; ٠ و ٣; هَذَانِ مُكَوِّنَانِ لَهُ، لَكِنَّ بَيْنَهُمَا أَعْدَادًا.
    choose: أَيْنَ مُكَوِّنَانِ $kind لِهَذَا الْعَدَدِ؟
    caption: $total
    correct: $first و $second
    incorrect:
      - $otherPair => $reason
      - ${first + 1} و ${second + 1} => هَذَانِ مَعًا أَكْثَرُ مِنَ الْعَدَدِ.
    hint: الْمُتَسَاوِيَانِ مُتَمَاثِلَانِ، وَالْمُتَتَالِيَانِ أَحَدُهُمَا يَلِي الْآخَرَ.
    solution: *solution
    solutionImage: array 1 $total split $first ; text $total = $first و $second
    exercise: 3
page:
  rule: أَقْسِمُ الْعَدَدَ جُزْأَيْنِ، فَيَكُونَانِ مُكَوِّنَيْنِ لَهُ. وَقَدْ يَكُونُ أَحَدُهُمَا صِفْرًا.
  example: { text: ٥ = ٤ و ١, image: array 1 5 split 4 }
  exercises:
    - { text: أَكْتُبُ الْمُكَوِّنَيْنِ, image: groups 1 3 🍐 & groups 1 2 🍐, items: [٥ = ☐ و ☐] }
    - { text: أَكْتُبُ الْمُكَوِّنَ النَّاقِصَ, items: [٤ = ١ و ☐, ٥ = ٠ و ☐] }
    - { text: أُحَوِّطُ مُكَوِّنَيِ الْعَدَدِ ٣, items: [٢ و ٢, ١ و ٢, ٣ و ١] }
