title: How do you feel?
semester: 2
unit: 17
unitTitle: Happy birthday!
order: 2
printedPage: 46
syllabus: 17-1
image: 😀
skills:
  - code: feelings
    title: السؤال عن الشعور والتعبير عن الفرح والحزن
    prerequisite: 2/birthday-words
    tip: اسألوا طفلكم كلّ مساء How do you feel? وليجب I feel happy أو I feel sad، ثم استمعوا إلى السبب بالعربية.
steps:
  - explain: نَفْرَحُ أَحْيَانًا وَنَحْزَنُ أَحْيَانًا، وَجَمِيلٌ أَنْ نَقُولَ مَا نَشْعُرُ بِهِ. سَعِيدٌ، happy. حَزِينٌ، sad.
    words: [😀 happy, 😢 sad]
  - ask: group
    row: 1
  - example: أَخَذَ وَسِيمٌ بَالُونًا. نَسْأَلُهُ، بِمَاذَا تَشْعُرُ؟ How do you feel? يَقُولُ I feel، أَيْ أَشْعُرُ، ثُمَّ شُعُورَهُ. I feel happy.
    image: 😀🎈
    caption: I feel happy.
  - ask: situation
    row: 1
  - example: اِنْفَجَرَ بَالُونُ وَسِيمٍ! تَغَيَّرَ شُعُورُهُ، فَنُغَيِّرُ الْكَلِمَةَ الْأَخِيرَةَ. I feel sad. ((+)) فَأَعْطَتْهُ أُخْتُهُ بَالُونَهَا. I feel very happy!
    image: 😢💥 ~ 😀🎈👧
    caption: sad · very happy
  - ask: complete
    row: 1
  - ask: reply
    row: 1
  - order: نُرَتِّبُ الْكَلِمَاتِ لِنَسْأَلَ صَدِيقَنَا عَنْ شُعُورِهِ.
    items: [how 🔊, do 🔊, you 🔊, feel 🔊]
    exercise: 2
    hint: نَبْدَأُ بِكَلِمَةِ السُّؤَالِ.
    solution: How do you feel?
  - explain: كَلِمَتَانِ نَكْتُبُهُمَا كَثِيرًا. فِي، in. كَبِيرٌ، big. هَدِيَّتِي فِي صُنْدُوقٍ كَبِيرٍ. It's in a big box.
    image: position 🎁 in
    caption: in · big
  - fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    answer: big 🔊
    incorrect: [d => هَذَا أَوَّلُ dog. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    skill: none
    exercise: 3
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: كَبِيرٌ، big.
  - trace: كَلِمَةُ أَنَا بِالْإِنْجِلِيزِيَّةِ حَرْفٌ كَبِيرٌ وَاحِدٌ. نَكْتُبُ I.
    glyph: I
    skill: none
    exercise: 2
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: خَطٌّ وَاقِفٌ، ثُمَّ خَطٌّ فَوْقَهُ وَخَطٌّ تَحْتَهُ.
  - homeTask: نَرْسُمُ وَجْهًا سَعِيدًا عَلَى وَرَقَةٍ، وَوَجْهًا حَزِينًا عَلَى ظَهْرِهَا، وَنَكْتُبُ تَحْتَ كُلِّ وَجْهٍ جُمْلَتَهُ. ثُمَّ نَسْأَلُ أَهْلَنَا عَنْ شُعُورِهِمْ بِالْإِنْجِلِيزِيَّةِ.
    image: table 😀 | I feel happy. / 😢 | I feel sad. header none
bank:
  - template: group
    table: |
      firstHappy; secondHappy; firstSad; secondSad
      😀; 😊; 😢; 😞
      😄; 🥳; 😭; ☹️
      😺; 😁; 😿; 😔
    sort: نَضَعُ كُلَّ وَجْهٍ مَعَ شُعُورِهِ.
    groups:
      - happy 🔊 => $firstHappy, $secondHappy
      - sad 🔊 => $firstSad, $secondSad
    hint: نَسْمَعُ الْكَلِمَتَيْنِ، ثُمَّ نَنْظُرُ إِلَى الْفَمِ.
    solution: سَعِيدٌ، happy. حَزِينٌ، sad.
    exercise: 2
  - template: situation
    table: |
      situation; picture; feeling; other; otherMeaning; meaning
      ضَاعَتْ قِطَّتِي الَّتِي أُحِبُّهَا; 🐈❓; sad; happy; سَعِيدٌ; أَشْعُرُ بِالْحُزْنِ
      فَازَ فَرِيقِي; ⚽🏆; happy; sad; حَزِينٌ; أَشْعُرُ بِالسَّعَادَةِ
      اِنْكَسَرَتْ دَرَّاجَتِي; 🚲💥; sad; happy; سَعِيدٌ; أَشْعُرُ بِالْحُزْنِ
      جَاءَتْ جَدَّتِي وَمَعَهَا هَدِيَّةٌ; 👵🎁; happy; sad; حَزِينٌ; أَشْعُرُ بِالسَّعَادَةِ
      وَقَعَتْ كَعْكَتِي عَلَى الْأَرْضِ; 🍰⬇️; sad; happy; سَعِيدٌ; أَشْعُرُ بِالْحُزْنِ
    choose: $situation. مَاذَا أَقُولُ؟
    image: $picture
    correct: I feel $feeling. 🔊
    incorrect:
      - I feel $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: هَلْ هَذَا يُفْرِحُ أَمْ يُحْزِنُ؟
    solution: $meaning. I feel $feeling.
    exercise: 2
  - template: complete
    table: |
      picture; marked; sentence; other; feedback
      😢; I _feel_ _sad_.; I feel sad.; happy; happy مَعْنَاهَا سَعِيدٌ
      😊; I _feel_ _happy_.; I feel happy.; sad; sad مَعْنَاهَا حَزِينٌ
      😭; I _feel_ _very_ _sad_.; I feel very sad.; happy; happy مَعْنَاهَا سَعِيدٌ
      🥳; I _feel_ _very_ _happy_.; I feel very happy.; sad; sad مَعْنَاهَا حَزِينٌ
      😀😀; We _feel_ _happy_.; We feel happy.; sad; sad مَعْنَاهَا حَزِينٌ
      😞😞; We _feel_ _sad_.; We feel sad.; happy; happy مَعْنَاهَا سَعِيدٌ
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: $picture
    answer: $marked
    incorrect: [$other => $feedback.]
    hint: كَلِمَةُ أَشْعُرُ أَوَّلًا، ثُمَّ الشُّعُورُ.
    solution: $sentence
    exercise: 2
  - template: reply
    table: |
      feeling; firstQuestion; firstReply; secondQuestion; secondReply
      happy; How old are you?; I'm eight.; Where are you from?; I'm from Gaza.
      sad; What do you like?; I like singing.; How old are you?; I'm seven.
      very happy; What can you see?; I can see a cake.; What do you like?; I like dancing.
    match: نَصِلُ كُلَّ سُؤَالٍ بِجَوَابِهِ.
    pairs: [How do you feel? 🔊 => I feel $feeling. 🔊, $firstQuestion 🔊 => $firstReply 🔊, $secondQuestion 🔊 => $secondReply 🔊]
    hint: نَسْمَعُ كُلَّ سُؤَالٍ حَتَّى آخِرِهِ.
    solution: How do you feel? I feel $feeling. (($firstQuestion $firstReply $secondQuestion $secondReply|))
    exercise: 2
  - template: spell
    table: |
      word; picture; meaning; near; nearWord
      happy; 😀; سَعِيدٌ; b; birthday
      sad; 😢; حَزِينٌ; b; birthday
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    incorrect: [$near => هَذَا أَوَّلُ $nearWord. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $word.
    exercise: 2
page: s2-happy-birthday.yaml
