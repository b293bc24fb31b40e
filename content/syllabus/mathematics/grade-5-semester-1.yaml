sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/math/bookimg (page scans)
rows:
  - id: 1-1
    unit: 1
    unitTitle: نظرية الأعداد
    title: العدد الأوّلي
    page: 4
    kind: lesson
    skills:
      - List a number's factors from its factor pairs
      - Decide whether a number is prime and say why
      - Find the primes to 50 with the sieve
    range: Mostly up to 50; once 100
    vocabulary: [العوامل, القواسم, تحليل العدد, العدد الأولي, غير أولي, طريقة الغربال]
    facts:
      - A number's factors are the numbers that divide it. A prime has exactly two different factors, itself and 1, so 1 is not prime.
      - The idea comes from arranging seedlings or pupils in equal rows and from a table that counts factors.
      - The sieve circles 2, 3, 5 and 7 and crosses out their other multiples. The book says غير أولي rather than "composite".
  - id: 1-2
    unit: 1
    unitTitle: نظرية الأعداد
    title: التحليل إلى العوامل الأولية
    page: 9
    kind: lesson
    skills:
      - Write a number as a product of primes with a factor tree or repeated division
      - Spot an incomplete factorisation
      - Recover a number from its factors
    range: Up to about 300; no exponents
    vocabulary: [التحليل إلى العوامل الأولية, عامل أولي, شجرة العوامل, القسمة المتكررة]
    facts:
      - Keep splitting any factor that is not prime; every starting pair ends in the same primes.
      - Repeated division starts with the smallest prime and stops at 1. The number stands right of a vertical line and the primes left of it.
      - Primes are printed in red in both layouts.
  - id: 1-3
    unit: 1
    unitTitle: نظرية الأعداد
    title: العامل المشترك الأكبر
    page: 15
    kind: lesson
    skills:
      - Find the greatest common factor by listing factors and by prime factors
      - Use it to simplify a fraction
      - Solve equal-cutting and tiling problems
    range: Two numbers up to about 70, once three; includes pairs whose only common factor is 1
    vocabulary: [العامل المشترك الأكبر, ع.م.أ, العوامل المشتركة, العوامل الأولية المشتركة, أبسط صورة]
    facts:
      - It is the largest number that divides all the given numbers, and the product of their shared prime factors.
      - The factorisations are written one under the other, with the shared primes ringed in pairs.
      - Contexts are cutting two ribbons into the longest equal pieces and choosing the largest square tile.
  - id: 1-4
    unit: 1
    unitTitle: نظرية الأعداد
    title: المضاعف المشترك الأصغر
    page: 19
    kind: lesson
    skills:
      - Find the least common multiple by listing multiples and by prime factors
      - Use it as a common denominator
      - Solve problems about repeating events
    range: Two or three numbers, mostly up to 60
    vocabulary: [المضاعف المشترك الأصغر, م.م.أ, المضاعفات المشتركة, العوامل الأولية غير المشتركة]
    facts:
      - It is the smallest number divisible by all the given numbers.
      - Multiply the shared primes, taken once, by the unshared ones. For three numbers take the primes shared by all, then by any two, then the rest.
      - Contexts are equal savings, climbing stairs in twos and threes, flashing lamps and packs of different sizes.
  - id: 1-5
    unit: 1
    unitTitle: نظرية الأعداد
    title: تمارين عامة
    page: 24
    kind: review
    facts:
      - Revises primes, factorisation, and common factors and multiples. Ends with a project that sieves the numbers to 100.
  - id: 2-1
    unit: 2
    unitTitle: ضرب الكسور العادية وقسمتها
    title: ضرب عدد صحيح في كسر عادي
    page: 30
    kind: lesson
    skills:
      - Multiply a whole number by a fraction and simplify
      - Find a fraction of a number
      - Read and show the product on a number line
    range: Proper fractions with denominators up to 9; whole numbers mostly up to 35, once 3200
    vocabulary: [عدد صحيح, كسر عادي, البسط, المقام, جمع متكرر, خاصية التبديل]
    facts:
      - Multiply the numerator by the whole number and keep the denominator; the rule comes from repeated addition.
      - A fraction of a number is written with ال, as in "1/4 الـ 20", and equals the product in either order.
      - Models are pie pieces, glasses of juice and equal jumps on a number line. Contexts are paintings, inheritance shares, hours of sleep and tins of paint.
  - id: 2-2
    unit: 2
    unitTitle: ضرب الكسور العادية وقسمتها
    title: ضرب كسرين عاديين
    page: 35
    kind: lesson
    skills:
      - Multiply two fractions and simplify
      - Cancel before multiplying
      - Show or read a product on a grid
      - Compare a product with a number
    range: Mostly proper fractions with denominators up to 10; up to 24 where they cancel
    vocabulary: [كسران عاديان, الاختصار, عامل مشترك, أبسط صورة]
    facts:
      - Multiply the numerators and multiply the denominators.
      - Paper is folded one way for one fraction and the other way for the second; the part shaded twice is the product.
      - The product of two fractions below 1 is less than either of them.
      - Contexts are part of half a cake, Africa's share of the Earth's surface and a chameleon's length.
  - id: 2-3
    unit: 2
    unitTitle: ضرب الكسور العادية وقسمتها
    title: قسمة عدد صحيح على كسر عادي
    page: 40
    kind: lesson
    skills:
      - Give the reciprocal of a fraction or whole number
      - Divide a whole number by a fraction
    range: Whole numbers up to 36; proper divisors with denominators up to 8; whole quotients
    vocabulary: [مقلوب الكسر, جملة القسمة, جملة الضرب]
    facts:
      - A fraction times its reciprocal is 1. A whole number is a fraction with denominator 1.
      - The division asks how many of the fraction fit into the number. After counting in quartered pies, pupils multiply by the reciprocal.
      - Contexts are pies from cups of flour, horses fed from bundles of straw and a bee's days of work.
  - id: 2-4
    unit: 2
    unitTitle: ضرب الكسور العادية وقسمتها
    title: قسمة كسرين عاديين
    page: 45
    kind: lesson
    skills:
      - Divide one fraction by another
      - Fill missing terms in a division
    range: Denominators up to 10; quotients are whole or fractional
    vocabulary: [مقلوب الكسر الثاني, لوحة الكسور]
    facts:
      - Pupils first count on the fraction wall how many of one fraction make another.
      - Multiply the first fraction by the reciprocal of the second.
      - The word problem finds how many cakes some boxes of berries will decorate.
  - id: 2-5
    unit: 2
    unitTitle: ضرب الكسور العادية وقسمتها
    title: تمارين عامة
    page: 49
    kind: review
    facts:
      - Revises the unit, including the error of inverting the first fraction. Ends with a project that triples and prices a cake recipe.
  - id: 3-1
    unit: 3
    unitTitle: ضرب الكسور العشرية وقسمتها
    title: ضرب عدد صحيح في كسر عشري
    page: 54
    kind: lesson
    skills:
      - Multiply a decimal below 1 by 10, 100 and 1000
      - Read decimals to ten-thousandths
      - Multiply a decimal by a whole number
      - Place the comma in a product
    range: One to three decimal places; whole factor mostly one digit, sometimes three
    vocabulary: [كسر عشري, الفاصلة العشرية, المنازل العشرية, جزء من ألف, جزء من عشرة آلاف]
    facts:
      - For a power of ten, move the comma right one place for each zero.
      - Otherwise multiply as whole numbers and give the product as many decimal places as the decimal factor.
      - Models are a cake in tenths and a hundred grid; contexts are rows of tiles and stationery prices.
  - id: 3-2
    unit: 3
    unitTitle: ضرب الكسور العشرية وقسمتها
    title: ضرب كسرين عشريين
    page: 58
    kind: lesson
    skills:
      - Multiply two decimals below 1
      - Place the comma, adding zeros where needed
      - Multiply a decimal by a common fraction
    range: Each factor has one to three decimal places
    vocabulary: [كسران عشريان, مجموع عدد المنازل العشرية]
    facts:
      - The rule is derived by rewriting both factors as fractions. Multiply as whole numbers and add the factors' counts of decimal places.
      - Stories take a decimal part of an amount of wax, gold or cloth.
  - id: 3-3
    unit: 3
    unitTitle: ضرب الكسور العشرية وقسمتها
    title: قسمة الكسور العشرية
    page: 61
    kind: lesson
    parts: 2
    skills:
      - Divide a decimal by 10, 100 and 1000
      - Divide a decimal by a whole number
      - Divide a whole number or a decimal by a decimal
    range: Decimals below 1 with one to three places, once four; whole divisors of 1 or 2 digits; quotients terminate
    vocabulary: [المقسوم, المقسوم عليه, القسمة الطويلة, الفاصلة العشرية]
    facts:
      - The book has three sections, a decimal by a whole number (p. 61), a whole number by a decimal (p. 64) and a decimal by a decimal (p. 66).
      - For a power of ten, move the comma left one place for each zero.
      - With a whole divisor, lift the comma into the quotient at the start and divide from the highest place.
      - With a decimal divisor, multiply both numbers by 10, 100 or 1000 until the divisor is whole, shown as a fraction or with arrows.
      - Contexts are oil for charities, shared land, an iron rod, honey, cups of rice and glasses of lemonade.
  - id: 3-4
    unit: 3
    unitTitle: ضرب الكسور العشرية وقسمتها
    title: تمارين عامة
    page: 69
    kind: review
    facts:
      - Revises the unit, with options that differ in the comma's position. Ends with a project that finds the length and cost of ribbon for badges.
  - id: 4-1
    unit: 4
    unitTitle: الهندسة
    title: أنواع المثلثات
    page: 74
    kind: lesson
    skills:
      - Classify a triangle by its sides from lengths or marks
      - Classify it by sides and angles together
    range: Whole lengths up to 10 cm
    vocabulary: [متساوي الأضلاع, متساوي الساقين, مختلف الأضلاع, حاد الزوايا, قائم الزاوية, منفرج الزاوية]
    facts:
      - An equilateral triangle has three equal sides, an isosceles one at least two, and a scalene one none; so an equilateral triangle is also isosceles.
      - Equal sides carry double ticks. The lesson opens with the flag's triangle and with measuring.
  - id: 4-2
    unit: 4
    unitTitle: الهندسة
    title: وحدات المساحة
    page: 77
    kind: lesson
    skills:
      - Find an area in square centimetres by counting
      - Choose among cm², m² and the dunum
      - Convert between dunums and square metres
    range: Grid shapes of up to about 40 squares; one triangle with half squares
    vocabulary: [وحدة مربعة, سنتمتر مربع, متر مربع, الدونم]
    facts:
      - A square with a side of 1 cm is 1 cm², and with a side of 1 m it is 1 m². Land is measured in dunums of 1000 m².
      - References are a grain of wheat on a square centimetre and one pupil's space in class. There is no conversion between cm² and m².
  - id: 4-3
    unit: 4
    unitTitle: الهندسة
    title: مساحة المستطيل والمربع
    page: 80
    kind: lesson
    skills:
      - Find the area of a rectangle and a square by formula
      - Find a square's side from its area
      - Find a shaded area by subtracting
      - Find an area from the perimeter and length
    range: Whole sides up to 25, in cm or m; once a half
    vocabulary: [مساحة المستطيل, مساحة المربع, الطول, العرض, طول الضلع, المنطقة المظللة]
    facts:
      - A rectangle's area is length × width and a square's is side × side, found by counting grid squares over a picture.
      - Contexts are a workshop floor, a carpet and a farm.
  - id: 4-4
    unit: 4
    unitTitle: الهندسة
    title: شبكة المكعب ومتوازي المستطيلات
    page: 84
    kind: lesson
    skills:
      - Recognise a net that folds into a cube or cuboid
      - Complete or draw a net on a grid
      - Count faces, vertices and edges
      - Identify the bases and side faces
    range: Edges of 1 to 5 units
    vocabulary:
      [
        شبكة المكعب,
        شبكة متوازي المستطيلات,
        أوجه,
        رؤوس,
        أحرف,
        الجوانب,
        القاعدة العلوية,
        القاعدة السفلية,
        الارتفاع,
      ]
    facts:
      - An opened box gives a net, of six squares for a cube and six rectangles for a cuboid. Both solids have 8 vertices and 12 edges.
      - Opposite faces share a colour, and the classroom serves as a cuboid.
  - id: 4-5
    unit: 4
    unitTitle: الهندسة
    title: المساحة الجانبية والكلية لمتوازي المستطيلات
    page: 88
    kind: lesson
    skills:
      - Find a cuboid's lateral and total area from its dimensions or net
      - Use the lateral area in a covering problem
    range: Whole dimensions up to 12, in cm or m; includes a cube
    vocabulary: [المساحة الجانبية, المساحة الكلية, وجه جانبي, القاعدتان]
    facts:
      - The lateral area is the sum of the four side faces; the total area adds twice one base. The perimeter × height shortcut is not used.
      - A table lists each face's two dimensions and its area.
      - Contexts are a suggestion box, soundproofing a room and whether some paint suffices for four walls.
  - id: 4-6
    unit: 4
    unitTitle: الهندسة
    title: تمارين عامة
    page: 92
    kind: review
    facts:
      - Revises triangles, areas, an L-shaped plot and nets. Ends with a project that measures school rooms and labels their areas.
  - id: 5-1
    unit: 5
    unitTitle: الإحصاء
    title: الجداول التكرارية
    page: 98
    kind: lesson
    skills:
      - Organise raw data in a frequency table
      - Convert tallies to frequencies
      - Find the most and least frequent, totals and counts above a value
    range: Up to about 40 items in 3 to 9 rows; no class intervals
    vocabulary: [بيانات خام, الجدول التكراري, الإشارات, التكرار, المجموع]
    facts:
      - The table has three columns, for the value, the tallies in bundles of five and the frequency. Each raw item is crossed out as it is tallied.
      - Contexts are a class election, test marks, children per family, stationery sold and a month's weather.
  - id: 5-2
    unit: 5
    unitTitle: الإحصاء
    title: تمثيل البيانات بالأعمدة
    page: 103
    kind: lesson
    skills:
      - Draw vertical and horizontal bar graphs from a table
      - Read values, extremes and differences
    range: 3 to 5 categories; values up to 200; scale steps of 2, 5 and 10
    vocabulary: [الأعمدة الرأسية, الأعمدة الأفقية, المحور الأفقي, المحور الرأسي, التدريج]
    facts:
      - Draw the category axis, then a scaled value axis, then one bar of matching length per category. The same data can be shown in either direction.
      - The vertical axis is on the left, and one scale does not start at zero.
      - Contexts are heights, monthly savings, ages, pages read, tourist groups and grape harvests.
  - id: 5-3
    unit: 5
    unitTitle: الإحصاء
    title: تمثيل البيانات بالخطوط
    page: 107
    kind: lesson
    skills:
      - Draw a line graph from a table
      - Read values, extremes and increases
      - Read a value between two points
    range: 4 to 7 points; values up to about 2000
    vocabulary: [التمثيل بالخطوط, تدريج مناسب, قطع مستقيمة, البيانات المتصلة]
    facts:
      - Time runs from left to right and the vertical scale has a constant step; points are joined by segments.
      - A footnote limits line graphs to continuous data.
      - Contexts are temperatures by hour and by day, and mass by week.
  - id: 5-4
    unit: 5
    unitTitle: الإحصاء
    title: تمارين عامة
    page: 110
    kind: review
    facts:
      - Revises tallies, bars and lines, with two lines on one grid. Ends with a project that records and graphs rainfall.
