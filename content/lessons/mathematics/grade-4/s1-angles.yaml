title: الزوايا
semester: 1
unit: 5
unitTitle: الهندسة والقياس (١)
order: 2
printedPage: 97
syllabus: 5-2
image: 📐
skills:
  - code: measure-and-classify-angles
    title: قياس الزوايا بالمنقلة وتصنيفها ورسمها
    prerequisite: 3/classify-angles
    tip: افتحوا مقصًّا أو كتابًا، وليقل طفلكم أوّلًا هل الزاوية حادّة أم منفرجة، ثم يقيسها بالمنقلة. هذا السؤال يحميه من قراءة التدريج الخطأ.
steps:
  - video:
      - explain: نَقِيسُ الزَّاوِيَةَ بِالْمِنْقَلَةِ، وَوَحْدَةُ الْقِيَاسِ هِيَ الدَّرَجَةُ. لِلْمِنْقَلَةِ تَدْرِيجَانِ، دَاخِلِيٌّ وَخَارِجِيٌّ.
        image: svg mathematics-4/s1-protractor
        caption: في المنقلة ١٨٠ درجة، ونكتبها ١٨٠°
      - explain: نَضَعُ الْمَرْكَزَ عَلَى رَأْسِ الزَّاوِيَةِ، وَخَطَّ الصِّفْرِ عَلَى ضِلْعِهَا. نَعُدُّ مِنَ الصِّفْرِ حَتَّى الضِّلْعِ الْآخَرِ، سِتِّينَ دَرَجَةً.
        image: svg mathematics-4/s1-protractor-right-60
        caption: التدريج الداخليّ ٦٠°
      - explain: هُنَا يَقَعُ الضِّلْعُ عَلَى صِفْرِ التَّدْرِيجِ الْخَارِجِيِّ، فَنَقْرَأُ مِنْهُ مِئَةً وَعِشْرِينَ دَرَجَةً.
        image: svg mathematics-4/s1-protractor-left-120
        caption: التدريج الخارجيّ ١٢٠°
  - ask: choose-scale
    row: 1
  - simulation: قِسْ كُلَّ زَاوِيَةٍ بِالْمِنْقَلَةِ.
    type: measuring
    config: { tool: protractor, values: [40, 130] }
  - ask: read-protractor
  - example: الزَّاوِيَةُ ((+)) الْقَائِمَةُ تِسْعُونَ دَرَجَةً. ((+)) هَذِهِ ((+)) أَصْغَرُ مِنْهَا، فَهِيَ حَادَّةٌ. ((+)) وَهَذِهِ ((+)) أَكْبَرُ، فَهِيَ مُنْفَرِجَةٌ. ((+)) وَعِنْدَ ((+)) مِئَةٍ وَثَمَانِينَ تَصِيرُ مُسْتَقِيمَةً.
    heading: أَنْوَاعُ الزَّوَايَا
    image: angle 90 label 90 ~ angle 45 label 45 ~ angle 135 label 135 ~ angle 180 label 180
    caption: القائمة ٩٠°، والمستقيمة ١٨٠°
  - ask: match-types
  - ask: estimate-angle
  - ask: opening-gate
    row: 1
  - example: لِنَرْسُمَ زَاوِيَةً قِيَاسُهَا خَمْسُونَ دَرَجَةً، نَرْسُمُ شُعَاعًا، ((+)) وَنَضَعُ مَرْكَزَ الْمِنْقَلَةِ عَلَى بِدَايَتِهِ. ((+)) نَضَعُ نُقْطَةً عِنْدَ الْخَمْسِينَ، ((+)) ثُمَّ نَرْسُمُ الشُّعَاعَ الثَّانِيَ.
    heading: نَرْسُمُ زَاوِيَةً
    image: svg mathematics-4/s1-drawing-an-angle
    caption: قياس الزاوية أ ب جـ = ٥٠°
  - ask: drawing-steps
  - ask: placement-mistake
    row: 1
