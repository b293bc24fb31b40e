title: 'قياس الزمن: الساعة'
semester: 1
unit: 6
unitTitle: الهندسة والقياس
order: 3
printedPage: 107
syllabus: 6-2
image: ⏰
skills:
  - code: read-whole-hours
    title: قراءة الساعة الكاملة، والساعة السابقة والتالية
    prerequisite: 1/read-write-11-to-19
    tip: عند رأس الساعة نادوا طفلكم ليقرأ ساعة الحائط من عقربها القصير، واسألوه كم ستصير بعد ساعة.
steps:
  - explain: عَلَى السَّاعَةِ أَعْدَادٌ مِنْ وَاحِدٍ إِلَى اثْنَيْ عَشَرَ. الْعَقْرَبُ الْقَصِيرُ يُخْبِرُنَا كَمِ السَّاعَةُ. ((+)) وَالْعَقْرَبُ الطَّوِيلُ يَقِفُ عِنْدَ اثْنَيْ عَشَرَ فِي السَّاعَةِ الْكَامِلَةِ. هَذِهِ السَّاعَةُ الثَّالِثَةُ.
    heading: عَقْرَبَا السَّاعَةِ
    image: clock 3:00
  - tap: أَيُّ عَقْرَبٍ يُخْبِرُنَا كَمِ السَّاعَةُ؟
    image: clock 5:00
    regions: hour
    incorrect:
      - minute => هَذَا هُوَ الطَّوِيلُ، وَيَقِفُ هُنَا فِي كُلِّ سَاعَةٍ كَامِلَةٍ.
    hint: نُقَارِنُ طُولَ الْعَقْرَبَيْنِ.
    solution: الْعَقْرَبُ الْقَصِيرُ يُخْبِرُنَا كَمِ السَّاعَةُ.
    solutionImage: clock 5:00 highlight hour
    exercise: 3
  - example: مَتَى يُفْطِرُ عُمَرُ؟ الْقَصِيرُ يُشِيرُ إِلَى السَّبْعَةِ، ((+)) وَالطَّوِيلُ إِلَى اثْنَيْ عَشَرَ. إِنَّهَا السَّابِعَةُ صَبَاحًا. ((+)) وَفِي الثَّانِيَةَ عَشْرَةَ ظُهْرًا، ((+)) يَلْتَقِي الْعَقْرَبَانِ فِي الْأَعْلَى.
    heading: صَبَاحًا وَظُهْرًا
    image: clock 7:00 & 🌅 ~ clock 12:00 & ☀️
  - ask: read-clock
    with: { hour: 9 }
  - ask: choose-clock
    with: { hour: 2 }
  - simulation: نَضْبِطُ السَّاعَةَ عَلَى الرَّابِعَةِ، ثُمَّ عَلَى الثَّامِنَةِ.
    type: clock
    config: { times: ['4:00', '8:00'] }
  - ask: read-two-clocks
    with: { first: 1, second: 6 }
  - example: السَّاعَةُ ((+)) الْآنَ الْخَامِسَةُ. ((+)) قَبْلَ سَاعَةٍ ((+)) كَانَتِ الرَّابِعَةَ، ((+)) وَبَعْدَ سَاعَةٍ ((+)) تَصِيرُ السَّادِسَةَ. ((+)) أَمَّا ((+)) بَعْدَ الثَّانِيَةَ عَشْرَةَ، ((+)) فَتَأْتِي ((+)) الْوَاحِدَةُ مِنْ جَدِيدٍ.
    heading: قَبْلَ سَاعَةٍ، وَبَعْدَ سَاعَةٍ
    image: clock 5:00 ~ clock 4:00 ~ clock 6:00 ~ clock 12:00 ~ clock 1:00
  - ask: find-next-hour
    with: { hour: 10 }
  - ask: find-previous-hour
    with: { hour: 8 }
