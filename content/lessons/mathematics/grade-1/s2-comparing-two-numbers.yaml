title: المقارنة بين عددين
semester: 2
unit: 7
unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
order: 3
printedPage: 10
syllabus: 7-3
image: ⚖️
skills:
  - code: compare-to-20
    title: مقارنة عددين ضمن ٢٠
    prerequisite: 1/compare-to-9
    tip: خذوا حفنة فول وليأخذ طفلكم حفنة. عدّوهما، ثم ليصنع بقلمين إشارة تنفتح نحو الكومة الأكبر، وليقرأ المقارنة.
steps:
  - explain: قَطَفَتْ سَلْمَى أَرْبَعَ عَشْرَةَ بُرْتُقَالَةً، وَإِحْدَى عَشْرَةَ لَيْمُونَةً. الْبُرْتُقَالُ أَكْثَرُ. ((+)) أَرْبَعَةَ عَشَرَ أَكْبَرُ مِنْ أَحَدَ عَشَرَ. فَتْحَةُ الْإِشَارَةِ دَائِمًا نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    heading: أَكْبَرُ مِنْ
    image: 🍊*14 & 🍋*11 ; text 14 > 11
  - example: نُقَارِنُ تِسْعَةً وَاثْنَيْ عَشَرَ. التِّسْعَةُ لَا تَمْلَأُ الْإِطَارَ، وَاثْنَا عَشَرَ تَمْلَؤُهُ وَتَزِيدُ. ((+)) تِسْعَةٌ أَصْغَرُ مِنِ اثْنَيْ عَشَرَ.
    heading: أَصْغَرُ مِنْ
    image: frame 9 & frame 12 ; text 9 < 12
  - ask: compare-frames
    row: 1
    with: { first: 16, gap: 3 }
  - ask: compare-numerals
    row: 2
    with: { first: 17, gap: 3 }
  - ask: largest-herd
    row: 2
    with: { smallest: 9, middle: 13, largest: 16 }
  - example: هُنَا خَمْسَةٌ زَائِدَ عَشَرَةٍ. ((+)) نَجْمَعُ أَوَّلًا، فَنَجِدُ خَمْسَةَ عَشَرَ. الْعَدَدَانِ مُتَسَاوِيَانِ، ((+)) فَنَضَعُ إِشَارَةَ يُسَاوِي.
    heading: يُسَاوِي
    image: text 5 + 10 ☐ 15 | 15 ☐ 15 | 15 = 15
  - ask: compare-sum
    row: 3
    with: { ones: 8, gap: 1 }
  - ask: select-smaller
    with: { bound: 14 }
  - ask: complete-comparison
    with: { bound: 16, gap: 2 }
