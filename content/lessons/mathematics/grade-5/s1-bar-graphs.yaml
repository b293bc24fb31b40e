title: تمثيل البيانات بالأعمدة
semester: 1
unit: 5
unitTitle: الإحصاء
order: 2
printedPage: 103
syllabus: 5-2
image: 📊
skills:
  - code: bar-graphs
    title: تمثيل البيانات بالأعمدة الرأسية والأفقية وقراءتها
    prerequisite: 4/read-and-draw-scaled-bars
    tip: ليسجّل طفلكم دقائق قراءته في أربعة أيّام، ويرسمها أعمدة بتدريج من خمس دقائق، ثم اسألوه عن الفرق بين أطول عمود وأقصره.
steps:
  - explain: نُمَثِّلُ مَا قَطَفْنَاهُ مِنَ الزَّيْتُونِ. نَكْتُبُ الْأَيَّامَ عَلَى الْمِحْوَرِ الْأُفُقِيِّ، ((+)) وَنُدَرِّجُ الْمِحْوَرَ الرَّأْسِيَّ بِقَفَزَاتٍ مُتَسَاوِيَةٍ. ((+)) ثُمَّ نَرْسُمُ لِكُلِّ يَوْمٍ عَمُودًا، يَدُلُّ طُولُهُ عَلَى مَا قَطَفْنَاهُ فِيهِ.
    heading: الْأَعْمِدَةُ الرَّأْسِيَّةُ
    image: svg mathematics-5/s1-vertical-bars
    caption: الخميس ٢٠ كغم، والجمعة ٤٠ كغم، والسبت ٢٥ كغم
  - ask: extreme-bar
  - example: ((+)) نَنْظُرُ ((+)) مِنْ أَعْلَى ((+)) الْعَمُودِ إِلَى التَّدْرِيجِ. ((+)) عَمُودُ الْجُمُعَةِ عِنْدَ الْأَرْبَعِينَ. ((+)) وَعَمُودُ السَّبْتِ فِي الْمُنْتَصَفِ بَيْنَ الْعِشْرِينَ وَالثَّلَاثِينَ، أَيْ خَمْسَةٌ وَعِشْرُونَ. ((+)) وَالْفَرْقُ بَيْنَهُمَا خَمْسَةَ عَشَرَ.
    heading: نَقْرَأُ وَنُقَارِنُ
    image: bars الخميس=20 الجمعة=40 السبت=25 by 10 focus 2 3 ; text 40 − 25 = 15 كغم
  - ask: read-bar
    with: { sunday: 45, monday: 30, tuesday: 60, asked: 1 }
  - ask: difference
  - simulation: نَرْفَعُ كُلَّ عَمُودٍ إِلَى قِيمَتِهِ، وَنَنْتَبِهُ إِلَى التَّدْرِيجِ.
    type: barChart
    config:
      maxValue: 40
      tickInterval: 5
      categories: [{ label: تِينٌ, value: 15 }, { label: عِنَبٌ, value: 35 }, { label: رُمَّانٌ, value: 20 }, { label: لَوْزٌ, value: 10 }]
  - ask: find-wrong-bar
  - example: هَذِهِ بَيَانَاتُ الزَّيْتُونِ نَفْسُهَا بِأَعْمِدَةٍ أُفُقِيَّةٍ. تَبَادَلَ الْمِحْوَرَانِ، وَلَمْ تَتَغَيَّرِ الْقِيَمُ. ((+)) نَنْزِلُ مِنْ طَرَفِ الْعَمُودِ إِلَى التَّدْرِيجِ، فَنَقْرَأُ قِيمَتَهُ.
    heading: الْأَعْمِدَةُ الْأُفُقِيَّةُ
    image: svg mathematics-5/s1-horizontal-bars
  - ask: read-horizontal-bar
  - ask: total-seedlings
