title: العدد ثمانية
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 8
printedPage: 24
syllabus: 1-8
image: ⛺
skills:
  - code: count-to-8
    title: العدّ حتى ٨ والتمييز بين ٧ و٨
    prerequisite: 1/count-to-7
    tip: ليصنع طفلكم ٧ و٨ بقلمين ويسمّ كلًّا منهما، ثم ليعدّ قطع منقوشة مقسومة ثماني قطع ويضع إصبعه على أوّل قطعة كي لا يكرّرها.
steps:
  - explain: فِي رِحْلَتِنَا إِلَى جَبَلِ الْكَرْمِلِ رَأَيْنَا سَبْعَ شَجَرَاتٍ، ((+)) وَشَجَرَةً بَعِيدَةً. هَذِهِ ثَمَانِي شَجَرَاتٍ. ((+)) وَهَذَا هُوَ الْعَدَدُ ((٨|ثَمَانِيَةٌ)). نَصْعَدُ ثُمَّ نَنْزِلُ، مِثْلَ الْجَبَلِ.
    heading: بَعْدَ السَّبْعَةِ ثَمَانِيَةٌ
    image: 🌲*7 🌲 steps ~ array 2 4 🌲 & svg mathematics-1/s1-numeral-8
  - trace: نَكْتُبُ الْعَدَدَ ثَمَانِيَةً.
    glyph: ٨
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَصْعَدُ إِلَى الْقِمَّةِ، ثُمَّ نَنْزِلُ.
    exercise: 2
  - example: السَّبْعَةُ وَالثَّمَانِيَةُ مُتَشَابِهَتَانِ، فَكَيْفَ نُمَيِّزُهُمَا؟ ((+)) السَّبْعَةُ مَفْتُوحَةٌ إِلَى الْأَعْلَى، مِثْلُ الْوَادِي. ((+)) وَالثَّمَانِيَةُ مَفْتُوحَةٌ إِلَى الْأَسْفَلِ، مِثْلُ الْجَبَلِ.
    heading: سَبْعَةٌ أَمْ ثَمَانِيَةٌ؟
    image: svg mathematics-1/s1-valley-and-mountain
  - ask: find-numerals
    row: 1
  - ask: count-picnic
    with: { food: 🍅, total: 8 }
  - ask: match-sets
    row: 1
  - example: قَطَّعْنَا الْمَنْقُوشَةَ. كَمْ قِطْعَةً فِيهَا؟ ((+)) نَضَعُ عَلَامَةً عَلَى أَوَّلِ قِطْعَةٍ، حَتَّى لَا نَعُدَّهَا مَرَّتَيْنِ. ((+)) نَدُورُ وَنَعُدُّ، فَنَجِدُ ثَمَانِيَ قِطَعٍ.
    heading: نَعُدُّ فِي دَائِرَةٍ
    image: svg mathematics-1/s1-flatbread
  - ask: count-slices
    with: { total: 7 }
  - ask: split-counters
    with: { total: 8, first: 3 }
