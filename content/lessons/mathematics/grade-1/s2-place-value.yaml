title: القيمة المنزلية
semester: 2
unit: 7
unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
order: 6
printedPage: 18
syllabus: 7-6
image: 🧮
skills:
  - code: place-value-to-20
    title: منزلة الرقم وقيمته في الأعداد حتى ٢٠
    prerequisite: 1/read-write-11-to-19
    tip: أعطوا طفلكم ١٦ عودًا ليربط عشرة منها. اكتبوا ١٦، وأشيروا إلى كلّ رقم ليعطيكم العيدان التي يدلّ عليها.
steps:
  - video:
      - explain: مَعَ جَنَى ثَلَاثَةَ عَشَرَ مُكَعَّبًا. هَيَّا نُسَاعِدُهَا فِي تَرْتِيبِهَا!
        image: 🟦*13
        caption: ١٣
      - explain: تَرَكَتْ ثَلَاثَةً مُفْرَدَةً، هِيَ الْآحَادُ. ((+)) وَرَكَّبَتْ عَشَرَةً فِي عَمُودٍ وَاحِدٍ.
        image: blocks 13
      - explain: نَكْتُبُ ((+)) ثَلَاثَةً فِي مَنْزِلَةِ الْآحَادِ، عَلَى الْيَمِينِ. وَنَكْتُبُ ((+)) وَاحِدًا فِي مَنْزِلَةِ الْعَشَرَاتِ.
        image: places 13 focus 1 10
      - explain: الرَّقْمُ ثَلَاثَةٌ ((+)) قِيمَتُهُ ثَلَاثَةٌ. أَمَّا الْوَاحِدُ ((+)) فَقِيمَتُهُ عَشَرَةٌ! قِيمَةُ الرَّقْمِ فِي مَنْزِلَتِهِ هِيَ الْقِيمَةُ الْمَنْزِلِيَّةُ.
        image: bond 13 3 10
  - example: هَذَا مِعْدَادٌ. فِي الْآحَادِ خَمْسُ خَرَزَاتٍ، قِيمَتُهَا خَمْسَةٌ. ((+)) وَفِي الْعَشَرَاتِ خَرَزَةٌ، قِيمَتُهَا عَشَرَةٌ. ((+)) الْعَدَدُ خَمْسَةَ عَشَرَ.
    heading: عَلَى الْمِعْدَادِ
    image: abacus 15 ; text 15
  - ask: select-place
    row: 1
    with: { value: 17 }
  - ask: box-of-crayons
    with: { ones: 4 }
  - ask: read-abacus
    with: { ones: 6 }
  - example: فِي الْعِشْرِينَ عَشَرَتَانِ كَامِلَتَانِ. ((+)) الصِّفْرُ فِي الْآحَادِ، وَقِيمَتُهُ صِفْرٌ. وَالرَّقْمُ اثْنَانِ فِي الْعَشَرَاتِ، وَقِيمَتُهُ عِشْرُونَ.
    heading: عَشَرَتَانِ
    image: blocks 20 ~ blocks 20 & places 20
  - ask: tens-value
    with: { value: 18 }
  - ask: ones-value
    with: { ones: 2 }
  - match: نَصِلُ كُلَّ صُورَةٍ بِعَدَدِهَا.
    pairs: [<blocks 12> => ١٢, <blocks 20> => ٢٠, <blocks 2> => ٢]
    hint: نَعُدُّ الْمُكَعَّبَاتِ الْمُفْرَدَةَ، ثُمَّ أَعْمِدَةَ الْعَشَرَاتِ.
    solution: الْمُكَعَّبَانِ قِيمَتُهُمَا اثْنَانِ، وَالْعَمُودَانِ قِيمَتُهُمَا عِشْرُونَ.
    solutionImage: places 2 12 20
    exercise: 2
  - homeTask: نَجْمَعُ سَبْعَةَ عَشَرَ عُودًا، وَنَرْبِطُ عَشَرَةً مِنْهَا بِخَيْطٍ. نَكْتُبُ الْعَدَدَ، وَنُخْبِرُ أَهْلَنَا بِقِيمَةِ كُلِّ رَقْمٍ فِيهِ.
    image: 🥢 🧶 ✏️
