title: Where are you from?
semester: 2
unit: 16
unitTitle: My country
order: 2
printedPage: 40
syllabus: 16-1
image: 🗺️
skills:
  - code: where-from
    title: أسماء مدن فلسطين والسؤال عن بلد الشخص
    prerequisite: 2/introducing-myself
    tip: اسألوا طفلكم Where are you from? ثم اسألوه عن جدّه وجدّته، وليجب بـ He's from و She's from، وابحثوا عن بلديهما على الخريطة.
steps:
  - explain: فِلَسْطِينُ، Palestine. نَتَعَلَّمُ أَسْمَاءَ مُدُنِهَا. ((+)) فِي الشَّمَالِ حَيْفَا، Haifa. ((+)) وَبَيْنَ الْجِبَالِ نَابُلُسُ، Nablus. ((+)) وَفِي الْجَنُوبِ غَزَّةُ، Gaza.
    image: map palestine-north haifa nablus gaza focus haifa nablus gaza
  - explain: وَهَذِهِ مُدُنٌ تَخْتَلِفُ أَسْمَاؤُهَا بِالْإِنْجِلِيزِيَّةِ. ((+)) الْقُدْسُ، Jerusalem. ((+)) بَيْتُ لَحْمَ، Bethlehem. ((+)) الْخَلِيلُ، Hebron.
    image: map palestine-center jerusalem bethlehem hebron focus jerusalem bethlehem hebron
  - ask: link
    row: 1
  - example: مِنْ أَيْنَ أَنْتَ؟ Where are you from? يَقُولُ أَنَسٌ، أَنَا مِنْ غَزَّةَ. I'm from Gaza. وَنَقُولُ جَمِيعًا، نَحْنُ مِنْ فِلَسْطِينَ. We're from Palestine.
    image: map palestine-north haifa nablus jerusalem gaza highlight gaza
    caption: I'm from … · We're from …
  - ask: locate
    row: 1
  - example: نَسْأَلُ عَنْ لَمَى، مِنْ أَيْنَ هِيَ؟ Where's she from? She's from Hebron. ((+)) وَعَنْ زَيْدٍ، مِنْ أَيْنَ هُوَ؟ Where's he from? He's from Bethlehem.
    image: 👧 & text Hebron ~ 👦 & text Bethlehem
    caption: She's from … · He's from …
  - ask: answer
    row: 1
  - ask: question
    row: 1
  - ask: spell
    row: 1
  - explain: مِنْ خَيْرَاتِ بَلَدِي. نَكْتُبُ a قَبْلَ lemon. وَنَكْتُبُ an قَبْلَ olive، لِأَنَّهَا تَبْدَأُ بِحَرْفِ الْعِلَّةِ o.
    words: [🍋 a lemon, 🫒 an olive]
  - fill: نَسْمَعُ، ثُمَّ نُكْمِلُ الْجُمْلَةَ.
    image: 🍊
    answer: It's _an_ orange. 🔊
    incorrect: [a => كَلِمَةُ orange تَبْدَأُ بِحَرْفِ الْعِلَّةِ o.]
    skill: none
    exercise: 3
    hint: نَسْمَعُ الْجُمْلَةَ مَرَّةً أُخْرَى.
    solution: بُرْتُقَالَةٌ، an orange.
  - trace: اِسْمُ بَلَدِنَا يَبْدَأُ بِحَرْفٍ كَبِيرٍ. نَكْتُبُ أَوَّلَ حَرْفٍ مِنْ Palestine.
    glyph: P
    skill: none
    exercise: 2
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: خَطٌّ وَاقِفٌ، وَقَوْسٌ فِي أَعْلَاهُ.
  - homeTask: نَسْأَلُ أَهْلَنَا عَنْ بَلْدَتِنَا وَنَرْسُمُهَا. ثُمَّ نَكْتُبُ تَحْتَ الرَّسْمِ بِالْإِنْجِلِيزِيَّةِ مِنْ أَيْنَ نَحْنُ.
    image: text I'm from …
