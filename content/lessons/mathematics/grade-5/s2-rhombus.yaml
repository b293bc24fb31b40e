title: المعيّن
semester: 2
unit: 8
unitTitle: الهندسة والقياس
order: 3
printedPage: 69
syllabus: 8-3
image: 🔶
skills:
  - code: rhombus-properties
    title: خصائص المعيّن
    prerequisite: 5/rectangle-square-diagonals
    tip: ليصنع طفلكم مربّعًا من أربعة عيدان متساوية، ثم يميله. اسألوه ما الذي تغيّر في الأضلاع والزوايا والقطرين، وما الذي بقي.
steps:
  - explain: نَرَى هَذَا الشَّكْلَ فِي تَطْرِيزِ الثَّوْبِ الْفِلَسْطِينِيِّ. إِنَّهُ الْمُعَيَّنُ، شَكْلٌ رُبَاعِيٌّ أَضْلَاعُهُ كُلُّهَا مُتَسَاوِيَةٌ. وَالْمُرَبَّعُ مُعَيَّنٌ زَوَايَاهُ قَوَائِمُ.
    heading: أَرْبَعَةُ أَضْلَاعٍ مُتَسَاوِيَةٍ
    image: shape rhombus marks color red & shape square marks
  - tap: أَيُّ الْأَشْكَالِ مُعَيَّنٌ؟
    image: svg mathematics-5/marked-quadrilaterals
    regions: rhombus
    feedback: فِي هَذَا الشَّكْلِ ضِلْعَانِ أَطْوَلُ مِنَ الْآخَرَيْنِ.
    hint: الْأَضْلَاعُ الْمُتَسَاوِيَةُ تَحْمِلُ الْعَلَامَةَ نَفْسَهَا.
    solution: أَضْلَاعُ الْمُعَيَّنِ الْأَرْبَعَةُ مُتَسَاوِيَةٌ، كَيْفَمَا أَدَرْنَاهُ.
    solutionImage: shape rhombus marks rotate 32
  - ask: perimeter
  - example: قُطْرَا الْمُعَيَّنِ مُتَعَامِدَانِ، وَيُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ. وَلَا يَتَسَاوَيَانِ إِلَّا فِي الْمُرَبَّعِ. الْقُطْرُ الطَّوِيلُ هُنَا عَشَرَةُ سَنْتِيمِتْرَاتٍ، ((+)) فَنِصْفُهُ خَمْسَةٌ.
    heading: قُطْرَا الْمُعَيَّنِ
    image: svg mathematics-5/rhombus-diagonals ; text ¯(أ م) = ¯(م جـ) = 5 سم
  - ask: diagonal-part
  - example: فِي الْمُعَيَّنِ، كُلُّ زَاوِيَتَيْنِ مُتَقَابِلَتَيْنِ مُتَسَاوِيَتَانِ. هَذِهِ سَبْعُونَ دَرَجَةً، ((+)) فَالْمُقَابِلَةُ سَبْعُونَ. ((+)) وَالْقُطْرُ يُنَصِّفُ الزَّاوِيَةَ، فَكُلُّ نِصْفٍ خَمْسٌ وَثَلَاثُونَ دَرَجَةً. نُسَمِّي الزَّاوِيَةَ بِثَلَاثَةِ أَحْرُفٍ، أَوْسَطُهَا رَأْسُهَا.
    heading: زَوَايَا الْمُعَيَّنِ
    image: svg mathematics-5/rhombus-angles
    caption: ∢ ب أ جـ = ٣٥°
  - ask: opposite-angle
  - ask: bisected-angle
  - sort: مَتَى تَتَحَقَّقُ الْخَاصِّيَّةُ فِي الْمُعَيَّنِ؟
    groups:
      - دَائِمًا => قُطْرَانِ مُتَعَامِدَانِ، ٤ أَضْلَاعٍ مُتَسَاوِيَةٍ
      - فِي الْمُرَبَّعِ وَحْدَهُ => قُطْرَانِ مُتَسَاوِيَانِ، زَوَايَا قَوَائِمُ
    hint: نَتَخَيَّلُ مُعَيَّنًا رَفِيعًا، وَنَفْحَصُ الْخَاصِّيَّةَ فِيهِ.
    solution: إِذَا تَسَاوَى قُطْرَا الْمُعَيَّنِ، أَوْ كَانَتْ زَوَايَاهُ قَوَائِمَ، فَهُوَ مُرَبَّعٌ.
    solutionImage: shape rhombus marks diagonals & shape square marks diagonals
