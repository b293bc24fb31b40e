import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gradeAnswer, questionSchema } from '../registry';

const question = {
  type: 'tapTargets',
  prompt: '?',
  hint: 'hint',
  layout: 'words',
  targets: [...'abcd'].map((id) => ({ id, text: 'word', feedback: `not ${id}` })),
  correctTargetIds: [...'bd'],
};

test('a selection reports its incorrect targets, or else that targets are missing', () => {
  const property = fc.property(fc.shuffledSubarray([...'abcd'], { minLength: 1 }), (targetIds) => {
    const incorrectItemIds = targetIds.filter((id) => 'ac'.includes(id));
    const grade = gradeAnswer(question, { targetIds });
    if (incorrectItemIds.length > 0)
      expect(grade).toEqual({
        status: 'incorrect',
        incorrectItemIds,
        feedback: `not ${incorrectItemIds[0]}`,
      });
    else expect(grade.mistake ?? grade.status).toBe(targetIds.length === 2 ? 'correct' : 'missingTargets');
  });
  fc.assert(property, { seed: 1 });
});

test('an empty, repeated or unknown selection is no try', () => {
  const reasons = ['', 'bb', 'bx'].map((ids) => gradeAnswer(question, { targetIds: [...ids] }).reason);
  expect(reasons).toEqual(['incomplete', 'malformed', 'malformed']);
  expect(questionSchema.safeParse({ ...question, correctTargetIds: ['x'] }).success).toBe(false);
});
