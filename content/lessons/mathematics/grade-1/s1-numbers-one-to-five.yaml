title: العدد خمسة
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 5
printedPage: 16
syllabus: 1-5
image: ✋
skills:
  - code: count-to-5
    title: العدّ وقراءة الأعداد من ١ إلى ٥
    prerequisite: 1/count-to-4
    tip: عند تجهيز المائدة اطلبوا من طفلكم ثلاث ملاعق ثم خمسة أكواب، وليلمس كلّ قطعة وهو يعدّها بصوت مسموع.
steps:
  - video:
      - explain: هَيَّا نَعُدُّ فِي دَارِ جَدَّتِي! هُنَا شَجَرَةٌ وَاحِدَةٌ، ((+)) وَتَحْتَهَا قِطَّتَانِ اثْنَتَانِ.
        image: array 1 1 🌳 & text 1 ; array 1 2 🐈 & text 2
      - explain: وَهَذِهِ ثَلَاثُ دَجَاجَاتٍ، ((+)) وَأَرْبَعُ بَيْضَاتٍ.
        image: 🐔*3 & text 3 ; 🥚*4 & text 4
      - explain: قَطَفْنَا أَرْبَعَ لَيْمُونَاتٍ، ((+)) ثُمَّ لَيْمُونَةً أُخْرَى. صَارَتْ خَمْسَ لَيْمُونَاتٍ.
        image: 🍋*4 🍋 steps
        caption: ٥
      - explain: هَذَا هُوَ الْعَدَدُ خَمْسَةٌ. إِنَّهُ مُدَوَّرٌ مِثْلُ كَعْكَةِ جَدَّتِي!
        image: 🍋*5 & svg mathematics-1/s1-numeral-5
  - example: كَمْ إِصْبَعًا فِي يَدِنَا؟ نَفْتَحُهَا وَنَعُدُّ. ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ، ((+)) خَمْسَةٌ. فِي الْيَدِ خَمْسُ أَصَابِعَ.
    heading: أَصَابِعُ الْيَدِ
    image: svg mathematics-1/s1-open-hand
  - ask: count-animals
    with: { animal: 🐑, total: 5 }
  - trace: نَكْتُبُ الْعَدَدَ خَمْسَةً.
    glyph: ٥
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَدُورُ حَتَّى نَرْجِعَ إِلَى الْبِدَايَةِ.
    exercise: 3
  - ask: match-harvest
    with: { first: 3, second: 4 }
  - ask: count-two-colors
    with: { total: 5, redCount: 3 }
  - example: تُرِيدُ جَدَّتِي خَمْسَ وَرَدَاتٍ، وَمَعَهَا ثَلَاثٌ. نُكْمِلُ الْعَدَّ. ((+)) أَرْبَعَةٌ، ((+)) خَمْسَةٌ. أَضَفْنَا وَرْدَتَيْنِ.
    heading: نُكْمِلُ الْخَمْسَةَ
    image: 🌹*3 🌹 🌹 steps
    caption: ٥
  - ask: complete-five
    with: { object: 🥚, present: 4 }
  - ask: fill-sequence
    row: 3
  - homeTask: نَضَعُ يَدَنَا عَلَى وَرَقَةٍ، وَنَرْسُمُ حَوْلَهَا. ثُمَّ نَكْتُبُ الْأَعْدَادَ عَلَى الْأَصَابِعِ، مِنْ وَاحِدٍ إِلَى خَمْسَةٍ.
    image: ✋ 🖍️
