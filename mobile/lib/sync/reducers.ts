import {
  HOME_TASK_STATES,
  reduceProgress,
  type GameResult,
  type HomeTaskEntry,
  type ProgressSnapshot,
} from '@sunbula/core';
import type { QueueEvent } from './queue';

export function reduceSnapshot(progress: ProgressSnapshot, event: QueueEvent): ProgressSnapshot {
  return event.type === 'attempt' || event.type === 'answer' ? reduceProgress(progress, event) : progress;
}

export function reduceGameResults(results: GameResult[], event: QueueEvent): GameResult[] {
  if (event.type !== 'gameResult' || results.some(({ id }) => id === event.result.id)) return results;
  return [...results, event.result];
}

/** A new entry goes first. An existing entry never moves back, and a null note keeps its note. */
export function reduceHomeTasks(entries: HomeTaskEntry[], event: QueueEvent): HomeTaskEntry[] {
  if (event.type !== 'homeTask') return entries;
  const { stepId, state: newState, note } = event.entry;
  const currentEntry = entries.find((entry) => entry.stepId === stepId);
  if (!currentEntry) return [event.entry, ...entries];
  const isAdvance = HOME_TASK_STATES.indexOf(newState) > HOME_TASK_STATES.indexOf(currentEntry.state);
  const state = isAdvance ? newState : currentEntry.state;
  return entries.map((entry) =>
    entry === currentEntry ? { ...entry, state, note: note ?? entry.note } : entry,
  );
}
