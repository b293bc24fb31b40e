title: وحدات قياس الزمن
semester: 2
unit: 10
unitTitle: الهندسة والقياس
order: 3
printedPage: 105
syllabus: 10-3
image: 🕰️
skills:
  - code: read-time-in-hour-fractions
    title: قراءة الساعة بالربع والثلث والنصف
    prerequisite: 2/read-clock-to-five-minutes
    tip: حين تقولون «السابعة إلّا ثلثًا» أو «الرابعة والربع»، اطلبوا من طفلكم أن يكتب الوقت بالأرقام ويرسم العقربين.
steps:
  - explain: تَقُولُ أُمِّي إِنَّ الْغَدَاءَ بَعْدَ رُبُعِ سَاعَةٍ. كَمْ نَنْتَظِرُ؟ السَّاعَةُ سِتُّونَ دَقِيقَةً. رُبُعُهَا خَمْسَ عَشْرَةَ دَقِيقَةً، ((+)) وَثُلُثُهَا عِشْرُونَ، ((+)) وَنِصْفُهَا ثَلَاثُونَ.
    heading: أَجْزَاءُ السَّاعَةِ
    image: fraction 1/4 circle & text 15 دَقِيقَةً ~ fraction 1/3 circle & text 20 دَقِيقَةً ~ fraction 1/2 circle & text 30 دَقِيقَةً
    caption: سَاعَةٌ (س) = ٦٠ دَقِيقَةً (د)
  - match: نَصِلُ كُلَّ مُدَّةٍ بِدَقَائِقِهَا.
    pairs: [ثُلُثُ سَاعَةٍ => ٢٠ دَقِيقَةً, نِصْفُ سَاعَةٍ => ٣٠ دَقِيقَةً, رُبُعُ سَاعَةٍ => ١٥ دَقِيقَةً]
    hint: نَقْسِمُ السِّتِّينَ جُزْأَيْنِ، أَوْ ثَلَاثَةَ أَجْزَاءٍ، أَوْ أَرْبَعَةً.
    solution: فِي السَّاعَةِ نِصْفَانِ، أَوْ ثَلَاثَةُ أَثْلَاثٍ، أَوْ أَرْبَعَةُ أَرْبَاعٍ.
    solutionImage: tape 30 | 30 / 20 | 20 | 20 / 15 | 15 | 15 | 15
    exercise: 3
  - example: تَجَاوَزَ الْعَقْرَبُ الْقَصِيرُ السَّبْعَةَ. ((+)) وَعَقْرَبُ الدَّقَائِقِ عِنْدَ الْأَرْبَعَةِ. نَعُدُّ خَمْسَاتٍ، فَنَجِدُ عِشْرِينَ دَقِيقَةً. إِنَّهَا السَّابِعَةُ وَالثُّلُثُ.
    heading: السَّابِعَةُ وَالثُّلُثُ
    image: clock 7:20 minutes
    caption: ٧:٢٠
  - ask: read-time-past
  - example: هَذِهِ الثَّانِيَةُ ((+)) وَخَمْسٌ وَأَرْبَعُونَ دَقِيقَةً. بَقِيَ رُبُعُ سَاعَةٍ لِلثَّالِثَةِ، فَهِيَ الثَّالِثَةُ إِلَّا رُبُعًا. ((+)) وَعِنْدَ ((+)) الدَّقِيقَةِ الْأَرْبَعِينَ يَبْقَى ثُلُثُ سَاعَةٍ، فَتَكُونُ الثَّالِثَةَ إِلَّا ثُلُثًا.
    heading: قِرَاءَتَانِ لِوَقْتٍ وَاحِدٍ
    image: clock 2:45 minutes ~ clock 2:40 minutes
  - simulation: نُحَرِّكُ الْعَقْرَبَيْنِ إِلَى الْوَقْتِ الْمَطْلُوبِ.
    type: clock
    config: { times: ['9:15', '1:20', '4:40'] }
  - ask: read-digital-time
  - ask: match-time-names
  - ask: homework-duration
    with: { writingMinutes: 25 }
