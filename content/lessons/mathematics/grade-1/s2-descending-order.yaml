title: الترتيب التنازلي
semester: 2
unit: 7
unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
order: 5
printedPage: 16
syllabus: 7-5
image: 🛝
skills:
  - code: order-descending-to-20
    title: ترتيب أعداد ضمن ٢٠ تنازليًّا
    prerequisite: 1/compare-to-20
    tip: ليقفز ثلاثة منكم على رجل واحدة، وسجّلوا عدد القفزات حتى ٢٠، ثم ليرتّب طفلكم النتائج بادئًا بالفائز.
steps:
  - explain: أَفْلَتَتْ كُرَةُ لِينَ، وَنَزَلَتْ عَلَى الدَّرَجِ! ((+)) تِسْعَةَ عَشَرَ، ((+)) أَرْبَعَةَ عَشَرَ، ((+)) ثَمَانِيَةٌ. كُلَّمَا نَزَلَتْ صَغُرَ الْعَدَدُ. هَذَا تَرْتِيبٌ تَنَازُلِيٌّ، مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ.
    heading: مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ
    image: svg mathematics-1/descending-stairs
  - example: قَطَفْنَا خُضَارًا، وَسَنُرَتِّبُ أَعْدَادَهَا تَنَازُلِيًّا. ((+)) الْخِيَارُ أَكْثَرُهَا، ثَمَانِيَ عَشْرَةَ حَبَّةً. ((+)) ثُمَّ الْبَاذِنْجَانُ، خَمْسَ عَشْرَةَ. ((+)) وَأَقَلُّهَا الْجَزَرُ، اِثْنَتَا عَشْرَةَ.
    heading: نَبْدَأُ بِالْأَكْبَرِ
    image: table 🥕 | 🥒 | 🍆 / 12 | 18 | 15 ; flow 🥒 18 | 🍆 15 | 🥕 12
  - ask: count-down
    with: { start: 16 }
  - ask: order-frames
    with: { smallest: 6, middle: 10, largest: 13 }
  - ask: order-scores
    with: { smallest: 11, middle: 14, largest: 17 }
  - ask: fill-gap
    with: { smallest: 12, middle: 15, largest: 18 }
  - example: عَلَى إِحْدَى الْبِطَاقَاتِ سِتَّةٌ زَائِدَ عَشَرَةٍ. ((+)) نَجْمَعُ أَوَّلًا، ثُمَّ نُرَتِّبُ. ((+)) عِشْرُونَ، ((+)) سِتَّةَ عَشَرَ، ((+)) ثَلَاثَةَ عَشَرَ.
    heading: نَجْمَعُ ثُمَّ نُرَتِّبُ
    image: table 13 | 20 | 6 + 10 header none ; text 6 + 10 = 16 ; flow 20 | 16 | 13
  - ask: order-with-sum
    row: 1
    with: { smallest: 12, middle: 15, largest: 18 }
  - ask: order-four
    with: { first: 9, second: 11, third: 17, fourth: 20 }
