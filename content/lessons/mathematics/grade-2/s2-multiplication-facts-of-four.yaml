title: حقائق الضرب للعدد ٤
semester: 2
unit: 7
unitTitle: الضرب
order: 5
printedPage: 45
syllabus: 7-5
image: 🐑
fewFacts: true
skills:
  - code: multiply-groups-of-4
    title: حقائق الضرب من ١ × ٤ إلى ٥ × ٤
    prerequisite: 2/multiplication-as-equal-groups
    tip: ليعدّ طفلكم أرجل الكراسي أربعات، ثم اعكسوا السؤال، «عددنا ١٦ رجلًا، فكم كرسيًّا عندنا؟».
steps:
  - explain: تَرْعَى خِرَافُ عَمِّي عَلَى التَّلَّةِ. لِكُلِّ خَرُوفٍ أَرْبَعُ أَرْجُلٍ. لِثَلَاثَةِ خِرَافٍ ((+)) ثَلَاثُ أَرْبَعَاتٍ، ((+)) أَيِ اثْنَتَا عَشْرَةَ رِجْلًا.
    heading: أَرْجُلُ الْخِرَافِ
    image: 🐑 🐑 🐑 ; text 4 + 4 + 4 | 3 × 4 = 12
  - explain: كُلَّمَا جَاءَ خَرُوفٌ، زِدْنَا أَرْبَعَةً. وَاحِدٌ ضَرْبُ أَرْبَعَةٍ، أَرْبَعَةٌ. ((+)) اِثْنَانِ ضَرْبُ أَرْبَعَةٍ، ثَمَانِيَةٌ. ((+)) ثَلَاثَةٌ ضَرْبُ أَرْبَعَةٍ، اثْنَا عَشَرَ. ((+)) أَرْبَعَةٌ ضَرْبُ أَرْبَعَةٍ، سِتَّةَ عَشَرَ. ((+)) خَمْسَةٌ ضَرْبُ أَرْبَعَةٍ، عِشْرُونَ.
    heading: حَقَائِقُ الْعَدَدِ ٤
    image: text 1 × 4 = 4 | 2 × 4 = 8 | 3 × 4 = 12 | 4 × 4 = 16 | 5 × 4 = 20
  - example: إِذَا نَسِينَا حَقِيقَةً، نُحَوِّلُهَا إِلَى جَمْعٍ مُتَكَرِّرٍ. هُنَا أَرْبَعُ أَرْبَعَاتٍ. أَرْبَعَةٌ، ((+)) ثَمَانِيَةٌ، ((+)) اثْنَا عَشَرَ، ((+)) سِتَّةَ عَشَرَ.
    heading: مِنَ الضَّرْبِ إِلَى الْجَمْعِ
    image: array 4 4 🥬 steps
    caption: ٤ × ٤ = ٤ + ٤ + ٤ + ٤
  - ask: product-to-sum
    row: 2
  - ask: product
    with: { groupCount: 5 }
  - ask: fact-for-product
    row: 1
  - example: كَمْ أَرْبَعَةً فِي اثْنَيْ عَشَرَ؟ نَقْفِزُ أَرْبَعَاتٍ، وَنَعُدُّ الْقَفَزَاتِ. ((+)) قَفْزَةٌ، ((+)) قَفْزَتَانِ، ((+)) ثَلَاثُ قَفَزَاتٍ. الْعَدَدُ النَّاقِصُ ثَلَاثَةٌ.
    heading: الْعَدَدُ النَّاقِصُ
    image: line 0 12 by 4 jump 0 4 8 12
    caption: ☐ × ٤ = ١٢
  - ask: missing-factor
    with: { groupCount: 4 }
  - ask: taxi-seats
    with: { groupCount: 3 }
  - ask: sufficient-seats
    number: عِنْدَنَا ${count(groupCount, 'مَائِدَةٌ/مَوَائِدُ')}، لِكُلٍّ مِنْهَا ((٤|أَرْبَعَةُ)) مَقَاعِدَ. جَاءَ ${count(guestCount, 'ضَيْفٌ/ضُيُوفٌ')}. كَمْ ضَيْفًا يَبْقَى بِلَا مَقْعَدٍ؟
    image: ''
    with: { groupCount: 4, standingCount: 2 }
