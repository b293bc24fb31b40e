title: حجم متوازي المستطيلات والمكعب
semester: 2
unit: 8
unitTitle: الهندسة والقياس
order: 4
printedPage: 73
syllabus: 8-4
image: 📦
skills:
  - code: cuboid-volume
    title: حساب حجم متوازي المستطيلات والمكعب
    prerequisite: 4/volume-in-unit-cubes
    tip: ليقس طفلكم طول علبة شاي وعرضها وارتفاعها لأقرب سنتيمتر، ويحسب حجمها، ثم يقارنه بحجم علبة أخرى.
steps:
  - video:
      - explain: نَصُفُّ مُكَعَّبَاتِ الْحُلْقُومِ فِي عُلْبَةٍ. فِي الطَّبَقَةِ الْأُولَى اثْنَا عَشَرَ مُكَعَّبًا.
        image: solid cuboid 4 3 1 cubes
        caption: ٤ × ٣ = ١٢
      - explain: تَمْتَلِئُ الْعُلْبَةُ بِطَبَقَتَيْنِ. حَجْمُهَا عَدَدُ الْوَحَدَاتِ الْمُكَعَّبَةِ الَّتِي تَمْلَؤُهَا.
        image: solid cuboid 4 3 2 cubes
        caption: ١٢ × ٢ = ٢٤
      - explain: فَحَجْمُ مُتَوَازِي الْمُسْتَطِيلَاتِ هُوَ الطُّولُ فِي الْعَرْضِ فِي الِارْتِفَاعِ.
        image: solid cuboid 4 3 2 sides 4 3 2
        caption: ٤ × ٣ × ٢ = ٢٤
  - ask: count-cubes
  - explain: السَّنْتِيمِتْرُ الْمُكَعَّبُ حَجْمُ مُكَعَّبٍ حَرْفُهُ سَنْتِيمِتْرٌ، وَنَقِيسُ بِهِ الْحُجُومَ الصَّغِيرَةَ. ((+)) وَلِلْكَبِيرَةِ الْمِتْرُ الْمُكَعَّبُ، ((+)) وَلِسَعَةِ الْأَوْعِيَةِ اللِّتْرُ.
    heading: وَحَدَاتُ الْحَجْمِ
    image: table 🎲 | سم^3 / 🏠 | م^3 / 🪣 | لِتْرٌ header none steps
  - ask: volume-unit
  - example: نَضْرِبُ طُولَ الْعُلْبَةِ فِي عَرْضِهَا، فَيَنْتُجُ ثَمَانِيَةَ عَشَرَ. ((+)) ثُمَّ نَضْرِبُ فِي الِارْتِفَاعِ، فَالْحَجْمُ اثْنَانِ وَسَبْعُونَ سَنْتِيمِتْرًا مُكَعَّبًا.
    heading: نَحْسِبُ دُونَ عَدٍّ
    image: solid cuboid 6 3 4 sides 6 3 4 unit سم ; text 6 × 3 × 4 = 72 سم^3
  - ask: cuboid
  - example: الْمُكَعَّبُ مُتَوَازِي مُسْتَطِيلَاتٍ أَحْرُفُهُ مُتَسَاوِيَةٌ. ((+)) اثْنَانِ فِي اثْنَيْنِ فِي اثْنَيْنِ، فَحَجْمُ هَذَا الْمُكَعَّبِ ثَمَانِي وَحَدَاتٍ مُكَعَّبَةٍ.
    heading: حَجْمُ الْمُكَعَّبِ
    image: solid cuboid 2 2 2 cubes ; text 2 × 2 × 2 = 8
  - ask: cube
  - ask: cistern
