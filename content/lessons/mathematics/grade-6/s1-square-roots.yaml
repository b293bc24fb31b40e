title: الجذر التربيعي
semester: 1
unit: 1
unitTitle: الأسس والجذور
order: 4
printedPage: 17
syllabus: 1-4
image: 🟩
skills:
  - code: square-root
    title: إيجاد الجذر التربيعي وتقديره
    prerequisite: 6/exponents
    tip: أعطوا طفلكم ٣٦ حبّة حمّص ليصفّها مربّعًا ممتلئًا، ثم ٤٠ حبّة. اسألوه لماذا نجح في الأولى، وما أقرب مربّع في الثانية.
steps:
  - explain: عِنْدَنَا سِتَّ عَشْرَةَ بَلَاطَةً، نَصُفُّهَا فَتَصْنَعُ مُرَبَّعًا. ((+)) هَذَا الْعَدَدُ مُرَبَّعٌ كَامِلٌ، لِأَنَّهُ نَاتِجُ ضَرْبِ أَرْبَعَةٍ فِي نَفْسِهَا. ((+)) وَالْأَرْبَعَةُ جَذْرُهُ التَّرْبِيعِيُّ، وَهِيَ طُولُ ضِلْعِ الْمُرَبَّعِ.
    heading: المربّع الكامل وجذره
    image: grid 4 4 ; text 4 × 4 = 16 | √16 = 4
  - video:
      - explain: تِسْعُ بَلَاطَاتٍ تَصْنَعُ مُرَبَّعًا، فِي ضِلْعِهِ ثَلَاثٌ.
        image: grid 3 3
        caption: √٩ = ٣
      - explain: وَاثْنَتَا عَشْرَةَ بَلَاطَةً تَصْنَعُ مُسْتَطِيلًا، وَلَا تَصْنَعُ مُرَبَّعًا مُمْتَلِئًا كَيْفَمَا صَفَفْنَاهَا.
        image: grid 3 4
        caption: ١٢ ليس مربّعًا كاملًا
      - explain: وَخَمْسٌ وَعِشْرُونَ تَصْنَعُ مُرَبَّعًا، فِي ضِلْعِهِ خَمْسٌ. فَالْجَذْرُ التَّرْبِيعِيُّ لِمِسَاحَةِ الْمُرَبَّعِ هُوَ طُولُ ضِلْعِهِ.
        image: grid 5 5
        caption: √٢٥ = ٥
  - ask: perfect-squares
  - ask: direct-root
    with: { root: 8 }
  - ask: square-side
    row: 3
  - example: إِذَا كَانَ الْعَدَدُ كَبِيرًا، حَلَّلْنَاهُ إِلَى عَوَامِلِهِ الْأَوَّلِيَّةِ. ((+)) ثُمَّ نَأْخُذُ مِنْ كُلِّ عَامِلَيْنِ مُتَسَاوِيَيْنِ وَاحِدًا، وَنَضْرِبُ. الْجَذْرُ هُنَا خَمْسَةَ عَشَرَ. ((+)) نَتَحَقَّقُ بِضَرْبِهِ فِي نَفْسِهِ.
    heading: الجذر بالتحليل
    image: text 225 = (3 × 3) × (5 × 5) | √225 = 3 × 5 = 15 | 15 × 15 = 225
  - ask: root-by-factors
  - ask: combine-roots
  - example: الْأَرْبَعُونَ لَيْسَتْ مُرَبَّعًا كَامِلًا، فَنُقَدِّرُ جَذْرَهَا. تَقَعُ بَيْنَ الْمُرَبَّعَيْنِ الْكَامِلَيْنِ، سِتَّةٍ وَثَلَاثِينَ، وَتِسْعَةٍ وَأَرْبَعِينَ. ((+)) وَهِيَ أَقْرَبُ إِلَى الْأَوَّلِ، ((+)) فَجَذْرُهَا سِتَّةٌ تَقْرِيبًا.
    heading: نقدّر بأقرب مربّع كامل
    image: line 36 49 labels 36 40 49 mark 40 ; text √36 = 6 | √40 ≈ 6
  - ask: estimate-root
    with: { lowerRoot: 7 }
