title: وحدات الطول
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 1
printedPage: 92
syllabus: 10-1
image: 📏
skills:
  - code: measure-metres-centimetres
    title: قياس الطول بالمتر والسنتمتر
    prerequisite: 2/order-to-99
    tip: ليقس طفلكم ملعقة ومفتاحًا بالمسطرة بدءًا من الصفر، ثم قيسوا أطوال أفراد الأسرة بشريط القياس وليرتّبها.
steps:
  - explain: قَاسَتْ تَالَا الطَّاوِلَةَ بِيَدِهَا، فَوَجَدَتْهَا سِتَّةَ أَشْبَارٍ. ((+)) وَوَجَدَهَا أَبُوهَا أَرْبَعَةً! الْأَشْبَارُ تَخْتَلِفُ، فَنَحْتَاجُ إِلَى وَحْدَةِ قِيَاسٍ ثَابِتَةٍ.
    heading: شِبْرٌ صَغِيرٌ وَشِبْرٌ كَبِيرٌ
    image: svg mathematics-2/hand-spans
  - example: نَقِيسُ الْأَشْيَاءَ الْقَصِيرَةَ بِالسَّنْتِمِتْرِ. نَضَعُ طَرَفَ الْقَلَمِ ((+)) عِنْدَ صِفْرِ الْمِسْطَرَةِ، وَنَقْرَأُ الْعَدَدَ ((+)) عِنْدَ طَرَفِهِ الْآخَرِ. طُولُهُ سِتَّةُ سَنْتِمِتْرَاتٍ.
    heading: السَّنْتِمِتْرُ (سم)
    image: ruler 9 to 6 focus 0 6
    caption: ٦ سم
  - simulation: نَضَعُ صِفْرَ الْمِسْطَرَةِ عِنْدَ الطَّرَفِ، ثُمَّ نَقْرَأُ الطُّولَ.
    type: measuring
    config: { tool: ruler, values: [5, 8] }
  - ask: read-ruler
  - ask: mark-length
  - explain: نَقِيسُ الْأَشْيَاءَ الطَّوِيلَةَ بِالْمِتْرِ، وَهُوَ قَرِيبٌ مِنْ عَرْضِ الْبَابِ. فِي الْمِتْرِ مِئَةُ سَنْتِمِتْرٍ، ((+)) وَفِي نِصْفِهِ خَمْسُونَ.
    heading: الْمِتْرُ (م)
    image: tape 100 / 50 | 50 names مِتْرٌ نِصْفَانِ
    caption: ١ م = ١٠٠ سم
  - ask: suitable-unit
  - example: نَقِيسُ بِسَاطَ جَدَّتِي. ((+)) مِتْرٌ، ((+)) مِتْرَانِ، ((+)) وَخَمْسُونَ سَنْتِمِتْرًا. كُلُّ مِتْرٍ مِئَةٌ، فَطُولُهُ مِئَتَانِ وَخَمْسُونَ سَنْتِمِتْرًا.
    heading: أَمْتَارٌ وَسَنْتِمِتْرَاتٌ
    image: svg mathematics-2/metre-sticks
    caption: ٢ م وَ ٥٠ سم = ٢٥٠ سم
  - ask: height-in-centimetres
    number: طُولُ زَيْدٍ مِتْرٌ ((وَ٢٥|وَخَمْسَةٌ وَعِشْرُونَ)) سَنْتِمِتْرًا. مَا طُولُهُ بِالسَّنْتِمِتْرَاتِ؟
    with: { extraCm: 25 }
  - ask: order-lengths
  - ask: ribbon
    number: مَعَ هَنَاءَ شَرِيطٌ طُولُهُ مِتْرٌ. قَصَّتْ مِنْهُ ${say(cutCm, acc)} سَنْتِمِتْرًا. كَمْ سَنْتِمِتْرًا بَقِيَ؟
    caption: ''
    with: { cutCm: 40 }