bank:
  - template: find-numerals
    table: |
      name; target; other; numerals
      ثَمَانِيَةٍ; 8; 7; ٧ ٨ ٦ ٨ ٧
      سَبْعَةٍ; 7; 8; ٨ ٧ ٨ ٦ ٧
      ثَمَانِيَةٍ; 8; 7; ٨ ٢ ٧ ٧ ٨
      سَبْعَةٍ; 7; 8; ٧ ٨ ٧ ٤ ٨
    tap: نَخْتَارُ كُلَّ $name.
    words: $numerals
    correct: $target
    incorrect:
      - $other => ${if(target == 8, 'هَذِهِ سَبْعَةٌ، فَتْحَتُهَا إِلَى الْأَعْلَى.', 'هَذِهِ ثَمَانِيَةٌ، فَتْحَتُهَا إِلَى الْأَسْفَلِ.')}
    feedback: هَذَا عَدَدٌ آخَرُ، لَا يُشْبِهُ الْجَبَلَ وَلَا الْوَادِيَ.
    hint: نَتَذَكَّرُ الْجَبَلَ وَالْوَادِيَ.
    solution: ((٧|السَّبْعَةُ)) مِثْلُ الْوَادِي، أَمَّا ((٨|الثَّمَانِيَةُ)) فَمِثْلُ الْجَبَلِ.
    solutionImage: svg mathematics-1/s1-valley-and-mountain
    exercise: 2
  - template: count-picnic
    wordProblem: true
    vars: { food: [🥚, 🍅, 🍑, 🍎, 🍐], total: 6..8 }
    count: 14
    number: أَخَذْنَا لِلرِّحْلَةِ حَبَّةً لِكُلِّ طِفْلٍ. كَمْ طِفْلًا فِي الرِّحْلَةِ؟
    image: $food*$total
    answer: $total
    errors:
      - ${total - 1} => نُعِيدُ الْعَدَّ حَتَّى آخِرِ حَبَّةٍ، وَنَنْتَبِهُ لِشَكْلِ الْعَدَدِ.
      - ${total + 1} => عَدَدْنَا حَبَّةً مَرَّتَيْنِ، أَوِ اخْتَرْنَا عَدَدًا آخَرَ.
    hint: عَدَدُ الْأَطْفَالِ مِثْلُ عَدَدِ الْحَبَّاتِ.
    solution: فِي الرِّحْلَةِ ${count(total, 'طِفْلٌ/أَطْفَالٌ')}.
    solutionImage: array 1 $total $food ; array 1 $total 🧒 ; text $total
  - template: match-sets
    table: |
      object
      🌼
      🐦
      🍁
      🦋
      🐞
    match: نَصِلُ كُلَّ صُورَةٍ بِعَدَدِهَا.
    pairs:
      - <$object*7> => ٧
      - <array 2 4 $object2> => ٨
      - <$object3*6> => ٦
    hint: نَعُدُّ الصَّفَّ الْأَعْلَى، ثُمَّ نُكْمِلُ تَحْتَهُ.
    solution: نَعُدُّ كُلَّ صُورَةٍ، ثُمَّ نَخْتَارُ عَدَدَهَا.
    solutionImage: $object3*6 & text 6 ; $object*7 & text 7 ; array 2 4 $object2 & text 8
  - template: count-slices
    vars: { total: 4..8 }
    count: 5
    number: كَمْ قِطْعَةً فِي هَذِهِ الدَّائِرَةِ؟
    image: fraction $total/$total circle
    answer: $total
    errors:
      - ${total + 1} => عَدَدْنَا الْقِطْعَةَ الْأُولَى مَرَّتَيْنِ.
      - ${total - 1} => بَقِيَتْ قِطْعَةٌ لَمْ نَعُدَّهَا.
    hint: نَضَعُ إِصْبَعًا عَلَى أَوَّلِ قِطْعَةٍ، وَنَعُدُّ بِالْيَدِ الْأُخْرَى.
    solution: فِيهَا ${count(total, 'قِطْعَةٌ/قِطَعٌ')}.
    solutionImage: fraction $total/$total circle highlight 1 ; numbers 1 8 mark $total
  - template: split-counters
    vars: { total: 7..8, first: 1..total - 1, second: total - first }
    count: 12
    fill: قَسَمْنَا الْأَقْرَاصَ بِلَوْنَيْنِ. كَمْ قُرْصًا مِنْ كُلِّ لَوْنٍ؟
    image: array 1 $total split $first
    answer: _${first}_ و _${second}_
    anyOrder: true
    incorrect:
      - $total => هَذَا عَدَدُ الْأَقْرَاصِ كُلِّهَا.
    hint: نَعُدُّ الْأَزْرَقَ، ثُمَّ نَعُدُّ الْأَصْفَرَ.
    solution: الْأَزْرَقُ ${say(first)}، وَالْأَصْفَرُ ${say(second)}.
    solutionImage: array 1 $total split $first ; text $first و $second
    exercise: 3
page:
  rule: بَعْدَ السَّبْعَةِ تَأْتِي الثَّمَانِيَةُ، وَفَتْحَتُهَا إِلَى الْأَسْفَلِ.
  example: { text: ثَمَانِي خِيَامٍ, image: array 2 4 ⛺ & svg mathematics-1/s1-numeral-8 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: 🐐*8 }
    - { text: أُحَوِّطُ كُلَّ ثَمَانِيَةٍ, items: [٧, ٨, ٦, ٨] }
    - { text: أَكْتُبُ عَدَدَ كُلِّ لَوْنٍ, image: array 1 8 split 6, items: [☐ و ☐] }
