title: الجمع والطرح على الأعداد الكسرية
semester: 1
unit: 4
unitTitle: الكسور العادية والأعداد الكسرية
order: 5
printedPage: 84
syllabus: 4-5
image: 🧵
skills:
  - code: add-subtract-mixed-numbers
    title: جمع الأعداد الكسرية وطرحها
    prerequisite: 4/add-subtract-fractions
    tip: عند شراء الخضار اسألوا طفلكم عن مجموع كيلوغرامين ونصف وكيلوغرام وربع. ليجمع الكسرين أوّلًا، ثم العددين الصحيحين.
steps:
  - explain: عِنْدَ الْخَيَّاطَةِ مِتْرٌ وَخُمْسٌ مِنَ الْقُمَاشِ، ((+)) وَاشْتَرَتْ مِتْرًا وَخُمْسَيْنِ. نَجْمَعُ الْكَسْرَيْنِ أَوَّلًا، ثُمَّ الْعَدَدَيْنِ الصَّحِيحَيْنِ. ((+)) صَارَ عِنْدَهَا مِتْرَانِ وَثَلَاثَةُ أَخْمَاسٍ.
    heading: الْكَسْرَانِ، ثُمَّ الصَّحِيحَانِ
    image: fraction 6/5 ; fraction 7/5 ~ fraction 13/5
    caption: ١ ١/٥ + ١ ٢/٥ = ٢ ٣/٥
  - ask: add-like
  - example: فِي الطَّرْحِ نَفْعَلُ مِثْلَ ذَلِكَ. الْكَسْرَانِ هُنَا غَيْرُ مُتَجَانِسَيْنِ، ((+)) فَنَكْتُبُ النِّصْفَ ثَلَاثَةَ أَسْدَاسٍ. ((+)) نَطْرَحُ الْكَسْرَيْنِ، ثُمَّ الْعَدَدَيْنِ الصَّحِيحَيْنِ.
    heading: نُوَحِّدُ الْمَقَامَيْنِ أَوَّلًا
    image: text 7 5/6 − 3 1/2 | = 7 5/6 − 3 3/6 | = 4 2/6
  - ask: subtract-like
  - ask: unlike-fractions
    row: 1
  - ask: market-basket
    row: 2
  - example: نَطْرَحُ وَاحِدًا وَرُبْعًا مِنْ ثَلَاثَةٍ. نَحْتَاجُ إِلَى أَرْبَاعٍ، فَنَكْتُبُ الثَّلَاثَةَ اثْنَيْنِ وَأَرْبَعَةَ أَرْبَاعٍ. ((+)) نَطْرَحُ، ((+)) فَيَبْقَى وَاحِدٌ وَثَلَاثَةُ أَرْبَاعٍ.
    heading: نَطْرَحُ مِنْ عَدَدٍ صَحِيحٍ
    image: fraction 12/4 - 5/4 circle ; text 2 4/4 − 1 1/4 = 1 3/4
    caption: ٣ = ٢ ٤/٤
  - ask: rename-whole
  - ask: ribbon-left
  - example: مَجْمُوعُ الْكَسْرَيْنِ هُنَا ((+)) أَرْبَعَةُ أَثْلَاثٍ، أَيْ وَاحِدٌ وَثُلُثٌ. ((+)) نَضُمُّ الْوَاحِدَ إِلَى الْعَدَدِ الصَّحِيحِ.
    heading: إِذَا زَادَ الْكَسْرُ عَلَى الْوَاحِدِ
    image: text 2 2/3 + 4 2/3 | = 6 + 4/3 = 6 + 1 1/3 | = 7 1/3
  - ask: add-with-regrouping
  - homeTask: اُسْكُبْ فِي إِبْرِيقٍ كُوبًا وَنِصْفًا مِنَ الْمَاءِ، ثُمَّ كُوبَيْنِ وَرُبْعًا. اُحْسُبِ الْمَجْمُوعَ، وَتَحَقَّقْ بِتَفْرِيغِهِ فِي أَكْوَابٍ.
    image: text 1 1/2 + 2 1/4 = ?
