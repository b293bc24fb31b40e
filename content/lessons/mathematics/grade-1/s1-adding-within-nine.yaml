title: الجمع ضمن العدد ٩
semester: 1
unit: 3
unitTitle: الجمع ضمن العدد ٩
order: 4
printedPage: 67
syllabus: 3-4
image: ➕
skills:
  - code: add-within-9
    title: الجمع ضمن ٩ وإيجاد العدد الناقص
    prerequisite: 1/number-pairs-to-9
    tip: عند ترتيب المشتريات ضمّوا كومتين صغيرتين، وليقل طفلكم جملة الجمع ويكتبها، مثل ٤ زائد ٣ يساوي ٧.
steps:
  - explain: فِي الْحَظِيرَةِ أَرْبَعَةُ خِرَافٍ، ((+)) وَعَادَ خَرُوفَانِ مِنَ الْمَرْعَى. نَضُمُّهَا وَنَعُدُّهَا، فَنَجِدُ سِتَّةً. هَذَا هُوَ الْجَمْعُ. ((+)) نَضَعُ إِشَارَةَ زَائِدٍ مَكَانَ الْوَاوِ، وَنَقْرَأُ جُمْلَةَ الْجَمْعِ. أَرْبَعَةٌ زَائِدَ اثْنَيْنِ يُسَاوِي سِتَّةً.
    heading: نَضُمُّ وَنَعُدُّ
    image: 🐑*4 🐑*2 steps ; text 4 + 2 = 6
    caption: ٤ و ٢
  - ask: complete-sentence
    with: { first: 3, second: 1 }
  - example: نَجْمَعُ خَمْسَةً وَثَلَاثَةً. نَبْدَأُ بِالْخَمْسَةِ، ((+)) وَنُكْمِلُ الْعَدَّ، سِتَّةٌ، سَبْعَةٌ، ثَمَانِيَةٌ. ((+)) نَاتِجُ الْجَمْعِ ثَمَانِيَةٌ.
    heading: نَاتِجُ الْجَمْعِ
    image: frame 5 + 3 ; text 5 + 3 = 8
  - ask: collect-eggs
    with: { first: 6, second: 3 }
  - example: هُنَا أَرْبَعُ بَيْضَاتٍ، وَالْعُلْبَةُ الْأُخْرَى فَارِغَةٌ. ((+)) إِذَا زِدْنَا صِفْرًا، بَقِيَ الْعَدَدُ كَمَا هُوَ.
    heading: الصِّفْرُ فِي الْجَمْعِ
    image: groups 1 4 🥚 & text + & groups 1 0 ; text 4 + 0 = 4
  - ask: find-sum
    with: { first: 7, second: 0 }
  - ask: build-sentence
    with: { first: 2, second: 5 }
  - example: عِنْدَنَا أَرْبَعَةُ أَقْرَاصٍ، وَنُرِيدُ سَبْعَةً. كَمْ نَزِيدُ؟ ((+)) خَمْسَةٌ، سِتَّةٌ، سَبْعَةٌ. زِدْنَا ثَلَاثَةً، ((+)) وَهِيَ الْعَدَدُ النَّاقِصُ.
    heading: الْعَدَدُ النَّاقِصُ
    image: frame 4 + 3 ; text 4 + 3 = 7
    caption: ٤ + ☐ = ٧
  - ask: find-addend
    with: { first: 6, second: 2 }
  - ask: compare-sum
    row: 2
    with: { first: 3, second: 3 }
