import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shuffleTiles } from '.';
import { createSeededRandom } from '../../numbers/random';
import { gradeAnswer, questionSchema } from '../registry';

const TILE_TEXTS = { a: 'ب', b: 'ا', c: 'ب', d: 'ت' };
const question = {
  type: 'fillBlanks',
  prompt: '?',
  hint: 'hint',
  text: '☐☐☐',
  tiles: Object.entries(TILE_TEXTS).map(([id, text]) => ({
    id,
    text,
    feedback: id === 'd' ? 'Two dots' : undefined,
  })),
  correctTileIds: [...'abc'],
};

test('an answer is correct exactly if its tiles spell the text, in order unless isUnordered', () => {
  const tileIdLists = fc.shuffledSubarray([...'abcd'], { minLength: 3, maxLength: 3 });
  const property = fc.property(tileIdLists, fc.boolean(), (tileIds, isUnordered) => {
    const expectedIds = tileIds.filter((id, index) =>
      isUnordered ? id === 'd' : TILE_TEXTS[id] !== 'باب'[index],
    );
    const {
      incorrectItemIds = [],
      status,
      feedback,
    } = gradeAnswer({ ...question, isUnordered }, { tileIds });
    expect(incorrectItemIds).toEqual(expectedIds);
    expect(status).toBe(expectedIds.length > 0 ? 'incorrect' : 'correct');
    expect(feedback).toBe(tileIds.includes('d') ? 'Two dots' : undefined);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [['a', null, 'c'], 'incomplete'],
  [[...'aba'], 'malformed'],
  [[...'abx'], 'malformed'],
  [[...'abcd'], 'malformed'],
])('%j is %s', (tileIds, reason) => {
  expect(gradeAnswer(question, { tileIds })).toEqual({ status: 'invalid', reason });
});

test.each(['ab', 'aba', 'abx'])('the schema rejects the correctTileIds %s', (ids) => {
  expect(questionSchema.safeParse({ ...question, correctTileIds: [...ids] }).error.message).toContain(
    'each ☐',
  );
});

test('the tiles never start by spelling the answer', () => {
  const property = fc.property(fc.string(), (seed) => {
    const tiles = shuffleTiles(question, createSeededRandom(seed));
    expect(tiles.map(({ text }) => text).join('')).not.toMatch(/^باب/);
  });
  fc.assert(property, { seed: 1 });
});