bank:
  - template: add-like
    vars: { bottom: 5..10, first: 1..bottom-2, second: 1..bottom-first-1, firstWhole: 2..5, secondWhole: 1..4, whole: firstWhole + secondWhole }
    where: first != second
    count: 7
    number: نجد ناتج الجمع.
    caption: $firstWhole $first/$bottom + $secondWhole $second/$bottom
    answer: $whole ${first + second}/$bottom
    errors:
      - $whole ${first + second}/${2 * bottom} => لا نجمع المقامين. يبقى المقام $bottom.
      - ${first + second}/$bottom => جمعنا الكسرين، وبقي أن نجمع العددين الصحيحين.
    hint: نجمع الكسرين، ثم العددين الصحيحين.
    solution: مجموع الكسرين ${first + second}/$bottom، ومجموع العددين الصحيحين $whole.
    solutionImage: text $first/$bottom + $second/$bottom = ${first + second}/$bottom | $firstWhole + $secondWhole = $whole | الناتج $whole ${first + second}/$bottom
  - template: subtract-like
    vars: { bottom: 5..10, first: 3..bottom-1, second: 1..first-1, firstWhole: 4..9, secondWhole: 1..firstWhole-1, whole: firstWhole - secondWhole }
    count: 7
    number: نجد ناتج الطرح.
    caption: $firstWhole $first/$bottom − $secondWhole $second/$bottom
    answer: $whole ${first - second}/$bottom
    errors:
      - $firstWhole ${first - second}/$bottom => طرحنا الكسرين، وبقي أن نطرح العددين الصحيحين.
      - $whole $first/$bottom => طرحنا العددين الصحيحين، وبقي أن نطرح الكسرين.
    hint: نطرح الكسر من الكسر، ثم العدد الصحيح من العدد الصحيح.
    solution: يبقى من الكسر ${first - second}/$bottom، ومن العدد الصحيح $whole.
    solutionImage: text $first/$bottom − $second/$bottom = ${first - second}/$bottom | $firstWhole − $secondWhole = $whole | الناتج $whole ${first - second}/$bottom
  - template: unlike-fractions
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
      firstWhole: 4..6
      secondWhole: 1..3
      whole: firstWhole + sign * secondWhole
      result: top * factor + sign * other
    where: common <= 10 && gcd(top, bottom) == 1 && gcd(other, common) == 1 && result > 0 && result < common && top + sign * other > 0
    count: 10
    number: نوحّد المقامين، ثم نجد الناتج.
    caption: $firstWhole $top/$bottom $operator $secondWhole $other/$common
    answer: $whole $result/$common
    errors:
      - $whole ${top + sign * other}/$common => غيّرنا مقام الكسر الأوّل، ونسينا أن نضرب بسطه في $factor.
    hint: نكتب كسرًا يكافئ $top/$bottom، ومقامه $common.
    solution: $top/$bottom = ${top * factor}/$common، فالناتج $whole $result/$common.
    solutionImage: text $firstWhole $top/$bottom $operator $secondWhole $other/$common | = $firstWhole ${top * factor}/$common $operator $secondWhole $other/$common | = $whole $result/$common
    exercise: 2
  - template: market-basket
    wordProblem: true
    table: |
      question; operator; sign; correction
      ما كتلة ما اشترته بالكيلوغرام؟; +; 1; هذا الفرق بين الكتلتين، والمطلوب مجموعهما.
      كم كيلوغرامًا تزيد البندورة على الباذنجان؟; −; -1; هذا مجموع الكتلتين، والمطلوب الفرق.
    vars:
      first: [1/2, 3/4, 3/5]
      second: [1/4, 1/8, 1/10, 3/10]
      firstWhole: 3..5
      secondWhole: 1..2
      common: denominator(second)
      whole: firstWhole + sign * secondWhole
      result: (first + sign * second) * common
    where: common > denominator(first) && common % denominator(first) == 0
    count: 8
    number: اشترت أمّ يوسف $firstWhole $first كغم من البندورة، و$secondWhole $second كغم من الباذنجان. $question
    answer: $whole $result/$common
    errors:
      - ${mixed(firstWhole + first - sign * (secondWhole + second))} => $correction
    hint: نقرّر هل نجمع أم نطرح، ثم نجعل مقام الكسرين $common.
    solution: $first = ${first * common}/$common، فالجواب $whole $result/$common كغم.
    solutionImage: text $firstWhole $first $operator $secondWhole $second | = $firstWhole ${first * common}/$common $operator $secondWhole $second | = $whole $result/$common
    exercise: 2
  - template: rename-whole
    vars: { whole: 4..9, bottom: 3..9, top: 1..bottom-1 }
    where: distinct(whole, whole - 1, bottom) && bottom != 5 && gcd(top, bottom) == 1
    count: 4
    fill: نريد أن نطرح ٢ $top/$bottom من $whole. كيف نكتب العدد $whole أوّلًا؟
    answer: $whole = _${whole - 1}_ _${bottom}_/$bottom
    incorrect:
      - $whole => حوّلنا واحدًا إلى كسر، فينقص العدد الصحيح واحدًا.
      - ١٠ => الواحد الصحيح كسر بسطه يساوي مقامه.
    hint: نأخذ واحدًا من $whole، ونكتبه كسرًا مقامه $bottom.
    solution: الواحد يساوي $bottom/$bottom، ويبقى من العدد الصحيح ${whole - 1}.
    solutionImage: text $whole = ${whole - 1} + 1 | = ${whole - 1} $bottom/$bottom
    exercise: 3
  - template: ribbon-left
    wordProblem: true
    vars: { total: 5..9, whole: 1..total-2, bottom: [4, 5, 8, 10], top: 1..bottom-1, rest: total - whole - 1 }
    where: gcd(top, bottom) == 1
    count: 7
    number: طول شريط $total أمتار. قصّت منه رهف $whole $top/$bottom متر لتزيين الصفّ. كم مترًا بقي؟
    answer: $rest ${bottom - top}/$bottom
    errors:
      - ${rest + 1} $top/$bottom => طرحنا العدد الصحيح، ولم نطرح الكسر.
      - ${rest + 1} ${bottom - top}/$bottom => حوّلنا واحدًا إلى كسر، فيصير العدد الصحيح ${total - 1} قبل الطرح.
    hint: نأخذ واحدًا من $total ونكتبه $bottom/$bottom، ثم نطرح.
    solution: بقي $rest ${bottom - top}/$bottom متر.
    solutionImage: text $total − $whole $top/$bottom | = ${total - 1} $bottom/$bottom − $whole $top/$bottom | = $rest ${bottom - top}/$bottom
    exercise: 3
  - template: add-with-regrouping
    vars: { bottom: 5..9, first: 2..bottom-1, second: 2..bottom-1, firstWhole: 2..5, secondWhole: 1..3, whole: firstWhole + secondWhole, rest: first + second - bottom }
    where: rest > 0
    count: 5
    choose: ما ناتج الجمع؟
    caption: $firstWhole $first/$bottom + $secondWhole $second/$bottom
    correct: ${whole + 1} $rest/$bottom
    incorrect:
      - $whole $rest/$bottom => في مجموع الكسرين واحد صحيح، ونسينا أن نضمّه.
      - $whole ${first + second}/${2 * bottom} => لا نجمع المقامين.
    hint: نجمع الكسرين، ونحوّل مجموعهما إلى عدد كسريّ.
    solution: مجموع الكسرين ١ $rest/$bottom، فنضمّ الواحد إلى $whole.
    solutionImage: text $whole + ${first + second}/$bottom | = $whole + 1 $rest/$bottom | = ${whole + 1} $rest/$bottom
page:
  rule: أوحّد المقامين إن اختلفا، ثم أجمع الكسرين أو أطرحهما، ثم العددين الصحيحين.
  example: { text: أوحّد المقامين ثم أجمع, image: text 2 1/3 + 3 2/9 | = 2 3/9 + 3 2/9 = 5 5/9 }
  exercises:
    - { text: أجد الناتج, items: [٤ ٢/٧ + ١ ٣/٧, ٨ ٥/٦ − ٢ ٤/٦] }
    - { text: أوحّد المقامين وأجد الناتج, items: [٣ ١/٤ + ٥ ٣/٨, ٦ ٤/٥ − ١ ١/٢] }
    - { text: أطرح من عدد صحيح, items: [٧ − ٤ ٢/٣] }
