title: Open Day
semester: 2
unit: 12
unitTitle: Open Day
order: 1
printedPage: 16
syllabus: 12-1
image: 🎭
skills:
  - code: open-day-activities
    title: أنشطة اليوم المفتوح بالإنجليزية
    prerequisite: 2/hobbies
    tip: مثّلوا دون كلام الدبكة أو العزف أو الرسم، وليخمّن طفلكم النشاط بالإنجليزية، ثم تبادلوا الأدوار.
steps:
  - explain: فِي الْيَوْمِ الْمَفْتُوحِ، Open Day، يَزُورُ الْأَهْلُ مَدْرَسَتَنَا. نَدْبِكُ، dance dabka. نَعْزِفُ، play music. نُمَثِّلُ، act in a play.
    words: [<svg english-3/s2-dance-dabka> dance dabka, <svg english-3/s2-play-music> play music, <svg english-3/s2-act-in-a-play> act in a play]
  - explain: نَرْسُمُ بِالْقَلَمِ، draw pictures. نُلَوِّنُ بِالْفُرْشَاةِ، paint. وَنَعْرِضُ أَعْمَالَنَا، show our work.
    words: [<svg english-3/s2-draw-pictures> draw pictures, <svg english-3/s2-paint> paint, <svg english-3/s2-show-our-work> show our work]
  - ask: find-activity
    row: 3
  - example: تَسْأَلُنَا زَائِرَةٌ، What do you do at the Open Day? نَبْدَأُ بِكَلِمَةِ we، أَيْ نَحْنُ. We act in a play.
    image: svg english-3/s2-act-in-a-play
    caption: We act in a play.
  - ask: choose-activity
    row: 1
  - listen: The Blue Lion
    image: 🏫🦁
    sentences:
      - I'm Basel, and today is our Open Day. => أَنَا بَاسِلٌ، وَالْيَوْمَ يَوْمُنَا الْمَفْتُوحُ.
      - At nine o'clock we show our work. => فِي التَّاسِعَةِ نَعْرِضُ أَعْمَالَنَا.
      - At ten o'clock we paint. Look at my painting of the sea! => فِي الْعَاشِرَةِ نُلَوِّنُ. اُنْظُرُوا إِلَى لَوْحَتِي عَنِ الْبَحْرِ!
      - Oh no! Now my hands and my nose are blue! => يَا لَلْمُشْكِلَةِ! صَارَتْ يَدَايَ وَأَنْفِي بِاللَّوْنِ الْأَزْرَقِ!
      - At eleven o'clock we act in a play. I'm the lion. => فِي الْحَادِيَةَ عَشْرَةَ نُمَثِّلُ مَسْرَحِيَّةً. أَنَا الْأَسَدُ.
      - A lion with a blue nose! The mums and dads clap. => أَسَدٌ بِأَنْفٍ أَزْرَقَ! الْأُمَّهَاتُ وَالْآبَاءُ يُصَفِّقُونَ.
      - Then we sing and dance dabka, and the lion dances too! => ثُمَّ نُغَنِّي وَنَدْبِكُ، وَالْأَسَدُ يَدْبِكُ أَيْضًا!
    glossary:
      - show => نَعْرِضُ
      - painting => 🖼️ لَوْحَةٌ
      - Now => الْآنَ
      - act => 🎭 نُمَثِّلُ
      - clap => 👏 يُصَفِّقُونَ
      - Then => ثُمَّ
      - sing => 🎤 نُغَنِّي
  - choose: مَاذَا يَفْعَلُ الْأَطْفَالُ فِي السَّاعَةِ الْعَاشِرَةِ؟
    sentence: 3
    correct: <svg english-3/s2-paint>
    incorrect:
      - <svg english-3/s2-show-our-work> => يَعْرِضُونَ أَعْمَالَهُمْ فِي التَّاسِعَةِ، nine o'clock.
      - <svg english-3/s2-act-in-a-play> => يُمَثِّلُونَ فِي الْحَادِيَةَ عَشْرَةَ، eleven o'clock.
    hint: اِسْتَمِعْ إِلَى مَا بَعْدَ ten o'clock.
    solution: قَالَ بَاسِلٌ we paint، أَيْ نُلَوِّنُ بِالْفُرْشَاةِ.
  - tap: بِأَيِّ نَشَاطَيْنِ يَنْتَهِي الْيَوْمُ الْمَفْتُوحُ؟
    sentence: 7
    correct: [sing 🔊, dance dabka 🔊]
    incorrect:
      - show our work 🔊 => بِهَذَا بَدَأَ الْيَوْمُ.
      - draw pictures 🔊 => لَمْ يَذْكُرْ بَاسِلٌ الرَّسْمَ بِالْقَلَمِ.
    hint: اِسْتَمِعْ إِلَى الْجُمْلَةِ الْأَخِيرَةِ.
    solution: قَالَ we sing and dance dabka، أَيْ نُغَنِّي وَنَدْبِكُ.
  - example: لِكُلِّ فِعْلٍ تَكْمِلَةٌ تُنَاسِبُهُ. مَاذَا نَعْزِفُ؟ الْمُوسِيقَى، play music. ((+)) وَمَاذَا نَرْسُمُ؟ صُوَرًا، draw pictures.
    image: text play + music | draw + pictures
  - ask: match-verb-phrases
    row: 1
  - ask: spell-verb
    row: 1
