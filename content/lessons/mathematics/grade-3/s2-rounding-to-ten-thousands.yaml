title: التقريب لأقرب عشرة آلاف
semester: 2
unit: 6
unitTitle: جمع الأعداد ضمن ٩٩٩٩٩ وطرحها
order: 1
printedPage: 4
syllabus: 6-1
image: 🎯
skills:
  - code: round-to-ten-thousands
    title: التقريب لأقرب عشرة آلاف
    prerequisite: 3/round-to-thousands
    tip: مدّوا خيطًا واكتبوا عند طرفيه ٣٠٠٠٠ و٤٠٠٠٠، وقولوا عددًا بينهما ليضع طفلكم ملقط غسيل في مكانه ويقول أيّ الطرفين أقرب.
steps:
  - explain: زَارَ مِهْرَجَانَ الْعِنَبِ ((٢٨٠٠٠|ثَمَانِيَةٌ وَعِشْرُونَ أَلْفَ)) زَائِرٍ. هَذَا ((+)) أَقْرَبُ إِلَى ثَلَاثِينَ أَلْفًا مِنْهُ إِلَى عِشْرِينَ أَلْفًا. فَالزُّوَّارُ ثَلَاثُونَ أَلْفًا تَقْرِيبًا.
    heading: أَيُّ الطَّرَفَيْنِ أَقْرَبُ؟
    image: line 20000 30000 by 1000 mark 28000 jump 28000 30000 labels 20000 25000 30000
    caption: ٢٨٠٠٠ أَقْرَبُ إِلَى ٣٠٠٠٠
  - ask: nearest-endpoint
  - example: نُحَدِّدُ ((+)) عَشَرَاتِ الْآلَافِ، وَنَنْظُرُ إِلَى ((+)) الرَّقْمِ الَّذِي عَلَى يَمِينِهَا. الثَّلَاثَةُ أَقَلُّ مِنْ خَمْسَةٍ، فَتَبْقَى السِّتَّةُ كَمَا هِيَ. ثُمَّ نَجْعَلُ مَا عَلَى يَمِينِهَا أَصْفَارًا.
    heading: أَقَلُّ مِنْ خَمْسَةٍ
    image: places 63850 focus 10000 1000
    caption: ٦٣٨٥٠ يُقَرَّبُ إِلَى ٦٠٠٠٠
  - ask: deciding-digit
    with: { n: 82617 }
  - example: فِي ((+)) عَشَرَاتِ الْآلَافِ أَرْبَعَةٌ، وَعَلَى يَمِينِهَا ((+)) خَمْسَةٌ. عِنْدَ الْخَمْسَةِ فَأَكْثَرَ نَزِيدُ وَاحِدًا، فَتَصِيرُ الْأَرْبَعَةُ خَمْسَةً. الْعَدَدُ خَمْسُونَ أَلْفًا تَقْرِيبًا.
    heading: خَمْسَةٌ فَأَكْثَرُ
    image: places 45120 focus 10000 1000
    caption: ٤٥١٢٠ يُقَرَّبُ إِلَى ٥٠٠٠٠
  - ask: round-number
    with: { n: 76214 }
  - ask: olive-trees
    with: { n: 34870 }
  - explain: الْقَاعِدَةُ نَفْسُهَا تَصْلُحُ لِكُلِّ مَنْزِلَةٍ. ((+)) لِأَقْرَبِ عَشَرَةٍ نَنْظُرُ إِلَى الْآحَادِ، ((+)) وَلِأَقْرَبِ مِئَةٍ إِلَى الْعَشَرَاتِ، ((+)) وَلِأَقْرَبِ أَلْفٍ إِلَى الْمِئَاتِ.
    heading: نُقَرِّبُ لِمَنَازِلَ أُخْرَى
    image: table لِأَقْرَبِ | 52738 / عَشَرَةٍ | 52740 / مِئَةٍ | 52700 / أَلْفٍ | 53000 steps
  - ask: round-to-lower-digit
  - ask: missing-digit
