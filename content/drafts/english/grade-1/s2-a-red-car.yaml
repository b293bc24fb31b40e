title: A red car
semester: 2
unit: 12
unitTitle: Colours
order: 2
printedPage: 16
syllabus: 12-1
image: ☂️
skills:
  - code: colour-before-noun
    title: وصف الشيء بلون أو لونين
    prerequisite: 1/colour-words
    tip: صفوا الألعاب والسيّارات معًا (a red car). إن قال طفلكم car red كما في العربية، فأعيدوها صحيحة واطلبوا أن يكرّرها.
  - code: letters-bhp
    title: تمييز الحروف b و h و p وكتابتها
    prerequisite: 1/letters-ilt
    tip: اكتبوا b و p و d على سطر ليقارن طفلكم بينها. ثم ليقل pencil أمام منديل ورقيّ؛ صوت p يحرّك المنديل أكثر من صوت b.
steps:
  - explain: بِالْعَرَبِيَّةِ نَقُولُ سَيَّارَةٌ حَمْرَاءُ. وَبِالْإِنْجِلِيزِيَّةِ نَقُولُ اللَّوْنَ أَوَّلًا. A red car. ((+)) وَهَذِهِ حَافِلَةٌ خَضْرَاءُ. A green bus.
    image: svg english-1/s2-red-car & text a red car ; svg english-1/s2-green-bus & text a green bus
  - ask: find
    row: 1
  - ask: describe
    row: 1
  - example: لِهَذِهِ الْمِظَلَّةِ لَوْنَانِ، أَحْمَرُ وَأَبْيَضُ. نَرْبِطُهُمَا بِكَلِمَةِ and، ثُمَّ نَقُولُ اسْمَهَا. A red and white umbrella.
    image: svg english-1/s2-red-white-umbrella
    caption: a red and white umbrella
  - ask: two-colours
    row: 1
  - example: حَرْفُ b خَطٌّ طَوِيلٌ وَبَطْنٌ، كَمَا فِي bus. ((+)) حَرْفُ h يُشْبِهُ الْكُرْسِيَّ، كَمَا فِي hand. ((+)) حَرْفُ p يَنْزِلُ تَحْتَ السَّطْرِ، وَنَنْطِقُهُ مَعَ نَفْخَةِ هَوَاءٍ، كَمَا فِي pencil.
    image: svg english-1/s2-letters-bhp
  - ask: write
  - ask: write
  - ask: write
  - ask: first-letter
  - homeTask: نَرْسُمُ سَيَّارَةً وَمِظَلَّةً، وَنُلَوِّنُهُمَا كَمَا نُحِبُّ. ثُمَّ نَصِفُهُمَا لِأَهْلِنَا بِالْإِنْجِلِيزِيَّةِ، وَنَبْدَأُ بِاللَّوْنِ.
    image: 🖍️🚗☂️
