title: مكونات الأعداد (ثانيًا)
semester: 1
unit: 3
unitTitle: الجمع ضمن العدد ٩
order: 3
printedPage: 64
syllabus: 3-3
image: 📿
skills:
  - code: number-pairs-to-9
    title: مكوّنات الأعداد من ٦ إلى ٩
    prerequisite: 1/number-pairs-to-5
    tip: انظموا ٧ خرزات أو حبّات معكرونة في خيط، وليحرّكها طفلكم حبّة حبّة من طرف إلى طرف ويقل المكوّنين كلّ مرّة.
steps:
  - explain: فِي عِقْدِ هِبَةَ سِتُّ خَرَزَاتٍ. سِتَّةٌ وَصِفْرٌ. ((+)) نُحَرِّكُ خَرَزَةً، خَمْسَةٌ وَوَاحِدٌ. ((+)) ثُمَّ أَرْبَعَةٌ وَاثْنَانِ، ((+)) ثُمَّ ثَلَاثَةٌ وَثَلَاثَةٌ. يَصْغُرُ مُكَوِّنٌ وَيَكْبُرُ الْآخَرُ، وَتَبْقَى الْخَرَزَاتُ سِتًّا.
    heading: مُكَوِّنَاتُ الْعَدَدِ ٦
    image: svg mathematics-1/s1-six-beads
  - ask: read-beads
    with: { total: 8, first: 7 }
  - ask: continue-pattern
    with: { total: 7, first: 6 }
  - example: فِي هَذَا الصَّفِّ سِتَّةٌ وَثَلَاثَةٌ، وَكُلُّهَا تِسْعَةٌ. ((+)) نُبَدِّلُ الْمُكَوِّنَيْنِ، ثَلَاثَةٌ وَسِتَّةٌ. مَا زَالَتْ تِسْعَةً!
    heading: نُبَدِّلُ الْمُكَوِّنَيْنِ
    image: array 1 9 split 6 ; array 1 9 split 3
    caption: ٦ و ٣ ، ٣ و ٦
  - ask: sort-pairs
    with: { smallTotal: 6, largeTotal: 9, first: 2 }
  - example: الثَّمَانِيَةُ خَمْسَةٌ وَكَمْ؟ ((+)) نُكْمِلُ بَعْدَ الْخَمْسَةِ، سِتَّةٌ، سَبْعَةٌ، ثَمَانِيَةٌ. أَضَفْنَا ثَلَاثَةَ أَقْرَاصٍ. ((+)) الثَّمَانِيَةُ خَمْسَةٌ وَثَلَاثَةٌ.
    heading: الْمُكَوِّنُ النَّاقِصُ
    image: frame 5 + 3 ; text 8 = 5 و 3
  - ask: complete-bond
    with: { total: 9, first: 2 }
  - ask: find-hidden-beads
    with: { total: 6, first: 2 }
  - ask: build-special-pair
    row: 2
  - homeTask: نَنْظِمُ ثَمَانِيَ حَبَّاتِ مَعْكَرُونَةٍ فِي خَيْطٍ. نُحَرِّكُهَا حَبَّةً حَبَّةً، وَنَكْتُبُ كُلَّ مُكَوِّنَيْنِ نَجِدُهُمَا.
    image: 🧵 📝
