title: قسمة عدد صحيح على كسر عادي
semester: 1
unit: 2
unitTitle: ضرب الكسور العادية وقسمتها
order: 3
printedPage: 40
syllabus: 2-3
image: 🍉
skills:
  - code: whole-divided-by-fraction
    title: إيجاد المقلوب وقسمة عدد صحيح على كسر عادي
    prerequisite: 5/multiply-fractions
    tip: ليحسب طفلكم كم ربعًا في ثلاثة أرغفة، ثم يقطّعها ويعدّ. اسألوه بعدها كم شخصًا تكفي إذا أخذ كلّ واحد ثلاثة أرباع رغيف.
steps:
  - explain: إِذَا بَدَّلْنَا بَسْطَ الْكَسْرِ وَمَقَامَهُ، حَصَلْنَا عَلَى مَقْلُوبِهِ، ((+)) وَحَاصِلُ ضَرْبِهِمَا وَاحِدٌ. ((+)) وَالْعَدَدُ الصَّحِيحُ مَقَامُهُ وَاحِدٌ، فَمَقْلُوبُ الْخَمْسَةِ خُمُسٌ.
    heading: مَقْلُوبُ الْكَسْرِ
    image: text مقلوب 2/7 هو 7/2 | 2/7 × 7/2 = 14/14 = 1 | 5 = 5/1، ومقلوبه 1/5
  - ask: match-reciprocals
  - ask: product-of-one
    with: { top: 7, bottom: 4 }
  - example: نُقَطِّعُ رَغِيفَيْنِ أَثْلَاثًا. كَمْ ثُلُثًا فِيهِمَا؟ فِي كُلِّ رَغِيفٍ ثَلَاثَةٌ، فَفِي الرَّغِيفَيْنِ سِتَّةٌ. ((+)) الْقِسْمَةُ عَلَى ثُلُثٍ هِيَ الضَّرْبُ فِي ثَلَاثَةٍ.
    heading: كَمْ ثُلُثًا فِي الِاثْنَيْنِ؟
    image: fraction 6/3 circle ; text 2 ÷ 1/3 = 2 × 3 = 6
  - ask: count-pieces
    with: { whole: 3, bottom: 5 }
  - example: وَإِذَا أَخَذَ كُلُّ طِفْلٍ ثُلُثَيْنِ، ((+)) كَفَى الرَّغِيفَانِ ثَلَاثَةَ أَطْفَالٍ. ((+)) نَحْسُبُ ذَلِكَ بِضَرْبِ الْعَدَدِ فِي مَقْلُوبِ الْكَسْرِ. نُلَاحِظُ أَنَّ النَّاتِجَ هُنَا أَكْبَرُ مِنَ الْمَقْسُومِ.
    heading: نَضْرِبُ فِي الْمَقْلُوبِ
    image: svg mathematics-5/s1-two-thirds-shares ; text 2 ÷ 2/3 = 2 × 3/2 = 6/2 = 3
  - ask: equivalent-product
  - ask: divide
  - ask: oil-bottles
