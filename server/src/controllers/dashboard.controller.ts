import { classifySkills, listStuckLessons, type Dashboard, type SkillSummary } from '@sunbula/core';
import { getWeek } from '../calendar/time';
import { listCourseLessons, type Catalog } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { listAttemptsActiveSince, listLatestTests } from '../models/attempt.model';
import { findLessonProgress, type LessonProgressRow } from '../models/progress.model';
import { describeAttempt, resolveAttempt } from '../progress/attempt-row';
import { buildLessonProgress } from '../progress/snapshot';

function summarizeSkills(catalog: Catalog, row: LessonProgressRow) {
  const progress = buildLessonProgress(catalog, row);
  const subjectIds = new Set(
    row.unpassedLessonIds.flatMap((id) => catalog.lessonsById.get(id)?.lesson.subjectId ?? []),
  );
  const stuckLessons = [...subjectIds]
    .sort()
    .flatMap((subjectId) =>
      listStuckLessons(
        listCourseLessons(catalog, { subjectId, grade: row.grade }),
        progress,
        row.unpassedLessonIds,
      ),
    );
  const skills = Object.entries(row.mastery).flatMap(([skillId, value]): SkillSummary[] => {
    const skill = catalog.skillsById.get(skillId);
    return skill
      ? [{ skillId, title: skill.title, subjectId: skill.subjectId, grade: skill.grade, value }]
      : [];
  });
  const blockingSkillIds = stuckLessons.flatMap((lesson) => lesson.skills.map(({ skillId }) => skillId));
  return { stuckLessons, ...classifySkills(skills, blockingSkillIds) };
}

async function summarizeWeek({ pool, catalog, now }: FamilyContext, childId: string) {
  const { startsAt, dates } = getWeek(now);
  const attempts = (await listAttemptsActiveSince(pool, childId, startsAt)).map((row) =>
    resolveAttempt(catalog, row),
  );
  const weekCompletions = { lesson: 0, practice: 0, test: 0 };
  for (const { kind, status } of attempts) if (status === 'completed') weekCompletions[kind]++;
  const sumMinutes = (date: string) =>
    attempts.reduce((sum, { minutesByDate }) => sum + (minutesByDate[date] ?? 0), 0);
  return { weekCompletions, week: dates.map((date) => ({ date, minutes: sumMinutes(date) })) };
}

export async function getDashboard(context: FamilyContext, { id }: { id: string }): Promise<Dashboard> {
  const { pool, catalog, familyId } = context;
  const row = requireFound(await findLessonProgress(pool, familyId, id), 'Child');
  const [week, tests] = await Promise.all([summarizeWeek(context, id), listLatestTests(pool, id, row.grade)]);
  return {
    ...summarizeSkills(catalog, row),
    ...week,
    tests: tests.map((test) => describeAttempt(catalog, test)),
  };
}
