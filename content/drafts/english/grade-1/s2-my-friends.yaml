title: My friends
semester: 2
unit: 17
unitTitle: My friends
order: 1
printedPage: 46
syllabus: 17-1
image: 🤝
skills:
  - code: describe-friend
    title: تقديم الصديق ووصفه بـ he و she و tall و short
    prerequisite: 1/big-small
    tip: انظروا في صورة للأسرة، وليقل طفلكم عن كلّ شخص He's tall أو She's short. ذكّروه بأن he للولد و she للبنت، وأن لكلّ طول جماله.
steps:
  - explain: الصَّدِيقُ friend، وَالصَّدِيقَةُ friend أَيْضًا. أُقَدِّمُ صَدِيقِي عُمَرَ، فَأَقُولُ This is my friend Omar.
    image: 👦🤝👦
    caption: This is my friend Omar.
  - explain: يَقُولُ عُمَرُ أَنَا طَوِيلٌ. I'm tall. ((+)) وَيَقُولُ سَامِي أَنَا قَصِيرٌ. I'm short. وَهُمَا أَعَزُّ صَدِيقَيْنِ!
    image: svg english-1/s2-tall-boy ~ svg english-1/s2-short-boy
    caption: tall · short
  - ask: self
    row: 1
  - example: عَنِ الْوَلَدِ نَقُولُ he، أَيْ هُوَ. ((+)) He's tall. وَعَنِ الْبِنْتِ نَقُولُ she، أَيْ هِيَ. ((+)) She's short.
    image: svg english-1/s2-friends focus tall-boy short-girl
    caption: He's tall. She's short.
  - ask: he-she
    row: 1
  - ask: find
    row: 1
  - example: أُقَدِّمُ صَدِيقَتِي. This is my friend Lina. هِيَ بِنْتٌ، فَأَبْدَأُ بِكَلِمَةِ she، ثُمَّ أَصِفُهَا. She's tall.
    image: svg english-1/s2-tall-girl
    caption: She's tall.
  - ask: describe
    row: 1
  - listen: Two Good Friends
    image: 👧🎈👧
    sentences:
      - I'm Sara. This is my friend Dalia. => أَنَا سَارَةُ. هَذِهِ صَدِيقَتِي دَالْيَا.
      - Oh no! My balloon is on the door. => أُوه، لَا! بَالُونِي فَوْقَ الْبَابِ.
      - Dalia is tall. Thank you, Dalia! => دَالْيَا طَوِيلَةٌ. شُكْرًا يَا دَالْيَا!
      - Oh no! The ball is under the table. => أُوه، لَا! الْكُرَةُ تَحْتَ الطَّاوِلَةِ.
      - I'm short. Here, Dalia! => أَنَا قَصِيرَةٌ. تَفَضَّلِي يَا دَالْيَا!
    glossary:
      - friend => 🤝 صَدِيقَةٌ
      - tall => طَوِيلَةٌ
      - short => قَصِيرَةٌ
  - tap: أَيْنَ دَالْيَا الَّتِي أَنْزَلَتِ الْبَالُونَ؟
    sentence: 3
    image: svg english-1/s2-friends
    regions: tall-girl
    incorrect:
      - short-girl => هَذِهِ سَارَةُ الَّتِي أَحْضَرَتِ الْكُرَةَ.
    feedback: هَذَا وَلَدٌ، وَدَالْيَا بِنْتٌ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: دَالْيَا طَوِيلَةٌ. She's tall.
  - ask: introduce
