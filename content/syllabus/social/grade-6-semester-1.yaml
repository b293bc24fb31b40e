sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/social-p1.content.json (extracted text without maps or pictures; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: مصادر المعرفة الجغرافية والتاريخية
    title: مصادر المعرفة الجغرافية
    kind: lesson
    skills:
      - Name the sources of geographical knowledge
      - Label a map's elements and use its scale
      - Tell physical from human maps
      - Name uses of maps
    vocabulary:
      - الجغرافيا
      - الاستشعار عن بعد
      - الصور الجوية
      - الصور الفضائية
      - الخريطة
      - مفتاح الخريطة
      - مقياس الرسم
      - الخرائط الطبيعية
      - الخرائط البشرية
    facts:
      - Geography studies natural and human features, their distribution and relations. Its sources are maps, field studies, trips, aerial photographs from planes, satellite images, GIS and GPS.
      - A map is a drawing of all or part of the Earth on a flat surface to scale. Its elements are title, content, frame, north arrow, key and scale.
      - Scale is the ratio of map distance to real distance, written as a ratio (1:100,000), a fraction or a bar. Pupils measure between Palestinian cities.
      - Physical maps show relief and waters; human maps show borders, population and cities. Teachers, forecasters, armies, engineers and captains use them.
  - id: 1-2
    unit: 1
    unitTitle: مصادر المعرفة الجغرافية والتاريخية
    title: مصادر المعرفة التاريخية
    kind: lesson
    skills:
      - Define history and read date symbols
      - Classify historical sources
      - Say how to protect antiquities
    vocabulary:
      - التاريخ
      - ق.م
      - م
      - هـ
      - المصادر المكتوبة
      - الوثائق
      - المذكرات
      - الرواية الشفوية
      - الآثار
    facts:
      - History is studying the past to understand the present and anticipate the future. It gives lessons and preserves heritage.
      - ق.م and م count from the birth of Christ; هـ counts from the Hijrah and was adopted under Umar. The example is Ayn Jalut near Beisan, where Qutuz defeated the Mongols in 1260 (658 AH).
      - Sources are written (scriptures, histories such as Ibn al-Athir's, documents such as land deeds, memoirs, periodicals), oral accounts by witnesses, and remains (coins, buildings, holy places).
      - The book describes the occupation's looting of antiquities and falsifying of history. We must preserve and restore them and prevent theft and smuggling.
  - id: 2-1
    unit: 2
    unitTitle: الوطن العربي مهد الحضارات القديمة
    title: شبه الجزيرة العربية
    kind: lesson
    skills:
      - Locate Arabia, its states and relief
      - Match Yemen's kingdoms to capitals and achievements
      - Classify migration and give its causes
      - Describe the Palestinian refugees' situation
    vocabulary:
      - الجزيرة
      - شبه الجزيرة
      - الحضارة
      - معين
      - سبأ
      - حمير
      - سد مأرب
      - الهجرة
      - الأونروا
    facts:
      - An island has water all round (Cyprus), a peninsula on three sides. Arabia is in south-west Asia, between the Red Sea, Arabian Sea and Arabian Gulf.
      - It has the Tihamah and al-Ahsa plains; the Hejaz, Asir, Yemen and Oman mountains; the Najd and Hadramawt plateaus; and Wadi ad-Dawasir. It is hot desert, with winter rain in the north and summer monsoon rain in the south.
      - Civilization is what settled people achieve to improve life. Here it grew from rain, fresh water, farmland, pilgrimage and caravans, in Yemen and at Makkah, Yathrib and Taif.
      - Main (1200-650 BC) had its capital at Qarnaw; Saba (950-115 BC; Queen Bilqis) at Marib; Himyar (115 BC-525 AD; Sayf ibn Dhi Yazan) at Raydan (Zafar). They built the Marib dam, terraces and Ghumdan palace, produced spices and incense and traded with India.
      - Migration is changing residence, permanently or not, internally or abroad, by force or choice. Climate change, the dam's collapse, weak rulers and Abyssinian occupation are its causes here. Aramaeans, Canaanites and Nabataeans went to the Levant; Akkadians, Assyrians and Amorites to Iraq.
      - The 1948 Nakba displaced about a million of 1.4 million Palestinians and destroyed over 531 villages. UNRWA's camps are in the West Bank, Gaza, Jordan, Syria and Lebanon, with differing rights.
    inferred: The source stops before the lesson's questions.
  - id: 2-2
    unit: 2
    unitTitle: الوطن العربي مهد الحضارات القديمة
    title: بلاد الشام
    kind: lesson
    skills:
      - Locate the Levant, its states and relief
      - Match its civilizations to their cities
      - Match resources to countries
    vocabulary:
      - بلاد الشام
      - حفرة الانهدام
      - الآراميون
      - الأنباط
      - تدمر
      - الغساسنة
      - الموارد الطبيعية
    facts:
      - It lies in west Asia where three continents meet, with Turkey north, Arabia and Egypt south, Iraq east and the Mediterranean west. Its states are Syria (largest), Jordan, Palestine and Lebanon (smallest).
      - It has coastal and inner plains (Marj Ibn Amir, Arrabah, the Beqaa, al-Ghab); western and eastern ranges divided by the rift that runs to Aqaba; the Naqab and Syrian Desert plateaus; and the Jordan, Euphrates and Orontes.
      - Coasts and mountains have mild wet winters and hot dry summers; the rest is desert or semi-desert. Location, climate, water and soil favoured civilization.
      - Besides the Canaanites there were the Aramaeans (about 1500 BC; Damascus; later called Syriacs), Nabataeans (6th century BC to 106 AD; Petra, cisterns and canals), Palmyra (100 BC to 273 AD; caravans, Zenobia) and Ghassanids (220-636; Busra, then al-Jabiyah).
      - Syria has oil, Lebanon cedars, and Jordan phosphate and salts. Palestine has Dead Sea salts, water, gas, sun, fish and stone, mostly controlled by the occupation, which reduces farming, grazing and drinking water.
  - id: 2-3
    unit: 2
    unitTitle: الوطن العربي مهد الحضارات القديمة
    title: فلسطين (أرض كنعان)
    kind: lesson
    skills:
      - Locate the land of Canaan and explain its names
      - Name Canaanite cities and achievements
      - Give Palestine's borders and its ancient relations with neighbours
    vocabulary:
      - أرض كنعان
      - الكنعانيون
      - اليبوسيون
      - رسائل تل العمارنة
      - أوغاريت
      - تل السلطان
      - تل مجدو
    facts:
      - Egypt's Amarna letters, which the book dates to about the 15th century BC, call Palestine the land of Canaan.
      - The book describes the Canaanites as Arab tribes from Arabia, named for an ancestor or for a word meaning low land. Their cities ran from Ras Shamra (Ugarit) to Gaza and Rafah; Tell es-Sultan and Megiddo are pictured.
      - The Jebusites, a Canaanite tribe, had Jerusalem (أورو سالم) as capital. The name Palestine comes from the Philistines of the southern coast.
      - The objectives add achievements, relations with neighbours, borders and the occupation's practices. The grade 5 books credit the Canaanites with the alphabet and early money.
    inferred: The source stops at the section on cities, so the book's content for five of its six objectives is unknown. The lesson's cities, achievements, trade with Egypt and borders are general knowledge; it omits the objective on the occupation's practices.
  - id: 2-4
    unit: 2
    unitTitle: الوطن العربي مهد الحضارات القديمة
    title: العراق (بلاد الرافدين)
    kind: lesson
    skills:
      - Locate Iraq, its neighbours, rivers and relief
      - Say why civilization arose there
      - Match civilizations to kings and achievements
    vocabulary:
      - بلاد الرافدين
      - السهول الفيضية
      - السومريون
      - الأكاديون
      - البابليون
      - الآشوريون
      - المناذرة
      - الكتابة المسمارية
      - المسلة
    facts:
      - Iraq, about 437,000 km², is named for the Tigris and Euphrates. Turkey is north, Iran east, the Levant west, and the Gulf and Arabia south.
      - It has flood plains, the Kurdistan and Zagros mountains in the north-east and a plateau west of the Euphrates. The north is Mediterranean, the west desert and the rest semi-desert. Rivers, soil and trade routes favoured civilization.
      - The Sumerians in the south built Ur and invented the ox plough, cuneiform on clay and seals. Sargon I ruled Akkad in the centre.
      - Babylon, capital of Amorites and Chaldeans, had Hammurabi and his code, Nebuchadnezzar II, the tower, the hanging gardens, a twelve-month year and the sundial.
      - The Assyrians in the north (Ashur, then Nineveh; Sennacherib) made palaces with winged beasts, obelisks and weapons. The Manadhirah of al-Hirah were known for textiles, poetry and al-Khawarnaq palace.
  - id: 2-5
    unit: 2
    unitTitle: الوطن العربي مهد الحضارات القديمة
    title: شمال إفريقيا
    kind: lesson
    skills:
      - Locate North Africa's states and relief
      - Give the causes and achievements of Egyptian civilization
      - Describe Carthage
    vocabulary:
      - جبال أطلس
      - السهول الفيضية
      - الشادوف
      - التحنيط
      - الكتابة الهيروغليفية
      - البردي
      - قرطاجة
    facts:
      - Egypt, Libya, Tunisia, Algeria and Morocco lie between the Mediterranean, Red Sea and Atlantic.
      - The region has coastal and flood plains, the Atlas and Red Sea mountains, a great plateau, and the Nile and Moulouya. The north is Mediterranean and the rest desert.
      - Egypt's civilization arose from the Nile (Herodotus called Egypt its gift), fertile plains and location.
      - Egyptians made canals, dams and the shaduf, used money, excelled in geometry, built pyramids as royal tombs, embalmed the dead, and wrote hieroglyphs on papyrus.
      - Phoenicians founded Carthage in Tunisia. It held African coasts, Sicily, Sardinia, Corsica and southern Spain until Rome burned it in the 2nd century BC. Pupils compare the destruction of Palestinian villages.
  - id: 3-1
    unit: 3
    unitTitle: القانون والنظام يحمي حقوقنا وواجباتنا
    title: الدستور والسلطات السياسية في الدولة
    kind: lesson
    skills:
      - Define a constitution and give its importance
      - Match the three powers to bodies and tasks
      - Explain their separation
    vocabulary:
      - الدستور
      - القانون الأساسي
      - السلطة التشريعية
      - السلطة التنفيذية
      - السلطة القضائية
      - الفصل بين السلطات
    facts:
      - The constitution is a state's highest legal document. It sets the system of government, rights, duties and each power's tasks.
      - Palestine's Basic Law makes it Arab and democratic, with Jerusalem as capital, Islam and Arabic official, the people the source of power and all equal before the law.
      - The Legislative Council makes laws and oversees the state; the president and cabinet carry out laws; the High Judicial Council and courts settle disputes.
      - Separating them prevents tyranny and overreach and protects freedoms.
  - id: 3-2
    unit: 3
    unitTitle: القانون والنظام يحمي حقوقنا وواجباتنا
    title: حقوق الإنسان
    kind: lesson
    skills:
      - Define human rights and their three traits
      - Classify rights
      - Name the treaties that protect them
    vocabulary:
      - حقوق الإنسان
      - عالمية
      - مترابطة
      - غير قابلة للتصرف
      - حقوق مدنية وسياسية
      - حقوق اقتصادية
      - حقوق اجتماعية
      - حقوق بيئية
    facts:
      - They belong to every person. They are universal, interdependent and inalienable. الحجرات 11 is cited against insulting dignity.
      - Civil and political rights are life, freedom, equality, dignity, privacy and voting; economic ones work and a decent living; social ones education, health, food and safety; environmental ones clean surroundings.
      - The treaties are the Universal Declaration, the conventions on children's rights and on discrimination against women, and the Covenant on Civil and Political Rights.
