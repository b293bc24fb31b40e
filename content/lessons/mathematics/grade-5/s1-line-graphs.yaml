title: تمثيل البيانات بالخطوط
semester: 1
unit: 5
unitTitle: الإحصاء
order: 3
printedPage: 107
syllabus: 5-3
image: 📈
skills:
  - code: line-graphs
    title: تمثيل البيانات بالخطوط وقراءتها
    prerequisite: 5/bar-graphs
    tip: ازرعوا مع طفلكم حبّة فول، وليقس طول النبتة كلّ يومين ويمثّله بالخطوط، ثم اسألوه متى كان نموّها أسرع.
steps:
  - explain: قِسْنَا طُولَ نَبْتَةِ فُولٍ كُلَّ أُسْبُوعٍ. نَكْتُبُ الزَّمَنَ عَلَى الْمِحْوَرِ الْأُفُقِيِّ، وَنُدَرِّجُ الرَّأْسِيَّ. ((+)) نَضَعُ نُقْطَةً لِكُلِّ قِيَاسٍ، ((+)) ثُمَّ نَصِلُ النِّقَاطَ بِقِطَعٍ مُسْتَقِيمَةٍ، لِأَنَّ الطُّولَ يَتَغَيَّرُ بِاسْتِمْرَارٍ.
    heading: نَرَى التَّغَيُّرَ مَعَ الزَّمَنِ
    image: svg mathematics-5/s1-bean-line-graph
    caption: الأطوال بالترتيب ٤، ٨، ١٦، ٢٠ سم
  - ask: read-point
  - ask: find-wrong-point
  - example: ((+)) نَتْبَعُ الْخَطَّ مِنَ الْيَسَارِ إِلَى الْيَمِينِ. ((+)) يَصْعَدُ فَتَزِيدُ الْحَرَارَةُ، ((+)) وَيَسْتَوِي فَتَثْبُتُ، ((+)) وَيَهْبِطُ فَتَنْقُصُ. ((+)) وَلِنَعْرِفَ الزِّيَادَةَ مِنَ السَّبْتِ إِلَى الْأَحَدِ، نَطْرَحُ الْقِيمَتَيْنِ، فَنَجِدُ خَمْسَ عَشْرَةَ دَرَجَةً.
    heading: صُعُودٌ وَثَبَاتٌ وَهُبُوطٌ
    image: plot السبت=10 الأحد=25 الاثنين=25 الثلاثاء=15 by 5 title درجة الحرارة ; text 25 − 10 = 15
  - ask: describe-change
  - ask: increase
  - example: كَمْ كَانَ طُولُ النَّبْتَةِ بَعْدَ أُسْبُوعَيْنِ وَنِصْفٍ؟ ((+)) نَصْعَدُ مِنْ مُنْتَصَفِ الْمَسَافَةِ إِلَى الْخَطِّ، ((+)) ثُمَّ نَتَّجِهُ إِلَى التَّدْرِيجِ. كَانَ اثْنَيْ عَشَرَ سَنْتِيمِتْرًا تَقْرِيبًا.
    heading: قِيمَةٌ بَيْنَ نُقْطَتَيْنِ
    image: svg mathematics-5/s1-line-graph-midpoint
  - ask: between-points
  - ask: fastest-growth
