sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/social-p2.content.json (extracted text without maps or pictures; reversed digits are restored)
rows:
  - id: 4-1
    unit: 4
    unitTitle: حياة العرب قبل الإسلام
    title: الحياة الدينية والاجتماعية
    kind: lesson
    skills:
      - Name the Arabs' beliefs before Islam
      - Describe family and tribe
      - Sort good and bad customs
      - Compare nomadic and settled life, and loyalty to tribe and homeland
    vocabulary:
      - الجاهلية
      - الصابئة
      - الحنيفية
      - القبيلة
      - شيخ القبيلة
      - العادات
      - وأد البنات
      - البدو
      - الحضر
      - الانتماء
    facts:
      - الجاهلية names the Arabs' state before Islam. They worshipped stones, trees and springs; stars (the Sabians, in south Arabia and Iraq); and idols in the Hejaz (اللات, العزى, هبل, مناة). Hanifs such as Waraqah ibn Nawfal followed Ibrahim; there were also Jews and Christians.
      - The family, led by the man, was the basic unit. Some women ruled (Zenobia) or traded, but many were denied rights such as inheritance.
      - A tribe descends from one ancestor and follows a sheikh chosen for wisdom and generosity; examples are Quraysh, Dhubyan, Kinanah and Qudaah.
      - Customs are practices repeated until familiar. Good ones were generosity, loyalty, courage and aiding the distressed; bad ones were wine, revenge, usury, gambling and burying daughters.
      - Settled Arabs had houses in Yemen, the Levant, Iraq and Hejaz towns; Bedouin had hair tents. Bedouin of the Naqab and Jordan Valley face displacement today.
      - Belonging to the homeland ranks above clan or party, and shows in protecting public property, volunteering and respecting law and national symbols.
  - id: 4-2
    unit: 4
    unitTitle: حياة العرب قبل الإسلام
    title: الحياة السياسية
    kind: lesson
    skills:
      - Compare royal and tribal rule
      - Order the empires that ruled Arab lands
      - Locate the Hejaz cities
      - Explain the battle of Dhi Qar
    vocabulary:
      - النظام الملكي
      - النظام القبلي
      - أيام العرب
      - الإمبراطورية
      - السقاية
      - الرفادة
      - اللواء
      - الحجابة
      - دار الندوة
      - ذي قار
    facts:
      - Hereditary kingdoms were معين, سبأ and حمير in Yemen, المناذرة in Iraq, and الأنباط, الغساسنة and تدمر in the Levant. Tribes fought over pasture and water in أيام العرب, such as البسوس and داحس والغبراء.
      - An empire is a vast state of many peoples. Persians, Greeks (Alexander; 4th to 1st century BC), Romans and Byzantines ruled in turn until the mid-7th century.
      - The Hejaz stayed independent despite Abrahah's attempt. Makkah, by Zamzam, was held by Jurhum, Khuzaah and, from the later 5th century, Quraysh under Qusayy ibn Kilab.
      - He founded the offices of watering pilgrims (السقاية), feeding them (الرفادة), war command (اللواء) and serving the Kaaba (الحجابة), and the council house.
      - In Yathrib the Aws, Khazraj and three Jewish tribes competed for farmland. Taif had Thaqif and Hawazin.
      - About 610 the Arab tribes united and defeated the Persians at Dhi Qar in southern Iraq, after the killing of an-Numan ibn al-Mundhir, king of al-Hirah.
  - id: 4-3
    unit: 4
    unitTitle: حياة العرب قبل الإسلام
    title: الحياة الاقتصادية
    kind: lesson
    skills:
      - Name the Arabs' economic activities
      - Tell internal from foreign trade
      - Trace trade routes and name markets
    vocabulary:
      - التجارة الداخلية
      - التجارة الخارجية
      - التصدير
      - الاستيراد
      - رحلة الشتاء والصيف
      - سوق عكاظ
    facts:
      - Arabs herded; grew palms, fruit and grain in Yathrib, Taif and Yemen; made weapons, pottery and woollens; and above all traded.
      - Trade is buying and selling goods and services for need and profit, within one state or between states.
      - The eastern route joined Oman to Iraq, the western Yemen to the Levant, and a sea route reached south Asia and east Africa.
      - They exported gems, silver, gold, perfume and hides, and imported spices, incense, silk, ivory, wheat and oil. Quraysh were middlemen, going to Yemen in winter and the Levant in summer.
      - Ukaz, east of Taif, was a market of goods and poetry. Others were مجنة, ذو المجاز and دومة الجندل.
  - id: 5-1
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: ظهور الإسلام في مكة
    kind: lesson
    skills:
      - Compare the secret and the open call
      - Order the events up to the Hijrah
      - Locate Abyssinia, Taif, Jerusalem and Yathrib
    vocabulary:
      - الدعوة السرية
      - الدعوة الجهرية
      - دار الأرقم
      - التعذيب
      - الحصار
      - النجاشي
      - حائط البراق
      - بيعة العقبة
    facts:
      - Revelation came at Hira when the Prophet ﷺ was 40. The call was secret for three years, centred on al-Arqam's house, and then open from Mount Safa.
      - Torture is deliberately causing physical or mental pain, and is banned by religions and international law. Quraysh tortured Yasir's family; Sumayyah was the first woman martyr.
      - Muslims emigrated twice to Abyssinia (Ethiopia, an east African plateau with summer rain; capital Addis Ababa), a Christian land with a just king. Uthman and Ruqayyah were in the first group; the second exceeded 100.
      - A siege is encircling a weaker party to subdue it. Banu Hashim were boycotted for about three years in Abu Talib's valley. The book compares Palestinian prisoners, checkpoints and the siege of Gaza.
      - He walked about 100 km to Taif, city of Thaqif, with Zayd ibn Harithah, stayed ten days and was driven out.
      - The book dates the night journey to 27 Rajab of year 10 of the mission. The five prayers were ordained then, and Jerusalem was the first qiblah.
      - Men of the Khazraj believed in year 11; the first pledge was at Mina in year 12 and the second at the next pilgrimage. Quraysh's plot then led to the Hijrah.
    inferred: The source stops at the start of the Hijrah account.
  - id: 5-2
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: نشأة الدولة الإسلامية في المدينة المنورة
    kind: lesson
    skills:
      - Name the Prophet's ﷺ first acts in Madinah and the charter's principles
      - Order the events of 2 to 8 AH with causes and results
    vocabulary:
      - المهاجرون
      - الأنصار
      - المؤاخاة
      - وثيقة المدينة
      - غزوة بدر
      - غزوة أحد
      - غزوة الخندق (الأحزاب)
      - صلح الحديبية
      - فتح مكة
    facts:
      - He built the Quba and Prophet's mosques, reconciled the Aws and Khazraj and made them brothers of the emigrants, replacing tribalism.
      - The charter, Islam's first constitution, gave him supreme authority and judgment of disputes, made defence everyone's duty, and gave the Jews civil rights, security and freedom of belief under the law.
      - Badr, 17 Ramadan 2 AH, followed an attempt to disrupt Quraysh's trade and was a Muslim victory.
      - At Uhud, north of Madinah, in 3 AH, Abu Sufyan sought revenge. The archers left their hill, Khalid ibn al-Walid came round behind, and the Muslims lost.
      - In 5 AH a trench north of Madinah, Salman al-Farisi's idea, stopped Quraysh and their allies.
      - Hudaybiyah, 6 AH, set a ten-year truce, put the umrah off a year and let tribes choose their ally. It allowed the call to spread abroad.
      - Quraysh broke it by helping Bakr against Khuzaah. In 8 AH he entered Makkah with 10,000 men without fighting, broke the idols and pardoned its people.
  - id: 5-3
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: الخلافة الراشدة
    kind: lesson
    skills:
      - Define the caliphate
      - Order the four caliphs and match their achievements
      - Explain the Riddah wars
    vocabulary:
      - الخلافة
      - الشورى
      - سقيفة بني ساعدة
      - أمير المؤمنين
      - حروب الردة
      - ديوان الجند
      - ديوان الخراج
      - الوالي
    facts:
      - The Prophet ﷺ died on Monday 12 Rabi al-Awwal 11 AH (632). Abu Bakr steadied the shocked people and was chosen at the Saqifah.
      - The caliphate is the system of succeeding him in guarding religion and managing people's affairs; caliphs were chosen by consultation.
      - Abu Bakr ruled 11-13 AH, Umar 13-23, Uthman 23-35 and Ali 35-40.
      - In the Riddah wars, 11-12 AH (632-633), Khalid, Amr ibn al-As and Ikrimah fought tribes that left Islam or refused zakat, and Arabia was reunited.
      - Abu Bakr had Zayd ibn Thabit collect the Quran. Umar began the Hijri calendar, the army and land-tax registers and provincial judges, and Basra, Kufa and Fustat were built. Uthman built the fleet. Ali organized the police.
      - The main provinces, each under a governor, were Basra, Kufa, Egypt and the Levant.
  - id: 5-4
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: علاقة الدولة الإسلامية مع دول الجوار
    kind: lesson
    skills:
      - Match rulers to their lands and replies
      - Compare Mutah, Tabuk and Usamah's expedition
      - Give the motives, results and areas of the conquests
    vocabulary:
      - النجاشي
      - المقوقس
      - كسرى
      - هرقل
      - المنذر بن ساوى
      - غزوة مؤتة
      - غزوة تبوك
      - الفتوحات الإسلامية
      - الجزية
    facts:
      - Of those who got the Prophet's ﷺ letters, al-Mundhir of Bahrain accepted Islam; Heraclius of the Romans, al-Muqawqis of Egypt and the Negus replied courteously; Kisra of Persia tore his; the Ghassanid king killed the envoy.
      - At Mutah in southern Jordan, 8 AH, Zayd ibn Harithah, Jafar and Abdullah ibn Rawahah fell, and Khalid withdrew the army safely. The Prophet ﷺ led Tabuk in 9 AH, and the Romans did not advance.
      - Abu Bakr sent on Usamah ibn Zayd's army, which reached Palestine and returned victorious.
      - The conquests brought lands into the state with or without fighting, to spread Islam without compulsion and to defend against Persia and Rome. Islam, Arabic and a new civilization spread.
      - Khalid took al-Hirah by the Euphrates. Abu Bakr sent Yazid to Damascus, Shurahbil to Jordan, Abu Ubaydah to Homs and Amr to Palestine.
      - The book dates Yarmuk to 13 AH (many histories give 15) and Qadisiyyah, under Umar, to 15 AH. Amr then took Egypt and moved its capital from Alexandria to Fustat.
  - id: 5-5
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: معارك إسلامية فاصلة
    kind: lesson
    skills:
      - Match each battle to its place, commander, opponent and result
      - Say why a fleet was built
    vocabulary:
      - اليرموك
      - القادسية
      - ذات الصواري
      - القلب
      - الميمنة
      - الميسرة
      - المقدمة
      - الكراديس
      - الكر والفر
      - الأسطول
    facts:
      - Yarmuk is named for a tributary of the Jordan. Khalid led, with Abu Ubaydah in the centre, Amr on the right and Yazid on the left. The Byzantines broke on the fifth and sixth days, opening the Levant. Asma bint Yazid took part.
      - At Qadisiyyah in Iraq, 15 AH, Sad ibn Abi Waqqas with 30,000 men defeated Rustum after envoys had failed, ending Persian rule of Iraq.
      - Under Uthman, Muawiyah and Abdullah ibn Abi as-Sarh built the first fleet in 28 AH (648) to guard the coasts. It took Cyprus, and Abdullah won Dhat as-Sawari, the first naval victory, in 34 AH (654).
      - Armies fought in ranks, divisions and squadrons, and by attack and retreat. A chart also names Ajnadayn, al-Madain and Nahawand.
  - id: 5-6
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: أخلاقيات المسلمين في السلم والحرب
    kind: lesson
    skills:
      - Define values and name Islam's
      - Describe the treatment of captives
      - Compare Abu Bakr's instructions with modern rules of war
    vocabulary:
      - القيم
      - الرق
      - الأسير
      - الفدية
      - الاعتقال الإداري
      - اتفاقية جنيف الرابعة
    facts:
      - Values are ideals and moral rules that guide conduct, such as freedom, keeping pledges, pardon, honesty and cooperation. Islam made people equal and urged freeing slaves (النحل 90-91, البلد 12-13, النساء 92).
      - A captive is anyone held by the enemy and must not be hurt, starved or humiliated. Hadith, «استوصوا بالأسرى خيرا» (cited from ابن الأثير).
      - On Abu Bakr's advice the 70 captives of Badr were ransomed; a literate one could instead teach ten Muslims.
      - The book describes Palestinian prisoners' ill-treatment, isolation and denial of visits and care. Administrative detention is imprisonment without trial.
      - Abu Bakr told Usamah's army not to betray or mutilate, kill children, women or the old, cut fruit trees, slaughter animals except for food or disturb monks.
      - The Fourth Geneva Convention of 1949 (article 3) protects civilians. Modern rules limit attacks to fighters and protect the wounded, captives and medics; the book cites the Second World War, Iraq and Palestine as violations.
  - id: 5-7
    unit: 5
    unitTitle: نشأة الدولة الإسلامية
    title: فلسطين في عهد الخلافة الراشدة
    kind: lesson
    skills:
      - Locate Ajnadayn and give its results
      - Retell the opening of Jerusalem
      - Summarize Umar's Assurance
      - Describe Palestine's economy then
    vocabulary:
      - أجنادين
      - عجور
      - صفرونيوس
      - إيلياء
      - العهدة العمرية
      - التسامح الديني
    facts:
      - Ajnadayn, 13 AH (634), was near Ajjur, between Bayt Jibrin and Ramla, north-west of Hebron. Amr ibn al-As, supported by Khalid, defeated a larger Byzantine army; Khawlah bint al-Azwar took part.
      - It gave experience, prepared for Yarmuk and opened every city but Jerusalem and Caesarea.
      - Abu Ubaydah besieged Jerusalem for four months. Patriarch Sophronius handed it to Umar in person in 15 AH (636). Umar prayed near the Church of the Holy Sepulchre, where his mosque now stands.
      - His Assurance guaranteed the people of Aelia their lives, property, churches and worship, and is a model of tolerance.
      - Farming was mostly rain-fed, with livestock, bees and fishing. Jerusalem, Nablus, Tiberias and Gaza made pottery, glass, cloth, soap and mats; Jerusalem and Hebron had noted markets.
      - The book's crop list includes tomatoes and potatoes, which reached the region only many centuries later.
  - id: 6-1
    unit: 6
    unitTitle: المجتمع الآمن
    title: السلامة المرورية
    kind: lesson
    skills:
      - Define traffic safety and name its four elements
      - Give causes of accidents and ways to prevent them
    vocabulary:
      - السلامة المرورية
      - المركبة
      - الشارع
      - السائق
      - المشاة
      - رخصة السياقة
    facts:
      - Traffic safety is the rules and precautions that make travel safe and prevent accidents.
      - The vehicle is licensed and maintained (tyres, brakes, lights, mirrors, belts); the street is paved, with signs and pavements; the driver is licensed and law-abiding; pedestrians keep to the pavement and stay alert.
      - Accidents come from speed, unfit vehicles, ignoring rules, obstacles and inattention, and cost lives and property. Obeying rules, maintenance and awareness programmes prevent them.
  - id: 6-2
    unit: 6
    unitTitle: المجتمع الآمن
    title: المواطن الفاعل
    kind: lesson
    skills:
      - Define society and citizenship
      - Tell compulsory from voluntary duties
      - Recognize an active citizen
    vocabulary:
      - المجتمع
      - المواطنة
      - المواطن الفاعل
      - واجبات إلزامية
      - واجبات طوعية
    facts:
      - A society is people in one place who share traits such as language and customs. It meets needs, gives security and shapes conduct.
      - Citizenship is the mutual obligations of citizens and state, with civil, political, economic and social rights. The law enforces compulsory duties but not voluntary ones.
      - An active citizen takes part for the common good, defends the homeland, obeys the law, volunteers, votes, respects others, protects property, speaks up and accepts criticism.
      - A case contrasts pupils who tackle accidents near their school with pupils who only assign blame.
