title: النسبة (٢)
semester: 2
unit: 5
unitTitle: النسبة
order: 3
printedPage: 13
syllabus: 5-3
image: 🚲
skills:
  - code: equivalent-ratios-and-rates
    title: النسب المتكافئة وتوحيد الوحدات وإيجاد المعدّل
    prerequisite: 6/ratio
    tip: في الدكّان، ليحسب طفلكم ثمن الحبّة الواحدة في عبوتين مختلفتين من البيض، ويخبركم أيّهما أوفر.
steps:
  - explain: مَعَ جَنَى خَمْسُونَ قِرْشًا، ((+)) وَمَعَ أَخِيهَا دِينَارَانِ. قَبْلَ كِتَابَةِ النِّسْبَةِ نُوَحِّدُ الْوَحْدَةَ، فَالدِّينَارَانِ مِئَتَا قِرْشٍ. ((+)) النِّسْبَةُ وَاحِدٌ إِلَى أَرْبَعَةٍ، وَنَكْتُبُهَا بِلَا وَحْدَةٍ.
    heading: نُوَحِّدُ الْوَحْدَةَ أَوَّلًا
    image: "tape 50 / 50 | 50 | 50 | 50 names جَنَى أَخُوهَا ; text 50 : 200 = 1 : 4"
  - ask: common-unit
  - example: نَضْرِبُ الْحَدَّيْنِ فِي عَدَدٍ وَاحِدٍ غَيْرِ الصِّفْرِ، أَوْ نَقْسِمُهُمَا عَلَيْهِ، فَتَنْتُجُ نِسْبَةٌ مُكَافِئَةٌ. ((+)) هُنَا حَدَّانِ عَشْرِيَّانِ. ((+)) نَضْرِبُهُمَا فِي عَشَرَةٍ، ((+)) ثُمَّ نَقْسِمُهُمَا عَلَى خَمْسَةٍ.
    heading: النِّسَبُ الْمُتَكَافِئَةُ
    image: table _ | الْمُقَدَّمُ | التَّالِي / النِّسْبَةُ | 1.5 | 2.5 / × 10 | 15 | 25 / ÷ 5 | 3 | 5 steps
    caption: "١,٥ : ٢,٥ = ٣ : ٥"
  - ask: equivalent-ratio
  - ask: decimal-terms
  - example: أَيُّهُمَا أَكْبَرُ، اِثْنَانِ إِلَى ثَلَاثَةٍ، أَمْ ثَلَاثَةٌ إِلَى أَرْبَعَةٍ؟ نَجْعَلُ التَّالِيَ اثْنَيْ عَشَرَ. ((+)) مُقَدَّمُ الْأُولَى ثَمَانِيَةٌ، ((+)) وَمُقَدَّمُ الثَّانِيَةِ ((+)) تِسْعَةٌ، فَهِيَ الْكُبْرَى.
    heading: نُوَحِّدُ التَّالِيَ لِنُقَارِنَ
    image: "text 2 : 3 = 8 : 12 ; fraction 8/12 ; text 3 : 4 = 9 : 12 ; fraction 9/12"
  - ask: order-ratios
  - example: يَمْشِي كَرِيمٌ مِئَتَيْنِ وَأَرْبَعِينَ مِتْرًا فِي أَرْبَعِ دَقَائِقَ. الْمَسَافَةُ وَالزَّمَنُ نَوْعَانِ مُخْتَلِفَانِ، فَنُسَمِّي نِسْبَتَهُمَا مُعَدَّلًا، وَنَذْكُرُ وَحْدَتَهُ. ((+)) نَقْسِمُ، ((+)) فَسُرْعَتُهُ سِتُّونَ مِتْرًا لِكُلِّ دَقِيقَةٍ.
    heading: الْمُعَدَّلُ
    image: tape 60 | 60 | 60 | 60 total "240 م" shade 1 ; text 240 ÷ 4 = 60 | 60 مِتْرًا لِكُلِّ دَقِيقَةٍ
  - ask: trees-per-dunum
  - ask: cycling-speed
