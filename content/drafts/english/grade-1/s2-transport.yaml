title: Transport
semester: 2
unit: 11
unitTitle: Transport
order: 1
printedPage: 10
syllabus: 11-1
image: 🚌
skills:
  - code: transport-words
    title: أسماء وسائل النقل بالإنجليزية
    tip: راقبوا الشارع من النافذة خمس دقائق، وليقل طفلكم بالإنجليزية اسم كلّ سيّارة أو حافلة أو درّاجة تمرّ.
steps:
  - video:
      - { explain: صَبَاحُ الْخَيْرِ يَا نَابُلُسُ! يَذْهَبُ أَبِي إِلَى عَمَلِهِ بِالسَّيَّارَةِ، car., image: 🚗, caption: car }
      - { explain: وَأَرْكَبُ مَعَ أَصْحَابِي الْحَافِلَةَ، bus., image: 🚌, caption: bus }
      - { explain: وَتَزُورُنَا جَدَّتِي بِسَيَّارَةِ أُجْرَةٍ صَفْرَاءَ، taxi., image: 🚕, caption: taxi }
      - { explain: وَيَنْقُلُ الْخَبَّازُ الْكَعْكَ بِسَيَّارَةِ نَقْلٍ، van., image: 🚐, caption: van }
      - { explain: وَبَعْدَ الْمَدْرَسَةِ أَرْكَبُ دَرَّاجَتِي، bike., image: 🚲, caption: bike }
  - explain: نُرَدِّدُ مَعًا. car. bus. taxi. van. bike.
    words: [🚗 car, 🚌 bus, 🚕 taxi, 🚐 van, 🚲 bike]
  - ask: find
    row: 1
  - example: أَسْمَعُ جَرَسًا، وَأَرَى عَجَلَتَيْنِ. مَا هَذِهِ؟ What's this? إِنَّهَا دَرَّاجَةٌ. It's a bike.
    image: 🚲
    caption: It's a bike.
  - ask: link
    row: 1
  - example: الْحَافِلَةُ طَوِيلَةٌ، وَنَوَافِذُهَا كَثِيرَةٌ. It's a bus. ((+)) وَسَيَّارَةُ النَّقْلِ أَصْغَرُ مِنْهَا. It's a van.
    image: svg english-1/s2-bus-and-van
  - ask: name
    row: 1
  - listen: Anas and the Bus
    image: 👩🚏👦
    sentences:
      - { speaker: Anas, text: "Look, Mum! It's my bus!", translation: اُنْظُرِي يَا أُمِّي! إِنَّهَا حَافِلَتِي! }
      - { speaker: Mum, text: "No, Anas. It's a van.", translation: لَا يَا أَنَسُ. إِنَّهَا سَيَّارَةُ نَقْلٍ. }
      - { speaker: Anas, text: "A taxi, a car. Where's my bus?", translation: سَيَّارَةُ أُجْرَةٍ، سَيَّارَةٌ. أَيْنَ حَافِلَتِي؟ }
      - { speaker: Mum, text: "There! Goodbye, Anas.", translation: هُنَاكَ! مَعَ السَّلَامَةِ يَا أَنَسُ. }
      - { speaker: Anas, text: "Oh no! Where's my bag?", translation: أُوه، لَا! أَيْنَ حَقِيبَتِي؟ }
      - { speaker: Mum, text: Here!, translation: هُنَا! }
    glossary:
      - bus => 🚌 حَافِلَةٌ
      - No => ❌ لَا
      - van => 🚐 سَيَّارَةُ نَقْلٍ
      - taxi => 🚕 سَيَّارَةُ أُجْرَةٍ
  - choose: مَاذَا يَنْتَظِرُ أَنَسٌ؟
    sentence: 3
    correct: 🚌
    incorrect:
      - 🚕 => مَرَّتْ أَمَامَهُ، لَكِنَّهُ لَمْ يَسْأَلْ عَنْهَا.
      - 🚲 => هَذِهِ bike، وَلَمْ نَسْمَعْهَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: حَافِلَةٌ، bus.
  - choose: أَيُّ مَرْكَبَةٍ مَرَّتْ أَوَّلًا، فَظَنَّهَا أَنَسٌ لَهُ؟
    sentence: 2
    correct: 🚐
    incorrect:
      - 🚗 => هَذِهِ car، وَقَدْ مَرَّتْ بَعْدَهَا.
      - 🚕 => هَذِهِ taxi، وَقَدْ مَرَّتْ بَعْدَهَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: سَيَّارَةُ نَقْلٍ، van.
  - tap: نَخْتَارُ كُلَّ وَسَائِلِ النَّقْلِ.
    correct: [bike 🔊, car 🔊]
    incorrect:
      - kite 🔊 => kite مَعْنَاهَا طَائِرَةٌ وَرَقِيَّةٌ، وَهِيَ لُعْبَةٌ.
      - cat 🔊 => cat مَعْنَاهَا قِطَّةٌ.
    hint: نَسْمَعُ كُلَّ كَلِمَةٍ إِلَى آخِرِهَا.
    solution: دَرَّاجَةٌ، bike. سَيَّارَةٌ، car.
  - ask: order-heard
