title: قسمة عدد كسري على كسر عادي
semester: 2
unit: 6
unitTitle: ضرب الأعداد الكسرية وقسمتها
order: 5
printedPage: 20
syllabus: 6-5
image: 🫓
skills:
  - code: mixed-divided-by-fraction
    title: قسمة عدد كسري على كسر عادي
    prerequisite: 5/fraction-divided-by-mixed
    tip: اسألوا طفلكم كم كوبًا سعته ربع لتر تملأ قنّينة فيها لتر ونصف. ليحسب بالقسمة، ثم يصبّ الماء ليتحقّق.
steps:
  - explain: عِنْدَنَا رَغِيفَا طَابُونٍ وَنِصْفُ رَغِيفٍ. كَمْ رُبْعًا فِيهَا؟ هَذَا سُؤَالُ قِسْمَةٍ. ((+)) نُقَطِّعُهَا وَنَعُدُّ، فَنَجِدُ عَشَرَةَ أَرْبَاعٍ.
    heading: كَمْ رُبْعًا فِي الْخُبْزِ؟
    image: fraction 5/2 circle ~ fraction 10/4 circle
    caption: ٢ ١/٢ ÷ ١/٤ = ١٠
  - ask: count-parts
  - example: نَحْسِبُ دُونَ تَقْطِيعٍ. نُحَوِّلُ الْمَقْسُومَ إِلَى خَمْسَةِ أَنْصَافٍ، ((+)) وَنَضْرِبُهُ فِي مَقْلُوبِ الرُّبْعِ. النَّاتِجُ عَشَرَةٌ، كَمَا عَدَدْنَا.
    heading: نَضْرِبُ فِي الْمَقْلُوبِ
    image: text 2 1/2 ÷ 1/4 = 5/2 ÷ 1/4 | = 5/2 × 4/1 = 20/2 = 10
  - ask: complete-steps
  - example: كَمْ مَرَّةً نَجِدُ الثُّلُثَيْنِ فِي وَاحِدٍ وَنِصْفٍ؟ ((+)) نَضْرِبُ فِي مَقْلُوبِ الثُّلُثَيْنِ، فَيَنْتُجُ اثْنَانِ وَرُبْعٌ.
    heading: قَدْ يَكُونُ النَّاتِجُ كَسْرِيًّا
    image: text 1 1/2 ÷ 2/3 = 3/2 ÷ 2/3 | = 3/2 × 3/2 = 9/4 = 2 1/4
  - ask: divide
  - ask: jar-count
  - explain: فِي رَغِيفٍ وَنِصْفٍ ثَلَاثَةُ أَنْصَافٍ، ((+)) أَوْ تِسْعَةُ أَسْدَاسٍ. كُلَّمَا صَغُرَ الْمَقْسُومُ عَلَيْهِ، كَبُرَ النَّاتِجُ.
    heading: قِطَعٌ أَصْغَرُ، عَدَدٌ أَكْبَرُ
    image: fraction 3/2 circle ~ fraction 9/6 circle
  - ask: compare
  - homeTask: نُحْضِرُ ثَلَاثَ أَوْرَاقٍ وَنِصْفَ وَرَقَةٍ. نَحْسِبُ بِالْقِسْمَةِ عَدَدَ الْأَرْبَاعِ فِيهَا، ثُمَّ نَطْوِيهَا وَنَعُدُّ لِنَتَحَقَّقَ.
    image: fraction 7/2
