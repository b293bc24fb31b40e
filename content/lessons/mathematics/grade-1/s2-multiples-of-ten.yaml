title: مضاعفات العشرة
semester: 2
unit: 10
unitTitle: الأعداد من ٢١ إلى ٩٩
order: 4
printedPage: 77
syllabus: 10-4
image: 🔟
skills:
  - code: count-by-tens-to-90
    title: العدّ بالعشرات وزيادة عشرة وإنقاصها
    prerequisite: 1/read-write-to-99
    tip: ليرفع أفراد العائلة أيديهم، وليعدّ طفلكم الأصابع عشرةً عشرة. ثم اسألوه كم تصير لو جاء ضيف، وكم لو خرج واحد.
steps:
  - explain: فِي نَابُلُسَ نَصْنَعُ الصَّابُونَ، وَنَضَعُ كُلَّ عَشْرِ قِطَعٍ فِي صُنْدُوقٍ. نَعُدُّهَا بِسُرْعَةٍ! عَشَرَةٌ، ((+)) عِشْرُونَ، ((+)) ثَلَاثُونَ. الْعَشَرَاتُ الْكَامِلَةُ نُسَمِّيهَا مُضَاعَفَاتِ الْعَشَرَةِ.
    heading: نَعُدُّ عَشَرَةً عَشَرَةً
    image: groups 3 10 🧼
    caption: ١٠ ، ٢٠ ، ٣٠
  - example: هَذِهِ خَمْسُ عَشَرَاتٍ كَامِلَةٍ. ((+)) نَكْتُبُ صِفْرًا فِي الْآحَادِ، ((+)) وَخَمْسَةً فِي الْعَشَرَاتِ. الْعَدَدُ خَمْسُونَ.
    heading: صِفْرٌ فِي الْآحَادِ
    image: blocks 50 & places 50 focus 1 10
  - simulation: نَقْفِزُ عَشَرَةً عَشَرَةً حَتَّى السِّتِّينَ، وَنَعُدُّ بِصَوْتٍ عَالٍ.
    type: numberLine
    config: { min: 0, max: 90, start: 0, target: 60, jumpSizes: [10] }
  - ask: boxed-produce
    with: { tens: 4, produce: 🍅 }
  - ask: count-by-tens
    with: { value: 50 }
  - ask: select-multiples
    with: { first: 3, second: 8 }
  - ask: read-line
    with: { start: 40, offset: 3 }
  - example: نَقِفُ عِنْدَ السِّتِّينَ. ((+)) نَزِيدُ عَشَرَةً، فَنَصِلُ إِلَى سَبْعِينَ. ((+)) وَإِذَا طَرَحْنَا مِنَ السِّتِّينَ عَشَرَةً، ((+)) رَجَعْنَا إِلَى خَمْسِينَ.
    heading: أَكْثَرُ بِعَشَرَةٍ، وَأَقَلُّ بِعَشَرَةٍ
    image: line 40 80 by 10 jump 60 70 ~ line 40 80 by 10 jump 60 50
  - ask: ten-more-or-less
    row: 1
    with: { value: 80 }
  - ask: ten-more-or-less
    row: 2
    with: { value: 30 }
  - homeTask: نَصْنَعُ سَبْعَ كَوْمَاتٍ مِنَ الْحِمَّصِ، فِي كُلِّ كَوْمَةٍ عَشْرُ حَبَّاتٍ. نَعُدُّهَا لِأَهْلِنَا عَشَرَةً عَشَرَةً، ثُمَّ نَكْتُبُ الْعَدَدَ.
    image: 🥣 ✏️
