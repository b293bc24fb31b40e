title: "قسمة الكسور العشرية: على كسر عشري"
semester: 1
unit: 3
unitTitle: ضرب الكسور العشرية وقسمتها
order: 4
printedPage: 64
syllabus: 3-3
image: 🍓
skills:
  - code: divide-by-decimal-fraction
    title: قسمة عدد صحيح أو كسر عشري على كسر عشري
    prerequisite: 5/decimal-fraction-divided-by-whole
    tip: ليحسب طفلكم كم كوبًا سعته ٠,٢ لتر تملأ زجاجة لترين، ثم يصبّ الماء ويعدّ. اسألوه لماذا جاء الناتج أكبر من ٢.
steps:
  - explain: مَعَنَا لِتْرَانِ مِنْ شَرَابِ الْخَرُّوبِ، وَسَعَةُ الْكُوبِ أَرْبَعَةُ أَعْشَارِ اللِّتْرِ. ((+)) فِي اللِّتْرَيْنِ عِشْرُونَ عُشْرًا، وَعِشْرُونَ عَلَى أَرْبَعَةٍ خَمْسَةٌ. إِذَنْ نَمْلَأُ خَمْسَةَ أَكْوَابٍ.
    heading: كَمْ كُوبًا نَمْلَأُ؟
    image: tape 0.4 | 0.4 | 0.4 | 0.4 | 0.4 total 2 ; text 2 ÷ 0.4 = 20 ÷ 4 = 5
  - ask: whole-by-tenths
    with: { digit: 6, whole: 3 }
  - example: نَجْعَلُ الْمَقْسُومَ عَلَيْهِ عَدَدًا صَحِيحًا. فِيهِ مَنْزِلَتَانِ عَشْرِيَّتَانِ، ((+)) فَنَضْرِبُهُ فِي مِئَةٍ، ((+)) وَنَضْرِبُ الْمَقْسُومَ فِي مِئَةٍ أَيْضًا، كَيْ لَا يَتَغَيَّرَ النَّاتِجُ. ((+)) ثُمَّ نَقْسِمُ.
    heading: عَدَدٌ صَحِيحٌ عَلَى كَسْرٍ عَشْرِيٍّ
    image: svg mathematics-5/s1-scale-division
  - ask: scale-both
    with: { scale: 100, digits: 25, whole: 4 }
  - ask: strawberry-boxes
  - example: هُنَا فِي الْمَقْسُومِ عَلَيْهِ مَنْزِلَةٌ وَاحِدَةٌ، ((+)) فَنَضْرِبُ الْعَدَدَيْنِ فِي عَشَرَةٍ، فَيَصِيرُ الْمَقْسُومُ عَلَيْهِ ثَلَاثَةً. ((+)) بَقِيَتْ فِي الْمَقْسُومِ فَاصِلَةٌ، ((+)) فَنَرْفَعُهَا إِلَى النَّاتِجِ وَنَقْسِمُ. ((+)) النَّاتِجُ اثْنَانِ وَأَرْبَعَةُ أَعْشَارٍ.
    heading: كَسْرٌ عَشْرِيٌّ عَلَى كَسْرٍ عَشْرِيٍّ
    image: text 0.72 ÷ 0.3 | = (0.72 × 10)/(0.3 × 10) = 7.2 ÷ 3 ~ column 7.2 ÷ 3 =
    caption: ٠,٧٢ ÷ ٠,٣ = ٢,٤
  - ask: equivalent-division
  - ask: long-division
  - ask: decimal-by-decimal
    with: { digits: 12, quotientDigits: 7, quotientScale: 10 }
