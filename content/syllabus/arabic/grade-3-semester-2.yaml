sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/03/arabic-p2.content.json (extracted text without vowel marks)
  - malshantti/abboud-math at 0cba8e4d02, g3/arabic/content-p2.js (transcribed readings and adapted drills, for lessons 1, 3, 5, 7, 8 and 11)
rows:
  - id: 1-1
    unit: 1
    unitTitle: حيفا والنورس
    title: حيفا والنورس
    page: 5
    kind: lesson
    parts: 2
    grammar: Asking about place with أين and about time with متى
    spelling: Sorting and completing words by final ت، ة and ه
    vocabulary:
      [الصفيح = التنك, يصحبها = يأخذها, خلف = وراء, عودة = رجوع, بقيت = ظلت, النورس, أبحر, شباك الصيد]
    facts:
      - Reading. A girl named Haifa lives in a tin house by the sea in Beirut. Her grandfather sails off without her toward another Haifa, and she cries until a seagull explains that it is the city of his birth.
    inferred: The drills are known only from a third party's adaptation.
  - id: 2-1
    unit: 2
    unitTitle: يوم الشجرة
    title: يوم الشجرة
    page: 17
    kind: lesson
    parts: 2
    grammar: Asking with كيف (manner), كم (number) and لماذا (reason); forming the question for a marked phrase
    spelling: No new point; an unseen dictation (إملاء غير منظور)
    vocabulary: [المشتل, شتلة, بصحبة, اعتنى, أزهرت, موسم القطاف, أغصان, أثمرت, بضع]
    facts:
      - Reading. For Tree Day, 15 كانون الثاني, Salim picks an olive seedling at the nursery and Abir picks roses. Both tend their plants, and at harvest he finds his first few olives.
      - Composition orders six sentences into a story.
  - id: 3-1
    unit: 3
    unitTitle: الراعي والذئب
    title: الراعي والذئب
    page: 27
    kind: lesson
    parts: 2
    grammar: Choosing among أين، متى، كيف، كم and لماذا
    spelling: No new point; a dictation
    vocabulary:
      [
        عاش ≠ مات,
        قديم ≠ حديث,
        عالٍ ≠ منخفض,
        كاذب ≠ صادق,
        حزين ≠ فرح,
        المرعى,
        النجدة,
        هبّوا,
        يستنجد,
        عواقب وخيمة,
      ]
    facts:
      - Reading. A shepherd twice tricks the villagers by crying wolf. The third time nobody comes and he loses a sheep. He apologizes, and the village sage warns him against lying.
      - Listening الصدق خلقي.
    inferred: The drills are known only from a third party's adaptation.
  - id: 4-1
    unit: 4
    unitTitle: أحب أن أكون
    title: أحب أن أكون
    page: 37
    kind: lesson
    parts: 2
    grammar: Changing هذا or هذه with a singular into هؤلاء with a plural
    spelling: Telling a final ن from tanwin; adding تنوين الفتح with and without ا
    vocabulary: [مستقبل, صيانة, هواية, إبداع, الآثار, مرشدة سياحية, شاعرة, ممتلكات, مهن, يتقن]
    facts:
      - Reading. A family talks about careers. Faris will repair cars, Suad will be a tour guide, Fatima a poet and Masud a traffic policeman. Their father says that what matters is to love one's work and do it well.
      - Listening مهنة أبي; composition describes a picture in four sentences.
  - id: 5-1
    unit: 5
    unitTitle: من أخلاقنا
    title: من أخلاقنا
    page: 47
    kind: lesson
    parts: 2
    grammar: Choosing هذا، هذه or هؤلاء
    spelling: No new point; an unseen dictation
    vocabulary: [الحافلة, المحطة, عجوز, الرف, جهد, الركاب, بادر, عوّدني, احتضنته]
    facts:
      - Reading. Ali gives his bus seat to a tired old woman and later carries her heavy bag home. He says that his father and his teacher taught him to help.
      - Listening الرسام العجوز.
    inferred: The drills are known only from a third party's adaptation.
  - id: 6-1
    unit: 6
    unitTitle: في ميناء غزة
    title: في ميناء غزة
    page: 57
    kind: lesson
    parts: 2
    grammar: هذا، هذه and هؤلاء in a paragraph and in the pupil's own sentences; matching cause and result
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary:
      [ميناء, تجول, دهش, شباك, المراكب الراسية, يتهادى, البحارة, مغامرات, السردين, السلطان إبراهيم, الدنيس]
    facts:
      - Reading. Samir and his father visit the fisherman Abu Khalil in Gaza's port. They watch men mend nets, try boats and grill fish, then sail with him and hear songs, adventures and the names of local fish.
      - Listening رحلة بلا صيد; composition comments on situations; song لي أرض.
  - id: 7-1
    unit: 7
    unitTitle: الغراب والثعلب
    title: الغراب والثعلب
    page: 67
    kind: lesson
    parts: 2
    grammar: Choosing الذي or التي
    spelling: الفاصلة between clauses and النقطة at the end of a sentence
    vocabulary: [منقار, كثيفة, فسيحة, ماكر, نحيل, يتسلق, حيلة, التقط]
    facts:
      - Reading. A hungry fox praises a crow's voice. The crow opens its beak to sing and drops its cheese, and the fox runs off with it.
      - Listening إعلان في الغابة.
    inferred: The drills are known only from a third party's adaptation.
  - id: 8-1
    unit: 8
    unitTitle: المبدعة الصغيرة
    title: المبدعة الصغيرة
    page: 77
    kind: lesson
    parts: 2
    grammar: Choosing اللذان or اللتان
    spelling: No new point; an unseen dictation
    vocabulary:
      [
        مجتهدة = مجدة,
        تقضي = تمضي,
        صممت = قررت,
        عرضت = قدمت,
        وجيزة = قصيرة,
        سُرّت = فرحت,
        دورة,
        موقع تعليمي,
        البرمجيات,
      ]
    facts:
      - Reading. Arin's father lets her take an advanced computer course if her studies do not suffer. She then builds a learning website for her school, which honours her.
      - Composition describes a situation in four sentences; song غدنا أجمل.
    inferred: The drills are known only from a third party's adaptation.
  - id: 9-1
    unit: 9
    unitTitle: ذكاء القاضي إياس
    title: ذكاء القاضي إياس
    page: 87
    kind: lesson
    parts: 2
    grammar: Choosing among الذي، التي، اللذان and اللتان, and making sentences with each
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary:
      [
        ذات يوم = في يوم من الأيام,
        الفطائري = بائع الفطائر,
        عثر = وجد,
        الخلاف = الخصام,
        برهة = لحظة,
        ادعى,
        طفت,
        الدهن,
      ]
    facts:
      - Reading. A pastry seller and a cloth seller both claim a purse. Judge Iyas drops the coins into hot water; grease floats up, so he awards them to the pastry seller and punishes the other.
      - Listening عاقبة الخيانة; composition describes a scene in three sentences.
  - id: 10-1
    unit: 10
    unitTitle: في حديقة الحيوان
    title: في حديقة الحيوان
    page: 97
    kind: lesson
    parts: 2
    grammar: Choosing مِن or إلى in sentences and in a paragraph
    spelling: Choosing the question mark or the exclamation mark
    vocabulary: [الدليل, رحب, دهشت, ما أضخم, المرح, تقلد, الكنغر, محبب]
    facts:
      - Reading. A zoo guide shows third-grade girls the elephant, the monkeys that copy people, the kangaroo with its pouch, which Hiba imitates, and the lion.
      - Listening وطني الأجمل, about the zoo in Qalqilya; composition describes a scene in linked sentences.
  - id: 11-1
    unit: 11
    unitTitle: قمح بلادي
    title: قمح بلادي
    page: 107
    kind: lesson
    parts: 2
    grammar: Choosing في، على or عن; telling two meanings of a word by context (عام، تقصّ)
    spelling: No new point; an unseen dictation
    vocabulary: [الحصاد, الموسم, وفير, الحصّادة, السنابل, سيقان, حزم, الجرار, المحصول]
    facts:
      - Reading. Said goes with his father to see the combine cut wheat, bag the grain and bale the straw. His grandmother bakes bread from it, and his father says that a nation should grow its own food.
      - Listening من حكايات الجدة.
    inferred: The drills are known only from a third party's adaptation.
  - id: 12-1
    unit: 12
    unitTitle: طبيب الأسد
    title: طبيب الأسد
    page: 117
    kind: lesson
    parts: 2
    grammar: Choosing among من، إلى، عن، على and في; correcting false statements about the text
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary: [تشكو, تنهد, همست, جحور, عرين, فرصة نادرة, معطف, سماعة, خلع, تتعافى]
    facts:
      - Reading. The animals live in fear of the lion. When he falls ill, the monkey poses as a doctor and persuades him to have all his teeth pulled.
      - Listening البستاني والثعلب; composition fills a story with given phrases.
  - id: 13-1
    unit: 13
    unitTitle: زيارة إلى مدينة العنب
    title: زيارة إلى مدينة العنب
    page: 127
    kind: lesson
    parts: 2
    grammar: Deriving the doer on the pattern فاعل from a three-letter verb, and the reverse (كتب/كاتب)
    spelling: The colon after a speaker or a verb of saying, beside ؟ and !
    vocabulary:
      [
        النجاح ≠ الفشل,
        صديق ≠ عدو,
        جميلة ≠ قبيحة,
        حلو ≠ مر,
        طويل ≠ قصير,
        مهرجان,
        كروم,
        أصناف,
        تعمّر,
        الدبس,
        الزبيب,
        الملبن,
        الشهد,
      ]
    facts:
      - Reading. Samah, an agriculture student, visits Hebron's grape festival. Her friend Khulud tells of about fifteen varieties (الدابوقي، الجندلي، الزيني، الحلواني), vines that live up to 150 years, and what is made from grapes.
      - Listening رسالة إلى صديقتي; composition fills a story freely; song الشهد في عنب الخليل.
  - id: 14-1
    unit: 14
    unitTitle: الصديق وقت الضيق
    title: الصديق وقت الضيق
    page: 137
    kind: lesson
    parts: 2
    grammar: Revision of كم، متى، أين، كيف، لماذا and of هذا، هذه، هؤلاء
    spelling: No new point; an unseen dictation
    vocabulary:
      [يسير = يمشي, قرب = جانب, نستطيع = نقدر, كتم = حبس, الضيق = الشدة, مفترسة, احتار, استلقى, يهمس]
    facts:
      - Reading. When a bear appears, a man's friends climb a tree and leave him. He plays dead and it goes. Asked what it whispered, he answers with the proverb of the title.
      - Listening الحمار والثور; composition finishes a story.
  - id: 15-1
    unit: 15
    unitTitle: أول فدائي في الإسلام
    title: أول فدائي في الإسلام
    page: 147
    kind: lesson
    parts: 2
    grammar: Revision of الذي، التي، اللذان، اللتان and of من، إلى، عن، في، على; telling two meanings of a word by context (بارز، الدعوة)
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary: [الشجاعة, المقدام, جريء, فراش, الهجرة, قبائل شتى, حاسمة, ثابت القلب, بجدارة]
    facts:
      - Reading. Ali ibn Abi Talib, the first boy to accept Islam, sleeps in the Prophet's bed on the night of the Hijra while men of many tribes surround the house. The Prophet leaves safely, and they find Ali unafraid.
      - Listening عمر والأطفال الجياع; composition is three lines on the summer holiday; song هيا نلعب.