bank:
  - template: product-to-sum
    table: |
      groupCount; addition
      ٢; ٤ + ٤
      ٣; ٤ + ٤ + ٤
      ٤; ٤ + ٤ + ٤ + ٤
      ٥; ٤ + ٤ + ٤ + ٤ + ٤
    choose: أَيُّ جَمْعٍ يُسَاوِي هَذَا الضَّرْبَ؟
    caption: $groupCount × ٤
    correct: $addition
    incorrect:
      - $groupCount + ٤ => الْعَدَدُ الْأَوَّلُ يُخْبِرُنَا كَمْ مَرَّةً نُكَرِّرُ الْأَرْبَعَةَ.
      - $addition2 => عَدَدُ الْأَرْبَعَاتِ هُنَا لَا يُسَاوِي الْعَدَدَ الْأَوَّلَ.
    hint: كَمْ مَرَّةً نُكَرِّرُ الْأَرْبَعَةَ؟
    solution: نُكَرِّرُ الْأَرْبَعَةَ ${count(groupCount, 'مَرَّةٌ/مَرَّاتٌ', acc)}.
    solutionImage: groups $groupCount 4 🔵 ; text $addition
  - template: product
    vars: { groupCount: 1..5, total: groupCount * 4 }
    count: 5
    number: مَا نَاتِجُ الضَّرْبِ؟
    caption: $groupCount × ٤ = ☐
    answer: $total
    errors:
      - ${groupCount + 4} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - ${total + 4} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَعُدُّ أَرْبَعَاتٍ، وَنَرْفَعُ إِصْبَعًا لِكُلِّ مَجْمُوعَةٍ.
    solution: ${say(groupCount)} ضَرْبُ ${say(4, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: groups $groupCount 4 🔵
    exercise: 2
  - template: fact-for-product
    table: |
      groupCount; total
      ٢; ٨
      ٣; ١٢
      ٤; ١٦
      ٥; ٢٠
    choose: أَيُّ ضَرْبٍ لَهُ هَذَا النَّاتِجُ؟
    caption: $total
    correct: $groupCount × ٤
    incorrect:
      - $groupCount2 × ٤ => نَاتِجُ هَذَا الضَّرْبِ ${say(total2)}.
      - $groupCount3 × ٤ => نَاتِجُ هَذَا الضَّرْبِ ${say(total3)}.
    hint: نَقْفِزُ أَرْبَعَاتٍ حَتَّى النَّاتِجِ، وَنَعُدُّ الْقَفَزَاتِ.
    solution: ${say(groupCount)} ضَرْبُ ${say(4, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: array $groupCount 4 steps ; text $groupCount × 4 = $total
    exercise: 2
  - template: missing-factor
    vars: { groupCount: 1..5, total: groupCount * 4 }
    count: 5
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: ☐ × ٤ = $total
    answer: $groupCount
    errors:
      - ${total - 4} => هَذَا يَصِحُّ فِي الْجَمْعِ، وَالْإِشَارَةُ هُنَا ضَرْبٌ.
      - ${groupCount + 1} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَقْفِزُ أَرْبَعَاتٍ حَتَّى النَّاتِجِ، وَنَعُدُّ الْقَفَزَاتِ.
    solution: الْعَدَدُ النَّاقِصُ هُوَ عَدَدُ الْمَجْمُوعَاتِ.
    solutionImage: groups $groupCount 4 🔵 ; text $groupCount × 4 = $total
    exercise: 2
  - template: taxi-seats
    wordProblem: true
    vars: { groupCount: 2..5, total: groupCount * 4 }
    count: 4
    number: فِي كُلِّ سَيَّارَةٍ ((٤|أَرْبَعَةُ)) رُكَّابٍ. مَا عَدَدُ الرُّكَّابِ كُلِّهِمْ؟
    image: 🚕*$groupCount
    answer: $total
    errors:
      - ${groupCount + 4} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - 4 => هَؤُلَاءِ رُكَّابُ سَيَّارَةٍ وَاحِدَةٍ.
    hint: نَعُدُّ أَرْبَعَةً لِكُلِّ سَيَّارَةٍ.
    solution: نَضْرِبُ عَدَدَ السَّيَّارَاتِ فِي أَرْبَعَةٍ.
    solutionImage: groups $groupCount 4 🙂 ; text $groupCount × 4 = $total
    exercise: 3
  - template: sufficient-seats
    wordProblem: true
    vars: { groupCount: 2..5, total: groupCount * 4, standingCount: 1..3, guestCount: total + standingCount }
    count: 5
    number: لِكُلِّ مَائِدَةٍ ((٤|أَرْبَعَةُ)) مَقَاعِدَ. كَمْ ضَيْفًا يَبْقَى بِلَا مَقْعَدٍ؟
    image: table 🍽️ الْمَوَائِدُ | 🙂 الضُّيُوفُ / $groupCount | $guestCount
    answer: $standingCount
    errors:
      - $total => هَذَا عَدَدُ الْمَقَاعِدِ. نَطْرَحُهُ مِنْ عَدَدِ الضُّيُوفِ.
      - ${guestCount - 4} => طَرَحْنَا مَقَاعِدَ مَائِدَةٍ وَاحِدَةٍ.
    hint: نَجِدُ عَدَدَ الْمَقَاعِدِ أَوَّلًا، ثُمَّ نَطْرَحُ.
    solution: نَضْرِبُ لِنَجِدَ عَدَدَ الْمَقَاعِدِ، ثُمَّ نَطْرَحُهُ مِنْ عَدَدِ الضُّيُوفِ.
    solutionImage: text $groupCount × 4 = $total | $guestCount − $total = $standingCount
    exercise: 3
page:
  rule: لِأَجِدَ حَقَائِقَ الضَّرْبِ لِلْعَدَدِ ٤، أَعُدُّ أَرْبَعَاتٍ ٤، ٨، ١٢، ١٦، ٢٠.
  example: { text: ٢ × ٤ = ٨, image: groups 2 4 🥕 }
  exercises:
    - { text: أَكْتُبُ الضَّرْبَ جَمْعًا مُتَكَرِّرًا, items: [٥ × ٤] }
    - { text: أُكْمِلُ, items: [٣ × ٤ = ☐, ☐ × ٤ = ٢٠] }
    - { text: يَتَّسِعُ الْقَارِبُ لِأَرْبَعَةِ صَيَّادِينَ. هَلْ تَكْفِي الْقَوَارِبُ؟, items: [٤ قَوَارِبَ, ١٥ صَيَّادًا] }
