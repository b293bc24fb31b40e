title: Our country
semester: 1
unit: 2
unitTitle: Our country
order: 1
printedPage: 12
image: 🧭
skills:
  - code: compass-directions
    title: وصف مواقع المدن بالجهات الأربع
    prerequisite: 3/prepositions-of-place
    tip: حدّدوا معًا جهة شروق الشمس، وألصقوا أسماء الجهات الأربع بالإنجليزية على الجدران، ثم اذكروا بلدة تقع في كلّ جهة.
steps:
  - explain: A compass shows four directions. On a map, north is at the top and south is at the bottom. East is right. West is left.
    image: svg compass-english
    caption: north شمال · south جنوب · east شرق · west غرب
  - video:
      - { explain: Start in Jerusalem. Travel north to the mountains of Nablus., image: ⬆️ ⛰️, caption: Nablus is north of Jerusalem. }
      - { explain: "From Jerusalem, travel south to taste the grapes of Hebron.", image: ⬇️ 🍇, caption: Hebron is south of Jerusalem. }
      - { explain: "From Jerusalem, travel east, down to the salty Dead Sea.", image: ➡️ 🧂, caption: The Dead Sea is east of Jerusalem. }
      - { explain: Travel west to watch the sun set over the Mediterranean Sea., image: ⬅️ 🌊, caption: The Mediterranean is west of Jerusalem. }
  - example: Where is Ramallah? Put your finger on Jerusalem and move it to Ramallah. Your finger goes up, so Ramallah is north of Jerusalem.
    image: svg city-directions
    caption: Ramallah is north of Jerusalem.
  - listen: Three Cousins
    image: 🌾🌴🌊
    sentences:
      - My name is Ruba, and I live in Jenin, in the north. => اسمي رُبى، وأسكن في جنين في الشمال.
      - There are green fields all around my city. => تحيط بمدينتي حقول خضراء.
      - My cousin Imad lives in Jericho, in the east. => يسكن ابن عمّي عماد في أريحا في الشرق.
      - His city is in a hot valley, and it is famous for dates. => تقع مدينته في وادٍ حارّ، وتشتهر بالتمر.
      - My cousin Sama lives in Gaza, on the coast. => تسكن ابنة عمّي سما في غزّة على الساحل.
      - Her family grows strawberries. => تزرع عائلتها الفراولة.
      - We send each other photos every week. => نتبادل الصور كلّ أسبوع.
    glossary:
      - fields => 🌾 حُقُولٌ
      - valley => وَادٍ
      - famous => مَشْهُورٌ
      - coast => 🏖️ سَاحِلٌ
  - match: Match each direction to its arrow on a map.
    pairs: [north => ⬆️, south => ⬇️, east => ➡️, west => ⬅️]
    hint: Think of the four trips from Jerusalem in the video.
    solution: North is up, south is down, east is right and west is left.
  - choose: Where is Ruba's city?
    sentence: 1
    correct: in the north
    incorrect:
      - in the east => That is where her cousin Imad lives.
      - on the coast => Sama lives by the sea. Ruba has fields around her.
    hint: Listen to the words just after "Jenin".
    solution: Ruba says, "I live in Jenin, in the north."
  - choose: What is Imad's city famous for?
    sentence: 4
    correct: dates
    incorrect:
      - strawberries => Sama's family grows these in Gaza.
      - grapes => We saw grapes in Hebron. Imad lives in another city.
    hint: Listen to the sentence about the hot valley.
    solution: Imad lives in Jericho, and "it is famous for dates".
  - choose: Look at the map. Choose the missing word.
    image: svg city-directions
    caption: Bethlehem is ___ of Jerusalem.
    exercise: 2
    correct: south
    incorrect:
      - north => That is the way from Bethlehem to Jerusalem. Start at Jerusalem.
      - east => East is to the right, towards the Dead Sea.
    hint: Put your finger on Jerusalem. Which way does it move to Bethlehem?
    solution: Your finger moves down the map, so Bethlehem is south of Jerusalem.
  - order: Make a sentence.
    exercise: 3
    items: [Tulkarm, is, west, of, Tubas.]
    hint: The direction needs a small word after it, before the second city.
    solution: City, is, direction, of, city. Tulkarm is west of Tubas.
  - choose: Nablus is east of Qalqilya. So where is Qalqilya?
    exercise: 2
    correct: west of Nablus
    incorrect:
      - east of Nablus => Two cities cannot be east of each other.
      - south of Nablus => South is the opposite of north, not of east.
    hint: You travel east to Nablus. Which way do you travel back?
    solution: The opposite of east is west, so Qalqilya is west of Nablus.
  - homeTask: Ask your family which towns or villages are near you. Write two sentences about them. Use north, south, east or west.
    image: 🧭📝
page:
  rule: Say "in the north" for one place. Say "north of" to compare two places.
  example: { text: Rafah is in the south. Khan Younis is north of Rafah., image: 🧭 }
  exercises:
    - { text: Complete the directions., items: [n _ r _ h, e _ s _, s _ u _ h, w _ s _] }
    - { text: Look at a map and complete., items: [Jenin is ___ of Nablus., Hebron is ___ of Ramallah.] }
    - { text: Write about your town., items: [It is in the ___., It is famous for ___.] }
