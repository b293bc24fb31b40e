title: الجمع ضمن ١٨ ثانيًا
semester: 2
unit: 8
unitTitle: الجمع ضمن ١٨
order: 3
printedPage: 38
syllabus: 8-3
image: 🥚
skills:
  - code: add-by-making-ten
    title: الجمع ضمن ١٨ بتكوين عشرة
    prerequisite: 1/add-within-10
    tip: قصّوا كرتونة بيض لتبقى فيها ١٠ خانات. ضعوا فيها ٨ حبّات وبجانبها ٥، وليملأها طفلكم ثم يقل «عشرة وثلاثة».
steps:
  - video:
      - explain: عِنْدَ جَدَّتِي تِسْعُ بَيْضَاتٍ. ((+)) وَأَحْضَرْنَا لَهَا أَرْبَعًا. كَمْ صَارَتْ؟
        image: 🥚*9 + 🥚*4 steps
        caption: ٩ + ٤
      - explain: عُلْبَتُهَا تَتَّسِعُ لِعَشْرِ بَيْضَاتٍ. ((+)) نُكْمِلُهَا بِوَاحِدَةٍ مِنَ الْأَرْبَعِ، ((+)) فَتَبْقَى ثَلَاثٌ.
        image: frame 9 + 4
        caption: ٩ + ١ + ٣
      - explain: كَوَّنَّا عَشَرَةً، فَصَارَ الْجَمْعُ سَهْلًا! عَشَرَةٌ زَائِدَ ثَلَاثَةٍ يُسَاوِي ثَلَاثَةَ عَشَرَ.
        image: groups 1 10 🥚 rest 3
        caption: ١٠ + ٣ = ١٣
  - example: نَجْمَعُ ثَمَانِيَةً وَسِتَّةً. ((+)) نُكْمِلُ الْعَشَرَةَ بِاثْنَيْنِ مِنَ السِّتَّةِ، ((+)) فَيَبْقَى أَرْبَعَةٌ. ((+)) عَشَرَةٌ وَأَرْبَعَةٌ، أَرْبَعَةَ عَشَرَ.
    heading: نُكَوِّنُ عَشَرَةً
    image: frame 8 + 6 ; text 8 + 6 = 8 + 2 + 4 = 14
  - ask: ten-plus-ones
    with: { ones: 5 }
  - ask: split-addend
    with: { first: 9, second: 6 }
  - ask: regroup-sum
    with: { first: 8, second: 4 }
  - example: أَرْبَعَةٌ زَائِدَ سَبْعَةٍ. نَبْدَأُ بِالسَّبْعَةِ، لِأَنَّهَا أَقْرَبُ إِلَى الْعَشَرَةِ. ((+)) نُعْطِيهَا ثَلَاثَةً، ((+)) فَيَبْقَى وَاحِدٌ. ((+)) النَّاتِجُ أَحَدَ عَشَرَ.
    heading: نَبْدَأُ بِالْأَكْبَرِ
    image: frame 7 + 4 ; text 4 + 7 = 10 + 1 = 11
  - ask: find-sum
    with: { first: 5, second: 8 }
  - ask: match-sums
    with: { first: 9, second: 3 }
  - ask: caught-fish
    number: اِصْطَادَ عَمِّي ((٩|تِسْعَ)) سَمَكَاتٍ، ثُمَّ ((٧|سَبْعَ)) سَمَكَاتٍ. كَمْ سَمَكَةً اصْطَادَ؟
    with: { first: 9, second: 7 }
  - homeTask: نَضَعُ ثَمَانِيَ حَبَّاتِ فُولٍ فِي صَحْنٍ، وَسَبْعًا فِي آخَرَ. نَنْقُلُ حَبَّاتٍ حَتَّى نُكَوِّنَ عَشَرَةً. ثُمَّ نُخْبِرُ أَهْلَنَا بِالْمَجْمُوعِ.
    image: 🫘*8 & 🫘*7
