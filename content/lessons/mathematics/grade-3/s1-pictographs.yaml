title: البيانات وتمثيلها بالصور
semester: 1
unit: 5
unitTitle: البيانات
order: 1
printedPage: 97
syllabus: 5-1
image: 🪁
skills:
  - code: read-scaled-pictograph
    title: قراءة التمثيل بالصور وإكماله
    prerequisite: 2/interpret-and-build-pictograph
    tip: عدّوا جوارب كلّ فرد بعد الغسيل، وليرسم طفلكم دائرة لكلّ جوربين. ثم غطّوا الجوارب واسألوه عن أعدادها من الرسم وحده.
steps:
  - explain: عَدَدْنَا الطَّائِرَاتِ الْوَرَقِيَّةَ فِي الْحَارَةِ. هَذِهِ الْمَعْلُومَاتُ تُسَمَّى بَيَانَاتٍ. نَرْسُمُ رَمْزًا لِكُلِّ طَائِرَةٍ. ((+)) ثَلَاثٌ يَوْمَ الْخَمِيسِ، ((+)) وَسِتٌّ يَوْمَ الْجُمُعَةِ، ((+)) وَأَرْبَعٌ يَوْمَ السَّبْتِ.
    heading: التَّمْثِيلُ بِالصُّوَرِ
    image: pictograph الْخَمِيسُ=3 الْجُمُعَةُ=6 السَّبْتُ=4 symbol 🪁
    caption: الْمَجْمُوعُ ٣ + ٦ + ٤ = ١٣
  - ask: count-from-picture
  - ask: total-unit-symbols
  - example: نَقْرَأُ الْمِفْتَاحَ تَحْتَ الْجَدْوَلِ. كُلُّ رَمْزٍ هُنَا يُمَثِّلُ كِتَابَيْنِ. ((+)) لِسَلْمَى أَرْبَعَةُ رُمُوزٍ. نَعُدُّ اثْنَيْنِ، أَرْبَعَةً، سِتَّةً، ثَمَانِيَةً. ((+)) وَلِعُمَرَ ثَلَاثَةُ رُمُوزٍ، أَيْ سِتَّةُ كُتُبٍ.
    heading: رَمْزٌ وَاحِدٌ يُمَثِّلُ اثْنَيْنِ
    image: pictograph سَلْمَى=8 عُمَرُ=6 symbol 📘 each 2
    caption: ٢ + ٢ + ٢ + ٢ = ٨
  - ask: read-scaled-row
    with: { symbolValue: 2 }
  - ask: tap-row-by-value
  - example: كَمْ يَزِيدُ مَا جَمَعَتْهُ ((+)) دَانَا مِنَ الْأَزْهَارِ عَلَى مَا جَمَعَهُ ((+)) حَسَنٌ؟ الْفَرْقُ ثَلَاثَةُ رُمُوزٍ، وَكُلُّ رَمْزٍ زَهْرَتَانِ، فَالزِّيَادَةُ سِتُّ زَهَرَاتٍ.
    heading: نُقَارِنُ صَفَّيْنِ
    image: pictograph دَانَا=14 حَسَنٌ=8 symbol 🌼 each 2
    caption: ١٤ − ٨ = ٦
  - ask: scaled-difference
  - example: سَجَّلَ فَرِيقُنَا عَشَرَةَ أَهْدَافٍ، وَكُلُّ كُرَةٍ تُمَثِّلُ هَدَفَيْنِ. كَمْ كُرَةً نَرْسُمُ؟ نَعُدُّ اثْنَيْنِ اثْنَيْنِ حَتَّى الْعَشَرَةِ، ((+)) فَنَرْسُمُ خَمْسَ كُرَاتٍ.
    heading: نَرْسُمُ نَحْنُ التَّمْثِيلَ
    image: pictograph فَرِيقُنَا=10 symbol ⚽ each 2
    caption: ٢، ٤، ٦، ٨، ١٠
  - ask: count-required-symbols
    with: { symbolValue: 2, symbolCount: 7 }
  - ask: complete-row
