title: Stand up, sit down
semester: 2
unit: 17
unitTitle: My friends
order: 2
printedPage: 46
syllabus: 17-1
image: 🤸
skills:
  - code: follow-instructions
    title: فهم تعليمات الوقوف والجلوس والقفز وإعطاؤها
    tip: قولوا Stand up و Sit down و Jump up and down بترتيب مختلف كلّ مرّة، دون أن تتحرّكوا، ثم دعوا طفلكم يقود اللعبة.
  - code: letters-fksz
    title: تمييز الحروف f و k و s و z وكتابتها
    prerequisite: 1/letters-juy
    tip: اكتبوا الحرف بإصبعكم على كفّ طفلكم ليحزره. وإن كتب s أو z معكوسًا، فضعوا له نقطة يبدأ منها.
steps:
  - explain: هَيَّا نَتَحَرَّكْ! إِلَى أَعْلَى، up. إِلَى أَسْفَلَ، down. نَقِفُ حِينَ نَسْمَعُ Stand up. ((+)) وَنَجْلِسُ حِينَ نَسْمَعُ Sit down.
    image: svg english-1/s2-stand & text Stand up. ; svg english-1/s2-sit & text Sit down.
  - example: نَسْمَعُ الْقَائِدَ. Jump up and down. كَلِمَةُ jump مَعْنَاهَا اِقْفِزْ. وَسَمِعْنَا up and down، فَنَقْفِزُ إِلَى أَعْلَى وَنَنْزِلُ.
    image: svg english-1/s2-jump
    caption: Jump up and down.
  - ask: find
    row: 1
  - ask: command
    row: 1
  - ask: order-heard
    row: 1
  - example: آخِرُ حُرُوفِنَا! حَرْفُ f رَأْسُهُ مُنْحَنٍ، كَمَا فِي fig. ((+)) حَرْفُ k يَمُدُّ يَدًا وَرِجْلًا، كَمَا فِي kite. ((+)) حَرْفُ s يَتَلَوَّى، كَمَا فِي skates. ((+)) حَرْفُ ((z|zed)) لَهُ زَاوِيَتَانِ، كَمَا فِي zebra.
    image: svg english-1/s2-letters-fksz
  - ask: write
  - ask: write
  - ask: write
  - ask: write
  - homeTask: نَلْعَبُ لُعْبَةَ الْقَائِدِ فِي مَكَانٍ وَاسِعٍ. نَقُولُ لِأَهْلِنَا Stand up. Jump up and down. Sit down. ثُمَّ نَتَبَادَلُ الْأَدْوَارَ.
    image: svg english-1/s2-jump
