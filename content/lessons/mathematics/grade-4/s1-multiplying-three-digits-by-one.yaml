title: ضرب عدد من منزلة بعدد من ثلاث منازل
semester: 1
unit: 3
unitTitle: الضرب والقسمة (١)
order: 2
printedPage: 51
syllabus: 3-2
image: 🍓
skills:
  - code: multiply-3-digit-by-1-digit
    title: ضرب عدد من منزلة بعدد من ثلاث منازل
    prerequisite: 4/multiply-2-digit-by-1-digit
    tip: ليقرأ طفلكم كتلة علبة في المطبخ، مثل ٣٧٥ غرامًا، ثم يقدّر كتلة ٤ علب، ويحسبها، ويقارن الناتج بتقديره.
steps:
  - explain: قَطَفَ مُزَارِعٌ فِي بَيْتِ لَاهِيَا، مِئَتَيْنِ وَثَلَاثَ عَشْرَةَ حَبَّةَ فَرَاوِلَةٍ، وَقَطَفَتِ ابْنَتُهُ مِثْلَهُ. ((+)) نَضْرِبُ الْآحَادَ فِي اثْنَيْنِ، ((+)) ثُمَّ الْعَشَرَاتِ، ((+)) ثُمَّ الْمِئَاتِ، وَنَجْمَعُ النَّوَاتِجَ.
    heading: آحَادٌ، فَعَشَرَاتٌ، فَمِئَاتٌ
    image: svg mathematics-4/s1-blocks-2-times-213
    caption: ٢ × ٢١٣ = ٤٢٦
  - ask: partial-products
  - example: نَضْرِبُ عَمُودِيًّا. ((+)) أَرْبَعَةٌ فِي سَبْعَةٍ، ثَمَانِيَةٌ وَعِشْرُونَ، فَنَحْمِلُ اثْنَيْنِ. ((+)) أَرْبَعَةٌ فِي ثَلَاثَةٍ، اثْنَا عَشَرَ، وَمَعَ الْحَمْلِ أَرْبَعَةَ عَشَرَ، فَنَحْمِلُ وَاحِدًا. ((+)) وَفِي الْمِئَاتِ ثَمَانِيَةٌ، وَمَعَ الْحَمْلِ تِسْعَةٌ.
    heading: نَحْمِلُ مَرَّتَيْنِ
    image: column 237 × 4 =
  - ask: multiply-in-columns
    with: { factor: 3 }
  - example: فِي الْعَشَرَاتِ صِفْرٌ! ((+)) نَضْرِبُ الْآحَادَ، وَنَحْمِلُ أَرْبَعَةً. ((+)) سِتَّةٌ فِي صِفْرٍ، صِفْرٌ، وَمَعَ الْحَمْلِ أَرْبَعَةٌ. ((+)) ثُمَّ نَضْرِبُ الْمِئَاتِ، ((+)) فَنَجِدُ ثَمَانِيَ عَشْرَةَ مِئَةً.
    heading: الصِّفْرُ لَا يُلْغِي الْحَمْلَ
    image: column 308 × 6 =
  - ask: zero-tens
  - ask: daily-amount
  - example: لِنُقَدِّرَ النَّاتِجَ، ((+)) نُقَرِّبُ الْعَدَدَ الْأَكْبَرَ لِأَقْرَبِ مِئَةٍ، ((+)) ثُمَّ نَضْرِبُ. التَّقْدِيرُ يَكْشِفُ الْأَخْطَاءَ الْكَبِيرَةَ.
    heading: نُقَدِّرُ النَّاتِجَ
    image: text 7 × 489 | ≈ 7 × 500 | = 3500
  - ask: estimate-product
  - ask: reasonable-product
  - ask: multiplying-pattern