bank:
  - template: count-down
    vars: { start: 11..19 }
    count: 6
    fill: نُكْمِلُ الْعَدَّ تَنَازُلِيًّا.
    answer: $start ، _${start - 1}_ ، _${start - 2}_ ، ${start - 3}
    incorrect:
      - ${start + 1} => هَذَا عَدَدٌ أَكْبَرُ، وَالْأَعْدَادُ هُنَا تَصْغُرُ.
    hint: نَقُولُ الْعَدَدَ السَّابِقَ كُلَّ مَرَّةٍ.
    solution: نَطْرَحُ وَاحِدًا كُلَّ مَرَّةٍ.
    solutionImage: flow $start | ${start - 1} | ${start - 2} | ${start - 3}
  - template: order-frames
    vars: { smallest: 5..9, middle: 10..14, largest: middle + 2..20 }
    count: 6
    order: نُرَتِّبُ الْمَجْمُوعَاتِ مِنَ الْأَكْثَرِ إِلَى الْأَقَلِّ.
    items: [<frame $largest>, <frame $middle>, <frame $smallest>]
    hint: نَعُدُّ أَقْرَاصَ كُلِّ بِطَاقَةٍ. الْإِطَارُ الْمُمْتَلِئُ فِيهِ عَشَرَةٌ.
    solution: ${say(largest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(smallest)}.
    solutionImage: frame $largest & frame $middle & frame $smallest ; flow $largest | $middle | $smallest
    exercise: 2
  - template: order-scores
    wordProblem: true
    table: |
      player
      👧
      👦
      🧒
    vars: { smallest: 8..13, middle: smallest + 1..17, largest: middle + 1..20 }
    count: 9
    order: عَدَّ الْأَطْفَالُ قَفَزَاتِهِمْ بِالْحَبْلِ. نُرَتِّبُ أَعْدَادَهَا تَنَازُلِيًّا.
    items: [$player $largest, $player2 $middle, $player3 $smallest]
    hint: نَأْخُذُ الْأَكْبَرَ، ثُمَّ الْأَكْبَرَ مِمَّا بَقِيَ.
    solution: ${say(largest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(smallest)}.
    solutionImage: flow $player $largest | $player2 $middle | $player3 $smallest
    exercise: 2
  - template: fill-gap
    vars: { smallest: 11..15, middle: smallest + 1..17, largest: middle + 1..19 }
    count: 8
    fill: نَخْتَارُ عَدَدًا لِيَبْقَى التَّرْتِيبُ تَنَازُلِيًّا.
    answer: $largest ، _${middle}_ ، $smallest
    incorrect:
      - ${largest + 1} => هَذَا أَكْبَرُ مِنَ الْعَدَدِ الْأَوَّلِ، فَمَكَانُهُ قَبْلَهُ.
      - ${smallest - 2} => هَذَا أَصْغَرُ مِنَ الْعَدَدِ الْأَخِيرِ، فَمَكَانُهُ بَعْدَهُ.
    hint: نَعُدُّ مِنَ الْعَدَدِ الْأَوَّلِ إِلَى الْأَخِيرِ. بِأَيِّ عَدَدٍ نَمُرُّ؟
    solution: يَقَعُ بَيْنَهُمَا ${say(middle)}.
    solutionImage: flow $largest | $middle | $smallest highlight 2
    exercise: 3
  - template: order-with-sum
    table: |
      firstCard; secondCard; thirdCard
      ${largest - 10} + ١٠; $middle; $smallest
      $largest; ${middle - 10} + ١٠; $smallest
      $largest; $middle; ${smallest - 10} + ١٠
    vars: { smallest: 11..14, middle: smallest + 1..17, largest: middle + 1..19 }
    count: 6
    order: نُرَتِّبُ الْأَعْدَادَ تَنَازُلِيًّا.
    items: [$firstCard, $secondCard, $thirdCard]
    hint: نَجْمَعُ أَوَّلًا، ثُمَّ نَبْدَأُ بِالْأَكْبَرِ.
    solution: ${say(largest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(smallest)}.
    solutionImage: table $firstCard | $secondCard | $thirdCard header none ; flow $largest | $middle | $smallest
    exercise: 2
  - template: order-four
    vars: { first: 7..12, second: first + 1..15, third: second + 1..18, fourth: third + 1..20 }
    count: 8
    order: نُرَتِّبُ الْأَعْدَادَ تَنَازُلِيًّا.
    items: [$fourth, $third, $second, $first]
    hint: نَأْخُذُ الْأَكْبَرَ، ثُمَّ الْأَكْبَرَ مِمَّا بَقِيَ.
    solution: كُلُّ عَدَدٍ هُنَا أَصْغَرُ مِنَ الَّذِي قَبْلَهُ.
    solutionImage: flow $fourth | $third | $second | $first
    exercise: 2
page:
  rule: فِي التَّرْتِيبِ التَّنَازُلِيِّ أَبْدَأُ بِالْعَدَدِ الْأَكْبَرِ، وَأَنْتَهِي بِالْأَصْغَرِ.
  example: { text: أُرَتِّبُ ١٢ ، ١٧ ، ١٥ تَنَازُلِيًّا, image: flow 17 | 15 | 12 }
  exercises:
    - { text: أَعُدُّ تَنَازُلِيًّا, items: [١٨ ، ☐ ، ☐ ، ☐ ، ١٤] }
    - { text: أُرَتِّبُ تَنَازُلِيًّا, items: [١٤, ١٩, ١٠, ٥ + ١٠] }
    - { text: أَكْتُبُ عَدَدًا لِيَبْقَى التَّرْتِيبُ تَنَازُلِيًّا, items: [٢٠ ، ☐ ، ١٥] }
