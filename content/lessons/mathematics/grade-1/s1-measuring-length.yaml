title: قياس الطول
semester: 1
unit: 6
unitTitle: الهندسة والقياس
order: 1
printedPage: 105
syllabus: 6-1
image: 📎
fewFacts: true
skills:
  - code: compare-and-measure-length
    title: مقارنة الأطوال وقياسها بوحدات غير مقنّنة
    prerequisite: 1/compare-to-9
    tip: ليقس طفلكم الطاولة بشبره ثم قيسوها بشبركم، واسألوه لماذا اختلف العددان. نبّهوه ألّا يترك فراغًا بين شبرين.
steps:
  - explain: زَرَعَتْ مَرْيَمُ نَبْتَتَيْنِ عَلَى الْأَرْضِ نَفْسِهَا. ((+)) عَبَّادُ الشَّمْسِ أَطْوَلُ مِنَ الْوَرْدَةِ. ((+)) وَالْوَرْدَةُ أَقْصَرُ مِنْهُ. لِنُقَارِنَ الْأَطْوَالَ، نَجْعَلُهَا تَبْدَأُ مِنْ خَطٍّ وَاحِدٍ.
    heading: أَطْوَلُ وَأَقْصَرُ
    image: svg mathematics-1/s1-two-plants focus tall short
  - ask: find-extreme
    row: 1
    with: { drawing: ribbons-1 }
  - ask: find-extreme
    row: 2
    with: { drawing: candles-1 }
  - example: كَمْ طُولُ الْمِلْعَقَةِ؟ نَصُفُّ مَشَابِكَ مُتَمَاثِلَةً مِنْ طَرَفِهَا، بِلَا فَرَاغَاتٍ. ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ. طُولُهَا أَرْبَعَةُ مَشَابِكَ.
    heading: نَقِيسُ بِالْمَشَابِكِ
    image: svg mathematics-1/s1-clips-4
  - ask: measure-with-clips
    with: { clipCount: 6 }
  - ask: find-correct-measurement
    with: { drawingIndex: 1 }
  - example: وَنَقِيسُ بِأَجْسَامِنَا أَيْضًا. هَذَا الشِّبْرُ، مِنَ الْإِبْهَامِ إِلَى الْخِنْصَرِ. ((+)) وَهَذِهِ الذِّرَاعُ، مِنَ الْمِرْفَقِ إِلَى أَطْرَافِ الْأَصَابِعِ. ((+)) وَهَذَا الْبَاعُ، بَيْنَ الْيَدَيْنِ الْمَمْدُودَتَيْنِ. ((+)) وَهَذِهِ الْقَدَمُ.
    heading: نَقِيسُ بِأَجْسَامِنَا
    image: svg mathematics-1/s1-span & text الشِّبْرُ ~ svg mathematics-1/s1-cubit & text الذِّرَاعُ ~ svg mathematics-1/s1-fathom & text الْبَاعُ ~ svg mathematics-1/s1-foot & text الْقَدَمُ
  - ask: identify-body-unit
    row: 1
  - ask: compare-spans
    with: { first: 5, second: 8 }
  - homeTask: نَقِيسُ طُولَ الْوِسَادَةِ بِالشِّبْرِ، وَطُولَ السَّجَّادَةِ بِالْقَدَمِ. ثُمَّ يَقِيسُهُمَا أَحَدُ الْكِبَارِ. هَلْ وَجَدَ الْعَدَدَيْنِ نَفْسَيْهِمَا؟
    image: 🖐️ 👣
