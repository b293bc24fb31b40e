title: What's the time?
semester: 2
unit: 10
unitTitle: What's the time?
order: 2
printedPage: 6
syllabus: 10-1
image: ⏰
skills:
  - code: telling-the-time
    title: قراءة الساعة التامّة بالإنجليزية
    tip: اصنعوا ساعة من صحن ورقيّ، وثبّتوا العقرب الطويل على ١٢، ثم حرّكوا القصير واسألوا What's the time?
  - code: daily-times
    title: ذكر مواعيد اليوم بالإنجليزية
    prerequisite: 3/telling-the-time
    tip: عند الفطور والغداء والعشاء انظروا إلى الساعة معًا، وليقل طفلكم جملة مثل I have lunch at two o'clock.
steps:
  - video:
      - { explain: "كَمِ السَّاعَةُ؟ What's the time? الْعَقْرَبُ الطَّوِيلُ فِي الْأَعْلَى، فَنَقُولُ o'clock.", image: clock 9:00, caption: "What's the time?" }
      - { explain: الْقَصِيرُ يُخْبِرُنَا بِالْعَدَدِ. It's nine o'clock., image: clock 9:00 highlight hour, caption: It's nine o'clock. }
      - { explain: بَعْدَ سَاعَتَيْنِ، It's eleven o'clock., image: clock 11:00, caption: It's eleven o'clock. }
      - { explain: وَالْآنَ الْتَقَى الْعَقْرَبَانِ! It's twelve o'clock., image: clock 12:00, caption: It's twelve o'clock. }
  - ask: read-clock
    row: 1
  - ask: match-times
    row: 1
  - ask: spell-hour
    row: 1
  - explain: فِي الصَّبَاحِ أَسْتَيْقِظُ، get up. وَأُفْطِرُ، have breakfast. وَأَذْهَبُ إِلَى الْمَدْرَسَةِ، go to school.
    words: [⏰ get up, 🍳 have breakfast, 🏫 go to school]
  - explain: ثُمَّ أَتَغَدَّى، have lunch. وَفِي الْمَسَاءِ أَتَعَشَّى، have dinner. وَأَنَامُ، go to bed.
    words: [🍲 have lunch, 🥪 have dinner, 🛏️ go to bed]
  - example: مَتَى تَتَغَدَّى؟ When do you have lunch? أَضَعُ at قَبْلَ السَّاعَةِ. I have lunch at two o'clock.
    image: 🍲 & clock 2:00
    caption: I have lunch at two o'clock.
  - ask: complete-routine
    row: 1
  - ask: choose-routine-time
    row: 1
  - example: أَسْأَلُ عَنْ أُخْتِي، When does she get up? مَعَ she وَ he أَزِيدُ s، فَأَقُولُ She gets up at five o'clock.
    image: text I get up. | She gets up. | He gets up.
    caption: She gets up at five o'clock.
  - ask: complete-third-person
    row: 1
  - homeTask: اُرْسُمْ ثَلَاثَ سَاعَاتٍ لِمَوَاعِيدِ يَوْمِكَ، وَاكْتُبْ تَحْتَ كُلٍّ مِنْهَا جُمْلَةً.
    image: text I get up at … | I have lunch at … | I go to bed at …
