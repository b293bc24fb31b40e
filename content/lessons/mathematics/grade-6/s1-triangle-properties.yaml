title: خواص المثلث
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 2
printedPage: 36
syllabus: 2-2
image: 🔺
skills:
  - code: triangle-angles-by-sides
    title: إيجاد زوايا المثلث من نوعه بحسب أضلاعه
    prerequisite: 5/classify-triangles
    tip: قصّوا مثلثًا فيه ضلعان متساويان. ليقس طفلكم زاوية واحدة، ويحسب الأخريين دون قياس، ثم يتحقّق بالمنقلة.
  - code: triangle-inequality
    title: تمييز الأطوال التي تصنع مثلثًا
    prerequisite: 6/construct-triangle
    tip: اكسروا عود معكرونة ثلاث قطع. ليتوقّع طفلكم هل تصنع مثلثًا، بصفّ القصيرتين بجانب الطويلة، ثم يجرّب.
steps:
  - explain: فِي الْمُثَلَّثِ مُتَسَاوِي الْأَضْلَاعِ، كُلُّ زَاوِيَةٍ سِتُّونَ دَرَجَةً. ((+)) وَفِي مُتَسَاوِي السَّاقَيْنِ، تَتَسَاوَى زَاوِيَتَا الْقَاعِدَةِ. ((+)) وَفِي مُخْتَلِفِ الْأَضْلَاعِ، تَخْتَلِفُ الزَّوَايَا كُلُّهَا.
    heading: الأضلاع تخبرنا عن الزوايا
    image: shape triangle angles 60 60 60 marks ~ shape triangle angles 50 50 80 marks color green ~ shape triangle angles 65 40 75 color orange
    caption: مجموع زوايا أيّ مثلث ١٨٠°
  - ask: classify-by-angles
    row: 2
  - example: زَاوِيَةُ الرَّأْسِ، بَيْنَ السَّاقَيْنِ، مِئَةُ دَرَجَةٍ. ((+)) نَطْرَحُهَا مِنْ مِئَةٍ وَثَمَانِينَ، فَتَبْقَى ثَمَانُونَ. ((+)) نَقْسِمُهَا بِالتَّسَاوِي عَلَى زَاوِيَتَيِ الْقَاعِدَةِ، فَكُلٌّ مِنْهُمَا أَرْبَعُونَ دَرَجَةً.
    heading: نجد زاويتَي القاعدة
    image: shape triangle angles ? ? 100 marks ; text 180° − 100° = 80° | 80° ÷ 2 = 40°
  - ask: base-angle
  - ask: apex-angle
  - explain: هَلْ تَصْنَعُ أَيُّ ثَلَاثَةِ عِيدَانٍ مُثَلَّثًا؟ هَذَانِ قَصِيرَانِ، فَلَا يَلْتَقِيَانِ. ((+)) فِي الْمُثَلَّثِ، مَجْمُوعُ طُولَيْ أَيِّ ضِلْعَيْنِ أَكْبَرُ مِنْ طُولِ الثَّالِثِ.
    heading: متى تصنع الأطوال مثلثًا؟
    image: svg mathematics-6/s1-triangle-sticks
  - example: يَكْفِي أَنْ نَجْمَعَ أَقْصَرَ طُولَيْنِ، ((+)) وَنُقَارِنَ بِالْأَطْوَلِ. ((+)) الْمَجْمُوعُ هُنَا يُسَاوِيهِ، وَلَا يَزِيدُ عَلَيْهِ. فَيَنْطَبِقُ الْعُودَانِ عَلَى الثَّالِثِ، وَلَا يَتَكَوَّنُ مُثَلَّثٌ.
    heading: هل تصلح الأطوال ٤، ٧، ١١؟
    image: tape 4 | 7 / 11 ; text 4 + 7 = 11
  - ask: valid-sides
  - ask: possible-third-side
  - ask: longest-reed
