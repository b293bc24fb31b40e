title: القيمة المنزلية
semester: 1
unit: 1
unitTitle: الأعداد ضمن ٩٩
order: 3
printedPage: 11
syllabus: 1-3
image: 🧮
skills:
  - code: place-value-to-99
    title: القيمة المنزلية للرقم ضمن ٩٩
    prerequisite: 1/read-write-to-99
    tip: اكتبوا ٢ و٦ على ورقتين. ليكوّن طفلكم منهما عددًا ويمثّله بحزم من عشرة عيدان وبعيدان مفردة، ثم ليبدّل الورقتين ويقل ما تغيّر.
steps:
  - explain: تَرْبِطُ جَدَّتِي كُلَّ عَشَرَةِ عُرُوقٍ مِنَ الْمَيْرَمِيَّةِ فِي حُزْمَةٍ. نُمَثِّلُ الْعِرْقَ بِمُرَبَّعٍ، وَالْحُزْمَةَ بِعَمُودٍ. مَعَهَا خَمْسَةُ عُرُوقٍ، ((+)) وَثَلَاثُ حُزَمٍ. ((+)) هَذِهِ خَمْسَةُ آحَادٍ وَثَلَاثُ عَشَرَاتٍ، أَيْ ((٣٥|خَمْسَةٌ وَثَلَاثُونَ)).
    heading: آحَادٌ وَعَشَرَاتٌ
    image: blocks 35 ~ places 35
  - example: فِي ((٤٤|أَرْبَعَةٍ وَأَرْبَعِينَ)) رَقْمَانِ مُتَشَابِهَانِ. ((+)) الْأَرْبَعَةُ فِي الْآحَادِ قِيمَتُهَا أَرْبَعَةٌ. ((+)) وَفِي الْعَشَرَاتِ قِيمَتُهَا أَرْبَعُونَ! هَذِهِ هِيَ الْقِيمَةُ الْمَنْزِلِيَّةُ.
    heading: الْمَنْزِلَةُ تُحَدِّدُ قِيمَةَ الرَّقْمِ
    image: places 44 focus 1 10
    caption: ٤ + ٤٠ = ٤٤
  - ask: read-blocks
    with: { tens: 5, ones: 2 }
  - ask: digit-value
    row: 1
    with: { target: 7, other: 3 }
  - ask: match-forms
    with: { tens: 6, ones: 3 }
  - ask: egg-cartons
  - example: مَعَنَا بِطَاقَتَانِ، اثْنَانِ وَثَمَانِيَةٌ. نَضَعُ الرَّقْمَ الْأَكْبَرَ فِي الْعَشَرَاتِ، فَنُكَوِّنُ أَكْبَرَ عَدَدٍ. ((+)) وَنُبَدِّلُهُمَا، فَنُكَوِّنُ أَصْغَرَ عَدَدٍ.
    heading: نُكَوِّنُ عَدَدَيْنِ
    image: places 82 28
    caption: ٨٢ > ٢٨
  - ask: form-number
    row: 1
  - example: نَبْحَثُ عَنِ الْمَنْزِلَةِ الَّتِي تَتَغَيَّرُ. الْآحَادُ ثَابِتَةٌ، ((+)) وَنَزِيدُ عَشَرَةً ((+)) كُلَّ مَرَّةٍ. ((+)) فَنُكْمِلُ النَّمَطَ بِالْعَدَدِ ((٤٦|سِتَّةٍ وَأَرْبَعِينَ)).
    heading: نُكْمِلُ النَّمَطَ
    image: line 16 46 by 10 jump 16 26 36 46
  - ask: continue-pattern
    row: 1
