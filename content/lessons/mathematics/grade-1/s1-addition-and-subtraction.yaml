title: العلاقة بين الجمع والطرح
semester: 1
unit: 4
unitTitle: الطرح ضمن العدد ٩
order: 3
printedPage: 81
syllabus: 4-2
image: 🔁
skills:
  - code: relate-addition-subtraction-to-9
    title: الجمع والطرح عمليّتان عكسيّتان
    prerequisite: 1/subtract-within-9
    tip: اكتبوا ٢ و٦ و٨ على ثلاث أوراق، وليصنع طفلكم منها جملة جمع وجملتي طرح، ويمثّل كلّ جملة بحبّات فول.
steps:
  - explain: فِي الْحَافِلَةِ خَمْسَةُ أَوْلَادٍ. ((+)) صَعِدَتْ بِنْتَانِ، ((+)) فَصَارَ الرُّكَّابُ سَبْعَةً. وَعِنْدَ الْمَدْرَسَةِ ((+)) نَزَلَتِ الْبِنْتَانِ، ((+)) فَعَادُوا خَمْسَةً. الْجَمْعُ وَالطَّرْحُ عَمَلِيَّتَانِ عَكْسِيَّتَانِ.
    heading: صُعُودٌ وَنُزُولٌ
    image: 👦*5 👧*2 steps ; text 5 + 2 = 7 ~ 👦*5 ; text 7 − 2 = 5
  - ask: reverse-addition
    with: { first: 4, second: 2 }
  - example: هُنَا ثَلَاثَةٌ زَائِدَ خَمْسَةٍ يُسَاوِي ثَمَانِيَةً. ((+)) نَطْرَحُ الْخَمْسَةَ، فَتَبْقَى الثَّلَاثَةُ. ((+)) أَوْ نَطْرَحُ الثَّلَاثَةَ، فَتَبْقَى الْخَمْسَةُ. جُمْلَةُ الْجَمْعِ تُقَابِلُهَا جُمْلَتَا طَرْحٍ.
    heading: جُمْلَتَا طَرْحٍ
    image: array 1 8 split 3 ; text 8 − 5 = 3 | 8 − 3 = 5
    caption: ٣ + ٥ = ٨
  - ask: select-subtractions
    with: { first: 6, second: 1 }
  - ask: return-birds
    with: { first: 5, second: 4 }
  - ask: write-addition
    with: { first: 2, second: 6 }
  - example: عَدَدٌ طَرَحْنَا مِنْهُ ثَلَاثَةً، فَبَقِيَ أَرْبَعَةٌ. مَا هُوَ؟ ((+)) نُرْجِعُ الثَّلَاثَةَ، وَنَجْمَعُ. ((+)) إِنَّهُ السَّبْعَةُ!
    heading: لُغْزٌ نَحُلُّهُ بِالْجَمْعِ
    image: frame 4 + 3 ; text 4 + 3 = 7
    caption: ☐ − ٣ = ٤
  - ask: find-minuend
    with: { first: 3, second: 2 }
  - ask: build-subtraction
    with: { first: 7, second: 2 }
  - homeTask: نَصُفُّ سَبْعَ مَلَاعِقَ. يُخْفِي أَحَدُ أَهْلِنَا بَعْضَهَا، فَنَقُولُ جُمْلَةَ الطَّرْحِ. ثُمَّ يُعِيدُهَا، فَنَقُولُ جُمْلَةَ الْجَمْعِ.
    image: 🥄*7
