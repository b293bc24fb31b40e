title: مقارنة الكسور
semester: 1
unit: 4
unitTitle: الكسور العادية والأعداد الكسرية
order: 2
printedPage: 73
syllabus: 4-2
image: 🥧
skills:
  - code: compare-unlike-fractions
    title: مقارنة الكسور بتوحيد المقامات
    prerequisite: 4/scale-and-simplify-fractions
    tip: قطّعوا رغيفًا ٤ قطع وآخر مثله ٨ قطع. اسألوا طفلكم أيّهما أكبر، ٣/٤ أم ٥/٨، وليتحقّق بوضع القطع بعضها فوق بعض.
steps:
  - explain: الْكُسُورُ الْمُتَجَانِسَةُ لَهَا الْمَقَامُ نَفْسُهُ، فَقِطَعُهَا مُتَسَاوِيَةٌ. ((+)) وَالْأَكْبَرُ بَيْنَهَا هُوَ صَاحِبُ الْبَسْطِ الْأَكْبَرِ.
    heading: الْمَقَامَانِ مُتَسَاوِيَانِ
    image: fraction 5/7 ; fraction 3/7
    caption: ٥/٧ > ٣/٧
  - ask: like-fractions
  - example: أَيُّهُمَا أَكْبَرُ، خُمْسَا فَطِيرَةٍ أَمْ ثُمْنَاهَا؟ الْبَسْطَانِ مُتَسَاوِيَانِ، وَالْخُمْسُ أَكْبَرُ مِنَ الثُّمْنِ. فَالْأَكْبَرُ هُنَا صَاحِبُ الْمَقَامِ الْأَصْغَرِ.
    heading: الْبَسْطَانِ مُتَسَاوِيَانِ
    image: fraction 2/5 circle & fraction 2/8 circle
    caption: ٢/٥ > ٢/٨
  - ask: equal-numerators
  - example: نُقَارِنُ ثُلُثَيْنِ ((+)) بِخَمْسَةِ أَتْسَاعٍ. اِخْتَلَفَ الْبَسْطَانِ وَالْمَقَامَانِ، فَنُوَحِّدُ الْمَقَامَيْنِ. ((+)) نَضْرِبُ بَسْطَ الْأَوَّلِ وَمَقَامَهُ فِي ثَلَاثَةٍ، فَيَصِيرُ سِتَّةَ أَتْسَاعٍ، ((+)) وَهُوَ الْأَكْبَرُ.
    heading: نُوَحِّدُ الْمَقَامَيْنِ
    image: fraction 2/3 ; fraction 5/9 ~ fraction 6/9 ; fraction 5/9
    caption: ٢/٣ = ٦/٩، و٦/٩ > ٥/٩
  - ask: related-denominators
    row: 2
  - ask: reading-race
  - example: هُنَا نُغَيِّرُ الْكَسْرَيْنِ مَعًا. نَضْرِبُ بَسْطَ كُلِّ كَسْرٍ وَمَقَامَهُ، فِي مَقَامِ الْآخَرِ. ((+)) يَصِيرُ الْمَقَامَانِ عِشْرِينَ، ((+)) فَنُقَارِنُ الْبَسْطَيْنِ. خَمْسَةَ عَشَرَ أَصْغَرُ مِنْ سِتَّةَ عَشَرَ.
    heading: نَضْرِبُ فِي مَقَامِ الْكَسْرِ الْآخَرِ
    image: text 3/4 = (3 × 5)/(4 × 5) = 15/20 | 4/5 = (4 × 4)/(5 × 4) = 16/20 | 3/4 < 4/5
  - ask: common-denominator
  - ask: unrelated-denominators
  - ask: order-fractions
