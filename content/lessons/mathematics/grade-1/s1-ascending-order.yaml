title: الترتيب التصاعدي
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 3
printedPage: 41
syllabus: 2-2
image: 🪜
skills:
  - code: order-ascending-to-9
    title: العدّ والترتيب تصاعديًّا ضمن ٩
    prerequisite: 1/compare-to-9
    tip: ابنوا ثلاثة أبراج من أغطية القناني بأعداد مختلفة، وليصفّها طفلكم من اليمين بادئًا بالأقلّ، ثم ليكتب أعدادها.
steps:
  - explain: بَنَتْ رِيمُ دَرَجًا مِنَ الْمُكَعَّبَاتِ. ((+)) وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ، خَمْسَةٌ، سِتَّةٌ، ((+)) سَبْعَةٌ، ثَمَانِيَةٌ، تِسْعَةٌ. نَصْعَدُ مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ. هَذَا هُوَ التَّرْتِيبُ التَّصَاعُدِيُّ.
    heading: نَصْعَدُ الدَّرَجَ
    image: svg mathematics-1/s1-ascending-towers
  - example: نَعُدُّ تَصَاعُدِيًّا مِنْ خَمْسَةٍ حَتَّى ثَمَانِيَةٍ. لَا نَرْجِعُ إِلَى الْوَاحِدِ، بَلْ نَبْدَأُ ((+)) بِالْخَمْسَةِ، ((+)) سِتَّةٌ، ((+)) سَبْعَةٌ، ((+)) ثَمَانِيَةٌ. وَهُنَا نَقِفُ.
    heading: نَعُدُّ مِنَ الْوَسَطِ
    image: numbers 1 9 focus 5 6 7 8
  - ask: count-up
    with: { first: 2 }
  - ask: order-baskets
    with: { smallest: 2, middle: 4, largest: 7 }
  - example: كَيْفَ نُرَتِّبُ سِتَّةً، وَتِسْعَةً، وَثَلَاثَةً؟ نَبْحَثُ عَنِ الْأَصْغَرِ، ((+)) ثَلَاثَةٌ. ثُمَّ الْأَصْغَرِ مِمَّا بَقِيَ، ((+)) سِتَّةٌ. وَفِي الْآخِرِ الْأَكْبَرُ، ((+)) تِسْعَةٌ.
    heading: الْأَصْغَرُ أَوَّلًا
    image: text 6 ، 9 ، 3 ; flow 3 | 6 | 9
  - ask: choose-start
    with: { smallest: 4, middle: 6, largest: 8 }
  - ask: order-three
    with: { smallest: 1, middle: 5, largest: 8 }
  - ask: queue-by-age
    with: { smallest: 3, middle: 7, largest: 9 }
  - ask: order-four
    with: { first: 2, second: 6, third: 7, fourth: 9 }
bank:
  - template: count-up
    vars: { first: 2..6 }
    count: 5
    fill: نُكْمِلُ الْعَدَّ تَصَاعُدِيًّا.
    answer: $first ، _${first + 1}_ ، _${first + 2}_ ، ${first + 3}
    incorrect:
      - ${first - 1} => رَجَعْنَا إِلَى الْوَرَاءِ، وَالْأَعْدَادُ هُنَا تَكْبُرُ.
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: ${say(first)}، ${say(first + 1)}، ${say(first + 2)}، ${say(first + 3)}.
    solutionImage: flow $first | ${first + 1} | ${first + 2} | ${first + 3}
  - template: order-baskets
    vars: &values { smallest: 1..5, middle: smallest + 1..8, largest: middle + 1..9 }
    count: 7
    order: نُرَتِّبُ مَجْمُوعَاتِ الْبُرْتُقَالِ تَصَاعُدِيًّا، مِنَ الْأَقَلِّ إِلَى الْأَكْثَرِ.
    items: [<groups 1 $smallest 🍊>, <groups 1 $middle 🍊>, <groups 1 $largest 🍊>]
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَبْدَأُ بِالْأَقَلِّ.
    solution: &solution ${say(smallest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(largest)}.
    solutionImage: groups 1 $smallest 🍊 & groups 1 $middle 🍊 & groups 1 $largest 🍊 ; flow $smallest | $middle | $largest
    exercise: 2
  - template: choose-start
    vars: *values
    count: 6
    choose: سَنُرَتِّبُ هَذِهِ الْأَعْدَادَ تَصَاعُدِيًّا. بِأَيِّهَا نَبْدَأُ؟
    correct: $smallest
    incorrect:
      - $largest => هَذَا هُوَ الْأَكْبَرُ، وَمَكَانُهُ فِي الْآخِرِ.
      - $middle => هُنَاكَ عَدَدٌ أَصْغَرُ مِنْهُ.
    hint: نَتَذَكَّرُ الدَّرَجَ. مِنْ أَيْنَ نَبْدَأُ الصُّعُودَ؟
    solution: نَبْدَأُ بِالْأَصْغَرِ، وَهُوَ ${say(smallest)}.
    solutionImage: numbers 1 9 mark $smallest $middle $largest ; flow $smallest | $middle | $largest
    exercise: 2
  - template: order-three
    vars: *values
    count: 10
    order: نُرَتِّبُ الْأَعْدَادَ تَصَاعُدِيًّا.
    items: [$smallest, $middle, $largest]
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: *solution
    solutionImage: numbers 1 9 mark $smallest $middle $largest ; flow $smallest | $middle | $largest
    exercise: 2
  - template: queue-by-age
    wordProblem: true
    table: |
      child
      👧
      👦
      🧒
    vars: { smallest: 2..5, middle: smallest + 1..8, largest: middle + 1..9 }
    count: 6
    order: تُوَزِّعُ الْجَدَّةُ الْحَلْوَى، وَتَبْدَأُ بِالْأَصْغَرِ عُمْرًا. نُرَتِّبُ أَحْفَادَهَا حَسَبَ أَعْمَارِهِمْ.
    items: [$child $smallest, $child2 $middle, $child3 $largest]
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: *solution
    solutionImage: flow $child $smallest | $child2 $middle | $child3 $largest
    exercise: 2
  - template: order-four
    vars: { first: 1..4, second: first + 1..6, third: second + 1..8, fourth: third + 1..9 }
    count: 7
    order: نُرَتِّبُ الْأَعْدَادَ تَصَاعُدِيًّا.
    items: [$first, $second, $third, $fourth]
    hint: نَأْخُذُ الْأَصْغَرَ، ثُمَّ الْأَصْغَرَ مِمَّا بَقِيَ.
    solution: ${say(first)}، ${say(second)}، ${say(third)}، ${say(fourth)}.
    solutionImage: numbers 1 9 mark $first $second $third $fourth ; flow $first | $second | $third | $fourth
    exercise: 2
page:
  rule: فِي التَّرْتِيبِ التَّصَاعُدِيِّ أَبْدَأُ بِالْعَدَدِ الْأَصْغَرِ، وَأَنْتَهِي بِالْأَكْبَرِ.
  example: { text: ١ ، ٤ ، ٦, image: dice 1 4 6 }
  exercises:
    - { text: أُكْمِلُ الْعَدَّ تَصَاعُدِيًّا, items: [٢ ، ☐ ، ☐ ، ٥, ٦ ، ☐ ، ☐ ، ☐] }
    - { text: أُرَتِّبُ تَصَاعُدِيًّا, items: [٨ ، ٣ ، ٥, ٧ ، ٩ ، ١ ، ٤] }
