title: الوسيط
semester: 1
unit: 4
unitTitle: الإحصاء
order: 3
printedPage: 96
syllabus: 4-3
image: 🌱
skills:
  - code: median
    title: ترتيب القيم وإيجاد وسيطها
    prerequisite: 4/compare-and-order-decimals
    tip: أعطوا طفلكم سبعة أقلام مختلفة الأطوال. ليرتّبها، ويرفع قلمًا من كلّ طرف حتى يبقى واحد، ثم يقيسه.
steps:
  - explain: هَذِهِ خَمْسُ شَتَلَاتٍ، عَلَى كُلٍّ مِنْهَا طُولُهَا. ((+)) نُرَتِّبُهَا تَصَاعُدِيًّا، مِنَ الْأَقْصَرِ إِلَى الْأَطْوَلِ. ((+)) الْقِيمَةُ الَّتِي فِي الْمُنْتَصَفِ بَعْدَ التَّرْتِيبِ هِيَ الْوَسِيطُ. قَبْلَهَا قِيمَتَانِ، وَبَعْدَهَا قِيمَتَانِ.
    heading: القيمة التي في المنتصف
    image: svg mathematics-6/s1-seedlings-unordered ~ svg mathematics-6/s1-seedlings-ordered
  - ask: order-values
  - ask: tap-median
  - example: هَذِهِ سَبْعُ قِيَمٍ. ((+)) نُرَتِّبُهَا تَصَاعُدِيًّا، وَنَكْتُبُ الْمُكَرَّرَ كُلَّمَا ظَهَرَ. نَتْرُكُ ثَلَاثَ قِيَمٍ مِنْ كُلِّ طَرَفٍ، فَيَبْقَى الْوَسِيطُ، وَهُوَ سِتَّةٌ.
    heading: لا نحذف المكرّر
    image: table 9 | 2 | 6 | 11 | 2 | 8 | 5 header none ; table 2 | 2 | 5 | 6 | 8 | 9 | 11 header none highlight 1-4
  - ask: median-of-seven
  - ask: rainfall-median
  - example: وَمَاذَا لَوْ رَتَّبْنَا تَنَازُلِيًّا؟ هَذَا هُوَ التَّرْتِيبُ التَّصَاعُدِيُّ، ((+)) وَهَذَا التَّنَازُلِيُّ، مِنَ الْأَكْبَرِ إِلَى الْأَصْغَرِ. تَبَادَلَ الطَّرَفَانِ مَكَانَيْهِمَا، وَبَقِيَ الْوَسِيطُ نَفْسُهُ، أَرْبَعَةً وَنِصْفًا.
    heading: الوسيط نفسه في الاتّجاهين
    image: table 2 | 4 | 4.5 | 7 | 8.5 header none highlight 1-3 ; table 8.5 | 7 | 4.5 | 4 | 2 header none highlight 1-3
  - ask: median-with-halves
  - ask: count-values