bank:
  - template: find
    table: &actions |
      phrase; action; meaning
      Sit down; sit; اِجْلِسْ
      Stand up; stand; قِفْ
      Jump up and down; jump; اِقْفِزْ
    choose: نَسْمَعُ وَنَجِدُ. $phrase.
    correct: <svg english-1/s2-$action>
    incorrect:
      - <svg english-1/s2-$action2> => هَذِهِ حَرَكَةُ $phrase2.
      - <svg english-1/s2-$action3> => هَذِهِ حَرَكَةُ $phrase3.
    hint: نَسْمَعُ، وَنُجَرِّبُ الْحَرَكَةَ بِأَنْفُسِنَا.
    solution: $meaning، $phrase.
    exercise: 2
  - template: command
    table: |
      action; phrase; meaning; similar; similarMeaning; other; otherMeaning
      stand; Stand up; قِفْ; Sit down; اِجْلِسْ; Jump up and down; اِقْفِزْ
      jump; Jump up and down; اِقْفِزْ; Stand up; قِفْ; Sit down; اِجْلِسْ
      sit; Sit down; اِجْلِسْ; Stand up; قِفْ; Jump up and down; اِقْفِزْ
    choose: مَاذَا نَقُولُ لِصَدِيقِنَا لِيَفْعَلَ هَذَا؟
    image: svg english-1/s2-$action
    correct: $phrase. 🔊
    incorrect:
      - $similar. 🔊 => هَذِهِ مَعْنَاهَا $similarMeaning.
      - $other. 🔊 => هَذِهِ مَعْنَاهَا $otherMeaning.
    hint: نَنْظُرُ إِلَى اتِّجَاهِ السَّهْمِ.
    solution: $meaning، $phrase.
    exercise: 2
  - template: order-heard
    table: |
      first; firstAction; second; secondAction; third; thirdAction; meaning
      Stand up; stand; Jump up and down; jump; Sit down; sit; نَقِفُ، ثُمَّ نَقْفِزُ، ثُمَّ نَجْلِسُ
      Jump up and down; jump; Sit down; sit; Stand up; stand; نَقْفِزُ، ثُمَّ نَجْلِسُ، ثُمَّ نَقِفُ
      Sit down; sit; Stand up; stand; Jump up and down; jump; نَجْلِسُ، ثُمَّ نَقِفُ، ثُمَّ نَقْفِزُ
    order: نُرَتِّبُ كَمَا نَسْمَعُ. $first، ثُمَّ $second، ثُمَّ $third.
    items: [<svg english-1/s2-$firstAction>, <svg english-1/s2-$secondAction>, <svg english-1/s2-$thirdAction>]
    hint: نَسْمَعُ، وَنُجَرِّبُ الْحَرَكَةَ بِأَنْفُسِنَا.
    solution: $meaning.
    exercise: 2
  - match: نَصِلُ كُلَّ كَلِمَةٍ بِصُورَتِهَا.
    pairs: [up 🔊 => ⬆️, down 🔊 => ⬇️, jump 🔊 => <svg english-1/s2-jump>]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي نَعْرِفُهَا.
    solution: إِلَى أَعْلَى، up. إِلَى أَسْفَلَ، down. اِقْفِزْ، jump.
    exercise: 2
  - order: نُرَتِّبُ الْكَلِمَاتِ لِنَطْلُبَ هَذِهِ الْحَرَكَةَ.
    image: svg english-1/s2-jump
    items: [jump 🔊, up and 🔊, down 🔊]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي مَعْنَاهَا اِقْفِزْ.
    solution: Jump up and down.
    exercise: 2
  - template: write
    table: |
      letter; name; strokes
      f; f; نَنْحَنِي وَنَنْزِلُ، ثُمَّ نَقْطَعُهُ بِخَطٍّ
      k; k; خَطٌّ طَوِيلٌ، ثُمَّ خَطَّانِ مَائِلَانِ
      s; s; نَدُورُ إِلَى الْيَسَارِ، ثُمَّ إِلَى الْيَمِينِ
      z; ((z|zed)); خَطٌّ نَائِمٌ، ثُمَّ مَائِلٌ، ثُمَّ نَائِمٌ
    trace: نَكْتُبُ حَرْفَ $name.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: $strokes.
    skill: letters-fksz
    exercise: 3
  - template: first-letter
    table: |
      letter; rest; picture; similar; similarWord; other; otherWord
      f; ive; 5️⃣; v; van; t; taxi
      k; itten; 🐱; h; hand; f; fig
      s; ix; 6️⃣; z; zebra; f; fig
      z; ebra; 🦓; s; skates; x; box
      s; it; svg english-1/s2-sit; z; zebra; k; kite
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْحَرْفَ الْأَوَّلَ.
    image: $picture
    answer: _${letter}_$rest 🔊
    incorrect:
      - $similar => نَسْمَعُ هَذَا الْحَرْفَ فِي $similarWord.
      - $other => نَسْمَعُ هَذَا الْحَرْفَ فِي $otherWord.
    hint: نَقُولُ الْكَلِمَةَ بِبُطْءٍ، وَنَسْمَعُ أَوَّلَهَا.
    solution: $letter$rest أَوَّلُهَا $letter.
    skill: letters-fksz
    exercise: 3
page: s2-my-friends.yaml
