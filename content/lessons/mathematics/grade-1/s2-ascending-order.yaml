title: الترتيب التصاعدي
semester: 2
unit: 7
unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
order: 4
printedPage: 13
syllabus: 7-4
image: 🪜
skills:
  - code: order-ascending-to-20
    title: ترتيب أعداد ضمن ٢٠ تصاعديًّا
    prerequisite: 1/compare-to-20
    tip: اكتبوا أعمار أربعة من أولاد العائلة على قصاصات، وليرتّبها طفلكم من الأصغر إلى الأكبر بادئًا من اليمين.
steps:
  - explain: يَصْعَدُ يَزَنُ دَرَجَ الدَّارِ، وَكُلَّمَا صَعِدَ كَبُرَ الْعَدَدُ. ((+)) ثَمَانِيَةٌ، ((+)) اِثْنَا عَشَرَ، ((+)) سَبْعَةَ عَشَرَ. هَذَا تَرْتِيبٌ تَصَاعُدِيٌّ، مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ.
    heading: مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ
    image: svg mathematics-1/ascending-stairs
  - example: نَعُدُّ أَقْرَاصَ كُلِّ مَجْمُوعَةٍ لِنُرَتِّبَهَا. نَبْدَأُ بِالْأَقَلِّ، ((+)) أَحَدَ عَشَرَ. ثُمَّ نَأْخُذُ الْأَقَلَّ مِمَّا بَقِيَ، ((+)) ثَلَاثَةَ عَشَرَ. وَأَخِيرًا ((+)) خَمْسَةَ عَشَرَ.
    heading: نَبْدَأُ بِالْأَصْغَرِ
    image: 🔵*15 & 🟡*11 & 🔴*13 ; flow 🟡 11 | 🔴 13 | 🔵 15
  - ask: first-number
    with: { smallest: 12, middle: 15, largest: 19 }
  - ask: order-frames
    with: { smallest: 7, middle: 10, largest: 14 }
  - ask: order-prices
    with: { smallest: 9, middle: 13, largest: 18 }
  - example: ضَاعَ عَدَدٌ مِنَ التَّرْتِيبِ! نُرِيدُهُ أَكْبَرَ مِنْ ثَلَاثَةَ عَشَرَ، وَأَصْغَرَ مِنْ سِتَّةَ عَشَرَ. ((+)) يَصْلُحُ أَرْبَعَةَ عَشَرَ، ((+)) وَيَصْلُحُ خَمْسَةَ عَشَرَ.
    heading: الْعَدَدُ الضَّائِعُ
    image: text 13 ، ☐ ، 16 | 13 ، 14 ، 16 | 13 ، 15 ، 16
  - ask: fill-gap
    with: { smallest: 11, middle: 14, largest: 16 }
  - ask: identify-ascending
    with: { smallest: 10, middle: 16, largest: 19 }
  - ask: order-four
    with: { first: 8, second: 12, third: 17, fourth: 20 }
