title: القيمة المنزليّة والصورة الموسّعة
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩٩٩
order: 2
printedPage: 55
syllabus: 3-2
image: 🧮
skills:
  - code: place-value-to-99999
    title: القيمة المنزلية والصورة الموسّعة ضمن ٩٩٩٩٩
    prerequisite: 3/place-value
    tip: اكتبوا ٣٠٠٠٠ و٧٠٠٠ و٤٠ و٢ على أشرطة ورق. يضعها طفلكم بعضها فوق بعض من جهة اليمين ليظهر العدد، ثم يفردها ليرى صورته الموسّعة.
steps:
  - explain: هَذَا عَدَدُ الْغُرَزِ فِي ثَوْبٍ مُطَرَّزٍ، وَفِيهِ الرَّقْمُ أَرْبَعَةٌ مَرَّتَيْنِ. قِيمَتُهُ ((+)) فِي الْعَشَرَاتِ أَرْبَعُونَ، ((+)) وَفِي عَشَرَاتِ الْآلَافِ أَرْبَعُونَ أَلْفًا.
    heading: رَقْمٌ وَاحِدٌ وَقِيمَتَانِ
    image: places 47245 focus 10 10000
    caption: ٤ عَشَرَاتِ آلَافٍ = ٤٠٠٠٠
  - ask: digit-value
    row: 1
  - ask: tap-repeated-digit
  - example: نَفُكُّ الْعَدَدَ إِلَى قِيَمِ أَرْقَامِهِ. ((+)) ثَمَانِيَةٌ، ((+)) وَعَشَرَةٌ، وَلَا مِئَاتِ فِيهِ، ثُمَّ ((+)) سِتَّةُ آلَافٍ، ((+)) وَثَلَاثُونَ أَلْفًا. مَجْمُوعُهَا هُوَ الصُّورَةُ الْمُوَسَّعَةُ.
    heading: الصُّورَةُ الْمُوَسَّعَةُ لِلْعَدَدِ ٣٦٠١٨
    image: table الرَّقْمُ | قِيمَتُهُ / 8 | 8 / 1 | 10 / 6 | 6000 / 3 | 30000 steps
    caption: ٨ + ١٠ + ٦٠٠٠ + ٣٠٠٠٠
  - ask: expand-number
  - ask: find-incorrect-term
  - example: قَدْ تَأْتِي الْقِيَمُ بِلَا تَرْتِيبٍ، فَنَبْحَثُ لِكُلِّ قِيمَةٍ عَنْ مَنْزِلَتِهَا. ((+)) خَمْسُ مِئَاتٍ، ((+)) وَسَبْعُ عَشَرَاتِ آلَافٍ، ((+)) وَاثْنَانِ فِي الْآحَادِ. وَنَمْلَأُ الْبَاقِيَ بِالْأَصْفَارِ. الْعَدَدُ سَبْعُونَ أَلْفًا وَخَمْسُمِئَةٍ وَاثْنَانِ.
    heading: نَجْمَعُ الْعَدَدَ مِنْ أَجْزَائِهِ
    image: places 70502 focus 100 10000 1
    caption: ٥٠٠ + ٧٠٠٠٠ + ٢
  - ask: unordered-terms
  - ask: named-digits
  - ask: game-score
