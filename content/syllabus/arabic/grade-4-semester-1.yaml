sources:
  - malshantti/abboud-math at 0cba8e4d02, g4/arabic/bookimg (page scans; each lesson's opening listening and picture pages were not read)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الفضل لمعلمتي
    title: الفضل لمعلمتي
    page: 5
    kind: lesson
    parts: 2
    grammar: أسماء الاستفهام. Asking about a marked phrase with أين، متى، مَن، كيف، لماذا or كم; forming three questions on one sentence with مَن، ماذا and متى
    spelling: اللام القمرية is written and pronounced; اللام الشمسية is written but silent, and the next letter has a shadda. Adding ال to words
    vocabulary: [تبرز = تظهر, يهتم = يعتني, يسّر = سهّل, قدرات, مواهب, خجولة, الإلقاء, تستضيف, الصحافة والإعلام]
    facts:
      - Reading. Talents show only when someone finds and tends them. The teacher Maysan trained shy Haya to speak on the school radio. Haya studied journalism, now presents children's television as ماما هيا, and credits her teacher.
      - Composition orders words into sentences.
  - id: 2-1
    unit: 2
    unitTitle: السمكة والحرية
    title: السمكة والحرية
    page: 13
    kind: lesson
    parts: 2
    grammar: أدوات الاستفهام. Choosing ما، هل or ماذا; turning statements into questions with them
    spelling: Sorting words by اللام الشمسية and اللام القمرية; adding ال to words
    vocabulary: [نسي ≠ تذكر, وافق ≠ رفض, فرح ≠ حزن, مضى ≠ رجع, إناء, المأزق, مصيبة, حيرة, سرب, إنقاذ]
    facts:
      - Reading. A boy forgets a small fish in a glass jar on the beach. A bulbul hears her trouble and fetches a flock of pigeons, which drop the jar into the sea. She thanks them for her freedom.
      - Composition orders words into sentences.
  - id: 3-1
    unit: 3
    unitTitle: يا رمز العطاء والصمود
    title: يا رمز العطاء والصمود
    page: 23
    kind: lesson
    parts: 2
    grammar: Choosing the question word that fits an answer among أين، متى، مَن، كيف، لماذا، كم، ما، هل and ماذا; writing questions
    spelling: No new point; an unseen dictation
    vocabulary:
      [أستخدم = أستعمل, يشتد = يقوى, الصمود = الثبات, متعب = مرهق, شهيتي = رغبتي, فناء, غرس, المعمّرة, مدفأة]
    facts:
      - Reading. The narrator praises the olive tree in the yard. It gives rest, recalls the ancestors who planted it and a people's steadfastness, and supplies oil and olives, wood and pressed pulp for heating, and soap.
      - Composition moves a phrase to the front of its sentence; song بستان أبي.
  - id: 4-1
    unit: 4
    unitTitle: زهرة الحنون
    title: زهرة الحنون
    page: 33
    kind: lesson
    parts: 2
    grammar: Three feminine endings (كاتب/كاتبة، أزرق/زرقاء، عطشان/عطشى); putting a noun and its description into the six forms of gender and number
    spelling: No new point; an unseen dictation
    vocabulary: [اقتربت ≠ ابتعدت, ما أضيق ≠ ما أوسع, واقفة ≠ جالسة, الحنّون, تلاحق, الجدار, وحيدة, همست, حتمًا]
    facts:
      - Reading. Chasing butterflies, Layla reaches the concrete wall and finds a poppy cut off from its sisters. The butterflies fly her over it to see مرج ابن عامر and Mount Carmel in Haifa, and bring her home, sure that she will return.
      - Composition strikes out the word that does not fit; song الوحدة.
  - id: 5-1
    unit: 5
    unitTitle: جولة في أسواق القدس
    title: جولة في أسواق القدس
    page: 43
    kind: lesson
    parts: 2
    grammar: A past verb after its noun in the six forms of gender and number (رجع، رجعا، رجعوا، رجعت، رجعتا، رجعن)
    spelling: Telling a final ن from tanwin; writing a word with each of the three tanwins
    vocabulary:
      [
        يمتاز = يشتهر,
        شموخ = علو,
        انطلقا = ذهبا,
        العتيقة = القديمة,
        الحرفيين = المهنيين,
        الموازي,
        دباغة,
        التحف,
      ]
    facts:
      - Reading. Thair and his grandfather enter old Jerusalem at باب العمود. They pass the markets خان الزيت (the main entrance), العطارين (herbs and spices), اللحامين (meat, parallel to it), الدباغة (leather and heritage goods) and the Mamluk القطانين (once cotton) on the way to al-Aqsa.
      - Composition makes two sentences for each word.
  - id: 6-1
    unit: 6
    unitTitle: دمية حسنة
    title: دمية حسنة
    page: 55
    kind: lesson
    parts: 2
    grammar: A present verb after its noun in the six forms of gender and number (يقبل، يقبلان، يقبلون، تقبل، تقبلان، يقبلن)
    spelling: Writing a word with each of the three tanwins; an unseen dictation
    vocabulary:
      [
        انحدرت ≠ صعدت,
        خرجت ≠ دخلت,
        جذبني ≠ أبعدني,
        أصيح ≠ أهمس,
        جلست ≠ وقفت,
        دمية,
        أحفاد,
        النكبة,
        بيارة,
        الغربة,
      ]
    facts:
      - Reading. In Ain al-Hilweh camp in Lebanon, الحاجة حَسْنَة tells her grandchildren of the Nakba. At nine she was making a rag doll under an orange tree in Jaffa when the city was attacked and her father hurried her away. She still waits to go back and finish it.
      - Composition makes two sentences for each word.
  - id: 7-1
    unit: 7
    unitTitle: إرادتي سر نجاحي
    title: إرادتي سر نجاحي
    page: 65
    kind: lesson
    parts: 2
    grammar: أنا and نحن with past verbs (سافرتُ/سافرنا) and present verbs (أحاول/نحاول); telling meanings by context (حنين، سعيد، يدفع، مَرّة/مُرّة)
    spelling: No new point; an unseen dictation
    vocabulary: [إرادة, موهوب, يطمح, دهسته, طريح الفراش, يتأمل, الحنين, ريشة, الإعاقة]
    facts:
      - Reading. Said hopes to be an artist, but a speeding car costs him the use of his right hand. He practises daily with the left until he draws better than before.
      - Composition puts phrases of time and place into sentences.
  - id: 8-1
    unit: 8
    unitTitle: الإطفائي الشجاع
    title: الإطفائي الشجاع
    page: 73
    kind: lesson
    parts: 2
    grammar: Conjugating past and present verbs with هو، هما، هم، هي، هما، هنّ
    spelling: No new point; an unseen dictation
    vocabulary:
      [
        شجاعة ≠ جبن,
        اقترب ≠ ابتعد,
        انطفأت ≠ اشتعلت,
        طيب ≠ خبيث,
        أمسكت ≠ أفلتت,
        خرطوم,
        إخماد,
        النبع,
        يلوّح,
        مفتخر,
      ]
    facts:
      - Reading. A young elephant tells a gazelle that the little monkeys mock his long nose. When a crow warns of fire, he puts it out with trunkfuls from the spring. The monkeys apologize and the animals praise him.
      - Composition expands short sentences.
  - id: 9-1
    unit: 9
    unitTitle: قطرة ماء تروي قصتها
    title: قطرة ماء تروي قصتها
    page: 83
    kind: lesson
    parts: 2
    grammar: Conjugating past and present verbs with أنتَ، أنتما، أنتم، أنتِ، أنتما، أنتنّ
    spelling: Adding تنوين الفتح, with ا (صباحًا) and without it on ة (قطرةً); an unseen dictation
    vocabulary:
      [سقطت = وقعت, عماد = أساس, أكملي = أتمّي, كوّنت = شكّلت, صعدت = ارتفعت, بخار, جليد, تدفق, تبخرت, غزير]
    facts:
      - Reading. A drop on Khalid's roses tells how it was northern ice, melted, ran to the sea, evaporated, formed a cloud and fell as rain. It asks him to save water.
      - Composition describes a picture in three sentences; song مطر.
  - id: 10-1
    unit: 10
    unitTitle: الجندب والنملة
    title: الجندب والنملة
    page: 93
    kind: lesson
    parts: 2
    grammar: Choosing the pronoun that fits a conjugated verb, and the verb that fits a dual or plural noun
    spelling: Adding تنوين الفتح to nouns; an unseen dictation
    vocabulary:
      [هطل = نزل, بجدّ = باجتهاد, ساخرًا = مستهزئًا, الطعام = الغذاء, الجندب, تسعى, نصيحة, يلوم, فوات الأوان]
    facts:
      - Reading. A grasshopper sings all summer and ignores the ant's advice to store grain. Hungry when the rains come, he begs from her; she has only enough for herself, and he leaves in regret.
      - Composition gives three sentences for each picture; song وصايا جدي.
  - id: 11-1
    unit: 11
    unitTitle: رسائل بلا ساعٍ
    title: رسائل بلا ساعٍ
    page: 103
    kind: lesson
    parts: 2
    grammar: اسم الإشارة. Choosing هذا or هذه, and making sentences with each
    spelling: No new point; an unseen dictation
    vocabulary:
      [
        المرسل ≠ المستقبل,
        التواصل ≠ الانقطاع,
        يدويًا ≠ آليًا,
        سهّل ≠ صعّب,
        أصدقاؤنا ≠ أعداؤنا,
        ساعي البريد,
        البريد الإلكتروني,
        لهفة,
        نكهة,
        المعمورة,
      ]
    facts:
      - Reading. Seeing Huda use email, her mother recalls letters that were slow, costly and sometimes lost, yet precious for being handwritten. Email has made it easy to keep in touch worldwide.
      - Composition tells a story from four pictures of a lost child.
  - id: 12-1
    unit: 12
    unitTitle: وطني أغلى
    title: وطني أغلى
    page: 113
    kind: lesson
    parts: 2
    grammar: أسماء الإشارة. هذان and هاتان for duals; هؤلاء for a near plural and أولئك for a far one, of either gender
    spelling: No new point; an unseen dictation
    vocabulary:
      [يودّع ≠ يستقبل, يبيع ≠ يشتري, مرض ≠ شفاء, السعادة ≠ الحزن, جدّ ≠ كسل, بائع متجول, منهمك, ثروة, مكث, يسهم]
    facts:
      - Reading. Jud leaves for two years but stays many, rising from pedlar to rich merchant. After a week in hospital without a visitor he sells up, returns, and plans a factory to employ his village.
      - Composition orders sentences into a paragraph.
  - id: 13-1
    unit: 13
    unitTitle: أحلام اليقظة
    title: أحلام اليقظة
    page: 121
    kind: lesson
    parts: 2
    grammar: حروف الجر. Choosing among من، إلى، على، في and عن, and making sentences with them
    spelling: الألف الفارقة is written but not pronounced after واو الجماعة in a verb (زرع/زرعوا); a test dictation
    vocabulary: [عصى = خالف, حكت = روت, مستلقيًا = ممددًا, حسب = أصل, عندي = لديّ, جرة, غلاء, ساح]
    facts:
      - Reading. Lying under his jar of honey, a man dreams of selling it for a dinar and gaining goats, cows, crops, a house, a wife and a son. He swings his stick at the imagined son and breaks the jar over himself.
      - Composition orders sentences into a paragraph.
  - id: 14-1
    unit: 14
    unitTitle: النفع طبعي
    title: النفع طبعي
    page: 131
    kind: lesson
    parts: 2
    grammar: The attached prepositions لـ، بـ and كـ; matching questions to answers that start with them
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary: [النفع ≠ الأذى, طيب ≠ خبيث, يحب ≠ يكره, كفّ ≠ استمر, إسعاد ≠ إشقاء, طبع, شقي, هائل, تلسع]
    facts:
      - Reading. A kind man keeps hanging a lamp over the road although a boy keeps breaking it. He likens himself to the dove that carried water in its beak to a forest fire, and the boy to the scorpion that stings by nature.
      - Composition orders sentences into a paragraph.
  - id: 15-1
    unit: 15
    unitTitle: ما أجمل السماء!
    title: ما أجمل السماء!
    page: 139
    kind: lesson
    parts: 2
    grammar: Revision of حروف الجر. Finding them in a paragraph and supplying the right one, separate or attached
    spelling: No new point; a test dictation from the teacher's guide
    vocabulary: [يميل, مرتعشة, أبصرت, مزهر, المتلألئة, جرم, ومضات, الزهرة, المريخ, علم الفلك]
    facts:
      - Reading. On a clear summer night Samah's mother names bluish Venus, which Arabs call the moon's sister, and reddish Mars, and suggests that she study astronomy.
      - Composition builds a paragraph on Haifa and drops the sentences that do not belong; song سفينة الفضاء.
