sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/math/bookimg (page scans)
rows:
  - id: 7-1
    unit: 7
    unitTitle: نظرية الأعداد
    title: مضاعفات العدد
    page: 4
    kind: lesson
    skills:
      - List a number's multiples by repeated addition or multiplication
      - List the multiples between two bounds
      - Name the number that a set of multiples belongs to
      - Spot a number that is not a multiple
    range: The first 9 or 10 multiples of 2 to 11; once, multiples of 60
    vocabulary: [مضاعف, مضاعفات العدد, نواتج الضرب, عدد صحيح]
    facts:
      - Multiplying a whole number by 1, 2, 3 and so on gives its multiples. The smallest multiple is the number itself, so 0 is never listed, and multiples never end.
      - A row of boxes links each repeated sum to its product; pupils judge multiplication the faster method.
      - Contexts are tables that grow by a fixed step (shells collected, savings, grapes for jam). The closing puzzle asks when two blinking lights flash together.
  - id: 7-2
    unit: 7
    unitTitle: نظرية الأعداد
    title: قابلية القسمة على ٢
    page: 11
    kind: lesson
    skills:
      - Decide whether a number is divisible by 2 and say why
      - Choose a ones digit that makes it divisible or not
    range: Up to 4 digits
    vocabulary: [قابلية القسمة, يقبل القسمة على, عدد زوجي, عدد فردي, الباقي, منزلة الآحاد]
    facts:
      - A number is divisible by 2 when its ones digit is even (0, 2, 4, 6, 8); the remainder is then 0, and for an odd number it is 1.
      - Pupils derive the rule from splitting even numbers into equal parts, from prices at two dinars an item, and from a table of remainders.
      - Both justifications are accepted, the ones digit and the division. Open tasks ask for a number that meets conditions.
  - id: 7-3
    unit: 7
    unitTitle: نظرية الأعداد
    title: قابلية القسمة على ٣
    page: 15
    kind: lesson
    skills:
      - Decide whether a number is divisible by 3 from its digit sum
      - Confirm by dividing
    range: Up to 4 digits
    vocabulary: [قابلية القسمة على ٣, مجموع أرقام العدد, مضاعفات العدد ٣, الباقي]
    facts:
      - A number is divisible by 3 when the sum of its digits is a multiple of 3.
      - Pupils derive the rule from a table of multiples and their digit sums, then compare it with dividing.
      - Contexts are tables for three, three-litre bottles, rows of seedlings and books read each month. Answers are yes or no with a reason.
  - id: 7-4
    unit: 7
    unitTitle: نظرية الأعداد
    title: قابلية القسمة على ٦
    page: 18
    kind: lesson
    skills:
      - Decide whether a number is divisible by 6
      - List such numbers in a range
    range: Mostly up to 4 digits; once 5
    vocabulary: [قابلية القسمة على ٦, يقبل القسمة على ٢ و٣ معًا, مضاعفات العدد ٦]
    facts:
      - A number is divisible by 6 when it is divisible by both 2 and 3.
      - A yes-or-no table for 2, 3 and 6 leads to the rule and gives examples where one condition alone is not enough.
      - Contexts are bottling olive oil, groups of six pupils with several possible class sizes, numbered tickets and years in Palestinian history.
  - id: 7-5
    unit: 7
    unitTitle: نظرية الأعداد
    title: قابلية القسمة على ٥
    page: 21
    kind: lesson
    skills:
      - Decide whether a number is divisible by 5
      - Sort numbers by the rules for 2, 3, 5 and 6
      - Refute a false claim with an example
    range: Up to 4 digits
    vocabulary: [قابلية القسمة على ٥, منزلة الآحاد, باقي القسمة]
    facts:
      - A number is divisible by 5 when its ones digit is 0 or 5; pupils derive this from counting starfish arms.
      - Contexts are clothing prices, boats for five and a test with five marks per item. A colouring puzzle mixes all the rules.
  - id: 7-6
    unit: 7
    unitTitle: نظرية الأعداد
    title: مراجعة الوحدة
    page: 24
    kind: review
    facts:
      - Revises multiples and divisibility with patterns and riddles. Ends with a project that colours the numbers divisible by 2, 3, 5 and 6 on hundred charts.
  - id: 8-1
    unit: 8
    unitTitle: الضرب والقسمة (٢)
    title: ضرب عدد من منزلتين في عدد آخر من منزلتين
    page: 30
    kind: lesson
    skills:
      - Multiply by 10, 100 and 1000
      - Multiply two two-digit numbers by distributing and in columns
      - Estimate a product
    range: 2 digits × 2 digits, with carrying
    vocabulary: [خاصية توزيع الضرب على الجمع, الضرب العمودي, الطريقة المختصرة, أقدّر, ناتج الضرب]
    facts:
      - One or both factors are first split into ones + tens and distributed; the four partial products are then listed in a column.
      - The short method has a row for the ones digit and a row for the tens digit with its zero written, followed by their sum. The signs × and + stand on the right.
      - To estimate, round each factor to the nearest ten and write ≈.
      - Exercises swap the factors, fill missing digits and write a story. Contexts are rows of chairs, daily travel distance and banknotes.
  - id: 8-2
    unit: 8
    unitTitle: الضرب والقسمة (٢)
    title: ضرب عدد من ثلاث منازل في عدد آخر من منزلتين
    page: 34
    kind: lesson
    skills:
      - Multiply a three-digit number by a two-digit number in columns
      - Estimate the product
      - Find and correct an error
      - Continue and describe a multiplication pattern
    range: 3 digits × 2 digits, with carrying and with a zero in the tens
    vocabulary: [طريقة الضرب المختصرة, أقدّر, أكتشف الخطأ, النمط]
    facts:
      - The six partial products of the expanded factors are shown beside the two-row short method.
      - The error to find is a tens row written without its zero.
      - Contexts are patients over some days, milk from a herd and a salary over some months.
  - id: 8-3
    unit: 8
    unitTitle: الضرب والقسمة (٢)
    title: قسمة عدد من منزلتين على عدد آخر من منزلتين
    page: 37
    kind: lesson
    skills:
      - Divide by a two-digit number with long division
      - Place the dividend and divisor in the bracket
      - Check by multiplying
    range: 2 digits ÷ 2 digits, divisors 10 to 25; one-digit quotient, mostly without a remainder
    vocabulary: [المقسوم, المقسوم عليه, ناتج القسمة, باقي القسمة, أقسم, أضرب, أطرح, أنزل منزلة]
    facts:
      - The cycle is divide, multiply, subtract, bring down a digit, repeat.
      - The first digit is divided on its own, so a leading 0 is written in the quotient and 0 is subtracted before the ones come down.
      - The divisor stands left of a step-shaped bracket and the quotient on top.
      - Contexts are tourists in buses, balloons per helper, class sections and straw for trays.
  - id: 8-4
    unit: 8
    unitTitle: الضرب والقسمة (٢)
    title: قسمة عدد من ثلاث منازل على عدد آخر من منزلتين
    page: 40
    kind: lesson
    skills:
      - Divide a three-digit number by a two-digit number
      - Say what the quotient and remainder mean in a story
      - Check with quotient × divisor + remainder
    range: 3 digits ÷ 2 digits, divisors mostly 10 to 25 and up to 75; quotient of 1 or 2 digits; with and without a remainder
    vocabulary: [ناتج القسمة, والباقي, المقسوم, المقسوم عليه, التحقق]
    facts:
      - Long division starts from the hundreds digit with a leading 0 in the quotient; arrows bring down the tens and then the ones.
      - The remainder is less than the divisor.
      - Opens with a game of finding two factors of a number. Contexts are pupils from several schools, trip groups and spacing olive trees; pupils also write a story and a dividing pattern.
      - Ends with a project that costs 20 sets of computer equipment.
  - id: 8-5
    unit: 8
    unitTitle: الضرب والقسمة (٢)
    title: مراجعة الوحدة
    page: 44
    kind: review
    facts:
      - Revises long multiplication and division, missing digits, and a story whose remainder needs one more group.
  - id: 9-1
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: الكسور العشرية
    page: 49
    kind: lesson
    skills:
      - Read and write tenths and hundredths as decimals
      - Show tenths on a strip and a number line
      - Convert between common fractions and decimals
    range: Values below 1 with one or two decimal places; denominators 10 and 100, or ones that scale to them (5, 20, 40)
    vocabulary: [الكسر العشري, الكسر العادي, الفاصلة العشرية, جزء من عشرة, أعشار, جزء من مئة]
    facts:
      - In this series كسر عشري means a decimal below 1. The separator is a comma with a zero before it.
      - Tenths have three readings, such as ستة أجزاء من عشرة, ستة من عشرة and ستة أعشار.
      - To convert, first multiply or divide both terms so that the denominator is 10.
      - Models are a ten-part strip, a ten-cube rod, ten dots, and a number line from 0 on the left to 1 on the right. Hundredths come from piastres, 100 to the dinar.
      - A trailing zero keeps the value, so 0.4 equals 0.40 but not 0.04.
  - id: 9-2
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: الأعداد العشرية
    page: 54
    kind: lesson
    skills:
      - Read and write decimal numbers
      - Convert between mixed numbers and decimal numbers
      - Use a place-value chart and expanded form
      - Round to the nearest whole number or tenth
    range: Whole part up to 3 digits; one or two decimal places
    vocabulary:
      [
        العدد العشري,
        العدد الكسري,
        عدد صحيح,
        جزء من عشرة,
        جزء من مئة,
        الصورة الموسعة,
        منزلة عشرية,
        لأقرب عدد صحيح,
      ]
    facts:
      - An عدد عشري has a whole number left of the comma and a decimal fraction right of it. It is read with صحيح, as in خمسة صحيح وأربعة من عشرة.
      - The chart has a thick line for the comma, and expanded form starts from the smallest place. A ten-cube rod stands for one whole.
      - To round, underline the place and compare the next digit with 5, as with whole numbers.
      - Contexts are metres with centimetres and dinars with piastres.
  - id: 9-3
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: جمع الكسور العشرية
    page: 58
    kind: lesson
    skills:
      - Add two decimals below 1 in a chart, in columns and on a number line
      - Continue and describe a rising pattern
    range: Tenths and hundredths, also mixed; sums below 1 except in one table and one pattern
    vocabulary: [جمع الكسور العشرية, لوحة المنازل, الفاصلة العشرية]
    facts:
      - Add place by place as with whole numbers and keep the comma in its position.
      - Introduced with a circle painted in tenths, and by adding piastres and rewriting them as dinars.
      - Other contexts are dates eaten from a bag of ten and tins of oil from sacks of olives.
  - id: 9-4
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: طرح الكسور العشرية
    page: 61
    kind: lesson
    skills:
      - Subtract two decimals below 1 in a chart, in columns and on a number line
      - Check by adding
      - Describe a falling pattern
    range: Tenths and hundredths, also mixed; with and without borrowing
    vocabulary: [طرح الكسور العشرية, الفاصلة العشرية, المنازل المتماثلة, أتحقق بالجمع]
    facts:
      - Line up the commas and like places, subtract as with whole numbers and keep the comma.
      - When borrowing, the old digits are struck out and the new values are circled above them.
      - Contexts are centimetres written as metres (leg bones, books) and scores out of ten.
  - id: 9-5
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: جمع الأعداد العشرية
    page: 64
    kind: lesson
    skills:
      - Add decimal numbers in columns and in a row
      - Estimate a sum by rounding to whole numbers
      - Continue a rising pattern
    range: Whole part up to 2 digits; one or two decimal places; with carrying
    vocabulary: [جمع الأعداد العشرية, الجمع العمودي, الجمع الأفقي, أقدّر]
    facts:
      - The fractional parts and the whole parts are first added separately; then the sum is done in the chart with a circled carry.
      - Two decimals below 1 can add up to 1 or more.
      - Contexts are call durations, restaurant bills and litres of oil.
  - id: 9-6
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: طرح الأعداد العشرية
    page: 67
    kind: lesson
    skills:
      - Subtract decimal numbers in a chart, in columns and in a row
      - Check by adding
      - Fill missing digits
      - Continue a falling pattern
    range: Whole part up to 4 digits; one or two decimal places; borrowing across the comma
    vocabulary: [طرح الأعداد العشرية, الطريقة الأفقية, الفاصلة العشرية, التحقق]
    facts:
      - Subtract as with whole numbers and keep the comma. In the row form, arrows join like places.
      - Contexts are distances driven and walked, milk left over, land and curtain cloth. Pupils also form a subtraction from three given numbers.
  - id: 9-7
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: مقارنة الكسور العشرية والأعداد العشرية وترتيبها
    page: 71
    kind: lesson
    skills:
      - Compare decimals with <, > or =
      - Order four decimals up or down
      - Recognise equal decimals
    range: Whole part up to 3 digits; one or two decimal places, also mixed
    vocabulary: [أقارن, أعلى منزلة, ترتيب تصاعدي, ترتيب تنازلي]
    facts:
      - After shaded strips and a number line, compare digit by digit from the highest place, as with whole numbers.
      - Items use the same digits in different places, zeros after the comma, and trailing zeros.
      - Contexts are palm heights, pages read out of 100, embroidery, vegetables by mass and average heights by country.
  - id: 9-8
    unit: 9
    unitTitle: الكسور العشرية والأعداد العشرية
    title: مراجعة الوحدة
    page: 75
    kind: review
    facts:
      - Revises reading, converting, place value, adding, subtracting, ordering and rounding decimals. Ends with a project that writes daily activities as fractions of a day.
  - id: 10-1
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: المربع وخواصه
    page: 82
    kind: lesson
    skills:
      - State a square's side, angle and diagonal properties
      - Name its parallel and perpendicular sides
      - Draw a square on a grid
      - Recognise and draw lines of symmetry
    vocabulary: [المربع, ضلع, رأس, زاوية, القطر, ينصّف, نقطة التقاطع, محور التماثل, متطابقان, متوازية, متعامدة]
    facts:
      - A square has four equal sides and four right angles that total 360°. Opposite sides are parallel (//) and adjacent sides perpendicular (⊥).
      - Its two diagonals are equal and bisect each other, found with string on a floor tile and by folding.
      - A line of symmetry folds a shape into two matching parts; a square has four.
      - Vertices are أ ب جـ د and the diagonals meet at س.
  - id: 10-2
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: محيط المربع
    page: 86
    kind: lesson
    skills:
      - Find a square's perimeter from its side
      - Find the side from the perimeter
      - Find the cost of a fence
    range: Sides up to 3 digits, in cm or m; once a side in tenths
    vocabulary: [محيط المربع, طول الضلع, السياج, الإطار]
    facts:
      - The perimeter is the sum of the four sides, or 4 × side; the side is perimeter ÷ 4.
      - Contexts are a keffiyeh's fringe, a garden fence, a tile and a wire bent into a square. One figure is made of two squares.
  - id: 10-3
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: المستطيل وخواصه
    page: 89
    kind: lesson
    skills:
      - State a rectangle's side, angle and diagonal properties
      - Find a side or half diagonal from a given one
      - Recognise and draw its lines of symmetry
    vocabulary: [المستطيل, الطول, العرض, ضلعان متقابلان, ضلعان متجاوران, القطر, محور التماثل]
    facts:
      - Opposite sides are equal, adjacent sides are the length and the width, and every angle is 90°.
      - The diagonals are equal and bisect each other, found by measuring three rectangles. They are not perpendicular unless length equals width.
      - A rectangle has two lines of symmetry; folding shows that a diagonal is not one.
      - Every square is a rectangle, but the converse is false.
  - id: 10-4
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: محيط المستطيل
    page: 93
    kind: lesson
    skills:
      - Find a rectangle's perimeter
      - Find a side from the perimeter and the other side
    range: Whole sides up to 2 digits, in cm or m; once in tenths
    vocabulary: [محيط المستطيل, الطول, العرض, الإطار]
    facts:
      - The sum of the four sides is regrouped as 2 × length + 2 × width and then as 2 × (length + width). The rule also serves for a square.
      - Contexts are the blackboard, a framed map, a garden widened on all sides and a three-sided door frame.
  - id: 10-5
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: التحويل بين وحدات القياس
    page: 96
    kind: lesson
    skills:
      - Convert units of length, mass, time and volume in both directions
      - Write a two-unit measure in the smaller unit
      - Compare measures given in different units
      - Choose a suitable unit of length
    range: Whole numbers, halves (0.5, 1.5, 3.5) and a quarter of a minute
    vocabulary: [الكيلومتر, كم, م, سم, ملم, كغم, غم, يوم, ساعة, دقيقة, ثانية, لتر, مللتر, وحدات الحجم, السعة]
    facts:
      - Each of four sections has a chain of boxes from the larger unit on the right to the smaller on the left, with the multiplier on each arrow.
      - 1 km = 1000 m, 1 m = 100 cm, 1 cm = 10 mm; 1 kg = 1000 g; 1 day = 24 h, 1 h = 60 min, 1 min = 60 s; 1 litre = 1000 ml.
      - Contexts are a trip by car and on foot, palm heights, pupils' masses, study time, juice and oil.
  - id: 10-6
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: حجم متوازي المستطيلات
    page: 101
    kind: lesson
    skills:
      - Count the faces, vertices and edges of a cuboid and a cube
      - Find a volume by counting unit cubes
      - Find a cuboid's volume by layers
    range: Dimensions up to about 5 units; unit cubes only, no cm³
    vocabulary: [الحجم, وحدة مكعبة, متوازي المستطيلات, المكعب, وجه, رأس, حرف, طبقة]
    facts:
      - A cuboid and a cube each have 6 faces, 8 vertices and 12 edges.
      - Volume is the number of unit cubes in a solid; stepped solids are counted too.
      - For a cuboid, multiply to find the cubes in one layer and then multiply by the number of layers. The formula is not stated.
  - id: 10-7
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: مراجعة الوحدة
    page: 105
    kind: review
    facts:
      - Revises perimeters (with decimals and an L-shape), volumes and comparing durations. Ends with a project that plans classroom shelves.
  - id: 11-1
    unit: 11
    unitTitle: الاحتمال
    title: التجربة العشوائية
    page: 111
    kind: lesson
    skills:
      - Recognise a random experiment
      - List its possible outcomes
      - Tell a certain outcome from a possible one
    range: One-step experiments with 2 to 6 outcomes
    vocabulary: [التجربة, التجربة العشوائية, النواتج الممكنة, من المؤكد, من الممكن, حجر النرد, قطعة نقدية]
    facts:
      - In a random experiment all outcomes are known beforehand, but not which one will occur.
      - Examples are taking a sweet, drawing a coloured card, tossing a coin, rolling a die and picking a pupil from a table of groups.
  - id: 11-2
    unit: 11
    unitTitle: الاحتمال
    title: الفرصة
    page: 114
    kind: lesson
    skills:
      - Say which outcome has the greater, smaller or equal chance
      - Recognise an outcome with no chance
      - Change a collection to give a stated chance
    range: Comparisons of counts only; chance is never written as a number
    vocabulary: [الفرصة, إمكانية الظهور, فرصة أكبر, فرصة أقل, فرصة مساوية, لا فرصة, غير ممكنة, عشوائيًا]
    facts:
      - Chance is how likely an outcome is; the kind with more items has the greater chance.
      - Pupils compare animal cards and tables of borrowed books and weather, colour one more cylinder to meet a condition, and match bags of red and blue pencils to statements.
  - id: 11-3
    unit: 11
    unitTitle: الاحتمال
    title: مراجعة الوحدة
    page: 118
    kind: review
    facts:
      - Revises outcomes and comparing chances. Ends with a project on how classmates travel to school.
