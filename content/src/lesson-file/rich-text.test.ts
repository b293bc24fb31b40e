import { splitWords } from '@sunbula/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadPackageJson } from '../package-files';
import { parseItem } from './fields';
import { findCitedVerses } from './quran';
import { parseRichText } from './rich-text';

const getVerse = (surah, verse) =>
  loadPackageJson('quran-json/dist/quran.json')[surah - 1].verses[verse - 1].text;

test.each([
  ['a ((2|two)), b', 'a 2, b', 'a two, b', ['a', 'two,', 'b']],
  ['((42|forty two)) b', '42 b', 'forty two b', ['forty two', 'b']],
  ['((1 + 2|one plus two))', '1 + 2', 'one plus two', ['one', 'plus', 'two']],
  ['a ((|aside)) b', 'a b', 'a aside b', ['a aside', 'b']],
  ['(((2+3)×4|twenty))', '(2+3)×4', 'twenty', ['twenty']],
  ['(((5|five)))', '(5)', '(five)', ['(five)']],
])('%s has a displayed and a spoken form', (source, display, speech, spokenTokens) => {
  expect(parseRichText(source)).toEqual({ display, speech, spokenTokens });
});

test('spoken tokens align with displayed tokens and lose no speech', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'ب', '.', ' '), maxLength: 8 });
  const segment = fc.oneof(
    text,
    fc.tuple(text, text).map(([display, speech]) => `((${display}|${speech}))`),
  );
  fc.assert(
    fc.property(fc.array(segment), (segments) => {
      const { display, speech, spokenTokens } = parseRichText(segments.join(''));
      expect(spokenTokens).toHaveLength(splitWords(display).length);
      if (display) expect(spokenTokens.join('').replaceAll(' ', '')).toBe(speech.replaceAll(' ', ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('verses are quoted from the verified text with their citation, and are not spoken', () => {
  expect(parseRichText('((quran ١١٢:١-٢))')).toMatchObject({
    display: `﴿${getVerse(112, 1)} (١) ${getVerse(112, 2)} (٢)﴾ [الإخلاص:\u00A0١–٢]`,
    speech: '',
  });
});

test('items and short excerpts have no citation', () => {
  expect(parseItem('((quran 112:2))').text.display).toBe(`﴿${getVerse(112, 2)}﴾`);
  expect(parseRichText('((quran 112:2 words 2-2))').display).toBe(`﴿${splitWords(getVerse(112, 2))[1]}﴾`);
});

test('font-specific marks become their standard code points', () => {
  expect(getVerse(95, 6)).toMatch(/\u0652.*\u0656/);
  const { display } = parseRichText('((quran 95:6))');
  expect(display).toMatch(/\u06DF.*\u08F2/);
  expect(display).not.toMatch(/\u0652|\u0656/);
});

test.each(['115:1', '112:5', '112:3-2', '112:2 words 2-3', 'ikhlas'])('quran %s is rejected', (reference) => {
  expect(() => parseRichText(`((quran ${reference}))`)).toThrow(`quran "${reference}"`);
});

test('a hadith names its collection unless it is a short excerpt, and shows no trailing comma', () => {
  const { display, speech } = parseRichText('((hadith bukhari-8))');
  expect(display).toBe(`«${speech}» (البخاري)`);
  const wordCount = splitWords(speech).findIndex((word) => word.endsWith('،')) + 1;
  const excerpt = parseRichText(`((hadith bukhari-8 words 1-${wordCount}))`);
  expect(excerpt.display).toBe(`«${excerpt.speech.replace(/،$/, '')}» (البخاري)`);
  expect(parseRichText('((hadith bukhari-8 words 1-3))').display).toMatch(/»$/);
  expect(() => parseRichText('((hadith bukhari-8 words 1-99))')).toThrow('has words 1-');
});

test('a citation spells the hamza of a surah name as the books do, and either spelling finds the verse', () => {
  expect(parseRichText('((quran 78:1))').display).toContain('[النبأ:');
  expect(['النبأ: ١', 'النبإ: ١'].map(findCitedVerses)).toEqual([['078001'], ['078001']]);
});
