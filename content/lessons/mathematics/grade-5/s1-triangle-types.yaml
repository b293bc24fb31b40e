title: أنواع المثلثات
semester: 1
unit: 4
unitTitle: الهندسة
order: 1
printedPage: 74
syllabus: 4-1
image: 📐
skills:
  - code: classify-triangles
    title: تصنيف المثلث حسب أضلاعه وزواياه
    prerequisite: 4/measure-and-classify-angles
    tip: ليصنع طفلكم مثلّثات من عيدان معكرونة متساوية ومختلفة، ويسمّي كلّ مثلّث حسب أضلاعه، ثم يفحص زواياه بركن دفتر.
steps:
  - explain: نُسَمِّي الْمُثَلَّثَ حَسَبَ أَطْوَالِ أَضْلَاعِهِ. إِذَا تَسَاوَتِ الثَّلَاثَةُ، فَهُوَ مُتَسَاوِي الْأَضْلَاعِ. ((+)) وَإِذَا تَسَاوَى ضِلْعَانِ عَلَى الْأَقَلِّ، فَهُوَ مُتَسَاوِي السَّاقَيْنِ. ((+)) وَإِذَا اخْتَلَفَتْ كُلُّهَا، فَهُوَ مُخْتَلِفُ الْأَضْلَاعِ.
    heading: حَسَبَ الْأَضْلَاعِ
    image: svg mathematics-5/s1-triangles-by-sides
  - simulation: نَقِيسُ ثَلَاثَةَ أَقْلَامٍ، لِنَصْنَعَ مِنْهَا مُثَلَّثًا.
    type: measuring
    config: { tool: ruler, values: [4, 6, 7] }
  - ask: name-by-sides
    row: 1
  - example: الْعَلَامَاتُ الْمُتَمَاثِلَةُ تَدُلُّ عَلَى أَضْلَاعٍ مُتَسَاوِيَةٍ. هُنَا عَلَامَتَانِ، فَالْمُثَلَّثُ مُتَسَاوِي السَّاقَيْنِ. ((+)) وَهُنَا ثَلَاثٌ، فَهُوَ مُتَسَاوِي السَّاقَيْنِ أَيْضًا، لَكِنَّ اسْمَهُ الْأَدَقَّ مُتَسَاوِي الْأَضْلَاعِ.
    heading: نَقْرَأُ الْعَلَامَاتِ
    image: shape triangle 4 7 7 marks rotate 70 ~ shape triangle 5 5 5 marks color green
    caption: لا نضع علامات على الأضلاع المختلفة
  - ask: tap-triangle
  - ask: missing-side
  - explain: وَحَسَبَ الزَّوَايَا، الْمُثَلَّثُ حَادُّ الزَّوَايَا إِنْ كَانَتْ كُلُّهَا حَادَّةً. ((+)) وَقَائِمُ الزَّاوِيَةِ إِنْ كَانَتْ إِحْدَاهَا قَائِمَةً، ((+)) وَمُنْفَرِجُ الزَّاوِيَةِ إِنْ كَانَتْ إِحْدَاهَا مُنْفَرِجَةً.
    heading: حَسَبَ الزَّوَايَا
    image: svg mathematics-5/s1-triangles-by-angles
    caption: القائمة ٩٠°، والحادّة أصغر منها، والمنفرجة أكبر
  - example: لِسَقْفِ هَذَا الْبَيْتِ ((+)) ضِلْعَانِ مُتَسَاوِيَانِ، ((+)) وَزَاوِيَةٌ مُنْفَرِجَةٌ. فَهُوَ مُتَسَاوِي السَّاقَيْنِ، وَمُنْفَرِجُ الزَّاوِيَةِ.
    heading: مُثَلَّثٌ وَاحِدٌ وَاسْمَانِ
    image: svg mathematics-5/s1-roof-triangle
  - ask: two-names
  - ask: wire-frame
  - tap: نختار كلّ وصف صحيح لهذا المثلّث.
    image: shape triangle angles 60 60 60 marks
    correct: [متساوي الأضلاع, متساوي الساقين, حادّ الزوايا]
    incorrect:
      - مختلف الأضلاع => العلامات المتماثلة تدلّ على أنّ أضلاعه متساوية.
    hint: نفحص كلّ وصف وحده. كم ضلعًا متساويًا يكفي ليكون متساوي الساقين؟
    solution: أضلاعه الثلاثة متساوية، ففيه ضلعان متساويان أيضًا، وزواياه كلّها حادّة.
    solutionImage: shape triangle angles 60 60 60 marks focus side-1 side-2 side-3
    exercise: 2
