title: 'العدد ١٠ ومكوناته: العشرة'
semester: 1
unit: 5
unitTitle: الأعداد من ١٠ إلى ٢٠
order: 1
printedPage: 89
syllabus: 5-1
image: 🙌
skills:
  - code: count-to-10
    title: العدد ١٠ على المعداد ولوحة المنازل وخطّ الأعداد
    prerequisite: 1/count-to-9
    tip: ليعدّ طفلكم ١٠ عيدان ويربطها حزمة واحدة، ثم اسألوه كم حزمة صنع وكم عودًا بقي وحده، وليكتب ١٠.
steps:
  - video:
      - explain: عَدَّتْ سَلْمَى تِسْعَةَ مُكَعَّبَاتٍ. ((+)) ثُمَّ زَادَتْ وَاحِدًا، فَصَارَتْ عَشَرَةً.
        image: 🟨*9 ~ 🟨*10
        caption: ٩ + ١ = ١٠
      - explain: كُلُّ مُكَعَّبٍ وَحْدَهُ مِنَ الْآحَادِ. ((+)) رَكَّبَتْهَا فِي عَمُودٍ، فَصَارَتِ الْآحَادُ الْعَشَرَةُ عَشَرَةً وَاحِدَةً.
        image: svg mathematics-1/s1-ten-ones
      - explain: نَكْتُبُ الْعَشَرَةَ فِي مَنْزِلَتَيْنِ. ((+)) صِفْرٌ فِي مَنْزِلَةِ الْآحَادِ، ((+)) وَوَاحِدٌ فِي مَنْزِلَةِ الْعَشَرَاتِ.
        image: places 10 focus 1 10
        caption: ١٠
  - ask: choose-ten
    with: { object: ⭐ }
  - fill: نَضَعُ رَقْمَ الْآحَادِ عَلَى الْيَمِينِ، وَرَقْمَ الْعَشَرَاتِ عَلَى الْيَسَارِ.
    image: blocks 10
    answer: الْآحَادُ _٠_ ، الْعَشَرَاتُ _١_
    hint: هَلْ بَقِيَ مُكَعَّبٌ وَحْدَهُ؟
    solution: صِفْرٌ فِي الْآحَادِ، وَوَاحِدٌ فِي الْعَشَرَاتِ.
    solutionImage: blocks 10 & places 10
    exercise: 2
  - example: هَذَا مِعْدَادٌ، وَفِي آحَادِهِ تِسْعُ خَرَزَاتٍ. ((+)) نَزِيدُ وَاحِدَةً، فَتَكْتَمِلُ الْعَشَرَةُ. ((+)) نُفْرِغُ الْآحَادَ، ((+)) وَنَضَعُ خَرَزَةً وَاحِدَةً فِي الْعَشَرَاتِ. وَلِنَكْتُبَ الْعَشَرَةَ، نَضْغَطُ الْوَاحِدَ، ثُمَّ الصِّفْرَ.
    heading: الْعَشَرَةُ عَلَى الْمِعْدَادِ
    image: abacus 9 ~ abacus 10
  - ask: read-abacus
    with: { value: 10 }
  - ask: count-pencils
    with: { total: 10, object: 🖍️ }
  - example: هَذَا خَطُّ الْأَعْدَادِ، وَخُطُوَاتُهُ مُتَسَاوِيَةٌ. ((+)) يَبْدَأُ الْعَدُّ مِنَ الصِّفْرِ، وَتَكْبُرُ الْأَعْدَادُ نَحْوَ الْيَمِينِ. ((+)) بَعْدَ التِّسْعَةِ ((+)) تَأْتِي الْعَشَرَةُ، فَهِيَ أَكْبَرُ مِنْهَا.
    heading: خَطُّ الْأَعْدَادِ
    image: line 0 10 focus 0 9 10
  - simulation: نَقْفِزُ مِنَ السَّبْعَةِ إِلَى الْعَشَرَةِ، وَنَقُولُ كُلَّ عَدَدٍ.
    type: numberLine
    config: { min: 0, max: 10, start: 7, target: 10, jumpSizes: [1] }
  - ask: read-line
    with: { value: 8 }
  - ask: compare-with-ten
    row: 2
    with: { other: 9 }
