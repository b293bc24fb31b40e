import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { buildAnswer } from '../support/api-client';
import {
  buildHomeTaskStep,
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

test('a weak skill recommends its prerequisite lesson until it recovers', async () => {
  const { api, child, skill, attempt, stepIds, getProgress } = await createScenario(server, {
    questionCount: 7,
  });
  const prerequisite = await insertSkill(database, { grade: 1 });
  await insertLesson(database, { grade: 1 });
  const steps = [buildQuestionStep({ skillId: prerequisite.id })];
  const prerequisiteLesson = await insertLesson(database, { grade: 1, title: 'العدّ', steps });
  await database.query('UPDATE skills SET prerequisite_skill_id = $1 WHERE id = $2', [
    prerequisite.id,
    skill.id,
  ]);
  const listRecommendations = () => api.get(`/recommendations?childId=${child.id}`);
  const answerNextSteps = (...answers) =>
    attempt.sendAnswers(answers.map((answer) => buildAnswer(stepIds.shift(), answer)));

  await answerNextSteps(INCORRECT_ANSWER);
  const [recommendation] = await listRecommendations();
  expect(recommendation).toMatchObject({
    lessonId: prerequisiteLesson.id,
    text: 'تدرّبوا معاً على درس «العدّ»',
  });
  const lessons = await api.get(`/lessons?subject=mathematics&grade=1&childId=${child.id}`);
  expect(lessons[1]).toMatchObject({ isRecommended: true, isLocked: false });

  await api.patch('/family', { language: 'en' });
  expect(await listRecommendations()).toMatchObject([{ text: 'Practise the lesson “العدّ” together' }]);

  await api.patch(`/recommendations/${recommendation.id}`, { dismissed: true });
  expect(await listRecommendations()).toEqual([]);
  expect((await getProgress()).recommendations).toHaveLength(1);

  // Mastery rises to 0.545 and falls to 0.38 within one batch.
  await answerNextSteps(CORRECT_ANSWER, INCORRECT_ANSWER);
  expect(await listRecommendations()).toHaveLength(1);

  await answerNextSteps(CORRECT_ANSWER);
  expect(await listRecommendations()).toEqual([]);
  expect((await getProgress()).recommendations).toEqual([]);
});

test("without a listed lesson, an editor's recommendation shows and a generated one does not", async () => {
  const { api, child, lesson, attempt, stepIds } = await createScenario(server);
  await attempt.sendAnswers([buildAnswer(stepIds[0], INCORRECT_ANSWER)]);
  await database.query('UPDATE lessons SET published = false WHERE id = $1', [lesson.id]);
  const row = { childId: child.id, skillId: (await insertSkill(database)).id, text: 'اقرؤوا قصة معاً' };
  const { id } = await insertRow(database, 'recommendations', row);

  expect(await api.get(`/recommendations?childId=${child.id}`)).toMatchObject([{ ...row, lessonId: null }]);
  expect(await api.patch(`/recommendations/${id}`, { dismissed: true })).toMatchObject({ dismissed: true });
});

test("an editor's recommendation keeps its text after its prerequisite is passed", async () => {
  const { api, child, skill, attempt, stepIds } = await createScenario(server);
  const weakSkill = await insertSkill(database, { prerequisiteSkillId: skill.id });
  await insertLesson(database, { steps: [buildQuestionStep({ skillId: weakSkill.id })] });
  const row = { childId: child.id, skillId: weakSkill.id, text: 'اقرؤوا قصة معاً' };
  await insertRow(database, 'recommendations', row);
  await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)]);
  await attempt.complete();
  expect(await api.get(`/recommendations?childId=${child.id}`)).toMatchObject([row]);
});

test('the dashboard classifies skills and sums minutes by day in Asia/Hebron', async () => {
  const { api, child, lesson } = await createScenario(server);
  clock.now = new Date('2026-01-07T12:00:00Z');
  for (const value of [0.2, 0.49, 0.5, 0.7, 0.8, 0.9])
    await insertRow(database, 'mastery', {
      childId: child.id,
      skillId: (await insertSkill(database)).id,
      value,
    });
  const minutesByFinishTime = {
    '2026-01-02T21:59Z': 99,
    '2026-01-02T22:01Z': 5,
    '2026-01-03T10:00Z': 6,
    '2026-01-06T23:00Z': 8,
  };
  for (const [finishedAt, minutes] of Object.entries(minutesByFinishTime))
    await insertRow(database, 'attempts', { childId: child.id, lessonId: lesson.id, finishedAt, minutes });

  const { strengths, needs, week } = await api.get(`/children/${child.id}/dashboard`);

  expect(strengths.map(({ value }) => value)).toEqual([0.9, 0.8, 0.7]);
  expect(needs.map(({ value }) => value)).toEqual([0.2, 0.49]);
  expect(week[0].date).toBe('2026-01-03');
  expect(week.map(({ minutes }) => minutes)).toEqual([11, 0, 0, 0, 8, 0, 0]);
});

test('a late queue item keeps the confirmation and the note of a home task', async () => {
  const { api, child } = await createScenario(server);
  const { steps } = await insertLesson(database, { steps: [buildHomeTaskStep()] });
  const saveTask = (changes) =>
    api.sendRequest('PUT', '/home-tasks', { childId: child.id, stepId: steps[0].id, ...changes });

  await saveTask({ state: 'done', note: '<b>٩٠</b> سم' });
  await saveTask({ state: 'confirmed' });
  await saveTask({ state: 'todo' });

  expect((await saveTask({ state: 'done', note: 'x'.repeat(301) })).status).toBe(400);
  expect(await api.get(`/home-tasks?childId=${child.id}`)).toMatchObject([
    { state: 'confirmed', note: '<b>٩٠</b> سم', instruction: steps[0].payload.instruction },
  ]);
});

test('a repeated game result is ignored', async () => {
  const { api, child } = await createScenario(server);
  const playedAt = '2026-01-01T00:00:00.000Z';
  const result = {
    id: randomUUID(),
    childId: child.id,
    gameId: 'numbers',
    floor: 2,
    stars: 1,
    score: 30,
    playedAt,
  };
  await api.post('/game-results', result);
  expect(await api.post('/game-results', { ...result, stars: 3 })).toEqual(result);
  expect(await api.get(`/game-results?childId=${child.id}`)).toEqual([result]);
});

test('a change of grade keeps the history', async () => {
  const { api, child, attempt, stepIds } = await createScenario(server);
  await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)]);
  expect(await api.patch(`/children/${child.id}`, { grade: 3, points: 999 })).toEqual({
    ...child,
    grade: 3,
    points: 10,
  });
  expect(await api.get(`/attempts?childId=${child.id}`)).toHaveLength(1);
});

test('a queued answer moves mastery although an edit has made its question invalid', async () => {
  const { attempt, skill, stepIds, getProgress } = await createScenario(server);
  await database.query("UPDATE steps SET payload = payload - 'hint' WHERE id = $1", [stepIds[0]]);
  expect(await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)])).toEqual(['stored']);
  expect((await getProgress()).mastery[skill.id]).toBeCloseTo(0.65);
});
