sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/01/math-p2.content.json (extracted text, without figures)
  - malshantti/abboud-math at 0cba8e4d02, reviews/evidence/math-book-verification.json (third-party notes)
rows:
  - id: 7-1
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: العدد التالي
    page: 4
    kind: lesson
    skills:
      - Count forward from 1 to 20
      - Name and write the number after a given number
    range: 1 to 20
    vocabulary: [العدد التالي, أعد تصاعديًا, خط الأعداد, آحاد, عشرات]
    facts:
      - The next number is greater by one; pupils find it on a number line and then state the rule.
      - Starts by reading number cards and matching tens-and-ones pictures to numerals.
      - Contexts are the next page of a book, tomorrow's date, the clock one whole hour later, next year's birthday candles and one more dinar in a money box.
  - id: 7-2
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: العدد السابق
    page: 7
    kind: lesson
    skills:
      - Count backward from 20
      - Name and write the number before a given number
      - Find the number between two numbers
    range: 1 to 20
    vocabulary: [العدد السابق, أعد تنازليًا, يقع بين, اليوم السابق, اليوم التالي]
    facts:
      - The previous number is less by one.
      - Exercises are a number spinner, missing house numbers, the number at which an insect stands, and joining dots backward from 20.
      - Previous, next and between are mixed with the floors of a building and with a one-week calendar of days and dates.
  - id: 7-3
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: المقارنة بين عددين
    page: 10
    kind: lesson
    skills:
      - Compare two numbers with <, > or =
      - Give a number that makes a comparison true
      - Find the most and the fewest in a small table
    range: 0 to 20; one side may be a sum or difference within 9, a ten plus ones, or 2 tens
    vocabulary: [أكبر من, أصغر من, يساوي, أكثر, أقل, بين]
    facts:
      - Pupils count two pictured groups, write both numbers, put the sign between them and read the statement aloud. No place-by-place rule is stated.
      - Exercises are drawing objects to fit a sign, colouring numbers below, above or between bounds, and filling an open comparison that has several answers.
      - Contexts are pupils and seats in a class, and kinds of birds kept at home. The closing riddle gives bounds and a digit sum.
  - id: 7-4
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: الترتيب التصاعدي
    page: 13
    kind: lesson
    skills:
      - Order numbers from least to greatest
      - Recognise an ascending list
      - Fill a gap so that a list stays ascending
    range: 3 or 4 numbers up to 20, not necessarily consecutive
    vocabulary: [الترتيب التصاعدي, أرتب تصاعديًا, الأقصر, الأطول]
    facts:
      - Moves from ordering lengths, to counting pictured groups and ordering the counts, to numerals alone.
      - Letters attached to ordered numbers spell a Palestinian city. Pupils also count up between two given numbers.
      - Contexts are prices in dinars, children's ages, a class count of hobbies and team scores in a table.
  - id: 7-5
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: الترتيب التنازلي
    page: 16
    kind: lesson
    skills:
      - Order numbers from greatest to least
      - Count down between two numbers
      - Fill a gap so that a list stays descending
    range: 3 to 5 numbers up to 20; some are written as ones plus ten or as ones and tens
    vocabulary: [الترتيب التنازلي, أرتب تنازليًا, أعد تنازليًا]
    facts:
      - Pupils order recorded values first (three days' temperatures in Jerusalem, baskets scored by three teams), then pictured groups, then numerals.
      - Letters attached to the ordered numbers spell a city, which checks the answer.
  - id: 7-6
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: القيمة المنزلية
    page: 18
    kind: lesson
    skills:
      - Split a number into ones and tens
      - Show a number on an abacus and in a place-value chart
      - Name a digit's place and its value
    range: 10 to 20
    vocabulary: [القيمة المنزلية, منزلة, رقم, عدد, آحاد, عشرات, المعداد, لوحة المنازل]
    facts:
      - A digit's place value is what it is worth in its place; in 13 the 3 is worth 3 and the 1 is worth 10. In 20 the ones digit is worth 0.
      - The book names the ones before the tens (٣ آحاد و١ عشرات).
      - Models are counted objects, a two-rod abacus, a two-column chart, and notes of 1 and 10 dinars.
      - Exercises ask for the numeral from its ones and tens, the value of a coloured digit, and a number that fits a clue about its digits.
  - id: 7-7
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: الصورة الموسعة
    page: 21
    kind: lesson
    skills:
      - Write a number in expanded form
      - Return from expanded form to the numeral
      - Match and compare different forms of a number
    range: 11 to 20
    vocabulary: [الصورة الموسعة, الصورة المختصرة, آحاد, عشرات]
    facts:
      - Expanded form adds the digits' values, ones first, so 14 is 4 + 10 and 20 is 0 + 20. The plain numeral is the short form.
      - Taught by paying for Eid clothes with one ten-dinar note and single dinars.
      - Exercises match cards of equal value, supply a missing part, and put <, > or = between two forms.
  - id: 7-8
    unit: 7
    unitTitle: مقارنة الأعداد من ١٠ إلى ٢٠
    title: مراجعة الوحدة
    page: 23
    kind: review
    facts:
      - Revises next, previous, comparing and ordering within 20, with a picture, a table of trees and prices.
  - id: 8-1
    unit: 8
    unitTitle: الجمع ضمن ١٨
    title: الجمع ضمن العدد ١٠
    page: 28
    kind: lesson
    skills:
      - Add two numbers within 10
      - Split 10 into two parts in several ways
      - Find a missing addend
      - Read and show an addition on a number line
    range: Addends 0 to 10, sums up to 10
    vocabulary: [جملة الجمع, ناتج الجمع, مجموع, خط الأعداد]
    facts:
      - Moves from choosing two boxes of balls with a given total, to pictures, to written sums, doubles included.
      - The pairs that make 10 are built by sharing fruit between two plates and by colouring ten items in two colours.
      - On the number line an addition is two forward jumps.
      - Word problems concern jumps in a race and an age some years later; riddles use a double and adding zero.
  - id: 8-2
    unit: 8
    unitTitle: الجمع ضمن ١٨
    title: الجمع ضمن ١٨ أولًا
    page: 32
    kind: lesson
    skills:
      - Add doubles
      - Add two consecutive numbers as a double plus one
      - Split a number from 11 to 18 into two parts
      - Find a missing addend
    range: One-digit addends, mostly 5 to 9; sums 11 to 18
    vocabulary: [جملة الجمع, ناتج الجمع, مكونان متساويان, العدد الناقص, الأجسام الحسابية]
    facts:
      - Pupils first split buttons between two envelopes and draw a line through a pictured set to fit a sum.
      - Doubles from 6 + 6 to 9 + 9 come from a grandparent matching each child's savings in piastres.
      - For a near double, split the larger addend into the smaller and 1, as in 7 + 8 = (7 + 7) + 1; the book writes the brackets and shows blocks.
      - Exercises ask for two addition sentences from three numbers, compare two sums without calculating, and pick addends for a given total.
      - Word problems join two amounts (cheese for knafeh, Eid visitors).
  - id: 8-3
    unit: 8
    unitTitle: الجمع ضمن ١٨
    title: الجمع ضمن ١٨ ثانيًا
    page: 38
    kind: lesson
    skills:
      - Add a one-digit number to 10
      - Add two one-digit numbers by making a ten
    range: Sums 11 to 18, crossing ten
    vocabulary: [أكوّن عشرة, أحصر عشرة, العدد الأكبر, ناتج الجمع]
    facts:
      - Starts with 10 plus a one-digit number on a spinner, also with the addend missing.
      - Complete the larger addend to 10 from the smaller one, then add what is left, as in 8 + 5 = 8 + 2 + 3 = 10 + 3.
      - Pupils move cubes from two envelopes to build a ten, then ring ten objects in a picture and write the split sum.
    inferred: The text stops after the fourth activity. The remaining pages are assumed to practise the method in symbols and word problems, from the notes and the unit's aims (mental addition, daily problems).
  - id: 8-4
    unit: 8
    unitTitle: الجمع ضمن ١٨
    title: مراجعة الوحدة
    page: 43
    kind: review
    facts:
      - Revises addition within 18.
    inferred: Not in the extracted text; rests on the unit's aims.
  - id: 9-1
    unit: 9
    unitTitle: الطرح ضمن ١٨
    title: الطرح ضمن ١٠
    page: 48
    kind: lesson
    skills:
      - Subtract within 10, above all from 10
      - Write the subtraction sentence for a picture or a number line
      - Find a missing number in a subtraction
    range: Minuend up to 10; includes subtracting 0 and subtracting the whole
    vocabulary: [جملة الطرح, ناتج الطرح, المطروح, الباقي, كم يزيد, خط الأعداد]
    facts:
      - Pupils take counters from a plate of ten, then colour as many items as are subtracted and count the rest.
      - On the number line an ant walks forward to the minuend and back by the subtrahend.
      - Word problems have three meanings, namely how many more (fish of two colours), the other part (flowers) and what is left (eggs).
  - id: 9-2
    unit: 9
    unitTitle: الطرح ضمن ١٨
    title: الطرح ضمن ١٨ أولًا
    page: 52
    kind: lesson
    skills:
      - Subtract from a teen number without breaking the ten
      - Subtract mentally to leave 10, and subtract 10
    range: Minuend 11 to 18; the subtrahend has one or two digits and its ones do not exceed the minuend's; no regrouping
    vocabulary: [المطروح, ناتج الطرح, أشطب, أحسب ذهنيًا]
    facts:
      - Cross out as many objects as the subtrahend and count what remains; ones are taken from the ones and the ten stays whole.
      - A teen number is also subtracted from a teen number.
      - Mental patterns are removing all the ones, which leaves 10, and removing the ten, which leaves the ones.
      - Contexts are apples, borrowed storybooks, canteen pastries and scouts' hats; one problem holds an unneeded number.
  - id: 9-3
    unit: 9
    unitTitle: الطرح ضمن ١٨
    title: الطرح ضمن ١٨ ثانيًا
    page: 55
    kind: lesson
    skills:
      - Subtract across ten by taking the subtrahend from the ten
    range: Minuend 11 to 18; subtrahend 5 to 9, nearly always greater than the minuend's ones
    vocabulary: [المطروح, ناتج الطرح, أشطب, أفكك]
    facts:
      - Split the minuend into its ones and 10, subtract from the 10, then add the ones, as in 15 − 8 = 5 + 10 − 8 = 5 + 2. There is no column borrowing.
      - Introduced by paying with a ten-dinar note while keeping the single dinars, then by crossing cubes out of a ten.
      - Word problems ask for the other part of a whole (unhatched eggs, cups of another colour), one with an unneeded number.
  - id: 9-4
    unit: 9
    unitTitle: الطرح ضمن ١٨
    title: الطرح ضمن ١٨ ثالثًا
    page: 58
    kind: lesson
    skills:
      - Subtract by recalling the related addition
      - Write two subtractions for one addition
      - Check a subtraction by adding
      - Choose addition or subtraction for a story
    range: Within 18
    vocabulary: [جملة الجمع, جملة الطرح, أتحقق بالجمع, العملية الحسابية]
    facts:
      - One addition gives two subtractions, so 8 + 6 = 14 gives 14 − 6 = 8 and 14 − 8 = 6; pupils complete a table of such families.
      - Exercises pick three numbers that form a subtraction, fill missing numbers, and compare a sum with a difference.
      - Word problems ask for the amount spent, how many more are needed, a date some days earlier, and how many more one day had than another.
  - id: 9-5
    unit: 9
    unitTitle: الطرح ضمن ١٨
    title: مراجعة الوحدة
    page: 61
    kind: review
    facts:
      - Revises subtraction within 18, a missing minuend, comparing expressions, and two-step stories.
  - id: 10-1
    unit: 10
    unitTitle: الأعداد من ٢١ إلى ٩٩
    title: الأعداد من ٢١ إلى ٢٩
    page: 65
    kind: lesson
    skills:
      - Count, read and write 21 to 29
      - Build a number from 2 tens and some ones
    range: 21 to 29
    vocabulary: [آحاد, عشرات, واحد وعشرون, تسعة وعشرون]
    facts:
      - Each number is 2 tens with 1 to 9 ones, and its name gives the ones first.
    inferred: Not in the extracted text. The skills rest on the notes; the terms and the ones-first order rest on the next two lessons, which revise this one.
  - id: 10-2
    unit: 10
    unitTitle: الأعداد من ٢١ إلى ٩٩
    title: تمثيل الأعداد
    page: 69
    kind: lesson
    skills:
      - Write the number that a model shows
      - Show a number on an abacus
      - Locate numbers on a number line
      - Write in digits a number heard or given in words
    range: Up to 29
    vocabulary: [أمثل, المعداد, آحاد, عشرات, بالرموز, عدد من منزلتين]
    facts:
      - Starts by colouring numerals that the teacher calls out, with similar-sounding ones among them (7, 17, 27).
      - Pupils read pictured models, draw abacus beads, name a train's stops and count on a kangaroo's steps.
      - Number words appear in sentences about prices and class size. The closing riddle uses a digit sum.
    inferred: The figures are lost; that the train and the kangaroo move on a number line is deduced from the questions.
  - id: 10-3
    unit: 10
    unitTitle: الأعداد من ٢١ إلى ٩٩
    title: الأعداد من ٣٠ إلى ٩٩
    page: 72
    kind: lesson
    skills:
      - Read and write numbers to 99
      - Convert between the numeral, ones and tens, expanded form and words
      - Give a digit's place value
      - Count on and find the next or previous number across a ten
    range: 30 to 99
    vocabulary: [آحاد, عشرات, المعداد, القيمة المنزلية, العدد التالي, العدد السابق, بالرموز]
    facts:
      - 30 is reached by planting one more olive tree after 29; ten ones are exchanged for one ten, with objects and then with abacus beads.
      - Expanded form keeps the ones first (5 + 60), and either part may be missing.
      - Exercises read models, ask for a coloured digit's value, and use family members' ages a year earlier or later. Riddles give digit clues.
  - id: 10-4
    unit: 10
    unitTitle: الأعداد من ٢١ إلى ٩٩
    title: مضاعفات العشرة
    page: 77
    kind: lesson
    skills:
      - Count by tens
      - Write a number of whole tens as a numeral
      - Place whole tens on a number line
      - Find ten more or ten less than a whole ten
    range: 10, 20, ... 90
    vocabulary: [مضاعفات العشرة, عشرات كاملة, خط الأعداد, جدول ٩٩]
    facts:
      - Pupils bundle sticks into tens, then count strips of ten parts, giving both the number of strips and the number of parts.
      - A table pairs rows of ten orange trees with the number of trees.
      - Ten more and ten less are read from the chart of numbers to 99.
  - id: 10-5
    unit: 10
    unitTitle: الأعداد من ٢١ إلى ٩٩
    title: مراجعة الوحدة
    page: 80
    kind: review
    facts:
      - Revises numbers to 99, with jumps of 2 and 5, patterns that rise by 10 or fall by 2, and digit clues.
  - id: 11-1
    unit: 11
    unitTitle: الهندسة
    title: الاستقامة والانحناء
    page: 86
    kind: lesson
    skills:
      - Tell a line segment from a curve
      - Trace both
      - Count the segments in a figure
    vocabulary: [قطعة مستقيمة, منحنى, الاستقامة, الانحناء, حافة]
    facts:
      - Taught by sight and tracing, without a definition, from the edges of a dome and its building, a clothesline, a door and a window.
      - Exercises colour segments and curves differently, match drawings to the two names and count segments.
  - id: 11-2
    unit: 11
    unitTitle: الهندسة
    title: المربع والمستطيل والمثلث والدائرة
    page: 88
    kind: lesson
    skills:
      - Name a square, rectangle, triangle and circle
      - Find and count them in a picture
      - Copy a shape
      - Say which shapes result when a line divides a shape
      - Continue a shape pattern
    vocabulary: [مربع, مستطيل, مثلث, دائرة, شكل هندسي]
    facts:
      - Shapes are recognised as wholes, starting from the frames of Palestinian embroidery. Sides and vertices are not counted or named.
      - Pupils find the shapes in class, build them from sticks or dough, and match each to its name.
      - A drawn line turns a rectangle into rectangles and a square into triangles.
      - Contexts are a kite, trays of zaatar pastries, and growing patterns of buttons and triangles.
  - id: 11-3
    unit: 11
    unitTitle: الهندسة
    title: متوازي المستطيلات والمكعب والكرة
    page: 93
    kind: lesson
    skills:
      - Name a cuboid, cube and sphere
      - Match everyday objects to these solids
      - Sort and count solids in a table
    vocabulary: [متوازي المستطيلات, المكعب, الكرة]
    facts:
      - Solids are named from household shopping and toys. Faces, edges and vertices are not taught.
      - Exercises mark one kind of solid, colour like solids alike, find the most and the least common, and continue a bead pattern.
  - id: 11-4
    unit: 11
    unitTitle: الهندسة
    title: أجزاء الشكل
    page: 96
    kind: lesson
    skills:
      - Recognise a shape divided into 2 or 4 equal parts
      - Shade a half or a quarter
      - Read and write 1/2 and 1/4
    range: Only 1/2 and 1/4 of a single shape; no fractions of sets
    vocabulary: [النصف, الربع, الكسر, أقسام متساوية, الجزء المظلل]
    facts:
      - A half is one of two equal parts (a loaf for two children); a quarter is one of four (a pie for four). The stacked symbol is introduced with each.
      - For each fraction pupils first pick the equally divided shapes, then shade, then write or choose the fraction for a shaded part.
  - id: 11-5
    unit: 11
    unitTitle: الهندسة
    title: مراجعة الوحدة
    page: 99
    kind: review
    facts:
      - Revises plane shapes, solids, half and quarter, and shape patterns.
