title: حقائق الضرب للعدد ٥
semester: 2
unit: 7
unitTitle: الضرب
order: 6
printedPage: 49
syllabus: 7-6
image: ✋
fewFacts: true
skills:
  - code: multiply-groups-of-5
    title: حقائق الضرب من ١ × ٥ إلى ٥ × ٥
    prerequisite: 2/multiplication-as-equal-groups
    tip: ضعوا أيديكم على الطاولة يدًا بعد يد حتى خمس أيدٍ، وليعدّ طفلكم الأصابع خمسات ويقل جملة الضرب في كلّ مرّة.
steps:
  - explain: طَبَعْنَا أَكُفَّنَا بِالْأَلْوَانِ عَلَى لَوْحَةِ الصَّفِّ. فِي كُلِّ كَفٍّ خَمْسُ أَصَابِعَ، فَنَعُدُّ خَمْسَاتٍ. خَمْسَةٌ، ((+)) عَشَرَةٌ، ((+)) خَمْسَةَ عَشَرَ.
    heading: الْخَمْسَةُ فِي أَيْدِينَا
    image: ✋ ✋ ✋ steps
    caption: ٥ + ٥ + ٥ = ٣ × ٥
  - explain: وَاحِدٌ ضَرْبُ خَمْسَةٍ، خَمْسَةٌ. ((+)) اِثْنَانِ ضَرْبُ خَمْسَةٍ، عَشَرَةٌ. ((+)) ثَلَاثَةٌ ضَرْبُ خَمْسَةٍ، خَمْسَةَ عَشَرَ. ((+)) أَرْبَعَةٌ ضَرْبُ خَمْسَةٍ، عِشْرُونَ. ((+)) خَمْسَةٌ ضَرْبُ خَمْسَةٍ، خَمْسَةٌ وَعِشْرُونَ. آحَادُ النَّاتِجِ دَائِمًا خَمْسَةٌ أَوْ صِفْرٌ!
    heading: حَقَائِقُ الْعَدَدِ ٥
    image: text 1 × 5 = 5 | 2 × 5 = 10 | 3 × 5 = 15 | 4 × 5 = 20 | 5 × 5 = 25
  - example: عِيدِيَّةُ آدَمَ وَرَقَتَانِ، قِيمَةُ كُلٍّ مِنْهُمَا خَمْسَةُ دَنَانِيرَ. نَضْرِبُ عَدَدَ الْأَوْرَاقِ فِي خَمْسَةٍ. ((+)) مَعَهُ عَشَرَةُ دَنَانِيرَ.
    heading: نَعُدُّ الْعِيدِيَّةَ
    image: money 5 5 ; text 2 × 5 = 10
  - ask: picture-sentence
    with: { groupCount: 4 }
  - ask: products-of-five
  - ask: product
    with: { groupCount: 3 }
  - example: نَسِينَا نَاتِجَ خَمْسِ خَمْسَاتٍ؟ نَبْدَأُ بِحَقِيقَةٍ نَعْرِفُهَا. أَرْبَعُ خَمْسَاتٍ عِشْرُونَ. ((+)) نَزِيدُ خَمْسَةً وَاحِدَةً، ((+)) فَالنَّاتِجُ خَمْسَةٌ وَعِشْرُونَ.
    heading: حَقِيقَةٌ تُسَاعِدُ أُخْتَهَا
    image: text 4 × 5 = 20 | 20 + 5 = 25 | 5 × 5 = 25
  - ask: dabke-rows
    with: { groupCount: 4 }
  - ask: missing-factor
    with: { groupCount: 3 }
