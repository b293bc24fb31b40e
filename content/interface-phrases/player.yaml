lockedAr: هَذَا الدَّرْسُ يُفْتَحُ بَعْدَ الدَّرْسِ السَّابِقِ.
lockedEn: This lesson opens after the one before it.
needsInternetAr: هَذَا الدَّرْسُ يَحْتَاجُ إِلَى الْإِنْتَرْنِتْ.
needsInternetEn: This lesson needs the internet.
praise0Ar: إِجَابَةٌ صَحِيحَةٌ!
praise0En: Correct!
praise1Ar: صَحِيحٌ، عَمَلٌ رَائِعٌ!
praise1En: Correct, great work!
praise2Ar: صَحِيحٌ، مُمْتَازٌ!
praise2En: Correct, well done!
praise3Ar: صَحِيحٌ، تَفْكِيرٌ جَمِيلٌ!
praise3En: Correct, good thinking!
incompleteAr: نُكْمِلُ الْإِجَابَةَ أَوَّلًا.
incompleteEn: Finish your answer first.
passedAr: رَائِعٌ! أَنْهَيْنَا الدَّرْسَ بِنَجَاحٍ.
passedEn: Wonderful! You passed the lesson.
practiseAr: مُحَاوَلَةٌ جَيِّدَةٌ! هَيَّا نَتَدَرَّبُ أَكْثَرَ.
practiseEn: Good try! Let's practise some more.
subjectCompleteAr: مُبَارَكٌ! أَنْهَيْنَا كُلَّ الدُّرُوسِ.
subjectCompleteEn: Congratulations! You finished all the lessons.
listenToTextAr: هَيَّا نَسْتَمِعُ إِلَى النَّصِّ.
listenToTextEn: Let's listen to the text.
wellDoneAr: عَمَلٌ رَائِعٌ! أَنْهَيْنَا كُلَّ الْأَسْئِلَةِ.
wellDoneEn: Great work! You answered all the questions.
classPositionAr: إِذَا وَصَلَ صَفُّنَا إِلَيْهِ، نَطْلُبُ مِنْ أَهْلِنَا أَنْ يَفْتَحُوهُ.
classPositionEn: If your class is here, ask a parent to open it.
todayStartAr: أَهْلًا وَسَهْلًا! هَذِهِ دُرُوسُ الْيَوْمِ. نَضْغَطُ عَلَى الْمُرَبَّعِ الْمُلَوَّنِ لِنَبْدَأَ.
todayStartEn: Hello! These are today's lessons. Tap the coloured square to start.
todayNextAr: عَمَلٌ جَمِيلٌ! نَضْغَطُ عَلَى الْمُرَبَّعِ الْمُلَوَّنِ لِنُكْمِلَ.
todayNextEn: Nice work! Tap the coloured square to go on.
todayCompleteAr: رَائِعٌ! أَنْهَيْنَا عَمَلَ الْيَوْمِ. إِلَى اللِّقَاءِ غَدًا!
todayCompleteEn: Wonderful! You finished today's work. See you tomorrow!
chooseSubjectAr: نَخْتَارُ مَادَّةً مِنَ الصُّوَرِ.
chooseSubjectEn: Choose a subject by its picture.
chooseLessonAr: نَضْغَطُ عَلَى الدَّرْسِ الَّذِي عَلَيْهِ سَهْمٌ.
chooseLessonEn: Tap a lesson with an arrow.
reviewDueAr: وَلِلْمُرَاجَعَةِ، نَضْغَطُ عَلَى الْمِصْبَاحِ.
reviewDueEn: To review, tap the light bulb.
fieldAr: هَذَا حَقْلُنَا. كُلُّ مَهَارَةٍ نُتْقِنُهَا تُنْبِتُ سُنْبُلَةً، وَالسَّنَابِلُ تَفْتَحُ لَنَا صُوَرًا جَدِيدَةً.
fieldEn: This is your field. Every skill you master grows an ear of wheat, and wheat opens new pictures.
arabicAr: اللُّغَةُ الْعَرَبِيَّةُ.
arabicEn: Arabic.
mathematicsAr: الرِّيَاضِيَّاتُ.
mathematicsEn: Mathematics.
englishAr: اللُّغَةُ الْإِنْجِلِيزِيَّةُ.
englishEn: English.
islamicAr: التَّرْبِيَةُ الْإِسْلَامِيَّةُ.
islamicEn: Islamic Education.
