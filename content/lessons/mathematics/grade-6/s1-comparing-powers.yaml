title: مقارنة الأعداد الأسية
semester: 1
unit: 1
unitTitle: الأسس والجذور
order: 3
printedPage: 13
syllabus: 1-3
image: ⚖️
skills:
  - code: compare-powers
    title: مقارنة الأعداد الأسّية وترتيبها
    prerequisite: 6/exponents
    tip: يرمي كلّ منكم حجر النرد مرّتين، الأولى للأساس والثانية للأسّ. ليقل طفلكم من صاحب العدد الأكبر، وهل احتاج إلى الحساب ليعرف.
steps:
  - explain: طَوَى سَامِي وَرَقَةً ثَلَاثَ مَرَّاتٍ، ((+)) وَطَوَتْ هُدَى وَرَقَتَهَا أَرْبَعَ مَرَّاتٍ. طَبَقَاتُ هُدَى أَكْثَرُ، لِأَنَّهَا تَضَاعَفَتْ مَرَّةً أُخْرَى. ((+)) فَإِذَا تَسَاوَى الْأَسَاسَانِ، وَكَانَا أَكْبَرَ مِنْ وَاحِدٍ، فَصَاحِبُ الْأُسِّ الْأَكْبَرِ أَكْبَرُ.
    heading: الأساسان متساويان
    image: tape 8 / 8 | 8 names سامي هدى ; text 2^4 > 2^3
    caption: لسامي ٢^٣ = ٨ طبقات، ولهدى ٢^٤ = ١٦ طبقة
  - ask: same-base
  - example: الْأُسَّانِ هُنَا مُتَسَاوِيَانِ، فَلِلْعَدَدَيْنِ عَدَدُ الْعَوَامِلِ نَفْسُهُ. ((+)) لَكِنَّ كُلَّ سَبْعَةٍ أَكْبَرُ مِنْ كُلِّ خَمْسَةٍ. ((+)) إِذَنْ، صَاحِبُ الْأَسَاسِ الْأَكْبَرِ أَكْبَرُ، وَلَا نَحْتَاجُ إِلَى الْحِسَابِ.
    heading: الأسّان متساويان
    image: text 5^3 = 5 × 5 × 5 | 7^3 = 7 × 7 × 7 | 7^3 > 5^3
  - ask: same-exponent
  - ask: select-greater-powers
  - example: إِذَا اخْتَلَفَ الْأَسَاسَانِ وَاخْتَلَفَ الْأُسَّانِ، حَسَبْنَا الْقِيمَتَيْنِ. الْأُولَى هُنَا سِتَّةٌ وَثَلَاثُونَ، ((+)) وَالثَّانِيَةُ أَرْبَعَةٌ وَسِتُّونَ. ((+)) الثَّانِيَةُ أَكْبَرُ، مَعَ أَنَّ أَسَاسَهَا أَصْغَرُ.
    heading: نحسب ثم نقارن
    image: text 6^2 = 6 × 6 = 36 | 4^3 = 4 × 4 × 4 = 64 | 4^3 > 6^2
  - ask: compare-values
    row: 1
  - ask: harvest
  - ask: order-powers
