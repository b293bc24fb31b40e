title: New friends
semester: 1
unit: 1
unitTitle: New friends
order: 1
printedPage: 4
image: 💬
skills:
  - code: present-simple-questions
    title: السؤال والجواب بالمضارع البسيط
    prerequisite: 3/personal-information
    tip: فكّروا في قريب يعرفه طفلكم، وليكتشف من هو بخمسة أسئلة إنجليزية تبدأ بعبارة Does he أو Does she.
steps:
  - explain: Questions help us make friends. Start with do for you, we and they. Start with does for he and she.
    image: 👧💬👦
    caption: Do you …? Does he …? Does she …?
  - example: Nadia plays chess. To ask about her, start with does and change plays to play. Does Nadia play chess? Yes, she does.
    image: 👧♟️
    caption: Nadia plays chess. Does Nadia play chess?
  - listen: A Friend Far Away
    image: 💻👦🌍
    sentences:
      - { speaker: Lama, text: "Who are you writing to, Fadi?", translation: لمن تكتب يا فادي؟ }
      - { speaker: Fadi, text: "To Tom, my new pen friend from our school project.", translation: لتوم، صديقي الجديد بالمراسلة من مشروع مدرستنا. }
      - { speaker: Lama, text: "Does he live in London?", translation: هل يسكن في لندن؟ }
      - { speaker: Fadi, text: "No, he doesn't. He lives on a farm in Wales.", translation: لا. إنّه يسكن في مزرعة في ويلز. }
      - { speaker: Lama, text: "Does he play football, like you?", translation: هل يلعب كرة القدم مثلك؟ }
      - { speaker: Fadi, text: "No, he rides horses, but we both collect stamps.", translation: لا، هو يركب الخيل، لكنّ كلينا يجمع الطوابع. }
      - { speaker: Lama, text: Then let's send him a stamp from Palestine!, translation: إذن لنرسل له طابعًا من فلسطين! }
    glossary:
      - project => مَشْرُوعٌ
      - both => كِلَاهُمَا
      - collect => يَجْمَعُ
      - stamps => ✉️ طَوَابِعُ
  - choose: Where does Tom live?
    sentence: 4
    correct: in Wales
    incorrect:
      - in London => Lama asks about London, but Fadi says no.
      - in Palestine => The stamp is from Palestine. Tom lives far away.
    hint: Listen to the words after "He lives".
    solution: Fadi says, "He lives on a farm in Wales."
  - choose: Which hobby do the two boys share?
    sentence: 6
    correct: collecting stamps
    incorrect:
      - playing football => Only Fadi plays football.
      - riding farm horses => Fadi says this about Tom only.
    hint: Listen for the word "both".
    solution: Fadi says, "We both collect stamps." Both means the two of them.
  - choose: Choose the missing word.
    caption: ___ your sister like music?
    correct: Does
    incorrect:
      - Do => Do goes with you. This question is about your sister.
      - Is => We do not use is with the verb like.
    hint: Change "your sister" to "she" and try again.
    solution: Your sister is "she", so we ask, "Does your sister like music?"
  - match: Match the questions and short answers.
    exercise: 2
    pairs:
      - Do you swim? => Yes, I do.
      - Does Ahmad cook? => Yes, he does.
      - Does Mariam sing? => No, she doesn't.
      - Do cats fly? => No, they don't.
    hint: Who is each question about? Find the pronoun for that person or group.
    solution: You changes to I. Ahmad is he, Mariam is she, and cats are they.
  - order: Ask about a new friend.
    exercise: 3
    items: [Where, does, your friend, "live?"]
    hint: The question word comes first. The main verb comes after the person.
    solution: Question word, does, person, verb. Where does your friend live?
  - choose: Choose the missing word.
    caption: Does Tom ___ Arabic?
    exercise: 3
    correct: speak
    incorrect:
      - speaks => Does already shows that Tom is "he". We do not show it twice.
      - speaking => An -ing verb goes with is, not with does.
    hint: Remember what happened to "plays" in the question about Nadia.
    solution: After does, the verb has no ending. Does Tom speak Arabic?
page:
  rule: Do + I / you / we / they + verb? Does + he / she / it + verb?
  example: { text: "Do they walk to school? Yes, they do.", image: 🚶🏫 }
  exercises:
    - { text: Write Do or Does., items: ["___ you like figs?", "___ he read comics?"] }
    - { text: Write true short answers., items: ["Does it snow in July?", "Do you have a pet?"] }
    - { text: Change each sentence into a question., items: [Hani draws cartoons., They play tennis.] }
