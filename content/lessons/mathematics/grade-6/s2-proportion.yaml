title: التناسب
semester: 2
unit: 5
unitTitle: النسبة
order: 4
printedPage: 17
syllabus: 5-4
image: ⚖️
skills:
  - code: proportion
    title: تمييز التناسب وإيجاد حدّه المجهول واستعمال مقياس الرسم
    prerequisite: 6/equivalent-ratios-and-rates
    tip: أعطوا طفلكم مقادير وصفة تكفي ٤ أشخاص، وليحسب مقاديرها لـ ١٢ شخصًا. اسألوه لماذا نضرب ولا نجمع.
steps:
  - explain: تَطْبُخُ أُمِّي ((+)) كُوبَيْنِ مِنَ الْأَرُزِّ بِثَلَاثَةِ أَكْوَابِ مَاءٍ. ((+)) وَلِلضُّيُوفِ، أَرْبَعَةً بِسِتَّةٍ. ((+)) نُبَسِّطُ النِّسْبَةَ الثَّانِيَةَ، فَنَجِدُهَا تُسَاوِي الْأُولَى. تَسَاوِي نِسْبَتَيْنِ يُسَمَّى تَنَاسُبًا.
    heading: نِسْبَتَانِ مُتَسَاوِيَتَانِ
    image: table _ | 🍚 | 💧 / لَنَا | 2 | 3 / لِلضُّيُوفِ | 4 | 6 steps ; text 4/6 = 2/3
  - ask: identify-proportion
  - example: نَبْحَثُ عَنِ الْحَدِّ الْمَجْهُولِ. ((+)) ضُرِبَ التَّالِي فِي أَرْبَعَةٍ، فَصَارَ عِشْرِينَ. ((+)) نَضْرِبُ الْمُقَدَّمَ فِي أَرْبَعَةٍ أَيْضًا، فَيَكُونُ الْمَجْهُولُ اثْنَيْ عَشَرَ.
    heading: الْحَدُّ الْمَجْهُولُ
    image: text 3/5 = س/20 | 5 × 4 = 20 | س = 3 × 4 = 12
  - ask: multiply-term
  - ask: divide-term
  - ask: seedlings
  - explain: مِقْيَاسُ الرَّسْمِ نِسْبَةُ الْبُعْدِ عَلَى الرَّسْمِ إِلَى الْبُعْدِ عَلَى الْأَرْضِ. ((+)) فِي مُخَطَّطِ مَدْرَسَتِنَا، كُلُّ سَنْتِمِتْرٍ يُمَثِّلُ خَمْسَمِئَةِ سَنْتِمِتْرٍ، ((+)) أَيْ خَمْسَةَ أَمْتَارٍ.
    heading: مِقْيَاسُ الرَّسْمِ
    image: table عَلَى الرَّسْمِ | عَلَى الْأَرْضِ / 1 سم | 500 سم / 1 سم | 5 م steps
    caption: "١ : ٥٠٠"
  - example: طُولُ السَّاحَةِ فِي الْمُخَطَّطِ أَرْبَعَةُ سَنْتِمِتْرَاتٍ. ((+)) نَضْرِبُ فِي خَمْسَةٍ، فَطُولُهَا الْحَقِيقِيُّ عِشْرُونَ مِتْرًا. وَلِلْعَوْدَةِ إِلَى الرَّسْمِ ((+)) نَقْسِمُ.
    heading: مِنَ الرَّسْمِ إِلَى الْأَرْضِ
    image: tape 1 سم | 1 سم | 1 سم | 1 سم / 5 م | 5 م | 5 م | 5 م names الرَّسْمُ الْأَرْضُ ; text 4 × 5 = 20 م | 20 ÷ 5 = 4 سم
  - ask: real-length
  - ask: drawn-length
    with: { metresPerCm: 20, drawnCm: 6 }
  - homeTask: نَقِيسُ طُولَ غُرْفَتِنَا وَعَرْضَهَا. نَرْسُمُهَا عَلَى وَرَقَةٍ، بِحَيْثُ يُمَثِّلُ كُلُّ سَنْتِمِتْرٍ نِصْفَ مِتْرٍ.
    image: 📏 🏠
