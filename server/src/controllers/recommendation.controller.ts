import type { Recommendation } from '@sunbula/core';
import { findListedLesson } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { MESSAGES } from '../locales/messages';
import {
  listVisibleRecommendations,
  updateDismissed,
  type RecommendationRow,
} from '../models/recommendation.model';
import { resolveRecommendation } from '../progress/snapshot';
import { requireChild } from './child.controller';

function describeRecommendation(
  { catalog, language }: FamilyContext,
  row: RecommendationRow,
): Recommendation | undefined {
  const skill = catalog.skillsById.get(row.skillId);
  if (!skill) return undefined;
  const { lessonId = null, sourceLessonId = null } = resolveRecommendation(catalog, row) ?? {};
  const lesson = findListedLesson(catalog, lessonId)?.lesson;
  const lessonTitle = lesson?.title ?? null;
  const { subjectId, grade } = lesson ?? skill;
  const details = {
    lessonId,
    sourceLessonId,
    lessonTitle,
    subjectId,
    grade,
    skillTitle: skill.title,
    parentTip: skill.parentTip,
  };
  // An editor's row has no source lesson and keeps its text; a generated text follows the family's language.
  if (!row.sourceLessonId) return { ...row, ...details };
  if (!lessonTitle) return undefined;
  return { ...row, ...details, text: MESSAGES[language].formatRecommendation(lessonTitle) };
}

export async function getRecommendations(context: FamilyContext, { childId }: { childId: string }) {
  await requireChild(context, childId);
  const rows = await listVisibleRecommendations(context.pool, childId);
  return rows.flatMap((row) => describeRecommendation(context, row) ?? []);
}

export async function dismissRecommendation(
  context: FamilyContext,
  { id, dismissed }: { id: string; dismissed: boolean },
): Promise<Recommendation> {
  const row = await updateDismissed(context.pool, context.familyId, id, dismissed);
  return requireFound(row && describeRecommendation(context, row), 'Recommendation');
}
