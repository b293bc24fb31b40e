title: الأعداد من ١١ إلى ١٩
semester: 1
unit: 5
unitTitle: الأعداد من ١٠ إلى ٢٠
order: 3
printedPage: 93
syllabus: 5-2
image: 🧮
skills:
  - code: read-write-11-to-19
    title: قراءة الأعداد من ١١ إلى ١٩ وكتابتها وتمثيلها
    prerequisite: 1/count-to-10
    tip: أعطوا طفلكم حفنة حمّص، وليضع ١٠ حبّات في فنجان ويعدّ ما زاد، ثم ليقل العدد ويكتبه والآحاد على اليمين.
steps:
  - explain: مَلَأَ أَبِي صُنْدُوقًا بِعَشْرِ بُرْتُقَالَاتٍ. ((+)) زَادَتْ وَاحِدَةٌ، فَالْعَدَدُ أَحَدَ عَشَرَ. ((+)) وَاحِدٌ فِي الْآحَادِ، وَوَاحِدٌ فِي الْعَشَرَاتِ.
    heading: عَشَرَةٌ وَآحَادٌ
    image: groups 1 10 🍊 ~ array 1 1 🍊 & groups 1 10 🍊 ; places 11
  - explain: تَبْقَى الْعَشَرَةُ، وَنَزِيدُ الْآحَادَ. اِثْنَا عَشَرَ، ((+)) ثَلَاثَةَ عَشَرَ، ((+)) أَرْبَعَةَ عَشَرَ، ((+)) خَمْسَةَ عَشَرَ، ((+)) سِتَّةَ عَشَرَ، ((+)) سَبْعَةَ عَشَرَ، ((+)) ثَمَانِيَةَ عَشَرَ، ((+)) تِسْعَةَ عَشَرَ.
    heading: نَعُدُّ مَعًا
    image: svg mathematics-1/s1-twelve-to-nineteen
  - ask: hear-number
    with: { ones: 4 }
  - example: مَا هَذَا الْعَدَدُ؟ فِي الْآحَادِ سِتَّةٌ، ((+)) وَمَعَهَا عَشَرَةٌ وَاحِدَةٌ. ((+)) إِنَّهُ سِتَّةَ عَشَرَ. عَلَى لَوْحَةِ الْمَفَاتِيحِ نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا، ثُمَّ رَقْمَ الْآحَادِ.
    heading: نَقْرَأُ وَنَكْتُبُ
    image: blocks 16 ; text 16
  - ask: count-oranges
    with: { ones: 3 }
  - ask: read-blocks
    with: { ones: 8 }
  - example: نُمَثِّلُ اثْنَيْ عَشَرَ عَلَى الْمِعْدَادِ. خَرَزَتَانِ فِي الْآحَادِ، عَلَى الْيَمِينِ. ((+)) وَخَرَزَةٌ فِي الْعَشَرَاتِ، عَلَى الْيَسَارِ.
    heading: عَلَى الْمِعْدَادِ
    image: abacus 12
    caption: ١٢
  - ask: choose-abacus
    with: { ones: 5 }
  - ask: read-line
    with: { value: 17 }
  - ask: fill-neighbors
    with: { value: 12 }
