sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/05/social-p1.content.json (extracted text without maps or pictures; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: كوكب الأرض
    title: شكل الأرض وحركاتها
    kind: lesson
    skills:
      - Describe the Earth's shape and order the planets
      - Compare its two motions
      - Match months, crops and illnesses to seasons
    vocabulary:
      - المجموعة الشمسية
      - الكوكب
      - النجم
      - المحور
      - خط الاستواء
      - الانقلاب
      - الاعتدال
    facts:
      - The Earth is nearly spherical and 150 million km from the sun. The book lists nine planets, ending with Pluto, which astronomers now class as a dwarf planet.
      - It spins west to east in 24 hours, causing day and night, and circles the sun in 365¼ days, causing the seasons, which are opposite in the two hemispheres.
      - Winter is كانون الأول to شباط, spring آذار to أيار, summer حزيران to آب and autumn أيلول to تشرين الثاني.
      - Winter gives oranges, cabbage, broad beans and cauliflower; spring almonds and strawberries; summer grapes, watermelon and apricots; autumn olives, sumac, dates and guava. Proverbs and harvest songs follow the seasons.
      - Summer brings sunstroke, winter colds and flu, and spring and autumn allergies. Wash hands, avoid the infected and long sun, drink fluids and see a doctor.
  - id: 1-2
    unit: 1
    unitTitle: كوكب الأرض
    title: سطح الأرض
    kind: lesson
    skills:
      - Locate and order the continents and oceans
      - Define landforms and bodies of water
      - Locate Palestine's borders, relief and waters
    vocabulary:
      - اليابسة
      - القارة
      - الجبال
      - الهضاب
      - السهول
      - الأودية
      - المحيط
      - البحر
      - البحيرة
      - النهر
      - الخليج
      - الأغوار
    facts:
      - Land is 29%, mostly in the north, and water 71%. The book orders the continents Asia, Africa, North America, South America, Europe, Oceania, Antarctica (by area Antarctica is really fifth), and the oceans Pacific, Atlantic, Indian, Arctic.
      - Mountains have peaks and steep sides (Himalayas, Rockies, Andes, Alps); plateaus are high and flat (Anatolia, Golan, Tibet); plains wide and level; valleys low and narrow between mountains (Gaza, al-Badhan).
      - Seas are smaller than oceans and lakes smaller still. Rivers are fresh streams (the Nile, the longest, and the Amazon); a gulf reaches into land (Aqaba, Haifa).
      - Palestine, about 27,027 km², is in south-west Asia, in the Levant. It has coastal plains, inner plains (Marj Ibn Amir), highlands, the Jordan Valley (the lowest land) and the triangular Naqab, about half its area.
      - Al-Jarmaq in Galilee, 1208 m, is highest. The central range has Ebal and Gerizim (Nablus), al-Mukabbir and the Mount of Olives (Jerusalem), Tall Asur (Ramallah) and an-Nabi Yunus (Halhul, 1020 m).
      - Its waters are the Mediterranean, Red and Dead seas, Lake Tiberias and the drained Hula, the Jordan and the Auja near Jaffa, and the wadis الفارعة, القلط and المالح.
  - id: 1-3
    unit: 1
    unitTitle: كوكب الأرض
    title: مقومات الحياة على الأرض
    kind: lesson
    skills:
      - Name the essentials of life and their uses
      - Sort renewable and non-renewable resources
      - Explain economic resources
    vocabulary:
      - الموارد الطبيعية
      - موارد متجددة
      - موارد غير متجددة
      - الموارد الاقتصادية
    facts:
      - Water serves drinking, homes, farming, industry and power (الأنبياء 30); the sun gives light and heat; air serves breathing, sails and windmills; soil grows plants and supplies pottery and glass.
      - These four are renewable; oil, iron and gold can run out.
      - A natural resource becomes economic when people turn it into goods or services, which bring industry, income and jobs. Hebron's stone and marble are the example.
  - id: 1-4
    unit: 1
    unitTitle: كوكب الأرض
    title: الكوارث الطبيعية والآثار الناجمة عنها
    kind: lesson
    skills:
      - Define four natural disasters
      - Name their effects and ways of reducing them
    vocabulary:
      - الكوارث الطبيعية
      - البراكين
      - الزلازل
      - الجفاف
      - الفيضانات
      - الدفاع المدني
      - الإخلاء
    facts:
      - They are events that people do not cause. A volcano emits molten matter and gases; an earthquake is shaking from breaking rock layers; drought is a long lack of rain; a flood comes from heavy rain, melting snow or a broken dam.
      - An earthquake struck Jericho and Nablus in 1927.
      - They destroy buildings and crops, kill and displace people and spread famine and disease.
      - The state and its people reduce harm by safe building, civil defence, evacuation and drills, medicines and international cooperation. The Red Crescent and Red Cross help.
  - id: 1-5
    unit: 1
    unitTitle: كوكب الأرض
    title: الكوارث البشرية والآثار الناجمة عنها
    kind: lesson
    skills:
      - Define human disasters
      - Match four kinds of pollution to causes
      - Match wars to years
      - Name war's effects and ways of limiting them
    vocabulary:
      - الكوارث البشرية
      - التلوث الهوائي
      - تلوث التربة
      - التلوث المائي
      - التلوث الضوضائي
      - الحرب
      - النكبة
      - النكسة
    facts:
      - They are harm that people do to the environment and themselves.
      - Air is polluted by dust, smoke and exhaust; soil by waste and excess chemicals; water by sewage and oil; noise comes from machines and traffic. Pollution sickens people and kills animals and plants.
      - War is armed conflict between states. The dates are the world wars (1914, 1939), the Nakba (1948, about a million Palestinians displaced), the Naksa (1967) and the assault on Gaza (2014). A refugee grandfather keeps his Jaffa house key; pupils look up UN resolution 194.
      - War brings death, disability, famine, displacement, destruction and pollution.
      - It is limited by aid, banning some weapons, protecting hospitals and places of worship, sheltering refugees, clearing mines and teaching children to avoid suspicious objects.
  - id: 2-1
    unit: 2
    unitTitle: حياة الإنسان على الأرض قديمًا
    title: مظاهر حياة الإنسان قديمًا
    kind: lesson
    skills:
      - Describe early human life
      - Explain barter and money
      - Explain why Bedouin move
    vocabulary:
      - التنقل والترحال
      - الجمع والالتقاط
      - المقايضة
      - النقود
      - البدو
    facts:
      - Early people roamed, gathered fruit, hunted, fished and lived in caves and forests.
      - After settling to farm they bartered, then used money, which is easier. The book says that Canaanites used money 5000 years ago.
      - Bedouin, as in the Naqab and Jordan Valley, live in tents and herd, moving to the hills in spring and summer and to the warm valley in winter.
      - The occupation has closed pastures, demolished their homes and schools and displaced them.
  - id: 2-2
    unit: 2
    unitTitle: حياة الإنسان على الأرض قديمًا
    title: الأدوات التي استخدمها الإنسان قديمًا
    kind: lesson
    skills:
      - Match early tools to their uses
      - Explain how fire was discovered and used
    vocabulary:
      - العصر الحجري
      - حجر الصوان
      - المنجل
      - المدق
      - الحراب
    facts:
      - Stone Age tools were of sharpened stone, especially flint, and of bone, hide and branches. Spears and arrows served hunting and defence, axes and sickles farming, and pounders grinding. Today's are of metal, plastic and glass.
      - People saw fire from lightning and volcanoes, and then made it by chance by striking flints.
      - It gave warmth, light, defence, cooking and signals, and later fired pottery and smelted metal.
  - id: 2-3
    unit: 2
    unitTitle: حياة الإنسان على الأرض قديمًا
    title: مسكن الإنسان ولباسه قديمًا
    kind: lesson
    skills:
      - Describe early homes and clothes and their development
      - Match fabrics to sources
      - Name Palestinian traditional dress
    vocabulary:
      - المسكن
      - الكهوف
      - الأكواخ
      - النول
      - السنارة
      - الثوب المطرز
      - الحطة
      - العقال
      - القمباز
      - السروال
    facts:
      - A dwelling is where one lives, rests and sleeps. Caves came first, then huts of branches, bones and hides.
      - Clothes were of plant roots, hides and fur; then cotton, sheep's wool, silkworm silk and synthetics. Looms and needles gave way to factories.
      - Shelter and clothing are rights that protect from weather and danger (النحل 81); war, occupation, displacement and poverty take them away.
      - Dress shows identity. Palestinian women wear the embroidered thobe, and men the hattah, iqal, qumbaz and sirwal.
  - id: 2-4
    unit: 2
    unitTitle: حياة الإنسان على الأرض قديمًا
    title: فلسطين موطن الإنسان قديمًا
    kind: lesson
    skills:
      - Locate Natufian sites
      - Order the materials of tools
      - Describe how homes developed
    vocabulary:
      - الحضارة النطوفية
      - تل السلطان
      - مغاور الكرمل
      - كهف القفزة
      - كهف شقبا
      - عين الملاحة
      - الفخار
      - البرونز
      - الحوش
    facts:
      - Location, fertile land and a mild climate drew people to Palestine. The Natufian culture, named for Wadi Natuf north-west of Jerusalem, was the first step to farming villages.
      - Tell es-Sultan (old Jericho) is the oldest and first walled city. The Carmel caves (الطابون, السخول, الواد) are near Haifa, al-Qafzah near Nazareth, Shuqba north-west of Ramallah and Ayn al-Mallahah north of Lake Tiberias.
      - Tools went from stone to pottery, copper (the first metal; found at تليلات الغسول, Beisan and Gaza) and bronze, which is copper and tin.
      - Homes went from caves to round houses on stone foundations round a yard with a storage pit, and sun-dried brick at Jericho. The hosh is the later shared courtyard.
  - id: 2-5
    unit: 2
    unitTitle: حياة الإنسان على الأرض قديمًا
    title: الاتصال والتواصل بين الناس
    kind: lesson
    skills:
      - Order the means of communication
      - Tell الاتصال from التواصل
      - Name good communication skills
    vocabulary:
      - الاتصال
      - التواصل
      - الكتابة المسمارية
      - الحمام الزاجل
      - التلغراف
      - القرن
    facts:
      - Early people used cries, gestures, wall drawings, fire and smoke, and writing such as cuneiform; then pigeons, horses and camels. From the 19th century came the telegraph, telephone, radio, television and internet. A century is 100 years.
      - الاتصال is passing information between parties; التواصل is mutual understanding and interaction. They spread knowledge, strengthen ties, solve problems and express feelings.
      - The skills are dialogue, expression, listening, not interrupting, respecting other views and not mocking.
  - id: 3-1
    unit: 3
    unitTitle: المجتمع الذي نعيش فيه
    title: الأسرة الفلسطينية
    kind: lesson
    skills:
      - Tell nuclear from extended families
      - Give the family's importance and good relations
      - Explain the value of teamwork
    vocabulary:
      - الأسرة
      - الأسرة النووية
      - الأسرة الممتدة (الحمولة)
      - العمل الجماعي
    facts:
      - A family is people bound by close kinship. The nuclear family is parents and children; the extended adds grandparents and uncles.
      - It continues society and provides food, shelter, care, love, education and upbringing (النحل 72). Good relations rest on cooperation, respect, consultation and equality.
      - A group gives strength, saves time and effort and shares experience. It needs understanding, organization, exchange of views and putting the common good first.
  - id: 3-2
    unit: 3
    unitTitle: المجتمع الذي نعيش فيه
    title: الدولة
    kind: lesson
    skills:
      - Define a state and name its four elements
      - Sort the state's functions and the citizen's duties
    vocabulary:
      - الدولة
      - الأرض
      - السكان
      - السلطة السياسية
      - الاعتراف الدولي
      - الجنسية
    facts:
      - A state has a defined territory, a population, a government and international recognition. Pupils discuss Palestinians' right to an independent state with Jerusalem as capital.
      - It grants nationality, provides services and jobs, defends the land, protects rights and makes and applies laws.
      - Citizens protect public property and the environment, defend the state, obey laws, pay taxes, respect one another and volunteer.