bank:
  - template: name-by-sides
    table: |
      base; right; left; type; reason; other; otherRule; another; anotherRule
      7; 4; 6; مختلف الأضلاع; الأطوال الثلاثة مختلفة; متساوي الساقين; طولين متساويين; متساوي الأضلاع; ثلاثة أطوال متساوية
      9; 6; 6; متساوي الساقين; طولان متساويان والثالث مختلف; مختلف الأضلاع; ثلاثة أطوال مختلفة; متساوي الأضلاع; ثلاثة أطوال متساوية
      7; 7; 7; متساوي الأضلاع; الأطوال الثلاثة متساوية; مختلف الأضلاع; ثلاثة أطوال مختلفة; متساوي الساقين; طولين متساويين، وهما موجودان، لكنّ الثالث يساويهما، فله اسم أدقّ
      8; 5; 8; متساوي الساقين; طولان متساويان والثالث مختلف; مختلف الأضلاع; ثلاثة أطوال مختلفة; متساوي الأضلاع; ثلاثة أطوال متساوية
      9; 8; 7; مختلف الأضلاع; الأطوال الثلاثة مختلفة; متساوي الساقين; طولين متساويين; متساوي الأضلاع; ثلاثة أطوال متساوية
      4; 4; 4; متساوي الأضلاع; الأطوال الثلاثة متساوية; مختلف الأضلاع; ثلاثة أطوال مختلفة; متساوي الساقين; طولين متساويين، وهما موجودان، لكنّ الثالث يساويهما، فله اسم أدقّ
      10; 10; 7; متساوي الساقين; طولان متساويان والثالث مختلف; مختلف الأضلاع; ثلاثة أطوال مختلفة; متساوي الأضلاع; ثلاثة أطوال متساوية
      10; 5; 8; مختلف الأضلاع; الأطوال الثلاثة مختلفة; متساوي الساقين; طولين متساويين; متساوي الأضلاع; ثلاثة أطوال متساوية
    choose: ما الاسم الأدقّ لهذا المثلّث حسب أضلاعه؟
    image: shape triangle $base $right $left sides $base $right $left unit سم
    correct: $type
    incorrect:
      - $other => هذا الاسم يحتاج إلى $otherRule.
      - $another => هذا الاسم يحتاج إلى $anotherRule.
    hint: نقارن الأطوال الثلاثة، ونعدّ المتساوي منها.
    solution: $reason، فهو $type.
    solutionImage: shape triangle $base $right $left sides $base $right $left unit سم marks
  - template: sort-lengths
    vars: { leg: 5..9, base: 3..leg-1, shortest: 3..6 }
    count: 6
    sort: هذه أطوال أضلاع أربعة مثلّثات بالسنتيمتر. نصنّفها.
    groups:
      - متساوي الساقين => $leg و$base و$leg، ${leg + 1} و${leg - 1} و${leg - 1}
      - مختلف الأضلاع => $shortest و${shortest + 1} و${shortest + 2}، ${shortest + 4} و${shortest + 1} و${shortest + 3}
    hint: نبحث في كلّ بطاقة عن طول يتكرّر.
    solution: إذا تكرّر طول فالمثلّث متساوي الساقين، وإلّا فهو مختلف الأضلاع.
    solutionImage: shape triangle $base $leg $leg sides $base $leg $leg marks & shape triangle ${shortest + 2} $shortest ${shortest + 1} sides ${shortest + 2} $shortest ${shortest + 1} color orange
  - template: tap-triangle
    table: |
      type; first; second; third; region; reason
      متساوي الأضلاع; 4 7 7; 5 5 5 rotate 25; 8 4 6; 2; على أضلاعه الثلاثة علامات متماثلة
      مختلف الأضلاع; 7 4 5 rotate 30; 8 5 5 rotate 180; 5 5 5; 1; ليس فيه ضلعان متساويان
      متساوي الأضلاع; 9 5 7; 8 5 5 rotate 90; 5 5 5 rotate 180; 3; على أضلاعه الثلاثة علامات متماثلة
      مختلف الأضلاع; 5 5 5 rotate 90; 4 7 7 rotate 160; 8 7 4; 3; ليس فيه ضلعان متساويان
      متساوي الساقين; 7 4 7; 8 4 6 rotate 180; 9 8 4 rotate 40; 1; على ضلعين منه علامتان متماثلتان
      متساوي الساقين; 9 4 7 rotate 60; 4 7 7 rotate 200; 7 3 6; 2; على ضلعين منه علامتان متماثلتان
    tap: أيّ هذه المثلّثات $type؟
    image: shape triangle $first marks & shape triangle $second marks & shape triangle $third marks
    regions: $region
    feedback: نعدّ أضلاع هذا المثلّث التي عليها علامات متماثلة. هل يناسب عددها الاسم؟
    hint: الأضلاع التي عليها علامات متماثلة متساوية، مهما دار المثلّث.
    solution: هذا المثلّث $type، إذ $reason.
    solutionImage: shape triangle ${[first, second, third][region]} marks
  - template: missing-side
    vars: { base: 4..10, leg: 5..10 }
    where: base != leg && base < 1.6 * leg && base > 0.6 * leg
    count: 7
    number: كم سنتيمترًا طول الضلع المجهول؟
    image: shape triangle $base $leg $leg sides $base ? $leg unit سم marks
    answer: $leg
    errors:
      - $base => ليس على هذا الضلع علامة، فهو لا يساوي الضلع المجهول.
      - ${base + leg} => لا نحتاج إلى الجمع. العلامتان تخبراننا بالطول.
    hint: نبحث عن الضلع الذي عليه علامة مثل علامة الضلع المجهول.
    solution: المثلّث متساوي الساقين، وطول كلّ ساق $leg سم.
    solutionImage: shape triangle $base $leg $leg sides $base $leg $leg unit سم marks focus side-3 side-2
  - template: two-names
    table: |
      figure; sideType; sideOther; sideReason; angleType; angleOther; angleReason
      45 45 90; متساوي الساقين; مختلف الأضلاع; فيه ضلعان متساويان; قائم الزاوية; حادّ الزوايا; فيه زاوية قائمة
      90 35 55; مختلف الأضلاع; متساوي الساقين; ليس فيه ضلعان متساويان; قائم الزاوية; منفرج الزاوية; فيه زاوية قائمة
      70 70 40; متساوي الساقين; مختلف الأضلاع; فيه ضلعان متساويان; حادّ الزوايا; منفرج الزاوية; زواياه كلّها أقلّ من ٩٠°
      110 30 40; مختلف الأضلاع; متساوي الساقين; ليس فيه ضلعان متساويان; منفرج الزاوية; حادّ الزوايا; فيه زاوية أكبر من ٩٠°
      40 40 100; متساوي الساقين; مختلف الأضلاع; فيه ضلعان متساويان; منفرج الزاوية; قائم الزاوية; فيه زاوية أكبر من ٩٠°
      75 45 60; مختلف الأضلاع; متساوي الساقين; ليس فيه ضلعان متساويان; حادّ الزوايا; قائم الزاوية; زواياه كلّها أقلّ من ٩٠°
    choose: ما نوع هذا المثلّث؟
    image: shape triangle angles $figure marks
    correct: $sideType و$angleType
    incorrect:
      - $sideOther و$angleType => أصبنا في الزوايا. ننظر إلى العلامات، فالمثلّث $sideReason.
      - $sideType و$angleOther => أصبنا في الأضلاع. ننظر إلى أكبر زاوية، فالمثلّث $angleReason.
      - $sideOther و$angleOther => نراجع الاسمين. نبحث عن علامات التساوي، ثم ننظر إلى أكبر زاوية.
    hint: نبحث عن علامات التساوي، ثم نقارن أكبر زاوية بالزاوية القائمة.
    solution: $sideReason، فهو $sideType. و$angleReason، فهو $angleType.
    solutionImage: shape triangle angles $figure marks ; text $sideType | $angleType
    exercise: 2
  - template: wire-frame
    wordProblem: true
    vars: { side: 4..10 }
    count: 7
    number: ثنى مجد سلكًا طوله ${3 * side} سم، فصنع منه كلّه مثلّثًا متساوي الأضلاع. كم سنتيمترًا طول ضلعه؟
    answer: $side
    errors:
      - ${9 * side} => ضربنا، والضلع جزء من السلك، فنقسم.
      - ${if(side % 2 == 0, join([3 * side / 2, 'قسمنا على ٢، وللمثلّث ثلاثة أضلاع متساوية.'], ' => '), '')}
      - ${3 * side} => هذا طول السلك كلّه، أي الأضلاع الثلاثة معًا.
    hint: يتوزّع السلك بالتساوي على أضلاع المثلّث.
    solution: الأضلاع الثلاثة متساوية، فطول كلّ منها ${3 * side} ÷ ٣ = $side سم.
    solutionImage: shape triangle $side $side $side sides $side $side $side unit سم marks
    exercise: 3
page:
  rule: المثلّث متساوي الأضلاع إن تساوت أضلاعه كلّها، ومتساوي الساقين إن تساوى اثنان منها على الأقلّ، ومختلف الأضلاع إن اختلفت كلّها.
  example: { text: متساوي الساقين وحادّ الزوايا, image: shape triangle 5 7 7 sides 5 7 7 unit سم marks }
  exercises:
    - { text: نسمّي المثلّث حسب أضلاعه, items: [٩ سم، ٤ سم، ٩ سم, ٦ سم، ٨ سم، ٩ سم] }
    - { text: نرسم مثلّثًا, items: [قائم الزاوية مختلف الأضلاع] }
    - { text: ما طول ضلع مثلّث متساوي الأضلاع؟, items: [مجموع أطوال أضلاعه ٣٦ سم] }
