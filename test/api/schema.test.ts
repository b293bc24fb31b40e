import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase, runWithConnection } from '../../server/src/lib/migrations';
import { buildAnswer, createApiClient } from '../support/api-client';
import { createEmptyDatabase, createTemporaryDatabase } from '../support/database';
import { buildQuestionStep, CORRECT_ANSWER, insertRow } from '../support/lessons';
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
test.each(['1.0.0'])('a database of release %s migrates with its data intact', async (release) => {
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
