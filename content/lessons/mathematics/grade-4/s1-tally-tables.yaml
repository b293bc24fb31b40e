title: تنظيم البيانات في جداول إشارات
semester: 1
unit: 6
unitTitle: البيانات
order: 1
printedPage: 111
syllabus: 6-1
image: 📋
skills:
  - code: read-and-fill-tally-tables
    title: قراءة إشارات العدّ وجداول الإشارات وإكمالها
    prerequisite: 3/organize-and-read-tables
    tip: ليسجّل طفلكم من الشبّاك ألوان السيّارات المارّة بإشارات العدّ، ثم يعدّ الحزم خمسةً خمسة، ويخبركم أيّ لون تكرّر أكثر.
  - code: use-pictograph-key
    title: قراءة التمثيل بالصور وإيجاد مفتاحه
    prerequisite: 3/read-scaled-pictograph
    tip: اتّفقوا أنّ كلّ نجمة تعني ٣ صفحات مقروءة. ليرسم طفلكم نجوم الأسبوع، ثم يحسب منها عدد الصفحات.
steps:
  - explain: جَمَعْنَا بَيَانَاتٍ عَنِ الْقِصَصِ الَّتِي قَرَأَهَا ((+)) ثَلَاثَةُ ((+)) أَصْدِقَاءَ، ((+)) وَمَثَّلْنَاهَا بِالصُّوَرِ. الْمِفْتَاحُ يَقُولُ إِنَّ الصُّورَةَ ثَلَاثُ قِصَصٍ. لِسَلْمَى أَرْبَعُ صُوَرٍ، أَيِ اثْنَتَا عَشْرَةَ قِصَّةً.
    heading: نَقْرَأُ الْمِفْتَاحَ أَوَّلًا
    image: pictograph سلمى=12 أحمد=6 ليلى=9 symbol 📕 each 3
    caption: ٤ × ٣ = ١٢
  - ask: read-pictograph
  - example: ضَاعَ الْمِفْتَاحُ! نَعْرِفُ أَنَّ هَذِهِ الصُّوَرَ الْخَمْسَ تُمَثِّلُ عَشْرَ شَجَرَاتٍ. ((+)) نَقْسِمُ، ((+)) فَكُلُّ صُورَةٍ تُمَثِّلُ شَجَرَتَيْنِ.
    heading: نَجِدُ الْمِفْتَاحَ
    image: 🌳*5 ; text 10 ÷ 5 = 2 | المفتاح 2
  - ask: find-key
  - ask: symbols-needed
  - explain: لِنَعُدَّ بِسُرْعَةٍ، نَرْسُمُ إِشَارَةً لِكُلِّ شَيْءٍ. ((+)) الْإِشَارَةُ الْخَامِسَةُ تَقْطَعُ الْأَرْبَعَ، فَتَصِيرُ حُزْمَةً. ((+)) هُنَا خَمْسَةٌ، عَشَرَةٌ، وَإِشَارَتَانِ، أَيِ اثْنَا عَشَرَ.
    heading: إِشَارَاتُ الْعَدِّ
    image: tally 4 ~ tally 5 ~ tally 12
    caption: الحزمة = ٥
  - ask: read-tally
  - example: سَأَلْنَا الطَّلَبَةَ عَنْ طَبَقِهِمُ الْمُفَضَّلِ، وَنَظَّمْنَا إِجَابَاتِهِمْ فِي جَدْوَلِ إِشَارَاتٍ. ((+)) تَكْرَارُ الْمَقْلُوبَةِ ثَمَانِيَةٌ، ((+)) وَالْمُسَخَّنِ أَحَدَ عَشَرَ، ((+)) وَالْمَفْتُولِ أَرْبَعَةٌ. نَجْمَعُ التَّكْرَارَاتِ، فَنَعْرِفُ عَدَدَ الطَّلَبَةِ.
    heading: التَّكْرَارُ عَدَدُ الْإِشَارَاتِ
    image: tally مقلوبة=8 مسخّن=11 مفتول=4
    caption: ٨ + ١١ + ٤ = ٢٣
  - ask: tally-raw-data
  - ask: survey-total
  - ask: tally-difference
