title: الأعداد ضمن ٩٩٩٩
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩٩٩
order: 1
printedPage: 4
syllabus: 1-1
image: 🧼
skills:
  - code: numbers-to-9999
    title: قراءة الأعداد ضمن ٩٩٩٩ وكتابتها
    prerequisite: 2/read-write-to-999
    tip: اكتبوا أربعة أرقام بينها صفر على قصاصات، وقولوا عددًا منها ليكوّنه طفلكم، ثم بدّلوا قصاصتين ليقرأ العدد الجديد.
steps:
  - explain: صَنَعَتِ الْمَصْبَنَةُ ((٩٩٩|تِسْعَمِئَةٍ وَتِسْعًا وَتِسْعِينَ)) قِطْعَةَ صَابُونٍ. نُضِيفُ ((+)) قِطْعَةً، فَتَكْتَمِلُ الْمِئَةُ الْعَاشِرَةُ. عَشْرُ مِئَاتٍ تُسَاوِي ((+)) أَلْفًا، وَنُمَثِّلُهُ بِمُكَعَّبٍ كَبِيرٍ.
    heading: عَشْرُ مِئَاتٍ تَصْنَعُ أَلْفًا
    image: svg mathematics-3/s1-ten-hundreds
    caption: ٩٩٩ + ١ = ١٠٠٠
  - ask: complete-thousand
    with: { part: 800 }
  - example: نَعُدُّ الْخَرَزَاتِ. أَرْبَعٌ فِي الْآحَادِ، ((+)) وَخَمْسٌ فِي الْعَشَرَاتِ، ((+)) وَثَلَاثٌ فِي الْمِئَاتِ، ((+)) وَاثْنَتَانِ فِي الْمَنْزِلَةِ الرَّابِعَةِ، آحَادِ الْآلَافِ. وَتُسَمَّى أَيْضًا آحَادَ الْأُلُوفِ. نَبْدَأُ الْقِرَاءَةَ بِالْآلَافِ. أَلْفَانِ وَثَلَاثُمِئَةٍ وَأَرْبَعَةٌ وَخَمْسُونَ.
    heading: آحَادُ الْآلَافِ، أَوْ آحَادُ الْأُلُوفِ
    image: abacus 2354
    caption: ٢٣٥٤
  - ask: read-abacus
  - ask: read-blocks
  - ask: choose-numeral
  - example: نَكْتُبُ أَرْبَعَةَ آلَافٍ وَاثْنَيْنِ وَسَبْعِينَ. ((+)) اِثْنَانِ فِي الْآحَادِ، ((+)) وَسَبْعَةٌ فِي الْعَشَرَاتِ. لَا مِئَاتِ فِيهِ، ((+)) فَنَضَعُ صِفْرًا. ثُمَّ ((+)) أَرْبَعَةٌ فِي آحَادِ الْآلَافِ.
    heading: الصِّفْرُ يَحْفَظُ الْمَنْزِلَةَ
    image: places 4072 focus 1 10 100 1000
    caption: ٤٠٧٢
  - ask: match-number-words
  - ask: write-numeral
    row: 1
  - example: هَذَا الْخَطُّ يَزِيدُ مِئَةً كُلَّ مَرَّةٍ. بَعْدَ خَمْسَةِ آلَافٍ وَثَمَانِمِئَةٍ، ((+)) خَمْسَةُ آلَافٍ وَتِسْعُمِئَةٍ. ثُمَّ يَكْتَمِلُ أَلْفٌ جَدِيدٌ، فَنَصِلُ إِلَى ((+)) سِتَّةِ آلَافٍ.
    heading: عَلَى خَطِّ الْأَعْدَادِ
    image: line 5700 6100 by 100 jump 5800 5900 6000
  - ask: read-number-line
    with: { hundreds: 7, jumpCount: 3 }