bank:
  - template: read-point
    vars: { first: 4..10 by 2, second: first+2..14 by 2, third: second+2..18 by 2, fourth: 6..third-2 by 2, asked: 1..4, values: "[first, second, third, fourth]", value: "values[asked]", hour: "['٦:٠٠', '٩:٠٠', '١٢:٠٠', '١٥:٠٠'][asked]" }
    count: 8
    number: كم كانت درجة الحرارة في رام الله عند الساعة $hour؟
    image: plot 6:00=$first 9:00=$second 12:00=$third 15:00=$fourth by 2
    answer: $value
    errors:
      - ${value / 2} => عددنا المسافات، وكلّ مسافة درجتان.
      - ${value + 2} => قرأنا الخطّ الذي فوق النقطة.
      - ${value - 2} => قرأنا الخطّ الذي تحت النقطة.
    hint: نصعد من الساعة إلى النقطة، ثم نتّجه يسارًا إلى التدريج.
    solution: النقطة التي فوق الساعة $hour تقابل $value على التدريج.
    solutionImage: plot 6:00=$first 9:00=$second 12:00=$third 15:00=$fourth by 2 values highlight $asked
    exercise: 2
  - template: find-wrong-point
    vars: { first: [10, 15], second: first + 10, third: second+10..40 by 5, fourth: third + 10, wrong: 1..4, direction: [1, 2], offset: "if(direction == 1, 5, -5)", value: "[first, second, third, fourth][wrong]" }
    where: fourth <= 45 || wrong < 4 || direction == 2
    count: 7
    tap: أطوال نبتة ذرة في أربعة أسابيع هي بالترتيب $first، $second، $third، $fourth سم. في أيّ أسبوع وُضعت النقطة خطأً؟
    image: plot الأوّل=${first + if(wrong == 1, offset, 0)} الثاني=${second + if(wrong == 2, offset, 0)} الثالث=${third + if(wrong == 3, offset, 0)} الرابع=${fourth + if(wrong == 4, offset, 0)} by 5
    regions: $wrong
    feedback: هذه النقطة تقابل الطول الصحيح على التدريج.
    hint: نقرأ النقاط من اليسار، ونقارن كلًّا منها بطول أسبوعها.
    solution: وُضعت نقطة الأسبوع ${['الأوّل', 'الثاني', 'الثالث', 'الرابع'][wrong]} عند ${value + offset}، والصواب $value.
    solutionImage: plot الأوّل=$first الثاني=$second الثالث=$third الرابع=$fourth by 5 values highlight $wrong
  - template: describe-change
    table: |
      points; from; to; start; end; regions; change; other; another
      السبت=5 الأحد=4 الاثنين=2 الثلاثاء=5; الأحد; الاثنين; 4; 2; 2 3; نقص; زاد; لم يتغيّر
      السبت=2 الأحد=4 الاثنين=4 الثلاثاء=1; الأحد; الاثنين; 4; 4; 2 3; لم يتغيّر; زاد; نقص
      السبت=4 الأحد=3 الاثنين=1 الثلاثاء=5; الاثنين; الثلاثاء; 1; 5; 3 4; زاد; نقص; لم يتغيّر
      السبت=6 الأحد=3 الاثنين=3 الثلاثاء=5; السبت; الأحد; 6; 3; 1 2; نقص; زاد; لم يتغيّر
      السبت=1 الأحد=5 الاثنين=4 الثلاثاء=4; السبت; الأحد; 1; 5; 1 2; زاد; نقص; لم يتغيّر
      السبت=5 الأحد=2 الاثنين=3 الثلاثاء=3; الاثنين; الثلاثاء; 3; 3; 3 4; لم يتغيّر; زاد; نقص
    choose: ماذا حدث لارتفاع الماء في البئر من $from إلى $to؟
    image: plot $points by 1 title ارتفاع الماء بالمتر
    correct: $change
    incorrect:
      - $other => كان $start م يوم $from، و$end م يوم $to. نقرأ الخطّ من اليسار إلى اليمين.
      - $another => نقارن النقطتين، فالأولى عند $start والثانية عند $end.
    hint: نتبع القطعة بين اليومين من اليسار إلى اليمين. هل تصعد أم تهبط أم تستوي؟
    solution: كان الارتفاع $start م يوم $from، و$end م يوم $to، أي إنّه $change.
    solutionImage: plot $points by 1 values highlight $regions
    exercise: 2
  - template: increase
    wordProblem: true
    vars: { first: [200, 400], second: first+200..800 by 200, third: second+200..1200 by 200, fourth: third+200..1600 by 200, start: 1..2, end: start+1..4, values: "[first, second, third, fourth]", names: "['الأوّل', 'الثاني', 'الثالث', 'الرابع']", startMass: "values[start]", endMass: "values[end]" }
    where: fourth - first <= 1200
    count: 8
    number: كم غرامًا زادت كتلة قطّتنا الصغيرة من الشهر ${names[start]} إلى الشهر ${names[end]}؟
    image: plot الأوّل=$first الثاني=$second الثالث=$third الرابع=$fourth by 200 title الكتلة بالغرام
    answer: ${endMass - startMass}
    errors:
      - $endMass => هذه كتلتها في الشهر ${names[end]}، والمطلوب الزيادة.
      - ${endMass + startMass} => جمعنا الكتلتين، والزيادة هي الفرق بينهما.
      - ${(endMass - startMass) / 200} => عددنا المسافات، وكلّ مسافة ٢٠٠ غرام.
    hint: نقرأ الكتلة في كلّ من الشهرين، ثم نطرح.
    solution: كانت $startMass غرام، وصارت $endMass غرام.
    solutionImage: plot الأوّل=$first الثاني=$second الثالث=$third الرابع=$fourth by 200 highlight $start $end ; text $endMass − $startMass = ${endMass - startMass}
    exercise: 2
  - template: between-points
    vars: { first: [10, 20], second: first+10..40 by 10, third: second+10..60 by 10, fourth: third+10..80 by 10, start: 1..3, values: "[first, second, third, fourth]", low: "values[start]", high: "values[start + 1]" }
    where: high - low == 20
    count: 7
    number: كم سنتيمترًا كان ارتفاع ماء البركة عند الساعة ${start}:٣٠، حسب الخطّ؟
    image: plot 1:00=$first 2:00=$second 3:00=$third 4:00=$fourth by 10 title الارتفاع بالسنتيمتر
    answer: ${low + 10}
    errors:
      - $low => هذا ارتفاعه عند ${start}:٠٠، وقد زاد بعدها.
      - $high => هذا ارتفاعه عند ${start + 1}:٠٠، أي بعد نصف ساعة.
    hint: نصعد إلى الخطّ من منتصف المسافة بين الساعتين، ثم نتّجه إلى التدريج.
    solution: الوقت في المنتصف بين الساعتين، فالارتفاع في المنتصف بين $low و$high.
    solutionImage: plot ${start}:00=$low ${start}:30=${low + 10} ${start + 1}:00=$high by 10 values highlight 2
    exercise: 3
  - template: fastest-growth
    wordProblem: true
    vars: { first: [5, 10], fastest: 1..3, usual: [5, 10], second: "first + if(fastest == 1, 20, usual)", third: "second + if(fastest == 2, 20, if(fastest == 1, 5, 10))", fourth: "third + if(fastest == 3, 20, 5)", periods: "['من الأوّل إلى الثاني', 'من الثاني إلى الثالث', 'من الثالث إلى الرابع']", gains: "[second - first, third - second, fourth - third]" }
    count: 6
    choose: بين أيّ أسبوعين كان نموّ نبتة عبّاد الشمس أسرع؟
    image: plot الأوّل=$first الثاني=$second الثالث=$third الرابع=$fourth by 5 title الطول بالسنتيمتر
    correct: ${periods[fastest]}
    incorrect:
      - ${periods[fastest % 3 + 1]} => زادت هنا ${gains[fastest % 3 + 1]} سم، وتوجد زيادة أكبر.
      - ${periods[(fastest + 1) % 3 + 1]} => زادت هنا ${gains[(fastest + 1) % 3 + 1]} سم. نبحث عن أكبر زيادة، لا عن أعلى نقطة.
    hint: نحسب الزيادة بين كلّ نقطتين متجاورتين، ونقارن.
    solution: أكبر زيادة ٢٠ سم، ${periods[fastest]}، وعندها يصعد الخطّ بشدّة.
    solutionImage: plot الأوّل=$first الثاني=$second الثالث=$third الرابع=$fourth by 5 values highlight $fastest ${fastest + 1}
    exercise: 2
page:
  rule: نمثّل بالخطوط ما يتغيّر باستمرار مع الزمن. نضع نقطة لكلّ قياس، ونصل النقاط بقطع مستقيمة.
  example: { text: زاد طول النبتة من ٤ سم إلى ٢٠ سم, image: svg mathematics-5/s1-bean-line-graph }
  exercises:
    - { text: نمثّل بالخطوط حرارة شاي كلّ ١٠ دقائق, items: [٨٠، ٦٠، ٥٠، ٤٠ درجة] }
    - { text: نجد من رسمنا, items: [أعلى حرارة, أكبر انخفاض] }
    - { text: نقدّر من رسمنا, items: [الحرارة بعد ٥ دقائق من أوّل قياس] }
