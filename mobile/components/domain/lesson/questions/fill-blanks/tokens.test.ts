import { expect, test } from 'vitest';
import { listTokens } from './tokens';

/** Writes each token's segments with `|` between them, and each blank in brackets. */
function formatTokens(text, tileTexts, placedTexts) {
  const tiles = tileTexts.map((tileText) => ({ id: tileText, text: tileText }));
  return listTokens({ text, tiles }, placedTexts).map(({ segments }) =>
    segments
      .map((segment) => (segment.blankIndexes.length > 0 ? `[${segment.text}]` : segment.text))
      .join('|'),
  );
}

test.each([
  ['letters join both neighbours', 'قَ☐مٌ', ['لَ', 'دَ'], ['لَ'], 'قَـ|[ـلَـ]|ـمٌ'],
  ['a letter that never joins the next one', 'قَ☐مٌ', ['لَ', 'دَ'], ['دَ'], 'قَـ|[ـدَ]|مٌ'],
  ['an empty blank joins if any tile would', 'قَ☐مٌ', ['دَ', 'لَ'], [null], 'قَـ|[]|ـمٌ'],
  ['hamza joins nothing', 'شَيْ☐', ['ءٌ', 'ئٌ'], ['ءٌ'], 'شَيْ|[ءٌ]'],
  ['placed lam and alif form one glyph', 'س☐☐م', ['لَ', 'ا'], ['لَ', 'ا'], 'سـ|[ـلَا]|م'],
  ['a placed lam takes the alif after it', 'س☐ام', ['ل', 'ب'], ['ل'], 'سـ|[ـلا]|م'],
  ['a placed alif takes the lam before it', 'سل☐م', ['ا', 'و'], ['ا'], 'سـ|[ـلا]|م'],
  ['a vowel mark takes its letter', 'ب☐نْتٌ', ['ـِ', 'ـُ'], ['ـِ'], '[بِـ]|ـنْتٌ'],
  ['a tile that is a letter form keeps it', 'جَ☐لٌ', ['ـبَـ', 'بَـ'], ['بَـ'], 'جَـ|[بَـ]|ـلٌ'],
])('%s', (_name, text, tileTexts, placedTexts, expectedToken) => {
  expect(formatTokens(text, tileTexts, placedTexts)).toEqual([expectedToken]);
});

test.each([
  ['٧/٢ = ☐ ☐/٢', ['word', 'word', 'fraction']],
  ['١/٢ ☐ ٣/٤', ['word', 'number', 'word']],
  ['(٢^☐)', ['word', 'power', 'word']],
  ['٣☐٥ > ١٢ ٥٠٠', ['number', 'word', 'word']],
  ['☐☐ + ☐.', ['number', 'word', 'word']],
  ['a\n☐', ['word', 'lineBreak', 'number']],
])('%j has the layouts %j', (text, expectedLayouts) => {
  const tokens = listTokens({ text, tiles: [{ id: 'a', text: '٣' }] }, []);
  expect(tokens.map(({ layout }) => layout)).toEqual(expectedLayouts);
});

test.each([
  ['٢٩٧ ☐ ٥٠٣', ['<', '>'], ['٢٩٧', '[]', '٥٠٣']],
  ['١٢ ٥٠٠ ☐ ١٢٥ ٠٠٠', ['<', '>'], ['١٢ ٥٠٠', '[]', '١٢٥ ٠٠٠']],
  ['☐ ٥٠٣', ['٢', '٣'], ['[]| ٥٠٣']],
])(
  'the blank of %j is part of a number only if the tiles %j are digits',
  (text, tileTexts, expectedTokens) => {
    expect(formatTokens(text, tileTexts, [null])).toEqual(expectedTokens);
  },
);
