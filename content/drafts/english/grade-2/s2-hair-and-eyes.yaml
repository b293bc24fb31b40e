title: Hair and eyes
semester: 2
unit: 15
unitTitle: Guess who?
order: 2
printedPage: 34
syllabus: 15-1
image: 👀
skills:
  - code: hair-and-eyes
    title: وصف الشعر والعينين بـ have و has
    prerequisite: 2/like-likes
    tip: صفوا قريبًا دون اسمه، مثل She has black hair and brown eyes، وليحزر طفلكم من هو، ثم يصف نفسه أمام المرآة بـ I have.
steps:
  - explain: الشَّعْرُ hair، وَالْعَيْنَانِ eyes. وَلِلشَّعْرِ أَلْوَانٌ. أَسْوَدُ، black. بُنِّيٌّ، brown. أَشْقَرُ، blonde. أَحْمَرُ، red.
    words: [<svg english-2/s2-boy-black-brown> black, <svg english-2/s2-boy-brown-green> brown, <svg english-2/s2-girl-blonde-blue> blonde, <svg english-2/s2-boy-red-blue> red]
  - ask: link
    row: 1
  - example: تَصِفُ دِيمَا نَفْسَهَا، فَتَقُولُ I have، أَيْ لِي. وَتَذْكُرُ اللَّوْنَ قَبْلَ الِاسْمِ. I have black hair and green eyes.
    image: svg english-2/s2-girl-black-green
    caption: I have black hair and green eyes.
  - ask: phrase
    row: 1
  - example: وَحِينَ نَصِفُ وَلَدًا أَوْ بِنْتًا، نَقُولُ has. He has red hair. ((+)) She has blue eyes.
    image: svg english-2/s2-boy-red-blue ~ svg english-2/s2-girl-blonde-blue
    caption: I have · He has · She has
  - ask: verb
    row: 1
  - ask: guess
    row: 1
  - ask: guess
    row: 2
  - explain: نُنَادِي مَنْ حَزَرْنَاهُ، تَعَالَ، come. وَإِذَا انْتَهَى دَوْرُهُ قُلْنَا اذْهَبْ، go.
    words: [come, go]
  - fill: نَسْمَعُ، ثُمَّ نُرَكِّبُ الْكَلِمَةَ.
    answer: come 🔊
    incorrect: [g => هَذَا أَوَّلُ go. ((وَلَيْسَ فِي كَلِمَتِنَا.|))]
    skill: none
    exercise: 3
    hint: فِي آخِرِهَا حَرْفٌ نَكْتُبُهُ وَلَا نَنْطِقُهُ.
    solution: تَعَالَ، come.
  - trace: نَبْدَأُ الْجُمْلَةَ بِحَرْفٍ كَبِيرٍ. نَكْتُبُ ((أَوَّلَ حَرْفٍ مِنْ Go|هَذَا الْحَرْفَ)).
    glyph: G
    skill: none
    exercise: 3
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: قَوْسٌ كَبِيرٌ، ثُمَّ خَطٌّ قَصِيرٌ.
  - homeTask: نَصِفُ بِالْإِنْجِلِيزِيَّةِ شَعْرَ أَحَدِ أَقَارِبِنَا وَعَيْنَيْهِ، لِيَحْزِرَ أَهْلُنَا مَنْ هُوَ. ثُمَّ نَنْسَخُ هَاتَيْنِ الْكَلِمَتَيْنِ فِي الدَّفْتَرِ.
    image: text come | go
