title: 'الطرح ضمن العدد ٩: الطرح العمودي وكم يزيد؟'
semester: 1
unit: 4
unitTitle: الطرح ضمن العدد ٩
order: 2
printedPage: 75
syllabus: 4-1
image: 🧱
skills:
  - code: apply-subtraction-within-9
    title: عناصر الطرح، والطرح العمودي، وكم يزيد
    prerequisite: 1/subtract-within-9
    tip: صفّوا ٨ ملاعق وتحتها ٥ شوكات، واسألوا طفلكم كم تزيد الملاعق، ثم ليكتب الطرح أفقيًّا وعموديًّا.
steps:
  - explain: لِكُلِّ عَدَدٍ فِي جُمْلَةِ الطَّرْحِ اسْمٌ. ((+)) مَا كَانَ عِنْدَنَا هُوَ الْمَطْرُوحُ مِنْهُ. ((+)) وَمَا أَخَذْنَاهُ هُوَ الْمَطْرُوحُ. ((+)) وَمَا بَقِيَ هُوَ نَاتِجُ الطَّرْحِ، أَوْ بَاقِي الطَّرْحِ.
    heading: عَنَاصِرُ الطَّرْحِ
    image: svg mathematics-1/s1-subtraction-terms
  - ask: name-term
    row: 2
    with: { total: 8, removed: 3 }
  - example: هَذَا طَرْحٌ أُفُقِيٌّ. ((+)) وَهَذَا الطَّرْحُ نَفْسُهُ عَمُودِيًّا. الْمَطْرُوحُ مِنْهُ فِي الْأَعْلَى، وَتَحْتَهُ الْمَطْرُوحُ. ((+)) وَنَكْتُبُ النَّاتِجَ تَحْتَ الْخَطِّ.
    heading: الطَّرْحُ الْعَمُودِيُّ
    image: text 9 − 4 = 5 ; column 9 - 4 =
  - ask: subtract-in-column
    with: { total: 7, removed: 4 }
  - example: كَانَ مَعَنَا سِتَّةٌ، وَبَقِيَ اثْنَانِ. كَمْ طَرَحْنَا؟ ((+)) نَشْطُبُ حَتَّى يَبْقَى اثْنَانِ، وَنَعُدُّ الْمَشْطُوبَ. ((+)) طَرَحْنَا أَرْبَعَةً.
    heading: الْعَدَدُ النَّاقِصُ
    image: frame 6 - 4 ; text 6 − 4 = 2
    caption: ٦ − ☐ = ٢
  - ask: find-subtrahend
    with: { total: 8, remaining: 6 }
  - example: كَمْ تَزِيدُ الْقِطَطُ عَلَى الصُّحُونِ؟ ((+)) نَصِلُ كُلَّ قِطَّةٍ بِصَحْنٍ، ((+)) وَنَعُدُّ الزَّائِدَ. ((+)) أَوْ نَطْرَحُ، خَمْسَةٌ نَاقِصَ ثَلَاثَةٍ يُسَاوِي اثْنَيْنِ.
    heading: كَمْ يَزِيدُ؟
    image: svg mathematics-1/s1-cats-and-bowls ; text 5 − 3 = 2
  - ask: compare-rows
    with: { total: 7, removed: 3 }
  - ask: compare-books
    with: { total: 9, removed: 6 }
  - ask: compare-difference
    row: 3
    with: { total: 6, removed: 1 }
