title: Where's she going?
semester: 2
unit: 13
unitTitle: I'm wearing a scarf
order: 2
printedPage: 24
syllabus: 13-1
image: 🧥
skills:
  - code: describing-clothes
    title: وصف ملابس شخص وألوانها
    prerequisite: 3/what-i-am-wearing
    tip: افتحوا صورة عائلية، وليصف طفلكم ملابس شخص فيها مبتدئًا بـ He's wearing أو She's wearing لتحزروا من هو.
  - code: going-to-a-place
    title: السؤال عن المكان الذي نذهب إليه
    prerequisite: 3/prepositions-of-place
    tip: كلّما خرج أحدكم من البيت اسألوا Where's he going? أو Where's she going? وذكّروا طفلكم بكلمة to قبل المكان.
steps:
  - explain: لَوْنَانِ جَدِيدَانِ. الزَّهْرِيُّ، pink، وَالْبَنَفْسَجِيُّ، purple. وَاللَّوْنُ يَأْتِي قَبْلَ اسْمِ الْقِطْعَةِ.
    words: [🩷 pink, 💜 purple]
    caption: a pink scarf · purple trainers
  - example: مَاذَا تَلْبَسُ هَذِهِ الْبِنْتُ؟ What's she wearing? أُجِيبُ، She's wearing a pink jacket. وَعَنِ الْوَلَدِ أَقُولُ He's wearing.
    image: svg english-3/s2-pink-jacket
    caption: She's wearing a pink jacket.
  - ask: find-child
    row: 1
  - ask: describe-outfit
    row: 1
  - ask: build-outfit
    row: 1
  - explain: إِلَى أَيْنَ تَذْهَبُ؟ Where's she going? أَقُولُ going to، ثُمَّ الْمَكَانَ. She's going to the beach.
    image: table 🏖️ | the beach / 🌳 | the park / 🏊 | the swimming pool / 🎉 | a party header none
    caption: She's going to the beach.
  - ask: complete-destination
    row: 1
  - example: الْمَلَابِسُ تَدُلُّنَا! He's wearing pyjamas. هَذِهِ مَلَابِسُ النَّوْمِ، إِذَنْ ((+)) He's going to bed.
    image: 👦🌙 ~ 🛏️
    caption: He's wearing pyjamas. He's going to bed.
  - ask: infer-destination
    row: 1
  - ask: choose-question
    row: 1
  - homeTask: اُرْسُمْ شَخْصًا وَلَوِّنْ مَلَابِسَهُ، ثُمَّ اكْتُبْ مَاذَا يَلْبَسُ، وَإِلَى أَيْنَ يَذْهَبُ.
    image: text He's wearing … | He's going to …
