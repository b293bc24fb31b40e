title: الأعداد ضمن ٩٩٩٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩٩٩
order: 1
printedPage: 49
syllabus: 3-1
image: 🐝
skills:
  - code: numbers-to-99999
    title: قراءة الأعداد ضمن ٩٩٩٩٩ وكتابتها
    prerequisite: 3/numbers-to-9999
    tip: اكتبوا عددًا من خمس منازل، وليغطِّ طفلكم بإصبعه ثلاثة أرقام من اليمين ويقرأ الآلاف، ثم يرفع إصبعه ويكمل القراءة.
steps:
  - explain: فِي الْخَلِيَّةِ تِسْعَةُ آلَافِ نَحْلَةٍ، ثُمَّ زَادَتْ ((+)) أَلْفًا. نُبَدِّلُ الْخَرَزَاتِ الْعَشْرَ ((+)) بِخَرَزَةٍ فِي الْمَنْزِلَةِ الْخَامِسَةِ، وَاسْمُهَا عَشَرَاتُ الْآلَافِ، أَوْ عَشَرَاتُ الْأُلُوفِ. صَارَ النَّحْلُ عَشَرَةَ آلَافٍ.
    heading: مَنْزِلَةٌ خَامِسَةٌ
    image: svg mathematics-3/s1-ten-thousands
    caption: ٩٠٠٠ + ١٠٠٠ = ١٠٠٠٠
  - ask: complete-ten-thousand
  - ask: read-abacus
  - example: لِنَقْرَأَ الْعَدَدَ، نَفْصِلُ ((+)) ثَلَاثَ مَنَازِلَ مِنَ الْيَمِينِ، هِيَ الْوَاحِدَاتُ. وَمَا بَقِيَ ((+)) هُوَ الْآلَافُ، وَنَقْرَؤُهَا أَوَّلًا. ((+)) سِتَّةٌ وَثَلَاثُونَ أَلْفًا، وَأَرْبَعُمِئَةٍ وَثَمَانِيَةَ عَشَرَ.
    heading: الْآلَافُ، ثُمَّ الْوَاحِدَاتُ
    image: svg mathematics-3/s1-number-periods
  - ask: split-periods
  - ask: match-number-words
  - example: نَكْتُبُ اثْنَيْنِ وَخَمْسِينَ أَلْفًا وَسَبْعَةً. لِلْوَاحِدَاتِ ثَلَاثُ مَنَازِلَ دَائِمًا. ((+)) سَبْعَةٌ فِي الْآحَادِ، ((+)) وَصِفْرٌ فِي الْعَشَرَاتِ، ((+)) وَصِفْرٌ فِي الْمِئَاتِ، وَعَلَى يَسَارِهَا الْآلَافُ.
    heading: لَا نَنْسَى الْأَصْفَارَ
    image: places 52007 focus 1 10 100
    caption: ٥٢٠٠٧
  - ask: write-numeral
    row: 1
  - ask: choose-numeral
  - example: الْخَطُّ هُنَا يَزِيدُ أَلْفًا كُلَّ مَرَّةٍ. ثَمَانِيَةَ عَشَرَ أَلْفًا، ((+)) تِسْعَةَ عَشَرَ أَلْفًا، ((+)) عِشْرُونَ أَلْفًا.
    heading: عَلَى خَطِّ الْأَعْدَادِ
    image: line 17000 20000 by 1000 jump 18000 19000 20000
  - ask: read-number-line
    with: { start: 47000, jumpCount: 3 }
