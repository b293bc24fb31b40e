title: Do you like football?
semester: 2
unit: 17
unitTitle: My favourite …
order: 2
printedPage: 48
syllabus: 17-1
image: ⚽
skills:
  - code: dont-and-doesnt-like
    title: ما نحبّه وما لا نحبّه بـ don't و doesn't
    prerequisite: 3/present-simple-s
    tip: قولوا عن أنفسكم I don't like swimming، ولينقل طفلكم الخبر لغيركم بقوله She doesn't like أو He doesn't like.
  - code: giving-opinions
    title: إبداء الرأي في رياضة مع السبب
    prerequisite: 3/sports-and-favourites
    tip: اسألوا Do you like football? ولا تكتفوا بنعم أو لا؛ اطلبوا سببًا مثل It's fun أو It's difficult.
steps:
  - explain: أُحِبُّ، I like. لَا أُحِبُّ، I don't like. ((+)) هُوَ يُحِبُّ، He likes. هُوَ لَا يُحِبُّ، He doesn't like.
    image: table 🙂 | I like / 🙁 | I don't like header none ; table 🙂 | He likes / 🙁 | He doesn't like header none
  - ask: choose-preference
    row: 1
  - example: لِينَا لَا تُحِبُّ السِّبَاحَةَ. مَعَ she أَقُولُ doesn't، وَبَعْدَهَا like دُونَ s، مِثْلَ She doesn't like swimming.
    image: 👧 🙁 🏊
    caption: She doesn't like swimming.
  - ask: complete-negative
    row: 1
  - ask: report-preference
    row: 1
  - explain: وَمَا السَّبَبُ؟ مُمْتِعٌ، fun. رَائِعٌ، great. سَهْلٌ، easy. صَعْبٌ، difficult. مُمِلٌّ، boring.
    words: [😄 fun, 🤩 great, 😌 easy, 😓 difficult, 🥱 boring]
  - ask: match-meanings
    row: 1
  - example: يَسْأَلُنِي صَدِيقِي، Do you like basketball? أُحِبُّهَا، فَأَخْتَارُ سَبَبًا يُنَاسِبُ ذَلِكَ. Yes, it's great!
    image: 🏀 🤩
    caption: Do you like basketball? Yes, it's great!
  - ask: complete-reason
    row: 1
  - ask: infer-opinion
    row: 1
  - homeTask: اِسْأَلْ ثَلَاثَةً مِنْ أَهْلِكَ عَنْ رِيَاضَةٍ، وَاكْتُبْ مَنْ يُحِبُّهَا وَمَنْ لَا يُحِبُّهَا.
    image: text Do you like …? | Dad likes … | Mum doesn't like …
