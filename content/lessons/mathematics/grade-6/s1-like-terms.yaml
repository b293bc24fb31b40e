title: جمع الحدود الجبرية وطرحها
semester: 1
unit: 3
unitTitle: الجبر
order: 3
printedPage: 78
syllabus: 3-3
image: 📦
skills:
  - code: combine-like-terms
    title: تمييز الحدود المتشابهة وجمعها وطرحها
    prerequisite: 6/algebraic-expression
    tip: ضعوا ملاعق وشوكًا مختلطة، وارمزوا لثمن الملعقة بالحرف س ولثمن الشوكة بالحرف ص. ليكتب طفلكم ثمنها كلّها، ثم أضيفوا بعضها أو خذوه.
steps:
  - explain: فِي كُلِّ صُنْدُوقٍ ((س|سِينٌ)) مِنْ حَبَّاتِ الْبُرْتُقَالِ. مَلَأْنَا أَرْبَعَةَ صَنَادِيقَ صَبَاحًا، ((+)) وَصُنْدُوقَيْنِ مَسَاءً. ((+)) الصَّنَادِيقُ مُتَمَاثِلَةٌ، فَصَارَ عِنْدَنَا ((٦س|سِتَّةُ سِينٍ)).
    heading: نجمع المتشابه
    image: tape س | س | س | س / س | س names صباحًا مساءً ; text 4س + 2س = 6س
  - explain: الْحُدُودُ الْمُتَشَابِهَةُ لَهَا الْمُتَغَيِّرَاتُ نَفْسُهَا، بِالْأُسُسِ نَفْسِهَا. لَا يَهُمُّ اخْتِلَافُ الْمُعَامِلَاتِ، وَلَا تَرْتِيبُ الْحُرُوفِ.
    heading: متى يتشابه حدّان؟
    image: table الحدّان | متشابهان؟ / 4س، 9س | نعم / 2س ص، ص س | نعم / 4س، 4ص | لا / 3س، 3س^2 | لا
  - ask: find-like-terms
    row: 1
  - example: نَجْمَعُ الْمُعَامِلَاتِ أَوْ نَطْرَحُهَا، وَيَبْقَى الْمُتَغَيِّرُ كَمَا هُوَ. ((+)) مُعَامِلُ الْحَدِّ الثَّانِي هُنَا وَاحِدٌ. ((+)) ثَمَانِيَةٌ نَاقِصُ وَاحِدٍ سَبْعَةٌ، فَالنَّاتِجُ ((٧ص|سَبْعَةُ صَادٍ)).
    heading: نطرح المعاملين
    image: text 8ص − ص | = (8 − 1)ص | = 7ص
  - ask: add-terms
  - ask: subtract-terms
    row: 2
  - ask: frame-perimeter
  - example: هُنَا نَوْعَانِ مِنَ الْحُدُودِ. ((+)) نَضَعُ الْمُتَشَابِهَةَ مَعًا، وَكُلُّ حَدٍّ مَعَ إِشَارَتِهِ. ((+)) ثُمَّ نُبَسِّطُ كُلَّ نَوْعٍ وَحْدَهُ، وَنَتَوَقَّفُ، لِأَنَّ الْحَدَّيْنِ الْبَاقِيَيْنِ غَيْرُ مُتَشَابِهَيْنِ.
    heading: نبسّط المقدار
    image: text 6س + 3ص − 2س | = 6س − 2س + 3ص | = 4س + 3ص
  - ask: simplify-expression
  - ask: soap-sales
