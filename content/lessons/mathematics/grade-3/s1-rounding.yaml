title: التقريب
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩٩٩
order: 4
printedPage: 17
syllabus: 1-4
image: 📍
skills:
  - code: round-to-thousands
    title: التقريب لأقرب عشرة ومئة وألف
    prerequisite: 3/place-value
    tip: عند قراءة سعر أو فاتورة اسألوا طفلكم «كم تقريبًا؟»، وليقل بين أيّ عشرتين أو مئتين يقع العدد، وأيّهما أقرب.
steps:
  - explain: أَحْيَانًا يَكْفِينَا عَدَدٌ قَرِيبٌ. فِي الْحَافِلَةِ ((٤٣|ثَلَاثَةٌ وَأَرْبَعُونَ)) رَاكِبًا. هَذَا ((+)) أَقْرَبُ إِلَى الْأَرْبَعِينَ مِنْهُ إِلَى الْخَمْسِينَ، فَالرُّكَّابُ أَرْبَعُونَ تَقْرِيبًا.
    heading: التَّقْرِيبُ لِأَقْرَبِ عَشَرَةٍ
    image: line 40 50 labels 40 43 45 50 mark 43 jump 43 40
    caption: ٤٣ يُقَرَّبُ إِلَى ٤٠
  - ask: nearest-ten
    with: { lower: 60, offset: 8 }
  - example: نُقَرِّبُ ((٦٥٠|سِتَّمِئَةٍ وَخَمْسِينَ)) لِأَقْرَبِ مِئَةٍ. يَقَعُ بَيْنَ سِتِّمِئَةٍ وَسَبْعِمِئَةٍ، فِي الْمُنْتَصَفِ تَمَامًا. عَدَدُ الْمُنْتَصَفِ نُقَرِّبُهُ إِلَى ((+)) الْأَكْبَرِ، أَيْ سَبْعِمِئَةٍ.
    heading: وَإِذَا وَقَعَ فِي الْمُنْتَصَفِ؟
    image: line 600 700 by 10 labels 600 650 700 mark 650 jump 650 700
    caption: ٦٥٠ يُقَرَّبُ إِلَى ٧٠٠
  - ask: nearest-hundred
    with: { lower: 300, offset: 20 }
  - example: وَلِأَقْرَبِ أَلْفٍ، نَبْحَثُ عَنِ الطَّرَفَيْنِ وَمُنْتَصَفِهِمَا. ((٧٣٠٠|سَبْعَةُ آلَافٍ وَثَلَاثُمِئَةٍ)) قَبْلَ الْمُنْتَصَفِ، فَنُقَرِّبُهُ إِلَى ((+)) سَبْعَةِ آلَافٍ.
    heading: التَّقْرِيبُ لِأَقْرَبِ أَلْفٍ
    image: line 7000 8000 by 100 labels 7000 7500 8000 mark 7300 jump 7300 7000
    caption: ٧٣٠٠ يُقَرَّبُ إِلَى ٧٠٠٠
  - ask: sort-by-thousand
  - example: نُقَرِّبُ لِأَقْرَبِ عَشَرَةٍ دُونَ خَطٍّ، فَنَنْظُرُ إِلَى ((+)) الْآحَادِ. إِذَا كَانَتْ خَمْسَةً فَأَكْثَرَ، ((+)) نَزِيدُ الْعَشَرَاتِ وَاحِدًا، وَإِلَّا نُبْقِيهَا. ثُمَّ ((+)) نَجْعَلُ الْآحَادَ صِفْرًا.
    heading: قَاعِدَةُ الْخَمْسَةِ
    image: places 247 focus 1 10 ~ places 250
    caption: ٧ أَكْبَرُ مِنْ ٥، فَيُقَرَّبُ ٢٤٧ إِلَى ٢٥٠
  - ask: round-by-rule
    row: 1
    with: { n: 582 }
  - example: لِأَقْرَبِ مِئَةٍ، ((+)) نَنْظُرُ إِلَى الْعَشَرَاتِ. هِيَ ثَلَاثٌ، فَتَبْقَى الْمِئَاتُ. وَلِأَقْرَبِ أَلْفٍ، ((+)) نَنْظُرُ إِلَى الْمِئَاتِ. هِيَ ثَمَانٍ، فَنَزِيدُ الْآلَافَ وَاحِدًا. وَنَجْعَلُ مَا عَلَى يَمِينِ الْمَنْزِلَةِ أَصْفَارًا.
    heading: نُقَرِّبُ ٢٨٣٦
    image: table لِأَقْرَبِ | نَنْظُرُ إِلَى | التَّقْرِيبُ / مِئَةٍ | 3 | 2800 / أَلْفٍ | 8 | 3000 steps
  - ask: round-by-rule
    row: 3
    with: { n: 6514 }
  - ask: orange-harvest
  - video:
      - explain: عَدَدٌ وَاحِدٌ، وَثَلَاثَةُ تَقْرِيبَاتٍ. لِأَقْرَبِ عَشَرَةٍ، لَمْ نَبْلُغِ الْمُنْتَصَفَ، فَنَقْفِزُ إِلَى الْوَرَاءِ.
        image: line 1360 1370 labels 1360 1370 mark 1362 jump 1362 1360
        caption: ١٣٦٢ يُقَرَّبُ إِلَى ١٣٦٠
      - explain: وَلِأَقْرَبِ مِئَةٍ، تَجَاوَزْنَا الْمُنْتَصَفَ، فَنَقْفِزُ إِلَى الْأَمَامِ.
        image: line 1300 1400 by 10 labels 1300 1350 1400 mark 1362 jump 1362 1400
        caption: ١٣٦٢ يُقَرَّبُ إِلَى ١٤٠٠
      - explain: وَلِأَقْرَبِ أَلْفٍ، لَمْ نَبْلُغِ الْمُنْتَصَفَ، فَنَعُودُ إِلَى الْأَلْفِ.
        image: line 1000 2000 by 100 labels 1000 1500 2000 mark 1362 jump 1362 1000
        caption: ١٣٦٢ يُقَرَّبُ إِلَى ١٠٠٠
  - ask: match-roundings
