import { attemptDetailSchema, dashboardSchema } from '@sunbula/core';
import { expect, test } from 'vitest';
import { buildAnswer } from '../support/api-client';
import { CORRECT_ANSWER, INCORRECT_ANSWER, insertLesson } from '../support/lessons';
import { createScenario, startFileServer } from './fixture';

const { server, database } = await startFileServer();

const getDashboard = async ({ api, child }) =>
  dashboardSchema.parse(await api.get(`/children/${child.id}/dashboard`));

test('a skill at 53% is reported as stuck, and is no strength, while it keeps the next lesson locked', async () => {
  const scenario = await createScenario(server);
  const { api, child, lesson, skill, attempt, stepIds } = scenario;
  const nextLesson = await insertLesson(database);
  const answers = [CORRECT_ANSWER, CORRECT_ANSWER, INCORRECT_ANSWER];
  await attempt.sendAnswers(answers.map((answer, index) => buildAnswer(stepIds[index], answer)));
  await attempt.complete();
  const skills = [{ skillId: skill.id, subjectId: 'mathematics', grade: 2, value: expect.closeTo(0.53) }];
  expect(await getDashboard(scenario)).toMatchObject({
    strengths: [],
    needs: [],
    stuckLessons: [{ lessonId: lesson.id, skills }],
  });

  await api.put(`/children/${child.id}/class-position`, { lessonId: nextLesson.id });

  expect(await getDashboard(scenario)).toMatchObject({ strengths: skills, stuckLessons: [] });
});

test("the dashboard has each subject's latest three tests and counts the week's completions", async () => {
  const scenario = await createScenario(server);
  const { family, child, lesson, stepIds } = scenario;
  const laterLesson = await insertLesson(database, { unit: 2 });
  const arabicLesson = await insertLesson(database, { subjectId: 'arabic' });
  const tests = [
    [arabicLesson],
    [lesson],
    [lesson],
    [lesson],
    [laterLesson, [...stepIds, laterLesson.steps[0].id]],
  ];
  for (const [{ id }, listedIds] of tests)
    await (await family.startAttempt(child.id, id, { kind: 'test', stepIds: listedIds })).complete();

  expect(await getDashboard(scenario)).toMatchObject({
    tests: [
      { activity: 'semesterTest' },
      { activity: 'unitTest' },
      { activity: 'unitTest' },
      { subjectId: 'arabic' },
    ],
    weekCompletions: { lesson: 0, practice: 0, test: 5 },
  });
});

test('an attempt lists its missed questions as they were shown, with the first try', async () => {
  const { api, attempt, lesson, stepIds } = await createScenario(server);
  await attempt.sendAnswers([
    buildAnswer(stepIds[0], CORRECT_ANSWER),
    buildAnswer(stepIds[0], INCORRECT_ANSWER),
    buildAnswer(stepIds[1], INCORRECT_ANSWER),
    buildAnswer(stepIds[1], CORRECT_ANSWER),
  ]);
  await database.query(
    `UPDATE steps SET archived_at = now(), payload = payload || '{"prompt": "جديد"}' WHERE id = $1`,
    [stepIds[1]],
  );

  expect(attemptDetailSchema.parse(await api.get(`/attempts/${attempt.id}`)).missedQuestions).toMatchObject([
    { step: { id: stepIds[1], payload: lesson.steps[1].payload, revision: 0 }, answer: INCORRECT_ANSWER },
  ]);
});
