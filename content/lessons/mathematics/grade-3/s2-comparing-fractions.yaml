title: مقارنة الكسور
semester: 2
unit: 9
unitTitle: الكسور
order: 3
printedPage: 89
syllabus: 9-3
image: ⚖️
skills:
  - code: compare-fractions-with-models
    title: مقارنة الكسور وترتيبها بالرسم
    prerequisite: 3/read-and-write-fractions
    tip: اقطعوا رغيفًا أرباعًا ورغيفًا مثله أثمانًا. يتوقّع طفلكم أيّ قطعة أكبر، ثم يضع إحداهما فوق الأخرى.
steps:
  - explain: مَعَ آدَمَ وَسَارَةَ مَنْقُوشَتَانِ مُتَسَاوِيَتَانِ. أَكَلَ آدَمُ خَمْسَةَ أَثْمَانٍ، وَأَكَلَتْ سَارَةُ ثَلَاثَةَ أَثْمَانٍ. الْقِطَعُ مُتَسَاوِيَةٌ، وَقِطَعُ آدَمَ أَكْثَرُ، فَكَسْرُهُ أَكْبَرُ.
    heading: مَنْ أَكَلَ أَكْثَرَ؟
    image: fraction 5/8 circle & fraction 3/8 circle
    caption: ٥/٨ > ٣/٨
  - ask: compare-like-fractions
  - example: أَيُّهُمَا أَكْبَرُ، الثُّلُثُ ((+)) أَمِ السُّدُسُ؟ كُلَّمَا قَسَمْنَا الشَّرِيطَ أَجْزَاءً أَكْثَرَ، صَغُرَ الْجُزْءُ. الثُّلُثُ أَطْوَلُ فِي الرَّسْمِ، فَهُوَ الْأَكْبَرُ.
    heading: أَجْزَاءٌ أَكْثَرُ، جُزْءٌ أَصْغَرُ
    image: fraction 1/3 ; fraction 1/6
    caption: ١/٣ > ١/٦
  - ask: story-reading
  - ask: compare-on-fraction-wall
  - example: نُرَتِّبُ الْكُسُورَ عَلَى خَطِّ الْأَعْدَادِ. الْخُمُسُ أَقْرَبُهَا إِلَى الصِّفْرِ، فَهُوَ الْأَصْغَرُ. ((+)) بَعْدَهُ ثَلَاثَةُ أَخْمَاسٍ، ((+)) ثُمَّ أَرْبَعَةُ أَخْمَاسٍ.
    heading: نُرَتِّبُ الْكُسُورَ
    image: line 0 1 by 1/5 mark 1/5 3/5 4/5 focus 3/5 4/5
    caption: ١/٥ < ٣/٥ < ٤/٥
  - ask: select-greater
  - ask: order-descending
  - homeTask: نَقُصُّ ثَلَاثَةَ أَشْرِطَةٍ مُتَسَاوِيَةٍ، وَنَطْوِيهَا أَنْصَافًا وَأَرْبَاعًا وَأَثْمَانًا. نُلَوِّنُ نِصْفًا، وَثَلَاثَةَ أَرْبَاعٍ، وَثَلَاثَةَ أَثْمَانٍ. نَكْتُبُ هُنَا الْكُسُورَ مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ.
    image: ✂️ 📄 🖍️
