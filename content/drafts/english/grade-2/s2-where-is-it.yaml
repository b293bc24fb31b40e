title: Where is it?
semester: 2
unit: 12
unitTitle: Let's find out!
order: 2
printedPage: 16
syllabus: 12-1
image: 🔍
skills:
  - code: classroom-positions
    title: السؤال عن مكان الشيء وتحديده
    prerequisite: 2/classroom-things
    tip: صفّوا ثلاث أدوات على الطاولة واسألوا Where's the pen? ثم بدّلوا أماكنها، ليستعمل طفلكم next to و between.
steps:
  - explain: ضَاعَ قَلَمُ التَّلْوِينِ! أَيْنَ هُوَ؟ Where's the crayon? فِي الصُّنْدُوقِ، in the box? ((+)) عَلَى الطَّاوِلَةِ، on the table? ((+)) أَمْ تَحْتَهَا، under the table?
    image: position 🖍️ in ~ position 🖍️ on ~ position 🖍️ under
    caption: in · on · under
  - explain: وَقَدْ يَكُونُ بِجَانِبِ الصُّنْدُوقِ، next to the box. ((+)) أَوْ بَيْنَ صُنْدُوقَيْنِ. بَيْنَ، between.
    image: position 🖍️ next-to ~ position 🖍️ between
    caption: next to · between
  - ask: link
    row: 1
  - example: نَسْأَلُ عَنِ الْمِسْطَرَةِ. Where's the ruler? نَبْدَأُ بِكَلِمَةِ it's، ثُمَّ نَذْكُرُ مَكَانَهَا. It's next to the box.
    image: position 📏 next-to
    caption: It's next to the box.
  - ask: answer
    row: 1
  - ask: find
    row: 1
  - example: مَعَ between نَذْكُرُ الشَّيْئَيْنِ، وَبَيْنَهُمَا and. الْقَلَمُ فِي الْوَسَطِ. It's between the book and the bag.
    image: 📕 🖊️ 🎒
    caption: between the book and the bag
  - ask: middle
    row: 1
  - ask: preposition
    row: 1
  - explain: ثَلَاثُ كَلِمَاتٍ أَكْتُبُهَا عَنْ نَفْسِي. أَنَا هِبَةُ، I'm Hiba. هَذِهِ أَنَا، this is me. وَهَذَا قَلَمِي، my pen.
    image: 👧🖊️
    caption: I'm · me · my
  - fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْجُمْلَةَ.
    image: 👦📏
    answer: This is _my_ ruler. 🔊
    incorrect:
      - me => مِسْطَرَتِي، my ruler.
      - I'm => هَذِهِ أَقُولُهَا قَبْلَ اسْمِي.
    skill: none
    exercise: 3
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: مِسْطَرَتِي، my ruler.
  - trace: نَبْدَأُ الْجُمْلَةَ بِحَرْفٍ كَبِيرٍ. نَكْتُبُ ((أَوَّلَ حَرْفٍ مِنْ Where|هَذَا الْحَرْفَ)).
    glyph: W
    skill: none
    exercise: 3
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: نَنْزِلُ وَنَصْعَدُ مَرَّتَيْنِ.
  - homeTask: نُخَبِّئُ مِمْحَاةً، وَنَدُلُّ أَهْلَنَا عَلَى مَكَانِهَا بِالْإِنْجِلِيزِيَّةِ. ثُمَّ نَنْسَخُ هَذِهِ الْكَلِمَاتِ فِي الدَّفْتَرِ.
    image: text I'm | me | my
