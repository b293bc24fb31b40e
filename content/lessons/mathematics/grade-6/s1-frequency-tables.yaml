title: الجداول التكرارية
semester: 1
unit: 4
unitTitle: الإحصاء
order: 1
printedPage: 89
syllabus: 4-1
image: 📋
skills:
  - code: frequency-table
    title: تنظيم البيانات في جدول تكراري بسيط وقراءته
    prerequisite: 5/frequency-tables
    tip: ليسجّل طفلكم ألوان ٢٠ قطعة من الغسيل بالإشارات، ثم يكتب التكرارات ويجمعها. إن لم يكن المجموع ٢٠ فليبحث عن الخطأ.
steps:
  - explain: سَأَلْنَا اثْنَيْ عَشَرَ طَالِبًا عَنْ فَاكِهَتِهِمُ الْمُفَضَّلَةِ، وَكُلُّ إِجَابَةٍ نُسَمِّيهَا مُفْرَدَةً. نَمُرُّ عَلَى الْمُفْرَدَاتِ بِالتَّرْتِيبِ، ((+)) وَنَضَعُ لِكُلٍّ مِنْهَا إِشَارَةً. وَالْإِشَارَةُ الْخَامِسَةُ تَرْبِطُ الْحُزْمَةَ.
    heading: من البيانات إلى الإشارات
    image: table 🍇 | 🍊 | 🍇 | 🍉 | 🍊 | 🍇 / 🍊 | 🍇 | 🍉 | 🍇 | 🍇 | 🍊 header none ; tally 🍇=6 🍊=4 🍉=2
  - ask: read-tally
  - example: عَدَدُ إِشَارَاتِ كُلِّ نَوْعٍ هُوَ تَكْرَارُهُ. هَذَا جَدْوَلٌ تَكْرَارِيٌّ بَسِيطٌ، لِأَنَّهُ يُصَنِّفُ بِحَسَبِ صِفَةٍ وَاحِدَةٍ. ((+)) نَتَحَقَّقُ بِجَمْعِ التَّكْرَارَاتِ، فَمَجْمُوعُهَا يُسَاوِي عَدَدَ الْمُفْرَدَاتِ دَائِمًا.
    heading: الجدول التكراري البسيط
    image: table الفاكهة | 🍇 | 🍊 | 🍉 / التكرار | 6 | 4 | 2 header column ; text 6 + 4 + 2 = 12
  - ask: count-frequency
  - ask: most-frequent
  - ask: item-count
  - example: فِي الصَّفِّ عِشْرُونَ طَالِبًا، وَقَدْ مُسِحَ تَكْرَارٌ مِنَ الْجَدْوَلِ. ((+)) نَجْمَعُ التَّكْرَارَيْنِ الْمَعْلُومَيْنِ، ((+)) وَنَطْرَحُ مِنْ عَدَدِ الْمُفْرَدَاتِ. التَّكْرَارُ النَّاقِصُ خَمْسَةٌ.
    heading: التكرار الناقص
    image: table الرياضة | ⚽ | 🏀 | 🏓 / التكرار | 9 | ? | 6 header column ; text 9 + 6 = 15 | 20 − 15 = 5
  - ask: missing-frequency
  - ask: complete-table
