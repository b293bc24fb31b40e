title: العدد واحد
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 1
printedPage: 4
syllabus: 1-1
image: ☝️
fewFacts: true
skills:
  - code: recognize-one
    title: تمييز العدد ١ وقراءته وكتابته
    tip: ضعوا ملعقة وحدها وإلى جانبها كومة ملاعق، واسألوا طفلكم أين الواحدة، ثم ليرسم ١ بإصبعه في صحن طحين من الأعلى إلى الأسفل.
steps:
  - explain: هَذِهِ دَارُ سَلْمَى. ((+)) فَوْقَهَا شَمْسٌ وَاحِدَةٌ، ((+)) وَأَمَامَهَا دِيكٌ وَاحِدٌ. ((+)) أَمَّا الْأَزْهَارُ فَكَثِيرَةٌ.
    heading: وَاحِدٌ وَكَثِيرٌ
    image: svg mathematics-1/s1-yard focus sun rooster flowers
  - example: كَمْ أَنْفًا فِي وَجْهِنَا؟ نَلْمِسُهُ وَنَقُولُ، أَنْفٌ وَاحِدٌ. وَهَذَا هُوَ الْعَدَدُ ((١|وَاحِدٌ)). نَبْدَأُ مِنَ النُّقْطَةِ الْخَضْرَاءِ، وَنَنْزِلُ.
    heading: الْعَدَدُ وَاحِدٌ
    image: 👃 & svg mathematics-1/s1-numeral-1
  - ask: choose-single
    with: { object: 🐈, largeCount: 4 }
  - tap: نَنْظُرُ حَوْلَ الدَّارِ، وَنَخْتَارُ كُلَّ شَيْءٍ عَدَدُهُ وَاحِدٌ.
    image: svg mathematics-1/s1-yard
    regions: sun, tree, rooster
    incorrect:
      - birds => هُنَا عُصْفُورٌ، وَمَعَهُ عَصَافِيرُ أُخْرَى.
      - flowers => الْأَزْهَارُ كَثِيرَةٌ.
    hint: نَبْحَثُ عَنْ شَيْءٍ وَحْدَهُ، لَيْسَ مَعَهُ مِثْلُهُ.
    solution: هُنَا شَمْسٌ وَاحِدَةٌ، وَشَجَرَةٌ وَاحِدَةٌ، وَدِيكٌ وَاحِدٌ.
    solutionImage: svg mathematics-1/s1-yard highlight sun tree rooster
  - trace: نَكْتُبُ الْعَدَدَ وَاحِدًا.
    glyph: ١
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: الْوَاحِدُ خَطٌّ يَنْزِلُ مِنَ الْأَعْلَى.
    exercise: 2
  - example: تُرِيدُ سَلْمَى تُفَّاحَةً وَاحِدَةً. ((+)) هُنَا تُفَّاحَةٌ وَمَعَهَا غَيْرُهَا، فَلَا نَخْتَارُهَا. ((+)) وَهُنَا تُفَّاحَةٌ وَحْدَهَا. ((+)) عَدَدُهَا وَاحِدٌ.
    heading: أَيَّ صُنْدُوقٍ نَخْتَارُ؟
    image: groups 1 3 🍎 & groups 1 1 🍎 ~ groups 1 3 🍎 highlight 1 & groups 1 1 🍎 ~ groups 1 3 🍎 & groups 1 1 🍎 highlight 1 ~ groups 1 1 🍎 & text 1
  - ask: find-numeral
    with: { object: 🌙 }
  - ask: serve-one
    row: 2
    with: { food: 🍪 }
  - ask: select-singles
    row: 1
  - homeTask: نَقِفُ أَمَامَ الْمِرْآةِ، وَنَبْحَثُ فِي وَجْهِنَا عَنْ شَيْءٍ عَدَدُهُ وَاحِدٌ. ثُمَّ نَصْنَعُ الْعَدَدَ وَاحِدًا مِنَ الْعَجِينِ.
    image: 🪞 🧒
