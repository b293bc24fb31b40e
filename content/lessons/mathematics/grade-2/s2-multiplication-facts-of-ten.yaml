title: حقائق الضرب للعدد ١٠
semester: 2
unit: 7
unitTitle: الضرب
order: 7
printedPage: 53
syllabus: 7-7
image: 🔟
skills:
  - code: multiply-groups-of-10
    title: حقائق الضرب من ١ × ١٠ إلى ٩ × ١٠
    prerequisite: 2/multiplication-as-equal-groups
    tip: ضعوا أمام طفلكم قطعًا من فئة ١٠ شواكل أو حزمًا من ١٠ عيدان، وليقل «٦ عشرات، ٦ ضرب ١٠ يساوي ٦٠».
steps:
  - explain: تَرْبِطُ جَدَّتِي الْمَيْرَمِيَّةَ حُزَمًا، فِي كُلِّ حُزْمَةٍ عَشَرَةُ عُرُوقٍ. نَعُدُّ عَشَرَاتٍ. عَشَرَةٌ، ((+)) عِشْرُونَ، ((+)) ثَلَاثُونَ. ثَلَاثَةٌ ضَرْبُ عَشَرَةٍ يُسَاوِي ثَلَاثِينَ.
    heading: عَشَرَةٌ فِي كُلِّ حُزْمَةٍ
    image: groups 3 10 🌿
    caption: ٣ × ١٠ = ٣٠
  - simulation: نَقْفِزُ عَشَرَاتٍ حَتَّى ((٥٠|خَمْسِينَ))، وَنَعُدُّ قَفَزَاتِنَا.
    type: numberLine
    config: { min: 0, max: 60, start: 0, target: 50, jumpSizes: [10] }
  - example: سَبْعَةٌ ضَرْبُ عَشَرَةٍ يَعْنِي سَبْعَ عَشَرَاتٍ. نَكْتُبُ سَبْعَةً فِي مَنْزِلَةِ الْعَشَرَاتِ، وَصِفْرًا فِي الْآحَادِ. النَّاتِجُ سَبْعُونَ.
    heading: النَّاتِجُ عَشَرَاتٌ كَامِلَةٌ
    image: blocks 70
    caption: ٧ × ١٠ = ٧٠
  - ask: match-products
  - ask: product
    with: { groupCount: 8 }
  - ask: savings
    with: { groupCount: 4 }
  - example: كَمْ عَشَرَةً فِي تِسْعِينَ؟ نَنْظُرُ إِلَى ((+)) مَنْزِلَةِ الْعَشَرَاتِ. فِيهَا تِسْعَةٌ، فَالْعَدَدُ النَّاقِصُ تِسْعَةٌ.
    heading: كَمْ عَشَرَةً؟
    image: places 90 focus 10
    caption: ☐ × ١٠ = ٩٠
  - ask: missing-factor
    with: { groupCount: 6 }
  - ask: egg-boxes
    with: { groupCount: 9 }
  - homeTask: نَصْنَعُ أَرْبَعَ كَوْمَاتٍ مِنَ الْحِمَّصِ، فِي كُلٍّ مِنْهَا حَبَّتَانِ. نُعِيدُ ذَلِكَ بِخَمْسِ حَبَّاتٍ، ثُمَّ بِعَشْرٍ. نَكْتُبُ هُنَا جُمْلَةَ الضَّرْبِ لِكُلِّ مَرَّةٍ.
    image: groups 4 2 🟡
