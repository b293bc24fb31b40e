title: المضاعف المشترك الأصغر
semester: 1
unit: 1
unitTitle: نظرية الأعداد
order: 4
printedPage: 19
syllabus: 1-4
image: 🚌
skills:
  - code: least-common-multiple
    title: إيجاد المضاعف المشترك الأصغر واستعماله
    prerequisite: 5/prime-factorization
    tip: عدّوا معًا حتى ٣٠. صفّقوا أنتم عند مضاعفات ٤، وطفلكم عند مضاعفات ١٠، وليتوقّع قبل البدء متى تصفّقان معًا أوّل مرّة.
steps:
  - explain: نَسْقِي النَّعْنَعَ ((+)) كُلَّ ثَلَاثَةِ أَيَّامٍ، ((+)) وَالزَّعْتَرَ كُلَّ أَرْبَعَةٍ. نَسْقِيهِمَا مَعًا فِي أَيَّامِ الْمُضَاعَفَاتِ الْمُشْتَرَكَةِ. أَصْغَرُهَا اثْنَا عَشَرَ، فَهُوَ الْمُضَاعَفُ الْمُشْتَرَكُ الْأَصْغَرُ.
    heading: أَصْغَرُ عَدَدٍ يَقْبَلُ الْقِسْمَةَ عَلَى الْعَدَدَيْنِ
    image: numbers 1 24 columns 8 multiples 3 4
    caption: رمزه م.م.أ، وهو هنا ١٢
  - ask: common-multiples
    row: 1
  - ask: list-multiples
    with: { first: 6, second: 8 }
  - example: نُحَلِّلُ الْعَدَدَيْنِ، ((+)) وَنَأْخُذُ مِنْ كُلِّ حَلْقَةٍ خَضْرَاءَ عَامِلًا وَاحِدًا، ((+)) ثُمَّ نَأْخُذُ الْعَوَامِلَ غَيْرَ الْمُشْتَرَكَةِ. ((+)) نَضْرِبُهَا كُلَّهَا، فَيَنْتُجُ سِتُّونَ.
    heading: طَرِيقَةُ التَّحْلِيلِ
    image: svg mathematics-5/s1-lcm-prime-factors
  - ask: from-prime-factors
    with: { common: 6, firstRest: 2, secondRest: 5 }
  - ask: buses
  - example: مَعَ ثَلَاثَةِ أَعْدَادٍ، ((+)) نَأْخُذُ الْعَامِلَ الْمُشْتَرَكَ بَيْنَهَا كُلِّهَا، ((+)) ثُمَّ الْمُشْتَرَكَ بَيْنَ اثْنَيْنِ مِنْهَا، ((+)) ثُمَّ مَا بَقِيَ، وَنَضْرِبُ.
    heading: ثَلَاثَةُ أَعْدَادٍ
    image: svg mathematics-5/s1-lcm-three-numbers
  - ask: three-numbers
  - example: لِنَجْمَعَ سُدُسًا وَثَلَاثَةَ أَثْمَانٍ، ((+)) نَجِدُ الْمُضَاعَفَ الْمُشْتَرَكَ الْأَصْغَرَ لِلْمَقَامَيْنِ. ((+)) نَجْعَلُهُ مَقَامًا لِلْكَسْرَيْنِ، وَنَضْرِبُ كُلَّ بَسْطٍ فِيمَا ضَرَبْنَا فِيهِ مَقَامَهُ. ((+)) ثُمَّ نَجْمَعُ الْبَسْطَيْنِ.
    heading: تَوْحِيدُ الْمَقَامَاتِ
    image: text 1/6 + 3/8 | م.م.أ = 24 | (1 × 4)/(6 × 4) + (3 × 3)/(8 × 3) | = 4/24 + 9/24 = 13/24
  - ask: add-fractions
    with: { first: 4, second: 10, top: 1 }
