title: العدد السابق
semester: 2
unit: 7
unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
order: 2
printedPage: 7
syllabus: 7-2
image: 🚀
skills:
  - code: previous-number
    title: العدد السابق ضمن ٢٠
    prerequisite: 1/previous-number-to-9
    tip: ضعوا ٢٠ حبّة زبيب في صحن، وكلّما أكل طفلكم حبّة قال كم بقي دون أن يعدّ من جديد.
steps:
  - explain: فِي صَحْنِ الْعِيدِ ((١٢|اثْنَتَا عَشْرَةَ)) كَعْكَةً. ((+)) أَخَذَتْ مَرْيَمُ وَاحِدَةً، فَبَقِيَتْ ((١١|إِحْدَى عَشْرَةَ)). عِنْدَمَا نَطْرَحُ وَاحِدًا، نَصِلُ إِلَى الْعَدَدِ السَّابِقِ.
    heading: نَطْرَحُ وَاحِدًا
    image: 🥮*12 cross 1
    caption: ١٢ − ١ = ١١
  - example: مَا الْعَدَدُ السَّابِقُ لِلْعَدَدِ ((١٧|سَبْعَةَ عَشَرَ))؟ نَقِفُ عِنْدَهُ، ((+)) وَنَرْجِعُ خُطْوَةً وَاحِدَةً. نَصِلُ إِلَى ((١٦|سِتَّةَ عَشَرَ))، فَهُوَ قَبْلَهُ مُبَاشَرَةً.
    heading: خُطْوَةٌ إِلَى الْوَرَاءِ
    image: line 14 19 jump 17 16
  - simulation: نَرْجِعُ مِنْ ((٢٠|عِشْرِينَ)) حَتَّى ((١٥|خَمْسَةَ عَشَرَ)). مَعَ كُلِّ خُطْوَةٍ نَقُولُ الْعَدَدَ السَّابِقَ. هَكَذَا نَعُدُّ تَنَازُلِيًّا.
    type: numberLine
    config: { min: 10, max: 20, start: 20, target: 15, jumpSizes: [1] }
  - ask: previous-on-line
    with: { value: 15, offset: 2 }
  - ask: one-less-balloon
    with: { ones: 3 }
  - ask: write-previous
    with: { value: 19 }
  - example: مَا رَقْمُ الْبَيْتِ الْأَوْسَطِ؟ إِنَّهُ بَعْدَ ((١٣|ثَلَاثَةَ عَشَرَ))، وَقَبْلَ ((١٥|خَمْسَةَ عَشَرَ)). الْعَدَدُ الَّذِي يَقَعُ بَيْنَهُمَا هُوَ ((+)) ((١٤|أَرْبَعَةَ عَشَرَ)).
    heading: عَدَدٌ بَيْنَ عَدَدَيْنِ
    image: table 🏠 | 🏡 | 🏠 / 13 | ? | 15 ~ table 🏠 | 🏡 | 🏠 / 13 | 14 | 15 highlight 2-2
  - ask: number-between
    with: { value: 17 }
  - ask: neighbours
    with: { value: 11 }
  - ask: count-backward
    with: { value: 14 }