bank:
  - template: common-unit
    table: |
      small; smallUnit; large; largeText; factor; fact
      40; سم; 2; مِتْرَيْنِ; 100; فِي الْمِتْرِ ١٠٠ سم
      75; سم; 3; ٣ أَمْتَارٍ; 100; فِي الْمِتْرِ ١٠٠ سم
      150; سم; 4; ٤ أَمْتَارٍ; 100; فِي الْمِتْرِ ١٠٠ سم
      25; قِرْشًا; 2; دِينَارَيْنِ; 100; فِي الدِّينَارِ ١٠٠ قِرْشٍ
      90; قِرْشًا; 3; ٣ دَنَانِيرَ; 100; فِي الدِّينَارِ ١٠٠ قِرْشٍ
      20; دَقِيقَةً; 2; سَاعَتَيْنِ; 60; فِي السَّاعَةِ ٦٠ دَقِيقَةً
      45; دَقِيقَةً; 3; ٣ سَاعَاتٍ; 60; فِي السَّاعَةِ ٦٠ دَقِيقَةً
      18; شَهْرًا; 2; سَنَتَيْنِ; 12; فِي السَّنَةِ ١٢ شَهْرًا
      8; أَشْهُرٍ; 3; ٣ سَنَوَاتٍ; 12; فِي السَّنَةِ ١٢ شَهْرًا
    number: نَكْتُبُ النِّسْبَةَ كَسْرًا فِي أَبْسَطِ صُورَةٍ.
    caption: $small $smallUnit إِلَى $largeText
    answer: ${fraction(small / (large * factor))}
    format: reducedFraction
    errors:
      - ${fraction(small / large)} => الْوَحْدَتَانِ مُخْتَلِفَتَانِ، فَنُوَحِّدُهُمَا أَوَّلًا.
      - ${fraction(large * factor / small)} => عَكَسْنَا الْمُقَدَّمَ وَالتَّالِيَ.
    hint: $fact. نُحَوِّلُ إِلَى الْوَحْدَةِ الصُّغْرَى.
    solution: $fact، فَيَصِيرُ التَّالِي ${large * factor}. ثُمَّ نُبَسِّطُ.
    solutionImage: text $large × $factor = ${large * factor} | $small/${large * factor} = ${fraction(small / (large * factor))}
  - template: equivalent-ratio
    vars: { antecedent: 2..7, consequent: 3..9, factor: 2..5 }
    where: gcd(antecedent, consequent) == 1
    count: 8
    choose: أَيُّ نِسْبَةٍ تُكَافِئُ هَذِهِ النِّسْبَةَ؟
    caption: "$antecedent : $consequent"
    correct: "${antecedent * factor} : ${consequent * factor}"
    incorrect:
      - "${antecedent + factor} : ${consequent + factor} => إِضَافَةُ عَدَدٍ إِلَى الْحَدَّيْنِ غَيَّرَتِ النِّسْبَةَ."
      - "${consequent * factor} : ${antecedent * factor} => ضَرَبْنَا الْحَدَّيْنِ، لَكِنَّنَا عَكَسْنَا تَرْتِيبَهُمَا."
    hint: نَبْحَثُ عَنْ عَدَدٍ وَاحِدٍ ضُرِبَ فِيهِ الْحَدَّانِ.
    solution: نَضْرِبُ الْمُقَدَّمَ وَالتَّالِيَ فِي $factor.
    solutionImage: table _ | الْمُقَدَّمُ | التَّالِي / النِّسْبَةُ | $antecedent | $consequent / × $factor | ${antecedent * factor} | ${consequent * factor} steps
    exercise: 2
  - template: decimal-terms
    vars: { antecedent: 1..5, consequent: antecedent+1..8, factor: 3..9 }
    where: gcd(antecedent, consequent) == 1
    count: 7
    number: نَكْتُبُ كَسْرًا فِي أَبْسَطِ صُورَةٍ يُكَافِئُ هَذِهِ النِّسْبَةَ.
    caption: "${antecedent * factor / 10} : ${consequent * factor / 10}"
    answer: $antecedent/$consequent
    format: reducedFraction
    errors:
      - $consequent/$antecedent => الْمُقَدَّمُ عَلَى الْيَمِينِ، وَهُوَ الْبَسْطُ.
    hint: نَتَخَلَّصُ مِنَ الْفَاصِلَةِ بِضَرْبِ الْحَدَّيْنِ، ثُمَّ نُبَسِّطُ.
    solution: نَضْرِبُ الْحَدَّيْنِ فِي ١٠، ثُمَّ نَقْسِمُهُمَا عَلَى $factor.
    solutionImage: table _ | الْمُقَدَّمُ | التَّالِي / × 10 | ${antecedent * factor} | ${consequent * factor} / ÷ $factor | $antecedent | $consequent steps
    exercise: 2
  - template: order-ratios
    vars: { common: [12, 20, 24], low: 3..10, middle: low+1..low+4, high: middle+1..middle+4 }
    where: high < common && gcd(low, common) > 1 && gcd(middle, common) > 1 && gcd(high, common) > 1 && gcd(low, middle, high, common) == 1
    count: 7
    order: نُرَتِّبُ النِّسَبَ مِنَ الصُّغْرَى إِلَى الْكُبْرَى.
    items:
      - "${numerator(low / common)} : ${denominator(low / common)}"
      - "${numerator(middle / common)} : ${denominator(middle / common)}"
      - "${numerator(high / common)} : ${denominator(high / common)}"
    hint: نَجْعَلُ تَالِيَ كُلِّ نِسْبَةٍ $common، ثُمَّ نُقَارِنُ الْمُقَدَّمَاتِ.
    solution: بَعْدَ تَوْحِيدِ التَّالِي نَجِدُ $low < $middle < $high.
    solutionImage: text ${fraction(low / common)} = $low/$common | ${fraction(middle / common)} = $middle/$common | ${fraction(high / common)} = $high/$common
    exercise: 3
  - template: trees-per-dunum
    wordProblem: true
    vars: { dunums: 3..6, rate: 12..24, total: dunums * rate }
    where: total < 100
    count: 6
    number: غَرَسَ جَدِّي ${count(total, 'شَجَرَةٌ/أَشْجَارٌ', acc)} فِي $dunums دُونُمَاتٍ. مَا مُعَدَّلُ عَدَدِ الْأَشْجَارِ لِكُلِّ دُونُمٍ؟
    answer: $rate
    errors:
      - ${total * dunums} => ضَرَبْنَا، وَنَصِيبُ الدُّونُمِ أَقَلُّ مِنَ الْأَشْجَارِ كُلِّهَا.
      - ${total - dunums} => الْمُعَدَّلُ مُقَارَنَةٌ بِالْقِسْمَةِ، لَا بِالطَّرْحِ.
    hint: نُوَزِّعُ الْأَشْجَارَ عَلَى الدُّونُمَاتِ بِالتَّسَاوِي.
    solution: الْمُعَدَّلُ $rate شَجَرَةً لِكُلِّ دُونُمٍ.
    solutionImage: tape $rate ${repeat(join([' |', rate], ' '), dunums - 1)} total $total shade 1 ; text $total ÷ $dunums = $rate
    exercise: 4
  - template: cycling-speed
    wordProblem: true
    vars: { distanceKm: 2..6, minutes: 15..40 by 5, speed: 1000 * distanceKm / minutes }
    where: speed % 10 == 0 && speed >= 120 && speed <= 300
    count: 6
    number: قَطَعَتْ رِيمُ بِدَرَّاجَتِهَا $distanceKm كم فِي $minutes دَقِيقَةً. مَا مُعَدَّلُ سُرْعَتِهَا بِالْمِتْرِ لِكُلِّ دَقِيقَةٍ؟
    answer: $speed
    errors:
      - ${1000 * distanceKm} => هَذِهِ الْمَسَافَةُ كُلُّهَا. نَقْسِمُهَا عَلَى الدَّقَائِقِ.
      - ${speed / 10} => فِي الْكِيلُومِتْرِ ١٠٠٠ مِتْرٍ، لَا ١٠٠.
    hint: نُحَوِّلُ الْمَسَافَةَ إِلَى أَمْتَارٍ، ثُمَّ نَقْسِمُهَا عَلَى الزَّمَنِ.
    solution: مُعَدَّلُ سُرْعَتِهَا $speed م لِكُلِّ دَقِيقَةٍ.
    solutionImage: text $distanceKm كم = ${1000 * distanceKm} م | ${1000 * distanceKm} ÷ $minutes = $speed
    exercise: 4
