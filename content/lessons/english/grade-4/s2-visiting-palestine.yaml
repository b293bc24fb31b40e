title: Visiting Palestine
semester: 2
unit: 10
unitTitle: Visiting Palestine
order: 1
printedPage: 4
image: 🧳
skills:
  - code: present-continuous
    title: وصف ما يحدث الآن (المضارع المستمرّ)
    prerequisite: 3/jobs-with-he-and-she
    tip: ليكن طفلكم مراسلًا ينقل بالإنجليزية ما يفعله كلّ فرد في البيت الآن، مثل Dad is cooking.
steps:
  - explain: لِأَصِفَ مَا يَحْدُثُ الْآنَ أَسْتَعْمِلُ am أَوْ is أَوْ are، ثُمَّ أُغَيِّرُ آخِرَ الْفِعْلِ، فَتَصِيرُ visit هَكَذَا، visiting.
    image: 🧳📸
    caption: am / is / are + visiting
  - video:
      - { explain: عَنْ نَفْسِي أَسْتَعْمِلُ am. I am visiting Jerusalem., image: 🙋🕌, caption: I am visiting Jerusalem. }
      - { explain: وَعَنْ أُخْتِي أَسْتَعْمِلُ is. She is eating dates in Jericho., image: 👧🌴, caption: She is eating dates. }
      - { explain: وَمَعَ الْجَمْعِ أَسْتَعْمِلُ are. We are swimming in Gaza., image: 🏊🏊🌊, caption: We are swimming. }
  - example: أَبِي يَشْتَرِي الصَّابُونَ فِي نَابُلُسَ الْآنَ. هُوَ مُفْرَدٌ غَائِبٌ، فَأَخْتَارُ is، وَأَقُولُ He is buying soap.
    image: 👨🧼
    caption: He is buying soap.
  - listen: A Call from Hebron
    image: 📱🍇🏺
    listenFirst: true
    sentences:
      - { speaker: Grandma, text: "Hello, Kareem! Are you still in Bethlehem?", translation: مرحبًا يا كريم! أما زلتم في بيت لحم؟ }
      - { speaker: Kareem, text: "No, Grandma. We are visiting Hebron now.", translation: لا يا جدّتي. نحن نزور الخليل الآن. }
      - { speaker: Grandma, text: "What are you doing?", translation: ماذا تفعل؟ }
      - { speaker: Kareem, text: I am watching a man. He is making a glass vase., translation: أشاهد رجلًا. إنّه يصنع مزهرية زجاجية. }
      - { speaker: Grandma, text: "And where are your parents?", translation: وأين والداك؟ }
      - { speaker: Kareem, text: "Mum is taking photos, and Dad is buying grapes for you!", translation: أمّي تلتقط الصور، وأبي يشتري لكِ العنب! }
    glossary:
      - watching => 👀 يُشَاهِدُ
      - vase => 🏺 مَزْهَرِيَّةٌ
      - parents => الْوَالِدَانِ
      - grapes => 🍇 عِنَبٌ
  - choose: Which city is the family visiting now?
    sentence: 2
    correct: Hebron
    incorrect:
      - Bethlehem => سألت الجدّة عن بيت لحم، فأجاب كريم بالنفي.
      - Jerusalem => القدس وردت في الفيديو، لا في المكالمة.
    hint: نستمع إلى المدينة التي تسبق كلمة now.
    solution: قال كريم We are visiting Hebron now، فهم في الخليل.
  - match: What is each person doing?
    sentence: 6
    pairs: [Mum => taking photos, Dad => buying grapes, The man => making a vase]
    hint: نستمع إلى الفعل الذي يأتي بعد كلّ شخص في كلام كريم.
    solution: الأمّ تلتقط الصور، والأب يشتري العنب، والرجل يصنع مزهرية.
  - choose: Choose the missing word.
    caption: They ___ walking in the Old City.
    exercise: 2
    correct: are
    incorrect:
      - is => هذه للمفرد، والضمير They للجمع.
      - am => هذه مع الضمير I وحده.
    hint: كم شخصًا يمشي؛ واحد أم أكثر؟
    solution: الضمير They للجمع، فنقول They are walking.
  - choose: What is Huda doing now?
    image: 👧🧃
    caption: She is ___ orange juice.
    correct: drinking
    incorrect:
      - drink => ينقص الفعلَ نهايةٌ تدلّ على أنّه يحدث الآن.
      - drinks => هذه لما تفعله كلّ يوم، ولا تأتي بعد is.
    hint: نتذكّر كيف انتهت الأفعال في مكالمة كريم.
    solution: الفعل يحدث الآن، فنقول She is drinking orange juice.
  - order: Ask a friend about now.
    exercise: 3
    items: [What, are, you, "eating?"]
    hint: في السؤال يتقدّم الفعل المساعد على الضمير.
    solution: أداة السؤال What، ثم are، ثم you، ثم الفعل eating.
  - choose: You are writing a postcard now. Choose the correct sentence.
    image: ✍️💌
    exercise: 2
    correct: I am writing.
    incorrect:
      - I writing. => ينقص فعل مساعد بين الكلمتين.
      - I am write. => الفعل المساعد صحيح، لكنّ آخر الفعل ناقص.
      - I are writing. => كلمة are لا تأتي مع الضمير I.
    hint: نفحص جزأين؛ الفعل المساعد، ونهاية الفعل.
    solution: مع I نستعمل am، وبعدها writing.
page:
  rule: For something happening now, use am, is or are + a verb with -ing.
  example: { text: The boys are dancing dabka., image: 🕺🕺🎶 }
  exercises:
    - { text: Add -ing., items: [look, play, climb] }
    - { text: "Write am, is or are.", items: [Sami ___ reading a map., We ___ waiting for the bus.] }
    - { text: Put the words in order., items: [going / Where / he / is, she / What / buying / is] }
