title: قسمة كسرين عاديين
semester: 1
unit: 2
unitTitle: ضرب الكسور العادية وقسمتها
order: 4
printedPage: 45
syllabus: 2-4
image: 🥛
skills:
  - code: divide-fractions
    title: قسمة كسر عادي على كسر عادي
    prerequisite: 5/whole-divided-by-fraction
    tip: ليطوِ طفلكم شريط ورق أثمانًا ويلوّن ثلاثة أرباعه، ثم يعدّ كم مرّة يجد ثلاثة أثمان في الملوّن، ويتحقّق بالضرب في المقلوب.
steps:
  - explain: كَمْ تُسْعًا فِي الثُّلُثَيْنِ؟ ((+)) نُلَوِّنُ الثُّلُثَيْنِ عَلَى لَوْحَةِ الْكُسُورِ، ((+)) وَنَعُدُّ الْأَتْسَاعَ تَحْتَهُمَا، فَنَجِدُهَا سِتَّةً. هَذَا مَعْنَى قِسْمَةِ ثُلُثَيْنِ عَلَى تُسْعٍ.
    heading: لَوْحَةُ الْكُسُورِ
    image: svg mathematics-5/s1-fraction-wall
    caption: ٢/٣ ÷ ١/٩ = ٦
  - ask: count-on-wall
  - example: نَصِلُ إِلَى النَّاتِجِ نَفْسِهِ دُونَ لَوْحَةٍ. ((+)) نُبْقِي الْكَسْرَ الْأَوَّلَ كَمَا هُوَ، وَنَضْرِبُهُ فِي مَقْلُوبِ الثَّانِي. ((+)) ثُمَّ نُبَسِّطُ، فَيَنْتُجُ سِتَّةٌ.
    heading: نَقْلِبُ الْكَسْرَ الثَّانِيَ
    image: text 2/3 ÷ 1/9 | = 2/3 × 9/1 | = 18/3 = 6
  - ask: invert-divisor
  - ask: yoghurt-cups
  - example: نَقْسِمُ خُمُسَيْنِ عَلَى ثَلَاثَةِ أَرْبَاعٍ، ((+)) فَنَضْرِبُ فِي أَرْبَعَةِ أَثْلَاثٍ. ((+)) النَّاتِجُ أَقَلُّ مِنْ وَاحِدٍ، لِأَنَّ الْمَقْسُومَ أَصْغَرُ مِنَ الْمَقْسُومِ عَلَيْهِ. ((+)) نَتَحَقَّقُ بِضَرْبِ النَّاتِجِ فِي الْمَقْسُومِ عَلَيْهِ، فَيَعُودُ الْمَقْسُومُ.
    heading: قَدْ يَكُونُ النَّاتِجُ كَسْرًا
    image: text 2/5 ÷ 3/4 | = 2/5 × 4/3 | = 8/15 | 8/15 × 3/4 = 24/60 = 2/5
  - ask: divide
  - ask: find-mistake
  - ask: missing-dividend
