title: زوايا المثلث
semester: 1
unit: 5
unitTitle: الهندسة والقياس (١)
order: 3
printedPage: 104
syllabus: 5-3
image: ⛺
skills:
  - code: triangle-angle-sum
    title: مجموع زوايا المثلّث وإيجاد زاوية مجهولة
    prerequisite: 4/measure-and-classify-angles
    tip: ارسموا مثلّثًا كبيرًا وقيسوا زاويتين منه. ليحسب طفلكم الثالثة دون قياس، ثم يتحقّق بالمنقلة.
steps:
  - explain: نَقُصُّ زَوَايَا مُثَلَّثٍ وَرَقِيٍّ، وَنَضَعُهَا مُتَجَاوِرَةً. ((+)) الْأُولَى، ((+)) فَالثَّانِيَةَ، ((+)) فَالثَّالِثَةَ. تَكَوَّنَتْ زَاوِيَةٌ مُسْتَقِيمَةٌ! مَجْمُوعُ زَوَايَا أَيِّ مُثَلَّثٍ مِئَةٌ وَثَمَانُونَ دَرَجَةً.
    heading: مَجْمُوعُ زَوَايَا الْمُثَلَّثِ
    image: svg mathematics-4/s1-triangle-corners
    caption: مجموع زوايا المثلّث = ١٨٠°
  - ask: possible-triangle
  - example: نَبْحَثُ عَنِ الزَّاوِيَةِ الثَّالِثَةِ. ((+)) نَجْمَعُ الزَّاوِيَتَيْنِ الْمَعْلُومَتَيْنِ، فَنَجِدُ مِئَةً وَعَشْرَ دَرَجَاتٍ. ((+)) نَطْرَحُهَا مِنْ مِئَةٍ وَثَمَانِينَ، فَتَبْقَى سَبْعُونَ.
    heading: نَجْمَعُ، ثُمَّ نَطْرَحُ
    image: shape triangle angles 45 65 ? ; text 45 + 65 = 110 | 180 − 110 = 70
  - ask: third-angle
  - ask: tent-front
  - explain: نُسَمِّي الْمُثَلَّثَ بِأَكْبَرِ زَوَايَاهُ. هَذَا حَادُّ الزَّوَايَا، ((+)) وَهَذَا قَائِمُ الزَّاوِيَةِ، ((+)) وَهَذَا مُنْفَرِجُ الزَّاوِيَةِ.
    heading: أَنْوَاعُ الْمُثَلَّثَاتِ
    image: shape triangle angles 55 60 65 ~ shape triangle angles 90 40 50 ~ shape triangle angles 110 30 40
  - ask: right-triangle
  - ask: triangle-type
  - example: هَاتَانِ زَاوِيَتَانِ مُتَجَاوِرَتَانِ عَلَى خَطٍّ مُسْتَقِيمٍ، فَمَجْمُوعُهُمَا مِئَةٌ وَثَمَانُونَ أَيْضًا. إِذَا كَانَتِ الْكَبِيرَةُ مِئَةً وَخَمْسًا وَعِشْرِينَ، ((+)) فَالصَّغِيرَةُ خَمْسٌ وَخَمْسُونَ.
    heading: زَاوِيَتَانِ عَلَى خَطٍّ مُسْتَقِيمٍ
    image: svg mathematics-4/s1-angles-on-a-line ; text س = 180° − 125° = 55°
    caption: ص = ١٢٥°
  - ask: adjacent-angle
  - ask: two-step-angle
  - homeTask: اُرْسُمْ مُثَلَّثًا، وَلَوِّنْ زَوَايَاهُ، ثُمَّ قُصَّهَا وَضَعْهَا مُتَجَاوِرَةً. هَلْ كَوَّنَتْ زَاوِيَةً مُسْتَقِيمَةً؟ جَرِّبْ مُثَلَّثًا آخَرَ.
    image: svg mathematics-4/s1-triangle-corners
