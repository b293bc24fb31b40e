sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/math/bookimg (page scans)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الأعداد الكبيرة
    title: الأعداد ضمن ٩٩٩٩٩٩
    page: 5
    kind: lesson
    skills:
      - Read and write six-digit numbers in digits and words
      - Read them from an abacus, a chart and a number line
      - Build a number from its place values
      - Say how many tens, hundreds or thousands a round number holds
    range: Up to 999999
    vocabulary:
      [مئة ألف, مئات الألوف, الواحدات, الآلاف, المعداد, لوحة المنازل, الصورة المختصرة, الصورة الموسعة]
    facts:
      - An odometer passing 99999 introduces 100000, shown on the abacus and with circled carries in the chart; pupils also count to it by 10000.
      - Mark off three digits from the right, then read the thousands group before the units group. Groups are separated by a space or not at all.
      - Number lines rise from left to right. Contexts are travellers, charcoal output, minutes in a year and the distance to the Moon.
  - id: 1-2
    unit: 1
    unitTitle: الأعداد الكبيرة
    title: الأعداد الكبيرة
    page: 13
    kind: lesson
    skills:
      - Read and write numbers in the millions in digits and words
      - Read them from an abacus and a chart
      - Write a number of billions in digits
    range: Mostly 7 to 9 digits; round 10-digit numbers at the end
    vocabulary: [مليون, الملايين, مليار, المليارات, الواحدات, الآلاف]
    facts:
      - A million is 999999 + 1 and has 7 digits; a billion has 10. Each group has its own ones, tens and hundreds.
      - Pupils count by 100000 to a million and enter numbers given in words into a digit grid.
      - Contexts are pilgrims, a spacecraft, populations, Saturn's distance and a national budget.
  - id: 1-3
    unit: 1
    unitTitle: الأعداد الكبيرة
    title: القيمة المنزلية للرقم ضمن الأعداد الكبيرة
    page: 18
    kind: lesson
    skills:
      - Give a digit's value in a large number
      - Complete an expanded form
      - Write a number that meets digit conditions
      - Recognise different names for one value
    range: Mostly 6 or 7 digits; once a billion
    vocabulary: [القيمة المنزلية, آحاد الألوف, عشرات الألوف, آحاد الملايين]
    facts:
      - A table sets each digit's value under its group; a zero digit is worth 0.
      - Choices differ by factors of ten. A million is a thousand thousands.
  - id: 1-4
    unit: 1
    unitTitle: الأعداد الكبيرة
    title: مقارنة الأعداد وترتيبها
    page: 20
    kind: lesson
    skills:
      - Compare large numbers with <, > or =
      - Order three or four up or down
      - Write a comparison story
    range: Mostly 6 or 7 digits; once 10
    vocabulary: [عدد المنازل, أعلى منزلة, ترتيب تصاعدي, تنازليًا]
    facts:
      - The number with more digits is greater. With equal lengths, the first differing digit from the left decides.
      - Contexts are numbers of schoolboys and schoolgirls, Ramadan donations and Palestinian populations by region.
  - id: 1-5
    unit: 1
    unitTitle: الأعداد الكبيرة
    title: مراجعة
    page: 23
    kind: review
    facts:
      - Revises reading, writing and comparing numbers of up to 11 digits.
  - id: 2-1
    unit: 2
    unitTitle: جمع الأعداد وطرحها ضمن الملايين
    title: الجمع ضمن الملايين دون حمل
    page: 27
    kind: lesson
    skills:
      - Add in columns
      - Set out a row sum in columns
      - Check by swapping the addends
      - Fill missing digits
    range: Two or three addends of up to 7 digits; no carrying
    vocabulary: [دون حمل, ناتج الجمع, خاصية التبديل, الملايين]
    facts:
      - The worked example, two payments for land, is set in a chart with the three groups labelled.
      - One sum has addends of different lengths.
  - id: 2-2
    unit: 2
    unitTitle: جمع الأعداد وطرحها ضمن الملايين
    title: الجمع ضمن الملايين مع حمل
    page: 30
    kind: lesson
    skills:
      - Add in columns with carrying
      - Fill missing digits
      - Continue a rising pattern
      - Write a story for a sum
    range: Two or three addends of 6 or 7 digits; sums of up to 7 digits
    vocabulary: [مع حمل, أرتب عموديًا, ناتج الجمع, النمط]
    facts:
      - No new rule is given; the known column method is applied to the populations of two countries and then practised.
  - id: 2-3
    unit: 2
    unitTitle: جمع الأعداد وطرحها ضمن الملايين
    title: الطرح ضمن الملايين دون استلاف
    page: 32
    kind: lesson
    skills:
      - Subtract in columns
      - Subtract whole millions mentally
      - Choose a minuend that gives a required kind of difference
    range: Up to 7 digits; no borrowing
    vocabulary: [دون استلاف, المطروح منه, المطروح, ناتج الطرح, عملية عكسية]
    facts:
      - The worked example compares two cities' populations in a chart whose rows are labelled with the parts of the subtraction.
      - Subtraction undoes addition.
  - id: 2-4
    unit: 2
    unitTitle: جمع الأعداد وطرحها ضمن الملايين
    title: الطرح ضمن الملايين مع استلاف
    page: 34
    kind: lesson
    skills:
      - Subtract in columns with borrowing
      - Check by adding
      - Fill missing digits
      - Continue a falling pattern
    range: 6 or 7 digits; mostly one or two borrows, once across zeros
    vocabulary: [مع استلاف, الفرق, كم يزيد, أتحقق بالجمع]
    facts:
      - No new rule is given.
      - Contexts are a stone factory's income in two years, website users in two countries and a table of tourist visits.
  - id: 2-5
    unit: 2
    unitTitle: جمع الأعداد وطرحها ضمن الملايين
    title: التقريب
    page: 37
    kind: lesson
    skills:
      - Round to the nearest thousand, ten thousand, hundred thousand and million
      - Estimate a sum or difference
      - Find a hidden digit from the rounded value
      - Tell an approximate figure from an exact one
    range: Seven-digit numbers
    vocabulary: [التقريب, لأقرب مليون, لأقرب مئة ألف, لأعلى منزلة, تقريبي, دقيق]
    facts:
      - Underline the place and compare the digit to its right with 5. Add 1 for 5 or more, and turn the digits to the right into zeros. The sign is ≈.
      - To estimate, round each number to its highest place.
      - Contexts are football fans, company profits and a newspaper's population figure.
  - id: 2-6
    unit: 2
    unitTitle: جمع الأعداد وطرحها ضمن الملايين
    title: مراجعة
    page: 40
    kind: review
    facts:
      - Revises mental sums, numbers made from digit cards, missing digits and rounding.
  - id: 3-1
    unit: 3
    unitTitle: الضرب والقسمة (١)
    title: ضرب عدد من منزلة بعدد من منزلتين
    page: 44
    kind: lesson
    skills:
      - Multiply a two-digit number by one digit with blocks, by distributing, in a column and in a row
      - Use the commutative property
      - Estimate the product
    range: 2 digits × 1 digit, first without and then with carrying, up to 99 × 9
    vocabulary:
      [
        خاصية توزيع الضرب على الجمع,
        الضرب العمودي,
        الضرب الأفقي,
        الطريقة المختصرة,
        الخاصية التبديلية,
        المضروب,
        المضروب فيه,
        الحمل,
      ]
    facts:
      - The order is equal groups of blocks, splitting into ones + tens, a column with two partial products, and the short column.
      - Multiply the ones, exchange ten ones for a ten, then multiply the tens and add the carry, which is circled above the tens.
      - To estimate, round the two-digit factor to the nearest ten.
      - Contexts are bottle-cap crafts, arrays of flowers and silk for embroidered dresses.
  - id: 3-2
    unit: 3
    unitTitle: الضرب والقسمة (١)
    title: ضرب عدد من منزلة بعدد من ثلاث منازل
    page: 51
    kind: lesson
    skills:
      - Multiply a three-digit number by one digit in a column and in a row
      - Estimate the product
      - Continue a pattern
    range: 3 digits × 1 digit, without and with carrying, including zeros; products up to 4 digits
    vocabulary: [أضرب الآحاد, أضرب العشرات, أضرب المئات, تقدير الناتج]
    facts:
      - Groups of hundred squares, rods and cubes are merged; ones, tens and hundreds are multiplied in that order.
      - To estimate, round the larger factor to the nearest hundred.
      - Contexts are sticks for a model, monthly donations, a Hebron shoe factory and the price of sheep.
  - id: 3-3
    unit: 3
    unitTitle: الضرب والقسمة (١)
    title: قسمة عدد من منزلتين على عدد من منزلة دون باقٍ
    page: 55
    kind: lesson
    skills:
      - Share tens and ones with blocks
      - Divide with long division
      - Name the parts of a division
      - Check the result
    range: 2 digits ÷ 1 digit with a two-digit quotient; a leftover ten may be regrouped; no remainder
    vocabulary: [المقسوم, المقسوم عليه, ناتج القسمة, الباقي, إشارة القسمة الطويلة, التحقق]
    facts:
      - Always start with the highest place. Divide, multiply and subtract for the tens, bring down the ones and repeat.
      - The divisor stands left of a step-shaped bracket, the quotient on top and the minus sign on the right.
      - The check is (quotient × divisor) + remainder = dividend.
      - Contexts are books on shelves, pens, footballs and rows of pines.
  - id: 3-4
    unit: 3
    unitTitle: الضرب والقسمة (١)
    title: قسمة عدد من منزلتين على عدد من منزلة مع باقٍ
    page: 60
    kind: lesson
    skills:
      - Find the quotient and remainder
      - Check the result
      - Interpret a remainder in a story
      - Give numbers that leave a given remainder
    range: 2 digits ÷ 1 digit; quotient of 1 or 2 digits
    vocabulary: [باقي القسمة, والباقي, المقسوم, المقسوم عليه, القسمة الطويلة]
    facts:
      - Introduced with equal teams and one pupil left over.
      - The remainder is less than the divisor; the error discussed is a quotient that is too small.
      - The check is quotient × divisor + remainder. A boat problem needs the quotient rounded up.
  - id: 3-5
    unit: 3
    unitTitle: الضرب والقسمة (١)
    title: مراجعة
    page: 64
    kind: review
    facts:
      - Revises products, remainders, mental comparison, missing digits and multi-step problems.
  - id: 4-1
    unit: 4
    unitTitle: الكسور العادية والأعداد الكسرية
    title: الكسور المتكافئة
    page: 68
    kind: lesson
    skills:
      - Recognise equivalent fractions in drawings and on the fraction wall
      - Make one by multiplying or dividing
      - Write a fraction in simplest form
    range: Proper fractions; denominators up to 12 in drawings and up to about 50 in symbols
    vocabulary: [كسران متكافئان, يكافئ, البسط, المقام, أبسط صورة, لوحة الكسور]
    facts:
      - Multiplying or dividing numerator and denominator by the same number gives an equivalent fraction.
      - A fraction is in simplest form when no number above 1 divides both terms.
      - Models are zaatar loaves, circles, folded paper, a set of apples and a wall down to tenths.
  - id: 4-2
    unit: 4
    unitTitle: الكسور العادية والأعداد الكسرية
    title: مقارنة الكسور
    page: 73
    kind: lesson
    skills:
      - Compare fractions with equal numerators or denominators
      - Compare unlike fractions with a common denominator
    range: Proper fractions with denominators mostly up to 10; related and unrelated denominators, common denominator up to 35
    vocabulary: [الكسور المتجانسة, نوحّد المقامين, نجانس, البسط, المقام]
    facts:
      - With equal numerators, the smaller denominator gives the greater fraction.
      - Like fractions share a denominator. Otherwise make them alike by multiplying or dividing, then compare numerators.
      - Models are circles, bars and paired number lines; contexts are parts of an hour and of a litre.
  - id: 4-3
    unit: 4
    unitTitle: الكسور العادية والأعداد الكسرية
    title: جمع وطرح الكسور
    page: 76
    kind: lesson
    skills:
      - Add and subtract like fractions
      - Add and subtract unlike fractions
      - Subtract a fraction from 1
      - Add three like fractions
      - Check by adding
    range: Proper fractions; denominators mostly up to 15, related or unrelated; results up to 1
    vocabulary: [كسران متجانسان, غير متجانسين, أوحّد المقامات, التحقق بالجمع]
    facts:
      - Add or subtract the numerators and keep the denominator.
      - Unlike fractions are first made alike by scaling one of them, or each by the other's denominator. The least common multiple is not used.
      - 1 is a fraction with equal terms. Three fractions are grouped in two ways.
      - Models are coloured grids and a circle with sectors cut out.
  - id: 4-4
    unit: 4
    unitTitle: الكسور العادية والأعداد الكسرية
    title: العدد الكسري
    page: 80
    kind: lesson
    skills:
      - Read a mixed number and place it on a number line
      - Convert to and from an improper fraction
      - Compare two mixed numbers
    range: Whole parts mostly up to 9; denominators up to 10
    vocabulary: [العدد الكسري, عدد صحيح, كسر غير حقيقي, كسر حقيقي]
    facts:
      - A mixed number is a whole number with a fraction; the whole part is written on the left. An improper fraction's numerator is at least its denominator.
      - The improper numerator is (denominator × whole) + numerator. To go back, divide; the quotient is the whole part and the remainder the numerator.
      - Compare the whole parts first, then the fractions.
      - Models are hexagons of six triangles, quartered circles and bars.
  - id: 4-5
    unit: 4
    unitTitle: الكسور العادية والأعداد الكسرية
    title: الجمع والطرح على الأعداد الكسرية
    page: 84
    kind: lesson
    skills:
      - Add and subtract mixed numbers with like or unlike fractions
      - Subtract a mixed number from a whole number
    range: Whole parts mostly up to 9; denominators mostly up to 10; a few items need regrouping, which is not worked
    vocabulary: [عددان كسريان, متجانسان, نوحّد المقامين]
    facts:
      - Make the fractions alike if needed, work on the fractions first and then on the whole numbers.
      - Contexts are loaves drawn as circles, kilograms of apples and watermelon, donations and shares of a cake.
  - id: 4-6
    unit: 4
    unitTitle: الكسور العادية والأعداد الكسرية
    title: مراجعة
    page: 87
    kind: review
    facts:
      - Revises equivalence, comparing, ordering, adding and subtracting, with a recipe problem.
  - id: 5-1
    unit: 5
    unitTitle: الهندسة والقياس (١)
    title: المستقيمات المتوازية والمتعامدة
    page: 92
    kind: lesson
    skills:
      - Recognise parallel, perpendicular and merely intersecting lines
      - Write the relation in symbols
      - Find such sides in a shape
      - Draw a parallel or a perpendicular on a dot grid
    vocabulary: [مستقيمان متوازيان, مستقيمان متعامدان, متقاطعان, يوازي, يعامد, زاوية قائمة, البعد]
    facts:
      - Parallel lines (//) never meet and stay the same distance apart. Perpendicular lines (⊥) cross at a right angle; not all crossing lines do.
      - A line's name has a two-headed arrow above it.
      - Examples are lanes, ruled paper, railway tracks, crossing paths and paper folded twice.
  - id: 5-2
    unit: 5
    unitTitle: الهندسة والقياس (١)
    title: الزوايا
    page: 97
    kind: lesson
    skills:
      - Read and measure an angle with a protractor
      - Estimate an angle
      - Draw an angle of a given size
      - Classify it from its measure
    range: Whole degrees up to 180; angles to draw are multiples of 5
    vocabulary:
      [المنقلة, الدرجة, قياس الزاوية, التدريج الداخلي, التدريج الخارجي, حادة, قائمة, منفرجة, مستقيمة]
    facts:
      - A protractor is a half circle of 180 degrees with an inner and an outer scale.
      - To draw, start with a ray, put the centre on the vertex and the base on the ray, count from zero, mark the point and draw the second ray.
      - The errors shown are a vertex off the centre and a side off the zero line. Some figures split a right or straight angle.
  - id: 5-3
    unit: 5
    unitTitle: الهندسة والقياس (١)
    title: زوايا المثلث
    page: 104
    kind: lesson
    skills:
      - Find a triangle's third angle
      - Decide whether three angles can form a triangle
      - Find an angle on a straight line
      - Draw each kind of triangle on a grid
    range: Whole degrees
    vocabulary: [مجموع زوايا المثلث, زاوية مستقيمة, زوايا متجاورة, حاد الزوايا, قائم الزاوية, منفرج الزاوية]
    facts:
      - A triangle's angles total 180°, shown by cutting off its corners and laying them along a straight line.
      - Unknown angles carry a letter; one is found from the exterior angle beside it.
  - id: 5-4
    unit: 5
    unitTitle: الهندسة والقياس (١)
    title: مراجعة
    page: 108
    kind: review
    facts:
      - Revises measuring and drawing angles, the angle sum and kinds of line. Ends with a project that reports on an Arab geometer.
  - id: 6-1
    unit: 6
    unitTitle: البيانات
    title: تنظيم البيانات في جداول إشارات
    page: 111
    kind: lesson
    skills:
      - Read and complete a pictograph
      - Work out its key
      - Read and write tally marks
      - Complete a tally table and answer from it
    range: 4 or 5 categories; counts up to 20; keys of 1 and 3
    vocabulary: [البيانات, التمثيل بالصور, المفتاح, إشارة العد, جدول الإشارات, التكرار]
    facts:
      - The page heading is تنظيم البيانات في جداول.
      - A slanted stroke is one, and a crossed bundle is five.
      - Contexts are swallows seen each hour, hospitals, embroidered dresses and cities that pupils wish to visit.
  - id: 6-2
    unit: 6
    unitTitle: البيانات
    title: تمثيل البيانات بالأعمدة
    page: 115
    kind: lesson
    skills:
      - Read a bar graph and turn it into a table
      - Find the most, the least and totals
      - Draw bars from a table
    range: 3 or 4 categories; values up to 15; scale steps of 1, 2 and 3
    vocabulary: [التمثيل بالأعمدة, الأعمدة الرأسية, الجدول]
    facts:
      - Bars are vertical and separate on a grid, with the value axis on the left; some values fall between grid lines.
      - Contexts are favourite sports and programmes, borrowed books and care institutions.
  - id: 6-3
    unit: 6
    unitTitle: البيانات
    title: مراجعة
    page: 117
    kind: review
    facts:
      - Revises tallying raw data, pictographs with keys of 2 and 5 and half symbols, and bars. Ends with a project that collects and describes published bar graphs.
