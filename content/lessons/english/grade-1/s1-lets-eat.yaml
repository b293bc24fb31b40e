title: Let's eat!
semester: 1
unit: 2
unitTitle: Let's eat!
order: 1
printedPage: 10
image: 🍎
skills:
  - code: food-words
    title: أسماء الأطعمة بالإنجليزية
    tip: عند تحضير الفطور اطلبوا من طفلكم أن يناولكم الخبز والجبن والبيض، واذكروا أسماءها بالإنجليزية فقط.
steps:
  - explain: هَيَّا نُفْطِرْ! هَذَا خُبْزٌ، bread. وَهَذَا جُبْنٌ، cheese. وَهَذِهِ بَيْضَةٌ، egg.
    image: 🍞 🧀 🥚
    caption: bread · cheese · egg
  - explain: وَآخُذُ مَعِي فَاكِهَةً إِلَى الْمَدْرَسَةِ. هَذِهِ تُفَّاحَةٌ، apple. وَهَذِهِ مَوْزَةٌ، banana.
    image: 🍎 🍌
    caption: apple · banana
  - example: أُرِيدُ خُبْزًا. أَذْكُرُ اسْمَهُ، ثُمَّ أَقُولُ please، أَيْ مِنْ فَضْلِكَ. Bread, please.
    image: 🧒💬🍞
    caption: Bread, please.
  - listen: A Picnic
    image: 🧺🌳
    sentences:
      - { speaker: Mum, text: Let's eat!, translation: هَيَّا نَأْكُلْ! }
      - { speaker: Omar, text: "Cheese, please.", translation: أُرِيدُ جُبْنًا مِنْ فَضْلِكِ. }
      - { speaker: Mum, text: "Here you are, Omar. And you, Sara?", translation: تَفَضَّلْ يَا عُمَرُ. وَأَنْتِ يَا سَارَةُ؟ }
      - { speaker: Sara, text: "A banana, please.", translation: أُرِيدُ مَوْزَةً مِنْ فَضْلِكِ. }
    glossary:
      - eat => 😋 نَأْكُلُ
      - please => مِنْ فَضْلِكَ
  - choose: أَخْتَارُ صُورَةَ apple.
    correct: 🍎
    incorrect:
      - 🥚 => هَذِهِ بَيْضَةٌ، وَاسْمُهَا egg.
      - 🍌 => هَذِهِ مَوْزَةٌ، وَاسْمُهَا banana.
    hint: أَتَذَكَّرُ الْفَاكِهَةَ الَّتِي آخُذُهَا إِلَى الْمَدْرَسَةِ.
    solution: كَلِمَةُ apple مَعْنَاهَا تُفَّاحَةٌ.
  - choose: مَاذَا طَلَبَ عُمَرُ؟
    sentence: 2
    correct: 🧀
    incorrect:
      - 🍞 => هَذَا bread، وَلَمْ يَطْلُبْهُ عُمَرُ.
      - 🥚 => هَذِهِ egg، وَلَمْ نَسْمَعْهَا فِي الْقِصَّةِ.
    hint: أَسْتَمِعُ إِلَى أَوَّلِ طَعَامٍ فِي الْقِصَّةِ.
    solution: قَالَ عُمَرُ cheese، فَهُوَ يُرِيدُ جُبْنًا.
  - choose: مَاذَا طَلَبَتْ سَارَةُ؟
    sentence: 4
    correct: 🍌
    incorrect:
      - 🧀 => الْجُبْنُ طَلَبَهُ عُمَرُ.
      - 🍎 => هَذِهِ apple، وَسَارَةُ طَلَبَتْ غَيْرَهَا.
    hint: أَسْتَمِعُ إِلَى آخِرِ جُمْلَةٍ.
    solution: قَالَتْ سَارَةُ banana، فَهِيَ تُرِيدُ مَوْزَةً.
  - match: أَسْتَمِعُ، وَأَصِلُ كُلَّ كَلِمَةٍ بِطَعَامِهَا.
    exercise: 2
    pairs: [egg 🔊 => 🥚, bread 🔊 => 🍞, cheese 🔊 => 🧀]
    hint: أَبْدَأُ بِالطَّعَامِ الَّذِي طَلَبَهُ عُمَرُ.
    solution: الْبَيْضَةُ egg، وَالْخُبْزُ bread، وَالْجُبْنُ cheese.
  - choose: أُرِيدُ هَذَا الطَّعَامَ. مَاذَا أَقُولُ؟
    image: 🥚
    exercise: 3
    correct: An egg, please. 🔊
    incorrect:
      - An apple, please. 🔊 => هَكَذَا أَطْلُبُ تُفَّاحَةً.
      - Bread, please. 🔊 => هَكَذَا أَطْلُبُ خُبْزًا.
    hint: أَسْتَمِعُ إِلَى الْكَلِمَةِ الَّتِي قَبْلَ please.
    solution: أُرِيدُ بَيْضَةً، فَأَقُولُ An egg, please.
  - order: أُرَتِّبُ الصُّوَرَ كَمَا أَسْمَعُ. Banana, bread, apple.
    exercise: 2
    items: [🍌, 🍞, 🍎]
    hint: أُعِيدُ الِاسْتِمَاعَ، وَأُشِيرُ إِلَى كُلِّ طَعَامٍ.
    solution: الْمَوْزَةُ banana، ثُمَّ الْخُبْزُ bread، ثُمَّ التُّفَّاحَةُ apple.
  - homeTask: أَبْحَثُ فِي مَطْبَخِنَا عَنْ ثَلَاثَةِ أَطْعِمَةٍ، وَأُسَمِّيهَا بِالْإِنْجِلِيزِيَّةِ. يَكْتُبُ أَحَدُ أَهْلِي مَا قُلْتُهُ.
    image: 🔍🍽️
page:
  rule: Name the food. Then say please.
  example: { text: "Rice, please.", image: 🍚 }
  exercises:
    - { text: Point and say., image: 🧀 🍎 🍌 }
    - { text: Listen to a friend and point., image: 🥚 🍎 🍞 }
    - { text: Ask for the food., image: 🍞 🧀 }