bank:
  - template: choose-single
    vars: { object: [🐈, 🐤, 🎈, ⚽, 🐟, 🚗], largeCount: 3..5 }
    count: 6
    choose: أَيُّ مَجْمُوعَةٍ فِيهَا شَيْءٌ وَاحِدٌ؟
    correct: $object
    incorrect:
      - <$object*2> => هُنَا وَاحِدٌ وَمَعَهُ آخَرُ. نُرِيدُهُ وَحْدَهُ.
      - <$object*$largeCount> => هَذِهِ أَشْيَاءُ كَثِيرَةٌ.
    hint: نَبْحَثُ عَنْ شَيْءٍ وَحْدَهُ، لَيْسَ مَعَهُ مِثْلُهُ.
    solution: هُنَا شَيْءٌ وَاحِدٌ.
    solutionImage: $object ; text 1
  - template: find-numeral
    vars: { object: [🌙, 🐢, 🚲, 🏠] }
    count: 4
    choose: هُنَا شَيْءٌ وَاحِدٌ. أَيْنَ الْعَدَدُ وَاحِدٌ؟
    image: $object
    correct: ١
    incorrect:
      - ٩ => فِي رَأْسِ هَذَا حَلْقَةٌ، وَالْوَاحِدُ بِلَا حَلْقَةٍ.
      - ٧ => هَذَانِ خَطَّانِ، وَالْوَاحِدُ خَطٌّ وَاحِدٌ.
    hint: نَرْفَعُ إِصْبَعًا، وَنَبْحَثُ عَمَّا يُشْبِهُهَا.
    solution: الْوَاحِدُ خَطٌّ يَنْزِلُ مِنَ الْأَعْلَى.
    solutionImage: $object & svg mathematics-1/s1-numeral-1
    exercise: 3
  - template: serve-one
    wordProblem: true
    table: |
      first; second; third; index
      1; 3; 2; 1
      4; 1; 2; 2
      2; 3; 1; 3
    vars: { food: [🍪, 🍊, 🍬] }
    count: 6
    tap: طَلَبَ سَامِي حَبَّةً وَاحِدَةً. أَيَّ عُلْبَةٍ نُعْطِيهِ؟
    image: groups 1 $first $food & groups 1 $second $food & groups 1 $third $food
    regions: $index
    feedback: فِي هَذِهِ الْعُلْبَةِ أَكْثَرُ مِنْ حَبَّةٍ.
    hint: نَبْحَثُ عَنْ شَيْءٍ وَحْدَهُ، لَيْسَ مَعَهُ مِثْلُهُ.
    solution: نُعْطِيهِ الْعُلْبَةَ الَّتِي فِيهَا حَبَّةٌ وَاحِدَةٌ.
    solutionImage: groups 1 1 $food ; text 1
  - template: select-singles
    table: |
      object
      🐘
      🐞
      🌻
      🚌
      🦋
      🍐
    tap: نَخْتَارُ كُلَّ صُورَةٍ تُنَاسِبُ هَذَا الْعَدَدَ.
    caption: ١
    correct: [$object, $object2]
    incorrect:
      - <$object3*2> => هُنَا وَاحِدٌ وَمَعَهُ آخَرُ. نُرِيدُهُ وَحْدَهُ.
      - <$object4*4> => هَذِهِ أَشْيَاءُ كَثِيرَةٌ.
    hint: نَبْحَثُ عَنْ شَيْءٍ وَحْدَهُ، لَيْسَ مَعَهُ مِثْلُهُ.
    solution: فِي كُلٍّ مِنْ هَاتَيْنِ الصُّورَتَيْنِ شَيْءٌ وَاحِدٌ.
    solutionImage: table $object | $object2 / 1 | 1 header none
page:
  rule: الشَّيْءُ وَحْدَهُ عَدَدُهُ وَاحِدٌ، وَأَكْتُبُهُ ١.
  example: { text: قَمَرٌ وَاحِدٌ, image: 🌙 & svg mathematics-1/s1-numeral-1 }
  exercises:
    - { text: أُحَوِّطُ الصُّنْدُوقَ الَّذِي فِيهِ كُرَةٌ وَاحِدَةٌ, image: groups 1 3 ⚽ & groups 1 1 ⚽ & groups 1 2 ⚽ }
    - { text: أَكْتُبُ مِثْلَهُ, items: [١, ☐, ☐, ☐] }
    - { text: أُحَوِّطُ كُلَّ وَاحِدٍ, items: [٧, ١, ٩, ١] }
