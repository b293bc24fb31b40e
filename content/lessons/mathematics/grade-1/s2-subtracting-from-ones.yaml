title: الطرح ضمن ١٨ أولًا
semester: 2
unit: 9
unitTitle: الطرح ضمن ١٨
order: 2
printedPage: 52
syllabus: 9-2
image: 🖍️
skills:
  - code: subtract-to-18-without-regrouping
    title: الطرح ضمن ١٨ دون تفكيك العشرة
    prerequisite: 1/subtract-within-10
    tip: أعطوا طفلكم حزمة من ١٠ عيدان و٧ عيدان مفردة. اطلبوا منه ٤، ثم ١٠، ثم ١٢، وليقل كلّ مرّة كم يبقى من ١٧ دون فكّ الحزمة.
steps:
  - explain: مَعَ تَالَا سِتَّةَ عَشَرَ قَلَمًا، سِتَّةٌ وَعَشَرَةٌ. ((+)) أَعْطَتْ أَخَاهَا قَلَمَيْنِ مِنَ السِّتَّةِ. بَقِيَ أَرْبَعَةٌ، وَالْعَشَرَةُ كَمَا هِيَ. صَارَ مَعَهَا أَرْبَعَةَ عَشَرَ.
    heading: نَطْرَحُ مِنَ الْآحَادِ
    image: 🖊️*6 cross 2 & groups 1 10 🖊️
    caption: ١٦ − ٢ = ١٤
  - example: خَمْسَةَ عَشَرَ نَاقِصَ خَمْسَةٍ. ((+)) نَشْطُبُ الْآحَادَ كُلَّهَا، ((+)) فَتَبْقَى الْعَشَرَةُ وَحْدَهَا.
    heading: تَبْقَى الْعَشَرَةُ
    image: frame 15 - 5 ; text 15 − 5 = 10
  - ask: crossed-counters
    with: { ones: 7, subtrahend: 3 }
  - ask: subtract-ones
    with: { ones: 8, subtrahend: 8 }
  - ask: sold-bread
    number: مَعَ الْبَائِعِ ((١٨|ثَمَانِيَ عَشْرَةَ)) كَعْكَةً. بَاعَ ((٥|خَمْسَ)) كَعْكَاتٍ. كَمْ بَقِيَ؟
    with: { ones: 8, subtrahend: 5 }
  - example: سَبْعَةَ عَشَرَ نَاقِصَ اثْنَيْ عَشَرَ. ((+)) نَشْطُبُ اثْنَيْنِ مِنَ الْآحَادِ، ((+)) ثُمَّ نَشْطُبُ الْعَشَرَةَ كُلَّهَا. ((+)) يَبْقَى خَمْسَةٌ.
    heading: نَطْرَحُ آحَادًا وَعَشَرَةً
    image: frame 7 - 2 & frame 10 - 10 ; text 17 − 12 = 5
  - ask: subtract-ten
    with: { ones: 4 }
  - ask: subtract-teen
    with: { ones: 6, removedOnes: 4 }
  - match: نَصِلُ كُلَّ طَرْحٍ بِنَاتِجِهِ.
    pairs: [١٦ − ٦ => ١٠, ١٦ − ١٠ => ٦, ١٦ − ٣ => ١٣, ١٦ − ١٣ => ٣]
    hint: نَطْرَحُ الْآحَادَ مِنَ الْآحَادِ. هَلْ نَطْرَحُ الْعَشَرَةَ أَيْضًا؟
    solution: تَبْقَى الْعَشَرَةُ إِذَا طَرَحْنَا مِنَ الْآحَادِ وَحْدَهَا.
    solutionImage: text 16 − 6 = 10 | 16 − 10 = 6 | 16 − 3 = 13 | 16 − 13 = 3
    exercise: 3
