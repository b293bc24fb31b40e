title: My hobbies
semester: 2
unit: 10
unitTitle: My hobbies
order: 1
printedPage: 4
image: 🎨
skills:
  - code: hobbies
    title: الحديث عن الهوايات
    prerequisite: 2/likes-and-dislikes
    tip: مثّلوا بلا كلام السباحة أو القراءة أو الرسم أو الغناء، وليحزر طفلكم الهواية بالإنجليزية، ثم يمثّل هو.
steps:
  - explain: الْهِوَايَةُ شَيْءٌ أُحِبُّ أَنْ أَفْعَلَهُ فِي وَقْتِ فَرَاغِي. أَقُولُ I like، ثُمَّ أَذْكُرُ هِوَايَتِي.
    image: 📖 🖍️ 🏊 🎤
    caption: I like …
  - video:
      - { explain: لَيَانُ تُحِبُّ قِرَاءَةَ الْقِصَصِ. I like reading., image: 👧📖, caption: reading }
      - { explain: يُوسُفُ يَرْسُمُ شَجَرَةَ الزَّيْتُونِ. I like drawing., image: 🖍️🌳, caption: drawing }
      - { explain: جَادٌ يَسْبَحُ مَعَ أَبِيهِ. I like swimming., image: 🏊, caption: swimming }
      - { explain: رَغَدُ تُغَنِّي فِي حَفْلِ الْمَدْرَسَةِ. I like singing., image: 🎤🎶, caption: singing }
  - example: تَسْأَلُنِي لَيَانُ Do you like reading? إِنْ كُنْتُ أُحِبُّ الْقِرَاءَةَ قُلْتُ Yes, I do. وَإِلَّا قُلْتُ No, I don't.
    image: 📖 👍 👎
    caption: Yes, I do. / No, I don't.
  - listen: The Summer Club
    image: ☀️👧👦
    listenFirst: true
    sentences:
      - { speaker: Farah, text: "Welcome to the club, Ali!", translation: أَهْلًا بِكَ فِي النَّادِي يَا عَلِيُّ! }
      - { speaker: Farah, text: "Do you like singing?", translation: هَلْ تُحِبُّ الْغِنَاءَ؟ }
      - { speaker: Ali, text: "No, I don't. I like swimming.", translation: لَا. أَنَا أُحِبُّ السِّبَاحَةَ. }
      - { speaker: Ali, text: "And you, Farah?", translation: وَأَنْتِ يَا فَرَحُ؟ }
      - { speaker: Farah, text: I like drawing. Look at my picture!, translation: أُحِبُّ الرَّسْمَ. اُنْظُرْ إِلَى رَسْمَتِي! }
    glossary:
      - club => 🏟️ نَادٍ
      - picture => 🖼️ رَسْمَةٌ
  - match: أَصِلُ كُلَّ هِوَايَةٍ بِصُورَتِهَا.
    pairs: [reading 🔊 => 📖, singing 🔊 => 🎤, drawing 🔊 => 🖍️, swimming 🔊 => 🏊]
    hint: النِّهَايَةُ وَاحِدَةٌ، فَأَنْتَبِهُ إِلَى أَوَّلِ الْكَلِمَةِ.
    solution: الْقِرَاءَةُ reading، الْغِنَاءُ singing، الرَّسْمُ drawing، السِّبَاحَةُ swimming.
  - choose: مَا هِوَايَةُ عَلِيٍّ؟
    sentence: 3
    correct: 🏊 swimming 🔊
    incorrect:
      - 🎤 singing 🔊 => سَأَلَتْهُ فَرَحُ عَنِ الْغِنَاءِ، فَقَالَ No.
      - 📖 reading 🔊 => لَمْ يَذْكُرْ عَلِيٌّ هَذِهِ الْهِوَايَةَ.
    hint: أَسْتَمِعُ إِلَى جَوَابِ عَلِيٍّ كُلِّهِ.
    solution: قَالَ I like swimming، فَهِوَايَتُهُ السِّبَاحَةُ.
  - choose: مَاذَا يَلْزَمُ فَرَحَ لِهِوَايَتِهَا؟
    sentence: 5
    correct: 🖍️
    incorrect:
      - 🎤 => سَأَلَتْ عَنِ الْغِنَاءِ، وَلَمْ تَقُلْ إِنَّهَا تُحِبُّهُ.
      - 🥽 => نَظَّارَةُ السِّبَاحَةِ تَلْزَمُ عَلِيًّا.
    hint: أَتَذَكَّرُ مَعْنَى كَلِمَةِ drawing.
    solution: فَرَحُ تُحِبُّ الرَّسْمَ، فَيَلْزَمُهَا قَلَمُ تَلْوِينٍ.
  - choose: رَغَدُ تُحِبُّ الْغِنَاءَ. بِمَاذَا تُجِيبُ؟ Do you like singing?
    image: 🎤👍
    exercise: 2
    correct: Yes, I do. 🔊
    incorrect:
      - No, I don't. 🔊 => هَذَا جَوَابُ مَنْ لَا يُحِبُّ الْغِنَاءَ.
      - Yes, I am. 🔊 => هَذَا جَوَابُ سُؤَالٍ أَوَّلُهُ Are you.
    hint: أَوَّلُ كَلِمَةٍ فِي السُّؤَالِ تَعُودُ فِي الْجَوَابِ.
    solution: هِيَ تُحِبُّهُ، فَتَقُولُ Yes, I do.
  - order: أُرَتِّبُ الْكَلِمَاتِ لِأَسْأَلَ صَدِيقِي عَنِ الرَّسْمِ.
    exercise: 3
    items: [Do 🔊, you 🔊, like 🔊, "drawing? 🔊"]
    hint: أَتَذَكَّرُ كَيْفَ سَأَلَتْ فَرَحُ عَلِيًّا.
    solution: الْهِوَايَةُ فِي آخِرِ السُّؤَالِ. Do you like drawing?
page:
  rule: Many hobby words end in -ing.
  example: { text: I like cooking., image: 🍳 }
  exercises:
    - { text: Name the hobbies., image: 🏊 📖 🎤 }
    - { text: Answer about you., items: ["Do you like running?", "Do you like dancing?"] }
    - { text: Ask a friend about these hobbies., image: 📖 🍳 }
