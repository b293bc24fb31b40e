title: الوضوء
semester: 2
unit: 4
unitTitle: ديننا يعلمنا
order: 3
syllabus: 4-3
image: 💧
skills:
  - code: ablution-steps
    title: ترتيب أعمال الوضوء ومعرفة عدد مرّاتها
    prerequisite: 1/shahada-and-prayer
    tip: توضّؤوا أمام طفلكم ببطء ودعوه يخبركم بالخطوة التالية، ثم ليتوضّأ هو من إبريق صغير ليرى أنّ الماء القليل يكفي.
steps:
  - explain: الْوُضُوءُ عِبَادَةٌ وَنَظَافَةٌ. أَتَوَضَّأُ لِلصَّلَاةِ بِمَاءٍ طَاهِرٍ، وَلَا أُسْرِفُ.
    image: svg islamic-1/s2-gentle-tap
  - video:
      - explain: أَنْوِي بِقَلْبِي، وَأَقُولُ بِاسْمِ اللَّهِ. ثُمَّ أَغْسِلُ كَفَّيَّ إِلَى الرُّسْغَيْنِ.
        image: svg worship/wudu-hands
        caption: النِّيَّةُ وَالتَّسْمِيَةُ، ثُمَّ الْكَفَّانِ
      - explain: أَتَمَضْمَضُ بِفَمِي. ((+)) ثُمَّ أَسْتَنْشِقُ الْمَاءَ بِأَنْفِي، وَأَسْتَنْثِرُ فَأُخْرِجُهُ.
        image: svg worship/wudu-mouth ~ svg worship/wudu-nose
        caption: الْفَمُ، ثُمَّ الْأَنْفُ
      - explain: أَغْسِلُ وَجْهِي. ((+)) ثُمَّ يَدِي الْيُمْنَى إِلَى الْمِرْفَقِ، ثُمَّ الْيُسْرَى.
        image: svg worship/wudu-face ~ svg worship/wudu-arms
        caption: الْوَجْهُ، ثُمَّ الْيَدَانِ
      - explain: أَمْسَحُ رَأْسِي، ((+)) ثُمَّ أُذُنَيَّ، دَاخِلَهُمَا وَخَارِجَهُمَا.
        image: svg worship/wudu-head ~ svg worship/wudu-ears
        caption: الرَّأْسُ، ثُمَّ الْأُذُنَانِ
      - explain: وَأَخِيرًا، أَغْسِلُ قَدَمِي الْيُمْنَى مَعَ الْكَعْبَيْنِ، ثُمَّ الْيُسْرَى.
        image: svg worship/wudu-feet
        caption: الْقَدَمَانِ
  - tap: أَيَّ الْأَعْضَاءِ أَغْسِلُ فِي الْوُضُوءِ؟
    image: svg islamic-1/s2-ablution-body
    regions: face, arm, foot
    feedback: هَذَا لَيْسَ مِنْ أَعْضَاءِ الْوُضُوءِ.
    hint: أُمَثِّلُ الْوُضُوءَ مِنْ أَوَّلِهِ.
    solution: أَغْسِلُ وَجْهِي وَيَدَيَّ وَقَدَمَيَّ.
  - example: يَتَوَضَّأُ نَادِرٌ. كَفَّاهُ، ((+)) فَفَمُهُ، ((+)) فَأَنْفُهُ، ((+)) فَوَجْهُهُ. ((+)) ثُمَّ يَدَاهُ، ((+)) فَرَأْسُهُ، ((+)) فَأُذُنَاهُ، ((+)) فَقَدَمَاهُ.
    heading: بِالتَّرْتِيبِ
    image: svg worship/wudu-steps
  - order: أُرَتِّبُ أَعْمَالَ الْوُضُوءِ.
    items:
      - <svg worship/wudu-hands> الْكَفَّانِ 🔊
      - <svg worship/wudu-mouth> الْمَضْمَضَةُ 🔊
      - <svg worship/wudu-nose> الِاسْتِنْشَاقُ 🔊
      - <svg worship/wudu-face> الْوَجْهُ 🔊
    hint: أُمَثِّلُ الْوُضُوءَ مِنْ أَوَّلِهِ.
    solution: الْكَفَّانِ، فَالْمَضْمَضَةُ، فَالِاسْتِنْشَاقُ، فَالْوَجْهُ.
    exercise: 2
  - order: غَسَلْتُ وَجْهِي. أُرَتِّبُ مَا بَقِيَ.
    items:
      - <svg worship/wudu-arms> الْيَدَانِ 🔊
      - <svg worship/wudu-head> الرَّأْسُ 🔊
      - <svg worship/wudu-ears> الْأُذُنَانِ 🔊
      - <svg worship/wudu-feet> الْقَدَمَانِ 🔊
    hint: أُمَثِّلُ الْوُضُوءَ مِنْ أَوَّلِهِ.
    solution: الْيَدَانِ، فَالرَّأْسُ، فَالْأُذُنَانِ، فَالْقَدَمَانِ.
    exercise: 2
  - example: يَغْسِلُ نَادِرٌ ثَلَاثَ مَرَّاتٍ، وَيَتَمَضْمَضُ وَيَسْتَنْشِقُ ثَلَاثًا. ((+)) وَيَمْسَحُ رَأْسَهُ وَأُذُنَيْهِ مَرَّةً وَاحِدَةً.
    heading: كَمْ مَرَّةً؟
    image: svg worship/wudu-face & text ٣ مَرَّاتٍ ~ svg worship/wudu-head & text مَرَّةً
  - number: كَمْ مَرَّةً أَفْعَلُ هَذَا فِي وُضُوئِي؟
    image: svg worship/wudu-arms
    answer: 3
    errors: [1 => هَذَا غَسْلٌ، لَا مَسْحٌ.]
    hint: هَلْ هُوَ غَسْلٌ أَمْ مَسْحٌ؟
    solution: أَغْسِلُ ثَلَاثًا، وَأَمْسَحُ مَرَّةً.
    exercise: 3
  - sort: كَمْ مَرَّةً أَفْعَلُ هَذَا فِي وُضُوئِي؟
    groups:
      - ثَلَاثَ مَرَّاتٍ 🔊 => <svg worship/wudu-face> الْوَجْهُ 🔊، <svg worship/wudu-feet> الْقَدَمَانِ 🔊
      - مَرَّةً وَاحِدَةً 🔊 => <svg worship/wudu-head> الرَّأْسُ 🔊، <svg worship/wudu-ears> الْأُذُنَانِ 🔊
    hint: هَلْ هُوَ غَسْلٌ أَمْ مَسْحٌ؟
    solution: أَغْسِلُ ثَلَاثًا، وَأَمْسَحُ مَرَّةً.
    exercise: 3
  - homeTask: أَتَوَضَّأُ أَمَامَ أَهْلِي بِمَاءٍ قَلِيلٍ، وَأَعُدُّ الْمَرَّاتِ.
    image: svg worship/wudu-steps
