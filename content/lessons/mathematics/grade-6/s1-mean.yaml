title: الوسط الحسابي
semester: 1
unit: 4
unitTitle: الإحصاء
order: 2
printedPage: 92
syllabus: 4-2
image: 📊
skills:
  - code: arithmetic-mean
    title: حساب الوسط الحسابي وإيجاد المجموع أو عدد القيم منه
    prerequisite: 4/divide-3-digit-by-2-digit
    tip: ضعوا أكوامًا مختلفة من حبّات الفول. ليسوِّها طفلكم بنقل الحبّات، ثم يحسب الوسط الحسابي بالجمع والقسمة، ويقارن.
steps:
  - explain: قَطَفَتْ ثَلَاثُ أَخَوَاتٍ حَبَّاتِ تِينٍ، بِأَعْدَادٍ مُخْتَلِفَةٍ. ((+)) تَقَاسَمْنَهَا بِالتَّسَاوِي، فَصَارَ مَعَ كُلِّ وَاحِدَةٍ خَمْسٌ. هَذَا هُوَ الْوَسَطُ الْحِسَابِيُّ، أَوِ الْمُعَدَّلُ.
    heading: لو تساوت الحصص
    image: svg mathematics-6/s1-figs-picked ~ svg mathematics-6/s1-figs-shared
  - example: لِحِسَابِ الْوَسَطِ الْحِسَابِيِّ، ((+)) نَجْمَعُ الْقِيَمَ كُلَّهَا، ((+)) ثُمَّ نَقْسِمُ الْمَجْمُوعَ عَلَى عَدَدِهَا. الْقِيَمُ هُنَا أَرْبَعٌ، وَالصِّفْرُ قِيمَةٌ مِنْهَا.
    heading: نجمع ثم نقسم
    caption: الوسط = مجموع القيم ÷ عددها
    image: table 9 | 0 | 7 | 8 header none ; text 9 + 0 + 7 + 8 = 24 | 24 ÷ 4 = 6
  - ask: mean-of-bars
  - ask: mean-of-five
    with: { third: 0 }
  - explain: تَمِيلُ الْقِيَمُ غَالِبًا إِلَى التَّجَمُّعِ حَوْلَ قِيمَةٍ مُتَوَسِّطَةٍ، وَهَذِهِ هِيَ النَّزْعَةُ الْمَرْكَزِيَّةُ. وَالْوَسَطُ الْحِسَابِيُّ أَحَدُ مَقَايِيسِهَا، وَلَا يَزِيدُ عَلَى أَكْبَرِ قِيمَةٍ، وَلَا يَقِلُّ عَنْ أَصْغَرِهَا.
    heading: النزعة المركزية
    image: line 12 18 mark 13 14 16 17 ; text الوسط الحسابي = 15
    caption: ومن مقاييسها أيضًا الوسيط والمنوال
  - ask: decimal-mean
  - example: مُعَدَّلُ مَا قَرَأَهُ آدَمُ فِي أَرْبَعَةِ أَيَّامٍ تِسْعُ صَفَحَاتٍ، فَكَأَنَّهُ قَرَأَ تِسْعًا كُلَّ يَوْمٍ. ((+)) نَضْرِبُ الْوَسَطَ فِي عَدَدِ الْقِيَمِ، فَنَجِدُ الْمَجْمُوعَ. ((+)) وَبِقِسْمَةِ الْمَجْمُوعِ عَلَى الْوَسَطِ، نَجِدُ عَدَدَهَا.
    heading: من الوسط إلى المجموع
    image: tape 9 | 9 | 9 | 9 total ? ; text 9 × 4 = 36 | 36 ÷ 9 = 4
  - ask: total-from-mean
  - ask: count-from-mean
  - example: وَسَطُ هَذِهِ الْقِيَمِ الثَّلَاثِ ثَمَانِيَةٌ، وَإِحْدَاهَا نَاقِصَةٌ. ((+)) نَجِدُ الْمَجْمُوعَ أَوَّلًا، ((+)) ثُمَّ نَطْرَحُ مِنْهُ الْقِيمَتَيْنِ الْمَعْلُومَتَيْنِ.
    heading: القيمة الناقصة
    image: table 5 | 9 | ? header none ; text 8 × 3 = 24 | 24 − (5 + 9) = 10
  - ask: missing-value
