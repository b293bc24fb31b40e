sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/02/arabic-p1.content.json (extracted text without vowel marks)
  - malshantti/abboud-math at 0cba8e4d02, reviews/34-arabic-book-verification.md (third-party notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الحرية أجمل
    title: الحرية أجمل
    page: 5
    kind: lesson
    parts: 2
    grammar: Letter revision. Finding the forms of ب and ت (with ة); building words with ث
    spelling: Sorting words by their long vowel (مد بالألف، مد بالواو، مد بالياء); a copied sentence (إملاء منقول)
    vocabulary: [الحرية, عصفور, بلبل, قفص, شرفة, مسجون, الجوع, العطش, شراب, أمان, يبحث]
    facts:
      - Reading. A hungry, tired sparrow envies a bulbul that has plenty to eat in a fine cage on a balcony. The bulbul is sad because it cannot leave, and prefers freedom.
      - Listening الحرية لأسرانا; handwriting ب; song العصفورة.
  - id: 2-1
    unit: 2
    unitTitle: الرسامة الصغيرة
    title: الرسامة الصغيرة
    page: 15
    kind: lesson
    parts: 2
    grammar: Letter revision. Sorting words by ج ح خ; segmenting words into letters
    spelling: Putting الفتحة، الضمة، الكسرة and السكون on letters; a copied sentence
    vocabulary: [رسامة, الشاطئ, الرمل, الموج, يمحو, دفتر رسم, ألوان, لوحات, معرض, مشهورة]
    facts:
      - Reading. Waves keep erasing the flag that Khulud draws in the sand, so her mother buys her a sketchbook and colours. Her teacher admires the many pictures and will show them in the school exhibition.
      - Listening فضل المعلم; handwriting ت; song الرسام الصغير.
  - id: 3-1
    unit: 3
    unitTitle: عودة الطائر
    title: عودة الطائر
    page: 25
    kind: lesson
    parts: 2
    grammar: Letter revision. Telling د from ذ; finding ر and ز; building words from letters
    spelling: No new point; a copied sentence
    vocabulary: [الدافئ, فجأة, هبت, عاصفة, غزير, تختبئ, تناثر, ريش, اجتمعت, عش]
    facts:
      - Reading. A sudden storm throws a small bird down and scatters its feathers. Every other bird gives it one feather, and it flies back to its nest.
      - Listening الطقس; handwriting ث; song الصباح.
  - id: 4-1
    unit: 4
    unitTitle: الأرض
    title: الأرض
    page: 35
    kind: lesson
    parts: 2
    grammar: Letter revision. Telling س ش ص ض apart
    spelling: No new point; a copied sentence
    vocabulary: [الفلاح, كنز, فأس, ينكش, أجدادنا, حافظ, خيرات, ابتسم]
    facts:
      - Reading. A farmer tells his four sons that he has left a treasure in the land. They dig and find nothing; he explains that the land itself is the treasure, to keep and sow as their ancestors did.
      - Listening بلادي جميلة.
    inferred: The drill and dictation pages were in no source; the letters come from the notes.
  - id: 5-1
    unit: 5
    unitTitle: الغراب والجرة
    title: الغراب والجرة
    page: 45
    kind: lesson
    parts: 2
    grammar: Letter revision. Telling ط from ظ; sorting words by ع and غ; joining عا or غا to a second syllable
    spelling: No new point; a copied sentence
    vocabulary: [الغراب, الجرة, صيفي, عطش, منقار, حجارة, يلقي, ارتفع, ارتوى]
    facts:
      - Reading. On a hot day a thirsty crow cannot reach the water in a jar. It drops in small stones until the water rises, and drinks.
      - Listening فصل الصيف; handwriting ح.
  - id: 6-1
    unit: 6
    unitTitle: مصنع الألبان
    title: مصنع الألبان
    page: 53
    kind: lesson
    parts: 2
    grammar: Letter revision. Finding the forms of ف، ق and ل; filling the right form of ك
    spelling: No new point; a copied sentence
    vocabulary: [مصنع, ألبان, مزرعة, أبقار, ترعى, الحليب, اللبنة, الجبن, القشطة, منتجات, صناعات وطنية]
    facts:
      - Reading. A girl and her friend Afaf visit a dairy beside a cow farm. The owner sells some milk and makes the rest into yoghurt, labneh, cheese and cream. He gives them samples, and she is proud of local products.
      - Listening صناعاتنا الوطنية; handwriting خ; song الحرف.
  - id: 7-1
    unit: 7
    unitTitle: جحا وحميره العشرة
    title: جحا وحميره العشرة
    page: 61
    kind: lesson
    parts: 2
    grammar: Letter revision. Joining syllables with م; finding ن and و; sorting words by the four forms of ه
    spelling: No new point; a copied sentence
    vocabulary: [السوق, اشترى, حمير, ركب, ساق, بقية, عدّ, أكسب, أخسر]
    facts:
      - Reading. Juha buys ten donkeys. Riding one he counts nine, and on foot ten, so he decides to walk and gain a donkey.
      - Listening الفلاح النشيط; handwriting د.
  - id: 8-1
    unit: 8
    unitTitle: يوم المرور
    title: يوم المرور
    page: 69
    kind: lesson
    parts: 2
    grammar: Letter revision. Filling the right form of ي; building words from letters
    spelling: Sorting words by final ي and ى (شادي، يبني; ليلى، اشترى); a copied sentence
    vocabulary: [المرور, شرطة السير, تنظيم, المفترقات, عبور, الرصيف, المقابل, كبار السن, صحب]
    facts:
      - Reading. On Traffic Day pupils bring flowers to the traffic police. Fadi and Layla help an officer at a junction and see children and old people across. Pupils also say what some road signs mean.
      - Listening إيناس والعجوز; handwriting ذ; song على الطريق العام.
  - id: 9-1
    unit: 9
    unitTitle: الخروف والذئب
    title: الخروف والذئب
    page: 79
    kind: lesson
    parts: 2
    grammar: Letter revision. Finding الهمزة; segmenting words that have it
    spelling: Sorting words by the hamza's shape (أ ئ ء ؤ) and finding the odd word, without a rule; a copied sentence
    vocabulary: [الراعي, البرية, القطيع, ابتعد, هجم, ذئب, أقبل, فرّ, نجا]
    facts:
      - Reading. A wolf catches a stray lamb, which claims that the shepherd told it to sing before being eaten. Its loud song brings the shepherd with his stick, and the wolf flees.
      - Listening الراعي; handwriting ر.
  - id: 10-1
    unit: 10
    unitTitle: طبيبة القرية
    title: طبيبة القرية
    page: 87
    kind: lesson
    parts: 2
    grammar: Sorting words by تنوين الفتح، تنوين الضم and تنوين الكسر; joining syllables that end in tanwin
    spelling: Writing a word with each of the three tanwins; a copied sentence
    vocabulary: [طبيبة, مجتهدة, قرية, سافرت, طب الأطفال, أنهت, النظافة, المحافظة, بطاقات شكر]
    facts:
      - Reading. Samira travels to study children's medicine and returns to serve her village. On her first day she talks at the school about cleanliness; the children give her thank-you cards and tell their families.
      - Listening العادات الصحية; handwriting ز; song الطبيب.
  - id: 11-1
    unit: 11
    unitTitle: الأسد والفأر
    title: الأسد والفأر
    page: 97
    kind: lesson
    parts: 2
    grammar: Naming female animals (أسد/لبؤة، ديك/دجاجة، كبش/نعجة، جمل/ناقة، قط/قطة)
    spelling: Finding and placing الشدة; isolating the letter with سكون; a copied sentence
    vocabulary: [أزعج, همّ, ضعيف, اتركني, شبكة, صياد, قطع, سُرّ]
    facts:
      - Reading. A lion spares a mouse that woke him. Later he is caught in a hunter's net, and the mouse gnaws him free.
      - Listening ملك الغابة; handwriting س.
  - id: 12-1
    unit: 12
    unitTitle: الصياد
    title: الصياد
    page: 105
    kind: lesson
    parts: 2
    grammar: المذكر والمؤنث. Adding or removing ة on nouns and adjectives; changing a noun with its adjective
    spelling: A dictated sentence from the text
    vocabulary: [الصياد, قارب, مسافة, الشاطئ, ألقى, شباك, امتلأت, المتنوعة, ينفق, عيال]
    facts:
      - Reading. A fisherman sails far out, casts his nets, waits and hauls in many kinds of fish. He sells them at the market to support his family.
      - Listening لينا والبحر.
    inferred: The spelling page was in no source.
  - id: 13-1
    unit: 13
    unitTitle: الباحثات الصغيرات
    title: الباحثات الصغيرات
    page: 115
    kind: lesson
    parts: 2
    grammar: المفرد والمثنى. Forming the dual with ان (قلمان، حقيبتان), also of a noun with its adjective
    spelling: اللام الشمسية is the ل of ال that is not pronounced; the first prepared dictation (إملاء منظور)
    vocabulary: [باحثات, معلومات, شبكة الإنترنت, المكتبة العامة, التلفاز, يعرض, تحكي]
    facts:
      - Reading. Four girls must write about a Palestinian city. Hala will use the internet for Gaza, Safa the library for Hebron, Samar a television film for Jericho, and Marah her grandmother for Haifa.
      - Listening بنك المعلومات; handwriting ص.
  - id: 14-1
    unit: 14
    unitTitle: الديك الذكي
    title: الديك الذكي
    page: 123
    kind: lesson
    parts: 2
    grammar: المفرد والجمع. Matching broken plurals (كتب، حقول، دفاتر، طلاب، فراخ، سهول); forming plurals of trades with ون
    spelling: Telling اللام القمرية from اللام الشمسية; a prepared dictation
    vocabulary: [الفراخ, نزهة, الابتعاد, انقضّ, الصياح, تظاهر, فكّيه, أفلت, الماكر]
    facts:
      - Reading. A fox seizes a stray chick and plays dead when the rooster comes. The rooster remarks that dead foxes have open mouths; the fox opens his, and the chick escapes.
      - Listening الديك; handwriting ض.
  - id: 15-1
    unit: 15
    unitTitle: النظافة
    title: النظافة
    page: 133
    kind: lesson
    parts: 2
    grammar: المفرد والمثنى والجمع. Completing a table of the three; giving a plural's singular; finding the word of a different number
    spelling: Sorting words by اللام الشمسية and اللام القمرية; a prepared dictation
    vocabulary: [اتفق, اللقاء, ساحة, الحي, النفايات, منتشرة, نتعاون, مبادرة, نحافظ]
    facts:
      - Reading. On their way to play, Umar and his friends see litter everywhere and clean the neighbourhood. His mother thanks them with cake and juice.
      - Listening في الحديقة; handwriting ط.
