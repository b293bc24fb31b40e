title: مساحة المثلث
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 4
printedPage: 46
syllabus: 2-4
image: ⛵
skills:
  - code: triangle-area
    title: تحديد قاعدة المثلث وارتفاعه وحساب مساحته
    prerequisite: 5/rectangle-square-area
    tip: اطووا منديلًا على قطره. ليقس طفلكم ضلعَي الزاوية القائمة، ويحسب مساحة المثلث، ثم يقارنها بمساحة المنديل مفتوحًا.
steps:
  - explain: اِرْتِفَاعُ الْمُثَلَّثِ ((+)) عَمُودٌ يَنْزِلُ مِنْ رَأْسٍ عَلَى الضِّلْعِ الْمُقَابِلِ، وَهَذَا الضِّلْعُ قَاعِدَتُهُ. ((+)) وَفِي الْمُثَلَّثِ مُنْفَرِجِ الزَّاوِيَةِ، ((+)) قَدْ يَنْزِلُ عَلَى امْتِدَادِ الْقَاعِدَةِ.
    heading: القاعدة والارتفاع
    image: shape polygon 0:0 8:0 3:5 sides القاعدة height الارتفاع ~ shape polygon 3:0 8:0 0:4 sides القاعدة height الارتفاع color green
  - ask: name-height
    row: 1
  - example: فِي الْمُثَلَّثِ قَائِمِ الزَّاوِيَةِ، ضِلْعَا الْقَائِمَةِ قَاعِدَةٌ وَارْتِفَاعٌ. ((+)) وَهُوَ نِصْفُ مُسْتَطِيلٍ. ((+)) مِسَاحَةُ هَذَا الْمُسْتَطِيلِ عِشْرُونَ وَحْدَةً مُرَبَّعَةً، ((+)) فَمِسَاحَةُ الْمُثَلَّثِ عَشْرٌ.
    heading: نصف مستطيل
    image: svg mathematics-6/s1-half-rectangle ; text 5 × 4 = 20 | 20 ÷ 2 = 10
  - ask: right-triangle-area
  - example: وَمِسَاحَةُ أَيِّ مُثَلَّثٍ نِصْفُ طُولِ الْقَاعِدَةِ، ((+)) مَضْرُوبًا فِي الِارْتِفَاعِ. ((+)) نِصْفُ الثَّمَانِيَةِ أَرْبَعَةٌ، نَضْرِبُهَا فِي خَمْسَةٍ. ((+)) الْمِسَاحَةُ عِشْرُونَ سَنْتِمِتْرًا مُرَبَّعًا.
    heading: قانون المساحة
    caption: المساحة = ١/٢ × القاعدة × الارتفاع
    image: shape polygon 0:0 8:0 2:5 sides 8 height 5 unit سم ; text 1/2 × 8 × 5 | = 4 × 5 = 20 سم^2
  - ask: find-area
    with: { apexX: 0 }
  - ask: sail-cost
  - example: مِسَاحَةُ مُثَلَّثٍ خَمْسَةَ عَشَرَ، وَقَاعِدَتُهُ سِتَّةٌ. مَا ارْتِفَاعُهُ؟ ((+)) نُضَاعِفُ الْمِسَاحَةَ، فَنَجِدُ نَاتِجَ ضَرْبِ الْقَاعِدَةِ فِي الِارْتِفَاعِ. ((+)) ثُمَّ نَقْسِمُ عَلَى الْقَاعِدَةِ.
    heading: الارتفاع المجهول
    image: text 1/2 × 6 × ☐ = 15 | 6 × ☐ = 30 | 30 ÷ 6 = 5
  - ask: missing-dimension
    row: 1
  - ask: name-height
    row: 4
