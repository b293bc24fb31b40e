title: "حرف الهمزة: كلمات وألف المد"
semester: 2
unit: 2
unitTitle: من الهاء إلى الياء
order: 6
printedPage: 65
syllabus: 2-3
image: 🐇
skills:
  - code: syllables-hamza
    title: قراءة الهمزة مع الحركات وتركيب كلماتها
    prerequisite: 1/letter-hamza
    tip: ليرسم طفلكم أسرته ويكتب تحت الرسوم «أَبي، أُمّي، أَخي، أُختي» مع حركة الهمزة.
  - code: alif-madda
    title: تمييز ألف المد (آ) من الهمزة المفتوحة
    prerequisite: 1/letter-hamza
    tip: قولوا «آدم، أحمد، آمنة، أمل»؛ يفتح طفلكم ذراعيه للصوت الطويل، ثم يكتب «آ» أو «أَ».
steps:
  - explain: نَقِفُ أَمَامَ الْمِرْآةِ، وَنَقُولُ بِالْفَتْحَةِ، أَ، أَنْف. ((+)) وَبِالضَّمَّةِ، أُ، أُذُن. ((+)) وَمَعَ الْكَسْرَةِ تَنْزِلُ الْهَمْزَةُ تَحْتَ الْأَلِفِ. إِ، إِصْبَع.
    heading: أَ، أُ، إِ
    image: svg arabic-1/s2-hamza-vowels
  - ask: complete
  - example: مَنْ عَالَجَ أَسْنَانَ الْأَسَدِ؟ أَرْ، ((+)) نَ، ((+)) ثُمَّ صَوْتُ الْبَاءِ. ((+)) أَرْنَب.
    heading: نُرَكِّبُ كَلِمَةً
    image: svg arabic-1/s2-hamza-blending
  - ask: build
  - ask: spell
  - example: أَ، أَسَد. الصَّوْتُ قَصِيرٌ. ((+)) ((آ|ءَا))، آدَم. الصَّوْتُ طَوِيلٌ، فَنَرْسُمُ فَوْقَ الْأَلِفِ مَوْجَةً صَغِيرَةً. هَذِهِ أَلِفُ الْمَدِّ.
    heading: أَلِفُ الْمَدِّ
    image: svg arabic-1/s2-madda
  - ask: find
  - ask: pair
  - ask: length
bank:
  - template: complete
    table: |
      word; picture; syllable; first; second
      _أَ_نَانَاس; 🍍; أَ; أُ; إِ
      _إِ_سْعَاف; 🚑; إِ; أَ; أُ
      _أُ_خْطُبُوط; 🐙; أُ; إِ; أَ
      _إِ_بْرِيق; 🫖; إِ; أُ; أَ
    fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    incorrect: [$first => هَذَا نَقْرَؤُهُ، $first., $second => هَذَا نَقْرَؤُهُ، $second.]
    hint: هَلْ فَتَحْنَا فَمَنَا، أَمْ ضَمَمْنَاهُ، أَمِ ابْتَسَمْنَا؟
    solution: الصَّوْتُ النَّاقِصُ هُوَ، $syllable.
    exercise: 3
  - template: build
    table: |
      word; parts; picture; extra
      أَمِير; أَ-مِي-ر; 🤴; عَ
      أُسَامَة; أُ-سَا-مَة; 👦; إِ
      إِسْرَاء; إِسْ-رَا-ء; 👧; أَسْ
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
      أَسَد; عَ; الْعَيْنَ
      مَاء; ع; الْعَيْنَ
      أَبِي; هَ; الْهَاءَ
    fill: نَسْمَعُ، ثُمَّ نَكْتُبُ حَرْفًا حَرْفًا.
    answer: $word 🔊
    incorrect: [$extra => لَا نَسْمَعُ $name فِي هَذِهِ الْكَلِمَةِ.]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَصْوَاتَهَا.
    solution: نَكْتُبُ الْأَصْوَاتَ بِتَرْتِيبِهَا، $word.
    exercise: 4
  - template: find
    table: |
      words
      أَمِين _آمِنَة_ _مِرْآة_
      _آذَار_ إِبْرَة أَرْنَب
      فَأْس _مَآذِن_ _آلَة_
    tap: نَخْتَارُ كُلَّ كَلِمَةٍ فِيهَا أَلِفُ الْمَدِّ.
    caption: آ
    words: $words
    feedback: هُنَا هَمْزَةٌ، وَنَحْنُ نَبْحَثُ عَنِ الْمَوْجَةِ.
    hint: نَنْظُرُ إِلَى الْعَلَامَةِ فَوْقَ كُلِّ حَرْفٍ.
    solution: أَلِفُ الْمَدِّ فَوْقَهَا مَوْجَةٌ صَغِيرَةٌ.
    skill: alif-madda
    exercise: 5
  - template: pair
    table: |
      word; other; duration
      آسِف; أَسَف; طَوِيلٌ
      أَمْن; آمِن; قَصِيرٌ
      آكُلُ; أَكَلَ; طَوِيلٌ
      أَذَان; آذَان; قَصِيرٌ
    choose: كَيْفَ نَكْتُبُ مَا نَسْمَعُ؟ ((|$word.))
    correct: $word
    incorrect: [$other => هَذِهِ نَقْرَؤُهَا، $other.]
    hint: هَلْ مَدَدْنَا الصَّوْتَ فِي أَوَّلِ الْكَلِمَةِ؟
    solution: $word. أَوَّلُهَا صَوْتٌ $duration.
    skill: alif-madda
    exercise: 5
  - template: length
    table: |
      word; other; reason
      _آ_مَال; أَ; طَوِيلٌ، فَنَكْتُبُ أَلِفَ الْمَدِّ
      _أَ_حْمَد; آ; قَصِيرٌ، فَنَكْتُبُهَا مَعَ الْفَتْحَةِ
      قُرْ_آ_ن; أَ; طَوِيلٌ، فَنَكْتُبُ أَلِفَ الْمَدِّ
      _أَ_مَل; آ; قَصِيرٌ، فَنَكْتُبُهَا مَعَ الْفَتْحَةِ
    fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْكَلِمَةَ.
    answer: $word 🔊
    incorrect: [$other => صَوْتُ الْهَمْزَةِ هُنَا $reason., إِ => هَذَا نَقْرَؤُهُ، إِ.]
    hint: نَقُولُ الْكَلِمَةَ. هَلْ مَدَدْنَا الصَّوْتَ؟
    solution: صَوْتُ الْهَمْزَةِ هُنَا $reason.
    skill: alif-madda
    exercise: 5
page: s2-letter-hamza.yaml
