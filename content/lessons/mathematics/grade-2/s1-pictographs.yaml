title: تمثيل البيانات بالصور
semester: 1
unit: 5
unitTitle: البيانات (١)
order: 2
printedPage: 99
syllabus: 5-2
image: ⭐
skills:
  - code: complete-and-read-pictograph
    title: إكمال التمثيل بالصور وقراءته
    prerequisite: 2/sort-and-count-data
    tip: اكتبوا أسماء أفراد العائلة، وليرسم طفلكم بجانب كلّ اسم دائرة لكلّ كوب ماء يشربه اليوم. في المساء اسألوه من شرب أكثر، وما المجموع.
steps:
  - explain: قَرَأَ الْأَصْدِقَاءُ قِصَصًا فِي الْعُطْلَةِ. نَرْسُمُ نَجْمَةً لِكُلِّ قِصَّةٍ. ((+)) أَرْبَعٌ لِرَنَا، ((+)) وَسِتٌّ لِعَلِيٍّ، ((+)) وَاثْنَتَانِ لِهُدَى، ((+)) وَخَمْسٌ لِبَاسِلٍ. هَذَا تَمْثِيلٌ بِالصُّوَرِ.
    heading: صُورَةٌ لِكُلِّ وَاحِدٍ
    image: pictograph رَنَا=4 عَلِيٌّ=6 هُدَى=2 بَاسِلٌ=5 symbol ⭐
  - example: تَحْتَ الْجَدْوَلِ مِفْتَاحٌ، يُخْبِرُنَا أَنَّ الْوَجْهَ يُمَثِّلُ طِفْلًا وَاحِدًا. لَا نَعُدُّهُ مَعَ الصُّفُوفِ. ((+)) ثَلَاثَةٌ يُحِبُّونَ الْحَلِيبَ، ((+)) وَخَمْسَةٌ يُحِبُّونَ الْعَصِيرَ. مَجْمُوعُهُمْ ثَمَانِيَةٌ.
    heading: نَقْرَأُ التَّمْثِيلَ
    image: pictograph 🥛=3 🧃=5 symbol 🙂
    caption: ٣ + ٥ = ٨
  - ask: read-row
  - ask: find-row
  - ask: choose-symbols
    with: { value: 4 }
  - ask: complete-row
    with: { value: 7, drawnCount: 4 }
  - ask: trip-total
  - example: هُنَا تَمْثِيلَانِ، لِلْأَوْلَادِ وَلِلْبَنَاتِ. نُقَارِنُ الصَّفَّ نَفْسَهُ فِيهِمَا. ((+)) الرَّسْمُ يُحِبُّهُ وَلَدَانِ وَأَرْبَعُ بَنَاتٍ، فَالْبَنَاتُ أَكْثَرُ. ((+)) وَفِي الْقِرَاءَةِ يَتَسَاوَى الْعَدَدَانِ.
    heading: نُقَارِنُ تَمْثِيلَيْنِ
    image: svg mathematics-2/s1-hobby-pictographs focus drawing reading
  - ask: compare-pictographs
    row: 1