bank:
  - template: picture-sentence
    vars: { groupCount: 1..5, total: groupCount * 5 }
    count: 5
    fill: نَكْتُبُ جُمْلَةَ الضَّرْبِ لِلصُّورَةِ.
    image: groups $groupCount 5 🍊
    answer: _${groupCount}_ × ٥ = _${total}_
    incorrect:
      - ${groupCount + 5} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - ${total + 5} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَعُدُّ خَمْسَاتٍ، وَنَرْفَعُ إِصْبَعًا لِكُلِّ مَجْمُوعَةٍ.
    solution: نَضْرِبُ عَدَدَ الْمَجْمُوعَاتِ فِي خَمْسَةٍ.
    solutionImage: groups $groupCount 5 🍊 ; text $groupCount × 5 = $total
  - template: products-of-five
    vars: { a: 15..25 by 10, b: 10..20 by 10 }
    count: 4
    tap: أَيُّ الْأَعْدَادِ مِنْ نَوَاتِجِ الضَّرْبِ فِي خَمْسَةٍ؟
    correct: [$a, $b]
    incorrect:
      - ${a - 1} => آحَادُ هَذَا الْعَدَدِ لَيْسَتْ خَمْسَةً وَلَا صِفْرًا.
      - ${b + 2} => آحَادُ هَذَا الْعَدَدِ لَيْسَتْ خَمْسَةً وَلَا صِفْرًا.
    hint: نَنْظُرُ إِلَى آحَادِ كُلِّ عَدَدٍ.
    solution: نَخْتَارُ كُلَّ عَدَدٍ آحَادُهُ خَمْسَةٌ أَوْ صِفْرٌ.
    solutionImage: text ${a / 5} × 5 = $a | ${b / 5} × 5 = $b
    exercise: 2
  - template: product
    vars: { groupCount: 1..5, total: groupCount * 5 }
    count: 5
    number: مَا نَاتِجُ الضَّرْبِ؟
    caption: $groupCount × ٥ = ☐
    answer: $total
    errors:
      - ${groupCount + 5} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - ${total + 5} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَعُدُّ خَمْسَاتٍ، وَنَرْفَعُ إِصْبَعًا لِكُلِّ مَجْمُوعَةٍ.
    solution: ${say(groupCount)} ضَرْبُ ${say(5, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: groups $groupCount 5 🔵
    exercise: 2
  - template: dabke-rows
    wordProblem: true
    vars: { groupCount: 2..5, total: groupCount * 5 }
    count: 4
    number: فِي كُلِّ صَفٍّ مِنْ صُفُوفِ الدَّبْكَةِ ((٥|خَمْسَةُ)) أَطْفَالٍ. كَمْ طِفْلًا فِي ${count(groupCount, 'صَفٌّ/صُفُوفٌ', gen)}؟
    answer: $total
    errors:
      - ${groupCount + 5} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - ${total - 5} => بَقِيَ صَفٌّ لَمْ نَعُدَّهُ.
    hint: نَعُدُّ خَمْسَةً لِكُلِّ صَفٍّ.
    solution: نَضْرِبُ عَدَدَ الصُّفُوفِ فِي خَمْسَةٍ.
    solutionImage: array $groupCount 5 🧒 steps ; text $groupCount × 5 = $total
    exercise: 3
  - template: missing-factor
    vars: { groupCount: 1..5, total: groupCount * 5 }
    count: 5
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: ☐ × ٥ = $total
    answer: $groupCount
    errors:
      - ${total - 5} => هَذَا يَصِحُّ فِي الْجَمْعِ، وَالْإِشَارَةُ هُنَا ضَرْبٌ.
      - ${groupCount + 1} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَقْفِزُ خَمْسَاتٍ حَتَّى النَّاتِجِ، وَنَعُدُّ الْقَفَزَاتِ.
    solution: الْعَدَدُ النَّاقِصُ هُوَ عَدَدُ الْمَجْمُوعَاتِ.
    solutionImage: groups $groupCount 5 🔵 ; text $groupCount × 5 = $total
    exercise: 2
page:
  rule: لِأَجِدَ حَقَائِقَ الضَّرْبِ لِلْعَدَدِ ٥، أَعُدُّ خَمْسَاتٍ ٥، ١٠، ١٥، ٢٠، ٢٥.
  example: { text: ٤ × ٥ = ٢٠, image: ✋ ✋ ✋ ✋ }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الضَّرْبِ, image: groups 3 5 🌰 }
    - { text: أُكْمِلُ, items: [٥ × ٥ = ☐, ☐ × ٥ = ١٠] }
    - { text: فِي الْعُلْبَةِ ٥ أَقْلَامٍ. كَمْ قَلَمًا فِي ٤ عُلَبٍ؟, items: [☐ × ☐ = ☐] }
