title: طرح الأعداد العشرية
semester: 2
unit: 9
unitTitle: الكسور العشرية والأعداد العشرية
order: 6
printedPage: 67
syllabus: 9-6
image: 🥾
skills:
  - code: subtract-decimal-numbers
    title: طرح عددين عشريين
    prerequisite: 4/subtract-decimals-below-one
    tip: اكتبوا طولكم وطول طفلكم بالأمتار، مثل ١,٧٢ و١,٣٦، وليحسب الفرق عموديًّا، ثم يضيفه إلى طوله ليتحقّق.
steps:
  - explain: طُولُ مَسَارِنَا فِي بَتِّيرَ كِيلُومِتْرَانِ وَثَلَاثَةُ أَعْشَارٍ، مَشَيْنَا مِنْهُ ثَمَانِيَةَ أَعْشَارِ الْكِيلُومِتْرِ. الْأَعْشَارُ الثَّلَاثَةُ لَا تَكْفِي لِلطَّرْحِ، فَنَفُكُّ وَاحِدًا إِلَى عَشَرَةِ أَعْشَارٍ. ((+)) يَبْقَى كِيلُومِتْرٌ وَخَمْسَةُ أَعْشَارٍ.
    heading: نَسْتَلِفُ مِنَ الْآحَادِ
    image: fraction 23/10 - 8/10
    caption: ٢,٣ − ٠,٨ = ١,٥
  - example: نَطْرَحُ الْأَجْزَاءَ مِنْ مِئَةٍ، ((+)) فَيَبْقَى ثَلَاثَةٌ. نَسْتَلِفُ وَاحِدًا، فَتَصِيرُ الْأَعْشَارُ اثْنَيْ عَشَرَ، ((+)) وَيَبْقَى مِنْهَا سِتَّةٌ. نُثَبِّتُ الْفَاصِلَةَ. صَارَتِ الْآحَادُ سِتَّةً، ((+)) وَيَبْقَى مِنْهَا أَرْبَعَةٌ.
    heading: نَطْرَحُ عَمُودِيًّا
    image: column 7.28 - 2.65 =
  - ask: tenths-difference
  - ask: hundredths-difference
    with: { a: 38.47, b: 15.82 }
  - example: دَفَعْنَا خَمْسَةَ دَنَانِيرَ، وَالثَّمَنُ دِينَارٌ وَأَرْبَعَةُ أَعْشَارٍ. نَكْتُبُ الْخَمْسَةَ بِفَاصِلَةٍ وَصِفْرٍ، ((+)) ثُمَّ نَسْتَلِفُ وَنَطْرَحُ. ((+)) الْبَاقِي ثَلَاثَةٌ وَسِتَّةُ أَعْشَارٍ، وَنَتَحَقَّقُ مِنْهُ بِالْجَمْعِ.
    heading: نَطْرَحُ مِنْ عَدَدٍ صَحِيحٍ
    image: column 5.0 - 1.4 =
    caption: ٣,٦ + ١,٤ = ٥
  - ask: change-due
    with: { paid: 5 }
  - ask: jump-difference
  - ask: decreasing-pattern
  - ask: missing-minuend