bank:
  - template: mean-of-bars
    vars: { first: 2..9, second: 2..9, third: 2..9, total: first + second + third }
    where: total % 3 == 0 && total > 12 && distinct(first, second, third, total / 3)
    count: 7
    number: هذه أهداف ثلاثة لاعبين. ما وسطها الحسابي؟
    image: bars كريم=$first نادر=$second وسيم=$third values
    answer: ${total / 3}
    errors:
      - $total => هذا مجموع الأهداف. نقسمه على عدد اللاعبين.
      - ${max(first, second, third)} => هذه أكبر قيمة. الوسط نصيب كلّ لاعب بعد التوزيع بالتساوي.
    hint: كم يكون لكلّ لاعب لو وُزّعت الأهداف كلّها بالتساوي؟
    solution: نجمع القيم الثلاث، ونقسم على ٣.
    solutionImage: text $first + $second + $third = $total | $total ÷ 3 = ${total / 3}
  - template: mean-of-five
    vars: { first: 4..15, second: 6..18, third: [0, 8, 11], fourth: 3..12, fifth: 5..16, total: first + second + third + fourth + fifth }
    where: total % 5 == 0 && total / 5 != third
    count: 8
    number: هذه أعداد البيض التي جمعتها جدّتي في خمسة أيّام. ما وسطها الحسابي؟
    image: table $first | $second | $third | $fourth | $fifth header none
    answer: ${total / 5}
    errors:
      - $total => هذا المجموع. نقسمه على عدد الأيّام.
      - ${total / 4} => قسمنا على ٤، والقيم خمس. كلّ يوم يُعدّ، مهما كانت قيمته.
    hint: نجمع القيم، ثم نعدّها كلّها.
    solution: المجموع $total، وعدد القيم ٥.
    solutionImage: text $first + $second + $third + $fourth + $fifth = $total | $total ÷ 5 = ${total / 5}
  - template: decimal-mean
    vars: { first: 1.2..4.8 by 0.1, second: 2..5, third: 2.1..5.9 by 0.1, total: first + second + third, mean: total / 3 }
    where: (10 * mean) % 1 == 0 && mean % 1 != 0 && first % 1 != 0 && third % 1 != 0 && distinct(first, third, mean)
    count: 6
    number: هذه كتل ثلاث بطّيخات بالكيلوغرام. ما وسطها الحسابي؟
    image: table $first | $second | $third header none
    answer: $mean
    errors:
      - $total => هذا المجموع. الوسط لا يزيد على أكبر قيمة.
      - ${10 * mean} => نسينا الفاصلة العشرية. الوسط لا يزيد على أكبر قيمة.
    hint: نجمع والفواصل تحت بعضها، ثم نقسم على عدد البطّيخات.
    solution: مجموع الكتل $total كغم، ونقسمه على ٣.
    solutionImage: text $first + $second + $third = $total | $total ÷ 3 = $mean كغم
  - template: total-from-mean
    wordProblem: true
    vars: { treeCount: 4..8, multiple: 3..6, mean: treeCount * multiple }
    count: 6
    number: عندنا $treeCount أشجار لوز، والوسط الحسابي لإنتاج الشجرة $mean كغم. كم كيلوغرامًا أنتجت كلّها؟
    answer: ${treeCount * mean}
    errors:
      - $multiple => قسمنا الوسط، وهو نصيب شجرة واحدة. إنتاج الأشجار كلّها أكبر.
      - ${treeCount + mean} => الوسط يتكرّر بعدد الأشجار، فنضرب ولا نجمع.
    hint: نتخيّل أنّ كلّ شجرة أنتجت بقدر الوسط الحسابي.
    solution: المجموع = الوسط الحسابي × عدد القيم.
    solutionImage: tape $mean${repeat(join(['', mean], ' | '), treeCount - 1)} total ? ; text $mean × $treeCount = ${treeCount * mean} كغم
    exercise: 2
  - template: count-from-mean
    wordProblem: true
    vars: { mean: [12, 15, 20, 25], pupilCount: 5..9, total: mean * pupilCount }
    count: 5
    number: جمع طلّاب كتبًا لمكتبة المدرسة، مجموعها $total. الوسط الحسابي لما جمعه الطالب الواحد $mean كتابًا. كم طالبًا شارك؟
    answer: $pupilCount
    errors:
      - ${total * mean} => المجموع معلوم، فنقسمه على الوسط ولا نضرب.
      - ${total - mean} => هذا ما يبقى بعد نصيب طالب واحد. كم نصيبًا في المجموع؟
    hint: كم مرّة يتكرّر الوسط الحسابي في المجموع؟
    solution: عدد القيم = المجموع ÷ الوسط الحسابي.
    solutionImage: text $total ÷ $mean = $pupilCount | $mean × $pupilCount = $total
    exercise: 2
  - template: missing-value
    vars: { mean: 13..17, first: 11..19, second: 11..19, total: 3 * mean, known: first + second, missing: total - known }
    where: missing >= 10 && missing <= 20 && distinct(first, second, missing, mean)
    count: 5
    number: الوسط الحسابي لهذه العلامات الثلاث $mean. ما العلامة الناقصة؟
    image: table $first | $second | ? header none
    answer: $missing
    errors:
      - $total => هذا مجموع العلامات الثلاث. نطرح منه المعلومتين.
      - $mean => هذا هو الوسط، ولا يلزم أن تساويه العلامة.
    hint: نجد مجموع العلامات الثلاث من وسطها أوّلًا.
    solution: المجموع $total، ونطرح منه العلامتين المعلومتين.
    solutionImage: text $mean × 3 = $total | $first + $second = $known | $total − $known = $missing
    exercise: 3
  - template: combined-mean
    wordProblem: true
    vars: { firstMean: 3..8, secondMean: firstMean + 5, total: 3 * firstMean + 2 * secondMean }
    count: 4
    number: مشى عمّي ٣ أيّام بمعدّل $firstMean كم يوميًّا، ثم يومين بمعدّل $secondMean كم يوميًّا. ما معدّله اليومي في الأيّام الخمسة؟
    answer: ${total / 5}
    errors:
      - ${(firstMean + secondMean) / 2} => عدد الأيّام مختلف في المجموعتين، فنبدأ بمجموع كلّ منهما.
      - $total => هذه المسافة كلّها. نقسمها على ٥.
    hint: نجد مجموع كلّ مجموعة من معدّلها، ثم مجموع الأيّام كلّها.
    solution: المسافة كلّها $total كم، ونقسمها على ٥.
    solutionImage: text 3 × $firstMean + 2 × $secondMean = $total | $total ÷ 5 = ${total / 5} كم
    exercise: 3
page:
  rule: الوسط الحسابي، أو المعدّل، هو مجموع القيم مقسومًا على عددها. فالمجموع = الوسط الحسابي × عدد القيم.
  example: { text: (٨ + ٣ + ٤) ÷ ٣ = ٥, image: svg mathematics-6/s1-figs-picked }
  exercises:
    - { text: نجد الوسط الحسابي, items: [١٤، ٩، ٢٠، ١٣] }
    - { text: نجد مجموع القيم, items: [ستّ قيم وسطها الحسابي ١١] }
    - { text: نجد القيمة الناقصة إذا كان الوسط ١٠, items: [٧، ١٢، ☐] }
