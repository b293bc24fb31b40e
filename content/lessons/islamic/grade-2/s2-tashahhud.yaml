title: التشهّد والصلاة الإبراهيمية
semester: 2
unit: 2
unitTitle: ندعو ربّنا ونعبده
order: 3
printedPage: 20
syllabus: 2-3
image: 🕌
skills:
  - code: tashahhud
    title: حفظ التشهّد والصلاة الإبراهيميّة وموضعهما
    prerequisite: 2/opening-supplication
    tip: حفّظوا طفلكم جملة واحدة كلّ يوم وهو جالس جلسة التشهّد، وابدؤوا كلّ مرّة بما حفظه من قبل.
steps:
  - explain: فِي آخِرِ كُلِّ صَلَاةٍ أَجْلِسُ، فَأَقْرَأُ التَّشَهُّدَ، ثُمَّ الصَّلَاةَ الْإِبْرَاهِيمِيَّةَ، ((+)) ثُمَّ أُسَلِّمُ.
    image: svg worship/prayer-tashahhud ~ svg worship/prayer-salam
  - order: أُرَتِّبُ نِهَايَةَ صَلَاتِي.
    items: [التَّشَهُّدُ 🔊, الصَّلَاةُ الْإِبْرَاهِيمِيَّةُ 🔊, التَّسْلِيمُ 🔊]
    hint: بِمَاذَا أَخْرُجُ مِنَ الصَّلَاةِ؟
    solution: التَّشَهُّدُ، فَالصَّلَاةُ الْإِبْرَاهِيمِيَّةُ، فَالتَّسْلِيمُ.
  - example: 'نَسْمَعُ التَّشَهُّدَ وَنُرَدِّدُهُ: ((hadith bukhari-1202))'
    heading: التَّشَهُّدُ
    image: svg worship/prayer-tashahhud
  - choose: بِمَاذَا يَبْدَأُ التَّشَهُّدُ؟
    correct: ((hadith bukhari-1202 words 1-2)) 🔊
    incorrect:
      - ((hadith abudawud-775 words 1-3)) 🔊 => هَذَا أَوَّلُ دُعَاءِ الِاسْتِفْتَاحِ.
      - ((hadith bukhari-1202 words 18-23)) 🔊 => الشَّهَادَةُ فِي آخِرِهِ.
    hint: أُرَدِّدُ التَّشَهُّدَ مِنْ أَوَّلِهِ.
    solution: ((hadith bukhari-1202 words 1-2))
    exercise: 2
  - order: أُرَتِّبُ بِدَايَاتِ جُمَلِ التَّشَهُّدِ.
    items:
      - ((hadith bukhari-1202 words 1-2)) 🔊
      - ((hadith bukhari-1202 words 5-8)) 🔊
      - ((hadith bukhari-1202 words 12-13)) 🔊
      - ((hadith bukhari-1202 words 18-23)) 🔊
    hint: أُرَدِّدُ التَّشَهُّدَ مِنْ أَوَّلِهِ.
    solution: التَّحِيَّاتُ، فَالسَّلَامُ عَلَى النَّبِيِّ، صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، فَالسَّلَامُ عَلَيْنَا، فَالشَّهَادَتَانِ.
    exercise: 2
  - example: 'نَسْمَعُ الصَّلَاةَ الْإِبْرَاهِيمِيَّةَ وَنُرَدِّدُهَا: ((hadith bukhari-3370))'
    heading: الصَّلَاةُ الْإِبْرَاهِيمِيَّةُ
    image: svg worship/prayer-tashahhud
  - order: أُرَتِّبُ عِبَارَاتٍ مِنْ أَوَّلِ الصَّلَاةِ الْإِبْرَاهِيمِيَّةِ.
    items:
      - ((hadith bukhari-3370 words 1-4)) 🔊
      - ((hadith bukhari-3370 words 8-11)) 🔊
      - ((hadith bukhari-3370 words 32-34)) 🔊
    hint: أُرَدِّدُ الدُّعَاءَ مِنْ أَوَّلِهِ.
    solution: ((hadith bukhari-3370))
    exercise: 3
  - sort: أَيْنَ أَقُولُ كُلَّ عِبَارَةٍ؟
    groups:
      - التَّشَهُّدُ 🔊 => ((hadith bukhari-1202 words 1-2)) 🔊، ((hadith bukhari-1202 words 12-13)) 🔊
      - الصَّلَاةُ الْإِبْرَاهِيمِيَّةُ 🔊 => ((hadith bukhari-3370 words 18-21)) 🔊، ((hadith bukhari-3370 words 32-34)) 🔊
    hint: أُرَدِّدُ التَّشَهُّدَ مِنْ أَوَّلِهِ.
    solution: التَّحِيَّاتُ وَالسَّلَامُ فِي التَّشَهُّدِ، وَالْبَاقِي فِي الصَّلَاةِ الْإِبْرَاهِيمِيَّةِ.
    exercise: 3
  - homeTask: أَحْفَظُ مَعَ أَهْلِي جُمْلَةً كُلَّ يَوْمٍ، حَتَّى أُتْقِنَ التَّشَهُّدَ وَالصَّلَاةَ الْإِبْرَاهِيمِيَّةَ.
    image: svg worship/prayer-tashahhud
