title: النسبة (١)
semester: 2
unit: 5
unitTitle: النسبة
order: 2
printedPage: 9
syllabus: 5-2
image: 🍋
skills:
  - code: ratio
    title: كتابة النسبة وتبسيطها
    prerequisite: 4/scale-and-simplify-fractions
    tip: عند طبخ الأرزّ، ليعدّ طفلكم أكواب الأرزّ وأكواب الماء، ويكتب النسبة بينهما في أبسط صورة، ثم اسألوه ماذا يحدث لو عكسناها.
steps:
  - explain: نَخْلِطُ كُوبَيْنِ مِنْ عَصِيرِ اللَّيْمُونِ ((+)) بِخَمْسَةِ أَكْوَابٍ مِنَ الْمَاءِ. النِّسْبَةُ مُقَارَنَةٌ بَيْنَ كَمِّيَّتَيْنِ بِالْقِسْمَةِ. نِسْبَةُ الْعَصِيرِ إِلَى الْمَاءِ اثْنَانِ إِلَى خَمْسَةٍ.
    heading: مَا النِّسْبَةُ؟
    image: tape 1 | 1 / 1 | 1 | 1 | 1 | 1 names عَصِيرٌ مَاءٌ
    caption: "٢ : ٥ أَوْ ٢ ÷ ٥ أَوْ ٢/٥"
  - explain: الْحَدُّ الْأَوَّلُ ((+)) مُقَدَّمُ النِّسْبَةِ، وَالثَّانِي ((+)) تَالِيهَا، وَلَا يَكُونُ صِفْرًا. وَالتَّرْتِيبُ مُهِمٌّ، فَلَوْ عَكَسْنَا الْحَدَّيْنِ لَصَارَ الشَّرَابُ حَامِضًا جِدًّا!
    heading: الْمُقَدَّمُ وَالتَّالِي
    image: table الْمُقَدَّمُ | التَّالِي / الْمَنْسُوبُ | الْمَنْسُوبُ إِلَيْهِ / 🍋 2 | 💧 5 focus 3-1 3-2
    caption: "٢ : ٥ تَخْتَلِفُ عَنْ ٥ : ٢"
  - ask: write-ratio
    with: { tomatoCount: 3, cucumberCount: 4 }
  - example: أَكَلْنَا ثَلَاثَ قِطَعٍ مِنَ الْكُنَافَةِ، وَبَقِيَتْ خَمْسٌ. مَا نِسْبَةُ الْمَأْكُولِ إِلَى الْكُلِّ؟ ((+)) الْقِطَعُ كُلُّهَا ثَمَانٍ، ((+)) فَالنِّسْبَةُ ثَلَاثَةٌ إِلَى ثَمَانِيَةٍ.
    heading: نِسْبَةُ الْجُزْءِ إِلَى الْكُلِّ
    image: "fraction 3/8 ; text 3 + 5 = 8 | 3 : 8"
  - ask: part-to-whole
    with: { winCount: 5, lossCount: 4 }
  - example: فِي الْحَاكُورَةِ اثْنَتَا عَشْرَةَ زَيْتُونَةً، ((+)) وَثَمَانِي نَخَلَاتٍ. نَقْسِمُ الْحَدَّيْنِ عَلَى عَامِلِهِمَا الْمُشْتَرَكِ الْأَكْبَرِ، وَهُوَ أَرْبَعَةٌ. ((+)) تَصِيرُ النِّسْبَةُ ثَلَاثَةً إِلَى اثْنَيْنِ. هَذِهِ أَبْسَطُ صُورَةٍ، فَلَا يَقْسِمُ حَدَّيْهَا مَعًا إِلَّا الْوَاحِدُ.
    heading: أَبْسَطُ صُورَةٍ
    image: "tape 4 | 4 | 4 / 4 | 4 names زَيْتُونٌ نَخْلٌ ; text 12 : 8 = 3 : 2"
  - ask: find-simplest
  - match: نَصِلُ كُلَّ نِسْبَةٍ بِأَبْسَطِ صُورَةٍ لَهَا.
    pairs:
      - "٥ : ١٠ => ١ : ٢"
      - "١٤ : ٧ => ٢ : ١"
      - "٨ : ١٢ => ٢ : ٣"
      - "٩ : ١٥ => ٣ : ٥"
    hint: نَقْسِمُ الْحَدَّيْنِ عَلَى عَامِلِهِمَا الْمُشْتَرَكِ الْأَكْبَرِ، وَنُحَافِظُ عَلَى التَّرْتِيبِ.
    solution: نَقْسِمُ حَدَّيْ كُلِّ نِسْبَةٍ عَلَى الْعَدَدِ نَفْسِهِ.
    solutionImage: "table النِّسْبَةُ | ع.م.أ | الْأَبْسَطُ / 5 : 10 | 5 | 1 : 2 / 14 : 7 | 7 | 2 : 1 / 8 : 12 | 4 | 2 : 3 / 9 : 15 | 3 | 3 : 5 steps"
    exercise: 2
  - ask: simplify-stitches
  - ask: side-to-perimeter
  - homeTask: نَسْأَلُ أَهْلَنَا عَنْ مَقَادِيرِ الْمُجَدَّرَةِ. كَمْ كُوبًا مِنَ الْعَدَسِ، وَكَمْ كُوبًا مِنَ الْمَاءِ؟ نَكْتُبُ النِّسْبَةَ بَيْنَهُمَا فِي أَبْسَطِ صُورَةٍ.
    image: 🍲
