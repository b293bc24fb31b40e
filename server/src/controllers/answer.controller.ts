import { answerSubmissionSchema, type answerBatchRequestSchema, type AnswerBatchResult } from '@sunbula/core';
import type { z } from 'zod';
import type { TokenContext } from '../context';
import { requireAuthenticated, requireFound } from '../lib/api-error';
import { isForeignKeyViolation, isUniqueViolation, runInTransaction, type Database } from '../lib/database';
import { correctTimestamp } from '../lib/time';
import { lockChild } from '../models/child.model';
import { getCatalogVersion } from '../models/curriculum.model';
import { writeProgressChanges } from '../models/progress-write.model';
import { findAnswerState } from '../models/progress.model';
import { computeBatchChanges, gradeBatch, type BatchItem, type BatchScope } from '../progress/answer-batch';

type AnswerBatchRequest = z.infer<typeof answerBatchRequestSchema>;

function parseItems({ answers, sentAt }: AnswerBatchRequest, now: Date): BatchItem[] {
  return answers.map((answer) => {
    const submission = answerSubmissionSchema.safeParse(answer).data;
    if (submission)
      submission.answeredAt = correctTimestamp(submission.answeredAt, sentAt, now).toISOString();
    return { id: answer.id, submission };
  });
}

/**
 * Stores a batch with one read and one write under an optimistic lock. If a concurrent request or edit
 * interferes, it repeats both under the child's row lock.
 */
export async function storeAnswers(
  { dependencies, pool, now, tokenHash }: TokenContext,
  request: AnswerBatchRequest,
): Promise<AnswerBatchResult> {
  const { attemptId } = request;
  const items = parseItems(request, now);
  const answerIds = items.flatMap(({ submission }) => submission?.id ?? []);

  async function readState(database: Database) {
    const session = requireAuthenticated(await findAnswerState(database, tokenHash, attemptId, answerIds));
    return { session, state: requireFound(session.attempt, 'Attempt') };
  }

  async function writeBatch(database: Database, scope: BatchScope) {
    const { results, events } = gradeBatch(scope, items);
    if (events.length === 0) return { results, changedChallengeIds: [] };
    const written = await writeProgressChanges(
      database,
      scope.state,
      computeBatchChanges(scope, events),
      now,
    );
    return written && { results, changedChallengeIds: written.changedChallengeIds ?? [] };
  }

  const { session, state } = await readState(pool);
  const { familyId, language, catalogVersion } = session;
  const catalog = await dependencies.catalogCache.getCatalog(catalogVersion);
  await dependencies.challengeScheduler.ensureCurrentWeek(now);

  let outcome = await writeBatch(pool, { catalog, language, attemptId, state }).catch((error: unknown) => {
    if (isUniqueViolation(error) || isForeignKeyViolation(error)) return undefined;
    throw error;
  });
  if (!outcome) {
    // Loaded before the transaction, because a load needs a second connection.
    const catalog = await dependencies.catalogCache.getCatalog(await getCatalogVersion(pool));
    outcome = await runInTransaction(pool, async (transaction) => {
      await lockChild(transaction, familyId, state.childId);
      const scope = { catalog, language, attemptId, state: (await readState(transaction)).state };
      return requireFound(await writeBatch(transaction, scope), 'Child');
    });
  }
  dependencies.notifyLeaderboardChange(outcome.changedChallengeIds);
  return { results: outcome.results };
}
