title: "قسمة الأعداد العشرية: عشري على صحيح"
semester: 2
unit: 7
unitTitle: ضرب الأعداد العشرية وقسمتها
order: 4
printedPage: 42
syllabus: 7-4
image: 🪁
skills:
  - code: decimal-number-divided-by-whole
    title: قسمة عدد عشري على عدد صحيح
    prerequisite: 5/decimal-fraction-divided-by-whole
    tip: ليقسم طفلكم مبلغ فاتورة فيه فاصلة على شخصين، ثم على ١٠ أشخاص، ويتحقّق من كلّ ناتج بالضرب.
steps:
  - explain: نَقُصُّ خَيْطَ طَائِرَةٍ وَرَقِيَّةٍ عَشْرَ قِطَعٍ مُتَسَاوِيَةٍ. الْقِسْمَةُ عَلَى عَشَرَةٍ تُحَرِّكُ الْفَاصِلَةَ مَنْزِلَةً إِلَى الْيَسَارِ، ((+)) وَعَلَى مِئَةٍ مَنْزِلَتَيْنِ، ((+)) وَعَلَى أَلْفٍ ثَلَاثًا. وَإِذَا لَمْ تَكْفِ الْأَرْقَامُ، نُكْمِلُ بِالْأَصْفَارِ.
    heading: خَيْطٌ طُولُهُ ٣٦,٥ م
    image: text 36.5 ÷ 10 = 3.65 | 36.5 ÷ 100 = 0.365 | 36.5 ÷ 1000 = 0.0365
  - ask: power-of-ten
    with: { zeroCount: 1 }
  - ask: power-of-ten
    with: { zeroCount: 3 }
  - example: نَبْدَأُ بِأَعْلَى مَنْزِلَةٍ. ((+)) سَبْعَةٌ عَلَى ثَلَاثَةٍ اثْنَانِ، وَالْبَاقِي وَاحِدٌ. نَرْفَعُ الْفَاصِلَةَ إِلَى النَّاتِجِ، وَنُنْزِلُ الْخَمْسَةَ. ((+)) خَمْسَةَ عَشَرَ عَلَى ثَلَاثَةٍ خَمْسَةٌ.
    heading: نَرْفَعُ الْفَاصِلَةَ
    image: column 7.5 ÷ 3 =
  - ask: decimal-position
  - ask: long-division
  - example: الْوَاحِدُ أَصْغَرُ مِنَ الْأَرْبَعَةِ، ((+)) فَنَكْتُبُ صِفْرًا وَنَرْفَعُ الْفَاصِلَةَ. ((+)) نَقْسِمُ أَرْبَعَةَ عَشَرَ، فَيَبْقَى اثْنَانِ. ((+)) نُضِيفُ صِفْرًا عَنْ يَمِينِ الْمَقْسُومِ، وَنُكْمِلُ.
    heading: نَقْسِمُ ١,٤ عَلَى ٤
    image: column 1.40 ÷ 4 =
  - ask: two-digit-divisor
  - ask: equal-shares
