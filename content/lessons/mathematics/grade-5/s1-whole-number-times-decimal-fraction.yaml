title: ضرب عدد صحيح في كسر عشري
semester: 1
unit: 3
unitTitle: ضرب الكسور العشرية وقسمتها
order: 1
printedPage: 54
syllabus: 3-1
image: 🧃
skills:
  - code: whole-times-decimal-fraction
    title: ضرب كسر عشري في عدد صحيح وفي ١٠ و١٠٠ و١٠٠٠
    prerequisite: 4/add-decimals-below-one
    tip: ليقرأ طفلكم سعة عبوة صغيرة، مثل ٠,٣٣ لتر، ويحسب سعة ٦ عبوات ثم ١٠. اسألوه كلّ مرّة كيف عرف مكان الفاصلة.
steps:
  - explain: بَعْدَ الْفَاصِلَةِ أَجْزَاءٌ مِنْ عَشَرَةٍ، ثُمَّ مِنْ مِئَةٍ، ((+)) ثُمَّ مِنْ أَلْفٍ، ((+)) ثُمَّ مِنْ عَشَرَةِ آلَافٍ. وَنُسَمِّي الْكَسْرَ بِاسْمِ آخِرِ مَنْزِلَةٍ فِيهِ.
    heading: الْمَنَازِلُ الْعَشْرِيَّةُ
    image: svg mathematics-5/s1-decimal-places
    caption: نقرؤه «٣٧٥ من عشرة آلاف»
  - ask: read-decimal
    with: { digits: 46, scale: 1000 }
  - example: نُحَرِّكُ الْفَاصِلَةَ يَمِينًا مَنْزِلَةً لِكُلِّ صِفْرٍ. ((+)) مَنْزِلَةً عِنْدَ الضَّرْبِ فِي عَشَرَةٍ، ((+)) وَمَنْزِلَتَيْنِ لِلْمِئَةِ، ((+)) وَثَلَاثًا لِلْأَلْفِ، وَنَمْلَأُ الْمَنْزِلَةَ الْفَارِغَةَ بِصِفْرٍ.
    heading: الضَّرْبُ فِي ١٠ وَ١٠٠ وَ١٠٠٠
    image: svg mathematics-5/s1-comma-right
  - ask: power-of-ten
    with: { digits: 54, scale: 1000, factor: 100 }
  - explain: فِي عُلْبَةِ الْعَصِيرِ ثَلَاثَةُ أَعْشَارِ اللِّتْرِ. ((+)) فِي أَرْبَعِ عُلَبٍ اثْنَا عَشَرَ عُشْرًا، ((+)) أَيْ لِتْرٌ وَعُشْرَانِ.
    heading: نُكَرِّرُ الْأَعْشَارَ
    image: fraction 3/10 ~ fraction 12/10 ; text 4 × 0.3 = 1.2
  - ask: tenths
  - example: نَضْرِبُ كَأَنَّ الْفَاصِلَةَ غَيْرُ مَوْجُودَةٍ. ((+)) سِتَّةٌ فِي سَبْعَةٍ، اثْنَانِ وَأَرْبَعُونَ. ((+)) وَسِتَّةٌ فِي أَرْبَعَةٍ مَعَ الْمَحْمُولِ، ((+)) ثَمَانِيَةٌ وَعِشْرُونَ. فِي الْكَسْرِ مَنْزِلَتَانِ عَشْرِيَّتَانِ، ((+)) فَنَفْصِلُ مَنْزِلَتَيْنِ مِنْ يَمِينِ النَّاتِجِ.
    heading: أَيْنَ نَضَعُ الْفَاصِلَةَ؟
    image: column 0.47 × 6 =
    caption: ٤٧ × ٦ = ٢٨٢، إذن ٠,٤٧ × ٦ = ٢,٨٢
  - ask: place-comma
  - ask: column-product
  - ask: labneh-tubs
