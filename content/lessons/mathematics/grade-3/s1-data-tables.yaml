title: تمثيل البيانات بالجداول
semester: 1
unit: 5
unitTitle: البيانات
order: 2
printedPage: 103
syllabus: 5-2
image: 📋
skills:
  - code: organize-and-read-tables
    title: تنظيم البيانات في جدول والإجابة منه
    prerequisite: 2/collect-and-tabulate-counts
    tip: دعوا طفلكم يحوّل قائمة مشتريات البيت إلى جدول بعمودين، الصنف والثمن، ثم اسألوه عن الأغلى وعن الفرق بين صنفين.
steps:
  - explain: فِي حَظِيرَةِ عَمِّي خِرَافٌ وَدَجَاجٌ وَأَرَانِبُ. نُنَظِّمُ أَعْدَادَهَا فِي جَدْوَلٍ، لِكُلِّ نَوْعٍ صَفٌّ. ((+)) الْخِرَافُ أَرْبَعَةَ عَشَرَ، ((+)) وَالدَّجَاجُ خَمْسٌ وَعِشْرُونَ، ((+)) وَالْأَرَانِبُ سَبْعَةٌ.
    heading: صُفُوفٌ وَأَعْمِدَةٌ
    image: table الْحَيَوَانُ | الْعَدَدُ / الْخِرَافُ | 14 / الدَّجَاجُ | 25 / الْأَرَانِبُ | 7 steps
    caption: عُنْوَانُ الْعَمُودِ يُخْبِرُنَا بِمَا تَحْتَهُ
  - ask: complete-table
  - ask: find-incorrect-cell
  - example: كَمْ يَزِيدُ الدَّجَاجُ عَلَى الْأَرَانِبِ؟ نَقْرَأُ ((+)) صَفَّ الدَّجَاجِ، ((+)) وَصَفَّ الْأَرَانِبِ، وَنَطْرَحُ، فَالْفَرْقُ ثَمَانِيَةَ عَشَرَ. وَلِلْمَجْمُوعِ نَجْمَعُ الْعَمُودَ كُلَّهُ.
    heading: نَسْأَلُ الْجَدْوَلَ
    image: table الْحَيَوَانُ | الْعَدَدُ / الْخِرَافُ | 14 / الدَّجَاجُ | 25 / الْأَرَانِبُ | 7 focus 3-2 4-2
    caption: ٢٥ − ٧ = ١٨
  - ask: row-difference
  - ask: column-total
  - ask: order-rows
  - example: قَفَزَ سَعِيدٌ أَبْعَدَ مِنْ ((+)) بِلَالٍ، وَأَقَلَّ مِنْ ((+)) وَسِيمٍ. قَفْزَتُهُ إِذَنْ بَيْنَ الْعَدَدَيْنِ، فَقَدْ تَكُونُ مِئَةً وَخَمْسَةَ عَشَرَ سَنْتِمِتْرًا.
    heading: نَسْتَنْتِجُ مِنَ الْجَدْوَلِ
    image: table الِاسْمُ | الْقَفْزَةُ (سم) / بِلَالٌ | 110 / أَنَسٌ | 135 / وَسِيمٌ | 120 focus 2-2 4-2
    caption: ١١٠ < ١١٥ < ١٢٠
  - ask: value-between-rows
  - ask: two-week-total
  - homeTask: نَعُدُّ مَعَ أَهْلِنَا أَرْبَعَةَ أَنْوَاعٍ مِنْ أَغْرَاضِ الْمَطْبَخِ، وَنُنَظِّمُهَا فِي جَدْوَلٍ. ثُمَّ نَكْتُبُ هُنَا سُؤَالَيْنِ عَنْهُ، وَنُجِيبُ عَنْهُمَا.
    image: 🥄 🍽️ 📋