bank:
  - template: possible-triangle
    vars: { first: 30..80 by 10, second: 25..75 by 5, third: 180 - first - second }
    where: third >= 40 && third <= 110 && distinct(first, second, third)
    count: 7
    choose: أيّ القياسات تصلح زوايا لمثلّث؟
    correct: $first°، $second°، $third°
    incorrect:
      - ${first + 20}°، $second°، ${third - 10}° => مجموعها ١٩٠°، وهو أكثر من ١٨٠°.
      - $first°، ${second + 10}°، ${third - 20}° => مجموعها ١٧٠°، وهو أقلّ من ١٨٠°.
    hint: نجمع القياسات الثلاثة في كلّ بطاقة.
    solution: $first + $second + $third = ١٨٠، فيمكن رسم هذا المثلّث.
    solutionImage: shape triangle angles $first $second $third
  - template: third-angle
    vars: { first: 38..78, second: 40..85 by 5, third: 180 - first - second }
    where: third >= 45 && third <= 100 && third != 90 && third != 70
    count: 11
    number: كم درجةً قياس الزاوية المجهولة؟
    image: shape triangle angles $first $second ?
    answer: $third
    errors:
      - ${first + second} => هذا مجموع الزاويتين المعلومتين، وبقي أن نطرحه من ١٨٠.
      - ${180 - first} => طرحنا زاوية واحدة، وبقي أن نطرح الأخرى.
      - ${180 - second} => طرحنا زاوية واحدة، وبقي أن نطرح الأخرى.
    hint: نجمع الزاويتين، ثم نحسب كم ينقص المجموع عن ١٨٠.
    solution: قياس الزاوية المجهولة $third°.
    solutionImage: text $first + $second = ${first + second} | 180 − ${first + second} = $third
    exercise: 2
  - template: tent-front
    wordProblem: true
    vars: { base: 41..68 }
    where: base != 45 && base != 60
    count: 6
    number: هذا باب خيمة مثلّث الشكل. كم درجةً قياس زاوية القمّة؟
    image: shape triangle angles $base $base ? color orange
    answer: ${180 - 2 * base}
    errors:
      - ${180 - base} => عند الأرض زاويتان، فنطرح $base مرّتين.
      - ${2 * base} => هذا مجموع زاويتَي الأرض، وبقي أن نطرحه من ١٨٠.
    hint: نجمع زاويتَي الأرض، ونطرح مجموعهما من مجموع زوايا المثلّث.
    solution: زاوية القمّة ${180 - 2 * base}°.
    solutionImage: text $base + $base = ${2 * base} | 180 − ${2 * base} = ${180 - 2 * base}
    exercise: 2
  - template: right-triangle
    vars: { size: 31..58 }
    where: size != 45 && size != 40 && size != 48
    count: 6
    number: هذا مثلّث قائم الزاوية. كم درجةً قياس الزاوية المجهولة؟
    image: shape triangle angles 90 $size ?
    answer: ${90 - size}
    errors:
      - ${180 - size} => نسينا الزاوية القائمة، وقياسها ٩٠°.
      - ${90 + size} => هذا مجموع الزاويتين المعلومتين، وبقي أن نطرحه من ١٨٠.
    hint: ما قياس الزاوية القائمة؟ نجمعه مع الزاوية المعلومة.
    solution: قياس الزاوية المجهولة ${90 - size}°.
    solutionImage: text 90 + $size = ${90 + size} | 180 − ${90 + size} = ${90 - size}
    exercise: 2
  - template: triangle-type
    table: |
      expected; firstOther; secondOther; low; high
      منفرج الزاوية; حادّ الزوايا; قائم الزاوية; 100; 110
      قائم الزاوية; حادّ الزوايا; منفرج الزاوية; 90; 90
      حادّ الزوايا; قائم الزاوية; منفرج الزاوية; 65; 80
    vars: { third: low..high by 5, first: 35..60 by 5, second: 180 - third - first }
    where: second >= 35 && second < 85
    count: 7
    choose: في مثلّث زاويتان قياساهما $first° و$second°. ما نوعه؟
    correct: $expected
    incorrect:
      - $firstOther => لا نحكم قبل أن نحسب الزاوية الثالثة، وهي $third°.
      - $secondOther => الزاوية الثالثة $third°. نقارن أكبر الزوايا بالقائمة.
    hint: نحسب الزاوية الثالثة، ثم ننظر إلى أكبر الزوايا.
    solution: الزاوية الثالثة $third°، فالمثلّث $expected.
    solutionImage: shape triangle angles $first $second $third
  - template: adjacent-angle
    vars: { exterior: 112..138 }
    where: exterior != 125 && exterior != 120
    count: 6
    number: في الرسم ص = $exterior°. كم درجةً قياس الزاوية س؟
    image: svg mathematics-4/s1-triangle-exterior-angle
    answer: ${180 - exterior}
    errors:
      - $exterior => هذا قياس ص، والزاوية س حادّة.
      - ${exterior - 90} => الزاويتان معًا تكوّنان زاوية مستقيمة، فنطرح من ١٨٠.
    hint: ماذا تكوّن الزاويتان س وص معًا؟
    solution: س وص متجاورتان على خطّ مستقيم، فمجموعهما ١٨٠°.
    solutionImage: svg mathematics-4/s1-triangle-exterior-angle ; text 180 − $exterior = ${180 - exterior}
    exercise: 3
  - template: two-step-angle
    vars: { exterior: 115..135 by 5, given: 45..55 by 5, interior: 180 - exterior }
    where: exterior != 125 && interior != given && exterior - given != 90
    count: 4
    fill: في الرسم ص = $exterior°، وع = $given°. نجد س، ثم ل.
    image: svg mathematics-4/s1-triangle-exterior-angle
    answer: س = _${interior}°_ ، ل = _${exterior - given}°_
    incorrect:
      - ${interior + given}° => هذا مجموع س وع، وبقي أن نطرحه من ١٨٠°.
    hint: نجد س من الزاوية المستقيمة، ثم ل من مجموع زوايا المثلّث.
    solution: س = $interior°، فيبقى للزاوية ل ${exterior - given}°.
    solutionImage: text 180 − $exterior = $interior | $interior + $given = ${interior + given} | 180 − ${interior + given} = ${exterior - given}
    exercise: 3
page:
  rule: مجموع زوايا المثلّث ١٨٠°. لأجد زاوية مجهولة، أطرح مجموع الزاويتين الأخريين من ١٨٠°.
  example: { text: الزاوية المجهولة ٨٥°, image: shape triangle angles 40 55 ? }
  exercises:
    - { text: هل تصلح زوايا لمثلّث؟, items: [١٠٠°، ٤٥°، ٣٥°] }
    - { text: أجد الزاوية الثالثة, items: [٦٢°، ٥٨°، ☐, ٩٠°، ٢٥°، ☐] }
    - { text: أجد المجاورة لها على خطّ مستقيم, items: [١٤٠°] }
