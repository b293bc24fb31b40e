title: At the playground
semester: 2
unit: 11
unitTitle: At the playground
order: 1
printedPage: 10
syllabus: 11-1
image: 🛝
skills:
  - code: playground-words
    title: أسماء ألعاب الساحة ومن يحبّها
    prerequisite: 2/likes-and-dislikes
    tip: في الحديقة أو أمام صورة لها، ليسمِّ طفلكم كلّ لعبة، ثم يخبركم بما يحبّه إخوته، مثل She likes the swings.
steps:
  - explain: فِي سَاحَةِ اللَّعِبِ أَتَزَحْلَقُ عَلَى slide، وَأَتَأَرْجَحُ عَلَى swings، وَأَعْلُو وَأَهْبِطُ مَعَ صَدِيقِي عَلَى seesaw.
    words: [<svg english-3/s2-slide> slide, <svg english-3/s2-swings> swings, <svg english-3/s2-seesaw> seesaw]
  - explain: وَأَدُورُ عَلَى roundabout، وَأَتَسَلَّقُ climbing frame، وَأَلْعَبُ بِالرَّمْلِ فِي sandpit.
    words: [<svg english-3/s2-roundabout> roundabout, <svg english-3/s2-climbing-frame> climbing frame, <svg english-3/s2-sandpit> sandpit]
  - ask: match-equipment
    row: 1
  - ask: find-equipment
    row: 4
  - example: مَاذَا تُحِبُّ لِينَا؟ هِيَ وَاحِدَةٌ، فَأَزِيدُ s عَلَى like، وَأَقُولُ She likes the roundabout.
    image: svg english-3/s2-girl-on-roundabout
    caption: She likes the roundabout.
  - listen: Where's the Shoe?
    image: 👧👦👟
    sentences:
      - Dana and her little brother Anas are at the playground. => دَانَا وَأَخُوهَا الصَّغِيرُ أَنَسٌ فِي سَاحَةِ اللَّعِبِ.
      - Dana likes the swings. => دَانَا تُحِبُّ الْأَرَاجِيحَ.
      - Anas likes the sandpit, and they like the seesaw too. => أَنَسٌ يُحِبُّ حَوْضَ الرَّمْلِ، وَهُمَا يُحِبَّانِ أُرْجُوحَةَ التَّوَازُنِ أَيْضًا.
      - Oh no! Anas has one shoe on! => يَا لَلْمُشْكِلَةِ! أَنَسٌ يَلْبَسُ فَرْدَةَ حِذَاءٍ وَاحِدَةً!
      - Is his other shoe on the roundabout? No. => هَلِ الْفَرْدَةُ الْأُخْرَى عَلَى الدَّوَّارَةِ؟ لَا.
      - Is it in the sandpit? No. => هَلْ هِيَ فِي حَوْضِ الرَّمْلِ؟ لَا.
      - Look! It's under the slide. => اُنْظُرُوا! إِنَّهَا تَحْتَ الزُّحْلِيقَةِ.
      - And a kitten is in the shoe! => وَفِي الْحِذَاءِ قِطَّةٌ صَغِيرَةٌ!
    glossary:
      - playground => سَاحَةُ اللَّعِبِ
      - swings => أَرَاجِيحُ
      - sandpit => حَوْضُ الرَّمْلِ
      - seesaw => أُرْجُوحَةُ التَّوَازُنِ
      - other => أُخْرَى
      - roundabout => الدَّوَّارَةُ
      - slide => 🛝 زُحْلِيقَةٌ
      - kitten => 🐈 قِطَّةٌ صَغِيرَةٌ
  - choose: مَا اللُّعْبَةُ الَّتِي يُحِبُّهَا أَنَسٌ وَدَانَا مَعًا؟
    sentence: 3
    correct: <svg english-3/s2-seesaw>
    incorrect:
      - <svg english-3/s2-swings> => هَذِهِ swings، وَقَالَ النَّصُّ إِنَّ دَانَا تُحِبُّهَا.
      - <svg english-3/s2-sandpit> => هَذَا sandpit، وَقَالَ النَّصُّ إِنَّ أَنَسًا يُحِبُّهُ.
    hint: اِسْتَمِعْ إِلَى مَا بَعْدَ they like.
    solution: They like the seesaw.
  - tap: تَحْتَ أَيِّ لُعْبَةٍ كَانَ الْحِذَاءُ؟
    sentence: 7
    image: svg english-3/s2-playground
    regions: slide
    incorrect:
      - sandpit => بَحَثَا فِي حَوْضِ الرَّمْلِ، وَلَمْ يَجِدَاهُ.
      - roundabout => بَحَثَا عَلَى الدَّوَّارَةِ، وَلَمْ يَجِدَاهُ.
    feedback: لَمْ يَكُنِ الْحِذَاءُ عِنْدَ هَذِهِ اللُّعْبَةِ.
    hint: اِسْتَمِعْ إِلَى مَا بَعْدَ كَلِمَةِ under.
    solution: It's under the slide.
  - example: وَعَنِ اثْنَيْنِ أَوْ أَكْثَرَ أَقُولُ they، وَبَعْدَهَا like دُونَ s، مِثْلَ They like the sandpit.
    image: svg english-3/s2-children-in-sandpit
    caption: They like the sandpit.
  - ask: complete-likes
    row: 1
  - ask: spell-equipment
    row: 3
