title: My country
semester: 2
unit: 16
unitTitle: My country
order: 1
printedPage: 40
syllabus: 16-1
image: ⛰️
skills:
  - code: country-features
    title: تسمية معالم بلدي والسؤال عن القريب والبعيد
    prerequisite: 2/this-these
    tip: من النافذة أو في الطريق اسألوا What's this? عن شجرة قريبة و What's that? عن جبل بعيد، ثم ليسألكم طفلكم.
steps:
  - explain: فِلَسْطِينُ بَلَدِي، my country. ((+)) فِيهَا جَبَلٌ عَالٍ، mountain. ((+)) وَنَهْرٌ يَجْرِي، river. ((+)) وَبَحْرٌ وَاسِعٌ، the sea.
    image: svg english-2/s2-country focus mountain river sea
    caption: mountain · river · the sea
  - ask: find
    row: 1
  - explain: وَفِيهَا بَلْدَةٌ نَسْكُنُهَا، town. وَشَجَرَةٌ، tree. وَزَهْرَةٌ، flower.
    words: [<svg english-2/s2-town> town, 🌳 tree, 🌷 flower]
  - ask: link
    row: 1
  - example: الشَّجَرَةُ قَرِيبَةٌ أَلْمِسُهَا بِيَدِي، فَأَسْأَلُ عَنْهَا بِكَلِمَةِ this. What's this? It's a tree.
    image: svg english-2/s2-country highlight tree
    caption: What's this?
  - example: وَالْبَلْدَةُ بَعِيدَةٌ هُنَاكَ، فَأَسْأَلُ عَنْهَا بِكَلِمَةِ that. What's that? It's a town.
    image: svg english-2/s2-country highlight town
    caption: What's that?
  - ask: distance
    row: 1
  - ask: name
    row: 1
  - listen: The Little Bird
    image: 🐦⛰️
    sentences:
      - A little bird and his mum fly over Palestine. => عُصْفُورٌ صَغِيرٌ وَأُمُّهُ يَطِيرَانِ فَوْقَ فِلَسْطِينَ.
      - { speaker: Bird, text: "Mum, what's that? A blue snake?", translation: أُمِّي، مَا ذَاكَ؟ أَفْعَى زَرْقَاءُ؟ }
      - { speaker: Mum, text: "No, it's a river.", translation: لَا، إِنَّهُ نَهْرٌ. }
      - { speaker: Bird, text: "And what's that? A very big hat?", translation: وَمَا ذَاكَ؟ قُبَّعَةٌ كَبِيرَةٌ جِدًّا؟ }
      - { speaker: Mum, text: "No, it's a mountain. And look, this is our tree!", translation: لَا، إِنَّهُ جَبَلٌ. وَانْظُرْ، هَذِهِ شَجَرَتُنَا! }
    glossary:
      - little => صَغِيرٌ
      - fly => يَطِيرُ
      - over => فَوْقَ
      - snake => 🐍 أَفْعَى
      - river => نَهْرٌ
      - mountain => ⛰️ جَبَلٌ
  - choose: مَا الَّذِي ظَنَّهُ الْعُصْفُورُ أَفْعَى؟
    sentence: 3
    correct: <svg english-2/s2-river>
    incorrect:
      - <svg english-2/s2-sea> => الْبَحْرُ أَزْرَقُ أَيْضًا، لَكِنَّ اسْمَهُ the sea.
      - 🌳 => هَذِهِ شَجَرَةٌ، tree.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: نَهْرٌ، river.
  - tap: وَمَا الَّذِي ظَنَّهُ قُبَّعَةً كَبِيرَةً؟
    sentence: 5
    image: svg english-2/s2-country
    regions: mountain
    feedback: نَسْمَعُ أَوَّلَ جَوَابِ الْأُمِّ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: جَبَلٌ، mountain.
  - ask: spell
    row: 1
bank:
  - template: find
    table: |
      phrase; region; meaning
      the sea; sea; الْبَحْرُ
      a mountain; mountain; جَبَلٌ
      a river; river; نَهْرٌ
      a town; town; بَلْدَةٌ
      a tree; tree; شَجَرَةٌ
      a flower; flower; زَهْرَةٌ
    tap: نَسْمَعُ وَنَجِدُ. $phrase.
    image: svg english-2/s2-country
    regions: $region
    incorrect:
      - $region2 => هُنَا $phrase2.
      - $region3 => هُنَا $phrase3.
      - $region4 => هُنَا $phrase4.
      - $region5 => هُنَا $phrase5.
      - $region6 => هُنَا $phrase6.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $phrase.
  - template: link
    table: |
      word; picture; meaning
      town; svg english-2/s2-town; بَلْدَةٌ
      mountain; ⛰️; جَبَلٌ
      river; svg english-2/s2-river; نَهْرٌ
      flower; 🌷; زَهْرَةٌ
      tree; 🌳; شَجَرَةٌ
    count: 4
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: distance
    table: |
      situation; region; word; other; rule
      أَرَى جَبَلًا بَعِيدًا; mountain; that; this; نَقُولُ this لِلْقَرِيبِ
      أَلْمِسُ زَهْرَةً بِيَدِي; flower; this; that; نَقُولُ that لِلْبَعِيدِ
    choose: $situation. كَيْفَ أَسْأَلُ؟
    image: svg english-2/s2-country highlight $region
    correct: What's $word? 🔊
    incorrect:
      - What's $other? 🔊 => $rule.
      - Who's $word? 🔊 => نَسْأَلُ بِكَلِمَةِ who عَنِ النَّاسِ.
    hint: هَلِ الشَّيْءُ قَرِيبٌ أَمْ بَعِيدٌ؟
    solution: What's $word?
  - template: name
    table: |
      phrase; picture; meaning; near; nearMeaning; other; otherMeaning
      a mountain; ⛰️; جَبَلٌ; a town; بَلْدَةٌ; a flower; زَهْرَةٌ
      a river; svg english-2/s2-river; نَهْرٌ; the sea; الْبَحْرُ; a mountain; جَبَلٌ
      the sea; svg english-2/s2-sea; الْبَحْرُ; a river; نَهْرٌ; a tree; شَجَرَةٌ
      a town; svg english-2/s2-town; بَلْدَةٌ; a tree; شَجَرَةٌ; a mountain; جَبَلٌ
      a flower; 🌷; زَهْرَةٌ; a river; نَهْرٌ; a tree; شَجَرَةٌ
    choose: نَنْظُرُ وَنُجِيبُ. What's that?
    image: $picture
    correct: It's $phrase. 🔊
    incorrect:
      - It's $near. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - It's $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $phrase.
  - template: spell
    table: |
      word; picture; meaning; near; nearWord
      town; svg english-2/s2-town; بَلْدَةٌ; d; dog
      river; svg english-2/s2-river; نَهْرٌ; f; flower
      tree; 🌳; شَجَرَةٌ; h; hat
      sea; svg english-2/s2-sea; بَحْرٌ; z; zebra
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    incorrect: [$near => هَذَا أَوَّلُ $nearWord. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $word.
page:
  title: My country
  rule: Use "from" to name a person's town or country. Its name starts with a capital letter.
  example: { text: Where's Lama from? She's from Hebron., image: 👧🍇 }
  exercises:
    - { text: Point and ask a friend., image: svg english-2/s2-country }
    - { text: Write about three people., items: [I'm from ___., He's from ___., She's from ___.] }
    - { text: Write a or an., items: [___ olive, ___ river, ___ orange] }