bank:
  - template: select-place
    table: |
      placeValue; placeName; feedbackText
      1; الْآحَادِ; هَذَا رَقْمُ الْعَشَرَاتِ. الْآحَادُ عَلَى الْيَمِينِ.
      10; الْعَشَرَاتِ; هَذَا رَقْمُ الْآحَادِ. الْعَشَرَاتُ عَلَى الْيَسَارِ.
    vars: { value: 12..20 }
    count: 10
    choose: أَيُّ رَقْمٍ فِي مَنْزِلَةِ $placeName؟
    caption: $value
    correct: ${digit(value, placeValue)}
    incorrect:
      - ${digit(value, 11 - placeValue)} => $feedbackText
    hint: نَتَخَيَّلُ الْعَدَدَ فِي لَوْحَةِ الْمَنَازِلِ. بِأَيِّ مَنْزِلَةٍ نَبْدَأُ مِنَ الْيَمِينِ؟
    solution: رَقْمُ $placeName هُوَ ${say(digit(value, placeValue))}.
    solutionImage: places $value highlight $placeValue
  - template: box-of-crayons
    wordProblem: true
    vars: { ones: 2..9, value: ones + 10 }
    count: 8
    number: فِي الْعُلْبَةِ عَشَرَةُ أَقْلَامٍ، وَبِجَانِبِهَا أَقْلَامٌ أُخْرَى. كَمْ قَلَمًا مَعَنَا؟
    image: groups 1 10 🖍️ rest $ones
    answer: $value
    errors:
      - $ones => نَسِينَا الْعَشَرَةَ.
      - ${ones * 10 + 1} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَبْدَأُ مِنَ الْعَشَرَةِ، وَنُكْمِلُ الْعَدَّ.
    solution: الْآحَادُ ${say(ones)}، وَمَعَهَا عَشَرَةٌ. الْعَدَدُ ${say(value)}.
    solutionImage: blocks $value & places $value
    exercise: 2
  - template: read-abacus
    vars: { ones: 2..9, value: ones + 10 }
    count: 8
    number: مَا الْعَدَدُ عَلَى الْمِعْدَادِ؟
    image: abacus $value
    answer: $value
    errors:
      - ${ones + 1} => كُلُّ خَرَزَةٍ فِي الْعَشَرَاتِ قِيمَتُهَا عَشَرَةٌ.
      - ${ones * 10 + 1} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَعُدُّ خَرَزَاتِ الْآحَادِ، ثُمَّ خَرَزَاتِ الْعَشَرَاتِ.
    solution: الْآحَادُ ${say(ones)}، وَمَعَهَا عَشَرَةٌ. الْعَدَدُ ${say(value)}.
    solutionImage: abacus $value & places $value
    exercise: 2
  - template: tens-value
    vars: { value: 12..20, tens: floor(value / 10) }
    count: 9
    number: مَا قِيمَةُ الرَّقْمِ الْمُحَدَّدِ؟
    image: places $value highlight 10
    answer: ${tens * 10}
    errors:
      - $tens => هَذَا عَدَدُ الْعَشَرَاتِ، وَنُرِيدُ قِيمَتَهَا.
      - ${if(value < 20, join([value, 'هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ قِيمَةَ رَقْمٍ وَاحِدٍ.'], ' => '), '')}
    hint: أَيَعُدُّ هَذَا الرَّقْمُ الْآحَادَ، أَمِ الْعَشَرَاتِ؟
    solution: الرَّقْمُ فِي الْعَشَرَاتِ، فَقِيمَتُهُ ${say(tens * 10)}.
    solutionImage: blocks $value highlight 10 ; text ${tens * 10}
    exercise: 3
  - template: ones-value
    vars: { ones: 1..9, value: ones + 10 }
    count: 7
    number: مَا قِيمَةُ الرَّقْمِ الْمُحَدَّدِ؟
    image: places $value highlight 1
    answer: $ones
    errors:
      - ${ones * 10} => هَذَا الرَّقْمُ فِي الْآحَادِ، لَا فِي الْعَشَرَاتِ.
      - $value => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ قِيمَةَ رَقْمٍ وَاحِدٍ.
    hint: أَيَعُدُّ هَذَا الرَّقْمُ الْآحَادَ، أَمِ الْعَشَرَاتِ؟
    solution: الرَّقْمُ فِي الْآحَادِ، فَقِيمَتُهُ ${say(ones)}.
    solutionImage: blocks $value highlight 1 ; text $ones
    exercise: 3
page:
  rule: الْقِيمَةُ الْمَنْزِلِيَّةُ هِيَ مَا يُسَاوِيهِ الرَّقْمُ فِي مَنْزِلَتِهِ. الْآحَادُ عَلَى الْيَمِينِ، وَالْعَشَرَاتُ عَلَى الْيَسَارِ.
  example: { text: فِي ١٧ قِيمَةُ السَّبْعَةِ ٧، وَقِيمَةُ الْوَاحِدِ ١٠, image: blocks 17 & places 17 }
  exercises:
    - { text: أُحَوِّطُ رَقْمَ الْآحَادِ, items: [١٥, ١٩, ١٠] }
    - { text: أَكْتُبُ الْعَدَدَ, image: abacus 13 }
    - { text: أَكْتُبُ قِيمَةَ الرَّقْمِ ٢, items: [١٢, ٢٠] }
