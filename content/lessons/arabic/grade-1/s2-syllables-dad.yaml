title: "حرف الضاد: كلمات وأصوات متقاربة"
semester: 2
unit: 1
unitTitle: من الذال إلى الضاد
order: 10
printedPage: 37
syllabus: 1-5
image: 🦷
skills:
  - code: syllables-dad
    title: قراءة مقاطع الضاد وتركيب كلماتها
    prerequisite: 1/letter-dad
    tip: اكتبوا «ضَحِكَ، رَكَضَ، غَضِبَ» على بطاقات؛ يسحب طفلكم بطاقة ويقرؤها ويمثّلها لتحزروها.
  - code: emphatic-sounds
    title: التمييز بين الدال والضاد، والتاء والطاء، والسين والصاد
    prerequisite: 1/letter-tta
    tip: اكتبوا «تين» و«طين»، وانطقوا إحداهما ليشير إليها طفلكم، ثم تبادلوا الأدوار مع «سار» و«صار».
steps:
  - explain: نَمْلَأُ فَمَنَا بِالصَّوْتِ. ضَا، ضَابِط. ((+)) ضُو، وُضُوء. ((+)) ضِي، رَضِيع. ((+)) وَبِلَا مَدٍّ، ضَ، ضُ، ضِ. وَمَعَ السُّكُونِ، مِضْ، مِضْرَب.
    heading: ضَا، ضُو، ضِي
    image: svg arabic-1/s2-dad-syllables
  - ask: complete
  - example: مَنْ يَقْفِزُ عِنْدَ بِرْكَةِ الْقَرْيَةِ؟ ضِفْ، ((+)) دَ، ((+)) ثُمَّ صَوْتُ الْعَيْنِ. ((+)) ضِفْدَع.
    heading: نُرَكِّبُ كَلِمَةً
    image: svg arabic-1/s2-dad-blending
  - ask: build
  - ask: spell
  - example: صَوْتٌ وَاحِدٌ يُغَيِّرُ الْمَعْنَى. تِين، طِين. ((+)) دُرُوس، ضُرُوس. ((+)) سَارَ، صَارَ. الطَّاءُ وَالضَّادُ وَالصَّادُ أَصْوَاتٌ قَوِيَّةٌ تَمْلَأُ الْفَمَ.
    heading: خَفِيفٌ أَمْ قَوِيٌّ؟
    image: svg arabic-1/s2-emphatic-pairs
  - ask: pair
  - ask: letter
  - ask: letter
  - homeTask: نَبْحَثُ فِي الْبَيْتِ عَنْ أَشْيَاءَ فِي أَسْمَائِهَا ذَالٌ، أَوْ غَيْنٌ، أَوْ طَاءٌ، أَوْ كَافٌ، أَوْ ضَادٌ. نَرْسُمُ ثَلَاثَةً مِنْهَا، وَنَكْتُبُ أَسْمَاءَهَا مَعَ أَهْلِنَا.
    image: 🪟📏📖
bank:
  - template: complete
    table: |
      word; syllable; first; second
      فَا_ضِ_ل; ضِ; ضِي; ضُ
      خُ_ضَا_ر; ضَا; ضُو; دَا
      رَا_ضِي_; ضِي; ضِ; دِي
    fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْكَلِمَةَ.
    answer: $word 🔊
    incorrect: [$first => هَذَا نَقْرَؤُهُ، $first., $second => هَذَا نَقْرَؤُهُ، $second.]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَنْتَبِهُ إِلَى الْحَرَكَةِ وَالْمَدِّ.
    solution: الصَّوْتُ النَّاقِصُ هُوَ، $syllable.
    exercise: 3
  - template: build
    table: |
      word; parts; picture; extra
      رَضِيع; رَ-ضِي-ع; 👶; دِي
      ضَابِط; ضَا-بِ-ط; 👮; صَا
      مَرِيض; مَ-رِي-ض; 🤒; رِ
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: $picture
    answer: $parts 🔊
    incorrect: [$extra => هَذَا نَقْرَؤُهُ، $extra. لَمْ نَسْمَعْهُ فِي الْكَلِمَةِ.]
    hint: نُقَطِّعُ الْكَلِمَةَ، وَنَبْدَأُ بِأَوَّلِ مَا نَسْمَعُ.
    solution: نَقْرَأُ الْمَقَاطِعَ مَعًا، $word.
    exercise: 4
  - template: spell
    table: |
      word; extra; name
      ضَحِكَ; دَ; الدَّالَ
      ضِرْس; ي; الْيَاءَ
      نِضَال; صَ; الصَّادَ
    fill: نَسْمَعُ، ثُمَّ نَكْتُبُ حَرْفًا حَرْفًا.
    answer: $word 🔊
    incorrect: [$extra => لَا نَسْمَعُ $name فِي هَذِهِ الْكَلِمَةِ.]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَصْوَاتَهَا.
    solution: نَكْتُبُ الْأَصْوَاتَ بِتَرْتِيبِهَا، $word.
    exercise: 4
  - template: pair
    table: |
      word; other; name
      طِين; تِين; طَاءٌ قَوِيَّةٌ
      دَرْب; ضَرْب; دَالٌ خَفِيفَةٌ
      ضُرُوس; دُرُوس; ضَادٌ قَوِيَّةٌ
      سَارَتْ; صَارَتْ; سِينٌ خَفِيفَةٌ
      صُورَة; سُورَة; صَادٌ قَوِيَّةٌ
    choose: كَيْفَ نَكْتُبُ مَا نَسْمَعُ؟ ((|$word.))
    correct: $word
    incorrect: [$other => هَذِهِ نَقْرَؤُهَا، $other.]
    hint: هَلِ الصَّوْتُ خَفِيفٌ، أَمْ قَوِيٌّ يَمْلَأُ الْفَمَ؟
    solution: $word. أَوَّلُهَا $name.
    skill: emphatic-sounds
    exercise: 5
  - template: letter
    table: |
      word; picture; syllable; other
      _ضِ_رْس; 🦷; ضِ; دِ
      قِرْ_د_; 🐒; د; ض
      _طَ_بْل; 🥁; طَ; تَ
      _تِ_مْسَاح; 🐊; تِ; طِ
      بَ_صَ_ل; 🧅; صَ; سَ
      عَ_سَ_ل; 🍯; سَ; صَ
    fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    incorrect: [$other => هَذَا نَقْرَؤُهُ، $other.]
    hint: هَلِ الصَّوْتُ خَفِيفٌ، أَمْ قَوِيٌّ يَمْلَأُ الْفَمَ؟
    solution: الصَّوْتُ النَّاقِصُ هُوَ، $syllable.
    skill: emphatic-sounds
    exercise: 5
page: s2-letter-dad.yaml
