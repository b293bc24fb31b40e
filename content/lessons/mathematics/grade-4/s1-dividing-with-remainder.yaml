title: قسمة عدد من منزلتين على عدد من منزلة مع باقٍ
semester: 1
unit: 3
unitTitle: الضرب والقسمة (١)
order: 4
printedPage: 60
syllabus: 3-4
image: 🍊
skills:
  - code: divide-with-remainder
    title: إيجاد ناتج القسمة والباقي وتفسيره
    prerequisite: 4/divide-2-digit-by-1-digit
    tip: عند توزيع حبّات الفاكهة اسألوا طفلكم «كم يأخذ كلّ واحد؟ وكم يبقى؟». إن كان الباقي يكفي لدورة أخرى، فالتوزيع لم ينتهِ.
steps:
  - explain: نُوَزِّعُ أَرْبَعَ عَشْرَةَ بُرْتُقَالَةً عَلَى ثَلَاثَةِ أَطْفَالٍ. يَأْخُذُ كُلُّ طِفْلٍ أَرْبَعًا، وَتَبْقَى اثْنَتَانِ لَا تَكْفِيَانِ الْجَمِيعَ. هَذَا هُوَ الْبَاقِي، وَهُوَ دَائِمًا أَصْغَرُ مِنَ الْمَقْسُومِ عَلَيْهِ.
    heading: بَاقِي الْقِسْمَةِ
    image: groups 3 4 🍊 rest 2
    caption: ١٤ ÷ ٣ = ٤ والباقي ٢
  - ask: read-groups
  - ask: possible-remainders
  - example: نَقْسِمُ ثَلَاثَةً وَثَمَانِينَ عَلَى خَمْسَةٍ. ((+)) نَبْدَأُ بِالْعَشَرَاتِ، فَتَبْقَى ثَلَاثٌ، وَنُنْزِلُ الْآحَادَ. ((+)) فِي ثَلَاثَةٍ وَثَلَاثِينَ سِتُّ خَمْسَاتٍ، وَالْبَاقِي ثَلَاثَةٌ. نَتَحَقَّقُ بِالضَّرْبِ، ثُمَّ نَزِيدُ الْبَاقِيَ.
    heading: الْقِسْمَةُ الطَّوِيلَةُ مَعَ بَاقٍ
    image: column 83 ÷ 5 =
    caption: (١٦ × ٥) + ٣ = ٨٣
  - ask: long-division
  - ask: find-dividend
  - ask: choose-result
  - example: يَرْكَبُ سِتَّةٌ وَعِشْرُونَ ضَيْفًا سَيَّارَاتٍ، تَتَّسِعُ الْوَاحِدَةُ لِأَرْبَعَةٍ. ((+)) تَمْتَلِئُ سِتُّ سَيَّارَاتٍ، وَيَبْقَى ضَيْفَانِ. لَنْ نَتْرُكَهُمَا! ((+)) نَحْتَاجُ إِلَى سَبْعِ سَيَّارَاتٍ.
    heading: مَاذَا نَفْعَلُ بِالْبَاقِي؟
    image: text 26 ÷ 4 | = 6 والباقي 2 ; 🚗*6 + 🚕
  - ask: interpret-remainder
    row: 1
  - ask: numbers-with-remainder
  - homeTask: خُذْ حَفْنَةَ فُولٍ، وَعُدَّهَا. اُحْسُبْ نَصِيبَ كُلِّ صَحْنٍ مِنْ أَرْبَعَةٍ، وَالْبَاقِيَ. ثُمَّ وَزِّعْهَا لِتَتَحَقَّقَ.
    image: groups 4 5 🫘 rest 3
