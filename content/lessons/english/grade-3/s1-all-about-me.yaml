title: All about me
semester: 1
unit: 1
unitTitle: All about me
order: 1
printedPage: 4
image: 🙋
skills:
  - code: personal-information
    title: السؤال عن الاسم والعمر ومكان السكن
    prerequisite: 2/introducing-myself
    tip: أمسكوا ملعقة كأنّها ميكروفون، واسألوا طفلكم بالإنجليزية عن اسمه وعمره وبلدته، ثم تبادلوا الأدوار.
steps:
  - explain: لِأَذْكُرَ اسْمِي أَقُولُ My name is Lina، وَلِعُمْرِي I'm eight، وَلِمَكَانِ سَكَنِي I live in Nablus.
    image: 👧 🎂 🏠
    caption: My name is Lina. I'm eight. I live in Nablus.
  - example: يَسْأَلُ سَامِي صَدِيقَهُ عَنْ عُمْرِهِ، فَيَبْدَأُ بِعِبَارَةِ How old. عُمْرُ صَدِيقِهِ تِسْعُ سَنَوَاتٍ، فَيُجِيبُ I'm nine.
    image: 👦💬🎂
    caption: How old are you? I'm nine.
  - listen: The New Girl
    image: 🏫👧👦
    sentences:
      - { speaker: Sami, text: "Hello! What's your name?", translation: مَرْحَبًا! مَا اسْمُكِ؟ }
      - { speaker: Dana, text: My name is Dana., translation: اِسْمِي دَانَا. }
      - { speaker: Sami, text: "I'm nine. How old are you?", translation: عُمْرِي تِسْعُ سَنَوَاتٍ. كَمْ عُمْرُكِ؟ }
      - { speaker: Dana, text: I'm eight. My brother is five., translation: عُمْرِي ثَمَانِي سَنَوَاتٍ. وَعُمْرُ أَخِي خَمْسُ سَنَوَاتٍ. }
      - { speaker: Sami, text: "Where do you live?", translation: أَيْنَ تَسْكُنِينَ؟ }
      - { speaker: Dana, text: I live in Jenin. My grandma lives in Gaza., translation: أَسْكُنُ فِي جِنِينَ. وَجَدَّتِي تَسْكُنُ فِي غَزَّةَ. }
    glossary:
      - brother => 👦 أَخٌ
      - live => 🏠 يَسْكُنُ
      - grandma => 👵 جَدَّةٌ
  - choose: How old is Dana?
    sentence: 4
    correct: eight
    incorrect:
      - nine => هَذَا عُمْرُ سَامِي الَّذِي سَأَلَهَا.
      - five => هَذَا عُمْرُ أَخِيهَا.
    hint: نَسْتَمِعُ إِلَى الْعَدَدِ الَّذِي تَقُولُهُ دَانَا بَعْدَ I'm.
    solution: قَالَتْ دَانَا I'm eight، فَعُمْرُهَا ثَمَانِي سَنَوَاتٍ.
  - choose: Where does Dana live?
    sentence: 6
    correct: In Jenin
    incorrect:
      - In Gaza => جَدَّتُهَا هِيَ الَّتِي تَسْكُنُ فِي غَزَّةَ.
      - In Jericho => هَذِهِ أَرِيحَا، وَلَمْ تَذْكُرْهَا دَانَا.
    hint: نَبْحَثُ عَنِ الْمَدِينَةِ بَعْدَ I live in.
    solution: قَالَتْ I live in Jenin، فَهِيَ تَسْكُنُ فِي جِنِينَ.
  - match: Match the questions and answers.
    exercise: 2
    pairs:
      - What's your name? => I'm Omar.
      - How old are you? => I'm ten.
      - Where do you live? => In Hebron.
    hint: نُحَدِّدُ أَوَّلًا نَوْعَ كُلِّ جَوَابٍ، أَهُوَ اسْمٌ أَمْ عَدَدٌ أَمْ مَكَانٌ؟
    solution: سُؤَالُ name جَوَابُهُ اسْمٌ، وَسُؤَالُ How old جَوَابُهُ عَدَدٌ، وَسُؤَالُ Where جَوَابُهُ مَكَانٌ.
  - order: Make a sentence.
    image: 🏠
    exercise: 3
    items: [I, live, in, Ramallah.]
    hint: نَبْدَأُ بِالْمُتَكَلِّمِ، وَنَنْتَهِي بِالْمَكَانِ.
    solution: الْمُتَكَلِّمُ، ثُمَّ الْفِعْلُ، ثُمَّ الْمَكَانُ، فَنَقُولُ I live in Ramallah.
  - choose: Choose the missing word.
    caption: I ___ seven years old.
    correct: am
    incorrect:
      - have => هَذِهِ لِمَا نَمْلِكُهُ، وَلَا نَذْكُرُ بِهَا الْعُمْرَ.
      - is => هَذِهِ تَأْتِي مَعَ he أَوْ she.
    hint: نَتَذَكَّرُ الْكَلِمَتَيْنِ اللَّتَيْنِ نَخْتَصِرُهُمَا فِي I'm.
    solution: أَصْلُ I'm هُوَ I am، فَنَقُولُ I am seven years old.
  - choose: Choose the question for this answer.
    caption: I'm six.
    exercise: 2
    correct: How old are you?
    incorrect:
      - How are you? => هَذَا سُؤَالٌ عَنِ الْحَالِ، وَجَوَابُهُ I'm fine.
      - What's your name? => كَلِمَةُ six عَدَدٌ، وَلَيْسَتِ اسْمَ شَخْصٍ.
    hint: فِي الْجَوَابِ عَدَدٌ. عَمَّ يُخْبِرُنَا؟
    solution: الْجَوَابُ يَذْكُرُ الْعُمْرَ، وَسُؤَالُ الْعُمْرِ يَبْدَأُ بِعِبَارَةِ How old.
page:
  rule: Tell a new friend your name, your age and your town.
  example: { text: My name is Rami. I'm eleven. I'm from Tubas., image: 👦 🎂 🏠 }
  exercises:
    - { text: Write about you., items: [My name is ___., I'm ___., My town is ___.] }
    - { text: Ask a friend and write., items: [Name ___, Age ___, Town ___] }
    - { text: Put the words in order., items: [is / My / Huda / name, four / sister / My / is] }
