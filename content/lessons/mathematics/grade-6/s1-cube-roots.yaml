title: الجذر التكعيبي
semester: 1
unit: 1
unitTitle: الأسس والجذور
order: 5
printedPage: 21
syllabus: 1-5
image: 🧊
skills:
  - code: cube-root
    title: إيجاد الجذر التكعيبي وتقديره
    prerequisite: 6/square-root
    tip: اكتبوا على بطاقات ٨ و٢٧ و٦٤ و١٢٥ و٢١٦. يسحب طفلكم بطاقة، ويقول طول حرف المكعّب الذي له هذا الحجم، ويتحقّق بالضرب.
steps:
  - explain: بَنَيْنَا مُكَعَّبًا مِنْ سَبْعٍ وَعِشْرِينَ قِطْعَةَ سُكَّرٍ. ((+)) هَذَا الْعَدَدُ مُكَعَّبٌ كَامِلٌ، لِأَنَّهُ نَاتِجُ ضَرْبِ ثَلَاثَةِ عَوَامِلَ مُتَسَاوِيَةٍ. ((+)) وَالْعَامِلُ الْمُتَكَرِّرُ جَذْرُهُ التَّكْعِيبِيُّ، وَهُوَ طُولُ حَرْفِ الْمُكَعَّبِ.
    heading: المكعّب الكامل وجذره
    image: solid cube 3 cubes ; text 3 × 3 × 3 = 27 | ∛27 = 3
    caption: الرقم ٣ الصغير على الرمز هو دليل الجذر
  - ask: match-cubes
    row: 1
  - ask: perfect-cube
    with: { root: 6 }
  - example: لِإِيجَادِ الْجَذْرِ التَّكْعِيبِيِّ، ((+)) نُحَلِّلُ الْعَدَدَ إِلَى عَوَامِلِهِ الْأَوَّلِيَّةِ. ((+)) ثُمَّ نَأْخُذُ مِنْ كُلِّ ثَلَاثَةِ عَوَامِلَ مُتَسَاوِيَةٍ وَاحِدًا، وَنَضْرِبُ. الْجَذْرُ هُنَا سِتَّةٌ.
    heading: الجذر بالتحليل
    image: text 216 | = (2 × 2 × 2) × (3 × 3 × 3) | ∛216 = 2 × 3 = 6
  - ask: root-by-factors
    row: 1
  - ask: cube-edge
    row: 6
  - ask: mixed-roots
    with: { cubeRoot: 4, squareRoot: 8 }
  - example: الْخَمْسُونَ لَيْسَتْ مُكَعَّبًا كَامِلًا. تَقَعُ بَيْنَ الْمُكَعَّبَيْنِ، سَبْعَةٍ وَعِشْرِينَ، وَأَرْبَعَةٍ وَسِتِّينَ. ((+)) وَهِيَ أَقْرَبُ إِلَى الثَّانِي، ((+)) فَجَذْرُهَا التَّكْعِيبِيُّ أَرْبَعَةٌ تَقْرِيبًا.
    heading: نقدّر بأقرب مكعّب كامل
    image: text 27 < 50 < 64 | ∛64 = 4 | ∛50 ≈ 4
  - ask: estimate-root
    with: { lowerRoot: 4 }
  - homeTask: نَقْطَعُ مَعَ أَحَدِ الْكِبَارِ مُكَعَّبَاتِ بَطَاطَا مُتَسَاوِيَةً، وَنَبْنِي مِنْهَا مُكَعَّبًا كَبِيرًا. نَعُدُّ قِطَعَهُ كُلَّهَا، ثُمَّ قِطَعَ حَرْفِهِ. مَا الْعَلَاقَةُ بَيْنَ الْعَدَدَيْنِ؟
    image: solid cube 2 cubes color yellow
