title: أولويات العمليات
semester: 1
unit: 1
unitTitle: الأسس والجذور
order: 1
printedPage: 4
syllabus: 1-1
image: 🚦
skills:
  - code: order-of-operations
    title: الحساب وفق أولويات العمليات
    prerequisite: 4/multiply-2-digit-by-1-digit
    tip: بعد التسوّق اطلبوا من طفلكم أن يكتب الباقي من النقود بجملة حسابية واحدة فيها ضرب وأقواس، ثم يقارن ناتجها بما أعاده البائع.
steps:
  - explain: اِشْتَرَتْ رَنَا دَفْتَرًا بِدِينَارَيْنِ، وَثَلَاثَ قِصَصٍ، كُلُّ قِصَّةٍ بِخَمْسَةِ دَنَانِيرَ. ((+)) كَمْ دَفَعَتْ؟ ((+)) نَضْرِبُ أَوَّلًا لِنَعْرِفَ ثَمَنَ الْقِصَصِ، ثُمَّ نُضِيفُ ثَمَنَ الدَّفْتَرِ.
    heading: بأيّ عمليّة نبدأ؟
    image: tape 2 | 5 | 5 | 5 shade 1 ; text 2 + 3 × 5 | = 2 + 15 = 17
  - explain: نَبْدَأُ دَائِمًا بِمَا دَاخِلَ الْأَقْوَاسِ، ((+)) ثُمَّ بِالضَّرْبِ وَالْقِسْمَةِ، ((+)) ثُمَّ بِالْجَمْعِ وَالطَّرْحِ.
    heading: أولويّات العمليّات
    image: svg mathematics-6/s1-operation-priority
  - ask: multiply-first
  - example: لِلضَّرْبِ وَالْقِسْمَةِ الْأَوْلَوِيَّةُ نَفْسُهَا، فَنَبْدَأُ مِنَ الْيَمِينِ. ((+)) هُنَا نَقْسِمُ أَوَّلًا، فَيَنْتُجُ سِتَّةٌ، ((+)) ثُمَّ نَضْرِبُ. وَفِي الْجَمْعِ وَالطَّرْحِ نَبْدَأُ مِنَ الْيَمِينِ أَيْضًا.
    heading: إذا تساوت الأولويّة
    image: text 30 ÷ 5 × 2 | = 6 × 2 | = 12
  - ask: equal-priority
    row: 1
  - example: نَبْدَأُ بِالْقَوْسَيْنِ، ((+)) فَنَجِدُ سِتَّةً. ((+)) ثُمَّ نَضْرِبُهَا فِي ثَلَاثَةٍ، ((+)) وَأَخِيرًا نَطْرَحُ، فَيَبْقَى سَبْعَةٌ. بَعْدَ كُلِّ عَمَلِيَّةٍ نُعِيدُ كِتَابَةَ الْجُمْلَةِ كَامِلَةً.
    heading: عمليّة واحدة في كلّ سطر
    image: text 25 − (1 + 5) × 3 | = 25 − 6 × 3 | = 25 − 18 | = 7
  - ask: order-operations
    row: 1
  - ask: find-error
    row: 2
  - ask: insert-brackets
  - ask: trip-expression
  - ask: four-operations
