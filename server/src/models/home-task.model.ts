import { HOME_TASK_STATES, type HomeTaskEntry, type HomeTaskRequest } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../lib/database';

export type HomeTaskRow = Pick<HomeTaskEntry, 'id' | 'childId' | 'stepId' | 'state' | 'note'>;

const HOME_TASK_COLUMNS = 'id, child_id AS "childId", step_id AS "stepId", state, note';

export function listHomeTasks(database: Database, childId: string) {
  return queryRows<HomeTaskRow>(
    database,
    `SELECT ${HOME_TASK_COLUMNS} FROM home_task_entries WHERE child_id = $1 ORDER BY created_at DESC, id`,
    [childId],
  );
}

/** The state only advances, so a late queue item cannot undo a confirmation. */
export function upsertHomeTask(database: Database, { childId, stepId, state, note }: HomeTaskRequest) {
  return queryRow<HomeTaskRow>(
    database,
    `INSERT INTO home_task_entries AS entry (child_id, step_id, state, note) VALUES ($1, $2, $3, $4)
     ON CONFLICT (child_id, step_id) DO UPDATE SET
       state = ($5::text[])[greatest(array_position($5, entry.state), array_position($5, excluded.state))],
       note = coalesce(excluded.note, entry.note)
     RETURNING ${HOME_TASK_COLUMNS}`,
    [childId, stepId, state, note, HOME_TASK_STATES],
  );
}
