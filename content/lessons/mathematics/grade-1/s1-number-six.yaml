title: العدد ستة
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 6
printedPage: 19
syllabus: 1-6
image: 🐞
skills:
  - code: count-to-6
    title: العدّ حتى ٦ وتقسيم مجموعة إلى مجموعتين
    prerequisite: 1/count-to-5
    tip: أعطوا طفلكم ٦ حبّات حمّص وخيطًا، وليحصر بالخيط العدد الذي تقولونه، ثم ليعدّ ما بقي خارجه.
steps:
  - explain: وَجَدَتْ دَانَةُ دُعْسُوقَةً فِي الْحَدِيقَةِ، وَعَدَّتْ أَرْجُلَهَا. ((+)) وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ، خَمْسَةٌ، ((+)) سِتَّةٌ. لَهَا سِتُّ أَرْجُلٍ!
    heading: بَعْدَ الْخَمْسَةِ سِتَّةٌ
    image: svg mathematics-1/s1-ladybird
  - example: هَذِهِ خَمْسُ فَرَاشَاتٍ. ((+)) جَاءَتْ فَرَاشَةٌ، فَصَارَتْ سِتًّا. ((+)) هَذَا هُوَ الْعَدَدُ ((٦|سِتَّةٌ)). نَمْشِي إِلَى الْيَمِينِ، ثُمَّ نَنْزِلُ.
    heading: الْعَدَدُ سِتَّةٌ
    image: 🦋*5 🦋 steps ~ 🦋*6 & svg mathematics-1/s1-numeral-6
  - trace: نَكْتُبُ الْعَدَدَ سِتَّةً.
    glyph: ٦
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَمْشِي إِلَى الْيَمِينِ، ثُمَّ نَنْزِلُ.
  - ask: count-creatures
    with: { creature: 🐌, total: 6 }
  - ask: select-sixes
    with: { object: 🐝 }
  - ask: ring-objects
    with: { target: 4, object: 🌼 }
  - example: قَطَفَتْ دَانَةُ سِتَّ زَهَرَاتٍ، وَقَسَمَتْهَا مَجْمُوعَتَيْنِ. ((+)) أَرْبَعٌ لِأُمِّهَا، وَاثْنَتَانِ لِجَدَّتِهَا. ((+)) أَرْبَعَةٌ وَاثْنَانِ، وَالْأَزْهَارُ كُلُّهَا سِتٌّ.
    heading: نَقْسِمُ الْمَجْمُوعَةَ
    image: 🌷*6 ~ groups 1 4 🌷 & groups 1 2 🌷 ; text 4 و 2
  - ask: record-split
    with: { total: 6, first: 5 }
  - ask: share-seedlings
    with: { total: 6, first: 3 }
