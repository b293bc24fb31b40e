title: Exciting things to do
semester: 2
unit: 11
unitTitle: Exciting things to do
order: 1
printedPage: 12
image: ⛺
skills:
  - code: future-plans
    title: الحديث عن الخطط القادمة بالإنجليزية
    prerequisite: 4/present-continuous
    tip: خطّطوا معًا ليوم الجمعة، وليكتب طفلكم ما سيفعله كلّ فرد مستعملًا going to، ثم علّقوا الخطّة على الثلّاجة.
steps:
  - explain: A plan is something you have decided to do. To talk about it, use am, is or are, then going to, then the base verb.
    image: 📅⛺
    caption: am / is / are + going to + verb
  - explain: For something that is not in your plan, add not. To ask about a plan, put is or are before the person.
    image: 🚫 ❓
    caption: I'm not going to run. Are you going to run?
  - example: Salma has a helmet and a plan for Saturday. Salma is one person, so choose is. Salma is going to ride a horse.
    image: 👧🐎
    caption: Salma is going to ride a horse.
  - listen: The Scouts' Weekend
    image: 🥾⛺🔭
    listenFirst: true
    sentences:
      - { speaker: Leader, text: "Scouts, here is our plan for the weekend.", translation: أيّها الكشّافة، هذه خطّتنا لنهاية الأسبوع. }
      - { speaker: Leader, text: "On Friday morning, we are going to hike in Wadi Qelt.", translation: صباح الجمعة سنسير في وادي القلط. }
      - { speaker: Hanan, text: "Are we going to sleep in a hotel?", translation: هل سننام في فندق؟ }
      - { speaker: Leader, text: "No, in the afternoon we are going to put up tents.", translation: لا، سننصب الخيام بعد الظهر. }
      - { speaker: Hanan, text: "Great! My camera is broken, but I'm going to bring my telescope.", translation: رائع! آلة التصوير معطّلة، لكنّي سأحضر مِقرابي. }
      - { speaker: Leader, text: "Good, because at night we are going to watch the stars.", translation: جيّد، لأنّنا سنراقب النجوم ليلًا. }
      - { speaker: Hanan, text: "What about Saturday?", translation: وماذا عن يوم السبت؟ }
      - { speaker: Leader, text: We are going to ride the cable car in Jericho!, translation: سنركب التلفريك في أريحا! }
    glossary:
      - hike => 🥾 يَسِيرُ فِي الطَّبِيعَةِ
      - tents => ⛺ خِيَامٌ
      - broken => مُعَطَّلٌ
      - telescope => 🔭 مِقْرَابٌ
  - choose: What is Hanan going to bring?
    sentence: 5
    correct: a telescope
    incorrect:
      - a camera => She has one, but it is broken.
      - a telephone => This word starts the same way. Listen to its ending again.
    hint: Listen to the words after "going to bring".
    solution: Hanan says, "I'm going to bring my telescope."
  - choose: Are the scouts going to sleep in a hotel?
    sentence: 4
    exercise: 3
    correct: No, they aren't.
    incorrect:
      - Yes, they are. => Hanan asks about a hotel, but the leader has another plan.
      - No, they didn't. => Didn't is for the past. The trip has not happened yet.
    hint: Listen to the leader's answer. A short answer repeats the question's first verb.
    solution: They are going to put up tents. The question starts with Are, so we say, "No, they aren't."
  - order: Put the scouts' plans in order.
    items: [hike in the valley, put up tents, watch the stars, ride the cable car]
    hint: Listen for the day and the time of each plan.
    solution: On Friday they hike, put up tents and watch the stars. The cable car is on Saturday.
  - match: What is each child going to do with these things?
    exercise: 2
    pairs: [flour and eggs => bake a cake, paper and string => make a kite, seeds and soil => grow flowers, a rod and a net => catch fish]
    hint: Picture the two things together. What can you do with both?
    solution: Flour is for a cake, string is for a kite, seeds are for flowers and a net is for fish.
  - choose: Choose the missing word.
    caption: Omar is going to ___ a mountain.
    exercise: 2
    correct: climb
    incorrect:
      - climbing => Going already has -ing. The next verb does not need it.
      - climbs => After to, a verb never takes -s.
    hint: Look back at the verb after "going to" in Salma's plan.
    solution: After going to, use the base verb. Omar is going to climb a mountain.
  - choose: Choose the missing words.
    caption: My sister and I ___ learn dabka.
    correct: are going to
    incorrect:
      - am going to => Am is for I alone. Two people have this plan.
      - going to => A helping verb is missing before going.
      - are going => A small word is missing before learn.
    hint: Which pronoun can replace "My sister and I"?
    solution: My sister and I means we, so we say, "are going to learn dabka".
page:
  rule: Use am, is or are + going to + base verb for a plan.
  example: { text: I am going to sail a boat next summer., image: ⛵ }
  exercises:
    - { text: "Write am, is or are.", items: [He ___ going to skate., I ___ going to paint., You ___ going to win.] }
    - { text: Write a plan for each picture., image: 🚲 🎡 🏊 }
    - { text: Answer about your weekend., items: ["Are you going to visit anyone?", "What are you going to play?"] }
