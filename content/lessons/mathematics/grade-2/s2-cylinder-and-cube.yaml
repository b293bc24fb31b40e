title: المجسمات
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 3
printedPage: 103
syllabus: 10-3
image: 🎲
fewFacts: true
skills:
  - code: identify-cylinder-and-cube
    title: تمييز الأسطوانة والمكعّب وعدّ أوجه المكعّب ورؤوسه
    prerequisite: 2/square-sides-and-vertices
    tip: أعطوا طفلكم علبة فول وصندوقًا مكعّبًا. ليجرّب دحرجتهما، ثم ليلصق ورقة على كلّ وجه من أوجه المكعّب ويعدّ الأوجه والرؤوس.
steps:
  - explain: فِي رِحْلَتِنَا إِلَى سَبَسْطِيَةَ رَأَيْنَا أَعْمِدَةً حَجَرِيَّةً قَدِيمَةً. شَكْلُهَا يُشْبِهُ عُلْبَةَ الْفُولِ! هَذَا الْمُجَسَّمُ اسْمُهُ الْأُسْطُوَانَةُ.
    heading: الْأُسْطُوَانَةُ
    image: svg mathematics-2/stone-columns
  - explain: لِلْأُسْطُوَانَةِ دَائِرَةٌ فِي كُلِّ طَرَفٍ، وَجَانِبٌ مُنْحَنٍ تَتَدَحْرَجُ عَلَيْهِ. أَمَّا الْمُكَعَّبُ، فَكُلُّ جَانِبٍ مِنْهُ مُرَبَّعٌ، وَنُسَمِّيهِ وَجْهًا.
    heading: أُسْطُوَانَةٌ وَمُكَعَّبٌ
    image: solid cylinder color green & solid cube
  - ask: identify-solid
    row: 1
  - ask: sort-objects
  - example: رَأْسُ الْمُكَعَّبِ هُوَ رُكْنُهُ الْمُدَبَّبُ. نَعُدُّ ((+)) أَرْبَعَةَ رُؤُوسٍ فِي الْأَعْلَى، ((+)) وَأَرْبَعَةً فِي الْأَسْفَلِ. لِلْمُكَعَّبِ ثَمَانِيَةُ رُؤُوسٍ.
    heading: رُؤُوسُ الْمُكَعَّبِ
    image: svg mathematics-2/cube-vertices
    caption: ٤ + ٤ = ٨
  - ask: locate-part
    row: 2
  - example: بَعْضُ أَوْجُهِ الْمُكَعَّبِ لَا نَرَاهَا. نَفْتَحُ عُلْبَةً مُكَعَّبَةً، وَنَعُدُّ مُرَبَّعَاتِهَا. لِلْمُكَعَّبِ سِتَّةُ أَوْجُهٍ.
    heading: أَوْجُهُ الْمُكَعَّبِ
    image: net cube faces 4 3 2 1 5 6
  - ask: cube-parts
    row: 2
  - ask: cube-parts
    row: 1
  - example: نَقُصُّ مِنَ الْوَرَقِ مُسْتَطِيلًا وَدَائِرَتَيْنِ. نَلُفُّ الْمُسْتَطِيلَ، وَنُغْلِقُ طَرَفَيْهِ بِالدَّائِرَتَيْنِ. ((+)) صَنَعْنَا أُسْطُوَانَةً!
    heading: نَصْنَعُ مُجَسَّمًا
    image: net cylinder ~ solid cylinder color yellow
  - ask: solid-from-net
    row: 2
  - ask: decorate-cubes
    row: 1
    with: { cubeCount: 2 }