bank:
  - template: find-extreme
    table: |
      adjective; region; opposite; oppositeAdjective
      الْأَطْوَلُ; longest; shortest; الْأَقْصَرُ
      الْأَقْصَرُ; shortest; longest; الْأَطْوَلُ
    vars: { drawing: [ribbons-1, ribbons-2, candles-1, candles-2] }
    count: 8
    tap: أَيُّهَا $adjective؟
    image: svg mathematics-1/s1-$drawing
    regions: $region
    incorrect:
      - $opposite => هَذَا هُوَ $oppositeAdjective.
      - middle => هُنَاكَ أَطْوَلُ مِنْهُ، وَهُنَاكَ أَقْصَرُ مِنْهُ.
    hint: كُلُّهَا تَبْدَأُ مِنْ خَطٍّ وَاحِدٍ. أَيْنَ تَنْتَهِي؟
    solution: هَذَا هُوَ $adjective.
    solutionImage: svg mathematics-1/s1-$drawing highlight $region
  - template: measure-with-clips
    vars: { clipCount: 3..7 }
    count: 5
    number: كَمْ مِشْبَكًا طُولُ هَذَا الشَّيْءِ؟
    image: svg mathematics-1/s1-clips-$clipCount
    answer: $clipCount
    errors:
      - ${clipCount - 1} => بَقِيَ مِشْبَكٌ لَمْ نَعُدَّهُ.
      - ${clipCount + 1} => عَدَدْنَا مِشْبَكًا مَرَّتَيْنِ.
    hint: نَعُدُّ الْمَشَابِكَ مِنْ طَرَفِهِ إِلَى طَرَفِهِ.
    solution: طُولُهُ ${count(clipCount, 'مِشْبَكٌ/مَشَابِكُ')}.
    solutionImage: svg mathematics-1/s1-clips-$clipCount ; text $clipCount
    exercise: 2
  - template: find-correct-measurement
    vars: { drawingIndex: 1..2 }
    count: 2
    tap: أَيْنَ قِسْنَا الْقَلَمَ قِيَاسًا صَحِيحًا؟
    image: svg mathematics-1/s1-measuring-attempts-$drawingIndex
    regions: correct
    incorrect:
      - gaps => بَيْنَ الْمَشَابِكِ فَرَاغَاتٌ.
      - offset => لَمْ نَبْدَأْ مِنْ طَرَفِ الْقَلَمِ.
    hint: نَنْظُرُ إِلَى الطَّرَفَيْنِ، وَإِلَى مَا بَيْنَ الْمَشَابِكِ.
    solution: الْمَشَابِكُ هُنَا مُتَلَاصِقَةٌ، مِنَ الطَّرَفِ إِلَى الطَّرَفِ.
    solutionImage: svg mathematics-1/s1-measuring-attempts-$drawingIndex highlight correct
    exercise: 2
  - template: identify-body-unit
    table: |
      drawing; name; description
      span; الشِّبْرُ; هَذَا الشِّبْرُ، مِنَ الْإِبْهَامِ إِلَى الْخِنْصَرِ.
      cubit; الذِّرَاعُ; هَذِهِ الذِّرَاعُ، مِنَ الْمِرْفَقِ إِلَى أَطْرَافِ الْأَصَابِعِ.
      fathom; الْبَاعُ; هَذَا الْبَاعُ، بَيْنَ الْيَدَيْنِ الْمَمْدُودَتَيْنِ.
      foot; الْقَدَمُ; هَذِهِ الْقَدَمُ.
    choose: أَيْنَ $name؟
    correct: <svg mathematics-1/s1-$drawing>
    incorrect:
      - <svg mathematics-1/s1-$drawing2> => $description2
      - <svg mathematics-1/s1-$drawing3> => $description3
    hint: نُقَلِّدُ كُلَّ صُورَةٍ، وَنَتَذَكَّرُ اسْمَهَا.
    solution: $description
    solutionImage: svg mathematics-1/s1-$drawing & text $name
    exercise: 3
  - template: compare-spans
    wordProblem: true
    vars: { first: 4..9, second: 4..9 }
    where: first != second
    count: 6
    choose: قَاسَتْ مَرْيَمُ الْحَبْلَ وَالْوِشَاحَ بِشِبْرِهَا، وَكَتَبَتِ الْعَدَدَيْنِ. أَيُّهُمَا أَطْوَلُ؟
    image: table 🪢 | 🧣 / $first | $second
    correct: ${if(first > second, '🪢 الْحَبْلُ', '🧣 الْوِشَاحُ')} 🔊
    incorrect:
      - ${if(first > second, '🧣 الْوِشَاحُ', '🪢 الْحَبْلُ')} 🔊 => أَشْبَارُهُ أَقَلُّ، فَهُوَ أَقْصَرُ.
    hint: الْأَطْوَلُ يَحْتَاجُ إِلَى أَشْبَارٍ أَكْثَرَ.
    solution: الْأَطْوَلُ طُولُهُ ${count(max(first, second), 'شِبْرٌ/أَشْبَارٌ')}.
    solutionImage: pictograph 🪢=$first 🧣=$second symbol 🖐️
    exercise: 3
page:
  rule: لِأَقِيسَ الطُّولَ أُكَرِّرُ وَحْدَةً وَاحِدَةً، مِنَ الطَّرَفِ إِلَى الطَّرَفِ، بِلَا فَرَاغَاتٍ.
  example: { text: طُولُ قَلَمِ التَّلْوِينِ ٣ مَشَابِكَ, image: svg mathematics-1/s1-clips-3 }
  exercises:
    - { text: أُحَوِّطُ الشَّرِيطَ الْأَطْوَلَ, image: svg mathematics-1/s1-ribbons-2 }
    - { text: أَكْتُبُ الطُّولَ بِالْمَشَابِكِ, image: svg mathematics-1/s1-clips-5 }
    - { text: أَقِيسُ سَرِيرِي بِالشِّبْرِ، ثُمَّ بِالذِّرَاعِ }
