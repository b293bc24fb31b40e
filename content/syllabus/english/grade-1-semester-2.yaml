sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/01/english-p2.content.json (extracted text, without pictures or audio)
  - malshantti/abboud-math at 0cba8e4d02, g1/english/content.js and reviews/35-english-book-verification.md (notes)
rows:
  - id: 10-1
    unit: 10
    unitTitle: Let's play!
    title: Let's play!
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Name and count toys
      - Ask where a toy is and answer with here or there
    grammar: Where's my …? Here! / There! A number with a plural in -s.
    spelling: No new letters; a c e o d g q are copied again. Pupils find k, y, o, b, t and l in the toy words and read their plurals.
    vocabulary: [ball, balloon, doll, kite, skates, yo-yo, here, there, thank you]
  - id: 11-1
    unit: 11
    unitTitle: Transport
    title: Transport
    page: 10
    kind: lesson
    parts: 2
    letters: i l t
    skills:
      - Name vehicles
      - Ask how many and answer with 1 to 10
    grammar: How many …? How many … and …? The answer is a number. Plurals, including buses.
    spelling: Supplying the first letter of each vehicle; finding b, l and h in known words.
    vocabulary: [bike, bus, car, taxi, van, how many, and]
  - id: 12-1
    unit: 12
    unitTitle: Colours
    title: Colours
    page: 16
    kind: lesson
    parts: 2
    letters: b h p
    skills:
      - Ask and say what colour something is
      - Describe a thing with one or two colours
    grammar: What colour? A colour before its noun; two colours joined by and.
    spelling: Reading colour and noun phrases; finding v, b, u, w and r in known words.
    vocabulary: [red, blue, green, yellow, black, white, colour, umbrella]
    facts:
      - The things described are the vehicles and toys of the two earlier units.
  - id: 13-1
    unit: 13
    unitTitle: My clothes
    title: My clothes
    page: 22
    kind: lesson
    parts: 2
    letters: m n r
    skills:
      - Name clothes
      - Describe clothes by colour
    grammar: One colour, or two joined by and, before an item of clothing.
    spelling: Finding j, z, k, d and sh in known words; copying clothes and colour words.
    vocabulary: [dress, jeans, shoes, shorts, skirt, t-shirt]
  - id: 14-1
    unit: 14
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 10 to 13: toys, transport, colours and clothes'
      - Match the five known questions to their answers
    grammar: Where's my …? How many …? What colour? What's this? Who's this?
    spelling: Copying i l t b h p m n r; first letters of the colours.
  - id: 15-1
    unit: 15
    unitTitle: My bedroom
    title: My bedroom
    page: 34
    kind: lesson
    parts: 2
    letters: v w x
    skills:
      - Name things in a bedroom
      - Ask and say where something is
    grammar: What's this? It's a … Where's the …? It's in / on / under the … The … is in / on / under the …
    spelling: Finding v, w, x and ch in known words; reading the three prepositions.
    vocabulary: [bed, box, chair, door, table, window, in, on, under]
  - id: 16-1
    unit: 16
    unitTitle: In my country
    title: In my country
    page: 40
    kind: lesson
    parts: 2
    letters: j u y
    skills:
      - Name fruit that grows in Palestine
      - Describe size in four steps, from very small to very big
    grammar: What's this? It's a / an … What are these? They're … It's (very) big / small.
    spelling: Matching fruit to first letters; writing big, small and very.
    vocabulary: [apple, banana, fig, grape, lemon, olive, orange, big, small, very]
    inferred: Apple and lemon appear only as pictures with first letters; the notes name them.
  - id: 17-1
    unit: 17
    unitTitle: My friends
    title: My friends
    page: 46
    kind: lesson
    parts: 2
    letters: f k s z
    skills:
      - Introduce and describe a friend
      - Give and follow simple instructions
    grammar: This is my friend … I'm / He's / She's tall / short. Imperatives.
    spelling: Writing he, she, up and down.
    vocabulary: [friend, tall, short, he, she, stand up, sit down, jump up and down]
  - id: 18-1
    unit: 18
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - 'Revise units 15 to 17: the bedroom, positions, size and describing a friend'
    grammar: Where's the …? It's in / on / under the …
    inferred: The extracted text has the first two pages; the rest is from the notes.
