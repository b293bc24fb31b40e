title: الجمع ضمن الملايين مع حمل
semester: 1
unit: 2
unitTitle: جمع الأعداد وطرحها ضمن الملايين
order: 2
printedPage: 30
syllabus: 2-2
image: 💧
skills:
  - code: add-millions-with-carrying
    title: الجمع ضمن الملايين مع حمل
    prerequisite: 4/add-millions-without-carrying
    tip: اطلبوا من طفلكم أن يكتب الحمل بلون مختلف فوق المنزلة التالية. احسبوا أنتم مسألة وانسوا فيها الحمل عمدًا، وليكتشف الخطأ.
steps:
  - explain: الْمَنْزِلَةُ تَتَّسِعُ لِرَقْمٍ وَاحِدٍ. مَجْمُوعُ سَبْعِمِئَةِ أَلْفٍ ((+)) وَخَمْسِمِئَةِ أَلْفٍ، يَزِيدُ عَلَى الْمِلْيُونِ. ((+)) فَنَكْتُبُ اثْنَيْنِ فِي مِئَاتِ الْأُلُوفِ، وَنَحْمِلُ وَاحِدًا إِلَى الْمَلَايِينِ.
    heading: لِمَاذَا نَحْمِلُ؟
    image: places 700000 500000 ~ places 1200000
    caption: المجموع مليون و٢٠٠ ألف
  - ask: regroup-to-million
  - example: نَجْمَعُ لِتْرَاتِ الْمَاءِ فِي خَزَّانَيْنِ. ((+)) ثَمَانِيَةٌ وَخَمْسَةٌ، ثَلَاثَةَ عَشَرَ. نَكْتُبُ ثَلَاثَةً، وَنَحْمِلُ وَاحِدًا، ((+)) وَنَجْمَعُهُ مَعَ الْعَشَرَاتِ. ((+)) نُكْمِلُ الْمِئَاتِ، ((+)) وَآحَادَ الْأُلُوفِ. ((+)) هُنَا أَرْبَعَةَ عَشَرَ، فَنَحْمِلُ ثَانِيَةً، ((+)) وَنُكْمِلُ ((+)) حَتَّى الْمَلَايِينِ.
    heading: لَا نَنْسَى الْحَمْلَ
    image: column 2361428 + 1482135 =
  - ask: add-with-carries
    with: { carryCount: 2 }
  - ask: forgotten-carry
  - ask: water-pumping
  - example: نَبْحَثُ عَنِ الرَّقْمِ النَّاقِصِ. الْعَمُودُ الَّذِي قَبْلَهُ أَعْطَانَا حَمْلًا. ((+)) وَاحِدٌ وَأَرْبَعَةٌ، خَمْسَةٌ. ((+)) وَلِنَصِلَ إِلَى سَبْعَةٍ، نَحْتَاجُ إِلَى اثْنَيْنِ.
    heading: رَقْمٌ نَاقِصٌ بَعْدَ حَمْلٍ
    image: table _ | 9 | 4 | 1 | 0 | 2 | 5 | 3 / + | 6 | ? | 3 | 7 | 4 | 1 | 2 / = | 5 | 7 | 4 | 7 | 6 | 6 | 5 header none highlight 1-3 3-3 ; text 1 + 4 = 5 | 7 − 5 = 2
  - ask: missing-digit-after-carry
  - ask: rising-pattern
  - ask: three-addends
