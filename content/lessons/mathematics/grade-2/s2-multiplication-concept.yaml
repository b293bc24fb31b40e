title: مفهوم الضرب
semester: 2
unit: 7
unitTitle: الضرب
order: 2
printedPage: 34
syllabus: 7-2
image: 🍪
skills:
  - code: multiplication-as-equal-groups
    title: كتابة جملة الضرب لمجموعات متساوية
    prerequisite: 2/skip-count-by-2-to-5
    tip: ضعوا ٤ حبّات زيتون في كلّ صحن من ٣ صحون، وليقل طفلكم «ثلاث أربعات»، ثم ليكتب ٤ + ٤ + ٤ و٣ × ٤.
steps:
  - video:
      - explain: خَبَزَتْ جَدَّتِي كَعْكَ الْعِيدِ. وَضَعَتْ أَرْبَعَ كَعْكَاتٍ فِي صَحْنٍ، ((+)) وَأَرْبَعًا فِي الثَّانِي، ((+)) وَأَرْبَعًا فِي الثَّالِثِ.
        image: groups 3 4 🍪
      - explain: الْمَجْمُوعَاتُ مُتَسَاوِيَةٌ، فَنَجْمَعُ الْأَرْبَعَةَ ثَلَاثَ مَرَّاتٍ. هَذَا جَمْعٌ مُتَكَرِّرٌ.
        image: groups 3 4 🍪
        caption: ٤ + ٤ + ٤ = ١٢
      - explain: 'نَخْتَصِرُهُ فَنَقُولُ: ((+)) ثَلَاثُ أَرْبَعَاتٍ. وَنَكْتُبُهُ بِإِشَارَةِ الضَّرْبِ: ((+)) ثَلَاثَةٌ ضَرْبُ أَرْبَعَةٍ يُسَاوِي اثْنَيْ عَشَرَ.'
        image: text 4 + 4 + 4 | ثَلَاثُ أَرْبَعَاتٍ | 3 × 4 = 12
  - explain: نَبْدَأُ جُمْلَةَ الضَّرْبِ بِعَدَدِ الْمَجْمُوعَاتِ، وَهُوَ الْمَضْرُوبُ فِيهِ. ((+)) ثُمَّ نَكْتُبُ عَدَدَ الْعَنَاصِرِ فِي الْمَجْمُوعَةِ، وَهُوَ الْمَضْرُوبُ. ((+)) وَعَدَدُ الْعَنَاصِرِ كُلِّهَا هُوَ نَاتِجُ الضَّرْبِ.
    heading: جُمْلَةُ الضَّرْبِ
    image: table 3 | الْمَضْرُوبُ فِيهِ / 4 | الْمَضْرُوبُ / 12 | نَاتِجُ الضَّرْبِ header column steps
    caption: ٣ × ٤ = ١٢
  - example: فِي الْحَدِيقَةِ حَوْضَانِ. فِي الْأَوَّلِ خَمْسُ زَهَرَاتٍ، ((+)) وَفِي الثَّانِي خَمْسٌ. هَاتَانِ خَمْسَتَانِ. اِثْنَانِ ضَرْبُ خَمْسَةٍ يُسَاوِي عَشَرَةً.
    heading: مِنَ الصُّورَةِ إِلَى الضَّرْبِ
    image: groups 2 5 🌷
    caption: ٥ + ٥ = ٢ × ٥ = ١٠
  - ask: repeated-sum
    with: { groupCount: 3, groupSize: 2 }
  - ask: sum-to-product
    row: 2
    with: { groupSize: 5 }
  - ask: picture-to-product
    with: { groupCount: 4, groupSize: 3 }
  - example: مَعَ كَرِيمٍ كِيسٌ وَاحِدٌ، فِيهِ ثَلَاثَةُ دَفَاتِرَ. هَذِهِ مَجْمُوعَةٌ وَاحِدَةٌ. وَاحِدٌ ضَرْبُ ثَلَاثَةٍ يُسَاوِي ثَلَاثَةً.
    heading: مَجْمُوعَةٌ وَاحِدَةٌ
    image: groups 1 3 📒
    caption: ١ × ٣ = ٣
  - ask: match-forms
    with: { groupSize: 4 }
  - ask: plates
    number: أَعَدَّتْ أُمِّي ${count(groupCount, 'صَحْنٌ/صُحُونٌ', acc)} مِنَ الْفَلَافِلِ، فِي كُلِّ صَحْنٍ ${count(groupSize, 'قُرْصٌ/أَقْرَاصٌ')}. كَمْ قُرْصًا فِي الصُّحُونِ كُلِّهَا؟
    image: ''
    with: { groupCount: 4, groupSize: 5 }
