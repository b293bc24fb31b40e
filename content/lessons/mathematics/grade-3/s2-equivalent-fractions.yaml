title: الكسور المتكافئة
semester: 2
unit: 9
unitTitle: الكسور
order: 2
printedPage: 86
syllabus: 9-2
image: 🍫
skills:
  - code: find-equivalent-fractions
    title: إيجاد كسر مكافئ بالرسم ولوحة الكسور
    prerequisite: 3/read-and-write-fractions
    tip: يطوي طفلكم ورقة نصفين ويلوّن نصفها، ثم يطويها مرّة ومرّتين أخريين، ويسمّي الكسر الملوّن بعد كلّ طيّة.
steps:
  - video:
      - explain: طَوَتْ دَانَةُ شَرِيطًا مِنَ الْوَرَقِ، وَلَوَّنَتْ نِصْفَهُ.
        image: fraction 1/2
        caption: ١/٢
      - explain: طَوَتْهُ مَرَّةً أُخْرَى، ((+)) فَصَارَ الْجُزْءُ الْمُلَوَّنُ رُبُعَيْنِ.
        image: fraction 1/2 ; fraction 2/4
        caption: ١/٢ = ٢/٤
      - explain: ثُمَّ طَوَتْهُ، ((+)) فَصَارَ الْمُلَوَّنُ ((+)) أَرْبَعَةَ أَثْمَانٍ. لَمْ يَتَغَيَّرْ طُولُهُ! الْكُسُورُ الَّتِي تُمَثِّلُ الْمِقْدَارَ نَفْسَهُ كُسُورٌ مُتَكَافِئَةٌ.
        image: fraction 1/2 ; fraction 2/4 ; fraction 4/8
        caption: ١/٢ = ٢/٤ = ٤/٨
  - ask: complete-numerator
    row: 1
  - example: فِي لَوْحَةِ الْكُسُورِ أَشْرِطَةٌ مُتَسَاوِيَةُ الطُّولِ. نُلَوِّنُ الثُّلُثَ، وَنَنْزِلُ مِنْ نِهَايَتِهِ ((+)) إِلَى شَرِيطِ الْأَسْدَاسِ. تَحْتَهُ سُدُسَانِ تَمَامًا، فَالثُّلُثُ يُكَافِئُ سُدُسَيْنِ.
    heading: لَوْحَةُ الْكُسُورِ
    image: fraction 1/3 ; fraction 2/6
    caption: ١/٣ = ٢/٦
  - ask: read-fraction-wall
    row: 4
  - example: هَلِ الثُّلُثَانِ يُكَافِئَانِ ((+)) الْخُمُسَيْنِ؟ لَوَّنَّا جُزْأَيْنِ فِي كُلِّ شَرِيطٍ، لَكِنَّ الطُّولَيْنِ مُخْتَلِفَانِ. إِذَنِ الْكَسْرَانِ غَيْرُ مُتَكَافِئَيْنِ.
    heading: نُقَارِنُ الطُّولَ الْمُلَوَّنَ
    image: fraction 2/3 ; fraction 2/5
  - ask: choose-equivalent
    row: 6
  - ask: chocolate-bars
    row: 8
  - ask: saved-dinars
