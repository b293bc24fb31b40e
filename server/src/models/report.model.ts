import type { StepReportRequest } from '@sunbula/core';
import { queryRows, type Database } from '../database/pool';
import { LIMIT_LOCK_WAIT_SQL } from '../database/sql';

/** A child has one row for each step and reason, so a repeated report adds none. */
export async function upsertStepReport(database: Database, report: StepReportRequest): Promise<void> {
  const { childId, stepId, reason, isFromParent = false, revision, reportedAt } = report;
  await queryRows(
    database,
    `INSERT INTO step_reports AS report (child_id, step_id, reason, is_from_parent, revision, reported_at)
     SELECT $1, $2, $3, $4, $5, $6 FROM ${LIMIT_LOCK_WAIT_SQL}
     ON CONFLICT (child_id, step_id, reason) DO UPDATE SET is_from_parent = report.is_from_parent OR $4,
       revision = greatest(report.revision, $5), reported_at = greatest(report.reported_at, $6)`,
    [childId, stepId, reason, isFromParent, revision, reportedAt],
  );
}
