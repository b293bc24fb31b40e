sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/03/science-p1.content.json (extracted text to page 62, without pictures; conclusions that the book leaves blank are completed from its activities and unit questions)
  - malshantti/abboud-math at 0cba8e4d02, g3/science/content.js (notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: النباتات
    title: أجزاء النبات ووظائفها
    page: 4
    parts: 2
    kind: lesson
    skills:
      - Label a plant's parts
      - Match each part to its functions
      - Explain what happens to a plant in coloured water
    vocabulary:
      [
        الجذر,
        الساق,
        الورقة,
        الزهرة,
        الثمرة,
        البذور,
        برعم زهري,
        تثبيت,
        امتصاص,
        الأملاح,
        صنع الغذاء,
        ثاني أكسيد الكربون,
      ]
    facts:
      - The root grows under the soil, anchors the plant and absorbs water and salts. Weeds resist pulling, and the water falls in a stoppered tube that holds a seedling's roots.
      - The stem usually grows above the soil, bears branches, leaves, flowers and fruit, and carries water and food to every part. Celery, parsley or a white carnation takes up dyed water overnight.
      - The leaf makes food from water, sunlight and carbon dioxide. Leaves differ in shape (olive, fig, vine, wheat, mint), and people use them as food and medicine.
      - The flower opens from a bud and forms the fruit and seeds. It also gives nectar, perfume and decoration.
      - The fruit encloses, protects and spreads the seeds, and feeds people and animals. Pupils cut fruits open. A role play concludes that no part can live without the others.
  - id: 1-2
    unit: 1
    unitTitle: النباتات
    title: البذور
    page: 22
    kind: lesson
    skills:
      - Find the seeds in a fruit and name common ones
      - Compare, order and sort seeds by size, shape, colour and texture
    vocabulary: [البذرة, قرن الفول, صفات البذور, الحجم, الشكل, اللون, الملمس]
    facts:
      - Seeds lie inside fruits, as beans in a pod. They differ in size, shape, colour and texture (smooth or rough).
      - Pupils order seeds by size, compare them with the signs for greater, less and equal, and find three size groups more exact than two. The book calls the coconut the largest seed.
      - 'Seeds used: sesame, nigella, radish, barley, watermelon, pumpkin, pea, bean, broad bean, peanut, date, peach, walnut and avocado.'
    inferred: The extracted text stops at shapes. Colour and texture come from the notes, and the lesson's last pages may teach more.
  - id: 1-3
    unit: 1
    unitTitle: النباتات
    title: الإنبات وشروطه
    page: 34
    parts: 2
    kind: lesson
    skills:
      - Label a seed's parts
      - Order the stages of germination
      - Find from an experiment what a seed needs to germinate
    vocabulary: [الإنبات, غلاف البذرة (القشرة), الفلقة, الجنين, البادرة, الجذير, السويقة, شروط الإنبات]
    facts:
      - A seed has a coat, an embryo and one or two cotyledons that feed it. Pupils open soaked broad beans and chickpeas (two), and wheat and maize (one).
      - Germination is the seed's growing into a seedling. Pupils watch seeds planted against the wall of a glass.
      - 'Four stages: the seed absorbs water, swells and splits its coat; the radicle grows down; the shoot grows up; the radicle becomes the root, and the shoot the stem and leaves.'
      - Seeds need water, air and a suitable temperature. Of four dishes of beans (dry; moist; moist and sealed; moist in the refrigerator) only the second sprouts. Seeds left under water rot for lack of air.
  - id: 1-4
    unit: 1
    unitTitle: النباتات
    title: العناية بالنبات
    page: 45
    kind: lesson
    skills:
      - Tell caring for plants from harming them
      - Name three ways to care for a plant
    vocabulary: [العناية بالنبات, المحافظة على النباتات, المشتل, الأشتال, الري]
    facts:
      - Care means watering in the right amount, giving light and removing weeds. Picking flowers and breaking branches harm plants.
      - Pupils write slogans for protecting Palestine's plants, and visit a nursery or start a small one.
    inferred: The practices are shown only in pictures; the examples come from the notes.
  - id: 2-1
    unit: 2
    unitTitle: الأرض وثرواتها
    title: طبقات الأرض
    page: 56
    kind: lesson
    skills:
      - Name and order the Earth's three layers
      - Match them to the parts of a model
    vocabulary: [الكرة الأرضية, طبقات الأرض, القشرة الأرضية, الستار (الوشاح), اللب]
    facts:
      - The crust is the outer layer, on which we live; the mantle is the middle one; the core is the centre.
      - 'A halved boiled egg is the model: shell for crust, white for mantle, yolk for core.'
      - Pupils find Palestine on a globe, make and halve a clay Earth (red core, thick yellow mantle, blue and green crust), and look for fruits with similar layers.
  - id: 2-2
    unit: 2
    unitTitle: الأرض وثرواتها
    title: مكوّنات القشرة الأرضيّة
    page: 59
    kind: lesson
    skills:
      - Tell land from water on a map
      - Name what the crust is made of
    vocabulary: [سطح الأرض, اليابسة, الماء, القشرة الأرضية, الصخور, التربة]
    facts:
      - The Earth's surface is water, which covers most of it, and land. Pupils colour water blue, and land green and brown.
      - The crust is the solid outer layer. Samples from several places, seen through a lens, show that it is rock and soil.
      - Pupils describe the land where they live and make a model of Palestine's crust.
    inferred: The components are blank in the book; rock and soil come from the notes.
  - id: 2-3
    unit: 2
    unitTitle: الأرض وثرواتها
    title: الثروات الطبيعيّة
    page: 62
    kind: lesson
    skills:
      - Sort natural resources into living and non-living
      - Name Palestine's sources of water
      - Choose behaviour that conserves resources
    vocabulary:
      [
        الثروات الطبيعية,
        ثروات حية,
        ثروات غير حية,
        الصخور,
        التربة,
        الأمطار,
        المياه السطحية,
        المياه الجوفية,
        الينابيع,
      ]
    facts:
      - Living resources are plants and animals. Non-living ones are water, rock, soil and salt. Palestine is known for its building stone.
      - 'Water comes from rain, surface water (rivers, lakes) and groundwater, which feeds springs: Ein al-Sultan and al-Auja in Jericho, Battir, Ras al-Ein, and al-Badhan in Nablus.'
      - We conserve it by closing taps, using only what we need and keeping springs clean.
    inferred: The lesson's text was not available. The row rests on the unit's aims and the notes.
  - id: 2-4
    unit: 2
    unitTitle: الأرض وثرواتها
    title: دورة الماء في الطبيعة
    page: 73
    kind: lesson
    skills:
      - Name and order the stages of the water cycle
      - Say what the sun does in it
    vocabulary: [دورة الماء, التبخر, بخار الماء, التكاثف, الغيوم, الهطول, الجريان, تحلية ماء البحر]
    facts:
      - The sun heats water, which evaporates. The vapour cools and condenses into clouds, rain falls, and the water runs to the sea or seeps into the ground.
      - Desalination removes salt from seawater so that it can be drunk, as in Rafah.
    inferred: The lesson's text was not available. The row rests on the unit's aims and the notes.
