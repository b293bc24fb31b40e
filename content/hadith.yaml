abudawud-30:
  collection: أبو داود
  number: '30'
  text: غُفْرَانَكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-775:
  collection: أبو داود
  number: '775'
  text: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ وَتَبَارَكَ اسْمُكَ وَتَعَالَى جَدُّكَ وَلَا إِلَهَ غَيْرُكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-1522:
  collection: أبو داود
  number: '1522'
  text: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-4941:
  collection: أبو داود
  number: '4941'
  text: الرَّاحِمُونَ يَرْحَمُهُمُ الرَّحْمَنُ ارْحَمُوا أَهْلَ الْأَرْضِ يَرْحَمْكُمْ مَنْ فِي السَّمَاءِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-8:
  collection: البخاري
  number: '8'
  text: 'بُنِيَ الْإِسْلَامُ عَلَى خَمْسٍ: شَهَادَةِ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَنَّ مُحَمَّدًا رَسُولُ اللَّهِ، وَإِقَامِ الصَّلَاةِ، وَإِيتَاءِ الزَّكَاةِ، وَالْحَجِّ، وَصَوْمِ رَمَضَانَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-142:
  collection: البخاري
  number: '142'
  text: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1202:
  collection: البخاري
  number: '1202'
  text: التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-3370:
  collection: البخاري
  number: '3370'
  text: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
bukhari-6138:
  collection: البخاري
  number: '6138'
  text: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَصِلْ رَحِمَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-48:
  collection: مسلم
  number: '48'
  text: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيُحْسِنْ إِلَى جَارِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-713:
  collection: مسلم
  number: '713'
  text: 'إِذَا دَخَلَ أَحَدُكُمُ الْمَسْجِدَ فَلْيَقُلْ: اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ وَإِذَا خَرَجَ فَلْيَقُلْ: اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-1553:
  collection: مسلم
  number: '1553'
  text: مَا مِنْ مُسْلِمٍ يَغْرِسُ غَرْسًا، أَوْ يَزْرَعُ زَرْعًا، فَيَأْكُلُ مِنْهُ طَيْرٌ أَوْ إِنْسَانٌ أَوْ بَهِيمَةٌ، إِلَّا كَانَ لَهُ بِهِ صَدَقَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2153:
  collection: مسلم
  number: '2153'
  text: الِاسْتِئْذَانُ ثَلَاثٌ فَإِنْ أُذِنَ لَكَ وَإِلَّا فَارْجِعْ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
tirmidhi-1919:
  collection: الترمذي
  number: '1919'
  text: لَيْسَ مِنَّا مَنْ لَمْ يَرْحَمْ صَغِيرَنَا وَيُوَقِّرْ كَبِيرَنَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-2325:
  collection: الترمذي
  number: '2325'
  text: مَا نَقَصَ مَالُ عَبْدٍ مِنْ صَدَقَةٍ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-2485:
  collection: الترمذي
  number: '2485'
  text: أَيُّهَا النَّاسُ، أَفْشُوا السَّلَامَ وَأَطْعِمُوا الطَّعَامَ، وَصَلُّوا وَالنَّاسُ نِيَامٌ، تَدْخُلُونَ الْجَنَّةَ بِسَلَامٍ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
