title: In, on, under
semester: 2
unit: 15
unitTitle: My bedroom
order: 2
printedPage: 34
syllabus: 15-1
image: 📦
skills:
  - code: in-on-under
    title: تحديد المكان بـ in و on و under
    prerequisite: 1/bedroom-words
    tip: ضعوا لعبة في علبة ثم على كرسيّ ثم تحته، واسألوا كلّ مرّة Where's the ball? ليجيب طفلكم بجملة مثل It's under the chair.
  - code: letters-vwx
    title: تمييز الحروف v و w و x وكتابتها
    prerequisite: 1/letters-mnr
    tip: اصنعوا v و w و x من عيدان، وقولوا van و window أمام المرآة؛ في الأولى تلمس الأسنان الشفة، وفي الثانية تستدير الشفتان.
steps:
  - video:
      - { explain: قِطَّتِي تُحِبُّ الِاخْتِبَاءَ! أَيْنَ الْقِطَّةُ؟ Where's the cat?, image: 🐈, caption: Where's the cat? }
      - { explain: قَفَزَتْ عَلَى الطَّاوِلَةِ. عَلَى، on. It's on the table., image: position 🐈 on, caption: "on" }
      - { explain: نَزَلَتْ تَحْتَ الطَّاوِلَةِ. تَحْتَ، under. It's under the table., image: position 🐈 under, caption: under }
      - { explain: وَاخْتَبَأَتْ فِي الصُّنْدُوقِ. فِي، in. It's in the box., image: position 🐈 in, caption: in }
  - explain: نُرَدِّدُ مَعًا. فِي، in. عَلَى، on. تَحْتَ، under.
    words: [<position 🐈 in> in, <position 🐈 on> on, <position 🐈 under> under]
  - ask: link
    row: 1
  - example: نَسْمَعُ وَنَبْحَثُ. My cat is on the bed. سَمِعْنَا bed، فَنَنْظُرُ إِلَى السَّرِيرِ. وَسَمِعْنَا on، ((+)) فَنَخْتَارُ الْقِطَّةَ الَّتِي عَلَيْهِ.
    image: svg english-1/s2-hidden-kittens ~ svg english-1/s2-hidden-kittens highlight on-bed
    caption: My cat is on the bed.
  - ask: find
    row: 1
  - ask: answer
    row: 1
  - example: حَرْفُ v يَنْزِلُ وَيَصْعَدُ، كَمَا فِي van. ((+)) حَرْفُ w يَنْزِلُ وَيَصْعَدُ مَرَّتَيْنِ، كَمَا فِي window. ((+)) حَرْفُ x خَطَّانِ مُتَقَاطِعَانِ، وَنَسْمَعُهُ فِي آخِرِ box.
    image: svg english-1/s2-letters-vwx
  - ask: write
  - ask: write
  - ask: write
  - ask: missing-letter
  - homeTask: نَضَعُ لُعْبَةً عَلَى كُرْسِيٍّ، ثُمَّ تَحْتَهُ، ثُمَّ فِي صُنْدُوقٍ. وَنَقُولُ لِأَهْلِنَا مَكَانَهَا بِالْإِنْجِلِيزِيَّةِ كُلَّ مَرَّةٍ.
    image: position 🧸 in
bank:
  - template: link
    table: |
      picture
      ⚽
      🐇
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [in 🔊 => <position $picture in>, on 🔊 => <position $picture on>, under 🔊 => <position $picture under>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: فِي، in. عَلَى، on. تَحْتَ، under.
    exercise: 2
  - template: find
    table: |
      preposition; thing; meaning
      under; bed; تَحْتَ السَّرِيرِ
      in; box; فِي الصُّنْدُوقِ
      on; bed; عَلَى السَّرِيرِ
    tap: نَسْمَعُ وَنَجِدُ. My cat is $preposition the $thing.
    image: svg english-1/s2-hidden-kittens
    regions: $preposition-$thing
    feedback: هَذِهِ الْقِطَّةُ فِي مَكَانٍ آخَرَ.
    hint: نَنْتَبِهُ إِلَى كَلِمَةِ الْمَكَانِ.
    solution: الْقِطَّةُ $meaning.
    exercise: 2
  - template: answer
    table: |
      toy; picture; preposition; thing; meaning; similar; similarMeaning; other; otherMeaning
      book; 📘; on; table; عَلَى الطَّاوِلَةِ; in; فِي; under; تَحْتَ
      ball; ⚽; in; box; فِي الصُّنْدُوقِ; on; عَلَى; under; تَحْتَ
      bag; 🎒; under; table; تَحْتَ الطَّاوِلَةِ; on; عَلَى; in; فِي
    choose: نَنْظُرُ وَنُجِيبُ. Where's the $toy?
    image: position $picture $preposition
    correct: It's $preposition the $thing. 🔊
    incorrect:
      - It's $similar the $thing. 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - It's $other the $thing. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى كَلِمَةِ الْمَكَانِ.
    solution: $meaning، $preposition the $thing.
    exercise: 2
  - template: sentence
    table: |
      picture; preposition; thing
      🐕; under; table
      🐇; in; box
      📘; on; table
    order: نُرَتِّبُ الْكَلِمَاتِ لِنَصِفَ الصُّورَةَ.
    image: position $picture $preposition
    items: [it's 🔊, $preposition 🔊, the $thing 🔊]
    hint: نَقُولُ كَلِمَةَ الْمَكَانِ قَبْلَ اسْمِ الطَّاوِلَةِ أَوِ الصُّنْدُوقِ.
    solution: It's $preposition the $thing.
    exercise: 2
  - template: write
    table: |
      letter; strokes
      v; نَنْزِلُ، ثُمَّ نَصْعَدُ
      w; نَنْزِلُ وَنَصْعَدُ مَرَّتَيْنِ
      x; خَطٌّ مَائِلٌ، ثُمَّ خَطٌّ يَقْطَعُهُ
    trace: نَكْتُبُ حَرْفَ $letter.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: $strokes.
    skill: letters-vwx
    exercise: 3
  - template: missing-letter
    table: |
      word; marked; letter; picture; similar; similarWord; other; otherWord
      water; _w_ater; w; 💧; v; van; m; milk
      van; _v_an; v; 🚐; w; window; b; bus
      box; bo_x_; x; 📦; v; van; w; window
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْحَرْفَ النَّاقِصَ.
    image: $picture
    answer: $marked 🔊
    incorrect:
      - $similar => هَذَا أَوَّلُ $similarWord.
      - $other => هَذَا أَوَّلُ $otherWord.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $word فِيهَا حَرْفُ $letter.
    skill: letters-vwx
    exercise: 3
  - template: find-letter
    table: |
      word; picture; letter; shape
      window; 🪟; w; يَنْزِلُ وَيَصْعَدُ مَرَّتَيْنِ
      seven; 7️⃣; v; يَنْزِلُ وَيَصْعَدُ مَرَّةً
      six; 6️⃣; x; خَطَّانِ مُتَقَاطِعَانِ
    tap: أَيْنَ حَرْفُ $letter؟
    image: $picture
    letters: $word
    correct: $letter
    feedback: حَرْفُ $letter $shape.
    hint: نَنْظُرُ إِلَى كُلِّ حَرْفٍ، فَقَدْ يَتَكَرَّرُ حَرْفُنَا.
    solution: حَرْفُ $letter $shape.
    skill: letters-vwx
    exercise: 3
page: s2-my-bedroom.yaml
