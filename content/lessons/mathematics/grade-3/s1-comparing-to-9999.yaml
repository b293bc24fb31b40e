title: المقارنة بين الأعداد ضمن ٩٩٩٩
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩٩٩
order: 3
printedPage: 13
syllabus: 1-3
image: ⚖️
skills:
  - code: compare-to-9999
    title: مقارنة عددين ضمن ٩٩٩٩
    prerequisite: 3/place-value
    tip: يسحب كلّ منكم أربع قصاصات أرقام ويكوّن منها عددًا. يقول طفلكم من الفائز، وعند أيّ منزلة عرف ذلك.
  - code: order-to-9999
    title: ترتيب الأعداد ضمن ٩٩٩٩
    prerequisite: 3/compare-to-9999
    tip: اكتبوا أسعار الثلاجة والغسّالة والفرن على ثلاث أوراق، ليرتّبها طفلكم من الأرخص إلى الأغلى، ثم بالعكس.
steps:
  - explain: مَشَى رَامِي ((٩٨٠|تِسْعَمِئَةٍ وَثَمَانِينَ)) خُطْوَةً، وَمَشَتْ هِبَةُ ((+)) ((١٢٠٠|أَلْفًا وَمِئَتَيْنِ)). عَدَدُ هِبَةَ لَهُ ((+)) مَنْزِلَةٌ رَابِعَةٌ. الْعَدَدُ الَّذِي مَنَازِلُهُ أَكْثَرُ هُوَ الْأَكْبَرُ.
    heading: نَعُدُّ الْمَنَازِلَ أَوَّلًا
    image: places 980 1200 focus 1000
    caption: ١٢٠٠ > ٩٨٠
  - ask: compare-different-lengths
  - example: هَذَا الْعَدَدُ ((+)) وَالَّذِي تَحْتَهُ مِنْ أَرْبَعِ مَنَازِلَ، فَنَبْدَأُ مِنَ الْيَسَارِ. ((+)) الْآلَافُ مُتَسَاوِيَةٌ، ((+)) وَالْمِئَاتُ مُتَسَاوِيَةٌ. فِي ((+)) الْعَشَرَاتِ، السَّبْعَةُ أَكْبَرُ مِنَ الثَّلَاثَةِ، فَالْعَدَدُ الْأَوَّلُ أَكْبَرُ.
    heading: نَتَوَقَّفُ عِنْدَ أَوَّلِ اخْتِلَافٍ
    image: places 4671 4639 focus 1000 100 10
    caption: ٤٦٧١ > ٤٦٣٩
  - ask: compare-equal-lengths
    row: 2
  - ask: compare-distances
  - example: أَيُّ رَقْمٍ يَجْعَلُ الْعُلْوِيَّ أَكْبَرَ مِنَ ((+)) السُّفْلِيِّ؟ فِي ((+)) الْمِئَاتِ، تَصْلُحُ الثَّمَانِيَةُ وَالتِّسْعَةُ. وَالسَّبْعَةُ تَصْلُحُ أَيْضًا، لِأَنَّ ((+)) عَشَرَاتِ الْعُلْوِيِّ أَكْثَرُ.
    heading: نُجَرِّبُ الرَّقْمَ الْمُسَاوِيَ أَيْضًا
    image: places 1?90 1720 focus 100 10
    caption: ١٧٩٠ > ١٧٢٠
  - ask: valid-digits
  - example: التَّرْتِيبُ التَّصَاعُدِيُّ مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ. نَبْدَأُ بِالَّذِي آلَافُهُ أَقَلُّ. الْبَاقِيَانِ آلَافُهُمَا مُتَسَاوِيَةٌ، فَنَأْخُذُ ((+)) الَّذِي مِئَاتُهُ أَقَلُّ، ((+)) ثُمَّ الْأَكْبَرَ. وَالتَّرْتِيبُ التَّنَازُلِيُّ عَكْسُهُ.
    heading: نُرَتِّبُ ٥٨١٠، ٢٩٦٠، ٥٣٤٠
    image: places 2960 5340 5810
    caption: ٢٩٦٠ < ٥٣٤٠ < ٥٨١٠
  - ask: order-ascending
  - ask: order-descending
  - ask: identify-order
  - homeTask: نَسْأَلُ ثَلَاثَةً مِنْ أَهْلِنَا عَنْ سَنَةِ الْمِيلَادِ. نَكْتُبُ السَّنَوَاتِ هُنَا مُرَتَّبَةً تَصَاعُدِيًّا. مَنْ وُلِدَ أَوَّلًا؟
    image: 🎂 📝
