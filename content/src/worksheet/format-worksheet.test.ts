import { expect, test } from 'vitest';
import {
  buildLessonDocument,
  parseLesson,
  SOURCE_STEPS,
  SUM_TEMPLATE,
} from '../../../test/support/lesson-files';
import { formatWorksheet } from './format-worksheet';

test("a worksheet has each template's extreme variants and nothing that reveals an answer", () => {
  const choose = {
    ...SOURCE_STEPS.choose,
    correct: 'cat',
    incorrect: ['dog => It barks.'],
    sentence: undefined,
  };
  const template = { ...SUM_TEMPLATE, vars: { a: '3..6', b: '3..3', sum: 'a + b' }, count: '4' };
  const lesson = parseLesson(buildLessonDocument({ steps: [choose], bank: [template] }));

  const worksheet = formatWorksheet(lesson, { hasKeys: false });
  expect(worksheet.match(/. \+ ./g)).toEqual(['٣ + ٣', '٦ + ٣']);
  expect(worksheet).toMatch(/\[(cat \| dog|dog \| cat)\]/);
  for (const hiddenText of ['barks', '9', 'correct', template.solution])
    expect(worksheet).not.toContain(hiddenText);
  expect(formatWorksheet(lesson, { hasKeys: true }).match(/: \w+/g)).toEqual([': cat', ': 6', ': 9']);
});

test('the key of a question on a picture names the region without its outline', () => {
  const { hint, solution } = SOURCE_STEPS.choose;
  const tap = { tap: 'أَيْنَ الْمَرْكَزُ؟', image: 'circle radius center', regions: 'center', hint, solution };
  const lesson = parseLesson(buildLessonDocument({ steps: [tap] }));
  const [, key] = formatWorksheet(lesson, { hasKeys: true }).split('\n');
  expect(key).toContain('المركز');
  expect(key).not.toMatch(/polygons|\bx:/);
});
