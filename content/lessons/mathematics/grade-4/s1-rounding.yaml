title: التقريب
semester: 1
unit: 2
unitTitle: جمع الأعداد وطرحها ضمن الملايين
order: 5
printedPage: 37
syllabus: 2-5
image: 📰
skills:
  - code: round-large-numbers
    title: تقريب الأعداد الكبيرة وتقدير المجموع والفرق
    prerequisite: 3/round-to-ten-thousands
    tip: اكتبوا عددًا من سبع منازل، وليقرّبه طفلكم لأقرب ألف ثم لأقرب مليون. ليضع كلّ مرّة خطًّا تحت المنزلة، ودائرة حول الرقم الذي على يمينها.
steps:
  - explain: هَذَا عَدَدُ أَشْجَارِ غَابَةٍ. إِنَّهُ بَيْنَ ثَلَاثَةِ مَلَايِينَ وَأَرْبَعَةٍ، وَقَدْ تَجَاوَزَ الْمُنْتَصَفَ. ((+)) فَنَقُولُ، فِيهَا أَرْبَعَةُ مَلَايِينَ تَقْرِيبًا. هَذَا عَدَدٌ تَقْرِيبِيٌّ، لَا دَقِيقٌ.
    heading: لِأَقْرَبِ مِلْيُونٍ
    image: line 3000000 4000000 by 100000 labels 3000000 3500000 4000000 mark 3724160 ; text 3724160 ≈ 4000000
  - ask: nearest-million-on-line
  - example: نُقَرِّبُ لِأَقْرَبِ مِئَةِ أَلْفٍ. ((+)) نُحَدِّدُ الْمَنْزِلَةَ، ((+)) وَنَنْظُرُ إِلَى يَمِينِهَا. إِذَا وَجَدْنَا خَمْسَةً أَوْ أَكْثَرَ، زِدْنَا وَاحِدًا. هُنَا ثَلَاثَةٌ، ((+)) فَتَبْقَى السِّتَّةُ، وَيَصِيرُ مَا عَلَى يَمِينِهَا أَصْفَارًا.
    heading: نَنْظُرُ إِلَى الْيَمِينِ
    image: places 5638940 focus 100000 10000 ; text ≈ 5600000
  - ask: deciding-digit
  - example: نُقَرِّبُ هَذَا الْعَدَدَ لِأَقْرَبِ أَلْفٍ. ((+)) فِي آحَادِ الْأُلُوفِ وَاحِدٌ، ((+)) وَعَلَى يَمِينِهِ ثَمَانِيَةٌ، وَهِيَ أَكْبَرُ مِنْ خَمْسَةٍ. ((+)) فَيَصِيرُ الْوَاحِدُ اثْنَيْنِ، وَمَا عَلَى يَمِينِهِ أَصْفَارًا.
    heading: مَتَى نَزِيدُ وَاحِدًا؟
    image: places 9461835 focus 1000 100 ; text ≈ 9462000
  - ask: round-number
    row: 1
  - ask: match-roundings
  - example: لِنُقَدِّرَ الْمَجْمُوعَ، نُقَرِّبُ كُلَّ عَدَدٍ لِأَعْلَى مَنْزِلَةٍ فِيهِ. ((+)) الْأَوَّلُ نَحْوُ خَمْسَةِ مَلَايِينَ، وَالثَّانِي نَحْوُ مِلْيُونَيْنِ. ((+)) الْمَجْمُوعُ سَبْعَةُ مَلَايِينَ تَقْرِيبًا. وَهَكَذَا نُقَدِّرُ الْفَرْقَ.
    heading: نُقَرِّبُ، ثُمَّ نَحْسُبُ
    image: text 4815200 + 2193700 | ≈ 5000000 + 2000000 | = 7000000
  - ask: estimate-harvest
  - ask: hidden-digit
  - ask: exact-or-approximate
  - homeTask: اِبْحَثْ مَعَ أَهْلِكَ عَنْ عَدَدٍ كَبِيرٍ فِي خَبَرٍ. أَدَقِيقٌ هُوَ أَمْ تَقْرِيبِيٌّ؟ قَرِّبْهُ لِأَعْلَى مَنْزِلَةٍ فِيهِ.
    image: 📰 🔍
