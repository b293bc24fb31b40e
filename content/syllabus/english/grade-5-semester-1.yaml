sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/english/bookimg (page scans, without audio)
rows:
  - id: 1-1
    unit: 1
    unitTitle: New friends
    title: New friends
    page: 4
    kind: lesson
    parts: 3
    skills:
      - Introduce oneself and one's family
      - Ask and say what people like doing
    grammar: 'Present simple: third-person -s, am / is / are, has / have, do not / does not. What do you like doing? I like + -ing. Word order in questions.'
    spelling: A question starts with a capital and ends with a question mark.
    vocabulary: [class, parent, twin, race, work, art, email, film, cinema, internet]
    facts:
      - 'Reading: Ben, from Britain, joins the class of the eleven-year-old twins Omar and Rania. He has a sister, Amy, and his father is an engineer in Ramallah. These four children recur in grades 5 and 6.'
      - 'Everyday English: Good morning. / Hi! / Welcome to Palestine! The project is a family booklet.'
  - id: 2-1
    unit: 2
    unitTitle: Our country
    title: Our country
    page: 12
    kind: lesson
    parts: 3
    skills:
      - Describe places and people in photos
      - Tell what is happening now from what happens every day
    grammar: The present continuous, in full and short forms, against the present simple. Is against are.
    spelling: Capitals for sentences and names, and full stops; -ing forms such as sitting and writing.
    vocabulary:
      [photo, stadium, building, father, mother, people, cable car, famous, valley, hiking, boat, wheel]
    facts:
      - "Reading: the children share photos of the Dome of the Rock, Jericho's cable car and Deir Qruntul, Wadi al-Qilt, London's Olympic Stadium and a bus that goes on water."
      - "Everyday English: What's that? / Who's this? The project is a poster of people and places."
  - id: 3-1
    unit: 3
    unitTitle: Mini-Olympics
    title: Mini-Olympics
    page: 20
    kind: lesson
    parts: 3
    skills:
      - Give positions with ordinal numbers
      - Describe a race and read its results
    grammar: Who's first in the … race? He / She is or comes + ordinal. The present continuous. Can + verb + distance + in + minutes.
    spelling: Ordinals from 1st to 12th in words; running, swimming, taking.
    vocabulary:
      [
        metre,
        minute,
        first,
        second,
        third,
        fourth,
        fifth,
        sixth,
        seventh,
        eighth,
        ninth,
        tenth,
        eleventh,
        twelfth,
      ]
    facts:
      - 'Reading: a sports day with running, swimming and egg-and-spoon races. The listening adds long jump, hopping and skipping.'
      - 'Everyday English: Well done! / Look! / Come on! The project is racing paper frogs.'
  - id: 4-1
    unit: 4
    unitTitle: Holidays in Palestine
    title: Holidays in Palestine
    page: 28
    kind: lesson
    parts: 3
    skills:
      - Name and order the months and match them to seasons
      - Say what people do in each
    grammar: Present simple for habits, with -s and -es, against the continuous. In + month; from … to …; want to + verb. Joining with and.
    spelling: The months, with capitals, from anagrams.
    vocabulary:
      [
        January,
        February,
        March,
        April,
        May,
        June,
        July,
        August,
        September,
        October,
        November,
        December,
        month,
        year,
      ]
    facts:
      - "Reading: the year's holidays and weather: the beach in summer, an aunt's farm in February, kites and olives in autumn, flowers in spring. The listening tells when fruit is picked, and a chant how long the months are."
      - 'Everyday English: Oh good! / Great! The project is a booklet of seasons.'
  - id: 5-1
    unit: 5
    unitTitle: 'Revision: The tortoise and the rabbit'
    title: 'Revision: The tortoise and the rabbit'
    page: 36
    kind: review
    skills:
      - 'Revise units 1 to 4: the two present tenses, ordinals and months'
    facts:
      - 'Story: the fast rabbit sleeps during the race and the tortoise comes first.'
  - id: 6-1
    unit: 6
    unitTitle: Basketball
    title: Basketball
    page: 40
    kind: lesson
    parts: 3
    skills:
      - Describe and compare two people or things
    grammar: Comparatives in -er with than. Who's …er than …? You need to be + adjective.
    spelling: Fatter, thinner, bigger, heavier, wider. Ordering questions, with a capital and a question mark.
    vocabulary: [fat, thin, heavy, light, high, low, young, wide, strong, throw, long, clever]
    facts:
      - 'Reading: basketball, who can play it, and a tall American player with whom the boys compare themselves. Pupils compare boats by length, weight and time.'
      - "Everyday English: It's great fun. / Hey! / He's amazing! The project is a card game."
  - id: 7-1
    unit: 7
    unitTitle: Things around us
    title: Things around us
    page: 48
    kind: lesson
    parts: 3
    skills:
      - Compare three things
      - Choose between things
    grammar: Superlatives with the …est; more and the most with long adjectives; comparative against superlative. Which … do you like?
    spelling: Biggest, widest, dirtier, dirtiest, earlier.
    vocabulary: [TV programme, news, expensive, cheap, beautiful, most, more, warm, cool, which, dirty, clean]
    facts:
      - 'Reading: four scenes about sports programmes, house prices, the green bee-eater of Palestine, and choosing a car.'
      - "Everyday English: It's not cheap! / What a beautiful …! The project is a poster about Palestine."
  - id: 8-1
    unit: 8
    unitTitle: What I like doing and why
    title: What I like doing and why
    page: 56
    kind: lesson
    parts: 3
    skills:
      - State and compare preferences
      - Make suggestions and requests
    grammar: Good, better, best and bad, worse, worst, beside the regular forms. Which is …, … or …? Let's … Can you give me …, please?
    spelling: A table of comparative and superlative forms; punctuating questions with which and or.
    vocabulary: [interesting, exciting, ask, answer, or, healthy, best, idea, better, worse, worst, give]
    facts:
      - 'Reading: ideas for outings to Qalqilya zoo and Gaza, football in bad weather, and washing the car.'
      - "Everyday English: Let's go to … / Can you give me …, please? / Oh, sorry! The project is a brochure of healthy sports or food."
  - id: 9-1
    unit: 9
    unitTitle: 'Revision: The cats and the monkey'
    title: 'Revision: The cats and the monkey'
    page: 64
    kind: review
    skills:
      - 'Revise units 6 to 8: comparatives and superlatives'
    facts:
      - 'Story: two cats quarrel over the bigger piece of cheese, and the monkey who evens the pieces eats both.'
