import type { GameId, GameResult } from '../api/activities';
import { computePoints } from '../progress/rules';
import { LETTER_FLOORS } from './letters';
import { NUMBER_FLOORS } from './numbers';
import type { FloorGenerator, GameTask } from './task';

/** `topic` is a sample of the floor's content, which a pupil recognizes without reading. */
export const GAME_FLOORS: Record<GameId, { topic: string; generateTasks: FloorGenerator }[]> = {
  letters: LETTER_FLOORS,
  numbers: NUMBER_FLOORS,
};

export interface FloorState {
  /** Counts from 1. */
  floor: number;
  topic: string;
  bestStars: number;
  isLocked: boolean;
}

export function computeFloorStates(gameId: GameId, results: readonly GameResult[]): FloorState[] {
  const getBestStars = (floor: number) =>
    results.reduce(
      (best, result) =>
        result.gameId === gameId && result.floor === floor ? Math.max(best, result.stars) : best,
      0,
    );
  return GAME_FLOORS[gameId].map(({ topic }, index) => ({
    floor: index + 1,
    topic,
    bestStars: getBestStars(index + 1),
    isLocked: index > 0 && getBestStars(index) === 0,
  }));
}

export interface FloorPlay {
  taskIndex: number;
  /** How many choices of the task's solution have been tapped. */
  solvedCount: number;
  incorrectChoice?: number;
  missedTaskIndexes: number[];
}

export const INITIAL_FLOOR_PLAY: FloorPlay = { taskIndex: 0, solvedCount: 0, missedTaskIndexes: [] };

/** Returns `play` itself if the tap has no effect: the choice or the task is already solved. */
export function applyChoice(play: FloorPlay, { solution }: GameTask, choiceIndex: number): FloorPlay {
  if (play.solvedCount === solution.length || solution.slice(0, play.solvedCount).includes(choiceIndex))
    return play;
  if (choiceIndex === solution[play.solvedCount])
    return { ...play, solvedCount: play.solvedCount + 1, incorrectChoice: undefined };
  return {
    ...play,
    incorrectChoice: choiceIndex,
    missedTaskIndexes: [...new Set([...play.missedTaskIndexes, play.taskIndex])],
  };
}

export function scoreFloor(taskCount: number, missedCount: number): Pick<GameResult, 'stars' | 'score'> {
  const firstTryCount = taskCount - missedCount;
  const firstTryPercent = (100 * firstTryCount) / taskCount;
  return {
    stars: firstTryPercent >= 90 ? 3 : firstTryPercent >= 70 ? 2 : 1,
    score: firstTryCount * computePoints('unanswered', true) + missedCount * computePoints('incorrect', true),
  };
}