bank:
  - template: boxed-produce
    wordProblem: true
    vars: { tens: 2..6, produce: [🍅, 🍊], value: tens * 10 }
    count: 8
    number: وَضَعَ الْمُزَارِعُ عَشْرَ حَبَّاتٍ فِي كُلِّ صُنْدُوقٍ. كَمْ حَبَّةً مَعَهُ؟
    image: groups $tens 10 $produce
    answer: $value
    errors:
      - $tens => هَذَا عَدَدُ الصَّنَادِيقِ، وَنُرِيدُ عَدَدَ الْحَبَّاتِ.
      - ١٠ => هَذِهِ حَبَّاتُ صُنْدُوقٍ وَاحِدٍ.
    hint: نُشِيرُ إِلَى الصَّنَادِيقِ، وَنَعُدُّ عَشَرَةً عَشَرَةً.
    solution: عَدَدُ الْعَشَرَاتِ ${say(tens)}، وَقِيمَتُهَا ${say(value)}.
    solutionImage: blocks $value & places $value
  - template: count-by-tens
    vars: { value: 20..70 by 10 }
    count: 6
    fill: نُكْمِلُ الْعَدَّ عَشَرَةً عَشَرَةً.
    answer: ${value - 10} ، $value ، _${value + 10}_ ، _${value + 20}_
    incorrect:
      - ${value + 1} => قَفْزَتُنَا عَشَرَةٌ كَامِلَةٌ، لَا وَاحِدٌ.
      - ${value + 2} => قَفْزَتُنَا عَشَرَةٌ كَامِلَةٌ، لَا وَاحِدٌ.
    hint: يَتَغَيَّرُ رَقْمُ الْعَشَرَاتِ، وَيَبْقَى الصِّفْرُ فِي الْآحَادِ.
    solution: نَزِيدُ عَشَرَةً كُلَّ مَرَّةٍ.
    solutionImage: line ${value - 20} ${value + 20} by 10 jump $value ${value + 10} ${value + 20}
    exercise: 2
  - template: select-multiples
    vars: { first: 2..5, second: 6..9 }
    count: 7
    tap: نَخْتَارُ كُلَّ مُضَاعَفَاتِ الْعَشَرَةِ.
    correct: ['${first * 10}', '${second * 10}']
    incorrect:
      - ${first + 10} => فِي هَذَا الْعَدَدِ آحَادٌ زَائِدَةٌ عَلَى الْعَشَرَاتِ.
      - ${second * 10 + 5} => فِي هَذَا الْعَدَدِ آحَادٌ زَائِدَةٌ عَلَى الْعَشَرَاتِ.
    hint: نَنْظُرُ إِلَى رَقْمِ الْآحَادِ.
    solution: مُضَاعَفَاتُ الْعَشَرَةِ رَقْمُ آحَادِهَا صِفْرٌ.
    solutionImage: places ${first * 10} ${second * 10} highlight 1
  - template: read-line
    vars: { start: 0..40 by 10, offset: 2..4, value: start + offset * 10 }
    count: 9
    number: مَا الْعَدَدُ الْمَخْفِيُّ عَلَى خَطِّ الْأَعْدَادِ؟
    image: line $start ${start + 50} by 10 labels $start ${start + 10} ${start + 50} ask $value
    answer: $value
    errors:
      - ${start + 9 + offset} => قَفْزَتُنَا عَشَرَةٌ كَامِلَةٌ، لَا وَاحِدٌ.
      - ${value / 10} => نَسِينَا الصِّفْرَ فِي الْآحَادِ.
    hint: نَبْدَأُ مِنَ الْعَدَدِ الْأَصْغَرِ، وَنَزِيدُ عَشَرَةً عِنْدَ كُلِّ عَلَامَةٍ.
    solution: نَعُدُّ عَشَرَةً عَشَرَةً، فَنَصِلُ إِلَى ${say(value, gen)}.
    solutionImage: line $start ${start + 50} by 10 mark $value
    exercise: 2
  - template: ten-more-or-less
    table: |
      verb; direction; feedbackText
      نَزِيدُ عَلَى; 1; طَرَحْنَا، وَالْمَطْلُوبُ أَنْ نَزِيدَ.
      نَطْرَحُ مِنْ; -1; جَمَعْنَا، وَالْمَطْلُوبُ أَنْ نَطْرَحَ.
    vars: { value: 20..80 by 10, result: value + direction * 10 }
    count: 12
    number: $verb هَذَا الْعَدَدِ عَشَرَةً. كَمْ يَصِيرُ؟
    caption: $value
    answer: $result
    errors:
      - ${value + direction} => قَفْزَتُنَا عَشَرَةٌ كَامِلَةٌ، لَا وَاحِدٌ.
      - ${value - direction * 10} => $feedbackText
    hint: يَتَغَيَّرُ رَقْمُ الْعَشَرَاتِ، وَيَبْقَى الصِّفْرُ فِي الْآحَادِ.
    solution: كَانَ ${say(value, acc)}، فَصَارَ ${say(result, acc)}.
    solutionImage: line ${value - 10} ${value + 10} by 10 jump $value $result
    exercise: 3
page:
  rule: مُضَاعَفَاتُ الْعَشَرَةِ عَشَرَاتٌ كَامِلَةٌ، وَرَقْمُ آحَادِهَا صِفْرٌ.
  example: { text: ٤ عَشَرَاتٍ = ٤٠, image: blocks 40 }
  exercises:
    - { text: أَعُدُّ الْعَشَرَاتِ وَأَكْتُبُ الْعَدَدَ, image: blocks 70 }
    - { text: أُكْمِلُ الْعَدَّ, items: [٢٠ ، ٣٠ ، ☐ ، ☐] }
    - { text: أَزِيدُ عَشَرَةً أَوْ أَطْرَحُهَا, items: [٥٠ + ١٠ = ☐, ٩٠ − ١٠ = ☐] }
