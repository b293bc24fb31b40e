import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSpokenRuns } from './read-aloud';
import { splitQuotations } from './verses';

test.each([
  ['ما معنى big في الجملة؟', ['ar: ما معنى', 'en: big', 'ar: في الجملة؟']],
  ['٢ ١/٣ × ☐ > ٠٫٥', ['ar: 2 و 1 على 3 ضَرْب فراغ أكبر من 0.5']],
  ['ما قيمة ٢^٣ − √٩؟', ['ar: ما قيمة 2 أُسّ 3 ناقص جذر 9؟']],
  ['"She ___ tall."', ['en: "She blank tall."']],
  ['12', ['en: 12']],
  ['قرّب ١٢ ٥٠٠ و٣\u00A0٠٠٠\u00A0٠٠٠', ['ar: قرّب 12500 و3000000']],
  ['٢ ١٢٥/٢٠٠', ['ar: 2 و 125 على 200']],
  ['١,٢٥٠ + ٠,[٣]', ['ar: 1.250 زائد 0.3 دوري']],
  ['النسبة ٣ : ٤ عند ٩:١٥', ['ar: النسبة 3 إلى 4 عند 9:15']],
  ['It is 1,250 years old.', ['en: It is 1,250 years old.']],
  ['﴿قُلْ هُوَ﴾ [الإخلاص: ١].', []],
])('prepares %s for a device voice', (text, expected) => {
  expect(listSpokenRuns(text, 'en').map((run) => `${run.language}: ${run.text}`)).toEqual(expected);
});

test('no run contains a quoted word, however the verse is quoted, and every other word is spoken', () => {
  const part = fc.constantFrom('معنى', 'word', '١/٢', '﴿صمد﴾', '﴾صمد﴿', '﴿صمد (١) صمد (٢)﴾ [صمد: ١–٢]');
  const property = fc.property(fc.array(part), fc.constantFrom('', '﴿صمد'), (parts, unclosedQuotation) => {
    const text = [...parts, unclosedQuotation].join(' ');
    const spokenText = listSpokenRuns(text, 'ar')
      .map((run) => run.text)
      .join(' ');
    expect(spokenText.match(/معنى|word|صمد/g)).toEqual(text.match(/معنى|word/g));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a cited quotation is split into verses, and an uncited word stays in the prose', () => {
  expect(splitQuotations('قال: ﴿أ ب (١) ج (٢)﴾ [س: ١–٢]. معنى ﴿ج﴾ واضح')).toEqual([
    'قال:',
    { verses: ['أ ب (١)', 'ج (٢)'], citation: 'س: ١–٢' },
    'معنى ﴿ج﴾ واضح',
  ]);
});
