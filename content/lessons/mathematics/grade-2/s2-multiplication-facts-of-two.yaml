title: حقائق الضرب للعدد ٢
semester: 2
unit: 7
unitTitle: الضرب
order: 3
printedPage: 38
syllabus: 7-3
image: 🚲
fewFacts: true
skills:
  - code: multiply-groups-of-2
    title: حقائق الضرب من ١ × ٢ إلى ٥ × ٢
    prerequisite: 2/multiplication-as-equal-groups
    tip: ليرتّب طفلكم الأحذية عند الباب زوجًا بعد زوج حتى خمسة أزواج، ويقل مع كلّ زوج جملة الضرب، مثل «٣ ضرب ٢ يساوي ٦».
steps:
  - explain: نُرَتِّبُ الْأَحْذِيَةَ عِنْدَ بَابِ الْبَيْتِ. لِكُلِّ طِفْلٍ فَرْدَتَانِ. نَعُدُّ اثْنَيْنَاتٍ. اِثْنَانِ، ((+)) أَرْبَعَةٌ، ((+)) سِتَّةٌ. ثَلَاثَةٌ ضَرْبُ اثْنَيْنِ يُسَاوِي سِتَّةً.
    heading: أَشْيَاءُ تَأْتِي أَزْوَاجًا
    image: groups 3 2 👟
    caption: ٢ + ٢ + ٢ = ٣ × ٢
  - explain: مَعَ كُلِّ زَوْجٍ جَدِيدٍ يَزِيدُ النَّاتِجُ اثْنَيْنِ. وَاحِدٌ ضَرْبُ اثْنَيْنِ، اثْنَانِ. ((+)) اِثْنَانِ ضَرْبُ اثْنَيْنِ، أَرْبَعَةٌ. ((+)) ثَلَاثَةٌ ضَرْبُ اثْنَيْنِ، سِتَّةٌ. ((+)) أَرْبَعَةٌ ضَرْبُ اثْنَيْنِ، ثَمَانِيَةٌ. ((+)) خَمْسَةٌ ضَرْبُ اثْنَيْنِ، عَشَرَةٌ.
    heading: حَقَائِقُ الْعَدَدِ ٢
    image: text 1 × 2 = 2 | 2 × 2 = 4 | 3 × 2 = 6 | 4 × 2 = 8 | 5 × 2 = 10
  - example: فِي حَارَتِنَا أَرْبَعُ دَرَّاجَاتٍ. كَمْ عَجَلَةً لَهَا؟ ((+)) لِكُلِّ دَرَّاجَةٍ عَجَلَتَانِ، فَنُكَرِّرُ الِاثْنَيْنِ أَرْبَعَ مَرَّاتٍ. ((+)) لَهَا ثَمَانِي عَجَلَاتٍ.
    heading: عَجَلَاتُ الدَّرَّاجَاتِ
    image: 🚲 🚲 🚲 🚲 ; text 2 + 2 + 2 + 2 | 4 × 2 = 8
  - ask: pair-sentence
    with: { groupCount: 5 }
  - ask: match-products
  - ask: product
    with: { groupCount: 3 }
  - example: 'عَدَدَانِ نَاتِجُ ضَرْبِهِمَا سِتَّةٌ، وَمَجْمُوعُهُمَا خَمْسَةٌ. مَا هُمَا؟ نَتَذَكَّرُ حَقِيقَةً نَاتِجُهَا سِتَّةٌ: ((+)) ثَلَاثَةٌ ضَرْبُ اثْنَيْنِ. ثُمَّ نَجْمَعُ الْعَدَدَيْنِ، ((+)) فَنَجِدُ خَمْسَةً. حَلَلْنَا اللُّغْزَ!'
    heading: لُغْزُ الْعَدَدَيْنِ
    image: text ☐ × ☐ = 6 | 3 × 2 = 6 | 3 + 2 = 5
  - ask: rabbit-ears
    with: { groupCount: 4 }
  - ask: sum-and-product
    with: { groupCount: 5 }