bank:
  - template: same-base
    vars: { base: 3..9, first: 2..7, second: 2..7, sign: "if(first > second, '>', '<')", opposite: "if(first > second, '<', '>')" }
    where: first != second
    count: 8
    fill: نضع إشارة المقارنة دون أن نحسب القيمتين.
    answer: $base^$first _${sign}_ $base^$second
    incorrect:
      - $opposite => الأسّ الأكبر يعني عوامل أكثر، وفتحة الإشارة نحو العدد الأكبر.
      - = => تساوى الأساسان، لكنّ عدد العوامل مختلف.
    hint: الأساسان متساويان. في أيّ العددين عوامل أكثر؟
    solution: الأساسان متساويان، فالأكبر صاحب الأسّ ${max(first, second)}.
    solutionImage: text $first $sign $second | $base^$first $sign $base^$second
  - template: same-exponent
    vars: { exponent: 3..6, first: 2..9, second: 2..9, sign: "if(first > second, '>', '<')", opposite: "if(first > second, '<', '>')" }
    where: first != second
    count: 8
    fill: نضع إشارة المقارنة دون أن نحسب القيمتين.
    answer: $first^$exponent _${sign}_ $second^$exponent
    incorrect:
      - $opposite => الأساس الأكبر يعني عوامل أكبر، وفتحة الإشارة نحو العدد الأكبر.
      - = => تساوى عدد العوامل، لكنّ العوامل نفسها مختلفة.
    hint: الأسّان متساويان. في أيّ العددين عوامل أكبر؟
    solution: الأسّان متساويان، فالأكبر صاحب الأساس ${max(first, second)}.
    solutionImage: text $first $sign $second | $first^$exponent $sign $second^$exponent
  - template: select-greater-powers
    vars: { base: 4..7, exponent: 3..5 }
    count: 6
    tap: أيّ الأعداد أكبر من $base^$exponent؟
    correct:
      - $base^${exponent + 1}
      - ${base + 2}^$exponent
    incorrect:
      - $base^${exponent - 1} => الأساس نفسه والأسّ أصغر، فالعدد أصغر.
      - ${base - 1}^$exponent => الأسّ نفسه والأساس أصغر، فالعدد أصغر.
    hint: في كلّ بطاقة نبحث عن المتساوي، الأساس أم الأسّ، ثم نقارن الآخر.
    solution: يكبر العدد إذا كبر أسّه وبقي أساسه، أو كبر أساسه وبقي أسّه.
    solutionImage: text $base^${exponent + 1} > $base^$exponent | ${base + 2}^$exponent > $base^$exponent
  - template: compare-values
    table: |
      firstBase; firstExponent; secondBase; secondExponent; sign; wrongSign; otherSign
      3; 3; 5; 2; >; <; =
      2; 3; 3; 2; <; >; =
      4; 2; 2; 4; =; <; >
      2; 5; 6; 2; <; >; =
      5; 3; 9; 2; >; <; =
      8; 2; 4; 3; =; >; <
      7; 2; 2; 6; <; >; =
      3; 5; 6; 3; >; <; =
      9; 2; 3; 4; =; <; >
    vars: { firstValue: firstBase ^ firstExponent, secondValue: secondBase ^ secondExponent }
    count: 9
    fill: نضع إشارة المقارنة المناسبة.
    answer: $firstBase^$firstExponent _${sign}_ $secondBase^$secondExponent
    incorrect:
      - $wrongSign => لا يكفي هنا أن ننظر إلى الأساس وحده أو الأسّ وحده. نحسب القيمتين.
      - $otherSign => قيمة العدد الأوّل $firstValue. نحسب قيمة الثاني ونقارن.
    hint: الأساسان مختلفان والأسّان مختلفان، فنجد قيمة كلّ عدد.
    solution: القيمتان $firstValue و$secondValue.
    solutionImage: text $firstBase^$firstExponent = $firstValue | $secondBase^$secondExponent = $secondValue | $firstValue $sign $secondValue
    exercise: 2
  - template: harvest
    wordProblem: true
    vars: { firstBase: 2..5, firstExponent: 3..6, secondBase: 5..9, firstValue: firstBase ^ firstExponent, secondValue: secondBase ^ 2, difference: abs(firstValue - secondValue), mistake: abs(firstBase * firstExponent - 2 * secondBase) }
    where: firstValue >= 25 && firstValue <= 125 && difference > 0 && firstBase != secondBase && mistake > 0
    count: 6
    number: قطفت أسرة ليان $firstBase^$firstExponent كغم من الزيتون، وأسرة عمر $secondBase^٢ كغم. بكم كيلوغرامًا تزيد الكمّية الكبرى على الصغرى؟
    answer: $difference
    errors:
      - $mistake => ضربنا كلّ أساس في أسّه. الصورة الأسّية ضرب متكرّر.
      - ${firstValue + secondValue} => هذا مجموع الكمّيتين، والمطلوب الفرق بينهما.
    hint: نجد القيمتين، ثم نطرح الصغرى من الكبرى.
    solution: قطفت أسرة ${if(firstValue > secondValue, 'ليان', 'عمر')} أكثر، والفرق $difference كغم.
    solutionImage: text $firstBase^$firstExponent = $firstValue | $secondBase^2 = $secondValue | ${max(firstValue, secondValue)} − ${min(firstValue, secondValue)} = $difference
    exercise: 2
  - template: order-powers
    table: |
      direction; powers; working
      تصاعديًّا، من الأصغر إلى الأكبر; ٢^٤ ٥^٢ ٣^٣ ٢^٥; 2^4 = 16 | 5^2 = 25 | 3^3 = 27 | 2^5 = 32
      تنازليًّا، من الأكبر إلى الأصغر; ٥^٣ ٩^٢ ٤^٣ ٧^٢; 5^3 = 125 | 9^2 = 81 | 4^3 = 64 | 7^2 = 49
      تصاعديًّا، من الأصغر إلى الأكبر; ٧^١ ٢^٣ ٣^٢ ٤^٢; 7^1 = 7 | 2^3 = 8 | 3^2 = 9 | 4^2 = 16
      تنازليًّا، من الأكبر إلى الأصغر; ٣^٤ ٨^٢ ٦^٢ ٢^٥; 3^4 = 81 | 8^2 = 64 | 6^2 = 36 | 2^5 = 32
      تصاعديًّا، من الأصغر إلى الأكبر; ٩^١ ٣^٣ ٧^٢ ٢^٦; 9^1 = 9 | 3^3 = 27 | 7^2 = 49 | 2^6 = 64
    order: نرتّب الأعداد $direction.
    items: ${split(powers)}
    hint: نكتب قيمة كلّ عدد على ورقة، ثم نرتّب القيم.
    solution: نرتّب الأعداد بحسب قيمها، لا بحسب أساساتها.
    solutionImage: text $working
    exercise: 3
page:
  rule: إذا تساوى الأساسان وكانا أكبر من ١ فصاحب الأسّ الأكبر أكبر. وإذا تساوى الأسّان فصاحب الأساس الأكبر أكبر. وفي غير ذلك نحسب القيمتين.
  example: { text: ٥^٢ > ٢^٤, image: text 5^2 = 25 | 2^4 = 16 }
  exercises:
    - { text: نقارن دون حساب, items: [٩^٥ ☐ ٩^٣, ٤^٦ ☐ ٧^٦] }
    - { text: نحسب ثم نقارن, items: [٢^٧ ☐ ٥^٣, ٦^٢ ☐ ٣^٣] }
    - { text: نرتّب تصاعديًّا, items: [٨^٢، ٢^٥، ٥^٣] }
