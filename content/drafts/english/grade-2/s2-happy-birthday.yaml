title: Happy birthday!
semester: 2
unit: 17
unitTitle: Happy birthday!
order: 1
printedPage: 46
syllabus: 17-1
image: 🎂
skills:
  - code: birthday-words
    title: الحديث عن حفلة عيد الميلاد والعمر
    prerequisite: 2/introducing-myself
    tip: اصنعوا كعكة من المعجون واغرزوا فيها عيدانًا، وليعدّها طفلكم بالإنجليزية ويقل العمر، ثم يهنّئ دميته Happy birthday.
steps:
  - explain: الْيَوْمَ يَوْمُ مِيلَادِ جَنَى، birthday. أَقَامَ أَهْلُهَا حَفْلَةً، party. وَنَحْنُ نُهَنِّئُهَا. Happy birthday!
    image: 👧🎉
    caption: birthday · party
  - explain: فِي الْحَفْلَةِ ((+)) كَعْكَةٌ، cake. ((+)) وَشُمُوعٌ، candles. ((+)) وَبَالُونَاتٌ، balloons. ((+)) وَهَدَايَا، presents.
    image: svg english-2/s2-party focus cake candles balloons presents
    caption: cake · candles · balloons · presents
  - ask: find
    row: 1
  - ask: link
    row: 1
  - example: عَلَى الْكَعْكَةِ شَمْعَةٌ لِكُلِّ سَنَةٍ. نَعُدُّ سَبْعَ شَمْعَاتٍ، seven candles. نَسْأَلُ جَنَى عَنْ عُمْرِهَا. How old are you? I'm seven.
    image: svg english-2/s2-cake-7
    caption: I'm seven.
  - ask: age
    row: 1
  - example: نَصِفُ الْهَدَايَا. نَذْكُرُ الْعَدَدَ، ثُمَّ اللَّوْنَ، ثُمَّ الِاسْمَ. Two green presents.
    image: svg english-2/s2-presents
    caption: two green presents
  - ask: describe
    row: 1
  - listen: Seventy Candles
    image: 👴🎉
    sentences:
      - It's my grandfather's birthday. He's seventy! => الْيَوْمَ يَوْمُ مِيلَادِ جَدِّي. عُمْرُهُ سَبْعُونَ سَنَةً!
      - We have a party, with balloons and a cake. => عِنْدَنَا حَفْلَةٌ، فِيهَا بَالُونَاتٌ وَكَعْكَةٌ.
      - Seventy candles? No, the cake is very small! => سَبْعُونَ شَمْعَةً؟ لَا، الْكَعْكَةُ صَغِيرَةٌ جِدًّا!
      - We have three candles on the cake. => عِنْدَنَا ثَلَاثُ شَمْعَاتٍ عَلَى الْكَعْكَةِ.
      - My present is a small olive tree. => هَدِيَّتِي شَجَرَةُ زَيْتُونٍ صَغِيرَةٌ.
      - { speaker: Grandfather, text: "Thank you! And look, I'm three today!", translation: شُكْرًا! وَانْظُرُوا، عُمْرِي الْيَوْمَ ثَلَاثُ سَنَوَاتٍ! }
    glossary:
      - birthday => يَوْمُ الْمِيلَادِ
      - seventy => سَبْعُونَ
      - party => 🎉 حَفْلَةٌ
      - present => 🎁 هَدِيَّةٌ
      - today => الْيَوْمَ
  - choose: أَيُّ كَعْكَةٍ هِيَ كَعْكَةُ الْجَدِّ؟
    sentence: 4
    correct: <svg english-2/s2-cake-3>
    incorrect:
      - <svg english-2/s2-cake-7> => هُنَا سَبْعُ شَمْعَاتٍ، seven.
      - <svg english-2/s2-cake> => هَذِهِ بِلَا شُمُوعٍ، وَقَدْ سَمِعْنَا candles.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: ثَلَاثُ شَمْعَاتٍ، three candles.
  - choose: مَا هَدِيَّةُ الطِّفْلِ لِجَدِّهِ؟
    sentence: 5
    skill: none
    correct: 🌳
    incorrect:
      - 🎈 => الْبَالُونَاتُ زِينَةُ الْحَفْلَةِ.
      - 🍰 => الْكَعْكَةُ لِلْجَمِيعِ. نَسْمَعُ مَا بَعْدَ present.
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: شَجَرَةُ زَيْتُونٍ، olive tree.
  - ask: spell
    row: 1
