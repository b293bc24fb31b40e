sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/06/english-p1.content.json (extracted text, without pictures or audio)
  - malshantti/abboud-math at 0cba8e4d02, g6/english/content.js (notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: My summer holiday
    title: My summer holiday
    page: 4
    kind: lesson
    parts: 3
    skills:
      - Tell and ask about a holiday or an accident
    grammar: 'Past simple: -ed, and fell, broke, went, got, had, came, swam. Questions with What / Where / When / Who / How did …?'
    spelling: A capital, a full stop and the right verb form in each sentence.
    vocabulary: [accident, awful, back, bang, call, crash, fall, miss, stairs, still, summer camp, tired]
    facts:
      - "Reading: Amy comes back from summer camp and tells how she fell down a tree house's stairs and broke her arm."
      - 'Everyday English: Welcome back! / Oh dear! / Phew! / Thank goodness! The project is a story poster.'
  - id: 2-1
    unit: 2
    unitTitle: Good friends
    title: Good friends
    page: 12
    kind: lesson
    parts: 3
    skills:
      - Tell of a problem between friends and how it ended
      - Say what a good friend does
    grammar: 'Joining sentences with but. Past simple: was / were, lent, told, left, said, gave. Someone and anyone.'
    spelling: Past forms cried, shared, invited, argued; capitals and full stops.
    vocabulary:
      [anyone, argue, but, cry, give back, go away, invite, lend, problem, quiz, share, someone, understand]
    facts:
      - 'Reading: Rania is upset that a friend has not returned her book, and Ben that a boy sent him away; both pairs make up.'
      - "Everyday English: What happened? / Go away! / I'm sorry. The project is a quiz."
  - id: 3-1
    unit: 3
    unitTitle: Summer adventures
    title: Summer adventures
    page: 20
    kind: lesson
    parts: 3
    skills:
      - Say what was going on when something happened
      - Give dates
    grammar: Past continuous (was / were + -ing) + when + past simple. What was he doing? On the + ordinal + of + month; from the … to the …
    spelling: Ordinals in words and in figures with -th and -st; joining sentences with when.
    vocabulary:
      [
        thirteenth,
        fourteenth,
        fifteenth,
        sixteenth,
        seventeenth,
        eighteenth,
        nineteenth,
        twentieth,
        twenty-first,
        thirtieth,
        adventure,
        burst,
        chase,
        turn over,
        when,
      ]
    facts:
      - 'Reading: summer mishaps with their dates: a boat turns over, a wolf chases sheep, tyres burst, a boy falls off his bike, and riders lose their way.'
      - 'Everyday English: Ouch! / How wonderful! / Oh, it did!'
  - id: 4-1
    unit: 4
    unitTitle: Films I like
    title: Films I like
    page: 28
    kind: lesson
    parts: 3
    skills:
      - Retell a film's events
      - Say what happened during another action
    grammar: While + past continuous, before or after a clause in the past simple. Was against were; past continuous questions.
    spelling: Joining sentences with while; the plural oxen.
    vocabulary: [attack, diver, fight, funny, mouse, noise, other, ox, oxen, push, safe, together, while]
    facts:
      - 'Reading: four films: a dolphin rescues a diver, a tiger attacks a lone ox, a small fish takes the food of two that fight, and a dog, cat and mouse chase each other.'
      - 'Everyday English: Poor …! / How clever! The project is a comic strip.'
  - id: 5-1
    unit: 5
    unitTitle: 'Revision: The oxen and the lion'
    title: 'Revision: The oxen and the lion'
    page: 36
    kind: review
    skills:
      - 'Revise units 1 to 4: the past simple and continuous, with when and while'
    facts:
      - 'Story: a lion cannot beat two oxen together, so he sets them quarrelling and eats each in turn.'
    inferred: The extracted text has only the first page; the rest is from the notes.
  - id: 6-1
    unit: 6
    unitTitle: Healthy food
    title: Healthy food
    page: 40
    kind: lesson
    parts: 3
    skills:
      - Ask for and give advice about food, with a reason
    grammar: Should and shouldn't + verb; Should I …? Yes, you should. Because for reasons. A little against lots of.
    spelling: Building sentences with because, a capital and a full stop.
    vocabulary:
      [
        advice,
        a little,
        because,
        bottom,
        burger,
        fizzy drink,
        fried,
        prefer,
        food pyramid,
        should,
        soup,
        sweet,
        top,
      ]
    facts:
      - 'Reading: the food pyramid, what to eat always or only sometimes, and what to take on a picnic.'
      - "Everyday English: Let me think. / It's not healthy! The project is a food poster."
  - id: 7-1
    unit: 7
    unitTitle: The olive trees of Palestine
    title: The olive trees of Palestine
    page: 48
    kind: lesson
    parts: 3
    skills:
      - Ask permission, offer help and invite
      - Talk about olives and large numbers
    grammar: May I …, please? May I help you? Would you like to …? Yes, I'd love to. Present simple for facts.
    spelling: Exclamation marks for strong feelings, beside question marks and full stops.
    vocabulary: [dish, harvest, hundred, love, may, million, north, oil, soap, thousand, useful, wise]
    facts:
      - "Reading: the twins visit their grandparents' olive farm, with trees over 150 years old, and learn about pressing oil and making soap. Olives have been grown in Palestine for over 5,000 years."
      - "Everyday English: Yes, of course. / Go ahead. / May I help you? / Yes, sure. / I'd love to help. The project is a brochure about olives."
  - id: 8-1
    unit: 8
    unitTitle: Signs around us
    title: Signs around us
    page: 56
    kind: lesson
    parts: 3
    skills:
      - Understand signs and state rules
      - Ask for and offer help politely
    grammar: Must and mustn't + verb. Could I help, please? Could you help me …, please? The past simple is revised.
    spelling: Apostrophes in mustn't, I'm and a name with 's.
    vocabulary:
      [boil, be careful, fire, garlic, grass, hungry, must, pepper, get ready, salt, sign, smell, stone]
    facts:
      - 'Reading: two families cook for a picnic and meet park signs against walking on grass, fires, picking flowers and cycling.'
      - "Everyday English: Could I help, please? / Don't walk there. / Sorry! The project is a poster of signs."
  - id: 9-1
    unit: 9
    unitTitle: 'Revision: Stone soup'
    title: 'Revision: Stone soup'
    page: 64
    kind: review
    skills:
      - 'Revise units 6 to 8: should, may, must and food words'
    facts:
      - 'Story: a wise old man boils a stone, and the townspeople each bring something until there is soup for all.'
    inferred: The row rests on the notes alone.
