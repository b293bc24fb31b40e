title: ترتيب الأعداد ضمن ٩٩
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩
order: 2
printedPage: 7
syllabus: 1-2
image: 🪜
skills:
  - code: order-to-99
    title: ترتيب الأعداد ضمن ٩٩، والسابق والتالي
    prerequisite: 2/compare-to-99
    tip: اصعدوا الدرج وأنتم تعدّون من ٣٦، وانزلوه وأنتم تعدّون من ٥٣. توقّفوا عند ٤٠ و٥٠، واسألوا طفلكم عن العدد السابق والتالي.
steps:
  - explain: بُيُوتُ حَارَتِنَا مُرَقَّمَةٌ بِالتَّرْتِيبِ. ((+)) رَقْمُ بَيْتِنَا ((٤٦|سِتَّةٌ وَأَرْبَعُونَ)). ((+)) الْعَدَدُ التَّالِي يَزِيدُ وَاحِدًا، فَهُوَ ((٤٧|سَبْعَةٌ وَأَرْبَعُونَ)). ((+)) وَالْعَدَدُ السَّابِقُ يَنْقُصُ وَاحِدًا، فَهُوَ ((٤٥|خَمْسَةٌ وَأَرْبَعُونَ)).
    heading: السَّابِقُ وَالتَّالِي
    image: table 🏠 | 🏡 | 🏠 / 45 | 46 | 47 focus 2-2 2-3 2-1
  - example: نَعُدُّ تَصَاعُدِيًّا مِنْ ((٢٨|ثَمَانِيَةٍ وَعِشْرِينَ))، فَنَقُولُ ((+)) ((٢٩|تِسْعَةٌ وَعِشْرُونَ))، ((+)) ((٣٠|ثَلَاثُونَ))، ((+)) ((٣١|وَاحِدٌ وَثَلَاثُونَ)). بَعْدَ تِسْعَةِ آحَادٍ تَكْتَمِلُ عَشَرَةٌ جَدِيدَةٌ.
    heading: نَعُدُّ تَصَاعُدِيًّا
    image: line 27 32 jump 28 29 30 31
  - ask: next-in-chart
    with: { value: 63 }
  - ask: next-number
    with: { tens: 4, ones: 9 }
  - example: نَعُدُّ تَنَازُلِيًّا مِنْ ((٦١|وَاحِدٍ وَسِتِّينَ))، فَنَقُولُ ((+)) ((٦٠|سِتُّونَ))، ((+)) ((٥٩|تِسْعَةٌ وَخَمْسُونَ)). اِنْتَبِهُوا! قَبْلَ السِّتِّينَ خَمْسُ عَشَرَاتٍ وَتِسْعَةُ آحَادٍ.
    heading: نَعُدُّ تَنَازُلِيًّا
    image: line 57 62 jump 61 60 59
  - simulation: نَقْفِزُ إِلَى الْوَرَاءِ وَنَعُدُّ، حَتَّى نَصِلَ إِلَى ((٧٨|ثَمَانِيَةٍ وَسَبْعِينَ)).
    type: numberLine
    config: { min: 75, max: 85, start: 83, target: 78, jumpSizes: [1] }
  - ask: previous-number
    with: { tens: 4, ones: 0 }
  - ask: sequence-gaps
    row: 2
  - ask: order-consecutive
    row: 1
  - ask: reading-page
    row: 2
  - homeTask: نَفْتَحُ كِتَابًا صَغِيرًا، وَنَقْرَأُ رَقْمَ الصَّفْحَةِ. نَكْتُبُ الْعَدَدَ السَّابِقَ وَالْعَدَدَ التَّالِيَ، ثُمَّ نُقَلِّبُ الصَّفَحَاتِ لِنَتَحَقَّقَ.
    image: 📖
