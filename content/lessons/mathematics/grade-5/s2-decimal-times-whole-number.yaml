title: ضرب عدد عشري في عدد صحيح
semester: 2
unit: 7
unitTitle: ضرب الأعداد العشرية وقسمتها
order: 1
printedPage: 30
syllabus: 7-1
image: 🧃
skills:
  - code: decimal-number-times-whole
    title: ضرب عدد عشري في عدد صحيح
    prerequisite: 5/whole-times-decimal-fraction
    tip: اختاروا سعرًا فيه فاصلة من فاتورة الدكّان، وليحسب طفلكم ثمن ٣ قطع ثم ١٠ قطع، ويتحقّق بالحاسبة.
steps:
  - explain: فِي الْإِبْرِيقِ لِتْرٌ وَثَلَاثَةُ أَعْشَارٍ مِنْ شَرَابِ الْخَرُّوبِ، أَيْ ثَلَاثَةَ عَشَرَ عُشْرًا. ((+)) وَفِي إِبْرِيقَيْنِ سِتَّةٌ وَعِشْرُونَ عُشْرًا. ضَرَبْنَا أَعْشَارًا، فَالنَّاتِجُ أَعْشَارٌ.
    heading: نُكَرِّرُ الْأَعْشَارَ
    image: fraction 13/10 + 13/10
    caption: ١,٣ × ٢ = ٢,٦
  - example: نَضْرِبُ كَأَنَّ الْفَاصِلَةَ غَيْرُ مَوْجُودَةٍ. نَبْدَأُ ((+)) بِالسِّتَّةِ، ((+)) ثُمَّ الْأَرْبَعَةِ، ((+)) ثُمَّ الِاثْنَيْنِ. فِي الْعَدَدِ مَنْزِلَتَانِ عَشْرِيَّتَانِ، فَنَعُدُّ مَنْزِلَتَيْنِ مِنْ يَمِينِ النَّاتِجِ، ((+)) وَنَضَعُ الْفَاصِلَةَ.
    heading: نَضْرِبُ ثُمَّ نَضَعُ الْفَاصِلَةَ
    image: column 2.46 × 3 =
  - ask: decimal-position
  - ask: column-product
  - example: عِنْدَ الضَّرْبِ فِي عَشَرَةٍ، نُحَرِّكُ الْفَاصِلَةَ مَنْزِلَةً إِلَى الْيَمِينِ. ((+)) وَفِي مِئَةٍ مَنْزِلَتَيْنِ، ((+)) وَفِي أَلْفٍ ثَلَاثَ مَنَازِلَ، وَنَمْلَأُ الْمَنْزِلَةَ الْفَارِغَةَ بِصِفْرٍ.
    heading: مَنْزِلَةٌ لِكُلِّ صِفْرٍ
    image: text 4.25 × 10 = 42.5 | 4.25 × 100 = 425 | 4.25 × 1000 = 4250
  - ask: power-of-ten
  - ask: column-product
    with: { factor: 14 }
    hint: نَضْرِبُ فِي الْآحَادِ، ثُمَّ فِي الْعَشَرَاتِ، وَنَجْمَعُ، ثُمَّ نَضَعُ الْفَاصِلَةَ.
  - ask: total-mass
  - homeTask: نَبْحَثُ فِي الْمَطْبَخِ عَنْ عُبُوَّةٍ كُتِبَتْ سَعَتُهَا بِعَدَدٍ عَشْرِيٍّ. نَحْسِبُ سَعَةَ سِتِّ عُبُوَّاتٍ، ثُمَّ سَعَةَ مِئَةِ عُبُوَّةٍ.
    image: 🧃 🥛
