title: المقدار الجبري
semester: 1
unit: 3
unitTitle: الجبر
order: 2
printedPage: 74
syllabus: 3-2
image: 🧺
skills:
  - code: algebraic-expression
    title: كتابة المقدار الجبري وتحديد حدوده وإيجاد قيمته
    prerequisite: 6/algebraic-term
    tip: قولوا جملة مثل «ضعفا عمري ناقص خمسة». ليكتبها طفلكم بالرموز، ثم يعوّض أعمار أفراد الأسرة واحدًا واحدًا.
steps:
  - explain: اِشْتَرَيْنَا ثَلَاثَ كَعَكَاتٍ، ثَمَنُ الْوَاحِدَةِ ((س|سِينٌ))، ((+)) وَكُوبَيْ عَصِيرٍ، ثَمَنُ الْوَاحِدِ ((ص|صَادٌ)). ((+)) الثَّمَنُ كُلُّهُ مِقْدَارٌ جَبْرِيٌّ، أَيْ حَدَّانِ أَوْ أَكْثَرُ، بَيْنَهَا جَمْعٌ أَوْ طَرْحٌ.
    heading: من الحدود إلى المقدار
    image: tape س | س | س / ص | ص names كعك عصير ; text 3س + 2ص
    caption: وقد يكون أحد الحدود عددًا، مثل س + ٤
  - ask: sort-expressions
  - ask: count-terms
    row: 2
  - example: لِإِيجَادِ الْقِيمَةِ الْعَدَدِيَّةِ لِلْمِقْدَارِ، ((+)) نُعَوِّضُ عَنْ كُلِّ مُتَغَيِّرٍ بِقِيمَتِهِ. ((+)) نَضْرِبُ أَوَّلًا، بِحَسَبِ الْأَوْلَوِيَّاتِ، ((+)) ثُمَّ نَجْمَعُ.
    heading: نعوّض س = ٤، ص = ٥
    image: text 3س + 2ص | = 3 × 4 + 2 × 5 | = 12 + 10 | = 22
  - ask: evaluate-expression
    row: 2
  - example: نُحَوِّلُ الْكَلَامَ إِلَى تَعْبِيرٍ جَبْرِيٍّ. ((+)) ضِعْفَا الْعَدَدِ، أَيِ اثْنَانِ فِي الْعَدَدِ. ((+)) وَأَرْبَعَةُ أَمْثَالِهِ، أَيْ أَرْبَعَةٌ فِيهِ. ((+)) وَفِي الطَّرْحِ نَنْتَبِهُ لِلتَّرْتِيبِ، فَنَبْدَأُ بِالَّذِي نَطْرَحُ مِنْهُ.
    heading: من الكلمات إلى الرموز
    image: table الجملة اللفظية | بالرموز / ضعفا العدد | 2س / أربعة أمثاله | 4س / باقي طرح 7 منه | س − 7 steps
  - ask: match-phrases
  - ask: build-difference
    row: 1
  - ask: savings-expression
  - ask: taxi-fare
