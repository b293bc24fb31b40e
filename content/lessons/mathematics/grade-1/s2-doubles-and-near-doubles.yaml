title: الجمع ضمن ١٨ أولًا
semester: 2
unit: 8
unitTitle: الجمع ضمن ١٨
order: 2
printedPage: 32
syllabus: 8-2
image: 🐞
skills:
  - code: add-doubles-to-18
    title: جمع عددين متساويين أو متتاليين ضمن ١٨
    prerequisite: 1/add-within-10
    tip: صفّوا ٧ ملاعق مقابل ٧ ملاعق واسألوا عن المجموع، ثم أضيفوا ملعقة إلى أحد الصفّين واسألوا عن ٧ + ٨ دون عدّ جديد.
steps:
  - explain: صَفَّتْ أُمِّي سِتَّ كَعْكَاتٍ فِي الصِّينِيَّةِ، ((+)) وَتَحْتَهَا سِتًّا مِثْلَهَا. الْعَدَدَانِ مُتَسَاوِيَانِ. سِتَّةٌ زَائِدَ سِتَّةٍ يُسَاوِي اثْنَيْ عَشَرَ.
    heading: عَدَدَانِ مُتَسَاوِيَانِ
    image: array 2 6 🍪 steps
    caption: ٦ + ٦ = ١٢
  - example: نَزِيدُ كَعْكَةً فِي كُلِّ صَفٍّ. سَبْعَةٌ وَسَبْعَةٌ، أَرْبَعَةَ عَشَرَ. ((+)) ثَمَانِيَةٌ وَثَمَانِيَةٌ، سِتَّةَ عَشَرَ. ((+)) تِسْعَةٌ وَتِسْعَةٌ، ثَمَانِيَةَ عَشَرَ. ((+)) هَيَّا نُرَدِّدُهَا!
    heading: نَحْفَظُهَا مَعًا
    image: array 2 7 🍪 ~ array 2 8 🍪 ~ array 2 9 🍪 ~ text 7 + 7 = 14 | 8 + 8 = 16 | 9 + 9 = 18
  - ask: seedling-rows
    with: { addend: 7 }
  - ask: equal-parts
    with: { addend: 8 }
  - example: كَمْ سِتَّةٌ زَائِدَ سَبْعَةٍ؟ ((+)) السَّبْعَةُ سِتَّةٌ وَوَاحِدٌ. ((+)) سِتَّةٌ وَسِتَّةٌ، اِثْنَا عَشَرَ. نَزِيدُ الْوَاحِدَ، فَيَصِيرُ ثَلَاثَةَ عَشَرَ.
    heading: أَحَدُهُمَا يَزِيدُ وَاحِدًا
    image: grid xxxxxx. xxxxxxo ; text 6 + 7 = (6 + 6) + 1 | = 12 + 1 = 13
  - ask: split-near-double
    with: { addend: 5 }
  - ask: near-double
    with: { addend: 7, orderIndex: 0 }
  - example: كَمْ نَزِيدُ عَلَى الثَّمَانِيَةِ لِتَصِيرَ أَحَدَ عَشَرَ؟ نُكْمِلُ الْعَدَّ، ((+)) تِسْعَةٌ، ((+)) عَشَرَةٌ، ((+)) أَحَدَ عَشَرَ. هَذِهِ ثَلَاثُ خُطُوَاتٍ، فَالْعَدَدُ النَّاقِصُ ثَلَاثَةٌ.
    heading: الْعَدَدُ النَّاقِصُ
    image: line 7 12 jump 8 9 10 11
    caption: ٨ + ☐ = ١١
  - ask: missing-part
    with: { first: 9, total: 13 }
  - ask: near-double
    number: رَكِبَ الْحَافِلَةَ ((٩|تِسْعَةُ)) أَوْلَادٍ، ثُمَّ ((٨|ثَمَانِي)) بَنَاتٍ. كَمْ طِفْلًا رَكِبَ؟
    caption: ''
    image: table 👦 | 👧 / 9 | 8
    with: { addend: 8, orderIndex: 1 }
