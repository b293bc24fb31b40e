title: In my free time
semester: 2
unit: 15
unitTitle: They're jumping!
order: 1
printedPage: 34
syllabus: 15-1
image: 🪁
skills:
  - code: free-time-activities
    title: ما نفعله في وقت الفراغ
    prerequisite: 3/present-simple-s
    tip: قولوا run أو jump أو play the drums ليمثّلها طفلكم، ثم اسألوه What do you do in your free time?
steps:
  - explain: فِي وَقْتِ فَرَاغِي، free time، أَرْكُضُ، run. وَأَقْفِزُ، jump. وَأُطَيِّرُ طَائِرَةً وَرَقِيَّةً، fly a kite.
    words: [<svg english-3/s2-run> run, <svg english-3/s2-jump> jump, <svg english-3/s2-fly-a-kite> fly a kite]
  - explain: وَفِي الْبَيْتِ أَقْرَعُ الطُّبُولَ، play the drums. وَأَسْتَمِعُ إِلَى الْمُوسِيقَى، listen to music. وَأَلْعَبُ بِالْحَاسُوبِ، play computer games.
    words: [🥁 play the drums, 🎧 listen to music, 🎮 play computer games]
  - ask: find-activity
    row: 3
  - example: يَسْأَلُنِي صَدِيقِي، What do you do in your free time? أَتَحَدَّثُ عَنْ نَفْسِي، فَأَقُولُ I play the drums.
    image: svg english-3/s2-play-the-drums
    caption: I play the drums.
  - ask: complete-activity
    row: 1
  - listen: Grandfather's Kite
    image: 👴🪁🏖️
    sentences:
      - I'm Sara, and I'm from Gaza. => أَنَا سَارَةُ، وَأَنَا مِنْ غَزَّةَ.
      - In my free time I listen to music. => فِي وَقْتِ فَرَاغِي أَسْتَمِعُ إِلَى الْمُوسِيقَى.
      - My little brother plays the drums all day! => أَخِي الصَّغِيرُ يَقْرَعُ الطُّبُولَ طَوَالَ الْيَوْمِ!
      - My grandfather can't read his book. => جَدِّي لَا يَسْتَطِيعُ أَنْ يَقْرَأَ كِتَابَهُ.
      - But look! He has a big purple kite. => وَلَكِنِ انْظُرُوا! مَعَهُ طَائِرَةٌ وَرَقِيَّةٌ بَنَفْسَجِيَّةٌ كَبِيرَةٌ.
      - We go to the beach, and we fly the kite. => نَذْهَبُ إِلَى الشَّاطِئِ، وَنُطَيِّرُ الطَّائِرَةَ.
      - My brother runs and jumps on the sand. => أَخِي يَرْكُضُ وَيَقْفِزُ عَلَى الرَّمْلِ.
      - And the drums? They have a rest! => وَالطُّبُولُ؟ إِنَّهَا تَسْتَرِيحُ!
    glossary:
      - listen => 🎧 أَسْتَمِعُ
      - drums => 🥁 طُبُولٌ
      - can't => لَا يَسْتَطِيعُ
      - fly => 🪁 نُطَيِّرُ
      - runs => 🏃 يَرْكُضُ
      - jumps => يَقْفِزُ
      - rest => اِسْتِرَاحَةٌ
  - choose: مَاذَا تَفْعَلُ سَارَةُ فِي وَقْتِ فَرَاغِهَا؟
    sentence: 2
    correct: 🎧
    incorrect:
      - 🥁 => أَخُوهَا هُوَ الَّذِي يَقْرَعُ الطُّبُولَ.
      - 🎮 => لَمْ تَذْكُرْ سَارَةُ computer games.
    hint: اِسْتَمِعْ إِلَى مَا بَعْدَ In my free time.
    solution: I listen to music.
  - tap: مَاذَا يَفْعَلُ أَخُوهَا عَلَى الرَّمْلِ؟ اِخْتَرْ جُمْلَتَيْنِ.
    sentence: 7
    correct: [He runs., He jumps.]
    incorrect:
      - He plays the drums. => بَقِيَتِ الطُّبُولُ تَسْتَرِيحُ.
      - He listens to music. => سَارَةُ هِيَ الَّتِي تَسْتَمِعُ إِلَى الْمُوسِيقَى.
    hint: اِسْتَمِعْ إِلَى الْفِعْلَيْنِ قَبْلَ on the sand.
    solution: My brother runs and jumps on the sand.
  - example: وَعَنْ صَدِيقَتِي أَسْأَلُ، What does she do? لَا أَنْسَى حَرْفَ s فِي الْجَوَابِ. She jumps.
    image: svg english-3/s2-jump
    caption: What does she do? She jumps.
  - ask: choose-habit
    row: 1
  - ask: spell-word
    row: 1
