title: وحدات قياس الطول
semester: 2
unit: 10
unitTitle: الهندسة والقياس
order: 4
printedPage: 108
syllabus: 10-4
image: 📏
skills:
  - code: measure-millimetres
    title: القياس بالملمتر واختيار وحدة الطول
    prerequisite: 2/measure-metres-centimetres
    tip: يقدّر طفلكم طول حبّة أرزّ ونواة زيتون وملعقة، ثم يقيسها بالمسطرة ويختار لكلّ منها الملمتر أو السنتمتر.
steps:
  - explain: أَرَادَتْ تَالَا أَنْ تَقِيسَ حَبَّةَ عَدَسٍ، فَوَجَدَتْهَا أَقْصَرَ مِنْ سَنْتِمِتْرٍ. نَحْتَاجُ إِلَى وَحْدَةٍ أَصْغَرَ! فِي كُلِّ سَنْتِمِتْرٍ عَشَرَةُ أَجْزَاءٍ مُتَسَاوِيَةٍ، كُلُّ جُزْءٍ مِلِّمِتْرٌ. وَفِي السَّنْتِمِتْرَيْنِ عِشْرُونَ مِلِّمِتْرًا.
    heading: الْمِلِّمِتْرُ
    image: ruler 2
    caption: ١ سم = ١٠ ملم
  - simulation: نَضَعُ صِفْرَ الْمِسْطَرَةِ عِنْدَ الطَّرَفِ، ثُمَّ نَقْرَأُ الطُّولَ.
    type: measuring
    config: { tool: ruler, values: [6, 3] }
  - ask: centimetres-to-millimetres
    with: { n: 5 }
  - example: يَبْدَأُ الْقَلَمُ عِنْدَ الصِّفْرِ، وَيَنْتَهِي بَعْدَ الثَّلَاثَةِ بِأَرْبَعَةِ أَجْزَاءٍ. ((+)) طُولُهُ ثَلَاثَةُ سَنْتِمِتْرَاتٍ وَأَرْبَعَةُ مِلِّمِتْرَاتٍ، ((+)) أَيْ أَرْبَعَةٌ وَثَلَاثُونَ مِلِّمِتْرًا.
    heading: نَقِيسُ بِدِقَّةٍ
    image: ruler 4 to 3.4 ; text 3 سم وَ4 ملم | = 34 ملم
  - ask: read-ruler
  - example: نَخْتَارُ الْوَحْدَةَ حَسَبَ الطُّولِ. ((+)) النَّمْلَةُ صَغِيرَةٌ جِدًّا، فَنَقِيسُهَا بِالْمِلِّمِتْرِ. ((+)) وَالْمِلْعَقَةُ نَقِيسُهَا بِالسَّنْتِمِتْرِ، وَهُوَ بِعَرْضِ الْإِصْبَعِ تَقْرِيبًا. ((+)) وَالْحَافِلَةُ بِالْمِتْرِ، وَهُوَ كَخُطْوَةٍ وَاسِعَةٍ.
    heading: أَيُّ وَحْدَةٍ أَنْسَبُ؟
    image: table الشَّيْءُ | طُولُهُ تَقْرِيبًا / 🐜 | 5 ملم / 🥄 | 15 سم / 🚌 | 12 م steps
  - ask: choose-unit
  - ask: estimate-length
  - ask: seedling-growth