bank:
  - template: tenths-difference
    vars: { a: 5.1..29.7 by 0.1, b: 1.3..4.9 by 0.1 }
    where: digit(a, 0.1) > 0 && digit(a, 0.1) < digit(b, 0.1) && digit(a, 1) > digit(b, 1)
    count: 7
    columns: نَطْرَحُ عَمُودِيًّا.
    problem: $a - $b
    hint: الْوَاحِدُ الَّذِي نَسْتَلِفُهُ يُسَاوِي عَشَرَةَ أَعْشَارٍ.
    solution: بَعْدَ الِاسْتِلَافِ تَصِيرُ الْأَعْشَارُ ${10 + digit(a, 0.1)}، وَالنَّاتِجُ ${a - b}.
    solutionImage: column $a - $b =
  - template: hundredths-difference
    vars: { a: 30.11..289.99 by 0.01, b: 4.11..28.99 by 0.01 }
    where: digit(a, 0.01) > 0 && digit(b, 0.01) > 0 && digit(a, 0.1) < digit(b, 0.1) && borrows(a * 100, b * 100) < 3
    count: 11
    columns: نَطْرَحُ عَمُودِيًّا.
    problem: $a - $b
    hint: نَبْدَأُ مِنَ الْيَمِينِ، وَنَسْتَلِفُ كَمَا فِي الْأَعْدَادِ الصَّحِيحَةِ.
    solution: النَّاتِجُ ${fixed(a - b, 2)}، وَإِذَا أَضَفْنَا إِلَيْهِ الْمَطْرُوحَ حَصَلْنَا عَلَى $a.
    solutionImage: column $a - $b =
  - template: change-due
    wordProblem: true
    vars: { paid: [5, 10, 20], price: 2.15..paid-1 by 0.1 }
    count: 7
    number: ثَمَنُ قِصَّةٍ $price دِينَارًا، وَأَعْطَتْ رِيمُ الْبَائِعَ ${count(paid, 'دِينَارٌ/دَنَانِيرُ', acc)}. كَمْ دِينَارًا يُعِيدُ إِلَيْهَا؟
    answer: ${paid - price}
    errors:
      - ${paid - floor(price) + price - floor(price)} => أَنْزَلْنَا الْكَسْرَ كَمَا هُوَ. فَوْقَهُ صِفْرَانِ، فَنَسْتَلِفُ.
      - ${paid - price + 1} => اِسْتَلَفْنَا وَاحِدًا، وَلَمْ نَنْقُصْهُ مِنَ الْعَدَدِ الصَّحِيحِ.
    hint: نَكْتُبُ الْمَبْلَغَ الْمَدْفُوعَ بِفَاصِلَةٍ وَصِفْرَيْنِ، وَنَطْرَحُ الثَّمَنَ.
    solution: $paid = ${fixed(paid, 2)}، وَالْبَاقِي ${paid - price} دِينَارًا.
    solutionImage: column ${fixed(paid, 2)} - $price =
  - template: jump-difference
    wordProblem: true
    vars: { a: 2.1..2.6 by 0.1, b: 1.62..1.98 by 0.01 }
    where: digit(b, 0.01) > 0
    count: 6
    number: فِي الْوَثْبِ الطَّوِيلِ، قَفَزَتْ دِيمَةُ $a م، وَقَفَزَ عُمَرُ $b م. مَا الْفَرْقُ بَيْنَ الْقَفْزَتَيْنِ بِالْمِتْرِ؟
    answer: ${a - b}
    errors:
      - ${differenceWithoutBorrow(a * 100, b * 100) / 100} => طَرَحْنَا الرَّقْمَ الْأَصْغَرَ مِنَ الْأَكْبَرِ بَدَلَ أَنْ نَسْتَلِفَ.
      - ${a + b} => هَذَا مَجْمُوعُ الْقَفْزَتَيْنِ، وَالْفَرْقُ نَجِدُهُ بِالطَّرْحِ.
    hint: نُسَاوِي عَدَدَ الْمَنَازِلِ الْعَشْرِيَّةِ بِوَضْعِ صِفْرٍ، ثُمَّ نَطْرَحُ.
    solution: تَزِيدُ قَفْزَةُ دِيمَةَ ${a - b} م.
    solutionImage: column ${fixed(a, 2)} - $b =
  - template: decreasing-pattern
    vars: { last: 2.1..7.3 by 0.1, step: [0.3, 0.4, 1.2, 1.3] }
    where: digit(last, 0.1) > 0 && digit(last, 0.1) < digit(step, 0.1)
    count: 6
    number: نُكْمِلُ النَّمَطَ.
    caption: ${last + 2 * step} ، ${last + step} ، $last ، ☐
    answer: ${last - step}
    errors:
      - ${last + step} => أَعْدَادُ النَّمَطِ تَصْغُرُ، فَنَطْرَحُ.
      - ${last - step + 1} => اِسْتَلَفْنَا وَاحِدًا، وَلَمْ نَنْقُصْهُ مِنَ الْآحَادِ.
    hint: نَجِدُ الْفَرْقَ بَيْنَ عَدَدَيْنِ مُتَتَالِيَيْنِ، وَنَطْرَحُهُ مِنَ الْأَخِيرِ.
    solution: نَطْرَحُ $step كُلَّ مَرَّةٍ.
    solutionImage: column $last - $step =
    exercise: 2
  - template: missing-minuend
    vars: { difference: 2.3..5.9 by 0.1, b: 1.2..3.9 by 0.1, a: difference + b }
    where: digit(difference, 0.1) + digit(b, 0.1) > 10 && difference > b
    count: 6
    number: مَا الْمَطْرُوحُ مِنْهُ؟
    caption: ☐ − $b = $difference
    answer: $a
    errors:
      - ${difference - b} => الْمَطْرُوحُ مِنْهُ أَكْبَرُ مِنَ النَّاتِجِ، فَنَجْمَعُ لِنَجِدَهُ.
      - ${a - 1} => نَسِينَا الْوَاحِدَ الَّذِي حَمَلْنَاهُ إِلَى الْآحَادِ.
    hint: نَتَذَكَّرُ كَيْفَ نَتَحَقَّقُ مِنَ الطَّرْحِ.
    solution: نَجْمَعُ النَّاتِجَ وَالْمَطْرُوحَ، فَنَجِدُ $a.
    solutionImage: column $difference + $b =
    exercise: 3
page:
  rule: أَطْرَحُ كُلَّ مَنْزِلَةٍ مِنْ مَثِيلَتِهَا وَأُثَبِّتُ الْفَاصِلَةَ. الْوَاحِدُ الَّذِي أَسْتَلِفُهُ عَشَرَةُ أَعْشَارٍ.
  example: { text: '٩,٣٦ − ٤,٧٢ = ٤,٦٤', image: column 9.36 - 4.72 = }
  exercises:
    - { text: أَطْرَحُ، ثُمَّ أَتَحَقَّقُ, items: ['١٦,٢ − ٣,٧', '٨ − ٢,٤٥'] }
    - { text: أُكْمِلُ النَّمَطَ, items: ['٩,١ ، ٨,٦ ، ٨,١ ، ☐'] }
    - { text: أَجِدُ الْعَدَدَ الْمَفْقُودَ, items: ['☐ − ١,٨ = ٦,٥'] }
