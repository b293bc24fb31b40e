title: القسمة ثانيًا
semester: 2
unit: 8
unitTitle: القسمة
order: 3
printedPage: 70
syllabus: 8-3
image: ➗
skills:
  - code: divide-within-25
    title: القسمة ضمن ٢٥ والتحقّق بالضرب
    prerequisite: 2/relate-division-to-multiplication
    tip: اسألوا طفلكم عند تقسيم الطعام، «٢٠ قرص فلافل لخمسة أشخاص، كم لكلّ واحد؟»، وليتحقّق بالضرب قبل أن يوزّع.
steps:
  - explain: 'خَبَزَتْ أُمِّي اثْنَتَيْ عَشْرَةَ مَنْقُوشَةً لِلرِّحْلَةِ، وَنَحْنُ أَرْبَعَةٌ. كَمْ نَصِيبُ كُلٍّ مِنَّا؟ نَسْأَلُ: ((+)) أَيُّ عَدَدٍ نَضْرِبُهُ فِي أَرْبَعَةٍ فَيُعْطِي اثْنَيْ عَشَرَ؟ ((+)) إِنَّهُ ثَلَاثَةٌ.'
    heading: الضَّرْبُ يُسَاعِدُنَا
    image: text 12 ÷ 4 = ☐ | ☐ × 4 = 12 | 3 × 4 = 12
  - example: وَزَّعْنَا عَشَرَةَ أَقْلَامٍ عَلَى طِفْلَيْنِ، خَمْسَةً لِلْأَوَّلِ، ((+)) وَخَمْسَةً لِلثَّانِي. لِنَتَحَقَّقَ، ((+)) نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ. حَصَلْنَا عَلَى الْمَقْسُومِ، فَالْحَلُّ صَحِيحٌ.
    heading: نَتَحَقَّقُ بِالضَّرْبِ
    image: groups 2 5 ✏️ ; text 5 × 2 = 10
    caption: ١٠ ÷ ٢ = ٥
  - ask: quotient
    with: { divisor: 3, quotient: 5 }
  - ask: check-by-multiplying
  - ask: oil-jars
    number: وَزَّعَ جَدِّي ${count(dividend, 'جَرَّةٌ/جِرَارٌ', acc)} مِنَ الزَّيْتِ عَلَى ${count(divisor, 'بَيْتٌ/بُيُوتٌ', gen)} بِالتَّسَاوِي. كَمْ جَرَّةً لِكُلِّ بَيْتٍ؟
    image: ''
    with: { divisor: 5, quotient: 4 }
  - example: أَيُّ إِشَارَةٍ اخْتَفَتْ؟ بَدَأْنَا بِاثْنَيْ عَشَرَ، وَصَارَ النَّاتِجُ أَصْغَرَ. ((+)) نُجَرِّبُ الْقِسْمَةَ، ((+)) وَنَتَحَقَّقُ بِالضَّرْبِ. نَعَمْ، إِنَّهَا إِشَارَةُ الْقِسْمَةِ.
    heading: الْإِشَارَةُ النَّاقِصَةُ
    image: text 12 ☐ 3 = 4 | 12 ÷ 3 = 4 | 4 × 3 = 12
  - ask: missing-operator
  - ask: missing-divisor
    with: { divisor: 4, quotient: 2 }
  - ask: compare-quotients
    with: { a: 3, b: 4, firstDivisor: 5, secondDivisor: 2 }
  - homeTask: نُحْضِرُ اثْنَتَيْ عَشْرَةَ حَبَّةَ فُولٍ. نُوَزِّعُهَا بِالتَّسَاوِي عَلَى ثَلَاثَةِ صُحُونٍ، ثُمَّ عَلَى أَرْبَعَةٍ. نَكْتُبُ هُنَا جُمْلَتَيِ الْقِسْمَةِ، وَنَحْكِي لِأَهْلِنَا قِصَّةً لِإِحْدَاهُمَا.
    image: 🍽️ 🍽️ 🍽️
