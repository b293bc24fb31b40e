title: طرح عددين ضمن ٩٩ دون استلاف
semester: 1
unit: 2
unitTitle: الجمع والطرح ضمن ٩٩
order: 3
printedPage: 31
syllabus: 2-2
image: 🧼
skills:
  - code: subtract-to-99-without-borrowing
    title: الطرح دون استلاف ضمن ٩٩
    prerequisite: 1/subtract-within-10
    tip: مثّلوا ٥٧ بعيدان للعشرات وحبّات للآحاد، وخذوا منها ٢٣. ليكتب طفلكم جملة الطرح، ثم أعيدوا ما أخذتم ليتحقّق بالجمع.
steps:
  - explain: فِي الدُّكَّانِ ((٣٦|سِتٌّ وَثَلَاثُونَ)) قِطْعَةَ صَابُونٍ، بِعْنَا مِنْهَا ((١٢|اِثْنَتَيْ عَشْرَةَ)). ((+)) نَطْرَحُ اثْنَيْنِ مِنَ الْآحَادِ، ((+)) وَعَشَرَةً مِنَ الْعَشَرَاتِ. بَقِيَتْ ((٢٤|أَرْبَعٌ وَعِشْرُونَ)).
    heading: كَمْ بَقِيَ؟
    image: svg mathematics-2/s1-subtract-blocks
    caption: ٣٦ − ١٢ = ٢٤
  - example: نَكْتُبُ الْمَطْرُوحَ مِنْهُ، وَهُوَ ((٦٨|ثَمَانِيَةٌ وَسِتُّونَ)). وَتَحْتَهُ الْمَطْرُوحُ، ((٢٣|ثَلَاثَةٌ وَعِشْرُونَ)). فِي الْآحَادِ، ثَمَانِيَةٌ نَاقِصَ ثَلَاثَةٍ ((+)) خَمْسَةٌ. وَفِي الْعَشَرَاتِ، سِتَّةٌ نَاقِصَ اثْنَيْنِ ((+)) أَرْبَعَةٌ. النَّاتِجُ ((٤٥|خَمْسَةٌ وَأَرْبَعُونَ)).
    heading: نَطْرَحُ عَمُودِيًّا
    image: column 68 - 23 =
  - ask: subtract-blocks
    with: { a: 47, b: 15 }
  - ask: column-difference
    with: { a: 86, b: 52 }
  - example: سَبْعُونَ نَاقِصَ عِشْرِينَ. نَبْدَأُ مِنَ السَّبْعِينَ، ((+)) وَنَرْجِعُ عِشْرِينَ، فَنَصِلُ إِلَى خَمْسِينَ.
    heading: نَرْجِعُ عَلَى خَطِّ الْأَعْدَادِ
    image: line 10 80 by 10 jump 70 50
    caption: ٧٠ − ٢٠ = ٥٠
  - ask: subtract-on-line
    with: { a: 80, b: 30 }
  - example: كَمْ تَزِيدُ السَّبْعُونَ عَلَى الْعِشْرِينَ؟ نَقْفِزُ مِنَ الْعِشْرِينَ ((+)) إِلَى السَّبْعِينَ، فَنَقْطَعُ خَمْسِينَ. الزِّيَادَةُ هِيَ نَاتِجُ الطَّرْحِ نَفْسُهُ.
    heading: كَمْ يَزِيدُ؟
    image: line 10 80 by 10 jump 20 70
    caption: ٧٠ − ٢٠ = ٥٠
  - ask: age-difference
  - example: كَيْفَ نَتَحَقَّقُ مِنَ الطَّرْحِ؟ ((+)) نَجْمَعُ النَّاتِجَ وَالْمَطْرُوحَ. رَجَعْنَا إِلَى الْمَطْرُوحِ مِنْهُ، فَالْحَلُّ صَحِيحٌ.
    heading: نَتَحَقَّقُ بِالْجَمْعِ
    image: text 68 − 23 = 45 | 45 + 23 = 68
  - ask: check-by-adding
  - ask: choose-operator
    row: 2
  - ask: remaining-seedlings
    number: مَعَنَا ${count(a, 'شَتْلَةٌ/شَتَلَاتٌ')}، زَرَعْنَا مِنْهَا ${say(b, acc, 'f')}. كَمْ شَتْلَةً بَقِيَتْ؟
    image: 🌱
    with: { a: 59, b: 34 }
