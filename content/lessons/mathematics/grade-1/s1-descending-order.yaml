title: الترتيب التنازلي
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 4
printedPage: 43
syllabus: 2-3
image: 🚀
skills:
  - code: order-descending-to-9
    title: العدّ والترتيب تنازليًّا ضمن ٩
    prerequisite: 1/order-ascending-to-9
    tip: عدّوا مع طفلكم من ٩ إلى ١ وأنتم تنزلون الدرج أو قبل بدء سباق، وابدؤوا كلّ مرّة من عدد مختلف.
steps:
  - explain: الصَّارُوخُ جَاهِزٌ! نَعُدُّ قَبْلَ انْطِلَاقِهِ. ((+)) تِسْعَةٌ، ثَمَانِيَةٌ، سَبْعَةٌ، ((+)) سِتَّةٌ، خَمْسَةٌ، أَرْبَعَةٌ، ((+)) ثَلَاثَةٌ، اِثْنَانِ، وَاحِدٌ. ((+)) اِنْطَلَقَ! نَزَلْنَا مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ. هَذَا هُوَ التَّرْتِيبُ التَّنَازُلِيُّ.
    heading: مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ
    image: svg mathematics-1/s1-descending-towers
  - ask: count-down
    with: { first: 7 }
  - example: نُرَتِّبُ هَذِهِ الْبِطَاقَاتِ تَنَازُلِيًّا. نَبْدَأُ بِأَكْثَرِهَا نِقَاطًا، ((+)) سِتَّةٌ. ((+)) ثُمَّ أَرْبَعَةٌ، ((+)) وَفِي الْآخِرِ الْأَصْغَرُ، وَاحِدٌ.
    heading: الْأَكْبَرُ أَوَّلًا
    image: dice 4 1 6 ~ dice 6 ~ dice 6 4 ~ dice 6 4 1
  - ask: order-dice
    with: { largest: 5, middle: 3, smallest: 2 }
  - ask: rank-players
    with: { largest: 9, middle: 6, smallest: 4 }
  - ask: identify-descending
    with: { largest: 8, middle: 5, smallest: 2 }
  - example: سَقَطَ عَدَدٌ مِنْ هَذَا التَّرْتِيبِ التَّنَازُلِيِّ. نُرِيدُهُ أَصْغَرَ مِنْ سَبْعَةٍ، وَأَكْبَرَ مِنْ أَرْبَعَةٍ. ((+)) تَصْلُحُ السِّتَّةُ، ((+)) وَتَصْلُحُ الْخَمْسَةُ.
    heading: عَدَدٌ بَيْنَ عَدَدَيْنِ
    image: text 7 ، ☐ ، 4 | 7 ، 6 ، 4 | 7 ، 5 ، 4
  - ask: fill-gap
    row: 1
    with: { largest: 8, middle: 6, smallest: 3 }
  - ask: order-four
    with: { first: 9, second: 7, third: 4, fourth: 1 }
  - homeTask: نَنْزِلُ الدَّرَجَ مَعَ أَحَدِ أَهْلِنَا، وَنَعُدُّ تَنَازُلِيًّا مِنْ تِسْعَةٍ. ثُمَّ نَصْعَدُ، وَنَعُدُّ تَصَاعُدِيًّا.
    image: 👣 🏠
