title: العدد التالي
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 5
printedPage: 45
syllabus: 2-4
image: 🐣
skills:
  - code: next-number-to-9
    title: العدد التالي ضمن ٩
    prerequisite: 1/count-to-9
    tip: ارموا الكرة لطفلكم وقولوا عددًا من ١ إلى ٨، وليردّها وهو يقول العدد التالي دون أن يعدّ من الواحد.
steps:
  - explain: عِنْدَ الدَّجَاجَةِ ثَلَاثَةُ صِيصَانٍ. ((+)) فَقَسَتْ بَيْضَةٌ، فَصَارَتِ الصِّيصَانُ أَرْبَعَةً. الْأَرْبَعَةُ هِيَ الْعَدَدُ التَّالِي لِلثَّلَاثَةِ. الْعَدَدُ التَّالِي أَكْبَرُ بِوَاحِدٍ.
    heading: أَكْبَرُ بِوَاحِدٍ
    image: 🐥*3 🥚 ~ 🐥*3 🐣
    caption: ٣ ، ٤
  - example: مَا الْعَدَدُ التَّالِي لِلْخَمْسَةِ؟ نَضَعُ خَمْسَةَ أَقْرَاصٍ، ((+)) وَنَزِيدُ قُرْصًا وَاحِدًا. ((+)) التَّالِي لِلْخَمْسَةِ هُوَ السِّتَّةُ.
    heading: نَزِيدُ وَاحِدًا
    image: frame 5 + 1 ; text 5 ، 6
  - ask: choose-one-more
    with: { value: 4 }
  - ask: hatch-chick
    with: { value: 6, bird: 🐥 }
  - example: نَلْعَبُ الْحَجْلَةَ. ((+)) نَقِفُ عَلَى السَّبْعَةِ، وَنَقْفِزُ قَفْزَةً وَاحِدَةً إِلَى الْأَمَامِ. ((+)) وَصَلْنَا إِلَى الثَّمَانِيَةِ. الْعَدَدُ التَّالِي يَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً.
    heading: قَفْزَةٌ إِلَى الْأَمَامِ
    image: numbers 5 9 focus 7 8
  - ask: hop-forward
    with: { value: 3, offset: 1 }
  - ask: write-next
    with: { value: 8 }
  - ask: match-next
    with: { first: 1, second: 4, third: 7 }
