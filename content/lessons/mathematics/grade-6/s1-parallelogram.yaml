title: متوازي الأضلاع
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 7
printedPage: 59
syllabus: 2-7
image: 🔷
skills:
  - code: parallelogram-properties
    title: إيجاد أضلاع متوازي الأضلاع وزواياه وأنصاف قطريه
    prerequisite: 6/identify-trapezoid
    tip: اصنعوا إطارًا من قلمين طويلين متساويين وقلمين قصيرين متساويين. أميلوه، واسألوا طفلكم ما الذي تغيّر، وما الذي بقي متساويًا.
  - code: parallelogram-family
    title: علاقة متوازي الأضلاع بالمستطيل والمعيّن والمربّع وشبه المنحرف
    prerequisite: 5/rhombus-properties
    tip: أضمروا شكلًا رباعيًّا، وليسأل طفلكم عن أضلاعه وزواياه أسئلة جوابها نعم أو لا، حتى يعرف اسمه.
steps:
  - explain: مُتَوَازِي الْأَضْلَاعِ رُبَاعِيٌّ، كُلُّ ضِلْعَيْنِ مُتَقَابِلَيْنِ فِيهِ مُتَوَازِيَانِ، ((+)) وَهُمَا مُتَسَاوِيَانِ أَيْضًا. ((+)) وَكُلُّ زَاوِيَتَيْنِ مُتَقَابِلَتَيْنِ مُتَسَاوِيَتَانِ. ((+)) وَقُطْرَاهُ يُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ.
    heading: متوازي الأضلاع وخصائصه
    image: svg mathematics-6/s1-parallelogram-properties
  - sort: نصنّف الأشكال.
    groups:
      - متوازي أضلاع => <shape parallelogram 5 3>، <shape rhombus>
      - ليس متوازي أضلاع => <shape trapezoid 7 3 4>، <shape quadrilateral>
    hint: لا يكفي زوج واحد من الأضلاع المتوازية.
    solution: في متوازي الأضلاع كلّ ضلعين متقابلين متوازيان.
    solutionImage: shape parallelogram 5 3 & shape rhombus
    exercise: 3
  - ask: half-diagonal
    row: 1
  - example: إِحْدَى الزَّوَايَا خَمْسٌ وَسِتُّونَ دَرَجَةً، فَالْمُقَابِلَةُ لَهَا مِثْلُهَا. ((+)) نَطْرَحُهُمَا مِنْ ثَلَاثِمِئَةٍ وَسِتِّينَ. ((+)) ثُمَّ نُنَصِّفُ الْبَاقِيَ، لِأَنَّ الزَّاوِيَتَيْنِ الْأُخْرَيَيْنِ مُتَسَاوِيَتَانِ.
    heading: نجد الزوايا
    image: shape parallelogram angles 65 ? 65 ? ; text 360° − 130° = 230° | 230° ÷ 2 = 115°
  - ask: find-angle
    with: { vertexIndex: 2 }
  - example: الْمُحِيطُ عِشْرُونَ، وَأَحَدُ الْأَضْلَاعِ سِتَّةٌ. ((+)) نَطْرَحُ هَذَا الضِّلْعَ وَالْمُقَابِلَ لَهُ، ((+)) وَنُنَصِّفُ الْبَاقِيَ، فَالضِّلْعُ الْمُجَاوِرُ أَرْبَعَةٌ.
    heading: نجد ضلعًا من المحيط
    image: shape polygon 0:0 60:0 84:32 24:32 sides 6 ? unit سم color yellow ; text 20 − (6 + 6) = 8 | 8 ÷ 2 = 4 سم
  - ask: herb-bed
  - explain: لِمُتَوَازِي الْأَضْلَاعِ أَنْوَاعٌ تَحْمِلُ خَصَائِصَهُ. ((+)) إِذَا تَسَاوَتْ زَوَايَاهُ، فَهُوَ مُسْتَطِيلٌ. ((+)) وَإِذَا تَسَاوَتْ أَضْلَاعُهُ، فَهُوَ مُعَيَّنٌ. ((+)) وَبِالشَّرْطَيْنِ مَعًا، هُوَ مُرَبَّعٌ. وَكُلُّ مُتَوَازِي أَضْلَاعٍ شِبْهُ مُنْحَرِفٍ، لِأَنَّ فِيهِ ضِلْعَيْنِ مُتَوَازِيَيْنِ.
    heading: عائلة متوازي الأضلاع
    image: svg mathematics-6/s1-parallelogram-family
  - ask: name-parallelogram
    row: 2
  - explain: قُطْرَا الْمُسْتَطِيلِ مُتَسَاوِيَانِ، ((+)) وَقُطْرَا الْمُعَيَّنِ مُتَعَامِدَانِ. ((+)) وَالْمُرَبَّعُ مُسْتَطِيلٌ وَمُعَيَّنٌ مَعًا، فَلَهُ الْخَاصِّيَّتَانِ.
    heading: نتذكّر الأقطار
    image: svg mathematics-6/s1-family-diagonals
  - ask: shared-property
    row: 4
  - ask: true-statement
    row: 1