bank:
  - template: identify-proportion
    vars: { antecedent: 2..5, consequent: antecedent+1..7, firstFactor: [2, 4], secondFactor: [3, 5] }
    where: gcd(antecedent, consequent) == 1
    count: 8
    choose: أَيُّ نِسْبَةٍ تُكَوِّنُ تَنَاسُبًا مَعَ هَذِهِ؟
    caption: "${antecedent * firstFactor} : ${consequent * firstFactor}"
    correct: "${antecedent * secondFactor} : ${consequent * secondFactor}"
    incorrect:
      - "${antecedent * firstFactor + 4} : ${consequent * firstFactor + 4} => تَسَاوِي الْفَرْقِ بَيْنَ الْحَدَّيْنِ لَا يَعْنِي تَسَاوِيَ النِّسْبَتَيْنِ."
      - "$consequent : $antecedent => بَسَّطْنَا النِّسْبَةَ، لَكِنَّنَا عَكَسْنَا حَدَّيْهَا."
    hint: نَكْتُبُ كُلَّ نِسْبَةٍ فِي أَبْسَطِ صُورَةٍ.
    solution: نُبَسِّطُ النِّسْبَتَيْنِ، فَنَجِدُهُمَا مُتَسَاوِيَتَيْنِ.
    solutionImage: "text ${antecedent * firstFactor} : ${consequent * firstFactor} = $antecedent : $consequent | ${antecedent * secondFactor} : ${consequent * secondFactor} = $antecedent : $consequent"
  - template: multiply-term
    vars: &terms { antecedent: 2..7, consequent: antecedent+1..9, factor: 3..8 }
    where: gcd(antecedent, consequent) == 1
    count: 8
    number: مَا قِيمَةُ س فِي هَذَا التَّنَاسُبِ؟
    caption: $antecedent/$consequent = س/${consequent * factor}
    answer: ${antecedent * factor}
    errors:
      - ${antecedent + consequent * factor - consequent} => أَضَفْنَا الْعَدَدَ نَفْسَهُ إِلَى الْحَدَّيْنِ، وَالصَّوَابُ أَنْ نَضْرِبَهُمَا.
      - $factor => هَذَا مَا ضُرِبَ فِيهِ التَّالِي. نَضْرِبُ فِيهِ الْمُقَدَّمَ أَيْضًا.
    hint: فِي أَيِّ عَدَدٍ ضُرِبَ التَّالِي؟
    solution: ضُرِبَ التَّالِي فِي $factor، فَنَضْرِبُ الْمُقَدَّمَ فِي $factor.
    solutionImage: text $consequent × $factor = ${consequent * factor} | س = $antecedent × $factor = ${antecedent * factor}
    exercise: 2
  - template: divide-term
    vars: *terms
    where: gcd(antecedent, consequent) == 1
    count: 7
    number: مَا التَّالِي الْمَجْهُولُ فِي هَذَا التَّنَاسُبِ؟
    caption: ${antecedent * factor}/${consequent * factor} = $antecedent/ص
    answer: $consequent
    errors:
      - ${(consequent - antecedent) * factor + antecedent} => طَرَحْنَا الْعَدَدَ نَفْسَهُ مِنَ الْحَدَّيْنِ، وَالصَّوَابُ أَنْ نَقْسِمَهُمَا.
      - $factor => هَذَا مَا قُسِمَ عَلَيْهِ الْمُقَدَّمُ. نَقْسِمُ عَلَيْهِ التَّالِيَ أَيْضًا.
    hint: صَغُرَ الْمُقَدَّمُ. عَلَى أَيِّ عَدَدٍ قُسِمَ؟
    solution: نَقْسِمُ الْحَدَّيْنِ عَلَى $factor.
    solutionImage: text ${antecedent * factor} ÷ $factor = $antecedent | ص = ${consequent * factor} ÷ $factor = $consequent
    exercise: 2
  - template: seedlings
    wordProblem: true
    vars: { thymeParts: 2..4, mintParts: 3..6, factor: 4..12, thymeCount: thymeParts * factor }
    where: gcd(thymeParts, mintParts) == 1
    count: 7
    number: "نِسْبَةُ شَتَلَاتِ الزَّعْتَرِ إِلَى النَّعْنَاعِ $thymeParts : $mintParts. إِذَا زَرَعْنَا ${count(thymeCount, 'شَتْلَةٌ/شَتَلَاتٌ', acc)} مِنَ الزَّعْتَرِ، فَكَمْ شَتْلَةَ نَعْنَاعٍ نَزْرَعُ؟"
    answer: ${mintParts * factor}
    errors:
      - ${thymeCount + mintParts - thymeParts} => حَافَظْنَا عَلَى الْفَرْقِ، وَالْمَطْلُوبُ أَنْ نُحَافِظَ عَلَى النِّسْبَةِ.
      - ${thymeCount * mintParts} => نَقْسِمُ أَوَّلًا عَلَى $thymeParts لِنَعْرِفَ قِيمَةَ الْجُزْءِ الْوَاحِدِ.
    hint: نَكْتُبُ تَنَاسُبًا، وَنَجْعَلُ الزَّعْتَرَ مُقَدَّمًا فِي النِّسْبَتَيْنِ.
    solution: الْجُزْءُ الْوَاحِدُ $thymeCount ÷ $thymeParts = $factor، وَلِلنَّعْنَاعِ $mintParts أَجْزَاءٍ.
    solutionImage: tape $factor ${repeat(join([' |', factor], ' '), thymeParts - 1)} / $factor ${repeat(join([' |', factor], ' '), mintParts - 1)} names زَعْتَرٌ نَعْنَاعٌ ; text $mintParts × $factor = ${mintParts * factor}
    exercise: 2
  - template: real-length
    wordProblem: true
    vars: { drawnCm: 6..12, metresPerCm: 2..5 }
    count: 6
    number: كُلُّ ١ سم فِي مُخَطَّطِ الْمَلْعَبِ يُمَثِّلُ $metresPerCm م. كَمْ مِتْرًا طُولُهُ الْحَقِيقِيُّ؟
    image: shape rectangle 2 1 sides $drawnCm unit سم color green
    answer: ${drawnCm * metresPerCm}
    errors:
      - ${drawnCm + metresPerCm} => الْأَمْتَارُ تَتَكَرَّرُ مَعَ كُلِّ سَنْتِمِتْرٍ، فَنَضْرِبُ.
      - $drawnCm => هَذَا طُولُهُ عَلَى الرَّسْمِ.
    hint: نَكْتُبُ تَنَاسُبًا بَيْنَ الرَّسْمِ وَالْأَرْضِ.
    solution: الطُّولُ الْحَقِيقِيُّ $drawnCm × $metresPerCm = ${drawnCm * metresPerCm} م.
    solutionImage: table _ | الرَّسْمُ | الْأَرْضُ / الْمِقْيَاسُ | 1 سم | $metresPerCm م / × $drawnCm | $drawnCm سم | ${drawnCm * metresPerCm} م steps
    exercise: 3
  - template: drawn-length
    wordProblem: true
    vars: { metresPerCm: [10, 20, 40], drawnCm: 4..15, realMetres: metresPerCm * drawnCm }
    count: 6
    number: "مِقْيَاسُ رَسْمِ خَرِيطَةِ حَيِّنَا ١ : ${100 * metresPerCm}، وَطُولُ شَارِعِنَا $realMetres م. كَمْ سَنْتِمِتْرًا طُولُهُ عَلَى الْخَرِيطَةِ؟"
    answer: $drawnCm
    errors:
      - ${100 * realMetres} => هَذَا طُولُهُ الْحَقِيقِيُّ بِالسَّنْتِمِتْرَاتِ. نَقْسِمُهُ عَلَى تَالِي الْمِقْيَاسِ.
      - $metresPerCm => هَذِهِ الْأَمْتَارُ الَّتِي يُمَثِّلُهَا سَنْتِمِتْرٌ وَاحِدٌ.
    hint: كَمْ مِتْرًا يُمَثِّلُ السَّنْتِمِتْرُ الْوَاحِدُ؟ فِي الْمِتْرِ ١٠٠ سم.
    solution: كُلُّ ١ سم يُمَثِّلُ $metresPerCm م، فَطُولُهُ عَلَى الْخَرِيطَةِ $drawnCm سم.
    solutionImage: text ${100 * metresPerCm} سم = $metresPerCm م | $realMetres ÷ $metresPerCm = $drawnCm
    exercise: 3
page:
  rule: التَّنَاسُبُ تَسَاوِي نِسْبَتَيْنِ، وَنَجِدُ حَدَّهُ الْمَجْهُولَ بِالْكُسُورِ الْمُتَكَافِئَةِ. مِقْيَاسُ الرَّسْمِ نِسْبَةُ الْبُعْدِ عَلَى الرَّسْمِ إِلَى الْبُعْدِ عَلَى الْأَرْضِ.
  example: { text: ٣/٤ = ٦/٨, image: fraction 3/4 ; fraction 6/8 }
  exercises:
    - { text: هَلْ تُكَوِّنُ النِّسْبَتَانِ تَنَاسُبًا؟, items: [٦/١٦ وَ ٩/٢٤, ٤/٦ وَ ٦/٨] }
    - { text: نَجِدُ الْحَدَّ الْمَجْهُولَ, items: [٢/١١ = س/٣٣, ٢٧/٣٠ = ٩/ص] }
    - { text: كُلُّ ١ سم يُمَثِّلُ ٦ م. نُكْمِلُ, items: [٧ سم تُمَثِّلُ ☐ م, ☐ سم تُمَثِّلُ ٥٤ م] }
