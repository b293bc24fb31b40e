title: متوازي المستطيلات والمكعب والكرة
semester: 2
unit: 11
unitTitle: الهندسة
order: 3
printedPage: 93
syllabus: 11-3
image: 🎲
fewFacts: true
skills:
  - code: name-cuboid-cube-sphere
    title: تمييز متوازي المستطيلات والمكعّب والكرة
    prerequisite: 1/name-four-plane-shapes
    tip: ضعوا في كيس برتقالة وحجر نرد وعلبة معجون أسنان. ليمدّ طفلكم يده ويسمِّ شكل ما يلمسه قبل أن يخرجه.
steps:
  - explain: فَتَحَ بَاسِلٌ حَقِيبَةَ الرِّحْلَةِ، فَتَدَحْرَجَتْ بُرْتُقَالَةٌ! إِنَّهَا مُدَوَّرَةٌ مِنْ كُلِّ جِهَةٍ. شَكْلُهَا كُرَةٌ.
    heading: الْكُرَةُ
    image: 🍊 & solid sphere color orange
  - explain: وَوَجَدَ حَجَرَ نَرْدٍ، نَرَى مُرَبَّعًا فِي كُلِّ جِهَةٍ مِنْهُ. هَذَا مُكَعَّبٌ. ((+)) وَعُلْبَةُ الْعَصِيرِ نَرَى فِيهَا مُسْتَطِيلَاتٍ. شَكْلُهَا مُتَوَازِي مُسْتَطِيلَاتٍ.
    heading: الْمُكَعَّبُ وَمُتَوَازِي الْمُسْتَطِيلَاتِ
    image: 🎲 & solid cube color red ; 🧃 & solid cuboid 3 2 6 color green
  - example: مَا شَكْلُ قِطْعَةِ الثَّلْجِ؟ ((+)) نُقَلِّبُهَا، فَنَرَى مُرَبَّعًا فِي كُلِّ جِهَةٍ. ((+)) إِنَّهَا مُكَعَّبٌ.
    heading: نَنْظُرُ مِنْ كُلِّ جِهَةٍ
    image: 🧊 ~ 🧊 & shape square ~ 🧊 & solid cube
  - ask: object-shape
    row: 1
  - ask: name-solid
    row: 3
  - ask: match-objects
    with: { sphere: 🏀, cube: 🎲, cuboid: 📕 }
  - example: هَذِهِ عُلْبَةُ حَلْوَى وَاقِفَةٌ، شَكْلُهَا مُتَوَازِي مُسْتَطِيلَاتٍ. ((+)) نَضَعُهَا عَلَى جَنْبِهَا، فَيَبْقَى شَكْلُهَا كَمَا هُوَ.
    heading: الشَّكْلُ لَا يَتَغَيَّرُ
    image: solid cuboid 2 2 5 color purple ~ solid cuboid 5 2 2 color purple
  - sort: نَضَعُ كُلَّ شَيْءٍ مَعَ شَكْلِهِ.
    groups:
      - <solid sphere> => ⚽، 🍊
      - <solid cube> => 🎲، 🧊
      - <solid cuboid 3 2 6> => 🧃، 📕
    hint: أَهُوَ مُدَوَّرٌ؟ أَمْ نَرَى فِيهِ مُرَبَّعَاتٍ، أَمْ مُسْتَطِيلَاتٍ؟
    solution: الْمُدَوَّرُ كُرَةٌ. النَّرْدُ وَالثَّلْجُ مُكَعَّبَانِ. وَشَكْلُ الْعُلْبَةِ وَالْكِتَابِ مُتَوَازِي مُسْتَطِيلَاتٍ.
    solutionImage: solid sphere & solid cube & solid cuboid 3 2 6 ; ⚽🍊 & 🎲🧊 & 🧃📕
  - ask: count-objects
    row: 1
    with: { ballCount: 2, diceCount: 2 }
