title: البيانات
semester: 1
unit: 5
unitTitle: البيانات (١)
order: 1
printedPage: 97
syllabus: 5-1
image: 🐑
skills:
  - code: sort-and-count-data
    title: تصنيف الأشياء وعدّها، وقراءة جدول الصور
    prerequisite: 1/compare-to-20
    tip: عند طيّ الغسيل، ليصنّف طفلكم الملاقط حسب لونها ويصفّ كلّ لون في سطر، ثم اسألوه عن عدد كلّ لون وعن الأكثر والمجموع.
steps:
  - explain: اِخْتَلَطَ خَرَزُ مَرْيَمَ، فَصَعُبَ عَدُّهُ. نُصَنِّفُهُ حَسَبَ اللَّوْنِ. ((+)) أَرْبَعُ خَرَزَاتٍ حَمْرَاءَ، ((+)) وَثَلَاثٌ زَرْقَاءُ، ((+)) وَاثْنَتَانِ صَفْرَاوَانِ. هَذِهِ الْمَعْلُومَاتُ اسْمُهَا الْبَيَانَاتُ.
    heading: نُصَنِّفُ، ثُمَّ نَعُدُّ
    image: 🔴🔵🟡🔴🔵🔴🟡🔵🔴 ~ array 1 4 🔴 ; array 1 3 🔵 ; array 1 2 🟡
  - ask: sort-objects
    row: 1
  - ask: count-color
    row: 2
  - example: فِي هَذَا الْجَدْوَلِ صَفٌّ لِكُلِّ نَوْعٍ. ((+)) نَعُدُّ صَفَّ الْخِرَافِ، فَنَجِدُ خَمْسَةً. ((+)) وَصَفُّ الدَّجَاجِ أَطْوَلُ الصُّفُوفِ، فَالدَّجَاجُ هُوَ الْأَكْثَرُ عَدَدًا.
    heading: نَقْرَأُ الْجَدْوَلَ
    image: svg mathematics-2/s1-farm-table focus sheep hens
  - ask: read-table-row
    row: 1
  - ask: extreme-row
    row: 1
  - example: كَمْ حَيَوَانًا فِي الْمَزْرَعَةِ؟ ((+)) خَمْسَةٌ ((+)) وَسَبْعَةٌ، اثْنَا عَشَرَ. ((+)) وَمَعَ الْبَقَرِ، أَرْبَعَةَ عَشَرَ. ((+)) وَمَعَ الْأَرَانِبِ، ثَمَانِيَةَ عَشَرَ.
    heading: نَجِدُ الْمَجْمُوعَ
    image: svg mathematics-2/s1-farm-table focus sheep hens cows rabbits
    caption: ٥ + ٧ + ٢ + ٤ = ١٨
  - ask: garden-total
  - ask: match-counts