bank:
  - template: complete-thousand
    wordProblem: true
    vars: { part: 100..900 by 100, rest: 1000 - part }
    count: 6
    number: فِي الصُّنْدُوقِ $part قِطْعَةِ صَابُونٍ. كَمْ قِطْعَةً نُضِيفُ لِيَصِيرَ فِيهِ ١٠٠٠ قِطْعَةٍ؟
    answer: $rest
    errors:
      - ${rest / 100} => هَذَا عَدَدُ الْمِئَاتِ النَّاقِصَةِ. كَمْ قِطْعَةً فِيهَا؟
      - ${1000 + part} => جَمَعْنَا الْعَدَدَيْنِ، وَنَحْنُ نُرِيدُ مَا يَنْقُصُ لِنَصِلَ إِلَى الْأَلْفِ.
    hint: الْأَلْفُ ١٠ مِئَاتٍ. كَمْ مِئَةً فِي الصُّنْدُوقِ؟ وَكَمْ مِئَةً تَنْقُصُ؟
    solution: نُكْمِلُ الْمِئَاتِ إِلَى عَشْرٍ، فَنُضِيفُ $rest قِطْعَةٍ.
    solutionImage: tape $part | $rest total 1000 ; text $part + $rest = 1000
  - template: count-thousands
    vars: { thousands: 3..6 }
    count: 3
    number: كُلُّ مُكَعَّبٍ كَبِيرٍ أَلْفٌ. مَا الْعَدَدُ الْمُمَثَّلُ؟
    image: blocks ${thousands * 1000}
    answer: ${thousands * 1000}
    errors:
      - $thousands => هَذَا عَدَدُ الْمُكَعَّبَاتِ، وَكُلُّ مُكَعَّبٍ مِنْهَا أَلْفٌ.
      - ${thousands * 100} => هَذِهِ مِئَاتٌ. نَكْتُبُ الْآلَافَ بِثَلَاثَةِ أَصْفَارٍ.
    hint: نَعُدُّ أَلْفًا أَلْفًا. أَلْفٌ، أَلْفَانِ، وَنُكْمِلُ.
    solution: هَذِهِ ${words(thousands * 1000)}، وَنَكْتُبُهَا ${thousands * 1000}.
    solutionImage: places ${thousands * 1000} highlight 1000
  - template: read-abacus
    vars: { thousands: 1..7, hundreds: 1..6, tens: 1..6, ones: 1..6, n: thousands * 1000 + hundreds * 100 + tens * 10 + ones }
    where: distinct(thousands, hundreds, tens, ones)
    count: 6
    number: مَا الْعَدَدُ الْمُمَثَّلُ عَلَى الْمِعْدَادِ؟
    image: abacus $n
    answer: $n
    errors:
      - ${ones * 1000 + tens * 100 + hundreds * 10 + thousands} => عَكَسْنَا الْمَنَازِلَ. الْآحَادُ عَلَى الْيَمِينِ، وَالْآلَافُ عَلَى الْيَسَارِ.
      - ${thousands + hundreds + tens + ones} => هَذَا عَدَدُ الْخَرَزَاتِ كُلِّهَا. نَكْتُبُ لِكُلِّ عَمُودٍ رَقْمًا.
    hint: نَعُدُّ خَرَزَاتِ كُلِّ عَمُودٍ، وَنَكْتُبُ عَدَدَهَا فِي مَنْزِلَتِهِ.
    solution: الْعَدَدُ $n، وَنَقْرَؤُهُ «${words(n)}».
    solutionImage: places $n focus 1 10 100 1000
  - template: read-blocks
    vars: { thousands: 1..2, hundreds: 1..3-thousands, tens: 2..4, ones: 3..5, n: thousands * 1000 + hundreds * 100 + tens * 10 + ones }
    where: tens != ones
    count: 4
    number: مَا الْعَدَدُ الَّذِي تُمَثِّلُهُ الْقِطَعُ؟
    image: blocks $n
    answer: $n
    errors:
      - ${n % 1000} => نَسِينَا الْآلَافَ. الْمُكَعَّبُ الْكَبِيرُ أَلْفٌ.
      - ${n - n % 100 + ones * 10 + tens} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ. الْعَمُودُ عَشَرَةٌ، وَالْقِطْعَةُ الصَّغِيرَةُ وَاحِدٌ.
    hint: الْقِطْعَةُ الصَّغِيرَةُ وَاحِدٌ، وَالْعَمُودُ عَشَرَةٌ، وَاللَّوْحُ مِئَةٌ، وَالْمُكَعَّبُ الْكَبِيرُ أَلْفٌ.
    solution: الْآحَادُ $ones، وَالْعَشَرَاتُ $tens، وَالْمِئَاتُ $hundreds، وَآحَادُ الْآلَافِ $thousands.
    solutionImage: places $n focus 1 10 100 1000
  - template: choose-numeral
    vars: { thousands: 3..9, hundreds: 1..9, tens: 2..9, ones: 1..9, n: thousands * 1000 + hundreds * 100 + tens * 10 + ones }
    where: distinct(thousands, hundreds, tens, ones)
    count: 5
    choose: نَخْتَارُ الْعَدَدَ «${words(n)}».
    correct: $n
    incorrect:
      - ${n - n % 100 + ones * 10 + tens} => نَنْطِقُ الْآحَادَ قَبْلَ الْعَشَرَاتِ، لَكِنَّ مَكَانَ الْآحَادِ أَقْصَى الْيَمِينِ.
      - ${hundreds * 1000 + thousands * 100 + n % 100} => بَدَّلْنَا الْمِئَاتِ وَالْآلَافَ. الْآلَافُ فِي الْمَنْزِلَةِ الرَّابِعَةِ.
      - ${hundreds * 1000 + thousands * 100 + ones * 10 + tens} => نَبْدَأُ بِالْآلَافِ. رَقْمُهَا $thousands، وَمَكَانُهُ أَقْصَى الْيَسَارِ.
    hint: نَرْسُمُ أَرْبَعَ مَنَازِلَ، وَنَضَعُ فِي كُلٍّ مِنْهَا رَقْمًا وَاحِدًا.
    solution: نَقْرَأُ الْآلَافَ، فَالْمِئَاتِ، فَالْآحَادَ، فَالْعَشَرَاتِ. الْعَدَدُ $n.
    solutionImage: places $n focus 1000 100 1 10
    exercise: 2
  - template: match-number-words
    vars: { thousands: 1..6, d: 3..9, base: thousands * 1000 }
    where: d != thousands
    count: 4
    match: نَصِلُ كُلَّ عَدَدٍ بِقِرَاءَتِهِ.
    pairs:
      - ${base + d} => ${words(base + d)}
      - ${base + d * 10} => ${words(base + d * 10)}
      - ${base + d * 100} => ${words(base + d * 100)}
    hint: نُحَدِّدُ مَنْزِلَةَ الرَّقْمِ $d فِي كُلِّ عَدَدٍ، بَدْءًا مِنَ الْيَمِينِ.
    solution: نَقْرَأُ الرَّقْمَ $d فِي الْآحَادِ «${words(d)}»، وَفِي الْعَشَرَاتِ «${words(d * 10)}»، وَفِي الْمِئَاتِ «${words(d * 100)}».
    solutionImage: places ${base + d} ${base + d * 10} ${base + d * 100}
    exercise: 2
  - template: write-numeral
    wordProblem: true
    table: |
      subject
      عَدَدُ الْغُرَزِ فِي ثَوْبِ جَدَّتِي
      عَدَدُ أَشْجَارِ الزَّيْتُونِ فِي قَرْيَتِنَا
      عَدَدُ الْكُتُبِ فِي مَكْتَبَةِ مَدْرَسَتِنَا
    vars: { thousands: 2..9, rest: 13..98, n: thousands * 1000 + rest }
    where: rest % 10 > 0 && rest % 11 > 0
    count: 6
    number: $subject ${words(n)}. نَكْتُبُ الْعَدَدَ بِالرُّمُوزِ.
    answer: $n
    errors:
      - ${thousands * 100 + rest} => مَنْزِلَةُ الْمِئَاتِ فَارِغَةٌ، وَتَحْتَاجُ إِلَى صِفْرٍ يَحْفَظُهَا.
      - ${thousands * 1000 + rest * 10} => مَكَانُ الصِّفْرِ هُوَ الْمِئَاتُ، لَا الْآحَادُ.
      - ${thousands * 1000 + rest % 10 * 10 + digit(rest, 10)} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
      - ${thousands * 100000 + rest} => تَكْفِينَا أَرْبَعُ مَنَازِلَ، فِي كُلٍّ مِنْهَا رَقْمٌ وَاحِدٌ.
    hint: أَيُّ مَنْزِلَةٍ لَمْ تُذْكَرْ؟ وَمَاذَا نَضَعُ فِيهَا؟
    solution: لَيْسَ فِي الْعَدَدِ مِئَاتٌ، فَنَضَعُ صِفْرًا فِي مَنْزِلَتِهَا. الْعَدَدُ $n.
    solutionImage: places $n focus 1000 100 1 10
    exercise: 2
  - template: read-number-line
    vars: { thousands: 1..8, hundreds: 3..7, jumpCount: 3..4, start: thousands * 1000 + hundreds * 100, n: start + jumpCount * 100 }
    count: 6
    number: مَا الْعَدَدُ الَّذِي مَكَانَ عَلَامَةِ الِاسْتِفْهَامِ؟
    image: line $start ${start + 400} by 100 labels $start ${start + 100} ask $n
    answer: $n
    errors:
      - ${start + 200} => هَذَا الْعَدَدُ يَلِي ${start + 100} عَلَى الْخَطِّ. نُكْمِلُ الْعَدَّ حَتَّى الْعَلَامَةِ.
      - ${start + 99 + jumpCount} => الْخَطُّ يَزِيدُ مِئَةً كُلَّ مَرَّةٍ، لَا وَاحِدًا.
    hint: كَمْ يَزِيدُ الْعَدَدُ الثَّانِي عَلَى الْأَوَّلِ؟ نَقْفِزُ بِالْمِقْدَارِ نَفْسِهِ.
    solution: نَقْفِزُ مِئَةً مِئَةً، فَنَصِلُ إِلَى $n.
    solutionImage: line $start ${start + 400} by 100 jump ${start + 100} ${start + 200} ${start + 300} ${if(jumpCount == 4, n, '')}
    exercise: 3
  - template: next-thousand
    vars: { thousands: 1..8, n: thousands * 1000 + 999 }
    count: 4
    number: مَا الْعَدَدُ التَّالِي لِلْعَدَدِ $n؟
    answer: ${n + 1}
    errors:
      - ${thousands * 1000} => اِكْتَمَلَ أَلْفٌ جَدِيدٌ، وَلَمْ نُضِفْهُ إِلَى الْآلَافِ.
      - ${n + 1000} => زِدْنَا أَلْفًا، وَالتَّالِي يَزِيدُ وَاحِدًا.
      - ${n - 1} => هَذَا الْعَدَدُ السَّابِقُ.
    hint: مَا الْعَدَدُ الَّذِي يَأْتِي بَعْدَ ٩٩٩؟ نُضِيفُهُ إِلَى الْآلَافِ.
    solution: ٩٩٩ + ١ = ١٠٠٠، فَتَزِيدُ الْآلَافُ وَاحِدًا، وَيَصِيرُ الْعَدَدُ ${n + 1}.
    solutionImage: line ${n - 2} ${n + 2} jump $n ${n + 1}
    exercise: 3
page:
  rule: الْأَلْفُ عَشْرُ مِئَاتٍ. أَقْرَأُ الْآلَافَ، فَالْمِئَاتِ، فَالْآحَادَ، فَالْعَشَرَاتِ، وَأَكْتُبُ صِفْرًا فِي الْمَنْزِلَةِ الْفَارِغَةِ.
  example: { text: ثَمَانِيَةُ آلَافٍ وَمِئَةٌ وَخَمْسَةٌ, image: places 8105 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ الْمُمَثَّلَ, image: abacus 3142 }
    - { text: أَكْتُبُ بِالرُّمُوزِ, items: [أَلْفَانِ وَسِتُّونَ, تِسْعَةُ آلَافٍ وَأَرْبَعَةٌ] }
    - { text: أُكْمِلُ الْعَدَّ, items: [٢٧٠٠ ، ٢٨٠٠ ، ☐, ٣٩٩٨ ، ٣٩٩٩ ، ☐] }
