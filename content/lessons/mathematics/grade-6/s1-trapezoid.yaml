title: شبه المنحرف
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 5
printedPage: 51
syllabus: 2-5
image: 🪴
skills:
  - code: identify-trapezoid
    title: تمييز شبه المنحرف وقاعدتيه وساقيه
    prerequisite: 5/quadrilateral-angles
    tip: ابحثوا في البيت عن وجه يشبه شبه المنحرف، كجانب دلو أو حقيبة. ليُشِر طفلكم إلى قاعدتيه، ثم أديروه واسألوه مرّة أخرى.
steps:
  - explain: لِوَاجِهَةِ أَصِيصِ النَّعْنَاعِ أَرْبَعَةُ أَضْلَاعٍ. ((+)) نَمُدُّ الْعُلْوِيَّ وَالسُّفْلِيَّ، فَلَا يَلْتَقِيَانِ، لِأَنَّهُمَا مُتَوَازِيَانِ. الشَّكْلُ الرُّبَاعِيُّ الَّذِي فِيهِ ضِلْعَانِ مُتَوَازِيَانِ، نُسَمِّيهِ شِبْهَ مُنْحَرِفٍ.
    heading: ضلعان متوازيان
    image: svg mathematics-6/s1-trapezoid-pot
  - ask: recognize-trapezoid
  - explain: فِي شِبْهِ الْمُنْحَرِفِ، ((+)) الضِّلْعَانِ الْمُتَوَازِيَانِ هُمَا الْقَاعِدَتَانِ، ((+)) وَالضِّلْعَانِ الْآخَرَانِ هُمَا السَّاقَانِ.
    heading: القاعدتان والساقان
    image: svg mathematics-6/s1-trapezoid-parts
    caption: السهمان علامة التوازي
  - example: أَدَرْنَا الشَّكْلَ، فَأَيْنَ قَاعِدَتَاهُ؟ نَبْحَثُ عَنِ التَّوَازِي، لَا عَنِ الضِّلْعِ السُّفْلِيِّ. ((+)) هَذَا الضِّلْعُ ((+)) يُوَازِي هَذَا، فَهُمَا الْقَاعِدَتَانِ.
    heading: القاعدة ليست في الأسفل دائمًا
    image: shape polygon 0:0 7:0 4:5 1:5 rotate 90 color yellow ~ shape polygon 0:0 7:0 4:5 1:5 rotate 90 color yellow highlight side-1 ~ shape polygon 0:0 7:0 4:5 1:5 rotate 90 color yellow highlight side-1 side-3
  - ask: tap-sides
    row: 1
    with: { rotation: 270 }
  - ask: name-sides
    row: 2
  - example: نُرِيدُ إِكْمَالَ هَذَيْنِ الضِّلْعَيْنِ إِلَى شِبْهِ مُنْحَرِفٍ. ((+)) نَرْسُمُ مِنْ طَرَفِ أَحَدِهِمَا ضِلْعًا يُوَازِي الْآخَرَ، وَتُسَاعِدُنَا خُطُوطُ الشَّبَكَةِ. ((+)) ثُمَّ نُغْلِقُ الشَّكْلَ.
    heading: نكمل الرسم
    image: svg mathematics-6/s1-trapezoid-completion
  - ask: complete-trapezoid
    row: 2
  - ask: plot-fence
  - ask: explain-shape
    row: 1
