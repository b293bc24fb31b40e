title: التمثيلات البيانية
semester: 2
unit: 11
unitTitle: البيانات (٢)
order: 2
printedPage: 114
syllabus: 11-2
image: 📊
skills:
  - code: interpret-and-build-pictograph
    title: قراءة التمثيل بالصور ومقارنة صفوفه
    prerequisite: 2/complete-and-read-pictograph
    tip: ليرسم طفلكم صفًّا للأعمام وآخر للعمّات وثالثًا للأخوال، بدائرة لكلّ شخص، ثم اسألوه أيّ صفّ أكثر وما المجموع.
  - code: read-bar-chart
    title: تمثيل البيانات بالأعمدة وقراءتها
    prerequisite: 2/compare-to-99
    tip: عدّوا الملاعق والأكواب والصحون بعد الغداء، وليلوّن طفلكم على ورقة مربّعات عمودًا لكلّ نوع، ثم اسألوه أيّها أكثر وبكم.
steps:
  - explain: سَأَلَتْ سَلْمَى صَدِيقَاتِهَا عَنِ الْفَاكِهَةِ الْمُفَضَّلَةِ، وَرَسَمَتْ وَجْهًا لِكُلِّ صَدِيقَةٍ. ((+)) أَرْبَعَةٌ لِلْبُرْتُقَالِ، ((+)) وَسِتَّةٌ لِلْعِنَبِ، ((+)) وَثَلَاثَةٌ لِلْبِطِّيخِ. هَذَا تَمْثِيلٌ بَيَانِيٌّ بِالصُّوَرِ.
    heading: نُمَثِّلُ بِالصُّوَرِ
    image: pictograph 🍊=4 🍇=6 🍉=3 symbol 🙂
  - example: 'الْمِفْتَاحُ تَحْتَ الرَّسْمِ يَقُولُ: كُلُّ كُرَةٍ تُمَثِّلُ هَدَفًا وَاحِدًا. ((+)) لِرَامِي هَدَفَانِ، ((+)) وَلِهِبَةَ خَمْسَةٌ، ((+)) وَلِعَلِيٍّ ثَلَاثَةٌ. هِبَةُ سَجَّلَتْ أَكْثَرَ، وَالْمَجْمُوعُ عَشَرَةٌ.'
    heading: نَقْرَأُ التَّمْثِيلَ
    image: pictograph رَامِي=2 هِبَةُ=5 عَلِيٌّ=3 symbol ⚽
    caption: ٢ + ٥ + ٣ = ١٠
  - ask: read-row
  - ask: order-rows
  - ask: mismatched-row
  - ask: vote-total
  - example: نَسْتَطِيعُ أَنْ نَرْسُمَ عَمُودًا بَدَلَ الصُّوَرِ، وَنَقْرَأَ الْعَدَدَ الْمُقَابِلَ لِرَأْسِهِ. ((+)) لِلْبُرْتُقَالِ أَرْبَعَةٌ، ((+)) وَلِلْعِنَبِ سِتَّةٌ، ((+)) وَلِلْبِطِّيخِ ثَلَاثَةٌ. الْعِنَبُ يَزِيدُ عَلَى الْبُرْتُقَالِ بِاثْنَيْنِ.
    heading: مِنَ الصُّوَرِ إِلَى الْأَعْمِدَةِ
    image: bars 🍊=4 🍇=6 🍉=3 by 1
    caption: ٦ − ٤ = ٢
  - simulation: نُمَثِّلُ أَشْجَارَ جَدِّي بِالْأَعْمِدَةِ.
    type: barChart
    config:
      maxValue: 8
      tickInterval: 1
      categories:
        - { label: زَيْتُونٌ, value: 7 }
        - { label: تِينٌ, value: 3 }
        - { label: لَوْزٌ, value: 5 }
  - ask: tallest-bar
    with: { a: 3, b: 6, c: 2 }
  - ask: read-bar
    with: { a: 5, b: 6, c: 2 }
  - ask: bar-difference
    with: { a: 5, b: 2, c: 4 }
  - homeTask: نَعُدُّ الْأَبْوَابَ وَالشَّبَابِيكَ وَالطَّاوِلَاتِ فِي بَيْتِنَا، وَنَرْسُمُ عَمُودًا لِكُلِّ نَوْعٍ عَلَى وَرَقَةٍ. ثُمَّ نَكْتُبُ هُنَا الْأَعْدَادَ، وَاسْمَ أَطْوَلِ عَمُودٍ.
    image: 🚪 🪟 📊