bank:
  - template: complete-sentence
    vars: { first: 2..5, second: 1..4, total: first + second }
    count: 8
    fill: نُكْمِلُ جُمْلَةَ الْجَمْعِ مِنَ الصُّورَةِ.
    image: groups 1 $first 🐔 & text + & groups 1 $second 🐔
    answer: $first + _${second}_ = _${total}_
    incorrect:
      - ${if(total == 9, 8, total + 1)} => نُعِيدُ عَدَّ الدَّجَاجِ، كُلَّ دَجَاجَةٍ مَرَّةً.
    hint: نَعُدُّ الْمَجْمُوعَةَ الثَّانِيَةَ، ثُمَّ نَعُدُّ الْكُلَّ.
    solution: &solution ${say(first)} زَائِدَ ${say(second, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: 🐔*$first + 🐔*$second steps ; text $first + $second = $total
  - template: collect-eggs
    wordProblem: true
    vars: { first: 3..7, second: 2..9 - first, total: first + second }
    count: 9
    number: جَمَعَ رَامِي بَيْضًا، وَجَمَعَتْ أُخْتُهُ بَيْضًا. كَمْ بَيْضَةً جَمَعَا مَعًا؟
    image: groups 1 $first 🥚 & groups 1 $second 🥚
    answer: $total
    errors:
      - $first => هَذِهِ مَجْمُوعَةٌ وَاحِدَةٌ. نَضُمُّ إِلَيْهَا الْأُخْرَى.
      - ${total - 1} => يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.
    hint: نَعُدُّ الْمَجْمُوعَةَ الْأُولَى، وَنُكْمِلُ الْعَدَّ مَعَ الثَّانِيَةِ.
    solution: *solution
    solutionImage: &frame frame $first + $second ; text $first + $second = $total
  - template: find-sum
    vars: { first: 1..8, second: 0..9 - first, total: first + second }
    where: total > 2
    count: 14
    number: مَا نَاتِجُ الْجَمْعِ؟
    caption: $first + $second = ☐
    answer: $total
    errors:
      - ${if(second == 0, 0, total - 1)} => ${if(second == 0, 'إِذَا زِدْنَا صِفْرًا، بَقِيَ الْعَدَدُ كَمَا هُوَ.', 'يَنْقُصُنَا وَاحِدٌ. نَبْدَأُ الْعَدَّ مِنَ الْعَدَدِ التَّالِي.')}
      - ${total + 1} => عَدَدْنَا خُطْوَةً زَائِدَةً.
    hint: نَبْدَأُ بِالْعَدَدِ الْأَكْبَرِ، وَنُكْمِلُ الْعَدَّ عَلَى أَصَابِعِنَا.
    solution: *solution
    solutionImage: *frame
    exercise: 2
  - template: build-sentence
    vars: { first: 2..4, second: first + 1..9 - first, total: first + second }
    where: distinct(first, second, total - 1)
    count: 6
    fill: نَخْتَارُ عَدَدَيْنِ، لِيَكُونَ هَذَا نَاتِجَ جَمْعِهِمَا.
    answer: _${first}_ + _${second}_ = $total
    anyOrder: true
    incorrect:
      - ${total - 1} => هَذَا يَحْتَاجُ إِلَى وَاحِدٍ، وَلَيْسَ عِنْدَنَا وَاحِدٌ.
    hint: نَتَذَكَّرُ مُكَوِّنَاتِ الْعَدَدِ.
    solution: *solution
    solutionImage: *frame
    exercise: 3
  - template: find-addend
    wordProblem: true
    vars: { first: 2..7, second: 1..9 - first, total: first + second }
    count: 9
    number: جَاءَنَا ${count(total, 'ضَيْفٌ/ضُيُوفٌ')}. عِنْدَنَا هَذِهِ الْأَكْوَابُ، فَكَمْ كُوبًا نَزِيدُ؟
    image: array 1 $first 🥤
    caption: $first + ☐ = $total
    answer: $second
    errors:
      - ${first + total} => جَمَعْنَا الْعَدَدَيْنِ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - $total => هَذَا نَاتِجُ الْجَمْعِ، وَنُرِيدُ مَا نَزِيدُهُ.
    hint: نُكْمِلُ الْعَدَّ حَتَّى النَّاتِجِ، وَنَرْفَعُ إِصْبَعًا كُلَّ مَرَّةٍ.
    solution: *solution
    solutionImage: *frame
    exercise: 3
  - template: compare-sum
    table: |
      sign; offset; firstSign; secondSign
      >; -1; <; =
      <; 1; >; =
      =; 0; >; <
    vars: { first: 2..5, second: 2..3, total: first + second, other: total + offset }
    count: 6
    fill: نَجْمَعُ، ثُمَّ نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $first + $second _${sign}_ $other
    incorrect:
      - $firstSign => نُقَارِنُ نَاتِجَ الْجَمْعِ بِالْعَدَدِ الْآخَرِ.
      - $secondSign => نُقَارِنُ نَاتِجَ الْجَمْعِ بِالْعَدَدِ الْآخَرِ.
    hint: فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    solution: نَاتِجُ الْجَمْعِ ${say(total)}، وَالْعَدَدُ الْآخَرُ ${say(other)}.
    solutionImage: frame $first + $second & frame $other ; text $total $sign $other
    exercise: 4
page:
  rule: فِي الْجَمْعِ أَضُمُّ مَجْمُوعَتَيْنِ. أَقْرَأُ الْإِشَارَةَ + زَائِدَ، وَعَدَدُ الْكُلِّ هُوَ نَاتِجُ الْجَمْعِ.
  example: { text: ١ + ٤ = ٥, image: 🐄 + 🐄*4 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الْجَمْعِ, image: 🐇*3 + 🐇*3 }
    - { text: أَجْمَعُ, items: [٧ + ١ = ☐, ٠ + ٤ = ☐] }
    - { text: أَكْتُبُ الْعَدَدَ النَّاقِصَ, items: [١ + ☐ = ٦, ☐ + ☐ = ٨] }
    - { text: أَجْمَعُ وَأُقَارِنُ, items: [٢ + ٦ ☐ ٩] }