bank:
  - template: choose-ten
    vars: { object: [⭐, 🐟, 🌷, 🐞, 🍓, 🎈] }
    count: 6
    choose: أَيُّ مَجْمُوعَةٍ فِيهَا عَشَرَةٌ؟
    caption: ١٠
    correct: <$object*10>
    incorrect:
      - <$object*9> => هُنَا تِسْعَةٌ، وَيَنْقُصُنَا وَاحِدٌ.
      - <$object*11> => عَدَدْنَا عَشَرَةً، وَبَقِيَ شَيْءٌ زَائِدٌ.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: خَمْسَةٌ وَخَمْسَةٌ، مِثْلُ أَصَابِعِ الْيَدَيْنِ.
    solutionImage: $object*10 ; text 10
  - template: read-abacus
    vars: { value: [1, 4, 6, 8, 9, 10] }
    count: 6
    number: مَا الْعَدَدُ عَلَى الْمِعْدَادِ؟
    image: abacus $value
    answer: $value
    errors:
      - ${if(value == 10, 1, 10)} => ${if(value == 10, 'الْخَرَزَةُ فِي الْعَشَرَاتِ تُسَاوِي عَشَرَةً. نَضْغَطُ الْوَاحِدَ، ثُمَّ الصِّفْرَ.', 'عَمُودُ الْعَشَرَاتِ فَارِغٌ، فَنَعُدُّ الْآحَادَ.')}
    hint: الْآحَادُ عَلَى الْيَمِينِ، وَالْعَشَرَاتُ عَلَى الْيَسَارِ.
    solution: الْعَدَدُ ${say(value)}.
    solutionImage: abacus $value & places $value
    exercise: 2
  - template: count-pencils
    wordProblem: true
    vars: { total: 8..10, object: [🖍️, ✏️, 🖊️] }
    count: 9
    number: وَزَّعَتِ الْمُعَلِّمَةُ هَذِهِ الْأَقْلَامَ، قَلَمًا لِكُلِّ طِفْلٍ. مَا عَدَدُ الْأَطْفَالِ؟
    image: $object*$total
    answer: $total
    errors:
      - ${total - 1} => بَقِيَ قَلَمٌ لَمْ نَعُدَّهُ.
      - ${if(total == 10, 1, total + 1)} => ${if(total == 10, 'لِلْعَشَرَةِ رَقْمَانِ. نَضْغَطُ الْوَاحِدَ، ثُمَّ الصِّفْرَ.', 'عَدَدْنَا قَلَمًا مَرَّتَيْنِ.')}
    hint: نَعُدُّ الصَّفَّ الْأَعْلَى، ثُمَّ نُكْمِلُ تَحْتَهُ.
    solution: أَخَذَهَا ${count(total, 'طِفْلٌ/أَطْفَالٌ')}.
    solutionImage: frame $total ; text $total
  - template: read-line
    vars: { value: 1..10, first: 'min(max(value - 3, 0), 5)' }
    count: 10
    number: مَا الْعَدَدُ النَّاقِصُ عَلَى خَطِّ الْأَعْدَادِ؟
    image: line $first ${first + 5} ask $value
    answer: $value
    errors:
      - ${value - 1} => هَذَا الْعَدَدُ قَبْلَهُ. نَتَقَدَّمُ خُطْوَةً.
    hint: نَقْرَأُ الْأَعْدَادَ مِنَ الْيَسَارِ، وَنُكْمِلُ الْعَدَّ.
    solution: بَعْدَ ${say(value - 1, gen)} يَأْتِي ${say(value)}.
    solutionImage: line $first ${first + 5} jump ${value - 1} $value
    exercise: 3
  - template: count-down
    table: |
      sequence
      ١٠ ، _٩_ ، _٨_ ، ٧
      _١٠_ ، ٩ ، _٨_ ، ٧
      _١٠_ ، _٩_ ، ٨ ، ٧
    fill: نُكْمِلُ الْعَدَّ تَنَازُلِيًّا.
    answer: $sequence
    incorrect:
      - ٦ => هَذَا يَأْتِي بَعْدَ السَّبْعَةِ حِينَ نَنْزِلُ.
    hint: كُلُّ عَدَدٍ أَصْغَرُ مِنَ الَّذِي قَبْلَهُ.
    solution: ((١٠|عَشَرَةٌ))، ((٩|تِسْعَةٌ))، ((٨|ثَمَانِيَةٌ))، ((٧|سَبْعَةٌ)).
    solutionImage: flow 10 | 9 | 8 | 7
    exercise: 3
  - template: compare-with-ten
    table: |
      sign; opposite; isTenFirst
      >; <; 1
      <; >; 0
    vars:
      other: 1..9
      first: if(isTenFirst == 1, 10, other)
      second: if(isTenFirst == 1, other, 10)
    count: 10
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $first _${sign}_ $second
    incorrect:
      - $opposite => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: الْعَشَرَةُ أَكْبَرُ مِنْ كُلِّ عَدَدٍ لَهُ مَنْزِلَةٌ وَاحِدَةٌ.
    solutionImage: frame $first & frame $second ; text $first $sign $second
    exercise: 3
page:
  title: العدد ١٠ ومكوناته
  rule: أَضُمُّ عَشَرَةَ آحَادٍ فَتَصِيرُ عَشَرَةً وَاحِدَةً، وَأَكْتُبُهَا ١٠.
  example: { text: ١٠ = ٨ و ٢, image: frame 8 + 2 & places 10 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: array 1 10 🌼 }
    - { text: أَرْسُمُ مِعْدَادًا، وَأُمَثِّلُ عَلَيْهِ الْعَدَدَ ١٠ }
    - { text: أُكْمِلُ خَطَّ الْأَعْدَادِ, image: line 5 10 ask 7 10 }
    - { text: أُكْمِلُ مُكَوِّنَاتِ الْعَشَرَةِ, items: [٣ و ☐, ٩ و ☐, ٥ و ☐] }
