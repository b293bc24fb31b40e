import {
  applyFirstTry,
  classifySkills,
  type Dashboard,
  type Mastery,
  type ProgressSnapshot,
} from '@sunbula/core';
import { findListedLesson } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { requireFound } from '../lib/api-error';
import { runInTransaction } from '../lib/database';
import { getWeek } from '../lib/time';
import { listDailyMinutes } from '../models/attempt.model';
import { lockChild } from '../models/child.model';
import { listFirstTries, listMastery, replaceMastery } from '../models/mastery.model';
import { findProgress } from '../models/progress.model';
import { buildBaseSnapshot, resolveRecommendation } from '../progress/snapshot';
import { requireChild } from './child.controller';

export async function getProgress(
  { pool, catalog, familyId }: FamilyContext,
  { id }: { id: string },
): Promise<ProgressSnapshot> {
  const row = requireFound(await findProgress(pool, familyId, id), 'Child');
  return {
    ...buildBaseSnapshot(catalog, row),
    passedLessonIds: row.passedLessonIds,
    recommendations: row.recommendations.flatMap((stored) => resolveRecommendation(catalog, stored) ?? []),
    unfinishedAttempts: row.unfinishedAttempts.filter(({ lessonId }) => findListedLesson(catalog, lessonId)),
  };
}

export async function getDashboard(context: FamilyContext, { id }: { id: string }): Promise<Dashboard> {
  const { pool, catalog, now } = context;
  await requireChild(context, id);
  const week = getWeek(now);
  const [mastery, activeDays] = await Promise.all([listMastery(pool, id), listDailyMinutes(pool, id, week)]);
  const skills = mastery.flatMap(({ skillId, value }) => {
    const skill = catalog.skillsById.get(skillId);
    return skill ? [{ skillId, title: skill.title, subjectId: skill.subjectId, value }] : [];
  });
  return {
    ...classifySkills(skills),
    week: week.dates.map((date) => activeDays.find((day) => day.date === date) ?? { date, minutes: 0 }),
  };
}

export async function getMastery(
  context: FamilyContext,
  { childId }: { childId: string },
): Promise<Mastery[]> {
  await requireChild(context, childId);
  return listMastery(context.pool, childId);
}

export function recomputeMastery(
  { pool, familyId, now }: FamilyContext,
  { childId }: { childId: string },
): Promise<Mastery[]> {
  return runInTransaction(pool, async (transaction) => {
    requireFound(await lockChild(transaction, familyId, childId), 'Child');
    const valuesBySkillId = new Map<string, number>();
    for (const { skillId, isCorrect } of await listFirstTries(transaction, childId)) {
      const skill = { value: valuesBySkillId.get(skillId), hasOpenRecommendation: false };
      valuesBySkillId.set(skillId, applyFirstTry(skill, isCorrect).value);
    }
    await replaceMastery(transaction, childId, valuesBySkillId, now);
    return listMastery(transaction, childId);
  });
}
