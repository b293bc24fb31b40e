import { shuffleItems, type RandomSource } from '../numbers/random';
import type { LetterSound } from './alphabet';

type GameInstruction =
  'catchLetter' | 'findForm' | 'chooseVowel' | 'count' | 'chooseGreater' | 'chooseSmaller' | 'order' | 'add';

export interface GameTask {
  instruction: GameInstruction;
  /** Spoken after the instruction. */
  sound?: LetterSound;
  caption?: string;
  /** The sizes of the groups of objects to show. */
  groupSizes?: number[];
  choices: string[];
  /** The indexes of the choices to tap, in order. */
  solution: number[];
}

export type FloorGenerator = (random: RandomSource) => GameTask[];

/** Shuffles `candidates` into choices and locates `answers` among them. */
export function createChoices<Value extends string | number>(
  candidates: readonly Value[],
  answers: readonly Value[],
  random: RandomSource,
): Pick<GameTask, 'choices' | 'solution'> {
  const shuffledCandidates = shuffleItems(candidates, random);
  return {
    choices: shuffledCandidates.map(String),
    solution: answers.map((answer) => shuffledCandidates.indexOf(answer)),
  };
}

export function sampleItems<Item>(items: readonly Item[], count: number, random: RandomSource): Item[] {
  return shuffleItems(items, random).slice(0, count);
}
