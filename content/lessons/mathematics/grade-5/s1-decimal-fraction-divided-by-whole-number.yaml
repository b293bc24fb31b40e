title: "قسمة الكسور العشرية: على عدد صحيح"
semester: 1
unit: 3
unitTitle: ضرب الكسور العشرية وقسمتها
order: 3
printedPage: 61
syllabus: 3-3
image: 🪁
skills:
  - code: decimal-fraction-divided-by-whole
    title: قسمة كسر عشري على عدد صحيح وعلى ١٠ و١٠٠ و١٠٠٠
    prerequisite: 5/whole-times-decimal-fraction
    tip: قصّوا خيطًا طوله ٠,٧٢ م، وليحسب طفلكم طول ثلثه بالقسمة الطويلة، ثم يطويه ثلاثة أجزاء متساوية ويقيس ليتحقّق.
steps:
  - explain: نَقُصُّ قَصَبَةً طُولُهَا ثَمَانِيَةُ أَعْشَارِ الْمِتْرِ، أَرْبَعَ قِطَعٍ مُتَسَاوِيَةٍ لِطَائِرَةٍ وَرَقِيَّةٍ. ((+)) ثَمَانِيَةُ أَعْشَارٍ عَلَى أَرْبَعَةٍ، تُسَاوِي عُشْرَيْنِ لِكُلِّ قِطْعَةٍ.
    heading: نُوَزِّعُ الْأَعْشَارَ
    image: tape ? | ? | ? | ? total 0.8 ~ tape 0.2 | 0.2 | 0.2 | 0.2 total 0.8
    caption: ٠,٨ ÷ ٤ = ٠,٢
  - ask: equal-shares
    with: { divisor: 3, digit: 3, scale: 10 }
  - example: الْقِسْمَةُ عَكْسُ الضَّرْبِ، فَنُحَرِّكُ الْفَاصِلَةَ يَسَارًا. ((+)) مَنْزِلَةً عِنْدَ الْقِسْمَةِ عَلَى عَشَرَةٍ، ((+)) وَمَنْزِلَتَيْنِ لِلْمِئَةِ، ((+)) وَثَلَاثًا لِلْأَلْفِ، وَنَمْلَأُ الْمَنَازِلَ الْفَارِغَةَ بِأَصْفَارٍ.
    heading: الْقِسْمَةُ عَلَى ١٠ وَ١٠٠ وَ١٠٠٠
    image: svg mathematics-5/s1-comma-left
  - ask: power-of-ten
  - example: ((+)) نَكْتُبُ الصِّفْرَ، وَنَرْفَعُ الْفَاصِلَةَ إِلَى النَّاتِجِ. ((+)) سَبْعَةٌ عَلَى ثَلَاثَةٍ اثْنَانِ، وَيَبْقَى وَاحِدٌ. ((+)) نُنْزِلُ الْخَمْسَةَ، وَخَمْسَةَ عَشَرَ عَلَى ثَلَاثَةٍ خَمْسَةٌ.
    heading: الْقِسْمَةُ الطَّوِيلَةُ
    image: column 0.75 ÷ 3 =
  - ask: long-division
    with: { divisor: 4, digits: 23, scale: 100 }
  - example: ((+)) نَكْتُبُ الصِّفْرَ وَالْفَاصِلَةَ. الثَّلَاثَةُ أَصْغَرُ مِنَ السِّتَّةِ، ((+)) فَنَكْتُبُ صِفْرًا فِي مَنْزِلَةِ الْأَعْشَارِ. ((+)) ثُمَّ نَقْسِمُ اثْنَيْنِ وَثَلَاثِينَ، ((+)) ثُمَّ أَرْبَعَةً وَعِشْرِينَ. نَتَحَقَّقُ بِضَرْبِ النَّاتِجِ فِي سِتَّةٍ، فَيَعُودُ الْمَقْسُومُ.
    heading: صِفْرٌ يَحْفَظُ الْمَنْزِلَةَ
    image: column 0.324 ÷ 6 =
    caption: ٠,٠٥٤ × ٦ = ٠,٣٢٤
  - ask: zero-in-quotient
  - ask: sage-bags
  - ask: missing-dividend
  - homeTask: نَقُصُّ خَيْطًا طُولُهُ سِتَّةٌ وَسَبْعُونَ سَنْتِيمِتْرًا، وَنَكْتُبُ طُولَهُ بِالْأَمْتَارِ. نَحْسُبُ رُبْعَهُ بِالْقِسْمَةِ، ثُمَّ نَطْوِيهِ مَرَّتَيْنِ وَنَقِيسُ لِنَتَحَقَّقَ.
    image: 🧵 📏