bank:
  - template: match-products
    vars: { a: 1..3, b: 4..6, c: 7..9 }
    count: 10
    match: نَصِلُ كُلَّ ضَرْبٍ بِنَاتِجِهِ.
    pairs:
      - $a × ١٠ => ${a * 10}
      - $b × ١٠ => ${b * 10}
      - $c × ١٠ => ${c * 10}
    hint: الْعَدَدُ الْأَوَّلُ يُخْبِرُنَا بِعَدَدِ الْعَشَرَاتِ.
    solution: نَكْتُبُ عَدَدَ الْعَشَرَاتِ فِي مَنْزِلَتِهَا، وَصِفْرًا فِي الْآحَادِ.
    solutionImage: text $a × 10 = ${a * 10} | $b × 10 = ${b * 10} | $c × 10 = ${c * 10}
  - template: product
    vars: { groupCount: 1..9, total: groupCount * 10 }
    count: 9
    number: مَا نَاتِجُ الضَّرْبِ؟
    caption: $groupCount × ١٠ = ☐
    answer: $total
    errors:
      - ${groupCount + 10} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - $groupCount => هَذَا عَدَدُ الْعَشَرَاتِ. نَسِينَا صِفْرَ الْآحَادِ.
    hint: الْعَدَدُ الْأَوَّلُ يُخْبِرُنَا بِعَدَدِ الْعَشَرَاتِ.
    solution: ${say(groupCount)} ضَرْبُ ${say(10, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: blocks $total
  - template: savings
    wordProblem: true
    vars: { groupCount: 2..6, total: groupCount * 10 }
    count: 5
    fill: هَذَا مَا وَفَّرَتْهُ جَنَى. كَمْ دِينَارًا مَعَهَا؟
    image: money ${repeat('10 ', groupCount)}
    answer: _${groupCount}_ × ١٠ = _${total}_
    incorrect:
      - ${groupCount + 10} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - ${total + 10} => عَدَدْنَا وَرَقَةً زَائِدَةً.
    hint: نَعُدُّ الْأَوْرَاقَ، ثُمَّ نَعُدُّ الدَّنَانِيرَ عَشَرَاتٍ.
    solution: نَضْرِبُ عَدَدَ الْأَوْرَاقِ فِي عَشَرَةٍ.
    solutionImage: blocks $total ; text $groupCount × 10 = $total
    exercise: 3
  - template: missing-factor
    vars: { groupCount: 1..9, total: groupCount * 10 }
    count: 9
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: ☐ × ١٠ = $total
    answer: $groupCount
    errors:
      - ${total - 10} => هَذَا يَصِحُّ فِي الْجَمْعِ، وَالْإِشَارَةُ هُنَا ضَرْبٌ.
      - $total => هَذَا هُوَ النَّاتِجُ، وَنَحْنُ نُرِيدُ عَدَدَ عَشَرَاتِهِ.
    hint: كَمْ عَشَرَةً فِي النَّاتِجِ؟
    solution: الْعَدَدُ النَّاقِصُ هُوَ رَقْمُ الْعَشَرَاتِ.
    solutionImage: places $total focus 10
    exercise: 2
  - template: egg-boxes
    wordProblem: true
    vars: { groupCount: 2..9, total: groupCount * 10 }
    count: 8
    number: فِي كُلِّ صُنْدُوقٍ ((١٠|عَشْرُ)) بَيْضَاتٍ. مَا عَدَدُ الْبَيْضِ كُلِّهِ؟
    image: 📦*$groupCount
    answer: $total
    errors:
      - $groupCount => هَذَا عَدَدُ الصَّنَادِيقِ، لَا عَدَدُ الْبَيْضِ.
      - ${groupCount + 10} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
    hint: نَعُدُّ عَشَرَةً لِكُلِّ صُنْدُوقٍ.
    solution: نَضْرِبُ عَدَدَ الصَّنَادِيقِ فِي عَشَرَةٍ.
    solutionImage: blocks $total ; text $groupCount × 10 = $total
    exercise: 3
page:
  rule: لِأَضْرِبَ عَدَدًا فِي ١٠، أَكْتُبُهُ فِي مَنْزِلَةِ الْعَشَرَاتِ، وَأَكْتُبُ صِفْرًا فِي الْآحَادِ.
  example: { text: ٤ × ١٠ = ٤٠, image: blocks 40 }
  exercises:
    - { text: أَجِدُ النَّاتِجَ, items: [٢ × ١٠ = ☐, ٩ × ١٠ = ☐] }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [☐ × ١٠ = ٨٠] }
    - { text: فِي الْعِقْدِ ١٠ خَرَزَاتٍ. كَمْ خَرَزَةً فِي ٥ عُقُودٍ؟, items: [☐ × ☐ = ☐] }
