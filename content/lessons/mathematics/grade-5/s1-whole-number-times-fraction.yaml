title: ضرب عدد صحيح في كسر عادي
semester: 1
unit: 2
unitTitle: ضرب الكسور العادية وقسمتها
order: 1
printedPage: 30
syllabus: 2-1
image: 🫓
skills:
  - code: whole-times-fraction
    title: ضرب عدد صحيح في كسر عادي وإيجاد كسر من عدد
    prerequisite: 4/scale-and-simplify-fractions
    tip: ضعوا ١٢ حبّة زيتون في صحن، وليحسب طفلكم ثلثيها بالضرب، ثم يقسمها ثلاث كومات ويعدّ كومتين ليتحقّق.
steps:
  - explain: قَسَمْنَا لَوْحَ السِّمْسِمِيَّةِ سَبْعَةَ أَجْزَاءٍ مُتَسَاوِيَةٍ. أَخَذَ سَامِرٌ سُبُعَيْنِ، ((+)) وَأُخْتُهُ سُبُعَيْنِ، ((+)) وَأَخُوهُ سُبُعَيْنِ. ((+)) هَذَا جَمْعٌ مُتَكَرِّرٌ، أَيْ ضَرْبٌ. نَضْرِبُ الْعَدَدَ الصَّحِيحَ فِي الْبَسْطِ، وَلَا نُغَيِّرُ الْمَقَامَ، فَيَنْتُجُ سِتَّةُ أَسْبَاعٍ.
    heading: الضَّرْبُ جَمْعٌ مُتَكَرِّرٌ
    image: fraction 2/7 ~ fraction 4/7 ~ fraction 6/7 ; text 2/7 + 2/7 + 2/7 = 3 × 2/7 = 6/7
  - ask: repeated-addition
    with: { whole: 4, top: 2, bottom: 9 }
  - example: نَقْفِزُ مِنَ الصِّفْرِ ((+)) ثَلَاثَ ((+)) قَفَزَاتٍ، ((+)) كُلٌّ مِنْهَا ثَلَاثَةُ أَرْبَاعٍ. ((+)) نَصِلُ إِلَى تِسْعَةِ أَرْبَاعٍ، أَيِ اثْنَيْنِ وَرُبْعٍ.
    heading: عَلَى خَطِّ الْأَعْدَادِ
    image: line 0 3 by 1/4 labels 0 1 2 3 jump 0 3/4 6/4 9/4 ; text 3 × 3/4 = 9/4 = 2 1/4
  - ask: number-line
  - ask: multiply
    with: { whole: 6, top: 2, bottom: 9 }
  - example: فِي الصَّحْنِ عِشْرُونَ حَبَّةَ تِينٍ، أَكَلْنَا ثَلَاثَةَ أَخْمَاسِهَا. ((+)) لِنَجِدَ كَسْرًا مِنْ عَدَدٍ، نَضْرِبُهُمَا بِأَيِّ تَرْتِيبٍ. ((+)) ثُمَّ نَقْسِمُ الْبَسْطَ عَلَى الْمَقَامِ. أَكَلْنَا اثْنَتَيْ عَشْرَةَ حَبَّةً.
    heading: كَسْرٌ مِنْ عَدَدٍ
    image: tape 4 | 4 | 4 | 4 | 4 shade 3 total 20 ; text 3/5 الـ 20 = 3/5 × 20 | = 60/5 = 12
  - ask: fraction-of-number
  - ask: soap-oil
  - ask: remaining-trees
