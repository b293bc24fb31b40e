title: ضرب عددين كسريين
semester: 2
unit: 6
unitTitle: ضرب الأعداد الكسرية وقسمتها
order: 3
printedPage: 13
syllabus: 6-3
image: 🧶
skills:
  - code: mixed-times-mixed
    title: ضرب عددين كسريين وتقدير الناتج
    prerequisite: 5/mixed-times-fraction
    tip: قيسوا مع طفلكم طول سجّادة وعرضها لأقرب ربع متر، وليقدّر مساحتها أوّلًا، ثم يحسبها بالتحويل والضرب.
steps:
  - video:
      - explain: نَسَجَتْ جَدَّتِي بِسَاطًا طُولُهُ مِتْرَانِ وَنِصْفٌ، وَعَرْضُهُ مِتْرٌ وَنِصْفٌ. مِسَاحَتُهُ هِيَ الطُّولُ فِي الْعَرْضِ.
        image: shape rectangle 5 3 sides "2 1/2" "1 1/2" unit م color red
      - explain: بِخَاصِّيَّةِ التَّوْزِيعِ، نَضْرِبُ كُلَّ جُزْءٍ مِنَ الطُّولِ ((+)) فِي الْوَاحِدِ، ((+)) ثُمَّ فِي النِّصْفِ. كُلُّ نَاتِجٍ هُوَ مِسَاحَةُ قِطْعَةٍ مِنْ قِطَعِ الْبِسَاطِ.
        image: svg mathematics-5/rug-partial-products
      - explain: نَجْمَعُ النَّوَاتِجَ الْأَرْبَعَةَ، ((+)) فَنَحْصُلُ عَلَى الْمِسَاحَةِ كُلِّهَا.
        image: text 2 + 1/2 + 1 + 1/4 | = 3 3/4 م^2
  - example: نُحَوِّلُ طُولَ الْبِسَاطِ وَعَرْضَهُ إِلَى كَسْرَيْنِ غَيْرِ حَقِيقِيَّيْنِ. ((+)) ثُمَّ نَضْرِبُ الْبَسْطَيْنِ، وَنَضْرِبُ الْمَقَامَيْنِ، فَنَجِدُ الْمِسَاحَةَ نَفْسَهَا.
    heading: طَرِيقَةٌ أَقْصَرُ
    image: text 2 1/2 × 1 1/2 = 5/2 × 3/2 | = 15/4 = 3 3/4
  - ask: convert-both
  - ask: multiply
  - ask: distribute
  - explain: لِتَقْرِيبِ عَدَدٍ كَسْرِيٍّ نَنْظُرُ إِلَى كَسْرِهِ. إِنْ كَانَ نِصْفًا أَوْ أَكْثَرَ، زِدْنَا الْجُزْءَ الصَّحِيحَ وَاحِدًا، وَإِلَّا أَبْقَيْنَاهُ.
    heading: لِأَقْرَبِ عَدَدٍ صَحِيحٍ
    image: line 3 4 by 1/5 mark 19/5 labels 3 4
    caption: ٣ ٤/٥ ≈ ٤
  - example: ثَلَاثَةٌ وَأَرْبَعَةُ أَخْمَاسٍ أَقْرَبُ إِلَى أَرْبَعَةٍ، وَسِتَّةٌ وَرُبْعٌ أَقْرَبُ إِلَى سِتَّةٍ. ((+)) فَالنَّاتِجُ أَرْبَعَةٌ وَعِشْرُونَ تَقْرِيبًا.
    heading: نُقَدِّرُ النَّاتِجَ
    image: text 3 4/5 × 6 1/4 | ≈ 4 × 6 = 24
  - ask: estimate
  - ask: price
