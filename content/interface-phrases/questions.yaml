matchAr: نَرْسُمُ خَطًّا مِنَ الْبِطَاقَةِ إِلَى مَا يُنَاسِبُهَا.
matchEn: Draw a line from a card to its match.
orderAr: نَسْحَبُ كُلَّ بِطَاقَةٍ إِلَى مَكَانِهَا.
orderEn: Drag each card to its place.
sortAr: نَسْحَبُ كُلَّ بِطَاقَةٍ إِلَى مَجْمُوعَتِهَا.
sortEn: Drag each card to its group.
labelAr: نَضْغَطُ اسْمَ الْجُزْءِ الْمُلَوَّنِ.
labelEn: Tap the name of the colored part.
fillAr: نَضْغَطُ بِطَاقَةً لِنَضَعَهَا فِي الْفَرَاغِ.
fillEn: Tap a card to put it in the blank.
tapOneAr: نَضْغَطُ الْإِجَابَةَ، ثُمَّ نَتَحَقَّقُ.
tapOneEn: Tap the answer, then check.
tapAllAr: نَضْغَطُ كُلَّ الْإِجَابَاتِ الصَّحِيحَةِ، ثُمَّ نَتَحَقَّقُ.
tapAllEn: Tap every right answer, then check.
columnsAr: نَكْتُبُ رَقْمًا فِي كُلِّ مُرَبَّعٍ، وَنَبْدَأُ بِالْآحَادِ.
columnsEn: Write a digit in each box, ones first.
writeAloneAr: رَائِعٌ! وَالْآنَ نَكْتُبُ وَحْدَنَا، ثُمَّ نَتَحَقَّقُ.
writeAloneEn: Well done! Now write it by yourself, then check.
traceAr: نَضَعُ الْإِصْبَعَ عَلَى الدَّائِرَةِ الْخَضْرَاءِ، وَنَسِيرُ مَعَ السَّهْمِ.
traceEn: Put your finger on the green circle, and follow the arrow.
missingTargetsAr: مَا اخْتَرْنَاهُ صَحِيحٌ، وَبَقِيَ غَيْرُهُ.
missingTargetsEn: What you chose is right, and there is more.
incorrectSumAr: نَجْمَعُ هَذَا الْعَمُودَ مَرَّةً أُخْرَى.
incorrectSumEn: Add this column again.
incorrectDifferenceAr: نَطْرَحُ هُنَا مَرَّةً أُخْرَى.
incorrectDifferenceEn: Subtract again here.
forgottenCarryAr: نَسِينَا أَنْ نُضِيفَ الرَّقْمَ الْمَحْمُولَ.
forgottenCarryEn: We forgot to add the carried digit.
unneededCarryAr: لَا يُوجَدُ حَمْلٌ إِلَى هَذَا الْعَمُودِ.
unneededCarryEn: Nothing is carried to this column.
swappedCarryAr: نَكْتُبُ الْآحَادَ هُنَا، وَنَحْمِلُ الْعَشَرَاتِ.
swappedCarryEn: Write the ones here, and carry the tens.
forgottenBorrowAr: الرَّقْمُ الْأَعْلَى لَا يَكْفِي، فَنَسْتَلِفُ.
forgottenBorrowEn: The top digit is too small, so we borrow.
forgottenDecrementAr: اِسْتَلَفْنَا مِنْ هَذَا الرَّقْمِ، فَنَقَصَ وَاحِدًا.
forgottenDecrementEn: We borrowed from this digit, so it is one less.
additionInsteadAr: هُنَا نَطْرَحُ، وَلَا نَجْمَعُ.
additionInsteadEn: Here we subtract. We do not add.
reversedDigitsAr: الْأَرْقَامُ مَعْكُوسَةٌ. نَكْتُبُ الْآحَادَ أَوَّلًا.
reversedDigitsEn: The digits are reversed. Write the ones first.
strokeShapeAr: نَنْظُرُ إِلَى الشَّكْلِ، وَنَكْتُبُ مِثْلَهُ.
strokeShapeEn: Look at the shape, and write one like it.
strokeStartAr: نَبْدَأُ مِنَ الدَّائِرَةِ الْخَضْرَاءِ.
strokeStartEn: Start at the green circle.
strokeDirectionAr: نَسِيرُ مَعَ السَّهْمِ.
strokeDirectionEn: Follow the arrow.
strokeOrderAr: نَكْتُبُ الْخُطُوطَ بِتَرْتِيبِهَا.
strokeOrderEn: Write the lines in their order.
unfinishedStrokeAr: نُكْمِلُ الْكِتَابَةَ حَتَّى النِّهَايَةِ.
unfinishedStrokeEn: Keep writing to the end.
missingDotsAr: لَا نَنْسَى النِّقَاطَ.
missingDotsEn: Remember the dots.
extraDotsAr: هُنَا نُقْطَةٌ زَائِدَةٌ.
extraDotsEn: There is an extra dot.
misplacedDotsAr: نَضَعُ النُّقْطَةَ فِي مَكَانِهَا.
misplacedDotsEn: Put the dot in its place.
dotsFirstAr: نَكْتُبُ الْحَرْفَ أَوَّلًا، ثُمَّ نَضَعُ النِّقَاطَ.
dotsFirstEn: Write the letter first, then its dots.
