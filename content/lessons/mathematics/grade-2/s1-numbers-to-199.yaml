title: الأعداد ضمن ١٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩
order: 1
printedPage: 45
syllabus: 3-1
image: 💯
skills:
  - code: read-write-to-199
    title: تكوين المئة، وقراءة الأعداد ضمن ١٩٩ وكتابتها
    prerequisite: 2/place-value-to-99
    tip: ليصنع طفلكم عشر كومات في كلّ منها عشر حبّات عدس، ويضعها في كيس يكتب عليه ١٠٠. أضيفوا كومات وحبّات، وليقرأ العدد كلّ مرّة.
steps:
  - video:
      - explain: جَمَعَتْ سَمَا مِنْ شَاطِئِ غَزَّةَ ((٩٩|تِسْعًا وَتِسْعِينَ)) صَدَفَةً. ثُمَّ وَجَدَتْ صَدَفَةً أُخْرَى!
        image: blocks 99 & text + & 🐚
        caption: ٩٩ + ١
      - explain: نُضِيفُ ((+)) خَرَزَةً عَلَى الْمِعْدَادِ، فَتَصِيرُ الْآحَادُ عَشَرَةً.
        image: svg mathematics-2/s1-abacus-ten-ones
      - explain: نُبَدِّلُهَا ((+)) بِخَرَزَةٍ فِي الْعَشَرَاتِ، فَتَصِيرُ الْعَشَرَاتُ عَشْرًا.
        image: svg mathematics-2/s1-abacus-ten-tens
      - explain: نُبَدِّلُهَا بِخَرَزَةٍ فِي مَنْزِلَةٍ جَدِيدَةٍ، هِيَ الْمِئَاتُ. عَشْرُ عَشَرَاتٍ تُسَاوِي مِئَةً!
        image: abacus 100
        caption: ١٠ عَشَرَاتٍ = ١٠٠
  - ask: complete-hundred
    with: { tens: 7 }
  - example: هُنَا ثَلَاثَةُ آحَادٍ، ((+)) وَعَشَرَتَانِ، ((+)) وَلَوْحُ مِئَةٍ. ((+)) نَكْتُبُ الْعَدَدَ فِي ثَلَاثِ مَنَازِلَ، وَنَقْرَؤُهُ ((١٢٣|مِئَةً وَثَلَاثَةً وَعِشْرِينَ)).
    heading: بَعْدَ الْمِئَةِ
    image: blocks 123 ; places 123
  - ask: read-blocks
    with: { tens: 4, ones: 6 }
  - ask: write-from-words
    with: { value: 152 }
  - example: مَعَنَا ثَلَاثَ عَشْرَةَ عَشَرَةً. ((+)) عَشْرٌ مِنْهَا مِئَةٌ، ((+)) وَالْبَاقِي ثَلَاثُونَ. الْعَدَدُ ((١٣٠|مِئَةٌ وَثَلَاثُونَ))، وَآحَادُهُ صِفْرٌ.
    heading: نَعُدُّ الْعَشَرَاتِ
    image: bond 130 100 30
    caption: ١٣ عَشَرَةً = ١٣٠
  - ask: tens-to-number
    with: { tensCount: 16 }
  - ask: sequence-gaps
    with: { boundary: 110 }
  - ask: exact-purchase