bank:
  - template: regroup-to-million
    vars: { first: 4..9, second: 4..9, total: (first + second) * 100000 }
    where: first + second > 10 && first + second != 12
    count: 5
    number: نجمع، ونكتب الناتج بالأرقام.
    caption: ${first * 100} ألف + ${second * 100} ألف
    answer: $total
    errors:
      - ${total - 1000000} => نسينا الواحد المحمول إلى منزلة الملايين.
      - ${total / 1000} => هذا عدد الآلاف، فنكتب على يمينه ثلاثة أصفار.
      - ${total / 10} => ينقص صفر. المجموع أكبر من مليون، فله سبع منازل.
    hint: نجمع مئات الألوف. كلّ عشر منها تكوّن مليونًا.
    solution: $first + $second = ${first + second}، فنكتب ${first + second - 10} في مئات الألوف، ونحمل ١ إلى الملايين.
    solutionImage: column ${first * 100000} + ${second * 100000} =
  - template: add-with-carries
    vars: { carryCount: 2..4, first: 1200000..5899999, second: 600000..3999999 }
    where: carries(first, second) == carryCount
    count: 13
    columns: نجد ناتج الجمع.
    problem: $first + $second
    hint: إذا بلغ مجموع العمود ١٠ أو أكثر، نكتب آحاده ونحمل ١ إلى العمود التالي.
    solution: نجمع كلّ حمل مع أرقام عموده، فالناتج ${first + second}.
    solutionImage: column $first + $second =
  - template: forgotten-carry
    vars:
      first: 1200000..5899999
      second: 1100000..3999999
      written: sumWithoutCarry(first, second)
      unit: first + second - written
    where: carries(first, second) == 1 && unit >= 100 && unit <= 100000
    count: 5
    tap: نسي سامر الحمل مرّة واحدة. أيّ رقم في ناتجه خطأ؟
    image: column $first + $second = $written
    letters: ${floor(written / unit / 10)}_${digit(written, unit)}_${padded(written % unit, length(split(unit, '')) - 1)}
    feedback: هذا الرقم صحيح. الخطأ في العمود الذي كان يجب أن يصله الحمل.
    hint: نبحث عن عمود مجموعه ١٠ أو أكثر، ثم نفحص العمود الذي على يساره.
    solution: ${digit(first, unit / 10)} + ${digit(second, unit / 10)} = ${digit(first, unit / 10) + digit(second, unit / 10)}، فنحمل ١، ويصير رقم العمود التالي ${digit(written, unit) + 1}.
    solutionImage: column $first + $second = highlight $unit
  - template: water-pumping
    wordProblem: true
    vars: { first: 1250000..3890000 by 1000, second: 460000..980000 by 1000 }
    where: carries(first, second) == 2
    count: 8
    number: ضخّت بئر القرية ${count(first, 'لِتْرٌ/لِتْرَاتٌ', acc)} في أيّار، وزاد ما ضخّته في حزيران على ذلك ${count(second, 'لِتْرٌ/لِتْرَاتٌ', acc)}. كم لترًا ضخّت في حزيران؟
    answer: ${first + second}
    errors:
      - ${sumWithoutCarry(first, second)} => نسينا الحمل. نكتبه فوق العمود التالي ونجمعه معه.
      - ${first - second} => ضخّت البئر في حزيران أكثر، فنجمع الزيادة.
    hint: نضيف الزيادة إلى ما ضخّته في أيّار، والآحاد تحت الآحاد.
    solution: ضخّت البئر في حزيران ${count(first + second, 'لِتْرٌ/لِتْرَاتٌ', acc)}.
    solutionImage: column $first + $second =
  - template: missing-digit-after-carry
    vars:
      first: 1200000..5899999
      second: 1100000..3999999
      unit: first + second - sumWithoutCarry(first, second)
      exponent: length(split(unit, '')) - 1
    where: carries(first, second) == 1 && unit <= 100000 && digit(first, unit) > 0 && digit(second, unit) > 0
    count: 6
    number: ما الرقم الناقص في عمليّة الجمع؟
    image: table _ | ${join(reverse(split(first, '')), ' | ')} / + | ${join(reverse(split(padded(second % unit, exponent), '')), ' | ')} | ? | ${join(reverse(split(floor(second / unit / 10), '')), ' | ')} / = | ${join(reverse(split(first + second, '')), ' | ')} header none
    answer: ${digit(second, unit)}
    errors:
      - ${digit(second, unit) + 1} => نسينا الواحد المحمول من العمود الذي على اليمين.
      - ${digit(first + second, unit)} => هذا رقم الناتج، والمطلوب ما نزيده لنصل إليه.
    hint: نجمع العمود الذي على يمين الرقم الناقص. هل يعطينا حملًا؟
    solution: مع الحمل، ١ + ${digit(first, unit)} + ${digit(second, unit)} = ${digit(first + second, unit)}، فالرقم الناقص ${digit(second, unit)}.
    solutionImage: column $first + $second = highlight $unit
    exercise: 2
  - template: rising-pattern
    vars:
      increment: [200000, 300000, 20000, 30000]
      start: 1100000..7990000 by 5000
      last: start + 2 * increment
    where: carries(start, 2 * increment) == 0 && carries(last, increment) == 1
    count: 6
    number: يزيد النمط بالمقدار نفسه كلّ مرّة. ما العدد التالي؟
    image: text $start | ${start + increment} | $last
    answer: ${last + increment}
    errors:
      - ${sumWithoutCarry(last, increment)} => صار العدد أصغر، لأنّنا نسينا الحمل.
      - $increment => هذا مقدار الزيادة، فنجمعه مع العدد الأخير.
    hint: أيّ رقم تغيّر من العدد الأوّل إلى الثاني؟ وكم زادت قيمته؟
    solution: الزيادة $increment في كلّ مرّة، فالعدد التالي ${last + increment}.
    solutionImage: column $last + $increment =
    exercise: 3
  - template: three-addends
    vars: { first: 1200000..3899999, second: 1100000..2999999, third: 200000..1999999 }
    where: carries(first, second) + carries(first + second, third) == 4
    count: 4
    columns: نجمع الأعداد الثلاثة.
    problem: $first + $second + $third
    hint: نجمع أرقام العمود مع الحمل. إذا بلغ المجموع ٢٠ أو أكثر، نحمل ٢.
    solution: نكتب آحاد مجموع كلّ عمود، ونحمل عشراته، فالناتج ${first + second + third}.
    solutionImage: column $first + $second + $third =
page:
  rule: إذا بلغ مجموع منزلة عشرة أو أكثر، أكتب آحاده، وأحمل عشراته إلى المنزلة التالية.
  example: { text: أجمع وأكتب الحمل, image: column 3574216 + 2618347 = }
  exercises:
    - { text: أرتّب عموديًّا وأجمع, items: [٤٨٢٧٣٥٠ + ١٩٠٥٤٨٢, ٢٦٩٣١٠٨ + ٧٤٥٢٦٤] }
    - { text: أجد العدد الناقص, items: [١٨٠٠٠٠٠ + ☐ = ٢٣٠٠٠٠٠] }
    - { text: أكمل النمط, items: [٣٢٠٠٠٠٠، ٣٦٠٠٠٠٠، ☐] }