bank:
  - template: compare-like-fractions
    vars: { d: 4..10, a: 1..d-1, b: 1..d-1, sign: "if(a > b, '>', '<')", oppositeSign: "if(a > b, '<', '>')" }
    where: a != b
    count: 11
    fill: نَضَعُ الْإِشَارَةَ الْمُنَاسِبَةَ.
    image: fraction $a/$d ; fraction $b/$d
    answer: $a/$d _${sign}_ $b/$d
    incorrect:
      - $oppositeSign => فَتْحَةُ الْإِشَارَةِ تَتَّجِهُ نَحْوَ الْكَسْرِ الْأَكْبَرِ.
      - = => الْأَجْزَاءُ مُتَسَاوِيَةٌ، لَكِنَّ عَدَدَ الْمُلَوَّنِ مِنْهَا مُخْتَلِفٌ.
    hint: فِي أَيِّ شَرِيطٍ لَوَّنَّا أَجْزَاءً أَكْثَرَ؟
    solution: الْأَجْزَاءُ مُتَسَاوِيَةٌ، وَ${max(a, b)} أَكْثَرُ مِنْ ${min(a, b)}، فَالْأَكْبَرُ ${max(a, b)}/$d.
    solutionImage: fraction $a/$d circle & text $sign & fraction $b/$d circle
  - template: story-reading
    wordProblem: true
    vars: { a: 2..8, b: 2..8 }
    where: abs(a - b) > 1
    count: 7
    choose: قَرَأَ مَجْدٌ ١/$a قِصَّةٍ، وَقَرَأَتْ نُورُ ١/$b الْقِصَّةِ نَفْسِهَا. مَنْ قَرَأَ أَكْثَرَ؟
    correct: ${if(a < b, 'مَجْدٌ', 'نُورُ')}
    incorrect:
      - ${if(a < b, 'نُورُ', 'مَجْدٌ')} => الْعَدَدُ تَحْتَ الْخَطِّ أَكْبَرُ، فَالْجُزْءُ أَصْغَرُ.
      - قَرَآ الْمِقْدَارَ نَفْسَهُ => قَرَأَ كُلٌّ مِنْهُمَا جُزْءًا، لَكِنَّ الْجُزْأَيْنِ غَيْرُ مُتَسَاوِيَيْنِ.
    hint: نَرْسُمُ شَرِيطَيْنِ مُتَسَاوِيَيْنِ، وَنُلَوِّنُ الْكَسْرَيْنِ.
    solution: الْجُزْءُ ١/${min(a, b)} أَطْوَلُ مِنَ الْجُزْءِ ١/${max(a, b)}.
    solutionImage: fraction 1/$a ; fraction 1/$b
  - template: compare-on-fraction-wall
    table: |
      first; second; sign; distractorA; distractorB
      ٣/٤; ٥/٨; >; <; =
      ٢/٥; ٢/٣; <; >; =
      ١/٢; ٣/٨; >; <; =
      ٢/٣; ٤/٦; =; <; >
      ٤/٩; ٢/٣; <; >; =
      ٥/١٠; ١/٢; =; >; <
      ٣/٥; ٣/١٠; >; <; =
      ٢/٦; ١/٢; <; >; =
    fill: نُقَارِنُ بِلَوْحَةِ الْكُسُورِ.
    image: fraction $first ; fraction $second
    answer: $first _${sign}_ $second
    incorrect:
      - $distractorA => الْأَجْزَاءُ مُخْتَلِفَةٌ، فَنُقَارِنُ الطُّولَ الْمُلَوَّنَ لَا الْأَعْدَادَ.
      - $distractorB => ${if(sign == '=', 'يَنْتَهِي اللَّوْنَانِ عِنْدَ الْمَوْضِعِ نَفْسِهِ', 'الطُّولَانِ الْمُلَوَّنَانِ غَيْرُ مُتَسَاوِيَيْنِ')}.
    hint: نَنْظُرُ أَيْنَ يَنْتَهِي اللَّوْنُ فِي كُلِّ شَرِيطٍ.
    solution: نُقَارِنُ الطُّولَيْنِ، فَنَجِدُ $first $sign $second.
    solutionImage: fraction $first ; fraction $second
  - template: select-greater
    vars: { d: 7..10, n: 3..d-3 }
    count: 7
    tap: نَخْتَارُ كُلَّ كَسْرٍ أَكْبَرَ مِنْ $n/$d.
    image: fraction $n/$d
    correct: ['${n + 1}/$d', '${d - 1}/$d']
    incorrect:
      - ${n - 1}/$d => هَذَا يَنْقُصُ جُزْءًا عَنِ الْمُلَوَّنِ.
      - ١/$d => هَذَا جُزْءٌ وَاحِدٌ، وَالْمُلَوَّنُ أَكْثَرُ مِنْهُ.
    hint: أَيُّ الْكُسُورِ يَحْتَاجُ إِلَى تَلْوِينِ أَجْزَاءٍ أُخْرَى؟
    solution: فِي الْكَسْرِ ${n + 1}/$d وَالْكَسْرِ ${d - 1}/$d أَجْزَاءٌ أَكْثَرُ.
    solutionImage: fraction $n/$d ; fraction ${n + 1}/$d ; fraction ${d - 1}/$d
    exercise: 2
  - template: order-descending
    vars: { d: 7..10, a: 1..2, b: 3..4, c: 5..d-1 }
    count: 8
    order: نُرَتِّبُ تَنَازُلِيًّا، مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ.
    items: [$c/$d, $b/$d, $a/$d]
    hint: نَبْدَأُ بِأَبْعَدِ الْكُسُورِ عَنِ الصِّفْرِ.
    solution: الْأَجْزَاءُ مُتَسَاوِيَةٌ، فَنُرَتِّبُ حَسَبَ عَدَدِهَا.
    solutionImage: fraction $c/$d ; fraction $b/$d ; fraction $a/$d
    exercise: 3
page:
  rule: أُمَثِّلُ الْكَسْرَيْنِ عَلَى شَرِيطَيْنِ مُتَسَاوِيَيْنِ. الْكَسْرُ الْأَكْبَرُ جُزْؤُهُ الْمُلَوَّنُ أَطْوَلُ.
  example: { text: ١/٢ > ١/٥, image: fraction 1/2 ; fraction 1/5 }
  exercises:
    - { text: أَرْسُمُ، ثُمَّ أُقَارِنُ, items: [٢/٧ ☐ ٥/٧, ١/٤ ☐ ١/٨] }
    - { text: أَكْتُبُ كَسْرًا أَكْبَرَ, items: [٤/٩ < ☐] }
    - { text: أُرَتِّبُ تَنَازُلِيًّا, items: [٢/٦, ٥/٦, ٣/٦] }
