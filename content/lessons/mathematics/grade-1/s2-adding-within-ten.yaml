title: الجمع ضمن العدد ١٠
semester: 2
unit: 8
unitTitle: الجمع ضمن ١٨
order: 1
printedPage: 28
syllabus: 8-1
image: 🙌
skills:
  - code: add-within-10
    title: الجمع ضمن ١٠ وإكمال العشرة
    prerequisite: 1/add-within-9
    tip: أخفوا بعضًا من ١٠ حبّات حمّص في يدكم واتركوا الباقي ظاهرًا، وليعرف طفلكم كم أخفيتم ويقل جملة الجمع.
steps:
  - explain: عَلَى سَطْحِ دَارِنَا سَبْعَةُ عَصَافِيرَ. ((+)) جَاءَتْ ثَلَاثَةٌ أُخْرَى. نَعُدُّ بَعْدَ السَّبْعَةِ، ثَمَانِيَةٌ، تِسْعَةٌ، عَشَرَةٌ. نَاتِجُ الْجَمْعِ عَشَرَةٌ.
    heading: نَضُمُّ وَنَعُدُّ
    image: 🐦*7 + 🐦*3 steps
    caption: ٧ + ٣ = ١٠
  - example: قَفَزَ الْأَرْنَبُ مِنَ الصِّفْرِ ((+)) خَمْسَ خُطُوَاتٍ، ((+)) ثُمَّ أَرْبَعَ خُطُوَاتٍ. وَصَلَ إِلَى التِّسْعَةِ. خَمْسَةٌ زَائِدَ أَرْبَعَةٍ يُسَاوِي تِسْعَةً.
    heading: قَفْزَتَانِ عَلَى خَطِّ الْأَعْدَادِ
    image: line 0 10 jump 0 5 9
    caption: ٥ + ٤ = ٩
  - simulation: نَقْفِزُ مِنَ السِّتَّةِ إِلَى الْعَشَرَةِ. كَمْ قَفْزَةً نَحْتَاجُ؟
    type: numberLine
    config: { min: 0, max: 10, start: 6, target: 10, jumpSizes: [1] }
  - ask: picked-flowers
    with: { first: 5, second: 3 }
  - ask: read-jumps
    with: { first: 4, second: 3 }
  - ask: find-sum
    with: { first: 2, second: 8 }
  - example: فِي إِطَارِ الْعَشَرَةِ أَرْبَعَةُ أَقْرَاصٍ. كَمْ يَنْقُصُهُ؟ ((+)) نَمْلَأُ الْمُرَبَّعَاتِ الْفَارِغَةَ وَنَعُدُّهَا، فَنَجِدُهَا سِتَّةً. ((+)) أَرْبَعَةٌ زَائِدَ سِتَّةٍ يُسَاوِي عَشَرَةً.
    heading: نُكْمِلُ الْعَشَرَةَ
    image: frame 4 + 6 ; text 4 + 6 = 10
  - ask: complete-ten
    with: { first: 3 }
  - ask: pairs-of-ten
    with: { first: 1, second: 6, third: 8 }
  - ask: missing-addend
    with: { first: 6, second: 3 }
