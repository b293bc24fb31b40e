/** A form's strokes, and the centres of a mark above it and below it. */
type Form = [strokes: string, above?: string, below?: string];

interface Skeleton {
  isolated: Form;
  initial?: Form;
  medial?: Form;
  final?: Form;
}

const BOWL = '50,6 51,-4 47,-13 38,-19 27,-22 17,-20 11,-14 9,-6 11,5';
const DISH = '42,4 25,4 14,8 10,16 11,28';
const LAST_TOOTH = '16,7 14,13 14,21 | 13,12 9,6 1,4 -14,4';

const ALIF: Skeleton = {
  isolated: ['12,65 12,2', '12,82', '12,-19'],
  final: ['42,4 25,4 15,8 13,20 12,40 11,65', '11,82', '15,-19'],
};
const BAA: Skeleton = {
  isolated: [`66,35 69,21 68,12 58,7 ${DISH}`, '38,40', '38,-15'],
  initial: ['16,33 19,19 18,10 10,5 0,4 -18,4', '14,51', '10,-15'],
  medial: ['46,4 29,4 20,6 17,13 17,25 | 16,13 11,6 2,4 -16,4', '17,43', '16,-15'],
  final: [`96,4 81,4 72,6 69,13 69,25 | 67,13 58,7 ${DISH}`, '39,38', '40,-15'],
};
const HHAA_HEAD = '9,24 13,29 22,30 40,20 57,16 | 42,13 24,7 4,4 -12,4';
const HHAA: Skeleton = {
  isolated: [
    '9,28 13,33 22,34 38,29 57,27 | 38,25 23,16 14,4 12,-8 17,-18 28,-24 42,-24 59,-20',
    '28,52',
    '38,-2',
  ],
  initial: [HHAA_HEAD, '25,48', '30,-14'],
  medial: [`82,4 62,4 51,7 45,14; ${HHAA_HEAD}`, '25,48', '30,-14'],
  final: [
    '84,4 64,4 52,7 46,14 44,22; 9,26 13,31 22,32 38,26 57,23 | 39,21 24,14 14,3 12,-9 17,-19 28,-24 41,-24 56,-19',
    '28,50',
    '34,-5',
  ],
};
const DAAL: Skeleton = {
  isolated: ['24,36 31,24 35,13 32,7 21,4 12,4 4,7', '22,54'],
  final: ['64,4 47,4 38,8 33,18 27,36 | 33,18 33,9 21,4 12,4 4,7', '25,54'],
};
const RAA: Skeleton = {
  isolated: ['24,28 29,16 31,5 28,-6 21,-14 12,-16 0,-14', '22,47'],
  final: ['58,4 41,4 32,8 27,21 | 31,7 28,-6 20,-14 11,-16 0,-14', '23,46'],
};
const SEEN: Skeleton = {
  isolated: [`91,29 94,16 92,7 84,4 76,7 73,14 73,26 | 72,13 68,6 61,4 53,8 48,22 | ${BOWL}`, '72,44'],
  initial: [`56,29 59,16 57,7 49,4 41,7 38,14 38,26 | 37,13 32,6 24,4 ${LAST_TOOTH}`, '37,44'],
  medial: [
    `82,4 69,4 61,7 58,14 58,26 | 57,13 54,6 48,4 41,7 38,14 38,26 | 37,13 32,6 24,4 ${LAST_TOOTH}`,
    '37,44',
  ],
  final: [
    `116,4 104,4 96,7 93,14 93,26 | 92,13 89,6 83,4 76,7 73,14 73,26 | 72,13 68,6 61,4 53,8 48,22 | ${BOWL}`,
    '72,44',
  ],
};
const SAAD_END = `66,20 78,30 88,32 98,26 101,17 93,9 74,4 57,6 51,11 48,22 | ${BOWL}`;
const SAAD_JOINED = `33,20 45,30 55,32 65,26 68,17 60,9 42,4 25,4 ${LAST_TOOTH}`;
const SAAD: Skeleton = {
  isolated: [`57,6 ${SAAD_END}`, '82,50'],
  initial: [`24,5 ${SAAD_JOINED}`, '50,50'],
  medial: [`92,4 24,4 | ${SAAD_JOINED}`, '50,50'],
  final: [`122,4 76,4 57,6 | ${SAAD_END}`, '82,50'],
};
const TTAA_END = '32,19 43,29 53,31 63,28 69,19 63,10 45,5 22,4 5,6; 24,65 27,13';
const TTAA_JOINED = '21,19 32,30 42,33 52,30 58,21 51,11 33,5 11,4 -14,4; 13,65 16,13';
const TTAA: Skeleton = {
  isolated: [`22,5 ${TTAA_END}`, '50,50'],
  initial: [`11,5 ${TTAA_JOINED}`, '40,51'],
  medial: [`80,4 11,4 | ${TTAA_JOINED}`, '40,51'],
  final: [`92,4 22,4 | ${TTAA_END}`, '50,50'],
};
const AYN: Skeleton = {
  isolated: [
    '35,39 25,43 14,39 10,30 14,21 24,18 34,21 44,25 | 28,17 17,6 13,-6 17,-18 29,-24 44,-24 60,-19',
    '23,61',
  ],
  initial: ['33,29 23,33 13,29 9,19 13,10 22,7 33,8 45,12 | 31,7 16,5 2,4 -16,4', '21,51'],
  medial: ['58,4 39,4 27,7 17,16 8,27 | 14,32 23,34 31,31 33,23 26,13 16,7 3,4 -16,4', '21,52'],
  final: [
    '66,4 46,4 31,7 21,15 12,27 | 18,32 27,34 35,31 37,23 28,12 17,2 13,-10 19,-21 33,-24 52,-20',
    '25,52',
  ],
};
const FAA: Skeleton = {
  isolated: [`76,26 66,21 56,22 51,30 55,40 63,44 72,38 77,24 74,13 60,7 ${DISH}`, '62,62'],
  initial: ['33,25 23,20 13,21 8,29 12,39 20,43 29,37 34,23 32,12 20,6 2,4 -16,4', '20,61'],
  medial: ['56,4 36,4 20,7 10,13 8,21 13,31 21,34 29,28 31,19 25,10 14,6 1,4 -16,4', '20,52'],
  final: [`98,4 79,4 63,7 53,13 50,22 56,32 65,35 72,29 74,19 67,10 56,6 ${DISH}`, '63,53'],
};
const QAAF_END = '32,7 29,15 33,26 42,30 51,24 56,11 56,-3 50,-13 39,-19 27,-22 17,-20 11,-14 9,-6 11,5';
const QAAF: Skeleton = {
  ...FAA,
  isolated: [`56,9 43,4 ${QAAF_END}`, '41,48'],
  final: [`82,4 58,4 43,4 ${QAAF_END}`, '41,48'],
};
const KAAF: Skeleton = {
  isolated: ['43,65 45,38 47,16 45,7 36,4 20,4 7,5 2,12; 29,43 21,41 18,35 23,32 28,29 25,23 14,20'],
  initial: ['38,62 3,42 | 18,33 28,23 31,14 23,7 4,4 -16,4'],
  medial: ['62,4 45,4 35,8 29,21 18,32 3,42 | 18,32 28,22 30,12 19,6 3,4 -16,4; 40,62 3,42'],
  final: [
    '90,4 74,4 65,7 62,18 60,65 | 62,18 59,9 42,4 22,4 12,9 10,22; 41,45 33,43 30,37 35,34 40,31 37,25 26,22',
  ],
};
const LAAM: Skeleton = {
  isolated: [`44,65 48,26 ${BOWL}`],
  initial: ['10,65 12,36 13,16 10,7 0,4 -20,4'],
  medial: ['42,4 25,4 16,7 13,18 11,65 | 13,18 10,7 0,4 -18,4'],
  final: [`78,4 61,4 52,8 48,26 44,65 | 48,26 ${BOWL}`],
};
const MEEM: Skeleton = {
  isolated: ['16,9 16,21 24,30 34,26 39,16 34,10 21,9 12,7 9,-1 10,-14 11,-30'],
  initial: ['12,8 17,21 26,29 34,24 38,13 34,5 24,4 12,8 | 7,5 -1,4 -18,4'],
  medial: ['58,4 42,4 34,9 30,22 22,29 13,23 9,13 14,5 24,3 34,9 | 24,3 10,4 -16,4'],
  final: ['70,4 53,4 45,9 42,21 35,29 26,25 21,15 26,6 37,4 44,10 42,21 35,29 25,24 14,20 9,10 10,-8 12,-29'],
};
const NOON: Skeleton = {
  ...BAA,
  isolated: [`47,21 ${BOWL}`, '28,26'],
  final: [`78,4 61,4 52,8 48,19 | ${BOWL}`, '28,26'],
};
const CLOSED_HAA: Skeleton = {
  isolated: ['18,37 29,28 35,16 31,6 21,3 11,7 9,16 13,26 21,35', '21,55'],
  final: ['62,4 46,4 36,8 33,20 32,41 | 29,33 18,27 9,17 14,11 24,9 34,13', '25,58'],
};
const HAA: Skeleton = {
  ...CLOSED_HAA,
  initial: ['17,41 31,34 41,22 44,11 39,3 27,5 15,10 7,19 9,29 18,34 26,29 27,19 20,10 10,5 -1,4 -18,4'],
  medial: ['58,4 15,4 | 28,-2 34,-10 27,-17 16,-14 10,-2 12,17 24,39 | 29,25 27,13 18,6 4,4 -18,4'],
};
const WAAW_END = '17,7 14,15 18,26 27,30 35,23 39,10 37,-3 29,-13 17,-16 4,-13';
const WAAW: Skeleton = {
  isolated: [`39,8 27,4 ${WAAW_END}`, '26,48'],
  final: [`66,4 42,4 27,4 ${WAAW_END}`, '26,48'],
};
const MAQSURA: Skeleton = {
  isolated: [
    '57,26 50,30 42,27 34,17 32,8 39,3 51,1 56,-4 50,-13 38,-20 26,-22 15,-19 9,-9 11,5',
    '15,30',
    '30,-39',
  ],
  final: ['86,4 64,4 47,5 | 54,-1 63,-7 58,-15 45,-20 29,-22 16,-19 9,-9 11,5', '27,22', '34,-39'],
};
const YAA: Skeleton = { ...BAA, ...MAQSURA };
const HAMZA: Skeleton = { isolated: ['30,21 23,25 14,21 12,12 18,5 28,4 39,7 | 22,3 7,-3'] };
const LAAM_ALIF: Skeleton = {
  isolated: ['39,65 41,43 36,24 27,12 16,4 | 32,4 45,7 | 37,22 23,37 7,50'],
  final: ['78,4 61,4 52,8 49,22 47,65 | 45,38 39,20 30,9 18,4 5,3; 7,49 21,34 32,11'],
};

