title: Ben and Amy's holiday
semester: 2
unit: 10
unitTitle: Ben and Amy's holiday
order: 1
printedPage: 4
image: 🏞️
skills:
  - code: regular-past-verbs
    title: الماضي البسيط للأفعال المنتظمة
    prerequisite: 5/present-simple-questions
    tip: اختاروا صورة من نزهة سابقة، وليحكِ طفلكم عنها ثلاث جمل إنجليزية بأفعال مثل visited وplayed وwalked.
steps:
  - explain: Ben and Amy's story is in your book. Here, we use a different holiday story to learn how to talk about the past.
    image: 📖 🏞️
    caption: نتعلّم الفعل الماضي بقصّة مرافقة، غير قصّة الكتاب.
  - explain: Many verbs take the same ending in the past. Walk becomes walked. Watch the spelling in liked, carried and stopped.
    image: 🚶📅
    caption: walk → walked · like → liked · carry → carried · stop → stopped
  - example: I visit my uncle every Friday. Now think about last Friday. That day is finished, so I say, last Friday I visited my uncle.
    image: 📅👨🏠
    caption: Last Friday I visited my uncle.
  - listen: A Day in Battir
    image: 🥾🍆💧
    listenFirst: true
    sentences:
      - Last spring, Dalia and her brother Nabil visited Battir. => في الربيع الماضي زارت داليا وأخوها نبيل قرية بتّير.
      - They wanted to go by bus, but they missed it and travelled by taxi. => أرادا الذهاب بالحافلة، لكنّها فاتتهما فسافرا بسيّارة أجرة.
      - First, they walked down to the old pool. => أوّلًا، نزلا مشيًا إلى البِركة القديمة.
      - Then they helped a farmer in his field. => ثم ساعدا مزارعًا في حقله.
      - Nabil carried a basket, and Dalia watered the plants. => حمل نبيل سلّة، وسقت داليا النباتات.
      - In the evening, they watched the sunset. => في المساء شاهدا غروب الشمس.
      - They arrived home tired but happy. => وصلا إلى البيت متعبَين لكن سعيدَين.
    glossary:
      - missed => فَاتَهُ الشَّيْءُ
      - pool => 💧 بِرْكَةٌ
      - sunset => 🌇 غُرُوبُ الشَّمْسِ
      - arrived => وَصَلَ
  - choose: How did the children get to Battir?
    sentence: 2
    correct: by taxi
    incorrect:
      - by bus => They wanted the bus, but they missed it.
      - on foot => They walked later, inside the village.
    hint: Listen to the end of the sentence, after "but".
    solution: They missed the bus and "travelled by taxi".
  - choose: What did Dalia do in the field?
    sentence: 5
    correct: watered the plants
    incorrect:
      - carried a basket => That was her brother's job.
      - watched the sunset => That was later, in the evening.
    hint: One sentence has two jobs. Listen for the verb after her name.
    solution: The story says, "Dalia watered the plants."
  - order: Put their day in order.
    exercise: 3
    items: [walked to the pool, helped a farmer, watched the sunset, arrived home]
    hint: Listen for "First", "Then" and "In the evening".
    solution: The pool was first, then the farmer. They watched the sunset before they arrived home.
  - choose: Choose the missing word.
    caption: Yesterday we ___ football.
    exercise: 2
    correct: played
    incorrect:
      - play => This is for every day. Yesterday is finished.
      - playing => An -ing verb cannot stand alone after we.
    hint: The first word tells you when it happened.
    solution: Yesterday is in the past, so we add -ed. We played football.
  - match: Match each verb to its spelling rule for the past.
    pairs: [cook => add -ed, dance => add -d only, study => y becomes -ied, clap => double p + -ed]
    hint: Look at the last letter of each verb. Think of like, carry and stop.
    solution: The past forms are cooked, danced, studied and clapped.
  - choose: Finish the sentence.
    caption: We picked olives ___.
    exercise: 2
    correct: two days ago
    incorrect:
      - next weekend => Next weekend has not come yet.
      - at the moment => This means now. Look at the ending of the verb.
    hint: Is "picked" about the past, the present or the future?
    solution: Picked is a past verb, and "two days ago" is a past time.
page:
  rule: Regular verbs end in -ed in the past. The form is the same for I, you, he, she, we and they.
  example: { text: Last night she painted a picture., image: 🎨 }
  exercises:
    - { text: Write the past forms., items: [jump, smile, cry, drop] }
    - { text: Complete in the past., items: [Last week I ___ my room. (clean), He ___ a hill on Monday. (climb)] }
    - { text: Write about a day out., items: ["First, I ___.", Then I ___., "In the evening, I ___."] }
