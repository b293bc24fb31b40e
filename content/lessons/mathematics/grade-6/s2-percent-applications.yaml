title: تطبيقات على النسبة المئوية
semester: 2
unit: 6
unitTitle: النسبة المئوية
order: 3
printedPage: 37
syllabus: 6-3
image: 🏷️
skills:
  - code: percent-of-amount
    title: حساب قيمة النسبة المئوية والسعر بعد الخصم أو الزيادة
    prerequisite: 6/percent-conversions
    tip: عند رؤية لافتة تنزيلات، ليحسب طفلكم قيمة الخصم أوّلًا، ثم السعر الذي ستدفعونه، وقارنوه بما يطلبه البائع.
steps:
  - explain: عَصَرْنَا مِئَتَيْ كِيلُوغْرَامٍ مِنَ الزَّيْتُونِ، وَنِسْبَةُ الزَّيْتِ فِيهِ عِشْرُونَ بِالْمِئَةِ. لِإِيجَادِ قِيمَةِ النِّسْبَةِ، ((+)) نَكْتُبُهَا كَسْرًا وَنَضْرِبُهَا فِي الْكَمِّيَّةِ. ((+)) الزَّيْتُ أَرْبَعُونَ كِيلُوغْرَامًا.
    heading: قِيمَةُ النِّسْبَةِ الْمِئَوِيَّةِ
    image: tape 20% | 20% | 20% | 20% | 20% total "200 كغم" shade 1 ; text 20/100 × 200 | = 40 كغم
  - ask: percent-of-number
    with: { percent: 30, amount: 60 }
  - example: ثَمَنُ حِذَاءٍ أَرْبَعَةٌ وَعِشْرُونَ دِينَارًا، وَخَصْمُ الْعِيدِ خَمْسَةٌ وَعِشْرُونَ بِالْمِئَةِ. ((+)) قِيمَةُ الْخَصْمِ سِتَّةُ دَنَانِيرَ. ((+)) نَطْرَحُهَا، فَنَدْفَعُ ثَمَانِيَةَ عَشَرَ. وَلَوْ كَانَتْ زِيَادَةً لَجَمَعْنَاهَا.
    heading: السِّعْرُ بَعْدَ الْخَصْمِ
    image: tape 6 | 6 | 6 | 6 total 24 shade 1 ; text 25/100 × 24 = 6 | 24 − 6 = 18
  - ask: discounted-price
  - ask: increased-rent
  - ask: zakat
  - example: غَابَ سِتَّةُ طُلَّابٍ مِنْ ثَلَاثِينَ. مَا النِّسْبَةُ الْمِئَوِيَّةُ لِلْحَاضِرِينَ؟ ((+)) الْحَاضِرُونَ أَرْبَعَةٌ وَعِشْرُونَ. ((+)) نَقْسِمُ الْجُزْءَ عَلَى الْكُلِّ، وَنَضْرِبُ فِي مِئَةٍ بِالْمِئَةِ، فَتَكُونُ ثَمَانِينَ بِالْمِئَةِ.
    heading: نِسْبَةُ الْجُزْءِ إِلَى الْكُلِّ
    image: tape ? | 6 total 30 shade 1 ; text 30 − 6 = 24 | 24/30 × 100% = 80%
  - ask: germination-percent
  - choose: الْحَقِيبَةُ نَفْسُهَا فِي مَتْجَرَيْنِ. أَيْنَ نَدْفَعُ أَقَلَّ؟
    image: table الْمَتْجَرُ | السِّعْرُ | الْخَصْمُ / الْكَرْمِلُ | 40 | 30% / الْجَلِيلُ | 30 | 10%
    correct: فِي مَتْجَرِ الْجَلِيلِ
    incorrect:
      - فِي مَتْجَرِ الْكَرْمِلِ => خَصْمُهُ أَكْبَرُ، لَكِنَّ سِعْرَهُ بَعْدَ الْخَصْمِ يَبْقَى أَعْلَى.
      - السِّعْرَانِ مُتَسَاوِيَانِ => هُمَا مُتَقَارِبَانِ. نَحْسُبُ كُلًّا مِنْهُمَا بِدِقَّةٍ.
    hint: نَحْسُبُ السِّعْرَ بَعْدَ الْخَصْمِ فِي كُلِّ مَتْجَرٍ.
    solution: نَدْفَعُ ٢٧ فِي الْجَلِيلِ، وَ٢٨ فِي الْكَرْمِلِ.
    solutionImage: table الْمَتْجَرُ | الْخَصْمُ | نَدْفَعُ / الْكَرْمِلُ | 12 | 28 / الْجَلِيلُ | 3 | 27 steps
    exercise: 2
  - example: قَرَأَتْ هَلَا ثَلَاثِينَ صَفْحَةً، هِيَ خَمْسَةٌ وَعِشْرُونَ بِالْمِئَةِ مِنْ قِصَّتِهَا. فِي الْكُلِّ أَرْبَعَةُ أَجْزَاءٍ كَهَذَا، ((+)) فَالْقِصَّةُ ((+)) مِئَةٌ وَعِشْرُونَ صَفْحَةً.
    heading: مِنَ الْجُزْءِ إِلَى الْكُلِّ
    image: tape 25% | 25% | 25% | 25% / 30 | 30 | 30 | 30 shade 1 ; text 4 × 30 = 120
  - ask: find-whole
  - homeTask: نَسْأَلُ عَنْ أَسْعَارِ ثَلَاثَةِ أَشْيَاءَ فِي الْبَيْتِ. نَصْنَعُ لَهَا بِطَاقَاتِ تَنْزِيلَاتٍ بِخَصْمِ عِشْرِينَ بِالْمِئَةِ.
    image: 🏷️ 👕 👟