bank:
  - template: perfect-squares
    vars: { first: 3..6, second: 7..10, third: 4..9, fourth: [5, 6, 7, 9, 10, 12] }
    where: third * (third + 1) != 2 * fourth
    count: 6
    tap: أيّ الأعداد مربّعات كاملة؟
    correct: ["${first ^ 2}", "${second ^ 2}"]
    incorrect:
      - ${third * (third + 1)} => يقع بين ${third ^ 2} و${(third + 1) ^ 2}، ولا مربّع كامل بينهما.
      - ${2 * fourth} => هذا $fourth + $fourth، والمربّع الكامل عدد مضروب في نفسه.
    hint: نجرّب ضرب الأعداد في نفسها بالترتيب، ونبحث عن النواتج.
    solution: المربّع الكامل ناتج ضرب عدد في نفسه.
    solutionImage: text $first × $first = ${first ^ 2} | $second × $second = ${second ^ 2}
  - template: direct-root
    vars: { root: [3, 5, 6, 7, 8, 9, 10, 11, 12], square: root ^ 2 }
    count: 8
    number: ما قيمة هذا الجذر؟
    caption: √$square
    answer: $root
    errors:
      - ${square / 2} => هذا نصف العدد. الجذر عدد نضربه في نفسه، لا في ٢.
      - ${root + 1} => ${root + 1} × ${root + 1} = ${(root + 1) ^ 2}، وهذا أكبر من $square.
      - ${root - 1} => ${root - 1} × ${root - 1} = ${(root - 1) ^ 2}، وهذا أصغر من $square.
    hint: أيّ عدد نضربه في نفسه فينتج $square؟
    solution: ناتج ضرب $root في نفسه $square، فهو جذره التربيعي.
    solutionImage: text $root × $root = $square | √$square = $root
    exercise: 2
  - template: square-side
    wordProblem: true
    table: |
      story; unit; root
      غرفة صفّ مربّعة; م; 8
      ساحة مدرسة مربّعة; م; 30
      قطعة تطريز مربّعة; سم; 12
      بركة مربّعة; م; 10
      بلاطة مربّعة; سم; 40
      أرض مربّعة مزروعة بالقمح; م; 70
    number: $story، مساحتها ${root ^ 2} $unit^٢. ما طول ضلعها؟
    image: shape square sides ? marks color green
    answer: $root
    errors:
      - ${root ^ 2 / 4} => القسمة على ٤ تعطي الضلع من المحيط، لا من المساحة.
      - ${root ^ 2 / 2} => هذا نصف المساحة. نبحث عن عدد نضربه في نفسه.
    hint: مساحة المربّع = طول الضلع × طول الضلع.
    solution: طول الضلع هو الجذر التربيعي للمساحة.
    solutionImage: text $root × $root = ${root ^ 2} | √${root ^ 2} = $root $unit
    exercise: 2
  - template: root-by-factors
    table: |
      root; pairs
      14; (2 × 2) × (7 × 7)
      21; (3 × 3) × (7 × 7)
      18; (2 × 2) × (3 × 3) × (3 × 3)
      22; (2 × 2) × (11 × 11)
      20; (2 × 2) × (2 × 2) × (5 × 5)
      16; (2 × 2) × (2 × 2) × (2 × 2) × (2 × 2)
    number: نحلّل العدد على ورقة، ثم نجد جذره التربيعي.
    caption: √${root ^ 2}
    answer: $root
    errors:
      - ${sum(primeFactors(root))} => نضرب العوامل التي أخذناها، ولا نجمعها.
      - ${root ^ 2 / 2} => هذا نصف العدد. نأخذ من كلّ عاملين متساويين واحدًا.
    hint: نبدأ بالقسمة على ${primeFactors(root)[1]}، ثم نضع كلّ عاملين متساويين معًا.
    solution: نأخذ من كلّ عاملين متساويين واحدًا ونضرب، فالجذر $root.
    solutionImage: text ${root ^ 2} | = $pairs | √${root ^ 2} = ${join(primeFactors(root), ' × ')} = $root
    exercise: 2
  - template: combine-roots
    vars: { first: 7..12, second: 3..6 }
    table: |
      sign; result; mistake
      +; ${first + second}; ${first ^ 2 + second ^ 2}
      −; ${first - second}; ${first ^ 2 - second ^ 2}
    count: 6
    number: نجد كلّ جذر وحده، ثم نكمل الحساب.
    caption: √${first ^ 2} $sign √${second ^ 2}
    answer: $result
    errors:
      - $mistake => حسبنا بالعددين نفسيهما، ونسينا الجذرين.
    hint: نضع مكان كلّ جذر قيمته.
    solution: الجذران $first و$second.
    solutionImage: text √${first ^ 2} $sign √${second ^ 2} | = $first $sign $second | = $result
    exercise: 2
  - template: estimate-root
    vars: { lowerRoot: 3..14, offset: 1..4, rootIncrement: 0..1, lower: lowerRoot ^ 2, upper: (lowerRoot + 1) ^ 2, value: "if(rootIncrement == 0, lower + offset, upper - offset)", estimate: lowerRoot + rootIncrement }
    where: offset < lowerRoot && value != 40
    count: 10
    number: ما أقرب عدد صحيح إلى هذا الجذر؟
    caption: √$value
    answer: $estimate
    errors:
      - ${lowerRoot + 1 - rootIncrement} => هذا جذر ${(lowerRoot + 1 - rootIncrement) ^ 2}، وهناك مربّع كامل أقرب إلى $value.
      - ${estimate ^ 2} => هذا أقرب مربّع كامل، والمطلوب جذره.
    hint: بين أيّ مربّعين كاملين يقع العدد؟ وإلى أيّهما هو أقرب؟
    solution: يقع $value بين $lower و$upper، وهو أقرب إلى ${estimate ^ 2}.
    solutionImage: text $lower < $value < $upper | √${estimate ^ 2} = $estimate | √$value ≈ $estimate
    exercise: 3
page:
  rule: المربّع الكامل ناتج ضرب عدد في نفسه، وذلك العدد جذره التربيعي. نجده بأخذ عامل من كلّ عاملين متساويين، ونقدّر جذر غيره بأقرب مربّع كامل.
  example: { text: √٩ = ٣ لأنّ ٣ × ٣ = ٩, image: grid 3 3 }
  exercises:
    - { text: نحوّط المربّعات الكاملة, items: [١٨، ٤٩، ٦٠، ١٢١] }
    - { text: نجد القيمة, items: [√١٦٩, √٣٦٠٠, √١٠٠ − √٤] }
    - { text: نقدّر الجذر, items: [√٢٧, √٩٦] }
