sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/03/islamic-p1.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: أركان الإيمان
    title: أنا أتذكر
    kind: lesson
    skills:
      - Recall the Prophet's ﷺ early life
      - Order the adhan, ablution and prayer
      - Recite al-Kawthar
      - Give five names of God
    vocabulary:
      - الوضوء
      - الصلاة
      - الأذان
      - أسماء الله الحسنى
      - الاعتماد على النفس
    facts:
      - Activities recall grade 2, with no new text. They cover Abu Talib's care, marriage to Khadijah at 25, rejecting idols, revelation at 40, the Dhuhr prayer and self-reliance.
  - id: 1-2
    unit: 1
    unitTitle: أركان الإيمان
    title: الإيمان بالله تعالى
    kind: lesson
    skills:
      - Define belief in God
      - Give signs that He creates and directs everything
    vocabulary:
      - الإيمان بالله
      - أركان الإيمان
      - خالق
      - مسير
    facts:
      - It is the first pillar of faith, the heart's conviction that God exists and creates and directs all that is in the universe (الإخلاص 1-4). I worship Him alone.
      - The signs are what plants and animals produce from their food, fruits that differ in taste, colour and shape, and planets that do not collide.
  - id: 1-3
    unit: 1
    unitTitle: أركان الإيمان
    title: الإيمان بالرسل والكتب السماوية
    kind: lesson
    skills:
      - Match scriptures to messengers
      - Give the messengers' task
      - Name some of them
    vocabulary:
      - الرسل
      - الصحف
      - التوراة
      - الزبور
      - الإنجيل
      - القرآن الكريم
      - خاتم الرسل
    facts:
      - Messengers carried God's message and called to worship Him alone; the book says that each had a scripture. The Quran names only some, such as Nuh, Ibrahim, Ismail, Ishaq, Musa, Dawud and Isa.
      - The Scrolls were given to Ibrahim and Musa, the Torah to Musa, the Zabur to Dawud, the Injil to Isa and the Quran to Muhammad ﷺ.
      - He is the last messenger, and the Quran the last book and the only one that God promised to preserve.
  - id: 1-4
    unit: 1
    unitTitle: أركان الإيمان
    title: الإيمان بالملائكة واليوم الآخر
    kind: lesson
    skills:
      - Match four angels to their tasks
      - Say what happens on the Last Day and why
      - Say the hadith from memory
    vocabulary:
      - الملائكة
      - اليوم الآخر
      - الغيب
      - جبريل
      - ميكائيل
      - إسرافيل
      - مالك
    facts:
      - Both belong to the unseen. Angels are of light and never disobey. Jibril brings revelation, Mikail has the clouds, Israfil blows the trumpet and Malik keeps the Fire.
      - On the Last Day life ends and people are raised and judged, for Paradise or the Fire; a wrongdoer who escaped in this life will not escape then.
      - Hadith to memorize, on the six pillars of faith, «أن تؤمن بالله وملائكته وكتبه ورسله» (no collection named).
  - id: 2-1
    unit: 2
    unitTitle: السيرة النبوية
    title: سورة الضحى (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Say why they were revealed
    range: الضحى 1-5
    vocabulary:
      - 'الضحى: وقت ارتفاع الشمس بعد إشراقها'
      - 'سجى: سكن وهدأ'
      - 'ودعك: تركك'
      - 'قلى: كرهك أو أبغضك'
    facts:
      - Revelation paused, and the polytheists said that God had left His Prophet ﷺ; the verses refuted them.
      - God swears by the forenoon and the night that He cares for him and will satisfy him. The next life's lasting bliss is better than this one's.
    inferred: The verse range, whose numbers the source loses.
  - id: 2-2
    unit: 2
    unitTitle: السيرة النبوية
    title: سورة الضحى (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Name three favours and three duties
    range: الضحى 6-11
    vocabulary:
      - 'ضالا: حائرا'
      - 'عائلا: فقيرا'
      - 'تقهر: تحتقر'
      - 'تنهر: تزجر'
      - 'فحدث: فأظهر نعم الله عليك'
    facts:
      - In verses 6-8 God sheltered the Prophet ﷺ as an orphan, guided him and enriched him.
      - Verses 9-11 teach kindness to orphans, giving to one who asks or refusing gently, and thanking God.
  - id: 2-3
    unit: 2
    unitTitle: السيرة النبوية
    title: دعوة الرسول ﷺ (الدعوة السرية)
    kind: lesson
    skills:
      - Say why, where and for how long the call was secret
      - Name those called first
    vocabulary:
      - الدعوة السرية
      - دار الأرقم بن أبي الأرقم
      - شعاب مكة
    facts:
      - After Hira, God ordered the Prophet ﷺ to call people (المدثر 1-2). For three years he did so secretly, to be safe from Quraysh.
      - He began with his household and friends, Khadijah, Abu Bakr, Ali and Zayd ibn Harithah. He taught them in al-Arqam's house, and they prayed in Makkah's ravines.
    inferred: The verse numbers of المدثر 1-2, identified from context.
  - id: 2-4
    unit: 2
    unitTitle: السيرة النبوية
    title: أوائل المؤمنين (خديجة وأبو بكر وعلي)
    kind: lesson
    skills:
      - Name the first woman, man and boy to believe
      - Give each one's tie to the Prophet ﷺ and role
    vocabulary:
      - خديجة بنت خويلد
      - أبو بكر الصديق
      - علي بن أبي طالب
      - الصحابة
    facts:
      - His wife Khadijah was the first woman; she supported him with her wealth and comforted him.
      - His closest friend Abu Bakr, a merchant of fine character, was the first man and did not hesitate.
      - His cousin Ali, raised in his house, was the first boy, at ten. We love and follow them.
  - id: 3-1
    unit: 3
    unitTitle: الصلاة
    title: الأذان والإقامة
    kind: lesson
    skills:
      - Order the adhan and the iqamah
      - Tell them apart
      - Give their words' meanings
    vocabulary:
      - الأذان
      - الإقامة
      - 'الله أكبر: الله أكبر من كل شيء'
      - 'أشهد: أعلم وأؤمن'
      - 'حي: أقبل وأسرع'
      - 'الفلاح: الفوز بخيري الدنيا والآخرة'
    facts:
      - The adhan announces a prayer's time in set words, five times a day. At dawn الصلاة خير من النوم is said twice after the second حي على الفلاح.
      - The iqamah comes shortly afterwards and starts an obligatory prayer, alone or in congregation.
      - It has الله أكبر twice; each testimony, حي على الصلاة and حي على الفلاح once; قد قامت الصلاة twice; الله أكبر twice; and لا إله إلا الله once.
  - id: 3-2
    unit: 3
    unitTitle: الصلاة
    title: آداب الاستماع إلى الأذان
    kind: lesson
    skills:
      - Answer each phrase of the adhan
      - Say the hadith and the supplication from memory
    vocabulary:
      - الترديد خلف المؤذن
      - لا حول ولا قوة إلا بالله
      - الوسيلة
      - الفضيلة
    facts:
      - It is a recommended sunnah to repeat the muezzin's words, but to answer both حي phrases with لا حول ولا قوة إلا بالله; then to bless the Prophet ﷺ and supplicate.
      - Hadith to memorize, «إذا سمعتم المؤذن فقولوا مثل ما يقول» (مسلم). Hadith of the supplication, «اللهم رب هذه الدعوة التامة» (البخاري).
  - id: 3-3
    unit: 3
    unitTitle: الصلاة
    title: فضل الصلاة
    kind: lesson
    skills:
      - Say where and when prayer was ordained
      - Name its merits
      - Explain the river comparison
    vocabulary:
      - الإسراء والمعراج
      - الخطايا
      - 'درنه: وسخه'
    facts:
      - Prayer is the second pillar and the link with God, ordained in heaven on the night journey.
      - It calms the soul, plants love of good and restrains from evil (العنكبوت 45), and brings God's pleasure, forgiveness and Paradise (المعارج 34-35).
      - Hadith likening it to bathing five times a day, «أرأيتم لو أن نهرا بباب أحدكم» (متفق عليه).
    inferred: The verse numbers of العنكبوت 45; المعارج 34-35, identified from context.
  - id: 4-1
    unit: 4
    unitTitle: من أسماء الله الحسنى
    title: الله السميع
    kind: lesson
    skills:
      - Explain the name السميع
      - Say how it affects my speech
    vocabulary:
      - السميع
      - السر
      - العلن
      - حديث النفس
    facts:
      - God hears every sound and movement, secret or open, even inner thoughts and what stirs in the dark and the deep sea.
      - His hearing is unlimited and unlike ours (الشورى 11), so I say and do only good.
    inferred: The verse numbers of الشورى 11, identified from context.
  - id: 4-2
    unit: 4
    unitTitle: من أسماء الله الحسنى
    title: الله الحافظ
    kind: lesson
    skills:
      - Explain the name الحافظ
      - Name signs of God's protection
    vocabulary:
      - الحافظ
      - الحفيظ
    facts:
      - Both names mean protecting from harm and keeping the believer firm. يوسف 64 is memorized.
      - God feeds creatures and their young, appoints guardian angels, keeps the record of deeds, holds heaven and earth steady, preserves the Quran and protects His messengers.
    inferred: The verse numbers of يوسف 64, identified from context.
  - id: 5-1
    unit: 5
    unitTitle: جزاء أعمالنا
    title: سورة الزلزلة (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Name scenes of the Last Day
    range: الزلزلة 1-5
    vocabulary:
      - 'زلزلت: رجت واضطربت'
      - 'أثقالها: ما في بطن الأرض'
      - 'ما لها: ماذا حدث لها'
      - 'تحدث: تخبر'
      - 'أوحى لها: أمرها بأن تخبر بما عمل عليها'
    facts:
      - At God's command the earth shakes, people are astonished and afraid, and it testifies to their deeds.
    inferred: The verse range, whose numbers the source loses.
  - id: 5-2
    unit: 5
    unitTitle: جزاء أعمالنا
    title: سورة الزلزلة (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Sort good and bad deeds
    range: الزلزلة 6-8
    vocabulary:
      - 'يصدر: يخرج'
      - 'أشتاتا: متفرقين'
      - 'مثقال ذرة: وزن شيء صغير لا يرى بالعين'
      - البعث
      - الحساب
    facts:
      - Everyone leaves the grave in scattered groups and is shown even the smallest deed, which is God's perfect justice.
      - A believer does good however small and avoids evil however little.
    inferred: The verse range, whose numbers the source loses.
  - id: 5-3
    unit: 5
    unitTitle: جزاء أعمالنا
    title: الكلمة الطيبة
    kind: lesson
    skills:
      - Give examples of the good word
      - Name its fruits
    vocabulary:
      - 'الكلمة الطيبة: القول المفيد النافع'
      - الشجرة الطيبة
    facts:
      - God likens it to a good tree (إبراهيم 24). The best word is لا إله إلا الله.
      - Glorifying God, reading Quran, reconciling people, gentle advice and avoiding insult win God's love, unite hearts and count as charity.
      - Hadith, «الكلمة الطيبة صدقة» (البخاري، ومسلم).
    inferred: The verse numbers of إبراهيم 24, identified from context.
  - id: 6-1
    unit: 6
    unitTitle: نتلو القرآن الكريم
    title: 'التلاوة (1): سورة البلد'
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: البلد 1-20
    vocabulary:
      - 'البلد: مكة المكرمة'
      - 'وأنت حل: وأنت مقيم'
      - 'ووالد وما ولد: كل والد وكل مولود'
      - 'كبد: تعب'
      - 'أهلكت: أنفقت'
      - 'لبدا: كثيرا'
      - 'هديناه: أرشدناه'
      - 'النجدين: الطريقين'
      - 'اقتحم العقبة: اجتاز مشقة الآخرة'
      - 'فك رقبة: تحرير العبيد'
      - 'مسغبة: مجاعة'
      - 'يتيما ذا مقربة: اليتيم القريب'
      - 'ذا متربة: ذا حاجة'
      - 'أصحاب الميمنة: أهل الجنة'
      - 'بآياتنا: بآيات القرآن'
      - 'أصحاب المشأمة: أهل النار'
      - 'مؤصدة: مطبقة مغلقة'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses.
  - id: 6-2
    unit: 6
    unitTitle: نتلو القرآن الكريم
    title: 'التلاوة (2): سورة الشمس'
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: الشمس 1-15
    vocabulary:
      - 'تلاها: تبع الشمس بعد غروبها'
      - 'جلاها: أظهرها واضحة'
      - 'يغشاها: يغطي ضوءها'
      - 'وما بناها: بناء السماء المحكم'
      - 'طحاها: بسطها'
      - 'سواها: خلقها في أحسن صورة'
      - 'فألهمها: فبين لها'
      - 'فجورها: طريق الباطل'
      - 'تقواها: طريق الحق'
      - 'أفلح: فاز'
      - 'زكاها: طهرها من الذنوب'
      - 'خاب: خسر'
      - دساها
      - 'بطغواها: جاوزت الحد في العصيان'
      - 'انبعث: انطلق مسرعا'
      - 'رسول الله: صالح عليه السلام'
      - 'سقياها: شربها'
      - 'فعقروها: فقتلوا الناقة'
      - 'فدمدم: فدمر ديارهم وأهلكهم'
      - 'فسواها: سوى بينهم في العقوبة'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses. Of the gloss of دساها only the word الخطايا survives.
  - id: 6-3
    unit: 6
    unitTitle: نتلو القرآن الكريم
    title: 'التلاوة (3): سورة الهمزة'
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: الهمزة 1-9
    vocabulary:
      - 'ويل: عذاب شديد وهلاك'
      - 'همزة: مغتاب'
      - 'لمزة: من يسخر من غيره'
      - 'عدده: أكثر من عده لحرصه عليه'
      - 'أخلده: يضمن له البقاء'
      - 'لينبذن في الحطمة: ليطرحن في النار'
      - 'تطلع: تنفذ'
      - 'الأفئدة: القلوب'
      - 'مؤصدة: مطبقة مغلقة'
      - 'في عمد ممددة: لها عمد طويلة خلف الأبواب'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses.
