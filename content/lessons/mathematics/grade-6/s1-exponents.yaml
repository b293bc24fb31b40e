title: مبادئ الأسس
semester: 1
unit: 1
unitTitle: الأسس والجذور
order: 2
printedPage: 9
syllabus: 1-2
image: 🥐
skills:
  - code: exponents
    title: كتابة الصورة الأسّية وإيجاد قيمتها
    prerequisite: 5/prime-factorization
    tip: ضعوا ٣ حبّات عدس في صحن، وثلاثة أمثالها في الصحن التالي، وهكذا حتى الرابع. يكتب طفلكم عدد كلّ صحن بالصورة الأسّية.
steps:
  - video:
      - explain: تَطْوِي جَدَّتِي عَجِينَةَ الْمُطَبَّقِ مَرَّةً، فَتَصِيرُ طَبَقَتَيْنِ.
        image: svg mathematics-6/s1-dough-2
        caption: طيّة واحدة، طبقتان
      - explain: تَطْوِيهَا ثَانِيَةً، فَتَتَضَاعَفُ الطَّبَقَاتُ، وَتَصِيرُ أَرْبَعًا.
        image: svg mathematics-6/s1-dough-4
        caption: ٢ × ٢ = ٤
      - explain: وَبَعْدَ الطَّيَّةِ الثَّالِثَةِ، تَصِيرُ ثَمَانِيَ طَبَقَاتٍ.
        image: svg mathematics-6/s1-dough-8
        caption: ٢ × ٢ × ٢ = ٨
      - explain: نَخْتَصِرُ هَذَا الضَّرْبَ الْمُتَكَرِّرَ، فَنَقُولُ، اِثْنَانِ أُسُّ ثَلَاثَةٍ.
        image: text 2 × 2 × 2 = 2^3
  - explain: هَذِهِ صُورَةٌ أُسِّيَّةٌ. الْأَسَاسُ هُوَ الْعَامِلُ الْمُتَكَرِّرُ، وَالْأُسُّ عَدَدُ مَرَّاتِ ظُهُورِهِ. وَنَقْرَؤُهَا أَيْضًا، الْقُوَّةُ الثَّالِثَةُ لِلْعَدَدِ اثْنَيْنِ.
    heading: الأساس والأسّ
    image: svg mathematics-6/s1-power-parts
  - ask: write-power
  - ask: read-power
  - example: مَا قِيمَةُ أَرْبَعَةٍ أُسِّ ثَلَاثَةٍ؟ ((+)) نَكْتُبُ الْأَرْبَعَةَ ثَلَاثَ مَرَّاتٍ، وَنَضْرِبُ. ((+)) النَّاتِجُ أَرْبَعَةٌ وَسِتُّونَ، وَلَيْسَ اثْنَيْ عَشَرَ.
    heading: لا نضرب الأساس في الأسّ
    image: text 4^3 | = 4 × 4 × 4 | = 16 × 4 = 64
    caption: إذا كان الأسّ ١ ظهر الأساس مرّة، مثل ٤^١ = ٤
  - ask: evaluate-power
    with: { base: 3, exponent: 4 }
  - ask: nested-boxes
  - example: نُحَلِّلُ الْمِئَةَ إِلَى عَوَامِلِهَا الْأَوَّلِيَّةِ. ((+)) نَقْسِمُ عَلَى اثْنَيْنِ ((+)) مَرَّتَيْنِ، ((+)) ثُمَّ عَلَى خَمْسَةٍ ((+)) مَرَّتَيْنِ. ((+)) نَكْتُبُ كُلَّ عَامِلٍ أَسَاسًا، وَعَدَدَ مَرَّاتِهِ أُسًّا.
    heading: التحليل بالصورة الأسّية
    image: factors 100 ladder ; text 100 = 2^2 × 5^2
  - ask: find-exponent
    with: { base: 2, exponent: 5 }
  - ask: factorize
    with: { firstPrime: 2, secondPrime: 5, firstExponent: 3, secondExponent: 2 }
  - ask: sum-of-powers
