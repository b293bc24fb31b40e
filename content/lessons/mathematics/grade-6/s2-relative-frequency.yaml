title: التكرار النسبي
semester: 2
unit: 8
unitTitle: الاحتمالات
order: 2
printedPage: 82
syllabus: 8-2
image: 📊
skills:
  - code: relative-frequency
    title: حساب التكرار النسبي من جدول تكراري
    prerequisite: 6/frequency-table
    tip: ليسجّل طفلكم ألوان ٢٠ سيّارة تمرّ، ويكتب نصيب كلّ لون كسرًا من ٢٠، ثم يتحقّق من أنّ مجموع الكسور واحد.
steps:
  - explain: سَأَلْنَا عِشْرِينَ طَالِبًا عَنْ أَكْلَتِهِمُ الْمُفَضَّلَةِ. ((+)) اِخْتَارَ تِسْعَةٌ الْمَقْلُوبَةَ، ((+)) وَسَبْعَةٌ الْمُسَخَّنَ، ((+)) وَأَرْبَعَةٌ الْمَفْتُولَ. عَدَدُ إِشَارَاتِ كُلِّ أَكْلَةٍ هُوَ تَكْرَارُهَا.
    heading: الْإِشَارَاتُ وَالتَّكْرَارُ
    image: tally مَقْلُوبَةٌ=9 مُسَخَّنٌ=7 مَفْتُولٌ=4
  - simulation: نَرْفَعُ عَمُودَ كُلِّ أَكْلَةٍ إِلَى تَكْرَارِهَا.
    type: barChart
    config: { maxValue: 10, tickInterval: 1, categories: [{ label: مَقْلُوبَةٌ, value: 9 }, { label: مُسَخَّنٌ, value: 7 }, { label: مَفْتُولٌ, value: 4 }] }
  - example: مَا نَصِيبُ الْمَقْلُوبَةِ مِنَ الْأَصْوَاتِ كُلِّهَا؟ ((+)) نَقْسِمُ تَكْرَارَهَا عَلَى مَجْمُوعِ التَّكْرَارَاتِ، فَيَنْتُجُ تِسْعَةٌ مِنْ عِشْرِينَ. هَذَا هُوَ تَكْرَارُهَا النِّسْبِيُّ، ((+)) وَيُسَاوِي خَمْسَةً وَأَرْبَعِينَ بِالْمِئَةِ.
    heading: التَّكْرَارُ النِّسْبِيُّ
    image: tape 9 | 7 | 4 total 20 shade 1 ; text (التَّكْرَارُ)/(الْمَجْمُوعُ) = 9/20 | = 45%
  - ask: coin-tally
  - ask: travel-table
  - example: نَجْمَعُ التَّكْرَارَاتِ النِّسْبِيَّةَ لِلْأَكَلَاتِ الثَّلَاثِ، ((+)) فَنَحْصُلُ عَلَى وَاحِدٍ، أَيْ مِئَةٍ بِالْمِئَةِ. وَهَذَا صَحِيحٌ دَائِمًا، فَلَا يَزِيدُ أَيٌّ مِنْهَا عَلَى وَاحِدٍ، وَلَا يَقِلُّ عَنْ صِفْرٍ. وَإِذَا جَهِلْنَا أَحَدَهَا، ((+)) طَرَحْنَا الْبَقِيَّةَ مِنَ الْوَاحِدِ.
    heading: الْمَجْمُوعُ وَاحِدٌ
    image: text 9/20 + 7/20 + 4/20 | = 20/20 = 1 | 1 − 16/20 = 4/20
  - ask: invalid-frequency
  - ask: missing-frequency
  - ask: election-percent
