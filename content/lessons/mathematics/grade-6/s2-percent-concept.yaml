title: مفهوم النسبة المئوية
semester: 2
unit: 6
unitTitle: النسبة المئوية
order: 1
printedPage: 26
syllabus: 6-1
image: 🔋
skills:
  - code: percent-concept
    title: قراءة النسبة المئوية وتمثيلها وتفسيرها
    prerequisite: 6/ratio
    tip: ليقرأ طفلكم نسبة شحن الهاتف، ويقل أهي أقرب إلى الربع أم النصف أم الكلّ، وكم بقي حتى تمتلئ البطّارية.
steps:
  - video:
      - explain: شَحْنُ الْهَاتِفِ خَمْسَةٌ وَثَلَاثُونَ بِالْمِئَةِ. مَا مَعْنَى ذَلِكَ؟
        image: svg mathematics-6/battery
      - explain: نَتَخَيَّلُ الْبَطَّارِيَّةَ مِئَةَ جُزْءٍ مُتَسَاوٍ، ((+)) اِمْتَلَأَ مِنْهَا خَمْسَةٌ وَثَلَاثُونَ.
        image: fraction 0/100 ~ fraction 35/100
        caption: ٣٥ مِنْ ١٠٠
      - explain: وَحِينَ تَمْتَلِئُ كُلُّهَا، نَصِلُ إِلَى مِئَةٍ بِالْمِئَةِ، أَيِ الْوَاحِدِ الصَّحِيحِ.
        image: fraction 100/100
        caption: ١٠٠٪ = ١
  - explain: النِّسْبَةُ الْمِئَوِيَّةُ نِسْبَةٌ تَالِيهَا مِئَةٌ. هُنَا سَبْعَةُ مُرَبَّعَاتٍ مُلَوَّنَةٍ مِنْ مِئَةٍ. ((+)) نَضَعُ الرَّمْزَ بَدَلَ التَّالِي، وَنَقْرَأُ، سَبْعَةٌ بِالْمِئَةِ.
    heading: نِسْبَةٌ تَالِيهَا مِئَةٌ
    image: "fraction 7/100 ; text 7 : 100 = 7/100 = 7%"
  - ask: read-grid
  - ask: percent-as-ratio
  - example: نِصْفُ الْمِئَةِ خَمْسُونَ، فَنِصْفُ أَيِّ شَكْلٍ خَمْسُونَ بِالْمِئَةِ. ((+)) وَرُبْعُهُ خَمْسَةٌ وَعِشْرُونَ بِالْمِئَةِ، ((+)) وَثَلَاثَةُ أَرْبَاعِهِ خَمْسَةٌ وَسَبْعُونَ. بِهَذِهِ النِّسَبِ نُقَدِّرُ غَيْرَهَا.
    heading: النِّصْفُ وَالرُّبْعُ
    image: fraction 1/2 circle & text 50% ~ fraction 1/4 circle & text 25% ~ fraction 3/4 circle & text 75%
  - ask: estimate-percent
  - example: قَطَفْنَا سِتِّينَ بِالْمِئَةِ مِنَ الزَّيْتُونِ. كَمْ بَقِيَ؟ الْمَحْصُولُ كُلُّهُ مِئَةٌ بِالْمِئَةِ. ((+)) نَطْرَحُ، فَيَبْقَى أَرْبَعُونَ بِالْمِئَةِ، أَيْ أَرْبَعُونَ حَبَّةً مِنْ كُلِّ مِئَةِ حَبَّةٍ.
    heading: نُكْمِلُ إِلَى الْكُلِّ
    image: tape 60 | ? total 100 shade 1 ; text 100% − 60% = 40%
  - ask: remaining-land
  - example: ثَمَنُ هَاتِفٍ مِئَتَا دِينَارٍ، ((+)) خَصَمَ الْبَائِعُ مِنْهَا عِشْرِينَ. ((+)) نَقْسِمُ الْحَدَّيْنِ عَلَى اثْنَيْنِ، لِيَصِيرَ التَّالِي مِئَةً. الْخَصْمُ عَشَرَةٌ بِالْمِئَةِ.
    heading: كَمْ مِنْ كُلِّ مِئَةٍ؟
    image: table الْخَصْمُ | الثَّمَنُ / 20 | 200 / 10 | 100 steps
    caption: "١٠ : ١٠٠ = ١٠٪"
  - ask: discount-per-hundred