bank:
  - template: multiply-first
    vars: { first: 21..60, factor: 2..6, multiplier: 3..9, product: factor * multiplier }
    where: first > product
    table: |
      sign; result; mistake; action
      +; ${first + product}; ${(first + factor) * multiplier}; جمعنا
      −; ${first - product}; ${(first - factor) * multiplier}; طرحنا
    count: 8
    number: ما ناتج هذه الجملة؟
    caption: $first $sign $factor × $multiplier
    answer: $result
    errors:
      - $mistake => $action أوّلًا، والضرب يسبق الجمع والطرح.
      - $product => هذا ناتج الضرب وحده، وبقيت عمليّة أخرى.
    hint: لا أقواس هنا. أيّ العمليّتين أولويّتها أعلى؟
    solution: نضرب أوّلًا، ثم نكمل الحساب.
    solutionImage: text $first $sign $factor × $multiplier | = $first $sign $product | = $result
  - template: equal-priority
    vars: { third: 2..4, multiple: 2..3, second: third * multiple, quotient: 2..4, first: second * third * quotient }
    table: |
      firstSign; secondSign; partial; result; mistake
      ÷; ×; ${first / second}; ${first / second * third}; $quotient
      −; +; ${first - second}; ${first - second + third}; ${first - second - third}
      ÷; ÷; ${first / second}; $quotient; ${first / multiple}
      −; −; ${first - second}; ${first - second - third}; ${first - second + third}
    where: first <= 96
    count: 8
    number: ما ناتج هذه الجملة؟
    caption: $first $firstSign $second $secondSign $third
    answer: $result
    errors:
      - $mistake => بدأنا بالعمليّة الثانية. عند تساوي الأولويّة نبدأ من اليمين.
      - $partial => أجرينا العمليّة الأولى، وبقيت الثانية.
    hint: للعمليّتين الأولويّة نفسها. من أيّ جهة نبدأ؟
    solution: الأولويّة متساوية، فنبدأ بالعمليّة التي على اليمين.
    solutionImage: text $first $firstSign $second $secondSign $third | = $partial $secondSign $third | = $result
  - template: order-operations
    table: |
      expression; operations; working
      ٧ + ١٨ ÷ (٥ − ٢); الطرح القسمة الجمع; 7 + 18 ÷ 3 | = 7 + 6 | = 13
      ٤٠ − ٣ × (٢ + ٦); الجمع الضرب الطرح; 40 − 3 × 8 | = 40 − 24 | = 16
      ٩ + ٢٤ ÷ ٤ × ٢; القسمة الضرب الجمع; 9 + 6 × 2 | = 9 + 12 | = 21
      ٣٠ − ٨ + ٥ × ٢; الضرب الطرح الجمع; 30 − 8 + 10 | = 22 + 10 | = 32
      ٦ × (٩ − ٥) ÷ ٨; الطرح الضرب القسمة; 6 × 4 ÷ 8 | = 24 ÷ 8 | = 3
    order: نرتّب العمليّات بحسب الأولويّات في هذه الجملة.
    caption: $expression
    items: ${split(operations)}
    hint: نبحث عن الأقواس أوّلًا، وعند تساوي الأولويّة نبدأ من اليمين.
    solution: الترتيب هو ${join(split(operations), '، ثم ')}.
    solutionImage: text $expression | = $working
  - template: find-error
    vars: { first: 31..48, factor: 2..5, multiplier: 3..5, last: 2..5, product: factor * multiplier }
    table: |
      working; line; reason
      ${first - factor} × $multiplier + $last | = ${(first - factor) * multiplier} + $last | = ${(first - factor) * multiplier + last}; 2; أُجري الطرح قبل الضرب
      $first − $product + $last | = $first − ${product + last} | = ${first - product - last}; 3; أُجري الجمع قبل الطرح الذي على يمينه
    count: 6
    tap: في أيّ سطر بدأ الخطأ؟
    image: text $first − $factor × $multiplier + $last | = $working
    regions: $line
    among: 2, 3, 4
    feedback: هذا السطر ينتج صحيحًا من السطر الذي فوقه. نفحص سطرًا آخر.
    hint: نقارن كلّ سطر بالذي فوقه. أيّ عمليّة أُجريت؟ وهل جاء دورها؟
    solution: $reason. وهذا هو الحلّ الصحيح.
    solutionImage: text $first − $factor × $multiplier + $last | = $first − $product + $last | = ${first - product} + $last | = ${first - product + last}
    exercise: 2
  - template: insert-brackets
    vars: { first: 2..9, second: 2..6, third: 5..9, last: 2..3, unbracketedValue: first + second * third - last, sumFirst: (first + second) * third - last, differenceFirst: first + second * (third - last) }
    table: |
      expression; target; working; alternative; alternativeValue
      ($first + $second) × $third − $last; $sumFirst; ${first + second} × $third − $last; $first + $second × ($third − $last); $differenceFirst
      $first + $second × ($third − $last); $differenceFirst; $first + $second × ${third - last}; ($first + $second) × $third − $last; $sumFirst
    count: 6
    choose: أين نضع القوسين ليكون الناتج $target؟
    correct: $expression
    incorrect:
      - $alternative => نبدأ بما داخل هذين القوسين، فيكون الناتج $alternativeValue.
      - $first + ($second × $third) − $last => الضرب يُجرى أوّلًا ولو بلا قوسين، فيبقى الناتج $unbracketedValue.
    hint: نحسب كلّ جملة، ونبدأ بما داخل قوسيها.
    solution: القوسان يجعلان العمليّة التي داخلهما هي الأولى.
    solutionImage: text $expression | = $working | = $target
    exercise: 2
  - template: trip-expression
    wordProblem: true
    vars: { pupilCount: 6..10, fare: 5..6, extraCost: 3..4 }
    where: distinct(pupilCount * fare + extraCost, pupilCount * (fare + extraCost), (pupilCount + fare) * extraCost) && pupilCount != fare
    table: |
      story; expression; alternative; reason; working
      ودفع كلّ منهم $fare دنانير للحافلة و$extraCost دنانير للغداء; $pupilCount × ($fare + $extraCost); $pupilCount × $fare + $extraCost; هذه تحسب الغداء لطالب واحد; $pupilCount × ${fare + extraCost} | = ${pupilCount * (fare + extraCost)}
      ودفع كلّ منهم $fare دنانير للحافلة، واشتروا معًا خريطة ثمنها $extraCost دنانير; $pupilCount × $fare + $extraCost; $pupilCount × ($fare + $extraCost); هذه تحسب خريطة لكلّ طالب; ${pupilCount * fare} + $extraCost | = ${pupilCount * fare + extraCost}
    count: 6
    choose: زار $pupilCount طلّاب قصر هشام، $story. أيّ جملة تعطي كلّ ما دفعوه؟
    correct: $expression
    incorrect:
      - $alternative => $reason.
      - ($pupilCount + $fare) × $extraCost => هذه تجمع عدد الطلّاب مع عدد الدنانير.
    hint: أيّ مبلغ يتكرّر مع كلّ طالب؟
    solution: نضرب عدد الطلّاب في ما يتكرّر مع كلّ منهم، ولا نضربه في ما يُدفع مرّة واحدة.
    solutionImage: text $expression | = $working
    exercise: 3
  - template: four-operations
    vars: { factor: 2..4, left: 2..5, right: 2..6, last: 2..9, product: factor * (left + right), first: product+last+1..60 }
    count: 6
    number: ما ناتج هذه الجملة؟
    caption: $first − $factor × ($left + $right) + $last
    answer: ${first - product + last}
    errors:
      - ${first - product - last} => جمعنا قبل أن نطرح، والطرح هنا على اليمين.
      - ${(first - factor) * (left + right) + last} => طرحنا قبل أن نضرب.
      - ${first - factor * left + right + last} => أهملنا القوسين، فضربنا في العدد الأوّل وحده.
    hint: نبدأ بالقوسين، ونعيد كتابة الجملة بعد كلّ عمليّة.
    solution: القوسان، ثم الضرب، ثم الطرح والجمع من اليمين.
    solutionImage: text $first − $factor × ${left + right} + $last | = $first − $product + $last | = ${first - product} + $last | = ${first - product + last}
page:
  rule: نبدأ بما داخل الأقواس، ثم الضرب والقسمة من اليمين، ثم الجمع والطرح من اليمين.
  example: { text: ٥ + ٢ × (٧ − ٣) = ٥ + ٨ = ١٣, image: svg mathematics-6/s1-operation-priority }
  exercises:
    - { text: نجد الناتج, items: [١٥ − ١٠ ÷ ٥, ٣٦ ÷ ٦ × ٣] }
    - { text: نصحّح الجملة بوضع قوسين, items: [٤ + ٢ × ٥ = ٣٠, ٣ × ١٢ − ٢ = ٣٠] }
    - { text: نكتب جملة واحدة للثمن كلّه, items: [٥ دفاتر، كلّ دفتر بدينارين، وحقيبة بتسعة دنانير] }