bank:
  - template: next-step
    table: |
      previous; region; expected
      الْمَضْمَضَةِ; nose; أَسْتَنْشِقُ وَأَسْتَنْثِرُ
      غَسْلِ الْوَجْهِ; arms; أَغْسِلُ يَدَيَّ إِلَى الْمِرْفَقَيْنِ
      مَسْحِ الرَّأْسِ; ears; أَمْسَحُ أُذُنَيَّ
    choose: مَاذَا بَعْدَ $previous مُبَاشَرَةً؟
    correct: <svg worship/wudu-$region>
    incorrect:
      - <svg worship/wudu-$region2> => هَذَا يَأْتِي بَعْدَ $previous2.
      - <svg worship/wudu-feet> => غَسْلُ الْقَدَمَيْنِ آخِرُ الْوُضُوءِ.
    hint: أُمَثِّلُ الْوُضُوءَ مِنْ أَوَّلِهِ.
    solution: بَعْدَ $previous $expected.
    solutionImage: svg worship/wudu-steps highlight $region
    exercise: 2
  - tap: مَاذَا أَمْسَحُ فِي الْوُضُوءِ؟
    image: svg worship/wudu-steps
    regions: head, ears
    among: face, arms, head, ears, feet
    feedback: هَذَا أَغْسِلُهُ بِالْمَاءِ غَسْلًا.
    hint: هَلْ هُوَ غَسْلٌ أَمْ مَسْحٌ؟
    solution: أَمْسَحُ رَأْسِي وَأُذُنَيَّ.
  - number: كَمْ مَرَّةً أَفْعَلُ هَذَا فِي وُضُوئِي؟
    image: svg worship/wudu-head
    answer: 1
    errors: [3 => الثَّلَاثُ لِلْغَسْلِ، وَهَذَا مَسْحٌ.]
    hint: هَلْ هُوَ غَسْلٌ أَمْ مَسْحٌ؟
    solution: أَمْسَحُ رَأْسِي مَرَّةً وَاحِدَةً.
    exercise: 3
  - match: أَصِلُ كُلَّ عَمَلٍ بِمَكَانِهِ.
    pairs: [الْمَضْمَضَةُ 🔊 => 👄, الِاسْتِنْشَاقُ 🔊 => 👃, النِّيَّةُ 🔊 => ❤️]
    hint: أُمَثِّلُ الْوُضُوءَ مِنْ أَوَّلِهِ.
    solution: الْمَضْمَضَةُ بِالْفَمِ، وَالِاسْتِنْشَاقُ بِالْأَنْفِ، وَالنِّيَّةُ فِي الْقَلْبِ.
  - order: أُرَتِّبُ أَعْمَالَ الْوُضُوءِ.
    items: [الْيَدُ الْيُمْنَى 🔊, الْيَدُ الْيُسْرَى 🔊, الْقَدَمُ الْيُمْنَى 🔊, الْقَدَمُ الْيُسْرَى 🔊]
    hint: أُمَثِّلُ الْوُضُوءَ مِنْ أَوَّلِهِ.
    solution: الْيَدَانِ قَبْلَ الْقَدَمَيْنِ، وَالْيُمْنَى قَبْلَ الْيُسْرَى.
    exercise: 2
  - choose: كَيْفَ أَفْتَحُ الصُّنْبُورَ لِلْوُضُوءِ؟
    correct: <svg islamic-1/s2-gentle-tap>
    incorrect:
      - <svg islamic-1/s2-gushing-tap> => هَذَا إِسْرَافٌ، وَالْمَاءُ الْقَلِيلُ يَكْفِي.
    hint: أَيْنَ يَضِيعُ الْمَاءُ؟
    solution: أَفْتَحُهُ قَلِيلًا، وَلَا أُسْرِفُ.
page:
  rule: أَنْوِي وَأُسَمِّي، ثُمَّ أَتَوَضَّأُ بِالتَّرْتِيبِ. أَغْسِلُ ثَلَاثًا، وَأَمْسَحُ مَرَّةً.
  example: { text: هَكَذَا يَتَوَضَّأُ نَادِرٌ., image: svg worship/wudu-steps }
  exercises:
    - { text: أُشِيرُ إِلَى أَعْضَاءِ الْوُضُوءِ فِي جِسْمِي }
    - { text: مَاذَا قَبْلَ هَذَا؟ وَمَاذَا بَعْدَهُ؟, image: svg worship/wudu-face }
    - { text: أَكْتُبُ عَدَدَ الْمَرَّاتِ, items: [الْمَضْمَضَةُ ☐, مَسْحُ الْأُذُنَيْنِ ☐] }
