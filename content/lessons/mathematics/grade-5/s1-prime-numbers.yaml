title: العدد الأوّلي
semester: 1
unit: 1
unitTitle: نظرية الأعداد
order: 1
printedPage: 4
syllabus: 1-1
image: 💎
skills:
  - code: prime-numbers
    title: إيجاد عوامل العدد وتمييز العدد الأوّلي
    prerequisite: 4/divisibility-by-3
    tip: أعطوا طفلكم ١٢ حبّة زيتون ثم ١٣، وليجرّب صفّها في صفوف متساوية بكلّ الطرق، ثم يقول أيّ العددين أوّليّ ولماذا.
steps:
  - explain: نَزْرَعُ عِشْرِينَ شَتْلَةَ زَعْتَرٍ فِي صُفُوفٍ مُتَسَاوِيَةٍ. الْعِشْرُونَ تَقْبَلُ الْقِسْمَةَ عَلَى أَرْبَعَةٍ وَعَلَى خَمْسَةٍ، فَهُمَا مِنْ عَوَامِلِهَا، أَيْ قَوَاسِمِهَا.
    heading: عَوَامِلُ الْعَدَدِ
    image: array 4 5 🌱
    caption: ٢٠ = ٤ × ٥
  - example: نَبْحَثُ عَنْ كُلِّ عَدَدَيْنِ حَاصِلُ ضَرْبِهِمَا عِشْرُونَ. نَبْدَأُ بِالْوَاحِدِ، ((+)) ثُمَّ الِاثْنَيْنِ. الثَّلَاثَةُ تَتْرُكُ بَاقِيًا، ((+)) فَنَنْتَقِلُ إِلَى الْأَرْبَعَةِ. ((+)) وَجَدْنَا سِتَّةَ عَوَامِلَ.
    heading: نَجِدُ الْعَوَامِلَ كُلَّهَا
    image: text 20 = 1 × 20 | 20 = 2 × 10 | 20 = 4 × 5 | 1، 2، 4، 5، 10، 20
  - ask: select-factors
    with: { first: 3, second: 5, other: 4 }
  - ask: factor-count
    row: 1
  - explain: لِلسَّبْعَةِ عَامِلَانِ مُخْتَلِفَانِ فَقَطْ، الْوَاحِدُ وَالسَّبْعَةُ، فَهِيَ عَدَدٌ أَوَّلِيٌّ. ((+)) لِلتِّسْعَةِ ثَلَاثَةُ عَوَامِلَ، ((+)) وَلِلْوَاحِدِ عَامِلٌ وَاحِدٌ، فَكِلَاهُمَا غَيْرُ أَوَّلِيٍّ.
    heading: الْعَدَدُ الْأَوَّلِيُّ
    image: table 7 | 1، 7 | أوّليّ / 9 | 1، 3، 9 | غير أوّليّ / 1 | 1 | غير أوّليّ header column steps
    caption: للعدد الأوّليّ عاملان مختلفان فقط، ١ والعدد نفسه
  - ask: classify
    with: { smallPrime: 2, largePrime: 13, odd: 15, even: 14 }
  - ask: reason
    with: { value: 39 }
  - example: نُحَوِّطُ الِاثْنَيْنِ وَالثَّلَاثَةَ وَالْخَمْسَةَ وَالسَّبْعَةَ. ((+)) نَشْطُبُ بَاقِيَ مُضَاعَفَاتِ الِاثْنَيْنِ، ((+)) ثُمَّ الثَّلَاثَةِ، ((+)) ثُمَّ الْخَمْسَةِ وَالسَّبْعَةِ. ((+)) مَا بَقِيَ هُوَ الْأَعْدَادُ الْأَوَّلِيَّةُ حَتَّى الْخَمْسِينَ.
    heading: طَرِيقَةُ الْغِرْبَالِ
    image: svg mathematics-5/s1-prime-sieve
  - ask: sieve
    row: 3
  - ask: equal-teams
  - homeTask: نَكْتُبُ أَعْمَارَ ثَلَاثَةٍ مِنْ أَفْرَادِ الْعَائِلَةِ، وَعَوَامِلَ كُلِّ عُمْرٍ. أَيُّهَا عَدَدٌ أَوَّلِيٌّ؟
    image: 👩 👨 👧
