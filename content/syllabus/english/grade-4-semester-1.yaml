sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/english/bookimg (page scans, without audio)
rows:
  - id: 1-1
    unit: 1
    unitTitle: A new friend
    title: A new friend
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Say how many brothers and sisters one has
      - Ask and give someone's name, job and town
      - Name a favourite hobby and colour
    grammar: How many brothers / sisters do you have? I have (no) … How old is your …? What does he / she do? He's / She's a / an … What's your favourite hobby / colour? A name with 's.
    spelling: Spelling jobs aloud and from anagrams.
    vocabulary:
      [
        brother,
        sister,
        uncle,
        aunt,
        engineer,
        housewife,
        dentist,
        doctor,
        driver,
        farmer,
        nurse,
        policeman,
        teacher,
        hobby,
        favourite,
        reading,
        drawing,
        swimming,
        dancing,
        playing football,
      ]
    facts:
      - In the listening Fiona, from London, joins Hala's class. The dictionary also lists the earlier family, colour and hobby words.
  - id: 2-1
    unit: 2
    unitTitle: Our house
    title: Our house
    page: 10
    kind: lesson
    parts: 2
    skills:
      - Name the rooms of a house
      - Say where people are and are not, and what they are doing
    grammar: Where's / Where are …? Who's in the …? What's he / she doing? The present continuous and its negative with isn't and aren't. Is / Are … in the …?
    spelling: Writing sentences with he's, she's and isn't.
    vocabulary:
      [
        bathroom,
        bedroom,
        kitchen,
        living room,
        garden,
        cooking,
        having a shower,
        playing with toys,
        reading a newspaper,
        sleeping,
        watching TV,
      ]
    facts:
      - Hala shows her house and what each relative is doing.
  - id: 3-1
    unit: 3
    unitTitle: Lost!
    title: Lost!
    page: 16
    kind: lesson
    parts: 2
    skills:
      - Name furniture and say where a lost thing is
      - Say whose something is
    grammar: I can't find my … It's in / on / under / next to / behind / in front of the … Is this your …? Yes, it is. / No, it's + name with 's. Possessive adjectives.
    spelling: Writing the furniture words, and his, her or their for a named owner.
    vocabulary:
      [
        bin,
        cupboard,
        drawer,
        shelf,
        lamp,
        desk,
        chair,
        behind,
        in front of,
        next to,
        under,
        my,
        your,
        his,
        her,
        our,
        their,
      ]
    facts:
      - In the listenings a boy looks for his things and a family tidies a messy bedroom.
  - id: 4-1
    unit: 4
    unitTitle: Shopping list
    title: Shopping list
    page: 22
    kind: lesson
    parts: 2
    skills:
      - Name containers and quantities
      - Buy things and ask the price
      - Count, add and subtract in tens
    range: Number words to twenty; tens to a hundred
    grammar: A container + of + food. We need … How many …s of …? What would you like? I'd like …, please. Anything else? How much is it? … dinars.
    spelling: Anagrams of the containers; the tens in words.
    vocabulary:
      [
        bag,
        bottle,
        can,
        carton,
        kilo,
        packet,
        pasta,
        rice,
        sweets,
        biscuits,
        lemonade,
        ten,
        twenty,
        thirty,
        forty,
        fifty,
        sixty,
        seventy,
        eighty,
        ninety,
        a hundred,
        plus,
        minus,
      ]
    facts:
      - 'A mother gives a shopping list: kilos of potatoes, cartons of milk, bags of pasta, cans of olives, packets of biscuits and bottles of lemonade.'
  - id: 5-1
    unit: 5
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 1 to 4: family, rooms, actions, positions and shopping'
  - id: 6-1
    unit: 6
    unitTitle: On Sundays I …
    title: On Sundays I …
    page: 34
    kind: lesson
    parts: 2
    skills:
      - Name school subjects and read a timetable
      - Say what one does on different days
    grammar: What subjects do we have today? On + day with -s, I have … What's your favourite subject? What do you do at the weekend? On Fridays / Saturdays I …
    spelling: Anagrams of the subjects; ordering sentences.
    vocabulary:
      [
        Arabic,
        English,
        maths,
        PE,
        religion,
        science,
        subject,
        today,
        weekend,
        go to the beach,
        go to the playground,
        listen to music,
        play basketball,
        play football,
        visit the mosque,
      ]
    facts:
      - The school week runs from Sunday to Thursday, and the weekend is Friday and Saturday.
  - id: 7-1
    unit: 7
    unitTitle: At the restaurant
    title: At the restaurant
    page: 40
    kind: lesson
    parts: 2
    skills:
      - Ask politely for things at the table
      - Order food, drinks and dessert
    grammar: Excuse me. Could I have a …, please? Yes, of course. What would you like to eat / to drink / for dessert? I'd like …, please.
    spelling: Missing vowels in the table words; the tens in words.
    vocabulary:
      [
        fork,
        glass,
        knife,
        napkin,
        spoon,
        menu,
        dessert,
        bill,
        chicken,
        meat,
        fish,
        rice,
        potatoes,
        salad,
        carrots,
        lemonade,
        juice,
        water,
        coffee,
        tea,
        cake,
        kunafeh,
        ice cream,
      ]
    facts:
      - A family orders a meal and gets the bill. The ice creams are chocolate, banana, melon and lemon. Pupils write a menu.
  - id: 8-1
    unit: 8
    unitTitle: My favourite season
    title: My favourite season
    page: 46
    kind: lesson
    parts: 2
    skills:
      - Name the seasons and their weather
      - Say what one likes and does not like to do in each
    grammar: What season is it? In + season it's … What do you like to do in …? I like / don't like to + verb. He / She likes / doesn't like to + verb.
    spelling: Completing the seasons' names; joining each verb to its object.
    vocabulary:
      [
        season,
        spring,
        summer,
        autumn,
        winter,
        snowy,
        rainy,
        sunny,
        windy,
        wet,
        dry,
        hot,
        cold,
        build a snowman,
        fly a kite,
        go on holiday,
        go outdoors,
        stay indoors,
        have a picnic,
        pick olives,
        ride my bike,
      ]
    facts:
      - Four children name a favourite season and activity, and pupils make a survey.
  - id: 9-1
    unit: 9
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - 'Revise units 6 to 8: subjects, the weekend, ordering food and the seasons'
      - Answer a short email
