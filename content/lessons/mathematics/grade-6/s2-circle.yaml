title: الدائرة
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 5
printedPage: 60
syllabus: 7-5
image: ⭕
skills:
  - code: circle-parts
    title: تمييز عناصر الدائرة والعلاقة بين القطر ونصفه
    prerequisite: 5/convert-measurement-units
    tip: ليرسم طفلكم دائرة حول صحن، ويقصّها ويطوها مرّتين ليجد مركزها، ثم ليقس قطرها ونصف قطرها ويقارن بينهما.
steps:
  - explain: يُخَطِّطُ جَدِّي حَوْضًا، فَيَشُدُّ حَبْلًا مَرْبُوطًا بِوَتِدٍ ((+)) وَيَدُورُ. تَتَكَوَّنُ دَائِرَةٌ، كُلُّ نِقَاطِهَا عَلَى الْبُعْدِ نَفْسِهِ ((+)) مِنَ الْمَرْكَزِ. هَذَا الْبُعْدُ هُوَ ((+)) نِصْفُ الْقُطْرِ.
    heading: الْمَرْكَزُ وَنِصْفُ الْقُطْرِ (نق)
    image: svg mathematics-6/peg-and-rope
  - explain: الْوَتَرُ ((+)) قِطْعَةٌ مُسْتَقِيمَةٌ طَرَفَاهَا عَلَى الدَّائِرَةِ. ((+)) فَإِذَا مَرَّ بِالْمَرْكَزِ ((+)) سَمَّيْنَاهُ قُطْرًا، ((+)) وَهُوَ أَطْوَلُ الْأَوْتَارِ. وَلَوْ طَوَيْنَا الدَّائِرَةَ عَلَى أَيِّ قُطْرٍ لَتَطَابَقَ نِصْفَاهَا، فَهُوَ مِحْوَرُ تَمَاثُلٍ.
    heading: الْوَتَرُ وَالْقُطْرُ (ق)
    image: circle chord وَتَرٌ center م ~ circle diameter قُطْرٌ chord وَتَرٌ center م
  - ask: name-segment
    row: 1
  - example: نِصْفُ قُطْرِ رَغِيفٍ ((+)) تِسْعَةُ سَنْتِمِتْرَاتٍ. ((+)) فِي الْقُطْرِ نِصْفَا قُطْرٍ، ((+)) فَطُولُهُ ثَمَانِيَةَ عَشَرَ سَنْتِمِتْرًا.
    heading: ق = ٢ × نق
    image: circle radius 9 diameter ? unit سم ; text 2 × 9 = 18 سم
  - ask: find-diameter
  - ask: tray-radius
  - example: نَرْسُمُ دَائِرَةً قُطْرُهَا سِتَّةُ سَنْتِمِتْرَاتٍ. نَفْتَحُ الْفِرْجَارَ بِطُولِ نِصْفِ الْقُطْرِ، أَيْ ثَلَاثَةِ سَنْتِمِتْرَاتٍ. نُثَبِّتُ سِنَّهُ فِي الْمَرْكَزِ، ((+)) وَنُدِيرُ الْقَلَمَ دَوْرَةً كَامِلَةً.
    heading: نَرْسُمُ بِالْفِرْجَارِ
    image: svg mathematics-6/compasses
  - ask: compass-opening
  - ask: longest-chord
  - choose: كَمْ مِحْوَرَ تَمَاثُلٍ لِلدَّائِرَةِ؟
    correct: عَدَدٌ لَا نِهَائِيٌّ
    incorrect:
      - مِحْوَرٌ وَاحِدٌ => نَسْتَطِيعُ طَيَّهَا عَلَى قُطْرٍ آخَرَ، فَيَتَطَابَقُ نِصْفَاهَا أَيْضًا.
      - مِحْوَرَانِ مُتَعَامِدَانِ => بَيْنَ هَذَيْنِ الْقُطْرَيْنِ أَقْطَارٌ أُخْرَى، وَكُلُّهَا مَحَاوِرُ تَمَاثُلٍ.
    hint: كَمْ قُطْرًا نَسْتَطِيعُ أَنْ نَرْسُمَ؟
    solution: كُلُّ قُطْرٍ مِحْوَرُ تَمَاثُلٍ، وَأَقْطَارُ الدَّائِرَةِ لَا تَنْتَهِي.
    solutionImage: fraction 1/2 circle ~ fraction 4/8 circle ~ fraction 12/24 circle
