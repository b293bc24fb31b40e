title: My hobbies
semester: 2
unit: 10
unitTitle: My hobbies
order: 1
printedPage: 4
syllabus: 10-1
image: 🎨
skills:
  - code: hobbies
    title: تسمية الهوايات وقول ما أحبّ منها
    prerequisite: 2/likes-and-dislikes
    tip: مثّلوا بلا كلام السباحة أو القراءة أو الرسم أو الغناء، وليحزر طفلكم الهواية بالإنجليزية، ثم يمثّل هو.
steps:
  - video:
      - { explain: لِكُلِّ طِفْلٍ هِوَايَةٌ يُحِبُّهَا. لَيَانُ تُحِبُّ الْقِرَاءَةَ، reading., image: svg english-2/s2-girl-reading, caption: reading }
      - { explain: يُوسُفُ يُحِبُّ الرَّسْمَ، drawing., image: svg english-2/s2-boy-drawing, caption: drawing }
      - { explain: جَادٌ يُحِبُّ السِّبَاحَةَ، swimming., image: svg english-2/s2-boy-swimming, caption: swimming }
      - { explain: رَغَدُ تُحِبُّ الْغِنَاءَ، singing., image: svg english-2/s2-girl-singing, caption: singing }
  - ask: link
    row: 1
  - explain: وَمِنَ الْهِوَايَاتِ الرَّقْصُ، dancing. وَلَعِبُ كُرَةِ الْقَدَمِ، playing football. وَاللَّعِبُ مَعَ الْأَصْدِقَاءِ، playing with friends.
    words: [<svg english-2/s2-girl-dancing> dancing, <svg english-2/s2-boy-football> playing football, <svg english-2/s2-friends> playing with friends]
  - ask: find
    row: 5
  - example: نَسْأَلُ جَادًا، مَاذَا تُحِبُّ؟ What do you like? يَقُولُ I like، أَيْ أُحِبُّ، ثُمَّ هِوَايَتَهُ. I like swimming.
    image: svg english-2/s2-boy-swimming
    caption: I like swimming.
  - ask: answer
    row: 7
  - listen: The Summer Club
    image: ☀️👧👦
    sentences:
      - { speaker: Farah, text: "Welcome to the club, Ali! What do you like?", translation: أَهْلًا بِكَ فِي النَّادِي يَا عَلِيُّ! مَاذَا تُحِبُّ؟ }
      - { speaker: Ali, text: I like swimming. Where's the water?, translation: أُحِبُّ السِّبَاحَةَ. أَيْنَ الْمَاءُ؟ }
      - { speaker: Farah, text: "Sorry, Ali. We have no pool.", translation: آسِفَةٌ يَا عَلِيُّ. لَيْسَ عِنْدَنَا مَسْبَحٌ. }
      - { speaker: Farah, text: I like drawing. Come here and look!, translation: أَنَا أُحِبُّ الرَّسْمَ. تَعَالَ وَانْظُرْ! }
      - { speaker: Ali, text: "It's me, in the water! Thank you, Farah!", translation: هَذَا أَنَا فِي الْمَاءِ! شُكْرًا يَا فَرَحُ! }
    glossary:
      - Welcome => 👋 أَهْلًا
      - club => نَادٍ
      - swimming => 🏊 السِّبَاحَةُ
      - pool => 💧 مَسْبَحٌ
      - drawing => 🖍️ الرَّسْمُ
  - choose: مَا هِوَايَةُ عَلِيٍّ؟
    sentence: 2
    correct: <svg english-2/s2-boy-swimming>
    incorrect:
      - <svg english-2/s2-boy-singing> => هَذِهِ singing. أَوَّلُهَا يُشْبِهُ مَا سَمِعْنَا.
      - <svg english-2/s2-boy-drawing> => هَذِهِ drawing، وَلَمْ يَقُلْهَا عَلِيٌّ.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: السِّبَاحَةُ، swimming.
  - choose: مَاذَا يَلْزَمُ فَرَحَ لِهِوَايَتِهَا؟
    sentence: 4
    correct: 🖍️
    incorrect:
      - 🎤 => هَذَا لِلْغِنَاءِ، singing.
      - 🥽 => نَظَّارَةُ السِّبَاحَةِ تَلْزَمُ عَلِيًّا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: الرَّسْمُ، drawing.
  - example: نَكْتُبُ اسْمَ الْهِوَايَةِ مِنْ جُزْأَيْنِ. نَبْدَأُ بِالْفِعْلِ read، ((+)) ثُمَّ نَزِيدُ ثَلَاثَةَ حُرُوفٍ، ((+)) فَيَصِيرُ reading.
    image: text read | read + ing | reading
  - ask: complete
    row: 1
bank:
  - template: link
    table: |
      word; picture; meaning
      reading; boy-reading; الْقِرَاءَةُ
      drawing; girl-drawing; الرَّسْمُ
      swimming; girl-swimming; السِّبَاحَةُ
      singing; boy-singing; الْغِنَاءُ
    count: 3
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <svg english-2/s2-$picture>, $word2 🔊 => <svg english-2/s2-$picture2>, $word3 🔊 => <svg english-2/s2-$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: find
    table: |
      word; region; meaning
      reading; reading; الْقِرَاءَةُ
      drawing; drawing; الرَّسْمُ
      swimming; swimming; السِّبَاحَةُ
      singing; singing; الْغِنَاءُ
      dancing; dancing; الرَّقْصُ
      playing football; football; لَعِبُ كُرَةِ الْقَدَمِ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-2/s2-hobbies
    regions: $region
    incorrect:
      - $region2 => هُنَا $word2.
      - $region3 => هُنَا $word3.
      - $region4 => هُنَا $word4.
      - $region5 => هُنَا $word5.
      - $region6 => هُنَا $word6.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: answer
    table: |
      word; picture; meaning; near; nearMeaning; other; otherMeaning
      reading; girl-reading; الْقِرَاءَةُ; drawing; الرَّسْمُ; singing; الْغِنَاءُ
      drawing; boy-drawing; الرَّسْمُ; dancing; الرَّقْصُ; reading; الْقِرَاءَةُ
      swimming; girl-swimming; السِّبَاحَةُ; singing; الْغِنَاءُ; playing football; لَعِبُ كُرَةِ الْقَدَمِ
      singing; boy-singing; الْغِنَاءُ; swimming; السِّبَاحَةُ; drawing; الرَّسْمُ
      dancing; boy-dancing; الرَّقْصُ; drawing; الرَّسْمُ; playing with friends; اللَّعِبُ مَعَ الْأَصْدِقَاءِ
      playing football; girl-football; لَعِبُ كُرَةِ الْقَدَمِ; dancing; الرَّقْصُ; swimming; السِّبَاحَةُ
      playing with friends; friends; اللَّعِبُ مَعَ الْأَصْدِقَاءِ; playing football; لَعِبُ كُرَةِ الْقَدَمِ; reading; الْقِرَاءَةُ
    choose: نَنْظُرُ وَنُجِيبُ. What do you like?
    image: svg english-2/s2-$picture
    correct: I like $word. 🔊
    incorrect:
      - I like $near. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - I like $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $word.
  - template: complete
    table: |
      stem; picture; meaning; near; nearMeaning; other; otherMeaning
      sing; girl-singing; الْغِنَاءُ; read; الْقِرَاءَةُ; draw; الرَّسْمُ
      draw; girl-drawing; الرَّسْمُ; play; اللَّعِبُ; read; الْقِرَاءَةُ
      read; boy-reading; الْقِرَاءَةُ; draw; الرَّسْمُ; sing; الْغِنَاءُ
      play; friends; اللَّعِبُ; draw; الرَّسْمُ; read; الْقِرَاءَةُ
    fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْكَلِمَةَ.
    image: svg english-2/s2-$picture
    answer: _${stem}_ing 🔊
    incorrect:
      - $near => هَذَا أَوَّلُ ${near}ing، $nearMeaning.
      - $other => هَذَا أَوَّلُ ${other}ing، $otherMeaning.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، ${stem}ing.
page:
  title: My hobbies
  rule: Use "like" after I and we. Use "likes" after he and she.
  example: { text: Jad likes swimming., image: svg english-2/s2-boy-swimming }
  exercises:
    - { text: Name the hobbies., image: svg english-2/s2-hobbies }
    - { text: Write like or likes., items: [We ___ singing., He ___ dancing., I ___ reading.] }
