title: ضرب كسرين عشريين
semester: 1
unit: 3
unitTitle: ضرب الكسور العشرية وقسمتها
order: 2
printedPage: 58
syllabus: 3-2
image: 🧀
skills:
  - code: multiply-decimal-fractions
    title: ضرب كسر عشري في كسر عشري
    prerequisite: 5/whole-times-decimal-fraction
    tip: اكتبوا ١٢ × ٤ = ٤٨، وليستنتج طفلكم منها ٠,١٢ × ٠,٤ ثم ٠,١٢ × ٠,٠٤، وهو يعدّ المنازل العشرية بصوت مسموع.
steps:
  - explain: الْأَزْرَقُ سَبْعَةُ أَعْشَارِ الصِّينِيَّةِ، غَطَّيْنَاهَا بِالْجُبْنِ. نَرُشُّ الزَّعْتَرَ عَلَى أَرْبَعَةِ أَعْشَارِ الْجُبْنِ. ((+)) نُلَوِّنُ أَرْبَعَةَ صُفُوفٍ بِالْأَصْفَرِ، فَيَلْتَقِي اللَّوْنَانِ فِي ثَمَانِيَةٍ وَعِشْرِينَ مُرَبَّعًا مِنْ مِئَةٍ. فَضَرْبُ الْأَعْشَارِ فِي الْأَعْشَارِ يُعْطِي أَجْزَاءً مِنْ مِئَةٍ.
    heading: أَعْشَارٌ مِنْ أَعْشَارٍ
    image: fraction 7/10 × 4/10
    caption: ٠,٤ × ٠,٧ = ٤/١٠ × ٧/١٠ = ٠,٢٨
  - ask: tenths-grid
  - example: نَضْرِبُ الْعَدَدَيْنِ دُونَ فَاصِلَةٍ. ((+)) فِي الْأَوَّلِ مَنْزِلَتَانِ عَشْرِيَّتَانِ، وَفِي الثَّانِي مَنْزِلَةٌ، وَمَجْمُوعُهَا ثَلَاثٌ. ((+)) فَنَفْصِلُ ثَلَاثَ مَنَازِلَ مِنْ يَمِينِ النَّاتِجِ.
    heading: نَضْرِبُ ٠,٦٣ فِي ٠,٤
    image: text 63 × 4 = 252 | المنازل 2 + 1 = 3 | 0.63 × 0.4 = 0.252
  - ask: sort-by-places
  - ask: column-product
  - example: ثَلَاثَةٌ فِي اثْنَيْنِ سِتَّةٌ. ((+)) نَحْتَاجُ إِلَى ثَلَاثِ مَنَازِلَ، وَعِنْدَنَا رَقْمٌ وَاحِدٌ. ((+)) فَنُكْمِلُ بِصِفْرَيْنِ عَنْ يَسَارِهِ، ثُمَّ نَضَعُ الْفَاصِلَةَ.
    heading: نَضْرِبُ ٠,٠٣ فِي ٠,٢
    image: text 3 × 2 = 6 | المنازل 2 + 1 = 3 | 0.03 × 0.2 = 0.006
  - ask: leading-zeros
  - ask: sesame
  - example: وَإِذَا كَانَ أَحَدُ الْكَسْرَيْنِ عَادِيًّا، ((+)) نُحَوِّلُهُ إِلَى كَسْرٍ عَشْرِيٍّ، ((+)) ثُمَّ نَضْرِبُ.
    heading: كَسْرٌ عَادِيٌّ فِي كَسْرٍ عَشْرِيٍّ
    image: text 2/5 × 0.9 | 2/5 = 4/10 = 0.4 | 0.4 × 0.9 = 0.36
  - ask: common-fraction
