title: I'd like …
semester: 2
unit: 13
unitTitle: Let's go shopping!
order: 2
printedPage: 22
syllabus: 13-1
image: 🛍️
skills:
  - code: asking-in-a-shop
    title: طلب الملابس في المتجر بأدب
    prerequisite: 2/clothes-and-colours
    tip: افتحوا متجرًا من ملابس البيت. يطلب طفلكم I'd like a red hat, please، وتناولونه قائلين Here you are، ثم تبادلوا الدورين.
steps:
  - video:
      - { explain: اِقْتَرَبَ الْعِيدُ، وَسَامِرٌ يُرِيدُ قَمِيصًا جَدِيدًا. جَدِيدٌ، new., image: svg english-2/s2-white-shirt, caption: new }
      - { explain: "يَطْلُبُ بِأَدَبٍ، أُرِيدُ قَمِيصًا جَدِيدًا مِنْ فَضْلِكَ. I'd like a new shirt, please.", image: 👦 & svg english-2/s2-white-shirt, caption: "I'd like a new shirt, please." }
      - { explain: يُنَاوِلُهُ الْبَائِعُ الْقَمِيصَ، وَيَقُولُ تَفَضَّلْ. Here you are., image: 👨🛍️, caption: Here you are. }
      - { explain: فَيَشْكُرُهُ سَامِرٌ. Thank you., image: 👦🛍️, caption: Thank you. }
  - ask: situation
    row: 1
  - example: نَطْلُبُ لَوْنًا نُحِبُّهُ. اللَّوْنُ قَبْلَ الِاسْمِ، وَمَعَ الْقِطْعَةِ الْوَاحِدَةِ نَقُولُ a. I'd like a blue hat.
    image: svg english-2/s2-blue-hat
    caption: I'd like a blue hat.
  - ask: serve
    row: 1
  - example: كَلِمَةُ boots جَمْعٌ، فَلَا نَضَعُ قَبْلَهَا a. I'd like new boots. وَمِثْلُهَا socks، وَكَذَلِكَ pyjamas.
    image: svg english-2/s2-yellow-boots
    caption: I'd like new boots.
  - ask: group
    row: 1
  - ask: article
    row: 1
  - ask: sentence
    row: 1
  - explain: كَلِمَاتٌ نَكْتُبُهَا كَثِيرًا. أَنْتَ، you. نَحْنُ، we. هُوَ، he. هِيَ، she.
    words: [you, we, 👦 he, 👧 she]
  - fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    answer: you 🔊
    incorrect: [w => هَذَا أَوَّلُ we. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    skill: none
    exercise: 3
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: أَنْتَ، you.
  - trace: نَبْدَأُ الْجُمْلَةَ بِحَرْفٍ كَبِيرٍ. نَكْتُبُ ((أَوَّلَ حَرْفٍ مِنْ Here|هَذَا الْحَرْفَ)).
    glyph: H
    skill: none
    exercise: 3
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: خَطَّانِ وَاقِفَانِ، وَبَيْنَهُمَا جِسْرٌ.
  - homeTask: نَلْعَبُ مَعَ أَهْلِنَا لُعْبَةَ الْمَتْجَرِ، وَنَطْلُبُ ثَلَاثَ قِطَعٍ بِالْإِنْجِلِيزِيَّةِ. ثُمَّ نَنْسَخُ هَذِهِ الْكَلِمَاتِ فِي الدَّفْتَرِ.
    image: text you · we | he · she
bank:
  - template: situation
    table: |
      situation; reply; near; nearUsage; other; otherUsage
      أُنَاوِلُ الزَّبُونَ طَلَبَهُ. كَيْفَ أَقُولُ لَهُ تَفَضَّلْ؟; Here you are.; Thank you.; لِنَشْكُرَ; I'd like a hat.; لِنَطْلُبَ قُبَّعَةً
      نَاوَلَنِي الْبَائِعُ طَلَبِي. مَاذَا أَقُولُ؟; Thank you.; Here you are.; حِينَ نُعْطِي شَيْئًا; I'd like a hat.; لِنَطْلُبَ قُبَّعَةً
      أُرِيدُ شِرَاءَ قُبَّعَةٍ. مَاذَا أَقُولُ؟; I'd like a hat.; I have a hat.; حِينَ تَكُونُ الْقُبَّعَةُ عِنْدَنَا; Here you are.; حِينَ نُعْطِي شَيْئًا
    choose: $situation
    image: 🏪🛍️
    correct: $reply 🔊
    incorrect:
      - $near 🔊 => نَقُولُ هَذَا $nearUsage.
      - $other 🔊 => نَقُولُ هَذَا $otherUsage.
    hint: هَلْ أَطْلُبُ، أَمْ أُعْطِي، أَمْ أَشْكُرُ؟
    solution: $reply
    exercise: 2
  - template: serve
    table: |
      phrase; region; meaning
      red socks; red-socks; جَوَارِبُ حَمْرَاءُ
      a green sweater; green-sweater; كَنْزَةٌ خَضْرَاءُ
      yellow boots; yellow-boots; جَزْمَةٌ صَفْرَاءُ
      green socks; green-socks; جَوَارِبُ خَضْرَاءُ
      a red sweater; red-sweater; كَنْزَةٌ حَمْرَاءُ
      black boots; black-boots; جَزْمَةٌ سَوْدَاءُ
    tap: نَسْمَعُ وَنَجِدُ. I'd like $phrase, please.
    image: svg english-2/s2-clothes-shop
    regions: $region
    incorrect:
      - $region2 => هَذِهِ $phrase2.
      - $region3 => هَذِهِ $phrase3.
      - $region4 => هَذِهِ $phrase4.
      - $region5 => هَذِهِ $phrase5.
      - $region6 => هَذِهِ $phrase6.
    hint: نَنْتَبِهُ إِلَى اللَّوْنِ، ثُمَّ إِلَى الِاسْمِ.
    solution: $meaning، $phrase.
    exercise: 2
  - template: group
    table: |
      firstSingular; secondSingular; firstPlural; secondPlural
      hat; sweater; socks; pyjamas
      shirt; skirt; boots; shoes
      t-shirt; hat; jeans; shorts
    sort: بِمَاذَا نَبْدَأُ حِينَ نَطْلُبُ كُلَّ قِطْعَةٍ؟
    groups:
      - I'd like a new 🔊 => $firstSingular 🔊, $secondSingular 🔊
      - I'd like new 🔊 => $firstPlural 🔊, $secondPlural 🔊
    hint: هَلِ الِاسْمُ جَمْعٌ آخِرُهُ s؟
    solution: نَضَعُ a مَعَ الْمُفْرَدِ، وَلَا نَضَعُهَا مَعَ الْجَمْعِ.
    exercise: 2
  - template: article
    table: |
      word; picture; phrase; other; rule
      pyjamas; blue-pyjamas; blue; a blue; لَا نَضَعُ a مَعَ الْجَمْعِ
      shirt; white-shirt; a white; white; نَضَعُ a مَعَ الْمُفْرَدِ
      boots; black-boots; black; a black; لَا نَضَعُ a مَعَ الْجَمْعِ
      hat; yellow-hat; a yellow; yellow; نَضَعُ a مَعَ الْمُفْرَدِ
      socks; green-socks; green; a green; لَا نَضَعُ a مَعَ الْجَمْعِ
      sweater; red-sweater; a red; red; نَضَعُ a مَعَ الْمُفْرَدِ
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: svg english-2/s2-$picture
    answer: I'd like _${phrase}_ $word.
    incorrect: [$other => $rule.]
    hint: هَلِ الِاسْمُ جَمْعٌ آخِرُهُ s؟
    solution: I'd like $phrase $word.
    exercise: 2
  - template: sentence
    table: |
      color; word
      yellow; hat
      red; sweater
      white; shirt
    fill: نُرَتِّبُ الْكَلِمَاتِ لِنَطْلُبَ مَا فِي الصُّورَةِ.
    image: svg english-2/s2-$color-$word
    answer: I'd _like_ _a_ _${color}_ _${word}_, please.
    hint: اللَّوْنُ قَبْلَ الِاسْمِ.
    solution: I'd like a $color $word, please.
    exercise: 2
page: s2-lets-go-shopping.yaml
