title: My bedroom
semester: 2
unit: 15
unitTitle: My bedroom
order: 1
printedPage: 34
syllabus: 15-1
image: 🛏️
skills:
  - code: bedroom-words
    title: أسماء ما في غرفة النوم بالإنجليزية
    tip: قبل النوم أشيروا بضوء الهاتف إلى الباب والنافذة والسرير، واسألوا What's this? ليجيب طفلكم It's a door.
steps:
  - explain: هَذِهِ غُرْفَةُ نَوْمِي، my bedroom. ((+)) أَدْخُلُ مِنَ الْبَابِ، door. ((+)) وَأَفْتَحُ النَّافِذَةَ، window. ((+)) وَأُرَتِّبُ السَّرِيرَ، bed.
    image: svg english-1/s2-bedroom focus door window bed
    caption: door · window · bed
  - ask: find
    row: 1
  - explain: أَجْلِسُ عَلَى الْكُرْسِيِّ، chair. وَأَرْسُمُ عَلَى الطَّاوِلَةِ، table. وَأَجْمَعُ أَلْعَابِي فِي الصُّنْدُوقِ، box.
    words: [🪑 chair, <svg english-1/s2-table> table, 📦 box]
  - ask: link
    row: 4
  - example: تَسْأَلُ أُخْتِي مَا هَذَا. What's this? أَبْدَأُ جَوَابِي بِكَلِمَةِ it's، ثُمَّ أَقُولُ اسْمَ الشَّيْءِ. It's a chair.
    image: 🪑
    caption: It's a chair.
  - ask: name
    row: 1
  - listen: A Sound at Night
    image: 🌙👦👨
    sentences:
      - { speaker: Basel, text: "Tap, tap, tap! Dad, what's this?", translation: طَقْ، طَقْ، طَقْ! أَبِي، مَا هَذَا؟ }
      - { speaker: Dad, text: "The door? No. The window? No.", translation: الْبَابُ؟ لَا. النَّافِذَةُ؟ لَا. }
      - { speaker: Basel, text: "Tap, tap! It's the box!", translation: طَقْ، طَقْ! إِنَّهُ الصُّنْدُوقُ! }
      - { speaker: Dad, text: "Look, Basel! A white rabbit!", translation: اُنْظُرْ يَا بَاسِلُ! أَرْنَبٌ أَبْيَضُ! }
      - { speaker: Basel, text: "It's my rabbit! Good night, rabbit.", translation: إِنَّهُ أَرْنَبِي! تُصْبِحُ عَلَى خَيْرٍ يَا أَرْنَبُ. }
    glossary:
      - Tap => 👂 صَوْتُ طَرْقٍ خَفِيفٍ
      - door => 🚪 بَابٌ
      - window => 🪟 نَافِذَةٌ
      - box => 📦 صُنْدُوقٌ
      - night => 🌙 لَيْلَةٌ
  - tap: أَيَّ شَيْئَيْنِ فَحَصَ الْأَبُ أَوَّلًا؟
    sentence: 2
    image: svg english-1/s2-bedroom
    regions: door, window
    feedback: لَمْ يَذْكُرِ الْأَبُ هَذَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: بَابٌ، door. نَافِذَةٌ، window.
  - choose: مِنْ أَيْنَ جَاءَ الصَّوْتُ؟
    sentence: 3
    correct: 📦
    incorrect:
      - 🛏️ => هَذَا bed. أَوَّلُهُ يُشْبِهُ مَا سَمِعْنَا.
      - 🚪 => فَحَصَ الْأَبُ الْبَابَ، وَقَالَ no.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: صُنْدُوقٌ، box.
  - example: لُغْزٌ! لِي زُجَاجٌ، وَيَدْخُلُ مِنِّي ضَوْءُ الشَّمْسِ. نُفَكِّرُ فِي أَشْيَاءِ الْغُرْفَةِ. ((+)) إِنَّهَا النَّافِذَةُ. It's a window.
    image: ☀️ ~ 🪟
  - ask: riddle
    row: 1
bank:
  - template: find
    table: &things |
      word; picture; meaning
      window; 🪟; نَافِذَةٌ
      bed; 🛏️; سَرِيرٌ
      door; 🚪; بَابٌ
      table; svg english-1/s2-table; طَاوِلَةٌ
      chair; 🪑; كُرْسِيٌّ
      box; 📦; صُنْدُوقٌ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-1/s2-bedroom
    regions: $word
    feedback: لِهَذَا الشَّيْءِ اسْمٌ آخَرُ. نَسْمَعُ مَرَّةً أُخْرَى.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: link
    table: *things
    count: 5
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: name
    table: |
      word; picture; meaning; similar; similarMeaning; other; otherMeaning
      table; svg english-1/s2-table; طَاوِلَةٌ; chair; كُرْسِيٌّ; window; نَافِذَةٌ
      door; 🚪; بَابٌ; doll; دُمْيَةٌ; window; نَافِذَةٌ
      box; 📦; صُنْدُوقٌ; book; كِتَابٌ; bed; سَرِيرٌ
      chair; 🪑; كُرْسِيٌّ; table; طَاوِلَةٌ; bed; سَرِيرٌ
      bed; 🛏️; سَرِيرٌ; box; صُنْدُوقٌ; table; طَاوِلَةٌ
      window; 🪟; نَافِذَةٌ; door; بَابٌ; box; صُنْدُوقٌ
    choose: مَا هَذَا؟ What's this?
    image: $picture
    correct: It's a $word. 🔊
    incorrect:
      - It's a $similar. 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - It's a $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $word.
  - template: riddle
    table: |
      riddle; word; meaning; similar; similarMeaning; other; otherMeaning
      عَلَيَّ وِسَادَةٌ وَلِحَافٌ; bed; سَرِيرٌ; box; صُنْدُوقٌ; table; طَاوِلَةٌ
      تَطْرُقُونَنِي قَبْلَ الدُّخُولِ; door; بَابٌ; window; نَافِذَةٌ; bed; سَرِيرٌ
      لِي ظَهْرٌ وَأَرْبَعُ أَرْجُلٍ، وَتَجْلِسُونَ عَلَيَّ; chair; كُرْسِيٌّ; table; طَاوِلَةٌ; box; صُنْدُوقٌ
    choose: $riddle. مَنْ أَنَا؟
    correct: $word 🔊
    incorrect:
      - $similar 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَحُلُّ اللُّغْزَ بِالْعَرَبِيَّةِ أَوَّلًا.
    solution: $meaning، $word.
page:
  title: My bedroom
  rule: We say where a thing is with "in", "on" and "under".
  example: { text: Where's the ball? It's on the table., image: position ⚽ on }
  exercises:
    - { text: Name the things in the room., image: svg english-1/s2-bedroom }
    - { text: Say where each cat is., image: svg english-1/s2-hidden-kittens }
    - { text: Write the letters and circle them., items: [v w x, five, yellow, six] }
