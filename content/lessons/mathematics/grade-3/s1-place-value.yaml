title: القيمة المنزليّة
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩٩٩
order: 2
printedPage: 10
syllabus: 1-2
image: 🔢
skills:
  - code: place-value
    title: القيمة المنزلية والصورة الموسّعة
    prerequisite: 3/numbers-to-9999
    tip: في الطريق اختاروا أربعة أرقام متجاورة من لوحة سيّارة، واسألوا طفلكم عن قيمة كلّ رقم، وأيّها قيمته أكبر.
steps:
  - video:
      - explain: يَبْدَأُ الرَّقْمُ ثَلَاثَةٌ رِحْلَتَهُ فِي الْآحَادِ. قِيمَتُهُ هُنَا ثَلَاثَةٌ.
        image: blocks 3
        caption: ٣ آحَادٍ = ٣
      - explain: يَنْتَقِلُ إِلَى الْعَشَرَاتِ، فَتَصِيرُ قِيمَتُهُ ثَلَاثِينَ.
        image: blocks 30
        caption: ٣ عَشَرَاتٍ = ٣٠
      - explain: ثُمَّ يَصِلُ إِلَى الْمِئَاتِ، فَتَصِيرُ قِيمَتُهُ ثَلَاثَمِئَةٍ.
        image: blocks 300
        caption: ٣ مِئَاتٍ = ٣٠٠
      - explain: وَفِي آحَادِ الْآلَافِ يُسَاوِي ثَلَاثَةَ آلَافٍ. قِيمَةُ الرَّقْمِ فِي مَنْزِلَتِهِ تُسَمَّى الْقِيمَةَ الْمَنْزِلِيَّةَ.
        image: blocks 3000
        caption: ٣ آلَافٍ = ٣٠٠٠
  - ask: tap-digit
    row: 3
  - example: مَا قِيمَةُ السَّبْعَةِ؟ نُسَمِّي الْمَنَازِلَ مِنَ الْيَمِينِ. ((+)) آحَادٌ، ((+)) عَشَرَاتٌ، ((+)) مِئَاتٌ. السَّبْعَةُ فِي الْمِئَاتِ، فَقِيمَتُهَا سَبْعُمِئَةٍ.
    heading: الْمَنْزِلَةُ أَوَّلًا، ثُمَّ الْقِيمَةُ
    image: places 4719 focus 1 10 100
    caption: قِيمَةُ ٧ فِي ٤٧١٩ هِيَ ٧٠٠
  - ask: digit-value
    row: 3
  - ask: match-values
  - example: الصُّورَةُ الْمُوَسَّعَةُ مَجْمُوعُ قِيَمِ الْأَرْقَامِ. نَبْدَأُ بِالْآحَادِ. ((+)) سَبْعَةٌ، ((+)) وَعِشْرُونَ، ((+)) وَأَرْبَعُمِئَةٍ، ((+)) وَسِتَّةُ آلَافٍ.
    heading: الصُّورَةُ الْمُوَسَّعَةُ
    image: table الرَّقْمُ | 7 | 2 | 4 | 6 / قِيمَتُهُ | 7 | 20 | 400 | 6000 header column focus 2-2 2-3 2-4 2-5
    caption: ٦٤٢٧ = ٧ + ٢٠ + ٤٠٠ + ٦٠٠٠
  - ask: expand-number
  - example: نَرْجِعُ إِلَى الصُّورَةِ الْمُخْتَصَرَةِ، فَنَضَعُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ. ((+)) خَمْسَةُ آحَادٍ، ((+)) وَلَا عَشَرَاتِ هُنَا فَنَكْتُبُ صِفْرًا، ثُمَّ ((+)) ثَمَانِي مِئَاتٍ، ((+)) وَأَلْفٌ.
    heading: الصُّورَةُ الْمُخْتَصَرَةُ
    image: places 1805 focus 1 10 100 1000
    caption: ٥ + ٨٠٠ + ١٠٠٠ = ١٨٠٥
  - ask: standard-form
  - ask: tap-numbers-by-value
  - ask: bead-stock