bank:
  - template: read-beads
    vars: { total: 6..9, first: 1..total - 1, second: total - first }
    count: 10
    fill: نُكْمِلُ مُكَوِّنَيِ الْعَدَدِ مِنَ الصُّورَةِ.
    image: array 1 $total split $first
    answer: $total = _${first}_ و _${second}_
    anyOrder: true
    incorrect:
      - ${max(first, second) + 1} => نُعِيدُ عَدَّ كُلِّ لَوْنٍ وَحْدَهُ.
    hint: نَعُدُّ الْأَزْرَقَ، ثُمَّ نَعُدُّ الْأَصْفَرَ.
    solution: &solution ${say(first)} وَ${say(second)} مُكَوِّنَانِ لِلْعَدَدِ ${say(total, gen)}.
    solutionImage: array 1 $total split $first ; text $total = $first و $second
  - template: continue-pattern
    vars: { total: 6..9, first: 2..total, second: total - first }
    count: 7
    number: نُحَرِّكُ خَرَزَةً كُلَّ مَرَّةٍ. مَا الْمُكَوِّنُ النَّاقِصُ؟
    image: text $total = $first و $second | $total = ${first - 1} و ${second + 1} | $total = ${first - 2} و ☐
    answer: ${second + 2}
    errors:
      - $second => صَغُرَ الْمُكَوِّنُ الْأَوَّلُ، فَيَكْبُرُ الثَّانِي.
      - ${second + 1} => اِنْتَقَلَتْ خَرَزَةٌ أُخْرَى، فَنَزِيدُ وَاحِدًا.
    hint: إِذَا نَقَصَ مُكَوِّنٌ وَاحِدًا، زَادَ الْآخَرُ وَاحِدًا.
    solution: ${say(first - 2)} وَ${say(second + 2)} مُكَوِّنَانِ لِلْعَدَدِ ${say(total, gen)}.
    solutionImage: frame ${first - 2} + ${second + 2} ; text $total = ${first - 2} و ${second + 2}
    exercise: 2
  - template: sort-pairs
    vars: { smallTotal: 6..7, largeTotal: 8..9, first: 1..2 }
    count: 5
    sort: نَضَعُ كُلَّ مُكَوِّنَيْنِ مَعَ عَدَدِهِمَا.
    groups:
      - $smallTotal => $first و ${smallTotal - first}، ${smallTotal - first} و $first
      - $largeTotal => ٥ و ${largeTotal - 5}، $largeTotal و ٠
    hint: نَرْفَعُ أَصَابِعَ لِكُلِّ مُكَوِّنٍ، وَنَعُدُّهَا مَعًا.
    solution: نَعُدُّ الْمُكَوِّنَيْنِ مَعًا، فَنَعْرِفُ عَدَدَهُمَا.
    solutionImage: frame $first + ${smallTotal - first} & text $smallTotal ; frame 5 + ${largeTotal - 5} & text $largeTotal
  - template: complete-bond
    vars: { total: 6..9, first: 2..total, second: total - first }
    count: 11
    number: الْعَدَدُ كُلُّهُ فِي الْأَعْلَى. مَا الْمُكَوِّنُ النَّاقِصُ؟
    image: bond $total $first ?
    answer: $second
    errors:
      - $total => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => يَصِيرُ الْمُكَوِّنَانِ مَعًا أَكْثَرَ مِنَ الْعَدَدِ.
    hint: نُكْمِلُ الْعَدَّ بَعْدَ الْمُكَوِّنِ، وَنَرْفَعُ إِصْبَعًا كُلَّ مَرَّةٍ.
    solution: *solution
    solutionImage: frame $first + $second ; text $total = $first و $second
    exercise: 2
  - template: find-hidden-beads
    wordProblem: true
    vars: { total: 6..9, first: 2..5, second: total - first }
    count: 8
    number: مَعَ هِبَةَ ${count(total, 'خَرَزَةٌ/خَرَزَاتٌ')}. نَرَى بَعْضَهَا، فَكَمْ خَبَّأَتْ فِي يَدِهَا؟
    image: 🔵*$first ✊
    caption: $total = $first و ☐
    answer: $second
    errors:
      - $total => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ الْجُزْءَ النَّاقِصَ.
      - ${second + 1} => يَصِيرُ الْمُكَوِّنَانِ مَعًا أَكْثَرَ مِنَ الْعَدَدِ.
    hint: نُكْمِلُ الْعَدَّ بَعْدَ الْمُكَوِّنِ، وَنَرْفَعُ إِصْبَعًا كُلَّ مَرَّةٍ.
    solution: *solution
    solutionImage: frame $first + $second ; text $total = $first و $second
    exercise: 2
  - template: build-special-pair
    table: |
      kind; total; first; second
      مُتَسَاوِيَيْنِ; 6; 3; 3
      مُتَتَالِيَيْنِ; 9; 4; 5
      مُتَسَاوِيَيْنِ; 8; 4; 4
      مُتَتَالِيَيْنِ; 7; 3; 4
    fill: نَخْتَارُ مُكَوِّنَيْنِ $kind لِهَذَا الْعَدَدِ.
    image: array 1 $total
    answer: $total = _${first}_ و _${second}_
    anyOrder: true
    incorrect:
      - ${first - 1} => هَذَا صَغِيرٌ. نَقْسِمُ الْأَقْرَاصَ عِنْدَ وَسَطِهَا.
      - ${second + 1} => هَذَا كَبِيرٌ. نَقْسِمُ الْأَقْرَاصَ عِنْدَ وَسَطِهَا.
    hint: الْمُتَسَاوِيَانِ مُتَمَاثِلَانِ، وَالْمُتَتَالِيَانِ أَحَدُهُمَا يَلِي الْآخَرَ.
    solution: *solution
    solutionImage: array 1 $total split $first ; text $total = $first و $second
    exercise: 3
page:
  rule: لِأَجِدَ مُكَوِّنَاتِ عَدَدٍ كُلَّهَا، أَنْقُلُ وَاحِدًا كُلَّ مَرَّةٍ مِنْ مُكَوِّنٍ إِلَى الْآخَرِ.
  example: { text: ٧ = ٦ و ١, image: array 1 7 split 6 }
  exercises:
    - { text: أَكْتُبُ الْمُكَوِّنَيْنِ, image: array 1 9 split 2, items: [٩ = ☐ و ☐] }
    - { text: أَكْتُبُ الْمُكَوِّنَ النَّاقِصَ, items: [٨ = ٢ و ☐, ٦ = ٦ و ☐] }
    - { text: أَرْسُمُ ٦ خَرَزَاتٍ، وَأُلَوِّنُهَا بِلَوْنَيْنِ بِالتَّسَاوِي }