bank:
  - template: percent-of-number
    vars: { percent: [5, 15, 30, 45, 60, 75, 120, 150], amount: 20..240 by 20, value: percent * amount / 100 }
    where: amount != 100
    count: 9
    number: مَا قِيمَةُ $percent٪ مِنَ الْعَدَدِ $amount؟
    answer: $value
    errors:
      - ${percent * amount} => نَسِينَا أَنْ نَقْسِمَ عَلَى ١٠٠.
      - ${10 * value} => قَسَمْنَا عَلَى ١٠، وَمَقَامُ النِّسْبَةِ ١٠٠.
    hint: نَكْتُبُ النِّسْبَةَ كَسْرًا، وَنَضْرِبُهُ فِي الْعَدَدِ.
    solution: نَضْرِبُ فِي $percent وَنَقْسِمُ عَلَى ١٠٠، فَيَنْتُجُ $value.
    solutionImage: text $percent/100 × $amount | = ${percent * amount}/100 = $value
  - template: zakat
    wordProblem: true
    vars: { amount: 7200..9600 by 400 }
    count: 5
    number: وَجَبَتِ الزَّكَاةُ فِي $amount دِينَارٍ عِنْدَ تَاجِرٍ، وَنِسْبَتُهَا ٢,٥٪. كَمْ دِينَارًا يُخْرِجُ؟
    answer: ${amount / 40}
    errors:
      - ${amount / 4} => حَسَبْنَا ٢٥٪، وَالنِّسْبَةُ ٢,٥٪.
      - ${amount - amount / 40} => هَذَا مَا يَبْقَى مَعَهُ بَعْدَ الزَّكَاةِ.
    hint: يُخْرِجُ دِينَارَيْنِ وَنِصْفًا عَنْ كُلِّ مِئَةٍ. كَمْ مِئَةً عِنْدَهُ؟
    solution: نَقْسِمُ الْمَبْلَغَ عَلَى ١٠٠، ثُمَّ نَضْرِبُ فِي ٢,٥.
    solutionImage: text $amount ÷ 100 = ${amount / 100} | ${amount / 100} × 2.5 = ${amount / 40}
  - template: discounted-price
    wordProblem: true
    vars: { price: 40..90 by 10, percent: 10..35 by 5, discount: price * percent / 100 }
    where: discount % 1 == 0
    count: 9
    number: ثَمَنُ ثَوْبٍ مُطَرَّزٍ $price دِينَارًا، وَعَلَيْهِ خَصْمُ $percent٪. كَمْ دِينَارًا ثَمَنُهُ بَعْدَ الْخَصْمِ؟
    answer: ${price - discount}
    errors:
      - $discount => هَذِهِ قِيمَةُ الْخَصْمِ. نَطْرَحُهَا مِنَ الثَّمَنِ.
      - ${price - percent} => طَرَحْنَا النِّسْبَةَ نَفْسَهَا. نَحْسُبُ قِيمَتَهَا بِالدَّنَانِيرِ أَوَّلًا.
      - ${price + discount} => الْخَصْمُ يُقَلِّلُ الثَّمَنَ، فَنَطْرَحُهُ.
    hint: نَحْسُبُ قِيمَةَ الْخَصْمِ، ثُمَّ نَطْرَحُهَا.
    solution: قِيمَةُ الْخَصْمِ $discount، وَالثَّمَنُ بَعْدَهُ $price − $discount = ${price - discount}.
    solutionImage: text $percent/100 × $price = $discount ; tape ${price - discount} | $discount total $price shade 1
    exercise: 2
  - template: increased-rent
    wordProblem: true
    vars: { rent: 120..280 by 20, percent: [5, 10, 15], increase: rent * percent / 100 }
    where: rent != 200
    count: 6
    number: أُجْرَةُ دُكَّانٍ $rent دِينَارًا، زَادَتْ بِنِسْبَةِ $percent٪. كَمْ دِينَارًا صَارَتْ؟
    answer: ${rent + increase}
    errors:
      - $increase => هَذِهِ الزِّيَادَةُ وَحْدَهَا. نُضِيفُهَا إِلَى الْأُجْرَةِ.
      - ${rent + percent} => أَضَفْنَا النِّسْبَةَ نَفْسَهَا. نَحْسُبُ قِيمَتَهَا بِالدَّنَانِيرِ أَوَّلًا.
      - ${rent - increase} => الْأُجْرَةُ زَادَتْ، فَنَجْمَعُ.
    hint: نَحْسُبُ قِيمَةَ الزِّيَادَةِ أَوَّلًا.
    solution: قِيمَةُ الزِّيَادَةِ $increase، وَالْأُجْرَةُ الْجَدِيدَةُ ${rent + increase}.
    solutionImage: text $percent/100 × $rent = $increase ; tape $rent | $increase total ${rent + increase} shade 1
    exercise: 2
  - template: germination-percent
    wordProblem: true
    vars: { total: [40, 60, 80], percent: 65..90 by 5, sprouted: total * percent / 100 }
    count: 7
    number: زَرَعْنَا $total حَبَّةَ فُولٍ، فَلَمْ تَنْبُتْ ${total - sprouted} مِنْهَا. مَا النِّسْبَةُ الْمِئَوِيَّةُ لِلْحَبَّاتِ الَّتِي نَبَتَتْ؟
    caption: ☐٪
    answer: $percent
    errors:
      - ${100 - percent} => هَذِهِ نِسْبَةُ الْحَبَّاتِ الَّتِي لَمْ تَنْبُتْ.
      - $sprouted => هَذَا عَدَدُ مَا نَبَتَ، وَالْمَطْلُوبُ نِسْبَتُهُ الْمِئَوِيَّةُ.
    hint: نَجِدُ عَدَدَ مَا نَبَتَ، ثُمَّ نَنْسُبُهُ إِلَى الْكُلِّ.
    solution: نَبَتَتْ $sprouted حَبَّةً مِنْ $total، أَيْ $percent٪.
    solutionImage: tape $sprouted | ${total - sprouted} total $total shade 1 ; text $sprouted/$total × 100% = $percent%
    exercise: 3
  - template: find-whole
    wordProblem: true
    vars: { percent: [20, 25, 50], saved: 12..24 by 2, partCount: 100 / percent }
    count: 6
    number: وَفَّرَ عُمَرُ $saved دِينَارًا، وَهِيَ $percent٪ مِنْ ثَمَنِ دَرَّاجَةٍ. كَمْ دِينَارًا ثَمَنُهَا؟
    answer: ${saved * partCount}
    errors:
      - ${saved * (partCount - 1)} => هَذَا مَا بَقِيَ عَلَيْهِ، وَالْمَطْلُوبُ الثَّمَنُ كُلُّهُ.
      - ${saved / partCount} => مَا وَفَّرَهُ جُزْءٌ مِنَ الثَّمَنِ، فَالثَّمَنُ أَكْبَرُ مِنْهُ.
    hint: كَمْ مَرَّةً نُكَرِّرُ $percent٪ لِنَصِلَ إِلَى ١٠٠٪؟
    solution: الثَّمَنُ كُلُّهُ $partCount × $saved = ${saved * partCount}.
    solutionImage: tape $percent% ${repeat(join([' | ', percent, '%'], ''), partCount - 1)} / $saved ${repeat(join([' |', saved], ' '), partCount - 1)} shade 1 total ${saved * partCount}
    exercise: 3
page:
  rule: لِإِيجَادِ قِيمَةِ نِسْبَةٍ مِئَوِيَّةٍ مِنْ كَمِّيَّةٍ نَضْرِبُ النِّسْبَةَ فِي الْكَمِّيَّةِ. نَطْرَحُ الْقِيمَةَ عِنْدَ الْخَصْمِ، وَنَجْمَعُهَا عِنْدَ الزِّيَادَةِ.
  example: { text: ٢٠٪ مِنْ ٣٥ تُسَاوِي ٧, image: tape 7 | 7 | 7 | 7 | 7 total 35 shade 1 }
  exercises:
    - { text: نَجِدُ الْقِيمَةَ, items: [٣٥٪ مِنْ ٨٠, ١٤٠٪ مِنْ ٢٥] }
    - { text: السِّعْرُ ٣٠ دِينَارًا. نَجِدُ السِّعْرَ الْجَدِيدَ, items: [بَعْدَ خَصْمِ ٢٠٪, بَعْدَ زِيَادَةِ ١٠٪] }
    - { text: نُكْمِلُ, items: [٢١ مِنْ ٧٠ تُسَاوِي ☐٪, ١٠٪ مِنْ ☐ تُسَاوِي ٩] }
