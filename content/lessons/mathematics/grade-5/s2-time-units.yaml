title: "وحدات القياس: الزمن"
semester: 2
unit: 8
unitTitle: الهندسة والقياس
order: 6
printedPage: 76
syllabus: 8-5
image: ⏱️
skills:
  - code: add-subtract-durations
    title: تحويل وحدات الزمن وجمع المدد وطرحها
    prerequisite: 5/convert-measurement-units
    tip: ليسجّل طفلكم وقت الخروج ووقت العودة في مشوار، ثم يحسب المدّة. ذكّروه بأنّ الساعة المستلفة ٦٠ دقيقة.
steps:
  - explain: نَقِيسُ يَوْمَنَا الْمَدْرَسِيَّ بِالسَّاعَاتِ، وَالْحِصَّةَ بِالدَّقَائِقِ، وَرَنَّةَ الْجَرَسِ بِالثَّوَانِي. ((+)) السَّاعَةُ سِتُّونَ دَقِيقَةً، ((+)) وَالدَّقِيقَةُ سِتُّونَ ثَانِيَةً. نَضْرِبُ فِي سِتِّينَ لِنَنْزِلَ دَرَجَةً، وَنَقْسِمُ عَلَى سِتِّينَ لِنَصْعَدَ.
    heading: سَاعَةٌ وَدَقِيقَةٌ وَثَانِيَةٌ
    image: svg mathematics-5/time-units
  - ask: to-larger-unit
  - ask: to-minutes
  - example: نَجْمَعُ كُلَّ وَحْدَةٍ فِي عَمُودِهَا. الثَّوَانِي خَمْسٌ وَسَبْعُونَ، وَهَذَا أَكْثَرُ مِنْ دَقِيقَةٍ. ((+)) فَنَطْرَحُ مِنْهَا سِتِّينَ، وَنَزِيدُ الدَّقَائِقَ وَاحِدَةً.
    heading: نَجْمَعُ مُدَّتَيْنِ
    image: table _ | ثَانِيَةٌ | دَقِيقَةٌ | سَاعَةٌ / _ | 40 | 20 | 1 / + | 35 | 10 | 2 / = | 75 | 30 | 3 ~ table _ | ثَانِيَةٌ | دَقِيقَةٌ | سَاعَةٌ / _ | 40 | 20 | 1 / + | 35 | 10 | 2 / = | 75 | 30 | 3 / = | 15 | 31 | 3 highlight 5-2 5-3
  - ask: add-durations
  - ask: arrival-time
  - example: لِحِسَابِ مُدَّةِ رِحْلَةٍ، نَطْرَحُ وَقْتَ الِانْطِلَاقِ مِنْ وَقْتِ الْوُصُولِ. عَشْرُ دَقَائِقَ لَا تَكْفِي، ((+)) فَنَسْتَلِفُ سَاعَةً، وَتَصِيرُ الدَّقَائِقُ سَبْعِينَ، ثُمَّ نَطْرَحُ.
    heading: رِحْلَةٌ مِنْ ٧:٤٥ إِلَى ٩:١٠
    image: table _ | دَقِيقَةٌ | سَاعَةٌ / _ | 10 | 9 / − | 45 | 7 ~ table _ | دَقِيقَةٌ | سَاعَةٌ / _ | 70 | 8 / − | 45 | 7 / = | 25 | 1 highlight 2-2 2-3
  - ask: elapsed-time
  - example: سَبَقَتْ سَلْمَى أَخَاهَا فِي الْجَرْيِ. لِإِيجَادِ الْفَرْقِ نَطْرَحُ، لَكِنَّ عِشْرِينَ ثَانِيَةً لَا تَكْفِي. ((+)) نَسْتَلِفُ دَقِيقَةً، فَتَصِيرُ الثَّوَانِي ثَمَانِينَ، وَالدَّقَائِقُ خَمْسًا.
    heading: نَسْتَلِفُ دَقِيقَةً
    image: table _ | ثَانِيَةٌ | دَقِيقَةٌ / _ | 20 | 6 / − | 50 | 4 ~ table _ | ثَانِيَةٌ | دَقِيقَةٌ / _ | 80 | 5 / − | 50 | 4 / = | 30 | 1 highlight 2-2 2-3
  - ask: subtract-durations
