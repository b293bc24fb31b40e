title: مقارنة الأعداد
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩٩٩
order: 3
printedPage: 57
syllabus: 3-3
image: 🌴
skills:
  - code: compare-and-order-to-99999
    title: مقارنة الأعداد ضمن ٩٩٩٩٩ وترتيبها
    prerequisite: 3/compare-to-9999
    tip: فكّروا في عدد من خمس منازل، وليخمّنه طفلكم وأنتم تجيبون «أكبر» أو «أصغر». اطلبوا منه أن يكتب تخميناته بعضها تحت بعض.
steps:
  - explain: فِي مَزْرَعَةٍ بِأَرِيحَا ((٩٨٠٠|تِسْعَةُ آلَافٍ وَثَمَانِمِئَةِ)) نَخْلَةٍ، وَفِي أُخْرَى ((+)) ((١٢٠٠٠|اثْنَا عَشَرَ أَلْفًا)). الْعَدَدُ الثَّانِي ((+)) مِنْ خَمْسِ مَنَازِلَ، فَهُوَ الْأَكْبَرُ.
    heading: خَمْسُ مَنَازِلَ أَمْ أَرْبَعٌ؟
    image: places 9800 12000 focus 10000
    caption: ١٢٠٠٠ > ٩٨٠٠
  - ask: compare-different-lengths
  - example: لِهَذَا الْعَدَدِ ((+)) وَلِلَّذِي تَحْتَهُ خَمْسُ مَنَازِلَ. ((+)) عَشَرَاتُ الْآلَافِ مُتَسَاوِيَةٌ، ((+)) وَآحَادُ الْآلَافِ كَذَلِكَ. فِي ((+)) الْمِئَاتِ، الْوَاحِدُ أَصْغَرُ مِنَ السِّتَّةِ، فَالْعَدَدُ الْأَوَّلُ أَصْغَرُ.
    heading: نَبْدَأُ مِنَ الْيَسَارِ
    image: places 58197 58602 focus 10000 1000 100
    caption: ٥٨١٩٧ < ٥٨٦٠٢
  - ask: compare-equal-lengths
    row: 2
  - ask: tap-greater-numbers
  - ask: extreme-month
  - ask: order-numbers
  - example: نُكَوِّنُ أَكْبَرَ عَدَدٍ مِنَ الْبِطَاقَاتِ، ((+)) فَنَضَعُ أَكْبَرَ رَقْمٍ فِي أَعْلَى مَنْزِلَةٍ، ثُمَّ الَّذِي يَلِيهِ. وَلِأَصْغَرِ عَدَدٍ، ((+)) نَضَعُ فِيهَا أَصْغَرَ رَقْمٍ.
    heading: أَكْبَرُ عَدَدٍ وَأَصْغَرُ عَدَدٍ
    image: table 4 | 9 | 2 | 6 | 5 header none ; table الْأَكْبَرُ | 96542 header column ; table الْأَصْغَرُ | 24569 header column
  - ask: build-extreme-number
  - homeTask: نَكْتُبُ خَمْسَةَ أَرْقَامٍ مُخْتَلِفَةٍ عَلَى قُصَاصَاتٍ. يُكَوِّنُ مِنْهَا ثَلَاثَةٌ مِنْ أَهْلِنَا ثَلَاثَةَ أَعْدَادٍ. نَقْرَؤُهَا، وَنَكْتُبُهَا هُنَا مُرَتَّبَةً تَنَازُلِيًّا.
    image: ✂️ 📝
