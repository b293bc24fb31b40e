title: مفهوم القسمة
semester: 2
unit: 8
unitTitle: القسمة
order: 1
printedPage: 62
syllabus: 8-1
image: 🍓
skills:
  - code: division-as-equal-sharing
    title: القسمة بالتوزيع المتساوي والطرح المتكرّر
    prerequisite: 2/multiplication-as-equal-groups
    tip: أعطوا طفلكم ١٢ حبّة لوز ليوزّعها حبّة حبّة على ٣ صحون، ثم ليقل «١٢ تقسيم ٣ يساوي ٤».
steps:
  - video:
      - explain: مَعَ نُورَ سِتُّ حَبَّاتِ فَرَاوِلَةٍ. تُرِيدُ أَنْ تُوَزِّعَهَا بِالتَّسَاوِي عَلَى ثَلَاثَةِ صُحُونٍ.
        image: 🍓*6
      - explain: تَضَعُ حَبَّةً فِي كُلِّ صَحْنٍ، فَتَبْقَى ثَلَاثُ حَبَّاتٍ.
        image: groups 3 1 🍓 ; 🍓*3
      - explain: 'تُوَزِّعُ الْبَاقِيَ، فَيَصِيرُ فِي كُلِّ صَحْنٍ حَبَّتَانِ. هَذِهِ هِيَ الْقِسْمَةُ. نَقْرَأُ: سِتَّةٌ تَقْسِيمُ ثَلَاثَةٍ يُسَاوِي اثْنَيْنِ.'
        image: groups 3 2 🍓
        caption: ٦ ÷ ٣ = ٢
  - explain: الْعَدَدُ الَّذِي نُوَزِّعُهُ هُوَ الْمَقْسُومُ. ((+)) وَبَعْدَ إِشَارَةِ الْقِسْمَةِ يَأْتِي الْمَقْسُومُ عَلَيْهِ. ((+)) وَنَصِيبُ كُلِّ صَحْنٍ هُوَ نَاتِجُ الْقِسْمَةِ.
    heading: جُمْلَةُ الْقِسْمَةِ
    image: table 6 | الْمَقْسُومُ / 3 | الْمَقْسُومُ عَلَيْهِ / 2 | نَاتِجُ الْقِسْمَةِ header column steps
    caption: ٦ ÷ ٣ = ٢
  - example: تَقَاسَمَ أَخَوَانِ ثَمَانِيَةَ بَالُونَاتٍ بِالتَّسَاوِي. أَخَذَ الْأَوَّلُ أَرْبَعَةً، ((+)) وَالثَّانِي أَرْبَعَةً. ثَمَانِيَةٌ تَقْسِيمُ اثْنَيْنِ يُسَاوِي أَرْبَعَةً.
    heading: نُوَزِّعُ بِالتَّسَاوِي
    image: groups 2 4 🎈
    caption: ٨ ÷ ٢ = ٤
  - ask: picture-sentence
    with: { divisor: 3, quotient: 4 }
  - ask: term-names
  - ask: share-cookies
    number: نُوَزِّعُ ${count(dividend, 'كَعْكَةٌ/كَعْكَاتٌ', acc)} عَلَى ${count(divisor, 'طِفْلٌ/أَطْفَالٌ', gen)} بِالتَّسَاوِي. كَمْ كَعْكَةً لِكُلِّ طِفْلٍ؟
    image: 🍪*$dividend
    with: { divisor: 2, quotient: 5 }
  - example: مَعَنَا خَمْسَ عَشْرَةَ وَرْدَةً، لِكُلِّ بَاقَةٍ خَمْسٌ. نَطْرَحُ خَمْسَةً، ((+)) فَيَبْقَى عَشَرَةٌ، ((+)) ثُمَّ خَمْسَةٌ، ((+)) ثُمَّ صِفْرٌ. طَرَحْنَا ثَلَاثَ مَرَّاتٍ، فَصَنَعْنَا ثَلَاثَ بَاقَاتٍ.
    heading: الطَّرْحُ الْمُتَكَرِّرُ
    image: line 0 15 by 5 jump 15 10 5 0
    caption: ١٥ ÷ ٥ = ٣
  - ask: repeated-subtraction
    with: { divisor: 2, quotient: 4 }
  - ask: bracelets
    number: مَعَ دِيمَةَ ${count(dividend, 'خَرَزَةٌ/خَرَزَاتٌ')}. تَضَعُ ${count(divisor, 'خَرَزَةٌ/خَرَزَاتٌ', acc)} فِي كُلِّ سِوَارٍ. كَمْ سِوَارًا تَصْنَعُ؟
    caption: ''
    with: { divisor: 4, quotient: 3 }