bank:
  - template: repeated-sum
    vars: { groupCount: 3..4, groupSize: 2..5 }
    where: groupCount != groupSize
    count: 6
    choose: أَيُّ جَمْعٍ يُمَثِّلُ الصُّورَةَ؟
    image: groups $groupCount $groupSize 🐞
    correct: ${join(if(groupCount == 3, [groupSize, groupSize, groupSize], [groupSize, groupSize, groupSize, groupSize]), ' + ')}
    incorrect:
      - $groupCount + $groupSize => لَا نَجْمَعُ عَدَدَ الْمَجْمُوعَاتِ، بَلْ مَا فِي دَاخِلِهَا.
      - ${join(if(groupCount == 4, [groupSize, groupSize, groupSize], [groupSize, groupSize, groupSize, groupSize]), ' + ')} => نَكْتُبُ الْعَدَدَ مَرَّةً وَاحِدَةً لِكُلِّ مَجْمُوعَةٍ.
    hint: كَمْ مَجْمُوعَةً نَرَى؟ وَكَمْ عُنْصُرًا فِي كُلِّ مَجْمُوعَةٍ؟
    solution: نَكْتُبُ الْعَدَدَ مَرَّةً وَاحِدَةً لِكُلِّ مَجْمُوعَةٍ.
    solutionImage: groups $groupCount $groupSize 🐞
  - template: sum-to-product
    table: |
      groupCount; addition
      2; $groupSize + $groupSize
      3; $groupSize + $groupSize + $groupSize
      4; $groupSize + $groupSize + $groupSize + $groupSize
      5; $groupSize + $groupSize + $groupSize + $groupSize + $groupSize
    vars: { groupSize: 2..5, total: groupCount * groupSize }
    where: groupCount - groupSize != 0
    count: 9
    fill: نُحَوِّلُ الْجَمْعَ الْمُتَكَرِّرَ إِلَى ضَرْبٍ.
    caption: $addition
    answer: _${total / groupSize}_ × $groupSize = _${total}_
    incorrect:
      - $groupSize => هَذَا هُوَ الْعَدَدُ الْمُتَكَرِّرُ. كَمْ مَرَّةً تَكَرَّرَ؟
      - ${groupCount + groupSize} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
    hint: نَعُدُّ مَرَّاتِ التَّكْرَارِ، ثُمَّ نَجِدُ الْمَجْمُوعَ.
    solution: نَضْرِبُ عَدَدَ الْمَرَّاتِ فِي الْعَدَدِ الْمُتَكَرِّرِ.
    solutionImage: groups $groupCount $groupSize 🔵 ; text $groupCount × $groupSize = $total
    exercise: 2
  - template: picture-to-product
    vars: { groupCount: 2..5, groupSize: 2..5, total: groupCount * groupSize }
    where: groupCount != groupSize
    count: 11
    fill: نَكْتُبُ جُمْلَةَ الضَّرْبِ لِلصُّورَةِ.
    image: groups $groupCount $groupSize 🍓
    answer: _${groupCount}_ × $groupSize = _${total}_
    incorrect:
      - ${groupCount + groupSize} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - $groupSize => هَذَا عَدَدُ الْعَنَاصِرِ فِي مَجْمُوعَةٍ وَاحِدَةٍ.
    hint: كَمْ مَجْمُوعَةً نَرَى؟ وَكَمْ عُنْصُرًا فِي كُلِّ مَجْمُوعَةٍ؟
    solution: نَضْرِبُ عَدَدَ الْمَجْمُوعَاتِ فِي عَدَدِ عَنَاصِرِ الْمَجْمُوعَةِ.
    solutionImage: groups $groupCount $groupSize 🍓 ; text $groupCount × $groupSize = $total
  - template: match-forms
    vars: { groupSize: 2..5 }
    count: 4
    match: نَصِلُ كُلَّ جَمْعٍ بِالضَّرْبِ الَّذِي يُسَاوِيهِ.
    pairs:
      - $groupSize + $groupSize => ٢ × $groupSize
      - $groupSize + $groupSize + $groupSize => ٣ × $groupSize
      - $groupSize + $groupSize + $groupSize + $groupSize => ٤ × $groupSize
    hint: كَمْ مَرَّةً تَكَرَّرَ الْعَدَدُ؟
    solution: نَضْرِبُ عَدَدَ الْمَرَّاتِ فِي الْعَدَدِ الْمُتَكَرِّرِ.
    solutionImage: text $groupSize + $groupSize = 2 × $groupSize | $groupSize + $groupSize + $groupSize = 3 × $groupSize | $groupSize + $groupSize + $groupSize + $groupSize = 4 × $groupSize
    exercise: 2
  - template: plates
    wordProblem: true
    vars: { groupCount: 2..5, groupSize: 2..5, total: groupCount * groupSize }
    count: 11
    number: وَضَعَتْ أُمِّي الْفَلَافِلَ فِي صُحُونٍ. كَمْ قُرْصًا فِي الصُّحُونِ كُلِّهَا؟
    image: table 🍽️ الصُّحُونُ | 🧆 فِي كُلِّ صَحْنٍ / $groupCount | $groupSize
    answer: $total
    errors:
      - ${groupCount + groupSize} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - $groupSize => هَذَا عَدَدُ الْعَنَاصِرِ فِي مَجْمُوعَةٍ وَاحِدَةٍ.
    hint: نَرْسُمُ دَائِرَةً لِكُلِّ صَحْنٍ، وَنَرْسُمُ فِيهَا الْأَقْرَاصَ.
    solution: نَضْرِبُ عَدَدَ الْمَجْمُوعَاتِ فِي عَدَدِ عَنَاصِرِ الْمَجْمُوعَةِ.
    solutionImage: groups $groupCount $groupSize 🟤 ; text $groupCount × $groupSize = $total
    exercise: 3
page:
  rule: الضَّرْبُ جَمْعٌ مُتَكَرِّرٌ. أَضْرِبُ عَدَدَ الْمَجْمُوعَاتِ فِي عَدَدِ عَنَاصِرِ الْمَجْمُوعَةِ.
  example: { text: ٣ + ٣ = ٢ × ٣ = ٦, image: groups 2 3 🍋 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الْجَمْعِ وَجُمْلَةَ الضَّرْبِ, image: groups 4 2 🐟 }
    - { text: أُحَوِّلُ الْجَمْعَ إِلَى ضَرْبٍ, items: [٥ + ٥ + ٥ + ٥ = ☐ × ☐] }
    - { text: أَرْسُمُ ٥ سِلَالٍ فِي كُلٍّ مِنْهَا ٣ رُمَّانَاتٍ، وَأَجِدُ عَدَدَ الرُّمَّانِ, items: [☐ × ☐ = ☐] }
