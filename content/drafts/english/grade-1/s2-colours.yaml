title: Colours
semester: 2
unit: 12
unitTitle: Colours
order: 1
printedPage: 16
syllabus: 12-1
image: 🎨
skills:
  - code: colour-words
    title: أسماء الألوان بالإنجليزية
    tip: قولوا لونًا بالإنجليزية (red, blue, green, yellow, black, white)، وليسرع طفلكم إلى لمس شيء بهذا اللون في البيت.
steps:
  - explain: هَيَّا نُلَوِّنْ! أَحْمَرُ كَالْبَنَدُورَةِ، red. أَزْرَقُ كَالْبَحْرِ، blue. أَصْفَرُ كَاللَّيْمُونِ، yellow.
    words: [<svg english-1/s2-red> red, <svg english-1/s2-blue> blue, <svg english-1/s2-yellow> yellow]
  - match: نَصِلُ كُلَّ كَلِمَةٍ بِلَوْنِهَا.
    pairs: [red 🔊 => <svg english-1/s2-red>, blue 🔊 => <svg english-1/s2-blue>, yellow 🔊 => <svg english-1/s2-yellow>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: أَحْمَرُ، red. أَزْرَقُ، blue. أَصْفَرُ، yellow.
  - explain: أَخْضَرُ كَالزَّعْتَرِ، green. أَسْوَدُ كَاللَّيْلِ، black. أَبْيَضُ كَالْحَلِيبِ، white.
    words: [<svg english-1/s2-green> green, <svg english-1/s2-black> black, <svg english-1/s2-white> white]
  - example: هَذِهِ مِظَلَّاتٌ، وَالْمِظَلَّةُ umbrella. نَسْمَعُ black، فَنَتَذَكَّرُ اللَّيْلَ، ((+)) وَنَخْتَارُ الْمِظَلَّةَ السَّوْدَاءَ.
    image: svg english-1/s2-umbrellas ~ svg english-1/s2-umbrellas highlight black
    caption: umbrella
  - ask: find
    row: 3
  - example: نَسْأَلُ عَنِ اللَّوْنِ هَكَذَا. What colour? نَنْظُرُ إِلَى السَّيَّارَةِ، وَنُجِيبُ بِلَوْنِهَا. Red.
    image: svg english-1/s2-red-car
    caption: What colour? Red.
  - ask: name
    row: 1
  - ask: sort-by-colour
    row: 1
  - listen: Mishmish and the Paint
    image: 🐾🎨
    sentences:
      - This is Mishmish, my white kitten. => هَذَا مِشْمِشٌ، قِطِّي الْأَبْيَضُ الصَّغِيرُ.
      - Splash! Mishmish is blue! => طَشْ! صَارَ مِشْمِشٌ أَزْرَقَ!
      - Splash! Blue and yellow! => طَشْ! أَزْرَقُ وَأَصْفَرُ!
      - Oh no! My kitten is green! => أُوه، لَا! صَارَ قِطِّي أَخْضَرَ!
      - Here, Mishmish. Water! => إِلَى هُنَا يَا مِشْمِشُ. مَاءٌ!
      - Hello, white kitten! => أَهْلًا بِالْقِطِّ الْأَبْيَضِ!
    glossary:
      - white => ⚪ أَبْيَضُ
      - kitten => 🐱 قِطٌّ صَغِيرٌ
      - Splash => 💦 صَوْتُ الْوُقُوعِ فِي الدِّهَانِ
      - green => 🟢 أَخْضَرُ
  - choose: مَا لَوْنُ مِشْمِشٍ فِي أَوَّلِ الْقِصَّةِ؟
    sentence: 1
    correct: <svg english-1/s2-white>
    incorrect:
      - <svg english-1/s2-blue> => هَذَا blue، لَوْنُ الدِّهَانِ الْأَوَّلِ.
      - <svg english-1/s2-black> => هَذَا black، وَلَمْ نَسْمَعْهُ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: أَبْيَضُ، white.
  - choose: اِخْتَلَطَ الدِّهَانَانِ عَلَى مِشْمِشٍ. مَاذَا صَارَ لَوْنُهُ؟
    sentence: 4
    correct: <svg english-1/s2-green>
    incorrect:
      - <svg english-1/s2-yellow> => هَذَا yellow، لَوْنُ الدِّهَانِ الثَّانِي.
      - <svg english-1/s2-red> => هَذَا red، وَلَمْ نَسْمَعْهُ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: أَخْضَرُ، green.
  - tap: نَخْتَارُ أَلْوَانَ عَلَمِ فِلَسْطِينَ الْأَرْبَعَةَ.
    image: svg arabic-1/flag
    correct: [red 🔊, black 🔊, white 🔊, green 🔊]
    incorrect:
      - blue 🔊 => هَذَا الْأَزْرَقُ، وَلَيْسَ فِي عَلَمِنَا.
      - yellow 🔊 => هَذَا الْأَصْفَرُ، وَلَيْسَ فِي عَلَمِنَا.
    hint: نَسْمَعُ كُلَّ لَوْنٍ، وَنَبْحَثُ عَنْهُ فِي الْعَلَمِ.
    solution: Red, black, white and green.
bank:
  - template: find
    table: &colours |
      word; meaning
      red; أَحْمَرُ
      blue; أَزْرَقُ
      green; أَخْضَرُ
      yellow; أَصْفَرُ
      black; أَسْوَدُ
      white; أَبْيَضُ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-1/s2-umbrellas
    regions: $word
    feedback: هَذَا لَوْنٌ آخَرُ. نَسْمَعُ مَرَّةً أُخْرَى.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي لَوْنَ كُلِّ مِظَلَّةٍ.
    solution: $meaning، $word.
  - template: name
    table: |
      word; meaning; similar; similarMeaning; other; otherMeaning
      blue; أَزْرَقُ; black; أَسْوَدُ; red; أَحْمَرُ
      black; أَسْوَدُ; blue; أَزْرَقُ; yellow; أَصْفَرُ
      white; أَبْيَضُ; black; أَسْوَدُ; yellow; أَصْفَرُ
      red; أَحْمَرُ; green; أَخْضَرُ; white; أَبْيَضُ
      yellow; أَصْفَرُ; blue; أَزْرَقُ; green; أَخْضَرُ
      green; أَخْضَرُ; red; أَحْمَرُ; blue; أَزْرَقُ
    choose: مَا اللَّوْنُ؟ What colour?
    image: svg english-1/s2-$word
    correct: $word 🔊
    incorrect:
      - $similar 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَسْمَعُ كُلَّ كَلِمَةٍ إِلَى آخِرِهَا.
    solution: $meaning، $word.
  - template: sort-by-colour
    table: |
      first; firstMeaning; firstThings; second; secondMeaning; secondThings
      red; أَحْمَرُ; 🍅, 🍓; yellow; أَصْفَرُ; 🍌, 🍋
      green; أَخْضَرُ; 🥒, 🌿; blue; أَزْرَقُ; 👖, 📘
      yellow; أَصْفَرُ; 🧀, 🐤; green; أَخْضَرُ; 🍏, 🥦
      blue; أَزْرَقُ; 🧢, 💙; red; أَحْمَرُ; 🍎, 🎈
    sort: نَضَعُ كُلَّ شَيْءٍ مَعَ لَوْنِهِ.
    groups:
      - $first 🔊 => $firstThings
      - $second 🔊 => $secondThings
    hint: نَسْمَعُ اسْمَ كُلِّ مَجْمُوعَةٍ أَوَّلًا.
    solution: $firstMeaning، $first. $secondMeaning، $second.
  - template: order-heard
    table: *colours
    count: 3
    order: نُرَتِّبُ كَمَا نَسْمَعُ. $word، ثُمَّ $word2، ثُمَّ $word3.
    items: [<svg english-1/s2-$word>, <svg english-1/s2-$word2>, <svg english-1/s2-$word3>]
    hint: نُرَدِّدُ الْكَلِمَاتِ، وَنَبْدَأُ بِأَوَّلِ مَا سَمِعْنَا.
    solution: $meaning، ثُمَّ $meaning2، ثُمَّ $meaning3.
page:
  title: Colours
  rule: We say the colour first, then the thing.
  example: { text: a green bus, image: svg english-1/s2-green-bus }
  exercises:
    - { text: Point and say the colour., image: svg english-1/s2-umbrellas }
    - { text: Draw and colour., items: [a yellow ball, a red and white umbrella] }
    - { text: Write the letters and circle them., items: [b h p, black, hand, pencil] }
