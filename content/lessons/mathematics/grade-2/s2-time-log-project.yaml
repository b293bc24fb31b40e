title: 'مشروعي: أنظم وقتي'
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 4
printedPage: 108
syllabus: 10-5
image: 🗓️
skills:
  - code: record-activity-minutes
    title: تسجيل مدّة النشاط بالدقائق في جدول
    prerequisite: 2/read-clock-to-five-minutes
    tip: علّقوا جدولًا للأيّام والأنشطة، وذكّروا طفلكم بالنظر إلى الساعة عند بدء كلّ نشاط وانتهائه، ثم ناقشوا الجدول يوم الخميس.
steps:
  - explain: يُرِيدُ مَجْدٌ أَنْ يُنَظِّمَ وَقْتَهُ. صَنَعَ جَدْوَلًا لِلدِّرَاسَةِ وَالتِّلْفَازِ وَاللَّعِبِ. سَجَّلَ دَقَائِقَ كُلِّ نَشَاطٍ ((+)) يَوْمَ السَّبْتِ، ((+)) ثُمَّ يَوْمَ الْأَحَدِ.
    heading: أَيْنَ يَذْهَبُ وَقْتُنَا؟
    image: table الْيَوْمُ | 📚 | 📺 | ⚽ / السَّبْتُ | 30 | 45 | 60 / الْأَحَدُ | 40 | 20 | 35 steps
  - ask: order-activities
  - example: كَيْفَ يَعْرِفُ الْمُدَّةَ؟ يَنْظُرُ إِلَى السَّاعَةِ حِينَ يَبْدَأُ، وَحِينَ يَنْتَهِي. تَحَرَّكَ الْعَقْرَبُ الطَّوِيلُ مِنَ الِاثْنَيْ عَشَرَ إِلَى السِّتَّةِ. نَعُدُّ خَمْسَاتٍ، فَالْمُدَّةُ ثَلَاثُونَ دَقِيقَةً.
    heading: مِنَ الْبِدَايَةِ إِلَى النِّهَايَةِ
    image: clock 3:00 & clock 3:30
    caption: مِنْ ٣:٠٠ إِلَى ٣:٣٠
  - ask: activity-duration
  - ask: two-day-total
  - homeTask: نَرْسُمُ جَدْوَلًا لِلْأَيَّامِ مِنَ السَّبْتِ إِلَى الْخَمِيسِ. نُسَجِّلُ كُلَّ يَوْمٍ دَقَائِقَ الدِّرَاسَةِ، وَالتِّلْفَازِ، وَأَلْعَابِ الشَّاشَةِ، وَاللَّعِبِ مَعَ الْأَصْدِقَاءِ. نَكْتُبُ هُنَا دَقَائِقَ يَوْمِنَا الْأَوَّلِ، وَأَطْوَلَ نَشَاطٍ فِيهِ.
    image: 📚 📺 🎮 ⚽
bank:
  - template: order-activities
    table: |
      longest; middle; shortest; studyRank; televisionRank; playRank
      📚; ⚽; 📺; 1; 3; 2
      ⚽; 📚; 📺; 2; 3; 1
      📺; ⚽; 📚; 3; 1; 2
    vars: { a: 45..60 by 5, b: 30..40 by 5, c: 10..25 by 5, durations: 'reverse(sort(a, b, c))' }
    count: 12
    order: نُرَتِّبُ الْأَنْشِطَةَ مِنَ الْأَطْوَلِ وَقْتًا إِلَى الْأَقْصَرِ.
    image: table النَّشَاطُ | 📚 | 📺 | ⚽ / الدَّقَائِقُ | ${durations[studyRank]} | ${durations[televisionRank]} | ${durations[playRank]}
    items: [$longest, $middle, $shortest]
    hint: نُقَارِنُ الدَّقَائِقَ الْمَكْتُوبَةَ تَحْتَ الصُّوَرِ.
    solution: أَطْوَلُ نَشَاطٍ لَهُ أَكْبَرُ عَدَدٍ مِنَ الدَّقَائِقِ.
    solutionImage: table $longest | $middle | $shortest / $a | $b | $c
  - template: activity-duration
    wordProblem: true
    vars: { hour: 3..6, minute: 10..25 by 5, duration: 15..30 by 5, endMinute: minute + duration }
    count: 14
    number: قَرَأَ مَجْدٌ قِصَّةً. كَمْ دَقِيقَةً يُسَجِّلُ فِي جَدْوَلِهِ؟
    image: table الْبِدَايَةُ | النِّهَايَةُ / $hour:$minute | $hour:$endMinute
    answer: $duration
    errors:
      - $endMinute => نَبْدَأُ الْعَدَّ مِنْ وَقْتِ الْبِدَايَةِ، لَا مِنَ الصِّفْرِ.
      - ${minute + endMinute} => الْمُدَّةُ هِيَ الْفَرْقُ بَيْنَ الْوَقْتَيْنِ، لَا مَجْمُوعُهُمَا.
    hint: نَعُدُّ خَمْسَاتٍ مِنَ الْبِدَايَةِ إِلَى النِّهَايَةِ.
    solution: قَرَأَ مَجْدٌ ${count(duration, 'دَقِيقَةٌ/دَقَائِقُ', acc)}.
    solutionImage: line $minute $endMinute by 5 jump $minute $endMinute ; text $endMinute − $minute = $duration
    exercise: 2
  - template: two-day-total
    wordProblem: true
    vars: { a: 20..45 by 5, b: 20..45 by 5, c: 15..60 by 5, d: 15..60 by 5 }
    where: distinct(a, b, c, d) && a + b != c + d
    count: 14
    number: كَمْ دَقِيقَةً لَعِبَ مَجْدٌ فِي الْيَوْمَيْنِ؟
    image: table الْيَوْمُ | 📚 | ⚽ / السَّبْتُ | $c | $a / الْأَحَدُ | $d | $b
    answer: ${a + b}
    errors:
      - ${c + d} => هَذِهِ دَقَائِقُ الدِّرَاسَةِ.
      - $a => هَذَا يَوْمُ السَّبْتِ، وَبَقِيَ يَوْمُ الْأَحَدِ.
    hint: نَنْظُرُ إِلَى عَمُودِ الْكُرَةِ.
    solution: نَجْمَعُ دَقَائِقَ اللَّعِبِ فِي السَّبْتِ وَالْأَحَدِ.
    solutionImage: column $a + $b =
    exercise: 3
page:
  rule: أُسَجِّلُ دَقَائِقَ كُلِّ نَشَاطٍ فِي جَدْوَلٍ، لِأَعْرِفَ كَيْفَ أَقْضِي وَقْتِي.
  example: { text: أَطْوَلُ نَشَاطٍ هُوَ الدِّرَاسَةُ, image: table 📚 | 📺 | ⚽ / 50 | 15 | 40 }
  exercises:
    - { text: أُرَتِّبُ الْأَنْشِطَةَ مِنَ الْأَطْوَلِ, image: table 📚 | 🎮 | ⚽ / 35 | 20 | 55 }
    - { text: أَحْسُبُ الْمُدَّةَ بِالدَّقَائِقِ, items: ['مِنْ ٤:١٠ إِلَى ٤:٤٥'] }
    - { text: أَجْمَعُ دَقَائِقَ لَعِبِي فِي يَوْمَيْنِ, items: [☐ + ☐ = ☐] }
