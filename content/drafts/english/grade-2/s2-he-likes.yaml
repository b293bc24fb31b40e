title: He likes, she likes
semester: 2
unit: 10
unitTitle: My hobbies
order: 2
printedPage: 4
syllabus: 10-1
image: ⚽
skills:
  - code: like-likes
    title: الحديث عن هوايات الآخرين بـ like و likes
    prerequisite: 2/hobbies
    tip: ليسأل طفلكم كلّ فرد في البيت What do you like? ثم يخبركم بجوابه مبتدئًا بـ He likes أو She likes، وانتبهوا إلى صوت s.
steps:
  - explain: نَتَحَدَّثُ عَنْ هِوَايَاتِ أَصْدِقَائِنَا. ((+)) هُوَ يُحِبُّ الرَّسْمَ. He likes drawing. ((+)) هِيَ تُحِبُّ الرَّقْصَ. She likes dancing.
    image: svg english-2/s2-hobbies focus drawing dancing
    caption: He likes … · She likes …
  - ask: listen
    row: 1
  - example: مَاذَا تُحِبُّ سَلْمَى؟ What does Salma like? سَلْمَى بِنْتٌ، فَنَبْدَأُ بِكَلِمَةِ she. She likes reading.
    image: svg english-2/s2-girl-reading
    caption: She likes reading.
  - ask: pronoun
    row: 1
  - explain: أَنَا وَأَصْدِقَائِي نَقُولُ we، أَيْ نَحْنُ. We like playing with friends.
    image: svg english-2/s2-friends
    caption: We like …
  - example: مَتَى نَزِيدُ حَرْفَ s؟ لَا نَزِيدُهُ فِي I like، وَلَا فِي we like. ((+)) نَزِيدُهُ فِي he likes، وَفِي she likes. وَكَذَلِكَ my dad likes.
    image: table I | like / We | like header none ; table He | likes / She | likes header none
  - ask: group
    row: 1
  - ask: verb
    row: 1
  - ask: verb
    row: 2
  - ask: sentence
    row: 1
  - trace: نَبْدَأُ الْجُمْلَةَ بِحَرْفٍ كَبِيرٍ. نَكْتُبُ ((أَوَّلَ حَرْفٍ مِنْ She|هَذَا الْحَرْفَ)).
    glyph: S
    skill: none
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: نَبْدَأُ مِنَ الْأَعْلَى، وَنَلْتَفُّ مَرَّتَيْنِ.
  - homeTask: نَسْأَلُ اثْنَيْنِ مِنْ أَهْلِنَا عَنْ هِوَايَتَيْهِمَا. نَرْسُمُ كُلَّ هِوَايَةٍ، وَنَكْتُبُ تَحْتَهَا جُمْلَةً بِالْإِنْجِلِيزِيَّةِ.
    image: text He likes … | She likes …
