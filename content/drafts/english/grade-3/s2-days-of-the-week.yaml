title: What day is it?
semester: 2
unit: 10
unitTitle: What's the time?
order: 1
printedPage: 4
syllabus: 10-1
image: 📅
skills:
  - code: days-of-the-week
    title: أيّام الأسبوع بالإنجليزية وكتابتها
    tip: اسألوا طفلكم كلّ صباح What day is it? وليكتب اسم اليوم على ورقة تعلّقونها على الثلّاجة، مبتدئًا بحرف كبير.
steps:
  - explain: نَعُدُّ أَيَّامَ الْأُسْبُوعِ مِنَ الْأَحَدِ. Sunday، ((+)) Monday، ((+)) Tuesday، ((+)) Wednesday، ((+)) Thursday.
    image: table Sunday | الْأَحَدُ / Monday | الِاثْنَيْنِ / Tuesday | الثُّلَاثَاءُ / Wednesday | الْأَرْبِعَاءُ / Thursday | الْخَمِيسُ header none steps
  - explain: ثُمَّ تَأْتِي الْجُمُعَةُ، Friday، وَالسَّبْتُ، Saturday. اِسْمُ الْيَوْمِ يَبْدَأُ بِحَرْفٍ كَبِيرٍ.
    image: table Friday | الْجُمُعَةُ / Saturday | السَّبْتُ header none
    caption: آخِرُ كُلِّ اسْمٍ day
  - ask: match-meanings
    row: 1
  - example: أَسْأَلُ عَنِ الْيَوْمِ، What day is it? أَمْسِ كَانَ الْأَحَدَ، ((+)) فَالْجَوَابُ It's Monday.
    image: flow Sunday | Monday
    caption: What day is it? It's Monday.
  - ask: choose-next-day
    row: 2
  - listen: The Wrong Day
    image: 👦🎒🛏️
    sentences:
      - { speaker: Omar, text: "Mum, where's my school bag?", translation: أُمِّي، أَيْنَ حَقِيبَتِي الْمَدْرَسِيَّةُ؟ }
      - { speaker: Mum, text: "It's under your bed. Omar, what day is it?", translation: إِنَّهَا تَحْتَ سَرِيرِكَ. يَا عُمَرُ، مَا الْيَوْمُ؟ }
      - { speaker: Omar, text: It's Thursday. We have English today., translation: إِنَّهُ الْخَمِيسُ. عِنْدَنَا دَرْسُ اللُّغَةِ الْإِنْجِلِيزِيَّةِ الْيَوْمَ. }
      - { speaker: Mum, text: "No, it's Friday! There's no school today.", translation: لَا، إِنَّهُ الْجُمُعَةُ! لَا مَدْرَسَةَ الْيَوْمَ. }
      - { speaker: Omar, text: "Oh! Let's go to the zoo!", translation: آهِ! هَيَّا نَذْهَبْ إِلَى حَدِيقَةِ الْحَيَوَانِ! }
      - { speaker: Mum, text: Let's go to the zoo on Saturday., translation: لِنَذْهَبْ إِلَى حَدِيقَةِ الْحَيَوَانِ يَوْمَ السَّبْتِ. }
      - { speaker: Mum, text: Today we have lunch with your grandmother., translation: الْيَوْمَ نَتَغَدَّى مَعَ جَدَّتِكَ. }
      - { speaker: Omar, text: "Chicken and rice! I like Friday!", translation: دَجَاجٌ وَأَرُزٌّ! أُحِبُّ يَوْمَ الْجُمُعَةِ! }
    glossary:
      - Thursday => الْخَمِيسُ
      - Friday => الْجُمُعَةُ
      - Saturday => السَّبْتُ
      - today => الْيَوْمَ
      - Let's => هَيَّا بِنَا
      - lunch => 🍲 غَدَاءٌ
  - choose: أَخْطَأَ عُمَرُ فِي الْيَوْمِ. أَيَّ يَوْمٍ ظَنَّهُ؟
    sentence: 3
    correct: Thursday
    incorrect:
      - Tuesday => هَذَا الثُّلَاثَاءُ. يُشْبِهُ مَا قَالَهُ عُمَرُ، لَكِنَّ أَوَّلَهُ صَوْتُ التَّاءِ.
      - Friday => هَذَا هُوَ الْيَوْمُ الصَّحِيحُ الَّذِي قَالَتْهُ الْأُمُّ.
    hint: اِسْتَمِعْ إِلَى جَوَابِ عُمَرَ عَنْ سُؤَالِ أُمِّهِ.
    solution: قَالَ عُمَرُ Thursday، أَيِ الْخَمِيسُ.
  - choose: مَتَى سَتَذْهَبُ الْعَائِلَةُ إِلَى حَدِيقَةِ الْحَيَوَانِ؟
    sentence: 6
    correct: Saturday
    incorrect:
      - Sunday => هَذَا الْأَحَدُ. يَبْدَأُ بِالْحَرْفِ نَفْسِهِ، فَاسْتَمِعْ إِلَى الْكَلِمَةِ كُلِّهَا.
      - Friday => يَوْمَ الْجُمُعَةِ سَيَتَغَدَّوْنَ مَعَ الْجَدَّةِ.
    hint: اِسْتَمِعْ إِلَى الْيَوْمِ الَّذِي قَالَتْهُ الْأُمُّ بَعْدَ كَلِمَةِ zoo.
    solution: قَالَتِ الْأُمُّ on Saturday، أَيْ يَوْمَ السَّبْتِ.
  - example: كَيْفَ أَكْتُبُ Wednesday؟ أُقَسِّمُهَا ثَلَاثَةَ أَجْزَاءٍ. فِي آخِرِ الْجُزْءِ الْأَوَّلِ حَرْفُ d، ((+)) نَكْتُبُهُ وَلَا نَنْطِقُهُ.
    image: text Wed + nes + day | Wednesday
  - ask: spell-day
    row: 4
  - ask: order-days
    row: 2
bank:
  - template: match-meanings
    table: &days |
      day; meaning; previous; previousMeaning; following; followingMeaning
      Sunday; الْأَحَدُ; Saturday; السَّبْتُ; Monday; الِاثْنَيْنِ
      Tuesday; الثُّلَاثَاءُ; Monday; الِاثْنَيْنِ; Wednesday; الْأَرْبِعَاءُ
      Monday; الِاثْنَيْنِ; Sunday; الْأَحَدُ; Tuesday; الثُّلَاثَاءُ
      Wednesday; الْأَرْبِعَاءُ; Tuesday; الثُّلَاثَاءُ; Thursday; الْخَمِيسُ
      Thursday; الْخَمِيسُ; Wednesday; الْأَرْبِعَاءُ; Friday; الْجُمُعَةُ
      Friday; الْجُمُعَةُ; Thursday; الْخَمِيسُ; Saturday; السَّبْتُ
      Saturday; السَّبْتُ; Friday; الْجُمُعَةُ; Sunday; الْأَحَدُ
    count: 5
    match: صِلْ كُلَّ يَوْمٍ بِمَعْنَاهُ.
    pairs: [$day 🔊 => $meaning, $day2 🔊 => $meaning2, $day3 🔊 => $meaning3]
    hint: قُلِ الْأَيَّامَ بِالتَّرْتِيبِ مِنْ Sunday، وَعُدَّهَا عَلَى أَصَابِعِكَ.
    solution: $meaning $day، $meaning2 $day2، $meaning3 $day3.
  - template: choose-next-day
    table: *days
    choose: أَمْسِ كَانَ $previous. مَا الْيَوْمُ؟
    caption: What day is it?
    correct: It's $day.
    incorrect:
      - It's $previous. => هَذَا يَوْمُ أَمْسِ، وَنُرِيدُ الْيَوْمَ الَّذِي بَعْدَهُ.
      - It's $following. => مَعْنَاهَا $followingMeaning، وَهَذَا يَوْمُ الْغَدِ.
    hint: قُلْ أَيَّامَ الْأُسْبُوعِ حَتَّى تَصِلَ إِلَى يَوْمِ أَمْسِ، ثُمَّ زِدْ يَوْمًا.
    solution: بَعْدَ $previous يَأْتِي $day، وَمَعْنَاهُ $meaning.
  - template: spell-day
    table: |
      day; marked; small; secondDistractor
      Sunday; _S__u_nday; s; a
      Monday; _M__o_nday; m; a
      Tuesday; _T_u_e_sday; t; h
      Wednesday; _W_e_d_n_e_sday; w; z
      Thursday; _T_h_u_rsday; t; e
      Friday; _F_r_i_day; f; y
      Saturday; _S_at_u_rday; s; e
    fill: اِسْتَمِعْ، وَأَكْمِلِ اسْمَ الْيَوْمِ.
    answer: $marked 🔊
    incorrect:
      - $small => اِسْمُ الْيَوْمِ يَبْدَأُ بِحَرْفٍ كَبِيرٍ.
      - $secondDistractor => هَذَا الْحَرْفُ لَا يُنَاسِبُ أَيَّ فَرَاغٍ هُنَا.
    hint: تَذَكَّرْ شَكْلَ الْكَلِمَةِ، وَكَيْفَ نَكْتُبُ أَوَّلَ حَرْفٍ فِي اسْمِ الْيَوْمِ.
    solution: نَكْتُبُهَا $day، وَأَوَّلُهَا حَرْفٌ كَبِيرٌ.
  - template: order-days
    table: |
      start; first; second; third; fourth
      الْأَحَدِ; Sunday; Monday; Tuesday; Wednesday
      الثُّلَاثَاءِ; Tuesday; Wednesday; Thursday; Friday
      الْخَمِيسِ; Thursday; Friday; Saturday; Sunday
    order: رَتِّبِ الْأَيَّامَ، وَابْدَأْ بِيَوْمِ $start.
    items: [$first 🔊, $second 🔊, $third 🔊, $fourth 🔊]
    hint: رَتِّبْهَا بِالْعَرَبِيَّةِ أَوَّلًا، ثُمَّ ابْحَثْ عَنِ اسْمِ كُلِّ يَوْمٍ.
    solution: $first, $second, $third, $fourth.
page:
  title: What's the time?
  rule: Days start with a capital letter. We say "at" before a time.
  example: { text: It's Tuesday. It's two o'clock. We have lunch at two o'clock., image: clock 2:00 }
  exercises:
    - { text: Write the next day., items: ["Monday, ___", "Wednesday, ___", "Friday, ___"] }
    - { text: Write the time in words., items: ["5:00", "11:00", "12:00"] }
    - { text: Ask someone at home., items: ["When do you have dinner?", "When do you go to bed?"] }
