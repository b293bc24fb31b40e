title: Our house
semester: 1
unit: 2
unitTitle: Our house
order: 1
printedPage: 10
image: 🏡
skills:
  - code: there-is-and-there-are
    title: وصف غرف البيت وما فيها
    prerequisite: 3/prepositions-of-place
    tip: اطلبوا من طفلكم جولة في البيت كأنّكم ضيوف، يقول في كلّ غرفة جملة تبدأ بعبارة There is وأخرى بعبارة There are.
steps:
  - explain: فِي بَيْتِنَا مَطْبَخٌ، kitchen. وَغُرْفَةُ نَوْمٍ، bedroom. وَحَمَّامٌ، bathroom. وَغُرْفَةُ جُلُوسٍ، living room.
    image: 🍳 🛏️ 🛁 🛋️
    caption: kitchen · bedroom · bathroom · living room
  - explain: لِأُخْبِرَ بِوُجُودِ شَيْءٍ وَاحِدٍ أَقُولُ There is. وَلِشَيْئَيْنِ أَوْ أَكْثَرَ أَقُولُ There are.
    image: 🪑 🪑🪑🪑
    caption: There is a chair. There are three chairs.
  - example: فِي غُرْفَتِي سَرِيرَانِ. الِاثْنَانِ فِي الْإِنْجِلِيزِيَّةِ جَمْعٌ، فَأَقُولُ There are two beds.
    image: 🛏️🛏️
    caption: There are two beds.
  - listen: A Stone House in Birzeit
    image: 🏡🍋🐈
    sentences:
      - We live in an old stone house in Birzeit. => نسكن في بيت حجريّ قديم في بيرزيت.
      - There are three bedrooms upstairs. => في الطابق العلويّ ثلاث غرف نوم.
      - Downstairs, there is one bathroom next to the kitchen. => في الطابق السفليّ حمّام واحد بجانب المطبخ.
      - There are two lemon trees in the garden. => في الحديقة شجرتا ليمون.
      - Our cat sleeps in the living room. => تنام قطّتنا في غرفة الجلوس.
      - She thinks the sofa is her bed! => إنّها تظنّ أنّ الأريكة سريرها!
    glossary:
      - stone => 🪨 حَجَرٌ
      - upstairs => ⬆️ فِي الطَّابَقِ الْعُلْوِيِّ
      - garden => 🌳 حَدِيقَةٌ
      - sofa => 🛋️ أَرِيكَةٌ
  - match: Match each thing to its room.
    pairs: [🛁 => bathroom, 🛏️ => bedroom, 🍳 => kitchen, 🛋️ => living room]
    hint: في اسمَي غرفتين يظهر اسم الشيء قبل كلمة room.
    solution: الحوض في bathroom، والسرير في bedroom، والمقلاة في kitchen، والأريكة في living room.
  - number: How many bedrooms are there in the stone house?
    sentence: 2
    answer: 3
    errors:
      - 2 => هذا عدد أشجار الليمون.
      - 1 => هذا عدد الحمّامات؛ كلمة bathroom تشبه bedroom.
    hint: نستمع إلى الجملة التي تصف الطابق العلويّ.
    solution: سمعنا There are three bedrooms، أي ثلاث غرف نوم.
  - choose: Where does the cat sleep?
    sentence: 5
    correct: in the living room
    incorrect:
      - in a bedroom => سمعنا كلمة bed لأنّ القطّة تظنّ الأريكة سريرًا.
      - under a lemon tree => ذُكرت شجرتا الليمون في وصف الحديقة فقط.
    hint: في أيّ غرفة نضع الأريكة عادةً؟
    solution: تنام القطّة على الأريكة في غرفة الجلوس living room.
  - choose: Choose the missing word.
    image: 🪟🪟
    caption: There ___ two windows.
    exercise: 2
    correct: are
    incorrect:
      - is => هذه لشيء واحد، وفي الصورة نافذتان.
      - have => هذه للملكية، ولا نخبر بها عن وجود الشيء.
    hint: نعدّ النوافذ؛ أمفرد هي أم جمع في الإنجليزية؟
    solution: النافذتان جمع في الإنجليزية، فنقول There are two windows.
  - order: Make a sentence.
    exercise: 3
    items: [There, is, a fridge, in, the kitchen.]
    hint: نبدأ بما معناه «يوجد»، ثم الشيء، ثم مكانه.
    solution: توجد ثلّاجة واحدة في المطبخ، فنقول There is a fridge in the kitchen.
  - choose: Finish the sentence.
    caption: In the bathroom, there is ___.
    exercise: 2
    correct: a mirror
    incorrect:
      - two mirrors => مع الاثنين نحتاج إلى there are.
      - a mirrors => لا تجتمع أداة المفرد مع علامة الجمع.
    hint: الفعل في الجملة يخبرنا بعدد الأشياء.
    solution: بعد there is يأتي المفرد، فنختار a mirror، أي مرآة واحدة.
  - homeTask: أَخْتَارُ مَكَانًا أُحِبُّهُ حَيْثُ أَسْكُنُ، وَأَعُدُّ مَا فِيهِ. ثُمَّ أَكْتُبُ عَنْهُ جُمْلَتَيْنِ، بِاسْتِعْمَالِ There is، ثُمَّ There are.
    image: 🏠📝
page:
  rule: There is + one thing. There are + more than one thing.
  example: { text: There is a door. There are four keys., image: 🚪 🔑🔑🔑🔑 }
  exercises:
    - { text: Write the room., items: [I cook in the ___., I wash in the ___.] }
    - { text: Write is or are., items: [There ___ a lamp., There ___ six cups.] }
    - { text: Look and write two sentences., image: 📺 🪴🪴🪴🪴🪴 }
