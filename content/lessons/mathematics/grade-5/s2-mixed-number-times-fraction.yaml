title: ضرب عدد كسري في كسر عادي
semester: 2
unit: 6
unitTitle: ضرب الأعداد الكسرية وقسمتها
order: 2
printedPage: 9
syllabus: 6-2
image: 🌾
skills:
  - code: mixed-times-fraction
    title: ضرب عدد كسري في كسر عادي
    prerequisite: 5/multiply-fractions
    tip: ضعوا رغيفين ونصفًا على المائدة، وليحسب طفلكم نصف الكمّية بالضرب، ثم يقطّع الخبز أرباعًا ويقسمه ليتحقّق.
steps:
  - explain: لِعَمَّتِي دُونُمٌ وَنِصْفٌ مِنَ الْأَرْضِ. ((+)) زَرَعَتْ نِصْفَ أَرْضِهَا قَمْحًا، ((+)) أَيْ ثَلَاثَةَ أَرْبَاعِ الدُّونُمِ. لِإِيجَادِ كَسْرٍ مِنْ كَمِّيَّةٍ، نَضْرِبُ. وَالنَّاتِجُ أَصْغَرُ مِنَ الْكَمِّيَّةِ، لِأَنَّنَا أَخَذْنَا جُزْءًا مِنْهَا.
    heading: كَسْرٌ مِنْ كَمِّيَّةٍ
    image: svg mathematics-5/mixed-number-field
    caption: ١/٢ × ١ ١/٢ = ٣/٤
  - example: نَضْرِبُ اثْنَيْنِ وَرُبْعًا فِي ثُلُثَيْنِ. ((+)) نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ إِلَى تِسْعَةِ أَرْبَاعٍ، وَنَضْرِبُ الْبَسْطَ فِي الْبَسْطِ، وَالْمَقَامَ فِي الْمَقَامِ. ((+)) ثُمَّ نَقْسِمُهُمَا عَلَى سِتَّةٍ، فَالنَّاتِجُ وَاحِدٌ وَنِصْفٌ.
    heading: نُحَوِّلُ ثُمَّ نَضْرِبُ
    image: text 2 1/4 × 2/3 | = 9/4 × 2/3 = 18/12 | = 3/2 = 1 1/2
  - ask: equivalent-product
  - ask: multiply
    with: { whole: 1, den: 4, num: 1, factorDen: 2, factorNum: 1 }
  - ask: compare
  - example: فِي أَيِّ كَسْرٍ نَضْرِبُ وَاحِدًا وَثُلُثَيْنِ، لِيَكُونَ النَّاتِجُ وَاحِدًا؟ ((+)) نُحَوِّلُهُ إِلَى خَمْسَةِ أَثْلَاثٍ، ((+)) ثُمَّ نَضْرِبُهُ فِي مَقْلُوبِهِ، وَهُوَ ثَلَاثَةُ أَخْمَاسٍ، فَيَتَسَاوَى الْبَسْطُ وَالْمَقَامُ.
    heading: مَتَى يَكُونُ النَّاتِجُ وَاحِدًا؟
    image: text 1 2/3 × ☐ = 1 | 1 2/3 = 5/3 | 5/3 × 3/5 = 15/15 = 1
  - ask: missing-factor
  - ask: used-amount
  - ask: remaining-distance