bank:
  - template: subtract-blocks
    vars: { a: 34..69, b: 11..35 }
    where: borrows(a, b) == 0 && b % 10 > 0 && a - b > 10
    count: 6
    number: مَا نَاتِجُ الطَّرْحِ؟
    image: blocks $a
    caption: $a − $b = ☐
    answer: ${a - b}
    errors:
      - ${a + b} => جَمَعْنَا، وَالْمَطْلُوبُ الطَّرْحُ.
      - ${a - b % 10} => طَرَحْنَا الْآحَادَ، وَنَسِينَا الْعَشَرَاتِ.
    hint: نُغَطِّي مَا نَطْرَحُهُ، وَنَعُدُّ الْبَاقِيَ.
    solution: نَطْرَحُ كُلَّ مَنْزِلَةٍ مِنْ مَثِيلَتِهَا.
    solutionImage: blocks ${a - b} ; text $a − $b = ${a - b}
  - template: column-difference
    vars: { a: 35..99, b: 11..76 }
    where: a - b > 10 && borrows(a, b) == 0
    count: 11
    columns: نَطْرَحُ عَمُودِيًّا.
    problem: $a - $b
    hint: نَبْدَأُ بِالْآحَادِ، ثُمَّ الْعَشَرَاتِ.
    solution: نَطْرَحُ كُلَّ مَنْزِلَةٍ مِنْ مَثِيلَتِهَا.
    solutionImage: column $a - $b =
  - template: subtract-on-line
    vars: { a: 50..90 by 10, b: 20..40 by 10 }
    where: a != 2 * b
    count: 5
    tap: أَيْنَ نَاتِجُ الطَّرْحِ عَلَى خَطِّ الْأَعْدَادِ؟
    image: line ${a - 50} $a by 10 mark $a
    caption: $a − $b
    regions: ${a - b}
    feedback: كُلُّ قَفْزَةٍ تُنْقِصُ عَشَرَةً. نَعُدُّ الْقَفَزَاتِ.
    hint: نَبْدَأُ مِنَ الْعَدَدِ الْمُلَوَّنِ، وَنَقْفِزُ إِلَى الْيَسَارِ.
    solution: نَرْجِعُ ${say(b, acc)}، فَنَصِلُ إِلَى ${say(a - b, gen)}.
    solutionImage: line ${a - 50} $a by 10 jump $a ${a - b}
    exercise: 2
  - template: check-by-adding
    vars: { a: 45..89, b: 12..46 }
    where: borrows(a, b) == 0 && a - b > 10 && a != 2 * b && a + b < 100
    count: 5
    fill: نَتَحَقَّقُ مِنْ هَذَا الطَّرْحِ بِالْجَمْعِ.
    caption: $a − $b = ${a - b}
    answer: _${a - b}_ + $b = _${a}_
    incorrect:
      - ${a + b} => يَجِبُ أَنْ نَرْجِعَ إِلَى الْمَطْرُوحِ مِنْهُ.
    hint: نُعِيدُ مَا طَرَحْنَاهُ إِلَى النَّاتِجِ.
    solution: يَجِبُ أَنْ نَرْجِعَ إِلَى الْمَطْرُوحِ مِنْهُ.
    solutionImage: bond $a ${a - b} $b
    exercise: 3
  - template: choose-operator
    table: |
      direction; operator; otherOperator; correction; explanation
      1; +; −; الطَّرْحُ يُنْقِصُ الْعَدَدَ.; زَادَ الْعَدَدُ، فَالْعَمَلِيَّةُ جَمْعٌ.
      -1; −; +; الْجَمْعُ يَزِيدُ الْعَدَدَ.; نَقَصَ الْعَدَدُ، فَالْعَمَلِيَّةُ طَرْحٌ.
    vars: { a: 33..76, b: 11..32, result: a + direction * b }
    where: carries(a, b) == 0 && borrows(a, b) == 0 && a - b > 10
    count: 4
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $a _${operator}_ $b = $result
    incorrect:
      - $otherOperator => $correction
    hint: نُقَارِنُ النَّاتِجَ بِالْعَدَدِ الْأَوَّلِ.
    solution: $explanation
    solutionImage: column $a $operator $b =
    exercise: 3
  - template: remaining-seedlings
    wordProblem: true
    vars: { a: 36..89, b: 12..55 }
    where: borrows(a, b) == 0 && a - b > 10
    count: 6
    number: فِي الْجَدْوَلِ عَدَدُ شَتَلَاتِنَا، وَمَا زَرَعْنَاهُ مِنْهَا. كَمْ شَتْلَةً بَقِيَتْ؟
    image: table 🌱 كُلُّهَا | ⛏️ زَرَعْنَا / $a | $b
    answer: ${a - b}
    errors:
      - ${a + b} => جَمَعْنَا، وَالْمَطْلُوبُ الطَّرْحُ.
    hint: نَطْرَحُ الْعَدَدَ الْأَصْغَرَ مِنَ الْأَكْبَرِ.
    solution: الْبَاقِي هُوَ نَاتِجُ الطَّرْحِ.
    solutionImage: column $a - $b =
    exercise: 4
  - template: age-difference
    wordProblem: true
    vars: { a: 61..79, b: 30..46 }
    where: borrows(a, b) == 0 && a - b > 20 && a - b < 40
    count: 5
    number: كَمْ سَنَةً يَزِيدُ عُمْرُ جَدِّي عَلَى عُمْرِ أَبِي؟
    image: table 👴 جَدِّي | 👨 أَبِي / $a | $b
    answer: ${a - b}
    errors:
      - ${a + b} => جَمَعْنَا، وَالْمَطْلُوبُ الطَّرْحُ.
      - $a => هَذَا عُمْرُهُ كُلُّهُ.
    hint: نَطْرَحُ الْعَدَدَ الْأَصْغَرَ مِنَ الْأَكْبَرِ.
    solution: الزِّيَادَةُ هِيَ نَاتِجُ الطَّرْحِ.
    solutionImage: column $a - $b =
    exercise: 4
page:
  rule: أَبْدَأُ بِطَرْحِ الْآحَادِ، ثُمَّ أَطْرَحُ الْعَشَرَاتِ. وَلِأَتَحَقَّقَ، أَجْمَعُ النَّاتِجَ وَالْمَطْرُوحَ.
  example: { text: ٧٥ − ٤١ = ٣٤, image: column 75 - 41 = }
  exercises:
    - { text: أَطْرَحُ عَمُودِيًّا, items: [٩٦ − ٥٤, ٣٨ − ١٨] }
    - { text: أَجِدُ نَاتِجَ ٦٠ − ٤٠ بِالْقَفْزِ, image: line 10 60 by 10 mark 60 }
    - { text: أَطْرَحُ، ثُمَّ أَتَحَقَّقُ بِالْجَمْعِ, items: [٥٧ − ٢٦ = ☐, ☐ + ٢٦ = ☐] }
    - { text: مَعِي ٤٩ كُرَةً، أَهْدَيْتُ مِنْهَا ١٥. كَمْ بَقِيَ؟, items: [☐ − ☐ = ☐] }
