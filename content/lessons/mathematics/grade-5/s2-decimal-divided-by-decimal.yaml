title: قسمة عدد عشري على عدد عشري
semester: 2
unit: 7
unitTitle: ضرب الأعداد العشرية وقسمتها
order: 7
printedPage: 52
syllabus: 7-6
image: 🪴
skills:
  - code: divide-two-decimal-numbers
    title: قسمة عدد عشري على عدد عشري
    prerequisite: 5/decimal-number-divided-by-decimal-fraction
    tip: غطّوا سعر الكيلوغرام على ملصق ميزان الدكّان، وليحسبه طفلكم بقسمة الثمن على الكتلة، ثم يكشفه ويقارن.
steps:
  - explain: جَمَعْنَا مَاءَ الْمَطَرِ فِي دَلْوٍ، وَلِكُلِّ شَتْلَةٍ لِتْرٌ وَأَرْبَعَةُ أَعْشَارٍ. كَمْ شَتْلَةً نَسْقِي؟ ((+)) نَضْرِبُ الْعَدَدَيْنِ فِي عَشَرَةٍ وَنَقْسِمُ، فَنَسْقِي أَرْبَعَ شَتَلَاتٍ.
    heading: فِي الدَّلْوِ ٥,٦ لِتْرٍ
    image: tape 1.4 | 1.4 | 1.4 | 1.4 total 5.6 ; text 5.6 ÷ 1.4 = 56 ÷ 14 = 4
  - ask: dress-count
  - example: يَكْفِي أَنْ يَصِيرَ الْمَقْسُومُ عَلَيْهِ صَحِيحًا، فَنَضْرِبُ الْعَدَدَيْنِ فِي عَشَرَةٍ. ((+)) الِاثْنَانِ أَصْغَرُ مِنِ اثْنَيْ عَشَرَ، ((+)) فَنَقْسِمُ سَبْعَةً وَعِشْرِينَ، وَيَبْقَى ثَلَاثَةٌ. ((+)) نَرْفَعُ الْفَاصِلَةَ، وَنُنْزِلُ السِّتَّةَ، وَنُكْمِلُ.
    heading: نَقْسِمُ ٢,٧٦ عَلَى ١,٢
    image: column 27.6 ÷ 12 =
  - ask: equivalent-division
  - ask: long-division
  - ask: divide
  - example: ثَمَنُ كِيلُوغْرَامٍ وَنِصْفٍ مِنَ التِّينِ أَرْبَعَةُ دَنَانِيرَ وَنِصْفٌ. ((+)) نَقْسِمُ، فَثَمَنُ الْكِيلُوغْرَامِ ثَلَاثَةُ دَنَانِيرَ. ((+)) وَلِشِرَاءِ خَمْسَةِ كِيلُوغْرَامَاتٍ، نَدْفَعُ خَمْسَةَ عَشَرَ دِينَارًا.
    heading: نَجِدُ ثَمَنَ الْوَاحِدِ أَوَّلًا
    image: text 4.5 ÷ 1.5 | = 45 ÷ 15 = 3 | 5 × 3 = 15
  - ask: unit-price