bank:
  - template: choose-scale
    table: |
      side; size; scale
      left; 30; الخارجيّ
      right; 150; الداخليّ
      left; 70; الخارجيّ
      right; 40; الداخليّ
      left; 140; الخارجيّ
      right; 110; الداخليّ
    choose: ما قياس الزاوية الملوّنة؟
    image: svg mathematics-4/s1-protractor-$side-$size
    correct: $size°
    incorrect:
      - ${180 - size}° => قرأنا التدريج الآخر. نبدأ من الصفر الذي يقع عليه ضلع الزاوية.
    hint: أيّ صفر يقع عليه ضلع الزاوية؟ نعدّ منه، وكلّ خطوة ١٠ درجات.
    solution: يقع الضلع على صفر التدريج $scale، فنعدّ عليه حتّى $size°.
    solutionImage: svg mathematics-4/s1-protractor-$side-$size ; text $size°
  - template: read-protractor
    vars: { size: 20..160 by 10, lower: floor(size / 30) * 30 }
    where: size % 30 != 0 && size != 40 && size != 130
    count: 8
    number: كم درجةً قياس هذه الزاوية؟
    image: angle $size protractor
    answer: $size
    errors:
      - ${180 - size} => عددنا من الجهة الأخرى. نبدأ من الصفر عند الضلع الأوّل.
      - ${2 * round(size, 30) - size} => عددنا من ${round(size, 30)} في الاتّجاه الخطأ. الأعداد تكبر كلّما ابتعدنا عن الصفر.
    hint: نجد آخر عدد قبل الضلع، ثم نعدّ الشَّرْطات الطويلة، وكلّ منها ١٠ درجات.
    solution: نعدّ من $lower بالعشرات حتّى نصل إلى الضلع عند $size°.
    solutionImage: angle $size label $size protractor
  - template: match-types
    vars: { acute: 12..89, obtuse: 91..175 }
    count: 6
    match: نصل كلّ قياس بنوع زاويته.
    pairs:
      - $acute° => حادّة
      - ٩٠° => قائمة
      - $obtuse° => منفرجة
      - ١٨٠° => مستقيمة
    hint: نقارن كلّ قياس بقياس الزاوية القائمة.
    solution: الحادّة أقلّ من ٩٠°، والمنفرجة أكثر من ٩٠° وأقلّ من ١٨٠°.
    solutionImage: angle $acute label $acute & angle $obtuse label $obtuse
    exercise: 2
  - template: sort-measures
    vars: { small: 10..45 by 5, nearAcute: 81..89, nearObtuse: 91..99, large: 140..175 by 5 }
    count: 5
    sort: نصنّف الزوايا بحسب قياسها.
    groups:
      - حادّة => $small°، $nearAcute°
      - منفرجة => $nearObtuse°، $large°
    hint: هل القياس أقلّ من ٩٠° أم أكثر؟
    solution: الزاوية $nearAcute° حادّة، والزاوية $nearObtuse° منفرجة، مع أنّ كلًّا منهما قريبة من القائمة.
    solutionImage: angle $nearAcute label $nearAcute & angle $nearObtuse label $nearObtuse
    exercise: 2
  - template: estimate-angle
    vars: { size: [20, 30, 40, 140, 150, 160], rotation: [0, 15], near: "if(size < 90, 80, 100)" }
    count: 7
    choose: ما أقرب تقدير لقياس هذه الزاوية؟
    image: angle $size rotate $rotation
    correct: $size°
    incorrect:
      - ${180 - size}° => هذا قياس زاوية ${if(size < 90, 'منفرجة، والمرسومة حادّة', 'حادّة، والمرسومة منفرجة')}.
      - $near° => هذا قريب من القائمة، والمرسومة ${if(size < 90, 'أصغر', 'أكبر')} منها بكثير.
    hint: نتخيّل زاوية قائمة عند الرأس. هل المرسومة أصغر منها أم أكبر؟ بقليل أم بكثير؟
    solution: الزاوية ${if(size < 90, 'أصغر من نصف القائمة', 'أقرب إلى المستقيمة منها إلى القائمة')}، وقياسها $size°.
    solutionImage: angle $size label $size & angle 90 label 90
  - template: opening-gate
    wordProblem: true
    table: |
      subject; goal; total; otherTotal
      باب الصفّ مفتوح; قائمة; 90; 180
      الكتاب مفتوح; مستقيمة; 180; 90
    vars: { size: 25..total-15 by 5 }
    where: size != 45 && size != 90 && size != 135
    count: 8
    number: $subject بزاوية $size°. كم درجةً نزيد فتحته لتصير الزاوية $goal؟
    image: angle $size label $size
    answer: ${total - size}
    errors:
      - $total => هذا قياس الزاوية كلّها، والمطلوب مقدار الزيادة.
      - ${abs(otherTotal - size)} => قياس الزاوية ال$goal $total°، وليس $otherTotal°.
    hint: ما قياس الزاوية ال$goal؟ نطرح منه القياس الحاليّ.
    solution: $total − $size = ${total - size}، فنزيد ${total - size}°.
    solutionImage: angle $size label $size ~ angle $total label $total
    exercise: 2
  - template: drawing-steps
    vars: { size: [35, 80, 125] }
    count: 2
    order: نرتّب خطوات رسم زاوية قياسها $size°.
    items:
      - نرسم شعاعًا
      - نضع المنقلة عليه
      - نضع نقطة عند $size
      - نصل الرأس بالنقطة
    hint: نحتاج إلى ضلع أوّل قبل أن نقيس.
    solution: نرسم شعاعًا، ونضع مركز المنقلة على بدايته، ونعدّ من الصفر إلى $size، ثم نرسم الضلع الثاني.
    solutionImage: angle $size label $size protractor
    exercise: 3
  - template: placement-mistake
    table: |
      figure; expected; mistake; correction
      centre; الرأس ليس على المركز; لا ضلع على خطّ الصفر; أحد الضلعين على خطّ الصفر. ننظر إلى مكان الرأس.
      zero; لا ضلع على خطّ الصفر; الرأس ليس على المركز; الرأس على المركز. ننظر إلى الضلعين.
    choose: وضعت سما المنقلة هكذا. ما الذي يجب أن تصحّحه قبل القراءة؟
    image: svg mathematics-4/s1-protractor-off-$figure
    correct: $expected
    incorrect:
      - $mistake => $correction
      - الضلعان طويلان => طول الضلعين لا يغيّر قياس الزاوية.
    hint: نفحص مكان رأس الزاوية، ثم مكان ضلعها الأوّل.
    solution: يجب أن يكون الرأس على المركز، وأحد الضلعين على خطّ الصفر، كما في هذا الرسم.
    solutionImage: svg mathematics-4/s1-protractor-right-60
page:
  rule: أضع مركز المنقلة على رأس الزاوية، وخطّ الصفر على أحد ضلعيها، ثم أعدّ من الصفر حتّى الضلع الآخر.
  example: { text: زاوية منفرجة قياسها ١٢٠°, image: angle 120 protractor }
  exercises:
    - { text: أقدّر، ثم أقيس بالمنقلة, items: [زاوية دفتري, زاوية مقصّ مفتوح] }
    - { text: أكتب نوع الزاوية, items: [٩٤°, ٢٧°, ١٨٠°] }
    - { text: أرسم بالمسطرة والمنقلة, items: [٤٥°, ١٤٥°] }