bank:
  - template: read-blocks
    vars: { tens: 2..9, ones: 1..9, value: 10 * tens + ones }
    where: tens != ones
    count: 7
    number: مَا الْعَدَدُ الْمُمَثَّلُ فِي الصُّورَةِ؟
    image: blocks $value
    answer: $value
    errors:
      - ${10 * ones + tens} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
      - ${tens + ones} => الْعَمُودُ عَشَرَةٌ، وَلَيْسَ وَاحِدًا.
    hint: الْأَعْمِدَةُ عَشَرَاتٌ، وَالْمُرَبَّعَاتُ الصَّغِيرَةُ آحَادٌ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: blocks $value ~ places $value
  - template: digit-value
    table: |
      placeValue; correction; explanation
      10; هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْعَشَرَاتِ.; فِي الْعَشَرَاتِ
      1; هَذَا الرَّقْمُ فِي مَنْزِلَةِ الْآحَادِ.; فِي الْآحَادِ
    vars:
      target: [5, 7, 9]
      other: 1..8
      value: if(placeValue == 10, 10 * target + other, 10 * other + target)
    where: target != other
    count: 10
    number: مَا قِيمَةُ الرَّقْمِ ${say(target, gen)}؟
    caption: $value
    answer: ${target * placeValue}
    errors:
      - ${target * 10 / placeValue} => $correction
      - $value => هَذَا الْعَدَدُ كُلُّهُ.
    hint: فِي أَيِّ مَنْزِلَةٍ يَقَعُ الرَّقْمُ؟
    solution: الرَّقْمُ $explanation، فَقِيمَتُهُ ${say(target * placeValue)}.
    solutionImage: places $value highlight $placeValue ; text ${value % 10} + ${value - value % 10} = $value
    exercise: 2
  - template: match-forms
    vars: { tens: [3, 6, 8], ones: [3, 6, 8] }
    where: tens > ones
    count: 3
    match: نَصِلُ كُلَّ عَدَدٍ بِاسْمِهِ.
    pairs:
      - ${10 * tens + ones} => ${words(10 * tens + ones)} 🔊
      - ${10 * ones + tens} => ${words(10 * ones + tens)} 🔊
      - ${10 * tens} => ${words(10 * tens)} 🔊
    hint: نَسْمَعُ الْآحَادَ قَبْلَ الْعَشَرَاتِ، وَنَكْتُبُهَا عَلَى الْيَمِينِ.
    solution: نَقْرَأُ الْآحَادَ، ثُمَّ الْعَشَرَاتِ.
    solutionImage: places ${10 * tens + ones} ${10 * ones + tens} ${10 * tens}
  - template: egg-cartons
    wordProblem: true
    vars: { tens: 2..6, ones: 1..5, value: 10 * tens + ones }
    where: tens != ones
    count: 6
    number: فِي كُلِّ صُنْدُوقٍ عَشْرُ بَيْضَاتٍ. مَا عَدَدُ الْبَيْضِ كُلِّهِ؟
    image: array 1 $tens 📦 ; array 1 $ones 🥚
    answer: $value
    errors:
      - ${tens + ones} => الصُّنْدُوقُ عَشَرَةٌ، وَلَيْسَ وَاحِدًا.
      - ${10 * ones + tens} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
      - ${10 * tens} => نَسِينَا الْبَيْضَ خَارِجَ الصَّنَادِيقِ.
    hint: نَعُدُّ الصَّنَادِيقَ بِالْعَشَرَاتِ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: places $value ; text $ones + ${10 * tens} = $value
  - template: form-number
    table: |
      extreme; adjective; opposite
      max; أَكْبَرَ; أَصْغَرُ
      min; أَصْغَرَ; أَكْبَرُ
    vars:
      a: 1..9
      b: 1..9
      greatest: 10 * max(a, b) + min(a, b)
      least: 10 * min(a, b) + max(a, b)
      value: if(extreme == 'max', greatest, least)
    where: a != b
    count: 6
    number: نُكَوِّنُ $adjective عَدَدٍ مِنَ الرَّقْمَيْنِ مَعًا.
    caption: $a ، $b
    answer: $value
    errors:
      - ${greatest + least - value} => هَذَا $opposite عَدَدٍ نُكَوِّنُهُ.
      - ${11 * digit(value, 10)} => نَسْتَعْمِلُ كُلَّ رَقْمٍ مَرَّةً.
    hint: نُكَوِّنُ الْعَدَدَيْنِ، ثُمَّ نُقَارِنُهُمَا.
    solution: وَضَعْنَا $adjective رَقْمٍ فِي الْعَشَرَاتِ.
    solutionImage: places $greatest $least ; text $greatest > $least
    exercise: 3
  - template: continue-pattern
    table: |
      interval; explanation
      10; نَزِيدُ عَشَرَةً كُلَّ مَرَّةٍ.
      -10; نُنْقِصُ عَشَرَةً كُلَّ مَرَّةٍ.
    vars: { start: 12..97, last: start + 2 * interval, next: last + interval }
    where: next > 10 && next < 90 && start % 10 > 1 && start % 10 < 9
    count: 6
    fill: نُكْمِلُ النَّمَطَ.
    answer: $start ، ${start + interval} ، $last ، _${next}_
    incorrect:
      - ${last + interval / 10} => الْآحَادُ ثَابِتَةٌ فِي هَذَا النَّمَطِ.
      - ${next + interval} => قَفَزْنَا عَشَرَتَيْنِ.
    hint: أَيُّ مَنْزِلَةٍ تَتَغَيَّرُ؟
    solution: $explanation
    solutionImage: line ${min(start, next)} ${max(start, next)} by 10 jump $start ${start + interval} $last $next
    exercise: 4
  - template: digit-riddle
    vars: { tens: 2..8, value: 11 * tens }
    count: 4
    number: أَنَا بَيْنَ هَذَيْنِ الْعَدَدَيْنِ، وَرَقْمَايَ مُتَسَاوِيَانِ. مَنْ أَنَا؟
    caption: ${10 * tens} ، ${10 * tens + 10}
    answer: $value
    errors:
      - ${value + 11} => رَقْمَاهُ مُتَسَاوِيَانِ، لَكِنَّهُ أَكْبَرُ مِنَ الْعَدَدَيْنِ.
      - ${value - 11} => رَقْمَاهُ مُتَسَاوِيَانِ، لَكِنَّهُ أَصْغَرُ مِنَ الْعَدَدَيْنِ.
    hint: نَعُدُّ مِنَ الْعَدَدِ الْأَوَّلِ، وَنُرَاقِبُ الْآحَادَ.
    solution: فِي $value رَقْمُ الْآحَادِ مِثْلُ رَقْمِ الْعَشَرَاتِ.
    solutionImage: numbers ${10 * tens + 1} ${10 * tens + 10} columns 5 mark $value
    exercise: 3
page:
  rule: قِيمَةُ الرَّقْمِ تَتَغَيَّرُ بِتَغَيُّرِ مَنْزِلَتِهِ، فَالْوَاحِدُ فِي مَنْزِلَةِ الْعَشَرَاتِ قِيمَتُهُ عَشَرَةٌ.
  example: { text: ٧ + ٢٠ = ٢٧, image: blocks 27 & places 27 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ بِالرُّمُوزِ وَبِالْكَلِمَاتِ, image: blocks 43 }
    - { text: أَكْتُبُ قِيمَةَ الرَّقْمِ ٦ فِي كُلِّ عَدَدٍ, items: [٦١, ٩٦, ٦٠] }
    - { text: أُكَوِّنُ أَكْبَرَ عَدَدٍ وَأَصْغَرَ عَدَدٍ, items: [١ ، ٧, ٦ ، ٥] }
    - { text: أُكْمِلُ النَّمَطَ, items: [٢٣ ، ٣٣ ، ٤٣ ، ☐] }
