title: الحادث
semester: 2
unit: 9
unitTitle: الاحتمالات
order: 3
printedPage: 95
syllabus: 9-3
image: 🎯
skills:
  - code: event-types
    title: نواتج الحادث وأنواعه
    prerequisite: 5/sample-space
    tip: قبل رمي حجر النرد، اذكروا شرطًا مثل «عدد أكبر من ٤»، وليذكر طفلكم نواتجه، ثم يبتكر حادثًا أكيدًا وآخر مستحيلًا.
steps:
  - explain: تَفُوزُ دِيمَةُ إِذَا ظَهَرَ عَلَى النَّرْدِ عَدَدٌ أَكْبَرُ مِنْ أَرْبَعَةٍ، ((+)) أَيْ خَمْسَةٌ أَوْ سِتَّةٌ. هَذَا الْجُزْءُ مِنَ الْفَضَاءِ الْعَيْنِيِّ نُسَمِّيهِ حَادِثًا.
    heading: جُزْءٌ مِنَ النَّوَاتِجِ
    image: dice 1 2 3 4 5 6 ~ dice 1 2 3 4 5 6 highlight 5 6
  - ask: dice-event
  - ask: count-outcomes
  - example: نُدِيرُ الْمُؤَشِّرَ. مَا نَوَاتِجُ حَادِثِ ظُهُورِ عَدَدٍ أَصْغَرَ مِنْ ثَلَاثَةٍ؟ ((+)) الْعَدَدُ اثْنَانِ وَحْدَهُ. لِلْحَادِثِ نَاتِجٌ وَاحِدٌ، فَهُوَ حَادِثٌ بَسِيطٌ.
    heading: الْحَادِثُ الْبَسِيطُ
    image: spinner 2 4 6 8 ~ spinner 2 4 6 8 highlight 1
  - example: ظُهُورُ عَدَدٍ فَرْدِيٍّ هُنَا لَيْسَ لَهُ أَيُّ نَاتِجٍ، فَهُوَ حَادِثٌ مُسْتَحِيلٌ. ((+)) وَظُهُورُ عَدَدٍ زَوْجِيٍّ يَضُمُّ النَّوَاتِجَ كُلَّهَا، فَهُوَ حَادِثٌ أَكِيدٌ.
    heading: الْمُسْتَحِيلُ وَالْأَكِيدُ
    image: spinner 2 4 6 8 ~ spinner 2 4 6 8 highlight 1 2 3 4
  - ask: basket-event
  - ask: match-types
  - ask: complete-event
