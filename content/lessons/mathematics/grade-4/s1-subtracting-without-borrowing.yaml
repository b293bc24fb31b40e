title: الطرح ضمن الملايين دون استلاف
semester: 1
unit: 2
unitTitle: جمع الأعداد وطرحها ضمن الملايين
order: 3
printedPage: 32
syllabus: 2-3
image: 🌾
skills:
  - code: subtract-millions-without-borrowing
    title: الطرح ضمن الملايين دون استلاف
    prerequisite: 3/subtract-to-99999
    tip: اسألوا طفلكم شفويًّا «٨ ملايين ناقص ٣ ملايين؟»، ثم اطلبوا منه جملة جمع بالأعداد نفسها، ليرى أنّ الطرح عكس الجمع.
steps:
  - explain: فِي مَطْحَنَةٍ ثَمَانِيَةُ مَلَايِينِ كِيلُوغْرَامٍ مِنَ الْقَمْحِ، طُحِنَ مِنْهَا ثَلَاثَةُ مَلَايِينَ. ((+)) نَطْرَحُ الْمَلَايِينَ ذِهْنِيًّا كَمَا نَطْرَحُ الْآحَادَ، ((+)) فَيَبْقَى خَمْسَةُ مَلَايِينَ.
    heading: نَطْرَحُ الْمَلَايِينَ ذِهْنِيًّا
    image: tape "3 ملايين" | ? total "8 ملايين" ; text 8 − 3 = 5 | الباقي 5000000
  - ask: whole-millions
  - example: نَكْتُبُ الْمَطْرُوحَ مِنْهُ، وَتَحْتَهُ الْمَطْرُوحَ. ((+)) نَبْدَأُ بِالْآحَادِ، سَبْعَةٌ نَاقِصَ اثْنَيْنِ، خَمْسَةٌ. ((+)) ثُمَّ الْعَشَرَاتُ، ((+)) فَالْمِئَاتُ، ((+)) فَآحَادُ الْأُلُوفِ، ((+)) فَعَشَرَاتُهَا، ((+)) فَمِئَاتُهَا، ((+)) فَالْمَلَايِينُ. وَفِي الْأَسْفَلِ نَاتِجُ الطَّرْحِ.
    heading: الطَّرْحُ الْعَمُودِيُّ
    image: column 6859467 - 2314152 =
    caption: المطروح منه − المطروح = ناتج الطرح
  - ask: name-terms
  - ask: subtract-in-columns
  - ask: how-many-more
  - example: طَرَحْنَا مِنْ عَدَدٍ مِلْيُونَيْنِ، فَبَقِيَ أَرْبَعَةُ مَلَايِينَ. مَا الْعَدَدُ؟ الطَّرْحُ عَكْسُ الْجَمْعِ، ((+)) فَنُعِيدُ مَا طَرَحْنَاهُ إِلَى الْبَاقِي. ((+)) الْعَدَدُ سِتَّةُ مَلَايِينَ.
    heading: الطَّرْحُ عَكْسُ الْجَمْعِ
    image: tape 2000000 | 4000000 total ? ; text 4000000 + 2000000 | = 6000000
  - ask: missing-minuend
  - ask: three-digit-difference
