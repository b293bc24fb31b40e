title: العدد السابق
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 6
printedPage: 48
syllabus: 2-5
image: 🎈
skills:
  - code: previous-number-to-9
    title: العدد السابق ضمن ٩
    prerequisite: 1/next-number-to-9
    tip: ضعوا بضع حبّات زبيب وليعدّها طفلكم، ثم اسألوه قبل أن يأكل حبّة كم ستصير، وليتأكّد بالعدّ.
steps:
  - explain: اِشْتَرَتْ جَنَى أَرْبَعَةَ بَالُونَاتٍ يَوْمَ الْعِيدِ. ((+)) طَارَ بَالُونٌ، فَبَقِيَتْ ثَلَاثَةٌ. الثَّلَاثَةُ هِيَ الْعَدَدُ السَّابِقُ لِلْأَرْبَعَةِ. الْعَدَدُ السَّابِقُ أَصْغَرُ بِوَاحِدٍ.
    heading: أَصْغَرُ بِوَاحِدٍ
    image: 🎈*4 cross 1
    caption: ٣ ، ٤
  - ask: lose-balloon
    with: { value: 6 }
  - example: مَا الْعَدَدُ السَّابِقُ لِلثَّمَانِيَةِ؟ ((+)) نَقِفُ عَلَيْهَا، وَنَرْجِعُ خُطْوَةً وَاحِدَةً. ((+)) إِنَّهُ السَّبْعَةُ. نَقُولُهُ قَبْلَ الثَّمَانِيَةِ مُبَاشَرَةً حِينَ نَعُدُّ.
    heading: خُطْوَةٌ إِلَى الْوَرَاءِ
    image: numbers 5 9 focus 8 7
  - ask: choose-previous
    with: { value: 5 }
  - ask: find-house
    with: { value: 9 }
  - ask: write-previous
    with: { value: 2 }
  - example: لِلسِّتَّةِ جَارَانِ. ((+)) قَبْلَهَا الْخَمْسَةُ، وَهِيَ الْعَدَدُ السَّابِقُ. ((+)) وَبَعْدَهَا السَّبْعَةُ، وَهِيَ الْعَدَدُ التَّالِي.
    heading: السَّابِقُ وَالتَّالِي
    image: table السَّابِقُ | الْعَدَدُ | التَّالِي / 5 | 6 | 7 focus 2-1 2-3
  - ask: fill-neighbors
    with: { value: 3 }
  - ask: count-before-arrival
    with: { value: 7 }
