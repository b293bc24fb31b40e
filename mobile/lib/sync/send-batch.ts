import { answerBatchResultSchema } from '@sunbula/core';
import type { ApiClient } from '../api';
import type { Batch } from './batching';
import type { QueueItem } from './queue';

async function sendAnswers(
  api: ApiClient,
  batch: Batch,
  attemptId: string,
  sentAt: string,
): Promise<QueueItem[]> {
  const entries = batch.flatMap((item) =>
    item.event.type === 'answer' ? [{ item, ...item.event.answer }] : [],
  );
  const answers = entries.map(({ id, stepId, answer, answeredAt, revision }) => ({
    id,
    stepId,
    answer,
    answeredAt,
    revision,
  }));
  const { results } = answerBatchResultSchema.parse(
    await api.post('/answers', { attemptId, answers, sentAt }),
  );
  const statusById = new Map(results.map(({ id, status }) => [id, status]));
  const missingAnswer = answers.find(({ id }) => !statusById.has(id));
  if (missingAnswer) throw new Error(`POST /answers returned no result for answer ${missingAnswer.id}`);
  return entries.filter(({ id }) => statusById.get(id) === 'rejected').map(({ item }) => item);
}

/** Sends `batch` in one request and resolves with the items that the server rejected individually. */
export async function sendBatch(api: ApiClient, batch: Batch): Promise<QueueItem[]> {
  const [{ childId, event }] = batch;
  const sentAt = new Date().toISOString();
  switch (event.type) {
    case 'answer':
      return sendAnswers(api, batch, event.attemptId, sentAt);
    case 'attempt':
      await api.put(`/attempts/${event.attemptId}`, { ...event.attempt, sentAt });
      return [];
    case 'classPosition': {
      const { subjectId, lessonId, changedAt } = event;
      await api.put(`/children/${childId}/class-position`, { subjectId, lessonId, changedAt, sentAt });
      return [];
    }
    case 'report':
      await api.post('/reports', { ...event.report, sentAt });
      return [];
    case 'avatar':
      await api.patch(`/children/${childId}`, { avatarId: event.avatarId });
      return [];
    case 'gameResult':
      await api.post('/game-results', { ...event.result, sentAt });
      return [];
    case 'homeTask': {
      const { stepId, state, note } = event.entry;
      await api.put('/home-tasks', { childId, stepId, state, note: note ?? undefined, sentAt });
      return [];
    }
  }
}
