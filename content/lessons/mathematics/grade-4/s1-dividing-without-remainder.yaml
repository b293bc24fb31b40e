title: قسمة عدد من منزلتين على عدد من منزلة دون باقٍ
semester: 1
unit: 3
unitTitle: الضرب والقسمة (١)
order: 3
printedPage: 55
syllabus: 3-3
image: 🍽️
skills:
  - code: divide-2-digit-by-1-digit
    title: القسمة الطويلة لعدد من منزلتين دون باقٍ
    prerequisite: 3/divide-by-6-to-9
    tip: اربطوا ٥٦ عودًا حُزَمًا من عشرة، وليوزّعها طفلكم على ٤ صحون. يبدأ بالحزم، ويفكّ الحزمة الباقية، ثم يكتب ما فعله قسمةً طويلة.
steps:
  - explain: نُوَزِّعُ ثَلَاثًا وَسِتِّينَ تَمْرَةً، عَلَى ثَلَاثَةِ صُحُونٍ بِالتَّسَاوِي. ((+)) نَبْدَأُ بِالْعَشَرَاتِ، فَلِكُلِّ صَحْنٍ عَشَرَتَانِ. ((+)) ثُمَّ نُوَزِّعُ الْآحَادَ. عَدَدُ التَّمَرَاتِ هُوَ الْمَقْسُومُ، وَعَدَدُ الصُّحُونِ هُوَ الْمَقْسُومُ عَلَيْهِ. وَنَاتِجُ الْقِسْمَةِ وَاحِدٌ وَعِشْرُونَ.
    heading: نَبْدَأُ بِالْمَنْزِلَةِ الْكُبْرَى
    image: svg mathematics-4/s1-blocks-63-divided-by-3
    caption: المقسوم ٦٣، والمقسوم عليه ٣، والناتج ٢١
  - ask: share-blocks
  - ask: name-terms
  - example: هَذِهِ هِيَ الْقِسْمَةُ الطَّوِيلَةُ. ((+)) ثَمَانِيَةٌ عَلَى اثْنَيْنِ، أَرْبَعَةٌ. نَضْرِبُهَا فِي اثْنَيْنِ، وَنَطْرَحُ، ثُمَّ نُنْزِلُ السِّتَّةَ. ((+)) نُكَرِّرُ الْخُطُوَاتِ، فَلَا يَبْقَى شَيْءٌ.
    heading: نَقْسِمُ، نَضْرِبُ، نَطْرَحُ، نُنْزِلُ
    image: column 86 ÷ 2 =
  - ask: divide-without-regrouping
  - example: ((+)) خَمْسُ عَشَرَاتٍ عَلَى أَرْبَعَةٍ، عَشَرَةٌ وَاحِدَةٌ، وَتَبْقَى عَشَرَةٌ. نُنْزِلُ الِاثْنَيْنِ بِجَانِبِهَا، فَتَصِيرُ اثْنَيْ عَشَرَ. ((+)) نَقْسِمُهَا عَلَى أَرْبَعَةٍ، فَنَجِدُ ثَلَاثَةً.
    heading: إِذَا بَقِيَتْ عَشَرَةٌ
    image: column 52 ÷ 4 =
  - video:
      - explain: لِمَاذَا نُنْزِلُ الْآحَادَ؟ نُوَزِّعُ اثْنَتَيْنِ وَأَرْبَعِينَ حَبَّةً عَلَى ثَلَاثَةِ أَطْفَالٍ.
        image: blocks 42
        caption: ٤٢ ÷ ٣
      - explain: يَأْخُذُ كُلُّ طِفْلٍ عَشَرَةً، وَتَبْقَى عَشَرَةٌ وَحَبَّتَانِ.
        image: blocks 12
        caption: ٤٢ − ٣٠ = ١٢
      - explain: نَفُكُّ الْعَشَرَةَ، وَنَضُمُّهَا إِلَى الْحَبَّتَيْنِ، فَيَأْخُذُ كُلُّ طِفْلٍ أَرْبَعًا.
        image: groups 3 4 🫒
        caption: ١٢ ÷ ٣ = ٤
      - explain: نَصِيبُ الطِّفْلِ أَرْبَعَ عَشْرَةَ حَبَّةً. وَهَذَا مَا نَكْتُبُهُ فِي الْقِسْمَةِ الطَّوِيلَةِ.
        image: column 42 ÷ 3 =
        caption: ٤٢ ÷ ٣ = ١٤
  - ask: divide-with-regrouping
  - explain: لِنَتَحَقَّقَ، نَضْرِبُ النَّاتِجَ فِي الْمَقْسُومِ عَلَيْهِ، ((+)) وَنَزِيدُ الْبَاقِيَ، ((+)) فَنَعُودُ إِلَى الْمَقْسُومِ.
    heading: نَتَحَقَّقُ
    image: text 13 × 4 = 52 | 52 + 0 = 52 | وهو المقسوم
    caption: ٥٢ ÷ ٤ = ١٣ والباقي ٠
  - ask: check-quotient
  - ask: equal-shares
  - ask: missing-dividend
