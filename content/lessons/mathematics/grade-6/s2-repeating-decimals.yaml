title: العدد الدوري
semester: 2
unit: 5
unitTitle: النسبة
order: 1
printedPage: 4
syllabus: 5-1
image: 🔁
skills:
  - code: repeating-decimals
    title: تمييز العدد العشري الدوري وكتابته
    prerequisite: 5/decimal-number-divided-by-whole
    tip: ليقسم طفلكم بالحاسبة ١٠ دنانير على ٣ أشخاص، ثم على ٤ و٦ و١١، ويكتب كلّ ناتج ويضع خطًّا فوق ما يتكرّر. نبّهوه إلى أنّ الحاسبة تقرّب آخر رقم.
steps:
  - explain: نَقُصُّ مِتْرًا مِنْ خَيْطِ التَّطْرِيزِ أَرْبَعَ قِطَعٍ مُتَسَاوِيَةٍ. نَضَعُ فَاصِلَةً وَأَصْفَارًا، ((+)) وَنَقْسِمُ، ((+)) وَنُتَابِعُ ((+)) حَتَّى يَصِيرَ الْبَاقِي صِفْرًا. هَذَا كَسْرٌ عَشْرِيٌّ مُنْتَهٍ.
    heading: قِسْمَةٌ تَنْتَهِي
    image: column 1.00 ÷ 4 =
    caption: ١/٤ = ٠,٢٥
  - example: وَلَوْ قَصَصْنَاهُ ثَلَاثَ قِطَعٍ؟ ((+)) يَبْقَى وَاحِدٌ، ((+)) ثُمَّ وَاحِدٌ، ((+)) ثُمَّ وَاحِدٌ، فَتَتَكَرَّرُ الثَّلَاثَةُ بِلَا نِهَايَةٍ. هَذَا كَسْرٌ عَشْرِيٌّ دَوْرِيٌّ. نَضَعُ خَطًّا فَوْقَ مَا يَتَكَرَّرُ، وَنَقْرَأُ، ثَلَاثَةٌ مِنْ عَشَرَةٍ دَوْرِيٌّ.
    heading: قِسْمَةٌ لَا تَنْتَهِي
    image: table نَقْسِمُ | النَّاتِجُ | الْبَاقِي / 10 ÷ 3 | 3 | 1 / 10 ÷ 3 | 3 | 1 / 10 ÷ 3 | 3 | 1 steps
    caption: ١/٣ = ٠,[٣]
  - ask: bar-notation
  - example: نَقْسِمُ وَاحِدًا عَلَى سِتَّةٍ. يَظْهَرُ بَعْدَ الْفَاصِلَةِ ((+)) وَاحِدٌ، ((+)) ثُمَّ سِتَّةٌ، ((+)) ثُمَّ سِتَّةٌ، فَنَضَعُ الْخَطَّ فَوْقَ السِّتَّةِ وَحْدَهَا. وَفِي الْعَدَدِ الْكَسْرِيِّ، يَبْقَى الْعَدَدُ الصَّحِيحُ قَبْلَ الْفَاصِلَةِ.
    heading: الْخَطُّ فَوْقَ الْمُتَكَرِّرِ وَحْدَهُ
    image: table نَقْسِمُ | النَّاتِجُ | الْبَاقِي / 10 ÷ 6 | 1 | 4 / 40 ÷ 6 | 6 | 4 / 40 ÷ 6 | 6 | 4 steps
    caption: ٢ ١/٦ = ٢,١[٦]
  - ask: repeating-digit
    with: { litres: 5, jugCount: 6 }
  - ask: mixed-to-decimal
    with: { whole: 3, divisor: 9, dividend: 4 }
  - ask: classify-fractions
  - example: لِلْمُقَارَنَةِ نَكْتُبُ مَنَازِلَ أَكْثَرَ. ((+)) نُكَرِّرُ مَا تَحْتَ الْخَطِّ، ((+)) وَنُكْمِلُ الْمُنْتَهِيَ بِالْأَصْفَارِ. أَوَّلُ اخْتِلَافٍ هُنَا فِي الْأَجْزَاءِ مِنْ أَلْفٍ، وَالسَّبْعَةُ أَكْبَرُ مِنَ الصِّفْرِ.
    heading: أَيُّهُمَا أَكْبَرُ؟
    image: table الْعَدَدُ | أَوَّلُ ثَلَاثِ مَنَازِلَ / 0,[7] | 0,777 / 0,77 | 0,770 steps
    caption: ٠,[٧] > ٠,٧٧
  - ask: order-decimals
  - number: لَوْ كَتَبْنَا هَذَا الْعَدَدَ دُونَ اخْتِصَارٍ، فَمَا الرَّقْمُ الْعَاشِرُ بَعْدَ الْفَاصِلَةِ؟
    caption: ٤/٢٧ = ٠,[١٤٨]
    answer: 1
    errors:
      - 8 => لَا يَتَكَرَّرُ الرَّقْمُ الْأَخِيرُ وَحْدَهُ، بَلِ الْأَرْقَامُ الثَّلَاثَةُ مَعًا.
      - 4 => هَذَا هُوَ الرَّقْمُ الثَّانِي وَالْخَامِسُ وَالثَّامِنُ. نُكْمِلُ الْعَدَّ.
      - 0 => لَا تَأْتِي أَصْفَارٌ بَعْدَ الْجُزْءِ الْمُتَكَرِّرِ، فَهُوَ لَا يَنْتَهِي.
    hint: كَمْ رَقْمًا نَكْتُبُ إِذَا كَرَّرْنَا مَا تَحْتَ الْخَطِّ ثَلَاثَ مَرَّاتٍ؟
    solution: ثَلَاثُ دَوْرَاتٍ تَمْلَأُ تِسْعَ مَنَازِلَ، ثُمَّ تَبْدَأُ دَوْرَةٌ جَدِيدَةٌ بِالرَّقْمِ ١.
    solutionImage: text 0,148 | 0,148148 | 0,148148148 | 0,1481481481
