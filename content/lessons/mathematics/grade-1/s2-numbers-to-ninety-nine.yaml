title: الأعداد من ٣٠ إلى ٩٩
semester: 2
unit: 10
unitTitle: الأعداد من ٢١ إلى ٩٩
order: 3
printedPage: 72
syllabus: 10-3
image: 🔢
skills:
  - code: read-write-to-99
    title: قراءة الأعداد حتى ٩٩ وكتابتها وتفكيكها
    prerequisite: 1/represent-to-29
    tip: افتحوا كتابًا على صفحة بين ٣٠ و٩٩، وليقرأ طفلكم رقمها ويذكر آحاده وعشراته، ثم يخمّن رقم الصفحة التالية قبل أن يراها.
steps:
  - explain: مَعَ مَجْدٍ تِسْعَةٌ ((+)) وَعِشْرُونَ مُكَعَّبًا. أَعْطَتْهُ أُخْتُهُ مُكَعَّبًا، فَصَارَتِ الْآحَادُ عَشَرَةً. ((+)) رَكَّبَهَا عَمُودًا جَدِيدًا. مَعَهُ الْآنَ ثَلَاثُ عَشَرَاتٍ، أَيْ ثَلَاثُونَ.
    heading: عَشَرَةٌ جَدِيدَةٌ
    image: blocks 29 ~ blocks 30
    caption: ٢٩ + ١ = ٣٠
  - explain: أَرْبَعُ عَشَرَاتٍ ((+)) أَرْبَعُونَ، وَخَمْسُ عَشَرَاتٍ ((+)) خَمْسُونَ. ثُمَّ ((+)) سِتُّونَ، ((+)) سَبْعُونَ، ((+)) ثَمَانُونَ، ((+)) تِسْعُونَ.
    heading: أَسْمَاءُ الْعَشَرَاتِ
    image: numbers 40 90 by 10 columns 3 focus 40 50 60 70 80 90
  - example: هُنَا ثَلَاثَةُ آحَادٍ، ((+)) وَخَمْسُ عَشَرَاتٍ قِيمَتُهَا خَمْسُونَ. ((+)) نَقْرَأُ الْآحَادَ أَوَّلًا، ثَلَاثَةٌ وَخَمْسُونَ.
    heading: نَقْرَأُ الْعَدَدَ
    image: blocks 53 ; text 3 + 50 = 53
  - ask: built-tower
    with: { tens: 4, ones: 6 }
  - ask: recognize-name
    with: { tens: 7, ones: 5 }
  - ask: expand-number
    with: { tens: 8, ones: 2 }
  - ask: tens-value
    with: { tens: 6, ones: 4 }
  - example: مَاذَا بَعْدَ تِسْعَةٍ ((+)) وَأَرْبَعِينَ؟ نَزِيدُ خَرَزَةً، فَتَصِيرُ الْآحَادُ عَشَرَةً. ((+)) نُزِيلُهَا، ((+)) وَنَزِيدُ خَرَزَةً فِي الْعَشَرَاتِ. الْعَدَدُ التَّالِي خَمْسُونَ.
    heading: بَعْدَ التِّسْعَةِ
    image: abacus 49 ~ abacus 50
    caption: ٤٩ + ١ = ٥٠
  - ask: next-across-ten
    with: { tens: 7 }
  - ask: previous-across-ten
    with: { tens: 6 }
  - trace: نَكْتُبُ رَقْمَ الْآحَادِ فِي ((٥٩|تِسْعَةٍ وَخَمْسِينَ)).
    glyph: ٩
    skill: none
    hint: نُشَاهِدُ كَيْفَ يُكْتَبُ الرَّقْمُ، ثُمَّ نَتْبَعُ الْخَطَّ.
    solution: لِلتِّسْعَةِ حَلْقَةٌ صَغِيرَةٌ، وَخَطٌّ نَازِلٌ.
