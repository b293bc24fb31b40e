sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/05/social-p2.content.json (extracted text without maps or pictures; reversed digits are restored)
rows:
  - id: 4-1
    unit: 4
    unitTitle: استقرار الإنسان
    title: تحول الإنسان إلى ممارسة الزراعة
    kind: lesson
    skills:
      - Explain how farming was discovered and led to settlement
      - Locate the Fertile Crescent
      - Sort rain-fed and irrigated crops and old and modern tools
      - Name the problems of farming in Palestine
    vocabulary:
      - الاستقرار
      - الزراعة
      - الهلال الخصيب
      - الزراعة البعلية
      - الزراعة المروية
    facts:
      - Settlement is living in one place, building it up and adapting to it. Agriculture is growing crops and raising animals.
      - People discovered farming by chance, seeing dropped seeds sprout, and grew wheat, barley and ذرة. Houses, villages and cities followed.
      - It began in the Fertile Crescent (Iraq, Syria, Lebanon, Jordan, Palestine), at Jericho about 10,000 BC, and beside the Nile, Tigris and Euphrates.
      - Rain-fed crops are wheat, barley, beans, chickpeas, lentils, okra, olives, figs, grapes and almonds. Irrigated crops, watered from rivers, springs and wells, are some vegetables, citrus, bananas, flowers and cotton.
      - Old tools of stone, bone and wood (stone axe, wooden plough) gave way to the metal plough, tractor and harvester, which raise output and save time and effort.
      - Palestine's farming suffers from scarce water and drought, the occupation's seizure of land for settlements and the wall, soil pollution and weak marketing.
  - id: 4-2
    unit: 4
    unitTitle: استقرار الإنسان
    title: تدجين الحيوانات
    kind: lesson
    skills:
      - Define domestication and say why people did it
      - Give the importance and problems of livestock
      - Say how states provide food
    vocabulary:
      - تدجين الحيوانات
      - الثروة الحيوانية
      - الثروة السمكية
      - المراعي
      - استصلاح الأراضي
      - منظمة الأغذية والزراعة (الفاو)
    facts:
      - Domestication is taming and raising animals to serve people; the first were cattle, goats, sheep, horses, chickens and dogs (يس 71-73).
      - They gave food, hides and wool, transport and ploughing. Today they give food, income, jobs and leather, meat and dairy industries.
      - Palestine's pastures shrink through erratic rain, confiscation and building; feed and medicine are costly; the occupation restricts fishing off Gaza.
      - States provide food by modern farming, land reclamation, trade and food processing. The UN's FAO aids countries in need.
  - id: 4-3
    unit: 4
    unitTitle: استقرار الإنسان
    title: القرى الزراعية
    kind: lesson
    skills:
      - Define a farming village and say why villages arose
      - Describe and locate ancient villages
    vocabulary:
      - القرى الزراعية
      - تل السلطان
      - جرمو
    facts:
      - Farming villages are small groups of permanent houses whose people farm and keep animals. They arose from farming, the need for protection and cooperation.
      - Old Jericho (Tell es-Sultan) is the first, with small round houses of sun-dried brick on stone foundations, and grain stores. Jarmo in Iraq grew wheat, barley, lentils and chickpeas.
      - Houses were round or rectangular, of mud, wood, branches and hides, close together along narrow lanes, with room for grain and animals.
  - id: 4-4
    unit: 4
    unitTitle: استقرار الإنسان
    title: القرية الفلسطينية
    kind: lesson
    skills:
      - Explain the sites of villages
      - Compare the old and the modern village
      - Say what happened to the villages in 1948
    vocabulary:
      - القرية
      - قرى جبلية
      - قرى سهلية
      - المجلس القروي
      - القرى المهجرة
      - مخيمات اللاجئين
    facts:
      - A village is a settlement with fewer people than a city, most of whom farm. Mountains gave protection, plains fertile soil and easy travel, springs and rivers water.
      - Old houses were of mud on the coast and in the Jordan Valley and of stone in the mountains, thick-walled, vaulted and close together.
      - Today's village has cement and stone houses, paved roads, more people and trades, utilities, schools, clinics and a council, and spreads over farmland.
      - In 1948 the occupation destroyed over 500 villages and expelled their people, some to refugee camps. Massacres such as Deir Yassin, north-west of Jerusalem, spread fear.
      - The depopulated villages named are عراق المنشية, عين كارم, القسطل, لفتا, قولة, العباسية and صرفند.
  - id: 4-5
    unit: 4
    unitTitle: استقرار الإنسان
    title: المدينة
    kind: lesson
    skills:
      - Define a city and give its origins and features
      - Classify and locate Palestinian cities
      - Say what hinders their growth
    vocabulary:
      - المدينة
      - الموقع الاستراتيجي
      - مدن ساحلية
      - مدن جبلية
      - مدن الغور
      - مدن صحراوية
    facts:
      - A city is a large settlement whose people mostly work in industry, trade and government.
      - Cities grew from villages, from crafts and mining, or on trade routes by sea (Tyre, Sidon, Gaza) or land (Palmyra, Damascus, Khan Yunis).
      - They have many people, a wide area, commerce, universities, hospitals, museums, modern transport and government offices.
      - Coastal cities are Gaza, Haifa, Jaffa and Acre; mountain cities Ramallah, Jerusalem, Nablus and Hebron; Beersheba is in the desert; Beisan and Jericho are in the Jordan Valley. The map exercise adds Safad and Rafah.
      - The occupation has hindered their growth by sieges and destruction, as in the intifadas of 1987 and 2000, by changing Jerusalem's character, and by checkpoints, the wall and settlements.
  - id: 4-6
    unit: 4
    unitTitle: استقرار الإنسان
    title: نشوء الدول
    kind: lesson
    skills:
      - Match civilizations and landmarks to countries
      - Define the Basic Law
      - Sort rights and duties
    vocabulary:
      - دول متقدمة
      - دول نامية
      - معالم حضارية
      - القانون الأساسي (الدستور)
      - الحقوق
      - الواجبات
      - الانتماء
    facts:
      - Ancient civilizations are the Canaanite in Palestine, Pharaonic in Egypt, Babylonian and Assyrian in Iraq, Nabataean in Jordan and Chinese.
      - States today are developed (Japan, the United States, Europe) or developing (Arab and African states). Palestinians strive for an independent state with Jerusalem as capital; most states recognize it.
      - Old landmarks are the pyramids, the Great Wall, Petra and Sebastia's Roman theatre; modern ones are the Eiffel Tower, Burj Khalifa and the Yasser Arafat Museum in Ramallah.
      - The Basic Law is the source of laws. It sets the state's religion, language, capital and flag, and citizens' rights and duties. Article 9 is equality, 19 free opinion and 33 a clean environment.
      - Rights, which nobody may remove, include education, health care, security, expression and play. Duties include obeying the law, paying taxes, defending the homeland and protecting public property.
  - id: 5-1
    unit: 5
    unitTitle: العلاقات البشرية
    title: العلاقات الاجتماعية
    kind: lesson
    skills:
      - Define social relations and name their circles
      - Name values that strengthen them
      - Compare village and city
    vocabulary:
      - العلاقات الاجتماعية
      - القيم
      - التزاور
    facts:
      - They are ties between people built on good treatment, respect, cooperation, equality and justice.
      - They widen from family to friends, neighbours, school, work and society.
      - Honesty, truthfulness, care for public property, defending the homeland and charitable work strengthen them.
      - They were strong in villages, where people knew and needed each other, and weaken as population and work grow. Visits, shared occasions and modern communications restore them.
  - id: 5-2
    unit: 5
    unitTitle: العلاقات البشرية
    title: العلاقات الاقتصادية
    kind: lesson
    skills:
      - Define economic relations and barter
      - Match industries to cities
      - Locate ports and crossings
      - Sort exports and imports
    vocabulary:
      - العلاقات الاقتصادية
      - المنتج
      - المستهلك
      - الاكتفاء الذاتي
      - العونة
      - المقايضة
      - الصادرات
      - الواردات
    facts:
      - They are the producing, exchanging and consuming of goods and services.
      - Mountain villages grow olives and grain, coastal ones vegetables and citrus. العونة is mutual help at harvest; barter is swapping goods without money.
      - Traditional crafts are copper in Jerusalem, ceramics and glass in Hebron, soap in Nablus, olive wood in Bethlehem and bamboo furniture in Gaza.
      - Modern industries are canning in Jenin, stone in Hebron and Bethlehem, medicines in Ramallah, and shoes and plastics in Hebron and Nablus.
      - The routes are Haifa port, the Hejaz railway to Jaffa, the Karamah crossing to Jordan, Rafah to Egypt, and Gaza airport (opened 1998, destroyed 2001). The occupation controls them.
      - Old trade includes Quraysh's journeys, Indian spices and Chinese silk. Today states trade oil, timber, food and minerals and share technology and aid.
      - Palestine exports stone, olive oil, soap and crops, and imports appliances, cars, clothes and electronics.
  - id: 5-3
    unit: 5
    unitTitle: العلاقات البشرية
    title: العلاقات الثقافية
    kind: lesson
    skills:
      - Match scripts to civilizations
      - Give the importance of writing
      - Name forms and means of cultural exchange
    vocabulary:
      - العلاقات الثقافية
      - الكتابة التصويرية
      - الكتابة المسمارية
      - الكتابة الهجائية
      - ورق البردي
      - اليونسكو
      - الألكسو
    facts:
      - Peoples exchange culture through festivals, book fairs, tourism and the Olympics, held every four years.
      - Picture writing arose in Pharaonic Egypt and cuneiform in Iraq. The Canaanites invented the alphabet about 4000 years ago, with an ox head for أ and a house for ب.
      - People wrote on stone, clay, hides and then papyrus. Writing serves learning, communication, history and protecting rights.
      - UNESCO is the UN's organization for education, science and culture, and ALECSO the Arab one.
      - Newspapers, radio and television, smart devices and the internet speed up exchange.
  - id: 5-4
    unit: 5
    unitTitle: العلاقات البشرية
    title: العلاقات السياسية
    kind: lesson
    skills:
      - Define political relations and name their forms
      - Say how states cooperate to prevent war and protect children
    vocabulary:
      - العلاقات السياسية
      - السفارات
      - الاتفاقيات
      - الجمعية العامة للأمم المتحدة
      - مجلس الأمن
      - اتفاقية حقوق الطفل
    facts:
      - They are all dealings between states for shared interests such as security, stability and preventing war, seen in agreements, meetings and embassies.
      - The UN settles disputes peacefully, monitors weapons of mass killing and promotes treaties against chemical weapons and landmines.
      - The Convention on the Rights of the Child (article 38) is cited against bombing civilians and recruiting children.
  - id: 6-1
    unit: 6
    unitTitle: المجتمع الآمن
    title: عبور الطريق بأمان
    kind: lesson
    skills:
      - Label the parts of a road
      - Classify traffic signs
      - Cross a road safely
    vocabulary:
      - الطريق
      - نهر الطريق
      - الرصيف
      - خط المشاة
      - إشارات إرشادية
      - إشارات تحذيرية
      - إشارات استعلامات
      - الإشارات الضوئية
    facts:
      - A road is a strip of land for vehicles, with parts for walkers, that links communities. نهر الطريق is the paved part for vehicles, الرصيف the raised side for walkers and خط المشاة the crossing.
      - Signs organize traffic and reduce accidents. The book's kinds are guiding signs (red or blue circles), warnings (red triangles), information signs and lights.
      - Cross at a crossing or on the pedestrians' green, wait back from the kerb, look both ways and listen, choose a place where drivers can see you, and do not use a phone.
  - id: 6-2
    unit: 6
    unitTitle: المجتمع الآمن
    title: حقوق الأطفال
    kind: lesson
    skills:
      - Define a child
      - Match seven rights to their meaning
    vocabulary:
      - الطفل
      - حق الحياة
      - حق الغذاء
      - حق الصحة
      - حق الهوية
      - حق التعبير
      - حق الحماية
      - حق التعليم
    facts:
      - A child is anyone under 18. Rights hold regardless of sex, language, race, colour, religion or disability.
      - They are life and growth; enough healthy food and clean water; vaccination and treatment; a name, birth date and nationality; thought and expression; protection from violence, arrest and discrimination; and good education.
      - Palestinian Child's Day is 5 April.
