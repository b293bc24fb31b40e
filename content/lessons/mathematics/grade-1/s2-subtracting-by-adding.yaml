title: الطرح ضمن ١٨ ثالثًا
semester: 2
unit: 9
unitTitle: الطرح ضمن ١٨
order: 4
printedPage: 58
syllabus: 9-4
image: 🔁
skills:
  - code: subtract-by-related-addition
    title: الطرح ضمن ١٨ بالاستعانة بالجمع والتحقّق به
    prerequisite: 1/relate-addition-subtraction-to-9
    tip: ضعوا ٨ ملاعق و٥ شوك وعدّوها معًا. غطّوا الملاعق ثم الشوك، وليقل طفلكم جملة الطرح في كلّ مرّة ويتحقّق منها بالجمع.
steps:
  - explain: فِي السَّلَّةِ سَبْعُ تُفَّاحَاتٍ حَمْرَاءَ، وَخَمْسٌ خَضْرَاءُ. مَجْمُوعُهَا اثْنَتَا عَشْرَةَ. إِذَا أَخَذْنَا ((+)) الْخَضْرَاءَ، بَقِيَتِ الْحَمْرَاءُ. ((+)) وَإِذَا أَخَذْنَا ((+)) الْحَمْرَاءَ، بَقِيَتِ الْخَضْرَاءُ.
    heading: نَأْخُذُ جُزْءًا، فَيَبْقَى الْآخَرُ
    image: 🍎*7 + 🍏*5 ~ 🍎*7 & text 12 − 5 = 7 ~ 🍎*7 + 🍏*5 ~ 🍏*5 & text 12 − 7 = 5
  - example: تِسْعَةٌ وَأَرْبَعَةٌ، ثَلَاثَةَ عَشَرَ. ((+)) نَطْرَحُ الْأَرْبَعَةَ مِنَ الْمَجْمُوعِ، فَتَبْقَى التِّسْعَةُ. ((+)) وَنَطْرَحُ التِّسْعَةَ، فَتَبْقَى الْأَرْبَعَةُ. جُمْلَةُ جَمْعٍ أَعْطَتْنَا جُمْلَتَيْ طَرْحٍ!
    heading: الْجَمْعُ يُسَاعِدُنَا
    image: text 9 + 4 = 13 | 13 − 4 = 9 | 13 − 9 = 4
  - ask: related-subtraction
    with: { first: 8, second: 3 }
  - ask: build-subtraction
    with: { first: 9, second: 7 }
  - example: طَرَحَ سَامِرٌ خَمْسَةً مِنْ أَرْبَعَةَ عَشَرَ، فَوَجَدَ تِسْعَةً. لِنَتَحَقَّقَ، ((+)) نَجْمَعُ النَّاتِجَ وَالْمَطْرُوحَ. رَجَعْنَا إِلَى أَرْبَعَةَ عَشَرَ، فَحَلُّهُ صَحِيحٌ.
    heading: نَتَحَقَّقُ بِالْجَمْعِ
    image: text 14 − 5 = 9 | 9 + 5 = 14
  - ask: check-by-adding
    with: { first: 8, second: 4 }
  - ask: choose-operation
    row: 1
    with: { larger: 11, smaller: 5 }
  - ask: choose-operation
    row: 2
    with: { larger: 9, smaller: 6 }
  - ask: missing-chairs
    number: زَارَنَا ((١٥|خَمْسَةَ عَشَرَ)) طِفْلًا، وَعِنْدَنَا ((٨|ثَمَانِيَةُ)) مَقَاعِدَ. كَمْ مَقْعَدًا يَنْقُصُنَا؟
    with: { first: 7, second: 8 }
  - homeTask: نُحْضِرُ تِسْعَ مَلَاعِقَ صَغِيرَةٍ، وَسِتًّا كَبِيرَةً. نَكْتُبُ لَهَا جُمْلَةَ جَمْعٍ وَجُمْلَتَيْ طَرْحٍ، وَنُمَثِّلُهَا أَمَامَ أَهْلِنَا.
    image: 🥄*9 & 🥄*6
