title: الجداول التكرارية
semester: 1
unit: 5
unitTitle: الإحصاء
order: 1
printedPage: 98
syllabus: 5-1
image: 📋
skills:
  - code: frequency-tables
    title: تنظيم البيانات في جدول تكراري وقراءته
    prerequisite: 4/read-and-fill-tally-tables
    tip: ليرمِ طفلكم حجر نرد ٢٠ مرّة ويسجّل النتائج بالإشارات، ثم اسألوه عن الأكثر تكرارًا، وكيف يتأكّد أنّه لم ينسَ رمية.
steps:
  - explain: سَجَّلْنَا عَدَدَ الْقِصَصِ الَّتِي قَرَأَهَا كُلُّ طَالِبٍ فِي الْعُطْلَةِ. هَذِهِ بَيَانَاتٌ خَامٌ، لَمْ تُنَظَّمْ بَعْدُ. فَكَيْفَ نَعْرِفُ أَيُّ عَدَدٍ تَكَرَّرَ أَكْثَرَ؟
    heading: الْبَيَانَاتُ الْخَامُ
    image: table 2 | 1 | 2 | 3 | 2 | 2 / 3 | 2 | 1 | 2 | 3 | 2 header none
  - example: نُنَظِّمُهَا فِي جَدْوَلٍ تَكْرَارِيٍّ. ((+)) نَشْطُبُ كُلَّ قِيمَةٍ، وَنَضَعُ لَهَا إِشَارَةً. ((+)) وَنَحْزِمُ كُلَّ خَمْسِ إِشَارَاتٍ مَعًا. ((+)) عَدَدُ إِشَارَاتِ الْقِيمَةِ هُوَ تَكْرَارُهَا. ((+)) وَمَجْمُوعُ التَّكْرَارَاتِ هُوَ عَدَدُ الطَّلَبَةِ كُلِّهِمْ.
    heading: الْجَدْوَلُ التَّكْرَارِيُّ
    image: svg mathematics-5/s1-frequency-table
  - ask: read-tally
  - ask: count-raw-data
  - ask: extreme-frequency
  - example: كَمْ طَالِبًا سَجَّلَ أَكْثَرَ مِنْ هَدَفَيْنِ؟ ((+)) نَخْتَارُ صَفَّيِ الثَّلَاثَةِ وَالْأَرْبَعَةِ، دُونَ صَفِّ الِاثْنَيْنِ. ((+)) نَجْمَعُ تَكْرَارَيْهِمَا، فَنَجِدُ ثَمَانِيَةَ طُلَّابٍ.
    heading: نَقْرَأُ الْجَدْوَلَ
    image: table الأهداف | التكرار / 1 | 4 / 2 | 7 / 3 | 6 / 4 | 2 ~ table الأهداف | التكرار / 1 | 4 / 2 | 7 / 3 | 6 / 4 | 2 highlight 4-2 5-2 ; text 6 + 2 = 8
  - ask: count-above
  - ask: total-frequency
  - ask: missing-frequency
  - homeTask: نَعُدُّ حُرُوفَ اسْمِ كُلِّ وَاحِدٍ مِنْ عَشَرَةِ أَقَارِبَ، وَنُنَظِّمُ الْأَعْدَادَ فِي جَدْوَلٍ تَكْرَارِيٍّ. أَيُّهَا الْأَكْثَرُ تَكْرَارًا؟
    image: 📝
