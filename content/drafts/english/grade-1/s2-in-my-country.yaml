title: In my country
semester: 2
unit: 16
unitTitle: In my country
order: 1
printedPage: 40
syllabus: 16-1
image: 🍊
skills:
  - code: fruit-words
    title: أسماء ثمار فلسطين بالإنجليزية
    prerequisite: 1/food-words
    tip: أمام صحن الفاكهة اسألوا What's this? عن الحبّة الواحدة و What are these? عن الحبّات، وذكّروا طفلكم بـ an قبل apple و orange و olive.
steps:
  - explain: فِي بَلَدِي فِلَسْطِينَ ثِمَارٌ طَيِّبَةٌ. بُرْتُقَالَةٌ مِنْ يَافَا، orange. مَوْزَةٌ مِنْ أَرِيحَا، banana. لَيْمُونَةٌ، lemon. تُفَّاحَةٌ، apple.
    words: [🍊 orange, 🍌 banana, 🍋 lemon, 🍎 apple]
  - explain: وَفِي جِبَالِنَا حَبَّةُ التِّينِ، fig. وَحَبَّةُ الزَّيْتُونِ، olive. وَعِنَبُ الْخَلِيلِ، grapes، وَالْحَبَّةُ مِنْهُ grape.
    words: [<svg english-1/s2-fig> fig, <svg english-1/s2-olive> olive, 🍇 grapes]
  - ask: link
    row: 1
  - ask: select-two
  - example: مَا هَذِهِ؟ What's this? It's a lemon. ((+)) وَهُنَاكَ ثَلَاثُ ثِمَارٍ نَقُولُ قَبْلَهَا an. نَسْمَعُ وَنُرَدِّدُ. An apple. An orange. An olive.
    image: 🍋 & text a lemon ~ 🍎 & 🍊 & svg english-1/s2-olive
    caption: a lemon · an apple
  - ask: name
    row: 1
  - example: هُنَا حَبَّاتٌ كَثِيرَةٌ، فَيَتَغَيَّرُ السُّؤَالُ. What are these? وَيَتَغَيَّرُ الْجَوَابُ أَيْضًا. They're lemons.
    image: 🍋🍋🍋
    caption: They're lemons.
  - ask: these
    row: 1
  - listen: In Grandma's Garden
    image: 👵🌳👧
    sentences:
      - { speaker: Amal, text: "What are these, Grandma?", translation: مَا هَذِهِ يَا جَدَّتِي؟ }
      - { speaker: Grandma, text: "They're figs. Here, Amal.", translation: إِنَّهَا حَبَّاتُ تِينٍ. تَفَضَّلِي يَا أَمَلُ. }
      - { speaker: Amal, text: "Yum! And look, a yellow orange!", translation: لَذِيذٌ! وَانْظُرِي، بُرْتُقَالَةٌ صَفْرَاءُ! }
      - { speaker: Grandma, text: "Stop, Amal! It's a lemon!", translation: تَوَقَّفِي يَا أَمَلُ! إِنَّهَا لَيْمُونَةٌ! }
      - { speaker: Amal, text: "Oh, my mouth! Water, Grandma, water!", translation: آهِ، فَمِي! مَاءً يَا جَدَّتِي، مَاءً! }
    glossary:
      - Grandma => 👵 جَدَّتِي
      - figs => حَبَّاتُ تِينٍ
      - Yum => 😋 لَذِيذٌ
      - lemon => 🍋 لَيْمُونَةٌ
  - choose: مَاذَا قَدَّمَتِ الْجَدَّةُ لِأَمَلَ؟
    sentence: 2
    correct: <svg english-1/s2-fig>
    incorrect:
      - 🍇 => هَذَا grapes، وَلَمْ نَسْمَعْهُ.
      - <svg english-1/s2-olive> => هَذِهِ olive، وَلَمْ نَسْمَعْهَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: حَبَّاتُ تِينٍ، figs.
  - choose: مَاذَا ذَاقَتْ أَمَلُ، فَطَلَبَتِ الْمَاءَ؟
    sentence: 4
    correct: 🍋
    incorrect:
      - 🍊 => هَذَا مَا ظَنَّتْهُ أَمَلُ.
      - 🍌 => هَذِهِ صَفْرَاءُ أَيْضًا، لَكِنَّهَا banana.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: لَيْمُونَةٌ، lemon.
bank:
  - template: link
    table: &fruit |
      word; picture; meaning
      fig; svg english-1/s2-fig; تِينَةٌ
      orange; 🍊; بُرْتُقَالَةٌ
      grapes; 🍇; عِنَبٌ
      olive; svg english-1/s2-olive; زَيْتُونَةٌ
      lemon; 🍋; لَيْمُونَةٌ
      apple; 🍎; تُفَّاحَةٌ
      banana; 🍌; مَوْزَةٌ
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: select-two
    table: *fruit
    count: 4
    tap: نَخْتَارُ الثَّمَرَتَيْنِ. $word and $word2.
    correct: [<$picture>, <$picture2>]
    incorrect:
      - <$picture3> => $meaning3، $word3. لَمْ نَسْمَعْ هَذِهِ الْكَلِمَةَ.
      - <$picture4> => $meaning4، $word4. لَمْ نَسْمَعْ هَذِهِ الْكَلِمَةَ.
    hint: نُرَدِّدُ الْكَلِمَتَيْنِ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word. $meaning2، $word2.
  - template: name
    table: |
      phrase; picture; meaning; similar; similarMeaning; other; otherMeaning
      an orange; 🍊; بُرْتُقَالَةٌ; an olive; زَيْتُونَةٌ; a lemon; لَيْمُونَةٌ
      a fig; svg english-1/s2-fig; تِينَةٌ; an apple; تُفَّاحَةٌ; an olive; زَيْتُونَةٌ
      an olive; svg english-1/s2-olive; زَيْتُونَةٌ; an orange; بُرْتُقَالَةٌ; a fig; تِينَةٌ
      a banana; 🍌; مَوْزَةٌ; a lemon; لَيْمُونَةٌ; an orange; بُرْتُقَالَةٌ
      an apple; 🍎; تُفَّاحَةٌ; an orange; بُرْتُقَالَةٌ; a fig; تِينَةٌ
    choose: مَا هَذِهِ؟ What's this?
    image: $picture
    correct: It's $phrase. 🔊
    incorrect:
      - It's $similar. 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - It's $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $phrase.
  - template: these
    table: |
      word; single; picture; similar; similarMeaning
      apples; an apple; 🍎🍎🍎🍎; oranges; بُرْتُقَالٌ
      oranges; an orange; 🍊🍊🍊; grapes; عِنَبٌ
      bananas; a banana; 🍌🍌🍌; apples; تُفَّاحٌ
    choose: مَا هَذِهِ؟ What are these?
    image: $picture
    correct: They're $word. 🔊
    incorrect:
      - It's $single. 🔊 => هَذَا جَوَابٌ عَنْ حَبَّةٍ وَاحِدَةٍ.
      - They're $similar. 🔊 => $similar مَعْنَاهَا $similarMeaning.
    hint: حَبَّةٌ وَاحِدَةٌ أَمْ أَكْثَرُ؟
    solution: They're $word.
page:
  title: In my country
  rule: For one, we say "It's a" or "It's an". For more, we say "They're".
  example: { text: They're apples., image: 🍎🍎🍎 }
  exercises:
    - { text: Ask and answer., image: 🍋 🍌🍌 🍊 🍇 }
    - { text: Point and say the size., image: svg english-1/s2-apple-sizes }
    - { text: Write the letters and circle them., items: [j u y, jeans, blue, baby] }
