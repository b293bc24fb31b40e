title: المساحة الجانبية والكلية لمتوازي المستطيلات
semester: 1
unit: 4
unitTitle: الهندسة
order: 5
printedPage: 88
syllabus: 4-5
image: 🎨
skills:
  - code: cuboid-surface-area
    title: حساب المساحة الجانبية والكلية لمتوازي المستطيلات
    prerequisite: 5/rectangle-square-area
    tip: ليقس طفلكم أبعاد علبة صغيرة، ويكتب على كلّ وجه مساحته، ثم يجمع الجوانب وحدها، ثم يضيف القاعدتين.
steps:
  - explain: نُرِيدُ أَنْ نُغَلِّفَ عُلْبَةَ صَابُونٍ نَابُلُسِيٍّ. ((+)) نَفْتَحُهَا، فَنَرَى أَرْبَعَةَ جَوَانِبَ، مَجْمُوعُ مِسَاحَاتِهَا هُوَ الْمِسَاحَةُ الْجَانِبِيَّةُ. ((+)) وَإِذَا أَضَفْنَا الْقَاعِدَتَيْنِ، حَصَلْنَا عَلَى الْمِسَاحَةِ الْكُلِّيَّةِ.
    heading: كَمْ نَحْتَاجُ مِنَ الْوَرَقِ؟
    image: solid cuboid 5 3 4 sides 5 3 4 unit سم ~ svg mathematics-5/s1-cuboid-net
  - ask: lateral-from-net
  - example: لِلْجَانِبِ الْأَزْرَقِ، ((+)) نَضْرِبُ الطُّولَ فِي الِارْتِفَاعِ، فَمِسَاحَتُهُ عِشْرُونَ. وَلِلْأَصْفَرِ، ((+)) نَضْرِبُ الْعَرْضَ فِي الِارْتِفَاعِ، فَمِسَاحَتُهُ اثْنَا عَشَرَ. وَلِكُلٍّ مِنْهُمَا جَانِبٌ يُطَابِقُهُ. ((+)) نَجْمَعُ الْأَرْبَعَةَ، فَيَنْتُجُ أَرْبَعَةٌ وَسِتُّونَ سَنْتِيمِتْرًا مُرَبَّعًا.
    heading: الْمِسَاحَةُ الْجَانِبِيَّةُ
    image: net cuboid 5 3 4 sides 5 3 4 ; text 5 × 4 = 20 | 3 × 4 = 12 | 20 + 12 + 20 + 12 = 64
    caption: الطول ٥، والعرض ٣، والارتفاع ٤
  - ask: face-areas
  - ask: lateral-area
  - example: لِلْقَاعِدَةِ الْخَضْرَاءِ، ((+)) نَضْرِبُ الطُّولَ فِي الْعَرْضِ، فَمِسَاحَتُهَا خَمْسَةَ عَشَرَ. ((+)) نُضِيفُ الْقَاعِدَتَيْنِ إِلَى الْمِسَاحَةِ الْجَانِبِيَّةِ، فَيَنْتُجُ أَرْبَعَةٌ وَتِسْعُونَ سَنْتِيمِتْرًا مُرَبَّعًا.
    heading: الْمِسَاحَةُ الْكُلِّيَّةُ
    image: net cuboid 5 3 4 faces 12 20 12 20 15 15 ; text 5 × 3 = 15 | 64 + (2 × 15) = 94 سم^2
  - ask: total-area
    with: { base: 6, depth: 4, height: 2 }
  - ask: cube-area
    with: { edge: 3, faceCount: 6 }
  - ask: paint-walls
