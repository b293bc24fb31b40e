title: وحدات المساحة
semester: 1
unit: 4
unitTitle: الهندسة
order: 2
printedPage: 77
syllabus: 4-2
image: 🫒
skills:
  - code: area-units
    title: قياس المساحة بالسنتيمتر المربع والمتر المربع والدونم
    prerequisite: 3/count-area-units
    tip: حدّدوا مع طفلكم مترًا مربّعًا على الأرض بخيط، وليقدّر كم مثله يغطّي الغرفة، ثم اذكروا له مساحة أرض تعرفونها بالدونم ليحوّلها.
steps:
  - explain: الْمِسَاحَةُ عَدَدُ الْوَحَدَاتِ الْمُرَبَّعَةِ الَّتِي تُغَطِّي السَّطْحَ. هَذَا مُرَبَّعٌ ضِلْعُهُ سَنْتِيمِتْرٌ، بِقَدْرِ ظُفْرِ الْإِصْبَعِ تَقْرِيبًا. مِسَاحَتُهُ سَنْتِيمِتْرٌ مُرَبَّعٌ.
    heading: السَّنْتِيمِتْرُ الْمُرَبَّعُ
    image: svg mathematics-5/s1-square-centimetre
  - ask: count-squares
    row: 1
  - example: فِي هَذَا الشَّكْلِ ثَمَانِيَةُ مُرَبَّعَاتٍ كَامِلَةٍ، ((+)) وَأَرْبَعَةُ أَنْصَافٍ تُسَاوِي مُرَبَّعَيْنِ. ((+)) فَمِسَاحَتُهُ عَشَرَةُ سَنْتِيمِتْرَاتٍ مُرَبَّعَةٍ.
    heading: كُلُّ نِصْفَيْنِ مُرَبَّعٌ
    image: grid .doob. .oooo. .qoop. ; text 4 أنصاف = مربّعان | 8 + 2 = 10 سم^2
  - ask: count-halves
    row: 1
  - explain: لِلْغُرَفِ وَالسَّاحَاتِ نَسْتَعْمِلُ الْمِتْرَ الْمُرَبَّعَ، وَهُوَ مِسَاحَةُ مُرَبَّعٍ ضِلْعُهُ مِتْرٌ. ((+)) وَلِلْأَرَاضِي الْوَاسِعَةِ نَسْتَعْمِلُ الدُّونُمَ، وَهُوَ أَلْفُ مِتْرٍ مُرَبَّعٍ.
    heading: الْمِتْرُ الْمُرَبَّعُ وَالدُّونُمُ
    image: svg mathematics-5/s1-square-metre ~ svg mathematics-5/s1-dunum
  - sort: ما الوحدة الأنسب لقياس مساحة كلّ سطح؟
    groups:
      - سم^٢ => غلاف دفتر، شاشة هاتف
      - م^٢ => أرضيّة مطبخ، سطح بيت
      - دونم => حقل قمح، غابة
    hint: نتخيّل أنّنا نغطّي السطح. هل نحتاج إلى مربّعات كالظفر، أم أكبر، أم أكبر بكثير؟
    solution: السنتيمتر المربّع للسطوح الصغيرة، والمتر المربّع للغرف والمباني، والدونم للأراضي الواسعة.
    solutionImage: table 📱 | سم^2 / 🏠 | م^2 / 🌾 | دونم header none steps
    exercise: 2
  - example: كَرْمُنَا ثَلَاثَةُ دُونُمَاتٍ. ((+)) نَضْرِبُ فِي أَلْفٍ، فَمِسَاحَتُهُ ثَلَاثَةُ آلَافِ مِتْرٍ مُرَبَّعٍ. ((+)) وَلِنَعُودَ إِلَى الدُّونُمَاتِ، نَقْسِمُ عَلَى أَلْفٍ.
    heading: نُحَوِّلُ
    image: tape 1000 | 1000 | 1000 total "3 دونمات" ; text 3 × 1000 = 3000 م^2 | 3000 ÷ 1000 = 3 دونمات
  - ask: to-square-metres
  - ask: to-dunums
  - ask: remaining-land