bank:
  - template: find-like-terms
    vars: { coefficient: 2..5, other: 6..9 }
    table: |
      term; like; secondLike; unlike; unlikeReason; secondUnlike; secondReason
      $coefficientص; $otherص; ص; $coefficientع; المعامل نفسه لا يكفي، فالمتغيّر مختلف; $otherص^٢; أسّ المتغيّر مختلف
      $coefficientس ع; $otherس ع; ع س; $coefficientس; ينقصه المتغيّر ع; $otherس ص; فيه ص مكان ع
      $otherل; $coefficientل; ل; $other; هذا عدد ثابت ليس فيه متغيّر; $coefficientل ن; فيه متغيّر زائد
    count: 8
    tap: أيّ الحدود تشبه $term؟
    correct: [$like, $secondLike]
    incorrect:
      - $unlike => $unlikeReason.
      - $secondUnlike => $secondReason.
    hint: نغطّي المعاملات، ونقارن المتغيّرات وأسسها.
    solution: لهذه الحدود المتغيّرات نفسها بالأسس نفسها.
    solutionImage: table $term | $like | $secondLike header none
  - template: add-terms
    vars: { first: 3..9, second: 2..8, letter: [س, ص, ع], total: first + second }
    count: 8
    choose: ما ناتج الجمع؟
    caption: $first$letter + $second$letter
    correct: $total$letter
    incorrect:
      - $total$letter^٢ => في الجمع يبقى المتغيّر كما هو، ولا يتغيّر أسّه.
      - ${first * second}$letter => ضربنا المعاملين، والمطلوب جمعهما.
      - $total => جمعنا المعاملين، ونسينا المتغيّر.
    hint: الحدّان متشابهان. ماذا نفعل بالمعاملين؟ وماذا يحدث للمتغيّر؟
    solution: نجمع المعاملين، ونبقي المتغيّر.
    solutionImage: text ($first + $second)$letter | = $total$letter
    exercise: 2
  - template: subtract-terms
    vars: { first: 9..15, second: 2..7 }
    table: |
      letters; subtrahend; coefficient; result; mistake; reason
      ع; $secondع; $second; ${first - second}; ${first + second}; جمعنا المعاملين، والإشارة طرح
      س ص; س ص; 1; ${first - 1}; $first; معامل الحدّ الثاني ١، وليس صفرًا
      ل ن; $secondن ل; $second; ${first - second}; ${first + second}; جمعنا المعاملين، والإشارة طرح
    count: 8
    number: ما معامل الناتج؟
    caption: $first$letters − $subtrahend
    answer: $result
    errors:
      - $mistake => $reason.
    hint: نحدّد معامل كلّ حدّ، حتى إن لم يكن مكتوبًا.
    solution: الحدّان متشابهان، فنطرح المعاملين.
    solutionImage: text ($first − $coefficient)$letters | = $result$letters
    exercise: 2
  - template: frame-perimeter
    vars: { width: 2..5, length: width+1..width+4, half: length + width }
    where: distinct(2 * half, half, length * width)
    count: 6
    fill: نكتب محيط هذا المستطيل حدًّا واحدًا.
    image: shape rectangle $length $width sides $lengthس $widthس
    answer: المحيط = _${2 * half}س_
    incorrect:
      - $halfس => جمعنا ضلعين، وللمستطيل أربعة أضلاع.
      - ${length * width}س => ضربنا المعاملين، والمحيط مجموع الأضلاع.
    hint: كلّ ضلعين متقابلين متساويان. نجمع الأضلاع الأربعة.
    solution: الأضلاع حدود متشابهة، فنجمع معاملاتها.
    solutionImage: text ($length + $width + $length + $width)س | = ${2 * half}س
    exercise: 3
  - template: simplify-expression
    vars: { first: 6..9, second: 2..5, third: 2..4, fourth: 2..6, difference: first - third, total: second + fourth }
    where: difference != total
    count: 6
    fill: نبسّط المقدار.
    caption: $firstس + $secondص − $thirdس + $fourthص
    answer: _${difference}س_ + _${total}ص_
    anyOrder: true
    incorrect:
      - ${first + third}س => قبل الحدّ $thirdس إشارة طرح.
      - ${difference + total}س ص => حدود س لا تشبه حدود ص، فلا نجمعها معًا.
    hint: نبسّط حدود س وحدها، ثم حدود ص وحدها.
    solution: نضع الحدود المتشابهة معًا، وكلّ حدّ مع إشارته.
    solutionImage: text $firstس − $thirdس = $differenceس | $secondص + $fourthص = $totalص | $differenceس + $totalص
    exercise: 2
  - template: soap-sales
    wordProblem: true
    vars: { first: 6..10, second: 5..10, returned: 3..4, net: first + second - returned }
    count: 6
    choose: ثمن قطعة الصابون س قرشًا. باع متجر $first قطع صباحًا و$second قطع مساءً، ثم أعاد لزبون ثمن $returned قطع. كم قرشًا بقي من ثمن ما باعه؟
    correct: $netس
    incorrect:
      - ${first + second + returned}س => ما أعاده للزبون نطرحه، ولا نجمعه.
      - ${first + second}س − $returned => أعاد ثمن $returned قطع، وهو $returnedس.
      - $net + س => ثمن القطع عددها مضروبًا في س.
    hint: نكتب ثمن كلّ مجموعة حدًّا جبريًّا، ثم نبسّط.
    solution: الحدود الثلاثة متشابهة، فنحسب بمعاملاتها.
    solutionImage: text $firstس + $secondس − $returnedس | = ${first + second}س − $returnedس | = $netس
    exercise: 2
page:
  rule: الحدود المتشابهة لها المتغيّرات نفسها بالأسس نفسها. نجمعها أو نطرحها بجمع معاملاتها أو طرحها، ونبقي المتغيّرات كما هي.
  example: { text: ٣ع + ع = ٤ع, image: tape ع | ع | ع | ع shade 3 }
  exercises:
    - { text: نحوّط الحدّين المتشابهين, items: [٦ل، ٦ن، ل ن، ١١ل] }
    - { text: نبسّط, items: [١٢ص − ٥ص, ٤س + ٣ع + س] }
    - { text: نكتب المحيط حدًّا واحدًا, image: shape triangle 6 5 4 sides 6ص 5ص 4ص }
