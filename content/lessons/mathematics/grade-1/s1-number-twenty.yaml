title: العدد ٢٠ ومكوناته
semester: 1
unit: 5
unitTitle: الأعداد من ١٠ إلى ٢٠
order: 4
printedPage: 97
syllabus: 5-3
image: 👣
fewFacts: true
skills:
  - code: count-to-20
    title: العدد ٢٠ عشرتان، وإكمال العشرين
    prerequisite: 1/read-write-11-to-19
    tip: ليعدّ طفلكم أصابع يديه ثم يكمل بأصابع قدميه، واسألوه كم عشرة عدّ. ثم ليربط ٢٠ عودًا في حزمتين.
steps:
  - explain: غَرَسَ صَفُّنَا تِسْعَ عَشْرَةَ شَتْلَةَ زَيْتُونٍ. هَذِهِ عَشَرَةٌ وَتِسْعَةٌ. ((+)) غَرَسَتِ الْمُعَلِّمَةُ شَتْلَةً، فَاكْتَمَلَتِ الْعَشَرَةُ الثَّانِيَةُ. صَارَ الْعَدَدُ ((٢٠|عِشْرِينَ)).
    heading: بَعْدَ التِّسْعَةَ عَشَرَ
    image: svg mathematics-1/s1-twenty-seedlings
    caption: ١٩ + ١ = ٢٠
  - example: الْعِشْرُونَ عَشَرَتَانِ، وَلَا يَبْقَى مُكَعَّبٌ وَحْدَهُ. ((+)) نَكْتُبُ صِفْرًا فِي الْآحَادِ، وَاثْنَيْنِ فِي الْعَشَرَاتِ. ((+)) وَعَلَى الْمِعْدَادِ ((+)) نَضَعُ خَرَزَتَيْنِ فِي الْعَشَرَاتِ.
    heading: عَشَرَتَانِ
    image: blocks 20 ~ blocks 20 & places 20 ~ abacus 20 & places 20
  - ask: choose-twenty
    row: 1
  - ask: count-seedlings
    with: { value: 20, object: 🌱 }
  - ask: choose-twenty
    row: 2
  - ask: count-to-twenty
    row: 1
  - example: عِنْدَنَا سَبْعَةَ عَشَرَ. كَمْ يَنْقُصُنَا لِلْعِشْرِينَ؟ ((+)) نُكْمِلُ الْعَشَرَةَ الثَّانِيَةَ بِثَلَاثَةِ أَقْرَاصٍ. ((+)) سَبْعَةَ عَشَرَ وَثَلَاثَةٌ مُكَوِّنَانِ لِلْعِشْرِينَ.
    heading: نُكْمِلُ الْعِشْرِينَ
    image: frame 17 + 3 ; text 20 = 17 و 3
  - ask: complete-twenty
    with: { first: 15 }
  - ask: match-numerals
    with: { ones: 2 }
  - homeTask: نَعُدُّ عِشْرِينَ حَبَّةَ حِمَّصٍ، وَنَضَعُ كُلَّ عَشْرٍ فِي فِنْجَانٍ. كَمْ فِنْجَانًا اسْتَعْمَلْنَا؟ ثُمَّ نَكْتُبُ الْعَدَدَ.
    image: ☕ 📝