bank:
  - template: built-tower
    wordProblem: true
    vars: &digits { tens: 3..9, ones: 1..9, value: tens * 10 + ones }
    count: 9
    number: سَتَبْنِي سَارَةُ بَيْتًا بِهَذِهِ الْمُكَعَّبَاتِ. كَمْ مُكَعَّبًا مَعَهَا؟
    image: blocks $value
    answer: $value
    errors:
      - ${ones + tens} => فِي كُلِّ عَمُودٍ عَشَرَةُ مُكَعَّبَاتٍ.
      - ${ones * 10 + tens} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَعُدُّ الْمُكَعَّبَاتِ الْمُفْرَدَةَ، ثُمَّ أَعْمِدَةَ الْعَشَرَاتِ.
    solution: &solution رَقْمُ الْآحَادِ ${say(ones)}، وَرَقْمُ الْعَشَرَاتِ ${say(tens)}. الْعَدَدُ ${say(value)}.
    solutionImage: places $value ; text $ones + ${tens * 10} = $value
  - template: read-abacus
    vars: *digits
    count: 6
    number: مَا الْعَدَدُ عَلَى الْمِعْدَادِ؟
    image: abacus $value
    answer: $value
    errors:
      - ${ones + tens} => كُلُّ خَرَزَةٍ فِي الْعَشَرَاتِ قِيمَتُهَا عَشَرَةٌ.
      - ${ones * 10 + tens} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. نَضْغَطُ رَقْمَ الْعَشَرَاتِ أَوَّلًا.
    hint: نَعُدُّ خَرَزَاتِ الْآحَادِ، ثُمَّ خَرَزَاتِ الْعَشَرَاتِ.
    solution: *solution
    solutionImage: abacus $value & places $value
  - template: recognize-name
    vars: *digits
    where: ones != 2
    count: 6
    choose: أَيْنَ الْعَدَدُ ${words(value)}؟
    correct: $value
    incorrect:
      - ${ones * 10 + tens} => تَبَدَّلَ مَكَانُ الرَّقْمَيْنِ. الْآحَادُ عَلَى الْيَمِينِ.
      - ${tens * 10} => هَذِهِ الْعَشَرَاتُ وَحْدَهَا. أَيْنَ الْآحَادُ؟
    hint: نَسْمَعُ الْآحَادَ أَوَّلًا، وَمَكَانُهَا عَلَى الْيَمِينِ.
    solution: *solution
    solutionImage: abacus $value & places $value
  - template: expand-number
    vars: *digits
    where: ones != tens
    count: 8
    fill: نَكْتُبُ الْعَدَدَ بِالصُّورَةِ الْمُوَسَّعَةِ.
    answer: $value = _${ones}_ + _${tens * 10}_
    anyOrder: true
    incorrect:
      - $tens => هَذَا عَدَدُ الْعَشَرَاتِ، وَنُرِيدُ قِيمَتَهَا.
      - ${ones * 10} => هَذَا الرَّقْمُ فِي الْآحَادِ، لَا فِي الْعَشَرَاتِ.
    hint: مَا قِيمَةُ رَقْمِ الْآحَادِ؟ وَمَا قِيمَةُ رَقْمِ الْعَشَرَاتِ؟
    solution: صُورَتُهُ الْمُوَسَّعَةُ ${say(ones)} زَائِدَ ${say(tens * 10, gen)}.
    solutionImage: blocks $value ; text $value = $ones + ${tens * 10}
    exercise: 2
  - template: tens-value
    vars: *digits
    where: ones != tens
    count: 6
    number: مَا قِيمَةُ الرَّقْمِ الْمُحَدَّدِ؟
    image: places $value highlight 10
    answer: ${tens * 10}
    errors:
      - $tens => هَذَا عَدَدُ الْعَشَرَاتِ، وَنُرِيدُ قِيمَتَهَا.
      - $value => هَذَا هُوَ الْعَدَدُ كُلُّهُ، وَنُرِيدُ قِيمَةَ رَقْمٍ وَاحِدٍ.
    hint: أَيَعُدُّ هَذَا الرَّقْمُ الْآحَادَ، أَمِ الْعَشَرَاتِ؟
    solution: الرَّقْمُ فِي الْعَشَرَاتِ، فَقِيمَتُهُ ${say(tens * 10)}.
    solutionImage: blocks $value highlight 10 ; text ${tens * 10}
    exercise: 2
  - template: next-across-ten
    vars: { tens: 3..8, value: tens * 10 + 9, next: value + 1 }
    count: 5
    number: مَا الْعَدَدُ التَّالِي؟
    caption: $value ، ☐
    answer: $next
    errors:
      - ${tens * 10} => عَشَرَةُ آحَادٍ تَصِيرُ عَشَرَةً جَدِيدَةً، فَيَزِيدُ رَقْمُ الْعَشَرَاتِ.
      - ${tens * 100 + 10} => عَشَرَةُ آحَادٍ تَصِيرُ عَشَرَةً جَدِيدَةً، فَيَزِيدُ رَقْمُ الْعَشَرَاتِ.
      - ${value - 1} => هَذَا يَأْتِي قَبْلَهُ، وَالتَّالِي يَأْتِي بَعْدَهُ.
    hint: نَزِيدُ وَاحِدًا. كَمْ عَشَرَةً تَصِيرُ مَعَنَا؟
    solution: بَعْدَ ${say(value, gen)} يَأْتِي ${say(next)}.
    solutionImage: line ${value - 2} ${value + 2} jump $value $next
    exercise: 3
  - template: previous-across-ten
    vars: { tens: 4..9, value: tens * 10, previous: value - 1 }
    count: 5
    fill: مَا الْعَدَدُ السَّابِقُ؟
    answer: _${previous}_ ، $value
    incorrect:
      - ${value + 1} => هَذَا هُوَ التَّالِي، وَالسَّابِقُ أَصْغَرُ.
      - ${value + 9} => فَكَكْنَا عَشَرَةً، فَيَنْقُصُ رَقْمُ الْعَشَرَاتِ.
    hint: نَرْجِعُ خُطْوَةً نَحْوَ الْأَعْدَادِ الصَّغِيرَةِ.
    solution: قَبْلَ ${say(value, gen)} يَأْتِي ${say(previous)}.
    solutionImage: line ${value - 2} ${value + 2} jump $value $previous
    exercise: 3
page:
  rule: كُلُّ عَشَرَةِ آحَادٍ تُكَوِّنُ عَشَرَةً وَاحِدَةً. أَقْرَأُ الْآحَادَ، ثُمَّ الْعَشَرَاتِ.
  example: { text: ٣٧ = ٧ + ٣٠, image: blocks 37 & places 37 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ وَأَقْرَؤُهُ, image: abacus 62 }
    - { text: أَكْتُبُ قِيمَةَ كُلِّ رَقْمٍ, items: [٥٨ = ☐ + ☐, ٩٣ = ☐ + ☐] }
    - { text: أُكْمِلُ الْعَدَّ, items: [٣٨ ، ٣٩ ، ☐, ☐ ، ٥٠ ، ٥١] }
