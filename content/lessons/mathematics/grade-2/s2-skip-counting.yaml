title: العد القفزي
semester: 2
unit: 7
unitTitle: الضرب
order: 1
printedPage: 31
syllabus: 7-1
image: 🐸
skills:
  - code: skip-count-by-2-to-5
    title: العدّ القفزي اثنينات وثلاثات وأربعات وخمسات وعشرات
    prerequisite: 2/order-to-99
    tip: اصعدوا الدرج مع طفلكم وهو يزيد ٢ مع كلّ درجة (٢، ٤، ٦…)، ثم كرّروا بالثلاثات والخمسات، وعدّوا تنازليًّا عند النزول.
steps:
  - explain: عِنْدَ عَيْنِ الْمَاءِ ضِفْدَعٌ، يَقْطَعُ خُطْوَتَيْنِ فِي كُلِّ قَفْزَةٍ. يَبْدَأُ مِنَ الصِّفْرِ، وَنَعُدُّ مَعَهُ. ((+)) اِثْنَانِ، ((+)) أَرْبَعَةٌ، ((+)) سِتَّةٌ، ((+)) ثَمَانِيَةٌ. هَذَا هُوَ الْعَدُّ الْقَفْزِيُّ.
    heading: نَعُدُّ اثْنَيْنَاتٍ
    image: line 0 8 by 1 jump 0 2 4 6 8
  - example: قَفْزَةُ الْغَزَالِ أَطْوَلُ. نَزِيدُ ثَلَاثَةً فِي كُلِّ مَرَّةٍ. ((+)) ثَلَاثَةٌ، ((+)) سِتَّةٌ، ((+)) تِسْعَةٌ، ((+)) اثْنَا عَشَرَ. الْقَفَزَاتُ كُلُّهَا مُتَسَاوِيَةٌ.
    heading: نَعُدُّ ثَلَاثَاتٍ
    image: line 0 12 by 1 labels 0 3 6 9 12 jump 0 3 6 9 12
  - simulation: نَقْفِزُ خَمْسَاتٍ مِنَ الصِّفْرِ، حَتَّى نَصِلَ إِلَى ((٢٠|عِشْرِينَ)).
    type: numberLine
    config: { min: 0, max: 20, start: 0, target: 20, jumpSizes: [5] }
  - ask: next-jump
    with: { step: 2, jumpCount: 4 }
  - ask: number-grid
    row: 2
    with: { maxValue: 15 }
  - example: كَيْفَ نُكْمِلُ النَّمَطَ؟ مِنْ أَرْبَعَةٍ ((+)) إِلَى ثَمَانِيَةٍ زِدْنَا أَرْبَعَةً، ((+)) ثُمَّ أَرْبَعَةً أُخْرَى. إِذَنْ نَعُدُّ أَرْبَعَاتٍ، وَالْعَدَدُ التَّالِي ((+)) سِتَّةَ عَشَرَ.
    heading: نَكْتَشِفُ طُولَ الْقَفْزَةِ
    image: line 0 16 by 4 jump 4 8 12 16
    caption: ٤، ٨، ١٢، ☐
  - ask: ascending-pattern
    with: { step: 5, startIndex: 1 }
  - ask: daily-pages
    with: { step: 3, startIndex: 2 }
  - example: نَقْفِزُ إِلَى الْخَلْفِ أَيْضًا، فَنَطْرَحُ فِي كُلِّ مَرَّةٍ. نَرْجِعُ عَشَرَاتٍ مِنْ أَرْبَعِينَ. ((+)) ثَلَاثُونَ، ((+)) عِشْرُونَ، ((+)) عَشَرَةٌ.
    heading: نَعُدُّ تَنَازُلِيًّا
    image: line 0 40 by 10 jump 40 30 20 10
  - ask: descending-pattern
    with: { step: 4, startIndex: 5 }
