title: المتغير
semester: 1
unit: 3
unitTitle: الجبر
order: 1
printedPage: 69
syllabus: 3-1
image: 🔤
skills:
  - code: algebraic-term
    title: تمييز المتغيّر والمعامل وكتابة الحدّ الجبري وإيجاد قيمته
    prerequisite: 6/order-of-operations
    tip: اختاروا سلعة ثمنها معروف. ليكتب طفلكم ثمن س قطعة منها، ثم قولوا له عدد القطع فيعوّض ويحسب.
steps:
  - explain: ثَمَنُ كِيلُو الزَّعْتَرِ سِتَّةُ دَنَانِيرَ، وَهَذَا عَدَدٌ ثَابِتٌ. ((+)) أَمَّا الْكَمِّيَّةُ ((+)) فَتَتَغَيَّرُ مِنْ زَبُونٍ إِلَى آخَرَ. ((+)) نَرْمُزُ لِلْعَدَدِ الْمَجْهُولِ بِحَرْفٍ، مِثْلِ ((س|سِينٍ))، وَنُسَمِّيهِ الْمُتَغَيِّرَ.
    heading: الثابت والمتغيّر
    image: table الكمّية بالكيلو | الثمن / 2 | 6 × 2 / 5 | 6 × 5 / س | 6 × س steps
  - ask: sort-symbols
  - explain: نَحْذِفُ إِشَارَةَ الضَّرْبِ، فَنَكْتُبُ ((٦س|سِتَّةَ سِينٍ)). هَذَا حَدٌّ جَبْرِيٌّ، أَيْ ثَابِتٌ مَضْرُوبٌ فِي مُتَغَيِّرٍ أَوْ أَكْثَرَ. ((+)) عَدَدُهُ هُوَ الْمُعَامِلُ، ((+)) وَحَرْفُهُ الْمُتَغَيِّرُ. وَإِذَا لَمْ يَظْهَرْ مُعَامِلٌ، فَهُوَ وَاحِدٌ.
    heading: الحدّ الجبري
    image: svg mathematics-6/s1-term-parts
    caption: الحدّ ص معناه ١ × ص
  - ask: name-coefficient
    row: 2
  - ask: write-term
    row: 1
  - example: اِشْتَرَى زَبُونٌ أَرْبَعَةَ كِيلُوغْرَامَاتٍ. ((+)) نَضَعُ أَرْبَعَةً مَكَانَ الْمُتَغَيِّرِ، وَهَذَا هُوَ التَّعْوِيضُ. ((+)) نَضْرِبُ، فَنَجِدُ الْقِيمَةَ الْعَدَدِيَّةَ لِلْحَدِّ.
    heading: نعوّض س = ٤
    image: text 6س | = 6 × 4 | = 24
  - ask: substitute-one
  - ask: pomegranate-juice
  - example: فِي هَذَا الْحَدِّ مُتَغَيِّرَانِ، وَتَجَاوُرُهُمَا يَعْنِي الضَّرْبَ. ((+)) نُعَوِّضُ عَنْ كُلٍّ مِنْهُمَا بِقِيمَتِهِ، ((+)) وَنَضْرِبُ الْأَعْدَادَ الثَّلَاثَةَ.
    heading: نعوّض س = ٥، ص = ٣
    image: text 2س ص | = 2 × 5 × 3 | = 30
  - ask: substitute-two
