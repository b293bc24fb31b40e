title: القسمة أولًا
semester: 2
unit: 8
unitTitle: القسمة
order: 2
printedPage: 67
syllabus: 8-2
image: 🌱
skills:
  - code: relate-division-to-multiplication
    title: القسمة بتكوين مجموعات وربطها بالضرب
    prerequisite: 2/division-as-equal-sharing
    tip: أعطوا طفلكم ٢٠ عودًا ليصنع مربّعات منفصلة، ثم ليكتب لما صنعه جملتين، ٢٠ ÷ ٤ = ٥ و٥ × ٤ = ٢٠.
steps:
  - explain: قَطَفَ أَبِي عَشْرَ لَيْمُونَاتٍ، وَيُرِيدُ أَنْ يُعْطِيَ كُلَّ جَارٍ خَمْسًا. نَحْصُرُ خَمْسًا، ((+)) ثُمَّ خَمْسًا أُخْرَى. صَارَتْ مَجْمُوعَتَيْنِ، فَاللَّيْمُونُ يَكْفِي جَارَيْنِ.
    heading: نَحْصُرُ مَجْمُوعَاتٍ مُتَسَاوِيَةً
    image: groups 2 5 🍋
    caption: ١٠ ÷ ٥ = ٢
  - example: مَعَنَا اثْنَتَا عَشْرَةَ شَتْلَةً، نَزْرَعُ كُلَّ أَرْبَعٍ فِي صَفٍّ. هَذَا صَفٌّ، ((+)) وَهَذَا الثَّانِي، ((+)) وَهَذَا الثَّالِثُ. اِنْتَهَتِ الشَّتَلَاتُ، فَنَاتِجُ الْقِسْمَةِ ثَلَاثَةٌ.
    heading: كَمْ صَفًّا نَزْرَعُ؟
    image: array 3 4 🌱 steps
    caption: ١٢ ÷ ٤ = ٣
  - ask: form-groups
    with: { divisor: 2, quotient: 4 }
  - ask: soap-boxes
    number: مَعَ عُمَرَ ${count(dividend, 'صَابُونَةٌ/صَابُونَاتٌ')}. يَضَعُ ${count(divisor, 'صَابُونَةٌ/صَابُونَاتٌ', acc)} فِي كُلِّ عُلْبَةٍ. كَمْ عُلْبَةً يَمْلَأُ؟
    caption: ''
    with: { divisor: 3, quotient: 5 }
  - explain: الْقِسْمَةُ تُفَرِّقُ الشَّتَلَاتِ فِي صُفُوفٍ، ((+)) وَالضَّرْبُ يَجْمَعُهَا مِنْ جَدِيدٍ. الْأَعْدَادُ الثَّلَاثَةُ نَفْسُهَا فِي الْجُمْلَتَيْنِ. الضَّرْبُ عَمَلِيَّةٌ عَكْسِيَّةٌ لِلْقِسْمَةِ.
    heading: عَمَلِيَّةٌ عَكْسِيَّةٌ
    image: text 12 ÷ 4 = 3 | 3 × 4 = 12
  - ask: inverse-pairs
  - ask: division-from-product
  - example: عَدَدٌ قَسَمْنَاهُ عَلَى اثْنَيْنِ، فَكَانَ النَّاتِجُ ثَلَاثَةً. مَا هُوَ؟ نَرْجِعُ بِالضَّرْبِ. ((+)) ثَلَاثَةٌ ضَرْبُ اثْنَيْنِ يُسَاوِي سِتَّةً. ((+)) الْمَقْسُومُ سِتَّةٌ.
    heading: لُغْزُ الْمَقْسُومِ
    image: text ☐ ÷ 2 = 3 | 3 × 2 = 6 | 6 ÷ 2 = 3
  - ask: missing-dividend
    with: { divisor: 4, quotient: 5 }
