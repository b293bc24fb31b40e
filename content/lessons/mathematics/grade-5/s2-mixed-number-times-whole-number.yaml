title: ضرب عدد كسري في عدد صحيح
semester: 2
unit: 6
unitTitle: ضرب الأعداد الكسرية وقسمتها
order: 1
printedPage: 4
syllabus: 6-1
image: 🥣
skills:
  - code: mixed-times-whole
    title: ضرب عدد كسري في عدد صحيح
    prerequisite: 4/convert-and-compare-mixed-numbers
    tip: ليحسب طفلكم كم كوبًا في «كوب ونصف» أربع مرّات، ثم يتحقّق بكيل الماء في إبريق وتفريغه في أكواب كاملة.
steps:
  - explain: تَحْتَاجُ صِينِيَّةُ الْحُلْبَةِ إِلَى كُوبٍ وَرُبْعٍ مِنَ السَّمِيدِ. فِي الْكُوبِ أَرْبَعَةُ أَرْبَاعٍ، ((+)) وَمَعَ الرُّبْعِ تَصِيرُ خَمْسَةَ أَرْبَاعٍ. لِلتَّحْوِيلِ، ((+)) نَضْرِبُ الْعَدَدَ الصَّحِيحَ فِي الْمَقَامِ، وَنُضِيفُ الْبَسْطَ.
    heading: نُحَوِّلُ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ
    image: fraction 4/4 + 1/4 ; text 1 × 4 + 1 = 5
    caption: ١ ١/٤ = ٥/٤
  - ask: convert
    with: { whole: 2, den: 3, num: 1 }
  - example: كَمْ كُوبًا يَلْزَمُ لِثَلَاثِ صَوَانٍ؟ نَجْمَعُ خَمْسَةَ أَرْبَاعٍ ثَلَاثَ مَرَّاتٍ، ((+)) أَوْ نَضْرِبُهَا فِي ثَلَاثَةٍ، فَيَنْتُجُ خَمْسَةَ عَشَرَ رُبْعًا. ((+)) أَيْ ثَلَاثَةُ أَكْوَابٍ وَثَلَاثَةُ أَرْبَاعٍ.
    heading: الضَّرْبُ جَمْعٌ مُتَكَرِّرٌ
    image: text 5/4 + 5/4 + 5/4 | = 3 × 5/4 = 15/4 ~ fraction 15/4
    caption: ٣ × ١ ١/٤ = ٣ ٣/٤
  - explain: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ، ((+)) ثُمَّ نَضْرِبُ بَسْطَهُ فِي الْعَدَدِ الصَّحِيحِ. يَبْقَى الْمَقَامُ كَمَا هُوَ، لِأَنَّ حَجْمَ الْأَجْزَاءِ لَمْ يَتَغَيَّرْ. ((+)) وَأَخِيرًا نُبَسِّطُ النَّاتِجَ.
    heading: ثَلَاثُ خُطُوَاتٍ
    image: text 1 1/6 × 2 = 7/6 × 2 | = (7 × 2)/6 = 14/6 | = 7/3 = 2 1/3
  - ask: complete-steps
  - ask: multiply
    with: { whole: 2, den: 4, num: 1, factor: 6 }
  - example: مَعَ رَنَا عِشْرُونَ دِينَارًا. اشْتَرَتْ سِتَّ شَتَلَاتٍ، ثَمَنُ الْوَاحِدَةِ دِينَارَانِ وَنِصْفٌ. ((+)) نَضْرِبُ سِتَّةً فِي خَمْسَةِ أَنْصَافٍ، فَالثَّمَنُ خَمْسَةَ عَشَرَ دِينَارًا. ((+)) ثُمَّ نَطْرَحُ، فَيَبْقَى خَمْسَةُ دَنَانِيرَ.
    heading: كَمْ بَقِيَ مَعَ رَنَا؟
    image: text 6 × 2 1/2 | = 6 × 5/2 = 30/2 = 15 | 20 − 15 = 5
  - ask: total-amount
  - ask: square-perimeter
  - ask: remaining-money