bank:
  - template: first-number
    vars: { smallest: 9..14, middle: smallest + 1..17, largest: middle + 1..20 }
    count: 5
    choose: سَنُرَتِّبُ هَذِهِ الْأَعْدَادَ تَصَاعُدِيًّا. بِأَيِّهَا نَبْدَأُ؟
    correct: $smallest
    incorrect:
      - $largest => هَذَا هُوَ الْأَكْبَرُ، وَمَكَانُهُ فِي الْآخِرِ.
      - $middle => هُنَاكَ عَدَدٌ أَصْغَرُ مِنْهُ.
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: نَبْدَأُ بِالْأَصْغَرِ، وَهُوَ ${say(smallest)}.
    solutionImage: flow $smallest | $middle | $largest highlight 1
  - template: order-frames
    vars: { smallest: 6..9, middle: 10..13, largest: middle + 2..18 }
    count: 6
    order: نُرَتِّبُ الْمَجْمُوعَاتِ مِنَ الْأَقَلِّ إِلَى الْأَكْثَرِ.
    items: [<frame $smallest>, <frame $middle>, <frame $largest>]
    hint: نَعُدُّ أَقْرَاصَ كُلِّ بِطَاقَةٍ. الْإِطَارُ الْمُمْتَلِئُ فِيهِ عَشَرَةٌ.
    solution: ${say(smallest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(largest)}.
    solutionImage: frame $smallest & frame $middle & frame $largest ; flow $smallest | $middle | $largest
  - template: order-prices
    wordProblem: true
    table: |
      toy
      ⚽
      🧸
      🪁
      🚗
    vars: { smallest: 7..13, middle: smallest + 1..17, largest: middle + 1..20 }
    count: 8
    order: هَذِهِ أَثْمَانُ الْأَلْعَابِ فِي الدُّكَّانِ. نُرَتِّبُهَا تَصَاعُدِيًّا.
    items: [$toy $smallest, $toy2 $middle, $toy3 $largest]
    hint: نَأْخُذُ الْأَصْغَرَ، ثُمَّ الْأَصْغَرَ مِمَّا بَقِيَ.
    solution: ${say(smallest)}، ثُمَّ ${say(middle)}، ثُمَّ ${say(largest)}.
    solutionImage: flow $toy $smallest | $toy2 $middle | $toy3 $largest
  - template: fill-gap
    vars: { smallest: 11..14, middle: smallest + 1..16, largest: middle + 1..18 }
    count: 8
    fill: نَخْتَارُ عَدَدًا لِيَبْقَى التَّرْتِيبُ تَصَاعُدِيًّا.
    answer: $smallest ، _${middle}_ ، $largest
    incorrect:
      - ${smallest - 1} => هَذَا أَصْغَرُ مِنَ الْعَدَدِ الْأَوَّلِ، فَمَكَانُهُ قَبْلَهُ.
      - ${largest + 2} => هَذَا أَكْبَرُ مِنَ الْعَدَدِ الْأَخِيرِ، فَمَكَانُهُ بَعْدَهُ.
    hint: نَعُدُّ مِنَ الْعَدَدِ الْأَوَّلِ إِلَى الْأَخِيرِ. بِأَيِّ عَدَدٍ نَمُرُّ؟
    solution: يَقَعُ بَيْنَهُمَا ${say(middle)}.
    solutionImage: flow $smallest | $middle | $largest highlight 2
    exercise: 2
  - template: identify-ascending
    vars: { smallest: 8..14, middle: smallest + 1..18, largest: middle + 1..20 }
    count: 6
    choose: أَيْنَ التَّرْتِيبُ التَّصَاعُدِيُّ؟
    correct: $smallest ، $middle ، $largest
    incorrect:
      - $largest ، $middle ، $smallest => هَذِهِ تَبْدَأُ بِالْأَكْبَرِ. نَقْرَأُ مِنَ الْيَمِينِ.
      - $smallest ، $largest ، $middle => الْبِدَايَةُ صَحِيحَةٌ، لَكِنَّ الْأَكْبَرَ جَاءَ فِي الْوَسَطِ.
    hint: نَقْرَأُ مِنَ الْيَمِينِ. هَلْ يَكْبُرُ الْعَدَدُ كُلَّ مَرَّةٍ؟
    solution: كُلُّ عَدَدٍ هُنَا أَكْبَرُ مِنَ الَّذِي قَبْلَهُ.
    solutionImage: flow $smallest | $middle | $largest
    exercise: 3
  - template: order-four
    vars: { first: 6..11, second: first + 1..14, third: second + 1..18, fourth: third + 1..20 }
    count: 9
    order: نُرَتِّبُ الْأَعْدَادَ تَصَاعُدِيًّا.
    items: [$first, $second, $third, $fourth]
    hint: نَأْخُذُ الْأَصْغَرَ، ثُمَّ الْأَصْغَرَ مِمَّا بَقِيَ.
    solution: كُلُّ عَدَدٍ هُنَا أَكْبَرُ مِنَ الَّذِي قَبْلَهُ.
    solutionImage: flow $first | $second | $third | $fourth
page:
  rule: فِي التَّرْتِيبِ التَّصَاعُدِيِّ أَبْدَأُ بِالْعَدَدِ الْأَصْغَرِ، وَأَنْتَهِي بِالْأَكْبَرِ.
  example: { text: أُرَتِّبُ ١٦ ، ١٠ ، ١٤ تَصَاعُدِيًّا, image: flow 10 | 14 | 16 }
  exercises:
    - { text: أُرَتِّبُ تَصَاعُدِيًّا, items: [١٧, ١١, ٢٠, ١٣] }
    - { text: أَكْتُبُ عَدَدًا لِيَبْقَى التَّرْتِيبُ تَصَاعُدِيًّا, items: [١٢ ، ☐ ، ١٧] }
    - { text: أُحَوِّطُ التَّرْتِيبَ التَّصَاعُدِيَّ, items: [١٨ ، ١٥ ، ١١, ٩ ، ١٣ ، ١٩] }
