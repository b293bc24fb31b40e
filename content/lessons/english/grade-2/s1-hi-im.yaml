title: Hi, I'm …
semester: 1
unit: 1
unitTitle: Hi, I'm …
order: 1
printedPage: 4
image: 🤝
skills:
  - code: introducing-myself
    title: التعريف بالنفس والسؤال عن الحال
    prerequisite: 1/greetings
    tip: اصنعوا دمية من جورب لا تتكلّم إلا الإنجليزية، ولتسأل طفلكم عن اسمه وحاله، ثم يعرّفها هو بأفراد الأسرة.
steps:
  - explain: أُعَرِّفُ بِنَفْسِي فَأَقُولُ Hi, I'm Amal. وَأُعَرِّفُ بِصَدِيقِي فَأَقُولُ This is Tariq.
    image: 👧👉👦
    caption: Hi, I'm Amal. This is Tariq.
  - explain: لِأَعْرِفَ اسْمَ زَمِيلِي أَسْأَلُ What's your name? وَلِأَطْمَئِنَّ عَلَى حَالِهِ أَسْأَلُ How are you?
    image: 🧒💬😊
    caption: What's your name? How are you?
  - example: سَأَلَنِي جَارُنَا عَنْ حَالِي. أَنَا بِخَيْرٍ، فَأُجِيبُهُ وَأَشْكُرُهُ. I'm fine, thank you.
    image: 👴💬 😊👍
    caption: How are you? I'm fine, thank you.
  - listen: At the School Gate
    image: 🏫👦👧
    sentences:
      - { speaker: Basel, text: "Hi, I'm Basel. What's your name?", translation: مَرْحَبًا، أَنَا بَاسِلٌ. مَا اسْمُكِ؟ }
      - { speaker: Huda, text: I'm Huda., translation: أَنَا هُدَى. }
      - { speaker: Huda, text: "This is my sister, Mais.", translation: هَذِهِ أُخْتِي مَيْسُ. }
      - { speaker: Basel, text: "How are you, Mais?", translation: كَيْفَ حَالُكِ يَا مَيْسُ؟ }
      - { speaker: Mais, text: "I'm fine, thank you.", translation: أَنَا بِخَيْرٍ، شُكْرًا لَكَ. }
    glossary:
      - name => اِسْمٌ
      - sister => 👧 أُخْتٌ
      - fine => 😊 بِخَيْرٍ
  - choose: مَا اسْمُ الْوَلَدِ فِي الْقِصَّةِ؟
    sentence: 1
    correct: Basel 🔊
    incorrect:
      - Tariq 🔊 => طَارِقٌ صَدِيقُ أَمَلَ، وَلَيْسَ فِي الْقِصَّةِ.
      - Mais 🔊 => مَيْسُ هِيَ أُخْتُ هُدَى.
    hint: أَسْتَمِعُ إِلَى الِاسْمِ بَعْدَ Hi, I'm.
    solution: قَالَ I'm Basel، فَاسْمُهُ بَاسِلٌ.
  - choose: كَيْفَ حَالُ مَيْسَ؟
    sentence: 5
    exercise: 2
    correct: 😊 بِخَيْرٍ 🔊
    incorrect:
      - 🤒 مَرِيضَةٌ 🔊 => السُّؤَالُ عَنْ حَالِهَا لَا يَعْنِي أَنَّهَا مَرِيضَةٌ.
      - 😢 حَزِينَةٌ 🔊 => الْحَزِينُ يَقُولُ sad، وَلَمْ نَسْمَعْهَا.
    hint: أَتَذَكَّرُ مَعْنَى كَلِمَةِ fine.
    solution: قَالَتْ I'm fine، أَيْ أَنَا بِخَيْرٍ.
  - match: أَصِلُ كُلَّ عِبَارَةٍ بِالرَّدِّ عَلَيْهَا.
    exercise: 2
    pairs:
      - What's your name? 🔊 => I'm Rami. 🔊
      - How are you? 🔊 => I'm fine. 🔊
      - Goodbye! 🔊 => Bye! 🔊
    hint: أَيُّ رَدٍّ فِيهِ اسْمُ شَخْصٍ؟
    solution: لِلِاسْمِ I'm Rami، وَلِلْحَالِ I'm fine، وَلِلْوَدَاعِ Bye.
  - order: أُرَتِّبُ الْكَلِمَاتِ لِأَسْأَلَ عَنِ الْحَالِ.
    exercise: 2
    items: [How 🔊, are 🔊, "you? 🔊"]
    hint: أَبْدَأُ بِالْكَلِمَةِ الَّتِي مَعْنَاهَا كَيْفَ.
    solution: كَلِمَةُ السُّؤَالِ أَوَّلًا. How are you?
  - choose: أُعَرِّفُ أُمِّي بِصَدِيقَتِي دِيمَا. مَاذَا أَقُولُ؟
    image: 👉👧
    exercise: 3
    correct: This is Dima. 🔊
    incorrect:
      - I'm Dima. 🔊 => هَذِهِ تَقُولُهَا دِيمَا عَنْ نَفْسِهَا.
      - Goodbye, Dima. 🔊 => هَكَذَا أُوَدِّعُهَا، وَلَا أُعَرِّفُ بِهَا.
    hint: كَيْفَ عَرَّفَتْ هُدَى بِأُخْتِهَا؟
    solution: أَقُولُ This is Dima، أَيْ هَذِهِ دِيمَا.
  - choose: لَا أَعْرِفُ اسْمَ زَمِيلِي. مَاذَا أَقُولُ لَهُ؟
    correct: What's your name? 🔊
    incorrect:
      - How are you? 🔊 => هَكَذَا أَعْرِفُ حَالَهُ فَقَطْ.
      - I'm fine, thank you. 🔊 => هَذَا جَوَابٌ، وَأَنَا أَحْتَاجُ إِلَى سُؤَالٍ.
    hint: أَتَذَكَّرُ سُؤَالَ بَاسِلٍ لِهُدَى.
    solution: الِاسْمُ name، فَأَسْأَلُ What's your name?
page:
  rule: I'm = I am. Use it to talk about you.
  example: { text: "Hi, I'm Yara.", image: 👧👋 }
  exercises:
    - { text: Make your name card., items: ["Hi, I'm ___."] }
    - { text: Complete and say., items: ["How ___ you?", "I'm ___, thank you."] }
    - { text: Point and tell a friend who this is., image: 👩 👨 👵 }
