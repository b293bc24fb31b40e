title: Let's go on the slide
semester: 2
unit: 11
unitTitle: At the playground
order: 2
printedPage: 12
syllabus: 11-1
image: 🙌
skills:
  - code: making-suggestions
    title: اقتراح اللعب والحركة بعبارة Let's go
    prerequisite: 3/playground-words
    tip: اصنعوا ممرّ حواجز من وسادة وطاولة، وليقُدكم طفلكم فيه قائلًا Let's go over ثم Let's go under.
  - code: prepositions-of-place
    title: وصف مكان الشخص أو الشيء
    prerequisite: 3/playground-words
    tip: ليختبئ أحدكم في الغرفة، وحين يجده طفلكم يصف مكانه بجملة مثل He's under the table أو She's on the sofa.
steps:
  - explain: لِأَقْتَرِحَ لُعْبَةً أَقُولُ Let's، أَيْ هَيَّا بِنَا. نَرْكَبُ عَلَى اللُّعْبَةِ، فَنَقُولُ on، مِثْلَ Let's go on the roundabout!
    image: svg english-3/s2-roundabout
    caption: Let's go on the roundabout!
  - example: وَحَوْضُ الرَّمْلِ؟ نَدْخُلُ فِيهِ، فَنَقُولُ in، مِثْلَ Let's go in the sandpit!
    image: svg english-3/s2-sandpit
    caption: Let's go in the sandpit!
  - ask: complete-suggestion
    row: 1
  - ask: build-suggestion
    row: 1
  - explain: نَصْعَدُ، up. ((+)) نَنْزِلُ، down. ((+)) نَدُورُ، round. ((+)) نَمُرُّ مِنْ فَوْقُ، over. ((+)) وَمِنْ تَحْتُ، under.
    image: svg english-3/s2-directions
  - ask: find-direction
    row: 4
  - example: أَيْنَ الطِّفْلَانِ؟ لِلْوَلَدِ He's، وَلِلْبِنْتِ She's، وَلَهُمَا مَعًا They're. ثُمَّ أَذْكُرُ الْمَكَانَ. They're on the seesaw.
    image: svg english-3/s2-children-on-seesaw
    caption: They're on the seesaw.
  - ask: find-child
    row: 1
  - ask: choose-position
    row: 1
  - ask: describe-position
    row: 1
  - homeTask: اُرْسُمْ سَاحَةَ لَعِبٍ، وَاقْتَرِحْ عَلَى أَهْلِكَ ثَلَاثَ أَلْعَابٍ مِنْهَا بِالْإِنْجِلِيزِيَّةِ.
    image: text Let's go on the … | Let's go in the …
