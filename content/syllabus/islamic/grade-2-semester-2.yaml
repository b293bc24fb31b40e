sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/02/islamic-p2.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
  - abdallah-mattour/Manhaji at b15c3cfbdb, Manhaji/docs/grade2-toc.md (titles and pages)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الله ربّنا
    title: الله القادر
    page: 4
    kind: lesson
    skills:
      - Recognize signs of God's power
      - Say سبحان الله on seeing His creation
    vocabulary:
      - القادر
      - أسماء الله الحسنى
      - سبحان الله
    facts:
      - القادر is one of God's names. Creation, such as the sun and the moon, shows His power; I glorify and thank Him.
      - Verse on God's power over everything, آل عمران 189.
    inferred: The verse numbers of آل عمران 189, identified from context.
  - id: 1-2
    unit: 1
    unitTitle: الله ربّنا
    title: الله البصير
    page: 6
    kind: lesson
    skills:
      - Explain the name البصير
      - Act well when nobody is watching
    vocabulary:
      - البصير
      - البصر
    facts:
      - God sees what we see and what we cannot, even a black ant on a dark night and the depths of the sea.
      - No creature's sight resembles His. Because He sees me, I do only good. Verse, الشورى 11.
  - id: 1-3
    unit: 1
    unitTitle: الله ربّنا
    title: سورة قريش
    page: 8
    kind: short
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Name its two blessings
    range: قريش 1-4
    vocabulary:
      - 'إيلاف: اعتياد'
      - 'رحلة: سفر'
      - 'البيت: الكعبة المشرفة'
    facts:
      - The surah names two blessings, food and safety. We thank God for them by worshipping Him alone.
  - id: 2-1
    unit: 2
    unitTitle: ندعو ربّنا ونعبده
    title: الأذان
    page: 14
    kind: lesson
    skills:
      - Say the adhan in order
      - Say what it announces and how to answer it
    vocabulary:
      - 'الأذان: الإعلام بدخول وقت الصلاة'
      - المؤذن
      - حي على الصلاة
      - حي على الفلاح
    facts:
      - It has الله أكبر four times, each testimony twice, حي على الصلاة twice, حي على الفلاح twice, الله أكبر twice and لا إله إلا الله once.
      - It is called five times a day and mentions two pillars, the testimonies and prayer. The answer to حي على الصلاة is لا حول ولا قوة إلا بالله.
      - Pupils are asked, without a printed answer, for the dawn adhan's extra phrase, what is said after the adhan and the first muezzin's name.
  - id: 2-2
    unit: 2
    unitTitle: ندعو ربّنا ونعبده
    title: دعاء الاستفتاح
    page: 17
    kind: lesson
    skills:
      - Say the opening supplication from memory
      - Say when it is said
    vocabulary:
      - دعاء الاستفتاح
      - تكبيرة الإحرام
      - 'جدك: عظمتك وسلطانك'
      - 'لا إله غيرك: لا معبود سواك'
    facts:
      - It is said silently, straight after the opening takbir.
      - Hadith with its wording, «سبحانك اللهم وبحمدك، وتبارك اسمك» (مسلم). Muslim 399 has it as Umar's words and without the و of وتبارك; the book's wording is Abu Dawud 775.
  - id: 2-3
    unit: 2
    unitTitle: ندعو ربّنا ونعبده
    title: التشهّد والصلاة الإبراهيمية
    page: 20
    kind: lesson
    skills:
      - Say the tashahhud and the Ibrahimi prayer from memory
      - Order and complete their phrases
    vocabulary:
      - التشهد
      - الصلاة الإبراهيمية
      - التسليم
    facts:
      - Both belong to every prayer and come last before the taslim.
      - Hadith of the tashahhud, «التحيات لله والصلوات والطيبات», ending with عبده ورسوله (البخاري).
      - Hadith of the Ibrahimi prayer, «اللهم صل على محمد وعلى آل محمد» (البخاري، ومسلم). Each of its two halves ends with إنك حميد مجيد. The book's second half has وآل إبراهيم where al-Bukhari 3370 has وعلى آل إبراهيم.
  - id: 2-4
    unit: 2
    unitTitle: ندعو ربّنا ونعبده
    title: سورة الماعون
    page: 22
    kind: lesson
    skills:
      - Recite the surah from memory and order its verses
      - Give its words' meanings
      - Say what it urges
    range: الماعون 1-7
    vocabulary:
      - 'يكذب بالدين: لا يؤمن باليوم الآخر'
      - 'يدع اليتيم: يعامله بقسوة'
      - 'ولا يحض: ولا يشجع'
      - 'فويل: عذاب شديد، واسم واد في جهنم'
      - 'عن صلاتهم ساهون: يؤخرونها عن وقتها'
      - 'يراءون: لا يخلصون العبادة لله'
      - 'الماعون: ما يحتاجه الناس من أدوات منزلية وغيرها'
    facts:
      - The surah urges care for orphans and the poor, prayer on time, sincerity and helping others.
      - Its cases are hearing the adhan while playing and lending a spare pen.
    inferred: Four glossary headwords, matched to their legible meanings.
  - id: 3-1
    unit: 3
    unitTitle: نعبد ربّنا
    title: الصلوات الخمس
    page: 29
    kind: lesson
    skills:
      - Name the five prayers in order
      - Give each one's number of rakahs
      - Name the merits of prayer
    vocabulary:
      - الفجر
      - الظهر
      - العصر
      - المغرب
      - العشاء
      - ركعة
    facts:
      - Fajr has 2 rakahs, Dhuhr 4, Asr 4, Maghrib 3 and Isha 4. Prayer is the second pillar.
      - Keeping it brings God's pleasure, forgiveness and Paradise. Ablution teaches cleanliness, and praying on time teaches organizing one's time.
  - id: 3-2
    unit: 3
    unitTitle: نعبد ربّنا
    title: صلاة الفجر
    page: 33
    kind: lesson
    skills:
      - Order the acts of the dawn prayer
      - Match each posture to its words
    vocabulary:
      - القبلة
      - النية
      - تكبيرة الإحرام
      - الركوع
      - السجود
      - التشهد
      - التسليم
      - سرا
      - جهرا
    facts:
      - Fajr has two rakahs. Face the qiblah and intend in the heart; say the opening takbir; say the opening supplication silently; recite al-Fatihah and some Quran aloud.
      - Bow, with سبحان ربي العظيم three times; rise, with سمع الله لمن حمده، ربنا لك الحمد; prostrate, with سبحان ربي الأعلى three times; sit up; prostrate again. The other moves are made with الله أكبر.
      - The second rakah is like the first. Then sit for the tashahhud and the Ibrahimi prayer, and say السلام عليكم ورحمة الله to the right and then the left.
  - id: 3-3
    unit: 3
    unitTitle: نعبد ربّنا
    title: صلاة الظهر والعصر والعشاء
    page: 37
    kind: lesson
    skills:
      - Order the acts of a four-rakah prayer
      - Name the postures in pictures
      - Tell silent from audible recitation
    vocabulary:
      - الظهر
      - العصر
      - العشاء
      - التشهد الأخير
      - سرا
      - جهرا
    facts:
      - Each has four rakahs. Dhuhr and Asr are recited silently; Isha is aloud in its first two rakahs.
      - After the second rakah one sits for the tashahhud alone. The third and fourth rakahs have only al-Fatihah.
      - The last sitting has the tashahhud, the Ibrahimi prayer and the taslim.
  - id: 3-4
    unit: 3
    unitTitle: نعبد ربّنا
    title: صلاة المغرب
    page: 42
    kind: lesson
    skills:
      - Order the acts of the sunset prayer
      - Compare it with the other prayers
    vocabulary:
      - المغرب
      - الجلوس الأول
      - الجلوس الأخير
    facts:
      - Maghrib has three rakahs. The first two are aloud and are followed by the first tashahhud; the third has only al-Fatihah and ends with the last sitting.
      - The tashahhud is said twice in every prayer but Fajr; the Ibrahimi prayer is said once in all of them.
  - id: 3-5
    unit: 3
    unitTitle: نعبد ربّنا
    title: في المسجد
    page: 45
    kind: lesson
    skills:
      - Order the steps of visiting a mosque
      - Judge behaviour in it
    vocabulary:
      - آداب المسجد
      - الخشوع
    facts:
      - Make ablution, put shoes in their place, enter with the supplication, remember God, read Quran and pray, and leave with the supplication.
      - Entering, «اللهم افتح لي أبواب رحمتك»; leaving, «اللهم إني أسألك من فضلك» (no collection named).
      - Keep it clean, sit humbly and read softly; do not shout or play with its lights and taps.
  - id: 4-1
    unit: 4
    unitTitle: نعتزّ بأخلاقنا
    title: الصدق
    page: 51
    kind: lesson
    skills:
      - Define truthfulness
      - Name its effects
    vocabulary:
      - 'الصدق: قول الحقيقة'
      - الكذب
      - الصادق
    facts:
      - Truthfulness brings God's love, people's love and a calm heart. It leads to Paradise, and lying to the Fire.
      - A Muslim is truthful even when joking. Pupils recall what Quraysh called the Prophet ﷺ. Verse, التوبة 119.
  - id: 4-2
    unit: 4
    unitTitle: نعتزّ بأخلاقنا
    title: الاعتماد على النفس
    page: 53
    kind: lesson
    skills:
      - Name things that I can do by myself
      - Judge everyday habits
    vocabulary:
      - الاعتماد على النفس
      - النظافة الشخصية
      - استثمار الإجازة
    facts:
      - Following the Prophet ﷺ, I rely on myself in personal cleanliness, helping my parents and using the summer holiday well.
      - Making my bed and helping with meals are right; putting off lessons and spending the holiday on electronic games are not.
  - id: 4-3
    unit: 4
    unitTitle: نعتزّ بأخلاقنا
    title: الاستئذان
    page: 55
    kind: lesson
    skills:
      - Order the steps of asking permission
      - Choose what to do when it is not given
    vocabulary:
      - 'الاستئذان: طلب الإذن بالدخول'
    facts:
      - Ring gently, at most three times; give your name when asked; greet if admitted, and otherwise leave without resentment. Permission is also asked in class.
      - Hadith on asking three times, «الاستئذان ثلاث» (مسلم).
  - id: 4-4
    unit: 4
    unitTitle: نعتزّ بأخلاقنا
    title: آداب الزيارة
    page: 58
    kind: lesson
    skills:
      - Name the manners of visiting
      - Name the manners of visiting the sick
    vocabulary:
      - آداب الزيارة
      - صلة الرحم
      - الأقارب
    facts:
      - Ring gently, greet, sit quietly, listen without interrupting, keep the visit short, ask leave before going and keep the house's secrets. Do not visit late at night.
      - For the sick, choose a good time, pray for recovery, recall the reward of patience and stay briefly. Aunts and uncles have a right to be visited.
      - Hadith on visiting for God's sake, «حقت محبتي على المتزاورين في» (ابن حبان). It is a hadith qudsi; only one public copy was found, so the lesson teaches its point without quoting it.
      - Hadith on kinship, «من كان يؤمن بالله واليوم الآخر فليصل رحمه» (البخاري).
  - id: 4-5
    unit: 4
    unitTitle: نعتزّ بأخلاقنا
    title: توقير الكبير والعطف على الصغير
    page: 62
    kind: lesson
    skills:
      - Say the hadith from memory
      - Choose respectful and kind behaviour
    vocabulary:
      - 'يرحم: يعطف'
      - 'يوقر: يحترم'
    facts:
      - Hadith on young and old, «ليس منا من لم يرحم صغيرنا» (الترمذي). The book has ولم يوقر where al-Tirmidhi 1919 has ويوقر.
      - The cases are giving an old man a bus seat, minding a little brother, helping with homework and not sitting down to eat before elders.
  - id: 5-1
    unit: 5
    unitTitle: نتلو القرآن الكريم
    title: سورة الكوثر
    page: 68
    kind: short
    skills:
      - Recite the surah from memory
    range: الكوثر 1-3
    vocabulary:
      - الكوثر
      - وانحر
      - شانئك
      - الأبتر
    facts:
      - For recitation and memorization. The four words are set for discussion without printed meanings.
  - id: 5-2
    unit: 5
    unitTitle: نتلو القرآن الكريم
    title: سورة الشرح
    page: 69
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
    range: الشرح 1-8
    vocabulary:
      - 'نشرح لك صدرك: ننوره بالهدى والإيمان'
      - 'وضعنا: خففنا'
      - 'وزرك: حملك الثقيل'
      - 'أنقض ظهرك: أثقله وأضعفه'
      - 'رفعنا لك ذكرك: جعلنا الناس يذكرونك كثيرا'
    facts:
      - For recitation and memorization, with a glossary and no commentary.
