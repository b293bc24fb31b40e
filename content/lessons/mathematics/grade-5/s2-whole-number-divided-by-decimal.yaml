title: "قسمة الأعداد العشرية: صحيح على عشري"
semester: 2
unit: 7
unitTitle: ضرب الأعداد العشرية وقسمتها
order: 5
printedPage: 42
syllabus: 7-4
image: 🎀
skills:
  - code: whole-divided-by-decimal-number
    title: قسمة عدد صحيح على عدد عشري
    prerequisite: 5/divide-by-decimal-fraction
    tip: اسألوا طفلكم كم كعكة يشتري بعشرة شواكل، إذا كانت الكعكة بـ٢,٥ شيكل. ليحسب ١٠٠ ÷ ٢٥، ثم يتحقّق بالنقود.
steps:
  - explain: لِتَزْيِينِ الصَّفِّ، نَقُصُّ شَرِيطًا طُولُهُ سِتَّةُ أَمْتَارٍ. طُولُ الْقِطْعَةِ مِتْرٌ وَنِصْفٌ، وَعَدَدُ الْقِطَعِ هُوَ نَاتِجُ الْقِسْمَةِ. نَعُدُّهَا فِي الرَّسْمِ، ((+)) فَنَجِدُهَا أَرْبَعًا.
    heading: كَمْ قِطْعَةً فِي الشَّرِيطِ؟
    image: tape 1.5 | 1.5 | 1.5 | 1.5 total 6 ; text 6 ÷ 1.5 = 4
  - example: لِنَحْسِبَ دُونَ رَسْمٍ، نَجْعَلُ الْمَقْسُومَ عَلَيْهِ صَحِيحًا. ((+)) نَضْرِبُ الْعَدَدَيْنِ كِلَيْهِمَا فِي عَشَرَةٍ، كَمَا فِي الْكُسُورِ الْمُتَكَافِئَةِ. ((+)) سِتُّونَ عَلَى خَمْسَةَ عَشَرَ أَرْبَعَةٌ، فَالنَّاتِجُ لَمْ يَتَغَيَّرْ.
    heading: نَتَخَلَّصُ مِنَ الْفَاصِلَةِ
    image: text 6 ÷ 1.5 | = (6 × 10)/(1.5 × 10) | = 60 ÷ 15 = 4
  - ask: scale-operands
    with: { divisor: 1.4 }
  - ask: bottle-count
  - example: هُنَا فِي الْمَقْسُومِ عَلَيْهِ مَنْزِلَتَانِ عَشْرِيَّتَانِ، فَلَا تَكْفِي الْعَشَرَةُ. ((+)) نَضْرِبُ الْعَدَدَيْنِ فِي مِئَةٍ، ((+)) وَنَقْسِمُ، فَيَنْتُجُ ثَمَانِيَةٌ. وَلِثَلَاثِ مَنَازِلَ، نَضْرِبُ فِي أَلْفٍ.
    heading: صِفْرٌ لِكُلِّ مَنْزِلَةٍ عَشْرِيَّةٍ
    image: text 14 ÷ 1.75 | = (14 × 100)/(1.75 × 100) | = 1400 ÷ 175 = 8
  - ask: choose-scale
    row: 2
  - ask: scale-operands
    with: { divisor: 1.25 }
  - ask: long-division
  - ask: divide
