sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/arabic/bookimg (page scans; the opening listening and picture pages were not read)
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/04/arabic-p2.content.json (extracted text, for lessons 1 to 4)
rows:
  - id: 1-1
    unit: 1
    unitTitle: في قريتنا عرس
    title: في قريتنا عرس
    page: 5
    kind: lesson
    parts: 2
    grammar: The masculine relatives الذي، اللذان، الذين; changing a sentence among singular, dual and plural, and choosing the relative
    spelling: التاء المربوطة sounds ه at a pause and ت with a vowel; التاء المبسوطة always sounds ت, and الهاء always ه. Completing words with them
    vocabulary:
      [
        وادعة = هادئة,
        الأهازيج = الأغاني,
        تحلّق = شكّل حلقة,
        الشبّابة = آلة موسيقية,
        أنغام = ألحان,
        اليرغول,
        الدبكة,
        القمباز,
        المواويل,
        حنّاء,
      ]
    facts:
      - Reading. A boy and his sister Tala go with their father to a groom's evening in the village square. The groom is carried in on shoulders amid songs, a troupe in qumbaz and kufiya dances dabke, and the women sing and hold the bride's henna.
      - Listening العرس الفلسطيني; composition describes a picture; song من تراثنا.
  - id: 2-1
    unit: 2
    unitTitle: هذه الشمس
    title: هذه الشمس
    page: 17
    kind: lesson
    parts: 2
    grammar: The feminine relatives التي، اللتان، اللواتي; changing a sentence among singular, dual and plural, and choosing the relative
    spelling: Completing words with ة، ت or ه; an unseen dictation
    vocabulary:
      [
        عماد = أساس,
        الظلام = العتمة,
        بقدر محدد = بكمية مضبوطة,
        تنضج = تطيب للأكل,
        مصدر = منبع,
        قطر,
        يفوق,
        الطاقة,
      ]
    facts:
      - Reading. The sun looks like a loaf but is over a million times the earth's size and over ninety million miles away. It gives light, ripens food, lets us count time and sends just enough heat; more would burn the earth and less would freeze its water.
      - Listening الطاقة الشمسية; composition describes a picture.
  - id: 3-1
    unit: 3
    unitTitle: كن كالطيور
    title: كن كالطيور
    page: 27
    kind: lesson
    parts: 2
    grammar: الأسماء الموصولة. Choosing among الذي، التي، اللذان، اللتان، الذين and اللواتي, and making a sentence with each
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary:
      [شبع ≠ جاع, الصباح ≠ المساء, زرع ≠ حصد, تعب ≠ راحة, يزيد ≠ ينقص, جدّ ≠ كسل, حرفة, فريسة, رزق, تباشير]
    facts:
      - Reading. A son will not learn a trade because he saw a hyena live on a cheetah's leftovers, and birds eat without sowing. His father asks which animal he would rather be, and points out that birds leave at dawn to seek food.
      - Listening في العمل حياة; composition describes a picture; song كرست وقتي.
  - id: 4-1
    unit: 4
    unitTitle: الدفء الحقيقي
    title: الدفء الحقيقي
    page: 37
    kind: lesson
    parts: 2
    grammar: Describing a verb's doer on the pattern فاعل (سمع/سامع); choosing such a word for a gap. No term
    spelling: همزة الوصل starts a word, is written as a bare ا and is not pronounced after و، ف، ب or ك; finding it in sentences
    vocabulary:
      [قارس ≠ حار, الفقير ≠ الغني, اصطحبته ≠ تركته, رقّ قلبه ≠ قسا قلبه, ارتدى ≠ خلع, معطف, يقي, أوشكت, ينتفض]
    facts:
      - Reading. Warm in his new wool coat, Samir sees a poor child shivering. He asks his mother to buy another, puts it on the child, and learns what real warmth is.
      - Listening الإيثار خلقهم; composition is three lines on a situation.
  - id: 5-1
    unit: 5
    unitTitle: عشنا بأملنا
    title: عشنا بأملنا
    page: 47
    kind: lesson
    parts: 2
    grammar: Describing a verb's object on the pattern مفعول (علم/معلوم); choosing such a word for a gap. No term
    spelling: Picking the words with همزة الوصل; an unseen dictation
    vocabulary:
      [أمل ≠ يأس, رقد ≠ تحرك, هلاك ≠ نجاة, عميقة ≠ سطحية, النجاح ≠ الفشل, المحبطين, إصرار, المصير, تكللت]
    facts:
      - Reading. Three frogs fall into a pit and onlookers say that they will die. Two give up after one try; the third ignores the talk and keeps trying until she is out. The others take hope and get out too.
      - Listening لولا الأمل; composition is three lines on a situation; song تفاءل.
  - id: 6-1
    unit: 6
    unitTitle: جزاء الإحسان
    title: جزاء الإحسان
    page: 57
    kind: lesson
    parts: 2
    grammar: Deriving both فاعل and مفعول from a verb (شرب، شارب، مشروب); choosing between such words
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary:
      [
        الإحسان = المعروف,
        حظًا = نصيبًا,
        العتمة = الظلام,
        صرة = قطعة قماش معقودة,
        نافذة = شباك,
        يسخطون = يغضبون,
        مكافأة,
      ]
    facts:
      - Reading. A rich man hides a purse under a big stone in the road and watches. Passers-by only grumble, until a tired young man rolls it aside, finds the reward and resolves to share it with the poor. It ends with الرحمن 60.
      - Composition gives an opinion in three lines.
  - id: 7-1
    unit: 7
    unitTitle: حلم جميل
    title: حلم جميل
    page: 65
    kind: lesson
    parts: 2
    grammar: A word is اسم (of a person, animal, plant or thing), فعل (an event tied to a time) or حرف (clear only within a sentence). Giving examples and sorting a sentence's words
    spelling: همزة القطع starts a word and is both written and pronounced (أَ، أُ، إِ); finding it in sentences
    vocabulary:
      [
        غرس العلم = ثبّته,
        هبط = نزل,
        نطاق = حدود,
        تمتد = تطول,
        مشهدها = منظرها,
        المكوك,
        الرواد,
        الجاذبية,
        المثابرة,
      ]
    facts:
      - Reading. Firas commands a shuttle to the moon, floats in its weak gravity, plants the flag and takes samples, until his mother wakes him for school. She says that perseverance makes dreams real.
      - Composition orders sentences into a story.
  - id: 8-1
    unit: 8
    unitTitle: من حكم الآباء
    title: من حكم الآباء
    page: 77
    kind: lesson
    parts: 2
    grammar: الجملة الاسمية starts with a noun. Supplying that noun, and making such sentences
    spelling: Finding words with همزة القطع; an unseen dictation
    vocabulary: [تعثر = وقع, آه = أتوجع, شاهقة = مرتفعة, نزهة = رحلة, الصدى = رجع الصوت, يسخر = يستهزئ, ذهل]
    facts:
      - Reading. A boy trips in a valley, cries out and thinks that the echo mocks him. His wise father calls out praise, which comes back too, and says that life echoes one's words.
      - Composition orders sentences into a story.
  - id: 9-1
    unit: 9
    unitTitle: الكوفية
    title: الكوفية
    page: 87
    kind: lesson
    parts: 2
    grammar: الجملة الفعلية starts with a verb. Supplying that verb, and finding the verb in sentences
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary:
      [منازل = بيوت, دائم = مستمر, الأناقة = الحسن, ارتداء = لبس, أصالة = عراقة, موقد, رمز, تراث, أحفاد]
    facts:
      - Reading. On a snowy day in the camp, Hajj Ibrahim returns from the mosque and tells Salma and Majd by the fire that the kufiya is a national symbol and a heritage, worn by their ancestors and by Abu Ammar. They decide to wear it.
      - Composition orders sentences into a story; song علم فلسطين.
  - id: 10-1
    unit: 10
    unitTitle: السيارة الأولى
    title: السيارة الأولى
    page: 97
    kind: lesson
    parts: 2
    grammar: Turning a nominal sentence into a verbal one and back; finding nouns, verbs and particles in the text
    spelling: Sorting words by همزة الوصل and همزة القطع
    vocabulary:
      [استطاع = تمكن, نتخيل = نتصور, تطورت = ازدهرت, متعددة = متنوعة, تتنافس = تتسابق, اختراع, النفط, العسير]
    facts:
      - Reading. Over 130 years ago the German engineer Daimler built the first oil-powered car after tiring trials. Makers now compete on comfort, looks and safety, and cars have made life easier.
      - Composition orders words into sentences.
  - id: 11-1
    unit: 11
    unitTitle: الوقاية والسلامة
    title: الوقاية والسلامة
    page: 107
    kind: lesson
    parts: 2
    grammar: الفعل الماضي tells of an event in the past. Supplying one for a gap and finding some in the text
    spelling: Marking همزة الوصل and همزة القطع; an unseen dictation
    vocabulary:
      [
        خير ≠ شر,
        الصحة ≠ المرض,
        قبل ≠ بعد,
        الضارة ≠ النافعة,
        نظيفة ≠ متسخة,
        الوقاية,
        قنطار,
        الجراثيم,
        تهوية,
        تعقيم,
      ]
    facts:
      - Reading. A class discusses the proverb that prevention beats cure. Pupils name washing hands and produce, avoiding uncovered sweets, refrigeration, clean streets, healthy food, seeing a doctor, and airing and sunning the house.
      - Composition drops the sentence that does not belong; song صباح الخير يا وطنًا.
  - id: 12-1
    unit: 12
    unitTitle: لا تتسرع
    title: لا تتسرع
    page: 117
    kind: lesson
    parts: 2
    grammar: الفعل المضارع tells of an event in the present and starts with a letter of نأتي. Forming its four forms from a past verb; supplying one for a gap
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary:
      [
        المرسى للسفن,
        الموقف للسيارات,
        المطار للطائرات,
        المحطة للقطارات,
        الإسطبل للخيل,
        المتنزه,
        الملل,
        تجاهلت,
        أمتعة,
        أدركت,
      ]
    facts:
      - Reading. At an airport an old woman fumes at a young one who keeps eating from the bag of sweets between them. On the plane she finds her own bag untouched; the young woman had been sharing hers.
      - Composition orders a story and drops the sentence that does not belong.
  - id: 13-1
    unit: 13
    unitTitle: موسيقا الطبيعة
    title: موسيقا الطبيعة
    page: 127
    kind: lesson
    parts: 2
    grammar: فعل الأمر asks for an action (ادرس، ادرسي). Choosing one for a gap and making sentences with one
    spelling: علامات الترقيم. The question mark after a question, the colon after saying, the comma between parts, the exclamation mark after surprise, and the full stop at the end
    vocabulary:
      [
        هزيم الرعد,
        زقزقة العصافير,
        صهيل الحصان,
        عواء الذئب,
        خرير الماء,
        هديل الحمام,
        حفيف الشجر,
        المنسابة,
        عذبة,
        طربت,
      ]
    facts:
      - Reading. Maha's grandfather keeps his promise to take her to the river. Water, birds and leaves sound to her like music; he says that music is everywhere, and she sways and sings.
      - Composition retells a story in four lines.
  - id: 14-1
    unit: 14
    unitTitle: كن صادقًا
    title: كن صادقًا
    page: 139
    kind: lesson
    parts: 2
    grammar: Turning a past verb into the present and the imperative, masculine (سمع، يسمع، اسمع) and feminine (سمعت، تسمع، اسمعي)
    spelling: No new point; an unseen dictation
    vocabulary:
      [توفي = مات, أعطته = منحته, اللصوص = السارقون, ائتوني به = أحضروه, غلام = فتى, أعد = أعاهد, قافلة]
    facts:
      - Reading. Yazid's widowed mother sends him with a caravan and forty gold dinars, on his promise always to tell the truth. He admits the money to robbers, and their chief is moved to return everything and stop stealing.
      - Composition summarizes the story in four lines.
  - id: 15-1
    unit: 15
    unitTitle: الجار قبل الدار
    title: الجار قبل الدار
    page: 149
    kind: lesson
    parts: 2
    grammar: Revision. Sorting اسم، فعل and حرف; telling nominal from verbal sentences; completing a table of ماضٍ، مضارع and أمر
    spelling: Placing the five punctuation marks in an anecdote
    vocabulary: [أفشى ≠ غطى, تغلو ≠ ترخص, اتفقنا ≠ اختلفنا, منح ≠ أخذ, ظروف قاهرة, يساوم, عقد البيع, الجوار]
    facts:
      - Reading. Forced to sell his house for 100,000 dinars, Abu Mahmud asks as much again for being next to Abu Said, who hides faults and spreads good. Abu Said hears of it and gives him the money so that he can stay.
      - Composition proposes a title and another ending for a story.
