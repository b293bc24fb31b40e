sources:
  - malshantti/abboud-math at 0cba8e4d02, reviews/34-arabic-book-verification.md (third-party notes)
  - abdullahalmassri717-ux/- at dc83e7ca01, curricula/palestine/raw/01/arabic-p1.content.json (extracted text of ن ق ث and parts of م س ص خ)
rows:
  - id: 1-1
    unit: 1
    unitTitle: الراء والدال والباء
    title: التهيئة
    page: 2
    kind: short
    skills:
      - Talk about pictures
      - Name the school's places
      - Tell good conduct from bad in a picture
      - Match like pictures and trace lines from right to left
    vocabulary: [مدرسة, صف, ساحة, مكتبة, ملعب, معلم]
    facts:
      - Fifteen pages before the first letter; nothing is decoded yet.
    inferred: Notes give only picture talk, the school's places and conduct. Matching, tracing and the words are inferred. The book has no units; each unit here ends at a review and is named after its letters.
  - id: 1-2
    unit: 1
    unitTitle: الراء والدال والباء
    title: حرف الراء
    page: 17
    kind: lesson
    parts: 2
    letters: ر
    skills:
      - Hear, name, find and trace ر in its forms ر ـر
      - Read the syllables رَا
      - Find ر in spoken and pictured words
    vocabulary: [رَامِي, رَأْس, رُمَّان, رِيشَة, قَمَر]
    facts:
      - The only syllable is رَا, with the long vowel ا. No short vowel is taught, and words are heard or recognized whole.
    inferred: Notes give only the syllable and رَامِي. The other words, for listening, and the exercises are inferred.
  - id: 1-3
    unit: 1
    unitTitle: الراء والدال والباء
    title: حرف الدال
    page: 23
    kind: lesson
    parts: 2
    letters: د
    skills:
      - Hear, name, find and trace د in its forms د ـد
      - Read the syllables دَا دُو
      - Read words of long syllables
    vocabulary: [دَار, دُور, دُود, رَادَار]
    facts:
      - Adds the long vowel و. No short vowel is taught yet.
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 1-4
    unit: 1
    unitTitle: الراء والدال والباء
    title: حرف الباء
    page: 29
    kind: lesson
    parts: 2
    letters: ب
    skills:
      - Hear, name, find and trace ب in its forms بـ ـبـ ـب ب
      - Read the syllables بَا بُو بِي
      - Read words of long syllables
    vocabulary: [بَاب, بَابَا, بَابِي, دَارِي, دُورِي]
    facts:
      - Adds the long vowel ي. No short vowel is taught yet.
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 1-5
    unit: 1
    unitTitle: الراء والدال والباء
    title: المراجعة
    page: 36
    kind: review
    facts:
      - Letters, syllables and words of ر د ب.
  - id: 2-1
    unit: 2
    unitTitle: الميم والنون والسين
    title: حرف الميم
    page: 39
    kind: lesson
    parts: 2
    letters: م
    skills:
      - Hear, name, find and trace م in its forms مـ ـمـ ـم م
      - Read the syllables مَا مُو مِي
      - Fill the missing form of م; read a two-word phrase
    vocabulary: [دِيمَا, رَامِي, بُوم, رِيم, دَار]
    facts:
      - Long vowels only. Pupils copy a phrase of a noun and its owner's name.
    inferred: The listening story was in no source.
  - id: 2-2
    unit: 2
    unitTitle: الميم والنون والسين
    title: حرف النون
    page: 45
    kind: lesson
    parts: 2
    letters: ن
    skills:
      - Hear, name, find and trace ن in its forms نـ ـنـ ـن ن
      - Read the syllables نَا نُو نِي نَ
      - Fill the missing form of ن; segment words into letters
    spelling: الفتحة, the first short vowel, contrasted with the long ا (نَ and نَا)
    vocabulary: [نَاب, نِيرَان, نَدِيم, نَادِي, نُور, رَنِين, رَانِي, دِينَار, نُورَا, مَنَار, نَادِر]
    facts:
      - The listening story concerns care for one's health. Nadim picks something on an outing with Nur, she feels ill, and doctor Nadir advises her.
    inferred: The story is known only from its questions.
  - id: 2-3
    unit: 2
    unitTitle: الميم والنون والسين
    title: حرف السين
    page: 53
    kind: lesson
    parts: 2
    letters: س
    skills:
      - Hear, name, find and trace س in its forms سـ ـسـ ـس س
      - Read the syllables سَا سُو سِي سَ
      - Read words and short sentences; segment words into letters
    spelling: الفتحة against the long ا (سَ and سَا)
    vocabulary: [سَامِي, سَمِير, سِيمَا, سُور, سَرِير, دَرَسَ, رَسَمَ]
    facts:
      - In the listening story a father takes his children out; Samir has a drink and Sima buys something.
    inferred: The last four words are chosen from the letters taught so far. The story is known only from its questions.
  - id: 2-4
    unit: 2
    unitTitle: الميم والنون والسين
    title: المراجعة
    page: 61
    kind: review
    facts:
      - Letters, syllables and words of م ن س.
  - id: 3-1
    unit: 3
    unitTitle: الزاي والحاء واللام
    title: حرف الزاي
    page: 65
    kind: lesson
    parts: 2
    letters: ز
    skills:
      - Hear, name, find and trace ز in its forms ز ـز
      - Read the syllables زَا زُو زِي زِ
      - Read, segment and build words with ز
    spelling: الكسرة, contrasted with the long ي (زِ and زِي)
    vocabulary: [مَازِن, زَارَ, زِير, مِيزَان, زَامُور]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 3-2
    unit: 3
    unitTitle: الزاي والحاء واللام
    title: حرف الحاء
    page: 73
    kind: lesson
    parts: 2
    letters: ح
    skills:
      - Hear, name, find and trace ح in its forms حـ ـحـ ـح ح
      - Read the syllables حَا حُو حِي حْ
      - Read, segment and build words with ح
    spelling: السكون (حْ)
    vocabulary: [حَامِد, حَمَام, بَحْر, رِيح, حِمَار, سَبَحَ]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 3-3
    unit: 3
    unitTitle: الزاي والحاء واللام
    title: حرف اللام
    page: 81
    kind: lesson
    parts: 2
    letters: ل
    skills:
      - Hear, name, find and trace ل in its forms لـ ـلـ ـل ل
      - Read the syllables لَا لُو لِي لِ
      - Read, segment and build words with ل
    spelling: The shape لا; الكسرة again (لِ and لِي)
    vocabulary: [بِلَال, لَبَن, حَلِيب, حَبْل, رَمْل, سَلَام]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 3-4
    unit: 3
    unitTitle: الزاي والحاء واللام
    title: المراجعة
    page: 90
    kind: review
    facts:
      - Letters, syllables and words of ز ح ل.
  - id: 4-1
    unit: 4
    unitTitle: التاء والجيم والفاء
    title: حرف التاء
    page: 93
    kind: lesson
    parts: 2
    letters: ت
    skills:
      - Hear, name, find and trace ت in its forms تـ ـتـ ـت ت
      - Read the syllables تَا تُو تِي تُ
      - Read, segment and build words with ت
    spelling: الضمة, contrasted with the long و (تُ and تُو). ة comes only in semester 2
    vocabulary: [تُرَاب, تُوت, تِين, تَمْر, حُوت, بِنْت]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 4-2
    unit: 4
    unitTitle: التاء والجيم والفاء
    title: حرف الجيم
    page: 103
    kind: lesson
    parts: 2
    letters: ج
    skills:
      - Hear, name, find and trace ج in its forms جـ ـجـ ـج ج
      - Read the syllables جَا جُو جِي جْ
      - Read, segment and build words with ج
    spelling: السكون again (جْ)
    vocabulary: [جَابِر, جَمَل, جَبَل, جَزَر, تَاج, نَجْم]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 4-3
    unit: 4
    unitTitle: التاء والجيم والفاء
    title: حرف الفاء
    page: 113
    kind: lesson
    parts: 2
    letters: ف
    skills:
      - Hear, name, find and trace ف in its forms فـ ـفـ ـف ف
      - Read the syllables فَا فُو فِي فَ فُ فِ فْ
      - Read, segment and build words with ف
    vocabulary: [فِيل, فُول, فَادِي, فَانُوس, دَفْتَر, فَرِحَ]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 4-4
    unit: 4
    unitTitle: التاء والجيم والفاء
    title: المراجعة
    page: 122
    kind: review
    facts:
      - Letters, syllables and words of ت ج ف.
  - id: 5-1
    unit: 5
    unitTitle: العين والشين والصاد
    title: حرف العين
    page: 125
    kind: lesson
    parts: 2
    letters: ع
    skills:
      - Hear, name, find and trace ع in its forms عـ ـعـ ـع ع
      - Read the syllables عَا عُو عِي عَ عُ عِ عْ
      - Read, segment and build words with ع
    vocabulary: [سَعِيد, عَلَم, عِنَب, عَسَل, رَبِيع, زَرَعَ]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 5-2
    unit: 5
    unitTitle: العين والشين والصاد
    title: حرف الشين
    page: 133
    kind: lesson
    parts: 2
    letters: ش
    skills:
      - Hear, name, find and trace ش in its forms شـ ـشـ ـش ش
      - Read the syllables شَا شُو شِي شَ شُ شِ شْ
      - Read, segment and build words with ش
    vocabulary: [شَادِي, شَاعِر, شَمْس, شَجَر, رِيش, مِشْمِش]
    inferred: Notes give only the syllables and the first vocabulary word. The other words are chosen from the letters taught so far; the exercises follow the book's other letter lessons.
  - id: 5-3
    unit: 5
    unitTitle: العين والشين والصاد
    title: حرف الصاد
    page: 141
    kind: lesson
    parts: 2
    letters: ص
    skills:
      - Hear, name, find and trace ص in its forms صـ ـصـ ـص ص
      - Read the syllables صَا صُو صِي صَ صُ صِ صْ
      - Read, segment and build words with ص
    vocabulary: [صُوص, صُوف, نُصُوص, عَاصِم, صُحُف, حَرِيص, صَبَاح, عُصْفُور, صَابِر, صَحْن, بَصَل, صَعْب, صَالِح, صَامِد]
    facts:
      - Pupils match words to the letter's form, fill the missing form, and join صَا to several second syllables. A song is about playing and then studying.
    inferred: The listening story was in no source.
  - id: 5-4
    unit: 5
    unitTitle: العين والشين والصاد
    title: المراجعة
    page: 150
    kind: review
    facts:
      - Letters, syllables and two-word sentences of ع ش ص; putting فتحة or ضمة on a first letter.
  - id: 6-1
    unit: 6
    unitTitle: القاف والثاء والخاء
    title: حرف القاف
    page: 153
    kind: lesson
    parts: 2
    letters: ق
    skills:
      - Hear, name, find and trace ق in its forms قـ ـقـ ـق ق
      - Read the syllables قَا قُو قِي قَ قُ قِ قْ
      - Read, segment and build words with ق
    vocabulary: [قَامَ, بُوق, صَادِق, قَرْن, فَرِيق, سُوق, نُقُود, قَادِم, صَدِيق, قَمْح, صُنْدُوق, قَارِب, قَدَم, عَقْل, بَرْق]
    facts:
      - In the listening story Qasim and Rafiq collect money and help a poor man.
      - Pupils match and fill the letter's forms, and solve riddles whose answers start with ق (قمح، قمر، قرد، قلم).
    inferred: The story is known only from its questions.
  - id: 6-2
    unit: 6
    unitTitle: القاف والثاء والخاء
    title: حرف الثاء
    page: 161
    kind: lesson
    parts: 2
    letters: ث
    skills:
      - Hear, name, find and trace ث in its forms ثـ ـثـ ـث ث
      - Read the syllables ثَا ثُو ثِي ثَ ثُ ثِ ثْ
      - Read, segment and build words with ث
    vocabulary: [ثَابِت, حَارِث, عُثْمَان, ثَامِن, ثَمِين, ثِمَار, حَرَثَ, مِحْرَاث, ثَلْج, ثِيرَان, مِثَال]
    facts:
      - The listening story concerns library manners; Thabit, Thurayya and Buthayna each read something.
      - Pupils match and fill the letter's forms and copy sentences of three or four words.
    inferred: The story is known only from its questions.
  - id: 6-3
    unit: 6
    unitTitle: القاف والثاء والخاء
    title: حرف الخاء
    page: 169
    kind: lesson
    parts: 2
    letters: خ
    skills:
      - Hear, name, find and trace خ in its forms خـ ـخـ ـخ خ
      - Read the syllables خَا خُو خِي خَ خُ خِ خْ
      - Read, segment and build words with خ
    vocabulary: [خَرِيف, فِرَاخ, نَخِيل, خَالِد, خُبْز, خَرُوف, خِيَار]
    facts:
      - The listening story concerns pride in the homeland; Khalid and his friends travel past Palestinian cities.
    inferred: The last three words are chosen from the letters taught so far. The story is known only from its questions.
  - id: 6-4
    unit: 6
    unitTitle: القاف والثاء والخاء
    title: المراجعة
    page: 179
    kind: review
    facts:
      - Letters, syllables and words of ق ث خ.
