sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/04/islamic-p2.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: قرآني يهديني
    title: الكتب السماوية
    kind: lesson
    skills:
      - Match each scripture to its messenger and people
      - Say why scriptures were sent
      - Say what sets the Quran apart
    vocabulary:
      - الكتب السماوية
      - القرآن الكريم
      - التوراة
      - الإنجيل
      - الزبور
    facts:
      - Scriptures bring laws for people's good and guidance, and all call to worship God alone. Belief in them all is a pillar of faith (البقرة 285).
      - The Torah was given to Musa, the Zabur to Dawud and the Injil to Isa, for the Children of Israel.
      - Earlier books were for one people; the Quran is for everyone for all time, and God preserves it (الحجر 9). Pupils look up الصف 6.
    inferred: The pairs of book and messenger complete a table that the book leaves partly blank. The verse numbers of البقرة 285; الحجر 9, identified from context.
  - id: 1-2
    unit: 1
    unitTitle: قرآني يهديني
    title: المعجزات
    kind: lesson
    skills:
      - Define a miracle
      - Match miracles to prophets
      - Say why the Quran is the lasting miracle
    vocabulary:
      - 'المعجزة: أمر خارق للعادة يؤيد الله به رسله'
      - مبشرين
      - منذرين
    facts:
      - Messengers were human so that people could deal with them. Miracles proved their truth and suited their peoples.
      - Isa revived the dead and healed by God's leave; Musa's staff became a snake and his hand shone white (a passage of طه); Salih's she-camel came out of rock.
      - Muhammad ﷺ had the splitting of the moon, the yearning trunk and the pebbles glorifying God; his greatest is the Quran (الحجر 9).
      - Questions also ask for Yunus's miracle and the one in which the five prayers were ordained.
    inferred: The verse numbers of الحجر 9, identified from context.
  - id: 1-3
    unit: 1
    unitTitle: قرآني يهديني
    title: فضائل القرآن الكريم
    kind: lesson
    skills:
      - Name merits of reading the Quran
      - Complete the hadith on its letters
    vocabulary:
      - التلاوة
      - الشفيع
      - التدارس
      - السكينة
    facts:
      - Recitation is among the greatest acts of worship (المزمل 4). The Quran teaches character, orders life and earns great reward.
      - Hadith on its intercession, «اقرؤوا القرآن فإنه يأتي يوم القيامة شفيعا» (مسلم).
      - Hadith on a good deed, multiplied by ten, for each letter, «من قرأ حرفا من كتاب الله» (الترمذي); it is memorized.
      - Hadith on the reciter's rank, «يقال لصاحب القرآن» (أحمد).
      - Hadith on studying it together, which brings calm, mercy, angels and God's mention, «ما اجتمع قوم» (مسلم).
    inferred: The verse numbers of المزمل 4, identified from context.
  - id: 1-4
    unit: 1
    unitTitle: قرآني يهديني
    title: سورة الغاشية
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Compare the two groups on the Last Day
    range: الغاشية 1-26
    vocabulary:
      - 'الغاشية: يوم القيامة'
      - 'ناصبة: متعبة'
      - 'آنية: ماؤها يغلي'
      - 'ضريع: نبات شوكي'
      - 'لاغية: قول سيئ'
      - 'نمارق: وسائد'
      - 'زرابي: سجاد وبسط'
      - 'نصبت: ثبتت فوق الأرض'
      - 'سطحت: بسطت'
      - 'إيابهم: مرجعهم'
    facts:
      - The wretched toiled without obeying God and get fire, boiling water and thorns. The happy toiled in obedience and get gardens without bad talk, sweet drink, soft couches and carpets.
      - It calls for reflection on camels, the sky, the mountains and the earth.
      - The Messenger's ﷺ task is to remind, not to force belief. All return to God for reckoning.
    inferred: The verse range, whose numbers the source loses.
  - id: 2-1
    unit: 2
    unitTitle: نقيم الصلاة
    title: صلاة الجماعة
    kind: lesson
    skills:
      - Define congregational prayer and name its merits
      - Say who may lead whom
      - Tell it from the Friday prayer
    vocabulary:
      - صلاة الجماعة
      - الإمام
      - الطفل المميز
      - صلاة الجمعة
      - الخطبة
    facts:
      - It needs an imam and at least one other person, in a mosque or at home.
      - A man leads men, women and children; a woman leads women; a discerning child who recites well may lead.
      - It earns reward and God's love and builds unity and cooperation.
      - Hadith on its twenty-sevenfold merit, «صلاة الرجل في الجماعة تزيد» (مسلم).
      - Friday prayer is a congregational prayer of two rakahs instead of four at noon, after a sermon (الجمعة 9).
    inferred: The verse numbers of الجمعة 9, identified from context.
  - id: 2-2
    unit: 2
    unitTitle: نقيم الصلاة
    title: الصلوات المسنونة
    kind: lesson
    skills:
      - Tell obligatory from sunnah prayers
      - Name sunnah prayers and their merits
    vocabulary:
      - النوافل
      - السنن الرواتب
      - الضحى
      - التراويح
      - الوتر
      - قيام الليل
      - صلاة العيدين
    facts:
      - Sunnah prayers are those beyond the five that the Prophet ﷺ urged. The رواتب come before or after an obligatory prayer; pupils draw up their table themselves and learn دعاء القنوت.
      - They make up for shortcomings in obligatory prayers without replacing them, bring one near God and show love of the Prophet ﷺ.
      - Hadith on twelve daily rakahs and a house in Paradise, «ما من عبد مسلم يصلي لله كل يوم» (مسلم).
      - Hadith on gaining God's love, «وما يزال عبدي يتقرب إلي بالنوافل» (البخاري).
  - id: 2-3
    unit: 2
    unitTitle: نقيم الصلاة
    title: مبطلات الصلاة
    kind: lesson
    skills:
      - Define what invalidates prayer
      - Judge whether a prayer is valid
    vocabulary:
      - مبطلات الصلاة
      - الخشوع
      - الطمأنينة
    facts:
      - Prayer is invalidated by much movement, deliberate speech, laughing, eating and drinking.
      - So it is by omitting an obligatory part (the opening takbir, al-Fatihah, bowing, prostration, the last sitting, the taslim). An activity adds clothes that do not cover.
      - A prayer with its conditions, pillars and humility is valid and rewarded. A verse of المؤمنون is quoted.
  - id: 2-4
    unit: 2
    unitTitle: نقيم الصلاة
    title: التيمم
    kind: lesson
    skills:
      - Say when tayammum is allowed
      - Order its steps
      - Name what ends it
    vocabulary:
      - التيمم
      - التراب الطاهر
      - التيسير
    facts:
      - Clean earth replaces water when there is none, when it is too little for both drinking and ablution, when one is unable to use it, or in severe cold (المائدة 6). It shows Islam's ease.
      - Strike the earth once with both hands, then wipe the face and hands. Any number of prayers may be prayed with it.
      - It ends when water is found and can be used, and by whatever ends ablution.
    inferred: The verse numbers of المائدة 6, identified from context.
  - id: 3-1
    unit: 3
    unitTitle: النفس المطمئنة
    title: سورة الفجر
    kind: lesson
    skills:
      - Recite the surah from memory
      - Give its words' meanings
      - Match its passages to their themes
    range: الفجر 1-30
    vocabulary:
      - 'وليال عشر: عشر ذي الحجة'
      - 'الشفع: العدد الزوجي'
      - 'الوتر: العدد الفردي'
      - 'لذي حجر: لصاحب العقل'
      - 'عاد: قوم هود'
      - 'ذات العماد: ذات البناء الرفيع والأعمدة'
      - 'جابوا الصخر: قطعوه ونحتوا فيه بيوتهم'
      - 'الأوتاد: الجنود أو المباني العظيمة'
      - 'فصب عليهم: أنزل عليهم عقوبة'
      - 'لبالمرصاد: يرقب الأعمال'
      - 'ابتلاه: اختبره'
      - 'فأكرمه ونعمه: أعطاه المال والجاه والقوة'
      - 'فقدر: فضيق'
      - 'أهانن: أهانني بتضييق الرزق'
      - 'ولا تحاضون: لا يحث بعضكم بعضا'
      - 'التراث: المال الموروث'
      - 'أكلا لما: أكلا كثيرا'
      - 'حبا جما: حبا شديدا مع الحرص'
      - 'دكت: زلزلت فانهار ما عليها'
    facts:
      - The themes are the oaths (1-4), alerting people of sense (5), punished peoples (6-14), trial by ease and hardship (15-16), blamed traits (17-20), the Last Day (21-24), the deniers' punishment (25-26) and the tranquil soul (27-30).
      - The punished peoples are Ad, the people of Hud; Thamud, the people of Salih; and Pharaoh's people.
      - Wealth and poverty are tests, not signs of honour or disgrace. A Muslim honours the orphan and urges feeding the poor.
  - id: 3-2
    unit: 3
    unitTitle: النفس المطمئنة
    title: أحفظ لساني (حديث شريف)
    kind: lesson
    skills:
      - Say the hadith from memory
      - Sort good and bad speech
    vocabulary:
      - حفظ اللسان
      - الغيبة
      - النميمة
      - السخرية
      - الشتم
    facts:
      - Hadith to memorize, on good speech or silence, «من كان يؤمن بالله واليوم الآخر فليقل خيرا أو ليصمت» (البخاري، ومسلم).
      - Hadith on salvation, «أمسك عليك لسانك» (أحمد).
      - Good speech is remembering God, reading Quran, asking about knowledge, advice and useful talk. Bad speech is insult, backbiting, tale-bearing, stirring up trouble and mockery, even in jest.
      - A person answers for every word, good or bad (ق 18).
  - id: 3-3
    unit: 3
    unitTitle: النفس المطمئنة
    title: أعمال الخير
    kind: lesson
    skills:
      - Name good deeds at home, at school and in the neighbourhood
      - Give their effects
    vocabulary:
      - عمل الخير
      - الصدقة
      - رعاية الأيتام
      - الإصلاح بين المتخاصمين
      - إماطة الأذى
    facts:
      - Good deeds include helping the poor, caring for orphans, clearing the road, reconciling people and praying for others.
      - They win God's pleasure, spread security and love and improve people's livelihood. A verse of البقرة is quoted.
      - Hadith that pointing to good earns the same reward, «الدال على الخير كفاعله» (أحمد).
  - id: 3-4
    unit: 3
    unitTitle: النفس المطمئنة
    title: العفو والتسامح
    kind: lesson
    skills:
      - Define pardon and tolerance
      - Give two examples from the Prophet's ﷺ life
      - Name their effects
    vocabulary:
      - العفو
      - التسامح
      - الطلقاء
    facts:
      - They mean overlooking an offence and answering it with kindness. They bring God's love, forgiveness, reward, happiness and closeness between people.
      - At the conquest of Makkah he freed its people, «اذهبوا فأنتم الطلقاء» (no collection named).
      - Hadith of the Bedouin who tugged at him and was answered with a laugh and a gift, «يا محمد، أعطني من مال الله» (البخاري).
      - Verses, آل عمران 159, المائدة 13, آل عمران 134 and الشورى 40.
    inferred: The verse numbers of المائدة 13; آل عمران 134; الشورى 40, identified from context.
  - id: 4-1
    unit: 4
    unitTitle: قدوتنا
    title: حب الرسول ﷺ
    kind: lesson
    skills:
      - Say why Muslims love the Prophet ﷺ
      - Name signs of that love
    vocabulary:
      - المحبة
      - الاقتداء
      - الشفاعة
      - السنة
      - زيد بن الدثنة
    facts:
      - He is the best, bravest and most generous of people, a mercy to the worlds and an intercessor.
      - Love shows in obeying him, following his sunnah in daily acts, mentioning him often, putting him first and longing to see him (آل عمران 31).
      - Hadith on loving him most, «لا يؤمن أحدكم حتى أكون أحب إليه» (البخاري). Hadith on longing for him, «من أشد أمتي لي حبا» (مسلم).
      - Facing death, Zayd ibn ad-Dathinah would not trade his own safety for a thorn pricking the Prophet ﷺ.
  - id: 4-2
    unit: 4
    unitTitle: قدوتنا
    title: حب الصحابة رضوان الله عليهم
    kind: lesson
    skills:
      - Define a companion
      - Name companions, their merits and our duty to them
    vocabulary:
      - الصحابي
      - الخلفاء الراشدون
    facts:
      - A companion met the Prophet ﷺ believing in him and died a Muslim. First come Abu Bakr, Umar, Uthman and Ali; others are az-Zubayr, Sad ibn Abi Waqqas and Abd ar-Rahman ibn Awf.
      - They stood by him, bore harm, left their homes and gave their wealth. We love and respect them and never insult them.
      - Hadith on loving them, «الله الله في أصحابي» (الترمذي). Hadith against insulting them, «لا تسبوا أصحابي» (البخاري).
  - id: 4-3
    unit: 4
    unitTitle: قدوتنا
    title: أبو بكر الصديق
    kind: lesson
    skills:
      - Introduce Abu Bakr
      - Explain his title
      - Name his merits
    vocabulary:
      - الصديق
      - عبد الله بن عثمان
      - أعتق
      - الهجرة
    facts:
      - Abdullah ibn Uthman was the Prophet's ﷺ friend before the mission and the first man to believe. He is الصديق for believing all that he was told by him.
      - Uthman, Sad, az-Zubayr and Talhah accepted Islam through him. He spent his wealth on Islam and freed tortured slaves, buying Bilal from Umayyah for five ounces of gold.
      - He was beaten defending the Prophet ﷺ and was his companion in the Hijrah and the expeditions.
      - Hadith in his praise, «لو كنت متخذا خليلا» (البخاري).
  - id: 4-4
    unit: 4
    unitTitle: قدوتنا
    title: عمر بن الخطاب
    kind: lesson
    skills:
      - Retell how Umar accepted Islam
      - Explain his title
      - Name his merits
    vocabulary:
      - الفاروق
      - دار الأرقم
      - الصحيفة
      - الرعية
    facts:
      - Once a fierce opponent, he believed in the sixth year of the mission. He found Khabbab teaching Quran to his sister Fatimah and her husband Said ibn Zayd, washed, read verses of طه and softened.
      - He and Hamzah led the Muslims in two rows from Dar al-Arqam to the Kaaba, and he was named الفاروق.
      - He was the second caliph, promised Paradise, and so just that he felt answerable for a mule stumbling by the Euphrates.
      - Hadith in his praise, «إن الله جعل الحق على لسان عمر وقلبه» (الترمذي، وأحمد).
      - An activity has him emigrate openly, with a footnote on weak reports; the grade 6 book says that he emigrated secretly.
  - id: 4-5
    unit: 4
    unitTitle: قدوتنا
    title: عثمان بن عفان
    kind: lesson
    skills:
      - Retell how Uthman accepted Islam
      - Explain his title
      - Name his qualities and gifts
    vocabulary:
      - ذو النورين
      - بئر رومة
      - غزوة تبوك
      - الحياء
      - الوقف
    facts:
      - A well-liked, rich, generous and modest merchant of Makkah, he believed through Abu Bakr and was persecuted.
      - He married the Prophet's ﷺ daughter Ruqayyah and, after her death, Umm Kulthum, hence ذو النورين.
      - He equipped the army of Tabuk, bought the well of Rumah and endowed it, and was promised Paradise. Islam spread in his caliphate.
      - Questions expect that he was the third caliph and died a martyr.
  - id: 4-6
    unit: 4
    unitTitle: قدوتنا
    title: علي بن أبي طالب
    kind: lesson
    skills:
      - Name Ali's qualities
      - Explain why he slept in the Prophet's ﷺ bed
      - Order the four caliphs
    vocabulary:
      - الخلفاء الراشدون
      - الأمانات
      - خيبر
      - الراية
    facts:
      - Raised by his cousin the Prophet ﷺ, he was the first boy to believe; he was brave, generous, learned and ascetic. He married Fatimah, mother of al-Hasan and al-Husayn.
      - On the night of the Hijrah he slept in the Prophet's ﷺ bed to mislead the plotters, and then returned people's deposits.
      - He fought at the Trench and carried the banner at Khaybar. He is the fourth caliph; all four are among the ten promised Paradise.
      - Hadith of the banner, «لأعطين هذه الراية رجلا» (مسلم).
  - id: 5-1
    unit: 5
    unitTitle: نتلو القرآن الكريم
    title: سورة عبس
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: عبس 1-42
    vocabulary:
      - 'يزكى: يطهر نفسه'
      - 'مكرمة: معظمة'
      - 'لما يقض: لم يؤد'
      - 'وقضبا: بقولا'
      - 'وأبا: نبات الأرض'
      - 'الصاخة: يوم القيامة'
      - 'مسفرة: مشرقة مستنيرة'
      - 'قترة: سواد'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses.
  - id: 5-2
    unit: 5
    unitTitle: نتلو القرآن الكريم
    title: سورة الانشقاق
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: الانشقاق 1-25
    vocabulary:
      - 'وحقت: حق لها أن تطيع أمر الله'
      - 'كادح: عامل'
      - 'ثبورا: خسارا وهلاكا'
      - 'لن يحور: لن يرجع'
      - 'بالشفق: بالنهار'
      - 'وما وسق: وما جمع'
      - 'إذا اتسق: إذا اكتمل نوره'
      - 'طبقا عن طبق: حالا بعد حال'
      - 'يوعون: يكتمون'
      - 'غير ممنون: غير منقوص'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
      - Its gloss of الشفق as daytime differs from the common one, the red glow after sunset.
    inferred: The verse range, whose numbers the source loses.
  - id: 5-3
    unit: 5
    unitTitle: نتلو القرآن الكريم
    title: سورة المطففين
    kind: lesson
    skills:
      - Read the surah correctly
      - Give its words' meanings
    range: المطففين 1-36
    vocabulary:
      - 'للمطففين: لمن ينقصون الميزان ويزيدونه لمصلحتهم'
      - 'لفي سجين: لفي ضيق'
      - 'مرقوم: مكتوب ومفروغ منه'
      - 'أساطير الأولين: ما كتبه الأوائل'
      - 'ران: غطى'
      - 'لمحجوبون: لممنوعون'
      - 'لفي عليين: لفي السماء'
      - 'تسنيم: من شراب الجنة'
    facts:
      - For recitation with a glossary; the book asks for no memorization and gives no commentary.
    inferred: The verse range, whose numbers the source loses.
