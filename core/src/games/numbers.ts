import type { RandomSource } from '../numbers/random';
import { createChoices, sampleItems, type GameTask } from './task';

const TASKS_PER_FLOOR = 5;
const NUMBER_LIMITS = [5, 10, 20];

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The distractors are the results of miscounting by one or two. */
function createNearbyChoices(answer: number, random: RandomSource) {
  const distractors = listRange(Math.max(1, answer - 2), Math.min(20, answer + 2)).filter(
    (value) => value !== answer,
  );
  return createChoices([answer, ...sampleItems(distractors, 2, random)], [answer], random);
}

function generateCounting(limit: number, random: RandomSource): GameTask[] {
  return sampleItems(listRange(Math.max(1, Math.floor(limit / 2) - 1), limit), TASKS_PER_FLOOR, random).map(
    (count) => ({
      instruction: 'count',
      groupSizes: [count],
      ...createNearbyChoices(count, random),
    }),
  );
}

function generateComparing(limit: number, random: RandomSource): GameTask[] {
  return listRange(1, TASKS_PER_FLOOR).map((taskNumber) => {
    const pair = sampleItems(listRange(1, limit), 2, random);
    const isGreater = taskNumber <= 3;
    return {
      instruction: isGreater ? 'chooseGreater' : 'chooseSmaller',
      ...createChoices(pair, [isGreater ? Math.max(...pair) : Math.min(...pair)], random),
    };
  });
}

function generateOrdering(limit: number, random: RandomSource): GameTask[] {
  return listRange(1, TASKS_PER_FLOOR).map((taskNumber) => {
    const values = sampleItems(listRange(1, limit), taskNumber <= 3 ? 3 : 4, random).sort(
      (left, right) => left - right,
    );
    return { instruction: 'order', ...createChoices(values, values, random) };
  });
}

function generateAdding(limit: number, random: RandomSource): GameTask[] {
  const addends = listRange(1, 10);
  const sums = addends.flatMap((first) =>
    addends.map((second) => ({ first, second, total: first + second })),
  );
  return sampleItems(
    sums.filter(({ total }) => total > limit / 2 && total <= limit),
    TASKS_PER_FLOOR,
    random,
  ).map(({ first, second, total }) => ({
    instruction: 'add',
    caption: `${first} + ${second} = ؟`,
    groupSizes: [first, second],
    ...createNearbyChoices(total, random),
  }));
}

export const NUMBER_FLOORS = NUMBER_LIMITS.flatMap((limit) =>
  [
    { topic: `1 … ${limit}`, generate: generateCounting },
    { topic: `${limit} > ${limit - 2}`, generate: generateComparing },
    { topic: `${limit - 2} ، ${limit - 1} ، ${limit}`, generate: generateOrdering },
    { topic: `${Math.ceil(limit / 2)} + ${Math.floor(limit / 2)}`, generate: generateAdding },
  ].map(({ topic, generate }) => ({
    topic,
    generateTasks: (random: RandomSource) => generate(limit, random),
  })),
);
