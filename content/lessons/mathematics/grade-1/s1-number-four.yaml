title: العدد أربعة
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 4
printedPage: 13
syllabus: 1-4
image: 🍀
fewFacts: true
skills:
  - code: count-to-4
    title: العدّ حتى ٤ وقراءة العدد ٤ وكتابته
    prerequisite: 1/count-to-3
    tip: ليعدّ طفلكم أرجل الكرسيّ وعجلات سيّارته، ثم صفّوا ٤ أزرار وبعثروها واسألوه هل تغيّر عددها.
steps:
  - explain: صَنَعَ النَّجَّارُ لِلطَّاوِلَةِ ثَلَاثَ أَرْجُلٍ. ((+)) ثُمَّ رَكَّبَ رِجْلًا أُخْرَى. وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ، أَرْبَعَةٌ. لِلطَّاوِلَةِ أَرْبَعُ أَرْجُلٍ.
    heading: بَعْدَ الثَّلَاثَةِ أَرْبَعَةٌ
    image: svg mathematics-1/s1-table-legs
  - example: كَمْ كُرْسِيًّا صَنَعَ؟ ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ. ((+)) وَهَذَا هُوَ الْعَدَدُ ((٤|أَرْبَعَةٌ)).
    heading: الْعَدَدُ أَرْبَعَةٌ
    image: 🪑 🪑 🪑 🪑 focus 1 2 3 4 ~ 🪑*4 & svg mathematics-1/s1-numeral-4
  - trace: نَكْتُبُ الْعَدَدَ أَرْبَعَةً.
    glyph: ٤
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: لِلْأَرْبَعَةِ قَوْسَانِ، وَاحِدٌ فَوْقَ الْآخَرِ.
    exercise: 3
  - ask: choose-four
    with: { object: 🚪 }
  - ask: count-tools
    with: { tool: 🔨, total: 4 }
  - example: هَذِهِ أَرْبَعُ نِقَاطٍ فِي صَفٍّ. ((+)) غَيَّرْنَا أَمَاكِنَهَا، فَهَلْ تَغَيَّرَ عَدَدُهَا؟ وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ، أَرْبَعَةٌ. بَقِيَتْ أَرْبَعًا!
    heading: الْعَدَدُ لَا يَتَغَيَّرُ
    image: array 1 4 ~ array 2 2
    caption: ٤
  - ask: match-dots
    with: { omitted: 1 }
  - ask: select-fours
    with: { object: ⭐ }
  - ask: seat-guests
    with: { total: 3, guest: 👧 }
bank:
  - template: choose-four
    vars: { object: [🚪, 🐑, 🍅, 🌼] }
    count: 4
    choose: أَيُّ مَجْمُوعَةٍ فِيهَا أَرْبَعَةُ عَنَاصِرَ؟
    caption: ٤
    correct: <$object*4>
    incorrect:
      - <$object*3> => هُنَا ثَلَاثَةٌ، وَيَنْقُصُنَا وَاحِدٌ.
      - <$object*5> => عَدَدْنَا أَرْبَعَةً، وَبَقِيَ شَيْءٌ زَائِدٌ.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ، أَرْبَعَةٌ. هُنَا نَتَوَقَّفُ.
    solutionImage: $object $object $object $object focus 1 2 3 4 ; text 4
  - template: count-tools
    vars: { tool: [🔨, 🪚, 📏], total: 2..4 }
    count: 7
    number: كَمْ أَدَاةً عِنْدَ النَّجَّارِ؟
    image: $tool*$total
    answer: $total
    errors:
      - ${total - 1} => بَقِيَتْ أَدَاةٌ لَمْ نَعُدَّهَا.
      - ${total + 1} => نَعُدُّ كُلَّ أَدَاةٍ مَرَّةً، وَلَا نُكَرِّرُهَا.
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: آخِرُ عَدَدٍ نَقُولُهُ هُوَ ${say(total)}.
    solutionImage: $tool*$total ; numbers 1 $total mark $total
  - template: match-dots
    vars: { omitted: 1..3, first: 'if(omitted == 1, 2, 1)', second: 'if(omitted == 3, 2, 3)' }
    count: 3
    match: نَعُدُّ النِّقَاطَ، وَنَصِلُهَا بِعَدَدِهَا.
    pairs:
      - <dice $second> => $second
      - <dice 4> => ٤
      - <dice $first> => $first
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: تَحْتَ كُلِّ بِطَاقَةٍ عَدَدُ نِقَاطِهَا.
    solutionImage: dice $first & dice $second & dice 4 ; table $first | $second | 4 header none
    exercise: 2
  - template: select-fours
    vars: { object: [⭐, 🐞, 🍓, 🎈] }
    count: 4
    tap: نَخْتَارُ كُلَّ صُورَةٍ تُنَاسِبُ هَذَا الْعَدَدَ.
    caption: ٤
    correct: [<array 1 4 $object>, <dice 4>]
    incorrect:
      - <array 1 3 $object> => هُنَا ثَلَاثَةٌ، وَيَنْقُصُنَا وَاحِدٌ.
      - <dice 5> => نَعُدُّ النُّقْطَةَ الَّتِي فِي الْوَسَطِ أَيْضًا.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: الشَّكْلَانِ مُخْتَلِفَانِ، وَالْعَدَدُ فِيهِمَا أَرْبَعَةٌ.
    solutionImage: array 1 4 $object & text 4 ; dice 4 & text 4
    exercise: 2
  - template: seat-guests
    wordProblem: true
    vars: { total: 2..4, guest: [👧, 👴] }
    count: 6
    number: جَاءَنَا ضُيُوفٌ، وَنُرِيدُ كُرْسِيًّا لِكُلِّ ضَيْفٍ. كَمْ كُرْسِيًّا نُحْضِرُ؟
    image: $guest*$total
    answer: $total
    errors:
      - ${total - 1} => سَيَبْقَى ضَيْفٌ بِلَا كُرْسِيٍّ.
      - ${total + 1} => سَيَبْقَى كُرْسِيٌّ فَارِغٌ.
    hint: نَعُدُّ الضُّيُوفَ، وَنُحْضِرُ بِعَدَدِهِمْ.
    solution: عَدَدُ الْكَرَاسِيِّ مِثْلُ عَدَدِ الضُّيُوفِ، وَهُوَ ${say(total)}.
    solutionImage: array 1 $total $guest ; array 1 $total 🪑 ; text $total
page:
  rule: بَعْدَ الثَّلَاثَةِ تَأْتِي الْأَرْبَعَةُ. وَلَا يَتَغَيَّرُ الْعَدَدُ إِذَا غَيَّرْتُ أَمَاكِنَ الْأَشْيَاءِ.
  example: { text: أَرْبَعَةُ أَبْوَابٍ, image: 🚪*4 & svg mathematics-1/s1-numeral-4 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: 🔑🔑🔑🔑 }
    - { text: أُحَوِّطُ الْبِطَاقَةَ الَّتِي فِيهَا أَرْبَعُ نِقَاطٍ, image: dice 3 4 2 }
    - { text: أَكْتُبُ مِثْلَهُ, items: [٤, ☐, ☐, ☐] }
