title: العدد ثلاثة
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 3
printedPage: 9
syllabus: 1-3
image: 🚦
fewFacts: true
skills:
  - code: count-to-3
    title: العدّ حتى ٣ وقراءة العدد ٣ وكتابته
    prerequisite: 1/count-to-2
    tip: صفّقوا مرّة أو مرّتين أو ثلاثًا، وليُحضر طفلكم ملاقط غسيل بعدد الصفقات، ثم ليكتب العدد وينتبه لأسنان ٢ و٣.
steps:
  - explain: نَقِفُ عِنْدَ إِشَارَةِ الْمُرُورِ، وَنَعُدُّ أَضْوَاءَهَا. ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ. لَهَا ثَلَاثَةُ أَضْوَاءٍ. آخِرُ عَدَدٍ نَقُولُهُ هُوَ الْجَوَابُ.
    heading: نَعُدُّ حَتَّى الثَّلَاثَةِ
    image: svg mathematics-1/s1-traffic-light
  - example: نَعْرِفُ الْعَدَدَ ((٢|اثْنَيْنِ))، فِي رَأْسِهِ قَوْسٌ وَاحِدٌ. ((+)) جَاءَتْ سَيَّارَةٌ، فَصَارَتِ السَّيَّارَاتُ ثَلَاثًا. هَذَا هُوَ الْعَدَدُ ((٣|ثَلَاثَةٌ))، فِي رَأْسِهِ قَوْسَانِ.
    heading: الْعَدَدُ ثَلَاثَةٌ
    image: 🚗🚗 & svg mathematics-1/s1-numeral-2 ~ 🚗🚗🚗 & svg mathematics-1/s1-numeral-3
  - ask: count-vehicles
    with: { vehicle: 🚲, total: 3 }
  - trace: نَكْتُبُ الْعَدَدَ ثَلَاثَةً.
    glyph: ٣
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَرْسُمُ قَوْسَيْنِ صَغِيرَيْنِ، ثُمَّ نَنْزِلُ.
    exercise: 2
  - ask: find-three
    row: 2
    with: { object: 🌳 }
  - ask: match-sets
    row: 1
  - example: نُرِيدُ ثَلَاثَةَ بَالُونَاتٍ، وَمَعَنَا وَاحِدٌ. نُكْمِلُ الْعَدَّ. ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ. أَضَفْنَا بَالُونَيْنِ، فَاكْتَمَلَتِ الثَّلَاثَةُ.
    heading: نُكْمِلُ الْمَجْمُوعَةَ
    image: 🎈 🎈 🎈 steps
    caption: ٣
  - ask: complete-three
    with: { object: 🍊, present: 2 }
  - order: نُرَتِّبُ الْأَعْدَادَ كَمَا نَعُدُّ.
    items: [١, ٢, ٣]
    hint: نَعُدُّ أَضْوَاءَ الْإِشَارَةِ، وَنَبْحَثُ عَنْ كُلِّ عَدَدٍ.
    solution: ((١|وَاحِدٌ))، ((٢|اِثْنَانِ))، ((٣|ثَلَاثَةٌ)).
    solutionImage: svg mathematics-1/s1-traffic-light
    exercise: 2
