sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/science/bookimg (page scans; conclusions that the book leaves blank are completed from its activities and unit questions)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الخلية
    title: المجهر واكتشاف الخلية
    page: 4
    kind: lesson
    skills:
      - Compare what the eye, a lens and a microscope show
      - Order the stages of the cell's discovery
      - Say why better microscopes mattered
    vocabulary:
      [
        العين المجردة,
        العدسة المكبرة,
        المجهر الضوئي المركب,
        شريحة مجهرية,
        قوة التكبير,
        الفلين,
        الخلية,
        وحيدة الخلية,
        النواة,
      ]
    facts:
      - Pupils view cork with the eye, one lens, two lenses and a microscope, which magnifies what is too small to see and shows the cells.
      - In 1665 Robert Hooke saw the walls of cork cells, like a honeycomb, and so discovered the cell. In 1674 Leeuwenhoek saw one-celled organisms with a microscope nine times as strong.
      - In 1831 Robert Brown found the plant cell's nucleus. In 1838 Schleiden concluded that all plants are made of cells, and in 1839 Schwann that all animals are.
      - A footnote says that the scientists' names are not to be memorized. The microscope's parts are not taught until grade 6.
  - id: 1-2
    unit: 1
    unitTitle: الخلية
    title: الخلية وأنواعها
    page: 9
    kind: lesson
    parts: 2
    skills:
      - Label and compare animal, plant and bacterial cells
      - Match each component to its function
      - Tell prokaryotic from eukaryotic cells
      - Order the levels of organization
    vocabulary:
      [
        الخلية,
        عديدة الخلايا,
        وحيدة الخلية,
        الغشاء الخلوي,
        الجدار الخلوي,
        السيتوبلازم,
        النواة,
        الغلاف النووي,
        المادة الوراثية,
        البلاستيدات الخضراء,
        عضيات,
        بدائية النواة,
        حقيقية النواة,
        النسيج,
        العضو,
        الجهاز,
      ]
    facts:
      - 'The cell is the building unit of organisms, like a brick in a wall. Cells differ: the ostrich egg is the largest and the nerve cell the longest. Pupils view onion and cheek cells.'
      - Animal and plant cells share a membrane (protects and lets materials in and out), cytoplasm (jelly that holds the organelles) and a nucleus (controls the cell). The nucleus has an envelope and genetic material, which sets traits and passes them on.
      - Plant cells also have a wall, for support and a fixed shape, and chloroplasts, which are green and make food.
      - A bacterium is one cell with a wall, membrane, cytoplasm and genetic material without an envelope, so it is prokaryotic. Plant and animal cells are eukaryotic.
      - Cells alike in form and function make a tissue, different tissues an organ, organs that work together a system, and systems a body. The examples are the lung and the leaf.
  - id: 2-1
    unit: 2
    unitTitle: خصائص المادة
    title: أنواع المواد وخصائصها
    page: 26
    kind: lesson
    parts: 2
    skills:
      - Tell pure from impure materials
      - Classify mixtures by state and as homogeneous or not
      - Tell an element, a compound and a mixture apart
    vocabulary:
      [
        المادة,
        المادة النقية,
        المادة غير النقية,
        المخلوط,
        مخلوط متجانس,
        مخلوط غير متجانس,
        السبائك,
        الذرة,
        العنصر,
        المركب,
      ]
    facts:
      - Matter has mass and volume, measured for a stone with a balance and a cylinder. A pure material has one kind of particle (sugar, aluminium) and is an element or a compound.
      - A mixture is two or more materials that keep their properties, like rice and iron filings. It may be solid with solid (nuts), solid with liquid, liquid with liquid or gas with gas (air).
      - A homogeneous mixture looks like one material (sugar or ink in water; alloys such as steel and bronze). In a heterogeneous one the parts can be seen (oil and water).
      - "The atom is matter's building unit, and an element has one kind of atom: iron, copper, aluminium, sulphur and carbon are solid, mercury liquid, oxygen and hydrogen gases. Few elements make many compounds, as letters make words."
      - A compound is a pure material of two or more united elements, with new properties. Iron heated with sulphur no longer follows a magnet; shiny sodium and poisonous chlorine make table salt.
      - Water is hydrogen and oxygen; carbon dioxide is carbon and oxygen; sugar is carbon, hydrogen and oxygen.
  - id: 2-2
    unit: 2
    unitTitle: خصائص المادة
    title: طرائق فصل المواد
    page: 39
    kind: lesson
    parts: 2
    skills:
      - Choose the method that separates a mixture
      - Name the property that each method uses
      - Plan a separation of several steps
    vocabulary:
      [
        الفصل باليد,
        الغربال,
        المغناطيس,
        الترويق (الترسيب),
        الترشيح,
        ورقة الترشيح,
        التبخير,
        التقطير,
        المكثف,
        التكثيف,
        قمع الفصل,
      ]
    facts:
      - Harvests are separated by hand, winnowing and sieving. A magnet takes iron filings from aluminium.
      - Settling lets soil sink so that the water can be poured off. Filtering through cloth or paper holds back fine undissolved solids and gives clearer water; straining labneh is an example.
      - Evaporation recovers a dissolved solid, like Dead Sea salt.
      - Distillation evaporates and then condenses the liquid, so that it too is kept. The apparatus has a burner, flask, thermometer, condenser and collecting flask, and is compared with Jabir ibn Hayyan's and with the water cycle.
      - A separating funnel parts liquids that do not mix; water runs out before oil.
      - Pupils sort waste into plastic, glass and paper, and plan how to recover salt mixed with sand, iron and leaves.
  - id: 2-3
    unit: 2
    unitTitle: خصائص المادة
    title: التغيرات الفيزيائية والكيميائية
    page: 51
    kind: lesson
    parts: 2
    skills:
      - Compare the three states by shape, volume and particles
      - Classify a change as physical or chemical and say why
    vocabulary:
      [
        حالات المادة,
        صلبة,
        سائلة,
        غازية,
        دقائق المادة,
        الذوبان,
        التغير الفيزيائي (الطبيعي),
        التغير الكيميائي,
        الاحتراق,
        الصدأ,
      ]
    facts:
      - A solid keeps its shape and volume, with tightly packed particles. A liquid keeps only its volume, with looser particles. A gas keeps neither, with particles far apart. Pupils act them out.
      - 'A physical change alters shape, volume or state and makes no new material: melting ice or wax, shaping clay, grinding sugar, sawing wood, dissolving. Salt recovered from water has the same mass and taste.'
      - 'A chemical change makes a new material with other properties: burning magnesium or sugar, rusting, rotting fruit, baking.'
      - A lit candle and digestion show both kinds. Pupils make crayons from melted wax.
  - id: 3-1
    unit: 3
    unitTitle: الطاقة في حياتنا
    title: الطاقة وأشكالها
    page: 67
    kind: lesson
    skills:
      - Define energy and name its sources
      - Name the form of energy in an example
      - Tell kinetic from potential energy
      - Name sources of electricity
    vocabulary:
      [
        الطاقة,
        مصادر الطاقة,
        طاقة ضوئية,
        طاقة حرارية,
        طاقة كيميائية,
        طاقة كهربائية,
        طاقة صوتية,
        طاقة ميكانيكية,
        طاقة الحركة,
        طاقة الوضع,
        الخلايا الشمسية,
      ]
    facts:
      - Energy is the ability to do work. Its sources are the sun, which is the main one, food, fuel, wind and running water.
      - 'Six forms: light, heat, chemical (food, fuel, batteries), electrical, sound and mechanical. Pupils give the source, form and purpose for a sailing boat, oven, solar heater and car.'
      - Mechanical energy is kinetic, due to motion, or potential, due to position under a force. A pressed spring or a raised ball has potential energy that becomes kinetic, as in wind-up toys.
      - Electricity comes from batteries, generators such as Gaza's power station, and solar cells, which can supply a village cut off from the grid.
  - id: 3-2
    unit: 3
    unitTitle: الطاقة في حياتنا
    title: تحوّلات الطاقة
    page: 75
    kind: lesson
    skills:
      - Name the energy that goes into and comes out of a device
      - Describe how a generator works
      - State the conservation of energy
    vocabulary:
      [
        تحولات الطاقة,
        المولد الكهربائي,
        الملف,
        المغناطيس,
        الدولاب,
        محور الدوران,
        الاحتكاك,
        الخلية الشمسية,
        قانون حفظ الطاقة,
      ]
    facts:
      - A generator turns kinetic into electrical energy as a coil moves between a magnet's poles. Water, wind or pedalling can turn its wheel.
      - Kinetic energy also becomes heat (rubbing hands) and sound (a plucked rubber band).
      - Electrical energy becomes heat (heater), light (lamp), motion (fan) and sound (bell). A solar cell turns light into electricity; pupils run a fan from one.
      - Energy is neither destroyed nor created; it only changes form. Asides introduce Tesla and Edison.
      - The unit questions add a battery (chemical to electrical), a plant (light to chemical), muscles (chemical to kinetic) and a bow.
  - id: 3-3
    unit: 3
    unitTitle: الطاقة في حياتنا
    title: الطاقة والبيئة
    page: 81
    kind: lesson
    skills:
      - Sort sources into renewable and non-renewable
      - Compare them by depletion and pollution
      - Choose the option that saves energy
    vocabulary:
      [
        الطاقة المتجددة,
        الطاقة غير المتجددة,
        قابل للنفاد,
        صديقة للبيئة,
        الفحم الحجري,
        النفط,
        الغاز الطبيعي,
        ترشيد استهلاك الطاقة,
      ]
    facts:
      - 'Non-renewable sources run out and pollute: coal, oil and its products, natural gas. Renewable ones last and are clean: sun, wind, running water. A growing population needs more of them.'
      - Conserving energy is making the best use of its sources. Pupils choose a saving bulb, a flame that fits the pot, the bus, a solar heater and daylight.
      - 'Habits: dry laundry in the sun, iron in one batch, keep the refrigerator shut, close windows when cooling, and switch off unused lamps and appliances.'
