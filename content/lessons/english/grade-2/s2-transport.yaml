title: Transport
semester: 2
unit: 11
unitTitle: Transport
order: 1
printedPage: 10
image: 🚕
skills:
  - code: ways-to-travel
    title: وصف طريقة الذهاب إلى مكان
    prerequisite: 1/transport-words
    tip: قبل كلّ مشوار اسألوا طفلكم كيف ستذهبون، وليجب بالإنجليزية، مثل by taxi أو on foot.
steps:
  - explain: نَعْرِفُ الْحَافِلَةَ وَالسَّيَّارَةَ. وَهَذِهِ سَيَّارَةُ أُجْرَةٍ، taxi. وَهَذَا قِطَارٌ، train. وَهَذَا جَرَّارٌ، tractor.
    image: 🚕 🚆 🚜
    caption: taxi · train · tractor
  - explain: إِذَا رَكِبْتُ قُلْتُ by، ثُمَّ اسْمَ مَا أَرْكَبُهُ. وَإِذَا مَشَيْتُ قُلْتُ on foot.
    image: 🚌 🚶
    caption: by bus · on foot
  - example: تَذْهَبُ مَرْيَمُ إِلَى السُّوقِ بِالْحَافِلَةِ. تَبْدَأُ بِعِبَارَةِ I go، أَيْ أَذْهَبُ. I go by bus.
    image: 👧🚌
    caption: I go by bus.
  - listen: Morning in Our Village
    image: 🌄🏘️
    sentences:
      - It's morning in our village. => إِنَّهُ الصَّبَاحُ فِي قَرْيَتِنَا.
      - Mum goes to work by taxi. => تَذْهَبُ أُمِّي إِلَى الْعَمَلِ بِسَيَّارَةِ الْأُجْرَةِ.
      - Grandpa goes to the farm by tractor. => يَذْهَبُ جَدِّي إِلَى الْمَزْرَعَةِ بِالْجَرَّارِ.
      - My school is near. => مَدْرَسَتِي قَرِيبَةٌ.
      - I go to school on foot. => أَذْهَبُ إِلَى الْمَدْرَسَةِ مَشْيًا.
    glossary:
      - village => 🏘️ قَرْيَةٌ
      - Grandpa => 👴 جَدٌّ
      - farm => 🌾 مَزْرَعَةٌ
      - near => قَرِيبٌ
  - choose: كَيْفَ تَذْهَبُ الْأُمُّ إِلَى عَمَلِهَا؟
    sentence: 2
    correct: 🚕 by taxi 🔊
    incorrect:
      - 🚜 by tractor 🔊 => الْجَرَّارُ يَرْكَبُهُ الْجَدُّ إِلَى الْمَزْرَعَةِ.
      - 🚆 by train 🔊 => لَمْ نَسْمَعْ عَنْ قِطَارٍ فِي الْقَرْيَةِ.
    hint: أَسْتَمِعُ إِلَى الْجُمْلَةِ الَّتِي أَوَّلُهَا Mum.
    solution: سَمِعْنَا by taxi، أَيْ بِسَيَّارَةِ الْأُجْرَةِ.
  - choose: كَيْفَ يَصِلُ الطِّفْلُ إِلَى مَدْرَسَتِهِ؟
    sentence: 5
    correct: 🚶
    incorrect:
      - 🚌 => مَدْرَسَتُهُ قَرِيبَةٌ، وَلَمْ يَقُلْ by bus.
      - 🚲 => لَوْ رَكِبَ دَرَّاجَةً لَقَالَ by bike.
    hint: أَنْتَبِهُ إِلَى آخِرِ كَلِمَتَيْنِ فِي الْقِصَّةِ.
    solution: قَالَ on foot، فَهُوَ يَمْشِي.
  - match: أَصِلُ كُلَّ عِبَارَةٍ بِصُورَتِهَا.
    pairs: [by train 🔊 => 🚆, by tractor 🔊 => 🚜, by boat 🔊 => ⛵, by bike 🔊 => 🚲]
    hint: أَسْتَمِعُ إِلَى الْكَلِمَةِ الثَّانِيَةِ حَتَّى آخِرِهَا.
    solution: الْقِطَارُ train، الْجَرَّارُ tractor، الْقَارِبُ boat، الدَّرَّاجَةُ bike.
  - order: أُكَوِّنُ جُمْلَةً مَعْنَاهَا، أَذْهَبُ بِالْقِطَارِ.
    exercise: 3
    items: [I go 🔊, by 🔊, train. 🔊]
    hint: أَتَذَكَّرُ كَيْفَ بَدَأَتْ مَرْيَمُ جُمْلَتَهَا.
    solution: أَذْهَبُ I go، وَبِالْقِطَارِ by train.
  - choose: يَخْرُجُ الصَّيَّادُ إِلَى وَسَطِ الْبَحْرِ. كَيْفَ يَذْهَبُ؟
    image: 🎣🌊
    correct: by boat 🔊
    incorrect:
      - by bus 🔊 => الْحَافِلَةُ تَحْتَاجُ إِلَى شَارِعٍ.
      - by bike 🔊 => الدَّرَّاجَةُ لَا تَسِيرُ عَلَى الْمَاءِ.
    hint: أَبْحَثُ عَنْ شَيْءٍ يَطْفُو عَلَى الْمَاءِ.
    solution: يَرْكَبُ الصَّيَّادُ الْقَارِبَ، فَنَقُولُ by boat.
  - choose: أَمْشِي إِلَى الدُّكَّانِ. مَاذَا أَقُولُ؟
    image: 🏪🚶
    exercise: 2
    correct: I go on foot. 🔊
    incorrect:
      - I go foot. 🔊 => تَنْقُصُ كَلِمَةٌ صَغِيرَةٌ قَبْلَ foot.
      - I go by car. 🔊 => هَذِهِ أَقُولُهَا إِذَا رَكِبْتُ السَّيَّارَةَ.
    hint: لِلْمَشْيِ عِبَارَةٌ مِنْ كَلِمَتَيْنِ.
    solution: أَمْشِي عَلَى قَدَمَيَّ، فَأَقُولُ I go on foot.
page:
  rule: Use by with the thing you ride.
  example: { text: I go by plane., image: ✈️ }
  exercises:
    - { text: Look and say how you go., image: 🚜 🚕 🚲 }
    - { text: Write by or on., items: [___ car, ___ foot, ___ bus] }
    - { text: Write about you., items: [I go to school ___., I go to the market ___.] }
