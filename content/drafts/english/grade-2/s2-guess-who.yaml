title: Guess who?
semester: 2
unit: 15
unitTitle: Guess who?
order: 1
printedPage: 34
syllabus: 15-1
image: 👵
skills:
  - code: extended-family
    title: التعريف بأفراد العائلة ووصف طولهم
    tip: تصفّحوا صور العائلة في الهاتف، وليعرّف طفلكم بكلّ شخص، مثل This is my cousin. She's tall.
steps:
  - explain: هَذِهِ عَائِلَتِي. ((+)) أَبِي، dad. ((+)) أُمِّي، mum. ((+)) أُخْتِي، sister. ((+)) وَهَذَا جَدِّي، grandfather. ((+)) وَهَذِهِ جَدَّتِي، grandmother.
    image: svg english-2/s2-family focus dad mum sister grandfather grandmother
    caption: grandfather · grandmother
  - ask: find
    row: 1
  - explain: أَخِي هُوَ brother. أَمَّا أَوْلَادُ عَمِّي وَعَمَّتِي وَخَالِي وَخَالَتِي، فَأُسَمِّي كُلَّ وَلَدٍ أَوْ بِنْتٍ مِنْهُمْ cousin.
    words: [👦 brother, 👦👧 cousin]
  - ask: relative
    row: 1
  - example: أُعَرِّفُ بِابْنِ خَالِي. This is my cousin. هُوَ وَلَدٌ، وَهُوَ طَوِيلٌ، tall. He's tall.
    image: svg english-2/s2-heights highlight tall-boy
    caption: This is my cousin. He's tall.
  - example: وَأُعَرِّفُ بِأُخْتِي. This is my sister. هِيَ بِنْتٌ، وَهِيَ قَصِيرَةٌ، short. She's short.
    image: svg english-2/s2-heights highlight short-girl
    caption: This is my sister. She's short.
  - ask: height
    row: 1
  - listen: Three Figs
    image: 🌳👧
    sentences:
      - I'm Yara. I can see three figs in our tree. => أَنَا يَارَا. أَرَى ثَلَاثَ حَبَّاتِ تِينٍ فِي شَجَرَتِنَا.
      - I jump and jump, but I'm short. => أَقْفِزُ وَأَقْفِزُ، لَكِنِّي قَصِيرَةٌ.
      - My grandmother is short too. => جَدَّتِي قَصِيرَةٌ أَيْضًا.
      - Here's my cousin Sari. He's very tall! => هَا هُوَ ابْنُ عَمِّي سَارِي. إِنَّهُ طَوِيلٌ جِدًّا!
      - One fig for my grandmother, one for Sari and one for me! => تِينَةٌ لِجَدَّتِي، وَتِينَةٌ لِسَارِي، وَتِينَةٌ لِي!
    glossary:
      - figs => تِينٌ
      - short => قَصِيرٌ
      - grandmother => 👵 جَدَّةٌ
      - cousin => اِبْنُ الْعَمِّ
      - tall => طَوِيلٌ
  - choose: مَنْ أَيْضًا لَا تَصِلُ يَدُهُ إِلَى التِّينِ؟
    sentence: 3
    correct: 👵
    incorrect:
      - 👴 => هَذَا grandfather. أَوَّلُهُ يُشْبِهُ مَا سَمِعْنَا.
      - 👦 => سَارِي طَوِيلٌ جِدًّا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: جَدَّةٌ، grandmother.
  - choose: مَا قَرَابَةُ سَارِي لِيَارَا؟
    sentence: 4
    correct: cousin 🔊
    incorrect:
      - brother 🔊 => brother مَعْنَاهَا أَخٌ.
      - dad 🔊 => dad مَعْنَاهَا أَبٌ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: سَارِي ابْنُ عَمِّهَا، cousin.
  - ask: introduce
    row: 1
