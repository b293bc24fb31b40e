import type { Recommendation } from '@sunbula/core';
import type { FamilyContext } from '../context';
import { requireFound } from '../lib/api-error';
import { MESSAGES } from '../lib/messages';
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
  const resolved = resolveRecommendation(catalog, row);
  const skill = catalog.skillsById.get(row.skillId);
  const lessonTitle = resolved && catalog.lessonsById.get(resolved.lessonId)?.lesson.title;
  if (!resolved || !skill || !lessonTitle) return undefined;
  // An editor's row has no source lesson and keeps its text; a generated text follows the family's language.
  const text = row.sourceLessonId ? MESSAGES[language].formatRecommendation(lessonTitle) : row.text;
  return { ...row, ...resolved, text, lessonTitle, skillTitle: skill.title, parentTip: skill.parentTip };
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
