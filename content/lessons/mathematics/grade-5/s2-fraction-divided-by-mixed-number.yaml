title: قسمة كسر عادي على عدد كسري
semester: 2
unit: 6
unitTitle: ضرب الأعداد الكسرية وقسمتها
order: 4
printedPage: 17
syllabus: 6-4
image: 🖼️
skills:
  - code: fraction-divided-by-mixed
    title: قسمة كسر عادي على عدد كسري
    prerequisite: 5/divide-fractions
    tip: قولوا لطفلكم إنّ كيلوغرامًا ونصفًا من الخيار بثلاثة أرباع دينار، وليحسب ثمن الكيلوغرام وهو يردّد «أحوّل، أقلب، أضرب».
steps:
  - explain: طَرَّزَتْ هَنَاءُ مِفْرَشًا، نَعْرِفُ مِسَاحَتَهُ وَطُولَهُ. كَيْفَ نَجِدُ عَرْضَهُ؟ نَقْسِمُ الْمِسَاحَةَ عَلَى الطُّولِ. وَالْقِسْمَةُ ضَرْبٌ فِي مَقْلُوبِ الْمَقْسُومِ عَلَيْهِ.
    heading: مَا عَرْضُ الْمِفْرَشِ؟
    image: shape rectangle 25 8 sides "1 1/4" ? unit م color red
    caption: الْمِسَاحَةُ ١/٢ م^٢
  - explain: لَا نَقْلِبُ الْعَدَدَ الْكَسْرِيَّ قَبْلَ تَحْوِيلِهِ. وَاحِدٌ وَرُبْعٌ خَمْسَةُ أَرْبَاعٍ، ((+)) فَمَقْلُوبُهُ أَرْبَعَةُ أَخْمَاسٍ.
    heading: مَقْلُوبُ الْعَدَدِ الْكَسْرِيِّ
    image: text 1 1/4 = 5/4 | الْمَقْلُوبُ 4/5
  - ask: reciprocal
  - example: نَقْسِمُ النِّصْفَ عَلَى خَمْسَةِ أَرْبَاعٍ. ((+)) يَبْقَى النِّصْفُ كَمَا هُوَ، وَنَضْرِبُهُ فِي أَرْبَعَةِ أَخْمَاسٍ. بَعْدَ التَّبْسِيطِ، عَرْضُ الْمِفْرَشِ خُمُسَا مِتْرٍ.
    heading: نُحَوِّلُ، نَقْلِبُ، نَضْرِبُ
    image: text 1/2 ÷ 1 1/4 = 1/2 ÷ 5/4 | = 1/2 × 4/5 = 4/10 = 2/5
  - ask: equivalent-product
  - ask: divide
  - example: ثَمَنُ كِيلُوغْرَامَيْنِ وَنِصْفٍ مِنَ الْمِلْحِ ثَلَاثَةُ أَرْبَاعِ دِينَارٍ. نَقْسِمُ الثَّمَنَ عَلَى الْكُتْلَةِ، ((+)) فَثَمَنُ الْكِيلُوغْرَامِ ثَلَاثَةُ أَعْشَارِ دِينَارٍ.
    heading: ثَمَنُ الْكِيلُوغْرَامِ الْوَاحِدِ
    image: text 3/4 ÷ 2 1/2 = 3/4 ÷ 5/2 | = 3/4 × 2/5 = 6/20 = 3/10
  - ask: unit-price
  - ask: width
