title: ضرب عدد من منزلة بعدد من منزلتين
semester: 1
unit: 3
unitTitle: الضرب والقسمة (١)
order: 1
printedPage: 44
syllabus: 3-1
image: 🥯
skills:
  - code: multiply-2-digit-by-1-digit
    title: ضرب عدد من منزلة بعدد من منزلتين
    prerequisite: 3/multiply-tens-and-hundreds
    tip: في الدكّان اسألوا طفلكم عن ثمن ٤ قطع سعر الواحدة ٣٥ قرشًا. ليضرب الآحاد وحدها والعشرات وحدها، ثم يجمع الناتجين.
steps:
  - explain: عِنْدَ بَائِعِ الْكَعْكِ ثَلَاثُ سِلَالٍ، فِي كُلٍّ مِنْهَا ثَلَاثٌ وَعِشْرُونَ كَعْكَةً. ((+)) نَضْرِبُ الْآحَادَ، فَنَجِدُ تِسْعَةً، ((+)) وَالْعَشَرَاتِ، فَنَجِدُ سِتِّينَ. الْمَجْمُوعُ تِسْعَةٌ وَسِتُّونَ.
    heading: نُوَزِّعُ الضَّرْبَ عَلَى الْجَمْعِ
    image: svg mathematics-4/s1-blocks-3-times-23
    caption: ٣ × ٢٣ = ٩ + ٦٠ = ٦٩
  - ask: distribute
    with: { factor: 2, tens: 2, ones: 4 }
  - ask: column-without-carry
  - example: وَإِذَا كَانَ فِي السَّلَّةِ سِتٌّ وَعِشْرُونَ؟ ((+)) تَصِيرُ الْآحَادُ ثَمَانِيَةَ عَشَرَ، ((+)) فَنُبَدِّلُ عَشَرَةً مِنْهَا بِعَمُودٍ، ((+)) وَنَضُمُّهُ إِلَى الْعَشَرَاتِ.
    heading: نُبَدِّلُ عَشَرَةَ آحَادٍ بِعَشَرَةٍ
    image: svg mathematics-4/s1-blocks-3-times-26
    caption: ٣ × ٢٦ = ٧٨
  - example: نَخْتَصِرُ ذَلِكَ عَمُودِيًّا. ((+)) ثَلَاثَةٌ فِي سِتَّةٍ، ثَمَانِيَةَ عَشَرَ. نَكْتُبُ ثَمَانِيَةً، وَنَحْمِلُ وَاحِدًا. ((+)) ثَلَاثَةٌ فِي اثْنَيْنِ، سِتَّةٌ، وَمَعَ الْحَمْلِ سَبْعَةٌ.
    heading: نَضْرِبُ، ثُمَّ نَزِيدُ الْحَمْلَ
    image: column 26 × 3 =
  - ask: column-with-carry
  - ask: seedling-rows
  - example: تَبْدِيلُ الْعَدَدَيْنِ لَا يُغَيِّرُ نَاتِجَ الضَّرْبِ. ((+)) وَلِنُقَدِّرَهُ، نُقَرِّبُ الْعَدَدَ الْأَكْبَرَ لِأَقْرَبِ عَشَرَةٍ، ((+)) ثُمَّ نَضْرِبُ. النَّاتِجُ نَحْوُ ثَلَاثِمِئَةٍ.
    heading: التَّبْدِيلُ وَالتَّقْدِيرُ
    image: text 59 × 5 = 5 × 59 | ≈ 5 × 60 | = 300
  - ask: equal-products
  - ask: estimate-product
  - ask: row-product
