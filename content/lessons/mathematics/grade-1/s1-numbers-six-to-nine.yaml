title: العدد تسعة
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 9
printedPage: 26
syllabus: 1-9
image: 🍅
skills:
  - code: count-to-9
    title: العدّ وقراءة الأعداد من ٦ إلى ٩
    prerequisite: 1/count-to-8
    tip: اكتبوا ٦ و٧ و٨ و٩ على أربع أوراق، وليضع طفلكم على كلّ ورقة حبّات فول بعددها، ثم ليرتّب الأوراق كما يعدّ.
steps:
  - explain: نَحْنُ فِي سُوقِ الْخُضَارِ. فِي الْكِيسِ ثَمَانِي حَبَّاتِ بَنْدُورَةٍ. ((+)) زَادَنَا الْبَائِعُ حَبَّةً، فَصَارَتْ تِسْعًا. ((+)) هَذَا هُوَ الْعَدَدُ ((٩|تِسْعَةٌ))، حَلْقَةٌ صَغِيرَةٌ وَخَطٌّ نَازِلٌ.
    heading: بَعْدَ الثَّمَانِيَةِ تِسْعَةٌ
    image: 🍅*8 🍅 steps ~ array 3 3 🍅 & svg mathematics-1/s1-numeral-9
  - example: كَمْ بَاذِنْجَانَةً اشْتَرَيْنَا لِلْمَقْلُوبَةِ؟ ((+)) وَاحِدٌ، ((+)) اِثْنَانِ، ((+)) ثَلَاثَةٌ، ((+)) أَرْبَعَةٌ، ((+)) خَمْسَةٌ، ((+)) سِتَّةٌ، ((+)) سَبْعَةٌ، ((+)) ثَمَانِيَةٌ، ((+)) تِسْعَةٌ. اِشْتَرَيْنَا تِسْعَ بَاذِنْجَانَاتٍ.
    heading: مِنْ وَاحِدٍ إِلَى تِسْعَةٍ
    image: svg mathematics-1/s1-nine-aubergines
  - trace: نَكْتُبُ الْعَدَدَ تِسْعَةً.
    glyph: ٩
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: لِلتِّسْعَةِ حَلْقَةٌ صَغِيرَةٌ، وَخَطٌّ نَازِلٌ.
  - ask: count-vegetables
    with: { vegetable: 🥕, total: 9 }
  - ask: match-counters
    with: { first: 6, second: 8 }
  - ask: order-numerals
    with: { first: 6 }
  - example: طَلَبَتْ أُمِّي تِسْعَ لَيْمُونَاتٍ، وَمَعَنَا سِتٌّ. نُكْمِلُ الْعَدَّ. ((+)) سَبْعَةٌ، ((+)) ثَمَانِيَةٌ، ((+)) تِسْعَةٌ. أَضَفْنَا ثَلَاثَ لَيْمُونَاتٍ.
    heading: نُكْمِلُ بِقَدْرِ الْعَدَدِ
    image: array 1 6 🍋 ~ array 1 7 🍋 ~ array 1 8 🍋 ~ array 1 9 🍋
    caption: ٩
  - ask: complete-order
    with: { target: 9, missing: 2 }
  - ask: split-peppers
    with: { total: 9, first: 4 }
  - homeTask: نَكْتُبُ الْأَعْدَادَ مِنْ وَاحِدٍ إِلَى تِسْعَةٍ عَلَى أَوْرَاقٍ صَغِيرَةٍ. ثُمَّ نَضَعُ عَلَى كُلِّ وَرَقَةٍ حَبَّاتِ فُولٍ بِعَدَدِهَا.
    image: 📝 🫘
