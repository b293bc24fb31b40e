title: قراءة الساعة
semester: 2
unit: 10
unitTitle: الهندسة والقياس (٢)
order: 2
printedPage: 97
syllabus: 10-2
image: ⏰
skills:
  - code: read-clock-to-five-minutes
    title: قراءة الساعة لأقرب خمس دقائق
    prerequisite: 2/skip-count-by-2-to-5
    tip: اسألوا طفلكم عن الوقت على ساعة بعقارب عدّة مرّات في اليوم. ليبدأ بالعقرب القصير، ثم يعدّ خمسات حتى العقرب الطويل.
steps:
  - video:
      - explain: تَسْتَيْقِظُ سَارَةُ فِي السَّابِعَةِ صَبَاحًا. الْعَقْرَبُ الْقَصِيرُ هُوَ عَقْرَبُ السَّاعَاتِ، ((+)) وَالطَّوِيلُ عَقْرَبُ الدَّقَائِقِ.
        image: clock 7:00
      - explain: مِنْ عَدَدٍ إِلَى الَّذِي يَلِيهِ، يَقْطَعُ الْعَقْرَبُ الطَّوِيلُ خَمْسَ دَقَائِقَ.
        image: clock 7:05 minutes
        caption: ٧:٠٥
      - explain: نَعُدُّ خَمْسَاتٍ. عِنْدَ السِّتَّةِ تَكُونُ قَدْ مَرَّتْ ثَلَاثُونَ دَقِيقَةً، أَيْ نِصْفُ سَاعَةٍ، فَتَخْرُجُ سَارَةُ إِلَى الْمَدْرَسَةِ.
        image: clock 7:30 minutes
        caption: ٧:٣٠
      - explain: أَكْمَلَ الطَّوِيلُ دَوْرَةً، فَمَرَّتْ سَاعَةٌ، أَيْ سِتُّونَ دَقِيقَةً.
        image: clock 8:00
        caption: السَّاعَةُ = ٦٠ دَقِيقَةً
      - explain: يَدُورُ الْقَصِيرُ دَوْرَتَيْنِ، مِنَ الثَّامِنَةِ صَبَاحَ الْيَوْمِ إِلَى الثَّامِنَةِ صَبَاحَ الْغَدِ. فِي الْيَوْمِ أَرْبَعٌ وَعِشْرُونَ سَاعَةً.
        image: clock 8:00 highlight hour
        caption: الْيَوْمُ = ٢٤ سَاعَةً
  - example: 'الْقَصِيرُ تَجَاوَزَ الْعَشَرَةَ. ((+)) وَالطَّوِيلُ عِنْدَ الثَّلَاثَةِ، فَنَعُدُّ: خَمْسٌ، عَشْرٌ، خَمْسَ عَشْرَةَ. إِنَّهَا الْعَاشِرَةُ وَخَمْسَ عَشْرَةَ دَقِيقَةً.'
    heading: السَّاعَاتُ، ثُمَّ الدَّقَائِقُ
    image: clock 10:15 minutes
    caption: ١٠:١٥
  - ask: identify-hand
  - ask: read-minutes
    with: { hour: 9, minute: 20 }
  - simulation: نُحَرِّكُ الْعَقْرَبَيْنِ إِلَى الْوَقْتِ الْمَطْلُوبِ.
    type: clock
    config: { times: ['4:00', '2:30', '8:10'] }
  - example: الْقَصِيرُ لَمْ يَصِلْ إِلَى الْخَمْسَةِ، فَنَقْرَأُ الْأَرْبَعَةَ. ((+)) وَالطَّوِيلُ عِنْدَ التِّسْعَةِ. إِنَّهَا الرَّابِعَةُ وَخَمْسٌ وَأَرْبَعُونَ دَقِيقَةً.
    heading: الْعَقْرَبُ بَيْنَ عَدَدَيْنِ
    image: clock 4:45 minutes
  - explain: هَذَا هُوَ الْوَقْتُ نَفْسُهُ عَلَى سَاعَةٍ رَقْمِيَّةٍ. السَّاعَاتُ عَلَى الْيَسَارِ، وَالدَّقَائِقُ عَلَى الْيَمِينِ.
    heading: السَّاعَةُ الرَّقْمِيَّةُ
    image: clock 4:45 digital
  - ask: read-time
  - ask: dial-for-time
    with: { hour: 3, minute: 40 }
  - example: السَّاعَةُ الْوَاحِدَةُ وَعِشْرُونَ دَقِيقَةً، وَالْغَدَاءُ عِنْدَ الدَّقِيقَةِ الثَّلَاثِينَ. نَعُدُّ مَا بَقِيَ. ((+)) خَمْسٌ، ((+)) عَشْرٌ. بَقِيَتْ عَشْرُ دَقَائِقَ.
    heading: كَمْ دَقِيقَةً بَقِيَتْ؟
    image: line 15 35 by 5 jump 20 25 30
    caption: مِنْ ١:٢٠ إِلَى ١:٣٠
  - ask: minutes-until-bus
