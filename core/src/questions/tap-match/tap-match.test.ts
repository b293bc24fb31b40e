import { expect, test } from 'vitest';
import { gradeAnswer } from '../registry';

const toItems = (texts) => Object.entries(texts).map(([id, text]) => ({ id, text }));
const toPairs = (links) => links.split(' ').map((link) => [...link]);
const question = {
  type: 'tapMatch',
  prompt: '?',
  hint: 'hint',
  sourceItems: toItems({ a: '2+2', b: '8÷2', c: '1+2' }),
  targetItems: toItems({ x: '4', y: '4', z: '3' }),
  correctPairs: toPairs('ax by cz'),
};

test.each([
  ['ax by cz', { status: 'correct' }],
  ['cz bx ay', { status: 'correct' }],
  ['ay bz cx', { status: 'incorrect', incorrectItemIds: ['b', 'c'] }],
  ['ax by', { status: 'invalid', reason: 'incomplete' }],
  ['ax bx cz', { status: 'invalid', reason: 'malformed' }],
  ['ax ay cz', { status: 'invalid', reason: 'malformed' }],
])('the links %s grade as %j', (links, expectedGrade) => {
  expect(gradeAnswer(question, { pairs: toPairs(links) })).toEqual(expectedGrade);
});

test('a sorting question links several sources to one target', () => {
  const sortingQuestion = { ...question, correctPairs: toPairs('ax bx cz') };
  expect(gradeAnswer(sortingQuestion, { pairs: toPairs('ax bx cz') }).status).toBe('correct');
  expect(gradeAnswer(sortingQuestion, { pairs: toPairs('ax bx cx') }).incorrectItemIds).toEqual(['c']);
});
