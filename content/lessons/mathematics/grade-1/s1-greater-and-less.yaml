title: 'المقارنة بين عددين: أكبر من وأصغر من'
semester: 1
unit: 2
unitTitle: مقارنة الأعداد من ١ إلى ٩
order: 1
printedPage: 33
syllabus: 2-1
image: 🐊
skills:
  - code: compare-greater-less-to-9
    title: أكبر من وأصغر من ضمن ٩
    prerequisite: 1/count-to-9
    tip: صفّوا أكوابًا وملاعق، وليضع طفلكم ملعقة في كلّ كوب ليرى أيّهما أكثر، ثم ليفتح إصبعيه نحو العدد الأكبر.
steps:
  - explain: هَلِ الْقِطَطُ أَكْثَرُ، أَمِ الصُّحُونُ؟ ((+)) نُعْطِي كُلَّ قِطَّةٍ صَحْنًا، ((+)) فَتَبْقَى قِطَّتَانِ بِلَا صَحْنٍ. الْقِطَطُ أَكْثَرُ. خَمْسَةٌ أَكْبَرُ مِنْ ثَلَاثَةٍ.
    heading: أَيُّهُمَا أَكْثَرُ؟
    image: svg mathematics-1/s1-cats-and-bowls
  - ask: choose-larger-set
    with: { larger: 6, gap: 2 }
  - example: نَكْتُبُ الْمُقَارَنَةَ بِإِشَارَةٍ. ((+)) فَتْحَتُهَا نَحْوَ الْعَدَدِ الْأَكْبَرِ، وَرَأْسُهَا نَحْوَ الْأَصْغَرِ. نَقْرَأُ مِنَ الْيَمِينِ، أَرْبَعَةٌ أَكْبَرُ مِنْ وَاحِدٍ.
    heading: إِشَارَةُ أَكْبَرَ مِنْ
    image: svg mathematics-1/s1-greater-sign
    caption: ٤ > ١
  - ask: compare-sets
    row: 1
    with: { larger: 7, smaller: 4 }
  - example: هُنَا الْعَدَدُ الْأَصْغَرُ عَلَى الْيَمِينِ. ((+)) تَدُورُ الْإِشَارَةُ، لِتَبْقَى فَتْحَتُهَا نَحْوَ الْأَكْبَرِ. نَقْرَأُ، اِثْنَانِ أَصْغَرُ مِنْ خَمْسَةٍ.
    heading: إِشَارَةُ أَصْغَرَ مِنْ
    image: svg mathematics-1/s1-less-sign
    caption: ٢ < ٥
  - ask: compare-sets
    row: 2
    with: { larger: 8, smaller: 5 }
  - ask: read-comparison
    row: 2
    with: { larger: 6, smaller: 3 }
  - ask: compare-ages
    row: 1
    with: { larger: 9, smaller: 6 }
  - ask: compare-numerals
    row: 2
    with: { larger: 8, smaller: 7 }
