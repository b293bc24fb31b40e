sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/science-p2.content.json (extracted text; conclusions that the book leaves blank are completed from its activities and unit questions)
  - malshantti/abboud-math at 0cba8e4d02, g6/science (notes and cropped figures)
rows:
  - id: 4-1
    unit: 4
    unitTitle: أجْهِزَةُ جِسْمِ الإِنْسانِ
    title: جِهازُ الدَّوَرانِ
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Name the parts of the circulatory system
      - Label the heart's chambers and valves
      - Compare arteries, veins and capillaries
      - Name the components of blood
    vocabulary:
      [
        جهاز الدوران,
        القلب,
        غشاء التامور,
        الأذين,
        البطين,
        الصمام,
        الأوعية الدموية,
        الشرايين,
        الأوردة,
        الشعيرات الدموية,
        الدم,
        البلازما,
        خلايا الدم الحمراء,
        خلايا الدم البيضاء,
        الصفائح الدموية,
        الهيموغلوبين,
      ]
    facts:
      - 'The system is the heart, vessels and blood. It is closed: blood leaves the vessels only through injury. Red and blue in drawings only mark oxygen-rich and oxygen-poor blood.'
      - The heart is a strong, fist-sized muscle in the chest, tilted to the left. The pericardium protects it and eases its movement. Pupils dissect a sheep's heart.
      - It has two atria above two ventricles. A wall keeps right from left, and a valve on each side lets blood pass only from atrium to ventricle.
      - Arteries carry blood from the heart and veins carry it back. Capillaries, with walls one cell thick, join their finest ends and exchange materials with cells.
      - An adult has about 6 litres of blood, a liquid tissue and a mixture of plasma, red cells, white cells and platelets. It carries food and gases; haemoglobin makes it red. Each component's function is left to research.
  - id: 4-2
    unit: 4
    unitTitle: أجْهِزَةُ جِسْمِ الإِنْسانِ
    title: الدَّوْرَةُ الدَّمَوِيَّةُ في جِسْمِ الإِنْسانِ
    page: 12
    kind: lesson
    skills:
      - Take a pulse and say what changes it
      - Trace blood through both circulations
      - Compare them by path and purpose
    vocabulary:
      [
        النبض,
        انقباض,
        انبساط,
        الدورة الدموية الصغرى (الرئوية),
        الدورة الدموية الكبرى (الجهازية),
        تبادل الغازات,
        دم غني بالأكسجين,
        دم فقير بالأكسجين,
      ]
    facts:
      - The book gives a healthy adult's pulse as 70 to 85 beats a minute, varying with age and rising with effort. Pupils feel it with two fingers and build a pump from a jar, a balloon and straws.
      - When the ventricles relax, blood enters the heart from the lungs and body; when they contract, it is driven out to them.
      - 'Pulmonary: oxygen-poor blood goes from the right atrium to the right ventricle and the lungs, trades carbon dioxide for oxygen, and returns to the left atrium and left ventricle. Ibn al-Nafis discovered it.'
      - "Systemic: the left ventricle sends oxygen and food through arteries to the body's capillaries, and veins bring oxygen-poor blood to the right atrium. The left ventricle's wall is thicker because it pumps to the whole body."
  - id: 4-3
    unit: 4
    unitTitle: أجْهِزَةُ جِسْمِ الإِنْسانِ
    title: أمْراضُ جِهازِ الدَّوَرانِ
    page: 18
    kind: lesson
    skills:
      - Give the signs, causes and prevention of anaemia
      - Explain hardening and blockage of the arteries and how to prevent them
    vocabulary: [فقر الدم (الأنيميا), عنصر الحديد, الشحوب, تصلب الشرايين, انسداد الشرايين, ارتفاع ضغط الدم]
    facts:
      - In anaemia too few red cells are made, or their shape changes, mainly for lack of iron and protein. Its signs are pallor and constant tiredness. Pupils compare two blood samples.
      - Daily breakfast, red meat, liver, fish, pulses, fruit and leafy greens such as spinach prevent it.
      - Fat building up inside an artery narrows it and hinders the flow. Fatty and fried food and smoking promote this; exercise protects. Smoking also weakens gas exchange in the lungs.
      - Pupils make awareness cards with a disease's signs, causes and prevention. High blood pressure is only named there.
  - id: 4-4
    unit: 4
    unitTitle: أجْهِزَةُ جِسْمِ الإِنْسانِ
    title: الجِهازُ البَوْلِيُّ
    page: 21
    kind: lesson
    skills:
      - Label the urinary system and give each part's function
      - Trace blood through the kidney and urine out of the body
      - Relate the system to circulation
    vocabulary:
      [
        الجهاز البولي,
        الإخراج,
        الكليتان,
        الحالبان,
        المثانة,
        قناة مجرى البول,
        البول,
        الشريان الكلوي,
        الوريد الكلوي,
      ]
    facts:
      - The bean-shaped kidneys, on either side of the backbone at the waist, filter the blood. They remove excess salts and dissolved wastes with water as urine, and return useful materials.
      - Two narrow ureters carry urine to the bladder, which stores it until it leaves through the urethra. It is one of the excretory systems.
      - The renal artery brings blood with wastes, and the renal vein takes clean blood away.
      - Voluntary muscles let a person control urination. Pupils build a model of the system.
    inferred: The book calls the muscles around the bladder and urethra voluntary. Only the outer sphincter is, so the bladder wall should not be called voluntary.
  - id: 4-5
    unit: 4
    unitTitle: أجْهِزَةُ جِسْمِ الإِنْسانِ
    title: صِحَّةُ الجِهازِ البَوْلِيِّ
    page: 26
    kind: lesson
    skills:
      - Explain kidney failure, dialysis and transplantation
      - Choose habits that protect the urinary system
    vocabulary:
      [
        الفشل الكلوي,
        غسل الكلى (الديلزة),
        الكلية الصناعية,
        زراعة الأعضاء,
        التبرع بالأعضاء,
        حصى الكلى,
        التهاب المجاري البولية,
      ]
    facts:
      - Failed kidneys cannot clean the blood. In dialysis it is pumped through a machine, far larger than a kidney, and returned clean. Ill pupils keep studying in the hospitals' al-Israr schools.
      - Palestinian law allows unpaid organ donation from the living or the dead, if it neither endangers the donor nor disfigures the body. A person can live with one kidney.
      - 'Pupils draw advice from a poster of eight causes of disease: too little water, holding urine, much salt, much sugar, too few vitamins and minerals, too little sleep, habitual coffee and misused painkillers. Stones, infections and bedwetting are research topics.'
  - id: 5-1
    unit: 5
    unitTitle: الكَهْرَباءُ المُتَحَرِّكَةُ وَالتَّمَغْنُطُ
    title: التَّيّارُ الكَهْرَبائِيُّ
    page: 36
    kind: lesson
    skills:
      - Tell static from current electricity
      - Define electric current
      - Match a circuit's parts to those of a water model
    vocabulary:
      [
        الكهرباء الساكنة,
        الكهرباء المتحركة,
        الشحنات الكهربائية,
        التيار الكهربائي,
        المواد الموصلة,
        الكشاف الكهربائي,
        قضيب الأبونيت,
        التيار المائي,
      ]
    facts:
      - "Experiment: charge an electroscope with ebonite rubbed with wool, and join it to an uncharged one with copper wire. Some negative charge flows over and the second one's leaves spread."
      - Charge that rests on a body for a while is static; charge that moves through conductors is current electricity. A current is charges moving one way through a conductor, carrying electrical energy.
      - In the water model the pump stands for the battery, pipes for wires, water particles for charges, the flow for the current and the turbine for the lamp.
      - An aside tells how Galvani saw a frog's leg twitch when two different metals touched it.
  - id: 5-2
    unit: 5
    unitTitle: الكَهْرَباءُ المُتَحَرِّكَةُ وَالتَّمَغْنُطُ
    title: طُرُقُ التَّوْصيلِ في الدّاراتِ الكَهْرَبائِيَّةِ
    page: 40
    kind: lesson
    parts: 2
    skills:
      - Draw a simple circuit in symbols and give each part's role
      - Mark the electron and conventional directions
      - Compare series and parallel circuits
      - Predict which lamps light when a switch or lamp changes
    vocabulary:
      [
        الدارة الكهربائية,
        البطارية,
        المفتاح الكهربائي,
        أسلاك التوصيل,
        التيار الإلكتروني,
        التيار الاصطلاحي,
        التوصيل على التوالي,
        التوصيل على التوازي,
        تفرع التيار,
        شدة الإضاءة,
      ]
    facts:
      - The battery pushes charges, wires carry them, and the switch opens and closes the circuit.
      - The electron current, the real motion, runs through the wires from the negative pole to the positive. The conventional current runs the other way.
      - In series one unbranched current passes through every lamp. Adding a lamp dims them all, and removing one puts all out.
      - In parallel the current branches and rejoins. Lamps are brighter, stay as bright when one is added, and stay lit when one is removed. Homes are wired this way.
      - Pupils build both circuits with two and then three lamps. Unit questions include mixed circuits with several switches.
  - id: 5-3
    unit: 5
    unitTitle: الكَهْرَباءُ المُتَحَرِّكَةُ وَالتَّمَغْنُطُ
    title: الكَهْرَباءُ الآمِنَةُ في المَنْزِلِ
    page: 47
    kind: lesson
    skills:
      - Explain a short circuit
      - Spot an unsafe use of electricity, its result and the safe behaviour
    vocabulary: [التماس الكهربائي, أسلاك مكشوفة, أسلاك معزولة, شرارة كهربائية, المقبس, الدفاع المدني]
    facts:
      - When bare parts of two wires touch, most current returns to the battery without passing the lamp. The lamp goes out and a spark may start a fire. The teacher shows it with a battery, after a report of a house fire in Hebron.
      - Hazards are bare or damaged wires, many appliances on one socket, repairing a plugged-in appliance, tampering with poles and sockets, and water near electricity.
      - Pupils find the faults in a kitchen scene, and wire a model house or write a leaflet. The text does not teach fuses or breakers.
  - id: 5-4
    unit: 5
    unitTitle: الكَهْرَباءُ المُتَحَرِّكَةُ وَالتَّمَغْنُطُ
    title: التَّمَغْنُطُ
    page: 52
    kind: lesson
    skills:
      - Tell the three ways of magnetizing apart
      - Predict which electromagnet is stronger
    vocabulary:
      [
        التمغنط,
        مغناطيس صناعي,
        التمغنط بالدلك,
        التمغنط بالحث,
        التمغنط بالتيار الكهربائي,
        المغناطيس الكهربائي,
        الملف,
        عدد اللفات,
        شدة التيار,
        الفولاذ,
      ]
    facts:
      - Magnetizing gives a material such as iron or steel a magnet's properties.
      - A nail is magnetized by stroking it one way with a magnet, by induction from a nearby magnet that does not touch it, or by a current in insulated wire wound around it. Induced magnetism ends when the magnet is removed.
      - An electromagnet's strength depends on the number of turns (25 against 50), the current (more batteries) and the core's material (iron against steel). Pupils change one at a time and count the paper clips lifted; more turns and more current lift more.
  - id: 6-1
    unit: 6
    unitTitle: العَمَلِيّاتُ الحَيَوِيَّةُ في النَّباتاتِ
    title: عَمَلِيَّةُ البِناءِ الضَّوْئِيِّ
    page: 64
    kind: lesson
    parts: 2
    skills:
      - Label a leaf's section and give each part's role
      - Name the inputs, conditions and products of photosynthesis
      - Explain why plants are producers
    vocabulary:
      [
        البناء الضوئي,
        المنتجات,
        المستهلكات,
        الطبقة الشمعية,
        البشرة العليا,
        الطبقة المتوسطة,
        البشرة السفلى,
        الثغور,
        العرق,
        الخشب,
        اللحاء,
        البلاستيدات الخضراء,
        الكلوروفيل,
      ]
    facts:
      - All organisms get energy from food. Plants and some others, such as algae, make their own by photosynthesis, so they begin food chains.
      - A leaf has an upper epidermis under wax, a middle layer and a lower epidermis. Stomata let gases in and out. The wax, and having most stomata underneath, reduce water loss.
      - In the veins, xylem brings water and minerals, and phloem takes sugar to the rest of the plant.
      - Chlorophyll in the chloroplasts makes leaves green and absorbs sunlight, which is stored as chemical energy.
      - 'The word equation: carbon dioxide and water, with sunlight and chlorophyll, give sugar and oxygen.'
  - id: 6-2
    unit: 6
    unitTitle: العَمَلِيّاتُ الحَيَوِيَّةُ في النَّباتاتِ
    title: التَّنَفُّسُ في النَّباتِ
    page: 70
    kind: lesson
    skills:
      - Name the inputs and products of respiration
      - Compare it with photosynthesis and explain how they complete each other
    vocabulary:
      [التنفس, إطلاق الطاقة, الأكسجين, ثاني أكسيد الكربون, بخار الماء, السكر, التكامل, الغطاء النباتي]
    facts:
      - 'Respiration releases energy from food with oxygen: sugar and oxygen give carbon dioxide, water vapour and energy.'
      - Plants respire day and night, like animals, but photosynthesize only in light.
      - Each process's products are the other's inputs; photosynthesis needs energy and respiration gives it. A fish and a water plant in a closed tank support each other.
      - Vegetation keeps the air's gases in balance. Tree Day in Palestine is 15 January.
  - id: 7-1
    unit: 7
    unitTitle: جيولوجيا وَعُلومُ الأرْضِ
    title: بِنْيَةُ الأرْضِ
    page: 78
    kind: lesson
    skills:
      - Label the Earth's layers
      - Say what tectonic plates are and what moves them
    vocabulary:
      [
        القشرة الأرضية,
        القشرة القارية,
        القشرة المحيطية,
        الستار (الوشاح),
        النواة (اللب),
        الماغما,
        الصفائح التكتونية,
      ]
    facts:
      - The layers are the crust (continental under land, oceanic under oceans), the mantle and the core. The book says that magma moving in the mantle moves the plates.
      - Tectonic plates are vast solid slabs of crust and part of the mantle, continental or oceanic, which carry land and water.
      - 'Model: peel an orange in irregular pieces, pin them back and slide them about.'
      - Pupils find Palestine on a map of plates, whose names are not to be memorized.
    inferred: The mantle is mostly hot solid rock that flows slowly, so it should not be described as all magma.
  - id: 7-2
    unit: 7
    unitTitle: جيولوجيا وَعُلومُ الأرْضِ
    title: العَوامِلُ المُؤَثِّرَةُ في سَطْحِ الأرْضِ
    page: 81
    kind: lesson
    parts: 4
    skills:
      - Name the three plate motions and explain earthquakes
      - Judge an earthquake's strength from its effects and choose safe behaviour
      - Label a volcano and sort its kinds and effects
      - Tell folds from faults
      - Tell weathering, erosion and deposition apart
    vocabulary:
      [
        العوامل الداخلية,
        العوامل الخارجية,
        حركة تباعدية,
        حركة تقاربية,
        حركة انزلاقية,
        الزلزال,
        مقياس ريختر,
        السيزموغراف,
        البركان,
        فوهة البركان,
        قناة البركان,
        خزان الماغما,
        اللابا,
        البراكين النشطة,
        البراكين الساكنة,
        البراكين الهامدة,
        الطيات,
        الصدوع,
        التجوية,
        التعرية,
        الترسيب,
      ]
    facts:
      - Internal factors are earthquakes, volcanoes, folds and faults. Plates move apart, together or past each other. An earthquake is the sudden shaking that results, modelled with two boards under soil and toy houses.
      - "A seismograph records tremors and the Richter scale rates them: 1 to 3 is felt in tall buildings, 4 to 5 by most people, 6 to 7 fells old buildings, 8 to 9 opens cracks and brings floods, and more destroys everything. An earthquake ruined Hisham's Palace near Jericho."
      - 'Safety pictures: shelter under a table, avoid lifts, shut off the gas and leave in order.'
      - A volcano is an opening in the crust with a magma chamber, a pipe and a crater. It emits gases, melt and solids. Magma that has come out and lost much gas is lava, and hardens into igneous rock. Pupils model it with baking soda and vinegar.
      - Volcanoes are active, dormant (may erupt again) or extinct (as near Jalbun, Jenin). They give fertile soil, hot springs, building stone and minerals, but kill, destroy, pollute and alter the climate.
      - A fold is a bend in soft layers under sideways pressure. A fault is a break and slip in brittle layers under tension or pressure.
      - 'External factors: weathering breaks rock up (temperature changes, freezing water, roots), erosion carries the fragments off (water, wind), and deposition piles them elsewhere. Pupils pour water over a tray of sand.'
    inferred: The extracted text stops at page 92. Folds, faults and external factors come from the notes, figures and unit questions, and the Richter bands from a unit question's options. The book credits the seismograph to Richter, who devised only the scale.
  - id: 7-3
    unit: 7
    unitTitle: جيولوجيا وَعُلومُ الأرْضِ
    title: الأحافيرُ
    page: 99
    kind: lesson
    skills:
      - Say what fossils are and what they tell
      - Order the stages of their formation
      - Classify a fossil by how it was preserved
    vocabulary:
      [
        الأحافير,
        الصخور الرسوبية,
        الدفن السريع,
        أحفورة البقايا الأصلية,
        أحفورة البقايا المستبدلة,
        أحفورة القالب والأنموذج,
        أحفورة آثار الكائن الحي,
        الكهرمان,
        الماموث,
      ]
    facts:
      - Fossils are traces or remains of organisms that nature has preserved for millions of years. They show the Earth's age, how life developed and past climates; fossil palms mean a hot one.
      - 'Stages: the organism dies; sediment buries it quickly and its soft parts decay; sediment becomes rock and the remains a fossil; erosion uncovers it. Hard parts and quick burial are needed.'
      - 'Four kinds: original remains (a mammoth, an insect in amber, bones, teeth), replaced remains (petrified wood or fish), mould and cast (shells), and traces (footprints).'
      - Pupils imitate amber with clear glue, and press an oiled shell into plaster to make a mould and a cast.