bank:
  - template: complete-suggestion
    table: |
      id; word; preposition; wrong; reason; distractor; distractorMeaning
      swings; swings; on; in; نَجْلِسُ عَلَى الْأُرْجُوحَةِ، وَلَا نَدْخُلُ فِيهَا; seesaw; أُرْجُوحَةُ التَّوَازُنِ
      sandpit; sandpit; in; on; حَوْضُ الرَّمْلِ نَدْخُلُ فِيهِ; slide; الزُّحْلِيقَةُ
      seesaw; seesaw; on; in; نَجْلِسُ عَلَى أُرْجُوحَةِ التَّوَازُنِ، وَلَا نَدْخُلُ فِيهَا; sandpit; حَوْضُ الرَّمْلِ
      climbing-frame; climbing frame; on; at; نَصْعَدُ عَلَى هَيْكَلِ التَّسَلُّقِ، وَهَذِهِ مَعْنَاهَا «عِنْدَ»; roundabout; الدَّوَّارَةُ
    fill: اِقْتَرِحْ هَذِهِ اللُّعْبَةَ عَلَى صَدِيقِكَ.
    image: svg english-3/s2-$id
    answer: Let's go _${preposition}_ the _${word}_!
    incorrect:
      - $wrong => $reason.
      - $distractor => مَعْنَاهَا $distractorMeaning.
    hint: هَلْ نَرْكَبُ عَلَى هَذِهِ اللُّعْبَةِ أَمْ نَدْخُلُ فِيهَا؟
    solution: Let's go $preposition the $word!
    exercise: 2
  - template: build-suggestion
    table: |
      id; word; preposition
      slide; slide; on
      sandpit; sandpit; in
      climbing-frame; climbing frame; on
    order: رَتِّبِ الْكَلِمَاتِ لِتَدْعُوَ صَدِيقَكَ إِلَى اللَّعِبِ.
    image: svg english-3/s2-$id
    items: [let's, go, $preposition, the $word]
    hint: اِبْدَأْ بِمَا مَعْنَاهُ «هَيَّا بِنَا»، وَاخْتِمْ بِاسْمِ اللُّعْبَةِ.
    solution: Let's go $preposition the $word!
    exercise: 2
  - template: find-direction
    table: |
      word; meaning
      up; نَصْعَدُ إِلَى أَعْلَى
      down; نَنْزِلُ إِلَى أَسْفَلَ
      round; نَدُورُ
      over; نَمُرُّ مِنْ فَوْقِ الشَّيْءِ
      under; نَمُرُّ مِنْ تَحْتِ الشَّيْءِ
    tap: اِقْرَأِ الِاقْتِرَاحَ، وَاخْتَرِ السَّهْمَ الَّذِي يُنَاسِبُهُ.
    caption: Let's go $word!
    image: svg english-3/s2-directions
    regions: $word
    feedback: هَذَا السَّهْمُ لِحَرَكَةٍ أُخْرَى.
    hint: اِقْرَأِ الْكَلِمَةَ الْأَخِيرَةَ، وَمَثِّلْ حَرَكَتَهَا بِيَدِكَ.
    solution: go $word مَعْنَاهَا $meaning.
    exercise: 3
  - template: find-child
    table: |
      id; statement; meaning
      girl-on-roundabout; She's on the roundabout; هِيَ عَلَى الدَّوَّارَةِ
      children-in-sandpit; They're in the sandpit; هُمَا فِي حَوْضِ الرَّمْلِ
      boy-under-climbing-frame; He's under the climbing frame; هُوَ تَحْتَ هَيْكَلِ التَّسَلُّقِ
      girl-on-slide; She's on the slide; هِيَ عَلَى الزُّحْلِيقَةِ
    tap: اِقْرَأْ، وَجِدِ الصُّورَةَ.
    caption: $statement.
    image: svg english-3/s2-playtime
    regions: $id
    feedback: الْجُمْلَةُ عَنْ مَكَانٍ آخَرَ. اِقْرَأِ اسْمَ اللُّعْبَةِ مَرَّةً أُخْرَى.
    hint: أَوَّلُ الْجُمْلَةِ يَقُولُ مَنْ، وَآخِرُهَا يَقُولُ أَيْنَ.
    solution: مَعْنَى الْجُمْلَةِ «$meaning».
    skill: prepositions-of-place
    exercise: 2
  - template: choose-position
    table: |
      picture; question; subject; preposition; word; meaning; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning
      svg english-3/s2-boy-under-climbing-frame; Where's the boy; He's; under; climbing frame; تَحْتَ هَيْكَلِ التَّسَلُّقِ; on; عَلَى; next to; بِجَانِبِ
      svg english-3/s2-boy-on-swings; Where's the boy; He's; on; swings; عَلَى الْأُرْجُوحَةِ; under; تَحْتَ; next to; بِجَانِبِ
      position ⚽ next-to; Where's the ball; It's; next to; box; بِجَانِبِ الصُّنْدُوقِ; in; فِي; under; تَحْتَ
    choose: اُنْظُرْ إِلَى الصُّورَةِ وَأَجِبْ.
    image: $picture
    caption: $question?
    correct: $subject $preposition the $word.
    incorrect:
      - $subject $distractor the $word. => $distractor مَعْنَاهَا «$distractorMeaning».
      - $subject $secondDistractor the $word. => $secondDistractor مَعْنَاهَا «$secondDistractorMeaning».
    hint: صِفِ الْمَكَانَ بِالْعَرَبِيَّةِ أَوَّلًا، ثُمَّ ابْحَثْ عَنْ كَلِمَتِهِ.
    solution: الْجَوَابُ «$meaning»، فَنَقُولُ $preposition.
    skill: prepositions-of-place
    exercise: 2
  - template: describe-position
    table: |
      id; subject; preposition; word; wrongSubject; subjectUse; wrong; wrongMeaning
      children-in-sandpit; They're; in; sandpit; He's; لِوَلَدٍ وَاحِدٍ; under; تَحْتَ
      girl-on-slide; She's; on; slide; He's; لِلْوَلَدِ; in; فِي
      boy-on-swings; He's; on; swings; They're; لِاثْنَيْنِ أَوْ أَكْثَرَ; in; فِي
      children-on-seesaw; They're; on; seesaw; She's; لِبِنْتٍ وَاحِدَةٍ; under; تَحْتَ
    fill: مَنْ فِي الصُّورَةِ، وَأَيْنَ؟ أَكْمِلِ الْجُمْلَةَ.
    image: svg english-3/s2-$id
    answer: _${subject}_ _${preposition}_ the $word.
    incorrect:
      - $wrongSubject => هَذِهِ الْكَلِمَةُ $subjectUse.
      - $wrong => مَعْنَاهَا «$wrongMeaning».
    hint: أَوَلَدٌ أَمْ بِنْتٌ أَمِ اثْنَانِ؟ ثُمَّ انْظُرْ إِلَى الْمَكَانِ.
    solution: $subject $preposition the $word.
    skill: prepositions-of-place
    exercise: 2
page: s2-at-the-playground.yaml
