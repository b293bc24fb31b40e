title: الارتفاع في الأشكال الهندسية
semester: 2
unit: 7
unitTitle: الهندسة (٢)
order: 2
printedPage: 48
syllabus: 7-2
image: 📐
skills:
  - code: identify-height-and-base
    title: تحديد الارتفاع وقاعدته في الأشكال الهندسية
    prerequisite: 6/triangle-and-compound-area
    tip: ليقس طفلكم المسافة بين حافتي الطاولة المتقابلتين مائلةً ثم عموديةً. اسألوه أيّهما أقصر، وأيّهما نسمّيها الارتفاع.
steps:
  - explain: كَيْفَ نَعْبُرُ بَيْنَ رَصِيفَيْنِ مُتَوَازِيَيْنِ بِأَقْصَرِ طَرِيقٍ؟ ((+)) نَسِيرُ عَلَى خَطٍّ عَمُودِيٍّ، يَصْنَعُ زَاوِيَةً قَائِمَةً. طُولُهُ هُوَ الْبُعْدُ بَيْنَهُمَا، وَنُسَمِّيهِ الِارْتِفَاعَ. ((+)) وَهُوَ ثَابِتٌ أَيْنَمَا قِسْنَاهُ.
    heading: الْبُعْدُ بَيْنَ مُتَوَازِيَيْنِ
    image: svg mathematics-6/parallel-distance
  - example: اِرْتِفَاعُ مُتَوَازِي الْأَضْلَاعِ ((+)) هُوَ الْبُعْدُ بَيْنَ ضِلْعَيْنِ مُتَوَازِيَيْنِ. هُوَ هُنَا أَرْبَعَةٌ، أَمَّا الْخَمْسَةُ فَطُولُ الضِّلْعِ الْمَائِلِ.
    heading: الضِّلْعُ الْمَائِلُ لَيْسَ ارْتِفَاعًا
    image: shape polygon 0:0 7:0 10:4 3:4 sides _ 5 height 4
  - ask: grid-height
  - explain: اِرْتِفَاعُ شِبْهِ الْمُنْحَرِفِ ((+)) هُوَ الْبُعْدُ بَيْنَ قَاعِدَتَيْهِ. ((+)) فَإِذَا كَانَتْ إِحْدَى سَاقَيْهِ عَمُودِيَّةً عَلَيْهِمَا، فَهِيَ ارْتِفَاعُهُ.
    heading: بَيْنَ الْقَاعِدَتَيْنِ
    image: shape trapezoid 9 5 4 height ع color green ~ shape right-trapezoid 9 6 4 sides _ _ _ ع marks color green
    caption: ع رَمْزُ الِارْتِفَاعِ
  - ask: read-height
  - example: فِي الْمُثَلَّثِ، ((+)) نُنْزِلُ عَمُودًا مِنَ الرَّأْسِ عَلَى الضِّلْعِ الْمُقَابِلِ، وَهُوَ قَاعِدَةُ هَذَا الِارْتِفَاعِ. ((+)) وَفِي الْمُثَلَّثِ الْمُنْفَرِجِ الزَّاوِيَةِ، ((+)) قَدْ نَمُدُّ الْقَاعِدَةَ، فَيَقَعُ الِارْتِفَاعُ خَارِجَهُ.
    heading: دَاخِلَ الْمُثَلَّثِ أَوْ خَارِجَهُ
    image: shape polygon 0:0 7:0 2:4 sides الْقَاعِدَةُ height ع ~ shape polygon 2:0 7:0 0:4 sides الْقَاعِدَةُ height ع
  - ask: tap-base
    with: { angle: 180, apexX: 0 }
  - ask: pair-height
    row: 1
  - ask: leaning-ladder
