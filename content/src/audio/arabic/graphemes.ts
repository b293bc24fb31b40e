import type { ShortVowel } from './phonemes';

/** A letter with its marks, whatever their storage order. */
export interface Grapheme {
  letter: string;
  vowel?: ShortVowel;
  hasTanwin: boolean;
  hasShadda: boolean;
  hasDaggerAlif: boolean;
}

const LETTER_NAMES: Record<string, string> = {
  ء: 'هَمْزَة',
  ؤ: 'هَمْزَة',
  ئ: 'هَمْزَة',
  ا: 'أَلِف',
  أ: 'أَلِف',
  إ: 'أَلِف',
  ى: 'أَلِف مَقْصُورَة',
  ب: 'بَاء',
  ت: 'تَاء',
  ة: 'تَاء مَرْبُوطَة',
  ث: 'ثَاء',
  ج: 'جِيم',
  ح: 'حَاء',
  خ: 'خَاء',
  د: 'دَال',
  ذ: 'ذَال',
  ر: 'رَاء',
  ز: 'زَاي',
  س: 'سِين',
  ش: 'شِين',
  ص: 'صَاد',
  ض: 'ضَاد',
  ط: 'طَاء',
  ظ: 'ظَاء',
  ع: 'عَيْن',
  غ: 'غَيْن',
  ف: 'فَاء',
  ق: 'قَاف',
  ك: 'كَاف',
  ل: 'لَام',
  م: 'مِيم',
  ن: 'نُون',
  ه: 'هَاء',
  و: 'وَاو',
  ي: 'يَاء',
};

/** Each pattern matches, in a word without marks, the letter whose fatha is long although no alif follows. */
const UNWRITTEN_ALIF_PATTERNS = [
  /(?<=^[وفأ]?[بلك]?)ه(?=(ذا|ذه|ذان|ذين|ؤلاء|كذا)$)/,
  /(?<=^[وف]?[بلك]?)ذ(?=لك(م|ما|ن)?$)/,
  /(?<=^[وف]?)ل(?=كن(ه|ها|هم|هما|هن|ك|كم|كما|كن|ي|ني|ا|نا)?$)/,
  /(?<=^[وف]?([بت]?ال|ل))ل(?=هم?$)/,
  /(?<=إ)ل(?=ه(ا|ي|ية|ين|نا|ك|كم|ه|ها|هم)?$)/,
  /(?<=أو)ل(?=ئك$)/,
  /(?<=(^|ل)رح)م(?=ن$)|(?<=(^|ل)س)م(?=وات$)|(?<=إسح?)[حم](?=(ق|عيل)$)/,
  /(?<=^[وفبل]?)(ط(?=ه$)|ه(?=رون$))/,
];
const SILENT_WAW_PATTERN = /(?<=^[وفبل]?عمر)و$|(?<=^[وفبل]?أ)و(?=(لئك|لو|لي|لات)$)/;

function parseGrapheme(cluster: string): Grapheme {
  const vowelMarks: [ShortVowel, RegExp][] = [
    ['a', /[\u064B\u064E\u0670]/],
    ['u', /[\u064C\u064F]/],
    ['i', /[\u064D\u0650]|إ/],
  ];
  return {
    letter: cluster.charAt(0),
    vowel: vowelMarks.find(([, pattern]) => pattern.test(cluster))?.[0],
    hasTanwin: /[\u064B-\u064D]/.test(cluster),
    hasShadda: cluster.includes('\u0651'),
    hasDaggerAlif: cluster.includes('\u0670'),
  };
}

/** Parses one NFC word, spelling a bare letter by its name and regularizing irregular spellings. */
export function parseGraphemes(word: string): Grapheme[] {
  const spelling = (LETTER_NAMES[word] ?? word)
    .replaceAll('ٱ', 'ا')
    .replace(/آ\p{M}*/gu, 'ءَا')
    .replace(/([اى])([\u064B\u0670])/g, '$2$1');
  const graphemes = (spelling.match(/\p{L}\p{M}*/gu) ?? []).map(parseGrapheme);
  const letters = graphemes.map(({ letter }) => letter).join('');

  for (const pattern of UNWRITTEN_ALIF_PATTERNS) {
    const index = letters.search(pattern);
    const grapheme = graphemes[index];
    // لَكُنَّ has the letters of لَكِنَّ and a short vowel.
    const isPronoun = letters[index + 1] === 'ك' && graphemes[index + 1]?.vowel === 'u';
    if (grapheme && !isPronoun && (grapheme.vowel ?? 'a') === 'a') {
      grapheme.vowel = 'a';
      grapheme.hasDaggerAlif = true;
      grapheme.hasShadda ||= letters.slice(index - 1, index + 2) === 'لله';
    }
  }
  const silentIndex = letters.search(SILENT_WAW_PATTERN);
  return graphemes.filter(({ vowel }, index) => index !== silentIndex || vowel !== undefined);
}
