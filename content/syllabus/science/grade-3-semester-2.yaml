sources:
  - abdullahalmassri717-ux/- at fb014d5dd0, curricula/palestine/raw/03/science-p2.content.json (extracted text without pictures; conclusions that the book leaves blank are completed from its activities and unit questions)
  - malshantti/abboud-math at 0cba8e4d02, g3/science/content-p2.js (notes)
rows:
  - id: 3-1
    unit: 3
    unitTitle: التكيّف في الكائنات الحيّة
    title: البيئات
    page: 4
    kind: lesson
    skills:
      - Sort an environment's components into living and non-living
      - Name the kinds of environment from their features and animals
      - Choose behaviour that protects the environment
    vocabulary:
      [
        البيئة,
        مكونات حية,
        مكونات غير حية,
        بيئة اليابسة,
        البيئة المائية,
        الغابات,
        البيئة الصحراوية,
        البيئة القطبية,
        المراعي والحقول,
      ]
    facts:
      - An environment is the place where organisms live, which they affect and are affected by. Home, school and playground open the lesson.
      - Its components are living (people, animals, plants) or non-living (water, air, soil, rock). Pupils list both in the school garden and for an imagined pond.
      - 'Environments are land or water. Land has four kinds: forests, desert, polar, and pastures and fields. Palestine has no polar environment.'
      - 'Forest: dense trees, much rain; lion, tiger, cheetah, wolf. Desert: hot and dry, few plants; camel. Polar: ice and snowstorms; seal, penguin, polar bear. Pastures and fields: moderate rain and warmth, grass; sheep. Water: whale.'
      - Pupils propose ways to care for the environment, such as planting, binning litter and saving water. An aside introduces the Palestinian environment authority, founded in 1996.
  - id: 3-2
    unit: 3
    unitTitle: التكيّف في الكائنات الحيّة
    title: التكيّف
    page: 11
    kind: lesson
    skills:
      - Say what adaptation means
      - Link a feature to the way it helps an organism live in its environment
      - Predict and explain the result of an experiment
    vocabulary: [التكيف, الفقمة, طبقة دهنية, مادة عازلة, تباع الشمس (دوار الشمس)]
    facts:
      - Adaptation is an organism's having special features that help it survive in its environment.
      - The seal and other polar animals have a layer of fat under the skin that keeps their bodies warm. Pupils discuss seal hunting.
      - 'Experiment: coat one finger with fat, leave another bare, and time each in iced water. The coated finger feels the cold later.'
      - The sunflower follows the sun, facing east in the morning and west in the late afternoon. Pupils tell the time of day from its direction and a compass rose.
      - 'Experiment: a plant under a box with one side opening grows towards the light.'
    inferred: The notes also put sweating here (a baker's face; the skin loses fluid and the body cools). The extracted text stops before that page.
  - id: 3-3
    unit: 3
    unitTitle: التكيّف في الكائنات الحيّة
    title: التكيّف عند النباتات
    page: 16
    kind: lesson
    skills:
      - Match each part of the cactus to its adaptation and purpose
      - Recognize Palestine's forest trees and their leaves
      - Explain the adaptations of water plants
    vocabulary:
      [
        الصبار,
        الأشواك,
        الطبقة الشمعية,
        اللوح (الساق),
        الأشجار الحرجية,
        السرو,
        الصنوبر,
        النباتات المائية,
        ساق مرنة,
      ]
    facts:
      - 'Cactus: the leaves are spines, which reduce water loss and protect it; the thick stem stores water under a waxy coat; long spreading roots reach water. A spineless kind is grown in Palestine.'
      - 'Experiment: of two wet tissues left in the sun, the one wrapped in plastic stays wet, as wax keeps water in the cactus. Pupils also pour water on a pad and see it cut open.'
      - Cypress and pine are forest trees of Palestine. Pupils collect and draw their narrow leaves, which lose little water.
      - Water plants have small leaves, a flexible stem that bends with the current, and weak roots, since water is all around them. Their names (الألوديا، ورد النيل، البوص) are not to be memorized.
    inferred: The reasons for the forest trees' and water plants' features are blank in the book. Small leaves hold for submerged plants; floating ones have broad leaves.
  - id: 3-4
    unit: 3
    unitTitle: التكيّف في الكائنات الحيّة
    title: التكيّف عند الحيوانات
    page: 23
    kind: lesson
    skills:
      - Name the adaptations of the fish, sheep, birds, camel and polar bear
      - Match a beak to its food and a foot to its use
      - Label the adaptations on a fish and a camel
    vocabulary:
      [
        الشكل الانسيابي,
        الزعانف,
        القشور,
        الخياشيم,
        الصوف,
        الريش,
        المنقار,
        المخالب,
        غشاء,
        الوبر,
        السنام,
        الخف,
        شفة مشقوقة,
        الفرو,
        سفينة الصحراء,
      ]
    facts:
      - 'Fish: a streamlined body cuts through water, fins and tail move it, scales protect it, and gills take oxygen from the water. Pupils examine a real one.'
      - 'Sheep: wool keeps it warm, hooves suit walking in fields, and broad flat teeth grind grass. It breathes air and cannot live in water.'
      - Flight depends on a streamlined body, feathers, wings and a tail, not on legs or a beak. Birds shown are the Palestine sunbird, bulbul, pigeon, duck, woodpecker and snake eagle. Beaks suit meat, nectar, grain or fish.
      - "Feet: the gull's are webbed for swimming, the eagle's have hooked talons for seizing, the hen's have nails for scratching, and the ostrich's have two toes for running."
      - 'Camel, the ship of the desert: hair shields it from heat and cold, the hump stores food, padded feet carry it over sand, and a split lip lets it eat thorny plants.'
      - 'Polar bear: thick fur and fat keep it warm, and its white colour hides it in snow.'
    inferred: السنام, الخف, الفرو and the sheep's hooves are the expected answers to blanks beside pictures.
  - id: 3-5
    unit: 3
    unitTitle: التكيّف في الكائنات الحيّة
    title: التكيّف عند الإنسان
    page: 35
    kind: lesson
    skills:
      - Explain why people can live in every environment
      - Say how a person adapts in a pictured situation
    vocabulary: [التكيف عند الإنسان, الملابس, المسكن]
    facts:
      - People are the organisms best able to adapt to all environments, because they think and make what they need.
      - They suit their clothes and homes to heat and cold. Groups each explain one picture and look for further human adaptations.
    inferred: The two pages are almost all pictures, which no source shows. Clothes and homes come from the notes, and the reason is the expected answer.
  - id: 3-6
    unit: 3
    unitTitle: التكيّف في الكائنات الحيّة
    title: أغراض التكيّف
    page: 37
    kind: lesson
    skills:
      - 'Sort adaptations by purpose: food, protection from weather, protection from enemies'
      - Tell migration from hibernation
      - Tell camouflage, colour change and deception apart
    vocabulary:
      [
        أغراض التكيف,
        الحصول على الغذاء,
        الحماية,
        غطاء الجسم,
        الحراشف,
        الهجرة,
        البيات الشتوي,
        التمويه,
        التخفي,
        التلون,
        الخداع,
      ]
    facts:
      - "For food: the frog's tongue, the lion's canines, the giraffe's neck and the sheep's molars."
      - "Against weather: body coverings (scales, feathers, hair, moist skin), birds' migration to warmer places, and hibernation, in which an animal such as a reptile sleeps through winter in its burrow."
      - "Against enemies: camouflage (a snake coloured like the ground), deception (the hedgehog rolls into a spiny ball; some animals play dead), and colour change to match the place (the chameleon). The unit questions add the porcupine's quills and the snail's shell."
      - 'Experiment: scatter ten yellow and ten green paper butterflies on green paper and pick up as many as possible in ten seconds. More yellow ones are caught.'
  - id: 4-1
    unit: 4
    unitTitle: المادّة والحرارة
    title: الخصائص الطبيعيّة للموادّ
    page: 53
    kind: lesson
    skills:
      - Tell materials apart with the right sense
      - Compare, order and read masses
      - Distinguish mass, weight and volume, with each one's instrument and unit
      - Read a measuring cylinder and compare volumes by displacement
    range: Whole grams, kilograms and millilitres; 1 kg = 1000 g
    vocabulary:
      [
        المادة,
        الخصائص الطبيعية,
        الكتلة,
        ميزان ذو كفتين,
        العيارات الوزنية,
        الكيلوغرام,
        الغرام,
        قوة الجاذبية الأرضية,
        الوزن,
        الميزان الزمبركي (النابضي),
        نيوتن,
        الحيز,
        الحجم,
        المخبار المدرج,
        مليلتر,
      ]
    facts:
      - Matter is anything that the senses detect, that has weight and that takes up space. Materials differ in taste (salt, sugar), colour (milk, juice), texture (wool, silk), smell (rose water, vinegar) and state (water, ice).
      - Mass is how much matter a body contains, introduced with clay balls. A two-pan balance compares it with metal pieces of known mass, in kilograms or grams. Pupils build a balance.
      - Gravity pulls bodies towards the Earth, and weight is the amount of that pull. The heavier of two buckets stretches a spring further. A spring balance measures weight in newtons. An aside credits al-Hamdani with describing gravity.
      - Volume is the space that a body takes up. A stone makes a full glass overflow, as in the tale of the crow and the jar. In a measuring cylinder the larger object raises the water more.
      - Folding paper or pouring water changes only its shape. A brick has the same mass in any position. Air too takes up space and has weight.
    inferred: The extracted text stops before the last pages. Measuring volume comes from the unit's aims and questions, and air from the notes.
  - id: 4-2
    unit: 4
    unitTitle: المادّة والحرارة
    title: الحرارة وأهمّيّتها
    page: 67
    kind: lesson
    skills:
      - Give the direction in which heat moves
      - Sort examples by their source of heat
      - Name uses of heat and safe behaviour around it
    vocabulary:
      [
        الحرارة,
        ساخن,
        بارد,
        انتقال الحرارة,
        يفقد,
        يكتسب,
        مصادر الحرارة,
        الشمس,
        احتراق الوقود,
        الكهرباء,
        الاحتكاك,
      ]
    facts:
      - Heat is energy that makes us feel a body as hot or cold. Pupils touch a glass of tea and a glass of juice.
      - 'Heat moves from the hot body, which loses it, to the cold one, which gains it: from tea to the hand, and from the hand to ice.'
      - 'Four sources: the sun, which is the main one (drying laundry, solar heaters); burning fuel (wood stove, car); electricity (electric heater); friction (rubbing hands, striking a match).'
      - Heat serves warming, cooking and industry. Misuse causes burns and fires. The book warns of very hot or cold drinks, wood fires in unventilated rooms and fires on woodland outings.
  - id: 4-3
    unit: 4
    unitTitle: المادّة والحرارة
    title: أثر الحرارة على الموادّ
    page: 72
    kind: lesson
    skills:
      - Tell burning, melting and freezing apart
      - Predict expansion and contraction in solids, liquids and gases
      - Read a thermometer
    vocabulary:
      [
        الاحتراق,
        الانصهار,
        التجمد,
        التمدد,
        التقلص,
        الكرة والحلقة,
        ميزان الحرارة,
        درجة مئوية (سيلسيوس),
        ميزان الحرارة الطبي,
      ]
    facts:
      - 'Burning changes what a material is made of and yields new materials: paper becomes ash.'
      - Melting turns a solid into a liquid by heating (ice, butter, chocolate). Freezing turns a liquid into a solid by cooling.
      - Expansion is a gain in volume on heating, and contraction a loss of volume on cooling. A heated metal ball passes through its ring again only after it cools. Warming a jar's metal lid loosens it.
      - Coloured water climbs the tube of a flask that stands in hot water, and falls in cold water. An alcohol thermometer works this way; pupils label and read one in degrees Celsius (س). A healthy body is at 37 degrees.
      - A balloon on an empty bottle swells in hot water and shrinks in cold. For the same reason a bicycle tyre is not pumped full on a very hot day.
  - id: 4-4
    unit: 4
    unitTitle: المادّة والحرارة
    title: ضربة الشمس
    page: 79
    kind: lesson
    skills:
      - Name the cause of sunstroke and ways to avoid it
      - Give the steps of first aid
    vocabulary: [ضربة الشمس, أشعة الشمس, المصاب, الإسعاف, الظل]
    facts:
      - Staying too long in hot sun, above all at midday, can cause sunstroke. In the example a boy faints after a long football game.
      - The book's three steps are to move the person to shade or a cool place, lighten the outer clothes, and call the ambulance. Pupils act them out.
      - Pupils propose precautions, such as a hat, light clothes, drinking water and keeping out of the midday sun.
    inferred: The precautions are blank in the book. The notes add that a child should call an adult at once, and that the ambulance number is 101.
