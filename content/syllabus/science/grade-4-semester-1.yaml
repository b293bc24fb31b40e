sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/science/bookimg (page scans; conclusions that the book leaves blank are completed from its activities and unit questions)
rows:
  - id: 1-1
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: المجموعات الغذائية
    page: 4
    kind: lesson
    skills:
      - Sort foods into the three groups
      - Give each group's nutrients and purpose
    vocabulary:
      [
        المجموعات الغذائية,
        أغذية الطاقة,
        أغذية البناء,
        أغذية الوقاية,
        السكريات والنشويات,
        الدهون والزيوت,
        البروتينات,
        الفيتامينات,
        الأملاح المعدنية,
      ]
    facts:
      - Food comes from plants or animals and falls into three groups.
      - Energy foods are sugars and starches for quick energy (bread, rice, potatoes, honey), and fats and oils for great effort (olive oil, avocado). Too much of them causes obesity.
      - Building foods are proteins, for growth and repairing damaged tissue (meat, fish, eggs, cheese, pulses).
      - Protective foods hold vitamins and minerals, which guard against disease (vegetables, fruit).
  - id: 1-2
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: الغذاء المتوازن
    page: 9
    kind: lesson
    skills:
      - Place the groups in the food pyramid
      - Compose a balanced meal and judge whether a meal is one
    vocabulary: [الهرم الغذائي, الغذاء المتوازن, الوجبة المتوازنة]
    facts:
      - From the base up, the pyramid has sugars and starches, protective foods, building foods, and fats and oils. The wider the level, the more the body needs.
      - A balanced meal has all three groups in suitable amounts.
      - Pupils fill a plate, sort the ingredients of mujaddara by group, discuss leftovers, weigh fruit against fast food, and build a pyramid.
  - id: 1-3
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: حفظ الأغذية
    page: 14
    kind: lesson
    skills:
      - Match a food to ways of preserving it
      - Order the steps of pickling olives
      - Recognize unsafe food
    vocabulary: [حفظ الأغذية, التجفيف, التمليح, التسكير, التعليب, التبريد, التعقيم]
    facts:
      - Preserving keeps food from spoiling for as long as possible. The methods are drying (grapes, apricots, sage), sugaring (jam), canning (tomatoes, fish, beans), salting (cucumbers, olives, cheese), cooling and sterilizing (milk). One food may suit several.
      - 'Olives: wash them, put them in jars, dissolve salt in water, pour it over, add lemon slices and close tightly.'
      - Warning pictures show damaged cans, a mouldy jar and uncovered street food.
  - id: 1-4
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: الهضم والجهاز الهضمي
    page: 17
    kind: lesson
    skills:
      - Label and order the digestive canal
      - Name the accessory organs
      - Follow a bite through the four stages
      - Name and count milk and permanent teeth
    vocabulary:
      [
        الهضم,
        الجهاز الهضمي,
        القناة الهضمية,
        الفم,
        البلعوم,
        المريء,
        المعدة,
        الأمعاء الدقيقة,
        الأمعاء الغليظة,
        فتحة الشرج,
        ملحقات القناة الهضمية,
        الغدد اللعابية,
        الكبد,
        البنكرياس,
        الامتصاص,
        الأسنان اللبنية,
        الأسنان الدائمة,
        قواطع,
        أنياب,
        ضواحك,
        أضراس,
      ]
    facts:
      - Digestion turns large pieces of food into small ones, and then into materials that the body can absorb.
      - The canal is mouth, pharynx, oesophagus, stomach, small intestine, large intestine and anus. The salivary glands, liver and pancreas are accessories whose secretions aid digestion.
      - Teeth cut and grind, and the tongue mixes in saliva. The oesophagus pushes food to the stomach, which makes it liquid. The small intestine completes digestion and absorbs what is useful; the large intestine absorbs water.
      - The four stages are eating and grinding, digesting, absorbing, and expelling waste.
      - "Experiment: squeeze biscuit or banana with lemon juice in a bag, to model the stomach's juice and movement."
      - There are 20 milk teeth (8 incisors, 4 canines, 8 molars) and 32 permanent ones (8 incisors, 4 canines, 8 premolars, 12 molars). The digestive systems of the hen, fish, rabbit and cow differ.
  - id: 1-5
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: صحة الجهاز الهضمي وسلامته
    page: 30
    kind: lesson
    skills:
      - Name problems of the digestive system
      - Sort habits into healthy and harmful
    vocabulary: [تسوس الأسنان, السمنة, النحافة, المغص, الإسهال, سوء التغذية]
    facts:
      - Problems shown are tooth decay, obesity, thinness and stomach ache; the unit questions add diarrhoea.
      - 'Healthy: cleaning mouth and teeth, chewing well, washing hands before and after meals, clean utensils and kitchen, exercise, and no violent movement after eating.'
      - 'Harmful: cracking hard things with the teeth, much fat or fizzy drink, unwashed fruit, ice cream straight after hot food, and eating while playing.'
      - Healthy food is presented as a right, with prisoners' malnutrition as the example.
  - id: 1-6
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: الجهاز التنفسي
    page: 36
    kind: lesson
    skills:
      - Label the respiratory system and order the path of air
      - Match each part to its function
      - Compare breathing in and out
    vocabulary:
      [
        الجهاز التنفسي,
        الأنف,
        البلعوم,
        الحنجرة,
        القصبة الهوائية,
        الرئتان,
        الحجاب الحاجز,
        القفص الصدري,
        الشهيق,
        الزفير,
        تبادل الغازات,
      ]
    facts:
      - The nose moistens air and cleans it with hairs and mucus, so it is better than the mouth for breathing. The pharynx is shared by food and air. The larynx leads air to the windpipe, and that to the lungs.
      - The lungs, guarded by the rib cage, pass oxygen to the blood and remove carbon dioxide and water vapour.
      - Breathing in, the diaphragm falls and the chest widens. Breathing out, the diaphragm rises and the chest narrows.
      - 'Model: two balloons on a Y tube in a bottle with a rubber base fill when the base is pulled. The respiratory systems of the goat, frog, fish and bird differ.'
  - id: 1-7
    unit: 1
    unitTitle: أجهزة جسم الإنسان
    title: صحة الجهاز التنفسي وسلامته
    page: 43
    kind: lesson
    skills:
      - Sort habits into those that protect and those that harm the respiratory system
      - Name what pollutes air
    vocabulary: [الهواء النقي, التهوية, تلوث الهواء, الكمامة, الرشح (الزكام), السعال, التدخين]
    facts:
      - 'Helpful: walking in clean air, airing rooms, planting trees, wearing a mask near quarries, and avoiding crowds and exhaust.'
      - 'Harmful: smoking or sitting near smokers, breathing pesticides, a wood stove with shut windows, and moving suddenly between warm and cold air.'
      - Cars, factories, stone crushers and burning tyres pollute the air. A lemon drink, from the protective foods, eases a cold.
  - id: 2-1
    unit: 2
    unitTitle: الكهرباء والمغناطيسية
    title: مصادر الكهرباء
    page: 56
    kind: lesson
    skills:
      - Name devices and places that depend on electricity
      - Match a device to its source
    vocabulary:
      [
        الكهرباء,
        مصادر الكهرباء,
        البطارية,
        محطة توليد الكهرباء,
        المولد الكهربائي,
        الخلايا الشمسية,
        التيار الكهربائي,
      ]
    facts:
      - Electricity runs the refrigerator, television, washing machine, iron and fan. Schools, factories, hospitals and cash machines cannot do without it.
      - Its sources are batteries (toy, watch, calculator, tablet), generators and power stations (home appliances, street lights), and solar cells.
      - Pupils propose alternatives for Gaza's power cuts.
    inferred: The list of three sources is blank in the book; generators and solar cells are read from its pictures.
  - id: 2-2
    unit: 2
    unitTitle: الكهرباء والمغناطيسية
    title: الدارة الكهربائية البسيطة
    page: 60
    kind: lesson
    skills:
      - Name a circuit's parts and their symbols
      - Predict whether a lamp lights
      - Sort materials into conductors and insulators
      - Avoid the dangers of electricity
    vocabulary:
      [
        الدارة الكهربائية,
        بطارية,
        مصباح,
        أسلاك,
        مفتاح كهربائي,
        دارة مغلقة,
        دارة مفتوحة,
        التيار الكهربائي,
        المواد الموصلة,
        المواد العازلة,
      ]
    facts:
      - A simple circuit has a battery, wires, a lamp and a switch. Their symbols are a long and a short stroke, a line, a circle with a loop, and a lifted line.
      - The lamp lights only in a closed circuit, where current flows. Both battery poles must be joined to the lamp's two contacts. Pupils predict and then test several wirings.
      - Conductors let current pass (coin, nail, clip, metal spoon). Insulators do not (eraser, chalk, wood, glass, paper, cloth), which is why switches are plastic.
      - Dangers are playing with sockets, overloading them and bare wires. Pupils make a lamp with a card and foil switch.
  - id: 2-3
    unit: 2
    unitTitle: الكهرباء والمغناطيسية
    title: المغناطيس وخصائصه
    page: 71
    kind: lesson
    skills:
      - Sort materials into magnetic and non-magnetic
      - Name the poles and where the force is strongest
      - Predict attraction and repulsion
      - Say what the force passes through
    vocabulary:
      [
        المغناطيس,
        مغناطيس طبيعي,
        مغناطيس صناعي,
        مواد مغناطيسية,
        مواد غير مغناطيسية,
        القوة المغناطيسية,
        القطب الشمالي,
        القطب الجنوبي,
        تجاذب,
        تنافر,
        برادة الحديد,
      ]
    facts:
      - A tale tells of a shepherd whose iron-tipped staff clung to black stones. Magnets are natural or artificial; artificial ones are bars, rods, horseshoes, discs or rings.
      - A magnet attracts iron and steel (nail, screw, clip), but not wood, glass, wool, copper, aluminium or gold.
      - Hung freely or floated, it settles with its north pole to the north and its south pole to the south.
      - Iron filings show that its force is greatest at the poles and least in the middle. Each piece of a cut magnet is a magnet. Like poles repel and unlike poles attract.
      - The force acts without touching, and passes through non-magnetic materials (water, glass, paper, wood) but not through iron. Pupils hold up a tethered needle and steer a paper bee from beneath a sheet.
  - id: 2-4
    unit: 2
    unitTitle: الكهرباء والمغناطيسية
    title: صناعة المغناطيس وتطبيقاته العملية
    page: 83
    kind: lesson
    skills:
      - Describe two ways to make a magnet
      - Name uses of magnets
    vocabulary: [الدلك, مغناطيس صناعي, المغناطيس الكهربائي, سلك معزول, البوصلة]
    facts:
      - An iron nail stroked many times in one direction with one pole attracts filings and clips.
      - A nail wound with insulated wire and joined to a battery is an electromagnet, and lets go when the circuit opens. Pupils try to strengthen it, with more turns or batteries.
      - A compass shows directions, and its case is non-magnetic. Pupils research the navigator Ibn Majid.
      - Magnets serve in generators, loudspeakers, headphones, radios, metal detectors, MRI scanners and refrigerator doors.
  - id: 3-1
    unit: 3
    unitTitle: تصنيف الكائنات الحية
    title: التصنيف وأهميته
    page: 94
    kind: lesson
    skills:
      - Find the shared feature of a group
      - Classify the same things in more than one way
      - Say why we classify
    vocabulary: [التصنيف, الصفة المشتركة, مجموعة]
    facts:
      - Classifying is putting things or organisms in groups by shared features.
      - Shapes are grouped by form or colour, belongings as toys or school things, laboratory tools by use, and animals by their food or as tame and wild.
      - It makes things easier to find and study; more than two million kinds of organism are known.
  - id: 3-2
    unit: 3
    unitTitle: تصنيف الكائنات الحية
    title: تصنيف الحيوانات
    page: 99
    kind: lesson
    skills:
      - Say what a backbone is
      - Sort animals into vertebrates and invertebrates
    vocabulary: [العمود الفقاري, الفقرات, الفقاريات, اللافقاريات]
    facts:
      - The backbone is a chain of linked bones, the vertebrae, along the back. Pupils see it in a dissected fish, and find none in an insect or worm.
      - 'Vertebrates have one: fish, camel, snake, frog, tortoise, pigeon, chameleon, hare, gazelle, dolphin, partridge.'
      - 'Invertebrates have none: ant, earthworm, beetle, grasshopper, bee, crab, scorpion, millipede, centipede, spider, snail.'
      - The book does not divide either group into classes.
  - id: 3-3
    unit: 3
    unitTitle: تصنيف الكائنات الحية
    title: النقل في النبات
    page: 106
    kind: lesson
    skills:
      - Name the two kinds of vessel
      - Say what each carries and in which direction
      - Explain the coloured-flower experiment
    vocabulary: [الأوعية الناقلة, أوعية الخشب, أوعية اللحاء, الأنابيب الرفيعة, الماء والأملاح, مقطع عرضي]
    facts:
      - Xylem carries water and minerals up from the roots to the stem, leaves and flowers. Phloem carries food from the leaves to every part.
      - Coloured water climbs thin tubes, and a plant's vessels are like a bundle of them. White flowers in dyed water take its colour by the next day.
      - Pupils view cut stems through a lens. Vessels differ in thickness and height between the olive, palm and narcissus.
  - id: 3-4
    unit: 3
    unitTitle: تصنيف الكائنات الحية
    title: تصنيف النبات
    page: 112
    kind: lesson
    skills:
      - Sort plants into vascular and non-vascular
      - Sort vascular plants into seed and seedless, and seed plants into flowering and non-flowering
    vocabulary:
      [
        النباتات الوعائية,
        النباتات اللاوعائية,
        الحزازيات,
        النباتات البذرية,
        النباتات اللابذرية,
        السرخسيات,
        نباتات زهرية,
        نباتات لازهرية,
        الخنشار,
      ]
    facts:
      - Some 200,000 to 300,000 kinds of plant are known, so they are classified for study.
      - Vascular plants have transport tubes (parsley, olive, almond, thyme, tomato, vine, pine, fern). Non-vascular plants, the mosses, have none; their names are not to be memorized.
      - Vascular plants are seedless (ferns, such as الخنشار) or seed plants. Seed plants are flowering (orange) or non-flowering (pine).
      - Pupils collect samples and mount them by group.