bank:
  - template: seedling-rows
    wordProblem: true
    vars: { addend: 5..9, total: 2 * addend }
    count: 5
    number: زَرَعَ أَبِي صَفَّيْنِ مُتَسَاوِيَيْنِ. كَمْ شَتْلَةً زَرَعَ؟
    image: array 2 $addend 🌱
    answer: $total
    errors:
      - $addend => هَذَا صَفٌّ وَاحِدٌ. نَجْمَعُ الصَّفَّيْنِ.
      - ${total - 1} => يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.
    hint: نَعُدُّ صَفًّا، ثُمَّ نَجْمَعُ الْعَدَدَ مَعَ نَفْسِهِ.
    solution: ${say(addend)} زَائِدَ ${say(addend, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: array 2 $addend 🌱 steps ; text $addend + $addend = $total
  - template: find-double
    vars: { addend: 5..9, total: 2 * addend }
    count: 5
    number: مَا نَاتِجُ الْجَمْعِ؟
    caption: $addend + $addend = ☐
    answer: $total
    errors:
      - ${addend * 11} => كَتَبْنَا الرَّقْمَيْنِ مُتَجَاوِرَيْنِ، وَلَمْ نَجْمَعْهُمَا.
      - ${total - 1} => يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.
    hint: نَرْسُمُ صَفَّيْنِ مُتَسَاوِيَيْنِ مِنَ النِّقَاطِ، وَنَعُدُّهَا.
    solution: ${say(addend)} زَائِدَ ${say(addend, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: array 2 $addend steps ; text $addend + $addend = $total
  - template: equal-parts
    vars:
      addend: 5..9
      total: 2 * addend
      distractor: if(addend % 3 == 0, addend - 2, addend + 1)
    count: 5
    choose: أَيُّ جَمْعٍ نَاتِجُهُ هَذَا الْعَدَدُ؟
    image: bond $total ? ?
    correct: $addend + $addend
    incorrect:
      - ${addend - 1} + ${addend - 1} => مَجْمُوعُهُمَا أَصْغَرُ مِنْ عَدَدِنَا.
      - $distractor + $distractor => ${if(distractor < addend, 'مَجْمُوعُهُمَا أَصْغَرُ مِنْ عَدَدِنَا.', 'مَجْمُوعُهُمَا أَكْبَرُ مِنْ عَدَدِنَا.')}
    hint: نَجْمَعُ الْعَدَدَيْنِ فِي كُلِّ بِطَاقَةٍ.
    solution: ${say(addend)} زَائِدَ ${say(addend, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: array 2 $addend steps ; text $addend + $addend = $total
  - template: split-near-double
    vars: { addend: 4..8, total: 2 * addend + 1 }
    count: 5
    fill: نَفْصِلُ الْوَاحِدَ، ثُمَّ نَجْمَعُ.
    caption: $addend + ${addend + 1}
    image: grid ${repeat('x', addend)}. ${repeat('x', addend)}o
    answer: $addend + _${addend}_ + ١ = _${total}_
    incorrect:
      - ${addend + 1} => فَصَلْنَا وَاحِدًا عَنْ هَذَا الْعَدَدِ. كَمْ بَقِيَ مِنْهُ؟
      - ${total - 1} => نَسِينَا أَنْ نَزِيدَ الْوَاحِدَ.
    hint: نَجْمَعُ الْعَدَدَ الْأَصْغَرَ مَعَ نَفْسِهِ، وَنَزِيدُ وَاحِدًا.
    solution: مَجْمُوعُ الْمُتَسَاوِيَيْنِ ${say(total - 1)}، وَمَعَ الْوَاحِدِ ${say(total)}.
    solutionImage: text $addend + ${addend + 1} | = ($addend + $addend) + 1 | = ${total - 1} + 1 = $total
    exercise: 2
  - template: near-double
    vars: { addend: 5..8, orderIndex: 0..1, total: 2 * addend + 1 }
    count: 8
    number: مَا نَاتِجُ الْجَمْعِ؟
    caption: ${addend + orderIndex} + ${addend + 1 - orderIndex} = ☐
    answer: $total
    errors:
      - ${total - 1} => نَسِينَا أَنْ نَزِيدَ الْوَاحِدَ.
      - ${total + 1} => نُكَرِّرُ الْعَدَدَ الْأَصْغَرَ، لَا الْأَكْبَرَ.
      - ${total + 2} => نُكَرِّرُ الْعَدَدَ الْأَصْغَرَ، لَا الْأَكْبَرَ.
    hint: نَجْمَعُ الْعَدَدَ الْأَصْغَرَ مَعَ نَفْسِهِ، وَنَزِيدُ وَاحِدًا.
    solution: مَجْمُوعُ الْمُتَسَاوِيَيْنِ ${say(total - 1)}، وَمَعَ الْوَاحِدِ ${say(total)}.
    solutionImage: grid ${repeat('x', addend)}. ${repeat('x', addend)}o ; text ($addend + $addend) + 1 = $total
    exercise: 2
  - template: missing-part
    vars: { first: 6..9, total: 11..first + 7, second: total - first }
    count: 12
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: $first + ☐ = $total
    answer: $second
    errors:
      - $total => هَذَا هُوَ الْمَجْمُوعُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => نَعُدُّ الْخُطُوَاتِ، وَلَا نَعُدُّ نُقْطَةَ الْبِدَايَةِ.
    hint: كَمْ خُطْوَةً مِنَ الْعَدَدِ الْأَوَّلِ إِلَى الْمَجْمُوعِ؟
    solution: نَزِيدُ ${say(second, acc)} لِنَصِلَ إِلَى ${say(total, gen)}.
    solutionImage: line $first $total jump $first $total ; text $first + $second = $total
    exercise: 3
page:
  rule: لِأَجْمَعَ عَدَدَيْنِ مُتَتَالِيَيْنِ أَجْمَعُ الْأَصْغَرَ مَعَ نَفْسِهِ، ثُمَّ أَزِيدُ وَاحِدًا.
  example: { text: ٧ + ٨ = (٧ + ٧) + ١ = ١٥, image: grid xxxxxxx. xxxxxxxo }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الْجَمْعِ لِلصَّفَّيْنِ, image: array 2 8 🍓 }
    - { text: أَسْتَعِينُ بِالْجُمْلَةِ الْأُولَى, items: [٦ + ٦ = ١٢, ٧ + ٦ = ☐] }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [٩ + ☐ = ١٢, ٧ + ☐ = ١٤] }
