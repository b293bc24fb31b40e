title: رسم المثلث
semester: 1
unit: 2
unitTitle: الهندسة والقياس (١)
order: 1
printedPage: 29
syllabus: 2-1
image: 📐
skills:
  - code: construct-triangle
    title: رسم مثلث بالمسطرة والفرجار والمنقلة
    prerequisite: 4/measure-and-classify-angles
    tip: أعطوا طفلكم طول ضلع وقياسَي الزاويتين على طرفيه، وارسموا أنتم المثلث نفسه على ورقة أخرى. قصّوا المثلثين، وانظروا هل يتطابقان.
steps:
  - video:
      - explain: نَرْسُمُ مُثَلَّثًا نَعْرِفُ أَضْلَاعَهُ الثَّلَاثَةَ. نَبْدَأُ بِضِلْعٍ، بِالْمِسْطَرَةِ.
        image: svg mathematics-6/s1-three-sides-base
        caption: الأضلاع ٧ سم، ٥ سم، ٤ سم
      - explain: نَفْتَحُ الْفِرْجَارَ بِطُولِ الضِّلْعِ الثَّانِي، وَنَرْكُزُهُ فِي طَرَفٍ، وَنَرْسُمُ قَوْسًا.
        image: svg mathematics-6/s1-three-sides-first-arc
        caption: أ جـ = ٥ سم
      - explain: وَمِنَ الطَّرَفِ الْآخَرِ، نَرْسُمُ قَوْسًا بِطُولِ الضِّلْعِ الثَّالِثِ.
        image: svg mathematics-6/s1-three-sides-second-arc
        caption: ب جـ = ٤ سم
      - explain: نَصِلُ نُقْطَةَ تَقَاطُعِ الْقَوْسَيْنِ بِالطَّرَفَيْنِ، فَيَكْتَمِلُ الْمُثَلَّثُ.
        image: svg mathematics-6/s1-three-sides-triangle
  - tap: رسمنا قوسًا من أ وقوسًا من ب. أين الرأس الثالث للمثلث؟
    image: svg mathematics-6/s1-arc-points
    regions: crossing
    incorrect:
      - first-arc => بُعد هذه النقطة عن أ صحيح، لكنّها ليست على قوس ب.
      - second-arc => بُعد هذه النقطة عن ب صحيح، لكنّها ليست على قوس أ.
    hint: يجب أن يكون بُعد الرأس صحيحًا عن أ وعن ب معًا.
    solution: الرأس الثالث نقطة تقاطع القوسين، لأنّها تقع عليهما معًا.
    solutionImage: svg mathematics-6/s1-three-sides-triangle
  - ask: compass-opening
    row: 2
  - example: وَإِذَا عَرَفْنَا زَاوِيَتَيْنِ وَضِلْعَهُمَا الْمُشْتَرَكَ، رَسَمْنَا الضِّلْعَ. ((+)) نَرْسُمُ بِالْمِنْقَلَةِ زَاوِيَةً عِنْدَ طَرَفِهِ، ((+)) وَالثَّانِيَةَ عِنْدَ طَرَفِهِ الْآخَرِ. ((+)) ثُمَّ نَمُدُّ الشُّعَاعَيْنِ حَتَّى يَلْتَقِيَا.
    heading: زاويتان وضلعهما المشترك
    image: svg mathematics-6/s1-two-angles
    caption: نتذكّر أنّ مجموع زوايا المثلث ١٨٠°
  - simulation: نَتَدَرَّبُ عَلَى اسْتِعْمَالِ الْمِنْقَلَةِ.
    type: measuring
    config: { tool: protractor, values: [50, 110] }
  - ask: third-angle
  - example: وَإِذَا عَرَفْنَا ضِلْعَيْنِ وَالزَّاوِيَةَ الْمَحْصُورَةَ بَيْنَهُمَا، رَسَمْنَا ضِلْعًا، ((+)) ثُمَّ الزَّاوِيَةَ. ((+)) نَقِيسُ الضِّلْعَ الثَّانِيَ عَلَى شُعَاعِهَا، ((+)) وَنُغْلِقُ الْمُثَلَّثَ.
    heading: ضلعان والزاوية المحصورة
    image: svg mathematics-6/s1-included-angle
  - ask: included-angle
  - ask: order-steps
    row: 3
  - explain: أَمَّا الزَّوَايَا وَحْدَهَا فَلَا تَكْفِي، لِأَنَّهَا تُعْطِي مُثَلَّثَاتٍ صَغِيرَةً وَكَبِيرَةً.
    heading: نحتاج إلى طول ضلع
    image: svg mathematics-6/s1-equal-angles
  - ask: sufficient-data
  - homeTask: نَرْسُمُ عَلَى وَرَقَةٍ مُثَلَّثًا بِهَذِهِ الْأَطْوَالِ، بِالْمِسْطَرَةِ وَالْفِرْجَارِ. ثُمَّ نَقِيسُ زَوَايَاهُ، وَنَجْمَعُهَا.
    image: shape triangle 8 7 5 sides 8 7 5 unit سم
