title: الكسور المتكافئة
semester: 1
unit: 4
unitTitle: الكسور العادية والأعداد الكسرية
order: 1
printedPage: 68
syllabus: 4-1
image: 🍫
skills:
  - code: scale-and-simplify-fractions
    title: إيجاد كسر مكافئ بالضرب والقسمة، وأبسط صورة
    prerequisite: 3/find-equivalent-fractions
    tip: اطووا ورقة ثلاثة أجزاء متساوية ولوّنوا جزأين، ثم اطووها من المنتصف. ليكتب طفلكم الكسر قبل الطيّ وبعده، ويشرح لماذا لم يتغيّر المقدار.
steps:
  - explain: أَكَلَتْ رِيمُ ثُلُثَيْ لَوْحِ شُوكُولَاتَةٍ، ((+)) وَأَكَلَ أَخُوهَا أَرْبَعَةَ أَسْدَاسِ لَوْحٍ مِثْلِهِ. قِطَعُهُ أَكْثَرُ لَكِنَّهَا أَصْغَرُ، وَالْمِقْدَارُ نَفْسُهُ. الْكَسْرَانِ مُتَكَافِئَانِ.
    heading: كَسْرَانِ مُتَكَافِئَانِ
    image: fraction 2/3 ; fraction 4/6
    caption: ٢/٣ = ٤/٦
  - ask: fraction-wall
  - example: هَذِهِ ثَلَاثَةُ أَرْبَاعٍ. نَقُصُّ كُلَّ رُبْعٍ ثَلَاثَ قِطَعٍ. ((+)) يَصِيرُ الْبَسْطُ تِسْعَةً، وَالْمَقَامُ اثْنَيْ عَشَرَ. ((+)) فَإِذَا ضَرَبْنَا الْبَسْطَ وَالْمَقَامَ فِي الْعَدَدِ نَفْسِهِ، حَصَلْنَا عَلَى كَسْرٍ مُكَافِئٍ.
    heading: كَسْرٌ مُكَافِئٌ بِالضَّرْبِ
    image: fraction 3/4 ; fraction 9/12 ; text 3/4 = (3 × 3)/(4 × 3) = 9/12
  - ask: scale-up
  - ask: select-equivalents
  - example: وَيُمْكِنُ أَنْ نَقْسِمَ الْبَسْطَ وَالْمَقَامَ عَلَى الْعَدَدِ نَفْسِهِ. ((+)) نَقْسِمُهُمَا عَلَى اثْنَيْنِ، ((+)) فَتَصِيرُ سِتَّةُ أَعْشَارٍ ثَلَاثَةَ أَخْمَاسٍ.
    heading: كَسْرٌ مُكَافِئٌ بِالْقِسْمَةِ
    image: fraction 6/10 ; text 6/10 = (6 ÷ 2)/(10 ÷ 2) = 3/5 ; fraction 3/5
  - ask: scale-down
  - ask: knafeh-trays
  - example: نُبَسِّطُ هَذَا الْكَسْرَ. ((+)) نَقْسِمُ عَلَى اثْنَيْنِ، ((+)) ثُمَّ عَلَى ثَلَاثَةٍ. لَمْ يَبْقَ عَدَدٌ غَيْرُ الْوَاحِدِ يَقْسِمُ الْبَسْطَ وَالْمَقَامَ مَعًا، فَالْكَسْرُ فِي أَبْسَطِ صُورَةٍ.
    heading: أَبْسَطُ صُورَةٍ
    image: text 18/24 | = (18 ÷ 2)/(24 ÷ 2) = 9/12 | = (9 ÷ 3)/(12 ÷ 3) = 3/4
  - ask: sort-simplest
  - ask: simplest-form
