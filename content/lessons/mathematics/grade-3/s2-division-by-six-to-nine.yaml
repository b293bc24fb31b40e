title: القسمة (٢)
semester: 2
unit: 8
unitTitle: القسمة
order: 2
printedPage: 68
syllabus: 8-2
image: ⛺
skills:
  - code: divide-by-6-to-9
    title: القسمة ضمن ٨١ وإيجاد العدد الناقص فيها
    prerequisite: 3/divide-by-2-to-5
    tip: اكتبوا على رؤوس مثلّث ورقيّ ٧ و٨ و٥٦، وغطّوا عددًا ليجده طفلكم ويقول جملة القسمة. كرّروا مع حقائق أخرى.
steps:
  - explain: فِي الْمُخَيَّمِ الْكَشْفِيِّ أَرْبَعَةٌ وَعِشْرُونَ طِفْلًا، كُلُّ سِتَّةٍ فِي فَرِيقٍ. فَرِيقٌ، ((+)) فَرِيقَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ. الْقِسْمَةُ تُخْبِرُنَا كَمْ سِتَّةً فِي الْعَدَدِ.
    heading: كَمْ فَرِيقًا؟
    image: groups 4 6 🧒
    caption: ٢٤ ÷ ٦ = ٤
  - ask: related-product
  - example: الْأَعْدَادُ الْكَبِيرَةُ يَطُولُ رَسْمُهَا، فَنَسْتَعِينُ بِالضَّرْبِ. لِنَقْسِمَ سِتَّةً وَخَمْسِينَ عَلَى ثَمَانِيَةٍ، ((+)) نَبْحَثُ عَنْهَا فِي حَقَائِقِ الثَّمَانِيَةِ. ((+)) النَّاتِجُ سَبْعَةٌ.
    heading: نَقْسِمُ بِجَدْوَلِ الضَّرْبِ
    image: table × | 5 | 6 | 7 | 8 / 8 | 40 | 48 | 56 | 64 focus 2-4 1-4
    caption: ٥٦ ÷ ٨ = ٧
  - ask: quotient
    with: { divisor: 9, quotient: 6 }
  - ask: pickle-jars
  - example: إِذَا غَابَ الْمَقْسُومُ، ((+)) نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَنَجِدُ هُنَا خَمْسَةً وَأَرْبَعِينَ. ((+)) وَإِذَا غَابَ الْمَقْسُومُ عَلَيْهِ، نَسْتَعِينُ بِالضَّرْبِ أَيْضًا. سِتَّةٌ فِي كَمْ تُسَاوِي اثْنَيْنِ وَأَرْبَعِينَ؟ ((+)) فِي سَبْعَةٍ.
    heading: الْعَدَدُ النَّاقِصُ
    image: text ☐ ÷ 9 = 5 | 5 × 9 = 45 ~ text 42 ÷ ☐ = 6 | 6 × 7 = 42
  - ask: missing-dividend
  - ask: missing-divisor
    with: { divisor: 8, quotient: 4 }
  - ask: book-price
