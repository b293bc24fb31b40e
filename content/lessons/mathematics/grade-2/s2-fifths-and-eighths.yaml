title: 'الكسور: الخمس والثمن'
semester: 2
unit: 9
unitTitle: الكسور
order: 2
printedPage: 84
syllabus: 9-2
image: 🍰
fewFacts: true
skills:
  - code: identify-fifth-eighth
    title: الخُمس والثُّمن من شكل أو مجموعة
    prerequisite: 2/identify-half-third-quarter
    tip: ضعوا ملعقة صغيرة بين أربع كبيرة، ثم بين سبع، واسألوا طفلكم أيّ كسر تمثّل الصغيرة. ذكّروه بأن يعدّ الملاعق كلّها.
steps:
  - explain: فِي حَوْضِ بَيْتِنَا خَمْسُ زَهَرَاتٍ، وَاحِدَةٌ مِنْهَا صَفْرَاءُ. الصَّفْرَاءُ وَاحِدَةٌ مِنْ خَمْسٍ، فَهِيَ خُمُسُ الزَّهَرَاتِ. ((+)) وَخُمُسُ الشَّكْلِ قِسْمٌ مِنْ خَمْسَةِ أَقْسَامٍ مُتَسَاوِيَةٍ.
    heading: الْخُمُسُ
    image: 🌻🌷🌷🌷🌷 ; fraction 1/5
    caption: ١/٥
  - explain: قَطَّعَ أَبِي صِينِيَّةَ الْكُنَافَةِ ثَمَانِيَ قِطَعٍ مُتَسَاوِيَةٍ. كُلُّ قِطْعَةٍ ثُمُنُ الصِّينِيَّةِ. فِي الْوَاحِدِ الصَّحِيحِ ثَمَانِيَةُ أَثْمَانٍ.
    heading: الثُّمُنُ
    image: fraction 1/8 circle & text 1/8
  - example: أَيُّ كَسْرٍ يُمَثِّلُ الْجُزْءَ الْمُظَلَّلَ؟ نَرَى قِسْمًا مُظَلَّلًا، وَأَرْبَعَةً غَيْرَ مُظَلَّلَةٍ. الْأَقْسَامُ كُلُّهَا خَمْسَةٌ، ((+)) فَنَكْتُبُ خَمْسَةً تَحْتَ الْخَطِّ. إِنَّهُ خُمُسٌ، وَلَيْسَ رُبُعًا.
    heading: نَعُدُّ الْأَقْسَامَ كُلَّهَا
    image: fraction 1/5 circle ; text 1/5
  - ask: equal-partition
    row: 1
  - ask: shaded-fraction
    row: 2
  - ask: match-names
  - ask: parts-in-whole
    row: 1
  - example: فِي السَّلَّةِ سَبْعُ بُرْتُقَالَاتٍ وَلَيْمُونَةٌ. أَيُّ كَسْرٍ يُمَثِّلُ اللَّيْمُونَةَ؟ ((+)) الْحَبَّاتُ كُلُّهَا ثَمَانٍ، ((+)) فَاللَّيْمُونَةُ ثُمُنُ الْمَجْمُوعَةِ.
    heading: وَاحِدَةٌ مِنْ مَجْمُوعَةٍ
    image: 🍊🍊🍊🍊🍊🍊🍊🍋 ; text 7 + 1 = 8 | 1/8
  - ask: fraction-in-set
    row: 2
  - ask: shared-cake
    row: 1
  - homeTask: نَطْوِي وَرَقَةً مِنْ مُنْتَصَفِهَا ثَلَاثَ مَرَّاتٍ، ثُمَّ نَفْتَحُهَا وَنُلَوِّنُ قِسْمًا وَاحِدًا. نَكْتُبُ هُنَا عَدَدَ الْأَقْسَامِ، وَاسْمَ الْكَسْرِ الَّذِي لَوَّنَّاهُ.
    image: 📄 🖍️