bank:
  - template: quotient
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    count: 10
    number: مَا نَاتِجُ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor = ☐
    answer: $quotient
    errors:
      - ${dividend - divisor} => هَذَا نَاتِجُ الطَّرْحِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
      - ${dividend + divisor} => هَذَا نَاتِجُ الْجَمْعِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
    hint: نَبْحَثُ عَنْ ضَرْبٍ نَاتِجُهُ هُوَ الْمَقْسُومُ.
    solution: ${say(dividend)} تَقْسِيمُ ${say(divisor, gen)} يُسَاوِي ${say(quotient, acc)}.
    solutionImage: groups $quotient $divisor 🔵 ; text $quotient × $divisor = $dividend
  - template: check-by-multiplying
    vars: { divisor: 2..5, quotient: 3..5, dividend: divisor * quotient }
    count: 5
    choose: كَيْفَ نَتَحَقَّقُ مِنْ هَذِهِ الْقِسْمَةِ؟
    caption: $dividend ÷ $divisor = $quotient
    correct: $quotient × $divisor
    incorrect:
      - $quotient + $divisor => جَمَعْنَا الْعَدَدَيْنِ، وَعَكْسُ الْقِسْمَةِ هُوَ الضَّرْبُ.
      - $dividend × $divisor => الْمَقْسُومُ هُوَ مَا نُرِيدُ الْوُصُولَ إِلَيْهِ، فَلَا نَضْرِبُهُ.
    hint: نَرْجِعُ بِالْعَمَلِيَّةِ الْعَكْسِيَّةِ.
    solution: نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَنَحْصُلُ عَلَى الْمَقْسُومِ.
    solutionImage: groups $quotient $divisor 🔵 ; text $quotient × $divisor = $dividend
  - template: oil-jars
    wordProblem: true
    vars: { divisor: 3..5, quotient: 2..5, dividend: divisor * quotient }
    count: 8
    number: وَزَّعَ جَدِّي جِرَارَ الزَّيْتِ عَلَى الْبُيُوتِ بِالتَّسَاوِي. كَمْ جَرَّةً لِكُلِّ بَيْتٍ؟
    image: table 🏺 الْجِرَارُ | 🏠 الْبُيُوتُ / $dividend | $divisor
    answer: $quotient
    errors:
      - ${dividend - divisor} => هَذَا نَاتِجُ الطَّرْحِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
      - ${dividend + divisor} => هَذَا نَاتِجُ الْجَمْعِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
    hint: التَّوْزِيعُ بِالتَّسَاوِي قِسْمَةٌ.
    solution: نَقْسِمُ عَدَدَ الْجِرَارِ عَلَى عَدَدِ الْبُيُوتِ.
    solutionImage: groups $divisor $quotient 🏺 ; text $dividend ÷ $divisor = $quotient
    exercise: 2
  - template: missing-operator
    table: |
      operator; inverseOperator
      ÷; ×
      ×; ÷
    vars:
      a: 2..5
      b: 3..5
      operand: if(operator == '÷', a * b, a)
      result: if(operator == '÷', a, a * b)
    count: 8
    fill: نَخْتَارُ الْإِشَارَةَ النَّاقِصَةَ.
    answer: $operand _${operator}_ $b = $result
    incorrect:
      - $inverseOperator => ${if(operator == '÷', 'الضَّرْبُ هُنَا يُكَبِّرُ الْعَدَدَ، وَالنَّاتِجُ أَصْغَرُ مِنْهُ.', 'الْقِسْمَةُ هُنَا تُصَغِّرُ الْعَدَدَ، وَالنَّاتِجُ أَكْبَرُ مِنْهُ.')}
      - + => الْجَمْعُ يُعْطِي ${say(operand + b, acc)}.
    hint: هَلِ النَّاتِجُ أَكْبَرُ مِنَ الْعَدَدِ الْأَوَّلِ، أَمْ أَصْغَرُ؟
    solution: بِهَذِهِ الْإِشَارَةِ تَصِيرُ الْجُمْلَةُ صَحِيحَةً.
    solutionImage: groups $a $b 🔵 ; text $operand $operator $b = $result
    exercise: 3
  - template: missing-divisor
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    count: 6
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: $dividend ÷ ☐ = $quotient
    answer: $divisor
    errors:
      - ${dividend - quotient} => هَذَا يَصِحُّ فِي الطَّرْحِ، وَالْإِشَارَةُ هُنَا قِسْمَةٌ.
    hint: نَبْحَثُ عَنْ ضَرْبٍ نَاتِجُهُ هُوَ الْمَقْسُومُ.
    solution: نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَنَحْصُلُ عَلَى الْمَقْسُومِ.
    solutionImage: text $quotient × $divisor = $dividend | $dividend ÷ $divisor = $quotient
    exercise: 3
  - template: compare-quotients
    vars: { a: 2..5, b: 2..5, firstDivisor: 4..5, secondDivisor: 2..3 }
    where: abs(a - b) < 2
    count: 7
    fill: نَخْتَارُ إِشَارَةَ الْمُقَارَنَةِ.
    answer: ${a * firstDivisor} ÷ $firstDivisor _${if(a > b, '>', if(a < b, '<', '='))}_ ${b * secondDivisor} ÷ $secondDivisor
    incorrect:
      - ${if(a > b, '<', '>')} => النَّاتِجُ الْأَوَّلُ ${say(a)}، وَالثَّانِي ${say(b)}.
      - ${if(a == b, '<', '=')} => النَّاتِجُ الْأَوَّلُ ${say(a)}، وَالثَّانِي ${say(b)}.
    hint: نَجِدُ نَاتِجَ كُلِّ طَرَفٍ، ثُمَّ نُقَارِنُ.
    solution: نُقَارِنُ بَيْنَ النَّاتِجَيْنِ.
    solutionImage: text ${a * firstDivisor} ÷ $firstDivisor = $a | ${b * secondDivisor} ÷ $secondDivisor = $b | $a ${if(a > b, '>', if(a < b, '<', '='))} $b
    exercise: 4
page:
  rule: لِأَتَحَقَّقَ مِنَ الْقِسْمَةِ، أَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، فَأَحْصُلُ عَلَى الْمَقْسُومِ.
  example: { text: ٩ ÷ ٣ = ٣، ٣ × ٣ = ٩, image: groups 3 3 🍬 }
  exercises:
    - { text: أَقْسِمُ، وَأَتَحَقَّقُ بِالضَّرْبِ, items: [٢٥ ÷ ٥ = ☐, ٨ ÷ ٢ = ☐] }
    - { text: أُوَزِّعُ ١٦ لَاعِبًا عَلَى ٤ فِرَقٍ بِالتَّسَاوِي, items: [☐ ÷ ☐ = ☐] }
    - { text: أُكْمِلُ بِعَدَدٍ أَوْ إِشَارَةٍ, items: [١٢ ☐ ٣ = ٤, ١٠ ÷ ☐ = ٢] }
    - { text: أَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: [٢٠ ÷ ٤ ☐ ٦ ÷ ٢] }
