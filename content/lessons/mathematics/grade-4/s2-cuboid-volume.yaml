title: حجم متوازي المستطيلات
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 6
printedPage: 101
syllabus: 10-6
image: 📦
skills:
  - code: volume-in-unit-cubes
    title: إيجاد الحجم بعدّ الوحدات المكعّبة والطبقات
    prerequisite: 2/identify-cylinder-and-cube
    tip: ابنوا من مكعّبات السكّر أو اللعب طبقة مستطيلة، وليتوقّع طفلكم عدد المكعّبات في ثلاث طبقات مثلها، ثم يبنيها ويعدّها.
steps:
  - explain: صُنْدُوقُ الصَّابُونِ النَّابُلُسِيِّ مُتَوَازِي مُسْتَطِيلَاتٍ. لَهُ ((+)) سِتَّةُ أَوْجُهٍ، ((+)) وَاثْنَا عَشَرَ حَرْفًا، ((+)) وَثَمَانِيَةُ رُؤُوسٍ. وَكَذَلِكَ الْمُكَعَّبُ.
    heading: أَوْجُهٌ وَأَحْرُفٌ وَرُؤُوسٌ
    image: solid cuboid 4 2 3 focus face edge vertex
  - ask: count-elements
  - example: الْمُكَعَّبُ الصَّغِيرُ وَحْدَةٌ مُكَعَّبَةٌ، وَحَجْمُ الْمُجَسَّمِ عَدَدُ وَحَدَاتِهِ الْمُكَعَّبَةِ. فِي أَعْمِدَةِ هَذَا الدَّرَجِ وَاحِدَةٌ، وَاثْنَتَانِ، وَثَلَاثٌ. ((+)) فَحَجْمُهُ سِتُّ وَحَدَاتٍ مُكَعَّبَةٍ.
    heading: الْحَجْمُ عَدَدُ الْمُكَعَّبَاتِ
    image: svg mathematics-4/stepped-solid-3-2-1 ; text 1 + 2 + 3 = 6
  - ask: stepped-solid
  - video:
      - explain: مَلَأْنَا الصُّنْدُوقَ بِمُكَعَّبَاتِ الصَّابُونِ. بَعْضُهَا مَخْفِيٌّ، فَكَيْفَ نَعُدُّهَا؟
        image: solid cuboid 4 2 3 cubes color yellow
      - explain: نَبْدَأُ بِطَبَقَةٍ وَاحِدَةٍ. فِيهَا صَفَّانِ، فِي كُلِّ صَفٍّ أَرْبَعَةُ مُكَعَّبَاتٍ.
        image: solid cuboid 4 2 1 cubes color yellow
        caption: ٤ × ٢ = ٨
      - explain: الطَّبَقَاتُ مُتَمَاثِلَةٌ. ثَمَانِيَةٌ، ((+)) سِتَّةَ عَشَرَ، ((+)) أَرْبَعَةٌ وَعِشْرُونَ. نَضْرِبُ مُكَعَّبَاتِ الطَّبَقَةِ فِي عَدَدِ الطَّبَقَاتِ.
        image: svg mathematics-4/cuboid-layers
        caption: ٨ × ٣ = ٢٤ وَحْدَةً مُكَعَّبَةً
  - ask: layer-size
    with: { a: 3, b: 3, c: 2 }
  - example: نَنْظُرُ إِلَى الطَّبَقَةِ الْعُلْيَا. ((+)) خَمْسَةٌ فِي ثَلَاثَةٍ، خَمْسَةَ عَشَرَ مُكَعَّبًا. وَهُنَا طَبَقَتَانِ، ((+)) فَالْحَجْمُ ثَلَاثُونَ وَحْدَةً مُكَعَّبَةً.
    heading: نَحْسُبُ بِالطَّبَقَاتِ
    image: solid cuboid 5 3 2 cubes ; text 5 × 3 = 15 | 15 × 2 = 30
  - ask: volume
    with: { a: 4, b: 3, c: 3 }
  - ask: candy-box
  - ask: layer-count
