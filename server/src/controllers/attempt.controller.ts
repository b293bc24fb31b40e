import { reduceProgress, scoreAttempt, type Attempt, type AttemptRequest } from '@sunbula/core';
import { listLessonSkillIds, type Catalog } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { ApiError, requireFound } from '../lib/api-error';
import { runInTransaction, type Database } from '../lib/database';
import { correctTimestamp } from '../lib/time';
import {
  findAttempt,
  listAttemptPage,
  listDistinctTries,
  upsertAttempt,
  type AttemptRow,
} from '../models/attempt.model';
import { findChild, lockChild } from '../models/child.model';
import { writeProgress } from '../models/progress-write.model';
import { findProgress } from '../models/progress.model';
import { buildBaseSnapshot, listCompletionChanges } from '../progress/snapshot';
import { requireChild } from './child.controller';

function addLessonFields(catalog: Catalog, row: AttemptRow): Attempt {
  const { lesson } = requireFound(catalog.lessonsById.get(row.lessonId), 'Lesson');
  return { ...row, lessonTitle: lesson.title, subjectId: lesson.subjectId };
}

function correctAttemptTimes(request: AttemptRequest, stored: AttemptRow | undefined, now: Date) {
  const startedAt =
    stored?.startedAt ?? correctTimestamp(request.startedAt, request.sentAt, now).toISOString();
  if (request.status !== 'completed') return { startedAt, finishedAt: null };
  const finishedAt = request.finishedAt ? correctTimestamp(request.finishedAt, request.sentAt, now) : now;
  return { startedAt, finishedAt: finishedAt < new Date(startedAt) ? startedAt : finishedAt.toISOString() };
}

async function recordCompletion(
  transaction: Database,
  { catalog, familyId, now }: FamilyContext,
  attempt: AttemptRow,
) {
  const { id: attemptId, childId, lessonId } = attempt;
  const progress = requireFound(await findProgress(transaction, familyId, childId), 'Child');
  const reducedSnapshot = reduceProgress(buildBaseSnapshot(catalog, progress), {
    type: 'attempt',
    attemptId,
    attempt,
    skillIds: listLessonSkillIds(catalog, lessonId),
  });
  const { progressVersion } = progress;
  const changes = { completions: listCompletionChanges(progress, reducedSnapshot) };
  await writeProgress(transaction, [{ childId, attemptId, lessonId, progressVersion, changes, now }]);
}

export async function saveAttempt(
  context: FamilyContext,
  request: AttemptRequest & { id: string },
): Promise<Attempt> {
  const { pool, catalog, familyId, now } = context;
  const row = await runInTransaction(pool, async (transaction) => {
    requireFound(await lockChild(transaction, familyId, request.childId), 'Child');
    const { steps } = requireFound(catalog.lessonsById.get(request.lessonId), 'Lesson');

    const storedAttempt = await findAttempt(transaction, request.id);
    if (
      storedAttempt &&
      (storedAttempt.childId !== request.childId || storedAttempt.lessonId !== request.lessonId)
    ) {
      requireFound(await findChild(transaction, familyId, storedAttempt.childId), 'Attempt');
      throw new ApiError('conflict', 'childId and lessonId of an attempt cannot change');
    }
    if (storedAttempt?.status === 'completed') return storedAttempt;

    const tries = storedAttempt ? await listDistinctTries(transaction, request.id) : [];
    const attempt = {
      ...request,
      ...scoreAttempt(steps, tries),
      ...correctAttemptTimes(request, storedAttempt, now),
    };
    const savedAttempt = requireFound(await upsertAttempt(transaction, attempt), 'Attempt');
    if (savedAttempt.status === 'completed') await recordCompletion(transaction, context, savedAttempt);
    return savedAttempt;
  });
  return addLessonFields(catalog, row);
}

export async function getAttempts(
  context: FamilyContext,
  { childId, beforeAttemptId }: { childId: string; beforeAttemptId?: string },
): Promise<Attempt[]> {
  await requireChild(context, childId);
  if (beforeAttemptId && (await findAttempt(context.pool, beforeAttemptId))?.childId !== childId)
    throw new ApiError('notFound', 'beforeAttemptId is not an attempt of this child');
  const rows = await listAttemptPage(context.pool, childId, beforeAttemptId);
  return rows.map((row) => addLessonFields(context.catalog, row));
}