bank:
  - template: whole-by-tenths
    vars: { digit: 2..9, whole: 2..36, divisor: digit / 10, quotient: whole / divisor }
    where: denominator(quotient) == 1 && quotient <= 90
    count: 8
    number: كم مرّةً نجد $divisor في العدد $whole؟
    caption: $whole ÷ $divisor
    answer: $quotient
    errors:
      - ${quotient / 10} => قسمنا $whole على $digit. نحوّل العدد $whole إلى أعشار أيضًا.
      - ${whole * divisor} => ضربنا، والمطلوب أن نقسم.
    hint: في كلّ واحد صحيح عشرة أعشار. كم عُشرًا في العدد $whole؟
    solution: عدد الأعشار ${whole * 10}، نقسمه على $digit فينتج $quotient.
    solutionImage: text $whole ÷ $divisor | = ${whole * 10} ÷ $digit | = $quotient
    exercise: 4
  - template: scale-both
    vars: { scale: [100, 1000], digits: [4, 6, 8, 12, 15, 25], whole: 3..9, divisor: digits / scale }
    where: (whole * scale) % digits == 0 && whole != digits
    count: 7
    fill: نجعل المقسوم عليه صحيحًا، دون أن يتغيّر الناتج.
    caption: $whole ÷ $divisor
    answer: _${whole * scale}_ ÷ _${digits}_
    incorrect:
      - $whole => نضرب المقسوم أيضًا، في العدد الذي ضربنا فيه المقسوم عليه.
      - ${whole * scale / 10} => نعدّ المنازل العشريّة في $divisor، ونضيف صفرًا لكلّ منزلة.
    hint: نعدّ منازل المقسوم عليه، لنعرف هل نضرب العددين في ١٠ أم ١٠٠ أم ١٠٠٠.
    solution: نضرب العددين في $scale.
    solutionImage: text $divisor × $scale = $digits | $whole × $scale = ${whole * scale} | ${whole * scale} ÷ $digits = ${whole / divisor}
    exercise: 4
  - template: strawberry-boxes
    wordProblem: true
    vars: { mass: [0.4, 0.6, 0.8, 0.25, 0.75], whole: 6..24, quotient: whole / mass, scale: "if(denominator(mass * 10) == 1, 10, 100)" }
    where: denominator(quotient) == 1 && quotient <= 60
    count: 8
    number: قطف مزارع من بيت لاهيا $whole كغم من الفراولة، ووضع في كلّ علبة $mass كغم. كم علبةً ملأ؟
    answer: $quotient
    errors:
      - ${whole * mass} => ضربنا. في العلبة أقلّ من كيلوغرام، فالعلب أكثر من $whole.
      - ${quotient / scale} => ضربنا المقسوم عليه في $scale، ونسينا المقسوم.
    hint: نقسم الكتلة كلّها على كتلة العلبة، بعد أن نجعل المقسوم عليه صحيحًا.
    solution: نضرب العددين في $scale ونقسم، فعدد العلب $quotient.
    solutionImage: text $whole ÷ $mass | = ${whole * scale} ÷ ${mass * scale} | = $quotient
    exercise: 4
  - template: equivalent-division
    vars: { scale: [10, 100], digit: 3..9, quotient: 1.2..4.8 by 0.1, divisor: digit / scale, dividend: divisor * quotient }
    where: dividend < 1 && denominator(dividend * scale) > 1
    count: 7
    choose: أيّ قسمة لها الناتج نفسه؟
    caption: $dividend ÷ $divisor
    correct: ${dividend * scale} ÷ $digit
    incorrect:
      - ${dividend * scale * 10} ÷ $digit => ضربنا المقسوم في ${scale * 10}، والمقسوم عليه في $scale. يجب أن نضربهما في العدد نفسه.
      - $dividend ÷ $digit => ضربنا المقسوم عليه، ونسينا المقسوم.
    hint: نحرّك الفاصلة في العددين بالقدر نفسه، حتى يصير المقسوم عليه صحيحًا.
    solution: نضرب العددين في $scale.
    solutionImage: text ($dividend × $scale)/($divisor × $scale) | = ${dividend * scale} ÷ $digit
    exercise: 4
  - template: long-division
    vars: { digit: 2..7, quotient: 1.12..2.98 by 0.01, divisor: digit / 10, dividend: divisor * quotient }
    where: dividend < 1 && denominator(dividend * 100) > 1
    count: 6
    columns: لحساب $dividend ÷ $divisor نكمل.
    problem: ${dividend * 10} ÷ $digit
    hint: ضربنا العددين في ١٠. نقسم الآن من أعلى منزلة، والفاصلة في الناتج فوق فاصلة المقسوم.
    solution: الناتج $quotient، وهو أيضًا ناتج $dividend ÷ $divisor.
    solutionImage: column ${dividend * 10} ÷ $digit =
    exercise: 4
  - template: decimal-by-decimal
    vars: { digits: [3, 4, 6, 7, 8, 12, 15], quotientDigits: 3..24, quotientScale: [1, 10], quotient: quotientDigits / quotientScale, divisor: digits / 100, dividend: divisor * quotient }
    where: dividend < 1 && quotientDigits % 10 != 0
    count: 9
    number: ما ناتج القسمة؟
    caption: $dividend ÷ $divisor
    answer: $quotient
    errors:
      - ${quotient / 100} => ضربنا المقسوم عليه في ١٠٠، ونسينا المقسوم.
      - ${quotient * 10} => نحرّك الفاصلة منزلتين في كلّ عدد، وإن بقيت فاصلة رفعناها إلى الناتج.
      - ${quotient / 10} => نحرّك الفاصلة منزلتين في المقسوم أيضًا، لا منزلة واحدة.
    hint: نعدّ المنازل العشريّة في المقسوم عليه، ونحرّك الفاصلة بقدرها في العددين.
    solution: نضرب العددين في ١٠٠ ونقسم، فالناتج $quotient.
    solutionImage: text $dividend ÷ $divisor | = ${dividend * 100} ÷ $digits | = $quotient
    exercise: 4
page: s1-decimal-fraction-divided-by-whole-number.yaml
