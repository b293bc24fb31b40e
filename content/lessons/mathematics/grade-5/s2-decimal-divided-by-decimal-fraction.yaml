title: قسمة عدد عشري على كسر عشري
semester: 2
unit: 7
unitTitle: ضرب الأعداد العشرية وقسمتها
order: 6
printedPage: 49
syllabus: 7-5
image: 🥤
skills:
  - code: decimal-number-divided-by-decimal-fraction
    title: قسمة عدد عشري على كسر عشري
    prerequisite: 5/whole-divided-by-decimal-number
    tip: اسألوا طفلكم كم قطعة من فئة نصف شيكل في ٦,٥ شيكل. ليحسب ٦٥ ÷ ٥، ثم يتحقّق بالعدّ.
steps:
  - video:
      - explain: عَصَرْنَا لِتْرًا وَعُشْرَيْ لِتْرٍ مِنْ بُرْتُقَالِ يَافَا، أَيِ اثْنَيْ عَشَرَ عُشْرًا.
        image: fraction 12/10
        caption: ١,٢ لِتْرٍ
      - explain: يَتَّسِعُ الْكُوبُ لِاثْنَيْنِ مِنْ هَذِهِ الْأَعْشَارِ، فَنَمْلَأُ سِتَّةَ أَكْوَابٍ.
        image: tape 0.2 | 0.2 | 0.2 | 0.2 | 0.2 | 0.2 total 1.2
      - explain: كَأَنَّنَا ضَرَبْنَا الْعَدَدَيْنِ فِي عَشَرَةٍ، ((+)) وَقَسَمْنَا اثْنَيْ عَشَرَ عَلَى اثْنَيْنِ.
        image: text 1.2 ÷ 0.2 | = 12 ÷ 2 = 6
  - ask: count-tenths
  - explain: الْمَقْسُومُ عَلَيْهِ يُحَدِّدُ مَا نَضْرِبُ فِيهِ. ((+)) لِمَنْزِلَةٍ عَشْرِيَّةٍ نَضْرِبُ فِي عَشَرَةٍ، ((+)) وَلِمَنْزِلَتَيْنِ فِي مِئَةٍ، ((+)) وَلِثَلَاثٍ فِي أَلْفٍ.
    heading: فِي أَيِّ عَدَدٍ نَضْرِبُ؟
    image: table الْمَقْسُومُ عَلَيْهِ | نَضْرِبُ فِي / 0.4 | 10 / 0.04 | 100 / 0.004 | 1000 steps
  - example: فِي الْمَقْسُومِ عَلَيْهِ مَنْزِلَتَانِ، فَنَضْرِبُهُ فِي مِئَةٍ. ((+)) وَنَضْرِبُ الْمَقْسُومَ فِي مِئَةٍ أَيْضًا، فَنَحْتَاجُ إِلَى صِفْرٍ. ((+)) ثُمَّ نَقْسِمُ، فَيَنْتُجُ سَبْعُونَ.
    heading: نَقْسِمُ ٤,٢ عَلَى ٠,٠٦
    image: text 0.06 × 100 = 6 | 4.2 × 100 = 420 | 420 ÷ 6 = 70
  - ask: equivalent-division
  - example: نَضْرِبُ الْعَدَدَيْنِ فِي عَشَرَةٍ، فَيَصِيرُ الْمَقْسُومُ عَلَيْهِ أَرْبَعَةً. ((+)) نَبْدَأُ بِصِفْرٍ، ((+)) ثُمَّ نَقْسِمُ أَرْبَعَةَ عَشَرَ. ((+)) نَرْفَعُ الْفَاصِلَةَ، وَنَقْسِمُ ثَمَانِيَةً وَعِشْرِينَ.
    heading: نَقْسِمُ ١,٤٨ عَلَى ٠,٤
    image: column 14.8 ÷ 4 =
  - ask: long-division
  - ask: divide
  - ask: soap-count
