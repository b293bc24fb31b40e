sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/04/islamic-p1.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: وحدانية الله تعالى
    title: آية الكرسي
    kind: lesson
    skills:
      - Recite the verse from memory
      - Give its words' meanings
      - Name its merits and the names of God in it
    range: البقرة 255
    vocabulary:
      - 'الحي: الدائم البقاء والحياة'
      - 'القيوم: القائم بتدبير خلقه'
      - 'سنة: نعاس'
      - 'يشفع: يتوسل ويطلب الخير'
      - 'يؤوده: يعجزه أو يثقل عليه'
    facts:
      - It is the Quran's greatest verse, and reading it before sleep protects from Satan's whispers.
      - Only God deserves worship. He never dies, dozes or sleeps, owns and knows everything, preserves heaven and earth without tiring, and is high and great.
      - Hadith on its rank, «أي آية في القرآن أعظم» (أبو داود). Hadith on the Quran raising people, «إن الله ليرفع بهذا القرآن أقواما» (ابن حبان).
  - id: 1-2
    unit: 1
    unitTitle: وحدانية الله تعالى
    title: الله الواحد
    kind: lesson
    skills:
      - Explain لا إله إلا الله
      - Judge practices by God's oneness
    vocabulary:
      - التوحيد
      - الشرك
      - الاستعانة
    facts:
      - Only God deserves worship, as Creator, Owner and Provider (محمد 19, and Surat al-Ikhlas).
      - We ask, seek help from and hope in Him alone, and apply Islam in all of life; this brings happiness in both worlds. No creature is obeyed in disobeying Him.
      - Pupils judge calling on saints and the dead, praying to God for success, and swearing by fathers, prophets or the Kaaba.
  - id: 1-3
    unit: 1
    unitTitle: وحدانية الله تعالى
    title: وظائف الملائكة
    kind: lesson
    skills:
      - Name the angels' qualities and tasks
      - Match angels to tasks
    vocabulary:
      - جبريل
      - إسرافيل
      - ميكائيل
      - رضوان
      - ملك الموت
      - الصور
    facts:
      - Angels are of light, neither male nor female; they do not eat, drink, reproduce or tire. They glorify and obey God and will die like all creatures (القصص 88). Only God knows their number.
      - They record deeds, guard people, prompt good, bring revelation and support Muslims in battle; pupils find more in الشورى 5.
      - Jibril has revelation, Israfil the trumpet and Mikail rain; Ridwan keeps Paradise.
    inferred: The verse numbers of الشورى 5, identified from context.
  - id: 1-4
    unit: 1
    unitTitle: وحدانية الله تعالى
    title: مهام الرسل
    kind: lesson
    skills:
      - Name the messengers' tasks and qualities
      - Explain why each came from his own people
    vocabulary:
      - يبشرون
      - ينذرون
      - الصدق
      - الأمانة
      - الفطنة
      - أولو العزم
    facts:
      - Messengers are the best of people. They give good news and warning (النساء 165), guide to good, warn against shirk and explain God's message.
      - Each was of his people and spoke their language, so as to be understood and imitated.
      - Muhammad ﷺ, the last, was sent to all people with the Quran as a lasting miracle. Pupils look up the five أولو العزم.
    inferred: The verse numbers of النساء 165, identified from context.
  - id: 2-1
    unit: 2
    unitTitle: نعبد الله
    title: سورة الأعلى (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Name signs of God's power in them
    range: الأعلى 1-8
    vocabulary:
      - 'سوى: أتقن وأبدع'
      - 'غثاء: جافا هشيما'
      - 'أحوى: أسود يابسا'
    facts:
      - God made people in the best form, made the universe and guided them to its benefits, such as pasture, and knows everything.
      - He promised that the Prophet ﷺ would not forget the Quran, and made the law easy for him.
    inferred: The verse range, whose numbers the source loses.
  - id: 2-2
    unit: 2
    unitTitle: نعبد الله
    title: سورة الأعلى (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Compare the happy and the wretched
    range: الأعلى 9-19
    vocabulary:
      - 'الأشقى: الكافر المبالغ في الشقاوة'
      - 'تزكى: تطهر بالإيمان'
      - 'تؤثرون: تفضلون'
    facts:
      - The Prophet ﷺ is told to remind with the Quran. The happy person fears God, benefits, purifies himself and prays, and wins Paradise.
      - The wretched one turns away and prefers this passing world to the lasting one; in Hell he neither dies nor lives well.
    inferred: The verse range, whose numbers the source loses.
  - id: 2-3
    unit: 2
    unitTitle: نعبد الله
    title: فرائض الصلاة
    kind: lesson
    skills:
      - Name the obligatory parts of prayer
      - Say what omitting one does
    vocabulary:
      - فرائض الصلاة
      - النية
      - تكبيرة الإحرام
      - القيام
      - الركوع
      - السجود
      - السلام
    facts:
      - The book lists seven, which are intention in the heart, the opening takbir, standing if able, al-Fatihah, bowing, prostration and the salam. Omitting one voids the prayer.
      - Prayer is religion's mainstay and the link with God; it raises ranks and erases sins (البقرة 43).
      - Hadith to the man who prayed badly, «ارجع فصل فإنك لم تصل» (البخاري).
  - id: 2-4
    unit: 2
    unitTitle: نعبد الله
    title: سنن الصلاة
    kind: lesson
    skills:
      - Define the sunnahs of prayer
      - Sort obligatory and sunnah acts
    vocabulary:
      - سنن الصلاة
      - دعاء الاستفتاح
      - الاستعاذة
      - البسملة
      - التأمين
      - تكبيرات الانتقال
    facts:
      - They are recommended words and acts whose omission does not void the prayer.
      - The book lists six, which are the opening supplication, seeking refuge, the basmalah, saying آمين, reciting after al-Fatihah and the takbirs of movement.
      - They earn reward, God's pleasure and love. Hadith on imitating his prayer, «صلوا كما رأيتموني أصلي» (البخاري).
  - id: 3-1
    unit: 3
    unitTitle: قصص وعبر
    title: بئر زمزم
    kind: lesson
    skills:
      - Order the story of Hajar and Ismail
      - Draw lessons on effort and trust in God
    vocabulary:
      - زمزم
      - هاجر
      - إسماعيل
      - الصفا
      - المروة
      - التوكل
      - الأخذ بالأسباب
    facts:
      - At God's order Ibrahim left Hajar and Ismail in Makkah and returned to Palestine (إبراهيم 37). She said that God would not abandon them.
      - When the water ran out she searched between Safa and Marwah, until Jibril struck the ground with his heel and Zamzam sprang up.
      - The blessed well is still beside the Kaaba. The motto is «ماء زمزم لما شرب له» (no collection named); questions add saving water.
    inferred: The verse numbers of إبراهيم 37, identified from context.
  - id: 3-2
    unit: 3
    unitTitle: قصص وعبر
    title: بناء الكعبة
    kind: lesson
    skills:
      - Order the building of the Kaaba
      - Give each builder's role and their prayer
    vocabulary:
      - الكعبة
      - القواعد
      - الحجر الأسود
      - مقام إبراهيم
      - القبلة
    facts:
      - It is the first house set up for people (آل عمران 96), our qiblah and the place of hajj.
      - Ibrahim built at God's order while the grown Ismail handed him stones. The stone that he stood on is Maqam Ibrahim.
      - He set the Black Stone in the eastern corner. The book also calls that corner اليماني, a name usually given to the southern one.
      - He prayed for acceptance (البقرة 127) and for a Muslim nation from their offspring.
    inferred: The verse numbers of آل عمران 96; البقرة 127, identified from context.
  - id: 4-1
    unit: 4
    unitTitle: رسول الله ﷺ وصحابته
    title: 'الثبات على الحق (1): قصة بلال'
    kind: lesson
    skills:
      - Retell Bilal's story
      - Draw the lesson of steadfastness
    vocabulary:
      - بلال بن رباح
      - أمية بن خلف
      - مولى
      - 'الرمضاء: شدة الحر'
      - أحد أحد
    facts:
      - Bilal, an Abyssinian slave of Umayyah ibn Khalaf, accepted Islam early. Under a rock in the noon heat he kept saying أحد أحد.
      - Abu Bakr bought and freed him. An opening question recalls Islam's first muezzin.
  - id: 4-2
    unit: 4
    unitTitle: رسول الله ﷺ وصحابته
    title: 'الثبات على الحق (2): آل ياسر'
    kind: lesson
    skills:
      - Name Yasir's family
      - Retell their steadfastness
    vocabulary:
      - ياسر
      - سمية
      - عمار
      - بنو مخزوم
    facts:
      - They were the first family to accept Islam, and their masters, Banu Makhzum, tortured them. Yasir died under torture and Abu Jahl killed Sumayyah; they were the first martyrs.
      - Ammar, forced to speak against the Prophet ﷺ, was excused because his heart was firm (النحل 106). He emigrated and was at Badr, Uhud and the Trench.
      - Hadith of consolation, «صبرا آل ياسر», and to Ammar, «كيف تجد قلبك» (both المستدرك).
  - id: 4-3
    unit: 4
    unitTitle: رسول الله ﷺ وصحابته
    title: الهجرة إلى الحبشة
    kind: lesson
    skills:
      - Locate Abyssinia from Makkah
      - Say why it was chosen
      - Order the two emigrations
    vocabulary:
      - الحبشة
      - النجاشي
      - الهجرة
    facts:
      - Persecuted Muslims went to its just Christian king in year 5 of the mission. Hadith, «لو خرجتم إلى الحبشة» (أحمد).
      - Among them were Uthman, Abd ar-Rahman ibn Awf, az-Zubayr, Musab, Ruqayyah and Umm Salamah.
      - They returned after three months on false news of peace, then went back with dozens more. The Negus refused Quraysh's envoy Amr ibn al-As and kept them safe.
  - id: 4-4
    unit: 4
    unitTitle: رسول الله ﷺ وصحابته
    title: المقاطعة والحصار
    kind: lesson
    skills:
      - Give the boycott's terms, length and effects
      - Say how it ended
    vocabulary:
      - المقاطعة
      - شعب أبي طالب
      - الصحيفة
      - 'الأرضة: حشرة تشبه النملة تأكل الخشب والورق'
    facts:
      - From Muharram of year 7 of the mission, Quraysh confined Banu Hashim and Banu al-Muttalib, Muslim or not, for about three years.
      - A document hung in the Kaaba banned trading, marrying and sitting with them. They ate leaves and hides.
      - Termites ate all of it but God's name; the Prophet ﷺ told Abu Talib, Quraysh found it so, and the boycott ended.
  - id: 4-5
    unit: 4
    unitTitle: رسول الله ﷺ وصحابته
    title: خروج الرسول ﷺ إلى الطائف
    kind: lesson
    skills:
      - Locate Taif
      - Say why the Prophet ﷺ went and how he was received
    vocabulary:
      - الطائف
      - ثقيف
      - زيد بن حارثة
      - 'سلى: غشاء يحيط بابن الناقة عند الولادة'
    facts:
      - Quraysh threw dirt on him as he prostrated; he told the weeping Fatimah that God would support her father.
      - He walked to Taif with Zayd, hoping that its people would believe, and called Thaqif for ten days. Their chiefs Abd Yalil, Habib and Masud mocked and denied him, as Quraysh had.
  - id: 5-1
    unit: 5
    unitTitle: الله الخالق
    title: سورة الطارق (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Name signs of God's power in them
    range: الطارق 1-8
    vocabulary:
      - 'الطارق: النجم الذي يظهر ليلا'
      - 'النجم الثاقب: المضيء الذي يزيل الظلام'
      - 'حافظ: ملك يحفظ الأعمال بأمر الله'
      - 'ماء دافق: سائل متدفق'
      - 'الصلب: الظهر'
      - 'الترائب: منطقة الصدر'
      - 'رجعه: إعادة خلقه بعد الموت'
    facts:
      - God swears by the sky and stars that angels guard us and record our deeds. He swears by what He wills; we may swear only by Him.
      - He who created us from water can bring us back for reckoning.
    inferred: The verse range, whose numbers the source loses.
  - id: 5-2
    unit: 5
    unitTitle: الله الخالق
    title: سورة الطارق (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Match the surah's passages to their themes
    range: الطارق 9-17
    vocabulary:
      - 'تبلى السرائر: تكشف الأمور المخفية'
      - 'ذات الرجع: ذات المطر المتكرر'
      - 'ذات الصدع: التي تتصدع بخروج النبات'
      - 'فصل: فاصل بين الحق والباطل'
      - 'بالهزل: باللعب واللهو'
      - 'يكيدون: يدبرون بخفاء'
      - 'رويدا: قليلا'
    facts:
      - On the Last Day hidden deeds appear and nobody has a defender. God swears by sky and earth that the Quran is true, and protects this religion from plots.
      - The themes are the oath (1-3), angels (4), human creation (5-7), resurrection (8-10), the Quran (11-14) and protecting religion (15-17).
    inferred: The verse range, whose numbers the source loses.
  - id: 5-3
    unit: 5
    unitTitle: الله الخالق
    title: الناس سواسية
    kind: lesson
    skills:
      - Say what makes one person better than another
      - Give examples of equality in Islam
    vocabulary:
      - سواسية
      - المساواة
      - التقوى
      - التعصب
      - معيار التفاضل
    facts:
      - All are from Adam, and Adam from dust. People differ in colour, sex and wealth and form nations so as to know and help each other; only piety ranks them (الحجرات 13).
      - Islam made equals of Bilal the Abyssinian, Suhayb the Roman, Salman the Persian and Hamzah of Quraysh.
      - Hadith against tribal bigotry, «دعوها فإنها منتنة» (البخاري). The motto is «ليس منا من دعا إلى عصبية» (no collection named).
    inferred: The verse numbers of الحجرات 13, identified from context.
  - id: 6-1
    unit: 6
    unitTitle: نتلو القرآن الكريم
    title: سورة البروج
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: البروج 1-22
    vocabulary:
      - 'ذات البروج: ذات الكواكب'
      - 'اليوم الموعود: يوم القيامة'
      - 'شاهد: يوم الجمعة'
      - 'مشهود: يوم عرفة'
      - 'الأخدود: الشق في الأرض'
      - 'شهود: حضور'
      - 'الحميد: المحمود'
      - 'يبدئ ويعيد: لا يعجزه ما يريد'
      - 'الودود: المتودد إلى أوليائه بالكرامة'
      - 'قرآن مجيد: قرآن عظيم'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses.
  - id: 6-2
    unit: 6
    unitTitle: نتلو القرآن الكريم
    title: سورة المزمل
    kind: lesson
    skills:
      - Read the verses correctly
      - Give their words' meanings
    range: المزمل 1-9
    vocabulary:
      - 'المزمل: المتغطي بثيابه'
      - 'ناشئة الليل: الصلاة فيه بعد النوم'
      - 'أشد وطئا وأقوم قيلا: أقرب إلى تحصيل مقصود القرآن'
      - 'وتبتل: وانقطع إلى الله'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary. The unit's objectives name البينة, but the printed lesson is المزمل.
    inferred: The verse range, whose numbers the source loses. It was derived by counting the passage's word glyphs.
  - id: 6-3
    unit: 6
    unitTitle: نتلو القرآن الكريم
    title: سورة الانفطار
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: الانفطار 1-19
    vocabulary:
      - 'انفطرت: انشقت'
      - 'انتثرت: انقضت وتساقطت'
      - 'فجرت: فتح بعضها في بعض'
      - 'بعثرت: قلب ترابها وبعث موتاها'
      - 'سواك: جعلك مستوي الخلقة'
      - 'عدلك: جعلك متناسب الأعضاء'
      - 'تكذبون بالدين: تكذبون بالجزاء'
      - 'الأبرار: المؤمنون الصادقون'
      - 'نعيم: جنة'
      - 'جحيم: نار محرقة'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses.
