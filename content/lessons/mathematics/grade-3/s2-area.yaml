title: المساحة
semester: 2
unit: 10
unitTitle: الهندسة والقياس
order: 6
printedPage: 114
syllabus: 10-6
image: 🟦
skills:
  - code: count-area-units
    title: إيجاد المساحة بعدّ الوحدات المربّعة
    prerequisite: 2/multiplication-as-equal-groups
    tip: قصّوا مربّعات ورقيّة متساوية، وليغطِّ بها طفلكم دفترًا ثم كتابًا دون فراغات، ويقل أيّهما أكبر مساحة.
steps:
  - explain: يُغَطِّي عَمِّي أَرْضَ الشُّرْفَةِ بِبَلَاطٍ مُرَبَّعٍ، دُونَ فَرَاغَاتٍ. كُلُّ بَلَاطَةٍ وَحْدَةٌ مُرَبَّعَةٌ. ((+)) غَطَّاهَا بِثَمَانِي بَلَاطَاتٍ. عَدَدُ الْوَحَدَاتِ الْمُرَبَّعَةِ الَّتِي تُغَطِّي الشَّكْلَ هُوَ مِسَاحَتُهُ.
    heading: كَمْ بَلَاطَةً تُغَطِّي الْأَرْضَ؟
    image: grid ...x .... ~ grid xxxx xxxx
    caption: الْمِسَاحَةُ ٨ وَحَدَاتٍ مُرَبَّعَةٍ
  - ask: rectangle-area
  - example: نَعُدُّ صَفًّا صَفًّا، كَيْ لَا نَنْسَى مُرَبَّعًا. ((+)) فِي الْأَعْلَى وَاحِدٌ، ((+)) وَتَحْتَهُ ثَلَاثَةٌ، ((+)) ثُمَّ خَمْسَةٌ. الْمِسَاحَةُ تِسْعُ وَحَدَاتٍ مُرَبَّعَةٍ.
    heading: نَعُدُّ صَفًّا صَفًّا
    image: grid ..x.. .xxx. xxxxx ~ grid ..o.. .xxx. xxxxx ~ grid ..o.. .ooo. xxxxx ~ grid ..o.. .ooo. ooooo
    caption: ١ + ٣ + ٥ = ٩
  - ask: irregular-area
  - example: الشَّكْلُ الْأَزْرَقُ أَطْوَلُ، فَهَلْ مِسَاحَتُهُ أَكْبَرُ؟ نَعُدُّ، فَنَجِدُ فِيهِ أَرْبَعَةَ مُرَبَّعَاتٍ، وَفِي الْأَصْفَرِ أَرْبَعَةً أَيْضًا. الشَّكْلَانِ مُخْتَلِفَانِ، وَمِسَاحَتَاهُمَا مُتَسَاوِيَتَانِ.
    heading: نُقَارِنُ مِسَاحَتَيْنِ
    image: grid oo..... oo.xxxx
  - ask: compare-areas
    with: { yellowTop: 3, blueTop: 1 }
  - ask: frame-area
  - ask: missing-tiles
  - homeTask: نُحَدِّدُ بِخَيْطٍ مُسْتَطِيلًا عَلَى بَلَاطِ الْبَيْتِ، أَوْ نَرْسُمُهُ عَلَى وَرَقَةِ مُرَبَّعَاتٍ. نَعُدُّ الْمُرَبَّعَاتِ دَاخِلَهُ، ثُمَّ الْوَحَدَاتِ عَلَى حُدُودِهِ. نَكْتُبُ هُنَا مِسَاحَتَهُ وَمُحِيطَهُ.
    image: grid 3 4
