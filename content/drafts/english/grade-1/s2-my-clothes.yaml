title: My clothes
semester: 2
unit: 13
unitTitle: My clothes
order: 1
printedPage: 22
syllabus: 13-1
image: 👕
skills:
  - code: clothes-words
    title: أسماء الملابس بالإنجليزية
    tip: عند طيّ الغسيل اطلبوا القطع بأسمائها الإنجليزية، وانتبهوا إلى الفرق في النطق بين skirt و t-shirt و shorts.
steps:
  - explain: نَفْتَحُ خِزَانَةَ الْمَلَابِسِ، clothes. فُسْتَانٌ، dress. تَنُّورَةٌ، skirt. قَمِيصٌ قَصِيرُ الْكُمَّيْنِ، t-shirt.
    words: [<svg english-1/s2-dress> dress, <svg english-1/s2-skirt> skirt, <svg english-1/s2-t-shirt> t-shirt]
  - ask: find
    row: 1
  - explain: وَفِي الدُّرْجِ بِنْطَالٌ طَوِيلٌ، jeans. وَبِنْطَالٌ قَصِيرٌ، shorts. وَعِنْدَ الْبَابِ حِذَاءٌ، shoes.
    words: [<svg english-1/s2-jeans> jeans, <svg english-1/s2-shorts> shorts, <svg english-1/s2-shoes> shoes]
  - ask: link
    row: 5
  - example: كَلِمَتَانِ تَبْدَآنِ بِصَوْتِ الشِّينِ، فَنَسْمَعُهُمَا إِلَى الْآخِرِ. فِي الْقَدَمَيْنِ نَلْبَسُ shoes. ((+)) وَفِي الصَّيْفِ نَلْبَسُ shorts.
    image: svg english-1/s2-shoes & text shoes ; svg english-1/s2-shorts & text shorts
  - ask: name
    row: 1
  - example: تُرِينَا لَيْلَى مَلَابِسَ الْعِيدِ، وَتَقُولُ هَذَا فُسْتَانِي. This is my dress.
    image: svg english-1/s2-dress
    caption: This is my dress.
  - listen: Washing Day
    image: 🧺👧🐐
    sentences:
      - { speaker: Huda, text: "Mum, where's my dress?", translation: أُمِّي، أَيْنَ فُسْتَانِي؟ }
      - { speaker: Mum, text: "Here, Huda.", translation: هُنَا يَا هُدَى. }
      - { speaker: Huda, text: "Thank you. Where's my t-shirt?", translation: شُكْرًا. أَيْنَ قَمِيصِي؟ }
      - { speaker: Mum, text: "Jeans, shorts, a skirt. No t-shirt!", translation: بِنْطَالُ جِينْزٍ، بِنْطَالٌ قَصِيرٌ، تَنُّورَةٌ. لَا قَمِيصَ! }
      - { speaker: Huda, text: "Look, Mum! There! A goat!", translation: اُنْظُرِي يَا أُمِّي! هُنَاكَ! عَنْزَةٌ! }
      - { speaker: Huda, text: "Stop, goat! It's my t-shirt!", translation: تَوَقَّفِي يَا عَنْزَةُ! إِنَّهُ قَمِيصِي! }
    glossary:
      - dress => 👗 فُسْتَانٌ
      - t-shirt => 👕 قَمِيصٌ
      - goat => 🐐 عَنْزَةٌ
      - Stop => ✋ تَوَقَّفِي
  - choose: عَنْ أَيِّ قِطْعَةٍ سَأَلَتْ هُدَى أَوَّلًا؟
    sentence: 1
    correct: <svg english-1/s2-dress>
    incorrect:
      - <svg english-1/s2-skirt> => هَذِهِ skirt، وَلَمْ تَسْأَلْ عَنْهَا.
      - <svg english-1/s2-jeans> => هَذَا jeans، وَلَمْ تَسْأَلْ عَنْهُ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: فُسْتَانٌ، dress.
  - choose: مَاذَا أَخَذَتِ الْعَنْزَةُ عَنْ حَبْلِ الْغَسِيلِ؟
    sentence: 6
    correct: <svg english-1/s2-t-shirt>
    incorrect:
      - <svg english-1/s2-skirt> => هَذِهِ skirt، وَقَدْ وَجَدَتْهَا الْأُمُّ.
      - <svg english-1/s2-shorts> => هَذَا shorts، وَقَدْ وَجَدَتْهُ الْأُمُّ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: قَمِيصٌ، t-shirt.
  - sort: نُرَتِّبُ الْغُرْفَةَ! نَفْصِلُ الْمَلَابِسَ عَنِ الْأَلْعَابِ.
    groups:
      - 👕 ((|مَلَابِسُ)) 🔊 => skirt 🔊, jeans 🔊
      - 🧸 ((|أَلْعَابٌ)) 🔊 => kite 🔊, doll 🔊
    hint: نَسْمَعُ الْكَلِمَةَ. هَلْ نَلْبَسُ هَذَا الشَّيْءَ؟
    solution: التَّنُّورَةُ skirt، وَالْبِنْطَالُ jeans، وَهُمَا مِنَ الْمَلَابِسِ.
  - ask: order-heard
