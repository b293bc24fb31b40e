title: She paints, we paint
semester: 2
unit: 12
unitTitle: Open Day
order: 2
printedPage: 19
syllabus: 12-1
image: 🎨
skills:
  - code: present-simple-s
    title: زيادة s على الفعل مع he و she
    prerequisite: 3/open-day-activities
    tip: اكتبوا s على قصاصة، وقولوا I sing ثم She، وليرفع طفلكم القصاصة حين يحتاجها الفعل ويكمل She sings.
steps:
  - explain: مَعَ I، you، we، they، يَبْقَى الْفِعْلُ كَمَا هُوَ. I sing. We sing.
    image: table I sing | أَنَا أُغَنِّي / You sing | أَنْتَ تُغَنِّي / We sing | نَحْنُ نُغَنِّي / They sing | هُمْ يُغَنُّونَ header none
  - explain: وَمَعَ he وَ she نَزِيدُ s فِي آخِرِ الْفِعْلِ. He sings. She sings.
    image: table He sings | هُوَ يُغَنِّي / She sings | هِيَ تُغَنِّي header none
    caption: sing + s = sings
  - ask: sort-subjects
    row: 1
  - example: أَتَحَدَّثُ عَنْ هَذِهِ الْبِنْتِ. بَدَأْتُ بِكَلِمَةِ she، ((+)) فَأَزِيدُ s عَلَى الْفِعْلِ. She plays music.
    image: svg english-3/s2-play-music ; text She plays music.
    caption: play + s = plays
  - ask: complete-verb
    row: 1
  - ask: complete-verb
    row: 2
  - ask: build-sentence
    row: 1
  - example: وَالْأَسْمَاءُ؟ سَامِي وَحْدَهُ مِثْلُ he، فَأَقُولُ Sami draws. ((+)) وَسَامِي وَلِينَا مَعًا مِثْلُ they، فَأَقُولُ Sami and Lina draw.
    image: text Sami draws. | Sami and Lina draw.
  - ask: choose-verb
    row: 1
  - ask: find-mistake
    row: 1
  - homeTask: أَقِمْ يَوْمًا مَفْتُوحًا فِي بَيْتِكَ، وَاكْتُبْ جُمْلَةً عَمَّا يَفْعَلُهُ كُلُّ وَاحِدٍ.
    image: text I draw pictures. | Mum sings. | Dad …
bank:
  - template: sort-subjects
    table: |
      verb; first; second; third
      paint; I; we; they
      dance; you; they; I
    sort: أَيُّ الْفِعْلَيْنِ يَأْتِي بَعْدَ كُلِّ كَلِمَةٍ؟
    groups:
      - $verb => $first, $second, $third
      - ${verb}s => he, she
    hint: نَزِيدُ s حِينَ نَتَحَدَّثُ عَنْ غَائِبٍ وَاحِدٍ، وَلَدٍ أَوْ بِنْتٍ.
    solution: نَقُولُ ${verb}s مَعَ he وَ she، وَنَقُولُ $verb مَعَ الْبَاقِي.
    exercise: 2
  - template: complete-verb
    table: |
      subject; verb; rest; wrong; rule; picture
      He; draws; a house; draw; نَزِيدُ s عَلَى الْفِعْلِ; draw-pictures
      They; dance; dabka at school; dances; يَبْقَى الْفِعْلُ دُونَ s; dance-dabka
      She; paints; a picture; paint; نَزِيدُ s عَلَى الْفِعْلِ; paint
      We; act; in a play; acts; يَبْقَى الْفِعْلُ دُونَ s; act-in-a-play
      I; play; music on Monday; plays; يَبْقَى الْفِعْلُ دُونَ s; play-music
      He; shows; his work; show; نَزِيدُ s عَلَى الْفِعْلِ; show-our-work
      You; paint; the sun; paints; يَبْقَى الْفِعْلُ دُونَ s; paint
    fill: ضَعِ الْفِعْلَ الْمُنَاسِبَ.
    image: svg english-3/s2-$picture
    answer: $subject _${verb}_ $rest.
    incorrect:
      - $wrong => مَعَ $subject $rule.
    hint: اُنْظُرْ إِلَى أَوَّلِ كَلِمَةٍ. هَلْ تَحْتَاجُ إِلَى s فِي الْفِعْلِ؟
    solution: $subject $verb $rest.
    exercise: 2
  - template: build-sentence
    table: |
      meaning; subject; verb; third; fourth; statement
      هِيَ تُغَنِّي مَعَ صَدِيقَاتِهَا; she; sings; with; her friends; She sings with her friends
      هُمْ يَرْسُمُونَ صُوَرًا كَبِيرَةً; they; draw; big; pictures; They draw big pictures
      هُوَ يَعْرِضُ لَوْحَتَهُ; he; shows; his; painting; He shows his painting
      أَنَا أُمَثِّلُ فِي مَسْرَحِيَّةٍ; I; act; in; a play; I act in a play
    order: رَتِّبِ الْكَلِمَاتِ لِتَقُولَ «$meaning».
    items: [$subject, $verb, $third, $fourth]
    hint: اِبْدَأْ بِمَنْ يَفْعَلُ، ثُمَّ ضَعِ الْفِعْلَ، ثُمَّ التَّكْمِلَةَ.
    solution: $statement.
    exercise: 2
  - template: choose-verb
    table: |
      subject; pronoun; verb; wrong; ing; rest; rule
      Huda and Amal; they; paint; paints; painting; flowers; فَلَا نَزِيدُ s
      Omar; he; dances; dance; dancing; dabka; فَنَزِيدُ s
      My sister; she; draws; draw; drawing; birds; فَنَزِيدُ s
      The boys; they; sing; sings; singing; at the Open Day; فَلَا نَزِيدُ s
    choose: اِخْتَرِ الْفِعْلَ النَّاقِصَ.
    caption: $subject ___ $rest.
    correct: $verb
    incorrect:
      - $wrong => $subject مِثْلُ $pronoun، $rule.
      - $ing => هَذَا الشَّكْلُ نَقُولُهُ بَعْدَ like، وَلَا يَكْفِي وَحْدَهُ هُنَا.
    hint: ضَعْ he أَوْ she أَوْ they مَكَانَ أَوَّلِ الْجُمْلَةِ، ثُمَّ اخْتَرْ.
    solution: $subject $verb $rest.
    exercise: 2
  - template: find-mistake
    table: |
      sentences; rule; corrected
      We sing. / She dances. / _He paint._ / I draw.; مَعَ he نَزِيدُ s; He paints
      She acts. / _They sings._ / You paint. / He draws.; مَعَ they لَا نَزِيدُ s; They sing
      _I dances._ / He sings. / We act. / She paints.; مَعَ I لَا نَزِيدُ s; I dance
    tap: كُنْ أَنْتَ الْمُعَلِّمَ! أَيُّ جُمْلَةٍ فِيهَا خَطَأٌ؟
    words: $sentences
    feedback: هَذِهِ الْجُمْلَةُ صَحِيحَةٌ، فَفِعْلُهَا يُنَاسِبُ أَوَّلَهَا.
    hint: فِي كُلِّ جُمْلَةٍ انْظُرْ إِلَى الْكَلِمَةِ الْأُولَى، ثُمَّ إِلَى آخِرِ الْفِعْلِ.
    solution: $rule، فَالصَّوَابُ $corrected.
    exercise: 2
page: s2-open-day.yaml