bank:
  - template: grid-height
    table: |
      cells; height; base
      ........ ..dxxxp. .dxxxp.. ........; 2; 4
      .......... ...dxxxxp. ..dxxxxp.. .dxxxxp... ..........; 3; 5
      ........ ..dxxb.. .dxxxxb. ........; 2; 6
      ......... ...dxb... ..dxxxb.. .dxxxxxb. .........; 3; 7
      ........ .qxb.... ..qxb... ...qxb.. ....qxb. ........; 4; 2
      ........ .xxb.... .xxxb... .xxxxb.. .xxxxxb. ........; 4; 6
      ........ ...db... ..dxxb.. .dxxxxb. ........; 3; 6
    number: كَمْ وَحْدَةً ارْتِفَاعُ الشَّكْلِ عَلَى قَاعِدَتِهِ السُّفْلَى؟
    image: grid $cells
    answer: $height
    errors:
      - $base => هَذَا طُولُ الْقَاعِدَةِ، وَالِارْتِفَاعُ عَمُودِيٌّ عَلَيْهَا.
      - ${height + 1} => نَعُدُّ الْمَسَافَاتِ بَيْنَ الْخُطُوطِ، لَا الْخُطُوطَ نَفْسَهَا.
    hint: نَصْعَدُ عَمُودِيًّا مِنْ خَطِّ الْقَاعِدَةِ إِلَى أَعْلَى الشَّكْلِ.
    solution: نَعُدُّ الصُّفُوفَ الَّتِي يَشْغَلُهَا الشَّكْلُ، فَالِارْتِفَاعُ $height.
    solutionImage: grid $cells ; text ع = $height
  - template: read-height
    vars: { scale: 1..6, heightUnits: 3..4, height: heightUnits * scale, top: 6 * scale, base: (13 - heightUnits) * scale, slant: 5 * scale, angle: [0, 180] }
    count: 10
    number: كَمْ سَنْتِمِتْرًا ارْتِفَاعُ شِبْهِ الْمُنْحَرِفِ هَذَا؟
    image: shape right-trapezoid $base $top $height sides $base $slant $top $height marks rotate $angle unit سم
    answer: $height
    errors:
      - $slant => هَذِهِ سَاقٌ مَائِلَةٌ، لَا تُعَامِدُ الْقَاعِدَتَيْنِ.
      - $top => هَذِهِ الْقَاعِدَةُ الصُّغْرَى.
      - $base => هَذِهِ الْقَاعِدَةُ الْكُبْرَى.
    hint: نُحَدِّدُ الْقَاعِدَتَيْنِ الْمُتَوَازِيَتَيْنِ، ثُمَّ نَبْحَثُ عَمَّا يُعَامِدُهُمَا.
    solution: السَّاقُ الْعَمُودِيَّةُ عَلَى الْقَاعِدَتَيْنِ هِيَ الِارْتِفَاعُ، وَطُولُهَا $height سم.
    solutionImage: shape right-trapezoid $base $top $height sides _ _ _ $height marks rotate $angle unit سم focus side-4
  - template: tap-base
    vars: { angle: 45..315 by 45, apexX: [0, 5] }
    where: apexX != 0 || angle % 90 == 0
    count: 10
    tap: أَيُّ ضِلْعٍ هُوَ قَاعِدَةُ الِارْتِفَاعِ الْمَرْسُومِ؟
    image: shape polygon 2:0 9:0 $apexX:6 height rotate $angle
    regions: side-1
    among: side-1, side-2, side-3
    feedback: هَذَا الضِّلْعُ لَا يَصْنَعُ زَاوِيَةً قَائِمَةً مَعَ الِارْتِفَاعِ.
    hint: نَتْبَعُ عَلَامَةَ الزَّاوِيَةِ الْقَائِمَةِ. الْقَاعِدَةُ لَيْسَتْ فِي الْأَسْفَلِ دَائِمًا.
    solution: الْقَاعِدَةُ هِيَ الضِّلْعُ الَّذِي يَنْزِلُ الْعَمُودُ عَلَيْهِ أَوْ عَلَى امْتِدَادِهِ.
    solutionImage: shape polygon 2:0 9:0 $apexX:6 height rotate $angle focus side-1
    exercise: 2
  - template: pair-height
    table: |
      base; height; other; otherBase; side
      جـ د; أ و; أ هـ; ب جـ; أ د
      ب جـ; أ هـ; أ و; جـ د; أ ب
      أ د; أ هـ; أ و; جـ د; جـ د
      أ ب; أ و; أ هـ; ب جـ; ب جـ
    choose: مَا ارْتِفَاعُ مُتَوَازِي الْأَضْلَاعِ عَلَى الْقَاعِدَةِ ¯($base)؟
    image: svg mathematics-6/two-heights
    correct: ¯($height)
    incorrect:
      - ¯($other) => هَذَا ارْتِفَاعُهُ عَلَى الْقَاعِدَةِ ¯($otherBase).
      - ¯($side) => هَذَا ضِلْعٌ مَائِلٌ عَلَى الْقَاعِدَةِ.
    hint: نَبْحَثُ عَنْ عَمُودٍ يَصِلُ بَيْنَ الْقَاعِدَةِ وَالضِّلْعِ الْمُوَازِي لَهَا.
    solution: الْقِطْعَةُ ¯($height) تُعَامِدُ ¯($base) وَالضِّلْعَ الْمُوَازِيَ لَهَا.
    solutionImage: svg mathematics-6/two-heights ; table الْقَاعِدَةُ | الِارْتِفَاعُ / $base | $height
    exercise: 2
  - template: leaning-ladder
    wordProblem: true
    vars: { scale: 12..28 by 2, ladder: 13 * scale, height: 12 * scale, ground: 5 * scale }
    count: 9
    number: يَصْنَعُ سُلَّمٌ وَجِدَارٌ مُثَلَّثًا قَاعِدَتُهُ الْأَرْضُ. مَا ارْتِفَاعُ الْمُثَلَّثِ؟
    image: shape right-triangle 5 12 sides $ground $ladder $height marks unit سم color orange
    answer: $height
    errors:
      - $ladder => هَذَا طُولُ السُّلَّمِ، وَهُوَ مَائِلٌ عَلَى الْأَرْضِ.
      - $ground => هَذَا طُولُ الْقَاعِدَةِ نَفْسِهَا.
    hint: قَدْ يَكُونُ الِارْتِفَاعُ ضِلْعًا، إِذَا عَامَدَ الْقَاعِدَةَ.
    solution: الْجِدَارُ عَمُودِيٌّ عَلَى الْأَرْضِ، فَالِارْتِفَاعُ $height سم.
    solutionImage: shape right-triangle 5 12 sides الْقَاعِدَةُ _ $height marks unit سم color orange focus side-3
page:
  rule: الِارْتِفَاعُ عَمُودِيٌّ عَلَى قَاعِدَتِهِ. فِي الْمُثَلَّثِ يَنْزِلُ مِنَ الرَّأْسِ عَلَى الْقَاعِدَةِ أَوِ امْتِدَادِهَا. وَفِي مُتَوَازِي الْأَضْلَاعِ وَشِبْهِ الْمُنْحَرِفِ هُوَ الْبُعْدُ بَيْنَ ضِلْعَيْنِ مُتَوَازِيَيْنِ.
  example: { text: الِارْتِفَاعُ ٣ سم, image: shape trapezoid 8 4 3 height 3 unit سم }
  exercises:
    - { text: نَرْسُمُ الِارْتِفَاعَ وَنَجِدُ طُولَهُ, image: grid ..dxxxxp .dxxxxp. dxxxxp.. }
    - { text: نُسَمِّي قَاعِدَةَ الِارْتِفَاعِ الْمَرْسُومِ, image: shape triangle 7 6 5 names س ص ل height rotate 120 }
