import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { detectTextDirection, isolateLatinPhrases, normalizeText } from './arabic';
import { parseMathText } from './math-text';
import { toTextbookNotation } from './numerals';

test('normalization ignores case, tashkeel, tatweel, alef forms and digit style', () => {
  expect(normalizeText(' أَسَـــدٌ  STAR٧ ')).toBe(normalizeText('اسد star7'));
});

test.each([
  ['خصم 25% على Apple!', 'ltr', 'rtl'],
  ['Hello معناها مرحباً!', 'ltr', 'rtl'],
  ['What is the English for قطة?', 'rtl', 'ltr'],
  ['٣ + ٢', 'ltr', 'ltr'],
  ['3 + 2', 'rtl', 'rtl'],
])('%s with fallback %s runs %s', (text, fallback, expectedDirection) => {
  expect(detectTextDirection(text, fallback)).toBe(expectedDirection);
});

test('fractions, powers and repeating decimals are segments; dates are text', () => {
  expect(parseMathText('١/٢ + ٢^٣ = ٠,١[٦] 7/1/2027')).toEqual([
    { type: 'fraction', numerator: '١', denominator: '٢' },
    { type: 'text', text: ' + ' },
    { type: 'power', base: '٢', exponent: '٣' },
    { type: 'text', text: ' = ' },
    { type: 'repeatingDecimal', prefix: '٠,١', repetend: '٦' },
    { type: 'text', text: ' 7/1/2027' },
  ]);
});

test('notations are parsed on an engine whose matchAll returns no groups, such as Hermes', () => {
  const { matchAll } = String.prototype;
  const spy = vi.spyOn(String.prototype, 'matchAll').mockImplementation(function (pattern) {
    return Array.from(matchAll.call(this, pattern), (match) => Object.assign(match, { groups: undefined }));
  });
  onTestFinished(() => spy.mockRestore());
  expect(parseMathText('3/4 + 2^5')).toEqual([
    { type: 'fraction', numerator: '3', denominator: '4' },
    { type: 'text', text: ' + ' },
    { type: 'power', base: '2', exponent: '5' },
  ]);
});

test('a question mark after a date or a slash is not an operand of a fraction', () => {
  for (const text of ['7/1/2027؟', 'كم/س؟']) expect(parseMathText(text)).toEqual([{ type: 'text', text }]);
});

test('parsing mathematical text keeps every digit in order', () => {
  const extractDigits = (text) => text.replace(/\P{Nd}/gu, '');
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'12٣/^[], x') }),
      (text) => extractDigits(JSON.stringify(parseMathText(text))) === extractDigits(text),
    ),
    { seed: 5, numRuns: 2000 },
  );
});

test('textbook notation has Arabic-Indic digits and a decimal comma', () => {
  expect(toTextbookNotation('3.5 + 12.')).toBe('٣,٥ + ١٢.');
});

test.each([
  ["نسأل: What's your name?", "نسأل: <What's your name?>"],
  ['خصم 25% على Apple!', 'خصم 25% على Apple!'],
  ['نقول «Hello, Lina!» ثم Bye', 'نقول «<Hello, Lina!>» ثم Bye'],
  ['نسأل: What’s\u00A0this?', 'نسأل: <What’s\u00A0this?>'],
])('English phrases in %s are isolated with their own punctuation', (text, expectedText) => {
  expect(isolateLatinPhrases(text).replaceAll('\u2066', '<').replaceAll('\u2069', '>')).toBe(expectedText);
});