bank:
  - template: compare-different-lengths
    vars: { shorter: 7120..9890, longer: 10150..45900, longerIndex: 1..2, a: 'if(longerIndex == 1, longer, shorter)', b: shorter + longer - a }
    count: 5
    fill: نَضَعُ إِشَارَةَ الْمُقَارَنَةِ الْمُنَاسِبَةَ.
    answer: $a _${if(a > b, '>', '<')}_ $b
    incorrect:
      - ${if(a > b, '<', '>')} => لَيْسَ فِي $shorter عَشَرَاتُ آلَافٍ. نَفْتَحُ الْإِشَارَةَ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
      - = => لَا يَتَسَاوَى عَدَدَانِ إِذَا اخْتَلَفَ عَدَدُ مَنَازِلِهِمَا.
    hint: نَعُدُّ مَنَازِلَ كُلِّ عَدَدٍ قَبْلَ أَنْ نَنْظُرَ إِلَى أَرْقَامِهِ.
    solution: لِلْعَدَدِ $longer خَمْسُ مَنَازِلَ، وَلِلْآخَرِ أَرْبَعٌ، فَالْأَكْبَرُ $longer.
    solutionImage: places $a $b highlight 10000
  - template: compare-equal-lengths
    table: |
      placeValue; placeName; comparedRegions
      10000; عَشَرَاتِ الْآلَافِ; 10000
      1000; آحَادِ الْآلَافِ; 10000 1000
      100; الْمِئَاتِ; 10000 1000 100
      10; الْعَشَرَاتِ; 10000 1000 100 10
    vars: { base: 11111..98888, x: 1..9, y: 1..9, common: base - base % (placeValue * 10) + base % (placeValue / 10), a: common + x * placeValue + y * placeValue / 10, b: common + y * placeValue + x * placeValue / 10 }
    where: x != y
    count: 8
    fill: نَضَعُ إِشَارَةَ الْمُقَارَنَةِ الْمُنَاسِبَةَ.
    answer: $a _${if(a > b, '>', '<')}_ $b
    incorrect:
      - ${if(a > b, '<', '>')} => أَوَّلُ اخْتِلَافٍ مِنَ الْيَسَارِ فِي $placeName. نَفْتَحُ الْإِشَارَةَ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
      - = => الْأَرْقَامُ نَفْسُهَا فِي الْعَدَدَيْنِ، لَكِنَّ مَنَازِلَهَا مُخْتَلِفَةٌ.
    hint: نَبْدَأُ مِنَ الْيَسَارِ، وَنَتَوَقَّفُ عِنْدَ أَوَّلِ رَقْمَيْنِ مُخْتَلِفَيْنِ.
    solution: فِي $placeName، ${max(x, y)} أَكْبَرُ مِنْ ${min(x, y)}، فَالْعَدَدُ الْأَكْبَرُ ${max(a, b)}.
    solutionImage: places $a $b focus $comparedRegions
  - template: compare-with-expanded-form
    table: |
      placeValue; numeralPlaceValue; sign; otherSign; lastSign
      100; 100; =; <; >
      1000; 100; >; <; =
      10; 10; =; >; <
      10; 100; <; >; =
    vars: { base: 20000..90000 by 10000, d: 2..9, a: base + d * placeValue, b: base + d * numeralPlaceValue }
    count: 4
    fill: نَجِدُ الْمَجْمُوعَ، ثُمَّ نُقَارِنُ.
    answer: ${d * placeValue} + $base _${sign}_ $b
    incorrect:
      - $otherSign => الْمَجْمُوعُ $a. نُقَارِنُهُ بِالْعَدَدِ $b مَنْزِلَةً مَنْزِلَةً.
      - $lastSign => قِيمَةُ الرَّقْمِ $d فِي الْعَدَدِ $b هِيَ ${d * numeralPlaceValue}. نُقَارِنُ مِنْ جَدِيدٍ.
    hint: نَكْتُبُ الصُّورَةَ الْمُخْتَصَرَةَ أَوَّلًا. إِذَا تَطَابَقَتِ الْمَنَازِلُ كُلُّهَا، فَالْعَدَدَانِ مُتَسَاوِيَانِ.
    solution: الْمَجْمُوعُ $a، إِذَنْ $a $sign $b.
    solutionImage: places $a $b
  - template: tap-greater-numbers
    vars: { tenThousands: 2..7, thousands: 2..7, hundreds: 2..7, n: tenThousands * 10000 + thousands * 1000 + hundreds * 100 + 50, a: n + 70, b: (tenThousands + 1) * 10000 + 10 * hundreds }
    count: 5
    tap: نَخْتَارُ كُلَّ عَدَدٍ أَكْبَرَ مِنْ $n.
    correct: [$a, $b]
    incorrect:
      - ${tenThousands * 10000 + (thousands - 1) * 1000 + 989} => أَرْقَامُهُ عَلَى الْيَمِينِ كَبِيرَةٌ، لَكِنَّ آحَادَ آلَافِهِ أَقَلُّ.
      - ${9000 + hundreds * 100 + 90 + thousands} => هَذَا الْعَدَدُ مِنْ أَرْبَعِ مَنَازِلَ.
      - ${n - 41} => يَتَسَاوَى الْعَدَدَانِ حَتَّى الْمِئَاتِ، ثُمَّ نَجِدُ عَشَرَاتِهِ أَقَلَّ.
    hint: نُقَارِنُ كُلَّ بِطَاقَةٍ بِالْعَدَدِ، بَدْءًا بِعَدَدِ الْمَنَازِلِ.
    solution: الْعَدَدُ $a أَكْبَرُ بِمِئَاتِهِ، وَالْعَدَدُ $b أَكْبَرُ بِعَشَرَاتِ آلَافِهِ.
    solutionImage: places $n $a $b focus 100 10000
    exercise: 2
  - template: extreme-month
    wordProblem: true
    vars: { base: 20000..60000 by 10000, x: 1050..9850 by 100, y: 1050..9850 by 100, z: 1050..9850 by 100, a: base + x, b: base + y, c: base + z, goal: [min, max], target: "if(goal == 'max', max(a, b, c), min(a, b, c))", rowNumber: 'if(target == a, 2, if(target == b, 3, 4))' }
    where: distinct(digit(x, 1000), digit(y, 1000), digit(z, 1000))
    count: 6
    tap: هَذَا إِنْتَاجُ مَصْنَعِ أَلْبَانٍ. فِي أَيِّ شَهْرٍ كَانَ الْإِنْتَاجُ ${if(goal == 'max', 'أَكْثَرَ', 'أَقَلَّ')}؟
    image: table الشَّهْرُ | عَدَدُ الْعُلَبِ / آذَارُ | $a / نَيْسَانُ | $b / أَيَّارُ | $c
    regions: ${rowNumber}-1
    among: 2-1, 3-1, 4-1
    feedback: هُنَاكَ شَهْرٌ إِنْتَاجُهُ ${if(goal == 'max', 'أَكْثَرُ', 'أَقَلُّ')}. نُقَارِنُ آحَادَ الْآلَافِ.
    hint: عَشَرَاتُ الْآلَافِ مُتَسَاوِيَةٌ، فَنَنْتَقِلُ إِلَى الْمَنْزِلَةِ الَّتِي عَلَى يَمِينِهَا.
    solution: ${if(goal == 'max', 'أَكْبَرُ', 'أَصْغَرُ')} الْأَعْدَادِ $target، وَهُوَ إِنْتَاجُ شَهْرِ ${if(target == a, 'آذَارَ', if(target == b, 'نَيْسَانَ', 'أَيَّارَ'))}.
    solutionImage: places $a $b $c focus 10000 1000
    exercise: 3
  - template: order-numbers
    vars: { x: 1..4, y: 5..9, direction: [ascending, descending], a: y * 1000 + y * 100 + x * 10, b: x * 10000 + y * 100 + y, c: x * 10000 + y * 1000 + x * 10, d: y * 10000 + x * 10 + x }
    count: 8
    order: نُرَتِّبُ الْأَعْدَادَ ${if(direction == 'ascending', 'تَصَاعُدِيًّا', 'تَنَازُلِيًّا')}.
    items: ${if(direction == 'ascending', [a, b, c, d], [d, c, b, a])}
    hint: ${if(direction == 'ascending', 'نَبْدَأُ بِالْأَصْغَرِ', 'نَبْدَأُ بِالْأَكْبَرِ')}. نَعُدُّ الْمَنَازِلَ، ثُمَّ نُقَارِنُ مِنَ الْيَسَارِ.
    solution: الْأَصْغَرُ $a لِأَنَّهُ مِنْ أَرْبَعِ مَنَازِلَ، وَالْأَكْبَرُ $d. وَ$b أَصْغَرُ مِنْ $c بِآحَادِ آلَافِهِ.
    solutionImage: places $b $c $d focus 10000 1000
    exercise: 3
  - template: build-extreme-number
    vars: { a: 1..3, b: a+1..5, c: b+1..6, d: c+1..8, e: d+1..9, goal: [min, max], least: a * 10000 + b * 1000 + c * 100 + d * 10 + e, greatest: e * 10000 + d * 1000 + c * 100 + b * 10 + a, target: "if(goal == 'max', greatest, least)" }
    count: 6
    number: نَسْتَعْمِلُ كُلَّ بِطَاقَةٍ مَرَّةً وَاحِدَةً. مَا ${if(goal == 'max', 'أَكْبَرُ', 'أَصْغَرُ')} عَدَدٍ نُكَوِّنُهُ مِنْهَا كُلِّهَا؟
    image: table $c | $e | $a | $d | $b header none
    answer: $target
    errors:
      - ${least + greatest - target} => هَذَا ${if(goal == 'max', 'أَصْغَرُ', 'أَكْبَرُ')} عَدَدٍ. أَعْلَى مَنْزِلَةٍ عَلَى الْيَسَارِ.
    hint: نَخْتَارُ رَقْمَ عَشَرَاتِ الْآلَافِ أَوَّلًا، فَهُوَ الْأَهَمُّ.
    solution: نَضَعُ ${if(goal == 'max', e, a)} فِي عَشَرَاتِ الْآلَافِ، ثُمَّ ${if(goal == 'max', 'أَكْبَرَ', 'أَصْغَرَ')} رَقْمٍ بَاقٍ فِي كُلِّ مَرَّةٍ. الْعَدَدُ $target.
    solutionImage: places $target focus 10000 1000 100 10 1
    exercise: 4
page:
  rule: أَعُدُّ الْمَنَازِلَ أَوَّلًا. فَإِنْ تَسَاوَى عَدَدُهَا، أُقَارِنُ بَدْءًا بِعَشَرَاتِ الْآلَافِ حَتَّى أَوَّلِ اخْتِلَافٍ.
  example: { text: ٣٤٩٠٠ < ٣٧١٠٠, image: places 34900 37100 highlight 1000 }
  exercises:
    - { text: أَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: [٩٧٦٥ ☐ ١٠٢٣٤, ٦٢٨١٠ ☐ ٦٢١٨٠] }
    - { text: أَكْتُبُ عَدَدًا مُنَاسِبًا, items: [☐ > ٧٩٩٥٠, ☐ < ٢٠٠١٠] }
    - { text: أُرَتِّبُ تَصَاعُدِيًّا, items: [٥١٠٥٠, ١٥٥٠٠, ٥٠١٥٠] }
    - { text: أُكَوِّنُ أَكْبَرَ عَدَدٍ وَأَصْغَرَ عَدَدٍ, items: [٦, ٢, ٩, ٤, ١] }