bank:
  - template: ten-plus-ones
    vars: { ones: 2..8, total: ones + 10 }
    count: 5
    number: مَا نَاتِجُ الْجَمْعِ؟
    caption: ١٠ + $ones = ☐
    answer: $total
    errors:
      - ${100 + ones} => نَكْتُبُ رَقْمَ الْآحَادِ مَكَانَ الصِّفْرِ.
      - ${ones * 10 + 1} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَبْدَأُ مِنَ الْعَشَرَةِ، وَنُكْمِلُ الْعَدَّ.
    solution: عَشَرَةٌ زَائِدَ ${say(ones, gen)} يُسَاوِي ${say(total, acc)}.
    solutionImage: frame 10 + $ones ; text 10 + $ones = $total
  - template: split-addend
    vars: { first: 7..9, second: 11 - first..first, complement: 10 - first, ones: second - complement }
    where: complement != ones
    count: 8
    fill: كَمْ نَنْقُلُ لِنُكْمِلَ الْعَشَرَةَ؟ وَكَمْ يَبْقَى؟
    image: frame $first & 🟡*$second
    caption: $first + $second
    answer: $first + _${complement}_ + _${ones}_
    incorrect:
      - $second => هَذَا هُوَ الْعَدَدُ الثَّانِي كُلُّهُ. نُفَكِّكُهُ إِلَى جُزْأَيْنِ.
    hint: نَنْقُلُ قُرْصًا أَصْفَرَ إِلَى كُلِّ مُرَبَّعٍ فَارِغٍ.
    solution: نَنْقُلُ ${say(complement, acc)}، فَيَبْقَى ${say(ones)}.
    solutionImage: frame $first + $second ; text $first + $complement + $ones
    exercise: 2
  - template: regroup-sum
    vars: { first: 7..9, second: 11 - first..first, total: first + second, ones: total - 10 }
    count: 8
    fill: نُكَوِّنُ عَشَرَةً، ثُمَّ نَجْمَعُ.
    image: frame $first & 🟡*$second
    caption: $first + $second
    answer: ١٠ + _${ones}_ = _${total}_
    incorrect:
      - $second => أَخَذْنَا مِنَ الْعَدَدِ لِنُكْمِلَ الْعَشَرَةَ، فَنَجْمَعُ مَا بَقِيَ مِنْهُ.
      - ${10 + second} => أَخَذْنَا مِنَ الْعَدَدِ لِنُكْمِلَ الْعَشَرَةَ، فَنَجْمَعُ مَا بَقِيَ مِنْهُ.
    hint: نَنْقُلُ قُرْصًا أَصْفَرَ إِلَى كُلِّ مُرَبَّعٍ فَارِغٍ.
    solution: نُكْمِلُ الْعَشَرَةَ، فَيَبْقَى ${say(ones)}. النَّاتِجُ ${say(total)}.
    solutionImage: frame $first + $second ; text 10 + $ones = $total
    exercise: 2
  - template: find-sum
    vars:
      first: 3..9
      second: 11 - first..9
      larger: max(first, second)
      smaller: min(first, second)
      total: first + second
    count: 14
    number: مَا نَاتِجُ الْجَمْعِ؟
    caption: $first + $second = ☐
    answer: $total
    errors:
      - ${total - 10} => نَسِينَا الْعَشَرَةَ.
      - ${10 + smaller} => أَخَذْنَا مِنَ الْعَدَدِ لِنُكْمِلَ الْعَشَرَةَ، فَنَجْمَعُ مَا بَقِيَ مِنْهُ.
    hint: نُكْمِلُ الْعَدَدَ الْأَكْبَرَ إِلَى عَشَرَةٍ، ثُمَّ نَزِيدُ الْبَاقِيَ.
    solution: نُكْمِلُ الْعَشَرَةَ، فَيَبْقَى ${say(total - 10)}. النَّاتِجُ ${say(total)}.
    solutionImage: frame $larger + $smaller ; text $first + $second = 10 + ${total - 10} = $total
    exercise: 3
  - template: match-sums
    vars: { first: 8..9, second: 3..5, ones: first + second - 10 }
    count: 4
    match: نَصِلُ كُلَّ بِطَاقَتَيْنِ لَهُمَا النَّاتِجُ نَفْسُهُ.
    pairs:
      - $first + $second => ١٠ + $ones
      - $first + ${second + 2} => ١٠ + ${ones + 2}
      - $first + ${second + 3} => ١٠ + ${ones + 3}
    hint: نُكْمِلُ الْعَدَدَ الْأَكْبَرَ إِلَى عَشَرَةٍ، ثُمَّ نَزِيدُ الْبَاقِيَ.
    solution: نَنْقُلُ ${say(10 - first, acc)} مِنَ الْعَدَدِ الثَّانِي إِلَى الْأَوَّلِ.
    solutionImage: text $first + $second = 10 + $ones | $first + ${second + 2} = 10 + ${ones + 2} | $first + ${second + 3} = 10 + ${ones + 3}
    exercise: 2
  - template: caught-fish
    wordProblem: true
    vars: { first: 7..9, second: 11 - first..first - 1, total: first + second }
    count: 8
    number: اِصْطَادَ عَمِّي نَوْعَيْنِ مِنَ السَّمَكِ. كَمْ سَمَكَةً اصْطَادَ؟
    image: table 🐟 | 🐠 / $first | $second
    answer: $total
    errors:
      - ${first - second} => طَرَحْنَا، وَالْمَطْلُوبُ عَدَدُ السَّمَكِ كُلِّهِ.
      - ${10 + second} => أَخَذْنَا مِنَ الْعَدَدِ لِنُكْمِلَ الْعَشَرَةَ، فَنَجْمَعُ مَا بَقِيَ مِنْهُ.
    hint: نُكْمِلُ الْعَدَدَ الْأَكْبَرَ إِلَى عَشَرَةٍ، ثُمَّ نَزِيدُ الْبَاقِيَ.
    solution: نُكْمِلُ الْعَشَرَةَ، فَيَبْقَى ${say(total - 10)}. النَّاتِجُ ${say(total)}.
    solutionImage: frame $first + $second ; text $first + $second = 10 + ${total - 10} = $total
    exercise: 3
page:
  rule: أُكْمِلُ الْعَدَدَ الْأَكْبَرَ إِلَى عَشَرَةٍ مِنَ الْعَدَدِ الْأَصْغَرِ، ثُمَّ أَزِيدُ مَا بَقِيَ مِنْهُ.
  example: { text: ٧ + ٥ = ٧ + ٣ + ٢ = ١٢, image: frame 7 + 5 }
  exercises:
    - { text: أَجْمَعُ مَعَ الْعَشَرَةِ, items: [١٠ + ٢ = ☐, ١٠ + ٤ = ☐] }
    - { text: أُكَوِّنُ عَشَرَةً, items: [٩ + ٥ = ١٠ + ☐] }
    - { text: أَجْمَعُ, items: [٨ + ٣ = ☐, ٦ + ٩ = ☐] }
