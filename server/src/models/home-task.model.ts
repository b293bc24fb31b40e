import type { HomeTaskEntry } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../database/pool';
import { LIMIT_LOCK_WAIT_SQL } from '../database/sql';

export type HomeTaskRow = Pick<HomeTaskEntry, 'id' | 'childId' | 'stepId' | 'state' | 'note'>;

export const MAX_LISTED_HOME_TASK_COUNT = 200;
const HOME_TASK_COLUMNS = 'id, child_id AS "childId", step_id AS "stepId", state, note';

/** Lists the newest entries. Over the limit, those that wait for the parent are the last to be left out. */
export function listHomeTasks(database: Database, childId: string) {
  return queryRows<HomeTaskRow>(
    database,
    `SELECT ${HOME_TASK_COLUMNS} FROM (
       SELECT * FROM home_task_entries WHERE child_id = $1
       ORDER BY state <> 'done', created_at DESC, id LIMIT ${MAX_LISTED_HOME_TASK_COUNT}
     ) entry ORDER BY created_at DESC, id`,
    [childId],
  );
}

/** Creates the entry if it is missing, and locks it until the transaction ends. */
export function lockHomeTask(transaction: Database, childId: string, stepId: string) {
  return queryRow<HomeTaskRow>(
    transaction,
    `INSERT INTO home_task_entries (child_id, step_id) SELECT $1, $2 FROM ${LIMIT_LOCK_WAIT_SQL}
     ON CONFLICT (child_id, step_id) DO UPDATE SET state = home_task_entries.state
     RETURNING ${HOME_TASK_COLUMNS}`,
    [childId, stepId],
  );
}

export async function updateHomeTask(database: Database, { id, state, note }: HomeTaskRow): Promise<void> {
  await queryRows(database, 'UPDATE home_task_entries SET state = $2, note = $3 WHERE id = $1', [
    id,
    state,
    note,
  ]);
}