bank:
  - template: read-clock
    vars: { hour: 1..12 }
    count: 12
    number: كَمِ السَّاعَةُ؟
    image: clock $hour:00
    answer: $hour
    errors:
      - ${if(hour == 12, 1, 12)} => ${if(hour == 12, 'الْعَقْرَبَانِ مَعًا فِي الْأَعْلَى. نَقْرَأُ الْعَدَدَ كُلَّهُ.', 'قَرَأْنَا الْعَقْرَبَ الطَّوِيلَ، وَالسَّاعَةُ عِنْدَ الْقَصِيرِ.')}
    hint: نَتْبَعُ الْعَقْرَبَ الْقَصِيرَ بِإِصْبَعِنَا.
    solution: الْعَقْرَبُ الْقَصِيرُ يُشِيرُ إِلَى ${say(hour, gen)}.
    solutionImage: clock $hour:00 highlight hour ; text $hour
    exercise: 3
  - template: choose-clock
    vars: { hour: 2..10 }
    count: 8
    choose: أَيُّ سَاعَةٍ تُشِيرُ إِلَى هَذَا الْوَقْتِ؟
    caption: السَّاعَةُ $hour
    correct: <clock $hour:00>
    incorrect:
      - <clock 12:${padded(hour * 5, 2)}> => هُنَا يُشِيرُ الطَّوِيلُ إِلَى الْعَدَدِ، وَنُرِيدُ الْقَصِيرَ.
      - <clock ${hour + 1}:00> => الْقَصِيرُ هُنَا يُشِيرُ إِلَى الْعَدَدِ التَّالِي.
    hint: الْقَصِيرُ عِنْدَ الْعَدَدِ، وَالطَّوِيلُ فِي الْأَعْلَى.
    solution: الْعَقْرَبُ الْقَصِيرُ يُشِيرُ إِلَى ${say(hour, gen)}.
    solutionImage: clock $hour:00 highlight hour
    exercise: 3
  - template: read-two-clocks
    vars: { first: 1..4, second: 6..11 }
    count: 4
    fill: نَضَعُ تَحْتَ كُلِّ سَاعَةٍ عَدَدَهَا.
    image: clock $first:00 & clock $second:00
    answer: _${first}_ ، _${second}_
    incorrect:
      - ١٢ => قَرَأْنَا الْعَقْرَبَ الطَّوِيلَ، وَالسَّاعَةُ عِنْدَ الْقَصِيرِ.
    hint: نَتْبَعُ الْعَقْرَبَ الْقَصِيرَ بِإِصْبَعِنَا.
    solution: نَقْرَأُ كُلَّ سَاعَةٍ مِنْ عَقْرَبِهَا الْقَصِيرِ.
    solutionImage: clock $first:00 & text $first ; clock $second:00 & text $second
    exercise: 3
  - template: find-next-hour
    wordProblem: true
    vars: { hour: [2, 3, 4, 5, 8, 9, 10, 11, 12], next: hour % 12 + 1 }
    count: 9
    number: بَدَأَ عُمَرُ اللَّعِبَ الْآنَ، وَسَيَلْعَبُ سَاعَةً. فِي أَيِّ سَاعَةٍ يَنْتَهِي؟
    image: clock $hour:00
    answer: $next
    errors:
      - $hour => هَذِهِ السَّاعَةُ الْآنَ. نَتَقَدَّمُ سَاعَةً.
      - ${if(hour == 12, 13, hour - 1)} => ${if(hour == 12, 'بَعْدَ الثَّانِيَةَ عَشْرَةَ تَبْدَأُ أَعْدَادُ السَّاعَةِ مِنْ جَدِيدٍ.', 'هَذِهِ السَّاعَةُ السَّابِقَةُ، وَنُرِيدُ التَّالِيَةَ.')}
    hint: نَقْرَأُ السَّاعَةَ، ثُمَّ نَنْتَقِلُ إِلَى الْعَدَدِ التَّالِي عَلَيْهَا.
    solution: يَتَقَدَّمُ الْعَقْرَبُ الْقَصِيرُ إِلَى ${say(next, gen)}.
    solutionImage: clock $hour:00 ~ clock $next:00
    exercise: 3
  - template: find-previous-hour
    vars: { hour: 3..11, previous: hour - 1 }
    count: 8
    number: هَذِهِ السَّاعَةُ الْآنَ. كَمْ كَانَتْ قَبْلَ سَاعَةٍ؟
    image: clock $hour:00
    answer: $previous
    errors:
      - $hour => هَذِهِ السَّاعَةُ الْآنَ. نَرْجِعُ سَاعَةً.
      - ${hour + 1} => هَذِهِ السَّاعَةُ التَّالِيَةُ، وَنُرِيدُ السَّابِقَةَ.
    hint: نَقْرَأُ السَّاعَةَ، ثُمَّ نَرْجِعُ إِلَى الْعَدَدِ السَّابِقِ.
    solution: كَانَ الْعَقْرَبُ الْقَصِيرُ عِنْدَ ${say(previous, gen)}.
    solutionImage: clock $hour:00 ~ clock $previous:00
    exercise: 3
page: s1-days-of-the-week.yaml
