title: قسمة عدد من منزلتين على عدد آخر من منزلتين
semester: 2
unit: 8
unitTitle: الضرب والقسمة (٢)
order: 3
printedPage: 37
syllabus: 8-3
image: 💐
skills:
  - code: divide-2-digit-by-2-digit
    title: قسمة عدد من منزلتين على عدد من منزلتين
    prerequisite: 4/divide-with-remainder
    tip: ضعوا ٦٠ حبّة حمّص، وليتوقّع طفلكم كم كومة من ١٢ حبّة تتكوّن منها، ثم يكوّنها ويتحقّق بالضرب. أعيدوا ذلك بأكوام من ١٥.
steps:
  - explain: قَطَفَتْ مُزَارِعَةٌ فِي غَزَّةَ ((٤٨|ثَمَانِيًا وَأَرْبَعِينَ)) وَرْدَةً، لِتَضَعَ فِي كُلِّ بَاقَةٍ ((١٢|اثْنَتَيْ عَشْرَةَ)) وَرْدَةً. نَعُدُّ الْبَاقَاتِ بِالْمُضَاعَفَاتِ. ((+)) وَاحِدَةٌ، ((+)) اِثْنَتَانِ، ((+)) ثَلَاثٌ، ((+)) أَرْبَعٌ. نَتَحَقَّقُ بِضَرْبِ أَرْبَعَةٍ فِي اثْنَيْ عَشَرَ.
    heading: كَمْ مَرَّةً يَتَكَرَّرُ الْعَدَدُ؟
    image: line 0 48 by 12 jump 0 12 24 36 48
    caption: ٤٨ ÷ ١٢ = ٤
  - example: الْمَقْسُومُ ((٦٩|تِسْعَةٌ وَسِتُّونَ))، وَالْمَقْسُومُ عَلَيْهِ ((٢٣|ثَلَاثَةٌ وَعِشْرُونَ)). السِّتَّةُ أَصْغَرُ مِنْهُ، ((+)) فَنَكْتُبُ صِفْرًا وَنُنْزِلُ التِّسْعَةَ. ((+)) نَقْسِمُ، فَنَاتِجُ الْقِسْمَةِ ثَلَاثَةٌ. نَضْرِبُهُ فِي الْمَقْسُومِ عَلَيْهِ، وَنَطْرَحُ، فَلَا يَبْقَى شَيْءٌ.
    heading: نَقْسِمُ، نَضْرِبُ، نَطْرَحُ، نُنْزِلُ
    image: column 69 ÷ 23 =
  - ask: name-terms
  - ask: missing-factor
  - ask: exact-division
  - example: نَقْسِمُ ((٧٥|خَمْسَةً وَسَبْعِينَ)) عَلَى ((١٨|ثَمَانِيَةَ عَشَرَ)). نُجَرِّبُ خَمْسَةً، فَنَتَجَاوَزُ الْمَقْسُومَ. ((+)) نُجَرِّبُ أَرْبَعَةً، فَتُنَاسِبُ. ((+)) نَطْرَحُ، فَيَبْقَى ثَلَاثَةٌ. وَالْبَاقِي دَائِمًا أَصْغَرُ مِنَ الْمَقْسُومِ عَلَيْهِ.
    heading: نُجَرِّبُ بِالضَّرْبِ
    image: text 18 × 5 = 90 | 18 × 4 = 72 | 75 − 72 = 3
    caption: ٧٥ ÷ ١٨ = ٤ وَالْبَاقِي ٣
  - ask: division-with-remainder
  - ask: check-by-multiplication
  - ask: bead-bracelets