bank:
  - template: read-time-past
    table: |
      minute; name
      15; وَالرُّبُعُ
      20; وَالثُّلُثُ
      30; وَالنِّصْفُ
    vars: { hour: 8..10, hourName: "['الثَّامِنَةُ', 'التَّاسِعَةُ', 'الْعَاشِرَةُ'][hour - 7]" }
    count: 9
    choose: كَمِ السَّاعَةُ؟
    image: clock $hour:$minute
    correct: $hourName $name
    incorrect:
      - $hourName $name2 => نَقُولُ هَذَا حِينَ يَكُونُ عَقْرَبُ الدَّقَائِقِ عِنْدَ ${minute2 / 5}.
      - $hourName $name3 => نَقُولُ هَذَا حِينَ يَكُونُ عَقْرَبُ الدَّقَائِقِ عِنْدَ ${minute3 / 5}.
    hint: نَعُدُّ الدَّقَائِقَ خَمْسَاتٍ. أَيُّ جُزْءٍ مِنَ السَّاعَةِ هِيَ؟
    solution: مَضَتْ $minute دَقِيقَةً، فَهِيَ $hourName $name.
    solutionImage: clock $hour:$minute minutes
  - template: read-digital-time
    vars: { hour: 1..6, minute: 35..55 by 5 }
    count: 12
    choose: أَيُّ وَقْتٍ تُشِيرُ إِلَيْهِ السَّاعَةُ؟
    image: clock $hour:$minute
    correct: $hour:$minute
    incorrect:
      - ${hour + 1}:$minute => الْعَقْرَبُ الْقَصِيرُ لَمْ يَصِلْ إِلَى ${hour + 1} بَعْدُ.
      - $hour:${padded(minute / 5, 2)} => بَيْنَ كُلِّ عَدَدَيْنِ خَمْسُ دَقَائِقَ، فَنَعُدُّ خَمْسَاتٍ.
    hint: نَقْرَأُ الْعَدَدَ الَّذِي تَجَاوَزَهُ الْعَقْرَبُ الْقَصِيرُ، ثُمَّ نَعُدُّ الدَّقَائِقَ.
    solution: تَجَاوَزَ الْقَصِيرُ $hour، وَنَعُدُّ خَمْسَاتٍ فَنَجِدُ $minute دَقِيقَةً.
    solutionImage: clock $hour:$minute minutes
  - template: match-time-names
    table: |
      hour; name
      2; الثَّانِيَةُ
      4; الرَّابِعَةُ
      5; الْخَامِسَةُ
      6; السَّادِسَةُ
      7; السَّابِعَةُ
      8; الثَّامِنَةُ
      9; التَّاسِعَةُ
      10; الْعَاشِرَةُ
    match: نَصِلُ كُلَّ وَقْتٍ بِقِرَاءَتِهِ.
    pairs:
      - ${hour - 1}:٤٥ => $name إِلَّا رُبُعًا
      - $hour:١٥ => $name وَالرُّبُعُ
      - ${hour - 1}:٤٠ => $name إِلَّا ثُلُثًا
    hint: كَمْ دَقِيقَةً بَقِيَتْ لِتَكْتَمِلَ السِّتُّونَ؟
    solution: عِنْدَ الدَّقِيقَةِ ٤٥ يَبْقَى رُبُعُ سَاعَةٍ، وَعِنْدَ الدَّقِيقَةِ ٤٠ يَبْقَى ثُلُثُ سَاعَةٍ.
    solutionImage: clock ${hour - 1}:45 & clock ${hour - 1}:40
    exercise: 2
  - template: homework-duration
    wordProblem: true
    table: |
      minutes; name; mistakenMinutes
      15; رُبُعَ; 25
      20; ثُلُثَ; 30
      30; نِصْفَ; 50
    vars: { writingMinutes: 5..25 by 5 }
    count: 11
    number: قَرَأَ زَيْدٌ $name سَاعَةٍ، ثُمَّ كَتَبَ ${count(writingMinutes, 'دَقِيقَةٌ/دَقَائِقُ', acc)}. كَمْ دَقِيقَةً دَرَسَ؟
    answer: ${minutes + writingMinutes}
    errors:
      - ${mistakenMinutes + writingMinutes} => السَّاعَةُ ٦٠ دَقِيقَةً، فَلَيْسَتْ $mistakenMinutes دَقِيقَةً $name سَاعَةٍ.
      - $minutes => هَذِهِ دَقَائِقُ نَشَاطٍ وَاحِدٍ، وَنُرِيدُ الْقِرَاءَةَ وَالْكِتَابَةَ مَعًا.
    hint: نُحَوِّلُ جُزْءَ السَّاعَةِ إِلَى دَقَائِقَ، ثُمَّ نَجْمَعُ.
    solution: قَرَأَ $minutes دَقِيقَةً، فَالْمَجْمُوعُ ${minutes + writingMinutes} دَقِيقَةً.
    solutionImage: tape $minutes | $writingMinutes total ${minutes + writingMinutes}
    exercise: 3
page:
  rule: السَّاعَةُ ٦٠ دَقِيقَةً. نِصْفُهَا ٣٠ دَقِيقَةً، وَثُلُثُهَا ٢٠ دَقِيقَةً، وَرُبُعُهَا ١٥ دَقِيقَةً.
  example: { text: السَّادِسَةُ إِلَّا ثُلُثًا, image: 'clock 5:40' }
  exercises:
    - { text: أَكْتُبُ الْوَقْتَ بِالْأَرْقَامِ وَبِالْكَلِمَاتِ, image: 'clock 11:15' }
    - { text: أَقْرَأُ الْوَقْتَ بِطَرِيقَتَيْنِ, items: ['٨:٤٥', '٣:٤٠'] }
    - { text: أَحْسُبُ الدَّقَائِقَ, items: [ثُلُثُ سَاعَةٍ, نِصْفُ سَاعَةٍ وَ٥ دَقَائِقَ] }