bank:
  - template: hear-number
    vars: { ones: 1..9, value: ones + 10 }
    count: 9
    choose: أَيْنَ الْعَدَدُ ${words(value)}؟
    correct: $value
    incorrect:
      - $ones => هَذِهِ الْآحَادُ وَحْدَهَا. أَيْنَ الْعَشَرَةُ؟
      - ${if(ones == 7, 18, if(ones == 2, 16, value - 1))} => هُنَا عَشَرَةٌ، لَكِنَّ رَقْمَ الْآحَادِ مُخْتَلِفٌ.
    hint: نَسْمَعُ الْآحَادَ أَوَّلًا، ثُمَّ الْعَشَرَةَ.
    solution: &solution ${say(ones)} وَعَشَرَةٌ، ${say(value)}.
    solutionImage: &blocks blocks $value & places $value
  - template: count-oranges
    wordProblem: true
    vars: { ones: 1..9, value: ones + 10 }
    count: 9
    number: مَلَأْنَا صُنْدُوقًا بِعَشْرِ بُرْتُقَالَاتٍ، وَزَادَ هَذَا. كَمْ بُرْتُقَالَةً مَعَنَا؟
    image: groups 1 10 🍊 rest $ones
    answer: $value
    errors:
      - $ones => هَذِهِ الْآحَادُ وَحْدَهَا. أَيْنَ الْعَشَرَةُ؟
      - ${if(ones == 1, 10, ones * 10 + 1)} => ${if(ones == 1, 'نَعُدُّ مَا فِي خَارِجِ الصُّنْدُوقِ أَيْضًا.', 'تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.')}
    hint: نَقُولُ عَشَرَةً، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: *solution
    solutionImage: frame 10 + $ones ; text $value
  - template: read-blocks
    vars: { ones: 2..9, value: ones + 10 }
    count: 8
    number: مَا الْعَدَدُ الَّذِي تُمَثِّلُهُ الْمُكَعَّبَاتُ؟
    image: blocks $value
    answer: $value
    errors:
      - ${ones + 1} => الْعَمُودُ عَشَرَةُ مُكَعَّبَاتٍ، وَلَيْسَ وَاحِدًا.
      - ${ones * 10 + 1} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَقُولُ عَشَرَةً، ثُمَّ نُكْمِلُ الْعَدَّ.
    solution: *solution
    solutionImage: *blocks
  - template: choose-abacus
    vars: { ones: 2..7, value: ones + 10 }
    count: 6
    choose: أَيُّ مِعْدَادٍ يُمَثِّلُ هَذَا الْعَدَدَ؟
    caption: $value
    correct: <abacus $value>
    incorrect:
      - <abacus ${ones * 10 + 1}> => تَبَدَّلَ مَكَانُ الْآحَادِ وَالْعَشَرَاتِ.
      - <abacus $ones> => هَذِهِ الْآحَادُ وَحْدَهَا. أَيْنَ الْعَشَرَةُ؟
    hint: الْآحَادُ عَلَى الْيَمِينِ، وَالْعَشَرَاتُ عَلَى الْيَسَارِ.
    solution: ${say(ones)} فِي الْآحَادِ، وَوَاحِدٌ فِي الْعَشَرَاتِ.
    solutionImage: abacus $value & places $value
    exercise: 2
  - template: read-line
    vars: { value: 12..18, first: 'min(value - 2, 15)' }
    count: 7
    number: مَا الْعَدَدُ النَّاقِصُ عَلَى خَطِّ الْأَعْدَادِ؟
    image: line $first ${first + 4} ask $value
    answer: $value
    errors:
      - ${value - 10} => هَذِهِ الْآحَادُ وَحْدَهَا. أَيْنَ الْعَشَرَةُ؟
      - ${(value - 10) * 10 + 1} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَقْرَأُ الْأَعْدَادَ مِنَ الْيَسَارِ، وَنُكْمِلُ الْعَدَّ.
    solution: بَعْدَ ${say(value - 1, gen)} يَأْتِي ${say(value)}.
    solutionImage: line $first ${first + 4} jump ${value - 1} $value
    exercise: 3
  - template: fill-neighbors
    vars: { value: 11..18, previous: value - 1, next: value + 1 }
    count: 6
    fill: نَضَعُ الْعَدَدَ السَّابِقَ، ثُمَّ الْعَدَدَ التَّالِيَ.
    answer: _${previous}_ ، $value ، _${next}_
    incorrect:
      - ${if(value < 16, value + 2, value - 2)} => هَذَا يَبْعُدُ عَنْهُ خُطْوَتَيْنِ.
    hint: السَّابِقُ أَصْغَرُ بِوَاحِدٍ، وَالتَّالِي أَكْبَرُ بِوَاحِدٍ.
    solution: قَبْلَهُ ${say(previous)}، وَبَعْدَهُ ${say(next)}.
    solutionImage: table السَّابِقُ | الْعَدَدُ | التَّالِي / $previous | $value | $next focus 2-1 2-3
    exercise: 3
page:
  rule: كُلُّ عَدَدٍ مِنْ ١١ إِلَى ١٩ فِيهِ آحَادٌ وَعَشَرَةٌ وَاحِدَةٌ. أَقْرَأُ الْآحَادَ أَوَّلًا.
  example: { text: أَرْبَعَةَ عَشَرَ, image: blocks 14 & places 14 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: groups 1 10 🍋 rest 7 }
    - { text: أُمَثِّلُ الْعَدَدَ عَلَى مِعْدَادٍ, items: [١٣, ١٩] }
    - { text: أُكْمِلُ الْعَدَّ, items: [١٠ ، ☐ ، ١٢, ☐ ، ١٥ ، ☐] }