bank:
  - match: نَصِلُ كُلَّ مُدَّةٍ بِوَحْدَتِهَا الْمُنَاسِبَةِ.
    pairs: [نَوْمُ اللَّيْلِ => سَاعَةٌ, سَلْقُ بَيْضَةٍ => دَقِيقَةٌ, فَتْحُ بَابٍ => ثَانِيَةٌ]
    hint: نُرَتِّبُ الْمُدَدَ مِنَ الْأَطْوَلِ إِلَى الْأَقْصَرِ.
    solution: السَّاعَةُ لِأَطْوَلِ هَذِهِ الْمُدَدِ، وَالثَّانِيَةُ لِأَقْصَرِهَا.
    solutionImage: svg mathematics-5/time-units
  - template: to-larger-unit
    table: |
      small; large
      دَقِيقَةً; سَاعَةً
      ثَانِيَةً; دَقِيقَةً
    vars: { value: [2, 3, 4, 6, 7, 8, 9] }
    count: 8
    number: كَمْ $large فِي ${value * 60} $small؟
    answer: $value
    errors:
      - ${value * 60 / 100} => قَسَمْنَا عَلَى ١٠٠، وَالصَّوَابُ أَنْ نَقْسِمَ عَلَى ٦٠.
      - ${value * 3600} => ضَرَبْنَا، وَلِلتَّحْوِيلِ إِلَى وَحْدَةٍ أَكْبَرَ نَقْسِمُ.
    hint: كَمْ وَحْدَةً صَغِيرَةً فِي الْوَحْدَةِ الْكَبِيرَةِ؟
    solution: نُحَوِّلُ إِلَى وَحْدَةٍ أَكْبَرَ، فَنَقْسِمُ عَلَى ٦٠.
    solutionImage: text ${value * 60} ÷ 60 = $value
  - template: to-minutes
    wordProblem: true
    vars: { hours: 3..6, minutes: 15..50 by 5 }
    count: 5
    number: قَطَفْنَا الزَّيْتُونَ $hours سَاعَاتٍ وَ$minutes دَقِيقَةً. كَمْ دَقِيقَةً عَمِلْنَا؟
    answer: ${hours * 60 + minutes}
    errors:
      - ${hours * 100 + minutes} => السَّاعَةُ ٦٠ دَقِيقَةً، لَا ١٠٠.
      - ${hours * 60} => حَوَّلْنَا السَّاعَاتِ، وَنَسِينَا إِضَافَةَ الدَّقَائِقِ.
    hint: نُحَوِّلُ السَّاعَاتِ إِلَى دَقَائِقَ، ثُمَّ نَجْمَعُ.
    solution: فِي كُلِّ سَاعَةٍ ٦٠ دَقِيقَةً.
    solutionImage: text $hours × 60 = ${hours * 60} | ${hours * 60} + $minutes = ${hours * 60 + minutes}
  - template: add-durations
    vars: { minutesA: 11..25, minutesB: 5..20, secondsA: 40..55 by 5, secondsB: 35..50 by 5, minutes: minutesA + minutesB, seconds: secondsA + secondsB }
    where: distinct(minutes, minutes + 1, seconds - 60)
    count: 6
    fill: نَجْمَعُ، وَنُحَوِّلُ كُلَّ ٦٠ ثَانِيَةً إِلَى دَقِيقَةٍ.
    image: table _ | ثَانِيَةٌ | دَقِيقَةٌ / _ | $secondsA | $minutesA / + | $secondsB | $minutesB
    answer: _${seconds - 60}_ ثَانِيَةً، _${minutes + 1}_ دَقِيقَةً
    incorrect:
      - $minutes => نَسِينَا الدَّقِيقَةَ الَّتِي تَكَوَّنَتْ مِنَ الثَّوَانِي.
      - $seconds => فِي هَذِهِ الثَّوَانِي دَقِيقَةٌ كَامِلَةٌ لَمْ نُحَوِّلْهَا.
    hint: نَبْدَأُ بِالثَّوَانِي، وَنَنْقُلُ الدَّقِيقَةَ الْكَامِلَةَ إِلَى عَمُودِهَا.
    solution: نَطْرَحُ ٦٠ مِنَ الثَّوَانِي، وَنَزِيدُ الدَّقَائِقَ وَاحِدَةً.
    solutionImage: table ثَانِيَةٌ | دَقِيقَةٌ / $seconds | $minutes / ${seconds - 60} | ${minutes + 1} steps
    exercise: 2
  - template: arrival-time
    wordProblem: true
    vars: { hour: 6..10, minute: 35..50 by 5, duration: 35..55 by 5, remainder: minute + duration - 60 }
    count: 6
    choose: انْطَلَقَتِ الْحَافِلَةُ السَّاعَةَ $hour:$minute، وَسَارَتْ $duration دَقِيقَةً. مَتَى وَصَلَتْ؟
    correct: ${hour + 1}:$remainder
    incorrect:
      - $hour:$remainder => هَذَا قَبْلَ الِانْطِلَاقِ. نَسِينَا زِيَادَةَ السَّاعَةِ.
      - ${hour + 1}:$duration => نَجْمَعُ دَقَائِقَ الِانْطِلَاقِ وَدَقَائِقَ السَّيْرِ أَوَّلًا.
    hint: نَجْمَعُ الدَّقَائِقَ، وَنُحَوِّلُ كُلَّ سِتِّينَ مِنْهَا إِلَى سَاعَةٍ.
    solution: الدَّقَائِقُ $minute + $duration = ${minute + duration}، فَنُحَوِّلُ ٦٠ مِنْهَا إِلَى سَاعَةٍ.
    solutionImage: table دَقِيقَةٌ | سَاعَةٌ / ${minute + duration} | $hour / $remainder | ${hour + 1} steps
    exercise: 2
  - template: elapsed-time
    wordProblem: true
    vars: { hour: 2..10, startMinute: 35..55 by 5, endMinute: 10..30 by 5, duration: 60 + endMinute - startMinute }
    count: 7
    number: بَدَأَ تَدْرِيبُ الدَّبْكَةِ السَّاعَةَ $hour:$startMinute، وَانْتَهَى السَّاعَةَ ${hour + 1}:$endMinute. كَمْ دَقِيقَةً اسْتَمَرَّ؟
    answer: $duration
    errors:
      - ${duration + 40} => السَّاعَةُ الَّتِي نَسْتَلِفُهَا ٦٠ دَقِيقَةً، لَا ١٠٠.
      - ${startMinute - endMinute} => عَكَسْنَا طَرْحَ الدَّقَائِقِ. نَسْتَلِفُ سَاعَةً أَوَّلًا.
    hint: نَطْرَحُ وَقْتَ الْبِدَايَةِ مِنْ وَقْتِ النِّهَايَةِ، وَنَسْتَلِفُ سَاعَةً.
    solution: بَعْدَ الِاسْتِلَافِ، ${endMinute + 60} − $startMinute = $duration دَقِيقَةً.
    solutionImage: table _ | دَقِيقَةٌ | سَاعَةٌ / _ | ${endMinute + 60} | $hour / − | $startMinute | $hour / = | $duration | 0 steps
    exercise: 2
  - template: subtract-durations
    vars: { minutesA: 25..39, minutesB: 4..12, secondsA: 10..25 by 5, secondsB: 35..55 by 5, minutes: minutesA - minutesB - 1, seconds: secondsA + 60 - secondsB }
    where: distinct(minutes, minutes + 1, seconds, secondsB - secondsA)
    count: 8
    fill: نَجِدُ نَاتِجَ الطَّرْحِ.
    image: table _ | ثَانِيَةٌ | دَقِيقَةٌ / _ | $secondsA | $minutesA / − | $secondsB | $minutesB
    answer: _${seconds}_ ثَانِيَةً، _${minutes}_ دَقِيقَةً
    incorrect:
      - ${minutes + 1} => اسْتَلَفْنَا دَقِيقَةً، فَنَقَصَتِ الدَّقَائِقُ وَاحِدَةً.
      - ${secondsB - secondsA} => عَكَسْنَا طَرْحَ الثَّوَانِي. نَسْتَلِفُ دَقِيقَةً أَوَّلًا.
    hint: إِذَا لَمْ تَكْفِ الثَّوَانِي، نَسْتَلِفُ دَقِيقَةً وَنُحَوِّلُهَا.
    solution: نَسْتَلِفُ دَقِيقَةً، فَتَزِيدُ الثَّوَانِي ٦٠.
    solutionImage: table _ | ثَانِيَةٌ | دَقِيقَةٌ / _ | ${secondsA + 60} | ${minutesA - 1} / − | $secondsB | $minutesB / = | $seconds | $minutes steps
    exercise: 2
page: s2-measurement-units.yaml
