title: العدد التالي
semester: 2
unit: 7
unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
order: 1
printedPage: 4
syllabus: 7-1
image: 🐇
skills:
  - code: next-number
    title: العدد التالي ضمن ٢٠
    prerequisite: 1/next-number-to-9
    tip: عدّوا الدرجات وأنتم تصعدون الدرج، وتوقّفوا فجأة بعد العاشرة واسألوا طفلكم عن عدد الدرجة التالية.
steps:
  - explain: جَمَعَ كَرِيمٌ عَشْرَ صَدَفَاتٍ عَلَى شَاطِئِ غَزَّةَ. ((+)) ثُمَّ وَجَدَ صَدَفَةً، فَصَارَتْ إِحْدَى عَشْرَةَ. عِنْدَمَا نَزِيدُ وَاحِدًا، نَصِلُ إِلَى الْعَدَدِ التَّالِي.
    heading: نَزِيدُ وَاحِدًا
    image: 🐚*10 + 🐚 steps
    caption: ١٠ + ١ = ١١
  - explain: هَيَّا نَعُدُّ مَعًا! ((+)) أَحَدَ عَشَرَ، ((+)) اِثْنَا عَشَرَ، ((+)) ثَلَاثَةَ عَشَرَ، ((+)) أَرْبَعَةَ عَشَرَ، ((+)) خَمْسَةَ عَشَرَ. ((+)) سِتَّةَ عَشَرَ، ((+)) سَبْعَةَ عَشَرَ، ((+)) ثَمَانِيَةَ عَشَرَ، ((+)) تِسْعَةَ عَشَرَ، ((+)) عِشْرُونَ.
    heading: نَعُدُّ تَصَاعُدِيًّا
    image: numbers 11 20 columns 5 focus 11 12 13 14 15 16 17 18 19 20
  - example: مَا الْعَدَدُ التَّالِي لِلْعَدَدِ ((١٤|أَرْبَعَةَ عَشَرَ))؟ نَقِفُ عِنْدَهُ، ((+)) وَنَقْفِزُ قَفْزَةً وَاحِدَةً نَحْوَ الْأَعْدَادِ الْكَبِيرَةِ. نَصِلُ إِلَى ((١٥|خَمْسَةَ عَشَرَ)).
    heading: عَلَى خَطِّ الْأَعْدَادِ
    image: line 12 17 jump 14 15
  - simulation: نَقْفِزُ مِنْ ((١١|أَحَدَ عَشَرَ)) حَتَّى ((١٥|خَمْسَةَ عَشَرَ)). مَعَ كُلِّ قَفْزَةٍ نَقُولُ الْعَدَدَ التَّالِيَ.
    type: numberLine
    config: { min: 10, max: 20, start: 11, target: 15, jumpSizes: [1] }
  - ask: next-on-line
    with: { value: 13, offset: 1 }
  - ask: one-more-egg
    with: { ones: 6 }
  - trace: نَكْتُبُ رَقْمَ الْآحَادِ فِي ((١٧|سَبْعَةَ عَشَرَ)).
    glyph: ٧
    skill: none
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: السَّبْعَةُ مَفْتُوحَةٌ مِنَ الْأَعْلَى.
    exercise: 2
  - example: هَذِهِ ((١٩|تِسْعَةَ عَشَرَ)) قُرْصًا. ((+)) نَزِيدُ قُرْصًا، فَتَكْتَمِلُ الْعَشَرَةُ الثَّانِيَةُ. الْعَدَدُ التَّالِي هُوَ ((٢٠|عِشْرُونَ)).
    heading: نَصِلُ إِلَى الْعِشْرِينَ
    image: frame 19 + 1
    caption: ١٩ + ١ = ٢٠
  - ask: write-next
    with: { value: 15 }
  - ask: count-forward
    with: { value: 18 }
  - ask: match-next
    with: { first: 9, second: 12, third: 17 }
  - simulation: نَضْبِطُ الْعَاشِرَةَ، ثُمَّ السَّاعَةَ التَّالِيَةَ.
    type: clock
    config: { times: ['10:00', '11:00'] }
