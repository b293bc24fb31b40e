title: مقارنة الأعداد وترتيبها
semester: 1
unit: 1
unitTitle: الأعداد الكبيرة
order: 4
printedPage: 20
syllabus: 1-4
image: ⚖️
skills:
  - code: compare-large-numbers
    title: مقارنة الأعداد الكبيرة وترتيبها
    prerequisite: 3/compare-and-order-to-99999
    tip: اختاروا مقطعين مصوّرين وقارنوا عدد مشاهداتهما. ليكتب طفلكم العددين أحدهما تحت الآخر، ويشر إلى المنزلة التي حسمت المقارنة.
steps:
  - explain: أَيُّ الْعَدَدَيْنِ أَكْبَرُ؟ لَا تَخْدَعْكَ التِّسْعَاتُ! نَعُدُّ الْمَنَازِلَ أَوَّلًا. لِلْأَوَّلِ سِتُّ مَنَازِلَ، ((+)) وَلِلثَّانِي سَبْعٌ، فَالثَّانِي أَكْبَرُ.
    heading: نَعُدُّ الْمَنَازِلَ أَوَّلًا
    image: places 989950 1203400
    caption: ٩٨٩٩٥٠ < ١٢٠٣٤٠٠
  - ask: different-lengths
  - example: هُنَا تَسَاوَى عَدَدُ الْمَنَازِلِ، ((+)) فَنُقَارِنُ مِنَ الْيَسَارِ. ((+)) الْمَلَايِينُ مُتَسَاوِيَةٌ، ((+)) وَمِئَاتُ الْأُلُوفِ كَذَلِكَ. ((+)) فِي عَشَرَاتِ الْأُلُوفِ، السَّبْعَةُ أَكْبَرُ مِنَ الْخَمْسَةِ، فَالْأَوَّلُ أَكْبَرُ.
    heading: أَوَّلُ رَقْمٍ مُخْتَلِفٍ
    image: places 3471200 3459800 focus 1000000 100000 10000
    caption: ٣٤٧١٢٠٠ > ٣٤٥٩٨٠٠
  - ask: deciding-digit
  - ask: comparison-sign
  - ask: olive-harvest
  - example: لِلتَّرْتِيبِ التَّصَاعُدِيِّ نَبْدَأُ بِالْأَصْغَرِ، وَهُوَ الْأَقَلُّ مَنَازِلَ. ((+)) الْآخَرَانِ مَلَايِينُهُمَا مُتَسَاوِيَةٌ، ((+)) فَنُرَتِّبُهُمَا بِمِئَاتِ الْأُلُوفِ. وَفِي التَّنَازُلِيِّ نَبْدَأُ بِالْأَكْبَرِ.
    heading: نُرَتِّبُ ثَلَاثَةَ أَعْدَادٍ
    image: places 875300 2190600 2510400
    caption: تصاعديًّا من الأصغر، وتنازليًّا من الأكبر
  - ask: order-numbers
  - ask: hidden-digit
  - homeTask: اُكْتُبْ سَبْعَةَ أَرْقَامٍ مُخْتَلِفَةٍ عَلَى بِطَاقَاتٍ. كَوِّنْ مِنْهَا عَدَدًا، وَلْيُكَوِّنْ أَحَدُ أَهْلِكَ عَدَدًا آخَرَ. اِقْرَأِ الْعَدَدَيْنِ، وَقَارِنْ بَيْنَهُمَا.
    image: table 5 | 2 | 8 | 1 | 9 | 4 | 6 header none
