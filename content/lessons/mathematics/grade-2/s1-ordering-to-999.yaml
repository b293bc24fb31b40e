title: ترتيب الأعداد ضمن ٩٩٩
semester: 1
unit: 3
unitTitle: الأعداد ضمن ٩٩٩
order: 5
printedPage: 61
syllabus: 3-5
image: 🏃
skills:
  - code: previous-and-next-to-999
    title: السابق والتالي والأنماط ضمن ٩٩٩
    prerequisite: 2/order-to-99
    tip: تبادلوا العدّ مع طفلكم، عددًا لكم وعددًا له، من ٣٩٥ إلى ٤٠٥ ثم رجوعًا. تمهّلوا عند ٣٩٩ و٤٠٠، فهنا يخطئ أكثر الأطفال.
steps:
  - explain: فِي سِبَاقِ بَيْتَ لَحْمَ، يَأْخُذُ الْمُتَسَابِقُونَ أَرْقَامَهُمْ بِالتَّرْتِيبِ. ((+)) رَقْمُ آدَمَ ((٣٢٥|ثَلَاثُمِئَةٍ وَخَمْسَةٌ وَعِشْرُونَ)). ((+)) نَزِيدُ وَاحِدًا فَنَجِدُ التَّالِيَ، ((+)) وَنُنْقِصُ وَاحِدًا فَنَجِدُ السَّابِقَ.
    heading: السَّابِقُ وَالتَّالِي
    image: table 🏃 | 🧒 | 🏃 / 324 | 325 | 326 focus 2-2 2-3 2-1
  - ask: both-neighbors
  - example: مَا التَّالِي لِلْعَدَدِ ((٤٩٩|أَرْبَعِمِئَةٍ وَتِسْعَةٍ وَتِسْعِينَ))؟ تِسْعَةٌ وَتِسْعُونَ وَوَاحِدٌ تُكْمِلُ مِئَةً جَدِيدَةً. ((+)) فَالتَّالِي ((٥٠٠|خَمْسُمِئَةٍ)).
    heading: مِئَةٌ جَدِيدَةٌ
    image: line 497 501 jump 499 500
  - ask: next-number
    row: 2
    with: { hundreds: 6 }
  - example: نَعُدُّ تَنَازُلِيًّا مِنْ ((٢٠١|مِئَتَيْنِ وَوَاحِدٍ)). ((+)) مِئَتَانِ، ((+)) ثُمَّ ((١٩٩|مِئَةٌ وَتِسْعَةٌ وَتِسْعُونَ)). قَبْلَ كُلِّ مِئَةٍ كَامِلَةٍ عَدَدٌ يَنْتَهِي بِتِسْعَةٍ وَتِسْعِينَ.
    heading: نَرْجِعُ خُطْوَةً
    image: line 198 202 jump 201 200 199
  - ask: previous-number
    row: 2
    with: { hundreds: 8 }
  - ask: count-down
  - ask: clinic-queue
    row: 2
  - example: لِنُكْمِلَ النَّمَطَ، نَبْحَثُ عَنْ مِقْدَارِ الْقَفْزَةِ. ((+)) هُنَا نَزِيدُ خَمْسَةً، ((+)) ثُمَّ خَمْسَةً. ((+)) نَزِيدُ خَمْسَةً أُخْرَى، فَنَصِلُ إِلَى ((٤٣٥|أَرْبَعِمِئَةٍ وَخَمْسَةٍ وَثَلَاثِينَ)).
    heading: نُكْمِلُ النَّمَطَ
    image: line 420 435 by 5 jump 420 425 430 435
  - ask: continue-pattern
    row: 1