bank:
  - template: find-child
    table: |
      id; statement; meaning; distractor; reason
      purple-jacket; She's wearing a pink scarf; هِيَ تَلْبَسُ وِشَاحًا زَهْرِيًّا; pink-jacket; سُتْرَتُهَا زَهْرِيَّةٌ، لَكِنَّ وِشَاحَهَا أَصْفَرُ
      purple-tracksuit; He's wearing red trainers; هُوَ يَلْبَسُ حِذَاءَ رِيَاضَةٍ أَحْمَرَ; white-shirt; هَذَا يَلْبَسُ خُفًّا أَخْضَرَ
      white-shirt; He's wearing brown trousers; هُوَ يَلْبَسُ بِنْطَالًا بُنِّيًّا; pink-jacket; هَذِهِ بِنْتٌ، وَالْبُنِّيُّ جَزْمَتُهَا
      pink-jacket; She's wearing blue trousers; هِيَ تَلْبَسُ بِنْطَالًا أَزْرَقَ; purple-jacket; الْأَزْرَقُ حِذَاؤُهَا trainers، أَمَّا بِنْطَالُهَا فَأَخْضَرُ
    tap: اِقْرَأْ، وَجِدْ مَنْ نَصِفُهُ.
    caption: $statement.
    image: svg english-3/s2-outfits
    regions: $id
    incorrect:
      - $distractor => $reason.
    feedback: أَعَنْ وَلَدٍ الْجُمْلَةُ أَمْ عَنْ بِنْتٍ؟ ثُمَّ افْحَصِ الْقِطْعَةَ وَلَوْنَهَا.
    hint: اِبْحَثْ عَنِ الْقِطْعَةِ، ثُمَّ تَأَكَّدْ مِنْ لَوْنِهَا.
    solution: مَعْنَى الْجُمْلَةِ «$meaning».
    exercise: 2
  - template: describe-outfit
    table: |
      id; pronoun; subject; marked; item; wrongSubject; subjectUse; wrongColor; wrongMeaning
      purple-tracksuit; he; He's; a _purple_ tracksuit; a purple tracksuit; She's; لِلْبِنْتِ; pink; زَهْرِيٌّ
      purple-jacket; she; She's; a _pink_ scarf; a pink scarf; He's; لِلْوَلَدِ; purple; بَنَفْسَجِيٌّ
      white-shirt; he; He's; _brown_ trousers; brown trousers; I'm; لِمَنْ يَتَحَدَّثُ عَنْ نَفْسِهِ; grey; رَمَادِيٌّ
      pink-jacket; she; She's; a _yellow_ scarf; a yellow scarf; He's; لِلْوَلَدِ; pink; زَهْرِيٌّ
    fill: اُنْظُرْ إِلَى الصُّورَةِ، وَأَكْمِلِ الْجَوَابَ.
    image: svg english-3/s2-$id
    caption: What's $pronoun wearing?
    answer: _${subject}_ wearing $marked.
    incorrect:
      - $wrongSubject => هَذِهِ الْكَلِمَةُ $subjectUse.
      - $wrongColor => مَعْنَاهَا $wrongMeaning، وَلَيْسَ هَذَا لَوْنَ الْقِطْعَةِ.
    hint: اِقْرَأِ اسْمَ الْقِطْعَةِ فِي آخِرِ الْجُمْلَةِ، وَانْظُرْ إِلَى لَوْنِهَا.
    solution: $subject wearing $item.
    exercise: 2
  - template: build-outfit
    table: |
      id; subject; start; color; item; statement
      white-shirt; he's; wearing a; white; shirt; He's wearing a white shirt
      purple-jacket; she's; wearing; green; trousers; She's wearing green trousers
      pink-jacket; she's; wearing; brown; boots; She's wearing brown boots
    order: رَتِّبِ الْكَلِمَاتِ لِتَصِفَ الصُّورَةَ.
    image: svg english-3/s2-$id
    items: [$subject, $start, $color, $item]
    hint: مَكَانُ اللَّوْنِ فِي الْإِنْجِلِيزِيَّةِ عَكْسُ مَكَانِهِ فِي الْعَرَبِيَّةِ.
    solution: $statement.
    exercise: 2
  - template: complete-destination
    table: |
      picture; pronoun; subject; article; place; distractor; distractorMeaning
      👦 → 🎉🎂; he; He's; a; party; park; مُتَنَزَّهٌ
      👧 → 🏖️; she; She's; the; beach; shop; دُكَّانٌ
      👦 → 🕌; he; He's; the; mosque; zoo; حَدِيقَةُ الْحَيَوَانِ
      👧 → 🛝; she; She's; the; playground; swimming pool; مَسْبَحٌ
    fill: إِلَى أَيْنَ؟ أَكْمِلِ الْجَوَابَ.
    image: $picture
    caption: Where's $pronoun going?
    answer: $subject going _to_ $article _${place}_.
    incorrect:
      - at => مَعْنَاهَا «عِنْدَ»، وَنَحْتَاجُ إِلَى كَلِمَةٍ مَعْنَاهَا «إِلَى».
      - $distractor => مَعْنَاهَا $distractorMeaning.
    hint: بَعْدَ going كَلِمَةٌ صَغِيرَةٌ، ثُمَّ الْمَكَانُ الَّذِي فِي الصُّورَةِ.
    solution: $subject going to $article $place.
    skill: going-to-a-place
    exercise: 3
  - template: infer-destination
    table: |
      clue; meaning; subject; place; distractor; distractorReason; secondDistractor; secondDistractorReason
      She's wearing a pink dress. It's her friend's birthday; تَلْبَسُ فُسْتَانًا، وَالْيَوْمَ عِيدُ مِيلَادِ صَدِيقَتِهَا; She's; a party; the park; هَذَا الْمُتَنَزَّهُ، وَفِي اللُّغْزِ فُسْتَانٌ وَعِيدُ مِيلَادٍ birthday; the swimming pool; لَا نَسْبَحُ بِالْفُسْتَانِ dress
      He's wearing trainers. He has a kite; يَلْبَسُ حِذَاءَ رِيَاضَةٍ وَمَعَهُ طَائِرَةٌ وَرَقِيَّةٌ; He's; the park; bed; لَا نَنَامُ بِحِذَاءِ الرِّيَاضَةِ; the swimming pool; لَا نُطَيِّرُ الطَّائِرَةَ الْوَرَقِيَّةَ فِي الْمَسْبَحِ
      It's night. She's wearing pyjamas and slippers; الْوَقْتُ لَيْلٌ، وَهِيَ بِمَلَابِسِ النَّوْمِ; She's; bed; school; لَا نَذْهَبُ إِلَى الْمَدْرَسَةِ لَيْلًا; a party; لَا نَذْهَبُ إِلَى الْحَفْلَةِ بِمَلَابِسِ النَّوْمِ
    choose: اِقْرَأِ اللُّغْزَ، وَاخْتَرِ الْمَكَانَ الْأَنْسَبَ.
    caption: $clue.
    correct: $subject going to $place.
    incorrect:
      - $subject going to $distractor. => $distractorReason.
      - $subject going to $secondDistractor. => $secondDistractorReason.
    hint: أَيُّ مَكَانٍ يُنَاسِبُ كُلَّ مَا فِي اللُّغْزِ؟
    solution: $meaning، فَالْجَوَابُ going to $place.
    skill: going-to-a-place
    exercise: 3
  - template: choose-question
    table: |
      statement; pronoun; wrongPronoun; person
      He's going to the swimming pool; he; she; وَلَدٍ
      She's going to the shop; she; he; بِنْتٍ
    choose: هَذَا هُوَ الْجَوَابُ. مَا السُّؤَالُ؟
    caption: $statement.
    correct: Where's $pronoun going?
    incorrect:
      - What's $pronoun wearing? => هَذَا سُؤَالٌ عَنِ الْمَلَابِسِ، وَفِي الْجَوَابِ مَكَانٌ.
      - Where's $wrongPronoun going? => الْجَوَابُ عَنْ $person، فَانْتَبِهْ إِلَى he وَ she.
    hint: عَمَّنِ الْجَوَابُ؟ وَهَلْ يَذْكُرُ مَلَابِسَ أَمْ مَكَانًا؟
    solution: نَسْأَلُ عَنِ الْمَكَانِ بِكَلِمَةِ Where، وَعَنْ $person بِكَلِمَةِ $pronoun.
    skill: going-to-a-place
    exercise: 3
page: s2-im-wearing-a-scarf.yaml