bank:
  - template: name-segment
    table: |
      term; segment; description
      قُطْرًا; أ ب; تَمُرُّ بِالْمَرْكَزِ وَطَرَفَاهَا عَلَى الدَّائِرَةِ، فَهِيَ قُطْرٌ
      نِصْفَ قُطْرٍ; م جـ; تَصِلُ الْمَرْكَزَ بِنُقْطَةٍ عَلَى الدَّائِرَةِ، فَهِيَ نِصْفُ قُطْرٍ
      وَتَرًا لَيْسَ قُطْرًا; د هـ; طَرَفَاهَا عَلَى الدَّائِرَةِ وَلَا تَمُرُّ بِالْمَرْكَزِ، فَهِيَ وَتَرٌ
    choose: الْمَرْكَزُ م. أَيُّ قِطْعَةٍ تُمَثِّلُ $term؟
    image: svg mathematics-6/circle-segments
    correct: ¯($segment)
    incorrect:
      - ¯($segment2) => هَذِهِ الْقِطْعَةُ $description2.
      - ¯($segment3) => هَذِهِ الْقِطْعَةُ $description3.
    hint: أَيْنَ يَقَعُ طَرَفَا كُلِّ قِطْعَةٍ؟ وَهَلْ تَمُرُّ بِالْمَرْكَزِ؟
    solution: الْقِطْعَةُ ¯($segment) $description.
    solutionImage: circle radius نق diameter قُطْرٌ chord وَتَرٌ center م
  - template: find-diameter
    vars: { radius: 2.5..16 by 0.5 }
    where: radius != 9
    count: 10
    number: كَمْ سَنْتِمِتْرًا طُولُ قُطْرِ الدَّائِرَةِ؟
    image: circle radius $radius center م unit سم
    answer: ${2 * radius}
    errors:
      - $radius => هَذَا نِصْفُ الْقُطْرِ، فَهُوَ يَبْدَأُ مِنَ الْمَرْكَزِ.
      - ${radius / 2} => الْقُطْرُ أَطْوَلُ مِنْ نِصْفِهِ، فَنَضْرِبُ فِي ٢.
    hint: نَنْظُرُ إِلَى الْقِطْعَةِ الْمَرْسُومَةِ. أَهِيَ قُطْرٌ أَمْ نِصْفُ قُطْرٍ؟
    solution: الْمَرْسُومُ نِصْفُ قُطْرٍ، فَالْقُطْرُ ٢ × $radius = ${2 * radius} سم.
    solutionImage: circle radius $radius diameter ${2 * radius}
    exercise: 2
  - template: tray-radius
    wordProblem: true
    vars: { diameter: 31..64 }
    count: 10
    number: صِينِيَّةُ كُنَافَةٍ دَائِرِيَّةٌ قُطْرُهَا $diameter سم. كَمْ سَنْتِمِتْرًا يَبْعُدُ مَرْكَزُهَا عَنْ حَافَتِهَا؟
    answer: ${diameter / 2}
    errors:
      - $diameter => هَذَا الْبُعْدُ مِنَ الْحَافَةِ إِلَى الْحَافَةِ الْمُقَابِلَةِ.
      - ${2 * diameter} => الْمَرْكَزُ فِي مُنْتَصَفِ الْقُطْرِ، فَنَقْسِمُ وَلَا نَضْرِبُ.
    hint: مَاذَا نُسَمِّي الْبُعْدَ بَيْنَ الْمَرْكَزِ وَالدَّائِرَةِ؟
    solution: الْمَطْلُوبُ نِصْفُ الْقُطْرِ، وَهُوَ $diameter ÷ ٢ = ${diameter / 2} سم.
    solutionImage: circle radius ${diameter / 2} diameter $diameter
    exercise: 2
  - template: compass-opening
    vars: { given: 24..70 by 2, radiusCount: 1..2, radius: given / radiusCount }
    count: 10
    number: نَرْسُمُ دَائِرَةً ${if(radiusCount == 2, 'قُطْرُهَا', 'نِصْفُ قُطْرِهَا')} $given ملم. كَمْ مِلِّمِتْرًا نَفْتَحُ الْفِرْجَارَ؟
    answer: $radius
    errors:
      - ${2 * radius} => هَذَا طُولُ الْقُطْرِ، وَالْفِرْجَارُ يُفْتَحُ بِطُولِ نِصْفِهِ.
      - ${radius / 2} => هَذِهِ الْفَتْحَةُ رُبْعُ الْقُطْرِ، وَنَحْتَاجُ إِلَى نِصْفِهِ.
    hint: سِنُّ الْفِرْجَارِ فِي الْمَرْكَزِ، وَقَلَمُهُ عَلَى الدَّائِرَةِ.
    solution: فَتْحَةُ الْفِرْجَارِ هِيَ نِصْفُ الْقُطْرِ، أَيْ $radius ملم.
    solutionImage: circle radius $radius center م unit ملم
    exercise: 3
  - template: longest-chord
    vars: { radius: 11..29 }
    count: 8
    number: دَائِرَةٌ نِصْفُ قُطْرِهَا $radius سم. كَمْ سَنْتِمِتْرًا طُولُ أَطْوَلِ وَتَرٍ فِيهَا؟
    answer: ${2 * radius}
    errors:
      - $radius => نِصْفُ الْقُطْرِ لَيْسَ وَتَرًا، فَأَحَدُ طَرَفَيْهِ فِي الْمَرْكَزِ.
    hint: بِأَيِّ نُقْطَةٍ يَمُرُّ أَطْوَلُ وَتَرٍ؟
    solution: أَطْوَلُ وَتَرٍ هُوَ الْقُطْرُ، وَطُولُهُ ٢ × $radius = ${2 * radius} سم.
    solutionImage: circle diameter ${2 * radius} chord center م unit سم
    exercise: 2
page:
  rule: كُلُّ نِقَاطِ الدَّائِرَةِ تَبْعُدُ عَنْ مَرْكَزِهَا بِطُولِ نِصْفِ الْقُطْرِ (نق). الْوَتَرُ قِطْعَةٌ طَرَفَاهَا عَلَى الدَّائِرَةِ، وَالْقُطْرُ (ق) وَتَرٌ يَمُرُّ بِالْمَرْكَزِ.
  example: { text: ق = ٢ × نق, image: circle radius نق diameter ق chord وَتَرٌ center م }
  exercises:
    - { text: نُسَمِّي قُطْرًا وَوَتَرًا وَنِصْفَ قُطْرٍ, image: svg mathematics-6/circle-segments }
    - { text: نُكْمِلُ, items: [نق = ١٧، ق = ☐, ق = ١٣، نق = ☐] }
    - { text: نَرْسُمُ دَائِرَةً بِالْفِرْجَارِ, items: [نق = ٢ سم, ق = ٩ سم] }