bank:
  - template: both-neighbors
    vars: { value: 112..987 }
    where: value % 10 > 0 && value % 10 < 9 && digit(value, 10) > 0 && digit(value, 10) < 9
    count: 7
    fill: نَضَعُ الْعَدَدَ السَّابِقَ، ثُمَّ التَّالِيَ.
    answer: _${value - 1}_ ، $value ، _${value + 1}_
    incorrect:
      - ${value + 10} => زِدْنَا عَشَرَةً، وَالْمَطْلُوبُ وَاحِدٌ.
      - ${value - 10} => أَنْقَصْنَا عَشَرَةً، وَالْمَطْلُوبُ وَاحِدٌ.
    hint: نَنْظُرُ إِلَى رَقْمِ الْآحَادِ.
    solution: كُلُّ عَدَدٍ يَزِيدُ وَاحِدًا عَمَّا قَبْلَهُ.
    solutionImage: line ${value - 1} ${value + 1} jump ${value - 1} $value ${value + 1}
  - template: next-number
    table: &boundaries |
      boundaryUnit
      10
      100
    vars: { hundreds: 1..8, tens: 1..8, value: '100 * hundreds + if(boundaryUnit == 100, 99, 10 * tens + 9)' }
    count: 8
    number: مَا الْعَدَدُ التَّالِي لِهَذَا الْعَدَدِ؟
    caption: $value
    answer: ${value + 1}
    errors:
      - ${value - 1} => هَذَا السَّابِقُ، وَنُرِيدُ التَّالِيَ.
      - ${value + 1 - boundaryUnit} => ${if(boundaryUnit == 100, 'اِكْتَمَلَتْ مِئَةٌ، فَتَزِيدُ الْمِئَاتُ.', 'اِكْتَمَلَتْ عَشَرَةٌ، فَتَزِيدُ الْعَشَرَاتُ.')}
      - ${value + 100} => زِدْنَا مِئَةً، وَالْمَطْلُوبُ وَاحِدٌ.
    hint: نَعُدُّ خُطْوَةً إِلَى الْأَمَامِ.
    solution: الْعَدَدُ التَّالِي يَزِيدُ وَاحِدًا.
    solutionImage: line ${value - 2} ${value + 2} jump $value ${value + 1}
  - template: previous-number
    table: *boundaries
    vars: { hundreds: 2..9, tens: 1..9, value: '100 * hundreds + if(boundaryUnit == 100, 0, 10 * tens)' }
    count: 8
    number: مَا الْعَدَدُ السَّابِقُ لِهَذَا الْعَدَدِ؟
    caption: $value
    answer: ${value - 1}
    errors:
      - ${value + 1} => هَذَا التَّالِي، وَنُرِيدُ السَّابِقَ.
      - ${value - boundaryUnit} => أَنْقَصْنَا ${words(boundaryUnit, acc)}، وَالْمَطْلُوبُ وَاحِدٌ.
      - ${value + boundaryUnit - 1} => هَذَا أَكْبَرُ، وَالسَّابِقُ أَصْغَرُ.
    hint: نَعُدُّ خُطْوَةً إِلَى الْوَرَاءِ.
    solution: الْعَدَدُ السَّابِقُ يَنْقُصُ وَاحِدًا.
    solutionImage: line ${value - 2} ${value + 2} jump $value ${value - 1}
  - template: count-down
    vars: { boundary: 150..900 by 50 }
    count: 6
    order: نُرَتِّبُ الْأَعْدَادَ تَنَازُلِيًّا.
    items: ${reverse(sort(boundary + 1, boundary, boundary - 1, boundary - 2))}
    hint: نَبْدَأُ بِالْأَكْبَرِ، وَنَعُدُّ إِلَى الْوَرَاءِ.
    solution: كُلُّ عَدَدٍ يَنْقُصُ وَاحِدًا عَمَّا قَبْلَهُ.
    solutionImage: line ${boundary - 2} ${boundary + 1} jump ${boundary + 1} $boundary ${boundary - 1} ${boundary - 2}
    exercise: 2
  - template: clinic-queue
    wordProblem: true
    table: |
      direction; question; correction; explanation
      1; يَدْخُلُ بَعْدَهَا; هَذَا السَّابِقُ، وَنُرِيدُ التَّالِيَ.; الْعَدَدُ التَّالِي يَزِيدُ وَاحِدًا.
      -1; يَدْخُلُ قَبْلَهَا; هَذَا التَّالِي، وَنُرِيدُ السَّابِقَ.; الْعَدَدُ السَّابِقُ يَنْقُصُ وَاحِدًا.
    vars: { value: 109..310 }
    where: value % 10 == if(direction > 0, 9, 0)
    count: 6
    number: هَذَا رَقْمُ دَوْرِ أُمِّي فِي الْعِيَادَةِ. مَا رَقْمُ مَنْ $question مُبَاشَرَةً؟
    image: 🎫 & text $value
    answer: ${value + direction}
    errors:
      - ${value - direction} => $correction
      - ${value + 10 * direction} => بَيْنَ الدَّوْرَيْنِ خُطْوَةٌ وَاحِدَةٌ.
    hint: هَلْ نَعُدُّ إِلَى الْأَمَامِ، أَمْ إِلَى الْوَرَاءِ؟
    solution: $explanation
    solutionImage: line ${value - 2} ${value + 2} jump $value ${value + direction}
  - template: continue-pattern
    table: |
      interval; explanation
      2; نَزِيدُ اثْنَيْنِ كُلَّ مَرَّةٍ.
      5; نَزِيدُ خَمْسَةً كُلَّ مَرَّةٍ.
      10; نَزِيدُ عَشَرَةً كُلَّ مَرَّةٍ.
      -10; نُنْقِصُ عَشَرَةً كُلَّ مَرَّةٍ.
    vars: { start: 130..950 by 10, last: start + 2 * interval, next: last + interval }
    count: 8
    fill: نُكْمِلُ النَّمَطَ.
    answer: $start ، ${start + interval} ، $last ، _${next}_
    incorrect:
      - ${last + interval / abs(interval)} => الْقَفْزَةُ هُنَا أَكْبَرُ مِنْ وَاحِدٍ.
      - ${next + interval} => قَفَزْنَا قَفْزَتَيْنِ.
    hint: كَمْ بَيْنَ الْعَدَدِ الْأَوَّلِ وَالثَّانِي؟
    solution: $explanation
    solutionImage: line ${min(start, next)} ${max(start, next)} by ${abs(interval)} jump $start ${start + interval} $last $next
    exercise: 3
page:
  rule: بَيْنَ الْعَدَدِ وَتَالِيهِ خُطْوَةٌ وَاحِدَةٌ. وَبَعْدَ تِسْعَةٍ وَتِسْعِينَ تَبْدَأُ مِئَةٌ جَدِيدَةٌ.
  example: { text: ٥٩٩ ، ٦٠٠ ، ٦٠١, image: line 598 602 mark 600 }
  exercises:
    - { text: أَكْتُبُ السَّابِقَ وَالتَّالِيَ, items: [☐ ، ٤٧٠ ، ☐, ☐ ، ٨٩٩ ، ☐] }
    - { text: أَعُدُّ تَنَازُلِيًّا, items: [٧٠٢ ، ٧٠١ ، ☐ ، ☐] }
    - { text: أُكْمِلُ النَّمَطَ, items: [٢٥٠ ، ٢٦٠ ، ٢٧٠ ، ☐] }
