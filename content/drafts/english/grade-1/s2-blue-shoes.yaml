title: Blue shoes
semester: 2
unit: 13
unitTitle: My clothes
order: 2
printedPage: 22
syllabus: 13-1
image: 👟
skills:
  - code: describe-clothes
    title: وصف الملابس بألوانها
    prerequisite: 1/colour-before-noun
    tip: صفوا ملابس أحد أفراد الأسرة (a red t-shirt, black shoes) ليحزر طفلكم من هو، ثم تبادلوا الأدوار.
  - code: letters-mnr
    title: تمييز الحروف m و n و r وكتابتها
    prerequisite: 1/letters-bhp
    tip: اكتبوا m و n و r بالإصبع في صينيّة طحين، وليعدّ طفلكم أقواس كلّ حرف ويقل كلمة تبدأ به.
steps:
  - explain: نَحْنُ فِي دُكَّانِ الْمَلَابِسِ. نَطْلُبُ بِاللَّوْنِ أَوَّلًا، ثُمَّ بِالِاسْمِ. ((+)) فُسْتَانٌ أَخْضَرُ، a green dress. ((+)) حِذَاءٌ أَزْرَقُ، blue shoes.
    image: svg english-1/s2-clothes-shop focus green-dress blue-shoes
    caption: a green dress · blue shoes
  - ask: find
    row: 1
  - ask: my-clothes
    row: 1
  - example: هَذَا قَمِيصُ فَرِيقِنَا، وَفِيهِ لَوْنَانِ. نَقُولُ blue and white، ثُمَّ نَقُولُ اسْمَهُ. A blue and white t-shirt.
    image: svg english-1/s2-blue-white-t-shirt
    caption: a blue and white t-shirt
  - ask: two-colours
    row: 1
  - example: نَعُدُّ الْأَقْوَاسَ! لِحَرْفِ m قَوْسَانِ، كَمَا فِي milk. ((+)) وَلِحَرْفِ n قَوْسٌ وَاحِدٌ، كَمَا فِي nose. ((+)) وَلِحَرْفِ r نِصْفُ قَوْسٍ، كَمَا فِي rabbit.
    image: svg english-1/s2-letters-mnr
  - ask: write
  - ask: write
  - ask: write
  - ask: find-letter
  - homeTask: نَخْتَارُ مَلَابِسَ الْغَدِ مَعَ أَهْلِنَا. نَرْفَعُ كُلَّ قِطْعَةٍ، وَنَقُولُ لَوْنَهَا ثُمَّ اسْمَهَا بِالْإِنْجِلِيزِيَّةِ.
    image: 👕👖👟
bank:
  - template: find
    table: |
      phrase; region; meaning; sameColour
      A red skirt; red-skirt; تَنُّورَةٌ حَمْرَاءُ; red-shoes
      A blue dress; blue-dress; فُسْتَانٌ أَزْرَقُ; blue-shoes
      Red shoes; red-shoes; حِذَاءٌ أَحْمَرُ; red-skirt
      A green skirt; green-skirt; تَنُّورَةٌ خَضْرَاءُ; green-dress
    tap: نَسْمَعُ وَنَجِدُ. $phrase.
    image: svg english-1/s2-clothes-shop
    regions: $region
    incorrect:
      - $sameColour => اللَّوْنُ صَحِيحٌ. نَسْمَعُ اسْمَ الْقِطْعَةِ.
    feedback: نَسْمَعُ اللَّوْنَ مَرَّةً أُخْرَى.
    hint: نَجِدُ اللَّوْنَ أَوَّلًا، ثُمَّ الْقِطْعَةَ.
    solution: $meaning.
    exercise: 2
  - template: my-clothes
    table: |
      colour; thing; otherColour
      black; shoes; white
      green; shorts; red
      yellow; skirt; green
      white; t-shirt; black
    choose: كَيْفَ نَصِفُ هَذِهِ الْقِطْعَةَ؟
    image: svg english-1/s2-$thing
    correct: my $colour $thing 🔊
    incorrect:
      - my $thing $colour 🔊 => بِالْإِنْجِلِيزِيَّةِ نَقُولُ اللَّوْنَ قَبْلَ الِاسْمِ.
      - my $otherColour $thing 🔊 => التَّرْتِيبُ صَحِيحٌ، لَكِنَّ اللَّوْنَ مُخْتَلِفٌ.
    hint: نَنْتَبِهُ إِلَى اللَّوْنِ، وَإِلَى مَكَانِهِ فِي الْكَلَامِ.
    solution: My $colour $thing.
    exercise: 2
  - template: two-colours
    table: |
      first; second; thing; meaning; sameColours; sameThing
      black; red; dress; فُسْتَانٌ أَسْوَدُ وَأَحْمَرُ; black-red-t-shirt; dress
      blue; white; skirt; تَنُّورَةٌ زَرْقَاءُ وَبَيْضَاءُ; blue-white-t-shirt; skirt
      black; red; t-shirt; قَمِيصٌ أَسْوَدُ وَأَحْمَرُ; black-red-dress; blue-white-t-shirt
    choose: نَسْمَعُ وَنَجِدُ. A $first and $second $thing.
    correct: <svg english-1/s2-$first-$second-$thing>
    incorrect:
      - <svg english-1/s2-$sameColours> => اللَّوْنَانِ صَحِيحَانِ. نَسْمَعُ اسْمَ الْقِطْعَةِ.
      - <svg english-1/s2-$sameThing> => الْقِطْعَةُ صَحِيحَةٌ. نَسْمَعُ اللَّوْنَيْنِ.
    hint: نَسْمَعُ لَوْنًا قَبْلَ and، وَلَوْنًا بَعْدَهَا.
    solution: $meaning.
    exercise: 2
  - template: write
    table: |
      letter; strokes
      m; نَنْزِلُ، ثُمَّ نَرْسُمُ قَوْسَيْنِ
      n; نَنْزِلُ، ثُمَّ نَرْسُمُ قَوْسًا
      r; نَنْزِلُ، ثُمَّ نَرْسُمُ نِصْفَ قَوْسٍ
    trace: نَكْتُبُ حَرْفَ $letter.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: $strokes.
    skill: letters-mnr
    exercise: 3
  - template: find-letter
    table: |
      word; picture; letter; shape
      green; svg english-1/s2-green; n; قَوْسٌ وَاحِدٌ
      dress; svg english-1/s2-dress; r; نِصْفُ قَوْسٍ
      mum; 👩; m; قَوْسَانِ
    tap: أَيْنَ حَرْفُ $letter؟
    image: $picture
    letters: $word
    correct: $letter
    feedback: لِحَرْفِ $letter $shape.
    hint: نَنْظُرُ إِلَى كُلِّ حَرْفٍ، فَقَدْ يَتَكَرَّرُ حَرْفُنَا.
    solution: لِحَرْفِ $letter $shape.
    skill: letters-mnr
    exercise: 3
  - template: first-letter
    table: |
      letter; rest; picture; similar; similarWord; other; otherWord
      r; ed; svg english-1/s2-red; n; nose; l; lion
      m; outh; 👄; n; nose; r; rabbit
      n; ut; 🥜; m; milk; h; hand
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْحَرْفَ الْأَوَّلَ.
    image: $picture
    answer: _${letter}_$rest 🔊
    incorrect:
      - $similar => هَذَا أَوَّلُ $similarWord.
      - $other => هَذَا أَوَّلُ $otherWord.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَوَّلَهَا.
    solution: $letter$rest أَوَّلُهَا $letter.
    skill: letters-mnr
    exercise: 3
page: s2-my-clothes.yaml
