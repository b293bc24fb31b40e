title: التحليل إلى العوامل الأولية
semester: 1
unit: 1
unitTitle: نظرية الأعداد
order: 2
printedPage: 9
syllabus: 1-2
image: 🌳
skills:
  - code: prime-factorization
    title: تحليل عدد إلى عوامله الأوّلية
    prerequisite: 5/prime-numbers
    tip: ارسموا أنتم وطفلكم شجرتَي عوامل للعدد ٤٨، واحدة تبدأ من ٦ × ٨ وأخرى من ٤ × ١٢، ثم قارنوا أطراف الأغصان.
steps:
  - video:
      - explain: فِي صِينِيَّةِ الْهَرِيسَةِ سِتٌّ وَثَلَاثُونَ قِطْعَةً، أَرْبَعَةٌ فِي تِسْعَةٍ. لَكِنَّ هَذَيْنِ الْعَامِلَيْنِ غَيْرُ أَوَّلِيَّيْنِ.
        image: array 4 9
        caption: ٣٦ = ٤ × ٩
      - explain: نَرْسُمُ ((+)) شَجَرَةَ الْعَوَامِلِ. ((+)) نُفَرِّعُ الْأَرْبَعَةَ، ((+)) ثُمَّ التِّسْعَةَ، حَتَّى يَنْتَهِيَ كُلُّ غُصْنٍ بِعَدَدٍ أَوَّلِيٍّ.
        image: factors 36 first 4
        caption: ٣٦ = ٢ × ٢ × ٣ × ٣
      - explain: وَلَوْ بَدَأْنَا ((+)) بِسِتَّةٍ فِي سِتَّةٍ، ((+)) لَوَصَلْنَا إِلَى ((+)) الْعَوَامِلِ الْأَوَّلِيَّةِ نَفْسِهَا.
        image: factors 36 first 6
        caption: ٣٦ = ٢ × ٣ × ٢ × ٣
      - explain: هَذَا هُوَ التَّحْلِيلُ إِلَى الْعَوَامِلِ الْأَوَّلِيَّةِ، أَنْ نَكْتُبَ الْعَدَدَ حَاصِلَ ضَرْبِ أَعْدَادٍ أَوَّلِيَّةٍ.
        image: text 36 = 2 × 2 × 3 × 3
  - ask: tree-branch
    with: { first: 2, second: 3, third: 7 }
  - example: هَلِ اكْتَمَلَ هَذَا التَّحْلِيلُ؟ ((+)) لَا، فَالْعَشَرَةُ تُسَاوِي اثْنَيْنِ فِي خَمْسَةٍ. ((+)) الْآنَ صَارَتِ الْعَوَامِلُ كُلُّهَا أَوَّلِيَّةً.
    heading: نَفْحَصُ كُلَّ عَامِلٍ
    image: text 140 = 2 × 7 × 10 | 10 = 2 × 5 | 140 = 2 × 7 × 2 × 5
  - ask: incomplete-factorization
  - ask: choose-factorization
  - example: نَبْدَأُ بِأَصْغَرِ عَامِلٍ أَوَّلِيٍّ. ((+)) نَقْسِمُ عَلَى اثْنَيْنِ، ((+)) ثُمَّ عَلَى اثْنَيْنِ ثَانِيَةً، ((+)) ثُمَّ عَلَى ثَلَاثَةٍ، ((+)) ثُمَّ عَلَى خَمْسَةٍ. وَصَلْنَا إِلَى الْوَاحِدِ، فَنَتَوَقَّفُ.
    heading: الْقِسْمَةُ الْمُتَكَرِّرَةُ
    image: factors 60 ladder
    caption: ٦٠ = ٢ × ٢ × ٣ × ٥
  - ask: repeated-division
  - ask: lock-code
  - ask: build-factorization