bank:
  - template: repeated-addition
    vars: { whole: 3..4, bottom: [5, 7, 9], top: 1..4 }
    where: top < bottom && gcd(top, bottom) == 1 && whole != top && whole * top != bottom
    count: 7
    fill: نكتب الجمع المتكرّر ضربًا، ونجد الناتج.
    caption: ${repeat(join([fraction(top / bottom), ''], ' + '), whole - 1)}$top/$bottom
    answer: _${whole}_ × $top/$bottom = _${whole * top}_/$bottom
    incorrect:
      - ${whole + top} => جمعنا العدد الصحيح والبسط، والصواب أن نضربهما.
      - ${whole * bottom} => نضرب العدد الصحيح في البسط، لا في المقام.
    hint: نعدّ كم مرّة تكرّر الكسر، ثم نضرب هذا العدد في البسط.
    solution: تكرّر الكسر $whole مرّات، فالبسط $whole × $top = ${whole * top}، ولا يتغيّر المقام.
    solutionImage: fraction $top/$bottom ~ fraction ${whole * top}/$bottom
  - template: number-line
    table: |
      jumpCount; top; bottom; end; points
      4; 2; 5; 2; 2/5 4/5 6/5 8/5
      4; 2; 3; 3; 2/3 4/3 6/3 8/3
      5; 1; 3; 2; 1/3 2/3 3/3 4/3 5/3
      3; 3; 5; 2; 3/5 6/5 9/5
      4; 3; 4; 3; 3/4 6/4 9/4 12/4
      5; 1; 4; 2; 1/4 2/4 3/4 4/4 5/4
    choose: أيّ جملة ضرب تمثّلها القفزات؟
    image: line 0 $end by 1/$bottom labels 0 1 2 $end jump 0 $points
    correct: $jumpCount × $top/$bottom
    incorrect:
      - ${jumpCount + 1} × $top/$bottom => عددنا النقاط. نعدّ القفزات، أي الأقواس.
      - $end × $top/$bottom => هذا آخر عدد على الخطّ، لا عدد القفزات.
      - $jumpCount × $top/${bottom + 1} => بين ٠ و١ على الخطّ $bottom مسافات متساوية، وعددها هو المقام.
    hint: نضرب عدد القفزات في طول القفزة الواحدة.
    solution: عدد القفزات $jumpCount، وطول كلّ منها $top/$bottom، فنصل إلى ${jumpCount * top}/$bottom.
    solutionImage: line 0 $end by 1/$bottom labels 0 1 2 $end jump 0 $points
  - template: multiply
    vars: { whole: 2..9, bottom: 3..9, top: 1..bottom-1, product: whole * top / bottom, reduced: fraction(product), mixedNumber: mixed(product) }
    where: gcd(top, bottom) == 1 && denominator(product) > 1 && product < 5
    count: 12
    number: نكتب الناتج في أبسط صورة.
    caption: $whole × $top/$bottom
    answer: ${fraction(product)}
    format: reducedFraction
    errors:
      - ${whole * top}/${whole * bottom} => ضربنا في البسط والمقام معًا. نضرب في البسط وحده.
      - $top/${whole * bottom} => ضربنا في المقام، والصواب أن نضرب في البسط.
      - ${whole + top}/$bottom => جمعنا العدد الصحيح والبسط، والصواب أن نضربهما.
    hint: نضرب العدد الصحيح في البسط، ثم نبحث عن عامل مشترك للبسط والمقام.
    solution: الناتج في أبسط صورة ${fraction(product)}${if(product > 1, '، أي $mixedNumber', '')}.
    solutionImage: text $whole × $top/$bottom = ($whole × $top)/$bottom | = ${whole * top}/$bottom ${if(gcd(whole, bottom) > 1, '| = $reduced', '')}
  - template: fraction-of-number
    vars: { bottom: 3..8, top: 2..bottom-1, share: 2..8, whole: bottom * share }
    where: gcd(top, bottom) == 1 && whole <= 36 && whole >= 10
    count: 9
    number: كم يساوي $top/$bottom الـ $whole؟
    answer: ${top * share}
    errors:
      - $share => هذا ١/$bottom العدد، والمطلوب $top/$bottom العدد.
      - ${top * whole} => ضربنا في البسط، وبقي أن نقسم على المقام.
    hint: نضرب البسط في العدد، ثم نقسم الناتج على المقام.
    solution: $top/$bottom × $whole = ${top * whole}/$bottom = ${top * share}.
    solutionImage: tape ${repeat(join([share, ''], ' | '), bottom - 1)} $share shade $top total $whole ; text $top × $share = ${top * share}
    exercise: 2
  - template: soap-oil
    wordProblem: true
    vars: { bottom: [3, 4, 5, 8], top: 1..3, whole: 4..24, product: whole * top / bottom }
    where: top < bottom && gcd(top, bottom) == 1 && top / bottom < 0.7 && denominator(product) == 1 && product >= 2
    count: 7
    number: يلزم لصنع قالب من الصابون $top/$bottom كوب من زيت الزيتون. كم كوبًا يلزم لصنع ${count(whole, 'قَالَبٌ/قَوَالِبُ', gen)}؟
    answer: $product
    errors:
      - ${whole * top} => هذا عدد أجزاء الكوب. نقسمه على المقام لنعرف عدد الأكواب.
      - ${whole * bottom} => ضربنا في المقام. يلزم للقالب أقلّ من كوب، فالأكواب أقلّ من القوالب.
    hint: الكمّيّة نفسها تتكرّر لكلّ قالب، فنضرب.
    solution: نضرب عدد القوالب في الكسر، فيكون عدد الأكواب $product.
    solutionImage: text $whole × $top/$bottom | = ${whole * top}/$bottom = $product
    exercise: 3
  - template: remaining-trees
    wordProblem: true
    vars: { bottom: 3..7, top: 2..bottom-1, share: 3..8, whole: bottom * share, picked: top * share }
    where: gcd(top, bottom) == 1 && whole > 10 && whole <= 35
    count: 6
    number: في كرم جدّي $whole شجرةَ زيتون. قطفنا ثمار $top/$bottom الأشجار. كم شجرةً بقيت دون قطف؟
    answer: ${whole - picked}
    errors:
      - $picked => هذا عدد الأشجار المقطوفة، والسؤال عمّا بقي.
      - ${whole - share} => طرحنا ١/$bottom الأشجار، ونحن قطفنا $top/$bottom الأشجار.
    hint: نجد عدد الأشجار المقطوفة بالضرب، ثم نطرحه من عدد الأشجار كلّها.
    solution: قطفنا $top/$bottom × $whole = $picked، فبقي ${whole - picked}.
    solutionImage: tape ${repeat(join([share, ''], ' | '), bottom - 1)} $share shade $top total $whole ; text $whole − $picked = ${whole - picked}
    exercise: 3
page:
  rule: نضرب العدد الصحيح في البسط، ولا نغيّر المقام. ولإيجاد كسر من عدد نضربهما.
  example: { text: ٣ × ٢/٧ = ٦/٧, image: fraction 6/7 }
  exercises:
    - { text: نجد الناتج في أبسط صورة, items: [٤ × ٣/٨, ٥ × ٢/٩] }
    - { text: نجد الكسر من العدد, items: [٢/٣ الـ ٢١, ٥/٨ الـ ٣٢] }
    - { text: كم كيلومترًا يمشي كريم في ١٠ أيّام؟, items: [يمشي ٤/٥ كم كلّ يوم] }
