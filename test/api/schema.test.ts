import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { runWithConnection } from '@sunbula/runtime';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../server/src/database/migrations';
import { buildAnswer, createApiClient } from '../support/api-client';
import { createEmptyDatabase, createTemporaryDatabase } from '../support/database';
import { buildQuestionStep, CORRECT_ANSWER, insertLesson, insertRow } from '../support/lessons';
import { startTestServer } from '../support/server';

test('every entity can be inserted without the columns that the server maintains', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const id = randomUUID();
  const time = '2027-01-01T00:00:00Z';
  const subjectGrade = { subjectId: 'arabic', grade: 1 };
  const rowsByTable = {
    families: { id, parentUserId: randomUUID(), displayName: 'أب', pinHash: null },
    children: { id, familyId: id, firstName: 'سلمى', grade: 1, nickname: 'نجمة', avatarId: 'avatar-1' },
    subjects: { id: 'art', nameAr: 'الفنون', nameEn: 'Art', colour: '#112233', minGrade: 1, maxGrade: 6 },
    skills: { id, ...subjectGrade, code: 'letters', title: 'الحروف' },
    lessons: { id, ...subjectGrade, unit: 1, sortOrder: 1, title: 'حرف الراء', published: true },
    steps: buildQuestionStep({ id, lessonId: id, sortOrder: 1, skillId: id }),
    attempts: {
      id,
      childId: id,
      lessonId: id,
      status: 'completed',
      correct: 1,
      total: 1,
      score: 1,
      finishedAt: time,
    },
    step_answers: { attemptId: id, stepId: id, answer: CORRECT_ANSWER, isCorrect: true },
    mastery: { childId: id, skillId: id, value: 0.65 },
    game_results: { childId: id, gameId: 'letters', floor: 1, stars: 3, score: 50 },
    challenges: { id, grade: 1, startsAt: '2026-01-01', endsAt: time, status: 'active' },
    challenge_entries: { challengeId: id, childId: id, points: 10 },
    home_task_entries: { childId: id, stepId: id, state: 'todo' },
    recommendations: { childId: id, skillId: id, text: 'تدرّبوا معاً' },
  };
  for (const [tableName, row] of Object.entries(rowsByTable))
    await expect(insertRow(database, tableName, row), tableName).resolves.toBeDefined();
});

// A release's fixture is its `pg_dump --inserts` output with the responses that it gave. Never regenerate one.
async function openRelease(release: string) {
  const readFixture = (extension) =>
    readFile(new URL(`../fixtures/database-${release}.${extension}`, import.meta.url), 'utf8');
  const server = await startTestServer({
    async createDatabase() {
      const database = await createEmptyDatabase();
      await runWithConnection(database.url, async (client) => client.query(await readFixture('sql')));
      await migrateDatabase(database.url);
      return database;
    },
  });
  onTestFinished(server.close);
  const { email, password, responses } = JSON.parse(await readFixture('json'));
  const api = createApiClient(server.url, (await server.api.post('/auth/signin', { email, password })).token);
  return { api, responses, database: server.database };
}

test.each(['1.0.0', '1.1.0'])('a database of release %s migrates with its data intact', async (release) => {
  const { api, responses } = await openRelease(release);
  for (const [path, expected] of Object.entries(responses))
    expect(await api.get(path), path).toMatchObject(expected);

  const progressPath = `/children/${responses['/children'][0].id}/progress`;
  const [{ id: attemptId, currentStepId, answers }] = responses[progressPath].unfinishedAttempts;
  await api.post('/answers', {
    attemptId,
    answers: [...answers, buildAnswer(currentStepId, CORRECT_ANSWER)],
  });
  expect(await api.get(progressPath)).toMatchObject({
    points: responses[progressPath].points + 10,
    recommendations: [],
  });
});

test('after the migration of 1.1.0, rewritten and inserted lessons change no score, pass or unlock', async () => {
  const { api, responses, database } = await openRelease('1.1.0');
  const [child, sibling] = responses['/children'];
  const lessonsPath = `/lessons?subject=mathematics&grade=2&childId=${sibling.id}`;
  const [passedLesson] = responses[lessonsPath];
  const [, missedStep] = responses[`/lessons/${passedLesson.id}/steps`];
  expect(await api.get(`/children/${child.id}/progress`)).toMatchObject({
    activeDates: ['2027-01-08'],
    questionHistory: {
      [passedLesson.id]: { seen: expect.stringMatching(/^\w{18}$/), missed: missedStep.id.slice(-6) },
    },
  });

  await database.query(`
    WITH archived AS (UPDATE steps SET archived_at = now() WHERE archived_at IS NULL RETURNING *)
    INSERT INTO steps (lesson_id, sort_order, kind, payload, skill_id)
    SELECT lesson_id, sort_order, kind, payload, skill_id FROM archived, generate_series(1, 2);
    UPDATE lessons SET sort_order = sort_order * 10`);
  for (const sortOrder of [5, 15, 25]) await insertLesson(database, { sortOrder, title: 'new' });

  const lessons = (await api.get(lessonsPath)).filter(({ title }) => title !== 'new');
  expect(lessons).toMatchObject([{ isPassed: true }, { isLocked: false }, { isLocked: true }]);
  const attemptsPath = `/attempts?childId=${child.id}`;
  const attempts = await api.get(attemptsPath);
  expect(attempts).toMatchObject(responses[attemptsPath]);
  expect(attempts.map(({ kind, stepIds }) => [kind, stepIds.length])).toEqual([
    ['lesson', 5],
    ['lesson', 5],
  ]);
});
