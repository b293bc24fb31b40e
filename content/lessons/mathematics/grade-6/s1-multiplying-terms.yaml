title: ضرب الحدود والمقادير الجبرية
semester: 1
unit: 3
unitTitle: الجبر
order: 4
printedPage: 81
syllabus: 3-4
image: ✖️
skills:
  - code: multiply-algebraic-terms
    title: ضرب حدّ جبري في حدّ أو مقدار
    prerequisite: 6/algebraic-expression
    tip: ضعوا في كلّ صحن من ثلاثة صحون كيسًا مغلقًا فيه س حبّة، وحبّتين بجانبه. ليكتب طفلكم عدد الحبّات كلّها بطريقتين، بالأقواس ومن دونها.
  - code: common-factor-of-terms
    title: إيجاد العامل المشترك الأكبر لحدّين جبريين
    prerequisite: 5/greatest-common-factor
    tip: اكتبوا حدّين مثل ١٠س ص و١٥س. ليكتب طفلكم كلّ عامل أوّلي وكلّ حرف على قصاصة، ثم يجمع القصاصات المشتركة ويضربها.
steps:
  - explain: مِسَاحَةُ كُلِّ بَلَاطَةٍ هُنَا ((س ص|سِينٌ فِي صَادٍ))، ((+)) وَعِنْدَنَا ثَمَانِي بَلَاطَاتٍ. ((+)) إِذَنْ، لِضَرْبِ حَدَّيْنِ، نَضْرِبُ الْمُعَامِلَيْنِ، وَنَكْتُبُ الْمُتَغَيِّرَاتِ بَعْدَ النَّاتِجِ.
    heading: حدّ في حدّ
    image: svg mathematics-6/s1-tile-product ; text 4س × 2ص = 8س ص
  - ask: multiply-terms
  - example: عَرْضُ هَذَا الْحَوْضِ ثَلَاثَةٌ، وَطُولُهُ جُزْءَانِ. ((+)) نَضْرِبُ الْعَرْضَ فِي الْجُزْءِ الْأَوَّلِ، ((+)) ثُمَّ فِي الثَّانِي. ((+)) هَكَذَا نُوَزِّعُ الضَّرْبَ عَلَى كُلِّ حَدٍّ دَاخِلَ الْقَوْسَيْنِ، فِي الْجَمْعِ وَفِي الطَّرْحِ.
    heading: حدّ في مقدار
    image: svg mathematics-6/s1-distribution-beds ; text 3(س + 4) = 3س + 12
  - ask: distribute-number
    row: 2
  - ask: distribute-term
  - ask: greenhouse-area
  - example: نَبْحَثُ عَنِ الْعَامِلِ الْمُشْتَرَكِ الْأَكْبَرِ لِحَدَّيْنِ. نُحَلِّلُ الْأَوَّلَ إِلَى عَوَامِلَ أَوَّلِيَّةٍ وَمُتَغَيِّرَاتٍ، ((+)) ثُمَّ الثَّانِيَ. ((+)) نَضْرِبُ الْعَوَامِلَ الْمُشْتَرَكَةَ بَيْنَهُمَا، وَنَتْرُكُ الْبَقِيَّةَ.
    heading: العامل المشترك الأكبر (ع.م.أ)
    image: text 12س ص = 2 × 2 × 3 × س × ص | 30س = 2 × 3 × 5 × س | ع.م.أ = 2 × 3 × س = 6س
  - ask: shared-factors
    row: 1
  - ask: common-coefficient
  - ask: greatest-common-factor
  - homeTask: نَكْتُبُ حُدُودًا جَبْرِيَّةً عَلَى سِتِّ بِطَاقَاتٍ. نَسْحَبُ بِطَاقَتَيْنِ، وَنَضْرِبُ حَدَّيْهِمَا. ثُمَّ نَخْتَارُ قِيَمًا لِلْمُتَغَيِّرَاتِ، وَنَتَحَقَّقُ مِنَ النَّاتِجِ بِالتَّعْوِيضِ.
    image: table 2س | 5ص | 3ع / 4ل | ن | 6ب header none