bank:
  - template: reverse-addition
    vars: &parts { first: 2..7, second: 1..9 - first, total: first + second }
    where: first != second
    count: 9
    number: نَسْتَعِينُ بِجُمْلَةِ الْجَمْعِ. مَا نَاتِجُ الطَّرْحِ؟
    image: array 1 $total split $first ; text $first + $second = $total
    caption: $total − $second = ☐
    answer: $first
    errors:
      - $second => هَذَا مَا طَرَحْنَاهُ، وَيَبْقَى الْجُزْءُ الْآخَرُ.
      - $total => هَذَا هُوَ الْكُلُّ قَبْلَ الطَّرْحِ.
    hint: نُغَطِّي الْجُزْءَ الَّذِي طَرَحْنَاهُ. مَاذَا يَبْقَى؟
    solution: &subtraction ${say(total)} نَاقِصَ ${say(second, gen)} يُسَاوِي ${say(first, acc)}.
    solutionImage: frame $total - $second ; text $total − $second = $first
  - template: select-subtractions
    vars: { first: 3..7, second: 1..first - 1, total: first + second }
    where: total <= 8
    count: 7
    tap: نَخْتَارُ جُمْلَتَيِ الطَّرْحِ اللَّتَيْنِ تُقَابِلَانِ هَذِهِ الْجُمْلَةَ.
    caption: $first + $second = $total
    correct: [$total − $first = $second, $total − $second = $first]
    incorrect:
      - $first − $second = ${first - second} => نَبْدَأُ الطَّرْحَ بِالْكُلِّ، أَيْ بِنَاتِجِ الْجَمْعِ.
      - $second + $first = $total => هَذِهِ جُمْلَةُ جَمْعٍ، وَنُرِيدُ طَرْحًا.
    hint: نَبْحَثُ عَنِ الْأَعْدَادِ الثَّلَاثَةِ نَفْسِهَا.
    solution: نَطْرَحُ جُزْءًا مِنَ الْكُلِّ، فَيَبْقَى الْجُزْءُ الْآخَرُ.
    solutionImage: array 1 $total split $first ; text $total − $first = $second | $total − $second = $first
  - template: return-birds
    wordProblem: true
    vars: *parts
    count: 7
    number: طَارَ بَعْضُ الْعَصَافِيرِ. إِذَا رَجَعَ، فَكَمْ يَصِيرُ عَدَدُهَا؟
    image: 🐦*$total cross $second
    caption: $total − $second = $first
    answer: $total
    errors:
      - $first => هَذَا مَا بَقِيَ. نَجْمَعُ مَعَهُ مَا رَجَعَ.
    hint: نَجْمَعُ مَا بَقِيَ وَمَا رَجَعَ.
    solution: &addition ${say(first)} زَائِدَ ${say(second, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: frame $first + $second ; text $first + $second = $total
    exercise: 2
  - template: write-addition
    vars: *parts
    where: first != second && second > 1
    count: 7
    fill: نُكْمِلُ جُمْلَةَ الْجَمْعِ الَّتِي تُقَابِلُ هَذَا الطَّرْحَ.
    caption: $total − $second = $first
    answer: $first + _${second}_ = _${total}_
    incorrect:
      - ${if(total == 9, 8, total + 1)} => نَسْتَعْمِلُ أَعْدَادَ جُمْلَةِ الطَّرْحِ نَفْسَهَا.
    hint: نَجْمَعُ الْجُزْأَيْنِ، فَنَرْجِعُ إِلَى الْكُلِّ.
    solution: *addition
    solutionImage: bond $total $first $second ; text $first + $second = $total
    exercise: 2
  - template: find-minuend
    vars: *parts
    where: first > second
    count: 8
    number: مَا الْعَدَدُ الَّذِي طَرَحْنَا مِنْهُ؟
    caption: ☐ − $second = $first
    answer: $total
    errors:
      - ${first - second} => طَرَحْنَا مَرَّةً أُخْرَى، وَعَلَيْنَا أَنْ نُرْجِعَ مَا أَخَذْنَاهُ.
    hint: نَجْمَعُ الْجُزْأَيْنِ، فَنَرْجِعُ إِلَى الْكُلِّ.
    solution: *addition
    solutionImage: frame $first + $second ; text $total − $second = $first
    exercise: 3
  - template: build-subtraction
    vars: *parts
    where: first != second
    count: 6
    fill: نُكْمِلُ جُمْلَةَ الطَّرْحِ بِأَعْدَادِ الصُّورَةِ.
    image: bond $total $first $second
    answer: _${total}_ − _${second}_ = $first
    hint: نَبْدَأُ بِالْكُلِّ، وَنَطْرَحُ مِنْهُ جُزْءًا.
    solution: *subtraction
    solutionImage: frame $total - $second ; text $total − $second = $first
page:
  rule: الطَّرْحُ يَعْكِسُ الْجَمْعَ. أَطْرَحُ جُزْءًا مِنَ الْكُلِّ، فَيَبْقَى الْجُزْءُ الْآخَرُ.
  example: { text: ٤ + ١ = ٥, image: text 5 − 1 = 4 | 5 − 4 = 1 }
  exercises:
    - { text: أَكْتُبُ جُمْلَتَيِ الطَّرْحِ الْمُقَابِلَتَيْنِ, items: [٢ + ٧ = ٩] }
    - { text: أَكْتُبُ جُمْلَةَ الْجَمْعِ الْمُقَابِلَةَ, items: [٦ − ٥ = ١] }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [☐ − ٢ = ٦, ☐ − ٣ = ١] }
