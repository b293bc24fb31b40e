title: المنوال
semester: 1
unit: 4
unitTitle: الإحصاء
order: 4
printedPage: 99
syllabus: 4-4
image: 👟
skills:
  - code: mode
    title: إيجاد المنوال وتمييز البيانات التي لها أكثر من منوال أو ليس لها منوال
    prerequisite: 6/frequency-table
    tip: ليكتب طفلكم عدد حروف كلّ اسم من أسماء أقاربه. اسألوه أيّ عدد هو الأكثر شيوعًا، وكم مرّة ظهر، وأيّ الجوابين هو المنوال.
steps:
  - explain: بَاعَ إِسْكَافِيٌّ مِنَ الْخَلِيلِ أَحْذِيَةً بِهَذِهِ الْمَقَاسَاتِ. أَيُّ مَقَاسٍ بِيعَ أَكْثَرَ مِنْ غَيْرِهِ؟ ((+)) الْمَقَاسُ سِتَّةٌ وَثَلَاثُونَ ظَهَرَ ثَلَاثَ مَرَّاتٍ. ((+)) الْقِيمَةُ الْأَكْثَرُ تَكْرَارًا نُسَمِّيهَا الْمِنْوَالَ.
    heading: القيمة الأكثر شيوعًا
    image: table 36 | 38 | 35 | 36 | 38 | 36 header none ~ table 36 | 38 | 35 | 36 | 38 | 36 header none highlight 1-1 1-4 1-6 ; text المنوال = 36
  - ask: mode-of-list
  - example: فِي الْجَدْوَلِ التَّكْرَارِيِّ، ((+)) نَبْحَثُ عَنْ أَكْبَرِ تَكْرَارٍ، وَهُوَ هُنَا تِسْعَةٌ. ((+)) ثُمَّ نَقْرَأُ الْقِيمَةَ الَّتِي لَهَا هَذَا التَّكْرَارُ. الْمِنْوَالُ أَحَدَ عَشَرَ، وَلَيْسَ تِسْعَةً.
    heading: المنوال قيمة، وليس تكرارًا
    image: table العمر | 10 | 11 | 12 / التكرار | 4 | 9 | 6 header column ~ table العمر | 10 | 11 | 12 / التكرار | 4 | 9 | 6 header column highlight 2-3 ~ table العمر | 10 | 11 | 12 / التكرار | 4 | 9 | 6 header column highlight 2-3 1-3
  - ask: mode-of-table
  - example: قَدْ تَتَسَاوَى قِيمَتَانِ فِي أَكْبَرِ تَكْرَارٍ، فَيَكُونُ لِلْبَيَانَاتِ مِنْوَالَانِ، وَقَدْ يَكُونُ لَهَا أَكْثَرُ. ((+)) وَإِذَا لَمْ تَتَكَرَّرْ أَيُّ قِيمَةٍ، فَلَا مِنْوَالَ لَهَا.
    heading: منوالان، أو لا منوال
    image: table القيم | المنوال / 4، 7، 4، 9، 7 | 4 و7 ; table القيم | المنوال / 5، 8، 3، 6، 1 | لا يوجد
  - ask: two-modes
  - ask: count-modes
  - ask: complete-second-mode
  - ask: three-measures
  - homeTask: نَسْأَلُ سَبْعَةً مِنْ أَقَارِبِنَا، كَمْ سَاعَةً نَامُوا أَمْسِ. نُنَظِّمُ الْإِجَابَاتِ فِي جَدْوَلٍ تَكْرَارِيٍّ. ثُمَّ نَجِدُ الْمِنْوَالَ، وَالْوَسِيطَ، وَالْوَسَطَ الْحِسَابِيَّ.
    image: table الساعات | الإشارات | التكرار / 6 | _ | _ / 7 | _ | _ / 8 | _ | _
