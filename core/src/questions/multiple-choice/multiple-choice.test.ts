import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gradeAnswer, questionSchema } from '../registry';

const question = {
  type: 'multipleChoice',
  prompt: '?',
  hint: 'hint',
  options: [
    { id: 'fatha', text: 'دَ' },
    { id: 'kasra', text: 'دِ', feedback: 'That is a kasra' },
  ],
  correctOptionId: 'fatha',
};

test('options that differ only in a vowel mark are different answers', () => {
  expect(gradeAnswer(question, { optionId: 'fatha' })).toEqual({ status: 'correct' });
  expect(gradeAnswer(question, { optionId: 'kasra' })).toEqual({
    status: 'incorrect',
    incorrectItemIds: ['kasra'],
    feedback: 'That is a kasra',
  });
});

test('arbitrary JSON is invalid, never incorrect', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.jsonValue(), fc.record({ optionId: fc.jsonValue() })),
      (answer) => gradeAnswer(question, answer).status === 'invalid',
    ),
    { seed: 3 },
  );
});

test.each([
  { correctOptionId: 'absent' },
  {
    options: [
      { id: 'fatha', text: 'a' },
      { id: 'fatha', text: 'b' },
    ],
  },
  { options: [{ id: 'fatha', text: 'a' }, { id: 'blank' }] },
])('the schema rejects %j', (fields) => {
  expect(questionSchema.safeParse({ ...question, ...fields }).success).toBe(false);
});