bank:
  - template: coin-tally
    vars: { heads: 4..13, tails: heads+1..14, total: heads + tails }
    count: 9
    number: هَذِهِ نَتَائِجُ رَمْيِ قِطْعَةِ نَقْدٍ. مَا التَّكْرَارُ النِّسْبِيُّ لِلصُّورَةِ؟
    image: tally صُورَةٌ=$heads كِتَابَةٌ=$tails
    answer: $heads/$total
    errors:
      - $heads/$tails => قَسَمْنَا عَلَى تَكْرَارِ الْكِتَابَةِ، وَالْمَقَامُ هُوَ الرَّمَيَاتُ كُلُّهَا.
      - $tails/$total => هَذَا التَّكْرَارُ النِّسْبِيُّ لِلْكِتَابَةِ.
    hint: نَعُدُّ إِشَارَاتِ الصُّورَةِ، ثُمَّ الْإِشَارَاتِ كُلَّهَا.
    solution: تَكْرَارُ الصُّورَةِ $heads، وَمَجْمُوعُ التَّكْرَارَاتِ $total.
    solutionImage: tape $heads | $tails total $total shade 1 ; text $heads/$total
  - template: travel-table
    wordProblem: true
    vars: { walkCount: 12..19, busCount: 7..13, carCount: 3..8, total: walkCount + busCount + carCount }
    count: 10
    number: هَكَذَا يَصِلُ الطُّلَّابُ إِلَى الْمَدْرَسَةِ. مَا التَّكْرَارُ النِّسْبِيُّ لِلْحَافِلَةِ؟
    image: table الْمَشْيُ | الْحَافِلَةُ | السَّيَّارَةُ / $walkCount | $busCount | $carCount
    answer: $busCount/$total
    errors:
      - $busCount/${total - busCount} => الْمَجْمُوعُ يَشْمَلُ رُكَّابَ الْحَافِلَةِ أَيْضًا.
      - 1/3 => عَدَدْنَا الْوَسَائِلَ، وَالصَّوَابُ أَنْ نَعُدَّ الطُّلَّابَ.
    hint: نَبْدَأُ بِجَمْعِ التَّكْرَارَاتِ الثَّلَاثَةِ.
    solution: عَدَدُ رُكَّابِ الْحَافِلَةِ $busCount مِنْ $total.
    solutionImage: tape $busCount | $walkCount | $carCount total $total shade 1 ; text $busCount/$total
  - template: invalid-frequency
    vars: { total: 10..16, frequency: 7..total-1 }
    count: 6
    choose: أَيُّ عَدَدٍ لَا يُمْكِنُ أَنْ يَكُونَ تَكْرَارًا نِسْبِيًّا؟
    correct: $total/$frequency
    incorrect:
      - $frequency/$total => هَذَا بَيْنَ الصِّفْرِ وَالْوَاحِدِ، فَهُوَ مُمْكِنٌ.
      - ٠ => هَذَا مُمْكِنٌ، إِذَا لَمْ يَظْهَرِ النَّاتِجُ فِي أَيِّ مَرَّةٍ.
      - ١ => هَذَا مُمْكِنٌ، إِذَا ظَهَرَ النَّاتِجُ فِي كُلِّ مَرَّةٍ.
    hint: هَلْ يَزِيدُ تَكْرَارُ قِيمَةٍ عَلَى مَجْمُوعِ التَّكْرَارَاتِ؟
    solution: الْكَسْرُ $total/$frequency أَكْبَرُ مِنْ ١، وَالْجُزْءُ لَا يَزِيدُ عَلَى الْكُلِّ.
    solutionImage: fraction $total/$frequency ; text $total/$frequency > 1
    exercise: 2
  - template: missing-frequency
    vars: { total: [25, 30, 40], dabkeCount: 7..13, drawingCount: 3..9, known: dabkeCount + drawingCount }
    count: 9
    number: اِخْتَارَ كُلُّ طَالِبٍ نَشَاطًا وَاحِدًا. مَا التَّكْرَارُ النِّسْبِيُّ النَّاقِصُ؟
    image: table الدَّبْكَةُ | الرَّسْمُ | الْمَسْرَحُ / $dabkeCount/$total | $drawingCount/$total | ?
    answer: ${total - known}/$total
    errors:
      - $known/$total => هَذَا مَجْمُوعُ الْمَعْلُومَيْنِ. نَطْرَحُهُ مِنَ الْوَاحِدِ.
      - ${total - dabkeCount}/$total => نَسِينَا أَنْ نَطْرَحَ نَصِيبَ الرَّسْمِ.
    hint: مَجْمُوعُ التَّكْرَارَاتِ النِّسْبِيَّةِ وَاحِدٌ.
    solution: نَجْمَعُ الْمَعْلُومَيْنِ، وَنَطْرَحُ النَّاتِجَ مِنَ الْوَاحِدِ.
    solutionImage: text $dabkeCount/$total + $drawingCount/$total = $known/$total | $total/$total − $known/$total = ${total - known}/$total
    exercise: 2
  - template: election-percent
    wordProblem: true
    vars: { total: [20, 25, 40], votes: 11..26, otherVotes: total - votes, percent: 100 * votes / total }
    where: percent % 1 == 0 && otherVotes >= 3
    count: 8
    number: فِي انْتِخَابَاتِ الصَّفِّ نَالَتْ دَانَا $votes صَوْتًا، وَمُنَافِسَتُهَا الْوَحِيدَةُ ${count(otherVotes, 'صَوْتٌ/أَصْوَاتٌ', acc)}. مَا التَّكْرَارُ النِّسْبِيُّ لِأَصْوَاتِ دَانَا بِالْمِئَةِ؟
    caption: ☐٪
    answer: $percent
    errors:
      - $votes => هَذَا التَّكْرَارُ. نَنْسُبُهُ إِلَى الْأَصْوَاتِ كُلِّهَا.
      - ${100 - percent} => هَذَا نَصِيبُ مُنَافِسَتِهَا.
    hint: نَكْتُبُ التَّكْرَارَ النِّسْبِيَّ كَسْرًا، ثُمَّ نَضْرِبُهُ فِي ١٠٠٪.
    solution: نَالَتْ دَانَا $votes مِنْ $total، أَيْ $percent٪.
    solutionImage: tape $votes | $otherVotes total $total shade 1 ; text $votes/$total × 100% = $percent%
page:
  rule: نَجِدُ التَّكْرَارَ النِّسْبِيَّ لِقِيمَةٍ بِقِسْمَةِ تَكْرَارِهَا عَلَى مَجْمُوعِ التَّكْرَارَاتِ. وَهُوَ عَدَدٌ مِنْ ٠ إِلَى ١، وَمَجْمُوعُ التَّكْرَارَاتِ النِّسْبِيَّةِ ١.
  example: { text: التَّكْرَارُ النِّسْبِيُّ لِلْعِنَبِ ٣/١٠, image: tally 🍇=3 🍊=7 }
  exercises:
    - { text: نَجِدُ التَّكْرَارَ النِّسْبِيَّ لِكُلِّ لُعْبَةٍ, image: tally ⚽=11 🏀=6 🏓=8 }
    - { text: نَجِدُ التَّكْرَارَ النِّسْبِيَّ النَّاقِصَ, items: [٤/١٥ + ٧/١٥ + ☐ = ١] }
