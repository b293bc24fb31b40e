title: العدد سبعة
semester: 1
unit: 1
unitTitle: الأعداد من ١ إلى ٩
order: 7
printedPage: 22
syllabus: 1-7
image: 🐚
skills:
  - code: count-to-7
    title: العدّ حتى ٧ وقراءة العدد ٧ وكتابته
    prerequisite: 1/count-to-6
    tip: اجمعوا ٧ حصوات، وليعدّها طفلكم وهو ينقلها حصاة حصاة إلى صحن، ثم ليوزّعها على يديه ويقل كم في كلّ يد.
steps:
  - explain: عَلَى شَاطِئِ غَزَّةَ جَمَعَ آدَمُ سِتَّ صَدَفَاتٍ. ((+)) ثُمَّ حَمَلَتْ لَهُ الْمَوْجَةُ صَدَفَةً، فَصَارَتْ سَبْعًا. ((+)) هَذَا هُوَ الْعَدَدُ ((٧|سَبْعَةٌ)). إِنَّهُ مَفْتُوحٌ إِلَى الْأَعْلَى، مِثْلُ جَنَاحَيِ النَّوْرَسِ.
    heading: بَعْدَ السِّتَّةِ سَبْعَةٌ
    image: 🐚*6 🐚 steps ~ groups 1 7 🐚 & svg mathematics-1/s1-numeral-7
  - example: كَمْ سَمَكَةً فِي الشَّبَكَةِ؟ ((+)) هَذِهِ خَمْسٌ، مِثْلُ أَصَابِعِ الْيَدِ. نُكْمِلُ الْعَدَّ. ((+)) سِتَّةٌ، ((+)) سَبْعَةٌ. فِي الشَّبَكَةِ سَبْعُ سَمَكَاتٍ.
    heading: نُكْمِلُ بَعْدَ الْخَمْسَةِ
    image: 🐟*5 🐟 🐟 focus 1 2 3
    caption: ٧
  - ask: choose-catch
    with: { creature: 🦀, target: 7 }
  - trace: نَكْتُبُ الْعَدَدَ سَبْعَةً.
    glyph: ٧
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: نَنْزِلُ، ثُمَّ نَصْعَدُ.
  - ask: count-one-kind
    with: { fishCount: 7, otherCount: 2 }
  - ask: find-hidden-number
    with: { hidden: 6 }
  - example: يُرِيدُ آدَمُ أَنْ يَقْسِمَ صَدَفَاتِهِ إِلَى ثَلَاثٍ وَأَرْبَعٍ. ((+)) يَعُدُّ ثَلَاثًا وَيَضَعُهَا فِي عُلْبَةٍ، ((+)) فَتَبْقَى أَرْبَعٌ لِلْعُلْبَةِ الْأُخْرَى.
    heading: نَقْسِمُ السَّبْعَةَ
    image: 🐚*7 ~ groups 1 3 🐚 & array 2 2 🐚 ~ groups 1 3 🐚 & groups 1 4 🐚
    caption: ٣ و ٤
  - ask: choose-split
    with: { total: 7, first: 5 }
  - ask: split-shells
    with: { total: 7, first: 1 }
