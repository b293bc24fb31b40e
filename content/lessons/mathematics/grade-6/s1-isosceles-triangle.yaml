title: المثلث متساوي الساقين
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 3
printedPage: 43
syllabus: 2-3
image: ⛺
skills:
  - code: isosceles-altitude
    title: استعمال العمود النازل من رأس المثلث متساوي الساقين
    prerequisite: 6/triangle-angles-by-sides
    tip: ليطوِ طفلكم مثلثًا ورقيًّا متساوي الساقين حتى تنطبق ساقاه. اسألوه ماذا فعل خطّ الطيّ بالقاعدة وبزاوية الرأس، ثم جرّبوا مثلثًا مختلف الأضلاع.
steps:
  - explain: نَطْوِي مُثَلَّثًا مُتَسَاوِيَ السَّاقَيْنِ، فَيَتَطَابَقُ نِصْفَاهُ. ((+)) خَطُّ الطَّيِّ مِحْوَرُ تَمَاثُلٍ، وَهُوَ الْعَمُودُ النَّازِلُ مِنَ الرَّأْسِ عَلَى الْقَاعِدَةِ. ((+)) إِنَّهُ يُنَصِّفُ الْقَاعِدَةَ، ((+)) وَيُنَصِّفُ زَاوِيَةَ الرَّأْسِ.
    heading: عمود ينصّف مرّتين
    image: svg mathematics-6/s1-isosceles-fold
    caption: ينصّف، أي يقسم قسمين متساويين
  - ask: equal-part
    row: 1
  - example: قَاعِدَةُ هَذَا الْمُثَلَّثِ تِسْعَةُ سَنْتِمِتْرَاتٍ، وَسَاقَاهُ مُتَسَاوِيَتَانِ. ((+)) نُنْزِلُ الْعَمُودَ مِنْ رَأْسِهِ. ((+)) طُولُ كُلِّ جُزْءٍ أَرْبَعَةٌ وَنِصْفٌ، لِأَنَّ الْعَمُودَ يُنَصِّفُ الْقَاعِدَةَ.
    heading: نصف القاعدة
    image: shape triangle 9 7 7 sides 9 height marks unit سم ; text 9 ÷ 2 = 4.5 سم
  - ask: half-base
  - ask: tent-width
  - ask: half-apex
  - example: زَاوِيَةُ الْقَاعِدَةِ هُنَا خَمْسُونَ دَرَجَةً. ((+)) كَمْ دَرَجَةً بَيْنَ الْعَمُودِ وَالسَّاقِ؟ ((+)) نَطْرَحُ زَاوِيَتَيِ الْقَاعِدَةِ، فَنَجِدُ زَاوِيَةَ الرَّأْسِ ثَمَانِينَ. ((+)) وَالْعَمُودُ يُنَصِّفُهَا، فَالْجَوَابُ أَرْبَعُونَ دَرَجَةً.
    heading: نصف زاوية الرأس
    image: shape triangle 200 156 156 angles 50 height marks ; text 180° − 2 × 50° = 80° | 80° ÷ 2 = 40°
  - ask: half-apex-from-base
  - explain: أَضْلَاعُ الْمُعَيَّنِ مُتَسَاوِيَةٌ، فَنِصْفُهُ الْعُلْوِيُّ مُثَلَّثٌ مُتَسَاوِي السَّاقَيْنِ. وَقُطْرَا الْمُعَيَّنِ مُتَعَامِدَانِ، فَأَحَدُهُمَا عَمُودٌ عَلَى قَاعِدَةِ هَذَا الْمُثَلَّثِ.
    heading: مثلث داخل المعيّن
    image: svg mathematics-6/s1-rhombus-diagonals
  - ask: rhombus-angle