bank:
  - template: link
    table: |
      color; picture; meaning
      blonde; girl-blonde-blue; أَشْقَرُ
      brown; boy-brown-green; بُنِّيٌّ
      black; girl-black-brown; أَسْوَدُ
      red; boy-red-blue; أَحْمَرُ
    count: 3
    match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [$color hair 🔊 => <svg english-2/s2-$picture>, $color2 hair 🔊 => <svg english-2/s2-$picture2>, $color3 hair 🔊 => <svg english-2/s2-$picture3>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: $meaning، $color. $meaning2، $color2. $meaning3، $color3.
    exercise: 2
  - template: phrase
    table: |
      picture; hair; eyes; other; otherMeaning; meaning
      boy-black-brown; black; brown; blue; أَزْرَقُ; شَعْرِي أَسْوَدُ، وَعَيْنَايَ بُنِّيَّتَانِ
      girl-blonde-blue; blonde; blue; brown; بُنِّيٌّ; شَعْرِي أَشْقَرُ، وَعَيْنَايَ زَرْقَاوَانِ
      boy-brown-green; brown; green; blonde; أَشْقَرُ; شَعْرِي بُنِّيٌّ، وَعَيْنَايَ خَضْرَاوَانِ
      boy-red-blue; red; blue; green; أَخْضَرُ; شَعْرِي أَحْمَرُ، وَعَيْنَايَ زَرْقَاوَانِ
    fill: نُكْمِلُ وَصْفَ الشَّعْرِ وَالْعَيْنَيْنِ.
    image: svg english-2/s2-$picture
    answer: I have _${hair}_ hair and _${eyes}_ eyes.
    incorrect: [$other => $other مَعْنَاهَا $otherMeaning.]
    hint: الشَّعْرُ أَوَّلًا، ثُمَّ الْعَيْنَانِ.
    solution: $meaning.
    exercise: 2
  - template: verb
    table: |
      pronoun; verb; other; phrase; picture; rule
      She; has; have; brown eyes; girl-black-brown; بَعْدَ she نَقُولُ has
      I; have; has; blonde hair; girl-blonde-blue; بَعْدَ I نَقُولُ have
      He; has; have; green eyes; boy-brown-green; بَعْدَ he نَقُولُ has
      I; have; has; blue eyes; boy-red-blue; بَعْدَ I نَقُولُ have
      My brother; has; have; black hair; boy-black-brown; أَخِي مِثْلُ he، فَنَقُولُ has
      My cousin; has; have; green eyes; girl-black-green; بِنْتُ عَمِّي مِثْلُ she، فَنَقُولُ has
      I; have; has; brown hair; boy-brown-green; بَعْدَ I نَقُولُ have
    fill: نُكْمِلُ الْجُمْلَةَ.
    image: svg english-2/s2-$picture
    answer: $pronoun _${verb}_ $phrase.
    incorrect: [$other => $rule.]
    hint: هَلْ نَصِفُ أَنْفُسَنَا، أَمْ شَخْصًا آخَرَ؟
    solution: $pronoun $verb $phrase.
    exercise: 2
  - template: guess
    table: |
      pronoun; child; hair; eyes; meaning
      He; boy; brown; green; وَلَدٌ شَعْرُهُ بُنِّيٌّ، وَعَيْنَاهُ خَضْرَاوَانِ
      She; girl; black; brown; بِنْتٌ شَعْرُهَا أَسْوَدُ، وَعَيْنَاهَا بُنِّيَّتَانِ
      She; girl; blonde; blue; بِنْتٌ شَعْرُهَا أَشْقَرُ، وَعَيْنَاهَا زَرْقَاوَانِ
      He; boy; black; brown; وَلَدٌ شَعْرُهُ أَسْوَدُ، وَعَيْنَاهُ بُنِّيَّتَانِ
      She; girl; black; green; بِنْتٌ شَعْرُهَا أَسْوَدُ، وَعَيْنَاهَا خَضْرَاوَانِ
      He; boy; red; blue; وَلَدٌ شَعْرُهُ أَحْمَرُ، وَعَيْنَاهُ زَرْقَاوَانِ
    tap: نَسْمَعُ وَنَحْزِرُ. $pronoun has $hair hair and $eyes eyes.
    image: svg english-2/s2-faces
    regions: $child-$hair-$eyes
    incorrect:
      - $child2-$hair2-$eyes2 => ((هُنَا $meaning2|الْوَصْفُ لَا يُنَاسِبُ هَذَا الطِّفْلَ)).
      - $child3-$hair3-$eyes3 => ((هُنَا $meaning3|الْوَصْفُ لَا يُنَاسِبُ هَذَا الطِّفْلَ)).
      - $child4-$hair4-$eyes4 => ((هُنَا $meaning4|الْوَصْفُ لَا يُنَاسِبُ هَذَا الطِّفْلَ)).
      - $child5-$hair5-$eyes5 => ((هُنَا $meaning5|الْوَصْفُ لَا يُنَاسِبُ هَذَا الطِّفْلَ)).
      - $child6-$hair6-$eyes6 => ((هُنَا $meaning6|الْوَصْفُ لَا يُنَاسِبُ هَذَا الطِّفْلَ)).
    hint: وَلَدٌ أَمْ بِنْتٌ؟ ثُمَّ نَفْحَصُ الشَّعْرَ وَالْعَيْنَيْنِ.
    solution: $meaning.
    exercise: 2
page: s2-guess-who.yaml