bank:
  - template: compare-frames
    table: &signs |
      sign; direction; relation; firstError; secondError
      >; -1; أَكْبَرُ مِنَ الثَّانِي; < => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.; = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
      <; 1; أَصْغَرُ مِنَ الثَّانِي; > => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.; = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
      =; 0; يُسَاوِي الثَّانِيَ; > => لَا يَزِيدُ أَحَدُهُمَا عَلَى الْآخَرِ.; < => لَا يَزِيدُ أَحَدُهُمَا عَلَى الْآخَرِ.
    vars: { first: 11..17, gap: 1..3, second: first + direction * gap }
    count: 8
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    image: 🔵*$first & 🟡*$second
    answer: $first _${sign}_ $second
    incorrect: [$firstError, $secondError]
    hint: نَعُدُّ الْأَقْرَاصَ فِي الْجِهَتَيْنِ. هَلْ تَزِيدُ إِحْدَاهُمَا؟
    solution: الْعَدَدُ الْأَوَّلُ $relation.
    solutionImage: 🔵*$first & 🟡*$second ; text $first $sign $second
  - template: compare-numerals
    table: *signs
    vars: { first: 10..20, gap: 1..6, second: first + direction * gap }
    where: second >= 9 && second <= 20
    count: 11
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $first _${sign}_ $second
    incorrect: [$firstError, $secondError]
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: الْعَدَدُ الْأَوَّلُ $relation.
    solutionImage: 🔵*$first & 🟡*$second ; text $first $sign $second
  - template: largest-herd
    wordProblem: true
    table: |
      counts; largestAnimal; middleAnimal; smallestAnimal; columnIndex
      $largest | $smallest | $middle; 🐑; 🐄; 🐔; 1
      $middle | $largest | $smallest; 🐔; 🐑; 🐄; 2
      $smallest | $middle | $largest; 🐄; 🐔; 🐑; 3
    vars: { smallest: 7..12, middle: smallest + 1..16, largest: middle + 1..20 }
    count: 6
    choose: هَذِهِ أَعْدَادُ الْحَيَوَانَاتِ عِنْدَ جَدِّي. أَيُّهَا الْأَكْثَرُ؟
    image: table 🐑 | 🐔 | 🐄 / $counts
    correct: $largestAnimal
    incorrect:
      - $smallestAnimal => هَذَا هُوَ الْأَقَلُّ، وَنُرِيدُ الْأَكْثَرَ.
      - $middleAnimal => فِي الْجَدْوَلِ عَدَدٌ أَكْبَرُ مِنْ عَدَدِهِ.
    hint: نَقْرَأُ الْعَدَدَ تَحْتَ كُلِّ صُورَةٍ، وَنَبْحَثُ عَنِ الْأَكْبَرِ.
    solution: أَكْبَرُ الْأَعْدَادِ ${say(largest)}.
    solutionImage: table 🐑 | 🐔 | 🐄 / $counts highlight 1-$columnIndex 2-$columnIndex
    exercise: 2
  - template: compare-sum
    table: *signs
    vars: { ones: 2..8, gap: 1..2, first: ones + 10, second: first + direction * gap }
    count: 6
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $ones + ١٠ _${sign}_ $second
    incorrect: [$firstError, $secondError]
    hint: نَجْمَعُ أَوَّلًا، ثُمَّ نُقَارِنُ.
    solution: الْعَدَدُ الْأَوَّلُ ${say(first)}، وَهُوَ $relation.
    solutionImage: text $ones + 10 = $first | $first $sign $second
  - template: select-smaller
    vars: { bound: 12..17 }
    count: 6
    tap: نَخْتَارُ كُلَّ عَدَدٍ أَصْغَرَ مِنْ هَذَا الْعَدَدِ.
    caption: $bound
    correct: ['${bound - 1}', '${bound - 5}']
    incorrect:
      - $bound => هَذَا الْعَدَدُ يُسَاوِيهِ.
      - ${bound + 3} => هَذَا يَأْتِي بَعْدَهُ، فَهُوَ أَكْبَرُ.
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: هَذَانِ الْعَدَدَانِ يَأْتِيَانِ قَبْلَهُ، فَهُمَا أَصْغَرُ مِنْهُ.
    solutionImage: line ${bound - 5} ${bound + 1} mark ${bound - 5} ${bound - 1} highlight $bound
    exercise: 3
  - template: complete-comparison
    vars: { bound: 11..17, gap: 1..3 }
    count: 6
    fill: أَيُّ عَدَدٍ يَجْعَلُ الْمُقَارَنَةَ صَحِيحَةً؟
    answer: _${bound + gap}_ > $bound
    incorrect:
      - $bound => هَذَا الْعَدَدُ يُسَاوِيهِ.
      - ${bound - gap} => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    hint: نَنْظُرُ إِلَى فَتْحَةِ الْإِشَارَةِ. أَنُرِيدُ عَدَدًا أَكْبَرَ أَمْ أَصْغَرَ؟
    solution: نُرِيدُ عَدَدًا أَكْبَرَ، وَهُوَ ${say(bound + gap)}.
    solutionImage: 🔵*${bound + gap} & 🟡*$bound ; text ${bound + gap} > $bound
    exercise: 3
page:
  rule: أُقَارِنُ بَيْنَ عَدَدَيْنِ، وَأَجْعَلُ فَتْحَةَ الْإِشَارَةِ نَحْوَ الْأَكْبَرِ. وَإِذَا تَسَاوَيَا أَضَعُ إِشَارَةَ يُسَاوِي.
  example: { text: ١٥ > ١٢, image: 🔵*15 & 🟡*12 }
  exercises:
    - { text: أَضَعُ الْإِشَارَةَ الْمُنَاسِبَةَ, items: [١٣ ☐ ١٩, ٢٠ ☐ ١٦, ٤ + ١٠ ☐ ١٤] }
    - { text: أُحَوِّطُ الْأَكْثَرَ, image: table 🍅 | 🥒 | 🥕 / 12 | 17 | 9 }
    - { text: أَكْتُبُ عَدَدًا مُنَاسِبًا, items: [☐ > ١٤, ☐ < ١٢] }
