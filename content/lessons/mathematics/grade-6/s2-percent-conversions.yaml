title: تحويلات النسبة المئوية
semester: 2
unit: 6
unitTitle: النسبة المئوية
order: 2
printedPage: 31
syllabus: 6-2
image: 🔄
skills:
  - code: percent-conversions
    title: التحويل بين الكسر العادي والكسر العشري والنسبة المئوية
    prerequisite: 6/percent-concept
    tip: خذوا علامتين لطفلكم، واحدة من ٢٠ وأخرى من ٢٥، وليحوّل كلًّا منهما إلى نسبة مئوية ليعرف أيّهما أعلى.
steps:
  - explain: عَلَامَةُ لَيَانَ سَبْعَ عَشْرَةَ مِنْ عِشْرِينَ. كَمْ تُسَاوِي مِنْ مِئَةٍ؟ ((+)) نَضْرِبُ الْبَسْطَ وَالْمَقَامَ فِي خَمْسَةٍ، لِيَصِيرَ الْمَقَامُ مِئَةً. ((+)) إِنَّهَا خَمْسَةٌ وَثَمَانُونَ بِالْمِئَةِ.
    heading: نَجْعَلُ الْمَقَامَ مِئَةً
    image: fraction 17/20 ; text (17 × 5)/(20 × 5) = 85/100 | = 85%
  - ask: score-to-percent
  - example: الْمِئَةُ لَا تَقْبَلُ الْقِسْمَةَ عَلَى ثَمَانِيَةٍ. لِذَلِكَ نَضْرِبُ الْكَسْرَ فِي مِئَةٍ بِالْمِئَةِ، ((+)) ثُمَّ نَقْسِمُ قِسْمَةً طَوِيلَةً. ((+)) النَّاتِجُ سَبْعَةٌ وَثَلَاثُونَ وَنِصْفٌ بِالْمِئَةِ.
    heading: نَضْرِبُ فِي ١٠٠٪
    image: text 3/8 × 100% | 300 ÷ 8 = 37.5 | 3/8 = 37.5%
  - ask: divide-to-percent
  - example: لِتَحْوِيلِ الْعَدَدِ الْعَشْرِيِّ إِلَى نِسْبَةٍ مِئَوِيَّةٍ، ((+)) نُحَرِّكُ الْفَاصِلَةَ مَنْزِلَتَيْنِ يَمِينًا. ((+)) وَمَا زَادَ عَلَى الْوَاحِدِ زَادَ عَلَى مِئَةٍ بِالْمِئَةِ. ((+)) وَلِلْعَكْسِ، نُحَرِّكُهَا مَنْزِلَتَيْنِ يَسَارًا.
    heading: نُحَرِّكُ الْفَاصِلَةَ مَنْزِلَتَيْنِ
    image: table مِنْ | إِلَى / 0.43 | 43% / 1.7 | 170% / 9% | 0.09 steps
  - ask: decimal-to-percent
  - ask: percent-to-decimal
  - example: نُحَوِّلُ أَرْبَعِينَ بِالْمِئَةِ إِلَى كَسْرٍ عَادِيٍّ. نَكْتُبُ أَرْبَعِينَ عَلَى مِئَةٍ، ((+)) وَنَقْسِمُ الْحَدَّيْنِ عَلَى عِشْرِينَ، ((+)) فَيَنْتُجُ خُمْسَانِ.
    heading: مِنْ نِسْبَةٍ مِئَوِيَّةٍ إِلَى كَسْرٍ
    image: text 40% = 40/100 | (40 ÷ 20)/(100 ÷ 20) = 2/5 ; fraction 2/5
  - ask: percent-to-fraction
  - ask: order-forms