bank:
  - template: name-terms
    vars: { divisor: 11..24, quotient: 2..6, dividend: divisor * quotient }
    where: dividend < 100
    count: 4
    match: نَصِلُ كُلَّ عَدَدٍ بِاسْمِهِ.
    caption: $dividend ÷ $divisor = $quotient
    pairs:
      - $dividend => الْمَقْسُومُ
      - $divisor => الْمَقْسُومُ عَلَيْهِ
      - $quotient => نَاتِجُ الْقِسْمَةِ
    hint: الْمَقْسُومُ هُوَ الْكَمِّيَّةُ كُلُّهَا قَبْلَ التَّوْزِيعِ.
    solution: فِي الْقِسْمَةِ الطَّوِيلَةِ، الْمَقْسُومُ $dividend عَنِ الْيَمِينِ، وَالْمَقْسُومُ عَلَيْهِ $divisor عَنِ الْيَسَارِ، وَالنَّاتِجُ فِي الْأَعْلَى.
    solutionImage: column $dividend ÷ $divisor =
  - template: missing-factor
    vars: { divisor: 10..25, quotient: 3..5, dividend: divisor * quotient }
    where: dividend < 100
    count: 7
    number: كَمْ مَرَّةً يَتَكَرَّرُ $divisor فِي $dividend؟
    caption: $divisor × ☐ = $dividend
    answer: $quotient
    errors:
      - ${dividend - divisor} => طَرَحْنَا مَرَّةً وَاحِدَةً، وَنُرِيدُ عَدَدَ الْمَرَّاتِ.
      - ${quotient + 1} => نَاتِجُ الضَّرْبِ ${dividend + divisor}، وَهُوَ أَكْبَرُ مِنَ الْمَطْلُوبِ.
      - ${quotient - 1} => نَاتِجُ الضَّرْبِ ${dividend - divisor}، وَهُوَ أَصْغَرُ مِنَ الْمَطْلُوبِ.
    hint: نَعُدُّ مُضَاعَفَاتِ $divisor حَتَّى نَصِلَ إِلَى $dividend.
    solution: نَصِلُ بَعْدَ $quotient قَفَزَاتٍ، إِذَنْ $dividend ÷ $divisor = $quotient.
    solutionImage: line 0 $dividend by $divisor jump 0 $divisor ${2 * divisor} ${3 * divisor} ${if(quotient > 3, 4 * divisor, '')} ${if(quotient > 4, dividend, '')}
  - template: exact-division
    vars: { divisor: 11..25, quotient: 2..8, dividend: divisor * quotient }
    where: dividend < 100 && dividend != 69 && dividend != 48
    count: 12
    columns: نَقْسِمُ قِسْمَةً طَوِيلَةً.
    problem: $dividend ÷ $divisor
    hint: نَبْحَثُ عَنْ عَدَدٍ نَضْرِبُهُ فِي $divisor لِنَحْصُلَ عَلَى الْمَقْسُومِ.
    solution: $divisor × $quotient = $dividend، فَالنَّاتِجُ $quotient وَالْبَاقِي صِفْرٌ.
    solutionImage: column $dividend ÷ $divisor =
  - template: division-with-remainder
    vars: { divisor: 12..25, quotient: 2..6, remainder: 1..9, dividend: divisor * quotient + remainder }
    where: dividend < 100
    count: 6
    columns: نَجِدُ نَاتِجَ الْقِسْمَةِ وَالْبَاقِيَ.
    problem: $dividend ÷ $divisor
    hint: نَبْحَثُ عَنْ أَكْبَرِ مُضَاعَفٍ لِلْعَدَدِ $divisor لَا يَتَجَاوَزُ الْمَقْسُومَ.
    solution: $divisor × $quotient = ${divisor * quotient}، فَالنَّاتِجُ $quotient وَالْبَاقِي $remainder.
    solutionImage: column $dividend ÷ $divisor =
  - template: check-by-multiplication
    vars: { divisor: 12..24, quotient: 3..7, dividend: divisor * quotient }
    where: dividend < 100
    count: 5
    choose: أَيُّ عَمَلِيَّةٍ نَتَحَقَّقُ بِهَا مِنَ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor = $quotient
    correct: $quotient × $divisor
    incorrect:
      - $quotient × $dividend => الْمَقْسُومُ هُوَ مَا نُرِيدُ الْوُصُولَ إِلَيْهِ، فَلَا نَضْرِبُ فِيهِ.
      - $quotient + $divisor => عَكْسُ الْقِسْمَةِ الضَّرْبُ، لَا الْجَمْعُ.
    hint: نَبْحَثُ عَنْ عَمَلِيَّةٍ تُعِيدُنَا إِلَى الْمَقْسُومِ.
    solution: نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَنَحْصُلُ عَلَى $dividend.
    solutionImage: column $divisor × $quotient =
    exercise: 2
  - template: bead-bracelets
    wordProblem: true
    vars: { divisor: 12..24, quotient: 3..7, dividend: divisor * quotient }
    where: dividend < 100
    count: 8
    number: مَعَ لَيْلَى $dividend خَرَزَةً، وَيَحْتَاجُ السِّوَارُ إِلَى $divisor خَرَزَةً. كَمْ سِوَارًا تَصْنَعُ؟
    answer: $quotient
    errors:
      - ${dividend - divisor} => هَذَا مَا يَبْقَى مِنَ الْخَرَزِ بَعْدَ سِوَارٍ وَاحِدٍ.
      - ${quotient - 1} => يَبْقَى خَرَزٌ يَكْفِي لِسِوَارٍ آخَرَ.
      - ${quotient + 1} => نَتَحَقَّقُ بِالضَّرْبِ، فَنَجِدُ أَنَّ الْخَرَزَ لَا يَكْفِي.
    hint: نَقْسِمُ الْخَرَزَ كُلَّهُ عَلَى خَرَزِ السِّوَارِ الْوَاحِدِ.
    solution: $dividend ÷ $divisor = $quotient، فَتَصْنَعُ $quotient أَسَاوِرَ.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 3
page:
  rule: أَبْحَثُ عَنْ عَدَدِ مَرَّاتِ تَكَرُّرِ الْمَقْسُومِ عَلَيْهِ فِي الْمَقْسُومِ، ثُمَّ أَضْرِبُ وَأَطْرَحُ.
  example: { text: ٨١ ÷ ٢٧ = ٣, image: column 81 ÷ 27 = }
  exercises:
    - { text: أَقْسِمُ قِسْمَةً طَوِيلَةً, items: [٧٨ ÷ ١٣, ٨٨ ÷ ٢٢, ٦٧ ÷ ١٦] }
    - { text: أَتَحَقَّقُ بِالضَّرْبِ, items: [٥٧ ÷ ١٩ = ٣] }
    - { text: كَمْ رَفًّا يَلْزَمُ؟, items: [٨٤ كِتَابًا، عَلَى كُلِّ رَفٍّ ٢١ كِتَابًا] }
