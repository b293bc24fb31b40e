title: What's the time?
semester: 2
unit: 10
unitTitle: What's the time?
order: 1
printedPage: 4
image: ⏰
skills:
  - code: telling-the-time
    title: قراءة الساعة التامّة والنصف بالإنجليزية
    prerequisite: 3/personal-information
    tip: اصنعوا ساعة من صحن ورقيّ، واضبطوا عقربيها على مواعيد الفطور والمدرسة والنوم ليقول طفلكم كلّ وقت بالإنجليزية.
steps:
  - explain: الْعَقْرَبُ الْقَصِيرُ يَدُلُّ عَلَى السَّاعَةِ، وَالطَّوِيلُ يَدُلُّ عَلَى الدَّقَائِقِ. لِأَسْأَلَ عَنِ الْوَقْتِ أَقُولُ What's the time?
    image: svg clock-three
    caption: What's the time?
  - video:
      - { explain: الْعَقْرَبُ الطَّوِيلُ فِي الْأَعْلَى، فَالسَّاعَةُ تَامَّةٌ. It's three o'clock., image: svg clock-three, caption: It's three o'clock. }
      - { explain: دَارَ نِصْفَ دَوْرَةٍ، فَصَارَ فِي الْأَسْفَلِ. It's half past three., image: svg clock-half-past-three, caption: It's half past three. }
      - { explain: عَادَ إِلَى الْأَعْلَى، فَبَدَأَتْ سَاعَةٌ جَدِيدَةٌ. It's four o'clock., image: svg clock-four, caption: It's four o'clock. }
  - example: السَّاعَةُ الثَّالِثَةُ وَالنِّصْفُ. فِي الْإِنْجِلِيزِيَّةِ نَذْكُرُ النِّصْفَ أَوَّلًا، ثُمَّ الْعَدَدَ الَّذِي تَجَاوَزَهُ الْعَقْرَبُ الْقَصِيرُ. It's half past three.
    image: svg clock-half-past-three
    caption: half past + three
  - listen: Friday at Grandma's
    image: 👵🍲⏰
    listenFirst: true
    sentences:
      - { speaker: Nour, text: "What's the time, Grandma?", translation: كَمِ السَّاعَةُ يَا جَدَّتِي؟ }
      - { speaker: Grandma, text: It's eleven o'clock., translation: إِنَّهَا الْحَادِيَةَ عَشْرَةَ. }
      - { speaker: Nour, text: "I'm hungry! When is lunch?", translation: أَنَا جَائِعَةٌ! مَتَى الْغَدَاءُ؟ }
      - { speaker: Grandma, text: Lunch is at half past one., translation: الْغَدَاءُ فِي الْوَاحِدَةِ وَالنِّصْفِ. }
      - { speaker: Grandma, text: Have some figs now., translation: كُلِي بَعْضَ التِّينِ الْآنَ. }
    glossary:
      - hungry => 😋 جَائِعٌ
      - lunch => 🍲 غَدَاءٌ
      - figs => تِينٌ
  - choose: Nour asks Grandma the time. What time is it?
    sentence: 2
    correct: "11:00"
    incorrect:
      - 7:00 => هَذِهِ seven، وَهِيَ تُشْبِهُ مَا سَمِعْنَاهُ فِي آخِرِهَا فَقَطْ.
      - 11:30 => قَالَتِ الْجَدَّةُ o'clock، وَلَمْ تَذْكُرِ النِّصْفَ هُنَا.
    hint: نَسْتَمِعُ إِلَى أَوَّلِ جَوَابٍ لِلْجَدَّةِ.
    solution: قَالَتْ eleven o'clock، أَيِ الْحَادِيَةَ عَشْرَةَ تَمَامًا.
  - choose: When is lunch?
    sentence: 4
    correct: "1:30"
    incorrect:
      - 1:00 => هَذِهِ سَاعَةٌ تَامَّةٌ، وَالْجَدَّةُ قَالَتْ half past.
      - 12:30 => كَلِمَةُ past تَعْنِي بَعْدَ السَّاعَةِ، لَا قَبْلَهَا.
    hint: نَنْتَبِهُ إِلَى الْعَدَدِ وَإِلَى الْكَلِمَتَيْنِ قَبْلَهُ.
    solution: عِبَارَةُ half past one تَعْنِي نِصْفَ سَاعَةٍ بَعْدَ الْوَاحِدَةِ.
  - match: Match the times.
    pairs:
      - 2:00 => two o'clock
      - 2:30 => half past two
      - 10:00 => ten o'clock
      - 10:30 => half past ten
    hint: نَقْرَأُ السَّاعَةَ عَلَى الْيَسَارِ، ثُمَّ نَنْظُرُ إِلَى الدَّقَائِقِ.
    solution: مَعَ الصِّفْرَيْنِ نَقُولُ o'clock، وَمَعَ ثَلَاثِينَ دَقِيقَةً نَقُولُ half past.
  - order: Say this time.
    caption: "6:30"
    exercise: 3
    items: [It's, half, past, six.]
    hint: فِي الْإِنْجِلِيزِيَّةِ يَأْتِي النِّصْفُ قَبْلَ عَدَدِ السَّاعَةِ.
    solution: مَضَى نِصْفُ سَاعَةٍ بَعْدَ السَّادِسَةِ، فَنَقُولُ It's half past six.
  - choose: What's the time?
    image: svg clock-half-past-eight
    exercise: 2
    correct: half past eight
    incorrect:
      - half past nine => الْعَقْرَبُ الْقَصِيرُ لَمْ يَصِلْ إِلَى التِّسْعَةِ بَعْدُ.
      - eight o'clock => فِي السَّاعَةِ التَّامَّةِ يَكُونُ الْعَقْرَبُ الطَّوِيلُ فِي الْأَعْلَى.
      - six o'clock => الَّذِي عِنْدَ السِّتَّةِ هُوَ عَقْرَبُ الدَّقَائِقِ.
    hint: مَا آخِرُ عَدَدٍ تَجَاوَزَهُ الْعَقْرَبُ الْقَصِيرُ؟
    solution: الْقَصِيرُ تَجَاوَزَ الثَّمَانِيَةَ، وَالطَّوِيلُ فِي الْأَسْفَلِ، فَنَقُولُ half past eight.
page:
  rule: Long hand on 12? Say o'clock. Long hand on 6? Say half past.
  example: { text: It's four o'clock., image: svg clock-four }
  exercises:
    - { text: Write the times in numbers., items: [five o'clock, half past seven] }
    - { text: Write the times in words., items: ["9:00", "4:30"] }
    - { text: Put the words in order., items: [o'clock / It's / twelve, past / five / half / It's] }