bank:
  - template: lose-balloon
    wordProblem: true
    vars: { value: 3..9, previous: value - 1 }
    count: 7
    number: هَذِهِ بَالُونَاتُ جَنَى. إِذَا طَارَ وَاحِدٌ، فَكَمْ يَبْقَى؟
    image: 🎈*$value
    answer: $previous
    errors:
      - $value => هَذَا عَدَدُهَا قَبْلَ أَنْ يَطِيرَ الْبَالُونُ.
      - ${value + 1} => طَارَ بَالُونٌ، فَالْعَدَدُ يَنْقُصُ.
    hint: نُغَطِّي بَالُونًا، وَنَعُدُّ الْبَاقِيَ.
    solution: &solution قَبْلَ ${say(value, gen)} يَأْتِي ${say(previous)}.
    solutionImage: 🎈*$value cross 1 ; text $previous
  - template: choose-previous
    vars: { value: 3..8, previous: value - 1 }
    count: 6
    choose: أَيْنَ الْعَدَدُ السَّابِقُ لِهَذَا الْعَدَدِ؟
    caption: $value
    correct: $previous
    incorrect:
      - ${value + 1} => هَذَا هُوَ التَّالِي، وَالسَّابِقُ أَصْغَرُ.
      - ${value - 2} => رَجَعْنَا خُطْوَتَيْنِ، وَنُرِيدُ خُطْوَةً وَاحِدَةً.
    hint: نَعُدُّ حَتَّى نَصِلَ إِلَيْهِ. مَاذَا قُلْنَا قَبْلَهُ؟
    solution: *solution
    solutionImage: numbers 1 9 highlight $previous focus $value $previous
    exercise: 2
  - template: find-house
    vars: { value: 4..9, previous: value - 1 }
    count: 6
    number: بُيُوتُ الْحَارَةِ مُرَقَّمَةٌ بِالتَّرْتِيبِ. مَا رَقْمُ الْبَيْتِ السَّابِقِ لِهَذَا الْبَيْتِ؟
    image: table 🏠 | 🏡 / ? | $value header none
    answer: $previous
    errors:
      - ${value + 1} => هَذَا هُوَ التَّالِي، وَالسَّابِقُ أَصْغَرُ.
      - ${value - 2} => رَجَعْنَا خُطْوَتَيْنِ، وَنُرِيدُ خُطْوَةً وَاحِدَةً.
    hint: نَعُدُّ حَتَّى نَصِلَ إِلَيْهِ. مَاذَا قُلْنَا قَبْلَهُ؟
    solution: *solution
    solutionImage: table 🏠 | 🏠 | 🏡 / ${value - 2} | $previous | $value header none highlight 2-2
    exercise: 2
  - template: write-previous
    vars: { value: 2..9, previous: value - 1 }
    count: 8
    number: مَا الْعَدَدُ السَّابِقُ؟
    caption: ☐ ، $value
    answer: $previous
    errors:
      - ${value + 1} => هَذَا هُوَ التَّالِي، وَالسَّابِقُ أَصْغَرُ.
      - $value => هَذَا هُوَ الْعَدَدُ نَفْسُهُ. نَرْجِعُ خُطْوَةً.
    hint: نَرْفَعُ أَصَابِعَ بِقَدْرِ الْعَدَدِ، ثُمَّ نَطْوِي إِصْبَعًا.
    solution: *solution
    solutionImage: frame $value - 1 ; text $previous ، $value
    exercise: 2
  - template: fill-neighbors
    vars: { value: 2..8, previous: value - 1, next: value + 1 }
    count: 7
    fill: نَضَعُ الْعَدَدَ السَّابِقَ، ثُمَّ الْعَدَدَ التَّالِيَ.
    answer: _${previous}_ ، $value ، _${next}_
    incorrect:
      - ${if(value < 6, value + 2, value - 2)} => هَذَا يَبْعُدُ عَنْهُ خُطْوَتَيْنِ.
    hint: السَّابِقُ أَصْغَرُ بِوَاحِدٍ، وَالتَّالِي أَكْبَرُ بِوَاحِدٍ.
    solution: قَبْلَهُ ${say(previous)}، وَبَعْدَهُ ${say(next)}.
    solutionImage: table السَّابِقُ | الْعَدَدُ | التَّالِي / $previous | $value | $next focus 2-1 2-3
    exercise: 3
  - template: count-before-arrival
    wordProblem: true
    vars: { value: 3..9, previous: value - 1 }
    count: 7
    number: حَطَّ عُصْفُورٌ عَلَى السَّطْحِ، فَصَارَتِ الْعَصَافِيرُ كَمَا نَرَى. كَمْ كَانَ عَدَدُهَا قَبْلَهُ؟
    image: 🐦*$value
    answer: $previous
    errors:
      - $value => هَذَا عَدَدُهَا الْآنَ، مَعَ الْعُصْفُورِ الْجَدِيدِ.
      - ${value + 1} => قَبْلَ أَنْ يَأْتِيَ كَانَتِ الْعَصَافِيرُ أَقَلَّ.
    hint: نُغَطِّي الْعُصْفُورَ الْأَخِيرَ، وَنَعُدُّ.
    solution: *solution
    solutionImage: 🐦*$previous 🐦 steps ; text $previous ، $value
page:
  rule: الْعَدَدُ السَّابِقُ أَصْغَرُ بِوَاحِدٍ، وَيَأْتِي قَبْلَ الْعَدَدِ مُبَاشَرَةً.
  example: { text: السَّابِقُ لِلْعَدَدِ ٥ هُوَ ٤, image: frame 5 - 1 }
  exercises:
    - { text: أَشْطُبُ حَبَّةً وَأَكْتُبُ الْعَدَدَ, image: array 1 8 🍬 }
    - { text: أَكْتُبُ الْعَدَدَ السَّابِقَ, items: [☐ ، ٣, ☐ ، ٧] }
    - { text: أَكْتُبُ السَّابِقَ وَالتَّالِيَ, items: [☐ ، ٢ ، ☐, ☐ ، ٨ ، ☐] }
