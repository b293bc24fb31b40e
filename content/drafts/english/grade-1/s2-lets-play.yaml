title: Let's play!
semester: 2
unit: 10
unitTitle: Let's play!
order: 1
printedPage: 4
syllabus: 10-1
image: 🪁
skills:
  - code: toy-words
    title: أسماء الألعاب بالإنجليزية
    tip: ضعوا كرة ودمية وبالونًا في كيس، وليتحسّس طفلكم كلّ لعبة ويقل اسمها بالإنجليزية قبل أن يراها.
steps:
  - explain: نَفْتَحُ صُنْدُوقَ الْأَلْعَابِ، وَنُرَدِّدُ مَعًا. كُرَةٌ، ball. دُمْيَةٌ، doll. طَائِرَةٌ وَرَقِيَّةٌ، kite.
    words: [⚽ ball, <svg english-1/s2-doll> doll, 🪁 kite]
  - ask: find
    row: 1
  - explain: وَفِي الصُّنْدُوقِ أَلْعَابٌ أُخْرَى. بَالُونٌ، balloon. حِذَاءُ تَزَلُّجٍ، skates. وَلُعْبَةٌ تَنْزِلُ وَتَصْعَدُ عَلَى خَيْطٍ، yo-yo.
    words: [🎈 balloon, 🛼🛼 skates, 🪀 yo-yo]
  - ask: find
    row: 5
  - example: كَلِمَتَانِ مُتَشَابِهَتَانِ! الْكُرَةُ كَلِمَتُهَا قَصِيرَةٌ، ball. ((+)) وَالْبَالُونُ كَلِمَتُهُ أَطْوَلُ، balloon. لِذَلِكَ نَسْمَعُ الْكَلِمَةَ إِلَى آخِرِهَا.
    image: ⚽ & text ball ; 🎈 & text balloon
  - ask: name
    row: 1
  - ask: link
    row: 2
  - example: يُخْرِجُ كَرِيمٌ لُعْبَةً، وَيَسْأَلُ مَا هَذِهِ. What's this? نَرَى خَيْطًا وَذَيْلًا، فَنُجِيبُ. It's a kite.
    image: 🪁
    caption: It's a kite.
  - listen: The Eid Bag
    image: 👨🛍️👧
    sentences:
      - { speaker: Dad, text: "Hello, Dana! Look, a bag!", translation: مَرْحَبًا يَا دَانَا! اُنْظُرِي، حَقِيبَةٌ! }
      - { speaker: Dana, text: "It's a doll! Thank you, Dad.", translation: إِنَّهَا دُمْيَةٌ! شُكْرًا يَا أَبِي. }
      - { speaker: Dad, text: "What's this?", translation: مَا هَذَا؟ }
      - { speaker: Dana, text: It's a ball. Let's play!, translation: إِنَّهَا كُرَةٌ. هَيَّا نَلْعَبْ! }
      - { speaker: Dana, text: "One, two, three. Pop!", translation: وَاحِدٌ، اِثْنَانِ، ثَلَاثَةٌ. طَقْ! }
      - { speaker: Dad, text: "Oh, Dana! It's a balloon!", translation: آهِ يَا دَانَا! إِنَّهُ بَالُونٌ! }
    glossary:
      - Look => 👀 اُنْظُرِي
      - doll => دُمْيَةٌ
      - play => 🤸 نَلْعَبُ
      - Pop => 💥 صَوْتُ فَرْقَعَةٍ
      - balloon => 🎈 بَالُونٌ
  - choose: مَا أَوَّلُ هَدِيَّةٍ وَجَدَتْهَا دَانَا؟
    sentence: 2
    correct: <svg english-1/s2-doll>
    incorrect:
      - ⚽ => هَذِهِ ball، وَقَدْ قَالَتْهَا دَانَا عَنِ الْهَدِيَّةِ الثَّانِيَةِ.
      - 🪁 => هَذِهِ kite، وَلَمْ نَسْمَعْهَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: دُمْيَةٌ، doll.
  - choose: أَخْطَأَتْ دَانَا فِي الْهَدِيَّةِ الثَّانِيَةِ. مَاذَا كَانَتْ حَقًّا؟
    sentence: 6
    correct: 🎈
    incorrect:
      - ⚽ => هَذَا مَا ظَنَّتْهُ دَانَا.
      - 🪀 => هَذِهِ yo-yo، وَلَمْ نَسْمَعْهَا.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: بَالُونٌ، balloon.
  - ask: order-heard
