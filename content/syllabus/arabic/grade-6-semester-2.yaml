sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/06/arabic-p2.content.json (extracted text without vowel marks)
  - malshantti/abboud-math at 0cba8e4d02, g6/arabic/bookimg and content.js (page scans and notes, for pages and spot checks)
rows:
  - id: 1-1
    unit: 1
    unitTitle: فضائل بيت المقدس
    title: 'الاستماع: حب العمل'
    kind: lesson
    vocabulary: [المحل التجاري, عرض, إصرار, مكالمة, أجرة]
    facts:
      - The questions concern Hasan, who phones a lady from a shop to offer his work and persists when she declines, the shopkeeper who offers him a job and waives the fee, and the call's real reason [he already works for her and is checking that she is satisfied].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 1-2
    unit: 1
    unitTitle: فضائل بيت المقدس
    title: 'القراءة: فضائل بيت المقدس'
    page: 5
    kind: lesson
    skills:
      - Match each hadith to its idea
      - Tell two meanings of يسرج and of أصاب
      - Find a sound masculine plural, verbs and a pronoun
    vocabulary:
      [الشطن = حبل طويل تشد به الفرس, لأواء = شدة, أفتنا = قدم لنا الفتوى, أكناف, طائفة, المحشر, المنشر]
    facts:
      - الإسراء 1 and four hadith. Al-Aqsa was the second mosque, forty years after the Sacred Mosque (agreed upon). A prayer in the Prophet's mosque exceeds four there, yet a rope's length of land within sight of it will outweigh the world (al-Hakim).
      - A group in and around Jerusalem will stay firm in the truth (Ahmad). It is the land of gathering, and whoever cannot go may send oil for its lamps (Maymuna's question, in Ahmad and Abu Dawud).
  - id: 1-3
    unit: 1
    unitTitle: فضائل بيت المقدس
    title: 'القواعد اللغوية: علامات الإعراب الفرعية'
    page: 9
    kind: lesson
    skills:
      - Name a word's sign
      - Put a sentence into the dual or the sound masculine plural
    grammar: المثنى has الألف in الرفع and الياء in النصب and الجر. جمع المذكر السالم, of rational males or their adjectives, has الواو in الرفع and الياء in النصب and الجر
  - id: 1-4
    unit: 1
    unitTitle: فضائل بيت المقدس
    title: 'الإملاء: من الأحرف التي تكتب ولا تلفظ (ألف التفريق)'
    page: 12
    kind: lesson
    skills:
      - Complete verbs, choose a spelling and correct a paragraph
    spelling: The silent ألف التفريق (الفارقة) follows only واو الجماعة (حضروا، أن تحضروا، زوروا). It follows neither a root و (ندعو) nor the و of a sound masculine plural (مهندسو)
  - id: 1-5
    unit: 1
    unitTitle: فضائل بيت المقدس
    title: 'الخط: حرفا (ر، ت)'
    page: 14
    kind: short
    skills:
      - Write ر، ت in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 1-6
    unit: 1
    unitTitle: فضائل بيت المقدس
    title: 'التعبير: مقارنة بين رجلين'
    page: 15
    kind: short
    skills:
      - Contrast a factory worker with a beggar in at least five lines
  - id: 2-1
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'الاستماع: الطفولة في فلسطين'
    kind: lesson
    vocabulary: [اتفاقية حقوق الطفل, الأمم المتحدة, مجتمع فتيّ, ممارسات, سلب]
    facts:
      - The questions concern why the UN made the convention, how it defines a child, why Palestinian society is young, the rights that children lose under occupation, and how they still excel.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 2-2
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'القراءة: أطفالنا أكبادنا'
    page: 17
    kind: lesson
    skills:
      - Find an essay's claims and reasons
      - Explain a figurative phrase
      - Imitate a sentence with مَن لا
      - Tell قاطع as verb and as noun
    vocabulary:
      [قرة عين = سرورها, أجدى = أنفع, صفعهم = ضربهم, لبنات, التنشئة, العنف الجسدي, العنف اللفظي, المواثيق]
    facts:
      - Children are life's joy and the future. The early years shape them; love raises a good child, while blame and physical or verbal violence bring gloom or rebellion. The Prophet's answer to al-Aqra ibn Habis urges mercy.
      - The convention gives children a united family, education and protection. In return they owe parents respect, obedience and kindness.
  - id: 2-3
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'النص الشعري: ليلى'
    page: 21
    kind: lesson
    skills:
      - Find the line for a meaning and phrases of strong feeling
    vocabulary: [وهبتها = منحتها, حناياه = داخله, الزيف = الغش, دأبي = عادتي]
    facts:
      - By the Saudi محمد العمري, born 1946. His youngest daughter meets him after work and asks for sweets in words sweeter than honey. He would give her his heart, and their love is innocent and unfeigned.
  - id: 2-4
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'القواعد اللغوية: الجملة الاسمية والجملة الفعلية'
    page: 22
    kind: lesson
    skills:
      - Sort sentences
      - Turn each kind into the other
      - Find verbal sentences in a paragraph
    grammar: A nominal sentence starts with a noun; a verbal one starts with a past, present or imperative verb
  - id: 2-5
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'الإملاء: من الأحرف التي تكتب ولا تلفظ (الواو)'
    page: 24
    kind: lesson
    skills:
      - Find words with a silent و
      - Spell عمرو in each case
    spelling: A silent و is written in أولئك، أولو، أولي and أولات, and in عمرو in الرفع and الجر to tell it from عمر. It is dropped in النصب (عمرًا)
  - id: 2-6
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'الخط: حرف (د)'
    page: 26
    kind: short
    skills:
      - Write د in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 2-7
    unit: 2
    unitTitle: أطفالنا أكبادنا
    title: 'التعبير: بناء حوار بين شخصين'
    page: 27
    kind: short
    skills:
      - Supply the missing turns of a dialogue
    facts:
      - In the model two fathers argue about child labour.
  - id: 3-1
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'الاستماع: بين الشجرة ودير ياسين'
    kind: lesson
    vocabulary: [النكبة, معيشة, مجزرة, معركة]
    facts:
      - The questions concern the two villages' state and place, al-Shajara's neighbours and livelihood, the date of the Deir Yassin massacre [9 نيسان 1948], and the poet killed at al-Shajara [عبد الرحيم محمود].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 3-2
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'القراءة: يبنا في الذاكرة'
    page: 29
    kind: lesson
    skills:
      - Find facts and evidence
      - Explain images
      - Tell three meanings of لواء
      - Use أينما حلّ، اتخذوا من and متشبثون بـ
    vocabulary:
      [
        عريقة = أصيلة,
        شأنها = حالها,
        ماثلة = حاضرة,
        دونم = ألف متر مربع,
        الكُتّاب = مكان للتعليم الأولي,
        المقام = مكان به قبر ولي,
        متشبثون = متمسكون بقوة,
      ]
    facts:
      - After عباس نمر. يِبْنا, 14 kilometres south-west of Ramla and 6 from the sea, was occupied on 4 حزيران 1948 and destroyed. It was a transport hub with about 60,000 fertile, well-watered dunams of figs, olives, grain and vines.
      - Prince Bashtak built its great mosque and Baybars renewed that of Abu Hurayra; both held classes. It opened a school with farmland in 1937 and a girls' school in 1943, and produced leaders and thinkers.
  - id: 3-3
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'النص الشعري: الشريد'
    page: 33
    kind: lesson
    skills:
      - State the idea of each stanza
      - Give the plurals of مرج and موطن
      - Explain images
    vocabulary: [رغد = سعة العيش, الشُّم = العالية الشامخة, أبثك الحب = أظهره لك, سنى = لمعان, النازحين]
    facts:
      - By علي هاشم رشيد, born in Gaza in 1919. In three stanzas a refugee tells a fellow human that he had a homeland of gardens and plenty, that he has the same right to live free in it, and that his people long to return.
  - id: 3-4
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'القواعد اللغوية: المبتدأ والخبر (علامات رفعهما)'
    page: 35
    kind: lesson
    skills:
      - Find المبتدأ and الخبر and name each sign
      - Put both into the dual and the plural
    grammar: Both are مرفوع. The sign is الضمة for a singular, sound feminine plural or broken plural; the secondary signs are الألف for a dual and الواو for a sound masculine plural
  - id: 3-5
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'الإملاء: إملاء اختباري'
    page: 39
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 3-6
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'الخط: حرف (ك)'
    page: 39
    kind: short
    skills:
      - Write ك in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 3-7
    unit: 3
    unitTitle: يبنا في الذاكرة
    title: 'التعبير: التعبير عن صورة (١)'
    page: 40
    kind: short
    skills:
      - Write six lines as told by one of the people in a picture of families displaced in 1948
  - id: 4-1
    unit: 4
    unitTitle: قوة الإيمان
    title: 'الاستماع: عمر بن عبد العزيز وامرأة من العراق'
    kind: lesson
    vocabulary: [حاجب, عمارة, يفرض, الوالي, كتاب الخليفة]
    facts:
      - The questions concern a woman who finds the caliph's house poor and without a doorkeeper, mistakes who he is, wins allowances for her daughters, and is surprised when she hands his letter to the governor [Umar has died, and it is honoured].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 4-2
    unit: 4
    unitTitle: قوة الإيمان
    title: 'القراءة: قوة الإيمان'
    page: 43
    kind: lesson
    skills:
      - Name a story's characters, events, time and place
      - Recognize أمر، تعجب، نفي، نداء and قسم
      - Tell three meanings of قضى
      - Find antonyms
    vocabulary:
      [
        جواد = كريم,
        الغوطة = المنطقة المنخفضة,
        فارغ القلب = لا يشغله هم,
        الفراسة = معرفة بواطن الأمور من ظواهرها,
        من وقتك = من هذه اللحظة,
        فتق ≠ رتق,
        نفع ≠ ضر,
      ]
    facts:
      - القصة narrates real or imagined events to interest, delight and teach.
      - Harun al-Rashid, told that a rich Umayyad of Damascus is dangerous, sends his servant Manara to bring him in chains. The man calmly eats, prays, offers himself and chats about his orchards on the way, since he trusts God and has done no wrong. The caliph sees that he was slandered, and grants his one wish, to go home.
  - id: 4-3
    unit: 4
    unitTitle: قوة الإيمان
    title: 'القواعد اللغوية: أنواع الفعل'
    page: 48
    kind: lesson
    skills:
      - Sort verbs and find them in a paragraph
      - Give a verb's other two forms
    grammar: الماضي happened in the past; المضارع happens in the present or future; الأمر asks for an action
  - id: 4-4
    unit: 4
    unitTitle: قوة الإيمان
    title: 'الإملاء: كتابة الأسماء الموصولة (١)'
    page: 51
    kind: lesson
    skills:
      - Supply or choose the relative
    spelling: الذي (masculine singular), التي (feminine singular) and الذين (masculine plural) are written with one ل
  - id: 4-5
    unit: 4
    unitTitle: قوة الإيمان
    title: 'الخط: حرفا (ز، ل)'
    page: 52
    kind: short
    skills:
      - Write ز، ل in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 4-6
    unit: 4
    unitTitle: قوة الإيمان
    title: 'التعبير: كتابة قصة'
    page: 53
    kind: short
    skills:
      - Write a story about a fire, from a paragraph on causes
    facts:
      - The causes are fireworks, matches, an open gas cylinder, heaters, old wiring and cigarette ends.
  - id: 5-1
    unit: 5
    unitTitle: أمومة وإمام
    title: 'الاستماع: صباحك أحلى'
    kind: lesson
    vocabulary: [الشاعر, الأسطر الشعرية, صباح, أحلى]
    facts:
      - The text is a poem to a mother. The questions concern her face, how the poet expresses his love, the worth that he gives each of her features, what he recalls and offers, and life without her.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 5-2
    unit: 5
    unitTitle: أمومة وإمام
    title: 'القراءة: أمومة وإمام'
    page: 55
    kind: lesson
    skills:
      - Match characters to their qualities
      - Explain a character's act
      - Relate a nisba adjective to its noun (قرشي/قريش)
    vocabulary: [طباق = نواحي, ينحدر = ينتسب, يتيم, كفالة, نذرت, تجوب, الأدب]
    facts:
      - Al-Shafii was born in Gaza in 150 AH and orphaned at two. His poor mother devoted him to learning and took him to his Qurayshi kin in Mecca.
      - When he came home from Imam Malik with knowledge and manners, she turned him away. On Malik's advice he returned and named manners first, and she let him in.
  - id: 5-3
    unit: 5
    unitTitle: أمومة وإمام
    title: 'النص الشعري: أمي'
    page: 59
    kind: lesson
    skills:
      - Find evidence of a feeling
      - Explain a figurative line
      - Find what a pronoun refers to
    vocabulary:
      [ترمقني = تراقبني, تعرى = تنكشف, تهدهدني = تخفف عني, تستلهم = تسترجع, يصخب = يضج, زلاتي = أخطائي]
    facts:
      - By كمال ناصر of Birzeit (1924-1973). His mother asks the secret of his pain, soothes him and makes him a child again with memories. He calls her his shadow, mirror and dearest friend, and asks her patience with his ambitions.
  - id: 5-4
    unit: 5
    unitTitle: أمومة وإمام
    title: 'القواعد اللغوية: الفعل الماضي'
    page: 60
    kind: lesson
    skills:
      - Give a past verb's sign of بناء and the reason
      - Conjugate one with all pronouns
    grammar: The past verb is always مبني. It is built on الفتح when bare or with تاء التأنيث or ألف الاثنين; on السكون with تاء الفاعل، نون النسوة or نا الفاعلين; and on الضم with واو الجماعة
  - id: 5-5
    unit: 5
    unitTitle: أمومة وإمام
    title: 'الإملاء: كتابة الأسماء الموصولة (٢)'
    page: 63
    kind: lesson
    skills:
      - Find relatives and say what they refer to
      - Correct their spelling
      - Use them in sentences
    spelling: Two ل are written in the duals اللذان and اللتان (اللذين and اللتين in النصب and الجر) and the feminine plurals اللاتي، اللائي and اللواتي
  - id: 5-6
    unit: 5
    unitTitle: أمومة وإمام
    title: 'الخط: حرفا (ي، م)'
    page: 64
    kind: short
    skills:
      - Write ي، م in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 5-7
    unit: 5
    unitTitle: أمومة وإمام
    title: 'التعبير: التعبير عن صورة (٢)'
    page: 65
    kind: short
    skills:
      - Write a paragraph about a picture
    facts:
      - The activity is a card for one's mother.
    inferred: No source shows the picture; the unit suggests a mother and child.
  - id: 6-1
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'الاستماع: الطب العربي'
    kind: lesson
    vocabulary: [العقاقير, الخصائص العلاجية, الترحال, صنّف]
    facts:
      - The questions concern the origin of pharmacy in plants, what set Arab medicine apart, its doctors' duties and travels, Ibn Sina's book [القانون] and the author of تذكرة داود [داود الأنطاكي].
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 6-2
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'القراءة: النباتات العطرية في فلسطين'
    page: 67
    kind: lesson
    skills:
      - Find a definition, causes and uses
      - Tell two meanings of حبا
      - Use بيد أن، ارتبط بـ and مكّنت من
      - Name what is called white, black and red gold
    vocabulary:
      [
        تزهو = تفخر,
        شتى = مختلفة,
        زكية = ذات رائحة عطرة,
        الجائر = الظالم,
        مقومات = مكونات,
        العطار,
        الزعتر,
        الميرمية,
        الشيح,
        إكليل الجبل,
        البابونج,
        الجعدة,
      ]
    facts:
      - Palestine's place and varied terrain, climate and soil give it many wild scented plants, used as food, medicine and oils. Thyme, its green gold, is eaten with olive oil and stands for attachment to the land; it has been farmed since the 1990s.
      - The book credits thyme with easing coughs and aiding immunity and memory, among many folk uses, and urges protecting these plants as heritage.
  - id: 6-3
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'النص الشعري: بيسان'
    page: 71
    kind: lesson
    skills:
      - State the general idea and feeling
      - Explain an image
      - Recognize استفهام، أمر، نداء and توكيد
    vocabulary:
      [
        عندم = نبات يصبغ به,
        تهدهد = تلطف,
        الدفلى = شجر في الأودية,
        الزيزفون = شجر زهره أبيض عطر,
        المنمنم = المزخرف,
        حنانيك = رحمة لك,
        الحشاشة = بقية الروح,
        أخضب = أصبغ بالحناء,
      ]
    facts:
      - By أحمد مفلح (1940-2014), born in Samakh and exiled to Syria. He asks Bisan whether its plain and lilies remain, begs the Jordan (نهر الشريعة) to carry him back, and calls parting his tragedy and reunion his paradise.
  - id: 6-4
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'القواعد اللغوية: الفعل المضارع'
    page: 73
    kind: lesson
    skills:
      - Give a present verb's sign and the reason
      - Use one verb in all three moods
    grammar: The present verb is منصوب with الفتحة after أن، لن or كي; مجزوم with السكون after لم، لمّا، لام الأمر or لا الناهية; and otherwise مرفوع with الضمة
  - id: 6-5
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'الإملاء: إملاء اختباري'
    page: 76
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 6-6
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'الخط: حرفا (ح، ش)'
    page: 77
    kind: short
    skills:
      - Write ح، ش in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 6-7
    unit: 6
    unitTitle: النباتات العطرية في فلسطين
    title: 'التعبير: وصف الطبيعة'
    page: 77
    kind: short
    skills:
      - Describe a nature walk in at most six lines, working in a given sentence about nature's scents
  - id: 7-1
    unit: 7
    unitTitle: حادث على الطريق
    title: 'الاستماع: مستقبل صناعة السيارات'
    kind: lesson
    vocabulary: [التقدم التقني, المجسات, خارق]
    facts:
      - The questions concern technical progress, the private car as a necessity, how views of it have changed, what its sensors do and how, and an extraordinary advance that the writer expects.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 7-2
    unit: 7
    unitTitle: حادث على الطريق
    title: 'القراءة: حادث على الطريق'
    page: 79
    kind: lesson
    skills:
      - Judge conduct in a story
      - Give verbs of gradual action (تناهى، تعافى)
      - Tell three meanings of يحفظ
      - Imitate a slogan
    vocabulary:
      [رويدًا = مهلًا, هرج ومرج = فتنة واضطراب, تناهى, يتجمهرون, مطأطئ, خط المشاة, حزام الأمان, التأني]
    facts:
      - Ahmad and Rami follow an ambulance and find their friend Ayman, who was coming to make a kite, with a leg broken by crossing away from the pedestrian line. His father reassures the driver.
      - The school holds a talk on seat belts, crossings, signals and speed. Ayman enters on a crutch, leaning on the driver, and urges everyone to keep the traffic laws.
  - id: 7-3
    unit: 7
    unitTitle: حادث على الطريق
    title: 'القواعد اللغوية: فعل الأمر'
    page: 83
    kind: lesson
    skills:
      - Find imperatives
      - Form them from past and present verbs
      - Write advice with them
    grammar: The imperative is always مبني, on السكون when its last letter is sound
  - id: 7-4
    unit: 7
    unitTitle: حادث على الطريق
    title: 'الإملاء: علامتا الترقيم (الفاصلة، والنقطة)'
    page: 85
    kind: lesson
    skills:
      - Give the reason for a comma or a full stop
      - Use both
    spelling: الفاصلة marks a light pause between short linked clauses, after the one addressed, and between a thing's kinds. النقطة ends a complete sentence or paragraph
  - id: 7-5
    unit: 7
    unitTitle: حادث على الطريق
    title: 'الخط: حرف (ن)'
    page: 86
    kind: short
    skills:
      - Write ن in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 7-6
    unit: 7
    unitTitle: حادث على الطريق
    title: 'التعبير: كتابة لافتات (قوانين السير)'
    page: 87
    kind: short
    skills:
      - Write signs about speeding, pedestrian crossings, right of way, overtaking and seat belts
  - id: 8-1
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'الاستماع: جزيرة صقلية شاهد على الحضارة المنسية'
    kind: lesson
    vocabulary: [جزيرة, الحضارة, فتح, تأثير, متناثرة]
    facts:
      - The questions concern Sicily's features, the Muslim commander who took it [أسد بن الفرات], good treatment of its people, Arab farming and industry, and Arab influence on its women and language.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 8-2
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'القراءة: مدينة القيروان رابعة الثلاث'
    page: 89
    kind: lesson
    skills:
      - Find facts and evidence
      - Form plurals on فَعَلة (حافظ/حفظة، كاتب، بارّ)
      - Tell three meanings of ناظر
    vocabulary:
      [
        ألهم = أوحى إلى,
        تحوم = تحيط,
        النفائس = القيّمة,
        إثراء = تطوير,
        الورع = التقوى,
        المرقوم = المطرز,
        الزرابي = البسط,
        المقروض = نوع من الحلويات,
      ]
    facts:
      - Uqba ibn Nafi founded Kairouan, 160 kilometres south of Tunis, as a base for armies and teachers. It ranks fourth after Mecca, Medina and Jerusalem, and has walls, white domes and his mosque.
      - Ibrahim II the Aghlabid founded its بيت الحكمة, after Baghdad's, for study, translation and copying. Its markets sell carpets, shoes, saddles, pottery, copper and date-filled maqrud.
  - id: 8-3
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'النص الشعري: حنين إلى القيروان'
    page: 93
    kind: lesson
    skills:
      - Explain a poet's oath, wishes and memories
      - Give the singulars of sound feminine plurals
    vocabulary:
      [
        نقضت = نكثت,
        حال = منع,
        زورات = زيارات,
        مكاتمتي = تظاهري بالكتمان,
        جنى = ثمار,
        ها = خذ,
        سقامي = مرضي الشديد,
        الحيا = المطر الشديد,
        المستهلات = الغزيرات,
        لدة = مشابهة,
      ]
    facts:
      - By أبو الحسن الحصري (1029-1095), who left ruined Kairouan for al-Andalus. Exile is a living death; he swears loyalty to his friends, meets them in dreams, asks the wind to greet them, hopes for a letter, and likens the city's soil to musk.
  - id: 8-4
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'القواعد اللغوية: الفاعل'
    page: 95
    kind: lesson
    skills:
      - Find the doer and name its form
      - Complete its parsing
      - Use a given noun as a doer
    grammar: الفاعل is the مرفوع noun that does the action. A stated noun has الضمة (singular, broken or sound feminine plural), الألف (dual) or الواو (sound masculine plural). An attached pronoun (تاء الرفع، نا الفاعلين، ألف الاثنين، واو الجماعة) is مبني في محل رفع
  - id: 8-5
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'الإملاء: علامتا الترقيم (الاستفهام، والتعجب)'
    page: 98
    kind: lesson
    skills:
      - Choose the closing mark
      - Use both
    spelling: The question mark ends a question. The exclamation mark ends wonder, as after ما أفعلَ، أفعِلْ بـ، يا لَـ and سبحان الله
  - id: 8-6
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'الخط: حرفا (س، ق)'
    page: 100
    kind: short
    skills:
      - Write س، ق in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 8-7
    unit: 8
    unitTitle: مدينة القيروان رابعة الثلاث
    title: 'التعبير: التحدث بلسان الآخرين'
    page: 101
    kind: short
    skills:
      - Speak as an old Arab house in Jaffa that feels a stranger among new towers
  - id: 9-1
    unit: 9
    unitTitle: البخيل
    title: 'الاستماع: من أنا؟'
    kind: lesson
    vocabulary: [الأديب, تتلمذ, مؤلفات, الصفات الخَلقية والخُلقية]
    facts:
      - A writer describes himself and pupils name him [الجاحظ]. The questions concern his birthplace [Basra], teachers, love of reading, looks and character, post under al-Mamun, three books and manner of death.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has. Bracketed details come from general knowledge.
  - id: 9-2
    unit: 9
    unitTitle: البخيل
    title: 'القراءة: البخيل'
    page: 103
    kind: lesson
    skills:
      - Match phrases to what they imply
      - Explain images
      - Tell two meanings of عزف and of معروف
    vocabulary: [نائية = بعيدة, لاذ بالفرار = هرب, الفادحة = الكبيرة, يتأوه = يتوجع, يحصي, الحرص]
    facts:
      - After Aesop. A rich miser begs lifts, avoids marriage and company, buries his money and counts it daily, until a watcher steals it. A neighbour tells him to bury stones instead, since they will serve him just as well.
  - id: 9-3
    unit: 9
    unitTitle: البخيل
    title: 'النص الشعري: طبيعة بشرية'
    page: 107
    kind: lesson
    skills:
      - Find words of joy, grief and tenderness
      - Explain the title
      - Recognize استفهام، نهي and أمر
    vocabulary:
      [
        همتا = سالتا,
        رقراقتين = غزيرتين,
        الخطب = المصيبة أو الأمر,
        نحيب = بكاء شديد,
        الوجنتين = الخدين,
        لا تجزعي = لا تحزني,
        لا تراعي = لا تخافي,
        هين = سهل,
        حباها = أعطاها,
        الكرب = الحزن,
        المقلة = العين,
      ]
    facts:
      - By the Syrian محمد وليد, born 1944. A kind man gives a dirham to a girl who is crying over a lost one. She cries harder, because she could now have had two.
  - id: 9-4
    unit: 9
    unitTitle: البخيل
    title: 'القواعد اللغوية: المفعول به'
    page: 109
    kind: lesson
    skills:
      - Find the object and its sign
      - Supply one
      - Put it into the dual and the plural
    grammar: المفعول به is the منصوب noun that receives the action. Its sign is الفتحة for a singular or broken plural, الكسرة for a sound feminine plural, and الياء for a dual or sound masculine plural
  - id: 9-5
    unit: 9
    unitTitle: البخيل
    title: 'الإملاء: إملاء اختباري'
    page: 111
    kind: review
    facts:
      - A test dictation from the teacher's guide.
  - id: 9-6
    unit: 9
    unitTitle: البخيل
    title: 'الخط: حرفا (ع، و)'
    page: 112
    kind: short
    skills:
      - Write ع، و in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 9-7
    unit: 9
    unitTitle: البخيل
    title: 'التعبير: تحويل قصيدة إلى حوار'
    page: 113
    kind: short
    skills:
      - Turn the poem طبيعة بشرية into a dialogue of at most six lines
  - id: 10-1
    unit: 10
    unitTitle: طرائف عربية
    title: 'الاستماع: الطرائف والنوادر في التراث العربي'
    kind: lesson
    vocabulary: [الطرائف, النوادر, التراث, شخصية, ثقافات]
    facts:
      - The questions concern how we come to know a society, the figures of Arab anecdotes, who Juha was said to be in Umayyad and Abbasid times, his traits, and why his tales suit many peoples.
    inferred: The book prints only questions; the text is in the teacher's guide, which no source has.
  - id: 10-2
    unit: 10
    unitTitle: طرائف عربية
    title: 'القراءة: طرائف عربية'
    page: 115
    kind: lesson
    skills:
      - Find evidence of a character's wit
      - Explain personification
      - Tell three meanings of أخذ
      - Recognize أمر، توكيد and استفهام
    vocabulary:
      [
        قصعة = وعاء كبير للأكل,
        أبغض = أكره,
        إسكاف = صانع الأحذية ومصلحها,
        الخف = حذاء من جلد خفيف,
        التهام,
        استعار,
        دهاء,
      ]
    facts:
      - الطرفة is a short comic story that amuses and teaches.
      - Diners hide the big fish from Ashab, who claims that a small one told him that those in the bowl ate his drowned father. A cobbler only dips a shoe in water whenever its owner comes, and is told that it was left for mending, not swimming lessons. Juha returns a pot with its baby, then keeps it and says that it died.
  - id: 10-3
    unit: 10
    unitTitle: طرائف عربية
    title: 'القواعد اللغوية: مراجعة'
    page: 119
    kind: review
    grammar: Secondary signs, the verbal sentence, the past verb's بناء, the present verb's moods, الفاعل and المفعول به, on the tale of زرقاء اليمامة
  - id: 10-4
    unit: 10
    unitTitle: طرائف عربية
    title: 'الإملاء: مراجعة'
    page: 121
    kind: review
    spelling: ألف التفريق, the silent و, the relatives and punctuation
  - id: 10-5
    unit: 10
    unitTitle: طرائف عربية
    title: 'الخط: حرفا (ئ، ف)'
    page: 122
    kind: short
    skills:
      - Write ئ، ف in النسخ and then in الرقعة, within a line of verse or a saying
  - id: 10-6
    unit: 10
    unitTitle: طرائف عربية
    title: 'التعبير: تلخيص قصة'
    page: 123
    kind: short
    skills:
      - Summarize a story in at most four lines
    facts:
      - In the model a Bedouin abuses al-Hajjaj to his face without knowing him, and saves himself by asking him to keep their secret.
