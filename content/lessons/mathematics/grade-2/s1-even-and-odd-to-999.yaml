title: الأعداد الزوجية والفردية ضمن ٩٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩
order: 6
printedPage: 64
syllabus: 3-6
image: 🕊️
skills:
  - code: even-and-odd-to-999
    title: الزوجي والفردي ضمن ٩٩٩، ونوع المجموع
    prerequisite: 2/even-and-odd-to-99
    tip: في الطريق، اقرؤوا آخر ثلاثة أرقام من لوحات السيّارات، وليقل طفلكم بسرعة أهو زوجي أم فردي، وإلى أيّ رقم نظر.
steps:
  - explain: فِي سَاحَةِ الْأَقْصَى ((١٣٥|مِئَةٌ وَخَمْسٌ وَثَلَاثُونَ)) حَمَامَةً. هَلْ تَطِيرُ كُلُّهَا أَزْوَاجًا؟ الْمِئَاتُ وَالْعَشَرَاتُ تُكَوِّنُ أَزْوَاجًا دَائِمًا، ((+)) فَنَنْظُرُ إِلَى الْآحَادِ. الْخَمْسَةُ فَرْدِيَّةٌ، فَالْعَدَدُ فَرْدِيٌّ. أَمَّا الزَّوْجِيُّ فَآحَادُهُ صِفْرٌ، أَوِ اثْنَانِ، أَوْ أَرْبَعَةٌ، أَوْ سِتَّةٌ، أَوْ ثَمَانِيَةٌ.
    heading: الْآحَادُ وَحْدَهَا تُحَدِّدُ
    image: places 135 focus 1
    caption: 'آحَادُ الزَّوْجِيِّ: ٠ ، ٢ ، ٤ ، ٦ ، ٨'
  - ask: sort-by-parity
  - example: نُرِيدُ عَدَدًا زَوْجِيًّا مِنْ ثَلَاثَةٍ وَسِتَّةٍ وَتِسْعَةٍ. نَضَعُ السِّتَّةَ فِي الْآحَادِ، ((+)) وَنُرَتِّبُ الْبَاقِيَ كَمَا نُحِبُّ.
    heading: نُكَوِّنُ عَدَدًا زَوْجِيًّا
    image: places 396 936 highlight 1
  - ask: choose-ones-digit
    row: 2
  - ask: next-of-parity
    row: 1
  - example: ثَلَاثَةٌ وَخَمْسَةٌ فَرْدِيَّانِ، يَبْقَى مِنْ كُلٍّ مِنْهُمَا وَاحِدٌ. ((+)) يَجْتَمِعُ الْبَاقِيَانِ فِي زَوْجٍ، فَالْمَجْمُوعُ زَوْجِيٌّ!
    heading: فَرْدِيٌّ مَعَ فَرْدِيٍّ
    image: svg mathematics-2/s1-odd-plus-odd
    caption: ٣ + ٥ = ٨
  - explain: ((+)) وَمَعَ عَدَدَيْنِ زَوْجِيَّيْنِ لَا يَبْقَى شَيْءٌ، فَالْمَجْمُوعُ زَوْجِيٌّ. ((+)) أَمَّا مَعَ زَوْجِيٍّ وَفَرْدِيٍّ فَيَبْقَى وَاحِدٌ، فَالْمَجْمُوعُ فَرْدِيٌّ.
    heading: نَوْعُ الْمَجْمُوعِ
    image: table الْجَمْعُ | نَوْعُ النَّاتِجِ / 4 + 2 = 6 | زَوْجِيٌّ / 4 + 3 = 7 | فَرْدِيٌّ steps
  - ask: sum-parity
    row: 1
  - ask: select-odd-sums
  - example: لِلْعَدَدِ الزَّوْجِيِّ مُكَوِّنَانِ مُتَسَاوِيَانِ. فِي السِّتِّينَ سِتُّ عَشَرَاتٍ، ((+)) ثَلَاثٌ ((+)) وَثَلَاثٌ.
    heading: مُكَوِّنَانِ مُتَسَاوِيَانِ
    image: bond 60 30 30
  - ask: share-almonds
    with: { half: 40 }
