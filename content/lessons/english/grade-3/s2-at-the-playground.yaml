title: At the playground
semester: 2
unit: 11
unitTitle: At the playground
order: 1
printedPage: 10
image: 🛝
skills:
  - code: prepositions-of-place
    title: وصف مكان الشخص أو الشيء
    prerequisite: 1/toy-words
    tip: خبّئوا كرة في الغرفة، وحين يجدها طفلكم يصف مكانها بالإنجليزية مستعملًا in أو on أو under، ثم يخبّئها لكم.
steps:
  - explain: أَيْنَ الْكُرَةُ؟ دَاخِلَ الشَّيْءِ in، وَعَلَيْهِ on، وَتَحْتَهُ under، وَبِجَانِبِهِ next to.
    image: svg ball-positions
    caption: in · on · under · next to
  - example: تَسْأَلُ الْأُمُّ عَنْ هَلَا. هَلَا عَلَى الزُّحْلُوقَةِ، فَأَضَعُ كَلِمَةَ on قَبْلَ الْمَكَانِ. She's on the slide.
    image: 👧🛝
    caption: Where's Hala? She's on the slide.
  - listen: Hide and Seek
    image: 🙈🌳🛝
    sentences:
      - We are playing hide and seek. => نَحْنُ نَلْعَبُ الْغُمَّيْضَةَ.
      - I count to ten and open my eyes. => أَعُدُّ إِلَى الْعَشَرَةِ وَأَفْتَحُ عَيْنَيَّ.
      - Look! Majd is under the slide. => اُنْظُرُوا! مَجْدٌ تَحْتَ الزُّحْلُوقَةِ.
      - Tala is next to the tree. => تَالَا بِجَانِبِ الشَّجَرَةِ.
      - But where is little Adam? => وَلَكِنْ أَيْنَ آدَمُ الصَّغِيرُ؟
      - He's on the swing with a sandwich! => إِنَّهُ عَلَى الْأُرْجُوحَةِ وَمَعَهُ شَطِيرَةٌ!
    glossary:
      - slide => 🛝 زُحْلُوقَةٌ
      - tree => 🌳 شَجَرَةٌ
      - swing => أُرْجُوحَةٌ
  - choose: Who is on the swing?
    sentence: 6
    correct: Adam
    incorrect:
      - Majd => مَجْدٌ عِنْدَ الزُّحْلُوقَةِ slide، وَالسُّؤَالُ عَنِ الْأُرْجُوحَةِ.
      - Tala => تَالَا اخْتَبَأَتْ عِنْدَ الشَّجَرَةِ.
    hint: نَسْتَمِعُ إِلَى آخِرِ جُمْلَتَيْنِ مَعًا.
    solution: كَانَ السُّؤَالُ عَنْ آدَمَ، وَجَاءَ الْجَوَابُ He's on the swing.
  - choose: Where is Majd?
    sentence: 3
    correct: under the slide
    incorrect:
      - on the slide => مَجْدٌ يَخْتَبِئُ، وَلَا يَجْلِسُ عَلَى الزُّحْلُوقَةِ.
      - next to the tree => هَذَا مَكَانُ تَالَا.
    hint: نَنْتَبِهُ إِلَى الْكَلِمَةِ الَّتِي بَعْدَ Majd is.
    solution: سَمِعْنَا Majd is under the slide، فَهُوَ تَحْتَ الزُّحْلُوقَةِ.
  - match: Match the words and meanings.
    pairs: [in => دَاخِلَ, on => عَلَى, under => تَحْتَ, next to => بِجَانِبِ]
    hint: نَتَذَكَّرُ صُوَرَ الْكُرَةِ الْأَرْبَعَ فِي أَوَّلِ الدَّرْسِ.
    solution: دَاخِلَ الصُّنْدُوقِ in، وَعَلَى الطَّاوِلَةِ on، وَتَحْتَهَا under، وَبِجَانِبِهَا next to.
  - choose: Where is the ball?
    image: svg ball-next-to-box
    caption: It's ___ the box.
    exercise: 2
    correct: next to
    incorrect:
      - in => الْكُرَةُ خَارِجَ الصُّنْدُوقِ.
      - under => لَا يُوجَدُ شَيْءٌ فَوْقَ الْكُرَةِ.
      - on => الْكُرَةُ عَلَى الْأَرْضِ، لَا عَلَى الصُّنْدُوقِ.
    hint: نَصِفُ مَكَانَ الْكُرَةِ بِالْعَرَبِيَّةِ أَوَّلًا.
    solution: الْكُرَةُ بِجَانِبِ الصُّنْدُوقِ، فَنَقُولُ next to the box.
  - order: Make a sentence.
    image: 🪁🌳
    exercise: 3
    items: [The kite, is, in, the, tree.]
    hint: نَبْدَأُ بِالشَّيْءِ الَّذِي نَبْحَثُ عَنْهُ، ثُمَّ بِالْفِعْلِ.
    solution: الطَّائِرَةُ الْوَرَقِيَّةُ بَيْنَ الْأَغْصَانِ، فَنَقُولُ The kite is in the tree.
  - choose: Choose the question for this answer.
    caption: She's on the seesaw.
    exercise: 2
    correct: Where's Mum?
    incorrect:
      - Where's Dad? => الْجَوَابُ يَبْدَأُ بِكَلِمَةِ She، وَهِيَ لِلْمُؤَنَّثِ.
      - How old is Mum? => هَذَا سُؤَالٌ عَنِ الْعُمْرِ، وَلَا عَدَدَ فِي الْجَوَابِ.
    hint: نَنْظُرُ إِلَى الضَّمِيرِ، ثُمَّ إِلَى مَا تَدُلُّ عَلَيْهِ كَلِمَةُ on.
    solution: الْجَوَابُ يَذْكُرُ مَكَانَ امْرَأَةٍ، فَنَسْأَلُ بِكَلِمَةِ Where عَنِ الْأُمِّ.
page:
  rule: Use in, on, under and next to when you say where something is.
  example: { text: Where's the pencil? It's in the bag., image: ✏️🎒 }
  exercises:
    - { text: Read and draw., items: [a cat under a chair, a bird on a wall] }
    - { text: Look around you and answer., items: ["Where's your book?", "Where's your bag?"] }
    - { text: Put the words in order., items: [on / He's / bike / the, bed / under / It's / the] }
