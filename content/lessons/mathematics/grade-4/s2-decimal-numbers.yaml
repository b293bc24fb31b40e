title: الأعداد العشرية
semester: 2
unit: 9
unitTitle: الكسور العشرية والأعداد العشرية
order: 2
printedPage: 54
syllabus: 9-2
image: 🍫
skills:
  - code: decimal-number-place-value
    title: قراءة الأعداد العشرية وكتابتها وتقريبها
    prerequisite: 4/read-write-tenths-hundredths
    tip: قيسوا أطوال أفراد الأسرة، وليكتبها طفلكم بالأمتار مثل ١,٣٧، ثم يسمّي منزلة كلّ رقم ويقرّب الطول لأقرب جزء من عشرة.
steps:
  - explain: مَعَ كَرِيمٍ لَوْحَا شُوكُولَاتَةٍ كَامِلَانِ، وَأَرْبَعَةُ أَعْشَارِ لَوْحٍ. ((+)) نَكْتُبُ الْعَدَدَ الصَّحِيحَ عَنْ يَسَارِ الْفَاصِلَةِ، وَالْكَسْرَ عَنْ يَمِينِهَا. هَذَا عَدَدٌ عَشْرِيٌّ، وَقِرَاءَتُهُ، اِثْنَانِ صَحِيحٌ وَأَرْبَعَةٌ مِنْ عَشَرَةٍ.
    heading: عَدَدٌ صَحِيحٌ وَكَسْرٌ عَشْرِيٌّ
    image: fraction 24/10 ~ places 2.4
    caption: ٢ ٤/١٠ = ٢,٤
  - ask: mixed-to-decimal
  - example: لِكُلِّ رَقْمٍ قِيمَةٌ حَسَبَ مَنْزِلَتِهِ. هُنَا ((+)) ثَمَانِيَةُ أَجْزَاءٍ مِنْ مِئَةٍ، ((+)) وَخَمْسَةُ أَعْشَارٍ، ((+)) وَسِتَّةُ آحَادٍ، ((+)) وَثَلَاثُ عَشَرَاتٍ. نَجْمَعُهَا فِي الصُّورَةِ الْمُوَسَّعَةِ.
    heading: الصُّورَةُ الْمُوَسَّعَةُ
    image: places 36.58 focus 0.01 0.1 1 10
    caption: ٠,٠٨ + ٠,٥ + ٦ + ٣٠
  - ask: expanded-form
  - ask: words-to-decimal
  - ask: price-in-dinars
  - example: لِنُقَرِّبَ لِأَقْرَبِ عَدَدٍ صَحِيحٍ، نَنْظُرُ إِلَى رَقْمِ الْأَعْشَارِ. إِنْ كَانَ خَمْسَةً أَوْ أَكْثَرَ زِدْنَا وَاحِدًا. هُوَ هُنَا سَبْعَةٌ، ((+)) فَنُقَرِّبُ إِلَى سِتَّةٍ.
    heading: لِأَقْرَبِ عَدَدٍ صَحِيحٍ
    image: line 5 6 by 0.1 labels 5 5.7 6 mark 5.7 jump 5.7 6
    caption: ٥,٧ ≈ ٦
  - ask: round-to-integer
    with: { whole: 12, tenths: 8 }
  - example: وَلِأَقْرَبِ جُزْءٍ مِنْ عَشَرَةٍ، ((+)) نَنْظُرُ إِلَى الْأَجْزَاءِ مِنْ مِئَةٍ. الِاثْنَانِ أَصْغَرُ مِنْ خَمْسَةٍ، ((+)) فَتَبْقَى الْأَعْشَارُ كَمَا هِيَ.
    heading: لِأَقْرَبِ جُزْءٍ مِنْ عَشَرَةٍ
    image: places 8.62 focus 0.01 0.1
    caption: ٨,٦٢ ≈ ٨,٦
  - ask: round-to-tenth
