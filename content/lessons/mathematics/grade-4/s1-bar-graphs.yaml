title: تمثيل البيانات بالأعمدة
semester: 1
unit: 6
unitTitle: البيانات
order: 2
printedPage: 115
syllabus: 6-2
image: 📊
skills:
  - code: read-and-draw-scaled-bars
    title: قراءة التمثيل بالأعمدة ورسمه
    prerequisite: 4/read-and-fill-tally-tables
    tip: ليرسم طفلكم على ورق مربّعات أعمدة لأعمار إخوته، وكلّ مربّع سنتان. اسألوه أين ينتهي العمود إذا كان العمر عددًا فرديًّا.
steps:
  - explain: مَثَّلْنَا الْهِوَايَاتِ بِالْأَعْمِدَةِ. لِكُلِّ هِوَايَةٍ عَمُودٌ، وَارْتِفَاعُهُ يَدُلُّ عَلَى عَدَدِ مُحِبِّيهَا. ((+)) لِلرَّسْمِ ثَلَاثَةٌ، ((+)) وَلِلدَّبْكَةِ سِتَّةٌ، ((+)) وَلِلسِّبَاحَةِ خَمْسَةٌ. الْعَمُودُ الْأَطْوَلُ لِلْأَكْثَرِ.
    heading: ارْتِفَاعُ الْعَمُودِ هُوَ الْعَدَدُ
    image: bars الرسم=3 الدبكة=6 السباحة=5 by 1 title عدد الطلبة
  - ask: extreme-bar
  - ask: read-bar
    with: { interval: 3 }
  - example: التَّدْرِيجُ هُنَا يَزِيدُ اثْنَيْنِ كُلَّ مَرَّةٍ. ((+)) عَمُودُ اللَّوْزِ يَصِلُ إِلَى ثَمَانِيَةٍ. ((+)) وَعَمُودُ الزَّيْتُونِ فِي الْمُنْتَصَفِ بَيْنَ عَشَرَةٍ وَاثْنَيْ عَشَرَ، فَعَدَدُهُ أَحَدَ عَشَرَ.
    heading: عَمُودٌ بَيْنَ خَطَّيْنِ
    image: bars اللوز=8 الزيتون=11 التين=4 by 2 title عدد الأشجار
  - ask: between-lines
  - ask: complete-table
  - example: لِنَرْسُمَ الْأَعْمِدَةَ مِنْ جَدْوَلٍ، ((+)) نَكْتُبُ الْأَسْمَاءَ، وَتَدْرِيجًا يَبْدَأُ مِنَ الصِّفْرِ. ((+)) نَرْفَعُ الْعَمُودَ الْأَوَّلَ إِلَى ثَلَاثَةٍ، ((+)) وَالثَّانِيَ إِلَى اثْنَيْ عَشَرَ، ((+)) وَالثَّالِثَ إِلَى تِسْعَةٍ.
    heading: مِنَ الْجَدْوَلِ إِلَى الْأَعْمِدَةِ
    image: table الحيوان | العدد / أرانب | 3 / دجاج | 12 / حمام | 9 ~ bars أرانب=3 دجاج=12 حمام=9 by 3 values
  - simulation: مَثِّلْ أَعْدَادَ الطُّيُورِ بِالْأَعْمِدَةِ.
    type: barChart
    config:
      maxValue: 14
      tickInterval: 2
      categories: [{ label: بُلْبُلٌ, value: 10 }, { label: هُدْهُدٌ, value: 4 }, { label: دُورِيٌّ, value: 12 }]
  - ask: wrong-bar
  - ask: bar-difference
  - ask: canteen-total
  - homeTask: عُدَّ الْمَلَاعِقَ وَالْأَكْوَابَ وَالصُّحُونَ فِي مَطْبَخِكُمْ. نَظِّمْهَا فِي جَدْوَلِ إِشَارَاتٍ، ثُمَّ مَثِّلْهَا بِالْأَعْمِدَةِ.
    image: bars ملاعق=12 أكواب=6 صحون=8 by 2
