import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createInitialOrder } from '.';
import { createSeededRandom } from '../../numbers/random';
import { gradeAnswer } from '../registry';

function createQuestion(texts) {
  const items = texts.map((text, index) => ({ id: String(index), text }));
  return { type: 'dragOrder', prompt: '?', hint: 'hint', items, correctOrder: items.map(({ id }) => id) };
}
const gradeOrder = (ids) => gradeAnswer(createQuestion([...'2+3+4']), { order: [...ids] });

test('cards compare by value', () => {
  expect(gradeOrder('03214')).toEqual({ status: 'correct' });
});

test('only the misplaced cards are reported', () => {
  expect(gradeOrder('21034')).toEqual({ status: 'incorrect', incorrectItemIds: ['2', '0'] });
});

test.each(['012', '00123', '01239'])('the order %s is invalid', (ids) => {
  expect(gradeOrder(ids).status).toBe('invalid');
});

test('the initial order is reproducible and never solved', () => {
  const textsArbitrary = fc
    .array(fc.constantFrom(...'abc'), { minLength: 2, maxLength: 5 })
    .filter((texts) => new Set(texts).size > 1);
  fc.assert(
    fc.property(textsArbitrary, fc.uuid(), (texts, seed) => {
      const question = createQuestion(texts);
      const order = createInitialOrder(question, createSeededRandom(seed));
      expect(gradeAnswer(question, { order }).status).toBe('incorrect');
      expect(createInitialOrder(question, createSeededRandom(seed))).toEqual(order);
    }),
    { seed: 4, numRuns: 500 },
  );
});