bank:
  - template: related-product
    vars: { divisor: 6..9, quotient: 3..5, dividend: divisor * quotient }
    count: 5
    choose: أَيُّ ضَرْبٍ يُقَابِلُ هَذِهِ الْقِسْمَةَ؟
    caption: $dividend ÷ $divisor
    correct: $quotient × $divisor
    incorrect:
      - $dividend × $divisor => الْمَقْسُومُ هُوَ نَاتِجُ الضَّرْبِ، فَلَا نَضْرِبُهُ.
      - ${quotient + 1} × $divisor => نَاتِجُهُ ${dividend + divisor}، وَهُوَ أَكْبَرُ مِنَ الْمَقْسُومِ.
    hint: نَبْحَثُ عَنْ ضَرْبٍ نَاتِجُهُ يُسَاوِي الْمَقْسُومَ.
    solution: نَعْرِفُ أَنَّ $quotient × $divisor = $dividend، فَنَاتِجُ الْقِسْمَةِ $quotient.
    solutionImage: array $quotient $divisor steps
  - template: quotient
    vars: { divisor: 6..9, quotient: 3..9, dividend: divisor * quotient }
    count: 13
    number: مَا نَاتِجُ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor = ☐
    answer: $quotient
    errors:
      - ${quotient - 1} => نَتَحَقَّقُ بِالضَّرْبِ، فَنَجِدُ ${dividend - divisor}، وَهُوَ أَقَلُّ مِنَ الْمَقْسُومِ.
      - ${quotient + 1} => نَتَحَقَّقُ بِالضَّرْبِ، فَنَجِدُ ${dividend + divisor}، وَهُوَ أَكْبَرُ مِنَ الْمَقْسُومِ.
    hint: نَبْحَثُ عَنِ الْمَقْسُومِ فِي حَقَائِقِ الْعَدَدِ $divisor.
    solution: النَّاتِجُ $quotient، لِأَنَّ $quotient × $divisor = $dividend.
    solutionImage: table × | ${quotient - 1} | $quotient / $divisor | ${dividend - divisor} | $dividend focus 2-3 1-3
  - template: pickle-jars
    wordProblem: true
    vars: { divisor: 6..9, quotient: 3..6, dividend: divisor * quotient }
    count: 6
    number: عِنْدَ جَدَّتِي $dividend خِيَارَةً. تَضَعُ كُلَّ $divisor خِيَارَاتٍ فِي وِعَاءٍ لِلْمُخَلَّلِ. كَمْ وِعَاءً تَمْلَأُ؟
    answer: $quotient
    errors:
      - ${dividend - divisor} => هَذَا مَا يَبْقَى بَعْدَ مَلْءِ وِعَاءٍ وَاحِدٍ.
    hint: نَقْسِمُ الْخِيَارَ كُلَّهُ عَلَى مَا فِي الْوِعَاءِ الْوَاحِدِ.
    solution: عَدَدُ الْأَوْعِيَةِ $dividend ÷ $divisor = $quotient.
    solutionImage: groups $quotient $divisor 🥒
    exercise: 3
  - template: missing-dividend
    vars: { divisor: 6..9, quotient: 3..9, dividend: divisor * quotient }
    count: 7
    number: مَا الْمَقْسُومُ؟
    caption: ☐ ÷ $divisor = $quotient
    answer: $dividend
    errors:
      - ${divisor + quotient} => جَمَعْنَا الْعَدَدَيْنِ، وَعَكْسُ الْقِسْمَةِ هُوَ الضَّرْبُ.
    hint: الْمَقْسُومُ هُوَ عَدَدُ الْأَشْيَاءِ كُلِّهَا قَبْلَ تَوْزِيعِهَا.
    solution: نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَنَجِدُ $dividend.
    solutionImage: text $quotient × $divisor = $dividend | $dividend ÷ $divisor = $quotient
    exercise: 2
  - template: missing-divisor
    vars: { divisor: 6..9, quotient: 4..9, dividend: divisor * quotient }
    count: 6
    fill: نَخْتَارُ الْمَقْسُومَ عَلَيْهِ.
    answer: $dividend ÷ _${divisor}_ = $quotient
    incorrect:
      - ${dividend - quotient} => هَذَا يَصْلُحُ لَوْ كَانَتِ الْعَمَلِيَّةُ طَرْحًا.
      - ${if(divisor > 7, divisor - 1, divisor + 1)} => إِذَا ضَرَبْنَاهُ فِي $quotient لَا يَنْتُجُ $dividend.
    hint: فِي أَيِّ عَدَدٍ نَضْرِبُ النَّاتِجَ لِنَحْصُلَ عَلَى الْمَقْسُومِ؟
    solution: الْمَقْسُومُ عَلَيْهِ $divisor، وَنَتَحَقَّقُ مِنْهُ بِالضَّرْبِ.
    solutionImage: text $quotient × $divisor = $dividend | $dividend ÷ $divisor = $quotient
    exercise: 2
  - template: book-price
    wordProblem: true
    vars: { divisor: 6..9, quotient: 6..9, dividend: divisor * quotient }
    count: 5
    number: اِشْتَرَيْنَا $divisor نُسَخٍ مِنْ كِتَابٍ، وَدَفَعْنَا $dividend دِينَارًا. كَمْ دِينَارًا ثَمَنُ النُّسْخَةِ؟
    answer: $quotient
    errors:
      - ${dividend - divisor} => لَا نَطْرَحُ الْكُتُبَ مِنَ الدَّنَانِيرِ، بَلْ نَقْسِمُ.
    hint: نُوَزِّعُ الْمَبْلَغَ عَلَى النُّسَخِ بِالتَّسَاوِي.
    solution: ثَمَنُ النُّسْخَةِ $quotient دَنَانِيرَ.
    solutionImage: text $dividend ÷ $divisor = $quotient | $divisor × $quotient = $dividend
    exercise: 3
page:
  rule: أَسْتَعِينُ فِي الْقِسْمَةِ بِحَقَائِقِ الضَّرْبِ. الْمَقْسُومُ يُسَاوِي نَاتِجَ الْقِسْمَةِ مَضْرُوبًا فِي الْمَقْسُومِ عَلَيْهِ.
  example: { text: ٢١ ÷ ٧ = ٣, image: array 3 7 }
  exercises:
    - { text: أَجِدُ النَّاتِجَ, items: [٤٨ ÷ ٦ = ☐, ٨١ ÷ ٩ = ☐] }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [☐ ÷ ٧ = ٧, ٤٠ ÷ ☐ = ٥] }
    - { text: نَزْرَعُ ٧٢ شَتْلَةً، كُلَّ ٩ فِي صَفٍّ. كَمْ صَفًّا نَزْرَعُ؟, items: [☐ ÷ ☐ = ☐] }
