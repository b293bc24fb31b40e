title: I'm Palestinian
semester: 2
unit: 16
unitTitle: I'm Palestinian
order: 1
printedPage: 40
syllabus: 16-1
image: 🌍
skills:
  - code: countries-and-languages
    title: بلدي وجنسيّتي ولغتي بالإنجليزية
    prerequisite: 3/personal-information
    tip: مثّلوا دور زائر من بلد بعيد، واسألوا طفلكم Where are you from? وليخبركم ببلده وجنسيّته ولغته.
steps:
  - explain: فِي هَذِهِ الْبُلْدَانِ نَتَكَلَّمُ الْعَرَبِيَّةَ، Arabic. فِلَسْطِينُ، Palestine. الْأُرْدُنُّ، Jordan. مِصْرُ، Egypt.
    words: [<svg english-3/s2-flag-palestine> Palestine, <svg english-3/s2-flag-jordan> Jordan, <svg english-3/s2-flag-egypt> Egypt]
    caption: Arabic
  - explain: وَهُنَا يَتَكَلَّمُونَ الْإِنْجِلِيزِيَّةَ، English. بِرِيطَانْيَا، Britain. الْوِلَايَاتُ الْمُتَّحِدَةُ، the United States. أُسْتُرَالْيَا، Australia.
    words: [<svg english-3/s2-flag-britain> Britain, <svg english-3/s2-flag-united-states> the United States, <svg english-3/s2-flag-australia> Australia]
    caption: English
  - ask: match-countries
    row: 3
  - example: مِنْ أَيْنَ أَنْتَ؟ Where are you from? بَلَدِي، I'm from Palestine. ((+)) جِنْسِيَّتِي، I'm Palestinian. ((+)) لُغَتِي، I speak Arabic.
    image: text I'm from Palestine. | I'm Palestinian. | I speak Arabic.
    caption: Where are you from?
  - ask: complete-language
    row: 1
  - listen: A New Word for Tom
    image: 🫒👦🧺
    sentences:
      - Yousef is under an olive tree. He sees a new boy. => يُوسُفُ تَحْتَ شَجَرَةِ زَيْتُونٍ. يَرَى وَلَدًا جَدِيدًا.
      - { speaker: Yousef, text: "Hello! Are you from Britain?", translation: مَرْحَبًا! هَلْ أَنْتَ مِنْ بِرِيطَانْيَا؟ }
      - { speaker: Tom, text: "No, I'm from Australia. My mum is British.", translation: لَا، أَنَا مِنْ أُسْتُرَالْيَا. أُمِّي بِرِيطَانِيَّةٌ. }
      - { speaker: Yousef, text: "I'm Palestinian. I live in Jenin. Do you speak Arabic?", translation: أَنَا فِلَسْطِينِيٌّ. أَسْكُنُ فِي جِنِينَ. هَلْ تَتَكَلَّمُ الْعَرَبِيَّةَ؟ }
      - { speaker: Tom, text: "No, I speak English. What's this in Arabic?", translation: لَا، أَتَكَلَّمُ الْإِنْجِلِيزِيَّةَ. مَا اسْمُ هَذَا بِالْعَرَبِيَّةِ؟ }
      - { speaker: Yousef, text: "It's zaytoon. Take some olives!", translation: إِنَّهُ «زَيْتُونٌ». خُذْ بَعْضَ الزَّيْتُونِ! }
      - { speaker: Tom, text: "Zaytoon! Thank you. Now I speak Arabic too!", translation: زَيْتُونٌ! شُكْرًا لَكَ. الْآنَ أَتَكَلَّمُ الْعَرَبِيَّةَ أَيْضًا! }
    glossary:
      - olive => 🫒 زَيْتُونٌ
      - British => بِرِيطَانِيٌّ
      - Palestinian => فِلَسْطِينِيٌّ
      - live => 🏠 أَسْكُنُ
      - speak => 💬 أَتَكَلَّمُ
      - some => بَعْضٌ
  - choose: مِنْ أَيِّ بَلَدٍ جَاءَ تُوم؟
    sentence: 3
    correct: Australia
    incorrect:
      - Britain => هَكَذَا ظَنَّ يُوسُفُ، وَالْبِرِيطَانِيَّةُ هِيَ أُمُّ تُوم.
      - the United States => يَتَكَلَّمُونَ فِيهَا الْإِنْجِلِيزِيَّةَ، لَكِنَّ تُوم ذَكَرَ بَلَدًا آخَرَ.
    hint: اِسْتَمِعْ إِلَى مَا بَعْدَ I'm from.
    solution: I'm from Australia.
  - choose: مَاذَا قَالَ يُوسُفُ عَنْ جِنْسِيَّتِهِ؟
    sentence: 4
    correct: I'm Palestinian.
    incorrect:
      - I'm Palestine. => كَلِمَةُ Palestine اسْمُ الْبَلَدِ، وَتَحْتَاجُ إِلَى from قَبْلَهَا.
      - I live in Jenin. => هَذَا مَكَانُ سَكَنِهِ، وَلَيْسَ جِنْسِيَّتَهُ.
    hint: اِسْتَمِعْ إِلَى آخِرِ الْكَلِمَةِ الَّتِي بَعْدَ I'm.
    solution: كَلِمَةُ Palestinian مَعْنَاهَا فِلَسْطِينِيٌّ.
  - example: بَعْدَ from يَأْتِي الْبَلَدُ، She's from Britain. ((+)) وَدُونَهَا تَأْتِي الْجِنْسِيَّةُ، She's British. كِلْتَا الْكَلِمَتَيْنِ تَبْدَأُ بِحَرْفٍ كَبِيرٍ.
    image: text She's from Britain. | She's British.
  - ask: choose-country-or-nationality
    row: 1
  - ask: spell-name
    row: 1
