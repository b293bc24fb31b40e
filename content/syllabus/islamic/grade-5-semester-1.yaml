sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/05/islamic-p1.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة التين
    kind: lesson
    skills:
      - Recite the surah from memory
      - Explain its phrases
      - Say what God swears by and why
    range: التين 1-8
    vocabulary:
      - 'طور سينين: الجبل الذي كلم الله عليه موسى'
      - 'البلد الأمين: مكة المكرمة'
      - 'أسفل سافلين: أرذل العمر'
      - 'غير ممنون: لا ينقطع'
    facts:
      - God swears by the fig and olive for their blessing and their land's, and by the mountain and Makkah, that He made people in the best form, with reason and speech.
      - Strength fades in old age, but believers keep the reward of the good that they used to do. Denial is rebuked; God is wise and just.
      - Pupils discuss the uprooting of olive trees in Palestine.
    inferred: The verse range, whose numbers the source loses. The source lacks the lesson's first page; the four phrases are those of its questions, with meanings from its commentary.
  - id: 1-2
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة البروج
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Retell the story of the trench and draw its lessons
    range: البروج 1-22
    vocabulary:
      - 'ذات البروج: ذات النجوم العظيمة'
      - 'اليوم الموعود: يوم القيامة'
      - 'شاهد: من يشهد على الآخرين'
      - 'مشهود: من يشهد عليه الآخرون'
      - 'قتل أصحاب الأخدود: لعن الذين ألقوا المؤمنين في حفرة النار'
      - 'نقموا: عابوا'
      - 'فتنوا: أحرقوا وقتلوا'
      - 'بطش ربك: انتقامه'
      - 'يبدئ: يبدأ الخلق'
      - 'يعيد: يبعث الخلق بعد الموت'
      - 'الودود: المحب لعباده الصالحين والمحبوب عندهم'
    facts:
      - A tyrant king made believers choose between their faith and a trench of fire, and they kept their faith. Hadith of the infant who spoke, «يا أمه، اصبري فإنك على الحق» (مسلم).
      - Persecutors who do not repent face Hell and believers have gardens. God is forgiving, loving and all-powerful, and preserves the Quran. A Muslim swears only by God.
      - The lessons are steadfastness, repentance and recompense in kind.
  - id: 1-3
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الانفطار
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Name its themes
    range: الانفطار 1-19
    vocabulary:
      - 'انفطرت: انشقت'
      - 'انتثرت: تساقطت'
      - 'فجرت: فتح بعضها على بعض'
      - 'بعثرت: قلب ترابها وبعث موتاها'
      - 'فسواك فعدلك: جعلك سوي الخلقة متناسق الأعضاء'
      - 'تكذبون بالدين: تكذبون بالجزاء'
      - 'الأبرار: المؤمنون الصادقون'
      - 'نعيم: جنة'
      - 'جحيم: نار محرقة'
      - 'وما هم عنها بغائبين: ما هم بخارجين منها'
    facts:
      - It is Makkan, meaning revealed before the Hijrah. On the Last Day the sky splits, stars scatter, seas merge and the dead rise.
      - The denier is reminded of God's gifts. Angels record every deed; the righteous enter Paradise and the wicked the Fire; nobody can help another, and all command is God's.
    inferred: The verse range, whose numbers the source loses.
  - id: 1-4
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة العاديات
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Match verses to their meanings
    range: العاديات 1-11
    vocabulary:
      - 'العاديات: الخيل المسرعة في المعركة'
      - 'ضبحا: صوت أنفاسها'
      - 'الموريات قدحا: التي تخرج الشرر بحوافرها'
      - 'المغيرات صبحا: التي تغير وقت الصبح'
      - 'فأثرن به نقعا: هيجن الغبار'
      - 'فوسطن به جمعا: توسطن صفوف الأعداء'
      - 'كنود: جحود لنعم ربه'
      - 'بعثر: أخرج ونثر'
      - 'حصل ما في الصدور: استخرج ما خفي من خير أو شر'
    facts:
      - God swears by horses that people are ungrateful and love wealth (الخير) intensely; the believer trains himself to give and thank. God knows all and will raise the dead for reckoning.
      - Hadith on horses, «الخيل معقود في نواصيها الخير» (الشيخان). The saying on teaching swimming, archery and riding is given as Umar's, not as a hadith.
  - id: 2-1
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الإيمان بأسماء الله وصفاته
    kind: lesson
    skills:
      - Give names and attributes of God and their two sources
      - Give the ruling and effects of believing in them
    vocabulary:
      - الأسماء الحسنى
      - الصفات
      - الوحدانية
      - الإرادة
      - القدرة
      - 'أحصاها: آمن بها وحفظها وتفكر في معانيها'
    facts:
      - They are known from the Quran and authentic Sunnah, and belief in them is obligatory. They are perfect and unlike creatures' (الشورى 11).
      - Attributes include oneness, will, power, hearing, sight and dominion. The greatest name is الله (الإسراء 110); pupils find others in الحشر 23-24.
      - Hadith on 99 names, «إن لله تسعة وتسعين اسما» (البخاري، ومسلم); He has more that we do not know. Hadith on gentleness, «إن الله رفيق يحب الرفق» (البخاري), and beauty, «إن الله جميل يحب الجمال» (مسلم).
      - Belief brings love of God, closeness, calm, humility and imitating generosity and pardon.
  - id: 2-2
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الله الخالق المالك
    kind: lesson
    skills:
      - Explain the names الخالق and المالك
      - Give evidence of them and our duty
    vocabulary:
      - الخالق
      - المالك
      - التفكر
    facts:
      - God brought everything into being, owns and directs it, and alone deserves worship (غافر 62, آل عمران 26, ق 6, السجدة 7).
      - The order of earth, sky and stars points to Him. We must reflect on it, as the Prophet ﷺ did in Hira.
  - id: 2-3
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الله الرزاق الكريم
    kind: lesson
    skills:
      - Define provision
      - Tell التوكل from التواكل
      - Give the effects of believing that God provides
    vocabulary:
      - 'الرزاق: يهب الرزق'
      - 'الكريم: يعطي دون أن يسأل'
      - الرزق
      - التوكل
      - التواكل
    facts:
      - Provision is all that benefits a creature, such as money, strength, health, food and children. God provides for every creature, believer or not (هود 6, الذاريات 58).
      - التوكل is using the means while relying on God (الملك 15); التواكل is relying without effort.
      - The belief leads to work and generosity and removes miserliness and worry.
  - id: 3-1
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: الشجاعة
    kind: lesson
    skills:
      - Say the hadith from memory and introduce its narrator
      - Define courage
      - Give examples of it
    vocabulary:
      - الشجاعة
      - التهور
      - 'نلوذ: نحتمي'
      - 'بأسا: شجاعة وقوة'
    facts:
      - Hadith to memorize, on the Prophet's ﷺ courage, «لقد رأيتنا يوم بدر ونحن نلوذ برسول الله» (أحمد). Its narrator Ali, his cousin, Fatimah's husband and the last Rightly Guided caliph, was martyred in 40 AH.
      - Courage is boldness and firmness in what is right, above all in jihad and speaking the truth.
      - He stood firm at Uhud with Hamzah, Talhah, Umm Umarah, Sad and others, and at Hunayn. Talhah's hand was paralysed defending him.
      - Further hadith on this, «كنا إذا احمر البأس» (أحمد), «ارم سعد فداك أبي وأمي» (البخاري) and «الآن حمي الوطيس» (البخاري، ومسلم).
      - The book adds Palestinians' courage in deed and word, and the boy Abdullah ibn az-Zubayr, who did not run from Umar because he had done no wrong.
  - id: 3-2
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: الصدق
    kind: lesson
    skills:
      - Say the hadith from memory and introduce its narrator
      - Give its words' meanings
      - Compare truthfulness and lying
    vocabulary:
      - 'عليكم بالصدق: الزموه'
      - 'يهدي: يؤدي'
      - 'البر: كثرة الطاعة والعمل الصالح'
      - 'يتحرى الصدق: يلازمه'
      - 'إياكم والكذب: اجتنبوه'
      - 'الفجور: الخروج عن الطاعة'
    facts:
      - Hadith to memorize, «عليكم بالصدق فإن الصدق يهدي إلى البر» (متفق عليه). Truth leads to righteousness and Paradise, lying to wickedness and the Fire.
      - Its narrator Abdullah ibn Masud was the sixth Muslim and the first to recite Quran openly in Makkah; he died in Madinah in 32 AH.
      - Truth is speech that matches reality (التوبة 119, المائدة 119) and gives calm, courage and trust. Lying leads to sin, hatred and punishment.
  - id: 3-3
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: الصديق الصالح
    kind: lesson
    skills:
      - Say the hadith from memory
      - Explain its two comparisons
      - Choose a good friend
    vocabulary:
      - 'الجليس: من تكثر الجلوس معه'
      - 'يحذيك: يعطيك'
      - 'تبتاع منه: تشتري منه'
      - 'المسك: عطر طيب الرائحة'
      - 'الكير: أداة لنفخ الهواء على النار'
    facts:
      - Hadith to memorize, on companions, «مثل الجليس الصالح والسوء» (البخاري).
      - A good friend, like a musk seller, always benefits by reminder, advice and example. A bad one, like a bellows blower, harms faith, character and reputation.
      - Choose one who keeps up worship, is truthful, trustworthy and discreet, and avoids sin. Bad company ends in enmity and regret (الزخرف 67, الفرقان 28-29).
      - Hadith on company, «لا تصاحب إلا مؤمنا» (الترمذي، وابن حبان) and «المرء مع من أحب» (متفق عليه).
  - id: 4-1
    unit: 4
    unitTitle: السيرة النبوية
    title: مراحل حياة النبي صلى الله عليه وسلم (من المولد حتى خروجه إلى الطائف)
    kind: lesson
    skills:
      - Order the stages of the Prophet's ﷺ life up to Taif
    vocabulary:
      - النسب
      - الكفالة
      - الصادق الأمين
      - البعثة
    facts:
      - A discussion lesson that lists topics without a text. They are lineage and birth, the care of his grandfather and uncle, his qualities, herding, the trade journey to the Levant, marriage to Khadijah and their children, the mission and persecution, the two emigrations to Abyssinia, and Taif, about 85 km from Makkah.
      - Questions ask who named him, his childhood work, his title before the mission and his first wife.
  - id: 4-2
    unit: 4
    unitTitle: السيرة النبوية
    title: عام الحزن
    kind: lesson
    skills:
      - Explain the year's name
      - Compare the support of Abu Talib and Khadijah
    vocabulary:
      - عام الحزن
      - السند الخارجي
      - السند الداخلي
    facts:
      - In year 10 of the mission, after the boycott, Abu Talib died and soon afterwards Khadijah.
      - Abu Talib, his outer support, raised and protected him; the book says that he died an unbeliever, which deepened the grief. Report, «والله ما نالت مني قريش شيئا أكرهه» (ابن إسحاق).
      - Khadijah, his inner support, believed first, comforted him and gave her wealth. Hadith in her praise, «ما أبدلني الله خيرا منها» (أحمد).
      - He continued his call, and God consoled him with the night journey.
  - id: 4-3
    unit: 4
    unitTitle: السيرة النبوية
    title: معجزة الإسراء والمعراج
    kind: lesson
    skills:
      - Define الإسراء and المعراج
      - Order the journey
      - Draw its lessons
    vocabulary:
      - الإسراء
      - المعراج
      - البراق
      - حائط البراق
      - سدرة المنتهى
    facts:
      - الإسراء is his night journey with Jibril on al-Buraq from the Sacred Mosque to al-Aqsa (الإسراء 1), after the Year of Sorrow. He tied it at the western wall, حائط البراق, which is part of al-Aqsa.
      - He led the prophets in prayer, showing that Islam is their common and final message.
      - المعراج is his ascent from al-Aqsa to the heavens, where he saw Paradise, the Fire, angels and prophets, and the five prayers were ordained.
      - He returned that night. Quraysh denied it although he described Jerusalem; Abu Bakr believed and was named الصديق.
      - It shows God's power, the rank of the Prophet ﷺ, prayer and Jerusalem, and the bond between the two mosques.
  - id: 4-4
    unit: 4
    unitTitle: السيرة النبوية
    title: عرض الدعوة إلى الله في المواسم
    kind: lesson
    skills:
      - Say why and how the Prophet ﷺ approached the tribes
      - Describe the opposition and the result
    vocabulary:
      - المواسم
      - القبائل
      - الخزرج
    facts:
      - Seeking believers and a safe place, he met tribes that came for pilgrimage and trade, including بنو عامر, فزارة, بنو حنيفة, كندة and كلب.
      - Quraysh warned them off, and Abu Lahab followed him calling him a liar. He went by night, visited their camps and took Abu Bakr and Ali.
      - In year 11 of the mission six men of the Khazraj believed and took Islam to Yathrib. They were أسعد بن زرارة, عوف بن الحارث, رافع بن مالك, قطبة بن عامر, عقبة بن عامر and جابر بن عبد الله.
      - The lessons are perseverance, wisdom and using public gatherings.
  - id: 5-1
    unit: 5
    unitTitle: الفقه الإسلامي
    title: تذكير بأحكام الوضوء والتيمم
    kind: lesson
    skills:
      - Order ablution and tayammum
      - Tell obligatory from sunnah acts of ablution
      - Say why tayammum is allowed and what ends it
    vocabulary:
      - فرائض الوضوء
      - سنن الوضوء
      - مبطلات الوضوء
      - التيمم
      - الأعذار المبيحة
    facts:
      - A practical lesson; the teacher supplies the lists of obligatory acts, sunnahs and invalidators. Ablution is a condition of prayer. المائدة 6 names face, arms, head and feet; a question treats rinsing the mouth as sunnah.
      - The checklist is hands, mouth, nose, face, right arm and left arm three times each; head and ears once; right foot and left foot three times.
      - Tayammum is intention and basmalah, one strike on clean earth for the face and a second for the hands (or, in another form, to the elbows). The grade 4 book teaches one strike.
      - It exists to make things easy and ends when water is found.
      - Hadith for after ablution, «أشهد أن لا إله إلا الله وحده لا شريك له» (مسلم، والترمذي).
  - id: 5-2
    unit: 5
    unitTitle: الفقه الإسلامي
    title: الصلوات المسنونة
    kind: lesson
    skills:
      - Give the رواتب of each prayer
      - Match sunnah prayers to their times and occasions
    vocabulary:
      - السنن الرواتب
      - سنة الوضوء
      - تحية المسجد
      - الضحى
      - التراويح
      - التهجد
      - الوتر
      - الاستسقاء
      - الكسوف
      - الخسوف
    facts:
      - The رواتب are two before Fajr, two or four before Dhuhr, and two after each of Dhuhr, Maghrib and Isha. Hadith of Umm Habibah on twelve rakahs, «ما من عبد مسلم يصلي لله كل يوم» (مسلم).
      - Two rakahs follow ablution, «ما من أحد يتوضأ فيحسن الوضوء» (مسلم), and two greet the mosque before sitting.
      - Duha runs from shortly after sunrise to before Dhuhr, «كان رسول الله يصلي الضحى أربعا» (مسلم).
      - Tarawih is prayed in pairs on Ramadan nights, «من قام رمضان» (متفق عليه). Tahajjud is best in the night's last third (الفرقان 64). Witr is an odd number, 1 to 11, between Isha and dawn.
      - The Eid, rain and eclipse prayers each have two rakahs in congregation.
      - Hadith qudsi on voluntary worship, «وما يزال عبدي يتقرب إلي بالنوافل» (البخاري).
  - id: 5-3
    unit: 5
    unitTitle: الفقه الإسلامي
    title: فضل الزكاة والصدقة
    kind: lesson
    skills:
      - Tell zakat from charity
      - Give the wisdom of zakat and the merits of charity
    vocabulary:
      - الزكاة
      - الصدقة
      - التكافل الاجتماعي
      - اليد العليا
    facts:
      - Zakat is a set amount that the rich must give to specified groups, for God. It is a pillar, ordained in 2 AH; the book counts 82 verses that pair it with prayer (النور 56).
      - It cleanses the giver of greed and the poor of envy, blesses wealth, builds affection and solidarity and wins mercy (الأعراف 156). Hadith, «دلني على عمل إذا عملته دخلت الجنة» (البخاري).
      - Charity is voluntary and recommended, and its reward is multiplied (البقرة 261). One's family comes first, and the best gift leaves the giver independent.
      - Hadith on giving, «اليد العليا خير من اليد السفلى» (البخاري) and «ما من يوم يصبح العباد فيه» (مسلم).
  - id: 6-1
    unit: 6
    unitTitle: الفكر الإسلامي
    title: مكانة المسجد الأقصى والقدس وفلسطين
    kind: lesson
    skills:
      - Name the merits of Palestine and al-Aqsa
      - Say what al-Aqsa includes
      - Recite الإسراء 1
      - Name our duty
    vocabulary:
      - المسجد الأقصى
      - الجامع القبلي
      - قبة الصخرة
      - المصلى المرواني
      - المسجد الإبراهيمي
      - أرض المحشر والمنشر
      - 'لأواء: شدة وضيق معيشة'
    facts:
      - Palestine is blessed (الإسراء 1, الأنبياء 71). Isa was born there, Ibrahim lived and is buried there, and so are the companions Ubadah and Shaddad.
      - Al-Aqsa is the wall and everything inside it, 144 dunums. It is the place of the night journey, and prayer in it is multiplied.
      - It is the second mosque on earth, by forty years, «أي مسجد وضع في الأرض أول» (البخاري); the first qiblah, until 16 months after the Hijrah, «كان رسول الله يصلي وهو بمكة نحو بيت المقدس» (أحمد); and the third to which one travels, «لا تشد الرحال» (البخاري).
      - Hadith on Jerusalem, «أرض المحشر والمنشر» (ابن ماجه), «عليك ببيت المقدس» (أحمد) and «لا تزال طائفة من أمتي» (أحمد).
      - The dangers named are settlement, excavations and barring worshippers. Our duty is to visit and protect it, as Umar and Salah ad-Din did.
  - id: 6-2
    unit: 6
    unitTitle: الفكر الإسلامي
    title: وحدة المجتمع الإسلامي وتماسكه
    kind: lesson
    skills:
      - Name the three foundations of unity
      - Give its forms and effects
    vocabulary:
      - وحدة العقيدة
      - وحدة العبادات والشرائع
      - وحدة الهدف
      - المؤاخاة
      - التماسك
    facts:
      - The Arabs were warring tribes until the Prophet ﷺ founded the first Islamic society in Madinah. Unity is Muslims gathering on Islam's way in one state (آل عمران 103).
      - It rests on one creed (الأنبياء 92), one worship and law, and one aim. It shows in brotherhood (الحجرات 10), hajj, Friday, congregational and Eid prayers, Ramadan and zakat.
      - It brings strength, justice and security, and division brings failure (الأنفال 46). Hadith of the one body, «مثل المؤمنين في توادهم» (أحمد).
      - Al-Muhallab ibn Abi Sufrah's seven sons could not break their spears when bundled.
  - id: 6-3
    unit: 6
    unitTitle: الفكر الإسلامي
    title: الإسلام وكرامة الإنسان
    kind: lesson
    skills:
      - Define human dignity
      - Name the ways in which God honoured people
      - Judge situations by it
    vocabulary:
      - الكرامة الإنسانية
      - التسخير
      - الاستخلاف
      - التقوى
      - العتق
      - الخصوصية
    facts:
      - God honoured people with reason and speech (الإسراء 70), the best form (التين 4), a universe at their service (لقمان 20) and stewardship, and ranks them by piety (الحجرات 13).
      - Everyone has rights to life, food, clothing, movement, education, work, freedom and lawful expression; violating them is a crime.
      - Dignity covers rich and poor, living and dead, and privacy at home and online (النور 27).
