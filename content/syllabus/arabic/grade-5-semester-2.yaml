sources:
  - malshantti/abboud-math at 0cba8e4d02, g5/arabic/bookimg (page scans)
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/05/arabic-p2.content.json (extracted text, for the first listening page)
rows:
  - id: 1-1
    unit: 1
    unitTitle: مسالك الخير
    title: 'الاستماع: سر الجوهرة'
    kind: lesson
    vocabulary: [الجوهرة, العجز, الفقر, امتنع, برّر, فوجئ]
    facts:
      - The questions concern two friends. Ayman grows poor and turns to rich Haytham, who will not see him. A man then gives Ayman a jewel; on a second visit to Haytham's company he learns its secret, that his friend sent it indirectly.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 1-2
    unit: 1
    unitTitle: مسالك الخير
    title: 'القراءة: مسالك الخير'
    page: 5
    kind: lesson
    skills:
      - Match each hadith to the deed that it urges
      - Match phrases to what they imply
      - Tell two meanings of يمسك
      - Find antonyms
    vocabulary:
      [
        إماطتك = إزالتك,
        شِقّ = نصف,
        الملهوف = المستغيث,
        مسالك,
        صدقة,
        يعتمل,
        المعروف ≠ المنكر,
        الخير ≠ الشر,
        ينفع ≠ يضر,
      ]
    facts:
      - Good is any useful deed done without awaiting a return, and its ways are many and easy.
      - Six hadith show them. Good character weighs most; smiling, guiding and clearing the road are charity; so is planting what others eat; give half a date or a kind word; thank God for food and drink; every Muslim can give, by working, helping, urging good or refraining from harm.
  - id: 1-3
    unit: 1
    unitTitle: مسالك الخير
    title: 'القواعد اللغوية: علامات الإعراب الأصلية (الضمة)'
    page: 9
    kind: lesson
    skills:
      - Find and sort nominative nouns and present verbs
      - Supply one with its vowel
    grammar: الضمة is the basic sign of الرفع. A declinable noun or a present verb that ends in it is مرفوع
  - id: 1-4
    unit: 1
    unitTitle: مسالك الخير
    title: 'الإملاء: النون والتنوين'
    page: 11
    kind: lesson
    skills:
      - Sort words by their ending
      - Choose the right spelling
      - Complete words with ن or tanwin
    spelling: النون belongs to the word, sounds at a pause too, and cannot be dropped without spoiling the meaning. التنوين is an added ن sound at a noun's end that is not written as a letter and can be dropped
  - id: 1-5
    unit: 1
    unitTitle: مسالك الخير
    title: 'الخط: حرفا (ص، ض)'
    page: 14
    kind: short
    skills:
      - Write ص، ض in النسخ, within a model sentence from the unit
  - id: 1-6
    unit: 1
    unitTitle: مسالك الخير
    title: 'التعبير: ترتيب عبارات قصة (لم أر أمينين مثلكما)'
    page: 15
    kind: short
    skills:
      - Order eleven clauses into a story
    facts:
      - The model has a farmer who finds gold in land that he bought, a seller who also refuses it, and a judge who halves it.
  - id: 2-1
    unit: 2
    unitTitle: عرس ثلجي
    title: 'الاستماع: الأرصاد الجوية'
    page: 16
    kind: lesson
    vocabulary: [هيئة الأرصاد الجوية, تتوقع, الطقس, الوقاية, الكوادر البشرية]
    facts:
      - The questions ask why states have a weather service, how and how far ahead it forecasts, and how it helps farmers, travellers, drivers and other citizens.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 2-2
    unit: 2
    unitTitle: عرس ثلجي
    title: 'القراءة: عرس ثلجي'
    page: 17
    kind: lesson
    skills:
      - Say who did what, and give reasons
      - Find synonyms
      - Imitate sentences with كي and بعدما
      - Make a comparison
    vocabulary:
      [
        حلة = ثوب جميل,
        ناصعة = شديدة البياض,
        خلاب = جميل,
        تأهبوا = استعدوا,
        رابض = ثابت,
        هطول,
        الراصد الجوي,
        الدفاع المدني,
      ]
    facts:
      - Snow falls from midnight like white butterflies, as forecast. When it stops people go out carefully and the civil defence patrols. Fatima and Umar build a snow bear; Shahd, Alya and Layth roll a snowball; Hajj Mahmud shakes his trees to save the branches. Nobody is hurt, because all heeded the warnings.
  - id: 2-3
    unit: 2
    unitTitle: عرس ثلجي
    title: 'النص الشعري: الثلج'
    page: 21
    kind: lesson
    skills:
      - Find the line that carries an idea, and a comparison
      - Form exclamations on ما أفعلَ
    vocabulary: [أبهى = أجمل, حللًا = أثوابًا, ما أحيلاه = ما أجمله, عمّ = انتشر, المقل = العيون]
    facts:
      - By the Syrian فواز حجو, born 1957. Snow humbly comes down, dresses the earth and the trees like brides, covers plain and mountain, and makes the cold sweet.
  - id: 2-4
    unit: 2
    unitTitle: عرس ثلجي
    title: 'القواعد اللغوية: علامات الإعراب الأصلية (الفتحة)'
    page: 23
    kind: lesson
    skills:
      - Find and sort accusative nouns and subjunctive verbs
      - Supply one with its vowel
    grammar: الفتحة is the basic sign of النصب. A declinable noun or a present verb that ends in it is منصوب. The examples use أن، لن and كي without a rule for them
  - id: 2-5
    unit: 2
    unitTitle: عرس ثلجي
    title: 'الإملاء: إملاء اختباري'
    page: 25
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 2-6
    unit: 2
    unitTitle: عرس ثلجي
    title: 'الخط: حرفا (س، ش)'
    page: 26
    kind: short
    skills:
      - Write س، ش in النسخ, within a model sentence from the unit
  - id: 2-7
    unit: 2
    unitTitle: عرس ثلجي
    title: 'التعبير: ترتيب عبارات قصة (أول أيام المطر)'
    page: 27
    kind: short
    skills:
      - Order seven clauses into a story
    facts:
      - The model is a walk home from school in the first rain.
  - id: 3-1
    unit: 3
    unitTitle: مثل الجذور
    title: 'الاستماع: مقصد نبيل'
    page: 28
    kind: lesson
    vocabulary: [مقصد, نبيل, يتسامرون, تحيّر, مكتنز]
    facts:
      - The questions concern friends who feed a cat, are puzzled that it stays thin, follow it and are moved by what they find [it carries the food to a blind cat].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 3-2
    unit: 3
    unitTitle: مثل الجذور
    title: 'القراءة: مثل الجذور'
    page: 29
    kind: lesson
    skills:
      - Explain an extended comparison
      - Find antonyms
      - Match nouns to their adjectives
    vocabulary:
      [
        يفطن = ينتبه,
        هيأت = وفرت,
        آثرها = فضّلها,
        تبهرك = تعجبك,
        آسر = مدهش,
        الإنصاف = العدل,
        يخبو = يضعف,
        يسطع,
        الخفاء,
        خلف الأضواء,
      ]
    facts:
      - After the Egyptian هدى جاد. People admire a mulberry's branches, fruit and shade and forget the roots that feed and hold it. Likewise a spouse, an adviser, unknown soldiers or a festival's organizers stand behind every success, and deserve credit.
  - id: 3-3
    unit: 3
    unitTitle: مثل الجذور
    title: 'القواعد اللغوية: علامات الإعراب الأصلية (الكسرة)'
    page: 33
    kind: lesson
    skills:
      - Find genitive nouns
      - Choose the right final vowel
      - Sort nouns by their three cases
    grammar: الكسرة is the basic sign of الجر, which belongs to nouns only. A noun that ends in it is مجرور
  - id: 3-4
    unit: 3
    unitTitle: مثل الجذور
    title: 'الإملاء: ألف المد في أول الكلمة'
    page: 35
    kind: lesson
    skills:
      - Derive words that start with آ (أسف/آسف، أمن/آمن)
      - Form plurals such as أمل/آمال
    spelling: An initial آ merges an open همزة قطع with a following ألف
  - id: 3-5
    unit: 3
    unitTitle: مثل الجذور
    title: 'الخط: حرف (ن)'
    page: 37
    kind: short
    skills:
      - Write ن in النسخ, within a model sentence from the unit
  - id: 3-6
    unit: 3
    unitTitle: مثل الجذور
    title: 'التعبير: إكمال نص (اليوم الأول)'
    page: 38
    kind: short
    skills:
      - Continue a given opening to describe one's first day at school
  - id: 4-1
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'الاستماع: أين أبي؟'
    page: 39
    kind: lesson
    vocabulary: [السجن, القضبان, انقضاء, لهجة آمرة]
    facts:
      - The questions concern Firas, who asks his mother where his father is, visits him in an occupation prison and tries to take him home when the visit ends.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 4-2
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'القراءة: الفيلسوف الصغير'
    page: 40
    kind: lesson
    skills:
      - Compare two things and infer a story's values
      - Match verbs and adjectives to their nouns
      - Form verbal nouns (أصاب/إصابة)
    vocabulary:
      [
        يانعة = ناضجة,
        الأسيلة = الملساء,
        يجنى = يقطف,
        باسقة = مرتفعة,
        يشنّف = يطرب,
        لحظيه = عينيه,
        سنديانة = شجرة بلوط,
        الواهنة = الضعيفة,
        نظير = مثيل,
      ]
    facts:
      - By the Moroccan أحمد بلقاسم. A boy pities the heavy watermelon that lies on weak stems while tiny acorns hang on a great oak. An acorn then falls on his nose, and he thanks God that it was no watermelon.
  - id: 4-3
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'النص الشعري: قدرة الله'
    page: 44
    kind: lesson
    skills:
      - State what a poem calls for
      - Find synonyms and a comparison
      - Give two plurals of شجرة and ثمرة
    vocabulary: [النضرة = الجميلة الناعمة, الجذوة = الجمرة الملتهبة, مستعرة = مشتعلة, منهمرة = غزيرة]
    facts:
      - By the Iraqi معروف الرصافي (1875-1945). He asks who grew the tree from a seed, set the sun in the sky like a spark and gave people sight and thought, and answers that it is God.
  - id: 4-4
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'القواعد اللغوية: علامات الإعراب الأصلية (السكون)'
    page: 46
    kind: lesson
    skills:
      - Find jussive verbs
      - Supply one with its sign
      - Sort present verbs by their three moods
    grammar: السكون is the basic sign of الجزم, which belongs to present verbs only. One that ends in it is مجزوم. The examples use لم, prohibiting لا, and conditional مَن and إن without a rule for them
  - id: 4-5
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'الإملاء: إملاء اختباري'
    page: 48
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 4-6
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'الخط: حرفا (ه، ة)'
    page: 48
    kind: short
    skills:
      - Write ه، ة in النسخ, within a model sentence from the unit
  - id: 4-7
    unit: 4
    unitTitle: الفيلسوف الصغير
    title: 'التعبير: إكمال قصة (في العجلة الندامة)'
    page: 49
    kind: short
    skills:
      - Finish a story from its opening
    facts:
      - The opening has a man who oversleeps and drives above the speed limit.
  - id: 5-1
    unit: 5
    unitTitle: دلال المغربي
    title: 'الاستماع: فدوى طوقان تحكي شيئًا من قصتها'
    page: 50
    kind: lesson
    vocabulary: [الطفولة, ساند, موهبة, يرعى, موسم العكوب]
    facts:
      - The questions concern the poet's birthplace [Nablus], family and childhood, why she left school, her dream [poetry], who supported it [her brother Ibrahim], and the season of her birth.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 5-2
    unit: 5
    unitTitle: دلال المغربي
    title: 'القراءة: دلال المغربي'
    page: 51
    kind: lesson
    skills:
      - Find a synonym and antonyms in a paragraph
      - Use ركب البحر and أطبق على in sentences
      - Explain figurative phrases
    vocabulary:
      [
        العقد = عشر سنوات,
        لبّت = استجابت,
        المستغيث = طالب النجدة,
        أطبقت = ضمّت,
        بشغف = بحب,
        لن يستكين = لن يذل,
        يتشبثون = يتمسكون,
        تبسمت ≠ عبست,
      ]
    facts:
      - She was born a refugee in Sabra camp in Beirut. At about twenty she led an armed group of thirteen by sea to the coast, where it seized a bus to demand the release of prisoners. Many passengers died, as did she and most of the group.
      - The book praises her and blames the deaths on the army's assault. The victims were civilians, including children, so the rule against glorifying violence leaves only the language skills to teach.
    inferred: That the victims were civilians, including children, comes from the general record of the 1978 attack, not from the book.
  - id: 5-3
    unit: 5
    unitTitle: دلال المغربي
    title: 'النص الشعري: يا دير ياسين'
    page: 55
    kind: lesson
    skills:
      - Name a poet's feelings
      - Choose a synonym, a singular and a plural
      - Use رغمًا عن in a sentence
    vocabulary:
      [
        ترعرعت = نشأت,
        النواميس = العادات,
        تجافينا = ابتعادنا,
        أتوق = أشتاق,
        البيدر = مكان جمع الحبوب,
        ألثمها = أقبّلها,
        حواكير,
      ]
    facts:
      - By لطفي الياسيني, a native of the destroyed village. After sixty years he longs for its mills, gardens, ovens, weddings, threshing floor and well, and wishes to kiss its soil before he dies.
  - id: 5-4
    unit: 5
    unitTitle: دلال المغربي
    title: 'القواعد اللغوية: علامات الإعراب الأصلية (مراجعة)'
    page: 57
    kind: review
    grammar: A noun is مرفوع، منصوب or مجرور; a present verb is مرفوع، منصوب or مجزوم; each has its sign
  - id: 5-5
    unit: 5
    unitTitle: دلال المغربي
    title: 'الإملاء: دخول اللام على الاسم المعرف بـ (ال)'
    page: 59
    kind: lesson
    skills:
      - Add ال and then لـ to a noun
      - Find such nouns in a paragraph
    spelling: After لام الجر the همزة الوصل of ال is neither pronounced nor written (الزيت/للزيت)
  - id: 5-6
    unit: 5
    unitTitle: دلال المغربي
    title: 'الخط: حرفا (ر، ز)'
    page: 60
    kind: short
    skills:
      - Write ر، ز in النسخ, within a model sentence from the unit
  - id: 5-7
    unit: 5
    unitTitle: دلال المغربي
    title: 'التعبير: كتابة فقرة عن صور (لبيك يا أقصى)'
    page: 61
    kind: short
    skills:
      - Write a four-line paragraph from three pictures of al-Aqsa
  - id: 6-1
    unit: 6
    unitTitle: أوقد شمعة
    title: 'الاستماع: ذو همة عالية'
    page: 62
    kind: lesson
    vocabulary: [همة, تهللت أساريره, حبور = سرور, فطن = ذكي, الأمام ≠ الخلف]
    facts:
      - The questions concern Fatima's first child Ahmad, her reaction to his illness, and how he excels in a school subject and proves his determination.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 6-2
    unit: 6
    unitTitle: أوقد شمعة
    title: 'القراءة: أوقد شمعة'
    page: 63
    kind: lesson
    skills:
      - Sort the traits of the resolute and of the weak
      - Imitate sentences with إذا ... فلا
      - Find antonym and synonym pairs
    vocabulary:
      [
        غايات = أهداف,
        يرنو = ينظر بعيدًا,
        العزم = الجد والصبر,
        الوهن = الضعف,
        كبوت = تعثرت,
        تنكّر = أعرض وتخلى,
        آخر رمق = آخر لحظة من الحياة,
        الخاملين = الكسالى,
        الدهر = الزمان,
        الثرى,
        الثريا,
      ]
    facts:
      - After the Saudi عائض القرني. People seek knowledge, wealth or rank, and setbacks show who is resolute. Light a candle when night comes, rise after a fall, find a loyal friend when one turns away, and retry a hard problem. Be like the ant that climbs again and the stream that flows round a rock, and make your own chance.
  - id: 6-3
    unit: 6
    unitTitle: أوقد شمعة
    title: 'القواعد اللغوية: الجملة الاسمية (١)'
    page: 68
    kind: lesson
    skills:
      - Find nominal sentences
      - Pair nouns into one
      - Turn a phrase into one (سهولة الامتحان)
    grammar: الجملة الاسمية starts with a noun that is مرفوع
  - id: 6-4
    unit: 6
    unitTitle: أوقد شمعة
    title: 'الإملاء: إملاء اختباري'
    page: 70
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 6-5
    unit: 6
    unitTitle: أوقد شمعة
    title: 'الخط: حرفا (ف، ق)'
    page: 70
    kind: short
    skills:
      - Write ف، ق in النسخ, within a model sentence from the unit
  - id: 6-6
    unit: 6
    unitTitle: أوقد شمعة
    title: 'التعبير: كتابة فقرة عن صور (همم عالية)'
    page: 71
    kind: short
    skills:
      - Write a four-line paragraph from pictures of builders, footballers and a scientist
  - id: 7-1
    unit: 7
    unitTitle: معركة القسطل
    title: 'الاستماع: أولاد بلون القمح'
    page: 72
    kind: lesson
    vocabulary: [البشرة, الكمامات, الصحفي, أسعف, أشاح, الأزقة, يترنح]
    facts:
      - The questions concern a Palestinian boy in a street with masked soldiers, a journalist who asks his wish for the new year, the boys' first aid to the journalist, and a boy's death.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 7-2
    unit: 7
    unitTitle: معركة القسطل
    title: 'القراءة: معركة القسطل'
    page: 73
    kind: lesson
    skills:
      - Find the place, date, causes and result in a historical text
      - Find synonyms
      - Use لم يسلم من، أوشك أن and تنادوا لـ in sentences
    vocabulary:
      [
        مطلة = مشرفة,
        الذخائر = الأسلحة,
        غير متكافئة = غير متساوية,
        المدد = الدعم,
        مضرج = ملطخ,
        استرداد = استعادة,
        احتشدوا = تجمعوا,
      ]
    facts:
      - After أوس داود يعقوب. Al-Qastal, about ten kilometres west of Jerusalem above the Jaffa road, was taken by Zionist forces just before the Nakba. Palestinians under عبد القادر الحسيني, short of arms and men, regained it for some six hours. He was killed on 8 نيسان 1948, and the village fell the next day and was destroyed.
  - id: 7-3
    unit: 7
    unitTitle: معركة القسطل
    title: 'النص الشعري: حمامة القسطل'
    page: 77
    kind: lesson
    skills:
      - Explain a symbol
      - Find comparisons with كـ, synonyms and antonyms
    vocabulary:
      [المرجل = قدر يغلى فيه الماء, أندب = أبكي, المعول = الفأس, المنجل = آلة يدوية للحصاد, ناحت, الجدول]
    facts:
      - By محمد شريم of Bethlehem, born 1962. He asks a white dove on an olive tree in al-Qastal why she weeps. She mourns those who ploughed, sowed, reaped and defended the village, and will not leave; she stands for the Palestinian who holds to the land.
  - id: 7-4
    unit: 7
    unitTitle: معركة القسطل
    title: 'القواعد اللغوية: الجملة الاسمية (٢)'
    page: 79
    kind: lesson
    skills:
      - Identify المبتدأ and الخبر
      - Supply either with its vowel
    grammar: A nominal sentence has مبتدأ and خبر, both مرفوع. The خبر tells about the مبتدأ; here it is always one noun
  - id: 7-5
    unit: 7
    unitTitle: معركة القسطل
    title: 'الإملاء: دخول الباء والكاف على الاسم المعرف بـ (ال)'
    page: 81
    kind: lesson
    skills:
      - Add بـ and كـ to definite nouns
      - Choose the right spelling
    spelling: After بـ or كـ the ا of ال is silent but still written (بالقمر، كالورد)
  - id: 7-6
    unit: 7
    unitTitle: معركة القسطل
    title: 'الخط: حرفا (ع، غ)'
    page: 83
    kind: short
    skills:
      - Write ع، غ in النسخ, within a model sentence from the unit
  - id: 7-7
    unit: 7
    unitTitle: معركة القسطل
    title: 'التعبير: كتابة فقرة (ما أجمل الحياة بالألوان!)'
    page: 84
    kind: short
    skills:
      - Write a five-line paragraph by giving full answers to five questions about colours
  - id: 8-1
    unit: 8
    unitTitle: هكذا انتهت رحلتي
    title: 'الاستماع: درس في البذر'
    page: 85
    kind: lesson
    vocabulary: [البذر, قفة, ينثر, أدوات الفلاحة, يصون ماء وجهه]
    facts:
      - The questions concern a farmer who encourages his admiring son to sow wheat, and shows him where to hold the basket and how to scatter the seed evenly.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 8-2
    unit: 8
    unitTitle: هكذا انتهت رحلتي
    title: 'القراءة: هكذا انتهت رحلتي'
    page: 86
    kind: lesson
    skills:
      - Follow the stages of a process
      - Match phrases to what they imply
      - Give plurals and singulars
      - Name machines on the pattern فعّالة (حصد/حصّادة)
    vocabulary:
      [بادرة = أول ما يخرج من البذرة, هادرة = صاخبة, وميض = لمعان, جذير, الغيث, سنبلة, حزم, مطحنة, نُخل]
    facts:
      - A wheat grain tells how it was sown and covered, swelled with moisture, sprouted, and bore an ear after three months. A combine harvested it; it was bagged, trucked, milled and sifted, and reached people's mouths as bread, cake and biscuits.
  - id: 8-3
    unit: 8
    unitTitle: هكذا انتهت رحلتي
    title: 'القواعد اللغوية: الجملة الفعلية (١)'
    page: 90
    kind: lesson
    skills:
      - Match verbs to their doers
      - Supply a verb
      - Turn a verbal sentence into a nominal one with فاعل (جلس/جالس)
    grammar: الجملة الفعلية starts with a past, present or imperative verb
  - id: 8-4
    unit: 8
    unitTitle: هكذا انتهت رحلتي
    title: 'الإملاء: إملاء اختباري'
    page: 92
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 8-5
    unit: 8
    unitTitle: هكذا انتهت رحلتي
    title: 'الخط: حرف (ك)'
    page: 92
    kind: short
    skills:
      - Write ك in النسخ, within a model sentence from the unit
  - id: 8-6
    unit: 8
    unitTitle: هكذا انتهت رحلتي
    title: 'التعبير: كتابة فقرة (بلادنا جميلة)'
    page: 93
    kind: short
    skills:
      - Write a five-line paragraph by answering eight questions about a family trip to a coastal city
  - id: 9-1
    unit: 9
    unitTitle: شجرة النخيل
    title: 'الاستماع: النخلة الحزينة'
    page: 94
    kind: lesson
    vocabulary: [الغنّاء, اليمامة, الهدهد, يقذفون, تمنح]
    facts:
      - The questions concern a palm that is sad because children throw stones at it, the dove that draws out its secret, the hoopoe that finds their reason, and when the palm gives its fruit gladly.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 9-2
    unit: 9
    unitTitle: شجرة النخيل
    title: 'القراءة: شجرة النخيل'
    page: 95
    kind: lesson
    skills:
      - Find facts and reasons in an informative text
      - Find synonyms and antonyms
      - Explain paired names (الأسودان، الأبيضان، القمران، العمران)
    vocabulary:
      [
        رواء = حسن,
        تزهو = تفخر,
        طلع = ما تنتج منه ثمرة النخلة,
        نضيد = متناسق,
        المعمرة = التي تعيش طويلًا,
        باسقات,
        شامخة,
        الذروة,
        منجم,
      ]
    facts:
      - The palm, named in ق 10, bears heat and grows in Jericho, the Jordan Valley and the Naqab. It needs little labour, fruits after three years and peaks after six. Local kinds are الحياني، المجهول and البرحي.
      - Dates are a mine of minerals and vitamins and go into jam, syrup and sweets; the waste makes fertilizer and fodder. A hadith likens the believer to the palm, all of which is useful.
  - id: 9-3
    unit: 9
    unitTitle: شجرة النخيل
    title: 'القواعد اللغوية: الجملة الفعلية (٢) (الفاعل)'
    page: 99
    kind: lesson
    skills:
      - Find the stated doer
      - Supply one with its vowel
      - Use a given noun as a doer
    grammar: A verbal sentence has فعل and فاعل. الفاعل does the action, follows the verb and is مرفوع
  - id: 9-4
    unit: 9
    unitTitle: شجرة النخيل
    title: 'الإملاء: دخول الفاء والواو على الاسم المعرف بـ (ال)'
    page: 101
    kind: lesson
    skills:
      - Add فـ and و to definite nouns, and use them in sentences
    spelling: After فـ or و the ا of ال is silent but still written (والماء، فالتمر)
  - id: 9-5
    unit: 9
    unitTitle: شجرة النخيل
    title: 'الخط: حرف (م)'
    page: 102
    kind: short
    skills:
      - Write م in النسخ, within a model sentence from the unit
  - id: 9-6
    unit: 9
    unitTitle: شجرة النخيل
    title: 'التعبير: كتابة نص (الأم ربيع دائم)'
    page: 103
    kind: short
    skills:
      - Develop three paragraphs from their opening sentences, on a mother's giving, her work and how to honour her
  - id: 10-1
    unit: 10
    unitTitle: كتاب جدي
    title: 'الاستماع: توماس ريفيرا'
    page: 104
    kind: lesson
    vocabulary: [جني المحاصيل, التنقل, حفيد, يضاهي]
    facts:
      - The questions concern a boy in a family of travelling crop pickers, where his grandfather takes him [a library], what he gains by reading, why he becomes a teacher and writer, and the library in Texas that bears his name.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 10-2
    unit: 10
    unitTitle: كتاب جدي
    title: 'القراءة: كتاب جدي'
    page: 105
    kind: lesson
    skills:
      - Recall conditions and results in a story, and infer its values
      - Tell synonym from antonym pairs
    vocabulary: [الوقورة = الهادئة, دروب = طرق, متوقد = سريع الفهم, أحاكي = أقلد, إدراك = فهم, ذهن, الإنصات]
    facts:
      - By the Syrian محمد بن يوسف كرزون. After passing grade five a boy may read his grandfather's special book, if he accepts corrections and rereads three times each sentence that he likes. He must dress well, wear scent and sit still. The grandfather models and asks questions; in two summer months the boy's reading, understanding and love of books grow.
  - id: 10-3
    unit: 10
    unitTitle: كتاب جدي
    title: 'النص الشعري: مع الكتاب'
    page: 109
    kind: lesson
    skills:
      - Explain figurative lines
      - Give singulars on the pattern مطايا/مطية (هدايا، قضايا)
    vocabulary: [انتحاب = بكاء شديد, يحابي = يجامل, الضراب = الحرب, مطايا = ما يركب من الدواب, الكهولة]
    facts:
      - By the Syrian مصطفى قاسم عباس. His book travels with him, makes him forget his cares, tells history without flattery, carries him to other places and times without a mount, and answers his doubts.
  - id: 10-4
    unit: 10
    unitTitle: كتاب جدي
    title: 'القواعد اللغوية: مراجعة'
    page: 111
    kind: review
    grammar: Telling and converting nominal and verbal sentences; المبتدأ، الخبر and الفاعل with their case
  - id: 10-5
    unit: 10
    unitTitle: كتاب جدي
    title: 'الإملاء: إملاء اختباري'
    page: 113
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 10-6
    unit: 10
    unitTitle: كتاب جدي
    title: 'الخط: الأحرف (ج، ح، خ)'
    page: 113
    kind: short
    skills:
      - Write ج، ح، خ in النسخ, within a model sentence from the unit
  - id: 10-7
    unit: 10
    unitTitle: كتاب جدي
    title: 'التعبير: كتابة نص (المكتبة العامة)'
    page: 115
    kind: short
    skills:
      - Develop three paragraphs from their opening sentences, on the public library's look, importance and manners