bank:
  - template: match-countries
    table: |
      country; meaning
      Palestine; فِلَسْطِينُ
      Jordan; الْأُرْدُنُّ
      Egypt; مِصْرُ
      Britain; بِرِيطَانْيَا
      the United States; الْوِلَايَاتُ الْمُتَّحِدَةُ
      Australia; أُسْتُرَالْيَا
    count: 4
    match: صِلْ كُلَّ بَلَدٍ بِاسْمِهِ الْعَرَبِيِّ.
    pairs: [$country 🔊 => $meaning, $country2 🔊 => $meaning2, $country3 🔊 => $meaning3]
    hint: اِسْتَمِعْ إِلَى الْأَسْمَاءِ، وَابْدَأْ بِمَا يُشْبِهُ اسْمَهُ الْعَرَبِيَّ.
    solution: $meaning $country، $meaning2 $country2، $meaning3 $country3.
  - template: complete-language
    table: |
      country; id; meaning; language; languageMeaning; wrong; wrongMeaning
      Jordan; jordan; الْأُرْدُنِّ; Arabic; الْعَرَبِيَّةُ; English; الْإِنْجِلِيزِيَّةُ
      Australia; australia; أُسْتُرَالْيَا; English; الْإِنْجِلِيزِيَّةُ; Arabic; الْعَرَبِيَّةُ
      Egypt; egypt; مِصْرَ; Arabic; الْعَرَبِيَّةُ; English; الْإِنْجِلِيزِيَّةُ
      the United States; united-states; الْوِلَايَاتِ الْمُتَّحِدَةِ; English; الْإِنْجِلِيزِيَّةُ; Arabic; الْعَرَبِيَّةُ
      Britain; britain; بِرِيطَانْيَا; English; الْإِنْجِلِيزِيَّةُ; Arabic; الْعَرَبِيَّةُ
    fill: طِفْلٌ يَذْكُرُ بَلَدَهُ وَلُغَةَ بَلَدِهِ. أَكْمِلْ كَلَامَهُ.
    answer: I'm _from_ $country. I _speak_ _${language}_.
    incorrect:
      - $wrong => هَذِهِ $wrongMeaning، وَلَيْسَتْ لُغَةَ $meaning.
    hint: قَبْلَ الْبَلَدِ كَلِمَةٌ مَعْنَاهَا «مِنْ»، وَقَبْلَ اللُّغَةِ كَلِمَةٌ مَعْنَاهَا «أَتَكَلَّمُ».
    solution: هُوَ مِنْ $meaning، وَلُغَتُهُ $languageMeaning $language.
    solutionImage: svg english-3/s2-flag-$id
  - template: choose-country-or-nationality
    table: |
      start; answer; distractor; distractorKind; secondDistractor; secondDistractorKind; rule
      Lina is from; Palestine; Palestinian; جِنْسِيَّةٌ; Arabic; لُغَةٌ; بَعْدَ from نَذْكُرُ الْبَلَدَ
      Kate is from London. She's; British; Britain; اسْمُ الْبَلَدِ; London; اسْمُ الْمَدِينَةِ; دُونَ from نَذْكُرُ الْجِنْسِيَّةَ
      We're from Nablus. We're; Palestinian; Palestine; اسْمُ الْبَلَدِ; Arabic; اسْمُ اللُّغَةِ; دُونَ from نَذْكُرُ الْجِنْسِيَّةَ
      Ben is from; Britain; British; جِنْسِيَّةٌ; English; لُغَةٌ; بَعْدَ from نَذْكُرُ الْبَلَدَ
      I'm British. I speak; English; Britain; اسْمُ الْبَلَدِ; British; جِنْسِيَّةٌ; بَعْدَ speak نَذْكُرُ اللُّغَةَ
    choose: اِخْتَرِ الْكَلِمَةَ النَّاقِصَةَ.
    caption: $start ___.
    correct: $answer
    incorrect:
      - $distractor => كَلِمَةُ $distractor $distractorKind.
      - $secondDistractor => كَلِمَةُ $secondDistractor $secondDistractorKind.
    hint: اِقْرَأْ مَا قَبْلَ الْفَرَاغِ. أَنَحْتَاجُ إِلَى بَلَدٍ أَمْ جِنْسِيَّةٍ أَمْ لُغَةٍ؟
    solution: $rule، فَنَخْتَارُ $answer.
  - template: spell-name
    table: |
      word; marked; small; meaning
      Jordan; Jordan; j; الْأُرْدُنُّ
      Egypt; Egypt; e; مِصْرُ
      Palestine; _P_al_e__s_t_i_ne; p; فِلَسْطِينُ
      Britain; _B_rit_a__i_n; b; بِرِيطَانْيَا
      English; _E_n_g_li_s__h_; e; الْإِنْجِلِيزِيَّةُ
      Arabic; _A_ra_b__i__c_; a; الْعَرَبِيَّةُ
    fill: اِسْتَمِعْ، وَاكْتُبْ «$meaning» بِالْإِنْجِلِيزِيَّةِ.
    answer: $marked 🔊
    incorrect:
      - $small => أَسْمَاءُ الْبُلْدَانِ وَاللُّغَاتِ تَبْدَأُ بِحَرْفٍ كَبِيرٍ.
    hint: اِنْتَبِهْ إِلَى شَكْلِ الْحَرْفِ الْأَوَّلِ، ثُمَّ تَتَبَّعِ الْأَصْوَاتَ.
    solution: نَكْتُبُهَا $word، وَأَوَّلُهَا حَرْفٌ كَبِيرٌ.
page:
  title: I'm Palestinian
  rule: Countries, cities and languages start with a capital letter.
  example: { text: Huda is from Egypt. She lives in Cairo. She speaks Arabic., image: svg english-3/s2-flag-egypt }
  exercises:
    - { text: Point to a flag. Say the country and the language., image: svg english-3/s2-flags }
    - { text: Write "live" or "lives"., items: [We ___ in Hebron., My aunt ___ in Amman.] }
    - { text: Name the capital., items: [Egypt, Palestine, Australia] }
