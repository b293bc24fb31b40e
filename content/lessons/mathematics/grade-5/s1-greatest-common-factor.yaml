title: العامل المشترك الأكبر
semester: 1
unit: 1
unitTitle: نظرية الأعداد
order: 3
printedPage: 15
syllabus: 1-3
image: 💐
skills:
  - code: greatest-common-factor
    title: إيجاد العامل المشترك الأكبر واستعماله
    prerequisite: 5/prime-factorization
    tip: أعطوا طفلكم ١٢ حبّة لوز و١٦ حبّة زبيب، وليوزّعها كلّها في أكبر عدد من الصحون المتماثلة، ثم يتحقّق بكتابة عوامل العددين.
steps:
  - explain: نُوَزِّعُ ثَمَانِيَ عَشْرَةَ تَمْرَةً وَأَرْبَعًا وَعِشْرِينَ لَوْزَةً، فِي أَكْبَرِ عَدَدٍ مِنَ الصُّحُونِ الْمُتَمَاثِلَةِ. ((+)) نَكْتُبُ عَوَامِلَ ((+)) الْعَدَدَيْنِ، ((+)) وَنَنْظُرُ إِلَى الْمُشْتَرَكِ مِنْهَا. أَكْبَرُهَا سِتَّةٌ، فَهُوَ الْعَامِلُ الْمُشْتَرَكُ الْأَكْبَرُ، وَهُوَ عَدَدُ الصُّحُونِ.
    heading: أَكْبَرُ عَدَدٍ يَقْسِمُ الْعَدَدَيْنِ
    image: table العدد | عوامله / 18 | 1، 2، 3، 6، 9، 18 / 24 | 1، 2، 3، 4، 6، 8، 12، 24 steps ; text المشتركة 1، 2، 3، 6
    caption: العامل المشترك الأكبر (ع.م.أ) = ٦
  - ask: common-factors
  - ask: list-factors
    with: { common: 8, firstRest: 2, secondRest: 5 }
  - example: نُحَلِّلُ الْعَدَدَيْنِ إِلَى عَوَامِلِهِمَا الْأَوَّلِيَّةِ. ((+)) نُحَوِّطُ كُلَّ عَامِلٍ مُشْتَرَكٍ مَعَ مَثِيلِهِ. ((+)) نَأْخُذُ مِنْ كُلِّ حَلْقَةٍ عَامِلًا وَاحِدًا وَنَضْرِبُ، فَيَنْتُجُ اثْنَا عَشَرَ.
    heading: طَرِيقَةُ التَّحْلِيلِ
    image: svg mathematics-5/s1-gcf-prime-factors
    caption: إن لم نجد عاملًا أوّليًّا مشتركًا، فإنّ ع.م.أ = ١
  - ask: from-prime-factors
  - ask: three-numbers
  - example: لِنَكْتُبَ الْكَسْرَ فِي أَبْسَطِ صُورَةٍ، نَجِدُ الْعَامِلَ الْمُشْتَرَكَ الْأَكْبَرَ لِبَسْطِهِ وَمَقَامِهِ، وَهُوَ هُنَا سِتَّةٌ. ((+)) نَقْسِمُهُمَا عَلَيْهِ، ((+)) فَيَنْتُجُ ثَلَاثَةُ أَرْبَاعٍ.
    heading: نُبَسِّطُ الْكَسْرَ بِخُطْوَةٍ وَاحِدَةٍ
    image: text 18/24 | = (18 ÷ 6)/(24 ÷ 6) | = 3/4
  - ask: simplify-fraction
  - ask: bouquets
    with: { common: 10, firstRest: 2, secondRest: 3 }
  - ask: square-pieces
