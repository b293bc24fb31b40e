title: العدد الترتيبي
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 7
printedPage: 50
syllabus: 2-6
image: 🏁
skills:
  - code: ordinals-to-ninth
    title: العدد الترتيبي من الأوّل إلى التاسع
    prerequisite: 1/order-ascending-to-9
    tip: صفّوا ألعاب طفلكم في طابور أمام باب، واسألوه من الثالث ومن الأخير، ثم انقلوا الباب إلى الطرف الآخر وأعيدوا السؤال.
steps:
  - explain: تَتَسَابَقُ الْحَيَوَانَاتُ نَحْوَ الرَّايَةِ. ((+)) الْحِصَانُ أَقْرَبُهَا إِلَيْهَا، فَهُوَ الْأَوَّلُ. ((+)) الْأَرْنَبُ الثَّانِي، ((+)) وَالْخَرُوفُ الثَّالِثُ. ((+)) وَالسُّلَحْفَاةُ الرَّابِعَةُ، وَهِيَ الْأَخِيرَةُ. الْعَدَدُ التَّرْتِيبِيُّ يَدُلُّنَا عَلَى مَكَانِ كُلِّ وَاحِدٍ.
    heading: مَنِ الْأَوَّلُ؟
    image: 🐢 🐑 🐇 🐎 🏁 focus 4 3 2 1
  - example: نَعُدُّ الدَّرَجَاتِ تَرْتِيبِيًّا، وَنَبْدَأُ مِنَ الْأَسْفَلِ. ((+)) الْأُولَى، ((+)) الثَّانِيَةُ، ((+)) الثَّالِثَةُ، ((+)) الرَّابِعَةُ، ((+)) الْخَامِسَةُ، ((+)) السَّادِسَةُ، ((+)) السَّابِعَةُ، ((+)) الثَّامِنَةُ، ((+)) التَّاسِعَةُ.
    heading: مِنَ الْأُولَى إِلَى التَّاسِعَةِ
    image: svg mathematics-1/s1-numbered-steps focus step-1 step-2 step-3 step-4 step-5 step-6 step-7 step-8 step-9
  - ask: find-racer
    row: 2
    with: { lineup: 🐈 🐓 🐢 🐕 🐐 }
  - ask: name-step
    row: 5
  - example: اِنْتَبِهُوا! بَابُ الْمَخْبَزِ هُنَا عَلَى الْيَمِينِ، فَنَبْدَأُ مِنْهُ. ((+)) الْجَدُّ هُوَ الْأَوَّلُ، ((+)) وَالْبِنْتُ الثَّانِيَةُ، ((+)) وَالْوَلَدُ الثَّالِثُ. الْبِنْتُ بَيْنَ الْأَوَّلِ وَالثَّالِثِ.
    heading: مِنْ أَيْنَ نَبْدَأُ؟
    image: 🚪 👴 👧 👦 🧕 focus 2 3 4
  - ask: find-customer
    row: 4
    with: { lineup: 👵 👦 🧕 👨 👧 }
  - ask: find-shelf
    row: 1
  - explain: طَالَ الدَّوْرُ عِنْدَ الْمَخْبَزِ! بَعْدَ الرَّابِعِ يَقِفُ ((+)) الْخَامِسُ، ((+)) ثُمَّ السَّادِسُ، ((+)) ثُمَّ السَّابِعُ، ((+)) ثُمَّ الثَّامِنُ، ((+)) ثُمَّ التَّاسِعُ.
    heading: مِنَ الْخَامِسِ إِلَى التَّاسِعِ
    image: table 👨 | 👦 | 👴 | 👦 | 👨 / 5 | 6 | 7 | 8 | 9 header none focus 2-1 2-2 2-3 2-4 2-5
  - ask: find-between
    row: 3
    with: { lineup: 🐢 🐓 🐑 🐕 🐎 }
  - ask: order-ordinals
    row: 3
