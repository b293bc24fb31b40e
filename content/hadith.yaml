abudawud-30:
  collection: أبو داود
  number: '30'
  text: غُفْرَانَكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-495:
  collection: أبو داود
  number: '495'
  text: مُرُوا أَوْلَادَكُمْ بِالصَّلَاةِ وَهُمْ أَبْنَاءُ سَبْعِ سِنِينَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-775:
  collection: أبو داود
  number: '775'
  text: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ وَتَبَارَكَ اسْمُكَ وَتَعَالَى جَدُّكَ وَلَا إِلَهَ غَيْرُكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-1464:
  collection: أبو داود
  number: '1464'
  text: 'يُقَالُ لِصَاحِبِ الْقُرْآنِ: اقْرَأْ وَارْتَقِ، وَرَتِّلْ كَمَا كُنْتَ تُرَتِّلُ فِي الدُّنْيَا، فَإِنَّ مَنْزِلَكَ عِنْدَ آخِرِ آيَةٍ تَقْرَؤُهَا'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-1512:
  collection: أبو داود
  number: '1512'
  text: اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-1522:
  collection: أبو داود
  number: '1522'
  text: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-2357:
  collection: أبو داود
  number: '2357'
  text: ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-3106:
  collection: أبو داود
  number: '3106'
  text: أَسْأَلُ اللَّهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-3641:
  collection: أبو داود
  number: '3641'
  text: مَنْ سَلَكَ طَرِيقًا يَطْلُبُ فِيهِ عِلْمًا سَلَكَ اللَّهُ بِهِ طَرِيقًا مِنْ طُرُقِ الْجَنَّةِ، وَإِنَّ الْمَلَائِكَةَ لَتَضَعُ أَجْنِحَتَهَا رِضًا لِطَالِبِ الْعِلْمِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
abudawud-4919:
  collection: أبو داود
  number: '4919'
  text: أَلَا أُخْبِرُكُمْ بِأَفْضَلَ مِنْ دَرَجَةِ الصِّيَامِ وَالصَّلَاةِ وَالصَّدَقَةِ؟ إِصْلَاحُ ذَاتِ الْبَيْنِ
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
abudawud-5150:
  collection: أبو داود
  number: '5150'
  text: أَنَا وَكَافِلُ الْيَتِيمِ كَهَاتَيْنِ فِي الْجَنَّةِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
adab-594:
  collection: البخاري في الأدب المفرد
  number: '594'
  text: تَهَادَوْا تَحَابُّوا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
adab-686:
  collection: البخاري في الأدب المفرد
  number: '686'
  text: اللَّهُمَّ صَيِّبًا نَافِعًا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
ahmad-654:
  collection: أحمد
  number: '654'
  text: لَقَدْ رَأَيْتُنَا يَوْمَ بَدْرٍ وَنَحْنُ نَلُوذُ بِرَسُولِ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَهُوَ أَقْرَبُنَا إِلَى الْعَدُوِّ وَكَانَ مِنْ أَشَدِّ النَّاسِ يَوْمَئِذٍ بَأْسًا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
