title: مساحة المستطيل والمربع
semester: 1
unit: 4
unitTitle: الهندسة
order: 3
printedPage: 80
syllabus: 4-3
image: 🟦
skills:
  - code: rectangle-square-area
    title: حساب مساحة المستطيل والمربع
    prerequisite: 5/area-units
    tip: ليعدّ طفلكم بلاطات طول الغرفة وعرضها، ويحسب عدد البلاط كلّه بالضرب. ثم اسألوه عن الفرق بين مساحة الغرفة ومحيطها.
steps:
  - explain: نُغَطِّي سَاحَةَ الدَّارِ بِمُرَبَّعَاتٍ ضِلْعُهَا مِتْرٌ. فِي الصَّفِّ سَبْعَةٌ، ((+)) وَالصُّفُوفُ ثَلَاثَةٌ. ((+)) بَدَلَ أَنْ نَعُدَّ، نَضْرِبُ الطُّولَ فِي الْعَرْضِ. الْمِسَاحَةُ وَاحِدٌ وَعِشْرُونَ مِتْرًا مُرَبَّعًا.
    heading: مِسَاحَةُ الْمُسْتَطِيلِ
    image: grid ooooooo ....... ....... ~ grid ooooooo xxxxxxx xxxxxxx ; text 7 × 3 = 21 م^2
    caption: المساحة = الطول × العرض
  - ask: rectangle
    with: { base: 8, height: 5 }
  - example: طُولُ الْمُرَبَّعِ يُسَاوِي عَرْضَهُ، ((+)) فَنَضْرِبُ الضِّلْعَ فِي نَفْسِهِ. سَبْعَةٌ فِي سَبْعَةٍ، تِسْعَةٌ وَأَرْبَعُونَ. ((+)) وَإِذَا عَرَفْنَا الْمِسَاحَةَ، بَحَثْنَا عَنْ عَدَدٍ نَضْرِبُهُ فِي نَفْسِهِ فَيُعْطِيهَا.
    heading: مِسَاحَةُ الْمُرَبَّعِ
    image: shape square sides 7 7 unit سم color yellow ; text 7 × 7 = 49 سم^2 | المساحة 49، فالضلع 7
  - ask: square
    with: { side: 9 }
  - ask: side-from-area
    with: { side: 8 }
  - example: فِي الْحَدِيقَةِ بِرْكَةٌ مُرَبَّعَةٌ، وَالْبَاقِي عُشْبٌ. ((+)) نَحْسُبُ مِسَاحَةَ الْحَدِيقَةِ كُلِّهَا، ((+)) ثُمَّ مِسَاحَةَ الْبِرْكَةِ، ((+)) وَنَطْرَحُ، فَتَبْقَى مِسَاحَةُ الْعُشْبِ.
    heading: مِسَاحَةُ الْمِنْطَقَةِ الْمُظَلَّلَةِ
    image: svg mathematics-5/s1-garden-pool ; text 10 × 6 = 60 | 3 × 3 = 9 | 60 − 9 = 51 م^2
  - ask: shaded-area
  - example: مُحِيطُ مُسْتَطِيلٍ عِشْرُونَ مِتْرًا، وَطُولُهُ سِتَّةٌ. ((+)) نِصْفُ الْمُحِيطِ هُوَ الطُّولُ وَالْعَرْضُ مَعًا. ((+)) نَطْرَحُ الطُّولَ فَنَجِدُ الْعَرْضَ، ((+)) ثُمَّ نَضْرِبُ الطُّولَ فِي الْعَرْضِ.
    heading: مِنَ الْمُحِيطِ إِلَى الْمِسَاحَةِ
    image: shape rectangle 6 4 sides 6 ? unit م ~ text نصف المحيط 20 ÷ 2 = 10 | العرض 10 − 6 = 4 | المساحة 6 × 4 = 24 م^2
    caption: المحيط ٢٠ م، والطول ٦ م
  - ask: area-from-perimeter
  - ask: greenhouse
