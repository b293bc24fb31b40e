title: الأعداد ضمن ٩٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩
order: 2
printedPage: 48
syllabus: 3-2
image: 🐝
skills:
  - code: read-write-to-999
    title: قراءة الأعداد ضمن ٩٩٩ وكتابتها وتمثيلها
    prerequisite: 2/read-write-to-199
    tip: ابحثوا في المطبخ عن أعداد من ثلاث منازل على العلب، وليقرأها طفلكم بادئًا بالمئات. ثم أملوا عليه ٤٠٦ و٤٦٠، واسألوه عن مكان الصفر.
steps:
  - explain: فِي خَلِيَّةِ عَمِّي ((١٩٩|مِئَةٌ وَتِسْعٌ وَتِسْعُونَ)) نَحْلَةً. ((+)) دَخَلَتْ نَحْلَةٌ، فَاكْتَمَلَتْ مِئَةٌ ثَانِيَةٌ. صَارَ فِيهَا مِئَتَانِ، أَيْ عِشْرُونَ عَشَرَةً.
    heading: مِئَتَانِ
    image: 🐝 & text 199 + 1 ; blocks 200
    caption: ٢٠٠ = ٢٠ عَشَرَةً
  - explain: نُتَابِعُ الْعَدَّ بِالْمِئَاتِ. ((+)) ثَلَاثُمِئَةٍ، ((+)) أَرْبَعُمِئَةٍ، ((+)) خَمْسُمِئَةٍ، ((+)) سِتُّمِئَةٍ، ((+)) سَبْعُمِئَةٍ، ((+)) ثَمَانِمِئَةٍ، ((+)) تِسْعُمِئَةٍ.
    heading: نَعُدُّ بِالْمِئَاتِ
    image: numbers 100 900 by 100 columns 3 focus 300 400 500 600 700 800 900
  - ask: hundreds-on-line
  - ask: hundreds-to-tens
    with: { hundreds: 4 }
  - example: نَقْرَأُ الْمِئَاتِ أَوَّلًا، ثُمَّ الْآحَادَ، ثُمَّ الْعَشَرَاتِ. ((+)) مِئَتَانِ، ((+)) وَسِتَّةٌ، ((+)) وَخَمْسُونَ. ((+)) وَعَلَى خَطِّ الْأَعْدَادِ، يَقَعُ بَيْنَ مِئَتَيْنِ وَثَلَاثِمِئَةٍ.
    heading: كَيْفَ نَقْرَأُ الْعَدَدَ؟
    image: places 256 focus 100 1 10 ~ line 100 400 by 100 mark 256
    caption: مِئَتَانِ وَسِتَّةٌ وَخَمْسُونَ
  - ask: read-abacus
    with: { hundreds: 5, tens: 2, ones: 4 }
  - example: عَلَى الْمِعْدَادِ سَبْعَةُ آحَادٍ، ((+)) وَمَنْزِلَةُ الْعَشَرَاتِ فَارِغَةٌ، ((+)) وَالْمِئَاتُ أَرْبَعٌ. ((+)) نَكْتُبُ صِفْرًا فِي الْمَنْزِلَةِ الْفَارِغَةِ، وَنَقْرَأُ ((٤٠٧|أَرْبَعَمِئَةٍ وَسَبْعَةً)).
    heading: الصِّفْرُ يَحْفَظُ الْمَنْزِلَةَ
    image: abacus 407 ~ places 407
  - ask: match-words
    with: { hundreds: 6, other: 3 }
  - ask: write-from-words
    with: { value: 738 }
  - ask: pencil-stock
  - ask: locate-on-line
