title: المستقيمات المتوازية والمتعامدة
semester: 1
unit: 5
unitTitle: الهندسة والقياس (١)
order: 1
printedPage: 92
syllabus: 5-1
image: 🪜
skills:
  - code: parallel-and-perpendicular
    title: تمييز المستقيمات المتوازية والمتعامدة
    prerequisite: 3/identify-ray-and-line
    tip: ابحثوا في الباب والشبّاك والبلاط عن خطوط متوازية وأخرى متعامدة. ليفحص طفلكم التعامد بزاوية ورقة، والتوازي بقياس البعد في مكانين.
steps:
  - explain: اُنْظُرْ إِلَى سُلَّمِ قَطْفِ الزَّيْتُونِ. ((+)) جَانِبَاهُ مُسْتَقِيمَانِ مُتَوَازِيَانِ، لَا يَلْتَقِيَانِ مَهْمَا امْتَدَّا. ((+)) وَالْبُعْدُ بَيْنَهُمَا ثَابِتٌ.
    heading: الْمُسْتَقِيمَانِ الْمُتَوَازِيَانِ
    image: svg mathematics-4/s1-ladder
    caption: رمز التوازي //
  - example: هَلْ هَذَانِ مُتَوَازِيَانِ؟ الْبُعْدُ بَيْنَهُمَا يَقِلُّ. ((+)) نَمُدُّهُمَا، فَيَلْتَقِيَانِ. إِذَنْ هُمَا مُتَقَاطِعَانِ.
    heading: نَمُدُّ الْمُسْتَقِيمَيْنِ
    image: svg mathematics-4/s1-converging-lines-extended
  - ask: constant-distance
  - explain: إِذَا تَقَاطَعَ مُسْتَقِيمَانِ وَكَوَّنَا زَاوِيَةً قَائِمَةً، فَهُمَا مُتَعَامِدَانِ. نَفْحَصُهَا بِزَاوِيَةِ وَرَقَةٍ. ((+)) أَمَّا الْآخَرَانِ، فَمُتَقَاطِعَانِ غَيْرُ مُتَعَامِدَيْنِ.
    heading: الْمُسْتَقِيمَانِ الْمُتَعَامِدَانِ
    image: lines perpendicular ~ lines perpendicular & lines intersecting
    caption: رمز التعامد ⊥
  - ask: name-relation
    row: 3
  - ask: relation-symbol
  - ask: street-map
    row: 1
  - example: نَبْحَثُ فِي أَضْلَاعِ هَذَا الشَّكْلِ. ((+)) الْعُلْوِيُّ يُوَازِي السُّفْلِيَّ، مَعَ أَنَّهُ أَقْصَرُ مِنْهُ. ((+)) وَالْأَيْسَرُ يُعَامِدُ السُّفْلِيَّ، فَبَيْنَهُمَا زَاوِيَةٌ قَائِمَةٌ.
    heading: فِي أَضْلَاعِ الْأَشْكَالِ
    image: shape right-trapezoid 7 4 3 names جـ ب أ د marks ~ shape right-trapezoid 7 4 3 names جـ ب أ د marks highlight side-1 side-3 ~ shape right-trapezoid 7 4 3 names جـ ب أ د marks highlight side-1 side-4
    caption: أ د // ب جـ، د جـ ⊥ ب جـ
  - ask: shape-sides
    row: 1
  - example: لِنَرْسُمَ مُوَازِيًا لِلْأَزْرَقِ، نَخْتَارُ نُقْطَتَيْنِ لَهُمَا الْبُعْدُ نَفْسُهُ عَنْهُ، ((+)) وَنَصِلُهُمَا بِالْمِسْطَرَةِ. ((+)) وَلِنَرْسُمَ مُعَامِدًا، ((+)) نَقْطَعُهُ بِزَاوِيَةٍ قَائِمَةٍ.
    heading: نَرْسُمُ عَلَى شَبَكَةِ النِّقَاطِ
    image: svg mathematics-4/s1-dot-grid-horizontal-parallel ~ svg mathematics-4/s1-dot-grid-horizontal-perpendicular
  - ask: dot-grid
    row: 1
  - ask: converging-lines
