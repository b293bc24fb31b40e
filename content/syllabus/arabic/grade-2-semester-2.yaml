sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/02/arabic-p2.content.json (extracted text without vowel marks)
  - malshantti/abboud-math at 0cba8e4d02, reviews/34-arabic-book-verification.md (third-party notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: وطن يسكن فينا
    title: وطن يسكن فينا
    page: 5
    kind: lesson
    parts: 2
    grammar: Turning a statement into a question with أين، متى or مَن
    spelling: Finding التاء المربوطة; a prepared dictation
    vocabulary:
      [اتفق ≠ اختلف, نسأل ≠ نجيب, كبار ≠ صغار, ننسى ≠ نتذكر, العودة ≠ الذهاب, مسابقة صحفية, مقالة, حلم, حق]
    facts:
      - Reading. Yasir and his sister Abir plan a competition article on Palestine, the homeland that they cannot reach. They will ask their grandparents about Acre, Haifa, Jaffa and Safad, and write of their dream and right of return.
      - Listening فلسطين الجميلة; handwriting ظ; composition fills sentences from a word list; song سلامًا يا روابينا.
  - id: 2-1
    unit: 2
    unitTitle: النمر والحطاب
    title: النمر والحطاب
    page: 15
    kind: lesson
    parts: 2
    grammar: Matching questions with أين، متى and مَن to answers; forming the question for a marked word
    spelling: Writing final التاء المبسوطة (بيت، بنت، حيوانات); a prepared dictation
    vocabulary: [ساخرًا = مستهزئًا, سار = مشى, يضمن = يكفل, دعني = اتركني, نتصارع = نتقاتل, حطاب, متكبر]
    facts:
      - Reading. A monkey tells a boastful tiger that man is stronger. The tiger challenges a woodcutter, who says that he left his strength at home and ties the tiger to a tree so that it cannot run off meanwhile.
      - Listening الغابة; handwriting ع; composition fills sentences about forests.
  - id: 3-1
    unit: 3
    unitTitle: نبني ونبني
    title: نبني ونبني
    page: 25
    kind: lesson
    parts: 2
    grammar: Choosing في or على
    spelling: Telling final التاء المربوطة from التاء المبسوطة; a prepared dictation
    vocabulary:
      [قديم ≠ جديد, حزين ≠ سعيد, جاءت ≠ ذهبت, تهدم ≠ تبني, وقف ≠ جلس, ورث, جرافة, الركام, كومة, صامدين]
    facts:
      - Reading. Karim watches an occupation bulldozer demolish his family's inherited house in Jerusalem. His father comforts him and promises to build again; his mother says that they will stay in the city.
      - Listening بناء البيوت; handwriting غ; composition fills sentences about building materials; song لن أرحل.
  - id: 4-1
    unit: 4
    unitTitle: العصفورة والأفعى
    title: العصفورة والأفعى
    page: 35
    kind: lesson
    parts: 2
    grammar: Choosing في or على, and making sentences with each
    spelling: Sorting words by final التاء المربوطة and الهاء (حمامة; مياه، إليه); a prepared dictation
    vocabulary: [أفعى, غصن, فقس, الفراخ, أتخلص, أقيمي, عالية, الحدائق العامة]
    facts:
      - Reading. A snake keeps eating a bird's eggs and chicks. A dove advises her to nest high in a busy public garden, where the snake will fear people.
      - Listening السمكة والحسون; handwriting ف; composition orders words into sentences.
  - id: 5-1
    unit: 5
    unitTitle: في مدينة الخليل
    title: في مدينة الخليل
    page: 45
    kind: lesson
    parts: 2
    grammar: هو and هي before a noun, alone or with its adjective
    spelling: Adding ال to words that start with a sun letter (شارع، سائح، رجل); a prepared dictation
    vocabulary: [رافقت, جولة, البلدة القديمة, الملابس الشعبية, العطارة, تكية, الحرم الإبراهيمي, غياب]
    facts:
      - Reading. Alya tours old Hebron with her uncle Adnan, who is back after a long absence. They pass Shallala Street, the Usama school that the occupation made a settlement, the markets, shoe workshops and the charity kitchen, and pray in the Ibrahimi Mosque.
      - Listening رحلة إلى بيت لحم; handwriting ق; composition orders words into sentences.
  - id: 6-1
    unit: 6
    unitTitle: صباح جديد
    title: صباح جديد
    page: 55
    kind: lesson
    parts: 2
    grammar: هو and هي with a past verb (زار/زارت) and a present verb (ينظر/تنظر)
    spelling: Adding ال to words that start with a moon letter (بحر، مسجد، كرم); a prepared dictation
    vocabulary:
      [الغروب ≠ الشروق, الصباح ≠ المساء, يبدأ ≠ ينتهي, النشاط ≠ الكسل, البحر ≠ البر, تغرق, الغوص, تدور]
    facts:
      - Reading. Bilal and Lamis think that the setting sun is drowning in the sea. Their mother explains that the earth turns, so morning is starting in other countries.
      - Listening الليل والنهار; handwriting ك; composition orders words into sentences; song الشمس.
  - id: 7-1
    unit: 7
    unitTitle: حيلة فلاح
    title: حيلة فلاح
    page: 65
    kind: lesson
    parts: 2
    grammar: أنا and نحن before singular and plural nouns of both genders
    spelling: Sorting words by اللام القمرية and اللام الشمسية; a prepared dictation
    vocabulary: [غطى = أخفى, عوراء = عمياء, مضطربًا = حائرًا, كشف = أظهر, ردّوه = أرجعوه, حيلة, لص, ثور]
    facts:
      - Reading. A farmer finds his stolen ox at the market. He covers its eyes and asks the thief which is blind. The thief guesses the right one, both are sound, and the crowd returns the ox.
      - Listening الرفق بالحيوان; handwriting ل; composition matches four sentences to pictures and orders them.
  - id: 8-1
    unit: 8
    unitTitle: يوم الطفل الفلسطيني
    title: يوم الطفل الفلسطيني
    page: 75
    kind: lesson
    parts: 2
    grammar: أنا and نحن with a present verb (أذهب/نذهب)
    spelling: Finding the letter with الشدة; a prepared dictation
    vocabulary:
      [
        كثيرة ≠ قليلة,
        الحرية ≠ الأسر,
        الحسنة ≠ السيئة,
        العلم ≠ الجهل,
        السلام ≠ الحرب,
        حقوق,
        الإذاعة المدرسية,
        مسكن,
        الرعاية الصحية,
      ]
    facts:
      - Reading. On Palestinian Child's Day, 5 نيسان, Samer speaks on the school radio about children's rights to a good name, a healthy home, care, food, education, kind treatment, freedom and safety.
      - Listening من حقي أن أتعلم; handwriting م; composition describes pictures of rights; song أنا الطفل الفلسطيني.
  - id: 9-1
    unit: 9
    unitTitle: عمر والغلام
    title: عمر والغلام
    page: 85
    kind: lesson
    parts: 2
    grammar: أنتَ and أنتِ before a noun with its adjective
    spelling: الشدة on a final letter (يعدّ، يمرّ، ردّ); a prepared dictation
    vocabulary: [الخليفة = حاكم المسلمين, يتفقد = يطمئن على, الرعية = الناس, غلام = صبي, يختبر = يفحص, أمانة]
    facts:
      - Reading. The caliph Umar tests a shepherd boy by offering much money for a lamb that is not his and suggesting that he blame a wolf. The boy refuses because God sees; Umar weeps and praises his honesty.
      - Listening عمر وبائعة اللبن; handwriting ن; composition orders a picture story of a lost wallet.
  - id: 10-1
    unit: 10
    unitTitle: لدي حلم
    title: لدي حلم
    page: 95
    kind: lesson
    parts: 2
    grammar: أنتَ and أنتِ with a past verb (نجحتَ/نجحتِ) and a present verb (تراقب/تراقبين)
    spelling: Placing الشدة, also after ال; a prepared dictation
    vocabulary: [العالِم, يراقب, تحلق, تقليد, جناحين, كسا, صخرة, مسافة, الطيران]
    facts:
      - Reading. Abbas ibn Firnas studies birds, makes wings, covers himself in feathers and jumps from a high rock. He flies some way and falls. People keep the dream until they build the aeroplane.
      - Listening السندباد; handwriting ه; composition orders five sentences; song السندباد.
  - id: 11-1
    unit: 11
    unitTitle: والدي الحبيب
    title: والدي الحبيب
    page: 105
    kind: lesson
    parts: 2
    grammar: هذا and هذه before masculine and feminine nouns
    spelling: Finding تنوين الفتح; a prepared dictation
    vocabulary: [رسالة, المغترب, نشتاق, طهت, منسف, شهي, المائدة, بفارغ الصبر, حنان]
    facts:
      - Reading. Dua writes to her father abroad about a Friday visit to her grandparents, with mansaf and a family photograph, and says how much they all miss him. The text is a letter with a greeting and a signature.
      - Listening أبنائي الأعزاء; handwriting و; composition orders five sentences; song أبي.
  - id: 12-1
    unit: 12
    unitTitle: الببغاء الثرثار
    title: الببغاء الثرثار
    page: 115
    kind: lesson
    parts: 2
    grammar: Choosing هذا or هذه, and making sentences with each
    spelling: Adding تنوين الكسر; a prepared dictation
    vocabulary: [عالٍ ≠ منخفض, يتحدث ≠ يسكت, عاد ≠ ذهب, أجابت ≠ سألت, ينسى ≠ يتذكر, ثرثار, يردد, سخرت, القنفذ]
    facts:
      - Reading. A parrot repeats all that it hears. The giraffe and the gazelle let it overhear that the hedgehog ate five oxen; it spreads this, is laughed at, and is told to think first.
      - Listening قل خيرًا; handwriting ي; composition orders five sentences.
  - id: 13-1
    unit: 13
    unitTitle: سعيد والصقر
    title: سعيد والصقر
    page: 125
    kind: lesson
    parts: 2
    grammar: Two-word sentences of a definite noun and an agreeing description; completing a sentence that starts with a noun. No terms
    spelling: Adding تنوين الضم; a prepared dictation
    vocabulary: [صقر, الصيد, يسيل, تل, مرتفع, الكأس, منبع, سامة, حماية]
    facts:
      - Reading. Thirsty Said slowly fills a cup from a trickle, and his falcon knocks it down. He is angry until he climbs to the spring and finds a dead snake in it.
      - Listening الصقر; handwriting الهمزة; composition completes a story; song الغابة الصغيرة.
  - id: 14-1
    unit: 14
    unitTitle: في البقالة
    title: في البقالة
    page: 135
    kind: lesson
    parts: 2
    grammar: Choosing the verb that opens a sentence; making sentences from past and present verbs. No terms
    spelling: Writing a word with each of the three tanwins; a prepared dictation
    vocabulary:
      [
        البقالة = الدكان,
        جمعية = مؤسسة,
        توجه = ذهب,
        أخفوا = غطوا,
        المنتجات = البضائع,
        ملصقات,
        تاريخ الإنتاج,
        انتهاء الصلاحية,
        المستهلك,
      ]
    facts:
      - Reading. Buying sweets for his sister Maryam, Salim sees workers hide the dates on packets with stickers. His father says that they must report the seller to the consumer protection society and the health department.
      - Listening طعام فاسد; handwriting ى; composition completes a story about a broken toy.
  - id: 15-1
    unit: 15
    unitTitle: من نوادر أشعب
    title: من نوادر أشعب
    page: 145
    kind: lesson
    parts: 2
    grammar: Matching sentence halves; moving the doer before or after its verb. No terms
    spelling: Telling a final ن from tanwin
    vocabulary: [خرج ≠ دخل, قم ≠ اجلس, جائع ≠ شبعان, تعال ≠ اذهب, نوادر, حان, أشعل, أعدّ, اعتذرت, خجلت]
    facts:
      - Reading. On a journey Ashab has an excuse not to light the fire, cut the meat or cook. When the meal is ready he is too ashamed to refuse again, and eats.
      - Listening من نوادر جحا; handwriting ة.
    inferred: The spelling point comes from the notes. The extracted text does not show which words the antonym drill marks.
