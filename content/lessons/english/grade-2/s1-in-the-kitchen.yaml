title: In the kitchen
semester: 1
unit: 2
unitTitle: In the kitchen
order: 1
printedPage: 10
image: 🍲
skills:
  - code: likes-and-dislikes
    title: التعبير عمّا أحبّ وما لا أحبّ من الطعام
    prerequisite: 1/food-words
    tip: على الغداء أشيروا إلى كلّ طبق، وليرفع طفلكم إبهامه ويقل I like أو يخفضه ويقل I don't like مع اسم الطعام.
steps:
  - explain: رَائِحَةُ الْغَدَاءِ تَمْلَأُ الْمَطْبَخَ! هُنَا أَرُزٌّ، rice. وَدَجَاجٌ، chicken. وَسَمَكٌ، fish. وَسَلَطَةٌ، salad.
    image: 🍚 🍗 🐟 🥗
    caption: rice · chicken · fish · salad
  - explain: إِذَا أَحْبَبْتُ طَعَامًا قُلْتُ I like. وَإِذَا لَمْ يُعْجِبْنِي قُلْتُ I don't like.
    image: 👍 👎
    caption: I like … / I don't like …
  - example: سَلْمَى تُحِبُّ الْأَرُزَّ، فَتَقُولُ I like rice. وَلَا تُحِبُّ الْجُبْنَ، فَتَقُولُ I don't like cheese.
    image: 🍚👍 🧀👎
    caption: I like rice. I don't like cheese.
  - listen: Maqluba for Lunch
    image: 👨🍲👦
    sentences:
      - { speaker: Dad, text: "Come to the kitchen, Anas!", translation: تَعَالَ إِلَى الْمَطْبَخِ يَا أَنَسُ! }
      - { speaker: Anas, text: "Is it fish? I don't like fish.", translation: أَهُوَ سَمَكٌ؟ أَنَا لَا أُحِبُّ السَّمَكَ. }
      - { speaker: Dad, text: "No, it's maqluba.", translation: لَا، إِنَّهَا مَقْلُوبَةٌ. }
      - { speaker: Anas, text: Yummy! I like chicken., translation: لَذِيذٌ! أَنَا أُحِبُّ الدَّجَاجَ. }
      - { speaker: Dad, text: And I like salad., translation: وَأَنَا أُحِبُّ السَّلَطَةَ. }
    glossary:
      - kitchen => 🍳 مَطْبَخٌ
      - Yummy => 😋 لَذِيذٌ
  - match: أَصِلُ كُلَّ كَلِمَةٍ بِطَبَقِهَا.
    pairs: [rice 🔊 => 🍚, chicken 🔊 => 🍗, fish 🔊 => 🐟, salad 🔊 => 🥗]
    hint: أَبْدَأُ بِكَلِمَةٍ تُشْبِهُ اسْمَهَا الْعَرَبِيَّ.
    solution: الْأَرُزُّ rice، الدَّجَاجُ chicken، السَّمَكُ fish، السَّلَطَةُ salad.
  - choose: أَيُّ طَعَامٍ قَالَ الْأَبُ إِنَّهُ يُحِبُّهُ؟
    sentence: 5
    correct: 🥗 salad 🔊
    incorrect:
      - 🍗 chicken 🔊 => أَنَسٌ هُوَ الَّذِي ذَكَرَ الدَّجَاجَ.
      - 🍚 rice 🔊 => فِي الْمَقْلُوبَةِ أَرُزٌّ، لَكِنَّ الْأَبَ لَمْ يَذْكُرْهُ.
    hint: أَسْتَمِعُ إِلَى آخِرِ كَلَامِ الْأَبِ.
    solution: قَالَ I like salad، فَهُوَ يُحِبُّ السَّلَطَةَ.
  - choose: مَا الطَّعَامُ الَّذِي لَا يُحِبُّهُ أَنَسٌ؟
    sentence: 2
    correct: 🐟 fish 🔊
    incorrect:
      - 🍗 chicken 🔊 => قَالَ I like chicken، فَهُوَ يُحِبُّهُ.
      - 🥗 salad 🔊 => لَمْ يَتَكَلَّمْ أَنَسٌ عَنِ السَّلَطَةِ.
    hint: أَنْتَبِهُ إِلَى الْكَلِمَةِ بَعْدَ don't like.
    solution: قَالَ عَنِ السَّمَكِ I don't like fish.
  - choose: أَيُّ جُمْلَةٍ تُنَاسِبُ الصُّورَةَ؟
    image: 😋👍🐟
    exercise: 2
    correct: I like fish. 🔊
    incorrect:
      - I don't like fish. 🔊 => هَذِهِ لِمَنْ لَا يُحِبُّ السَّمَكَ.
      - I like rice. 🔊 => لَا يُوجَدُ أَرُزٌّ فِي الصُّورَةِ.
    hint: أَنْظُرُ إِلَى الْإِبْهَامِ، ثُمَّ إِلَى الطَّعَامِ.
    solution: الْإِبْهَامُ مَرْفُوعٌ لِلسَّمَكِ، فَأَقُولُ I like fish.
  - order: أُكَوِّنُ جُمْلَةً مَعْنَاهَا، لَا أُحِبُّ الْبَيْضَ.
    image: 🥚👎
    exercise: 3
    items: [I don't 🔊, like 🔊, eggs. 🔊]
    hint: النَّفْيُ يَأْتِي قَبْلَ الْفِعْلِ.
    solution: النَّفْيُ، فَالْفِعْلُ، فَالطَّعَامُ. I don't like eggs.
  - homeTask: أُسَاعِدُ فِي تَرْتِيبِ الْمَائِدَةِ، وَأُخْبِرُ أَهْلِي بِالْإِنْجِلِيزِيَّةِ عَنْ طَعَامٍ أُحِبُّهُ. ثُمَّ نَكْتُبُ جُمْلَتِي مَعًا.
    image: 🍽️💬
page:
  rule: Say I like for yes. Say I don't like for no.
  example: { text: I like grapes. I don't like onions., image: 🍇👍 🧅👎 }
  exercises:
    - { text: Name the food., image: 🥗 🍚 🐟 🍗 }
    - { text: Look and say a sentence., image: 🍞👍 🍌👎 }
    - { text: Write about you., items: [I like ___., I don't like ___.] }
