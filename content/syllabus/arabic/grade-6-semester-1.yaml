sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/06/arabic-p1.content.json (extracted text without vowel marks)
  - malshantti/abboud-math at 0cba8e4d02, g6/arabic/bookimg and content.js (page scans and notes, for pages, the verse range and spot checks)
rows:
  - id: 1-1
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'الاستماع: أكرم من حاتم'
    kind: lesson
    vocabulary: [الغلام, القبيلة, استطاب, عوّض, جاد]
    facts:
      - The questions concern Hatim's account of a boy more generous than himself, the boy's tribe and sheep, the food that Hatim liked, and why Hatim's repayment was only a little out of much. [An orphan of Tayy slaughtered all his ten sheep because his guest liked their brains.]
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 1-2
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'القراءة: حديث ضيف إبراهيم'
    page: 5
    kind: lesson
    skills:
      - Recall events and their reasons
      - Tell two meanings of حق
      - Show that ضيف is a singular with plural meaning
    range: سورة الذاريات 20-37
    vocabulary:
      [
        آيات = علامات,
        الموقن = العالم المتأكد,
        منكرون = غير معروفين,
        راغ = رجع إلى أهله,
        أوجس خيفة = أحس بالخوف,
        صرة = صيحة,
        صكت = لطمت,
        عقيم = لم تلد قط,
        خطبكم = شأنكم,
        مسومة = معلّمة,
      ]
    facts:
      - Ibrahim serves unknown guests a fat calf and grows afraid when they do not eat. They are angels, and promise a learned son, which astonishes his old wife. They are sent to punish Lut's people with clay stones, after the believers are brought out.
      - Two questions concern the reward and deeds of the pious in verses 15-19, which the grammar section prints.
  - id: 1-3
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'النص الشعري: أهلًا بالضيف'
    page: 8
    kind: lesson
    skills:
      - State the general idea
      - Find the line that matches another poet's meaning
      - Explain an image
    vocabulary: [قاصدًا = طالبًا, أرمته = ساقته, القِرى = طعام الضيف, متهللًا = فرحًا, تداوله = تناقله, بشاشة]
    facts:
      - By the Egyptian شمس الدين البديوي. Meet a guest with a smile and words of welcome, and serve what you can quickly; a cheerful face is better than food, and both together are best.
  - id: 1-4
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'القواعد اللغوية: من علامات الاسم (مراجعة)'
    page: 10
    kind: review
    grammar: A noun takes ال, tanwin or a preposition, but never ال with tanwin. Pronouns, demonstratives and question nouns are مبنية and show none of these signs
  - id: 1-5
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'الإملاء: همزة الوصل وهمزة القطع'
    page: 12
    kind: lesson
    skills:
      - Sort words by their first hamza
      - Choose the right spelling
    spelling: همزة الوصل is a bare ا, pronounced only at the start of speech. همزة القطع is always pronounced, and sits above the ا with فتحة or ضمة and below it with كسرة. To test a word, put و or فـ before it and listen
  - id: 1-6
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'الخط: حرفا (ف، ك)'
    page: 15
    kind: short
    skills:
      - Write ف، ك in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 1-7
    unit: 1
    unitTitle: حديث ضيف إبراهيم
    title: 'التعبير: إكمال فراغ (صفات المتقين)'
    page: 15
    kind: short
    skills:
      - Complete a description with one's own words and clauses
    facts:
      - The frame describes the pious by their giving, asking forgiveness, night prayer and reward.
  - id: 2-1
    unit: 2
    unitTitle: شارع في غزة
    title: 'الاستماع: الجبل الأخضر'
    kind: lesson
    vocabulary: [خصوبة, محميات, تتكاثر, وجه الشبه]
    facts:
      - The questions concern this Libyan region's place, fertile soil, likeness to northern Palestine, wildlife reserves, population and historical value.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 2-2
    unit: 2
    unitTitle: شارع في غزة
    title: 'القراءة: شارع في غزة'
    page: 17
    kind: lesson
    skills:
      - Describe characters, feelings and reasons
      - Explain images
      - Tell two meanings of يروي
    vocabulary:
      [
        مؤازرة = مساندة,
        حفاوة = إظهار الفرح والإكرام,
        قبيل المصادفة = باب الصدفة,
        الجميز = نبات يشبه التين,
        تغرورق = تمتلئ,
        احتج = أبدى معارضته,
        ثلة = جماعة,
        هاجت = ثارت,
        المحتشدة = المجتمعة,
        مجسدة = مبرزة,
        بهية = جميلة,
      ]
    facts:
      - By معين بسيسو of Gaza (1926-1984). In 1936 Gaza's farmers welcome Libyans who walked 3,000 kilometres to support them. One tells how Gaza, like Tripoli an old Mediterranean city once under Rome, named its main street after Umar al-Mukhtar. British soldiers tore down the plaque; a boy of ten chalked the name on the wall, and the crowd raised the plaque like a flag.
  - id: 2-3
    unit: 2
    unitTitle: شارع في غزة
    title: 'القواعد اللغوية: علامات الإعراب الأصلية في الأسماء'
    page: 21
    kind: lesson
    skills:
      - Give a noun's case and its sign
      - Judge statements about the signs
    grammar: A noun's basic signs are الضمة for الرفع, الفتحة for النصب and الكسرة for الجر. The dual and the sound masculine plural take secondary signs, taught later
  - id: 2-4
    unit: 2
    unitTitle: شارع في غزة
    title: 'الإملاء: من مواضع همزة الوصل'
    page: 23
    kind: lesson
    skills:
      - Find words with همزة الوصل and give the reason
      - Start sentences with such imperatives
    spelling: همزة الوصل starts الأسماء العشرة (among them اسم، ابن، ابنة، اثنان، اثنتان، امرؤ، امرأة), ال التعريف, and the imperative of a three-letter verb. The book writes the weekday as الإثنين, with همزة قطع
  - id: 2-5
    unit: 2
    unitTitle: شارع في غزة
    title: 'الخط: حرفا (خ، د)'
    page: 24
    kind: short
    skills:
      - Write خ، د in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 2-6
    unit: 2
    unitTitle: شارع في غزة
    title: 'التعبير: اكتشاف كلمات خارجة عن السياق'
    page: 25
    kind: short
    skills:
      - Find unmarked words that do not fit a story, and replace them
    facts:
      - The model has a boy who reassembles a torn world map by the picture of a man on its back.
  - id: 3-1
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'الاستماع: عبد الرحيم الحاج محمد'
    kind: lesson
    vocabulary: [نشأة, خبرة, تسريح, الانتداب, الثوار, جثمان]
    facts:
      - The questions concern this leader (أبو كمال), his upbringing, Ottoman army service, qualities, part in the revolt against the British Mandate, death in battle and secret burial.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 3-2
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'القراءة: مدينة من بلادي فلسطين (الناصرة)'
    page: 27
    kind: lesson
    skills:
      - Find facts and reasons in an informative text
      - Tell two meanings of عهد
      - Use تعدّ من and إضافة إلى
      - Explain images
    vocabulary:
      [وشائج = صلات, معالمها = آثارها, شُيّد = بُني, السفح = أسفل الجبل, رائجة = متداولة, مرموق = ذو مكانة عالية]
    facts:
      - Nazareth, the bride of Galilee, had the Canaanite name آبل, meaning life. Jesus lived there and Mary received the annunciation there; its landmarks are كنيسة البشارة and الجامع الأبيض, and its Muslims and Christians live in harmony.
      - It lies in Lower Galilee by مرج ابن عامر, about 100 kilometres from Jerusalem, and became a cultural and administrative centre after 1948. It lives on farming, traditional crafts and above all tourism.
  - id: 3-3
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'النص الشعري: الجليل'
    page: 30
    kind: lesson
    skills:
      - State the general idea and find the line for a meaning
      - Use سلام على، طوبى and بعيد المنال
      - Explain images
    vocabulary:
      [الحواضر = المدن, نحسبه = نظنه, تضيق بها ذرعًا = لا تتحمل مشاقها, الضفيرة = الجديلة, طوبى = هنيئًا]
    facts:
      - By the Palestinian تميم البرغوثي, born 1977. He greets Galilee's towns, those who left and those who stayed. The name of مرج ابن عامر delights him; the plain is near yet out of reach, and merely to say that one's home is in Galilee is poetry.
  - id: 3-4
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'القواعد اللغوية: المثنى'
    page: 32
    kind: lesson
    skills:
      - Form both duals of a singular, and the reverse
      - Turn a dual sentence into the singular
    grammar: المثنى means two and adds ان or ين to the singular. Its ن has كسرة. A final ة becomes ت (شجرتان)
  - id: 3-5
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'الإملاء: إملاء اختباري'
    page: 34
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 3-6
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'الخط: حرفا (أ، ل)'
    page: 34
    kind: short
    skills:
      - Write أ، ل in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 3-7
    unit: 3
    unitTitle: مدينة من بلادي فلسطين (الناصرة)
    title: 'التعبير: كتابة فقرة'
    page: 35
    kind: short
    skills:
      - Introduce the family's home village or city by its name, place, fame and population
  - id: 4-1
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'الاستماع: في الصحراء'
    kind: lesson
    vocabulary: [إساءة, الواحة, نجا, الرمل, الصخر]
    facts:
      - The questions concern a man who is struck by his friend, later escapes death at an oasis, and writes one sentence in sand and one on rock [the blow in sand, to be erased, and the friend's rescue on rock].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 4-2
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'القراءة: الإحسان يصنع الإنسان'
    page: 37
    kind: lesson
    skills:
      - Match phrases to what they imply
      - Form plurals on أفعلة (وباء/أوبئة، غلاف، رواق، وسام)
      - Imitate urging by a repeated word
    vocabulary:
      [
        هاله = أفزعه,
        شارف = قارب,
        أمارات = علامات,
        أقلّته = نقلته,
        افترّ = ابتسم,
        الوباء = مرض سريع العدوى,
        مستنقع,
        جهد جهيد,
      ]
    facts:
      - A poor Scottish farmer pulls a youth from a bog and refuses the rich father's reward, so the man pays to educate the farmer's son. The son is Alexander Fleming, who studies medicine in London and discovers penicillin in 1928.
    inferred: The book tells the rescue as fact; it is generally held to be a legend.
  - id: 4-3
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'النص الشعري: قطوف من شعر الحكمة'
    page: 41
    kind: lesson
    skills:
      - Match a situation to the conduct advised
      - Tell رغب في from رغب عن
    vocabulary: [هفا = زلّ ومال, مضمره = مخفيه, إنصاف, حقد, الجافي, التقى]
    facts:
      - By the Abbasid poet أبو العتاهية. Treat people with mercy and fairness, drop grudges, shun what cannot be mended, repay kindness many times over, cover others' faults and keep ties with one who cuts them. Honour lies in piety, not in serving the world.
  - id: 4-4
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'القواعد اللغوية: الجموع'
    page: 43
    kind: lesson
    skills:
      - Form each kind of plural
      - Sort plurals, including traps such as أوقات
    grammar: جمع المذكر السالم adds ون in الرفع or ين in النصب and الجر to an unchanged singular, and its ن has فتحة. جمع المؤنث السالم adds ات and drops ة. جمع التكسير changes the singular's form
  - id: 4-5
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'الإملاء: من مواضع همزة القطع'
    page: 46
    kind: lesson
    skills:
      - Give the reason for a همزة قطع
      - Restore the hamzas of a paragraph
    spelling: همزة القطع starts nouns other than الأسماء العشرة; pronouns and question and condition nouns; three-letter past verbs (أخذ); the past and imperative of four-letter verbs (أكرم); present verbs (أدرس); and all particles except ال
  - id: 4-6
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'الخط: حرفا (ب، س)'
    page: 48
    kind: short
    skills:
      - Write ب، س in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 4-7
    unit: 4
    unitTitle: الإحسان يصنع الإنسان
    title: 'التعبير: كتابة قصة'
    page: 49
    kind: short
    skills:
      - Write a story about a pupil who clears something harmful from the road
  - id: 5-1
    unit: 5
    unitTitle: التلوث الصوتي
    title: 'الاستماع: ترشيد استهلاك المياه'
    kind: lesson
    vocabulary: [ترشيد, استهلاك, تفاقم, أزمة, الوعي, ناجعة]
    facts:
      - The questions concern the causes of the water crisis, water's two forms on earth, why life depends on it, what rationing means, Islam's concern for it, spreading awareness, and our duty to later generations.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 5-2
    unit: 5
    unitTitle: التلوث الصوتي
    title: 'القراءة: التلوث الصوتي'
    page: 51
    kind: lesson
    skills:
      - Find a definition, causes, effects and remedies
      - Judge noisy conduct
      - Tell three meanings of حدّ
      - Recognize a clause of reason
    vocabulary:
      [محياه = وجهه, مذهل = مدهش, تصك الآذان = تؤذيها, المنصرم = المنتهي, مرغوب فيه = محبوب, المجهار, الديسبل]
    facts:
      - Amr of the environment club speaks on the school radio. Industry brought water, air, soil and noise pollution. Noise is unwanted sound, measured in decibels, from factories, machines, loudspeakers, transport and war.
      - It harms hearing, blood pressure and sugar, sleep and nerves. Remedies are awareness, sparing use of horns, and siting industry and airports away from homes.
  - id: 5-3
    unit: 5
    unitTitle: التلوث الصوتي
    title: 'القواعد اللغوية: علامات إعراب الفعل المضارع الأصلية'
    page: 55
    kind: lesson
    skills:
      - Find present verbs and give their mood and sign
    grammar: A present verb's basic signs are الضمة for الرفع, الفتحة for النصب and السكون for الجزم. Nouns share the first two. The particles that cause each mood are named only in semester 2
  - id: 5-4
    unit: 5
    unitTitle: التلوث الصوتي
    title: 'الإملاء: همزة (ابن، وابنة)'
    page: 57
    kind: lesson
    skills:
      - Fill a gap with the right spelling
      - Give the reason for keeping or dropping the ا
    spelling: The ا of ابن and ابنة is dropped between two proper names on one line, and after a vocative particle. It stays elsewhere, and at the start of a line. بنة may be written بنت
  - id: 5-5
    unit: 5
    unitTitle: التلوث الصوتي
    title: 'الخط: حرف (ع)'
    page: 60
    kind: short
    skills:
      - Write ع in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 5-6
    unit: 5
    unitTitle: التلوث الصوتي
    title: 'التعبير: كتابة لافتات (التلوث الصوتي)'
    page: 61
    kind: short
    skills:
      - Write four signs against noise in and around the school
  - id: 6-1
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'الاستماع: المأمون ومؤدب ولديه'
    kind: lesson
    vocabulary: [مؤدب, أوكل, تنافس, أعز الناس, مكافأة]
    facts:
      - The questions concern al-Farra, tutor to the caliph's two sons, what they compete over and agree on [to bring him one shoe each], who is the most honoured of people, three things that no man is too great for [humility to ruler, father and teacher], and the rewards.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 6-2
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'القراءة: سنابل الحكمة'
    page: 63
    kind: lesson
    skills:
      - Match a saying to a line of verse or a purpose
      - Find antonym pairs
      - Use حدب وصوب
    vocabulary:
      [
        نضدوها = نسقوها,
        البردي = نبات كتب القدماء على ورقه,
        الرواق = ركن في مسجد أو منزل,
        خالج = خالط,
        اجتثاث = اقتلاع,
        مكدود = متعب,
        حدب وصوب = الجهات كلها,
        الفضيلة ≠ الرذيلة,
      ]
    facts:
      - الحكمة is a brief, eloquent saying, in prose or verse, that sums up experience. Sages recorded theirs on stone, hide and papyrus; it is all nations' heritage, likened to pearls, lamps, ears of wheat and shady trees.
      - Six Arab, English, French, Greek and Chinese sayings concern unused wealth, a small cause of great harm, reputation, mercy, envy and blaming one's tools.
  - id: 6-3
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'النص الشعري: رؤيا'
    page: 67
    kind: lesson
    skills:
      - Retell a narrative poem and draw its moral
      - Tell cause from result (وهت، هوت)
    vocabulary: [خردل = نبات بذرته صغيرة, سبخة, منهوكة, ترنو, مقلة, زمرة, الغبراء, الطائشين]
    facts:
      - By the Lebanese emigrant إيليا أبو ماضي. He finds an exhausted locust. Her companions say that a mustard seed and a drop had been enough for her, but she scorned advice, flew toward a garden in the sky that she had heard of, weakened and fell.
  - id: 6-4
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'القواعد اللغوية: الفعل المجرد والفعل المزيد'
    page: 68
    kind: lesson
    skills:
      - Sort verbs into مجرد and مزيد
      - Strip the added letters
    grammar: المجرد has only root letters, three (درس) or four (زلزل). المزيد adds one, two or three letters, which سألتمونيها collects. Present prefixes, attached pronouns, تاء التأنيث and preceding particles do not count as added
  - id: 6-5
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'الإملاء: إملاء اختباري'
    page: 70
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 6-6
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'الخط: حرفا (ر، هـ)'
    page: 71
    kind: short
    skills:
      - Write ر، هـ in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 6-7
    unit: 6
    unitTitle: سنابل الحكمة
    title: 'التعبير: نثر قصيدة'
    page: 71
    kind: short
    skills:
      - Retell the poem رؤيا as a prose paragraph
  - id: 7-1
    unit: 7
    unitTitle: حب الوطن
    title: 'الاستماع: العودة إلى الجذور'
    kind: lesson
    vocabulary: [هبوب, تنحني, اقتلاع, الجذور, التصاق]
    facts:
      - The questions concern trees that bend in a storm, what the storm says, why it cannot uproot them, and the wisdom of roots that cling to the soil.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 7-2
    unit: 7
    unitTitle: حب الوطن
    title: 'القراءة: حب الوطن'
    page: 73
    kind: lesson
    skills:
      - Attribute sayings and match phrases to what they imply
      - Find synonyms, antonyms and an oath
      - Compare a figurative with a plain phrase
    vocabulary:
      [
        سويداء القلب = عمقه,
        تدثرنا = تغطينا,
        الكلأ = العشب,
        أطلالها = بقاياها,
        يألفه = يعرفه,
        الجياشة = الغزيرة,
        غالٍ ≠ رخيص,
        أزقة,
        الشتات,
      ]
    facts:
      - A homeland is more than land; it holds our first steps and memories. Love of it is shown by the ancient Arab at old campsites, Abu Tammam on the first home, the Prophet leaving Mecca, Ahmad Shawqi, Napoleon in exile and الشاعر القروي. Exiles, such as Palestinians, feel its worth most.
  - id: 7-3
    unit: 7
    unitTitle: حب الوطن
    title: 'النص الشعري: بلادي'
    page: 78
    kind: lesson
    skills:
      - Find the line for a meaning
      - Explain a comparison
      - Propose a title
    vocabulary:
      [حليف = متعاهد, أكنافه = جوانبه, يترنم = يتغنى, طرًّا = جميعًا, الحادثات = مصائب الدهر, ربع = مكان]
    facts:
      - By the Egyptian مصطفى صادق الرافعي (1880-1937). Love of country is in his tongue and blood, as a bird sings in its nest. A homeland shines on all like the sun; it rises by its people's work and giving, not by their tears, and whoever wrongs it suffers worse.
  - id: 7-4
    unit: 7
    unitTitle: حب الوطن
    title: 'القواعد اللغوية: الضمائر المتصلة بالفعل الماضي'
    page: 80
    kind: lesson
    skills:
      - Conjugate a past verb with its last root vowel
      - Find such verbs and name that vowel
    grammar: The last root letter has فتحة before ألف الاثنين, ضمة before واو الجماعة, and سكون before the vowelled تاء, نا المتكلمين and نون النسوة. The pronoun is a separate word; تاء التأنيث الساكنة is a particle, not a pronoun
  - id: 7-5
    unit: 7
    unitTitle: حب الوطن
    title: 'الإملاء: من مواضع حذف الألف'
    page: 83
    kind: lesson
    skills:
      - Locate the unwritten ا
      - Supply such words and use them in sentences
    spelling: An ا is pronounced but not written in الله، إله، اللهم، الرحمن; in هذا، هذه، هذي، هذان، هذين، ذلك، هؤلاء، أولئك; and in لكنْ and لكنّ
  - id: 7-6
    unit: 7
    unitTitle: حب الوطن
    title: 'الخط: حرفا (م، و)'
    page: 84
    kind: short
    skills:
      - Write م، و in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 7-7
    unit: 7
    unitTitle: حب الوطن
    title: 'التعبير: تلخيص نص'
    page: 85
    kind: short
    skills:
      - Summarize a text in at most four lines
    facts:
      - The model has a boy torn between school and the olive harvest, and a head teacher who calls for volunteers.
  - id: 8-1
    unit: 8
    unitTitle: خلق الاعتذار
    title: 'الاستماع: الأخلاق الكريمة'
    kind: lesson
    vocabulary: [مكارم الأخلاق, الدارين, القيم, المبادئ النبيلة]
    facts:
      - The questions concern what follows from keeping or losing good morals, why the messengers had the best, the values that the text names, and their effect on the young.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 8-2
    unit: 8
    unitTitle: خلق الاعتذار
    title: 'القراءة: خلق الاعتذار'
    page: 87
    kind: lesson
    skills:
      - State the general idea and give reasons
      - Recognize a vocative
      - Imitate عليك ألا، فما كان من ... إلا أن and هب أن
      - Tell three meanings of أعين
    vocabulary:
      [
        العروة = الرابطة القوية,
        العاقبة = الخاتمة,
        عيّره = نسبه إلى العار,
        الثرى = التراب الندي,
        تبرره = تذكر أسبابه,
        عفوي = تلقائي,
        صدود = هجران,
        الحقد = إضمار العداوة,
        المثلى = الحسنى,
        المحتذى = المقتدى به,
        الحرج = الضيق,
        تبش ≠ تعبس,
        خطّاء,
      ]
    facts:
      - A sage tells his son that everyone errs, citing a hadith and Abu Dharr's apology to Bilal. Apologizing is strength; one admits the fault, shows regret and asks pardon, and the other accepts cheerfully. It pleases God and ends grudges. The son goes to apologize to his friend Ahmad.
  - id: 8-3
    unit: 8
    unitTitle: خلق الاعتذار
    title: 'القواعد اللغوية: من الحروف'
    page: 91
    kind: lesson
    skills:
      - Find prepositions and give the next noun's vowel
      - Choose a conjunction for a gap
    grammar: The noun after حروف الجر (من، إلى، في، عن، على، الباء، اللام، الكاف) is مجرور. The word after حروف العطف (الواو، الفاء، ثم، أو) takes the ending of the word before
  - id: 8-4
    unit: 8
    unitTitle: خلق الاعتذار
    title: 'الإملاء: من مواضع حذف الواو'
    page: 93
    kind: lesson
    skills:
      - Find names with a dropped و
      - Write عمرو with each tanwin
    spelling: One و is dropped from داود. The silent و of عمرو, which tells it from عمر, is dropped in النصب (عمرًا)
  - id: 8-5
    unit: 8
    unitTitle: خلق الاعتذار
    title: 'الخط: حرفا (ت، ذ)'
    page: 94
    kind: short
    skills:
      - Write ت، ذ in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 8-6
    unit: 8
    unitTitle: خلق الاعتذار
    title: 'التعبير: كتابة يوميات'
    page: 95
    kind: short
    skills:
      - Note two events for each day from Saturday to Thursday
  - id: 9-1
    unit: 9
    unitTitle: الفتى النبيه
    title: 'الاستماع: من وصايا لقمان الحكيم لابنه'
    kind: lesson
    vocabulary: [وصية, أرباح, سفينة النجاة, أعجز]
    facts:
      - The questions concern Luqman's advice on obedience to God as a trade, the world as a deep sea, the heaviest load and bitterest taste, lying, evil not quenching evil, rising before the rooster, and whose company to keep.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 9-2
    unit: 9
    unitTitle: الفتى النبيه
    title: 'القراءة: الفتى النبيه'
    page: 97
    kind: lesson
    skills:
      - Match phrases to what they imply
      - Use ذِكر، ذكرى and ذاكرة
      - Tell two meanings of شرح and of جريدة
    vocabulary:
      [
        لتوّه = للحظته,
        المتهالك = القديم,
        منبهر = معجب,
        نباهته = ذكاؤه,
        الهامة = الرأس,
        عبقكم = رائحتكم الزكية,
        العصماء = البليغة,
      ]
    facts:
      - After the Egyptian عطا بركات. Nabil tells his mother of a school play on cooperation and a lesson on Zenobia. His father teaches him to weave baskets from soaked palm leaves, and he notes that no leaf makes a basket alone. That night he reads them his contest speech in praise of parents, which moves them both.
  - id: 9-3
    unit: 9
    unitTitle: الفتى النبيه
    title: 'القواعد اللغوية: حرفا الاستفهام (هل، أ)'
    page: 102
    kind: lesson
    skills:
      - Affirm and deny positive and negative questions
      - Form the question for an answer
    grammar: هل and أ are the only question particles; the other question words are nouns. A positive question is affirmed with نعم or أجل and denied with لا. A negative question with أ is affirmed with بلى and denied with نعم. No negation follows هل
  - id: 9-4
    unit: 9
    unitTitle: الفتى النبيه
    title: 'الإملاء: إملاء اختباري'
    page: 105
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 9-5
    unit: 9
    unitTitle: الفتى النبيه
    title: 'الخط: حرفا (ق، ة)'
    page: 106
    kind: short
    skills:
      - Write ق، ة in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 9-6
    unit: 9
    unitTitle: الفتى النبيه
    title: 'التعبير: تكوين موضوع من أحداث يومية'
    page: 106
    kind: short
    skills:
      - Turn the previous unit's diary notes into a connected account of a week
  - id: 10-1
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'الاستماع: فصاحة وملاحة'
    kind: lesson
    vocabulary: [فصاحة, أغلظت القول, النصيحة, انصرف]
    facts:
      - The questions concern Khawla bint Thalaba, who stops Umar ibn al-Khattab and advises him bluntly, al-Jarud's objection, and why Umar would have listened until night.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 10-2
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'القراءة: من لآلئ العربية'
    page: 108
    kind: lesson
    skills:
      - Find facts and reasons
      - Explain images
      - Choose an antonym, a plural and a singular
      - Imitate sentences of cause and of result
    vocabulary:
      [
        التداول بها = استخدامها,
        ثراء = غنى,
        جيدها = عنقها,
        الرقعة = قطعة من الجلد,
        عزوف = ابتعاد,
        حجة = دليل وبرهان,
      ]
    facts:
      - World Arabic Day is 18 كانون الأول, when Arabic became an official UN language. It is the Quran's language, has over 450 million speakers and a rich vocabulary, and its joined script is both a science and an art.
      - النسخ is named for copying books and الرقعة for official notes on leather; others are الديواني، الكوفي، الفارسي and الثلث. A good hand needs practice, posture and grip, and devices have made hands worse.
  - id: 10-3
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'النص الشعري: اللغة العربية'
    page: 113
    kind: lesson
    skills:
      - State the general idea and explain lines and images
      - Recognize كم that means many
    vocabulary:
      [
        حصاتي = رأيي وعقلي,
        عداتي = أعدائي,
        آي = آيات,
        الآسي = الطبيب,
        منعة = حماية,
        أناة = تأنٍّ,
        مزلق = مكان الانزلاق,
        شكاتي = شكواي,
        حافل = كثير,
      ]
    facts:
      - By the Egyptian حافظ إبراهيم, شاعر النيل, in 1903. Arabic itself answers the charge of barrenness. It held the Quran and can name inventions; it is a sea full of pearls. It laments newspapers' errors and its people's desertion, and appeals to writers.
  - id: 10-4
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'القواعد اللغوية: مراجعة'
    page: 115
    kind: review
    grammar: The basic signs of nouns and present verbs; endings that change with position against fixed ones (بناء); kinds of word
  - id: 10-5
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'الإملاء: مراجعة'
    page: 118
    kind: review
    spelling: همزة الوصل and همزة القطع; the ا of ابن; dropped and added ا and و
  - id: 10-6
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'الخط: حرفا (ش، ي)'
    page: 118
    kind: short
    skills:
      - Write ش، ي in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 10-7
    unit: 10
    unitTitle: من لآلئ العربية
    title: 'التعبير: كتابة لافتات (يوم اللغة العربية)'
    page: 119
    kind: short
    skills:
      - Write signs for the school's Arabic Language Day
