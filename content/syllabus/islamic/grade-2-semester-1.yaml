sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/02/islamic-p1.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
  - abdallah-mattour/Manhaji at b15c3cfbdb, Manhaji/docs/grade2-toc.md (titles and pages)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الله الواحد
    title: أنا مسلم
    page: 4
    kind: lesson
    skills:
      - Order the words of the basmalah and the greeting
      - Recite al-Fatihah
      - Name the pillars of Islam
    vocabulary:
      - البسملة
      - تحية الإسلام
      - أركان الإسلام
    facts:
      - Islam is our religion. The lesson recalls grade 1 through activities on the basmalah, al-Fatihah, the greeting, the five pillars and the homeland.
  - id: 1-2
    unit: 1
    unitTitle: الله الواحد
    title: الله المعبود
    page: 7
    kind: lesson
    skills:
      - Explain لا إله إلا الله
      - Say whom Muslims worship
    vocabulary:
      - 'لا إله إلا الله: لا معبود بحق إلا الله'
      - المعبود
      - الأصنام
    facts:
      - A Muslim worships only God, who has no partner (الإخلاص 1-4).
      - The Prophet ﷺ refused idol worship and called to God alone. Both he and Ibrahim broke idols; Ibrahim's story is in a video.
  - id: 1-3
    unit: 1
    unitTitle: الله الواحد
    title: سورة الكافرون
    page: 10
    kind: lesson
    skills:
      - Recite the surah from memory and order its verses
      - Say what it teaches
    range: الكافرون 1-6
    vocabulary:
      - 'لكم دينكم: لكم كفركم'
      - 'ولي دين: ولي الإسلام'
    facts:
      - The unbelievers addressed worshipped idols; I worship God alone.
  - id: 2-1
    unit: 2
    unitTitle: حياة الرّسول ﷺ
    title: اعتماد الرّسول ﷺ على نفسه
    page: 16
    kind: lesson
    skills:
      - Order the events of the Prophet's ﷺ youth
      - Name his two kinds of work
    vocabulary:
      - رعي الغنم
      - التجارة
      - أبو طالب
      - الشام
    facts:
      - At eight, after his grandfather died, he went to Abu Talib, who had little income and many children.
      - To help, he herded sheep for Makkans and then assisted in his uncle's trade, travelling with him to the Levant at twelve. We value work as he did.
      - Hadith on shepherding, «ما بعث الله نبيا إلا رعى الغنم» (البخاري).
  - id: 2-2
    unit: 2
    unitTitle: حياة الرّسول ﷺ
    title: زواج الرّسول ﷺ من خديجة رضي الله عنها
    page: 19
    kind: lesson
    skills:
      - Name Khadijah's qualities
      - Retell the marriage
    vocabulary:
      - خديجة بنت خويلد
      - أم المؤمنين
      - رضي الله عنها
      - الصدق
      - الأمانة
    facts:
      - She was a trader of good lineage, honour and wealth, and saw his truthfulness and honesty when he traded for her.
      - He was 25 and she 40. She was his first wife, patient, loyal and supportive. Her title is أم المؤمنين, and we say رضي الله عنها.
  - id: 2-3
    unit: 2
    unitTitle: حياة الرّسول ﷺ
    title: أبناء الرّسول ﷺ
    page: 22
    kind: lesson
    skills:
      - Name the Prophet's ﷺ sons and daughters
      - Match them to their mothers
    vocabulary:
      - القاسم
      - عبد الله
      - إبراهيم
      - زينب
      - رقية
      - أم كلثوم
      - فاطمة
      - مارية القبطية
      - أبو القاسم
    facts:
      - He had three sons and four daughters, all by Khadijah except Ibrahim, the son of Mariyah.
      - His kunyah is Abu al-Qasim, and he loved Fatimah dearly. Muslims give their children these names out of love.
  - id: 2-4
    unit: 2
    unitTitle: حياة الرّسول ﷺ
    title: في غار حراء
    page: 27
    kind: lesson
    skills:
      - Say where the cave of Hira is
      - Say why the Prophet ﷺ went there
    vocabulary:
      - غار حراء
      - جبل النور
      - الخلوة
      - التأمل
    facts:
      - Rejecting idols, he withdrew by a hard path to the cave at the top of Jabal an-Nur near Makkah.
      - He reflected on the heavens and earth and knew that they have a great Creator who alone deserves worship.
  - id: 2-5
    unit: 2
    unitTitle: حياة الرّسول ﷺ
    title: نزول الوحي
    page: 29
    kind: lesson
    skills:
      - Order the events of the first revelation
      - Give its place, month and first word
    vocabulary:
      - الوحي
      - جبريل
      - اقرأ
      - ورقة بن نوفل
    facts:
      - At 40, on a night of Ramadan in Hira, Jibril told him three times to read, embracing him, and he answered «ما أنا بقارئ» (no collection named).
      - The opening of Surat al-Alaq was the first Quran revealed.
      - He returned afraid. Khadijah reassured him and took him to her cousin Waraqah, who knew earlier scriptures and told him that he was this nation's prophet.
  - id: 2-6
    unit: 2
    unitTitle: حياة الرّسول ﷺ
    title: سورة العلق
    page: 33
    kind: lesson
    skills:
      - Recite the verses from memory and order them
      - Name the blessings in them
    range: العلق 1-5
    vocabulary:
      - 'العلق: الدم الجامد'
    facts:
      - God ordered the Prophet ﷺ to read, and the repeated order shows reading's importance.
      - He created people and taught them writing with the pen and all knowledge.
  - id: 3-1
    unit: 3
    unitTitle: ديننا يهذّبنا
    title: التعاون
    page: 41
    kind: lesson
    skills:
      - Recognize cooperation
      - Choose how to help
    vocabulary:
      - التعاون
      - الوحدة
      - التبرعات
    facts:
      - We help one another in doing good (المائدة 2), with knowledge or money, by solving a problem or meeting a need.
      - Examples are housework, helping the poor, studying, improving the school and building Palestine. The cases are a classmate's mistake and a neighbour's burnt house.
    inferred: The verse numbers of المائدة 2, identified from context.
  - id: 3-2
    unit: 3
    unitTitle: ديننا يهذّبنا
    title: المسلم من سلم المسلمون من لسانه ويده
    page: 44
    kind: lesson
    skills:
      - Repeat the hadith
      - Tell harm by tongue from harm by hand
      - Choose what to do in a quarrel
    vocabulary:
      - اللسان
      - اليد
      - الأذى
    facts:
      - Hadith on harming nobody, «المسلم من سلم المسلمون من لسانه ويده» (البخاري).
      - A Muslim speaks good, does not insult or hit, and reconciles those who quarrel.
  - id: 3-3
    unit: 3
    unitTitle: ديننا يهذّبنا
    title: آداب الطريق
    page: 47
    kind: lesson
    skills:
      - Name the manners of the road
      - Judge behaviour in the street
    vocabulary:
      - 'تميط: تزيل'
      - 'الأذى: السوء'
      - ملك عام
    facts:
      - The road belongs to everyone. Give and return the greeting, keep it clean, remove what harms and do not sit in it, make noise or block it for celebrations.
      - Hadith on clearing the road, «وتميط الأذى عن الطريق صدقة» (مسلم).
  - id: 3-4
    unit: 3
    unitTitle: ديننا يهذّبنا
    title: مدرستي نظيفة
    page: 50
    kind: lesson
    skills:
      - Explain the hadith's words
      - Choose behaviour that keeps the school clean
    vocabulary:
      - 'الطهور: النظافة'
      - 'شطر: نصف'
    facts:
      - Cleanliness is part of a Muslim's character; I keep my class, school and surroundings clean.
      - Hadith on cleanliness, «الطهور شطر الإيمان» (مسلم).
  - id: 3-5
    unit: 3
    unitTitle: ديننا يهذّبنا
    title: الرّفق بالحيوان
    page: 53
    kind: lesson
    skills:
      - Name ways of being kind to animals
      - Retell the story of the man and the dog
    vocabulary:
      - الرفق
      - الثواب
    facts:
      - Animals benefit people. Kindness is food and water, treatment, cleanliness and gentle handling, and God rewards it.
      - Pictures tell of the man who entered Paradise because of a dog; the hadith is not quoted.
  - id: 4-1
    unit: 4
    unitTitle: نتلو القرآن الكريم
    title: آداب التلاوة
    page: 60
    kind: lesson
    skills:
      - Name the manners of recitation
      - Judge behaviour during it
    vocabulary:
      - الطهارة
      - استقبال القبلة
      - الاستعاذة
      - البسملة
      - الخشوع
      - الإنصات
    facts:
      - Make ablution, face the qiblah, seek refuge and then say the basmalah, read humbly in a good voice, and listen attentively (الأعراف 204). A girl is shown putting on her hijab.
      - Rushing, laughing, yawning and omitting the basmalah are not among them.
  - id: 4-2
    unit: 4
    unitTitle: نتلو القرآن الكريم
    title: سورة المسد
    page: 64
    kind: short
    skills:
      - Recite the surah from memory
    range: المسد 1-5
    facts:
      - For listening, recitation and memorization, with no glossary or commentary.
    inferred: The verse range, whose numbers the source loses.
  - id: 4-3
    unit: 4
    unitTitle: نتلو القرآن الكريم
    title: سورة الفلق
    page: 65
    kind: short
    skills:
      - Recite the surah from memory
    range: الفلق 1-5
    facts:
      - For listening, recitation and memorization, with no glossary or commentary.
    inferred: The verse range, whose numbers the source loses.
