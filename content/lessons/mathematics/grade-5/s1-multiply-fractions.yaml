title: ضرب كسرين عاديين
semester: 1
unit: 2
unitTitle: ضرب الكسور العادية وقسمتها
order: 2
printedPage: 35
syllabus: 2-2
image: 🥬
skills:
  - code: multiply-fractions
    title: ضرب كسرين عاديين والاختصار
    prerequisite: 5/whole-times-fraction
    tip: ضعوا نصف رغيف أمام طفلكم وليأخذ ثلثه، ثم اسألوه أيّ كسر من الرغيف الكامل أخذ، وليكتب جملة الضرب.
steps:
  - explain: زَرَعْنَا ثَلَاثَةَ أَخْمَاسِ الْحَاكُورَةِ خُضَارًا، وَهِيَ الْأَعْمِدَةُ الزَّرْقَاءُ، وَنِصْفُهَا مُلُوخِيَّةٌ. ((+)) نُلَوِّنُ نِصْفَ الشَّكْلِ بِالْأَصْفَرِ، فَيَصِيرُ نِصْفُ الْأَزْرَقِ أَخْضَرَ. فَالْمُلُوخِيَّةُ ثَلَاثَةُ أَجْزَاءٍ مِنْ عَشَرَةٍ. أَخَذْنَا جُزْءًا مِنْ جُزْءٍ، فَالنَّاتِجُ أَصْغَرُ مِنْ كِلَا الْكَسْرَيْنِ.
    heading: كَسْرٌ مِنْ كَسْرٍ
    image: fraction 3/5 × 1/2
    caption: ١/٢ الـ ٣/٥ = ١/٢ × ٣/٥ = ٣/١٠
  - ask: read-grid
  - example: نَحْسُبُ ثُلُثَيْنِ فِي أَرْبَعَةِ أَخْمَاسٍ دُونَ رَسْمٍ. ((+)) نَضْرِبُ الْبَسْطَيْنِ، وَنَضْرِبُ الْمَقَامَيْنِ. ((+)) النَّاتِجُ ثَمَانِيَةٌ عَلَى خَمْسَةَ عَشَرَ.
    heading: بَسْطٌ فِي بَسْطٍ، وَمَقَامٌ فِي مَقَامٍ
    image: text 2/3 × 4/5 | = (2 × 4)/(3 × 5) | = 8/15
  - ask: multiply
    with: { firstTop: 3, firstBottom: 4, secondTop: 3, secondBottom: 7 }
  - ask: compare-product
  - example: يَسْهُلُ الضَّرْبُ إِذَا اخْتَصَرْنَا بَسْطًا مَعَ مَقَامٍ. ((+)) نَقْسِمُ الْأَرْبَعَةَ وَالثَّمَانِيَةَ عَلَى أَرْبَعَةٍ، ((+)) وَالثَّلَاثَةَ وَالتِّسْعَةَ عَلَى ثَلَاثَةٍ. ((+)) ثُمَّ نَضْرِبُ، فَيَنْتُجُ سُدُسٌ.
    heading: الِاخْتِصَارُ قَبْلَ الضَّرْبِ
    image: svg mathematics-5/s1-cancelling
  - ask: cancel-step
  - ask: cancel-and-multiply
  - ask: embroidery
  - homeTask: نَطْوِي وَرَقَةً أَرْبَاعًا بِالطُّولِ، وَنُلَوِّنُ ثَلَاثَةً. ثُمَّ نَطْوِيهَا نِصْفَيْنِ بِالْعَرْضِ، وَنُخَطِّطُ نِصْفَ الْمُلَوَّنِ. أَيَّ كَسْرٍ مِنَ الْوَرَقَةِ خَطَّطْنَا؟
    image: 📄 🖍️