bank:
  - template: select-factors
    vars: { first: 2..6, second: first+1..9, product: first * second, other: 3..9 }
    where: product >= 10 && product <= 50 && product % other != 0
    count: 9
    tap: أيّ هذه الأعداد من عوامل العدد $product؟
    correct: [$first, $second, $product]
    incorrect:
      - $other => نقسم $product على $other فيبقى ${product % other}، والعامل لا يترك باقيًا.
      - ${2 * product} => هذا من مضاعفات $product، والعامل لا يكون أكبر من العدد.
    hint: نقسم $product على كلّ عدد، ونختار ما لا يترك باقيًا.
    solution: يقبل $product القسمة على $first وعلى $second، وكلّ عدد عامل لنفسه.
    solutionImage: text $product = $first × $second | $product = 1 × $product
  - template: factor-count
    table: |
      total; products
      10; 1 × 10 | 2 × 5
      8; 1 × 8 | 2 × 4
      14; 1 × 14 | 2 × 7
      24; 1 × 24 | 2 × 12 | 3 × 8 | 4 × 6
      27; 1 × 27 | 3 × 9
      32; 1 × 32 | 2 × 16 | 4 × 8
      36; 1 × 36 | 2 × 18 | 3 × 12 | 4 × 9 | 6 × 6
      45; 1 × 45 | 3 × 15 | 5 × 9
    number: كم عاملًا مختلفًا للعدد $total؟
    answer: ${length(divisors(total))}
    errors:
      - ${length(divisors(total)) - 2} => نسينا عاملين. هل حسبنا الواحد والعدد نفسه؟
      - ${length(divisors(total)) - 1} => بقي عامل واحد. نراجع العددين في كلّ جملة ضرب.
      - ${length(divisors(total)) + 1} => زدنا عاملًا. نتحقّق من كلّ عامل، ولا نعدّه مرّتين.
    hint: نكتب كلّ عددين حاصل ضربهما $total، ونبدأ بالواحد.
    solution: العوامل هي ${join(divisors(total), '، ')}، وعددها ${length(divisors(total))}.
    solutionImage: text $products
  - template: classify
    vars: { smallPrime: [2, 3, 5, 7, 11], largePrime: [13, 17, 19, 23, 29, 31], odd: [9, 15, 21, 25, 27, 33, 35], even: 4..26 by 2 }
    count: 8
    sort: نصنّف الأعداد.
    groups:
      - أوّليّ => $smallPrime، $largePrime
      - غير أوّليّ => $odd، $even
    hint: نبحث لكلّ عدد عن عامل غير الواحد والعدد نفسه.
    solution: لكلّ من $smallPrime و$largePrime عاملان فقط، ولكلّ من $odd و$even أكثر من عاملين.
    solutionImage: table العدد | عوامله / $smallPrime | 1، $smallPrime / $largePrime | 1، $largePrime / $odd | ${join(divisors(odd), '، ')} / $even | ${join(divisors(even), '، ')} steps
    exercise: 2
  - template: reason
    vars: { value: [21, 23, 27, 35, 39, 43, 47, 49], factor: "primeFactors(value)[1]", cofactor: value / factor, factorCount: length(divisors(value)) }
    count: 8
    choose: هل العدد $value أوّليّ؟
    correct: ${if(factorCount == 2, 'نعم، لأنّ عدد عوامله ٢', 'لا، لأنّ $factor من عوامله')}
    incorrect:
      - نعم، لأنّه عدد فرديّ => ليس كلّ فرديّ أوّليًّا، فالعدد ٩ فرديّ وله ثلاثة عوامل.
      - ${if(factorCount == 2, 'لا، لأنّ ٣ من عوامله => نقسمه على ٣ فنجد باقيًا.', 'نعم، لأنّ عدد عوامله ٢ => له عامل غير الواحد والعدد نفسه. نجرّب قسمته على ٣ و٥ و٧.')}
      - لا، لأنّ ٢ من عوامله => هو فرديّ، فلا يقبل القسمة على ٢.
    hint: نجرّب قسمة العدد على ٢ و٣ و٥ و٧.
    solution: ${if(factorCount == 2, 'لم نجد عاملًا غير الواحد والعدد نفسه، فالعدد $value أوّليّ.', 'وجدنا عاملًا غير الواحد والعدد نفسه، فالعدد $value غير أوّليّ.')}
    solutionImage: text $value = 1 × $value | ${if(factorCount == 2, '', '$value = $factor × $cofactor |')} عوامله ${join(divisors(value), '، ')}
    exercise: 2
  - template: sieve
    table: |
      start; primes; trap; reason
      1; ٢، ٣، ٥، ٧; 1; للواحد عامل واحد، وللأوّليّ عاملان مختلفان.
      11; ١١، ١٣، ١٧، ١٩; 15; ١٥ = ٣ × ٥، فله أكثر من عاملين.
      21; ٢٣، ٢٩; 27; ٢٧ = ٣ × ٩، فله أكثر من عاملين.
      31; ٣١، ٣٧; 39; ٣٩ = ٣ × ١٣، فله أكثر من عاملين.
      41; ٤١، ٤٣، ٤٧; 49; ٤٩ = ٧ × ٧، فلا ننسى مضاعفات ٧.
    tap: نختار كلّ الأعداد الأوّليّة في اللوحة.
    image: numbers $start ${start + 9} columns 5
    regions: $primes
    incorrect:
      - $trap => $reason
    feedback: لهذا العدد عامل ثالث. نجرّب قسمته على ٢ و٣ و٥ و٧.
    hint: ${if(start == 1, 'نعدّ عوامل كلّ عدد، ونختار ما له عاملان مختلفان فقط.', 'نستبعد مضاعفات ٢ و٣ و٥ و٧، كما في الغربال.')}
    solution: الأعداد الأوّليّة هنا هي $primes.
    solutionImage: numbers $start ${start + 9} columns 5 mark ${join(split(primes, '،'), ' ')}
    exercise: 3
  - template: equal-teams
    wordProblem: true
    vars: { prime: [23, 29, 31, 37, 41, 43, 47], byThree: [21, 27, 33, 39], byFive: [25, 35], even: [22, 26, 34, 38, 46] }
    count: 7
    choose: يوزّع المدرّب الطلبة في فريقين متساويين أو أكثر، في كلّ فريق أكثر من طالب. مع أيّ عدد من الطلبة يستحيل ذلك؟
    correct: $prime
    incorrect:
      - $byThree => يمكن تكوين ٣ فرق، في كلّ منها ${byThree / 3}.
      - $byFive => يمكن تكوين ٥ فرق، في كلّ منها ${byFive / 5}.
      - $even => يمكن تكوين فريقين، في كلّ منهما ${even / 2}.
    hint: نبحث عن العدد الذي ليس له إلّا عاملان.
    solution: العدد $prime أوّليّ، فلا يتوزّع بالتساوي إلّا في فريق واحد، أو في فرق من طالب واحد.
    solutionImage: text $byThree = 3 × ${byThree / 3} | $byFive = 5 × ${byFive / 5} | $even = 2 × ${even / 2} | $prime = 1 × $prime
    exercise: 2
page:
  rule: عوامل العدد تقسمه دون باقٍ. وللعدد الأوّليّ عاملان مختلفان فقط، ١ والعدد نفسه.
  example: { text: عوامل ٦ هي ١ و٢ و٣ و٦، فهو غير أوّليّ, image: array 2 3 }
  exercises:
    - { text: نكتب عوامل كلّ عدد, items: [١٩, ٣٠, ٤٢] }
    - { text: نحوّط الأعداد الأوّليّة, items: [١٣, ٣٣, ٣٨, ٤٣] }
    - { text: نكتب الأعداد الأوّليّة, items: [بين ١٤ و٢٤, بين ٣٥ و٤٥] }