bank:
  - template: equal-part
    table: |
      given; equal; rule; wrong; wrongReason; other; otherReason
      ¯(ب د); ¯(د جـ); العمود ينصّف القاعدة; ¯(أ د); هذا هو العمود، وطوله لا يساوي نصف القاعدة دائمًا; ¯(ب جـ); هذه القاعدة كلّها
      ∢ ب أ د; ∢ جـ أ د; العمود ينصّف زاوية الرأس; ∢ ب أ جـ; هذه زاوية الرأس كلّها; ∢ أ د ب; هذه الزاوية القائمة عند القاعدة
      ¯(أ ب); ¯(أ جـ); الساقان متساويتان; ¯(أ د); العمود أقصر من الساق; ¯(ب جـ); هذه القاعدة، وليس عليها علامة التساوي
      ∢ أ ب د; ∢ أ جـ د; زاويتا القاعدة متساويتان; ∢ أ د ب; هذه زاوية قائمة، وزاوية القاعدة حادّة; ∢ جـ أ د; هذه نصف زاوية الرأس
    choose: نتخيّل طيّ المثلث على ¯(أ د). على ماذا تنطبق $given؟
    image: svg mathematics-6/s1-isosceles-altitude
    correct: $equal
    incorrect:
      - $wrong => $wrongReason.
      - $other => $otherReason.
    hint: عند الطيّ تبقى النقطتان أ، د في مكانيهما، وتنتقل ب إلى الجهة الأخرى.
    solution: تنطبق $given على $equal. إذن، $rule.
    solutionImage: svg mathematics-6/s1-isosceles-fold
  - template: half-base
    vars: { base: 10..19, leg: 8..15 }
    where: 3 * leg >= 2 * base && leg < base
    count: 9
    number: المثلث متساوي الساقين. ما طول كلّ من جزأَي قاعدته؟
    image: shape triangle $base $leg $leg sides $base $leg height marks unit سم
    answer: ${base / 2}
    errors:
      - ${leg / 2} => نصّفنا الساق، والعمود ينصّف القاعدة.
      - $base => هذا طول القاعدة كلّها.
    hint: ماذا يفعل العمود النازل من الرأس بالقاعدة؟
    solution: العمود النازل من الرأس ينصّف القاعدة.
    solutionImage: tape ${base / 2} | ${base / 2} total $base ; text $base ÷ 2 = ${base / 2} سم
  - template: tent-width
    wordProblem: true
    vars: { half: 80..140 by 10, pole: [160, 180] }
    count: 7
    number: مدخل خيمة كشّافة مثلث متساوي الساقين. ينزل من رأسه عمود طوله $pole سم، يبعد عن طرف القاعدة $half سم. كم سنتمترًا طول القاعدة؟
    answer: ${2 * half}
    errors:
      - ${half / 2} => المعلوم نصف القاعدة، فنضاعفه ولا ننصّفه.
      - ${half + pole} => طول العمود ليس جزءًا من القاعدة.
    hint: كم يبعد العمود عن الطرف الآخر للقاعدة؟
    solution: العمود ينصّف القاعدة، فبُعده عن كلّ طرف $half سم.
    solutionImage: shape polygon 0:0 ${2 * half}:0 $half:$pole sides ${2 * half} height marks color orange ; text 2 × $half = ${2 * half} سم
  - template: half-apex
    table: |
      apex; leg
      86; 147
      64; 189
      110; 122
      70; 174
      96; 135
      76; 162
      104; 127
      120; 115
    number: زاوية الرأس أ هنا $apex°. كم درجة بين العمود والساق ¯(أ ب)؟
    image: shape triangle 200 $leg $leg names ب جـ أ height marks
    answer: ${apex / 2}
    errors:
      - $apex => هذه زاوية الرأس كلّها، والمطلوب جزء منها.
      - ${90 - apex / 2} => هذه زاوية القاعدة. الزاوية المطلوبة رأسها أ.
    hint: العلامتان تدلّان على تساوي الساقين. ماذا يفعل العمود بزاوية الرأس؟
    solution: الساقان متساويتان، فالعمود ينصّف زاوية الرأس.
    solutionImage: shape triangle 200 $leg $leg names ب جـ أ height marks ; text $apex° ÷ 2 = ${apex / 2}°
    exercise: 2
  - template: half-apex-from-base
    table: |
      angle; leg
      54; 170
      40; 131
      62; 213
      36; 124
      48; 149
      58; 189
      44; 139
      52; 162
    number: المثلث متساوي الساقين. كم درجة بين العمود وإحدى الساقين؟
    image: shape triangle 200 $leg $leg angles $angle height marks
    answer: ${90 - angle}
    errors:
      - ${180 - 2 * angle} => هذه زاوية الرأس كلّها، والعمود ينصّفها.
      - ${angle / 2} => العمود ينصّف زاوية الرأس، لا زاوية القاعدة.
    hint: نجد زاوية الرأس أوّلًا، وزاويتا القاعدة متساويتان.
    solution: زاوية الرأس ${180 - 2 * angle}°، والعمود ينصّفها.
    solutionImage: text 180° − 2 × $angle° = ${180 - 2 * angle}° | ${180 - 2 * angle}° ÷ 2 = ${90 - angle}°
    exercise: 2
  - template: rhombus-angle
    table: |
      half; halfDiagonal
      56; 67
      64; 49
      52; 78
      62; 53
      58; 62
    number: في هذا المعيّن ∢ ب أ جـ = $half°. كم درجة قياس ∢ ب أ د؟
    image: shape polygon 100:0 200:$halfDiagonal 100:${2 * halfDiagonal} 0:$halfDiagonal names جـ د أ ب diagonals marks
    answer: ${2 * half}
    errors:
      - $half => هذا قياس أحد نصفَي الزاوية.
      - ${half / 2} => المعلوم نصف الزاوية، فنضاعفه.
      - ${180 - 2 * half} => هذه زاوية المعيّن عند ب، والمطلوبة عند أ.
    hint: قطرا المعيّن متعامدان. ما نوع المثلث أ ب د؟ وأين العمود النازل من رأسه؟
    solution: المثلث أ ب د متساوي الساقين، والقطر ¯(أ جـ) عمود على قاعدته، فينصّف زاوية رأسه.
    solutionImage: svg mathematics-6/s1-rhombus-diagonals ; text 2 × $half° = ${2 * half}°
    exercise: 2
page:
  rule: في المثلث متساوي الساقين، العمود النازل من الرأس على القاعدة محور تماثل، ينصّف القاعدة وينصّف زاوية الرأس.
  example: { text: إذا كان ب جـ = ٨ سم فإنّ ب د = ٤ سم, image: svg mathematics-6/s1-isosceles-altitude }
  exercises:
    - { text: نجد الطول في مثلث المثال, items: [ب جـ إذا كان د جـ = ٧ سم] }
    - { text: نجد الزاوية بين العمود والساق, image: shape triangle 200 141 141 angles 45 height marks }