bank:
  - template: find
    table: |
      colour; thing; meaning; otherThing
      yellow; bus; حَافِلَةٌ صَفْرَاءُ; car
      green; car; سَيَّارَةٌ خَضْرَاءُ; bus
      red; bus; حَافِلَةٌ حَمْرَاءُ; car
      yellow; car; سَيَّارَةٌ صَفْرَاءُ; bus
    tap: نَسْمَعُ وَنَجِدُ. A $colour $thing.
    image: svg english-1/s2-coloured-vehicles
    regions: $colour-$thing
    incorrect:
      - $colour-$otherThing => اللَّوْنُ صَحِيحٌ. نَسْمَعُ اسْمَ الْمَرْكَبَةِ.
    feedback: نَسْمَعُ اللَّوْنَ مَرَّةً أُخْرَى.
    hint: نَجِدُ اللَّوْنَ أَوَّلًا، ثُمَّ الْمَرْكَبَةَ.
    solution: $meaning.
    exercise: 2
  - template: describe
    table: |
      colour; thing; picture
      red; balloon; 🎈
      yellow; taxi; 🚕
      blue; book; 📘
      green; bus; svg english-1/s2-green-bus
    order: نُرَتِّبُ الْكَلِمَاتِ لِنَصِفَ الصُّورَةَ.
    image: $picture
    items: [it's a 🔊, $colour 🔊, $thing 🔊]
    hint: أَيُّهُمَا يَأْتِي أَوَّلًا بِالْإِنْجِلِيزِيَّةِ، اللَّوْنُ أَمِ الشَّيْءُ؟
    solution: It's a $colour $thing.
    exercise: 2
  - template: two-colours
    table: |
      first; second; meaning; similar; similarMeaning; other; otherMeaning
      blue; white; زَرْقَاءُ وَبَيْضَاءُ; blue-yellow; زَرْقَاءُ وَصَفْرَاءُ; red-white; حَمْرَاءُ وَبَيْضَاءُ
      red; black; حَمْرَاءُ وَسَوْدَاءُ; red-white; حَمْرَاءُ وَبَيْضَاءُ; blue-yellow; زَرْقَاءُ وَصَفْرَاءُ
      blue; yellow; زَرْقَاءُ وَصَفْرَاءُ; blue-white; زَرْقَاءُ وَبَيْضَاءُ; red-black; حَمْرَاءُ وَسَوْدَاءُ
    choose: نَسْمَعُ وَنَجِدُ. A $first and $second umbrella.
    correct: <svg english-1/s2-$first-$second-umbrella>
    incorrect:
      - <svg english-1/s2-$similar-umbrella> => هَذِهِ $similarMeaning. نَسْمَعُ اللَّوْنَيْنِ.
      - <svg english-1/s2-$other-umbrella> => هَذِهِ $otherMeaning. نَسْمَعُ اللَّوْنَيْنِ.
    hint: نَسْمَعُ لَوْنًا قَبْلَ and، وَلَوْنًا بَعْدَهَا.
    solution: مِظَلَّةٌ $meaning.
    exercise: 2
  - template: write
    table: |
      letter; strokes
      b; خَطٌّ طَوِيلٌ، ثُمَّ بَطْنٌ عَنْ يَمِينِهِ
      h; خَطٌّ طَوِيلٌ، ثُمَّ قَوْسٌ إِلَى السَّطْرِ
      p; نَنْزِلُ تَحْتَ السَّطْرِ، ثُمَّ نَصْعَدُ وَنَدُورُ
    trace: نَكْتُبُ حَرْفَ $letter.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: $strokes.
    skill: letters-bhp
    exercise: 3
  - template: first-letter
    table: |
      letter; rest; picture; similar; similarWord; other; otherWord
      b; all; ⚽; p; pencil; d; doll
      p; encil; ✏️; b; bus; h; hand
      h; and; ✋; b; bus; l; lion
      b; ike; 🚲; p; pencil; h; hand
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْحَرْفَ الْأَوَّلَ.
    image: $picture
    answer: _${letter}_$rest 🔊
    incorrect:
      - $similar => هَذَا أَوَّلُ $similarWord.
      - $other => هَذَا أَوَّلُ $otherWord.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَوَّلَهَا.
    solution: $letter$rest أَوَّلُهَا $letter.
    skill: letters-bhp
    exercise: 3
  - template: find-letter
    table: |
      word; picture; letter; shape
      bread; 🍞; b; خَطٌّ طَوِيلٌ، بَطْنُهُ عَنْ يَمِينِهِ
      white; svg english-1/s2-white; h; يُشْبِهُ الْكُرْسِيَّ
      apple; 🍎; p; يَنْزِلُ تَحْتَ السَّطْرِ
    tap: أَيْنَ حَرْفُ $letter؟
    image: $picture
    letters: $word
    correct: $letter
    feedback: حَرْفُ $letter $shape.
    hint: نَنْظُرُ إِلَى كُلِّ حَرْفٍ، فَقَدْ يَتَكَرَّرُ حَرْفُنَا.
    solution: حَرْفُ $letter $shape.
    skill: letters-bhp
    exercise: 3
page: s2-colours.yaml
