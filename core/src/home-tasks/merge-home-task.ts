import { HOME_TASK_STATES, type HomeTaskEntry } from '../api/activities';

type HomeTaskStatus = Pick<HomeTaskEntry, 'state' | 'note'>;

/**
 * Applies an update that may come late from another device: the state only advances, an update without
 * a note keeps the stored one, and a confirmed entry is final.
 */
export function mergeHomeTask<Entry extends HomeTaskStatus>(
  entry: Entry,
  update: Pick<HomeTaskStatus, 'state'> & Partial<HomeTaskStatus>,
): Entry {
  if (entry.state === 'confirmed') return entry;
  const isAdvance = HOME_TASK_STATES.indexOf(update.state) > HOME_TASK_STATES.indexOf(entry.state);
  return { ...entry, state: isAdvance ? update.state : entry.state, note: update.note ?? entry.note };
}
