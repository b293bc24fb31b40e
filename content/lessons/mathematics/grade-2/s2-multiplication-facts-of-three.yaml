title: حقائق الضرب للعدد ٣
semester: 2
unit: 7
unitTitle: الضرب
order: 4
printedPage: 41
syllabus: 7-4
image: ☘️
fewFacts: true
skills:
  - code: multiply-groups-of-3
    title: حقائق الضرب من ١ × ٣ إلى ٥ × ٣
    prerequisite: 2/multiplication-as-equal-groups
    tip: ليضع طفلكم ٣ تمرات لكلّ فرد من الأسرة، حتى خمسة أفراد، ويعدّها ثلاثات، ثم ليقل جملة الضرب.
steps:
  - explain: قَبْلَ أَذَانِ الْمَغْرِبِ، تَضَعُ لَيَانُ ثَلَاثَ حَبَّاتِ قَطَايِفَ فِي كُلِّ صَحْنٍ. نَعُدُّ مَعَهَا. ثَلَاثَةٌ، ((+)) سِتَّةٌ، ((+)) تِسْعَةٌ، ((+)) اثْنَا عَشَرَ. هَذِهِ أَرْبَعُ ثَلَاثَاتٍ.
    heading: ثَلَاثٌ فِي كُلِّ صَحْنٍ
    image: groups 4 3 🥟
    caption: ٤ × ٣ = ١٢
  - explain: كُلُّ صَحْنٍ يَزِيدُ النَّاتِجَ ثَلَاثَةً. وَاحِدٌ ضَرْبُ ثَلَاثَةٍ، ثَلَاثَةٌ. ((+)) اِثْنَانِ ضَرْبُ ثَلَاثَةٍ، سِتَّةٌ. ((+)) ثَلَاثَةٌ ضَرْبُ ثَلَاثَةٍ، تِسْعَةٌ. ((+)) أَرْبَعَةٌ ضَرْبُ ثَلَاثَةٍ، اثْنَا عَشَرَ. ((+)) خَمْسَةٌ ضَرْبُ ثَلَاثَةٍ، خَمْسَةَ عَشَرَ.
    heading: حَقَائِقُ الْعَدَدِ ٣
    image: text 1 × 3 = 3 | 2 × 3 = 6 | 3 × 3 = 9 | 4 × 3 = 12 | 5 × 3 = 15
  - example: كَيْفَ نَرْسُمُ هَذَا الضَّرْبَ؟ الْعَدَدُ الْأَوَّلُ هُوَ عَدَدُ الْمَجْمُوعَاتِ. نَرْسُمُ مَجْمُوعَةً فِيهَا ثَلَاثُ نَجْمَاتٍ، ((+)) ثُمَّ مَجْمُوعَةً مِثْلَهَا. هَاتَانِ ثَلَاثَتَانِ، وَالنَّاتِجُ سِتَّةٌ.
    heading: نَرْسُمُ الضَّرْبَ
    image: groups 2 3 ⭐
    caption: ٢ × ٣
  - ask: phrase-for-picture
    row: 3
  - ask: product
    with: { groupCount: 3 }
  - ask: notebook-price
    with: { groupCount: 5 }
  - example: أَيُّهُمَا أَكْبَرُ، الضَّرْبُ أَمِ الْجَمْعُ هُنَا؟ نَاتِجُ الضَّرْبِ تِسْعَةٌ، ((+)) وَنَاتِجُ الْجَمْعِ سِتَّةٌ. ((+)) التِّسْعَةُ أَكْبَرُ مِنَ السِّتَّةِ.
    heading: نَحْسُبُ، ثُمَّ نُقَارِنُ
    image: text 3 × 3 = 9 | 3 + 3 = 6 | 9 > 6
  - ask: compare-forms
    with: { groupCount: 4 }
    row: 2
  - ask: sum-and-product
    with: { groupCount: 4 }