bank:
  - template: share-blocks
    vars: { divisor: 2..4, tens: 1..4, ones: 1..4, quotient: tens * 10 + ones, dividend: divisor * quotient }
    where: divisor * tens < 10 && divisor * ones < 10 && tens != ones && dividend != 63 && dividend != 86 && dividend != 46
    count: 6
    number: نوزّع العدد الممثَّل بالتساوي على ${count(divisor, 'مَجْمُوعَةٌ/مَجْمُوعَاتٌ', gen)}. ما ناتج القسمة؟
    image: blocks $dividend
    answer: $quotient
    errors:
      - ${tens + ones} => كلّ عمود قيمته عشرة، لا واحد.
      - ${tens * 10 + ones * divisor} => وزّعنا العشرات، وبقي أن نوزّع الآحاد.
    hint: نوزّع أعمدة العشرات أوّلًا، ثم مكعّبات الآحاد.
    solution: نصيب كلّ مجموعة ${tens * 10} بعد توزيع العشرات، ثم يزيد $ones، فيصير $quotient.
    solutionImage: blocks $quotient ; text $dividend ÷ $divisor = $quotient
  - template: name-terms
    vars: { divisor: 3..5, quotient: 12..19, dividend: divisor * quotient }
    count: 4
    match: وزّعت المعلّمة ${count(dividend, 'وَرَقَةٌ/أَوْرَاقٌ', acc)} على $divisor فرق، فأخذ كلّ فريق $quotient. نصل كلّ عدد باسمه.
    pairs:
      - $dividend => المقسوم
      - $divisor => المقسوم عليه
      - $quotient => ناتج القسمة
    hint: المقسوم هو ما نوزّعه كلّه، والناتج هو نصيب الفريق الواحد.
    solution: قسمنا $dividend على $divisor، فكان الناتج $quotient.
    solutionImage: table المقسوم | $dividend / المقسوم عليه | $divisor / الناتج | $quotient header column steps
  - template: divide-without-regrouping
    vars: { divisor: 2..4, tens: 1..4, ones: 1..4, quotient: tens * 10 + ones, dividend: divisor * quotient }
    where: divisor * tens < 10 && divisor * ones < 10 && tens != ones && distinct(dividend, 63, 86, 46, 39, 62)
    count: 7
    columns: نقسم قسمةً طويلة.
    problem: $dividend ÷ $divisor
    hint: نقسم العشرات، ونضرب، ونطرح، ثم ننزل الآحاد ونكرّر.
    solution: ${divisor * tens} ÷ $divisor = $tens في العشرات، و${divisor * ones} ÷ $divisor = $ones في الآحاد، فالناتج $quotient.
    solutionImage: column $dividend ÷ $divisor =
  - template: divide-with-regrouping
    vars: { divisor: 2..7, quotient: 12..49, dividend: divisor * quotient, rest: divisor * (quotient % 10) }
    where: dividend < 100 && rest >= 10 && dividend != 52
    count: 12
    columns: نقسم، وننتبه لما يبقى من العشرات.
    problem: $dividend ÷ $divisor
    hint: بعد طرح العشرات، ننزل رقم الآحاد بجانب ما بقي منها.
    solution: بعد قسمة العشرات وإنزال الآحاد نقسم $rest على $divisor، فالناتج $quotient.
    solutionImage: column $dividend ÷ $divisor =
  - template: check-quotient
    vars: { divisor: 3..6, quotient: 13..29, dividend: divisor * quotient }
    where: dividend < 100 && dividend != 52
    count: 5
    fill: نكمل التحقّق من القسمة $dividend ÷ $divisor = $quotient.
    answer: (_${quotient}_ × $divisor) + _٠_ = _${dividend}_
    incorrect:
      - ١ => لم يبقَ شيء من هذه القسمة، فالباقي صفر.
    hint: نضرب الناتج في المقسوم عليه، ثم نزيد الباقي.
    solution: حصلنا على المقسوم $dividend، فالقسمة صحيحة.
    solutionImage: column $quotient × $divisor =
    exercise: 2
  - template: equal-shares
    wordProblem: true
    table: |
      opening; noun; target; question
      وزّع جدّي; قِرْشٌ/قُرُوشٌ; أحفاد; كم قرشًا أخذ كلّ حفيد؟
      وزّعت سلمى; صَدَفَةٌ/أَصْدَافٌ; علب; كم صدفةً في كلّ علبة؟
      وزّع مزارع; لِتْرٌ/لِتْرَاتٌ; جِرار; كم لترًا في كلّ جرّة؟
    vars: { divisor: 3..6, quotient: 12..29, dividend: divisor * quotient }
    where: dividend < 100 && divisor * (quotient % 10) >= 10
    count: 9
    number: $opening ${count(dividend, noun, acc)} على $divisor $target بالتساوي. $question
    answer: $quotient
    errors:
      - ${dividend - divisor} => طرحنا، والتوزيع بالتساوي قسمة.
      - ${floor(quotient / 10) * 10 + floor(dividend % 10 / divisor)} => نسينا ما بقي من العشرات. نضمّه إلى الآحاد قبل قسمتها.
    hint: نقسم قسمةً طويلة على ورقة، ونبدأ بالعشرات.
    solution: $dividend ÷ $divisor = $quotient.
    solutionImage: column $dividend ÷ $divisor =
  - template: missing-dividend
    vars: { divisor: 3..4, quotient: 12..33 }
    where: divisor * quotient < 100 && quotient % divisor == 0
    count: 4
    number: ما المقسوم في هذه القسمة؟
    caption: ☐ ÷ $divisor = $quotient
    answer: ${divisor * quotient}
    errors:
      - ${quotient / divisor} => المقسوم أكبر من الناتج، فنضرب لنجده.
      - ${quotient + divisor} => عكس القسمة الضرب، لا الجمع.
    hint: نفعل ما نفعله عند التحقّق من القسمة.
    solution: نضرب الناتج في المقسوم عليه، فالمقسوم ${divisor * quotient}.
    solutionImage: column $quotient × $divisor =
    exercise: 2
page:
  rule: أبدأ بالعشرات، فأقسم، وأضرب، وأطرح، ثم أنزل الآحاد وأكرّر. أتحقّق بضرب الناتج في المقسوم عليه.
  example: { text: ٧٢ ÷ ٣ = ٢٤, image: column 72 ÷ 3 = }
  exercises:
    - { text: أقسم قسمةً طويلة, items: [٤٨ ÷ ٤, ٥٨ ÷ ٢, ٨٥ ÷ ٥] }
    - { text: أتحقّق من القسمة, items: [٧٨ ÷ ٦ = ١٣] }