bank:
  - template: sort-expressions
    vars: { first: 2..5, second: 6..9 }
    count: 4
    sort: أيّها حدّ واحد، وأيّها مقدار جبري؟
    groups:
      - حدّ واحد => $firstس ص، $secondع
      - مقدار جبري => س + $first، $secondع − ص
    hint: نبحث عن إشارة جمع أو طرح.
    solution: الجمع والطرح يفصلان بين الحدود، أمّا الضرب فيبقى داخل الحدّ.
    solutionImage: table حدّ واحد | مقدار جبري / $firstس ص | س + $first / $secondع | $secondع − ص
  - template: count-terms
    vars: { first: 4..9, second: 2..7 }
    table: |
      expression; termCount; terms; mistake; reason
      $firstس + $secondص − ع; 3; $firstس | $secondص | ع; 2; عددنا الإشارات، والمطلوب الحدود التي بينها
      $firstس ص − $secondع; 2; $firstس ص | $secondع; 3; الحرفان س ص مضروبان، فهما في حدّ واحد
      س ع + $firstص ل; 2; س ع | $firstص ل; 4; عددنا المتغيّرات، وقد يضمّ الحدّ أكثر من متغيّر
    count: 5
    number: كم حدًّا في هذا المقدار؟
    caption: $expression
    answer: $termCount
    errors:
      - $mistake => $reason.
    hint: نقطع المقدار عند كلّ إشارة جمع أو طرح.
    solution: هذه حدود المقدار، وعددها $termCount.
    solutionImage: table $terms header none
  - template: evaluate-expression
    vars: { factor: 3..6, otherFactor: 2..4, first: 5..9, second: 2..4, product: factor * first, otherProduct: otherFactor * second }
    where: product > otherProduct && first * second > factor
    table: |
      expression; substitution; products; result; mistake; reason
      $factorس + ص; $factor × $first + $second; $product + $second; ${product + second}; ${factor * (first + second)}; جمعنا قبل أن نضرب، والمعامل للمتغيّر س وحده
      $factorس − $otherFactorص; $factor × $first − $otherFactor × $second; $product − $otherProduct; ${product - otherProduct}; ${(product - otherFactor) * second}; طرحنا قبل الضرب الثاني. نجد قيمة كلّ حدّ أوّلًا
      س ص − $factor; $first × $second − $factor; ${first * second} − $factor; ${first * second - factor}; ${first + second - factor}; بين المتغيّرين ضرب، لا جمع
    count: 9
    number: إذا كانت س = $first، ص = $second، فما القيمة العددية لهذا المقدار؟
    caption: $expression
    answer: $result
    errors:
      - $mistake => $reason.
    hint: نجد قيمة كلّ حدّ وحده، ثم نجمع أو نطرح.
    solution: نعوّض، ثم نحسب بحسب أولويّات العمليّات.
    solutionImage: text $substitution | = $products | = $result
    exercise: 2
  - template: match-phrases
    vars: { amount: 3..9 }
    count: 5
    match: نصل كلّ جملة بتعبيرها الجبري.
    pairs:
      - $amount أمثال س => $amountس
      - أكبر من س بمقدار $amount => س + $amount
      - طرح س من $amount => $amount − س
      - أقلّ من س بمقدار $amount => س − $amount
    hint: الأمثال ضرب. وفي الطرح نسأل، من أيّهما نطرح؟
    solution: في الطرح نكتب أوّلًا ما جاء بعد كلمة «من».
    solutionImage: table الجملة | التعبير / طرح س من $amount | $amount − س / أقلّ من س بمقدار $amount | س − $amount
    exercise: 3
  - template: build-difference
    vars: { factor: 3..6, amount: 7..12 }
    table: |
      phrase; minuend; subtrahend; mistake; reason
      باقي طرح $amount من $factor أمثال العدد ص; $factorص; $amount; ص + $factor; الأمثال تعني الضرب، لا الجمع
      باقي طرح ضعفَي العدد ص من $amount; $amount; ٢ص; ص + ٢; الضعفان يعنيان الضرب في ٢
      عدد يقلّ بمقدار $amount عن حاصل ضرب س في ص; س ص; $amount; س + ص; حاصل الضرب نكتبه بتجاور الحرفين
    count: 6
    fill: نكتب بالرموز «$phrase».
    answer: _${minuend}_ − _${subtrahend}_
    incorrect:
      - $mistake => $reason.
    hint: نبدأ بالكمّية التي نطرح منها، ولو جاءت في آخر الجملة.
    solution: نطرح من $minuend، فنكتبه أوّلًا.
    solutionImage: text $minuend − $subtrahend
    exercise: 3
  - template: savings-expression
    wordProblem: true
    vars: { weekCount: 4..9, price: 11..18 }
    count: 6
    choose: تدّخر مريم س دينارًا كلّ أسبوع. بعد $weekCount أسابيع اشترت من مدّخراتها هديّة ثمنها $price دينارًا. كم بقي معها؟
    correct: $weekCountس − $price
    incorrect:
      - $price − $weekCountس => عكسنا الطرح. نطرح ثمن الهديّة من المدّخرات.
      - $weekCountس + $price => الشراء ينقص المدّخرات، ولا يزيدها.
      - س + $weekCount − $price => المبلغ س يتكرّر كلّ أسبوع، فنضربه في عدد الأسابيع.
    hint: نكتب أوّلًا ما ادّخرته في الأسابيع كلّها.
    solution: ادّخرت $weekCountس، ودفعت منها $price.
    solutionImage: tape $price | ? total $weekCountس ; text $weekCountس − $price
    exercise: 3
  - template: taxi-fare
    wordProblem: true
    vars: { rate: 2..4, fixedFare: 5..9, distance: 6..12 }
    count: 6
    number: أجرة سيّارة بالشواقل هي $fixedFare + $rateف، حيث ف المسافة بالكيلومتر. كم شيقلًا أجرة رحلة طولها $distance كم؟
    answer: ${fixedFare + rate * distance}
    errors:
      - ${(fixedFare + rate) * distance} => جمعنا قبل أن نضرب، والضرب أوّلًا.
      - ${rate * distance} => هذه قيمة حدّ واحد، وبقي أن نضيف $fixedFare.
    hint: نضع المسافة مكان الحرف ف، وننتبه للأولويّات.
    solution: نعوّض ف = $distance، ونضرب ثم نجمع.
    solutionImage: text $fixedFare + $rate × $distance | = $fixedFare + ${rate * distance} | = ${fixedFare + rate * distance}
    exercise: 2
page:
  rule: المقدار الجبري حدّان أو أكثر، بينها جمع أو طرح. نجد قيمته العددية بالتعويض، ثم نحسب بحسب أولويّات العمليّات.
  example: { text: عندما س = ٥ يكون ٣س + ٤ = ١٥ + ٤ = ١٩, image: tape س | س | س | 4 }
  exercises:
    - { text: نكتب حدود المقدار, items: [٦س − ص ع + ٢ل] }
    - { text: نعوّض س = ٨، ص = ٣, items: [٢س + ٥ص, س ص − ٩] }
    - { text: نكتب بالرموز, items: [باقي طرح ٦ من ضعفَي عدد] }
