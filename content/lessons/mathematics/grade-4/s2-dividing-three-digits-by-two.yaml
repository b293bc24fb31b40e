title: قسمة عدد من ثلاث منازل على عدد آخر من منزلتين
semester: 2
unit: 8
unitTitle: الضرب والقسمة (٢)
order: 4
printedPage: 40
syllabus: 8-4
image: 🫒
skills:
  - code: divide-3-digit-by-2-digit
    title: قسمة عدد من ثلاث منازل على عدد من منزلتين
    prerequisite: 4/divide-2-digit-by-2-digit
    tip: اسألوا طفلكم كم يومًا يلزم لقراءة كتاب من ٢٠٠ صفحة إذا قرأ ١٥ صفحة يوميًّا، وماذا يعني الباقي. ليكتب مضاعفات ١٥ قبل أن يقسم.
steps:
  - explain: عَصَرْنَا ((٣٧٣|ثَلَاثَمِئَةٍ وَثَلَاثَةً وَسَبْعِينَ)) لِتْرًا مِنَ الزَّيْتِ، وَتَتَّسِعُ الصَّفِيحَةُ لِسِتَّةَ عَشَرَ لِتْرًا. كَمْ صَفِيحَةً نَمْلَأُ؟ قَبْلَ الْقِسْمَةِ، نَكْتُبُ مُضَاعَفَاتِ الْمَقْسُومِ عَلَيْهِ لِنَسْتَعِينَ بِهَا.
    heading: نُجَهِّزُ الْمُضَاعَفَاتِ
    image: table × | 1 | 2 | 3 | 4 / 16 | 16 | 32 | 48 | 64
    caption: ٣٧٣ ÷ ١٦
  - example: الثَّلَاثَةُ لَا تَكْفِي، ((+)) فَنَكْتُبُ صِفْرًا وَنُنْزِلُ السَّبْعَةَ. ((٣٧|سَبْعَةٌ وَثَلَاثُونَ)) عَلَى ((١٦|سِتَّةَ عَشَرَ))، ((+)) اِثْنَانِ. نَضْرِبُ وَنَطْرَحُ، فَيَبْقَى خَمْسَةٌ. نُنْزِلُ الْآحَادَ. ((٥٣|ثَلَاثَةٌ وَخَمْسُونَ)) عَلَى ((١٦|سِتَّةَ عَشَرَ))، ((+)) ثَلَاثَةٌ. نَضْرِبُ وَنَطْرَحُ، فَالْبَاقِي خَمْسَةٌ.
    heading: نَبْدَأُ مِنَ الْمِئَاتِ
    image: column 373 ÷ 16 =
  - ask: exact-division
    with: { divisor: 12, quotient: 23 }
  - ask: division-with-remainder
  - example: مَلَأْنَا ((٢٣|ثَلَاثًا وَعِشْرِينَ)) صَفِيحَةً، وَبَقِيَتْ خَمْسَةُ لِتْرَاتٍ لَا تَمْلَأُ صَفِيحَةً. لِلتَّحَقُّقِ نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، ((+)) وَنُضِيفُ الْبَاقِيَ، ((+)) فَنَحْصُلُ عَلَى الْمَقْسُومِ.
    heading: نَفْهَمُ الْبَاقِيَ وَنَتَحَقَّقُ
    image: text 23 × 16 + 5 | = 368 + 5 | = 373
  - ask: check-division
  - example: هُنَا ((+)) الِاثْنَانِ أَصْغَرُ مِنَ الْمَقْسُومِ عَلَيْهِ، ((+)) وَكَذَلِكَ الْوَاحِدُ وَالْعِشْرُونَ. فَنَقْسِمُ الْعَدَدَ كُلَّهُ. فِي الْمِئَتَيْنِ أَرْبَعُ خَمْسِينَاتٍ، ((+)) فَنُجَرِّبُ أَرْبَعَةً، وَيَبْقَى سَبْعَةٌ.
    heading: نَاتِجٌ مِنْ مَنْزِلَةٍ وَاحِدَةٍ
    image: column 215 ÷ 52 =
  - ask: one-digit-quotient
  - ask: leftover-dates
  - ask: bus-count
  - homeTask: نَخْتَارُ شَيْئًا ثَمَنُهُ مِنْ ثَلَاثِ مَنَازِلَ. نَحْسُبُ كَمْ نَدَّخِرُ شَهْرِيًّا لِنَشْتَرِيَهُ بَعْدَ سَنَةٍ، ثُمَّ نَتَحَقَّقُ بِالضَّرْبِ.
    image: 🚲 💰
