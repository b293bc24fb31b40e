title: الطرح ضمن ١٨ ثانيًا
semester: 2
unit: 9
unitTitle: الطرح ضمن ١٨
order: 3
printedPage: 55
syllabus: 9-3
image: 🍬
skills:
  - code: subtract-across-ten
    title: الطرح ضمن ١٨ بالطرح من العشرة
    prerequisite: 1/subtract-within-10
    tip: ضعوا ١٠ حبّات لوز في صحن و٣ بجانبه. اطلبوا ٨ حبّات من الصحن، وليجمع طفلكم ما بقي فيه مع الثلاث ليجد ١٣ − ٨.
steps:
  - video:
      - explain: مَعَ يُوسُفَ ثَلَاثُ قِطَعِ حَلْوَى، وَعَشْرٌ فِي عُلْبَةٍ. يُرِيدُ أَنْ يُوَزِّعَ تِسْعًا، وَالثَّلَاثُ لَا تَكْفِي!
        image: 🍬*3 & groups 1 10 🍬
        caption: ١٣ − ٩
      - explain: يَفْتَحُ الْعُلْبَةَ، ((+)) وَيَأْخُذُ التِّسْعَ مِنْهَا، فَتَبْقَى فِيهَا وَاحِدَةٌ.
        image: 🍬*3 & 🍬*10 cross 9
        caption: ١٠ − ٩ = ١
      - explain: مَعَهُ الْآنَ الْقِطَعُ الثَّلَاثُ، ((+)) وَالْقِطْعَةُ الْبَاقِيَةُ. ((+)) ثَلَاثَةَ عَشَرَ نَاقِصَ تِسْعَةٍ يُسَاوِي أَرْبَعَةً.
        image: 🍬*3 + 🍬 steps ; text 3 + 1 = 4
        caption: ١٣ − ٩ = ٤
  - example: اِثْنَا عَشَرَ نَاقِصَ سَبْعَةٍ. نُفَكِّكُ الْعَدَدَ إِلَى اثْنَيْنِ وَعَشَرَةٍ. ((+)) نَشْطُبُ سَبْعَةً مِنَ الْعَشَرَةِ، فَيَبْقَى ثَلَاثَةٌ. ((+)) اِثْنَانِ وَثَلَاثَةٌ، خَمْسَةٌ.
    heading: نَطْرَحُ مِنَ الْعَشَرَةِ
    image: frame 2 & frame 10 - 7 ; text 12 − 7 = 2 + 3 = 5
  - ask: crossed-ten
    with: { ones: 4, subtrahend: 9 }
  - ask: complete-steps
    with: { ones: 5, subtrahend: 8 }
  - ask: complete-steps
    with: { ones: 1, subtrahend: 7 }
  - example: أَرْبَعَةَ عَشَرَ نَاقِصَ سِتَّةٍ. ((+)) نُفَكِّكُ، أَرْبَعَةٌ وَعَشَرَةٌ. ((+)) نَطْرَحُ السِّتَّةَ مِنَ الْعَشَرَةِ، فَيَبْقَى أَرْبَعَةٌ. ((+)) نَجْمَعُهَا مَعَ الْآحَادِ، فَالنَّاتِجُ ثَمَانِيَةٌ.
    heading: نُفَكِّكُ، نَطْرَحُ، نَجْمَعُ
    image: text 14 − 6 | = 4 + 10 − 6 | = 4 + 4 | = 8
  - ask: find-difference
    with: { ones: 6, subtrahend: 7 }
  - ask: shared-balloons
    number: مَعَنَا ((١٢|اثْنَا عَشَرَ)) بَالُونًا. وَزَّعْنَا ((٥|خَمْسَةً)) مِنْهَا عَلَى الْأَطْفَالِ. كَمْ بَقِيَ؟
    with: { ones: 2, subtrahend: 5 }
  - ask: select-difference
    with: { ones: 3, subtrahend: 8 }