bank:
  - template: partial-products
    vars: { factor: 2..3, hundreds: 1..4, tens: 1..4, ones: 1..4, value: hundreds * 100 + tens * 10 + ones }
    where: factor * max(hundreds, tens, ones) < 10 && distinct(hundreds, tens, ones) && value != 213 && value != 321
    count: 6
    fill: نضرب الآحاد، ثم العشرات، ثم المئات.
    caption: $factor × $value
    answer: ${factor * ones} + _${factor * tens * 10}_ + _${factor * hundreds * 100}_ = ${factor * value}
    anyOrder: true
    incorrect:
      - ${factor * tens} => ضربنا $factor في $tens، وقيمة الرقم ${tens * 10}.
      - ${hundreds * 100} => هذه مئات مجموعة واحدة، فنضربها في $factor.
    hint: نكتب $value بالصورة الموسّعة، ونضرب كلّ جزء في $factor.
    solution: نجمع النواتج الثلاثة، فنجد ${factor * value}.
    solutionImage: text $factor × $ones = ${factor * ones} | $factor × ${tens * 10} = ${factor * tens * 10} | $factor × ${hundreds * 100} = ${factor * hundreds * 100}
  - template: multiply-in-columns
    vars: { factor: 2..8, value: 124..689 }
    where: digit(value, 1) * factor > 10 && digit(value, 10) > 0 && value != 237
    count: 13
    columns: نجد ناتج الضرب.
    problem: $value × $factor
    hint: في كلّ منزلة نضرب أوّلًا، ثم نزيد الحمل إن وُجد.
    solution: نضرب الآحاد فالعشرات فالمئات، والناتج ${factor * value}.
    solutionImage: column $value × $factor =
  - template: zero-tens
    vars: { factor: 3..9, hundreds: 1..8, ones: 4..9, value: hundreds * 100 + ones, carry: floor(factor * ones / 10) }
    where: value != 308 && value != 109
    count: 7
    number: نجد ناتج الضرب، وننتبه للصفر.
    caption: $factor × $value
    answer: ${factor * value}
    errors:
      - ${factor * value - carry * 10} => ناتج ضرب الصفر صفر، لكنّنا نزيد عليه الحمل.
      - ${factor * (value + 10)} => $factor × ٠ = ٠، وليس $factor.
      - ${factor * (hundreds * 10 + ones)} => قفزنا عن منزلة العشرات، فضربنا في ${hundreds * 10 + ones}.
    hint: نضرب الآحاد، ثم الصفر ونزيد الحمل، ثم المئات.
    solution: $factor × $ones = ${factor * ones}، فيصير في العشرات $carry، والناتج ${factor * value}.
    solutionImage: column $value × $factor =
  - template: daily-amount
    wordProblem: true
    table: |
      opening; noun; question
      يخبز فرن الحارة; رَغِيفٌ/أَرْغِفَةٌ; كم رغيفًا يخبز
      تقطع حافلة; كِيلُومِتْرٌ/كِيلُومِتْرَاتٌ; كم كيلومترًا تقطع
      يصنع معمل فخّار; كُوبٌ/أَكْوَابٌ; كم كوبًا يصنع
    vars: { days: 3..7, value: 125..395 by 5, carry: floor(days * (value % 100) / 100) }
    where: carry > 0 && digit(value, 10) > 1
    count: 9
    number: $opening ${count(value, noun, acc)} كلّ يوم. $question في $days أيّام؟
    answer: ${days * value}
    errors:
      - ${value + days} => جمعنا العددين، والمقدار نفسه يتكرّر كلّ يوم، فنضرب.
      - ${days * value - carry * 100} => نسينا أن نزيد الحمل على المئات.
    hint: نضرب مقدار اليوم الواحد في عدد الأيّام.
    solution: $days × $value = ${days * value}.
    solutionImage: column $value × $days =
  - template: estimate-product
    vars: { factor: 3..9, value: 180..920, rounded: "round(value, 100)" }
    where: abs(value - rounded) >= 6 && abs(value - rounded) <= 24
    count: 6
    fill: نقدّر $factor × $value بالتقريب لأقرب مئة.
    answer: $factor × _${rounded}_ = _${factor * rounded}_
    incorrect:
      - ${rounded + if(rounded > value, -100, 100)} => هذه هي المئة الأبعد. ننظر إلى رقم العشرات.
      - ${factor * rounded / 10} => ينقص صفر. نضرب في المئات، فنكتب صفرين على يمين الناتج.
    hint: رقم العشرات يقرّر إلى أيّ مئة نقرّب.
    solution: نقرّب $value إلى $rounded، فالتقدير ${factor * rounded}.
    solutionImage: text $factor × $value | ≈ $factor × $rounded | = ${factor * rounded}
    exercise: 2
  - template: reasonable-product
    vars: { factor: 4..8, hundreds: 2..7, tail: 86..98, value: hundreds * 100 + tail }
    where: tail != 90 && value != 387
    count: 4
    choose: نستعين بالتقدير لنختار الناتج الصحيح.
    caption: $factor × $value
    correct: ${factor * value}
    incorrect:
      - ${factor * hundreds * 100 + factor * value % 100} => هذا قريب من $factor × ${hundreds * 100}، والعدد $value أقرب إلى ${hundreds * 100 + 100}.
      - ${factor * hundreds * 1000 + factor * tail} => هذا أكبر من التقدير بكثير.
    hint: نقرّب $value لأقرب مئة ونضرب، ثم نختار أقرب ناتج.
    solution: التقدير ${factor * (hundreds + 1) * 100}، وأقرب النواتج إليه ${factor * value}.
    solutionImage: column $value × $factor =
    exercise: 2
  - template: multiplying-pattern
    vars: { factor: 2..3, start: 104..245, last: start * factor * factor }
    where: last < 1000 && start != 111
    count: 4
    number: في هذا النمط نضرب في العدد نفسه كلّ مرّة. ما العدد التالي؟
    caption: $start، ${start * factor}، $last، ☐
    answer: ${last * factor}
    errors:
      - ${last + start * (factor - 1)} => الزيادة هنا ليست ثابتة. نبحث عن عدد نضرب فيه.
      - ${2 * last - start * factor} => كرّرنا آخر زيادة، والنمط يكبر بالضرب.
    hint: نجرّب ضرب العدد الأوّل في ٢، ثم في ٣. أيّهما يعطي الثاني؟
    solution: نضرب في $factor كلّ مرّة، فالعدد التالي ${last * factor}.
    solutionImage: column $last × $factor =
    exercise: 3
page:
  rule: أضرب الآحاد، ثم العشرات، ثم المئات. وفي كلّ منزلة أزيد الحمل بعد الضرب.
  example: { text: أضرب عموديًّا, image: column 156 × 5 = }
  exercises:
    - { text: أجد ناتج الضرب, items: [٢ × ٣٤١, ٦ × ٢٧٤, ٧ × ٤٠٥] }
    - { text: أقدّر الناتج, items: [٤ × ٦٨٧] }
    - { text: أكمل النمط, items: [١٣٠، ٢٦٠، ٥٢٠، ☐] }
