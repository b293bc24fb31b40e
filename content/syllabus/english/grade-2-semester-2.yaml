sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/02/english-p2.content.json (extracted text, without pictures or audio)
  - abdallah-mattour/Manhaji at b15c3cfbdb, Manhaji/docs/grade2-toc-raw.md (contents page)
rows:
  - id: 10-1
    unit: 10
    unitTitle: My hobbies
    title: My hobbies
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Say which activities oneself and others like
    grammar: What do you like? I / We like + -ing. What does he / she like? He / She likes + -ing.
    spelling: Writing the activity words; choosing the pronoun that fits like or likes. This semester introduces no letters; tracing moves on to whole words.
    vocabulary: [playing football, playing with friends, dancing, drawing, reading, singing, swimming]
  - id: 11-1
    unit: 11
    unitTitle: Transport
    title: Transport
    page: 10
    kind: lesson
    parts: 2
    skills:
      - Name and describe means of transport
      - Tell one from several with this and these
    grammar: What's this? It's a … The … is (very) fast / slow. This … is … These …s are …
    spelling: Tracing no, yes, your, down, up. Ordering four-word sentences.
    vocabulary: [ship, plane, train, bus, van, car, bike, fast, slow, big, small, very, this, these]
  - id: 12-1
    unit: 12
    unitTitle: Let's find out!
    title: Let's find out!
    page: 16
    kind: lesson
    parts: 2
    skills:
      - Name classroom things and say what one can see
      - Ask and say where things are
    grammar: What can you see? I can see a / an … Where's the …? It's in / on / under / next to the …, or between the … and the …
    spelling: Tracing I'm, me, my.
    vocabulary: [flag, pen, keyboard, mouse, ruler, eraser, crayon, in, on, under, next to, between]
    facts:
      - The mouse is a computer mouse. Living-room words are revised as places.
  - id: 13-1
    unit: 13
    unitTitle: Let's go shopping!
    title: Let's go shopping!
    page: 22
    kind: lesson
    parts: 2
    skills:
      - Ask for clothes in a shop
      - Describe clothes by colour
    grammar: I'd like a new … with a singular; I'd like new … with a plural. The … is / are + colour.
    spelling: Tracing you, we, he, she. A word search of clothes.
    vocabulary: [sweater, socks, hat, pyjamas, boots, shirt, new, please, here you are, thank you]
    facts:
      - Jeans, shoes, t-shirt, dress, shorts, skirt and the colours are revised.
  - id: 14-1
    unit: 14
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 10 to 13: hobbies, transport, positions and shopping'
    grammar: like / likes; This … is / These … are; I'd like …; in, on, under, next to, between, at.
    spelling: Completing the alphabet in small and capital letters.
  - id: 15-1
    unit: 15
    unitTitle: Guess who?
    title: Guess who?
    page: 34
    kind: lesson
    parts: 2
    skills:
      - Name members of the extended family
      - Describe height, hair and eyes, and guess who is described
    grammar: This is my … I'm / He's / She's (very) tall / short. I have, He / She has + colour + hair and + colour + eyes.
    spelling: Tracing come, go.
    vocabulary:
      [grandfather, grandmother, cousin, dad, mum, brother, sister, blonde, brown, hair, eyes, tall, short]
  - id: 16-1
    unit: 16
    unitTitle: My country
    title: My country
    page: 40
    kind: lesson
    parts: 2
    skills:
      - Name features of the country
      - Ask and say where people are from
    grammar: What's this / that? It's a … Where are you from? I'm / We're from … Where's he / she from? He's / She's from …
    spelling: Tracing a, an. Unscrambling the towns' names.
    vocabulary:
      [
        mountain,
        river,
        town,
        tree,
        flower,
        the sea,
        country,
        Palestine,
        Jerusalem,
        Bethlehem,
        Gaza,
        Haifa,
        Hebron,
        Nablus,
      ]
    facts:
      - The six towns are shown on a map.
  - id: 17-1
    unit: 17
    unitTitle: Happy birthday!
    title: Happy birthday!
    page: 46
    kind: lesson
    parts: 2
    skills:
      - Talk about a birthday
      - Say how one feels
    grammar: How do you feel? I feel happy / sad. Age, numbers and colours are revised.
    spelling: Tracing in, big.
    vocabulary: [birthday, party, cake, candles, balloons, present, happy, sad, feel, Happy birthday!]
  - id: 18-1
    unit: 18
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - Revise units 10 to 17, beginning with family, appearance and where people are from
    spelling: Tracing on, up, all, small.
    inferred: The extracted text has only the first two pages.