bank:
  - template: listen
    table: |
      pronoun; hobby; child; otherChild; near; otherMeaning; nearMeaning; meaning
      She; singing; girl; boy; swimming; هَذَا وَلَدٌ، he; السِّبَاحَةُ; هِيَ تُحِبُّ الْغِنَاءَ
      He; dancing; boy; girl; drawing; هَذِهِ بِنْتٌ، she; الرَّسْمُ; هُوَ يُحِبُّ الرَّقْصَ
      He; reading; boy; girl; singing; هَذِهِ بِنْتٌ، she; الْغِنَاءُ; هُوَ يُحِبُّ الْقِرَاءَةَ
      She; drawing; girl; boy; reading; هَذَا وَلَدٌ، he; الْقِرَاءَةُ; هِيَ تُحِبُّ الرَّسْمَ
    choose: نَسْمَعُ وَنَجِدُ. $pronoun likes $hobby.
    correct: <svg english-2/s2-$child-$hobby>
    incorrect:
      - <svg english-2/s2-$otherChild-$hobby> => $otherMeaning.
      - <svg english-2/s2-$child-$near> => الْهِوَايَةُ هُنَا $nearMeaning، $near.
    hint: نَنْتَبِهُ إِلَى أَوَّلِ كَلِمَةٍ وَآخِرِ كَلِمَةٍ.
    solution: $meaning.
    exercise: 2
  - template: pronoun
    table: |
      name; picture; hobby; pronoun; other; otherMeaning
      Omar; boy-football; playing football; He; She; لِلْبِنْتِ
      Huda; girl-singing; singing; She; He; لِلْوَلَدِ
      Rami; boy-swimming; swimming; He; She; لِلْبِنْتِ
      Dana; girl-football; playing football; She; He; لِلْوَلَدِ
    choose: نَنْظُرُ وَنُجِيبُ. What does $name like?
    image: svg english-2/s2-$picture
    correct: $pronoun likes $hobby. 🔊
    incorrect:
      - $other likes $hobby. 🔊 => نَقُولُ $other $otherMeaning.
      - I like $hobby. 🔊 => هَذِهِ أَقُولُهَا عَنْ نَفْسِي.
    hint: عَمَّنْ نَتَحَدَّثُ؟ عَنْ وَلَدٍ أَمْ بِنْتٍ؟
    solution: $pronoun likes $hobby.
    exercise: 2
  - template: group
    table: |
      boy; girl
      he; she
      my dad; my mum
    sort: أَيُّ كَلِمَةٍ تَأْتِي بَعْدَ كُلِّ بِطَاقَةٍ؟
    groups:
      - like 🔊 => I 🔊, we 🔊
      - likes 🔊 => $boy 🔊, $girl 🔊
    hint: نَزِيدُ s حِينَ نَتَحَدَّثُ عَنْ شَخْصٍ وَاحِدٍ غَيْرِنَا.
    solution: I like, we like, $boy likes, $girl likes.
    exercise: 2
  - template: verb
    table: |
      pronoun; verb; other; hobby; image; rule
      He; likes; like; singing; svg english-2/s2-boy-singing; نَزِيدُ s بَعْدَ he
      We; like; likes; playing with friends; svg english-2/s2-friends; لَا نَزِيدُ s بَعْدَ we
      She; likes; like; dancing; svg english-2/s2-girl-dancing; نَزِيدُ s بَعْدَ she
      I; like; likes; reading; svg english-2/s2-boy-reading; لَا نَزِيدُ s بَعْدَ I
      She; likes; like; swimming; svg english-2/s2-girl-swimming; نَزِيدُ s بَعْدَ she
      We; like; likes; drawing; svg english-2/s2-boy-drawing & svg english-2/s2-girl-drawing; لَا نَزِيدُ s بَعْدَ we
      I; like; likes; playing football; svg english-2/s2-girl-football; لَا نَزِيدُ s بَعْدَ I
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: $image
    answer: $pronoun _${verb}_ $hobby.
    incorrect: [$other => $rule.]
    hint: نَنْظُرُ إِلَى أَوَّلِ كَلِمَةٍ فِي الْجُمْلَةِ.
    solution: $pronoun $verb $hobby.
    exercise: 2
  - template: sentence
    table: |
      pronoun; verb; hobby; image
      she; likes; drawing; svg english-2/s2-girl-drawing
      he; likes; dancing; svg english-2/s2-boy-dancing
      we; like; singing; svg english-2/s2-boy-singing & svg english-2/s2-girl-singing
    order: نُرَتِّبُ الْكَلِمَاتِ لِنَصِفَ الصُّورَةَ.
    image: $image
    items: [$pronoun 🔊, $verb 🔊, $hobby 🔊]
    hint: نَبْدَأُ بِمَنْ نَتَحَدَّثُ عَنْهُ.
    solution: الْهِوَايَةُ فِي آخِرِ الْجُمْلَةِ.
    exercise: 2
page: s2-my-hobbies.yaml