bank:
  - template: match-reciprocals
    vars: { whole: 3..9, bottom: 3..9, top: 2..bottom-1 }
    where: gcd(top, bottom) == 1 && whole != bottom
    count: 6
    match: نصل كلّ عدد بمقلوبه.
    pairs:
      - $top/$bottom => $bottom/$top
      - $whole => ١/$whole
      - ١/$bottom => $bottom
    hint: نبدّل البسط والمقام، ونتذكّر أنّ مقام العدد الصحيح ١.
    solution: حاصل ضرب كلّ عدد في مقلوبه يساوي ١.
    solutionImage: text $top/$bottom × $bottom/$top = 1 | $whole/1 × 1/$whole = 1 | 1/$bottom × $bottom/1 = 1
  - template: product-of-one
    vars: { bottom: 3..12, top: 2..11 }
    where: gcd(top, bottom) == 1
    count: 6
    number: ما الكسر الناقص؟
    caption: $top/$bottom × ☐ = ١
    answer: $bottom/$top
    errors:
      - $top/$bottom => هذا هو الكسر نفسه. نبدّل بسطه ومقامه.
      - ١/$top => نضع المقام $bottom في البسط، لا الواحد.
    hint: نبحث عن كسر يجعل بسط الناتج مساويًا لمقامه.
    solution: نضرب الكسر في مقلوبه، وهو $bottom/$top.
    solutionImage: text $top/$bottom × $bottom/$top | = ${top * bottom}/${top * bottom} = 1
  - template: count-pieces
    vars: { whole: 2..3, bottom: [2, 4, 5, 6, 8] }
    count: 7
    number: كم قطعةً تنتج إذا قطّعنا المناقيش، وكانت كلّ قطعة ١/$bottom منقوشة؟
    image: fraction ${whole * bottom}/$bottom circle
    caption: $whole ÷ ١/$bottom
    answer: ${whole * bottom}
    errors:
      - $bottom => هذه قطع منقوشة واحدة.
      - ${whole + bottom} => جمعنا، وعدد القطع يتكرّر في كلّ منقوشة، فنضرب.
    hint: نعدّ قطع منقوشة واحدة، ثم نضرب في عدد المناقيش.
    solution: عدد القطع في المنقوشة الواحدة $bottom، وفي المناقيش كلّها ${whole * bottom}.
    solutionImage: fraction ${whole * bottom}/$bottom circle ; text $whole ÷ 1/$bottom = $whole × $bottom = ${whole * bottom}
    exercise: 2
  - template: equivalent-product
    vars: &operands { bottom: 3..8, top: 2..bottom-1, multiplier: 2..6, whole: top * multiplier, quotient: bottom * multiplier }
    where: gcd(top, bottom) == 1
    count: 7
    choose: أيّ جملة ضرب تعطي ناتج هذه القسمة؟
    caption: $whole ÷ $top/$bottom
    correct: $whole × $bottom/$top
    incorrect:
      - $whole × $top/$bottom => حوّلنا القسمة إلى ضرب، ونسينا أن نقلب الكسر.
      - ١/$whole × $top/$bottom => قلبنا المقسوم، والذي نقلبه هو المقسوم عليه.
      - ١/$whole × $bottom/$top => قلبنا العددين، والمقسوم يبقى كما هو.
    hint: يبقى المقسوم كما هو. ماذا يحدث للمقسوم عليه؟
    solution: نضرب $whole في مقلوب $top/$bottom، وهو $bottom/$top.
    solutionImage: text $whole ÷ $top/$bottom | = $whole × $bottom/$top | = ${whole * bottom}/$top = $quotient
    exercise: 2
  - template: divide
    vars: *operands
    where: gcd(top, bottom) == 1
    count: 11
    number: ما ناتج القسمة؟
    caption: $whole ÷ $top/$bottom
    answer: $quotient
    errors:
      - ${whole * bottom} => ضربنا في $bottom، وبقي أن نقسم على $top.
      - $multiplier => قسمنا على $top، وبقي أن نضرب في $bottom.
      - ${if(whole % bottom == 0, join([whole * top / bottom, 'ضربنا في الكسر نفسه، والصواب في مقلوبه.'], ' => '), '')}
    hint: نضرب العدد الصحيح في مقلوب الكسر، ثم نبسّط.
    solution: نضرب في $bottom/$top، فينتج $quotient.
    solutionImage: text $whole × $bottom/$top | = ${whole * bottom}/$top | = $quotient
    exercise: 2
  - template: oil-bottles
    wordProblem: true
    vars: { capacity: [3/4, 2/3, 2/5, 3/5, 4/5], whole: 4..18, quotient: whole / capacity, product: whole * capacity }
    where: denominator(quotient) == 1
    count: 8
    number: عدنا من المعصرة ومعنا ${count(whole, 'لِتْرٌ/لِتْرَاتٌ')} من الزيت. كم زجاجةً نملأ، إذا كانت سعة الزجاجة $capacity لتر؟
    answer: $quotient
    errors:
      - ${if(denominator(product) == 1, '$product => ضربنا في الكسر نفسه، والصواب في مقلوبه.', '')}
      - $whole => سعة الزجاجة أقلّ من لتر، فالزجاجات أكثر من اللترات.
      - ${whole * denominator(capacity)} => هذا لو كانت سعة الزجاجة ١/${denominator(capacity)} لتر.
    hint: نبحث كم مرّةً نجد $capacity لتر في الزيت كلّه، فنقسم.
    solution: نقسم كمّيّة الزيت على سعة الزجاجة، فعدد الزجاجات $quotient.
    solutionImage: text $whole ÷ $capacity = $whole × ${fraction(1 / capacity)} | = ${whole * denominator(capacity)}/${numerator(capacity)} = $quotient
    exercise: 3
page:
  rule: القسمة على كسر هي الضرب في مقلوبه. وحاصل ضرب الكسر في مقلوبه ١.
  example: { text: ٢ ÷ ١/٣ = ٢ × ٣ = ٦, image: fraction 6/3 circle }
  exercises:
    - { text: نكتب المقلوب, items: [٣/٨, ٩, ١/٧] }
    - { text: نجد الناتج, items: [٧ ÷ ١/٥, ١٥ ÷ ٥/٦] }
    - { text: كم كيسًا نملأ من ٩ كغم من الزعتر؟, items: [في الكيس ٣/٨ كغم] }
