title: القسمة (١)
semester: 2
unit: 8
unitTitle: القسمة
order: 1
printedPage: 61
syllabus: 8-1
image: ➗
skills:
  - code: divide-by-2-to-5
    title: القسمة بالتوزيع والطرح المتكرّر وحقائق الضرب
    prerequisite: 2/divide-within-25
    tip: أعطوا طفلكم ٢٤ حبّة حمّص ليأخذ منها ٤ في كلّ مرّة حتى تنفد، ثم يكتب جملة القسمة ويتحقّق بالضرب.
steps:
  - video:
      - explain: قَطَفَ جَدِّي خَمْسَ عَشْرَةَ بُرْتُقَالَةً، لِيُوَزِّعَهَا بِالتَّسَاوِي عَلَى ثَلَاثَةِ أَحْفَادٍ.
        image: 🍊*15
      - explain: أَعْطَى كُلَّ حَفِيدٍ بُرْتُقَالَةً، ثُمَّ أَعَادَ التَّوْزِيعَ حَتَّى نَفِدَ الْبُرْتُقَالُ.
        image: groups 3 1 🍊
      - explain: صَارَ مَعَ كُلِّ حَفِيدٍ خَمْسٌ. هَذِهِ هِيَ الْقِسْمَةُ.
        image: groups 3 5 🍊
        caption: ١٥ ÷ ٣ = ٥
      - explain: الْمَقْسُومُ خَمْسَةَ عَشَرَ، ((+)) وَالْمَقْسُومُ عَلَيْهِ ثَلَاثَةٌ، ((+)) وَنَاتِجُ الْقِسْمَةِ خَمْسَةٌ.
        image: table الْمَقْسُومُ | 15 / الْمَقْسُومُ عَلَيْهِ | 3 / نَاتِجُ الْقِسْمَةِ | 5 header column steps
  - ask: division-terms
  - example: مَعَنَا اثْنَتَا عَشْرَةَ وَرْدَةً، نَضَعُ كُلَّ أَرْبَعٍ فِي بَاقَةٍ. نَطْرَحُ ((+)) أَرْبَعًا، ((+)) ثُمَّ أَرْبَعًا، ((+)) ثُمَّ أَرْبَعًا، فَنَصِلُ إِلَى الصِّفْرِ. طَرَحْنَا ثَلَاثَ مَرَّاتٍ، فَالْبَاقَاتُ ثَلَاثٌ.
    heading: الطَّرْحُ الْمُتَكَرِّرُ
    image: line 0 12 by 2 jump 12 8 4 0
    caption: ١٢ ÷ ٤ = ٣
  - simulation: نَرْجِعُ خَمْسَاتٍ مِنْ ((٢٠|عِشْرِينَ)) إِلَى الصِّفْرِ، وَنَعُدُّ قَفَزَاتِنَا.
    type: numberLine
    config: { min: 0, max: 20, start: 20, target: 0, jumpSizes: [5] }
  - ask: repeated-subtraction
    with: { divisor: 2, quotient: 5 }
  - example: لِكُلِّ ضَرْبٍ قِسْمَةٌ تُقَابِلُهُ. لِنَقْسِمَ ثَمَانِيَةً وَعِشْرِينَ عَلَى أَرْبَعَةٍ، ((+)) نَسْأَلُ كَمْ أَرْبَعَةً فِيهَا. ((+)) سَبْعَةٌ فِي أَرْبَعَةٍ ثَمَانِيَةٌ وَعِشْرُونَ، ((+)) فَالنَّاتِجُ سَبْعَةٌ.
    heading: نَقْسِمُ وَنَتَحَقَّقُ بِالضَّرْبِ
    image: text 28 ÷ 4 = ☐ | ☐ × 4 = 28 | 7 × 4 = 28 | 28 ÷ 4 = 7
  - ask: inverse-division
  - ask: quotient
    with: { divisor: 5, quotient: 7 }
  - ask: share-dates
