sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/01/islamic-p2.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: ديننا الإسلام
    title: أركان الإسلام (1)
    kind: lesson
    skills:
      - Say the two testimonies
      - Name the first three pillars in order
      - Match each to what it teaches
    vocabulary:
      - أركان الإسلام
      - الشهادتان
      - إقام الصلاة
      - إيتاء الزكاة
    facts:
      - Islam has five pillars, counted on the fingers. This lesson covers the testimonies, prayer and zakat.
      - The testimonies teach that God is one with no partner; prayer brings us near God and teaches order; zakat helps the needy. The pupil picks the finger raised for the testimony.
      - Hadith on the pillars, «بني الإسلام على خمس» (البخاري، ومسلم). Its wording puts hajj fourth and fasting fifth.
      - Hadith on charity, «ما نقص مال عبد من صدقة» (no collection named).
      - Verse on prayer and zakat, البقرة 43.
    inferred: The verse numbers of البقرة 43, identified from context.
  - id: 1-2
    unit: 1
    unitTitle: ديننا الإسلام
    title: أركان الإسلام (2)
    kind: lesson
    skills:
      - Name all five pillars in order
      - Link hajj to its places and fasting to its month
    vocabulary:
      - حج البيت
      - صوم رمضان
      - المسجد الحرام
      - مكة
      - جبل عرفة
    facts:
      - The fourth pillar is hajj, shown by the Sacred Mosque in Makkah and Mount Arafah. The fifth is fasting Ramadan, one of the year's twelve months.
      - Verses on hajj, آل عمران 97, and on Ramadan, البقرة 185.
    inferred: The source stops before the lesson's summary and questions. The verse numbers of آل عمران 97; البقرة 185, identified from context.
  - id: 2-1
    unit: 2
    unitTitle: برحمتك نحيا
    title: الله الرحيم
    kind: lesson
    skills:
      - Give signs of God's mercy
      - Tell merciful from unmerciful behaviour
    vocabulary:
      - الرحيم
      - الرحمة
    facts:
      - God is merciful to all His creatures, and His mercy covers everything.
      - Its signs are the people who care for us when we are small (as the orphaned Prophet ﷺ was cared for), rain, and the plants that animals eat.
      - The closing motto is «الراحمون يرحمهم الله» (no collection named).
  - id: 2-2
    unit: 2
    unitTitle: برحمتك نحيا
    title: 'رسولنا الحبيب (1): رضاعته'
    kind: lesson
    skills:
      - Retell in order how the Prophet ﷺ was nursed
      - Name his wet nurse
    vocabulary:
      - حليمة السعدية
      - آمنة
      - البادية
      - بنو سعد
      - المرضعة
      - اليتيم
      - الفصاحة
    facts:
      - Arabs sent their babies to be nursed in the desert so that they would learn eloquent speech.
      - Women of Banu Sad came to Makkah; they declined Aminah's son because he was a poor orphan. Halimah took him after finding no other child.
      - God blessed her household. She loved him dearly, and he stayed with her four years.
      - The values are love of the Prophet ﷺ and kindness to orphans.
  - id: 2-3
    unit: 2
    unitTitle: برحمتك نحيا
    title: 'رسولنا الحبيب (2): كفالته ورعايته'
    kind: lesson
    skills:
      - Order those who cared for the Prophet ﷺ
      - Match each relative to a name
    vocabulary:
      - الكفالة
      - آمنة بنت وهب
      - عبد الله
      - عبد المطلب
      - أبو طالب
      - عام الفيل
    facts:
      - He was born in Makkah in the Year of the Elephant. His father is Abdullah; his mother Aminah died when he was six.
      - His grandfather Abd al-Muttalib then raised him and favoured him for his truthfulness and good manners.
      - When he was eight his grandfather died, and his uncle Abu Talib and his wife took him in. He herded sheep.
  - id: 2-4
    unit: 2
    unitTitle: برحمتك نحيا
    title: سورة العصر
    kind: short
    skills:
      - Recite the surah from memory
      - Name good deeds
    range: العصر 1-3
    vocabulary:
      - الأعمال الصالحة
      - النصح
      - تنظيم الوقت
    facts:
      - The believer does good, advises others politely and wins Paradise.
      - The pupil learns to organize the day. The book has no glossary here.
  - id: 2-5
    unit: 2
    unitTitle: برحمتك نحيا
    title: تحية الإسلام
    kind: lesson
    skills:
      - Give the greeting of Islam
      - Answer it with the same or a fuller form
    vocabulary:
      - تحية الإسلام
      - السلام عليكم ورحمة الله وبركاته
      - وعليكم السلام ورحمة الله وبركاته
    facts:
      - A greeting is returned with its like or better; the full reply to a short السلام عليكم is the better form. مرحبا and أهلا وسهلا are not its reply.
      - Greeting one another spreads love.
      - Hadith on spreading the greeting, «أيها الناس، أفشوا السلام» (الترمذي).
  - id: 2-6
    unit: 2
    unitTitle: برحمتك نحيا
    title: أحترم جاري
    kind: lesson
    skills:
      - Recognize respectful behaviour toward neighbours
      - Suggest a solution to a problem between neighbours
    vocabulary:
      - الجار
      - الاحترام
      - الإحسان
    facts:
      - I visit my neighbours, help them, share their joys and do not disturb them. The problem case is stove smoke that reaches a neighbour's house.
      - Hadith on kindness to neighbours, «من كان يؤمن بالله واليوم الآخر فليحسن إلى جاره» (مسلم).
  - id: 3-1
    unit: 3
    unitTitle: أرضنا مباركة
    title: حديقتي الجميلة
    kind: lesson
    skills:
      - Say why planting is rewarded
      - Order plants by size
      - Care for a garden
    vocabulary:
      - يغرس
      - يزرع
      - صدقة
      - أشجار
      - شجيرات
      - أعشاب
      - الزيتون
    facts:
      - Whatever a bird, person or animal eats from what a Muslim planted counts as charity.
      - Hadith on planting, «ما من مسلم يغرس غرسا» (مسلم).
      - A garden has trees, shrubs and herbs. Pupils name plants of Palestine and of the Quran, look up the olive tree's uses and plant in a pot.
  - id: 3-2
    unit: 3
    unitTitle: أرضنا مباركة
    title: المساجد الثلاثة
    kind: lesson
    skills:
      - Name the three mosques to which Muslims travel
      - Match each to its city
    vocabulary:
      - المسجد الحرام
      - المسجد النبوي
      - المسجد الأقصى
      - مكة المكرمة
      - المدينة المنورة
      - القدس الشريف
      - شد الرحال
    facts:
      - The Prophet ﷺ urged travel to the Sacred Mosque in Makkah, the Prophet's Mosque in Madinah and al-Aqsa in Jerusalem. A story reports this; no hadith is quoted.
      - The lesson also teaches love of Palestine, its capital and flag, and names of its cities, villages and camps.
  - id: 3-3
    unit: 3
    unitTitle: أرضنا مباركة
    title: سورة التين
    kind: lesson
    skills:
      - Recite the surah from memory
      - Name what God swears by
    range: التين 1-8
    vocabulary:
      - 'البلد الأمين: مكة المكرمة'
      - التين
      - الزيتون
    facts:
      - God swears by the fig and the olive, two blessed trees of Palestine that we protect.
      - Jerusalem and Makkah are holy places. God made me in the best form, and I do good deeds.
    inferred: The verse range, whose numbers the source loses.
  - id: 4-1
    unit: 4
    unitTitle: ديننا يعلمنا
    title: الدعاء
    kind: lesson
    skills:
      - Say what supplication is
      - Match three supplications to their occasions
    vocabulary:
      - 'الدعاء: طلب الخير من الله وحده'
      - الخشوع
    facts:
      - We ask God alone, humbly. Verse on God's nearness, البقرة 186.
      - Hadith for entering the mosque, «اللهم افتح لي أبواب رحمتك», and for leaving it, «اللهم إني أسألك من فضلك» (مسلم).
      - Hadith for after the prayer, «اللهم أعني على ذكرك» (ابن حبان، وابن خزيمة).
    inferred: Which printed attribution belongs to which supplication, because the source detaches them. The verse numbers of البقرة 186, identified from context.
  - id: 4-2
    unit: 4
    unitTitle: ديننا يعلمنا
    title: آداب قضاء الحاجة
    kind: lesson
    skills:
      - Say the words for entering and leaving the toilet
      - Recognize its manners
    vocabulary:
      - آداب قضاء الحاجة
      - غفرانك
      - الصنبور
      - الإسراف
    facts:
      - On entering, «باسم الله، اللهم إني أعوذ بك من الخبث والخبائث»; on leaving, «غفرانك» (no collection named).
      - Leave the place clean, wash the hands with soap and water, close the tap well and waste no water.
  - id: 4-3
    unit: 4
    unitTitle: ديننا يعلمنا
    title: الوضوء
    kind: lesson
    skills:
      - Order the acts of ablution
      - Point to the body parts involved
      - Say how often each is done
    vocabulary:
      - الوضوء
      - النية
      - الرسغ
      - المضمضة
      - الاستنشاق
      - الاستنثار
      - المرفق
      - المسح
    facts:
      - The order is intention in the heart and naming God; hands to the wrists; mouth; nose, in and out; face; right arm, then left, to the elbow; wiping the head; wiping the ears inside and out; right foot, then left.
      - Each washing is done three times; the head and ears are wiped once.
      - Ablution is both worship and cleanliness, and water must not be wasted.
    inferred: That the ears precede the right foot; the source lists the picture captions out of order.
  - id: 4-4
    unit: 4
    unitTitle: ديننا يعلمنا
    title: سورة النصر
    kind: short
    skills:
      - Recite the surah from memory
      - Say the words of glorifying God and asking forgiveness
    range: النصر 1-3
    vocabulary:
      - النصر
      - سبحان الله
      - أستغفر الله
    facts:
      - Victory comes from God, who helps the Muslims; I glorify Him and ask His forgiveness. The book has no glossary here.
    inferred: The verse range, whose numbers the source loses.