bank:
  - template: multiply-terms
    vars: { first: 3..9, second: 2..7, left: [س, ل], right: [ص, ع], product: first * second }
    where: first != 4 || second != 2
    count: 8
    choose: ما ناتج الضرب؟
    caption: $first$left × $second$right
    correct: $product$left $right
    incorrect:
      - ${first + second}$left $right => جمعنا المعاملين، والمطلوب ضربهما.
      - $product$left + $right => المتغيّران مضروبان، فنكتبهما متجاورين بلا إشارة.
      - $product$left => ضاع المتغيّر $right. نكتب متغيّرات الحدّين كلّها.
    hint: نضرب العدد في العدد، والحرف في الحرف.
    solution: نضرب المعاملين، ونكتب المتغيّرين بعد الناتج.
    solutionImage: text ($first × $second) × ($left × $right) | = $product$left $right
  - template: distribute-number
    vars: { factor: 4..8, constant: 2..9, letter: [س, ص], product: factor * constant }
    where: factor != constant
    table: |
      sign
      +
      −
    count: 8
    fill: نوزّع الضرب على ما داخل القوسين.
    caption: $factor($letter $sign $constant)
    answer: _${factor}${letter}_ $sign _${product}_
    anyOrder: ${if(sign == '+', 'true', 'false')}
    incorrect:
      - $constant => نضرب $factor في الحدّ الثاني أيضًا.
      - ${factor + constant} => نضرب $factor في $constant، ولا نجمعهما.
    hint: العدد الذي خارج القوسين يُضرب في كلّ حدّ داخلهما.
    solution: نضرب $factor في $letter، ثم في $constant، وتبقى الإشارة بينهما.
    solutionImage: text $factor × $letter $sign $factor × $constant | = $factor$letter $sign $product
    exercise: 2
  - template: distribute-term
    vars: { factor: 2..5, inner: 3..6, constant: 2..7, first: factor * inner, second: factor * constant }
    where: inner != constant
    count: 6
    choose: ما ناتج الضرب؟
    caption: $factorس($innerص + $constant)
    correct: $firstس ص + $secondس
    incorrect:
      - $firstس ص + $constant => ضربنا في الحدّ الأوّل، ونسينا الثاني.
      - $firstس ص + $second => نضرب الحدّ الثاني في $factorس كلّه، لا في معامله وحده.
      - ${factor + inner}س ص + ${factor + constant}س => جمعنا الأعداد، والمطلوب ضربها.
    hint: نضرب الحدّ الخارجي كلّه، بمعامله ومتغيّره، في كلّ حدّ.
    solution: نجري عمليّتَي ضرب، ونجمع الناتجين.
    solutionImage: text $factorس × $innerص = $firstس ص | $factorس × $constant = $secondس | $firstس ص + $secondس
    exercise: 2
  - template: greenhouse-area
    wordProblem: true
    vars: { width: 4..9, extension: 3..8, product: width * extension }
    where: width != extension
    count: 6
    choose: دفيئة مستطيلة عرضها $width أمتار، وطولها س مترًا. زاد المزارع طولها $extension أمتار. ما مساحتها الآن بالمتر المربّع؟
    correct: $widthس + $product
    incorrect:
      - $widthس + $extension => الجزء الجديد مستطيل أيضًا، فنضرب طوله في العرض.
      - س + $product => نضرب العرض في الطول القديم أيضًا.
      - $productس => الطول الجديد س + $extension، وليس $extensionس.
    hint: نكتب الطول الجديد بين قوسين، ونضربه في العرض.
    solution: الطول الجديد س + $extension، ونوزّع الضرب على حدّيه.
    solutionImage: tape س | $extension ; text $width(س + $extension) | = $widthس + $product
    exercise: 2
  - template: shared-factors
    skill: common-factor-of-terms
    table: |
      firstPrime; secondPrime; sharedPrime; shared; firstLetter; secondLetter
      2; 3; 5; س; ص; ع
      3; 5; 2; ص; ل; ن
      7; 2; 3; ع; س; ل
      5; 2; 7; ل; ن; ص
    tap: أيّ العوامل مشتركة بين ${firstPrime * sharedPrime}$shared $firstLetter و${secondPrime * sharedPrime}$shared $secondLetter؟
    correct: [$sharedPrime, $shared]
    incorrect:
      - $firstPrime => هذا عامل للحدّ الأوّل وحده.
      - $secondPrime => هذا عامل للحدّ الثاني وحده.
      - $firstLetter => هذا المتغيّر لا يظهر في الحدّ الثاني.
      - $secondLetter => هذا المتغيّر لا يظهر في الحدّ الأوّل.
    hint: نحلّل كلّ معامل إلى عوامله الأوّلية، ونبحث عمّا يظهر في الحدّين.
    solution: يظهر في الحدّين العدد $sharedPrime والمتغيّر $shared، فالعامل المشترك الأكبر $sharedPrime$shared.
    solutionImage: text $firstPrime × $sharedPrime × $shared × $firstLetter | $secondPrime × $sharedPrime × $shared × $secondLetter | ع.م.أ = $sharedPrime$shared
    exercise: 3
  - template: common-coefficient
    skill: common-factor-of-terms
    vars: { divisor: [4, 6, 9, 10], firstMultiple: 2..3, secondMultiple: [3, 5], first: divisor * firstMultiple, second: divisor * secondMultiple }
    where: firstMultiple != secondMultiple && second <= 45 && (first != 12 || second != 30)
    count: 6
    number: نكمل العامل المشترك الأكبر للحدّين $firstل ن و$secondل.
    caption: ع.م.أ = ☐ × ل
    answer: $divisor
    errors:
      - ${primeFactors(divisor)[1]} => هذا عامل مشترك، لكنّه ليس الأكبر. نضرب العوامل المشتركة كلّها.
      - ${lcm(first, second)} => هذا مضاعف للمعاملين، والمطلوب عامل يقسمهما.
    hint: نحلّل المعاملين، ونضرب العوامل الأوّلية المشتركة.
    solution: العوامل المشتركة ${join(primeFactors(divisor), ' و')} والمتغيّر ل، فالناتج $divisorل.
    solutionImage: text $first = ${join(primeFactors(first), ' × ')} | $second = ${join(primeFactors(second), ' × ')} | ع.م.أ = $divisorل
    exercise: 3
  - template: greatest-common-factor
    skill: common-factor-of-terms
    vars: { divisor: [4, 6, 9], multiple: [2, 3, 5], first: divisor * multiple, second: divisor * 7, prime: "primeFactors(divisor)[1]" }
    table: |
      firstLetters; secondLetters; shared; extra; reason
      س ع; ع; ع; س ع; المتغيّر س في حدّ واحد، فليس مشتركًا
      س ص; ص ل; ص; س ل; أخذنا المتغيّرين غير المشتركين
    count: 6
    choose: ما العامل المشترك الأكبر للحدّين $first$firstLetters و$second$secondLetters؟
    correct: $divisor$shared
    incorrect:
      - $divisor$extra => $reason.
      - $prime$shared => هذا عامل مشترك، لكنّ للمعاملين عاملًا مشتركًا أكبر.
      - $divisor => بقي متغيّر مشترك بين الحدّين.
    hint: نجد ع.م.أ للمعاملين، ثم نكتب بعده المتغيّرات المشتركة.
    solution: ع.م.أ للمعاملين $divisor، والمتغيّر المشترك $shared.
    solutionImage: text $first = ${join(primeFactors(first), ' × ')} | $second = ${join(primeFactors(second), ' × ')} | ع.م.أ = $divisor$shared
    exercise: 3
page:
  rule: نضرب حدّين بضرب معامليهما وكتابة متغيّراتهما بعد الناتج. ونضرب حدًّا في مقدار بضربه في كلّ حدوده. وع.م.أ لحدّين ناتج ضرب عواملهما الأوّلية ومتغيّراتهما المشتركة.
  example: { text: ٣(س + ٤) = ٣س + ١٢, image: svg mathematics-6/s1-distribution-beds }
  exercises:
    - { text: نضرب الحدّين, items: [٧س × ٤ع, ل × ٩ن] }
    - { text: نوزّع الضرب, items: [٦(ص − ٢), ٣ل(٢س + ٥)] }
    - { text: نجد ع.م.أ, items: [١٤س ص، ٢١ص] }
