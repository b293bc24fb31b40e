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
abudawud-5124:
  collection: أبو داود
  number: '5124'
  text: إِذَا أَحَبَّ الرَّجُلُ أَخَاهُ فَلْيُخْبِرْهُ أَنَّهُ يُحِبُّهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
adab-594:
  collection: البخاري في الأدب المفرد
  number: '594'
  text: تَهَادَوْا تَحَابُّوا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
bukhari-8:
  collection: البخاري
  number: '8'
  text: 'بُنِيَ الْإِسْلَامُ عَلَى خَمْسٍ: شَهَادَةِ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَنَّ مُحَمَّدًا رَسُولُ اللَّهِ، وَإِقَامِ الصَّلَاةِ، وَإِيتَاءِ الزَّكَاةِ، وَالْحَجِّ، وَصَوْمِ رَمَضَانَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-13:
  collection: البخاري
  number: '13'
  text: لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى يُحِبَّ لِأَخِيهِ مَا يُحِبُّ لِنَفْسِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-37:
  collection: البخاري
  number: '37'
  text: مَنْ قَامَ رَمَضَانَ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-142:
  collection: البخاري
  number: '142'
  text: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-660:
  collection: البخاري
  number: '660'
  text: وَرَجُلَانِ تَحَابَّا فِي اللَّهِ، اجْتَمَعَا عَلَيْهِ وَتَفَرَّقَا عَلَيْهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1202:
  collection: البخاري
  number: '1202'
  text: التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2989:
  collection: البخاري
  number: '2989'
  text: وَالْكَلِمَةُ الطَّيِّبَةُ صَدَقَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-3370:
  collection: البخاري
  number: '3370'
  text: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
bukhari-4779:
  collection: البخاري
  number: '4779'
  text: 'قَالَ اللَّهُ تَبَارَكَ وَتَعَالَى: أَعْدَدْتُ لِعِبَادِي الصَّالِحِينَ مَا لَا عَيْنٌ رَأَتْ، وَلَا أُذُنٌ سَمِعَتْ، وَلَا خَطَرَ عَلَى قَلْبِ بَشَرٍ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6114:
  collection: البخاري
  number: '6114'
  text: لَيْسَ الشَّدِيدُ بِالصُّرَعَةِ، إِنَّمَا الشَّدِيدُ الَّذِي يَمْلِكُ نَفْسَهُ عِنْدَ الْغَضَبِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6115:
  collection: البخاري
  number: '6115'
  text: 'إِنِّي لَأَعْلَمُ كَلِمَةً لَوْ قَالَهَا لَذَهَبَ عَنْهُ مَا يَجِدُ، لَوْ قَالَ: أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
bukhari-6116:
  collection: البخاري
  number: '6116'
  text: لَا تَغْضَبْ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6138:
  collection: البخاري
  number: '6138'
  text: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَصِلْ رَحِمَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6294:
  collection: البخاري
  number: '6294'
  text: إِنَّ هَذِهِ النَّارَ إِنَّمَا هِيَ عَدُوٌّ لَكُمْ، فَإِذَا نِمْتُمْ فَأَطْفِئُوهَا عَنْكُمْ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-48:
  collection: مسلم
  number: '48'
  text: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيُحْسِنْ إِلَى جَارِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-54:
  collection: مسلم
  number: '54'
  text: لَا تَدْخُلُونَ الْجَنَّةَ حَتَّى تُؤْمِنُوا، وَلَا تُؤْمِنُوا حَتَّى تَحَابُّوا، أَوَلَا أَدُلُّكُمْ عَلَى شَيْءٍ إِذَا فَعَلْتُمُوهُ تَحَابَبْتُمْ؟ أَفْشُوا السَّلَامَ بَيْنَكُمْ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-85:
  collection: مسلم
  number: '85'
  text: الصَّلَاةُ لِوَقْتِهَا … بِرُّ الْوَالِدَيْنِ … الْجِهَادُ فِي سَبِيلِ اللَّهِ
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
muslim-2586:
  collection: مسلم
  number: '2586'
  text: مَثَلُ الْمُؤْمِنِينَ فِي تَوَادِّهِمْ وَتَرَاحُمِهِمْ وَتَعَاطُفِهِمْ مَثَلُ الْجَسَدِ، إِذَا اشْتَكَى مِنْهُ عُضْوٌ تَدَاعَى لَهُ سَائِرُ الْجَسَدِ بِالسَّهَرِ وَالْحُمَّى
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2588:
  collection: مسلم
  number: '2588'
  text: مَا نَقَصَتْ صَدَقَةٌ مِنْ مَالٍ، وَمَا زَادَ اللَّهُ عَبْدًا بِعَفْوٍ إِلَّا عِزًّا، وَمَا تَوَاضَعَ أَحَدٌ لِلَّهِ إِلَّا رَفَعَهُ اللَّهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2630:
  collection: مسلم
  number: '2630'
  text: إِنَّ اللَّهَ قَدْ أَوْجَبَ لَهَا بِهَا الْجَنَّةَ، أَوْ أَعْتَقَهَا بِهَا مِنَ النَّارِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2734:
  collection: مسلم
  number: '2734'
  text: إِنَّ اللَّهَ لَيَرْضَى عَنِ الْعَبْدِ أَنْ يَأْكُلَ الْأَكْلَةَ فَيَحْمَدَهُ عَلَيْهَا، أَوْ يَشْرَبَ الشَّرْبَةَ فَيَحْمَدَهُ عَلَيْهَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
nasai-2334:
  collection: النسائي
  number: '2334'
  text: مَنْ لَمْ يُبَيِّتِ الصِّيَامَ مِنَ اللَّيْلِ فَلَا صِيَامَ لَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
tirmidhi-1919:
  collection: الترمذي
  number: '1919'
  text: لَيْسَ مِنَّا مَنْ لَمْ يَرْحَمْ صَغِيرَنَا وَيُوَقِّرْ كَبِيرَنَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-1956:
  collection: الترمذي
  number: '1956'
  text: تَبَسُّمُكَ فِي وَجْهِ أَخِيكَ لَكَ صَدَقَةٌ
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
