sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/science/bookimg (page scans; conclusions that the book leaves blank are completed from its activities and unit questions)
rows:
  - id: 4-1
    unit: 4
    unitTitle: الحالة الجوية والمجموعة الشمسية
    title: مظاهر الحالة الجوية
    page: 4
    kind: lesson
    skills:
      - Find the elements of weather in a forecast or map
      - Match each element to its instrument
      - Read and compare minimum and maximum temperatures
      - Name the forms of precipitation and the effects of wind and rain
    vocabulary:
      [
        الحالة الجوية (الطقس),
        النشرة الجوية,
        درجة الحرارة,
        العظمى,
        الصغرى,
        ميزان الحرارة,
        الرياح,
        مؤشر الرياح,
        الأنيموميتر,
        الغيوم,
        الهطول,
        المطر,
        الثلج,
        البرد,
        مقياس المطر,
      ]
    facts:
      - Weather is the state of its elements in one area over a short time. They include temperature, wind, clouds and precipitation.
      - Temperature is the measure of how hot or cold something is, read on an alcohol or mercury thermometer in degrees Celsius. A table compares Jerusalem, Safad (coldest) and Jericho (warmest) in four months.
      - Wind is air moving near the Earth's surface, seen in a fluttering flag. A wind vane marked N, S, E and W shows its direction; an anemometer measures its speed.
      - 'Clouds form when water vapour rises and condenses. Precipitation is whatever falls from them: rain, snow or hail. A rain gauge measures rain in millimetres.'
      - Wind drives sailing boats but breaks trees and endangers ships; rain waters plants but can flood streets. Pupils make a wind vane, and a rain gauge from a cut bottle and a ruler.
  - id: 4-2
    unit: 4
    unitTitle: الحالة الجوية والمجموعة الشمسية
    title: المجموعة الشمسية
    page: 12
    kind: lesson
    skills:
      - Tell a star from a planet
      - Order the eight planets from the sun
      - Recognize a planet from its description
    vocabulary:
      [جرم سماوي, النجم, الكوكب, المجموعة الشمسية, عطارد, الزهرة, الأرض, المريخ, المشتري, زحل, أورانوس, نبتون]
    facts:
      - The objects seen in the sky are celestial bodies. A star is a blazing mass of gas that keeps giving light and heat. A planet is dark and reflects the sun's light; the Earth is rock and soil, and has life.
      - The sun is a medium-sized star about 150 million km away. The solar system is the sun with the planets and other bodies that circle it. Pluto is no longer counted as a planet.
      - 'In order: Mercury (nearest, with a hot surface), Venus (the bright morning or evening star), Earth (third; life, thanks to gravity and a suitable distance from the sun), Mars (red), Jupiter (largest), Saturn (rings), Uranus (blue-green), Neptune (blue and farthest).'
      - Pupils watch the night sky, run a model and act the planets.
  - id: 4-3
    unit: 4
    unitTitle: الحالة الجوية والمجموعة الشمسية
    title: حركة الأرض والقمر
    page: 18
    kind: lesson
    skills:
      - Link each motion of the Earth to its result and duration
      - Tell day from night on a lit globe
      - Name and order the moon's phases
    vocabulary:
      [
        محور الأرض,
        المدار,
        الليل والنهار,
        اليوم,
        الفصول الأربعة,
        السنة,
        تابع,
        أطوار القمر,
        محاق,
        هلال,
        تربيع أول,
        أحدب,
        بدر,
        تربيع ثان,
        الشهر القمري,
      ]
    facts:
      - The Earth turns from west to east about an imaginary line, its axis, once in 24 hours. The side facing the sun has day and the other night. Pupils shine a torch on a turning classmate and on a globe.
      - It follows its orbit around the sun in 365 and a quarter days, a year, which brings the four seasons.
      - The moon is a dark body that reflects sunlight and follows the Earth, circling it in 29 and a half days, a lunar month. Its phases show when the month begins and ends.
      - The eight phases are new moon, crescent, first quarter, gibbous, full, gibbous, second quarter and crescent. Pupils model them in clay and watch the moon for several nights.
  - id: 5-1
    unit: 5
    unitTitle: التنوّع الحيوي والبيئة
    title: التنوّع الحيوي
    page: 32
    kind: lesson
    skills:
      - Say what biodiversity means
      - Recognize wild plants and animals of Palestine
      - Give the benefits of biodiversity
    vocabulary:
      [
        التنوع الحيوي,
        التنوع النباتي,
        التنوع الحيواني,
        شقائق النعمان,
        الخطمية,
        الخرفيش,
        سوسنة فقوعة,
        البقلة (الفرفحينة),
        الأقحوان,
      ]
    facts:
      - Biodiversity is the variety and number of organisms and ecosystems. Plants differ in shape, colour and size, and so do animals.
      - Palestine is rich in it, with about 51,000 species. The Faqqua iris is the national plant. Pictures show wild flowers, a gazelle, hare, mole and tortoise, and birds such as the dove and owl.
      - 'Four groups of pictures show its value: food for organisms, medicinal herbs, beauty and recreation, and materials for industry (cotton, wood, leather).'
      - Pupils discuss how the separation wall and settlements affect it.
  - id: 5-2
    unit: 5
    unitTitle: التنوّع الحيوي والبيئة
    title: النظام البيئي
    page: 38
    kind: lesson
    skills:
      - List an ecosystem's living and non-living components
      - Explain how they depend on each other
      - Predict what follows when one component is removed
    vocabulary: [النظام البيئي, المكونات الحية, المكونات غير الحية (الجمادات), العلاقات]
    facts:
      - An ecosystem is the living and non-living components of part of the environment, with the relations between them that keep life going.
      - Examples are a grassland with a pond, the sea, a farm, an orchard and the Naqab desert. Pupils build a model.
      - 'Case: a farmer gets rid of the birds that peck his apples. Worms multiply and cost him more than the birds did.'
  - id: 5-3
    unit: 5
    unitTitle: التنوّع الحيوي والبيئة
    title: العلاقات الحيوية
    page: 42
    kind: lesson
    skills:
      - Classify a relation as predation, parasitism or grouping
      - Name the predator and prey, or the parasite and host
      - Give each relation's purpose
    vocabulary: [العلاقات الحيوية, الافتراس, المفترس, الفريسة, التطفل, الطفيل, العائل, التجمع]
    facts:
      - No organism lives alone. Biological relations are the links between organisms that keep life going; the book teaches three.
      - 'Predation: a stronger organism kills and eats a weaker one (kingfisher and fish, cheetah and gazelle, bear and fish, flytrap and insect).'
      - 'Parasitism: the parasite takes its food from a host and harms it (fleas and ticks on animals; lice, mosquitoes, tapeworm and Ascaris in people; dodder, الحامول, on plants).'
      - 'Grouping: members of one species live together for protection, breeding and food (bees, ants, zebras, elephants, a shoal of fish).'
  - id: 5-4
    unit: 5
    unitTitle: التنوّع الحيوي والبيئة
    title: السلسلة الغذائية
    page: 50
    kind: lesson
    skills:
      - Sort organisms into producers and consumers
      - Build a food chain and name its levels
      - Join chains into a food web
    vocabulary:
      [
        السلسلة الغذائية,
        المنتجات,
        المستهلكات,
        مستهلك أول,
        مستهلك ثان,
        مستهلك ثالث,
        الطاقة الغذائية,
        الشبكة الغذائية,
      ]
    facts:
      - A food chain is the passage of food energy from one organism to the next. It always starts with a producer; arrows run right to left, from the food to its eater.
      - 'Producers, the plants, make their own food with sunlight. Consumers depend on others: the first eats the plant, the second eats the first, and so on up to a fourth.'
      - 'Examples: water plants, small fish, falcon; plant, grasshopper, frog, snake; grass, grasshopper, mantis, bird.'
      - A food web is several chains that share organisms. Pupils arrange grass, rabbit, mouse, cock, fox and falcon into one.
  - id: 5-5
    unit: 5
    unitTitle: التنوّع الحيوي والبيئة
    title: الإنسان والبيئة
    page: 56
    kind: lesson
    skills:
      - Give the benefit and the harm of a human activity
      - Match an environmental problem to a solution
    vocabulary:
      [
        استغلال البيئة,
        التقدم الصناعي,
        التلوث,
        المبيدات الحشرية,
        تدوير النفايات,
        مكب النفايات,
        المياه العادمة,
        محمية طبيعية,
        سلطة جودة البيئة,
      ]
    facts:
      - 'People use the environment for their needs, and progress has costs: factory smoke, car exhaust, oil spills, waste, building on farmland, and pesticides that kill pests but harm health.'
      - "Solutions: plant where trees were felled, reuse old tyres, leave birds' eggs alone, keep places clean, regulate hunting, and use less fertilizer and pesticide."
      - Wadi Gaza runs from the Hebron hills through the Naqab to the Mediterranean. It is a nature reserve rich in birds and plants that became a dump for waste and sewage. Pupils also research the Zahrat al-Finjan landfill in Jenin.
      - Palestine's environment day is 5 March, and the world's 5 June.
  - id: 6-1
    unit: 6
    unitTitle: الضوء والصوت
    title: مصادر الضوء وأهميته
    page: 69
    kind: lesson
    skills:
      - Sort light sources into natural and artificial
      - Explain why light matters to people, animals and plants
    vocabulary: [الضوء, مصادر طبيعية, مصادر صناعية, الرؤية, الظلام]
    facts:
      - 'Natural sources are the sun, stars and lightning. Artificial ones are made by people: electric, kerosene and oil lamps.'
      - 'Experiment: a toy in a closed box can be seen through a hole only when a torch lights it. Seeing needs light.'
      - People and animals need light to see, move and find food; plants need it to make food.
      - 'Experiment: leaves covered with foil for some days turn pale. Pupils also make a card lantern lit by a simple circuit.'
  - id: 6-2
    unit: 6
    unitTitle: الضوء والصوت
    title: سلوك الضوء وأهميته
    page: 74
    kind: lesson
    parts: 2
    skills:
      - Show that light travels in straight lines
      - Sort materials into transparent and opaque, and explain shadows
      - Tell regular from irregular reflection
      - Recognize refraction and the splitting of white light
    vocabulary:
      [
        الفراغ,
        خطوط مستقيمة,
        نفاذية الضوء,
        مواد شفافة,
        مواد معتمة,
        الظل,
        الانعكاس المنتظم,
        الانعكاس غير المنتظم,
        الانكسار,
        المنشور الزجاجي,
        ألوان الطيف,
        قوس قزح,
      ]
    facts:
      - 'Light needs no medium, since sunlight crosses empty space. It travels in straight lines: a candle is visible through a straight tube or aligned holes, not through a bent tube.'
      - Transparent materials (glass, a clear bag) let light through; opaque ones (wood, coloured card) do not. The book has only these two classes.
      - A shadow is the dark area where an opaque body blocks light. It lies opposite the source and is shortest at midday. Pupils make hand shadows.
      - We see a body when light bounces from it to the eye. A polished surface such as a mirror reflects rays in one direction (regular); a rough one such as paper scatters them (irregular).
      - Refraction is light's bending as it passes between two different transparent media, so a pencil in water looks broken.
      - 'A prism splits white light into seven colours, as in a rainbow: red, orange, yellow, green, blue, indigo, violet. Pupils research Ibn al-Haytham.'
  - id: 6-3
    unit: 6
    unitTitle: الضوء والصوت
    title: الخسوف والكسوف
    page: 82
    kind: lesson
    skills:
      - Arrange the sun, Earth and moon for each eclipse
      - Name an eclipse from its diagram
      - Say how to watch a solar eclipse safely
    vocabulary: [خسوف القمر, كسوف الشمس, الظل, استقامة واحدة]
    facts:
      - In a lunar eclipse the Earth lies between the sun and the moon in one line, and keeps sunlight from the moon.
      - In a solar eclipse the moon lies between the sun and the Earth in one line, and hides the sun from part of the Earth.
      - Looking at a solar eclipse can burn the retina and blind. It needs special glasses and short looks.
      - Pupils show both with a model and by role play.
  - id: 6-4
    unit: 6
    unitTitle: الضوء والصوت
    title: الصوت
    page: 85
    kind: lesson
    skills:
      - Sort sounds into pleasant and annoying
      - Explain that vibration makes sound
      - Name the part of an instrument that vibrates
    vocabulary: [الصوت, أصوات مريحة, أصوات مزعجة, الضجيج, الاهتزاز, الشوكة الرنانة]
    facts:
      - Pleasant sounds, such as music, are restful to hear. Diggers, motorcycles, lorries and sellers' loudspeakers make noise, a form of pollution.
      - Sound arises when bodies vibrate. A struck tuning fork tingles to the touch and splashes water.
      - The skin vibrates in a drum, the strings in an oud, and the air in a flute or trumpet. Pupils make instruments from boxes, rubber bands and straws.
  - id: 6-5
    unit: 6
    unitTitle: الضوء والصوت
    title: سلوك الصوت
    page: 89
    kind: lesson
    skills:
      - Say in which directions and through what sound travels
      - Explain an echo and how to reduce it
    vocabulary: [انتشار الصوت, وسط مادي, الفراغ, مفرغة الهواء, الناقوس, الصدى]
    facts:
      - 'Sound spreads in all directions: pupils all around a yard hear one device.'
      - It does not cross a vacuum. A bell fades as air is pumped from its jar, and we cannot hear the sun's explosions.
      - It needs a medium, and travels through gases (a tuning fork in air), solids (an ear on the table) and liquids (stones knocked under water).
      - An echo is sound bouncing back from a barrier. Carpet and cork reduce it in halls and theatres.
  - id: 6-6
    unit: 6
    unitTitle: الضوء والصوت
    title: أهمية الصوت
    page: 93
    kind: lesson
    skills:
      - Give the purpose of a sound
      - Match a sound's name to its source
      - Choose habits that protect the ear and the eye
    vocabulary: [التواصل, التحذير, التنبيه, خرير, مواء, هديل, نقيق, نباح, زئير, رنين, كلام, صهيل, ثغاء, تغريد]
    facts:
      - People and animals communicate by sound. It warns (horn, ambulance), announces (school bell, call to prayer), expresses feelings (laughing, crying), teaches and entertains.
      - 'Sound names: خرير water, مواء cat, هديل pigeon, نقيق frog, نباح dog, زئير lion, رنين bell, كلام people, صهيل horse, ثغاء sheep, تغريد bird.'
      - Pupils list ways to protect eyes and ears, such as keeping them clean and avoiding sharp objects, strong light and loud sound.
