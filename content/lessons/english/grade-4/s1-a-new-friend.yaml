title: A new friend
semester: 1
unit: 1
unitTitle: A new friend
order: 1
printedPage: 4
image: 👭
skills:
  - code: describing-people
    title: وصف الأشخاص بالإنجليزية
    prerequisite: 3/jobs-with-he-and-she
    tip: يختار طفلكم شخصًا من صورة عائلية ويصف طوله وشعره وعينيه بالإنجليزية، وتحزرون أنتم من هو.
steps:
  - explain: لِأَصِفَ شَخْصًا أَضَعُ is قَبْلَ صِفَتِهِ، مِثْلَ She is tall. وَأَضَعُ has قَبْلَ مَا لَدَيْهِ، مِثْلَ She has glasses.
    image: 👧📏 👧👓
    caption: She is tall. She has glasses.
  - explain: فِي الْعَرَبِيَّةِ تَأْتِي الصِّفَةُ بَعْدَ الِاسْمِ، وَفِي الْإِنْجِلِيزِيَّةِ تَأْتِي قَبْلَهُ. فَالشَّعْرُ الْأَسْوَدُ هُوَ black hair.
    image: ⚫👦
    caption: black hair · brown eyes
  - example: يَقُولُ وَلِيدٌ عَنْ نَفْسِهِ I have short hair. وَحِينَ أَتَحَدَّثُ عَنْهُ أُغَيِّرُ الضَّمِيرَ وَالْفِعْلَ، He has short hair.
    image: 👦💬
    caption: I have … / He has …
  - listen: The Girl Next Door
    image: 🏠👧🏠
    sentences:
      - { speaker: Reem, text: "Dad, I have a new friend. Her name is Aya.", translation: أبي، لديّ صديقة جديدة اسمها آية. }
      - { speaker: Dad, text: "Is she the tall girl with glasses?", translation: هل هي البنت الطويلة ذات النظّارة؟ }
      - { speaker: Reem, text: "No, the girl with glasses is her cousin.", translation: لا، البنت ذات النظّارة ابنة عمّها. }
      - { speaker: Reem, text: Aya has long curly hair., translation: لآية شعر طويل مجعّد. }
      - { speaker: Dad, text: Now I can see her. She has a kite., translation: الآن أراها. معها طائرة ورقية. }
      - { speaker: Reem, text: "Yes! Can I go and play?", translation: نعم! هل يمكنني أن أذهب وألعب؟ }
    glossary:
      - glasses => 👓 نَظَّارَةٌ
      - cousin => اِبْنُ الْعَمِّ أَوِ الْخَالِ، أَوِ ابْنَتُهُ
      - curly => ➰ مُجَعَّدٌ
  - choose: Who has glasses?
    sentence: 3
    correct: Aya's cousin
    incorrect:
      - Aya => ظنّ الأب ذلك، لكنّ ريم أجابته بكلمة No.
      - Reem's dad => الأب سأل عن بنت تلبس نظّارة، ولم يصف نفسه.
    hint: نستمع إلى جواب ريم عن سؤال أبيها.
    solution: قالت ريم إنّ البنت ذات النظّارة هي her cousin، أي ابنة عمّ آية.
  - choose: What is Aya's hair like?
    sentence: 4
    correct: long and curly
    incorrect:
      - short and curly => كلمة short تعني قصير، ولم تقلها ريم.
      - long and straight => كلمة straight تعني أملس، وريم ذكرت صفة أخرى.
    hint: ننتبه إلى الصفتين قبل كلمة hair.
    solution: قالت ريم long curly hair، فشعر آية طويل مجعّد.
  - match: Match the opposites.
    pairs: [tall => short, curly => straight, big => small]
    hint: نبحث عن عكس كلّ صفة؛ واحدة للطول، وواحدة لشكل الشعر، وواحدة للحجم.
    solution: طويل tall عكسه short، ومجعّد curly عكسه straight، وكبير big عكسه small.
  - choose: Choose the missing word.
    caption: Samir ___ green eyes.
    exercise: 2
    correct: has
    incorrect:
      - have => هذه تأتي مع I ومع الجمع، ونحن نتحدّث عن سمير وحده.
      - is => هكذا يصبح المعنى أنّ سميرًا هو العينان!
    hint: نضع He مكان الاسم، ونسأل أهذه صفته أم شيء لديه؟
    solution: العينان شيء لدى سمير، وهو مفرد غائب، فنقول Samir has green eyes.
  - order: Describe your new friend.
    exercise: 3
    items: [She, has, brown, hair.]
    hint: نتذكّر أين تقع الصفة في الإنجليزية.
    solution: الضمير، ثم الفعل، ثم اللون قبل الاسم، فنقول She has brown hair.
  - choose: Choose the two missing words.
    caption: Lana ___ tall and she ___ a red bag.
    exercise: 2
    correct: is / has
    incorrect:
      - has / is => كلمة tall صفة وليست شيئًا تملكه لانا.
      - is / have => الفراغ الأوّل صحيح، لكنّ have لا تناسب she هنا.
    hint: ننظر إلى ما بعد كلّ فراغ؛ أصفة هو أم شيء؟
    solution: قبل الصفة نقول is tall، وقبل الشيء الذي تملكه نقول has a red bag.
page:
  rule: Use is + adjective. Use have or has + noun. An adjective comes before its noun.
  example: { text: Grandpa is old. He has white hair., image: 👴 }
  exercises:
    - { text: Read and draw., items: [a tall boy with red hair, a baby with big eyes] }
    - { text: "Write is, have or has.", items: [I ___ a sister., My sister ___ young., She ___ a cat.] }
    - { text: Put the words in order., items: [blue / have / I / eyes, is / friend / My / short] }