bank:
  - template: object-shape
    wordProblem: true
    table: |
      object; figure; firstFigure; secondFigure; explanation
      ⚽; sphere; cube; cuboid 6 2 3; هَذَا مُدَوَّرٌ مِنْ كُلِّ جِهَةٍ، فَهُوَ كُرَةٌ.
      🧶; sphere; cube; cuboid 6 2 3; هَذَا مُدَوَّرٌ مِنْ كُلِّ جِهَةٍ، فَهُوَ كُرَةٌ.
      🎲; cube; sphere; cuboid 6 2 3; نَرَى مُرَبَّعًا فِي كُلِّ جِهَةٍ، فَهُوَ مُكَعَّبٌ.
      🧃; cuboid 3 2 6; cube; sphere; نَرَى فِيهِ مُسْتَطِيلَاتٍ، فَهُوَ مُتَوَازِي مُسْتَطِيلَاتٍ.
      📘; cuboid 4 1 6; cube; sphere; نَرَى فِيهِ مُسْتَطِيلَاتٍ، فَهُوَ مُتَوَازِي مُسْتَطِيلَاتٍ.
    choose: اِشْتَرَيْنَا هَذَا مِنَ السُّوقِ. أَيُّ شَكْلٍ يُشْبِهُهُ؟
    image: $object
    correct: <solid $figure>
    incorrect:
      - <solid $firstFigure> => $explanation
      - <solid $secondFigure> => $explanation
    hint: أَهُوَ مُدَوَّرٌ؟ أَمْ نَرَى فِيهِ مُرَبَّعَاتٍ، أَمْ مُسْتَطِيلَاتٍ؟
    solution: $explanation
    solutionImage: $object & solid $figure
  - template: name-solid
    table: |
      figure; object; name; flatName; otherName; otherFeedback
      sphere color green; ⚽; كُرَةٌ; دَائِرَةٌ; مُكَعَّبٌ; الْمُكَعَّبُ نَرَى مُرَبَّعًا فِي كُلِّ جِهَةٍ مِنْهُ.
      cube color yellow; 🎲; مُكَعَّبٌ; مُرَبَّعٌ; كُرَةٌ; الْكُرَةُ مُدَوَّرَةٌ مِنْ كُلِّ جِهَةٍ.
      cuboid 7 2 3 color red; 🧃; مُتَوَازِي مُسْتَطِيلَاتٍ; مُسْتَطِيلٌ; مُكَعَّبٌ; الْمُكَعَّبُ نَرَى مُرَبَّعًا فِي كُلِّ جِهَةٍ مِنْهُ.
      cuboid 6 4 1 color orange; 📕; مُتَوَازِي مُسْتَطِيلَاتٍ; مُسْتَطِيلٌ; مُكَعَّبٌ; الْمُكَعَّبُ نَرَى مُرَبَّعًا فِي كُلِّ جِهَةٍ مِنْهُ.
    choose: مَا اسْمُ هَذَا الشَّكْلِ؟
    image: solid $figure
    correct: $name 🔊
    incorrect:
      - $flatName 🔊 => هَذَا اسْمُ شَكْلٍ مُسَطَّحٍ كَالْوَرَقَةِ، وَشَكْلُنَا لَيْسَ مُسَطَّحًا.
      - $otherName 🔊 => $otherFeedback
    hint: أَيُشْبِهُ الْبُرْتُقَالَةَ، أَمْ حَجَرَ النَّرْدِ، أَمْ عُلْبَةَ الْعَصِيرِ؟
    solution: اِسْمُ هَذَا الشَّكْلِ $name.
    solutionImage: solid $figure & $object
  - template: match-objects
    vars: { sphere: [🏀, 🍊, ⚾], cube: [🎲, 🧊], cuboid: [🧃, 📕] }
    count: 6
    match: نَصِلُ كُلَّ شَيْءٍ بِاسْمِ شَكْلِهِ.
    pairs:
      - $sphere => كُرَةٌ 🔊
      - $cube => مُكَعَّبٌ 🔊
      - $cuboid => مُتَوَازِي مُسْتَطِيلَاتٍ 🔊
    hint: أَهُوَ مُدَوَّرٌ؟ أَمْ نَرَى فِيهِ مُرَبَّعَاتٍ، أَمْ مُسْتَطِيلَاتٍ؟
    solution: الْكُرَةُ مُدَوَّرَةٌ. فِي الْمُكَعَّبِ مُرَبَّعَاتٌ، وَفِي مُتَوَازِي الْمُسْتَطِيلَاتِ مُسْتَطِيلَاتٌ.
    solutionImage: $sphere & $cube & $cuboid ; solid sphere & solid cube & solid cuboid 3 2 6
  - template: count-objects
    table: |
      name; isSphere
      كُرَةٌ; 1
      مُكَعَّبٌ; 0
    vars:
      ballCount: 1..3
      diceCount: 1..3
      objectCount: if(isSphere == 1, ballCount + 2, diceCount + 1)
    count: 8
    number: كَمْ شَيْئًا شَكْلُهُ $name؟
    image: 🍊${repeat('🎲', diceCount)}🧃${repeat('⚽', ballCount)}🧊🏀
    answer: $objectCount
    errors:
      - ${ballCount + diceCount + 4} => عَدَدْنَا أَشْكَالًا مِنْ نَوْعٍ آخَرَ.
      - ${objectCount - 1} => بَقِيَ شَكْلٌ لَمْ نَعُدَّهُ.
    hint: نَلْمِسُ كُلَّ شَكْلٍ مَطْلُوبٍ، وَنَعُدُّهُ مَرَّةً وَاحِدَةً.
    solution: لِهَذِهِ الْأَشْيَاءِ الشَّكْلُ نَفْسُهُ، وَعَدَدُهَا ${say(objectCount)}.
    solutionImage: ${if(isSphere == 1, join(['🍊', repeat('⚽', ballCount), '🏀'], ''), join([repeat('🎲', diceCount), '🧊'], ''))} ; text $objectCount
    exercise: 2
page:
  rule: الْكُرَةُ مُدَوَّرَةٌ مِنْ كُلِّ جِهَةٍ. أَرَى فِي الْمُكَعَّبِ مُرَبَّعَاتٍ، وَفِي مُتَوَازِي الْمُسْتَطِيلَاتِ مُسْتَطِيلَاتٍ.
  example: { text: كُرَةٌ، مُكَعَّبٌ، مُتَوَازِي مُسْتَطِيلَاتٍ, image: solid sphere & solid cube & solid cuboid 3 2 6 }
  exercises:
    - { text: أُسَمِّي شَكْلَ كُلِّ شَيْءٍ, image: 📗 🏐 🧊 }
    - { text: أَعُدُّ الْكُرَاتِ، ثُمَّ الْمُكَعَّبَاتِ, image: ⚾ 🎲 🏀 🧊 ⚽ }
