title: خصائص شبه المنحرف
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 6
printedPage: 54
syllabus: 2-6
image: 👜
skills:
  - code: trapezoid-properties
    title: خصائص شبه المنحرف متساوي الساقين وقائم الزاوية
    prerequisite: 6/identify-trapezoid
    tip: اطووا ورقة مستطيلة نصفين، وقصّوا طرفها المفتوح قصّة مائلة، ثم افتحوها. ليقارن طفلكم الساقين والزوايا والقطرين في الشكل الناتج.
steps:
  - explain: شِبْهُ الْمُنْحَرِفِ هَذَا مُتَسَاوِي السَّاقَيْنِ. ((+)) نَطْوِيهِ عَلَى مِحْوَرِ تَمَاثُلِهِ، فَيَتَطَابَقُ نِصْفَاهُ. ((+)) لِذَلِكَ تَتَسَاوَى زَاوِيَتَا كُلِّ قَاعِدَةٍ، ((+)) وَيَتَسَاوَى الْقُطْرَانِ.
    heading: شبه المنحرف متساوي الساقين
    image: svg mathematics-6/s1-isosceles-trapezoid
    caption: ساقاه هنا متساويتان، وغير متوازيتين
  - ask: equal-angle
  - ask: equal-length
    row: 1
  - example: زَاوِيَتَا الْقَاعِدَةِ السُّفْلَى مُتَسَاوِيَتَانِ، وَمَجْمُوعُهُمَا مِئَةٌ وَأَرْبَعُونَ. ((+)) نَطْرَحُهُ مِنْ مَجْمُوعِ زَوَايَا الرُّبَاعِيِّ، وَهُوَ ثَلَاثُمِئَةٍ وَسِتُّونَ. ((+)) ثُمَّ نُنَصِّفُ الْبَاقِيَ، لِأَنَّ الزَّاوِيَتَيْنِ الْعُلْوِيَّتَيْنِ مُتَسَاوِيَتَانِ.
    heading: من زاوية واحدة نعرف البقيّة
    image: shape trapezoid angles 70 70 ? ? marks ; text 360° − 140° = 220° | 220° ÷ 2 = 110°
  - ask: other-base-angle
  - example: إِذَا كَانَتْ إِحْدَى زَاوِيَتَيِ الْقَاعِدَةِ قَائِمَةً، فَشِبْهُ الْمُنْحَرِفِ قَائِمُ الزَّاوِيَةِ. وَتَكُونُ فِيهِ قَائِمَةٌ ثَانِيَةٌ، عَلَى السَّاقِ نَفْسِهَا. ((+)) نَجْمَعُ الزَّوَايَا الْمَعْلُومَةَ، ((+)) وَنَطْرَحُ لِنَجِدَ الرَّابِعَةَ.
    heading: شبه المنحرف قائم الزاوية
    image: shape right-trapezoid angles _ 55 ? marks color green ; text 90° + 90° + 55° = 235° | 360° − 235° = 125°
  - ask: right-trapezoid-angle
  - explain: وَنَعْرِفُ النَّوْعَ مِنَ الزَّوَايَا أَيْضًا. إِذَا تَسَاوَتْ زَاوِيَتَا قَاعِدَةٍ، فَشِبْهُ الْمُنْحَرِفِ مُتَسَاوِي السَّاقَيْنِ.
    heading: نعرف النوع
    image: shape trapezoid angles 62 62 marks color yellow
    caption: وكذلك إذا تساوى قطراه
  - ask: classify-trapezoid
    row: 2
  - ask: embroidered-bag
