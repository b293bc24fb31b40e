title: This and these
semester: 2
unit: 11
unitTitle: Transport
order: 2
printedPage: 10
syllabus: 11-1
image: ✈️
skills:
  - code: this-these
    title: الإشارة إلى الواحد بـ this وإلى الجمع بـ these
    prerequisite: 2/ways-to-travel
    tip: ضعوا لعبة واحدة في جهة وعدّة لعب في جهة، وليصف طفلكم كلّ جهة، مثل This car is big و These cars are small.
steps:
  - explain: ((+)) نُشِيرُ إِلَى شَيْءٍ وَاحِدٍ بِكَلِمَةِ this. سَيَّارَةٌ كَبِيرَةٌ. This car is big. ((+)) وَإِلَى شَيْئَيْنِ أَوْ أَكْثَرَ بِكَلِمَةِ these. سَيَّارَاتٌ صَغِيرَةٌ. These cars are small.
    image: svg english-2/s2-cars focus one many
    caption: this · these
  - ask: group
    row: 1
  - example: نَصِفُ الدَّرَّاجَةَ الصَّغِيرَةَ. هِيَ وَاحِدَةٌ، فَنَقُولُ this، وَمَعَهَا is. This bike is small.
    image: svg english-2/s2-bikes highlight one
    caption: This bike is small.
  - example: وَهُنَا اثْنَتَانِ. نَقُولُ these، وَنَزِيدُ s عَلَى الِاسْمِ، ثُمَّ نَقُولُ are. These bikes are big.
    image: svg english-2/s2-bikes highlight many
    caption: These bikes are big.
  - ask: describe
    row: 1
  - ask: demonstrative
    row: 1
  - ask: verb
    row: 1
  - ask: sentence
    row: 1
  - explain: كَلِمَاتٌ نَكْتُبُهَا كَثِيرًا. نَعَمْ، yes. لَا، no. كِتَابُكَ، your book. إِلَى أَعْلَى، up. إِلَى أَسْفَلَ، down.
    words: [👍 yes, 👎 no, 📕 your book, ⬆️ up, ⬇️ down]
  - fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: ⬇️
    answer: down 🔊
    incorrect: [b => هَذَا أَوَّلُ bus. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    skill: none
    exercise: 3
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: إِلَى أَسْفَلَ، down.
  - trace: نَبْدَأُ الْجُمْلَةَ بِحَرْفٍ كَبِيرٍ. نَكْتُبُ ((أَوَّلَ حَرْفٍ مِنْ This|هَذَا الْحَرْفَ)).
    glyph: T
    skill: none
    exercise: 3
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: خَطٌّ وَاقِفٌ، وَفَوْقَهُ خَطٌّ نَائِمٌ.
  - homeTask: نَصْنَعُ مِنَ الْوَرَقِ طَائِرَةً كَبِيرَةً وَطَائِرَتَيْنِ صَغِيرَتَيْنِ، وَنَصِفُهَا لِأَهْلِنَا بِالْإِنْجِلِيزِيَّةِ. ثُمَّ نَكْتُبُ عَلَى أَجْنِحَتِهَا هَذِهِ الْكَلِمَاتِ.
    image: text yes · no · your | up · down
bank:
  - template: group
    table: |
      first; second; third; fourth
      🚢; 🚲; 🚗; ✈️
      🚌; ✈️; 🚂; 🚲
      🚗; 🚂; 🚐; 🚢
    sort: بِأَيِّ كَلِمَةٍ نُشِيرُ إِلَى كُلِّ صُورَةٍ؟
    groups:
      - this 🔊 => $first, $second
      - these 🔊 => $third$third, $fourth$fourth
    hint: نَعُدُّ. شَيْءٌ وَاحِدٌ أَمْ أَكْثَرُ؟
    solution: لِلْوَاحِدِ this، وَلِأَكْثَرَ مِنْ وَاحِدٍ these.
    exercise: 2
  - template: describe
    table: |
      picture; region; subject; otherSubject; size; otherSize; numberRule; sizeMeaning
      planes; many; These planes are; This plane is; big; small; نَقُولُ this لِشَيْءٍ وَاحِدٍ; صَغِيرٌ
      planes; one; This plane is; These planes are; small; big; نَقُولُ these لِأَكْثَرَ مِنْ وَاحِدٍ; كَبِيرٌ
      buses; one; This bus is; These buses are; big; small; نَقُولُ these لِأَكْثَرَ مِنْ وَاحِدٍ; صَغِيرٌ
      buses; many; These buses are; This bus is; small; big; نَقُولُ this لِشَيْءٍ وَاحِدٍ; كَبِيرٌ
    choose: أَيُّ جُمْلَةٍ تَصِفُ مَا فِي الْإِطَارِ؟
    image: svg english-2/s2-$picture highlight $region
    correct: $subject $size. 🔊
    incorrect:
      - $otherSubject $size. 🔊 => $numberRule.
      - $subject $otherSize. 🔊 => $otherSize مَعْنَاهَا $sizeMeaning.
    hint: نَنْتَبِهُ إِلَى الْعَدَدِ، ثُمَّ إِلَى الْحَجْمِ.
    solution: $subject $size.
    exercise: 2
  - template: demonstrative
    table: |
      picture; word; other; predicate; rule
      🚂🚂; These; This; trains are fast; نَقُولُ this لِشَيْءٍ وَاحِدٍ
      🚲; This; These; bike is slow; نَقُولُ these لِأَكْثَرَ مِنْ وَاحِدٍ
      🚗🚗🚗; These; This; cars are small; نَقُولُ this لِشَيْءٍ وَاحِدٍ
      🚌; This; These; bus is big; نَقُولُ these لِأَكْثَرَ مِنْ وَاحِدٍ
      ✈️✈️✈️; These; This; planes are very fast; نَقُولُ this لِشَيْءٍ وَاحِدٍ
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: $picture
    answer: _${word}_ $predicate.
    incorrect: [$other => $rule.]
    hint: نَعُدُّ. شَيْءٌ وَاحِدٌ أَمْ أَكْثَرُ؟
    solution: $word $predicate.
    exercise: 2
  - template: verb
    table: |
      picture; subject; verb; other; adjective; rule
      🚢; This ship; is; are; slow; نَقُولُ are لِأَكْثَرَ مِنْ وَاحِدٍ
      🚲🚲; These bikes; are; is; small; نَقُولُ is لِشَيْءٍ وَاحِدٍ
      ✈️; This plane; is; are; fast; نَقُولُ are لِأَكْثَرَ مِنْ وَاحِدٍ
      🚐🚐🚐; These vans; are; is; slow; نَقُولُ is لِشَيْءٍ وَاحِدٍ
      🚌🚌; These buses; are; is; big; نَقُولُ is لِشَيْءٍ وَاحِدٍ
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: $picture
    answer: $subject _${verb}_ $adjective.
    incorrect: [$other => $rule.]
    hint: نَعُدُّ. شَيْءٌ وَاحِدٌ أَمْ أَكْثَرُ؟
    solution: $subject $verb $adjective.
    exercise: 2
  - template: sentence
    table: |
      picture; word; noun; verb; adjective
      🚗🚗; these; cars; are; fast
      🚂; this; train; is; slow
      🚢🚢🚢; these; ships; are; slow
    order: نُرَتِّبُ الْكَلِمَاتِ لِنَصِفَ الصُّورَةَ.
    image: $picture
    items: [$word 🔊, $noun 🔊, $verb 🔊, $adjective 🔊]
    hint: نَبْدَأُ بِكَلِمَةِ الْإِشَارَةِ، وَنَخْتِمُ بِالْوَصْفِ.
    solution: $word $noun $verb $adjective.
    exercise: 2
page: s2-transport.yaml