bank:
  - template: find-racer
    table: &ordinals |
      rank; ordinal
      1; الْأَوَّلُ
      2; الثَّانِي
      3; الثَّالِثُ
      4; الرَّابِعُ
      5; الْخَامِسُ
    vars: { lineup: [🐈 🐓 🐢 🐕 🐐, 🐄 🐇 🐫 🦆 🐎] }
    count: 10
    tap: مَنِ $ordinal فِي السِّبَاقِ؟
    image: $lineup 🏁
    regions: ${6 - rank}
    among: 1, 2, 3, 4, 5
    feedback: نَبْدَأُ بِالْأَقْرَبِ إِلَى الرَّايَةِ، وَنَعُدُّ مِنْهُ.
    hint: نَبْحَثُ عَنِ الْأَوَّلِ، ثُمَّ نَعُدُّ تَرْتِيبِيًّا.
    solution: هَذَا هُوَ $ordinal.
    solutionImage: $lineup 🏁 highlight ${6 - rank}
  - template: name-step
    table: |
      rank; ordinal; before; after
      2; الثَّانِيَةُ; الْأُولَى; الثَّالِثَةُ
      3; الثَّالِثَةُ; الثَّانِيَةُ; الرَّابِعَةُ
      4; الرَّابِعَةُ; الثَّالِثَةُ; الْخَامِسَةُ
      5; الْخَامِسَةُ; الرَّابِعَةُ; السَّادِسَةُ
      6; السَّادِسَةُ; الْخَامِسَةُ; السَّابِعَةُ
      7; السَّابِعَةُ; السَّادِسَةُ; الثَّامِنَةُ
      8; الثَّامِنَةُ; السَّابِعَةُ; التَّاسِعَةُ
      9; التَّاسِعَةُ; الثَّامِنَةُ; الْأُولَى
    choose: نَصْعَدُ مِنَ الْأَسْفَلِ. مَا تَرْتِيبُ الدَّرَجَةِ الْمُلَوَّنَةِ؟
    image: svg mathematics-1/s1-nine-steps highlight step-$rank
    correct: $ordinal 🔊
    incorrect:
      - $before 🔊 => هَذِهِ الدَّرَجَةُ الَّتِي قَبْلَهَا.
      - $after 🔊 => ${if(rank == 9, 'الْأُولَى فِي الْأَسْفَلِ.', 'هَذِهِ الدَّرَجَةُ الَّتِي بَعْدَهَا.')}
    hint: نَلْمِسُ الدَّرَجَاتِ مِنَ الْأَسْفَلِ، وَنَعُدُّ تَرْتِيبِيًّا.
    solution: هَذِهِ هِيَ الدَّرَجَةُ $ordinal.
    solutionImage: svg mathematics-1/s1-numbered-steps highlight step-$rank
    exercise: 2
  - template: find-customer
    wordProblem: true
    table: *ordinals
    vars: { lineup: [👵 👦 🧕 👨 👧, 👨 👧 👴 👦 🧕] }
    count: 10
    tap: مَنِ $ordinal فِي الدَّوْرِ عِنْدَ الْبَابِ؟
    image: 🚪 $lineup
    regions: ${rank + 1}
    among: 2, 3, 4, 5, 6
    feedback: نَبْدَأُ بِالْأَقْرَبِ إِلَى الْبَابِ، وَنَعُدُّ مِنْهُ.
    hint: نَبْحَثُ عَنِ الْأَوَّلِ، ثُمَّ نَعُدُّ تَرْتِيبِيًّا.
    solution: هُنَا يَقِفُ $ordinal.
    solutionImage: 🚪 $lineup highlight ${rank + 1}
  - template: find-shelf
    table: |
      rank; ordinal
      2; الثَّانِي
      3; الثَّالِثُ
      4; الرَّابِعُ
      5; الْأَخِيرُ
    tap: الرَّفُّ الْأَعْلَى هُوَ الْأَوَّلُ. أَيْنَ $ordinal؟
    image: svg mathematics-1/s1-shelves
    regions: shelf-$rank
    feedback: نَبْدَأُ مِنَ الْأَعْلَى، وَنَنْزِلُ رَفًّا رَفًّا.
    hint: نَبْحَثُ عَنِ الْأَوَّلِ، ثُمَّ نَعُدُّ تَرْتِيبِيًّا.
    solution: هَذَا هُوَ $ordinal.
    solutionImage: svg mathematics-1/s1-shelves highlight shelf-$rank
    exercise: 3
  - template: find-between
    table: |
      rank; neighbors; ordinal
      2; الْأَوَّلِ وَالثَّالِثِ; الثَّانِي
      3; الثَّانِي وَالرَّابِعِ; الثَّالِثُ
      4; الثَّالِثِ وَالْخَامِسِ; الرَّابِعُ
    vars: { lineup: [🐢 🐓 🐑 🐕 🐎, 🦆 🐐 🐈 🐫 🐇] }
    count: 6
    tap: مَنْ بَيْنَ $neighbors فِي السِّبَاقِ؟
    image: $lineup 🏁
    regions: ${6 - rank}
    among: 1, 2, 3, 4, 5
    feedback: نَبْدَأُ بِالْأَقْرَبِ إِلَى الرَّايَةِ، وَنَعُدُّ مِنْهُ.
    hint: نَضَعُ إِصْبَعًا عَلَى كُلٍّ مِنْهُمَا، وَنَنْظُرُ بَيْنَهُمَا.
    solution: بَيْنَهُمَا $ordinal.
    solutionImage: $lineup 🏁 highlight ${5 - rank} ${7 - rank} ~ $lineup 🏁 highlight ${6 - rank}
  - template: order-ordinals
    table: |
      first; second; third; rank
      الْأَوَّلُ; الثَّانِي; الثَّالِثُ; 1
      الرَّابِعُ; الْخَامِسُ; السَّادِسُ; 4
      السَّابِعُ; الثَّامِنُ; التَّاسِعُ; 7
      الْخَامِسُ; السَّادِسُ; السَّابِعُ; 5
    order: نَسْمَعُ الْبِطَاقَاتِ، وَنُرَتِّبُهَا كَمَا نَعُدُّ.
    items: [$first 🔊, $second 🔊, $third 🔊]
    hint: نَعُدُّ تَرْتِيبِيًّا مِنَ الْأَوَّلِ، وَنُصْغِي.
    solution: $first، ثُمَّ $second، ثُمَّ $third.
    solutionImage: table $first | $second | $third / $rank | ${rank + 1} | ${rank + 2}
    exercise: 2
page:
  rule: أُحَدِّدُ مِنْ أَيْنَ أَبْدَأُ، ثُمَّ أَعُدُّ تَرْتِيبِيًّا مِنَ الْأَوَّلِ إِلَى التَّاسِعِ.
  example: { text: الْجَمَلُ هُوَ الثَّانِي, image: 🐢 🐑 🐫 🐎 🏁 highlight 3 }
  exercises:
    - { text: أُحَوِّطُ الرَّابِعَ فِي الدَّوْرِ, image: 🚪 👧 👨 👵 👦 🧕 }
    - { text: أُلَوِّنُ الدَّرَجَةَ السَّابِعَةَ, image: svg mathematics-1/s1-nine-steps }
    - { text: أَرْسُمُ خَمْسَةَ رُفُوفٍ، وَأَضَعُ كُرَةً عَلَى الثَّانِي مِنَ الْأَعْلَى }