bank:
  - template: choose-catch
    vars: { creature: [🦀, 🐟, 🐚, ⛵], target: 6..7 }
    count: 8
    choose: أَيُّ مَجْمُوعَةٍ تُنَاسِبُ هَذَا الْعَدَدَ؟
    caption: $target
    correct: <$creature*$target>
    incorrect:
      - <$creature*${target - 1}> => هُنَا يَنْقُصُنَا وَاحِدٌ.
      - <$creature*${target + 1}> => هُنَا وَاحِدٌ زَائِدٌ.
    hint: نَعُدُّ كُلَّ مَجْمُوعَةٍ، وَنَنْتَبِهُ لِآخِرِ عَدَدٍ.
    solution: فِي هَذِهِ الْمَجْمُوعَةِ ${say(target)}.
    solutionImage: array 1 $target $creature ; numbers 1 $target mark $target
  - template: count-one-kind
    wordProblem: true
    vars: { fishCount: 5..7, otherCount: 1..3 }
    count: 9
    number: سَحَبَ الصَّيَّادُ شَبَكَتَهُ، فَوَجَدَ سَمَكًا وَصَدَفًا. كَمْ سَمَكَةً صَادَ؟
    image: 🐟*2🐚*$otherCount🐟*${fishCount - 2}
    answer: $fishCount
    errors:
      - ${fishCount + otherCount} => نَعُدُّ السَّمَكَ، وَنَتْرُكُ الصَّدَفَ.
      - ${fishCount - 1} => بَقِيَتْ سَمَكَةٌ لَمْ نَعُدَّهَا.
    hint: نَلْمِسُ كُلَّ سَمَكَةٍ، وَنَتْرُكُ الصَّدَفَ.
    solution: صَادَ ${count(fishCount, 'سَمَكَةٌ/سَمَكَاتٌ', acc)}.
    solutionImage: array 1 $fishCount 🐟 ; numbers 1 $fishCount mark $fishCount
  - template: find-hidden-number
    vars: { hidden: 2..7 }
    count: 6
    number: اِخْتَبَأَ عَدَدٌ وَنَحْنُ نَعُدُّ. مَا هُوَ؟
    image: numbers 1 7 ask $hidden
    answer: $hidden
    errors:
      - ${hidden - 1} => قُلْنَا هَذَا الْعَدَدَ، وَلَا نُكَرِّرُهُ.
      - ${hidden + 1} => تَجَاوَزْنَا عَدَدًا.
    hint: نَعُدُّ مِنَ الْوَاحِدِ، وَنَلْمِسُ كُلَّ مُرَبَّعٍ.
    solution: بَعْدَ ${say(hidden - 1, gen)} نَقُولُ ${say(hidden, acc)}.
    solutionImage: numbers 1 7 mark $hidden
    exercise: 2
  - template: choose-split
    vars: { total: 6..7, first: 2..5, second: total - first }
    where: distinct(first - 1, second) && distinct(first + 1, second)
    count: 6
    choose: أَيُّ صُورَةٍ قُسِمَتْ بِاللَّوْنَيْنِ حَسَبَ هَذَيْنِ الْعَدَدَيْنِ؟
    caption: $first و $second
    correct: <frame $first + $second>
    incorrect:
      - <frame ${first - 1} + ${second + 1}> => الْأَقْرَاصُ الزَّرْقَاءُ هُنَا أَقَلُّ مِنَ الْعَدَدِ الْأَوَّلِ.
      - <frame ${first + 1} + ${second - 1}> => الْأَقْرَاصُ الزَّرْقَاءُ هُنَا أَكْثَرُ مِنَ الْعَدَدِ الْأَوَّلِ.
    hint: نَعُدُّ الْأَزْرَقَ، ثُمَّ نَعُدُّ الْأَصْفَرَ.
    solution: الْأَزْرَقُ ${say(first)}، وَالْأَصْفَرُ ${say(second)}.
    solutionImage: frame $first + $second ; text $first و $second
    exercise: 3
  - template: split-shells
    vars: { total: 6..7, first: 1..total - 1, second: total - first }
    count: 11
    fill: نَقْسِمُ الصَّدَفَ مَجْمُوعَتَيْنِ، وَعَدَدُ الْأُولَى مَكْتُوبٌ. مَا عَدَدُ الثَّانِيَةِ؟
    image: array 1 $total 🐚
    answer: $first و _${second}_
    incorrect:
      - $total => هَذَا عَدَدُ الصَّدَفِ كُلِّهِ.
      - ${if(second > 1, second - 1, second + 1)} => نُعِيدُ عَدَّ الْبَاقِي بِبُطْءٍ.
    hint: نُغَطِّي بِإِصْبَعِنَا بِقَدْرِ الْعَدَدِ، وَنَعُدُّ الْبَاقِيَ.
    solution: فِي الْأُولَى ${say(first, nom, 'f')}، وَفِي الثَّانِيَةِ ${say(second, nom, 'f')}.
    solutionImage: groups 1 $first 🐚 & groups 1 $second 🐚 ; text $first و $second
    exercise: 3
page:
  rule: بَعْدَ السِّتَّةِ تَأْتِي السَّبْعَةُ، وَفَتْحَتُهَا إِلَى الْأَعْلَى.
  example: { text: سَبْعُ سَمَكَاتٍ, image: 🐠*7 & svg mathematics-1/s1-numeral-7 }
  exercises:
    - { text: أَعُدُّ وَأَكْتُبُ الْعَدَدَ, image: 🦀*7 }
    - { text: أُكْمِلُ الْعَدَّ, items: [٤ ، ☐ ، ٦ ، ☐] }
    - { text: أَقْسِمُ الصَّدَفَ بِخَطٍّ وَأُكْمِلُ, image: array 1 7 🐚, items: [٢ و ☐] }