bank:
  - template: choose-one-more
    vars: { value: 2..7, next: value + 1 }
    count: 6
    choose: أَيُّ بِطَاقَةٍ تَزِيدُ عَلَى هَذِهِ بِوَاحِدٍ؟
    image: frame $value
    correct: <frame $next>
    incorrect:
      - <frame ${value - 1}> => هَذِهِ أَقَلُّ بِوَاحِدٍ، وَنُرِيدُ أَكْثَرَ.
      - <frame ${value + 2}> => هَذِهِ تَزِيدُ بِاثْنَيْنِ.
    hint: نَعُدُّ الْأَقْرَاصَ، ثُمَّ نَتَخَيَّلُ قُرْصًا جَدِيدًا.
    solution: &solution بَعْدَ ${say(value, gen)} يَأْتِي ${say(next)}.
    solutionImage: frame $value + 1 ; text $value ، $next
  - template: hatch-chick
    wordProblem: true
    vars: { value: 2..8, bird: [🐥, 🦆], next: value + 1 }
    count: 11
    number: هَذِهِ طُيُورُ الْمَزْرَعَةِ. إِذَا فَقَسَتْ بَيْضَةٌ، فَكَمْ يَصِيرُ عَدَدُهَا؟
    image: $bird*$value
    answer: $next
    errors:
      - $value => هَذَا عَدَدُهَا قَبْلَ أَنْ تَفْقِسَ الْبَيْضَةُ.
      - ${value - 1} => جَاءَ طَائِرٌ جَدِيدٌ، فَالْعَدَدُ يَزِيدُ.
    hint: نَعُدُّ الطُّيُورَ، ثُمَّ نَقُولُ الْعَدَدَ التَّالِيَ.
    solution: *solution
    solutionImage: $bird*$value 🐣 steps ; text $value ، $next
  - template: hop-forward
    vars: { value: 2..8, offset: 1..3, first: value - offset, next: value + 1 }
    where: first >= 1 && first <= 5
    count: 10
    tap: نَقِفُ عَلَى الْعَدَدِ الْمُلَوَّنِ. أَيْنَ الْعَدَدُ التَّالِي لَهُ؟
    image: numbers $first ${first + 4} mark $value
    regions: $next
    incorrect:
      - $value => هَذَا هُوَ الْعَدَدُ نَفْسُهُ. نَزِيدُ عَلَيْهِ وَاحِدًا.
      - ${value - 1} => هَذَا يَأْتِي قَبْلَهُ، وَالتَّالِي يَأْتِي بَعْدَهُ.
    feedback: اِبْتَعَدْنَا. التَّالِي يَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً.
    hint: نَقْفِزُ قَفْزَةً وَاحِدَةً نَحْوَ الْأَعْدَادِ الْكَبِيرَةِ.
    solution: *solution
    solutionImage: numbers $first ${first + 4} highlight $next focus $value $next
    exercise: 2
  - template: write-next
    vars: { value: 1..8, next: value + 1 }
    count: 8
    number: مَا الْعَدَدُ التَّالِي؟
    caption: $value ، ☐
    answer: $next
    errors:
      - ${value - 1} => هَذَا يَأْتِي قَبْلَهُ، وَالتَّالِي يَأْتِي بَعْدَهُ.
      - $value => هَذَا هُوَ الْعَدَدُ نَفْسُهُ. نَزِيدُ عَلَيْهِ وَاحِدًا.
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: *solution
    solutionImage: frame $value + 1 ; text $value ، $next
    exercise: 3
  - template: match-next
    vars: { first: 1..2, second: first + 3..5, third: second + 3..8 }
    count: 4
    match: نَصِلُ كُلَّ عَدَدٍ بِالْعَدَدِ التَّالِي لَهُ.
    pairs:
      - $second => ${second + 1}
      - $third => ${third + 1}
      - $first => ${first + 1}
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: نَزِيدُ وَاحِدًا كُلَّ مَرَّةٍ.
    solutionImage: table الْعَدَدُ | التَّالِي / $first | ${first + 1} / $second | ${second + 1} / $third | ${third + 1} steps
    exercise: 3
  - choose: لَمَى فِي الصَّفِّ الْأَوَّلِ، وَعُمْرُهَا سِتُّ سَنَوَاتٍ. كَمْ يَصِيرُ عُمْرُهَا بَعْدَ سَنَةٍ؟
    image: 👧 🎂
    correct: ٧
    incorrect:
      - ٥ => هَذَا عُمْرُهَا قَبْلَ سَنَةٍ.
      - ٨ => هَذَا عُمْرُهَا بَعْدَ سَنَتَيْنِ.
    hint: نَقْرَأُ الْعَدَدَ، ثُمَّ نُكْمِلُ الْعَدَّ.
    caption: ٦
    solution: الْعَدَدُ التَّالِي لِلسِّتَّةِ هُوَ ((٧|السَّبْعَةُ)).
    solutionImage: 🕯️*6 🕯️ steps ; text 6 ، 7
    exercise: 3
page:
  rule: الْعَدَدُ التَّالِي أَكْبَرُ بِوَاحِدٍ، وَيَأْتِي بَعْدَ الْعَدَدِ مُبَاشَرَةً.
  example: { text: التَّالِي لِلْعَدَدِ ٢ هُوَ ٣, image: dice 2 3 }
  exercises:
    - { text: أَرْسُمُ قُرْصًا آخَرَ وَأَكْتُبُ الْعَدَدَ, image: frame 7 }
    - { text: أُحَوِّطُ التَّالِيَ لِلْعَدَدِ ٤, items: [٣, ٦, ٥] }
    - { text: أَكْتُبُ الْعَدَدَ التَّالِيَ, items: [١ ، ☐, ٨ ، ☐, ٥ ، ☐] }
