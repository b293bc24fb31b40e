title: Transport
semester: 2
unit: 11
unitTitle: Transport
order: 1
printedPage: 10
image: 🚌
skills:
  - code: transport-words
    title: أسماء وسائل النقل بالإنجليزية
    tip: راقبوا الشارع من النافذة خمس دقائق، وليقل طفلكم بالإنجليزية اسم كلّ سيّارة أو حافلة أو درّاجة تمرّ.
steps:
  - explain: مَاذَا يَمُرُّ فِي شَارِعِنَا؟ سَيَّارَةٌ، car. وَحَافِلَةٌ، bus. وَدَرَّاجَةٌ، bike.
    image: 🚗 🚌 🚲
    caption: car · bus · bike
  - video:
      - { explain: الْيَوْمَ رِحْلَتُنَا! يُوصِلُنِي أَبِي إِلَى الْمَدْرَسَةِ بِالسَّيَّارَةِ، car., image: 🏠 🚗 🏫, caption: car }
      - { explain: ثُمَّ أَرْكَبُ مَعَ صَفِّي الْحَافِلَةَ، bus., image: 👧👦 🚌, caption: bus }
      - { explain: وَصَلْنَا إِلَى بَحْرِ غَزَّةَ. هَذَا قَارِبٌ، boat., image: 🌊⛵, caption: boat }
      - { explain: وَفِي الْبَيْتِ أَرْسُمُ طَائِرَةً لِلسَّفَرِ، plane., image: 🖍️ ✈️, caption: plane }
  - example: أَسْمَعُ جَرَسًا، وَأَرَى عَجَلَتَيْنِ. إِنَّهَا دَرَّاجَةٌ! أَقُولُ It's a bike.
    image: 🔔🚲
    caption: It's a bike.
  - listen: Rima's Pictures
    image: 👧🖍️👴
    listenFirst: true
    sentences:
      - { speaker: Grandpa, text: "What's this, Rima?", translation: مَا هَذَا يَا رِيمَا؟ }
      - { speaker: Rima, text: It's a big bus., translation: إِنَّهَا حَافِلَةٌ كَبِيرَةٌ. }
      - { speaker: Grandpa, text: "And what's this?", translation: وَمَا هَذَا؟ }
      - { speaker: Rima, text: It's a small boat., translation: إِنَّهُ قَارِبٌ صَغِيرٌ. }
    glossary:
      - big => 🐘 كَبِيرٌ
      - small => 🐜 صَغِيرٌ
  - choose: مَاذَا فِي رَسْمَةِ رِيمَا الْأُولَى؟
    sentence: 2
    correct: 🚌
    incorrect:
      - 🚲 => هَذِهِ bike، وَبِدَايَتُهَا فَقَطْ تُشْبِهُ مَا سَمِعْنَا.
      - 🚗 => هَذِهِ car، وَلَمْ تَقُلْهَا رِيمَا.
    hint: أَسْتَمِعُ إِلَى الْكَلِمَةِ بَعْدَ big.
    solution: قَالَتْ bus، فَقَدْ رَسَمَتْ حَافِلَةً.
  - choose: مَاذَا فِي رَسْمَةِ رِيمَا الثَّانِيَةِ؟
    sentence: 4
    correct: ⛵
    incorrect:
      - 🚌 => الْحَافِلَةُ فِي الرَّسْمَةِ الْأُولَى.
      - ✈️ => هَذِهِ plane، وَلَمْ تَرْسُمْهَا رِيمَا.
    hint: أَسْتَمِعُ إِلَى آخِرِ كَلِمَةٍ فِي الْقِصَّةِ.
    solution: قَالَتْ boat، فَقَدْ رَسَمَتْ قَارِبًا.
  - match: أَصِلُ كُلَّ كَلِمَةٍ بِمَا نَرْكَبُهُ.
    pairs: [car 🔊 => 🚗, bike 🔊 => 🚲, plane 🔊 => ✈️]
    hint: أَتَذَكَّرُ الرِّحْلَةَ، وَأَبْدَأُ بِمَا قَادَهُ أَبِي.
    solution: السَّيَّارَةُ car، وَالدَّرَّاجَةُ bike، وَالطَّائِرَةُ plane.
  - choose: أَيُّهَا يَطِيرُ بِالْمُسَافِرِينَ؟
    image: 🧳☁️
    exercise: 2
    correct: plane 🔊
    incorrect:
      - boat 🔊 => هَذَا قَارِبٌ يَسِيرُ فِي الْمَاءِ.
      - bus 🔊 => هَذِهِ حَافِلَةٌ تَسِيرُ فِي الشَّارِعِ.
    hint: أَبْحَثُ عَنِ اسْمِ شَيْءٍ لَهُ جَنَاحَانِ.
    solution: الطَّائِرَةُ تَطِيرُ، وَاسْمُهَا plane.
  - order: أَسْتَمِعُ جَيِّدًا، ثُمَّ أُرَتِّبُ. Boat, bike, bus.
    exercise: 3
    items: [⛵, 🚲, 🚌]
    hint: أَوَّلُ الْكَلِمَاتِ مُتَشَابِهٌ، فَأَنْتَبِهُ إِلَى آخِرِهَا.
    solution: الْقَارِبُ boat، ثُمَّ الدَّرَّاجَةُ bike، ثُمَّ الْحَافِلَةُ bus.
page:
  rule: What's this? It's a …
  example: { text: It's a train., image: 🚂 }
  exercises:
    - { text: Ask and answer., image: 🚲 🚗 🚌 }
    - { text: "What goes here? Draw and say.", image: 🌊 🛣️ ☁️ }
    - { text: Say the words. Circle the b words., image: 🚌 🚗 ⚽ 🍌 }