bank:
  - template: extreme-bar
    table: |
      comparison; length; isMost
      أقلّ; الأقصر; 0
      أكبر; الأطول; 1
    vars:
      first: 1..8
      second: 1..8
      third: 1..8
      fourth: 1..8
      target: if(isMost == 1, max(first, second, third, fourth), min(first, second, third, fourth))
      index: if(first == target, 1, if(second == target, 2, if(third == target, 3, 4)))
    where: distinct(first, second, third, fourth)
    count: 6
    tap: أيّ فصل وُلد فيه $comparison عدد من طلبة الصفّ؟
    image: bars الخريف=$first الشتاء=$second الربيع=$third الصيف=$fourth by 1
    regions: $index
    feedback: نقارن ارتفاعات الأعمدة كلّها، ونختار $length.
    hint: كلّما طال العمود، كان العدد أكبر.
    solution: العمود $length يصل إلى $target.
    solutionImage: bars الخريف=$first الشتاء=$second الربيع=$third الصيف=$fourth by 1 values highlight $index
  - template: read-bar
    vars: { interval: 2..3, first: 1..5, second: 1..5, third: 1..5, index: 1..3, cells: "[first, second, third][index]" }
    where: distinct(first, second, third) && cells > 1 && max(first, second, third) >= 4
    count: 8
    number: يبيّن الرسم أهداف ثلاثة لاعبين. كم هدفًا سجّل ${['وسيم', 'كرم', 'نديم'][index]}؟
    image: bars وسيم=${first * interval} كرم=${second * interval} نديم=${third * interval} by $interval
    answer: ${cells * interval}
    errors:
      - $cells => عددنا المسافات، وكلّ مسافة تمثّل ${count(interval, 'هَدَفٌ/أَهْدَافٌ', acc)}. نقرأ العدد على التدريج.
    hint: نسير من أعلى العمود أفقيًّا حتّى التدريج.
    solution: أعلى العمود يقابل العدد ${cells * interval}.
    solutionImage: bars وسيم=${first * interval} كرم=${second * interval} نديم=${third * interval} by $interval values highlight $index
  - template: between-lines
    vars: { value: 3..13 by 2, first: 8..14 by 2, third: 4..8 by 2 }
    where: value != 11 && first != third
    count: 6
    number: يبيّن الرسم عدد الأيّام الماطرة. كم يومًا ماطرًا كان في شباط؟
    image: bars "كانون الثاني"=$first شباط=$value آذار=$third by 2
    answer: $value
    errors:
      - ${value - 1} => العمود يتجاوز هذا الخطّ.
      - ${value + 1} => العمود لم يصل إلى هذا الخطّ.
    hint: ينتهي العمود بين خطّين. ما العدد الذي بين عدديهما؟
    solution: العمود في المنتصف بين ${value - 1} و${value + 1}، فالعدد $value.
    solutionImage: bars "كانون الثاني"=$first شباط=$value آذار=$third by 2 values highlight 2
  - template: complete-table
    vars: { first: 2..12, second: 2..12, third: 2..12 }
    where: distinct(first, second, third) && (first + second + third) % 2 == 1 && max(first, second, third) >= 9
    count: 5
    fill: نكمل عدد الأكواب المَبيعة.
    image: bars خرّوب=$first ليمون=$second لوز=$third by 2
    answer: خرّوب _${first}_، لوز _${third}_
    incorrect:
      - $second => هذا ارتفاع عمود الليمون.
    hint: نقرأ الاسم تحت العمود، ثم العدد المقابل لأعلاه.
    solution: نكتب بجانب كلّ اسم ارتفاع عموده.
    solutionImage: table الشراب | عدد الأكواب / خرّوب | $first / ليمون | $second / لوز | $third steps
  - template: wrong-bar
    vars:
      first: 4..12 by 2
      second: 4..12 by 2
      third: 4..12 by 2
      index: 1..3
      shift: [-2, 2]
      expected: "[first, second, third][index]"
    where: distinct(first, second, third)
    count: 5
    tap: في الحديقة من الورد $first، ومن الفلّ $second، ومن النعناع $third. أيّ عمود رُسم خطأ؟
    image: bars الورد=${first + if(index == 1, shift, 0)} الفلّ=${second + if(index == 2, shift, 0)} النعناع=${third + if(index == 3, shift, 0)} by 2 title عدد الشتلات
    regions: $index
    feedback: ارتفاع هذا العمود يطابق عدده.
    hint: نقرأ ارتفاع كلّ عمود، ونقارنه بعدده في السؤال.
    solution: رُسم العمود حتّى ${expected + shift}، والصحيح $expected.
    solutionImage: bars الورد=$first الفلّ=$second النعناع=$third by 2 values highlight $index
    exercise: 2
  - template: bar-difference
    vars: { first: 9..15 by 3, second: 3..15 by 3, third: 3..first-6 by 3 }
    where: distinct(first, second, third) && first != 2 * third
    count: 6
    number: كم يزيد من اختاروا رحلة أريحا على من اختاروا رحلة جنين؟
    image: bars أريحا=$first نابلس=$second جنين=$third by 3
    answer: ${first - third}
    errors:
      - ${(first - third) / 3} => هذا عدد المسافات بين العمودين، وكلّ مسافة تمثّل ٣ طلبة.
      - ${first + third} => جمعنا، و«كم يزيد» تعني الفرق.
      - $first => هذا عدد الذين اختاروا أريحا، وبقي أن نطرح.
    hint: نقرأ العمودين على التدريج، ثم نطرح.
    solution: $first − $third = ${first - third}.
    solutionImage: bars أريحا=$first نابلس=$second جنين=$third by 3 values focus 1 3
  - template: canteen-total
    wordProblem: true
    vars: { first: 6..14 by 2, second: 3..13 by 2, third: 2..12 by 2, total: first + second + third }
    where: first != third
    count: 8
    number: يبيّن الرسم شطائر باعها المقصف. كم شطيرةً باع من الأنواع كلّها؟
    image: bars فلافل=$first زعتر=$second لبنة=$third by 2
    answer: $total
    errors:
      - ${max(first, second, third)} => هذا أطول عمود وحده. نجمع الأعمدة الثلاثة.
      - ${total - 1} => عمود الزعتر ينتهي بين خطّين، فعدده $second.
      - ${total + 1} => عمود الزعتر ينتهي بين خطّين، فعدده $second.
    hint: نكتب عدد كلّ عمود، ثم نجمع الأعداد.
    solution: $first + $second + $third = $total.
    solutionImage: bars فلافل=$first زعتر=$second لبنة=$third by 2 values
page:
  rule: ارتفاع العمود يدلّ على العدد. أنظر كم يزيد التدريج كلّ مرّة، ثم أقرأ العدد المقابل لأعلى العمود.
  example: { text: عدد الأقلام الزرقاء ٧, image: bars حمراء=4 زرقاء=7 خضراء=10 by 2 }
  exercises:
    - { text: أجيب من رسم المثال, items: [أيّ الأقلام أكثر؟, ما مجموع الأقلام؟] }
    - { text: أمثّل بالأعمدة، بتدريج يزيد ٣, items: [تفّاح ١٢، موز ٣، خوخ ٩] }
