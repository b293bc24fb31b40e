title: 'مشروعي: حرارة النهار والليل'
semester: 1
unit: 2
unitTitle: الجمع والطرح ضمن ٩٩
order: 4
printedPage: 42
syllabus: 2-4
image: 🌡️
skills:
  - code: find-temperature-difference
    title: إيجاد الفرق بين درجتي حرارة
    prerequisite: 2/subtract-to-99-without-borrowing
    tip: افتحوا حالة الطقس لخمس مدن، وليسجّل طفلكم العظمى والصغرى ويطرح. إن كانت آحاد الصغرى أكبر، فليعدّ منها إلى العظمى، فهو لم يتعلّم الاستلاف بعد.
steps:
  - explain: النَّهَارُ أَدْفَأُ مِنَ اللَّيْلِ. سَجَّلَتْ جَنَى حَرَارَةَ الْخَلِيلِ. ((+)) الْعُظْمَى نَهَارًا ((٢٧|سَبْعٌ وَعِشْرُونَ)) دَرَجَةً، ((+)) وَالصُّغْرَى لَيْلًا ((١٥|خَمْسَ عَشْرَةَ)).
    heading: الْعُظْمَى وَالصُّغْرَى
    image: table ☀️ الْعُظْمَى | 🌙 الصُّغْرَى / 27 | 15 focus 2-1 2-2
  - ask: extreme-city
    row: 1
  - example: لِنَجِدَ الْفَرْقَ، نَطْرَحُ الصُّغْرَى مِنَ الْعُظْمَى. ((+)) الْآحَادُ أَوَّلًا، ((+)) ثُمَّ الْعَشَرَاتُ. الْفَرْقُ ((١٢|اِثْنَتَا عَشْرَةَ)) دَرَجَةً.
    heading: نَجِدُ الْفَرْقَ
    image: column 27 - 15 =
  - ask: daily-difference
  - ask: largest-difference
  - homeTask: نُسَجِّلُ مَعَ أَهْلِنَا الْحَرَارَةَ الْعُظْمَى وَالصُّغْرَى، فِي خَمْسِ مُدُنٍ فِلَسْطِينِيَّةٍ، وَنَحْسُبُ الْفَرْقَ بِمُسَاعَدَتِهِمْ. ثُمَّ نَكْتُبُ هُنَا أَحَرَّ مَدِينَةٍ، وَأَبْرَدَ مَدِينَةٍ، وَأَكْبَرَ فَرْقٍ.
    image: ☀️ 🌙 📝