bank:
  - template: count-on-wall
    vars: { bottom: 2..5, top: 1..bottom-1, multiplier: 2..5, small: bottom * multiplier }
    where: small <= 10 && gcd(top, bottom) == 1
    count: 8
    number: كم مرّةً نجد ١/$small في $top/$bottom؟
    image: fraction $top/$bottom ; fraction 1/$small
    answer: ${top * multiplier}
    errors:
      - $small => هذا عددها في الواحد الصحيح. نعدّ ما يقع تحت الجزء الملوّن.
      - $top => هذا عدد الأجزاء الكبيرة الملوّنة. نعدّ الأجزاء الصغيرة تحتها.
    hint: نعدّ أجزاء الشريط السفليّ الواقعة تحت الجزء الملوّن من الشريط العلويّ.
    solution: $top/$bottom = ${top * multiplier}/$small، إذن $top/$bottom ÷ ١/$small = ${top * multiplier}.
    solutionImage: fraction $top/$bottom ; fraction ${top * multiplier}/$small
  - template: invert-divisor
    vars: &operands { firstBottom: 2..9, firstTop: 1..firstBottom-1, secondBottom: 3..10, secondTop: 2..secondBottom-1, top: firstTop * secondBottom, bottom: firstBottom * secondTop, quotient: top / bottom, reduced: fraction(quotient) }
    where: gcd(firstTop, firstBottom) == 1 && gcd(secondTop, secondBottom) == 1 && distinct(firstTop, firstBottom, secondTop, secondBottom)
    count: 7
    fill: نحوّل القسمة إلى ضرب، ونبدأ بالمقسوم.
    caption: $firstTop/$firstBottom ÷ $secondTop/$secondBottom
    answer: _${firstTop}_/_${firstBottom}_ × _${secondBottom}_/_${secondTop}_
    hint: نكتب الكسر الأوّل كما هو، ثم مقلوب الكسر الثاني.
    solution: يبقى $firstTop/$firstBottom كما هو، ونضربه في $secondBottom/$secondTop.
    solutionImage: text $firstTop/$firstBottom ÷ $secondTop/$secondBottom | = $firstTop/$firstBottom × $secondBottom/$secondTop
    exercise: 2
  - template: yoghurt-cups
    wordProblem: true
    vars: { amount: [1/2, 2/3, 3/4, 3/5, 4/5, 5/6, 9/10], portion: [1/6, 1/8, 1/10, 3/8, 3/10, 2/9], quotient: amount / portion }
    where: denominator(quotient) == 1 && quotient > 1
    count: 8
    number: في الإبريق $amount لتر من اللبن، وسعة الكوب $portion لتر. كم كوبًا نملأ؟
    answer: $quotient
    errors:
      - ${numerator(amount) * denominator(portion)} => هذا بسط الناتج بعد الضرب في المقلوب. بقي أن نقسمه على المقام.
      - ${denominator(portion)} => هذا مقام سعة الكوب. نضرب كمّيّة اللبن في مقلوب السعة.
    hint: نبحث كم مرّةً نجد $portion في $amount، فنقسم.
    solution: نقسم كمّيّة اللبن على سعة الكوب، فعدد الأكواب $quotient.
    solutionImage: text $amount ÷ $portion | = $amount × ${denominator(portion)}/${numerator(portion)} | = ${numerator(amount) * denominator(portion)}/${denominator(amount) * numerator(portion)} = $quotient
    exercise: 3
  - template: divide
    vars: *operands
    where: gcd(firstTop, firstBottom) == 1 && gcd(secondTop, secondBottom) == 1 && denominator(quotient) > 1 && bottom <= 40
    count: 12
    number: نكتب الناتج في أبسط صورة.
    caption: $firstTop/$firstBottom ÷ $secondTop/$secondBottom
    answer: ${fraction(quotient)}
    format: reducedFraction
    errors:
      - ${fraction(1 / quotient)} => قلبنا الكسر الأوّل، والذي نقلبه هو الثاني.
      - ${firstTop * secondTop}/${firstBottom * secondBottom} => ضربنا الكسرين دون أن نقلب الثاني.
    hint: نضرب الكسر الأوّل في مقلوب الثاني، ثم نبسّط إن أمكن.
    solution: نضرب في $secondBottom/$secondTop، فينتج ${fraction(quotient)}.
    solutionImage: text $firstTop/$firstBottom × $secondBottom/$secondTop | = $top/$bottom ${if(gcd(top, bottom) > 1, '| = $reduced', '')}
  - template: find-mistake
    table: |
      dividend; divisor; left; right; mistake; other; another
      3/7; 2/5; 7/3; 2/5; قلب الأوّل بدل الثاني; لم يقلب أيّ كسر; قلب الكسرين كليهما
      5/8; 3/4; 5/8; 3/4; لم يقلب أيّ كسر; قلب الأوّل بدل الثاني; قلب الكسرين كليهما
      2/9; 4/5; 9/2; 5/4; قلب الكسرين كليهما; لم يقلب أيّ كسر; قلب الأوّل بدل الثاني
      4/9; 5/7; 9/4; 5/7; قلب الأوّل بدل الثاني; قلب الكسرين كليهما; لم يقلب أيّ كسر
    choose: هذا حلّ خالد. ما خطؤه؟
    caption: $dividend ÷ $divisor = $left × $right
    correct: $mistake
    incorrect:
      - $other => كتب خالد $left مكان الكسر الأوّل، و$right مكان الثاني. أيّهما تغيّر؟
      - $another => كتب خالد $left مكان الكسر الأوّل، و$right مكان الثاني. أيّهما تغيّر؟
    hint: نقارن كلّ كسر قبل إشارة المساواة بما صار إليه بعدها.
    solution: الصواب أن يبقى الكسر الأوّل كما هو، ونقلب الثاني وحده.
    solutionImage: text $dividend ÷ $divisor | = $dividend × ${fraction(1 / divisor)} = ${fraction(dividend / divisor)}
    exercise: 2
  - template: missing-dividend
    vars: { divisor: [1/2, 1/3, 2/3, 3/4, 2/5], quotient: [1/2, 2/3, 3/4, 3/5, 5/6], dividend: divisor * quotient }
    where: divisor != quotient && denominator(dividend) <= 10
    count: 6
    number: ما المقسوم؟
    caption: ☐ ÷ $divisor = $quotient
    answer: ${fraction(dividend)}
    errors:
      - ${fraction(quotient / divisor)} => قسمنا الناتج مرّة أخرى. لنعود إلى المقسوم نضرب.
      - ${fraction(divisor / quotient)} => قسمنا الكسرين، ولنعود إلى المقسوم نضربهما.
    hint: نتذكّر كيف نتحقّق من القسمة بالضرب.
    solution: المقسوم هو حاصل ضرب الناتج في المقسوم عليه.
    solutionImage: text $quotient × $divisor = ${fraction(dividend)} | ${fraction(dividend)} ÷ $divisor = $quotient
    exercise: 2
page:
  rule: نُبقي الكسر الأوّل كما هو، ونضربه في مقلوب الكسر الثاني.
  example: { text: ٢/٣ ÷ ١/٩ = ٢/٣ × ٩ = ٦, image: svg mathematics-5/s1-fraction-wall }
  exercises:
    - { text: نجد الناتج في أبسط صورة, items: [٤/٥ ÷ ١/١٠, ٣/٨ ÷ ٦/٧] }
    - { text: نكمل, items: [٥/٩ ÷ ٢/٣ = ٥/٩ × ☐, ☐ ÷ ١/٤ = ٢/٥] }
    - { text: كم قطعةً نقصّ من خيط طوله ٦/٧ م؟, items: [طول القطعة ٢/٧ م] }