bank:
  - template: common-factors
    vars: { common: [2, 3, 5], firstRest: [2, 3, 4], secondRest: [3, 5, 7], first: common * firstRest, second: common * secondRest }
    where: firstRest < secondRest && gcd(firstRest, secondRest) == 1 && second % firstRest != 0 && first % secondRest != 0
    count: 6
    tap: نختار العوامل المشتركة للعددين $first و$second.
    correct: [١, $common]
    incorrect:
      - $firstRest => هذا عامل للعدد $first، لكنّ $second لا يقبل القسمة عليه.
      - $secondRest => هذا عامل للعدد $second، لكنّ $first لا يقبل القسمة عليه.
      - ${lcm(first, second)} => هذا مضاعف للعددين، والعامل لا يكون أكبر من العدد.
    hint: العامل المشترك يقسم كلًّا من العددين دون باقٍ.
    solution: العاملان ١ و$common موجودان في القائمتين.
    solutionImage: table العدد | عوامله / $first | ${join(divisors(first), '، ')} / $second | ${join(divisors(second), '، ')} steps
  - template: list-factors
    vars: { common: [1, 4, 6, 7, 8, 9, 10], firstRest: 1..9, secondRest: firstRest+1..10, first: common * firstRest, second: common * secondRest }
    where: gcd(firstRest, secondRest) == 1 && first >= 6 && second <= 56
    count: 10
    number: ما العامل المشترك الأكبر للعددين $first و$second؟
    answer: $common
    errors:
      - ${lcm(first, second)} => نبحث عن عدد يقسم العددين، فلا يكون أكبر من $first.
      - ${if(common == 1, 0, divisors(common)[length(divisors(common)) - 1])} => ${if(common == 1, 'الواحد عامل لكلّ عدد، فهو مشترك دائمًا.', 'هذا عامل مشترك، لكنّه ليس الأكبر.')}
    hint: نكتب عوامل كلّ عدد، ونختار أكبر عدد يظهر في القائمتين.
    solution: أكبر عدد يظهر في القائمتين هو $common.
    solutionImage: table العدد | عوامله / $first | ${join(divisors(first), '، ')} / $second | ${join(divisors(second), '، ')} steps
  - template: from-prime-factors
    vars: { common: [4, 6, 9, 10, 14, 15], firstRest: [2, 3, 5], secondRest: [3, 5, 7], first: common * firstRest, second: common * secondRest }
    where: firstRest < secondRest && second <= 75
    count: 9
    number: ما العامل المشترك الأكبر للعددين $first و$second؟
    image: text $first = ${join(primeFactors(first), ' × ')} | $second = ${join(primeFactors(second), ' × ')}
    answer: $common
    errors:
      - ${primeFactors(common)[2]} => هذا عامل أوّليّ مشترك واحد. نضرب العوامل المشتركة كلّها.
      - ${common * common} => نأخذ من كلّ عاملين متماثلين واحدًا فقط.
    hint: نقرن كلّ عامل في السطر الأوّل بمثيله في السطر الثاني، إن وجدناه.
    solution: العاملان الأوّليّان المشتركان ${join(primeFactors(common), ' و')}، وحاصل ضربهما $common.
    solutionImage: text $first = (${join(primeFactors(common), ' × ')}) × $firstRest | $second = (${join(primeFactors(common), ' × ')}) × $secondRest | ع.م.أ = ${join(primeFactors(common), ' × ')} = $common
  - template: three-numbers
    vars: { common: [3, 4, 5, 6, 7], thirdRest: [5, 7], first: 2 * common, second: 4 * common, third: thirdRest * common }
    count: 5
    number: ما أكبر عدد يقسم الأعداد الثلاثة دون باقٍ؟
    caption: $first، $second، $third
    answer: $common
    errors:
      - $first => هذا يقسم أوّل عددين، لكنّه لا يقسم $third.
      - ١ => الواحد يقسمها، لكن يوجد عامل مشترك أكبر منه.
    hint: نكتب عوامل أصغر عدد، ونجرّبها على العددين الآخرين بدءًا بأكبرها.
    solution: أكبر عدد يظهر في القوائم الثلاث هو $common، فهو ع.م.أ.
    solutionImage: table $first | ${join(divisors(first), '، ')} / $second | ${join(divisors(second), '، ')} / $third | ${join(divisors(third), '، ')} header column steps
  - template: simplify-fraction
    vars: { common: [4, 6, 8, 9, 12], bottom: 3..8, top: 2..bottom-1 }
    where: gcd(top, bottom) == 1 && bottom * common <= 70
    count: 8
    number: نكتب الكسر في أبسط صورة.
    caption: ${top * common}/${bottom * common}
    answer: $top/$bottom
    format: reducedFraction
    errors:
      - $top/${bottom * common} => قسمنا البسط، ويجب أن نقسم المقام على العدد نفسه.
      - $bottom/$top => بدّلنا مكانَي البسط والمقام.
    hint: نجد ع.م.أ للبسط والمقام، ثم نقسمهما عليه.
    solution: ع.م.أ للبسط والمقام هو $common، فنقسمهما عليه.
    solutionImage: text ${top * common}/${bottom * common} = (${top * common} ÷ $common)/(${bottom * common} ÷ $common) | = $top/$bottom
    exercise: 2
  - template: bouquets
    wordProblem: true
    vars: { common: [4, 6, 8, 9, 10], firstRest: 2..4, secondRest: firstRest+1..7, first: common * firstRest, second: common * secondRest }
    where: gcd(firstRest, secondRest) == 1 && first > 10 && second <= 63
    count: 6
    number: مع سما $first وردةً و$second قرنفلةً، توزّعها كلّها في باقات متماثلة. ما أكبر عدد ممكن من الباقات؟
    answer: $common
    errors:
      - ${first + second} => هذا عدد الأزهار كلّها، لا عدد الباقات.
      - ${divisors(common)[length(divisors(common)) - 1]} => هذا توزيع ممكن، لكن يمكن تكوين باقات أكثر.
    hint: عدد الباقات يقسم عدد الورد وعدد القرنفل دون باقٍ.
    solution: ع.م.أ للعددين هو $common. في كلّ باقة $firstRest من الورد و$secondRest من القرنفل.
    solutionImage: text $first = $common × $firstRest | $second = $common × $secondRest ; 🌹*$firstRest 🌸*$secondRest
    exercise: 3
  - template: square-pieces
    wordProblem: true
    vars: { common: [6, 8, 10, 12, 14], rowCount: 2..4, columnCount: rowCount+1..5, base: common * columnCount, height: common * rowCount }
    where: gcd(rowCount, columnCount) == 1
    count: 6
    number: نقصّ الكرتونة كلّها مربّعات متطابقة. كم سنتيمترًا طول ضلع أكبر مربّع ممكن؟
    image: shape rectangle $base $height sides $base $height unit سم color orange
    answer: $common
    errors:
      - $height => الطول $base لا يقبل القسمة على $height، فيبقى جزء من الكرتونة.
      - ${common / 2} => هذا الضلع يصلح، لكن يوجد ضلع أكبر منه.
    hint: ضلع المربّع يقسم الطول والعرض دون باقٍ.
    solution: ع.م.أ للعددين $base و$height هو $common، فضلع المربّع $common سم.
    solutionImage: grid ${repeat(join([repeat('o', columnCount), ''], ' '), rowCount)} ; text $base ÷ $common = $columnCount | $height ÷ $common = $rowCount
    exercise: 3
page:
  rule: العامل المشترك الأكبر (ع.م.أ) أكبر عدد يقسم الأعداد كلّها، ونجده بضرب عواملها الأوّليّة المشتركة.
  example: { text: ع.م.أ للعددين ٢٤ و٦٠ هو ١٢, image: svg mathematics-5/s1-gcf-prime-factors }
  exercises:
    - { text: نجد ع.م.أ, items: [١٦ و٢٨, ٢٧ و٤٥, ٨ و١٥] }
    - { text: نكتب في أبسط صورة, items: [١٤/٣٥, ٣٢/٤٠] }
    - { text: ما أكبر عدد من الحقائب المتماثلة؟, items: [نوزّع ٣٠ قلمًا و٤٢ دفترًا] }