bank:
  - template: count-down
    vars: { first: 4..8 }
    count: 5
    fill: نُكْمِلُ الْعَدَّ تَنَازُلِيًّا.
    answer: $first ، ${first - 1} ، _${first - 2}_ ، _${first - 3}_
    incorrect:
      - ${first + 1} => هَذَا أَكْبَرُ، وَالْأَعْدَادُ هُنَا تَصْغُرُ.
    hint: نَعُدُّ كَمَا عَدَدْنَا لِلصَّارُوخِ.
    solution: ${say(first)}، ${say(first - 1)}، ${say(first - 2)}، ${say(first - 3)}.
    solutionImage: flow $first | ${first - 1} | ${first - 2} | ${first - 3}
  - template: order-dice
    vars: { largest: 4..6, middle: 2..largest - 1, smallest: 1..middle - 1 }
    count: 6
    order: نُرَتِّبُ الْبِطَاقَاتِ تَنَازُلِيًّا، مِنَ الْأَكْثَرِ إِلَى الْأَقَلِّ.
    items: [<dice $largest>, <dice $middle>, <dice $smallest>]
    hint: نَعُدُّ النِّقَاطَ، وَنَبْدَأُ بِالْأَكْثَرِ.
    solution: &solution ${say(largest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(smallest)}.
    solutionImage: dice $largest $middle $smallest ; flow $largest | $middle | $smallest
    exercise: 2
  - template: rank-players
    wordProblem: true
    table: |
      child
      👧
      👦
      🧒
    vars: &values { largest: 5..9, middle: 2..largest - 1, smallest: 1..middle - 1 }
    count: 8
    order: سَجَّلَ الْأَصْدِقَاءُ هَذِهِ الْأَهْدَافَ. نُرَتِّبُهُمْ، وَنَبْدَأُ بِمَنْ سَجَّلَ أَكْثَرَ.
    items: [$child $largest, $child2 $middle, $child3 $smallest]
    hint: نَأْخُذُ الْأَكْبَرَ، ثُمَّ الْأَكْبَرَ مِمَّا بَقِيَ.
    solution: *solution
    solutionImage: flow $child $largest | $child2 $middle | $child3 $smallest
    exercise: 2
  - template: identify-descending
    vars: *values
    count: 6
    choose: أَيُّ تَرْتِيبٍ تَنَازُلِيٌّ؟ نَقْرَأُ مِنَ الْيَمِينِ.
    correct: $largest ، $middle ، $smallest
    incorrect:
      - $smallest ، $middle ، $largest => هَذِهِ الْأَعْدَادُ تَكْبُرُ، فَتَرْتِيبُهَا تَصَاعُدِيٌّ.
      - $largest ، $smallest ، $middle => نَزَلْنَا ثُمَّ صَعِدْنَا، وَنُرِيدُ أَنْ نَنْزِلَ دَائِمًا.
    hint: كُلُّ عَدَدٍ أَصْغَرُ مِنَ الَّذِي قَبْلَهُ.
    solution: *solution
    solutionImage: frame $largest & frame $middle & frame $smallest ; flow $largest | $middle | $smallest
    exercise: 2
  - template: fill-gap
    table: |
      orderName; isDescending
      تَنَازُلِيًّا; 1
      تَصَاعُدِيًّا; 0
    vars:
      largest: 5..8
      middle: 3..largest - 1
      smallest: 2..middle - 1
      first: if(isDescending == 1, largest, smallest)
      last: if(isDescending == 1, smallest, largest)
    count: 9
    fill: أَيُّ عَدَدٍ يَجْعَلُ التَّرْتِيبَ $orderName؟
    answer: $first ، _${middle}_ ، $last
    incorrect:
      - ${largest + 1} => هَذَا أَكْبَرُ مِنَ الْعَدَدَيْنِ، وَنُرِيدُ عَدَدًا بَيْنَهُمَا.
      - ${smallest - 1} => هَذَا أَصْغَرُ مِنَ الْعَدَدَيْنِ، وَنُرِيدُ عَدَدًا بَيْنَهُمَا.
    hint: نَعُدُّ مِنَ الْعَدَدِ الْأَوَّلِ حَتَّى الْأَخِيرِ. بِأَيِّ عَدَدٍ نَمُرُّ؟
    solution: الْعَدَدُ ${say(middle)} يَقَعُ بَيْنَهُمَا.
    solutionImage: flow $first | $middle | $last highlight 2
    exercise: 3
  - template: order-four
    vars: { first: 6..9, second: 4..first - 1, third: 2..second - 1, fourth: 1..third - 1 }
    count: 7
    order: نُرَتِّبُ الْأَعْدَادَ تَنَازُلِيًّا.
    items: [$first, $second, $third, $fourth]
    hint: نَأْخُذُ الْأَكْبَرَ، ثُمَّ الْأَكْبَرَ مِمَّا بَقِيَ.
    solution: ${say(first)}، ${say(second)}، ${say(third)}، ${say(fourth)}.
    solutionImage: flow $first | $second | $third | $fourth
    exercise: 2
page:
  rule: فِي التَّرْتِيبِ التَّنَازُلِيِّ أَبْدَأُ بِالْعَدَدِ الْأَكْبَرِ، وَأَنْتَهِي بِالْأَصْغَرِ.
  example: { text: ٦ ، ٣ ، ٢, image: dice 6 3 2 }
  exercises:
    - { text: أُكْمِلُ الْعَدَّ تَنَازُلِيًّا, items: [٨ ، ☐ ، ☐ ، ٥, ٥ ، ☐ ، ☐ ، ☐] }
    - { text: أُرَتِّبُ تَنَازُلِيًّا, items: [٤ ، ٩ ، ٧, ٢ ، ٨ ، ١ ، ٥] }
    - { text: أَكْتُبُ عَدَدًا يُنَاسِبُ التَّرْتِيبَ, items: [٩ ، ☐ ، ٦, ١ ، ☐ ، ٤] }