bank:
  - template: previous-on-line
    vars: { value: 9..18, offset: 2..3, previous: value - 1 }
    count: 8
    tap: أَيْنَ الْعَدَدُ السَّابِقُ لِهَذَا الْعَدَدِ؟
    caption: $value
    image: line ${value - offset} ${value - offset + 4} mark $value
    regions: $previous
    incorrect:
      - $value => هَذَا هُوَ الْعَدَدُ نَفْسُهُ. نَطْرَحُ مِنْهُ وَاحِدًا.
      - ${value + 1} => هَذَا هُوَ التَّالِي، وَالسَّابِقُ أَصْغَرُ.
    feedback: اِبْتَعَدْنَا. السَّابِقُ يَأْتِي قَبْلَ الْعَدَدِ مُبَاشَرَةً.
    hint: نَرْجِعُ خُطْوَةً نَحْوَ الْأَعْدَادِ الصَّغِيرَةِ.
    solution: قَبْلَ ${say(value, gen)} يَأْتِي ${say(previous)}.
    solutionImage: line ${value - offset} ${value - offset + 4} jump $value $previous
  - template: one-less-balloon
    wordProblem: true
    vars: { ones: 3..9, value: ones + 10, previous: value - 1 }
    count: 7
    number: هَذِهِ بَالُونَاتُ الْعِيدِ. إِذَا طَارَ وَاحِدٌ، فَكَمْ يَبْقَى؟
    image: groups 1 10 🎈 rest $ones
    answer: $previous
    errors:
      - ${value + 1} => الْبَالُونُ طَارَ، فَالْعَدَدُ يَنْقُصُ.
      - $value => هَذَا عَدَدُهَا قَبْلَ أَنْ يَطِيرَ الْبَالُونُ.
      - ${ones * 10 - 9} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نُغَطِّي بَالُونًا بِإِصْبَعِنَا، وَنَعُدُّ الْبَاقِيَ.
    solution: قَبْلَ ${say(value, gen)} يَأْتِي ${say(previous)}.
    solutionImage: frame $value - 1 ; text $value − 1 = $previous
    exercise: 2
  - template: write-previous
    vars: { value: 10..20, previous: value - 1 }
    count: 11
    number: مَا الْعَدَدُ السَّابِقُ؟
    caption: ☐ ، $value
    answer: $previous
    errors:
      - ${value + 1} => هَذَا هُوَ التَّالِي، وَالسَّابِقُ أَصْغَرُ.
      - ${value - 2} => اِبْتَعَدْنَا. السَّابِقُ يَأْتِي قَبْلَ الْعَدَدِ مُبَاشَرَةً.
      - ${if(previous > 11, join([digit(previous, 1) * 10 + 1, 'تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.'], ' => '), '')}
    hint: نَرْجِعُ خُطْوَةً نَحْوَ الْأَعْدَادِ الصَّغِيرَةِ.
    solution: قَبْلَ ${say(value, gen)} يَأْتِي ${say(previous)}.
    solutionImage: line ${value - 4} $value jump $value $previous
    exercise: 2
  - template: number-between
    vars: { value: 10..18 }
    count: 6
    fill: أَيُّ عَدَدٍ يَقَعُ بَيْنَ الْعَدَدَيْنِ؟
    answer: ${value - 1} ، _${value}_ ، ${value + 1}
    incorrect:
      - ${value - 2} => هَذَا يَأْتِي قَبْلَ الْعَدَدَيْنِ، لَا بَيْنَهُمَا.
      - ${value + 2} => هَذَا يَأْتِي بَعْدَ الْعَدَدَيْنِ، لَا بَيْنَهُمَا.
    hint: نَرْجِعُ خُطْوَةً مِنَ الْعَدَدِ الْأَكْبَرِ.
    solution: يَقَعُ بَيْنَهُمَا ${say(value)}.
    solutionImage: flow ${value - 1} | $value | ${value + 1} highlight 2
    exercise: 4
  - template: neighbours
    vars: { value: 10..18 }
    count: 5
    fill: نَضَعُ الْعَدَدَ السَّابِقَ، ثُمَّ التَّالِيَ.
    answer: _${value - 1}_ ، $value ، _${value + 1}_
    incorrect:
      - ${value - 2} => اِبْتَعَدْنَا. السَّابِقُ يَأْتِي قَبْلَ الْعَدَدِ مُبَاشَرَةً.
      - ${value + 2} => اِبْتَعَدْنَا. التَّالِي يَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً.
    hint: السَّابِقُ أَصْغَرُ بِوَاحِدٍ، وَالتَّالِي أَكْبَرُ بِوَاحِدٍ.
    solution: السَّابِقُ ${say(value - 1)}، وَالتَّالِي ${say(value + 1)}.
    solutionImage: flow ${value - 1} | $value | ${value + 1}
    exercise: 4
  - template: count-backward
    vars: { value: 9..18 }
    count: 7
    fill: سَنَطِيرُ إِلَى الْقَمَرِ! نُكْمِلُ الْعَدَّ تَنَازُلِيًّا.
    answer: ${value + 1} ، $value ، _${value - 1}_ ، _${value - 2}_
    incorrect:
      - ${value + 2} => هَذَا عَدَدٌ أَكْبَرُ، وَالْأَعْدَادُ هُنَا تَصْغُرُ.
    hint: نَرْجِعُ خُطْوَةً نَحْوَ الْأَعْدَادِ الصَّغِيرَةِ.
    solution: نَطْرَحُ وَاحِدًا كُلَّ مَرَّةٍ.
    solutionImage: flow ${value + 1} | $value | ${value - 1} | ${value - 2}
    exercise: 3
page:
  rule: الْعَدَدُ السَّابِقُ يَأْتِي قَبْلَ الْعَدَدِ مُبَاشَرَةً، وَيَنْقُصُ عَنْهُ وَاحِدًا.
  example: { text: السَّابِقُ لِلْعَدَدِ ١٠ هُوَ ٩, image: line 7 11 jump 10 9 }
  exercises:
    - { text: أُحَوِّطُ السَّابِقَ لِلْعَدَدِ ١٢, items: [١٣, ١٠, ١١] }
    - { text: أَكْتُبُ الْعَدَدَ السَّابِقَ, items: [☐ ، ١٩, ☐ ، ١٦, ☐ ، ١٧] }
    - { text: أَعُدُّ تَنَازُلِيًّا, items: [١٢ ، ☐ ، ☐ ، ☐] }
    - { text: أُكْمِلُ, items: [١٤ ، ☐ ، ١٦, ☐ ، ١٩ ، ☐] }