bank:
  - template: nearest-endpoint
    vars: { lower: 20000..80000 by 10000, offset: [1000, 2000, 3000, 7000, 8000, 9000], n: lower + offset, upper: lower + 10000, rounded: 'round(n, 10000)' }
    count: 7
    choose: نُقَرِّبُ $n لِأَقْرَبِ عَشَرَةِ آلَافٍ.
    image: line $lower $upper by 1000 mark $n labels $lower ${lower + 5000} $upper
    correct: $rounded
    incorrect:
      - ${lower + upper - rounded} => هَذَا هُوَ الطَّرَفُ الْأَبْعَدُ عَنِ الْعَلَامَةِ.
      - ${lower + 5000} => هَذَا مُنْتَصَفُ الْخَطِّ، وَنَحْنُ نُقَرِّبُ إِلَى أَحَدِ طَرَفَيْهِ.
    hint: أَيُّ طَرَفَيِ الْخَطِّ أَقْرَبُ إِلَى الْعَلَامَةِ؟
    solution: يَقَعُ $n ${if(offset < 5000, 'قَبْلَ', 'بَعْدَ')} الْمُنْتَصَفِ، فَهُوَ أَقْرَبُ إِلَى $rounded.
    solutionImage: line $lower $upper by 1000 jump $n $rounded labels $lower ${lower + 5000} $upper
    exercise: 2
  - template: deciding-digit
    vars: { n: 12345..89876 }
    where: distinct(digit(n, 1), digit(n, 10), digit(n, 100), digit(n, 1000), digit(n, 10000))
    count: 4
    tap: نُقَرِّبُ لِأَقْرَبِ عَشَرَةِ آلَافٍ. أَيَّ رَقْمٍ نُقَارِنُ بِالْخَمْسَةِ؟
    letters: $n
    correct: ${digit(n, 1000)}
    incorrect:
      - ${digit(n, 10000)} => هَذَا رَقْمُ عَشَرَاتِ الْآلَافِ، وَنَحْنُ نُقَارِنُ الرَّقْمَ الَّذِي عَلَى يَمِينِهِ.
    feedback: نَنْظُرُ إِلَى هَذَا الرَّقْمِ عِنْدَ التَّقْرِيبِ لِمَنْزِلَةٍ أَصْغَرَ.
    hint: نُحَدِّدُ عَشَرَاتِ الْآلَافِ، ثُمَّ الْمَنْزِلَةَ الْأَصْغَرَ مِنْهَا مُبَاشَرَةً.
    solution: نَنْظُرُ إِلَى رَقْمِ آحَادِ الْآلَافِ، وَهُوَ ${digit(n, 1000)}.
    solutionImage: places $n highlight 1000
  - template: round-number
    vars: { n: 11001..88999, rounded: 'round(n, 10000)', lower: n - n % 10000, thousands: 'digit(n, 1000)' }
    where: thousands > 0 && thousands < 9
    count: 12
    number: نُقَرِّبُ لِأَقْرَبِ عَشَرَةِ آلَافٍ.
    caption: $n
    answer: $rounded
    errors:
      - ${2 * lower + 10000 - rounded} => رَقْمُ آحَادِ الْآلَافِ $thousands. نَزِيدُ وَاحِدًا إِذَا كَانَ ٥ فَأَكْثَرَ، وَإِلَّا فَلَا نَزِيدُ.
      - ${round(n, 1000)} => هَذَا تَقْرِيبٌ لِأَقْرَبِ أَلْفٍ.
    hint: نُقَارِنُ رَقْمَ آحَادِ الْآلَافِ بِالْخَمْسَةِ.
    solution: رَقْمُ آحَادِ الْآلَافِ $thousands، ${if(thousands < 5, 'فَتَبْقَى عَشَرَاتُ الْآلَافِ كَمَا هِيَ', 'فَنَزِيدُ عَشَرَاتِ الْآلَافِ وَاحِدًا')}. التَّقْرِيبُ $rounded.
    solutionImage: places $n $rounded highlight 1000
    exercise: 2
  - template: olive-trees
    wordProblem: true
    vars: { n: 11120..78990 by 10, rounded: 'round(n, 10000)', lower: n - n % 10000, thousands: 'digit(n, 1000)' }
    where: thousands > 0 && thousands < 9 && n % 100 > 10
    count: 7
    number: فِي بَلْدَتِنَا $n شَجَرَةَ زَيْتُونٍ. مَا عَدَدُهَا مُقَرَّبًا لِأَقْرَبِ عَشَرَةِ آلَافٍ؟
    answer: $rounded
    errors:
      - ${2 * lower + 10000 - rounded} => هَذَا الطَّرَفُ الْأَبْعَدُ. نُقَارِنُ رَقْمَ آحَادِ الْآلَافِ بِالْخَمْسَةِ.
      - ${round(n, 1000)} => هَذَا تَقْرِيبٌ لِأَقْرَبِ أَلْفٍ.
    hint: نُحَدِّدُ عَشَرَاتِ الْآلَافِ، وَنَنْظُرُ إِلَى الرَّقْمِ الَّذِي عَلَى يَمِينِهَا.
    solution: رَقْمُ آحَادِ الْآلَافِ $thousands، فَفِي الْبَلْدَةِ $rounded شَجَرَةٍ تَقْرِيبًا.
    solutionImage: places $n $rounded highlight 1000
    exercise: 2
  - template: round-to-lower-digit
    table: |
      precision; precisionName; digitName
      10; عَشَرَةٍ; الْآحَادِ
      100; مِئَةٍ; الْعَشَرَاتِ
      1000; أَلْفٍ; الْمِئَاتِ
    vars: { n: 12111..87888, rounded: 'round(n, precision)', lower: n - n % precision }
    where: digit(n, precision) > 0 && digit(n, precision) < 9 && n % 10 > 0
    count: 6
    number: نُقَرِّبُ لِأَقْرَبِ $precisionName.
    caption: $n
    answer: $rounded
    errors:
      - ${2 * lower + precision - rounded} => نُقَارِنُ رَقْمَ $digitName بِالْخَمْسَةِ مِنْ جَدِيدٍ.
      - ${round(n, 10000)} => هَذَا تَقْرِيبٌ لِأَقْرَبِ عَشَرَةِ آلَافٍ.
    hint: نُحَدِّدُ الْمَنْزِلَةَ الْمَطْلُوبَةَ، وَنَنْظُرُ إِلَى الرَّقْمِ الَّذِي عَلَى يَمِينِهَا.
    solution: رَقْمُ $digitName ${digit(n, precision / 10)}، فَالتَّقْرِيبُ $rounded.
    solutionImage: places $n $rounded highlight ${precision / 10}
    exercise: 3
  - template: missing-digit
    vars: { leadingDigit: 2..7, remainder: 5100..9900 by 10, n: leadingDigit * 10000 + remainder, rounded: 'round(n, 10000)' }
    count: 5
    number: تَقْرِيبُ هَذَا الْعَدَدِ لِأَقْرَبِ عَشَرَةِ آلَافٍ $rounded. مَا الرَّقْمُ النَّاقِصُ؟
    image: places ?$remainder
    answer: $leadingDigit
    errors:
      - ${leadingDigit + 1} => الْعَدَدُ ${n + 10000} يُقَرَّبُ إِلَى ${rounded + 10000}.
    hint: نَنْظُرُ إِلَى آحَادِ الْآلَافِ. هَلْ زَادَ الرَّقْمُ النَّاقِصُ عِنْدَ التَّقْرِيبِ؟
    solution: رَقْمُ آحَادِ الْآلَافِ ${digit(n, 1000)}، فَزَادَ الرَّقْمُ النَّاقِصُ وَاحِدًا. إِذَنْ كَانَ $leadingDigit.
    solutionImage: places $n $rounded highlight 10000
    exercise: 4