bank:
  - template: match-cubes
    table: |
      first; second; third
      2; 4; 5
      1; 3; 6
      4; 6; 10
      5; 7; 9
    match: نصل كلّ مكعّب كامل بجذره التكعيبي.
    pairs:
      - ${first ^ 3} => $first
      - ${second ^ 3} => $second
      - ${third ^ 3} => $third
    hint: نكتب العدد الصغير ثلاث مرّات ونضرب.
    solution: الجذر التكعيبي هو العامل الذي يظهر ثلاث مرّات.
    solutionImage: text $first × $first × $first = ${first ^ 3} | $second × $second × $second = ${second ^ 3} | $third × $third × $third = ${third ^ 3}
  - template: perfect-cube
    vars: { root: 2..6, squareBase: [3, 4, 5, 6, 7, 9, 10, 11, 12], tripleBase: [4, 5, 6, 10, 20, 30, 50] }
    count: 6
    choose: أيّ عدد مكعّب كامل؟
    correct: ${root ^ 3}
    incorrect:
      - ${squareBase ^ 2} => هذا $squareBase × $squareBase، فهو مربّع كامل، وليس ناتج ثلاثة عوامل متساوية.
      - ${3 * tripleBase} => هذا $tripleBase × ٣، وليس ناتج ثلاثة عوامل متساوية.
    hint: نحسب ٢ × ٢ × ٢، ثم ٣ × ٣ × ٣، ونتابع.
    solution: العدد ${root ^ 3} ناتج ضرب ثلاثة عوامل، كلّ منها $root.
    solutionImage: text $root × $root × $root = ${root ^ 3}
  - template: root-by-factors
    table: |
      root; triples; selection; mistake; reason
      9; (3 × 3 × 3) × (3 × 3 × 3); 3 × 3 = 9; 27; أخذنا من كلّ عاملين واحدًا، وذلك للجذر التربيعي
      4; (2 × 2 × 2) × (2 × 2 × 2); 2 × 2 = 4; 8; هذا الجذر التربيعي، ودليل الجذر هنا ٣
      5; 5 × 5 × 5; 5; 25; قسمنا على ٥ مرّة واحدة. نكمل التحليل
      7; 7 × 7 × 7; 7; 49; قسمنا على ٧ مرّة واحدة. نكمل التحليل
      8; 2^3 × 2^3 × 2^3; 2 × 2 × 2 = 8; 6; أخذنا ثلاثة عوامل وجمعناها، والصواب أن نضربها
      10; (2 × 2 × 2) × (5 × 5 × 5); 2 × 5 = 10; 7; نضرب العاملين اللذين أخذناهما، ولا نجمعهما
    number: نحلّل العدد على ورقة، ثم نجد جذره التكعيبي.
    caption: ∛${root ^ 3}
    answer: $root
    errors:
      - $mistake => $reason.
    hint: نبدأ بالقسمة على ${primeFactors(root)[1]}، ثم نضع كلّ ثلاثة عوامل متساوية معًا.
    solution: نأخذ من كلّ ثلاثة عوامل متساوية واحدًا، فالجذر $root.
    solutionImage: text ${root ^ 3} | = $triples | ∛${root ^ 3} = $selection
    exercise: 2
  - template: cube-edge
    wordProblem: true
    table: |
      story; unit; root
      قطعة جبن مكعّبة; سم; 5
      بئر مكعّبة لجمع المطر; م; 3
      قطعة صابون مكعّبة; سم; 6
      غرفة تبريد مكعّبة; م; 4
      علبة هدايا مكعّبة; سم; 8
      شمعة مكعّبة; سم; 7
    number: $story، حجمها ${root ^ 3} $unit^٣. ما طول حرفها؟
    image: solid cube 3 sides ?
    answer: $root
    errors:
      - ${root ^ 2} => هذا العدد مساحة وجه واحد، والمطلوب طول الحرف.
      - ${if(root == 6, 72, root + 1)} => نتحقّق بكتابة جوابنا ثلاث مرّات وضربه، فيجب أن ينتج ${root ^ 3}.
    hint: حجم المكعّب = طول الحرف × طول الحرف × طول الحرف.
    solution: طول الحرف هو الجذر التكعيبي للحجم.
    solutionImage: text $root × $root × $root = ${root ^ 3} | ∛${root ^ 3} = $root $unit
    exercise: 2
  - template: mixed-roots
    vars: { cubeRoot: 2..6, squareRoot: 3..9 }
    table: |
      sign; result; mistake
      +; ${cubeRoot + squareRoot}; ${cubeRoot ^ 2 + squareRoot}
      ×; ${cubeRoot * squareRoot}; ${cubeRoot ^ 2 * squareRoot}
    count: 9
    number: ننتبه إلى دليل كلّ جذر، ونجد الناتج.
    caption: ∛${cubeRoot ^ 3} $sign √${squareRoot ^ 2}
    answer: $result
    errors:
      - $mistake => ∛${cubeRoot ^ 3} ليس ${cubeRoot ^ 2}. نبحث عن ثلاثة عوامل متساوية.
    hint: الجذر الأوّل تكعيبي، والثاني تربيعي. نجد كلًّا منهما وحده.
    solution: الجذر التكعيبي $cubeRoot، والجذر التربيعي $squareRoot.
    solutionImage: text ∛${cubeRoot ^ 3} $sign √${squareRoot ^ 2} | = $cubeRoot $sign $squareRoot | = $result
    exercise: 2
  - template: estimate-root
    vars: { lowerRoot: 2..5, offset: 2..20, rootIncrement: 0..1, lower: lowerRoot ^ 3, upper: (lowerRoot + 1) ^ 3, value: "if(rootIncrement == 0, lower + offset, upper - offset)", estimate: lowerRoot + rootIncrement }
    where: 3 * offset < upper - lower && value <= 200
    count: 10
    number: ما أقرب عدد صحيح إلى هذا الجذر؟
    caption: ∛$value
    answer: $estimate
    errors:
      - ${lowerRoot + 1 - rootIncrement} => هذا جذر ${(lowerRoot + 1 - rootIncrement) ^ 3}، وهناك مكعّب كامل أقرب إلى $value.
      - ${estimate ^ 3} => هذا أقرب مكعّب كامل، والمطلوب جذره التكعيبي.
    hint: نكتب المكعّبات الكاملة بالترتيب، ونبحث عن أقربها إلى العدد.
    solution: يقع $value بين $lower و$upper، وهو أقرب إلى ${estimate ^ 3}.
    solutionImage: text $lower < $value < $upper | ∛${estimate ^ 3} = $estimate | ∛$value ≈ $estimate
    exercise: 3
page:
  rule: المكعّب الكامل ناتج ضرب ثلاثة عوامل متساوية، وكلّ منها جذره التكعيبي. دليل هذا الجذر ٣. نقدّر جذر غيره بأقرب مكعّب كامل.
  example: { text: ∛٨ = ٢ لأنّ ٢ × ٢ × ٢ = ٨, image: solid cube 2 cubes }
  exercises:
    - { text: نحوّط المكعّبات الكاملة, items: [٩، ٢٧، ١٠٠، ١٢٥] }
    - { text: نجد القيمة, items: [∛٢١٦, ∛١٢٥ − √٩] }
    - { text: نقدّر الجذر, items: [∛١٠, ∛٦٠] }