bank:
  - template: fraction-wall
    vars: { bottom: 2..6, top: 1..bottom-1, factor: 2..4 }
    where: bottom * factor <= 12 && gcd(top, bottom) == 1 && top / bottom != 2 / 3
    count: 7
    number: كم جزءًا نلوّن من الشريط السفليّ، لنحصل على كسر يكافئ $top/$bottom؟
    image: fraction $top/$bottom ; fraction 0/${bottom * factor}
    answer: ${top * factor}
    errors:
      - $top => أجزاء الشريط السفليّ أصغر، فنحتاج إلى عدد أكبر منها.
      - ${bottom * factor} => هذه أجزاء الشريط كلّه. نعدّ ما يقع تحت اللون.
    hint: نعدّ الأجزاء التي تقع تحت الجزء الملوّن من الشريط العلويّ.
    solution: $top/$bottom = ${top * factor}/${bottom * factor}، فلهما الطول نفسه.
    solutionImage: fraction $top/$bottom ; fraction ${top * factor}/${bottom * factor}
  - template: scale-up
    vars: { bottom: 3..9, top: 1..bottom-1, factor: 2..5 }
    where: gcd(top, bottom) == 1 && top / bottom != 3 / 4
    count: 9
    number: ما البسط الذي يجعل الكسرين متكافئين؟
    caption: $top/$bottom = ☐/${bottom * factor}
    answer: ${top * factor}
    errors:
      - ${top + bottom * (factor - 1)} => زدنا على البسط ما زاده المقام. التكافؤ يكون بالضرب، لا بالجمع.
      - $top => ضُرب المقام في $factor، فنضرب البسط فيه أيضًا.
    hint: في أيّ عدد ضربنا $bottom ليصير ${bottom * factor}؟ نضرب البسط فيه.
    solution: نضرب البسط والمقام في $factor.
    solutionImage: text $top/$bottom | = ($top × $factor)/($bottom × $factor) | = ${top * factor}/${bottom * factor}
  - template: select-equivalents
    vars: { bottom: 3..7, top: 1..bottom-1, factor: 3..5 }
    where: gcd(top, bottom) == 1
    count: 6
    tap: نختار كلّ كسر يكافئ $top/$bottom.
    correct: ["${top * 2}/${bottom * 2}", "${top * factor}/${bottom * factor}"]
    incorrect:
      - ${top + 2}/${bottom + 2} => هنا زدنا ٢ على البسط والمقام، والزيادة تغيّر قيمة الكسر.
      - $top/${bottom * 2} => هنا ضربنا المقام وحده.
    hint: نفحص كلّ كسر. هل ضُرب البسط والمقام في العدد نفسه؟
    solution: ضربنا البسط والمقام في ٢ مرّة، وفي $factor مرّة أخرى.
    solutionImage: text ($top × 2)/($bottom × 2) = ${top * 2}/${bottom * 2} | ($top × $factor)/($bottom × $factor) = ${top * factor}/${bottom * factor}
  - template: scale-down
    vars: { bottom: 4..9, top: 2..bottom-1, factor: 2..6 }
    where: gcd(top, bottom) == 1 && bottom * factor <= 48 && top / bottom != 3 / 5
    count: 7
    fill: نكمل لنحصل على كسر مكافئ بالقسمة.
    answer: ${top * factor}/${bottom * factor} = $top/_${bottom}_
    incorrect:
      - ${bottom * factor - top * (factor - 1)} => طرحنا من المقام ما نقصه البسط. التكافؤ يكون بالقسمة، لا بالطرح.
      - ${bottom * factor} => قسمنا البسط على $factor، فنقسم المقام عليه أيضًا.
    hint: على أيّ عدد قسمنا ${top * factor} ليصير $top؟ نقسم المقام عليه.
    solution: نقسم البسط والمقام على $factor.
    solutionImage: text (${top * factor} ÷ $factor)/(${bottom * factor} ÷ $factor) | = $top/$bottom
  - template: knafeh-trays
    wordProblem: true
    vars: { bottom: 3..6, top: 1..bottom-1, factor: 2..4 }
    where: gcd(top, bottom) == 1 && bottom * factor <= 20 && top != (bottom - top) * factor
    count: 7
    number: قطّع الحلوانيّ صينيّة كنافة إلى ${count(bottom * factor, 'قِطْعَةٌ/قِطَعٌ', gen)} متساوية، وباع $top/$bottom الصينيّة. كم قطعةً باع؟
    answer: ${top * factor}
    errors:
      - $top => هذا بسط الكسر، والصينيّة مقطّعة إلى أكثر من $bottom قطع.
      - ${(bottom - top) * factor} => هذا عدد القطع الباقية.
    hint: نبحث عن كسر يكافئ $top/$bottom، ومقامه ${bottom * factor}.
    solution: $top/$bottom = ${top * factor}/${bottom * factor}، فباع ${count(top * factor, 'قِطْعَةٌ/قِطَعٌ', acc)}.
    solutionImage: fraction $top/$bottom ; fraction ${top * factor}/${bottom * factor}
  - template: sort-simplest
    table: |
      firstSimple; secondSimple; firstOther; secondOther; firstReduced; secondReduced
      ٣/٨; ٤/٩; ٤/١٠; ٣/٩; ٢/٥; ١/٣
      ٢/٧; ٩/١٠; ٥/١٥; ٦/٨; ١/٣; ٣/٤
      ٥/١٢; ٨/١٥; ٩/١٥; ٢/١٢; ٣/٥; ١/٦
      ١/٦; ٦/١١; ٧/١٤; ٨/١٠; ١/٢; ٤/٥
    sort: أيّ الكسور في أبسط صورة؟
    groups:
      - في أبسط صورة => $firstSimple، $secondSimple
      - يمكن تبسيطه => $firstOther، $secondOther
    hint: نجرّب قسمة البسط والمقام معًا على ٢، ثم ٣، ثم ٥، ثم ٧.
    solution: يمكن تبسيط كسرين، أمّا الآخران فلا يقسم بسطَ كلٍّ منهما ومقامَه معًا إلّا الواحد.
    solutionImage: text $firstOther = $firstReduced | $secondOther = $secondReduced
    exercise: 2
  - template: simplest-form
    vars: { bottom: 2..8, top: 1..bottom-1, factor: 2..6 }
    where: gcd(top, bottom) == 1 && bottom * factor <= 42 && top * factor >= 6 && top * factor != 18
    count: 9
    number: نكتب الكسر في أبسط صورة.
    caption: ${top * factor}/${bottom * factor}
    answer: $top/$bottom
    format: reducedFraction
    errors:
      - $top/${bottom * factor} => قسمنا البسط وحده. نقسم المقام على العدد نفسه.
      - $bottom/$top => قلبنا الكسر. يبقى البسط في الأعلى.
    hint: نقسم البسط والمقام على العدد نفسه، ونكرّر ما دام ذلك ممكنًا.
    solution: نقسم البسط والمقام على $factor، فنحصل على $top/$bottom.
    solutionImage: text (${top * factor} ÷ $factor)/(${bottom * factor} ÷ $factor) | = $top/$bottom
    exercise: 2
page:
  rule: أحصل على كسر مكافئ بضرب البسط والمقام في العدد نفسه، أو بقسمتهما عليه.
  example: { text: ٢/٥ = ٤/١٠, image: fraction 2/5 ; fraction 4/10 }
  exercises:
    - { text: أكمل ليتكافأ الكسران, items: [٣/٧ = ☐/٢١, ١٠/١٦ = ٥/☐] }
    - { text: أكتب في أبسط صورة, items: [٤/١٤, ١٥/٢٥] }
