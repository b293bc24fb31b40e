import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertNoBreakSpaces } from './line-breaks';

test.each([
  'نقسم ١٢~÷~٤~=~٣، ثم ٨~+~٣~=~١١.',
  '٢~+~٣~×~٤ = ٢~+~١٢ = ١٤',
  '(٩~−~٣)~×~٠,٥',
  'طوله ٧~١/٢ كيلومتر',
  '١~، ٢~، ☐~، ٤',
  '١٠٠٠٠٠ + ٢٠٠٠٠٠ + ٣٠٠٠٠٠',
  // A lone no-break space would join two numbers into one left-to-right run.
  '١ ٢ ٣',
  'آيةٌ~(١) آية~(٢)',
  'آية [البقرة:~٢٥٥]',
  "أسأل What's~your~name? ثم أجيب",
  'أقول I go to school every morning',
])('insertNoBreakSpaces joins %s at each ~', (expected) => {
  expect(insertNoBreakSpaces(expected.replaceAll('~', ' ')).replaceAll('\u00A0', '~')).toBe(expected);
});

test('insertNoBreakSpaces changes only spaces', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'١٢ /^[]()،aب', ' + ', ' = '), maxLength: 40 });
  fc.assert(
    fc.property(texts, (text) => insertNoBreakSpaces(text).replaceAll('\u00A0', ' ') === text),
    { seed: 1 },
  );
});