bank:
  - template: tap-digit
    table: |
      placeValue; placeName
      1; الْآحَادِ
      10; الْعَشَرَاتِ
      100; الْمِئَاتِ
      1000; آحَادِ الْآلَافِ
    vars: { n: 1234..9876 }
    where: distinct(digit(n, 1), digit(n, 10), digit(n, 100), digit(n, 1000))
    count: 6
    tap: أَيُّ رَقْمٍ يَقَعُ فِي مَنْزِلَةِ $placeName؟
    letters: $n
    correct: ${digit(n, placeValue)}
    incorrect:
      - ${digit(n, placeValue2)} => هَذَا رَقْمُ $placeName2.
      - ${digit(n, placeValue3)} => هَذَا رَقْمُ $placeName3.
      - ${digit(n, placeValue4)} => هَذَا رَقْمُ $placeName4.
    hint: نُسَمِّي الْمَنَازِلَ بِالتَّرْتِيبِ، وَنَبْدَأُ مِنَ الْيَمِينِ.
    solution: رَقْمُ $placeName هُوَ ${digit(n, placeValue)}.
    solutionImage: places $n highlight $placeValue
  - template: digit-value
    table: |
      placeValue; placeName
      10; الْعَشَرَاتِ
      100; الْمِئَاتِ
      1000; آحَادِ الْآلَافِ
    vars: { n: 1234..9876, d: 'digit(n, placeValue)' }
    where: d > 1 && distinct(digit(n, 1), digit(n, 10), digit(n, 100), digit(n, 1000))
    count: 9
    number: مَا الْقِيمَةُ الْمَنْزِلِيَّةُ لِلرَّقْمِ $d فِي هَذَا الْعَدَدِ؟
    caption: $n
    answer: ${d * placeValue}
    errors:
      - $d => هَذَا هُوَ الرَّقْمُ نَفْسُهُ، وَنُرِيدُ قِيمَتَهُ فِي مَنْزِلَتِهِ.
      - ${d * placeValue2} => هَذِهِ قِيمَتُهُ لَوْ كَانَ فِي $placeName2.
      - ${d * placeValue3} => هَذِهِ قِيمَتُهُ لَوْ كَانَ فِي $placeName3.
      - $placeValue => الْمَنْزِلَةُ صَحِيحَةٌ، لَكِنَّ الرَّقْمَ فِيهَا $d، لَا ١.
    hint: نُحَدِّدُ مَنْزِلَةَ الرَّقْمِ أَوَّلًا، بَدْءًا مِنَ الْيَمِينِ.
    solution: الرَّقْمُ $d فِي مَنْزِلَةِ $placeName، فَقِيمَتُهُ ${d * placeValue}.
    solutionImage: places $n ${d * placeValue} highlight $placeValue
  - template: match-values
    vars: { d: 2..9, x: 1..9, y: 1..9, z: 1..9 }
    where: distinct(d, x, y, z)
    count: 4
    match: نَصِلُ كُلَّ عَدَدٍ بِقِيمَةِ الرَّقْمِ $d فِيهِ.
    pairs:
      - $y$z$d$x => ${d * 10}
      - $x$y$z$d => $d
      - $d$x$y$z => ${d * 1000}
      - $z$d$x$y => ${d * 100}
    hint: نَبْحَثُ عَنِ الرَّقْمِ $d فِي كُلِّ عَدَدٍ، وَنُسَمِّي مَنْزِلَتَهُ.
    solution: كُلَّمَا انْتَقَلَ الرَّقْمُ مَنْزِلَةً إِلَى الْيَسَارِ، زَادَ صِفْرٌ فِي قِيمَتِهِ.
    solutionImage: table الْعَدَدُ | قِيمَةُ $d / $x$y$z$d | $d / $y$z$d$x | ${d * 10} / $z$d$x$y | ${d * 100} / $d$x$y$z | ${d * 1000} steps
  - template: expand-number
    vars: { thousands: 1..9, hundreds: 1..9, tens: 1..9, ones: 1..9, n: thousands * 1000 + hundreds * 100 + tens * 10 + ones }
    where: distinct(thousands, hundreds, tens, ones)
    count: 6
    fill: نُكْمِلُ الصُّورَةَ الْمُوَسَّعَةَ لِلْعَدَدِ $n.
    answer: $ones + ${tens * 10} + _${hundreds * 100}_ + _${thousands * 1000}_
    anyOrder: true
    incorrect:
      - ${hundreds * 10} => الرَّقْمُ $hundreds فِي الْمِئَاتِ، لَا فِي الْعَشَرَاتِ.
      - ${thousands * 100} => الرَّقْمُ $thousands فِي آحَادِ الْآلَافِ، فَلِقِيمَتِهِ ثَلَاثَةُ أَصْفَارٍ.
    hint: أَيُّ رَقْمَيْنِ لَمْ نَكْتُبْ قِيمَتَيْهِمَا بَعْدُ؟
    solution: قِيمَةُ $hundreds هِيَ ${hundreds * 100}، وَقِيمَةُ $thousands هِيَ ${thousands * 1000}.
    solutionImage: table الرَّقْمُ | $ones | $tens | $hundreds | $thousands / قِيمَتُهُ | $ones | ${tens * 10} | ${hundreds * 100} | ${thousands * 1000} header column highlight 2-4 2-5
    exercise: 2
  - template: standard-form
    table: |
      placeValue; emptyValue; emptyName
      10; 100; الْمِئَاتِ
      100; 10; الْعَشَرَاتِ
    vars: { thousands: 1..9, d: 1..9, ones: 1..9, n: thousands * 1000 + d * placeValue + ones }
    where: distinct(thousands, d, ones)
    count: 8
    number: نَكْتُبُ الْعَدَدَ بِالصُّورَةِ الْمُخْتَصَرَةِ.
    caption: $ones + ${d * placeValue} + ${thousands * 1000}
    answer: $n
    errors:
      - $thousands$d$ones => مَنْزِلَةُ $emptyName فَارِغَةٌ، وَتَحْتَاجُ إِلَى صِفْرٍ.
      - ${thousands * 1000 + d * emptyValue + ones} => قِيمَةُ الرَّقْمِ $d هِيَ ${d * placeValue}، فَلَا نَضَعُهُ فِي $emptyName.
    hint: أَيُّ مَنْزِلَةٍ لَمْ تَظْهَرْ فِي الصُّورَةِ الْمُوَسَّعَةِ؟
    solution: نَضَعُ صِفْرًا فِي مَنْزِلَةِ $emptyName، فَالْعَدَدُ $n.
    solutionImage: places $n focus 1 10 100 1000
    exercise: 3
  - template: tap-numbers-by-value
    table: |
      placeValue; placeName; otherValue; otherName
      10; الْعَشَرَاتِ; 100; الْمِئَاتِ
      100; الْمِئَاتِ; 10; الْعَشَرَاتِ
    vars: { d: 2..9, x: 1..9, y: 1..9, z: 0..9, a: x * 1000 + d * placeValue + y * otherValue + z, b: y * 1000 + d * placeValue + z * otherValue + x }
    where: distinct(d, x, y, z)
    count: 4
    tap: نَخْتَارُ كُلَّ عَدَدٍ قِيمَةُ الرَّقْمِ $d فِيهِ ${d * placeValue}.
    correct: [$a, $b]
    incorrect:
      - ${x * 1000 + d * otherValue + z * placeValue + y} => الرَّقْمُ $d هُنَا فِي $otherName، فَقِيمَتُهُ ${d * otherValue}.
      - $d$z$y$x => الرَّقْمُ $d هُنَا فِي آحَادِ الْآلَافِ.
      - $y$x$z$d => الرَّقْمُ $d هُنَا فِي الْآحَادِ.
    hint: فِي أَيِّ مَنْزِلَةٍ تَكُونُ لِلرَّقْمِ هَذِهِ الْقِيمَةُ؟
    solution: نَخْتَارُ الْعَدَدَيْنِ اللَّذَيْنِ يَقَعُ فِيهِمَا $d فِي $placeName.
    solutionImage: places $a $b highlight $placeValue
  - template: bead-stock
    wordProblem: true
    vars: { thousands: 3..9, tens: 3..9, n: thousands * 1000 + tens * 10 }
    where: thousands != tens
    count: 5
    number: عِنْدَ بَائِعِ الْخَرَزِ $thousands عُلَبٍ فِي كُلٍّ مِنْهَا ١٠٠٠ خَرَزَةٍ، وَ$tens أَكْيَاسٍ فِي كُلٍّ مِنْهَا ١٠ خَرَزَاتٍ. كَمْ خَرَزَةً عِنْدَهُ؟
    answer: $n
    errors:
      - ${thousands + tens} => هَذَا عَدَدُ الْعُلَبِ وَالْأَكْيَاسِ، وَنُرِيدُ عَدَدَ الْخَرَزِ.
      - ${thousands * 1000 + tens * 100} => فِي الْكِيسِ عَشْرُ خَرَزَاتٍ، لَا مِئَةٌ.
      - ${thousands * 1000 + tens} => فِي الْكِيسِ عَشْرُ خَرَزَاتٍ، فَالْأَكْيَاسُ عَشَرَاتٌ.
    hint: الْعُلَبُ آلَافٌ، وَالْأَكْيَاسُ عَشَرَاتٌ. مَاذَا نَضَعُ فِي بَاقِي الْمَنَازِلِ؟
    solution: ${tens * 10} + ${thousands * 1000} = $n.
    solutionImage: abacus $n
    exercise: 3
page:
  rule: قِيمَةُ الرَّقْمِ تَتْبَعُ مَنْزِلَتَهُ، وَالصُّورَةُ الْمُوَسَّعَةُ لِلْعَدَدِ مَجْمُوعُ قِيَمِ أَرْقَامِهِ.
  example: { text: ٣١٧٨ = ٨ + ٧٠ + ١٠٠ + ٣٠٠٠, image: places 3178 }
  exercises:
    - { text: أَكْتُبُ مَنْزِلَةَ الرَّقْمِ ٦ وَقِيمَتَهُ, items: [٦٢٠٣, ١٨٦٩, ٧٦٣١] }
    - { text: أَكْتُبُ بِالصُّورَةِ الْمُوَسَّعَةِ, items: [٥٩٤٢, ٨٠١٧] }
    - { text: أَكْتُبُ بِالصُّورَةِ الْمُخْتَصَرَةِ, items: [١ + ٣٠٠ + ٢٠٠٠ = ☐, ٨٠ + ٧٠٠٠ = ☐] }