bank:
  - template: find-activity
    table: &activities |
      phrase; id; meaning
      dance dabka; dance-dabka; نَدْبِكُ
      play music; play-music; نَعْزِفُ الْمُوسِيقَى
      show our work; show-our-work; نَعْرِضُ أَعْمَالَنَا
      act in a play; act-in-a-play; نُمَثِّلُ فِي مَسْرَحِيَّةٍ
      paint; paint; نُلَوِّنُ بِالْفُرْشَاةِ
      draw pictures; draw-pictures; نَرْسُمُ صُوَرًا بِالْقَلَمِ
    tap: اِقْرَأِ اسْمَ النَّشَاطِ، وَجِدْ صُورَتَهُ.
    caption: $phrase
    image: svg english-3/s2-open-day
    regions: $id
    feedback: هَذَا نَشَاطٌ آخَرُ. اِقْرَأِ الْكَلِمَةَ الْأُولَى مَرَّةً أُخْرَى.
    hint: الْكَلِمَةُ الْأُولَى هِيَ الْفِعْلُ. مَاذَا يَفْعَلُ الطِّفْلُ فِي كُلِّ صُورَةٍ؟
    solution: $phrase مَعْنَاهَا $meaning.
    solutionImage: svg english-3/s2-$id
  - template: choose-activity
    table: |
      phrase; id; meaning; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning
      play music; play-music; نَعْزِفُ; act in a play; نُمَثِّلُ فِي مَسْرَحِيَّةٍ; paint; نُلَوِّنُ بِالْفُرْشَاةِ
      dance dabka; dance-dabka; نَدْبِكُ; draw pictures; نَرْسُمُ صُوَرًا; show our work; نَعْرِضُ أَعْمَالَنَا
      draw pictures; draw-pictures; نَرْسُمُ صُوَرًا; dance dabka; نَدْبِكُ; play music; نَعْزِفُ
      act in a play; act-in-a-play; نُمَثِّلُ فِي مَسْرَحِيَّةٍ; play music; نَعْزِفُ; draw pictures; نَرْسُمُ صُوَرًا
    choose: أَجِبْ بِحَسَبِ الصُّورَةِ.
    image: svg english-3/s2-$id
    caption: What do you do at the Open Day?
    correct: We $phrase.
    incorrect:
      - We $distractor. => مَعْنَاهَا $distractorMeaning.
      - We $secondDistractor. => مَعْنَاهَا $secondDistractorMeaning.
    hint: اِقْرَأْ كُلَّ جَوَابٍ حَتَّى آخِرِهِ، وَتَخَيَّلْ صُورَتَهُ.
    solution: $meaning، أَيْ $phrase.
  - template: match-verb-phrases
    table: |
      firstVerb; firstComplement; secondVerb; secondComplement
      show; our work; dance; dabka
      draw; pictures; play; music
      dance; dabka; draw; pictures
      play; music; show; our work
    match: صِلْ كُلَّ فِعْلٍ بِتَكْمِلَتِهِ.
    pairs: [$firstVerb => $firstComplement, act => in a play, $secondVerb => $secondComplement]
    hint: قُلِ الْفِعْلَ مَعَ كُلِّ تَكْمِلَةٍ، وَفَكِّرْ فِي الْمَعْنَى.
    solution: $firstVerb $firstComplement, act in a play, $secondVerb $secondComplement.
  - template: spell-verb
    table: |
      word; id; wrong; reason
      paint; paint; b; أَوَّلُ الْكَلِمَةِ صَوْتٌ تَخْرُجُ مَعَهُ نَفْخَةُ هَوَاءٍ، كَمَا فِي pen
      draw; draw-pictures; o; نَسْمَعُ صَوْتًا يُشْبِهُهُ، لَكِنَّنَا نَكْتُبُهُ هُنَا بِحَرْفَيْنِ آخَرَيْنِ
      dance; dance-dabka; s; صَوْتُ السِّينِ هُنَا نَكْتُبُهُ بِحَرْفٍ آخَرَ، كَمَا فِي rice
      act; act-in-a-play; k; صَوْتُ الْكَافِ هُنَا نَكْتُبُهُ كَمَا فِي cat
      show; show-our-work; c; صَوْتُ الشِّينِ نَكْتُبُهُ كَمَا فِي shop
    fill: اِسْتَمِعْ، وَرَكِّبِ الْفِعْلَ.
    image: svg english-3/s2-$id
    answer: $word 🔊
    incorrect:
      - $wrong => $reason.
    hint: ضَعِ الْحَرْفَ الْأَوَّلَ، ثُمَّ قُلِ الْكَلِمَةَ بِبُطْءٍ وَأَكْمِلْ. سَيَبْقَى حَرْفٌ زَائِدٌ.
    solution: نَكْتُبُهَا $word.
page:
  title: Open Day
  rule: After "he" and "she" the verb ends in -s. After "I", "you", "we" and "they" it does not.
  example: { text: We paint. She paints too., image: svg english-3/s2-paint }
  exercises:
    - { text: Choose three things for your Open Day., image: svg english-3/s2-open-day }
    - { text: Write the verb., items: [My sister ___ a cat. (draw), My friends ___ at school. (sing), Sami ___ in a play. (act)] }