bank:
  - template: complete-table
    table: |
      rowNumber; kind
      1; الْمَجَلَّاتِ
      2; الْكُتُبِ
      3; الْقِصَصِ
    vars: { storyCount: 12..35, magazineCount: 12..35, bookCount: 12..35, counts: '[magazineCount, bookCount, storyCount]' }
    where: distinct(storyCount, magazineCount, bookCount)
    count: 5
    choose: عِنْدَنَا $storyCount قِصَّةً، وَ$magazineCount مَجَلَّةً، وَ$bookCount كِتَابًا. أَيَّ عَدَدٍ نَكْتُبُ مَكَانَ عَلَامَةِ الِاسْتِفْهَامِ؟
    image: table النَّوْعُ | الْعَدَدُ / مَجَلَّاتٌ | ${if(rowNumber == 1, '?', '_')} / كُتُبٌ | ${if(rowNumber == 2, '?', '_')} / قِصَصٌ | ${if(rowNumber == 3, '?', '_')}
    correct: ${counts[rowNumber]}
    incorrect:
      - ${counts[rowNumber2]} => هَذَا عَدَدُ $kind2، وَالْعَلَامَةُ فِي صَفِّ $kind.
      - ${counts[rowNumber3]} => هَذَا عَدَدُ $kind3، وَالْعَلَامَةُ فِي صَفِّ $kind.
    hint: نَقْرَأُ اسْمَ الصَّفِّ، ثُمَّ نَبْحَثُ عَنْ عَدَدِهِ فِي الْجُمْلَةِ.
    solution: نَضَعُ كُلَّ عَدَدٍ بِجَانِبِ نَوْعِهِ، وَلَوِ اخْتَلَفَ التَّرْتِيبُ عَنِ الْجُمْلَةِ.
    solutionImage: table النَّوْعُ | الْعَدَدُ / مَجَلَّاتٌ | $magazineCount / كُتُبٌ | $bookCount / قِصَصٌ | $storyCount highlight ${rowNumber + 1}-2
  - template: find-incorrect-cell
    vars: { a: 13..59, b: 13..59, c: 13..59, index: 1..3, value: '[a, b, c][index]', reversed: 'value % 10 * 10 + digit(value, 10)' }
    where: distinct(a, b, c, reversed) && value % 10 > 0
    count: 5
    tap: قَطَفْنَا $b رُمَّانَةً، وَ$c لَيْمُونَةً، وَ$a تِينَةً. أَيُّ عَدَدٍ كُتِبَ خَطَأً فِي الْجَدْوَلِ؟
    image: table الثَّمَرَةُ | الْعَدَدُ / تِينٌ | ${if(index == 1, reversed, a)} / رُمَّانٌ | ${if(index == 2, reversed, b)} / لَيْمُونٌ | ${if(index == 3, reversed, c)}
    regions: ${index + 1}-2
    among: 2-2, 3-2, 4-2
    feedback: هَذَا الْعَدَدُ يُطَابِقُ مَا فِي الْجُمْلَةِ.
    hint: نُقَارِنُ كُلَّ صَفٍّ بِالْجُمْلَةِ، وَنَنْتَبِهُ إِلَى الْآحَادِ وَالْعَشَرَاتِ.
    solution: كُتِبَ $reversed، وَالصَّوَابُ $value.
    solutionImage: table الثَّمَرَةُ | الْعَدَدُ / تِينٌ | $a / رُمَّانٌ | $b / لَيْمُونٌ | $c highlight ${index + 1}-2
  - template: row-difference
    wordProblem: true
    vars: { a: 110..190 by 5, b: 60..105 by 5, c: 70..180 by 5, d: 70..180 by 5 }
    where: distinct(a, b, c, d)
    count: 7
    number: هَذِهِ مَبِيعَاتُ مَخْبَزٍ فِي يَوْمٍ. كَمْ يَزِيدُ عَدَدُ الْكَعْكِ عَلَى عَدَدِ الْفَطَائِرِ؟
    image: table الصِّنْفُ | الْعَدَدُ / مَنَاقِيشُ | $c / كَعْكٌ | $a / مَعْمُولٌ | $d / فَطَائِرُ | $b
    answer: ${a - b}
    errors:
      - ${a + b} => هَذَا مَجْمُوعُهُمَا. حِينَ نَسْأَلُ «كَمْ يَزِيدُ؟» نَطْرَحُ.
      - $a => هَذَا عَدَدُ الْكَعْكِ كُلِّهِ، وَنُرِيدُ الزِّيَادَةَ وَحْدَهَا.
    hint: نَحْتَاجُ إِلَى صَفَّيْنِ مِنَ الْجَدْوَلِ. نَجِدُهُمَا، ثُمَّ نَحْسُبُ الْفَرْقَ.
    solution: الْكَعْكُ $a، وَالْفَطَائِرُ $b، وَالْفَرْقُ ${a - b}.
    solutionImage: column $a - $b =
    exercise: 2
  - template: column-total
    wordProblem: true
    vars: { a: 24..38, b: 24..38, c: 24..38 }
    where: distinct(a, b, c) && a % 10 + b % 10 + c % 10 >= 10 && a % 10 + b % 10 + c % 10 < 20
    count: 7
    number: هَذِهِ شُعَبُ الصَّفِّ الثَّالِثِ فِي مَدْرَسَتِنَا. كَمْ طَالِبًا فِيهَا كُلِّهَا؟
    image: table الشُّعْبَةُ | عَدَدُ الطُّلَّابِ / الْأُولَى | $a / الثَّانِيَةُ | $b / الثَّالِثَةُ | $c
    answer: ${a + b + c}
    errors:
      - ${a + b} => جَمَعْنَا شُعْبَتَيْنِ، وَبَقِيَتِ الثَّالِثَةُ.
      - $c => هَذِهِ الشُّعْبَةُ الثَّالِثَةُ وَحْدَهَا، وَنُرِيدُ الشُّعَبَ كُلَّهَا.
      - ${a + b + c - 10} => نَسِينَا الْوَاحِدَ الْمَحْمُولَ مِنَ الْآحَادِ.
    hint: نَجْمَعُ أَعْدَادَ الْعَمُودِ كُلَّهَا، بَدْءًا بِالْآحَادِ.
    solution: $a + $b + $c = ${a + b + c}.
    solutionImage: column $a + $b + $c =
    exercise: 2
  - template: order-rows
    table: |
      name
      نَدَى
      كَرِيمٌ
      جُودُ
      تَامِرٌ
      لَمَى
    vars: { a: 150..195, b: 120..145, c: 101..118, d: 85..99 }
    count: 5
    order: نُرَتِّبُ الْأَسْمَاءَ تَنَازُلِيًّا حَسَبَ عَدَدِ الصَّفَحَاتِ الْمَقْرُوءَةِ.
    image: table الِاسْمُ | $name3 | $name | $name4 | $name2 / الْعَدَدُ | $c | $a | $d | $b header column
    items: [$name, $name2, $name3, $name4]
    hint: نَبْدَأُ بِأَكْبَرِ عَدَدٍ، وَنَقْرَأُ الِاسْمَ الَّذِي فَوْقَهُ.
    solution: $a > $b > $c > $d.
    solutionImage: table الِاسْمُ | الصَّفَحَاتُ / $name | $a / $name2 | $b / $name3 | $c / $name4 | $d steps
    exercise: 3
  - template: value-between-rows
    vars: { lower: 105..140 by 5, upper: lower + 10, tallest: upper + 15, offset: 2..8 }
    count: 5
    choose: شَتْلَةُ اللَّيْمُونِ أَطْوَلُ مِنْ شَتْلَةِ التِّينِ، وَأَقْصَرُ مِنْ شَتْلَةِ اللَّوْزِ. كَمْ يُمْكِنُ أَنْ يَكُونَ طُولُهَا؟
    image: table الشَّتْلَةُ | الطُّولُ (سم) / لَوْزٌ | $upper / سَرْوٌ | $tallest / تِينٌ | $lower
    correct: ${lower + offset} سم
    incorrect:
      - ${upper + offset} سم => بِهَذَا الطُّولِ تَكُونُ أَطْوَلَ مِنْ شَتْلَةِ اللَّوْزِ.
      - ${if(offset % 2 == 0, lower - offset, upper)} سم => ${if(offset % 2 == 0, 'بِهَذَا الطُّولِ تَكُونُ أَقْصَرَ مِنْ شَتْلَةِ التِّينِ.', 'هَذَا طُولُ شَتْلَةِ اللَّوْزِ نَفْسُهُ، وَهِيَ أَقْصَرُ مِنْهَا.')}
    hint: نَقْرَأُ طُولَيِ التِّينِ وَاللَّوْزِ، وَنَبْحَثُ عَنْ عَدَدٍ بَيْنَهُمَا.
    solution: $lower < ${lower + offset} < $upper.
    solutionImage: line $lower $upper labels $lower $upper mark ${lower + offset}
    exercise: 3
  - template: two-week-total
    wordProblem: true
    table: |
      rowNumber; activity
      1; السِّبَاحَةِ
      2; الدَّبْكَةِ
      3; الرَّسْمِ
    vars: { a: 2..8, b: 2..8, c: 2..8, hours: '[a, b, c][rowNumber]' }
    where: distinct(a, b, c) && hours > 2
    count: 6
    number: يَتَكَرَّرُ هَذَا الْبَرْنَامَجُ فِي النَّادِي كُلَّ أُسْبُوعٍ. كَمْ سَاعَةً لِنَشَاطِ $activity فِي أُسْبُوعَيْنِ؟
    image: table النَّشَاطُ | السَّاعَاتُ / السِّبَاحَةُ | $a / الدَّبْكَةُ | $b / الرَّسْمُ | $c
    answer: ${hours * 2}
    errors:
      - $hours => هَذِهِ سَاعَاتُ أُسْبُوعٍ وَاحِدٍ.
      - ${hours + 2} => فِي الْأُسْبُوعِ الثَّانِي تَتَكَرَّرُ السَّاعَاتُ كُلُّهَا، فَلَا نُضِيفُ ٢.
    hint: الْجَدْوَلُ لِأُسْبُوعٍ وَاحِدٍ. مَاذَا يَحْدُثُ فِي الْأُسْبُوعِ الثَّانِي؟
    solution: $hours + $hours = ${hours * 2}.
    solutionImage: tape $hours | $hours total ${hours * 2}
    exercise: 2
page:
  rule: أُنَظِّمُ الْبَيَانَاتِ فِي جَدْوَلٍ لَهُ عَنَاوِينُ، ثُمَّ أَقْرَأُ مِنْهُ لِأُقَارِنَ وَأَجْمَعَ وَأَطْرَحَ.
  example: { text: يَزِيدُ الْأَحْمَرُ عَلَى الْأَخْضَرِ ٥ أَقْلَامٍ, image: table اللَّوْنُ | أَحْمَرُ | أَخْضَرُ | أَسْوَدُ / الْأَقْلَامُ | 14 | 9 | 20 header column }
  exercises:
    - { text: أُنَظِّمُ فِي جَدْوَلٍ, items: [٣٢ حَمَامَةً, ١٥ بَطَّةً, ٤٦ دَجَاجَةً] }
    - { text: أُجِيبُ مِنْ جَدْوَلِي, items: [مَجْمُوعُ الطُّيُورِ ☐, يَزِيدُ الْحَمَامُ عَلَى الْبَطِّ ☐] }
    - { text: أُرَتِّبُ الطُّيُورَ تَنَازُلِيًّا حَسَبَ عَدَدِهَا, items: [☐ ، ☐ ، ☐] }
