sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/01/islamic-p1.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الله تعالى ربي
    title: أبدأ باسم الله
    kind: lesson
    skills:
      - Say باسم الله before doing something
      - Choose the situations in which it is said
    vocabulary:
      - باسم الله
      - أسمي الله
    facts:
      - I name God at the start of every action, such as eating, leaving home, entering class, and opening my bag or book. The lesson is taught through pictures.
  - id: 1-2
    unit: 1
    unitTitle: الله تعالى ربي
    title: أقرأ القرآن الكريم
    kind: lesson
    skills:
      - Recognize the Quran as God's word
      - Choose the manners of reading and listening to it
    vocabulary:
      - القرآن الكريم
      - التلاوة
      - الخشوع
      - أعوذ بالله من الشيطان الرجيم
      - بسم الله الرحمن الرحيم
    facts:
      - The Quran is God's book and word. I begin by seeking refuge and then saying the basmalah, read humbly and listen politely.
  - id: 1-3
    unit: 1
    unitTitle: الله تعالى ربي
    title: سورة الفاتحة
    kind: lesson
    skills:
      - Recite the surah from memory
      - Match its phrases to their meanings
      - Name God's attributes in it
    range: الفاتحة 1-7
    vocabulary:
      - 'يوم الدين: يوم الحساب'
      - 'نستعين: نطلب العون'
      - 'الصراط المستقيم: الطريق الصحيح'
      - 'المغضوب عليهم والضالين: ابتعدوا عن الطريق الصحيح'
    facts:
      - God is Lord of all creatures, the Most Merciful and Master of the Day of Judgment.
      - We praise Him for His blessings, worship Him, and ask His help and guidance. Pupils give examples of mercy among creatures.
  - id: 1-4
    unit: 1
    unitTitle: الله تعالى ربي
    title: أحب خالقي
    kind: lesson
    skills:
      - Say who created us
      - Match body parts to their use
      - Thank God for His blessings
    vocabulary:
      - الخالق
      - مخلوقات
      - النعم
      - الحمد لله
    facts:
      - God created me, with eyes to see, ears to hear, a tongue to taste, hands to hold and feet to walk.
      - Pupils imagine lacking a tongue or nose, pick out God's creatures and say الحمد لله.
  - id: 1-5
    unit: 1
    unitTitle: الله تعالى ربي
    title: سورة الإخلاص
    kind: short
    skills:
      - Recite the surah from memory
      - Say what it teaches about God
    range: الإخلاص 1-4
    vocabulary:
      - الواحد
      - الأحد
      - الصمد
    facts:
      - God is one, with no partner, no child and nothing like Him; we worship and call on Him alone. The book has no glossary here.
  - id: 2-1
    unit: 2
    unitTitle: رسولنا الحبيب
    title: اسم الرسول ﷺ ونسبه
    kind: lesson
    skills:
      - Name the Prophet ﷺ
      - Match his relatives to their names
    vocabulary:
      - محمد ﷺ
      - عبد الله
      - آمنة
      - عبد المطلب
      - أبو طالب
      - النسب
    facts:
      - His father is Abdullah, his mother Aminah, his grandfather Abd al-Muttalib and his uncle Abu Talib.
      - God chose him to guide all people. We love him and say صلى الله عليه وسلم.
  - id: 2-2
    unit: 2
    unitTitle: رسولنا الحبيب
    title: مولد الرسول ﷺ
    kind: lesson
    skills:
      - Say where and when the Prophet ﷺ was born
    vocabulary:
      - المولد النبوي
      - مكة
      - عام الفيل
    facts:
      - He was born to Aminah in Makkah in the Year of the Elephant. A question asks who cared for him after his mother died.
      - The birth story and its wonders are in a video and pictures; the book prints no narrative.
  - id: 2-3
    unit: 2
    unitTitle: رسولنا الحبيب
    title: سورة الفيل
    kind: lesson
    skills:
      - Recite the surah from memory
      - Retell the story of the elephant
    range: الفيل 1-5
    vocabulary:
      - أصحاب الفيل
      - أبرهة الأشرم
      - الكعبة المشرفة
    facts:
      - Abrahah's army came to destroy the Kaaba, and God sent birds against it.
      - God protects His House, to which Muslims make pilgrimage. Pupils find its direction. The book has no glossary here.
  - id: 3-1
    unit: 3
    unitTitle: ديني أخلاقي
    title: أسرتي (أمي، وأبي، وأختي، وأخي)
    kind: lesson
    skills:
      - Name the members of a family
      - Choose my duties toward them
    vocabulary:
      - أسرتي
      - أمي
      - أبي
      - أختي
      - أخي
      - أطيع
    facts:
      - I love my family, obey and respect my parents and help at home. My mother carried me, and both parents care for us.
  - id: 3-2
    unit: 3
    unitTitle: ديني أخلاقي
    title: مدرستي
    kind: lesson
    skills:
      - Say what I do at school
      - Choose right behaviour there
    vocabulary:
      - مدرستي
      - المعلم
      - المعلمة
      - مرافق المدرسة
    facts:
      - At school I read, write, draw, play and recite Quran. I respect my teachers and look after the school and my homeland.
      - Verse asking for more knowledge, طه 114.
  - id: 3-3
    unit: 3
    unitTitle: ديني أخلاقي
    title: أحب الرياضة
    kind: lesson
    skills:
      - Say the hadith from memory
      - Tell useful from dangerous games
    vocabulary:
      - الرياضة
      - المؤمن القوي
      - ألعاب مفيدة
      - ألعاب خطرة
    facts:
      - Sport is good for us; some games are useful and some dangerous.
      - Hadith on the strong believer, «المؤمن القوي خير وأحب إلى الله» (مسلم).
  - id: 4-1
    unit: 4
    unitTitle: ديني حياتي
    title: حب الناس
    kind: lesson
    skills:
      - Repeat the hadith
      - Choose behaviour that shows love for people
    vocabulary:
      - حب الناس
      - الإيمان
      - الإيذاء
    facts:
      - Loving people is part of faith. I wish friends and neighbours what I wish for myself, help them and avoid hurting them.
      - Hadith on loving for others, «لا يؤمن أحدكم حتى يحب لأخيه» (البخاري، ومسلم).
  - id: 4-2
    unit: 4
    unitTitle: ديني حياتي
    title: ما أجمل الكون!
    kind: lesson
    skills:
      - Pick out God's creatures
      - Say where animals live
      - Say سبحان الله
    vocabulary:
      - الكون
      - الخالق
      - سبحان الله
    facts:
      - God created everything, including plants, animals, birds and the sea. Pupils say where the elephant, camel and fish live.
  - id: 4-3
    unit: 4
    unitTitle: ديني حياتي
    title: سورة الناس
    kind: lesson
    skills:
      - Recite the surah from memory
      - Tell deeds that please God from Satan's promptings
    range: الناس 1-6
    vocabulary:
      - رب الناس
      - ملك الناس
      - إله الناس
      - وسوسة الشيطان
      - أستعيذ
    facts:
      - God is people's Lord, King and God, and owns everything.
      - I seek His refuge when tempted to annoy classmates, litter or damage the school. The book has no glossary here.
