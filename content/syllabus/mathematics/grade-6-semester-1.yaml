sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/math-p1.content.json (extracted text, without figures, exponents or stacked fractions)
  - malshantti/abboud-math at 0cba8e4d02, backend/resources/school/book/g6-math.txt (third-party notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الأسس والجذور
    title: أولويات العمليات
    page: 4
    kind: lesson
    skills:
      - Evaluate an expression in the right order
      - Find and correct an error of order
      - Insert brackets to get a given value
      - Write one expression for a story
    range: Small whole numbers; two to four operations; no exponents or nested brackets
    vocabulary: [أولويات العمليات, ترتيب إجراء العمليات, الأقواس]
    facts:
      - Brackets come first, then multiplication and division, then addition and subtraction. Operations of equal rank are done in reading order, which is from the right.
      - The errors shown are adding or subtracting too early, doing the second of two divisions or subtractions first, and ignoring brackets.
      - Contexts are tickets at two prices, donated computers, a perimeter, stationery and two carpets.
  - id: 1-2
    unit: 1
    unitTitle: الأسس والجذور
    title: مبادئ الأسس
    page: 9
    kind: lesson
    skills:
      - Write a repeated product as a power and read it
      - Name the base and exponent
      - Evaluate powers and short expressions with them
      - Write a prime factorisation with exponents
    range: Whole bases mostly up to 10; exponents from 1, mostly to 6; no zero exponent
    vocabulary: [الأساس, الأس, الصورة الأسية, القوة, العوامل الأولية]
    facts:
      - The exponent counts how often the base appears as a factor. A power has two readings, such as ٢ أس ٦ and القوة السادسة للعدد ٢.
      - Contexts are bacteria that triple hourly, a cubic box of soap, a billion, and a kilometre in millimetres.
      - Exercises continue patterns of powers and test whether base and exponent can be swapped. No law of exponents is stated.
  - id: 1-3
    unit: 1
    unitTitle: الأسس والجذور
    title: مقارنة الأعداد الأسية
    page: 13
    kind: lesson
    skills:
      - Compare powers with the same base or the same exponent
      - Compare other powers by evaluating
      - Order powers
    range: One-digit bases; exponents mostly up to 6
    vocabulary: [عدد أسي, الأساسات متساوية, الأسس متساوية]
    facts:
      - With equal bases the greater exponent gives the greater number; with equal exponents the greater base does. All bases compared exceed 1.
      - When both differ, both values are calculated.
      - Contexts are trees planted, books read, distances to school and seedlings.
  - id: 1-4
    unit: 1
    unitTitle: الأسس والجذور
    title: الجذر التربيعي
    page: 17
    kind: lesson
    skills:
      - Recognise a perfect square
      - Find its square root directly and by prime factors
      - Estimate another number's root
      - Find a square's side from its area
    range: Perfect squares mostly up to 484, some round ones up to 8100; estimates for numbers up to 300
    vocabulary: [مربع كامل, الجذر التربيعي, التحليل إلى العوامل, أقدّر]
    facts:
      - A perfect square is a number times itself, and that number is its square root.
      - From the prime factorisation take one factor from each equal pair, and check by squaring.
      - To estimate, find the perfect squares on either side and take the nearer one's root.
      - Exercises add and subtract roots. Contexts are a square garden, a painting and land in dunums.
  - id: 1-5
    unit: 1
    unitTitle: الأسس والجذور
    title: الجذر التكعيبي
    page: 21
    kind: lesson
    skills:
      - Recognise a perfect cube
      - Find its cube root directly and by prime factors
      - Estimate another number's cube root
      - Find a cube's edge from its volume
    range: Perfect cubes up to 729; estimates for numbers up to 200
    vocabulary: [مكعب كامل, الجذر التكعيبي, دليل الجذر, طول الحرف]
    facts:
      - A perfect cube is a product of three equal factors; the book calls this a number multiplied by itself twice. The root's index is 3.
      - From the prime factorisation take one factor from each three equal ones. To estimate, use the nearer perfect cube.
      - Expressions mix square and cube roots. Contexts are a toy box, a water tank and a metal block recast as a cube.
  - id: 1-6
    unit: 1
    unitTitle: الأسس والجذور
    title: تمارين عامة
    page: 25
    kind: review
    facts:
      - Revises order of operations, powers and roots. Ends with a project that sizes and costs cubic pen holders of a given volume.
  - id: 2-1
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: رسم المثلث
    page: 29
    kind: lesson
    skills:
      - Construct a triangle from three sides
      - Construct one from two angles and their common side
      - Construct one from two sides and the included angle
    range: Whole sides of 3 to 10 cm; angles in multiples of 10°
    vocabulary: [الفرجار, المنقلة, المسطرة, قوس, الضلع المشترك, الزاوية المحصورة, شعاع]
    facts:
      - For three sides, draw one, swing an arc of each other length from its ends, and join their crossing point.
      - For two angles, draw the side, mark an angle at each end and extend the rays until they meet.
      - For two sides, draw one, mark the angle, measure the second along the ray and close the triangle.
      - Three angles alone give triangles of different sizes. One exercise needs the third angle first.
  - id: 2-2
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: خواص المثلث
    page: 36
    kind: lesson
    skills:
      - Relate a triangle's angles to its kind by sides
      - Find unknown angles in equilateral and isosceles triangles
      - Decide whether three lengths form a triangle
      - Give possible lengths for a third side
    range: Whole lengths and whole degrees
    vocabulary: [متساوي الأضلاع, متساوي الساقين, مختلف الأضلاع, زاويتا القاعدة, الزاوية المجهولة]
    facts:
      - Each angle of an equilateral triangle is 60°. An isosceles triangle's base angles are equal, each being (180° − apex) ÷ 2. A scalene triangle's angles all differ.
      - Any two sides together are longer than the third; testing the two shortest is enough.
      - The properties are found with a protractor and by trying to join sticks.
  - id: 2-3
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: المثلث متساوي الساقين
    page: 43
    kind: lesson
    skills:
      - Find the halves of the base or the whole base
      - Find the halves of the apex angle and other unknown angles, with reasons
    vocabulary: [العمود النازل, رأس المثلث, القاعدة, زاوية الرأس, ينصّف, محور تماثل]
    facts:
      - The perpendicular from an isosceles triangle's apex bisects the base and the apex angle, and is its line of symmetry.
      - This is found by measuring and by laying one cut-out half on the other.
      - Opens with a pyramid's face; one exercise uses the triangles inside a rhombus.
  - id: 2-4
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: مساحة المثلث
    page: 46
    kind: lesson
    skills:
      - Identify a base and its height in acute, right and obtuse triangles
      - Find the area
      - Find a missing base or height
    range: Whole lengths, mostly up to 10, in cm or m
    vocabulary: [قاعدة المثلث, ارتفاع المثلث, امتداد القاعدة, ضلعا القائمة, مساحة المثلث]
    facts:
      - The height is the perpendicular from a vertex to the opposite side or its extension. In a right triangle the two legs serve as base and height.
      - Area = 1/2 × base × height.
      - Contexts are a road sign, a gable, sweets cut from a tray and a plot of land.
  - id: 2-5
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: شبه المنحرف
    page: 51
    kind: lesson
    skills:
      - Recognise a trapezoid and say why
      - Name its bases and legs
      - Complete a drawing of one
    vocabulary: [شبه المنحرف, القاعدتان, الساقان, ضلعان متوازيان]
    facts:
      - A trapezoid is a quadrilateral with two parallel sides, its bases; the other two are its legs.
      - The definition does not say "only two", and the book later counts every parallelogram as a trapezoid.
      - Introduced with table tops.
  - id: 2-6
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: خصائص شبه المنحرف
    page: 54
    kind: lesson
    skills:
      - Recognise isosceles and right trapezoids
      - Find their unknown angles, legs and diagonals, with reasons
      - Find a leg from the perimeter
    vocabulary: [شبه منحرف متساوي الساقين, شبه منحرف قائم الزاوية, زاويتا القاعدة, القطران, محور التماثل]
    facts:
      - An isosceles trapezoid has equal legs, equal base angles and equal diagonals, and one line of symmetry.
      - One activity also calls a parallelogram an isosceles trapezoid, although its base angles and diagonals can differ.
      - A right trapezoid has a base angle of 90°. Unknown angles are found from the total of 360°.
      - Contexts are tiling patterns, cut card and a wall round a plot.
  - id: 2-7
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: متوازي الأضلاع
    page: 59
    kind: lesson
    skills:
      - Recognise a parallelogram
      - Find its sides, angles and half diagonals, with reasons
      - Find a side from the perimeter
      - Relate it to the rectangle, rhombus, square and trapezoid
    vocabulary: [متوازي الأضلاع, ضلعان متقابلان, زاويتان متقابلتان, القطران, المستطيل, المعيّن, المربع]
    facts:
      - A parallelogram has both pairs of opposite sides parallel. Opposite sides are equal, opposite angles are equal, and the diagonals bisect each other.
      - With equal angles it is a rectangle, with equal sides a rhombus, and with both a square; pupils fill a table of properties and an arrow diagram.
      - Every parallelogram is a trapezoid, but the converse is false.
  - id: 2-8
    unit: 2
    unitTitle: الهندسة والقياس (1)
    title: تمارين عامة
    page: 65
    kind: review
    facts:
      - Revises the families of quadrilaterals and their angles. Ends with a project that marks out and plants a trapezoid or parallelogram bed.
  - id: 3-1
    unit: 3
    unitTitle: الجبر
    title: المتغير
    page: 69
    kind: lesson
    skills:
      - Tell a variable from a constant
      - Name a term's coefficient and variables
      - Write a term for a situation
      - Evaluate a term by substitution
    range: One or two variables with whole positive values; mostly whole coefficients, once a quarter
    vocabulary: [المتغير, الثابت, الحد الجبري, المعامل, التعويض, القيمة العددية, المجهول]
    facts:
      - A letter such as س, ص or ع replaces the empty box for an unknown; a constant is a number.
      - A term is a constant times one or more variables, written without ×. Its number is the coefficient, which is 1 when none is shown.
      - Contexts are marks per goal, points per win and oil as a share of the olives' mass. Equations are not solved.
  - id: 3-2
    unit: 3
    unitTitle: الجبر
    title: المقدار الجبري
    page: 74
    kind: lesson
    skills:
      - Identify an expression's terms
      - Evaluate an expression
      - Translate between words and algebra
    range: Mostly two terms with up to three variables; no negative values
    vocabulary: [المقدار الجبري, التعبير الجبري, الجملة اللفظية, ضعفا عدد, أمثال, باقي طرح]
    facts:
      - An expression is a sum or difference of two or more terms; substituting gives its numerical value.
      - Translation stresses the order in subtraction, as when one quantity is taken from another.
      - Contexts are eggs laid in two periods, a parallelogram's perimeter, electricity costs and savings after a payment.
  - id: 3-3
    unit: 3
    unitTitle: الجبر
    title: جمع الحدود الجبرية وطرحها
    page: 78
    kind: lesson
    skills:
      - Recognise like terms
      - Add and subtract them
      - Write a perimeter as one term
    range: Whole positive coefficients and results; one or two variables
    vocabulary: [حدود متشابهة, غير متشابهين, المعاملات, أبسّط]
    facts:
      - Like terms have the same variables with the same exponents, in any order. Add or subtract the coefficients and keep the variables.
      - Contexts are dates sold in two regions, notebooks bought on two days and wages for two weeks.
  - id: 3-4
    unit: 3
    unitTitle: الجبر
    title: ضرب الحدود والمقادير الجبرية
    page: 81
    kind: lesson
    skills:
      - Multiply two terms
      - Multiply a term by a bracketed sum or difference
      - Find the greatest common factor of two terms
    range: Small whole coefficients; factors use different variables, so no squares arise
    vocabulary: [توزيع الضرب على الجمع, حدان جبريان, العامل المشترك الأكبر, ع.م.أ]
    facts:
      - Multiply the coefficients and write the variables after the result. A term multiplies every term in the brackets.
      - The model is the area of a tiled wall and of two carpets side by side.
      - For the common factor, split each term into primes and variables and multiply the shared ones. Two brackets appear only as a challenge.
  - id: 3-5
    unit: 3
    unitTitle: الجبر
    title: تمارين عامة
    page: 85
    kind: review
    facts:
      - Revises terms, substitution, like terms, products and common factors. Ends with a project that sorts and evaluates algebra cards.
  - id: 4-1
    unit: 4
    unitTitle: الإحصاء
    title: الجداول التكرارية
    page: 89
    kind: lesson
    skills:
      - Organise raw data in a simple frequency table
      - Complete tallies and frequencies
      - Check the total and read the most frequent value
    range: Raw lists of 10 to 20 items; no class intervals
    vocabulary: [جدول تكراري بسيط, الإشارات, التكرار, مجموع التكرارات, المفردات]
    facts:
      - The frequencies always add up to the number of items. A simple table sorts by one attribute.
      - Contexts are occupations, a class election, weekly family spending, clinic patients, coin tosses and grocery prices.
  - id: 4-2
    unit: 4
    unitTitle: الإحصاء
    title: الوسط الحسابي
    page: 92
    kind: lesson
    skills:
      - Find the mean
      - Find the total or the number of values from the mean
      - Find a combined mean or a missing value
    range: 3 to 7 listed values, whole or in tenths
    vocabulary: [الوسط الحسابي, المعدل, النزعة المركزية, مقاييس النزعة المركزية, القيمة المتوسطة]
    facts:
      - Data tend to gather round a central value, measured by the mean, median or mode.
      - The mean is the sum of the values divided by their number, introduced by three friends pooling money for equal tickets.
      - Contexts are marks, ages, canteen profits, olive yields and salaries. Missing-value problems are challenges.
  - id: 4-3
    unit: 4
    unitTitle: الإحصاء
    title: الوسيط
    page: 96
    kind: lesson
    skills:
      - Order values and find the median
    range: 5 or 7 values, some with halves; an even count appears at most in one challenge, with no rule given
    vocabulary: [الوسيط, منتصف المجموعة, تصاعديًا, تنازليًا]
    facts:
      - The median is the middle value after ordering. Either direction gives the same value, with equally many values on each side.
      - Contexts are heights, salaries, siblings' ages, city temperatures and lengths of fish.
  - id: 4-4
    unit: 4
    unitTitle: الإحصاء
    title: المنوال
    page: 99
    kind: lesson
    skills:
      - Find the mode of a list
      - Recognise data with several modes or none
    range: Lists of about 5 to 7 whole values
    vocabulary: [المنوال, الأكثر تكرارًا, الأكثر شيوعًا]
    facts:
      - The mode is the most frequent value. A set can have one mode, several or none.
      - Contexts are marks, ages, heights, basketball scores and numbers of tourists.
    inferred: The extracted text stops after the definition and the second activity. Several modes, no mode and the range rest on the notes' exercises for pages 101 and 102.
  - id: 4-5
    unit: 4
    unitTitle: الإحصاء
    title: تمارين عامة
    page: 102
    kind: review
    facts:
      - Revises the mean, median and mode, with a combined mean and a frequency table.
    inferred: Not in the extracted text; rests on the notes.
