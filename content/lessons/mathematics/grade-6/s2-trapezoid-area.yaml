title: مساحة شبه المنحرف
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 4
printedPage: 57
syllabus: 7-4
image: 🧩
skills:
  - code: trapezoid-area
    title: حساب مساحة شبه المنحرف وارتفاعه
    prerequisite: 6/parallelogram-area
    tip: قصّوا شبهي منحرف متطابقين من ورقة مطويّة. ليركّب طفلكم منهما متوازي أضلاع، ويشرح لكم لماذا نأخذ نصف مساحته.
steps:
  - explain: سَطْحُ طَاوِلَتِنَا فِي الْمَكْتَبَةِ شِبْهُ مُنْحَرِفٍ. ((+)) نُدِيرُ طَاوِلَةً مِثْلَهَا وَنَضُمُّهَا إِلَيْهَا، فَيَتَكَوَّنُ مُتَوَازِي أَضْلَاعٍ، قَاعِدَتُهُ مَجْمُوعُ الْقَاعِدَتَيْنِ. ((+)) مِسَاحَتُهُ سِتٌّ وَثَلَاثُونَ وَحْدَةً مُرَبَّعَةً، ((+)) وَلِكُلِّ طَاوِلَةٍ نِصْفُهَا.
    heading: طَاوِلَتَانِ مُتَطَابِقَتَانِ
    image: svg mathematics-6/two-trapezoids ; text (6 + 3) × 4 = 36 | 36 ÷ 2 = 18
  - example: مِسَاحَةُ شِبْهِ الْمُنْحَرِفِ نِصْفُ مَجْمُوعِ الْقَاعِدَتَيْنِ، ((+)) مَضْرُوبًا فِي الِارْتِفَاعِ. ((+)) الْمَجْمُوعُ هُنَا أَرْبَعَةَ عَشَرَ، وَنِصْفُهُ سَبْعَةٌ. ((+)) نَضْرِبُهُ فِي أَرْبَعَةٍ، فَالْمِسَاحَةُ ثَمَانِيَةٌ وَعِشْرُونَ سَنْتِمِتْرًا مُرَبَّعًا.
    heading: نَجْمَعُ، نُنَصِّفُ، نَضْرِبُ
    image: shape trapezoid 9 5 4 sides 9 _ 5 height 4 unit سم ; text 1/2 × (9 + 5) × 4 | = 7 × 4 = 28 سم^2
  - ask: complete-formula
  - ask: find-area
  - ask: right-trapezoid-area
  - example: مِسَاحَةُ هَذَا الْحَوْضِ ثَلَاثُونَ مِتْرًا مُرَبَّعًا، ((+)) وَارْتِفَاعُهُ مَجْهُولٌ. ((+)) نِصْفُ مَجْمُوعِ قَاعِدَتَيْهِ سِتَّةٌ. ((+)) نَقْسِمُ الْمِسَاحَةَ عَلَى سِتَّةٍ، فَالِارْتِفَاعُ خَمْسَةُ أَمْتَارٍ.
    heading: الِارْتِفَاعُ الْمَجْهُولُ
    image: shape trapezoid 8 4 5 sides 8 _ 4 height ? unit م color green ; text (8 + 4) ÷ 2 = 6 | 30 ÷ 6 = 5 م
  - ask: missing-height
  - ask: paving-cost
