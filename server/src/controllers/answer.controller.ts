import { answerSubmissionSchema, type answerBatchRequestSchema, type AnswerBatchResult } from '@sunbula/core';
import type { z } from 'zod';
import type { TokenContext } from '../context';
import { ApiError, requireAuthenticated, requireFound } from '../lib/api-error';
import { isForeignKeyViolation, runInTransaction } from '../lib/database';
import { correctTimestamp } from '../lib/time';
import { lockChild } from '../models/child.model';
import { getCatalogVersion } from '../models/curriculum.model';
import { writeProgress, type ProgressWrite, type ProgressWriteResult } from '../models/progress-write.model';
import { findAnswerStates, type AnswerState } from '../models/progress.model';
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

function requireAttemptState(answerState: AnswerState | undefined) {
  const { attempt, familyId, language, catalogVersion } = requireAuthenticated(answerState);
  return { state: requireFound(attempt, 'Attempt'), familyId, language, catalogVersion };
}

/** A 404 would make the device drop the whole batch; a retry rejects only the answers to a deleted step. */
function rethrowConcurrentDeletion(error: unknown): never {
  if (!isForeignKeyViolation(error)) throw error;
  throw new ApiError('unavailable', 'A referenced row was deleted during the request', { cause: error });
}

/** Returns undefined if `applyWrite` did not apply the changes. */
async function storeBatch(
  scope: BatchScope,
  items: readonly BatchItem[],
  now: Date,
  applyWrite: (write: ProgressWrite) => Promise<ProgressWriteResult | undefined>,
) {
  const { results, events } = gradeBatch(scope, items);
  if (events.length === 0) return { results, changedChallengeIds: [] };
  const { childId, progressVersion } = scope.state;
  const writeResult = await applyWrite({
    childId,
    progressVersion,
    changes: computeBatchChanges(scope, events),
    now,
  });
  return writeResult && { results, changedChallengeIds: writeResult.changedChallengeIds ?? [] };
}

/**
 * Stores a batch with one read and one write under an optimistic lock, both shared with concurrent
 * requests. If the write is not applied, it repeats both alone, under the child's row lock.
 */
export async function storeAnswers(
  { dependencies, pool, now, tokenHash }: TokenContext,
  request: AnswerBatchRequest,
): Promise<AnswerBatchResult> {
  const { catalogCache, challengeScheduler, progressBatcher, logger } = dependencies;
  const { attemptId } = request;
  const items = parseItems(request, now);
  const key = { tokenHash, attemptId, answerIds: items.flatMap(({ submission }) => submission?.id ?? []) };

  const { state, familyId, language, catalogVersion } = requireAttemptState(
    await progressBatcher.reader.load(key),
  );
  const scope = { catalog: await catalogCache.getCatalog(catalogVersion), language, attemptId, state };
  await challengeScheduler.ensureCurrentWeek(now);

  let outcome = await storeBatch(scope, items, now, (write) =>
    // The cause may be another request's rows.
    progressBatcher.writer
      .load(write)
      .catch((error: unknown) => void logger.warn({ error }, 'Shared write failed')),
  );
  if (!outcome) {
    // Loaded before the transaction, because a load needs a second connection.
    scope.catalog = await catalogCache.getCatalog(await getCatalogVersion(pool));
    outcome = await runInTransaction(pool, async (transaction) => {
      await lockChild(transaction, familyId, state.childId);
      scope.state = requireAttemptState((await findAnswerStates(transaction, [key]))[0]).state;
      const applyWrite = async (write: ProgressWrite) => (await writeProgress(transaction, [write]))[0];
      return requireFound(await storeBatch(scope, items, now, applyWrite), 'Child');
    }).catch(rethrowConcurrentDeletion);
  }
  dependencies.notifyLeaderboardChange(outcome.changedChallengeIds);
  return { results: outcome.results };
}