bank:
  - template: tenths-grid
    vars: { first: 2..9, second: 2..9, product: first * second / 100 }
    where: first * second > 10 && (first * second) % 10 != 0
    count: 8
    number: ما الكسر العشريّ الملوّن بالأخضر؟
    image: fraction $first/10 × $second/10
    caption: ${second / 10} × ${first / 10}
    answer: $product
    format: decimal
    errors:
      - ${product * 10} => المربّع الصغير جزء من مئة، فنحتاج إلى منزلتين.
      - ${first * second} => هذا عدد المربّعات. نكتبه أجزاءً من مئة.
    hint: نجد عدد المربّعات الخضراء، ونتذكّر أنّ في الشكل مئة مربّع.
    solution: المربّعات الخضراء ${first * second} من مئة، أي $product.
    solutionImage: text $second/10 × $first/10 | = ${first * second}/100 = $product
  - template: sort-by-places
    vars: { first: [0.3, 0.7, 0.9], second: [0.2, 0.4, 0.6, 0.8], third: [0.13, 0.27, 0.41, 0.59], fourth: [0.06, 0.08, 0.32] }
    count: 5
    sort: كم منزلةً عشريّةً في كلّ ناتج؟ نصنّف دون أن نحسب.
    groups:
      - منزلتان => $first × $second
      - ٣ منازل => $third × $first، $second × $fourth
      - ٤ منازل => $fourth × $third
    hint: نعدّ الأرقام التي بعد الفاصلة في العددين معًا.
    solution: نجمع عدد المنازل العشريّة في العددين.
    solutionImage: table الضرب | المنازل / $first × $second | 1 + 1 = 2 / $third × $first | 2 + 1 = 3 / $second × $fourth | 1 + 2 = 3 / $fourth × $third | 2 + 2 = 4 steps
  - template: column-product
    vars: { first: 23..98, second: 3..9, product: first * second / 1000 }
    where: (first * second) % 10 != 0 && first * second > 100
    count: 8
    columns: نضرب، ثم نضع الفاصلة.
    problem: ${first / 100} × ${second / 10}
    hint: نضرب كما في الأعداد الصحيحة، ثم نجمع عدد المنازل العشريّة في العددين.
    solution: $first × $second = ${first * second}، ونفصل ثلاث منازل، فالناتج $product.
    solutionImage: column ${first / 100} × ${second / 10} =
    exercise: 2
  - template: two-digit-factors
    vars: { first: 32..79, second: 32..59, product: first * second / 10000 }
    where: (first * second) % 10 != 0
    count: 5
    columns: نضرب، ثم نضع الفاصلة.
    problem: ${first / 100} × ${second / 100}
    hint: نجد $first × $second، ثم نعدّ المنازل العشريّة في العددين معًا.
    solution: $first × $second = ${first * second}، ونفصل أربع منازل، فالناتج $product.
    solutionImage: column ${first / 100} × ${second / 100} =
    exercise: 2
  - template: three-place-factor
    vars: { first: 204..789, second: 5..9, product: first * second / 10000 }
    where: (first * second) % 10 != 0
    count: 4
    columns: نضرب، ثم نضع الفاصلة.
    problem: ${first / 1000} × ${second / 10}
    hint: نجد $first × $second، ثم نعدّ المنازل العشريّة في العددين معًا.
    solution: $first × $second = ${first * second}، ونفصل أربع منازل، فالناتج $product.
    solutionImage: column ${first / 1000} × ${second / 10} =
    exercise: 2
  - template: leading-zeros
    vars: { first: 2..24, second: 2..4, scale: [10, 100], product: first * second / 100 / scale, placeCount: "if(scale == 10, 3, 4)" }
    where: (first * second) % 10 != 0
    count: 9
    number: ما ناتج الضرب؟
    caption: ${first / 100} × ${second / scale}
    answer: $product
    errors:
      - ${product * 10} => نقصت منزلة. نكمل المنازل بأصفار عن يسار ${first * second}.
      - ${product * 100} => نقصت منزلتان. نجمع منازل العددين كليهما.
      - ${product / 10} => زادت منزلة. لا نعدّ الصفر الذي قبل الفاصلة.
    hint: نضرب دون فاصلة، ونجمع المنازل. إن لم تكفِ الأرقام أكملنا بأصفار عن يسارها.
    solution: نحتاج إلى $placeCount منازل عشريّة، فنكمل بالأصفار عن يسار ${first * second}.
    solutionImage: text $first × $second = ${first * second} | المنازل 2 + ${placeCount - 2} = $placeCount | ${first / 100} × ${second / scale} = $product
  - template: sesame
    wordProblem: true
    vars: { mass: [0.45, 0.55, 0.65, 0.72, 0.84, 0.96], share: [0.2, 0.3, 0.4], product: mass * share }
    count: 7
    number: كتلة خلطة الزعتر $mass كغم، ويشكّل السمسم $share من كتلتها. كم كيلوغرامًا من السمسم فيها؟
    answer: $product
    errors:
      - ${product * 10} => السمسم جزء من الخلطة، فكتلته أقلّ منها. نراجع عدد المنازل.
      - ${mass - share} => طرحنا، ولإيجاد جزء من كمّيّة نضرب.
      - ${mass - product} => هذه كتلة ما في الخلطة غير السمسم.
    hint: لإيجاد جزء من كمّيّة نضرب، ثم نعدّ المنازل العشريّة.
    solution: كتلة السمسم $share × $mass = $product كغم.
    solutionImage: column $mass × $share =
    exercise: 3
  - template: common-fraction
    vars: { factor: [1/2, 1/5, 3/5, 4/5], value: [0.3, 0.7, 0.8, 0.9], decimal: factor * 1, product: factor * value }
    count: 6
    number: نكتب الناتج كسرًا عشريًّا.
    caption: $factor × $value
    answer: $product
    format: decimal
    errors:
      - ${product * 10} => في كلّ من العددين منزلة عشريّة، فنفصل منزلتين.
      - ${numerator(factor) * value} => ضربنا في البسط، وأهملنا المقام.
    hint: نكتب كسرًا مكافئًا مقامه ١٠، ونحوّله إلى كسر عشريّ.
    solution: $factor = $decimal، فالناتج $product.
    solutionImage: text $factor = ${decimal * 10}/10 = $decimal | $decimal × $value = $product
    exercise: 2
page:
  rule: نضرب دون فاصلة، ثم نفصل من يمين الناتج بقدر منازل الكسرين معًا، ونكمل بالأصفار إن لزم.
  example: { text: "٠,٤ × ٠,٧ = ٠,٢٨", image: fraction 7/10 × 4/10 }
  exercises:
    - { text: نعدّ المنازل ونكتب الناتج, items: ["٠,٨ × ٠,٣", "٠,٠٧ × ٠,٠٦"] }
    - { text: نجد الناتج, items: ["٠,٥٢ × ٠,٣٤", "١/٢ × ٠,٤٦"] }
    - { text: كم لترًا من الزيت استعملنا؟, items: ["استعملنا ٠,٣ زجاجة فيها ٠,٧٥ لتر"] }
