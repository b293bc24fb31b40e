sources:
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/01/arabic-p2.content.json (extracted text without vowel marks; listening stories are known only from their questions)
  - malshantti/abboud-math at 0cba8e4d02, reviews/34-arabic-book-verification.md (third-party notes)
rows:
  - id: 1-1
    unit: 1
    unitTitle: من الذال إلى الضاد
    title: حرف الذال
    page: 5
    kind: lesson
    parts: 2
    letters: ذة
    skills:
      - Hear, name, find and trace ذ in its forms ذ ـذ
      - Read the syllables ذَا ذُو ذِي ذَ ذُ ذِ ذْ
      - Read, segment and build words with ذ
    spelling: التاء المربوطة (ة ـة) by name, shape and sound; sorting words by it and التاء المبسوطة
    vocabulary:
      [
        ذراع,
        معاذ,
        ذرة,
        ذابل,
        بذر,
        ذبابة,
        لذيذة,
        مذيعة,
        قنفذ,
        جذور,
        مدرسة,
        نحلة,
        وردة,
        لعبة,
        سبت,
        بنت,
        توت,
        نبات,
      ]
    facts:
      - The listening story values farming. A farmer sows, something happens to the grown crop, and he watches the field to learn why.
  - id: 1-2
    unit: 1
    unitTitle: من الذال إلى الضاد
    title: حرف الغين
    page: 13
    kind: lesson
    parts: 2
    letters: غ
    skills:
      - Hear, name, find and trace غ in its forms غـ ـغـ ـغ غ
      - Read the syllables غَا غُو غِي غَ غُ غِ غْ
      - Read, segment and build words with غ
    spelling: تنوين الضم by name, shape and sound (دارٌ، معلمٌ)
    vocabulary: [غراب, نغم, صمغ, دماغ, غزال, لغات, فارغ, غرفة, صغير, غالي, رغيف, غسل, غروب]
    facts:
      - The listening story values praise. A teacher sets a task, Ghalib and Raghad answer, and she encourages them.
  - id: 1-3
    unit: 1
    unitTitle: من الذال إلى الضاد
    title: حرف الطاء
    page: 21
    kind: lesson
    parts: 2
    letters: ط
    skills:
      - Hear, name, find and trace ط in its forms طـ ـطـ ـط ط
      - Read the syllables طَا طُو طِي طَ طُ طِ طْ
      - Read, segment and build words with ط
    spelling: تنوين الفتح, with an added ا (حليبًا، خبزًا) and without one on ة (ذرةً، قطعةً); adding it to words
    vocabulary: [طارق, مطبخ, طرق, نشاط, بطل, بطاطا, عطش, طلال, قطعة, مطر, نقاط, طريق, فطور]
    facts:
      - The listening story concerns the morning routine. Tariq has breakfast and walks to school, and a policeman stops the cars.
  - id: 1-4
    unit: 1
    unitTitle: من الذال إلى الضاد
    title: حرف الكاف
    page: 29
    kind: lesson
    parts: 2
    letters: ك
    skills:
      - Hear, name, find and trace ك in its forms كـ ـكـ ـك ك
      - Read the syllables كَا كُو كِي كَ كُ كِ كْ
      - Read, segment and build words with ك
    spelling: تنوين الكسر (صباحٍ); comparing the kinds of tanwin on one word
    vocabulary: [كاتب, ديك, كامل, سمك, ملك, كفاح, مكتب, مالك, مشارك, كبير, شاكر, مبارك, كريم, كوب]
    facts:
      - The listening story values helping. Kamil wakes each day to a rooster; it goes missing and his siblings help to find it.
  - id: 1-5
    unit: 1
    unitTitle: من الذال إلى الضاد
    title: حرف الضاد
    page: 37
    kind: lesson
    parts: 2
    letters: ض
    skills:
      - Hear, name, find and trace ض in its forms ضـ ـضـ ـض ض
      - Read the syllables ضَا ضُو ضِي ضَ ضُ ضِ ضْ
      - Read, segment and build words with ض
    spelling: Emphatic against plain consonants in pairs (تين/طين، درب/ضرب، دروس/ضروس، سارت/صارت)
    vocabulary: [ضرس, فرض, رضيع, نضال, مرض, خضار, راضي, ضابط, فاضل, ضباب, ضحك, نبض]
    facts:
      - The listening story values exercise. Nidal falls while playing football and a doctor treats him.
  - id: 1-6
    unit: 1
    unitTitle: من الذال إلى الضاد
    title: المراجعة
    page: 45
    kind: review
    facts:
      - Words and syllables of ذ غ ط ك ض; sorting by the three tanwins; making two words from three letters.
  - id: 2-1
    unit: 2
    unitTitle: من الهاء إلى الياء
    title: حرف الهاء
    page: 49
    kind: lesson
    parts: 2
    letters: ه
    skills:
      - Hear, name, find and trace ه in its forms هـ ـهـ ـه ه
      - Read the syllables هَا هُو هِي هَ هُ هِ هْ
      - Read, segment and build words with ه
    spelling: Choosing among the four forms of ه
    vocabulary: [هرم, مهر, نبيه, شفاه, هالة, هاجر, نزيه, سهير, ماهرة, هجم, نهر, هتف, سهر]
    facts:
      - The listening story values kindness to animals. Hala finds a cat in her garden and cares for it with her sister.
  - id: 2-2
    unit: 2
    unitTitle: من الهاء إلى الياء
    title: حرف الواو
    page: 57
    kind: lesson
    parts: 2
    letters: و
    skills:
      - Hear, name, find and trace و in its forms و ـو
      - Read the syllables وَا وُو وِي وَ وُ وِ وْ
      - Read, segment and build words with و
    spelling: الشدة as a doubled letter; pairs with and without it (دَرَسَ/دَرَّسَ، فَلَاح/فَلَّاح)
    vocabulary: [وليد, موز, وزّة, موّال, وسيم, مروان, جوّال, فوّاز, وطني, واصف, ولد, جرو, وعد, ورد]
    facts:
      - The listening story values care for flowers and trees. A father draws for his two sons and they give him something in return.
  - id: 2-3
    unit: 2
    unitTitle: من الهاء إلى الياء
    title: حرف الهمزة
    page: 65
    kind: lesson
    parts: 2
    letters: ءأإآئ
    skills:
      - Hear, name, find and trace الهمزة, seen as أ إ ئ ء
      - Read أَ أُ إِ آ
      - Read, segment and build words with الهمزة
    spelling: ألف المد (آ) against أ in pairs (أسف/آسف، أمن/آمن); choosing أَ، أُ، إِ or آ for a gap
    vocabulary:
      [أمين, نائل, ماء, آمنة, قرآن, أرنب, أسامة, آدم, أمي, أبي, أسد, إسعاف, أحمد, أذن, إسلام, إسراء, أمير]
    facts:
      - The listening story concerns care of the teeth. Amjad has a toothache and his mother takes him to the dentist.
  - id: 2-4
    unit: 2
    unitTitle: من الهاء إلى الياء
    title: حرف الظاء
    page: 73
    kind: lesson
    parts: 2
    letters: ظ
    skills:
      - Hear, name, find and trace ظ in its forms ظـ ـظـ ـظ ظ
      - Read the syllables ظَا ظُو ظِي ظَ ظُ ظِ ظْ
      - Read, segment and build words with ظ
    spelling: ال التعريف; adding it to words and hearing its ل pronounced (القمر، الباب، الكتاب) or silent (الشمس، الدار، الزهرة), without the terms
    vocabulary: [ظرف, محفوظ, ظافر, ظل, حظ, حافظ, نظر, مناظر, عظيم, ظهر, مظلة]
    facts:
      - The listening story values nature's beauty. Zafir goes out on a rainy day and sees a rainbow.
  - id: 2-5
    unit: 2
    unitTitle: من الهاء إلى الياء
    title: حرف الياء
    page: 81
    kind: lesson
    parts: 2
    letters: يى
    skills:
      - Hear, name, find and trace ي in its forms يـ ـيـ ـي ي
      - Read the syllables يَا يُو يِي يَ يُ يِ يْ
      - Read, segment and build words with ي
    spelling: الألف المقصورة (ى), against final ا (سلوى، ديما) and against ي (سقى/يسقي، شوى/يشوي)
    vocabulary: [يد, ناي, ياسر, يمامة, شاي, عيني, يزيد, هدى, جنى, موسى, ليلى, حلوى, مرعى]
    facts:
      - The listening story values the Creator's gifts. A teacher shows what people do with their hands.
  - id: 2-6
    unit: 2
    unitTitle: من الهاء إلى الياء
    title: المراجعة
    page: 90
    kind: review
    facts:
      - Words, syllables and short sentences of ه و ء ظ ي.
  - id: 3-1
    unit: 3
    unitTitle: نصوص قرائية
    title: نساعد الكبير
    page: 93
    kind: lesson
    skills:
      - Read a short story and answer questions on it
      - Isolate a letter from a word
      - Copy a sentence
    spelling: Sorting words by ج ح خ; choosing د or ذ for a gap
    vocabulary: [كبير السن, سلة, خضار, يحمل, أمسك, نساعد, تسمح, بارك, عاد]
    facts:
      - Reading. Coming home from school, Thabit and Khitam see an old man with a basket of vegetables. They ask to help; she takes the basket, he takes the man's hand, and the man blesses them.
      - Listening, نحترم الكبير, has two children and an old woman on a bus. The song is أمي وأبي.
  - id: 3-2
    unit: 3
    unitTitle: نصوص قرائية
    title: وطني أجمل
    page: 101
    kind: lesson
    skills:
      - Read a short story and answer questions on it
      - Copy a sentence
    spelling: Telling س from ش and ص from ض; choosing ر or ز for a gap
    vocabulary: [وطن, عصفور, عش, شجرة زيتون, واسع, رفرف, عاش, زار, يترك]
    facts:
      - Reading. A big bird invites a small one to leave its nest in an olive tree for a roomier nest. The small bird prefers its own home.
      - Listening, علم بلادي, is about raising the flag at school. The song is أرض بلادي.
  - id: 3-3
    unit: 3
    unitTitle: نصوص قرائية
    title: الماء
    page: 109
    kind: lesson
    skills:
      - Read a short story and answer questions on it
      - Isolate a letter from a word
      - Copy a sentence
    spelling: Choosing ف or ق for a gap; telling ط from ظ
    vocabulary: [ماء, عطش, المطبخ, يشرب, الصنبور, مفتوح, أسرف]
    facts:
      - Reading. Thirsty Zafir finds no water in the kitchen. Ghadir explains that he leaves the tap running, and he promises to stop wasting it.
      - Listening, نبع الماء, has a family outing to a spring and the uses of water.
    inferred: The drill pages were in no source; the drills come from the lesson's objectives and the notes.
  - id: 3-4
    unit: 3
    unitTitle: نصوص قرائية
    title: الفراشة والنحلة
    page: 117
    kind: lesson
    skills:
      - Read a short story and answer questions on it
      - Copy a sentence
    spelling: Telling س from ص and from ث; contrasting ز س ص (زار/سار/صار)
    vocabulary: [فراشة, نحلة, الحقول, طنين, زهرة, الرحيق, العسل, تفسد, أجمع]
    facts:
      - Reading. A young butterfly accuses a buzzing bee of spoiling the flowers. The bee laughs and explains that she gathers nectar for honey.
      - Listening, الاتحاد قوة, has bees that unite against a big insect.
  - id: 3-5
    unit: 3
    unitTitle: نصوص قرائية
    title: القرد الطماع
    page: 125
    kind: lesson
    skills:
      - Read a short story and order its events
      - Isolate a letter from a word
      - Copy a sentence
    spelling: Telling ط ض ظ apart; near pairs (تاب/طاب، دليل/ذليل، طاهر/ظاهر، تعبان/ثعبان); choosing among ث ط د ت ض for a gap
    vocabulary: [قرد, طماع, جائع, بحث, خوخة, موزة, أرنب, المنزل, ظن, القناعة]
    facts:
      - Reading. A hungry monkey drops a peach for a banana, then chases a rabbit that he cannot catch, and goes home hungry.
      - Listening, القرد والجبن, is the tale of two cats who ask a monkey to divide their cheese.
