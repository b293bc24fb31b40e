title: الشكل الرباعي
semester: 2
unit: 8
unitTitle: الهندسة والقياس
order: 1
printedPage: 60
syllabus: 8-1
image: 📐
skills:
  - code: quadrilateral-angles
    title: عناصر الشكل الرباعي ومجموع زواياه
    prerequisite: 4/triangle-angle-sum
    tip: ارسموا شكلًا رباعيًّا، وليقس طفلكم ثلاثًا من زواياه بالمنقلة، ويحسب الرابعة، ثم يقيسها ليتحقّق.
steps:
  - explain: حَاكُورَةُ جَدِّي شَكْلٌ رُبَاعِيٌّ، أَيْ مُغْلَقٌ لَهُ أَرْبَعَةُ أَضْلَاعٍ. الضِّلْعَانِ الْمُلَوَّنَانِ مُتَقَابِلَانِ، لِأَنَّهُمَا لَا يَشْتَرِكَانِ فِي رَأْسٍ. ((+)) وَالْقُطْرُ يَصِلُ بَيْنَ رَأْسَيْ زَاوِيَتَيْنِ مُتَقَابِلَتَيْنِ.
    heading: أَضْلَاعٌ وَزَوَايَا وَقُطْرَانِ
    image: shape quadrilateral names أ ب جـ د diagonals highlight side-1 side-3
  - ask: opposite-part
  - explain: نَرْسُمُ ((+)) قُطْرًا، فَيَنْقَسِمُ الشَّكْلُ إِلَى مُثَلَّثَيْنِ، مَجْمُوعُ زَوَايَا كُلٍّ مِنْهُمَا مِئَةٌ وَثَمَانُونَ دَرَجَةً. فَمَجْمُوعُ زَوَايَا الشَّكْلِ الرُّبَاعِيِّ ثَلَاثُمِئَةٍ وَسِتُّونَ دَرَجَةً.
    heading: مَجْمُوعُ الزَّوَايَا
    image: shape quadrilateral diagonals 1
    caption: ٢ × ١٨٠° = ٣٦٠°
  - simulation: هَذِهِ زَوَايَا شَكْلٍ رُبَاعِيٍّ. نَقِيسُهَا بِالْمِنْقَلَةِ، ثُمَّ نَجْمَعُهَا لِنَتَحَقَّقَ.
    type: measuring
    config: { tool: protractor, values: [70, 100, 60, 130] }
  - ask: valid-angles
  - example: فِي هَذَا الشَّكْلِ ثَلَاثُ زَوَايَا مَعْلُومَةٍ، وَزَاوِيَةٌ مَجْهُولَةٌ. لِإِيجَادِ قِيَاسِهَا، ((+)) نَجْمَعُ الزَّوَايَا الْمَعْلُومَةَ. ((+)) ثُمَّ نَطْرَحُ الْمَجْمُوعَ مِنْ ثَلَاثِمِئَةٍ وَسِتِّينَ، فَتَبْقَى مِئَةُ دَرَجَةٍ.
    heading: الزَّاوِيَةُ الْمَجْهُولَةُ
    image: shape quadrilateral angles 80 70 110 س ~ text 80° + 70° + 110° = 260° | س = 360° − 260° = 100°
  - ask: missing-angle
  - ask: glass-angle
  - example: إِحْدَى الزَّوَايَا مِئَةٌ وَعِشْرُونَ دَرَجَةً، وَالثَّلَاثُ الْبَاقِيَةُ مُتَسَاوِيَةٌ، فَلَهَا الرَّمْزُ نَفْسُهُ. ((+)) نَطْرَحُ الزَّاوِيَةَ الْمَعْلُومَةَ، ((+)) ثُمَّ نَقْسِمُ الْبَاقِيَ عَلَى ثَلَاثَةٍ.
    heading: زَوَايَا مَجْهُولَةٌ مُتَسَاوِيَةٌ
    image: shape quadrilateral angles س س 120 س ~ text 360° − 120° = 240° | س = 240° ÷ 3 = 80°
  - ask: equal-angles
  - homeTask: نَقُصُّ شَكْلًا رُبَاعِيًّا مِنْ وَرَقَةٍ، وَنَقْطَعُ زَوَايَاهُ. نَصُفُّ رُؤُوسَهَا حَوْلَ نُقْطَةٍ. هَلْ تُكْمِلُ دَوْرَةً؟
    image: shape quadrilateral color yellow
