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