bukhari-1:
  collection: البخاري
  number: '1'
  text: إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ، وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-8:
  collection: البخاري
  number: '8'
  text: 'بُنِيَ الْإِسْلَامُ عَلَى خَمْسٍ: شَهَادَةِ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَنَّ مُحَمَّدًا رَسُولُ اللَّهِ، وَإِقَامِ الصَّلَاةِ، وَإِيتَاءِ الزَّكَاةِ، وَالْحَجِّ، وَصَوْمِ رَمَضَانَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-9:
  collection: البخاري
  number: '9'
  text: الْإِيمَانُ بِضْعٌ وَسِتُّونَ شُعْبَةً، وَالْحَيَاءُ شُعْبَةٌ مِنَ الْإِيمَانِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-10:
  collection: البخاري
  number: '10'
  text: الْمُسْلِمُ مَنْ سَلِمَ الْمُسْلِمُونَ مِنْ لِسَانِهِ وَيَدِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-13:
  collection: البخاري
  number: '13'
  text: لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى يُحِبَّ لِأَخِيهِ مَا يُحِبُّ لِنَفْسِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-15:
  collection: البخاري
  number: '15'
  text: لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى أَكُونَ أَحَبَّ إِلَيْهِ مِنْ وَالِدِهِ وَوَلَدِهِ وَالنَّاسِ أَجْمَعِينَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-34:
  collection: البخاري
  number: '34'
  text: 'أَرْبَعٌ مَنْ كُنَّ فِيهِ كَانَ مُنَافِقًا خَالِصًا، وَمَنْ كَانَتْ فِيهِ خَصْلَةٌ مِنْهُنَّ كَانَتْ فِيهِ خَصْلَةٌ مِنَ النِّفَاقِ حَتَّى يَدَعَهَا: إِذَا اؤْتُمِنَ خَانَ، وَإِذَا حَدَّثَ كَذَبَ، وَإِذَا عَاهَدَ غَدَرَ، وَإِذَا خَاصَمَ فَجَرَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-37:
  collection: البخاري
  number: '37'
  text: مَنْ قَامَ رَمَضَانَ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-50:
  collection: البخاري
  number: '50'
  text: أَنْ تَعْبُدَ اللَّهَ كَأَنَّكَ تَرَاهُ، فَإِنْ لَمْ تَكُنْ تَرَاهُ فَإِنَّهُ يَرَاكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-69:
  collection: البخاري
  number: '69'
  text: يَسِّرُوا وَلَا تُعَسِّرُوا، وَبَشِّرُوا وَلَا تُنَفِّرُوا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-142:
  collection: البخاري
  number: '142'
  text: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-206:
  collection: البخاري
  number: '206'
  text: دَعْهُمَا، فَإِنِّي أَدْخَلْتُهُمَا طَاهِرَتَيْنِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-335:
  collection: البخاري
  number: '335'
  text: 'أُعْطِيتُ خَمْسًا لَمْ يُعْطَهُنَّ أَحَدٌ قَبْلِي: نُصِرْتُ بِالرُّعْبِ مَسِيرَةَ شَهْرٍ، وَجُعِلَتْ لِيَ الْأَرْضُ مَسْجِدًا وَطَهُورًا، فَأَيُّمَا رَجُلٍ مِنْ أُمَّتِي أَدْرَكَتْهُ الصَّلَاةُ فَلْيُصَلِّ، وَأُحِلَّتْ لِيَ الْمَغَانِمُ وَلَمْ تَحِلَّ لِأَحَدٍ قَبْلِي، وَأُعْطِيتُ الشَّفَاعَةَ، وَكَانَ النَّبِيُّ يُبْعَثُ إِلَى قَوْمِهِ خَاصَّةً، وَبُعِثْتُ إِلَى النَّاسِ عَامَّةً'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-614:
  collection: البخاري
  number: '614'
  text: اللَّهُمَّ رَبَّ هَذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-645:
  collection: البخاري
  number: '645'
  text: صَلَاةُ الْجَمَاعَةِ تَفْضُلُ صَلَاةَ الْفَذِّ بِسَبْعٍ وَعِشْرِينَ دَرَجَةً
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-660:
  collection: البخاري
  number: '660'
  text: وَرَجُلَانِ تَحَابَّا فِي اللَّهِ، اجْتَمَعَا عَلَيْهِ وَتَفَرَّقَا عَلَيْهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-757:
  collection: البخاري
  number: '757'
  text: اِرْجِعْ فَصَلِّ، فَإِنَّكَ لَمْ تُصَلِّ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1149:
  collection: البخاري
  number: '1149'
  text: سَمِعْتُ دَفَّ نَعْلَيْكَ بَيْنَ يَدَيَّ فِي الْجَنَّةِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1189:
  collection: البخاري
  number: '1189'
  text: لَا تُشَدُّ الرِّحَالُ إِلَّا إِلَى ثَلَاثَةِ مَسَاجِدَ، الْمَسْجِدِ الْحَرَامِ، وَمَسْجِدِ الرَّسُولِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَمَسْجِدِ الْأَقْصَى
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1202:
  collection: البخاري
  number: '1202'
  text: التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1427:
  collection: البخاري
  number: '1427'
  text: الْيَدُ الْعُلْيَا خَيْرٌ مِنَ الْيَدِ السُّفْلَى، وَابْدَأْ بِمَنْ تَعُولُ، وَخَيْرُ الصَّدَقَةِ عَنْ ظَهْرِ غِنًى
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1901:
  collection: البخاري
  number: '1901'
  text: مَنْ قَامَ لَيْلَةَ الْقَدْرِ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1904:
  collection: البخاري
  number: '1904'
  text: 'قَالَ اللَّهُ: كُلُّ عَمَلِ ابْنِ آدَمَ لَهُ إِلَّا الصِّيَامَ، فَإِنَّهُ لِي وَأَنَا أَجْزِي بِهِ، وَالصِّيَامُ جُنَّةٌ، وَإِذَا كَانَ يَوْمُ صَوْمِ أَحَدِكُمْ فَلَا يَرْفُثْ وَلَا يَصْخَبْ، فَإِنْ سَابَّهُ أَحَدٌ أَوْ قَاتَلَهُ فَلْيَقُلْ: إِنِّي امْرُؤٌ صَائِمٌ، وَالَّذِي نَفْسُ مُحَمَّدٍ بِيَدِهِ لَخُلُوفُ فَمِ الصَّائِمِ أَطْيَبُ عِنْدَ اللَّهِ مِنْ رِيحِ الْمِسْكِ، لِلصَّائِمِ فَرْحَتَانِ يَفْرَحُهُمَا: إِذَا أَفْطَرَ فَرِحَ، وَإِذَا لَقِيَ رَبَّهُ فَرِحَ بِصَوْمِهِ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-1923:
  collection: البخاري
  number: '1923'
  text: تَسَحَّرُوا فَإِنَّ فِي السَّحُورِ بَرَكَةً
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2020:
  collection: البخاري
  number: '2020'
  text: تَحَرَّوْا لَيْلَةَ الْقَدْرِ فِي الْعَشْرِ الْأَوَاخِرِ مِنْ رَمَضَانَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2262:
  collection: البخاري
  number: '2262'
  text: مَا بَعَثَ اللَّهُ نَبِيًّا إِلَّا رَعَى الْغَنَمَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2442:
  collection: البخاري
  number: '2442'
  text: الْمُسْلِمُ أَخُو الْمُسْلِمِ، لَا يَظْلِمُهُ وَلَا يُسْلِمُهُ، وَمَنْ كَانَ فِي حَاجَةِ أَخِيهِ كَانَ اللَّهُ فِي حَاجَتِهِ، وَمَنْ فَرَّجَ عَنْ مُسْلِمٍ كُرْبَةً فَرَّجَ اللَّهُ عَنْهُ كُرْبَةً مِنْ كُرُبَاتِ يَوْمِ الْقِيَامَةِ، وَمَنْ سَتَرَ مُسْلِمًا سَتَرَهُ اللَّهُ يَوْمَ الْقِيَامَةِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2679:
  collection: البخاري
  number: '2679'
  text: مَنْ كَانَ حَالِفًا فَلْيَحْلِفْ بِاللَّهِ أَوْ لِيَصْمُتْ
  copies: [HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2850:
  collection: البخاري
  number: '2850'
  text: الْخَيْلُ مَعْقُودٌ فِي نَوَاصِيهَا الْخَيْرُ إِلَى يَوْمِ الْقِيَامَةِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-2989:
  collection: البخاري
  number: '2989'
  text: وَالْكَلِمَةُ الطَّيِّبَةُ صَدَقَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-3231:
  collection: البخاري
  number: '3231'
  text: بَلْ أَرْجُو أَنْ يُخْرِجَ اللَّهُ مِنْ أَصْلَابِهِمْ مَنْ يَعْبُدُ اللَّهَ وَحْدَهُ، لَا يُشْرِكُ بِهِ شَيْئًا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-3370:
  collection: البخاري
  number: '3370'
  text: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
bukhari-3656:
  collection: البخاري
  number: '3656'
  text: لَوْ كُنْتُ مُتَّخِذًا مِنْ أُمَّتِي خَلِيلًا لَاتَّخَذْتُ أَبَا بَكْرٍ، وَلَكِنْ أَخِي وَصَاحِبِي
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-3673:
  collection: البخاري
  number: '3673'
  text: لَا تَسُبُّوا أَصْحَابِي، فَلَوْ أَنَّ أَحَدَكُمْ أَنْفَقَ مِثْلَ أُحُدٍ ذَهَبًا مَا بَلَغَ مُدَّ أَحَدِهِمْ وَلَا نَصِيفَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-4082:
  collection: البخاري
  number: '4082'
  text: غَطُّوا بِهَا رَأْسَهُ، وَاجْعَلُوا عَلَى رِجْلَيْهِ الْإِذْخِرَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-4779:
  collection: البخاري
  number: '4779'
  text: 'قَالَ اللَّهُ تَبَارَكَ وَتَعَالَى: أَعْدَدْتُ لِعِبَادِي الصَّالِحِينَ مَا لَا عَيْنٌ رَأَتْ، وَلَا أُذُنٌ سَمِعَتْ، وَلَا خَطَرَ عَلَى قَلْبِ بَشَرٍ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-4905:
  collection: البخاري
  number: '4905'
  text: دَعُوهَا، فَإِنَّهَا مُنْتِنَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-4953:
  collection: البخاري
  number: '4953'
  text: مَا أَنَا بِقَارِئٍ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-5027:
  collection: البخاري
  number: '5027'
  text: خَيْرُكُمْ مَنْ تَعَلَّمَ الْقُرْآنَ وَعَلَّمَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-5534:
  collection: البخاري
  number: '5534'
  text: مَثَلُ الْجَلِيسِ الصَّالِحِ وَالسَّوْءِ كَحَامِلِ الْمِسْكِ وَنَافِخِ الْكِيرِ، فَحَامِلُ الْمِسْكِ إِمَّا أَنْ يُحْذِيَكَ، وَإِمَّا أَنْ تَبْتَاعَ مِنْهُ، وَإِمَّا أَنْ تَجِدَ مِنْهُ رِيحًا طَيِّبَةً، وَنَافِخُ الْكِيرِ إِمَّا أَنْ يُحْرِقَ ثِيَابَكَ، وَإِمَّا أَنْ تَجِدَ رِيحًا خَبِيثَةً
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-5997:
  collection: البخاري
  number: '5997'
  text: مَنْ لَا يَرْحَمُ لَا يُرْحَمُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6008:
  collection: البخاري
  number: '6008'
  text: وَصَلُّوا كَمَا رَأَيْتُمُونِي أُصَلِّي
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6018:
  collection: البخاري
  number: '6018'
  text: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ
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
bukhari-6117:
  collection: البخاري
  number: '6117'
  text: الْحَيَاءُ لَا يَأْتِي إِلَّا بِخَيْرٍ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6120:
  collection: البخاري
  number: '6120'
  text: 'إِنَّ مِمَّا أَدْرَكَ النَّاسُ مِنْ كَلَامِ النُّبُوَّةِ الْأُولَى: إِذَا لَمْ تَسْتَحِي فَاصْنَعْ مَا شِئْتَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6138:
  collection: البخاري
  number: '6138'
  text: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَصِلْ رَحِمَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6168:
  collection: البخاري
  number: '6168'
  text: الْمَرْءُ مَعَ مَنْ أَحَبَّ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6294:
  collection: البخاري
  number: '6294'
  text: إِنَّ هَذِهِ النَّارَ إِنَّمَا هِيَ عَدُوٌّ لَكُمْ، فَإِذَا نِمْتُمْ فَأَطْفِئُوهَا عَنْكُمْ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6324:
  collection: البخاري
  number: '6324'
  text: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-6502:
  collection: البخاري
  number: '6502'
  text: وَمَا يَزَالُ عَبْدِي يَتَقَرَّبُ إِلَيَّ بِالنَّوَافِلِ حَتَّى أُحِبَّهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
bukhari-7392:
  collection: البخاري
  number: '7392'
  text: إِنَّ لِلَّهِ تِسْعَةً وَتِسْعِينَ اسْمًا، مِائَةً إِلَّا وَاحِدًا، مَنْ أَحْصَاهَا دَخَلَ الْجَنَّةَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
ibnmajah-3062:
  collection: ابن ماجه
  number: '3062'
  text: مَاءُ زَمْزَمَ لِمَا شُرِبَ لَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
ibnmajah-3850:
  collection: ابن ماجه
  number: '3850'
  text: اللَّهُمَّ إِنَّكَ عَفُوٌّ تُحِبُّ الْعَفْوَ فَاعْفُ عَنِّي
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-8:
  collection: مسلم
  number: '8'
  text: أَنْ تُؤْمِنَ بِاللَّهِ، وَمَلَائِكَتِهِ، وَكُتُبِهِ، وَرُسُلِهِ، وَالْيَوْمِ الْآخِرِ، وَتُؤْمِنَ بِالْقَدَرِ خَيْرِهِ وَشَرِّهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-44:
  collection: مسلم
  number: '44'
  text: لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى أَكُونَ أَحَبَّ إِلَيْهِ مِنْ وَلَدِهِ وَوَالِدِهِ وَالنَّاسِ أَجْمَعِينَ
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
muslim-105:
  collection: مسلم
  number: '105'
  text: لَا يَدْخُلُ الْجَنَّةَ نَمَّامٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-223:
  collection: مسلم
  number: '223'
  text: الطُّهُورُ شَطْرُ الْإِيمَانِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-234:
  collection: مسلم
  number: '234'
  text: أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-384:
  collection: مسلم
  number: '384'
  text: إِذَا سَمِعْتُمُ الْمُؤَذِّنَ، فَقُولُوا مِثْلَ مَا يَقُولُ، ثُمَّ صَلُّوا عَلَيَّ، فَإِنَّهُ مَنْ صَلَّى عَلَيَّ صَلَاةً، صَلَّى اللَّهُ عَلَيْهِ بِهَا عَشْرًا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-533:
  collection: مسلم
  number: '533'
  text: مَنْ بَنَى مَسْجِدًا لِلَّهِ بَنَى اللَّهُ لَهُ فِي الْجَنَّةِ مِثْلَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-650:
  collection: مسلم
  number: '650'
  text: صَلَاةُ الرَّجُلِ فِي الْجَمَاعَةِ تَزِيدُ عَلَى صَلَاتِهِ وَحْدَهُ سَبْعًا وَعِشْرِينَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-656:
  collection: مسلم
  number: '656'
  text: مَنْ صَلَّى الْعِشَاءَ فِي جَمَاعَةٍ فَكَأَنَّمَا قَامَ نِصْفَ اللَّيْلِ، وَمَنْ صَلَّى الصُّبْحَ فِي جَمَاعَةٍ فَكَأَنَّمَا صَلَّى اللَّيْلَ كُلَّهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-666:
  collection: مسلم
  number: '666'
  text: مَنْ تَطَهَّرَ فِي بَيْتِهِ، ثُمَّ مَشَى إِلَى بَيْتٍ مِنْ بُيُوتِ اللَّهِ لِيَقْضِيَ فَرِيضَةً مِنْ فَرَائِضِ اللَّهِ، كَانَتْ خَطْوَتَاهُ إِحْدَاهُمَا تَحُطُّ خَطِيئَةً، وَالْأُخْرَى تَرْفَعُ دَرَجَةً
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-667:
  collection: مسلم
  number: '667'
  text: أَرَأَيْتُمْ لَوْ أَنَّ نَهْرًا بِبَابِ أَحَدِكُمْ، يَغْتَسِلُ مِنْهُ كُلَّ يَوْمٍ خَمْسَ مَرَّاتٍ، هَلْ يَبْقَى مِنْ دَرَنِهِ شَيْءٌ؟ فَذَلِكَ مَثَلُ الصَّلَوَاتِ الْخَمْسِ، يَمْحُو اللَّهُ بِهِنَّ الْخَطَايَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-713:
  collection: مسلم
  number: '713'
  text: 'إِذَا دَخَلَ أَحَدُكُمُ الْمَسْجِدَ فَلْيَقُلْ: اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ وَإِذَا خَرَجَ فَلْيَقُلْ: اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ'
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-728:
  collection: مسلم
  number: '728'
  text: مَا مِنْ عَبْدٍ مُسْلِمٍ يُصَلِّي لِلَّهِ كُلَّ يَوْمٍ ثِنْتَيْ عَشْرَةَ رَكْعَةً تَطَوُّعًا غَيْرَ فَرِيضَةٍ، إِلَّا بَنَى اللَّهُ لَهُ بَيْتًا فِي الْجَنَّةِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-804:
  collection: مسلم
  number: '804'
  text: اقْرَءُوا الْقُرْآنَ، فَإِنَّهُ يَأْتِي يَوْمَ الْقِيَامَةِ شَفِيعًا لِأَصْحَابِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-817:
  collection: مسلم
  number: '817'
  text: إِنَّ اللَّهَ يَرْفَعُ بِهَذَا الْكِتَابِ أَقْوَامًا، وَيَضَعُ بِهِ آخَرِينَ
  copies: [AhmedBaset/hadith-json, OpenITI/0275AH]
muslim-857:
  collection: مسلم
  number: '857'
  text: مَنْ تَوَضَّأَ فَأَحْسَنَ الْوُضُوءَ، ثُمَّ أَتَى الْجُمُعَةَ، فَاسْتَمَعَ وَأَنْصَتَ، غُفِرَ لَهُ مَا بَيْنَهُ وَبَيْنَ الْجُمُعَةِ، وَزِيَادَةُ ثَلَاثَةِ أَيَّامٍ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-1009:
  collection: مسلم
  number: '1009'
  text: وَتُمِيطُ الْأَذَى عَنِ الطَّرِيقِ صَدَقَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-1155:
  collection: مسلم
  number: '1155'
  text: مَنْ نَسِيَ وَهُوَ صَائِمٌ فَأَكَلَ أَوْ شَرِبَ فَلْيُتِمَّ صَوْمَهُ، فَإِنَّمَا أَطْعَمَهُ اللَّهُ وَسَقَاهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-1553:
  collection: مسلم
  number: '1553'
  text: مَا مِنْ مُسْلِمٍ يَغْرِسُ غَرْسًا، أَوْ يَزْرَعُ زَرْعًا، فَيَأْكُلُ مِنْهُ طَيْرٌ أَوْ إِنْسَانٌ أَوْ بَهِيمَةٌ، إِلَّا كَانَ لَهُ بِهِ صَدَقَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-1893:
  collection: مسلم
  number: '1893'
  text: مَنْ دَلَّ عَلَى خَيْرٍ فَلَهُ مِثْلُ أَجْرِ فَاعِلِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2153:
  collection: مسلم
  number: '2153'
  text: الِاسْتِئْذَانُ ثَلَاثٌ فَإِنْ أُذِنَ لَكَ وَإِلَّا فَارْجِعْ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2405:
  collection: مسلم
  number: '2405'
  text: لَأُعْطِيَنَّ هَذِهِ الرَّايَةَ رَجُلًا يُحِبُّ اللَّهَ وَرَسُولَهُ، يَفْتَحُ اللَّهُ عَلَى يَدَيْهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2435:
  collection: مسلم
  number: '2435'
  text: إِنِّي قَدْ رُزِقْتُ حُبَّهَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2548:
  collection: مسلم
  number: '2548'
  text: أُمُّكَ، ثُمَّ أُمُّكَ، ثُمَّ أُمُّكَ، ثُمَّ أَبُوكَ
  copies: [HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2560:
  collection: مسلم
  number: '2560'
  text: لَا يَحِلُّ لِمُسْلِمٍ أَنْ يَهْجُرَ أَخَاهُ فَوْقَ ثَلَاثِ لَيَالٍ، يَلْتَقِيَانِ فَيُعْرِضُ هَذَا وَيُعْرِضُ هَذَا، وَخَيْرُهُمَا الَّذِي يَبْدَأُ بِالسَّلَامِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2564:
  collection: مسلم
  number: '2564'
  text: إِنَّ اللَّهَ لَا يَنْظُرُ إِلَى صُوَرِكُمْ وَأَمْوَالِكُمْ، وَلَكِنْ يَنْظُرُ إِلَى قُلُوبِكُمْ وَأَعْمَالِكُمْ
  copies: [AhmedBaset/hadith-json, OpenITI/0275AH]
muslim-2580:
  collection: مسلم
  number: '2580'
  text: وَمَنْ فَرَّجَ عَنْ مُسْلِمٍ كُرْبَةً فَرَّجَ اللَّهُ عَنْهُ بِهَا كُرْبَةً مِنْ كُرَبِ يَوْمِ الْقِيَامَةِ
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
muslim-2607:
  collection: مسلم
  number: '2607'
  text: عَلَيْكُمْ بِالصِّدْقِ، فَإِنَّ الصِّدْقَ يَهْدِي إِلَى الْبِرِّ، وَإِنَّ الْبِرَّ يَهْدِي إِلَى الْجَنَّةِ، وَمَا يَزَالُ الرَّجُلُ يَصْدُقُ وَيَتَحَرَّى الصِّدْقَ حَتَّى يُكْتَبَ عِنْدَ اللَّهِ صِدِّيقًا، وَإِيَّاكُمْ وَالْكَذِبَ، فَإِنَّ الْكَذِبَ يَهْدِي إِلَى الْفُجُورِ، وَإِنَّ الْفُجُورَ يَهْدِي إِلَى النَّارِ، وَمَا يَزَالُ الرَّجُلُ يَكْذِبُ وَيَتَحَرَّى الْكَذِبَ حَتَّى يُكْتَبَ عِنْدَ اللَّهِ كَذَّابًا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2630:
  collection: مسلم
  number: '2630'
  text: إِنَّ اللَّهَ قَدْ أَوْجَبَ لَهَا بِهَا الْجَنَّةَ، أَوْ أَعْتَقَهَا بِهَا مِنَ النَّارِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2664:
  collection: مسلم
  number: '2664'
  text: الْمُؤْمِنُ الْقَوِيُّ خَيْرٌ وَأَحَبُّ إِلَى اللَّهِ مِنَ الْمُؤْمِنِ الضَّعِيفِ، وَفِي كُلٍّ خَيْرٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2699:
  collection: مسلم
  number: '2699'
  text: مَنْ نَفَّسَ عَنْ مُؤْمِنٍ كُرْبَةً مِنْ كُرَبِ الدُّنْيَا نَفَّسَ اللَّهُ عَنْهُ كُرْبَةً مِنْ كُرَبِ يَوْمِ الْقِيَامَةِ، وَمَنْ يَسَّرَ عَلَى مُعْسِرٍ يَسَّرَ اللَّهُ عَلَيْهِ فِي الدُّنْيَا وَالْآخِرَةِ، وَمَنْ سَتَرَ مُسْلِمًا سَتَرَهُ اللَّهُ فِي الدُّنْيَا وَالْآخِرَةِ، وَاللَّهُ فِي عَوْنِ الْعَبْدِ مَا كَانَ الْعَبْدُ فِي عَوْنِ أَخِيهِ، وَمَنْ سَلَكَ طَرِيقًا يَلْتَمِسُ فِيهِ عِلْمًا سَهَّلَ اللَّهُ لَهُ بِهِ طَرِيقًا إِلَى الْجَنَّةِ، وَمَا اجْتَمَعَ قَوْمٌ فِي بَيْتٍ مِنْ بُيُوتِ اللَّهِ يَتْلُونَ كِتَابَ اللَّهِ وَيَتَدَارَسُونَهُ بَيْنَهُمْ، إِلَّا نَزَلَتْ عَلَيْهِمُ السَّكِينَةُ، وَغَشِيَتْهُمُ الرَّحْمَةُ، وَحَفَّتْهُمُ الْمَلَائِكَةُ، وَذَكَرَهُمُ اللَّهُ فِيمَنْ عِنْدَهُ، وَمَنْ بَطَّأَ بِهِ عَمَلُهُ لَمْ يُسْرِعْ بِهِ نَسَبُهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2723:
  collection: مسلم
  number: '2723'
  text: أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2723-morning:
  collection: مسلم
  number: '2723'
  text: أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2734:
  collection: مسلم
  number: '2734'
  text: إِنَّ اللَّهَ لَيَرْضَى عَنِ الْعَبْدِ أَنْ يَأْكُلَ الْأَكْلَةَ فَيَحْمَدَهُ عَلَيْهَا، أَوْ يَشْرَبَ الشَّرْبَةَ فَيَحْمَدَهُ عَلَيْهَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2832:
  collection: مسلم
  number: '2832'
  text: مِنْ أَشَدِّ أُمَّتِي لِي حُبًّا نَاسٌ يَكُونُونَ بَعْدِي، يَوَدُّ أَحَدُهُمْ لَوْ رَآنِي بِأَهْلِهِ وَمَالِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
muslim-2996:
  collection: مسلم
  number: '2996'
  text: خُلِقَتِ الْمَلَائِكَةُ مِنْ نُورٍ
  copies: [AhmedBaset/hadith-json, OpenITI/0275AH]
muslim-3005:
  collection: مسلم
  number: '3005'
  text: يَا أُمَّهْ، اصْبِرِي، فَإِنَّكِ عَلَى الْحَقِّ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0275AH]
nasai-2334:
  collection: النسائي
  number: '2334'
  text: مَنْ لَمْ يُبَيِّتِ الصِّيَامَ مِنَ اللَّيْلِ فَلَا صِيَامَ لَهُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
tirmidhi-324:
  collection: الترمذي
  number: '324'
  text: الصَّلَاةُ فِي مَسْجِدِ قُبَاءٍ كَعُمْرَةٍ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-500:
  collection: الترمذي
  number: '500'
  text: مَنْ تَرَكَ الْجُمُعَةَ ثَلَاثَ مَرَّاتٍ تَهَاوُنًا بِهَا طَبَعَ اللَّهُ عَلَى قَلْبِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-1919:
  collection: الترمذي
  number: '1919'
  text: لَيْسَ مِنَّا مَنْ لَمْ يَرْحَمْ صَغِيرَنَا وَيُوَقِّرْ كَبِيرَنَا
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-1924:
  collection: الترمذي
  number: '1924'
  text: الرَّاحِمُونَ يَرْحَمُهُمُ الرَّحْمَنُ، ارْحَمُوا مَنْ فِي الْأَرْضِ يَرْحَمْكُمْ مَنْ فِي السَّمَاءِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-1956:
  collection: الترمذي
  number: '1956'
  text: تَبَسُّمُكَ فِي وَجْهِ أَخِيكَ لَكَ صَدَقَةٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-2219:
  collection: الترمذي
  number: '2219'
  text: وَأَنَا خَاتَمُ النَّبِيِّينَ، لَا نَبِيَّ بَعْدِي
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
tirmidhi-2910:
  collection: الترمذي
  number: '2910'
  text: مَنْ قَرَأَ حَرْفًا مِنْ كِتَابِ اللَّهِ فَلَهُ بِهِ حَسَنَةٌ، وَالْحَسَنَةُ بِعَشْرِ أَمْثَالِهَا، لَا أَقُولُ الم حَرْفٌ، وَلَكِنْ أَلِفٌ حَرْفٌ، وَلَامٌ حَرْفٌ، وَمِيمٌ حَرْفٌ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-3235:
  collection: الترمذي
  number: '3235'
  text: أَسْأَلُكَ حُبَّكَ، وَحُبَّ مَنْ يُحِبُّكَ، وَحُبَّ عَمَلٍ يُقَرِّبُ إِلَى حُبِّكَ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon]
tirmidhi-3247:
  collection: الترمذي
  number: '3247'
  text: الدُّعَاءُ هُوَ الْعِبَادَةُ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-3682:
  collection: الترمذي
  number: '3682'
  text: إِنَّ اللَّهَ جَعَلَ الْحَقَّ عَلَى لِسَانِ عُمَرَ وَقَلْبِهِ
  copies: [AhmedBaset/hadith-json, HsnSaboor/hadith-api-toon, OpenITI/0300AH]
tirmidhi-3925:
  collection: الترمذي
  number: '3925'
  text: وَاللَّهِ إِنَّكِ لَخَيْرُ أَرْضِ اللَّهِ، وَأَحَبُّ أَرْضِ اللَّهِ إِلَى اللَّهِ، وَلَوْلَا أَنِّي أُخْرِجْتُ مِنْكِ مَا خَرَجْتُ
  copies: [AhmedBaset/hadith-json, OpenITI/0300AH]