bank:
  - template: find-activity
    table: |
      phrase; id; meaning
      run; run; أَرْكُضُ
      jump; jump; أَقْفِزُ
      listen to music; listen-to-music; أَسْتَمِعُ إِلَى الْمُوسِيقَى
      fly a kite; fly-a-kite; أُطَيِّرُ طَائِرَةً وَرَقِيَّةً
      play the drums; play-the-drums; أَقْرَعُ الطُّبُولَ
      play computer games; play-computer-games; أَلْعَبُ أَلْعَابَ الْحَاسُوبِ
    tap: مَنْ يَقُولُ هَذِهِ الْجُمْلَةَ؟
    caption: In my free time I $phrase.
    image: svg english-3/s2-free-time
    regions: $id
    feedback: هَذَا نَشَاطٌ آخَرُ. اِقْرَأِ الْجُمْلَةَ حَتَّى آخِرِهَا.
    hint: اِقْرَأْ مَا بَعْدَ I، وَمَثِّلْهُ بِجِسْمِكَ.
    solution: I $phrase مَعْنَاهَا $meaning.
  - template: complete-activity
    table: |
      verb; rest; picture; distractor; distractorReason; secondDistractor; secondDistractorMeaning
      fly; a kite; 🪁; play; نَقُولُهَا مَعَ الطُّبُولِ وَالْأَلْعَابِ، أَمَّا الطَّائِرَةُ فَنُطَيِّرُهَا; run; أَرْكُضُ
      listen; to music; 🎧; play; لَا تَأْتِي بَعْدَهَا to هُنَا، وَالسَّمَّاعَاتُ لِلِاسْتِمَاعِ; jump; أَقْفِزُ
      play; the drums; 🥁; listen; مَعْنَاهَا أَسْتَمِعُ، وَتَأْتِي بَعْدَهَا to; fly; أُطَيِّرُ
      play; computer games; 🎮; plays; مَعَ I لَا نَزِيدُ s; listen; أَسْتَمِعُ
    fill: أَكْمِلِ الْجَوَابَ بِحَسَبِ الصُّورَةِ.
    image: $picture
    caption: What do you do in your free time?
    answer: I _${verb}_ $rest.
    incorrect:
      - $distractor => $distractorReason.
      - $secondDistractor => مَعْنَاهَا $secondDistractorMeaning.
    hint: اِقْرَأْ آخِرَ الْجُمْلَةِ، وَتَذَكَّرِ الْفِعْلَ الَّذِي يَأْتِي مَعَهُ.
    solution: I $verb $rest.
  - template: choose-habit
    table: |
      id; question; answer; wrongForm; rule; distractor; distractorMeaning
      run; does he; He runs; He run; مَعَ he نَزِيدُ s; He jumps; هُوَ يَقْفِزُ
      listen-to-music; does she; She listens to music; She listen to music; مَعَ she نَزِيدُ s; She plays the drums; هِيَ تَقْرَعُ الطُّبُولَ
      children-jumping; do they; They jump; They jumps; مَعَ they لَا نَزِيدُ s; They run; هُمَا يَرْكُضَانِ
      play-the-drums; does he; He plays the drums; He play the drums; مَعَ he نَزِيدُ s; He plays computer games; هُوَ يَلْعَبُ أَلْعَابَ الْحَاسُوبِ
      children-running; do they; They run; They runs; مَعَ they لَا نَزِيدُ s; They fly a kite; هُمَا يُطَيِّرَانِ طَائِرَةً وَرَقِيَّةً
    choose: اِخْتَرِ الْجَوَابَ الصَّحِيحَ.
    image: svg english-3/s2-$id
    caption: What $question do?
    correct: $answer.
    incorrect:
      - $wrongForm. => النَّشَاطُ صَحِيحٌ، وَلَكِنْ $rule.
      - $distractor. => مَعْنَاهَا «$distractorMeaning».
    hint: اِعْرِفِ النَّشَاطَ، ثُمَّ افْحَصْ آخِرَ الْفِعْلِ.
    solution: $rule، فَنَقُولُ $answer.
  - template: spell-word
    table: |
      word; picture; meaning
      listen; 🎧; أَسْتَمِعُ، وَفِيهَا t نَكْتُبُهَا وَلَا نَنْطِقُهَا
      jump; svg english-3/s2-jump; أَقْفِزُ
      drums; 🥁; طُبُولٌ
      kite; 🪁; طَائِرَةٌ وَرَقِيَّةٌ، وَآخِرُهَا e لَا نَنْطِقُهَا
      run; svg english-3/s2-run; أَرْكُضُ
    fill: تَبَعْثَرَتِ الْحُرُوفُ! اِسْتَمِعْ وَرَتِّبْهَا.
    image: $picture
    answer: $word 🔊
    hint: اِبْدَأْ بِالْأَصْوَاتِ الَّتِي تَسْمَعُهَا، وَانْتَبِهْ فَقَدْ يَكُونُ فِيهَا حَرْفٌ لَا يُنْطَقُ.
    solution: $word مَعْنَاهَا $meaning.
page:
  title: They're jumping!
  rule: Is it happening now? Say I'm, He's, She's or They're, and add -ing to the verb.
  example: { text: They run on Saturday. Look! They're running now., image: svg english-3/s2-children-running }
  exercises:
    - { text: Tick the things you do in your free time., image: svg english-3/s2-free-time }
    - { text: Point and say what the children are doing., image: svg english-3/s2-running-and-jumping }
    - { text: Add -ing., items: [paint, sing, run, swim] }