bank:
  - template: crossed-ten
    vars: &operands
      ones: 1..7
      subtrahend: max(5, ones + 1)..9
      minuend: ones + 10
      remainder: 10 - subtrahend
      difference: minuend - subtrahend
    count: 8
    fill: مَا نَاتِجُ الطَّرْحِ؟
    image: frame $ones & frame 10 - $subtrahend
    answer: $minuend − $subtrahend = _${difference}_
    incorrect:
      - $remainder => هَذَا مَا بَقِيَ مِنَ الْعَشَرَةِ. نَجْمَعُ مَعَهُ الْآحَادَ.
      - $ones => هَذِهِ الْآحَادُ. نَجْمَعُ مَعَهَا مَا بَقِيَ مِنَ الْعَشَرَةِ.
    hint: نَعُدُّ مَا لَمْ يُشْطَبْ.
    solution: &solution بَقِيَ مِنَ الْعَشَرَةِ ${say(remainder)}، وَمَعَ الْآحَادِ ${say(difference)}.
    solutionImage: &solutionImage frame $ones & frame 10 - $subtrahend ; text 10 − $subtrahend = $remainder | $ones + $remainder = $difference
  - template: complete-steps
    vars: *operands
    where: distinct(subtrahend, remainder, difference) && ones + difference != subtrahend
    count: 9
    fill: نَطْرَحُ مِنَ الْعَشَرَةِ، ثُمَّ نَجْمَعُ.
    caption: $minuend − $subtrahend
    image: frame $ones & frame 10
    answer: $ones + _${remainder}_ = _${difference}_
    incorrect:
      - $subtrahend => هَذَا هُوَ الْمَطْرُوحُ، وَنُرِيدُ الْبَاقِيَ.
      - ١٠ => الْعَشَرَةُ لَمْ تَبْقَ كَامِلَةً، فَقَدْ طَرَحْنَا مِنْهَا.
    hint: نُغَطِّي مِنَ الْعَشَرَةِ بِقَدْرِ الْمَطْرُوحِ. كَمْ يَبْقَى مِنْهَا؟
    solution: *solution
    solutionImage: *solutionImage
    exercise: 2
  - template: find-difference
    vars: *operands
    count: 14
    number: مَا نَاتِجُ الطَّرْحِ؟
    caption: $minuend − $subtrahend = ☐
    answer: $difference
    errors: &errors
      - $remainder => هَذَا مَا بَقِيَ مِنَ الْعَشَرَةِ. نَجْمَعُ مَعَهُ الْآحَادَ.
      - ${10 + subtrahend - ones} => الْآحَادُ لَا تَكْفِي. لَا نَعْكِسُ الطَّرْحَ، بَلْ نَطْرَحُ مِنَ الْعَشَرَةِ.
      - ${minuend + subtrahend} => جَمَعْنَا، وَالْمَطْلُوبُ أَنْ نَطْرَحَ.
    hint: نَطْرَحُ مِنَ الْعَشَرَةِ، ثُمَّ نَجْمَعُ الْبَاقِيَ مَعَ الْآحَادِ.
    solution: *solution
    solutionImage: *solutionImage
    exercise: 3
  - template: shared-balloons
    wordProblem: true
    vars: *operands
    count: 8
    number: أَعْطَيْنَا كُلَّ طِفْلٍ بَالُونًا فِي الْعِيدِ. كَمْ بَالُونًا بَقِيَ مَعَنَا؟
    image: table 🎈 | 🧒 / $minuend | $subtrahend
    answer: $difference
    errors: *errors
    hint: نَطْرَحُ مِنَ الْعَشَرَةِ، ثُمَّ نَجْمَعُ الْبَاقِيَ مَعَ الْآحَادِ.
    solution: *solution
    solutionImage: *solutionImage
    exercise: 3
  - template: select-difference
    vars: *operands
    where: subtrahend < 9 && subtrahend > ones + 1
    count: 5
    choose: أَيُّ طَرْحٍ نَاتِجُهُ هَذَا الْعَدَدُ؟
    caption: $difference
    correct: $minuend − $subtrahend
    incorrect:
      - $minuend − ${subtrahend + 1} => نَاتِجُ هَذَا الطَّرْحِ أَصْغَرُ مِنْ عَدَدِنَا.
      - ${minuend + 2} − ${subtrahend + 1} => نَاتِجُ هَذَا الطَّرْحِ أَكْبَرُ مِنْ عَدَدِنَا.
    hint: نَطْرَحُ مِنَ الْعَشَرَةِ، ثُمَّ نَجْمَعُ الْبَاقِيَ مَعَ الْآحَادِ.
    solution: ${say(minuend)} نَاقِصَ ${say(subtrahend, gen)} يُسَاوِي ${say(difference, acc)}.
    solutionImage: *solutionImage
    exercise: 3
page:
  rule: إِذَا لَمْ تَكْفِ الْآحَادُ أَطْرَحُ مِنَ الْعَشَرَةِ، ثُمَّ أَجْمَعُ الْبَاقِيَ مَعَ الْآحَادِ.
  example: { text: ١٤ − ٧ = ٤ + ٣ = ٧, image: frame 4 & frame 10 - 7 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الطَّرْحِ, image: frame 3 & frame 10 - 6 }
    - { text: أُكْمِلُ, items: [١٢ − ٩ = ٢ + ☐ = ☐] }
    - { text: أَطْرَحُ, items: [١١ − ٨ = ☐, ١٧ − ٩ = ☐] }