bank:
  - template: read-ruler
    vars: { lengthCm: 2..9 }
    count: 8
    number: كَمْ سَنْتِمِتْرًا طُولُ الْقَلَمِ؟
    image: ruler 10 to $lengthCm
    answer: $lengthCm
    errors:
      - ${lengthCm + 1} => نَبْدَأُ الْقِيَاسَ مِنَ الصِّفْرِ، وَنَقِفُ عِنْدَ رَأْسِ الْقَلَمِ.
    hint: نَقْرَأُ الْعَدَدَ الَّذِي تَحْتَ رَأْسِ الْقَلَمِ.
    solution: يَبْدَأُ الْقَلَمُ عِنْدَ الصِّفْرِ، وَيَنْتَهِي عِنْدَ ${say(lengthCm, gen)}.
    solutionImage: ruler 10 to $lengthCm focus 0 $lengthCm
  - template: mark-length
    vars: { lengthCm: 2..4 }
    count: 3
    tap: نَرْسُمُ مِنَ الصِّفْرِ خَطًّا بِهَذَا الطُّولِ. أَيْنَ نَتَوَقَّفُ؟
    caption: $lengthCm سم
    image: ruler 5
    regions: $lengthCm
    feedback: الْخَطُّ مِنَ الصِّفْرِ إِلَى هُنَا لَيْسَ بِالطُّولِ الْمَطْلُوبِ.
    hint: بَيْنَ كُلِّ عَدَدَيْنِ مُتَجَاوِرَيْنِ سَنْتِمِتْرٌ وَاحِدٌ.
    solution: نَبْدَأُ مِنَ الصِّفْرِ، وَنَتَوَقَّفُ عِنْدَ ${say(lengthCm, gen)}.
    solutionImage: ruler 5 to $lengthCm focus 0 $lengthCm
  - template: suitable-unit
    table: |
      longObject; shortObject
      🚌 حَافِلَةٌ; 🔑 مِفْتَاحٌ
      🌴 نَخْلَةٌ; 🥄 مِلْعَقَةٌ
      🚢 سَفِينَةٌ; ✏️ قَلَمٌ
      🏢 عِمَارَةٌ; 🥒 خِيَارَةٌ
    sort: بِأَيِّ وَحْدَةٍ نَقِيسُ كُلَّ شَيْءٍ؟
    groups:
      - الْمِتْرُ 🔊 => $longObject 🔊، $longObject2 🔊
      - السَّنْتِمِتْرُ 🔊 => $shortObject 🔊، $shortObject3 🔊
    hint: نَتَخَيَّلُ الشَّيْءَ الْحَقِيقِيَّ. هَلْ هُوَ طَوِيلٌ أَمْ قَصِيرٌ؟
    solution: الْمِتْرُ لِلْأَشْيَاءِ الطَّوِيلَةِ، وَالسَّنْتِمِتْرُ لِلْقَصِيرَةِ.
    solutionImage: table الْمِتْرُ | السَّنْتِمِتْرُ / $longObject | $shortObject / $longObject2 | $shortObject3
    exercise: 2
  - template: height-in-centimetres
    wordProblem: true
    vars: { extraCm: 12..38 }
    count: 10
    number: قَاسَتِ الْمُمَرِّضَةُ طُولَ زَيْدٍ. كَمْ سَنْتِمِتْرًا طُولُهُ؟
    caption: ١ م وَ $extraCm سم
    answer: ${100 + extraCm}
    errors:
      - ${1 + extraCm} => الْمِتْرُ مِئَةُ سَنْتِمِتْرٍ، لَا سَنْتِمِتْرٌ وَاحِدٌ.
      - $extraCm => نَسِينَا أَنْ نُضِيفَ الْمِتْرَ.
    hint: نُحَوِّلُ الْمِتْرَ إِلَى سَنْتِمِتْرَاتٍ أَوَّلًا.
    solution: الْمِتْرُ مِئَةُ سَنْتِمِتْرٍ، نُضِيفُ إِلَيْهَا الْبَاقِيَ.
    solutionImage: tape 100 | $extraCm total ${100 + extraCm}
    exercise: 3
  - template: order-lengths
    vars:
      a: 45..75
      b: 82..118
      c: 125..150
      secondLength: if(b < 100, join([b, 'سم'], ' '), '١ م')
      thirdLength: if(b < 100, '١ م', join([b, 'سم'], ' '))
    where: b != 100
    count: 8
    order: نُرَتِّبُ الْأَطْوَالَ مِنَ الْأَقْصَرِ إِلَى الْأَطْوَلِ.
    items: ['(($a سم|))', '(($secondLength|))', '(($thirdLength|))', '(($c سم|))']
    hint: نُحَوِّلُ الْمِتْرَ إِلَى سَنْتِمِتْرَاتٍ أَوَّلًا.
    solution: الْمِتْرُ مِئَةُ سَنْتِمِتْرٍ، فَنُقَارِنُ الْأَطْوَالَ بِالْمِئَةِ.
    solutionImage: text 1 م = 100 سم | $a < ${min(b, 100)} < ${max(b, 100)} < $c
    exercise: 4
  - template: ribbon
    wordProblem: true
    vars: { cutCm: 20..80 by 10 }
    count: 7
    number: مَعَ هَنَاءَ شَرِيطٌ طُولُهُ مِتْرٌ، قَصَّتْ مِنْهُ قِطْعَةً. كَمْ سَنْتِمِتْرًا بَقِيَ؟
    caption: طُولُ الْقِطْعَةِ $cutCm سم
    answer: ${100 - cutCm}
    errors:
      - ${100 + cutCm} => الشَّرِيطُ يَقْصُرُ بَعْدَ الْقَصِّ، فَنَطْرَحُ.
      - ${cutCm - 1} => الْمِتْرُ مِئَةُ سَنْتِمِتْرٍ، لَا سَنْتِمِتْرٌ وَاحِدٌ.
    hint: نُحَوِّلُ الْمِتْرَ إِلَى سَنْتِمِتْرَاتٍ أَوَّلًا.
    solution: نَطْرَحُ طُولَ الْقِطْعَةِ مِنْ مِئَةِ سَنْتِمِتْرٍ.
    solutionImage: tape $cutCm | ${100 - cutCm} total 100
    exercise: 3
page:
  rule: أَقِيسُ الطَّوِيلَ بِالْمِتْرِ (م)، وَالْقَصِيرَ بِالسَّنْتِمِتْرِ (سم). فِي الْمِتْرِ ١٠٠ سَنْتِمِتْرٍ.
  example: { text: طُولُ الْقَلَمِ ٧ سم, image: ruler 9 to 7 }
  exercises:
    - { text: أَكْتُبُ طُولَ الْقَلَمِ, image: ruler 9 to 4 }
    - { text: أَخْتَارُ الْوَحْدَةَ الْمُنَاسِبَةَ, items: [طُولُ الْمَلْعَبِ, طُولُ الْمِمْحَاةِ] }
    - { text: أُكْمِلُ, items: [١ م وَ ٤٥ سم = ☐ سم] }
    - { text: أُرَتِّبُ مِنَ الْأَقْصَرِ, items: [١٢٠ سم, ٨٥ سم, ١ م] }
