title: Here and there
semester: 2
unit: 10
unitTitle: Let's play!
order: 2
printedPage: 4
syllabus: 10-1
image: 🪀
skills:
  - code: here-there
    title: السؤال عن مكان اللعبة والإجابة بـ here و there
    prerequisite: 1/toy-words
    tip: ضعوا لعبة بجانب طفلكم وأخرى في آخر الغرفة، واسألوه Where's my ball? ليشير ويقول Here للقريبة و There للبعيدة.
  - code: toy-plurals
    title: عدّ الألعاب وجمع أسمائها
    prerequisite: 1/toy-words
    tip: عدّوا الألعاب عند ترتيبها (one ball, two balls)، ومدّوا صوت s في آخر الكلمة حتى يسمعه طفلكم.
steps:
  - explain: أَيْنَ كُرَتِي؟ Where's my ball? إِنَّهَا قَرِيبَةٌ، هُنَا. Here! ((+)) وَإِذَا كَانَتْ بَعِيدَةً، أَشَرْنَا إِلَيْهَا وَقُلْنَا هُنَاكَ. There!
    image: svg english-1/s2-here-ball ~ svg english-1/s2-there-ball
    caption: Here! There!
  - ask: answer
    row: 1
  - example: يَسْأَلُ أَخِي عَنْ طَائِرَتِهِ. Where's my kite? أَرَاهَا بَعِيدَةً عَنِّي، فَأُشِيرُ وَأَقُولُ There! فَيَشْكُرُنِي. Thank you.
    image: svg english-1/s2-there-kite
    caption: Where's my kite?
  - ask: find
    row: 1
  - ask: question
    row: 1
  - example: نَعُدُّ الطَّائِرَاتِ. وَاحِدَةٌ، one kite. ((+)) ثَلَاثٌ، three kites. هَلْ سَمِعْتُمُ الصَّوْتَ الزَّائِدَ فِي آخِرِ الْكَلِمَةِ؟ نَزِيدُهُ لِأَكْثَرَ مِنْ لُعْبَةٍ.
    image: 🪁 & text 1 kite ; 🪁🪁🪁 & text 3 kites
  - ask: one-or-more
    row: 1
  - ask: count
    row: 1
  - ask: hear-number
    row: 1
  - ask: write
  - homeTask: نُخَبِّئُ ثَلَاثَ أَلْعَابٍ، وَنَسْأَلُ أَهْلَنَا عَنْهَا. Where's my ball? يُجِيبُونَ here أَوْ there، فَنَشْكُرُهُمْ. Thank you.
    image: ⚽🪀🎈
