title: Where do you live?
semester: 2
unit: 16
unitTitle: I'm Palestinian
order: 2
printedPage: 41
syllabus: 16-1
image: 🏙️
skills:
  - code: where-people-live
    title: السؤال عن مكان السكن والجواب عنه
    prerequisite: 3/present-simple-s
    tip: اذكروا أقارب يسكنون في مدن مختلفة، وليقل طفلكم عن كلّ منهم جملة مثل My uncle lives in Amman.
  - code: capital-cities
    title: البلدان وعواصمها بالإنجليزية
    prerequisite: 3/countries-and-languages
    tip: اكتبوا البلدان الستّة وعواصمها على قصاصات مقلوبة، ومن يكشف بلدًا وعاصمته يقول الجملة ويكسبهما.
steps:
  - explain: أَيْنَ تَسْكُنُ؟ Where do you live? أَقُولُ live in، ثُمَّ مَدِينَتِي. I live in Nablus.
    image: map palestine-center nablus jerusalem hebron highlight nablus
    caption: I live in Nablus.
  - ask: choose-answer
    row: 1
  - example: أَسْأَلُ عَنْ خَالَتِي، Where does she live? ((+)) مَعَ she أَزِيدُ s، فَأَقُولُ She lives in Hebron.
    image: text Where does she live? | She lives in Hebron.
  - ask: complete-residence
    row: 1
  - ask: build-question
    row: 1
  - explain: الْمَدِينَةُ city، وَالْعَاصِمَةُ capital. الْقُدْسُ، Jerusalem. عَمَّانُ، Amman. الْقَاهِرَةُ، Cairo.
    image: table country | capital / Palestine | Jerusalem / Jordan | Amman / Egypt | Cairo
  - explain: وَهَذِهِ عَوَاصِمُ بَعِيدَةٌ. لَنْدَنُ، London. وَاشِنْطُنُ، Washington. كَانْبِرَا، Canberra.
    image: table country | capital / Britain | London / the United States | Washington / Australia | Canberra
  - ask: match-capitals
    row: 1
  - example: الْقُدْسُ عَاصِمَتُنَا. أَذْكُرُ الْمَدِينَةَ أَوَّلًا، وَالْبَلَدَ آخِرًا. Jerusalem is the capital of Palestine.
    image: map palestine-center jerusalem
    caption: Jerusalem is the capital of Palestine.
  - ask: complete-capital
    row: 1
  - ask: infer-country
    row: 1
  - homeTask: اِصْنَعْ بِطَاقَةً لِصَدِيقٍ بَعِيدٍ، وَاكْتُبْ فِيهَا بَلَدَكَ وَمَدِينَتَكَ وَلُغَتَكَ بِالْإِنْجِلِيزِيَّةِ.
    image: text I'm from … | I live in … | I speak …
