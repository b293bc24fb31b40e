sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/03/math-p2.content.json (extracted text, without figures)
  - malshantti/abboud-math at 0cba8e4d02, g3/math/content-p2.js (third-party notes)
rows:
  - id: 6-1
    unit: 6
    unitTitle: جمع الأعداد ضمن ٩٩٩٩٩ وطرحها
    title: التقريب لأقرب عشرة آلاف
    page: 4
    kind: lesson
    skills:
      - Round a five-digit number to the nearest ten thousand
      - Round it to the nearest ten, hundred and thousand
      - Find a hidden digit from the rounded value
    range: Five-digit numbers
    vocabulary: [التقريب, لأقرب عشرة آلاف, منزلة عشرات الآلاف, آحاد الآلاف, خط الأعداد]
    facts:
      - The number is first placed on a number line between two multiples of 10000, to see which is nearer.
      - Underline the ten-thousands digit and compare the digit to its right with 5. Below 5 the underlined digit stays, otherwise it grows by 1; all digits to its right become zeros.
      - Contexts are beehives, a town's population and the price of land.
  - id: 6-2
    unit: 6
    unitTitle: جمع الأعداد ضمن ٩٩٩٩٩ وطرحها
    title: جمع عددين ضمن ٩٩٩٩٩
    page: 7
    kind: lesson
    skills:
      - Add five-digit numbers without and with carrying
      - Set out a row sum in columns
      - Add whole thousands mentally
      - Check by swapping the addends or by estimating
    range: Addends of 4 or 5 digits, sums up to 99999; several carries; three addends in one problem
    vocabulary:
      [الجمع العمودي, الحمل, المعداد, لوحة المنازل, الواحدات, الآلاف, خاصية التبديل, التقدير, معقولية الجواب]
    facts:
      - Each case is shown on a five-rod abacus, in a place-value chart with the classes of units and thousands, and in columns.
      - To estimate, round both addends to their highest place.
      - Exercises fill missing digits, find which of two pupils erred, fill blanks by the commutative, associative and zero properties, and write a story for a sum.
      - Contexts are bread sales, cars and cattle by region, park visitors and appliance prices.
  - id: 6-3
    unit: 6
    unitTitle: جمع الأعداد ضمن ٩٩٩٩٩ وطرحها
    title: طرح عددين ضمن ٩٩٩٩٩
    page: 15
    kind: lesson
    skills:
      - Subtract five-digit numbers without and with borrowing
      - Subtract whole thousands mentally
      - Check by adding or by estimating
    range: Numbers of 4 or 5 digits within 99999; one or more borrows
    vocabulary: [الطرح العمودي, الاستلاف, ناتج الطرح, التحقق بالجمع, التحقق بالتقدير, مقدار الزيادة]
    facts:
      - Subtraction without borrowing is shown on the abacus, in the chart and in columns; with borrowing, in the chart and in columns.
      - Addition undoes subtraction and so checks it.
      - Exercises find which of two pupils erred, choose a minuend that gives a three-digit difference, and write a story for a subtraction.
      - Contexts are the distance left in a flight, dunums of vineyards, empty stadium seats and growth in registered voters.
  - id: 6-4
    unit: 6
    unitTitle: جمع الأعداد ضمن ٩٩٩٩٩ وطرحها
    title: مراجعة
    page: 21
    kind: review
    facts:
      - Revises rounding, missing digits, mental sums, patterns and two-step problems. Ends with a project that totals four families' monthly grocery spending.
  - id: 7-1
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٢
    page: 28
    kind: lesson
    skills:
      - Write repeated addition of 2 as a multiplication
      - Recall the facts of 2
      - Name the parts of a multiplication
    range: 1 × 2 to 9 × 2
    vocabulary: [حقائق الضرب, جملة الضرب, اثنينات, ناتج الضرب, عناصر عملية الضرب]
    facts:
      - Groups of two (rabbits' eyes) are written as a repeated sum, as a number of twos and as a product; the first factor counts the groups.
      - Each fact is the one before it plus 2.
    inferred: Not in the extracted text. The context and aims rest on the notes; the range and method rest on the lessons for 6 to 9.
  - id: 7-2
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٣
    page: 31
    kind: lesson
    skills:
      - Recall the facts of 3
      - Get the next fact by adding 3
      - Find a missing factor
    range: 1 × 3 to 9 × 3
    vocabulary: [حقائق الضرب, جملة الضرب, ثلاثات, ناتج الضرب]
    facts:
      - Extends grade 2's five facts by adding one more three at a time, then practises with drawings, a table and word problems.
    inferred: No source holds this lesson. Everything rests on the title and the common structure of the lessons for 6 to 9.
  - id: 7-3
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٤
    page: 34
    kind: lesson
    skills:
      - Recall the facts of 4
      - Get the next fact by adding 4
      - Find a missing factor
    range: 1 × 4 to 9 × 4
    vocabulary: [حقائق الضرب, جملة الضرب, أربعات, ناتج الضرب]
    facts:
      - Extends grade 2's five facts by adding one more four at a time, then practises with drawings, a table and word problems.
    inferred: No source holds this lesson. Everything rests on the title and the common structure of the lessons for 6 to 9.
  - id: 7-4
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٥
    page: 37
    kind: lesson
    skills:
      - Recall the facts of 5
      - Get the next fact by adding 5
      - Find a missing factor
    range: 1 × 5 to 9 × 5
    vocabulary: [حقائق الضرب, جملة الضرب, خمسات, ناتج الضرب]
    facts:
      - Extends grade 2's five facts by adding one more five at a time, then practises with drawings, a table and word problems.
    inferred: No source holds this lesson. Everything rests on the title and the common structure of the lessons for 6 to 9.
  - id: 7-5
    unit: 7
    unitTitle: حقائق الضرب
    title: خصائص عمليّة الضرب
    page: 39
    kind: lesson
    skills:
      - Multiply by 1 and by 0
      - Use the commutative property to find a product or a missing factor
    range: One-digit factors
    vocabulary: [الخاصية التبديلية, ناتج الضرب, حاصل الضرب, جملة الضرب]
    facts:
      - A number times 1 is that number, shown with one item in each container. A number times 0 is 0, shown with empty containers.
      - Swapping the factors keeps the product, shown by grouping the same sheep in two ways and by drawing both orders.
      - The associative and distributive properties are not taught.
  - id: 7-6
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٦
    page: 43
    kind: lesson
    skills:
      - Recall the facts of 6
      - Get the next fact by adding 6
      - Find a missing factor, or two factors for a product
    range: 0 × 6 to 9 × 6, mixed with earlier tables
    vocabulary: [حقائق الضرب, ستات, جملة الضرب, مسألة كلامية]
    facts:
      - Built on a ladybird's six legs; seven sixes are six sixes and one more six.
      - Exercises write the multiplication for a drawing, complete a table, solve a daily-savings problem and write a story for a fact.
  - id: 7-7
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٧
    page: 45
    kind: lesson
    skills:
      - Recall the facts of 7
      - Get the next fact by adding 7
      - Find a missing factor, or two factors for a product
    range: Up to 9 × 7, mixed with earlier tables
    vocabulary: [حقائق الضرب, سبعات, جملة الضرب]
    facts:
      - Built on the days in several weeks, first as a repeated sum and then by adding one seven to a known fact.
      - Exercises write the multiplication for a drawing and complete a table. Word problems price books and gifts; in one the child must be counted along with the friends.
  - id: 7-8
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٨
    page: 47
    kind: lesson
    skills:
      - Recall the facts of 8
      - Get the next fact by adding 8
      - Find a missing factor, or two factors for a product
    range: Up to 9 × 8, mixed with earlier tables
    vocabulary: [حقائق الضرب, ثمانيات, جملة الضرب]
    facts:
      - Built on an octopus's eight arms, adding one eight to a known fact.
      - Exercises write the multiplication for a drawing, complete a table and find the mass of several crates of oranges.
  - id: 7-9
    unit: 7
    unitTitle: حقائق الضرب
    title: حقائق الضرب للعدد ٩
    page: 49
    kind: lesson
    skills:
      - Recall the facts of 9
      - Get the next fact by adding 9
      - Choose the multiplication for a given product
    range: Up to 9 × 9, mixed with earlier tables
    vocabulary: [حقائق الضرب, تسعات, جملة الضرب, حاصل الضرب]
    facts:
      - Built on strings of nine balloons, adding one nine to a known fact. No finger or digit-sum shortcut is taught.
      - Exercises fill missing factors and a table; word problems count flats in buildings and cars in rows.
  - id: 7-10
    unit: 7
    unitTitle: حقائق الضرب
    title: الضرب في العشرات والمئات
    page: 51
    kind: lesson
    skills:
      - Multiply by 10 and by 100
      - Multiply whole tens or whole hundreds by a one-digit number
      - Multiply whole hundreds by 10
    range: A one-digit number or 10 times 10 to 90 or 100 to 900; products up to 9000
    vocabulary: [ضرب العشرات, ضرب المئات, حاصل الضرب]
    facts:
      - Treat the number as so many tens or hundreds and use a known fact, so 4 × 70 is 4 × 7 tens, or 28 tens, or 280. It is also written (4 × 7) × 10.
      - Tens come first and hundreds second, each with a pictured model and a table.
      - Contexts are hotel rooms, minutes of training, bus passengers, truck loads and a guava harvest; some problems take two steps.
  - id: 7-11
    unit: 7
    unitTitle: حقائق الضرب
    title: مراجعة
    page: 56
    kind: review
    facts:
      - Revises all facts, tens and hundreds, comparing products, a multiplying pattern and multi-step shopping problems.
  - id: 8-1
    unit: 8
    unitTitle: القسمة
    title: القسمة (١)
    page: 61
    kind: lesson
    skills:
      - Divide by equal sharing, grouping and repeated subtraction
      - Show a division on a number line
      - Write the divisions that match a multiplication
      - Check by multiplying
    range: Divisor mostly 2 to 5, one-digit quotient, dividend up to 45; no remainder
    vocabulary:
      [جملة القسمة, جملة القسمة المقابلة, المقسوم, المقسوم عليه, ناتج القسمة, الطرح المتكرر, بالتساوي]
    facts:
      - The quotient is how many times the divisor can be subtracted before reaching zero, drawn as equal backward jumps on a number line.
      - A picture of equal groups gives a multiplication and its division, and a division is solved as a missing factor.
      - Contexts are ka'ak and falafel for a family, dinars for children, peppers in bags and ribbon round a square mural.
  - id: 8-2
    unit: 8
    unitTitle: القسمة
    title: القسمة (٢)
    page: 68
    kind: lesson
    skills:
      - Divide using any multiplication fact
      - Find a missing dividend, divisor or quotient
      - Solve sharing and grouping problems
    range: Divisor up to 9, one-digit quotient, dividend up to 81; no remainder
    vocabulary: [المقسوم, المقسوم عليه, ناتج القسمة]
    facts:
      - Extends division to the tables of 6 to 9, starting from pictured plates grouped on restaurant tables.
      - Exercises complete a table of dividend, divisor and quotient, mix products with quotients and match question cards to answers. There is no long division.
      - Word problems find stories read per month and the number of tickets bought.
  - id: 8-3
    unit: 8
    unitTitle: القسمة
    title: القسمة على العدد ١٠
    page: 73
    kind: lesson
    skills:
      - Divide whole tens by 10
      - Recognise a number that 10 divides
      - Divide zero by a number
    range: Dividend 0 or 10 to 90; no remainder
    vocabulary: [القسمة على ١٠, رقم الآحاد, يقبل القسمة]
    facts:
      - Each division by 10 is paired with its multiplication. A number divides by 10 when its ones digit is 0.
      - Zero divided by any other number is zero, shown by sharing an empty plate.
      - Contexts are boxes of biscuits, coloured paper and seeds in pots.
  - id: 8-4
    unit: 8
    unitTitle: القسمة
    title: مراجعة
    page: 76
    kind: review
    facts:
      - Revises division facts, the number line and scaling a recipe. Ends with a project that plans a family's weekly groceries.
  - id: 9-1
    unit: 9
    unitTitle: الكسور
    title: الكسور
    page: 82
    kind: lesson
    skills:
      - Write in digits and words the fraction for part of a shape or set
      - Shade or ring a given fraction
      - Name the fraction that remains
      - Place fractions on a number line
    range: Proper fractions with any numerator, denominators up to about 10
    vocabulary: [الكسر, أجزاء متساوية, الواحد الصحيح, نصف, سدس, ثمن, تسع, أتساع, خط الأعداد]
    facts:
      - Count all the equal parts, count the coloured ones, write the fraction and then read it in words.
      - Pupils find how many sixths or ninths make one whole.
      - Contexts are apples of two colours, a zaatar pie and a garden bed planted with two herbs.
    inferred: Most printed fractions are lost in the extracted text; the limit of 10 rests on the next two lessons.
  - id: 9-2
    unit: 9
    unitTitle: الكسور
    title: الكسور المتكافئة
    page: 86
    kind: lesson
    skills:
      - Recognise equivalent fractions in drawings
      - Find an equivalent fraction with the fraction wall
    range: Denominators up to 10
    vocabulary: [الكسور المتكافئة, كسر مكافئ, لوحة الكسور]
    facts:
      - Equal paper strips are folded and coloured to show that 1/2, 2/4 and 4/8 cover the same length; such fractions are equivalent.
      - Other pairs (thirds with sixths and ninths, fifths with tenths) are read from the fraction wall. Multiplying numerator and denominator is not taught.
      - A money story compares a fraction of ten dinars with a number of dinars.
  - id: 9-3
    unit: 9
    unitTitle: الكسور
    title: مقارنة الكسور
    page: 89
    kind: lesson
    skills:
      - Compare two fractions with <, > or =
      - Order fractions
      - Give a fraction greater than a given one
    range: Proper fractions with denominators up to 10; mostly like denominators, also unit fractions and pairs read from the fraction wall
    vocabulary: [مقارنة الكسور, أكبر من, لوحة الكسور, خط الأعداد, الترتيب التنازلي]
    facts:
      - Every comparison rests on a model - pizza slices, a half and a third of one set, shaded shapes, the number line or the fraction wall. No rule is stated.
      - Pupils write the fraction for each drawing before choosing the sign, and order like fractions by their places on the number line.
    inferred: The printed fractions are partly lost; the kinds of pairs are deduced from the surviving digits and the stories.
  - id: 9-4
    unit: 9
    unitTitle: الكسور
    title: مراجعة
    page: 93
    kind: review
    facts:
      - Revises naming, comparing and ordering fractions. Ends with a project that allocates three families' monthly income.
  - id: 10-1
    unit: 10
    unitTitle: الهندسة والقياس
    title: المجسّمات
    page: 99
    kind: lesson
    skills:
      - Recognise a cone and a four-sided pyramid among solids
      - Point to the vertex, base and faces
      - Count a pyramid's vertices and faces
    vocabulary:
      [المجسم, المخروط, الهرم الرباعي, الرأس, القاعدة, وجه, الأسطوانة, المكعب, الكرة, متوازي المستطيلات]
    facts:
      - A cone, introduced as a party hat, has one vertex and a circular base.
      - A four-sided pyramid, introduced with Giza, has a square or rectangular base, 5 vertices and 5 faces with the base.
    inferred: The book leaves the pyramid's counts blank; they are the standard values.
  - id: 10-2
    unit: 10
    unitTitle: الهندسة والقياس
    title: وحدات قياس الكتلة
    page: 102
    kind: lesson
    skills:
      - Read a mass from a scale or from kilogram weights
      - Choose between grams and kilograms
      - Choose a sensible estimate
      - Compare masses
    range: Whole kilograms or whole grams; no conversion
    vocabulary: [الكتلة, الكيلوغرام, كغم, الغرام, غم, الميزان, العيارات]
    facts:
      - The book says mass, not weight. The kilogram is its unit, and the gram serves for small masses.
      - Pupils weigh one another, count one-kilogram weights for vegetables and read a gold necklace's mass in grams.
  - id: 10-3
    unit: 10
    unitTitle: الهندسة والقياس
    title: وحدات قياس الزمن
    page: 105
    kind: lesson
    skills:
      - Read and write the time in digits and words
      - Use quarter, third and half of an hour, past and to
      - Draw the minute hand for a given time
    range: 12-hour clock, minutes in multiples of 5; no seconds
    vocabulary: [الساعة, س, الدقيقة, د, ربع ساعة, ثلث ساعة, نصف ساعة, إلا ربعًا, إلا ثلثًا, عقرب الدقائق]
    facts:
      - An hour is 60 minutes, a half 30, a third 20 and a quarter 15.
      - A time at 45 or 40 minutes has two readings, with its minutes or as the next hour less a quarter or a third.
      - Dials are matched to digital times. Contexts are the Nablus clock tower, the school day and a clinic's hours.
  - id: 10-4
    unit: 10
    unitTitle: الهندسة والقياس
    title: وحدات قياس الطول
    page: 108
    kind: lesson
    skills:
      - Measure a segment with a ruler in centimetres and millimetres
      - Choose among mm, cm and m
      - Choose a sensible estimate of a length
    range: Whole millimetres, centimetres and metres; no kilometres
    vocabulary: [الملمتر, ملم, السنتمتر, سم, المتر, م, المسطرة, السُّمك]
    facts:
      - A book's thickness shows the need for a smaller unit. Each centimetre on the ruler has 10 parts, each a millimetre.
      - Things estimated range from an ant and a grain of wheat to a refrigerator, a street and a playing field.
  - id: 10-5
    unit: 10
    unitTitle: الهندسة والقياس
    title: المحيط
    page: 111
    kind: lesson
    skills:
      - Trace the boundary of a shape
      - Find a perimeter by counting unit lengths on a grid and adding the sides
    range: Small whole numbers of grid units; no formula
    vocabulary: [المحيط, الحدود, وحدة, لوحة المربعات, السياج]
    facts:
      - The perimeter is the length of the line round a shape.
      - Introduced with a pitch's boundary, a fence, and an ant that walks round a shape back to its start.
      - The last task frames one picture and then two pictures joined together.
  - id: 10-6
    unit: 10
    unitTitle: الهندسة والقياس
    title: المساحة
    page: 114
    kind: lesson
    skills:
      - Find an area by counting unit squares
      - Compare areas and find shapes of equal area
    range: Small whole numbers of unit squares; no formula and no cm²
    vocabulary: [المساحة, الوحدة المربعة, شبكة المربعات]
    facts:
      - The area is the number of unit squares that cover a shape.
      - Introduced with square floor tiles, then with coloured shapes on a grid, including a frame and the whole figure that holds it.
  - id: 10-7
    unit: 10
    unitTitle: الهندسة والقياس
    title: مراجعة
    page: 117
    kind: review
    facts:
      - Revises solids, choosing units, reading clocks, perimeter and area.
