title: شبكة المكعب ومتوازي المستطيلات
semester: 1
unit: 4
unitTitle: الهندسة
order: 4
printedPage: 84
syllabus: 4-4
image: 🎁
skills:
  - code: cube-cuboid-nets
    title: تمييز شبكة المكعب ومتوازي المستطيلات وأجزائهما
    prerequisite: 4/rectangle-properties
    tip: ليلوّن طفلكم كلّ وجهين متقابلين في علبة فارغة بلون واحد، ويتوقّع أين سيقعان، ثم افتحوا العلبة وابسطوها معه.
steps:
  - video:
      - explain: عُلْبَةُ الشَّايِ مُتَوَازِي مُسْتَطِيلَاتٍ. لَهَا سِتَّةُ أَوْجُهٍ، ((+)) وَاثْنَا عَشَرَ حَرْفًا، ((+)) وَثَمَانِيَةُ رُؤُوسٍ.
        image: svg mathematics-5/s1-cuboid-parts
      - explain: نَقُصُّ بَعْضَ أَحْرُفِهَا، وَنَفْتَحُهَا.
        image: svg mathematics-5/s1-box-opening
      - explain: نَبْسُطُهَا، فَنَرَى شَبَكَتَهَا. أَرْبَعَةُ جَوَانِبَ، ((+)) وَقَاعِدَتَانِ، عُلْوِيَّةٌ وَسُفْلِيَّةٌ. وَكُلُّ وَجْهَيْنِ مُتَقَابِلَيْنِ مُتَطَابِقَانِ.
        image: svg mathematics-5/s1-cuboid-net
      - explain: وَلِلْمُكَعَّبِ مِثْلُ ذَلِكَ، لَكِنَّ أَوْجُهَهُ السِّتَّةَ مُرَبَّعَاتٌ مُتَطَابِقَةٌ.
        image: solid cube & net cube
  - label: نسمّي أجزاء متوازي المستطيلات.
    image: solid cuboid 5 3 3
    labels: [face => وجه, edge => حرف, vertex => رأس]
    hint: أحدها سطح، وآخر قطعة مستقيمة، والثالث نقطة.
    solution: الوجه سطح، والحرف قطعة يلتقي عندها وجهان، والرأس نقطة تلتقي عندها الأحرف.
    solutionImage: svg mathematics-5/s1-cuboid-parts
  - ask: count-parts
  - example: نَتَخَيَّلُ الطَّيَّ. الْمُرَبَّعَاتُ الْأَرْبَعَةُ تَصِيرُ جَوَانِبَ، وَالْأَصْفَرَانِ قَاعِدَتَيْنِ، فَيَنْغَلِقُ الْمُكَعَّبُ. ((+)) أَمَّا هُنَا فَالْأَصْفَرَانِ فِي جِهَةٍ وَاحِدَةٍ، فَيَتَرَاكَبَانِ، وَيَبْقَى الْمُكَعَّبُ مَفْتُوحًا.
    heading: هَلْ تَصْلُحُ الشَّبَكَةُ؟
    image: grid o... xxxx ..o. & ✅ ; grid .o.o xxxx & ❌
    caption: للمكعّب شبكات أخرى أيضًا، نفحصها بالطيّ
  - ask: choose-net
  - ask: complete-net
  - example: أَيُّ وَجْهٍ يُقَابِلُ الْأَوَّلَ؟ ((+)) نَتْرُكُ جَارَهُ فِي الصَّفِّ، فَنَصِلُ إِلَى الثَّالِثِ. ((+)) وَالثَّانِي يُقَابِلُ الرَّابِعَ، ((+)) وَالْقَاعِدَتَانِ مُتَقَابِلَتَانِ.
    heading: الْأَوْجُهُ الْمُتَقَابِلَةُ
    image: net cube faces 1 2 3 4 5 6 highlight 1 ~ net cube faces 1 2 3 4 5 6 highlight 1 3 ~ net cube faces 1 2 3 4 5 6 highlight 2 4 ~ net cube faces 1 2 3 4 5 6 highlight 5 6
  - ask: opposite-face
  - example: لِلْعُلْبَةِ طُولٌ وَعَرْضٌ وَارْتِفَاعٌ. ((+)) فِي الشَّبَكَةِ، يَنْطَبِقُ ضِلْعُ الْجَانِبِ الْأَزْرَقِ عَلَى طُولِ الْقَاعِدَةِ، وَضِلْعُ الْأَصْفَرِ عَلَى عَرْضِهَا. وَالضِّلْعُ الْقَائِمُ فِي كُلِّ جَانِبٍ هُوَ الِارْتِفَاعُ.
    heading: أَبْعَادُ الْعُلْبَةِ
    image: solid cuboid 5 3 4 sides الطول العرض الارتفاع ~ net cuboid 5 3 4 sides الطول العرض الارتفاع
  - ask: net-dimension
  - ask: cube-frame
  - homeTask: نَفْتَحُ عُلْبَةً فَارِغَةً وَنَبْسُطُهَا. نُلَوِّنُ كُلَّ وَجْهَيْنِ مُتَقَابِلَيْنِ بِلَوْنٍ، ثُمَّ نَطْوِيهَا لِنَتَحَقَّقَ.
    image: net cuboid 4 2 3