bank:
  - template: next-on-line
    vars: { value: 8..17, offset: 1..2, next: value + 1 }
    count: 10
    tap: أَيْنَ الْعَدَدُ التَّالِي لِهَذَا الْعَدَدِ؟
    caption: $value
    image: line ${value - offset} ${value - offset + 4} mark $value
    regions: $next
    incorrect:
      - $value => هَذَا هُوَ الْعَدَدُ نَفْسُهُ. نَزِيدُ عَلَيْهِ وَاحِدًا.
      - ${value - 1} => هَذَا يَأْتِي قَبْلَهُ، وَالتَّالِي يَأْتِي بَعْدَهُ.
    feedback: اِبْتَعَدْنَا. التَّالِي يَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً.
    hint: نَقْفِزُ قَفْزَةً وَاحِدَةً نَحْوَ الْأَعْدَادِ الْكَبِيرَةِ.
    solution: بَعْدَ ${say(value, gen)} يَأْتِي ${say(next)}.
    solutionImage: line ${value - offset} ${value - offset + 4} jump $value $next
  - template: one-more-egg
    wordProblem: true
    vars: { ones: 1..8, value: ones + 10, next: value + 1 }
    count: 8
    number: جَمَعَتْ جَدَّتِي هَذَا الْبَيْضَ. إِذَا وَجَدَتْ بَيْضَةً أُخْرَى، فَكَمْ يَصِيرُ؟
    image: groups 1 10 🥚 rest $ones
    answer: $next
    errors:
      - $value => هَذَا عَدَدُهُ قَبْلَ الْبَيْضَةِ الْجَدِيدَةِ.
      - ${value - 1} => وَجَدَتْ بَيْضَةً، فَالْعَدَدُ يَزِيدُ.
      - ${ones * 10 + 11} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَعُدُّ الْبَيْضَ، ثُمَّ نَقُولُ الْعَدَدَ التَّالِيَ.
    solution: بَعْدَ ${say(value, gen)} يَأْتِي ${say(next)}.
    solutionImage: frame $value + 1 ; text $value + 1 = $next
    exercise: 2
  - template: write-next
    vars: { value: 8..19, next: value + 1 }
    count: 12
    number: مَا الْعَدَدُ التَّالِي؟
    caption: $value ، ☐
    answer: $next
    errors:
      - ${value - 1} => هَذَا يَأْتِي قَبْلَهُ، وَالتَّالِي يَأْتِي بَعْدَهُ.
      - ${value + 2} => اِبْتَعَدْنَا. التَّالِي يَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً.
      - ${if(next > 11 && next < 20, join([digit(next, 1) * 10 + 1, 'تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.'], ' => '), '')}
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: بَعْدَ ${say(value, gen)} يَأْتِي ${say(next)}.
    solutionImage: line ${value - 3} $next jump $value $next
    exercise: 2
  - template: count-forward
    vars: { value: 9..18 }
    count: 8
    fill: نُكْمِلُ الْعَدَّ تَصَاعُدِيًّا.
    answer: ${value - 1} ، $value ، _${value + 1}_ ، _${value + 2}_
    incorrect:
      - ${value - 2} => رَجَعْنَا إِلَى الْوَرَاءِ، وَالْأَعْدَادُ هُنَا تَكْبُرُ.
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: نَزِيدُ وَاحِدًا كُلَّ مَرَّةٍ.
    solutionImage: flow ${value - 1} | $value | ${value + 1} | ${value + 2}
    exercise: 3
  - template: match-next
    vars: { first: 9..11, second: first + 3..15, third: second + 3..19 }
    count: 4
    match: نَصِلُ كُلَّ عَدَدٍ بِالْعَدَدِ التَّالِي لَهُ.
    pairs:
      - $first => ${first + 1}
      - $second => ${second + 1}
      - $third => ${third + 1}
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: نَزِيدُ وَاحِدًا كُلَّ مَرَّةٍ.
    solutionImage: text $first + 1 = ${first + 1} | $second + 1 = ${second + 1} | $third + 1 = ${third + 1}
    exercise: 2
page:
  rule: الْعَدَدُ التَّالِي يَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً، وَيَزِيدُ عَلَيْهِ وَاحِدًا.
  example: { text: التَّالِي لِلْعَدَدِ ١١ هُوَ ١٢, image: line 9 13 jump 11 12 }
  exercises:
    - { text: أُحَوِّطُ التَّالِيَ لِلْعَدَدِ ١٠, items: [٩, ١٢, ١١] }
    - { text: أَكْتُبُ الْعَدَدَ التَّالِيَ, items: [١٧ ، ☐, ١٤ ، ☐, ٩ ، ☐] }
    - { text: أُكْمِلُ الْعَدَّ, items: [١٠ ، ☐ ، ☐ ، ☐] }