bank:
  - template: read-clock
    table: |
      hour; word; distractor; distractorHour
      4; four; five; 5
      7; seven; eleven; 11
      2; two; ten; 10
      11; eleven; one; 1
      6; six; seven; 7
      8; eight; three; 3
    choose: اُنْظُرْ إِلَى السَّاعَةِ وَأَجِبْ.
    image: clock $hour:00
    caption: What's the time?
    correct: It's $word o'clock.
    incorrect:
      - It's $distractor o'clock. => كَلِمَةُ $distractor تَعْنِي $distractorHour. إِلَى أَيْنَ يُشِيرُ الْعَقْرَبُ الْقَصِيرُ؟
      - It's twelve o'clock. => الَّذِي عِنْدَ 12 هُوَ الْعَقْرَبُ الطَّوِيلُ، وَالسَّاعَةُ نَقْرَؤُهَا مِنَ الْقَصِيرِ.
    hint: اِقْرَأِ الْعَدَدَ عِنْدَ الْعَقْرَبِ الْقَصِيرِ.
    solution: الْعَقْرَبُ الْقَصِيرُ عِنْدَ $hour، فَنَقُولُ $word o'clock.
    exercise: 2
  - template: match-times
    table: |
      hour; word
      11; eleven
      12; twelve
      3; three
      5; five
      10; ten
      2; two
    count: 4
    match: صِلْ كُلَّ وَقْتٍ بِكَلِمَاتِهِ.
    pairs: ["$hour:00 => $word o'clock", "$hour2:00 => $word2 o'clock", "$hour3:00 => $word3 o'clock"]
    hint: عُدَّ بِالْإِنْجِلِيزِيَّةِ حَتَّى تَصِلَ إِلَى الْعَدَدِ الَّذِي قَبْلَ النُّقْطَتَيْنِ.
    solution: $hour = $word, $hour2 = $word2, $hour3 = $word3
    exercise: 2
  - template: spell-hour
    table: |
      hour; word
      12; twelve
      11; eleven
      8; eight
      3; three
    fill: كَمِ السَّاعَةُ؟ رَكِّبِ اسْمَ الْعَدَدِ.
    image: clock $hour:00
    answer: $word 🔊
    hint: اِسْتَمِعْ إِلَى الْكَلِمَةِ، وَابْدَأْ بِأَوَّلِ صَوْتٍ فِيهَا.
    solution: It's $word o'clock.
    exercise: 2
  - template: complete-routine
    table: |
      meaning; verb; marked; hour; word; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning
      أُفْطِرُ; have breakfast; have _breakfast_; 6; six; dinner; الْعَشَاءُ; lunch; الْغَدَاءُ
      أَتَغَدَّى; have lunch; have _lunch_; 1; one; breakfast; الْفَطُورُ; dinner; الْعَشَاءُ
      أَتَعَشَّى; have dinner; have _dinner_; 7; seven; lunch; الْغَدَاءُ; breakfast; الْفَطُورُ
      أَنَامُ; go to bed; go to _bed_; 9; nine; school; الْمَدْرَسَةُ; dinner; الْعَشَاءُ
    fill: أَكْمِلْ لِتَقُولَ «$meaning».
    image: clock $hour:00
    answer: I $marked _at_ $word o'clock.
    incorrect:
      - $distractor => مَعْنَاهَا $distractorMeaning.
      - $secondDistractor => مَعْنَاهَا $secondDistractorMeaning.
      - in => نَقُولُ in the morning، أَمَّا السَّاعَةُ فَلَهَا كَلِمَةٌ أُخْرَى.
    hint: أَكْمِلْ مَا تَفْعَلُهُ أَوَّلًا، ثُمَّ ضَعِ الْكَلِمَةَ الَّتِي تَسْبِقُ السَّاعَةَ.
    solution: I $verb at $word o'clock.
    skill: daily-times
    exercise: 3
  - template: choose-routine-time
    table: |
      activity; word; distractor; meaning; distractorMeaning
      go to bed; eight; go to school; الذَّهَابِ إِلَى النَّوْمِ; الذَّهَابِ إِلَى الْمَدْرَسَةِ
      have dinner; seven; have breakfast; الْعَشَاءِ; الْفَطُورِ
      get up; six; go to bed; الِاسْتِيقَاظِ; الذَّهَابِ إِلَى النَّوْمِ
    choose: اِخْتَرِ الْجَوَابَ الْمُنَاسِبَ.
    caption: When do you $activity?
    correct: I $activity at $word o'clock.
    incorrect:
      - I $distractor at $word o'clock. => هَذَا مَوْعِدُ $distractorMeaning، وَالسُّؤَالُ عَنْ شَيْءٍ آخَرَ.
      - It's $word o'clock. => هَكَذَا نَقُولُ كَمِ السَّاعَةُ الْآنَ، وَالسُّؤَالُ عَنْ مَوْعِدٍ.
    hint: كَلِمَةُ When مَعْنَاهَا «مَتَى». عَنْ أَيِّ عَمَلٍ يَسْأَلُ؟
    solution: السُّؤَالُ عَنْ مَوْعِدِ $meaning، فَنُعِيدُ $activity وَنَذْكُرُ السَّاعَةَ.
    skill: daily-times
    exercise: 3
  - template: complete-third-person
    table: |
      name; pronoun; secondDistractor; secondDistractorUse; word
      Sami; He; She; لِلْبِنْتِ; six
      Huda; She; He; لِلْوَلَدِ; seven
      your dad; He; I; لِمَنْ يَتَحَدَّثُ عَنْ نَفْسِهِ; four
    fill: أَكْمِلِ الْجَوَابَ.
    caption: When does $name get up?
    answer: _${pronoun}_ _gets_ up at $word o'clock.
    incorrect:
      - $secondDistractor => هَذِهِ الْكَلِمَةُ $secondDistractorUse.
      - get => نَقُولُ I get up، وَمَعَ he وَ she نَزِيدُ حَرْفًا.
    hint: عَمَّنْ نَتَحَدَّثُ؟ وَمَاذَا نَزِيدُ عَلَى الْفِعْلِ مَعَهُ؟
    solution: $pronoun gets up at $word o'clock.
    skill: daily-times
    exercise: 3
page: s2-days-of-the-week.yaml
