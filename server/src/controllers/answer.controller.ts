import { answerSubmissionSchema, type answerBatchRequestSchema, type AnswerBatchResult } from '@sunbula/core';
import { z } from 'zod';
import type { Catalog } from '../catalog/catalog';
import type { TokenContext } from '../context';
import { ApiError, requireAuthenticated, requireFound } from '../lib/api-error';
import { isForeignKeyViolation, runInTransaction } from '../lib/database';
import { createTimeCorrector } from '../lib/time';
import { lockChild } from '../models/child.model';
import { getCatalogVersion } from '../models/curriculum.model';
import { writeProgress, type ProgressWrite, type ProgressWriteResult } from '../models/progress-write.model';
import { findAnswerStates, type AnswerState, type AnswerStateKey } from '../models/progress.model';
import { computeBatchChanges, gradeBatch, type BatchItem, type BatchScope } from '../progress/answer-batch';

type AnswerBatchRequest = z.infer<typeof answerBatchRequestSchema>;

const compiledSubmissionSchema = z.compile(answerSubmissionSchema);

interface AnswerBatch extends Pick<BatchScope, 'correctTimeMs'> {
  key: AnswerStateKey;
  items: BatchItem[];
  now: Date;
}

function parseBatch(
  { tokenHash, now }: TokenContext,
  { attemptId, answers, sentAt }: AnswerBatchRequest,
): AnswerBatch {
  const items = answers.map((answer) => ({
    id: answer.id,
    submission: compiledSubmissionSchema.safeParse(answer).data,
  }));
  const answerIds = items.map(({ submission }) => submission?.id).filter((id) => id !== undefined);
  return {
    key: { tokenHash, attemptId, answerIds },
    items,
    now,
    correctTimeMs: createTimeCorrector(sentAt, now),
  };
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
  { key: { attemptId }, items, now, correctTimeMs }: AnswerBatch,
  catalog: Catalog,
  { state, language }: Pick<BatchScope, 'state' | 'language'>,
  applyWrite: (write: ProgressWrite) => Promise<ProgressWriteResult | undefined>,
) {
  const scope = { catalog, language, attemptId, state, correctTimeMs };
  const { results, events } = gradeBatch(scope, items);
  if (events.length === 0) return { results, changedChallengeIds: [] };
  const { childId, lessonId, progressVersion } = state;
  const changes = computeBatchChanges(scope, events);
  const writeResult = await applyWrite({ childId, attemptId, lessonId, progressVersion, changes, now });
  return writeResult && { results, changedChallengeIds: writeResult.changedChallengeIds ?? [] };
}

async function storeBatchUnderLock(
  { dependencies, pool }: TokenContext,
  batch: AnswerBatch,
  familyId: string,
  childId: string,
) {
  // Loaded before the transaction, because a load needs a second connection.
  const catalog = await dependencies.catalogCache.getCatalog(await getCatalogVersion(pool));
  return runInTransaction(pool, async (transaction) => {
    await lockChild(transaction, familyId, childId);
    const [answerState] = await findAnswerStates(transaction, [batch.key], 'all');
    const applyWrite = async (write: ProgressWrite) => (await writeProgress(transaction, [write]))[0];
    return requireFound(
      await storeBatch(batch, catalog, requireAttemptState(answerState), applyWrite),
      'Child',
    );
  }).catch(rethrowConcurrentDeletion);
}

/**
 * Stores a batch with one read and one write under an optimistic lock, both shared with concurrent requests.
 * If the catalog is outdated or the write is not applied, it runs both alone, under the child's row lock.
 */
export async function storeAnswers(
  context: TokenContext,
  request: AnswerBatchRequest,
): Promise<AnswerBatchResult> {
  const { catalogCache, challengeScheduler, progressBatcher, logger } = context.dependencies;
  const batch = parseBatch(context, request);
  // Taken before the read, so that an equal version proves that both have the same skills for each lesson.
  const catalog = catalogCache.getCachedCatalog();
  const stored = requireAttemptState(await progressBatcher.reader.load(batch.key));
  await challengeScheduler.ensureCurrentWeek(context.now);

  // The cause of an error may be another request's rows.
  const applySharedWrite = (write: ProgressWrite) =>
    progressBatcher.writer
      .load(write)
      .catch((error: unknown) => void logger.warn({ error }, 'Shared write failed'));
  let outcome =
    stored.catalogVersion === catalog.version
      ? await storeBatch(batch, catalog, stored, applySharedWrite)
      : undefined;
  outcome ??= await storeBatchUnderLock(context, batch, stored.familyId, stored.state.childId);
  context.dependencies.notifyLeaderboardChange(outcome.changedChallengeIds);
  return { results: outcome.results };
}