bank:
  - template: identify-hand
    table: |
      region; name; size
      hour; السَّاعَاتِ; الْقَصِيرُ
      minute; الدَّقَائِقِ; الطَّوِيلُ
    vars: { time: ['3:45', '9:10'] }
    count: 4
    tap: أَيْنَ عَقْرَبُ $name؟
    image: clock $time
    regions: $region
    feedback: هَذَا هُوَ الْعَقْرَبُ $size2، عَقْرَبُ $name2.
    hint: نُقَارِنُ بَيْنَ طُولَيِ الْعَقْرَبَيْنِ.
    solution: عَقْرَبُ $name هُوَ $size.
    solutionImage: clock $time highlight $region
  - template: read-minutes
    vars: { hour: 1..12, minute: 5..55 by 5 }
    where: abs(hour - minute / 5) > 1 && abs(hour - minute / 5) < 10
    count: 12
    fill: كَمْ دَقِيقَةً يُبَيِّنُ الْعَقْرَبُ الطَّوِيلُ؟
    image: clock $hour:$minute
    answer: الدَّقَائِقُ = _${minute}_
    incorrect:
      - ${minute / 5} => هَذَا هُوَ الْعَدَدُ الْمَكْتُوبُ، وَلِكُلِّ عَدَدٍ خَمْسُ دَقَائِقَ.
      - ${minute + 5} => نَقُولُ خَمْسَةً عِنْدَ الْوَاحِدِ، لَا عِنْدَ الِاثْنَيْ عَشَرَ.
    hint: نَعُدُّ خَمْسَاتٍ حَتَّى نَصِلَ إِلَى الْعَقْرَبِ الطَّوِيلِ.
    solution: يُبَيِّنُ الْعَقْرَبُ الطَّوِيلُ ${count(minute, 'دَقِيقَةٌ/دَقَائِقُ', acc)}.
    solutionImage: clock $hour:$minute minutes
  - template: read-time
    vars: { hour: 1..11, minute: 25..50 by 5 }
    where: abs(hour - minute / 5) > 1
    count: 10
    choose: كَمِ السَّاعَةُ؟
    image: clock $hour:$minute
    correct: $hour:$minute
    incorrect:
      - ${hour + 1}:$minute => الْعَقْرَبُ الْقَصِيرُ لَمْ يَصِلْ إِلَى هَذِهِ السَّاعَةِ بَعْدُ.
      - $hour:${padded(minute / 5, 2)} => نَقْرَأُ الدَّقَائِقَ بِالْعَدِّ خَمْسَاتٍ.
    hint: نَقْرَأُ السَّاعَاتِ مِنَ الْقَصِيرِ، وَالدَّقَائِقَ مِنَ الطَّوِيلِ.
    solution: الْقَصِيرُ تَجَاوَزَ الْعَدَدَ ${say(hour, acc)}، وَالطَّوِيلُ يُبَيِّنُ ${count(minute, 'دَقِيقَةٌ/دَقَائِقُ', acc)}.
    solutionImage: clock $hour:$minute minutes
  - template: dial-for-time
    vars: { hour: 1..11, minute: 10..40 by 5 }
    where: abs(hour - minute / 5) > 2
    count: 7
    choose: أَيُّ سَاعَةٍ تُبَيِّنُ هَذَا الْوَقْتَ؟
    image: clock $hour:$minute digital
    correct: <clock $hour:$minute>
    incorrect:
      - <clock ${minute / 5}:${hour * 5}> => هُنَا تَبَادَلَ الْعَقْرَبَانِ مَكَانَيْهِمَا.
    hint: نَقْرَأُ السَّاعَاتِ مِنَ الْقَصِيرِ، وَالدَّقَائِقَ مِنَ الطَّوِيلِ.
    solution: الْقَصِيرُ تَجَاوَزَ الْعَدَدَ ${say(hour, acc)}، وَالطَّوِيلُ يُبَيِّنُ ${count(minute, 'دَقِيقَةٌ/دَقَائِقُ', acc)}.
    solutionImage: clock $hour:$minute minutes
    exercise: 2
  - template: minutes-until-bus
    wordProblem: true
    vars: { hour: 7..9, minute: 10..35 by 5, duration: 10..20 by 5, departureMinute: minute + duration }
    count: 8
    number: نَنْتَظِرُ حَافِلَةَ الرِّحْلَةِ إِلَى أَرِيحَا. كَمْ دَقِيقَةً بَقِيَتْ لِمَوْعِدِهَا؟
    image: table ⏰ الْآنَ | 🚌 الْمَوْعِدُ / $hour:$minute | $hour:$departureMinute
    answer: $duration
    errors:
      - $departureMinute => نَبْدَأُ الْعَدَّ مِنَ الْوَقْتِ الْآنَ، لَا مِنَ الصِّفْرِ.
      - ${duration / 5} => هَذَا عَدَدُ الْقَفَزَاتِ، وَكُلُّ قَفْزَةٍ خَمْسُ دَقَائِقَ.
    hint: نَعُدُّ خَمْسَاتٍ مِنَ الْآنَ حَتَّى الْمَوْعِدِ.
    solution: بَقِيَتْ ${count(duration, 'دَقِيقَةٌ/دَقَائِقُ')}.
    solutionImage: line $minute $departureMinute by 5 jump $minute ${minute + 5} ${minute + 10} ${if(duration > 10, minute + 15, '')} ${if(duration > 15, minute + 20, '')} ; text $departureMinute − $minute = $duration
    exercise: 3
  - match: نَصِلُ كُلَّ مُدَّةٍ بِمَا يُسَاوِيهَا.
    pairs:
      - سَاعَةٌ 🔊 => ((٦٠|سِتُّونَ)) دَقِيقَةً 🔊
      - نِصْفُ سَاعَةٍ 🔊 => ((٣٠|ثَلَاثُونَ)) دَقِيقَةً 🔊
      - يَوْمٌ 🔊 => ((٢٤|أَرْبَعٌ وَعِشْرُونَ)) سَاعَةً 🔊
    hint: نَتَذَكَّرُ دَوْرَةَ كُلِّ عَقْرَبٍ.
    solution: السَّاعَةُ سِتُّونَ دَقِيقَةً، وَنِصْفُهَا ثَلَاثُونَ. وَالْيَوْمُ أَرْبَعٌ وَعِشْرُونَ سَاعَةً.
    solutionImage: clock 12:30 minutes
    exercise: 3
page:
  rule: أَقْرَأُ السَّاعَاتِ مِنَ الْعَقْرَبِ الْقَصِيرِ، وَأَعُدُّ الدَّقَائِقَ خَمْسَاتٍ حَتَّى الْعَقْرَبِ الطَّوِيلِ.
  example: { text: السَّاعَةُ ٢:٢٥, image: 'clock 2:25' }
  exercises:
    - { text: أُسَمِّي الْعَقْرَبَيْنِ، وَأَكْتُبُ الْوَقْتَ, image: 'clock 11:35' }
    - { text: أَرْسُمُ سَاعَةً لِكُلِّ وَقْتٍ, items: ['٦:١٠', '٣:٥٠'] }
    - { text: كَمْ دَقِيقَةً بَيْنَ الْوَقْتَيْنِ؟, items: ['مِنْ ٥:١٥ إِلَى ٥:٤٠'] }
