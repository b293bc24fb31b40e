import {
  answerSubmissionSchema,
  correctTimestamp,
  listStepLessonIds,
  type answerBatchRequestSchema,
  type AnswerBatchResult,
  type AnswerSubmission,
} from '@sunbula/core';
import { z } from 'zod';
import { listStepRecords, type Catalog } from '../catalog/catalog';
import type { TokenContext } from '../context';
import type { Database } from '../database/pool';
import { findAnswerState } from '../models/attempt-state.model';
import { buildAnswerWrite } from '../progress/answer-changes';
import { gradeBatch, type BatchItem } from '../progress/answer-grading';
import { loadRevisionRows } from '../progress/question-revisions';
import { updateProgress } from '../progress/update-progress';

type AnswerBatchRequest = z.infer<typeof answerBatchRequestSchema>;

const compiledSubmissionSchema = z.compile(answerSubmissionSchema);

function parseItems({ answers, sentAt }: AnswerBatchRequest, now: Date): BatchItem[] {
  return answers.map((answer) => {
    const { data } = compiledSubmissionSchema.safeParse(answer);
    return {
      id: answer.id,
      submission: data && { ...data, answeredAt: correctTimestamp(data.answeredAt, sentAt, now) },
    };
  });
}

export async function storeAnswers(
  context: TokenContext,
  request: AnswerBatchRequest,
): Promise<AnswerBatchResult> {
  const { dependencies, tokenHash, now } = context;
  const items = parseItems(request, now);
  const submissions: AnswerSubmission[] = items.flatMap(({ submission }) => submission ?? []);

  async function readState(database: Database, catalog: Catalog) {
    const records = listStepRecords(
      catalog,
      submissions.map(({ stepId }) => stepId),
    );
    const session = await findAnswerState(database, tokenHash, {
      attemptId: request.attemptId,
      answerIds: submissions.map(({ id }) => id),
      skillIds: [...new Set(records.flatMap(({ skillId }) => skillId ?? []))],
      lessonIds: listStepLessonIds(records),
      now,
    });
    const revisionRows = session?.state ? await loadRevisionRows(database, catalog, submissions) : [];
    return session && { ...session, state: session.state && { ...session.state, revisionRows } };
  }

  await dependencies.challengeScheduler.ensureCurrentWeek(now);
  const { results, write } = await updateProgress(context, {
    entityName: 'Attempt',
    readState,
    computeOutcome(scope) {
      const { results, acceptedAnswers } = gradeBatch(scope, items);
      return {
        results,
        write: acceptedAnswers.length > 0 ? buildAnswerWrite(scope, acceptedAnswers) : undefined,
      };
    },
  });
  const changedEntries = write?.rows.challengeEntries ?? [];
  dependencies.notifyLeaderboardChange([...new Set(changedEntries.map(({ challengeId }) => challengeId))]);
  return { results };
}