bank:
  - template: centimetres-to-millimetres
    vars: { n: 2..6 }
    count: 5
    number: كَمْ مِلِّمِتْرًا طُولُ الْقَلَمِ؟
    image: ruler 6 to $n
    answer: ${n * 10}
    errors:
      - $n => هَذَا طُولُهُ بِالسَّنْتِمِتْرِ، وَنُرِيدُهُ بِالْمِلِّمِتْرِ.
    hint: نَعُدُّ عَشَرَةَ مِلِّمِتْرَاتٍ لِكُلِّ سَنْتِمِتْرٍ.
    solution: طُولُهُ $n سم، أَيْ ${n * 10} ملم.
    solutionImage: ruler 6 to $n ; text $n × 10 = ${n * 10}
  - template: read-ruler
    vars: { centimetres: 2..3, millimetres: 1..8 }
    where: centimetres != millimetres && centimetres != millimetres + 1
    count: 12
    fill: مَا طُولُ الْقَلَمِ؟
    image: ruler 4 to ${centimetres + millimetres / 10}
    answer: _${centimetres}_ سم + _${millimetres}_ ملم
    incorrect:
      - ${millimetres + 1} => نَقْرَأُ آخِرَ عَدَدٍ تَجَاوَزَهُ الْقَلَمُ، ثُمَّ نَعُدُّ الْمَسَافَاتِ بَعْدَهُ لَا الْخُطُوطَ.
    hint: نَقْرَأُ السَّنْتِمِتْرَاتِ الْكَامِلَةَ، ثُمَّ نَعُدُّ الْأَجْزَاءَ الصَّغِيرَةَ.
    solution: طُولُهُ $centimetres سم وَ$millimetres ملم.
    solutionImage: ruler 4 to ${centimetres + millimetres / 10} highlight $centimetres
  - template: choose-unit
    table: |
      name; picture; value; unit; distractorA; distractorB
      طُولُ حَبَّةِ الْأَرُزِّ; 🍚; 6; ملم; سم; م
      طُولُ فُرْشَاةِ الْأَسْنَانِ; 🪥; 17; سم; ملم; م
      اِرْتِفَاعُ النَّخْلَةِ; 🌴; 9; م; سم; ملم
      سُمْكُ قِطْعَةِ النَّقْدِ; 🪙; 2; ملم; سم; م
      طُولُ الْخِيَارَةِ; 🥒; 12; سم; ملم; م
      اِرْتِفَاعُ الْبَابِ; 🚪; 2; م; سم; ملم
      سُمْكُ الْهَاتِفِ; 📱; 8; ملم; سم; م
      طُولُ الْمِفْتَاحِ; 🔑; 5; سم; ملم; م
      طُولُ غُرْفَةِ الصَّفِّ; 🏫; 8; م; سم; ملم
    fill: مَا الْوَحْدَةُ الْمُنَاسِبَةُ؟
    image: $picture
    answer: $name $value _${unit}_
    incorrect:
      - $distractorA => $value $distractorA ${if(unit == 'ملم', 'أَكْبَرُ', 'أَصْغَرُ')} بِكَثِيرٍ مِنَ الْقِيَاسِ الْحَقِيقِيِّ.
      - $distractorB => $value $distractorB ${if(unit == 'م', 'أَصْغَرُ', 'أَكْبَرُ')} بِكَثِيرٍ مِنَ الْقِيَاسِ الْحَقِيقِيِّ.
    hint: السَّنْتِمِتْرُ بِعَرْضِ الْإِصْبَعِ، وَالْمِلِّمِتْرُ أَصْغَرُ مِنْهُ، وَالْمِتْرُ خُطْوَةٌ وَاسِعَةٌ.
    solution: $name $value $unit تَقْرِيبًا.
    solutionImage: $picture & text $value $unit
    exercise: 2
  - template: estimate-length
    table: |
      name; picture; expected; distractorA; comparisonA; distractorB; comparisonB
      طُولِ السَّرِيرِ; 🛏️; ٢ م; ٢٠ سم; أَصْغَرُ; ٥٠ ملم; أَصْغَرُ
      طُولِ الْمَوْزَةِ; 🍌; ١٨ سم; ٢٠ ملم; أَصْغَرُ; ٢ م; أَكْبَرُ
      طُولِ الدُّعْسُوقَةِ; 🐞; ٧ ملم; ١٠ سم; أَكْبَرُ; ١ م; أَكْبَرُ
      طُولِ السَّيَّارَةِ; 🚗; ٤ م; ٤٠ سم; أَصْغَرُ; ٤٠ م; أَكْبَرُ
      طُولِ الْحِذَاءِ; 👟; ٢٢ سم; ٢ سم; أَصْغَرُ; ٢ م; أَكْبَرُ
      سُمْكِ الْمِسْطَرَةِ; 📏; ٢ ملم; ٣ سم; أَكْبَرُ; ٢٠ سم; أَكْبَرُ
      طُولِ الْمِقَصِّ; ✂️; ١٤ سم; ١٤ ملم; أَصْغَرُ; ١ م; أَكْبَرُ
    choose: مَا التَّقْدِيرُ الْأَنْسَبُ لِ$name؟
    image: $picture
    correct: $expected
    incorrect:
      - $distractorA => $distractorA $comparisonA بِكَثِيرٍ مِنْ $name.
      - $distractorB => $distractorB $comparisonB بِكَثِيرٍ مِنْ $name.
    hint: نَنْظُرُ إِلَى الْعَدَدِ وَالْوَحْدَةِ مَعًا، وَنَتَخَيَّلُ كُلَّ طُولٍ.
    solution: التَّقْدِيرُ الْأَنْسَبُ لِ$name هُوَ $expected.
    solutionImage: $picture & text $expected
    exercise: 3
  - template: seedling-growth
    wordProblem: true
    vars: { initialLength: 11..19, growth: 3..9, finalLength: initialLength + growth }
    count: 8
    number: كَانَ طُولُ نَبْتَةِ الْعَدَسِ $initialLength ملم، ثُمَّ زَادَ $growth ملم. كَمْ مِلِّمِتْرًا صَارَ طُولُهَا؟
    answer: $finalLength
    errors:
      - ${initialLength - growth} => زَادَ طُولُ النَّبْتَةِ، فَنَجْمَعُ وَلَا نَطْرَحُ.
      - $growth => هَذَا مِقْدَارُ الزِّيَادَةِ، وَنُرِيدُ الطُّولَ كُلَّهُ.
    hint: نَبْدَأُ مِنَ الطُّولِ الْأَوَّلِ، وَنَعُدُّ بَعْدَهُ مِلِّمِتْرَاتِ الزِّيَادَةِ.
    solution: صَارَ طُولُهَا $initialLength + $growth = $finalLength ملم.
    solutionImage: tape $initialLength | $growth total $finalLength
page:
  rule: فِي السَّنْتِمِتْرِ (سم) ١٠ مِلِّمِتْرَاتٍ (ملم). أَقِيسُ الْأَطْوَالَ الصَّغِيرَةَ جِدًّا بِالْمِلِّمِتْرِ، وَالْكَبِيرَةَ بِالْمِتْرِ (م).
  example: { text: ٤ سم وَ٥ ملم = ٤٥ ملم, image: ruler 5 to 4.5 }
  exercises:
    - { text: أَكْتُبُ الطُّولَ بِالْمِلِّمِتْرِ, image: ruler 5 to 4.2 }
    - { text: أَكْتُبُ الْوَحْدَةَ الْمُنَاسِبَةَ, items: [طُولُ السَّيَّارَةِ ٤ ☐, سُمْكُ الدَّفْتَرِ ٥ ☐] }
    - { text: أُحَوِّطُ التَّقْدِيرَ الْأَنْسَبَ لِطُولِ الْمِمْحَاةِ, items: [٢ م, ٣ ملم, ٤ سم] }