bank:
  - template: link
    table: |
      town; meaning
      Jerusalem; الْقُدْسُ
      Hebron; الْخَلِيلُ
      Bethlehem; بَيْتُ لَحْمَ
      Gaza; غَزَّةُ
      Haifa; حَيْفَا
      Nablus; نَابُلُسُ
    count: 4
    match: نَصِلُ كُلَّ مَدِينَةٍ بِاسْمِهَا الْعَرَبِيِّ.
    pairs: [$town 🔊 => $meaning 🔊, $town2 🔊 => $meaning2 🔊, $town3 🔊 => $meaning3 🔊]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $town. $meaning2، $town2. $meaning3، $town3.
    exercise: 2
  - template: locate
    table: |
      town; region; meaning; location
      Haifa; haifa; حَيْفَا; فِي الشَّمَالِ، عَلَى الْبَحْرِ
      Gaza; gaza; غَزَّةُ; فِي الْجَنُوبِ، عَلَى الْبَحْرِ
      Nablus; nablus; نَابُلُسُ; بَيْنَ الْجِبَالِ
    tap: نَسْمَعُ وَنَجِدُ. I'm from $town.
    image: map palestine-north haifa nablus gaza
    regions: $region
    incorrect:
      - $region2 => هَذِهِ $meaning2، $town2.
      - $region3 => هَذِهِ $meaning3، $town3.
    hint: هَلْ هِيَ فِي الشَّمَالِ، أَمْ فِي الْجَنُوبِ، أَمْ بَيْنَ الْجِبَالِ؟
    solution: $meaning، $town، $location.
    exercise: 2
  - template: answer
    table: |
      picture; question; subject; town; near; nearMeaning; other; otherMeaning
      👧; Where's she from?; She's; Jerusalem; He's; هُوَ; I'm; أَنَا
      👦; Where's he from?; He's; Hebron; She's; هِيَ; We're; نَحْنُ
      🧒; Where are you from?; I'm; Bethlehem; He's; هُوَ; She's; هِيَ
      👧👦; Where are you from?; We're; Haifa; She's; هِيَ; He's; هُوَ
    choose: نَنْظُرُ وَنُجِيبُ. $question
    image: $picture
    correct: $subject from $town. 🔊
    incorrect:
      - $near from $town. 🔊 => $near مَعْنَاهَا $nearMeaning.
      - $other from $town. 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: عَمَّنْ نَسْأَلُ؟ نَنْتَبِهُ إِلَى أَوَّلِ الْجَوَابِ.
    solution: $subject from $town.
    exercise: 2
  - template: question
    table: |
      picture; reply; word; question; near; nearMeaning; other; otherMeaning
      👴; He's from Haifa.; he; Where's _he_ from?; she; هِيَ; you; أَنْتَ
      👵; She's from Gaza.; she; Where's _she_ from?; he; هُوَ; you; أَنْتَ
      🧒; I'm from Nablus.; you; Where are _you_ from?; he; هُوَ; she; هِيَ
      👨; He's from Jerusalem.; he; Where's _he_ from?; she; هِيَ; we; نَحْنُ
      👩; She's from Bethlehem.; she; Where's _she_ from?; he; هُوَ; we; نَحْنُ
    fill: نُكْمِلُ السُّؤَالَ لِيُنَاسِبَ جَوَابَهُ.
    image: $picture
    answer: $question $reply
    incorrect:
      - $near => $near مَعْنَاهَا $nearMeaning.
      - $other => $other مَعْنَاهَا $otherMeaning.
    hint: عَمَّنْ نَسْأَلُ؟ نَنْتَبِهُ إِلَى أَوَّلِ الْجَوَابِ.
    solution: نَسْأَلُ هُنَا بِكَلِمَةِ $word.
    exercise: 2
  - template: spell
    table: |
      town; marked; meaning; near; nearWord
      Nablus; N_a__b__l_us; نَابُلُسُ; p; pen
      Gaza; G_a__z__a_; غَزَّةُ; s; sea
      Haifa; H_a__i__f_a; حَيْفَا; v; van
      Hebron; He_b__r__o_n; الْخَلِيلُ; p; pen
    fill: نَسْمَعُ، ثُمَّ نُكْمِلُ اسْمَ الْمَدِينَةِ.
    answer: $marked 🔊
    incorrect: [$near => هَذَا أَوَّلُ $nearWord. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ.
    solution: $meaning، $town.
    exercise: 2
page: s2-my-country.yaml
