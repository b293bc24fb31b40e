import { randomUUID } from 'node:crypto';
import { MAX_ATTEMPT_ANSWER_COUNT } from '@sunbula/core';
import { runWithConnection } from '@sunbula/runtime';
import { afterEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../server/src/database/pool';
import { buildAnswer } from '../support/api-client';
import {
  buildQuestionStep,
  CORRECT_ANSWER,
  INCORRECT_ANSWER,
  insertLesson,
  insertRow,
  insertSkill,
} from '../support/lessons';
import { createScenario, startFileServer } from './fixture';

const { server, database, clock } = await startFileServer();
afterEach(() => delete clock.now);

describe('POST /answers', () => {
  test('a bad answer does not fail the others, and the server does its own grading', async () => {
    const { attempt, stepIds, getProgress } = await createScenario(server);
    const otherLesson = await insertLesson(database);
    const incorrectAnswer = buildAnswer(stepIds[0], { ...INCORRECT_ANSWER, extra: 1 }, { isCorrect: true });
    const invalidAnswers = [
      { id: 'not-a-uuid' },
      buildAnswer(randomUUID(), CORRECT_ANSWER),
      buildAnswer(otherLesson.steps[0].id, CORRECT_ANSWER),
      buildAnswer(stepIds[1], { optionId: 'unknown' }),
      buildAnswer(stepIds[1], CORRECT_ANSWER, { answeredAt: 'yesterday' }),
    ];

    const statuses = await attempt.sendAnswers([
      incorrectAnswer,
      ...invalidAnswers,
      incorrectAnswer,
      buildAnswer(stepIds[0], CORRECT_ANSWER),
    ]);

    expect(statuses).toEqual(['stored', ...invalidAnswers.map(() => 'rejected'), 'duplicate', 'stored']);
    const { points, unfinishedAttempts } = await getProgress();
    expect(points).toBe(5);
    expect(unfinishedAttempts[0].answers[0]).toEqual({
      ...incorrectAnswer,
      answer: INCORRECT_ANSWER,
      isCorrect: false,
    });
  });

  test('corrects timestamps by sentAt and clamps them to now', async () => {
    const { attempt, stepIds, getProgress } = await createScenario(server);
    clock.now = new Date('2027-03-01T12:00:00Z');
    const buildAnswerAt = (answeredAt) => buildAnswer(stepIds[0], CORRECT_ANSWER, { answeredAt });
    await attempt.sendAnswers([buildAnswerAt('2001-01-01T09:00:00Z')], '2001-01-01T10:00:00Z');
    await attempt.sendAnswers([buildAnswerAt('2099-01-01T00:00:00Z')]);

    expect((await getProgress()).unfinishedAttempts[0].answers).toMatchObject([
      { answeredAt: '2027-03-01T11:00:00.000Z' },
      { answeredAt: '2027-03-01T12:00:00.000Z' },
    ]);
  });

  test('stores queued answers after an editor changes, shortens and unpublishes the lesson', async () => {
    const { attempt, lesson, stepIds } = await createScenario(server, { questionCount: 4 });
    await attempt.sendAnswers([buildAnswer(stepIds[0], INCORRECT_ANSWER)]);
    await database.query('DELETE FROM steps WHERE id = ANY($1)', [stepIds.slice(0, 2)]);
    await database.query(
      `UPDATE steps SET payload = replace(payload::text, '"a"', '"z"')::jsonb WHERE id = $1`,
      [stepIds[2]],
    );
    await database.query('UPDATE lessons SET published = false WHERE id = $1', [lesson.id]);

    const statuses = await attempt.sendAnswers(stepIds.map((stepId) => buildAnswer(stepId, CORRECT_ANSWER)));

    // The first step had an answer and was archived; the second had none and was deleted.
    expect(statuses).toEqual(['stored', 'rejected', 'stored', 'stored']);
    expect(await attempt.complete()).toMatchObject({ correct: 2, total: 3 });
  });

  test('a step that is deleted during the request does not cause the loss of the other answers', async () => {
    const { attempt, child, stepIds } = await createScenario(server);
    const answers = stepIds.map((stepId) => buildAnswer(stepId, CORRECT_ANSWER));
    const listBlockedBackends = () =>
      database.query(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );

    let firstResponse;
    await runInTransaction(database.pool, async (transaction) => {
      await transaction.query('SELECT FROM children WHERE id = $1 FOR UPDATE', [child.id]);
      await transaction.query('DELETE FROM steps WHERE id = $1', [stepIds[0]]);
      firstResponse = attempt.sendAnswers(answers).catch(String);
      await expect.poll(listBlockedBackends, { timeout: 30_000 }).toHaveLength(1);
    });

    expect(await firstResponse).toContain('503 unavailable');
    expect(await attempt.sendAnswers(answers)).toEqual(['rejected', 'stored', 'stored']);
  });

  test("an editor's open DELETE delays only the answers to its step", async () => {
    const { family, child, lesson, attempt, stepIds } = await createScenario(server);
    const blockedAttempts = [attempt];
    while (blockedAttempts.length < 10)
      blockedAttempts.push(await family.startAttempt((await family.createChild()).id, lesson.id));
    const answerBlockedStep = () =>
      Promise.all(
        blockedAttempts.map(({ sendAnswers }) =>
          sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)]).catch(String),
        ),
      );

    await runWithConnection(database.url, async (editor) => {
      await editor.query(`BEGIN; DELETE FROM steps WHERE id = '${stepIds[0]}'`);
      const [failures, statuses] = await Promise.all([
        answerBlockedStep(),
        attempt.sendAnswers([buildAnswer(stepIds[1], CORRECT_ANSWER)]),
        family.api.get(`/children/${child.id}/progress`),
        server.api.get('/health'),
      ]);
      expect(failures).toEqual(blockedAttempts.map(() => expect.stringContaining('503 unavailable')));
      expect(statuses).toEqual(['stored']);
      await editor.query('ROLLBACK');
    });

    expect(await answerBlockedStep()).toEqual(blockedAttempts.map(() => ['stored']));
  });

  test('grades an answer against the question as it was shown', async () => {
    const { api, attempt, lesson, stepIds, getProgress } = await createScenario(server, { questionCount: 4 });
    await database.query(
      `UPDATE steps SET payload = payload || '{"correctOptionId": "b"}' WHERE lesson_id = $1`,
      [lesson.id],
    );
    await database.query(`UPDATE question_revisions SET replaced_at = now() - interval '1 hour'`);
    expect((await api.get(`/lessons/${lesson.id}/steps`))[0].revision).toBe(1);
    const beforeEdit = new Date(Date.now() - 2 * 3_600_000).toISOString();

    await attempt.sendAnswers(
      [{ revision: 0 }, { answeredAt: beforeEdit }, { revision: 1, answeredAt: beforeEdit }, {}].map(
        (fields, index) => buildAnswer(stepIds[index], CORRECT_ANSWER, fields),
      ),
    );

    const [{ answers }] = (await getProgress()).unfinishedAttempts;
    expect(answers.map(({ isCorrect }) => isCorrect)).toEqual([true, true, false, false]);
  });

  test('an attempt at its limit of answers rejects repeats, but not a try that counts', async () => {
    const { attempt, stepIds } = await createScenario(server);
    const buildMiss = () => buildAnswer(stepIds[0], INCORRECT_ANSWER);
    const statuses = [];
    while (statuses.length < MAX_ATTEMPT_ANSWER_COUNT)
      statuses.push(...(await attempt.sendAnswers(Array.from({ length: 100 }, buildMiss))));
    expect(new Set(statuses)).toEqual(new Set(['stored']));
    expect(await attempt.sendAnswers([buildMiss(), buildAnswer(stepIds[0], CORRECT_ANSWER)])).toEqual([
      'rejected',
      'stored',
    ]);
  });

  test('marks repeated tries, which earn nothing even beside unmarked ones', async () => {
    const { attempt, stepIds, getProgress } = await createScenario(server, { questionCount: 1 });
    const sendTries = (...answers) =>
      attempt.sendAnswers(answers.map((answer) => buildAnswer(stepIds[0], answer)));
    const unmarkedRow = {
      attemptId: attempt.id,
      stepId: stepIds[0],
      answer: INCORRECT_ANSWER,
      isCorrect: false,
    };
    await insertRow(database, 'step_answers', unmarkedRow);
    await insertRow(database, 'step_answers', unmarkedRow);

    await sendTries(INCORRECT_ANSWER, CORRECT_ANSWER, CORRECT_ANSWER);
    await sendTries(CORRECT_ANSWER);

    const rows = await database.query(
      'SELECT is_repeat FROM step_answers WHERE attempt_id = $1 ORDER BY sequence_number',
      [attempt.id],
    );
    expect(rows.map((row) => row.is_repeat)).toEqual([false, false, true, false, true, true]);
    expect((await getProgress()).points).toBe(5);
    expect(await attempt.complete()).toMatchObject({ correct: 0, total: 1 });
  });

  test("passes another lesson whose other skill is not in the attempt's lesson", async () => {
    const { attempt, family, child, skill, stepIds, getProgress } = await createScenario(server);
    const otherSkill = await insertSkill(database);
    const steps = [otherSkill, skill].map(({ id }) => buildQuestionStep({ skillId: id }));
    const otherLesson = await insertLesson(database, { steps });
    const otherAttempt = await family.startAttempt(child.id, otherLesson.id);
    await otherAttempt.sendAnswers([buildAnswer(otherLesson.steps[0].id, CORRECT_ANSWER)]);
    await otherAttempt.complete();
    expect((await getProgress()).passedLessonIds).toEqual([]);

    await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)]);
    expect((await getProgress()).passedLessonIds).toEqual([]);
    await attempt.complete();

    expect((await getProgress()).passedLessonIds).toContain(otherLesson.id);
  });

  test('counts an answer that arrives after another device completed the attempt', async () => {
    const { attempt, stepIds, lesson, getProgress } = await createScenario(server, { questionCount: 1 });
    await attempt.complete();
    await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)]);
    expect(await getProgress()).toMatchObject({
      points: 10,
      passedLessonIds: [lesson.id],
      unfinishedAttempts: [],
    });
  });
});