bank:
  - template: choose-preference
    table: |
      picture; answer; meaning; distractor; distractorReason; secondDistractor; secondDistractorReason
      👦 🙁 🏐; He doesn't like volleyball; هُوَ لَا يُحِبُّ الْكُرَةَ الطَّائِرَةَ; He likes volleyball; الْوَجْهُ عَابِسٌ، فَهُوَ لَا يُحِبُّهَا; He doesn't like table tennis; اِخْتَرْتَ تِنِسَ الطَّاوِلَةِ، وَفِي الصُّورَةِ الْكُرَةُ الطَّائِرَةُ
      👧 🙂 🏓; She likes table tennis; هِيَ تُحِبُّ تِنِسَ الطَّاوِلَةِ; She doesn't like table tennis; الْوَجْهُ مُبْتَسِمٌ، فَهِيَ تُحِبُّهَا; She likes football; اِخْتَرْتَ كُرَةَ الْقَدَمِ، وَفِي الصُّورَةِ تِنِسُ الطَّاوِلَةِ
      👧 🙁 ⚽; She doesn't like football; هِيَ لَا تُحِبُّ كُرَةَ الْقَدَمِ; She likes football; الْوَجْهُ عَابِسٌ، فَهِيَ لَا تُحِبُّهَا; She don't like football; مَعَ she نَقُولُ doesn't
      👦 🙂 🏀; He likes basketball; هُوَ يُحِبُّ كُرَةَ السَّلَّةِ; He doesn't like basketball; الْوَجْهُ مُبْتَسِمٌ، فَهُوَ يُحِبُّهَا; He like basketball; مَعَ he نَزِيدُ s
    choose: أَيُّ جُمْلَةٍ صَحِيحَةٍ تُنَاسِبُ الصُّورَةَ؟
    image: $picture
    correct: $answer.
    incorrect:
      - $distractor. => $distractorReason.
      - $secondDistractor. => $secondDistractorReason.
    hint: اُنْظُرْ إِلَى الْوَجْهِ الَّذِي فِي الْوَسَطِ. أَمُبْتَسِمٌ هُوَ أَمْ عَابِسٌ؟ ثُمَّ سَمِّ الرِّيَاضَةَ.
    solution: نَخْتَارُ مَا مَعْنَاهُ «$meaning».
    exercise: 2
  - template: complete-negative
    table: |
      subject; auxiliary; wrong; sport; picture
      He; doesn't; don't; table tennis; 🏓
      I; don't; doesn't; volleyball; 🏐
      She; doesn't; don't; basketball; 🏀
      I; don't; doesn't; football; ⚽
    fill: أَكْمِلِ الْجُمْلَةَ لِتُنَاسِبَ الْوَجْهَ الْعَابِسَ.
    image: 🙁 $picture
    answer: $subject _${auxiliary}_ _like_ $sport.
    incorrect:
      - $wrong => مَعَ $subject نَقُولُ $auxiliary.
      - likes => بَعْدَ $auxiliary يَأْتِي الْفِعْلُ دُونَ s.
    hint: اُنْظُرْ إِلَى أَوَّلِ كَلِمَةٍ، وَاخْتَرْ كَلِمَةَ النَّفْيِ الَّتِي تُنَاسِبُهَا.
    solution: $subject $auxiliary like $sport.
    exercise: 2
  - template: report-preference
    table: |
      prompt; statement; subject; marked; verb; sport; wrong; reason
      هَذَا كَلَامُ دَانَا. اُنْقُلْهُ عَنْهَا; I don't like table tennis; She; _doesn't_ _like_; doesn't like; table tennis; likes; دَانَا لَا تُحِبُّهَا، وَالْفِعْلُ بَعْدَ النَّفْيِ دُونَ s
      هَذَا كَلَامُ سَامِي. اُنْقُلْهُ عَنْهُ; I like swimming; He; _likes_; likes; swimming; like; مَعَ he نَزِيدُ s
      هَذَا كَلَامُ أَنَسٍ. اُنْقُلْهُ عَنْهُ; I don't like basketball; He; _doesn't_ _like_; doesn't like; basketball; likes; أَنَسٌ لَا يُحِبُّهَا، وَالْفِعْلُ بَعْدَ النَّفْيِ دُونَ s
    fill: $prompt.
    caption: $statement.
    answer: _${subject}_ $marked $sport.
    incorrect:
      - don't => هَذِهِ تَأْتِي مَعَ I، وَلَا تَأْتِي مَعَ he أَوْ she.
      - $wrong => $reason.
    hint: ضَعْ he أَوْ she مَكَانَ I، وَغَيِّرْ مَا بَعْدَهَا لِيُنَاسِبَهَا.
    solution: $subject $verb $sport.
    exercise: 2
  - template: match-meanings
    table: |
      first; firstMeaning; second; secondMeaning; third; thirdMeaning
      easy; سَهْلٌ; boring; مُمِلٌّ; fun; مُمْتِعٌ
      difficult; صَعْبٌ; great; رَائِعٌ; easy; سَهْلٌ
      fun; مُمْتِعٌ; difficult; صَعْبٌ; boring; مُمِلٌّ
    match: صِلْ كُلَّ رَأْيٍ بِمَعْنَاهُ.
    pairs: [$first 🔊 => $firstMeaning, $second 🔊 => $secondMeaning, $third 🔊 => $thirdMeaning]
    hint: اِسْتَمِعْ إِلَى الْكَلِمَةِ، وَتَذَكَّرِ الْوَجْهَ الَّذِي كَانَ مَعَهَا.
    solution: $firstMeaning $first، $secondMeaning $second، $thirdMeaning $third.
    skill: giving-opinions
    exercise: 3
  - template: complete-reason
    table: |
      sport; reply; answer; meaning; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning; stance
      volleyball; No; difficult; صَعْبٌ; great; رَائِعٌ; fun; مُمْتِعٌ; لَا يُحِبُّهَا
      swimming; Yes; fun; مُمْتِعٌ; boring; مُمِلٌّ; difficult; صَعْبٌ; يُحِبُّهَا
      football; No; boring; مُمِلٌّ; fun; مُمْتِعٌ; great; رَائِعٌ; لَا يُحِبُّهَا
      table tennis; Yes; great; رَائِعٌ; difficult; صَعْبٌ; boring; مُمِلٌّ; يُحِبُّهَا
    fill: أَكْمِلْ جَوَابَ صَدِيقِكَ بِالسَّبَبِ الْأَنْسَبِ.
    caption: Do you like $sport?
    answer: $reply, it's _${answer}_.
    incorrect:
      - $distractor => مَعْنَاهَا $distractorMeaning، وَصَدِيقُكَ $stance.
      - $secondDistractor => مَعْنَاهَا $secondDistractorMeaning، وَصَدِيقُكَ $stance.
    hint: هَلْ بَدَأَ الْجَوَابُ بِنَعَمْ أَمْ بِلَا؟
    solution: قَالَ $reply، فَهُوَ $stance. وَالسَّبَبُ $answer، أَيْ $meaning.
    skill: giving-opinions
    exercise: 3
  - template: infer-opinion
    table: |
      situation; answer; meaning; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning
      تَعَلَّمَ بَاسِلٌ اللُّعْبَةَ فِي دَقِيقَةٍ دُونَ تَعَبٍ; easy; سَهْلَةٌ; difficult; صَعْبَةٌ; boring; مُمِلَّةٌ
      رَمَى عُمَرُ الْكُرَةَ عِشْرِينَ مَرَّةً، وَلَمْ تَدْخُلِ السَّلَّةَ; difficult; صَعْبَةٌ; easy; سَهْلَةٌ; great; رَائِعَةٌ
      يَتَثَاءَبُ سَامِي أَثْنَاءَ الْمُبَارَاةِ، وَيَتَمَنَّى أَنْ تَنْتَهِيَ; boring; مُمِلَّةٌ; fun; مُمْتِعَةٌ; great; رَائِعَةٌ
    choose: $situation. مَا رَأْيُهُ فِي اللُّعْبَةِ؟
    correct: It's $answer.
    incorrect:
      - It's $distractor. => مَعْنَاهَا «إِنَّهَا $distractorMeaning»، وَهَذَا عَكْسُ مَا حَدَثَ.
      - It's $secondDistractor. => مَعْنَاهَا «إِنَّهَا $secondDistractorMeaning»، وَلَا شَيْءَ يَدُلُّ عَلَى ذَلِكَ.
    hint: قُلْ رَأْيَهُ بِالْعَرَبِيَّةِ أَوَّلًا، ثُمَّ ابْحَثْ عَنْ كَلِمَتِهِ.
    solution: يَرَى أَنَّهَا $meaning، أَيْ $answer.
    skill: giving-opinions
    exercise: 3
page: s2-my-favourite-sport.yaml