bank:
  - template: write-ratio
    vars: { tomatoCount: 2..7, cucumberCount: 2..7 }
    where: gcd(tomatoCount, cucumberCount) == 1
    count: 9
    choose: مَا نِسْبَةُ حَبَّاتِ الْبَنْدُورَةِ إِلَى حَبَّاتِ الْخِيَارِ؟
    image: 🍅*$tomatoCount 🥒*$cucumberCount
    correct: "$tomatoCount : $cucumberCount"
    incorrect:
      - "$cucumberCount : $tomatoCount => هَذِهِ نِسْبَةُ الْخِيَارِ إِلَى الْبَنْدُورَةِ."
      - "$tomatoCount : ${tomatoCount + cucumberCount} => هَذِهِ نِسْبَةُ الْبَنْدُورَةِ إِلَى الْحَبَّاتِ كُلِّهَا."
    hint: الْكَمِّيَّةُ الْمَذْكُورَةُ أَوَّلًا هِيَ مُقَدَّمُ النِّسْبَةِ.
    solution: الْمُقَدَّمُ عَدَدُ حَبَّاتِ الْبَنْدُورَةِ، وَالتَّالِي عَدَدُ حَبَّاتِ الْخِيَارِ.
    solutionImage: "table الْمُقَدَّمُ | التَّالِي / 🍅 $tomatoCount | 🥒 $cucumberCount ; text $tomatoCount : $cucumberCount"
  - template: part-to-whole
    wordProblem: true
    vars: { winCount: 4..13, lossCount: 3..8, total: winCount + lossCount }
    where: gcd(winCount, lossCount) == 1
    count: 8
    number: فَازَ فَرِيقُنَا ${count(winCount, 'مَرَّةٌ/مَرَّاتٌ', acc)}، وَخَسِرَ ${count(lossCount, 'مَرَّةٌ/مَرَّاتٌ', acc)}، وَلَمْ يَتَعَادَلْ. مَا تَالِي نِسْبَةِ الْفَوْزِ إِلَى الْمُبَارَيَاتِ كُلِّهَا؟
    caption: "$winCount : ☐"
    answer: $total
    errors:
      - $lossCount => هَذِهِ مَرَّاتُ الْخَسَارَةِ، وَالْمُقَارَنَةُ بِالْمُبَارَيَاتِ كُلِّهَا.
      - $winCount => هَذَا مُقَدَّمُ النِّسْبَةِ، وَالتَّالِي حَدُّهَا الثَّانِي.
    hint: كَمْ مُبَارَاةً لَعِبَ الْفَرِيقُ؟
    solution: "عَدَدُ الْمُبَارَيَاتِ $total، فَالنِّسْبَةُ $winCount : $total."
    solutionImage: "tape $winCount | $lossCount shade 1 total $total ; text $winCount : $total"
  - template: find-simplest
    vars: { antecedent: 4..16, consequent: 9..25, smallOdd: 3..5 by 2, largeOdd: 7..11 by 2 }
    where: gcd(antecedent, consequent) == 1
    count: 7
    choose: أَيُّ نِسْبَةٍ مَكْتُوبَةٌ فِي أَبْسَطِ صُورَةٍ؟
    correct: "$antecedent : $consequent"
    incorrect:
      - "${3 * smallOdd} : ${3 * largeOdd} => الْحَدَّانِ فَرْدِيَّانِ، لَكِنَّهُمَا يَقْبَلَانِ الْقِسْمَةَ عَلَى ٣."
      - "${smallOdd - 1} : ${2 * largeOdd} => الْحَدَّانِ يَقْبَلَانِ الْقِسْمَةَ عَلَى ٢."
    hint: نَبْحَثُ فِي كُلِّ نِسْبَةٍ عَنْ عَدَدٍ يَقْسِمُ حَدَّيْهَا مَعًا.
    solution: الْعَامِلُ الْمُشْتَرَكُ الْأَكْبَرُ لِلْعَدَدَيْنِ $antecedent وَ$consequent هُوَ ١.
    solutionImage: table الْحَدُّ | عَوَامِلُهُ / $antecedent | ${join(divisors(antecedent), '، ')} / $consequent | ${join(divisors(consequent), '، ')} steps
    exercise: 2
  - template: simplify-stitches
    wordProblem: true
    vars: { redParts: 2..6, blackParts: 2..6, factor: 4..12, redCount: redParts * factor, blackCount: blackParts * factor }
    where: gcd(redParts, blackParts) == 1
    count: 10
    number: فِي نَقْشَةٍ ${count(redCount, 'غُرْزَةٌ/غُرَزٌ')} بِالْأَحْمَرِ وَ$blackCount بِالْأَسْوَدِ. نَكْتُبُ نِسْبَةَ الْأَحْمَرِ إِلَى الْأَسْوَدِ كَسْرًا فِي أَبْسَطِ صُورَةٍ.
    answer: $redParts/$blackParts
    format: reducedFraction
    errors:
      - $blackParts/$redParts => هَذِهِ نِسْبَةُ الْأَسْوَدِ إِلَى الْأَحْمَرِ.
      - $redParts/${redParts + blackParts} => هَذِهِ نِسْبَةُ الْأَحْمَرِ إِلَى الْغُرَزِ كُلِّهَا.
    hint: الْمُقَدَّمُ هُوَ الْبَسْطُ. مَا أَكْبَرُ عَدَدٍ يَقْسِمُ الْحَدَّيْنِ مَعًا؟
    solution: نَقْسِمُ الْحَدَّيْنِ عَلَى $factor.
    solutionImage: tape ${repeat(join([factor, '| '], ' '), redParts - 1)} $factor / ${repeat(join([factor, '| '], ' '), blackParts - 1)} $factor names أَحْمَرُ أَسْوَدُ ; text $redCount/$blackCount = $redParts/$blackParts
    exercise: 2
  - template: side-to-perimeter
    vars: { shortSide: 3..8, longSide: shortSide+2..12, perimeter: 2 * (shortSide + longSide) }
    where: gcd(shortSide, perimeter) > 1
    count: 7
    number: مُسْتَطِيلٌ بُعْدَاهُ $longSide سم وَ$shortSide سم. نَكْتُبُ نِسْبَةَ عَرْضِهِ إِلَى مُحِيطِهِ كَسْرًا فِي أَبْسَطِ صُورَةٍ.
    answer: ${fraction(shortSide / perimeter)}
    format: reducedFraction
    errors:
      - ${fraction(shortSide / longSide)} => هَذِهِ نِسْبَةُ الْعَرْضِ إِلَى الطُّولِ.
      - ${fraction(2 * shortSide / perimeter)} => الْمُحِيطُ مَجْمُوعُ الْأَضْلَاعِ الْأَرْبَعَةِ.
      - ${fraction(longSide / perimeter)} => الْعَرْضُ هُوَ الضِّلْعُ الْأَقْصَرُ.
    hint: نَحْسُبُ الْمُحِيطَ أَوَّلًا، فَهُوَ تَالِي النِّسْبَةِ.
    solution: الْعَرْضُ $shortSide سم، وَالْمُحِيطُ $perimeter سم. نَقْسِمُهُمَا عَلَى ${gcd(shortSide, perimeter)}.
    solutionImage: text 2 × ($longSide + $shortSide) = $perimeter | $shortSide/$perimeter = ${fraction(shortSide / perimeter)}
    exercise: 3
