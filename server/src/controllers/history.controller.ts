import {
  gradeAnswer,
  type Attempt,
  type AttemptDetail,
  type MissedAnswer,
  type Question,
} from '@sunbula/core';
import { decodeStep, type Catalog } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { ApiError, requireFound } from '../http/api-error';
import { findAttempt, listAttemptPage, listMissedAnswers } from '../models/attempt.model';
import { describeAttempt } from '../progress/attempt-row';
import { iterateShownQuestions, loadRevisionRows } from '../progress/question-revisions';
import { requireChild } from './child.controller';

export async function getAttempts(
  context: FamilyContext,
  { childId, beforeAttemptId }: { childId: string; beforeAttemptId?: string },
): Promise<Attempt[]> {
  const { pool, catalog, familyId } = context;
  await requireChild(context, childId);
  if (beforeAttemptId && (await findAttempt(pool, familyId, beforeAttemptId))?.childId !== childId)
    throw new ApiError('notFound', 'beforeAttemptId is not an attempt of this child');
  return (await listAttemptPage(pool, childId, beforeAttemptId)).map((row) => describeAttempt(catalog, row));
}

function findSourceSentence(catalog: Catalog, { sourceSentence }: Question): string | undefined {
  if (!sourceSentence) return undefined;
  const step = decodeStep(catalog.stepsById.get(sourceSentence.stepId));
  return step?.kind === 'listening' ? step.payload.sentences[sourceSentence.sentenceIndex]?.text : undefined;
}

export async function getAttemptDetail(
  { pool, catalog, familyId }: FamilyContext,
  { id }: { id: string },
): Promise<AttemptDetail> {
  const row = requireFound(await findAttempt(pool, familyId, id), 'Attempt');
  const missedAnswers = await listMissedAnswers(pool, id);
  const revisionRows = await loadRevisionRows(pool, catalog, missedAnswers);
  const missedQuestions = missedAnswers.flatMap((missed): MissedAnswer[] => {
    const record = catalog.stepsById.get(missed.stepId);
    const step = decodeStep(record);
    if (!record || step?.kind !== 'question') return [];
    const { answer } = missed;
    const { question = step.payload, revision = step.revision } =
      [...iterateShownQuestions(record, revisionRows, missed)].find(
        (shown) => gradeAnswer(shown.question, answer).status === 'incorrect',
      ) ?? {};
    return [
      {
        step: { ...step, payload: question, revision },
        answer,
        sourceText: findSourceSentence(catalog, question),
      },
    ];
  });
  return { ...describeAttempt(catalog, row), missedQuestions };
}
