sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/math/bookimg (page scans)
rows:
  - id: 6-1
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: ضرب عدد كسري في عدد صحيح
    page: 4
    kind: lesson
    skills:
      - Multiply a mixed number and a whole number in either order
      - Give the product in simplest form
    range: Whole factors up to 15; whole parts mostly 1 to 7; denominators mostly 2 to 9, larger where they cancel
    vocabulary: [عدد كسري, عدد صحيح, كسر غير حقيقي, البسط, المقام, أبسط صورة, الجمع المتكرر]
    facts:
      - Rewrite the mixed number as an improper fraction, multiply its numerator by the whole number and keep the denominator.
      - The rule is reached through repeated addition (bottles of milk and of liquid soap); each step has a box to fill.
      - Problems find the change after buying fruit and the fence round a plot. Others use a missing factor or the commutative property.
  - id: 6-2
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: ضرب عدد كسري في كسر عادي
    page: 9
    kind: lesson
    skills:
      - Find a fraction of a mixed number
      - Show the product in a drawing
      - Compare products
      - Find a missing factor
    range: Whole parts 1 to 7; denominators mostly up to 9; sometimes three factors
    vocabulary: [كسر عادي, عدد كسري, كسر غير حقيقي, أبسط صورة]
    facts:
      - Rewrite the mixed number as an improper fraction, then multiply numerators and multiply denominators.
      - The model is a whole square and a half square, cut into horizontal bands and hatched; "a fraction of" an amount means multiplication.
      - Contexts are dunums planted or donated, metres of ribbon and spending half of one's money. Missing factors give a product of 1 or the same number.
  - id: 6-3
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: ضرب عددين كسريين
    page: 13
    kind: lesson
    skills:
      - Multiply two mixed numbers
      - Round mixed numbers and estimate the product
      - Multiply by distributing
      - Find and correct an error
    range: Whole parts up to 15; denominators 2 to 11
    vocabulary: [عددان كسريان, كسر غير حقيقي, خاصية التوزيع, لأقرب عدد صحيح]
    facts:
      - Rewrite both as improper fractions and multiply. Distributing into four products is a second method.
      - The errors shown are converting wrongly, and multiplying whole by whole and fraction by fraction only.
      - Contexts are the price of a tin of olive oil and the areas of wrapping paper and a blackboard.
  - id: 6-4
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: قسمة كسر عادي على عدد كسري
    page: 17
    kind: lesson
    skills:
      - Divide a common fraction by a mixed number and simplify
    range: Proper dividend; divisor with a whole part of 1 to 3; denominators up to 15
    vocabulary: [مقلوب الكسر, كسر غير حقيقي, أبسط صورة]
    facts:
      - Rewrite the mixed number as an improper fraction, then multiply the first fraction by its reciprocal.
      - Contexts are a rectangle's width from its area and length (a pane, a desk) and the unit price of spices.
  - id: 6-5
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: قسمة عدد كسري على كسر عادي
    page: 20
    kind: lesson
    skills:
      - Divide a mixed number by a common fraction and simplify
      - Compare two quotients
    range: Whole parts up to 11; proper divisors, with large terms only where they cancel
    vocabulary: [مقلوب الكسر, كسر غير حقيقي, أبسط صورة]
    facts:
      - The division asks how many of the fraction fit into the mixed number, first counted on a board drawn in halves.
      - Rewrite the mixed number as an improper fraction and multiply by the divisor's reciprocal.
      - Contexts are shelves cut from a board, days of saving and small bottles of oil.
  - id: 6-6
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: قسمة عددين كسريين
    page: 23
    kind: lesson
    skills:
      - Divide one mixed number by another and simplify
      - Estimate the quotient by rounding
    range: Dividend up to about 40, divisor up to about 8; denominators mostly 2 to 8
    vocabulary: [عددان كسريان, مقلوب الكسر, كسور غير حقيقية]
    facts:
      - Rewrite both as improper fractions and multiply the first by the reciprocal of the second.
      - Contexts are spacing olive trees (one more tree than gaps), metres of Ramadan decoration for a sum of money, embroidered pieces and a pool's length from its area.
  - id: 6-7
    unit: 6
    unitTitle: ضرب الأعداد الكسرية وقسمتها
    title: تمارين عامة
    page: 26
    kind: review
    facts:
      - Revises the unit, with bracketed expressions. Ends with a project that spaces litter bins along the school yard.
  - id: 7-1
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: ضرب عدد عشري في عدد صحيح
    page: 30
    kind: lesson
    skills:
      - Multiply a decimal number by a whole number
      - Multiply by 10, 100 and 1000
      - Place the comma in a given product
      - Correct a wrong product
    range: One to three decimal places, once four; multiplier mostly one digit, sometimes two digits or whole hundreds
    vocabulary: [عدد عشري, عدد صحيح, الفاصلة العشرية, المنازل العشرية, ناتج الضرب]
    facts:
      - Multiply as whole numbers; the product has as many decimal places as the decimal factor. The column work is written without the comma.
      - For 10, 100 or 1000 the comma moves right one place for each zero.
      - The rule is reached by repeated addition (coloured strips, a square bed's fence) and compared with converting to fractions.
      - Contexts are prices of embroidery and wages; some answers are checked by calculator.
  - id: 7-2
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: ضرب عدد عشري في كسر عشري
    page: 35
    kind: lesson
    skills:
      - Multiply a decimal number by a decimal below 1
      - Place the comma, adding leading zeros where needed
    range: Each factor has one to three decimal places
    vocabulary: [عدد عشري, كسر عشري, مجموع عدد المنازل العشرية]
    facts:
      - Multiply as whole numbers; the product's decimal places are those of both factors together.
      - The rule is derived with fractions of denominator 10. Distributing over the whole and fractional parts is a second method.
      - Stories take a decimal part of an amount (money donated, flour used).
  - id: 7-3
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: ضرب عددين عشريين
    page: 38
    kind: lesson
    skills:
      - Multiply two decimal numbers
      - Estimate by rounding to whole numbers
      - Predict whether a product exceeds a factor
    range: Whole parts mostly 1 or 2 digits; one to three decimal places; up to 4 digits × 3 digits
    vocabulary: [عددان عشريان, المنازل العشرية, الفاصلة العشرية, أقرّب]
    facts:
      - Multiply in columns without commas, then count the decimal places of both factors.
      - A multiplier below 1 makes a number smaller and one above 1 makes it larger.
      - Contexts are areas of beds, gardens and pools, and the cost of cheese, sweets and fencing.
  - id: 7-4
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: قسمة الأعداد العشرية
    page: 42
    kind: lesson
    parts: 2
    skills:
      - Divide a decimal number by 10, 100 and 1000
      - Divide a decimal number by a whole number
      - Divide a whole number by a decimal number
    range: One or two decimal places; whole divisors of 1 or 2 digits, up to 3 after scaling; quotients terminate
    vocabulary: [المقسوم, المقسوم عليه, القسمة الطويلة, نرفع الفاصلة العشرية]
    facts:
      - Dividing by 10, 100 or 1000 moves the comma left one place for each zero.
      - In long division start at the highest place and lift the comma into the quotient on reaching it. The quotient may start with 0, and zeros may be appended to finish.
      - For a decimal divisor, multiply both numbers by 10, 100 or 1000 to make it whole, shown as a fraction or with an arrow under each number.
      - Contexts are plots of land, jars of honey, a window frame, storeys in a building and bottles of milk.
  - id: 7-5
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: قسمة عدد عشري على كسر عشري
    page: 49
    kind: lesson
    skills:
      - Divide a decimal number by a decimal below 1
    range: One to three decimal places in each number; quotients are whole or terminate
    vocabulary: [عدد عشري, كسر عشري, المقسوم, المقسوم عليه]
    facts:
      - Starts by counting the halves in a drawing of whole sheets and a half sheet.
      - Multiply both numbers by the power of ten that makes the divisor whole, then use long division.
      - Contexts are tins of ghee, pieces of pipe and metres of cloth for a given price.
  - id: 7-6
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: قسمة عدد عشري على عدد عشري
    page: 52
    kind: lesson
    skills:
      - Divide one decimal number by another
    range: Dividend with up to three decimal places, divisor with one or two; quotients are whole or terminate
    vocabulary: [عدد عشري, المقسوم, المقسوم عليه]
    facts:
      - Scale both numbers until the divisor is whole; the dividend may remain a decimal. Long division shows leading zeros in the quotient.
      - Contexts are flasks of water, the price of a gram of gold, books in a stack and a price found through the unit price.
  - id: 7-7
    unit: 7
    unitTitle: ضرب الأعداد العشرية وقسمتها
    title: تمارين عامة
    page: 55
    kind: review
    facts:
      - Revises the unit, with options that differ only in the comma's position. Ends with a project that spaces bag hooks along classroom walls.
  - id: 8-1
    unit: 8
    unitTitle: الهندسة والقياس
    title: الشكل الرباعي
    page: 60
    kind: lesson
    skills:
      - Recognise a quadrilateral
      - Name its sides, angles, diagonals and opposite pairs
      - Decide whether four angles can form one
      - Find an unknown angle
    range: Angles in multiples of 10°
    vocabulary: [الشكل الرباعي, شكل مغلق, ضلعان متقابلان, زاويتان متقابلتان, القطر, الزاوية المجهولة, المنقلة]
    facts:
      - A quadrilateral is a closed figure with four sides.
      - A diagonal splits it into two triangles, so its angles total 2 × 180° = 360°; a protractor confirms this.
      - The angle sign precedes the vertex letter, a small square marks a right angle, and the unknown is س. One problem has three equal unknown angles.
  - id: 8-2
    unit: 8
    unitTitle: الهندسة والقياس
    title: المستطيل والمربع
    page: 64
    kind: lesson
    skills:
      - Use the properties of rectangles and squares to find sides, half diagonals and angles, with reasons
      - Find perimeters and areas in a compound figure
    range: Mostly small whole lengths; one diagonal in hundredths
    vocabulary: [المستطيل, المربع, القطران, متعامدان, ينصّف, نقطة التقاطع, زوايا قوائم, المحيط, المساحة]
    facts:
      - Recalls sides, right angles, both perimeter rules, and that the diagonals are equal and bisect each other.
      - The new fact, found by measuring, is that a square's diagonals are perpendicular while a rectangle's need not be.
      - Segments carry an overline, and angles at the centre are named with three letters.
  - id: 8-3
    unit: 8
    unitTitle: الهندسة والقياس
    title: المعيّن
    page: 69
    kind: lesson
    skills:
      - Recognise a rhombus from equal-side marks
      - Find its sides, angles and diagonal parts, with reasons
      - Judge statements about the rhombus and the square
    vocabulary: [المعيّن, أضلاع متساوية, زاويتان متقابلتان, القطران, متعامدان, ينصّف]
    facts:
      - A rhombus is a quadrilateral with four equal sides; its opposite angles are equal.
      - Its diagonals are perpendicular, bisect each other and bisect its angles. They are equal only when it is a square.
      - Introduced with a tray of Nablus sweets and checked with ruler and protractor. Area is not taught.
  - id: 8-4
    unit: 8
    unitTitle: الهندسة والقياس
    title: حجم متوازي المستطيلات والمكعب
    page: 73
    kind: lesson
    skills:
      - Find the volume of a cuboid and a cube by formula
      - Choose a suitable unit of volume
    range: Whole one-digit dimensions
    vocabulary:
      [الحجم, الوحدة المكعبة, الطول, العرض, الارتفاع, طول الحرف, السنتمتر المكعب, المتر المكعب, السعة]
    facts:
      - A cuboid's volume is length × width × height, and a cube's is side × side × side. A cube is a cuboid.
      - The rule comes from layers of soap in a box and a table of cuboids built from small cubes.
      - A cube with an edge of 1 cm is 1 cm³ and one with an edge of 1 m is 1 m³. The litre is offered for capacity.
  - id: 8-5
    unit: 8
    unitTitle: الهندسة والقياس
    title: وحدات القياس
    page: 76
    kind: lesson
    parts: 2
    skills:
      - Choose and convert units of length, mass and time
      - Add and subtract durations
      - Find elapsed time and arrival time
    range: Decimals to thousandths for length and mass; hours, minutes and seconds with regrouping
    vocabulary: [كم, م, سم, ملم, الطن, كغم, غم, ساعة, دقيقة, ثانية, المدة الزمنية, الاستلاف]
    facts:
      - Units are drawn as a staircase. Multiply to reach a smaller unit and divide to reach a larger one.
      - 1 km = 1000 m, 1 m = 100 cm, 1 cm = 10 mm; 1 tonne = 1000 kg, 1 kg = 1000 g; 1 h = 60 min, 1 min = 60 s.
      - Durations use the columns ث, د, س from right to left. After adding, take 60 from an overfull column and carry 1; to subtract, borrow an hour as 60 minutes.
      - Contexts are Jerusalem's wall, a baby's mass, phone calls and race times.
  - id: 8-6
    unit: 8
    unitTitle: الهندسة والقياس
    title: تمارين عامة
    page: 83
    kind: review
    facts:
      - Revises quadrilaterals, volume, conversions and durations. Ends with a project that measures boxes and finds their volumes.
  - id: 9-1
    unit: 9
    unitTitle: الاحتمالات
    title: التجربة العشوائية
    page: 89
    kind: lesson
    skills:
      - Classify an experiment as random or not, with a reason
      - List its outcomes
      - Give examples of both kinds
    vocabulary: [التجربة العشوائية, التجربة غير العشوائية, النواتج الممكنة, الفرصة]
    facts:
      - A random experiment has known possible outcomes, but its result is known only afterwards. A non-random one has a result fixed beforehand.
      - Random examples are casting a net, a baby's sex, a coin, a die and letter cards; non-random ones draw from identical items.
  - id: 9-2
    unit: 9
    unitTitle: الاحتمالات
    title: الفضاء العيني
    page: 92
    kind: lesson
    skills:
      - Write the sample space of a one-step experiment
    range: 2 to 6 outcomes
    vocabulary: [الفضاء العيني, النواتج الممكنة, القرص, المؤشر, الوجه الظاهر]
    facts:
      - The sample space is all possible outcomes of a random experiment. It is written as a plain list, without braces or a symbol.
      - Examples are name cards, a spinner in the flag's colours, a coin, blood groups, coloured balls and a match result.
  - id: 9-3
    unit: 9
    unitTitle: الاحتمالات
    title: الحادث
    page: 95
    kind: lesson
    skills:
      - List and count an event's outcomes
      - Classify an event as simple, impossible or certain
      - Give an example of each
    range: One-step experiments with up to 6 outcomes; no numerical probability
    vocabulary: [الحادث, الحادث البسيط, الحادث المستحيل, الحادث الأكيد, الفضاء العيني]
    facts:
      - An event is part of the sample space. A simple event has one outcome, an impossible event none and a certain event all of them.
      - A footnote says that the terms need not be memorised. Compound events are not named.
      - Examples are cards with Palestinian cities, conditions on a die's number, an archery target and breakfast foods.
  - id: 9-4
    unit: 9
    unitTitle: الاحتمالات
    title: تمارين عامة
    page: 99
    kind: review
    facts:
      - Revises sample spaces and kinds of event. Ends with a project that lists and prices supplies for a party.