bank:
  - template: name-term
    table: |
      term; index
      الْمَطْرُوحُ مِنْهُ; 1
      الْمَطْرُوحُ; 2
      نَاتِجُ الطَّرْحِ; 3
    vars:
      total: 5..9
      removed: 1..total - 1
      remaining: total - removed
      operands: '[total, removed, remaining]'
    count: 9
    choose: أَيْنَ $term فِي هَذِهِ الْجُمْلَةِ؟
    caption: $total − $removed = $remaining
    correct: ${operands[index]}
    incorrect:
      - ${if(index == 1, '', join([total, 'هَذَا مَا كَانَ عِنْدَنَا، وَهُوَ الْمَطْرُوحُ مِنْهُ.'], ' => '))}
      - ${if(index == 2, '', join([removed, 'هَذَا مَا أَخَذْنَاهُ، وَهُوَ الْمَطْرُوحُ.'], ' => '))}
      - ${if(index == 3, '', join([remaining, 'هَذَا مَا بَقِيَ، وَهُوَ نَاتِجُ الطَّرْحِ.'], ' => '))}
    hint: كَمْ كَانَ عِنْدَنَا؟ وَكَمْ أَخَذْنَا؟ وَكَمْ بَقِيَ؟
    solution: $term هُوَ ${say(operands[index])}.
    solutionImage: table الْمَطْرُوحُ مِنْهُ | الْمَطْرُوحُ | النَّاتِجُ / $total | $removed | $remaining highlight 2-$index
  - template: subtract-in-column
    vars: { total: 4..9, removed: 0..total, remaining: total - removed }
    count: 10
    columns: نَطْرَحُ عَمُودِيًّا.
    problem: $total - $removed
    hint: نَأْخُذُ الْعَدَدَ الْأَسْفَلَ مِنَ الْعَدَدِ الْأَعْلَى.
    solution: &solution ${say(total)} نَاقِصَ ${say(removed, gen)} يُسَاوِي ${say(remaining, acc)}.
    solutionImage: frame $total - $removed & column $total - $removed =
    exercise: 2
  - template: find-subtrahend
    vars: { total: 4..9, remaining: 1..total - 1, removed: total - remaining }
    count: 9
    number: مَا الْعَدَدُ النَّاقِصُ؟
    image: frame $total
    caption: $total − ☐ = $remaining
    answer: $removed
    errors:
      - $remaining => هَذَا مَا بَقِيَ، وَنُرِيدُ مَا أَخَذْنَاهُ.
    hint: نُغَطِّي الْأَقْرَاصَ حَتَّى نَصِلَ إِلَى النَّاتِجِ. كَمْ غَطَّيْنَا؟
    solution: *solution
    solutionImage: frame $total - $removed ; text $total − $removed = $remaining
    exercise: 3
  - template: compare-rows
    vars: { total: 4..9, removed: 2..total - 1, remaining: total - removed }
    count: 7
    number: كَمْ تَزِيدُ الْمُرَبَّعَاتُ الزَّرْقَاءُ عَلَى الصَّفْرَاءِ؟
    image: grid ${repeat('x', total)} ${repeat('.', remaining)}${repeat('o', removed)}
    answer: $remaining
    errors:
      - $total => هَذَا عَدَدُهَا كُلِّهَا، وَنُرِيدُ الزِّيَادَةَ.
      - ${total + removed} => جَمَعْنَا، وَالزِّيَادَةُ نَعْرِفُهَا بِالطَّرْحِ.
    hint: نَعُدُّ الْأَزْرَقَ الَّذِي لَيْسَ تَحْتَهُ أَصْفَرُ.
    solution: *solution
    solutionImage: grid ${repeat('x', total)} ${repeat('.', remaining)}${repeat('o', removed)} ; text $total − $removed = $remaining
    exercise: 4
  - template: compare-books
    wordProblem: true
    vars: { total: 5..9, removed: 2..total - 1, remaining: total - removed }
    count: 7
    number: هَذَا عَدَدُ قِصَصِ لَيْلَى، وَعَدَدُ قِصَصِ أَخِيهَا. كَمْ تَزِيدُ قِصَصُهَا؟
    image: table 👧 | 👦 / $total | $removed
    answer: $remaining
    errors:
      - $total => هَذَا عَدَدُهَا كُلِّهَا، وَنُرِيدُ الزِّيَادَةَ.
      - ${total + removed} => جَمَعْنَا، وَالزِّيَادَةُ نَعْرِفُهَا بِالطَّرْحِ.
    hint: نَطْرَحُ الْعَدَدَ الْأَصْغَرَ مِنَ الْأَكْبَرِ.
    solution: *solution
    solutionImage: pictograph 👧=$total 👦=$removed symbol 📘 ; text $total − $removed = $remaining
    exercise: 4
  - template: compare-difference
    table: |
      sign; offset; firstSign; secondSign
      >; -1; <; =
      <; 1; >; =
      =; 0; >; <
    vars: { total: 5..9, removed: 1..3, remaining: total - removed, other: remaining + offset }
    count: 6
    fill: نَطْرَحُ، ثُمَّ نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $total − $removed _${sign}_ $other
    incorrect:
      - $firstSign => نُقَارِنُ نَاتِجَ الطَّرْحِ بِالْعَدَدِ الْآخَرِ.
      - $secondSign => نُقَارِنُ نَاتِجَ الطَّرْحِ بِالْعَدَدِ الْآخَرِ.
    hint: نَجِدُ النَّاتِجَ أَوَّلًا. هَلْ هُوَ أَكْبَرُ، أَمْ أَصْغَرُ، أَمْ مُسَاوٍ؟
    solution: نَاتِجُ الطَّرْحِ ${say(remaining)}، وَالْعَدَدُ الْآخَرُ ${say(other)}.
    solutionImage: frame $total - $removed & frame $other ; text $remaining $sign $other
    exercise: 2
page: s1-taking-away.yaml
