import {
  mergeHomeTask,
  reduceProgress,
  type GameResult,
  type HomeTaskEntry,
  type ProgressSnapshot,
} from '@sunbula/core';
import type { QueueEvent } from './queue';

export function reduceSnapshot(progress: ProgressSnapshot, event: QueueEvent): ProgressSnapshot {
  const isProgressEvent =
    event.type === 'attempt' || event.type === 'answer' || event.type === 'classPosition';
  return isProgressEvent ? reduceProgress(progress, event) : progress;
}

export function reduceGameResults(results: GameResult[], event: QueueEvent): GameResult[] {
  if (event.type !== 'gameResult' || results.some(({ id }) => id === event.result.id)) return results;
  return [...results, event.result];
}

/** A new entry goes first. */
export function reduceHomeTasks(entries: HomeTaskEntry[], event: QueueEvent): HomeTaskEntry[] {
  if (event.type !== 'homeTask') return entries;
  const currentEntry = entries.find(({ stepId }) => stepId === event.entry.stepId);
  if (!currentEntry) return [event.entry, ...entries];
  return entries.map((entry) => (entry === currentEntry ? mergeHomeTask(entry, event.entry) : entry));
}