bank:
  - template: sort-objects
    table: |
      attribute; firstGroup; firstItems; secondGroup; secondItems; firstPicture; secondPicture
      الشَّكْلِ; دَوَائِرُ; 🔴، 🔵، 🟢; مُرَبَّعَاتٌ; 🟥، 🟦; 🔴 🔵 🟢; 🟥 🟦
      اللَّوْنِ; أَحْمَرُ; 🔴، 🟥، 🔺; أَزْرَقُ; 🔵، 🟦; 🔴 🟥 🔺; 🔵 🟦
      اللَّوْنِ; أَحْمَرُ; 🍓، 🍅; أَصْفَرُ; 🍌، 🍋، 🧀; 🍓 🍅; 🍌 🍋 🧀
      النَّوْعِ; حَيَوَانَاتٌ; 🐈، 🐑، 🐇; مَرْكَبَاتٌ; 🚌، 🚗; 🐈 🐑 🐇; 🚌 🚗
      النَّوْعِ; مَلَابِسُ; 👕، 🧦; أَلْعَابٌ; ⚽، 🪁، 🧸; 👕 🧦; ⚽ 🪁 🧸
    sort: نُصَنِّفُ حَسَبَ $attribute.
    groups:
      - $firstGroup 🔊 => $firstItems
      - $secondGroup 🔊 => $secondItems
    hint: نَنْظُرُ إِلَى الصِّفَةِ الْمَطْلُوبَةِ وَحْدَهَا.
    solution: أَشْيَاءُ كُلِّ مَجْمُوعَةٍ تَتَشَابَهُ فِي $attribute.
    solutionImage: $firstPicture ; $secondPicture
  - template: count-color
    table: |
      symbol; colorName
      🔴; حَمْرَاءَ
      🔵; زَرْقَاءَ
      🟡; صَفْرَاءَ
    vars: { a: 1..3, b: 1..3, c: 1..2, d: 1..2 }
    where: a + b + c + d < 8
    count: 9
    number: كَمْ خَرَزَةً $colorName هُنَا؟
    image: $symbol2$symbol*$a$symbol3*$c$symbol2*$d$symbol*$b$symbol3$symbol
    answer: ${a + b + 1}
    errors:
      - ${a + b + c + d + 3} => عَدَدْنَا الْخَرَزَ كُلَّهُ، وَالْمَطْلُوبُ لَوْنٌ وَاحِدٌ.
      - ${a + b} => بَقِيَتْ خَرَزَةٌ لَمْ نَعُدَّهَا.
    hint: نَمُرُّ عَلَى الصُّورَةِ سَطْرًا سَطْرًا.
    solution: نَضُمُّهَا فِي صَفٍّ، فَعَدَدُهَا ${say(a + b + 1, nom, 'f')}.
    solutionImage: array 1 ${a + b + 1} $symbol ; text ${a + b + 1}
  - template: read-table-row
    table: |
      figure; region; countedName; rowCount; adjacentCount
      fruit; bananas; مَوْزَةً; 4; 6
      vehicle; bicycles; دَرَّاجَةً; 5; 3
      farm; rabbits; أَرْنَبًا; 4; 2
      fruit; oranges; بُرْتُقَالَةً; 6; 4
      vehicle; cars; سَيَّارَةً; 7; 3
      farm; hens; دَجَاجَةً; 7; 5
    number: كَمْ $countedName فِي الْجَدْوَلِ؟
    image: svg mathematics-2/s1-$figure-table
    answer: $rowCount
    errors:
      - $adjacentCount => هَذَا عَدَدُ صَفٍّ آخَرَ.
      - ${rowCount - 1} => بَقِيَتْ صُورَةٌ لَمْ نَعُدَّهَا.
    hint: نَجِدُ الصَّفَّ الْمَطْلُوبَ، وَنَعُدُّ صُوَرَهُ.
    solution: فِي هَذَا الصَّفِّ ${count(rowCount, 'صُورَةٌ/صُوَرٌ')}.
    solutionImage: svg mathematics-2/s1-$figure-table highlight $region
    exercise: 2
  - template: extreme-row
    table: |
      figure; region; adjective; rowAdjective; expected; firstError; secondError
      vehicle; cars; الْأَكْثَرُ; أَطْوَلُ; 🚗; 🚲; 🚜
      fruit; pears; الْأَقَلُّ; أَقْصَرُ; 🍐; 🍎; 🍊
      fruit; oranges; الْأَكْثَرُ; أَطْوَلُ; 🍊; 🍌; 🍐
      farm; cows; الْأَقَلُّ; أَقْصَرُ; 🐄; 🐇; 🐔
      farm; hens; الْأَكْثَرُ; أَطْوَلُ; 🐔; 🐑; 🐄
      vehicle; tractors; الْأَقَلُّ; أَقْصَرُ; 🚜; 🚌; 🚗
    choose: أَيُّ نَوْعٍ هُوَ $adjective عَدَدًا؟
    image: svg mathematics-2/s1-$figure-table
    correct: $expected
    incorrect:
      - $firstError => هُنَاكَ صَفٌّ $rowAdjective مِنْ صَفِّهِ.
      - $secondError => هُنَاكَ صَفٌّ $rowAdjective مِنْ صَفِّهِ.
    hint: نُقَارِنُ أَطْوَالَ الصُّفُوفِ.
    solution: $adjective عَدَدًا لَهُ $rowAdjective صَفٍّ.
    solutionImage: svg mathematics-2/s1-$figure-table highlight $region
    exercise: 2
  - template: garden-total
    wordProblem: true
    vars: { a: 2..6, b: 2..6, c: 1..6 }
    where: distinct(a, b, c)
    count: 9
    number: صَنَّفَ أَنَسٌ مَا قَطَفَهُ مِنَ الْحَاكُورَةِ. كَمْ حَبَّةً قَطَفَ؟
    image: array 1 $a 🍅 ; array 1 $b 🍋 ; array 1 $c 🍆
    answer: ${a + b + c}
    errors:
      - ${a + b} => جَمَعْنَا صَفَّيْنِ، وَبَقِيَ صَفٌّ.
      - 3 => هَذَا عَدَدُ الْأَنْوَاعِ، وَنُرِيدُ الْحَبَّاتِ.
    hint: نَعُدُّ صُوَرَ كُلِّ صَفٍّ، ثُمَّ نَجْمَعُ.
    solution: نَجْمَعُ أَعْدَادَ الصُّفُوفِ كُلِّهَا.
    solutionImage: table 🍅 | 🍋 | 🍆 / $a | $b | $c ; text $a + $b + $c = ${a + b + c}
    exercise: 3
  - template: match-counts
    vars: { a: 2..5, b: 2..5, c: 1..4 }
    where: distinct(a, b, c) && a + b + c < 11
    count: 6
    match: نَصِلُ كُلَّ نَوْعٍ بِعَدَدِهِ فِي الصُّورَةِ.
    image: 🌷🌻*${b - 1}🌸*$c🌷*${a - 1}🌻
    pairs:
      - 🌷 => $a
      - 🌻 => $b
      - 🌸 => $c
    hint: نَعُدُّ نَوْعًا وَاحِدًا كُلَّ مَرَّةٍ، وَنُشِيرُ بِإِصْبَعِنَا.
    solution: نُصَنِّفُ الْأَزْهَارَ، فَيَسْهُلُ عَدُّهَا.
    solutionImage: array 1 $a 🌷 ; array 1 $b 🌻 ; array 1 $c 🌸
page:
  rule: أَضَعُ الْأَشْيَاءَ الْمُتَشَابِهَةَ مَعًا، وَأَعُدُّ كُلَّ نَوْعٍ، فَأَحْصُلُ عَلَى بَيَانَاتٍ.
  example: { text: ٣ أَقْلَامٍ وَدَفْتَرَانِ, image: ✏️✏️✏️ 📒📒 }
  exercises:
    - { text: أُصَنِّفُ حَسَبَ اللَّوْنِ، ثُمَّ أَعُدُّ, image: 🟩🟨🟩🟥🟨🟩 }
    - { text: أَعُدُّ كُلَّ نَوْعٍ، وَأُحَوِّطُ الْأَكْثَرَ, image: svg mathematics-2/s1-fruit-table }
    - { text: أَجِدُ مَجْمُوعَ الْفَوَاكِهِ, items: [☐ + ☐ + ☐ + ☐ = ☐] }