bank:
  - template: picture-sentence
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    where: dividend > 4
    count: 10
    fill: نَكْتُبُ جُمْلَةَ الْقِسْمَةِ لِلصُّورَةِ.
    image: groups $divisor $quotient 🍑
    answer: _${dividend}_ ÷ $divisor = _${quotient}_
    incorrect:
      - ${dividend - divisor} => هَذَا نَاتِجُ الطَّرْحِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
    hint: كَمْ حَبَّةً وَزَّعْنَا؟ وَكَمْ حَبَّةً فِي كُلِّ مَجْمُوعَةٍ؟
    solution: نَبْدَأُ بِالْعَدَدِ كُلِّهِ، وَالنَّاتِجُ نَصِيبُ الْمَجْمُوعَةِ الْوَاحِدَةِ.
    solutionImage: groups $divisor $quotient 🍑 ; text $dividend ÷ $divisor = $quotient
  - template: term-names
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    where: divisor != quotient && dividend > 6
    count: 5
    match: نَصِلُ كُلَّ عَدَدٍ بِاسْمِهِ.
    caption: $dividend ÷ $divisor = $quotient
    pairs:
      - $dividend => الْمَقْسُومُ 🔊
      - $divisor => الْمَقْسُومُ عَلَيْهِ 🔊
      - $quotient => نَاتِجُ الْقِسْمَةِ 🔊
    hint: مَاذَا وَزَّعْنَا؟ عَلَى كَمْ وَزَّعْنَاهُ؟ وَمَا نَصِيبُ الْوَاحِدِ؟
    solution: الْمَقْسُومُ أَوَّلًا، ثُمَّ الْمَقْسُومُ عَلَيْهِ، ثُمَّ النَّاتِجُ.
    solutionImage: table $dividend | الْمَقْسُومُ / $divisor | الْمَقْسُومُ عَلَيْهِ / $quotient | نَاتِجُ الْقِسْمَةِ header column steps
  - template: share-cookies
    wordProblem: true
    vars: { divisor: 2..5, quotient: 2..5, dividend: divisor * quotient }
    where: dividend < 16
    count: 9
    number: نُوَزِّعُ الْكَعْكَ عَلَى الْأَطْفَالِ بِالتَّسَاوِي. كَمْ كَعْكَةً لِكُلِّ طِفْلٍ؟
    image: table 🍪 الْكَعْكُ | 🧒 الْأَطْفَالُ / $dividend | $divisor
    answer: $quotient
    errors:
      - $dividend => هَذَا الْكَعْكُ كُلُّهُ، وَنُرِيدُ نَصِيبَ طِفْلٍ وَاحِدٍ.
      - ${dividend - divisor} => هَذَا نَاتِجُ الطَّرْحِ، وَالْمَطْلُوبُ الْقِسْمَةُ.
    hint: نَرْسُمُ صَحْنًا لِكُلِّ طِفْلٍ، وَنُوَزِّعُ كَعْكَةً كَعْكَةً.
    solution: لِكُلِّ طِفْلٍ ${count(quotient, 'كَعْكَةٌ/كَعْكَاتٌ')}.
    solutionImage: groups $divisor $quotient 🍪 ; text $dividend ÷ $divisor = $quotient
    exercise: 3
  - template: repeated-subtraction
    vars:
      divisor: 2..5
      quotient: 2..5
      dividend: divisor * quotient
      jumps: join([if(quotient > 4, divisor * 5, ''), if(quotient > 3, divisor * 4, ''), if(quotient > 2, divisor * 3, ''), divisor * 2, divisor, 0], ' ')
    count: 10
    number: مَا نَاتِجُ الْقِسْمَةِ؟
    image: line 0 $dividend by $divisor jump $jumps
    caption: $dividend ÷ $divisor = ☐
    answer: $quotient
    errors:
      - 0 => الصِّفْرُ هُوَ مَا بَقِيَ، وَالنَّاتِجُ عَدَدُ مَرَّاتِ الطَّرْحِ.
      - ${quotient + 1} => نَعُدُّ الْقَفَزَاتِ، لَا الْأَعْدَادَ الَّتِي عَلَى الْخَطِّ.
    hint: كَمْ مَرَّةً طَرَحْنَا حَتَّى وَصَلْنَا إِلَى الصِّفْرِ؟
    solution: طَرَحْنَا ${count(quotient, 'مَرَّةٌ/مَرَّاتٌ', acc)}.
    solutionImage: line 0 $dividend by $divisor jump $jumps
    exercise: 2
  - template: bracelets
    wordProblem: true
    vars: { divisor: 4..5, quotient: 2..5, dividend: divisor * quotient }
    count: 8
    number: تَضَعُ دِيمَةُ ${count(divisor, 'خَرَزَةٌ/خَرَزَاتٌ', acc)} فِي كُلِّ سِوَارٍ. كَمْ سِوَارًا تَصْنَعُ مِنْ هَذَا الْخَرَزِ؟
    caption: ${count(dividend, 'خَرَزَةٌ/خَرَزَاتٌ')}
    answer: $quotient
    errors:
      - ${dividend - divisor} => طَرَحْنَا مَرَّةً وَاحِدَةً. نُكْمِلُ حَتَّى الصِّفْرِ، وَنَعُدُّ الْمَرَّاتِ.
    hint: نَطْرَحُ خَرَزَ سِوَارٍ بَعْدَ سِوَارٍ، حَتَّى يَنْتَهِيَ الْخَرَزُ.
    solution: عَدَدُ الْأَسَاوِرِ هُوَ عَدَدُ مَرَّاتِ الطَّرْحِ.
    solutionImage: groups $quotient $divisor 🔴 ; text $dividend ÷ $divisor = $quotient
    exercise: 2
page:
  rule: الْقِسْمَةُ تَوْزِيعٌ بِالتَّسَاوِي. أَجِدُ نَاتِجَهَا بِالتَّوْزِيعِ، أَوْ بِعَدِّ مَرَّاتِ الطَّرْحِ.
  example: { text: ٦ ÷ ٢ = ٣, image: groups 2 3 🍐 }
  exercises:
    - { text: أَكْتُبُ جُمْلَةَ الْقِسْمَةِ، وَأُسَمِّي أَعْدَادَهَا, image: groups 3 5 🌰 }
    - { text: أَقْسِمُ بِالطَّرْحِ الْمُتَكَرِّرِ, items: [١٦ ÷ ٤ = ☐] }
    - { text: أُوَزِّعُ ١٠ أَقْلَامٍ عَلَى ٥ أَطْفَالٍ بِالتَّسَاوِي, items: [☐ ÷ ☐ = ☐] }