bank:
  - template: find
    table: |
      word; meaning
      candles; شُمُوعٌ
      cake; كَعْكَةٌ
      balloons; بَالُونَاتٌ
      presents; هَدَايَا
    tap: نَسْمَعُ وَنَجِدُ. $word.
    image: svg english-2/s2-party
    regions: $word
    incorrect:
      - $word2 => هُنَا $word2.
      - $word3 => هُنَا $word3.
      - $word4 => هُنَا $word4.
    hint: نُرَدِّدُ الْكَلِمَةَ، ثُمَّ نُسَمِّي كُلَّ صُورَةٍ.
    solution: $meaning، $word.
  - template: link
    table: |
      word; picture; meaning
      presents; 🎁🎁; هَدَايَا
      cake; svg english-2/s2-cake; كَعْكَةٌ
      candles; svg english-2/s2-candles; شُمُوعٌ
      balloons; 🎈🎈; بَالُونَاتٌ
    count: 3
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $word. $meaning2، $word2. $meaning3، $word3.
  - template: age
    table: |
      candleCount; word; meaning; near; nearMeaning; other; otherMeaning
      8; eight; ثَمَانِيَةٌ; seven; سَبْعَةٌ; nine; تِسْعَةٌ
      6; six; سِتَّةٌ; seven; سَبْعَةٌ; five; خَمْسَةٌ
      7; seven; سَبْعَةٌ; six; سِتَّةٌ; eight; ثَمَانِيَةٌ
    choose: نَعُدُّ الشُّمُوعَ وَنُجِيبُ. How old are you?
    image: svg english-2/s2-cake-$candleCount
    correct: I'm $word. 🔊
    incorrect:
      - I'm $near. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - I'm $other. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: نَلْمِسُ كُلَّ شَمْعَةٍ، وَنَعُدُّ بِالْإِنْجِلِيزِيَّةِ.
    solution: $meaning، $word.
  - template: describe
    table: |
      image; quantity; color; noun
      🎈🎈🎈; three; red; balloons
      svg english-2/s2-cake-6; six; blue; candles
      svg english-2/s2-cake-8; eight; blue; candles
      🎈🎈; two; red; balloons
    order: نُرَتِّبُ الْكَلِمَاتِ لِنَصِفَ الصُّورَةَ.
    image: $image
    items: [$quantity 🔊, $color 🔊, $noun 🔊]
    hint: الْعَدَدُ، ثُمَّ اللَّوْنُ، ثُمَّ الِاسْمُ.
    solution: $quantity $color $noun.
  - template: spell
    table: |
      word; picture; meaning; near; nearWord
      party; 🎉; حَفْلَةٌ; b; birthday
      cake; svg english-2/s2-cake; كَعْكَةٌ; g; goat
      candle; 🕯️; شَمْعَةٌ; m; mum
      present; 🎁; هَدِيَّةٌ; b; birthday
    fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    image: $picture
    answer: $word 🔊
    incorrect: [$near => هَذَا أَوَّلُ $nearWord. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $word.
  - template: occasion
    table: |
      situation; phrase; near; nearMeaning; other; otherMeaning
      أُهَنِّئُ صَدِيقِي بِيَوْمِ مِيلَادِهِ; Happy birthday!; Good afternoon!; مَسَاءُ الْخَيْرِ; Thank you!; شُكْرًا
      أَعْطَانِي صَدِيقِي هَدِيَّةَ مِيلَادِي; Thank you!; Happy birthday!; عِيدُ مِيلَادٍ سَعِيدٌ; Here you are!; تَفَضَّلْ
    choose: $situation. مَاذَا أَقُولُ؟
    image: 🎂🎁
    correct: $phrase 🔊
    incorrect:
      - $near 🔊 => مَعْنَاهَا $nearMeaning.
      - $other 🔊 => مَعْنَاهَا $otherMeaning.
    hint: نَسْمَعُ كُلَّ كَلِمَةٍ، وَنَتَذَكَّرُ مَعْنَاهَا.
    solution: $phrase
page:
  title: Happy birthday!
  rule: Ask "How do you feel?" and answer with "I feel".
  example: { text: I have a present. I feel happy., image: 🎁😀 }
  exercises:
    - { text: Count the things and say their colours., image: svg english-2/s2-party }
    - { text: Write happy or sad., items: [I have a new bike. I feel ___., My kite is in the sea. I feel ___.] }
    - { text: Copy the words., items: [in, big] }