bank:
  - template: whole-millions
    vars: { first: 4..9, second: 1..first-2 }
    where: (first != 8 || second != 3) && second != 4
    count: 7
    number: نجد ناتج الطرح ذهنيًّا.
    caption: ${first * 1000000} − ${second * 1000000}
    answer: ${(first - second) * 1000000}
    errors:
      - ${first - second} => هذا عدد الملايين، فنكتب على يمينه ستّة أصفار.
      - ${(first - second) * 100000} => ينقص صفر. في المليون ستّة أصفار.
      - ${(first + second) * 1000000} => جمعنا العددين، والإشارة طرح.
    hint: نقرأ العددين بالملايين، ونطرح عدد الملايين.
    solution: يبقى ${count(first - second, 'مِلْيُونٌ/مَلَايِينُ')}، ونكتب الناتج بستّة أصفار.
    solutionImage: text $first − $second = ${first - second} | الناتج ${(first - second) * 1000000}
    exercise: 2
  - template: name-terms
    vars: { first: 5500000..9900000 by 100000, second: 1100000..4400000 by 100000 }
    where: borrows(first, second) == 0
    count: 3
    match: نصل كلّ عدد باسمه.
    image: column $first - $second =
    pairs:
      - $first => المطروح منه
      - $second => المطروح
      - ${first - second} => ناتج الطرح
    hint: المطروح منه هو ما كان عندنا، والمطروح هو ما أخذناه منه.
    solution: المطروح منه في الأعلى، وتحته المطروح، وتحت الخطّ ناتج الطرح.
    solutionImage: table المطروح منه | $first / المطروح | $second / ناتج الطرح | ${first - second} header column steps
  - template: subtract-in-columns
    vars: { first: 4545454..9999999, second: 210101..4545454 }
    where: borrows(first, second) == 0 && first - second > 1000000
    count: 13
    columns: نجد ناتج الطرح.
    problem: $first - $second
    hint: نبدأ بالآحاد، ونطرح الرقم السفليّ من الرقم الذي فوقه.
    solution: نطرح منزلة بعد منزلة من اليمين، فالناتج ${first - second}.
    solutionImage: column $first - $second =
  - template: how-many-more
    wordProblem: true
    table: |
      opening; middle; question
      شوهد فيلم عن القدس; وفيلم عن يافا; كم تزيد مشاهدات الأوّل على الثاني؟
      شوهد درس في الرسم; ودرس في الخطّ; ما الفرق بين مشاهدات الدرسين؟
      شوهدت مباراة الذهاب; ومباراة الإياب; كم تقلّ مشاهدات الثانية عن الأولى؟
    vars: { first: 2550000..5990000 by 100, second: 1110000..2440000 by 100 }
    where: borrows(first, second) == 0
    count: 9
    number: $opening ${count(first, 'مَرَّةٌ/مَرَّاتٌ', acc)}، $middle ${count(second, 'مَرَّةٌ/مَرَّاتٌ', acc)}. $question
    answer: ${first - second}
    errors:
      - ${first + second} => هذا مجموع المشاهدات. لنعرف الفرق نطرح.
    hint: نكتب العدد الأكبر على ورقة، ونطرح منه الأصغر.
    solution: الفرق بين العددين ${first - second}.
    solutionImage: column $first - $second =
  - template: missing-minuend
    vars: { subtrahend: 1100000..3500000 by 100000, difference: 3100000..6400000 by 100000 }
    where: carries(subtrahend, difference) == 0 && difference > subtrahend && difference != 4000000
    count: 7
    number: طرحنا $subtrahend من عدد، فكان الناتج $difference. ما العدد؟
    answer: ${subtrahend + difference}
    errors:
      - ${difference - subtrahend} => المطروح منه أكبر من الناتج، فنجمع لنجده.
    hint: الطرح عكس الجمع. نعيد ما طرحناه إلى ما بقي.
    solution: نجمع ناتج الطرح والمطروح، فالمطروح منه ${subtrahend + difference}.
    solutionImage: column $difference + $subtrahend =
    exercise: 3
  - template: three-digit-difference
    vars: { subtrahend: 1210000..8650000 by 1000, figure: 2..5 }
    where: digit(subtrahend, 1000) + figure <= 9
    count: 5
    choose: أيّ عدد نطرح منه $subtrahend، فيكون الناتج من ثلاث منازل؟
    correct: ${subtrahend + figure * 100 + 10}
    incorrect:
      - ${subtrahend + figure * 10 + 1} => الناتج ${figure * 10 + 1}، وهو من منزلتين.
      - ${subtrahend + figure * 1000 + 100} => الناتج ${figure * 1000 + 100}، وهو من أربع منازل.
    hint: الأرقام المتساوية ناتج طرحها صفر. في أيّ منزلة يجب أن يبدأ الاختلاف؟
    solution: يتساوى العددان في الملايين والآلاف، ويختلفان في المئات، فالناتج ${figure * 100 + 10}.
    solutionImage: column ${subtrahend + figure * 100 + 10} - $subtrahend =
    exercise: 3
page:
  rule: أكتب المطروح تحت المطروح منه، وأطرح بدءًا من الآحاد. الطرح عمليّة عكسيّة للجمع.
  example: { text: أطرح عموديًّا, image: column 7968354 - 3425121 = }
  exercises:
    - { text: أجد ناتج الطرح, items: [٥٧٨٤٦٩٣ − ٢٣٥١٤٧٠, ٩٤٦٧٥٢٨ − ١٣٢٤٠٦] }
    - { text: أطرح ذهنيًّا, items: [٦ ملايين − ٥ ملايين] }
    - { text: أجد المطروح منه, items: [☐ − ١٢٠٠٠٠٠ = ٤٥٠٠٠٠٠] }