bank:
  - template: classify-by-angles
    vars: { angle: [40, 50, 70], otherAngle: 85 }
    table: |
      first; second; third; kind; reason; wrongKind; wrongReason; otherKind; otherReason
      60; 60; 60; متساوي الأضلاع; الزوايا الثلاث متساوية; متساوي الساقين; فيه ضلعان متساويان فعلًا، لكنّ الزاوية الثالثة تدلّ على وصف أدقّ; مختلف الأضلاع; مختلف الأضلاع لا تتساوى فيه زاويتان
      $angle; ${180 - 2 * angle}; $angle; متساوي الساقين; فيه زاويتان متساويتان; مختلف الأضلاع; نحسب الزاوية الثالثة قبل أن نحكم; متساوي الأضلاع; في متساوي الأضلاع كلّ زاوية ٦٠°
      $angle; $otherAngle; ${180 - angle - otherAngle}; مختلف الأضلاع; الزوايا كلّها مختلفة; متساوي الساقين; الزاوية الثالثة لا تساوي أيًّا من الأخريين; متساوي الأضلاع; في متساوي الأضلاع كلّ زاوية ٦٠°
    count: 7
    choose: في مثلث زاويتان قياساهما $first° و$second°. ما أدقّ وصف له؟
    correct: $kind
    incorrect:
      - $wrongKind => $wrongReason.
      - $otherKind => $otherReason.
    hint: نجد الزاوية الثالثة، ثم نعدّ الزوايا المتساوية.
    solution: الزاوية الثالثة $third°. $reason، فهو $kind.
    solutionImage: shape triangle angles $first $second $third
  - template: base-angle
    vars: { apex: 44..96 by 2, baseAngleSum: 180 - apex }
    where: apex != 60
    count: 8
    number: المثلث متساوي الساقين. كم درجة قياس الزاوية المجهولة؟
    image: shape triangle angles ? _ $apex marks
    answer: ${baseAngleSum / 2}
    errors:
      - $baseAngleSum => هذا مجموع زاويتَي القاعدة. نقسمه على ٢.
      - $apex => هذه زاوية الرأس. المتساويتان هما زاويتا القاعدة.
    hint: كم يبقى من ١٨٠° لزاويتَي القاعدة معًا؟
    solution: زاويتا القاعدة متساويتان، فنقسم الباقي على ٢.
    solutionImage: text 180° − $apex° = $baseAngleSum° | $baseAngleSum° ÷ 2 = ${baseAngleSum / 2}°
  - template: apex-angle
    table: |
      angle; leg
      56; 179
      42; 135
      64; 228
      48; 149
      38; 127
      52; 162
      68; 267
    number: المثلث متساوي الساقين. كم درجة قياس زاوية رأسه؟
    image: shape triangle 200 $leg $leg angles $angle _ ? marks color green
    answer: ${180 - 2 * angle}
    errors:
      - ${180 - angle} => طرحنا زاوية قاعدة واحدة، وفي المثلث اثنتان.
      - $angle => هذا قياس زاوية القاعدة الأخرى، لا زاوية الرأس.
      - ${(180 - angle) / 2} => الزاوية المعلومة زاوية قاعدة، وليست زاوية الرأس.
    hint: نجد زاوية القاعدة الأخرى أوّلًا.
    solution: كلّ من زاويتَي القاعدة $angle°، ونطرح مجموعهما من ١٨٠°.
    solutionImage: text $angle° + $angle° = ${2 * angle}° | 180° − ${2 * angle}° = ${180 - 2 * angle}°
  - template: valid-sides
    skill: triangle-inequality
    vars: { short: 3..6, middle: 7..9, long: middle+1..short+middle-1, degenerateShort: 2..5, degenerateMiddle: 6..9, invalidShort: 2..4, invalidMiddle: 5..7, invalidLong: invalidShort+invalidMiddle+1..14 }
    count: 8
    choose: أيّ الأطوال بالسنتمتر تصلح أضلاعًا لمثلث؟
    correct: $middle، $long، $short
    incorrect:
      - ${degenerateShort + degenerateMiddle}، $degenerateShort، $degenerateMiddle => مجموع الأقصرين يساوي الأطول، ويجب أن يزيد عليه.
      - $invalidShort، $invalidLong، $invalidMiddle => مجموع الأقصرين ${invalidShort + invalidMiddle}، وهو أقلّ من $invalidLong، فلا يلتقيان.
    hint: في كلّ مجموعة نجمع أقصر طولين، ونقارن المجموع بالأطول.
    solution: مجموع الأقصرين ${short + middle}، وهو أكبر من $long.
    solutionImage: shape triangle $long $middle $short sides $long $middle $short ; text $short + $middle > $long
    exercise: 2
  - template: possible-third-side
    skill: triangle-inequality
    vars: { short: 3..5, long: short+4..11, difference: long - short, total: long + short }
    count: 6
    tap: طولا ضلعين في مثلث $short سم و$long سم. أيّ الأطوال تصلح للضلع الثالث؟
    correct:
      - ${difference + 2} سم
      - ${total - 1} سم
    incorrect:
      - ${difference - 1} سم => ${difference - 1} + $short أقلّ من $long، فلا يلتقي الضلعان القصيران.
      - $total سم => $short + $long = $total، ويجب أن يزيد المجموع على الضلع الثالث.
    hint: نجرّب كلّ طول مع الضلعين، ونجمع أقصر طولين من الثلاثة.
    solution: في هاتين الحالتين يزيد مجموع الأقصرين على الأطول.
    solutionImage: text $short + ${difference + 2} > $long | $short + $long > ${total - 1}
    exercise: 2
  - template: longest-reed
    skill: triangle-inequality
    wordProblem: true
    vars: { short: 18..32, long: 35..55 by 5, total: short + long }
    where: short != 25
    count: 6
    number: يصنع يزن مثلثًا من ثلاث قصبات، أطوالها أعداد صحيحة. طول الأولى $short سم، والثانية $long سم. ما أكبر طول ممكن للثالثة؟
    answer: ${total - 1}
    errors:
      - $total => بهذا الطول تنطبق القصبتان على الثالثة. يجب أن تكون أقصر من مجموعهما.
      - ${total + 1} => هذه أطول من القصبتين معًا، فلا تلتقيان.
    hint: يجب أن يزيد مجموع القصبتين على طول الثالثة.
    solution: الثالثة أقصر من $total سم، وأكبر عدد صحيح قبله ${total - 1}.
    solutionImage: text $short + $long = $total | $total > ${total - 1}
    exercise: 3
page:
  rule: كلّ زاوية في متساوي الأضلاع ٦٠°، وزاويتا القاعدة في متساوي الساقين متساويتان. وفي كلّ مثلث يزيد مجموع طولَي أيّ ضلعين على طول الثالث.
  example: { text: (١٨٠° − ٧٠°) ÷ ٢ = ٥٥°, image: shape triangle angles 55 55 70 marks }
  exercises:
    - { text: نجد الزاويتين المجهولتين, image: shape triangle angles ? ? 84 marks }
    - { text: أيّ الأطوال تصنع مثلثًا؟, items: [٥، ٧، ١٠, ٤، ٥، ٩] }
    - { text: نكتب طولًا ممكنًا للضلع الثالث, items: [٦ سم، ١٣ سم، ☐] }