bank:
  - template: identify-solid
    table: &solids |
      solid; name; property
      cylinder; الْأُسْطُوَانَةُ; لِلْأُسْطُوَانَةِ دَائِرَتَانِ وَجَانِبٌ مُنْحَنٍ.
      cube; الْمُكَعَّبُ; أَوْجُهُ الْمُكَعَّبِ كُلُّهَا مُرَبَّعَاتٌ.
    vars: { color: [orange, purple, green] }
    count: 4
    choose: أَيْنَ $name؟
    correct: <solid $solid color $color>
    incorrect:
      - <solid cone color $color> => لِهَذَا الْمُجَسَّمِ دَائِرَةٌ وَاحِدَةٌ، وَطَرَفٌ مُدَبَّبٌ.
      - <solid cuboid 2 2 5 color $color> => فِي هَذَا الْمُجَسَّمِ أَوْجُهٌ مُسْتَطِيلَةٌ طَوِيلَةٌ.
      - <solid sphere color $color> => هَذِهِ كُرَةٌ، وَلَيْسَ لَهَا وَجْهٌ مُسْتَوٍ.
    hint: نَنْظُرُ إِلَى الْأَوْجُهِ. هَلْ هِيَ دَوَائِرُ أَمْ مُرَبَّعَاتٌ؟
    solution: $property
    solutionImage: solid $solid color $color
  - template: sort-objects
    table: |
      cylinder
      🥫
      🥁
      🔋
      🛢️
    sort: نُصَنِّفُ الْأَشْيَاءَ حَسَبَ شَكْلِهَا.
    groups:
      - أُسْطُوَانَةٌ 🔊 => $cylinder، $cylinder2
      - مُكَعَّبٌ 🔊 => 🎲، 🧊
    hint: نَنْظُرُ إِلَى الْأَوْجُهِ. هَلْ هِيَ دَوَائِرُ أَمْ مُرَبَّعَاتٌ؟
    solution: مَا طَرَفَاهُ دَائِرَتَانِ أُسْطُوَانَةٌ، وَمَا أَوْجُهُهُ مُرَبَّعَاتٌ مُكَعَّبٌ.
    solutionImage: table أُسْطُوَانَةٌ | مُكَعَّبٌ / $cylinder | 🎲 / $cylinder2 | 🧊
  - template: cube-parts
    table: &parts |
      countedName; name; partCount; visibleCount; plural; picture
      وَجْهًا; وَجْهٍ; ٦; ٣; الْأَوْجُهِ; net cube faces 4 3 2 1 5 6
      رَأْسًا; رَأْسٍ; ٨; ٧; الرُّؤُوسِ; svg mathematics-2/cube-vertices
    number: كَمْ $countedName لِلْمُكَعَّبِ؟
    image: solid cube
    answer: $partCount
    errors:
      - $visibleCount => عَدَدْنَا مَا نَرَاهُ، وَنَسِينَا مَا اخْتَفَى خَلْفَهُ.
      - $partCount2 => هَذَا عَدَدُ $plural2.
    hint: نَعُدُّ مَا نَرَاهُ، وَمَا لَا نَرَاهُ أَيْضًا.
    solution: عَدَدُ $plural ${say(partCount)}.
    solutionImage: $picture
    exercise: 2
  - template: locate-part
    table: |
      region; name; definition
      face; الْوَجْهُ; الْوَجْهُ سَطْحٌ مُرَبَّعٌ.
      vertex; الرَّأْسُ; الرَّأْسُ رُكْنٌ مُدَبَّبٌ.
    tap: أَيْنَ $name فِي هَذَا الْمُكَعَّبِ؟
    image: solid cube
    regions: $region
    among: face, vertex
    feedback: هَذَا هُوَ $name2.
    hint: هَلْ نَبْحَثُ عَنْ سَطْحٍ، أَمْ عَنْ رُكْنٍ؟
    solution: $definition
    solutionImage: solid cube highlight $region
    exercise: 2
  - template: solid-from-net
    table: *solids
    choose: مَا الْمُجَسَّمُ الَّذِي تُكَوِّنُهُ الْقِطَعُ؟
    image: net $solid
    correct: $name 🔊
    incorrect:
      - $name2 🔊 => $property2
      - الْكُرَةُ 🔊 => لَيْسَ لِلْكُرَةِ وَجْهٌ مُسْتَوٍ.
    hint: نَتَخَيَّلُ الْوَرَقَةَ بَعْدَ أَنْ نُغْلِقَهَا.
    solution: $property
    solutionImage: net $solid ~ solid $solid color yellow
    exercise: 3
  - template: decorate-cubes
    wordProblem: true
    table: *parts
    vars: { cubeCount: 2..4, total: cubeCount * partCount }
    count: 6
    number: تُلْصِقُ رَنَا نَجْمَةً عَلَى كُلِّ $name. كَمْ نَجْمَةً تَحْتَاجُ لِتَزْيِينِ ${count(cubeCount, 'مُكَعَّبٌ/مُكَعَّبَاتٌ', gen)}؟
    answer: $total
    errors:
      - $partCount => هَذِهِ نُجُومُ مُكَعَّبٍ وَاحِدٍ.
      - ${cubeCount * partCount2} => هَذَا عَدَدُ $plural2.
    hint: نَجِدُ نُجُومَ مُكَعَّبٍ وَاحِدٍ، ثُمَّ نُكَرِّرُ الْجَمْعَ.
    solution: عَدَدُ $plural فِي كُلِّ مُكَعَّبٍ ${say(partCount)}.
    solutionImage: text $partCount${repeat(join([' +', partCount], ' '), cubeCount - 1)} | = $total
    exercise: 2
page:
  rule: لِلْأُسْطُوَانَةِ دَائِرَتَانِ وَجَانِبٌ مُنْحَنٍ. وَلِلْمُكَعَّبِ ٦ أَوْجُهٍ مُرَبَّعَةٍ، وَ٨ رُؤُوسٍ.
  example: { text: الطَّبْلُ أُسْطُوَانَةٌ، وَقِطْعَةُ الثَّلْجِ مُكَعَّبٌ, image: 🥁 🧊 }
  exercises:
    - { text: أُسَمِّي كُلَّ مُجَسَّمٍ, image: solid cube & solid cylinder }
    - { text: أُكْمِلُ لِمُكَعَّبَيْنِ مَعًا, items: [الْأَوْجُهُ ☐, الرُّؤُوسُ ☐] }
    - { text: مَاذَا أَصْنَعُ مِنْ هَذِهِ الْقِطَعِ؟, items: [سِتَّةُ مُرَبَّعَاتٍ, مُسْتَطِيلٌ وَدَائِرَتَانِ] }
