title: I'm wearing a scarf
semester: 2
unit: 13
unitTitle: I'm wearing a scarf
order: 1
printedPage: 22
syllabus: 13-1
image: 🧣
skills:
  - code: what-i-am-wearing
    title: أسماء الملابس ووصف ما ألبسه
    tip: أثناء طيّ الغسيل ليسمِّ طفلكم كلّ قطعة، وقبل الخروج اسألوه What are you wearing? ليصف ملابسه.
steps:
  - explain: هَذِهِ خِزَانَتِي. قَمِيصٌ، shirt. سُتْرَةٌ، jacket. وِشَاحٌ، scarf. وَبَدْلَةُ رِيَاضَةٍ، tracksuit.
    words: [<svg english-3/s2-shirt> shirt, <svg english-3/s2-jacket> jacket, 🧣 scarf, <svg english-3/s2-tracksuit> tracksuit]
  - explain: وَهَذِهِ أَسْمَاؤُهَا بِالْإِنْجِلِيزِيَّةِ جَمْعٌ. بِنْطَالٌ، trousers. حِذَاءُ رِيَاضَةٍ، trainers. وَخُفُّ الْبَيْتِ، slippers.
    words: [<svg english-3/s2-trousers> trousers, 👟 trainers, <svg english-3/s2-slippers> slippers]
  - ask: match-clothes
    row: 1
  - example: مَاذَا تَلْبَسُ؟ What are you wearing? السُّتْرَةُ مُفْرَدٌ، فَأَضَعُ قَبْلَهَا a، وَأَقُولُ I'm wearing a jacket.
    image: svg english-3/s2-jacket
    caption: I'm wearing a jacket.
  - ask: choose-clothes
    row: 1
  - listen: Snow in the Garden
    image: 👧⛄❄️
    sentences:
      - { speaker: Amal, text: "Look, Dad! Snow! Let's go outdoors!", translation: اُنْظُرْ يَا أَبِي! ثَلْجٌ! هَيَّا نَخْرُجْ! }
      - { speaker: Dad, text: "It's very cold, Amal. What are you wearing?", translation: الْجَوُّ بَارِدٌ جِدًّا يَا أَمَلُ. مَاذَا تَلْبَسِينَ؟ }
      - { speaker: Amal, text: I'm wearing a tracksuit and slippers., translation: أَلْبَسُ بَدْلَةَ رِيَاضَةٍ وَخُفَّ الْبَيْتِ. }
      - { speaker: Dad, text: "Slippers? No! Take your boots, your jacket and your scarf.", translation: خُفَّ الْبَيْتِ؟ لَا! خُذِي جَزْمَتَكِ وَسُتْرَتَكِ وَوِشَاحَكِ. }
      - Now Amal and Dad are in the garden. => أَمَلُ وَأَبُوهَا الْآنَ فِي الْحَدِيقَةِ.
      - { speaker: Dad, text: "Amal, where's your red scarf?", translation: يَا أَمَلُ، أَيْنَ وِشَاحُكِ الْأَحْمَرُ؟ }
      - { speaker: Amal, text: "It's on the snowman. He's cold too!", translation: إِنَّهُ عَلَى رَجُلِ الثَّلْجِ. هُوَ بَرْدَانُ أَيْضًا! }
    glossary:
      - Snow => ❄️ ثَلْجٌ
      - outdoors => خَارِجَ الْبَيْتِ
      - wearing => لَابِسٌ
      - boots => 🥾 جَزْمَةٌ
      - scarf => 🧣 وِشَاحٌ
      - snowman => ⛄ رَجُلُ الثَّلْجِ
  - tap: مَاذَا كَانَتْ أَمَلُ تَلْبَسُ فِي الْبَيْتِ؟ اِخْتَرْ شَيْئَيْنِ.
    sentence: 3
    correct: [<svg english-3/s2-tracksuit>, <svg english-3/s2-slippers>]
    incorrect:
      - <svg english-3/s2-jacket> => هَذِهِ jacket، وَقَدْ طَلَبَ الْأَبُ أَنْ تَأْخُذَهَا قَبْلَ الْخُرُوجِ.
      - 👟 => هَذَا trainers، وَلَمْ تَذْكُرْهُ أَمَلُ.
    hint: اِسْتَمِعْ إِلَى مَا بَعْدَ I'm wearing.
    solution: I'm wearing a tracksuit and slippers.
  - choose: مَاذَا أَعْطَتْ أَمَلُ رَجُلَ الثَّلْجِ؟
    sentence: 6
    correct: a scarf
    incorrect:
      - a jacket => هَذِهِ السُّتْرَةُ، وَلَمْ يَسْأَلْ عَنْهَا الْأَبُ فِي الْحَدِيقَةِ.
      - a shirt => هَذَا الْقَمِيصُ، وَلَمْ يُذْكَرْ فِي الْقِصَّةِ.
    hint: عَنْ أَيِّ شَيْءٍ سَأَلَ الْأَبُ فِي الْحَدِيقَةِ؟
    solution: سَأَلَ الْأَبُ عَنِ الْوِشَاحِ scarf، وَكَانَ عَلَى رَجُلِ الثَّلْجِ.
  - example: كَلِمَةُ trousers جَمْعٌ يَنْتَهِي بِحَرْفِ s، فَلَا أَضَعُ قَبْلَهَا a، وَأَقُولُ I'm wearing trousers.
    image: svg english-3/s2-trousers
    caption: I'm wearing trousers.
  - ask: sort-article
    row: 1
  - ask: spell-clothes
    row: 2
bank:
  - template: match-clothes
    table: |
      word; picture; meaning
      shirt; svg english-3/s2-shirt; قَمِيصٌ
      scarf; 🧣; وِشَاحٌ
      tracksuit; svg english-3/s2-tracksuit; بَدْلَةُ رِيَاضَةٍ
      slippers; svg english-3/s2-slippers; خُفُّ الْبَيْتِ
      jacket; svg english-3/s2-jacket; سُتْرَةٌ
      trousers; svg english-3/s2-trousers; بِنْطَالٌ
      trainers; 👟; حِذَاءُ رِيَاضَةٍ
    count: 5
    match: صِلْ كُلَّ قِطْعَةٍ بِاسْمِهَا.
    pairs: [$word 🔊 => <$picture>, $word2 🔊 => <$picture2>, $word3 🔊 => <$picture3>]
    hint: بَعْضُ الْكَلِمَاتِ تَتَشَابَهُ فِي أَوَّلِهَا، فَاسْتَمِعْ حَتَّى آخِرِهَا.
    solution: $meaning $word، $meaning2 $word2، $meaning3 $word3.
  - template: choose-clothes
    table: |
      item; picture; meaning; distractor; distractorMeaning; secondDistractor; secondDistractorMeaning
      a tracksuit; svg english-3/s2-tracksuit; بَدْلَةُ رِيَاضَةٍ; trainers; حِذَاءُ رِيَاضَةٍ; a scarf; وِشَاحٌ
      trainers; 👟; حِذَاءُ رِيَاضَةٍ; trousers; بِنْطَالٌ; a tracksuit; بَدْلَةُ رِيَاضَةٍ
      a shirt; svg english-3/s2-shirt; قَمِيصٌ; shorts; بِنْطَالٌ قَصِيرٌ; a scarf; وِشَاحٌ
      slippers; svg english-3/s2-slippers; خُفُّ الْبَيْتِ; trainers; حِذَاءُ رِيَاضَةٍ; a sweater; كَنْزَةٌ
      trousers; svg english-3/s2-trousers; بِنْطَالٌ; trainers; حِذَاءُ رِيَاضَةٍ; a jacket; سُتْرَةٌ
      a scarf; 🧣; وِشَاحٌ; a skirt; تَنُّورَةٌ; a shirt; قَمِيصٌ
    choose: أَجِبْ بِحَسَبِ الصُّورَةِ.
    image: $picture
    caption: What are you wearing?
    correct: I'm wearing $item.
    incorrect:
      - I'm wearing $distractor. => $distractor مَعْنَاهَا $distractorMeaning.
      - I'm wearing $secondDistractor. => $secondDistractor مَعْنَاهَا $secondDistractorMeaning.
    hint: سَمِّ الْقِطْعَةَ أَوَّلًا، ثُمَّ ابْحَثْ عَنِ اسْمِهَا فِي آخِرِ الْجُمْلَةِ.
    solution: فِي الصُّورَةِ $meaning، أَيْ $item.
  - template: sort-article
    table: |
      singulars; plurals
      scarf, shirt; trousers, slippers
      jacket, tracksuit; trainers, boots
      hat, scarf, jacket; socks, trousers
    sort: هَلْ نَضَعُ a قَبْلَ الْكَلِمَةِ؟
    groups:
      - نَضَعُ a => $singulars
      - لَا نَضَعُ a => $plurals
    hint: اُنْظُرْ إِلَى آخِرِ الْكَلِمَةِ. أَمُفْرَدٌ هِيَ أَمْ جَمْعٌ؟
    solution: نَضَعُ a قَبْلَ الْمُفْرَدِ، وَلَا نَضَعُهَا قَبْلَ الْجَمْعِ.
  - template: spell-clothes
    table: |
      word; picture; marked
      scarf; 🧣; scarf
      jacket; svg english-3/s2-jacket; jacket
      shirt; svg english-3/s2-shirt; shirt
      trousers; svg english-3/s2-trousers; tr_o__u_s_e_r_s_
      trainers; 👟; t_r__a__i_n_e_rs
      slippers; svg english-3/s2-slippers; s_l__i_p_p__e_rs
    fill: اِسْتَمِعْ، وَضَعِ الْحُرُوفَ فِي أَمَاكِنِهَا.
    image: $picture
    answer: $marked 🔊
    hint: قُلِ الْكَلِمَةَ بِبُطْءٍ، وَتَذَكَّرْ شَكْلَهَا تَحْتَ صُورَتِهَا.
    solution: نَكْتُبُهَا $word.
page:
  title: I'm wearing a scarf
  rule: Say "a" before one thing, but not before trousers, trainers or slippers. The colour comes first.
  example: { text: She's wearing a pink jacket and blue trousers., image: svg english-3/s2-pink-jacket }
  exercises:
    - { text: Write "a" or leave a space., items: [___ shirt, ___ trainers, ___ tracksuit] }
    - { text: Choose a child and say the clothes. Your friend points., image: svg english-3/s2-outfits }
    - { text: Where are they going?, items: ["He's wearing pyjamas.", "She's wearing her school dress."] }
