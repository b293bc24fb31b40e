title: Let's go shopping!
semester: 2
unit: 13
unitTitle: Let's go shopping!
order: 1
printedPage: 22
syllabus: 13-1
image: 🧦
skills:
  - code: clothes-and-colours
    title: تسمية الملابس ووصف ألوانها
    prerequisite: 2/this-these
    tip: اطووا الغسيل معًا، وليصف طفلكم كلّ قطعة، مثل The shirt is white و The socks are black.
steps:
  - explain: نَدْخُلُ مَتْجَرَ الْمَلَابِسِ. هَذِهِ كَنْزَةٌ، sweater. وَهَذَا قَمِيصٌ، shirt. وَهَذِهِ قُبَّعَةٌ، hat.
    words: [<svg english-2/s2-red-sweater> sweater, <svg english-2/s2-white-shirt> shirt, <svg english-2/s2-yellow-hat> hat]
  - explain: وَهَذِهِ جَوَارِبُ، socks. وَجَزْمَةٌ لِلْمَطَرِ، boots. وَمَلَابِسُ نَوْمٍ، pyjamas.
    words: [<svg english-2/s2-green-socks> socks, <svg english-2/s2-black-boots> boots, <svg english-2/s2-blue-pyjamas> pyjamas]
  - ask: link
    row: 1
  - ask: find
    row: 6
  - example: مَا لَوْنُ الْقُبَّعَةِ؟ هِيَ قِطْعَةٌ وَاحِدَةٌ، فَنَقُولُ is، ثُمَّ اللَّوْنَ. The hat is yellow.
    image: svg english-2/s2-yellow-hat
    caption: The hat is yellow.
  - ask: describe
    row: 1
  - example: الْجَزْمَةُ فَرْدَتَانِ، وَاسْمُهَا جَمْعٌ آخِرُهُ s، فَنَقُولُ are. The boots are black. وَمِثْلُهَا الْجَوَارِبُ وَمَلَابِسُ النَّوْمِ.
    image: svg english-2/s2-black-boots
    caption: The boots are black.
  - ask: verb
    row: 1
  - listen: The Snowman's Clothes
    image: ⛄👧
    sentences:
      - Snow in Hebron! Lina has a snowman. => ثَلْجٌ فِي الْخَلِيلِ! عِنْدَ لِينَا رَجُلُ ثَلْجٍ.
      - His hat is blue. => قُبَّعَتُهُ زَرْقَاءُ.
      - His sweater is red and his boots are black. => كَنْزَتُهُ حَمْرَاءُ، وَجَزْمَتُهُ سَوْدَاءُ.
      - { speaker: Dad, text: "Lina, where are my boots?", translation: يَا لِينَا، أَيْنَ جَزْمَتِي؟ }
      - { speaker: Lina, text: "Look in the garden, Dad!", translation: اُنْظُرْ فِي الْحَدِيقَةِ يَا أَبِي! }
    glossary:
      - Snow => ❄️ ثَلْجٌ
      - snowman => ⛄ رَجُلُ ثَلْجٍ
      - hat => قُبَّعَةٌ
      - sweater => كَنْزَةٌ
      - boots => جَزْمَةٌ
  - choose: مَاذَا أَلْبَسَتْ لِينَا رَجُلَ الثَّلْجِ؟
    sentence: 2
    correct: <svg english-2/s2-blue-hat>
    incorrect:
      - <svg english-2/s2-yellow-hat> => هَذِهِ صَفْرَاءُ، yellow.
      - <svg english-2/s2-blue-pyjamas> => هَذِهِ مَلَابِسُ نَوْمٍ، pyjamas.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: قُبَّعَتُهُ زَرْقَاءُ.
  - tap: عَمَّ يَبْحَثُ الْأَبُ؟
    sentence: 4
    image: svg english-2/s2-clothes
    regions: boots
    feedback: لَمْ يَذْكُرِ الْأَبُ هَذَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: جَزْمَتُهُ، boots. لَقَدْ لَبِسَهَا رَجُلُ الثَّلْجِ!
  - ask: spell
    row: 1