bank:
  - template: count-vehicles
    vars: { vehicle: [🚲, 🚕, 🚜], total: 1..3 }
    count: 7
    choose: كَمْ مَرْكَبَةً فِي الشَّارِعِ؟
    image: $vehicle*$total
    correct: $total
    incorrect:
      - ${if(total == 1, '', '١ => هَذَا الْعَدَدُ وَاحِدٌ، وَهُنَا أَكْثَرُ.')}
      - ${if(total == 2, '', '٢ => هَذَا الْعَدَدُ اثْنَانِ. نَعُدُّ مَرَّةً أُخْرَى.')}
      - ${if(total == 3, '', '٣ => هَذَا الْعَدَدُ ثَلَاثَةٌ، وَهُنَا أَقَلُّ.')}
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: آخِرُ عَدَدٍ نَقُولُهُ هُوَ ${say(total)}.
    solutionImage: $vehicle*$total ; numbers 1 3 mark $total
  - template: find-three
    table: |
      first; second; third; index; smallIndex; largeIndex
      3; 2; 4; 1; 2; 3
      4; 3; 2; 2; 3; 1
      2; 4; 3; 3; 1; 2
    vars: { object: [🌳, 🐤, ⭐] }
    count: 6
    tap: أَيْنَ الْمَجْمُوعَةُ الَّتِي فِيهَا ثَلَاثَةُ عَنَاصِرَ؟
    image: groups 1 $first $object & groups 1 $second $object & groups 1 $third $object
    regions: $index
    incorrect:
      - $smallIndex => هُنَا اثْنَانِ، وَيَنْقُصُنَا وَاحِدٌ.
      - $largeIndex => عَدَدْنَا ثَلَاثَةً، وَبَقِيَ شَيْءٌ زَائِدٌ.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ. هُنَا نَتَوَقَّفُ.
    solutionImage: $object $object $object focus 1 2 3 ; text 3
  - template: match-sets
    table: |
      animal
      🐈
      🐕
      🐦
      🐢
    match: نَصِلُ كُلَّ صُورَةٍ بِعَدَدِهَا.
    pairs:
      - <$animal*2> => ٢
      - <$animal2*3> => ٣
      - $animal3 => ١
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: نَعُدُّ كُلَّ صُورَةٍ، ثُمَّ نَخْتَارُ عَدَدَهَا.
    solutionImage: array 1 1 $animal3 & text 1 ; array 1 2 $animal & text 2 ; array 1 3 $animal2 & text 3
  - template: complete-three
    wordProblem: true
    vars: { object: [🍊, 🍐, 🍓], present: 1..2, missing: 3 - present }
    count: 6
    choose: تُرِيدُ لَمَى ثَلَاثَ حَبَّاتٍ، وَمَعَهَا هَذَا. مَاذَا نُضِيفُ لَهَا؟
    image: groups 1 $present $object
    correct: <$object*$missing>
    incorrect:
      - <$object*3> => مَعَهَا بَعْضُ الْحَبَّاتِ، فَلَا تَحْتَاجُ إِلَى ثَلَاثٍ جَدِيدَةٍ.
      - <$object*$present> => ${if(present == 1, 'تَصِيرُ مَعَهَا حَبَّتَانِ، وَتَنْقُصُهَا حَبَّةٌ.', 'يَصِيرُ مَعَهَا أَكْثَرُ مِنْ ثَلَاثِ حَبَّاتٍ.')}
    hint: نَعُدُّ مَا مَعَهَا، ثُمَّ نُكْمِلُ الْعَدَّ عَلَى أَصَابِعِنَا.
    solution: نُضِيفُ ${count(missing, 'حَبَّةٌ/حَبَّاتٌ', acc)}، فَتَكْتَمِلُ الثَّلَاثُ.
    solutionImage: $object*$present $object*$missing steps ; text 3
    exercise: 3
page:
  rule: أَعُدُّ كُلَّ عُنْصُرٍ مَرَّةً وَاحِدَةً، وَآخِرُ عَدَدٍ أَقُولُهُ هُوَ عَدَدُ عَنَاصِرِ الْمَجْمُوعَةِ.
  example: { text: ثَلَاثُ سَيَّارَاتٍ, image: 🚙🚙🚙 & svg mathematics-1/s1-numeral-3 }
  exercises:
    - { text: أَعُدُّ وَأُحَوِّطُ الْعَدَدَ, image: 🚚🚚🚚, items: [٢, ١, ٣] }
    - { text: أَكْتُبُ الْأَعْدَادَ كَمَا أَعُدُّ, items: [١ ، ☐ ، ☐] }
    - { text: أَرْسُمُ كُرَاتٍ حَتَّى تَصِيرَ ثَلَاثًا, image: ⚽ }