bank:
  - template: count-vegetables
    vars: { vegetable: [🥕, 🥔, 🧅, 🍆], total: 6..9 }
    count: 13
    number: كَمْ حَبَّةً اشْتَرَيْنَا مِنَ السُّوقِ؟
    image: $vegetable*$total
    answer: $total
    errors:
      - ٥ => هَذَا الصَّفُّ الْأَعْلَى وَحْدَهُ. نُكْمِلُ الْعَدَّ تَحْتَهُ.
      - ${if(total == 6, 7, total - 1)} => نُعِيدُ الْعَدَّ بِبُطْءٍ، وَنَنْتَبِهُ لِشَكْلِ الْعَدَدِ.
    hint: نَعُدُّ الصَّفَّ الْأَعْلَى، ثُمَّ نُكْمِلُ تَحْتَهُ.
    solution: اِشْتَرَيْنَا ${count(total, 'حَبَّةٌ/حَبَّاتٌ', acc)}.
    solutionImage: array 1 $total $vegetable ; numbers 1 $total mark $total
  - template: match-counters
    vars: { first: 5..7, second: first + 1..8 }
    count: 6
    match: نَعُدُّ النِّقَاطَ، وَنَصِلُهَا بِعَدَدِهَا.
    pairs:
      - <frame $second> => $second
      - <frame $first> => $first
      - <array 3 3> => ٩
    hint: نَعُدُّ الصَّفَّ الْأَعْلَى، ثُمَّ نُكْمِلُ تَحْتَهُ.
    solution: نَعُدُّ كُلَّ صُورَةٍ، ثُمَّ نَخْتَارُ عَدَدَهَا.
    solutionImage: frame $first & text $first ; frame $second & text $second ; frame 9 & text 9
  - template: order-numerals
    vars: { first: 2..6 }
    count: 5
    order: نُرَتِّبُ الْأَعْدَادَ كَمَا نَعُدُّ.
    items: [$first, '${first + 1}', '${first + 2}', '${first + 3}']
    hint: نَعُدُّ مِنَ الْوَاحِدِ، وَنَأْخُذُ كُلَّ عَدَدٍ حِينَ نَقُولُهُ.
    solution: ${say(first)}، ${say(first + 1)}، ${say(first + 2)}، ${say(first + 3)}.
    solutionImage: numbers 1 9 mark $first ${first + 1} ${first + 2} ${first + 3}
    exercise: 2
  - template: complete-order
    wordProblem: true
    vars: { target: 7..9, missing: 1..3, present: target - missing }
    count: 9
    number: طَلَبَتْ أُمِّي ${count(target, 'لَيْمُونَةٌ/لَيْمُونَاتٌ', acc)}. مَعَنَا هَذَا، فَكَمْ لَيْمُونَةً نُضِيفُ؟
    image: 🍋*$present
    answer: $missing
    errors:
      - $target => هَذَا الْعَدَدُ كُلُّهُ، وَنُرِيدُ مَا نُضِيفُهُ.
      - $present => هَذَا مَا مَعَنَا. كَمْ يَنْقُصُنَا؟
    hint: نَعُدُّ مَا مَعَنَا، ثُمَّ نُكْمِلُ الْعَدَّ عَلَى أَصَابِعِنَا.
    solution: نُضِيفُ ${count(missing, 'لَيْمُونَةٌ/لَيْمُونَاتٌ', acc)}.
    solutionImage: array 1 $present 🍋 ; array 1 $missing 🍋 highlight 1 ; text $target
    exercise: 3
  - template: split-peppers
    vars: { total: 8..9, first: 2..total - 2, second: total - first }
    count: 8
    fill: نَقْسِمُ الْفُلْفُلَ فِي كِيسَيْنِ، وَعَدَدُ الْأَوَّلِ مَكْتُوبٌ. كَمْ حَبَّةً فِي الثَّانِي؟
    image: array 1 $total 🫑
    answer: $first و _${second}_
    incorrect:
      - $total => هَذَا عَدَدُ الْحَبَّاتِ كُلِّهَا.
      - ${second + 1} => عَدَدْنَا حَبَّةً مِنَ الْكِيسِ الْأَوَّلِ.
    hint: نُغَطِّي بِإِصْبَعِنَا بِقَدْرِ الْعَدَدِ، وَنَعُدُّ الْبَاقِيَ.
    solution: فِي الْأَوَّلِ ${say(first, nom, 'f')}، وَفِي الثَّانِي ${say(second, nom, 'f')}.
    solutionImage: groups 1 $first 🫑 & groups 1 $second 🫑 ; text $first و $second
    exercise: 4
page:
  rule: بَعْدَ الثَّمَانِيَةِ تَأْتِي التِّسْعَةُ. أَعُدُّ ١، ٢، ٣، ٤، ٥، ٦، ٧، ٨، ٩.
  example: { text: تِسْعُ جَزَرَاتٍ, image: array 3 3 🥕 & svg mathematics-1/s1-numeral-9 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: array 1 9 🧅 }
    - { text: أُكْمِلُ الْعَدَّ, items: [٤ ، ٥ ، ☐, ٧ ، ☐ ، ☐] }
    - { text: أَرْسُمُ حَبَّاتٍ حَتَّى تَصِيرَ تِسْعًا, image: array 1 5 🍅 }
    - { text: أَقْسِمُ تِسْعَ حَبَّاتِ فُولٍ وَأُكْمِلُ, items: [٨ و ☐, ٣ و ☐] }
