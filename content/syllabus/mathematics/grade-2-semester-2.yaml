sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/02/math-p2.content.json (extracted text, without figures)
  - malshantti/abboud-math at 0cba8e4d02, reviews/evidence/math-book-verification.json (third-party notes)
rows:
  - id: 6-1
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: جمع عددين دون حمل ضمن ٩٩٩
    page: 4
    kind: lesson
    skills:
      - Add two numbers in columns and in a row
      - Model a sum with base-ten blocks and a place-value chart
      - Decide whether an amount of money covers two prices
    range: Addends of 2 or 3 digits, sums up to 999; no carrying
    vocabulary:
      [ناتج الجمع, دون حمل, الجمع العمودي, الجمع الأفقي, الأجسام الحسابية, لوحة المنازل, آحاد, عشرات, مئات]
    facts:
      - After revising two-digit sums, one problem is shown in four ways, in this order - blocks, place-value chart, column sum, row sum.
      - Add ones to ones, tens to tens and hundreds to hundreds.
      - Contexts are votes for a school trip, kilometres between cities and toy prices in piastres. An open task asks for two numbers with a given sum.
  - id: 6-2
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: جمع عددين مع الحمل
    page: 8
    kind: lesson
    skills:
      - Add with a carry from the ones or the tens
      - Show the exchange with blocks or an abacus
      - Tell a story for a given sum
    range: First two-digit sums within 99, then addends of 2 or 3 digits within 999; mostly a single carry
    vocabulary: [الحمل, ناتج الجمع, مجموع, الأجسام الحسابية, لوحة المنازل, المعداد]
    facts:
      - Ten ones become one ten, and ten tens become one hundred.
      - The first part uses blocks and the place-value chart; the second uses the abacus and then columns.
      - Contexts are class sizes in a table, scout troops, travellers to al-Aqsa, farm birds (with an unneeded number) and household goods priced in piastres.
  - id: 6-3
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: طرح عددين دون استلاف ضمن ٩٩٩
    page: 13
    kind: lesson
    skills:
      - Subtract in columns and in a row
      - Name the parts of a subtraction
      - Check by adding
      - Continue a decreasing pattern
    range: Three-digit numbers within 999; no borrowing
    vocabulary:
      [المطروح منه, المطروح, باقي الطرح, ناتج الطرح, دون استلاف, الطرح العمودي, أتحقق بالجمع, كم يزيد]
    facts:
      - Starts by crossing out whole tens, then shows three-digit differences with blocks and with an abacus, each beside its column form.
      - Subtract place by place; the difference plus the subtrahend must give the minuend.
      - Stories mostly compare (rainfall by city, votes for lists, girls and boys at a festival). One question cannot be answered because a value is missing.
      - Patterns fall by a fixed step such as 10.
  - id: 6-4
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: طرح عددين مع الاستلاف
    page: 17
    kind: lesson
    skills:
      - Subtract by exchanging a ten or a hundred
      - Find the error in a worked subtraction
      - Check by adding
    range: First within 99, then within 999; one borrow, from the tens or from the hundreds
    vocabulary: [الاستلاف, ناتج الطرح, الفرق, الطرح العمودي, أتحقق بالجمع, أكتشف الخطأ]
    facts:
      - Introduced with notes of 1 and 10 dinars, where too few single dinars force the exchange of a ten; then with sticks, blocks and the place-value chart.
      - Three-digit subtraction is shown with blocks, in the chart and finally in short column form.
      - Contexts are keffiyehs handed out, craft sticks left over, electricity meter readings and museum pieces.
    inferred: The numbers of the column exercises are lost; the limit of one borrow rests on the row exercises and word problems.
  - id: 6-5
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: خواص عملية الجمع
    page: 22
    kind: lesson
    skills:
      - Use the commutative property to fill a blank or match equal sums
      - Add three numbers by grouping them in either way
      - Choose the easiest pair to add first
    range: Two or three addends of up to 3 digits, sums within 999
    vocabulary: [الخاصية التبديلية, خاصية التجميع, ناتج الجمع]
    facts:
      - Swapping two addends leaves the sum unchanged; pupils discover this with two coloured number cards and on the abacus.
      - Three children's marbles are added with brackets round the first pair and then round the last pair, and the totals compared.
      - Missing numbers are found from the property, without calculating. Zero appears as an addend.
  - id: 6-6
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: مراجعة الوحدة
    page: 25
    kind: review
    facts:
      - Revises addition and subtraction within 999, with missing digits, patterns, distances and repeated addition of a wage.
  - id: 6-7
    unit: 6
    unitTitle: جمع الأعداد وطرحها ضمن ٩٩٩
    title: مشروعي
    page: 28
    kind: short
    skills:
      - Record counts in a table
      - Add two counts, and add three counts in two different groupings
    range: Sums within 999
    vocabulary: [مشروعي, جدول, عدد الأشجار]
    facts:
      - Pupils ask five farmers how many trees of one local kind they have and tabulate the answers.
      - They total two farmers' trees, then three farmers' in two orders, which shows the associative property.
  - id: 7-1
    unit: 7
    unitTitle: الضرب
    title: العد القفزي
    page: 31
    kind: lesson
    skills:
      - Skip count by 2, 3, 4 and 5
      - Continue a skip-counting pattern
    range: Steps of 2 to 5 from zero, to about 25; the unit's aims add steps of 10
    vocabulary: [العد القفزي, اثنينات, ثلاثات, أربعات, خمسات, عشرات, خط الأعداد, النمط]
    facts:
      - Rabbits and a kangaroo make equal jumps along a number line, and pupils say the numbers landed on.
      - On a number grid pupils mark the counts by 2 and by 3 and find the numbers in both; once they count backward by 4.
      - Ends with hopscotch in the yard.
  - id: 7-2
    unit: 7
    unitTitle: الضرب
    title: مفهوم الضرب
    page: 34
    kind: lesson
    skills:
      - Count equal groups and the items in each
      - Turn repeated addition into a multiplication sentence
      - Draw groups for a story
    range: Factors mostly up to 5
    vocabulary: [جملة الضرب, إشارة الضرب, المضروب, المضروب فيه, ناتج الضرب, عدد المجموعات, عدد العناصر]
    facts:
      - The first factor (المضروب فيه) is the number of groups and the second (المضروب) the items in each group, so 3 × 5 is three fives (ثلاث خمسات).
      - Every example runs from a picture of groups, to repeated addition, to the phrase in words, to the sentence with ×. A single group is included.
      - Contexts are beans placed in rings, ladybirds, biscuits on plates, notebooks in bags and flower beds.
  - id: 7-3
    unit: 7
    unitTitle: الضرب
    title: حقائق الضرب للعدد ٢
    page: 38
    kind: lesson
    skills:
      - Find 1 to 5 groups of 2
      - Write the multiplication for a picture or story about pairs
    range: 1 × 2 to 5 × 2 only
    vocabulary: [حقائق الضرب, اثنينات, جملة الضرب]
    facts:
      - A table grows by one group at a time (two dinars saved each week), with columns for the drawing, the repeated sum and the multiplication.
      - Contexts are eggs in nests, eyes, birds' legs and wings, and letters in envelopes.
      - Pupils draw a given product, tell a story for it, and find two numbers from their sum and product.
  - id: 7-4
    unit: 7
    unitTitle: الضرب
    title: حقائق الضرب للعدد ٣
    page: 41
    kind: lesson
    skills:
      - Find 1 to 5 groups of 3
      - Draw a given multiplication
      - Compare products, repeated sums and phrases
    range: 1 × 3 to 5 × 3 only
    vocabulary: [حقائق الضرب, ثلاثات, جملة الضرب]
    facts:
      - Pupils group a mosque's windows in threes, then build the table from fans with three blades.
      - Drawings distinguish two threes from three twos.
      - Exercises put <, > or = between forms, price several storybooks, and find two numbers from their sum and product.
  - id: 7-5
    unit: 7
    unitTitle: الضرب
    title: حقائق الضرب للعدد ٤
    page: 45
    kind: lesson
    skills:
      - Find 1 to 5 groups of 4
      - Convert between multiplication and repeated addition
      - Find a missing factor
    range: 1 × 4 to 5 × 4 only
    vocabulary: [حقائق الضرب, أربعات, جمع متكرر, ناتج الضرب]
    facts:
      - The table is built from cars with four wheels.
      - Exercises judge which of two drawings shows a given multiplication, and choose the multiplication for a given product.
      - Word problems count chicks in nests and ask whether some cars have enough seats.
  - id: 7-6
    unit: 7
    unitTitle: الضرب
    title: حقائق الضرب للعدد ٥
    page: 49
    kind: lesson
    skills:
      - Find 1 to 5 groups of 5
      - Write the multiplication for groups of five
    range: 1 × 5 to 5 × 5 only
    vocabulary: [حقائق الضرب, خمسات, جملة الضرب]
    facts:
      - The table is built from flowers made of five buttons, with the repeated sum, the phrase and the multiplication on each line.
    inferred: Only the first activity is in the extracted text. The exercises are assumed to resemble those for 2, 3 and 4; the unit's aims confirm the limit of 5 × 5.
  - id: 7-7
    unit: 7
    unitTitle: الضرب
    title: حقائق الضرب للعدد ١٠
    page: 53
    kind: lesson
    skills:
      - Multiply 10 by a one-digit number
      - Relate the product to counting by tens
    range: 1 × 10 to 9 × 10
    vocabulary: [حقائق الضرب, عشرات, جملة الضرب]
    facts:
      - A number of groups of ten is that many tens, so 6 × 10 is 6 tens, or 60.
    inferred: Not in the extracted text. The range rests on the notes; the method is assumed from the earlier tables.
  - id: 7-8
    unit: 7
    unitTitle: الضرب
    title: مراجعة الوحدة
    page: 56
    kind: review
    facts:
      - Revises skip counting and the facts to 5 × 5 and of 10.
    inferred: Not in the extracted text; rests on the unit's aims.
  - id: 8-1
    unit: 8
    unitTitle: القسمة
    title: مفهوم القسمة
    page: 62
    kind: lesson
    skills:
      - Share objects equally and write the division
      - Divide by repeated subtraction
      - Name the parts of a division
    range: Dividend up to 25, divisor and quotient 2 to 5; no remainder
    vocabulary:
      [جملة القسمة, تقسيم, إشارة القسمة, المقسوم, المقسوم عليه, ناتج القسمة, بالتساوي, الطرح المتكرر]
    facts:
      - Sharing comes first, with apples dealt onto plates; the sign ÷ is read تقسيم.
      - Grouping follows. Subtract the group size until nothing is left; the number of subtractions is the quotient.
      - Exercises write the division for a drawing or a chain of subtractions, and draw a described sharing.
      - Contexts are cake pieces, flowers in vases, beads on necklaces and weeks of saving for a trip.
  - id: 8-2
    unit: 8
    unitTitle: القسمة
    title: القسمة أولًا
    page: 67
    kind: lesson
    skills:
      - Divide by ringing equal groups
      - Write the multiplication that matches a division
    range: Dividend up to 25, divisor and quotient 2 to 5; no remainder
    vocabulary: [جملة القسمة, جملة الضرب, عملية عكسية]
    facts:
      - The page heading is القسمة (١).
      - Pupils build separate triangles from a number of sticks and record how many result.
      - Multiplication undoes division; one picture gives both 12 ÷ 4 = 3 and 3 × 4 = 12.
      - Contexts are vegetables on plates and books on shelves. A riddle asks for the dividend.
  - id: 8-3
    unit: 8
    unitTitle: القسمة
    title: القسمة ثانيًا
    page: 70
    kind: lesson
    skills:
      - Solve sharing and grouping stories
      - Check a quotient by multiplying
      - Find a missing number or the missing sign, × or ÷
      - Compare two quotients
    range: Dividend up to 25, divisor and quotient 2 to 5; no remainder
    vocabulary: [المقسوم, المقسوم عليه, ناتج القسمة, أتحقق بالضرب]
    facts:
      - The page heading is القسمة (٢). It practises division in symbols, pairing each division with its multiplication in a table.
      - Pupils make up a story from three given numbers.
      - Contexts are flags in paintings, pens as prizes and sweets shared among friends.
  - id: 8-4
    unit: 8
    unitTitle: القسمة
    title: مراجعة الوحدة
    page: 73
    kind: review
    facts:
      - Revises the parts of a division and cutting a ribbon into equal lengths.
  - id: 9-1
    unit: 9
    unitTitle: الكسور
    title: 'الكسور: النصف والثلث والربع'
    page: 79
    kind: lesson
    skills:
      - Recognise a shape in 2, 3 or 4 equal parts
      - Shade, read and write a half, a third and a quarter
      - Ring that fraction of a set
      - Say how many such parts make one whole
    range: 1/2, 1/3 and 1/4 of a shape or a small set
    vocabulary: [الكسر, نصف, ثلث, ربع, أقسام متساوية, الواحد الصحيح, المجموعة]
    facts:
      - Half and quarter are revised with two pies, and the third is new. Numerator and denominator are not named.
      - Each fraction follows the same steps, which are picking the equally divided shape, shading one part, ringing the fraction of a set and counting the parts in a whole.
      - Pupils name the fraction for one colour among a few apples, and match fraction names to symbols.
  - id: 9-2
    unit: 9
    unitTitle: الكسور
    title: 'الكسور: الخمس والثمن'
    page: 84
    kind: lesson
    skills:
      - Recognise a shape in 5 or 8 equal parts
      - Shade, read and write a fifth and an eighth
      - Name the fraction that part of a set or shape represents
    range: Mainly 1/5 and 1/8
    vocabulary: [خُمس, ثُمن, الكسر, أقسام متساوية, الواحد الصحيح, الجزء المظلل]
    facts:
      - Both fractions start from a set (one hen of five, one apple of eight) and then move to shapes.
      - A whole holds five fifths or eight eighths.
    inferred: One question asks for the fraction of the other hens, which suggests an occasional numerator above 1; the figure is lost.
  - id: 9-3
    unit: 9
    unitTitle: الكسور
    title: مراجعة الوحدة
    page: 87
    kind: review
    facts:
      - Revises the five unit fractions in words, symbols and drawings, and compares shaded fractions with <, > or =.
  - id: 10-1
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: وحدات الطول
    page: 92
    kind: lesson
    skills:
      - Measure in metres and centimetres
      - Read a length from a ruler
      - Mark a given length
      - Order lengths and heights
    range: Whole centimetres, heights a little over 100 cm; one metre, half a metre and a metre and a half
    vocabulary: [وحدة قياس الطول, المتر, م, السنتمتر, سم, الشبر, المسطرة, أطول, أقصر]
    facts:
      - Two pupils measure a desk in hand spans, which shows the need for a common unit.
      - The metre measures long things and the centimetre short ones; 1 m = 100 cm. A long object is recorded as metres and centimetres.
      - Objects are measured from the ruler's zero.
      - Contexts are classroom furniture, a pencil and chalk, heights at a school health check, a missing side of a fence, and ordering three children from clues.
  - id: 10-2
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: قراءة الساعة
    page: 97
    kind: lesson
    skills:
      - Tell the hour hand from the minute hand
      - Read and write the time to five minutes
      - Draw hands for a given time
      - Find the minutes until a near time
    range: 12-hour clock, minutes in multiples of 5
    vocabulary: [عقرب الساعات, عقرب الدقائق, الساعة, الدقيقة, اليوم, ساعة رقمية, صباحًا]
    facts:
      - The short hand shows hours and the long hand minutes. Each number passed by the long hand is 5 minutes, so it shows 15 at the 3 and 30 at the 6.
      - An hour is 60 minutes, one turn of the long hand. A day is 24 hours, two turns of the short hand.
      - Time is said as the hour and a number of minutes; "quarter to" and similar phrases wait until grade 3. Dials are matched to digital times.
      - Contexts are a family outing, homework time and leaving for school; pupils make a cardboard clock.
  - id: 10-3
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: المجسمات
    page: 103
    kind: lesson
    skills:
      - Recognise a cylinder and a cube in objects
      - Count a cube's faces and vertices
      - Name the solid that given cut-outs form
    vocabulary: [المجسم, الأسطوانة, المكعب, وجه, أوجه, رأس, رؤوس]
    facts:
      - The cylinder is new and is introduced with the ruins of Sebastia.
      - A cube has 6 faces, found by painting each one, and 8 vertices, counted on a die.
      - Pupils assemble solids from flat cut-outs, count solids in a picture and name cylinders at home.
    inferred: The cut-outs are not visible; they are taken to be a rectangle with two circles, and six squares, from the questions and the notes.
  - id: 10-4
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: مراجعة الوحدة
    page: 106
    kind: review
    facts:
      - Revises ordering lengths, faces and vertices of several cubes, rolling a cylinder, and reading clocks and a school timetable.
  - id: 10-5
    unit: 10
    unitTitle: الهندسة والقياس (٢)
    title: مشروعي
    page: 108
    kind: short
    skills:
      - Record in minutes how long daily activities take
      - Fill in a table by day and activity
    vocabulary: [مشروعي, أنظم وقتي, النشاط, الدقائق]
    facts:
      - From Saturday to Thursday the pupil logs the minutes spent on homework, television, computer games and playing with friends.
  - id: 11-1
    unit: 11
    unitTitle: البيانات (٢)
    title: جمع البيانات البسيطة
    page: 110
    kind: lesson
    skills:
      - Collect data by counting or asking
      - Enter counts in a table
      - Find the most, the fewest and the total
    range: 3 to 5 categories; counts written as numerals, without tally marks
    vocabulary: [البيانات, جمع البيانات, الجدول, العدد, أكثر, أقل, مجموع]
    facts:
      - Data come from a farm picture, from counting classroom furniture, from a short text about pupils' home towns, and from interviewing the head teacher about class sizes.
  - id: 11-2
    unit: 11
    unitTitle: البيانات (٢)
    title: التمثيلات البيانية
    page: 114
    kind: lesson
    skills:
      - Read a pictograph
      - Make a pictograph from own data
      - Choose the pictograph that matches given counts
    range: 3 or 4 categories, counts to about 12; one symbol stands for one item
    vocabulary: [التمثيلات البيانية, الرسومات, يمثل, الجدول]
    facts:
      - The graph is a table with a row of symbols for each category and a key below. Bar graphs do not appear.
      - Questions ask for the greatest, a total and an ascending order.
      - Contexts are relatives, votes for a class committee and livestock at Eid al-Adha.
  - id: 11-3
    unit: 11
    unitTitle: البيانات (٢)
    title: مراجعة الوحدة
    page: 117
    kind: review
    facts:
      - Revises sorting shapes by colour and by kind, and sums and differences across two pictographs.
  - id: 11-4
    unit: 11
    unitTitle: البيانات (٢)
    title: مشروعي
    page: 120
    kind: short
    skills:
      - Collect real data, tabulate it and say what the table shows
    vocabulary: [مشروعي, البيانات, الجدول]
    facts:
      - The pupil gathers counts from daily life and interprets the resulting table.
    inferred: Not in the extracted text; rests on the notes, which do not name the survey's topic.