bank:
  - template: exact-division
    vars: { divisor: 11..25, quotient: 12..45, dividend: divisor * quotient }
    where: dividend < 1000 && quotient % 10 > 0
    count: 9
    columns: نَقْسِمُ قِسْمَةً طَوِيلَةً.
    problem: $dividend ÷ $divisor
    hint: نَقْسِمُ، وَنَضْرِبُ، وَنَطْرَحُ، ثُمَّ نُنْزِلُ مَنْزِلَةً وَنُكَرِّرُ.
    solution: النَّاتِجُ $quotient دُونَ بَاقٍ، لِأَنَّ $quotient × $divisor = $dividend.
    solutionImage: column $dividend ÷ $divisor =
  - template: division-with-remainder
    vars: { divisor: 12..25, quotient: 12..45, remainder: 1..divisor-1, dividend: divisor * quotient + remainder }
    where: dividend < 1000 && quotient % 10 > 0
    count: 9
    columns: نَجِدُ نَاتِجَ الْقِسْمَةِ وَالْبَاقِيَ.
    problem: $dividend ÷ $divisor
    hint: نَكْتُبُ مُضَاعَفَاتِ $divisor. بَعْدَ كُلِّ طَرْحٍ يَبْقَى عَدَدٌ أَصْغَرُ مِنْهُ.
    solution: النَّاتِجُ $quotient وَالْبَاقِي $remainder، وَهُوَ أَصْغَرُ مِنْ $divisor.
    solutionImage: column $dividend ÷ $divisor =
  - template: check-division
    vars: { divisor: 12..25, quotient: 26..38, remainder: 2..9, dividend: divisor * quotient + remainder }
    count: 6
    fill: نُكْمِلُ التَّحَقُّقَ مِنَ الْقِسْمَةِ.
    caption: $dividend ÷ $divisor = $quotient وَالْبَاقِي $remainder
    answer: $quotient × _${divisor}_ + _${remainder}_ = _${dividend}_
    hint: نَبْدَأُ بِالْمَجْمُوعَاتِ الْكَامِلَةِ، ثُمَّ نُضِيفُ مَا زَادَ عَلَيْهَا.
    solution: نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ وَنُضِيفُ الْبَاقِيَ، فَنَحْصُلُ عَلَى الْمَقْسُومِ.
    solutionImage: text $quotient × $divisor + $remainder | = ${quotient * divisor} + $remainder | = $dividend
    exercise: 2
  - template: one-digit-quotient
    vars: { divisor: 31..75, quotient: 4..8, remainder: 0..12, dividend: divisor * quotient + remainder }
    where: divisor % 10 < 6
    count: 6
    columns: نُقَدِّرُ النَّاتِجَ، ثُمَّ نَقْسِمُ.
    problem: $dividend ÷ $divisor
    hint: نُقَرِّبُ الْمَقْسُومَ عَلَيْهِ لِأَقْرَبِ عَشَرَةٍ، ثُمَّ نُجَرِّبُ بِالضَّرْبِ.
    solution: $divisor × $quotient = ${divisor * quotient}، فَالنَّاتِجُ $quotient وَالْبَاقِي $remainder.
    solutionImage: column $dividend ÷ $divisor =
  - template: leftover-dates
    wordProblem: true
    vars: { divisor: [12, 15, 18, 24], quotient: 12..26, remainder: 3..10, dividend: divisor * quotient + remainder }
    where: dividend % 100 > 10
    count: 6
    number: مَعَنَا $dividend تَمْرَةً، وَتَسَعُ الْعُلْبَةُ $divisor تَمْرَةً. نَمْلَأُ مَا أَمْكَنَ مِنَ الْعُلَبِ، فَكَمْ تَمْرَةً تَبْقَى؟
    answer: $remainder
    errors:
      - $quotient => هَذَا عَدَدُ الْعُلَبِ الْمَمْلُوءَةِ، وَالسُّؤَالُ عَنِ الْبَاقِي.
      - ${remainder + divisor} => هَذَا التَّمْرُ يَكْفِي لِمَلْءِ عُلْبَةٍ أُخْرَى.
    hint: نَقْسِمُ عَلَى وَرَقَةٍ، ثُمَّ نُفَكِّرُ فِي مَعْنَى النَّاتِجِ وَمَعْنَى الْبَاقِي.
    solution: اِمْتَلَأَتْ $quotient عُلْبَةً، وَبَقِيَتْ $remainder تَمَرَاتٍ.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 3
  - template: bus-count
    wordProblem: true
    vars: { divisor: [25, 40, 45, 50], quotient: 4..8, remainder: 11..22, dividend: divisor * quotient + remainder }
    where: dividend % 100 > 10
    count: 6
    number: فِي الرِّحْلَةِ $dividend رَاكِبًا، وَفِي الْحَافِلَةِ $divisor مَقْعَدًا. مَا أَقَلُّ عَدَدٍ مِنَ الْحَافِلَاتِ يَكْفِيهِمْ جَمِيعًا؟
    answer: ${quotient + 1}
    errors:
      - $quotient => يَبْقَى $remainder رَاكِبًا دُونَ مَقَاعِدَ.
      - $remainder => هَذَا عَدَدُ الرُّكَّابِ الْبَاقِينَ، لَا عَدَدُ الْحَافِلَاتِ.
    hint: نَقْسِمُ، ثُمَّ نُفَكِّرُ أَيْنَ يَرْكَبُ الْبَاقُونَ.
    solution: تَمْتَلِئُ $quotient حَافِلَاتٍ، وَنَزِيدُ حَافِلَةً لِلْبَاقِينَ، فَتَصِيرُ ${quotient + 1}.
    solutionImage: text $dividend ÷ $divisor = $quotient | وَالْبَاقِي $remainder | $quotient + 1 = ${quotient + 1}
    exercise: 3
page:
  rule: أَبْدَأُ مِنَ الْمِئَاتِ، فَأَقْسِمُ وَأَضْرِبُ وَأَطْرَحُ وَأُنْزِلُ. الْبَاقِي أَصْغَرُ مِنَ الْمَقْسُومِ عَلَيْهِ.
  example: { text: ٤٤٥ ÷ ٢١ = ٢١ وَالْبَاقِي ٤, image: column 445 ÷ 21 = }
  exercises:
    - { text: أَجِدُ النَّاتِجَ وَالْبَاقِيَ, items: [٥٤٦ ÷ ١٣, ٧٠٩ ÷ ٢٢, ٣٨٠ ÷ ٦١] }
    - { text: أَتَحَقَّقُ مِنَ الْقِسْمَةِ, items: [٤٧٢ ÷ ١٥ = ٣١ وَالْبَاقِي ٧] }
    - { text: كَمْ طَبَقًا يَمْتَلِئُ، وَكَمْ بَيْضَةً تَبْقَى؟, items: [٣٩٥ بَيْضَةً، فِي الطَّبَقِ ٣٠ بَيْضَةً] }
