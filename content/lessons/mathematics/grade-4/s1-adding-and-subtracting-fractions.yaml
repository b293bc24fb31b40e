title: جمع وطرح الكسور
semester: 1
unit: 4
unitTitle: الكسور العادية والأعداد الكسرية
order: 3
printedPage: 76
syllabus: 4-3
image: 🥬
skills:
  - code: add-subtract-fractions
    title: جمع الكسور المتجانسة وغير المتجانسة وطرحها
    prerequisite: 4/scale-and-simplify-fractions
    tip: اسكبوا نصف كوب ماء ثم ربع كوب في كوب واحد. اسألوا طفلكم كم ربعًا صار فيه، ولماذا لا يصحّ أن نجمع المقامين.
steps:
  - explain: زَرَعَ أَبُو سَامِي ثَلَاثَةَ أَثْمَانِ أَرْضِهِ خَسًّا، ((+)) وَثُمْنَيْنِ بَصَلًا، فَزَرَعَ خَمْسَةَ أَثْمَانٍ. الْكَسْرَانِ مُتَجَانِسَانِ، فَنَجْمَعُ الْبَسْطَيْنِ، وَيَبْقَى الْمَقَامُ كَمَا هُوَ.
    heading: نَجْمَعُ كَسْرَيْنِ مُتَجَانِسَيْنِ
    image: fraction 3/8 + 2/8
    caption: ٣/٨ + ٢/٨ = ٥/٨
  - ask: add-like
  - example: كَمْ بَقِيَ مِنَ الْأَرْضِ؟ الْوَاحِدُ الصَّحِيحُ ثَمَانِيَةُ أَثْمَانٍ. ((+)) نَطْرَحُ الْبَسْطَ مِنَ الْبَسْطِ، فَتَبْقَى ثَلَاثَةُ أَثْمَانٍ.
    heading: نَطْرَحُ مِنَ الْوَاحِدِ
    image: fraction 8/8 - 5/8
    caption: ١ − ٥/٨ = ٨/٨ − ٥/٨ = ٣/٨
  - ask: subtract-like
  - ask: remaining-share
  - example: نَجْمَعُ نِصْفًا وَثَلَاثَةَ أَعْشَارٍ. الْقِطَعُ مُخْتَلِفَةٌ، فَنُوَحِّدُ الْمَقَامَيْنِ أَوَّلًا. ((+)) النِّصْفُ خَمْسَةُ أَعْشَارٍ، ((+)) وَمَعَهَا ثَلَاثَةٌ، فَالْمَجْمُوعُ ثَمَانِيَةُ أَعْشَارٍ.
    heading: كَسْرَانِ غَيْرُ مُتَجَانِسَيْنِ
    image: fraction 1/2 ; fraction 5/10 + 3/10
    caption: ١/٢ + ٣/١٠ = ٥/١٠ + ٣/١٠ = ٨/١٠
  - ask: related-denominators
    row: 1
  - example: نَطْرَحُ رُبْعًا مِنْ ثُلُثَيْنِ. ((+)) نَضْرِبُ بَسْطَ كُلِّ كَسْرٍ وَمَقَامَهُ، فِي مَقَامِ الْآخَرِ. ((+)) صَارَا مُتَجَانِسَيْنِ، فَنَطْرَحُ. وَنَتَحَقَّقُ بِجَمْعِ النَّاتِجِ وَالْمَطْرُوحِ.
    heading: نُغَيِّرُ الْكَسْرَيْنِ مَعًا
    image: text 2/3 − 1/4 | = (2 × 4)/(3 × 4) − (1 × 3)/(4 × 3) | = 8/12 − 3/12 = 5/12
    caption: ٥/١٢ + ٣/١٢ = ٨/١٢
  - ask: unrelated-denominators
    row: 1
  - ask: juice-jug
  - ask: check-by-adding
