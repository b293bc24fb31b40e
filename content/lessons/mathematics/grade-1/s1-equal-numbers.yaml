title: 'المقارنة بين عددين: المساواة'
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 2
printedPage: 33
syllabus: 2-1
image: ⚖️
skills:
  - code: compare-to-9
    title: المقارنة بالإشارات الثلاث ضمن ٩
    prerequisite: 1/compare-greater-less-to-9
    tip: اسحبوا أنتم وطفلكم ورقتين من أوراق عليها الأعداد ١ إلى ٩ مكرّرة، وليصنع بينهما الإشارة بعودين ويقرأ الجملة من اليمين.
steps:
  - explain: بَدَأَ الْمَطَرُ! هَلْ تَكْفِي الْمِظَلَّاتُ؟ ((+)) لِكُلِّ طِفْلٍ مِظَلَّةٌ، وَلَمْ يَزِدْ شَيْءٌ. أَرْبَعَةٌ يُسَاوِي أَرْبَعَةً. إِشَارَةُ يُسَاوِي خَطَّانِ مُتَمَاثِلَانِ.
    heading: يُسَاوِي
    image: svg mathematics-1/s1-children-and-umbrellas
    caption: ٤ = ٤
  - example: الْبِطِّيخُ كَبِيرٌ، وَالْفَرَاوِلَةُ صَغِيرَةٌ. فَهَلِ الْبِطِّيخُ أَكْثَرُ؟ نَعُدُّ، فَنَجِدُ ثَلَاثَةً هُنَا وَثَلَاثَةً هُنَا. ((+)) الْعَدَدَانِ مُتَسَاوِيَانِ.
    heading: نَعُدُّ أَوَّلًا
    image: svg mathematics-1/s1-melons-and-strawberries
  - ask: choose-equal-set
    with: { total: 5, object: 🐑 }
  - ask: compare-scores
    row: 3
    with: { first: 6, gap: 1 }
  - ask: choose-sign
    row: 2
    with: { first: 4, gap: 3 }
  - example: أَيَّ عَدَدٍ نَضَعُ فِي الْمُرَبَّعِ؟ الْفَتْحَةُ نَحْوَهُ، فَهُوَ أَكْبَرُ مِنْ سَبْعَةٍ. ((+)) تَصْلُحُ الثَّمَانِيَةُ، ((+)) وَتَصْلُحُ التِّسْعَةُ أَيْضًا.
    heading: الْعَدَدُ الْمُنَاسِبُ
    image: text ☐ > 7 | 8 > 7 | 9 > 7
  - ask: complete-comparison
    row: 1
    with: { bound: 5, gap: 2 }
  - ask: complete-comparison
    row: 2
    with: { bound: 4, gap: 1 }
  - ask: select-all-greater
    with: { bound: 6 }
bank:
  - template: choose-equal-set
    vars: { total: 3..8, object: [🐑, 🌳] }
    count: 7
    choose: أَيُّ مَجْمُوعَةٍ عَدَدُهَا يُسَاوِي عَدَدَ هَذِهِ الْمَجْمُوعَةِ؟
    image: array 1 $total $object
    correct: <🌼*$total>
    incorrect:
      - <🌼*${total - 1}> => هُنَا يَنْقُصُنَا وَاحِدٌ.
      - <🌼*${total + 1}> => هُنَا وَاحِدٌ زَائِدٌ.
    hint: نَعُدُّ الصُّورَةَ، ثُمَّ نَبْحَثُ عَنِ الْعَدَدِ نَفْسِهِ.
    solution: فِي كُلِّ مَجْمُوعَةٍ ${say(total)}، فَالْعَدَدَانِ مُتَسَاوِيَانِ.
    solutionImage: array 1 $total $object ; array 1 $total 🌼 ; text $total = $total
  - template: compare-scores
    wordProblem: true
    table: &signs |
      sign; direction; relation; firstError; secondError
      >; -1; أَكْبَرُ مِنَ الثَّانِي; < => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.; = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
      <; 1; أَصْغَرُ مِنَ الثَّانِي; > => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.; = => الْعَدَدَانِ مُخْتَلِفَانِ، فَأَحَدُهُمَا أَكْبَرُ.
      =; 0; يُسَاوِي الثَّانِيَ; > => لَا يَزِيدُ أَحَدُهُمَا عَلَى الْآخَرِ.; < => لَا يَزِيدُ أَحَدُهُمَا عَلَى الْآخَرِ.
    vars: { first: 3..7, gap: 1..2, second: first + direction * gap }
    count: 9
    fill: هَذِهِ أَهْدَافُ الْفَرِيقَيْنِ فِي الْمُبَارَاةِ. أَيَّ إِشَارَةٍ نَضَعُ بَيْنَهُمَا؟
    image: groups 1 $first ⚽ & groups 1 $second ⚽
    answer: $first _${sign}_ $second
    incorrect: [$firstError, $secondError]
    hint: نَعُدُّ فِي الْجِهَتَيْنِ. هَلْ تَزِيدُ إِحْدَاهُمَا؟
    solution: الْعَدَدُ الْأَوَّلُ $relation.
    solutionImage: frame $first & frame $second ; text $first $sign $second
    exercise: 2
  - template: choose-sign
    table: *signs
    vars: { first: 1..9, gap: 1..5, second: first + direction * gap }
    where: second >= 1 && second <= 9
    count: 12
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $first _${sign}_ $second
    incorrect: [$firstError, $secondError]
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: الْعَدَدُ الْأَوَّلُ $relation.
    solutionImage: frame $first & frame $second ; text $first $sign $second
    exercise: 2
  - template: complete-comparison
    table: |
      sign; direction; relation
      >; 1; أَكْبَرَ
      <; -1; أَصْغَرَ
    vars: { bound: 3..7, gap: 1..2, value: bound + direction * gap }
    count: 10
    fill: أَيُّ عَدَدٍ يَجْعَلُ الْمُقَارَنَةَ صَحِيحَةً؟
    answer: _${value}_ $sign $bound
    incorrect:
      - $bound => هَذَا الْعَدَدُ يُسَاوِيهِ.
      - ${bound - direction * gap} => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    hint: نَنْظُرُ إِلَى فَتْحَةِ الْإِشَارَةِ. أَنُرِيدُ عَدَدًا أَكْبَرَ أَمْ أَصْغَرَ؟
    solution: نُرِيدُ عَدَدًا $relation، وَهُوَ ${say(value)}.
    solutionImage: frame $value & frame $bound ; text $value $sign $bound
    exercise: 3
  - template: select-all-greater
    vars: { bound: 3..6 }
    count: 4
    tap: نَخْتَارُ كُلَّ عَدَدٍ أَكْبَرَ مِنْ هَذَا الْعَدَدِ.
    caption: $bound
    correct: ['${bound + 1}', '${bound + 3}']
    incorrect:
      - $bound => هَذَا الْعَدَدُ يُسَاوِيهِ.
      - ${bound - 2} => هَذَا يَأْتِي قَبْلَهُ، فَهُوَ أَصْغَرُ.
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: هَذَانِ الْعَدَدَانِ يَأْتِيَانِ بَعْدَهُ، فَهُمَا أَكْبَرُ مِنْهُ.
    solutionImage: numbers 1 9 mark ${bound + 1} ${bound + 3} ; text ${bound + 1} > $bound | ${bound + 3} > $bound
    exercise: 3
page: s1-greater-and-less.yaml
