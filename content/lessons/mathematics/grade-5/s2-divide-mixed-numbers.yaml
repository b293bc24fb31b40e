title: قسمة عددين كسريين
semester: 2
unit: 6
unitTitle: ضرب الأعداد الكسرية وقسمتها
order: 6
printedPage: 23
syllabus: 6-6
image: 🍋
skills:
  - code: mixed-divided-by-mixed
    title: قسمة عددين كسريين وتقدير الناتج
    prerequisite: 5/mixed-divided-by-fraction
    tip: أعطوا طفلكم خيطًا طوله أربعة أمتار ونصف، وليحسب كم قطعة طولها متر ونصف فيه، ثم يقيس ليتحقّق.
steps:
  - explain: عِنْدَ الْخَيَّاطِ سِتَّةُ أَمْتَارٍ وَرُبْعٌ مِنَ الْقُمَاشِ، وَلِلْكُوفِيَّةِ مِتْرٌ وَرُبْعٌ. لِنَعْرِفَ عَدَدَ الْكُوفِيَّاتِ، نَقْسِمُ الطُّولَ كُلَّهُ عَلَى طُولِ الْوَاحِدَةِ.
    heading: كَمْ كُوفِيَّةً يَخِيطُ؟
    image: tape 1 1/4 | 1 1/4 | 1 1/4 | 1 1/4 | 1 1/4 total 6 1/4
  - example: نُحَوِّلُ الْعَدَدَيْنِ كِلَيْهِمَا إِلَى كَسْرَيْنِ غَيْرِ حَقِيقِيَّيْنِ. ((+)) ثُمَّ نَضْرِبُ الْأَوَّلَ فِي مَقْلُوبِ الثَّانِي، فَنَجِدُ أَنَّ الْقُمَاشَ يَكْفِي لِخَمْسِ كُوفِيَّاتٍ.
    heading: نُحَوِّلُ الْعَدَدَيْنِ
    image: text 6 1/4 ÷ 1 1/4 = 25/4 ÷ 5/4 | = 25/4 × 4/5 = 100/20 = 5
  - ask: order-steps
  - ask: divide
  - explain: لِتَقْدِيرِ النَّاتِجِ، نُقَرِّبُ كُلَّ عَدَدٍ لِأَقْرَبِ عَدَدٍ صَحِيحٍ. ((+)) هُنَا نَقْسِمُ اثْنَيْ عَشَرَ عَلَى اثْنَيْنِ، فَالنَّاتِجُ سِتَّةٌ تَقْرِيبًا.
    heading: نُقَدِّرُ نَاتِجَ الْقِسْمَةِ
    image: text 11 5/6 ÷ 2 1/8 | ≈ 12 ÷ 2 = 6
  - ask: estimate
  - ask: item-count
    with: { whole: 2, quotient: 5 }
  - example: نَزْرَعُ شَتْلَةً كُلَّ مِتْرٍ وَنِصْفٍ، فِي صَفٍّ طُولُهُ أَرْبَعَةُ أَمْتَارٍ وَنِصْفٌ. الْقِسْمَةُ تُعْطِي ثَلَاثَ مَسَافَاتٍ. ((+)) وَفِي كُلِّ طَرَفٍ شَتْلَةٌ، فَالشَّتَلَاتُ أَرْبَعٌ.
    heading: الْمَسَافَاتُ وَالشَّتَلَاتُ
    image: text 9/2 ÷ 3/2 = 9/2 × 2/3 = 3 ; svg mathematics-5/seedling-intervals
  - ask: tree-count