bank:
  - template: picked-flowers
    wordProblem: true
    vars: { first: 4..8, second: 2..10 - first, total: first + second }
    count: 9
    number: قَطَفَتْ دَانَةُ أَزْهَارًا لِأُمِّهَا. كَمْ زَهْرَةً فِي الْبَاقَتَيْنِ مَعًا؟
    image: 🌷*$first & 🌼*$second
    answer: $total
    errors:
      - $first => هَذِهِ بَاقَةٌ وَاحِدَةٌ. نَضُمُّ إِلَيْهَا الْأُخْرَى.
      - ${total - 1} => يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.
    hint: نَعُدُّ الْبَاقَةَ الْأُولَى، وَنُكْمِلُ الْعَدَّ مَعَ الثَّانِيَةِ.
    solution: ${say(first)} زَائِدَ ${say(second, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: frame $first + $second ; text $first + $second = $total
  - template: read-jumps
    vars: { first: 2..7, second: 2..10 - first, total: first + second }
    count: 7
    fill: نُكْمِلُ جُمْلَةَ الْجَمْعِ لِلْقَفْزَتَيْنِ.
    image: line 0 10 jump 0 $first $total
    answer: $first + _${second}_ = _${total}_
    incorrect:
      - ${second + 1} => نَعُدُّ الْخُطُوَاتِ، وَلَا نَعُدُّ نُقْطَةَ الْبِدَايَةِ.
    hint: كَمْ خُطْوَةً فِي الْقَفْزَةِ الثَّانِيَةِ؟ وَأَيْنَ انْتَهَتْ؟
    solution: ${say(first)} زَائِدَ ${say(second, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: line 0 10 jump 0 $first $total ; text $first + $second = $total
    exercise: 2
  - template: find-sum
    vars: { first: 1..10, second: 0..10 - first, total: first + second }
    where: total > 6
    count: 10
    number: مَا نَاتِجُ الْجَمْعِ؟
    caption: $first + $second = ☐
    answer: $total
    errors:
      - ${if(second == 0, 0, total - 1)} => ${if(second == 0, 'إِذَا زِدْنَا صِفْرًا، بَقِيَ الْعَدَدُ كَمَا هُوَ.', 'يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.')}
      - ${total + 1} => عَدَدْنَا خُطْوَةً زَائِدَةً.
    hint: نَبْدَأُ بِالْعَدَدِ الْأَكْبَرِ، وَنُكْمِلُ الْعَدَّ عَلَى أَصَابِعِنَا.
    solution: ${say(first)} زَائِدَ ${say(second, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: frame $first + $second ; text $first + $second = $total
  - template: complete-ten
    vars: { first: 1..9, second: 10 - first }
    count: 7
    number: كَمْ نَزِيدُ لِنُكْمِلَ الْعَشَرَةَ؟
    image: frame $first
    answer: $second
    errors:
      - ١٠ => هَذَا هُوَ الْمَجْمُوعُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => عَدَدْنَا مُرَبَّعًا زَائِدًا.
    hint: نَعُدُّ الْمُرَبَّعَاتِ الْفَارِغَةَ.
    solution: ${say(first)} زَائِدَ ${say(second, gen)} يُسَاوِي عَشَرَةً.
    solutionImage: frame $first + $second ; text $first + $second = 10
    exercise: 3
  - template: pairs-of-ten
    vars: { first: 1..3, second: 4..6, third: 7..9 }
    where: first + third != 10
    count: 4
    match: نَصِلُ كُلَّ عَدَدَيْنِ مَجْمُوعُهُمَا عَشَرَةٌ.
    pairs:
      - $first => ${10 - first}
      - $second => ${10 - second}
      - $third => ${10 - third}
    hint: نَطْوِي مِنْ أَصَابِعِنَا بِقَدْرِ الْعَدَدِ، وَنَعُدُّ الْبَاقِيَ.
    solution: كُلُّ عَدَدَيْنِ هُنَا يُكْمِلَانِ الْعَشَرَةَ.
    solutionImage: text $first + ${10 - first} = 10 | $second + ${10 - second} = 10 | $third + ${10 - third} = 10
    exercise: 3
  - template: missing-addend
    vars: { first: 4..8, second: 2..10 - first, total: first + second }
    count: 6
    number: مَا الْعَدَدُ النَّاقِصُ؟
    caption: $first + ☐ = $total
    answer: $second
    errors:
      - ${first + total} => جَمَعْنَا الْعَدَدَيْنِ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => نَعُدُّ الْخُطُوَاتِ، وَلَا نَعُدُّ نُقْطَةَ الْبِدَايَةِ.
    hint: كَمْ خُطْوَةً مِنَ الْعَدَدِ الْأَوَّلِ إِلَى الْمَجْمُوعِ؟
    solution: نَزِيدُ ${say(second, acc)} لِنَصِلَ إِلَى ${say(total, gen)}.
    solutionImage: line 0 10 jump $first $total ; text $first + $second = $total
    exercise: 3
page:
  rule: لِأَجْمَعَ عَدَدَيْنِ أَبْدَأُ بِأَحَدِهِمَا، وَأُكْمِلُ الْعَدَّ بِقَدْرِ الْآخَرِ.
  example: { text: ٨ + ٢ = ١٠, image: frame 8 + 2 }
  exercises:
    - { text: أَجْمَعُ, items: [٧ + ٢ = ☐, ٣ + ٥ = ☐] }
    - { text: أَكْتُبُ جُمْلَةَ الْجَمْعِ, image: line 0 10 jump 0 3 8 }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [٦ + ☐ = ١٠, ٥ + ☐ = ٩] }
