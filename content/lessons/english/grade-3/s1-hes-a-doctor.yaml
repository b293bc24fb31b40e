title: He's a doctor
semester: 1
unit: 2
unitTitle: He's a doctor
order: 1
printedPage: 10
image: 🩺
skills:
  - code: jobs-with-he-and-she
    title: الحديث عن مهنة رجل أو امرأة
    prerequisite: 3/personal-information
    tip: تصفّحوا صور العائلة، وليقل طفلكم مهنة كلّ قريب بالإنجليزية، مبتدئًا بكلمة He's للرجل وبكلمة She's للمرأة.
steps:
  - explain: لِكُلِّ مِهْنَةٍ اسْمٌ. الطَّبِيبُ doctor، وَالْمُعَلِّمُ teacher، وَالْمُزَارِعُ farmer، وَالسَّائِقُ driver.
    image: 🩺 📚 🌾 🚕
    caption: doctor · teacher · farmer · driver
  - example: أَقُولُ عَنْ عَمِّي He's a doctor، وَعَنْ عَمَّتِي She's a doctor. تَغَيَّرَ الضَّمِيرُ، وَبَقِيَ اسْمُ الْمِهْنَةِ كَمَا هُوَ.
    image: 👨🩺 👩🩺
    caption: He's a doctor. She's a doctor.
  - listen: Off to Work
    image: 🌅🏠🚕
    sentences:
      - I'm Yazan, and this is my family. => أَنَا يَزَنُ، وَهَذِهِ عَائِلَتِي.
      - My mum is a teacher. => أُمِّي مُعَلِّمَةٌ.
      - My dad is a driver. => أَبِي سَائِقٌ.
      - He takes Mum to school in his taxi. => يُوصِلُ أُمِّي إِلَى الْمَدْرَسَةِ بِسَيَّارَةِ الْأُجْرَةِ.
      - My aunt is a doctor at the hospital. => عَمَّتِي طَبِيبَةٌ فِي الْمُسْتَشْفَى.
      - My grandpa grows olives. He's a farmer. => جَدِّي يَزْرَعُ الزَّيْتُونَ. إِنَّهُ مُزَارِعٌ.
    glossary:
      - aunt => 👩 عَمَّةٌ أَوْ خَالَةٌ
      - hospital => 🏥 مُسْتَشْفًى
      - olives => 🫒 زَيْتُونٌ
  - match: Match the pictures and jobs.
    pairs: [🩺 => doctor, 🌾 => farmer, 🚕 => driver, 📚 => teacher]
    hint: نَتَذَكَّرُ أَيْنَ يَعْمَلُ كُلُّ فَرْدٍ مِنْ عَائِلَةِ يَزَنَ.
    solution: السَّمَّاعَةُ لِلطَّبِيبِ doctor، وَالْقَمْحُ لِلْمُزَارِعِ farmer، وَالسَّيَّارَةُ لِلسَّائِقِ driver، وَالْكُتُبُ لِلْمُعَلِّمِ teacher.
  - choose: What is Mum's job?
    sentence: 2
    correct: She's a teacher.
    incorrect:
      - She's a driver. => الْأُمُّ تَرْكَبُ السَّيَّارَةَ، لَكِنَّ الْأَبَ هُوَ السَّائِقُ.
      - She's a doctor. => الطَّبِيبَةُ هِيَ عَمَّةُ يَزَنَ.
    hint: إِلَى أَيْنَ يُوصِلُ الْأَبُ الْأُمَّ؟
    solution: قَالَ يَزَنُ My mum is a teacher، فَأُمُّهُ مُعَلِّمَةٌ.
  - choose: Who is a farmer?
    sentence: 6
    correct: Grandpa
    incorrect:
      - Dad => الْأَبُ يَقُودُ سَيَّارَةَ أُجْرَةٍ.
      - Grandma => هَذِهِ الْجَدَّةُ، وَالنَّصُّ يَقُولُ عَنِ الْمُزَارِعِ He.
    hint: نَسْتَمِعُ لِنَعْرِفَ مَنْ يَزْرَعُ الزَّيْتُونَ.
    solution: قَالَ يَزَنُ My grandpa grows olives، فَالْجَدُّ هُوَ الْمُزَارِعُ.
  - choose: Choose the missing word.
    image: 👩🌾
    caption: This is Salma. ___ a farmer.
    exercise: 2
    correct: She's
    incorrect:
      - He's => هَذِهِ تُشْبِهُ «هِيَ» فِي صَوْتِهَا، لَكِنَّهَا لِلْمُذَكَّرِ.
      - It's => هَذِهِ لِلْأَشْيَاءِ وَالْحَيَوَانَاتِ.
    hint: أَنَتَحَدَّثُ عَنْ رَجُلٍ أَمْ عَنِ امْرَأَةٍ؟
    solution: سَلْمَى امْرَأَةٌ، فَنَقُولُ She's a farmer.
  - order: Make a sentence.
    exercise: 3
    items: [My, uncle, is, a, driver.]
    hint: نَذْكُرُ الشَّخْصَ أَوَّلًا، وَمِهْنَتَهُ آخِرًا.
    solution: الشَّخْصُ My uncle، ثُمَّ is، ثُمَّ الْمِهْنَةُ a driver.
  - choose: Khaled works at a school. Choose the correct sentence.
    image: 👨🏫
    exercise: 2
    correct: He's a teacher.
    incorrect:
      - He's teacher. => تَنْقُصُ كَلِمَةٌ صَغِيرَةٌ قَبْلَ اسْمِ الْمِهْنَةِ.
      - He a teacher. => الْجُمْلَةُ الْإِنْجِلِيزِيَّةُ تَحْتَاجُ إِلَى فِعْلٍ بَعْدَ الضَّمِيرِ.
      - She's a teacher. => هَذَا الضَّمِيرُ لِلْمُؤَنَّثِ، وَخَالِدٌ رَجُلٌ.
    hint: نَفْحَصُ الضَّمِيرَ، ثُمَّ الْفِعْلَ، ثُمَّ مَا قَبْلَ الْمِهْنَةِ.
    solution: نَبْدَأُ لِلرَّجُلِ بِكَلِمَةِ He's، ثُمَّ نَقُولُ a teacher.
  - homeTask: أَسْأَلُ رَجُلًا وَامْرَأَةً مِنْ أَقَارِبِي عَنْ عَمَلِهِمَا، ثُمَّ أَكْتُبُ جُمْلَةً إِنْجِلِيزِيَّةً عَنْ كُلٍّ مِنْهُمَا.
    image: 👨👩📝
page:
  rule: He's = He is (a man or a boy). She's = She is (a woman or a girl).
  example: { text: This is Mona. She's a dentist., image: 👩🦷 }
  exercises:
    - { text: Read and draw a tool for each job., items: [nurse, cook, painter] }
    - { text: Write He's or She's., items: [Meet Ali. ___ a cook., Meet Reem. ___ a nurse.] }
    - { text: Put the words in order., items: [a / She's / pilot, vet / He's / a] }