bank:
  - template: choose-answer
    table: |
      question; answer; distractor; distractorReason; secondDistractor; secondDistractorReason; topic
      Where do you live; I live in Gaza; I speak Arabic; هَذَا جَوَابٌ عَنِ اللُّغَةِ; I'm Palestinian; هَذَا جَوَابٌ عَنِ الْجِنْسِيَّةِ; مَكَانِ سَكَنِكَ
      Where does Omar live; He lives in Haifa; I live in Haifa; السُّؤَالُ عَنْ عُمَرَ، وَلَيْسَ عَنْكَ; He live in Haifa; مَعَ he نَزِيدُ s; مَكَانِ سَكَنِ عُمَرَ
      Where does Dalia live; She lives in Jenin; She likes Jenin; كَلِمَةُ likes مَعْنَاهَا تُحِبُّ; He lives in Jenin; دَالْيَا بِنْتٌ، فَنَقُولُ she; مَكَانِ سَكَنِ دَالْيَا
    choose: اِخْتَرِ الْجَوَابَ الْمُنَاسِبَ.
    caption: $question?
    correct: $answer.
    incorrect:
      - $distractor. => $distractorReason.
      - $secondDistractor. => $secondDistractorReason.
    hint: عَنْ أَيِّ شَيْءٍ تَسْأَلُ Where؟ وَعَمَّنِ السُّؤَالُ؟
    solution: السُّؤَالُ عَنْ $topic، فَالْجَوَابُ $answer.
    exercise: 2
  - template: complete-residence
    table: |
      subject; verb; city; wrong; rule
      My uncle; lives; Ramallah; live; الْعَمُّ وَاحِدٌ مِثْلُ he، فَنَزِيدُ s
      We; live; Bethlehem; lives; مَعَ we لَا نَزِيدُ s
      Amal; lives; Jerusalem; live; أَمَلُ بِنْتٌ مِثْلُ she، فَنَزِيدُ s
      They; live; Hebron; lives; مَعَ they لَا نَزِيدُ s
    fill: أَكْمِلِ الْجُمْلَةَ عَنْ مَكَانِ السَّكَنِ.
    answer: $subject _${verb}_ _in_ $city.
    incorrect:
      - $wrong => $rule.
      - from => مَعْنَاهَا «مِنْ»، وَنَحْنُ نَسْكُنُ «فِي» الْمَدِينَةِ.
    hint: هَلْ يَحْتَاجُ الْفِعْلُ هُنَا إِلَى s؟ وَمَا الْكَلِمَةُ الَّتِي تَسْبِقُ الْمَدِينَةَ؟
    solution: $subject $verb in $city.
    exercise: 2
  - template: build-question
    table: |
      meaning; auxiliary; subject
      أَيْنَ يَسْكُنُ؟; does; he
      أَيْنَ تَسْكُنُ أَنْتَ؟; do; you
      أَيْنَ تَسْكُنُ مُعَلِّمَتُكَ؟; does; your teacher
    order: رَتِّبِ الْكَلِمَاتِ لِتَسْأَلَ «$meaning»
    items: [where, $auxiliary, $subject, live]
    hint: اِبْدَأْ بِكَلِمَةِ السُّؤَالِ، وَاخْتِمْ بِفِعْلِ السَّكَنِ.
    solution: Where $auxiliary $subject live?
    exercise: 2
  - template: match-capitals
    table: |
      first; firstCity; second; secondCity; third; thirdCity
      Palestine; Jerusalem; Jordan; Amman; Britain; London
      Egypt; Cairo; Australia; Canberra; the United States; Washington
      Britain; London; Egypt; Cairo; Australia; Canberra
    match: صِلْ كُلَّ بَلَدٍ بِعَاصِمَتِهِ.
    pairs: [$first => $firstCity 🔊, $second => $secondCity 🔊, $third => $thirdCity 🔊]
    hint: اِسْتَمِعْ إِلَى أَسْمَاءِ الْمُدُنِ، وَابْدَأْ بِالَّتِي تَعْرِفُهَا.
    solution: $first – $firstCity, $second – $secondCity, $third – $thirdCity
    skill: capital-cities
    exercise: 3
  - template: complete-capital
    table: |
      city; country; id; distractor; distractorReason
      Cairo; Egypt; egypt; Canberra; هَذِهِ كَانْبِرَا، عَاصِمَةُ أُسْتُرَالْيَا
      Amman; Jordan; jordan; Cairo; هَذِهِ الْقَاهِرَةُ، عَاصِمَةُ مِصْرَ
      Jerusalem; Palestine; palestine; Jenin; جِنِينُ مَدِينَةٌ فِلَسْطِينِيَّةٌ، لَكِنَّهَا لَيْسَتِ الْعَاصِمَةَ
      Washington; the United States; united-states; London; هَذِهِ لَنْدَنُ، عَاصِمَةُ بِرِيطَانْيَا
    fill: أَكْمِلِ الْجُمْلَةَ عَنْ عَاصِمَةِ هَذَا الْبَلَدِ.
    image: svg english-3/s2-flag-$id
    answer: _${city}_ is the _capital_ of $country.
    incorrect:
      - $distractor => $distractorReason.
      - country => مَعْنَاهَا بَلَدٌ، وَنُرِيدُ كَلِمَةً مَعْنَاهَا عَاصِمَةٌ.
    hint: اِقْرَأِ اسْمَ الْبَلَدِ فِي آخِرِ الْجُمْلَةِ، وَابْدَأْ بِمَدِينَتِهِ.
    solution: $city is the capital of $country.
    skill: capital-cities
    exercise: 3
  - template: infer-country
    table: |
      statement; country; reason; distractor; distractorCity; secondDistractor; secondDistractorCity
      My aunt lives in London; Britain; لَنْدَنُ عَاصِمَةُ بِرِيطَانْيَا; Australia; Canberra; Jordan; Amman
      He lives in Canberra; Australia; كَانْبِرَا عَاصِمَةُ أُسْتُرَالْيَا; Egypt; Cairo; the United States; Washington
      I live in Amman; Jordan; عَمَّانُ عَاصِمَةُ الْأُرْدُنِّ; Palestine; Jerusalem; Egypt; Cairo
    choose: اِقْرَأِ الْجُمْلَةَ. فِي أَيِّ بَلَدٍ يَسْكُنُ هَذَا الشَّخْصُ؟
    caption: $statement.
    correct: $country
    incorrect:
      - $distractor => عَاصِمَةُ هَذَا الْبَلَدِ $distractorCity.
      - $secondDistractor => عَاصِمَةُ هَذَا الْبَلَدِ $secondDistractorCity.
    hint: الْمَدِينَةُ فِي آخِرِ الْجُمْلَةِ عَاصِمَةٌ. تَذَكَّرْ بَلَدَهَا.
    solution: $reason، أَيْ $country.
    skill: capital-cities
    exercise: 3
page: s2-im-palestinian.yaml
