sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/02/math-p1.content.json (extracted text, without figures)
  - malshantti/abboud-math at 0cba8e4d02, reviews/evidence/math-book-verification.json (third-party notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الأعداد ضمن ٩٩
    title: المقارنة بين عددين
    page: 4
    kind: lesson
    skills:
      - Compare two-digit numbers with <, > or =
      - Compare them on a number line
      - Pick the greatest or least
      - Order three numbers
    range: Up to 99, in digits, in words or as ones and tens
    vocabulary: [المقارنة, منزلة العشرات, منزلة الآحاد, العدد الأكبر, العدد الأصغر, خط الأعداد]
    facts:
      - Compare the tens first; if they are equal, compare the ones.
      - Several pairs have the same digits reversed.
      - Contexts are tables of family spending and phones sold; ordered cards spell words.
  - id: 1-2
    unit: 1
    unitTitle: الأعداد ضمن ٩٩
    title: ترتيب الأعداد ضمن ٩٩
    page: 7
    kind: lesson
    skills:
      - Count up and down, filling gaps
      - Give the previous and next number
      - Use the number chart
    range: Up to 99, crossing tens
    vocabulary: [العدد السابق, العدد التالي, أعد تصاعديًا, أعد تنازليًا, لوحة الأعداد]
    facts:
      - The lesson is about the counting sequence rather than sorting lists. The previous number is one less and the next one more.
      - Pupils form two-digit numbers with two rolls of a die.
      - Contexts are a thermometer, prices at a fair, a dinar saved each day and numbered carts.
  - id: 1-3
    unit: 1
    unitTitle: الأعداد ضمن ٩٩
    title: القيمة المنزلية
    page: 11
    kind: lesson
    skills:
      - Give each digit's value
      - Convert among models, digits, words and ones and tens
      - Form the greatest and least number from two digits
      - Continue a pattern
    range: Two-digit numbers
    vocabulary: [القيمة المنزلية, آحاد, عشرات, لوحة المنازل, بالرموز, بالكلمات]
    facts:
      - Digit cards are placed in a chart and read. The ones are named before the tens.
      - Exercises match equal forms and ask for an underlined digit's value. Patterns step by 10 or 1, and riddles give bounds and a digit clue.
  - id: 1-4
    unit: 1
    unitTitle: الأعداد ضمن ٩٩
    title: العدد الزوجي والعدد الفردي
    page: 14
    kind: lesson
    skills:
      - Decide by pairing whether a set is even or odd
      - Split an even number into two equal parts
      - Classify a number by its ones digit
      - Count by twos from 0 and from 1
    range: Sets and jumps to 20, a chart to 50, riddles to 99
    vocabulary: [عدد زوجي, عدد فردي, أزواج, مكونان متساويان, رقم الآحاد]
    facts:
      - Objects are ringed in twos, starting with socks. With none left the number is even; with one left it is odd.
      - An even number, zero included, has two equal parts; an odd number does not.
      - After kangaroo jumps and colouring a chart, pupils conclude that even numbers end in 0, 2, 4, 6 or 8 and odd ones in 1, 3, 5, 7 or 9.
  - id: 1-5
    unit: 1
    unitTitle: الأعداد ضمن ٩٩
    title: مراجعة الوحدة
    page: 18
    kind: review
    facts:
      - Revises writing numbers, place value, neighbours, comparing, patterns and parity.
  - id: 1-6
    unit: 1
    unitTitle: الأعداد ضمن ٩٩
    title: مشروعي
    page: 21
    kind: short
    skills:
      - Record three values in a table
      - Find the highest and order them downward
    range: Two-digit temperatures
    vocabulary: [مشروعي, النشرة الجوية, درجة الحرارة العظمى, الترتيب التنازلي]
    facts:
      - For three days the pupil notes the governorate's highest temperature from the weather forecast, then names the hottest day and orders the values.
  - id: 2-1
    unit: 2
    unitTitle: الجمع والطرح ضمن ٩٩
    title: الجمع دون حمل ضمن ٩٩
    page: 24
    kind: lesson
    parts: 2
    skills:
      - Add whole tens
      - Add two-digit numbers in a row and in columns
      - Add three numbers
      - Tell a story for a sum
    range: Sums up to 99; no carrying
    vocabulary: [دون حمل, ناتج الجمع, جملة الجمع, عموديًا, أفقيًا, الأجسام الحسابية, لوحة المنازل]
    facts:
      - After revising facts to 18, whole tens are added as counts of tens, with blocks and on a number line.
      - Add ones to ones and tens to tens, first with models and then in the chart.
      - A separate section adds three numbers in two ways.
      - Contexts are apricot crates, Eid money, stamps, donations, litres of milk and orchard trees.
  - id: 2-2
    unit: 2
    unitTitle: الجمع والطرح ضمن ٩٩
    title: طرح عددين ضمن ٩٩ دون استلاف
    page: 31
    kind: lesson
    skills:
      - Subtract two-digit numbers in a row and in columns
      - Subtract whole tens on a number line
      - Check by adding
      - Choose + or − to complete a sentence
    range: Within 99; no borrowing
    vocabulary: [دون استلاف, ناتج الطرح, المطروح, المطروح منه, التحقق بالجمع]
    facts:
      - Subtract ones from ones and tens from tens, shown first with blocks.
      - The number line is used in two ways, jumping back from the minuend and counting up from the subtrahend.
      - Contexts are change from a bill, pages left, a trader's profit, passengers who got off and a price difference. Falling patterns close the lesson.
  - id: 2-3
    unit: 2
    unitTitle: الجمع والطرح ضمن ٩٩
    title: مراجعة الوحدة
    page: 37
    kind: review
    facts:
      - Revises sums and differences, with missing digits, comparing sums, ages and patterns.
  - id: 2-4
    unit: 2
    unitTitle: الجمع والطرح ضمن ٩٩
    title: مشروعي
    page: 42
    kind: short
    skills:
      - Record two values per city
      - Find each difference
      - Pick the highest and lowest
    range: Two-digit temperatures
    vocabulary: [مشروعي, درجة الحرارة العظمى, درجة الحرارة الصغرى, الفرق]
    facts:
      - The pupil tabulates one day's high and low in five Palestinian cities, subtracts, and finds the extremes and the largest difference.
  - id: 3-1
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: الأعداد ضمن ١٩٩
    page: 45
    kind: lesson
    skills:
      - Make 100 from ten tens
      - Write a count of tens as a number
      - Read, write and continue numbers to 199
    range: Up to 199
    vocabulary: [مئة, مئات, عشرات, آحاد, المعداد]
    facts:
      - One tree is added to 99. On the abacus ten ones become a ten and ten tens become a hundred.
      - Exercises fill gaps in sequences, write words in digits and choose gifts that cost an exact sum.
  - id: 3-2
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: الأعداد ضمن ٩٩٩
    page: 48
    kind: lesson
    skills:
      - Count in hundreds
      - Read and write three-digit numbers in digits and words
      - Show them with blocks, an abacus, a chart and a number line
      - Convert between hundreds and tens
    range: Up to 999, including a zero in the tens or ones
    vocabulary: [مئتان, ثلاثمئة, أربعمئة, تسعمئة, مئات, بالرموز, بالكلمات]
    facts:
      - 200 is introduced as the number after 199, and the whole hundreds come before other numbers.
      - A number is read hundreds first, then ones, then tens. The book spells مئة without an alif and joins it to its multiplier.
      - Numbers appear in facts such as the Quran's surahs, the body's bones and a year's days.
  - id: 3-3
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: القيمة المنزلية ضمن ٩٩٩
    page: 54
    kind: lesson
    skills:
      - Give each digit's place and value
      - Convert to and from expanded form
      - Write a number with given digit values
      - Find how many whole tens a number holds
    range: Three-digit numbers, including zeros
    vocabulary: [القيمة المنزلية, الصورة الموسعة, منزلة المئات, عدد العشرات]
    facts:
      - Expanded form adds the digits' values, ones first.
      - The count of tens includes those inside the hundreds, so 470 and 476 both hold 47 tens; a footnote suggests covering the ones digit.
      - Opens with Jericho's depth below sea level.
  - id: 3-4
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: مقارنة الأعداد
    page: 57
    kind: lesson
    skills:
      - Compare three-digit numbers with <, > or =
      - Order three or four numbers up or down
    range: Up to 999; some numbers are in expanded form or given as tens
    vocabulary: [أعلى منزلة, أكبر من, أصغر من, تصاعديًا, تنازليًا]
    facts:
      - Start with the hundreds, and move to the next place when they are equal.
      - Contexts are team points, car speeds and park visitors. Sorting lists is practised here rather than in the next lesson.
  - id: 3-5
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: ترتيب الأعداد
    page: 61
    kind: lesson
    skills:
      - Give the previous and next number
      - Count down over a stretch
      - Continue a pattern
    range: Up to 999, crossing tens and hundreds
    vocabulary: [العدد السابق, العدد التالي, أعد تنازليًا, النمط]
    facts:
      - The lesson is about neighbours in the counting sequence.
      - Contexts are queue tickets at a bank, missing page numbers and seat numbers.
  - id: 3-6
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: الأعداد الزوجية والفردية ضمن ٩٩٩
    page: 64
    kind: lesson
    skills:
      - Classify a three-digit number as even or odd
      - Form an even or odd number from given digits
      - Predict whether a sum is even or odd
      - Halve an even number of tens
    range: Up to 999
    vocabulary: [عدد زوجي, عدد فردي, رقم الآحاد, مجموع]
    facts:
      - The ones digit alone decides.
      - From their own examples pupils find that two even or two odd numbers have an even sum, and one of each has an odd sum.
      - They also find the first even or odd number after or before a given one.
  - id: 3-7
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: مراجعة الوحدة
    page: 67
    kind: review
    facts:
      - Revises reading, place value, expanded form, ordering and parity, with the greatest and least three-digit numbers.
  - id: 3-8
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩
    title: مشروعي
    page: 71
    kind: short
    skills:
      - Record three amounts in a table and order them upward
    range: Within 999
    vocabulary: [مشروعي, المصروف, الترتيب التصاعدي]
    facts:
      - The pupil notes the family's spending on fruit and vegetables for three days, then orders the amounts and the days.
  - id: 4-1
    unit: 4
    unitTitle: الهندسة والقياس (١)
    title: القطعة المستقيمة والخط المنحني
    page: 74
    kind: lesson
    skills:
      - Tell a line segment from a curve
      - Count each in a figure
      - Join points with a ruler or with a curve
    vocabulary: [القطعة المستقيمة, الخط المنحني, نقطة بداية, نقطة نهاية, المسطرة, شبكة المربعات]
    facts:
      - A segment has a start point and an end point; a curve is a line that is not straight. Points carry Arabic letters.
      - Contexts are two routes to school, a clothesline, power lines and edges in the classroom.
  - id: 4-2
    unit: 4
    unitTitle: الهندسة والقياس (١)
    title: المربع
    page: 78
    kind: lesson
    skills:
      - Count and name a square's sides and vertices
      - Join points on a grid into a square
      - Count squares in a figure
      - Continue a shape pattern
    vocabulary: [المربع, ضلع, أضلاع, رأس, رؤوس]
    facts:
      - The segments of a square are its sides, and two sides meet at a vertex. It has 4 vertices and 4 equal sides. Angles are not mentioned.
      - Introduced with floor tiles.
  - id: 4-3
    unit: 4
    unitTitle: الهندسة والقياس (١)
    title: المستطيل
    page: 81
    kind: lesson
    skills:
      - Count a rectangle's sides and vertices
      - Compare opposite sides in grid units
      - Place the missing fourth vertex
      - Count rectangles in a figure
      - Divide a rectangle into given shapes
    vocabulary: [المستطيل, ضلعان متقابلان, رأس, الوحدات, شبكة المربعات]
    facts:
      - A rectangle has 4 vertices and 4 sides, and opposite sides are equal.
      - Introduced with a framed piece of embroidery.
  - id: 4-4
    unit: 4
    unitTitle: الهندسة والقياس (١)
    title: المثلث
    page: 84
    kind: lesson
    skills:
      - Recognise a triangle alone or inside a figure
      - Count its sides and vertices
      - Join points into triangles
    vocabulary: [المثلث, ضلع, رأس]
    facts:
      - A triangle has 3 sides and 3 vertices.
      - Introduced with a pedestrian-crossing sign; pupils also identify the triangles cut from a rectangle.
  - id: 4-5
    unit: 4
    unitTitle: الهندسة والقياس (١)
    title: الدائرة
    page: 87
    kind: lesson
    skills:
      - Recognise and count circles
      - Draw a circle with a coin, a cup or string
      - Find its centre by folding
      - Judge whether a segment halves it
    vocabulary: [الدائرة, مركز الدائرة, خطوط الطي, قسمان متساويان]
    facts:
      - All fold lines of a paper circle pass through one point, its centre. Radius and diameter are not named.
  - id: 4-6
    unit: 4
    unitTitle: الهندسة والقياس (١)
    title: مراجعة الوحدة
    page: 90
    kind: review
    facts:
      - Revises naming and counting shapes, joining and cutting them, and patterns.
  - id: 5-1
    unit: 5
    unitTitle: البيانات (١)
    title: البيانات
    page: 97
    kind: lesson
    skills:
      - Sort objects by one attribute and count each kind
      - Read a picture table
      - Find the most common kind and the total
    range: 4 or 5 categories with small counts
    vocabulary: [البيانات, الجدول, الأكثر عددًا]
    facts:
      - Pupils count a robot's cubes by colour and read a table of a kindergarten's toys.
  - id: 5-2
    unit: 5
    unitTitle: البيانات (١)
    title: تمثيل البيانات بالصور
    page: 99
    kind: lesson
    skills:
      - Complete a pictograph from given counts
      - Read counts and totals
      - Compare two pictographs
    range: 4 or 5 categories, counts up to 9; one symbol stands for one item
    vocabulary: [تمثيل البيانات بالصور, الصنف, التمثيل, يمثل]
    facts:
      - Each category has a row of symbols, with the key under the table.
      - Contexts are orchard trees, boys' and girls' favourite fruit, and favourite games.
  - id: 5-3
    unit: 5
    unitTitle: البيانات (١)
    title: مراجعة الوحدة
    page: 102
    kind: review
    facts:
      - Revises choosing the correct pictograph, reading one and turning it into a table of counts.
  - id: 5-4
    unit: 5
    unitTitle: البيانات (١)
    title: مشروعي
    page: 106
    kind: short
    skills:
      - Count and record personal data in a table
    vocabulary: [مشروعي, الجدول, أقاربي, أصدقائي]
    facts:
      - With the family the pupil counts siblings and cousins, friends at school and at the club, and the weekly periods of four subjects.
