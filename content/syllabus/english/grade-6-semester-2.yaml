sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/06/english-p2.content.json (extracted text, without pictures or audio)
  - malshantti/abboud-math at 0cba8e4d02, g6/english/content.js (notes)
rows:
  - id: 10-1
    unit: 10
    unitTitle: A visit to the Dead Sea
    title: A visit to the Dead Sea
    page: 4
    kind: lesson
    parts: 3
    skills:
      - Ask and answer about experiences
      - Describe the Dead Sea and the desert
    grammar: "Present perfect questions: Have you / Has she ever + past participle? Yes, I have. / No, I haven't. Participles in -ed, and been, seen, drunk, flown, won, ridden, fallen, eaten, bought, put."
    spelling: Capitals, full stops, question marks, and the commas and apostrophes of short answers.
    vocabulary:
      [
        anywhere,
        below sea level,
        desert,
        ever,
        gazelle,
        jerboa,
        man,
        mud,
        oasis,
        palm tree,
        rock,
        salty,
        skin,
        spring,
      ]
    facts:
      - 'Reading: children look at pictures of the Dead Sea, 400 metres below sea level and too salty for fish, with its healing mud, an oasis and desert animals.'
      - 'Everyday English: Really? / Yuck! The project is a brochure.'
  - id: 11-1
    unit: 11
    unitTitle: Exciting things to do
    title: Exciting things to do
    page: 12
    kind: lesson
    parts: 3
    skills:
      - Say what one has and has never done
    grammar: Present perfect statements with have / has; never in statements against ever in questions. Participles swum, seen, ridden, slept, worn, sailed, used, camped.
    spelling: The apostrophe for missing letters (I've); making words from a set of letters.
    vocabulary: [bat, cave, coral, flippers, goggles, hedgehog, never, sail, star, sunrise, sunset, wild cat]
    facts:
      - 'Reading: four conversations about sailing, swimming under water, desert animals, riding and camping under the stars.'
      - 'Everyday English: Yes, of course! The project is a zigzag book of things one would like to do.'
  - id: 12-1
    unit: 12
    unitTitle: At the clinic
    title: At the clinic
    page: 20
    kind: lesson
    parts: 3
    skills:
      - Describe an illness
      - Say how long something has lasted
    grammar: How long have you / has he been / had …? Since with a point in time and for with a duration; have against has. Advice with should … until …
    spelling: Exclamation marks and apostrophes; the words ending in -ache.
    vocabulary:
      [
        backache,
        bug,
        cold,
        cough,
        earache,
        fever,
        flu,
        sick,
        since,
        sneeze,
        sore throat,
        stomachache,
        thirsty,
        until,
      ]
    facts:
      - 'Reading: children tell the doctor their symptoms and get advice; next day the class is nearly empty.'
      - "Everyday English: Good morning! / How long have … been sick? / There's a bug going around! The project is a survey of illnesses."
  - id: 13-1
    unit: 13
    unitTitle: Where does rain come from?
    title: Where does rain come from?
    page: 28
    kind: lesson
    parts: 3
    skills:
      - Describe a process in order
      - Ask how and why something happens
    grammar: Present simple for facts, with third-person -s and questions with does. First, then, next, in the end.
    spelling: The unit's words in a crossword; ordering sentences with a capital and a full stop.
    vocabulary: [above, air, become, change, cloud, correct, water cycle, into, rain, rise, sun, vapour]
    facts:
      - 'Reading: a teacher boils water and holds a cold spoon in the vapour, and the class explains the water cycle.'
      - "Everyday English: That's excellent! / Fantastic! The project is a cartoon strip about weather."
  - id: 14-1
    unit: 14
    unitTitle: 'Revision: Snow and the water cycle'
    title: 'Revision: Snow and the water cycle'
    page: 36
    kind: review
    skills:
      - 'Revise units 10 to 13: ever, never, since, illnesses and the water cycle'
    facts:
      - 'Story: two children visit their uncle in the mountains and build a snowman, which melts; the boy gets flu.'
    inferred: The extracted text has only the story's beginning; the rest is from the notes.
  - id: 15-1
    unit: 15
    unitTitle: Great explorers
    title: Great explorers
    page: 40
    kind: lesson
    parts: 3
    skills:
      - Give an opinion, agree and disagree
      - Name the compass directions
    grammar: I think / don't think … I agree / don't agree with …, also with thinks, agrees and doesn't. More and the most are revised.
    spelling: Completing directions and continents (Europe, Asia, Africa, North and South America); building sentences from notes.
    vocabulary: [agree, compass, direction, Earth, east, explore, explorer, ocean, south, west, woman]
    facts:
      - 'Reading: a class discusses Ibn Battuta, Jacques Cousteau and Valentina Tereshkova, the first woman in space. The book says that she walked in space, which she did not.'
      - "Everyday English: I think that's exciting! / I think it's beautiful! / I don't agree with you! The project is information cards about explorers."
  - id: 16-1
    unit: 16
    unitTitle: My friends and why I love them
    title: My friends and why I love them
    page: 48
    kind: lesson
    parts: 3
    skills:
      - Describe a friend's character and give reasons
      - Express likes, hopes and promises
    grammar: Enjoy, hate, love and don't mind with -ing; hope, want, agree and promise with to. Why …? Because …
    spelling: A word search of the unit's words; capitals and full stops.
    vocabulary:
      [
        brave,
        don't mind,
        friendly,
        generous,
        hate,
        helpful,
        honest,
        hope,
        kind,
        polite,
        promise,
        shout,
        tell lies,
      ]
    facts:
      - "Reading: children say why they love their friends. One boy's sister cannot walk and hopes to go into space."
      - "Everyday English: I agree with you. / I hope you don't mind but … / No, of course not! The project is a poster."
  - id: 17-1
    unit: 17
    unitTitle: Good manners
    title: Good manners
    page: 56
    kind: lesson
    parts: 3
    skills:
      - Say how something is done
      - Complain, ask and apologize politely
    grammar: "Adverbs of manner in -ly, answering How …?: also quietly, loudly, politely, carefully, slowly, safely, correctly. Please … / Please don't …; must and should are revised."
    spelling: Forming adverbs from adjectives, including noisily and carefully.
    vocabulary:
      [
        clearly,
        complain,
        in a hurry,
        interrupt,
        librarian,
        library,
        neighbour,
        notice,
        push in,
        queue,
        quickly,
        rudely,
        take turns,
      ]
    facts:
      - 'Reading: four scenes of bad manners: pushing into a queue, talking in a library, interrupting, and careless writing and speech.'
      - "Everyday English: Please don't push in! / Excuse me! / I'm sorry. / Please talk quietly. The project is a poster of manners."
  - id: 18-1
    unit: 18
    unitTitle: 'Revision: The farmer and the donkey'
    title: 'Revision: The farmer and the donkey'
    page: 64
    kind: review
    skills:
      - 'Revise units 15 to 17: opinions, character and adverbs'
    facts:
      - "Story: a farmer and his son follow every passer-by's advice about who should ride, and lose their donkey."
    inferred: The row rests on the notes alone.