bank:
  - template: count-parts
    vars: { whole: 1..3, den: 2..4, partCount: 2 * den, dividend: whole + 1 / den }
    where: dividend != 5 / 2
    count: 7
    number: كَمْ مَرَّةً نَجِدُ ١/$partCount فِي ${mixed(dividend)}؟
    image: fraction ${dividend * partCount}/$partCount
    answer: ${dividend * partCount}
    errors:
      - ${whole * partCount} => نَسِينَا الْأَجْزَاءَ الْمُلَوَّنَةَ فِي الشَّرِيطِ الْأَخِيرِ.
      - ${(whole + 1) * partCount} => عَدَدْنَا الْأَجْزَاءَ غَيْرَ الْمُلَوَّنَةِ أَيْضًا.
    hint: كَمْ جُزْءًا فِي الشَّرِيطِ الْكَامِلِ؟ وَكَمْ جُزْءًا مُلَوَّنًا فِي الْأَخِيرِ؟
    solution: الْأَجْزَاءُ الْمُلَوَّنَةُ ${whole * partCount} + ٢ = ${dividend * partCount}.
    solutionImage: fraction ${whole * partCount}/$partCount + 2/$partCount
  - template: complete-steps
    vars: &operands { whole: 1..6, part: [1/2, 1/3, 2/3, 1/4, 3/4, 2/5], divisor: [2/3, 3/4, 3/5, 4/5, 5/6, 5/8, 7/8, 7/9], dividend: whole + part, quotient: dividend / divisor }
    where: distinct(numerator(dividend), numerator(divisor), denominator(divisor), denominator(dividend))
    count: 7
    fill: نُحَوِّلُ الْقِسْمَةَ إِلَى ضَرْبٍ.
    caption: ${mixed(dividend)} ÷ $divisor
    answer: ${fraction(dividend)} × _${denominator(divisor)}_/_${numerator(divisor)}_
    incorrect:
      - ${denominator(dividend)} => هَذَا مَقَامُ الْمَقْسُومِ، وَنَحْنُ نَقْلِبُ الْمَقْسُومَ عَلَيْهِ.
    hint: نُبَادِلُ بَيْنَ بَسْطِ الْمَقْسُومِ عَلَيْهِ وَمَقَامِهِ.
    solution: مَقْلُوبُ $divisor هُوَ ${fraction(1 / divisor)}.
    solutionImage: &divisionSteps text ${mixed(dividend)} ÷ $divisor | = ${fraction(dividend)} × ${denominator(divisor)}/${numerator(divisor)} = ${mixed(quotient)}
  - template: divide
    vars: *operands
    where: denominator(quotient) > 1 && denominator(quotient) <= 5
    count: 12
    number: نَكْتُبُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ.
    caption: ${mixed(dividend)} ÷ $divisor
    answer: ${mixed(quotient)}
    format: reducedFraction
    errors:
      - ${fraction(dividend * divisor)} => ضَرَبْنَا دُونَ أَنْ نَقْلِبَ الْمَقْسُومَ عَلَيْهِ.
      - ${fraction(1 / quotient)} => قَلَبْنَا الْمَقْسُومَ بَدَلَ الْمَقْسُومِ عَلَيْهِ.
      - ${fraction(whole + part / divisor)} => قَسَمْنَا الْكَسْرَ وَحْدَهُ. نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ أَوَّلًا.
    hint: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ، وَنَضْرِبُهُ فِي مَقْلُوبِ الْكَسْرِ.
    solution: نَضْرِبُ فِي الْمَقْلُوبِ، ثُمَّ نُبَسِّطُ.
    solutionImage: *divisionSteps
  - template: jar-count
    wordProblem: true
    vars: { whole: 2..11, part: [1/2, 1/4, 3/4], divisor: [1/4, 3/4, 3/8], dividend: whole + part, quotient: dividend / divisor }
    where: denominator(quotient) == 1 && quotient <= 24
    count: 9
    number: صَنَعَ جَدِّي ${mixed(dividend)} لِتْرٍ مِنْ دِبْسِ الْعِنَبِ، وَعَبَّأَهُ فِي عُلَبٍ، سَعَةُ الْوَاحِدَةِ $divisor لِتْرٍ. كَمْ عُلْبَةً مَلَأَ؟
    answer: $quotient
    errors:
      - ${numerator(dividend) * denominator(divisor)} => هَذَا حَاصِلُ ضَرْبِ الْبَسْطَيْنِ. بَقِيَ أَنْ نَقْسِمَهُ عَلَى حَاصِلِ ضَرْبِ الْمَقَامَيْنِ.
    hint: نَقْسِمُ الْكَمِّيَّةَ كُلَّهَا عَلَى سَعَةِ الْعُلْبَةِ.
    solution: مَلَأَ ${count(quotient, 'عُلْبَةٌ/عُلَبٌ', acc)}.
    solutionImage: *divisionSteps
    exercise: 3
  - template: compare
    vars: { whole: 2..9, den: 5..9, smallNum: 1..den-2, largeNum: smallNum+1..den-1 }
    count: 6
    choose: أَيُّ الْقِسْمَتَيْنِ نَاتِجُهَا أَكْبَرُ؟
    correct: $whole ١/٢ ÷ $smallNum/$den
    incorrect:
      - $whole ١/٢ ÷ $largeNum/$den => الْقِطْعَةُ هُنَا أَكْبَرُ، فَعَدَدُ الْقِطَعِ أَقَلُّ.
    hint: الْمَقْسُومُ نَفْسُهُ فِي الْقِسْمَتَيْنِ. مَتَى نَحْصُلُ عَلَى قِطَعٍ أَكْثَرَ؟
    solution: الْكَسْرُ $smallNum/$den أَصْغَرُ، فَيَتَكَرَّرُ فِي الْمَقْسُومِ مَرَّاتٍ أَكْثَرَ.
    solutionImage: fraction $smallNum/$den ; fraction $largeNum/$den
    exercise: 2
page:
  rule: لِنَعْرِفَ كَمْ مَرَّةً يَتَكَرَّرُ كَسْرٌ فِي عَدَدٍ كَسْرِيٍّ، نُحَوِّلُ الْعَدَدَ وَنَضْرِبُهُ فِي مَقْلُوبِ الْكَسْرِ.
  example: { text: ١ ١/٣ ÷ ١/٦ = ٤/٣ × ٦ = ٨, image: fraction 8/6 }
  exercises:
    - { text: نَجِدُ النَّاتِجَ, items: [٢ ٤/٥ ÷ ٧/١٠, ١ ١/٦ ÷ ٢/٣] }
    - { text: أَيُّ النَّاتِجَيْنِ أَكْبَرُ؟, items: [٣ ١/٣ ÷ ١/٢, ٣ ١/٣ ÷ ١/٥] }
    - { text: كَمْ كِيسًا نَمْلَأُ مِنْ ٦ ٢/٥ كغم مِنَ اللَّوْزِ؟, items: [فِي الْكِيسِ ٤/٥ كغم] }
