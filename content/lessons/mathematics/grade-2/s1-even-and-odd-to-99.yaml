title: العدد الزوجي والعدد الفردي
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩
order: 4
printedPage: 14
syllabus: 1-4
image: 🧤
skills:
  - code: even-and-odd-to-99
    title: تمييز العدد الزوجي من الفردي ضمن ٩٩
    prerequisite: 2/place-value-to-99
    tip: ليأخذ طفلكم حفنة حمّص ويعدّها، ويتوقّع من رقم الآحاد هل ستبقى حبّة وحدها، ثم ليصفّها اثنتين اثنتين ليتحقّق.
steps:
  - explain: فِي الْحَدِيقَةِ سِتَّةُ أَطْفَالٍ، يَلْعَبُونَ اثْنَيْنِ اثْنَيْنِ. لَمْ يَبْقَ أَحَدٌ وَحْدَهُ، فَالسِّتَّةُ عَدَدٌ زَوْجِيٌّ.
    heading: عَدَدٌ زَوْجِيٌّ
    image: groups 3 2 🧒
    caption: ٦ عَدَدٌ زَوْجِيٌّ
  - explain: جَاءَ طِفْلٌ آخَرُ، فَصَارُوا سَبْعَةً. بَقِيَ وَاحِدٌ بِلَا رَفِيقٍ، فَالسَّبْعَةُ عَدَدٌ فَرْدِيٌّ.
    heading: عَدَدٌ فَرْدِيٌّ
    image: groups 3 2 🧒 rest 1
    caption: ٧ عَدَدٌ فَرْدِيٌّ
  - ask: pair-objects
    with: { total: 9, symbol: 🍓 }
  - example: نَقْسِمُ اثْنَتَيْ عَشْرَةَ كَعْكَةً بَيْنَ صَحْنَيْنِ. سِتٌّ هُنَا، ((+)) وَسِتٌّ هُنَا. لِلْعَدَدِ الزَّوْجِيِّ مُكَوِّنَانِ مُتَسَاوِيَانِ، أَمَّا الْفَرْدِيُّ فَلَا.
    heading: مُكَوِّنَانِ مُتَسَاوِيَانِ
    image: groups 2 6 🍪
    caption: ٦ + ٦ = ١٢
  - ask: equal-parts
    with: { half: 7 }
  - simulation: نَقْفِزُ اثْنَيْنِ اثْنَيْنِ مِنَ الصِّفْرِ إِلَى الْعَشَرَةِ، عَلَى الْأَعْدَادِ الزَّوْجِيَّةِ.
    type: numberLine
    config: { min: 0, max: 10, start: 0, target: 10, jumpSizes: [2] }
  - explain: ((+)) نُلَوِّنُ الْأَعْدَادَ الزَّوْجِيَّةَ. آحَادُهَا دَائِمًا صِفْرٌ، أَوِ اثْنَانِ، أَوْ أَرْبَعَةٌ، أَوْ سِتَّةٌ، أَوْ ثَمَانِيَةٌ. وَآحَادُ الْفَرْدِيَّةِ وَاحِدٌ، أَوْ ثَلَاثَةٌ، أَوْ خَمْسَةٌ، أَوْ سَبْعَةٌ، أَوْ تِسْعَةٌ.
    heading: السِّرُّ فِي الْآحَادِ
    image: numbers 1 30 multiples 2
  - ask: count-by-twos
    with: { start: 11 }
  - example: هَلِ الْعَدَدُ ((٧٤|أَرْبَعَةٌ وَسَبْعُونَ)) زَوْجِيٌّ؟ ((+)) نَنْظُرُ إِلَى الْآحَادِ وَحْدَهَا. الْأَرْبَعَةُ زَوْجِيَّةٌ، فَالْعَدَدُ كُلُّهُ زَوْجِيٌّ.
    heading: نَنْظُرُ إِلَى الْآحَادِ
    image: places 74 focus 1
  - ask: sort-by-parity
  - ask: select-by-parity
    row: 2
  - ask: dabke-pairs
    row: 1
