title: My favourite sport
semester: 2
unit: 17
unitTitle: My favourite …
order: 1
printedPage: 46
syllabus: 17-1
image: 🏀
skills:
  - code: sports-and-favourites
    title: أسماء الرياضات والأشياء المفضّلة
    prerequisite: 2/hobbies
    tip: على العشاء ليسأل طفلكم كلّ واحد عن رياضته ولونه وطعامه المفضّل، مبتدئًا بـ What's your favourite.
steps:
  - explain: الرِّيَاضَةُ sport. كُرَةُ الْقَدَمِ، football. كُرَةُ السَّلَّةِ، basketball. الْكُرَةُ الطَّائِرَةُ، volleyball. تِنِسُ الطَّاوِلَةِ، table tennis. وَالسِّبَاحَةُ، swimming.
    words: [⚽ football, 🏀 basketball, 🏐 volleyball, 🏓 table tennis, 🏊 swimming]
  - ask: match-sports
    row: 2
  - example: الْمُفَضَّلُ favourite، وَهُوَ مَا أُحِبُّهُ أَكْثَرَ مِنْ غَيْرِهِ. يَسْأَلُونَنِي، What's your favourite sport? فَأُجِيبُ، My favourite sport is swimming.
    image: 🏊❤️
    caption: My favourite sport is swimming.
  - ask: complete-favourite
    row: 1
  - listen: A Present for Nabil
    image: 🎂🎁👦
    sentences:
      - { speaker: Huda, text: "It's Nabil's birthday today. Let's give Nabil a football!", translation: الْيَوْمَ عِيدُ مِيلَادِ نَبِيلٍ. هَيَّا نُهْدِهِ كُرَةَ قَدَمٍ! }
      - { speaker: Mum, text: "Huda, football is your favourite sport! Ask your brother.", translation: يَا هُدَى، كُرَةُ الْقَدَمِ رِيَاضَتُكِ الْمُفَضَّلَةُ أَنْتِ! اِسْأَلِي أَخَاكِ. }
      - { speaker: Huda, text: "Nabil, what's your favourite sport? Volleyball?", translation: يَا نَبِيلُ، مَا رِيَاضَتُكَ الْمُفَضَّلَةُ؟ الْكُرَةُ الطَّائِرَةُ؟ }
      - { speaker: Nabil, text: "No, my favourite sport is basketball.", translation: لَا، رِيَاضَتِي الْمُفَضَّلَةُ كُرَةُ السَّلَّةِ. }
      - { speaker: Huda, text: "And what's your favourite colour?", translation: وَمَا لَوْنُكَ الْمُفَضَّلُ؟ }
      - { speaker: Nabil, text: It's green., translation: الْأَخْضَرُ. }
      - In the evening Nabil opens a big box. => فِي الْمَسَاءِ يَفْتَحُ نَبِيلٌ صُنْدُوقًا كَبِيرًا.
      - { speaker: Nabil, text: "A green basketball! Huda, you're my favourite sister!", translation: كُرَةُ سَلَّةٍ خَضْرَاءُ! يَا هُدَى، أَنْتِ أُخْتِي الْمُفَضَّلَةُ! }
      - { speaker: Huda, text: "But Nabil, you have only one sister!", translation: وَلَكِنْ يَا نَبِيلُ، لَكَ أُخْتٌ وَاحِدَةٌ فَقَطْ! }
    glossary:
      - give => 🎁 نُعْطِي
      - favourite => ❤️ مُفَضَّلٌ
      - sport => رِيَاضَةٌ
      - Ask => اِسْأَلِي
      - basketball => 🏀 كُرَةُ السَّلَّةِ
      - only => فَقَطْ
  - choose: مَا رِيَاضَةُ نَبِيلٍ الْمُفَضَّلَةُ؟
    sentence: 4
    correct: 🏀
    incorrect:
      - ⚽ => هَذِهِ football، وَهِيَ رِيَاضَةُ هُدَى الْمُفَضَّلَةُ.
      - 🏐 => سَأَلَتْهُ هُدَى عَنْ volleyball، فَقَالَ No.
    hint: اِسْتَمِعْ إِلَى جَوَابِ نَبِيلٍ، لَا إِلَى سُؤَالِ أُخْتِهِ.
    solution: My favourite sport is basketball.
  - choose: سَأَلَتْ هُدَى أَخَاهَا عَنْ رِيَاضَتِهِ. عَنْ أَيِّ شَيْءٍ سَأَلَتْهُ بَعْدَ ذَلِكَ؟
    sentence: 5
    correct: 🎨 colour
    incorrect:
      - 🍽️ food => هَذَا الطَّعَامُ، وَكَانَ جَوَابُ نَبِيلٍ green.
      - 🐾 animal => هَذَا الْحَيَوَانُ، وَكَانَ جَوَابُ نَبِيلٍ green.
    hint: اِسْتَمِعْ إِلَى آخِرِ كَلِمَةٍ فِي سُؤَالِهَا الثَّانِي.
    solution: سَأَلَتْهُ عَنْ favourite colour، أَيْ لَوْنِهِ الْمُفَضَّلِ.
  - example: أُغَيِّرُ كَلِمَةً، فَأَتَحَدَّثُ عَنْ لَوْنٍ، colour، أَوْ لُعْبَةٍ، toy، أَوْ حَيَوَانٍ، animal، أَوْ طَعَامٍ، food، مِثْلَ My favourite food is rice.
    words: [🎨 colour, 🧸 toy, 🐾 animal, 🍽️ food]
    caption: My favourite food is rice.
  - ask: choose-category
    row: 1
  - ask: spell-sport
    row: 1
bank:
  - template: match-sports
    table: |
      sport; picture; meaning
      football; ⚽; كُرَةُ الْقَدَمِ
      volleyball; 🏐; الْكُرَةُ الطَّائِرَةُ
      basketball; 🏀; كُرَةُ السَّلَّةِ
      table tennis; 🏓; تِنِسُ الطَّاوِلَةِ
      swimming; 🏊; السِّبَاحَةُ
    count: 4
    match: صِلْ كُلَّ رِيَاضَةٍ بِصُورَتِهَا.
    pairs: [$sport 🔊 => $picture, $sport2 🔊 => $picture2, $sport3 🔊 => $picture3]
    hint: ثَلَاثُ رِيَاضَاتٍ تَنْتَهِي بِكَلِمَةِ ball، فَانْتَبِهْ إِلَى أَوَّلِ الِاسْمِ.
    solution: $meaning $sport، $meaning2 $sport2، $meaning3 $sport3.
  - template: complete-favourite
    table: |
      sport; picture; distractor; distractorMeaning
      volleyball; 🏐; basketball; كُرَةُ السَّلَّةِ
      swimming; 🏊; table tennis; تِنِسُ الطَّاوِلَةِ
      football; ⚽; volleyball; الْكُرَةُ الطَّائِرَةُ
      basketball; 🏀; football; كُرَةُ الْقَدَمِ
      table tennis; 🏓; volleyball; الْكُرَةُ الطَّائِرَةُ
    fill: أَجِبْ بِحَسَبِ الصُّورَةِ.
    image: $picture
    caption: What's your favourite sport?
    answer: My favourite sport is _${sport}_.
    incorrect:
      - $distractor => مَعْنَاهَا $distractorMeaning.
    hint: سَمِّ الرِّيَاضَةَ الَّتِي فِي الصُّورَةِ، ثُمَّ اقْرَأْ أَوَّلَ كُلِّ بِطَاقَةٍ.
    solution: My favourite sport is $sport.
  - template: choose-category
    table: |
      thing; meaning; category; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning
      the giraffe; الزَّرَافَةُ حَيَوَانٌ; animal; food; طَعَامٌ; colour; لَوْنٌ
      purple; الْبَنَفْسَجِيُّ لَوْنٌ; colour; animal; حَيَوَانٌ; sport; رِيَاضَةٌ
      ice cream; الْبُوظَةُ طَعَامٌ; food; toy; لُعْبَةٌ; sport; رِيَاضَةٌ
      my doll; الدُّمْيَةُ لُعْبَةٌ; toy; animal; حَيَوَانٌ; food; طَعَامٌ
      swimming; السِّبَاحَةُ رِيَاضَةٌ; sport; food; طَعَامٌ; colour; لَوْنٌ
    choose: اِخْتَرِ الْكَلِمَةَ النَّاقِصَةَ.
    caption: My favourite ___ is $thing.
    correct: $category
    incorrect:
      - $distractor => مَعْنَاهَا $distractorMeaning. اِقْرَأْ آخِرَ الْجُمْلَةِ مَرَّةً أُخْرَى.
      - $secondDistractor => مَعْنَاهَا $secondDistractorMeaning. اِقْرَأْ آخِرَ الْجُمْلَةِ مَرَّةً أُخْرَى.
    hint: مِنْ أَيِّ نَوْعٍ الشَّيْءُ الَّذِي فِي آخِرِ الْجُمْلَةِ؟
    solution: $meaning، فَنَخْتَارُ $category.
  - template: spell-sport
    table: |
      sport; picture; marked; wrong; reason
      volleyball; 🏐; _v__o_ll_e__y_ball; f; أَوَّلُ الْكَلِمَةِ مِثْلُ أَوَّلِ van، لَا مِثْلُ أَوَّلِ fish
      basketball; 🏀; _b_a_s__k_e_t_ball; p; أَوَّلُ الْكَلِمَةِ مِثْلُ أَوَّلِ bag، لَا مِثْلُ أَوَّلِ pen
      football; ⚽; _f_oo_t__b__a_ll; v; أَوَّلُ الْكَلِمَةِ مِثْلُ أَوَّلِ fish، لَا مِثْلُ أَوَّلِ van
      table tennis; 🏓; ta_b__l_e t_e_nn_i_s; p; فِي table صَوْتُ الْبَاءِ
      swimming; 🏊; s_w__i_m_m_in_g_; e; لَيْسَ فِي هَذِهِ الْكَلِمَةِ حَرْفُ e
    fill: اِسْتَمِعْ، وَأَكْمِلِ اسْمَ الرِّيَاضَةِ.
    image: $picture
    answer: $marked 🔊
    incorrect:
      - $wrong => $reason.
    hint: قَسِّمِ الِاسْمَ إِلَى أَجْزَاءٍ، وَقُلْ كُلَّ جُزْءٍ بِبُطْءٍ.
    solution: نَكْتُبُهَا $sport.
page:
  title: My favourite …
  rule: Say "don't like" after "I". Say "doesn't like" after "he" and "she".
  example: { text: My favourite sport is swimming. It's fun. My sister doesn't like swimming., image: 🏊 }
  exercises:
    - { text: Draw your favourite things and name them., items: [sport, animal, food] }
    - { text: Write "don't" or "doesn't"., items: [I ___ like onions., Sami ___ like the seesaw.] }
    - { text: Give each sport a word., items: [fun, great, easy, difficult, boring] }
