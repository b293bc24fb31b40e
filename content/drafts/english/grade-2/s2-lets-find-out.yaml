title: Let's find out!
semester: 2
unit: 12
unitTitle: Let's find out!
order: 1
printedPage: 16
syllabus: 12-1
image: 📏
skills:
  - code: classroom-things
    title: تسمية أدوات الصفّ وقول ما أراه
    tip: أفرغوا المقلمة وغطّوها بمنشفة، ثم اكشفوا طرف أداة واسألوا What can you see? ليجيب طفلكم مثل I can see a ruler.
steps:
  - explain: مَاذَا فِي مِقْلَمَتِي؟ قَلَمُ حِبْرٍ، pen. مِسْطَرَةٌ، ruler. مِمْحَاةٌ، eraser. قَلَمُ تَلْوِينٍ، crayon.
    words: [🖊️ pen, 📏 ruler, <svg english-2/s2-eraser> eraser, 🖍️ crayon]
  - ask: link
    row: 1
  - explain: وَفِي صَفِّنَا ((+)) عَلَمٌ، flag. وَلِلْحَاسُوبِ ((+)) لَوْحَةُ مَفَاتِيحَ، keyboard. ((+)) وَفَأْرَةٌ، mouse.
    image: svg english-2/s2-desk focus flag keyboard mouse
    caption: flag · keyboard · mouse
  - ask: find
    row: 1
  - example: مَاذَا تَرَى؟ What can you see? أَقُولُ I can see، ثُمَّ أُسَمِّي مَا أَرَاهُ. I can see a ruler.
    image: 📏
    caption: I can see a ruler.
  - example: كَلِمَةُ eraser تَبْدَأُ بِحَرْفِ الْعِلَّةِ e، فَنَضَعُ قَبْلَهَا an. I can see an eraser.
    image: svg english-2/s2-eraser
    caption: a ruler · an eraser
  - ask: see
    row: 1
  - listen: A Mouse at School!
    image: 🏫👦👧
    sentences:
      - { speaker: Teacher, text: "Look in the box, Karim. What can you see?", translation: اُنْظُرْ فِي الصُّنْدُوقِ يَا كَرِيمُ. مَاذَا تَرَى؟ }
      - { speaker: Karim, text: I can see a ruler and a crayon., translation: أَرَى مِسْطَرَةً وَقَلَمَ تَلْوِينٍ. }
      - { speaker: Karim, text: And I can see a mouse!, translation: وَأَرَى فَأْرَةً! }
      - { speaker: Rana, text: A mouse? Help! Close the box!, translation: فَأْرَةٌ؟ النَّجْدَةَ! أَغْلِقِ الصُّنْدُوقَ! }
      - { speaker: Karim, text: "Look, Rana. It has no legs. It's a computer mouse!", translation: اُنْظُرِي يَا رَنَا. لَيْسَ لَهَا أَرْجُلٌ. إِنَّهَا فَأْرَةُ حَاسُوبٍ! }
    glossary:
      - ruler => 📏 مِسْطَرَةٌ
      - crayon => 🖍️ قَلَمُ تَلْوِينٍ
      - mouse => فَأْرَةٌ
      - Help => النَّجْدَةَ
  - tap: أَيَّ شَيْئَيْنِ رَأَى كَرِيمٌ أَوَّلًا؟
    sentence: 2
    correct: [📏, 🖍️]
    incorrect:
      - 🖊️ => هَذَا pen، وَلَمْ يَذْكُرْهُ.
      - <svg english-2/s2-eraser> => هَذِهِ eraser، وَلَمْ يَذْكُرْهَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: مِسْطَرَةٌ، ruler. قَلَمُ تَلْوِينٍ، crayon.
  - choose: مَا الشَّيْءُ الثَّالِثُ فِي الصُّنْدُوقِ؟
    sentence: 5
    correct: 🖱️
    incorrect:
      - 🐁 => هَذَا مَا ظَنَّتْهُ رَنَا، لَكِنَّ لَهُ أَرْجُلًا.
      - ⌨️ => هَذِهِ لِلْحَاسُوبِ أَيْضًا، وَاسْمُهَا keyboard.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: فَأْرَةُ حَاسُوبٍ، mouse.
  - ask: spell
    row: 1
bank:
  - template: link
    table: |
      word; picture; meaning
      eraser; svg english-2/s2-eraser; مِمْحَاةٌ
      pen; 🖊️; قَلَمُ حِبْرٍ
      ruler; 📏; مِسْطَرَةٌ
      crayon; 🖍️; قَلَمُ تَلْوِينٍ
    count: 3
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: find
    table: |
      word; meaning
      keyboard; لَوْحَةُ مَفَاتِيحَ
      flag; عَلَمٌ
      mouse; فَأْرَةٌ
      pen; قَلَمُ حِبْرٍ
      ruler; مِسْطَرَةٌ
      eraser; مِمْحَاةٌ
      crayon; قَلَمُ تَلْوِينٍ
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-2/s2-desk
    regions: $word
    incorrect:
      - $word2 => هُنَا $word2.
      - $word3 => هُنَا $word3.
      - $word4 => هُنَا $word4.
      - $word5 => هُنَا $word5.
      - $word6 => هُنَا $word6.
      - $word7 => هُنَا $word7.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: see
    table: |
      phrase; picture; meaning; near; nearMeaning; other; otherMeaning
      a flag; svg english-2/s2-flag; عَلَمٌ; a pen; قَلَمُ حِبْرٍ; a mouse; فَأْرَةٌ
      a crayon; 🖍️; قَلَمُ تَلْوِينٍ; a keyboard; لَوْحَةُ مَفَاتِيحَ; a ruler; مِسْطَرَةٌ
      an eraser; svg english-2/s2-eraser; مِمْحَاةٌ; a ruler; مِسْطَرَةٌ; a crayon; قَلَمُ تَلْوِينٍ
      a keyboard; ⌨️; لَوْحَةُ مَفَاتِيحَ; a mouse; فَأْرَةٌ; a flag; عَلَمٌ
      a pen; 🖊️; قَلَمُ حِبْرٍ; an eraser; مِمْحَاةٌ; a ruler; مِسْطَرَةٌ
      a mouse; 🖱️; فَأْرَةٌ; a keyboard; لَوْحَةُ مَفَاتِيحَ; a pen; قَلَمُ حِبْرٍ
    choose: نَنْظُرُ وَنُجِيبُ. What can you see?
    image: $picture
    correct: I can see $phrase. 🔊
    incorrect:
      - I can see $near. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - I can see $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَنْتَبِهُ إِلَى آخِرِ كَلِمَةٍ فِي كُلِّ جَوَابٍ.
    solution: $meaning، $phrase.
  - template: spell
    table: |
      word; picture; meaning; near; nearWord
      pen; 🖊️; قَلَمُ حِبْرٍ; b; bus
      flag; svg english-2/s2-flag; عَلَمٌ; v; van
      ruler; 📏; مِسْطَرَةٌ; w; window
      mouse; 🖱️; فَأْرَةٌ; n; nose
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    incorrect: [$near => هَذَا أَوَّلُ $nearWord. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $word.
page:
  title: Let's find out!
  rule: We say where a thing is with in, on, under, next to and between.
  example: { text: The crayon is next to the box., image: position 🖍️ next-to }
  exercises:
    - { text: Say what you can see., image: svg english-2/s2-desk }
    - { text: Say where each eraser is., image: svg english-2/s2-hidden-erasers }
    - { text: Copy the words., items: [I'm, me, my] }