bank:
  - template: recognize-trapezoid
    vars: { rotation: [0, 90, 180] }
    table: |
      vertices; quadrilateral; other; reason
      0:0 8:0 5:4 1:4; 0:0 8:0 7:2 2:6; hexagon; فيه أضلاع متوازية، لكنّه ليس رباعيًّا
      0:0 7:0 3:4 0:4; 0:3 2:0 8:3 2:6; triangle 7 6 5; له ثلاثة أضلاع، وشبه المنحرف رباعي
      2:0 5:0 8:5 0:5; 0:0 8:0 5:6 1:3; pentagon; له خمسة أضلاع، وشبه المنحرف رباعي
    count: 8
    choose: أيّ الأشكال شبه منحرف؟
    correct: <shape polygon $vertices rotate $rotation>
    incorrect:
      - <shape polygon $quadrilateral> => هذا رباعي، لكن ليس فيه ضلعان متوازيان.
      - <shape $other> => $reason.
    hint: نعدّ الأضلاع، ثم نتخيّل مدّ كلّ ضلعين متقابلين.
    solution: هذا شكل رباعي، وفيه ضلعان متوازيان.
    solutionImage: shape polygon $vertices rotate $rotation highlight side-1 side-3
  - template: tap-sides
    vars: { rotation: [0, 45, 90, 180, 270, 315] }
    table: |
      part; sides; mistake; rule
      قاعدتا; side-1, side-3; هذا الضلع لا يوازي الضلع المقابل له، فهو ساق; القاعدتان هما الضلعان المتوازيان
      ساقا; side-2, side-4; هذا الضلع يوازي الضلع المقابل له، فهو قاعدة; الساقان هما الضلعان غير المتوازيين هنا
    count: 10
    tap: أين $part شبه المنحرف؟
    image: shape polygon 0:0 9:0 5:5 1:5 rotate $rotation
    regions: $sides
    among: side-1, side-2, side-3, side-4
    feedback: $mistake.
    hint: أيّ ضلعين متقابلين لا يلتقيان مهما امتدّا؟
    solution: $rule.
    solutionImage: shape polygon 0:0 9:0 5:5 1:5 rotate $rotation highlight ${split(sides, ',')}
    exercise: 2
  - template: name-sides
    vars: { rotation: [0, 90, 180, 270] }
    table: |
      part; pair; opposite; oppositeName; sides
      قاعدتا; ¯(ك ل)، ¯(م ن); ¯(ل م)، ¯(ن ك); الساقان، فهما يلتقيان إذا امتدّا; side-1 side-3
      ساقا; ¯(ل م)، ¯(ن ك); ¯(ك ل)، ¯(م ن); القاعدتان، فهما متوازيتان; side-2 side-4
    count: 7
    choose: ما $part شبه المنحرف ك ل م ن؟
    image: shape polygon 0:0 8:0 7:4 4:4 names ك ل م ن rotate $rotation color green
    correct: $pair
    incorrect:
      - $opposite => هاتان $oppositeName.
      - ¯(ك ل)، ¯(ل م) => هذان ضلعان متجاوران، أحدهما قاعدة والآخر ساق.
    hint: نحدّد الضلعين المتوازيين أوّلًا.
    solution: ¯(ك ل) يوازي ¯(م ن)، فهما القاعدتان، والضلعان الآخران هما الساقان.
    solutionImage: shape polygon 0:0 8:0 7:4 4:4 names ك ل م ن rotate $rotation color green highlight $sides
    exercise: 2
  - template: complete-trapezoid
    table: |
      drawing; vertices; parallelSides
      horizontal; 1:0 8:0 5:3 2:3; side-1 side-3
      vertical; 2:0 6:1 6:3 2:5; side-2 side-4
      inverted; 2:1 6:1 8:4 1:4; side-1 side-3
    tap: أيّ النقاط الثلاث نصلها بالطرفين ليكتمل شبه منحرف؟
    image: svg mathematics-6/s1-trapezoid-grid-$drawing
    regions: parallel
    feedback: بهذه النقطة يتكوّن شكل رباعي ليس فيه ضلعان متوازيان.
    hint: أحد الضلعين على خطّ من الشبكة. نسير من طرف الضلع الآخر على خطّ يوازيه.
    solution: بهذه النقطة يصير في الشكل ضلعان متوازيان.
    solutionImage: shape polygon $vertices highlight $parallelSides
    exercise: 3
  - template: plot-fence
    wordProblem: true
    vars: { top: [8, 10, 11, 12, 16, 17], leftOffset: [5, 9], rightOffset: [9, 16], leftLeg: "if(leftOffset == 5, 13, 15)", rightLeg: "if(rightOffset == 9, 15, 20)", legSum: leftLeg + rightLeg, base: leftOffset + top + rightOffset, rotation: [0, 180] }
    where: leftLeg != rightLeg
    table: |
      part; total; mistake; mistakeName; sides; addition
      قاعدتيه; ${base + top}; $legSum; الساقين; side-1 side-3; $base + $top
      ساقيه; $legSum; ${base + top}; القاعدتين; side-2 side-4; $rightLeg + $leftLeg
    count: 8
    number: هذا البستان شبه منحرف. كم مترًا من السياج نحتاج ل$part؟
    image: shape polygon 0:0 $base:0 ${top + leftOffset}:12 $leftOffset:12 sides $base $rightLeg $top $leftLeg rotate $rotation unit م color green
    answer: $total
    errors:
      - $mistake => هذا مجموع طولَي $mistakeName.
      - ${base + top + legSum} => هذا محيط البستان كلّه، والسياج على ضلعين.
    hint: القاعدتان هما الضلعان المتوازيان، والساقان هما الآخران.
    solution: نجمع طولَي $part.
    solutionImage: shape polygon 0:0 $base:0 ${top + leftOffset}:12 $leftOffset:12 sides $base $rightLeg $top $leftLeg rotate $rotation color green highlight $sides ; text $addition = $total م
    exercise: 2
  - template: explain-shape
    table: |
      figure; sides; correctOption; wrong; wrongReason; other; otherReason
      polygon 0:0 8:0 6:4 0:4 rotate 90; side-1 side-3; نعم، فهو رباعي فيه ضلعان متوازيان; لا، لأنّ ساقيه مختلفتان في الطول; لا يُشترط أن تتساوى الساقان; لا، لأنّ فيه زاوية قائمة; الزاوية القائمة لا تمنع ذلك، والمهمّ التوازي
      polygon 0:0 8:0 7:2 2:5; side-1 side-3; لا، فليس فيه ضلعان متوازيان; نعم، لأنّ له أربعة أضلاع; الأضلاع الأربعة لا تكفي، فلا بدّ من التوازي; نعم، لأنّ فيه ضلعين مائلين متقابلين; الميل لا يكفي. نبحث عن ضلعين متوازيين
      hexagon; side-1 side-2 side-3 side-4 side-5 side-6; لا، لأنّه ليس رباعيًّا; نعم، لأنّ فيه ضلعين متوازيين; التوازي وحده لا يكفي. نعدّ الأضلاع; لا، فليس فيه ضلعان متوازيان; فيه أضلاع متوازية، كالعلوي والسفلي
      polygon 3:0 6:0 9:4 0:4; side-1 side-3; نعم، فهو رباعي فيه ضلعان متوازيان; لا، لأنّ ضلعه الأطول في الأعلى; إدارة الشكل لا تغيّر نوعه; لا، لأنّ ضلعيه المتوازيين غير متساويين; لا يُشترط أن تتساوى القاعدتان
    choose: هل هذا الشكل شبه منحرف؟ ولماذا؟
    image: shape $figure
    correct: $correctOption
    incorrect:
      - $wrong => $wrongReason.
      - $other => $otherReason.
    hint: لشبه المنحرف شرطان، أحدهما في عدد أضلاعه.
    solution: $correctOption.
    solutionImage: shape $figure highlight $sides
page:
  rule: شبه المنحرف رباعيّ فيه ضلعان متوازيان، هما قاعدتاه. وضلعاه الآخران ساقاه.
  example: { text: نعرف القاعدتين من التوازي, image: svg mathematics-6/s1-trapezoid-parts }
  exercises:
    - { text: أيّ الشكلين شبه منحرف؟, image: shape quadrilateral & shape right-trapezoid 6 3 4 }
    - { text: نسمّي القاعدتين والساقين, image: shape trapezoid 7 3 5 names هـ و ز ح rotate 90 }
    - { text: نرسم في دفتر المربّعات شبه منحرف, items: [قاعدتاه ٦ وحدات و٤ وحدات] }