bank:
  - template: dress-count
    wordProblem: true
    vars: { divisor: 2.1..3.5 by 0.1, quotient: 3..7, dividend: divisor * quotient }
    where: denominator(dividend) > 1
    count: 8
    number: يَلْزَمُ لِلثَّوْبِ $divisor م مِنَ الْقُمَاشِ. كَمْ ثَوْبًا نَخِيطُ مِنْ $dividend م؟
    answer: $quotient
    errors:
      - ${quotient * 10} => نُحَرِّكُ الْفَاصِلَةَ مَنْزِلَةً وَاحِدَةً فِي كُلٍّ مِنَ الْعَدَدَيْنِ.
      - ${quotient - 1} => يَبْقَى قُمَاشٌ يَكْفِي لِلْمَزِيدِ. نَتَحَقَّقُ بِالضَّرْبِ.
    hint: نَقْسِمُ طُولَ الْقُمَاشِ عَلَى مَا يَلْزَمُ لِلثَّوْبِ، بَعْدَ ضَرْبِهِمَا فِي عَشَرَةٍ.
    solution: نَخِيطُ $quotient أَثْوَابٍ.
    solutionImage: text $dividend ÷ $divisor | = ${dividend * 10} ÷ ${divisor * 10} = $quotient
    exercise: 3
  - template: equivalent-division
    vars: &operands { scale: [10, 100], scaledDivisor: scale+1..2.5*scale, quotient: 1.2..4.9 by 0.1, divisor: scaledDivisor / scale, dividend: divisor * quotient }
    where: denominator(dividend * scale) > 1
    count: 8
    choose: أَيُّ قِسْمَةٍ لَهَا النَّاتِجُ نَفْسُهُ؟
    caption: $dividend ÷ $divisor
    correct: ${dividend * scale} ÷ $scaledDivisor
    incorrect:
      - ${dividend * scale * 10} ÷ $scaledDivisor => حَذَفْنَا الْفَاصِلَتَيْنِ، وَالصَّوَابُ تَحْرِيكُهُمَا بِالْقَدْرِ نَفْسِهِ.
      - $dividend ÷ $scaledDivisor => ضَرَبْنَا الْمَقْسُومَ عَلَيْهِ، وَنَسِينَا الْمَقْسُومَ.
    hint: نَعُدُّ الْمَنَازِلَ الْعَشْرِيَّةَ فِي الْمَقْسُومِ عَلَيْهِ.
    solution: نَضْرِبُ الْعَدَدَيْنِ فِي $scale.
    solutionImage: text $divisor × $scale = $scaledDivisor | $dividend × $scale = ${dividend * scale}
  - template: long-division
    vars: { divisor: 1.1..2.5 by 0.1, quotient: 1.2..3.9 by 0.1, dividend: divisor * quotient }
    where: denominator(dividend * 10) > 1
    count: 9
    columns: نُكْمِلُ حِسَابَ $dividend ÷ $divisor.
    problem: ${dividend * 10} ÷ ${divisor * 10}
    hint: نَكْتُبُ مُضَاعَفَاتِ الْمَقْسُومِ عَلَيْهِ، لِنَخْتَارَ كُلَّ رَقْمٍ فِي النَّاتِجِ.
    solution: ضَرَبْنَا الْعَدَدَيْنِ فِي ١٠ وَقَسَمْنَا. إِذَنْ $dividend ÷ $divisor = $quotient.
    solutionImage: column ${dividend * 10} ÷ ${divisor * 10} =
    exercise: 2
  - template: divide
    vars: *operands
    where: denominator(dividend * scale) > 1 && scaledDivisor < 135
    count: 9
    number: نَحْسِبُ عَلَى وَرَقَةٍ، وَنَكْتُبُ النَّاتِجَ.
    caption: $dividend ÷ $divisor
    answer: $quotient
    errors:
      - ${quotient * 10} => نَسِينَا رَفْعَ الْفَاصِلَةِ إِلَى النَّاتِجِ.
      - ${quotient / scale} => ضَرَبْنَا الْمَقْسُومَ عَلَيْهِ، وَنَسِينَا الْمَقْسُومَ.
    hint: نَجْعَلُ الْمَقْسُومَ عَلَيْهِ صَحِيحًا، ثُمَّ نَقْسِمُ قِسْمَةً طَوِيلَةً.
    solution: نَضْرِبُ الْعَدَدَيْنِ فِي $scale، ثُمَّ نَقْسِمُ.
    solutionImage: column ${dividend * scale} ÷ $scaledDivisor =
    exercise: 2
  - template: unit-price
    wordProblem: true
    vars: { mass: [1.2, 1.3, 1.5, 2.5], price: 4..9, targetMass: 3..6, cost: mass * price }
    where: denominator(cost) > 1
    count: 7
    number: ثَمَنُ $mass كغم مِنَ اللَّوْزِ $cost دِينَارٍ. كَمْ دِينَارًا ثَمَنُ $targetMass كغم مِنْهُ؟
    answer: ${price * targetMass}
    errors:
      - $price => هَذَا ثَمَنُ كِيلُوغْرَامٍ وَاحِدٍ. بَقِيَتْ خُطْوَةٌ.
      - ${cost * targetMass} => الْمَبْلَغُ $cost لَيْسَ ثَمَنَ كِيلُوغْرَامٍ وَاحِدٍ.
    hint: نَجِدُ ثَمَنَ الْكِيلُوغْرَامِ بِالْقِسْمَةِ، ثُمَّ نَضْرِبُ.
    solution: ثَمَنُ الْكِيلُوغْرَامِ $price دَنَانِيرَ، فَنَضْرِبُهُ فِي $targetMass.
    solutionImage: text ${cost * 10} ÷ ${mass * 10} = $price | $targetMass × $price = ${price * targetMass}
    exercise: 3
page:
  rule: نَضْرِبُ الْعَدَدَيْنِ فِيمَا يَجْعَلُ الْمَقْسُومَ عَلَيْهِ صَحِيحًا، وَإِنْ بَقِيَتْ فِي الْمَقْسُومِ فَاصِلَةٌ رَفَعْنَاهَا إِلَى النَّاتِجِ.
  example: { text: "٣,٥٢ ÷ ١,١", image: text 35.2 ÷ 11 = 3.2 }
  exercises:
    - { text: نُكْمِلُ, items: ["٦,٧٢ ÷ ٢,٨ = ☐ ÷ ٢٨"] }
    - { text: نَجِدُ النَّاتِجَ, items: ["٨,٦٤ ÷ ٣,٦", "٣,٦٢٥ ÷ ١,٤٥"] }
    - { text: مَا ثَمَنُ الْمِتْرِ الْوَاحِدِ؟, items: ["ثَمَنُ ٤,٥ م هُوَ ٣١,٥ دِينَارٍ"] }