bank:
  - template: link
    table: |
      picture; word; meaning
      📕; in; فِي
      ⚽; under; تَحْتَ
      🎒; on; عَلَى
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <position $picture $word>, next to 🔊 => <position $picture next-to>, between 🔊 => <position $picture between>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. بِجَانِبِ، next to. بَيْنَ، between.
    exercise: 2
  - template: answer
    table: |
      word; picture; position; preposition; noun; meaning; near; nearMeaning; other; otherMeaning
      pen; 🖊️; under; under; table; تَحْتَ; on; عَلَى; next to; بِجَانِبِ
      mouse; 🖱️; next-to; next to; box; بِجَانِبِ; in; فِي; under; تَحْتَ
      keyboard; ⌨️; on; on; table; عَلَى; under; تَحْتَ; next to; بِجَانِبِ
      ruler; 📏; in; in; box; فِي; next to; بِجَانِبِ; under; تَحْتَ
    choose: نَنْظُرُ وَنُجِيبُ. Where's the $word?
    image: position $picture $position
    correct: It's $preposition the $noun. 🔊
    incorrect:
      - It's $near the $noun. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - It's $other the $noun. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى كَلِمَةِ الْمَكَانِ.
    solution: $meaning، $preposition.
    exercise: 2
  - template: find
    table: |
      phrase; region; meaning
      under the chair; under-chair; تَحْتَ الْكُرْسِيِّ
      on the chair; on-chair; عَلَى الْكُرْسِيِّ
      under the table; under-table; تَحْتَ الطَّاوِلَةِ
      between the book and the crayon; between; بَيْنَ الْكِتَابِ وَقَلَمِ التَّلْوِينِ
    tap: نَسْمَعُ وَنَجِدُ. It's $phrase.
    image: svg english-2/s2-hidden-erasers
    regions: $region
    incorrect:
      - $region2 => هَذِهِ $phrase2.
      - $region3 => هَذِهِ $phrase3.
      - $region4 => هَذِهِ $phrase4.
    hint: نَنْتَبِهُ إِلَى كَلِمَةِ الْمَكَانِ.
    solution: الْمِمْحَاةُ $meaning.
    exercise: 2
  - template: middle
    table: |
      word; picture; first; firstPicture; second; secondPicture; meaning
      mouse; 🖱️; ruler; 📏; book; 📕; الْفَأْرَةُ بَيْنَ الْمِسْطَرَةِ وَالْكِتَابِ
      crayon; 🖍️; ball; ⚽; bag; 🎒; قَلَمُ التَّلْوِينِ بَيْنَ الْكُرَةِ وَالْحَقِيبَةِ
      ruler; 📏; pen; 🖊️; keyboard; ⌨️; الْمِسْطَرَةُ بَيْنَ الْقَلَمِ وَلَوْحَةِ الْمَفَاتِيحِ
    choose: نَسْمَعُ وَنَجِدُ. The $word is between the $first and the $second.
    correct: $firstPicture$picture$secondPicture
    incorrect:
      - $picture$firstPicture$secondPicture => فِي الْوَسَطِ هُنَا $first.
      - $firstPicture$secondPicture$picture => فِي الْوَسَطِ هُنَا $second.
    hint: الشَّيْءُ الَّذِي سَمِعْنَاهُ أَوَّلًا مَكَانُهُ الْوَسَطُ.
    solution: $meaning.
    exercise: 2
  - template: preposition
    table: |
      word; picture; position; preposition; noun; meaning; near; nearMeaning; other; otherMeaning
      bag; 🎒; next-to; next to; the box; بِجَانِبِ; under; تَحْتَ; in; فِي
      pen; 🖊️; between; between; the boxes; بَيْنَ; on; عَلَى; under; تَحْتَ
      book; 📕; under; under; the table; تَحْتَ; on; عَلَى; next to; بِجَانِبِ
      mouse; 🖱️; on; on; the table; عَلَى; in; فِي; under; تَحْتَ
      crayon; 🖍️; in; in; the box; فِي; next to; بِجَانِبِ; under; تَحْتَ
      ball; ⚽; between; between; the boxes; بَيْنَ; in; فِي; on; عَلَى
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: position $picture $position
    answer: The $word is _${preposition}_ $noun.
    incorrect:
      - $near => $near مَعْنَاهَا $nearMeaning.
      - $other => $other مَعْنَاهَا $otherMeaning.
    hint: نَقُولُ الْمَكَانَ بِالْعَرَبِيَّةِ أَوَّلًا.
    solution: $meaning، $preposition.
    exercise: 2
page: s2-lets-find-out.yaml