bank:
  - template: read-row
    table: |
      rowIndex; toyName
      3; الطَّائِرَةَ الْوَرَقِيَّةَ
      2; الدَّرَّاجَةَ
      1; الْكُرَةَ
    vars: { a: 2..8, b: 2..8, c: 2..8, d: 1..9, value: '[a, b, c][rowIndex]', adjacentValue: '[b, c, d][rowIndex]' }
    where: distinct(a, b, c, d) && adjacentValue != value + 1
    count: 9
    choose: كَمْ طِفْلًا يُحِبُّ $toyName؟
    image: pictograph ⚽=$a 🚲=$b 🪁=$c 🧩=$d symbol 🙂
    correct: $value
    incorrect:
      - $adjacentValue => هَذَا عَدَدُ صَفٍّ آخَرَ.
      - ${value + 1} => نَعُدُّ الْوُجُوهَ وَحْدَهَا، دُونَ صُورَةِ اللُّعْبَةِ.
    hint: نَجِدُ الصَّفَّ الْمَطْلُوبَ، وَنَعُدُّ وُجُوهَهُ.
    solution: فِي صَفِّهَا ${count(value, 'وَجْهٌ/وُجُوهٌ')}.
    solutionImage: pictograph ⚽=$a 🚲=$b 🪁=$c 🧩=$d symbol 🙂 highlight $rowIndex
  - template: choose-symbols
    vars: { value: 3..8, other: 2..9 }
    where: abs(value - other) > 1
    count: 6
    choose: كُلُّ نَجْمَةٍ تُمَثِّلُ سَمَكَةً. أَيُّ صُورَةٍ تُمَثِّلُ عَدَدَ السَّمَكِ؟
    image: table 🐢 | 🐟 / $other | $value
    correct: <⭐*$value>
    incorrect:
      - <⭐*$other> => هَذَا عَدَدُ السَّلَاحِفِ.
      - <⭐*${value + if(value % 2 == 0, 1, -1)}> => نَعُدُّ النُّجُومَ مَرَّةً أُخْرَى.
    hint: نَقْرَأُ الْعَدَدَ تَحْتَ السَّمَكَةِ.
    solution: نَرْسُمُ ${count(value, 'نَجْمَةٌ/نُجُومٌ', acc)}.
    solutionImage: pictograph 🐢=$other 🐟=$value symbol ⭐ highlight 2
    exercise: 2
  - template: complete-row
    wordProblem: true
    vars: { value: [6, 7, 9], drawnCount: 1..value-1, other: 2..8 }
    where: value != 2 * drawnCount
    count: 8
    number: نَرْسُمُ كُرَةً لِكُلِّ هَدَفٍ. سَجَّلَ سَامِي ${count(value, 'هَدَفٌ/أَهْدَافٌ', acc)}. كَمْ كُرَةً تَنْقُصُ صَفَّهُ؟
    image: pictograph لَيْلَى=$other سَامِي=$drawnCount symbol ⚽
    answer: ${value - drawnCount}
    errors:
      - $value => بَعْضُ الْكُرَاتِ مَرْسُومٌ، وَنُرِيدُ الْبَاقِيَ.
      - $drawnCount => هَذِهِ الْكُرَاتُ الْمَرْسُومَةُ.
    hint: نَعُدُّ الْكُرَاتِ الْمَرْسُومَةَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: نُكْمِلُ الصَّفَّ حَتَّى يُسَاوِيَ عَدَدَ الْأَهْدَافِ.
    solutionImage: pictograph لَيْلَى=$other سَامِي=$value symbol ⚽ highlight 2 ; text $drawnCount + ${value - drawnCount} = $value
    exercise: 2
  - template: trip-total
    wordProblem: true
    vars: { a: 2..7, b: 2..7, c: 1..6 }
    where: a + b + c < 19 && distinct(a, b, c)
    count: 8
    number: اِخْتَارَ كُلُّ طِفْلٍ مَكَانًا لِلرِّحْلَةِ. مَا عَدَدُ الْأَطْفَالِ كُلِّهِمْ؟
    image: pictograph 🏖️=$a ⛰️=$b 🎡=$c symbol 🙂
    answer: ${a + b + c}
    errors:
      - ${a + b + c + 1} => لَا نَعُدُّ صُورَةَ الْمِفْتَاحِ.
      - ${a + b} => جَمَعْنَا صَفَّيْنِ، وَبَقِيَ صَفٌّ.
    hint: نَعُدُّ صُوَرَ كُلِّ صَفٍّ، ثُمَّ نَجْمَعُ.
    solution: نَجْمَعُ أَعْدَادَ الصُّفُوفِ كُلِّهَا.
    solutionImage: table 🏖️ | ⛰️ | 🎡 / $a | $b | $c ; text $a + $b + $c = ${a + b + c}
  - template: compare-pictographs
    table: |
      figure; region; relation; boyCount; sign; girlCount
      pet; cat; يَتَسَاوَى عَدَدُ الْأَوْلَادِ وَالْبَنَاتِ; 3; =; 3
      pet; rabbit; عَدَدُ الْبَنَاتِ أَكْبَرُ; 2; <; 4
      pet; bird; عَدَدُ الْأَوْلَادِ أَكْبَرُ; 4; >; 1
      hobby; football; عَدَدُ الْأَوْلَادِ أَكْبَرُ; 4; >; 3
      hobby; reading; يَتَسَاوَى عَدَدُ الْأَوْلَادِ وَالْبَنَاتِ; 2; =; 2
    tap: فِي أَيِّ صَفٍّ $relation؟
    image: svg mathematics-2/s1-$figure-pictographs
    regions: $region
    feedback: نَعُدُّ وُجُوهَ هَذَا الصَّفِّ فِي التَّمْثِيلَيْنِ.
    hint: نُقَارِنُ الْأَوْلَادَ وَالْبَنَاتِ، صَفًّا صَفًّا.
    solution: هُنَا ${count(boyCount, 'وَلَدٌ/أَوْلَادٌ')}، وَ${count(girlCount, 'بِنْتٌ/بَنَاتٌ/f')}.
    solutionImage: svg mathematics-2/s1-$figure-pictographs highlight $region ; text $boyCount $sign $girlCount
    exercise: 3
  - template: find-row
    vars:
      a: 2..7
      b: 2..7
      c: 2..7
      rowIndex: 1..3
      value: '[a, b, c][rowIndex]'
      foods: split('🧆 🍳 🧀')
    where: distinct(a, b, c) && max(a, b, c) - min(a, b, c) < 4 && value > 3 && value < 7
    count: 6
    choose: أَيُّ طَعَامٍ يُحِبُّهُ ${count(value, 'طِفْلٌ/أَطْفَالٌ')}؟
    image: pictograph 🧆=$a 🍳=$b 🧀=$c symbol 🙂
    correct: ${foods[rowIndex]}
    incorrect:
      - ${foods[rowIndex % 3 + 1]} => ${if([b, c, a][rowIndex] > value, 'وُجُوهُ هَذَا الصَّفِّ أَكْثَرُ.', 'وُجُوهُ هَذَا الصَّفِّ أَقَلُّ.')}
      - ${foods[(rowIndex + 1) % 3 + 1]} => ${if([c, a, b][rowIndex] > value, 'وُجُوهُ هَذَا الصَّفِّ أَكْثَرُ.', 'وُجُوهُ هَذَا الصَّفِّ أَقَلُّ.')}
    hint: كُلُّ وَجْهٍ يُمَثِّلُ طِفْلًا. نَعُدُّ وُجُوهَ كُلِّ صَفٍّ.
    solution: حَوَّلْنَا الصُّوَرَ إِلَى أَعْدَادٍ.
    solutionImage: table 🧆 | 🍳 | 🧀 / $a | $b | $c highlight 1-$rowIndex 2-$rowIndex
page:
  rule: لِكُلِّ صِنْفٍ صَفٌّ، وَأَرْسُمُ فِيهِ صُورَةً لِكُلِّ وَاحِدٍ. وَالْمِفْتَاحُ يُبَيِّنُ مَا تُمَثِّلُهُ الصُّورَةُ.
  example: { text: ٤ قِطَطٍ وَأَرْنَبَانِ, image: pictograph 🐈=4 🐇=2 }
  exercises:
    - { text: أَكْتُبُ عَدَدَ كُلِّ صِنْفٍ، ثُمَّ الْمَجْمُوعَ, image: pictograph 🥕=5 🌽=3 🥔=6 }
    - { text: أُمَثِّلُ بِالصُّوَرِ فِي دَفْتَرِي, items: [٧ مَلَاعِقَ, ٣ صُحُونٍ, ٥ أَكْوَابٍ] }
    - { text: أُقَارِنُ الْأَوْلَادَ وَالْبَنَاتِ فِي كُلِّ صَفٍّ, image: svg mathematics-2/s1-pet-pictographs }
