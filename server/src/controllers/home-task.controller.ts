import { mergeHomeTask, type HomeTaskEntry, type HomeTaskRequest } from '@sunbula/core';
import { decodeStep, type Catalog } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { runInTransaction } from '../database/pool';
import { requireFound } from '../http/api-error';
import { listHomeTasks, lockHomeTask, updateHomeTask, type HomeTaskRow } from '../models/home-task.model';
import { requireChild } from './child.controller';

function findTaskContent(
  catalog: Catalog,
  stepId: string,
): Omit<HomeTaskEntry, keyof HomeTaskRow> | undefined {
  const step = decodeStep(catalog.stepsById.get(stepId));
  const lesson = step && catalog.lessonsById.get(step.lessonId)?.lesson;
  if (step?.kind !== 'homeTask' || !lesson) return undefined;
  return {
    instruction: step.payload.instruction,
    instructionAudio: step.narrationAudio,
    image: step.payload.image ?? null,
    picture: step.payload.picture,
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
  return runInTransaction(context.pool, async (transaction) => {
    const storedRow = await lockHomeTask(transaction, request.childId, request.stepId);
    const row = mergeHomeTask(requireFound(storedRow, 'Home task'), request);
    await updateHomeTask(transaction, row);
    return { ...row, ...content };
  });
}
