title: 'الطرح ضمن العدد ٩: كم بقي؟'
semester: 1
unit: 4
unitTitle: الطرح ضمن العدد ٩
order: 1
printedPage: 75
syllabus: 4-1
image: ➖
skills:
  - code: subtract-within-9
    title: معنى الطرح وجملته وناتجه ضمن ٩
    prerequisite: 1/add-within-9
    tip: ضعوا ٧ حبّات عنب أمام طفلكم، وكلّما أكل بعضها فليقل جملة الطرح، حتى يصل إلى الصفر.
steps:
  - explain: عَلَى الشَّجَرَةِ سِتُّ بُرْتُقَالَاتٍ. قَطَفَ جَدِّي اثْنَتَيْنِ. ((+)) نَشْطُبُهُمَا، فَتَبْقَى أَرْبَعٌ. هَذَا هُوَ الطَّرْحُ. ((+)) نَكْتُبُ إِشَارَةَ نَاقِصٍ، وَنَقْرَأُ جُمْلَةَ الطَّرْحِ. سِتَّةٌ نَاقِصَ اثْنَيْنِ يُسَاوِي أَرْبَعَةً.
    heading: نَأْخُذُ، وَنَعُدُّ الْبَاقِيَ
    image: 🍊*6 cross 2 ; text 6 − 2 = 4
  - ask: count-remaining
    with: { total: 5, removed: 1 }
  - ask: complete-sentence
    with: { total: 7, removed: 2 }
  - example: كَمْ ثَمَانِيَةٌ نَاقِصَ ثَلَاثَةٍ؟ نَرْفَعُ ثَمَانِيَ أَصَابِعَ، ((+)) وَنَطْوِي ثَلَاثًا. ((+)) بَقِيَتْ خَمْسٌ. نَاتِجُ الطَّرْحِ خَمْسَةٌ.
    heading: نَطْرَحُ بِالْأَصَابِعِ
    image: svg mathematics-1/s1-eight-fingers ~ svg mathematics-1/s1-five-fingers ; text 8 − 3 = 5
  - ask: find-difference
    with: { total: 9, removed: 3 }
  - ask: choose-sentence
    with: { total: 6, removed: 1 }
  - example: إِذَا لَمْ نَأْخُذْ شَيْئًا، بَقِيَ الْعَدَدُ كَمَا هُوَ. ((+)) أَرْبَعَةٌ نَاقِصَ صِفْرٍ يُسَاوِي أَرْبَعَةً. ((+)) وَإِذَا أَخَذْنَا ((+)) الْكُلَّ، ((+)) بَقِيَ صِفْرٌ.
    heading: الصِّفْرُ فِي الطَّرْحِ
    image: 🍐*4 ; text 4 − 0 = 4 ~ 🍐*4 cross 4 ; text 4 − 4 = 0
  - ask: subtract-none-or-all
    row: 1
    with: { total: 8 }
  - ask: subtract-none-or-all
    row: 2
    with: { total: 7 }