bank:
  - template: equivalent-product
    vars: &factors { whole: 1..4, den: 2..6, num: 1..den-1, factorDen: 2..7, factorNum: 1..factorDen-1, improper: whole * den + num, value: improper / den, factor: factorNum / factorDen }
    where: gcd(num, den) == 1 && gcd(factorNum, factorDen) == 1
    count: 7
    choose: أَيُّ عَمَلِيَّةٍ لَهَا النَّاتِجُ نَفْسُهُ؟
    caption: ${mixed(value)} × ${fraction(factor)}
    correct: $improper/$den × ${fraction(factor)}
    incorrect:
      - ${whole + num}/$den × ${fraction(factor)} => نَضْرِبُ الْعَدَدَ الصَّحِيحَ فِي الْمَقَامِ قَبْلَ أَنْ نُضِيفَ الْبَسْطَ.
      - $improper/$den × $factorDen/$factorNum => لَا نَقْلِبُ الْكَسْرَ عِنْدَ الضَّرْبِ.
    hint: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ.
    solution: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ، وَيَبْقَى الْكَسْرُ الْعَادِيُّ كَمَا هُوَ.
    solutionImage: text $whole × $den + $num = $improper | ${mixed(value)} = $improper/$den | $improper/$den × ${fraction(factor)}
  - template: multiply
    vars: *factors
    where: gcd(num, den) == 1 && gcd(factorNum, factorDen) == 1 && denominator(value * factor) > 1
    count: 12
    number: نَكْتُبُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ.
    caption: ${mixed(value)} × ${fraction(factor)}
    answer: ${mixed(value * factor)}
    format: reducedFraction
    errors:
      - ${fraction(whole + num / den * factor)} => ضَرَبْنَا الْكَسْرَيْنِ، وَتَرَكْنَا الْجُزْءَ الصَّحِيحَ دُونَ ضَرْبٍ.
      - ${fraction(value / factor)} => قَلَبْنَا الْكَسْرَ، وَفِي الضَّرْبِ يَبْقَى كَمَا هُوَ.
    hint: نُحَوِّلُ أَوَّلًا، ثُمَّ نَضْرِبُ الْبَسْطَيْنِ، وَنَضْرِبُ الْمَقَامَيْنِ.
    solution: النَّاتِجُ فِي أَبْسَطِ صُورَةٍ ${mixed(value * factor)}.
    solutionImage: text ${mixed(value)} = $improper/$den | $improper/$den × ${fraction(factor)} = ${improper * factorNum}/${den * factorDen}
  - template: compare
    vars:
      whole: 2..7
      den: 2..5
      value: whole + 1 / den
      firstFactor: [1/4, 1/2, 3/4]
      secondFactor: [1/4, 2/4, 3/4]
      sign: if(firstFactor > secondFactor, '>', if(firstFactor < secondFactor, '<', '='))
    count: 7
    choose: نُقَارِنُ النَّاتِجَيْنِ دُونَ أَنْ نَضْرِبَ.
    caption: ($firstFactor × ${mixed(value)}) ☐ ($secondFactor × ${mixed(value)})
    correct: $sign
    incorrect:
      - ${if(sign == '>', '<', '>')} => الْكَمِّيَّةُ نَفْسُهَا فِي الطَّرَفَيْنِ، فَنُقَارِنُ الْكَسْرَيْنِ الْمَأْخُوذَيْنِ مِنْهَا.
      - ${if(sign == '=', '<', '=')} => يَتَسَاوَى النَّاتِجَانِ إِذَا تَكَافَأَ الْكَسْرَانِ. هَلْ هُمَا مُتَكَافِئَانِ؟
    hint: كَمْ رُبْعًا نَأْخُذُ مِنَ الْكَمِّيَّةِ فِي كُلِّ طَرَفٍ؟
    solution: الْكَمِّيَّةُ وَاحِدَةٌ، فَتَكْفِي مُقَارَنَةُ الْكَسْرَيْنِ، وَنَجِدُ $firstFactor $sign $secondFactor.
    solutionImage: fraction $firstFactor ; fraction $secondFactor
    exercise: 2
  - template: missing-factor
    vars: { whole: 1..6, den: 3..9, num: 2..den-1, improper: whole * den + num }
    where: gcd(num, den) == 1 && improper > 5
    count: 6
    number: مَا الْكَسْرُ النَّاقِصُ؟
    caption: $whole $num/$den × ☐ = ١
    answer: $den/$improper
    errors:
      - $improper/$den => هَذَا هُوَ الْعَدَدُ بَعْدَ تَحْوِيلِهِ. بَقِيَ أَنْ نَقْلِبَهُ.
      - $den/$num => قَلَبْنَا الْكَسْرَ وَحْدَهُ. نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ كُلَّهُ أَوَّلًا.
    hint: حَاصِلُ ضَرْبِ الْعَدَدِ فِي مَقْلُوبِهِ يُسَاوِي وَاحِدًا.
    solution: مَقْلُوبُ $improper/$den هُوَ $den/$improper.
    solutionImage: text $whole $num/$den = $improper/$den | $improper/$den × $den/$improper = 1
    exercise: 2
  - template: used-amount
    wordProblem: true
    vars: { whole: 2..7, part: [1/2, 1/4, 3/4], factor: [1/3, 2/3, 2/5, 3/5], value: whole + part, product: value * factor }
    where: denominator(product) > 1 && denominator(product) <= 4
    count: 7
    number: عِنْدَ الْحَلْوَانِيِّ ${mixed(value)} كغم مِنَ الْجُبْنِ. اسْتَعْمَلَ $factor الْكَمِّيَّةِ لِلْكُنَافَةِ. كَمْ كِيلُوغْرَامًا اسْتَعْمَلَ؟
    answer: ${mixed(product)}
    errors:
      - ${fraction(value - factor)} => طَرَحْنَا، وَلِإِيجَادِ كَسْرٍ مِنْ كَمِّيَّةٍ نَضْرِبُ.
      - ${fraction(value - product)} => هَذَا مَا بَقِيَ مِنَ الْجُبْنِ، لَا مَا اسْتَعْمَلَهُ.
      - ${fraction(whole * factor)} => ضَرَبْنَا الْجُزْءَ الصَّحِيحَ وَحْدَهُ، وَنَسِينَا الْكَسْرَ.
    hint: نَضْرِبُ الْكَسْرَ فِي كَمِّيَّةِ الْجُبْنِ كُلِّهَا.
    solution: اسْتَعْمَلَ ${mixed(product)} كغم.
    solutionImage: text $factor × ${fraction(value)} = ${numerator(factor) * numerator(value)}/${denominator(factor) * denominator(value)} | = ${mixed(product)}
    exercise: 3
  - template: remaining-distance
    wordProblem: true
    vars: { whole: 3..7, part: [1/2, 1/4, 1/5, 3/5], factor: [1/3, 2/3, 1/4, 3/4, 2/5], value: whole + part, remainder: value * (1 - factor) }
    where: denominator(remainder) > 1 && denominator(remainder) <= 5
    count: 6
    number: طُولُ مَسَارٍ فِي وَادِي الْقِلْطِ ${mixed(value)} كم. قَطَعَتِ الْكَشَّافَةُ $factor الْمَسَارِ. كَمْ كِيلُومِتْرًا بَقِيَ؟
    answer: ${mixed(remainder)}
    errors:
      - ${fraction(value * factor)} => هَذِهِ الْمَسَافَةُ الْمَقْطُوعَةُ، وَالسُّؤَالُ عَمَّا بَقِيَ.
      - ${fraction(value - factor)} => طَرَحْنَا $factor كم، وَهُمْ قَطَعُوا $factor الْمَسَارِ كُلِّهِ.
      - ${fraction(1 - factor)} => هَذَا هُوَ الْكَسْرُ الْبَاقِي مِنَ الْمَسَارِ. كَمْ كِيلُومِتْرًا يُسَاوِي؟
    hint: نَجِدُ الْكَسْرَ الْبَاقِيَ مِنَ الْمَسَارِ، ثُمَّ نَضْرِبُهُ فِي الطُّولِ.
    solution: بَقِيَ ${fraction(1 - factor)} الْمَسَارِ، أَيْ ${mixed(remainder)} كم.
    solutionImage: fraction ${denominator(factor)}/${denominator(factor)} - $factor ; text ${fraction(1 - factor)} × ${fraction(value)} = ${mixed(remainder)}
    exercise: 3
page:
  rule: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ، ثُمَّ نَضْرِبُ الْبَسْطَيْنِ وَنَضْرِبُ الْمَقَامَيْنِ، وَنُبَسِّطُ النَّاتِجَ.
  example: { text: ١ ١/٢ × ١/٢ = ٣/٢ × ١/٢ = ٣/٤, image: svg mathematics-5/mixed-number-field }
  exercises:
    - { text: نُحَوِّلُ ثُمَّ نَضْرِبُ, items: [٢ ١/٣ × ١/٤, ١ ١/٥ × ٥/٩] }
    - { text: نَضَعُ الْإِشَارَةَ أَوِ الْكَسْرَ الْمُنَاسِبَ, items: [٥ ١/٤ × ٣/٧ ☐ ٥ ١/٤, ٣ ٢/٥ × ☐ = ١] }
    - { text: كَمْ كُوبًا مِنَ الْأَرُزِّ يَلْزَمُ لِنِصْفِ الْوَصْفَةِ؟, items: [فِي الْوَصْفَةِ ٣ ١/٢ كُوبٍ] }