bank:
  - template: mode-of-list
    vars: { mode: 12..18, repeatedValue: 11..19, uniqueValue: 10..17, highest: 20 }
    where: distinct(mode, repeatedValue, uniqueValue)
    table: |
      values; cells
      $repeatedValue | $mode | $highest | $mode | $uniqueValue | $repeatedValue | $mode; 1-2 1-4 1-7
      $mode | $uniqueValue | $repeatedValue | $repeatedValue | $mode | $mode | $highest; 1-1 1-5 1-6
      $highest | $mode | $mode | $uniqueValue | $repeatedValue | $mode | $repeatedValue; 1-2 1-3 1-6
    count: 9
    number: هذه علامات سبعة طلّاب. ما المنوال؟
    image: table $values header none
    answer: $mode
    errors:
      - 3 => هذا عدد مرّات الظهور، والمنوال هو القيمة نفسها.
      - $highest => هذه أكبر قيمة، والمنوال أكثرها تكرارًا.
      - $repeatedValue => ظهرت هذه مرّتين، وهناك قيمة ظهرت أكثر.
    hint: نعدّ مرّات ظهور كلّ علامة.
    solution: ظهرت العلامة $mode ثلاث مرّات، أكثر من غيرها.
    solutionImage: table $values header none highlight $cells
  - template: mode-of-table
    wordProblem: true
    vars: { first: 2..14, second: 2..14, third: 2..14, fourth: 2..7, highest: "max(first, second, third)", columnIndex: "if(first == highest, 1, if(second == highest, 2, 3))", mode: columnIndex + 2 }
    where: distinct(first, second, third, fourth) && highest >= 8
    count: 8
    number: فتحت ديما قرون فول، وعدّت حبّات كلّ قرن. ما منوال عدد الحبّات؟
    image: table الحبّات | 3 | 4 | 5 | 6 / التكرار | $first | $second | $third | $fourth header column
    answer: $mode
    errors:
      - $highest => هذا أكبر تكرار. المنوال هو عدد الحبّات الذي فوقه.
      - 6 => هذه أكبر قيمة، لكنّها ليست الأكثر تكرارًا.
    hint: نبدأ من سطر التكرار، وننتهي في سطر الحبّات.
    solution: أكبر تكرار $highest، وهو للقيمة $mode.
    solutionImage: table الحبّات | 3 | 4 | 5 | 6 / التكرار | $first | $second | $third | $fourth header column highlight 2-${columnIndex + 1} 1-${columnIndex + 1}
    exercise: 2
  - template: two-modes
    vars: { first: 21..34, second: 21..34, third: 21..34, fourth: 21..34 }
    where: distinct(first, second, third, fourth)
    table: |
      values
      $first | $third | $second | $first | $fourth | $second
      $third | $second | $first | $fourth | $second | $first
    count: 6
    tap: هذه درجات الحرارة في ستّة أيّام. نختار كلّ منوال لها.
    image: table $values header none
    correct: [$first, $second]
    incorrect:
      - $third => ظهرت هذه القيمة مرّة واحدة.
      - $fourth => ظهرت هذه القيمة مرّة واحدة.
    hint: ما أكبر تكرار؟ وكم قيمة لها هذا التكرار؟
    solution: ظهر كلّ من $first و$second مرّتين، فللبيانات منوالان.
    solutionImage: table القيمة | $first | $second | $third | $fourth / التكرار | 2 | 2 | 1 | 1 header column highlight 1-2 1-3
    exercise: 3
  - template: count-modes
    vars: { first: 1..9, second: 1..9, third: 1..9, fourth: 1..9, fifth: 1..9 }
    where: distinct(first, second, third, fourth, fifth)
    count: 5
    match: نصل كلّ مجموعة قيم بوصفها.
    pairs:
      - $first، $second، $first، $second، $first => منوال واحد
      - $third، $fourth، $fifth، $fourth، $third => منوالان
      - $second، $fifth، $first، $third، $fourth => لا منوال
    hint: تكرار القيمة لا يكفي لتكون منوالًا. يجب أن يكون تكرارها هو الأكبر.
    solution: نجد أكبر تكرار في كلّ مجموعة. إذا لم تتكرّر أيّ قيمة فلا منوال.
    solutionImage: table القيم | المنوال / $first، $second، $first، $second، $first | $first / $third، $fourth، $fifth، $fourth، $third | $third و$fourth / $second، $fifth، $first، $third، $fourth | لا يوجد
    exercise: 3
  - template: complete-second-mode
    vars: { firstMode: 4..15, secondMode: 4..15, uniqueValue: 4..15 }
    where: distinct(firstMode, secondMode, uniqueValue)
    count: 6
    choose: لهذه البيانات منوالان. ما القيمة الناقصة؟
    image: table $firstMode | $secondMode | $uniqueValue | $firstMode | ? | $secondMode | $firstMode header none
    correct: $secondMode
    incorrect:
      - $firstMode => بها يظهر $firstMode أربع مرّات، فيكون المنوال الوحيد.
      - $uniqueValue => بها يظهر $uniqueValue مرّتين، ويبقى $firstMode وحده الأكثر تكرارًا.
    hint: نضع كلّ اختيار في الفراغ، ثم نعدّ التكرارات.
    solution: بها يظهر كلّ من $firstMode و$secondMode ثلاث مرّات، فهما المنوالان.
    solutionImage: table القيمة | $firstMode | $secondMode | $uniqueValue / التكرار | 3 | 3 | 1 header column highlight 1-2 1-3
    exercise: 3
  - template: three-measures
    vars: { mode: 2..6, median: mode+1..mode+3, fourth: median+1..median+5, fifth: fourth+1..fourth+8, total: 2 * mode + median + fourth + fifth, mean: total / 5 }
    where: total % 5 == 0 && mean != median
    count: 6
    match: نصل كلّ مقياس بقيمته لهذه البيانات.
    image: table $fourth | $mode | $fifth | $median | $mode header none
    pairs:
      - المنوال => $mode
      - الوسيط => $median
      - الوسط الحسابي => $mean
    hint: المنوال بالعدّ، والوسيط بالترتيب، والوسط الحسابي بالجمع ثم القسمة.
    solution: الأكثر تكرارًا $mode، والأوسط بعد الترتيب $median، وناتج قسمة المجموع على ٥ هو $mean.
    solutionImage: table $mode | $mode | $median | $fourth | $fifth header none highlight 1-3 ; text $total ÷ 5 = $mean
page:
  rule: المنوال هو القيمة التي تظهر أكثر من غيرها. قد يكون للبيانات منوال واحد أو أكثر، وإذا لم تتكرّر أيّ قيمة فلا منوال لها.
  example: { text: المنوال ٨، لأنّه ظهر ثلاث مرّات, image: table 8 | 5 | 8 | 9 | 5 | 8 header none highlight 1-1 1-3 1-6 }
  exercises:
    - { text: نجد المنوال, items: [١٢، ١٥، ١١، ١٥، ١٩، ١٥، ١٢] }
    - { text: نجد المنوال من الجدول, image: table القيمة | 20 | 30 | 40 / التكرار | 8 | 5 | 2 header column }
    - { text: كم منوالًا لكلّ مجموعة؟, items: [٣، ٩، ٣، ١، ٩, ١٠، ١٤، ١٧، ١٣] }
