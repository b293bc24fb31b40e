sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/science-p1.content.json (extracted text; conclusions that the book leaves blank are completed from its activities and unit questions)
  - malshantti/abboud-math at 0cba8e4d02, g6/science (notes and cropped figures)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الكائِناتُ الحَيَّةُ الدَّقيقَةُ
    title: المِجْهَرُ الضَّوْئِيُّ المُرَكَّبُ وَأجْزاؤُهُ
    page: 4
    kind: lesson
    skills:
      - Label the microscope and give each part's function
      - Order the steps of viewing a slide
      - Calculate the magnification
    vocabulary:
      [
        المجهر الضوئي المركب,
        العدسة العينية,
        العدسات الشيئية,
        الأسطوانة,
        قرص تحريك العدسات,
        الذراع,
        المنضدة,
        مثبت الشريحة,
        الضابطان الكبيران,
        الضابطان الصغيران,
        المكثف,
        مصدر الضوء,
        القاعدة,
        مقدار التكبير,
      ]
    facts:
      - One looks through the eyepiece. Several objectives sit on a turning disc near the specimen. The stage, with a hole for light, carries the slide under clips. The condenser controls the light. The coarse knobs find the image and the fine knobs sharpen it.
      - The number on a lens is its power. The magnification is the eyepiece's power times the objective's.
      - Fix the slide, begin with the smallest objective, focus, then turn to the next one. The oil lens is a research topic.
      - Carry it by the arm and base, keep it out of direct sunlight, and wash hands afterwards.
  - id: 1-2
    unit: 1
    unitTitle: الكائِناتُ الحَيَّةُ الدَّقيقَةُ
    title: تَصْنيفُ الكائِناتِ الحَيَّةِ الدَّقيقَةِ
    page: 8
    kind: lesson
    parts: 3
    skills:
      - Define microorganisms and say what they need to grow
      - Describe viruses and why they are the threshold of life
      - Classify bacteria, protozoa, algae and fungi
      - Match a protozoan to its way of moving
    vocabulary:
      [
        الكائنات الحية الدقيقة,
        طبق بتري,
        الحاضنة,
        الفيروسات,
        غلاف بروتيني,
        البدائيات,
        البكتيريا,
        البكتيريا الخضراء المزرقة,
        الطلائعيات,
        الأوليات,
        الطحالب,
        الفطريات,
        أميبا,
        براميسيوم,
        تريبانوسوما,
        بلازموديوم,
        يوجلينا,
        أقدام كاذبة,
        أهداب,
        سوط,
        الترمم,
        التطفل,
        التكافل,
      ]
    facts:
      - Microorganisms are too small for the naked eye. A handprint on a Petri dish, given food and an incubator's warmth, grows visible colonies. Pupils also view pond water.
      - Viruses are non-cellular particles of genetic material in a protein coat. They are active and multiply only inside a particular kind of living cell, and need an electron microscope. They are spherical (chickenpox, bird flu), helical (tobacco mosaic) or tailed (bacteriophage).
      - The groups are البدائيات (true and blue-green bacteria), protists (protozoa and algae) and fungi. Bacteria live everywhere and are rods, spheres or spirals; blue-green ones make their own food.
      - Protozoa live in liquids. Amoeba moves with false feet, Paramecium with cilia and Trypanosoma with a flagellum; Plasmodium has no such organ and glides.
      - Algae, like those on Acre's sea wall, have chlorophyll and make food. Chlamydomonas has one cell and Spirogyra many; Pandorina is also shown.
      - Fungi, such as yeast and bread mould, make no food. They feed on dead organisms, as parasites, or in partnership.
    inferred: The extracted text stops before the fungi, which come from the notes and figures.
  - id: 1-3
    unit: 1
    unitTitle: الكائِناتُ الحَيَّةُ الدَّقيقَةُ
    title: أثَرُ الكائِناتِ الحَيَّةِ الدَّقيقَةِ في الحَياةِ
    page: 21
    kind: lesson
    parts: 2
    skills:
      - Explain disease, immunity and vaccination
      - Sort each group's effects into useful and harmful
      - Match a disease to its cause, route and prevention
    vocabulary:
      [
        المرض,
        المناعة الفطرية,
        المناعة المكتسبة,
        التطعيم,
        اللقاحات,
        الأمصال,
        التحلل,
        الملاريا,
        بعوضة الأنوفيلس,
        الزحار الأميبي,
        الخميرة,
        البنسيليوم,
        البنسلين,
        عيش الغراب,
        صدأ القمح,
        القدم الرياضي,
      ]
    facts:
      - Disease is a fault in the working of part of the body. Immunity, inborn or acquired, is the ability to resist its causes. Vaccines and sera confer it; pupils read their vaccination cards.
      - Viruses cause smallpox and polio in people, mosaic in tomatoes and potatoes, and foot-and-mouth disease and bird flu in animals.
      - Bacteria make dairy foods and pickles, decompose remains, and treat sewage and oil spills. They also cause disease and spoil food.
      - Malaria comes from Plasmodium, carried to the blood by the female Anopheles, with chills, fever, sweating and anaemia. Amoebic dysentery comes from Entamoeba in dirty produce or water, with diarrhoea and pain. Sea protozoa feed other organisms and form limestone.
      - Algae are producers and give food, medicines and culture media, but foul water tanks and can poison fish.
      - Useful fungi are yeast, whose gas raises dough, Penicillium and edible mushrooms. Harmful ones cause wheat rust and athlete's foot, and wild ones may be poisonous.
    inferred: The closing yeast experiment is known only from the notes. The book places Entamoeba in the small intestine; it lives in the large one.
  - id: 2-1
    unit: 2
    unitTitle: تَرْكيبُ المادَّةِ وَخَصائِصُها
    title: تَرْكيبُ المادَّةِ
    page: 41
    kind: lesson
    parts: 2
    skills:
      - Tell an atom, a molecule, an element and a compound apart in models
      - Read and write the symbols of 14 elements
      - Name the commonest elements of the crust and the air
    vocabulary: [الذرة, العنصر, المركب, الجزيء, رمز العنصر, القشرة الأرضية, الغلاف الجوي]
    facts:
      - The atom is matter's building unit, the smallest part of an element that has its properties. Pupils halve foil again and again, and read of Democritus.
      - An element has one kind of atom (copper, iron, hydrogen). A compound is a pure material of two or more united elements (water, carbon dioxide, iron sulphide, sugar).
      - A molecule is two or more joined atoms, alike (oxygen has two) or different (water has two hydrogen and one oxygen; carbon dioxide one carbon and two oxygen). Pupils model them in clay.
      - "A symbol is the Latin name's first letter, with a small second letter where elements share it: H, O, N, C, S, K, Ca, Cu, Cl, Fe, Al, Na, Si, Mg."
      - Oxygen is nearly half of the crust, silicon about a quarter, and aluminium third. Air is 78 percent nitrogen, 21 oxygen and 1 other gases.
      - Sodium and potassium are stored under kerosene. Chlorine cleaners must not be mixed with others.
  - id: 2-2
    unit: 2
    unitTitle: تَرْكيبُ المادَّةِ وَخَصائِصُها
    title: بَعْضُ الخَصائِصِ الفيزيائِيَّةِ وَالكيميائِيَّةِ لِلْعَناصِرِ
    page: 51
    kind: lesson
    parts: 3
    skills:
      - Name the physical properties of elements and the test for each
      - Compare iron, copper, aluminium, carbon and sulphur
      - Read a chart of melting points
      - Explain rusting as a chemical property
    vocabulary:
      [
        الخصائص الفيزيائية,
        الخصائص الكيميائية,
        اللمعان,
        الطرق,
        السحب,
        الثني,
        توصيل الحرارة,
        توصيل الكهرباء,
        درجة الانصهار,
        التمغنط,
        الصدأ,
        التآكل,
        الجرافيت,
      ]
    facts:
      - In normal conditions elements are solid (iron, copper, sulphur, sodium), liquid (mercury, which is poisonous) or gas (oxygen).
      - Sanded iron, copper and aluminium shine, and can be hammered into sheets, drawn into wires and bent. Carbon and sulphur are dull and crumble.
      - Seeds stuck with wax to rods in hot water show that elements differ in conducting heat. In a circuit, iron, copper, aluminium and graphite conduct; sulphur does not.
      - The melting point is the temperature at which a solid becomes liquid. Sulphur melts first, then aluminium, copper, iron and carbon. Of the elements tested only iron can be magnetized.
      - Chemical properties show when new materials form. Iron unites with oxygen in damp air to make rust, which a magnet does not attract; pupils compare nails in three tubes. Salt and vinegar brighten a dull copper coin, and vinegar reacts with baking soda.
    inferred: The vinegar and baking soda activity is known only by its heading and its figures, a balloon on a bottle.
  - id: 2-3
    unit: 2
    unitTitle: تَرْكيبُ المادَّةِ وَخَصائِصُها
    title: الفِلِزّاتُ وَاللّافِلِزّاتُ
    page: 64
    kind: lesson
    parts: 2
    skills:
      - Classify an element as a metal, non-metal or metalloid from its properties
      - Find the three classes in the periodic table
      - Match elements to uses
    vocabulary: [الفلزات, اللافلزات, أشباه الفلزات, الجدول الدوري, هشة, السيليكون, الجرافيت, الألماس]
    facts:
      - Metals (iron, copper, aluminium) shine, conduct heat and electricity, can be hammered, drawn and bent, and melt at high temperatures.
      - Non-metals (sulphur, carbon, oxygen, nitrogen, chlorine) are dull, brittle when solid and poor conductors, though graphite conducts electricity.
      - Metalloids have some properties of each; silicon makes computer chips. The periodic table shows the classes in three colours.
      - The body is 65 percent oxygen, 18 carbon, 10 hydrogen, 3 nitrogen, 2 calcium and 2 others.
      - 'Uses: iron in buildings, cars, ships and magnets; aluminium in aircraft; copper in wires; gold in jewellery; chlorine to disinfect; graphite in pencils and batteries; diamond in jewellery and glass cutting. Oxygen supports breathing and burning but does not burn; hydrogen is a fuel.'
  - id: 3-1
    unit: 3
    unitTitle: الحَرَكَةُ وَالقُوَّةُ
    title: الحَرَكَةُ
    page: 76
    kind: lesson
    parts: 2
    skills:
      - Describe a position from a reference point
      - Tell rest from motion
      - Classify a motion as translational, circular, rotational or oscillatory
    vocabulary:
      [
        الموضع,
        نقطة الإسناد,
        البعد,
        الاتجاه,
        السكون,
        الحركة,
        الحركة الانتقالية,
        الحركة الدائرية,
        الحركة الدورانية,
        الحركة الاهتزازية,
      ]
    facts:
      - A position needs a known reference point, a distance and a direction, as for a house 200 metres west of a gate of al-Aqsa.
      - Motion is a change of position relative to a reference point over time, and rest is keeping it. Pupils move a toy car between marked points.
      - Translational motion goes from one place to another (running across a field). Circular motion follows a circle (the Earth around the sun). Rotational motion turns about the body's own axis (a pinwheel, the Earth's spin). Oscillatory motion goes to and fro about a point (a pendulum).
      - Pupils classify fairground rides.
  - id: 3-2
    unit: 3
    unitTitle: الحَرَكَةُ وَالقُوَّةُ
    title: مُتَوَسِّطُ السُّرْعَةِ
    page: 83
    kind: lesson
    skills:
      - Find the faster body at a fixed distance or a fixed time
      - Calculate average speed with its unit
      - Solve word problems on speed, distance and time
    vocabulary:
      [
        السرعة,
        متوسط السرعة,
        المسافة (ف),
        الزمن (ز),
        علاقة طردية,
        علاقة عكسية,
        م/ث,
        كم/ساعة,
        ساعة وقف,
        الشريط المتري,
      ]
    facts:
      - Speed is the distance covered in a unit of time.
      - Over a fixed 50 metres the faster runner takes less time, an inverse relation. In a fixed 10 seconds the faster runner goes further, a direct relation.
      - A car's speedometer changes during a trip, so average speed is the total distance divided by the total time, in metres a second or kilometres an hour.
      - Pupils time each other, compare animals' speeds and discuss a speed limit sign.
    inferred: The extracted text stops at page 84. The formula and contexts come from the notes and figures; the problems' numbers were not seen.
  - id: 3-3
    unit: 3
    unitTitle: الحَرَكَةُ وَالقُوَّةُ
    title: القُوَّةُ وَأثَرُها في الحَرَكَةِ
    page: 93
    kind: lesson
    parts: 2
    skills:
      - Tell a push from a pull
      - Name the three elements of a force
      - Measure a force with a spring balance
      - Say how a force changes motion
    vocabulary:
      [
        القوة,
        دفع,
        سحب,
        عناصر القوة,
        مقدار القوة,
        خط عمل القوة (اتجاهها),
        نقطة التأثير,
        الميزان النابضي,
        نيوتن,
        الحالة الحركية,
      ]
    facts:
      - A force is an outside push or pull. Its elements are its size, its line of action or direction, and its point of application.
      - A table moves more easily as more pupils push. A spring balance, read in newtons, shows that pulling one, three and five books takes more force as the mass grows.
      - A chair moves in the force's direction. A door shuts more easily from its handle than near its hinge.
      - A force can start or stop a body and change its speed, its direction or both, as with a football or a bicycle's pedal, brake and handlebar. Without one, a resting body stays at rest and a moving one keeps moving.
