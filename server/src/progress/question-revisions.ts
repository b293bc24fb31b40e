import { questionSchema, type AnswerSubmission, type Question } from '@sunbula/core';
import { decodeStep, type Catalog, type StepRecord } from '../catalog/catalog';
import type { Database } from '../database/pool';
import { listRevisionRows, type RevisionRow } from '../models/curriculum.model';

const MAX_FALLBACK_COUNT = 3;

/** Queries the database only if an answer may be to an earlier revision of an edited question. */
export async function loadRevisionRows(
  database: Database,
  catalog: Catalog,
  answers: readonly Pick<AnswerSubmission, 'stepId' | 'revision'>[],
): Promise<RevisionRow[]> {
  const stepIds = answers
    .filter(({ stepId, revision }) => (revision ?? 0) < (catalog.stepsById.get(stepId)?.revision ?? 0))
    .map(({ stepId }) => stepId);
  return stepIds.length > 0 ? listRevisionRows(database, stepIds) : [];
}

/**
 * Yields the valid payloads that the pupil may have been shown, most likely first: the revision that the
 * answer names or, without one, the revision that was current at `answeredAt`; then the current one, and the
 * ones before it. `revisionRows` is the result of `loadRevisionRows`.
 */
export function* iterateShownQuestions(
  record: StepRecord,
  revisionRows: readonly RevisionRow[],
  { revision: namedRevision, answeredAt }: Pick<AnswerSubmission, 'revision' | 'answeredAt'>,
): Generator<{ revision: number; question: Question }> {
  const rows = revisionRows.filter(({ stepId }) => stepId === record.id);
  const likeliest =
    namedRevision ?? rows.filter(({ replacedAtMs }) => replacedAtMs <= Date.parse(answeredAt)).length;
  const fallbacks = [...rows.keys()].slice(-MAX_FALLBACK_COUNT).reverse();
  const step = decodeStep(record);
  const currentQuestion = step?.kind === 'question' ? step.payload : undefined;
  for (const revision of new Set([likeliest, record.revision, ...fallbacks])) {
    const question =
      revision === record.revision ? currentQuestion : questionSchema.safeParse(rows[revision]?.payload).data;
    if (question) yield { revision, question };
  }
}
