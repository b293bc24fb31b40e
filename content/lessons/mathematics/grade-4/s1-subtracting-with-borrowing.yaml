title: الطرح ضمن الملايين مع استلاف
semester: 1
unit: 2
unitTitle: جمع الأعداد وطرحها ضمن الملايين
order: 4
printedPage: 34
syllabus: 2-4
image: 🏥
skills:
  - code: subtract-millions-with-borrowing
    title: الطرح ضمن الملايين مع استلاف
    prerequisite: 4/subtract-millions-without-borrowing
    tip: قبل كلّ عمود اسألوا طفلكم «هل يكفي الرقم العلويّ؟». ليشطب الرقم الذي استلف منه ويكتب الجديد فوقه، ثم يتحقّق بالجمع.
steps:
  - explain: إِذَا كَانَ الرَّقْمُ الْعُلْوِيُّ لَا يَكْفِي لِلطَّرْحِ، ((+)) نَسْتَلِفُ وَاحِدًا مِنَ الْمَنْزِلَةِ الَّتِي عَلَى يَسَارِهِ. ((+)) الْمِلْيُونُ الَّذِي نَسْتَلِفُهُ، يَزِيدُ رَقْمَ مِئَاتِ الْأُلُوفِ عَشَرَةً.
    heading: مَاذَا نَسْتَلِفُ؟
    image: table _ | مئات الألوف | آحاد الملايين / قبل | 2 | 5 / بعد | 12 | 4 steps
    caption: قيمة العدد لا تتغيّر
  - ask: regroup-million
  - example: ((+)) رَقْمُ الْآحَادِ لَا يَكْفِي. نَسْتَلِفُ، فَيَصِيرُ اثْنَيْ عَشَرَ، وَنَطْرَحُ سَبْعَةً. ((+)) فِي الْعَشَرَاتِ بَقِيَ خَمْسَةٌ. ((+)) نُكْمِلُ الْمِئَاتِ، ((+)) وَآحَادَ الْأُلُوفِ، ((+)) وَعَشَرَاتِهَا، ((+)) ثُمَّ نَسْتَلِفُ ((+)) مِنَ الْمَلَايِينِ.
    heading: نَسْتَلِفُ، ثُمَّ نَطْرَحُ
    image: column 5284962 - 1731427 =
  - ask: subtract-with-borrows
    with: { borrowCount: 2 }
  - explain: لِنَتَحَقَّقَ، نَجْمَعُ نَاتِجَ الطَّرْحِ وَالْمَطْرُوحَ. إِذَا حَصَلْنَا عَلَى الْمَطْرُوحِ مِنْهُ، فَحَلُّنَا صَحِيحٌ.
    heading: نَتَحَقَّقُ بِالْجَمْعِ
    image: column 3553535 + 1731427 =
    caption: ناتج الطرح + المطروح = المطروح منه
  - ask: check-by-adding
  - example: لِنَجِدَ الرَّقْمَ النَّاقِصَ، نَنْظُرُ إِلَى عَمُودِهِ. النَّاتِجُ أَكْبَرُ مِنَ الْعُلْوِيِّ، ((+)) فَقَدِ اسْتَلَفْنَا. ((+)) ثَلَاثَةَ عَشَرَ نَاقِصَ خَمْسَةٍ، ثَمَانِيَةٌ.
    heading: رَقْمٌ نَاقِصٌ بَعْدَ اسْتِلَافٍ
    image: table _ | 7 | 3 | 6 | 9 | 4 | 8 | 5 / − | 1 | ? | 2 | 5 | 3 | 6 | 2 / = | 6 | 5 | 3 | 4 | 1 | 2 | 3 header none highlight 1-3 3-3 ; text 3 + 10 = 13 | 13 − 5 = 8
  - ask: missing-digit-with-borrow
  - example: ((+)) نَطْرَحُ ((+)) الْأَصْفَارَ ((+)) الْأَرْبَعَةَ ((+)) الْأُولَى. ثُمَّ نُرِيدُ الِاسْتِلَافَ، وَجَارُنَا صِفْرٌ! ((+)) نَذْهَبُ إِلَى الْمَلَايِينِ، فَتَصِيرُ ثَلَاثَةً. يَأْخُذُ الصِّفْرُ عَشَرَةً، وَيُعْطِي جَارَهُ وَاحِدًا، فَيَبْقَى لَهُ تِسْعَةٌ. ((+)) ثُمَّ نُكْمِلُ ((+)) الطَّرْحَ.
    heading: الِاسْتِلَافُ مَعَ الْأَصْفَارِ
    image: column 4020000 - 1350000 =
  - ask: borrow-across-zero
  - ask: hospital-fund
  - ask: falling-pattern
