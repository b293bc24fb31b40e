title: القيمة المنزلية ضمن ٩٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩
order: 3
printedPage: 54
syllabus: 3-3
image: 🧱
skills:
  - code: place-value-to-999
    title: القيمة المنزلية والصورة الموسّعة ضمن ٩٩٩
    prerequisite: 2/read-write-to-999
    tip: اكتبوا ٦٠٠ و٣٠ و٨ على ثلاث قصاصات، وضعوها فوق بعضها ليظهر ٦٣٨. ليفكّها طفلكم ويقل قيمة كلّ رقم، ثم ليصنع عددًا لكم.
steps:
  - explain: بَنَى جَدِّي سُورًا مِنْ ((٢٤٥|مِئَتَيْنِ وَخَمْسَةٍ وَأَرْبَعِينَ)) حَجَرًا. الْخَمْسَةُ فِي الْآحَادِ، وَقِيمَتُهَا خَمْسَةٌ. ((+)) الْأَرْبَعَةُ فِي الْعَشَرَاتِ، وَقِيمَتُهَا أَرْبَعُونَ. ((+)) وَرَقْمُ الْمِئَاتِ اثْنَانِ، وَقِيمَتُهُ مِئَتَانِ.
    heading: لِكُلِّ رَقْمٍ قِيمَةٌ
    image: blocks 245
    caption: ٢٤٥
  - ask: tap-place
    row: 3
  - ask: digit-value
    row: 2
    with: { target: 6 }
  - example: نَكْتُبُ الْعَدَدَ بِالصُّورَةِ الْمُوَسَّعَةِ، فَنَجْمَعُ قِيَمَ أَرْقَامِهِ. ((+)) ثَلَاثَةٌ، ((+)) زَائِدَ سَبْعِينَ، ((+)) زَائِدَ خَمْسِمِئَةٍ.
    heading: الصُّورَةُ الْمُوَسَّعَةُ
    image: places 573 focus 1 10 100
    caption: ٥٧٣ = ٣ + ٧٠ + ٥٠٠
  - ask: expand-number
  - ask: compose-number
    row: 2
  - video:
      - explain: رَقْمٌ وَاحِدٌ، وَثَلَاثُ قِيَمٍ! الثَّلَاثَةُ هُنَا فِي الْآحَادِ، فَقِيمَتُهَا ثَلَاثَةٌ.
        image: blocks 123
        caption: قِيمَةُ الرَّقْمِ ٣ هِيَ ٣
      - explain: نَنْقُلُهَا إِلَى الْعَشَرَاتِ، فَتَصِيرُ قِيمَتُهَا ثَلَاثِينَ.
        image: blocks 132
        caption: قِيمَةُ الرَّقْمِ ٣ هِيَ ٣٠
      - explain: وَفِي الْمِئَاتِ، تَصِيرُ قِيمَتُهَا ثَلَاثَمِئَةٍ. قِيمَةُ الرَّقْمِ تَتَغَيَّرُ بِتَغَيُّرِ مَنْزِلَتِهِ.
        image: blocks 312
        caption: قِيمَةُ الرَّقْمِ ٣ هِيَ ٣٠٠
  - ask: select-by-value
  - example: كَمْ عَشَرَةً فِي ((٢٣٦|مِئَتَيْنِ وَسِتَّةٍ وَثَلَاثِينَ))؟ ((+)) فِي الْمِئَتَيْنِ عِشْرُونَ عَشَرَةً، ((+)) وَمَعَهَا ثَلَاثٌ، ((+)) فَهِيَ ثَلَاثٌ وَعِشْرُونَ. وَبِسُرْعَةٍ، نُغَطِّي الْآحَادَ وَنَقْرَأُ الْبَاقِيَ.
    heading: الْعَشَرَاتُ كُلُّهَا
    image: text 236 | 200 = 20 عَشَرَةً | 30 = 3 عَشَرَاتٍ | 20 + 3 = 23 عَشَرَةً
  - ask: whole-tens
    with: { value: 480 }
  - ask: bead-bracelets