bank:
  - template: read-groups
    vars: { divisor: 3..5, quotient: 3..6, remainder: 1..divisor-1, dividend: divisor * quotient + remainder }
    where: distinct(divisor, quotient, remainder) && dividend != 14 && dividend < 26
    count: 6
    fill: وزّعنا الليمون على $divisor سلال بالتساوي. نكمل جملة القسمة.
    image: groups $divisor $quotient 🍋 rest $remainder
    answer: $dividend ÷ $divisor = _${quotient}_ والباقي _${remainder}_
    incorrect:
      - $divisor => هذا عدد السلال، وهو المقسوم عليه.
    hint: الناتج ما في السلّة الواحدة، والباقي ما ظلّ خارج السلال.
    solution: في كلّ سلّة $quotient، وخارج السلال $remainder.
    solutionImage: groups $divisor $quotient 🍋 rest $remainder ; text $quotient والباقي $remainder
  - template: possible-remainders
    vars: { divisor: 4..9 }
    count: 4
    tap: نقسم أعدادًا على $divisor. نختار كلّ عدد يمكن أن يكون باقيًا.
    correct: ["${divisor - 1}", "${divisor - 3}"]
    incorrect:
      - $divisor => لو بقي $divisor لوزّعناه، وزاد الناتج واحدًا.
      - ${divisor + 2} => هذا أكبر من المقسوم عليه، فالتوزيع لم ينتهِ.
    hint: نقارن كلّ عدد بالمقسوم عليه.
    solution: الباقي أصغر من $divisor، فأكبر باقٍ ممكن ${divisor - 1}.
    solutionImage: line 0 ${divisor + 2} mark ${divisor - 3} ${divisor - 1} ; text الباقي أصغر من $divisor
  - template: long-division
    vars: { divisor: 2..7, quotient: 11..39, remainder: 1..divisor-1, dividend: divisor * quotient + remainder }
    where: dividend < 100 && quotient % 10 > 0 && distinct(dividend, 83, 75, 96, 73, 86)
    count: 13
    columns: نجد ناتج القسمة والباقي.
    problem: $dividend ÷ $divisor
    hint: نقسم، نضرب، نطرح، ننزل. ناتج الطرح الأخير هو الباقي.
    solution: الناتج $quotient والباقي $remainder، ونتحقّق فنجد ($quotient × $divisor) + $remainder = $dividend.
    solutionImage: column $dividend ÷ $divisor =
  - template: find-dividend
    vars: { divisor: 3..8, quotient: 6..19, remainder: 1..divisor-1, dividend: divisor * quotient + remainder }
    where: dividend < 100
    count: 6
    number: قسمنا عددًا على $divisor، فكان الناتج $quotient والباقي $remainder. ما العدد؟
    answer: $dividend
    errors:
      - ${dividend - remainder} => بقي أن نزيد الباقي.
      - ${dividend - 2 * remainder} => الباقي جزء من المقسوم، فنزيده ولا نطرحه.
      - ${quotient + divisor + remainder} => نضرب الناتج في المقسوم عليه، ولا نجمعهما.
    hint: نضرب الناتج في المقسوم عليه، ثم نزيد الباقي.
    solution: المقسوم $dividend.
    solutionImage: text $quotient × $divisor = ${divisor * quotient} | ${divisor * quotient} + $remainder = $dividend
    exercise: 2
  - template: choose-result
    vars: { divisor: 5..9, quotient: 4..8, remainder: 1..divisor-1, dividend: divisor * quotient + remainder }
    where: 2 * remainder != divisor && dividend != 43
    count: 7
    choose: ما ناتج القسمة والباقي؟
    caption: $dividend ÷ $divisor
    correct: $quotient والباقي $remainder
    incorrect:
      - ${quotient - 1} والباقي ${remainder + divisor} => هذا الباقي أكبر من $divisor، فيمكن أن يزيد الناتج واحدًا.
      - ${quotient + 1} والباقي ${divisor - remainder} => ${quotient + 1} × $divisor = ${divisor * (quotient + 1)}، وهو أكبر من المقسوم.
    hint: نبحث في جدول ضرب $divisor عن أكبر ناتج لا يتجاوز $dividend.
    solution: $quotient × $divisor = ${divisor * quotient}، ويبقى $remainder، وهو أصغر من $divisor.
    solutionImage: column $dividend ÷ $divisor =
  - template: interpret-remainder
    wordProblem: true
    table: |
      opening; noun; capacity; question; extra; correction; conclusion
      في العرس; ضَيْفٌ/ضُيُوفٌ; وحول كلّ طاولة $divisor مقاعد; ما أقلّ عدد من الطاولات يكفيهم؟; 1; سيبقى بعض الضيوف بلا طاولة.; الباقي يحتاج إلى طاولة أخرى
      عند بائعة; وَرْدَةٌ/وُرُودٌ; وتضع في كلّ باقة $divisor وردات; كم باقةً كاملة تصنع؟; 0; الباقي لا يكفي لباقة كاملة.; الباقي لا يُكمل باقة
      عند خالتي; بَيْضَةٌ/بَيْضَاتٌ; وسَعة العلبة $divisor بيضات; ما أقلّ عدد من العلب يكفي للبيض كلّه؟; 1; سيبقى بعض البيض بلا علبة.; الباقي يحتاج إلى علبة أخرى
      مع يزن; دِينَارٌ/دَنَانِيرُ; وثمن القصّة $divisor دنانير; ما أكبر عدد من القصص يشتريه؟; 0; الباقي لا يكفي ثمنًا لقصّة أخرى.; الباقي لا يشتري قصّة
    vars: { divisor: 4..8, quotient: 6..15, remainder: 1..divisor-1, dividend: divisor * quotient + remainder }
    where: dividend < 100 && dividend != 26
    count: 10
    number: $opening ${count(dividend, noun)}، $capacity. $question
    answer: ${quotient + extra}
    errors:
      - ${quotient + 1 - extra} => $correction
      - $remainder => هذا هو الباقي، وليس المطلوب في المسألة.
    hint: نقسم، ثم نفكّر في ما سيحدث للباقي في هذه القصّة.
    solution: الناتج $quotient والباقي $remainder. $conclusion، فالجواب ${quotient + extra}.
    solutionImage: column $dividend ÷ $divisor =
    exercise: 3
  - template: numbers-with-remainder
    vars: { divisor: 5..8, remainder: 2..3, quotient: 3..5, base: divisor * quotient }
    count: 4
    tap: نختار كلّ عدد باقي قسمته على $divisor يساوي $remainder.
    correct: ["${base + remainder}", "${base + 3 * divisor + remainder}"]
    incorrect:
      - ${base + divisor} => هذا العدد يُقسم على $divisor دون باقٍ.
      - ${base + 2 * divisor + remainder + 1} => باقي قسمة هذا العدد ${remainder + 1}.
    hint: نبحث عن أعداد تزيد $remainder على نواتج جدول ضرب $divisor.
    solution: نضرب $divisor في عدد، ثم نزيد $remainder.
    solutionImage: text ($quotient × $divisor) + $remainder = ${base + remainder} | (${quotient + 3} × $divisor) + $remainder = ${base + 3 * divisor + remainder}
    exercise: 2
page:
  rule: الباقي أصغر من المقسوم عليه دائمًا. أتحقّق بضرب الناتج في المقسوم عليه، ثم أزيد الباقي.
  example: { text: ٧١ ÷ ٣ = ٢٣ والباقي ٢, image: column 71 ÷ 3 = }
  exercises:
    - { text: أجد الناتج والباقي, items: [٥٩ ÷ ٤, ٩٣ ÷ ٨, ٤٧ ÷ ٦] }
    - { text: أجد المقسوم, items: [☐ ÷ ٥ = ١٢ والباقي ٤] }
    - { text: كم خيمةً تلزم؟, items: [٤٠ كشّافًا، وفي الخيمة ٦ أسرّة] }