bank:
  - template: reciprocal
    vars: { whole: 1..3, den: 3..8, num: 2..den-1, improper: whole * den + num }
    where: gcd(num, den) == 1
    count: 8
    choose: مَا مَقْلُوبُ هَذَا الْعَدَدِ؟
    caption: $whole $num/$den
    correct: $den/$improper
    incorrect:
      - $improper/$den => حَوَّلْنَا الْعَدَدَ، وَلَمْ نَقْلِبْهُ بَعْدُ.
      - $whole $den/$num => قَلَبْنَا الْكَسْرَ وَحْدَهُ. نُحَوِّلُ الْعَدَدَ كُلَّهُ أَوَّلًا.
      - $den/$num => أَهْمَلْنَا الْجُزْءَ الصَّحِيحَ.
    hint: نُحَوِّلُ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ، ثُمَّ نُبَادِلُ بَيْنَ الْبَسْطِ وَالْمَقَامِ.
    solution: الْمَقْلُوبُ $den/$improper، وَنَتَحَقَّقُ بِالضَّرْبِ.
    solutionImage: text $whole $num/$den = $improper/$den | $improper/$den × $den/$improper = 1
  - template: equivalent-product
    vars: &operands { dividend: [2/3, 3/4, 2/5, 4/5, 5/6, 3/7, 7/8, 4/9, 9/10, 5/12, 8/15], whole: 1..3, part: [1/2, 1/3, 2/3, 1/4, 3/4, 1/5], divisor: whole + part, quotient: dividend / divisor }
    count: 8
    choose: أَيُّ ضَرْبٍ يُسَاوِي هَذِهِ الْقِسْمَةَ؟
    caption: $dividend ÷ ${mixed(divisor)}
    where: dividend * divisor != 1
    correct: $dividend × ${fraction(1 / divisor)}
    incorrect:
      - $dividend × ${fraction(divisor)} => حَوَّلْنَا الْمَقْسُومَ عَلَيْهِ، وَلَمْ نَقْلِبْهُ.
      - ${fraction(1 / dividend)} × ${fraction(divisor)} => قَلَبْنَا الْمَقْسُومَ، وَالَّذِي يُقْلَبُ هُوَ الْمَقْسُومُ عَلَيْهِ.
    hint: أَيُّ الْعَدَدَيْنِ هُوَ الْمَقْسُومُ عَلَيْهِ؟ نَحْتَاجُ إِلَى مَقْلُوبِهِ.
    solution: يَبْقَى الْأَوَّلُ، وَنَضْرِبُهُ فِي مَقْلُوبِ الثَّانِي.
    solutionImage: &divisionSteps text $dividend ÷ ${mixed(divisor)} = $dividend ÷ ${fraction(divisor)} | = $dividend × ${fraction(1 / divisor)} = ${fraction(quotient)}
    exercise: 2
  - template: divide
    vars: *operands
    where: denominator(quotient) <= 15
    count: 12
    number: نَكْتُبُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ.
    caption: $dividend ÷ ${mixed(divisor)}
    answer: ${fraction(quotient)}
    format: reducedFraction
    errors:
      - ${fraction(dividend * divisor)} => ضَرَبْنَا دُونَ أَنْ نَقْلِبَ الْمَقْسُومَ عَلَيْهِ.
      - ${fraction(1 / quotient)} => قَلَبْنَا الْكَسْرَ الْأَوَّلَ بَدَلَ الثَّانِي.
    hint: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ، ثُمَّ نَضْرِبُ فِي مَقْلُوبِهِ.
    solution: نَضْرِبُ فِي الْمَقْلُوبِ، ثُمَّ نُبَسِّطُ.
    solutionImage: *divisionSteps
    exercise: 2
  - template: unit-price
    wordProblem: true
    vars: { dividend: [1/2, 3/4, 3/5, 7/10, 9/10], whole: 1..3, part: [1/2, 1/4, 3/4], divisor: whole + part, quotient: dividend / divisor }
    where: 20 % denominator(quotient) == 0
    count: 6
    number: دَفَعَتْ لِينُ $dividend دِينَارٍ ثَمَنَ ${mixed(divisor)} مِتْرٍ مِنَ الشَّرِيطِ. مَا ثَمَنُ الْمِتْرِ بِالدِّينَارِ؟
    answer: ${fraction(quotient)}
    errors:
      - ${fraction(dividend * divisor)} => ضَرَبْنَا، وَثَمَنُ الْمِتْرِ أَقَلُّ مِنَ الثَّمَنِ كُلِّهِ.
      - ${fraction(1 / quotient)} => قَسَمْنَا الطُّولَ عَلَى الثَّمَنِ، وَالصَّوَابُ الْعَكْسُ.
    hint: نَقْسِمُ الثَّمَنَ عَلَى عَدَدِ الْأَمْتَارِ.
    solution: ثَمَنُ الْمِتْرِ ${fraction(quotient)} دِينَارٍ.
    solutionImage: *divisionSteps
    exercise: 3
  - template: width
    wordProblem: true
    vars: *operands
    where: denominator(quotient) <= 10 && whole < 3
    count: 7
    number: رَفٌّ مُسْتَطِيلٌ مِسَاحَتُهُ $dividend م^٢، وَطُولُهُ ${mixed(divisor)} م. مَا عَرْضُهُ بِالْمِتْرِ؟
    answer: ${fraction(quotient)}
    errors:
      - ${fraction(dividend * divisor)} => ضَرَبْنَا الْمِسَاحَةَ فِي الطُّولِ، وَالصَّوَابُ أَنْ نَقْسِمَهَا عَلَيْهِ.
      - ${fraction(1 / quotient)} => قَسَمْنَا الطُّولَ عَلَى الْمِسَاحَةِ، وَالصَّوَابُ الْعَكْسُ.
    hint: نَقْسِمُ الْمِسَاحَةَ عَلَى الطُّولِ.
    solution: عَرْضُ الرَّفِّ ${fraction(quotient)} مِتْرٍ.
    solutionImage: *divisionSteps
    exercise: 3
page:
  rule: نُحَوِّلُ الْمَقْسُومَ عَلَيْهِ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ، ثُمَّ نَضْرِبُ الْمَقْسُومَ فِي مَقْلُوبِهِ.
  example: { text: ١/٣ ÷ ١ ١/٢, image: text 1/3 × 2/3 = 2/9 }
  exercises:
    - { text: نَكْتُبُ الْمَقْلُوبَ, items: [١ ٢/٩, ٣ ١/٦] }
    - { text: نَجِدُ النَّاتِجَ, items: [٥/٧ ÷ ١ ٣/٧, ٧/٩ ÷ ٢ ٤/٥] }
    - { text: مَا عَرْضُ الْمِرْآةِ الْمُسْتَطِيلَةِ؟, items: [الْمِسَاحَةُ ٣/٥ م^٢, الطُّولُ ١ ١/٥ م] }
