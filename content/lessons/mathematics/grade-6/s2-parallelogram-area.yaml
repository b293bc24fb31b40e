title: مساحة متوازي الأضلاع
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 3
printedPage: 53
syllabus: 7-3
image: ✂️
skills:
  - code: parallelogram-area
    title: حساب مساحة متوازي الأضلاع وارتفاعه
    prerequisite: 6/identify-height-and-base
    tip: قصّوا متوازي أضلاع من ورقة. ليقصّ طفلكم مثلثًا قائمًا من طرفه وينقله إلى الطرف الآخر، ثم ليقس المستطيل ويحسب مساحته.
steps:
  - explain: قَطَّعَتْ أُمِّي الْهَرِيسَةَ بِخُطُوطٍ مَائِلَةٍ، فَصَارَتِ الْقِطْعَةُ مُتَوَازِيَ أَضْلَاعٍ. تُغَطِّي الْقِطْعَةُ تِسْعَةَ مُرَبَّعَاتٍ وَسِتَّةَ أَنْصَافٍ، أَيِ اثْنَتَيْ عَشْرَةَ وَحْدَةً مُرَبَّعَةً. هَلْ مِنْ طَرِيقَةٍ أَسْرَعَ مِنَ الْعَدِّ؟
    heading: قِطْعَةُ الْهَرِيسَةِ
    image: grid ..dxxxp .dxxxp. dxxxp..
  - video:
      - explain: نَقُصُّ مُتَوَازِيَ الْأَضْلَاعِ ((+)) عَلَى خَطِّ ارْتِفَاعِهِ، فَيَنْفَصِلُ مُثَلَّثٌ.
        image: svg mathematics-6/parallelogram-cut
      - explain: نَنْقُلُهُ إِلَى الطَّرَفِ الْآخَرِ، فَيَتَكَوَّنُ مُسْتَطِيلٌ لَهُ الْمِسَاحَةُ نَفْسُهَا.
        image: svg mathematics-6/parallelogram-rearranged
      - explain: إِذَنْ، مِسَاحَةُ مُتَوَازِي الْأَضْلَاعِ تُسَاوِي طُولَ الْقَاعِدَةِ ((+)) فِي الِارْتِفَاعِ.
        image: shape polygon 0:0 4:0 7:3 3:3 sides 4 height 3
        caption: ٤ × ٣ = ١٢
  - ask: base-times-height
    with: { base: 9, height: 4 }
  - example: عَلَى الشَّكْلِ ثَلَاثَةُ أَطْوَالٍ. نَأْخُذُ الْقَاعِدَةَ، وَهِيَ سَبْعَةٌ، ((+)) وَالِارْتِفَاعَ، وَهُوَ أَرْبَعَةٌ، وَنَتْرُكُ الضِّلْعَ الْمَائِلَ. ((+)) الْمِسَاحَةُ ثَمَانِيَةٌ وَعِشْرُونَ سَنْتِمِتْرًا مُرَبَّعًا.
    heading: أَيَّ طُولَيْنِ نَضْرِبُ؟
    image: shape polygon 0:0 7:0 10:4 3:4 sides 7 5 height 4 unit سم ; text 7 × 4 = 28 سم^2
  - ask: ignore-slant
  - ask: mural-area
  - example: حَوْضُ نَعْنَاعٍ مِسَاحَتُهُ خَمْسَةَ عَشَرَ مِتْرًا مُرَبَّعًا، وَقَاعِدَتُهُ خَمْسَةُ أَمْتَارٍ. ((+)) مَا ارْتِفَاعُهُ؟ ((+)) نَقْسِمُ الْمِسَاحَةَ عَلَى الْقَاعِدَةِ، فَنَجِدُهُ ثَلَاثَةَ أَمْتَارٍ.
    heading: مِنَ الْمِسَاحَةِ إِلَى الِارْتِفَاعِ
    image: shape parallelogram 5 3 sides 5 height ? unit م color green ; text 15 ÷ 5 = 3 م
  - ask: missing-height
  - ask: land-around-house