bank:
  - template: next-jump
    vars: { step: 2..5, jumpCount: 2..4, last: step * jumpCount }
    count: 10
    number: إِلَى أَيِّ عَدَدٍ تَصِلُ الْقَفْزَةُ التَّالِيَةُ؟
    image: line 0 ${last + step} by $step jump ${last - 2 * step} ${last - step} $last ask ${last + step}
    answer: ${last + step}
    errors:
      - ${last + 1} => زِدْنَا وَاحِدًا، وَالْقَفْزَةُ أَطْوَلُ مِنْ ذَلِكَ.
    hint: نَجِدُ طُولَ الْقَفْزَةِ، ثُمَّ نَزِيدُهُ عَلَى آخِرِ عَدَدٍ.
    solution: نَزِيدُ ${say(step, acc)} فِي كُلِّ قَفْزَةٍ.
    solutionImage: line 0 ${last + step} by $step jump ${last - step} $last ${last + step}
  - template: number-grid
    table: |
      step; name
      2; اثْنَيْنَاتٍ
      3; ثَلَاثَاتٍ
      4; أَرْبَعَاتٍ
      5; خَمْسَاتٍ
    vars:
      maxValue: 10..15 by 5
      jumpCount: floor(maxValue / step)
    where: jumpCount < 6
    count: 7
    tap: نَعُدُّ $name مِنَ الصِّفْرِ. عَلَى أَيِّ الْأَعْدَادِ نَقِفُ؟
    image: numbers 1 $maxValue columns 5
    regions:
      - ${step * 1}
      - ${step * 2}
      - ${if(jumpCount > 2, step * 3, '')}
      - ${if(jumpCount > 3, step * 4, '')}
      - ${if(jumpCount > 4, step * 5, '')}
    feedback: نَقْفِزُ فَوْقَ هَذَا الْعَدَدِ، وَلَا نَقِفُ عَلَيْهِ.
    hint: نَزِيدُ الْعَدَدَ نَفْسَهُ كُلَّ مَرَّةٍ، حَتَّى آخِرِ اللَّوْحَةِ.
    solution: نَزِيدُ ${say(step, acc)} فِي كُلِّ قَفْزَةٍ.
    solutionImage: numbers 1 $maxValue columns 5 multiples $step
    exercise: 2
  - template: ascending-pattern
    vars: { step: 2..10, startIndex: 0..2, start: step * startIndex }
    where: (step < 6 && start + 4 * step < 26) || step == 10
    count: 10
    fill: نُكْمِلُ النَّمَطَ.
    answer: $start، ${start + step}، ${start + 2 * step}، _${start + 3 * step}_، _${start + 4 * step}_
    incorrect:
      - ${start + 2 * step + 1} => زِدْنَا وَاحِدًا، وَالْقَفْزَةُ أَطْوَلُ مِنْ ذَلِكَ.
      - ${start + 3 * step + 1} => زِدْنَا وَاحِدًا، وَالْقَفْزَةُ أَطْوَلُ مِنْ ذَلِكَ.
    hint: نَجِدُ طُولَ الْقَفْزَةِ، ثُمَّ نَزِيدُهُ عَلَى آخِرِ عَدَدٍ.
    solution: نَزِيدُ ${say(step, acc)} فِي كُلِّ قَفْزَةٍ.
    solutionImage: line $start ${start + 4 * step} by $step jump ${start + 2 * step} ${start + 3 * step} ${start + 4 * step}
    exercise: 3
  - template: daily-pages
    wordProblem: true
    vars: { step: 2..5, startIndex: 1..2, start: step * startIndex }
    count: 7
    number: تَقْرَأُ هُدَى ${count(step, 'صَفْحَةٌ/صَفَحَاتٌ', acc)} كُلَّ يَوْمٍ. إِلَى أَيِّ صَفْحَةٍ تَصِلُ غَدًا؟
    image: table 📖 | أَمْسِ | الْيَوْمَ | غَدًا / الصَّفْحَةُ | ${start + step} | ${start + 2 * step} | ?
    answer: ${start + 3 * step}
    errors:
      - ${start + 2 * step + 1} => هُدَى تَقْرَأُ أَكْثَرَ مِنْ صَفْحَةٍ فِي الْيَوْمِ.
      - $step => هَذَا مَا تَقْرَؤُهُ فِي يَوْمٍ. نَزِيدُهُ عَلَى آخِرِ عَدَدٍ.
    hint: نَجِدُ طُولَ الْقَفْزَةِ، ثُمَّ نَزِيدُهُ عَلَى آخِرِ عَدَدٍ.
    solution: نَزِيدُ ${say(step, acc)} فِي كُلِّ قَفْزَةٍ.
    solutionImage: line 0 ${start + 3 * step} by $step jump $start ${start + step} ${start + 2 * step} ${start + 3 * step}
    exercise: 3
  - template: descending-pattern
    vars: { step: 2..5, startIndex: 4..6, start: step * startIndex }
    where: start < 26
    count: 8
    number: نَعُدُّ تَنَازُلِيًّا. مَا الْعَدَدُ النَّاقِصُ؟
    caption: $start، ${start - step}، ${start - 2 * step}، ☐
    answer: ${start - 3 * step}
    errors:
      - ${start - 2 * step - 1} => طَرَحْنَا وَاحِدًا، وَالْقَفْزَةُ أَطْوَلُ مِنْ ذَلِكَ.
      - ${start - step} => الْأَعْدَادُ تَصْغُرُ، فَنَطْرَحُ وَلَا نَجْمَعُ.
    hint: كَمْ يَنْقُصُ الْعَدَدُ فِي كُلِّ مَرَّةٍ؟
    solution: نَطْرَحُ ${say(step, acc)} فِي كُلِّ قَفْزَةٍ.
    solutionImage: line 0 $start by $step jump $start ${start - step} ${start - 2 * step} ${start - 3 * step}
    exercise: 3
page:
  rule: فِي الْعَدِّ الْقَفْزِيِّ أَزِيدُ الْعَدَدَ نَفْسَهُ، أَوْ أَطْرَحُهُ، فِي كُلِّ قَفْزَةٍ.
  example: { text: أَعُدُّ خَمْسَاتٍ, image: line 0 15 by 5 jump 0 5 10 15 }
  exercises:
    - { text: أَرْسُمُ الْقَفْزَةَ التَّالِيَةَ, image: line 0 12 by 4 jump 0 4 8 ask 12 }
    - { text: أُحَوِّطُ مَا أَقِفُ عَلَيْهِ حِينَ أَعُدُّ ثَلَاثَاتٍ مِنَ الصِّفْرِ, items: [٦, ١٠, ١٥, ١٨] }
    - { text: أُكْمِلُ النَّمَطَ, items: [١٢، ١٤، ١٦، ☐, ٢١، ١٨، ١٥، ☐] }