bank:
  - template: read-tally
    vars: { sparrowCount: 11..19, doveCount: 6..14, hoopoeCount: 2..4 }
    where: sparrowCount != doveCount
    count: 6
    number: سجّل رامي إشارة لكلّ طائر رآه. كم عصفورًا دوريًّا رأى؟
    image: tally حمام=$doveCount دوري=$sparrowCount هدهد=$hoopoeCount
    answer: $sparrowCount
    errors:
      - ${sparrowCount - floor(sparrowCount / 5)} => في الحزمة خمس إشارات، ومنها الإشارة المائلة.
      - $doveCount => هذا عدد الحمام. ننظر إلى سطر الدوري.
    hint: نعدّ الحزم خمسة خمسة، ثم نضيف الإشارات المنفردة.
    solution: نضرب عدد الحزم في ٥، ونضيف ما بقي من إشارات.
    solutionImage: tally $sparrowCount ; text ${floor(sparrowCount / 5)} × 5 + ${sparrowCount % 5} = $sparrowCount
  - template: count-frequency
    vars: { target: 5..8, lower: target - 1, upper: target + 1 }
    table: |
      values; frequency; cells
      $target | $upper | $lower | $target | $upper | $target / $lower | $target | $upper | $upper | $target | $upper; 5; 1-1 1-4 1-6 2-2 2-5
      $upper | $target | $lower | $lower | $upper | $lower / $target | $upper | $lower | $target | $upper | $lower; 3; 1-2 2-1 2-4
      $lower | $lower | $target | $upper | $target | $lower / $upper | $target | $lower | $upper | $lower | $target; 4; 1-3 1-5 2-2 2-6
    count: 8
    number: هذه أعداد أفراد ١٢ أسرة. ما تكرار العدد $target؟
    image: table $values header none
    answer: $frequency
    errors:
      - $target => هذه القيمة نفسها. التكرار عدد مرّات ظهورها.
      - 12 => هذا عدد المفردات كلّها.
      - ${frequency - 1} => فاتتنا مفردة. نمرّ على السطرين بالترتيب.
    hint: نضع إشارة على ورقة كلّما ظهر العدد $target.
    solution: ظهر العدد $target في البيانات $frequency مرّات.
    solutionImage: table $values header none highlight $cells
  - template: most-frequent
    vars: { first: 2..12, second: 2..12, third: 2..12, fourth: 2..9, highest: "max(first, second, third)", columnIndex: "if(first == highest, 1, if(second == highest, 2, 3))" }
    where: distinct(first, second, third, fourth) && highest > fourth
    count: 6
    tap: أيّ مقاس أحذية بِيع أكثر من غيره؟
    image: table المقاس | 35 | 36 | 37 | 38 / التكرار | $first | $second | $third | $fourth header column
    regions: 1-${columnIndex + 1}
    among: 1-2, 1-3, 1-4, 1-5
    incorrect:
      - 1-5 => هذا أكبر مقاس، لكنّ تكراره ليس الأكبر.
    feedback: هناك مقاس تكراره أكبر من تكرار هذا.
    hint: نقارن الأعداد في سطر التكرار، ثم نصعد إلى المقاس.
    solution: أكبر تكرار $highest، وهو للمقاس ${34 + columnIndex}.
    solutionImage: table المقاس | 35 | 36 | 37 | 38 / التكرار | $first | $second | $third | $fourth header column highlight 2-${columnIndex + 1} 1-${columnIndex + 1}
    exercise: 2
  - template: item-count
    wordProblem: true
    vars: { first: 3..7, second: 5..9, third: 2..6, fourth: 1..4, total: first + second + third + fourth }
    count: 7
    number: سألت أمينة المكتبة طالبات عن عدد القصص التي قرأنها. كم طالبة سألت؟
    image: table القصص | 1 | 2 | 3 | 4 / التكرار | $first | $second | $third | $fourth header column
    answer: $total
    errors:
      - 10 => جمعنا سطر القصص، وعدد الطالبات في سطر التكرار.
      - 4 => هذا عدد القيم المختلفة، وقد تشترك طالبات في قيمة واحدة.
    hint: إجابة كلّ طالبة مفردة. كيف نجد عدد المفردات من الجدول؟
    solution: عدد المفردات يساوي مجموع التكرارات.
    solutionImage: text $first + $second + $third + $fourth = $total
    exercise: 2
  - template: missing-frequency
    wordProblem: true
    vars: { first: 6..13, second: 4..9, missing: 3..11, known: first + second, total: known + missing }
    count: 8
    number: اختار كلّ طالب مدينة واحدة للرحلة، وعدد الطلّاب $total. ما التكرار الناقص؟
    image: table المدينة | أريحا | نابلس | الخليل / التكرار | $first | $second | ? header column
    answer: $missing
    errors:
      - $known => هذا مجموع التكرارين المعلومين. نطرحه من عدد الطلّاب.
      - ${total - first} => نسينا أن نطرح تكرار نابلس.
    hint: مجموع التكرارات الثلاثة يساوي عدد الطلّاب.
    solution: نطرح مجموع التكرارين المعلومين من $total.
    solutionImage: tape $first | $second | ? total $total ; text $total − $known = $missing
    exercise: 3
  - template: complete-table
    table: |
      values; firstName; first; secondName; second; thirdName; third
      ☀️ | ☁️ | ☀️ | ☔ | ☀️ | ☀️ | ☁️ / ☁️ | ☀️ | ☔ | ☀️ | ☁️ | ☀️ | ☔; مشمس; 7; غائم; 4; ماطر; 3
      🚌 | 🚗 | 🚗 | 🚲 | 🚗 | 🚌 | 🚗 / 🚲 | 🚌 | 🚗 | 🚌 | 🚲 | 🚗 | 🚌; سيّارة; 6; حافلة; 5; درّاجة; 3
      🐐 | 🐔 | 🐔 | 🐄 | 🐔 | 🐐 | 🐔 / 🐔 | 🐐 | 🐔 | 🐔 | 🐄 | 🐐 | 🐔; دجاجة; 8; عنزة; 4; بقرة; 2
      🍅 | 🥒 | 🍆 | 🥒 | 🍅 | 🥒 | 🍆 / 🥒 | 🍅 | 🥒 | 🍅 | 🍆 | 🍅 | 🥒; خيار; 6; بندورة; 5; باذنجان; 3
      🏓 | 🏀 | ⚽ | ⚽ | 🏀 | ⚽ | ⚽ / 🏀 | ⚽ | 🏀 | 🏓 | ⚽ | 🏀 | ⚽; كرة قدم; 7; كرة سلّة; 5; كرة طاولة; 2
    match: نصل كلّ نوع بتكراره.
    image: table $values header none
    pairs:
      - $firstName => $first
      - $secondName => $second
      - $thirdName => $third
    hint: نمرّ على المفردات مرّة واحدة، ونضع لكلّ منها إشارة بجانب نوعها.
    solution: نعدّ إشارات كلّ نوع، ونتحقّق من أنّ المجموع ١٤.
    solutionImage: table $firstName | $secondName | $thirdName / $first | $second | $third ; text $first + $second + $third = 14
page:
  rule: تكرار القيمة عدد مرّات ظهورها. ننظّم البيانات في جدول تكراري بسيط بحسب صفة واحدة، ويكون مجموع تكراراته مساويًا لعدد المفردات.
  example: { text: عدد المفردات ٧ + ٥ = ١٢, image: tally زيتون=7 تين=5 }
  exercises:
    - { text: ننظّم البيانات في جدول تكراري, items: [٢، ٤، ٣، ٢، ٢، ٤، ٣، ٢، ٤، ٢] }
    - { text: نجد عدد المفردات والقيمة الأكثر تكرارًا, image: table العمر | 10 | 11 | 12 / التكرار | 3 | 9 | 6 header column }
    - { text: نجد التكرار الناقص لعشرين مفردة, items: [٨، ☐، ٥] }
