sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/03/arabic-p1.content.json (extracted text without vowel marks)
rows:
  - id: 1-1
    unit: 1
    unitTitle: ذهب الأرض
    title: ذهب الأرض
    page: 5
    kind: lesson
    parts: 2
    grammar: A past verb with a masculine or feminine doer (اختار/اختارت، قرأ/قرأت)
    spelling: Naming a word's kind of tanwin; a prepared dictation
    vocabulary: [يحكى = يقال, أعوام = سنوات, وفير = كثير, منح = أعطى, الطيبة = الخيّرة, ثروة, يتقاسما, رزق]
    facts:
      - Reading. Two brothers divide an inheritance; the younger takes the gold and the elder the land. In three years the gold is spent, while the elder has earned gold by farming. He gives his brother money and invites him to work the land.
      - Listening ذهب الأرض; composition orders words into sentences; song هيا يا أطفال.
  - id: 2-1
    unit: 2
    unitTitle: الأرنب والسلحفاة
    title: الأرنب والسلحفاة
    page: 15
    kind: lesson
    parts: 2
    grammar: A present verb with a masculine or feminine doer (يضحك/تضحك)
    spelling: Sorting words by final التاء المربوطة، التاء المبسوطة and الهاء; a prepared dictation
    vocabulary: [قريب ≠ بعيد, خرج ≠ دخل, يفوز ≠ يخسر, بطيئة ≠ سريعة, تحزن ≠ تفرح, استهزأ, المغرور, قهقه, ندم]
    facts:
      - Reading. A vain hare mocks his neighbour the tortoise until she proposes a race. He stops to play; she keeps walking and wins.
      - Listening الديك الحكيم; composition orders words into sentences; song الأرنب.
  - id: 3-1
    unit: 3
    unitTitle: الفأرة والثعبان
    title: الفأرة والثعبان
    page: 25
    kind: lesson
    parts: 2
    grammar: Masculine singular, dual and sound plural (مهندس، مهندسان، مهندسون); choosing the number that fits a sentence; matching cause and result
    spelling: Finding words that end in ة، ت and ه; a prepared dictation
    vocabulary: [ثعبان, جحر, حيلة, نهض, يطارد, اندهش, خلاص, مطمئنة, فحيح]
    facts:
      - Reading. A snake takes over a mouse's hole. She jumps on a sleeping man's face so that he chases her there; he sees the snake and kills it, and she has her home back.
      - Listening لباقة سعاد; composition orders words into sentences.
  - id: 4-1
    unit: 4
    unitTitle: قريتنا نظيفة
    title: قريتنا نظيفة
    page: 35
    kind: lesson
    parts: 2
    grammar: Feminine singular, dual and sound plural (طالبة، طالبتان، طالبات); choosing the noun that fits a sentence
    spelling: Sorting words by اللام القمرية and اللام الشمسية; a prepared dictation
    vocabulary: [اقترحت, حملة نظافة, انقسمت, حارات, النفايات, المخصص, مبادرة, جوائز تقديرية]
    facts:
      - Reading. Samah proposes a Friday clean-up. Her classmates split into groups that sweep, collect and carry away the litter; the village is clean by noon, and the head teacher rewards them.
      - Listening مدرستنا نظيفة; composition puts words into sentences; song الفتى النظيف.
  - id: 5-1
    unit: 5
    unitTitle: دينا والقمر
    title: دينا والقمر
    page: 45
    kind: lesson
    parts: 2
    grammar: Supplying a verb or a doer of the right gender; sorting words into مفرد، مثنى and جمع; finding the odd word by meaning
    spelling: Placing the marks . ، ؟ ! and the colon in a dialogue; a prepared dictation
    vocabulary: [تتأمل, سفينة الفضاء, حطّ, سطح, الأتربة, الصخور, خيال, رائدة فضاء]
    facts:
      - Reading. Dina imagines a talk with the moon, which says that people reached it by spaceship and that it has soil and rocks but no water or air. She tells her brother Umar that she hopes to be an astronaut.
      - Listening جحا ينقذ القمر; composition puts words into sentences; song القمر.
  - id: 6-1
    unit: 6
    unitTitle: العصفورة تبني عشها
    title: العصفورة تبني عشها
    page: 55
    kind: lesson
    parts: 2
    grammar: هو and هي, with an agreeing noun, adjective and ending (عمله/عملها)
    spelling: Adding ال to words with sun and moon letters; a prepared dictation
    vocabulary:
      [
        راقبت,
        القش,
        فراخ,
        تلتقط,
        منقار,
        الهادي,
        الرازق,
        عش العصفور,
        جحر الفأر,
        قن الدجاج,
        عرين الأسد,
        حظيرة الأغنام,
      ]
    facts:
      - Reading. Sana watches a bird gather straw, build a nest, lay eggs and feed two chicks. She asks who taught it, and her mother answers that God guides and provides.
      - Listening الحرية أغلى; composition puts words into sentences; song ألا طيري.
  - id: 7-1
    unit: 7
    unitTitle: مكتبتي صديقتي
    title: مكتبتي صديقتي
    page: 65
    kind: lesson
    parts: 2
    grammar: هما with masculine and feminine duals (صديقان/صديقتان)
    spelling: Sorting words by اللام القمرية and اللام الشمسية; a prepared dictation
    vocabulary: [مجدة = مجتهدة, تناولت = أخذت, فرحت = سُرّت, قضت = أمضت, غلاف, مصور, الرفوف, دهشت]
    facts:
      - Reading. Ula brings Salma a picture book. Salma shows her a tidy home library with stories, drawing tools and a computer, and they spend the visit reading.
      - Listening المكتبة العامة; composition gives a sentence for each picture.
  - id: 8-1
    unit: 8
    unitTitle: حذاء الحكيم
    title: حذاء الحكيم
    page: 75
    kind: lesson
    parts: 2
    grammar: هم and هنّ with sound plurals (مسافرون/مسافرات); making three words from three letters
    spelling: Completing words with ه، ة or ت; a prepared dictation
    vocabulary: [حكيم, يلحق, القطار, فردة, خلع, بجوار, سكة, تعجب, الانتفاع]
    facts:
      - Reading. A wise man loses a shoe while boarding a moving train and throws the other beside it, so that a poor finder will have a pair.
      - Listening الحسود والبخيل; composition describes a picture in three sentences; song ريان.
  - id: 9-1
    unit: 9
    unitTitle: الخباز
    title: الخباز
    page: 85
    kind: lesson
    parts: 2
    grammar: Tables of هو، هما، هم and هي، هما، هنّ with an agreeing noun
    spelling: Writing a word with each of the three tanwins; a prepared dictation
    vocabulary:
      [
        شراء ≠ بيع,
        دخل ≠ خرج,
        عالية ≠ منخفضة,
        بسرعة ≠ ببطء,
        طويلة ≠ قصيرة,
        يرقّ العجين,
        بيت النار,
        جبين,
        شاق,
        بلا كلل,
      ]
    facts:
      - Reading. Sent for bread, Basim watches the sweating baker flatten dough and slide it into the oven. His father agrees that the work is hard and tells him never to throw bread away.
      - Listening حب العمل; composition names trades and gives a sentence for each.
  - id: 10-1
    unit: 10
    unitTitle: عاقبة الطمع
    title: عاقبة الطمع
    page: 95
    kind: lesson
    parts: 2
    grammar: أنتَ and أنتِ with an agreeing noun and adjective
    spelling: Giving words that end in التاء المبسوطة and التاء المربوطة; a prepared dictation
    vocabulary: [عاقبة, الطمع, اعترضت, قطرة, حذر, رشفة, تلعق, شراهة]
    facts:
      - Reading. An ant sips from a drop of honey, leaves, then returns and wades into its middle. She cannot get out, and dies of her greed.
      - Listening الكلب الطماع; composition gives a sentence for each picture.
  - id: 11-1
    unit: 11
    unitTitle: عروس البحر
    title: عروس البحر
    page: 105
    kind: lesson
    parts: 2
    grammar: أنتما with masculine and feminine duals
    spelling: Sorting words by the three tanwins; a prepared dictation
    vocabulary: [يافا, ساحل, بوابة, ترسو, ميناء, بيارات, الحمضيات, أجود, السائح, يطرب]
    facts:
      - Reading. Jaffa introduces itself as built by ancient Arabs six thousand years ago on the Mediterranean. It has a port, orange groves, the Ajami quarter, church bells beside the call to prayer, the Hasan Bek mosque and a beach.
      - Listening على شاطئ البحر; composition gives an opinion on situations; song يافا الجميلة.
  - id: 12-1
    unit: 12
    unitTitle: الذئب ومالك الحزين
    title: الذئب ومالك الحزين
    page: 115
    kind: lesson
    parts: 2
    grammar: أنتم and أنتنّ with plurals; sorting plurals under them
    spelling: Placing الشدة; a prepared dictation
    vocabulary: [مالك الحزين, اصطاد, اعترضت, حلق, يتجول, عجزت, التقط, منح, أذى]
    facts:
      - Reading. A wolf promises a prize to whoever removes the bones from his throat. The heron does so with its long neck, and the wolf says that getting its head back unharmed was the prize.
      - Listening حكاية صقر; composition describes animals; song بكاء ثعلب.
  - id: 13-1
    unit: 13
    unitTitle: المهر الصغير
    title: المهر الصغير
    page: 125
    kind: lesson
    parts: 2
    grammar: Choosing among أنتَ، أنتما، أنتم and أنتِ، أنتما، أنتنّ; finding the odd word by meaning
    spelling: Finding words with الشدة; a prepared dictation
    vocabulary: [مهر, الملل, الرحيل, صمم, الإقامة, يأوي, العراء, انقضاء, ندم]
    facts:
      - Reading. A bored foal insists on leaving the farm, and his mother goes along. Turned away everywhere, they pass a hungry night in the open, and he decides to go home.
      - Listening الحصان الذكي; composition answers questions about Jerusalem.
  - id: 14-1
    unit: 14
    unitTitle: براء لا يعرف اليأس
    title: براء لا يعرف اليأس
    page: 135
    kind: lesson
    parts: 2
    grammar: أنا and نحن with singular and plural nouns of both genders
    spelling: Adding ال to words with sun and moon letters; a prepared dictation
    vocabulary:
      [سعيد ≠ حزين, الجديد ≠ القديم, نجح ≠ رسب, اليأس, قضيب حديد, صعقته, إعاقة, صمم, الاستسلام, التحق, تفوق]
    facts:
      - Reading. At ten, Bara throws an iron rod that touches a power line, and the shock disables his hands. He refuses to despair, graduates with distinction, has a family and works in a company.
      - Listening الزرافة العجوز; composition describes situations.
  - id: 15-1
    unit: 15
    unitTitle: من نوادر جحا
    title: من نوادر جحا
    page: 145
    kind: lesson
    parts: 2
    grammar: Revision. Past and present verbs with هو and هي; choosing among all the separate pronouns
    spelling: Placing the marks . ، ؟ ! and the colon
    vocabulary: [نوادر, خضار, سلة, عائدًا, مسرورًا, المارة, لا يقوى]
    facts:
      - Reading. Juha rides home from the market with the full basket on his own back, because his donkey is too weak to carry both him and the basket.
      - Listening الرفق بالحيوان.