bank:
  - template: sort-symbols
    table: |
      variables; constants
      س، ع; ٧، ٢٥
      ص، ل; ١٠، ١/٢
      ن، س; ٣^٢، ٤٠
    sort: نصنّف البطاقات.
    groups:
      - متغيّر => $variables
      - ثابت => $constants
    hint: هل للبطاقة قيمة واحدة معروفة، أم تدلّ على عدد مجهول؟
    solution: الحرف متغيّر يدلّ على مجهول، والعدد ثابت.
    solutionImage: table متغيّر | ثابت / $variables | $constants
  - template: name-coefficient
    vars: { factor: 3..15 }
    table: |
      term; coefficient; expansion; mistake; reason
      $factorص; $factor; $factor × ص; 1; يكون المعامل ١ إذا لم يظهر عدد في الحدّ
      ع; 1; 1 × ع; 0; لو كان المعامل صفرًا لصار الحدّ كلّه صفرًا
      $factorس ل; $factor; $factor × س × ل; 2; هذا عدد المتغيّرات، والمعامل هو العدد المضروب فيها
      ل ن; 1; 1 × ل × ن; 2; هذا عدد المتغيّرات، والمعامل هو العدد المضروب فيها
    count: 7
    number: ما معامل هذا الحدّ الجبري؟
    caption: $term
    answer: $coefficient
    errors:
      - $mistake => $reason.
    hint: ما العدد المضروب في حروف الحدّ؟
    solution: المعامل هو الجزء العددي من الحدّ، وهو هنا $coefficient.
    solutionImage: text $term | = $expansion
  - template: write-term
    wordProblem: true
    vars: { size: 4..9 }
    table: |
      story; letter; group; groupPlural
      في كلّ علبة $size حبّات معمول. ما عدد الحبّات في س من العلب؟; س; علبة; العلب
      تقرأ جنى $size صفحات كلّ يوم. كم صفحة تقرأ في ن من الأيّام؟; ن; يوم; الأيّام
      في كلّ صفّ من البيّارة $size أشجار. ما عدد الأشجار في ص من الصفوف؟; ص; صفّ; الصفوف
    count: 8
    choose: $story
    correct: $size$letter
    incorrect:
      - $size + $letter => العدد $size يتكرّر مع كلّ $group، فنضرب ولا نجمع.
      - $letter ÷ $size => القسمة توزّع، ونحن نبحث عن العدد كلّه.
      - $letter => هذا عدد $groupPlural، وبقي أن نضربه في $size.
    hint: لو كان مكان الحرف العدد ٣، فأيّ عمليّة نجري؟
    solution: نضرب $size في $letter، ونكتب الحدّ دون إشارة الضرب.
    solutionImage: text $size × $letter = $size$letter
    exercise: 2
  - template: substitute-one
    vars: { coefficient: 3..9, value: 3..9, letter: [س, ص, ع] }
    where: coefficient != 6 || value != 4
    count: 9
    number: إذا كانت $letter = $value، فما القيمة العددية لهذا الحدّ؟
    caption: $coefficient$letter
    answer: ${coefficient * value}
    errors:
      - ${10 * coefficient + value} => كتبنا الرقمين متجاورين، وبين المعامل والمتغيّر ضرب.
      - ${10 * value + coefficient} => كتبنا الرقمين متجاورين، وبين المعامل والمتغيّر ضرب.
      - ${coefficient + value} => بين المعامل والمتغيّر ضرب، لا جمع.
    hint: نعيد الإشارة المحذوفة، ثم نضع العدد مكان الحرف.
    solution: نعوّض $value مكان $letter، ونضرب في المعامل.
    solutionImage: text $coefficient$letter | = $coefficient × $value | = ${coefficient * value}
    exercise: 3
  - template: pomegranate-juice
    wordProblem: true
    vars: { mass: 12..45 by 3 }
    count: 6
    number: يعصر بائع س كغم من الرمّان، فتكون كتلة العصير ١/٣ س. كم كيلوغرامًا من العصير ينتج عندما س = $mass؟
    answer: ${mass / 3}
    errors:
      - ${3 * mass} => المعامل ثلث، لا ثلاثة. العصير أقلّ من الرمّان.
      - ${mass - 3} => لإيجاد الثلث نقسم على ٣، ولا نطرح.
    hint: المعامل هنا كسر، ونضربه في قيمة المتغيّر.
    solution: نعوّض، فنجد ثلث $mass.
    solutionImage: tape ${mass / 3} | ${mass / 3} | ${mass / 3} total $mass shade 1 ; text 1/3 × $mass = ${mass / 3} كغم
    exercise: 3
  - template: substitute-two
    vars: { coefficient: 2..5, first: 2..6, second: 3..8 }
    where: distinct(coefficient, first, second) && coefficient * first * second != 30
    count: 8
    number: إذا كانت س = $first، ص = $second، فما القيمة العددية لهذا الحدّ؟
    caption: $coefficientس ص
    answer: ${coefficient * first * second}
    errors:
      - ${coefficient * first + second} => بين المتغيّرين ضرب، لا جمع.
      - ${first * second} => نسينا أن نضرب في المعامل.
    hint: في الحدّ ثلاثة عوامل، المعامل والمتغيّران.
    solution: نضرب المعامل في قيمتَي المتغيّرين.
    solutionImage: text $coefficientس ص | = $coefficient × $first × $second | = ${coefficient * first * second}
    exercise: 3
page:
  rule: المتغيّر حرف يدلّ على مجهول، والثابت عدد. الحدّ الجبري ثابت مضروب في متغيّر أو أكثر، وعدده هو المعامل. وبالتعويض نجد قيمته العددية.
  example: { text: عندما س = ٣ يكون ٦س = ٦ × ٣ = ١٨, image: svg mathematics-6/s1-term-parts }
  exercises:
    - { text: نحدّد المعامل والمتغيّرات, items: [٨ع, ل, ١١س ن] }
    - { text: نكتب حدًّا جبريًّا, items: [عدد الأيّام في س من الأسابيع] }
    - { text: نعوّض س = ٦، ص = ٢, items: [٩س, ٤س ص] }