bank:
  - template: different-lengths
    table: |
      adjective; isLarger
      أكبر; 1
      أصغر; 0
    vars: { shorter: 801000..998999, longer: 1010000..2399999 }
    count: 6
    choose: أيّ العددين $adjective؟
    correct: ${if(isLarger == 1, longer, shorter)}
    incorrect:
      - ${if(isLarger == 1, shorter, longer)} => لا نقارن أوّل رقمين قبل أن نعدّ المنازل. العدد الأكثر منازل هو الأكبر.
    hint: نعدّ منازل كلّ عدد.
    solution: للعدد $longer سبع منازل، وللعدد $shorter ستّ. الأكثر منازل هو الأكبر.
    solutionImage: places $longer $shorter
  - template: deciding-digit
    table: |
      name; unit; lowerName; higherName
      عشرات الألوف; 10000; آحاد الألوف; مئات الألوف
      آحاد الألوف; 1000; المئات; عشرات الألوف
      مئات الألوف; 100000; عشرات الألوف; آحاد الملايين
    vars: { first: 2000000..8999999, gap: 1..3, second: first + gap * unit - 4 * unit / 10 }
    where: digit(first, unit) + gap <= 9 && digit(first, unit / 10) >= 4
    count: 6
    choose: نقارن العددين من اليسار. أيّ منزلة تحدّد الأكبر؟
    image: places $first $second
    correct: $name
    incorrect:
      - $lowerName => الرقمان هنا مختلفان، لكنّ على يسارهما اختلافًا يسبقهما.
      - $higherName => الرقمان هنا متساويان، فننتقل إلى المنزلة التي على يمينهما.
    hint: نبدأ بأكبر منزلة، ونتوقّف عند أوّل رقمين مختلفين.
    solution: أوّل اختلاف في $name، وفيها ${digit(second, unit)} أكبر من ${digit(first, unit)}، فالعدد الثاني أكبر.
    solutionImage: places $first $second highlight $unit
  - template: comparison-sign
    table: |
      sign; opposite; direction; unit; name
      >; <; -1; 10000; عشرات الألوف
      <; >; 1; 1000; آحاد الألوف
      <; >; 1; 100000; مئات الألوف
      >; <; -1; 100; المئات
    vars: { first: 1200000..9799999, second: first + direction * (unit - 3 * unit / 10) }
    where: digit(first, unit) >= 1 && digit(first, unit) <= 8 && digit(first, unit / 10) >= 3 && digit(first, unit / 10) <= 6
    count: 12
    choose: أيّ المقارنات صحيحة؟
    correct: $first $sign $second
    incorrect:
      - $first $opposite $second => نتوقّف عند أوّل اختلاف من اليسار، ونجعل فتحة الإشارة نحو الأكبر.
      - $first = $second => يتشابه العددان في البداية، لكنّهما يختلفان في $name.
    hint: عدد المنازل متساوٍ، فنقارن الأرقام من اليسار.
    solution: أوّل اختلاف في $name، وفيها ${digit(first, unit)} $sign ${digit(second, unit)}.
    solutionImage: places $first $second highlight $unit
  - template: equal-forms
    table: |
      expected; unit; firstOther; secondOther
      متساويان; 1000; الأوّل أكبر; الثاني أكبر
      الأوّل أكبر; 10000; متساويان; الثاني أكبر
      الثاني أكبر; 100; متساويان; الأوّل أكبر
    vars:
      millions: 3..9
      thousands: 12..98
      value: millions * 1000000 + thousands * unit
      named: millions * 1000000 + thousands * 1000
    count: 6
    choose: نقارن بين العددين.
    image: table الأوّل | $value / الثاني | $millions ملايين و$thousands ألفًا header column
    correct: $expected
    incorrect:
      - $firstOther => نكتب العدد الثاني بالأرقام، ولا ننسى صفر مئات الألوف.
      - $secondOther => العدد الثاني هو $named. نقارن العددين من اليسار.
    hint: نكتب العددين بالأرقام، ثم نقارن.
    solution: العدد الثاني هو $named، ${if(value == named, 'فالعددان متساويان', if(value > named, 'فالأوّل أكبر منه', 'فالأوّل أصغر منه'))}.
    solutionImage: places $value $named
  - template: olive-harvest
    wordProblem: true
    table: |
      top; middle; bottom
      الأولى; الثالثة; الثانية
      الثالثة; الثانية; الأولى
      الثانية; الأولى; الثالثة
    vars:
      largest: 1510000..1749000 by 1000
      next: 1280000..1499000 by 1000
      smallest: 870000..999000 by 1000
      first: if(top == 'الأولى', largest, if(middle == 'الأولى', next, smallest))
      second: if(top == 'الثانية', largest, if(middle == 'الثانية', next, smallest))
      third: largest + next + smallest - first - second
    count: 6
    choose: في أيّ سنة عصرت المعصرة أكبر كتلة من الزيتون؟
    image: table السنة | الكتلة (كغم) / الأولى | $first / الثانية | $second / الثالثة | $third
    correct: $top
    incorrect:
      - $middle => الملايين متساوية في سنتين، فنقارن مئات الألوف.
      - $bottom => لهذا العدد ستّ منازل، فهو أقلّ من مليون.
    hint: نستبعد العدد الأقلّ منازل، ثم نقارن الآخرَين من اليسار.
    solution: أكبر الأعداد $largest، وهو في السنة $top.
    solutionImage: places $largest $next $smallest
  - template: order-numbers
    table: |
      direction; start
      تصاعديًّا; الأصغر
      تنازليًّا; الأكبر
    vars:
      millions: 2..8
      smallest: 850100..989900 by 100
      low: millions * 1000000 + smallest - 700000
      middle: low + 370000
      largest: middle + 46200
      ascending: sort(smallest, low, middle, largest)
    count: 8
    order: نرتّب الأعداد $direction.
    items: ${if(start == 'الأصغر', ascending, reverse(ascending))}
    hint: نبدأ بالعدد $start. نعدّ المنازل، ثم نقارن من اليسار.
    solution: أصغرها $smallest لأنّ له ستّ منازل، ويليه $low، ثم $middle، وأكبرها $largest.
    solutionImage: places $low $middle $largest
    exercise: 2
  - template: hidden-digit
    vars: { head: 21..89, figure: 3..7, lowTail: 1200..4800 by 100, highTail: 5100..9800 by 100 }
    count: 5
    tap: العدد العُلْويّ هو الأكبر. نختار كلّ رقم يصلح مكان «؟».
    image: places ${head}?$lowTail $head$figure$highTail
    correct: ["${figure + 1}", "${figure + 2}"]
    incorrect:
      - $figure => تتساوى عشرات الألوف، فننتقل إلى آحاد الألوف، وهي أكبر في السُّفْليّ.
      - ${figure - 1} => هذا الرقم أصغر من $figure، فيصير العُلْويّ أصغر.
    hint: نجرّب كلّ رقم. إذا تساوى الرقمان، ننظر إلى المنزلة التالية.
    solution: يصلح كلّ رقم أكبر من $figure. أمّا $figure فلا يصلح، لأنّ آحاد الألوف في العُلْويّ أصغر.
    solutionImage: places $head${figure + 1}$lowTail $head$figure$highTail highlight 10000
page:
  rule: العدد الأكثر منازل هو الأكبر. إذا تساوى عدد المنازل، أقارن من اليسار حتّى أجد رقمين مختلفين.
  example: { text: ٦٢٨٠١٥٠ > ٦٢٤٩٧٠٠, image: places 6280150 6249700 highlight 10000 }
  exercises:
    - { text: أضع إشارة المقارنة, items: [٩٤٥٨٠٠ ☐ ١٠٢٣٠٠٠, ٧٣١٦٠٤٢ ☐ ٧٣١٥٩٨٠] }
    - { text: أرتّب تنازليًّا, items: [٥٠٨٢٠٠٠، ٨٥٢٠٠٠، ٥٨٠٢٠٠٠] }