bank:
  - template: read-grid
    vars: { columnCount: 3..5, columnTop: 1..columnCount-1, rowCount: 2..4, rowTop: 1..rowCount-1, overlap: columnTop * rowTop, cellCount: columnCount * rowCount }
    where: gcd(columnTop, columnCount) == 1 && gcd(rowTop, rowCount) == 1 && overlap > 1
    count: 8
    number: الأجزاء الخضراء هي $rowTop/$rowCount الـ $columnTop/$columnCount. أيّ كسر من الشكل كلّه تمثّل؟
    image: fraction $columnTop/$columnCount × $rowTop/$rowCount
    answer: $overlap/$cellCount
    errors:
      - $overlap/${cellCount - overlap} => المقام عدد الأجزاء كلّها، ومعها الخضراء.
      - $overlap/${columnTop * rowCount} => هذا كسر من الأعمدة المظلّلة، والمطلوب من الشكل كلّه.
    hint: البسط عدد الأجزاء الخضراء، والمقام عدد أجزاء الشكل كلّها.
    solution: الأجزاء الخضراء $overlap من $cellCount، أي $rowTop/$rowCount × $columnTop/$columnCount = $overlap/$cellCount.
    solutionImage: fraction $columnTop/$columnCount × $rowTop/$rowCount
  - template: multiply
    vars: { firstBottom: 2..9, firstTop: 1..firstBottom-1, secondBottom: 3..10, secondTop: 2..secondBottom-1, top: firstTop * secondTop, bottom: firstBottom * secondBottom }
    where: gcd(top, bottom) == 1 && bottom <= 63
    count: 10
    number: ما ناتج الضرب؟
    caption: $firstTop/$firstBottom × $secondTop/$secondBottom
    answer: $top/$bottom
    errors:
      - $top/${firstBottom + secondBottom} => جمعنا المقامين، والصواب أن نضربهما.
      - ${firstTop * secondBottom}/${firstBottom * secondTop} => ضربنا بسطًا في مقام. نضرب البسطين معًا، والمقامين معًا.
      - $top/$secondBottom => ضربنا البسطين، ونسينا أن نضرب المقامين.
    hint: نضرب البسط في البسط، والمقام في المقام.
    solution: البسط $firstTop × $secondTop = $top، والمقام $firstBottom × $secondBottom = $bottom.
    solutionImage: text ($firstTop × $secondTop)/($firstBottom × $secondBottom) | = $top/$bottom
  - template: compare-product
    vars: { bottom: 3..9, top: 2..bottom-1, factorBottom: 3..7, factorTop: 1..factorBottom-1, direction: [1, 2], sign: "if(direction == 1, '<', '>')", opposite: "if(direction == 1, '>', '<')" }
    where: gcd(top, bottom) == 1 && gcd(factorTop, factorBottom) == 1 && bottom != factorBottom
    count: 6
    choose: نختار الإشارة المناسبة دون أن نحسب.
    caption: ${if(direction == 1, '($factorTop/$factorBottom × $top/$bottom) ☐ $top/$bottom', '$top/$bottom ☐ ($factorTop/$factorBottom × $top/$bottom)')}
    correct: $sign
    incorrect:
      - $opposite => الضرب في كسر أقلّ من واحد يعطينا جزءًا من العدد، والجزء أصغر من الكلّ.
      - = => يبقى العدد كما هو إذا ضربناه في ١، ونحن ضربناه في أقلّ من ١.
    hint: هل يعطينا الضرب هنا $top/$bottom كلّه، أم جزءًا منه؟
    solution: حاصل الضرب هو الأجزاء الخضراء، وهو جزء من $top/$bottom، فهو أصغر منه.
    solutionImage: fraction $top/$bottom × $factorTop/$factorBottom
    exercise: 2
  - template: cancel-step
    vars: { common: 2..5, top: 1..3, bottom: 2..5, firstBottom: [7, 9], secondTop: [1, 3, 5, 7], firstTop: common * top, secondBottom: common * bottom }
    where: top != bottom && firstTop < firstBottom && secondTop < secondBottom && gcd(top * secondTop, bottom * firstBottom) == 1 && gcd(common, firstBottom * secondTop) == 1
    count: 7
    fill: نختصر $firstTop مع $secondBottom بقسمتهما على $common.
    caption: $firstTop/$firstBottom × $secondTop/$secondBottom
    answer: _${top}_/$firstBottom × $secondTop/_${bottom}_
    incorrect:
      - ${secondBottom - common} => طرحنا، والاختصار قسمة.
      - $secondBottom => نقسم العددين كليهما، لا البسط وحده.
    hint: نضع مكان كلّ من العددين ناتج قسمته على $common.
    solution: $firstTop ÷ $common = $top، و$secondBottom ÷ $common = $bottom.
    solutionImage: text ($firstTop ÷ $common)/$firstBottom × $secondTop/($secondBottom ÷ $common) | = $top/$firstBottom × $secondTop/$bottom = ${top * secondTop}/${firstBottom * bottom}
  - template: cancel-and-multiply
    vars: { firstBottom: 4..21, firstTop: 2..firstBottom-1, secondBottom: 4..24, secondTop: 2..secondBottom-1, firstCommon: "gcd(firstTop, secondBottom)", secondCommon: "gcd(secondTop, firstBottom)", product: firstTop * secondTop / firstBottom / secondBottom }
    where: firstCommon > 1 && secondCommon > 1 && firstBottom != secondTop && firstTop != secondBottom && gcd(firstTop, firstBottom) == 1 && gcd(secondTop, secondBottom) == 1 && denominator(product) <= 15
    count: 9
    number: نختصر، ثم نكتب الناتج في أبسط صورة.
    caption: $firstTop/$firstBottom × $secondTop/$secondBottom
    answer: ${fraction(product)}
    format: reducedFraction
    errors:
      - ${fraction(product / firstCommon)} => إذا قسمنا بسطًا على عدد، قسمنا مقامًا على العدد نفسه.
      - ${firstTop + secondTop}/${firstBottom + secondBottom} => جمعنا، والمطلوب أن نضرب.
    hint: نبحث عن عامل مشترك لبسط كلّ كسر ومقام الكسر الآخر.
    solution: نقسم $firstTop و$secondBottom على $firstCommon، ونقسم $secondTop و$firstBottom على $secondCommon.
    solutionImage: text $firstTop/$firstBottom × $secondTop/$secondBottom | = ${firstTop / firstCommon}/${firstBottom / secondCommon} × ${secondTop / secondCommon}/${secondBottom / firstCommon} | = ${fraction(product)}
  - template: embroidery
    wordProblem: true
    vars: { done: [2/3, 3/4, 4/5, 5/6, 3/8], red: [1/2, 1/3, 2/3, 2/5, 3/4], product: done * red, reduced: fraction(product) }
    where: done > red && denominator(product) <= 15
    count: 7
    number: طرّزت جدّتي $done قطعة قماش، وجعلت $red الجزء المطرّز باللون الأحمر. ما الكسر الذي يمثّل التطريز الأحمر من القطعة كلّها؟
    answer: ${fraction(product)}
    errors:
      - ${fraction(done - red)} => طرحنا، ولإيجاد كسر من كسر نضرب.
      - $red => هذا كسر من الجزء المطرّز، والمطلوب من القطعة كلّها.
    hint: نبحث عن جزء من جزء. أيّ عمليّة تناسب ذلك؟
    solution: $red × $done = ${fraction(product)} القطعة.
    solutionImage: text $red × $done | = ${numerator(red) * numerator(done)}/${denominator(red) * denominator(done)} ${if(denominator(product) < denominator(red) * denominator(done), '| = $reduced', '')}
    exercise: 3
page:
  rule: نضرب البسطين ونضرب المقامين. ويمكن قبل ذلك أن نقسم بسطًا ومقامًا على عامل مشترك.
  example: { text: ١/٢ × ٣/٥ = ٣/١٠, image: fraction 3/5 × 1/2 }
  exercises:
    - { text: نجد الناتج في أبسط صورة, items: [٢/٧ × ٣/٥, ٥/٨ × ٤/١٥] }
    - { text: نضع الإشارة المناسبة, items: [٢/٣ × ٧/٩ ☐ ٧/٩] }
    - { text: كم لترًا من الحليب شربنا؟, items: [شربنا ١/٣ إبريق فيه ٩/١٠ لتر] }
