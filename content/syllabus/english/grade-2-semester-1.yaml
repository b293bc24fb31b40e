sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/02/english-p1.content.json (extracted text, without pictures or audio)
  - abdallah-mattour/Manhaji at b15c3cfbdb, Manhaji/docs/grade2-toc-raw.md (contents page)
rows:
  - id: 1-1
    unit: 1
    unitTitle: Hi, I'm …
    title: Hi, I'm …
    page: 4
    kind: lesson
    parts: 2
    letters: A C
    skills:
      - Give and ask for a name and an age
      - Ask who someone is
    range: Numbers 1 to 10
    grammar: What's your name? My name's / I'm … How old are you / is he / is she? I'm / He's / She's + number. Who's that boy / girl? That's …
    spelling: Pairing capitals with small letters; completing names; writing I'm, He's and She's.
    vocabulary: [hi, name, how old, boy, girl, friend, he, she, his, her, too]
  - id: 2-1
    unit: 2
    unitTitle: In the kitchen
    title: In the kitchen
    page: 10
    kind: lesson
    parts: 2
    letters: E O
    skills:
      - Say which foods oneself and others like
      - Count to 13
    range: Numbers 11 to 13
    grammar: What do you like? I like … and … What does he / she like? He / She likes …
    spelling: Pairing A C E O with small letters; copying food words. Numbers are written as digits.
    vocabulary: [kunafeh, rice, meat, fish, chicken, salad, ice cream, chocolate, eleven, twelve, thirteen]
    facts:
      - Nuts, dates, olives, melon, apples and oranges are revised.
  - id: 3-1
    unit: 3
    unitTitle: In the garden
    title: In the garden
    page: 16
    kind: lesson
    parts: 2
    letters: D G Q
    skills:
      - Name and count things in the garden
      - Say how many legs an animal has
    range: Numbers 14 to 16
    grammar: A … / It has + number + legs. A number with a plural. I like + plural.
    spelling: First letters of the garden words.
    vocabulary: [bee, bird, butterfly, flower, tree, legs, fourteen, fifteen, sixteen]
  - id: 4-1
    unit: 4
    unitTitle: My body
    title: My body
    page: 22
    kind: lesson
    parts: 2
    letters: I L T
    skills:
      - Name parts of the body and say what people have
      - Follow instructions about the body
      - Count to 20
    range: Numbers 17 to 20
    grammar: I / You / We have … He / She has … Touch / Open / Close your …
    spelling: Pairing the ten capitals so far with small letters.
    vocabulary: [ear, eye, hair, shoulder, touch, open, close, seventeen, eighteen, nineteen, twenty]
    facts:
      - Head, face, nose, mouth, hand, finger and leg are revised.
      - The capitals B H P come only in the revision unit that follows, which has no lesson of its own.
  - id: 5-1
    unit: 5
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    letters: B H P
    skills:
      - 'Revise units 1 to 4: name and age, food, the garden, the body and the numbers to 20'
    spelling: First letters of body, food and drink words, including sh and ch.
  - id: 6-1
    unit: 6
    unitTitle: Jump!
    title: Jump!
    page: 34
    kind: lesson
    parts: 2
    letters: M N R
    skills:
      - Give and follow instructions, positive and negative
    grammar: Imperatives, and Don't + verb.
    spelling: Writing the instruction under its picture.
    vocabulary:
      [jump, hop, clap, open, close, come here, go there, be quiet, stand up, sit down, don't, please]
    facts:
      - Pupils play a game like Simon says.
  - id: 7-1
    unit: 7
    unitTitle: My home
    title: My home
    page: 40
    kind: lesson
    parts: 2
    letters: J U Y
    skills:
      - Name things in the living room
      - Ask and say where they are
    grammar: What's this? It's a … What can you see? I can see … Where's the …? It's in / on / under the …
    spelling: Completing sentences with the unit's nouns and prepositions.
    vocabulary: [telephone, sofa, computer, rug, TV, table, in, on, under]
  - id: 8-1
    unit: 8
    unitTitle: My town
    title: My town
    page: 46
    kind: lesson
    parts: 2
    letters: V W X
    skills:
      - Name places in town
      - Say where places and people are
    grammar: This is the … Where's the …? It's next to the …, or between the … and the … He's / She's at the …, at school, at his / her house.
    spelling: First letters of the places, including ch and sh.
    vocabulary: [mosque, church, shop, school, park, playground, house, next to, between, at]
    facts:
      - The capitals F K S Z come only in the revision unit that follows, which has no lesson of its own.
  - id: 9-1
    unit: 9
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    letters: F K S Z
    skills:
      - 'Revise units 6 to 8: instructions, the home and the town, with name and age'
    inferred: The extracted text has only the first two pages.
