import type { HomeTaskEntry, HomeTaskRequest } from '@sunbula/core';
import type { Catalog } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { requireFound } from '../lib/api-error';
import { listHomeTasks, upsertHomeTask, type HomeTaskRow } from '../models/home-task.model';
import { requireChild } from './child.controller';

function findTaskContent(
  catalog: Catalog,
  stepId: string,
): Omit<HomeTaskEntry, keyof HomeTaskRow> | undefined {
  const step = catalog.stepsById.get(stepId)?.step;
  const lesson = step && catalog.lessonsById.get(step.lessonId)?.lesson;
  if (step?.kind !== 'homeTask' || !lesson) return undefined;
  return {
    instruction: step.payload.instruction,
    instructionAudio: step.narrationAudio,
    image: step.payload.image ?? null,
    lessonTitle: lesson.title,
    subjectId: lesson.subjectId,
  };
}

export async function getHomeTasks(
  context: FamilyContext,
  { childId }: { childId: string },
): Promise<HomeTaskEntry[]> {
  await requireChild(context, childId);
  return (await listHomeTasks(context.pool, childId)).flatMap((row) => {
    const content = findTaskContent(context.catalog, row.stepId);
    return content ? [{ ...row, ...content }] : [];
  });
}

export async function saveHomeTask(context: FamilyContext, request: HomeTaskRequest): Promise<HomeTaskEntry> {
  await requireChild(context, request.childId);
  const content = requireFound(findTaskContent(context.catalog, request.stepId), 'Home task step');
  return { ...requireFound(await upsertHomeTask(context.pool, request), 'Home task'), ...content };
}