bank:
  - template: perimeter
    wordProblem: true
    vars: { side: 25..60 }
    count: 10
    number: طَائِرَةٌ وَرَقِيَّةٌ عَلَى شَكْلِ مُعَيَّنٍ، طُولُ ضِلْعِهَا $side سم. كَمْ سَنْتِيمِتْرًا طُولُ الْخَيْطِ الْمُحِيطِ بِهَا؟
    answer: ${4 * side}
    errors:
      - ${2 * side} => هَذَا طُولُ ضِلْعَيْنِ، وَالْخَيْطُ يُحِيطُ بِالْأَضْلَاعِ كُلِّهَا.
      - ${side * side} => نَضْرِبُ الضِّلْعَ فِي عَدَدِ الْأَضْلَاعِ، لَا فِي نَفْسِهِ.
    hint: مَاذَا نَعْرِفُ عَنْ أَطْوَالِ أَضْلَاعِ الْمُعَيَّنِ؟
    solution: الْأَضْلَاعُ مُتَسَاوِيَةٌ، فَالْخَيْطُ ٤ × $side = ${4 * side} سم.
    solutionImage: shape rhombus sides $side $side $side $side
  - template: diagonal-part
    vars: { shortHalf: 3..12, longHalf: shortHalf+2..2*shortHalf-1 }
    where: longHalf / shortHalf >= 1.5 && longHalf / shortHalf <= 1.8
    count: 12
    number: فِي الْمُعَيَّنِ، ¯(أ جـ) = ${2 * longHalf} سم، ¯(ب د) = ${2 * shortHalf} سم. مَا طُولُ ¯(م د)؟
    image: svg mathematics-5/rhombus-diagonals
    answer: $shortHalf
    errors:
      - $longHalf => هَذَا نِصْفُ الْقُطْرِ الْآخَرِ.
      - ${2 * shortHalf} => هَذَا طُولُ الْقُطْرِ كُلِّهِ.
    hint: عَلَى أَيِّ قُطْرٍ تَقَعُ الْقِطْعَةُ؟ وَأَيْنَ تَقَعُ النُّقْطَةُ م مِنْهُ؟
    solution: الْقِطْعَةُ ¯(م د) نِصْفُ الْقُطْرِ ¯(ب د).
    solutionImage: svg mathematics-5/rhombus-diagonals ; text ${2 * shortHalf} ÷ 2 = $shortHalf سم
    exercise: 2
  - template: opposite-angle
    vars: { angle: 55..125 by 5 }
    where: abs(angle - 90) >= 10 && angle != 70
    count: 9
    number: الشَّكْلُ مُعَيَّنٌ. كَمْ دَرَجَةً قِيَاسُ س؟
    image: shape rhombus angles $angle ${180 - angle} س
    answer: $angle
    errors:
      - ${180 - angle} => هَذِهِ الزَّاوِيَةُ الْمُجَاوِرَةُ، لَا الْمُقَابِلَةُ.
    hint: أَيُّ زَاوِيَةٍ تُقَابِلُ الزَّاوِيَةَ س؟
    solution: الزَّاوِيَتَانِ الْمُتَقَابِلَتَانِ مُتَسَاوِيَتَانِ، فَقِيَاسُهَا $angle°.
    solutionImage: shape rhombus angles $angle _ $angle
    exercise: 3
  - template: bisected-angle
    vars: { angle: 52..72 by 2 }
    where: angle != 70
    count: 9
    number: فِي الْمُعَيَّنِ، ∢ ب أ د = $angle°. كَمْ دَرَجَةً قِيَاسُ ∢ ب أ م؟
    image: svg mathematics-5/rhombus-diagonals
    answer: ${angle / 2}
    errors:
      - $angle => هَذِهِ الزَّاوِيَةُ كُلُّهَا، وَالْقُطْرُ يَقْسِمُهَا.
      - 90 => الزَّاوِيَةُ الْقَائِمَةُ رَأْسُهَا م، وَالْمَطْلُوبَةُ رَأْسُهَا أ.
    hint: مَاذَا يَفْعَلُ قُطْرُ الْمُعَيَّنِ بِالزَّاوِيَةِ الَّتِي يَمُرُّ بِرَأْسِهَا؟
    solution: قُطْرُ الْمُعَيَّنِ يُنَصِّفُ الزَّاوِيَةَ.
    solutionImage: svg mathematics-5/rhombus-diagonals ; text $angle° ÷ 2 = ${angle / 2}°
    exercise: 3
page:
  rule: أَضْلَاعُ الْمُعَيَّنِ مُتَسَاوِيَةٌ، وَزَوَايَاهُ الْمُتَقَابِلَةُ مُتَسَاوِيَةٌ. قُطْرَاهُ مُتَعَامِدَانِ، يُنَصِّفُ كُلٌّ مِنْهُمَا الْآخَرَ، وَيُنَصِّفَانِ زَوَايَاهُ.
  example: { text: ∢ أ م د = ٩٠°, image: svg mathematics-5/rhombus-diagonals }
  exercises:
    - { text: نَجِدُ مُحِيطَ الْمُعَيَّنِ, items: [ضِلْعُهُ ١٣ سم] }
    - { text: نَجِدُ طُولَ ¯(أ جـ), items: [¯(أ م) = ١٢ سم] }
    - { text: إِذَا كَانَتْ ∢ ب أ د = ٥٠°، نَجِدُ, items: [∢ ب جـ د, ∢ د أ م] }