bank:
  - template: constant-distance
    wordProblem: true
    table: |
      subject; unit; low; high
      سلكا الغسيل متوازيان; سم; 20; 45
      حافّتا الرصيف متوازيتان; سم; 120; 190
      صفّا الزيتون متوازيان; م; 5; 9
    vars: { distance: low..high }
    count: 6
    choose: $subject، والبعد بينهما في البداية $distance $unit. كم البعد بينهما في النهاية؟
    correct: $distance $unit
    incorrect:
      - ${floor(distance / 2)} $unit => لو قلّ البعد، لالتقى الخطّان إذا مددناهما.
      - ${distance * 2} $unit => لو زاد البعد، لالتقى الخطّان من الجهة الأخرى.
    hint: هل يتقارب الخطّان المتوازيان أو يتباعدان؟
    solution: البعد بين المتوازيين ثابت، فيبقى $distance $unit.
    solutionImage: lines parallel
  - template: name-relation
    table: |
      figure; expected; firstError; secondError; reason
      parallel; متوازيان; متعامدان => المتعامدان يتقاطعان، وهذان لا يلتقيان.; متقاطعان غير متعامدين => البعد بينهما ثابت، فلن يتقاطعا.; البعد بينهما ثابت، فلا يلتقيان مهما امتدّا.
      intersecting; متقاطعان غير متعامدين; متعامدان => الزوايا بينهما ليست قوائم.; متوازيان => المتوازيان لا يلتقيان.; يلتقيان، ولا يكوّنان زاوية قائمة.
      perpendicular; متعامدان; متقاطعان غير متعامدين => المربّع الصغير يدلّ على زاوية قائمة، ولو كان الرسم مائلًا.; متوازيان => المتوازيان لا يلتقيان.; يتقاطعان ويكوّنان زاوية قائمة.
    vars: { rotation: [20, 30, 150, 165] }
    count: 9
    choose: ما العلاقة بين المستقيمين؟
    image: lines $figure rotate $rotation
    correct: $expected
    incorrect: [$firstError, $secondError]
    hint: هل يلتقيان؟ وإذا التقيا، فهل الزاوية بينهما قائمة؟
    solution: $reason
    solutionImage: lines $figure rotate $rotation ~ lines $figure
  - template: relation-symbol
    table: |
      figure; symbol; verb; otherSymbol; correction
      parallel; //; يوازي; ⊥; هذا رمز التعامد، والمستقيمان لا يتقاطعان.
      perpendicular; ⊥; يعامد; //; هذا رمز التوازي، والمستقيمان يتقاطعان.
    vars:
      rotation: [0, 15, 170]
      namesIndex: 1..2
      first: if(namesIndex == 1, 'س ص', 'هـ و')
      second: if(namesIndex == 1, 'ع ل', 'م ن')
    count: 6
    fill: نضع الرمز المناسب.
    image: lines $figure names $first $second rotate $rotation
    answer: $first _${symbol}_ $second
    incorrect:
      - $otherSymbol => $correction
    hint: كلّ رمز يشبه المستقيمين اللذين يصفهما.
    solution: المستقيم $first $verb المستقيم $second.
    solutionImage: text $first $verb $second | $first $symbol $second
  - template: street-map
    wordProblem: true
    table: |
      person; relation; street; expected; candidates; firstError; secondError; reason
      تسكن ليان; يوازي شارع السوق; السوق; school; school, spring, fig; spring => شارع العين مائل، والبعد بينه وبين شارع السوق يتغيّر.; fig => شارع التين يقطع شارع السوق.; البعد بين شارعَي السوق والمدرسة ثابت.
      يسكن باسل; يوازي شارع الزيتون; الزيتون; fig; fig, market, spring; market => شارع السوق يعامد شارع الزيتون.; spring => شارع العين يقطع شارع الزيتون.; البعد بين شارعَي الزيتون والتين ثابت.
      تسكن مريم; يعامد شارع التين; التين; market, school; market, school, spring, olive; spring => شارع العين يقطعه بزاوية غير قائمة.; olive => شارع الزيتون يوازيه.; شارعا السوق والمدرسة يقطعانه بزاوية قائمة.
      يسكن آدم; يعامد شارع المدرسة; المدرسة; olive, fig; olive, fig, market, spring; market => شارع السوق يوازيه.; spring => شارع العين مائل، فلا يكوّن معه زاوية قائمة.; شارعا الزيتون والتين يقطعانه بزاوية قائمة.
      يسكن زيد; يقطع شارع التين ولا يعامده; التين; spring; spring, school, olive; school => شارع المدرسة يقطعه بزاوية قائمة، فهو يعامده.; olive => شارع الزيتون لا يقطعه.; شارع العين يقطعه بزاوية غير قائمة.
    tap: $person في شارع $relation. نختار كلّ شارع ممكن.
    image: svg mathematics-4/s1-streets
    regions: $expected
    among: $candidates
    incorrect: [$firstError, $secondError]
    hint: نجد شارع $street، ثم نفحص الشوارع واحدًا واحدًا.
    solution: $reason
    solutionImage: svg mathematics-4/s1-streets highlight ${join(split(expected, ','), ' ')}
  - template: shape-sides
    table: |
      figure; verb; side; expected; candidates; reason
      polygon 0:0 6:0 6:3 3:5 0:3 names أ ب جـ د هـ; يعامد; أ ب; side-2, side-5; side-2, side-3, side-4, side-5; الضلعان ب جـ وأ هـ يلتقيان به في زاويتين قائمتين.
      polygon 0:0 6:0 6:3 3:5 0:3 names أ ب جـ د هـ; يوازي; أ هـ; side-2; side-1, side-2, side-3, side-4; البعد بينه وبين الضلع ب جـ ثابت.
      trapezoid 8 4 4 names س ص ع ل; يوازي; س ص; side-3; side-2, side-3, side-4; البعد بينه وبين الضلع ع ل ثابت، ولو اختلف طولاهما.
      right-triangle 6 4 names أ ب جـ; يعامد; أ ب; side-3; side-2, side-3; بينه وبين الضلع أ جـ زاوية قائمة.
      rectangle 7 4 names س ص ع ل; يعامد; ص ع; side-1, side-3; side-1, side-3, side-4; الضلعان س ص وع ل يلتقيان به في زاويتين قائمتين.
      rectangle 7 4 names س ص ع ل rotate 25; يوازي; س ل; side-2; side-1, side-2, side-3; البعد بينه وبين الضلع ص ع ثابت، ولو كان الشكل مائلًا.
      parallelogram 6 3 names أ ب جـ د; يوازي; ب جـ; side-4; side-1, side-3, side-4; البعد بينه وبين الضلع أ د ثابت.
      polygon 0:0 7:0 7:4 3:4 names س ص ع ل; يعامد; س ص; side-2; side-2, side-3, side-4; بينه وبين الضلع ص ع زاوية قائمة.
    tap: نختار كلّ ضلع $verb الضلع $side.
    image: shape $figure
    regions: $expected
    among: $candidates
    feedback: المتوازيان لا يلتقيان مهما امتدّا، والمتعامدان يكوّنان زاوية قائمة.
    hint: نجد الضلع $side بحرفَيه، ثم نفحص الأضلاع الأخرى.
    solution: $reason
    solutionImage: shape $figure marks highlight ${join(split(expected, ','), ' ')}
    exercise: 2
  - template: dot-grid
    table: |
      direction; verb; relation; expected; reason
      vertical; يوازي; parallel; b; النقطتان أ وب لهما البعد نفسه عن المستقيم الأزرق.
      vertical; يعامد; perpendicular; c; المستقيم أ جـ يقطع الأزرق بزاوية قائمة.
      horizontal; يوازي; parallel; b; النقطتان أ وب لهما البعد نفسه عن المستقيم الأزرق.
      horizontal; يعامد; perpendicular; c; المستقيم أ جـ يقطع الأزرق بزاوية قائمة.
    tap: نرسم من النقطة أ مستقيمًا $verb المستقيم الأزرق. بأيّ نقطة يمرّ؟
    image: svg mathematics-4/s1-dot-grid-$direction
    regions: $expected
    among: b, c, d
    incorrect:
      - d => المستقيم أ د مائل، يقطع الأزرق بزاوية غير قائمة.
    feedback: الموازي لا يقطع المستقيم الأزرق، والمعامد يقطعه بزاوية قائمة.
    hint: نتخيّل مسطرة بين النقطة أ وكلّ نقطة أخرى.
    solution: $reason
    solutionImage: svg mathematics-4/s1-dot-grid-$direction-$relation
    exercise: 3
  - template: converging-lines
    table: |
      claim; expected; firstError; secondError
      متوازيان، لأنّهما لا يلتقيان في الرسم; لا، سيلتقيان إذا مددناهما; نعم، لأنّ بينهما مسافة => المسافة بينهما تقلّ، وبين المتوازيين تبقى ثابتة.; لا، لأنّهما مائلان => قد يكون المتوازيان مائلين، والمهمّ أن يثبت البعد بينهما.
      متعامدان، لأنّهما سيتقاطعان; لا، زاويتهما غير قائمة; نعم، كلّ متقاطعين متعامدان => التعامد يحتاج إلى زاوية قائمة.; لا، لأنّهما متوازيان => البعد بينهما يقلّ، فهما غير متوازيين.
    choose: يقول رامي إنّ المستقيمين $claim. هل أصاب؟
    image: svg mathematics-4/s1-converging-lines
    correct: $expected
    incorrect: [$firstError, $secondError]
    hint: نتخيّل المستقيمين بعد أن نمدّهما.
    solution: إذا مددناهما تقاطعا بزاوية غير قائمة، فليسا متوازيين ولا متعامدين.
    solutionImage: svg mathematics-4/s1-converging-lines-extended
  - template: match-pairs
    vars: { rotation: [10, 25, 40] }
    count: 3
    match: نصل كلّ رسم بوصفه.
    pairs:
      - <lines parallel rotate ${rotation + 110}> => متوازيان
      - <lines perpendicular rotate $rotation> => متعامدان
      - <lines intersecting rotate ${rotation - 20}> => متقاطعان غير متعامدين
    hint: نبدأ بالمستقيمين اللذين لا يلتقيان، ثم نبحث عن الزاوية القائمة.
    solution: المتوازيان لا يلتقيان، والمتعامدان يكوّنان زاوية قائمة، وقد يتقاطع مستقيمان دون أن يتعامدا.
    solutionImage: lines parallel & lines perpendicular & lines intersecting
page:
  rule: المستقيمان المتوازيان (//) لا يلتقيان، والبعد بينهما ثابت. والمتعامدان (⊥) يتقاطعان في زاوية قائمة.
  example: { text: متوازيان، ومتعامدان, image: lines parallel & lines perpendicular }
  exercises:
    - { text: أجد في شبّاك غرفتي, items: [خطّين متوازيين, خطّين متعامدين] }
    - { text: أرسم المستطيل أ ب جـ د، وأكمل, items: [أ ب // ☐, أ ب ⊥ ☐] }
    - { text: أرسم مستقيمًا على ورق مربّعات، ثم أرسم, items: [موازيًا له, معامدًا له] }
