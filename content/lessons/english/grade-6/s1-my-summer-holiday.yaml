title: My summer holiday
semester: 1
unit: 1
unitTitle: My summer holiday
order: 1
printedPage: 4
image: ☀️
skills:
  - code: past-questions-and-negatives
    title: السؤال والنفي في الماضي البسيط
    prerequisite: 5/irregular-past-verbs
    tip: ليُجرِ طفلكم معكم مقابلة عن عطلة من طفولتكم بثلاثة أسئلة تبدأ بكلمة Did، ثم يخبركم بشيء لم يفعله هذا الصيف.
steps:
  - explain: To ask about the past, use did. To say no, use didn't. These words show the past, so the main verb keeps its base form.
    image: ☀️📅❓
    caption: Did you go? I didn't go.
  - example: Hiba bought a hat. The base form of bought is buy. So we ask, did Hiba buy a hat? Yes, but she didn't buy sunglasses.
    image: 👒✅ 🕶️❌
    caption: She bought … / Did she buy …? / She didn't buy …
  - listen: The Best Roof in Tulkarm
    image: 🏠🌙🔭
    listenFirst: true
    sentences:
      - { speaker: Rasha, text: "I went to Amman this summer. Did you travel, Yousef?", translation: ذهبتُ إلى عمّان هذا الصيف. هل سافرتَ يا يوسف؟ }
      - { speaker: Yousef, text: "No, I didn't. I stayed in Tulkarm with my grandparents.", translation: لا. بقيتُ في طولكرم مع جدّي وجدّتي. }
      - { speaker: Rasha, text: "Did you feel bored?", translation: هل شعرتَ بالملل؟ }
      - { speaker: Yousef, text: Not at all! Grandpa and I made a garden on the roof., translation: لا، إطلاقًا! أنشأتُ أنا وجدّي حديقة على السطح. }
      - { speaker: Rasha, text: "What did you plant?", translation: ماذا زرعتما؟ }
      - { speaker: Yousef, text: "Mint, tomatoes and melons, but the melons didn't grow.", translation: النعناع والبندورة والشمّام، لكنّ الشمّام لم ينمُ. }
      - { speaker: Rasha, text: "And what did you do in the evenings?", translation: وماذا كنتم تفعلون في المساء؟ }
      - { speaker: Yousef, text: "We sat under the stars, and Grandma told us stories.", translation: كنّا نجلس تحت النجوم، وتحكي لنا جدّتي الحكايات. }
    glossary:
      - stayed => بَقِيَ
      - bored => 🥱 شَاعِرٌ بِالْمَلَلِ
      - roof => سَطْحُ الْبَيْتِ
      - grow => 🌱 يَنْمُو
  - choose: Did Yousef travel this summer?
    sentence: 2
    correct: No, he didn't.
    incorrect:
      - Yes, he did. => It was Rasha who went to Amman.
      - No, he doesn't. => Doesn't is for the present. The summer is over.
    hint: Listen to his first answer, and look at the first word of the question.
    solution: He stayed in Tulkarm. The question starts with Did, so we answer, "No, he didn't."
  - choose: What went wrong in the roof garden?
    sentence: 6
    correct: They got no melons.
    incorrect:
      - They got no tomatoes. => He names tomatoes, but not as the problem.
      - Yousef felt bored. => Rasha asked about that, and he said, "Not at all!"
    hint: Listen for "but" and "didn't".
    solution: Yousef says, "The melons didn't grow."
  - match: Match the holiday questions and answers.
    exercise: 3
    pairs:
      - Where did you go? => To Jericho.
      - When did you go? => In August.
      - How did you go? => By bus.
      - Who did you meet? => My cousins.
    hint: Only the question word tells you what kind of answer you need.
    solution: Where asks for a place, when for a time, how for a way and who for people.
  - choose: Choose the missing word.
    caption: We didn't ___ in the sea.
    exercise: 2
    correct: swim
    incorrect:
      - swam => Didn't already shows the past. We do not show it twice.
      - swimming => An -ing verb does not follow didn't.
    hint: Think of what happened to "bought" after didn't.
    solution: After didn't, use the base form. We didn't swim in the sea.
  - order: Ask a friend about the holiday.
    exercise: 3
    items: [What, did, you, eat, "there?"]
    hint: The person stands between the helping verb and the main verb.
    solution: Question word, did, person, base verb. What did you eat there?
  - choose: Change this sentence into a question.
    caption: Sami saw a camel.
    correct: Did Sami see a camel?
    incorrect:
      - Did Sami saw a camel? => This shows the past twice. Only one word needs to show it.
      - Does Sami see a camel? => This asks about the present, but saw is past.
      - Saw Sami a camel? => In English, the main verb cannot start this question.
    hint: You need a helping verb and the base form of saw.
    solution: Start with Did, and change saw to see. Did Sami see a camel?
  - homeTask: Ask an older person about a summer when they were young. In English, write two of your questions and their answers.
    image: 👵💬📝
page:
  rule: Did + person + base verb? Person + didn't + base verb.
  example: { text: "They flew a kite. Did they fly a kite? They didn't fly a kite.", image: 🪁 }
  exercises:
    - { text: Make questions with Did., items: [She took photos., They made ice cream.] }
    - { text: Make these sentences negative., items: [I got up early., He rode a horse.] }
    - { text: Answer about your summer., items: ["What did you read?", "Who did you play with?"] }