bank:
  - template: division-terms
    vars: { divisor: 2..5, quotient: 6..9, dividend: divisor * quotient }
    count: 5
    match: نَصِلُ كُلَّ عَدَدٍ بِاسْمِهِ.
    caption: $dividend ÷ $divisor = $quotient
    pairs:
      - $divisor => الْمَقْسُومُ عَلَيْهِ
      - $dividend => الْمَقْسُومُ
      - $quotient => نَاتِجُ الْقِسْمَةِ
    hint: مَا الْعَدَدُ الَّذِي نُوَزِّعُهُ؟ وَعَلَى كَمْ نُوَزِّعُهُ؟
    solution: نَكْتُبُ الْمَقْسُومَ أَوَّلًا، ثُمَّ الْمَقْسُومَ عَلَيْهِ، ثُمَّ النَّاتِجَ.
    solutionImage: table الْمَقْسُومُ | $dividend / الْمَقْسُومُ عَلَيْهِ | $divisor / نَاتِجُ الْقِسْمَةِ | $quotient header column steps
    exercise: 2
  - template: repeated-subtraction
    vars: { divisor: 2..5, quotient: 3..5, dividend: divisor * quotient }
    where: divisor != quotient
    count: 7
    number: مَا نَاتِجُ الْقِسْمَةِ الَّتِي يُمَثِّلُهَا الْخَطُّ؟
    caption: $dividend ÷ $divisor = ☐
    image: line 0 $dividend by $divisor jump ${if(quotient > 4, divisor * 5, '')} ${if(quotient > 3, divisor * 4, '')} ${divisor * 3} ${divisor * 2} $divisor 0
    answer: $quotient
    errors:
      - ${quotient + 1} => نَعُدُّ الْقَفَزَاتِ، لَا الْأَعْدَادَ الْمَكْتُوبَةَ.
    hint: كَمْ مَرَّةً طَرَحْنَا حَتَّى وَصَلْنَا إِلَى الصِّفْرِ؟
    solution: طَرَحْنَا $quotient مَرَّاتٍ، فَالنَّاتِجُ $quotient.
    solutionImage: line 0 $dividend by $divisor jump ${if(quotient > 4, divisor * 5, '')} ${if(quotient > 3, divisor * 4, '')} ${divisor * 3} ${divisor * 2} $divisor 0
  - template: inverse-division
    vars: { divisor: 3..5, quotient: 6..9, dividend: divisor * quotient }
    count: 8
    fill: نُكْمِلُ جُمْلَةَ الْقِسْمَةِ الْمُقَابِلَةَ.
    caption: $quotient × $divisor = $dividend
    answer: _${dividend}_ ÷ $divisor = _${quotient}_
    incorrect:
      - ${dividend - divisor} => هَذَا نَاتِجُ طَرْحٍ. نَسْتَعْمِلُ أَعْدَادَ جُمْلَةِ الضَّرْبِ نَفْسَهَا.
    hint: تَبْدَأُ الْقِسْمَةُ بِعَدَدِ الْأَشْيَاءِ كُلِّهَا.
    solution: نَاتِجُ الضَّرْبِ يَصِيرُ الْمَقْسُومَ، فَنَكْتُبُ $dividend ÷ $divisor = $quotient.
    solutionImage: groups $quotient $divisor 🍊
    exercise: 2
  - template: quotient
    vars: { divisor: 2..5, quotient: 4..9, dividend: divisor * quotient }
    count: 13
    number: مَا نَاتِجُ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor = ☐
    answer: $quotient
    errors:
      - ${dividend - divisor} => طَرَحْنَا مَرَّةً وَاحِدَةً. نُكْمِلُ حَتَّى الصِّفْرِ، وَنَعُدُّ الْمَرَّاتِ.
      - ${quotient - 1} => نَتَحَقَّقُ بِالضَّرْبِ، فَنَجِدُ ${dividend - divisor} لَا $dividend.
    hint: مَا الْعَدَدُ الَّذِي نَضْرِبُهُ فِي $divisor فَيَنْتُجُ $dividend؟
    solution: النَّاتِجُ $quotient، وَنَتَحَقَّقُ مِنْهُ بِالضَّرْبِ.
    solutionImage: text $quotient × $divisor = $dividend | $dividend ÷ $divisor = $quotient
  - template: share-dates
    wordProblem: true
    vars: { divisor: 3..5, quotient: 4..9, dividend: divisor * quotient }
    count: 8
    number: وَزَّعَتْ أُمِّي $dividend تَمْرَةً عَلَى $divisor صُحُونٍ بِالتَّسَاوِي. كَمْ تَمْرَةً فِي كُلِّ صَحْنٍ؟
    answer: $quotient
    errors:
      - ${dividend - divisor} => هَذَا مَا يَبْقَى بَعْدَ وَضْعِ تَمْرَةٍ فِي كُلِّ صَحْنٍ. نُكْمِلُ التَّوْزِيعَ.
      - ${dividend + divisor} => التَّوْزِيعُ بِالتَّسَاوِي قِسْمَةٌ، لَا جَمْعٌ.
    hint: نَقْسِمُ عَدَدَ التَّمَرَاتِ عَلَى عَدَدِ الصُّحُونِ.
    solution: فِي كُلِّ صَحْنٍ $quotient تَمَرَاتٍ، لِأَنَّ $dividend ÷ $divisor = $quotient.
    solutionImage: groups $divisor $quotient 🟤
    exercise: 3
page:
  rule: نَاتِجُ الْقِسْمَةِ هُوَ عَدَدُ مَرَّاتِ طَرْحِ الْمَقْسُومِ عَلَيْهِ مِنَ الْمَقْسُومِ حَتَّى الصِّفْرِ. أَتَحَقَّقُ مِنْهُ بِالضَّرْبِ.
  example: { text: ٩ ÷ ٣ = ٣, image: line 0 9 by 1 jump 9 6 3 0 }
  exercises:
    - { text: أَجِدُ النَّاتِجَ, items: [١٦ ÷ ٢ = ☐, ٣٢ ÷ ٤ = ☐] }
    - { text: أَكْتُبُ الْقِسْمَةَ الْمُقَابِلَةَ، وَأُسَمِّي عَنَاصِرَهَا, items: [٨ × ٣ = ٢٤] }
    - { text: أُوَزِّعُ ٣٥ قَلَمًا عَلَى ٥ عُلَبٍ بِالتَّسَاوِي, items: [☐ ÷ ☐ = ☐] }
