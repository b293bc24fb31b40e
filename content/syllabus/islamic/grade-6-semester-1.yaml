sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/islamic-p1.content.json (extracted text without pictures, its Quran text mostly illegible; hadith attributions are as the book prints them; reversed digits are restored)
rows:
  - id: 1-1
    unit: 1
    unitTitle: القرآن الكريم
    title: فضل القرآن الكريم
    kind: lesson
    skills:
      - Define the Quran and give its names
      - Give one verse and one hadith on its merit
      - Explain its importance
    vocabulary:
      - المعجز
      - المنقول بالتواتر
      - المتعبد بتلاوته
      - الفرقان
      - الكتاب
      - الذكر
      - الوحي
      - التنزيل
      - النور
    facts:
      - It is God's inimitable word, sent to Muhammad ﷺ through Jibril, mass-transmitted and written in the mushaf from al-Fatihah to an-Nas; reciting it is worship.
      - It guides from darkness to light (البقرة 1-3, إبراهيم 1), covers all of life, raised the nation that kept it and refined souls. Unlike earlier books it is for everyone and for all time.
      - Hadith on learning it, «خيركم من تعلم القرآن وعلمه» (البخاري), and on its intercession, «اقرؤوا القرآن» (مسلم).
    inferred: The book numbers this lesson 2; the source lacks its lesson 1.
  - id: 1-2
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الرحمن (1)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Match verses to God's blessings
    range: الرحمن 1-28
    vocabulary:
      - 'البيان: النطق'
      - 'الأنام: كل ما دب على الأرض'
      - 'الأكمام: غلاف ثمر النخل'
      - 'صلصال: طين يابس'
      - 'مارج: لهب لا دخان فيه'
      - 'برزخ: حاجز'
      - 'الجواري: السفن'
      - 'فان: هالك'
      - 'الجلال: العظمة والكبرياء'
    facts:
      - The blessings are the Quran and speech; sun and moon in exact reckoning; justice; a habitable earth with fruit, grain and fragrant plants; salt and fresh water kept apart; pearls, coral and ships.
      - People are from clay and jinn from fire. All on earth perishes, and only God remains.
      - The refrain is repeated for emphasis and to alert. A question asks for the surah's epithet, عروس القرآن.
  - id: 1-3
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الرحمن (2)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Give their words' meanings
      - Describe the Last Day in them
    range: الرحمن 29-45
    vocabulary:
      - 'الثقلان: الإنس والجن'
      - 'أقطار: جوانب'
      - 'شواظ: لهب النار الحامية'
      - 'سيماهم: علاماتهم'
      - 'النواصي: جمع ناصية، وهي شعر مقدمة الرأس'
      - 'حميم آن: ماء شديد الحرارة'
    facts:
      - All creatures need God, who at every moment forgives, relieves and provides. Neither people nor jinn can escape His reckoning.
      - The sky splits, and the guilty are not questioned because their marks identify them.
    inferred: The source stops after the commentary on verse 36; the last fact comes from the verses and the objectives.
  - id: 1-4
    unit: 1
    unitTitle: القرآن الكريم
    title: سورة الرحمن (3)
    kind: lesson
    skills:
      - Recite the verses from memory
      - Describe the reward of those who fear God
    range: الرحمن 46-78
    facts:
      - The passage describes two gardens for whoever fears standing before God, and two more besides, with springs, fruits and couches. Goodness is repaid with goodness, and the surah ends by praising God.
    inferred: The verse range, whose numbers the source loses. The whole lesson is missing from the source, so its glossary is unknown. The skills follow the two earlier lessons and the fact comes from the verses.
  - id: 2-1
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: علم الله
    kind: lesson
    skills:
      - Define God's knowledge
      - Compare it with human knowledge
      - Name the five keys of the unseen
    vocabulary:
      - العليم
      - الغيب
      - مفاتح الغيب
      - الإرادة
    facts:
      - God's knowledge is complete, covers past, present and future, open and hidden, and follows no ignorance (البقرة 32, الملك 13). Human knowledge is small and open to error and forgetting (الإسراء 85).
      - It does not cancel free will; people have reason, guidance and choice (الشمس 7-10).
      - Only He knows the Hour, rain, what wombs hold, tomorrow's earnings and where one will die (لقمان 34). Hadith, «مفاتح الغيب خمس» (أحمد).
      - The Prophet ﷺ knew of the unseen only what God taught him (الأنعام 50).
  - id: 2-2
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: من أسماء الله تعالى (الله الودود)
    kind: lesson
    skills:
      - Give the meanings of الودود
      - Tell الود from الحب
      - Name ways to reach love of God
    vocabulary:
      - الودود
      - الود
      - الحب
    facts:
      - It means that God loves His servants and is loved by them, and that He puts affection between them (الروم 21). It occurs twice, in هود 90 and البروج 14.
      - الحب is in the heart and الود shows in behaviour, so every ودود loves but not the reverse.
      - His love shows in protection, support, mercy and joy at repentance; ours in humility and obedience.
      - It is reached by knowing Him, loving the Prophet ﷺ and the righteous, remembrance and Quran, and obligatory and voluntary worship.
      - Hadith on loving God most, «لا يؤمن أحدكم حتى يكون الله ورسوله أحب إليه» (أحمد); on knowing Him, «احفظ الله يحفظك» (أحمد، والترمذي); and a supplication, «اللهم إني أسألك فعل الخيرات» (الترمذي).
  - id: 2-3
    unit: 2
    unitTitle: العقيدة الإسلامية
    title: الإيمان بالملائكة الكرام
    kind: lesson
    skills:
      - Define the angels and give evidence for belief in them
      - Name their qualities and tasks
      - Give the effects of the belief
    vocabulary:
      - الملائكة
      - مخلوقات نورانية
      - معصومون
      - ملك الموت
    facts:
      - Belief in them is the second pillar of faith (البقرة 285, النساء 136). Hadith of Jibril, «أن تؤمن بالله وملائكته» (مسلم). Hadith on their number, «هل تسمعون ما أسمع» (السلسلة الصحيحة).
      - They are of light, created before people, neither male nor female; they do not eat, drink, marry or disobey, and know only what God teaches them.
      - They carry the Throne and seek forgiveness for believers (غافر 7), bring revelation, record deeds, take souls, guard people (الرعد 11) and welcome believers to Paradise.
      - Bad smells offend them; they curse whoever threatens his brother with a weapon or insults the companions. The name عزرائيل is not established.
      - The belief gives a sense of God's greatness, deters sin and encourages obedience.
  - id: 3-1
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: البذل والعطاء
    kind: lesson
    skills:
      - Say the hadith from memory and introduce its narrator
      - Explain its three forms of giving
    vocabulary:
      - 'الصدقة: ما يعطى للمحتاج قربة لله'
      - 'العفو: الصفح والمسامحة'
      - 'عزا: قوة وغلبة ومجدا'
      - 'تواضع: ضد التكبر'
      - البذل والعطاء
    facts:
      - Hadith to memorize, on charity, pardon and humility, «ما نقصت صدقة من مال» (مسلم).
      - Its narrator Abu Hurayrah, Abd ar-Rahman ibn Sakhr ad-Dawsi, accepted Islam in 7 AH, narrated the most hadith and was named for his cat.
      - Giving is offering willingly what one can. Charity blesses wealth and erases sin, «والصدقة تطفئ الخطيئة» (أحمد); pardon is honour, not weakness, and turns enemies into friends (فصلت 34); humility, a fruit of knowledge and faith, raises rank (المجادلة 11).
  - id: 3-2
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: رعاية الأيتام
    kind: lesson
    skills:
      - Say the hadith from memory and introduce its narrator
      - Name forms of caring for orphans and their rights
    vocabulary:
      - 'الكافل: القائم بأمر اليتيم المربي له'
      - 'اليتيم: الصغير فاقد الأب قبل البلوغ'
      - 'السبابة: الإصبع بين الإبهام والوسطى'
      - 'فرق بينهما: باعد بينهما'
      - التبني
    facts:
      - Hadith to memorize, on the guardian's place in Paradise, «أنا وكافل اليتيم كهاتين في الجنة» (أحمد). Its narrator Sahl ibn Sad was the last companion to die in Madinah.
      - Guardianship covers religious and worldly needs (البقرة 220). The highest form is taking the orphan into one's family; others are paying for his keep and managing his own money for him. Pupils compare adoption (الأحزاب 5).
      - Orphans are owed love (الضحى 9), dignity (الماعون 1-2), protection and investment of their property (النساء 10) and institutions of care.
  - id: 3-3
    unit: 3
    unitTitle: الحديث النبوي الشريف
    title: التوقير والرحمة
    kind: lesson
    skills:
      - Say the hadith from memory with its occasion and narrator
      - Sort forms of mercy to the young and respect for elders
    vocabulary:
      - التوقير
      - الرحمة
      - 'ليس منا: ليس على هدينا وطريقتنا'
    facts:
      - Hadith to memorize, «ليس منا من لم يرحم صغيرنا ويوقر كبيرنا» (الترمذي), said when people were slow to make room for an old man.
      - Its narrator Anas ibn Malik, Abu Hamzah, served the Prophet ﷺ for ten years and died in Basra.
      - An elder is senior in age, lineage, religion or knowledge. Welcome him, seat him well, listen, speak politely and avoid rude jokes, noise and phones.
      - Mercy is caring for children, playing with them, listening and smiling; it extends to animals. Hadith, «الراحمون يرحمهم الرحمن» (الترمذي).
  - id: 4-1
    unit: 4
    unitTitle: السيرة النبوية
    title: بيعة العقبة الأولى
    kind: lesson
    skills:
      - Define a pledge
      - Give the first pledge's year, people, terms and importance
    vocabulary:
      - 'البيعة: العهد والطاعة'
      - العقبة
      - منى
      - الأوس
      - الخزرج
      - السفير
    facts:
      - In year 11 of the mission six men of the Khazraj believed, having heard of a coming prophet from Yathrib's Jews and hoping to end their feud with the Aws.
      - In year 12 twelve men, ten of the Khazraj and two of the Aws, secretly pledged at al-Aqabah in Mina to avoid shirk, theft, adultery, slander and disobedience in what is right, for Paradise.
      - Hadith of Ubadah on the terms, «بايعنا رسول الله ليلة العقبة» (البخاري).
      - Musab went back with them as Islam's first envoy. The pledge began Islam's spread beyond Makkah, gave hope and showed the value of secrecy.
  - id: 4-2
    unit: 4
    unitTitle: السيرة النبوية
    title: بيعة العقبة الثانية
    kind: lesson
    skills:
      - Give the second pledge's year, people, terms and effects
      - Compare the two pledges
    vocabulary:
      - النقباء
      - العباس بن عبد المطلب
      - نسيبة بنت كعب
      - أسماء بنت عمرو
      - سعد بن معاذ
    facts:
      - In year 13 of the mission 73 men and two women met the Prophet ﷺ secretly by night. His uncle al-Abbas, not yet a Muslim, spoke first to warn of the responsibility.
      - They pledged obedience, spending in ease and hardship, enjoining right, speaking the truth and protecting him like their families.
      - Hadith of the terms, «أبايعكم على السمع والطاعة في النشاط والكسل». The book prints البخاري, but it is known from أحمد. Hadith reassuring Abu al-Haytham, «بل الدم الدم والهدم الهدم» (أحمد).
      - Twelve leaders were chosen, nine of the Khazraj and three of the Aws. The pledge prepared the Hijrah and gave the call protection.
  - id: 4-3
    unit: 4
    unitTitle: السيرة النبوية
    title: مصعب بن عمير
    kind: lesson
    skills:
      - Order the events of Musab's life
      - Explain his role in Yathrib
    vocabulary:
      - مصعب الخير
      - السفير
      - اللواء
      - 'الإذخر: نبات عشبي زكي الرائحة'
    facts:
      - Son of the wealthy Khunas bint Malik, he lived in luxury. He believed at Dar al-Arqam, was confined by his mother, escaped and emigrated twice to Abyssinia.
      - As envoy he lodged with Asad ibn Zurarah and sought out chiefs so that their people would follow. Sad ibn Muadh, Usayd ibn Hudayr and all Banu Abd al-Ashhal believed.
      - He was at Badr and was martyred carrying the banner at Uhud (آل عمران 144). His one cloak was too short for a shroud; hadith, «غطوا بها رأسه» (البخاري).
    inferred: The source stops before the lesson's conclusion and questions.
  - id: 5-1
    unit: 5
    unitTitle: الفقه الإسلامي
    title: عمارة المساجد
    kind: lesson
    skills:
      - Name the mosque's functions
      - Sort material and spiritual upkeep
      - Give its merit
    vocabulary:
      - عمارة المساجد
      - العمارة المادية
      - العمارة المعنوية
      - الاعتكاف
      - الوقف
    facts:
      - Mosques are God's houses (الجن 18), for worship, learning and consultation. Quba was the first in Islam, and building one was the Prophet's ﷺ first act in Madinah.
      - Material upkeep is building, repairing, cleaning, endowing and paying costs. Spiritual upkeep is prayer, retreat, remembrance, recitation and lessons (النور 36-37).
      - It is a mark of faith (التوبة 18) and must be sincere. Hadith on building, «من بنى مسجدا يبتغي به وجه الله» (متفق عليه).
      - Hadith on praying in al-Aqsa or sending it lamp oil, «أرض المحشر والمنشر» (الطبراني).
  - id: 5-2
    unit: 5
    unitTitle: الفقه الإسلامي
    title: صلاة الجمعة
    kind: lesson
    skills:
      - Say on whom Friday prayer is obligatory
      - Compare it with Dhuhr
      - Name Friday's sunnahs and merits
    vocabulary:
      - صلاة الجمعة
      - الخطبة
      - الإنصات
      - التبكير
      - مقيم
    facts:
      - Friday is the best day and has an hour of answered prayer. Its prayer (الجمعة 9-10) is obligatory for every sane, adult, resident, healthy Muslim male, and valid from travellers and the sick.
      - Two short standing sermons with a sitting between (البخاري) precede two rakahs aloud. The book says that it has no sunnah before it.
      - Bathe, wear perfume and good clothes, come early, do not step over people, listen, remember God, bless the Prophet ﷺ and read al-Kahf. It binds the community.
      - Hadith on its forgiveness, «من توضأ فأحسن الوضوء ثم أتى الجمعة» (مسلم), and on neglecting it, «من ترك الجمعة ثلاث مرات» (الترمذي).
  - id: 5-3
    unit: 5
    unitTitle: الفقه الإسلامي
    title: المسح على الخفين أو الجوربين والجبيرة
    kind: lesson
    skills:
      - Give the conditions, manner, period and invalidators of wiping over socks
      - Compare wiping over a cast
    vocabulary:
      - الخفان
      - الجوربان
      - الجبيرة
      - الرخصة
      - العزيمة
      - المقيم
      - المسافر
    facts:
      - Wiping replaces washing the feet, for ease (البقرة 185). The socks must be put on in purity and cover the ankles, and it applies to ablution, not to a full bath.
      - Wipe the top once with wet fingers, from the toes to the start of the shin.
      - It lasts a day and night for a resident and three for a traveller, counted from the first wiping. It ends with that period, removing a sock or needing a bath.
      - A cast or bandage is wiped on all sides, need not be put on in purity and has no time limit; wiping ends when it comes off after healing.
      - Hadith of al-Mughirah, «دعهما فإني أدخلتهما طاهرتين» (متفق عليه) and «توضأ ومسح على الجوربين والنعلين» (أبو داود). Hadith of Ali on the period, «جعل النبي للمقيم يوما وليلة» (مسلم).
      - Hadith on ease, «يسروا ولا تعسروا» (البخاري) and «إن الله يحب أن تؤتى رخصه» (ابن حبان).
  - id: 6-1
    unit: 6
    unitTitle: الفكر الإسلامي
    title: حب الوطن من الإيمان
    kind: lesson
    skills:
      - Explain Islam's view of loving the homeland
      - Name Palestine's distinctions and our duties
    vocabulary:
      - الوطن
      - الانتماء
      - الفطرة
      - أولى القبلتين
      - المحشر والمنشر
    facts:
      - Love of the homeland is an inborn feeling of belonging that shows in deeds. The Prophet ﷺ and his companions longed for Makkah. The book does not present its title as a hadith.
      - Hadith on Makkah, «والله إنك لخير أرض الله» (الترمذي), and on the three mosques, «لا تشد الرحال» (متفق عليه).
      - Palestine is blessed (الإسراء 1), holds al-Aqsa, was home to prophets and is the land of the gathering. Questions name Hattin, Ayn Jalut and Ajnadayn.
      - Our duties are fostering love of it, defending it, unity, good values and protecting public property.
  - id: 6-2
    unit: 6
    unitTitle: الفكر الإسلامي
    title: حقوق الأبناء
    kind: lesson
    skills:
      - Define children's rights and name six
      - Name the sunnahs after a birth
      - Give children's duty in return
    vocabulary:
      - حقوق الأبناء
      - النفقة
      - العقيقة
    facts:
      - They are the moral and material needs that parents must meet (التحريم 6), with mercy, advice, care and fairness. Hadith of kissing al-Hasan, «من لا يرحم لا يرحم» (البخاري).
      - The six are choosing a good mother, religious upbringing, good character, everyday manners, education and maintenance. Children owe obedience, kindness and thanks.
      - Hadith on teaching prayer at seven, «مروا أولادكم بالصلاة» (أحمد، وأبو داود، والترمذي). The book limits its discipline at ten to what is light, never on the face and never degrading.
      - After a birth come the adhan in the right ear, a good name, shaving the hair on the seventh day and giving its weight in silver, and the aqiqah.
  - id: 6-3
    unit: 6
    unitTitle: الفكر الإسلامي
    title: المؤمن القوي
    kind: lesson
    skills:
      - Name the two fields of a believer's strength
      - Give the bases of a strong body
      - Name the effects on society
    vocabulary:
      - قوة الإيمان
      - قوة البنية
      - ضبط النفس
      - علو الهمة
    facts:
      - Hadith, «المؤمن القوي خير وأحب إلى الله» (مسلم); there is good in both, but the strong is better. Verses, الأنفال 60, القصص 26 and هود 66. Strength without faith becomes a tool of evil.
      - Strong faith shows in speaking the truth, self-control, willpower and useful knowledge.
      - A strong body needs good food, enough sleep and early rising, hygiene and sport. Women's sport is permitted within Islamic rules.
      - Such a believer is a role model, spreads security and virtue, defends the homeland and feels at peace.