bank:
  - template: count-from-picture
    table: |
      rowNumber; vegetable
      1; الْجَزَرِ
      2; الْبَنْدُورَةِ
      3; الْبَاذِنْجَانِ
    vars: { carrotCount: 3..5, tomatoCount: 2..4, eggplantCount: 10 - carrotCount - tomatoCount, symbolCount: '[carrotCount, tomatoCount, eggplantCount][rowNumber]' }
    where: eggplantCount > 1 && distinct(carrotCount, tomatoCount, eggplantCount)
    count: 5
    number: نَرْسُمُ رَمْزًا لِكُلِّ حَبَّةٍ. كَمْ رَمْزًا نَرْسُمُ فِي صَفِّ $vegetable؟
    image: 🥕🥕🍅${repeat('🍆', eggplantCount - 1)}${repeat('🥕', carrotCount - 2)}${repeat('🍅', tomatoCount - 1)}🍆
    answer: $symbolCount
    errors:
      - 10 => هَذَا عَدَدُ الْحَبَّاتِ كُلِّهَا، وَنُرِيدُ حَبَّاتِ $vegetable وَحْدَهَا.
      - ${symbolCount - 1} => نَسِينَا حَبَّةً. نَبْحَثُ فِي الصُّورَةِ كُلِّهَا.
    hint: نَعُدُّ حَبَّاتِ هَذَا النَّوْعِ وَحْدَهُ، وَلَوْ كَانَتْ مُتَفَرِّقَةً.
    solution: حَبَّاتُ $vegetable $symbolCount، فَنَرْسُمُ ${count(symbolCount, 'رَمْزٌ/رُمُوزٌ', acc)}.
    solutionImage: pictograph 🥕=$carrotCount 🍅=$tomatoCount 🍆=$eggplantCount highlight $rowNumber
  - template: total-unit-symbols
    wordProblem: true
    vars: { a: 3..8, b: 2..7, c: 2..7 }
    where: distinct(a, b, c)
    count: 5
    number: اِخْتَارَ كُلُّ طَالِبٍ مَكَانًا وَاحِدًا لِلرِّحْلَةِ. كَمْ طَالِبًا شَارَكَ فِي الِاخْتِيَارِ؟
    image: pictograph أَرِيحَا=$a سَبَسْطِيَةُ=$b بَتِّيرُ=$c symbol 🙂
    answer: ${a + b + c}
    errors:
      - ${max(a, b, c)} => هَذَا أَطْوَلُ صَفٍّ وَحْدَهُ. نَجْمَعُ الصُّفُوفَ كُلَّهَا.
      - ${a + b + c + 1} => الرَّمْزُ الَّذِي تَحْتَ الْجَدْوَلِ مِفْتَاحٌ، فَلَا نَعُدُّهُ.
    hint: نَعُدُّ رُمُوزَ كُلِّ صَفٍّ، ثُمَّ نَجْمَعُ.
    solution: $a + $b + $c = ${a + b + c}.
    solutionImage: table الْمَكَانُ | الطُّلَّابُ / أَرِيحَا | $a / سَبَسْطِيَةُ | $b / بَتِّيرُ | $c steps
  - template: read-scaled-row
    table: |
      rowNumber; owner
      1; لَيَانَ
      2; يُوسُفَ
      3; مَرْيَمَ
    vars: { symbolValue: [2, 2, 3], a: 2..6, b: 2..6, c: 2..6, symbolCount: '[a, b, c][rowNumber]' }
    where: distinct(a, b, c)
    count: 9
    number: هَذِهِ الْأَصْدَافُ الَّتِي جَمَعَهَا الْأَطْفَالُ. كَمْ صَدَفَةً مَعَ $owner؟
    image: pictograph لَيَانُ=${a * symbolValue} يُوسُفُ=${b * symbolValue} مَرْيَمُ=${c * symbolValue} symbol 🐚 each $symbolValue
    answer: ${symbolCount * symbolValue}
    errors:
      - $symbolCount => هَذَا عَدَدُ الرُّمُوزِ، وَكُلُّ رَمْزٍ يُمَثِّلُ ${count(symbolValue, 'صَدَفَةٌ/أَصْدَافٌ', acc)}.
      - ${symbolCount + symbolValue} => قِيمَةُ الرَّمْزِ تَتَكَرَّرُ مَعَ كُلِّ رَمْزٍ، فَلَا نُضِيفُهَا مَرَّةً وَاحِدَةً.
    hint: نَقْرَأُ الْمِفْتَاحَ تَحْتَ الْجَدْوَلِ، ثُمَّ نَعُدُّ قَفْزِيًّا.
    solution: عَدَدُ الرُّمُوزِ $symbolCount، وَكُلُّ رَمْزٍ ${count(symbolValue, 'صَدَفَةٌ/أَصْدَافٌ')}، فَالْأَصْدَافُ ${symbolCount * symbolValue}.
    solutionImage: pictograph لَيَانُ=${a * symbolValue} يُوسُفُ=${b * symbolValue} مَرْيَمُ=${c * symbolValue} symbol 🐚 each $symbolValue highlight $rowNumber
    exercise: 2
  - template: tap-row-by-value
    vars: { symbolCount: 2..4, otherCount: [1, 5, 7], rowNumber: 1..3, value: symbolCount * 2, a: '[value, otherCount * 2, value * 2][rowNumber]', b: '[value * 2, value, otherCount * 2][rowNumber]', c: '[otherCount * 2, value * 2, value][rowNumber]' }
    count: 5
    tap: فِي أَيِّ يَوْمٍ بَاعَ الْمَقْصِفُ ${count(value, 'شَطِيرَةٌ/شَطَائِرُ', acc)}؟
    image: pictograph الْأَحَدُ=$a الِاثْنَيْنِ=$b الثُّلَاثَاءُ=$c symbol 🥪 each 2
    regions: $rowNumber
    incorrect:
      - ${rowNumber % 3 + 1} => فِي هَذَا الصَّفِّ $value رُمُوزٍ، وَهِيَ تُمَثِّلُ ${count(value * 2, 'شَطِيرَةٌ/شَطَائِرُ', acc)}.
    feedback: هَذَا الصَّفُّ يُمَثِّلُ ${count(otherCount * 2, 'شَطِيرَةٌ/شَطَائِرُ', acc)}.
    hint: كُلُّ رَمْزٍ شَطِيرَتَانِ. نَعُدُّ كُلَّ صَفٍّ اثْنَيْنِ اثْنَيْنِ.
    solution: نَبْحَثُ عَنْ صَفٍّ فِيهِ ${count(symbolCount, 'رَمْزٌ/رُمُوزٌ')}، لِأَنَّ $symbolCount × ٢ = $value.
    solutionImage: pictograph الْأَحَدُ=$a الِاثْنَيْنِ=$b الثُّلَاثَاءُ=$c symbol 🥪 each 2 highlight $rowNumber
    exercise: 2
  - template: scaled-difference
    wordProblem: true
    vars: { a: 5..8, b: 2..a-2, c: 2..7 }
    where: distinct(a, b, c)
    count: 6
    number: هَذِهِ أَشْجَارُ بُسْتَانِنَا. كَمْ شَجَرَةً يَزِيدُ الزَّيْتُونُ عَلَى التِّينِ؟
    image: pictograph لَوْزٌ=${c * 2} زَيْتُونٌ=${a * 2} تِينٌ=${b * 2} symbol 🌳 each 2
    answer: ${(a - b) * 2}
    errors:
      - ${a - b} => هَذَا الْفَرْقُ فِي الرُّمُوزِ، وَكُلُّ رَمْزٍ شَجَرَتَانِ.
      - ${(a + b) * 2} => هَذَا الْمَجْمُوعُ، وَنُرِيدُ الْفَرْقَ.
      - ${a * 2} => هَذِهِ أَشْجَارُ الزَّيْتُونِ كُلُّهَا. نَطْرَحُ مِنْهَا عَدَدَ أَشْجَارِ التِّينِ.
    hint: نَجِدُ عَدَدَ كُلِّ نَوْعٍ بِالْمِفْتَاحِ، ثُمَّ نَطْرَحُ.
    solution: الزَّيْتُونُ ${a * 2}، وَالتِّينُ ${b * 2}، وَالْفَرْقُ ${(a - b) * 2}.
    solutionImage: pictograph زَيْتُونٌ=${a * 2} تِينٌ=${b * 2} symbol 🌳 each 2 ; text ${a * 2} − ${b * 2} = ${(a - b) * 2}
    exercise: 2
  - template: count-required-symbols
    wordProblem: true
    vars: { symbolValue: [2, 2, 3], symbolCount: 3..8, value: symbolValue * symbolCount }
    where: value <= 18
    count: 6
    number: بَاضَتْ دَجَاجَاتُ جَدَّتِي ${count(value, 'بَيْضَةٌ/بَيْضَاتٌ', acc)}. نُمَثِّلُهَا بِالصُّوَرِ، وَكُلُّ رَمْزٍ يُمَثِّلُ ${count(symbolValue, 'بَيْضَةٌ/بَيْضَاتٌ', acc)}. كَمْ رَمْزًا نَرْسُمُ؟
    answer: $symbolCount
    errors:
      - $value => هَذَا يَصِحُّ لَوْ كَانَ الرَّمْزُ يُمَثِّلُ بَيْضَةً وَاحِدَةً.
      - ${value * symbolValue} => الرَّمْزُ يُمَثِّلُ أَكْثَرَ مِنْ بَيْضَةٍ، فَالرُّمُوزُ أَقَلُّ مِنَ الْبَيْضِ.
    hint: نَعُدُّ قَفْزِيًّا حَتَّى $value، وَنَرْسُمُ رَمْزًا مَعَ كُلِّ قَفْزَةٍ.
    solution: نَصِلُ إِلَى $value بَعْدَ $symbolCount قَفَزَاتٍ، فَنَرْسُمُ $symbolCount رُمُوزٍ.
    solutionImage: pictograph الْبَيْضُ=$value symbol 🥚 each $symbolValue
    exercise: 3
  - template: complete-row
    vars: { drawnCount: 2..4, missingCount: 1..4, otherCount: 3..7, value: (drawnCount + missingCount) * 2 }
    where: value > 6
    count: 5
    number: نَالَتْ هُدَى ${count(value, 'نُقْطَةٌ/نِقَاطٌ', acc)} فِي الْمُسَابَقَةِ، وَلَمْ يَكْتَمِلْ صَفُّهَا. كَمْ رَمْزًا نُضِيفُ إِلَيْهِ؟
    image: pictograph زَيْدٌ=${otherCount * 2} هُدَى=${drawnCount * 2} symbol ⭐ each 2
    answer: $missingCount
    errors:
      - ${missingCount * 2} => هَذَا عَدَدُ النِّقَاطِ النَّاقِصَةِ، وَنَرْسُمُ رَمْزًا لِكُلِّ نُقْطَتَيْنِ.
      - ${value - drawnCount} => كُلُّ رَمْزٍ يُمَثِّلُ نُقْطَتَيْنِ، لَا نُقْطَةً وَاحِدَةً.
    hint: كَمْ رَمْزًا يَحْتَاجُ صَفُّهَا كُلُّهُ؟ وَكَمْ رَمْزًا رَسَمْنَا؟
    solution: يَحْتَاجُ صَفُّهَا إِلَى ${value / 2} رُمُوزٍ، وَالْمَرْسُومُ $drawnCount، فَنُضِيفُ $missingCount.
    solutionImage: pictograph هُدَى=${drawnCount * 2} symbol ⭐ each 2 ~ pictograph هُدَى=$value symbol ⭐ each 2
    exercise: 3
page:
  rule: أَقْرَأُ الْمِفْتَاحَ لِأَعْرِفَ كَمْ يُمَثِّلُ الرَّمْزُ، ثُمَّ أَعُدُّ رُمُوزَ الصَّفِّ قَفْزِيًّا.
  example: { text: مَعَ رَنَا ٦ بَالُونَاتٍ، وَمَعَ فَادِي ١٠, image: pictograph رَنَا=6 فَادِي=10 symbol 🎈 each 2 }
  exercises:
    - { text: أُمَثِّلُ بِالصُّوَرِ، وَأَجِدُ الْمَجْمُوعَ, items: [٥ أَقْلَامٍ, ٣ مَسَاطِرَ, ٧ دَفَاتِرَ] }
    - { text: أَكْتُبُ عَدَدَ كُلِّ صَفٍّ، ثُمَّ الْفَرْقَ, image: pictograph وَرْدٌ=14 فُلٌّ=8 symbol 🌱 each 2 }
    - { text: أَرْسُمُ دَائِرَةً لِكُلِّ حَبَّتَيْنِ, items: [١٢ تَمْرَةً, ٤ تِينَاتٍ] }