bank:
  - template: extreme-city
    table: |
      columnIndex; question; explanation
      2; أَعْلَى حَرَارَةٍ نَهَارًا; هَذَا أَكْبَرُ عَدَدٍ تَحْتَ الشَّمْسِ.
      3; أَقَلُّ حَرَارَةٍ لَيْلًا; هَذَا أَصْغَرُ عَدَدٍ تَحْتَ الْقَمَرِ.
    vars:
      highA: 24..32
      highB: 24..32
      highC: 24..32
      lowA: 13..21
      lowB: 13..21
      lowC: 13..21
      maxIndex: if(highA > highB && highA > highC, 2, if(highB > highC, 3, 4))
      minIndex: if(lowA < lowB && lowA < lowC, 2, if(lowB < lowC, 3, 4))
      rowIndex: if(columnIndex == 2, maxIndex, minIndex)
    where: distinct(highA, highB, highC) && distinct(lowA, lowB, lowC) && min(highA - lowA, highB - lowB, highC - lowC) > 6
    count: 12
    tap: فِي أَيِّ مَدِينَةٍ $question؟
    image: table الْمَدِينَةُ | ☀️ | 🌙 / نَابُلُسُ | $highA | $lowA / يَافَا | $highB | $lowB / جِنِينُ | $highC | $lowC
    regions: $rowIndex-1
    among: 2-1, 3-1, 4-1
    feedback: نُقَارِنُ أَعْدَادَ الْعَمُودِ الْمَطْلُوبِ كُلَّهَا.
    hint: حَرَارَةُ النَّهَارِ تَحْتَ الشَّمْسِ، وَحَرَارَةُ اللَّيْلِ تَحْتَ الْقَمَرِ.
    solution: $explanation
    solutionImage: table الْمَدِينَةُ | ☀️ | 🌙 / نَابُلُسُ | $highA | $lowA / يَافَا | $highB | $lowB / جِنِينُ | $highC | $lowC highlight $rowIndex-$columnIndex $rowIndex-1
  - template: daily-difference
    wordProblem: true
    vars: { high: 23..38, low: 10..25 }
    where: borrows(high, low) == 0 && high - low > 5 && high - low < 17
    count: 18
    number: مَا الْفَرْقُ بَيْنَ حَرَارَةِ النَّهَارِ وَحَرَارَةِ اللَّيْلِ؟
    image: table ☀️ الْعُظْمَى | 🌙 الصُّغْرَى / $high | $low
    answer: ${high - low}
    errors:
      - ${high + low} => هَذَا مَجْمُوعُهُمَا، وَنَحْنُ نُرِيدُ الْفَرْقَ.
      - ${high - low % 10} => طَرَحْنَا الْآحَادَ، وَنَسِينَا الْعَشَرَاتِ.
    hint: نَطْرَحُ الْعَدَدَ الْأَصْغَرَ مِنَ الْأَكْبَرِ.
    solution: الْفَرْقُ هُوَ نَاتِجُ الطَّرْحِ.
    solutionImage: column $high - $low =
    exercise: 2
  - template: largest-difference
    wordProblem: true
    vars:
      highA: 24..29
      lowA: 12..18
      highB: 24..29
      lowB: 12..18
      differenceA: highA - lowA
      differenceB: highB - lowB
    where: borrows(highA, lowA) == 0 && borrows(highB, lowB) == 0 && differenceA != differenceB && max(differenceA, differenceB) < 16
    count: 10
    choose: فِي أَيِّ مَدِينَةٍ كَانَ الْفَرْقُ بَيْنَ النَّهَارِ وَاللَّيْلِ أَكْبَرَ؟
    image: table الْمَدِينَةُ | ☀️ | 🌙 / الْقُدْسُ | $highA | $lowA / طُوبَاسُ | $highB | $lowB
    correct: ${if(differenceA > differenceB, 'الْقُدْسُ', 'طُوبَاسُ')} 🔊
    incorrect:
      - ${if(differenceA > differenceB, 'طُوبَاسُ', 'الْقُدْسُ')} 🔊 => الْفَرْقُ هُنَا ${say(min(differenceA, differenceB), nom, 'f')}، وَهُوَ الْأَصْغَرُ.
    hint: نَطْرَحُ فِي كُلِّ صَفٍّ، ثُمَّ نُقَارِنُ النَّاتِجَيْنِ.
    solution: الْفَرْقُ الْأَكْبَرُ ${count(max(differenceA, differenceB), 'دَرَجَةٌ/دَرَجَاتٌ')}.
    solutionImage: text $highA − $lowA = $differenceA | $highB − $lowB = $differenceB | ${max(differenceA, differenceB)} > ${min(differenceA, differenceB)}
    exercise: 3
page:
  rule: أَطْرَحُ دَرَجَةَ الْحَرَارَةِ الصُّغْرَى مِنَ الْعُظْمَى، فَأَجِدُ الْفَرْقَ بَيْنَهُمَا.
  example: { text: ٢٩ − ١٨ = ١١, image: table ☀️ | 🌙 / 29 | 18 }
  exercises:
    - { text: أُحَدِّدُ أَعْلَى دَرَجَةٍ وَأَقَلَّ دَرَجَةٍ, image: table الْمَدِينَةُ | ☀️ | 🌙 / عَكَّا | 28 | 21 / بَيْسَانُ | 36 | 22 }
    - { text: أَجِدُ الْفَرْقَ فِي كُلِّ مَدِينَةٍ, items: [☐ − ☐ = ☐, ☐ − ☐ = ☐] }
    - { text: أُقَارِنُ الْفَرْقَيْنِ, items: [☐ > ☐] }
