title: Let's make a cake
semester: 2
unit: 11
unitTitle: Let's make a cake
order: 1
printedPage: 10
image: 🎂
skills:
  - code: following-instructions
    title: فهم تعليمات الوصفة وترتيب خطواتها
    prerequisite: 1/food-words
    tip: حضّروا شطيرة زيت وزعتر، وليعطكم طفلكم التعليمات بالإنجليزية خطوة خطوة، ونفّذوا ما يقوله حرفيًّا.
steps:
  - explain: أُعْطِي التَّعْلِيمَاتِ بِالْفِعْلِ وَحْدَهُ، دُونَ ضَمِيرٍ. لِلْإِضَافَةِ add، وَلِلْخَلْطِ mix، وَلِلصَّبِّ pour، وَلِلْخَبْزِ bake.
    image: 🥚 🥣 🥛 🎂
    caption: add · mix · pour · bake
  - explain: أُرَتِّبُ الْخُطُوَاتِ بِثَلَاثِ كَلِمَاتٍ. أَوَّلًا First، وَبَعْدَ ذَلِكَ Then، وَأَخِيرًا Finally. وَلِلنَّهْيِ أَبْدَأُ بِكَلِمَةِ Don't.
    image: 🥚 → 🥣 → 🎂
    caption: First … Then … Finally …
  - example: أَطْلُبُ مِنْ أَخِي غَسْلَ يَدَيْهِ أَوَّلًا، First, wash your hands. وَأَنْهَاهُ عَنِ الرَّكْضِ فِي الْمَطْبَخِ، Don't run.
    image: 🧼🙌 🚫🏃
    caption: First, wash your hands. Don't run!
  - listen: Aunt Samar's Orange Cake
    image: 👩🍊🎂
    sentences:
      - { speaker: Majd, text: "How do we make the cake, Aunt Samar?", translation: كيف نصنع الكعكة يا خالتي سمر؟ }
      - { speaker: Aunt Samar, text: "First, mix four eggs and one cup of sugar.", translation: أوّلًا، اخلط أربع بيضات وكوبًا من السكّر. }
      - { speaker: Aunt Samar, text: Then pour in the orange juice., translation: ثم صبّ عصير البرتقال. }
      - { speaker: Aunt Samar, text: "After that, add two cups of flour.", translation: بعد ذلك، أضف كوبين من الطحين. }
      - { speaker: Majd, text: "And finally, we bake it!", translation: وأخيرًا نخبزها! }
      - { speaker: Aunt Samar, text: "Yes, but don't touch the oven. That's my job.", translation: نعم، لكن لا تلمس الفرن. هذه مهمّتي. }
    glossary:
      - sugar => سُكَّرٌ
      - flour => 🌾 طَحِينٌ
      - touch => ✋ يَلْمِسُ
      - oven => فُرْنٌ
  - match: Match the verbs and meanings.
    pairs: [mix => نخلط, pour => نصبّ, bake => نخبز, add => نضيف]
    hint: نتذكّر ما فعله مجد بالبيض والعصير والطحين.
    solution: نخلط mix، ونصبّ pour، ونخبز bake، ونضيف add.
  - number: How many eggs are in the cake?
    sentence: 2
    answer: 4
    errors:
      - 1 => هذا عدد أكواب السكّر.
      - 2 => هذا عدد أكواب الطحين.
    hint: نستمع إلى العدد الذي يسبق كلمة eggs.
    solution: قالت الخالة mix four eggs، أي أربع بيضات.
  - choose: What goes in just after the eggs and sugar?
    sentence: 3
    exercise: 2
    correct: 🍊 juice
    incorrect:
      - 🌾 flour => قبل الطحين خطوة أخرى.
      - 🥛 milk => نضع الحليب في كعك كثير، لكنّه ليس في هذه الوصفة.
    hint: نبحث عن الجملة التي تبدأ بكلمة Then.
    solution: الخطوة الثانية هي pour in the orange juice، أي صبّ العصير.
  - order: Make a fruit salad. Put the steps in order.
    exercise: 2
    items: [Buy the fruit., Wash it., Cut it up., Eat the salad.]
    hint: نتخيّل الطريق من الدكّان إلى الصحن. متى ننظّف الفاكهة؟
    solution: نشتري الفاكهة Buy، ونغسلها Wash، ونقطّعها Cut، ثم نأكل Eat.
  - choose: Choose the word for this instruction.
    caption: ___ the milk into the bowl.
    correct: Pour
    incorrect:
      - Pouring => هذه النهاية لوصف ما يحدث الآن، لا للتعليمات.
      - Pours => هذه الصيغة تحتاج إلى فاعل قبلها، مثل he.
      - Cut => الحليب سائل، فلا نقطّعه.
    hint: نختار فعلًا يناسب السوائل، ونتذكّر صيغة الفعل في التعليمات.
    solution: تبدأ التعليمات بالفعل دون زيادة، فنقول Pour the milk.
  - choose: The cake is very hot. Warn your little sister.
    image: 🎂♨️
    exercise: 3
    correct: Don't eat it now!
    incorrect:
      - No eat it now! => كلمة No جواب عن سؤال، ولا ننهى بها قبل الفعل.
      - Please eat it now! => هكذا ندعوها إلى أكلها وهي ساخنة.
    hint: كيف حذّرت الخالة مجدًا من الفرن؟
    solution: للنهي نضع Don't قبل الفعل، فنقول Don't eat it now.
page:
  rule: Start an instruction with a verb. Use First, Then and Finally to show the order.
  example: { text: "First, squeeze a lemon. Then add water. Finally, add mint.", image: 🍋 💧 🌿 }
  exercises:
    - { text: Write a verb., items: [___ some salt., ___ the bread in the oven.] }
    - { text: Number the steps., items: [☐ Roll up the sandwich., ☐ Take some bread., ☐ Put labneh on it.] }
    - { text: Change these into safe kitchen rules., items: [Play with knives., Leave water on the floor.] }