bank:
  - template: count-cubes
    vars: { base: 3..5, depth: 2..3, height: 2..4 }
    count: 9
    number: كَمْ وَحْدَةً مُكَعَّبَةً فِي هَذَا الْمُجَسَّمِ؟
    image: solid cuboid $base $depth $height cubes
    answer: ${base * depth * height}
    errors:
      - ${base * height} => هَذِهِ مُكَعَّبَاتُ الْوَاجِهَةِ، وَخَلْفَهَا مُكَعَّبَاتٌ أُخْرَى.
      - ${base * height + base * depth + depth * height} => عَدَدْنَا الْمُرَبَّعَاتِ الظَّاهِرَةَ، وَالْمَطْلُوبُ الْمُكَعَّبَاتُ.
    hint: نَعُدُّ مُكَعَّبَاتِ الطَّبَقَةِ الْعُلْيَا، وَنَضْرِبُ فِي عَدَدِ الطَّبَقَاتِ.
    solution: فِي الطَّبَقَةِ ${base * depth}، وَالْحَجْمُ ${base * depth} × $height = ${base * depth * height}.
    solutionImage: solid cuboid $base $depth 1 cubes ~ solid cuboid $base $depth $height cubes
  - template: volume-unit
    table: |
      object; picture; unit; other; size
      عُلْبَةِ عَصِيرٍ; 🧃; سم; م; كَبِيرَةٌ
      مَخْزَنِ قَمْحٍ; 🏠; م; سم; صَغِيرَةٌ
      حَجَرِ نَرْدٍ; 🎲; سم; م; كَبِيرَةٌ
      صُنْدُوقِ شَاحِنَةٍ; 🚚; م; سم; صَغِيرَةٌ
      قِطْعَةِ صَابُونٍ; 🧼; سم; م; كَبِيرَةٌ
    choose: مَا الْوَحْدَةُ الْأَنْسَبُ لِقِيَاسِ حَجْمِ $object؟
    correct: $unit^٣
    incorrect:
      - $other^٣ => هَذِهِ وَحْدَةُ حَجْمٍ، لَكِنَّهَا $size جِدًّا هُنَا.
      - $unit^٢ => هَذِهِ وَحْدَةُ مِسَاحَةٍ، وَوَحْدَةُ الْحَجْمِ مُكَعَّبَةٌ.
    hint: بِأَيِّ وَحْدَةٍ نَقِيسُ طُولَ هَذَا الشَّيْءِ؟
    solution: وَحْدَةُ الْأَبْعَادِ $unit، فَوَحْدَةُ الْحَجْمِ $unit^٣.
    solutionImage: $picture & text $unit^3
    exercise: 3
  - template: cuboid
    vars: &dimensions { base: 4..9, depth: 2..4, height: 2..6 }
    count: 12
    number: كَمْ سَنْتِيمِتْرًا مُكَعَّبًا حَجْمُ الْعُلْبَةِ؟
    image: solid cuboid $base $depth $height sides $base $depth $height unit سم
    answer: ${base * depth * height}
    where: base * depth != base + depth + height
    errors: &volumeErrors
      - ${base + depth + height} => جَمَعْنَا الْأَبْعَادَ، وَالصَّوَابُ أَنْ نَضْرِبَهَا.
      - ${base * depth} => هَذِهِ مِسَاحَةُ الْقَاعِدَةِ. بَقِيَ أَنْ نَضْرِبَ فِي الِارْتِفَاعِ.
    hint: نَضْرِبُ الْأَبْعَادَ الثَّلَاثَةَ.
    solution: الْحَجْمُ ${base * depth * height} سم^٣.
    solutionImage: text $base × $depth × $height | = ${base * depth} × $height | = ${base * depth * height}
  - template: cube
    vars: { edge: 4..9 }
    count: 6
    number: مُكَعَّبٌ خَشَبِيٌّ طُولُ حَرْفِهِ $edge سم. كَمْ سَنْتِيمِتْرًا مُكَعَّبًا حَجْمُهُ؟
    image: solid cube $edge color orange
    answer: ${edge ^ 3}
    errors:
      - ${edge * 3} => ضَرَبْنَا الْحَرْفَ فِي ٣، وَالصَّوَابُ $edge × $edge × $edge.
      - ${edge * edge} => هَذِهِ مِسَاحَةُ وَجْهٍ وَاحِدٍ.
    hint: طُولُ الْمُكَعَّبِ وَعَرْضُهُ وَارْتِفَاعُهُ مُتَسَاوِيَةٌ.
    solution: الْحَجْمُ ${edge ^ 3} سم^٣.
    solutionImage: text $edge × $edge × $edge | = ${edge * edge} × $edge = ${edge ^ 3}
    exercise: 2
  - template: cistern
    wordProblem: true
    vars: *dimensions
    where: base * depth != base + depth + height && height < 5
    count: 9
    number: خَزَّانُ مَاءٍ عَلَى شَكْلِ مُتَوَازِي مُسْتَطِيلَاتٍ، طُولُهُ $base م، وَعَرْضُهُ $depth م، وَارْتِفَاعُهُ $height م. كَمْ مِتْرًا مُكَعَّبًا حَجْمُهُ؟
    answer: ${base * depth * height}
    errors: *volumeErrors
    hint: نَجِدُ مِسَاحَةَ الْقَاعِدَةِ، ثُمَّ نَضْرِبُهَا فِي الِارْتِفَاعِ.
    solution: الْحَجْمُ $base × $depth × $height = ${base * depth * height} م^٣.
    solutionImage: solid cuboid $base $depth $height sides $base $depth $height unit م
page:
  rule: لِإِيجَادِ الْحَجْمِ نَضْرِبُ الطُّولَ فِي الْعَرْضِ فِي الِارْتِفَاعِ، وَهِيَ فِي الْمُكَعَّبِ مُتَسَاوِيَةٌ.
  example: { text: ٣ × ٢ × ٢ = ١٢, image: solid cuboid 3 2 2 cubes }
  exercises:
    - { text: نَجِدُ حَجْمَ مُتَوَازِي الْمُسْتَطِيلَاتِ, items: [٧ سم، ٥ سم، ٣ سم] }
    - { text: نَجِدُ حَجْمَ الْمُكَعَّبِ, items: [حَرْفُهُ ٣ م] }
    - { text: نَخْتَارُ وَحْدَةَ الْحَجْمِ, items: [بِرْكَةٌ, عُلْبَةُ أَلْوَانٍ] }
