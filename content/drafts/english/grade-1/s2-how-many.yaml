title: How many?
semester: 2
unit: 11
unitTitle: Transport
order: 2
printedPage: 10
syllabus: 11-1
image: 🚕
skills:
  - code: how-many
    title: السؤال عن العدد بـ How many والإجابة حتى عشرة
    prerequisite: 1/toy-plurals
    tip: في الطريق اسألوا طفلكم How many cars? عن السيّارات الواقفة، وليعدّها بصوت عالٍ بالإنجليزية ثم يقل العدد الأخير.
  - code: letters-ilt
    title: تمييز الحروف i و l و t وكتابتها
    tip: شكّلوا الحروف i و l و t من عيدان المعكرونة وحبّة عدس، واسألوا طفلكم أيّها له نقطة وأيّها يقطعه خطّ.
steps:
  - explain: لِنَسْأَلَ عَنِ الْعَدَدِ نَقُولُ How many? كَمْ حَافِلَةً؟ How many buses? نَعُدُّ. One, two, three. وَالْجَوَابُ آخِرُ عَدَدٍ قُلْنَاهُ. Three.
    image: 🚌🚌🚌
    caption: How many buses? Three.
  - ask: count
    row: 1
  - ask: count-one-kind
    row: 1
  - example: كَلِمَةُ and تَجْمَعُ النَّوْعَيْنِ. How many cars and bikes? نَعُدُّ السَّيَّارَاتِ. One, two. ((+)) وَنُكْمِلُ مَعَ الدَّرَّاجَاتِ. Three, four, five. الْجَوَابُ five.
    image: 🚗🚗 + 🚲🚲🚲 steps
    caption: How many cars and bikes?
  - ask: count-both
    row: 1
  - example: ثَلَاثَةُ حُرُوفٍ نَبْدَؤُهَا مِنْ أَعْلَى. حَرْفُ i قَصِيرٌ، فَوْقَهُ نُقْطَةٌ، كَمَا فِي insect. ((+)) حَرْفُ l خَطٌّ طَوِيلٌ، كَمَا فِي lion. ((+)) حَرْفُ t يَقْطَعُهُ خَطٌّ صَغِيرٌ، كَمَا فِي taxi.
    image: svg english-1/s2-letters-ilt
  - ask: write
  - ask: write
  - ask: write
  - ask: first-letter
  - homeTask: نُرَاقِبُ الشَّارِعَ مَعَ أَهْلِنَا مِنْ مَكَانٍ آمِنٍ، وَنَرْسُمُ خَطًّا لِكُلِّ سَيَّارَةٍ تَمُرُّ. ثُمَّ نَعُدُّ وَنُجِيبُ. How many cars?
    image: 🚗🚕✏️