page:
  rule: نُوَحِّدُ الْوَحْدَةَ قَبْلَ كِتَابَةِ النِّسْبَةِ. ضَرْبُ الْحَدَّيْنِ فِي عَدَدٍ غَيْرِ الصِّفْرِ أَوْ قِسْمَتُهُمَا عَلَيْهِ يُعْطِي نِسْبَةً مُكَافِئَةً. الْمُعَدَّلُ نِسْبَةٌ بَيْنَ كَمِّيَّتَيْنِ مِنْ نَوْعَيْنِ مُخْتَلِفَيْنِ.
  example: { text: "نِسْبَةُ ٢٠ سم إِلَى مِتْرٍ هِيَ ٢٠ : ١٠٠ = ١ : ٥", image: tape 20 / 20 | 20 | 20 | 20 | 20 }
  exercises:
    - { text: نُوَحِّدُ الْوَحْدَةَ ثُمَّ نَكْتُبُ النِّسْبَةَ, items: [١٠ دَقَائِقَ إِلَى سَاعَةٍ, ٣٠ سم إِلَى مِتْرٍ] }
    - { text: نَكْتُبُ نِسْبَةً مُكَافِئَةً, items: ["٤ : ٩", "٠,٨ : ١,٤"] }
    - { text: نُرَتِّبُ تَصَاعُدِيًّا, items: ["٥ : ٦", "٢ : ٣", "٧ : ٩"] }
    - { text: نَجِدُ الْمُعَدَّلَ, items: [٨٤ صَفْحَةً فِي ٧ أَيَّامٍ] }