bank:
  - template: rectangle
    vars: { base: 6..15, height: 3..base-2 }
    where: height <= 9 && 3 * height >= base
    count: 10
    number: كم سنتيمترًا مربّعًا مساحة المستطيل؟
    image: shape rectangle $base $height sides $base $height unit سم
    answer: ${base * height}
    errors:
      - ${2 * (base + height)} => هذا المحيط، أي طول الخطّ حول الشكل.
      - ${base + height} => جمعنا البعدين، والصواب أن نضربهما.
    hint: نتخيّل صفوفًا من المربّعات. كم مربّعًا في الصفّ؟ وكم صفًّا؟
    solution: المساحة = الطول × العرض = ${base * height} سم^٢.
    solutionImage: shape rectangle $base $height sides $base $height unit سم ; text $base × $height = ${base * height}
  - template: square
    vars: { side: [3, 8, 9, 11, 12, 13, 15, 20] }
    count: 7
    number: كم مترًا مربّعًا مساحة المربّع؟
    image: shape square sides $side unit م marks color green
    answer: ${side * side}
    errors:
      - ${4 * side} => ضربنا في ٤ فوجدنا المحيط. للمساحة نضرب الضلع في نفسه.
      - ${2 * side} => ضربنا في ٢، والصواب $side × $side.
    hint: المربّع مستطيل طوله يساوي عرضه.
    solution: المساحة = طول الضلع × طول الضلع = ${side * side} م^٢.
    solutionImage: shape square sides $side $side unit م color green ; text $side × $side = ${side * side}
  - template: side-from-area
    vars: { side: [3, 5, 6, 8, 9, 11, 12] }
    count: 6
    number: مساحة هذا المربّع ${side * side} سم^٢. كم سنتيمترًا طول ضلعه؟
    image: shape square sides ? marks color yellow
    answer: $side
    errors:
      - ${if(side % 2 == 0, join([side * side / 4, 'نقسم على ٤ عندما نعرف المحيط، والمعلوم هنا المساحة.'], ' => '), '')}
      - ${if(side % 2 == 0, join([side * side / 2, 'هذا نصف المساحة. نبحث عن عدد نضربه في نفسه، لا في ٢.'], ' => '), '')}
      - ${side * side} => هذه هي المساحة. أيّ عدد نضربه في نفسه فيعطيها؟
    hint: نجرّب ضرب الأعداد في نفسها، حتى نصل إلى المساحة.
    solution: $side × $side = ${side * side}، فطول الضلع $side سم.
    solutionImage: shape square sides $side $side unit سم color yellow
    exercise: 2
  - template: shaded-area
    vars: { base: 8..12, height: 6..base-2, side: 3..height-3 }
    count: 8
    number: قصصنا مربّعًا ضلعه $side سم من ركن ورقة مستطيلة. كم سنتيمترًا مربّعًا مساحة ما بقي؟
    image: shape polygon 0:0 $base:0 $base:${height - side} ${base - side}:${height - side} ${base - side}:$height 0:$height sides $base _ _ $side _ $height unit سم color orange
    answer: ${base * height - side * side}
    errors:
      - ${base * height} => هذه مساحة الورقة قبل القصّ.
      - ${base * height - side} => طرحنا ضلع المربّع، والصواب أن نطرح مساحته.
      - ${base * height + side * side} => جمعنا، والمربّع مقصوص من الورقة، فنطرحه.
    hint: نحسب مساحة المستطيل الكامل، ثم مساحة المربّع المقصوص.
    solution: نطرح مساحة المربّع من مساحة المستطيل، فيبقى ${base * height - side * side} سم^٢.
    solutionImage: text $base × $height = ${base * height} | $side × $side = ${side * side} | ${base * height} − ${side * side} = ${base * height - side * side}
    exercise: 3
  - template: area-from-perimeter
    wordProblem: true
    vars: { base: 7..12, height: 4..base-2, perimeter: 2 * (base + height) }
    count: 7
    number: يحيط بحاكورة مستطيلة سياج طوله $perimeter م، وطول الحاكورة $base م. كم مترًا مربّعًا مساحتها؟
    image: shape rectangle $base $height sides $base ? unit م color green
    answer: ${base * height}
    errors:
      - $height => هذا هو العرض. بقي أن نضربه في الطول.
      - ${perimeter * base} => ضربنا المحيط في الطول. نجد العرض أوّلًا.
      - ${(perimeter - base) * base} => نطرح الطول من نصف المحيط، لا من المحيط كلّه.
    hint: طول السياج هو المحيط، ونصفه هو الطول والعرض معًا.
    solution: العرض $height م، فالمساحة ${base * height} م^٢.
    solutionImage: text $perimeter ÷ 2 = ${base + height} | ${base + height} − $base = $height | $base × $height = ${base * height}
    exercise: 3
  - template: greenhouse
    wordProblem: true
    vars: { base: 12..25, height: 5..9, seedlingCount: 3..4 }
    where: base % 5 == 0 || base == 12
    count: 6
    number: أرض دفيئة مستطيلة، طولها $base م وعرضها $height م. نزرع في كلّ متر مربّع $seedlingCount شتلات. كم شتلةً نزرع؟
    answer: ${base * height * seedlingCount}
    errors:
      - ${base * height} => هذه مساحة الأرض، وفي كلّ متر مربّع $seedlingCount شتلات.
      - ${2 * (base + height) * seedlingCount} => استعملنا المحيط، والشتلات تغطّي الأرض كلّها.
    hint: نجد أوّلًا كم مترًا مربّعًا في الأرض.
    solution: المساحة ${base * height} م^٢، نضربها في $seedlingCount.
    solutionImage: text $base × $height = ${base * height} م^2 | ${base * height} × $seedlingCount = ${base * height * seedlingCount}
page:
  rule: مساحة المستطيل = الطول × العرض. مساحة المربّع = طول الضلع × طول الضلع.
  example: { text: ٧ × ٣ = ٢١ م^٢, image: grid 3 7 }
  exercises:
    - { text: نجد المساحة, items: [مستطيل بعداه ١٤ م و٦ م, مربّع ضلعه ١٤ سم] }
    - { text: نجد طول ضلع المربّع, items: [مساحته ٤٠٠ م^٢] }
    - { text: نحلّ بخطوات, items: [ما مساحة مستطيل محيطه ٣٠ م وطوله ١١ م؟] }