bank:
  - template: nearest-ten
    vars: { lower: 20..80 by 10, offset: [1, 2, 3, 4, 6, 7, 8, 9], n: lower + offset, upper: lower + 10, rounded: 'round(n, 10)' }
    count: 6
    choose: نُقَرِّبُ $n لِأَقْرَبِ عَشَرَةٍ.
    image: line $lower $upper labels $lower ${lower + 5} $upper $n mark $n
    correct: $rounded
    incorrect:
      - ${lower + upper - rounded} => هَذَا هُوَ الطَّرَفُ الْأَبْعَدُ. نَعُدُّ الْخُطُوَاتِ إِلَى كُلِّ طَرَفٍ.
      - ${lower + 5} => هَذَا مُنْتَصَفُ الْخَطِّ، وَنَحْنُ نُقَرِّبُ إِلَى أَحَدِ طَرَفَيْهِ.
    hint: أَيُّ طَرَفَيِ الْخَطِّ أَقْرَبُ إِلَى النُّقْطَةِ؟
    solution: يَقَعُ $n ${if(offset < 5, 'قَبْلَ', 'بَعْدَ')} الْمُنْتَصَفِ، فَهُوَ أَقْرَبُ إِلَى $rounded.
    solutionImage: line $lower $upper labels $lower ${lower + 5} $upper $n mark $n jump $n $rounded
  - template: nearest-hundred
    vars: { lower: 100..800 by 100, offset: [20, 30, 40, 50, 50, 60, 70, 80], n: lower + offset, upper: lower + 100, rounded: 'round(n, 100)' }
    count: 7
    number: نُقَرِّبُ $n لِأَقْرَبِ مِئَةٍ.
    image: line $lower $upper by 10 labels $lower ${lower + 50} $upper mark $n
    answer: $rounded
    errors:
      - ${lower + upper - rounded} => مَا قَبْلَ الْمُنْتَصَفِ يُقَرَّبُ إِلَى الْأَصْغَرِ، وَالْمُنْتَصَفُ وَمَا بَعْدَهُ إِلَى الْأَكْبَرِ.
      - ${lower + 50} => هَذَا مُنْتَصَفُ الْخَطِّ، وَنَحْنُ نُقَرِّبُ إِلَى أَحَدِ طَرَفَيْهِ.
    hint: نُقَارِنُ الْعَدَدَ بِمُنْتَصَفِ الْخَطِّ.
    solution: يَقَعُ $n ${if(offset < 50, 'قَبْلَ', if(offset == 50, 'فِي', 'بَعْدَ'))} الْمُنْتَصَفِ، فَنُقَرِّبُهُ إِلَى $rounded.
    solutionImage: line $lower $upper by 10 labels $lower ${lower + 50} $upper jump $n $rounded
  - template: sort-by-thousand
    vars: { lower: 1000..8000 by 1000, upper: lower + 1000, a: 100..200 by 100, b: 300..400 by 100, c: 600..900 by 100 }
    count: 4
    sort: نُصَنِّفُ الْأَعْدَادَ حَسَبَ تَقْرِيبِهَا لِأَقْرَبِ أَلْفٍ.
    image: line $lower $upper by 100 labels $lower ${lower + 500} $upper
    groups:
      - $lower => ${lower + a}، ${lower + b}
      - $upper => ${lower + 500}، ${lower + c}
    hint: نُقَارِنُ كُلَّ عَدَدٍ بِالْمُنْتَصَفِ، كَمَا نَفْعَلُ مَعَ الْعَشَرَاتِ وَالْمِئَاتِ.
    solution: مَا قَبْلَ ${lower + 500} يُقَرَّبُ إِلَى $lower. وَالْمُنْتَصَفُ وَمَا بَعْدَهُ يُقَرَّبَانِ إِلَى $upper.
    solutionImage: line $lower $upper by 100 labels $lower ${lower + 500} $upper mark ${lower + a} jump ${lower + b} $lower ; line $lower $upper by 100 labels $lower ${lower + 500} $upper mark ${lower + c} jump ${lower + 500} $upper
  - template: round-by-rule
    table: |
      precision; precisionName; digitName; placeName
      10; عَشَرَةٍ; الْآحَادِ; الْعَشَرَاتِ
      100; مِئَةٍ; الْعَشَرَاتِ; الْمِئَاتِ
      1000; أَلْفٍ; الْمِئَاتِ; الْآلَافَ
    vars: { n: 111..8888, rounded: 'round(n, precision)', lower: n - n % precision, decidingDigit: 'digit(n, precision / 10)' }
    where: digit(n, precision) > 0 && digit(n, precision) < 9 && n % 10 > 0
    count: 15
    number: نُقَرِّبُ لِأَقْرَبِ $precisionName.
    caption: $n
    answer: $rounded
    errors:
      - ${2 * lower + precision - rounded} => رَقْمُ $digitName $decidingDigit. نَزِيدُ وَاحِدًا إِذَا كَانَ ٥ فَأَكْثَرَ، وَإِلَّا فَلَا نَزِيدُ.
      - ${round(n, if(precision == 100, 10, 100))} => هَذَا تَقْرِيبٌ لِأَقْرَبِ ${if(precision == 100, 'عَشَرَةٍ', 'مِئَةٍ')}.
      - ${lower - precision} => فِي التَّقْرِيبِ نَزِيدُ $placeName وَاحِدًا أَوْ نُبْقِيهَا، وَلَا نُنْقِصُهَا.
    hint: نُحَدِّدُ الْمَنْزِلَةَ الْمَطْلُوبَةَ، وَنُقَارِنُ الرَّقْمَ الَّذِي عَلَى يَمِينِهَا بِالْخَمْسَةِ.
    solution: رَقْمُ $digitName $decidingDigit، ${if(decidingDigit < 5, 'فَنُبْقِي', 'فَنَزِيدُ')} $placeName ${if(decidingDigit < 5, 'كَمَا هِيَ', 'وَاحِدًا')}. التَّقْرِيبُ $rounded.
    solutionImage: places $n focus ${precision / 10} ~ places $n $rounded
    exercise: 2
  - template: orange-harvest
    wordProblem: true
    vars: { n: 1120..8890, rounded: 'round(n, 100)', lower: n - n % 100, tens: 'digit(n, 10)' }
    where: tens > 1 && n % 10 > 0 && digit(n, 100) > 0 && digit(n, 100) < 9
    count: 6
    number: قَطَفَ الْعُمَّالُ فِي بَيَّارَةٍ $n بُرْتُقَالَةً. مَا عَدَدُهَا مُقَرَّبًا لِأَقْرَبِ مِئَةٍ؟
    answer: $rounded
    errors:
      - ${2 * lower + 100 - rounded} => رَقْمُ الْعَشَرَاتِ $tens. نُقَارِنُهُ بِالْخَمْسَةِ مِنْ جَدِيدٍ.
      - ${round(n, 1000)} => هَذَا تَقْرِيبٌ لِأَقْرَبِ أَلْفٍ.
      - ${rounded % 1000} => قَرَّبْنَا الْمِئَاتِ، وَنَسِينَا أَنْ نَكْتُبَ الْآلَافَ.
    hint: يَقَعُ الْعَدَدُ بَيْنَ $lower وَ${lower + 100}. نَنْظُرُ إِلَى رَقْمِ الْعَشَرَاتِ.
    solution: رَقْمُ الْعَشَرَاتِ $tens، فَقَدْ قَطَفُوا $rounded بُرْتُقَالَةٍ تَقْرِيبًا.
    solutionImage: line $lower ${lower + 100} by 10 labels $lower ${lower + 50} ${lower + 100} jump $n $rounded
    exercise: 2
  - template: round-with-carry
    vars: { upper: 200..900 by 100, ones: 5..8, lower: upper - 10, n: lower + ones }
    count: 3
    number: نُقَرِّبُ $n لِأَقْرَبِ عَشَرَةٍ.
    image: line $lower $upper labels $lower ${lower + 5} mark $n
    answer: $upper
    errors:
      - $lower => رَقْمُ الْآحَادِ $ones، فَنُقَرِّبُ إِلَى الطَّرَفِ الْأَكْبَرِ.
      - ${upper - 100} => صَارَتِ الْعَشَرَاتُ عَشْرًا، وَهِيَ مِئَةٌ جَدِيدَةٌ نُضِيفُهَا إِلَى الْمِئَاتِ.
    hint: نَعُدُّ عَشَرَةً بَعْدَ $lower لِنَعْرِفَ الطَّرَفَ الْآخَرَ، ثُمَّ نُقَارِنُ بِالْمُنْتَصَفِ.
    solution: نَزِيدُ عَشَرَةً عَلَى $lower، فَتَكْتَمِلُ مِئَةٌ جَدِيدَةٌ. التَّقْرِيبُ $upper.
    solutionImage: line $lower $upper labels $lower ${lower + 5} $upper mark $n jump $n $upper
  - template: match-roundings
    vars: { n: 1111..8888 }
    where: distinct(n, round(n, 10), round(n, 100), round(n, 1000))
    count: 4
    match: نُقَرِّبُ $n بِثَلَاثِ طُرُقٍ، وَنَصِلُ كُلَّ طَرِيقَةٍ بِنَاتِجِهَا.
    pairs:
      - لِأَقْرَبِ عَشَرَةٍ => ${round(n, 10)}
      - لِأَقْرَبِ مِئَةٍ => ${round(n, 100)}
      - لِأَقْرَبِ أَلْفٍ => ${round(n, 1000)}
    hint: فِي كُلِّ مَرَّةٍ، تَصِيرُ الْأَرْقَامُ الَّتِي عَلَى يَمِينِ الْمَنْزِلَةِ الْمَطْلُوبَةِ أَصْفَارًا.
    solution: نَنْظُرُ إِلَى الْآحَادِ لِأَقْرَبِ عَشَرَةٍ، وَإِلَى الْعَشَرَاتِ لِأَقْرَبِ مِئَةٍ، وَإِلَى الْمِئَاتِ لِأَقْرَبِ أَلْفٍ.
    solutionImage: table لِأَقْرَبِ | $n / عَشَرَةٍ | ${round(n, 10)} / مِئَةٍ | ${round(n, 100)} / أَلْفٍ | ${round(n, 1000)} steps
    exercise: 3
  - template: estimate-strawberries
    vars: { n: [18, 19, 21, 22, 28, 29], rounded: 'round(n, 10)' }
    count: 3
    choose: نُقَدِّرُ عَدَدَ حَبَّاتِ الْفَرَاوِلَةِ. أَيُّ عَدَدٍ هُوَ الْأَقْرَبُ؟
    image: 🍓*$n
    correct: $rounded
    incorrect:
      - ${rounded + 20} => هَذَا أَكْثَرُ مِنَ الْحَبَّاتِ بِكَثِيرٍ. نَتَخَيَّلُهَا أَكْوَامًا مِنْ عَشْرِ حَبَّاتٍ.
      - ١٠ => هَذَا أَقَلُّ مِنَ الْحَبَّاتِ بِكَثِيرٍ. كَمْ عَشَرَةً نَرَى تَقْرِيبًا؟
    hint: نَعُدُّ عَشْرَ حَبَّاتٍ، وَنَتَخَيَّلُ كَمْ مَرَّةً تَتَكَرَّرُ.
    solution: الْحَبَّاتُ $n، أَيْ $rounded تَقْرِيبًا.
    solutionImage: line ${n - n % 10} ${n - n % 10 + 10} labels ${n - n % 10} ${n - n % 10 + 10} $n mark $n jump $n $rounded
page:
  rule: أَنْظُرُ إِلَى الرَّقْمِ الَّذِي عَلَى يَمِينِ الْمَنْزِلَةِ. إِنْ كَانَ ٥ فَأَكْثَرَ أَزِيدُهَا ١، وَإِلَّا أُبْقِيهَا، ثُمَّ أَجْعَلُ مَا عَلَى يَمِينِهَا أَصْفَارًا.
  example: { text: ٨٧٠ يُقَرَّبُ لِأَقْرَبِ مِئَةٍ إِلَى ٩٠٠, image: line 800 900 by 10 labels 800 850 900 mark 870 }
  exercises:
    - { text: أَرْسُمُ خَطَّ أَعْدَادٍ، وَأُقَرِّبُ لِأَقْرَبِ عَشَرَةٍ, items: [٣٤, ٧٥, ٥٩] }
    - { text: أُقَرِّبُ لِأَقْرَبِ مِئَةٍ, items: [٤٢٨, ١٥٥٠, ٧٠٩١] }
    - { text: أُقَرِّبُ لِأَقْرَبِ عَشَرَةٍ، ثُمَّ مِئَةٍ، ثُمَّ أَلْفٍ, items: [٥٦٢٧] }
