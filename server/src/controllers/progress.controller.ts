import {
  applyFirstTry,
  correctTimestamp,
  type ClassPositionRequest,
  type LessonProgress,
  type Mastery,
  type ProgressSnapshot,
} from '@sunbula/core';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { runInTransaction } from '../database/pool';
import { lockChild } from '../models/child.model';
import { upsertClassPosition } from '../models/class-position.model';
import { listFirstTries, listMastery, replaceMastery } from '../models/mastery.model';
import {
  findLessonProgress,
  findProgress,
  insertUnlockedLessons,
  type LessonProgressRow,
} from '../models/progress.model';
import { buildLessonProgress, buildSnapshot, listUnlockedSuccessorIds } from '../progress/snapshot';
import { requireChild } from './child.controller';

/**
 * A lesson that is published after a passed one opens without any request of the child. It is recorded when
 * it is first reported as open, so that it never locks again.
 */
async function recordUnlocks<Row extends LessonProgressRow>(
  { pool, catalog }: FamilyContext,
  row: Row,
): Promise<Row> {
  const newIds = listUnlockedSuccessorIds(catalog, row.passedLessonIds).filter(
    (id) => !row.unlockedLessonIds.includes(id),
  );
  if (newIds.length > 0) await insertUnlockedLessons(pool, row.childId, newIds);
  return { ...row, unlockedLessonIds: [...row.unlockedLessonIds, ...newIds] };
}

export async function getProgress(context: FamilyContext, { id }: { id: string }): Promise<ProgressSnapshot> {
  const row = requireFound(await findProgress(context.pool, context.familyId, id), 'Child');
  return buildSnapshot(context.catalog, await recordUnlocks(context, row));
}

export async function getLessonProgress(context: FamilyContext, childId: string): Promise<LessonProgress> {
  const row = requireFound(await findLessonProgress(context.pool, context.familyId, childId), 'Child');
  return buildLessonProgress(context.catalog, await recordUnlocks(context, row));
}

export async function saveClassPosition(
  context: FamilyContext,
  { id, lessonId, sentAt, ...request }: ClassPositionRequest & { id: string },
): Promise<ProgressSnapshot['classPositions']> {
  const { pool, catalog, now } = context;
  await requireChild(context, id);
  const subjectId = requireFound(
    lessonId ? catalog.lessonsById.get(lessonId)?.lesson.subjectId : request.subjectId,
    'Lesson',
  );
  const changedAt = correctTimestamp(request.changedAt, sentAt, now);
  await upsertClassPosition(pool, id, { subjectId, lessonId, changedAt });
  return (await getLessonProgress(context, id)).classPositions;
}

export async function getMastery(
  context: FamilyContext,
  { childId }: { childId: string },
): Promise<Mastery[]> {
  await requireChild(context, childId);
  return listMastery(context.pool, childId);
}

export function recomputeMastery(
  { pool, familyId }: FamilyContext,
  { childId }: { childId: string },
): Promise<Mastery[]> {
  return runInTransaction(pool, async (transaction) => {
    requireFound(await lockChild(transaction, familyId, childId), 'Child');
    const rowsBySkillId = new Map<string, Omit<Mastery, 'childId'>>();
    for (const { skillId, isCorrect, lastUpdated } of await listFirstTries(transaction, childId)) {
      const skill = { value: rowsBySkillId.get(skillId)?.value, hasOpenRecommendation: false };
      rowsBySkillId.set(skillId, { skillId, value: applyFirstTry(skill, isCorrect).value, lastUpdated });
    }
    await replaceMastery(transaction, childId, [...rowsBySkillId.values()]);
    return listMastery(transaction, childId);
  });
}