bank:
  - template: distribute
    vars: { factor: 2..6, tens: 2..5, ones: 2..7, value: tens * 10 + ones }
    where: tens != ones && (value != 23 || factor != 3)
    count: 7
    fill: نوزّع الضرب على الجمع لنجد $factor × $value.
    answer: ($factor × $ones) + ($factor × _${tens * 10}_) = _${factor * value}_
    incorrect:
      - $tens => الرقم $tens في منزلة العشرات، فقيمته ${tens * 10}.
      - ${factor * ones + tens * 10} => نضرب العشرات أيضًا في $factor، ثم نجمع الناتجين.
    hint: نفكّك $value إلى آحاد وعشرات، ونضرب كلًّا منهما.
    solution: ناتج ضرب الآحاد ${factor * ones}، وناتج ضرب العشرات ${factor * tens * 10}، ومجموعهما ${factor * value}.
    solutionImage: text $value = $ones + ${tens * 10} | $factor × $ones = ${factor * ones} | $factor × ${tens * 10} = ${factor * tens * 10} | ${factor * ones} + ${factor * tens * 10} = ${factor * value}
  - template: column-without-carry
    vars: { factor: 2..4, tens: 1..4, ones: 1..4, value: tens * 10 + ones }
    where: factor * tens < 10 && factor * ones < 10 && value != 23 && value != 43 && value != 32 && value != 21
    count: 5
    columns: نجد ناتج الضرب عموديًّا.
    problem: $value × $factor
    hint: نضرب $factor في رقم الآحاد، ثم في رقم العشرات، ونكتب كلّ ناتج تحت منزلته.
    solution: في الآحاد ${factor * ones}، وفي العشرات ${factor * tens}، فالناتج ${factor * value}.
    solutionImage: column $value × $factor =
    exercise: 2
  - template: column-with-carry
    vars: { factor: 3..9, tens: 1..8, ones: 3..9, value: tens * 10 + ones }
    where: factor * ones > 10 && value != 26
    count: 12
    columns: نضرب، وننتبه للحمل.
    problem: $value × $factor
    hint: نضرب الآحاد ونحمل عشرات الناتج. نزيد الحمل بعد ضرب العشرات، لا قبله.
    solution: $factor × $ones = ${factor * ones}، فنحمل ${floor(factor * ones / 10)}، ونزيده على ${factor * tens}. الناتج ${factor * value}.
    solutionImage: column $value × $factor =
    exercise: 2
  - template: seedling-rows
    wordProblem: true
    table: |
      opening; container; each; item; question
      زرعت جدّتي; صَفٌّ/صُفُوفٌ; صفّ; شتلةَ زعتر; كم شتلةً زرعت؟
      ملأ عمّي; صُنْدُوقٌ/صَنَادِيقُ; صندوق; حبّةَ جوّافة; كم حبّةً في الصناديق؟
      خبزت أمّي; طَبَقٌ/أَطْبَاقٌ; طبق; حبّةَ معمول; كم حبّةً خبزت؟
    vars: { factor: 3..7, tens: 1..4, ones: 4..8, value: tens * 10 + ones, carry: floor(factor * ones / 10) }
    count: 9
    number: $opening ${count(factor, container, acc)}، في كلّ $each $value $item. $question
    answer: ${factor * value}
    errors:
      - ${factor + value} => جمعنا العددين، والعدد $value يتكرّر $factor مرّات.
      - ${factor * value - carry * 10} => نسينا أن نزيد الحمل على العشرات.
      - ${factor * (tens + carry) * 10 + factor * ones % 10} => زدنا الحمل قبل الضرب. نضرب العشرات أوّلًا، ثم نزيده.
    hint: المجموعات متساوية، فنضرب عددها في ما في المجموعة الواحدة.
    solution: $factor × $value = ${factor * value}.
    solutionImage: column $value × $factor =
    exercise: 2
  - template: equal-products
    vars: { factor: 3..8, tens: 2..7, ones: 2..9, value: tens * 10 + ones }
    where: distinct(factor, tens, ones)
    count: 4
    tap: نختار كلّ ما يساوي $factor × $value، دون أن نحسب.
    correct: [$value × $factor, "$factor × ($ones + ${tens * 10})"]
    incorrect:
      - $factor × ${ones * 10 + tens} => التبديل يكون بين العددين، لا بين رقمَي العدد الواحد.
      - $factor × ($ones + $tens) => قيمة الرقم $tens هي ${tens * 10}.
    hint: يجوز أن نبدّل العددين، وأن نفكّك أحدهما إلى آحاد وعشرات.
    solution: التبديل والتفكيك لا يغيّران الناتج.
    solutionImage: text $factor × $value | = $value × $factor | = $factor × ($ones + ${tens * 10})
  - template: estimate-product
    vars: { factor: 3..9, value: 21..89, rounded: "round(value, 10)" }
    where: abs(value - rounded) >= 1 && abs(value - rounded) <= 3 && value != 59
    count: 6
    number: نقدّر الناتج بتقريب $value لأقرب عشرة.
    caption: $factor × $value ≈ ☐
    answer: ${factor * rounded}
    errors:
      - ${factor * value} => هذا الناتج الدقيق. في التقدير نقرّب، ثم نضرب.
      - ${factor * (rounded + if(rounded > value, -10, 10))} => قرّبنا إلى العشرة الأبعد. ننظر إلى رقم الآحاد.
      - ${factor * rounded / 10} => ضربنا في عدد العشرات، فنكتب صفرًا على يمين الناتج.
    hint: ما أقرب عشرة إلى $value؟ نضربها في $factor.
    solution: نقرّب $value إلى $rounded، فالتقدير ${factor * rounded}.
    solutionImage: text $factor × $value | ≈ $factor × $rounded | = ${factor * rounded}
    exercise: 3
  - template: row-product
    vars: { factor: 4..9, tens: 3..9, ones: 3..9, value: tens * 10 + ones, carry: floor(factor * ones / 10) }
    count: 6
    number: نجد ناتج الضرب أفقيًّا.
    caption: $factor × $value
    answer: ${factor * value}
    errors:
      - ${factor * value - carry * 10} => نسينا أن نزيد الحمل على العشرات.
      - ${factor * tens * 100 + factor * ones} => لا نكتب ناتج الآحاد كلّه. نكتب آحاده، ونحمل عشراته.
    hint: الخطوات نفسها، الآحاد أوّلًا، ثم العشرات، ثم نزيد الحمل.
    solution: ${factor * ones} + ${factor * tens * 10} = ${factor * value}.
    solutionImage: column $value × $factor =
    exercise: 2
page:
  rule: أضرب الآحاد وأحمل عشرات ناتجها، ثم أضرب العشرات وأزيد الحمل.
  example: { text: ٤ × ٣٨ = ٣٢ + ١٢٠ = ١٥٢, image: column 38 × 4 = }
  exercises:
    - { text: أوزّع الضرب على الجمع, items: [٥ × ٢٧, ٢ × ٣٤] }
    - { text: أجد ناتج الضرب, items: [٣ × ١٣, ٦ × ٤٥, ٧٤ × ٨] }
    - { text: أقدّر الناتج, items: [٤ × ٧٨] }