bank:
  - template: base-times-height
    vars: { base: 7..14, height: 4..base-2 }
    where: 3 * height > base
    count: 9
    number: كَمْ سَنْتِمِتْرًا مُرَبَّعًا مِسَاحَةُ مُتَوَازِي الْأَضْلَاعِ؟
    image: shape parallelogram $base $height sides $base height $height unit سم
    answer: ${base * height}
    errors:
      - ${base * height / 2} => نَأْخُذُ النِّصْفَ فِي الْمُثَلَّثِ، لَا فِي مُتَوَازِي الْأَضْلَاعِ.
      - ${base + height} => جَمَعْنَا الطُّولَيْنِ، وَالْمِسَاحَةُ نَاتِجُ ضَرْبِهِمَا.
    hint: نَتَخَيَّلُ الْمُسْتَطِيلَ الَّذِي يَتَكَوَّنُ بَعْدَ نَقْلِ الْمُثَلَّثِ.
    solution: نَضْرِبُ الْقَاعِدَةَ فِي الِارْتِفَاعِ، كَمَا فِي هَذَا الْمُسْتَطِيلِ.
    solutionImage: shape rectangle $base $height sides $base $height ; text $base × $height = ${base * height} سم^2
  - template: ignore-slant
    vars: { scale: 2..4, base: 5*scale+1..7*scale, height: 4 * scale, slant: 5 * scale }
    count: 9
    number: نَخْتَارُ الطُّولَيْنِ الْمُنَاسِبَيْنِ. مَا مِسَاحَةُ مُتَوَازِي الْأَضْلَاعِ؟
    image: shape polygon 0:0 $base:0 ${base + 3 * scale}:$height ${3 * scale}:$height sides $base $slant height $height unit م
    answer: ${base * height}
    errors:
      - ${base * slant} => ضَرَبْنَا فِي الضِّلْعِ الْمَائِلِ بَدَلَ الِارْتِفَاعِ.
      - ${2 * (base + slant)} => هَذَا الْمُحِيطُ، وَالْمَطْلُوبُ الْمِسَاحَةُ.
      - ${slant * height} => الِارْتِفَاعُ الْمَرْسُومُ يُعَامِدُ الضِّلْعَ السُّفْلِيَّ، فَهُوَ قَاعِدَتُهُ.
    hint: نَبْحَثُ عَنِ الطُّولَيْنِ اللَّذَيْنِ بَيْنَهُمَا زَاوِيَةٌ قَائِمَةٌ.
    solution: الْقَاعِدَةُ $base م، وَالِارْتِفَاعُ $height م.
    solutionImage: shape polygon 0:0 $base:0 ${base + 3 * scale}:$height ${3 * scale}:$height sides $base height $height ; text $base × $height = ${base * height} م^2
  - template: mural-area
    wordProblem: true
    vars: { base: 3..6, height: 1.2..1.9 by 0.1 }
    count: 8
    number: لَوْحَةٌ جِدَارِيَّةٌ عَلَى شَكْلِ مُتَوَازِي أَضْلَاعٍ، قَاعِدَتُهَا $base م وَارْتِفَاعُهَا $height م. كَمْ مِتْرًا مُرَبَّعًا مِسَاحَتُهَا؟
    answer: ${base * height}
    errors:
      - ${10 * base * height} => نَسِينَا الْفَاصِلَةَ فِي النَّاتِجِ.
      - ${base + height} => جَمَعْنَا الطُّولَيْنِ، وَالْمِسَاحَةُ نَاتِجُ ضَرْبِهِمَا.
    hint: نَضْرِبُ دُونَ فَاصِلَةٍ، ثُمَّ نَعُدُّ الْمَنَازِلَ الْعَشْرِيَّةَ.
    solution: الْمِسَاحَةُ $base × $height = ${base * height} م^٢.
    solutionImage: column $height × $base =
  - template: missing-height
    vars: { base: 8..15, height: 5..base-1, area: base * height }
    count: 9
    number: مِسَاحَةُ مُتَوَازِي الْأَضْلَاعِ $area سم^٢. مَا ارْتِفَاعُهُ؟
    image: shape parallelogram $base $height sides $base height ? unit سم
    answer: $height
    errors:
      - ${area - base} => عَكْسُ الضَّرْبِ هُوَ الْقِسْمَةُ، لَا الطَّرْحُ.
      - ${area * base} => الْمِسَاحَةُ مَعْلُومَةٌ، فَنَقْسِمُهَا وَلَا نَضْرِبُهَا.
    hint: أَيُّ عَدَدٍ نَضْرِبُهُ فِي الْقَاعِدَةِ فَتَنْتُجُ الْمِسَاحَةُ؟
    solution: نَقْسِمُ الْمِسَاحَةَ عَلَى طُولِ الْقَاعِدَةِ.
    solutionImage: text $base × ع = $area | ع = $area ÷ $base = $height سم
    exercise: 2
  - template: land-around-house
    wordProblem: true
    vars: { base: 35..50 by 5, height: [20, 30], houseArea: 120..180 by 10 }
    count: 7
    number: أَرْضٌ مُتَوَازِيَةُ الْأَضْلَاعِ، قَاعِدَتُهَا $base م وَارْتِفَاعُهَا $height م. بَنَيْنَا عَلَى $houseArea م^٢ مِنْهَا. كَمْ مِتْرًا مُرَبَّعًا بَقِيَ؟
    answer: ${base * height - houseArea}
    errors:
      - ${base * height} => هَذِهِ مِسَاحَةُ الْأَرْضِ كُلِّهَا.
      - ${base * height + houseArea} => الْبِنَاءُ يَأْخُذُ جُزْءًا مِنَ الْأَرْضِ، فَنَطْرَحُهُ.
    hint: نَبْدَأُ بِمِسَاحَةِ الْأَرْضِ كُلِّهَا.
    solution: نَطْرَحُ مِسَاحَةَ الْبِنَاءِ، فَيَبْقَى ${base * height - houseArea} م^٢.
    solutionImage: text $base × $height = ${base * height} ; tape ${base * height - houseArea} | $houseArea total ${base * height} shade 1
page:
  rule: لِإِيجَادِ مِسَاحَةِ مُتَوَازِي الْأَضْلَاعِ نَضْرِبُ طُولَ الْقَاعِدَةِ فِي الِارْتِفَاعِ النَّازِلِ عَلَيْهَا. وَلِإِيجَادِ الِارْتِفَاعِ نَقْسِمُ الْمِسَاحَةَ عَلَى طُولِ الْقَاعِدَةِ.
  example: { text: ٦ × ٣ = ١٨ سم^٢, image: shape parallelogram 6 3 sides 6 height 3 unit سم }
  exercises:
    - { text: نَجِدُ الْمِسَاحَةَ, image: shape parallelogram 6.5 4 sides 6.5 height 4 unit م }
    - { text: نَجِدُ الِارْتِفَاعَ, items: [الْمِسَاحَةُ ٩٦ سم^٢ وَالْقَاعِدَةُ ١٦ سم] }