bank:
  - template: choose-larger-set
    table: |
      picture; largerSet; smallerSet
      groups 1 $smaller 🌳 & groups 1 $larger 🐦; 🐦; 🌳
      groups 1 $larger 🌳 & groups 1 $smaller 🐦; 🌳; 🐦
    vars: { larger: 4..9, gap: 1..2, smaller: larger - gap }
    count: 8
    choose: أَيُّهُمَا أَكْثَرُ، الطُّيُورُ أَمِ الْأَشْجَارُ؟
    image: $picture
    correct: $largerSet
    incorrect:
      - $smallerSet => هَذِهِ أَقَلُّ. نَعُدُّ، وَلَا نَنْظُرُ إِلَى الْحَجْمِ.
    hint: نَضَعُ طَائِرًا عَلَى كُلِّ شَجَرَةٍ. مَاذَا يَزِيدُ؟
    solution: الْعَدَدُ ${say(larger)} أَكْبَرُ مِنْ ${say(smaller, gen)}.
    solutionImage: pictograph $largerSet=$larger $smallerSet=$smaller symbol 🔵
  - template: compare-sets
    table: &signs |
      sign; opposite; relation; oppositeRelation; isGreater
      >; <; أَكْبَرُ مِنْ; أَصْغَرُ مِنْ; 1
      <; >; أَصْغَرُ مِنْ; أَكْبَرُ مِنْ; 0
    vars: &operands
      larger: 3..9
      smaller: 1..larger - 1
      first: if(isGreater == 1, larger, smaller)
      second: if(isGreater == 1, smaller, larger)
    count: 10
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    image: groups 1 $first 🍊 & groups 1 $second 🍊
    answer: $first _${sign}_ $second
    incorrect:
      - $opposite => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    hint: نَبْحَثُ عَنِ الْمَجْمُوعَةِ الْأَكْثَرِ، وَنَفْتَحُ الْإِشَارَةَ نَحْوَهَا.
    solution: الْعَدَدُ ${say(first)} $relation ${say(second, gen)}.
    solutionImage: frame $first & frame $second ; text $first $sign $second
    exercise: 2
  - template: read-comparison
    table: *signs
    vars: *operands
    count: 6
    choose: كَيْفَ نَقْرَأُ الْإِشَارَةَ هُنَا؟
    caption: $first $sign $second
    correct: $relation 🔊
    incorrect:
      - $oppositeRelation 🔊 => نَبْدَأُ الْقِرَاءَةَ بِالْعَدَدِ الَّذِي عَلَى الْيَمِينِ.
    hint: هَلِ الْعَدَدُ الَّذِي عَلَى الْيَمِينِ هُوَ الْأَكْبَرُ، أَمِ الْأَصْغَرُ؟
    solution: الْعَدَدُ ${say(first)} $relation ${say(second, gen)}.
    solutionImage: frame $first & frame $second ; text $first $sign $second
    exercise: 2
  - template: compare-ages
    wordProblem: true
    table: *signs
    vars: *operands
    count: 6
    choose: هَذَا عُمْرُ سَامِي، وَهَذَا عُمْرُ أُخْتِهِ. مَنِ الْأَصْغَرُ؟
    image: table 👦 | 👧 / $first | $second
    correct: ${if(isGreater == 1, '👧', '👦')}
    incorrect:
      - ${if(isGreater == 1, '👦', '👧')} => هَذَا الْعُمْرُ أَكْبَرُ، وَنُرِيدُ الْأَصْغَرَ.
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: الْعَدَدُ ${say(smaller)} أَصْغَرُ مِنْ ${say(larger, gen)}.
    solutionImage: numbers 1 9 mark $smaller $larger ; text $smaller < $larger
  - template: compare-numerals
    table: *signs
    vars: *operands
    count: 12
    fill: نَخْتَارُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    answer: $first _${sign}_ $second
    incorrect:
      - $opposite => فَتْحَةُ الْإِشَارَةِ تَكُونُ نَحْوَ الْعَدَدِ الْأَكْبَرِ.
    hint: حِينَ نَعُدُّ، نَصِلُ إِلَى الْعَدَدِ الْأَصْغَرِ أَوَّلًا.
    solution: الْعَدَدُ ${say(first)} $relation ${say(second, gen)}.
    solutionImage: frame $first & frame $second ; text $first $sign $second
    exercise: 2
page:
  title: المقارنة بين عددين
  rule: أَعُدُّ وَأُقَارِنُ، وَأَجْعَلُ فَتْحَةَ الْإِشَارَةِ نَحْوَ الْعَدَدِ الْأَكْبَرِ. وَإِذَا تَسَاوَى الْعَدَدَانِ أَكْتُبُ =.
  example: { text: ٦ > ٢, image: groups 1 6 🍐 & groups 1 2 🍐 }
  exercises:
    - { text: أُحَوِّطُ الْمَجْمُوعَةَ الْأَكْثَرَ, image: groups 1 3 🐤 & groups 1 4 🐤 }
    - { text: أَضَعُ الْإِشَارَةَ الْمُنَاسِبَةَ, items: [٩ ☐ ٤, ١ ☐ ٧, ٥ ☐ ٥] }
    - { text: أَكْتُبُ عَدَدًا مُنَاسِبًا, items: [☐ > ٦, ☐ < ٣, ☐ = ٨] }