bank:
  - template: related-subtraction
    vars: &addends { first: 3..9, second: 11 - first..9, total: first + second }
    count: 12
    number: نَسْتَعِينُ بِالْجَمْعِ. مَا نَاتِجُ الطَّرْحِ؟
    image: text $first + $second = $total | $total − $second = ☐
    answer: $first
    errors:
      - $second => هَذَا هُوَ الْمَطْرُوحُ، وَنُرِيدُ الْبَاقِيَ.
      - $total => هَذَا هُوَ الْعَدَدُ قَبْلَ الطَّرْحِ.
    hint: أَخَذْنَا جُزْءًا مِنَ الْمَجْمُوعِ. أَيُّ جُزْءٍ بَقِيَ؟
    solution: يَبْقَى الْجُزْءُ الْآخَرُ، وَهُوَ ${say(first)}.
    solutionImage: frame $first & frame $second - $second ; text $total − $second = $first
  - template: build-subtraction
    vars: *addends
    where: first != second
    count: 8
    fill: نُكَوِّنُ جُمْلَةَ طَرْحٍ مِنْ جُمْلَةِ الْجَمْعِ.
    caption: $first + $second = $total
    answer: _${total}_ − _${first}_ = $second
    incorrect:
      - $second => هَذَا هُوَ الْجُزْءُ الْبَاقِي، وَقَدْ كَتَبْنَاهُ.
    hint: نَبْدَأُ بِالْمَجْمُوعِ، وَنَطْرَحُ أَحَدَ جُزْأَيْهِ.
    solution: ${say(total)} نَاقِصَ ${say(first, gen)} يُسَاوِي ${say(second, acc)}.
    solutionImage: bond $total $first $second ; text $total − $first = $second
  - template: check-by-adding
    vars: *addends
    where: first != second
    count: 7
    choose: بِأَيِّ جَمْعٍ نَتَحَقَّقُ مِنْ هَذَا الطَّرْحِ؟
    caption: $total − $second = $first
    correct: $first + $second
    incorrect:
      - $total + $second => نُرِيدُ أَنْ نَرْجِعَ إِلَى الْعَدَدِ الْأَوَّلِ، لَا أَنْ نَزِيدَ عَلَيْهِ.
      - $first + $first => جَمَعْنَا النَّاتِجَ مَعَ نَفْسِهِ، وَنَسِينَا الْمَطْرُوحَ.
    hint: نُعِيدُ مَا أَخَذْنَاهُ إِلَى مَا بَقِيَ.
    solution: نَجْمَعُ النَّاتِجَ وَالْمَطْرُوحَ، فَنَرْجِعُ إِلَى ${say(total, gen)}.
    solutionImage: frame $first + $second ; text $first + $second = $total
    exercise: 2
  - template: choose-operation
    wordProblem: true
    table: |
      story; headers; operator; incorrectOperator; direction; explanation
      أَكَلَ كُلُّ قِرْدٍ مَوْزَةً. كَيْفَ نَحْسُبُ الْمَوْزَ الْبَاقِيَ؟; 🍌 | 🐒; −; +; -1; الْمَوْزُ نَقَصَ بَعْدَ الْأَكْلِ، فَنَطْرَحُ.
      فِي الْمَرْعَى خِرَافٌ وَأَبْقَارٌ. كَيْفَ نَحْسُبُ عَدَدَهَا كُلِّهَا؟; 🐑 | 🐄; +; −; 1; نَضُمُّ الْخِرَافَ إِلَى الْأَبْقَارِ، فَنَجْمَعُ.
    vars: { larger: 8..12, smaller: 3..6 }
    count: 8
    choose: $story
    image: table $headers / $larger | $smaller
    correct: $larger $operator $smaller
    incorrect:
      - $larger $incorrectOperator $smaller => $explanation
    hint: أَنَضُمُّ مَجْمُوعَتَيْنِ، أَمْ نَأْخُذُ مِنْ مَجْمُوعَةٍ؟
    solution: $explanation
    solutionImage: frame $larger $operator $smaller ; text $larger $operator $smaller = ${larger + direction * smaller}
    exercise: 3
  - template: missing-chairs
    wordProblem: true
    vars: *addends
    count: 8
    number: نُرِيدُ مَقْعَدًا لِكُلِّ طِفْلٍ. كَمْ مَقْعَدًا يَنْقُصُنَا؟
    image: table 🧒 | 🪑 / $total | $second
    answer: $first
    errors:
      - $total => هَذَا عَدَدُ الْأَطْفَالِ، وَلِبَعْضِهِمْ مَقَاعِدُ.
      - ${total + second} => جَمَعْنَا الْعَدَدَيْنِ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
    hint: كَمْ نَزِيدُ عَلَى الْمَقَاعِدِ، لِتَصِيرَ بِعَدَدِ الْأَطْفَالِ؟
    solution: نَزِيدُ ${say(first, acc)} لِنَصِلَ إِلَى ${say(total, gen)}.
    solutionImage: bond $total $second $first ; text $total − $second = $first
    exercise: 3
page:
  rule: إِذَا طَرَحْتُ جُزْءًا مِنَ الْمَجْمُوعِ بَقِيَ الْجُزْءُ الْآخَرُ. وَأَتَحَقَّقُ بِجَمْعِ النَّاتِجِ وَالْمَطْرُوحِ.
  example: { text: ١١ − ٤ = ٧ ، ١١ − ٧ = ٤, image: bond 11 7 4 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ طَرْحٍ مِنْ جُمْلَةِ الْجَمْعِ, items: [٩ + ٣ = ١٢, ☐ − ☐ = ☐] }
    - { text: أَتَحَقَّقُ بِالْجَمْعِ, items: [١٧ − ٨ = ٩, ☐ + ☐ = ☐] }
    - { text: مَعِي ١٣ كُرَةً، ضَاعَتْ ٦ مِنْهَا. كَمْ بَقِيَ؟, items: [١٣ ☐ ٦ = ☐] }
