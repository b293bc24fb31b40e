sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/06/islamic-p2.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: القرآن الكريم
    title: ميزات القرآن الكريم
    kind: lesson
    skills:
      - Name six distinctions of the Quran
      - Say why it was revealed gradually
      - Give evidence that it is from God
    vocabulary:
      - الشمول
      - التحريف
      - الإعجاز
      - التحدي
      - مفرقا
    facts:
      - It is the last scripture and is for all people (سبأ 28). It covers all of life (الأنعام 38), is preserved (الحجر 9), has no error or contradiction, and could not be matched by the eloquent Arabs.
      - It came over 23 years, to ease understanding and memorizing and to strengthen the Prophet's ﷺ heart (الفرقان 32).
      - It holds scientific facts (القيامة 4, taken as fingerprints) and news of the unseen (الروم 2-4).
      - It is not the Prophet's ﷺ own speech, since Quraysh failed to match one surah, it tells of a past and future unknown to him, and some verses reproach him.
      - Our duty is to recite, memorize, understand and act on it.
  - id: 1-2
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة البلد
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Say how العقبة is crossed
    range: البلد 1-20
    vocabulary:
      - 'البلد: مكة المكرمة'
      - 'حل بهذا البلد: مقيم فيها'
      - 'كبد: شدة ومشقة'
      - 'لبدا: كثيرا'
      - 'النجدين: طريقي الخير والشر'
      - 'العقبة: الطريق الوعرة في الجبل'
      - 'مسغبة: مجاعة'
      - 'مقربة: قرابة'
      - 'متربة: فقر'
      - 'أصحاب المشأمة: أصحاب النار'
      - 'مؤصدة: مطبقة مغلقة'
    facts:
      - It is Makkan, meaning revealed before the Hijrah, and stresses reckoning and reward.
      - God swears by Makkah and by Adam and his righteous offspring that people are created in toil.
      - The denier boasts of strength and spending, and is reminded of his eyes, tongue and lips and of being shown both ways.
      - The steep path is crossed by freeing slaves and feeding the orphan and the poor, with faith and urging patience and mercy. Such people win Paradise; deniers get a closed Fire.
    inferred: The verse range, whose numbers the source loses. Six glossary headwords, matched to their legible meanings.
  - id: 1-3
    unit: 1
    unitTitle: القرآن الكريم
    title: 'سورة القلم (17-33): قصة أصحاب الجنة'
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Order the story and draw its lessons
    range: القلم 17-33
    vocabulary:
      - 'بلوناهم: اختبرناهم'
      - 'ليصرمنها: ليقطعن ثمارها'
      - 'ولا يستثنون: لم يقولوا إن شاء الله'
      - 'كالصريم: احترقت وصارت رمادا'
      - 'مصبحين: وقت الصباح'
      - 'اغدوا على حرثكم: اذهبوا مبكرين إلى بستانكم'
      - 'صارمين: عازمين'
      - 'حرد قادرين: على قصد وقدرة في أنفسهم'
    facts:
      - Quraysh were tested like the brothers who inherited a generous father's orchard (in Sanaa, says an optional box) and swore to harvest early and leave the poor nothing.
      - Fire burned it at night. They set out whispering, thought that they had lost their way, and then understood.
      - The wisest reminded them of his advice. They blamed one another, confessed, repented and hoped for better.
      - Charity preserves blessings, advice must be followed by action, and the next life's punishment is greater.
  - id: 1-4
    unit: 1
    unitTitle: القرآن الكريم
    title: 'سورة لقمان (12-19): وصايا لقمان'
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - List Luqman's counsels
    range: لقمان 12-19
    vocabulary:
      - 'الحكمة: الإصابة في القول والعمل'
      - 'يعظه: ينصحه'
      - 'الوهن: الضعف'
      - 'فصاله: فطامه'
      - 'أناب: رجع'
      - 'الخردل: نبات صغير البذور'
      - 'لا تصعر خدك: لا تمله عن الناس كبرا'
      - 'مرحا: فرحا'
      - 'مختال فخور: متكبر مغرور'
      - 'واقصد في مشيك: تواضع فيه'
      - 'اغضض: اخفض'
    facts:
      - Luqman was a wise man, not a prophet. Gratitude benefits the one who gives thanks.
      - His first counsel is against shirk, the greatest wrong.
      - Parents must be honoured, above all the mother, who carries a child in weakness and nurses for two years. They are not obeyed in sin but are treated well even if polytheists.
      - The later verses teach that God knows the smallest deed, and urge prayer, enjoining right, patience, humility, a modest walk and a low voice.
    inferred: The source stops after the commentary on verse 15; the last fact comes from the verses and the glossary.
  - id: 2-1
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: من آيات الله في الكون
    kind: lesson
    skills:
      - Sort God's signs on earth and in the sky
      - Give the benefits of reflecting on them
    vocabulary:
      - آيات الله في الكون
      - التفكر
      - أوتاد
      - التسخير
    facts:
      - Nothing exists without a creator. God invites reflection (آل عمران 190) and has put the universe at people's service (الجاثية 13).
      - On earth are level ground, mountains as pegs, night for rest, day for work, rain, and fruits that differ though soil and water are the same (النبأ 6-16).
      - Above are seven heavens, sun, moon and stars in exact courses (الأنبياء 33). A nearer sun would burn the earth and a farther one freeze it. Eclipses are discussed with القيامة 7-9.
      - Reflection shows God's existence and greatness, and gives strength, reliance and calm.
    inferred: The verse numbers of الجاثية 13, identified from context.
  - id: 2-2
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الإيمان بالرسل عليهم السلام
    kind: lesson
    skills:
      - Tell a messenger from a prophet
      - Name the messengers' tasks and qualities
      - Name أولو العزم
    vocabulary:
      - الرسول
      - النبي
      - أولو العزم
      - العصمة
      - الفطنة
    facts:
      - A messenger receives a new law to convey to a disbelieving people. A prophet is sent to believers with an earlier messenger's law. Every messenger is a prophet, but not the reverse.
      - Belief in them all is a pillar; denying one denies all (البقرة 285). The Quran names 25, and only God knows their number (النساء 164).
      - They call to God's oneness, convey His law, give good news and warning (النساء 165) and teach values.
      - They are men who eat, fall ill, marry and die, and know only what God tells them of the unseen. They are protected from error in conveying, trustworthy, truthful, intelligent and supported by miracles.
      - Nuh, Ibrahim, Musa, Isa and Muhammad are أولو العزم, for their resolve under trial.
  - id: 2-3
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: خاتم الأنبياء والمرسلين محمد ﷺ
    kind: lesson
    skills:
      - Give evidence that Muhammad ﷺ is the last prophet
      - Name his distinctions and our duties to him
    vocabulary:
      - خاتم النبيين
      - الشفاعة
      - المعجزة الخالدة
    facts:
      - Religion was completed through him (المائدة 3, الأحزاب 40). Hadith on finality, «وأنا خاتم النبيين لا نبي بعدي» (الترمذي).
      - We believe him, reject claimants such as Musaylimah, love him, follow his sunnah and invoke blessings on him. Hadith, «لا يؤمن أحدكم حتى أكون أحب إليه» (مسلم).
      - He was sent to all people (سبأ 28), has a lasting miracle (الإسراء 88) and intercedes. Hadith of Jabir on his five gifts, «أعطيت خمسا» (متفق عليه).
      - Isa's return does not conflict with this, since he will follow the Quran and bring nothing new.
  - id: 3-1
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: فضل العلم
    kind: lesson
    skills:
      - Say the hadith from memory
      - Define knowledge and name its merits
      - Name ways and manners of seeking it
    vocabulary:
      - 'العلم: إدراك الشيء بحقيقته'
      - العلم الديني
      - العلم الدنيوي
      - أبو الدرداء
    facts:
      - Hadith to memorize, on seeking knowledge, «من سلك طريقا يلتمس فيه علما», as far as the angels lowering their wings (أبو داود، والترمذي، وابن ماجه). The printed wording joins several reports; its first sentence is that of مسلم 2699.
      - Its narrator Abu ad-Darda, Uwaymir ibn Zayd of the Khazraj, accepted Islam on the day of Badr and died in Damascus in 32 AH.
      - Religious and worldly knowledge are both needed. Adam was honoured by knowledge (البقرة 31; also الزمر 9).
      - It leads to Paradise and raises rank (المجادلة 11); the Prophet ﷺ was told to ask for more (طه 114); scholars' testimony is joined to God's (آل عمران 18); angels honour its seeker.
      - It is sought in schools, study circles, media and libraries, with patience, sincerity and humility, by writing it down and by sharing it.
    inferred: The verse numbers of طه 114, identified from context.
  - id: 3-2
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: أخوة الإيمان
    kind: lesson
    skills:
      - Say the hadith from memory
      - Give its words' meanings
      - Name the forms of brotherhood
      - Explain الجزاء من جنس العمل
    vocabulary:
      - 'حاجة: ما يفتقر إليه الإنسان ويطلبه'
      - 'يسلمه: يتركه مع من يؤذيه'
      - 'كربة: حزن وغم'
      - 'فرج: كشف الغم'
      - 'الظلم: وضع الشيء في غير موضعه'
    facts:
      - Hadith to memorize, on brotherhood, «المسلم أخو المسلم، لا يظلمه ولا يسلمه» (البخاري). Its narrator Abdullah ibn Umar accepted Islam as a child and became a jurist and prolific narrator.
      - Faith is the strongest bond, regardless of language, colour or descent (الحجرات 10, آل عمران 103).
      - A Muslim neither wrongs nor abandons another, meets his needs, relieves his distress, and covers his faults and advises him privately. Each is repaid in kind (الرحمن 60).
      - The Prophet ﷺ paired himself with Ali, Hamzah with Zayd ibn Harithah, and Salman with Abu ad-Darda.
      - Hadith on Salman, «سلمان منا أهل البيت». The book prints الترمذي, but it is known from الحاكم and الطبراني.
  - id: 3-3
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: فضل الصيام
    kind: lesson
    skills:
      - Say the hadith from memory
      - Give its words' meanings
      - Name the merits of fasting
      - Recognize a hadith qudsi
    vocabulary:
      - 'جنة: وقاية وحماية'
      - 'الرفث: كلام يستقبح ذكره'
      - 'يصخب: يرفع صوته بالصياح والمخاصمة'
      - 'قاتله: نازعه ودافعه'
      - 'سابه: شتمه'
      - 'الخلوف: تغير رائحة الفم'
      - الحديث القدسي
      - باب الريان
    facts:
      - Hadith to memorize, from Abu Hurayrah, on fasting, «كل عمل ابن آدم له إلا الصيام» (البخاري، ومسلم). Part is qudsi, meaning related from God, and part prophetic.
      - Earlier nations also fasted (البقرة 183). Fasting trains self-control, patience and will.
      - God claims it for Himself because it is secret and free of show, and rewards it without measure (الزمر 10).
      - It shields from sin and the Fire. The faster avoids foul talk and shouting and answers insult by saying that he is fasting.
      - He rejoices at breaking the fast and at meeting his Lord, and enters by the gate ar-Rayyan.
  - id: 4-1
    unit: 4
    unitTitle: السيرة النبوية
    title: الهجرة إلى المدينة المنورة (يثرب)
    kind: lesson
    skills:
      - Order the events of the Hijrah
      - Match people to their roles
      - Explain its planning
    vocabulary:
      - الهجرة
      - يثرب
      - دار الندوة
      - غار ثور
      - طريق الساحل
      - قباء
    facts:
      - After the second pledge of al-Aqabah the companions left secretly. In Dar an-Nadwah, Qusayy's house, Quraysh planned for one youth of each clan to strike together (الأنفال 30).
      - Ali slept in the Prophet's ﷺ bed and returned the deposits. The Prophet ﷺ passed the watchers reciting يس 9.
      - He and Abu Bakr hid three days in the cave of Thawr, south of Makkah although Yathrib is north (التوبة 40), then took the coast road with the guide Abdullah ibn Urayqit, a polytheist.
      - Abu Bakr prepared two camels; his son Abdullah brought news, Asma brought food, and Amir ibn Fuhayrah brought milk and erased tracks with his sheep.
      - Quraysh offered 100 camels; Suraqah ibn Malik's horse stumbled whenever he came near. Islam's first mosque was built at Quba.
      - The book says that the tale of the spider and dove is not established, and that Umar emigrated secretly.
    inferred: The verse numbers of الأنفال 30, identified from context.
  - id: 4-2
    unit: 4
    unitTitle: السيرة النبوية
    title: استقبال الرسول ﷺ في المدينة المنورة
    kind: lesson
    skills:
      - Describe how Madinah received the Prophet ﷺ
      - Say where he stayed and why
      - Name his first three acts
    vocabulary:
      - 'المربد: مكان تجفيف التمر'
      - المهاجرون
      - الأنصار
      - أبو أيوب الأنصاري
      - المؤاخاة
      - الوثيقة
    facts:
      - Earlier emigrants had spread Islam to every house. People watched for him daily until the heat grew, and welcomed him with طلع البدر علينا.
      - To all who invited him he said of his camel «دعوها فإنها مأمورة» (no collection named, and not found in the public copies). It knelt in the date-drying yard of two orphans of Banu an-Najjar.
      - He lodged on Abu Ayyub's ground floor, for his visitors' ease; his hosts mopped spilled water with their only cover so that none would drip on him.
      - He built the mosque, made emigrants and helpers brothers and issued the charter.
      - Hadith on Quba, «صلاة في مسجد قباء كعمرة» (أحمد، وحسنه الترمذي).
  - id: 4-3
    unit: 4
    unitTitle: السيرة النبوية
    title: بناء المسجد النبوي الشريف
    kind: lesson
    skills:
      - Describe the first Prophet's Mosque
      - Name its functions
      - Link it to al-Aqsa
    vocabulary:
      - 'اللبن: الطين المجفف'
      - 'الجريد: ورق النخل'
      - 'الحصباء: الحجارة الصغيرة'
      - 'الذراع: نحو 70 سنتمترا'
      - 'العشار: النوق الحوامل'
      - المنبر
    facts:
      - It served for prayer, consultation, teaching, preparing armies and sheltering the poor. The Prophet ﷺ insisted on paying the two orphans for the land.
      - It had mud-brick walls, palm-trunk columns, a frond roof, a floor of sand and pebbles and three doors, and was about 100 cubits each way.
      - It faced Jerusalem, the qiblah for about 16 months after the Hijrah.
      - He carried bricks himself. Building took 12 days by the book's account, and his wives' rooms followed.
      - Hadith on giving work to the skilled, «قدموا اليمامي من الطين» (أحمد، وابن حبان). Hadith of the trunk that yearned when the pulpit was made (البخاري).
  - id: 5-1
    unit: 5
    unitTitle: الفقه الإسلامي
    title: من أحكام الصيام
    kind: lesson
    skills:
      - Name the pillars and invalidators of fasting
      - Match excuses to making up or fidyah
      - Name its sunnahs and voluntary fasts
    vocabulary:
      - النية
      - الإمساك
      - مبطلات الصوم
      - القضاء
      - الفدية
      - السحور
      - الأيام البيض
      - تاسوعاء
      - عاشوراء
    facts:
      - Its two pillars are intention before dawn and abstaining from dawn to sunset (البقرة 183, 187).
      - It is broken by deliberate eating, drinking or taking medicine, deliberate vomiting, menstruation and postnatal bleeding; not by forgetting or involuntary vomiting. Hadith, «من نسي وهو صائم» (متفق عليه).
      - Travel of over 81 km, serious illness, and pregnancy or nursing with fear of harm excuse it; the days are made up before the next Ramadan (البقرة 185).
      - The very old and chronically ill give a poor person two full meals a day, worth no less than صدقة الفطر (البقرة 184).
      - Breaking it without excuse is forbidden and requires repentance and a day for each day.
      - Its sunnahs are suhur, «تسحروا فإن في السحور بركة» (متفق عليه), breaking it promptly, supplication and recitation. Hadith for breaking it, «ذهب الظمأ وابتلت العروق» (أبو داود).
      - Voluntary fasts are six of Shawwal, Monday and Thursday, the 13th to 15th of a lunar month, Arafah for non-pilgrims, and 9 and 10 Muharram.
  - id: 5-2
    unit: 5
    unitTitle: الفقه الإسلامي
    title: صدقة الفطر
    kind: lesson
    skills:
      - Define صدقة الفطر
      - Give its ruling, amount, time and wisdom
      - Judge cases
    vocabulary:
      - صدقة الفطر
      - زكاة الفطر
      - الصاع
      - قوت البلد
      - دار الإفتاء
    facts:
      - It is a fixed amount given to the poor in Ramadan, obligatory for every Muslim, young or old, who has more than a day and night's food. One pays for all dependants.
      - Hadith of Ibn Umar on its obligation, «فرض زكاة الفطر من رمضان» (مسلم).
      - It is one صاع, at least 2176 g, of the local staple. The Hanafis allow cash, and Dar al-Ifta sets the value yearly.
      - It may be paid throughout Ramadan and is due from the last sunset until the Eid prayer. After that it is still owed but counts as ordinary charity.
      - Hadith on its time, «من أداها قبل الصلاة فهي زكاة مقبولة». The book prints متفق عليه, but it is known from أبو داود and ابن ماجه.
      - It purifies the faster and feeds the poor. Hadith of Ibn Abbas, «فرض رسول الله زكاة الفطر طهرة للصائم» (أبو داود).
  - id: 5-3
    unit: 5
    unitTitle: الفقه الإسلامي
    title: صلاة الجماعة
    kind: lesson
    skills:
      - Define congregational prayer and give its ruling
      - Tell فرض العين from فرض الكفاية
      - Name its merits and wisdom
    vocabulary:
      - صلاة الجماعة
      - سنة مؤكدة
      - فرض العين
      - فرض الكفاية
      - 'الفذ: الفرد'
    facts:
      - It needs at least two people, anywhere that prayer is valid. A man leads anyone and a woman leads women; women may attend the mosque behind the men.
      - It is a confirmed sunnah for the individual and a communal obligation, which some discharge for all. Friday prayer is an individual obligation on men.
      - Hadith on 27 degrees, «صلاة الجماعة تفضل صلاة الفذ» (البخاري). Hadith on steps to the mosque, «من تطهر في بيته» (مسلم). Hadith on Isha as half a night's prayer and Fajr as a whole, «من صلى العشاء في جماعة» (مسلم).
      - It brings people together, reveals who needs help, ends quarrels and encourages good works.
  - id: 6-1
    unit: 6
    unitTitle: الفكر الإسلامي
    title: سعة الصدر
    kind: lesson
    skills:
      - Recognize forbearance in texts and situations
      - Name ways to prevent and treat anger
    vocabulary:
      - سعة الصدر
      - كظم الغيظ
      - النزاهة
      - الشفافية
    facts:
      - A discussion lesson that prints topics and texts but no definitions. The topics are forbearance, its examples and fruits, anger, and the link with integrity and transparency.
      - Verses, الأعراف 199, آل عمران 134, فصلت 34, يوسف 92 and الفرقان 63.
      - Hadith on anger, «لا تغضب» and «ليس الشديد بالصرعة» (البخاري). Hadith on restraint, «من كظم غيظا» (الترمذي). Hadith on the gentle, «ألا أخبركم بمن تحرم عليه النار» (صحيح الجامع الصغير).
  - id: 6-2
    unit: 6
    unitTitle: الفكر الإسلامي
    title: الحياء من الإيمان
    kind: lesson
    skills:
      - Define الحياء and tell it from الخجل
      - Name its three forms and its effects
    vocabulary:
      - الحياء
      - الخجل
      - شعبة
    facts:
      - الحياء moves one to do what is praiseworthy and leave what is ugly, and springs from self-respect. الخجل is a feeling of inferiority. Modesty must not prevent learning or speaking the truth.
      - It is felt before God, the highest form (العلق 14), before people and before oneself.
      - It wins God's pleasure and people's respect, refines the self and keeps society from sin.
      - Hadith on modesty and faith, «الحياء شعبة من الإيمان» (مسلم); the book's continuation ولا إيمان لمن لا حياء له is not known from that collection. Hadith, «الحياء خير كله» (مسلم).
      - Hadith on shamelessness, «إن مما أدرك الناس من كلام النبوة الأولى» (البخاري).
      - «نعم النساء نساء الأنصار» (متفق عليه) is printed as the Prophet's ﷺ words but is known as Aishah's.
  - id: 6-3
    unit: 6
    unitTitle: الفكر الإسلامي
    title: النهي عن التخاصم
    kind: lesson
    skills:
      - Name the causes, forms and effects of quarrelling
      - Give evidence for reconciling people
    vocabulary:
      - التخاصم
      - النميمة
      - 'الحسد: تمني زوال النعمة عن صاحبها'
      - القطيعة
      - إصلاح ذات البين
    facts:
      - Its causes are anger, tale-bearing (القلم 11), envy (الفلق 5) and excessive joking. It appears between relatives, partners, neighbours and classmates.
      - It costs God's mercy, makes a person unhappy and shunned, and weakens the nation (الأنفال 46, آل عمران 103). Reconciling is greatly rewarded (النساء 114).
      - Hadith on shunning beyond three nights, «لا يحل لمسلم أن يهجر أخاه» (متفق عليه), and for a year, «من هجر أخاه سنة» (أبو داود).
      - Hadith on tale-bearing, «لا يدخل الجنة نمام» (مسلم). Hadith on reconciling, «ألا أخبركم بأفضل من درجة» (أبو داود، والترمذي).
  - id: 6-4
    unit: 6
    unitTitle: الفكر الإسلامي
    title: النفاق
    kind: lesson
    skills:
      - Define hypocrisy and tell its two kinds apart
      - Name its traits and effects
    vocabulary:
      - النفاق الأكبر
      - النفاق الأصغر (العملي)
      - المنافق
      - الكافر
      - خصلة
    facts:
      - Hypocrisy is outward conduct that contradicts inner intent (الفتح 11). The unbeliever shows his unbelief; the hypocrite hides it behind Islam.
      - The greater kind concerns belief and puts one outside Islam (التوبة 65). The lesser concerns deeds and does not.
      - Hadith on its four traits (betraying trust, lying, breaking pledges, abuse in disputes), «أربع من كن فيه» (البخاري). One trait does not make a hypocrite, and we must not label others.
      - Hypocrites also deceive Muslims (البقرة 14), mock religion, feign virtue, desert in battle and stir discord. The results are lies, rumours and insecurity.
      - On sincerity, البينة 5, الكهف 110 and the hadith «إنما الأعمال بالنيات» (متفق عليه).