bank:
  - template: digit-value
    table: |
      placeValue; placeName
      10000; عَشَرَاتِ الْآلَافِ
      1000; آحَادِ الْآلَافِ
      100; الْمِئَاتِ
    vars: { n: 12345..98765, d: 'digit(n, placeValue)' }
    where: d > 1 && distinct(digit(n, 1), digit(n, 10), digit(n, 100), digit(n, 1000), digit(n, 10000))
    count: 9
    number: مَا الْقِيمَةُ الْمَنْزِلِيَّةُ لِلرَّقْمِ $d فِي هَذَا الْعَدَدِ؟
    caption: $n
    answer: ${d * placeValue}
    errors:
      - $d => هَذَا هُوَ الرَّقْمُ نَفْسُهُ، وَنُرِيدُ قِيمَتَهُ فِي مَنْزِلَتِهِ.
      - ${d * placeValue2} => هَذِهِ قِيمَتُهُ لَوْ كَانَ فِي $placeName2.
      - ${d * placeValue3} => هَذِهِ قِيمَتُهُ لَوْ كَانَ فِي $placeName3.
    hint: نَكْتُبُ الرَّقْمَ، وَنَضَعُ صِفْرًا مَكَانَ كُلِّ رَقْمٍ عَلَى يَمِينِهِ.
    solution: الرَّقْمُ $d فِي مَنْزِلَةِ $placeName، فَقِيمَتُهُ ${d * placeValue}.
    solutionImage: places $n ${d * placeValue} highlight $placeValue
  - template: tap-repeated-digit
    table: |
      placeValue; placeName
      1000; آحَادِ الْآلَافِ
      10000; عَشَرَاتِ الْآلَافِ
      100; الْمِئَاتِ
    vars: { d: 2..9, ones: 0..9, n: d * 11110 + ones }
    where: d != ones
    count: 5
    tap: تَكَرَّرَ الرَّقْمُ $d. أَيْنَ تَكُونُ قِيمَتُهُ ${d * placeValue}؟
    image: places $n
    regions: $placeValue
    incorrect:
      - $placeValue2 => قِيمَتُهُ هُنَا ${d * placeValue2}.
      - $placeValue3 => قِيمَتُهُ هُنَا ${d * placeValue3}.
      - 10 => قِيمَتُهُ هُنَا ${d * 10}.
      - 1 => هَذَا رَقْمٌ آخَرُ، وَهُوَ فِي الْآحَادِ.
    hint: كَمْ صِفْرًا فِي الْقِيمَةِ؟ بِعَدَدِهَا تَكُونُ الْمَنَازِلُ عَلَى يَمِينِ الرَّقْمِ.
    solution: تَكُونُ قِيمَتُهُ ${d * placeValue} فِي مَنْزِلَةِ $placeName.
    solutionImage: places $n ${d * placeValue} highlight $placeValue
  - template: expand-number
    vars: { tenThousands: 1..9, hundreds: 1..9, tens: 1..9, ones: 1..9, n: tenThousands * 10000 + hundreds * 100 + tens * 10 + ones }
    where: distinct(tenThousands, hundreds, tens, ones)
    count: 6
    fill: نُكْمِلُ الصُّورَةَ الْمُوَسَّعَةَ لِلْعَدَدِ $n.
    answer: $ones + ${tens * 10} + _${hundreds * 100}_ + _${tenThousands * 10000}_
    anyOrder: true
    incorrect:
      - ${tenThousands * 1000} => الصِّفْرُ يَشْغَلُ آحَادَ الْآلَافِ، وَالرَّقْمُ $tenThousands فِي عَشَرَاتِ الْآلَافِ.
      - ${hundreds * 1000} => الرَّقْمُ $hundreds فِي الْمَنْزِلَةِ الثَّالِثَةِ، وَهِيَ الْمِئَاتُ.
    hint: نَعُدُّ الْمَنَازِلَ مِنَ الْيَمِينِ، وَنَعُدُّ مَنْزِلَةَ الصِّفْرِ مَعَهَا.
    solution: قِيمَةُ $hundreds هِيَ ${hundreds * 100}، وَقِيمَةُ $tenThousands هِيَ ${tenThousands * 10000}.
    solutionImage: places $n ${hundreds * 100} ${tenThousands * 10000}
    exercise: 2
  - template: find-incorrect-term
    table: |
      placeValue; writtenValue; placeName
      1000; 100; آحَادِ الْآلَافِ
      10000; 1000; عَشَرَاتِ الْآلَافِ
      10; 100; الْعَشَرَاتِ
    vars: { tenThousands: 1..9, thousands: 1..9, tens: 1..9, ones: 1..9, n: tenThousands * 10000 + thousands * 1000 + tens * 10 + ones, d: 'digit(n, placeValue)' }
    where: distinct(tenThousands, thousands, tens, ones)
    count: 6
    tap: كَتَبَتْ دِيمَا قِيَمَ أَرْقَامِ الْعَدَدِ $n، وَأَخْطَأَتْ فِي وَاحِدَةٍ. أَيْنَ الْخَطَأُ؟
    words: $ones / ${tens * if(placeValue == 10, writtenValue, 10)} / ${thousands * if(placeValue == 1000, writtenValue, 1000)} / ${tenThousands * if(placeValue == 10000, writtenValue, 10000)}
    correct: ${d * writtenValue}
    feedback: هَذِهِ الْقِيمَةُ تُوَافِقُ مَنْزِلَةَ رَقْمِهَا.
    hint: نَجِدُ قِيمَةَ كُلِّ رَقْمٍ بِأَنْفُسِنَا، ثُمَّ نُقَارِنُ.
    solution: الرَّقْمُ $d فِي $placeName، فَقِيمَتُهُ ${d * placeValue}، لَا ${d * writtenValue}.
    solutionImage: places $n ${d * placeValue} highlight $placeValue
    exercise: 2
  - template: unordered-terms
    vars: { tenThousands: 1..9, thousands: 1..9, tens: 1..9, n: tenThousands * 10000 + thousands * 1000 + tens * 10 }
    where: distinct(tenThousands, thousands, tens)
    count: 6
    number: نَكْتُبُ الْعَدَدَ بِالصُّورَةِ الْمُخْتَصَرَةِ.
    caption: ${thousands * 1000} + ${tens * 10} + ${tenThousands * 10000}
    answer: $n
    errors:
      - $tenThousands$thousands$tens => الْمَنَازِلُ الْفَارِغَةُ تَحْتَاجُ إِلَى أَصْفَارٍ.
      - ${tenThousands * 10000 + thousands * 1000 + tens * 100} => الْقِيمَةُ ${tens * 10} عَشَرَاتٌ، لَا مِئَاتٌ.
      - ${tenThousands * 1000 + thousands * 100 + tens * 10} => نَسِينَا صِفْرَ الْمِئَاتِ. لِلْعَدَدِ خَمْسُ مَنَازِلَ.
    hint: نَرْسُمُ خَمْسَ مَنَازِلَ، وَنَضَعُ كُلَّ رَقْمٍ حَسَبَ قِيمَتِهِ.
    solution: لَا آحَادَ وَلَا مِئَاتِ هُنَا، فَنَضَعُ صِفْرًا فِي كُلٍّ مِنْهُمَا. الْعَدَدُ $n.
    solutionImage: places $n focus 1000 10 10000
    exercise: 3
  - template: named-digits
    vars: { tenThousands: 1..9, thousands: 1..9, hundreds: 1..9, ones: 1..9, n: tenThousands * 10000 + thousands * 1000 + hundreds * 100 + ones }
    where: distinct(tenThousands, thousands, hundreds, ones)
    count: 4
    number: أَنَا عَدَدٌ مِنْ خَمْسِ مَنَازِلَ. مِئَاتِي $hundreds، وَعَشَرَاتُ آلَافِي $tenThousands، وَآحَادِي $ones، وَآحَادُ آلَافِي $thousands، وَعَشَرَاتِي صِفْرٌ. مَنْ أَنَا؟
    answer: $n
    errors:
      - ${hundreds * 10000 + tenThousands * 1000 + ones * 100 + thousands * 10} => كَتَبْنَا الْأَرْقَامَ بِتَرْتِيبِ ذِكْرِهَا. نَضَعُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
      - ${thousands * 10000 + tenThousands * 1000 + hundreds * 100 + ones} => بَدَّلْنَا آحَادَ الْآلَافِ وَعَشَرَاتِ الْآلَافِ.
    hint: نَرْسُمُ لَوْحَةَ الْمَنَازِلِ، وَنَمْلَؤُهَا رَقْمًا بَعْدَ رَقْمٍ.
    solution: نَضَعُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ، فَيَظْهَرُ الْعَدَدُ $n.
    solutionImage: places $n focus 100 10000 1 1000 10
    exercise: 3
  - template: game-score
    wordProblem: true
    vars: { stars: 2..4, apples: 1..4, balloons: 1..3, n: stars * 10000 + apples * 1000 + balloons * 10 }
    where: stars != apples
    count: 5
    number: فِي لُعْبَةٍ، النَّجْمَةُ ١٠٠٠٠ نُقْطَةٍ، وَالتُّفَّاحَةُ ١٠٠٠، وَالْبَالُونُ ١٠. جَمَعَ يَزَنُ مَا فِي الصُّورَةِ. كَمْ نُقْطَةً مَعَهُ؟
    image: 🎈*$balloons 🍎*$apples ⭐*$stars
    answer: $n
    errors:
      - ${stars + apples + balloons} => هَذَا عَدَدُ الصُّوَرِ، وَلِكُلِّ نَوْعٍ قِيمَتُهُ.
      - ${stars * 10000 + apples * 1000 + balloons * 100} => الْبَالُونُ عَشَرَةٌ، لَا مِئَةٌ.
      - $stars$apples$balloons => نَسِينَا أَصْفَارَ الْمَنَازِلِ الْفَارِغَةِ.
    hint: النُّجُومُ عَشَرَاتُ آلَافٍ، وَالتُّفَّاحُ آلَافٌ، وَالْبَالُونَاتُ عَشَرَاتٌ.
    solution: ${balloons * 10} + ${apples * 1000} + ${stars * 10000} = $n.
    solutionImage: abacus $n
    exercise: 3
page:
  rule: الْمَنْزِلَةُ الْخَامِسَةُ هِيَ عَشَرَاتُ الْآلَافِ. أَكْتُبُ الصُّورَةَ الْمُوَسَّعَةَ بِجَمْعِ قِيَمِ الْأَرْقَامِ.
  example: { text: ٥٢٠٩٤ = ٤ + ٩٠ + ٢٠٠٠ + ٥٠٠٠٠, image: places 52094 }
  exercises:
    - { text: أَكْتُبُ قِيمَةَ الرَّقْمِ ٨, items: [٨١٣٦٠, ٢٨٠٤٥, ٧٠٨١٩] }
    - { text: أَكْتُبُ بِالصُّورَةِ الْمُوَسَّعَةِ, items: [٣٩٥١٧, ٦٠٦٠٦] }
    - { text: أَكْتُبُ بِالصُّورَةِ الْمُخْتَصَرَةِ, items: [٧٠٠ + ٣ + ٩٠٠٠٠ = ☐] }
