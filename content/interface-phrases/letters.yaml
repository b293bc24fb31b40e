# Keys are <letter>Name, <letter><vowel> and <letter>Long<vowel>.

alifName: أَلِفْ
alifFatha: أَ
alifDamma: أُ
alifKasra: إِ
alifLongFatha: آ
alifLongDamma: أُو
alifLongKasra: إِي

baaName: بَاءْ
baaFatha: بَ
baaDamma: بُ
baaKasra: بِ
baaLongFatha: بَا
baaLongDamma: بُو
baaLongKasra: بِي

taaName: تَاءْ
taaFatha: تَ
taaDamma: تُ
taaKasra: تِ
taaLongFatha: تَا
taaLongDamma: تُو
taaLongKasra: تِي

thaaName: ثَاءْ
thaaFatha: ثَ
thaaDamma: ثُ
thaaKasra: ثِ
thaaLongFatha: ثَا
thaaLongDamma: ثُو
thaaLongKasra: ثِي

jeemName: جِيمْ
jeemFatha: جَ
jeemDamma: جُ
jeemKasra: جِ
jeemLongFatha: جَا
jeemLongDamma: جُو
jeemLongKasra: جِي

hhaaName: حَاءْ
hhaaFatha: حَ
hhaaDamma: حُ
hhaaKasra: حِ
hhaaLongFatha: حَا
hhaaLongDamma: حُو
hhaaLongKasra: حِي

khaaName: خَاءْ
khaaFatha: خَ
khaaDamma: خُ
khaaKasra: خِ
khaaLongFatha: خَا
khaaLongDamma: خُو
khaaLongKasra: خِي

daalName: دَالْ
daalFatha: دَ
daalDamma: دُ
daalKasra: دِ
daalLongFatha: دَا
daalLongDamma: دُو
daalLongKasra: دِي

dhaalName: ذَالْ
dhaalFatha: ذَ
dhaalDamma: ذُ
dhaalKasra: ذِ
dhaalLongFatha: ذَا
dhaalLongDamma: ذُو
dhaalLongKasra: ذِي

raaName: رَاءْ
raaFatha: رَ
raaDamma: رُ
raaKasra: رِ
raaLongFatha: رَا
raaLongDamma: رُو
raaLongKasra: رِي

zaayName: زَايْ
zaayFatha: زَ
zaayDamma: زُ
zaayKasra: زِ
zaayLongFatha: زَا
zaayLongDamma: زُو
zaayLongKasra: زِي

seenName: سِينْ
seenFatha: سَ
seenDamma: سُ
seenKasra: سِ
seenLongFatha: سَا
seenLongDamma: سُو
seenLongKasra: سِي

sheenName: شِينْ
sheenFatha: شَ
sheenDamma: شُ
sheenKasra: شِ
sheenLongFatha: شَا
sheenLongDamma: شُو
sheenLongKasra: شِي

saadName: صَادْ
saadFatha: صَ
saadDamma: صُ
saadKasra: صِ
saadLongFatha: صَا
saadLongDamma: صُو
saadLongKasra: صِي

daadName: ضَادْ
daadFatha: ضَ
daadDamma: ضُ
daadKasra: ضِ
daadLongFatha: ضَا
daadLongDamma: ضُو
daadLongKasra: ضِي

ttaaName: طَاءْ
ttaaFatha: طَ
ttaaDamma: طُ
ttaaKasra: طِ
ttaaLongFatha: طَا
ttaaLongDamma: طُو
ttaaLongKasra: طِي

zhaaName: ظَاءْ
zhaaFatha: ظَ
zhaaDamma: ظُ
zhaaKasra: ظِ
zhaaLongFatha: ظَا
zhaaLongDamma: ظُو
zhaaLongKasra: ظِي

aynName: عَيْنْ
aynFatha: عَ
aynDamma: عُ
aynKasra: عِ
aynLongFatha: عَا
aynLongDamma: عُو
aynLongKasra: عِي

ghaynName: غَيْنْ
ghaynFatha: غَ
ghaynDamma: غُ
ghaynKasra: غِ
ghaynLongFatha: غَا
ghaynLongDamma: غُو
ghaynLongKasra: غِي

faaName: فَاءْ
faaFatha: فَ
faaDamma: فُ
faaKasra: فِ
faaLongFatha: فَا
faaLongDamma: فُو
faaLongKasra: فِي

qaafName: قَافْ
qaafFatha: قَ
qaafDamma: قُ
qaafKasra: قِ
qaafLongFatha: قَا
qaafLongDamma: قُو
qaafLongKasra: قِي

kaafName: كَافْ
kaafFatha: كَ
kaafDamma: كُ
kaafKasra: كِ
kaafLongFatha: كَا
kaafLongDamma: كُو
kaafLongKasra: كِي

laamName: لَامْ
laamFatha: لَ
laamDamma: لُ
laamKasra: لِ
laamLongFatha: لَا
laamLongDamma: لُو
laamLongKasra: لِي

meemName: مِيمْ
meemFatha: مَ
meemDamma: مُ
meemKasra: مِ
meemLongFatha: مَا
meemLongDamma: مُو
meemLongKasra: مِي

noonName: نُونْ
noonFatha: نَ
noonDamma: نُ
noonKasra: نِ
noonLongFatha: نَا
noonLongDamma: نُو
noonLongKasra: نِي

haaName: هَاءْ
haaFatha: هَ
haaDamma: هُ
haaKasra: هِ
haaLongFatha: هَا
haaLongDamma: هُو
haaLongKasra: هِي

waawName: وَاوْ
waawFatha: وَ
waawDamma: وُ
waawKasra: وِ
waawLongFatha: وَا
waawLongDamma: وُو
waawLongKasra: وِي

yaaName: يَاءْ
yaaFatha: يَ
yaaDamma: يُ
yaaKasra: يِ
yaaLongFatha: يَا
yaaLongDamma: يُو
yaaLongKasra: يِي