bank:
  - template: convert-both
    vars: &factors { wholeA: 1..4, partA: [1/2, 1/4, 3/4], wholeB: 1..3, partB: [1/3, 2/3, 1/5, 2/5, 3/5], a: wholeA + partA, b: wholeB + partB }
    where: distinct(numerator(a), numerator(b), wholeA * denominator(a), wholeB + numerator(partB))
    count: 7
    fill: نُحَوِّلُ الْعَدَدَيْنِ قَبْلَ الضَّرْبِ.
    caption: ${mixed(a)} × ${mixed(b)}
    answer: _${numerator(a)}_/${denominator(a)} × _${numerator(b)}_/${denominator(b)}
    incorrect:
      - ${wholeA * denominator(a)} => بَعْدَ ضَرْبِ الْعَدَدِ الصَّحِيحِ فِي الْمَقَامِ، نُضِيفُ الْبَسْطَ.
      - ${wholeB + numerator(partB)} => نَضْرِبُ الْعَدَدَ الصَّحِيحَ فِي الْمَقَامِ قَبْلَ إِضَافَةِ الْبَسْطِ.
    hint: فِي كُلِّ عَدَدٍ، نَضْرِبُ الْجُزْءَ الصَّحِيحَ فِي الْمَقَامِ وَنُضِيفُ الْبَسْطَ.
    solution: نُحَوِّلُ كُلَّ عَدَدٍ وَحْدَهُ، وَيَبْقَى مَقَامُهُ.
    solutionImage: text ${mixed(a)} = ${fraction(a)} | ${mixed(b)} = ${fraction(b)}
  - template: multiply
    vars: *factors
    where: denominator(a * b) > 1 && denominator(a * b) <= 6
    count: 12
    number: نَكْتُبُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ.
    caption: ${mixed(a)} × ${mixed(b)}
    answer: ${mixed(a * b)}
    format: reducedFraction
    errors: &productErrors
      - ${fraction(wholeA * wholeB + partA * partB)} => لَا يَكْفِي ضَرْبُ الصَّحِيحَيْنِ وَضَرْبُ الْكَسْرَيْنِ. نُحَوِّلُ الْعَدَدَيْنِ أَوَّلًا.
      - ${fraction(a + b)} => جَمَعْنَا الْعَدَدَيْنِ، وَالصَّوَابُ أَنْ نَضْرِبَهُمَا.
    hint: نُحَوِّلُ الْعَدَدَيْنِ كِلَيْهِمَا، ثُمَّ نَضْرِبُ الْكَسْرَيْنِ.
    solution: نَضْرِبُ الْبَسْطَيْنِ وَالْمَقَامَيْنِ بَعْدَ التَّحْوِيلِ.
    solutionImage: &productSteps text ${fraction(a)} × ${fraction(b)} = ${numerator(a) * numerator(b)}/${denominator(a) * denominator(b)} | = ${mixed(a * b)}
  - template: distribute
    vars: { denA: 2..4, denB: 2..5, wholeA: denB..10 by denB, wholeB: denA..9 by denA }
    count: 6
    number: نُكْمِلُ جَدْوَلَ $wholeA ١/$denA × $wholeB ١/$denB.
    image: table × | $wholeA | 1/$denA / $wholeB | ${wholeA * wholeB} | ? / 1/$denB | ${wholeA / denB} | 1/${denA * denB}
    answer: ${wholeB / denA}
    errors:
      - ${wholeB * denA} => ضَرَبْنَا فِي $denA، وَالْمَطْلُوبُ الضَّرْبُ فِي ١/$denA.
    hint: نَضْرِبُ الْعَدَدَ الَّذِي فِي أَوَّلِ الصَّفِّ فِي الْكَسْرِ الَّذِي فِي أَعْلَى الْعَمُودِ.
    solution: النَّاتِجُ النَّاقِصُ ${wholeB / denA}، وَمَجْمُوعُ النَّوَاتِجِ الْأَرْبَعَةِ ${mixed((wholeA + 1 / denA) * (wholeB + 1 / denB))}.
    solutionImage: text $wholeB × 1/$denA = $wholeB/$denA | = ${wholeB / denA}
  - template: estimate
    vars: { wholeA: 2..11, partA: [3/4, 5/6, 7/8, 1/9], wholeB: 2..8, partB: [1/5, 2/7, 4/5, 9/11], a: wholeA + partA, b: wholeB + partB }
    count: 8
    number: نُقَرِّبُ كُلَّ عَدَدٍ لِأَقْرَبِ عَدَدٍ صَحِيحٍ، ثُمَّ نَضْرِبُ.
    caption: ${mixed(a)} × ${mixed(b)}
    answer: ${round(a) * round(b)}
    errors:
      - ${wholeA * wholeB} => حَذَفْنَا الْكَسْرَيْنِ، لَكِنَّ الْكَسْرَ الْأَكْبَرَ مِنَ النِّصْفِ يُقَرَّبُ إِلَى وَاحِدٍ.
    hint: نُقَارِنُ كُلَّ كَسْرٍ بِالنِّصْفِ.
    solution: الْأَوَّلُ أَقْرَبُ إِلَى ${round(a)}، وَالثَّانِي أَقْرَبُ إِلَى ${round(b)}.
    solutionImage: text ${mixed(a)} × ${mixed(b)} | ≈ ${round(a)} × ${round(b)} = ${round(a) * round(b)}
    exercise: 2
  - template: price
    wordProblem: true
    vars: { wholeA: 1..3, partA: [1/2, 1/4], wholeB: 2..5, partB: [1/2, 1/5], a: wholeA + partA, b: wholeB + partB }
    where: denominator(a * b) > 1 && denominator(a * b) <= 8
    count: 8
    number: ثَمَنُ كِيلُوغْرَامِ الزَّعْتَرِ ${mixed(b)} دِينَارٍ. كَمْ دِينَارًا ثَمَنُ ${mixed(a)} كغم؟
    answer: ${mixed(a * b)}
    errors: *productErrors
    hint: نَضْرِبُ الْكُتْلَةَ فِي ثَمَنِ الْكِيلُوغْرَامِ الْوَاحِدِ.
    solution: الثَّمَنُ ${mixed(a * b)} دِينَارٍ.
    solutionImage: *productSteps
    exercise: 3
page:
  rule: لِضَرْبِ عَدَدَيْنِ كَسْرِيَّيْنِ نَكْتُبُهُمَا كَسْرَيْنِ غَيْرِ حَقِيقِيَّيْنِ، وَنَضْرِبُ، ثُمَّ نُبَسِّطُ.
  example: { text: ١ ١/٣ × ١ ١/٢ = ٤/٣ × ٣/٢ = ٢, image: fraction 12/6 }
  exercises:
    - { text: نَجِدُ النَّاتِجَ, items: [١ ٣/٧ × ٢ ١/٥, ٣ ١/٨ × ١ ٣/٥] }
    - { text: نُقَرِّبُ ثُمَّ نَضْرِبُ, items: [٤ ٦/٧ × ٨ ١/٣] }
    - { text: مَا ثَمَنُ ٢ ١/٢ كغم مِنَ التَّمْرِ؟, items: [ثَمَنُ الْكِيلُوغْرَامِ ٣ ٣/٥ دِينَارٍ] }