bank:
  - template: read-pictograph
    vars: { key: 2..4, first: 2..5, second: 2..5, third: 1..5, index: 1..3, symbols: "[first, second, third][index]" }
    where: distinct(first, second, third) && symbols > 1 && symbols * key != symbols + key
    count: 7
    skill: use-pictograph-key
    number: كم سمكةً صاد الصيّاد يوم ${['السبت', 'الأحد', 'الاثنين'][index]}؟
    image: pictograph السبت=${first * key} الأحد=${second * key} الاثنين=${third * key} symbol 🐟 each $key
    answer: ${symbols * key}
    errors:
      - $symbols => هذا عدد الصور، وكلّ صورة تمثّل ${count(key, 'سَمَكَةٌ/سَمَكَاتٌ', acc)}.
      - ${symbols + key} => نضرب عدد الصور في المفتاح، ولا نجمعهما.
    hint: نقرأ المفتاح تحت الجدول، ثم نعدّ صور اليوم المطلوب.
    solution: نضرب عدد الصور في المفتاح، فنجد ${count(symbols * key, 'سَمَكَةٌ/سَمَكَاتٌ', acc)}.
    solutionImage: 🐟*$symbols ; text $symbols × $key = ${symbols * key}
  - template: find-key
    vars: { key: 2..5, symbols: 3..6 }
    where: key != symbols && key * symbols <= 20 && key * symbols != 10
    count: 5
    skill: use-pictograph-key
    number: هذه الصور تمثّل ${count(key * symbols, 'خَرُوفٌ/خِرَافٌ', acc)}. كم خروفًا تمثّل الصورة الواحدة؟
    image: 🐑*$symbols
    answer: $key
    errors:
      - $symbols => هذا عدد الصور، والمطلوب ما تمثّله صورة واحدة.
      - ${key * symbols - symbols} => نوزّع الخراف على الصور بالتساوي، فنقسم ولا نطرح.
    hint: نقسم العدد كلّه على عدد الصور.
    solution: كلّ صورة تمثّل ${count(key, 'خَرُوفٌ/خِرَافٌ', acc)}.
    solutionImage: 🐑*$symbols ; text ${key * symbols} ÷ $symbols = $key
  - template: symbols-needed
    wordProblem: true
    vars: { key: 2..4, symbols: 3..7 }
    where: key != symbols && key * symbols <= 21
    count: 5
    skill: use-pictograph-key
    number: سجّل فريقنا ${count(key * symbols, 'هَدَفٌ/أَهْدَافٌ', acc)}. نريد تمثيلها بالصور، وكلّ كرة تعني ${count(key, 'هَدَفٌ/أَهْدَافٌ', acc)}. كم كرةً نرسم؟
    answer: $symbols
    errors:
      - ${key * symbols} => هذا عدد الأهداف، والكرة الواحدة تمثّل أكثر من هدف.
      - ${key * key * symbols} => ضربنا في المفتاح، وعدد الصور أقلّ من عدد الأهداف.
    hint: نقسم عدد الأهداف على المفتاح.
    solution: ${key * symbols} ÷ $key = $symbols، فنرسم $symbols كرات.
    solutionImage: pictograph فريقنا=${key * symbols} symbol ⚽ each $key
  - template: read-tally
    vars: { value: 6..20, bundles: floor(value / 5), singles: value % 5 }
    where: value != 12
    count: 8
    number: ما العدد الذي تمثّله هذه الإشارات؟
    image: tally $value
    answer: $value
    errors:
      - ${value - bundles} => الخطّ الذي يقطع الحزمة إشارة أيضًا، ففي الحزمة ٥.
      - ${bundles + singles} => الحزمة تمثّل ٥، لا واحدًا.
    hint: نعدّ الحزم خمسةً خمسة، ثم نزيد الإشارات المفردة.
    solution: في الحزم ${bundles * 5}، وعدد الإشارات المفردة $singles، فالعدد $value.
    solutionImage: tally $value ; text ($bundles × 5) + $singles = $value
    exercise: 2
  - template: tally-raw-data
    table: |
      firstRow; secondRow; target; name; expected
      🍇 | 🍉 | 🍇 | 🍊 | 🍇 | 🍇; 🍉 | 🍇 | 🍊 | 🍇 | 🍉 | 🍇; 🍇; العنب; 7
      🍉 | 🍊 | 🍉 | 🍇 | 🍉 | 🍊; 🍇 | 🍉 | 🍉 | 🍊 | 🍇 | 🍉; 🍉; البطّيخ; 6
      🍊 | 🍊 | 🍇 | 🍊 | 🍉 | 🍊; 🍊 | 🍉 | 🍊 | 🍊 | 🍇 | 🍊; 🍊; البرتقال; 8
      🍌 | 🍇 | 🍌 | 🍉 | 🍇 | 🍌; 🍉 | 🍌 | 🍇 | 🍇 | 🍌 | 🍉; 🍌; الموز; 5
    choose: اختار كلّ طفل فاكهة. أيّ الإشارات نكتب في صفّ $name؟
    image: table $firstRow / $secondRow header none
    correct: <tally $expected>
    incorrect:
      - <tally ${expected + 1}> => هنا إشارة زائدة. في الحزمة ٥ إشارات، لا ٤.
      - <tally ${expected - 1}> => تنقص إشارة. نعدّ في السطرين، واحدةً واحدة.
    hint: نعدّ صور $name، ثم نبحث عن إشارات بعددها.
    solution: تكرار $name $expected.
    solutionImage: $target*$expected ; tally $expected
    exercise: 2
  - template: survey-total
    wordProblem: true
    vars: { first: 5..13, second: 3..9, third: 6..12, total: first + second + third }
    where: distinct(first, second, third)
    count: 7
    number: سأل المعلّم كلّ طالب كيف يأتي إلى المدرسة، وسجّل الإجابات. كم طالبًا سأل؟
    image: tally ماشيًا=$first بالحافلة=$third بالسيّارة=$second
    answer: $total
    errors:
      - ${max(first, second, third)} => هذا تكرار إجابة واحدة. نجمع التكرارات كلّها.
      - ${total - floor(first / 5) - floor(second / 5) - floor(third / 5)} => عددنا الحزمة ٤، وفيها ٥ إشارات.
    hint: نكتب تكرار كلّ صفّ، ثم نجمع.
    solution: لكلّ طالب إشارة واحدة، فعدد الطلّاب $total.
    solutionImage: table ماشيًا | $first / بالحافلة | $third / بالسيّارة | $second / المجموع | $total header column steps
    exercise: 3
  - template: tally-difference
    vars: { first: 4..17, second: 4..17, third: 4..17, most: "max(first, second, third)", least: "min(first, second, third)" }
    where: distinct(first, second, third) && most != 2 * least
    count: 6
    number: يبيّن الجدول الأزهار التي رأيناها في الرحلة. كم يزيد أكبر تكرار على أصغر تكرار؟
    image: tally دحنون=$first نرجس=$second سوسن=$third
    answer: ${most - least}
    errors:
      - $most => هذا أكبر تكرار، وبقي أن نطرح منه الأصغر.
      - ${most + least} => جمعنا، و«كم يزيد» تعني الفرق.
    hint: نحوّل الإشارات إلى أعداد، ثم نطرح أصغرها من أكبرها.
    solution: أكبر تكرار $most، وأصغر تكرار $least، والفرق ${most - least}.
    solutionImage: table دحنون | نرجس | سوسن / $first | $second | $third ; text $most − $least = ${most - least}
    exercise: 3
page:
  rule: في التمثيل بالصور أضرب عدد الصور في المفتاح. وفي جدول الإشارات أعدّ الحزمة خمسة، وعدد الإشارات هو التكرار.
  example: { text: تكرار التين ٩، وتكرار الرمّان ١٣, image: tally تين=9 رمّان=13 }
  exercises:
    - { text: كلّ صورة تمثّل ٣ أطفال. أكمل, items: [٦ صور = ☐ طفلًا] }
    - { text: أكتب بإشارات العدّ, items: [٨, ١٦] }
    - { text: أنظّم في جدول إشارات، وأجد المجموع, items: [شاي، حليب، شاي، عصير، شاي، حليب] }