bank:
  - template: complete-hundred
    vars: { tens: 3..8 }
    where: tens != 5
    count: 5
    number: كَمْ عَشَرَةً نُضِيفُ لِنُكْمِلَ الْمِئَةَ؟
    image: blocks ${10 * tens}
    answer: ${10 - tens}
    errors:
      - $tens => هَذِهِ الْعَشَرَاتُ الَّتِي مَعَنَا.
      - ${100 - 10 * tens} => هَذِهِ قِيمَتُهَا، وَنُرِيدُ عَدَدَهَا.
    hint: فِي الْمِئَةِ عَشَرَةُ أَعْمِدَةٍ.
    solution: نُضِيفُ ${count(10 - tens, 'عَشَرَةٌ/عَشَرَاتٌ', acc)}، فَتَكْتَمِلُ الْمِئَةُ.
    solutionImage: array 10 10 split $tens
  - template: read-blocks
    vars: { tens: 0..8, ones: 1..9, value: 100 + 10 * tens + ones }
    where: tens != ones
    count: 10
    number: مَا الْعَدَدُ الْمُمَثَّلُ فِي الصُّورَةِ؟
    image: blocks $value
    answer: $value
    errors:
      - ${100 + 10 * ones + tens} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
      - ${value - 100} => نَسِينَا لَوْحَ الْمِئَةِ.
    hint: اللَّوْحُ مِئَةٌ، وَالْعَمُودُ عَشَرَةٌ، وَالْمُرَبَّعُ الصَّغِيرُ وَاحِدٌ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: blocks $value ~ places $value
  - template: write-from-words
    vars: { value: [107, 119, 152, 160, 194] }
    count: 5
    number: 'نَكْتُبُ بِالرُّمُوزِ: ${words(value)}.'
    answer: $value
    errors:
      - ${100 + 10 * digit(value, 1) + digit(value, 10)} => بَدَّلْنَا الْآحَادَ وَالْعَشَرَاتِ.
      - ${if(value < 110, 1000, 10000) + value % 100} => الْمِئَةُ رَقْمٌ وَاحِدٌ فِي مَنْزِلَةِ الْمِئَاتِ.
    hint: نَحْتَاجُ إِلَى ثَلَاثِ مَنَازِلَ.
    solution: نَكْتُبُ كُلَّ رَقْمٍ فِي مَنْزِلَتِهِ.
    solutionImage: abacus $value ~ places $value
    exercise: 2
  - template: tens-to-number
    vars: { tensCount: 11..19 }
    count: 7
    number: مَا الْعَدَدُ الَّذِي تُكَوِّنُهُ هَذِهِ الْعَشَرَاتُ؟
    caption: $tensCount عَشَرَةً = ☐
    answer: ${10 * tensCount}
    errors:
      - $tensCount => هَذَا عَدَدُ الْعَشَرَاتِ، فَمَا قِيمَتُهَا؟
      - ${90 + tensCount} => الْبَاقِي بَعْدَ الْمِئَةِ عَشَرَاتٌ، لَا آحَادٌ.
    hint: عَشْرُ عَشَرَاتٍ مِئَةٌ. كَمْ عَشَرَةً تَبْقَى؟
    solution: نُبَدِّلُ عَشْرَ عَشَرَاتٍ بِمِئَةٍ.
    solutionImage: blocks ${10 * tensCount} ; text 100 + ${10 * tensCount - 100} = ${10 * tensCount}
    exercise: 3
  - template: sequence-gaps
    vars: { boundary: 100..180 by 10 }
    count: 8
    fill: نَعُدُّ تَصَاعُدِيًّا، وَنُكْمِلُ.
    answer: ${boundary - 2} ، ${boundary - 1} ، _${boundary}_ ، _${boundary + 1}_
    incorrect:
      - ${if(boundary == 100, 90, 200)} => بَعْدَ تِسْعَةِ آحَادٍ نَزِيدُ عَشَرَةً وَاحِدَةً.
      - ${boundary + 10} => زِدْنَا عَشَرَةً، وَالْمَطْلُوبُ وَاحِدٌ.
    hint: نَقْرَأُ الْأَعْدَادَ بِصَوْتٍ عَالٍ، وَنُتَابِعُ الْعَدَّ.
    solution: كُلُّ عَدَدٍ يَزِيدُ وَاحِدًا عَمَّا قَبْلَهُ.
    solutionImage: line ${boundary - 2} ${boundary + 2} jump ${boundary - 2} ${boundary - 1} $boundary ${boundary + 1}
    exercise: 4
  - template: exact-purchase
    wordProblem: true
    table: |
      firstToy; secondToy; thirdToy; fourthToy
      🧸; ⚽; 🪁; 🎈
      🪁; 🚂; 🧸; ⚽
      ⚽; 🪁; 🧩; 🪀
      🚂; 🧩; ⚽; 🎈
    vars: { price: 20..90 by 10, otherPrice: 20..90 by 10 }
    where: price != otherPrice
    count: 7
    tap: مَعَنَا هَذَا الْمَبْلَغُ. أَيَّ لُعْبَتَيْنِ نَشْتَرِي بِهِ كُلِّهِ؟
    caption: ${100 + price} قِرْشًا
    correct: [$firstToy ١٠٠, $secondToy $price]
    incorrect:
      - $thirdToy $otherPrice => هَذَا الثَّمَنُ لَا يُكَوِّنُ مَبْلَغَنَا.
      - $fourthToy ${price / 10} => هَذِهِ آحَادٌ، وَنَحْتَاجُ إِلَى عَشَرَاتٍ.
    hint: مَبْلَغُنَا مِئَةٌ، وَكَمْ فَوْقَهَا؟
    solution: مَجْمُوعُ الثَّمَنَيْنِ يُسَاوِي مَبْلَغَنَا.
    solutionImage: bond ${100 + price} 100 $price
    exercise: 3
page:
  rule: عَشْرُ عَشَرَاتٍ تُكَوِّنُ مِئَةً، وَلِلْمِئَاتِ مَنْزِلَةٌ عَلَى يَسَارِ الْعَشَرَاتِ.
  example: { text: ١١٥ مِئَةٌ وَخَمْسَةَ عَشَرَ, image: blocks 115 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ الْمُمَثَّلَ, image: abacus 134 }
    - { text: أَكْتُبُ بِالرُّمُوزِ, items: [مِئَةٌ وَتِسْعَةٌ, مِئَةٌ وَسَبْعَةٌ وَسِتُّونَ] }
    - { text: أُكْمِلُ, items: [١٨ عَشَرَةً = ☐, ١٠٠ + ☐ = ١٢٠] }
    - { text: أُتَابِعُ الْعَدَّ, items: [١٨٨ ، ١٨٩ ، ☐ ، ☐] }