bank:
  - template: tree-branch
    vars: { first: [2, 3, 5], second: [2, 3, 5], third: [3, 5, 7, 11], branch: first * second, total: branch * third }
    where: first <= second && second < third && total <= 110
    count: 8
    number: ما العدد الناقص في شجرة العوامل؟
    image: factors $total first $branch ask $third
    answer: $third
    errors:
      - ${total - branch} => طرحنا، وفي الشجرة نضرب الفرعين ولا نجمعهما.
      - ${total / first} => قسمنا على $first، والفرع المجاور للعدد الناقص هو $branch.
    hint: حاصل ضرب كلّ فرعين هو العدد الذي فوقهما.
    solution: $total ÷ $branch = $third، فيكون $total = $first × $second × $third.
    solutionImage: factors $total first $branch
  - template: incomplete-factorization
    vars: { small: [2, 3], large: [5, 7, 11], composite: [4, 6, 9, 15, 21], total: small * large * composite }
    where: total <= 300
    count: 7
    tap: لم يكتمل هذا التحليل. أيّ عامل يجب أن نحلّله أيضًا؟
    caption: $total = ${join(sort(small, large, composite), ' × ')}
    correct: [$composite]
    incorrect:
      - $small => هذا عدد أوّليّ، فيبقى كما هو.
      - $large => عاملاه ١ و$large فقط، فهو أوّليّ.
    hint: نبحث عن عدد له أكثر من عاملين.
    solution: العدد $composite غير أوّليّ، فنكتب بدلًا منه ${join(primeFactors(composite), ' × ')}.
    solutionImage: text $composite = ${join(primeFactors(composite), ' × ')} | $total = ${join(primeFactors(total), ' × ')}
    exercise: 2
  - template: choose-factorization
    vars: { repeated: [2, 3, 5], single: [2, 3, 5, 7, 11], total: repeated * repeated * single }
    where: repeated != single && total > 20 && total < 180
    count: 7
    choose: ما تحليل العدد $total إلى عوامله الأوّليّة؟
    correct: ${join(primeFactors(total), ' × ')}
    incorrect:
      - ${repeated * repeated} × $single => الناتج $total، لكنّ ${repeated * repeated} غير أوّليّ.
      - $repeated × $single => العاملان أوّليّان، لكنّ حاصل ضربهما ${repeated * single}.
      - ١ × $repeated × ${repeated * single} => العددان ١ و${repeated * single} غير أوّليّين.
    hint: نفحص شرطين، أن يكون الناتج $total، وأن يكون كلّ عامل أوّليًّا.
    solution: نفرّع حتى تصير الأطراف كلّها أوّليّة، فنجد $total = ${join(primeFactors(total), ' × ')}.
    solutionImage: factors $total
    exercise: 2
  - template: repeated-division
    vars: { total: [54, 56, 84, 88, 100, 126, 132, 150, 198, 210, 225], primes: primeFactors(total), dividend: "total / primes[1]", divisor: "primes[2]", quotient: dividend / divisor }
    count: 8
    number: ما العدد الناقص في القسمة المتكرّرة؟
    image: factors $total ladder ask $quotient
    answer: $quotient
    errors:
      - ${dividend - divisor} => طرحنا $divisor، والصواب أن نقسم عليه.
      - ${dividend * divisor} => ضربنا، والأعداد تصغر كلّما نزلنا لأنّنا نقسم.
    hint: نقسم العدد الذي فوقه على العامل الأوّليّ المكتوب بجانب ذلك العدد.
    solution: $dividend ÷ $divisor = $quotient، ونواصل القسمة حتى الواحد.
    solutionImage: factors $total ladder
    exercise: 2
  - template: lock-code
    wordProblem: true
    vars: { first: [2, 3], second: [2, 3, 5], third: [3, 5], fourth: [3, 5, 7], total: first * second * third * fourth }
    where: first <= second && second <= third && third <= fourth && total <= 320
    count: 7
    number: كتبت رهف تحليل الرقم السرّيّ لقفل درّاجتها كي لا تنساه. ما الرقم السرّيّ؟
    caption: $first × $second × $third × $fourth
    answer: $total
    errors:
      - ${first + second + third + fourth} => جمعنا العوامل، والعدد هو حاصل ضربها.
      - ${total / fourth} => ضربنا ثلاثة عوامل، وبقي الرابع.
    hint: نضرب أوّل عاملين، ثم نضرب الناتج في العامل التالي، وهكذا.
    solution: حاصل ضرب العوامل كلّها $total.
    solutionImage: text $first × $second = ${first * second} | ${first * second} × $third = ${total / fourth} | ${total / fourth} × $fourth = $total
    exercise: 3
  - template: build-factorization
    vars: { total: [24, 54, 56, 84, 100, 126, 135, 150, 189], primes: primeFactors(total), absent: "if(total % 5 == 0, 7, 5)" }
    count: 8
    fill: نحلّل العدد إلى عوامله الأوّليّة.
    answer: $total = _${primes[1]}_ × _${primes[2]}_ × _${primes[3]}_ × _${primes[4]}_
    anyOrder: true
    incorrect:
      - ${primes[1] * primes[2]} => هذا عامل، لكنّه غير أوّليّ.
      - ١ => الواحد ليس عددًا أوّليًّا.
      - $absent => هذا أوّليّ، لكنّ $total لا يقبل القسمة عليه.
    hint: نقسم على ورقة قسمة متكرّرة، ونبدأ بأصغر عامل أوّليّ.
    solution: $total = ${join(primes, ' × ')}، ولا يهمّ ترتيب العوامل.
    solutionImage: factors $total ladder
    exercise: 2
page:
  rule: نحلّل العدد بكتابته حاصل ضرب أعداد أوّليّة، ونستعمل شجرة العوامل أو القسمة المتكرّرة.
  example: { text: ٣٦ = ٢ × ٢ × ٣ × ٣, image: factors 36 first 4 }
  exercises:
    - { text: نكتب العامل الناقص, items: [٦٦ = ٢ × ٣ × ☐, ٧٠ = ٢ × ٥ × ☐] }
    - { text: نحلّل إلى العوامل الأوّليّة, items: [٤٤, ٦٣, ١٢٠] }
    - { text: نجد العدد من تحليله, items: [٢ × ٧ × ٧, ٣ × ٥ × ٥] }