bank:
  - template: mixed-to-decimal
    vars: { whole: 1..9, tenths: 1..9, n: whole + tenths / 10 }
    count: 6
    number: نَكْتُبُ الْعَدَدَ الْكَسْرِيَّ عَدَدًا عَشْرِيًّا.
    caption: $whole $tenths/١٠ = ☐
    answer: $n
    format: decimal
    errors:
      - ${tenths + whole / 10} => الْعَدَدُ الصَّحِيحُ يُكْتَبُ عَنْ يَسَارِ الْفَاصِلَةِ.
      - ${whole + tenths / 100} => الْمَقَامُ ١٠، فَتَكْفِي مَنْزِلَةٌ وَاحِدَةٌ بَعْدَ الْفَاصِلَةِ.
    hint: نَكْتُبُ الْعَدَدَ الصَّحِيحَ، ثُمَّ الْفَاصِلَةَ، ثُمَّ الْأَعْشَارَ.
    solution: الْعَدَدُ الصَّحِيحُ $whole، وَالْكَسْرُ ${tenths / 10}، فَالْعَدَدُ $n.
    solutionImage: places $n focus 1 0.1
  - template: words-to-decimal
    vars: { whole: 3..48, hundredths: 2..9, n: whole + hundredths / 100 }
    count: 6
    number: نَكْتُبُ بِالْأَرْقَامِ «${words(whole)} صَحِيحٌ وَ${words(hundredths)} مِنْ مِئَةٍ».
    answer: $n
    format: decimal
    errors:
      - ${whole + hundredths / 10} => كَتَبْنَا أَجْزَاءً مِنْ عَشَرَةٍ. الْأَجْزَاءُ مِنْ مِئَةٍ فِي الْمَنْزِلَةِ الثَّانِيَةِ.
    hint: مَا قَبْلَ كَلِمَةِ «صَحِيحٌ» يُكْتَبُ عَنْ يَسَارِ الْفَاصِلَةِ. كَمْ مَنْزِلَةً نَكْتُبُ عَنْ يَمِينِهَا؟
    solution: لَا تُوجَدُ أَعْشَارٌ، فَنَضَعُ صِفْرًا فِي مَنْزِلَتِهَا، وَنَكْتُبُ $n.
    solutionImage: places $n focus 0.1 0.01
  - template: expanded-form
    vars: { whole: 2..9, tenths: 1..9, hundredths: 1..9, n: whole + tenths / 10 + hundredths / 100 }
    where: distinct(whole, tenths, hundredths)
    count: 6
    fill: نُكْمِلُ الصُّورَةَ الْمُوَسَّعَةَ لِلْعَدَدِ.
    caption: $n
    answer: _${hundredths / 100}_ + _${tenths / 10}_ + $whole
    anyOrder: true
    incorrect:
      - ${hundredths / 10} => الرَّقْمُ $hundredths فِي مَنْزِلَةِ الْأَجْزَاءِ مِنْ مِئَةٍ.
      - ${tenths * 10} => الرَّقْمُ $tenths فِي مَنْزِلَةِ الْأَجْزَاءِ مِنْ عَشَرَةٍ، لَا الْعَشَرَاتِ.
    hint: نُحَدِّدُ مَنْزِلَةَ كُلِّ رَقْمٍ عَنْ يَمِينِ الْفَاصِلَةِ.
    solution: قِيمَةُ $hundredths هِيَ ${hundredths / 100}، وَقِيمَةُ $tenths هِيَ ${tenths / 10}.
    solutionImage: places $n focus 0.01 0.1 1
    exercise: 2
  - template: decimal-to-mixed
    vars: { whole: 2..9, part: 1..9, scale: [10, 100] }
    count: 6
    choose: أَيُّ عَدَدٍ كَسْرِيٍّ يُسَاوِي ${whole + part / scale}؟
    correct: $whole $part/$scale
    incorrect:
      - $whole $part/${1000 / scale} => الْمَقَامُ ١٠ لِمَنْزِلَةٍ عَشْرِيَّةٍ وَاحِدَةٍ، وَ١٠٠ لِمَنْزِلَتَيْنِ.
      - $part $whole/$scale => الْعَدَدُ الصَّحِيحُ هُوَ مَا عَنْ يَسَارِ الْفَاصِلَةِ.
    hint: عَدَدُ الْمَنَازِلِ بَعْدَ الْفَاصِلَةِ يَدُلُّنَا عَلَى الْمَقَامِ.
    solution: الْعَدَدُ الصَّحِيحُ $whole، وَالْكَسْرُ $part مِنْ $scale.
    solutionImage: places ${whole + part / scale} ; text ${part / scale} = $part/$scale
  - template: price-in-dinars
    wordProblem: true
    vars: { whole: 3..19, piastres: [5, 8, 25, 45, 75, 95], n: whole + piastres / 100 }
    count: 6
    number: ثَمَنُ حَقِيبَةٍ ${count(whole, 'دِينَارٌ/دَنَانِيرُ')} وَ${count(piastres, 'قِرْشٌ/قُرُوشٌ')}. نَكْتُبُ ثَمَنَهَا بِالدَّنَانِيرِ عَدَدًا عَشْرِيًّا.
    answer: $n
    format: decimal
    errors:
      - ${if(piastres < 10, whole + piastres / 10, whole + piastres / 1000)} => الْقُرُوشُ أَجْزَاءٌ مِنْ مِئَةٍ، فَلَهَا مَنْزِلَتَانِ بَعْدَ الْفَاصِلَةِ.
      - ${whole + piastres} => لَا نَجْمَعُ الْقُرُوشَ كَأَنَّهَا دَنَانِيرُ.
    hint: الدَّنَانِيرُ هِيَ الْعَدَدُ الصَّحِيحُ، وَالْقِرْشُ جُزْءٌ مِنْ مِئَةٍ.
    solution: الْقُرُوشُ تُسَاوِي ${piastres / 100} مِنَ الدِّينَارِ، فَالثَّمَنُ $n.
    solutionImage: places $n highlight 0.1 0.01
  - template: round-to-integer
    vars: { whole: 4..135, tenths: 1..9, n: whole + tenths / 10, rounded: 'round(n, 1)' }
    count: 7
    number: نُقَرِّبُ لِأَقْرَبِ عَدَدٍ صَحِيحٍ.
    caption: $n ≈ ☐
    answer: $rounded
    errors:
      - ${2 * whole + 1 - rounded} => رَقْمُ الْأَعْشَارِ $tenths. نَزِيدُ وَاحِدًا إِذَا كَانَ ٥ أَوْ أَكْثَرَ.
    hint: نُقَارِنُ رَقْمَ الْأَعْشَارِ بِالْخَمْسَةِ.
    solution: رَقْمُ الْأَعْشَارِ $tenths، ${if(tenths < 5, 'فَيَبْقَى الْعَدَدُ الصَّحِيحُ', 'فَنَزِيدُ وَاحِدًا لِيَصِيرَ الْعَدَدُ')} $rounded.
    solutionImage: places $n highlight 0.1 ; text $n ≈ $rounded
    exercise: 3
  - template: round-to-tenth
    vars: { whole: 1..48, tenths: 1..8, hundredths: 1..9, n: whole + tenths / 10 + hundredths / 100, rounded: 'round(n, 0.1)' }
    count: 7
    number: نُقَرِّبُ لِأَقْرَبِ جُزْءٍ مِنْ عَشَرَةٍ.
    caption: $n ≈ ☐
    answer: $rounded
    errors:
      - ${if(hundredths < 5, rounded + 0.1, rounded - 0.1)} => رَقْمُ الْأَجْزَاءِ مِنْ مِئَةٍ $hundredths. نَزِيدُ عُشْرًا إِذَا كَانَ ٥ أَوْ أَكْثَرَ.
      - ${round(n, 1)} => هَذَا تَقْرِيبٌ لِأَقْرَبِ عَدَدٍ صَحِيحٍ.
    hint: نُقَارِنُ رَقْمَ الْأَجْزَاءِ مِنْ مِئَةٍ بِالْخَمْسَةِ.
    solution: رَقْمُ الْأَجْزَاءِ مِنْ مِئَةٍ $hundredths، ${if(hundredths < 5, 'فَتَبْقَى الْأَعْشَارُ كَمَا هِيَ', 'فَنَزِيدُ عُشْرًا وَاحِدًا')}.
    solutionImage: places $n highlight 0.01 ; text $n ≈ $rounded
    exercise: 3
page:
  rule: فِي الْعَدَدِ الْعَشْرِيِّ عَدَدٌ صَحِيحٌ عَنْ يَسَارِ الْفَاصِلَةِ، وَكَسْرٌ عَشْرِيٌّ عَنْ يَمِينِهَا.
  example: { text: سِتَّةٌ صَحِيحٌ وَتِسْعَةَ عَشَرَ مِنْ مِئَةٍ, image: places 6.19 }
  exercises:
    - { text: أَكْتُبُ الْعَدَدَ الْعَشْرِيَّ, items: [٥ ٧/١٠, ١٢ ٣/١٠٠] }
    - { text: أَكْتُبُ الصُّورَةَ الْمُوَسَّعَةَ, items: ['٤,٢٦', '٧٣,٩'] }
    - { text: أُقَرِّبُ لِأَقْرَبِ عَدَدٍ صَحِيحٍ، وَلِأَقْرَبِ عُشْرٍ, items: ['٩,٢٧', '١٤,٨١'] }