bank:
  - tap: أَيُّ الْأَشْكَالِ رُبَاعِيٌّ؟
    image: shape pentagon & shape quadrilateral & shape triangle
    regions: 2
    feedback: نَعُدُّ أَضْلَاعَ هَذَا الشَّكْلِ، فَلَا نَجِدُهَا أَرْبَعَةً.
    hint: نَعُدُّ أَضْلَاعَ كُلِّ شَكْلٍ.
    solution: الشَّكْلُ الرُّبَاعِيُّ مُغْلَقٌ، وَلَهُ أَرْبَعَةُ أَضْلَاعٍ.
    solutionImage: shape quadrilateral focus side-1 side-2 side-3 side-4
  - template: opposite-part
    table: |
      side; opposite; region
      س ص; ع ل; side-3
      ص ع; ل س; side-4
      ع ل; س ص; side-1
      ل س; ص ع; side-2
    tap: أَيُّ ضِلْعٍ يُقَابِلُ الضِّلْعَ ¯($side)؟
    image: shape quadrilateral names س ص ع ل
    regions: $region
    among: side-1, side-2, side-3, side-4
    feedback: الضِّلْعُ الْمُقَابِلُ لَا يَمَسُّ طَرَفَيِ الضِّلْعِ ¯($side).
    hint: نَبْحَثُ عَنْ ضِلْعٍ لَا يَشْتَرِكُ مَعَهُ فِي رَأْسٍ.
    solution: يُقَابِلُهُ الضِّلْعُ ¯($opposite).
    solutionImage: shape quadrilateral names س ص ع ل highlight $region
  - template: diagonal-end
    table: |
      vertex; opposite; region
      أ; جـ; vertex-3
      ب; د; vertex-4
      د; ب; vertex-2
    tap: نَرْسُمُ قُطْرًا مِنَ الرَّأْسِ $vertex. عِنْدَ أَيِّ رَأْسٍ يَنْتَهِي؟
    image: shape quadrilateral names أ ب جـ د
    regions: $region
    among: vertex-1, vertex-2, vertex-3, vertex-4
    feedback: الْقُطْرُ لَيْسَ ضِلْعًا، بَلْ يَصِلُ إِلَى الرَّأْسِ الْمُقَابِلِ.
    hint: نَبْحَثُ عَنِ الزَّاوِيَةِ الْمُقَابِلَةِ.
    solution: الزَّاوِيَةُ $opposite تُقَابِلُ الزَّاوِيَةَ $vertex.
    solutionImage: shape quadrilateral names أ ب جـ د diagonals highlight $region
  - template: valid-angles
    vars: &angles { a: 60..110 by 10, b: 60..100 by 10, c: 80..130 by 10, knownSum: a + b + c, d: 360 - knownSum }
    where: d >= 60 && d <= 130
    count: 7
    choose: أَيُّ الْقِيَاسَاتِ تَصْلُحُ لِزَوَايَا شَكْلٍ رُبَاعِيٍّ؟
    correct: $a°، $b°، $c°، $d°
    incorrect:
      - ${b + 10}°، $c°، ${a + 10}°، $d° => مَجْمُوعُهَا ٣٨٠°، وَهَذَا أَكْثَرُ مِمَّا يَلْزَمُ.
      - $c°، ${a - 20}°، $d°، ${b + 10}° => مَجْمُوعُهَا ٣٥٠°، وَهَذَا أَقَلُّ مِمَّا يَلْزَمُ.
    hint: نَجْمَعُ الْقِيَاسَاتِ الْأَرْبَعَةَ فِي كُلِّ بِطَاقَةٍ.
    solution: $a° + $b° + $c° + $d° = ٣٦٠°
    solutionImage: shape quadrilateral angles $a $b $c $d
    exercise: 2
  - template: missing-angle
    vars: *angles
    where: d >= 60 && d <= 130 && d != 90
    count: 12
    number: كَمْ دَرَجَةً قِيَاسُ الزَّاوِيَةِ س؟
    image: shape quadrilateral angles $a $b $c س
    answer: $d
    errors:
      - $knownSum => هَذَا مَجْمُوعُ الزَّوَايَا الْمَعْلُومَةِ. بَقِيَ أَنْ نَطْرَحَهُ.
      - $b => قَدْ تَخْتَلِفُ الزَّاوِيَتَانِ الْمُتَقَابِلَتَانِ فِي الشَّكْلِ الرُّبَاعِيِّ.
    hint: نَطْرَحُ الزَّوَايَا الْمَعْلُومَةَ مِنْ مَجْمُوعِ زَوَايَا الشَّكْلِ الرُّبَاعِيِّ.
    solution: قِيَاسُ الزَّاوِيَةِ $d°.
    solutionImage: text $a° + $b° + $c° = $knownSum° | 360° − $knownSum° = $d°
    exercise: 3
  - template: glass-angle
    wordProblem: true
    vars: { a: 50..80 by 10, b: 100..130 by 10, d: 270 - a - b }
    where: d != 90
    count: 8
    number: قِطْعَةُ زُجَاجٍ رُبَاعِيَّةٌ، فِيهَا زَاوِيَةٌ قَائِمَةٌ، وَزَاوِيَتَانِ قِيَاسَاهُمَا $a° وَ$b°. كَمْ دَرَجَةً قِيَاسُ الرَّابِعَةِ؟
    answer: $d
    errors:
      - ${d + 90} => نَسِينَا طَرْحَ الزَّاوِيَةِ الْقَائِمَةِ.
    hint: الزَّاوِيَةُ الْقَائِمَةُ مَعْلُومَةٌ أَيْضًا. كَمْ قِيَاسُهَا؟
    solution: مَجْمُوعُ الزَّوَايَا الثَّلَاثِ ${360 - d}°، وَالرَّابِعَةُ ٣٦٠° − ${360 - d}° = $d°.
    solutionImage: shape quadrilateral angles 90 $a $b $d
    exercise: 3
  - template: equal-angles
    vars: { a: 60..80 by 10, b: 60..140 by 10, remainder: 360 - a - b }
    where: remainder % 20 == 0 && remainder != 180
    count: 7
    number: كَمْ دَرَجَةً قِيَاسُ س؟
    image: shape quadrilateral angles $a $b س س
    answer: ${remainder / 2}
    errors:
      - $remainder => هَذَا قِيَاسُ الزَّاوِيَتَيْنِ مَعًا.
    hint: الزَّاوِيَتَانِ الْمَجْهُولَتَانِ مُتَسَاوِيَتَانِ. نَجِدُ مَا يَبْقَى لَهُمَا، ثُمَّ نَقْسِمُهُ بَيْنَهُمَا.
    solution: قِيَاسُ كُلٍّ مِنْهُمَا ${remainder / 2}°.
    solutionImage: text $a° + $b° = ${a + b}° | 360° − ${a + b}° = $remainder° | $remainder° ÷ 2 = ${remainder / 2}°
    exercise: 3
page:
  rule: لِلشَّكْلِ الرُّبَاعِيِّ أَرْبَعَةُ أَضْلَاعٍ وَقُطْرَانِ، وَأَرْبَعُ زَوَايَا مَجْمُوعُهَا ٣٦٠°.
  example: { text: ١٨٠° + ١٨٠° = ٣٦٠°, image: shape quadrilateral names أ ب جـ د diagonals 1 }
  exercises:
    - { text: نُسَمِّي مِنَ الشَّكْلِ, items: [ضِلْعَيْنِ مُتَقَابِلَيْنِ, قُطْرًا] }
    - { text: هَلْ تَصْلُحُ لِشَكْلٍ رُبَاعِيٍّ؟, items: [٥٠°، ٧٠°، ١١٠°، ١٣٠°] }
    - { text: نَجِدُ الزَّاوِيَةَ الرَّابِعَةَ, items: [٤٠°، ٩٠°، ١٥٠°، ☐] }
