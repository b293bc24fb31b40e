sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/01/math-p1.content.json (extracted text, without figures)
  - malshantti/abboud-math at 0cba8e4d02, reviews/evidence/math-book-verification.json (third-party notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد واحد
    page: 4
    kind: lesson
    skills:
      - Recognise a set of one
      - Match it to the numeral
      - Read and write ١
    range: '1'
    vocabulary: [العدد, واحد, واحدة, المجموعة]
    facts:
      - Pupils name single things in a scene (a mountain, a flag, a tree), with masculine and feminine nouns, and clap once.
      - They tick the set of one, join the numeral to pictures, shape it from dough, then write and colour it.
  - id: 1-2
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد اثنان
    page: 6
    kind: lesson
    skills:
      - Count two objects
      - Pick the set of two and match it to the numeral
      - Read and write ٢
    range: 1 and 2
    vocabulary: [اثنان, اثنتان, المجموعة]
    facts:
      - Pupils name pairs in a scene (girls, birds, trees) with the dual form, and clap twice.
      - Exercises tick sets, match them to the numeral, colour two items and write the numeral.
  - id: 1-3
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد ثلاثة
    page: 9
    kind: lesson
    skills:
      - Count to three
      - Choose or write a set's numeral
      - Complete a drawing to three
      - Read and write ٣
    range: 1 to 3
    vocabulary: [ثلاثة, ثلاث, أعد, عناصر المجموعة]
    facts:
      - Starts with bees, ducks and ants, and three claps.
      - The three numerals are now mixed in circling, matching and colouring exercises.
  - id: 1-4
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد أربعة
    page: 13
    kind: lesson
    skills:
      - Count to four
      - Match dot patterns to numerals
      - Read and write ٤
    range: 1 to 4
    vocabulary: [أربعة, أربع, عدد النقاط]
    facts:
      - Starts with hens, birds and oranges. Pupils read the number for a picture, tick sets of four, and count and write.
  - id: 1-5
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد خمسة
    page: 16
    kind: lesson
    skills:
      - Count to five
      - Match sets to numerals
      - Complete a drawing to five
      - Read and write ٥
    range: 1 to 5
    vocabulary: [خمسة, خمس]
    facts:
      - Starts with buses, girls and balloons, counted aloud together. Pupils then match, write, draw the missing shapes and colour the numeral.
  - id: 1-6
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد ستة
    page: 19
    kind: lesson
    skills:
      - Count to six
      - Ring a given number of objects
      - Split a set into two given parts
      - Read and write ٦
    range: 1 to 6
    vocabulary: [ستة, ست, أحصر, أقسم المجموعة]
    facts:
      - Starts with boats, flags and trees, and a picture that pupils describe.
      - Splitting a set by two given numbers first appears here, without a plus sign.
  - id: 1-7
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد سبعة
    page: 22
    kind: lesson
    skills:
      - Count to seven
      - Split a set into two given parts
      - Read and write ٧
    range: 1 to 7
    vocabulary: [سبعة, سبع]
    facts:
      - Starts with sheep, birds and flowers. Pupils count aloud, describe a picture, write and colour the numeral, and split sets.
  - id: 1-8
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد ثمانية
    page: 24
    kind: lesson
    skills:
      - Count to eight
      - Split a set into two given parts
      - Read and write ٨
    range: 1 to 8
    vocabulary: [ثمانية, ثماني]
    facts:
      - Starts with candles, cups and balloons. Pupils count aloud, write and colour the numeral, split sets and describe a picture.
  - id: 1-9
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: العدد تسعة
    page: 26
    kind: lesson
    skills:
      - Count to nine
      - Write the numerals 1 to 9 in order
      - Complete a drawing to a given number
      - Split a set into two given parts
    range: 1 to 9; zero is not yet taught
    vocabulary: [تسعة, تسع]
    facts:
      - Starts with girls, balls and hoops, and ends by counting and writing all nine numerals.
  - id: 1-10
    unit: 1
    unitTitle: الأعداد من ١ إلى ٩
    title: مراجعة الوحدة
    page: 29
    kind: review
    facts:
      - Revises completing sets, missing numbers in the sequence and splitting sets, with a table of city temperatures.
  - id: 2-1
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: المقارنة بين عددين
    page: 33
    kind: lesson
    parts: 2
    skills:
      - Compare two sets by counting
      - Write and read the signs for greater, less and equal
      - Give a number that makes a comparison true
    range: 1 to 9
    vocabulary: [أكبر من, أصغر من, يساوي, المساواة, إشارة, جملة المقارنة]
    facts:
      - Three sections teach greater than, less than and equal in turn. Each counts two sets, states the relation in words and then writes it with the sign.
      - Pupils practise writing each sign, tick the larger or smaller set and read the whole statement aloud before the signs are mixed.
      - Pictures are pupils and chairs, fish, rabbits and carrots, and boys and balls.
  - id: 2-2
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: الترتيب التصاعدي
    page: 41
    kind: lesson
    skills:
      - Count up between two numbers
      - Order numbers from least to greatest
    range: 1 to 9
    vocabulary: [الترتيب التصاعدي, أعد تصاعديًا, من الأصغر إلى الأكبر]
    facts:
      - Ascending order runs from the smallest number to the largest.
      - Pupils write the whole sequence, then parts of it, then order given numbers.
  - id: 2-3
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: الترتيب التنازلي
    page: 43
    kind: lesson
    skills:
      - Count down between two numbers
      - Order numbers from greatest to least
      - Fill a gap in a descending or ascending list
    range: 1 to 9
    vocabulary: [الترتيب التنازلي, أعد تنازليًا, من الأكبر إلى الأصغر]
    facts:
      - Descending order runs from the largest number to the smallest.
      - Pupils write 9 down to 1, then parts of the sequence, then order given numbers.
  - id: 2-4
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: العدد التالي
    page: 45
    kind: lesson
    skills:
      - Choose and write the number after a given number
    range: 1 to 9
    vocabulary: [العدد التالي, الأكبر بواحد]
    facts:
      - The next number is greater by one.
      - Introduced with a frog jumping to land and with pairs of dot cards, then practised on numerals alone.
  - id: 2-5
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: العدد السابق
    page: 48
    kind: lesson
    skills:
      - Choose and write the number before a given number
    range: 1 to 9
    vocabulary: [العدد السابق, الأصغر بواحد]
    facts:
      - The previous number is less by one.
      - Introduced with a football game before and after one child joins, then with pairs of sets and numerals alone.
  - id: 2-6
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: العدد الترتيبي
    page: 50
    kind: lesson
    skills:
      - Say the ordinals first to ninth
      - Give an item's position
      - Find the item at a given position
    range: First to ninth, masculine and feminine
    vocabulary:
      [
        العدد الترتيبي,
        الأول,
        الأولى,
        الثاني,
        الثالث,
        الرابع,
        الخامس,
        السادس,
        السابع,
        الثامن,
        التاسع,
        الأخيرة,
        بين,
      ]
    facts:
      - Each row marks which end is first; one picture is ordered from the top.
      - Contexts are pupils queuing at a bus, rows of animals and coloured kites. Most answers are oral.
  - id: 2-7
    unit: 2
    unitTitle: مقارنة الأعداد من ١ إلى ٩
    title: مراجعة الوحدة
    page: 52
    kind: review
    facts:
      - Revises comparing, ordering, next, previous, ordinals and numbers between two bounds.
  - id: 3-1
    unit: 3
    unitTitle: الجمع ضمن العدد ٩
    title: العدد صفر
    page: 58
    kind: lesson
    skills:
      - Recognise an empty set as zero
      - Read and write ٠
    range: 0 to 9
    vocabulary: [صفر, فارغ, بالرموز]
    facts:
      - Pupils count the beans in envelopes, some of which are empty; that count is zero.
      - Paired pictures show a tank, basket or cage with things and without. Pupils then count, write and draw for mixed numbers.
  - id: 3-2
    unit: 3
    unitTitle: الجمع ضمن العدد ٩
    title: مكونات الأعداد أولًا
    page: 61
    kind: lesson
    skills:
      - List all the pairs that make 3, 4 and 5
      - Find a missing part
      - Give two equal or two consecutive parts
    range: Totals up to 5; zero is a part, and both orders are listed
    vocabulary: [مكونات العدد, مكونان متساويان, مكونان متتاليان]
    facts:
      - The parts are joined by the word و; the plus sign is not yet used.
      - Each pair has its own row of counters. Pupils also share five beans between two plates, and count a family's males and females.
    inferred: That zero and both orders are listed is deduced from the number of answer blanks; the figures are lost.
  - id: 3-3
    unit: 3
    unitTitle: الجمع ضمن العدد ٩
    title: مكونات الأعداد ثانيًا
    page: 64
    kind: lesson
    skills:
      - List all the pairs that make 6, 7, 8 and 9
      - Find a missing part
      - Give two equal or two consecutive parts
    range: Totals 6 to 9; zero is a part, and both orders are listed
    vocabulary: [مكونات العدد, مكونان متساويان, مكونان متتاليان]
    facts:
      - Pupils split rows of cubes and colour rows of balls in two colours, writing each pair with و.
    inferred: That zero and both orders are listed is deduced from the number of answer blanks; the figures are lost.
  - id: 3-4
    unit: 3
    unitTitle: الجمع ضمن العدد ٩
    title: الجمع ضمن العدد ٩
    page: 67
    kind: lesson
    skills:
      - Join two sets and write the addition sentence
      - Find a sum or a missing addend
      - Compare sums with numbers
      - Solve a one-step story
    range: Sums up to 9, with zero as an addend
    vocabulary: [الجمع, جملة الجمع, زائد, يساوي, ناتج الجمع, المجموع, المجموع إليه]
    facts:
      - The word و becomes the sign +, read زائد, using candles of two colours and two groups of pencils.
      - Pupils also build an addition sentence from given numbers.
      - Stories ask for a total (umbrellas sold, baskets of olives) or how many more are needed (balloons).
  - id: 3-5
    unit: 3
    unitTitle: الجمع ضمن العدد ٩
    title: مراجعة الوحدة
    page: 72
    kind: review
    facts:
      - Revises number pairs, sums and missing addends.
  - id: 4-1
    unit: 4
    unitTitle: الطرح ضمن العدد ٩
    title: الطرح ضمن العدد ٩
    page: 75
    kind: lesson
    parts: 2
    skills:
      - Take away with objects or fingers and write the subtraction
      - Name its parts
      - Subtract in a row and in a column
      - Find a missing number
      - Find how many more
    range: Within 9; includes subtracting 0 and subtracting the whole
    vocabulary:
      [
        الطرح,
        جملة الطرح,
        ناقص,
        المطروح منه,
        المطروح,
        باقي الطرح,
        ناتج الطرح,
        الطرح الأفقي,
        الطرح العمودي,
        كم يزيد,
      ]
    facts:
      - The sign − is read ناقص. It is introduced with full and empty glasses and with sweets eaten.
      - Two methods are shown, removing objects from a plate and folding down raised fingers.
      - Pupils also compare a difference with a number by a sign.
      - Subtracting zero leaves a number unchanged, and giving everything away leaves zero.
      - Comparison problems use cubes of two colours and the storeys of two buildings.
  - id: 4-2
    unit: 4
    unitTitle: الطرح ضمن العدد ٩
    title: العلاقة بين الجمع والطرح
    page: 81
    kind: lesson
    skills:
      - Write two subtractions from an addition
      - Write the addition for a subtraction
      - Make both from three numbers
      - Solve a missing-number riddle
    range: Within 9
    vocabulary: [جملة الجمع, جملة الطرح, عمليتان عكسيتان, تقابل]
    facts:
      - Addition and subtraction undo each other; each addition has two matching subtractions.
      - One story of flowers given to a sister is told both ways, and tables of related sentences follow.
  - id: 4-3
    unit: 4
    unitTitle: الطرح ضمن العدد ٩
    title: مراجعة الوحدة
    page: 84
    kind: review
    facts:
      - Revises sums, differences and related sentences, with a letter code and money stories.
  - id: 5-1
    unit: 5
    unitTitle: الأعداد من ١٠ إلى ٢٠
    title: العدد ١٠ ومكوناته
    page: 89
    kind: lesson
    parts: 2
    skills:
      - Count, read and write 10
      - Show 10 on an abacus and in a place-value chart
      - Read 0 to 10 on a number line
      - List the pairs that make 10
    range: 0 to 10
    vocabulary: [عشرة, آحاد, عشرات, منزلة, المعداد, لوحة المنازل, الأجسام الحسابية, خط الأعداد, مكونات العدد]
    facts:
      - Ten is one more than nine, and ten ones make one ten. It needs two places, 0 in the ones and 1 in the tens.
      - The number line first appears here, with equal steps and figures standing on numbers.
      - Pupils ring ten objects, complete drawings to ten, count down, compare, and split ten sticks in every way.
  - id: 5-2
    unit: 5
    unitTitle: الأعداد من ١٠ إلى ٢٠
    title: الأعداد من ١١ إلى ١٩
    page: 93
    kind: lesson
    skills:
      - Read and write 11 to 19 from a ten and ones
      - Show them on an abacus
      - Fill gaps on a number line
      - Write number words in digits
      - Give the next and previous number
    range: 10 to 19
    vocabulary:
      [
        أحد عشر,
        اثنا عشر,
        ثلاثة عشر,
        أربعة عشر,
        خمسة عشر,
        ستة عشر,
        سبعة عشر,
        ثمانية عشر,
        تسعة عشر,
        آحاد,
        عشرات,
        عددان متتاليان,
      ]
    facts:
      - Opens with numbered theatre seats. Each number is then pictured as one ten and some ones, beside its chart and its name.
      - Pupils also ring consecutive numbers in a grid.
  - id: 5-3
    unit: 5
    unitTitle: الأعداد من ١٠ إلى ٢٠
    title: العدد ٢٠ ومكوناته
    page: 97
    kind: lesson
    skills:
      - Make 20 by adding one to 19
      - Show 20 as two tens
      - Read and write 20
    range: Up to 20
    vocabulary: [عشرون, آحاد, عشرات, لوحة المنازل, العدد التالي]
    facts:
      - A child in Acre counts 19 boats and one more. The ten ones become a second ten, so 20 is 0 ones and 2 tens.
    inferred: The numbers of the fill-in exercises are lost, so it is unknown whether pairs other than two tens are practised; the unit's aims mention the parts of 20.
  - id: 5-4
    unit: 5
    unitTitle: الأعداد من ١٠ إلى ٢٠
    title: مراجعة الوحدة
    page: 99
    kind: review
    facts:
      - Revises the sequence to 20, number words, the place-value chart, comparing, digit riddles and spending 20 piastres.
  - id: 6-1
    unit: 6
    unitTitle: الهندسة والقياس
    title: قياس الطول
    page: 105
    kind: lesson
    skills:
      - Compare lengths by sight
      - Pick the longest and the shortest
      - Measure with a repeated informal unit
    range: Informal units only; no ruler
    vocabulary: [الطول, أطول من, أقصر من, الشبر, الذراع, الباع, القدم, مشابك]
    facts:
      - Two children stand side by side, then coloured bars and pencils are compared, and a pencil is measured in paper clips.
      - Four body units are named; groups measure classroom objects with one of them and record approximate results.
  - id: 6-2
    unit: 6
    unitTitle: الهندسة والقياس
    title: قياس الزمن
    page: 107
    kind: lesson
    parts: 2
    skills:
      - Say the days of the week in order
      - Name yesterday, tomorrow and the day before or after
      - Read a class timetable
      - Read and draw whole hours
      - Give the hour before or after
    range: Seven days, starting on Saturday; whole hours on a dial
    vocabulary:
      [أيام الأسبوع, اليوم, أمس, غدًا, اليوم السابق, اليوم التالي, الحصة, الساعة, عقربا الساعة, صباحًا, ظهرًا]
    facts:
      - Days are chanted and asked orally. The timetable is read by day and by the period's ordinal.
      - Clock times follow a school day, from waking to coming home.
  - id: 6-3
    unit: 6
    unitTitle: الهندسة والقياس
    title: مراجعة الوحدة
    page: 111
    kind: review
    facts:
      - Revises the days of the week and measuring in spans and feet.