bank:
  - template: find
    table: |
      word; meaning
      doll; دُمْيَةٌ
      ball; كُرَةٌ
      kite; طَائِرَةٌ وَرَقِيَّةٌ
      balloon; بَالُونٌ
      skates; حِذَاءُ تَزَلُّجٍ
      yo-yo; لُعْبَةُ الْيُويُو
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-1/s2-toy-shelves
    regions: $word
    feedback: لِهَذِهِ اللُّعْبَةِ اسْمٌ آخَرُ. نَسْمَعُ مَرَّةً أُخْرَى.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: name
    table: |
      word; picture; meaning; similar; similarMeaning; other; otherMeaning
      ball; ⚽; كُرَةٌ; balloon; بَالُونٌ; doll; دُمْيَةٌ
      doll; svg english-1/s2-doll; دُمْيَةٌ; ball; كُرَةٌ; yo-yo; لُعْبَةُ الْيُويُو
      kite; 🪁; طَائِرَةٌ وَرَقِيَّةٌ; skates; حِذَاءُ تَزَلُّجٍ; cat; قِطَّةٌ
      balloon; 🎈; بَالُونٌ; ball; كُرَةٌ; kite; طَائِرَةٌ وَرَقِيَّةٌ
      skates; 🛼🛼; حِذَاءُ تَزَلُّجٍ; kite; طَائِرَةٌ وَرَقِيَّةٌ; balloon; بَالُونٌ
      yo-yo; 🪀; لُعْبَةُ الْيُويُو; doll; دُمْيَةٌ; skates; حِذَاءُ تَزَلُّجٍ
    choose: مَا اسْمُ هَذِهِ اللُّعْبَةِ؟
    image: $picture
    correct: $word 🔊
    incorrect:
      - $similar 🔊 => $similar مَعْنَاهَا $similarMeaning.
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَسْمَعُ كُلَّ كَلِمَةٍ إِلَى آخِرِهَا.
    solution: $meaning، $word.
  - template: link
    table: &toys |
      word; picture; meaning
      ball; ⚽; كُرَةٌ
      yo-yo; 🪀; لُعْبَةُ الْيُويُو
      kite; 🪁; طَائِرَةٌ وَرَقِيَّةٌ
      doll; svg english-1/s2-doll; دُمْيَةٌ
      skates; 🛼🛼; حِذَاءُ تَزَلُّجٍ
      balloon; 🎈; بَالُونٌ
    count: 5
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: order-heard
    table: *toys
    count: 3
    order: نُرَتِّبُ كَمَا نَسْمَعُ. $word، ثُمَّ $word2، ثُمَّ $word3.
    items: [<$picture>, <$picture2>, <$picture3>]
    hint: نُرَدِّدُ الْكَلِمَاتِ، وَنَبْدَأُ بِأَوَّلِ مَا سَمِعْنَا.
    solution: $meaning، ثُمَّ $meaning2، ثُمَّ $meaning3.
page:
  title: Let's play!
  rule: Where's my toy? Near me, I say "Here!" Far from me, I say "There!"
  example: { text: Where's my ball? Here!, image: svg english-1/s2-here-ball }
  exercises:
    - { text: Name the toys., image: svg english-1/s2-toy-shelves }
    - { text: Here or there?, image: svg english-1/s2-there-kite }
    - { text: Say how many., image: 🎈🎈🎈 🪀🪀 ⚽ }
    - { text: Write the letters., items: [g, e, a, d] }