bank:
  - template: name-height
    table: |
      drawing; question; segment; wrong; wrongReason; other; otherReason; reason
      acute-heights; ما ارتفاع المثلث على القاعدة ¯(ب جـ); أ د; ب هـ; هذا عمود على ¯(أ جـ); أ ب; هذا ضلع مائل على القاعدة; ¯(أ د) عمود من الرأس أ على ¯(ب جـ)
      acute-heights; ما قاعدة الارتفاع ¯(ب هـ); أ جـ; ب جـ; هذه قاعدة الارتفاع ¯(أ د)، والقاعدة ليست في الأسفل دائمًا; أ ب; الارتفاع يبدأ من طرف هذا الضلع، ولا ينزل عليه; ¯(ب هـ) عمود على الضلع ¯(أ جـ)
      obtuse-height; ما ارتفاع المثلث س ص ع على القاعدة ¯(ص ع); س ل; س م; هذه تصل إلى القاعدة، لكنّها لا تعامدها; س ص; هذا ضلع مائل على القاعدة; ¯(س ل) عمود على امتداد ¯(ص ع)
      obtuse-height; ما قاعدة الارتفاع ¯(س ل) في المثلث س ص ع; ص ع; ل ع; القاعدة ضلع من المثلث، ولا نضمّ إليها الامتداد; ل ص; هذا امتداد القاعدة، وهو خارج المثلث; ¯(س ل) عمود على امتداد الضلع ¯(ص ع)
      acute-heights; ما ارتفاع المثلث على القاعدة ¯(أ جـ); ب هـ; أ د; هذا عمود على ¯(ب جـ); ب جـ; هذا ضلع مائل على ¯(أ جـ); ¯(ب هـ) عمود من الرأس ب على ¯(أ جـ)
    choose: $question؟
    image: svg mathematics-6/s1-$drawing
    correct: ¯($segment)
    incorrect:
      - ¯($wrong) => $wrongReason.
      - ¯($other) => $otherReason.
    hint: نتبع علامة الزاوية القائمة، فهي بين الارتفاع وقاعدته أو امتدادها.
    solution: $reason.
    solutionImage: svg mathematics-6/s1-$drawing
  - template: right-triangle-area
    table: |
      base; height; hypotenuse; rotation
      12; 5; 13; 0
      4; 3; 5; 180
      12; 9; 15; 0
      15; 8; 17; 180
      9; 12; 15; 180
      16; 12; 20; 180
    number: كم سنتمترًا مربّعًا مساحة هذا المثلث؟
    image: shape right-triangle $base $height sides $base $hypotenuse $height marks rotate $rotation unit سم
    answer: ${base * height / 2}
    errors:
      - ${base * height} => هذه مساحة المستطيل، والمثلث نصفه.
      - ${base * hypotenuse / 2} => الضلع المقابل للقائمة مائل. نستعمل ضلعَي القائمة.
    hint: أيّ ضلعين يصنعان الزاوية القائمة؟
    solution: ضلعا القائمة $base سم و$height سم، وهما القاعدة والارتفاع.
    solutionImage: text 1/2 × $base × $height | = ${base * height / 2} سم^2
    exercise: 2
  - template: find-area
    vars: { base: 6..10, height: 4..7, apexX: [0, 5], area: base * height / 2 }
    where: area % 1 == 0 && base > height && (apexX == 0 || base != 8 || height != 5)
    count: 12
    number: كم مترًا مربّعًا مساحة هذا المثلث؟
    image: shape polygon 3:0 ${base + 3}:0 $apexX:$height sides $base height $height unit م color green
    answer: $area
    errors:
      - ${base * height} => ضربنا القاعدة في الارتفاع، ونسينا النصف.
      - ${area / 2} => نصّفنا القاعدة والارتفاع معًا. نأخذ النصف مرّة واحدة.
      - ${base + height} => نضرب القاعدة في الارتفاع، ولا نجمعهما.
    hint: القانون نفسه، سواء وقع الارتفاع داخل المثلث أم خارجه.
    solution: المساحة = ١/٢ × طول القاعدة × الارتفاع.
    solutionImage: text 1/2 × $base × $height | = 1/2 × ${base * height} | = $area م^2
    exercise: 2
  - template: sail-cost
    wordProblem: true
    vars: { base: 2..4, height: 5..8, price: 3..9, area: base * height / 2 }
    where: area % 1 == 0
    count: 8
    number: يخيط صيّاد من غزّة شراعًا مثلّثًا، قاعدته $base م وارتفاعه $height م. ثمن المتر المربّع من القماش $price دنانير. كم دينارًا ثمن قماش الشراع؟
    answer: ${area * price}
    errors:
      - $area => هذه مساحة الشراع. نضربها في ثمن المتر المربّع.
      - ${2 * area * price} => نسينا النصف عند حساب المساحة.
    hint: كم مترًا مربّعًا من القماش في الشراع؟
    solution: مساحة الشراع $area م^٢، ونضربها في $price.
    solutionImage: text 1/2 × $base × $height = $area | $area × $price = ${area * price}
    exercise: 2
  - template: missing-dimension
    vars: { known: 4..10, missing: 4..10, area: known * missing / 2 }
    where: area % 1 == 0 && known != missing && area != 15
    table: |
      knownName; missingName
      طول قاعدته; ارتفاعه
      ارتفاعه; طول قاعدته
    count: 10
    number: مثلث مساحته $area سم^٢، و$knownName $known سم. كم سنتمترًا $missingName؟
    answer: $missing
    errors:
      - ${missing / 2} => قسمنا المساحة دون أن نضاعفها.
      - ${2 * area} => هذا ناتج ضرب القاعدة في الارتفاع. نقسمه على $known.
    hint: القاعدة × الارتفاع = ضعفا المساحة.
    solution: نضاعف المساحة، ثم نقسم على الطول المعلوم.
    solutionImage: text 2 × $area = ${2 * area} | ${2 * area} ÷ $known = $missing سم
    exercise: 3
page:
  rule: الارتفاع عمود من رأس المثلث على الضلع المقابل أو امتداده، وذلك الضلع قاعدته. مساحة المثلث = ١/٢ × طول القاعدة × الارتفاع.
  example: { text: ١/٢ × ٦ × ٣ = ٩ سم^٢, image: shape polygon 0:0 6:0 2:3 sides 6 height 3 unit سم }
  exercises:
    - { text: نسمّي القاعدة وارتفاعها, image: svg mathematics-6/s1-obtuse-height }
    - { text: نجد مساحة المثلث, items: [قاعدته ٩ م وارتفاعه ٨ م] }
    - { text: نجد ارتفاع المثلث, items: [مساحته ٢١ سم^٢ وقاعدته ٧ سم] }
