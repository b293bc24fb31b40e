title: Big and small
semester: 2
unit: 16
unitTitle: In my country
order: 2
printedPage: 40
syllabus: 16-1
image: 🍋
skills:
  - code: big-small
    title: وصف الحجم بـ big و small و very
    prerequisite: 1/fruit-words
    tip: رتّبوا مع طفلكم حبّة عدس وزيتونة وبرتقالة وبطّيخة، وليصفها بالترتيب very small ثم small ثم big ثم very big.
  - code: letters-juy
    title: تمييز الحروف j و u و y وكتابتها
    prerequisite: 1/letters-vwx
    tip: اكتبوا i بجانب j، و n بجانب u، و v بجانب y، وليقل طفلكم الفرق بين كلّ حرفين ثم يكتبهما على السطر.
steps:
  - explain: قَطَفْنَا لَيْمُونَتَيْنِ. هَذِهِ كَبِيرَةٌ، فَنَفْتَحُ ذِرَاعَيْنَا وَنَقُولُ It's big. ((+)) وَهَذِهِ صَغِيرَةٌ، فَنُقَرِّبُ إِصْبَعَيْنَا وَنَقُولُ It's small.
    image: svg english-1/s2-big-lemon ~ svg english-1/s2-small-lemon
    caption: big · small
  - ask: size
    row: 1
  - example: كَلِمَةُ very مَعْنَاهَا جِدًّا، وَنَقُولُهَا أَوَّلًا. صَغِيرَةٌ جِدًّا، very small. ((+)) صَغِيرَةٌ، small. ((+)) كَبِيرَةٌ، big. ((+)) كَبِيرَةٌ جِدًّا، very big.
    image: svg english-1/s2-orange-sizes
    caption: very small · very big
  - ask: find
    row: 1
  - order: نُرَتِّبُ مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ.
    items: [very small 🔊, small 🔊, big 🔊, very big 🔊]
    hint: نَتَذَكَّرُ مَعْنَى very.
    solution: Very small, small, big, very big.
    solutionImage: svg english-1/s2-orange-sizes
    exercise: 2
  - example: حَرْفُ j لَهُ ذَيْلٌ وَنُقْطَةٌ، كَمَا فِي juice. ((+)) حَرْفُ u مَفْتُوحٌ كَالْكُوبِ، كَمَا فِي umbrella. ((+)) حَرْفُ y غُصْنَانِ وَذَيْلٌ طَوِيلٌ، كَمَا فِي yo-yo.
    image: svg english-1/s2-letters-juy
  - ask: write
  - ask: write
  - ask: write
  - ask: first-letter
  - homeTask: نَخْتَارُ مَعَ أَهْلِنَا أَرْبَعَ ثِمَارٍ، وَنُرَتِّبُهَا مِنَ الْأَصْغَرِ إِلَى الْأَكْبَرِ. ثُمَّ نَقُولُ حَجْمَ كُلٍّ مِنْهَا بِالْإِنْجِلِيزِيَّةِ.
    image: 🫒🍋🍊🍉
bank:
  - template: size
    table: |
      size; fruit; meaning; other; otherMeaning
      small; banana; صَغِيرَةٌ; big; كَبِيرَةٌ
      big; lemon; كَبِيرَةٌ; small; صَغِيرَةٌ
      big; banana; كَبِيرَةٌ; small; صَغِيرَةٌ
      small; lemon; صَغِيرَةٌ; big; كَبِيرَةٌ
    choose: مَا حَجْمُ الثَّمَرَةِ الَّتِي تَحْتَ السَّهْمِ؟
    image: svg english-1/s2-$size-$fruit
    correct: It's $size. 🔊
    incorrect:
      - It's $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نُقَارِنُهَا بِالثَّمَرَةِ الَّتِي بِجَانِبِهَا.
    solution: $meaning، $size.
    exercise: 2
  - template: find
    table: |
      size; fruit; meaning; other
      big; apple; كَبِيرَةٌ; small
      small; apple; صَغِيرَةٌ; big
      small; orange; صَغِيرَةٌ; big
      big; orange; كَبِيرَةٌ; small
    tap: نَسْمَعُ وَنَجِدُ. It's very $size.
    image: svg english-1/s2-$fruit-sizes
    regions: very-$size
    incorrect:
      - $size => هَذِهِ $meaning، لَكِنَّنَا سَمِعْنَا very.
    feedback: $size مَعْنَاهَا $meaning.
    hint: نَتَذَكَّرُ مَعْنَى very.
    solution: $meaning جِدًّا، very $size.
    exercise: 2
  - template: real-size
    table: |
      bigThings; smallThings
      🚌, 🐘; 🐞, 🫒
      🏠, 🐫; 🐜, 🥜
    sort: مَا الْكَبِيرُ فِي الْحَقِيقَةِ، وَمَا الصَّغِيرُ؟
    groups:
      - big 🔊 => $bigThings
      - small 🔊 => $smallThings
    hint: هَلْ نَسْتَطِيعُ أَنْ نَحْمِلَهُ فِي كَفِّنَا؟
    solution: مَا نَحْمِلُهُ فِي كَفِّنَا small، وَالْبَاقِي big.
    exercise: 2
  - template: write
    table: |
      letter; strokes
      j; نَنْزِلُ تَحْتَ السَّطْرِ وَنَنْحَنِي، ثُمَّ نَضَعُ النُّقْطَةَ
      u; نَنْزِلُ وَنَدُورُ وَنَصْعَدُ، ثُمَّ نَنْزِلُ
      y; خَطٌّ مَائِلٌ قَصِيرٌ، ثُمَّ خَطٌّ طَوِيلٌ
    trace: نَكْتُبُ حَرْفَ $letter.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: $strokes.
    skill: letters-juy
    exercise: 3
  - template: first-letter
    table: |
      letter; rest; picture; similar; similarWord; other; otherWord
      y; ellow; svg english-1/s2-yellow; v; van; j; juice
      j; eans; svg english-1/s2-jeans; i; insect; y; yo-yo
      u; mbrella; ☂️; n; nose; y; yo-yo
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْحَرْفَ الْأَوَّلَ.
    image: $picture
    answer: _${letter}_$rest 🔊
    incorrect:
      - $similar => هَذَا أَوَّلُ $similarWord.
      - $other => هَذَا أَوَّلُ $otherWord.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَوَّلَهَا.
    solution: $letter$rest أَوَّلُهَا $letter.
    skill: letters-juy
    exercise: 3
  - template: find-letter
    table: |
      word; picture; letter; shape
      nut; 🥜; u; مَفْتُوحٌ مِنْ أَعْلَى كَالْكُوبِ
      juice; 🧃; j; لَهُ ذَيْلٌ وَنُقْطَةٌ
      baby; 👶; y; غُصْنَانِ وَذَيْلٌ طَوِيلٌ
    tap: أَيْنَ حَرْفُ $letter؟
    image: $picture
    letters: $word
    correct: $letter
    feedback: حَرْفُ $letter $shape.
    hint: نَتَذَكَّرُ شَكْلَهُ، وَنَنْظُرُ إِلَى كُلِّ حَرْفٍ.
    solution: حَرْفُ $letter $shape.
    skill: letters-juy
    exercise: 3
page: s2-in-my-country.yaml