bank:
  - template: bar-notation
    vars: { first: 1..9, second: 1..8, periodLength: 1..2 }
    where: first != second
    count: 10
    choose: كَيْفَ نَكْتُبُ هَذَا الْعَدَدَ بِاخْتِصَارٍ؟
    caption: ٠,$first$second${if(periodLength == 2, first, second)}$second${if(periodLength == 2, first, second)}$second وَهَكَذَا بِلَا نِهَايَةٍ
    correct: ${repeating(if(periodLength == 2, (10 * first + second) / 99, (9 * first + second) / 90))}
    incorrect:
      - ${repeating(if(periodLength == 1, (10 * first + second) / 99, (9 * first + second) / 90))} => الرَّقْمُ $first ${if(periodLength == 2, 'يَتَكَرَّرُ أَيْضًا، فَنَمُدُّ الْخَطَّ فَوْقَهُ', 'لَا يَتَكَرَّرُ، فَلَا نَضَعُ الْخَطَّ فَوْقَهُ')}.
      - ٠,$first$second => هَذَا كَسْرٌ مُنْتَهٍ، يَتَوَقَّفُ بَعْدَ مَنْزِلَتَيْنِ.
    hint: نَقْرَأُ الْأَرْقَامَ بَعْدَ الْفَاصِلَةِ، وَنُحَدِّدُ مَا يَعُودُ كُلَّ مَرَّةٍ.
    solution: ${if(periodLength == 2, 'الرَّقْمَانِ يَتَكَرَّرَانِ مَعًا، فَنَضَعُ الْخَطَّ فَوْقَهُمَا', 'الرَّقْمُ الثَّانِي وَحْدَهُ يَتَكَرَّرُ، فَنَضَعُ الْخَطَّ فَوْقَهُ')}.
    solutionImage: text الْمُتَكَرِّرُ ${if(periodLength == 2, 10 * first + second, second)} | ${repeating(if(periodLength == 2, (10 * first + second) / 99, (9 * first + second) / 90))}
  - template: repeating-digit
    wordProblem: true
    vars:
      jugCount: [6, 15, 18]
      litres: 4..jugCount-1
      tenths: floor(10 * litres / jugCount)
      remainder: 10 * litres % jugCount
      hundredths: floor(10 * remainder / jugCount)
    where: gcd(litres, jugCount) == 1
    count: 8
    number: وَزَّعْنَا ${count(litres, 'لِتْرٌ/لِتْرَاتٌ', acc)} مِنَ الزَّيْتِ بِالتَّسَاوِي عَلَى ${count(jugCount, 'زُجَاجَةٌ/زُجَاجَاتٌ', gen)}. مَا الرَّقْمُ الْمُتَكَرِّرُ فِي نَاتِجِ الْقِسْمَةِ؟
    answer: $hundredths
    errors:
      - $tenths => هَذَا الرَّقْمُ يَظْهَرُ فِي النَّاتِجِ مَرَّةً وَاحِدَةً. نُكْمِلُ الْقِسْمَةَ.
      - $remainder => هَذَا هُوَ الْبَاقِي، وَالْمَطْلُوبُ الرَّقْمُ فِي النَّاتِجِ.
    hint: نَقْسِمُ اللِّتْرَاتِ عَلَى الزُّجَاجَاتِ حَتَّى ثَلَاثِ مَنَازِلَ عَشْرِيَّةٍ.
    solution: يَعُودُ الْبَاقِي $remainder كُلَّ مَرَّةٍ، فَيَتَكَرَّرُ الرَّقْمُ $hundredths.
    solutionImage: table نَقْسِمُ | النَّاتِجُ | الْبَاقِي / ${10 * litres} ÷ $jugCount | $tenths | $remainder / ${10 * remainder} ÷ $jugCount | $hundredths | $remainder steps ; text ${repeating(litres / jugCount)}
    exercise: 2
  - template: mixed-to-decimal
    vars: { whole: 1..6, divisor: [3, 9, 11], dividend: 2..divisor-1 }
    where: gcd(dividend, divisor) == 1
    count: 10
    choose: مَا الصُّورَةُ الْعَشْرِيَّةُ لِهَذَا الْعَدَدِ؟
    caption: $whole $dividend/$divisor
    correct: ${repeating(whole + dividend / divisor)}
    incorrect:
      - ${repeating(dividend / divisor)} => نَسِينَا الْعَدَدَ الصَّحِيحَ.
      - ${fixed(whole + floor(100 * dividend / divisor) / 100, 2)} => تَوَقَّفْنَا بَعْدَ مَنْزِلَتَيْنِ، وَالْبَاقِي لَيْسَ صِفْرًا.
      - $whole,$dividend$divisor => نَقْسِمُ الْبَسْطَ عَلَى الْمَقَامِ، وَلَا نَكْتُبُهُمَا مُتَجَاوِرَيْنِ.
    hint: نُبْقِي الْعَدَدَ الصَّحِيحَ، وَنَقْسِمُ الْبَسْطَ عَلَى الْمَقَامِ.
    solution: يَعُودُ الْبَاقِي $dividend وَلَا تَنْتَهِي الْقِسْمَةُ، فَالْعَدَدُ دَوْرِيٌّ.
    solutionImage: text $dividend ÷ $divisor = ${repeating(dividend / divisor)} | $whole $dividend/$divisor = ${repeating(whole + dividend / divisor)}
    exercise: 2
  - template: classify-fractions
    table: |
      terminating; recurring
      3/4; 2/3
      2/5; 4/9
      3/8; 5/6
      3/6; 3/11
      7/20; 7/9
      4/5; 1/12
    sort: نَقْسِمُ، ثُمَّ نُصَنِّفُ الْكُسُورَ حَسَبَ صُورَتِهَا الْعَشْرِيَّةِ.
    groups:
      - مُنْتَهٍ => $terminating، $terminating2
      - دَوْرِيٌّ => $recurring، $recurring3
    hint: إِذَا صَارَ الْبَاقِي صِفْرًا انْتَهَتِ الْقِسْمَةُ، وَإِذَا تَكَرَّرَ فَالْكَسْرُ دَوْرِيٌّ.
    solution: تَنْتَهِي الْقِسْمَةُ فِي $terminating وَفِي $terminating2، وَلَا تَنْتَهِي فِي الْآخَرَيْنِ.
    solutionImage: table مُنْتَهٍ | دَوْرِيٌّ / $terminating = ${repeating(terminating)} | $recurring = ${repeating(recurring)} / $terminating2 = ${repeating(terminating2)} | $recurring3 = ${repeating(recurring3)} steps
    exercise: 2
  - template: order-decimals
    vars: { first: 1..6, second: first+1..8 }
    count: 8
    order: نُرَتِّبُ الْأَعْدَادَ مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ.
    items: ["٠,$first", "٠,[$first]", "٠,$first$second", "٠,[$first$second]"]
    hint: نَكْتُبُ أَوَّلَ ثَلَاثِ مَنَازِلَ عَشْرِيَّةٍ مِنْ كُلِّ عَدَدٍ، ثُمَّ نُقَارِنُ.
    solution: الْأَعْشَارُ مُتَسَاوِيَةٌ، فَنُقَارِنُ الْأَجْزَاءَ مِنْ مِئَةٍ، ثُمَّ مِنْ أَلْفٍ.
    solutionImage: table الْعَدَدُ | أَوَّلُ ثَلَاثِ مَنَازِلَ / 0,$first | 0,${first}00 / 0,[$first] | 0,$first$first$first / 0,$first$second | 0,$first${second}0 / 0,[$first$second] | 0,$first$second$first steps
    exercise: 3
page:
  rule: فِي الْكَسْرِ الْعَشْرِيِّ الدَّوْرِيِّ يَتَكَرَّرُ رَقْمٌ أَوْ أَكْثَرُ بِلَا نِهَايَةٍ، وَنَضَعُ خَطًّا فَوْقَ مَا يَتَكَرَّرُ. كُلُّ كَسْرٍ عَادِيٍّ صُورَتُهُ الْعَشْرِيَّةُ مُنْتَهِيَةٌ أَوْ دَوْرِيَّةٌ.
  example: { text: "١/٩ = ٠,[١]", image: fraction 1/9 }
  exercises:
    - { text: نَكْتُبُ بِاسْتِعْمَالِ الْخَطِّ, items: ["٠,٨٨٨ وَهَكَذَا", "٠,٦٣٦٣٦٣ وَهَكَذَا"] }
    - { text: نُحَوِّلُ إِلَى كَسْرٍ عَشْرِيٍّ وَنُحَوِّطُ الدَّوْرِيَّ, items: [٥/٨, ٥/٩, ٢/١١] }
    - { text: نَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: ["٠,[٥] ☐ ٠,٥٥", "٠,[١] ☐ ٠,١٢"] }
