import { expect, test } from 'vitest';
import { createSeededRandom } from '../numbers/random';
import { ALPHABET, splitLetterForms } from './alphabet';
import { applyChoice, computeFloorStates, GAME_FLOORS, INITIAL_FLOOR_PLAY, scoreFloor } from './floors';

const VOWEL_PATTERNS = { Fatha: /[\u064Eآ]/, Damma: /\u064F/, Kasra: /\u0650/ };

/** Solves a task from what the pupil sees and hears, without its `solution`. */
function solveTask({ instruction, sound, groupSizes, choices }) {
  const sortedChoices = [...choices].sort((left, right) => left - right);
  if (instruction === 'order') return sortedChoices;
  if (instruction === 'chooseGreater') return sortedChoices.slice(-1);
  if (instruction === 'chooseSmaller') return sortedChoices.slice(0, 1);
  if (groupSizes)
    return choices.filter((choice) => Number(choice) === groupSizes.reduce((sum, size) => sum + size));
  if (instruction === 'chooseVowel')
    return choices.filter((choice) => VOWEL_PATTERNS[sound.slice(-5)].test(choice));
  return choices.filter((choice) =>
    choice.includes(ALPHABET.find(({ name }) => sound === `${name}Name`).glyph),
  );
}

test.each(Object.entries(GAME_FLOORS))(
  'every %s floor is solvable and varies over 100 seeds',
  (_gameId, floors) => {
    expect(floors.length).toBeGreaterThanOrEqual(10);
    for (const { generateTasks } of floors) {
      const plays = Array.from({ length: 100 }, (_, seed) => generateTasks(createSeededRandom(String(seed))));
      expect(new Set(plays.map((tasks) => JSON.stringify(tasks))).size).toBeGreaterThan(90);
      for (const task of plays.flat()) {
        expect(new Set(task.choices).size).toBe(task.choices.length);
        expect(solveTask(task).map((choice) => task.choices.indexOf(choice))).toEqual(task.solution);
      }
      expect(Math.min(...plays.map((tasks) => tasks.length))).toBeGreaterThanOrEqual(5);
    }
  },
);

test('the letter floors follow the book, with long vowels before short ones', () => {
  const topics = GAME_FLOORS.letters.map(({ topic }) => topic);
  expect(topics.filter((_, index) => index % 2 === 0).join(' ')).toBe(
    'ر د ب م ن س ز ح ل ت ج ف ع ش ص ق ث خ ذ غ ط ك ض ه و أ ظ ي',
  );
  expect([topics[1], topics[3]]).toEqual(['رَا رُو رِي', 'نَ نُ نِ']);
});

test('split letters keep their contextual forms', () => {
  expect(splitLetterForms('كتاب')).toEqual(['كـ', 'ـتـ', 'ـا', 'ب']);
});

test('a task is missed once however often it is tapped incorrectly, and a double tap is harmless', () => {
  const task = { solution: [2, 0, 1] };
  const tapChoices = (choices) =>
    choices.reduce((play, choice) => applyChoice(play, task, choice), INITIAL_FLOOR_PLAY);
  expect(tapChoices([2, 2, 0, 1, 1])).toMatchObject({ solvedCount: 3, missedTaskIndexes: [] });
  expect(tapChoices([0, 1, 2])).toMatchObject({ solvedCount: 1, missedTaskIndexes: [0] });
});

test('stars follow the share of first tries', () => {
  expect([0, 1, 2, 3, 4, 10].map((missedCount) => scoreFloor(10, missedCount).stars)).toEqual([
    3, 3, 2, 2, 1, 1,
  ]);
});

test('the best result shows and unlocks the next floor of its own game', () => {
  const results = [3, 1].map((stars) => ({ gameId: 'letters', floor: 1, stars }));
  expect(computeFloorStates('letters', results).slice(0, 3)).toMatchObject([
    { bestStars: 3 },
    { isLocked: false },
    { isLocked: true },
  ]);
  expect(computeFloorStates('numbers', results)[1].isLocked).toBe(true);
});