bank:
  - template: read-row
    vars: { a: 2..8, b: 3..8, c: 2..8 }
    where: distinct(a, b, c)
    count: 7
    choose: كَمْ طِفْلًا اخْتَارَ الْأَرْنَبَ؟
    image: pictograph 🐈=$a 🐇=$b 🐦=$c symbol 🙂
    correct: $b
    incorrect:
      - $a => هَذَا صَفُّ الْقِطَّةِ.
      - $c => هَذَا صَفُّ الْعُصْفُورِ.
    hint: نَجِدُ الصَّفَّ الْمَطْلُوبَ، وَنَعُدُّ وُجُوهَهُ.
    solution: فِي صَفِّ الْأَرْنَبِ ${count(b, 'وَجْهٌ/وُجُوهٌ')}.
    solutionImage: pictograph 🐈=$a 🐇=$b 🐦=$c symbol 🙂 highlight 2
  - template: order-rows
    table: |
      toy
      🪁
      ⚽
      🚲
    vars: { a: 1..3, b: 4..5, c: 6..8 }
    count: 7
    order: نُرَتِّبُ مِنَ الْأَقَلِّ إِلَى الْأَكْثَرِ.
    image: pictograph $toy2=$b $toy3=$c $toy=$a symbol 🙂
    items: [$toy, $toy2, $toy3]
    hint: نَعُدُّ صُوَرَ كُلِّ صَفٍّ، ثُمَّ نُقَارِنُ.
    solution: نَبْدَأُ بِأَقْصَرِ صَفٍّ، وَنَنْتَهِي بِأَطْوَلِ صَفٍّ.
    solutionImage: pictograph $toy=$a $toy2=$b $toy3=$c symbol 🙂
  - template: mismatched-row
    vars: { a: 3..7, b: 3..7, c: 3..7, rowIndex: 1..3 }
    where: distinct(a, b, c)
    count: 7
    tap: أَيُّ صَفٍّ تَنْقُصُهُ نَجْمَةٌ لِيُمَثِّلَ عَدَدَهُ؟
    image: pictograph $a=${a - if(rowIndex == 1, 1, 0)} $b=${b - if(rowIndex == 2, 1, 0)} $c=${c - if(rowIndex == 3, 1, 0)} symbol ⭐
    regions: $rowIndex
    feedback: نُجُومُ هَذَا الصَّفِّ تُسَاوِي عَدَدَهُ.
    hint: نَعُدُّ صُوَرَ كُلِّ صَفٍّ، ثُمَّ نُقَارِنُ.
    solution: أَضَفْنَا نَجْمَةً إِلَى هَذَا الصَّفِّ، فَصَارَ التَّمْثِيلُ صَحِيحًا.
    solutionImage: pictograph $a=$a $b=$b $c=$c symbol ⭐ highlight $rowIndex
    exercise: 2
  - template: vote-total
    wordProblem: true
    vars: { a: 3..8, b: 2..7, c: 2..6 }
    count: 7
    choose: اِنْتَخَبْنَا عَرِيفَ الصَّفِّ. مَا مَجْمُوعُ الْأَصْوَاتِ؟
    image: pictograph لَيْلَى=$a سَامِي=$b نَدَى=$c symbol ✋
    correct: ${a + b + c}
    incorrect:
      - ${a + b} => جَمَعْنَا صَفَّيْنِ، وَبَقِيَ صَفٌّ.
      - ${a + b + c + 1} => صُورَةُ الْمِفْتَاحِ لَيْسَتْ صَوْتًا، فَلَا نَعُدُّهَا.
    hint: نَعُدُّ صُوَرَ كُلِّ صَفٍّ، ثُمَّ نَجْمَعُ.
    solution: نَجْمَعُ الصُّفُوفَ الثَّلَاثَةَ، وَلَا نَعُدُّ صُورَةَ الْمِفْتَاحِ.
    solutionImage: table لَيْلَى | سَامِي | نَدَى / $a | $b | $c ; text $a + $b + $c = ${a + b + c}
  - template: tallest-bar
    skill: read-bar-chart
    vars: { a: 1..6, b: 1..6, c: 1..6, maxIndex: 'if(a > b && a > c, 1, if(b > c, 2, 3))' }
    where: distinct(a, b, c)
    count: 4
    tap: أَيُّ الْحَيَوَانَاتِ أَكْثَرُ عَدَدًا؟
    image: bars 🐑=$a 🐔=$b 🐄=$c by 1
    regions: $maxIndex
    feedback: هُنَاكَ عَمُودٌ أَطْوَلُ مِنْ هَذَا.
    hint: نُقَارِنُ أَطْوَالَ الْأَعْمِدَةِ.
    solution: الْعَمُودُ الْأَطْوَلُ لِلْعَدَدِ الْأَكْبَرِ.
    solutionImage: bars 🐑=$a 🐔=$b 🐄=$c by 1 values highlight $maxIndex
    exercise: 3
  - template: read-bar
    skill: read-bar-chart
    vars: { a: 2..6, b: 1..6, c: 1..6 }
    where: distinct(a, b, c)
    count: 4
    choose: كَمْ خَرُوفًا فِي الْمَزْرَعَةِ؟
    image: bars 🐔=$b 🐑=$a 🐄=$c by 1
    correct: $a
    incorrect:
      - $b => هَذَا عَدَدُ الدَّجَاجِ.
      - $c => هَذَا عَدَدُ الْبَقَرِ.
    hint: نَقْرَأُ الْعَدَدَ الْمُقَابِلَ لِرَأْسِ عَمُودِ الْخِرَافِ.
    solution: يَصِلُ عَمُودُ الْخِرَافِ إِلَى ${say(a, gen)}.
    solutionImage: bars 🐔=$b 🐑=$a 🐄=$c by 1 values highlight 2
    exercise: 3
  - template: bar-difference
    skill: read-bar-chart
    vars: { a: 4..6, b: 1..a-1, c: 1..a-1 }
    count: 4
    choose: بِكَمْ تَزِيدُ الْكُرَاتُ عَلَى الدَّرَّاجَاتِ؟
    image: bars 🪁=$c ⚽=$a 🚲=$b by 1
    correct: ${a - b}
    incorrect:
      - ${a + b} => هَذَا مَجْمُوعُهُمَا، وَنَحْنُ نُرِيدُ الْفَرْقَ.
      - ${a - c} => هَذَا الْفَرْقُ بَيْنَ الْكُرَاتِ وَالطَّائِرَاتِ.
    hint: نَقْرَأُ الْعَمُودَيْنِ، ثُمَّ نَطْرَحُ الْأَصْغَرَ مِنَ الْأَكْبَرِ.
    solution: الزِّيَادَةُ هِيَ نَاتِجُ الطَّرْحِ.
    solutionImage: table ⚽ | 🚲 / $a | $b ; text $a − $b = ${a - b}
    exercise: 3
page:
  rule: فِي التَّمْثِيلِ بِالصُّوَرِ، أَقْرَأُ الْمِفْتَاحَ، ثُمَّ أَعُدُّ صُوَرَ كُلِّ صَفٍّ.
  example: { text: الْبَنْدُورَةُ ٦، وَالْخِيَارُ ٢, image: pictograph 🍅=6 🥒=2 }
  exercises:
    - { text: أَكْتُبُ عَدَدَ كُلِّ نَوْعٍ، ثُمَّ الْمَجْمُوعَ, image: pictograph 🌹=4 🌻=1 🌷=6 }
    - { text: أُمَثِّلُ بِالصُّوَرِ فِي دَفْتَرِي, items: [٦ أَقْلَامٍ, ٤ دَفَاتِرَ, ٧ كُتُبٍ] }
    - { text: أُمَثِّلُ الْأَزْهَارَ بِالْأَعْمِدَةِ، ثُمَّ أُكْمِلُ, items: [الْفَرْقُ بَيْنَ الْأَكْثَرِ وَالْأَقَلِّ ☐] }