bank:
  - template: complete-ten-thousand
    vars: { part: 2000..8000 by 1000, rest: 10000 - part }
    count: 4
    number: نُكْمِلُ إِلَى عَشَرَةِ آلَافٍ.
    caption: $part + ☐ = ١٠٠٠٠
    answer: $rest
    errors:
      - ${rest / 1000} => هَذَا عَدَدُ الْآلَافِ النَّاقِصَةِ. نَكْتُبُهَا بِأَصْفَارِهَا الثَّلَاثَةِ.
      - ${rest / 10} => هَذِهِ مِئَاتٌ، وَنَحْنُ نُكْمِلُ بِالْآلَافِ.
    hint: كَمْ أَلْفًا مَعَنَا؟ نَعُدُّ بَعْدَهَا حَتَّى الْعَشَرَةِ.
    solution: ${part / 1000} + ${rest / 1000} = ١٠، فَالنَّاقِصُ ${words(rest)}.
    solutionImage: tape $part | $rest total 10000 ; text $part + $rest = 10000
  - template: read-abacus
    vars: { tenThousands: 1..6, thousands: 1..5, hundreds: 1..5, tens: 0..4, ones: 1..6, n: tenThousands * 10000 + thousands * 1000 + hundreds * 100 + tens * 10 + ones }
    where: tenThousands != ones && tenThousands != thousands
    count: 7
    number: مَا الْعَدَدُ الْمُمَثَّلُ عَلَى الْمِعْدَادِ؟
    image: abacus $n
    answer: $n
    errors:
      - $ones$tens$hundreds$thousands$tenThousands => عَكَسْنَا الْمَنَازِلَ. الْآحَادُ عَلَى الْيَمِينِ، وَعَشَرَاتُ الْآلَافِ عَلَى الْيَسَارِ.
      - $tenThousands$thousands$hundreds$ones => نَقَصَ رَقْمُ الْعَشَرَاتِ. لِكُلِّ عَمُودٍ رَقْمٌ، وَلِلْعَمُودِ الْفَارِغِ صِفْرٌ.
    hint: لِلْمِعْدَادِ خَمْسَةُ أَعْمِدَةٍ، فَنَكْتُبُ خَمْسَةَ أَرْقَامٍ.
    solution: نَكْتُبُ عَدَدَ خَرَزَاتِ كُلِّ عَمُودٍ فِي مَنْزِلَتِهِ، فَالْعَدَدُ $n.
    solutionImage: places $n focus 1 10 100 1000 10000
  - template: split-periods
    vars: { thousands: 13..98, units: 123..987, n: thousands * 1000 + units }
    where: thousands % 10 > 0 && thousands % 11 > 0
    count: 5
    fill: نُجَزِّئُ الْعَدَدَ $n لِنَقْرَأَهُ.
    answer: _${thousands}_ أَلْفًا وَ _${units}_
    incorrect:
      - ${floor(n / 100)} => فَصَلْنَا مَنْزِلَتَيْنِ مِنَ الْيَمِينِ، وَلِلْوَاحِدَاتِ ثَلَاثُ مَنَازِلَ.
      - ${floor(n / 10000)} => هَذَا رَقْمُ عَشَرَاتِ الْآلَافِ. نَقْرَأُ رَقْمَيِ الْآلَافِ مَعًا.
    hint: نَفْصِلُ ثَلَاثَ مَنَازِلَ مِنَ الْيَمِينِ، وَمَا بَقِيَ هُوَ الْآلَافُ.
    solution: نَقْرَأُ «${words(n)}».
    solutionImage: table الْوَاحِدَاتُ | الْآلَافُ / $units | $thousands focus 2-2 2-1
    exercise: 2
  - template: match-number-words
    vars: { tens: 2..9, d: 3..9, base: tens * 10000 }
    where: tens != d
    count: 5
    match: نَصِلُ كُلَّ عَدَدٍ بِقِرَاءَتِهِ.
    pairs:
      - ${base + d * 1000} => ${words(base + d * 1000)}
      - ${base + d * 100} => ${words(base + d * 100)}
      - ${base + d} => ${words(base + d)}
    hint: هَلِ الرَّقْمُ $d مَعَ الْآلَافِ، أَمْ مَعَ الْوَاحِدَاتِ؟
    solution: نَقْرَأُ الرَّقْمَيْنِ اللَّذَيْنِ عَلَى الْيَسَارِ مَعًا، وَنَقُولُ «أَلْفًا»، ثُمَّ نَقْرَأُ الْوَاحِدَاتِ.
    solutionImage: places ${base + d * 1000} ${base + d * 100} ${base + d}
    exercise: 2
  - template: write-numeral
    wordProblem: true
    table: |
      subject
      عَدَدُ النَّحْلِ فِي خَلِيَّةِ عَمِّي
      عَدَدُ الْمُشَجِّعِينَ فِي الْمَلْعَبِ
      عَدَدُ زُوَّارِ مَعْرِضِ الْكِتَابِ
    vars: { thousands: 11..48, units: 14..96, n: thousands * 1000 + units }
    count: 9
    number: $subject ${words(n)}. نَكْتُبُ الْعَدَدَ بِالرُّمُوزِ.
    answer: $n
    errors:
      - ${thousands * 100 + units} => لِلْوَاحِدَاتِ ثَلَاثُ مَنَازِلَ. نَضَعُ صِفْرًا فِي الْمِئَاتِ.
      - ${thousands * 1000 + units * 10} => لَيْسَ فِي الْعَدَدِ مِئَاتٌ، فَمَكَانُ الصِّفْرِ مَنْزِلَةُ الْمِئَاتِ.
      - ${thousands * 100000 + units} => لَا نَكْتُبُ أَصْفَارَ الْآلَافِ كُلَّهَا، فَالْوَاحِدَاتُ تَحُلُّ مَحَلَّهَا.
    hint: نَكْتُبُ عَدَدَ الْآلَافِ، ثُمَّ نَمْلَأُ ثَلَاثَ مَنَازِلَ عَلَى يَمِينِهِ.
    solution: الْآلَافُ $thousands، وَالْوَاحِدَاتُ ${padded(units, 3)}. الْعَدَدُ $n.
    solutionImage: places $n focus 10000 1000 100 10 1
    exercise: 3
  - template: choose-numeral
    vars: { a: 2..9, b: 1..9, c: 1..9, d: 1..9, n: a * 10000 + b * 1000 + c * 100 + d }
    where: distinct(a, b, c, d)
    count: 5
    choose: أَيُّ عَدَدٍ هُوَ «${words(n)}»؟
    correct: $n
    incorrect:
      - ${b * 10000 + a * 1000 + c * 100 + d} => فِي هَذَا الْعَدَدِ ${b * 10 + a} أَلْفًا. بَدَّلْنَا رَقْمَيِ الْآلَافِ.
      - ${a * 10000 + b * 1000 + c * 10 + d} => الرَّقْمُ $c هُنَا فِي الْعَشَرَاتِ، وَنُرِيدُهُ فِي الْمِئَاتِ.
      - ${b * 10000 + a * 1000 + c * 10 + d} => نَبْدَأُ بِالْآلَافِ، وَهِيَ ${a * 10 + b}، ثُمَّ نُرَاجِعُ الْمِئَاتِ.
    hint: نَفْصِلُ ثَلَاثَ مَنَازِلَ مِنْ يَمِينِ كُلِّ عَدَدٍ، ثُمَّ نَقْرَؤُهُ.
    solution: الْآلَافُ ${a * 10 + b}، وَالْوَاحِدَاتُ ${c * 100 + d}. الْعَدَدُ $n.
    solutionImage: places $n focus 10000 1000 100 10 1
    exercise: 3
  - template: read-number-line
    vars: { start: 22000..87000 by 1000, jumpCount: 2..3, n: start + jumpCount * 1000 }
    count: 6
    number: مَا الْعَدَدُ الَّذِي مَكَانَ عَلَامَةِ الِاسْتِفْهَامِ؟
    image: line $start ${start + 3000} by 1000 labels $start ${start + 1000} ask $n
    answer: $n
    errors:
      - ${start + 999 + jumpCount} => الْخَطُّ يَزِيدُ أَلْفًا كُلَّ مَرَّةٍ، لَا وَاحِدًا.
      - ${n + 1000} => زِدْنَا قَفْزَةً. نَبْدَأُ الْقَفْزَ مِنْ ${start + 1000}، وَنَتَوَقَّفُ عِنْدَ الْعَلَامَةِ.
      - ${n / 1000} => هَذَا عَدَدُ الْآلَافِ. نَكْتُبُ عَلَى يَمِينِهِ ثَلَاثَةَ أَصْفَارٍ.
    hint: كَمْ يَزِيدُ الْعَدَدُ الثَّانِي عَلَى الْأَوَّلِ؟ نَقْفِزُ بِالْمِقْدَارِ نَفْسِهِ.
    solution: نَقْفِزُ أَلْفًا أَلْفًا، فَنَصِلُ إِلَى $n.
    solutionImage: line $start ${start + 3000} by 1000 jump ${start + 1000} ${start + 2000} ${if(jumpCount == 3, n, '')}
    exercise: 4
page:
  rule: أَفْصِلُ ثَلَاثَ مَنَازِلَ مِنَ الْيَمِينِ، وَأَقْرَأُ الْآلَافَ أَوَّلًا، ثُمَّ الْوَاحِدَاتِ.
  example: { text: أَرْبَعَةٌ وَسِتُّونَ أَلْفًا وَمِئَتَانِ وَتِسْعَةٌ, image: places 64209 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ الْمُمَثَّلَ, image: abacus 23051 }
    - { text: أَقْرَأُ، وَأَكْتُبُ بِالْكَلِمَاتِ, items: [١٥٧٠٠, ٩٠٠٣٦] }
    - { text: أَكْتُبُ بِالرُّمُوزِ, items: [سَبْعُونَ أَلْفًا وَخَمْسَةٌ] }
    - { text: أُكْمِلُ الْعَدَّ, items: [٣٧٠٠٠ ، ٣٨٠٠٠ ، ☐ ، ☐] }