bank:
  - template: extreme-bar
    vars: { third: 4..20 by 2, fourth: 4..20 by 2, fifth: 4..20 by 2, sixth: 4..20 by 2, direction: [أكبر, أصغر], extreme: "if(direction == 'أكبر', max(third, fourth, fifth, sixth), min(third, fourth, fifth, sixth))", region: "if(third == extreme, 1, if(fourth == extreme, 2, if(fifth == extreme, 3, 4)))" }
    where: distinct(third, fourth, fifth, sixth)
    count: 6
    tap: أيّ صفّ شارك منه $direction عدد في فرقة الدبكة؟
    image: bars الثالث=$third الرابع=$fourth الخامس=$fifth السادس=$sixth by 2
    regions: $region
    feedback: يوجد عمود ${if(direction == 'أكبر', 'أطول', 'أقصر')} من هذا.
    hint: كلّما زاد العدد طال العمود.
    solution: عمود الصفّ ${['الثالث', 'الرابع', 'الخامس', 'السادس'][region]} هو ${if(direction == 'أكبر', 'الأطول', 'الأقصر')}، وقيمته $extreme.
    solutionImage: bars الثالث=$third الرابع=$fourth الخامس=$fifth السادس=$sixth by 2 values highlight $region
    exercise: 2
  - template: read-bar
    vars: { sunday: 15..60 by 5, monday: 15..60 by 5, tuesday: 15..60 by 5, asked: 1..3, value: "[sunday, monday, tuesday][asked]", name: "['الأحد', 'الاثنين', 'الثلاثاء'][asked]" }
    where: distinct(sunday, monday, tuesday)
    count: 9
    number: كم كعكةً باع الفرن يوم $name؟
    image: bars الأحد=$sunday الاثنين=$monday الثلاثاء=$tuesday by 10 title عدد الكعكات
    answer: $value
    errors:
      - ${value - 5} => ينتهي العمود فوق هذه القيمة. ننظر هل هو عند خطّ أم في المنتصف بين خطّين.
      - ${value + 5} => لم يصل العمود إلى هذه القيمة. ننظر هل هو عند خطّ أم في المنتصف بين خطّين.
      - ${floor(value / 10)} => عددنا المسافات، وكلّ مسافة تساوي ١٠.
    hint: ننظر من أعلى العمود إلى التدريج. نصف المسافة بين خطّين يساوي ٥.
    solution: ينتهي عمود $name عند $value.
    solutionImage: bars الأحد=$sunday الاثنين=$monday الثلاثاء=$tuesday by 10 values highlight $asked
    exercise: 2
  - template: difference
    wordProblem: true
    vars: { interval: [5, 10, 20], high: 4..8, low: 1..high-2, middle: 2..8, first: high * interval, second: middle * interval, third: low * interval }
    where: distinct(high, low, middle)
    count: 8
    number: بكم صفحةً يزيد ما قرأته هبة على ما قرأه سامي؟
    image: bars سامي=$third نور=$second هبة=$first by $interval title عدد الصفحات
    answer: ${first - third}
    errors:
      - ${first + third} => جمعنا، ولإيجاد الفرق نطرح.
      - $first => هذا ما قرأته هبة. بقي أن نطرح ما قرأه سامي.
      - ${high - low} => عددنا المسافات، وكلّ مسافة تساوي $interval.
    hint: نقرأ قيمة كلّ من العمودين على التدريج، ثم نطرح.
    solution: قرأت هبة $first، وقرأ سامي $third، والفرق ${first - third}.
    solutionImage: bars سامي=$third نور=$second هبة=$first by $interval values highlight 1 3 ; text $first − $third = ${first - third}
    exercise: 2
  - template: find-wrong-bar
    vars: { first: 10..25 by 5, second: 10..25 by 5, third: 10..25 by 5, wrong: 1..3, direction: [1, 2], offset: "if(direction == 1, 5, -5)", value: "[first, second, third][wrong]" }
    where: distinct(first, second, third)
    count: 7
    tap: باع البقّال $first كغم من الخيار، و$second كغم من البصل، و$third كغم من الجزر. أيّ عمود رُسم خطأً؟
    image: bars خيار=${first + if(wrong == 1, offset, 0)} بصل=${second + if(wrong == 2, offset, 0)} جزر=${third + if(wrong == 3, offset, 0)} by 5
    regions: $wrong
    feedback: طول هذا العمود يطابق ما باعه البقّال.
    hint: نقرأ قيمة كلّ عمود، ونقارنها بالعدد المذكور.
    solution: رُسم عمود ${['الخيار', 'البصل', 'الجزر'][wrong]} إلى ${value + offset}، والصواب $value.
    solutionImage: bars خيار=$first بصل=$second جزر=$third by 5 values highlight $wrong
  - template: read-horizontal-bar
    table: |
      question; value; mistake; feedback; regions; working
      كم كتابًا استُعير من كتب العلوم؟; 30; 6; عددنا المسافات، وكلّ مسافة تساوي ٥.; science; ينتهي عمود العلوم عند ٣٠
      كم كتابًا استُعير من كتب الشعر؟; 10; 2; عددنا المسافات، وكلّ مسافة تساوي ٥.; poetry; ينتهي عمود الشعر عند ١٠
      كم كتابًا استُعير من كتب التاريخ؟; 15; 3; عددنا المسافات، وكلّ مسافة تساوي ٥.; history; ينتهي عمود التاريخ عند ١٥
      بكم تزيد القصص المستعارة على كتب التاريخ؟; 20; 50; جمعنا، ولإيجاد الفرق نطرح.; stories history; القصص ٣٥ والتاريخ ١٥، والفرق ٢٠
      ما الفرق بين أكبر عدد من الكتب المستعارة وأصغره؟; 25; 35; هذا أكبر عدد. بقي أن نطرح أصغر عدد.; stories poetry; القصص ٣٥ والشعر ١٠، والفرق ٢٥
      كم كتابًا استُعير من العلوم والشعر معًا؟; 40; 20; طرحنا، والمطلوب المجموع.; science poetry; العلوم ٣٠ والشعر ١٠، والمجموع ٤٠
    number: $question
    image: svg mathematics-5/s1-library-bars
    answer: $value
    errors:
      - $mistake => $feedback
    hint: ننزل من طرف العمود إلى التدريج على المحور الأفقيّ.
    solution: $working.
    solutionImage: svg mathematics-5/s1-library-bars focus $regions
    exercise: 3
  - template: total-seedlings
    wordProblem: true
    vars: { olive: 20..50 by 10, almond: 10..45 by 5, fig: 10..40 by 10, total: olive + almond + fig }
    where: distinct(olive, almond, fig)
    count: 7
    number: هذا ما غرسناه في يوم الشجرة. كم شتلةً غرسنا من الأنواع كلّها؟
    image: bars زيتون=$olive لوز=$almond تين=$fig by 10 title عدد الشتلات
    answer: $total
    errors:
      - ${max(olive, almond, fig)} => هذه قيمة أطول عمود، والمطلوب مجموع الأعمدة.
      - ${olive + almond} => جمعنا عمودين، وبقي عمود التين.
    hint: نكتب قيمة كلّ عمود على ورقة، ثم نجمع.
    solution: نجمع قيم الأعمدة الثلاثة، فنجد $total.
    solutionImage: bars زيتون=$olive لوز=$almond تين=$fig by 10 values ; text $olive + $almond + $fig = $total
    exercise: 2
page:
  rule: نكتب الأسماء على محور، وندرّج الآخر بقفزات متساوية، ثم نرسم لكلّ اسم عمودًا رأسيًّا أو أفقيًّا بطول قيمته.
  example: { text: قطفنا يوم السبت ٢٥ كغم, image: bars الخميس=20 الجمعة=40 السبت=25 by 10 }
  exercises:
    - { text: نمثّل بأعمدة رأسيّة, items: [حمام ١٢, دجاج ١٨, أرانب ٦] }
    - { text: نجد من رسمنا, items: [الأكثر عددًا, الفرق بين الحمام والأرانب] }
    - { text: نعيد تمثيل البيانات نفسها, items: [بأعمدة أفقيّة] }