bank:
  - template: pair-sentence
    vars: { groupCount: 1..5, total: groupCount * 2 }
    where: groupCount != 2
    count: 4
    fill: نَكْتُبُ جُمْلَةَ الضَّرْبِ لِلصُّورَةِ.
    image: groups $groupCount 2 🥚
    answer: _${groupCount}_ × ٢ = _${total}_
    incorrect:
      - ${groupCount + 2} => جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.
    hint: نَعُدُّ الْمَجْمُوعَاتِ، ثُمَّ نَعُدُّ الْبَيْضَ اثْنَيْنَاتٍ.
    solution: نَضْرِبُ عَدَدَ الْمَجْمُوعَاتِ فِي اثْنَيْنِ.
    solutionImage: groups $groupCount 2 🥚 ; text $groupCount × 2 = $total
  - template: match-products
    vars: { a: 1..3, b: a+1..4, c: b+1..5 }
    count: 5
    match: نَصِلُ كُلَّ ضَرْبٍ بِنَاتِجِهِ.
    pairs:
      - $a × ٢ => ${a * 2}
      - $b × ٢ => ${b * 2}
      - $c × ٢ => ${c * 2}
    hint: نَعُدُّ اثْنَيْنَاتٍ، وَنَرْفَعُ إِصْبَعًا لِكُلِّ مَجْمُوعَةٍ.
    solution: كُلُّ مَجْمُوعَةٍ جَدِيدَةٍ تَزِيدُ النَّاتِجَ اثْنَيْنِ.
    solutionImage: text $a × 2 = ${a * 2} | $b × 2 = ${b * 2} | $c × 2 = ${c * 2}
    exercise: 2
  - template: product
    vars: { groupCount: 1..5, total: groupCount * 2 }
    count: 5
    number: مَا نَاتِجُ الضَّرْبِ؟
    caption: $groupCount × ٢ = ☐
    answer: $total
    errors:
      - ${if(groupCount == 2, '', join([groupCount + 2, 'جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.'], ' => '))}
      - ${total + 2} => عَدَدْنَا مَجْمُوعَةً زَائِدَةً.
    hint: نَعُدُّ اثْنَيْنَاتٍ، وَنَرْفَعُ إِصْبَعًا لِكُلِّ مَجْمُوعَةٍ.
    solution: ${say(groupCount)} ضَرْبُ ${say(2, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: groups $groupCount 2 🔵
    exercise: 2
  - template: rabbit-ears
    wordProblem: true
    vars: { groupCount: 2..5, total: groupCount * 2 }
    count: 4
    number: عِنْدَ سَامِي ${count(groupCount, 'أَرْنَبٌ/أَرَانِبُ')}. لِكُلِّ أَرْنَبٍ أُذُنَانِ. مَا عَدَدُ الْآذَانِ؟
    answer: $total
    errors:
      - $groupCount => هَذَا عَدَدُ الْأَرَانِبِ، وَلِكُلِّ أَرْنَبٍ أُذُنَانِ.
      - ${if(groupCount == 2, '', join([groupCount + 2, 'جَمَعْنَا الْعَدَدَيْنِ، وَالْمَطْلُوبُ ضَرْبُهُمَا.'], ' => '))}
    hint: نَعُدُّ اثْنَيْنِ لِكُلِّ أَرْنَبٍ.
    solution: نَضْرِبُ عَدَدَ الْأَرَانِبِ فِي اثْنَيْنِ.
    solutionImage: 🐰*$groupCount ; text $groupCount × 2 = $total
    exercise: 3
  - template: sum-and-product
    vars: { groupCount: 3..5, total: groupCount * 2 }
    count: 3
    fill: عَدَدَانِ مَجْمُوعُهُمَا ${say(groupCount + 2)}، وَهَذَا نَاتِجُ ضَرْبِهِمَا. مَا هُمَا؟
    answer: _${groupCount}_ × _٢_ = $total
    anyOrder: true
    incorrect:
      - ١ => لَا يَكْفِي أَنْ يَصِحَّ الْمَجْمُوعُ. نَتَحَقَّقُ مِنَ الضَّرْبِ أَيْضًا.
      - ${groupCount + 1} => لَا يَكْفِي أَنْ يَصِحَّ الْمَجْمُوعُ. نَتَحَقَّقُ مِنَ الضَّرْبِ أَيْضًا.
    hint: نَتَذَكَّرُ حَقِيقَةً لَهَا هَذَا النَّاتِجُ، ثُمَّ نَجْمَعُ عَدَدَيْهَا.
    solution: الْعَدَدَانِ هُمَا ${words(groupCount)} وَاثْنَانِ.
    solutionImage: text $groupCount × 2 = $total | $groupCount + 2 = ${groupCount + 2}
    exercise: 4
page:
  rule: لِأَجِدَ حَقَائِقَ الضَّرْبِ لِلْعَدَدِ ٢، أَعُدُّ اثْنَيْنَاتٍ ٢، ٤، ٦، ٨، ١٠.
  example: { text: ٢ × ٢ = ٤, image: groups 2 2 🍐 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الضَّرْبِ, image: groups 3 2 🥒 }
    - { text: أَجِدُ النَّاتِجَ, items: [١ × ٢ = ☐, ٥ × ٢ = ☐] }
    - { text: لِلنَّظَّارَةِ عَدَسَتَانِ. كَمْ عَدَسَةً لِخَمْسِ نَظَّارَاتٍ؟, items: [☐ × ☐ = ☐] }
    - { text: أَجِدُ الْعَدَدَيْنِ, items: [مَجْمُوعُهُمَا ٣, نَاتِجُ ضَرْبِهِمَا ٢] }