bank:
  - template: common-multiples
    table: |
      first; second; multiples
      2; 5; ١٠، ٢٠
      2; 7; ١٤
      3; 5; ١٥
      3; 9; ٩، ١٨
      4; 8; ٨، ١٦
      4; 10; ٢٠
    tap: نختار في اللوحة كلّ مضاعف مشترك للعددين $first و$second.
    image: numbers 1 20 columns 5
    regions: $multiples
    feedback: المضاعف المشترك يقبل القسمة على $first وعلى $second معًا.
    hint: نعدّ بقفزات العدد $second، ونفحص هل يقبل كلّ عدد نصل إليه القسمة على $first.
    solution: نختار ما اجتمع عليه اللون والدائرة، أي $multiples.
    solutionImage: numbers 1 20 columns 5 multiples $first $second
  - template: list-multiples
    vars: { first: 3..10, second: first+1..15, multiple: "lcm(first, second)" }
    where: multiple <= 40 && multiple > second && multiple / first <= 7
    count: 10
    number: ما المضاعف المشترك الأصغر للعددين $first و$second؟
    answer: $multiple
    errors:
      - ${gcd(first, second)} => هذا عامل للعددين، والمطلوب عدد يقبل القسمة عليهما.
      - ${if(first * second == multiple, 2 * multiple, first * second)} => هذا مضاعف مشترك، لكنّه ليس الأصغر.
      - $second => العدد $second لا يقبل القسمة على $first.
    hint: نكتب مضاعفات $second بالترتيب، ونقف عند أوّل واحد يقبل القسمة على $first.
    solution: أوّل عدد تلتقي عنده مضاعفات العددين هو $multiple.
    solutionImage: numbers $first $multiple by $first highlight $multiple ; numbers $second $multiple by $second highlight $multiple
  - template: from-prime-factors
    vars: { common: [4, 6, 9, 10, 14], firstRest: [2, 3], secondRest: [3, 5, 7], first: common * firstRest, second: common * secondRest, multiple: first * secondRest }
    where: firstRest < secondRest && second <= 60
    count: 9
    number: ما المضاعف المشترك الأصغر للعددين $first و$second؟
    image: text $first = ${join(primeFactors(first), ' × ')} | $second = ${join(primeFactors(second), ' × ')}
    answer: $multiple
    errors:
      - $common => هذا ع.م.أ. بقي أن نضرب في العوامل غير المشتركة.
      - ${first * second} => أخذنا العوامل المشتركة مرّتين، وتكفي مرّة واحدة.
      - ${firstRest * secondRest} => ضربنا العوامل غير المشتركة، ونسينا المشتركة.
    hint: نأخذ من كلّ عاملين متماثلين في السطرين واحدًا، ثم كلّ عامل بقي، ونضرب.
    solution: العاملان المشتركان ${join(primeFactors(common), ' و')}، وغير المشتركين $firstRest و$secondRest.
    solutionImage: text $first = (${join(primeFactors(common), ' × ')}) × $firstRest | $second = (${join(primeFactors(common), ' × ')}) × $secondRest | (${join(primeFactors(common), ' × ')}) × $firstRest × $secondRest = $multiple
  - template: buses
    wordProblem: true
    vars: { first: [6, 8, 10, 12, 15], second: [9, 10, 15, 18, 20, 25], multiple: "lcm(first, second)" }
    where: first < second && multiple > second && multiple <= 60 && gcd(first, second) > 1
    count: 7
    number: تنطلق حافلة إلى نابلس كلّ ${count(first, 'دَقِيقَةٌ/دَقَائِقُ', gen)}، وحافلة إلى الخليل كلّ ${count(second, 'دَقِيقَةٌ/دَقَائِقُ', gen)}. انطلقتا الآن معًا. بعد كم دقيقة يتكرّر ذلك أوّل مرّة؟
    answer: $multiple
    errors:
      - ${first + second} => جمعنا المدّتين، والمطلوب وقت تنطلق فيه الحافلتان.
      - ${first * second} => تنطلقان معًا في هذا الوقت، لكنّه ليس أوّل مرّة.
      - ${gcd(first, second)} => هذا ع.م.أ، ولا تنطلق أيّ حافلة بعد هذه المدّة القصيرة.
    hint: نكتب أوقات انطلاق كلّ حافلة، ونبحث عن أوّل وقت مشترك.
    solution: م.م.أ للعددين هو $multiple، فتنطلقان معًا بعد $multiple دقيقةً.
    solutionImage: numbers $first $multiple by $first highlight $multiple ; numbers $second $multiple by $second highlight $multiple
    exercise: 3
  - template: three-numbers
    table: |
      first; second; third; reason
      4; 6; 10; العامل ٢ مشترك بينها كلّها، ويبقى ٢ و٣ و٥.
      4; 6; 12; العامل ٢ مشترك بينها كلّها، ثم ٢ بين ٤ و١٢، ثم ٣ بين ٦ و١٢.
      6; 9; 12; العامل ٣ مشترك بينها كلّها، ثم ٢ بين ٦ و١٢، ويبقى ٣ و٢.
      4; 8; 10; العامل ٢ مشترك بينها كلّها، ثم ٢ بين ٤ و٨، ويبقى ٢ و٥.
      6; 10; 15; العامل ٢ مشترك بين ٦ و١٠، و٣ بين ٦ و١٥، و٥ بين ١٠ و١٥.
      6; 8; 12; العامل ٢ مشترك بينها كلّها، ثم ٢ بين ٨ و١٢، و٣ بين ٦ و١٢، ويبقى ٢.
    number: ما المضاعف المشترك الأصغر للأعداد الثلاثة؟
    caption: $first، $second، $third
    answer: ${lcm(first, second, third)}
    errors:
      - ${first * second * third} => ضربنا الأعداد كلّها، فكرّرنا عواملها المشتركة.
      - ${gcd(first, second, third)} => هذا ع.م.أ، والمطلوب عدد يقبل القسمة على الثلاثة.
    hint: نحلّل الأعداد، ونأخذ المشترك بينها كلّها، ثم المشترك بين اثنين، ثم الباقي.
    solution: $reason
    solutionImage: text $first = ${join(primeFactors(first), ' × ')} | $second = ${join(primeFactors(second), ' × ')} | $third = ${join(primeFactors(third), ' × ')} | ${join(primeFactors(lcm(first, second, third)), ' × ')} = ${lcm(first, second, third)}
  - template: add-fractions
    vars: { first: [4, 6, 8], second: [6, 9, 10, 12], top: [1, 3, 5], multiple: "lcm(first, second)", firstTop: top * multiple / first, secondTop: multiple / second, total: firstTop + secondTop }
    where: first < second && multiple > second && multiple < first * second && gcd(top, first) == 1 && total < multiple
    count: 8
    number: نوحّد المقامين ونجمع.
    caption: $top/$first + ١/$second
    answer: $total/$multiple
    errors:
      - ${top + 1}/${first + second} => لا نجمع المقامين، بل نوحّدهما أوّلًا.
      - ${top + 1}/$multiple => وحّدنا المقامين، ونسينا أن نضرب كلّ بسط فيما ضربنا فيه مقامه.
    hint: نجد م.م.أ للمقامين، ونكتب لكلّ كسر كسرًا يكافئه بهذا المقام.
    solution: م.م.أ للمقامين هو $multiple، والمجموع $total/$multiple.
    solutionImage: text $top/$first = $firstTop/$multiple | 1/$second = $secondTop/$multiple | $firstTop/$multiple + $secondTop/$multiple = $total/$multiple
    exercise: 2
page:
  rule: المضاعف المشترك الأصغر (م.م.أ) أصغر عدد يقبل القسمة على الأعداد كلّها. نجده بضرب العوامل الأوّليّة المشتركة، مرّة واحدة، في غير المشتركة.
  example: { text: م.م.أ للعددين ١٢ و٢٠ هو ٦٠, image: svg mathematics-5/s1-lcm-prime-factors }
  exercises:
    - { text: نجد م.م.أ, items: [٥ و٧, ١٤ و٢١, ٣ و٤ و٨] }
    - { text: نوحّد المقامين ونجمع, items: [٢/٩ + ١/٦, ٣/١٠ + ١/٤] }
    - { text: رنّ جرسان معًا. متى يرنّان معًا ثانيةً؟, items: [الأوّل كلّ ٨ دقائق والثاني كلّ ١٤] }