bank:
  - template: write-power
    vars: { base: 3..9, exponent: 3..5 }
    where: base != exponent && base != exponent - 1 && (base != 7 || exponent != 5)
    count: 7
    choose: ما الصورة الأسّية لهذا الضرب؟
    caption: $base${repeat(join(['', base], ' × '), exponent - 1)}
    correct: $base^$exponent
    incorrect:
      - $exponent^$base => بدّلنا الأساس والأسّ. الأساس هو العامل المتكرّر.
      - $base^${exponent - 1} => عددنا إشارات الضرب، والأسّ يعدّ العوامل.
      - $base × $exponent => هذا اختصار للجمع المتكرّر، لا للضرب المتكرّر.
    hint: ما العامل الذي يتكرّر؟ وكم مرّة ظهر؟
    solution: ظهر العامل $base في الضرب $exponent مرّات.
    solutionImage: table الأساس | الأسّ / $base | $exponent ; text $base^$exponent
  - template: read-power
    vars: { base: 2..6, exponent: 2..6, ordinals: "split('الأولى الثانية الثالثة الرابعة الخامسة السادسة')" }
    where: base != exponent
    count: 5
    fill: نكمل قراءة $base^$exponent.
    answer: القوّة _${ordinals[exponent]}_ للعدد _${base}_
    incorrect:
      - ${ordinals[base]} => رتبة القوّة نأخذها من الأسّ، وهو العدد الصغير المرفوع.
      - $exponent => هذا هو الأسّ، وبعد كلمة «للعدد» نذكر الأساس.
    hint: الأسّ يحدّد رتبة القوّة.
    solution: الأسّ $exponent والأساس $base، فهي القوّة ${ordinals[exponent]} للعدد $base.
    solutionImage: table الأساس | الأسّ / $base | $exponent
  - template: evaluate-power
    vars: { base: 2..10, exponent: 2..6, value: base ^ exponent }
    where: (value <= 350 || (base == 10 && exponent <= 4)) && distinct(base * exponent, base ^ (exponent - 1), value) && (base != 4 || exponent != 3)
    count: 9
    number: ما قيمة هذا العدد الأسّي؟
    caption: $base^$exponent
    answer: $value
    errors:
      - ${base * exponent} => ضربنا الأساس في الأسّ، والأسّ يخبرنا بعدد العوامل.
      - ${base ^ (exponent - 1)} => نقص عامل. نعدّ العوامل مرّة أخرى.
    hint: نكتب الأساس بعدد مرّات الأسّ، ثم نضرب.
    solution: نضرب العوامل واحدًا بعد الآخر، فالقيمة $value.
    solutionImage: text $base^$exponent | = $base${repeat(join(['', base], ' × '), exponent - 1)} | = $value
    exercise: 2
  - template: nested-boxes
    wordProblem: true
    vars: { base: [5, 6, 7, 9] }
    table: |
      story; partial
      في المخزن $base رفوف، على كلّ رفّ $base صناديق، وفي كلّ صندوق $base جِرار عسل. كم جرّة في المخزن؟; الصناديق
      للدالية $base فروع، في كلّ فرع $base أغصان، وعلى كلّ غصن $base عناقيد. كم عنقودًا عليها؟; الأغصان
    count: 5
    number: $story
    answer: ${base ^ 3}
    errors:
      - ${3 * base} => جمعنا الأعداد الثلاثة، وهي تتضاعف بالضرب.
      - ${base ^ 2} => هذا عدد $partial، وبقي عامل ثالث.
    hint: نجد عدد $partial كلّها أوّلًا.
    solution: يظهر العامل $base ثلاث مرّات، فالعدد $base^٣.
    solutionImage: text $base^3 = $base × $base × $base | = ${base ^ 2} × $base | = ${base ^ 3}
    exercise: 2
  - template: find-exponent
    vars: { base: [2, 3, 5, 10], exponent: 3..6, value: base ^ exponent }
    where: value <= 625 || base == 10
    count: 6
    number: ما الأسّ الناقص؟
    caption: $value = $base^☐
    answer: $exponent
    errors:
      - ${value / base} => قسمنا مرّة واحدة. نتابع القسمة حتى نصل إلى ١، ونعدّ المرّات.
      - ${exponent - 1} => $base^${exponent - 1} = ${value / base}، ولم نصل إلى $value بعد.
    hint: كم مرّة نقسم على $base حتى نصل إلى ١؟
    solution: يظهر العامل $base في الضرب $exponent مرّات.
    solutionImage: text $value | = $base${repeat(join(['', base], ' × '), exponent - 1)} | = $base^$exponent
    exercise: 3
  - template: factorize
    vars: { firstPrime: [2, 3], secondPrime: [3, 5, 7], firstExponent: 2..4, secondExponent: 2..3, firstPower: firstPrime ^ firstExponent, secondPower: secondPrime ^ secondExponent, value: firstPower * secondPower }
    where: firstPrime < secondPrime && firstExponent != secondExponent && value <= 700
    count: 5
    choose: ما تحليل $value إلى عوامله الأوّلية بالصورة الأسّية؟
    correct: $firstPrime^$firstExponent × $secondPrime^$secondExponent
    incorrect:
      - $firstPrime^$secondExponent × $secondPrime^$firstExponent => بدّلنا الأسّين. نعدّ مرّات ظهور كلّ عامل وحده.
      - $firstPrime^${firstExponent - 1} × $secondPrime^$secondExponent => قيمة هذه ${value / firstPrime}، فقد نقص عامل.
      - $firstPower × $secondPower => الناتج صحيح، لكنّ هذين العاملين غير أوّليّين.
    hint: نقسم على $firstPrime ما أمكن، ثم على العامل الأوّلي التالي، ونعدّ المرّات.
    solution: أسّ كلّ عامل هو عدد مرّات ظهوره في التحليل.
    solutionImage: text $value | = ${join(primeFactors(value), ' × ')} | = $firstPrime^$firstExponent × $secondPrime^$secondExponent
    exercise: 3
  - template: sum-of-powers
    vars: { cubeBase: [2, 3, 5, 10], squareBase: 6..9, cube: cubeBase ^ 3, square: squareBase ^ 2 }
    count: 5
    number: نجد قيمة كلّ عدد أسّي، ثم نجمع.
    caption: $cubeBase^٣ + $squareBase^٢
    answer: ${cube + square}
    errors:
      - ${3 * cubeBase + 2 * squareBase} => ضربنا كلّ أساس في أسّه.
      - ${cube + 2 * squareBase} => $squareBase^٢ تعني $squareBase × $squareBase، لا $squareBase × ٢.
      - ${cubeBase ^ 2 + square} => في $cubeBase^٣ ثلاثة عوامل، لا عاملان.
    hint: نكتب كلّ عدد أسّي ضربًا متكرّرًا، والضرب يسبق الجمع.
    solution: القيمتان $cube و$square، ومجموعهما ${cube + square}.
    solutionImage: text $cubeBase × $cubeBase × $cubeBase + $squareBase × $squareBase | = $cube + $square | = ${cube + square}
    exercise: 2
  - match: نصل كلّ صورة أسّية بقيمتها.
    pairs: [٣^٢ => ٩, ٢^٣ => ٨, ٦^١ => ٦, ١^٦ => ١]
    hint: تبديل الأساس والأسّ قد يغيّر القيمة. نكتب كلّ صورة ضربًا متكرّرًا.
    solution: في ٦^١ تظهر الستّة مرّة واحدة، وتكرار ضرب الواحد يعطي ١.
    solutionImage: text 3^2 = 3 × 3 = 9 | 2^3 = 2 × 2 × 2 = 8 | 6^1 = 6 | 1^6 = 1
    exercise: 2
page:
  rule: الصورة الأسّية اختصار للضرب المتكرّر. الأساس هو العامل المتكرّر، والأسّ عدد مرّات ظهوره.
  example: { text: ٢^٣ = ٢ × ٢ × ٢ = ٨, image: svg mathematics-6/s1-power-parts }
  exercises:
    - { text: نكتب بالصورة الأسّية ونقرأ, items: [٩ × ٩ × ٩, ١١ × ١١] }
    - { text: نجد القيمة, items: [٦^٣, ١٠^٤, ٩^٢] }
    - { text: نحلّل إلى العوامل الأوّلية ونستعمل الأسس, items: [٤٩, ٥٠, ٨٠] }