bank:
  - template: equal-shares
    vars: { divisor: 2..5, digit: 2..9, scale: [10, 100], quotient: digit / scale, dividend: quotient * divisor, name: "if(scale == 10, 'عشرة', 'مئة')" }
    where: dividend < 1 && (digit * divisor) % 10 != 0
    count: 7
    number: قسمنا الشريط أجزاءً متساوية. ما قيمة الجزء الواحد؟
    image: tape ${repeat('? | ', divisor - 1)} ? total $dividend
    caption: $dividend ÷ $divisor
    answer: $quotient
    errors:
      - $digit => قسمنا أجزاءً من $name، فالناتج أجزاء من $name أيضًا.
      - ${dividend * divisor} => ضربنا، والجزء أصغر من الشريط كلّه.
    hint: نقرأ المقسوم أجزاءً من $name، ونوزّعها بالتساوي.
    solution: نقسم ${digit * divisor} من $name على $divisor، فينتج $digit من $name، أي $quotient.
    solutionImage: tape ${repeat(join([quotient, ''], ' | '), divisor - 1)} $quotient total $dividend
    exercise: 2
  - template: power-of-ten
    vars: { scale: [10, 100], digits: 2..scale-1, divisor: [10, 100, 1000], value: digits / scale, hundredth: value / 100, thousandth: value / 1000, zeroCount: "if(divisor == 10, 1, if(divisor == 100, 2, 3))" }
    where: digits % 10 != 0 && scale * divisor <= 10000
    count: 10
    number: ما ناتج القسمة؟
    caption: $value ÷ $divisor
    answer: ${value / divisor}
    errors:
      - ${value * divisor} => حرّكنا الفاصلة يمينًا فكبر العدد. هنا نحرّكها يسارًا.
      - ${10 * value / divisor} => بقي أن نحرّك الفاصلة منزلة أخرى. نعدّ أصفار $divisor.
      - ${value / divisor / 10} => حرّكنا الفاصلة منزلة زائدة. نعدّ أصفار $divisor.
    hint: نحرّك الفاصلة إلى اليسار منزلة لكلّ صفر، ونملأ الفراغ بأصفار.
    solution: نحرّك الفاصلة إلى اليسار ${count(zeroCount, 'مَنْزِلَةٌ/مَنَازِلُ', acc)}.
    solutionImage: text $value ÷ 10 = ${value / 10} ${if(divisor > 10, '| $value ÷ 100 = $hundredth', '')} ${if(divisor > 100, '| $value ÷ 1000 = $thousandth', '')}
  - template: long-division
    vars: { divisor: 2..7, scale: [100, 1000], digits: scale/10+2..scale/2, quotient: digits / scale, dividend: quotient * divisor }
    where: dividend < 1 && (digits * divisor) % 10 != 0
    count: 9
    columns: نقسم قسمة طويلة.
    problem: $dividend ÷ $divisor
    hint: نبدأ من أعلى منزلة، والفاصلة في الناتج فوق فاصلة المقسوم.
    solution: الناتج $quotient، ونتحقّق فنجد $quotient × $divisor = $dividend.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 2
  - template: zero-in-quotient
    vars: { divisor: [4, 6, 7, 8, 9, 11, 12], digits: 13..79, quotient: digits / 1000, dividend: quotient * divisor }
    where: dividend > 0.1 && (digits * divisor) % 10 != 0
    count: 8
    number: نحسب على ورقة، ونكتب الناتج.
    caption: $dividend ÷ $divisor
    answer: $quotient
    errors:
      - ${quotient * 10} => الأعشار لا تكفي للقسمة على $divisor، فنكتب صفرًا في منزلتها.
      - $digits => نسينا أن نرفع الفاصلة إلى الناتج.
    hint: نكتب في الناتج رقمًا فوق كلّ رقم من المقسوم، ولو كان صفرًا.
    solution: نكتب صفرًا في منزلة الأعشار ونكمل، فالناتج $quotient.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 2
  - template: sage-bags
    wordProblem: true
    vars: { divisor: 3..8, quotient: 0.06..0.29 by 0.01, dividend: quotient * divisor }
    where: dividend < 1 && (dividend * 100) % 10 != 0
    count: 7
    number: جفّفت خالتي $dividend كغم من الميرميّة، ووزّعتها بالتساوي في $divisor أكياس. كم كيلوغرامًا في الكيس؟
    answer: $quotient
    errors:
      - ${dividend * divisor} => ضربنا، والتوزيع بالتساوي قسمة.
      - ${quotient * 10} => نضع فاصلة الناتج فوق فاصلة المقسوم، ونتحقّق بالضرب.
      - ${quotient * 100} => نسينا الفاصلة. الميرميّة كلّها أقلّ من كيلوغرام.
    hint: نقسم الكتلة على عدد الأكياس، ونرفع الفاصلة إلى الناتج.
    solution: في الكيس $dividend ÷ $divisor = $quotient كغم.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 3
  - template: missing-dividend
    vars: { divisor: 3..9, quotient: 0.04..0.24 by 0.01, dividend: quotient * divisor }
    where: dividend < 1 && (quotient * 100) % 10 != 0
    count: 5
    number: ما المقسوم؟
    caption: ☐ ÷ $divisor = $quotient
    answer: $dividend
    errors:
      - ${dividend * 10} => في $quotient منزلتان عشريّتان، فنفصل منزلتين في حاصل الضرب.
      - ${divisor + quotient} => جمعنا، وعكس القسمة هو الضرب.
    hint: نعود من الناتج إلى المقسوم بالعمليّة العكسيّة.
    solution: نضرب الناتج في المقسوم عليه، فنجد $dividend.
    solutionImage: text $quotient × $divisor = $dividend | $dividend ÷ $divisor = $quotient
    exercise: 2
page:
  title: قسمة الكسور العشرية
  rule: نرفع الفاصلة إلى الناتج ونقسم من أعلى منزلة. وإن كان المقسوم عليه كسرًا عشريًّا، ضربنا العددين أوّلًا في ١٠ أو ١٠٠ أو ١٠٠٠ ليصير صحيحًا.
  example: { text: على عدد صحيح، ثم على كسر عشريّ, image: text 0.75 ÷ 3 = 0.25 | 0.75 ÷ 0.3 = 7.5 ÷ 3 = 2.5 }
  exercises:
    - { text: نحرّك الفاصلة يسارًا منزلة لكلّ صفر, items: ["٠,٥٣ ÷ ١٠", "٠,٩ ÷ ١٠٠"] }
    - { text: نقسم على عدد صحيح, items: ["٠,٧٨ ÷ ٦", "٠,٢٥٢ ÷ ٧"] }
    - { text: كم لترًا في كلّ فنجان؟, items: ["٠,٤٥ لتر في ٥ فناجين"] }
    - { text: نقسم على كسر عشريّ, items: ["١٨ ÷ ٠,٦", "٠,٥٦ ÷ ٠,٠٧"] }
