sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/01/english-p1.content.json (extracted text, without pictures or audio)
  - malshantti/abboud-math at 0cba8e4d02, g1/english/content.js and reviews/35-english-book-verification.md (notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: Hello!
    title: Hello!
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Greet and say goodbye
      - Ask someone's name and give one's own
    grammar: What's your name? My name's …
    spelling: Tracing lines before writing. Units 1 to 5 print no letters or words for the pupil.
    vocabulary: [hello, hi, goodbye, bye, good morning, good afternoon, name]
    inferred: The book teaches by picture and audio. Its footer gives the aims; the words and pattern come from the notes.
  - id: 2-1
    unit: 2
    unitTitle: Let's eat!
    title: Let's eat!
    page: 10
    kind: lesson
    parts: 2
    skills:
      - Name foods
      - Count and write 1 to 3
    range: Numbers 1 to 3
    grammar: Single words, and a number with a food.
    spelling: Tracing the digits 1, 2 and 3; no letters.
    vocabulary: [bread, cheese, date, egg, melon, nut, olive, one, two, three]
    inferred: The footer gives the topic and numbers. The foods come from the notes, and the pattern from the counting tasks.
  - id: 3-1
    unit: 3
    unitTitle: Animals
    title: Animals
    page: 16
    kind: lesson
    parts: 2
    skills:
      - Name animals
      - Count and write 4 to 6
    range: Numbers 1 to 6
    grammar: Single words, and a number with an animal.
    spelling: Tracing the digits 4, 5 and 6; no letters.
    vocabulary: [cat, dog, goat, insect, kitten, lion, rabbit, zebra, four, five, six]
    inferred: The footer gives the topic and numbers. The animals come from the notes, and the pattern from the counting tasks.
  - id: 4-1
    unit: 4
    unitTitle: My body
    title: My body
    page: 22
    kind: lesson
    parts: 2
    skills:
      - Name and touch parts of the body
      - Count and write 7 to 10
    range: Numbers 1 to 10
    grammar: Single words, and a number with a part of the body.
    spelling: Tracing the numbers 7 to 10; no letters.
    vocabulary: [face, finger, hand, head, leg, mouth, nose, seven, eight, nine, ten]
    inferred: The footer gives the topic and numbers. The parts come from the notes, and the pattern from the counting tasks.
  - id: 5-1
    unit: 5
    unitTitle: Revision
    title: Revision
    page: 28
    kind: review
    skills:
      - 'Revise units 1 to 4: names, food, animals, the body and the numbers 1 to 10'
  - id: 6-1
    unit: 6
    unitTitle: My classroom
    title: My classroom
    page: 34
    kind: lesson
    parts: 2
    letters: a c
    skills:
      - Name things in the classroom
      - Ask and say what something is
    grammar: What's this? It's a …
    spelling: Telling a from c, and tracing them. Grade 1 has small letters only.
    vocabulary: [bag, board, book, desk, pencil, teacher]
    inferred: Only bag and book are printed; the other words come from the notes.
  - id: 7-1
    unit: 7
    unitTitle: My family
    title: My family
    page: 40
    kind: lesson
    parts: 2
    letters: e o
    skills:
      - Name members of the family
      - Ask and say who someone is
    grammar: Who's this? This is + name. This is my …
    spelling: Telling e from o, and both from a and c.
    vocabulary: [mum, dad, brother, sister, baby, me]
    inferred: Only mum and baby are printed; the other words come from the notes.
  - id: 8-1
    unit: 8
    unitTitle: Let's drink!
    title: Let's drink!
    page: 46
    kind: lesson
    parts: 2
    letters: d g q
    skills:
      - Name drinks
      - Ask and say what a drink is
    grammar: What's this? It's + drink, without a.
    spelling: Telling d, g and q apart, and from the earlier letters.
    vocabulary: [water, milk, tea, coffee, apple juice, orange juice]
    inferred: Only water and apple juice are printed; the other words come from the notes.
  - id: 9-1
    unit: 9
    unitTitle: Revision
    title: Revision
    page: 52
    kind: review
    skills:
      - 'Revise units 6 to 8: the classroom, family, drinks, numbers and the letters so far'
    grammar: What's this? It's (a) … Who's this? This is …
    inferred: The extracted text has the first two pages; the rest is from the notes.