bank:
  - template: dice-event
    table: |
      condition; outcomes
      فَرْدِيٍّ; 1 3 5
      زَوْجِيٍّ; 2 4 6
      أَصْغَرَ مِنْ ٣; 1 2
      أَكْبَرَ مِنْ ٣; 4 5 6
      يَقْبَلُ الْقِسْمَةَ عَلَى ٣; 3 6
      أَوَّلِيٍّ; 2 3 5
    tap: مَا نَوَاتِجُ حَادِثِ ظُهُورِ عَدَدٍ $condition؟
    image: dice 1 2 3 4 5 6
    regions: ${split(outcomes)}
    feedback: هَذَا الْعَدَدُ لَا يُحَقِّقُ شَرْطَ الْحَادِثِ.
    hint: نَفْحَصُ الشَّرْطَ عَلَى كُلِّ وَجْهٍ.
    solution: نَوَاتِجُ الْحَادِثِ هِيَ ${join(split(outcomes), '، ')}.
    solutionImage: dice 1 2 3 4 5 6 highlight $outcomes
  - template: count-outcomes
    vars: { start: 1..12, outcomeCount: 1..4, limit: start + 5 - outcomeCount }
    count: 11
    number: نَسْحَبُ بِطَاقَةً. كَمْ نَاتِجًا لِحَادِثِ ظُهُورِ عَدَدٍ أَكْبَرَ مِنْ $limit؟
    image: numbers $start ${start + 5} columns 6
    answer: $outcomeCount
    errors:
      - ${outcomeCount + 1} => الْعَدَدُ $limit لَيْسَ أَكْبَرَ مِنْ نَفْسِهِ، فَلَا نَعُدُّهُ.
      - 6 => هَذَا عَدَدُ نَوَاتِجِ الْفَضَاءِ الْعَيْنِيِّ كُلِّهِ.
    hint: نَعُدُّ الْبِطَاقَاتِ الَّتِي تُحَقِّقُ الشَّرْطَ.
    solution: نَعُدُّ مَا بَعْدَ $limit، فَعَدَدُ النَّوَاتِجِ $outcomeCount.
    solutionImage: numbers $start ${start + 5} columns 6 mark ${limit + 1} ${min(limit + 2, start + 5)} ${min(limit + 3, start + 5)} ${start + 5}
  - template: basket-event
    wordProblem: true
    table: |
      event; kind; definition
      مَوْزَةٍ; بَسِيطٌ; لَهُ نَاتِجٌ وَاحِدٌ
      جَزَرَةٍ; مُسْتَحِيلٌ; لَيْسَ لَهُ أَيُّ نَاتِجٍ
      حَبَّةِ فَاكِهَةٍ; أَكِيدٌ; يَضُمُّ النَّوَاتِجَ كُلَّهَا
    choose: نَسْحَبُ وَاحِدَةً مِنْ هَذِهِ دُونَ نَظَرٍ. مَا نَوْعُ حَادِثِ سَحْبِ $event؟
    image: 🍎 🍌 🍊
    correct: $kind
    incorrect:
      - $kind2 => هَذَا وَصْفُ حَادِثٍ $definition2.
      - $kind3 => هَذَا وَصْفُ حَادِثٍ $definition3.
    hint: نَعُدُّ النَّوَاتِجَ الَّتِي تُحَقِّقُ الْحَادِثَ.
    solution: الْحَادِثُ $definition، فَهُوَ $kind.
    solutionImage: 🍎 🍌 🍊 ; text $definition
    exercise: 2
  - template: match-types
    vars: &cards { a: 2..5, b: a+1..8, c: b+2..12 }
    count: 10
    match: نَسْحَبُ عَدَدًا مِنَ الْأَعْدَادِ $a، $b، $c. نَصِلُ كُلَّ حَادِثٍ بِنَوْعِهِ.
    pairs:
      - أَصْغَرُ مِنْ $b => بَسِيطٌ
      - أَكْبَرُ مِنْ $c => مُسْتَحِيلٌ
      - أَكْبَرُ مِنْ ${a - 1} => أَكِيدٌ
    hint: نَكْتُبُ نَوَاتِجَ كُلِّ حَادِثٍ وَنَعُدُّهَا.
    solution: لِلْبَسِيطِ نَاتِجٌ وَاحِدٌ، وَلَا نَاتِجَ لِلْمُسْتَحِيلِ، وَلِلْأَكِيدِ النَّوَاتِجُ كُلُّهَا.
    solutionImage: table الْحَادِثُ | نَوَاتِجُهُ / أَصْغَرُ مِنْ $b | $a / أَكْبَرُ مِنْ $c | لَا شَيْءَ / أَكْبَرُ مِنْ ${a - 1} | $a، $b، $c steps
    exercise: 2
  - template: complete-event
    table: |
      kind; limit; outcomes
      أَكِيدًا; ${c + 1}; $a، $b، $c
      بَسِيطًا; $b; $a
      مُسْتَحِيلًا; $a; لَا شَيْءَ
    vars: *cards
    count: 10
    fill: نَسْحَبُ عَدَدًا مِنَ الْأَعْدَادِ $a، $b، $c. نُكْمِلُ لِيَكُونَ الْحَادِثُ $kind.
    answer: ظُهُورُ عَدَدٍ أَصْغَرَ مِنْ _${limit}_
    incorrect:
      - $limit2 => بِهَذَا الْعَدَدِ يَصِيرُ الْحَادِثُ $kind2.
      - $limit3 => بِهَذَا الْعَدَدِ يَصِيرُ الْحَادِثُ $kind3.
    hint: نُجَرِّبُ كُلَّ بِطَاقَةٍ، وَنَعُدُّ النَّوَاتِجَ الْأَصْغَرَ مِنْهَا.
    solution: الْعَدَدُ $limit يَجْعَلُ الْحَادِثَ $kind.
    solutionImage: table الْحَادِثُ | نَوَاتِجُهُ / أَصْغَرُ مِنْ $limit | $outcomes
    exercise: 2
page:
  rule: الْحَادِثُ جُزْءٌ مِنَ الْفَضَاءِ الْعَيْنِيِّ. لِلْبَسِيطِ نَاتِجٌ وَاحِدٌ، وَلَا نَاتِجَ لِلْمُسْتَحِيلِ، وَلِلْأَكِيدِ النَّوَاتِجُ كُلُّهَا.
  example: { text: ظُهُورُ الْعَدَدِ ٥ حَادِثٌ بَسِيطٌ, image: spinner 3 5 7 9 highlight 2 }
  exercises:
    - { text: نَكْتُبُ نَوَاتِجَ الْحَادِثِ مِنَ الْقُرْصِ, items: [عَدَدٌ أَكْبَرُ مِنْ ٤] }
    - { text: نُحَدِّدُ نَوْعَ الْحَادِثِ, items: [عَدَدٌ فَرْدِيٌّ, عَدَدٌ زَوْجِيٌّ] }
