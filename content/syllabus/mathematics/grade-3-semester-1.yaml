sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/03/math-p1.content.json (extracted text, without figures)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الأعداد ضمن ٩٩٩٩
    title: الأعداد ضمن ٩٩٩٩
    page: 4
    kind: lesson
    skills:
      - Make 1000 from 999 + 1 and from pairs of hundreds
      - Count in thousands
      - Read and write four-digit numbers in digits and words
      - Show them on an abacus, in a chart and on a number line
    range: Up to 9999, including zeros inside
    vocabulary: [ألف, آلاف, آحاد الآلاف, المعداد, لوحة المنازل, الأجسام الحسابية, مكونات العدد]
    facts:
      - One more kilogram added to 999 kg of Jaffa oranges is shown with blocks, an abacus and a chart. A thousand is ten hundreds.
      - The fourth place is called آحاد الآلاف.
      - Numbers come from facts about Palestine, such as the length of Jerusalem's wall and the number of schools.
  - id: 1-2
    unit: 1
    unitTitle: الأعداد ضمن ٩٩٩٩
    title: القيمة المنزليّة
    page: 10
    kind: lesson
    skills:
      - Give a digit's place value
      - Convert between short and expanded form
      - Write a number with a given digit in a given place
    range: Four-digit numbers, including empty places
    vocabulary: [القيمة المنزلية, المنزلة, الصورة الموسعة, الصورة المختصرة]
    facts:
      - A table sets each digit's value under its place. Expanded form runs from the ones to the thousands.
      - Pupils colour balloons by the value that one digit has in each number. Contexts are enrolment, years, a mountain's height and a camp's population.
  - id: 1-3
    unit: 1
    unitTitle: الأعداد ضمن ٩٩٩٩
    title: المقارنة بين الأعداد ضمن ٩٩٩٩
    page: 13
    kind: lesson
    skills:
      - Compare two numbers and explain why
      - Find the digits that make a comparison true
      - Order three or four numbers
      - Correct a wrong order
    range: Up to 9999
    vocabulary: [المقارنة, عدد المنازل, العدد الأكبر, الترتيب التصاعدي, تنازليًا, المعلومة الزائدة]
    facts:
      - The number with more digits is greater. With equal lengths, compare from the highest place on the left until two digits differ.
      - Contexts are visitors, wheat harvests, pupils by district and distances; one problem asks which datum is not needed.
  - id: 1-4
    unit: 1
    unitTitle: الأعداد ضمن ٩٩٩٩
    title: التقريب
    page: 17
    kind: lesson
    skills:
      - Estimate everyday quantities
      - Round to the nearest ten, hundred and thousand
    range: Numbers of 2 to 4 digits, including exact midpoints
    vocabulary: [التقريب, أقدّر, تقريبًا, لأقرب عشرة, لأقرب مئة, لأقرب ألف]
    facts:
      - Introduced by choosing the nearer of two petrol stations.
      - On a number line, find the two round numbers on either side and compare with their midpoint; the midpoint rounds up.
      - The rule follows. With a ones digit below 5 the tens stay, otherwise they grow by 1, and the ones become 0; higher places work alike.
  - id: 1-5
    unit: 1
    unitTitle: الأعداد ضمن ٩٩٩٩
    title: مراجعة
    page: 21
    kind: review
    facts:
      - Revises forms of a number, place value, ordering, comparing and rounding.
  - id: 2-1
    unit: 2
    unitTitle: جمع الأعداد ضمن ٩٩٩٩ وطرحها
    title: جمع عددين ضمن ٩٩٩٩ دون حمل
    page: 26
    kind: lesson
    skills:
      - Add in columns and in a row
      - Add round numbers mentally
      - Check by swapping the addends
      - Check by estimating
    range: Addends of 3 or 4 digits, sums up to 9999; no carrying
    vocabulary: [دون حمل, ناتج الجمع, عموديًا, أفقيًا, التحقق بالتبديل, التقدير, معقولية الجواب]
    facts:
      - An olive-harvest sum is shown on the abacus and then in columns.
      - To estimate, round both addends to their highest place and see whether the results are close.
      - Pupils choose two cards with the greatest or least sum; a problem about car prices has an unneeded number.
  - id: 2-2
    unit: 2
    unitTitle: جمع الأعداد ضمن ٩٩٩٩ وطرحها
    title: جمع عددين ضمن ٩٩٩٩ مع الحمل
    page: 31
    kind: lesson
    skills:
      - Add with carrying in a chart and in columns
      - Find the error in a sum
      - Check and estimate
      - Continue a pattern
      - Write a story for a sum
    range: Addends of 3 or 4 digits, sums up to 9999; one or more carries; once three addends
    vocabulary: [الحمل, لوحة المنازل, الواحدات, الآلاف, مسألة كلامية, دونم, نسمة]
    facts:
      - The chart groups the places into units and thousands.
      - Contexts are dunums of guava, camp populations, the money held before a purchase and a village larger than another by a given number.
  - id: 2-3
    unit: 2
    unitTitle: جمع الأعداد ضمن ٩٩٩٩ وطرحها
    title: طرح عددين ضمن ٩٩٩٩ دون استلاف
    page: 36
    kind: lesson
    skills:
      - Subtract in a chart, in columns and in a row
      - Subtract round numbers mentally
      - Check by adding and by estimating
    range: Numbers of 3 or 4 digits; no borrowing
    vocabulary: [دون استلاف, ناتج الطرح, الفرق, أتحقق بالجمع, معقولية الجواب]
    facts:
      - Starts from a three-digit wage problem, recalls the parts of a subtraction and extends place-by-place subtraction to thousands.
      - Contexts are Nablus soap left unsold, shirts printed in two months and distances from school.
  - id: 2-4
    unit: 2
    unitTitle: جمع الأعداد ضمن ٩٩٩٩ وطرحها
    title: طرح عددين ضمن ٩٩٩٩ مع الاستلاف
    page: 40
    kind: lesson
    skills:
      - Subtract with borrowing in a chart and in columns
      - Fill missing digits
      - Estimate a difference
    range: Within 9999; one or more borrows
    vocabulary: [الاستلاف, ناتج الطرح, لوحة المنازل, أقدّر]
    facts:
      - The first example needs one borrow and the second, in the chart, needs two.
      - Contexts are a river's length, hens on two farms and years since an event; one story calls for addition instead.
    inferred: The numbers of the column exercises are lost, so it is unknown whether borrowing across zeros occurs.
  - id: 2-5
    unit: 2
    unitTitle: جمع الأعداد ضمن ٩٩٩٩ وطرحها
    title: مراجعة
    page: 44
    kind: review
    facts:
      - Revises mental sums, missing digits, patterns and ordering results. Ends with a project that compares five villages' populations.
  - id: 3-1
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩٩٩
    title: الأعداد ضمن ٩٩٩٩٩
    page: 49
    kind: lesson
    skills:
      - Make 10000 from 9000 + 1000
      - Read and write five-digit numbers in digits and words
      - Show them on an abacus, in a chart and on a number line
    range: Up to 99999, including zeros inside
    vocabulary: [عشرات الآلاف, آحاد الآلاف, الواحدات, الآلاف, المعداد, لوحة المنازل]
    facts:
      - To read a number, mark off three digits from the right, then read the thousands group and then the units group.
      - The abacus and chart label both groups. Pupils also form numbers from digit cards.
      - Contexts are library books, Palestine's area, greenhouses and examination candidates.
  - id: 3-2
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩٩٩
    title: القيمة المنزليّة والصورة الموسّعة
    page: 55
    kind: lesson
    skills:
      - Give a digit's place value
      - Convert to and from expanded form
      - Correct a wrong expanded form
    range: Five-digit numbers, including repeated digits and zeros
    vocabulary: [القيمة المنزلية, الصورة الموسعة, عشرات الآلاف]
    facts:
      - A governorate's population is broken down in a table of digits and values.
      - Parts are given as numerals or in words, and not always in order.
  - id: 3-3
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩٩٩
    title: مقارنة الأعداد
    page: 57
    kind: lesson
    skills:
      - Compare numbers with <, > or =
      - Give a number that makes a comparison true
      - Order three or four numbers up or down
    range: Numbers of 4 or 5 digits
    vocabulary: [أقارن, ترتيب تصاعدي, ترتيب تنازلي, لوحة المنازل]
    facts:
      - The numbers are stacked in one chart, first with different lengths and then with equal lengths.
      - Contexts are secondary pupils by stream, national statistics and eggs from three farms.
  - id: 3-4
    unit: 3
    unitTitle: الأعداد ضمن ٩٩٩٩٩
    title: مراجعة
    page: 60
    kind: review
    facts:
      - Revises models, expanded form, ordering, and the greatest and least number from five digits.
  - id: 4-1
    unit: 4
    unitTitle: الهندسة والقياس
    title: الشعاع والمستقيم
    page: 67
    kind: lesson
    skills:
      - Tell apart a segment, a ray and a line
      - Name each by two points
      - Draw them with a ruler
      - Find them in a figure
    vocabulary: [القطعة المستقيمة, الشعاع, المستقيم, نقطة البداية]
    facts:
      - Extending a segment at one end gives a ray, and at both ends a line.
      - A ray's name begins with its start point, so the order of its letters matters; for a segment or line it does not.
      - Any number of rays can leave one point.
    inferred: The marks over the names are lost. A bar for a segment, an arrow for a ray and a double arrow for a line are assumed.
  - id: 4-2
    unit: 4
    unitTitle: الهندسة والقياس
    title: الزاوية وأنواعها
    page: 72
    kind: lesson
    skills:
      - Identify an angle's vertex and sides
      - Name and draw an angle
      - Classify it as acute, right, obtuse or straight
    range: No degrees and no protractor
    vocabulary: [الزاوية, رأس الزاوية, ضلع الزاوية, قائمة, حادة, منفرجة, مستقيمة]
    facts:
      - Two rays from one point form an angle, named by its vertex alone or by three letters with the vertex in the middle.
      - An acute angle is smaller than a right angle, a straight angle is two right angles, and an obtuse angle lies between right and straight.
      - Models are two pinned paper strips, folded paper, a book's corner, a playing field and clock hands.
  - id: 4-3
    unit: 4
    unitTitle: الهندسة والقياس
    title: المستطيل والمربّع
    page: 79
    kind: lesson
    skills:
      - State the side and angle properties of both shapes
      - Find an unknown side without measuring
      - Draw or complete either shape on a grid
    range: Sides of up to about 7 grid units
    vocabulary: [شكل رباعي مغلق, المستطيل, المربع, ضلعان متقابلان, زوايا قوائم, المثلث القائم, شبكة المربعات]
    facts:
      - A rectangle is a closed four-sided figure with equal opposite sides and four right angles; in a square all the sides are equal.
      - Angles are tested with a set square.
      - To draw one, fix a vertex, count units across and vertically for the others, and join them with a ruler.
  - id: 4-4
    unit: 4
    unitTitle: الهندسة والقياس
    title: المثلّث
    page: 86
    kind: lesson
    skills:
      - Name a triangle's vertices, sides and angles
      - Classify it by its angles
      - Place a third vertex to get a given kind
      - Count triangles in a figure
    vocabulary: [المثلث, رؤوس, أضلاع, زوايا, حاد الزوايا, قائم الزاوية, منفرج الزاوية]
    facts:
      - An acute triangle has three acute angles; one right or one obtuse angle names the other two kinds.
      - Introduced by joining three cities on a map. Pupils also test whether three given points make a triangle.
  - id: 4-5
    unit: 4
    unitTitle: الهندسة والقياس
    title: مراجعة
    page: 90
    kind: review
    facts:
      - Revises lines, angles and triangles, including which sets of angles are possible. Ends with a project that finds shapes in household objects.
  - id: 5-1
    unit: 5
    unitTitle: البيانات
    title: البيانات وتمثيلها بالصور
    page: 97
    kind: lesson
    skills:
      - Read and complete a pictograph, also when a symbol stands for 2
      - Put counts from a picture or text in a table
      - Find totals and the greatest
    range: 3 to 5 categories, counts up to about 20; keys of 1 and 2
    vocabulary: [البيانات, التمثيل بالصور, الرمز, يمثل, الجدول]
    facts:
      - A pictograph is a table with a row of symbols for each category and often a column of counts.
      - Contexts are fruit, cups of milk, fish from Gaza's market, breakfasts, umbrellas sold, sports, candles and historic sites.
  - id: 5-2
    unit: 5
    unitTitle: البيانات
    title: تمثيل البيانات بالجداول
    page: 103
    kind: lesson
    skills:
      - Organise given information in a table
      - Answer total, difference and ordering questions from it
    range: 3 to 6 rows; values up to 3 digits; no tally marks or bars
    vocabulary: [تمثيل البيانات بالجداول, المعلومات, كم يزيد]
    facts:
      - Contexts are seeds and their plants, schools for pupils with disabilities, weekly periods by subject and girls' heights.
      - Some questions need reasoning, such as a two-week total or a possible height between two others.
  - id: 5-3
    unit: 5
    unitTitle: البيانات
    title: مراجعة
    page: 106
    kind: review
    facts:
      - Revises pictographs with keys of 2 and 3. Ends with a project that tabulates things at home and writes questions about them.