bank:
  - template: phrase-for-picture
    table: |
      groupCount; phrase; swappedPhrase
      2; ثَلَاثَتَانِ; ثَلَاثَةُ اثْنَيْنَاتٍ
      4; أَرْبَعُ ثَلَاثَاتٍ; ثَلَاثُ أَرْبَعَاتٍ
      5; خَمْسُ ثَلَاثَاتٍ; ثَلَاثُ خَمْسَاتٍ
    choose: كَيْفَ نَصِفُ هَذِهِ الْمَجْمُوعَاتِ؟
    image: groups $groupCount 3 🎈
    correct: $phrase 🔊
    incorrect:
      - $swappedPhrase 🔊 => الثَّلَاثَةُ هُنَا عَدَدُ مَا فِي الْمَجْمُوعَةِ، لَا عَدَدُ الْمَجْمُوعَاتِ.
      - ثَلَاثُ ثَلَاثَاتٍ 🔊 => فِي كُلِّ مَجْمُوعَةٍ ثَلَاثَةٌ، لَكِنَّ الْمَجْمُوعَاتِ لَيْسَتْ ثَلَاثًا.
    hint: كَمْ مَجْمُوعَةً نَرَى؟ وَكَمْ عُنْصُرًا فِي كُلِّ مَجْمُوعَةٍ؟
    solution: فِي الصُّورَةِ $phrase.
    solutionImage: groups $groupCount 3 🎈 ; text $groupCount × 3 = ${groupCount * 3}
  - template: product
    vars: { groupCount: 1..5, total: groupCount * 3 }
    count: 5
    number: مَا نَاتِجُ الضَّرْبِ؟
    caption: $groupCount × ٣ = ☐
    answer: $total
    errors:
      - ${groupCount + 3} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - ${total + 3} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَعُدُّ ثَلَاثَاتٍ، وَنَرْفَعُ إِصْبَعًا لِكُلِّ مَجْمُوعَةٍ.
    solution: ${say(groupCount)} ضَرْبُ ${say(3, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: groups $groupCount 3 🔵
    exercise: 2
  - template: notebook-price
    wordProblem: true
    vars: { groupCount: 2..5, total: groupCount * 3 }
    count: 4
    number: ثَمَنُ الدَّفْتَرِ ((٣|ثَلَاثَةُ)) شَوَاكِلَ. مَا ثَمَنُ ${count(groupCount, 'دَفْتَرٌ/دَفَاتِرُ', gen)}؟
    image: 📒*$groupCount
    answer: $total
    errors:
      - ${groupCount + 3} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
      - 3 => هَذَا ثَمَنُ دَفْتَرٍ وَاحِدٍ.
    hint: نَعُدُّ ثَلَاثَةً لِكُلِّ دَفْتَرٍ.
    solution: نَضْرِبُ عَدَدَ الدَّفَاتِرِ فِي ثَمَنِ الدَّفْتَرِ.
    solutionImage: groups $groupCount 3 🪙 ; text $groupCount × 3 = $total
    exercise: 3
  - template: compare-forms
    table: |
      addition; addendCount
      ٣ + ٣; 2
      ٣ + ٣ + ٣; 3
    vars: { groupCount: 1..5, product: groupCount * 3, total: addendCount * 3 }
    count: 8
    fill: نَخْتَارُ إِشَارَةَ الْمُقَارَنَةِ.
    answer: $groupCount × ٣ _${if(product > total, '>', if(product < total, '<', '='))}_ $addition
    incorrect:
      - ${if(product > total, '<', '>')} => نَاتِجُ الضَّرْبِ ${say(product)}، وَنَاتِجُ الْجَمْعِ ${say(total)}.
      - ${if(product == total, '<', '=')} => نَاتِجُ الضَّرْبِ ${say(product)}، وَنَاتِجُ الْجَمْعِ ${say(total)}.
    hint: نَجِدُ نَاتِجَ كُلِّ طَرَفٍ، ثُمَّ نُقَارِنُ.
    solution: نُقَارِنُ بَيْنَ النَّاتِجَيْنِ.
    solutionImage: text $groupCount × 3 = $product | $addition = $total | $product ${if(product > total, '>', if(product < total, '<', '='))} $total
    exercise: 4
  - template: sum-and-product
    vars: { groupCount: 2..5, total: groupCount * 3 }
    where: groupCount != 3
    count: 3
    fill: عَدَدَانِ مَجْمُوعُهُمَا ${say(groupCount + 3)}، وَهَذَا نَاتِجُ ضَرْبِهِمَا. مَا هُمَا؟
    answer: _${groupCount}_ × _٣_ = $total
    anyOrder: true
    incorrect:
      - ١ => لَا يَكْفِي أَنْ يَصِحَّ الْمَجْمُوعُ. نَتَحَقَّقُ مِنَ الضَّرْبِ أَيْضًا.
      - ${groupCount + 2} => لَا يَكْفِي أَنْ يَصِحَّ الْمَجْمُوعُ. نَتَحَقَّقُ مِنَ الضَّرْبِ أَيْضًا.
    hint: نَتَذَكَّرُ حَقِيقَةً لَهَا هَذَا النَّاتِجُ، ثُمَّ نَجْمَعُ عَدَدَيْهَا.
    solution: الْعَدَدَانِ هُمَا ${words(groupCount)} وَثَلَاثَةٌ.
    solutionImage: text $groupCount × 3 = $total | $groupCount + 3 = ${groupCount + 3}
    exercise: 2
page:
  rule: لِأَجِدَ حَقَائِقَ الضَّرْبِ لِلْعَدَدِ ٣، أَعُدُّ ثَلَاثَاتٍ ٣، ٦، ٩، ١٢، ١٥.
  example: { text: ٣ × ٣ = ٩, image: groups 3 3 🍅 }
  exercises:
    - { text: أَرْسُمُ الْمَجْمُوعَاتِ, items: [أَرْبَعُ ثَلَاثَاتٍ] }
    - { text: أَجِدُ النَّاتِجَ, items: [٢ × ٣ = ☐, ٥ × ٣ = ☐] }
    - { text: ثَمَنُ الْكَعْكَةِ ٣ شَوَاكِلَ. مَا ثَمَنُ ٤ كَعْكَاتٍ؟, items: [☐ × ☐ = ☐] }
    - { text: أَضَعُ إِشَارَةَ الْمُقَارَنَةِ, items: [٥ × ٣ ☐ ٥ + ٣] }
