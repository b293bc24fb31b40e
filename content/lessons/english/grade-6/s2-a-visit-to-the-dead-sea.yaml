title: A visit to the Dead Sea
semester: 2
unit: 10
unitTitle: A visit to the Dead Sea
order: 1
printedPage: 4
image: 🧂
skills:
  - code: comparing-places
    title: المقارنة والتفضيل بالإنجليزية
    prerequisite: 4/describing-people
    tip: ضعوا ثلاثة أشياء من البيت أمام طفلكم، وليقارن بينها بالإنجليزية في الطول والوزن، مثل longer than ثم the longest.
steps:
  - explain: Your book has its own Dead Sea visit. Here, we join a different trip and learn to compare places.
    image: 📖 🚌🌊
    caption: نتعلّم المقارنة بنصّ مرافق، غير نصّ الكتاب.
  - explain: To compare two things, say warmer than. For number one in a group, say the warmest. Long adjectives use more and the most.
    image: 🌤️ ☀️ 🔥
    caption: warm, warmer, the warmest · famous, more famous, the most famous
  - example: Today Hebron is hot, Gaza is hotter, and Jericho is the hottest of the three. Look at the spelling. The last letter of hot doubles.
    image: 🍇 🌊 🌴
    caption: Hebron 30°, hot · Gaza 33°, hotter · Jericho 40°, the hottest
  - listen: Why Am I Floating?
    image: 🌊🧂☀️
    sentences:
      - { speaker: Guide, text: Welcome to the lowest place on land!, translation: أهلًا بكم في أخفض مكان على اليابسة! }
      - { speaker: Tamer, text: It is much warmer here than in Ramallah., translation: الجوّ هنا أدفأ بكثير منه في رام الله. }
      - { speaker: Guide, text: "Stay near me, lie on your back and keep your face dry.", translation: ابقَ قربي، واستلقِ على ظهرك، وأبقِ وجهك جافًّا. }
      - { speaker: Tamer, text: "I'm floating! Is it because the water is deep?", translation: أنا أطفو! هل السبب أنّ الماء عميق؟ }
      - { speaker: Guide, text: "No, it's because this sea is much saltier than other seas.", translation: لا، بل لأنّ هذا البحر أشدّ ملوحة بكثير من البحار الأخرى. }
      - { speaker: Tamer, text: "Can fish live in it?", translation: هل تستطيع الأسماك العيش فيه؟ }
      - { speaker: Guide, text: "No, they can't, but people love its black mud.", translation: لا تستطيع، لكنّ الناس يحبّون طينه الأسود. }
      - { speaker: Tamer, text: This is the most interesting trip of the year!, translation: هذه أمتع رحلة في السنة! }
    glossary:
      - lowest => ⬇️ الْأَخْفَضُ
      - floating => يَطْفُو
      - saltier => 🧂 أَشَدُّ مُلُوحَةً
      - mud => طِينٌ
  - choose: Why does Tamer float so easily?
    sentence: 5
    correct: The water is salty.
    incorrect:
      - The water is deep. => That is Tamer's guess, and the guide says no.
      - The water is warm. => Tamer talks about warm weather, but that is not the reason.
    hint: Listen to the guide's words after "because".
    solution: The guide says the Dead Sea is "much saltier than other seas".
  - choose: Complete the sentence about the trip.
    caption: Ramallah is ___ than the Dead Sea.
    sentence: 2
    correct: cooler
    incorrect:
      - warmer => Tamer says "warmer here". Where is he standing?
      - lower => The guide says that no place on land is lower than the Dead Sea.
    hint: Tamer compares the same two places, but in the other order.
    solution: The Dead Sea is warmer than Ramallah, so Ramallah is cooler.
  - match: Match each adjective to its rule for comparing two things.
    pairs: [deep => add -er, big => double g + -er, heavy => y becomes -ier, expensive => put more first]
    hint: Check how long each word is, then look at its last letters.
    solution: We say deeper, bigger, heavier and more expensive.
  - choose: Choose the missing words.
    caption: Of all the trees here, this one is ___.
    exercise: 2
    correct: the oldest
    incorrect:
      - older than => After than, we need a second thing to compare with.
      - the most old => Most is for long adjectives. Old is short.
    hint: Are we comparing two trees, or one tree with a whole group?
    solution: It is number one in a group, and old is short, so we say the oldest.
  - order: Read the clues. Order the children, the tallest first.
    caption: Ali is taller than Tamer. Ali is shorter than Zein.
    exercise: 3
    items: [Zein, Ali, Tamer]
    hint: Draw a line for Ali. Then draw the other two beside him.
    solution: Zein is taller than Ali, and Ali is taller than Tamer. So Zein is the tallest.
  - choose: Choose the missing words.
    caption: The sea is ___ than the pool.
    exercise: 2
    correct: more beautiful
    incorrect:
      - beautifuller => This adjective is too long to take -er.
      - the most beautiful => This form is for a group. It does not go with than.
    hint: Count the places in the sentence. Is the adjective short or long?
    solution: There are two places and the adjective is long, so we say more beautiful than.
page:
  rule: Short adjectives take -er and -est. Long adjectives take more and the most.
  example: { text: A car is faster than a bike. A plane is the fastest of the three., image: 🚲 🚗 ✈️ }
  exercises:
    - { text: Write both forms., items: [small, sunny, difficult] }
    - { text: Complete., items: [A mountain is ___ than a hill. (high), This is the ___ game of all. (exciting)] }
    - { text: Compare these animals in three sentences., image: 🐪 🐐 🐢 }