bank:
  - template: compare-different-lengths
    vars: { shorter: 612..989, longer: 1010..4590, longerIndex: 1..2, a: 'if(longerIndex == 1, longer, shorter)', b: shorter + longer - a }
    count: 6
    fill: نَضَعُ إِشَارَةَ الْمُقَارَنَةِ الْمُنَاسِبَةَ.
    # U+2002 keeps the blank and a three-digit `b` from being laid out as one grouped number.
    answer: "$a _${if(a > b, '>', '<')}_\u2002$b"
    incorrect:
      - ${if(a > b, '<', '>')} => لَا يَخْدَعْنَا الرَّقْمُ الْكَبِيرُ فِي $shorter، فَهُوَ مِئَاتٌ. نَفْتَحُ الْإِشَارَةَ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
      - = => لَا يَتَسَاوَى عَدَدَانِ إِذَا اخْتَلَفَ عَدَدُ مَنَازِلِهِمَا.
    hint: كَمْ مَنْزِلَةً فِي كُلِّ عَدَدٍ؟
    solution: لِلْعَدَدِ $longer أَرْبَعُ مَنَازِلَ، وَلِلْعَدَدِ $shorter ثَلَاثٌ، فَالْأَكْبَرُ $longer.
    solutionImage: places $a $b highlight 1000
  - template: compare-equal-lengths
    table: |
      placeValue; placeName; comparedRegions
      1000; آحَادِ الْآلَافِ; 1000
      100; الْمِئَاتِ; 1000 100
      10; الْعَشَرَاتِ; 1000 100 10
    vars: { base: 1111..9888, x: 1..9, y: 1..9, prefix: base - base % (placeValue * 10), a: prefix + x * placeValue + (10 - x) * placeValue / 10 + base % (placeValue / 10), b: prefix + y * placeValue + (10 - y) * placeValue / 10 + base % (placeValue / 10) }
    where: x != y
    count: 9
    fill: نَضَعُ إِشَارَةَ الْمُقَارَنَةِ الْمُنَاسِبَةَ.
    answer: $a _${if(a > b, '>', '<')}_ $b
    incorrect:
      - ${if(a > b, '<', '>')} => أَوَّلُ اخْتِلَافٍ مِنَ الْيَسَارِ فِي $placeName. نَفْتَحُ الْإِشَارَةَ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
      - = => عَدَدُ الْمَنَازِلِ مُتَسَاوٍ، لَكِنَّ رَقْمَيِ $placeName مُخْتَلِفَانِ.
    hint: نَبْدَأُ مِنَ الْيَسَارِ، وَنَتَوَقَّفُ عِنْدَ أَوَّلِ رَقْمَيْنِ مُخْتَلِفَيْنِ.
    solution: فِي $placeName، ${max(x, y)} أَكْبَرُ مِنْ ${min(x, y)}، فَالْعَدَدُ الْأَكْبَرُ ${max(a, b)}.
    solutionImage: places $a $b focus $comparedRegions
  - template: compare-distances
    wordProblem: true
    vars: { thousands: 2..6, x: 1..8, y: 1..8, a: thousands * 1000 + x * 100 + y * 10, b: thousands * 1000 + y * 100 + x * 10, c: 1100..1900 by 100 }
    where: x != y
    count: 5
    choose: تَبْعُدُ عَنْ قَرْيَتِنَا الْمَعْصَرَةُ $a م، وَالْعِيَادَةُ $c م، وَعَيْنُ الْمَاءِ $b م. أَيُّهُمَا أَقْرَبُ، الْمَعْصَرَةُ أَمْ عَيْنُ الْمَاءِ؟
    correct: ${if(a < b, 'الْمَعْصَرَةُ', 'عَيْنُ الْمَاءِ')}
    incorrect:
      - ${if(a < b, 'عَيْنُ الْمَاءِ', 'الْمَعْصَرَةُ')} => مَسَافَتُهَا أَكْبَرُ، فَهِيَ الْأَبْعَدُ.
      - الْعِيَادَةُ => لَمْ نُسْأَلْ عَنِ الْعِيَادَةِ، فَبُعْدُهَا مَعْلُومَةٌ زَائِدَةٌ.
    hint: نَخْتَارُ الْعَدَدَيْنِ اللَّذَيْنِ نَحْتَاجُ إِلَيْهِمَا. الْأَقْرَبُ مَسَافَتُهُ أَصْغَرُ.
    solution: ${min(a, b)} < ${max(a, b)}، فَالْأَقْرَبُ ${if(a < b, 'الْمَعْصَرَةُ', 'عَيْنُ الْمَاءِ')}. بُعْدُ الْعِيَادَةِ مَعْلُومَةٌ زَائِدَةٌ.
    solutionImage: places $a $b focus 1000 100
  - template: valid-digits
    vars: { thousands: 2..9, hundreds: 2..7, upperRest: 11..98, lowerRest: 11..98, n: thousands * 1000 + hundreds * 100 + lowerRest }
    where: abs(upperRest - lowerRest) > 15
    count: 6
    tap: نَخْتَارُ كُلَّ رَقْمٍ يَجْعَلُ الْعَدَدَ الْعُلْوِيَّ أَكْبَرَ مِنَ السُّفْلِيِّ.
    image: places ${thousands}?$upperRest $n
    words: ${hundreds - 2} / ${hundreds - 1} / $hundreds / ${hundreds + 1} / ${hundreds + 2}
    correct: ['${hundreds + 1}', '${hundreds + 2}', "${if(upperRest > lowerRest, hundreds, '')}"]
    incorrect:
      - ${if(upperRest > lowerRest, hundreds - 1, hundreds)} => ${if(upperRest > lowerRest, 'عَشَرَاتُ الْعُلْوِيِّ أَكْثَرُ، لَكِنَّ مِئَاتِهِ تَصِيرُ أَقَلَّ.', 'تَتَسَاوَى الْمِئَاتُ، فَنُقَارِنُ الْعَشَرَاتِ، وَعَشَرَاتُ الْعُلْوِيِّ أَقَلُّ.')}
    feedback: بِهَذَا الرَّقْمِ تَصِيرُ مِئَاتُ الْعَدَدِ الْعُلْوِيِّ أَقَلَّ.
    hint: نُجَرِّبُ كُلَّ رَقْمٍ فِي الْمِئَاتِ. إِذَا تَسَاوَتِ الْمِئَاتُ، نُقَارِنُ الْعَشَرَاتِ.
    solution: يَصْلُحُ كُلُّ رَقْمٍ أَكْبَرَ مِنْ $hundreds. ${if(upperRest > lowerRest, 'وَيَصْلُحُ الرَّقْمُ الْمُسَاوِي أَيْضًا، لِأَنَّ عَشَرَاتِ الْعُلْوِيِّ أَكْثَرُ.', 'وَلَا يَصْلُحُ الرَّقْمُ الْمُسَاوِي، لِأَنَّ عَشَرَاتِ الْعُلْوِيِّ أَقَلُّ.')}
    solutionImage: places $thousands$hundreds$upperRest $n focus 100 10
    exercise: 2
  - template: order-ascending
    skill: order-to-9999
    vars: { thousands: 3..8, x: 1..4, y: 5..9, a: (thousands - 1) * 1000 + 900 + y * 10 + x, b: thousands * 1000 + x * 100 + y * 10, c: thousands * 1000 + y * 100 + x }
    count: 6
    order: نُرَتِّبُ الْأَعْدَادَ تَصَاعُدِيًّا.
    items: [$a, $b, $c]
    hint: نَبْدَأُ بِالْأَصْغَرِ. نُقَارِنُ الْآلَافَ، فَإِنْ تَسَاوَتْ قَارَنَّا الْمِئَاتِ.
    solution: $a آلَافُهُ أَقَلُّ، فَهُوَ الْأَوَّلُ. وَمِئَاتُ $b أَقَلُّ مِنْ مِئَاتِ $c.
    solutionImage: places $a $b $c focus 1000 100
    exercise: 3
  - template: order-descending
    skill: order-to-9999
    wordProblem: true
    vars: { thousands: 2..6, x: 1..4, y: 5..9, a: thousands * 1000 + y * 100 + x * 10, b: thousands * 1000 + y * 100 + x, c: thousands * 1000 + x * 100 + y * 10, d: 900 + y * 10 + x }
    count: 6
    order: هَذِهِ أَعْدَادُ زُوَّارِ قَصْرِ هِشَامٍ فِي أَرْبَعَةِ أَشْهُرٍ. نُرَتِّبُهَا تَنَازُلِيًّا.
    items: [$a, $b, $c, $d]
    hint: نَبْدَأُ بِالْأَكْبَرِ. نَعُدُّ الْمَنَازِلَ، ثُمَّ نُقَارِنُ مِنَ الْيَسَارِ.
    solution: $d مِنْ ثَلَاثِ مَنَازِلَ، فَهُوَ الْأَخِيرُ. نُرَتِّبُ الْبَاقِيَ بِالْمِئَاتِ، ثُمَّ بِالْعَشَرَاتِ.
    solutionImage: places $a $b $c focus 100 10
    exercise: 3
  - template: identify-order
    skill: order-to-9999
    vars: { thousands: 1..8, x: 1..4, y: 5..9, a: thousands * 1000 + x * 10 + y, b: thousands * 1000 + y * 10 + x, c: thousands * 1000 + x * 100 }
    count: 4
    choose: أَيُّ هَذِهِ التَّرْتِيبَاتِ تَصَاعُدِيٌّ؟
    correct: $a، $b، $c
    incorrect:
      - $c، $b، $a => هَذَا تَرْتِيبٌ تَنَازُلِيٌّ، فَهُوَ يَبْدَأُ بِالْأَكْبَرِ.
      - $b، $a، $c => عَشَرَاتُ $b أَكْثَرُ مِنْ عَشَرَاتِ $a، فَلَا يَأْتِي قَبْلَهُ.
      - $a، $c، $b => مِئَاتُ $c أَكْثَرُ مِنْ مِئَاتِ $b، فَلَا يَأْتِي قَبْلَهُ.
    hint: نَقْرَأُ الْقَائِمَةَ مِنَ الْيَمِينِ. هَلْ كُلُّ عَدَدٍ أَكْبَرُ مِنَ الَّذِي قَبْلَهُ؟
    solution: $a < $b < $c.
    solutionImage: places $a $b $c focus 100 10
    exercise: 3
page:
  rule: الْعَدَدُ الَّذِي مَنَازِلُهُ أَكْثَرُ أَكْبَرُ. وَإِذَا تَسَاوَى عَدَدُ الْمَنَازِلِ، أُقَارِنُ مِنَ الْيَسَارِ حَتَّى أَوَّلِ اخْتِلَافٍ.
  example: { text: ٧٢٩٠ < ٧٤١٥, image: places 7290 7415 highlight 100 }
  exercises:
    - { text: أَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: [٨٩٧ ☐ ٢٠٠٣, ٦١٥٤ ☐ ٦١٤٥] }
    - { text: أَكْتُبُ رَقْمًا يَجْعَلُ الْعَدَدَ الْعُلْوِيَّ أَكْبَرَ, image: 'places 3?20 3650' }
    - { text: أُرَتِّبُ تَصَاعُدِيًّا، ثُمَّ تَنَازُلِيًّا, items: [٤٠٨٠, ٤٨٠٠, ٨٤٠, ٤٠٠٨] }