bank:
  - template: equal-angle
    vars: { rotation: [0, 180] }
    table: |
      angles; given; region; others
      65; 65; vertex-2; vertex-3, vertex-4
      _ _ 118; 118; vertex-4; vertex-1, vertex-2
      _ 58; 58; vertex-1; vertex-3, vertex-4
    count: 6
    tap: شبه المنحرف متساوي الساقين. أيّ زاوية أخرى قياسها $given°؟
    image: shape trapezoid angles $angles marks rotate $rotation
    regions: $region
    among: $region, $others
    feedback: هذه الزاوية على القاعدة الأخرى. المتساويتان تقعان على قاعدة واحدة.
    hint: نتخيّل طيّ الشكل على محور تماثله.
    solution: زاويتا القاعدة الواحدة متساويتان.
    solutionImage: shape trapezoid angles $angles marks rotate $rotation highlight $region
  - template: equal-length
    table: |
      base; top; height; leg; diagonal; asked; answerLength; mistake; mistakeName; rule
      21; 9; 8; 10; 17; ب د; 17; 10; الساق; القطران متساويان
      21; 11; 12; 13; 20; أ ب; 13; 20; القطر; الساقان متساويتان
      25; 7; 12; 15; 20; ب د; 20; 15; الساق; القطران متساويان
      21; 9; 8; 10; 17; أ ب; 10; 17; القطر; الساقان متساويتان
      21; 11; 12; 13; 20; ب د; 20; 13; الساق; القطران متساويان
    number: شبه المنحرف متساوي الساقين، فيه أ جـ = $diagonal سم، د جـ = $leg سم. ما طول ¯($asked)؟
    image: shape trapezoid $base $top $height names ب جـ د أ diagonals
    answer: $answerLength
    errors:
      - $mistake => هذا طول $mistakeName. نتتبّع ¯($asked) على الرسم.
      - ${diagonal + leg} => لا نجمع الطولين. القطعة المطلوبة تساوي إحدى القطعتين.
    hint: هل القطعة المطلوبة ساق أم قطر؟
    solution: في شبه المنحرف متساوي الساقين $rule، فالطول $answerLength سم.
    solutionImage: svg mathematics-6/s1-isosceles-trapezoid
    exercise: 3
  - template: other-base-angle
    vars: { given: 52..128, missing: 180 - given }
    where: abs(given - 90) >= 12 && given != 70 && given != 110
    count: 10
    number: شبه المنحرف متساوي الساقين. كم درجة قياس الزاوية المجهولة؟
    image: shape trapezoid angles ${if(given < 90, given, '?')} _ ${if(given < 90, '?', given)} marks
    answer: $missing
    errors:
      - $given => هذا قياس الزاوية التي معها على القاعدة نفسها، والمجهولة على القاعدة الأخرى.
      - ${2 * missing} => هذا مجموع زاويتَي القاعدة الأخرى. نقسمه على ٢.
    hint: زاويتا كلّ قاعدة متساويتان، ومجموع الزوايا الأربع ٣٦٠°.
    solution: نطرح زاويتَي القاعدة المعلومتين من ٣٦٠°، ثم ننصّف الباقي.
    solutionImage: text 360° − 2 × $given° = ${2 * missing}° | ${2 * missing}° ÷ 2 = $missing°
  - template: right-trapezoid-angle
    vars: { given: 48..132 by 2, missing: 180 - given }
    where: abs(given - 90) >= 15
    count: 9
    number: شبه المنحرف قائم الزاوية. كم درجة قياس الزاوية المجهولة؟
    image: shape right-trapezoid angles _ ${if(given < 90, given, '?')} ${if(given < 90, '?', given)} marks color green
    answer: $missing
    errors:
      - ${270 - given} => طرحنا قائمة واحدة، وفي الشكل قائمتان.
      - ${180 + given} => هذا مجموع الزوايا المعلومة. نطرحه من ٣٦٠.
      - $given => إحدى الزاويتين حادّة والأخرى منفرجة، فلا تتساويان.
    hint: المربّع الصغير يدلّ على ٩٠°، ومجموع زوايا الرباعي ٣٦٠°.
    solution: نطرح القائمتين والزاوية المعلومة من ٣٦٠°.
    solutionImage: text 90° + 90° + $given° = ${180 + given}° | 360° − ${180 + given}° = $missing°
    exercise: 2
  - template: classify-trapezoid
    table: |
      first; second; kind; reason; wrong; wrongReason; other; otherReason
      90; 65; قائم الزاوية; إحدى زاويتَي القاعدة قائمة; متساوي الساقين; زاويتا القاعدة هنا مختلفتان; ليس من النوعين; ننظر إلى الزاوية ٩٠°
      72; 72; متساوي الساقين; زاويتا القاعدة متساويتان; قائم الزاوية; ليس بين زواياه زاوية ٩٠°; ليس من النوعين; تساوي زاويتَي القاعدة يدلّ على أحد النوعين
      80; 55; ليس من النوعين; زاويتا القاعدة مختلفتان، وليست إحداهما قائمة; قائم الزاوية; ٨٠° قريبة من القائمة، لكنّها حادّة; متساوي الساقين; زاويتا القاعدة هنا مختلفتان
      115; 115; متساوي الساقين; زاويتا القاعدة متساويتان; قائم الزاوية; الزاوية ١١٥° منفرجة، والقائمة ٩٠°; ليس من النوعين; تساوي زاويتَي القاعدة يدلّ على أحد النوعين
      120; 90; قائم الزاوية; إحدى زاويتَي القاعدة قائمة; متساوي الساقين; زاويتا القاعدة هنا مختلفتان; ليس من النوعين; ننظر إلى الزاوية ٩٠°
    choose: زاويتا إحدى القاعدتين في شبه منحرف $first° و$second°. ما نوعه؟
    correct: $kind
    incorrect:
      - $wrong => $wrongReason.
      - $other => $otherReason.
    hint: هل الزاويتان متساويتان؟ وهل إحداهما قائمة؟
    solution: $reason، فهو $kind.
    solutionImage: shape trapezoid angles $first $second marks
    exercise: 2
  - template: embroidered-bag
    wordProblem: true
    vars: { top: 18..26 by 2, base: top+8..top+14 by 2, leg: 19..25, perimeter: base + top + 2 * leg }
    count: 7
    number: وجه حقيبة شبه منحرف متساوي الساقين، قاعدتاه $base سم و$top سم. أحاطته أمّي بشريط مطرّز طوله $perimeter سم. كم سنتمترًا طول كلّ ساق؟
    answer: $leg
    errors:
      - ${2 * leg} => هذا طول الساقين معًا. نقسمه على ٢.
      - ${base + top} => هذا مجموع القاعدتين. نطرحه من طول الشريط.
    hint: طول الشريط هو المحيط. كم يبقى منه بعد القاعدتين؟
    solution: نطرح القاعدتين من المحيط، ونقسم الباقي على الساقين المتساويتين.
    solutionImage: text $base + $top = ${base + top} | $perimeter − ${base + top} = ${2 * leg} | ${2 * leg} ÷ 2 = $leg سم
    exercise: 3
page:
  rule: إذا تساوت ساقا شبه المنحرف ولم تتوازيا، تساوت زاويتا كلّ قاعدة، وتساوى القطران. وفي قائم الزاوية تكون إحدى زاويتَي القاعدة ٩٠°. ومجموع زوايا كلّ منهما ٣٦٠°.
  example: { text: (٣٦٠° − ١٢٠°) ÷ ٢ = ١٢٠°, image: shape trapezoid angles 60 60 120 120 marks }
  exercises:
    - { text: نجد الزوايا الباقية, image: shape trapezoid angles 75 marks }
    - { text: نسمّي النوع ونجد الزاوية المجهولة, image: shape right-trapezoid angles _ 65 ? marks }
    - { text: نجد ساق شبه منحرف متساوي الساقين, items: [محيطه ٣٢ سم وقاعدتاه ١٢ سم و٦ سم] }
