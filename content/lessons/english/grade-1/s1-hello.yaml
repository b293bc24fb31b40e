title: Hello!
semester: 1
unit: 1
unitTitle: Hello!
order: 1
printedPage: 4
image: 👋
skills:
  - code: greetings
    title: التحيّة والوداع بالإنجليزية
    tip: العبوا لعبة الضيف؛ يطرق طفلكم الباب ويقول Hello حين يدخل، ثم يقول Goodbye حين يخرج.
steps:
  - explain: حِينَ أُقَابِلُ أَصْدِقَائِي أَقُولُ Hello، أَيْ مَرْحَبًا. وَحِينَ أُوَدِّعُهُمْ أَقُولُ Goodbye، أَيْ مَعَ السَّلَامَةِ.
    image: 👧👋👦
    caption: Hello! Goodbye!
  - explain: فِي الصَّبَاحِ أَقُولُ Good morning. وَقَبْلَ النَّوْمِ أَقُولُ Good night.
    image: 🌞 🌙
    caption: Good morning! Good night!
  - example: وَصَلَتْ لِينَا إِلَى الصَّفِّ. تُحَيِّي مُعَلِّمَتَهَا، ثُمَّ تَذْكُرُ اسْمَهَا. Hello! I'm Lina.
    image: 👧🏫
    caption: Hello! I'm Lina.
  - listen: The Cat and the Rabbit
    image: 🐱🐰
    sentences:
      - { speaker: Cat, text: Hello! I'm Mishmish the cat., translation: مَرْحَبًا! أَنَا الْقِطُّ مِشْمِشٌ. }
      - { speaker: Rabbit, text: Good morning!, translation: صَبَاحَ الْخَيْرِ! }
      - { speaker: Rabbit, text: I'm Lulu the rabbit., translation: أَنَا الْأَرْنَبَةُ لُولُو. }
      - { speaker: Cat, text: "Goodbye, Lulu!", translation: مَعَ السَّلَامَةِ يَا لُولُو! }
    glossary:
      - cat => 🐱 قِطٌّ
      - rabbit => 🐰 أَرْنَبٌ
      - morning => 🌞 صَبَاحٌ
  - choose: مَنْ لُولُو فِي الْقِصَّةِ؟
    sentence: 3
    exercise: 3
    correct: 🐰 ((|rabbit)) 🔊
    incorrect:
      - 🐱 ((|cat)) 🔊 => هَذَا الْقِطُّ، وَاسْمُهُ مِشْمِشٌ.
      - 🐦 ((|bird)) 🔊 => لَمْ نَسْمَعْ عُصْفُورًا فِي الْقِصَّةِ.
    hint: نَسْتَمِعُ إِلَى مَنْ يَقُولُ I'm Lulu.
    solution: قَالَتِ الْأَرْنَبَةُ I'm Lulu the rabbit.
  - choose: بِمَاذَا رَدَّتْ لُولُو عَلَى التَّحِيَّةِ؟
    sentence: 2
    correct: 🌞 Good morning 🔊
    incorrect:
      - 🌙 Good night 🔊 => هَذِهِ نَقُولُهَا قَبْلَ النَّوْمِ.
      - 🚶 Goodbye 🔊 => هَذِهِ قَالَهَا الْقِطُّ حِينَ ذَهَبَ.
    hint: نَسْتَمِعُ إِلَى أَوَّلِ كَلَامِ الْأَرْنَبَةِ.
    solution: قَالَتْ Good morning، أَيْ صَبَاحَ الْخَيْرِ.
  - choose: جَاءَتْ جَدَّتِي لِزِيَارَتِنَا. مَاذَا أَقُولُ لَهَا؟
    image: 👵🏠
    exercise: 2
    correct: Hello 🔊
    incorrect:
      - Goodbye 🔊 => هَذِهِ لِلْوَدَاعِ، وَجَدَّتِي وَصَلَتِ الْآنَ.
      - Good night 🔊 => جَدَّتِي لَيْسَتْ ذَاهِبَةً إِلَى النَّوْمِ.
    hint: أَبْحَثُ عَنْ كَلِمَةٍ مَعْنَاهَا مَرْحَبًا.
    solution: أُرَحِّبُ بِجَدَّتِي، فَأَقُولُ Hello.
  - match: أَسْتَمِعُ، وَأَصِلُ كُلَّ تَحِيَّةٍ بِصُورَتِهَا.
    pairs:
      - Good morning 🔊 => 🌞 ((|صَبَاحَ الْخَيْرِ)) 🔊
      - Good night 🔊 => 🌙 ((|تُصْبِحُونَ عَلَى خَيْرٍ)) 🔊
      - Goodbye 🔊 => 🚶 ((|مَعَ السَّلَامَةِ)) 🔊
    hint: الْبِدَايَةُ وَاحِدَةٌ، فَأَنْتَبِهُ إِلَى آخِرِ التَّحِيَّةِ.
    solution: صَبَاحًا Good morning، وَلِلنَّوْمِ Good night، وَلِلْوَدَاعِ Goodbye.
  - choose: أُغَادِرُ الْمَدْرَسَةَ ظُهْرًا. مَاذَا أَقُولُ لِمُعَلِّمَتِي؟
    image: 🎒🚌
    exercise: 2
    correct: Goodbye 🔊
    incorrect:
      - Hello 🔊 => هَذِهِ أَقُولُهَا حِينَ أَصِلُ.
      - Good morning 🔊 => هَذِهِ تَحِيَّةُ أَوَّلِ النَّهَارِ.
    hint: أَتَذَكَّرُ مَا قَالَهُ الْقِطُّ حِينَ ذَهَبَ.
    solution: أُوَدِّعُ مُعَلِّمَتِي، فَأَقُولُ Goodbye.
  - order: أُرَتِّبُ التَّحِيَّةَ، ثُمَّ الِاسْمَ، ثُمَّ الْوَدَاعَ.
    exercise: 3
    items: [Hello 🔊, I'm Sami 🔊, Goodbye 🔊]
    hint: مَاذَا يَقُولُ سَامِي حِينَ يَصِلُ؟
    solution: يَقُولُ Hello، ثُمَّ I'm Sami، ثُمَّ Goodbye.
page:
  rule: Smile, wave and greet your friends.
  example: { text: Hi! I'm Rana., image: 👧👋 }
  exercises:
    - { text: Look and say., image: 🌅 🛌 }
    - { text: Greet your family., image: 👩 👨 👴 }
    - { text: Say your name., items: [I'm ___.] }