page:
  rule: إِذَا كَانَ رَقْمُ آحَادِ الْآلَافِ ٥ فَأَكْثَرَ أَزِيدُ عَشَرَاتِ الْآلَافِ ١، وَإِلَّا أُبْقِيهَا، ثُمَّ أَجْعَلُ مَا عَلَى يَمِينِهَا أَصْفَارًا.
  example: { text: ١٦٠٠٠ يُقَرَّبُ إِلَى ٢٠٠٠٠, image: line 10000 20000 by 1000 mark 16000 labels 10000 15000 20000 }
  exercises:
    - { text: أُحَوِّطُ رَقْمَ آحَادِ الْآلَافِ, items: [٥٨٢٠٣, ٩٢٦٤٧] }
    - { text: أُقَرِّبُ لِأَقْرَبِ عَشَرَةِ آلَافٍ, items: [٢٣٧٠٠, ٦٥٠١٠, ٥٩٤٠٠] }
    - { text: أُقَرِّبُ لِأَقْرَبِ عَشَرَةٍ، ثُمَّ مِئَةٍ، ثُمَّ أَلْفٍ, items: [٤١٦٨٢] }
    - { text: أَكْتُبُ رَقْمًا لِيَكُونَ التَّقْرِيبُ ٣٠٠٠٠, image: 'places ?7400' }