bank:
  - template: equal-partition
    table: &fractions |
      partCount; name; countedName; plural; illustration
      ٥; خُمُسٌ; خُمُسًا; أَخْمَاسٍ; partitions-5
      ٨; ثُمُنٌ; ثُمُنًا; أَثْمَانٍ; partitions-8
    tap: أَيُّ فَطِيرَةٍ مَقْسُومَةٌ إِلَى $plural؟
    image: svg mathematics-2/$illustration
    regions: equal
    incorrect:
      - unequal => هَذِهِ الْأَقْسَامُ غَيْرُ مُتَسَاوِيَةٍ.
      - other-count => هَذِهِ سِتَّةُ أَقْسَامٍ. نَعُدُّ مِنْ جَدِيدٍ.
    hint: نَعُدُّ الْأَقْسَامَ، وَنَتَأَكَّدُ أَنَّهَا مُتَسَاوِيَةٌ.
    solution: أَقْسَامُهَا ${say(partCount)} مُتَسَاوِيَةٌ، فَكُلُّ قِسْمٍ $name.
    solutionImage: fraction 1/$partCount circle
  - template: shaded-fraction
    table: *fractions
    fill: نَكْتُبُ كَسْرَ الْجُزْءِ الْمُظَلَّلِ.
    image: fraction 1/$partCount
    answer: _١_/_${partCount}_
    incorrect:
      - ${partCount - 1} => نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُظَلَّلُ.
    hint: الْعَدَدُ تَحْتَ الْخَطِّ هُوَ عَدَدُ الْأَقْسَامِ.
    solution: الْمُظَلَّلُ وَاحِدٌ مِنْ ${say(partCount, gen)}، فَهُوَ $name.
    solutionImage: fraction 1/$partCount circle & text 1/$partCount
  - template: match-names
    table: |
      partCount; name
      ٢; نِصْفٌ
      ٣; ثُلُثٌ
      ٤; رُبُعٌ
    match: نَصِلُ كُلَّ كَسْرٍ بِاسْمِهِ.
    pairs: [١/٥ => خُمُسٌ 🔊, ١/٨ => ثُمُنٌ 🔊, ١/$partCount => $name 🔊]
    hint: الْعَدَدُ تَحْتَ الْخَطِّ هُوَ عَدَدُ الْأَقْسَامِ.
    solution: الْخُمُسُ وَاحِدٌ مِنْ خَمْسَةٍ، وَالثُّمُنُ مِنْ ثَمَانِيَةٍ، وَالْكَسْرُ الْبَاقِي $name.
    solutionImage: fraction 1/5 ; fraction 1/8 ; fraction 1/$partCount
  - template: parts-in-whole
    table: *fractions
    number: كَمْ $countedName فِي الْوَاحِدِ الصَّحِيحِ؟
    image: fraction 1/$partCount
    answer: $partCount
    errors:
      - ${partCount - 1} => نَعُدُّ الْأَقْسَامَ كُلَّهَا، وَمَعَهَا الْقِسْمُ الْمُظَلَّلُ.
      - 1 => هَذَا هُوَ الْقِسْمُ الْمُظَلَّلُ وَحْدَهُ.
    hint: الْوَاحِدُ الصَّحِيحُ هُوَ الشَّكْلُ كُلُّهُ.
    solution: الْأَقْسَامُ كُلُّهَا تُكَوِّنُ الْوَاحِدَ الصَّحِيحَ، وَعَدَدُهَا ${say(partCount)}.
    solutionImage: fraction $partCount/$partCount
    exercise: 2
  - template: fraction-in-set
    table: *fractions
    vars: { position: 1..5 }
    count: 5
    choose: أَيُّ كَسْرٍ يُمَثِّلُ كُرَةَ السَّلَّةِ الْبُرْتُقَالِيَّةَ؟
    image: ${repeat('⚽', position - 1)}🏀${repeat('⚽', partCount - position)}
    correct: ١/$partCount
    incorrect:
      - ١/${partCount - 1} => نَعُدُّ الْكُرَاتِ كُلَّهَا، وَمَعَهَا كُرَةُ السَّلَّةِ.
      - $partCount/١ => نَكْتُبُ عَدَدَ الْكُرَاتِ تَحْتَ الْخَطِّ، لَا فَوْقَهُ.
    hint: كَمْ كُرَةً فِي الْمَجْمُوعَةِ كُلِّهَا؟
    solution: كُرَةُ السَّلَّةِ وَاحِدَةٌ مِنْ ${count(partCount, 'كُرَةٌ/كُرَاتٌ', gen)}.
    solutionImage: fraction 1/$partCount circle & text 1/$partCount
    exercise: 3
  - template: shared-cake
    wordProblem: true
    table: *fractions
    vars: { food: [كَعْكَةً, بِطِّيخَةً] }
    count: 4
    fill: تَقَاسَمَ ${count(partCount, 'طِفْلٌ/أَطْفَالٌ')} $food بِالتَّسَاوِي. مَا نَصِيبُ كُلِّ طِفْلٍ؟
    answer: _١_/_${partCount}_
    incorrect:
      - $partCount2 => عَدَدُ الْأَقْسَامِ يُسَاوِي عَدَدَ الْأَطْفَالِ.
    hint: كَمْ قِسْمًا يَأْخُذُ الطِّفْلُ؟ وَكَمْ قِسْمًا قَطَّعْنَا؟
    solution: لِكُلِّ طِفْلٍ قِسْمٌ مِنْ ${say(partCount, gen)}، فَنَصِيبُهُ $name.
    solutionImage: fraction 1/$partCount circle & text 1/$partCount
  - template: share-of-set
    wordProblem: true
    table: *fractions
    vars: { share: 1..2, total: share * partCount }
    where: total < 11
    count: 3
    number: أَكَلَ يَزَنُ ${if(partCount == 5, 'خُمُسَ', 'ثُمُنَ')} هَذِهِ الْحَبَّاتِ. كَمْ حَبَّةً أَكَلَ؟
    image: 🍓*$total
    answer: $share
    errors:
      - $partCount => هَذَا عَدَدُ الْمَجْمُوعَاتِ، وَنُرِيدُ حَبَّاتِ مَجْمُوعَةٍ وَاحِدَةٍ.
      - ${total - share} => هَذَا مَا بَقِيَ، لَا مَا أَكَلَهُ.
    hint: نُوَزِّعُ الْحَبَّاتِ بِالتَّسَاوِي. كَمْ مَجْمُوعَةً نَحْتَاجُ لِهَذَا الْكَسْرِ؟
    solution: كُلُّ مَجْمُوعَةٍ $name، وَعَدَدُ حَبَّاتِهَا ${say(share)}.
    solutionImage: groups $partCount $share 🍓 focus 1
    exercise: 3
page:
  rule: الْخُمُسُ وَاحِدٌ مِنْ خَمْسَةِ أَقْسَامٍ مُتَسَاوِيَةٍ، وَالثُّمُنُ وَاحِدٌ مِنْ ثَمَانِيَةِ أَقْسَامٍ مُتَسَاوِيَةٍ.
  example: { text: الْجُزْءُ الْمُظَلَّلُ ١/٥, image: fraction 1/5 }
  exercises:
    - { text: أُظَلِّلُ قِسْمًا، وَأَكْتُبُ كَسْرَهُ, image: fraction 0/8 }
    - { text: كَمْ قِسْمًا فِي الْوَاحِدِ الصَّحِيحِ؟, items: [☐ أَخْمَاسٍ, ☐ أَثْمَانٍ] }
    - { text: أَكْتُبُ الْكَسْرَ الَّذِي يُمَثِّلُ الْفَرَاشَةَ, image: 🐝🐝🦋🐝🐝 }