bank:
  - template: count-animals
    vars: { animal: [🐑, 🐔, 🐇, 🐐], total: 3..5 }
    count: 11
    choose: كَمْ حَيَوَانًا عِنْدَ جَدَّتِي؟
    image: $animal*$total
    correct: $total
    incorrect:
      - ${total - 1} => بَقِيَ حَيَوَانٌ لَمْ نَعُدَّهُ.
      - ${if(total == 5, 3, total + 1)} => ${if(total == 5, 'تَوَقَّفْنَا قَبْلَ النِّهَايَةِ. نُكْمِلُ الْعَدَّ.', 'عَدَدْنَا حَيَوَانًا مَرَّتَيْنِ.')}
    hint: نَلْمِسُ كُلَّ شَيْءٍ مَرَّةً وَاحِدَةً، وَنَعُدُّ.
    solution: آخِرُ عَدَدٍ نَقُولُهُ هُوَ ${say(total)}.
    solutionImage: $animal*$total ; numbers 1 $total mark $total
  - template: match-harvest
    vars: { first: 1..3, second: first + 1..4 }
    count: 6
    match: نَصِلُ كُلَّ صُورَةٍ بِعَدَدِهَا.
    pairs:
      - <🍅*$second> => $second
      - <🍋*5> => ٥
      - <🍆*$first> => $first
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: نَعُدُّ كُلَّ صُورَةٍ، ثُمَّ نَخْتَارُ عَدَدَهَا.
    solutionImage: array 1 $first 🍆 & text $first ; array 1 $second 🍅 & text $second ; array 1 5 🍋 & text 5
  - template: count-two-colors
    vars: { total: 3..5, redCount: 1..total - 1, greenCount: total - redCount }
    count: 9
    number: كَمْ تُفَّاحَةً فِي الصُّورَةِ كُلِّهَا؟
    image: 🍎*$redCount🍏*$greenCount
    answer: $total
    errors:
      - $redCount => نَعُدُّ التُّفَّاحَ الْأَخْضَرَ أَيْضًا.
      - ${if(total == 5, '٠ => هَذِهِ نُقْطَةٌ صَغِيرَةٌ، أَمَّا الْخَمْسَةُ فَحَلْقَةٌ.', '')}
    hint: نَعُدُّ اللَّوْنَيْنِ مَعًا، وَلَا نَبْدَأُ مِنْ جَدِيدٍ.
    solution: آخِرُ عَدَدٍ نَقُولُهُ هُوَ ${say(total)}.
    solutionImage: 🍎*$redCount🍏*$greenCount ; numbers 1 $total mark $total
  - template: complete-five
    wordProblem: true
    vars: { object: [🥚, 🍋, 🍅], present: 1..4, missing: 5 - present }
    count: 10
    number: تَحْتَاجُ جَدَّتِي إِلَى خَمْسِ حَبَّاتٍ، وَعِنْدَهَا هَذَا. كَمْ حَبَّةً نُضِيفُ؟
    image: groups 1 $present $object
    answer: $missing
    errors:
      - ٥ => هَذَا الْعَدَدُ كُلُّهُ، وَنُرِيدُ مَا نُضِيفُهُ.
      - $present => هَذَا مَا عِنْدَهَا. كَمْ يَنْقُصُهَا؟
    hint: نَفْتَحُ يَدَنَا، وَنَطْوِي إِصْبَعًا لِكُلِّ حَبَّةٍ. كَمْ إِصْبَعًا بَقِيَتْ؟
    solution: نُضِيفُ ${count(missing, 'حَبَّةٌ/حَبَّاتٌ', acc)}، فَتَكْتَمِلُ الْخَمْسُ.
    solutionImage: $object*$present $object*$missing steps ; text 5
    exercise: 2
  - template: fill-sequence
    table: |
      sequence
      ١ ، _٢_ ، ٣ ، _٤_ ، ٥
      _١_ ، ٢ ، _٣_ ، ٤ ، ٥
      ١ ، ٢ ، _٣_ ، _٤_ ، _٥_
      ١ ، _٢_ ، _٣_ ، ٤ ، _٥_
    fill: نَضَعُ كُلَّ عَدَدٍ فِي مَكَانِهِ.
    answer: $sequence
    hint: نَعُدُّ أَصَابِعَ يَدِنَا، وَنَبْحَثُ عَنْ كُلِّ عَدَدٍ.
    solution: ((١|وَاحِدٌ))، ((٢|اِثْنَانِ))، ((٣|ثَلَاثَةٌ))، ((٤|أَرْبَعَةٌ))، ((٥|خَمْسَةٌ)).
    solutionImage: svg mathematics-1/s1-open-hand
    exercise: 3
page:
  rule: بَعْدَ الْأَرْبَعَةِ تَأْتِي الْخَمْسَةُ، وَهِيَ عَدَدُ أَصَابِعِ الْيَدِ.
  example: { text: خَمْسُ أَصَابِعَ, image: 🖐️ & svg mathematics-1/s1-numeral-5 }
  exercises:
    - { text: أَعُدُّ وَأُحَوِّطُ الْعَدَدَ, image: 🐤*5, items: [٤, ٣, ٥] }
    - { text: أَرْسُمُ لَيْمُونَاتٍ حَتَّى تَصِيرَ خَمْسًا, image: 🍋🍋 }
    - { text: أُكْمِلُ الْعَدَّ, items: [١ ، ☐ ، ٣, ٣ ، ☐ ، ☐] }