bank:
  - template: lateral-from-net
    vars: { base: 4..6, depth: 3..base-1, height: 2..5, front: base * height, side: depth * height, floor: base * depth }
    where: distinct(front, side, floor)
    count: 7
    number: على كلّ وجه مساحته بالسنتيمتر المربّع، والقاعدتان خضراوان. كم سنتيمترًا مربّعًا المساحة الجانبيّة؟
    image: net cuboid $base $depth $height faces $side $front $side $front $floor $floor
    answer: ${2 * (front + side)}
    errors:
      - ${2 * (front + side + floor)} => جمعنا القاعدتين أيضًا، وهذه هي المساحة الكلّيّة.
      - ${front + side} => جمعنا جانبين، والجوانب أربعة.
    hint: نجمع مساحات الجوانب، ونترك القاعدتين.
    solution: نجمع الجوانب الأربعة، فالمساحة الجانبيّة ${2 * (front + side)} سم^٢.
    solutionImage: net cuboid $base $depth $height faces $side $front $side $front $floor $floor highlight 1 2 3 4 ; text $front + $side + $front + $side = ${2 * (front + side)}
  - template: face-areas
    vars: &dimensions { base: 5..10, depth: 2..base-1, height: 2..7, front: base * height, side: depth * height, floor: base * depth, lateral: 2 * (front + side) }
    where: distinct(base, depth, height) && depth <= 6
    count: 6
    match: نصل كلّ وجه بمساحته.
    image: solid cuboid $base $depth $height sides $base $depth $height unit سم
    pairs:
      - الجانب الأماميّ => $front سم^٢
      - الجانب الأيمن => $side سم^٢
      - الوجه العلويّ => $floor سم^٢
    hint: كلّ وجه مستطيل. نحدّد بعديه من الرسم، ثم نضربهما.
    solution: للجانب نضرب أحد بعدي القاعدة في الارتفاع، وللوجه العلويّ نضرب الطول في العرض.
    solutionImage: table الوجه | المساحة / الأماميّ | $base × $height = $front / الأيمن | $depth × $height = $side / العلويّ | $base × $depth = $floor steps
  - template: lateral-area
    vars: *dimensions
    where: distinct(base, depth, height) && depth <= 6
    count: 9
    number: كم سنتيمترًا مربّعًا المساحة الجانبيّة لهذه العلبة؟
    image: solid cuboid $base $depth $height sides $base $depth $height unit سم
    answer: $lateral
    errors:
      - ${front + side} => جمعنا الجانبين الظاهرين، ولكلّ منهما جانب يقابله.
      - ${4 * front} => الجوانب ليست كلّها متطابقة. اثنان منها بعداهما $depth و$height.
      - ${lateral + 2 * floor} => أضفنا القاعدتين، والمطلوب الجوانب وحدها.
    hint: نحسب مساحة الجانب الأماميّ والجانب الأيمن، ولكلّ منهما مثيل.
    solution: مجموع مساحات الجوانب الأربعة $lateral سم^٢.
    solutionImage: text $base × $height = $front | $depth × $height = $side | $front + $side + $front + $side = $lateral
  - template: total-area
    vars: *dimensions
    where: distinct(base, depth, height) && depth <= 5 && base <= 8
    count: 9
    number: كم سنتيمترًا مربّعًا المساحة الكلّيّة لهذه العلبة؟
    image: solid cuboid $base $depth $height sides $base $depth $height unit سم color orange
    answer: ${lateral + 2 * floor}
    errors:
      - $lateral => هذه المساحة الجانبيّة. بقي أن نضيف القاعدتين.
      - ${lateral + floor} => أضفنا قاعدة واحدة، وللعلبة قاعدتان.
      - ${front + side + floor} => جمعنا الأوجه الثلاثة الظاهرة، والأوجه ستّة.
    hint: نجد المساحة الجانبيّة، ثم نضيف مساحة القاعدة مرّتين.
    solution: المساحة الجانبيّة $lateral سم^٢، ومساحة كلّ قاعدة $floor سم^٢.
    solutionImage: text $front + $side + $front + $side = $lateral | $base × $depth = $floor | $lateral + (2 × $floor) = ${lateral + 2 * floor}
    exercise: 2
  - template: cube-area
    vars: { edge: [2, 3, 7, 8, 9, 10], faceCount: [4, 6], face: edge * edge }
    count: 7
    number: كم سنتيمترًا مربّعًا المساحة ${if(faceCount == 4, 'الجانبيّة', 'الكلّيّة')} لهذا المكعّب؟
    image: solid cube $edge sides $edge $edge $edge unit سم color purple
    answer: ${faceCount * face}
    errors:
      - $face => هذه مساحة وجه واحد.
      - ${(10 - faceCount) * face} => المساحة الجانبيّة لأربعة أوجه، والكلّيّة لستّة.
      - ${faceCount * edge} => ضربنا عدد الأوجه في طول الحرف، والصواب في مساحة الوجه.
    hint: أوجه المكعّب مربّعات متطابقة. كم وجهًا نحسب هنا؟
    solution: مساحة الوجه $face سم^٢، ونحسب $faceCount أوجه.
    solutionImage: net cube highlight 1 2 3 4 ${if(faceCount == 6, '5 6', '')} ; text $faceCount × $face = ${faceCount * face}
    exercise: 2
  - template: paint-walls
    wordProblem: true
    vars: { base: 5..9, depth: 3..base-1, height: 2..3, front: base * height, side: depth * height, lateral: 2 * (front + side) }
    where: depth <= 5 && depth != height
    count: 7
    number: نريد أن نطلي جوانب خزّان ماء من الخارج، دون سطحه وقاعه. كم مترًا مربّعًا نطلي؟
    image: solid cuboid $base $depth $height sides $base $depth $height unit م color green
    answer: $lateral
    errors:
      - ${lateral + 2 * base * depth} => حسبنا السطح والقاع أيضًا، ولن نطليهما.
      - ${front + side} => هذان جانبان، وللخزّان أربعة جوانب.
      - ${base * depth * height} => ضربنا الأبعاد الثلاثة. نحسب مساحة كلّ جانب وحده، ثم نجمع.
    hint: هل نحتاج إلى المساحة الجانبيّة أم الكلّيّة؟
    solution: نطلي المساحة الجانبيّة، وهي $lateral م^٢.
    solutionImage: text $base × $height = $front | $depth × $height = $side | $front + $side + $front + $side = $lateral
    exercise: 3
page:
  rule: المساحة الجانبيّة مجموع مساحات الجوانب الأربعة. نضيف إليها مساحتَي القاعدتين، فنحصل على المساحة الكلّيّة.
  example: { text: الجانبيّة ٦٤ سم^٢، والكلّيّة ٩٤ سم^٢, image: net cuboid 5 3 4 faces 12 20 12 20 15 15 }
  exercises:
    - { text: نجد المساحة الجانبيّة, items: [الطول ٩ سم، والعرض ٢ سم، والارتفاع ٥ سم] }
    - { text: نجد المساحة الكلّيّة, items: [مكعّب حرفه ٤ سم] }
    - { text: كم يلزم من القماش لجوانب خيمة؟, items: [طولها ٨ م، وعرضها ٥ م، وارتفاعها ٢ م] }
