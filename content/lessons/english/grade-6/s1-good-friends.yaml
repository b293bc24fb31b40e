title: Good friends
semester: 1
unit: 2
unitTitle: Good friends
order: 1
printedPage: 12
image: 🤝
skills:
  - code: describing-character
    title: وصف طباع الصديق مع ذكر السبب
    prerequisite: 4/describing-people
    tip: على العشاء يختار كلّ منكم صفة إنجليزية طيّبة لمن يجلس بجانبه، ويذكر موقفًا يدلّ عليها بعد كلمة because.
steps:
  - explain: Some adjectives describe how people look. Others describe their character. To ask about character, say, what is your friend like?
    image: 👧💛👧
    caption: What is your friend like? She is kind.
  - video:
      - { explain: An honest friend always tells the truth., image: 🗣️✅, caption: honest · صادق }
      - { explain: A generous friend is happy to give and share., image: 🤲🍊, caption: generous · كريم }
      - { explain: A patient friend can wait without getting angry., image: ⏳😌, caption: patient · صبور }
      - { explain: "A cheerful friend smiles a lot, even on rainy days.", image: 😄☔, caption: cheerful · بشوش }
  - example: Rami gave me half of his sandwich. Choose an adjective, then give the reason with because. Rami is generous because he shares his food.
    image: 👦🥙👦
    caption: Rami is generous because he shares his food.
  - listen: The Borrowed Book
    image: 📕💧👭
    sentences:
      - Last week, Suha borrowed a storybook from her friend Nada. => في الأسبوع الماضي استعارت سهى كتاب قصص من صديقتها ندى.
      - While her baby brother was asleep, Suha spilt tea on it. => بينما كان أخوها الرضيع نائمًا، سكبت سهى الشاي عليه.
      - She felt worried all night. => شعرت بالقلق طوال الليل.
      - In the morning, she told Nada the truth and said sorry. => في الصباح أخبرت ندى بالحقيقة واعتذرت.
      - Nada was sad for a moment, but she didn't shout. => حزنت ندى لحظة، لكنّها لم ترفع صوتها.
      - After school, the girls made a new cover together. => بعد المدرسة صنعت البنتان غلافًا جديدًا معًا.
      - They drew red embroidery patterns on it. => رسمتا عليه نقوش تطريز حمراء.
      - Now it is Nada's favourite book. => وهو الآن كتاب ندى المفضّل.
    glossary:
      - borrowed => اِسْتَعَارَ
      - spilt => سَكَبَ
      - truth => الْحَقِيقَةُ
      - embroidery => 🧵 تَطْرِيزٌ
  - choose: Who spilt tea on the book?
    sentence: 2
    correct: Suha
    incorrect:
      - Nada => It was Nada's book, but she was not there.
      - the baby => The baby was asleep at that time.
    hint: Listen for the name just before "spilt".
    solution: The story says, "Suha spilt tea on it."
  - match: Match each adjective to an action.
    pairs: [honest => never lies, generous => gives to others, patient => waits calmly, cheerful => often laughs]
    hint: Remember the picture for each friend in the video.
    solution: Honest people never lie, generous people give, patient people wait calmly and cheerful people often laugh.
  - choose: Think of what Suha did in the morning. What is she like?
    sentence: 4
    correct: honest
    incorrect:
      - generous => She did not give or share anything that morning.
      - cheerful => She was worried and sorry, not smiling.
    hint: What did she tell Nada?
    solution: Suha told the truth when it was hard, so she is honest.
  - order: Describe a friend and give the reason.
    exercise: 2
    items: [Majed is, helpful, because, he carries, my bag.]
    hint: Say what he is like first. The joining word comes before the reason.
    solution: Majed is helpful because he carries my bag.
  - choose: Choose the best reason.
    caption: Dina is patient because she ___.
    exercise: 2
    correct: waits for her turn
    incorrect:
      - shares her pencils => That shows she is generous.
      - goes to the doctor => A patient can be an ill person, but here the word describes character.
    hint: Which action is hard for someone who is always in a hurry?
    solution: Patient people can wait. Dina is patient because she waits for her turn.
  - choose: Choose the answer.
    caption: What is your cousin like?
    exercise: 3
    correct: He is friendly.
    incorrect:
      - He likes football. => That answers "What does he like?"
      - He is fine, thanks. => That answers "How is he?"
    hint: In this question, "like" is not a verb.
    solution: The question asks what kind of person he is, so we answer with an adjective such as friendly.
page:
  rule: Use an adjective to describe character. Use because to give a reason.
  example: { text: Amal is polite because she says thank you., image: 👧💐 }
  exercises:
    - { text: Find the meanings. Then name a person for each., items: [brave, funny, careful] }
    - { text: Give a reason., items: [My friend is kind because ___., I am tidy because ___.] }
    - { text: Answer both questions., items: ["What is your teacher like?", "What does your teacher like?"] }