page:
  rule: النِّسْبَةُ مُقَارَنَةٌ بَيْنَ كَمِّيَّتَيْنِ بِالْقِسْمَةِ، حَدُّهَا الْأَوَّلُ الْمُقَدَّمُ وَالثَّانِي التَّالِي. نُبَسِّطُهَا بِقِسْمَةِ حَدَّيْهَا عَلَى عَامِلِهِمَا الْمُشْتَرَكِ الْأَكْبَرِ.
  example: { text: "نِسْبَةُ التُّفَّاحِ إِلَى الْمَوْزِ ٢ : ٦ = ١ : ٣", image: 🍎🍎 🍌🍌🍌🍌🍌🍌 }
  exercises:
    - { text: نَكْتُبُ نِسْبَةَ الْخِرَافِ إِلَى الدَّجَاجِ، ثُمَّ إِلَى الْكُلِّ, image: 🐑🐑 🐔🐔🐔🐔🐔🐔🐔 }
    - { text: نَكْتُبُ فِي أَبْسَطِ صُورَةٍ, items: ["١٠ : ١٢", "٢١ : ٩", "٦ : ٣٦"] }
    - { text: نَجِدُ نِسْبَةَ الْعَرْضِ إِلَى الْمُحِيطِ, items: [مُسْتَطِيلٌ طُولُهُ ١٤ سم وَعَرْضُهُ ٦ سم] }