bank:
  - template: count
    table: |
      vehicles; picture; n; word; similar; similarMeaning; other; otherMeaning
      taxis; 🚕; 4; four; five; خَمْسَةٌ; three; ثَلَاثَةٌ
      bikes; 🚲; 7; seven; six; سِتَّةٌ; five; خَمْسَةٌ
      vans; 🚐; 2; two; ten; عَشَرَةٌ; three; ثَلَاثَةٌ
      cars; 🚗; 9; nine; five; خَمْسَةٌ; eight; ثَمَانِيَةٌ
      buses; 🚌; 6; six; seven; سَبْعَةٌ; eight; ثَمَانِيَةٌ
    choose: نَعُدُّ وَنُجِيبُ. How many $vehicles?
    image: $picture*$n
    correct: $word 🔊
    incorrect:
      - $similar 🔊 => $similar مَعْنَاهَا $similarMeaning. نَعُدُّ بِبُطْءٍ.
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning. نَعُدُّ بِبُطْءٍ.
    hint: نُشِيرُ إِلَى كُلِّ مَرْكَبَةٍ، وَنَعُدُّ بِالْإِنْجِلِيزِيَّةِ.
    solution: الْجَوَابُ (($n|$word)).
    exercise: 2
  - template: count-one-kind
    table: |
      vehicles; meaning; picture; n; word; otherCount; total
      bikes; الدَّرَّاجَاتِ; 🚲🚌🚲 🚌🚲; 3; three; 2; 5
      buses; الْحَافِلَاتِ; 🚲🚌🚲 🚲🚌🚲; 2; two; 4; 6
      cars; السَّيَّارَاتِ; 🚗🚗🚲 🚗🚲🚗🚗; 5; five; 2; 7
    fill: نَعُدُّ وَنُجِيبُ. How many $vehicles?
    image: $picture
    answer: _${n}_ $vehicles
    incorrect:
      - $otherCount => هَذَا عَدَدُ النَّوْعِ الْآخَرِ.
      - $total => عَدَدْنَا الْكُلَّ، وَالسُّؤَالُ عَنْ نَوْعٍ وَاحِدٍ.
    hint: نَعُدُّ النَّوْعَ الَّذِي سَمِعْنَا اسْمَهُ وَحْدَهُ.
    solution: عَدَدُ $meaning (($n|$word)).
    exercise: 2
  - template: count-both
    table: |
      first; firstPicture; a; aWord; second; secondPicture; b; bWord; word
      vans; 🚐; 4; four; bikes; 🚲; 2; two; six
      buses; 🚌; 3; three; taxis; 🚕; 5; five; eight
      cars; 🚗; 6; six; buses; 🚌; 4; four; ten
    choose: نَعُدُّ وَنُجِيبُ. How many $first and $second?
    image: $firstPicture*$a $secondPicture*$b
    correct: $word 🔊
    incorrect:
      - $aWord 🔊 => هَذَا عَدَدُ النَّوْعِ الْأَوَّلِ وَحْدَهُ.
      - $bWord 🔊 => هَذَا عَدَدُ النَّوْعِ الثَّانِي وَحْدَهُ.
    hint: نَتَذَكَّرُ مَعْنَى and.
    solution: نَعُدُّ النَّوْعَيْنِ مَعًا، ((${a + b}|$word)).
    solutionImage: $firstPicture*$a + $secondPicture*$b
    exercise: 2
  - template: write
    table: |
      letter; strokes
      i; خَطٌّ قَصِيرٌ نَازِلٌ، ثُمَّ نُقْطَةٌ
      l; خَطٌّ طَوِيلٌ نَازِلٌ
      t; نَنْزِلُ وَنَنْحَنِي، ثُمَّ نَقْطَعُهُ بِخَطٍّ
    trace: نَكْتُبُ حَرْفَ $letter.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: $strokes.
    skill: letters-ilt
    exercise: 3
  - template: first-letter
    table: |
      letter; rest; picture; similar; similarWord; other; otherWord
      t; axi; 🚕; l; lion; i; insect
      l; eg; 🦵; t; taxi; i; insect
      i; nsect; 🐞; l; lion; t; taxi
      t; en; 🔟; l; lion; d; doll
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْحَرْفَ الْأَوَّلَ.
    image: $picture
    answer: _${letter}_$rest 🔊
    incorrect:
      - $similar => هَذَا أَوَّلُ $similarWord.
      - $other => هَذَا أَوَّلُ $otherWord.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَوَّلَهَا.
    solution: $letter$rest أَوَّلُهَا $letter.
    skill: letters-ilt
    exercise: 3
  - template: find-letter
    table: |
      word; picture; letter; shape
      bike; 🚲; i; قَصِيرٌ، فَوْقَهُ نُقْطَةٌ
      ball; ⚽; l; خَطٌّ طَوِيلٌ وَحْدَهُ
      kite; 🪁; t; يَقْطَعُهُ خَطٌّ صَغِيرٌ
    tap: أَيْنَ حَرْفُ $letter؟
    image: $picture
    letters: $word
    correct: $letter
    feedback: حَرْفُ $letter $shape.
    hint: نَنْظُرُ إِلَى كُلِّ حَرْفٍ، فَقَدْ يَتَكَرَّرُ حَرْفُنَا.
    solution: حَرْفُ $letter $shape.
    skill: letters-ilt
    exercise: 3
page: s2-transport.yaml