bank:
  - template: next-in-chart
    vars: { value: 12..89, start: value - (value - 1) % 10 }
    where: value % 10 > 1 && value % 5 > 1
    count: 6
    tap: أَيْنَ الْعَدَدُ التَّالِي لِلْعَدَدِ الْمُلَوَّنِ؟
    image: numbers $start ${start + 9} columns 5 mark $value
    regions: ${value + 1}
    incorrect:
      - ${value - 1} => هَذَا السَّابِقُ، وَنُرِيدُ التَّالِيَ.
    feedback: الْعَدَدُ التَّالِي يَزِيدُ وَاحِدًا.
    hint: نَعُدُّ خُطْوَةً إِلَى الْأَمَامِ.
    solution: الْعَدَدُ التَّالِي يَزِيدُ وَاحِدًا.
    solutionImage: line ${value - 2} ${value + 2} jump $value ${value + 1}
  - template: next-number
    vars: { tens: 2..8, ones: [0, 4, 9], value: 10 * tens + ones }
    count: 8
    number: مَا الْعَدَدُ التَّالِي لِهَذَا الْعَدَدِ؟
    caption: $value
    answer: ${value + 1}
    errors:
      - ${value - 1} => هَذَا السَّابِقُ، وَنُرِيدُ التَّالِيَ.
      - ${value + 10} => زِدْنَا عَشَرَةً، وَالْمَطْلُوبُ وَاحِدٌ.
      - "${if(ones == 9, 10 * tens, value + 2)} => ${if(ones == 9, 'اِكْتَمَلَتْ عَشَرَةٌ، فَتَزِيدُ الْعَشَرَاتُ.', 'زِدْنَا اثْنَيْنِ، وَالْمَطْلُوبُ وَاحِدٌ.')}"
    hint: نَعُدُّ خُطْوَةً إِلَى الْأَمَامِ.
    solution: الْعَدَدُ التَّالِي يَزِيدُ وَاحِدًا.
    solutionImage: line ${value - 2} ${value + 2} jump $value ${value + 1}
  - template: previous-number
    vars: { tens: 2..9, ones: [0, 1, 6], value: 10 * tens + ones }
    count: 8
    number: مَا الْعَدَدُ السَّابِقُ لِهَذَا الْعَدَدِ؟
    caption: $value
    answer: ${value - 1}
    errors:
      - ${value + 1} => هَذَا التَّالِي، وَنُرِيدُ السَّابِقَ.
      - ${value - 10} => أَنْقَصْنَا عَشَرَةً، وَالْمَطْلُوبُ وَاحِدٌ.
      - "${if(ones == 0, value + 9, value - 2)} => ${if(ones == 0, 'هَذَا أَكْبَرُ، وَالسَّابِقُ أَصْغَرُ.', 'أَنْقَصْنَا اثْنَيْنِ، وَالْمَطْلُوبُ وَاحِدٌ.')}"
    hint: نَعُدُّ خُطْوَةً إِلَى الْوَرَاءِ.
    solution: الْعَدَدُ السَّابِقُ يَنْقُصُ وَاحِدًا.
    solutionImage: line ${value - 2} ${value + 2} jump $value ${value - 1}
  - template: sequence-gaps
    table: &directions |
      direction; orderName; explanation
      1; تَصَاعُدِيًّا; كُلُّ عَدَدٍ يَزِيدُ وَاحِدًا عَمَّا قَبْلَهُ.
      -1; تَنَازُلِيًّا; كُلُّ عَدَدٍ يَنْقُصُ وَاحِدًا عَمَّا قَبْلَهُ.
    vars: { boundary: 20..80 by 10, start: boundary - 2 * direction }
    count: 8
    fill: نَعُدُّ $orderName، وَنُكْمِلُ.
    answer: $start ، ${start + direction} ، _${boundary}_ ، _${boundary + direction}_
    incorrect:
      - ${boundary - 10 * direction} => نَنْتَبِهُ إِلَى رَقْمِ الْعَشَرَاتِ.
      - ${if(direction > 0, boundary + 10, boundary + 9)} => نَنْتَبِهُ إِلَى رَقْمِ الْعَشَرَاتِ.
    hint: نَقْرَأُ الْأَعْدَادَ بِصَوْتٍ عَالٍ، وَنُتَابِعُ الْعَدَّ.
    solution: $explanation
    solutionImage: line ${boundary - 2} ${boundary + 2} jump $start ${start + direction} $boundary ${boundary + direction}
    exercise: 2
  - template: order-consecutive
    table: *directions
    vars:
      start: 18..88 by 10
      ascending: sort(start, start + 1, start + 2, start + 3)
      values: if(direction > 0, ascending, reverse(ascending))
    count: 6
    order: نُرَتِّبُ الْأَعْدَادَ $orderName.
    items: ${values}
    hint: التَّصَاعُدِيُّ يَبْدَأُ بِالْأَصْغَرِ، وَالتَّنَازُلِيُّ بِالْأَكْبَرِ.
    solution: $explanation
    solutionImage: line $start ${start + 3} jump ${join(values, ' ')}
    exercise: 3
  - template: reading-page
    wordProblem: true
    table: |
      direction; question; correction; explanation
      1; مَا رَقْمُ الصَّفْحَةِ الَّتِي سَتَقْرَؤُهَا غَدًا; هَذِهِ صَفْحَةُ الْأَمْسِ.; صَفْحَةُ الْغَدِ هِيَ التَّالِيَةُ.
      -1; مَا رَقْمُ الصَّفْحَةِ الَّتِي قَرَأَتْهَا أَمْسِ; هَذِهِ صَفْحَةُ الْغَدِ.; صَفْحَةُ الْأَمْسِ هِيَ السَّابِقَةُ.
    vars: { value: 19..90 }
    where: value % 10 == 9 || value % 10 == 0
    count: 6
    number: تَقْرَأُ دِيمَةُ صَفْحَةً كُلَّ يَوْمٍ، وَهَذِهِ صَفْحَةُ الْيَوْمِ. $question؟
    image: 📖 & text $value
    answer: ${value + direction}
    errors:
      - ${value - direction} => $correction
      - $value => هَذِهِ صَفْحَةُ الْيَوْمِ.
    hint: هَلْ نَعُدُّ إِلَى الْأَمَامِ، أَمْ إِلَى الْوَرَاءِ؟
    solution: $explanation
    solutionImage: table أَمْسِ | الْيَوْمَ | غَدًا / ${value - 1} | $value | ${value + 1} highlight 2-${2 + direction}
page:
  rule: أَزِيدُ وَاحِدًا فَأَجِدُ الْعَدَدَ التَّالِيَ، وَأُنْقِصُ وَاحِدًا فَأَجِدُ الْعَدَدَ السَّابِقَ.
  example: { text: قَبْلَ ٢٠ يَأْتِي ١٩، وَبَعْدَهُ ٢١, image: line 18 22 mark 20 }
  exercises:
    - { text: أَكْتُبُ السَّابِقَ وَالتَّالِيَ, items: [☐ ، ٥٤ ، ☐, ☐ ، ٧٠ ، ☐] }
    - { text: أُكْمِلُ لَوْحَةَ الْأَعْدَادِ, image: numbers 86 95 columns 5 ask 89 90 93 }
    - { text: أُرَتِّبُ تَنَازُلِيًّا, items: [٣٠ ، ٣٢ ، ٢٩ ، ٣١] }