bank:
  - template: link
    table: &clothes |
      word; color; meaning
      shirt; white; قَمِيصٌ
      sweater; red; كَنْزَةٌ
      hat; yellow; قُبَّعَةٌ
      socks; green; جَوَارِبُ
      boots; black; جَزْمَةٌ
      pyjamas; blue; مَلَابِسُ نَوْمٍ
    count: 4
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <svg english-2/s2-$color-$word>, $word2 🔊 => <svg english-2/s2-$color2-$word2>, $word3 🔊 => <svg english-2/s2-$color3-$word3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: find
    table: *clothes
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-2/s2-clothes
    regions: $word
    incorrect:
      - $word2 => هُنَا $word2.
      - $word3 => هُنَا $word3.
      - $word4 => هُنَا $word4.
      - $word5 => هُنَا $word5.
      - $word6 => هُنَا $word6.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: describe
    table: |
      word; verb; color; near; nearMeaning; otherColor; otherColorMeaning
      sweater; is; red; shirt; قَمِيصٌ; green; أَخْضَرُ
      shirt; is; white; skirt; تَنُّورَةٌ; black; أَسْوَدُ
      socks; are; green; boots; جَزْمَةٌ; yellow; أَصْفَرُ
      pyjamas; are; blue; socks; جَوَارِبُ; black; أَسْوَدُ
    choose: أَيُّ جُمْلَةٍ تَصِفُ الصُّورَةَ؟
    image: svg english-2/s2-$color-$word
    correct: The $word $verb $color. 🔊
    incorrect:
      - The $near $verb $color. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - The $word $verb $otherColor. 🔊 => $otherColor مَعْنَاهَا $otherColorMeaning.
    hint: نَنْتَبِهُ إِلَى الِاسْمِ، ثُمَّ إِلَى وَصْفِهِ.
    solution: The $word $verb $color.
  - template: verb
    table: |
      word; color; verb; other; rule
      socks; green; are; is; الِاسْمُ هُنَا جَمْعٌ، وَنَقُولُ is لِلْمُفْرَدِ
      hat; blue; is; are; الِاسْمُ هُنَا مُفْرَدٌ، وَنَقُولُ are لِلْجَمْعِ
      pyjamas; blue; are; is; الِاسْمُ هُنَا جَمْعٌ، وَنَقُولُ is لِلْمُفْرَدِ
      shirt; white; is; are; الِاسْمُ هُنَا مُفْرَدٌ، وَنَقُولُ are لِلْجَمْعِ
      boots; yellow; are; is; الِاسْمُ هُنَا جَمْعٌ، وَنَقُولُ is لِلْمُفْرَدِ
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: svg english-2/s2-$color-$word
    answer: The $word _${verb}_ $color.
    incorrect: [$other => $rule.]
    hint: هَلِ الِاسْمُ جَمْعٌ آخِرُهُ s؟
    solution: The $word $verb $color.
  - template: spell
    table: |
      word; color; meaning; near; nearWord
      shirt; white; قَمِيصٌ; k; kite
      hat; yellow; قُبَّعَةٌ; c; cat
      boots; black; جَزْمَةٌ; p; pen
      socks; green; جَوَارِبُ; z; zebra
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: svg english-2/s2-$color-$word
    answer: $word 🔊
    incorrect: [$near => هَذَا أَوَّلُ $nearWord. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $word.
page:
  title: Let's go shopping!
  rule: Ask with "I'd like". Use "a" with one thing, but not with socks, boots or pyjamas.
  example: { text: "I'd like a white shirt, please.", image: svg english-2/s2-white-shirt }
  exercises:
    - { text: Name the clothes and their colours., image: svg english-2/s2-clothes }
    - { text: Ask for three things in this shop., image: svg english-2/s2-clothes-shop }
    - { text: Copy the words., items: [he, she, we, you] }