bank:
  - template: count-creatures
    vars: { creature: [🐌, 🐞, 🐜, 🦋], total: 4..6 }
    count: 11
    number: كَمْ كَائِنًا صَغِيرًا فِي الْحَدِيقَةِ؟
    image: $creature*$total
    answer: $total
    errors:
      - ${total - 1} => بَقِيَ وَاحِدٌ لَمْ نَعُدَّهُ.
      - ${if(total == 6, 2, total + 1)} => ${if(total == 6, 'هَذَا الْعَدَدُ اثْنَانِ. السِّتَّةُ تُشْبِهُهُ، لَكِنَّهَا تَنْزِلُ مِنَ الْيَمِينِ.', 'عَدَدْنَا وَاحِدًا مَرَّتَيْنِ.')}
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: آخِرُ عَدَدٍ نَقُولُهُ هُوَ ${say(total)}.
    solutionImage: array 1 $total $creature ; numbers 1 $total mark $total
  - template: select-sixes
    vars: { object: [🐝, 🌻, 🐤, 🍓, ⭐] }
    count: 5
    tap: نَخْتَارُ كُلَّ صُورَةٍ تُنَاسِبُ هَذَا الْعَدَدَ.
    caption: ٦
    correct: [<$object*6>, <dice 6>]
    incorrect:
      - <$object*5> => هُنَا خَمْسَةٌ، وَيَنْقُصُنَا وَاحِدٌ.
      - <dice 2> => هُنَا اثْنَانِ، وَالْعَدَدُ الْمَكْتُوبُ سِتَّةٌ.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: فِي كُلٍّ مِنْ هَاتَيْنِ الصُّورَتَيْنِ سِتَّةٌ.
    solutionImage: $object*6 & text 6 ; dice 6 & text 6
  - template: ring-objects
    vars: { target: 4..5, object: [🌼, 🌷, 🌻] }
    count: 6
    number: حَصَرْنَا بَعْضَ الْأَزْهَارِ دَاخِلَ الْإِطَارِ. كَمْ زَهْرَةً حَصَرْنَا؟
    image: groups 1 $target $object rest ${6 - target}
    answer: $target
    errors:
      - ٦ => هَذَا عَدَدُ الْأَزْهَارِ كُلِّهَا.
      - ${6 - target} => هَذَا مَا بَقِيَ خَارِجَ الْإِطَارِ.
    hint: نَعُدُّ مَا فِي دَاخِلِ الْإِطَارِ، وَنَتْرُكُ مَا فِي خَارِجِهِ.
    solution: حَصَرْنَا ${count(target, 'زَهْرَةٌ/زَهَرَاتٌ', acc)}.
    solutionImage: groups 1 $target $object rest ${6 - target} highlight 1 ; text $target
    exercise: 2
  - template: record-split
    vars: { total: 4..6, first: 1..total - 1, second: total - first }
    count: 10
    fill: قَسَمْنَا الْأَزْهَارَ مَجْمُوعَتَيْنِ. كَمْ زَهْرَةً فِي كُلِّ مَجْمُوعَةٍ؟
    image: groups 1 $first 🌷 & groups 1 $second 🌷
    answer: _${first}_ و _${second}_
    anyOrder: true
    incorrect:
      - $total => هَذَا عَدَدُ الْأَزْهَارِ كُلِّهَا.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ وَحْدَهَا.
    solution: فِي الْأُولَى ${say(first, nom, 'f')}، وَفِي الثَّانِيَةِ ${say(second, nom, 'f')}.
    solutionImage: groups 1 $first 🌷 & groups 1 $second 🌷 ; text $first و $second
    exercise: 3
  - template: share-seedlings
    wordProblem: true
    vars: { total: 4..6, first: 1..total - 1, second: total - first }
    count: 8
    number: نَقْسِمُ هَذِهِ الشَّتَلَاتِ، وَلِدَانَةَ مِنْهَا ${say(first, nom, 'f')}. كَمْ يَبْقَى لِأَخِيهَا؟
    image: array 1 $total 🌱
    caption: $first و ☐
    answer: $second
    errors:
      - $total => هَذِهِ الشَّتَلَاتُ كُلُّهَا. نُغَطِّي شَتَلَاتِ دَانَةَ أَوَّلًا.
    hint: نُغَطِّي بِإِصْبَعِنَا بِقَدْرِ الْعَدَدِ، وَنَعُدُّ الْبَاقِيَ.
    solution: لِدَانَةَ ${say(first, nom, 'f')}، وَلِأَخِيهَا ${say(second, nom, 'f')}.
    solutionImage: 🌱*$total ~ groups 1 $first 🌱 & groups 1 $second 🌱 ; text $first و $second
    exercise: 3
page:
  rule: بَعْدَ الْخَمْسَةِ تَأْتِي السِّتَّةُ. وَأَسْتَطِيعُ أَنْ أَقْسِمَ الْمَجْمُوعَةَ إِلَى مَجْمُوعَتَيْنِ.
  example: { text: سِتُّ نَحَلَاتٍ, image: 🐝*6 & svg mathematics-1/s1-numeral-6 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: 🐞*6 }
    - { text: أَحْصُرُ خَمْسَ أَوْرَاقٍ, image: 🍁*6 }
    - { text: أَقْسِمُ الْأَزْهَارَ بِخَطٍّ وَأُكْمِلُ, image: array 1 6 🌼, items: [٢ و ☐] }
