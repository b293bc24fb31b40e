import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkSpokenText } from '../check/spoken-text';
import { parseRichText } from '../lesson-file/rich-text';
import { GRAMMATICAL_CASES, parseNoun } from './arabic-nouns';
import { formatCountedNoun, spellNumber } from './arabic-numbers';

const [PEN, APPLE, DINAR, GIRL] = ['قَلَمٌ/أَقْلَامٌ', 'تُفَّاحَةٌ/تُفَّاحَاتٌ', 'دِينَارٌ/دَنَانِيرُ', 'بِنْتٌ/بَنَاتٌ/f'];
const formatCount = (value, noun, grammaticalCase) =>
  parseRichText(formatCountedNoun(value, parseNoun(noun), grammaticalCase).normalize('NFC'));

test.each([
  [1, PEN, 'acc', 'قَلَمًا وَاحِدًا', 'قَلَمًا وَاحِدًا'],
  [2, APPLE, 'nom', 'تُفَّاحَتَانِ', 'تُفَّاحَتَانِ'],
  [2, PEN, 'gen', 'قَلَمَيْنِ', 'قَلَمَيْنِ'],
  [3, PEN, 'nom', '٣ أَقْلَامٍ', 'ثَلَاثَةُ أَقْلَامٍ'],
  [4, 'لَاعِبٌ/لَاعِبُونَ', 'nom', '٤ لَاعِبِينَ', 'أَرْبَعَةُ لَاعِبِينَ'],
  [8, GIRL, 'nom', '٨ بَنَاتٍ', 'ثَمَانِي بَنَاتٍ'],
  [8, APPLE, 'acc', '٨ تُفَّاحَاتٍ', 'ثَمَانِيَ تُفَّاحَاتٍ'],
  [10, DINAR, 'gen', '١٠ دَنَانِيرَ', 'عَشَرَةِ دَنَانِيرَ'],
  [11, APPLE, 'nom', '١١ تُفَّاحَةً', 'إِحْدَى عَشْرَةَ تُفَّاحَةً'],
  [12, PEN, 'acc', '١٢ قَلَمًا', 'اِثْنَيْ عَشَرَ قَلَمًا'],
  [15, 'صَفٌّ/صُفُوفٌ', 'nom', '١٥ صَفًّا', 'خَمْسَةَ عَشَرَ صَفًّا'],
  [21, GIRL, 'nom', '٢١ بِنْتًا', 'إِحْدَى وَعِشْرُونَ بِنْتًا'],
  [63, PEN, 'acc', '٦٣ قَلَمًا', 'ثَلَاثَةً وَسِتِّينَ قَلَمًا'],
  [101, PEN, 'nom', '١٠١ قَلَمٍ', 'مِئَةُ قَلَمٍ وَقَلَمٌ'],
  [200, DINAR, 'gen', '٢٠٠ دِينَارٍ', 'مِئَتَيْ دِينَارٍ'],
  [305, APPLE, 'nom', '٣٠٥ تُفَّاحَاتٍ', 'ثَلَاثُمِئَةٍ وَخَمْسُ تُفَّاحَاتٍ'],
  [3000, DINAR, 'nom', '٣٠٠٠ دِينَارٍ', 'ثَلَاثَةُ آلَافِ دِينَارٍ'],
  [28_000, PEN, 'nom', '٢٨٠٠٠ قَلَمٍ', 'ثَمَانِيَةٌ وَعِشْرُونَ أَلْفَ قَلَمٍ'],
])('%i of %s in the case %s', (value, noun, grammaticalCase, display, speech) => {
  expect(formatCount(value, noun, grammaticalCase)).toMatchObject({
    display: display.normalize('NFC'),
    speech: speech.normalize('NFC'),
  });
});

test.each([
  [0, 'صِفْرٌ'],
  [812, 'ثَمَانِمِئَةٍ وَاثْنَا عَشَرَ'],
  [2001, 'أَلْفَانِ وَوَاحِدٌ'],
  [5_200_040, 'خَمْسَةُ مَلَايِينَ وَمِئَتَا أَلْفٍ وَأَرْبَعُونَ'],
])('spells %i', (value, expectedWords) => {
  expect(spellNumber(value, { grammaticalCase: 'nom' }).normalize('NFC')).toBe(
    expectedWords.normalize('NFC'),
  );
});

test('different counts are spoken differently, and fully vowelled', () => {
  const counts = fc.uniqueArray(fc.nat(999_999), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(
      counts,
      fc.constantFrom(PEN, APPLE, DINAR, GIRL),
      fc.constantFrom(...GRAMMATICAL_CASES),
      (values, noun, grammaticalCase) => {
        const [first, second] = values.map((value) => formatCount(value, noun, grammaticalCase).speech);
        expect(first).not.toBe(second);
        expect(first).not.toContain('undefined');
        expect(checkSpokenText(first)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['قَلَم/أَقْلَامٌ', 'قَلَمٌ', 'قَلَمٌ أَحْمَرُ/أَقْلَامٌ', 'بِنْتٌ/بَنَاتٌ/x'])('rejects the noun %s', (source) => {
  expect(() => parseNoun(source)).toThrow('nominative singular and plural');
});
