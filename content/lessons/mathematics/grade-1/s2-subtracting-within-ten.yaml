title: الطرح ضمن ١٠
semester: 2
unit: 9
unitTitle: الطرح ضمن ١٨
order: 1
printedPage: 48
syllabus: 9-1
image: 🍏
skills:
  - code: subtract-within-10
    title: الطرح ضمن ١٠
    prerequisite: 1/subtract-within-9
    tip: صفّوا ١٠ علب فارغة وليدحرج طفلكم الكرة نحوها، ثم ليقل جملة الطرح، مثل «عشرة ناقص أربعة يساوي ستّة».
steps:
  - explain: فِي سَلَّتِنَا عَشْرُ تُفَّاحَاتٍ. ((+)) أَكَلْنَا أَرْبَعًا، فَبَقِيَتْ سِتٌّ. مَا أَكَلْنَاهُ هُوَ الْمَطْرُوحُ، وَمَا بَقِيَ هُوَ نَاتِجُ الطَّرْحِ.
    heading: كَمْ بَقِيَ؟
    image: 🍏*10 cross 4
    caption: ١٠ − ٤ = ٦
  - example: وَقَفَ الضِّفْدَعُ عِنْدَ الْعَشَرَةِ، ((+)) ثُمَّ رَجَعَ ثَلَاثَ خُطُوَاتٍ، فَوَصَلَ إِلَى السَّبْعَةِ. عَشَرَةٌ نَاقِصَ ثَلَاثَةٍ يُسَاوِي سَبْعَةً.
    heading: نَرْجِعُ عَلَى خَطِّ الْأَعْدَادِ
    image: line 0 10 jump 10 7
    caption: ١٠ − ٣ = ٧
  - simulation: نَرْجِعُ مِنَ الْعَشَرَةِ خَمْسَ خُطُوَاتٍ. إِلَى أَيْنَ نَصِلُ؟
    type: numberLine
    config: { min: 0, max: 10, start: 10, target: 5, jumpSizes: [1] }
  - ask: remaining-oranges
    with: { minuend: 10, subtrahend: 2 }
  - ask: read-jump
    with: { minuend: 9, subtrahend: 6 }
  - ask: subtract-from-ten
    with: { subtrahend: 7 }
  - example: كَمْ نَطْرَحُ مِنَ التِّسْعَةِ لِتَصِيرَ سَبْعَةً؟ نَرْجِعُ ((+)) خُطْوَةً، ((+)) ثُمَّ أُخْرَى. الْعَدَدُ النَّاقِصُ اثْنَانِ.
    heading: الْعَدَدُ النَّاقِصُ
    image: line 5 10 jump 9 8 7
    caption: ٩ − ☐ = ٧
  - ask: missing-subtrahend
    with: { minuend: 10, subtrahend: 6 }
  - example: كَمْ يَزِيدُ الصَّفُّ الطَّوِيلُ عَلَى الْقَصِيرِ؟ فِيهِ ثَمَانِيَةُ مُرَبَّعَاتٍ، وَفِي الْقَصِيرِ خَمْسَةٌ. ((+)) نُلَوِّنُ الزَّائِدَ. ((+)) ثَمَانِيَةٌ نَاقِصَ خَمْسَةٍ يُسَاوِي ثَلَاثَةً.
    heading: كَمْ يَزِيدُ؟
    image: grid xxxxxxxx xxxxx... ~ grid xxxxxooo xxxxx... ; text 8 − 5 = 3
  - ask: difference-of-sets
    with: { minuend: 9, subtrahend: 5 }
