sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/03/islamic-p2.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: ديننا أخلاقنا
    title: الإحسان
    kind: lesson
    skills:
      - Define الإحسان
      - Give three forms of it
      - Complete its hadith
    vocabulary:
      - الإحسان
      - مراقبة الله
      - السر
      - العلن
    facts:
      - الإحسان is keeping in mind that God watches us, in private and in public, in word and deed. It ranks after Islam and faith.
      - It makes a believer upright, sincere in worship, careful in work and unwilling to cheat.
      - Its forms are giving everyone their due and forgiving people, kindness to parents, and mercy to animals. Verses, النحل 90 and النساء 36.
      - Hadith of Jibril's question, «أن تعبد الله كأنك تراه» (البخاري).
    inferred: The verse numbers of النحل 90; النساء 36, identified from context.
  - id: 1-2
    unit: 1
    unitTitle: ديننا أخلاقنا
    title: الصبر
    kind: lesson
    skills:
      - Define patience and its kinds
      - Give examples of the Prophet's ﷺ patience
      - Match opposites
    vocabulary:
      - الصبر
      - الابتلاء
      - الصحة والمرض
      - الغنى والفقر
      - الرخاء والشدة
      - الحياة والموت
    facts:
      - Patience is bearing hardship and trials for God's reward. It is needed in worship, in trials and in avoiding sin.
      - The Prophet ﷺ bore Quraysh's harm and boycott, the deaths of his wife, sons and uncle Abu Talib, and leaving Makkah for Yathrib.
      - Bilal, Ammar, Sumayyah and Khabbab ibn al-Aratt were patient under persecution. البقرة 153 is memorized.
  - id: 1-3
    unit: 1
    unitTitle: ديننا أخلاقنا
    title: بر الوالدين
    kind: lesson
    skills:
      - Name three ways of honouring parents
      - Explain why the mother comes first
      - Tell dutiful from hurtful behaviour
    vocabulary:
      - بر الوالدين
      - الطاعة
      - الإنفاق
      - التأفف
    facts:
      - Honouring parents comes right after worshipping God alone, because they feed, clothe, treat and teach their children. Verse, الإسراء 23.
      - It means obeying them, spending on them when they need it and respecting them; grumbling at them is not allowed.
      - The mother's right comes first because of pregnancy, birth and care.
      - Hadith on the mother, «من أحق الناس بحسن صحابتي» (البخاري، ومسلم).
    inferred: The verse numbers of الإسراء 23, identified from context.
  - id: 1-4
    unit: 1
    unitTitle: ديننا أخلاقنا
    title: مساعدة المحتاج
    kind: lesson
    skills:
      - Name ways of helping
      - Choose what to do for someone in need
      - Complete the hadith
    vocabulary:
      - المحتاج
      - العون
      - النصيحة
      - كربة
    facts:
      - Nobody can do without others. The needy may be young, old, poor, infirm, or rich and in need of advice.
      - Helping includes providing for the poor, helping the family at home and in the olive harvest, and giving advice.
      - The Prophet ﷺ helped with housework, and Abu Bakr cleaned an old woman's house.
      - Hadith on relieving distress, «من فرج عن مسلم كربة» (مسلم).
  - id: 1-5
    unit: 1
    unitTitle: ديننا أخلاقنا
    title: أنا نظيف
    kind: lesson
    skills:
      - Sort personal and environmental cleanliness
      - Name three benefits of cleanliness
    vocabulary:
      - النظافة الشخصية
      - النظافة البيئية
      - المرافق العامة
      - إماطة الأذى
    facts:
      - Islam requires clean bodies, clothes, homes and public places. Verse on clean clothes, المدثر 4.
      - Cleanliness pleases God, prevents disease and gives comfort and pleasure to the eye. Prayer also keeps a Muslim clean.
      - Hadith on clearing the road, «وتميط الأذى عن الطريق صدقة» (متفق عليه).
    inferred: The verse numbers of المدثر 4, identified from context.
  - id: 2-1
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: الدعوة إلى الإسلام (الدعوة الجهرية)
    kind: lesson
    skills:
      - Retell how the open call began
      - Describe the response of Quraysh and Abu Lahab
    vocabulary:
      - الدعوة الجهرية
      - جبل الصفا
      - أبو لهب
      - الأصنام
    facts:
      - After three secret years God ordered the call to be made openly (الحجر 94). From Mount Safa the Prophet ﷺ called the Makkans to leave idols.
      - His motto was «قولوا لا إله إلا الله تفلحوا» (no collection named).
      - Quraysh denied and mocked him; Abu Lahab insulted him and Surat al-Masad was revealed. He persevered.
    inferred: The verse numbers of الحجر 94, identified from context.
  - id: 2-2
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: أذى الكفار
    kind: lesson
    skills:
      - Sort psychological and physical harm
      - Name companions who stood firm
    vocabulary:
      - الإيذاء النفسي
      - الإيذاء الجسدي
      - المقاطعة
      - شعب أبي طالب
      - آل ياسر
    facts:
      - Psychological harm was calling the Prophet ﷺ a liar, sorcerer, poet, madman and أبتر (one whose sons do not live).
      - Physical harm was thorns on his path, filth thrown on him, stoning at Taif, the siege in Abu Talib's valley and attempts on his life (الأنفال 30).
      - Most early believers were weak and poor. Umayyah ibn Khalaf tortured Bilal; Sumayyah and Yasir were martyred and their son Ammar was tortured. All held to their faith.
    inferred: The verse numbers of الأنفال 30, identified from context.
  - id: 2-3
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: آداب الدعاء
    kind: lesson
    skills:
      - Define supplication
      - Name its manners and preferred times and places
    vocabulary:
      - الدعاء
      - الإلحاح
      - السكينة
      - استقبال القبلة
    facts:
      - Supplication is turning to God with a request. It links the servant to God and gives calm and dignity. Verses, غافر 60 and البقرة 186.
      - Raise the hands and face the qiblah; begin with praise of God and blessings on the Prophet ﷺ; use good times and places, such as Ramadan and mosques; persist without demanding a quick answer.
      - The closing motto is «الدعاء هو العبادة» (no collection named).
    inferred: The verse numbers of غافر 60; البقرة 186, identified from context.
  - id: 2-4
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: من أدعية الرسول ﷺ
    kind: lesson
    skills:
      - Match six supplications to their occasions
      - Name the benefits of supplication
    vocabulary:
      - أذكار الصباح
      - أذكار المساء
      - أذكار النوم
      - صيبا نافعا
    facts:
      - Through supplication God lifts trials, relieves distress, widens provision and heals.
      - Morning, «أصبحنا وأصبح الملك لله»; evening, «أمسينا وأمسى الملك لله»; sleep, «باسمك اللهم أموت وأحيا».
      - After prayer, «اللهم أنت السلام ومنك السلام» with أستغفر الله three times; visiting the sick, «أسأل الله العظيم رب العرش العظيم أن يشفيك»; rain, «اللهم صيبا نافعا». No collection is named for any of the six.
  - id: 2-5
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: رحلة إلى القدس
    kind: lesson
    skills:
      - Say why Jerusalem matters to Muslims
      - Locate it on the map of Palestine
    vocabulary:
      - القدس
      - المسجد الأقصى
      - مسرى الرسول ﷺ
      - عاصمة فلسطين
    facts:
      - Jerusalem is the destination of the Prophet's ﷺ night journey (الإسراء 1) and Palestine's capital; we are keen to visit it.
      - The lesson has no reading text. Pupils look up al-Aqsa's area and gates, and discuss obstacles on the way there and their duty to the city.
    inferred: The verse numbers of الإسراء 1, identified from context. Al-Aqsa's area (about 144 dunams) and gate count (15), which the book asks for but does not print.
  - id: 2-6
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: سورة الليل (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Find opposites in them
    range: الليل 1-11
    vocabulary:
      - 'يغشى: يظلم'
      - 'تجلى: تكشف وظهر'
      - 'سعيكم: عملكم'
      - 'لشتى: لمختلف'
      - 'تردى: هلك'
    facts:
      - God swears by night, day and His creating male and female that people's deeds differ.
      - The God-fearing giver is made happy in this life and enters Paradise. The denier who withholds ends in the Fire, and a miser's wealth will not help him.
      - The opposites asked for are those of النهار, العسرى and كذب.
    inferred: The verse range, whose numbers the source loses. The glossary headwords, matched to their legible meanings.
  - id: 2-7
    unit: 2
    unitTitle: رسولنا قدوتنا
    title: سورة الليل (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Compare the two kinds of people
    range: الليل 12-21
    vocabulary:
      - 'الآخرة: يوم القيامة'
      - 'الأولى: الحياة الدنيا'
      - 'تلظى: تتوهج'
      - الأتقياء
      - الأشقياء
    facts:
      - God guides people to their good, and the Prophet ﷺ warned of the Fire out of mercy.
      - The wretched enter it for denying and turning away; the God-fearing are saved by faith and giving.
      - A Muslim gives to please God, not for a return from people, and God promises to satisfy him.
    inferred: The verse range, whose numbers the source loses.
  - id: 3-1
    unit: 3
    unitTitle: من نعم الله
    title: سورة القدر (1)
    kind: short
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Say when ليلة القدر is sought
    range: القدر 1-3
    vocabulary:
      - 'أنزلناه: أي القرآن الكريم'
      - 'القدر: العظمة والشرف'
      - 'أدراك: أعلمك'
    facts:
      - The Quran was sent down on this night of Ramadan, and worship in it is better than that of a thousand months.
      - Its name is repeated to show its greatness. Its date is hidden and is sought in the last ten nights, so that Muslims strive.
    inferred: The verse range, whose numbers the source loses.
  - id: 3-2
    unit: 3
    unitTitle: من نعم الله
    title: سورة القدر (2)
    kind: lesson
    skills:
      - Recite the whole surah from memory
      - Name the night's merits and its acts of worship
    range: القدر 4-5
    vocabulary:
      - 'الروح: جبريل عليه السلام'
      - 'بإذن ربهم: بأمر ربهم'
      - 'سلام: أمان وسكينة'
    facts:
      - Angels descend to honour the night, greeting and praying for believers until dawn. It is all peace, and its reward is great.
      - It is spent in prayer, recitation and good deeds, at the mosque or at home.
      - Hadith on its reward, «من قام ليلة القدر إيمانا واحتسابا» (متفق عليه).
      - Hadith of the supplication taught to Aishah, «اللهم إنك عفو تحب العفو» (الترمذي).
    inferred: The verse range, whose numbers the source loses.
  - id: 3-3
    unit: 3
    unitTitle: من نعم الله
    title: خلق الله تعالى
    kind: lesson
    skills:
      - Sort God's creatures into sky and earth
      - Compare God's creation with what people make
    vocabulary:
      - الخالق
      - الإبداع
      - الإتقان
      - العدم
    facts:
      - God made everything from nothing, Adam from dust and people in the best form (السجدة 7).
      - He made the sky without pillars, with stars, planets and moons; and the earth with seas, rivers, plains, mountains, plateaus, deserts and animals.
      - Human work always needs improving; God's is perfect. النمل 88 is memorized.
    inferred: The verse numbers of السجدة 7; النمل 88, identified from context.
  - id: 3-4
    unit: 3
    unitTitle: من نعم الله
    title: الله المنعم
    kind: lesson
    skills:
      - Name God's blessings
      - Say how to thank Him for each
    vocabulary:
      - المنعم
      - النعمة
      - الشكر
      - سخر
    facts:
      - God's blessings cannot be counted (إبراهيم 34) and reach all people. The greatest is that He created the human being and gave him a spirit and a mind.
      - He gave hearing, sight, strength, plants, animals, sun, moon, air and water, the cause of life (الأنبياء 30).
      - We thank Him by using them, such as the tongue and hands, in obeying Him.
    inferred: The verse numbers of الأنبياء 30, identified from context.
  - id: 4-1
    unit: 4
    unitTitle: نتلو القرآن الكريم
    title: 'التلاوة (1): سورة التكوير'
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: التكوير 1-29
    vocabulary:
      - 'كورت: لفت وذهب ضوؤها'
      - 'انكدرت: تناثرت'
      - 'العشار: النوق الحوامل'
      - 'عطلت: تركت وأهملت'
      - 'حشرت: جمعت واختلطت'
      - 'سجرت: أشعلت'
      - 'الموءودة: الطفلة المدفونة حية'
      - 'كشطت: قلعت وأزيلت من مكانها'
      - 'سعرت: أوقدت'
      - 'الخنس: النجوم المختفية أنوارها نهارا'
      - 'عسعس: أقبل بظلامه'
      - 'تنفس: ظهر ضياؤه'
      - 'بضنين: ببخيل في تبليغ الوحي'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses. The glossary headwords, matched to their legible meanings.
  - id: 4-2
    unit: 4
    unitTitle: نتلو القرآن الكريم
    title: 'التلاوة (2): سورة القارعة'
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: القارعة 1-11
    vocabulary:
      - 'القارعة: من أسماء يوم القيامة'
      - 'المبثوث: المنتشر'
      - 'كالعهن: كالصوف'
      - 'ثقلت موازينه: رجحت حسناته'
      - 'خفت موازينه: رجحت سيئاته ونقصت حسناته'
      - 'فأمه هاوية: فمأواه جهنم'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses. The glossary headwords, matched to their legible meanings.
  - id: 4-3
    unit: 4
    unitTitle: نتلو القرآن الكريم
    title: 'التلاوة (3): سورة العاديات'
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: العاديات 1-11
    vocabulary:
      - 'والعاديات ضبحا: الخيل الجارية في سبيل الله'
      - 'فالموريات قدحا: الموقدات بحوافرها نارا'
      - 'فالمغيرات صبحا: الخيل تغير على الأعداء عند الصبح'
      - 'نقعا: غبارا'
      - 'لكنود: لجحود منكر'
      - 'لشهيد: لمعترف ومقر'
      - 'الخير: المال'
      - 'لخبير: لا يخفى عليه شيء'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses. The glossary headwords, matched to their legible meanings.
