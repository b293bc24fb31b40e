sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/03/english-p2.content.json (extracted text, without pictures or audio)
  - malshantti/abboud-math at 0cba8e4d02, g3/english/content-p2.js (notes)
rows:
  - id: 10-1
    unit: 10
    unitTitle: What's the time?
    title: What's the time?
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Name the days of the week
      - Tell the time in whole hours
      - Say when daily things happen
    grammar: What day is it? It's … What's the time? It's … o'clock. When do you / does he …? I get up / He gets up at … o'clock.
    spelling: The days, with capitals; number words from one to twelve.
    vocabulary:
      [
        Sunday,
        Monday,
        Tuesday,
        Wednesday,
        Thursday,
        Friday,
        Saturday,
        o'clock,
        eleven,
        twelve,
        have breakfast,
        have lunch,
        have dinner,
        get up,
        go to school,
        go to bed,
      ]
    facts:
      - The listening is a child's day by the clock. The book's week starts on Sunday.
  - id: 11-1
    unit: 11
    unitTitle: At the playground
    title: At the playground
    page: 10
    kind: lesson
    parts: 2
    skills:
      - Name playground equipment and say who likes what
      - Make a suggestion
    grammar: Let's go on the …, but in the sandpit. He / She likes, They like the … He's / She's / They're on / in the …
    spelling: Missing letters and anagrams of the six equipment words.
    vocabulary: [slide, swings, seesaw, roundabout, sandpit, climbing frame, up, down, round, over, under]
    facts:
      - Children choose what to play on; a song acts out the movements.
    inferred: Over and under come from the notes.
  - id: 12-1
    unit: 12
    unitTitle: Open Day
    title: Open Day
    page: 16
    kind: lesson
    parts: 2
    skills:
      - Say what pupils do at the school's Open Day
    grammar: What do you do at …? Present simple, with -s after he and she and none after I, you, we and they.
    spelling: Joining each verb to its object; ordering sentences; a crossword of the verbs.
    vocabulary:
      [Open Day, dance dabka, play music, act in a play, paint, draw pictures, show our work, sing, painting]
    facts:
      - In the listening a girl shows her parents her classroom and its paintings.
  - id: 13-1
    unit: 13
    unitTitle: I'm wearing a scarf
    title: I'm wearing a scarf
    page: 22
    kind: lesson
    parts: 2
    skills:
      - Say what someone is wearing
      - Say where someone is going
    grammar: What are you / What's he / she wearing? I'm / He's / She's wearing …, with a before singulars only. Where's he / she going? He's / She's going to + place.
    spelling: Anagrams of clothes; writing a colour with an item.
    vocabulary:
      [scarf, jacket, shirt, trousers, tracksuit, trainers, slippers, pink, purple, wearing, going, outdoors]
    facts:
      - 'Clothes are matched to the weather and to destinations: a party, bed, the park, the beach, the swimming pool. Earlier clothes and colours are revised.'
  - id: 14-1
    unit: 14
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 10 to 13: days, times, the playground, Open Day and clothes'
    grammar: When do / does …? At … o'clock. He's / She's wearing …, going to …
  - id: 15-1
    unit: 15
    unitTitle: They're jumping!
    title: They're jumping!
    page: 34
    kind: lesson
    parts: 2
    skills:
      - Say what one does in free time
      - Say what people are doing now
    grammar: "Present simple for habits (What does he do?), then the present continuous: What are you / they doing? What's he / she doing? I'm / He's / She's / They're + -ing."
    spelling: Anagrams of the verbs; -ing forms, including running and swimming.
    vocabulary: [run, jump, fly a kite, play the drums, listen to music, play computer games, free time]
  - id: 16-1
    unit: 16
    unitTitle: I'm Palestinian
    title: I'm Palestinian
    page: 40
    kind: lesson
    parts: 2
    skills:
      - Say where someone is from and lives, and what language they speak
      - Match countries to capitals
    grammar: Where are you from? I'm from … Where do you / does she live? I live / She lives in … I'm + nationality. I speak … … is the capital of …
    spelling: Unscrambling countries and languages, which take capitals.
    vocabulary:
      [
        Palestine,
        Jordan,
        Egypt,
        Britain,
        the United States,
        Australia,
        Palestinian,
        British,
        Arabic,
        English,
        live,
        speak,
        capital,
        city,
        Jerusalem,
        Amman,
        Cairo,
        London,
        Washington,
        Canberra,
      ]
    facts:
      - In the listening a girl from Bethlehem meets a girl from London.
  - id: 17-1
    unit: 17
    unitTitle: My favourite …
    title: My favourite …
    page: 46
    kind: lesson
    parts: 2
    skills:
      - Name sports and one's favourite things
      - Express likes and dislikes with a reason
    grammar: What's your favourite …? My favourite … is … I like / don't like … He / She likes / doesn't like … Do you like …? Yes / No, it's + adjective.
    spelling: Writing the sports, and don't and doesn't.
    vocabulary:
      [
        football,
        basketball,
        volleyball,
        table tennis,
        swimming,
        sport,
        favourite,
        fun,
        great,
        easy,
        difficult,
        boring,
      ]
    facts:
      - Favourites also cover colour, toy, food and animal.
  - id: 18-1
    unit: 18
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - 'Revise units 15 to 17: actions in progress, countries and sports'
    inferred: The extracted text has the first two pages; the rest is from the notes.