bank:
  - template: remaining-oranges
    wordProblem: true
    vars: { minuend: 8..10, subtrahend: 2..7, difference: minuend - subtrahend }
    count: 8
    number: عَصَرَتْ أُمِّي الْبُرْتُقَالَ الْمَشْطُوبَ. كَمْ بُرْتُقَالَةً بَقِيَتْ؟
    image: 🍊*$minuend cross $subtrahend
    answer: $difference
    errors:
      - $subtrahend => هَذَا هُوَ الْمَطْرُوحُ، وَنُرِيدُ الْبَاقِيَ.
      - $minuend => هَذَا هُوَ الْعَدَدُ قَبْلَ الطَّرْحِ.
    hint: نَعُدُّ مَا لَمْ يُشْطَبْ.
    solution: ${say(minuend)} نَاقِصَ ${say(subtrahend, gen)} يُسَاوِي ${say(difference, acc)}.
    solutionImage: frame $minuend - $subtrahend ; text $minuend − $subtrahend = $difference
  - template: read-jump
    vars: { minuend: 7..10, subtrahend: 2..minuend - 2, difference: minuend - subtrahend }
    where: distinct(subtrahend, difference, subtrahend + 1)
    count: 7
    fill: نُكْمِلُ جُمْلَةَ الطَّرْحِ لِهَذِهِ الْقَفْزَةِ.
    image: line 0 10 jump $minuend $difference
    answer: $minuend − _${subtrahend}_ = _${difference}_
    incorrect:
      - ${subtrahend + 1} => نَعُدُّ الْخُطُوَاتِ، وَلَا نَعُدُّ نُقْطَةَ الْبِدَايَةِ.
    hint: كَمْ خُطْوَةً رَجَعْنَا؟ وَأَيْنَ وَقَفْنَا؟
    solution: ${say(minuend)} نَاقِصَ ${say(subtrahend, gen)} يُسَاوِي ${say(difference, acc)}.
    solutionImage: line 0 10 jump $minuend $difference ; text $minuend − $subtrahend = $difference
    exercise: 2
  - template: subtract-from-ten
    vars: { subtrahend: 1..9, difference: 10 - subtrahend }
    count: 9
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: ١٠ − $subtrahend = ☐
    answer: $difference
    errors:
      - ${10 + subtrahend} => جَمَعْنَا، وَالْمَطْلُوبُ أَنْ نَطْرَحَ.
      - ${difference + 1} => بَقِيَ وَاحِدٌ لَمْ نَطْرَحْهُ.
    hint: نَطْوِي مِنْ أَصَابِعِنَا بِقَدْرِ الْمَطْرُوحِ، وَنَعُدُّ الْبَاقِيَ.
    solution: عَشَرَةٌ نَاقِصَ ${say(subtrahend, gen)} يُسَاوِي ${say(difference, acc)}.
    solutionImage: frame 10 - $subtrahend ; text 10 − $subtrahend = $difference
  - template: subtract-zero-or-all
    table: |
      factor; explanation
      0; لَمْ نَأْخُذْ شَيْئًا، فَبَقِيَ الْعَدَدُ كَمَا هُوَ.
      1; أَخَذْنَا الْعَدَدَ كُلَّهُ، فَلَمْ يَبْقَ شَيْءٌ.
    vars: { minuend: 8..10, subtrahend: factor * minuend, difference: minuend - subtrahend }
    count: 4
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: $minuend − $subtrahend = ☐
    answer: $difference
    errors:
      - $subtrahend => هَذَا هُوَ الْمَطْرُوحُ، وَنُرِيدُ الْبَاقِيَ.
    hint: كَمْ كَانَ مَعَنَا؟ وَكَمْ أَخَذْنَا مِنْهُ؟
    solution: $explanation
    solutionImage: frame $minuend - $subtrahend ; text $minuend − $subtrahend = $difference
  - template: missing-subtrahend
    vars: { minuend: 8..10, subtrahend: 2..7, difference: minuend - subtrahend }
    count: 7
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: $minuend − ☐ = $difference
    answer: $subtrahend
    errors:
      - $difference => هَذَا هُوَ الْبَاقِي، وَنُرِيدُ الْمَطْرُوحَ.
      - ${minuend + difference} => جَمَعْنَا، وَالْمَطْلُوبُ أَنْ نَطْرَحَ.
    hint: كَمْ خُطْوَةً نَرْجِعُ لِنَصِلَ إِلَى النَّاتِجِ؟
    solution: نَطْرَحُ ${say(subtrahend, acc)}، فَيَبْقَى ${say(difference)}.
    solutionImage: line 0 10 jump $minuend $difference ; text $minuend − $subtrahend = $difference
    exercise: 3
  - template: difference-of-sets
    wordProblem: true
    vars: { minuend: 8..10, subtrahend: 3..minuend - 1, difference: minuend - subtrahend }
    count: 8
    number: كَمْ يَزِيدُ عَدَدُ الْأَرَانِبِ عَلَى عَدَدِ الْجَزَرَاتِ؟
    image: 🐰*$minuend & 🥕*$subtrahend
    answer: $difference
    errors:
      - $minuend => هَذِهِ الْأَرَانِبُ كُلُّهَا، وَنُرِيدُ الزَّائِدَ مِنْهَا.
      - ${minuend + subtrahend} => جَمَعْنَا، وَالْمَطْلُوبُ أَنْ نَطْرَحَ.
    hint: نُعْطِي كُلَّ جَزَرَةٍ لِأَرْنَبٍ. كَمْ أَرْنَبًا يَبْقَى جَائِعًا؟
    solution: ${say(minuend)} نَاقِصَ ${say(subtrahend, gen)} يُسَاوِي ${say(difference, acc)}.
    solutionImage: grid ${repeat('x', subtrahend)}${repeat('o', difference)} ${repeat('x', subtrahend)}${repeat('.', difference)} ; text $minuend − $subtrahend = $difference
    exercise: 4
page:
  rule: لِأَطْرَحَ أَشْطُبُ بِقَدْرِ الْمَطْرُوحِ وَأَعُدُّ الْبَاقِيَ، أَوْ أَرْجِعُ عَلَى خَطِّ الْأَعْدَادِ.
  example: { text: ١٠ − ٥ = ٥, image: frame 10 - 5 }
  exercises:
    - { text: أَطْرَحُ, items: [١٠ − ٤ = ☐, ٩ − ٩ = ☐] }
    - { text: أَكْتُبُ جُمْلَةَ الطَّرْحِ, image: line 0 10 jump 8 2 }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [٩ − ☐ = ٥] }
    - { text: كَمْ يَزِيدُ الْعَدَدُ ١٠ عَلَى الْعَدَدِ ٦؟, items: [☐ − ☐ = ☐] }