bank:
  - template: sort-by-parity
    vars: { evenA: 112..998 by 2, evenB: 110..990 by 20, oddA: 201..899 by 2, oddB: 101..999 by 2 }
    where: digit(evenA, 100) % 2 == 1 && digit(oddA, 100) % 2 == 0 && digit(oddA, 10) % 2 == 0
    count: 9
    sort: نُصَنِّفُ الْأَعْدَادَ.
    groups:
      - زَوْجِيٌّ 🔊 => $evenA، $evenB
      - فَرْدِيٌّ 🔊 => $oddA، $oddB
    hint: نَنْظُرُ إِلَى رَقْمِ الْآحَادِ.
    solution: رَقْمُ الْآحَادِ وَحْدَهُ يُحَدِّدُ النَّوْعَ.
    solutionImage: table الْعَدَدُ | آحَادُهُ | نَوْعُهُ / $evenA | ${evenA % 10} | زَوْجِيٌّ / $evenB | 0 | زَوْجِيٌّ / $oddA | ${oddA % 10} | فَرْدِيٌّ / $oddB | ${oddB % 10} | فَرْدِيٌّ steps
  - template: choose-ones-digit
    table: |
      remainder; parity; correction
      0; زَوْجِيًّا; هَذَا الرَّقْمُ يَجْعَلُهُ فَرْدِيًّا.
      1; فَرْدِيًّا; هَذَا الرَّقْمُ يَجْعَلُهُ زَوْجِيًّا.
    vars: { prefix: 12..98, a: 0..9, b: 0..9, c: 0..9 }
    where: a % 2 == remainder && b % 2 != remainder && c % 2 != remainder
    count: 8
    choose: أَيُّ رَقْمٍ يَجْعَلُ الْعَدَدَ $parity؟
    image: places $prefix?
    correct: $a
    incorrect:
      - $b => $correction
      - $c => $correction
    hint: أَيُّ الْأَرْقَامِ زَوْجِيٌّ، وَأَيُّهَا فَرْدِيٌّ؟
    solution: رَقْمُ الْآحَادِ وَحْدَهُ يُحَدِّدُ النَّوْعَ.
    solutionImage: places ${10 * prefix + a} highlight 1
    exercise: 2
  - template: next-of-parity
    table: |
      remainder; parity; otherParity
      0; زَوْجِيٍّ; فَرْدِيٌّ
      1; فَرْدِيٍّ; زَوْجِيٌّ
    vars: { value: 204..896 }
    where: value % 2 == remainder
    count: 6
    number: مَا أَوَّلُ عَدَدٍ $parity بَعْدَ هَذَا الْعَدَدِ؟
    caption: $value
    answer: ${value + 2}
    errors:
      - ${value + 1} => هَذَا بَعْدَهُ، لَكِنَّهُ $otherParity.
      - ${value - 2} => هَذَا قَبْلَهُ.
    hint: نَعُدُّ إِلَى الْأَمَامِ، وَنُرَاقِبُ الْآحَادَ.
    solution: الْعَدَدُ التَّالِي $otherParity، فَنَتَخَطَّاهُ.
    solutionImage: line ${value - 1} ${value + 3} jump $value ${value + 2}
  - template: sum-parity
    table: |
      remainderA; remainderB; parity; otherParity; explanation
      1; 1; زَوْجِيٌّ; فَرْدِيٌّ; مَجْمُوعُ فَرْدِيَّيْنِ زَوْجِيٌّ.
      0; 1; فَرْدِيٌّ; زَوْجِيٌّ; مَجْمُوعُ زَوْجِيٍّ وَفَرْدِيٍّ فَرْدِيٌّ.
      0; 0; زَوْجِيٌّ; فَرْدِيٌّ; مَجْمُوعُ زَوْجِيَّيْنِ زَوْجِيٌّ.
      1; 0; فَرْدِيٌّ; زَوْجِيٌّ; مَجْمُوعُ زَوْجِيٍّ وَفَرْدِيٍّ فَرْدِيٌّ.
    vars: { a: 111..566, b: 101..333 }
    where: a % 2 == remainderA && b % 2 == remainderB && carries(a, b) == 0
    count: 8
    choose: دُونَ أَنْ نَجْمَعَ، مَا نَوْعُ الْمَجْمُوعِ؟
    caption: $a + $b
    correct: $parity 🔊
    incorrect:
      - $otherParity 🔊 => $explanation
    hint: نُحَدِّدُ نَوْعَ كُلِّ عَدَدٍ أَوَّلًا.
    solution: $explanation
    solutionImage: places $a $b highlight 1 ; text ${a % 10} + ${b % 10} = ${a % 10 + b % 10}
    exercise: 3
  - template: select-odd-sums
    vars: { evenA: 12..44 by 2, evenB: 20..54 by 2, oddA: 11..43 by 2, oddB: 21..55 by 2 }
    where: max(evenA % 10, evenB % 10, oddA % 10, oddB % 10) < 6 && oddA % 10 + oddB % 10 < 10
    count: 5
    tap: نَخْتَارُ كُلَّ جَمْعٍ نَاتِجُهُ فَرْدِيٌّ.
    correct: [$evenA + $oddB, $oddA + $evenB]
    incorrect:
      - $oddA + $oddB => مَجْمُوعُ فَرْدِيَّيْنِ زَوْجِيٌّ.
      - $evenA + $evenB => مَجْمُوعُ زَوْجِيَّيْنِ زَوْجِيٌّ.
    hint: نُحَدِّدُ نَوْعَ كُلِّ عَدَدٍ أَوَّلًا.
    solution: مَجْمُوعُ زَوْجِيٍّ وَفَرْدِيٍّ فَرْدِيٌّ.
    solutionImage: text $evenA + $oddB = ${evenA + oddB} | $oddA + $evenB = ${oddA + evenB}
    exercise: 3
  - template: share-almonds
    wordProblem: true
    vars: { half: [10, 20, 40, 50, 100, 200] }
    count: 6
    number: هَذَا عَدَدُ حَبَّاتِ اللَّوْزِ، نَقْسِمُهَا بَيْنَ كِيسَيْنِ بِالتَّسَاوِي. كَمْ حَبَّةً فِي كُلِّ كِيسٍ؟
    image: bond ${2 * half} ? ?
    answer: $half
    errors:
      - ${2 * half} => هَذَا اللَّوْزُ كُلُّهُ.
      - ${half / 10} => هَذَا عَدَدُ الْعَشَرَاتِ، فَمَا قِيمَتُهَا؟
    hint: أَيُّ عَدَدٍ نَجْمَعُهُ مَعَ نَفْسِهِ، فَنَحْصُلُ عَلَى عَدَدِهَا؟
    solution: الْمُكَوِّنَانِ ${say(half)} وَ${say(half)}.
    solutionImage: bond ${2 * half} $half $half
    exercise: 4
page:
  rule: مَهْمَا كَبُرَ الْعَدَدُ، فَرَقْمُ آحَادِهِ يُخْبِرُنِي أَزَوْجِيٌّ هُوَ أَمْ فَرْدِيٌّ.
  example: { text: ٧٥٨ عَدَدٌ زَوْجِيٌّ, image: places 758 highlight 1 }
  exercises:
    - { text: أُحَوِّطُ الْأَعْدَادَ الْفَرْدِيَّةَ, items: [٢٤٧ ، ٩١٠ ، ٦٨٣ ، ٣٥٢] }
    - { text: أُكَوِّنُ مِنَ الْأَرْقَامِ عَدَدًا زَوْجِيًّا, items: [١ ، ٨ ، ٥] }
    - { text: أَكْتُبُ نَوْعَ الْمَجْمُوعِ دُونَ أَنْ أَجْمَعَ, items: [٤١١ + ٢٠٥, ٣٢٠ + ١٤٧] }
    - { text: أَكْتُبُ مُكَوِّنَيْنِ مُتَسَاوِيَيْنِ, items: [٦٠٠ = ☐ + ☐] }