bank:
  - template: crossed-counters
    vars: { ones: 4..8, subtrahend: 2..ones - 1, minuend: ones + 10, difference: minuend - subtrahend }
    count: 8
    fill: مَا نَاتِجُ الطَّرْحِ؟
    image: frame $ones - $subtrahend & frame 10
    answer: $minuend − $subtrahend = _${difference}_
    incorrect:
      - ${difference - 10} => نَسِينَا الْعَشَرَةَ.
      - ${10 + subtrahend} => نَعُدُّ الْآحَادَ الْبَاقِيَةَ، لَا الْمَشْطُوبَةَ.
    hint: نَعُدُّ مَا لَمْ يُشْطَبْ.
    solution: بَقِيَ مِنَ الْآحَادِ ${say(difference - 10)}، وَمَعَ الْعَشَرَةِ ${say(difference)}.
    solutionImage: frame $ones - $subtrahend & frame 10 ; text $minuend − $subtrahend = $difference
  - template: subtract-ones
    vars: { ones: 3..8, subtrahend: 2..ones, minuend: ones + 10, difference: minuend - subtrahend }
    count: 12
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: $minuend − $subtrahend = ☐
    answer: $difference
    errors:
      - ${difference - 10} => نَسِينَا الْعَشَرَةَ.
      - ${difference + 1} => بَقِيَ وَاحِدٌ لَمْ نَطْرَحْهُ.
      - ${minuend + subtrahend} => جَمَعْنَا، وَالْمَطْلُوبُ أَنْ نَطْرَحَ.
    hint: نَطْرَحُ مِنَ الْآحَادِ، وَنَتْرُكُ الْعَشَرَةَ كَمَا هِيَ.
    solution: نَشْطُبُ ${say(subtrahend, acc)} مِنَ الْآحَادِ، فَيَكُونُ النَّاتِجُ ${say(difference, acc)}.
    solutionImage: frame $ones - $subtrahend & frame 10 ; text $minuend − $subtrahend = $difference
    exercise: 2
  - template: sold-bread
    wordProblem: true
    vars: { ones: 4..8, subtrahend: 2..ones - 1, minuend: ones + 10, difference: minuend - subtrahend }
    count: 8
    number: اِشْتَرَى كُلُّ طِفْلٍ كَعْكَةً. كَمْ كَعْكَةً بَقِيَتْ مَعَ الْبَائِعِ؟
    image: table 🥯 | 🧒 / $minuend | $subtrahend
    answer: $difference
    errors:
      - ${difference - 10} => نَسِينَا الْعَشَرَةَ.
      - ${minuend + subtrahend} => الْكَعْكُ يَنْقُصُ بَعْدَ الْبَيْعِ، فَنَطْرَحُ.
    hint: نَطْرَحُ مِنَ الْآحَادِ، وَنَتْرُكُ الْعَشَرَةَ كَمَا هِيَ.
    solution: بَقِيَ مِنَ الْآحَادِ ${say(difference - 10)}، وَمَعَ الْعَشَرَةِ ${say(difference)}.
    solutionImage: 🥯*$ones cross $subtrahend & 🥯*10 ; text $minuend − $subtrahend = $difference
    exercise: 2
  - template: subtract-ten
    vars: { ones: 1..8, minuend: ones + 10 }
    count: 5
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: $minuend − ١٠ = ☐
    answer: $ones
    errors:
      - ${minuend - 1} => طَرَحْنَا وَاحِدًا، وَالْمَطْرُوحُ عَشَرَةٌ كَامِلَةٌ.
      - ١٠ => هَذَا هُوَ الْمَطْرُوحُ، وَنُرِيدُ الْبَاقِيَ.
    hint: فِي الْعَدَدِ آحَادٌ وَعَشَرَةٌ. مَاذَا يَبْقَى إِذَا أَخَذْنَا الْعَشَرَةَ؟
    solution: نَشْطُبُ الْعَشَرَةَ، فَيَبْقَى ${say(ones)}.
    solutionImage: frame $ones & frame 10 - 10 ; text $minuend − 10 = $ones
    exercise: 3
  - template: subtract-teen
    vars: { ones: 3..8, removedOnes: 1..ones - 1, difference: ones - removedOnes }
    count: 9
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: ${ones + 10} − ${removedOnes + 10} = ☐
    answer: $difference
    errors:
      - ${difference + 10} => طَرَحْنَا الْآحَادَ، وَبَقِيَ أَنْ نَطْرَحَ الْعَشَرَةَ.
      - $ones => طَرَحْنَا الْعَشَرَةَ، وَبَقِيَ أَنْ نَطْرَحَ الْآحَادَ.
    hint: نَطْرَحُ الْآحَادَ مِنَ الْآحَادِ. هَلْ نَطْرَحُ الْعَشَرَةَ أَيْضًا؟
    solution: نَشْطُبُ ${say(removedOnes, acc)}، ثُمَّ الْعَشَرَةَ، فَيَبْقَى ${say(difference)}.
    solutionImage: frame $ones - $removedOnes & frame 10 - 10 ; text ${ones + 10} − ${removedOnes + 10} = $difference
    exercise: 3
page:
  rule: أَطْرَحُ الْآحَادَ مِنَ الْآحَادِ. وَإِذَا كَانَ فِي الْمَطْرُوحِ عَشَرَةٌ طَرَحْتُهَا أَيْضًا.
  example: { text: ١٤ − ٣ = ١١, image: frame 4 - 3 & frame 10 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الطَّرْحِ, image: frame 8 - 4 & frame 10 }
    - { text: أَطْرَحُ مِنَ الْآحَادِ, items: [١٥ − ٣ = ☐, ١٧ − ٢ = ☐] }
    - { text: أَطْرَحُ, items: [١٣ − ١٠ = ☐, ١٥ − ١١ = ☐] }