bank:
  - template: score-to-percent
    wordProblem: true
    vars: { total: [20, 25, 50], correctCount: 11..total-1, factor: 100 / total, percent: correctCount * factor }
    where: percent != 85
    count: 8
    number: حَلَّ يَزَنُ $correctCount مَسْأَلَةً مِنْ $total. مَا النِّسْبَةُ الْمِئَوِيَّةُ لِمَا حَلَّهُ؟
    caption: ☐٪
    answer: $percent
    errors:
      - $correctCount => هَذَا الْعَدَدُ مِنْ $total، لَا مِنْ ١٠٠.
      - ${correctCount + 100 - total} => نَصِلُ إِلَى الْمِئَةِ بِضَرْبِ الْحَدَّيْنِ، لَا بِالْجَمْعِ.
    hint: فِي أَيِّ عَدَدٍ نَضْرِبُ الْمَقَامَ لِيَصِيرَ ١٠٠؟
    solution: نَضْرِبُ الْبَسْطَ وَالْمَقَامَ فِي $factor.
    solutionImage: text ($correctCount × $factor)/($total × $factor) = $percent/100 | = $percent%
  - template: divide-to-percent
    vars: { divisor: [8, 16, 40], dividend: 1..11 by 2, percent: 100 * dividend / divisor }
    where: dividend < divisor && gcd(dividend, divisor) == 1 && percent != 37.5
    count: 6
    number: نُحَوِّلُ الْكَسْرَ إِلَى نِسْبَةٍ مِئَوِيَّةٍ.
    caption: $dividend/$divisor = ☐٪
    answer: $percent
    errors:
      - ${dividend / divisor} => هَذِهِ الصُّورَةُ الْعَشْرِيَّةُ. بَقِيَ أَنْ نَضْرِبَ فِي ١٠٠٪.
      - ${floor(percent)} => لِلْقِسْمَةِ بَاقٍ، فَنَضَعُ فَاصِلَةً وَنُكْمِلُ.
    hint: نَضْرِبُ الْبَسْطَ فِي ١٠٠، ثُمَّ نَقْسِمُ عَلَى الْمَقَامِ.
    solution: نَضْرِبُ فِي ١٠٠٪ وَنَقْسِمُ، فَيَنْتُجُ $percent٪.
    solutionImage: text $dividend/$divisor × 100% | ${100 * dividend} ÷ $divisor = $percent | $dividend/$divisor = $percent%
  - template: decimal-to-percent
    vars: { digits: 2..29, divisor: [10, 100], decimal: digits / divisor }
    where: digits % 10 != 0
    count: 7
    number: نُحَوِّلُ إِلَى نِسْبَةٍ مِئَوِيَّةٍ.
    caption: $decimal = ☐٪
    answer: ${100 * decimal}
    errors:
      - ${10 * decimal} => حَرَّكْنَا الْفَاصِلَةَ مَنْزِلَةً وَاحِدَةً، وَنَحْتَاجُ إِلَى مَنْزِلَتَيْنِ.
      - ${1000 * decimal} => حَرَّكْنَا الْفَاصِلَةَ ثَلَاثَ مَنَازِلَ، وَتَكْفِي مَنْزِلَتَانِ.
    hint: نَكْتُبُ الْعَدَدَ بِمَنْزِلَتَيْنِ عَشْرِيَّتَيْنِ. كَمْ جُزْءًا مِنْ مِئَةٍ فِيهِ؟
    solution: نُحَرِّكُ الْفَاصِلَةَ مَنْزِلَتَيْنِ إِلَى الْيَمِينِ.
    solutionImage: text ${fixed(decimal, 2)} = ${100 * decimal}/100 | = ${100 * decimal}%
  - template: percent-to-decimal
    vars: { percent: [3, 6, 28, 74, 80, 135, 4.5, 62.5] }
    count: 7
    number: نَكْتُبُ النِّسْبَةَ بِالصُّورَةِ الْعَشْرِيَّةِ.
    caption: $percent٪ = ☐
    answer: ${percent / 100}
    format: decimal
    errors:
      - ${percent / 10} => قَسَمْنَا عَلَى ١٠، وَالرَّمْزُ ٪ يَعْنِي الْقِسْمَةَ عَلَى ١٠٠.
      - $percent => حَذَفْنَا الرَّمْزَ دُونَ أَنْ نَقْسِمَ عَلَى ١٠٠.
    hint: نُحَرِّكُ الْفَاصِلَةَ يَسَارًا، وَنَمْلَأُ الْمَنْزِلَةَ الْفَارِغَةَ بِصِفْرٍ.
    solution: نَقْسِمُ عَلَى ١٠٠، فَتَتَحَرَّكُ الْفَاصِلَةُ مَنْزِلَتَيْنِ إِلَى الْيَسَارِ.
    solutionImage: text $percent% = $percent ÷ 100 | = ${percent / 100}
    exercise: 2
  - template: percent-to-fraction
    vars: { percent: 12..95, factor: "gcd(percent, 100)" }
    where: factor >= 4 && percent != 40
    count: 7
    number: نَكْتُبُ النِّسْبَةَ كَسْرًا فِي أَبْسَطِ صُورَةٍ.
    caption: $percent٪
    answer: ${fraction(percent / 100)}
    format: reducedFraction
    errors:
      - 1/$percent => الْعَدَدُ $percent هُوَ الْبَسْطُ، وَالْمَقَامُ ١٠٠.
    hint: نَكْتُبُ كَسْرًا مَقَامُهُ ١٠٠، ثُمَّ نُبَسِّطُهُ.
    solution: نَقْسِمُ الْبَسْطَ وَالْمَقَامَ عَلَى $factor.
    solutionImage: text $percent% = $percent/100 | ($percent ÷ $factor)/(100 ÷ $factor) = ${fraction(percent / 100)}
    exercise: 2
  - template: order-forms
    table: |
      low; middle; high; lowPercent; middlePercent; highPercent
      ٨٪; ١/٤; ٠,٣; 8; 25; 30
      ٣/٥; ٦٥٪; ٠,٧; 60; 65; 70
      ٠,٠٩; ٤٥٪; ١/٢; 9; 45; 50
      ٣/٤; ٠,٨; ٨٢٪; 75; 80; 82
      ١٥٪; ٠,١٨; ١/٥; 15; 18; 20
      ٠,٨٥; ٩/١٠; ١٢٠٪; 85; 90; 120
      ٧/٢٠; ٣٨٪; ٠,٤; 35; 38; 40
    order: نُرَتِّبُ مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ.
    items: [$low, $middle, $high]
    hint: نُحَوِّلُهَا كُلَّهَا إِلَى نِسَبٍ مِئَوِيَّةٍ، ثُمَّ نُقَارِنُ.
    solution: بَعْدَ التَّحْوِيلِ نَجِدُ $lowPercent٪، ثُمَّ $middlePercent٪، ثُمَّ $highPercent٪.
    solutionImage: table $low | $middle | $high / $lowPercent% | $middlePercent% | $highPercent% steps
    exercise: 3
page:
  rule: لِتَحْوِيلِ كَسْرٍ إِلَى نِسْبَةٍ مِئَوِيَّةٍ نَجْعَلُ مَقَامَهُ ١٠٠، أَوْ نَضْرِبُهُ فِي ١٠٠٪. وَلِتَحْوِيلِ النِّسْبَةِ الْمِئَوِيَّةِ إِلَى كَسْرٍ نَقْسِمُ مُقَدَّمَهَا عَلَى ١٠٠.
  example: { text: "٧/١٠ = ٠,٧ = ٧٠٪", image: fraction 7/10 }
  exercises:
    - { text: نُحَوِّلُ إِلَى نِسْبَةٍ مِئَوِيَّةٍ, items: [٩/٢٥, ٧/٨, "١,٤٥"] }
    - { text: نُحَوِّلُ إِلَى كَسْرٍ عَادِيٍّ وَكَسْرٍ عَشْرِيٍّ, items: [٥٥٪, ٢٪] }
    - { text: نُرَتِّبُ تَصَاعُدِيًّا, items: [٤/٥, ٧٨٪, "٠,٩"] }