bank:
  - template: power-of-ten
    vars: { value: 11.1..98.9 by 0.1, zeroCount: 1..3, divisor: 10 ^ zeroCount }
    where: denominator(value) > 1
    count: 10
    number: نَجِدُ النَّاتِجَ بِتَحْرِيكِ الْفَاصِلَةِ.
    caption: $value ÷ $divisor
    answer: ${value / divisor}
    errors:
      - ${value * divisor} => حَرَّكْنَا الْفَاصِلَةَ إِلَى الْيَمِينِ، وَهَذَا ضَرْبٌ.
      - ${value / divisor * 10} => بَقِيَ أَنْ نُحَرِّكَ الْفَاصِلَةَ مَنْزِلَةً إِلَى الْيَسَارِ.
    hint: نُحَرِّكُ الْفَاصِلَةَ إِلَى الْيَسَارِ مَنْزِلَةً لِكُلِّ صِفْرٍ.
    solution: عَدَدُ الْأَصْفَارِ $zeroCount، فَيَصِيرُ الْعَدَدُ ${value / divisor}.
    solutionImage: text $value ÷ 10 = ${value / 10} | $value ÷ 100 = ${value / 100} | $value ÷ 1000 = ${value / 1000} highlight $zeroCount
  - template: long-division
    vars: { divisor: 2..6, quotient: 1.12..4.89 by 0.01, dividend: divisor * quotient }
    where: dividend < 10 && dividend * 100 % 10 != 0
    count: 11
    columns: نَقْسِمُ قِسْمَةً طَوِيلَةً.
    problem: $dividend ÷ $divisor
    hint: نَقْسِمُ، وَنَضْرِبُ، وَنَطْرَحُ، ثُمَّ نُنْزِلُ الرَّقْمَ التَّالِيَ.
    solution: النَّاتِجُ $quotient، وَفَاصِلَتُهُ فَوْقَ فَاصِلَةِ الْمَقْسُومِ.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 2
  - template: equal-shares
    wordProblem: true
    vars: { divisor: [4, 5, 6, 8], dividend: 1.1..7.9 by 0.1, quotient: dividend / divisor }
    where: denominator(dividend) > 1 && denominator(quotient * 100) == 1 && denominator(quotient * 10) > 1 && quotient < 1
    count: 8
    number: وَزَّعَتْ أُمِّي $dividend كغم مِنَ اللَّبَنَةِ عَلَى $divisor عُلَبٍ بِالتَّسَاوِي. كَمْ كِيلُوغْرَامًا فِي الْعُلْبَةِ؟
    answer: $quotient
    errors:
      - ${quotient * 10} => الْمَقْسُومُ أَصْغَرُ مِنَ الْمَقْسُومِ عَلَيْهِ، فَيَبْدَأُ النَّاتِجُ بِصِفْرٍ.
      - ${floor(quotient * 10) / 10} => مَا زَالَ هُنَاكَ بَاقٍ. نُضِيفُ صِفْرًا وَنُكْمِلُ.
    hint: نَقْسِمُ الْكُتْلَةَ عَلَى عَدَدِ الْعُلَبِ، حَتَّى لَا يَبْقَى بَاقٍ.
    solution: فِي الْعُلْبَةِ $quotient كغم.
    solutionImage: column ${fixed(dividend, 2)} ÷ $divisor =
    exercise: 2
  - template: decimal-position
    table: |
      scale
      10
      100
      1000
    vars: { divisor: 3..8, digits: 213..987, product: divisor * digits }
    where: product > 1000 && product % 10 != 0
    count: 6
    choose: نَعْلَمُ أَنَّ $product ÷ $divisor = $digits. مَا نَاتِجُ هَذِهِ الْقِسْمَةِ؟
    caption: ${product / scale} ÷ $divisor
    correct: ${digits / scale}
    incorrect:
      - ${digits / scale2} => نَضْرِبُهُ فِي $divisor فَيَنْتُجُ ${product / scale2}، وَهَذَا لَيْسَ الْمَقْسُومَ.
      - ${digits / scale3} => نَضْرِبُهُ فِي $divisor فَيَنْتُجُ ${product / scale3}، وَهَذَا لَيْسَ الْمَقْسُومَ.
    hint: نَقْسِمُ الْجُزْءَ الصَّحِيحَ أَوَّلًا، ثُمَّ نَرْفَعُ الْفَاصِلَةَ.
    solution: فَاصِلَةُ النَّاتِجِ فَوْقَ فَاصِلَةِ الْمَقْسُومِ.
    solutionImage: column ${product / scale} ÷ $divisor =
    exercise: 2
  - template: two-digit-divisor
    vars: { divisor: 11..16, quotient: 1.2..5.9 by 0.1, dividend: divisor * quotient }
    where: denominator(dividend) > 1
    count: 8
    columns: نَقْسِمُ قِسْمَةً طَوِيلَةً.
    problem: $dividend ÷ $divisor
    hint: إِذَا كَانَ الرَّقْمُ الْأَوَّلُ لَا يَكْفِي، نَكْتُبُ فَوْقَهُ صِفْرًا، وَنَأْخُذُ رَقْمَيْنِ.
    solution: النَّاتِجُ $quotient، لِأَنَّ $quotient × $divisor = $dividend.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 2
page:
  title: قسمة الأعداد العشرية
  rule: نَقْسِمُ مِنْ أَعْلَى مَنْزِلَةٍ وَنَرْفَعُ الْفَاصِلَةَ. وَإِذَا كَانَ الْمَقْسُومُ عَلَيْهِ عَشْرِيًّا، نَضْرِبُ الْعَدَدَيْنِ فِي ١٠ أَوْ ١٠٠ لِيَصِيرَ صَحِيحًا.
  example: { text: "٥,٢ ÷ ٢ = ٢,٦", image: column 5.2 ÷ 2 = }
  exercises:
    - { text: نُحَرِّكُ الْفَاصِلَةَ, items: ["٨٢,٤ ÷ ١٠", "٥,٧ ÷ ١٠٠"] }
    - { text: نَقْسِمُ قِسْمَةً طَوِيلَةً, items: ["٨,٦١ ÷ ٧", "٢٧,٦ ÷ ١٢"] }
    - { text: نَجِدُ النَّاتِجَ, items: ["٢٧ ÷ ٤,٥"] }