bank:
  - template: choose-twenty
    table: |
      kind
      blocks
      abacus
      frame
    choose: أَيُّ صُورَةٍ تُمَثِّلُ الْعِشْرِينَ؟
    correct: <$kind 20>
    incorrect:
      - <$kind 2> => هَذَانِ اثْنَانِ مِنَ الْآحَادِ، وَنُرِيدُ عَشَرَتَيْنِ.
      - <$kind 12> => هَذَا اثْنَا عَشَرَ، وَفِيهِ عَشَرَةٌ وَاحِدَةٌ.
    hint: كَمْ عَشَرَةً فِي الْعِشْرِينَ؟
    solution: الْعِشْرُونَ عَشَرَتَانِ.
    solutionImage: $kind 20 & places 20
  - template: count-seedlings
    wordProblem: true
    vars: { value: 18..20, object: [🌱, 🌷] }
    count: 6
    number: غَرَسْنَا هَذِهِ الشَّتَلَاتِ، وَدَاخِلَ كُلِّ إِطَارٍ عَشْرٌ. كَمْ شَتْلَةً غَرَسْنَا؟
    image: ${if(value == 20, join(['groups 2 10', object]), join(['groups 1 10', object, 'rest', value - 10]))}
    answer: $value
    errors:
      - ${if(value == 20, 2, 20)} => ${if(value == 20, 'هَذَا عَدَدُ الْعَشَرَاتِ. نَضْغَطُ بَعْدَهُ صِفْرًا لِلْآحَادِ.', 'الْعَشَرَةُ الثَّانِيَةُ لَمْ تَكْتَمِلْ.')}
      - ١٠ => هَذِهِ عَشَرَةٌ وَاحِدَةٌ. نُكْمِلُ الْعَدَّ.
    hint: نَقُولُ عَشَرَةً، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: الْعَدَدُ ${say(value)}.
    solutionImage: frame $value & places $value
  - template: count-to-twenty
    table: |
      sequence; mistake
      ١٧ ، ١٨ ، _١٩_ ، _٢٠_; 10
      ١٧ ، _١٨_ ، ١٩ ، _٢٠_; 12
      _١٧_ ، ١٨ ، _١٩_ ، ٢٠; 9
    fill: نُكْمِلُ الْعَدَّ تَصَاعُدِيًّا.
    answer: $sequence
    incorrect:
      - $mistake => رَجَعْنَا إِلَى الْوَرَاءِ، وَالْأَعْدَادُ هُنَا تَكْبُرُ.
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: الْعِشْرُونَ هُوَ الْعَدَدُ التَّالِي لِتِسْعَةَ عَشَرَ.
    solutionImage: line 16 20 jump 17 18 19 20
    exercise: 2
  - template: complete-twenty
    vars: { first: 11..19, second: 20 - first }
    count: 9
    number: كَمْ قُرْصًا نَزِيدُ لِنُكْمِلَ الْعِشْرِينَ؟
    image: frame $first
    caption: ٢٠ = $first و ☐
    answer: $second
    errors:
      - ٢٠ => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => عَدَدْنَا مُرَبَّعًا زَائِدًا.
    hint: نَعُدُّ الْمُرَبَّعَاتِ الْفَارِغَةَ.
    solution: الْعِشْرُونَ ${say(first)} وَ${say(second)}.
    solutionImage: frame $first + $second ; text 20 = $first و $second
    exercise: 3
  - template: match-numerals
    vars: { ones: [1, 2, 5, 9], value: ones + 10 }
    count: 4
    match: نَسْمَعُ اسْمَ الْعَدَدِ، وَنَصِلُهُ بِرَمْزِهِ.
    pairs:
      - ${words(value)} 🔊 => $value
      - عِشْرُونَ 🔊 => ٢٠
      - عَشَرَةٌ 🔊 => ١٠
    hint: نَنْظُرُ إِلَى رَقْمِ الْعَشَرَاتِ، ثُمَّ رَقْمِ الْآحَادِ.
    solution: فِي الْعِشْرِينَ عَشَرَتَانِ، وَفِي كُلٍّ مِنَ الْآخَرَيْنِ عَشَرَةٌ وَاحِدَةٌ.
    solutionImage: places 10 $value 20
    exercise: 2
page:
  rule: الْعِشْرُونَ عَشَرَتَانِ. أَكْتُبُ صِفْرًا فِي الْآحَادِ، وَاثْنَيْنِ فِي الْعَشَرَاتِ.
  example: { text: ٢٠ = ١٠ و ١٠, image: blocks 20 & places 20 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: groups 2 10 🌼 }
    - { text: أُكْمِلُ الْعَدَّ, items: [١٦ ، ☐ ، ١٨ ، ☐ ، ☐] }
    - { text: أُكْمِلُ الْعِشْرِينَ, items: [١٨ و ☐, ١٤ و ☐] }