bank:
  - template: answer
    table: |
      toy; adverb; distance; other; otherMeaning; speaker
      yo-yo; here; قَرِيبَةٌ; there; هُنَاكَ، لِلْبَعِيدِ; تُجِيبُ الْبِنْتُ
      ball; there; بَعِيدَةٌ; here; هُنَا، لِلْقَرِيبِ; تُجِيبُ الْبِنْتُ
      kite; here; قَرِيبَةٌ; there; هُنَاكَ، لِلْبَعِيدِ; يُجِيبُ الْوَلَدُ
      yo-yo; there; بَعِيدَةٌ; here; هُنَا، لِلْقَرِيبِ; تُجِيبُ الْبِنْتُ
      ball; here; قَرِيبَةٌ; there; هُنَاكَ، لِلْبَعِيدِ; تُجِيبُ الْبِنْتُ
      kite; there; بَعِيدَةٌ; here; هُنَا، لِلْقَرِيبِ; يُجِيبُ الْوَلَدُ
    choose: بِمَاذَا $speaker؟ Where's my $toy?
    image: svg english-1/s2-$adverb-$toy
    correct: $adverb 🔊
    incorrect:
      - $other 🔊 => $other مَعْنَاهَا $otherMeaning.
    hint: هَلِ اللُّعْبَةُ قَرِيبَةٌ مِنَ الطِّفْلِ أَمْ بَعِيدَةٌ؟
    solution: اللُّعْبَةُ $distance، فَنَقُولُ $adverb.
    exercise: 2
  - template: find
    table: |
      adverb; toys; meaning; distance; otherDistance
      there; kite, yo-yo; هُنَاكَ; الْبَعِيدَتَيْنِ; قَرِيبَةٌ
      here; ball, balloon; هُنَا; الْقَرِيبَتَيْنِ; بَعِيدَةٌ
    tap: نَخْتَارُ لُعْبَتَيْنِ يَقُولُ الْوَلَدُ عَنْهُمَا $adverb.
    image: svg english-1/s2-near-and-far
    regions: $toys
    feedback: هَذِهِ اللُّعْبَةُ $otherDistance، وَكَلِمَةُ $adverb مَعْنَاهَا $meaning.
    hint: هَلِ اللُّعْبَةُ قَرِيبَةٌ مِنَ الطِّفْلِ أَمْ بَعِيدَةٌ؟
    solution: نَقُولُ $adverb عَنِ اللُّعْبَتَيْنِ $distance.
    exercise: 2
  - template: question
    table: |
      toy; picture
      balloon; 🎈
      doll; svg english-1/s2-doll
      yo-yo; 🪀
    order: ضَاعَتْ لُعْبَتِي! نُرَتِّبُ الْكَلِمَاتِ لِنَسْأَلَ عَنْهَا.
    image: $picture
    items: [where's 🔊, my 🔊, $toy 🔊]
    hint: نَبْدَأُ بِالْكَلِمَةِ الَّتِي مَعْنَاهَا أَيْنَ.
    solution: Where's my $toy?
    exercise: 2
  - template: one-or-more
    table: |
      toy; picture; n; correct; other; reason
      kite; 🪁; 2; kites; kite; لِأَكْثَرَ مِنْ لُعْبَةٍ
      ball; ⚽; 1; ball; balls; لِلُعْبَةٍ وَاحِدَةٍ
      balloon; 🎈; 5; balloons; balloon; لِأَكْثَرَ مِنْ لُعْبَةٍ
      yo-yo; 🪀; 1; yo-yo; yo-yos; لِلُعْبَةٍ وَاحِدَةٍ
    choose: أَيُّ كَلِمَةٍ تُنَاسِبُ الصُّورَةَ؟
    image: $picture*$n
    correct: $correct 🔊
    incorrect:
      - $other 🔊 => نَعُدُّ الْأَلْعَابَ، ثُمَّ نَسْمَعُ آخِرَ الْكَلِمَةِ.
    hint: لُعْبَةٌ وَاحِدَةٌ أَمْ أَكْثَرُ؟
    solution: نَقُولُ $correct $reason.
    skill: toy-plurals
    exercise: 3
  - template: count
    table: |
      toy; picture; low; lowWord; high; highWord
      ball; ⚽; 2; two; 4; four
      kite; 🪁; 3; three; 5; five
      balloon; 🎈; 4; four; 6; six
    match: نَعُدُّ، ثُمَّ نَصِلُ.
    pairs:
      - one $toy 🔊 => $picture
      - $lowWord ${toy}s 🔊 => <$picture*$low>
      - $highWord ${toy}s 🔊 => <$picture*$high>
    hint: نَعُدُّ بِالْإِنْجِلِيزِيَّةِ حَتَّى نَصِلَ إِلَى الْعَدَدِ الَّذِي سَمِعْنَاهُ.
    solution: نَقُولُ الْعَدَدَ أَوَّلًا، ثُمَّ اسْمَ اللُّعْبَةِ.
    skill: toy-plurals
    exercise: 3
  - template: hear-number
    table: |
      word; n; toys; similar; similarWord; other; otherWord
      seven; 7; dolls; 6; six; 10; ten
      five; 5; yo-yos; 4; four; 9; nine
      eight; 8; balloons; 3; three; 7; seven
    fill: نَسْمَعُ، ثُمَّ نَضَعُ الْعَدَدَ.
    answer: _(($n|$word))_ $toys 🔊
    incorrect:
      - $similar => هَذَا الْعَدَدُ $similarWord.
      - $other => هَذَا الْعَدَدُ $otherWord.
    hint: نَعُدُّ بِالْإِنْجِلِيزِيَّةِ حَتَّى نَصِلَ إِلَى الْعَدَدِ الَّذِي سَمِعْنَاهُ.
    solution: (($n|$word)) $toys
    skill: toy-plurals
    exercise: 3
  - template: write
    table: |
      letter
      d
      o
      g
    trace: نَتَذَكَّرُ هَذَا الْحَرْفَ، وَنَكْتُبُهُ.
    glyph: $letter
    hint: نُرَاقِبُ الْقَلَمَ، وَنَبْدَأُ مِنْ حَيْثُ بَدَأَ.
    solution: نَبْدَأُ مِنْ أَعْلَى الدَّائِرَةِ، وَنَدُورُ نَحْوَ الْيَسَارِ.
    skill: none
    exercise: 4
page: s2-lets-play.yaml