bank:
  - template: count-squares
    table: |
      cells; rowSums; area; perimeter; box
      ....... .xx.... .xx.... .xxxxx. .......; 2 + 2 + 5; 9; 16; 15
      ....... .xxxxx. ..xxx.. ..xxx.. .......; 5 + 3 + 3; 11; 16; 15
      ........ .xx..xx. .xxxxxx. .xxxxxx. ........; 4 + 6 + 6; 16; 20; 18
      x..... xxx... xxxx.. xxxxxx; 1 + 3 + 4 + 6; 14; 20; 24
      ..xxx.. xxxxxxx xxxxxxx ..xxx..; 3 + 7 + 7 + 3; 20; 22; 28
      xxxxxxx xxx.... xxx.... xxxxx..; 7 + 3 + 3 + 5; 18; 26; 28
      .xxxxx.. .xxxxx.. .xxxxxxx .xxxxxxx; 5 + 5 + 7 + 7; 24; 22; 28
    number: مساحة المربّع الصغير ١ سم^٢. كم سنتيمترًا مربّعًا مساحة الشكل الملوّن؟
    image: grid $cells
    answer: $area
    errors:
      - $perimeter => هذا طول الخطّ حول الشكل. المساحة عدد المربّعات داخله.
      - $box => عددنا مربّعات بيضاء أيضًا. نعدّ الملوّنة وحدها.
    hint: نعدّ المربّعات الملوّنة صفًّا صفًّا، ثم نجمع.
    solution: نجمع مربّعات الصفوف، فالمساحة $area سم^٢.
    solutionImage: grid $cells ; text $rowSums = $area
  - template: count-halves
    table: |
      cells; full; halves
      ..db.. .dxxb. .xxxx.; 6; 4
      b.... xb... xxb.. xxxb.; 6; 4
      ..db.. .dxxb. dxxxxb; 6; 6
      ..dxxb.. .dxxxxb.; 6; 4
      .dxxxxb. .xxxxxx. .qxxxxp.; 14; 4
      ..dxxxp .dxxxp. dxxxp..; 9; 6
      .xxxxb. .xxxxx. .xxxxp.; 13; 2
    number: مساحة المربّع الكامل ١ سم^٢. كم سنتيمترًا مربّعًا مساحة الشكل الملوّن؟
    image: grid $cells
    answer: ${full + halves / 2}
    errors:
      - ${full + halves} => عددنا كلّ نصف مربّعًا كاملًا، وكلّ نصفين مربّع واحد.
      - $full => هذه المربّعات الكاملة، وبقيت الأنصاف.
    hint: نعدّ المربّعات الكاملة، ثم نضيف مربّعًا لكلّ نصفين.
    solution: عدد المربّعات الكاملة $full، وعدد الأنصاف $halves، فالمساحة ${full + halves / 2} سم^٢.
    solutionImage: grid $cells ; text $full + ${halves / 2} = ${full + halves / 2}
  - template: suitable-unit
    table: |
      surface; picture; amount; unit; other; otherReason; another; anotherReason
      وجه حجر نرد; 🎲; 4; سم^٢; م^٢; هذه مساحة سجّادة; سم; هذه وحدة طول، لا وحدة مساحة
      غرفة نوم; 🛏️; 16; م^٢; سم^٢; هذه مساحة غطاء علبة صغيرة; دونمًا; هذه مساحة مزرعة كبيرة
      بيّارة برتقال; 🍊; 12; دونمًا; م^٢; هذه مساحة غرفة، لا تتّسع لبيّارة; سم^٢; هذه مساحة ممحاة تقريبًا
      باب بيت; 🚪; 2; م^٢; سم^٢; هذه مساحة ظفرين; م; هذه وحدة طول، لا وحدة مساحة
      صفحة دفتر; 📄; 400; سم^٢; م^٢; هذه مساحة ملعب كرة سلّة تقريبًا; سم; هذه وحدة طول، لا وحدة مساحة
      حقل قمح; 🌾; 25; دونمًا; م^٢; هذه مساحة غرفة، لا مساحة حقل; م; هذه وحدة طول، لا وحدة مساحة
    choose: أيّ قياس يصلح أن يكون مساحة $surface؟
    image: $picture
    correct: $amount $unit
    incorrect:
      - $amount $other => $otherReason.
      - $amount $another => $anotherReason.
    hint: السنتيمتر المربّع بقدر ظفر، والمتر المربّع بقدر سطح طاولة، والدونم ألف متر مربّع.
    solution: المساحة المعقولة $amount $unit.
    solutionImage: $picture & text $amount $unit
    exercise: 2
  - template: to-square-metres
    vars: { dunums: 4..19 }
    count: 8
    number: لجدّي بستان مساحته ${count(dunums, 'دُونُمٌ/دُونُمَاتٌ')}. كم مترًا مربّعًا مساحته؟
    answer: ${dunums * 1000}
    errors:
      - ${dunums * 100} => في الدونم ألف متر مربّع، لا مئة.
      - ${dunums + 1000} => جمعنا، وفي كلّ دونم ألف متر مربّع، فنضرب.
    hint: نتذكّر كم مترًا مربّعًا في الدونم الواحد، ثم نضرب.
    solution: نضرب عدد الدونمات في ١٠٠٠.
    solutionImage: text 1 دونم = 1000 م^2 | $dunums × 1000 = ${dunums * 1000} م^2
    exercise: 3
  - template: to-dunums
    vars: { dunums: 6..38 }
    count: 7
    number: مساحة مزرعة نخيل في أريحا ${dunums * 1000} م^٢. كم دونمًا مساحتها؟
    answer: $dunums
    errors:
      - ${dunums * 10} => قسمنا على ١٠٠، وفي الدونم ١٠٠٠ م^٢.
      - ${dunums * 100} => قسمنا على ١٠، وفي الدونم ١٠٠٠ م^٢.
    hint: نبحث كم ألفًا من الأمتار المربّعة في المزرعة.
    solution: نقسم عدد الأمتار المربّعة على ١٠٠٠.
    solutionImage: text 1000 م^2 = 1 دونم | ${dunums * 1000} ÷ 1000 = $dunums
    exercise: 3
  - template: remaining-land
    wordProblem: true
    vars: { dunums: 3..6, planted: 1200..2800 by 100 }
    where: planted % 1000 != 0
    count: 7
    number: لعمّي أرض مساحتها $dunums دونمات، زرع منها $planted م^٢ عنبًا. كم مترًا مربّعًا بقي دون زراعة؟
    answer: ${dunums * 1000 - planted}
    errors:
      - ${planted - dunums} => لا نطرح قبل أن نوحّد الوحدتين.
      - ${dunums * 1000 + planted} => جمعنا، والمزروع جزء من الأرض، فنطرحه.
      - ${dunums * 1000} => هذه مساحة الأرض كلّها. بقي أن نطرح المزروع.
    hint: نحوّل الدونمات إلى أمتار مربّعة أوّلًا.
    solution: مساحة الأرض ${dunums * 1000} م^٢، فيبقى ${dunums * 1000 - planted} م^٢.
    solutionImage: tape $planted | ? total ${dunums * 1000} shade 1 ; text ${dunums * 1000} − $planted = ${dunums * 1000 - planted}
    exercise: 3
page:
  rule: نقيس السطوح الصغيرة بالسنتيمتر المربّع (سم^٢)، والغرف بالمتر المربّع (م^٢)، والأراضي بالدونم، وهو ١٠٠٠ م^٢.
  example: { text: ٨ مربّعات و٤ أنصاف، فالمساحة ١٠ سم^٢, image: grid .doob. .oooo. .qoop. }
  exercises:
    - { text: نرسم على ورق المربّعات شكلًا مساحته, items: [٧ سم^٢, ١٣ سم^٢] }
    - { text: نختار وحدة المساحة, items: [بطاقة, شرفة, كرم عنب] }
    - { text: نحوّل, items: [٧ دونمات = ☐ م^٢, ٩٠٠٠ م^٢ = ☐ دونمات] }