bank:
  - template: read-tally
    vars: { falafel: 6..19, thyme: 6..19, cheese: 6..14, asked: 1..3, frequency: "[falafel, thyme, cheese][asked]", name: "['الفلافل', 'الزعتر', 'الجبنة'][asked]", bundleCount: floor(frequency / 5) }
    where: distinct(falafel, thyme, cheese) && frequency % 5 != 0
    count: 8
    number: هذه الشطائر التي باعها المقصف. ما تكرار شطيرة $name؟
    image: tally فلافل=$falafel زعتر=$thyme جبنة=$cheese
    answer: $frequency
    errors:
      - ${frequency - bundleCount} => في الحزمة خمس إشارات، فالخطّ المائل إشارة أيضًا.
      - ${bundleCount + frequency % 5} => عددنا الحزمة إشارة واحدة، وفيها خمس.
    hint: نعدّ الحزم خمسةً خمسةً، ثم نضيف الإشارات المفردة.
    solution: في الحزم ${5 * bundleCount}، نضيف ${frequency % 5}، فالتكرار $frequency.
    solutionImage: tally $frequency ; text ${5 * bundleCount} + ${frequency % 5} = $frequency
  - template: count-raw-data
    table: |
      cells
      3 | 5 | 4 | 3 | 6 | 4 / 4 | 3 | 5 | 4 | 4 | 6 / 5 | 4 | 3 | 3 | 4 | 5
      5 | 5 | 3 | 6 | 4 | 5 / 6 | 3 | 5 | 4 | 6 | 5 / 5 | 6 | 4 | 5 | 6 | 5
      4 | 3 | 3 | 6 | 5 | 3 / 3 | 6 | 4 | 3 | 5 | 6 / 6 | 3 | 5 | 3 | 4 | 6
    vars: { target: [3, 4, 5, 6], frequency: "length(split(cells, target)) - 1" }
    count: 8
    number: هذه أعداد أفراد ١٨ أسرة في الحيّ. ما تكرار العدد $target؟
    image: table $cells header none
    answer: $frequency
    errors:
      - ${frequency - 1} => فاتتنا مرّة. نمرّ على الصفوف بالترتيب.
      - ${frequency + 1} => عددنا مرّة زائدة. نضع إشارة واحدة لكلّ ظهور.
      - ١٨ => هذا عدد البيانات كلّها.
    hint: نمرّ على الأعداد صفًّا صفًّا، ونضع على ورقة إشارة كلّما رأينا $target.
    solution: العدد $target ظهر ${count(frequency, 'مَرَّةٌ/مَرَّاتٌ', acc)}، فتكراره $frequency.
    solutionImage: tally 3=${length(split(cells, '3')) - 1} 4=${length(split(cells, '4')) - 1} 5=${length(split(cells, '5')) - 1} 6=${length(split(cells, '6')) - 1} highlight ${target - 2}
  - template: extreme-frequency
    vars: { football: 3..14, swimming: 3..14, running: 3..14, chess: 3..14, direction: [الأكثر, الأقلّ], extreme: "if(direction == 'الأكثر', max(football, swimming, running, chess), min(football, swimming, running, chess))", region: "if(football == extreme, 1, if(swimming == extreme, 2, if(running == extreme, 3, 4)))" }
    where: distinct(football, swimming, running, chess) && football + swimming + running + chess <= 40
    count: 7
    tap: اختار كلّ طالب لعبته المفضّلة. أيّ لعبة هي $direction تكرارًا؟
    image: tally الكرة=$football السباحة=$swimming الجري=$running الشطرنج=$chess
    regions: $region
    feedback: نعدّ إشارات هذا الصفّ، ونقارنها بالصفوف الأخرى. المطلوب $direction.
    hint: نقارن عدد الحزم أوّلًا، ثم الإشارات المفردة.
    solution: اللعبة $direction تكرارًا هي ${['الكرة', 'السباحة', 'الجري', 'الشطرنج'][region]}، وتكرارها $extreme.
    solutionImage: table اللعبة | التكرار / الكرة | $football / السباحة | $swimming / الجري | $running / الشطرنج | $chess highlight ${region + 1}-1 ${region + 1}-2
    exercise: 2
  - template: count-above
    wordProblem: true
    vars: { seven: 2..9, eight: 4..12, nine: 3..11, ten: 2..8, direction: [أكثر, أقلّ], limit: "if(direction == 'أكثر', 8, 9)", total: "if(limit == 8, nine + ten, seven + eight)", boundary: "if(limit == 8, eight, nine)" }
    where: distinct(total, boundary, 2)
    count: 8
    number: يبيّن الجدول ساعات نوم طلبة الصفّ. كم طالبًا ينام $direction من $limit ساعات؟
    image: table الساعات | التكرار / 7 | $seven / 8 | $eight / 9 | $nine / 10 | $ten
    answer: $total
    errors:
      - ${total + boundary} => حسبنا من ينامون $limit ساعات تمامًا، والمطلوب $direction من ذلك.
      - $boundary => هذا عدد من ينامون $limit ساعات تمامًا.
      - ٢ => هذا عدد الصفوف المناسبة. نجمع تكراريهما.
    hint: نحدّد الصفوف المناسبة من عمود الساعات، ثم نجمع من عمود التكرار.
    solution: نجمع تكرارَي ${if(limit == 8, '٩ و١٠', '٧ و٨')}، فنجد $total.
    solutionImage: table الساعات | التكرار / 7 | $seven / 8 | $eight / 9 | $nine / 10 | $ten highlight ${if(limit == 8, '4-2 5-2', '2-2 3-2')} ; text ${if(limit == 8, '$nine + $ten', '$seven + $eight')} = $total
    exercise: 2
  - template: total-frequency
    vars: { one: 2..9, two: 4..12, three: 3..11, four: 2..8, total: one + two + three + four }
    count: 6
    number: سألنا بعض الأسر كم شجرةً في حديقتها. كم أسرةً سألنا؟
    image: table عدد الأشجار | التكرار / 1 | $one / 2 | $two / 3 | $three / 4 | $four
    answer: $total
    errors:
      - ١٠ => جمعنا عمود الأشجار، وعدد الأسر في عمود التكرار.
      - ٤ => هذا عدد الصفوف، وفي كلّ صفّ عدّة أسر.
    hint: كلّ أسرة حُسبت مرّة واحدة في عمود التكرار.
    solution: عدد الأسر هو مجموع التكرارات، أي $total.
    solutionImage: text $one + $two + $three + $four | = $total
    exercise: 2
  - template: missing-frequency
    wordProblem: true
    vars: { jericho: 6..14, bethlehem: 5..13, sebastia: 4..12, total: jericho + bethlehem + sebastia }
    count: 6
    number: صوّت الطلبة لمكان الرحلة، ومُسح أحد التكرارات. ما التكرار الناقص؟
    image: table المكان | التكرار / أريحا | $jericho / بيت لحم | ? / سبسطية | $sebastia / المجموع | $total
    answer: $bethlehem
    errors:
      - ${jericho + sebastia} => هذا مجموع التكرارين المعلومين. بقي أن نطرحه من المجموع.
      - ${total - jericho} => طرحنا تكرارًا واحدًا، وبقي الآخر.
    hint: التكرارات الثلاثة معًا تساوي المجموع.
    solution: نطرح التكرارين المعلومين من المجموع، فيبقى $bethlehem.
    solutionImage: tape $jericho | ? | $sebastia total $total ; text $total − ${jericho + sebastia} = $bethlehem
    exercise: 3
page:
  rule: ننظّم البيانات الخام في جدول من ثلاثة أعمدة، للقيمة والإشارات والتكرار. ومجموع التكرارات هو عدد البيانات.
  example: { text: الأكثر تكرارًا هو ٢, image: svg mathematics-5/s1-frequency-table }
  exercises:
    - { text: ننظّم في جدول تكراريّ, items: [٥، ٧، ٥، ٦، ٧، ٥، ٥، ٨، ٦، ٥] }
    - { text: نجد من جدولنا, items: [الأقلّ تكرارًا, عدد القيم الأكبر من ٦] }
    - { text: نجد التكرار الناقص, items: [٩ + ☐ + ٦ = ٢٢] }