bank:
  - template: add-like
    vars: { bottom: 5..15, first: 1..bottom-3, second: 2..bottom-first-1 }
    where: bottom != 8 && first != second
    count: 6
    number: نجد ناتج الجمع.
    caption: $first/$bottom + $second/$bottom
    answer: ${first + second}/$bottom
    errors:
      - ${first + second}/${2 * bottom} => جمعنا المقامين. حجم القطعة لم يتغيّر، فيبقى المقام $bottom.
    hint: القطع من الحجم نفسه، فنجمع عددها.
    solution: نجمع البسطين، ويبقى المقام، فالناتج ${first + second}/$bottom.
    solutionImage: fraction $first/$bottom + $second/$bottom
  - template: add-three
    vars: { bottom: 10..15, first: 1..4, second: 2..5, third: 1..5, total: first + second + third }
    where: total < bottom && distinct(first, second, third)
    count: 4
    number: نجمع الكسور الثلاثة.
    caption: $first/$bottom + $second/$bottom + $third/$bottom
    answer: $total/$bottom
    errors:
      - $total/${3 * bottom} => لا نجمع المقامات. يبقى المقام $bottom.
      - ${first + second}/$bottom => بقي أن نزيد الكسر الثالث.
    hint: نجمع أيّ كسرين أوّلًا، ثم نزيد الثالث.
    solution: مجموع البسوط $total، والمقام $bottom.
    solutionImage: fraction ${first + second}/$bottom + $third/$bottom ; text ${first + second}/$bottom + $third/$bottom = $total/$bottom
  - template: subtract-like
    vars: { bottom: 6..13, first: 4..bottom-1, second: 1..first-2 }
    where: first + second < bottom
    count: 5
    number: نجد ناتج الطرح.
    caption: $first/$bottom − $second/$bottom
    answer: ${first - second}/$bottom
    errors:
      - ${first + second}/$bottom => جمعنا البسطين، والإشارة طرح.
    hint: نطرح البسطين، ولا نغيّر المقام.
    solution: $first − $second = ${first - second}، فالناتج ${first - second}/$bottom.
    solutionImage: fraction $first/$bottom - $second/$bottom
  - template: remaining-share
    wordProblem: true
    table: |
      opening; whole
      طرّزت جدّتي; الوسادة
      دهن أبي; السور
      أكلت العائلة; الكعكة
    vars: { bottom: 5..10, top: 2..bottom-1 }
    where: gcd(top, bottom) == 1 && bottom != 8
    count: 6
    number: $opening $top/$bottom $whole. ما الكسر الذي يمثّل الجزء الباقي؟
    answer: ${bottom - top}/$bottom
    errors:
      - $top/$bottom => هذا هو الجزء الذي انتهى، والمطلوب ما بقي.
      - ${top - 1}/$bottom => الواحد الصحيح هو $bottom/$bottom، وليس ١/$bottom.
    hint: الشيء كلّه واحد صحيح. نكتبه كسرًا بسطه يساوي مقامه، ثم نطرح.
    solution: $bottom/$bottom − $top/$bottom = ${bottom - top}/$bottom.
    solutionImage: fraction $bottom/$bottom - $top/$bottom
  - template: related-denominators
    table: |
      operator; sign
      +; 1
      −; -1
    vars:
      bottom: 2..5
      top: 1..bottom-1
      factor: 2..4
      common: bottom * factor
      other: 1..common-1
      scaled: top * factor
      result: scaled + sign * other
    where: common <= 15 && gcd(top, bottom) == 1 && gcd(other, common) == 1 && result > 0 && result < common && common != 10 && result != top
    count: 10
    fill: نوحّد المقامين، ثم نجد الناتج.
    caption: $top/$bottom $operator $other/$common
    answer: _${scaled}_/$common $operator $other/$common = _${result}_/$common
    incorrect:
      - $top => ضربنا المقام في $factor، فنضرب البسط فيه أيضًا.
    hint: في أيّ عدد نضرب $bottom ليصير $common؟ نضرب البسط فيه.
    solution: $top/$bottom = $scaled/$common، فالناتج $result/$common.
    solutionImage: fraction $top/$bottom ; fraction $scaled/$common $operator $other/$common
    exercise: 2
  - template: unrelated-denominators
    table: |
      operator; sign
      +; 1
      −; -1
    vars:
      firstBottom: 2..7
      secondBottom: 3..7
      firstTop: 1..firstBottom-1
      secondTop: 1..secondBottom-1
      common: firstBottom * secondBottom
      firstScaled: firstTop * secondBottom
      secondScaled: secondTop * firstBottom
      result: firstScaled + sign * secondScaled
    where: gcd(firstBottom, secondBottom) == 1 && gcd(firstTop, firstBottom) == 1 && gcd(secondTop, secondBottom) == 1 && common <= 30 && common != 12 && result > 0 && result < common && firstTop + sign * secondTop > 0
    count: 10
    number: نجد الناتج.
    caption: $firstTop/$firstBottom $operator $secondTop/$secondBottom
    answer: $result/$common
    errors:
      - ${firstTop + sign * secondTop}/$common => غيّرنا المقامين، ونسينا أن نضرب البسطين.
      - ${if(sign > 0, firstTop + secondTop, firstScaled + secondScaled)}/${if(sign > 0, firstBottom + secondBottom, common)} => ${if(sign > 0, 'لا نجمع المقامين، بل نوحّدهما أوّلًا.', 'جمعنا الكسرين، والإشارة طرح.')}
    hint: نضرب بسط كلّ كسر ومقامه في مقام الآخر، فيصير المقامان $common.
    solution: بعد توحيد المقامين يصير البسطان $firstScaled و$secondScaled، فالناتج $result/$common.
    solutionImage: text $firstTop/$firstBottom $operator $secondTop/$secondBottom | = $firstScaled/$common $operator $secondScaled/$common | = $result/$common
    exercise: 2
  - template: juice-jug
    wordProblem: true
    vars: { bottom: 2..5, top: 1..bottom-1, factor: 2..3, common: bottom * factor, other: 1..3, result: top * factor - other }
    where: common <= 12 && gcd(top, bottom) == 1 && gcd(other, common) == 1 && result > 0 && top * factor + other < common
    count: 6
    number: في الإبريق $top/$bottom لتر من عصير الليمون. شرب عمر $other/$common لتر. كم لترًا بقي؟
    answer: $result/$common
    errors:
      - ${top * factor + other}/$common => جمعنا، والعصير ينقص عندما نشرب منه.
      - ${top * factor}/$common => هذا ما كان في الإبريق، وبقي أن نطرح ما شربه عمر.
    hint: نجعل مقام الكسرين $common، ثم نطرح.
    solution: ${top * factor}/$common − $other/$common = $result/$common، فبقي $result/$common لتر.
    solutionImage: fraction $top/$bottom ; fraction ${top * factor}/$common - $other/$common
    exercise: 2
  - template: check-by-adding
    vars: { bottom: 3..6, top: 2..bottom-1, common: 2 * bottom, other: 1..2*top-1 by 2, result: 2 * top - other }
    where: gcd(top, bottom) == 1 && result != other
    count: 4
    choose: أيّ عمليّة نتحقّق بها من هذا الطرح؟
    caption: $top/$bottom − $other/$common = $result/$common
    correct: $result/$common + $other/$common
    incorrect:
      - $top/$bottom + $other/$common => هذه لا تستعمل الناتج الذي نريد أن نتحقّق منه.
      - $result/$common + $top/$bottom => المطروح منه هو ما نريد الوصول إليه، فلا نجمعه.
    hint: نعيد المطروح إلى ما بقي.
    solution: مجموع الناتج والمطروح ${2 * top}/$common، وهو يكافئ المطروح منه $top/$bottom.
    solutionImage: fraction $result/$common + $other/$common ; fraction $top/$bottom
    exercise: 2
page:
  rule: لأجمع كسرين أو أطرحهما أجعلهما متجانسين، ثم أجمع البسطين أو أطرحهما، ويبقى المقام.
  example: { text: ١/٥ + ٧/١٠ = ٢/١٠ + ٧/١٠ = ٩/١٠, image: fraction 2/10 + 7/10 }
  exercises:
    - { text: أجد الناتج, items: [٤/١٣ + ٦/١٣, ٩/١٠ − ٧/١٠, ١ − ٢/٩] }
    - { text: أوحّد المقامين وأجد الناتج, items: [١/٤ + ٥/٨, ٣/٤ − ٢/٥] }