bank:
  - template: complete-formula
    vars: { scale: 1..3, top: 5*scale+1..5*scale+3, base: top + 6 * scale, height: 4 * scale, slant: 5 * scale }
    count: 7
    fill: نُكْمِلُ حِسَابَ مِسَاحَةِ الشَّكْلِ.
    image: shape trapezoid $base $top $height sides $base $slant $top height $height
    answer: ١/٢ × ($base + _${top}_) × _${height}_
    incorrect:
      - $slant => هَذَا طُولُ السَّاقِ الْمَائِلَةِ، وَلَا نَحْتَاجُ إِلَيْهِ.
    hint: دَاخِلَ الْقَوْسَيْنِ طُولَا الضِّلْعَيْنِ الْمُتَوَازِيَيْنِ.
    solution: الْقَاعِدَتَانِ $base وَ$top، وَالِارْتِفَاعُ $height.
    solutionImage: shape trapezoid $base $top $height sides $base _ $top height $height focus side-1 side-3 height
  - template: find-area
    vars: { top: 5..9, base: top+2..top+6 by 2, height: 5..9, area: (base + top) * height / 2 }
    where: 3 * height <= 2 * base && height != top
    count: 10
    number: مَا مِسَاحَةُ شِبْهِ الْمُنْحَرِفِ؟
    image: shape trapezoid $base $top $height sides $base _ $top height $height unit سم
    answer: $area
    errors:
      - ${2 * area} => هَذِهِ مِسَاحَةُ شَكْلَيْنِ مِثْلِهِ. نَأْخُذُ نِصْفَهَا.
      - ${base * height} => اِسْتَعْمَلْنَا الْقَاعِدَةَ الْكُبْرَى وَحْدَهَا.
      - ${base * top * height / 2} => نَجْمَعُ الْقَاعِدَتَيْنِ، وَلَا نَضْرِبُهُمَا.
    hint: نَضْرِبُ نِصْفَ مَجْمُوعِ الْقَاعِدَتَيْنِ فِي الِارْتِفَاعِ.
    solution: مَجْمُوعُ الْقَاعِدَتَيْنِ ${base + top} سم. نَضْرِبُ نِصْفَهُ فِي $height.
    solutionImage: text 1/2 × ($base + $top) × $height | = ${(base + top) / 2} × $height | = $area سم^2
  - template: right-trapezoid-area
    vars: { scale: 1..2, top: 4..12, base: top + 4 * scale, height: 3 * scale, slant: 5 * scale, meanBase: (base + top) / 2 }
    where: distinct(top, height, slant) && top <= 7 * scale
    count: 8
    number: كَمْ مِتْرًا مُرَبَّعًا مِسَاحَةُ هَذَا الشَّكْلِ؟
    image: shape right-trapezoid $base $top $height sides $base $slant $top $height marks unit م
    answer: ${meanBase * height}
    errors:
      - ${meanBase * slant} => ضَرَبْنَا فِي السَّاقِ الْمَائِلَةِ بَدَلَ الِارْتِفَاعِ.
      - ${base + top + height + slant} => هَذَا الْمُحِيطُ، وَالْمَطْلُوبُ الْمِسَاحَةُ.
      - ${2 * meanBase * height} => نَسِينَا أَنْ نَأْخُذَ النِّصْفَ.
    hint: الِارْتِفَاعُ هُوَ السَّاقُ الْعَمُودِيَّةُ عَلَى الْقَاعِدَتَيْنِ.
    solution: الْقَاعِدَتَانِ $base م وَ$top م، وَالِارْتِفَاعُ $height م.
    solutionImage: text 1/2 × ($base + $top) × $height | = $meanBase × $height | = ${meanBase * height} م^2
  - template: missing-height
    vars: { top: 5..10, base: top+4..top+8 by 2, height: 6..10 by 2, meanBase: (base + top) / 2, area: meanBase * height }
    where: 3 * height <= 2 * base && height != top
    count: 9
    number: الْمِسَاحَةُ $area سم^٢. مَا الِارْتِفَاعُ؟
    image: shape trapezoid $base $top $height sides $base _ $top height ? unit سم
    answer: $height
    errors:
      - ${height / 2} => قَسَمْنَا عَلَى مَجْمُوعِ الْقَاعِدَتَيْنِ، وَالصَّوَابُ أَنْ نَقْسِمَ عَلَى نِصْفِهِ.
      - $meanBase => هَذَا نِصْفُ مَجْمُوعِ الْقَاعِدَتَيْنِ. نَقْسِمُ الْمِسَاحَةَ عَلَيْهِ.
    hint: نَبْدَأُ بِنِصْفِ مَجْمُوعِ الْقَاعِدَتَيْنِ.
    solution: نَقْسِمُ الْمِسَاحَةَ عَلَى $meanBase، فَالِارْتِفَاعُ $height سم.
    solutionImage: text ($base + $top) ÷ 2 = $meanBase | $area ÷ $meanBase = $height سم
    exercise: 2
  - template: paving-cost
    wordProblem: true
    vars: { top: 3.5..5.5, base: top+3..top+5 by 2, height: 4..6, price: [5, 8, 10], area: (base + top) * height / 2 }
    count: 8
    number: سَاحَةٌ شَكْلُهَا شِبْهُ مُنْحَرِفٍ، قَاعِدَتَاهُ $base م وَ$top م وَارْتِفَاعُهُ $height م. تَبْلِيطُ الْمِتْرِ الْمُرَبَّعِ يُكَلِّفُ $price دَنَانِيرَ. مَا تَكْلِفَةُ تَبْلِيطِهَا؟
    answer: ${area * price}
    errors:
      - $area => هَذِهِ الْمِسَاحَةُ. نَضْرِبُهَا فِي تَكْلِفَةِ الْمِتْرِ الْمُرَبَّعِ.
      - ${2 * area * price} => نَسِينَا النِّصْفَ عِنْدَ حِسَابِ الْمِسَاحَةِ.
    hint: كَمْ مِتْرًا مُرَبَّعًا سَنُبَلِّطُ؟
    solution: الْمِسَاحَةُ $area م^٢، وَالتَّكْلِفَةُ بِالدَّنَانِيرِ ${area * price}.
    solutionImage: text $base + $top = ${base + top} | 1/2 × ${base + top} × $height = $area | $area × $price = ${area * price}
    exercise: 3
page:
  rule: شِبْهَا الْمُنْحَرِفِ الْمُتَطَابِقَانِ يُكَوِّنَانِ مُتَوَازِيَ أَضْلَاعٍ. لِذَلِكَ نَجِدُ مِسَاحَةَ شِبْهِ الْمُنْحَرِفِ بِضَرْبِ نِصْفِ مَجْمُوعِ قَاعِدَتَيْهِ فِي ارْتِفَاعِهِ.
  example: { text: ١/٢ × (٦ + ٤) × ٣ = ١٥, image: shape trapezoid 6 4 3 sides 6 _ 4 height 3 }
  exercises:
    - { text: نَجِدُ الْمِسَاحَةَ, image: shape trapezoid 15 10 8 sides 15 _ 10 height 8 unit م }
    - { text: نَجِدُ الِارْتِفَاعَ, items: [الْمِسَاحَةُ ٢٠ م^٢ وَالْقَاعِدَتَانِ ٧ م وَ٣ م] }
    - { text: نَجِدُ تَكْلِفَةَ تَبْلِيطِ شَكْلِ التَّمْرِينِ الْأَوَّلِ, items: [٦ دَنَانِيرَ لِلْمِتْرِ الْمُرَبَّعِ] }