bank:
  - template: hundreds-on-line
    vars: { start: 100..500 by 100, offset: 100..300 by 100, value: start + offset }
    count: 6
    number: نَعُدُّ بِالْمِئَاتِ. مَا الْعَدَدُ النَّاقِصُ؟
    image: line $start ${start + 400} by 100 ask $value
    answer: $value
    errors:
      - ${value - 99} => نَزِيدُ مِئَةً كُلَّ مَرَّةٍ.
      - ${value - 90} => نَزِيدُ مِئَةً كُلَّ مَرَّةٍ.
    hint: نَقْرَأُ الْأَعْدَادَ بِصَوْتٍ عَالٍ، وَنُتَابِعُ الْعَدَّ.
    solution: نَزِيدُ مِئَةً كُلَّ مَرَّةٍ.
    solutionImage: line $start ${start + 400} by 100 jump ${value - 100} $value
  - template: hundreds-to-tens
    vars: { hundreds: 3..9 }
    count: 5
    fill: كَمْ عَشَرَةً فِي هَذَا الْعَدَدِ؟
    answer: ${100 * hundreds} = _${10 * hundreds}_ عَشَرَةً
    incorrect:
      - $hundreds => هَذَا عَدَدُ الْمِئَاتِ.
      - ${100 * hundreds} => هَذَا عَدَدُ الْآحَادِ كُلِّهَا.
    hint: فِي كُلِّ مِئَةٍ عَشْرُ عَشَرَاتٍ.
    solution: نَعُدُّ عَشْرَ عَشَرَاتٍ لِكُلِّ مِئَةٍ.
    solutionImage: table الْعَدَدُ | عَدَدُ الْعَشَرَاتِ / 100 | 10 / 200 | 20 / ${100 * hundreds} | ${10 * hundreds} steps
  - template: read-abacus
    vars: { hundreds: 2..9, tens: 0..7, ones: 0..7, value: 100 * hundreds + 10 * tens + ones }
    where: distinct(hundreds, tens, ones)
    count: 11
    number: مَا الْعَدَدُ الْمُمَثَّلُ فِي الصُّورَةِ؟
    image: abacus $value
    answer: $value
    errors:
      - ${100 * ones + 10 * tens + hundreds} => بَدَّلْنَا الْآحَادَ وَالْمِئَاتِ.
      - ${100 * hundreds + 10 * ones + tens} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
    hint: نَعُدُّ خَرَزَ كُلِّ مَنْزِلَةٍ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: abacus $value ~ places $value
    exercise: 2
  - template: match-words
    vars: { hundreds: [3, 6, 9], other: [3, 6, 9] }
    where: hundreds > other
    count: 3
    match: نَصِلُ كُلَّ عَدَدٍ بِاسْمِهِ.
    pairs:
      - ${100 * hundreds + other} => ${words(100 * hundreds + other)} 🔊
      - ${100 * hundreds + 10 * other} => ${words(100 * hundreds + 10 * other)} 🔊
      - ${100 * other + 10 * hundreds} => ${words(100 * other + 10 * hundreds)} 🔊
    hint: نَبْدَأُ بِالْمِئَاتِ، وَنَنْتَبِهُ لِمَكَانِ الصِّفْرِ.
    solution: لَا نَقْرَأُ الْمَنْزِلَةَ الَّتِي فِيهَا صِفْرٌ.
    solutionImage: places ${100 * hundreds + other} ${100 * hundreds + 10 * other} ${100 * other + 10 * hundreds}
    exercise: 3
  - template: write-from-words
    vars: { value: [215, 490, 502, 738, 861] }
    count: 5
    number: 'نَكْتُبُ بِالرُّمُوزِ: ${words(value)}.'
    answer: $value
    errors:
      - ${value - value % 100 + 10 * digit(value, 1) + digit(value, 10)} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
      - ${(value - value % 100) * if(value % 100 < 10, 10, 100) + value % 100} => نَحْتَاجُ إِلَى ثَلَاثِ مَنَازِلَ.
    hint: نَسْمَعُ الْآحَادَ قَبْلَ الْعَشَرَاتِ، وَنَكْتُبُهَا عَلَى الْيَمِينِ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: abacus $value ~ places $value
    exercise: 3
  - template: pencil-stock
    wordProblem: true
    vars: { hundreds: 2..6, ones: 1..6, value: 100 * hundreds + ones }
    count: 6
    number: فِي كُلِّ صُنْدُوقٍ مِئَةُ قَلَمٍ. كَمْ قَلَمًا دَاخِلَ الصَّنَادِيقِ وَخَارِجَهَا؟
    image: array 1 $hundreds 📦 ; array 1 $ones ✏️
    answer: $value
    errors:
      - ${10 * hundreds + ones} => نَسِينَا الصِّفْرَ فِي الْعَشَرَاتِ.
      - ${100 * hundreds + 10 * ones} => الْأَقْلَامُ الْمُفْرَدَةُ آحَادٌ.
    hint: نَعُدُّ الصَّنَادِيقَ بِالْمِئَاتِ.
    solution: مَنْزِلَةُ الْعَشَرَاتِ فَارِغَةٌ، فَنَكْتُبُ صِفْرًا.
    solutionImage: abacus $value ~ places $value
    exercise: 2
  - template: locate-on-line
    vars: { hundreds: 2..7, tens: 2..7, ones: 1..9, start: 100 * hundreds, value: start + 10 * tens + ones }
    where: abs(tens - hundreds) > 1
    count: 6
    choose: بَيْنَ أَيِّ عَدَدَيْنِ يَقَعُ هَذَا الْعَدَدُ؟
    caption: $value
    correct: $start ، ${start + 100}
    incorrect:
      - ${start - 100} ، $start => عَدَدُنَا أَكْبَرُ مِنْهُمَا.
      - ${100 * tens} ، ${100 * tens + 100} => نَنْظُرُ إِلَى الْمِئَاتِ، لَا الْعَشَرَاتِ.
    hint: كَمْ مِئَةً فِي الْعَدَدِ؟
    solution: يَقَعُ بَعْدَ مِئَاتِهِ، وَقَبْلَ الْمِئَةِ التَّالِيَةِ.
    solutionImage: line ${start - 100} ${start + 200} by 100 mark $value
page:
  rule: لِلْعَدَدِ ثَلَاثُ مَنَازِلَ. أَقْرَأُ مِئَاتِهِ أَوَّلًا، وَبَعْدَهَا آحَادَهُ، وَأَخْتِمُ بِعَشَرَاتِهِ.
  example: { text: ٥٣١ خَمْسُمِئَةٍ وَوَاحِدٌ وَثَلَاثُونَ, image: abacus 531 }
  exercises:
    - { text: أُكْمِلُ خَطَّ الْأَعْدَادِ, image: line 500 900 by 100 ask 600 800 }
    - { text: أَكْتُبُ الْعَدَدَ الْمُمَثَّلَ, image: blocks 204 }
    - { text: أَكْتُبُ بِالْكَلِمَاتِ, items: [٨٠٩, ٣٧٠, ٦٤٥] }
