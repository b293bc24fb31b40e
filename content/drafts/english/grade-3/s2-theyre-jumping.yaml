title: They're jumping!
semester: 2
unit: 15
unitTitle: They're jumping!
order: 2
printedPage: 36
syllabus: 15-1
image: 🤸
skills:
  - code: actions-happening-now
    title: وصف ما يحدث الآن بزيادة ing
    prerequisite: 3/free-time-activities
    tip: انظروا من النافذة واسألوا What's he doing? أو What are they doing? وانتبهوا أن يقول طفلكم He's running لا He running.
steps:
  - video:
      - { explain: اُنْظُرُوا! هَذَا يَحْدُثُ الْآنَ، فَنَزِيدُ ing عَلَى الْفِعْلِ. Jumping., image: text jump + ing | jumping, caption: jumping }
      - { explain: "مَاذَا تَفْعَلُ الْبِنْتُ؟ What's she doing? She's jumping.", image: svg english-3/s2-jump, caption: She's jumping. }
      - { explain: وَالْوَلَدُ؟ He's playing the drums., image: svg english-3/s2-play-the-drums, caption: He's playing the drums. }
      - { explain: "وَهُمَا مَعًا؟ What are they doing? They're jumping!", image: svg english-3/s2-children-jumping, caption: They're jumping! }
  - ask: find-action
    row: 1
  - ask: complete-action
    row: 1
  - example: تَسْأَلُنِي أُمِّي، What are you doing? أَبْدَأُ بِكَلِمَةِ I'm، ((+)) ثُمَّ الْفِعْلِ مَعَ ing، فَأَقُولُ I'm listening to music.
    image: text I'm + listen + ing | I'm listening to music.
  - ask: build-sentence
    row: 1
  - ask: choose-action
    row: 1
  - example: فِي run وَ swim نُكَرِّرُ الْحَرْفَ الْأَخِيرَ، ثُمَّ نَزِيدُ ing، فَنَكْتُبُ running ((+)) وَ swimming.
    image: text run + n + ing = running | swim + m + ing = swimming
  - ask: spell-ing-form
    row: 1
  - tap: أَيُّ جُمْلَتَيْنِ تَصِفَانِ شَيْئًا يَحْدُثُ الْآنَ؟
    correct: [He's swimming., They're flying a kite.]
    incorrect:
      - He swims on Friday. => هَذِهِ عَادَةٌ تَتَكَرَّرُ يَوْمَ الْجُمُعَةِ، وَلَيْسَ فِي فِعْلِهَا ing.
      - They play in their free time. => هَذِهِ عَادَةٌ فِي وَقْتِ الْفَرَاغِ، وَلَيْسَ فِي فِعْلِهَا ing.
    hint: اُنْظُرْ إِلَى آخِرِ الْفِعْلِ فِي كُلِّ جُمْلَةٍ.
    solution: لِمَا يَحْدُثُ الْآنَ نَقُولُ He's أَوْ They're، ثُمَّ الْفِعْلَ مَعَ ing.
    exercise: 2
  - homeTask: كُنْ مُذِيعًا! تَجَوَّلْ فِي الْبَيْتِ، وَقُلْ بِالْإِنْجِلِيزِيَّةِ مَاذَا يَفْعَلُ كُلُّ وَاحِدٍ الْآنَ.
    image: text She's reading. | He's drawing. | They're playing.
bank:
  - template: find-action
    table: |
      id; statement; meaning; distractor; distractorMeaning
      they-jumping; They're jumping; هُمَا يَقْفِزَانِ; they-running; هَذَانِ يَرْكُضَانِ running
      she-running; She's running; هِيَ تَرْكُضُ; he-running; هَذَا وَلَدٌ، وَنَقُولُ عَنْهُ He's
      he-jumping; He's jumping; هُوَ يَقْفِزُ; she-jumping; هَذِهِ بِنْتٌ، وَنَقُولُ عَنْهَا She's
      they-running; They're running; هُمَا يَرْكُضَانِ; they-jumping; هَذَانِ يَقْفِزَانِ jumping
    tap: اِقْرَأْ، وَاخْتَرِ الصُّورَةَ الْمُنَاسِبَةَ.
    caption: $statement.
    image: svg english-3/s2-running-and-jumping
    regions: $id
    incorrect:
      - $distractor => $distractorMeaning.
    feedback: يَجِبُ أَنْ تُنَاسِبَ الصُّورَةُ الْكَلِمَتَيْنِ مَعًا.
    hint: الْكَلِمَةُ الْأُولَى تَقُولُ مَنْ، وَالثَّانِيَةُ تَقُولُ مَاذَا يَفْعَلُ.
    solution: مَعْنَى الْجُمْلَةِ «$meaning الْآنَ».
    exercise: 2
  - template: complete-action
    table: |
      id; pronoun; subject; verb; rest; wrongSubject; subjectUse
      fly-a-kite; she; She's; fly; a kite; He's; لِلْوَلَدِ
      play-computer-games; he; He's; play; computer games; They're; لِاثْنَيْنِ أَوْ أَكْثَرَ
      listen-to-music; she; She's; listen; to music; I'm; لِمَنْ يَتَحَدَّثُ عَنْ نَفْسِهِ
      paint; she; She's; paint; a picture; He's; لِلْوَلَدِ
    fill: مَاذَا يَحْدُثُ الْآنَ؟ أَكْمِلِ الْجَوَابَ.
    image: svg english-3/s2-$id
    caption: What's $pronoun doing?
    answer: _${subject}_ _${verb}ing_ $rest.
    incorrect:
      - $verb => هَذَا يَحْدُثُ الْآنَ، فَالْفِعْلُ يَحْتَاجُ إِلَى ing.
      - $wrongSubject => هَذِهِ الْكَلِمَةُ $subjectUse.
    hint: عَمَّنِ السُّؤَالُ؟ وَمَاذَا نَزِيدُ عَلَى فِعْلٍ يَحْدُثُ الْآنَ؟
    solution: $subject ${verb}ing $rest.
    exercise: 2
  - template: build-sentence
    table: |
      meaning; subject; verb; third; fourth; statement
      أَنَا أُطَيِّرُ طَائِرَةً حَمْرَاءَ; I'm; flying; a red; kite; I'm flying a red kite
      هُمْ يَذْهَبُونَ إِلَى الْمُتَنَزَّهِ; they're; going; to; the park; They're going to the park
      هِيَ تَقْرَأُ كِتَابَهَا; she's; reading; her; book; She's reading her book
      هُوَ يَسْتَمِعُ إِلَى مُعَلِّمِهِ; he's; listening; to; his teacher; He's listening to his teacher
    order: رَتِّبِ الْكَلِمَاتِ لِتَقُولَ «$meaning».
    items: [$subject, $verb, $third, $fourth]
    hint: اِبْدَأْ بِمَنْ يَفْعَلُ، ثُمَّ الْكَلِمَةِ الَّتِي آخِرُهَا ing.
    solution: $statement.
    exercise: 2
  - template: choose-action
    table: |
      picture; question; subject; bare; action; wrongSubject; subjectUse
      svg english-3/s2-act-in-a-play; What are they; They're; They; acting; She's; لِبِنْتٍ وَاحِدَةٍ
      svg english-3/s2-play-music; What's she; She's; She; playing music; They're; لِاثْنَيْنِ أَوْ أَكْثَرَ
      svg english-3/s2-draw-pictures; What are you; I'm; I; drawing; He's; لِوَلَدٍ آخَرَ، وَالسُّؤَالُ لَكَ أَنْتَ
      svg english-3/s2-run; What's he; He's; He; running; I'm; لِمَنْ يَتَحَدَّثُ عَنْ نَفْسِهِ
    choose: اِخْتَرِ الْجَوَابَ الصَّحِيحَ.
    image: $picture
    caption: $question doing?
    correct: $subject $action.
    incorrect:
      - $bare $action. => لَا تَكْفِي $bare وَحْدَهَا قَبْلَ فِعْلٍ آخِرُهُ ing.
      - $wrongSubject $action. => كَلِمَةُ $wrongSubject $subjectUse.
    hint: الْفِعْلُ وَاحِدٌ فِي الْأَجْوِبَةِ، فَافْحَصِ الْكَلِمَةَ الَّتِي قَبْلَهُ.
    solution: $subject $action.
    exercise: 2
  - template: spell-ing-form
    table: |
      verb; form; wrong; reason; secondDistractor; secondDistractorReason
      swim; swimming; swiming; فِي هَذَا الْفِعْلِ نُكَرِّرُ الْحَرْفَ الْأَخِيرَ; swimmin; نَقَصَ حَرْفٌ مِنْ ing
      run; running; runing; فِي هَذَا الْفِعْلِ نُكَرِّرُ الْحَرْفَ الْأَخِيرَ; runnig; نَقَصَ حَرْفٌ مِنْ ing
      jump; jumping; jumpping; هَذَا الْفِعْلُ لَا نُكَرِّرُ آخِرَهُ; jumpin; نَقَصَ حَرْفٌ مِنْ ing
      play; playing; playying; هَذَا الْفِعْلُ لَا نُكَرِّرُ آخِرَهُ; plaing; لَا نَحْذِفُ y مِنَ الْفِعْلِ
      fly; flying; flyying; هَذَا الْفِعْلُ لَا نُكَرِّرُ آخِرَهُ; fliing; يَبْقَى حَرْفُ y كَمَا هُوَ
    choose: كَيْفَ نَكْتُبُ الْفِعْلَ بَعْدَ الزِّيَادَةِ؟
    caption: $verb + ing
    correct: $form
    incorrect:
      - $wrong => $reason.
      - $secondDistractor => $secondDistractorReason.
    hint: هَلْ نُكَرِّرُ آخِرَ هَذَا الْفِعْلِ؟ ثُمَّ تَأَكَّدْ مِنْ حُرُوفِ ing الثَّلَاثَةِ.
    solution: نَكْتُبُهَا $form.
    exercise: 3
page: s2-free-time.yaml