bank:
  - template: tap-place
    table: |
      placeValue; placeName; explanation
      1; الْآحَادِ; الْآحَادُ عَلَى الْيَمِينِ.
      10; الْعَشَرَاتِ; الْعَشَرَاتُ فِي الْوَسَطِ.
      100; الْمِئَاتِ; الْمِئَاتُ عَلَى الْيَسَارِ.
    vars: { value: 123..987 }
    where: distinct(digit(value, 1), digit(value, 10), digit(value, 100))
    count: 6
    tap: أَيْنَ رَقْمُ $placeName فِي هَذَا الْعَدَدِ؟
    letters: $value
    correct: ${digit(value, placeValue)}
    feedback: هَذَا الرَّقْمُ فِي مَنْزِلَةٍ أُخْرَى.
    hint: نَبْدَأُ مِنَ الْيَمِينِ، آحَادٌ فَعَشَرَاتٌ فَمِئَاتٌ.
    solution: $explanation
    solutionImage: places $value highlight $placeValue
  - template: digit-value
    table: |
      placeValue; placeName; otherPlace; remainingPlace
      100; الْمِئَاتِ; 10; 1
      10; الْعَشَرَاتِ; 100; 1
      1; الْآحَادِ; 100; 10
    vars: { target: [4, 6, 8], a: 1..9, b: 0..9, value: target * placeValue + a * otherPlace + b * remainingPlace }
    where: distinct(target, a, b)
    count: 9
    number: مَا قِيمَةُ الرَّقْمِ ${say(target, gen)}؟
    caption: $value
    answer: ${target * placeValue}
    errors:
      - ${target * otherPlace} => هَذَا الرَّقْمُ فِي مَنْزِلَةِ $placeName.
      - ${target * remainingPlace} => هَذَا الرَّقْمُ فِي مَنْزِلَةِ $placeName.
    hint: فِي أَيِّ مَنْزِلَةٍ يَقَعُ الرَّقْمُ؟
    solution: الرَّقْمُ فِي $placeName، فَقِيمَتُهُ ${say(target * placeValue)}.
    solutionImage: places $value highlight $placeValue ; text ${target * placeValue}
  - template: expand-number
    vars: { hundreds: 1..9, tens: 1..9, ones: 1..9, value: 100 * hundreds + 10 * tens + ones }
    where: distinct(hundreds, tens, ones)
    count: 7
    fill: نَكْتُبُ الْعَدَدَ بِالصُّورَةِ الْمُوَسَّعَةِ.
    caption: $value
    answer: _${ones}_ + _${10 * tens}_ + _${100 * hundreds}_
    anyOrder: true
    incorrect:
      - ${10 * hundreds} => هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْمِئَاتِ.
      - ${100 * ones} => هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْآحَادِ.
      - $tens => هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْعَشَرَاتِ.
    hint: نَجِدُ قِيمَةَ كُلِّ رَقْمٍ.
    solution: مَجْمُوعُ قِيَمِ الْأَرْقَامِ هُوَ الْعَدَدُ.
    solutionImage: places $value ; text $ones + ${10 * tens} + ${100 * hundreds}
    exercise: 2
  - template: compose-number
    table: |
      hasTens; hasOnes
      1; 1
      0; 1
      1; 0
    vars:
      hundreds: 2..9
      tens: 1..9
      ones: 1..9
      value: 100 * hundreds + 10 * tens * hasTens + ones * hasOnes
      terms: if(hasTens == 0, [ones, 100 * hundreds], if(hasOnes == 0, [10 * tens, 100 * hundreds], [ones, 10 * tens, 100 * hundreds]))
      isComplete: hasTens == hasOnes
    where: distinct(hundreds, tens, ones)
    count: 7
    number: مَا الْعَدَدُ الَّذِي هَذِهِ صُورَتُهُ الْمُوَسَّعَةُ؟
    caption: ${join(terms, ' + ')} = ☐
    answer: $value
    errors:
      - ${if(isComplete, 100 * ones + 10 * tens + hundreds, 10 * hundreds + tens * hasTens + ones * hasOnes)} => ${if(isComplete, 'بَدَّلْنَا الْآحَادَ وَالْمِئَاتِ.', 'نَكْتُبُ صِفْرًا فِي الْمَنْزِلَةِ الْفَارِغَةِ.')}
      - ${100 * hundreds + 10 * digit(value, 1) + digit(value, 10)} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
    hint: نَحْتَاجُ إِلَى ثَلَاثِ مَنَازِلَ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: abacus $value ~ places $value
    exercise: 2
  - template: select-by-value
    vars: { target: [3, 7], a: 1..9, b: 1..9 }
    where: distinct(target, a, b)
    count: 4
    tap: نَخْتَارُ كُلَّ عَدَدٍ فِيهِ رَقْمٌ قِيمَتُهُ ${say(10 * target)}.
    correct: ['${100 * a + 10 * target + b}', '${100 * b + 10 * target}']
    incorrect:
      - ${100 * target + 10 * a + b} => هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْمِئَاتِ.
      - ${100 * a + target} => هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْآحَادِ.
    hint: فِي أَيِّ مَنْزِلَةٍ يَقَعُ الرَّقْمُ؟
    solution: الرَّقْمُ فِي الْعَشَرَاتِ، فَقِيمَتُهُ ${say(10 * target)}.
    solutionImage: places ${100 * a + 10 * target + b} ${100 * b + 10 * target} highlight 10
  - template: whole-tens
    vars: { value: 120..980 by 10 }
    where: digit(value, 10) > 0 && digit(value, 10) != digit(value, 100)
    count: 5
    number: كَمْ عَشَرَةً فِي الْعَدَدِ كُلِّهِ؟
    caption: $value
    answer: ${value / 10}
    errors:
      - ${digit(value, 10)} => نَسِينَا الْعَشَرَاتِ الَّتِي دَاخِلَ الْمِئَاتِ.
      - ${value % 100} => هَذِهِ قِيمَةُ رَقْمِ الْعَشَرَاتِ.
    hint: فِي كُلِّ مِئَةٍ عَشْرُ عَشَرَاتٍ.
    solution: نُغَطِّي الْآحَادَ، وَنَقْرَأُ الْبَاقِيَ.
    solutionImage: places $value highlight 100 10 ; text ${10 * digit(value, 100)} + ${digit(value, 10)} = ${value / 10}
    exercise: 3
  - template: bead-bracelets
    wordProblem: true
    vars: { value: 121..489, tensCount: floor(value / 10) }
    where: value % 10 > 0 && digit(value, 10) > 0
    count: 5
    number: مَعَ لِينَ هَذَا الْخَرَزُ، وَلِكُلِّ سِوَارٍ عَشْرُ خَرَزَاتٍ. كَمْ سِوَارًا كَامِلًا تَصْنَعُ؟
    caption: $value خَرَزَةً
    answer: $tensCount
    errors:
      - ${digit(value, 10)} => نَسِينَا الْعَشَرَاتِ الَّتِي دَاخِلَ الْمِئَاتِ.
      - ${tensCount + 1} => الْآحَادُ لَا تَكْفِي لِسِوَارٍ.
    hint: كَمْ عَشَرَةً فِي الْعَدَدِ كُلِّهِ؟
    solution: نُغَطِّي الْآحَادَ، وَنَقْرَأُ الْبَاقِيَ.
    solutionImage: places $value highlight 100 10 ; text ${10 * digit(value, 100)} + ${digit(value, 10)} = $tensCount
    exercise: 3
page:
  rule: أَعْرِفُ قِيمَةَ الرَّقْمِ مِنْ مَنْزِلَتِهِ. وَالصُّورَةُ الْمُوَسَّعَةُ هِيَ جَمْعُ قِيَمِ أَرْقَامِ الْعَدَدِ.
  example: { text: ٨١٦ = ٦ + ١٠ + ٨٠٠, image: places 816 }
  exercises:
    - { text: أَكْتُبُ قِيمَةَ الرَّقْمِ ٩ فِي كُلِّ عَدَدٍ, items: [٩٢٧, ١٩٤, ٥٠٩] }
    - { text: أُكْمِلُ, items: [٦٨٢ = ☐ + ☐ + ☐, ١ + ٣٠٠ = ☐] }
    - { text: أَكْتُبُ عَدَدَ الْعَشَرَاتِ الْكَامِلَةِ, items: [٧٢٠, ٣٥٤] }