bank:
  - template: rectangle-area
    vars: { height: 2..3, width: 3..7 }
    count: 8
    number: كَمْ وَحْدَةً مُرَبَّعَةً مِسَاحَةُ الشَّكْلِ الْمُلَوَّنِ؟
    image: grid $height $width
    answer: ${width * height}
    errors:
      - ${2 * (width + height)} => هَذَا الْمُحِيطُ. لِلْمِسَاحَةِ نَعُدُّ الْمُرَبَّعَاتِ دَاخِلَ الشَّكْلِ.
      - $width => هَذِهِ مُرَبَّعَاتُ صَفٍّ وَاحِدٍ.
    hint: نَعُدُّ الْمُرَبَّعَاتِ الْمُلَوَّنَةَ كُلَّهَا.
    solution: فِي كُلِّ صَفٍّ $width مُرَبَّعَاتٍ، فَالْمِسَاحَةُ ${join(if(height == 2, [width, width], [width, width, width]), ' + ')} = ${width * height}.
    solutionImage: array $height $width 🟦 steps
  - template: irregular-area
    vars: { a: 1..3, b: 2..5, c: 4..6 }
    where: a < c && b <= c
    count: 12
    number: كَمْ وَحْدَةً مُرَبَّعَةً مِسَاحَةُ الشَّكْلِ الْمُلَوَّنِ؟
    image: grid ${repeat('x', a)} ${repeat('x', b)} ${repeat('x', c)}
    answer: ${a + b + c}
    errors:
      - ${3 * c} => عَدَدْنَا الْمُرَبَّعَاتِ الْفَارِغَةَ أَيْضًا، وَهِيَ خَارِجَ الشَّكْلِ.
      - ${b + c} => نَقَصَ الْعَدَدُ. هَلْ عَدَدْنَا الصَّفَّ الْأَعْلَى؟
    hint: نَعُدُّ الْمُلَوَّنَ فِي كُلِّ صَفٍّ، ثُمَّ نَجْمَعُ.
    solution: الْمِسَاحَةُ $a + $b + $c = ${a + b + c}.
    solutionImage: grid ${repeat('x', a)} ${repeat('o', b)} ${repeat('x', c)}
  - template: compare-areas
    vars:
      yellowTop: 1..3
      blueTop: 0..2
      yellowArea: yellowTop + 3
      blueArea: blueTop + 4
      labels: "['الْأَزْرَقُ', 'الْأَصْفَرُ', 'مُتَسَاوِيَانِ']"
      answerIndex: if(blueArea > yellowArea, 1, if(blueArea < yellowArea, 2, 3))
    count: 9
    choose: أَيُّ الشَّكْلَيْنِ أَكْبَرُ مِسَاحَةً؟
    image: grid ${repeat('o', yellowTop)}${repeat('.', 4 - yellowTop)}${repeat('x', blueTop)} ooo.xxxx
    correct: ${labels[answerIndex]}
    incorrect:
      - ${labels[answerIndex % 3 + 1]} => فِي الْأَزْرَقِ $blueArea مُرَبَّعَاتٍ. نَعُدُّ مُرَبَّعَاتِ الْأَصْفَرِ وَنُقَارِنُ.
      - ${labels[(answerIndex + 1) % 3 + 1]} => فِي الْأَصْفَرِ $yellowArea مُرَبَّعَاتٍ. نَعُدُّ مُرَبَّعَاتِ الْأَزْرَقِ وَنُقَارِنُ.
    hint: لَا نَحْكُمُ بِالطُّولِ، بَلْ نَعُدُّ مُرَبَّعَاتِ كُلِّ شَكْلٍ.
    solution: مِسَاحَةُ الْأَزْرَقِ $blueArea وَحَدَاتٍ مُرَبَّعَةٍ، وَمِسَاحَةُ الْأَصْفَرِ $yellowArea.
    solutionImage: grid ${repeat('x', blueArea)} ${repeat('o', yellowArea)}
    exercise: 2
  - template: frame-area
    vars: { innerWidth: 1..5, width: innerWidth + 2 }
    count: 5
    number: كَمْ وَحْدَةً مُرَبَّعَةً مِسَاحَةُ الْإِطَارِ الْأَزْرَقِ؟
    image: grid ${repeat('x', width)} x${repeat('o', innerWidth)}x ${repeat('x', width)}
    answer: ${2 * width + 2}
    errors:
      - ${3 * width} => هَذِهِ مِسَاحَةُ الشَّكْلِ كُلِّهِ، مَعَ الْجُزْءِ الْأَصْفَرِ.
      - ${2 * width + 6} => عَدَدْنَا مُرَبَّعَاتِ الزَّوَايَا مَرَّتَيْنِ.
    hint: نَعُدُّ الْمُرَبَّعَاتِ الزَّرْقَاءَ صَفًّا صَفًّا.
    solution: مِسَاحَةُ الْإِطَارِ $width + ٢ + $width = ${2 * width + 2}.
    solutionImage: grid ${repeat('x', width)} x${repeat('.', innerWidth)}x ${repeat('x', width)}
  - template: missing-tiles
    wordProblem: true
    vars: { width: 5..7, a: 3..4, b: 1..3 }
    count: 7
    number: هَذِهِ أَرْضُ الْمَطْبَخِ. كَمْ وَحْدَةً مُرَبَّعَةً بَقِيَتْ بِلَا بَلَاطٍ أَزْرَقَ؟
    image: grid ${repeat('x', width - a)} ${repeat('x', width - b)} ${repeat('x', width)}
    answer: ${a + b}
    errors:
      - ${3 * width - a - b} => هَذِهِ مِسَاحَةُ مَا بَلَّطْنَاهُ، وَالسُّؤَالُ عَنِ الْبَاقِي.
      - ${3 * width} => هَذِهِ مِسَاحَةُ الْمَطْبَخِ كُلِّهِ.
    hint: نَعُدُّ الْمُرَبَّعَاتِ الَّتِي لَمْ يُغَطِّهَا الْبَلَاطُ.
    solution: الْمِسَاحَةُ الْبَاقِيَةُ $a + $b = ${a + b} وَحَدَاتٍ مُرَبَّعَةٍ.
    solutionImage: grid ${repeat('x', width - a)}${repeat('o', a)} ${repeat('x', width - b)}${repeat('o', b)} ${repeat('x', width)}
page:
  rule: مِسَاحَةُ الشَّكْلِ هِيَ عَدَدُ الْوَحَدَاتِ الْمُرَبَّعَةِ الَّتِي تُغَطِّيهِ. قَدْ يَخْتَلِفُ شَكْلَانِ وَتَتَسَاوَى مِسَاحَتَاهُمَا.
  example: { text: الْمِسَاحَةُ ٦ وَحَدَاتٍ مُرَبَّعَةٍ, image: grid .xx. xxxx }
  exercises:
    - { text: أَجِدُ مِسَاحَةَ الشَّكْلِ الْمُلَوَّنِ, image: grid x...x xxxxx }
    - { text: أُحَوِّطُ الشَّكْلَ الْأَكْبَرَ مِسَاحَةً, image: grid ooo.x... ooo.xxxx }
