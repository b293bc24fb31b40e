title: The wolf's shoes
semester: 2
unit: 11
unitTitle: The wolf's shoes
order: 1
printedPage: 12
image: 🐺
skills:
  - code: irregular-past-verbs
    title: سرد قصّة بأفعال ماضية غير منتظمة
    prerequisite: 5/regular-past-verbs
    tip: اكتبوا ستّة أفعال إنجليزية وماضي كلّ منها على بطاقات منفصلة، واقلبوها، ثم تناوبوا على كشف الفعل وماضيه.
steps:
  - explain: The wolf's story is in your book. Here, a different animal story helps us learn some special past verbs.
    image: 📖 🦔
    caption: نتعلّم الأفعال غير المنتظمة بقصّة مرافقة، غير قصّة الكتاب.
  - explain: Irregular verbs change in their own way, so we learn them in pairs. Go, went. See, saw. Eat, ate. Take, took. Give, gave.
    image: 🚶 👀 🍽️ 🎁
    caption: go → went · see → saw · eat → ate · take → took · give → gave
  - example: Every day, the fox goes to the river. To tell a story about yesterday, change the whole verb. Yesterday, the fox went to the river.
    image: 🦊🏞️
    caption: Yesterday, the fox went to the river.
  - listen: The Hedgehog's Hat
    image: 🦔👒🐦
    sentences:
      - One morning, the wind took the hedgehog's hat. => ذات صباح أخذت الريح قبّعة القنفذ.
      - He ran to the well, but the hat was not there. => ركض إلى البئر، لكنّ القبّعة لم تكن هناك.
      - At last, he found it under an olive tree. => وأخيرًا وجدها تحت شجرة زيتون.
      - He saw a bird and three tiny eggs inside it. => رأى داخلها عصفورة وثلاث بيضات صغيرة جدًّا.
      - The bird had no nest, so he gave her the hat. => لم يكن للعصفورة عشّ، فأعطاها القبّعة.
      - The next day, she made him a new hat from vine leaves. => في اليوم التالي صنعت له قبّعة جديدة من ورق العنب.
      - The hedgehog wore it all summer. => لبسها القنفذ طوال الصيف.
    glossary:
      - hedgehog => 🦔 قُنْفُذٌ
      - well => بِئْرٌ
      - nest => 🪺 عُشٌّ
      - wore => لَبِسَ
  - choose: Where did the hedgehog find his hat?
    sentence: 3
    correct: under a tree
    incorrect:
      - next to the well => He ran there, but the hat was not there.
      - on a vine => The vine leaves were for his new hat.
    hint: The past of find is "found". Listen for it.
    solution: The story says, "He found it under an olive tree."
  - choose: Why did he give the hat to the bird?
    sentence: 5
    correct: She had no nest.
    incorrect:
      - He had a new hat. => The new hat came the next day.
      - It was too small. => The eggs were tiny. The story does not say that about the hat.
    hint: The reason comes just before the word "so".
    solution: The bird had no nest for her eggs, so he gave her the hat.
  - match: Match each verb to its past form.
    pairs: [go => went, give => gave, wear => wore, see => saw]
    hint: Be careful. One past form does not start with the same letter as its verb.
    solution: Go becomes went, give becomes gave, wear becomes wore and see becomes saw.
  - order: Put the story in order.
    exercise: 3
    items: [The wind took his hat., He ran to the well., He saw three eggs., The bird made a hat.]
    hint: Start with the problem. What did the hedgehog try first?
    solution: The wind took the hat. He ran to the well, then saw the eggs. Finally, the bird made a new hat.
  - choose: Choose the missing word.
    caption: Last night the fox ___ five figs.
    exercise: 2
    correct: ate
    incorrect:
      - eated => Eat is irregular. It does not take -ed.
      - eats => This is for every day, not for last night.
    hint: Is "eat" regular or irregular? Think of the pairs you heard.
    solution: Last night is in the past, and the past of eat is ate.
  - choose: Choose the two missing words.
    caption: Yesterday Mona ___ the box and ___ a pen.
    exercise: 2
    correct: opened / took
    incorrect:
      - opened / taked => The first verb is right, but take does not follow the -ed rule.
      - open / took => Both actions happened yesterday, so both verbs change.
    hint: One of these verbs is regular and one is irregular.
    solution: Open is regular, so it becomes opened. Take is irregular, so it becomes took.
page:
  rule: Irregular verbs do not take -ed. Learn each verb with its past form.
  example: { text: The donkey drank some water. (drink → drank), image: 💧🪣 }
  exercises:
    - { text: Write the present forms., items: [came, sat, sang] }
    - { text: Correct the verbs., items: [She runned home., He maked a kite., I finded a coin.] }
    - { text: Tell this story in the past., image: 🐭 → 👀 → 🧀 → 🏠 }
