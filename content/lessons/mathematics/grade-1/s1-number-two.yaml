title: العدد اثنان
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 2
printedPage: 6
syllabus: 1-2
image: ✌️
fewFacts: true
skills:
  - code: count-to-2
    title: عدّ شيئين وقراءة العدد ٢ وكتابته
    prerequisite: 1/recognize-one
    tip: عند ارتداء الملابس عدّوا مع طفلكم الكمّين وفردتي الحذاء، واسألوه ماذا في جسمه منه اثنان وماذا منه واحد.
steps:
  - explain: يَسْتَعِدُّ يَزَنُ لِلْمَدْرَسَةِ. لَبِسَ فَرْدَةَ حِذَاءٍ وَاحِدَةً، ((+)) ثُمَّ لَبِسَ الْأُخْرَى. وَاحِدٌ، اِثْنَانِ. لَبِسَ فَرْدَتَيْنِ اثْنَتَيْنِ.
    heading: وَاحِدٌ، وَمَعَهُ آخَرُ
    image: 👟 👟 steps
  - example: كَمْ قَلَمًا فِي حَقِيبَتِهِ؟ نَلْمِسُ وَنَعُدُّ. ((+)) وَاحِدٌ، ((+)) اِثْنَانِ. ((+)) قَلَمَانِ اثْنَانِ. وَهَذَا هُوَ الْعَدَدُ ((٢|اثْنَانِ)).
    heading: الْعَدَدُ اثْنَانِ
    image: ✏️ ✏️ focus 1 2 ~ ✏️✏️ & svg mathematics-1/s1-numeral-2
  - ask: choose-pair
    with: { object: 📕 }
  - trace: نَكْتُبُ الْعَدَدَ اثْنَيْنِ.
    glyph: ٢
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَرْسُمُ قَوْسًا صَغِيرًا، ثُمَّ نَنْزِلُ.
    exercise: 2
  - ask: count-lunch
    row: 2
    with: { food: 🥪 }
  - example: هَذَا دُبٌّ وَاحِدٌ كَبِيرٌ. ((+)) وَهَاتَانِ نَمْلَتَانِ صَغِيرَتَانِ، وَاحِدٌ، اِثْنَانِ. حِينَ نَعُدُّ، لَا يُهِمُّنَا الْحَجْمُ.
    heading: كَبِيرٌ أَوْ صَغِيرٌ
    image: 🐻 & text 1 ; array 1 2 🐜 & text 2
  - ask: count-body-parts
    row: 1
  - ask: sort-by-count
    row: 1
  - ask: select-pairs
    row: 3
bank:
  - template: choose-pair
    vars: { object: [📕, 🐇, 🌷, 🎈, 🐟] }
    count: 5
    choose: أَيُّ مَجْمُوعَةٍ فِيهَا اثْنَانِ؟
    caption: ٢
    correct: <$object*2>
    incorrect:
      - $object => هَذَا وَاحِدٌ، وَيَنْقُصُهُ آخَرُ.
      - <$object*3> => عَدَدْنَا اثْنَيْنِ، وَبَقِيَ شَيْءٌ زَائِدٌ.
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: وَاحِدٌ، اِثْنَانِ. هُنَا نَتَوَقَّفُ.
    solutionImage: $object $object focus 1 2 ; text 2
  - template: count-lunch
    wordProblem: true
    table: |
      total; mistake
      1; ٢ => هَذَا الْعَدَدُ اثْنَانِ، وَهُنَا شَيْءٌ وَحْدَهُ.
      2; ١ => هَذَا الْعَدَدُ وَاحِدٌ. نَعُدُّ الْآخَرَ أَيْضًا.
    vars: { food: [🥪, 🍎, 🧃] }
    count: 6
    fill: وَضَعَ يَزَنُ طَعَامَهُ فِي الْعُلْبَةِ. كَمْ شَيْئًا فِيهَا؟
    image: groups 1 $total $food
    answer: _${total}_
    incorrect: [$mistake]
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: الْعَدَدُ ${say(total)}.
    solutionImage: groups 1 $total $food ; numbers 1 2 mark $total
    exercise: 3
  - template: count-body-parts
    table: |
      part; picture; total
      أُذُنًا; 👂; 2
      يَدًا; ✋; 2
      لِسَانًا; 👅; 1
      عَيْنًا; 👁️; 2
      فَمًا; 👄; 1
    choose: كَمْ $part لِلْإِنْسَانِ؟
    image: 🧒
    correct: $total
    incorrect:
      - ${if(total == 2, '١ => نَعُدُّ فِي الْجِهَتَيْنِ، الْيُمْنَى وَالْيُسْرَى.', '٢ => نَنْظُرُ فِي الْمِرْآةِ، فَنَرَى وَاحِدًا.')}
    hint: نَبْحَثُ فِي جِسْمِنَا، وَنَعُدُّ.
    solution: الْعَدَدُ ${say(total)}.
    solutionImage: $picture*$total ; text $total
    exercise: 3
  - template: sort-by-count
    table: &objects |
      object
      🐘
      🐞
      🚌
      🌻
      ⚽
    count: 4
    sort: نَضَعُ كُلَّ صُورَةٍ مَعَ عَدَدِهَا.
    groups:
      - ١ => $object، $object2
      - ٢ => <$object3*2>، <$object4*2>
    hint: هَلِ الشَّيْءُ وَحْدَهُ، أَمْ مَعَهُ آخَرُ؟
    solution: الشَّيْءُ وَحْدَهُ وَاحِدٌ، وَالشَّيْئَانِ اثْنَانِ.
    solutionImage: $object & text 1 ; $object3*2 & text 2
    exercise: 3
  - template: select-pairs
    table: *objects
    count: 4
    tap: نَخْتَارُ كُلَّ صُورَةٍ تُنَاسِبُ هَذَا الْعَدَدَ.
    caption: ٢
    correct: [<$object*2>, <$object2*2>]
    incorrect:
      - $object3 => هَذَا وَاحِدٌ، وَيَنْقُصُهُ آخَرُ.
      - <$object4*3> => عَدَدْنَا اثْنَيْنِ، وَبَقِيَ شَيْءٌ زَائِدٌ.
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: فِي كُلٍّ مِنْ هَاتَيْنِ الصُّورَتَيْنِ شَيْئَانِ اثْنَانِ.
    solutionImage: groups 1 2 $object & text 2 ; groups 1 2 $object2 & text 2
page:
  rule: وَاحِدٌ وَمَعَهُ آخَرُ اثْنَانِ، وَأَكْتُبُهُ ٢.
  example: { text: يَدَانِ اثْنَتَانِ, image: ✋🤚 & svg mathematics-1/s1-numeral-2 }
  exercises:
    - { text: أُحَوِّطُ الصُّنْدُوقَ الَّذِي فِيهِ كِتَابَانِ, image: groups 1 1 📗 & groups 1 3 📗 & groups 1 2 📗 }
    - { text: أَكْتُبُ مِثْلَهُ, items: [٢, ☐, ☐, ☐] }
    - { text: أَعُدُّ وَأُحَوِّطُ الْعَدَدَ, image: 🐢🐢, items: [١, ٢] }