bank:
  - template: find
    table: |
      word; meaning
      grandfather; جَدٌّ
      grandmother; جَدَّةٌ
      dad; أَبٌ
      mum; أُمٌّ
      sister; أُخْتٌ
    tap: نَسْمَعُ وَنَجِدُ. This is my $word.
    image: svg english-2/s2-family
    regions: $word
    incorrect:
      - $word2 => هُنَا $word2.
      - $word3 => هُنَا $word3.
      - $word4 => هُنَا $word4.
      - $word5 => هُنَا $word5.
    hint: نَنْتَبِهُ إِلَى الْكَلِمَةِ الْأَخِيرَةِ حَتَّى آخِرِهَا.
    solution: $meaning، $word.
  - template: relative
    table: |
      relation; word; near; nearMeaning; other; otherMeaning
      بِنْتَ عَمِّي; cousin; sister; أُخْتٌ; mum; أُمٌّ
      أُمَّ أَبِي; grandmother; grandfather; جَدٌّ; mum; أُمٌّ
      وَالِدَ أُمِّي; grandfather; grandmother; جَدَّةٌ; dad; أَبٌ
      ابْنَ خَالَتِي; cousin; brother; أَخٌ; dad; أَبٌ
      أَخِي; brother; cousin; ابْنُ الْعَمِّ أَوِ الْخَالِ; sister; أُخْتٌ
    choose: مَاذَا أُسَمِّي $relation؟
    correct: $word 🔊
    incorrect:
      - $near 🔊 => $near مَعْنَاهَا $nearMeaning.
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَسْمَعُ كُلَّ كَلِمَةٍ، وَنَتَذَكَّرُ مَعْنَاهَا.
    solution: أُسَمِّي $relation $word.
  - template: height
    table: |
      sentence; region; meaning
      She's tall; tall-girl; هِيَ طَوِيلَةٌ
      He's short; short-boy; هُوَ قَصِيرٌ
      He's tall; tall-boy; هُوَ طَوِيلٌ
      She's short; short-girl; هِيَ قَصِيرَةٌ
    tap: نَسْمَعُ وَنَجِدُ. This is my cousin. $sentence.
    image: svg english-2/s2-heights
    regions: $region
    incorrect:
      - $region2 => $meaning2. $sentence2.
      - $region3 => $meaning3. $sentence3.
      - $region4 => $meaning4. $sentence4.
    hint: وَلَدٌ أَمْ بِنْتٌ؟ طَوِيلٌ أَمْ قَصِيرٌ؟
    solution: $meaning.
  - template: introduce
    table: |
      word; picture; pronoun; other; height; rule
      grandmother; family highlight grandmother; She's; He's; short; نَقُولُ He's لِلْمُذَكَّرِ
      dad; family highlight dad; He's; She's; very tall; نَقُولُ She's لِلْمُؤَنَّثِ
      mum; family highlight mum; She's; He's; tall; نَقُولُ He's لِلْمُذَكَّرِ
      grandfather; family highlight grandfather; He's; She's; tall; نَقُولُ She's لِلْمُؤَنَّثِ
      cousin; heights highlight tall-girl; She's; He's; tall; نَقُولُ He's لِلْمُذَكَّرِ
      cousin; heights highlight short-boy; He's; She's; short; نَقُولُ She's لِلْمُؤَنَّثِ
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: svg english-2/s2-$picture
    answer: This is my $word. _${pronoun}_ $height.
    incorrect: [$other => $rule.]
    hint: هَلْ نَقُولُ هُوَ، أَمْ هِيَ؟
    solution: $pronoun $height.
page:
  title: Guess who?
  rule: Use "have" after I, and "has" after he and she. The colour comes before hair and eyes.
  example: { text: He has red hair and blue eyes., image: svg english-2/s2-boy-red-blue }
  exercises:
    - { text: Name the people. Who is tall?, image: svg english-2/s2-family }
    - { text: Describe a child. Your friend points., image: svg english-2/s2-faces }
    - { text: Copy the words., items: [come, go] }