bank:
  - template: read-decimal
    vars: { digits: 12..98, scale: [100, 1000, 10000], name: "if(scale == 100, 'مئة', if(scale == 1000, 'ألف', 'عشرة آلاف'))", placeCount: "if(scale == 100, 2, if(scale == 1000, 3, 4))" }
    where: digits % 10 != 0
    count: 6
    number: نكتب «$digits من $name» على صورة كسر عشريّ.
    answer: ${digits / scale}
    format: decimal
    errors:
      - ${10 * digits / scale} => نقصت منزلة. يجب أن يقع الرقم ${digits % 10} في منزلة الأجزاء من $name.
      - ${digits / scale / 10} => زادت منزلة. يجب أن يقع الرقم ${digits % 10} في منزلة الأجزاء من $name.
    hint: نضع آخر رقم في منزلة الأجزاء من $name، ونملأ المنازل الفارغة بأصفار.
    solution: للأجزاء من $name نحتاج إلى ${count(placeCount, 'مَنْزِلَةٌ/مَنَازِلُ', gen)} بعد الفاصلة.
    solutionImage: text $digits من $name | = ${digits / scale}
  - template: power-of-ten
    vars: { digits: 3..98, scale: [100, 1000], factor: [10, 100, 1000], value: digits / scale, hundredfold: value * 100, thousandfold: value * 1000, zeroCount: "if(factor == 10, 1, if(factor == 100, 2, 3))" }
    where: digits % 10 != 0
    count: 10
    number: ما ناتج الضرب؟
    caption: $value × $factor
    answer: ${value * factor}
    errors:
      - ${value * factor / 10} => بقي أن نحرّك الفاصلة منزلة أخرى. نعدّ أصفار $factor.
      - ${value * factor * 10} => حرّكنا الفاصلة منزلة زائدة. نعدّ أصفار $factor.
      - ${value / factor} => حرّكنا الفاصلة يسارًا فصغر العدد. هنا نحرّكها يمينًا.
    hint: نحرّك الفاصلة إلى اليمين منزلة لكلّ صفر.
    solution: نحرّك الفاصلة إلى اليمين ${count(zeroCount, 'مَنْزِلَةٌ/مَنَازِلُ', acc)}.
    solutionImage: text $value × 10 = ${value * 10} ${if(factor > 10, '| $value × 100 = $hundredfold', '')} ${if(factor > 100, '| $value × 1000 = $thousandfold', '')}
  - template: tenths
    vars: { whole: 2..7, tenths: 2..9, value: tenths / 10 }
    where: whole * tenths > 10 && whole * tenths < 30 && whole * tenths != 20
    count: 7
    number: ما ناتج الضرب؟
    caption: $whole × $value
    answer: ${whole * value}
    errors:
      - ${whole * tenths} => هذا عدد الأعشار. بقي أن نضع الفاصلة.
      - ${whole * tenths / 100} => كلّ عشرة أعشار واحد صحيح، فالناتج أكبر من ١.
      - ${whole + value} => جمعنا، والمطلوب أن نضرب.
    hint: نحسب عدد الأعشار، ثم نحوّل كلّ عشرة منها إلى واحد صحيح.
    solution: $whole × $tenths = ${whole * tenths} عُشرًا، أي ${whole * value}.
    solutionImage: fraction $tenths/10 ~ fraction ${whole * tenths}/10
    exercise: 2
  - template: place-comma
    vars: { digits: 6..89, scale: [100, 1000], whole: [7, 9, 12, 23, 114, 213], value: digits / scale, product: value * whole, placeCount: "if(scale == 100, 2, 3)" }
    where: (digits * whole) % 10 != 0 && digits * whole > 100 && digits * whole < 10000
    count: 7
    choose: نعلم أنّ $digits × $whole = ${digits * whole}. ما ناتج هذا الضرب؟
    caption: $value × $whole
    correct: $product
    incorrect:
      - ${product * 10} => المنازل العشريّة هنا أقلّ ممّا في $value.
      - ${product / 10} => المنازل العشريّة هنا أكثر ممّا في $value.
      - ${if(scale == 100, product / 100, product * 100)} => نعدّ الأرقام التي بعد الفاصلة في $value، ونفصل مثلها من اليمين.
    hint: نعدّ المنازل العشريّة في الكسر، ونفصل مثلها من يمين الناتج.
    solution: في الكسر ${count(placeCount, 'مَنْزِلَةٌ/مَنَازِلُ')} بعد الفاصلة، وفي الناتج مثل ذلك.
    solutionImage: text $digits × $whole = ${digits * whole} | $value × $whole = $product
    exercise: 2
  - template: column-product
    vars: { scale: [100, 1000], digits: scale/10+2..scale-2, whole: 3..9, value: digits / scale }
    where: (digits * whole) % 10 != 0
    count: 9
    columns: نضرب، ثم نضع الفاصلة.
    problem: $value × $whole
    hint: نبدأ من اليمين كما في الأعداد الصحيحة، ثم نعدّ المنازل العشريّة.
    solution: $digits × $whole = ${digits * whole}، ومع الفاصلة ${value * whole}.
    solutionImage: column $value × $whole =
    exercise: 2
  - template: labneh-tubs
    wordProblem: true
    vars: { mass: [0.25, 0.35, 0.45, 0.65, 0.75, 0.85], whole: 3..9, product: mass * whole }
    count: 7
    number: صنعت أمّي $whole علب من اللبنة، في كلّ علبة $mass كغم. كم كيلوغرامًا صنعت؟
    answer: $product
    errors:
      - ${product * 100} => نسينا الفاصلة. في العلبة أقلّ من كيلوغرام، فالناتج أقلّ من $whole.
      - ${product / 10} => نكتب الناتج كاملًا، ${product * 100}، ثم نفصل منزلتين من يمينه.
      - ${mass + whole} => جمعنا، والكتلة تتكرّر في كلّ علبة، فنضرب.
    hint: نضرب كتلة العلبة في عدد العلب، ثم نضع الفاصلة.
    solution: صنعت $whole × $mass = $product كغم.
    solutionImage: column $mass × $whole =
    exercise: 3
page:
  rule: نضرب دون فاصلة، ثم نفصل من يمين الناتج بعدد منازل الكسر العشريّ. وفي الضرب في ١٠ و١٠٠ و١٠٠٠ نحرّك الفاصلة يمينًا منزلة لكلّ صفر.
  example: { text: "٠,٤٧ × ٦ = ٢,٨٢", image: column 0.47 × 6 = }
  exercises:
    - { text: نقرأ الكسر ثم نحرّك الفاصلة, items: ["٠,٠٥٨ × ١٠٠", "٠,٩ × ١٠٠٠"] }
    - { text: نجد الناتج, items: ["٧ × ٠,٨", "٠,٢١٦ × ٣"] }
    - { text: ما طول ٨ أقلام متلاصقة في صفّ؟, items: ["طول القلم ٠,١٤ م"] }