bank:
  - template: order-values
    vars: { first: 128..136, second: first+2..first+5, third: second+1..second+4, fourth: third+2..third+5, fifth: fourth+1..fourth+6 }
    count: 5
    order: لإيجاد الوسيط، نرتّب أطوال الطلّاب تصاعديًّا.
    items: [$first, $second, $third, $fourth, $fifth]
    hint: الترتيب التصاعدي يبدأ بالأصغر. نقارن العشرات ثم الآحاد.
    solution: بعد الترتيب يقع $third في المنتصف، فهو الوسيط.
    solutionImage: table $first | $second | $third | $fourth | $fifth header none highlight 1-3
  - template: tap-median
    vars: { first: 11..16, second: first+1..first+4, median: second+1..second+4, fourth: median+2..median+6, fifth: fourth+2..fourth+9 }
    table: |
      values; cell; center
      $fourth | $median | $fifth | $first | $second; 1-2; $fifth
      $second | $fifth | $first | $fourth | $median; 1-5; $first
      $median | $first | $fourth | $fifth | $second; 1-1; $fourth
      $fifth | $first | $second | $median | $fourth; 1-4; $second
    count: 8
    tap: أيّ هذه القيم هو الوسيط؟
    image: table $values header none
    regions: $cell
    incorrect:
      - 1-3 => العدد $center في منتصف القائمة، لكنّ القائمة غير مرتّبة.
    feedback: بعد الترتيب، لا يتساوى عدد القيم قبل هذه القيمة وبعدها.
    hint: نرتّب القيم على ورقة قبل أن نختار.
    solution: الوسيط $median، فقيمتان أصغر منه، وقيمتان أكبر.
    solutionImage: table $values header none ; table $first | $second | $median | $fourth | $fifth header none highlight 1-3
  - template: median-of-seven
    vars: { first: 3..8, second: first+1..first+3, median: second+1..second+3, fifth: median+1..median+3, sixth: fifth+1..fifth+3, seventh: sixth+1..sixth+5 }
    table: |
      values; center
      $fifth | $first | $seventh | $sixth | $median | $first | $second; $sixth
      $first | $median | $sixth | $second | $seventh | $fifth | $first; $second
      $seventh | $second | $first | $fifth | $first | $sixth | $median; $fifth
    count: 9
    number: هذه نقاط لاعبة في سبع مباريات. ما الوسيط؟
    image: table $values header none
    answer: $median
    errors:
      - $center => أخذنا القيمة الوسطى قبل أن نرتّب.
      - $first => هذه القيمة تتكرّر، لكنّها ليست في منتصف الترتيب.
    hint: نرتّب القيم السبع كلّها، ومعها المكرّر.
    solution: الوسيط هو القيمة الرابعة بعد الترتيب، قبله ثلاث قيم وبعده ثلاث.
    solutionImage: table $values header none ; table $first | $first | $second | $median | $fifth | $sixth | $seventh header none highlight 1-4
    exercise: 2
  - template: rainfall-median
    wordProblem: true
    vars: { first: 2..20, second: 5..40, third: 5..40, fourth: 10..45, fifth: 2..30, ordered: "sort(first, second, third, fourth, fifth)", median: "ordered[3]", total: sum(ordered) }
    where: distinct(first, second, third, fourth, fifth) && total % 5 == 0
    count: 8
    number: قاست هبة المطر في قريتها بالملمتر خمسة أيّام. ما وسيط قياساتها؟
    image: table $first | $second | $third | $fourth | $fifth header none
    answer: $median
    errors:
      - $third => هذا قياس اليوم الثالث. نرتّب بحسب الكمّية، لا بحسب الأيّام.
      - ${total / 5} => هذا الوسط الحسابي. الوسيط نجده بالترتيب، لا بالجمع والقسمة.
    hint: نرتّب القياسات، ثم نترك قيمتين من كلّ طرف.
    solution: القيمة الوسطى بعد الترتيب $median ملم.
    solutionImage: table $first | $second | $third | $fourth | $fifth header none ; table ${join(ordered, ' | ')} header none highlight 1-3
    exercise: 2
  - template: median-with-halves
    vars: { first: 2.5..8.5, second: 3..9, third: 1.5..9.5, fourth: 2..10, fifth: 3.5..7.5, ordered: "sort(first, second, third, fourth, fifth)", median: "ordered[3]" }
    where: distinct(first, second, third, fourth, fifth)
    count: 7
    number: هذه كتل خمسة أكياس خضار بالكيلوغرام. ما الوسيط؟
    image: table $first | $second | $third | $fourth | $fifth header none
    answer: $median
    errors:
      - $third => أخذنا القيمة الوسطى قبل أن نرتّب.
    hint: نقارن الأعداد الصحيحة أوّلًا، ثم الأجزاء العشرية.
    solution: نرتّب تصاعديًّا أو تنازليًّا، فيكون الوسيط $median كغم.
    solutionImage: table ${join(ordered, ' | ')} header none highlight 1-3 ; table ${join(reverse(ordered), ' | ')} header none highlight 1-3
    exercise: 3
  - template: count-values
    wordProblem: true
    vars: { sideCount: 3..7 }
    count: 5
    number: اصطفّ أعضاء فرقة دبكة بحسب أطوالهم المختلفة. طول سامر هو الوسيط، وقبله $sideCount أعضاء. كم عضوًا في الفرقة؟
    answer: ${2 * sideCount + 1}
    errors:
      - ${2 * sideCount} => عددنا مَن قبله ومَن بعده، ونسينا سامرًا نفسه.
      - ${sideCount + 1} => نسينا الذين بعده، وعددهم كعدد الذين قبله.
    hint: كم قيمة تأتي بعد الوسيط؟
    solution: عدد القيم بعد الوسيط يساوي عددها قبله.
    solutionImage: tape $sideCount | 1 | $sideCount total ? ; text $sideCount + 1 + $sideCount = ${2 * sideCount + 1}
page:
  rule: نرتّب القيم تصاعديًّا أو تنازليًّا، فتكون القيمة التي في منتصفها هي الوسيط. عدد القيم قبله يساوي عددها بعده.
  example: { text: وسيط أطوال الشتلات ١٠ سم, image: svg mathematics-6/s1-seedlings-ordered }
  exercises:
    - { text: نرتّب القيم ونحوّط الوسيط, items: [٢٣، ١٧، ٣١، ١٢، ٢٦] }
    - { text: نجد الوسيط, items: [٨، ١٥، ٤، ١٣، ٨، ٢٠، ١٠] }
    - { text: نجد وسيط هذه الكتل, image: table 6.5 | 3 | 8 | 2.5 | 6 header none }