bank:
  - template: scale-operands
    vars: { divisor: [1.2, 1.4, 2.5, 3.5, 1.25, 2.25], quotient: 4..15, dividend: divisor * quotient, scale: "if(denominator(divisor * 10) == 1, 10, 100)" }
    where: denominator(dividend) == 1
    count: 9
    fill: نَجْعَلُ الْمَقْسُومَ عَلَيْهِ صَحِيحًا، ثُمَّ نَقْسِمُ.
    caption: $dividend ÷ $divisor
    answer: _${dividend * scale}_ ÷ ${divisor * scale} = _${quotient}_
    incorrect:
      - $dividend => نَضْرِبُ الْمَقْسُومَ أَيْضًا فِي $scale.
      - ${quotient / scale} => هَذَا النَّاتِجُ إِذَا نَسِينَا ضَرْبَ الْمَقْسُومِ.
    hint: فِي أَيِّ عَدَدٍ ضَرَبْنَا الْمَقْسُومَ عَلَيْهِ؟ نَضْرِبُ الْمَقْسُومَ فِيهِ.
    solution: نَضْرِبُ الْعَدَدَيْنِ فِي $scale.
    solutionImage: text $dividend ÷ $divisor | = ${dividend * scale} ÷ ${divisor * scale} = $quotient
    exercise: 3
  - template: bottle-count
    wordProblem: true
    vars: { divisor: [1.2, 1.6, 1.8, 2.5], quotient: 4..25, dividend: divisor * quotient }
    where: denominator(dividend) == 1
    count: 9
    number: عُدْنَا مِنَ الْمَعْصَرَةِ وَمَعَنَا ${count(dividend, 'لِتْرٌ/لِتْرَاتٌ')} مِنَ الزَّيْتِ. كَمْ زُجَاجَةً نَمْلَأُ، إِذَا كَانَتْ سَعَةُ الْوَاحِدَةِ $divisor لِتْرٍ؟
    answer: $quotient
    errors:
      - ${quotient / 10} => نَضْرِبُ الْمَقْسُومَ وَالْمَقْسُومَ عَلَيْهِ فِي الْعَدَدِ نَفْسِهِ.
      - ${dividend * divisor} => ضَرَبْنَا، وَالتَّوْزِيعُ عَلَى الزُّجَاجَاتِ قِسْمَةٌ.
    hint: نَقْسِمُ الزَّيْتَ عَلَى سَعَةِ الزُّجَاجَةِ، بَعْدَ ضَرْبِ الْعَدَدَيْنِ فِي عَشَرَةٍ.
    solution: نَمْلَأُ ${count(quotient, 'زُجَاجَةٌ/زُجَاجَاتٌ', acc)}.
    solutionImage: text $dividend ÷ $divisor | = ${dividend * 10} ÷ ${divisor * 10} = $quotient
    exercise: 3
  - template: choose-scale
    table: |
      scale; part; decimalPlaces
      10; 0.5; مَنْزِلَةٌ عَشْرِيَّةٌ وَاحِدَةٌ
      100; 0.25; مَنْزِلَتَانِ عَشْرِيَّتَانِ
      1000; 0.125; ثَلَاثُ مَنَازِلَ عَشْرِيَّةٍ
    vars: { whole: 1..4, divisor: whole + part, quotient: 8..24 by 8, dividend: divisor * quotient }
    count: 6
    choose: مَا أَصْغَرُ خِيَارٍ نَضْرِبُ فِيهِ، لِيَصِيرَ الْمَقْسُومُ عَلَيْهِ صَحِيحًا؟
    caption: $dividend ÷ $divisor
    correct: $scale
    incorrect:
      - $scale2 => يَصِيرُ ${divisor * scale2}، ${if(scale2 < scale, 'وَمَا زَالَتْ فِيهِ فَاصِلَةٌ', 'وَيَكْفِي الضَّرْبُ فِي عَدَدٍ أَصْغَرَ')}.
      - $scale3 => يَصِيرُ ${divisor * scale3}، ${if(scale3 < scale, 'وَمَا زَالَتْ فِيهِ فَاصِلَةٌ', 'وَيَكْفِي الضَّرْبُ فِي عَدَدٍ أَصْغَرَ')}.
    hint: نَعُدُّ الْأَرْقَامَ عَنْ يَمِينِ الْفَاصِلَةِ.
    solution: فِي الْمَقْسُومِ عَلَيْهِ $decimalPlaces، فَنَضْرِبُ فِي $scale.
    solutionImage: text $divisor × $scale = ${divisor * scale} | $dividend × $scale = ${dividend * scale}
    exercise: 3
  - template: long-division
    vars: { divisor: [1.2, 1.4, 1.5, 1.6, 2.2, 2.4, 3.5], quotient: 12..45, dividend: divisor * quotient }
    where: denominator(dividend) == 1 && dividend < 100 && quotient % 10 != 0
    count: 9
    columns: نُكْمِلُ حِسَابَ $dividend ÷ $divisor.
    problem: ${dividend * 10} ÷ ${divisor * 10}
    hint: ضَرَبْنَا الْعَدَدَيْنِ فِي عَشَرَةٍ، فَنَقْسِمُ كَمَا نَقْسِمُ الْأَعْدَادَ الصَّحِيحَةَ.
    solution: إِذَنْ $dividend ÷ $divisor = $quotient.
    solutionImage: column ${dividend * 10} ÷ ${divisor * 10} =
    exercise: 3
  - template: divide
    vars: { divisor: 1.1..3.2 by 0.1, quotient: 20..60 by 10, dividend: divisor * quotient }
    where: denominator(divisor) > 1 && dividend != 36
    count: 9
    number: مَا نَاتِجُ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor
    answer: $quotient
    errors:
      - ${quotient / 10} => ضَرَبْنَا الْمَقْسُومَ عَلَيْهِ وَحْدَهُ، أَوْ نَسِينَا صِفْرَ الْآحَادِ فِي النَّاتِجِ.
      - ${quotient * 10} => نَضْرِبُ الْمَقْسُومَ فِي ١٠، لَا فِي ١٠٠.
    hint: نَجْعَلُ الْمَقْسُومَ عَلَيْهِ صَحِيحًا، وَنَضْرِبُ الْمَقْسُومَ فِي الْعَدَدِ نَفْسِهِ.
    solution: نَضْرِبُ الْعَدَدَيْنِ فِي ١٠، ثُمَّ نَقْسِمُ.
    solutionImage: text $dividend ÷ $divisor | = ${dividend * 10} ÷ ${divisor * 10} = $quotient
    exercise: 3
page: s2-divide-decimal-numbers.yaml
