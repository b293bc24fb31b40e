sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/english/bookimg (page scans, without audio)
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/05/english-p2.content.json (extracted text, for page 4)
rows:
  - id: 10-1
    unit: 10
    unitTitle: Ben and Amy's holiday
    title: Ben and Amy's holiday
    page: 4
    kind: lesson
    parts: 3
    skills:
      - Tell what happened on a holiday
      - Tell past actions from present ones
    grammar: 'Past simple: -ed, and was / were, went, got, wore, took, did, slept, wrote. What did you do yesterday? against What are you doing now? By with transport; for with a duration.'
    spelling: Turning -ing forms into past forms. A sentence starts with a capital, and an answer keeps its question's tense.
    vocabulary: [wedding, marry, look like, princess, also, about, hour, all, again, for, by, palace]
    facts:
      - "Reading: Ben and Amy show photos of their aunt's summer wedding in Scotland, a six-hour drive away, and of a boat race; Amy shows a storybook about a princess."
      - "Everyday English: Oh no! / Oh look, there's …! The project is postcards."
  - id: 11-1
    unit: 11
    unitTitle: The wolf's shoes
    title: The wolf's shoes
    page: 12
    kind: lesson
    parts: 3
    skills:
      - Follow a story and order its events
      - Retell it in the past
    grammar: "Past simple in a story: heard, hid, saw, took, put, bought, went, got, laughed, looked for; didn't + verb; was against were."
    spelling: The unit's words in a crossword; capitals and full stops.
    vocabulary: [wolf, hear, road, hide, both, look for, with, laugh, end, greedy, nothing, angry]
    facts:
      - 'Reading: a folk tale. A wolf leaves first one shoe and then the other on the road; when the farmer goes back for the first, the wolf takes his goat.'
      - 'Everyday English: Once upon a time … / Lucky for me! / I have an idea! / In the end … The project is a story book.'
  - id: 12-1
    unit: 12
    unitTitle: Omar and Rania's visit to Qalqilya
    title: Omar and Rania's visit to Qalqilya
    page: 20
    kind: lesson
    parts: 3
    skills:
      - Tell of a trip in order
      - Ask and answer yes-or-no questions about the past
    grammar: Did you …? Yes, I did. / No, I didn't. Past forms drove, sang, thought, gave, said, couldn't. These against those; some against any; us and them.
    spelling: Rewriting present sentences with the right past ending, a capital and a full stop.
    vocabulary: [any, then, some, us, last, those, out, them, move, fruit, vegetable, plant]
    facts:
      - "Reading: a family's weekend trip, with a traffic jam, Qalqilya zoo, the cold pools of Wadi al Badan and dinner at a restaurant."
      - 'Everyday English: Keep calm! / Of course! The project is a brochure about Palestine.'
  - id: 13-1
    unit: 13
    unitTitle: Ben's blog
    title: Ben's blog
    page: 28
    kind: lesson
    parts: 3
    skills:
      - Read and write a short blog about past events
      - Replace a name with the right pronoun
      - Give an opinion
    grammar: Object pronouns me, him, her, them against subject pronouns. Past forms told, broke, won, wrote, took, put. I think … is …
    spelling: Correcting pronouns, capitals and full stops.
    vocabulary: [tell, blog, him, break, hospital, busy, nice, moon, mirror, too, place, after]
    facts:
      - "Reading: Ben's blog tells how he broke his leg at a football game, and shows photos of the moon on the sea and of two families at a restaurant."
      - "Everyday English: Better, thanks. / It's beautiful. / Wow! The project is a blog."
  - id: 14-1
    unit: 14
    unitTitle: 'Revision: The princess and the three friends'
    title: 'Revision: The princess and the three friends'
    page: 36
    kind: review
    skills:
      - 'Revise units 10 to 13: the past simple, pronouns and prepositions'
    facts:
      - 'Story: three friends save a sick princess with a mirror, a flying rug and an apple. She marries the one who gave up all he had.'
  - id: 15-1
    unit: 15
    unitTitle: The 'Best of Palestine' tour
    title: The 'Best of Palestine' tour
    page: 40
    kind: lesson
    parts: 3
    skills:
      - Read an itinerary
      - Talk about plans
    grammar: Am / is / are going to + verb, against the past and the present continuous. What / When / Where … going to …? Before and after.
    spelling: Completing sentences with him, her or them, and restoring capitals.
    vocabulary: [next, tour, arrive, meet, travel, ruin, before, float, leave, near, tomorrow, our]
    facts:
      - "Reading: a family's day-by-day plan for October, through Jerusalem, Ramallah and Ein Kenya, Nablus and Sabastiya, Jenin, Jericho and the Dead Sea, Bethlehem, Hebron and Gaza."
      - "Everyday English: I can't wait! / I'm so excited! The project is an itinerary."
  - id: 16-1
    unit: 16
    unitTitle: Can I use it?
    title: Can I use it?
    page: 48
    kind: lesson
    parts: 3
    skills:
      - Ask for and give permission
      - Explain how to use a device
    grammar: Can I …, please? Sure! / OK. / Here you are. Instructions with you + verb or the imperative, ordered by first and next. Going to and the past (chose) are revised.
    spelling: The unit's words in a crossword and in sentences.
    vocabulary:
      [laptop, screen, turn on, use, click, choose, borrow, press, button, try, remote control, mobile phone]
    facts:
      - "Reading: a computer's parts, and children asking to use a laptop, a mobile phone and the television."
      - 'Everyday English: Sure! / Can I try …, please? The project is a poster of machines.'
  - id: 17-1
    unit: 17
    unitTitle: What will happen?
    title: What will happen?
    page: 56
    kind: lesson
    parts: 3
    skills:
      - Make and ask about predictions
    grammar: Will and won't + verb; There will be …; What / Where / How will …? The future against the present simple.
    spelling: The unit's words in sentences, among them the compounds of space.
    vocabulary:
      [
        robot,
        rescue,
        future,
        everyone,
        spacesuit,
        planet,
        spaceship,
        scientist,
        science lab,
        outer space,
        grow,
      ]
    facts:
      - 'Reading: predictions for a hundred years from now, with robot rescuers, life on the moon, space travel and learning at home.'
      - "Everyday English: That sounds so cool! / That's amazing! The project is a report on the future."
  - id: 18-1
    unit: 18
    unitTitle: 'Revision: A rescue'
    title: 'Revision: A rescue'
    page: 64
    kind: review
    skills:
      - 'Revise units 15 to 17: going to, will, permission and devices'
    facts:
      - 'Story: a scientist in Finland, ill and locked in her laboratory, sends an email; a boy in the USA reads it and the police rescue her.'