bank:
  - template: convert
    vars: { whole: 1..4, den: 3..6, num: 1..den-1, improper: whole * den + num }
    where: gcd(num, den) == 1
    count: 8
    choose: أَيُّ كَسْرٍ يُسَاوِي هَذَا الْعَدَدَ؟
    caption: $whole $num/$den
    correct: $improper/$den
    incorrect:
      - ${whole + num}/$den => جَمَعْنَا الْعَدَدَ الصَّحِيحَ مَعَ الْبَسْطِ قَبْلَ ضَرْبِهِ فِي الْمَقَامِ.
      - ${whole * den}/$den => حَوَّلْنَا الْعَدَدَ الصَّحِيحَ، وَنَسِينَا الْكَسْرَ الَّذِي مَعَهُ.
      - $improper/${den * (whole + 1)} => الْمَقَامُ عَدَدُ أَجْزَاءِ الْوَاحِدِ الصَّحِيحِ، فَلَا يَتَغَيَّرُ.
    hint: نَضْرِبُ الْعَدَدَ الصَّحِيحَ فِي الْمَقَامِ، ثُمَّ نُضِيفُ الْبَسْطَ.
    solution: الْبَسْطُ $whole × $den + $num = $improper، وَالْمَقَامُ يَبْقَى $den.
    solutionImage: fraction $improper/$den
  - template: complete-steps
    vars: { whole: 1..4, den: 3..7, num: 1..den-1, factor: 2..5, improper: whole * den + num }
    where: gcd(num * factor, den) == 1 && distinct(improper, improper * factor, whole + num, improper + factor)
    count: 8
    fill: نُكْمِلُ خُطُوَاتِ الضَّرْبِ.
    caption: $whole $num/$den × $factor
    answer: _${improper}_/$den × $factor = _${improper * factor}_/$den
    incorrect:
      - ${whole + num} => عِنْدَ التَّحْوِيلِ، نَضْرِبُ الْعَدَدَ الصَّحِيحَ فِي الْمَقَامِ أَوَّلًا.
      - ${improper + factor} => نَضْرِبُ الْبَسْطَ فِي $factor، وَلَا نَجْمَعُهُ مَعَهُ.
    hint: الْفَرَاغُ الْأَوَّلُ لِلْبَسْطِ بَعْدَ التَّحْوِيلِ، وَالثَّانِي لِلْبَسْطِ بَعْدَ الضَّرْبِ.
    solution: نُحَوِّلُ، ثُمَّ نَضْرِبُ الْبَسْطَ وَحْدَهُ.
    solutionImage: text $whole $num/$den = $improper/$den | $improper/$den × $factor = ${improper * factor}/$den
    exercise: 2
  - template: multiply
    vars: { whole: 1..3, den: 3..9, num: 1..den-1, factor: 2..6, improper: whole * den + num, product: factor * improper / den }
    where: gcd(num, den) == 1 && gcd(factor, den) > 1 && factor % den != 0
    count: 10
    number: نَكْتُبُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ.
    caption: $factor × $whole $num/$den
    answer: ${mixed(product)}
    format: reducedFraction
    errors:
      - ${mixed(whole * factor + num / den)} => ضَرَبْنَا الْجُزْءَ الصَّحِيحَ، وَلَمْ نَضْرِبِ الْكَسْرَ.
      - ${mixed(whole + factor * num / den)} => ضَرَبْنَا الْكَسْرَ، وَلَمْ نَضْرِبِ الْجُزْءَ الصَّحِيحَ.
      - $improper/$den => هَذَا هُوَ الْعَدَدُ نَفْسُهُ. نَضْرِبُ الْبَسْطَ وَحْدَهُ فِي $factor.
    hint: نُحَوِّلُ وَنَضْرِبُ، ثُمَّ نَقْسِمُ الْبَسْطَ وَالْمَقَامَ عَلَى عَامِلٍ مُشْتَرَكٍ.
    solution: بَعْدَ الضَّرْبِ، نَقْسِمُ الْبَسْطَ وَالْمَقَامَ عَلَى ${gcd(factor, den)}.
    solutionImage: text $factor × $improper/$den = ${factor * improper}/$den | = ${fraction(product)} = ${mixed(product)}
    exercise: 2
  - template: total-amount
    wordProblem: true
    vars: { whole: 1..3, den: [2, 4, 5], num: 1..den-1, days: 4..15, improper: whole * den + num, product: days * improper / den }
    where: gcd(num, den) == 1 && days % den == 0
    count: 8
    number: يَمْشِي يُوسُفُ $whole $num/$den كِيلُومِتْرٍ كُلَّ يَوْمٍ. كَمْ كِيلُومِتْرًا يَمْشِي فِي ${count(days, 'يَوْمٌ/أَيَّامٌ', gen)}؟
    answer: $product
    errors:
      - ${whole * days} => ضَرَبْنَا الْكِيلُومِتْرَاتِ الْكَامِلَةَ، وَنَسِينَا الْكَسْرَ.
      - ${improper * days} => هَذَا بَسْطُ النَّاتِجِ. بَقِيَ أَنْ نَقْسِمَهُ عَلَى الْمَقَامِ.
    hint: الْمَسَافَةُ تَتَكَرَّرُ كُلَّ يَوْمٍ، فَنَضْرِبُهَا فِي عَدَدِ الْأَيَّامِ.
    solution: يَمْشِي يُوسُفُ $product كم.
    solutionImage: text $days × $whole $num/$den = $days × $improper/$den | = ${days * improper}/$den = $product
    exercise: 3
  - template: square-perimeter
    vars: { whole: 2..6, den: [3, 5], num: 1..den-1, side: whole + num / den }
    count: 6
    choose: حَوْضُ نَعْنَاعٍ مُرَبَّعٌ، طُولُ ضِلْعِهِ ${mixed(side)} م. كَمْ مِتْرًا مُحِيطُهُ؟
    correct: ${mixed(4 * side)}
    incorrect:
      - ${mixed(4 * whole + num / den)} => ضَرَبْنَا الْجُزْءَ الصَّحِيحَ فِي ٤، وَلَمْ نَضْرِبِ الْكَسْرَ.
      - ${mixed(2 * side)} => هَذَا طُولُ ضِلْعَيْنِ، وَلِلْمُرَبَّعِ أَرْبَعَةُ أَضْلَاعٍ.
      - ${mixed(side + 4)} => جَمَعْنَا عَدَدَ الْأَضْلَاعِ مَعَ الطُّولِ، وَالصَّوَابُ أَنْ نَضْرِبَ.
    hint: الْمُحِيطُ مَجْمُوعُ أَطْوَالِ الْأَضْلَاعِ، وَأَضْلَاعُ الْمُرَبَّعِ مُتَسَاوِيَةٌ.
    solution: مُحِيطُ الْمُرَبَّعِ = ٤ × طُولِ الضِّلْعِ.
    solutionImage: shape square marks sides "${mixed(side)}" ; text 4 × ${fraction(side)} = ${fraction(4 * side)} = ${mixed(4 * side)}
    exercise: 3
  - template: remaining-money
    wordProblem: true
    vars: { whole: 1..3, den: [2, 4], num: 1..den-1, quantity: 4..12, budget: [20, 30, 50], improper: whole * den + num, cost: quantity * improper / den }
    where: gcd(num, den) == 1 && quantity % den == 0 && cost < budget && cost != budget - whole * quantity
    count: 6
    number: مَعَ سَامِي $budget دِينَارًا. اشْتَرَى ${count(quantity, 'قِصَّةٌ/قِصَصٌ', acc)}، ثَمَنُ الْوَاحِدَةِ $whole $num/$den دِينَارٍ. كَمْ دِينَارًا بَقِيَ مَعَهُ؟
    answer: ${budget - cost}
    errors:
      - $cost => هَذَا ثَمَنُ الْقِصَصِ، وَالسُّؤَالُ عَمَّا بَقِيَ.
      - ${budget - whole * quantity} => نَسِينَا الْكَسْرَ عِنْدَ حِسَابِ الثَّمَنِ.
    hint: نَجِدُ ثَمَنَ الْقِصَصِ كُلِّهَا، ثُمَّ نَطْرَحُهُ مِمَّا مَعَهُ.
    solution: نَضْرِبُ لِنَجِدَ الثَّمَنَ، ثُمَّ نَطْرَحُ.
    solutionImage: text $quantity × $improper/$den = ${quantity * improper}/$den = $cost | $budget − $cost = ${budget - cost}
    exercise: 3
page:
  rule: نُحَوِّلُ الْعَدَدَ الْكَسْرِيَّ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ، وَنَضْرِبُ بَسْطَهُ فِي الْعَدَدِ الصَّحِيحِ، ثُمَّ نُبَسِّطُ.
  example: { text: ١ ٢/٣ × ٢ = ١٠/٣ = ٣ ١/٣, image: fraction 10/3 }
  exercises:
    - { text: نُحَوِّلُ إِلَى كَسْرٍ غَيْرِ حَقِيقِيٍّ, items: [٣ ١/٢, ٢ ٤/٥] }
    - { text: نَجِدُ النَّاتِجَ فِي أَبْسَطِ صُورَةٍ, items: [١ ١/٦ × ٣, ٣ ١/٤ × ٨] }
    - { text: كَمْ لِتْرًا مِنَ الزَّيْتِ فِي ٥ زُجَاجَاتٍ؟, items: [فِي الزُّجَاجَةِ ٢ ١/٤ لِتْرٍ] }