bank:
  - template: regroup-million
    vars: { millions: 3..9, figure: 1..6 }
    where: millions != 5 && distinct(millions, millions - 1, figure + 1)
    count: 4
    fill: في العدد ${millions * 1000000 + figure * 100000} استلفنا مليونًا لمنزلة مئات الألوف. ماذا صار في المنزلتين؟
    answer: في الملايين _${millions - 1}_، وفي مئات الألوف _${figure + 10}_
    incorrect:
      - $millions => أخذنا من الملايين واحدًا، فتنقص.
      - ${figure + 1} => المليون عشر من مئات الألوف، فنزيد ١٠ لا ١.
    hint: المنزلة التي تعطي تنقص واحدًا، والتي تأخذ تزيد عشرة.
    solution: $millions − ١ = ${millions - 1} في الملايين، و$figure + ١٠ = ${figure + 10} في مئات الألوف.
    solutionImage: table _ | مئات الألوف | آحاد الملايين / قبل | $figure | $millions / بعد | ${figure + 10} | ${millions - 1} steps
  - template: subtract-with-borrows
    vars: { borrowCount: 1..3, first: 4111111..9899999, second: 500000..2999999 }
    where: borrows(first, second) == borrowCount && min(split(first, '')) > 0
    count: 12
    columns: نجد ناتج الطرح.
    problem: $first - $second
    hint: في كلّ عمود نسأل هل يكفي الرقم العلويّ. إن لم يكفِ، نستلف من يساره.
    solution: كلّ رقم نستلف منه ينقص واحدًا، والناتج ${first - second}.
    solutionImage: column $first - $second =
  - template: check-by-adding
    vars: { first: 5100000..9400000 by 10000, second: 1500000..3900000 by 10000, difference: first - second }
    where: borrows(first, second) == 1
    count: 5
    choose: أيّ عمليّة نتحقّق بها من هذا الطرح؟
    image: column $first - $second =
    correct: $difference + $second
    incorrect:
      - $first + $second => هذه لا تستعمل الناتج الذي نريد أن نتحقّق منه.
      - $difference + $first => المطروح منه هو ما نريد الوصول إليه، فلا نجمعه.
    hint: نبحث عن جمع يعيدنا إلى المطروح منه.
    solution: نجمع الناتج والمطروح، فنحصل على المطروح منه $first.
    solutionImage: column $difference + $second =
    exercise: 2
  - template: missing-digit-with-borrow
    vars:
      first: 4111111..9899999
      second: 1100000..2999999
      exponent: 1..5
      unit: 10 ^ exponent
      top: digit(first, unit)
      hidden: digit(second, unit)
      bottom: digit(first - second, unit)
    where: borrows(first, second) == 1 && top < hidden
    count: 5
    number: ما الرقم الناقص في عمليّة الطرح؟
    image: table _ | ${join(reverse(split(first, '')), ' | ')} / − | ${join(reverse(split(padded(second % unit, exponent), '')), ' | ')} | ? | ${join(reverse(split(floor(second / unit / 10), '')), ' | ')} / = | ${join(reverse(split(first - second, '')), ' | ')} header none
    answer: $hidden
    errors:
      - ${bottom - top} => الناتج $bottom أكبر من الرقم العلويّ، فقد استلفنا وصار العلويّ ${top + 10}.
    hint: رقم الناتج في هذا العمود أكبر من الرقم العلويّ. كم صار العلويّ بعد الاستلاف؟
    solution: بعد الاستلاف، ${top + 10} − $hidden = $bottom، فالرقم الناقص $hidden.
    solutionImage: column $first - $second = highlight $unit
  - template: borrow-across-zero
    vars: { millions: 4..9, thousands: 11..58, second: 1160000..2990000 by 1000, first: millions * 1000000 + thousands * 1000 }
    where: digit(second, 10000) > digit(first, 10000) && digit(second, 1000) <= digit(first, 1000)
    count: 6
    columns: نطرح، وننتبه للصفر عند الاستلاف.
    problem: $first - $second
    hint: لا نستطيع الاستلاف من الصفر، فنستلف له من الملايين أوّلًا.
    solution: تصير الملايين ${millions - 1}، ومئات الألوف ٩، وعشرات الألوف ${digit(first, 10000) + 10}.
    solutionImage: column $first - $second =
  - template: hospital-fund
    wordProblem: true
    table: |
      project
      مستشفى للأطفال
      محطّة لتحلية الماء
      محطّة للطاقة الشمسيّة
    vars: { cost: 3120000..6480000 by 1000, collected: 1250000..2890000 by 1000 }
    where: borrows(cost, collected) == 2
    count: 9
    number: يكلّف بناء $project ${count(cost, 'دِينَارٌ/دَنَانِيرُ', acc)}، جُمع منها ${count(collected, 'دِينَارٌ/دَنَانِيرُ')}. كم دينارًا ينقص لإتمام البناء؟
    answer: ${cost - collected}
    errors:
      - ${differenceWithoutBorrow(cost, collected)} => طرحنا الرقم الأصغر من الأكبر في كلّ عمود. إذا كان العلويّ أصغر، نستلف.
      - ${cost + collected} => جمعنا، والمبلغ الناقص أقلّ من الكلفة كلّها.
    hint: نطرح ما جُمع من الكلفة على ورقة، ثم نتحقّق بالجمع.
    solution: ينقص ${count(cost - collected, 'دِينَارٌ/دَنَانِيرُ')}.
    solutionImage: column $cost - $collected =
  - template: falling-pattern
    vars:
      decrement: [200000, 300000, 20000, 30000]
      start: 2500000..9990000 by 5000
      last: start - 2 * decrement
    where: borrows(start, 2 * decrement) == 0 && borrows(last, decrement) == 1
    count: 5
    number: ينقص النمط بالمقدار نفسه كلّ مرّة. ما العدد التالي؟
    image: text $start | ${start - decrement} | $last
    answer: ${last - decrement}
    errors:
      - ${last - decrement + if(decrement > 99999, 1000000, 100000)} => استلفنا، ونسينا أن نُنقص واحدًا من المنزلة التي أعطتنا.
      - $decrement => هذا مقدار النقص، فنطرحه من العدد الأخير.
    hint: نجد الفرق بين أوّل عددين، ثم نطرحه من العدد الأخير.
    solution: ينقص العدد $decrement في كلّ مرّة، فالعدد التالي ${last - decrement}.
    solutionImage: column $last - $decrement =
    exercise: 3
page:
  rule: إذا كان الرقم العلويّ أصغر، أستلف واحدًا من يساره، فيزيد عشرة. أتحقّق بجمع الناتج والمطروح.
  example: { text: أستلف ثم أطرح, image: column 7346518 - 2581203 = }
  exercises:
    - { text: أرتّب عموديًّا وأطرح, items: [٦٤٢٨٧٥١ − ٣١٩٥٢٣٦, ٣٠٤٠٠٠٠ − ٨٧٠٠٠٠] }
    - { text: أتحقّق بالجمع, items: [٨١٠٠٠٠٠ − ٦٠٠٠٠٠ = ٧٥٠٠٠٠٠] }
    - { text: أكمل النمط, items: [٤٧٠٠٠٠٠، ٤٣٠٠٠٠٠، ☐] }
