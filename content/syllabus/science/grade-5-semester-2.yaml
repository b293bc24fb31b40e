sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/science/bookimg (page scans; conclusions that the book leaves blank are completed from its activities and unit questions)
rows:
  - id: 4-1
    unit: 4
    unitTitle: أجهزة جسم الإنسان والجلد
    title: الجهاز الهيكلي
    page: 4
    kind: lesson
    parts: 2
    skills:
      - Label the axial and appendicular skeleton
      - Say what each part protects
      - Classify bones by shape and joints by movement
      - Choose habits that keep bones healthy
    vocabulary:
      [
        الجهاز الهيكلي,
        الدعامة,
        الهيكل المحوري,
        الهيكل الطرفي,
        الجمجمة,
        العمود الفقاري,
        فقرة,
        قرص غضروفي,
        القفص الصدري,
        الأضلاع,
        عظمة القص,
        العضد,
        الساعد,
        الفخذ,
        الساق,
        الكتف,
        الحوض,
        المفصل,
        مفصل ثابت,
        مفصل محدود الحركة,
        مفصل واسع الحركة,
        الدرزات المسننة,
        الكالسيوم,
        فيتامين د,
      ]
    facts:
      - The skeleton is the linked bones that support and shape the body and protect organs, like a building's frame. The book's bone shapes are flat (skull), long (thigh) and short (fingers and toes, which anatomy counts as long bones; the lesson's example is the wrist).
      - The axial skeleton is the skull, backbone and rib cage. The skull guards the brain and sense organs; only its lower jaw moves. Cartilage discs between the vertebrae give flexibility and bear pressure.
      - The rib cage guards the heart and lungs. It has 12 pairs of ribs; 10 pairs join the breastbone and 2 are free.
      - The appendicular skeleton is the upper limbs (upper-arm bone, two forearm bones, hand) and lower limbs (thigh bone, two shin bones, foot), attached at the shoulder and pelvis.
      - A joint is where two or more bones meet. It is fixed (skull sutures) or movable, with limited movement (elbow, knee, vertebrae) or wide movement (shoulder, hip). Fluid eases its motion.
      - Calcium, from dairy foods, fish and greens, builds bones and teeth. Morning sun helps make vitamin D, which aids its absorption. Pictures show right and wrong sitting, lifting and bag carrying. Pupils model a backbone from an egg carton and string.
    inferred: Pages 18 and 19 are missing from the scans.
  - id: 4-2
    unit: 4
    unitTitle: أجهزة جسم الإنسان والجلد
    title: الجهاز العضلي
    page: 20
    kind: lesson
    skills:
      - Compare the three kinds of muscle
      - Sort movements into voluntary and involuntary
      - Say which arm muscle contracts in bending and in stretching
      - Choose habits that protect muscles
    vocabulary:
      [
        الجهاز العضلي,
        العضلات الهيكلية,
        العضلات الملساء,
        العضلات القلبية,
        مخططة,
        إرادية,
        لا إرادية,
        انقباض,
        انبساط,
        الأوتار,
        التشنج العضلي,
        الإحماء,
      ]
    facts:
      - Skeletal muscles cover the bones, are striped and voluntary, and move the body. Smooth muscles line organs such as the digestive canal, are unstriped and involuntary, and move materials. Heart muscle is striped and involuntary, and pumps blood.
      - 'Muscles are 30 to 40 percent of body mass. Pupils test which movements they control: arm, tongue and leg, but not gut or heart.'
      - Skeletal muscles work in pairs and pull, never push, on bones through tendons. Bending the arm contracts the upper muscle and relaxes the lower; stretching does the reverse.
      - A cramp is a painful contraction that no relaxation follows. Warming up, suitable exercise, sleep, protein foods and seeing a doctor after injury keep muscles well.
  - id: 4-3
    unit: 4
    unitTitle: أجهزة جسم الإنسان والجلد
    title: الجلد
    page: 26
    kind: lesson
    skills:
      - Label a section of skin
      - Assign structures to the epidermis or dermis
      - Give the skin's four functions
      - Judge habits of skin care
    vocabulary:
      [
        الجلد,
        البشرة,
        البشرة السطحية,
        البشرة الداخلية,
        الأدمة,
        صبغة الميلانين,
        غدة عرقية,
        غدة دهنية,
        مسامة عرقية,
        بصيلة الشعر,
        أوعية دموية,
        البصمة,
      ]
    facts:
      - Skin is the elastic organ that covers the body. Its layers are the thinner epidermis outside and the dermis beneath.
      - The surface epidermis is dead, waterproof cells. The inner epidermis is living cells that replace them, and holds melanin, which gives skin its colour. The dermis holds sweat glands, oil glands, hair bulbs and blood vessels.
      - Skin removes excess water and salts as sweat, regulates temperature, keeps out dust and germs, and senses.
      - Good habits are drinking water, dressing wounds and wearing work gloves; bad ones are midday sun and ointments without a doctor's advice. Pupils view skin through a lens and make thumbprint pictures.
  - id: 5-1
    unit: 5
    unitTitle: الكهرباء السكونية
    title: التكهرب
    page: 36
    kind: lesson
    skills:
      - Explain charging by rubbing
      - Find a body's charge by counting positive and negative charges
      - Predict attraction or repulsion
    vocabulary:
      [
        التكهرب,
        الدلك,
        الشحنة الكهربائية,
        شحنة موجبة,
        شحنة سالبة,
        جسم متعادل,
        جسم مشحون,
        الكهرباء السكونية,
        تجاذب,
        تنافر,
      ]
    facts:
      - After rubbing, both bodies attract light things such as paper scraps, powdered sugar and polystyrene beads. They have become electrified.
      - A neutral body has equal positive and negative charges; a charged one has more of one kind. Only negative charges move between bodies.
      - Plastic rubbed with wool becomes negative and the wool positive. Glass rubbed with silk becomes positive and the silk negative.
      - Static electricity is charge that stays in place on a body for a while. The ancient Greeks noticed it in rubbed amber.
      - Like charges repel and unlike ones attract, shown with a hanging plastic strip, a ruler and a glass rod. Games use balloons and hair, tissue figures lifted by a straw, and foam plates that push apart.
  - id: 5-2
    unit: 5
    unitTitle: الكهرباء السكونية
    title: الكشاف الكهربائي
    page: 46
    kind: lesson
    skills:
      - Label an electroscope and say what it detects
      - Give the charge of its disc and leaves after contact or induction
      - Tell the three ways of charging apart
    vocabulary:
      [
        الكشاف الكهربائي,
        قرص فلزي,
        ساق فلزي,
        ورقتان فلزيتان,
        عازل,
        الفلز,
        انفراج,
        الشحن بالدلك,
        الشحن باللمس,
        الشحن بالحث (التأثير),
      ]
    facts:
      - An electroscope has a metal disc, a metal rod, two metal leaves and an insulator. Metals such as iron, aluminium and copper conduct. A charged body makes the leaves spread; a neutral one does not.
      - By contact it takes the same charge as the body, and keeps it after the body is removed. A finger on the disc discharges it.
      - By induction, without touching, the disc takes the opposite charge and the leaves the same charge as the body. This vanishes when the body is removed.
      - Bodies are charged by rubbing, contact or induction. Pupils build an electroscope from household materials.
  - id: 5-3
    unit: 5
    unitTitle: الكهرباء السكونية
    title: ظواهر مرتبطة بالكهرباء السكونية
    page: 50
    kind: lesson
    skills:
      - Explain how clouds become charged
      - Tell lightning, thunder and a lightning strike apart
      - Label a lightning rod and say how it protects
    vocabulary: [البرق, الرعد, الصاعقة, مانعة الصواعق, شرارة, التيارات الهوائية الصاعدة, مولد فان دي غراف]
    facts:
      - Rising air currents charge a cloud's neutral droplets, negative at the bottom and positive at the top.
      - Lightning is the spark when negative charges pass between clouds, and thunder is its sound. Pupils research why the flash comes first.
      - A strike is a strong spark as negative charges pass from a cloud to positively charged things on the ground, and can burn a tree.
      - A lightning rod has a pointed metal rod on the roof, a metal wire and a metal bar in the ground. It leads the charge to earth. A Van de Graaff generator imitates lightning.
  - id: 6-1
    unit: 6
    unitTitle: الثروات في فلسطين
    title: ثروات بلادي
    page: 59
    kind: lesson
    parts: 3
    skills:
      - Classify resources as living, non-living or industrial
      - Decide whether a material is a mineral
      - Classify rocks by how they formed
      - Follow the rock cycle
    vocabulary:
      [
        الثروات الطبيعية,
        ثروات حية,
        ثروات غير حية,
        الثروات الصناعية,
        المعدن,
        الصخر,
        الصخور النارية,
        الصخور الرسوبية,
        الصخور المتحولة,
        جرانيت,
        بازلت,
        الحجر الجيري,
        الصخر الرملي,
        الملح الصخري,
        الرخام,
        النايس,
        دورة الصخور,
        الماغما,
        اللابا,
        المحاجر,
      ]
    facts:
      - Natural resources are what nature offers for people's use. Living ones are organisms and their products (Jericho's palms, Jenin's herds, Jaffa's fish, milk, wood). Non-living ones include minerals, rock, water, salts, sun and air (Nablus's quarries, the Jordan, Gaza's gas).
      - 'Industrial resources are made by people: medicines in Ramallah, plastics in Gaza, detergents in Jenin, glass in Jerusalem, textiles in Hebron.'
      - A mineral is a natural, inorganic solid with a definite composition and a crystal form. It has one element (gold, sulphur, diamond, graphite) or several (haematite, table salt). Water and gases are not minerals.
      - Rock is a natural solid of one or more minerals, and the crust's building unit. Granite, limestone and marble are compared for colour, water absorption and, by the teacher, reaction with dilute acid.
      - Igneous rock is solidified melt (granite, basalt). Sedimentary rock is settled fragments, remains and salts (sandstone, limestone, rock salt), modelled with layers of soil and sand in a cup. Metamorphic rock is changed by pressure and heat (marble, gneiss).
      - In the slow rock cycle, cooling makes igneous rock; breaking up, erosion and deposition make sedimentary; pressure and heat make metamorphic; and melting makes magma, called lava at the surface. Pupils weigh the benefits and harms of quarries.
  - id: 6-2
    unit: 6
    unitTitle: الثروات في فلسطين
    title: المياه في فلسطين
    page: 72
    kind: lesson
    parts: 2
    skills:
      - Tell surface water from groundwater, and fresh from salt
      - Name ways of harvesting water
      - Label the layers of an aquifer
      - Name Palestine's water problems and sources of salt
    vocabulary:
      [
        المياه السطحية,
        المياه العذبة,
        المياه المالحة,
        حصاد المياه,
        المياه الجوفية,
        النفاذية,
        المسامية,
        طبقة منفذة,
        طبقة غير منفذة,
        خزان جوفي,
        حوض المياه الجوفية,
        البئر الارتوازية,
        الصخور الملحية,
        الملاحات,
      ]
    facts:
      - Water covers most of the Earth and little of it is fresh, that is, low in dissolved salts. Surface water gathers in seas, rivers, lakes and pools.
      - Water harvesting collects rain and floodwater in cisterns, pools or behind dams (al-Auja) for homes, farms and industry. Some countries catch fog in nets.
      - Groundwater is rain that seeps through permeable layers and collects above an impermeable one. Porosity is the spaces in soil or rock; permeability is its ability to let water and air through. Pupils model it in a bottle with gravel, sand and plaster.
      - A basin holds one or more connected water layers; a map shows six, whose names are not to be memorized. An artesian well gushes from water trapped between two impermeable layers.
      - The book attributes the shortage to the occupation's control of most water. Other problems, worst in Gaza, are overpumping, sewage and seawater seeping in.
      - Salt comes from rock salt, dissolved underground and pumped up, and from evaporating Dead Sea water; Jericho has a salt factory.
  - id: 6-3
    unit: 6
    unitTitle: الثروات في فلسطين
    title: النفط والغاز الطبيعي
    page: 80
    kind: lesson
    skills:
      - Describe crude oil
      - Order the stages of its formation
      - Label an oil trap
      - Order the products of a refining tower and give their uses
    vocabulary:
      [
        النفط,
        الذهب الأسود,
        الغاز الطبيعي,
        مصيدة النفط,
        تكرير النفط,
        برج التكرير,
        مشتقات النفط,
        غاز الطبخ,
        البنزين,
        الكيروسين,
        الديزل (السولار),
        الزفت (الإسفلت),
      ]
    facts:
      - Oil, or black gold, is a dark, viscous, bad-smelling liquid mixture from underground that floats on water.
      - Millions of years ago dead sea organisms were buried in sand and mud. Heat and pressure turned them into oil and gas, which rose through porous rock until impermeable rock trapped them. Gas forms deeper and hotter.
      - In a trap, gas lies above oil and oil above water. Gas pressure or pumps bring the oil up. Pupils research the oil of Rantis and the gas of Gaza.
      - 'Refining separates the products by boiling point, the lightest and lowest-boiling at the top. From the top: cooking gas, petrol (cars), kerosene (aircraft), diesel (buses), pitch and asphalt.'
