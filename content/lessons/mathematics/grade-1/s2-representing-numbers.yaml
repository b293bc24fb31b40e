title: تمثيل الأعداد
semester: 2
unit: 10
unitTitle: الأعداد من ٢١ إلى ٩٩
order: 2
printedPage: 69
syllabus: 10-2
image: 🧮
skills:
  - code: represent-to-29
    title: تمثيل الأعداد حتى ٢٩ بالمعداد وخطّ الأعداد والرموز
    prerequisite: 1/read-write-21-to-29
    tip: اغرزوا عودين في قطعة عجين ليكونا معدادًا. قولوا ٦ ثم ١٦ ثم ٢٦، وليمثّل طفلكم كلّ عدد بحبّات معكرونة مثقوبة ويكتبه.
steps:
  - explain: فِي صَفِّ نُورَ سِتَّةٌ وَعِشْرُونَ طِفْلًا. نُمَثِّلُ عَدَدَهُمْ بِسِتَّةِ مُكَعَّبَاتٍ، ((+)) وَعَمُودَيْنِ. وَعَلَى الْمِعْدَادِ، بِسِتِّ خَرَزَاتٍ فِي الْآحَادِ، ((+)) وَخَرَزَتَيْنِ فِي الْعَشَرَاتِ.
    heading: عَدَدٌ وَاحِدٌ وَصُوَرٌ كَثِيرَةٌ
    image: blocks 26 & abacus 26 ; text 26
  - example: نُصْغِي جَيِّدًا! أَرْبَعَةٌ، لَيْسَ فِيهَا عَشَرَاتٌ. ((+)) أَرْبَعَةَ عَشَرَ، فِيهَا عَشَرَةٌ وَاحِدَةٌ. ((+)) أَرْبَعَةٌ وَعِشْرُونَ، فِيهَا عَشَرَتَانِ.
    heading: أَسْمَاءٌ مُتَشَابِهَةٌ
    image: places 4 14 24
  - ask: read-abacus
    with: { tens: 2, ones: 5 }
  - ask: select-abacus
    with: { tens: 2, ones: 3 }
  - ask: write-dictated
    with: { tens: 2, ones: 8 }
  - example: مَا الْعَدَدُ الْمَخْفِيُّ؟ نَبْدَأُ مِنَ الْعِشْرِينَ، ((+)) وَنَعُدُّ. ((+)) وَاحِدٌ وَعِشْرُونَ، ((+)) اِثْنَانِ وَعِشْرُونَ. وَجَدْنَاهُ!
    heading: عَلَى خَطِّ الْأَعْدَادِ
    image: line 20 25 labels 20 25 ask 22 ~ line 20 25 jump 20 21 22
  - simulation: نَقْفِزُ مِنَ الْعِشْرِينَ إِلَى ((٢٦|سِتَّةٍ وَعِشْرِينَ))، وَنَقْرَأُ كُلَّ عَدَدٍ نَمُرُّ بِهِ.
    type: numberLine
    config: { min: 20, max: 29, start: 20, target: 26, jumpSizes: [1] }
  - ask: read-line
    with: { start: 21, offset: 3 }
  - ask: saved-money
    with: { tens: 2, ones: 1 }
  - ask: match-names
    with: { ones: 9 }
