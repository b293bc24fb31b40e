title: Let's play!
semester: 2
unit: 10
unitTitle: Let's play!
order: 1
printedPage: 4
image: 🪁
skills:
  - code: toy-words
    title: أسماء الألعاب بالإنجليزية
    tip: ضعوا كرة ودبدوبًا وبالونًا في كيس، وليتحسّس طفلكم كلّ لعبة ويقل اسمها بالإنجليزية قبل أن يراها.
steps:
  - explain: نَفْتَحُ صُنْدُوقَ الْأَلْعَابِ! هَذَا دُبٌّ صَغِيرٌ، teddy. وَهَذِهِ طَائِرَةٌ وَرَقِيَّةٌ، kite.
    image: 🧸 🪁
    caption: teddy · kite
  - explain: هَذِهِ كُرَةٌ، ball. وَهَذَا بَالُونٌ، balloon. الْكَلِمَتَانِ مُتَشَابِهَتَانِ، لَكِنَّ الثَّانِيَةَ أَطْوَلُ.
    image: ⚽ 🎈
    caption: ball · balloon
  - example: يُرِينَا كَرِيمٌ لُعْبَتَهُ. يَقُولُ This is my ball، أَيْ هَذِهِ كُرَتِي.
    image: 👦⚽
    caption: This is my ball.
  - listen: On the Beach
    image: 🏖️👧👦
    sentences:
      - { speaker: Jana, text: I'm Jana. This is my kite., translation: أَنَا جَنَى. هَذِهِ طَائِرَتِي الْوَرَقِيَّةُ. }
      - { speaker: Jana, text: "Look! Up, up, up!", translation: اُنْظُرْ! إِلَى أَعْلَى، أَعْلَى، أَعْلَى! }
      - { speaker: Zaid, text: I'm Zaid. This is my balloon., translation: أَنَا زَيْدٌ. هَذَا بَالُونِي. }
      - { speaker: Jana, text: Let's play!, translation: هَيَّا نَلْعَبْ! }
    glossary:
      - up => ⬆️ إِلَى أَعْلَى
      - play => 🤸 نَلْعَبُ
  - choose: مَا لُعْبَةُ جَنَى؟
    sentence: 1
    correct: 🪁
    incorrect:
      - 🎈 => الْبَالُونُ يَرْتَفِعُ أَيْضًا، لَكِنَّهُ لَيْسَ لَهَا.
      - 🧸 => هَذَا teddy، وَلَمْ تَذْكُرْهُ جَنَى.
    hint: أَسْتَمِعُ إِلَى جَنَى بَعْدَ كَلِمَةِ my.
    solution: قَالَتْ kite، وَهِيَ الطَّائِرَةُ الْوَرَقِيَّةُ.
  - choose: مَاذَا أَحْضَرَ زَيْدٌ إِلَى الشَّاطِئِ؟
    sentence: 3
    correct: 🎈
    incorrect:
      - ⚽ => هَذِهِ ball، وَكَلِمَةُ زَيْدٍ أَطْوَلُ.
      - 🪁 => هَذِهِ لُعْبَةُ جَنَى.
    hint: أَسْتَمِعُ إِلَى كَلِمَةِ زَيْدٍ حَتَّى آخِرِهَا.
    solution: قَالَ زَيْدٌ balloon، فَمَعَهُ بَالُونٌ.
  - choose: مَا اسْمُ هَذِهِ اللُّعْبَةِ؟
    image: ⚽
    correct: ball 🔊
    incorrect:
      - balloon 🔊 => هَذَا مَا نَنْفُخُهُ لِنُزَيِّنَ الْحَفْلَةَ.
      - teddy 🔊 => هَذَا اسْمُ الدُّبِّ الصَّغِيرِ.
    hint: أَتَذَكَّرُ مَا قَالَهُ كَرِيمٌ عَنْ لُعْبَتِهِ.
    solution: هَذِهِ كُرَةٌ، وَاسْمُهَا ball.
  - match: أَصِلُ كُلَّ اسْمٍ بِلُعْبَتِهِ.
    pairs: [teddy 🔊 => 🧸, ball 🔊 => ⚽, kite 🔊 => 🪁, balloon 🔊 => 🎈]
    hint: أَتْرُكُ الْكَلِمَتَيْنِ الْمُتَشَابِهَتَيْنِ إِلَى النِّهَايَةِ.
    solution: الدُّبُّ teddy، الْكُرَةُ ball، الطَّائِرَةُ kite، الْبَالُونُ balloon.
  - order: أُرَتِّبُ أَلْعَابِي كَمَا أَسْمَعُ. Ball, teddy, balloon.
    exercise: 3
    items: [⚽, 🧸, 🎈]
    hint: أُرَدِّدُ الْكَلِمَاتِ، وَأَبْدَأُ بِأَوَّلِ لُعْبَةٍ سَمِعْتُهَا.
    solution: الْكُرَةُ ball، ثُمَّ الدُّبُّ teddy، ثُمَّ الْبَالُونُ balloon.
  - choose: أَيَّ هَذِهِ أَضَعُ فِي صُنْدُوقِ الْأَلْعَابِ؟
    image: 📦
    exercise: 2
    correct: teddy 🔊
    incorrect:
      - bread 🔊 => هَذَا خُبْزٌ، وَمَكَانُهُ الْمَطْبَخُ.
      - banana 🔊 => هَذِهِ مَوْزَةٌ، نَأْكُلُهَا وَلَا نَلْعَبُ بِهَا.
    hint: أَسْتَمِعُ، وَأَتْرُكُ أَسْمَاءَ الطَّعَامِ.
    solution: الدُّبُّ teddy لُعْبَةٌ، وَالْخُبْزُ وَالْمَوْزُ طَعَامٌ.
page:
  rule: Show your toy and say its name.
  example: { text: This is my drum., image: 🥁 }
  exercises:
    - { text: Name the toys., image: 🎈 🪁 ⚽ }
    - { text: Circle the toys., image: 🍎 🪁 🧀 🎈 }
    - { text: Draw your toy and say., items: [This is my ___.] }
