sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/05/islamic-p2.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الواقعة (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Name the three groups on the Last Day
      - Describe the bliss of Paradise
    range: الواقعة 1-40
    vocabulary:
      - 'الواقعة: يوم القيامة'
      - 'رجت: زلزلت'
      - 'بست: فتتت'
      - 'هباء منبثا: غبارا منتشرا'
      - 'أزواجا: أصنافا'
      - 'ثلة: جماعة'
      - 'موضونة: منسوجة بالذهب'
      - 'لا يصدعون: لا يصيبهم صداع'
      - 'لا ينزفون: لا تذهب عقولهم'
      - 'المكنون: المحفوظ'
      - 'سدر مخضود: شجر لا شوك فيه'
      - 'طلح منضود: موز متراكم الثمر'
      - 'عربا: متحببات لأزواجهن'
      - 'أترابا: متقاربات في السن'
    facts:
      - The surah is Makkan. It treats the Last Day, signs of God's power, the Quran's rank and human helplessness before death.
      - The Day is certain; it lowers deniers and raises believers, the earth shakes and mountains turn to dust.
      - The groups are أصحاب اليمين and أصحاب الشمال, by the hand that takes their record, and السابقون, who were first in faith and good and are many among the early Muslims and few among the later.
      - Paradise has facing couches of gold, ever-young servants, spouses, wide shade and plentiful fruit.
      - Hadith on this community's share of Paradise, «أما ترضون أن تكونوا ربع أهل الجنة» (مسلم). Hadith on its bliss, «أعددت لعبادي الصالحين» (البخاري).
  - id: 1-2
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الواقعة (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Say why أصحاب الشمال are punished
      - Match verses to signs of God's power
    range: الواقعة 41-74
    vocabulary:
      - 'سموم: ريح شديدة الحرارة'
      - 'حميم: ماء شديد الحرارة'
      - 'يحموم: دخان شديد السواد'
      - 'مترفين: منعمين بالحرام'
      - 'الحنث: الشرك'
      - 'زقوم: شجر كريه المنظر والطعم'
      - 'الهيم: الإبل العطاش'
      - 'نزلهم: ما أعد لهم من الجزاء'
      - 'حطاما: هشيما متكسرا'
      - 'تفكهون: تتعجبون من سوء حال الزرع'
      - 'لمغرمون: لخاسرون أو لمهلكون'
      - 'المزن: السحب'
      - 'أجاجا: شديد الملوحة'
      - 'تورون: تشعلون النار'
      - 'للمقوين: للمحتاجين إليها'
    facts:
      - For unbelief, wrongdoing and denying resurrection they get scorching wind, black smoke, zaqqum and boiling water.
      - God's power shows in creating people, growing crops, sending fresh rain and providing fire and energy.
      - Hadith on putting out fire before sleep, «إن هذه النار إنما هي عدو لكم» (البخاري).
    inferred: The verse range, whose numbers the source loses.
  - id: 1-3
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الواقعة (3)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Explain their general meaning
    range: الواقعة 75-96
    facts:
      - For explanation and memorization. The passage treats the Quran's high rank, human inability to hold back death, and the end of each of the three groups.
    inferred: The verse range, whose numbers the source loses. The source has only this lesson's heading, so its glossary is unknown. The themes come from the surah's introduction in the first lesson and from the verses.
  - id: 1-4
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة قريش
    kind: short
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Name the two journeys and two blessings
    range: قريش 1-4
    vocabulary:
      - 'إيلافهم: اعتيادهم الأسفار شتاء وصيفا'
      - 'البيت: الكعبة المشرفة'
      - 'أطعمهم: وسع لهم في الرزق'
      - 'آمنهم: جعلهم في أمن على أموالهم وأنفسهم'
    facts:
      - The surah is Makkan and is named to remind Quraysh of God's blessings, provision and security.
      - They traded with Yemen in winter and the Levant in summer, safe from raids, so they should thank God and worship Him alone.
      - Pupils compare إبراهيم 37 and discuss how the occupation's limits on movement affect Palestinians' livelihood and safety.
    inferred: The verse range, whose numbers the source loses.
  - id: 1-5
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة العلق
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Draw its lessons on knowledge and arrogance
    range: العلق 1-19
    vocabulary:
      - 'علق: دم جامد'
      - 'بالقلم: أداة الكتابة'
      - 'ليطغى: ليتجاوز حده في العصيان'
      - 'استغنى: صار ذا مال'
      - 'لنسفعا: لنأخذن'
      - 'الناصية: مقدم شعر الرأس'
      - 'ناديه: أصحابه وأهل مجلسه'
      - 'الزبانية: ملائكة العذاب'
      - 'اقترب: تقرب إلى الله بالطاعة'
      - سجدة التلاوة
    facts:
      - It is Makkan, named for the origin of human creation. Its first five verses were the first revealed, and it has a prostration mark.
      - Begin everything in God's name. Reading and writing are blessings and the tools of knowledge.
      - Wealth and love of this world can lead to transgression. Deniers are warned and the obedient promised high rank.
      - A figure shows the embryo's stages, النطفة, العلقة and المضغة.
  - id: 2-1
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الله الحميد
    kind: lesson
    skills:
      - Explain the name الحميد
      - Say how God is praised for His blessings
    vocabulary:
      - 'الحميد: المحمود على كل حال'
      - الحمد
      - الشكر
      - السراء
      - الضراء
      - الجوارح
    facts:
      - The name occurs 17 times in the Quran, for example in لقمان 12, الشورى 28 and فاطر 15.
      - God is praised in ease and hardship, with tongue, heart and limbs, for blessings such as Islam, hearing, sight, speech and reason.
      - Blessings must be attributed to God and met with remembrance and obedience (إبراهيم 7). The difference between praise and thanks is asked without a printed answer.
  - id: 2-2
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الله القهار
    kind: lesson
    skills:
      - Explain the name القهار
      - Give its signs and its effects on a believer
    vocabulary:
      - القهار
      - القهر
      - الخضوع
    facts:
      - Everything in the universe is subject to God's command (الرعد 16, ص 65). The name does not mean revenge or torment.
      - Illness, weakness, old age and death show it in people.
      - The believer fears God, knows that none can overcome Him (الأنعام 18), and never oppresses others, above all the weak and orphans (الضحى 9).
    inferred: The verse numbers of الضحى 9, identified from context.
  - id: 2-3
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: آثار الإيمان بأسماء الله وصفاته
    kind: lesson
    skills:
      - Derive an attribute from a name of God
      - Name the effects of believing in His names
    vocabulary:
      - الأسماء
      - الصفات
      - المراقبة
      - الطمأنينة
      - العزة
    facts:
      - Names include الرحمن, السميع, البصير, العليم, القوي and الرزاق; attributes include mercy, hearing, sight, knowledge, life and power. Knowing them increases faith.
      - The five effects are awe and watchfulness, tranquillity (الرعد 28), striving in God's cause, generosity because He provides (الأنفال 3) and dignity (المنافقون 8).
      - A shepherd refused to sell Ibn Umar his master's sheep and blame a wolf, asking «وأين الله»; Ibn Umar freed him and gave him the flock (البيهقي، شعب الإيمان).
      - Pupils find names in الحشر 22-24.
  - id: 3-1
    unit: 3
    unitTitle: الحديث الشريف
    title: عفو الرسول صلى الله عليه وسلم
    kind: lesson
    skills:
      - Say the hadith from memory and give its occasion
      - Define pardon
      - Give its examples and effects
    vocabulary:
      - 'العفو: مسامحة المسيء مع القدرة على معاقبته'
      - 'لا تثريب: لا لوم ولا عقاب'
    facts:
      - Hadith to memorize, from Abu Hurayrah, on pardoning the Makkans with Yusuf's words, «ما تقولون وما تظنون» (البيهقي; graded حسن by its supporting reports).
      - Its occasion is the conquest of Makkah in 8 AH, after which the people entered Islam in crowds.
      - He also pardoned Abu Sufyan, Ikrimah and the man who pulled his cloak. Hadith of Aishah on his gentleness, «ما ضرب رسول الله شيئا قط بيده» (مسلم).
      - Pardon wins God's love, clears grudges and spreads affection (المائدة 13, الأنبياء 107). A motto excludes whoever usurps one's land and rights.
  - id: 3-2
    unit: 3
    unitTitle: الحديث الشريف
    title: حديث لا تغضب
    kind: lesson
    skills:
      - Say the hadith from memory
      - Name the harms and remedies of anger
      - Say when anger is right
    vocabulary:
      - الغضب
      - الحلم
      - 'الصرعة: القوة الجسمية'
      - كظم الغيظ
      - الاستعاذة
    facts:
      - Hadith to memorize, from Abu Hurayrah, of the man who asked for advice, «لا تغضب» (البخاري).
      - Anger leads to foul speech, enmity, blows and damage. Hadith on true strength, «ليس الشديد بالصرعة» (متفق عليه).
      - The remedies are seeking refuge from Satan, remembering God (الرعد 28), recalling the reward of restraint (آل عمران 134) and ablution.
      - Hadith on seeking refuge, «إني لأعلم كلمة لو قالها» (no collection named). Hadith on ablution, «إن الغضب من الشيطان» (أبو داود).
      - A Muslim is not angry over personal or worldly matters, but is when God's religion or prohibitions are violated.
  - id: 3-3
    unit: 3
    unitTitle: الحديث الشريف
    title: بر الوالدين (مسرحية)
    kind: lesson
    skills:
      - Say the hadith from memory and order its three deeds
      - Define بر الوالدين
      - Judge children's behaviour
    vocabulary:
      - بر الوالدين
      - عقوق الوالدين
    facts:
      - Hadith to memorize, from Abdullah ibn Masud, on the best deeds, «أي العمل أفضل» (متفق عليه). They are prayer on time, honouring parents, then jihad.
      - Honouring parents is obeying them unless they order a sin; saying أف is undutiful (الإسراء 23).
      - The lesson is a five-act play about a widow's three sons, one dutiful, one who repents in time and one who returns too late.
  - id: 4-1
    unit: 4
    unitTitle: السيرة النبوية
    title: مواقف من معاناة الرسول ﷺ في سبيل الله
    kind: lesson
    skills:
      - Give examples of what the Prophet ﷺ endured
      - Draw lessons from his steadfastness
    vocabulary:
      - الصبر
      - الثبات
      - عقبة بن أبي معيط
      - بنو النضير
      - المنافقون
    facts:
      - Quraysh pressed Abu Talib, who kept supporting him; called him mad, a sorcerer and a liar; and plotted his death on the night of the Hijrah.
      - Hadith of Abu Bakr pushing away Uqbah ibn Abi Muayt, who was choking the Prophet ﷺ at prayer, «أتقتلون رجلا أن يقول ربي الله» (البخاري).
      - The book dates after Badr the plot of Banu an-Nadir to drop a stone on him. Jibril warned him, and they were besieged and expelled from Madinah.
      - On the Tabuk expedition twelve masked hypocrites tried to push him off a pass (التوبة 74). Hudhayfah knew their mounts, and the Prophet ﷺ refused to have them killed, «هؤلاء المنافقون إلى يوم القيامة» (تفسير ابن كثير، من رواية مسلم وأحمد).
  - id: 4-2
    unit: 4
    unitTitle: السيرة النبوية
    title: من مواقف الصحابة رضي الله عنهم
    kind: lesson
    skills:
      - Match four companions to their deeds
      - Name the companions buried in Jerusalem
    vocabulary:
      - الصحابي
      - عاصم بن ثابت
      - محمي الدبر
      - خبيب بن عدي
      - عبادة بن الصامت
      - شداد بن أوس
      - مقبرة باب الرحمة
    facts:
      - Asim, an early Ansari and noted archer, was sent to teach tribes who betrayed the party, and died refusing to surrender. Wasps and then a flood protected his body, hence his title.
      - Khubayb, who was at Badr and Uhud, was captured, sold in Makkah and killed at at-Tanim, firm in his faith. He was the first to pray two rakahs before martyrdom.
      - Ubadah attended both pledges of al-Aqabah, Badr, Uhud, the Trench and Yarmuk, and taught the poor Quran. Umar made him judge of Palestine; he died in Jerusalem at 72 under Uthman.
      - Shaddad, of Banu an-Najjar and nephew of the poet Hassan ibn Thabit, governed Homs for Umar. Abu ad-Darda called him this community's jurist. He died in Jerusalem in 58 AH at 75.
      - Ubadah and Shaddad lie in the Bab ar-Rahmah cemetery by al-Aqsa's eastern wall.
  - id: 4-3
    unit: 4
    unitTitle: السيرة النبوية
    title: من صحابيات رسول الله
    kind: lesson
    skills:
      - Match three women companions to their deeds
      - Draw lessons of patience and courage
    vocabulary:
      - سمية بنت خياط
      - صفية بنت عبد المطلب
      - الخنساء (تماضر بنت عمرو)
      - سيد الشهداء
    facts:
      - Islam honoured women, who had been denied their rights.
      - Sumayyah, wife of Yasir and mother of Ammar, was the seventh to accept Islam and its first woman martyr, killed by Abu Jahl.
      - Hadith to her family, «صبرا آل ياسر», and to Ammar after Badr, «قتل الله قاتل أمك» (both graded, with no collection named).
      - Safiyyah, the Prophet's ﷺ aunt and sister of Hamzah (سيد الشهداء), stood firm at Uhud, bore her brother's death and defended the women's fort at the Trench. She died in 20 AH at 73 and lies in al-Baqi.
      - Al-Khansa of Banu Sulaym was a poet known for elegies on her brothers Sakhr and Muawiyah. As a Muslim she bore the martyrdom of her four sons patiently.
  - id: 5-1
    unit: 5
    unitTitle: الفقه الإسلامي
    title: الصوم وشروطه
    kind: lesson
    skills:
      - Define fasting
      - Tell obligatory from voluntary fasts
      - Name the conditions of fasting
    vocabulary:
      - الصوم
      - صوم الفريضة
      - صوم النافلة
      - مندوب
      - البلوغ
      - النية
      - القضاء
      - الأيام البيض
    facts:
      - Fasting is abstaining from food, drink and all that breaks it from dawn to sunset, for God. It is a pillar, ordained in 2 AH (البقرة 183); Ramadan is the month of the Quran (البقرة 185).
      - Recommended fasts are six days of Shawwal, Mondays and Thursdays, the white days, Arafah for non-pilgrims, and 9 and 10 Muharram.
      - The conditions are Islam, sanity, puberty and ability (البقرة 286). Children are encouraged to practise; the very old and chronically ill are exempt; the sick and travellers make up missed days.
      - The intention must precede dawn. Hadith, «من لم يبيت الصيام من الليل» (أبو داود، والنسائي). Hadith on the pillars, «بني الإسلام على خمس» (متفق عليه).
  - id: 5-2
    unit: 5
    unitTitle: الفقه الإسلامي
    title: صلاة التراويح
    kind: lesson
    skills:
      - Give the ruling, time and form of Tarawih
      - Explain its name and wisdom
    vocabulary:
      - صلاة التراويح
      - قيام رمضان
      - سنة مؤكدة
      - الوتر
    facts:
      - It is prayed each night of Ramadan, together or alone, after Isha's sunnah and before Witr, until just before dawn.
      - It is a confirmed sunnah, one that the Prophet ﷺ rarely left; doing it is rewarded and leaving it is not punished.
      - It has eight rakahs, followed by three of Witr; twenty in the mosque are recommended, following Umar. It is prayed aloud in pairs, with a rest after every four, hence its name.
      - It earns multiplied reward, unites Muslims and strengthens their ties. Hadith on its reward, «من قام رمضان إيمانا واحتسابا» (متفق عليه).
  - id: 5-3
    unit: 5
    unitTitle: الفقه الإسلامي
    title: أحكام صلاة العيدين
    kind: lesson
    skills:
      - Give the ruling, time and form of the Eid prayer
      - Say when the takbir is said
      - Name the manners of Eid
    vocabulary:
      - عيد الفطر
      - عيد الأضحى
      - المصلى
      - التكبير
      - صدقة الفطر
      - الأضحية
    facts:
      - It is a confirmed sunnah, first prayed at Eid al-Fitr of 2 AH, from shortly after sunrise to just before Dhuhr, preferably outdoors.
      - It has two rakahs aloud, with no adhan, iqamah or sunnah before or after. Seven takbirs follow the opening takbir and supplication, and five follow the takbir of rising. Two sermons come after it.
      - The Fitr prayer is delayed to allow paying صدقة الفطر; the Adha prayer, on 10 Dhu al-Hijjah, is early to allow the sacrifice.
      - The takbir runs from sunset on the eve of Fitr until the prayer, and from dawn on Arafah until Asr on the fourth day of Adha.
      - Bathe, wear perfume and good clothes, bring the family, visit relatives and neighbours and greet with تقبل الله منا ومنك.
  - id: 6-1
    unit: 6
    unitTitle: الأخلاق والتهذيب
    title: الكلمة الطيبة
    kind: lesson
    skills:
      - Give forms of the good word
      - Compare the effects of good and bad words
    vocabulary:
      - الكلمة الطيبة
      - الشجرة الطيبة
      - الأمر بالمعروف
    facts:
      - A discussion lesson without an expository text. The good word is likened to a good tree that bears good fruit.
      - A weekly chart tracks greeting, recitation and remembrance, reminding others of good, enjoining right, avoiding lies and foul talk, courtesy and reconciling people.
      - Hadith on smiling, «تبسمك في وجه أخيك صدقة». The book prints متفق عليه, but it is known from الترمذي.
  - id: 6-2
    unit: 6
    unitTitle: الأخلاق والتهذيب
    title: المحبة بين المسلمين
    kind: lesson
    skills:
      - Define love between Muslims
      - Match its forms to their hadith
      - Name its fruits
    vocabulary:
      - المحبة
      - المودة
      - النصرة
      - إفشاء السلام
    facts:
      - It is mutual affection shown in gentleness, mercy, cooperation, support and advice, and is evidence of faith (الحجرات 10, الفتح 29).
      - Hadith on those shaded on the Last Day, «سبعة يظلهم الله في ظله» (متفق عليه).
      - Its forms are wishing others what one wishes for oneself, «لا يؤمن أحدكم حتى يحب لأخيه» (البخاري); support and sympathy, «مثل المؤمنين في توادهم» (مسلم); visits and gifts, «تهادوا تحابوا» (البيهقي); greeting, «أفشوا السلام بينكم» (مسلم); and telling a friend, «إذا أحب أحدكم صاحبه» (أحمد).
      - It wins God's pleasure and Paradise, helps obedience and brings mercy and unity (الأنفال 46).
  - id: 6-3
    unit: 6
    unitTitle: الأخلاق والتهذيب
    title: الإيثار
    kind: lesson
    skills:
      - Define altruism and tell it from selfishness
      - Retell its examples
      - Name its fruits
    vocabulary:
      - الإيثار
      - الأنانية
      - الكرم
      - 'الخصاصة: الحاجة'
    facts:
      - Altruism is putting another before oneself in gaining a benefit or avoiding harm (الحشر 9). It is not limited to food or to the rich.
      - Hadith of the Ansari couple who put out the lamp and fed a guest their children's supper, «من يضم أو يضيف هذا» (البخاري).
      - Hadith of Aishah on the mother who split her own date between two daughters, «جاءتني مسكينة تحمل ابنتين لها» (مسلم).
      - Ibn Umar's report of a gift of food that passed through seven houses and back to the first (البيهقي، شعب الإيمان).
      - It brings God's love, Paradise, people's love, blessing and solidarity.