bank:
  - template: pair-objects
    vars: { total: 4..15, symbol: [🍓, 🐤, 🎈], isEven: total % 2 == 0 }
    count: 8
    choose: هَلْ عَدَدُ مَا فِي الصُّورَةِ زَوْجِيٌّ أَمْ فَرْدِيٌّ؟
    image: $symbol*$total
    correct: ${if(isEven, 'زَوْجِيٌّ', 'فَرْدِيٌّ')} 🔊
    incorrect:
      - ${if(isEven, 'فَرْدِيٌّ', 'زَوْجِيٌّ')} 🔊 => ${if(isEven, 'نُكَوِّنُ أَزْوَاجًا، فَلَا يَبْقَى شَيْءٌ.', 'نُكَوِّنُ أَزْوَاجًا، فَيَبْقَى وَاحِدٌ.')}
    hint: نَضُمُّ كُلَّ اثْنَيْنِ مَعًا. هَلْ يَبْقَى وَاحِدٌ؟
    solution: ${if(isEven, 'لَمْ يَبْقَ شَيْءٌ، فَالْعَدَدُ زَوْجِيٌّ.', 'بَقِيَ وَاحِدٌ، فَالْعَدَدُ فَرْدِيٌّ.')}
    solutionImage: groups ${floor(total / 2)} 2 $symbol rest ${total % 2}
  - template: equal-parts
    vars: { half: 2..7 }
    count: 6
    number: نَقْسِمُ الْحَبَّاتِ بَيْنَ صَحْنَيْنِ بِالتَّسَاوِي. كَمْ حَبَّةً فِي كُلِّ صَحْنٍ؟
    image: 🌰*${2 * half}
    answer: $half
    errors:
      - ${2 * half} => هَذَا عَدَدُ الْحَبَّاتِ كُلِّهَا.
      - ${half - 1} => تَبْقَى حَبَّتَانِ خَارِجَ الصَّحْنَيْنِ.
      - ${half + 1} => يَبْقَى لِلصَّحْنِ الْآخَرِ عَدَدٌ أَقَلُّ.
    hint: أَيُّ عَدَدٍ نَجْمَعُهُ مَعَ نَفْسِهِ، فَنَحْصُلُ عَلَى عَدَدِهَا؟
    solution: الْمُكَوِّنَانِ ${say(half)} وَ${say(half)}.
    solutionImage: groups 2 $half 🌰 ; text $half + $half = ${2 * half}
    exercise: 2
  - template: count-by-twos
    vars: { start: 0..12 }
    count: 8
    fill: نَعُدُّ اثْنَيْنِ اثْنَيْنِ، وَنُكْمِلُ.
    answer: $start ، ${start + 2} ، _${start + 4}_ ، _${start + 6}_
    incorrect:
      - ${start + 3} => نَزِيدُ اثْنَيْنِ كُلَّ مَرَّةٍ.
      - ${start + 5} => نَزِيدُ اثْنَيْنِ كُلَّ مَرَّةٍ.
    hint: نَتْرُكُ عَدَدًا، وَنَقُولُ الَّذِي بَعْدَهُ.
    solution: ${if(start % 2 == 0, 'بَدَأْنَا بِعَدَدٍ زَوْجِيٍّ، فَكُلُّهَا زَوْجِيَّةٌ.', 'بَدَأْنَا بِعَدَدٍ فَرْدِيٍّ، فَكُلُّهَا فَرْدِيَّةٌ.')}
    solutionImage: line $start ${start + 6} jump $start ${start + 2} ${start + 4} ${start + 6}
    exercise: 3
  - template: sort-by-parity
    vars: { evenA: 10..48 by 2, evenB: 50..90 by 10, oddA: 21..49 by 2, oddB: 51..99 by 2 }
    count: 7
    sort: نُصَنِّفُ الْأَعْدَادَ.
    groups:
      - زَوْجِيٌّ 🔊 => $evenA، $evenB
      - فَرْدِيٌّ 🔊 => $oddA، $oddB
    hint: نَنْظُرُ إِلَى رَقْمِ الْآحَادِ.
    solution: رَقْمُ الْآحَادِ وَحْدَهُ يُحَدِّدُ النَّوْعَ.
    solutionImage: table الْعَدَدُ | آحَادُهُ | نَوْعُهُ / $evenA | ${evenA % 10} | زَوْجِيٌّ / $evenB | 0 | زَوْجِيٌّ / $oddA | ${oddA % 10} | فَرْدِيٌّ / $oddB | ${oddB % 10} | فَرْدِيٌّ steps
    exercise: 4
  - template: select-by-parity
    table: |
      remainder; parity; correction
      0; زَوْجِيٍّ; آحَادُهُ فَرْدِيَّةٌ، فَهُوَ فَرْدِيٌّ.
      1; فَرْدِيٍّ; آحَادُهُ زَوْجِيَّةٌ، فَهُوَ زَوْجِيٌّ.
    vars: { a: 12..98, b: 12..98, c: 12..98, reversed: '10 * digit(a, 1) + digit(a, 10)' }
    where: a % 2 == remainder && b % 2 == remainder && c % 2 != remainder && reversed % 2 != remainder && reversed > 10
    count: 6
    tap: نَخْتَارُ كُلَّ عَدَدٍ $parity.
    correct: [$a, $b]
    incorrect:
      - $reversed => $correction
      - $c => $correction
    hint: نَنْظُرُ إِلَى رَقْمِ الْآحَادِ.
    solution: رَقْمُ الْآحَادِ وَحْدَهُ يُحَدِّدُ النَّوْعَ.
    solutionImage: places $a $b highlight 1
    exercise: 4
  - template: dabke-pairs
    wordProblem: true
    table: |
      remainder; question; correction; explanation
      1; يَبْقَى طِفْلٌ وَحْدَهُ; هَذَا زَوْجِيٌّ، فَلِكُلِّ طِفْلٍ رَفِيقٌ.; فِي الْعَدَدِ الْفَرْدِيِّ يَبْقَى وَاحِدٌ.
      0; يَجِدُ كُلُّ طِفْلٍ رَفِيقًا; هَذَا فَرْدِيٌّ، فَيَبْقَى طِفْلٌ وَحْدَهُ.; فِي الْعَدَدِ الزَّوْجِيِّ لَا يَبْقَى أَحَدٌ.
    vars: { a: 20..39, b: 20..39, c: 20..39 }
    where: a % 2 == remainder && b % 2 != remainder && c % 2 != remainder
    count: 6
    choose: يَقِفُ أَطْفَالُ الدَّبْكَةِ اثْنَيْنِ اثْنَيْنِ. مَعَ أَيِّ عَدَدٍ $question؟
    correct: $a
    incorrect:
      - $b => $correction
      - $c => $correction
    hint: أَيُّ الْأَعْدَادِ زَوْجِيٌّ، وَأَيُّهَا فَرْدِيٌّ؟
    solution: $explanation
    solutionImage: places $a highlight 1
    exercise: 4
page:
  rule: أَضُمُّ الْأَشْيَاءَ اثْنَيْنِ اثْنَيْنِ. إِنْ بَقِيَ وَاحِدٌ فَعَدَدُهَا فَرْدِيٌّ، وَإِلَّا فَهُوَ زَوْجِيٌّ.
  example: { text: ٥ عَدَدٌ فَرْدِيٌّ, image: groups 2 2 🍊 rest 1 }
  exercises:
    - { text: أُكَوِّنُ أَزْوَاجًا، وَأَكْتُبُ نَوْعَ الْعَدَدِ, image: 🌼*8 }
    - { text: أَكْتُبُ مُكَوِّنَيْنِ مُتَسَاوِيَيْنِ, items: [٤ = ☐ + ☐, ١٨ = ☐ + ☐] }
    - { text: أَعُدُّ اثْنَيْنِ اثْنَيْنِ, items: [٥ ، ٧ ، ☐ ، ☐] }
    - { text: أُحَوِّطُ الْأَعْدَادَ الزَّوْجِيَّةَ, items: [٥٦ ، ٦٥ ، ٩٠ ، ٢٣] }