bank:
  - template: match-equipment
    table: &equipment |
      word; id; meaning
      slide; slide; الزُّحْلِيقَةُ
      swings; swings; الْأَرَاجِيحُ
      seesaw; seesaw; أُرْجُوحَةُ التَّوَازُنِ
      climbing frame; climbing-frame; هَيْكَلُ التَّسَلُّقِ
      roundabout; roundabout; الدَّوَّارَةُ
      sandpit; sandpit; حَوْضُ الرَّمْلِ
    count: 4
    match: صِلْ كُلَّ لُعْبَةٍ بِاسْمِهَا.
    pairs: [$word 🔊 => <svg english-3/s2-$id>, $word2 🔊 => <svg english-3/s2-$id2>, $word3 🔊 => <svg english-3/s2-$id3>]
    hint: اِسْتَمِعْ إِلَى الْكَلِمَاتِ، وَابْدَأْ بِالَّتِي تَعْرِفُهَا.
    solution: $meaning $word، $meaning2 $word2، $meaning3 $word3.
  - template: find-equipment
    table: *equipment
    tap: اِقْرَأْ، وَجِدِ اللُّعْبَةَ الَّتِي أُحِبُّهَا.
    caption: I like the $word.
    image: svg english-3/s2-playground
    regions: $id
    feedback: لِهَذِهِ اللُّعْبَةِ اسْمٌ آخَرُ. اِقْرَأِ الِاسْمَ حَتَّى آخِرِهِ.
    hint: سَمِّ كُلَّ لُعْبَةٍ بِالْإِنْجِلِيزِيَّةِ، وَقَارِنِ اسْمَهَا بِآخِرِ الْجُمْلَةِ.
    solution: $word مَعْنَاهَا $meaning.
    solutionImage: svg english-3/s2-$id
  - template: complete-likes
    table: |
      picture; pronoun; verb; word; wrongVerb; rule; distractor; distractorMeaning
      boy-on-swings; He; likes; swings; like; مَعَ he نَزِيدُ s عَلَى الْفِعْلِ; slide; الزُّحْلِيقَةُ
      children-on-seesaw; They; like; seesaw; likes; مَعَ they لَا نَزِيدُ s عَلَى الْفِعْلِ; sandpit; حَوْضُ الرَّمْلِ
      girl-on-slide; She; likes; slide; like; مَعَ she نَزِيدُ s عَلَى الْفِعْلِ; seesaw; أُرْجُوحَةُ التَّوَازُنِ
      children-in-sandpit; They; like; sandpit; likes; مَعَ they لَا نَزِيدُ s عَلَى الْفِعْلِ; swings; الْأَرَاجِيحُ
    fill: أَكْمِلِ الْجُمْلَةَ عَنِ الصُّورَةِ.
    image: svg english-3/s2-$picture
    answer: $pronoun _${verb}_ the _${word}_.
    incorrect:
      - $wrongVerb => $rule.
      - $distractor => مَعْنَاهَا $distractorMeaning.
    hint: هَلْ فِي الصُّورَةِ طِفْلٌ وَاحِدٌ أَمْ أَكْثَرُ؟ وَمَا اسْمُ اللُّعْبَةِ؟
    solution: $pronoun $verb the $word.
  - template: spell-equipment
    table: |
      word; id; marked
      slide; slide; slide
      swings; swings; swings
      sandpit; sandpit; sandpit
      seesaw; seesaw; seesaw
      roundabout; roundabout; r_o_u_n_d_a_bo_u_t
      climbing frame; climbing-frame; c_l_im_b_ing _f_r_a_me
    fill: اِسْتَمِعْ، وَرَكِّبِ اسْمَ اللُّعْبَةِ.
    image: svg english-3/s2-$id
    answer: $marked 🔊
    hint: قُلِ الْكَلِمَةَ بِبُطْءٍ، وَضَعْ حُرُوفَهَا مِنَ الْيَسَارِ.
    solution: نَكْتُبُهَا $word.
page:
  title: At the playground
  rule: Say "Let's" to ask a friend to play. We go "on" the slide, but "in" the sandpit.
  example: { text: Where's Lina? She's on the slide., image: svg english-3/s2-girl-on-slide }
  exercises:
    - { text: Which two things do you like? Write a sentence., image: svg english-3/s2-playground }
    - { text: Say where the children are., image: svg english-3/s2-playtime }
    - { text: Draw an arrow for each word., items: [up, down, round, over, under] }
