sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/arabic/bookimg (page scans)
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/05/arabic-p1.content.json (extracted text, for the first listening page)
rows:
  - id: 1-1
    unit: 1
    unitTitle: عظمة الخالق
    title: 'الاستماع: يجود عليّ بشيء فأبخل به!'
    kind: lesson
    vocabulary: [يجود, يبخل, الإيثار, بستان, رغيف, كافأ]
    facts:
      - The questions concern عمرو بن عبيد, who marvels at what a man by an orchard wall does with his few loaves for an animal, and rewards him. Pupils name two acts of selflessness.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 1-2
    unit: 1
    unitTitle: عظمة الخالق
    title: 'القراءة: من نعم الخالق'
    page: 5
    kind: lesson
    skills:
      - Sort the creatures named into animals, plants and things
      - Compare the uses of rain and of the sea
      - Find antonyms and synonyms in the verses
    range: سورة النحل 5-14
    vocabulary:
      [
        الأنعام = الإبل والبقر والضأن والمعز,
        تريحون = تردّونها مساءً,
        تسرحون = تخرجونها صباحًا,
        قصد السبيل = بيان طريق الهداية,
        جائر = مبتعد عن الحق,
        تسيمون = ترعون,
        الفلك = السفن,
        مواخر = جاريات,
        ذرأ = خلق,
        حلية,
        بشق الأنفس,
      ]
    facts:
      - Livestock give warmth, food, beauty and transport; horses, mules and donkeys are for riding. Rain gives drink, pasture, olives, palms and vines. Night, day, sun, moon and stars serve people. The sea gives fresh meat and ornaments and carries ships.
  - id: 1-3
    unit: 1
    unitTitle: عظمة الخالق
    title: 'القواعد اللغوية: الكلمة وأقسامها'
    page: 8
    kind: lesson
    skills:
      - Find nouns, verbs and particles
      - Sort nouns into animal, plant and thing
    grammar: الكلمة is an utterance with a single meaning. الاسم has its own meaning without time, and may name a person, animal, plant or thing. الفعل has its own meaning tied to a time. الحرف has meaning only with other words, and no sign of its own
  - id: 1-4
    unit: 1
    unitTitle: عظمة الخالق
    title: 'الإملاء: اللام القمرية واللام الشمسية'
    page: 10
    kind: lesson
    skills:
      - Sort nouns by their ل
      - Supply nouns with ال for gaps
    spelling: اللام الشمسية is silent and followed by a shadda; اللام القمرية is pronounced. The ل is always written
  - id: 1-5
    unit: 1
    unitTitle: عظمة الخالق
    title: 'الخط: حرفا (ج، ح)'
    page: 11
    kind: short
    skills:
      - Write ج، ح in النسخ, within a model sentence from the unit
  - id: 1-6
    unit: 1
    unitTitle: عظمة الخالق
    title: 'التعبير: ملء الفراغات ووضع عنوان (١)'
    page: 12
    kind: short
    skills:
      - Fill a story's gaps from nine given words
      - Give it a title
    facts:
      - The model is the thirsty man who draws water from a well in his shoe for a dog.
  - id: 2-1
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'الاستماع: سر الغياب'
    page: 13
    kind: lesson
    vocabulary: [الغياب, القلق, برّر, استشهد]
    facts:
      - The questions concern Zahra's growing worry over her husband's late returns, his excuses, and the news of his death.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 2-2
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'القراءة: مرحى للأبطال'
    page: 14
    kind: lesson
    skills:
      - Say how and why heroes are honoured
      - Find synonyms and an antonym in the text
    vocabulary:
      [
        مرحى = تحية,
        سيرهم = تاريخ حياتهم,
        الحنظل = نبات شديد المرارة,
        رغيدة = هانئة,
        الحالكة = شديدة الظلمة,
        الراحة = باطن اليد,
        خارت = ضعفت,
        استكانوا = ضعفوا وذلوا,
        أبيّ = رافض للذل,
        عقار = أرض أو دار,
        مسك,
        مآرب,
        العز ≠ الذل,
      ]
    facts:
      - An essay. Nations study their heroes' lives and name children and streets after them, because they gave for their people and not for gain, and preferred hardship with dignity to ease with humiliation.
      - Those named include Khalid ibn al-Walid, Khawla bint al-Azwar, Tariq ibn Ziyad, Saladin, Umar al-Mukhtar, Yasser Arafat, May Ziadeh and Khalil al-Sakakini.
  - id: 2-3
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'النص الشعري: أناديكم'
    page: 17
    kind: lesson
    skills:
      - State a poem's two main ideas
      - Match figurative phrases to support, love, respect, responsibility and sacrifice
    vocabulary: [هنت = ذللت, نكست = خفضت, صنت = حافظت على, أسلافي = أجدادي, مأساة]
    facts:
      - By توفيق زياد (1929-1994), a Palestinian from Nazareth. In free verse he calls his people to unity, offers them his eyes' light and his heart's warmth, shares their tragedy, and says that he never bowed to oppression.
  - id: 2-4
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'القواعد اللغوية: أنواع الاسم (العلم والضمير)'
    page: 19
    kind: lesson
    skills:
      - Find proper names and pronouns in a paragraph
      - Choose one for a gap
    grammar: اسم العلم names a person, country, city or village. الضمير is a noun that stands for another noun
  - id: 2-5
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'الإملاء: اللام القمرية واللام الشمسية (مراجعة)'
    page: 21
    kind: review
    spelling: Finding, sorting and giving nouns with each ل
  - id: 2-6
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'الخط: حرفا (ت، ب)'
    page: 22
    kind: short
    skills:
      - Write ت، ب in النسخ, within a model sentence from the unit
  - id: 2-7
    unit: 2
    unitTitle: مرحى للأبطال
    title: 'التعبير: ملء الفراغات ووضع عنوان (٢)'
    page: 23
    kind: short
    skills:
      - Fill a text's gaps from nine given words
      - Give it a title
    facts:
      - The model is about a girl whose hobby is reading and who enters a reading contest.
  - id: 3-1
    unit: 3
    unitTitle: كي لا تغرق السفينة
    title: 'الاستماع: أبائع أنت أم مشترٍ؟!'
    page: 24
    kind: lesson
    vocabulary: [الصحابي, الفرس, السعر, عاهد]
    facts:
      - The questions concern a Companion whose son buys a horse, and who raises the price for the seller, unlike other buyers, because of his pledge to the Prophet [Jarir ibn Abdullah, who pledged sincerity to every Muslim].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 3-2
    unit: 3
    unitTitle: كي لا تغرق السفينة
    title: 'القراءة: كي لا تغرق السفينة'
    page: 25
    kind: lesson
    skills:
      - Explain a comparison
      - Name forms of corruption
      - Find antonym pairs and synonyms
    vocabulary:
      [
        متنها = ظهرها,
        الكفء = القادر,
        يتغاضى = يتجاهل,
        استهموا = اقترعوا,
        أخذوا على أيديهم = منعوهم,
        خرق,
        الفساد,
        يتهاون,
        يغدو,
        اليقظ,
        بر الأمان,
      ]
    facts:
      - Society is a ship that anyone's wrongdoing can sink. The essay contrasts the honest and the negligent merchant, official, employee, parent, soldier, doctor and engineer.
      - It ends with al-Bukhari's hadith of the lower-deck passengers who would bore a hole for water; all survive only if the others stop them.
  - id: 3-3
    unit: 3
    unitTitle: كي لا تغرق السفينة
    title: 'القواعد اللغوية: من علامات الاسم'
    page: 28
    kind: lesson
    skills:
      - Find the nouns in a paragraph
      - Supply a noun with a required sign
    grammar: A word is a noun if it accepts ال التعريف, has تنوين, or is مجرور. ال and tanwin never meet in one word
  - id: 3-4
    unit: 3
    unitTitle: كي لا تغرق السفينة
    title: 'الإملاء: إملاء اختباري'
    page: 29
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 3-5
    unit: 3
    unitTitle: كي لا تغرق السفينة
    title: 'الخط: حرف (ي)'
    page: 30
    kind: short
    skills:
      - Write ي in النسخ, within a model sentence from the unit
  - id: 3-6
    unit: 3
    unitTitle: كي لا تغرق السفينة
    title: 'التعبير: ملء الفراغات من إنشائنا (١)'
    page: 31
    kind: short
    skills:
      - Fill a text's gaps without a word list
    facts:
      - The model is a child's proud account of a mother who works as a school attendant.
  - id: 4-1
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'الاستماع: شاب في قطار'
    page: 32
    kind: lesson
    vocabulary: [تعجب, تساؤلات, الركاب, برّر]
    facts:
      - The questions concern a young man who marvels at all that he sees from a train, the passengers' reaction, a man's suggestion to the old father, and the father's explanation [his son has just gained his sight].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 4-2
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'القراءة: استيقظت وأنا فراشة'
    page: 33
    kind: lesson
    skills:
      - Order the butterfly's life cycle
      - Form diminutives (ورقة/وريقة، شجرة، صخرة، قطرة)
    vocabulary:
      [بنهم = برغبة شديدة, الأخاديد = الشقوق, قضمة = قطعة, ارتطمت = اصطدمت, يرقة, أنهكني التعب, هرولت]
    facts:
      - By the Syrian يمام خرتش. A butterfly tells how she hatched on an apple leaf, ate it and tunnelled into a yellow apple, which a child bit and threw away. She fled a cow to a vine, ate red grapes, slept in a silk cover, and woke with wings in the colours of all that she had eaten.
  - id: 4-3
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'النص الشعري: عهد الطفولة'
    page: 37
    kind: lesson
    skills:
      - State a poem's subject and its comparison
      - Find an antonym pair
    vocabulary: [عهود = أوقات, عدوة = جانب, النضير = الجميل, المستطير = المتطاير, نسأم = نملّ, الفتور = الكسل]
    facts:
      - By the Tunisian أبو القاسم الشابي (1909-1934). He recalls childhood days gentler than flowers and birdsong, spent following bees, picking flowers, chasing butterflies and building huts that the wind knocked down without upsetting anyone.
  - id: 4-4
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'القواعد اللغوية: الضمائر المنفصلة'
    page: 38
    kind: lesson
    skills:
      - Find and sort separate pronouns
      - Replace a repeated noun with one
    grammar: Separate pronouns are nouns, of المتكلم (أنا، نحن), المخاطب (أنتَ، أنتِ، أنتما، أنتم، أنتنّ) or الغائب (هو، هي، هما، هم، هنّ)
  - id: 4-5
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'الإملاء: التاء المربوطة والتاء المفتوحة'
    page: 39
    kind: lesson
    skills:
      - Sort a paragraph's words by their ending
      - Complete words with ة or ت
    spelling: التاء المربوطة sounds ه at a pause and ت with a vowel; التاء المفتوحة (المبسوطة) always sounds ت
  - id: 4-6
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'الخط: حرفا (ا، أ)'
    page: 41
    kind: short
    skills:
      - Write ا، أ in النسخ, within a model sentence from the unit
  - id: 4-7
    unit: 4
    unitTitle: استيقظت وأنا فراشة
    title: 'التعبير: ملء الفراغات من إنشائنا (٢)'
    page: 41
    kind: short
    skills:
      - Fill a text's gaps without a word list
    facts:
      - The model is about neighbours who help, visit and congratulate each other.
  - id: 5-1
    unit: 5
    unitTitle: أحب قريتي
    title: 'الاستماع: أنتم ضيوفنا'
    page: 42
    kind: lesson
    vocabulary: [رحلة سياحية, ضلّت, الضيوف, صنيع]
    facts:
      - The questions concern a family that loses its way on a trip, is hosted by an old couple, and is surprised in the morning by what the couple did for it.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 5-2
    unit: 5
    unitTitle: أحب قريتي
    title: 'القراءة: أحب قريتي'
    page: 43
    kind: lesson
    skills:
      - State the main idea and compare village and city
      - Find antonyms, singulars and words for sounds
      - Explain the repetition of a word
    vocabulary:
      [
        أترابي = من هم في سني,
        صخب = صوت مرتفع,
        سائمة = راعية,
        الشِّعب = طريق بين جبلين,
        جذلى = فرحة,
        حبور = سرور,
        انقبض = أحس بالضيق,
        العليل,
        الينابيع,
      ]
    facts:
      - The writer loves his birthplace for its simple, generous people, its seasons, clean air, quiet, soil, springs, flocks and wild animals. He returns whenever he feels low, and longs to leave the city and settle there.
  - id: 5-3
    unit: 5
    unitTitle: أحب قريتي
    title: 'النص الشعري: لست أنسى قريتي'
    page: 46
    kind: lesson
    skills:
      - Find words of movement, sound and smell in a poem
    vocabulary: [هوى = هواء, تموج = تتحرك كالموج, الوثاب = كثير القفز, رقّ = خفّ, هديرها = صوتها]
    facts:
      - By the Egyptian فوزي العنتيل. He recalls his village in spring, with waving fields, palms and birds, houses waking to the hens at dawn, murmuring springs and scented breezes.
  - id: 5-4
    unit: 5
    unitTitle: أحب قريتي
    title: 'القواعد اللغوية: الضمائر المتصلة'
    page: 47
    kind: lesson
    skills:
      - Find attached pronouns
      - Replace an owner's noun with one
      - Supply one for a gap
    grammar: Attached pronouns are nouns written joined to the word before. They refer to the speaker (ـي، ـتُ، ـنا), the addressee (ـكَ، ـتِ، ـتم، ـكم) or the absent (ـه، ـها، ـهم), in the singular, dual or plural
  - id: 5-5
    unit: 5
    unitTitle: أحب قريتي
    title: 'الإملاء: التاء المربوطة والتاء المفتوحة (تطبيق)'
    page: 49
    kind: review
    spelling: Finding, completing and correcting words with ة and ت; no new rule
  - id: 5-6
    unit: 5
    unitTitle: أحب قريتي
    title: 'الخط: حرف (ل)'
    page: 50
    kind: short
    skills:
      - Write ل in النسخ, within a model sentence from the unit
  - id: 5-7
    unit: 5
    unitTitle: أحب قريتي
    title: 'التعبير: إعادة الكلمات الساقطة إلى النص (١)'
    page: 51
    kind: short
    skills:
      - Find where ten given words are missing from a text that shows no gaps
    facts:
      - The model describes a spring sunrise.
  - id: 6-1
    unit: 6
    unitTitle: ندم حصان
    title: 'الاستماع: التلميذ والشيخ'
    page: 52
    kind: lesson
    vocabulary: [الشيخ, خلع, الخصال, العبرة]
    facts:
      - The questions concern a pupil who wants to play a trick with a farmer's shoes, the better idea of his teacher [to put money in them], and three qualities that the teacher recommends.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 6-2
    unit: 6
    unitTitle: ندم حصان
    title: 'القراءة: ندم حصان'
    page: 53
    kind: lesson
    skills:
      - Compare a character's life before and after a choice
      - Sort phrases of defiance and of submission
      - Find antonyms and synonyms
      - Name animal sounds (مواء، نباح، زئير، نهيق)
    vocabulary:
      [
        صارمة = قاطعة,
        محتدًا = غاضبًا,
        الإسطبل = بيت الخيل,
        صهيل = صوت الحصان,
        ساخرة = هازئة,
        ساخط = غاضب,
        البراري,
        الطوق,
        اللجام,
      ]
    facts:
      - By the Syrian زكريا تامر. A wild horse refuses to pull a merchant's cart for barley, but agrees in a year of drought. When he wants to go home he learns that the collar has made him a slave, and he warns his brothers that freedom once sold is lost for life.
  - id: 6-3
    unit: 6
    unitTitle: ندم حصان
    title: 'القواعد اللغوية: الفعل الماضي'
    page: 57
    kind: lesson
    skills:
      - Find past verbs
      - Conjugate one with the pronouns
      - Start sentences with one
    grammar: الفعل الماضي happened in the past. Pronouns may attach to it (ذهبتُ، ذهبنا)
  - id: 6-4
    unit: 6
    unitTitle: ندم حصان
    title: 'الإملاء: إملاء اختباري'
    page: 58
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 6-5
    unit: 6
    unitTitle: ندم حصان
    title: 'الخط: حرفا (ذ، د)'
    page: 58
    kind: short
    skills:
      - Write ذ، د in النسخ, within a model sentence from the unit
  - id: 6-6
    unit: 6
    unitTitle: ندم حصان
    title: 'التعبير: إعادة الكلمات الساقطة إلى النص (٢)'
    page: 59
    kind: short
    skills:
      - Find where ten given words are missing from a story that shows no gaps
    facts:
      - The model is about a thief who feigns piety to marry a merchant's daughter, and gives himself away by boasting.
  - id: 7-1
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'الاستماع: السمكات الثلاث'
    page: 60
    kind: lesson
    vocabulary: [الحازمة, الصياد, شباك, الحكمة]
    facts:
      - The questions concern a fable told to a king about three fish and a fisherman [from كليلة ودمنة; the resolute one leaves at once, the less resolute plays dead, and the helpless one is caught].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 7-2
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'القراءة: الوجبة السريعة'
    page: 61
    kind: lesson
    skills:
      - Order a text's ideas
      - Find synonyms and antonyms
      - Use تفتقر إلى and يؤدي إلى in sentences
    vocabulary:
      [
        يتخيرون = يختارون,
        اللحوم المعالجة = ما أضيفت إليها مواد أخرى,
        الفيتامينات,
        صبغات,
        مواد حافظة,
        الألياف,
        المناعة,
        التوعية,
      ]
    facts:
      - Fast food is mostly fried, has dyes, flavourings, preservatives, fat and sugar, and lacks fibre, minerals and vitamins. As a habit it weakens immunity and brings diabetes and diseases of the heart, liver and joints.
      - Family, school and media share the duty to warn. We should eat what is more useful, not what is tastier.
  - id: 7-3
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'النص الشعري: الممرضة'
    page: 65
    kind: lesson
    skills:
      - State a poem's main idea
      - Find the line that carries a meaning, an antonym pair and a comparison
    vocabulary:
      [
        تراءت = ظهرت,
        يسبيك = يأسرك بجماله,
        تتهادى = تمشي ببطء,
        ترجّاها = طلب إليها,
        سجاياها = أخلاقها,
        مآثرها = أخلاقها الحسنة,
        آست = داوت,
        تواسي = تخفف,
      ]
    facts:
      - By the Tunisian أنيس الطباع. The nurse in white goes smiling from room to room, answers at once, takes temperatures morning and evening, and gives up her rest for the sick in peace and the wounded in war, like a soldier.
  - id: 7-4
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'القواعد اللغوية: الفعل المضارع'
    page: 67
    kind: lesson
    skills:
      - Turn past verbs into the four present forms
      - Conjugate one with the addressee pronouns
      - Tell past from present verbs in a paragraph
    grammar: الفعل المضارع happens in the present or the future and starts with a letter of نأتي. Pronouns may attach to it
  - id: 7-5
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'الإملاء: التاء المربوطة والهاء'
    page: 69
    kind: lesson
    skills:
      - Sort nouns by their ending
      - Complete words with ة or ه
    spelling: التاء المربوطة sounds ه at a pause but ت with a vowel; الهاء sounds ه in both cases
  - id: 7-6
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'الخط: حرفا (ص، ض)'
    page: 70
    kind: short
    skills:
      - Write ص، ض in النسخ, within a model sentence from the unit
  - id: 7-7
    unit: 7
    unitTitle: الوجبة السريعة
    title: 'التعبير: حذف الكلمات الزائدة (١)'
    page: 71
    kind: short
    skills:
      - Find and delete the intruding words in a text
    facts:
      - The model is about a family that chooses a healthy restaurant for a graduation.
  - id: 8-1
    unit: 8
    unitTitle: جمالنا نصنعه بأنفسنا
    title: 'الاستماع: نظرت إليه ولم تعاتبه'
    page: 72
    kind: lesson
    vocabulary: [تعاتب, الشرفة, الارتباك, توبّخ, اعتذار]
    facts:
      - The questions concern Umm Adil's morning habit, an ugly sight that upsets her, and a boy on a balcony whom she does not scold and whose apology she accepts.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 8-2
    unit: 8
    unitTitle: جمالنا نصنعه بأنفسنا
    title: 'القراءة: جمالنا نصنعه بأنفسنا'
    page: 73
    kind: lesson
    skills:
      - State the main idea
      - Choose an idiom's meaning, a singular and a synonym
      - Imitate a sentence with كن
    vocabulary:
      [
        المتناغمة = المنسجمة,
        ينبعث = يصدر,
        الطمأنينة = السكينة والهدوء,
        تذوق الجمال,
        الحواس,
        تيقن,
        الأناقة,
        الثقة,
        قدوة,
      ]
    facts:
      - Beauty brings happiness, and the senses can be trained to it. Tidy your room, look at the garden, the sky and your mother's smile, and listen to poetry and birds, and your speech will be beautiful too. Clean, matching dress and good manners bring confidence and love.
  - id: 8-3
    unit: 8
    unitTitle: جمالنا نصنعه بأنفسنا
    title: 'القواعد اللغوية: فعل الأمر'
    page: 77
    kind: lesson
    skills:
      - Find imperatives
      - Conjugate one with أنتَ، أنتما، أنتم، أنتِ، أنتنّ
      - Sort verbs into the three kinds
    grammar: فعل الأمر asks for an action now or in the future. Pronouns may attach to it
  - id: 8-4
    unit: 8
    unitTitle: جمالنا نصنعه بأنفسنا
    title: 'الإملاء: التاء المربوطة والهاء (تطبيق)'
    page: 79
    kind: review
    spelling: Finding words with ة and ه, adding the missing dots and correcting a paragraph; no new rule
  - id: 8-5
    unit: 8
    unitTitle: جمالنا نصنعه بأنفسنا
    title: 'الخط: حرفا (ف، ق)'
    page: 80
    kind: short
    skills:
      - Write ف، ق in النسخ, within a model sentence from the unit
  - id: 8-6
    unit: 8
    unitTitle: جمالنا نصنعه بأنفسنا
    title: 'التعبير: حذف الكلمات الزائدة (٢)'
    page: 81
    kind: short
    skills:
      - Find and delete the intruding words in a text
    facts:
      - The model is about a girl who sees beauty everywhere in her new neighbourhood.
  - id: 9-1
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'الاستماع: حسن الظن'
    page: 82
    kind: lesson
    vocabulary: [حسن الظن, نجا, استفاق, العون, الكوخ]
    facts:
      - The questions concern a shipwrecked man who builds a hut, loses it and is found [its smoke draws a ship], and link this to البقرة 216.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 9-2
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'القراءة: الذكرى التي لن تموت'
    page: 83
    kind: lesson
    skills:
      - Infer feelings from figurative phrases
      - Explain a symbol and a repeated word
      - Find an antonym, a synonym and a plural
    vocabulary:
      [
        تشدني = تجذبني,
        الفزع = الخوف الشديد,
        يغشى = يغطي,
        ناصية = مقدم الرأس,
        العاتية = شديدة الهبوب,
        النكبة,
        لاجئ,
        عتبة,
        جوفاء,
      ]
    facts:
      - An old refugee sits at the camp's gate each morning and recalls fleeing Safad in 1948. He locked his house expecting a short absence, has kept the key under his pillow for over sixty years, and is still sure of returning to the vines and olives.
  - id: 9-3
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'النص الشعري: صرخة لاجئ'
    page: 86
    kind: lesson
    skills:
      - State a poem's main idea
      - Find the line that carries a meaning, and words of defiance
    vocabulary: [مقيدًا = مكبلًا, المدى = المسافة البعيدة, هيهات = بعُد, مشرد, الأعاصير]
    facts:
      - By هارون هاشم رشيد, born in Gaza in 1927. A refugee refuses to stay homeless, fears no storm because his cause is right, and will never forget his appointment with his homeland.
  - id: 9-4
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'القواعد اللغوية: أحرف الجر'
    page: 88
    kind: lesson
    skills:
      - Choose a preposition for a gap
      - Find prepositions and their nouns in a story
    grammar: أحرف الجر include من، إلى، في، عن and على. A noun follows them; they take neither ال nor tanwin; pronouns may attach to them. They differ from the letters of the alphabet
  - id: 9-5
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'الإملاء: إملاء اختباري'
    page: 89
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 9-6
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'الخط: حرفا (ر، ز)'
    page: 89
    kind: short
    skills:
      - Write ر، ز in النسخ, within a model sentence from the unit
  - id: 9-7
    unit: 9
    unitTitle: الذكرى التي لن تموت
    title: 'التعبير: استبدال الكلمات الشاذة (١)'
    page: 90
    kind: short
    skills:
      - Replace marked words that do not fit with words from a list
    facts:
      - The model is the fable of the mice that would bell the cat.
  - id: 10-1
    unit: 10
    unitTitle: حياتنا والشبكة العنكبوتية
    title: 'الاستماع: حكمة جدتي'
    page: 91
    kind: lesson
    vocabulary: [الأحفاد, التيار الكهربائي, حكايات, الحكمة]
    facts:
      - The questions concern winter evenings of a grandmother's tales, what she lit in power cuts, how she ended her stories, the wisdom that she left, and the loss of such gatherings.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 10-2
    unit: 10
    unitTitle: حياتنا والشبكة العنكبوتية
    title: 'القراءة: حياتنا والشبكة العنكبوتية'
    page: 92
    kind: lesson
    skills:
      - Tell benefits from harms
      - Explain figurative phrases
      - Find antonyms
    vocabulary:
      [
        فلاة = صحراء,
        سلبت = سرقت,
        التعلق = التمسك,
        الإفراط = الإكثار,
        التفريط = الإهمال,
        لمّ شتاتهم = جمع تفرقهم,
        يحدّق = ينظر بتمعن,
        الإدمان,
        يقضّ مضاجعنا,
      ]
    facts:
      - The internet follows us like a shadow and brings news, learning and distant friends. Overuse makes people neglect work, turns a family into strangers in a hotel, and turns visitors into silent statues.
  - id: 10-3
    unit: 10
    unitTitle: حياتنا والشبكة العنكبوتية
    title: 'القواعد اللغوية: أحرف العطف'
    page: 95
    kind: lesson
    skills:
      - Join words and clauses with the right conjunction
      - Tell conjunctions from prepositions
    grammar: العطف makes a word share in what is said of the word before it. Its particles include و، أو، فـ and ثم, which link words and sentences
  - id: 10-4
    unit: 10
    unitTitle: حياتنا والشبكة العنكبوتية
    title: 'الإملاء: مراجعة'
    page: 97
    kind: review
    spelling: Sorting and giving words with ت، ة، ه, اللام الشمسية and اللام القمرية
  - id: 10-5
    unit: 10
    unitTitle: حياتنا والشبكة العنكبوتية
    title: 'الخط: حرف (ن)'
    page: 98
    kind: short
    skills:
      - Write ن in النسخ, within a model sentence from the unit
  - id: 10-6
    unit: 10
    unitTitle: حياتنا والشبكة العنكبوتية
    title: 'التعبير: استبدال الكلمات الشاذة (٢)'
    page: 99
    kind: short
    skills:
      - Replace marked words that do not fit with words from a list
    facts:
      - The model describes a football match.