bank:
  - template: decimal-position
    table: |
      scale
      10
      100
      1000
    vars: { digits: 1012..4989, factor: 3..8, product: digits * factor }
    where: product % 10 != 0
    count: 9
    choose: نَعْلَمُ أَنَّ $digits × $factor = $product. مَا نَاتِجُ هَذَا الضَّرْبِ؟
    caption: ${digits / scale} × $factor
    correct: ${product / scale}
    incorrect:
      - ${product / scale2} => الْمَنَازِلُ الْعَشْرِيَّةُ هُنَا ${if(scale2 < scale, 'أَقَلُّ', 'أَكْثَرُ')} مِمَّا فِي الْعَدَدِ الْمَضْرُوبِ.
      - ${product / scale3} => الْمَنَازِلُ الْعَشْرِيَّةُ هُنَا ${if(scale3 < scale, 'أَقَلُّ', 'أَكْثَرُ')} مِمَّا فِي الْعَدَدِ الْمَضْرُوبِ.
    hint: نَعُدُّ الْأَرْقَامَ عَنْ يَمِينِ الْفَاصِلَةِ.
    solution: لِلنَّاتِجِ وَلِلْعَدَدِ الْعَشْرِيِّ الْعَدَدُ نَفْسُهُ مِنَ الْمَنَازِلِ الْعَشْرِيَّةِ.
    solutionImage: column ${digits / scale} × $factor =
  - template: column-product
    vars: { value: 1.12..8.98 by 0.01, factor: 3..9 }
    where: value * 100 * factor % 10 != 0
    count: 12
    columns: نَضْرِبُ، ثُمَّ نَضَعُ الْفَاصِلَةَ.
    problem: $value × $factor
    hint: نَضْرِبُ كَالْأَعْدَادِ الصَّحِيحَةِ، ثُمَّ نَعُدُّ الْمَنَازِلَ الْعَشْرِيَّةَ.
    solution: فِي النَّاتِجِ مَنْزِلَتَانِ عَشْرِيَّتَانِ، فَهُوَ ${value * factor}.
    solutionImage: column $value × $factor =
  - template: power-of-ten
    vars: { digits: 102..989, scale: [10, 100], zeroCount: 1..3, factor: 10 ^ zeroCount, value: digits / scale }
    where: digits % 10 != 0
    count: 12
    number: نَجِدُ النَّاتِجَ بِتَحْرِيكِ الْفَاصِلَةِ.
    caption: $value × $factor
    answer: ${value * factor}
    errors:
      - ${value / factor} => حَرَّكْنَا الْفَاصِلَةَ إِلَى الْيَسَارِ، فَصَغُرَ الْعَدَدُ.
      - ${value * factor / 10} => بَقِيَ أَنْ نُحَرِّكَ الْفَاصِلَةَ مَنْزِلَةً إِلَى الْيَمِينِ.
      - ${value * factor * 10} => حَرَّكْنَا الْفَاصِلَةَ مَنْزِلَةً زَائِدَةً.
    hint: نُحَرِّكُ الْفَاصِلَةَ إِلَى الْيَمِينِ مَنْزِلَةً لِكُلِّ صِفْرٍ.
    solution: عَدَدُ الْأَصْفَارِ $zeroCount، فَيَصِيرُ الْعَدَدُ ${value * factor}.
    solutionImage: text $value × 10 = ${value * 10} | $value × 100 = ${value * 100} | $value × 1000 = ${value * 1000} highlight $zeroCount
    exercise: 2
  - template: total-mass
    wordProblem: true
    vars: { mass: 2.2..8.9 by 0.1, boxCount: 3..9 }
    where: denominator(mass * boxCount) > 1
    count: 9
    number: فِي صُنْدُوقِ الْفَرَاوِلَةِ $mass كغم. كَمْ كِيلُوغْرَامًا فِي $boxCount صَنَادِيقَ مِثْلِهِ؟
    answer: ${mass * boxCount}
    errors:
      - ${mass * boxCount * 10} => نَسِينَا الْفَاصِلَةَ فِي النَّاتِجِ.
      - ${mass + boxCount} => جَمَعْنَا، وَالْكُتْلَةُ تَتَكَرَّرُ فِي كُلِّ صُنْدُوقٍ.
    hint: نَضْرِبُ كُتْلَةَ الصُّنْدُوقِ فِي عَدَدِ الصَّنَادِيقِ.
    solution: فِي الصَّنَادِيقِ ${mass * boxCount} كغم.
    solutionImage: column $mass × $boxCount =
    exercise: 3
page:
  rule: نَضْرِبُ دُونَ فَاصِلَةٍ، ثُمَّ نَفْصِلُ مِنْ يَمِينِ النَّاتِجِ مَنَازِلَ بِعَدَدِ الْمَنَازِلِ الْعَشْرِيَّةِ فِي الْعَدَدِ.
  example: { text: "١,٨ × ٤ = ٧,٢", image: column 1.8 × 4 = }
  exercises:
    - { text: نَجِدُ النَّاتِجَ, items: ["٥,١٧ × ٦", "٢,٠٤ × ١٣"] }
    - { text: نُحَرِّكُ الْفَاصِلَةَ, items: ["٦,٣٩ × ١٠", "٢,٨ × ١٠٠"] }
    - { text: مَا ثَمَنُ ٧ دَفَاتِرَ؟, items: ["ثَمَنُ الدَّفْتَرِ ١,٣٥ دِينَارٍ"] }