bank:
  - template: complete-numerator
    table: &equivalentPairs |
      a; b; n; d
      1; 2; 3; 6
      1; 2; 5; 10
      1; 3; 3; 9
      2; 3; 4; 6
      1; 4; 2; 8
      3; 4; 6; 8
      2; 3; 6; 9
      2; 5; 4; 10
      3; 5; 6; 10
      4; 5; 8; 10
    fill: نُكْمِلُ لِيَتَكَافَأَ الْكَسْرَانِ.
    image: fraction $a/$b ; fraction $n/$d
    answer: $a/$b = _${n}_/$d
    incorrect:
      - $a => أَجْزَاءُ الشَّرِيطِ الثَّانِي أَصْغَرُ، فَنَحْتَاجُ إِلَى عَدَدٍ أَكْبَرَ مِنْهَا.
      - $d => هَذِهِ أَجْزَاءُ الشَّرِيطِ كُلُّهَا، وَنُرِيدُ الْمُلَوَّنَةَ.
    hint: نَعُدُّ الْأَجْزَاءَ الْمُلَوَّنَةَ فِي الشَّرِيطِ الثَّانِي.
    solution: الطُّولَانِ الْمُلَوَّنَانِ مُتَسَاوِيَانِ، إِذَنْ $a/$b = $n/$d.
    solutionImage: fraction $a/$b ; fraction $n/$d
  - template: read-fraction-wall
    table: *equivalentPairs
    number: كَمْ جُزْءًا نُلَوِّنُ فِي الشَّرِيطِ الثَّانِي لِيُكَافِئَ $a/$b؟
    image: fraction $a/$b ; fraction 0/$d
    answer: $n
    errors:
      - $a => الْأَجْزَاءُ هُنَا أَصْغَرُ، فَلَا يَكْفِي الْعَدَدُ نَفْسُهُ.
      - ${n + 1} => تَجَاوَزْنَا نِهَايَةَ الْجُزْءِ الْمُلَوَّنِ.
    hint: نَنْزِلُ بِإِصْبَعِنَا مِنْ نِهَايَةِ اللَّوْنِ، وَنَعُدُّ الْأَجْزَاءَ تَحْتَهُ.
    solution: عَدَدُ الْأَجْزَاءِ تَحْتَ اللَّوْنِ $n، فَالْكَسْرُ الْمُكَافِئُ $n/$d.
    solutionImage: fraction $a/$b ; fraction $n/$d
  - template: choose-equivalent
    table: *equivalentPairs
    choose: أَيُّ كَسْرٍ يُكَافِئُ $n/$d؟
    image: fraction $n/$d ; fraction 0/$b
    correct: $a/$b
    incorrect:
      - $a/$d => هَذِهِ أَجْزَاءٌ أَقَلُّ مِنَ الشَّرِيطِ نَفْسِهِ، فَطُولُهَا أَقْصَرُ.
      - ${a + 1}/$b => هَذَا أَطْوَلُ مِنَ الْجُزْءِ الْمُلَوَّنِ.
    hint: كَمْ جُزْءًا مِنَ الشَّرِيطِ الثَّانِي يَقَعُ تَحْتَ اللَّوْنِ؟
    solution: لِلْكَسْرَيْنِ الطُّولُ نَفْسُهُ، إِذَنْ $n/$d = $a/$b.
    solutionImage: fraction $n/$d ; fraction $a/$b
    exercise: 2
  - template: chocolate-bars
    wordProblem: true
    table: *equivalentPairs
    number: أَكَلَ عُمَرُ $a/$b لَوْحِ الشُّوكُولَاتَةِ هَذَا. كَمْ قِطْعَةً أَكَلَ؟
    image: fraction $d/$d
    answer: $n
    errors:
      - $a => اللَّوْحُ $d قِطَعٍ، لَا $b. نَبْحَثُ عَنْ كَسْرٍ مُكَافِئٍ.
      - $d => هَذِهِ قِطَعُ اللَّوْحِ كُلِّهِ.
    hint: نَقْسِمُ اللَّوْحَ أَقْسَامًا مُتَسَاوِيَةً عَدَدُهَا $b، وَنَعُدُّ الْقِطَعَ فِي $a مِنْهَا.
    solution: عَدَدُ الْقِطَعِ $n، لِأَنَّ $a/$b = $n/$d.
    solutionImage: fraction $a/$b ; fraction $n/$d
    exercise: 3
  - template: saved-dinars
    wordProblem: true
    vars: { n: 1..4 }
    count: 4
    number: مَعَ هِبَةَ ١٠ دَنَانِيرَ، وَفَّرَتْ $n/٥ الْمَبْلَغِ. كَمْ دِينَارًا وَفَّرَتْ؟
    image: 🪙🪙 🪙🪙 🪙🪙 🪙🪙 🪙🪙
    answer: ${n * 2}
    errors:
      - $n => هَذَا عَدَدُ الْأَخْمَاسِ، وَفِي كُلِّ خُمُسٍ أَكْثَرُ مِنْ دِينَارٍ.
      - ${10 - n * 2} => هَذَا مَا لَمْ تُوَفِّرْهُ.
    hint: كَمْ دِينَارًا فِي الْخُمُسِ الْوَاحِدِ؟
    solution: عَدَدُ الدَّنَانِيرِ ${n * 2}، لِأَنَّ $n/٥ = ${n * 2}/١٠.
    solutionImage: fraction $n/5 ; fraction ${n * 2}/10
    exercise: 3
page:
  rule: الْكُسُورُ الْمُتَكَافِئَةُ تُمَثِّلُ الْمِقْدَارَ نَفْسَهُ، وَلَهَا الطُّولُ نَفْسُهُ فِي لَوْحَةِ الْكُسُورِ.
  example: { text: ١/٥ = ٢/١٠, image: fraction 1/5 ; fraction 2/10 }
  exercises:
    - { text: أُلَوِّنُ كَسْرًا مُكَافِئًا، وَأَكْتُبُهُ, image: fraction 2/4 ; fraction 0/6 }
    - { text: أُحَوِّطُ مَا يُكَافِئُ النِّصْفَ, items: [٢/٦, ٤/٨, ١/٤] }
    - { text: أَكَلْنَا ثُلُثَ فَطِيرَةٍ مِنْ ٩ قِطَعٍ. كَمْ قِطْعَةً أَكَلْنَا؟, items: [١/٣ = ☐/٩] }