bank:
  - template: half-diagonal
    vars: { shortHalf: 5..9, longHalf: "round(shortHalf * 1.64, 1)" }
    table: |
      given; asked; result; mistake; reason; other; otherReason; working
      أ جـ = ${2 * shortHalf} سم، ب د = ${2 * longHalf} سم; أ م; $shortHalf; $longHalf; هذا نصف القطر الآخر; ${2 * shortHalf}; هذا القطر كلّه; ${2 * shortHalf} ÷ 2
      أ م = $shortHalf سم، ب م = $longHalf سم; ب د; ${2 * longHalf}; ${2 * shortHalf}; هذا طول القطر الآخر، والقطران لا يتساويان دائمًا; ${shortHalf + longHalf}; جمعنا نصفين من قطرين مختلفين; 2 × $longHalf
      أ جـ = ${2 * shortHalf} سم، ب د = ${2 * longHalf} سم; م د; $longHalf; $shortHalf; هذا نصف القطر الآخر; ${2 * longHalf}; هذا القطر كلّه; ${2 * longHalf} ÷ 2
    count: 9
    number: في متوازي الأضلاع هذا $given. ما طول ¯($asked)؟
    image: svg mathematics-6/s1-parallelogram-diagonals
    answer: $result
    errors:
      - $mistake => $reason.
      - $other => $otherReason.
    hint: على أيّ قطر تقع القطعة المطلوبة؟ وأين تقع م منه؟
    solution: القطران ينصّف كلّ منهما الآخر، فالنقطة م منتصف كلّ قطر.
    solutionImage: svg mathematics-6/s1-parallelogram-diagonals ; text $asked = $working = $result سم
  - template: find-angle
    vars: { given: 52..126 by 2, vertexIndex: [2, 3], adjacent: 180 - given, isOpposite: vertexIndex == 3 }
    where: abs(given - 90) >= 12
    count: 10
    number: الشكل متوازي أضلاع. كم درجة قياس الزاوية المجهولة؟
    image: shape parallelogram angles $given ${if(isOpposite, '_ ?', '?')}
    answer: ${if(isOpposite, given, adjacent)}
    errors:
      - ${if(isOpposite, adjacent, given)} => ${if(isOpposite, 'هذا قياس الزاوية المجاورة، والمجهولة تقابل المعلومة.', 'المتساويتان هما المتقابلتان، والمجهولة هنا تجاور المعلومة.')}
      - ${2 * adjacent} => هذا مجموع زاويتين، والمطلوب زاوية واحدة.
    hint: هل الزاوية المجهولة تقابل المعلومة أم تجاورها؟
    solution: ${if(isOpposite, 'كلّ زاويتين متقابلتين متساويتان.', 'نطرح المعلومة والمقابلة لها من ٣٦٠°، ثم ننصّف الباقي.')}
    solutionImage: shape parallelogram angles $given $adjacent $given $adjacent
    exercise: 2
  - template: herb-bed
    wordProblem: true
    vars: { known: 7..12, missing: 3..6, perimeter: 2 * (known + missing) }
    count: 8
    number: حوض زعتر على شكل متوازي أضلاع، طول السياج حوله $perimeter م، وأحد أضلاعه $known م. كم مترًا طول الضلع المجاور له؟
    answer: $missing
    errors:
      - ${2 * missing} => هذا طول الضلعين الباقيين معًا.
      - ${perimeter - known} => طرحنا ضلعًا واحدًا، والمقابل له يساويه.
      - $known => هذا طول الضلع المقابل، لا المجاور.
    hint: كلّ ضلعين متقابلين متساويان. كم ضلعًا نعرف طوله؟
    solution: نطرح الضلعين المعلومين من المحيط، وننصّف الباقي.
    solutionImage: text $perimeter − ($known + $known) = ${2 * missing} | ${2 * missing} ÷ 2 = $missing م
  - template: name-parallelogram
    skill: parallelogram-family
    table: |
      description; kind; figure; wrong; wrongReason; other; otherReason
      زواياه قوائم، وفيه ضلعان طولاهما ٧ سم و٤ سم; مستطيل; rectangle 7 4; مربّع; أضلاع المربّع كلّها متساوية; معيّن; أضلاع المعيّن كلّها متساوية
      كلّ ضلع فيه ٦ سم، وإحدى زواياه ٧٠°; معيّن; rhombus angles 70; مربّع; زوايا المربّع كلّها قوائم; مستطيل; زوايا المستطيل كلّها قوائم
      كلّ ضلع فيه ٥ سم، وزواياه قوائم; مربّع; square; معيّن; هو معيّن فعلًا، لكنّ تساوي زواياه يعطيه اسمًا أدقّ; مستطيل; هو مستطيل فعلًا، لكنّ تساوي أضلاعه يعطيه اسمًا أدقّ
      أضلاعه متساوية، وفيه زاوية منفرجة; معيّن; rhombus; مربّع; ليس في المربّع زاوية منفرجة; مستطيل; ليس في المستطيل زاوية منفرجة
      زواياه متساوية، وأحد أضلاعه ضعفا الآخر; مستطيل; rectangle 6 3; مربّع; أضلاع المربّع كلّها متساوية; معيّن; أضلاع المعيّن كلّها متساوية
    choose: متوازي أضلاع $description. ما أدقّ اسم له؟
    correct: $kind
    incorrect:
      - $wrong => $wrongReason.
      - $other => $otherReason.
    hint: هل تساوت أضلاعه كلّها؟ وهل تساوت زواياه كلّها؟
    solution: تساوي الزوايا يعطي مستطيلًا، وتساوي الأضلاع يعطي معيّنًا، وهما معًا يعطيان مربّعًا. فهذا $kind.
    solutionImage: shape $figure marks
    exercise: 3
  - template: shared-property
    skill: parallelogram-family
    table: |
      property; shapes; wrong; wrongReason; figure
      الأضلاع الأربعة متساوية; المربّع، المعيّن; المستطيل; قد يختلف طول المستطيل عن عرضه; shape square marks & shape rhombus marks
      الزوايا الأربع قوائم; المربّع، المستطيل; المعيّن; قد تكون زوايا المعيّن حادّة ومنفرجة; shape square marks & shape rectangle marks
      القطران متساويان; المربّع، المستطيل; المعيّن; قد يكون أحد قطرَي المعيّن أطول من الآخر; shape square diagonals & shape rectangle diagonals
      القطران متعامدان; المربّع، المعيّن; المستطيل; قطرا المستطيل لا يتعامدان إلّا إذا كان مربّعًا; shape square diagonals & shape rhombus diagonals
    tap: في أيّ الأشكال تتحقّق هذه الخاصّية دائمًا؟
    caption: $property
    correct: $shapes
    incorrect:
      - $wrong => $wrongReason.
      - متوازي الأضلاع => تتحقّق في بعض أنواعه، لا فيها كلّها.
    hint: نرسم كلّ شكل على ورقة، ونفحص الخاصّية فيه.
    solution: تتحقّق دائمًا في ${join(split(shapes, '،'), ' و')}.
    solutionImage: $figure
    exercise: 3
  - template: true-statement
    skill: parallelogram-family
    table: |
      statement; reason; converse; converseReason; other; otherReason; figure
      كلّ مربّع معيّن; المربّع متوازي أضلاع تساوت أضلاعه; كلّ معيّن مربّع; قد لا تكون زوايا المعيّن قوائم; كلّ مستطيل معيّن; قد لا تتساوى أضلاع المستطيل; square marks & shape rhombus marks
      كلّ متوازي أضلاع شبه منحرف; في متوازي الأضلاع ضلعان متوازيان، وهذا يكفي في تعريف كتابنا لشبه المنحرف; كلّ شبه منحرف متوازي أضلاع; قد لا تتوازى ساقا شبه المنحرف; كلّ متوازي أضلاع مستطيل; قد لا تكون زواياه قوائم; parallelogram 5 3 highlight side-1 side-3
      كلّ مستطيل متوازي أضلاع; كلّ ضلعين متقابلين في المستطيل متوازيان; كلّ متوازي أضلاع مستطيل; قد لا تكون زواياه قوائم; كلّ شبه منحرف متوازي أضلاع; قد لا تتوازى ساقا شبه المنحرف; rectangle 5 3 marks & shape parallelogram 5 3 marks
      كلّ مربّع مستطيل; المربّع متوازي أضلاع تساوت زواياه; كلّ مستطيل مربّع; قد لا تتساوى أضلاع المستطيل; كلّ معيّن مستطيل; قد لا تكون زوايا المعيّن قوائم; square marks & shape rectangle 5 3 marks
    choose: أيّ جملة صحيحة؟
    correct: $statement
    incorrect:
      - $converse => $converseReason.
      - $other => $otherReason.
    hint: هل يحقّق الشكل الأوّل في الجملة شروط الشكل الثاني دائمًا؟
    solution: $reason.
    solutionImage: shape $figure
    exercise: 3
page:
  rule: في متوازي الأضلاع كلّ ضلعين متقابلين متوازيان ومتساويان، وكلّ زاويتين متقابلتين متساويتان، وكلّ قطر ينصّف الآخر. ومن أنواعه المستطيل والمعيّن والمربّع.
  example: { text: إذا كان ب د = ١٠ سم فإنّ ب م = ٥ سم, image: svg mathematics-6/s1-parallelogram-diagonals }
  exercises:
    - { text: نجد الطول في متوازي أضلاع, items: [ضلع يجاور ضلعًا طوله ٩ سم، والمحيط ٢٨ سم] }
    - { text: نجد الزوايا الباقية, image: shape parallelogram angles 75 }
    - { text: نكتب أدقّ اسم للشكل, items: [معيّن إحدى زواياه قائمة] }