bank:
  - template: find
    table: &vehicles |
      word; picture; meaning
      car; 🚗; سَيَّارَةٌ
      bus; 🚌; حَافِلَةٌ
      bike; 🚲; دَرَّاجَةٌ
      van; 🚐; سَيَّارَةُ نَقْلٍ
      taxi; 🚕; سَيَّارَةُ أُجْرَةٍ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-1/s2-street
    regions: $word
    among: "${if(word == 'car', 'car, bus, bike, van', 'car, bus, bike, van, taxi')}"
    feedback: لِهَذِهِ الْمَرْكَبَةِ اسْمٌ آخَرُ. نَسْمَعُ مَرَّةً أُخْرَى.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: name
    table: |
      word; picture; meaning; similar; similarMeaning; other; otherMeaning
      van; 🚐; سَيَّارَةُ نَقْلٍ; bike; دَرَّاجَةٌ; taxi; سَيَّارَةُ أُجْرَةٍ
      bus; 🚌; حَافِلَةٌ; bike; دَرَّاجَةٌ; car; سَيَّارَةٌ
      bike; 🚲; دَرَّاجَةٌ; kite; طَائِرَةٌ وَرَقِيَّةٌ; bus; حَافِلَةٌ
      car; 🚗; سَيَّارَةٌ; cat; قِطَّةٌ; van; سَيَّارَةُ نَقْلٍ
      taxi; 🚕; سَيَّارَةُ أُجْرَةٍ; van; سَيَّارَةُ نَقْلٍ; bus; حَافِلَةٌ
    choose: مَا هَذِهِ؟ What's this?
    image: $picture
    correct: It's a $word. 🔊
    incorrect:
      - It's a $similar. 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - It's a $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $word.
  - template: link
    table: *vehicles
    count: 4
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => $picture, $word2 🔊 => $picture2, $word3 🔊 => $picture3]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: order-heard
    table: *vehicles
    count: 4
    order: نُرَتِّبُ كَمَا نَسْمَعُ. $word، ثُمَّ $word2، ثُمَّ $word3.
    items: [$picture, $picture2, $picture3]
    hint: نُرَدِّدُ الْكَلِمَاتِ، وَنَبْدَأُ بِأَوَّلِ مَا سَمِعْنَا.
    solution: $meaning، ثُمَّ $meaning2، ثُمَّ $meaning3.
page:
  title: Transport
  rule: We ask "How many?" and answer with a number.
  example: { text: How many vans? Three., image: 🚐🚐🚐 }
  exercises:
    - { text: Name what is in the street., image: svg english-1/s2-street }
    - { text: How many bikes and buses?, image: 🚲🚲🚲🚲 🚌🚌 }
    - { text: Write the letters and circle them., items: [i l t, lion, kitten, taxi] }