type Mark = (x: number, y: number) => string;
const drawDot: Mark = (x, y) => `${x},${y}`;
const drawTwoDots: Mark = (x, y) => `${x + 9},${y}; ${x - 9},${y}`;
const drawThreeDots: Mark = (x, y) => `${drawTwoDots(x, y)}; ${x},${y + 15}`;
const drawHamza: Mark = (x, y) =>
  `${x + 6},${y + 10} ${x},${y + 12} ${x - 7},${y + 8} ${x - 6},${y + 1} ${x + 1},${y - 1} ${x + 10},${y + 1} | ${x - 10},${y - 7}`;
const drawMadda: Mark = (x, y) => `${x + 16},${y} ${x + 8},${y - 4} ${x - 7},${y} ${x - 16},${y - 5}`;

const LETTERS: [letter: string, skeleton: Skeleton, drawMark?: Mark, side?: 'below'][] = [
  ['ا', ALIF],
  ['أ', ALIF, drawHamza],
  ['إ', ALIF, drawHamza, 'below'],
  ['آ', ALIF, drawMadda],
  ['ب', BAA, drawDot, 'below'],
  ['ت', BAA, drawTwoDots],
  ['ث', BAA, drawThreeDots],
  ['ج', HHAA, drawDot, 'below'],
  ['ح', HHAA],
  ['خ', HHAA, drawDot],
  ['د', DAAL],
  ['ذ', DAAL, drawDot],
  ['ر', RAA],
  ['ز', RAA, drawDot],
  ['س', SEEN],
  ['ش', SEEN, drawThreeDots],
  ['ص', SAAD],
  ['ض', SAAD, drawDot],
  ['ط', TTAA],
  ['ظ', TTAA, drawDot],
  ['ع', AYN],
  ['غ', AYN, drawDot],
  ['ف', FAA, drawDot],
  ['ق', QAAF, drawTwoDots],
  ['ك', KAAF],
  ['ل', LAAM],
  ['م', MEEM],
  ['ن', NOON, drawDot],
  ['ه', HAA],
  ['ة', CLOSED_HAA, drawTwoDots],
  ['و', WAAW],
  ['ؤ', WAAW, drawHamza],
  ['ي', YAA, drawTwoDots, 'below'],
  ['ئ', YAA, drawHamza],
  ['ى', MAQSURA],
  ['ء', HAMZA],
  ['لا', LAAM_ALIF],
];

/** Lists every form of every letter. A tatweel on either side of the letter names the form. */
export function listArabicStrokes(): [glyph: string, strokes: string][] {
  return LETTERS.flatMap(([letter, { isolated, initial, medial, final }, drawMark, side]) => {
    const forms = {
      [letter]: isolated,
      [`${letter}ـ`]: initial,
      [`ـ${letter}ـ`]: medial,
      [`ـ${letter}`]: final,
    };
    return Object.entries(forms).flatMap(([glyph, form]): [string, string][] => {
      if (!form) return [];
      const [strokes, above = '', below = ''] = form;
      const [x = 0, y = 0] = (side === 'below' ? below : above).split(',').map(Number);
      return [[glyph, drawMark ? `${strokes}; ${drawMark(x, y)}` : strokes]];
    });
  });
}
