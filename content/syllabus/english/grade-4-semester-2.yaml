sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/english/bookimg (page scans, without audio)
rows:
  - id: 10-1
    unit: 10
    unitTitle: Visiting Palestine
    title: Visiting Palestine
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Name places in Palestine and match sights to towns
      - Say what one is going to do, and on which day
    grammar: "Plans with going to: What are you / we going to do on + day? I'm / We're / They're going to visit / see / walk / swim …"
    spelling: Anagrams and missing letters of the towns; ordering sentences.
    vocabulary:
      [
        Akka,
        Bethlehem,
        Haifa,
        Hebron,
        Jerusalem,
        Al-Aqsa Mosque,
        the Dome of the Rock,
        the Mount of Olives,
        Al-Ibrahimi Mosque,
        Al-Jazaar Mosque,
        the Church of the Nativity,
        Mount Carmel,
        the Dead Sea,
        the old city,
        the market,
        the beach,
        the zoo,
        visit,
        see,
        walk,
        swim,
      ]
    facts:
      - A family plans a week's tour. The pairs are Akka and Al-Jazaar Mosque, Haifa and Mount Carmel, Hebron and Al-Ibrahimi Mosque, Bethlehem and the Church of the Nativity, Jerusalem and Al-Aqsa.
    inferred: Page 4 is missing from the scans; the book's dictionary supplies its words.
  - id: 11-1
    unit: 11
    unitTitle: Let's make a cake
    title: Let's make a cake
    page: 10
    kind: lesson
    parts: 2
    skills:
      - Name ingredients and kitchen things
      - Ask about amounts
      - Give and follow a recipe's instructions
    grammar: 'What do we need? We need … How much with uncountable nouns and How many with plurals; … cups of … Imperatives: Put … in, Add …, Mix with …'
    spelling: Anagrams and a crossword of the kitchen words.
    vocabulary:
      [flour, sugar, butter, eggs, milk, cake, cup, bowl, oven, spoon, fork, knife, put, add, mix, need]
    facts:
      - The listenings are recipes for a cake and chocolate cupcakes. Pupils double a recipe and list what a sandwich needs.
  - id: 12-1
    unit: 12
    unitTitle: It's 7:30
    title: It's 7:30
    page: 16
    kind: lesson
    parts: 2
    skills:
      - Tell the time in quarter hours
      - Say when something starts and finishes
    grammar: What's the time? It's + hour + o'clock / fifteen / thirty / forty-five. When does … start / finish? It starts / finishes at … The book does not use half past or quarter to.
    spelling: Times and numbers in words; starts and finishes.
    vocabulary:
      [
        o'clock,
        fifteen,
        twenty,
        twenty-five,
        thirty,
        thirty-five,
        forty,
        forty-five,
        start,
        finish,
        break,
        match,
        party,
        cartoon,
      ]
    facts:
      - The listenings compare school hours in Britain and Palestine, and give the times of a match, a cartoon and a party.
  - id: 13-1
    unit: 13
    unitTitle: Good habits
    title: Good habits
    page: 22
    kind: lesson
    parts: 2
    skills:
      - Talk about daily habits
      - Say how often one does things
    grammar: Do you …? Yes, I do. / No, I don't. How often do you …? The frequency adverb stands before the verb.
    spelling: 'Choosing -s, -es or no ending: cleans, washes, brushes, goes.'
    vocabulary:
      [
        always,
        sometimes,
        never,
        every day,
        early,
        late,
        get up,
        wash my face,
        brush my teeth,
        brush my hair,
        clean my shoes,
        clean my bedroom,
        do my homework,
        go to bed,
        help my mum,
        wash the dishes,
        wash the car,
        good,
        bad,
      ]
    facts:
      - Pupils read frequency from a week's chart of ticks.
  - id: 14-1
    unit: 14
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 10 to 13: plans, recipes, times and habits'
    grammar: going to; How much / How many; starts / finishes at; How often …?
  - id: 15-1
    unit: 15
    unitTitle: I can do it!
    title: I can do it!
    page: 34
    kind: lesson
    parts: 2
    skills:
      - Say what oneself and others can and cannot do
    grammar: What can / can't you do? I / He / She / We / They can / can't + verb. Play takes the before instruments and not before sports.
    spelling: Joining each verb to its object; anagrams; ordering sentences.
    vocabulary:
      [
        can,
        can't,
        act,
        dance,
        sing,
        swim,
        drive a car,
        ride a bike,
        make a cake,
        speak Arabic,
        play the drums,
        play the piano,
        play basketball,
        play football,
        play tennis,
        play volleyball,
      ]
    facts:
      - Classmates tell what they can do, and pupils make a survey.
  - id: 16-1
    unit: 16
    unitTitle: In my street
    title: In my street
    page: 40
    kind: lesson
    parts: 2
    skills:
      - Name shops and what they sell
      - Ask for and give a shop's position
      - Say where one went and what one bought
    grammar: "Where do you buy …? At the … Excuse me. Where's the …? It's on the left / on the right / opposite / between … The first past forms: I went to the … I bought …"
    spelling: Joining the halves of shop names; anagrams.
    vocabulary:
      [
        baker's,
        butcher's,
        greengrocer's,
        grocer's,
        book shop,
        clothes shop,
        music shop,
        on the left,
        on the right,
        opposite,
        between,
        buy,
        went,
        bought,
        yesterday,
        excuse me,
      ]
    facts:
      - The listenings are directions on a street plan and an account of shopping for bread, meat, fruit, vegetables, rice, clothes, books and CDs.
  - id: 17-1
    unit: 17
    unitTitle: On the farm
    title: On the farm
    page: 46
    kind: lesson
    parts: 2
    skills:
      - Name farm animals and say which there are
      - Say what one did in the past
    grammar: There's / There isn't a … There are / aren't … The past in -ed, with went and It was fun / great / boring.
    spelling: A word search and anagrams of the animals; sheep has no plural ending.
    vocabulary:
      [
        farm,
        cow,
        dog,
        donkey,
        duck,
        hen,
        horse,
        sheep,
        collect,
        help,
        watch,
        play,
        collected,
        helped,
        watched,
        played,
        went,
        was,
      ]
    facts:
      - A boy tells of a day on his aunt and uncle's farm.
  - id: 18-1
    unit: 18
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - 'Revise units 15 to 17: abilities, shops, directions and animals'
    grammar: can / can't; went, bought and past forms in -ed; prepositions of place.