bank:
  - template: read-grid
    vars: { percent: 11..94 }
    count: 10
    number: مَا النِّسْبَةُ الْمِئَوِيَّةُ لِلْجُزْءِ الْمُلَوَّنِ؟
    image: fraction $percent/100
    answer: $percent
    errors:
      - ${100 - percent} => هَذِهِ نِسْبَةُ الْجُزْءِ الْأَبْيَضِ.
    hint: فِي كُلِّ صَفٍّ عَشَرَةُ مُرَبَّعَاتٍ، وَكُلُّ مُرَبَّعٍ ١٪.
    solution: الْمُلَوَّنُ $percent مِنْ ١٠٠، أَيْ $percent٪.
    solutionImage: fraction $percent/100 ; text $percent/100 = $percent%
  - template: percent-as-ratio
    vars: { percent: 2..9 }
    where: percent != 7
    count: 7
    match: نَصِلُ كُلَّ نِسْبَةٍ مِئَوِيَّةٍ بِمَعْنَاهَا.
    pairs:
      - $percent٪ => $percent/١٠٠
      - "${10 * percent}٪ => ${10 * percent} : ١٠٠"
      - ${10 + percent}٪ => ${words(10 + percent)} بِالْمِئَةِ
      - ١٠٠٪ => الْوَاحِدُ الصَّحِيحُ
    hint: الرَّمْزُ ٪ يَعْنِي «مِنْ مِئَةٍ».
    solution: الْعَدَدُ الْمَكْتُوبُ مَعَ الرَّمْزِ هُوَ الْمُقَدَّمُ، وَالتَّالِي ١٠٠ دَائِمًا.
    solutionImage: table $percent% | ${10 * percent}% | ${10 + percent}% | 100% / $percent/100 | ${10 * percent}/100 | ${10 + percent}/100 | 1 steps
    exercise: 2
  - template: estimate-percent
    table: |
      shaded; percent; other; comparison
      1/8; 12; 45; أَقَلُّ مِنَ الرُّبْعِ
      1/6; 17; 60; أَقَلُّ مِنَ الرُّبْعِ
      1/3; 33; 13; بَيْنَ الرُّبْعِ وَالنِّصْفِ
      3/8; 38; 3; بَيْنَ الرُّبْعِ وَالنِّصْفِ
      2/3; 67; 90; بَيْنَ النِّصْفِ وَثَلَاثَةِ الْأَرْبَاعِ
      5/8; 62; 85; بَيْنَ النِّصْفِ وَثَلَاثَةِ الْأَرْبَاعِ
      5/6; 83; 56; أَكْثَرُ مِنْ ثَلَاثَةِ أَرْبَاعٍ
      8/9; 89; 60; أَكْثَرُ مِنْ ثَلَاثَةِ أَرْبَاعٍ
    choose: مَا أَقْرَبُ تَقْدِيرٍ لِلْجُزْءِ الْمُلَوَّنِ؟
    image: fraction $shaded circle
    correct: $percent٪
    incorrect:
      - ${100 - percent}٪ => هَذَا تَقْدِيرُ الْجُزْءِ الْأَبْيَضِ.
      - $other٪ => هَذَا بَعِيدٌ، فَالْمُلَوَّنُ $comparison.
    hint: نُقَارِنُ الْمُلَوَّنَ بِرُبْعِ الدَّائِرَةِ وَنِصْفِهَا وَثَلَاثَةِ أَرْبَاعِهَا.
    solution: الْمُلَوَّنُ $comparison، فَأَقْرَبُ تَقْدِيرٍ $percent٪.
    solutionImage: fraction $shaded ; tape 25% | 25% | 25% | 25% shade 0
  - template: remaining-land
    wordProblem: true
    vars: { wheat: 25..55 by 5, barley: 12..33, remaining: 100 - wheat - barley }
    count: 9
    number: زَرَعْنَا $wheat٪ مِنْ أَرْضِنَا قَمْحًا، وَ$barley٪ شَعِيرًا، وَالْبَاقِيَ عَدَسًا. مَا النِّسْبَةُ الْمِئَوِيَّةُ لِلْعَدَسِ؟
    caption: ☐٪
    answer: $remaining
    errors:
      - ${wheat + barley} => هَذِهِ نِسْبَةُ الْقَمْحِ وَالشَّعِيرِ مَعًا.
      - ${100 - wheat} => نَسِينَا أَنْ نَطْرَحَ نِسْبَةَ الشَّعِيرِ.
    hint: الْأَرْضُ كُلُّهَا ١٠٠٪.
    solution: نَجْمَعُ النِّسْبَتَيْنِ، وَنَطْرَحُ الْمَجْمُوعَ مِنْ ١٠٠٪.
    solutionImage: tape $wheat | $barley | ? total 100 shade 2 ; text 100% − ${wheat + barley}% = $remaining%
    exercise: 3
  - template: discount-per-hundred
    wordProblem: true
    vars: { hundredCount: 2..4, percent: [6, 8, 12, 15, 20], discount: hundredCount * percent }
    count: 8
    number: ثَمَنُ غَسَّالَةٍ ${100 * hundredCount} دِينَارٍ، خَصَمَ الْبَائِعُ مِنْهُ $discount دِينَارًا. مَا النِّسْبَةُ الْمِئَوِيَّةُ لِلْخَصْمِ؟
    caption: ☐٪
    answer: $percent
    errors:
      - $discount => هَذَا الْخَصْمُ مِنَ الثَّمَنِ كُلِّهِ، وَنُرِيدُ الْخَصْمَ مِنْ كُلِّ مِئَةٍ.
      - ${100 - percent} => هَذِهِ نِسْبَةُ مَا نَدْفَعُهُ.
    hint: كَمْ دِينَارًا خَصَمَ مِنْ كُلِّ مِئَةِ دِينَارٍ؟
    solution: نَقْسِمُ الْحَدَّيْنِ عَلَى $hundredCount لِيَصِيرَ التَّالِي ١٠٠، فَالْخَصْمُ $percent٪.
    solutionImage: table الْخَصْمُ | الثَّمَنُ / $discount | ${100 * hundredCount} / $percent | 100 steps
    exercise: 2
page:
  rule: النِّسْبَةُ الْمِئَوِيَّةُ نِسْبَةٌ تَالِيهَا ١٠٠، وَرَمْزُهَا ٪، وَيُقْرَأُ «بِالْمِئَةِ». الْكُلُّ ١٠٠٪، وَنِصْفُهُ ٥٠٪، وَرُبْعُهُ ٢٥٪.
  example: { text: ٤٢/١٠٠ = ٤٢٪, image: fraction 42/100 }
  exercises:
    - { text: نَكْتُبُ النِّسْبَةَ الْمِئَوِيَّةَ لِلْجُزْءِ الْمُلَوَّنِ, image: fraction 68/100 }
    - { text: نَكْتُبُ بِالرَّمْزِ ٪, items: [تِسْعَةٌ بِالْمِئَةِ, "٥٣ : ١٠٠", ٢٨ مِنْ ٢٠٠] }
    - { text: نُكْمِلُ, items: [٤٥٪ + ☐ = ١٠٠٪] }