bank:
  - tap: أَيْنَ أَقْرَأُ التَّشَهُّدَ؟
    correct: [<svg worship/prayer-tashahhud>]
    incorrect: [<svg worship/prayer-standing> => فِي الْقِيَامِ أَقْرَأُ الْفَاتِحَةَ., <svg worship/prayer-prostration> => فِي السُّجُودِ أُسَبِّحُ.]
    hint: كَيْفَ أَكُونُ قَبْلَ التَّسْلِيمِ؟
    solution: أَقْرَأُ التَّشَهُّدَ وَأَنَا جَالِسٌ.
  - choose: بِمَاذَا يَنْتَهِي التَّشَهُّدُ؟
    correct: ((hadith bukhari-1202 words 24-28)) 🔊
    incorrect:
      - ((hadith bukhari-1202 words 18-23)) 🔊 => بَعْدَهَا الشَّهَادَةُ الثَّانِيَةُ.
      - ((hadith bukhari-3370 words 32-34)) 🔊 => هَذِهِ نِهَايَةُ الصَّلَاةِ الْإِبْرَاهِيمِيَّةِ.
    hint: أُرَدِّدُ التَّشَهُّدَ مِنْ أَوَّلِهِ.
    solution: ((hadith bukhari-1202 words 18-28))
    exercise: 2
  - order: أُرَتِّبُ عِبَارَاتٍ مِنْ آخِرِ الصَّلَاةِ الْإِبْرَاهِيمِيَّةِ.
    items:
      - ((hadith bukhari-3370 words 18-21)) 🔊
      - ((hadith bukhari-3370 words 25-28)) 🔊
      - ((hadith bukhari-3370 words 32-34)) 🔊
    hint: أُرَدِّدُ الدُّعَاءَ مِنْ أَوَّلِهِ.
    solution: ((hadith bukhari-3370 words 18-34))
    exercise: 3
  - match: أَصِلُ كُلَّ عِبَارَةٍ بِمَا يُنَاسِبُهَا.
    pairs:
      - ((hadith bukhari-3370 words 1-4)) 🔊 => ((hadith bukhari-3370 words 8-11)) 🔊
      - ((hadith bukhari-3370 words 18-21)) 🔊 => ((hadith bukhari-3370 words 25-28)) 🔊
    hint: أَبْحَثُ عَنِ الْكَلِمَاتِ الْمُتَشَابِهَةِ.
    solution: ((hadith bukhari-3370))
    exercise: 3
  - match: أَصِلُ كُلَّ دُعَاءٍ بِأَوَّلِهِ.
    pairs:
      - دُعَاءُ الِاسْتِفْتَاحِ 🔊 => ((hadith abudawud-775 words 1-3)) 🔊
      - التَّشَهُّدُ 🔊 => ((hadith bukhari-1202 words 1-2)) 🔊
      - الصَّلَاةُ الْإِبْرَاهِيمِيَّةُ 🔊 => ((hadith bukhari-3370 words 1-4)) 🔊
    hint: أُرَدِّدُ الدُّعَاءَ مِنْ أَوَّلِهِ.
    solution: الِاسْتِفْتَاحُ أَوَّلُهُ تَسْبِيحٌ، وَالتَّشَهُّدُ أَوَّلُهُ التَّحِيَّاتُ، وَالصَّلَاةُ الْإِبْرَاهِيمِيَّةُ أَوَّلُهَا الصَّلَاةُ عَلَى النَّبِيِّ ﷺ.
  - choose: مَاذَا أَقْرَأُ قَبْلَ التَّسْلِيمِ مُبَاشَرَةً؟
    correct: الصَّلَاةُ الْإِبْرَاهِيمِيَّةُ 🔊
    incorrect: [دُعَاءُ الِاسْتِفْتَاحِ 🔊 => الِاسْتِفْتَاحُ فِي أَوَّلِ الصَّلَاةِ., الْفَاتِحَةُ 🔊 => أَقْرَأُ الْفَاتِحَةَ وَأَنَا وَاقِفٌ.]
    hint: كَيْفَ أَكُونُ قَبْلَ التَّسْلِيمِ؟
    solution: أَقْرَأُ الصَّلَاةَ الْإِبْرَاهِيمِيَّةَ بَعْدَ التَّشَهُّدِ، ثُمَّ أُسَلِّمُ.
  - tap: أَيُّهَا مِنَ التَّشَهُّدِ؟
    correct: [((hadith bukhari-1202 words 12-13)) 🔊, ((hadith bukhari-1202 words 24-28)) 🔊]
    incorrect: [حَيَّ عَلَى الصَّلَاةِ 🔊 => هَذِهِ مِنَ الْأَذَانِ., ((hadith abudawud-775 words 4-5)) 🔊 => هَذِهِ مِنْ دُعَاءِ الِاسْتِفْتَاحِ.]
    hint: أُرَدِّدُ التَّشَهُّدَ مِنْ أَوَّلِهِ.
    solution: ((hadith bukhari-1202))
    exercise: 2
page:
  rule: أَخْتِمُ كُلَّ صَلَاةٍ بِالتَّشَهُّدِ، ثُمَّ الصَّلَاةِ الْإِبْرَاهِيمِيَّةِ، ثُمَّ التَّسْلِيمِ.
  example: { text: ((hadith bukhari-1202)) }
  exercises:
    - { text: أُسَمِّي مَا يَقْرَؤُهُ هَذَا الْمُصَلِّي, image: svg worship/prayer-tashahhud }
    - { text: يَقُولُ أَبِي جُمْلَةً مِنَ التَّشَهُّدِ، وَأَقُولُ الَّتِي تَلِيهَا. }
    - { text: أَيَّ نَبِيَّيْنِ نَذْكُرُ فِي الصَّلَاةِ الْإِبْرَاهِيمِيَّةِ؟ }