bank:
  - template: count-remaining
    wordProblem: true
    vars: { total: 4..9, removed: 1..total - 1, remaining: total - removed }
    count: 9
    number: أَكَلْنَا التُّفَّاحَ الْمَشْطُوبَ. كَمْ تُفَّاحَةً بَقِيَتْ؟
    image: 🍏*$total cross $removed
    answer: $remaining
    errors:
      - $total => هَذَا عَدَدُهُ قَبْلَ أَنْ نَأْكُلَ.
      - $removed => هَذَا مَا أَكَلْنَاهُ، وَنُرِيدُ الْبَاقِيَ.
    hint: نَعُدُّ مَا لَمْ نَشْطُبْهُ.
    solution: &solution ${say(total)} نَاقِصَ ${say(removed, gen)} يُسَاوِي ${say(remaining, acc)}.
    solutionImage: 🍏*$total cross $removed ; text $total − $removed = $remaining
  - template: complete-sentence
    vars: { total: 4..8, removed: 1..total - 1, remaining: total - removed }
    count: 8
    fill: نُكْمِلُ جُمْلَةَ الطَّرْحِ مِنَ الصُّورَةِ.
    image: 🥕*$total cross $removed
    answer: $total − _${removed}_ = _${remaining}_
    incorrect:
      - ${total + 1} => فِي الطَّرْحِ لَا يَزِيدُ الْعَدَدُ.
    hint: نَكْتُبُ عَدَدَ الْمَشْطُوبِ، ثُمَّ عَدَدَ الْبَاقِي.
    solution: *solution
    solutionImage: 🥕*$total cross $removed ; text $total − $removed = $remaining
  - template: find-difference
    vars: { total: 3..9, removed: 1..total - 1, remaining: total - removed }
    count: 14
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: $total − $removed = ☐
    answer: $remaining
    errors:
      - ${total + removed} => جَمَعْنَا، وَالْإِشَارَةُ هُنَا نَاقِصٌ.
      - ${remaining + 1} => بَقِيَتْ إِصْبَعٌ لَمْ نَطْوِهَا.
    hint: نَرْفَعُ أَصَابِعَ بِقَدْرِ الْأَوَّلِ، وَنَطْوِي بِقَدْرِ الثَّانِي.
    solution: *solution
    solutionImage: &frame frame $total - $removed ; text $total − $removed = $remaining
    exercise: 2
  - template: choose-sentence
    vars: { total: 4..8, removed: 1..3, remaining: total - removed }
    where: remaining > removed && total + removed <= 9
    count: 6
    choose: كَانَتْ هَذِهِ الشُّمُوعُ مُضِيئَةً، فَأَطْفَأْنَا الْمَشْطُوبَ. أَيُّ جُمْلَةٍ تَحْكِي الْقِصَّةَ؟
    image: 🕯️*$total cross $removed
    correct: $total − $removed = $remaining
    incorrect:
      - $total + $removed = ${total + removed} => هَذَا جَمْعٌ، وَالشُّمُوعُ الْمُضِيئَةُ نَقَصَتْ.
      - $remaining − $removed = ${remaining - removed} => نَبْدَأُ بِعَدَدِ الشُّمُوعِ كُلِّهَا، وَمَعَهَا الْمَشْطُوبُ.
    hint: كَمْ كَانَتْ كُلُّهَا؟ وَكَمْ أَطْفَأْنَا؟
    solution: *solution
    solutionImage: *frame
  - template: subtract-none-or-all
    table: |
      isAll; reason
      0; لَمْ نَأْخُذْ شَيْئًا، فَلَا يَنْقُصُ الْعَدَدُ.
      1; أَخَذْنَا الْكُلَّ، فَلَمْ يَبْقَ شَيْءٌ.
    vars: { total: 2..9, removed: isAll * total, remaining: total - removed }
    count: 8
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: $total − $removed = ☐
    answer: $remaining
    errors:
      - $removed => $reason
    hint: هَلْ أَخَذْنَا الْكُلَّ، أَمْ لَمْ نَأْخُذْ شَيْئًا؟
    solution: *solution
    solutionImage: *frame
    exercise: 2
page:
  title: الطرح ضمن العدد ٩
  rule: فِي الطَّرْحِ آخُذُ الْمَطْرُوحَ مِنَ الْمَطْرُوحِ مِنْهُ، وَمَا يَبْقَى هُوَ نَاتِجُ الطَّرْحِ.
  example: { text: ٥ − ١ = ٤, image: 🍐*5 cross 1 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الطَّرْحِ, image: 🍓*5 cross 4 }
    - { text: أَطْرَحُ، ثُمَّ أَكْتُبُ الطَّرْحَ عَمُودِيًّا, items: [٨ − ٦ = ☐, ٣ − ٠ = ☐] }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [٩ − ☐ = ٧, ☐ − ٤ = ١] }
    - { text: كَمْ يَزِيدُ الْعَدَدُ ٧ عَلَى الْعَدَدِ ٢؟ }