bank:
  - template: count-elements
    table: |
      kind
      cuboid
      cube
    match: نَصِلُ أَجْزَاءَ الْمُجَسَّمِ بِأَعْدَادِهَا.
    image: solid $kind
    pairs:
      - الْأَوْجُهُ => ٦
      - الرُّؤُوسُ => ٨
      - الْأَحْرُفُ => ١٢
    hint: الْوَجْهُ سَطْحٌ، وَالْحَرْفُ خَطٌّ، وَالرَّأْسُ نُقْطَةٌ. نَعُدُّ الْمَخْفِيَّ أَيْضًا.
    solution: لَهُ ٦ أَوْجُهٍ، وَ١٢ حَرْفًا، وَ٨ رُؤُوسٍ.
    solutionImage: solid $kind focus face edge vertex
  - template: stepped-solid
    table: |
      picture; addends; total; tallest; columnCount
      svg mathematics-4/stepped-solid-4-2-1; ١ + ٢ + ٤; 7; 4; 3
      svg mathematics-4/stepped-solid-3-2-2-1; ١ + ٢ + ٢ + ٣; 8; 3; 4
      svg mathematics-4/stepped-solid-3-3-2-1; ١ + ٢ + ٣ + ٣; 9; 3; 4
      svg mathematics-4/stepped-solid-4-3-2-1; ١ + ٢ + ٣ + ٤; 10; 4; 4
    number: مَا حَجْمُ الْمُجَسَّمِ بِالْوَحَدَاتِ الْمُكَعَّبَةِ؟
    image: $picture
    answer: $total
    errors:
      - ${tallest * columnCount} => الْأَعْمِدَةُ لَيْسَتْ كُلُّهَا مُتَسَاوِيَةً، فَنَجْمَعُ وَلَا نَضْرِبُ.
    hint: نَعُدُّ الْمُكَعَّبَاتِ عَمُودًا عَمُودًا، وَلَا نَعُدُّ الْأَوْجُهَ.
    solution: الْحَجْمُ $total وَحَدَاتٍ مُكَعَّبَةٍ.
    solutionImage: $picture ; text $addends = $total
    exercise: 2
  - template: layer-size
    vars: { a: 3..5, b: 2..4, c: 2..4 }
    where: b != c && (a != 4 || b != 2)
    count: 7
    number: كَمْ مُكَعَّبًا فِي الطَّبَقَةِ الْعُلْيَا؟
    image: solid cuboid $a $b $c cubes color green
    answer: ${a * b}
    errors:
      - ${a * c} => هَذِهِ مُكَعَّبَاتُ الْوَجْهِ الْأَمَامِيِّ. نَنْظُرُ مِنَ الْأَعْلَى.
      - ${a * b * c} => هَذِهِ مُكَعَّبَاتُ الطَّبَقَاتِ كُلِّهَا.
      - $a => هَذَا صَفٌّ وَاحِدٌ مِنَ الطَّبَقَةِ.
    hint: نَعُدُّ صُفُوفَ السَّطْحِ الْعُلْوِيِّ، وَمُكَعَّبَاتِ كُلِّ صَفٍّ.
    solution: عَدَدُ مُكَعَّبَاتِ الطَّبَقَةِ $a × $b = ${a * b}.
    solutionImage: solid cuboid $a $b 1 cubes color green
    exercise: 2
  - template: volume
    vars: { a: 2..5, b: 2..4, c: 2..4 }
    where: a * b * c != 30 && (a != 4 || b != 2)
    count: 14
    number: مَا حَجْمُ الْمُجَسَّمِ بِالْوَحَدَاتِ الْمُكَعَّبَةِ؟
    image: solid cuboid $a $b $c cubes
    answer: ${a * b * c}
    errors:
      - ${a * b} => هَذِهِ طَبَقَةٌ وَاحِدَةٌ، وَبَقِيَ الضَّرْبُ فِي عَدَدِ الطَّبَقَاتِ.
      - ${a * b + a * c + b * c} => عَدَدْنَا الْمُرَبَّعَاتِ الظَّاهِرَةَ، وَالْحَجْمُ عَدَدُ الْمُكَعَّبَاتِ.
    hint: نَجِدُ عَدَدَ مُكَعَّبَاتِ طَبَقَةٍ، ثُمَّ نَعُدُّ الطَّبَقَاتِ.
    solution: فِي الطَّبَقَةِ ${count(a * b, 'مُكَعَّبٌ/مُكَعَّبَاتٌ')}، وَعَدَدُ الطَّبَقَاتِ $c.
    solutionImage: solid cuboid $a $b 1 cubes ; text $a × $b = ${a * b} | ${a * b} × $c = ${a * b * c}
    exercise: 2
  - template: candy-box
    wordProblem: true
    vars: { a: 4..5, b: 3..5, c: 3..4 }
    count: 8
    number: فِي عُلْبَةِ حَلْقُومٍ $c طَبَقَاتٍ، فِي كُلِّ طَبَقَةٍ $b صُفُوفٍ، وَفِي كُلِّ صَفٍّ $a مُكَعَّبَاتٍ. كَمْ مُكَعَّبًا فِي الْعُلْبَةِ؟
    answer: ${a * b * c}
    errors:
      - ${a + b + c} => الصُّفُوفُ وَالطَّبَقَاتُ تَتَكَرَّرُ، فَنَضْرِبُ.
      - ${a * b} => هَذِهِ مُكَعَّبَاتُ طَبَقَةٍ وَاحِدَةٍ.
    hint: نَبْدَأُ بِحِسَابِ مُكَعَّبَاتِ الطَّبَقَةِ الْوَاحِدَةِ.
    solution: فِي الطَّبَقَةِ ${a * b} مُكَعَّبًا، وَفِي الْعُلْبَةِ ${count(a * b * c, 'مُكَعَّبٌ/مُكَعَّبَاتٌ')}.
    solutionImage: solid cuboid $a $b $c cubes color red ; text ${a * b} × $c = ${a * b * c}
    exercise: 2
  - template: layer-count
    vars: { a: 3..5, b: 2..3, c: 3..5 }
    count: 7
    number: كَمْ طَبَقَةً كَهَذِهِ فِي مُجَسَّمٍ حَجْمُهُ ${a * b * c} وَحْدَةً مُكَعَّبَةً؟
    image: solid cuboid $a $b 1 cubes color orange
    answer: $c
    errors:
      - ${a * b} => هَذَا عَدَدُ مُكَعَّبَاتِ الطَّبَقَةِ، لَا عَدَدُ الطَّبَقَاتِ.
      - ${a * b * (c - 1)} => طَرَحْنَا طَبَقَةً، وَنُرِيدُ عَدَدَ مَرَّاتِ تَكَرُّرِهَا.
    hint: نَقْسِمُ الْحَجْمَ عَلَى عَدَدِ مُكَعَّبَاتِ الطَّبَقَةِ.
    solution: ${a * b * c} ÷ ${a * b} = $c، فَفِي الْمُجَسَّمِ $c طَبَقَاتٍ.
    solutionImage: solid cuboid $a $b $c cubes color orange
    exercise: 3
page:
  rule: الْحَجْمُ عَدَدُ الْوَحَدَاتِ الْمُكَعَّبَةِ. فِي مُتَوَازِي الْمُسْتَطِيلَاتِ أَضْرِبُ مُكَعَّبَاتِ الطَّبَقَةِ فِي عَدَدِ الطَّبَقَاتِ.
  example: { text: ٦ × ٢ = ١٢ وَحْدَةً مُكَعَّبَةً, image: solid cuboid 3 2 2 cubes }
  exercises:
    - { text: أَعُدُّ فِي عُلْبَةِ الْمَنَادِيلِ, items: [الْأَوْجُهُ ☐, الرُّؤُوسُ ☐, الْأَحْرُفُ ☐] }
    - { text: أَجِدُ الْحَجْمَ, items: [٤ طَبَقَاتٍ، فِي كُلٍّ مِنْهَا ٩ مُكَعَّبَاتٍ] }
    - { text: أَجِدُ عَدَدَ الطَّبَقَاتِ, items: [الْحَجْمُ ٤٠، وَفِي الطَّبَقَةِ ٢٠ مُكَعَّبًا] }