bank:
  - template: read-abacus
    vars: { tens: 1..2, ones: 1..9, value: tens * 10 + ones }
    count: 9
    number: مَا الْعَدَدُ عَلَى الْمِعْدَادِ؟
    image: abacus $value
    answer: $value
    errors:
      - ${ones + tens} => كُلُّ خَرَزَةٍ فِي الْعَشَرَاتِ قِيمَتُهَا عَشَرَةٌ.
      - ${ones * 10 + tens} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَعُدُّ خَرَزَاتِ الْآحَادِ، ثُمَّ خَرَزَاتِ الْعَشَرَاتِ.
    solution: &solution رَقْمُ الْآحَادِ ${say(ones)}، وَرَقْمُ الْعَشَرَاتِ ${say(tens)}. الْعَدَدُ ${say(value)}.
    solutionImage: abacus $value & places $value
  - template: select-abacus
    vars: { tens: 1..2, ones: 3..9, value: tens * 10 + ones }
    count: 8
    choose: أَيُّ مِعْدَادٍ يُمَثِّلُ هَذَا الْعَدَدَ؟
    caption: $value
    correct: <abacus $value>
    incorrect:
      - <abacus ${ones * 10 + tens}> => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. الْآحَادُ عَلَى الْيَمِينِ.
    hint: نَعُدُّ خَرَزَاتِ الْآحَادِ، ثُمَّ خَرَزَاتِ الْعَشَرَاتِ.
    solution: *solution
    solutionImage: abacus $value & places $value
  - template: write-dictated
    vars: { tens: 1..2, ones: 6..8, value: tens * 10 + ones }
    count: 6
    number: نَكْتُبُ الْعَدَدَ ${words(value, acc)}.
    answer: $value
    errors:
      - ${(3 - tens) * 10 + ones} => نُصْغِي إِلَى آخِرِ الِاسْمِ. أَفِيهِ عَشَرَةٌ أَمْ عِشْرُونَ؟
      - $ones => كَتَبْنَا الْآحَادَ، وَنَسِينَا الْعَشَرَاتِ.
      - ${ones * 10 + tens} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَسْمَعُ الْعَدَدَ كُلَّهُ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ، ثُمَّ رَقْمَ الْآحَادِ.
    solution: *solution
    solutionImage: blocks $value & places $value
    exercise: 2
  - template: read-line
    vars: { start: 18..24, offset: 2..4, value: start + offset }
    count: 9
    number: مَا الْعَدَدُ الْمَخْفِيُّ عَلَى خَطِّ الْأَعْدَادِ؟
    image: line $start ${start + 5} labels $start ${start + 5} ask $value
    answer: $value
    errors:
      - ${value - 1} => يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.
      - $offset => هَذَا عَدَدُ الْخُطُوَاتِ. إِلَى أَيِّ عَدَدٍ وَصَلْنَا؟
    hint: نَبْدَأُ مِنَ الْعَدَدِ الْأَصْغَرِ، وَنَزِيدُ وَاحِدًا عِنْدَ كُلِّ عَلَامَةٍ.
    solution: نَعُدُّ بَعْدَ ${say(start, gen)}، فَنَصِلُ إِلَى ${say(value, gen)}.
    solutionImage: line $start ${start + 5} jump $start $value
    exercise: 3
  - template: saved-money
    wordProblem: true
    vars: { tens: 1..2, ones: 1..4, value: tens * 10 + ones }
    count: 6
    number: فَتَحَ لَيْثٌ حَصَّالَتَهُ، فَوَجَدَ هَذِهِ النُّقُودَ. كَمْ دِينَارًا وَجَدَ؟
    image: money ${repeat('1 ', ones)} ${repeat('10 ', tens)}
    answer: $value
    errors:
      - ${ones + tens} => عَدَدْنَا الْأَوْرَاقَ، وَنُرِيدُ قِيمَتَهَا.
      - ${ones * 10 + tens} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: أَوْرَاقُ الدِّينَارِ هِيَ الْآحَادُ، وَأَوْرَاقُ الْعَشَرَةِ هِيَ الْعَشَرَاتُ.
    solution: *solution
    solutionImage: bond $value $ones ${tens * 10}
  - template: match-names
    vars: { ones: 7..9 }
    count: 3
    match: نَسْمَعُ كُلَّ عَدَدٍ، وَنَصِلُهُ بِرَمْزِهِ.
    pairs:
      - ${words(ones)} 🔊 => $ones
      - ${words(ones + 20)} 🔊 => ${ones + 20}
      - ${words(ones + 10)} 🔊 => ${ones + 10}
    hint: نُصْغِي إِلَى آخِرِ الِاسْمِ. أَفِيهِ عَشَرَةٌ أَمْ عِشْرُونَ؟
    solution: الْآحَادُ مُتَسَاوِيَةٌ، وَالْعَشَرَاتُ مُخْتَلِفَةٌ.
    solutionImage: places $ones ${ones + 10} ${ones + 20}
    exercise: 2
page:
  rule: أُمَثِّلُ الْعَدَدَ بِالْمُكَعَّبَاتِ، أَوْ عَلَى الْمِعْدَادِ، أَوْ عَلَى خَطِّ الْأَعْدَادِ.
  example: { text: الْعَدَدُ ٢٤, image: blocks 24 & abacus 24 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ, image: abacus 27 }
    - { text: أَكْتُبُ بِالرُّمُوزِ, items: [اِثْنَا عَشَرَ, اِثْنَانِ وَعِشْرُونَ] }
    - { text: أَكْتُبُ الْعَدَدَ الْمَخْفِيَّ, image: line 24 29 labels 24 29 ask 27 }