bank:
  - template: compass-opening
    vars: { base: 6..9, firstSide: 4..8, secondSide: 4..8 }
    where: distinct(base, firstSide, secondSide) && firstSide + secondSide > base + 1
    table: |
      center; opening; side; otherLength; otherSide
      أ; $firstSide; أ جـ; $secondSide; ب جـ
      ب; $secondSide; ب جـ; $firstSide; أ جـ
    count: 9
    number: نرسم المثلث أ ب جـ بهذه الأطوال. رسمنا ¯(أ ب)، وسنركز الفرجار في $center. كم سنتمترًا نفتحه؟
    image: table أ ب | أ جـ | ب جـ / $base سم | $firstSide سم | $secondSide سم
    answer: $opening
    errors:
      - $otherLength => هذا طول ¯($otherSide)، ونرسم قوسه من الطرف الآخر.
      - $base => هذا طول الضلع الذي رسمناه بالمسطرة.
    hint: أيّ ضلع يصل النقطة $center بالرأس الثالث؟
    solution: القوس المرسوم من $center يحدّد الضلع ¯($side)، وطوله $opening سم.
    solutionImage: shape triangle $base $firstSide $secondSide sides $base $firstSide $secondSide names ب أ جـ unit سم
  - template: third-angle
    vars: { known: 40..80 by 10, opposite: 50..90 by 10, missing: 180 - known - opposite, length: 4..9 }
    where: missing >= 40 && distinct(known, opposite, missing)
    count: 7
    number: نرسم هذا المثلث بدءًا من ¯(ب جـ). كم درجة نرسم عند جـ؟
    image: shape triangle angles $known ? $opposite sides $length names ب جـ أ unit سم
    answer: $missing
    errors:
      - $opposite => هذه زاوية الرأس أ، وليست على طرف الضلع المعلوم.
      - ${known + opposite} => هذا مجموع الزاويتين المعلومتين. نطرحه من ١٨٠.
    hint: مجموع زوايا المثلث ١٨٠°.
    solution: نجد الزاوية الثالثة أوّلًا، ثم نرسم الضلع والزاويتين على طرفيه.
    solutionImage: text $known° + $opposite° = ${known + opposite}° | 180° − ${known + opposite}° = $missing°
    exercise: 2
  - template: included-angle
    vars: { rotation: [0, 90, 180] }
    table: |
      firstSide; secondSide; vertex; region; sides
      س ص; ص ع; ص; vertex-2; side-1 side-2
      س ع; ص ع; ع; vertex-3; side-2 side-3
      س ص; س ع; س; vertex-1; side-1 side-3
    count: 6
    tap: نعرف طولَي ¯($firstSide)، ¯($secondSide). عند أيّ رأس تقع الزاوية المحصورة بينهما؟
    image: shape triangle 7 6 5 names س ص ع rotate $rotation
    regions: $region
    among: vertex-1, vertex-2, vertex-3
    feedback: يصل إلى هذا الرأس ضلع واحد من الضلعين المعلومين.
    hint: نتتبّع الضلعين بإصبعنا. أين يلتقيان؟
    solution: يلتقي الضلعان في $vertex، وهو الحرف المشترك في اسميهما.
    solutionImage: shape triangle 7 6 5 names س ص ع rotate $rotation highlight $sides $region
    exercise: 3
  - template: order-steps
    table: |
      given; actions; drawing
      أضلاعه ٧ سم و٥ سم و٤ سم; نرسم ضلعًا بالمسطرة، نرسم قوسًا من كلّ طرف، نعيّن نقطة تقاطع القوسين، نصل النقطة بالطرفين; three-sides-triangle
      فيه زاويتان ٦٠° و٤٠°، وضلعهما المشترك ٥ سم; نرسم الضلع المشترك، نرسم زاوية عند كلّ طرف، نمدّ الشعاعين حتى يلتقيا; two-angles
      فيه ضلعان ٦ سم و٤ سم يحصران زاوية ٥٠°; نرسم ضلعًا طوله ٦ سم، نرسم الزاوية عند طرفه، نقيس ٤ سم على شعاعها، نرسم الضلع الثالث; included-angle
    order: نرتّب خطوات رسم مثلث $given.
    items: ${split(actions, '،')}
    hint: كلّ خطوة تعتمد على شيء رسمناه قبلها.
    solution: ${join(split(actions, '،'), '، ثم ')}.
    solutionImage: svg mathematics-6/s1-$drawing
  - template: sufficient-data
    vars: { first: 40..70 by 10, second: 50..80 by 10, length: 4..7, otherLength: length + 2 }
    where: first != second
    table: |
      data; method
      ضلعان $length سم و$otherLength سم يحصران $first°; ضلعان والزاوية المحصورة بينهما
      زاويتان $first° و$second° ضلعهما المشترك $length سم; زاويتان وضلعهما المشترك
      أضلاع $length سم، ${length + 1} سم، $otherLength سم; ثلاثة أضلاع
    count: 6
    choose: نريد أن يرسم طلّاب الصفّ كلّهم مثلثات متطابقة. أيّ معلومات تكفي؟
    correct: $data
    incorrect:
      - ثلاث زوايا قياساتها $first°، $second°، ${180 - first - second}° => الزوايا وحدها تعطي مثلثات صغيرة وكبيرة.
      - ضلعان طولاهما $length سم و$otherLength سم => قد يفتح كلّ طالب بين الضلعين زاوية مختلفة.
    hint: تعلّمنا ثلاث طرق للرسم. ماذا احتجنا في كلّ منها؟
    solution: يكفي لرسم المثلث $method.
    solutionImage: text ثلاثة أضلاع | زاويتان وضلعهما المشترك | ضلعان والزاوية المحصورة
  - template: read-protractor
    vars: { angle: [30, 40, 70, 80, 100, 120, 130] }
    count: 5
    number: رسمنا إحدى زوايا مثلث بالمنقلة. كم درجة قياسها؟
    image: angle $angle protractor
    answer: $angle
    errors:
      - ${180 - angle} => بدأنا العدّ من الجهة الأخرى. نبدأ من الصفر الذي على ضلع الزاوية.
    hint: هل الزاوية حادّة أم منفرجة؟ نبدأ العدّ من ضلعها الأوّل.
    solution: نعدّ من الصفر حتى الضلع الثاني، فالقياس $angle°.
    solutionImage: angle $angle label $angle
    exercise: 2
  - template: pennant-opening
    wordProblem: true
    vars: { base: 4..8, leg: 6..10, perimeter: base + 2 * leg }
    where: leg > base
    count: 5
    number: ترسم سلمى راية مثلّثة للزينة، محيطها $perimeter سم. رسمت ضلعًا طوله $base سم، والضلعان الآخران متساويان. كم سنتمترًا تفتح الفرجار لكلّ قوس؟
    answer: $leg
    errors:
      - ${2 * leg} => هذا طول الضلعين معًا، والفتحة بطول ضلع واحد.
      - ${perimeter / 2} => نطرح الضلع المرسوم من المحيط قبل أن نقسم.
    hint: كم يبقى من المحيط للضلعين المتساويين؟
    solution: طول كلّ من الضلعين $leg سم، وهو فتحة الفرجار.
    solutionImage: shape triangle $base $leg $leg sides $base $leg $leg ; text ($perimeter − $base) ÷ 2 = $leg
page:
  rule: نرسم المثلث إذا عرفنا أضلاعه الثلاثة، أو زاويتين وضلعهما المشترك، أو ضلعين والزاوية المحصورة بينهما.
  example: { text: الرأس الثالث نقطة تقاطع القوسين, image: svg mathematics-6/s1-three-sides-triangle }
  exercises:
    - { text: نرسم مثلثًا بالمسطرة والفرجار, items: [٧ سم، ٦ سم، ٣ سم] }
    - { text: نرسم مثلثًا بزاويتين وضلعهما المشترك, items: [٥٠°، ٨٠°، ٧ سم] }
    - { text: نرسم مثلثًا بضلعين والزاوية المحصورة, items: [٤ سم، ٧ سم، ١١٠°] }