bank:
  - template: like-fractions
    vars: { bottom: 6..12, small: 1..bottom-3, large: small+1..bottom-1 }
    where: bottom != 7
    count: 4
    choose: أيّ الكسرين أكبر؟
    correct: $large/$bottom
    incorrect:
      - $small/$bottom => القطع متساوية في الكسرين، وعددها هنا أقلّ.
    hint: المقامان متساويان، فننظر إلى البسطين.
    solution: الكسران متجانسان، و$large أكبر من $small.
    solutionImage: fraction $large/$bottom ; fraction $small/$bottom
  - template: equal-numerators
    vars:
      top: 1..5
      first: top+1..10
      second: top+1..10
      sign: if(first < second, '>', '<')
      opposite: if(first < second, '<', '>')
    where: abs(first - second) >= 2
    count: 7
    fill: نضع إشارة المقارنة المناسبة.
    answer: $top/$first _${sign}_ $top/$second
    incorrect:
      - $opposite => كلّما كبر المقام صغرت القطعة، فصغر الكسر.
      - = => عدد القطع متساوٍ، لكنّ حجمها مختلف.
    hint: البسطان متساويان. في أيّ الكسرين القطعة أكبر؟
    solution: الكسر الذي مقامه ${min(first, second)} قطعه أكبر، فهو الأكبر.
    solutionImage: fraction $top/$first ; fraction $top/$second
  - template: related-denominators
    table: |
      sign; offset; firstOther; secondOther
      >; -1; <; =
      <; 1; >; =
      =; 0; >; <
    vars: { bottom: 2..6, top: 1..bottom-1, factor: 2..4, common: bottom * factor, other: top * factor + offset }
    where: common <= 12 && gcd(top, bottom) == 1 && other != top && common != 9
    count: 10
    fill: نوحّد المقامين، ثم نضع الإشارة.
    answer: $top/$bottom _${sign}_ $other/$common
    incorrect:
      - $firstOther => الكسر الأوّل يكافئ ${top * factor}/$common. نقارن هذا البسط ببسط الكسر الثاني.
      - $secondOther => الكسر الأوّل يكافئ ${top * factor}/$common، فنقارن ${top * factor} بالعدد $other.
    hint: نكتب كسرًا يكافئ $top/$bottom، ومقامه $common.
    solution: $top/$bottom = ${top * factor}/$common، و${top * factor} $sign $other.
    solutionImage: fraction ${top * factor}/$common ; fraction $other/$common
    exercise: 2
  - template: reading-race
    wordProblem: true
    table: |
      offset; expected; firstOther; secondOther; conclusion
      -1; لمى; جنى; تساوتا; فقرأت لمى أكثر
      1; جنى; لمى; تساوتا; فقرأت جنى أكثر
      0; تساوتا; جنى; لمى; فقرأتا المقدار نفسه
    vars:
      bottom: 3..6
      top: 1..bottom-1
      factor: 2..3
      common: bottom * factor
      other: top * factor + offset
    where: common <= 12 && gcd(top, bottom) == 1 && other != top
    count: 8
    choose: تقرأ لمى وجنى القصّة نفسها. قرأت لمى $top/$bottom القصّة، وقرأت جنى $other/$common القصّة. مَن قرأت أكثر؟
    correct: $expected
    incorrect:
      - $firstOther => نوحّد المقامين أوّلًا. قرأت لمى ${top * factor}/$common القصّة.
      - $secondOther => قرأت لمى ${top * factor}/$common القصّة، فنقارن هذا الكسر بالكسر $other/$common.
    hint: نجعل مقام الكسرين $common، ثم نقارن البسطين.
    solution: $top/$bottom = ${top * factor}/$common، $conclusion.
    solutionImage: fraction ${top * factor}/$common ; fraction $other/$common
    exercise: 2
  - template: common-denominator
    vars: { firstBottom: 3..5, secondBottom: 4..7, firstTop: 1..firstBottom-1, secondTop: 2..secondBottom-1, common: firstBottom * secondBottom }
    where: gcd(firstBottom, secondBottom) == 1 && gcd(firstTop, firstBottom) == 1 && gcd(secondTop, secondBottom) == 1 && common != 20 && distinct(firstTop * secondBottom, secondTop * firstBottom, secondTop, firstTop + secondBottom)
    count: 6
    fill: نجعل الكسرين متجانسين.
    answer: $firstTop/$firstBottom = _${firstTop * secondBottom}_/$common ، $secondTop/$secondBottom = _${secondTop * firstBottom}_/$common
    incorrect:
      - $secondTop => ضربنا المقام في $firstBottom، فنضرب البسط فيه أيضًا.
      - ${firstTop + secondBottom} => نضرب البسط في $secondBottom، ولا نجمعهما.
    hint: نضرب بسط كلّ كسر في مقام الكسر الآخر.
    solution: نضرب بسط الأوّل ومقامه في $secondBottom، وبسط الثاني ومقامه في $firstBottom.
    solutionImage: text ($firstTop × $secondBottom)/($firstBottom × $secondBottom) = ${firstTop * secondBottom}/$common | ($secondTop × $firstBottom)/($secondBottom × $firstBottom) = ${secondTop * firstBottom}/$common
    exercise: 2
  - template: unrelated-denominators
    vars:
      firstBottom: 2..8
      secondBottom: 2..8
      firstTop: 1..firstBottom-1
      secondTop: 1..secondBottom-1
      common: firstBottom * secondBottom
      firstScaled: firstTop * secondBottom
      secondScaled: secondTop * firstBottom
      sign: if(firstScaled > secondScaled, '>', '<')
      opposite: if(firstScaled > secondScaled, '<', '>')
    where: gcd(firstBottom, secondBottom) == 1 && gcd(firstTop, firstBottom) == 1 && gcd(secondTop, secondBottom) == 1 && common <= 35 && common != 20 && firstTop != secondTop && abs(firstScaled - secondScaled) <= 4
    count: 10
    fill: نقارن بين الكسرين.
    answer: $firstTop/$firstBottom _${sign}_ $secondTop/$secondBottom
    incorrect:
      - $opposite => بعد توحيد المقامين يصير الأوّل $firstScaled/$common، والثاني $secondScaled/$common.
      - = => الكسران متقاربان، لكنّ بسطيهما يختلفان بعد توحيد المقامين.
    hint: نضرب بسط كلّ كسر ومقامه في مقام الآخر، ثم نقارن البسطين.
    solution: صار المقامان $common، و$firstScaled $sign $secondScaled.
    solutionImage: text $firstTop/$firstBottom = $firstScaled/$common | $secondTop/$secondBottom = $secondScaled/$common | $firstTop/$firstBottom $sign $secondTop/$secondBottom
    exercise: 2
  - template: order-fractions
    table: |
      low; middle; high; common
      ٣/٨; ١/٢; ٣/٤; 8
      ١/٣; ١/٢; ٥/٦; 6
      ١/٢; ٣/٥; ٧/١٠; 10
      ٥/١٢; ٢/٣; ٣/٤; 12
    order: نرتّب الكسور من الأصغر إلى الأكبر.
    items: [$low, $middle, $high]
    hint: نجعل مقامات الكسور كلّها $common، ثم نرتّب البسوط.
    solution: بعد توحيد المقامات تصير البسوط ${low * common}، ثم ${middle * common}، ثم ${high * common}.
    solutionImage: fraction ${low * common}/$common ; fraction ${middle * common}/$common ; fraction ${high * common}/$common
    exercise: 2
page:
  rule: إذا تساوى البسطان، فالأكبر صاحب المقام الأصغر. وإلّا أوحّد المقامين، ثم أقارن البسطين.
  example: { text: ٣/٥ = ٦/١٠، فهو أصغر من ٩/١٠, image: fraction 6/10 ; fraction 9/10 }
  exercises:
    - { text: أضع إشارة المقارنة, items: [٤/٩ ☐ ٧/٩, ٣/٤ ☐ ٣/١٠] }
    - { text: أوحّد المقامين وأقارن, items: [٣/٤ ☐ ٥/٨, ٢/٣ ☐ ٥/٧] }
