title: Transport
semester: 2
unit: 11
unitTitle: Transport
order: 1
printedPage: 10
syllabus: 11-1
image: 🚢
skills:
  - code: ways-to-travel
    title: تسمية وسائل النقل ووصف سرعتها
    prerequisite: 1/transport-words
    tip: راقبوا الشارع معًا، وليسمِّ طفلكم كلّ مركبة تمرّ ويصف سرعتها، مثل The bus is slow أو The car is very fast.
steps:
  - explain: ((+)) فِي الْجَوِّ طَائِرَةٌ، plane. ((+)) وَفِي الْبَحْرِ سَفِينَةٌ، ship. ((+)) وَعَلَى السِّكَّةِ قِطَارٌ، train.
    image: svg english-2/s2-transport focus plane ship train
    caption: plane · ship · train
  - ask: find
    row: 1
  - explain: وَنَتَذَكَّرُ مَا يَسِيرُ فِي الشَّارِعِ. حَافِلَةٌ، bus. شَاحِنَةٌ صَغِيرَةٌ، van. سَيَّارَةٌ، car. دَرَّاجَةٌ، bike.
    words: [🚌 bus, 🚐 van, 🚗 car, 🚲 bike]
  - ask: name
    row: 1
  - example: سَرِيعٌ، fast. هَذِهِ السَّيَّارَةُ تُسَابِقُ الرِّيحَ! نَذْكُرُ اسْمَهَا، ثُمَّ نَصِفُهَا. The car is fast.
    image: svg english-2/s2-fast-car
    caption: The car is fast.
  - example: بَطِيءٌ، slow. حَتَّى السُّلَحْفَاةُ سَبَقَتِ الْحَافِلَةَ! نَزِيدُ very، أَيْ جِدًّا. The bus is very slow.
    image: svg english-2/s2-slow-bus
    caption: The bus is very slow.
  - ask: speed
    row: 1
  - listen: The Toy Race
    image: 🏁🧒👧
    sentences:
      - "Majd and Nour have three toys. One, two, three, go! => عِنْدَ مَجْدٍ وَنُورَ ثَلَاثُ لُعَبٍ. وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ، اِنْطِلَاقٌ!"
      - The plane is very fast. => الطَّائِرَةُ سَرِيعَةٌ جِدًّا.
      - Oh no! It's in the tree! => يَا لَلْأَسَفِ! إِنَّهَا فِي الشَّجَرَةِ!
      - The car is fast too. Oh no! It's under the cat! => السَّيَّارَةُ سَرِيعَةٌ أَيْضًا. يَا لَلْأَسَفِ! إِنَّهَا تَحْتَ الْقِطَّةِ!
      - The train is slow, but it's number one! => الْقِطَارُ بَطِيءٌ، لَكِنَّهُ الْأَوَّلُ!
    glossary:
      - toys => 🧸 لُعَبٌ
      - plane => ✈️ طَائِرَةٌ
      - fast => سَرِيعٌ
      - slow => 🐢 بَطِيءٌ
      - but => لَكِنْ
  - choose: أَيُّ لُعْبَةٍ كَانَتْ سَرِيعَةً جِدًّا؟
    sentence: 2
    correct: ✈️
    incorrect:
      - 🚗 => السَّيَّارَةُ سَرِيعَةٌ، لَكِنْ لَمْ نَسْمَعْ مَعَهَا very.
      - 🚂 => سَمِعْنَا مَعَ الْقِطَارِ slow، أَيْ بَطِيءٌ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: طَائِرَةٌ، plane.
  - choose: أَيُّ لُعْبَةٍ فَازَتْ فِي السِّبَاقِ؟
    sentence: 5
    correct: train 🔊
    incorrect:
      - plane 🔊 => الطَّائِرَةُ عَلِقَتْ فِي الشَّجَرَةِ.
      - car 🔊 => السَّيَّارَةُ تَوَقَّفَتْ تَحْتَ الْقِطَّةِ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: قِطَارٌ، train.
  - ask: spell
    row: 1
bank:
  - template: find
    table: |
      word; meaning
      ship; سَفِينَةٌ
      plane; طَائِرَةٌ
      train; قِطَارٌ
      van; شَاحِنَةٌ صَغِيرَةٌ
      bike; دَرَّاجَةٌ
      bus; حَافِلَةٌ
      car; سَيَّارَةٌ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-2/s2-transport
    regions: $word
    incorrect:
      - $word2 => هُنَا $word2.
      - $word3 => هُنَا $word3.
      - $word4 => هُنَا $word4.
      - $word5 => هُنَا $word5.
      - $word6 => هُنَا $word6.
      - $word7 => هُنَا $word7.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: name
    table: |
      word; picture; meaning; near; nearMeaning; other; otherMeaning
      train; 🚂; قِطَارٌ; plane; طَائِرَةٌ; bus; حَافِلَةٌ
      plane; ✈️; طَائِرَةٌ; train; قِطَارٌ; ship; سَفِينَةٌ
      ship; 🚢; سَفِينَةٌ; plane; طَائِرَةٌ; van; شَاحِنَةٌ صَغِيرَةٌ
      bike; 🚲; دَرَّاجَةٌ; bus; حَافِلَةٌ; car; سَيَّارَةٌ
      car; 🚗; سَيَّارَةٌ; bus; حَافِلَةٌ; train; قِطَارٌ
    choose: مَا هَذَا؟ What's this?
    image: $picture
    correct: It's a $word. 🔊
    incorrect:
      - It's a $near. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - It's a $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $word.
  - template: speed
    table: |
      word; speed; opposite; other; oppositeMeaning; otherMeaning; meaning
      car; slow; fast; bus; سَرِيعَةٌ; حَافِلَةٌ; السَّيَّارَةُ بَطِيئَةٌ
      bus; fast; slow; car; بَطِيئَةٌ; سَيَّارَةٌ; الْحَافِلَةُ سَرِيعَةٌ
      car; fast; slow; bus; بَطِيئَةٌ; حَافِلَةٌ; السَّيَّارَةُ سَرِيعَةٌ
      bus; slow; fast; car; سَرِيعَةٌ; سَيَّارَةٌ; الْحَافِلَةُ بَطِيئَةٌ
    choose: نَسْمَعُ وَنَجِدُ. The $word is $speed.
    correct: <svg english-2/s2-$speed-$word>
    incorrect:
      - <svg english-2/s2-$opposite-$word> => هَذِهِ $oppositeMeaning، $opposite.
      - <svg english-2/s2-$speed-$other> => هَذِهِ $otherMeaning، $other.
    hint: نَنْتَبِهُ إِلَى الِاسْمِ، ثُمَّ إِلَى وَصْفِهِ.
    solution: $meaning.
  - template: spell
    table: |
      word; picture; meaning
      ship; 🚢; سَفِينَةٌ
      van; 🚐; شَاحِنَةٌ صَغِيرَةٌ
      train; 🚂; قِطَارٌ
      plane; ✈️; طَائِرَةٌ
      bus; 🚌; حَافِلَةٌ
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $word.
page:
  title: Transport
  rule: Use "This … is" for one thing and "These … are" for two or more.
  example: { text: This bike is small. These bikes are big., image: svg english-2/s2-bikes }
  exercises:
    - { text: Name each one. Is it fast or slow?, image: svg english-2/s2-transport }
    - { text: Write This or These., items: [___ cars are fast., ___ van is slow.] }
    - { text: Copy the words., items: ["yes", "no", your, up, down] }
