sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/06/math-p2.content.json (extracted text, without figures or stacked fractions)
  - malshantti/abboud-math at 0cba8e4d02, backend/resources/school/book/g6-math.txt (third-party notes)
rows:
  - id: 5-1
    unit: 5
    unitTitle: النسبة
    title: العدد الدوري
    page: 4
    kind: lesson
    skills:
      - Convert a fraction or mixed number to a decimal by long division
      - Classify a decimal as terminating or recurring
      - Read and write bar notation
      - Compare and order terminating and recurring decimals
    range: Repeating blocks mostly of one or two digits, sometimes after a non-repeating digit
    vocabulary: [الكسر العشري الدوري, كسر عشري منتهٍ, غير منتهٍ, الصورة العشرية, القسمة الطويلة]
    facts:
      - Every common fraction gives a decimal that terminates or recurs. A recurring decimal never ends and repeats one or more digits.
      - A bar covers only the repeating digits, and the number is read as usual followed by دوري.
      - Divide the numerator by the denominator, adding a comma and zeros to the dividend; a calculator checks the result.
      - To compare, write out more digits and name the first place that differs.
    inferred: The fractions and bars of the exercises are lost; the range rests on the worked examples.
  - id: 5-2
    unit: 5
    unitTitle: النسبة
    title: النسبة (1)
    page: 9
    kind: lesson
    skills:
      - Write the ratio of two quantities in the order asked
      - Name its two terms
      - Reduce it to simplest form
    range: Terms mostly whole and up to 3 digits; part to part and part to whole
    vocabulary: [النسبة, مقدم النسبة, المنسوب, تالي النسبة, المنسوب إليه, أبسط صورة, ع.م.أ]
    facts:
      - A ratio compares two quantities by dividing the first by the second, which cannot be zero.
      - "It is written as a stacked fraction, أ ÷ ب or أ : ب, and read أ إلى ب. It is simplest when the terms' greatest common factor is 1."
      - Contexts are inherited land, kinds of tree, cake eaten and left, sides, perimeters and areas of shapes, distance covered and remaining, and basketball shots.
  - id: 5-3
    unit: 5
    unitTitle: النسبة
    title: النسبة (2)
    page: 13
    kind: lesson
    skills:
      - Bring two quantities to one unit before forming a ratio
      - Write equivalent ratios
      - Compare and order ratios
      - Find a rate with its unit
    range: Whole terms and terms with one decimal place
    vocabulary: [نسب متكافئة, الوحدة, المعدل, السرعة, لكل]
    facts:
      - A ratio of like quantities has no unit and tells how many times one contains the other.
      - Multiplying or dividing both terms by one number gives an equivalent ratio. To order ratios, give them the same second term.
      - Unlike quantities give a rate, such as trees per dunum or speed in metres per minute.
      - Contexts are prices in dinars and piastres, ages, metres and centimetres, patients per doctor, water tanks and a tree's shadow.
  - id: 5-4
    unit: 5
    unitTitle: النسبة
    title: التناسب
    page: 17
    kind: lesson
    skills:
      - Decide whether two ratios form a proportion
      - Find a missing term
      - Use a scale to find a real or a drawn length
    range: Mostly whole terms with a whole multiplier; scales from 1 cm for 2 m to 1:10000
    vocabulary: [التناسب, نسبتان متساويتان, مقياس الرسم, البعد على الرسم, البعد على الأرض]
    facts:
      - A proportion is two equal ratios. It is tested by simplifying both, and a missing term is found with equivalent fractions; cross-multiplication is not taught.
      - The scale is the length in the drawing to the length on the ground.
      - Contexts are the flag's triangle, seedlings, boys and girls in two schools, similar gardens, a court's plan and a map. The closing puzzle bends a wire into a rectangle with a given ratio.
  - id: 5-5
    unit: 5
    unitTitle: النسبة
    title: تمارين عامة
    page: 22
    kind: review
    facts:
      - Revises recurring decimals, ratios, proportion and scale, with ratios of volumes. Ends with a project that draws a building at different scales.
  - id: 6-1
    unit: 6
    unitTitle: النسبة المئوية
    title: مفهوم النسبة المئوية
    page: 26
    kind: lesson
    skills:
      - Read and write a percentage and say what it means
      - Move among words, the symbol and a ratio to 100
      - Name, shade or estimate a percentage of a shape
    range: 0% to 100%, whole except in one table with tenths
    vocabulary: [النسبة المئوية, بالمئة, مقدم النسبة, تالي النسبة, الخصم]
    facts:
      - A percentage is a ratio whose second term is 100; the sign ٪ replaces that term. The whole, 100%, equals 1.
      - The main model is a square of 100 cells, with half as 50% and a quarter as 25%.
      - Contexts are enrolment, clothing discounts scaled to 100, a phone battery, road accidents and a chart of the Earth's crust.
  - id: 6-2
    unit: 6
    unitTitle: النسبة المئوية
    title: تحويلات النسبة المئوية
    page: 31
    kind: lesson
    skills:
      - Convert a fraction or decimal to a percentage
      - Convert a percentage to a simplest fraction and to a decimal
      - Compare and order ratios as percentages
    range: Includes percentages above 100 and with a decimal place; denominators that divide 100 and others such as 8 and 16
    vocabulary: [النسبة المئوية, كسر عادي, كسر عشري, عدد كسري, أبسط صورة]
    facts:
      - Scale the denominator to 100 where possible; otherwise multiply the fraction by 100% and use long division.
      - For a fraction, put the percentage's number over 100. For a decimal, move the comma two places left.
      - Pupils complete a table of the three forms. Contexts are taxis in traffic, a shop's profit, planted plots, free call minutes and race times.
  - id: 6-3
    unit: 6
    unitTitle: النسبة المئوية
    title: تطبيقات على النسبة المئوية
    page: 37
    kind: lesson
    skills:
      - Find a percentage of an amount
      - Find a price after a discount or increase
      - Express a part as a percentage
      - Find the whole from a known percentage
    range: Amounts up to 10000; percentages from 2.5% to 150%
    vocabulary: [قيمة النسبة المئوية, قيمة الخصم, السعر بعد الخصم, الزكاة]
    facts:
      - Multiply the amount by the percentage written as a decimal or fraction. A discount is computed first and then subtracted.
      - Pupils compare two offers, and two schools, that differ in both amount and percentage.
      - Other contexts are absent pupils, rectangles with 50% or 150% of an area, fat in yoghurt, zakat at 2.5% and pass rates. Finding the whole appears only in the closing puzzle.
  - id: 6-4
    unit: 6
    unitTitle: النسبة المئوية
    title: تمارين عامة
    page: 40
    kind: review
    facts:
      - Revises conversions, discounts and percentages of amounts. Ends with a project on the school's monthly share of its yearly electricity use.
  - id: 7-1
    unit: 7
    unitTitle: الهندسة (2)
    title: مساحة الأشكال الهندسية المستوية
    page: 45
    kind: lesson
    skills:
      - Find the areas of rectangles, squares and triangles
      - Find a triangle's area from the enclosing rectangle or square, and the reverse
      - Find a shaded or compound area
    range: Whole lengths and tenths, in cm or m
    vocabulary: [المساحة, القاعدة, الارتفاع, الضلع المشترك, المنطقة المظللة]
    facts:
      - A triangle has half the area of a square or rectangle with the same base and height.
      - Pupils compute both areas on an embroidered bag and notice the relation; one figure's area is found in two ways.
  - id: 7-2
    unit: 7
    unitTitle: الهندسة (2)
    title: الارتفاع في الأشكال الهندسية
    page: 48
    kind: lesson
    skills:
      - Draw and read the height between parallel lines and in a triangle, parallelogram and trapezoid
      - Pair a height with its base
    range: Mostly whole units on a square grid
    vocabulary: [الارتفاع, القاعدة, البعد, مستقيمان متوازيان, الخط العمودي, امتداد الضلع]
    facts:
      - The height between parallel lines is their constant, shortest distance; a flagpole introduces the right angle.
      - A triangle's height runs from a vertex to the opposite side or its extension.
      - A parallelogram's height is the distance between two parallel sides, and a trapezoid's is the distance between its bases. Heights are dotted and may fall outside the shape.
  - id: 7-3
    unit: 7
    unitTitle: الهندسة (2)
    title: مساحة متوازي الأضلاع
    page: 53
    kind: lesson
    skills:
      - Find a parallelogram's area
      - Find its height from the area and base
    range: Whole lengths and tenths, in cm or m
    vocabulary: [متوازي الأضلاع, طول القاعدة, الارتفاع, وحدة مربعة]
    facts:
      - Area = base × height, found by cutting a triangle from one end and moving it to the other to form a rectangle.
      - The area is first estimated on a grid.
      - Contexts are a solar panel, land left round a house, ploughing at a given rate, and a rectangle with twice the area.
  - id: 7-4
    unit: 7
    unitTitle: الهندسة (2)
    title: مساحة شبه المنحرف
    page: 57
    kind: lesson
    skills:
      - Find a trapezoid's area
      - Find its height from the area and bases
      - Find a cost from an area
    range: Whole lengths and tenths, in cm or m
    vocabulary: [شبه المنحرف, القاعدتان, مجموع طولي القاعدتين, الارتفاع]
    facts:
      - Area = 1/2 × (sum of the bases) × height, because two congruent trapezoids form a parallelogram.
      - Contexts are a team flag sewn from two pieces, a painting, a mirror and a carpet priced by the square metre.
  - id: 7-5
    unit: 7
    unitTitle: الهندسة (2)
    title: الدائرة
    page: 60
    kind: lesson
    skills:
      - Identify the centre, a radius, a diameter and a chord
      - Convert between radius and diameter
      - Draw a circle with compasses
    range: Whole lengths and halves, in cm or mm
    vocabulary: [الدائرة, المركز, نصف القطر, نق, القطر, ق, الوتر, الفرجار, محور تماثل]
    facts:
      - A circle is all the points at one distance, the radius, from its centre.
      - A chord joins two points of the circle. The diameter is a chord through the centre, the longest one, and ق = 2 × نق.
      - Compasses are opened to the radius. Folding a paper circle shows its centre and its many lines of symmetry.
      - The closing puzzle uses the equal base angles of a triangle made by two radii.
  - id: 7-6
    unit: 7
    unitTitle: الهندسة (2)
    title: محيط الدائرة
    page: 65
    kind: lesson
    skills:
      - Find the circumference from the radius or diameter
      - Find the radius from the circumference
      - Choose the handier value of π
    range: Whole lengths and tenths; π as 3.14 or 22/7
    vocabulary: [محيط الدائرة, النسبة التقريبية, ط, باي, ق, نق]
    facts:
      - Measuring round objects with string shows that circumference ÷ diameter is constant; it is written ط or π.
      - Circumference = ق × π = 2 × نق × π. The value 22/7 suits multiples of 7.
      - Contexts are ribbon round a clock, a pool and the fringe of an overhanging tablecloth. Doubling the radius doubles the circumference.
  - id: 7-7
    unit: 7
    unitTitle: الهندسة (2)
    title: مساحة الدائرة
    page: 68
    kind: lesson
    skills:
      - Find a circle's area from its radius, diameter or circumference
      - Find the area of a ring or another shaded region
    range: Whole radii up to 16; π as 3.14 or 22/7
    vocabulary: [مساحة الدائرة, نصف المحيط, نق, المنطقة المظللة]
    facts:
      - Area = نق × نق × π. A circle cut into 16, 32 and 64 sectors is rearranged into a near rectangle of half the circumference by the radius.
      - A ring is the large circle minus the small one. Doubling the radius makes the area four times as large.
      - The error discussed is using the circumference formula for the area. Contexts are a traditional sieve and a pitch's centre circle.
  - id: 7-8
    unit: 7
    unitTitle: الهندسة (2)
    title: تمارين عامة
    page: 73
    kind: review
    facts:
      - Revises areas and circumference with costs, wheels and semicircles. Ends with a project that designs garden beds of several shapes.
  - id: 8-1
    unit: 8
    unitTitle: الاحتمالات
    title: التجربة العشوائية
    page: 78
    kind: lesson
    skills:
      - Classify experiments as random or not
      - Write the sample space of a one-step or two-step experiment
      - Count outcomes with a tree diagram
    range: Up to two steps and 6 outcomes
    vocabulary: [التجربة العشوائية, التجربة غير العشوائية, النواتج الممكنة, الفضاء العيني, الرسم الشجري]
    facts:
      - Recalls grade 5's definitions. Two-step experiments and the tree diagram are new.
      - Order matters, as in two digit cards forming a number and two children in birth order (و for a boy, ب for a girl).
      - Other examples are two balls drawn in turn, size and flavour of ice cream, and material and colour of a bag.
  - id: 8-2
    unit: 8
    unitTitle: الاحتمالات
    title: التكرار النسبي
    page: 82
    kind: lesson
    skills:
      - Complete a table of tallies, frequencies and relative frequencies
      - Use the fact that relative frequencies total 1
    range: Totals of 10 to 40; results written as fractions
    vocabulary: [التكرار النسبي, التكرار, مجموع التكرارات, الإشارات, جدول تكراري]
    facts:
      - Relative frequency is a value's frequency divided by the total frequency. It lies from 0 to 1, and all of them add up to 1, or 100%.
      - Data are stamps, the pupils' own coin tosses and die rolls, favourite subjects and programmes, travel to school and a class election.
  - id: 8-3
    unit: 8
    unitTitle: الاحتمالات
    title: مفهوم الاحتمال
    page: 86
    kind: lesson
    skills:
      - List an event's outcomes and name its kind
      - Find an experimental probability from frequencies
      - Find the probability that something does not occur
    range: Totals from 12 to a few hundred
    vocabulary: [الاحتمال, الاحتمال التجريبي, الحادث, الحادث المؤكد, الحادث المستحيل, الحادث البسيط]
    facts:
      - Probability expresses an event's chance. Experimental probability equals the event's relative frequency; no formula for theoretical probability is given.
      - A certain event has relative frequency 1 and an impossible one 0; a simple event has one outcome.
      - Events on a spinner and a die use even, prime and divisible numbers. Data are throws of a numbered box, blood groups, dropped pins, test results and school trips.
  - id: 8-4
    unit: 8
    unitTitle: الاحتمالات
    title: تمارين عامة
    page: 90
    kind: review
    facts:
      - Revises sample spaces, events, relative frequency and probability. Ends with a project that surveys older pupils' preferred fields of study.