bank:
  - template: form-groups
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    where: dividend < 11 && dividend > 4
    count: 7
    number: كَمْ مَجْمُوعَةً مِنْ ${count(divisor, 'حَبَّةٌ/حَبَّاتٌ', gen)} نُكَوِّنُ؟
    image: 🍅*$dividend
    answer: $quotient
    errors:
      - $dividend => هَذَا عَدَدُ الْحَبَّاتِ، وَنَحْنُ نُرِيدُ عَدَدَ الْمَجْمُوعَاتِ.
      - ${dividend - divisor} => هَذَا نَاتِجُ الطَّرْحِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
    hint: نَحْصُرُ كُلَّ مَجْمُوعَةٍ بِإِصْبَعِنَا، ثُمَّ نَعُدُّ الْمَجْمُوعَاتِ.
    solution: عَدَدُ الْمَجْمُوعَاتِ هُوَ نَاتِجُ الْقِسْمَةِ.
    solutionImage: groups $quotient $divisor 🍅 ; text $dividend ÷ $divisor = $quotient
  - template: soap-boxes
    wordProblem: true
    vars: { divisor: 3..4, quotient: 2..5, dividend: divisor * quotient }
    count: 8
    number: يَضَعُ عُمَرُ ${count(divisor, 'صَابُونَةٌ/صَابُونَاتٌ', acc)} فِي كُلِّ عُلْبَةٍ. كَمْ عُلْبَةً يَمْلَأُ بِهَذَا الصَّابُونِ؟
    caption: ${count(dividend, 'صَابُونَةٌ/صَابُونَاتٌ')}
    answer: $quotient
    errors:
      - ${dividend - divisor} => هَذَا مَا يَبْقَى مِنَ الصَّابُونِ بَعْدَ الْعُلْبَةِ الْأُولَى.
    hint: نَرْسُمُ عُلْبَةً بَعْدَ عُلْبَةٍ، حَتَّى يَنْتَهِيَ الصَّابُونُ.
    solution: نَقْسِمُ الصَّابُونَ كُلَّهُ عَلَى عَدَدِ مَا فِي الْعُلْبَةِ.
    solutionImage: groups $quotient $divisor 🧼 ; text $dividend ÷ $divisor = $quotient
  - template: inverse-pairs
    vars: { divisor: 2..5, start: 2..3 }
    count: 6
    match: نَصِلُ كُلَّ قِسْمَةٍ بِالضَّرْبِ الَّذِي يَعْكِسُهَا.
    pairs:
      - ${start * divisor} ÷ $divisor => $start × $divisor
      - ${(start + 1) * divisor} ÷ $divisor => ${start + 1} × $divisor
      - ${(start + 2) * divisor} ÷ $divisor => ${start + 2} × $divisor
    hint: نَبْحَثُ عَنْ ضَرْبٍ نَاتِجُهُ هُوَ الْمَقْسُومُ.
    solution: نَاتِجُ الضَّرْبِ هُوَ الْمَقْسُومُ فِي جُمْلَةِ الْقِسْمَةِ.
    solutionImage: text $start × $divisor = ${start * divisor} | ${start + 1} × $divisor = ${(start + 1) * divisor} | ${start + 2} × $divisor = ${(start + 2) * divisor}
    exercise: 2
  - template: division-from-product
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    where: divisor != quotient
    count: 10
    fill: نَكْتُبُ جُمْلَةَ الْقِسْمَةِ مِنْ جُمْلَةِ الضَّرْبِ.
    caption: $quotient × $divisor = $dividend
    answer: _${dividend}_ ÷ $divisor = _${quotient}_
    incorrect:
      - ${dividend - divisor} => هَذَا نَاتِجُ الطَّرْحِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
    hint: نَسْتَعْمِلُ الْأَعْدَادَ نَفْسَهَا. أَيُّهَا نُوَزِّعُ؟
    solution: نَاتِجُ الضَّرْبِ هُوَ الْمَقْسُومُ فِي جُمْلَةِ الْقِسْمَةِ.
    solutionImage: groups $quotient $divisor 🔵 ; text $dividend ÷ $divisor = $quotient
    exercise: 2
  - template: missing-dividend
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    count: 10
    number: مَا الْمَقْسُومُ فِي هَذِهِ الْجُمْلَةِ؟
    caption: ☐ ÷ $divisor = $quotient
    answer: $dividend
    errors:
      - ${divisor + quotient} => جَمَعْنَا الْعَدَدَيْنِ، وَعَكْسُ الْقِسْمَةِ هُوَ الضَّرْبُ.
    hint: نَرْجِعُ بِالْعَمَلِيَّةِ الْعَكْسِيَّةِ.
    solution: نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَنَحْصُلُ عَلَى الْمَقْسُومِ.
    solutionImage: groups $quotient $divisor 🔵 ; text $quotient × $divisor = $dividend
    exercise: 3
page:
  rule: الضَّرْبُ عَمَلِيَّةٌ عَكْسِيَّةٌ لِلْقِسْمَةِ. لِلصُّورَةِ الْوَاحِدَةِ جُمْلَةُ قِسْمَةٍ وَجُمْلَةُ ضَرْبٍ.
  example: { text: ٨ ÷ ٤ = ٢، ٢ × ٤ = ٨, image: groups 2 4 🍆 }
  exercises:
    - { text: أَحْصُرُ كُلَّ ٣ حَبَّاتٍ، وَأَكْتُبُ جُمْلَةَ الْقِسْمَةِ, image: 🍊*9 }
    - { text: أَكْتُبُ جُمْلَةَ الْقِسْمَةِ, items: [٤ × ٥ = ٢٠, ☐ ÷ ٥ = ☐] }
    - { text: أَجِدُ الْمَقْسُومَ, items: [☐ ÷ ٣ = ٥] }