bank:
  - template: count-parts
    table: |
      question; solid; total; other; otherName; another; anotherName; visible; reason
      كم حرفًا للمكعّب؟; cube; 12; 6; الأوجه; 8; الرؤوس; 9; ٤ أحرف في الأعلى، و٤ في الأسفل، و٤ قائمة بينها
      كم رأسًا لمتوازي المستطيلات؟; cuboid 5 3 2; 8; 6; الأوجه; 12; الأحرف; 7; ٤ رؤوس في الأعلى، و٤ في الأسفل
      كم وجهًا لمتوازي المستطيلات؟; cuboid 3 2 5; 6; 8; الرؤوس; 12; الأحرف; 3; ٤ جوانب وقاعدتان
      كم حرفًا لمتوازي المستطيلات؟; cuboid 4 3 2; 12; 6; الأوجه; 8; الرؤوس; 9; ٤ أحرف في الأعلى، و٤ في الأسفل، و٤ قائمة بينها
      كم رأسًا للمكعّب؟; cube; 8; 6; الأوجه; 12; الأحرف; 7; ٤ رؤوس في الأعلى، و٤ في الأسفل
    number: $question
    image: solid $solid
    answer: $total
    errors:
      - $other => هذا عدد $otherName.
      - $another => هذا عدد $anotherName.
      - $visible => عددنا ما نراه، وبقي ما يختفي خلف المجسّم.
    hint: نعدّ ما في الأعلى، ثم ما في الأسفل، ثم ما بينهما، ولا ننسى المخفيّ.
    solution: $reason، فالمجموع $total.
    solutionImage: svg mathematics-5/s1-cuboid-parts
  - template: choose-net
    table: |
      valid; colored; sameSide; wrongCount; squareCount
      .x.. xxxx ...x; .o.. xxxx ...o; x.x. xxxx ....; .x.. xxxx ....; ٥
      x... xxxx x...; o... xxxx o...; .... xxxx x..x; .x.. xxxx .x.x; ٧
      ..x. xxxx .x..; ..o. xxxx .o..; .xx. xxxx ....; .... xxxx ..x.; ٥
      ...x xxxx x...; ...o xxxx o...; .... xxxx .x.x; x..x xxxx ..x.; ٧
      ..x. xxxx ..x.; ..o. xxxx ..o.; .... xxxx xx..; .x.. xxx. .x..; ٥
      x... xxxx .x..; o... xxxx .o..; ..xx xxxx ....; x.x. xxxx x...; ٧
    choose: أيّ شكل يصلح شبكةً لمكعّب؟
    correct: <grid $valid>
    incorrect:
      - <grid $sameSide> => المربّعان في جهة واحدة من الصفّ، فتبقى الجهة الأخرى مفتوحة.
      - <grid $wrongCount> => هنا $squareCount مربّعات، وللمكعّب ٦ أوجه.
    hint: نعدّ المربّعات، ثم نتخيّل الطيّ. هل نجد قاعدة علويّة وأخرى سفليّة؟
    solution: الصفّ يصير الجوانب الأربعة، وفي كلّ جهة منه مربّع يصير قاعدة.
    solutionImage: grid $colored & solid cube
    exercise: 2
  - template: complete-net
    table: |
      cells; completed; target; sameSide
      .x.o. xxxxo ...o.; .x... xxxx. ...o.; 3-4; 1-4
      ..o.. xxxxo x.o..; ..o.. xxxx. x....; 1-3; 3-3
      .o.x. xxxxo .o...; ...x. xxxx. .o...; 3-2; 1-2
      o.... xxxxo o.x..; o.... xxxx. ..x..; 1-1; 3-1
      x.o.. xxxxo o....; x.... xxxx. o....; 3-1; 1-3
      ...o. xxxxo .o.x.; ...o. xxxx. ...x.; 1-4; 3-2
    tap: أيّ مربّع أصفر نضيفه إلى الشكل الأزرق، ليصير شبكة مكعّب؟
    image: grid $cells
    regions: $target
    among: $target, $sameSide, 2-5
    incorrect:
      - $sameSide => في هذه الجهة قاعدة، فيتراكب المربّعان عند الطيّ.
      - 2-5 => يصير في الصفّ خمسة مربّعات، فيقع الخامس فوق الأوّل.
    hint: الصفّ يصنع الجوانب الأربعة. أيّ قاعدة ما زالت ناقصة؟
    solution: نضيف المربّع في الجهة الخالية من الصفّ، ليصير القاعدة الثانية.
    solutionImage: grid $cells ~ grid $completed
    exercise: 2
  - template: opposite-face
    table: |
      face; start; opposite; region
      ب; 2; د; 4
      جـ; 3; أ; 1
      هـ; 5; و; 6
      د; 4; ب; 2
      أ; 1; جـ; 3
      و; 6; هـ; 5
    tap: نطوي الشبكة مكعّبًا. أيّ وجه يقابل الوجه «$face»؟
    image: net cube faces أ ب جـ د هـ و
    regions: $region
    incorrect:
      - $start => هذا هو الوجه نفسه.
    feedback: هذا الوجه يلتقي الوجه «$face» في حرف بعد الطيّ، فهو يجاوره.
    hint: نسير من الوجه في خطّ مستقيم، ونترك وجهًا واحدًا.
    solution: بين «$face» و«$opposite» وجه واحد، فيتقابلان بعد الطيّ.
    solutionImage: net cube faces أ ب جـ د هـ و highlight $start $region
  - template: net-dimension
    vars: { base: 3..5, depth: 2..3, height: 2..5, asked: 1..3, dimensions: "[base, depth, height]", name: "['طول العلبة', 'عرض العلبة', 'ارتفاع العلبة'][asked]" }
    where: distinct(base, depth, height) && depth < base
    count: 9
    number: علبة قاعدتاها خضراوان، طولها $base سم وعرضها $depth سم وارتفاعها $height سم. كم سنتيمترًا الضلع المجهول؟
    image: net cuboid $base $depth $height sides ${if(asked == 1, '?', '_')} ${if(asked == 2, '?', '_')} ${if(asked == 3, '?', '_')}
    answer: ${dimensions[asked]}
    errors:
      - ${if(asked == 1, '', '$base => هذا طول العلبة، وهو الضلع الطويل في القاعدة الخضراء.')}
      - ${if(asked == 2, '', '$depth => هذا عرض العلبة، وهو الضلع القصير في القاعدة الخضراء.')}
      - ${if(asked == 3, '', '$height => هذا ارتفاع العلبة، وهو الضلع القائم في كلّ جانب.')}
    hint: نتخيّل الطيّ. هل ينطبق هذا الضلع على ضلع من القاعدة، أم يبقى قائمًا؟
    solution: هذا الضلع يصير بعد الطيّ $name، أي ${dimensions[asked]} سم.
    solutionImage: net cuboid $base $depth $height sides $base $depth $height ~ solid cuboid $base $depth $height sides $base $depth $height
    exercise: 3
  - template: cube-frame
    wordProblem: true
    vars: { edge: 3..10 }
    count: 7
    number: تلصق لينا شريطًا على كلّ أحرف فانوس مكعّب، طول حرفه $edge سم. كم سنتيمترًا من الشريط تحتاج؟
    image: solid cube color yellow
    answer: ${12 * edge}
    errors:
      - ${6 * edge} => ضربنا في عدد الأوجه، والشريط على الأحرف.
      - ${8 * edge} => ضربنا في عدد الرؤوس، والشريط على الأحرف.
      - ${9 * edge} => نسينا الأحرف الثلاثة المخفيّة.
    hint: نعدّ أحرف المكعّب، وهي كلّها متساوية في الطول.
    solution: للمكعّب ١٢ حرفًا متساوية، فتحتاج إلى ${12 * edge} سم.
    solutionImage: solid cube $edge sides $edge $edge $edge unit سم color yellow ; text 12 × $edge = ${12 * edge}
page:
  rule: للمكعّب ولمتوازي المستطيلات ٦ أوجه و١٢ حرفًا و٨ رؤوس. وشبكة كلّ منهما أربعة جوانب وقاعدتان.
  example: { text: كلّ وجهين متقابلين بلون واحد, image: net cuboid 4 2 3 }
  exercises:
    - { text: نعدّ في علبة محارم, items: [الأوجه, الأحرف, الرؤوس] }
    - { text: نرسم على ورق المربّعات, items: [شبكتين مختلفتين لمكعّب] }
    - { text: نرسم شبكة علبة أبعادها, items: [٥ سم، ٣ سم، ١ سم] }