bank:
  - template: find
    table: &clothes |
      word; meaning
      skirt; تَنُّورَةٌ
      dress; فُسْتَانٌ
      t-shirt; قَمِيصٌ
      shorts; بِنْطَالٌ قَصِيرٌ
      jeans; بِنْطَالٌ طَوِيلٌ
      shoes; حِذَاءٌ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-1/s2-clothes
    regions: $word
    feedback: لِهَذِهِ الْقِطْعَةِ اسْمٌ آخَرُ. نَسْمَعُ مَرَّةً أُخْرَى.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: name
    table: |
      word; meaning; similar; similarMeaning; other; otherMeaning
      shorts; بِنْطَالٌ قَصِيرٌ; shoes; حِذَاءٌ; t-shirt; قَمِيصٌ
      shoes; حِذَاءٌ; shorts; بِنْطَالٌ قَصِيرٌ; jeans; بِنْطَالٌ طَوِيلٌ
      skirt; تَنُّورَةٌ; t-shirt; قَمِيصٌ; dress; فُسْتَانٌ
      t-shirt; قَمِيصٌ; skirt; تَنُّورَةٌ; shorts; بِنْطَالٌ قَصِيرٌ
      dress; فُسْتَانٌ; skirt; تَنُّورَةٌ; jeans; بِنْطَالٌ طَوِيلٌ
      jeans; بِنْطَالٌ طَوِيلٌ; shorts; بِنْطَالٌ قَصِيرٌ; shoes; حِذَاءٌ
    choose: مَا اسْمُ هَذِهِ الْقِطْعَةِ؟
    image: svg english-1/s2-$word
    correct: $word 🔊
    incorrect:
      - $similar 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَسْمَعُ كُلَّ كَلِمَةٍ إِلَى آخِرِهَا.
    solution: $meaning، $word.
  - template: link
    table: *clothes
    count: 4
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs:
      - $word 🔊 => <svg english-1/s2-$word>
      - $word2 🔊 => <svg english-1/s2-$word2>
      - $word3 🔊 => <svg english-1/s2-$word3>
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: order-heard
    table: *clothes
    count: 3
    order: نُرَتِّبُ كَمَا نَسْمَعُ. $word، ثُمَّ $word2، ثُمَّ $word3.
    items: [<svg english-1/s2-$word>, <svg english-1/s2-$word2>, <svg english-1/s2-$word3>]
    hint: نُرَدِّدُ الْكَلِمَاتِ، وَنَبْدَأُ بِأَوَّلِ مَا سَمِعْنَا.
    solution: $meaning، ثُمَّ $meaning2، ثُمَّ $meaning3.
page:
  title: My clothes
  rule: Say the colour, then the clothes. Join two colours with "and".
  example: { text: a blue and white skirt, image: svg english-1/s2-blue-white-skirt }
  exercises:
    - { text: Name the clothes., image: svg english-1/s2-clothes }
    - { text: Say the colour and the name., image: svg english-1/s2-clothes-shop }
    - { text: Write the letters and circle them., items: [m n r, melon, green, shorts] }