bank:
  - template: self
    table: |
      height; child; other; otherMeaning; speaker
      short; girl; tall; طَوِيلَةٌ; تَقُولُ الْبِنْتُ الَّتِي
      tall; boy; short; قَصِيرٌ; يَقُولُ الْوَلَدُ الَّذِي
      tall; girl; short; قَصِيرَةٌ; تَقُولُ الْبِنْتُ الَّتِي
      short; boy; tall; طَوِيلٌ; يَقُولُ الْوَلَدُ الَّذِي
    choose: مَاذَا $speaker تَحْتَ السَّهْمِ؟
    image: svg english-1/s2-$height-$child
    correct: I'm $height. 🔊
    incorrect:
      - I'm $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نُقَارِنُ بَيْنَ الطِّفْلَيْنِ فِي الطُّولِ.
    solution: I'm $height.
  - template: he-she
    table: |
      boys; girls
      👦, 👨; 👧, 👩
      👦, 👴; 👧, 👵
      👨, 👴; 👩, 🧕
    sort: أَيَّ كَلِمَةٍ نَقُولُ عَنْ كُلِّ شَخْصٍ؟
    groups:
      - he 🔊 => $boys
      - she 🔊 => $girls
    hint: أَيُّ الْكَلِمَتَيْنِ مَعْنَاهَا هُوَ؟
    solution: لِلْوَلَدِ وَالرَّجُلِ he، وَلِلْبِنْتِ وَالْمَرْأَةِ she.
  - template: find
    table: &friends |
      subject; height; child; meaning; otherSubject; otherHeight; otherChild; reason; heightMeaning
      He's; short; boy; هُوَ قَصِيرٌ; She's; tall; girl; لِلْوَلَدِ he; طَوِيلٌ
      She's; short; girl; هِيَ قَصِيرَةٌ; He's; tall; boy; لِلْبِنْتِ she; طَوِيلَةٌ
      She's; tall; girl; هِيَ طَوِيلَةٌ; He's; short; boy; لِلْبِنْتِ she; قَصِيرَةٌ
      He's; tall; boy; هُوَ طَوِيلٌ; She's; short; girl; لِلْوَلَدِ he; قَصِيرٌ
    tap: نَسْمَعُ وَنَجِدُ. $subject $height.
    image: svg english-1/s2-friends
    regions: $height-$child
    incorrect:
      - $height-$otherChild => الطُّولُ صَحِيحٌ، لَكِنَّنَا نَقُولُ $reason.
    feedback: نَسْمَعُ كَلِمَةَ الطُّولِ مَرَّةً أُخْرَى.
    hint: وَلَدٌ أَمْ بِنْتٌ؟ ثُمَّ نَنْتَبِهُ إِلَى الطُّولِ.
    solution: $meaning.
  - template: describe
    table: *friends
    choose: كَيْفَ نَصِفُ مَنْ تَحْتَ السَّهْمِ؟
    image: svg english-1/s2-$height-$child
    correct: $subject $height. 🔊
    incorrect:
      - $otherSubject $height. 🔊 => الطُّولُ صَحِيحٌ، لَكِنَّنَا نَقُولُ $reason.
      - $subject $otherHeight. 🔊 => $otherHeight مَعْنَاهَا $heightMeaning.
    hint: وَلَدٌ أَمْ بِنْتٌ؟ ثُمَّ نَنْتَبِهُ إِلَى الطُّولِ.
    solution: $meaning.
  - template: introduce
    table: |
      name; picture
      Nabil; 👦
      Huda; 👧
      Yousef; 👦
      Dana; 👧
    order: نُرَتِّبُ الْكَلِمَاتِ لِنُقَدِّمَ مَنْ فِي الصُّورَةِ.
    image: $picture
    items: [this is 🔊, my 🔊, friend $name 🔊]
    hint: نَبْدَأُ بِمَا مَعْنَاهُ هَذَا أَوْ هَذِهِ.
    solution: This is my friend $name.
page:
  title: My friends
  rule: We say "he" for a boy and "she" for a girl.
  example: { text: This is my friend Huda. She's short., image: svg english-1/s2-short-girl }
  exercises:
    - { text: Talk about each friend., image: svg english-1/s2-friends }
    - { text: Tell a friend what to do., image: svg english-1/s2-jump }
    - { text: Write the letters and circle them., items: [f k s z, friend, desk, zebra] }