bank:
  - template: nearest-million-on-line
    vars:
      lower: 1000000..8000000 by 1000000
      offset: 120000..880000 by 1010
      value: lower + offset
      rounded: round(value, 1000000)
    where: abs(offset - 500000) > 90000 && lower != 3000000
    count: 6
    choose: النقطة تمثّل العدد $value. ما تقريبه لأقرب مليون؟
    image: line $lower ${lower + 1000000} by 100000 labels $lower ${lower + 1000000} mark $value
    correct: $rounded
    incorrect:
      - ${2 * lower + 1000000 - rounded} => هذا هو الطرف الأبعد عن النقطة.
      - ${lower + 500000} => هذا منتصف المسافة، وليس ملايين كاملة.
    hint: هل النقطة قبل منتصف المسافة أم بعده؟
    solution: العدد ${if(offset > 500000, 'بعد', 'قبل')} المنتصف، فهو أقرب إلى $rounded.
    solutionImage: line $lower ${lower + 1000000} by 100000 labels $lower ${lower + 500000} ${lower + 1000000} mark $value ; text $value ≈ $rounded
  - template: deciding-digit
    table: |
      name; unit; exponent
      عشرة آلاف; 10000; 3
      مليون; 1000000; 5
      ألف; 1000; 2
      مئة ألف; 100000; 4
    vars: { value: 1234567..8876543, figure: "digit(value, unit / 10)" }
    where: distinct(digit(value, 1), digit(value, 10), digit(value, 100), digit(value, 1000), digit(value, 10000), digit(value, 100000), digit(value, 1000000))
    count: 4
    tap: نريد التقريب لأقرب $name. أيّ رقم نقارنه بالعدد ٥؟
    letters: ${floor(value / unit)}_${figure}_${padded(value % (unit / 10), exponent)}
    feedback: نحدّد منزلة التقريب، ثم نختار الرقم الذي على يمينها مباشرة.
    hint: الرقم الذي يقرّر هو جار منزلة التقريب من اليمين.
    solution: على يمين منزلة التقريب الرقم $figure، فالعدد يُقرَّب إلى ${round(value, unit)}.
    solutionImage: places $value focus $unit ${unit / 10}
  - template: round-number
    table: |
      name; unit
      مئة ألف; 100000
      ألف; 1000
      عشرة آلاف; 10000
      مليون; 1000000
    vars:
      value: 1234567..8876543
      figure: digit(value, unit / 10)
      rounded: round(value, unit)
      lower: floor(value / unit) * unit
    where: digit(value, unit) < 9
    count: 16
    number: نقرّب العدد لأقرب $name.
    caption: $value
    answer: $rounded
    errors:
      - ${2 * lower + unit - rounded} => على يمين المنزلة الرقم $figure، ${if(figure >= 5, 'فنزيد رقمها واحدًا', 'فيبقى رقمها كما هو')}.
      - ${rounded / unit} => لا نحذف الأرقام التي على اليمين، بل نكتب مكانها أصفارًا.
      - ${rounded + value % unit} => بقي أن نجعل كلّ الأرقام التي على يمين المنزلة أصفارًا.
    hint: نحدّد المنزلة، ونقارن الرقم الذي على يمينها بالعدد ٥.
    solution: على يمين المنزلة الرقم $figure، ${if(figure >= 5, 'فنزيد واحدًا', 'فلا نزيد شيئًا')}، ثم نكتب الأصفار.
    solutionImage: places $value $rounded highlight $unit
  - template: match-roundings
    vars: { value: 1234567..8876543 }
    where: digit(value, 1000) >= 1 && digit(value, 1000) <= 8 && digit(value, 10000) >= 1 && digit(value, 10000) <= 8 && digit(value, 100000) >= 1 && digit(value, 100000) <= 8
    count: 4
    match: نصل كلّ تقريب للعدد $value بناتجه.
    pairs:
      - لأقرب ألف => ${round(value, 1000)}
      - لأقرب عشرة آلاف => ${round(value, 10000)}
      - لأقرب مئة ألف => ${round(value, 100000)}
      - لأقرب مليون => ${round(value, 1000000)}
    hint: بعد التقريب تصير كلّ الأرقام على يمين المنزلة أصفارًا.
    solution: كلّما كبرت منزلة التقريب، زادت الأصفار في الناتج.
    solutionImage: table ألف | ${round(value, 1000)} / عشرة آلاف | ${round(value, 10000)} / مئة ألف | ${round(value, 100000)} / مليون | ${round(value, 1000000)} header column steps
  - template: estimate-harvest
    wordProblem: true
    table: |
      quantity; operator; sign; correction
      مجموع المحصولين; +; 1; هذا تقدير الفرق، والمطلوب المجموع.
      الفرق بين المحصولين; −; -1; هذا تقدير المجموع، والمطلوب الفرق.
    vars:
      first: 3600000..5900000 by 100
      second: 1100000..2400000 by 100
      firstRounded: round(first, 1000000)
      secondRounded: round(second, 1000000)
      estimate: firstRounded + sign * secondRounded
    where: digit(first, 100000) >= 6 && digit(second, 100000) <= 3
    count: 8
    number: قطفت جمعيّة زراعيّة $first كغم من التمر، و$second كغم من الموز. نقدّر $quantity بتقريب كلّ عدد لأعلى منزلة.
    answer: $estimate
    errors:
      - ${first + sign * second} => هذا الناتج الدقيق. في التقدير نقرّب العددين أوّلًا.
      - ${estimate - 1000000} => رقم مئات الألوف في العدد الأوّل ${digit(first, 100000)}، فنزيد ملايينه واحدًا.
      - ${firstRounded - sign * secondRounded} => $correction
    hint: أعلى منزلة هنا آحاد الملايين، فنقرّب كلّ عدد لأقرب مليون.
    solution: بعد التقريب نحسب بالملايين، فالتقدير $estimate كغم.
    solutionImage: text $first $operator $second | ≈ $firstRounded $operator $secondRounded | = $estimate
    exercise: 2
  - template: hidden-digit
    table: |
      increase; low; high; correction; conclusion
      1; 5100; 9899; التقريب هو الذي زاد الواحد، فنُنقصه لنعود إلى الأصل.; فزاد واحدًا عند التقريب
      0; 1100; 4899; على يمينه رقم أصغر من ٥، فلم يتغيّر عند التقريب.; فلم يتغيّر عند التقريب
    vars: { head: 21..89, hidden: 1..7, tail: low..high, rounded: (head * 10 + hidden + increase) * 10000 }
    count: 6
    number: قرّبت هبة هذا العدد لأقرب عشرة آلاف، فصار $rounded. ما الرقم المخفيّ؟
    image: places ${head}?$tail
    answer: $hidden
    errors:
      - ${hidden + 1} => على يمين الرقم المخفيّ ${digit(tail, 1000)}، $conclusion.
      - ${if(increase == 1, hidden + 2, hidden - 1)} => $correction
    hint: ننظر إلى يمين الرقم المخفيّ. هل زاد عند التقريب أم بقي كما هو؟
    solution: على يمينه ${digit(tail, 1000)}، $conclusion. إذن هو $hidden.
    solutionImage: places $head$hidden$tail $rounded highlight 10000
  - template: exact-or-approximate
    table: |
      firstExact; secondExact; firstRounded; secondRounded
      في صفّنا ٣٢ طالبًا; بيعت ٤٧١٨ تذكرة; حضر نحو ٥٠٠٠ مشجّع; في البلدة قرابة ٣٠ ألف نسمة
      في الكتاب ١٢٤ صفحة; سجّل العدّاد ٨٦٤١٣ كم; يبعد القمر نحو ٤٠٠ ألف كم; في الكيس حوالي ٢٠٠٠ حبّة
      في العمارة ١٨ شقّة; في الدفتر ٦٤ ورقة; في الغابة نحو مليون شجرة; في الخليّة حوالي ٤٠ ألف نحلة
    sort: أيّ الأعداد دقيق، وأيّها تقريبيّ؟
    groups:
      - دقيق => $firstExact، $secondExact
      - تقريبيّ => $firstRounded، $secondRounded
    hint: هل عُدَّ الشيء واحدًا واحدًا، أم قيل عدد قريب منه؟
    solution: العدد التقريبيّ ينتهي غالبًا بأصفار، وتسبقه كلمة مثل «نحو» أو «حوالي».
    solutionImage: table دقيق | تقريبيّ / $secondExact | $firstRounded steps
page:
  rule: أنظر إلى الرقم الذي على يمين منزلة التقريب. إن كان ٥ أو أكثر زدتُ رقمها واحدًا، ثم أجعل ما على يمينها أصفارًا.
  example: { text: أقرّب لأقرب مئة ألف, image: places 6472310 6500000 highlight 100000 }
  exercises:
    - { text: أقرّب لأقرب ألف، ثم لأقرب مليون, items: [٤٥١٦٢٨٠, ٧٢٩٣٨٤١] }
    - { text: أقدّر الناتج بالتقريب لأعلى منزلة, items: [٦٨٢٠٤٠٠ − ٢١٧٥٠٠٠] }