bank:
  - template: count-tenths
    vars: { divisor: 0.3..0.8 by 0.1, quotient: 3..8, dividend: divisor * quotient }
    where: dividend > 1 && dividend < 3 && denominator(dividend) > 1
    count: 7
    number: كَمْ مَرَّةً نَجِدُ $divisor فِي $dividend؟
    image: fraction ${dividend * 10}/10
    answer: $quotient
    errors:
      - ${dividend * 10} => هَذَا عَدَدُ الْأَعْشَارِ كُلِّهَا. نَجْعَلُ كُلَّ ${divisor * 10} مِنْهَا مَجْمُوعَةً.
    hint: كُلُّ جُزْءٍ مُلَوَّنٍ عُشْرٌ. نَقْسِمُ عَدَدَ الْأَعْشَارِ عَلَى أَعْشَارِ الْمَجْمُوعَةِ الْوَاحِدَةِ.
    solution: نُكَوِّنُ $quotient مَجْمُوعَاتٍ مُتَسَاوِيَةٍ.
    solutionImage: text $dividend ÷ $divisor | = ${dividend * 10} ÷ ${divisor * 10} = $quotient
  - template: equivalent-division
    table: |
      scale
      10
      100
      1000
    vars: { scaledDivisor: 3..9, multiple: 21..99, dividend: scaledDivisor * multiple / 100, divisor: scaledDivisor / scale }
    where: dividend > 1 && denominator(dividend) > 1
    count: 9
    fill: نُكْمِلُ لِيَبْقَى النَّاتِجُ نَفْسُهُ.
    caption: $dividend ÷ $divisor
    answer: _${dividend * scale}_ ÷ $scaledDivisor
    incorrect:
      - ${dividend * scale2} => ضَرَبْنَا الْمَقْسُومَ فِي $scale2، وَالْمَقْسُومَ عَلَيْهِ فِي $scale.
      - ${dividend * scale3} => ضَرَبْنَا الْمَقْسُومَ فِي $scale3، وَالْمَقْسُومَ عَلَيْهِ فِي $scale.
    hint: كَمْ مَنْزِلَةً تَحَرَّكَتْ فَاصِلَةُ الْمَقْسُومِ عَلَيْهِ؟
    solution: نَضْرِبُ الْعَدَدَيْنِ فِي $scale.
    solutionImage: text $divisor × $scale = $scaledDivisor | $dividend × $scale = ${dividend * scale}
  - template: long-division
    vars: { divisor: 0.3..0.9 by 0.1, quotient: 2.1..9.9 by 0.1, dividend: divisor * quotient }
    where: dividend > 1 && denominator(dividend * 10) > 1
    count: 9
    columns: نُكْمِلُ حِسَابَ $dividend ÷ $divisor.
    problem: ${dividend * 10} ÷ ${divisor * 10}
    hint: نَبْدَأُ بِأَعْلَى مَنْزِلَةٍ، وَنُنْزِلُ رَقْمًا بَعْدَ كُلِّ طَرْحٍ.
    solution: ضَرَبْنَا الْعَدَدَيْنِ فِي ١٠ وَقَسَمْنَا. إِذَنْ $dividend ÷ $divisor = $quotient.
    solutionImage: column ${dividend * 10} ÷ ${divisor * 10} =
    exercise: 2
  - template: divide
    vars: { divisor: 0.03..0.09 by 0.01, quotient: 20..90 by 5, dividend: divisor * quotient }
    where: dividend > 1 && denominator(dividend) > 1
    count: 9
    number: مَا نَاتِجُ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor
    answer: $quotient
    errors: &scaleErrors
      - ${quotient / 10} => ضَرَبْنَا الْمَقْسُومَ فِي ١٠، وَالْمَقْسُومَ عَلَيْهِ فِي ١٠٠.
      - ${quotient * 10} => حَرَّكْنَا فَاصِلَةَ الْمَقْسُومِ مَنْزِلَةً زَائِدَةً.
    hint: نَعُدُّ مَنَازِلَ الْمَقْسُومِ عَلَيْهِ الْعَشْرِيَّةَ، وَنُحَرِّكُ الْفَاصِلَتَيْنِ بِعَدَدِهَا.
    solution: نَضْرِبُ الْعَدَدَيْنِ فِي ١٠٠، ثُمَّ نَقْسِمُ.
    solutionImage: &divisionSteps text $dividend ÷ $divisor | = ${dividend * 100} ÷ ${divisor * 100} | = $quotient
    exercise: 2
  - template: soap-count
    wordProblem: true
    vars: { divisor: [0.12, 0.15, 0.25], quotient: 11..40, dividend: divisor * quotient }
    where: denominator(dividend) > 1
    count: 8
    number: فِي مَصْبَنَةٍ بِنَابُلُسَ، قُطِّعَ $dividend كغم مِنَ الصَّابُونِ قِطَعًا، كُتْلَةُ الْوَاحِدَةِ $divisor كغم. مَا عَدَدُ الْقِطَعِ؟
    answer: $quotient
    errors: *scaleErrors
    hint: نَقْسِمُ الْكُتْلَةَ كُلَّهَا عَلَى كُتْلَةِ الْقِطْعَةِ.
    solution: عَدَدُ الْقِطَعِ $quotient.
    solutionImage: *divisionSteps
    exercise: 3
page:
  rule: نُحَرِّكُ الْفَاصِلَتَيْنِ إِلَى الْيَمِينِ بِالْقَدْرِ نَفْسِهِ، حَتَّى يَصِيرَ الْمَقْسُومُ عَلَيْهِ صَحِيحًا، ثُمَّ نَقْسِمُ.
  example: { text: "١,٨ ÷ ٠,٩ = ١٨ ÷ ٩ = ٢", image: tape 0.9 | 0.9 total 1.8 }
  exercises:
    - { text: نُكْمِلُ, items: ["٥,٦ ÷ ٠,٠٧ = ☐ ÷ ٧"] }
    - { text: نَجِدُ النَّاتِجَ, items: ["٣,١٥ ÷ ٠,٥", "٢,٤ ÷ ٠,٠٠٨"] }
    - { text: "كَمْ قِطْعَةً فِي شَرِيطٍ طُولُهُ ٤,٩ م؟", items: ["طُولُ الْقِطْعَةِ ٠,٣٥ م"] }
