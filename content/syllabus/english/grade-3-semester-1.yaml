sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/03/english-p1.content.json (extracted text, without pictures or audio)
  - malshantti/abboud-math at 0cba8e4d02, g3/english/content.js (notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: All about me
    title: All about me
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Greet someone and ask how they are
      - Give the name, age and town of oneself and others
      - Describe hair and eyes
    grammar: How are you? Fine, thanks. What's your / his / her name? How old are you / is he / is she? Where are you / Where's he / she from? His / Her against He's / She's. He / She has … hair and … eyes.
    spelling: Spelling names and towns aloud, after How do you spell it?
    vocabulary:
      [
        good morning,
        good afternoon,
        fine,
        thanks,
        name,
        from,
        his,
        her,
        new,
        class,
        spell,
        hair,
        eyes,
        Bethlehem,
        Gaza,
        Haifa,
        Jerusalem,
        Nablus,
        Ramallah,
      ]
    facts:
      - In the listening a teacher meets his class and new pupils are introduced.
  - id: 2-1
    unit: 2
    unitTitle: He's a doctor
    title: He's a doctor
    page: 10
    kind: lesson
    parts: 2
    skills:
      - Name jobs
      - Talk about relatives and how many one has
    grammar: What's his / her job? He's / She's a … Who's he / she? He's / She's my … How many … do you have? I have …
    spelling: Number words from one to five; ordering sentences.
    vocabulary:
      [
        doctor,
        nurse,
        teacher,
        farmer,
        policeman,
        dentist,
        driver,
        job,
        aunt,
        uncle,
        cousin,
        one,
        two,
        three,
        four,
        five,
      ]
    facts:
      - Relatives are matched to jobs and placed on a family tree; the earlier family words are revised.
  - id: 3-1
    unit: 3
    unitTitle: At the market
    title: At the market
    page: 16
    kind: lesson
    parts: 2
    skills:
      - Buy food and understand its price
      - Say what food one likes and dislikes
    grammar: I'd like … and …, please. Here you are. That's … dinars. What food do you like? I like / don't like … This is a / an …
    spelling: Singular and plural food words, including potatoes and tomatoes.
    vocabulary:
      [
        apples,
        bananas,
        carrots,
        figs,
        grapes,
        melons,
        onions,
        oranges,
        potatoes,
        tomatoes,
        biscuits,
        chips,
        dinars,
      ]
    facts:
      - The listenings are market dialogues. Pupils add three prices of 2 to 9 dinars.
  - id: 4-1
    unit: 4
    unitTitle: At the zoo
    title: At the zoo
    page: 22
    kind: lesson
    parts: 2
    skills:
      - Name zoo animals
      - Describe an animal's size, colour, speed and legs, and solve riddles
    grammar: I can see a / an … It's (very) big / small. It has four / no legs. What colour is the …? How many … are there? There are …
    spelling: Number words from one to ten; colour words.
    vocabulary:
      [
        elephant,
        fox,
        giraffe,
        monkey,
        snake,
        tiger,
        zoo,
        grey,
        brown,
        orange,
        fast,
        slow,
        six,
        seven,
        eight,
        nine,
        ten,
      ]
  - id: 5-1
    unit: 5
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 1 to 4: personal details, jobs, shopping, likes and animals'
  - id: 6-1
    unit: 6
    unitTitle: I don't feel well
    title: I don't feel well
    page: 34
    kind: lesson
    parts: 2
    skills:
      - Say what hurts
      - Give and understand advice
    grammar: "What's the matter? I don't feel well. My … hurts with a singular, and hurt with a plural. Advice in the imperative: Go to …, Take this …, Have a …"
    spelling: The plurals teeth and feet.
    vocabulary:
      [
        head,
        stomach,
        back,
        tooth,
        teeth,
        foot,
        feet,
        hurt,
        medicine,
        have a rest,
        go to bed,
        go to the doctor,
        go to the dentist,
      ]
    facts:
      - The listenings are dialogues between unwell children and someone who advises them. Earlier body words are revised.
  - id: 7-1
    unit: 7
    unitTitle: My day
    title: My day
    page: 40
    kind: lesson
    parts: 2
    skills:
      - Describe a daily routine
      - Say in which part of the day one does things
    grammar: Present simple with I and we. What do you do in the …? When do you …? In the morning / afternoon / evening, but at night.
    spelling: Ordering sentences; writing the parts of the day.
    vocabulary:
      [
        get up,
        go to school,
        do homework,
        watch cartoons,
        play computer games,
        go to bed,
        morning,
        afternoon,
        evening,
        night,
      ]
    facts:
      - Pupils survey the class and colour a chart.
  - id: 8-1
    unit: 8
    unitTitle: It's sunny
    title: It's sunny
    page: 46
    kind: lesson
    parts: 2
    skills:
      - Describe the weather
      - Say where people are
    grammar: What's the weather (at the …)? It's … at the … Where is he / she? Where are they? He's / She's / They're at / in / on / under / next to …
    spelling: Writing the weather words, four of which end in -y.
    vocabulary:
      [
        sunny,
        rainy,
        windy,
        cloudy,
        hot,
        cold,
        weather,
        beach,
        swimming pool,
        park,
        zoo,
        playground,
        river,
        sand,
        garden,
        at home,
        at school,
      ]
  - id: 9-1
    unit: 9
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - Revise units 1 to 8, beginning with family, jobs, likes and personal details
    inferred: The extracted text has only the first two pages.