bank:
  - template: order-steps
    vars: &operands { wholeA: 2..8, partA: [1/2, 1/3, 2/3, 1/4, 3/4, 2/5, 5/6], wholeB: 1..3, partB: [1/2, 1/3, 2/3, 1/4, 3/4, 1/8], dividend: wholeA + partA, divisor: wholeB + partB, quotient: dividend / divisor }
    where: quotient > 1 && denominator(quotient) <= 4
    count: 6
    order: نُرَتِّبُ خُطُوَاتِ الْحَلِّ.
    caption: ${mixed(dividend)} ÷ ${mixed(divisor)}
    items:
      - ${fraction(dividend)} ÷ ${fraction(divisor)}
      - ${fraction(dividend)} × ${fraction(1 / divisor)}
      - ${mixed(quotient)}
    hint: لَا نَسْتَطِيعُ قَلْبَ الْعَدَدِ الْكَسْرِيِّ قَبْلَ تَحْوِيلِهِ.
    solution: نُحَوِّلُ، ثُمَّ نَضْرِبُ فِي الْمَقْلُوبِ، ثُمَّ نُبَسِّطُ.
    solutionImage: &divisionSteps text ${fraction(dividend)} ÷ ${fraction(divisor)} | = ${fraction(dividend)} × ${fraction(1 / divisor)} = ${mixed(quotient)}
  - template: divide
    vars: *operands
    where: denominator(quotient) > 1 && denominator(quotient) <= 6
    count: 12
    number: نَكْتُبُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ.
    caption: ${mixed(dividend)} ÷ ${mixed(divisor)}
    answer: ${mixed(quotient)}
    format: reducedFraction
    errors:
      - ${fraction(dividend * divisor)} => ضَرَبْنَا دُونَ أَنْ نَقْلِبَ الْمَقْسُومَ عَلَيْهِ.
      - ${fraction(1 / quotient)} => قَلَبْنَا الْكَسْرَ الْأَوَّلَ بَدَلَ الثَّانِي.
    hint: نُحَوِّلُ الْعَدَدَيْنِ، ثُمَّ نَضْرِبُ الْأَوَّلَ فِي مَقْلُوبِ الثَّانِي.
    solution: مَقْلُوبُ ${mixed(divisor)} هُوَ ${fraction(1 / divisor)}، فَنَضْرِبُ فِيهِ.
    solutionImage: *divisionSteps
  - template: estimate
    vars: { roundedDivisor: 2..7, estimate: 2..6, offsetA: [1/4, 1/5, 1/8], offsetB: [1/6, 1/7, 1/3], dividend: roundedDivisor * estimate - offsetA, divisor: roundedDivisor + offsetB }
    count: 8
    number: نُقَرِّبُ كُلَّ عَدَدٍ لِأَقْرَبِ عَدَدٍ صَحِيحٍ، ثُمَّ نَقْسِمُ.
    caption: ${mixed(dividend)} ÷ ${mixed(divisor)}
    answer: $estimate
    errors:
      - ${round(dividend) * roundedDivisor} => التَّقْرِيبُ صَحِيحٌ، لَكِنَّنَا ضَرَبْنَا بَدَلَ أَنْ نَقْسِمَ.
      - ${estimate - 1} => كَسْرُ الْمَقْسُومِ أَكْبَرُ مِنَ النِّصْفِ، وَكَسْرُ الْمَقْسُومِ عَلَيْهِ أَصْغَرُ مِنَ النِّصْفِ.
    hint: نُقَارِنُ كُلَّ كَسْرٍ بِالنِّصْفِ.
    solution: الْمَقْسُومُ أَقْرَبُ إِلَى ${round(dividend)}، وَالْمَقْسُومُ عَلَيْهِ أَقْرَبُ إِلَى $roundedDivisor.
    solutionImage: text ${mixed(dividend)} ÷ ${mixed(divisor)} | ≈ ${round(dividend)} ÷ $roundedDivisor = $estimate
    exercise: 2
  - template: item-count
    wordProblem: true
    vars: &integerQuotient { whole: 2..4, part: [1/2, 1/4, 3/4], quotient: 3..9 by 2, divisor: whole + part, dividend: divisor * quotient }
    count: 8
    number: ثَمَنُ صَحْنِ الْخَزَفِ ${mixed(divisor)} دِينَارٍ. كَمْ صَحْنًا نَشْتَرِي بِمَبْلَغِ ${mixed(dividend)} دِينَارٍ؟
    answer: $quotient
    errors:
      - ${floor(dividend / whole)} => قَسَمْنَا الْجُزْأَيْنِ الصَّحِيحَيْنِ، وَأَهْمَلْنَا الْكَسْرَيْنِ.
    hint: نَقْسِمُ الْمَبْلَغَ عَلَى ثَمَنِ الصَّحْنِ الْوَاحِدِ.
    solution: نَشْتَرِي $quotient صُحُونٍ.
    solutionImage: *divisionSteps
    exercise: 3
  - template: tree-count
    wordProblem: true
    vars: *integerQuotient
    count: 7
    number: زَرَعْنَا شَجَرَةَ لَيْمُونٍ كُلَّ ${mixed(divisor)} م، فِي صَفٍّ طُولُهُ ${mixed(dividend)} م، وَفِي كُلِّ طَرَفٍ شَجَرَةٌ. كَمْ شَجَرَةً زَرَعْنَا؟
    answer: ${quotient + 1}
    errors:
      - $quotient => هَذَا عَدَدُ الْمَسَافَاتِ. نَسِينَا شَجَرَةَ الْبِدَايَةِ.
      - ${quotient + 2} => كُلُّ مَسَافَةٍ تَنْتَهِي بِشَجَرَةٍ، فَنُضِيفُ شَجَرَةَ الْبِدَايَةِ وَحْدَهَا.
    hint: نَجِدُ عَدَدَ الْمَسَافَاتِ بِالْقِسْمَةِ، ثُمَّ نَرْسُمُ الصَّفَّ.
    solution: الْمَسَافَاتُ $quotient، وَالْأَشْجَارُ $quotient + ١ = ${quotient + 1}.
    solutionImage: *divisionSteps
    exercise: 3
page:
  rule: نَكْتُبُ الْعَدَدَيْنِ كَسْرَيْنِ غَيْرِ حَقِيقِيَّيْنِ، ثُمَّ نَضْرِبُ الْمَقْسُومَ فِي مَقْلُوبِ الْمَقْسُومِ عَلَيْهِ.
  example: { text: ٣ ١/٣ ÷ ١ ٢/٣, image: text 10/3 × 3/5 = 2 }
  exercises:
    - { text: نَجِدُ النَّاتِجَ, items: [٤ ١/٥ ÷ ١ ٢/٥, ٥ ١/٧ ÷ ١ ١/٢] }
    - { text: نُقَرِّبُ ثُمَّ نَقْسِمُ, items: [٢٠ ١/٦ ÷ ٤ ٧/٨] }
    - { text: كَمْ قِطْعَةً فِي حَبْلٍ طُولُهُ ١٠ ١/٢ م؟, items: [طُولُ الْقِطْعَةِ ١ ٣/٤ م] }
