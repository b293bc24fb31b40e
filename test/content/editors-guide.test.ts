import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getExpectedAnswer } from '@sunbula/core';
import { runWithConnection } from '@sunbula/runtime';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkDatabase } from '../../content/src/check/check-database';
import { formatFinding } from '../../content/src/finding';
import { loadContent } from '../../content/src/load/load-content';
import { buildAnswer } from '../support/api-client';
import { buildLessonDocument, writeLessonDirectory } from '../support/lesson-files';
import { startTestServer } from '../support/server';

const LESSON_ID = 'b0000000-0000-4000-8000-000000000001';
const guide = readFileSync(new URL('../../docs/editors-guide.md', import.meta.url), 'utf8');
const sqlByHeading = new Map(
  guide
    .split(/^## /m)
    .flatMap((section) =>
      [...section.matchAll(/```sql\n(.*?)```/gs)].map(([, sql]) => [section.split('\n')[0], sql]),
    ),
);

let server;
let family;
const runSection = (heading) => server.database.pool.query(sqlByHeading.get(heading));

beforeAll(async () => {
  server = await startTestServer();
  family = await server.createFamily();
  mkdirSync(path.join(server.mediaDirectory, 'olive'));
  for (const [, filePath] of guide.matchAll(/\/media\/(olive\/\w+\.\w+)/g)) {
    writeFileSync(path.join(server.mediaDirectory, filePath), 'media');
  }
  await runSection('Write a draft');
});
afterAll(() => server.close());

/** Returns the findings of the guide's rows after `sql`, which is rolled back. */
function checkAfterEdit(sql) {
  return runWithConnection(server.database.url, async (client) => {
    await client.query(`BEGIN; DELETE FROM lessons WHERE source_key IS NOT NULL; ${sql}`);
    return (await checkDatabase(client, server.mediaDirectory)).findings.map(formatFinding);
  });
}

test('the tests below cover every SQL block of the guide', () => {
  expect(guide.match(/```sql/g)).toHaveLength(9);
});

test('the draft has no findings', async () => {
  expect(await checkAfterEdit('')).toEqual([]);
});

const buildPayloadEdit = (sortOrder, changes) =>
  `UPDATE steps SET payload = payload || '${JSON.stringify(changes)}' WHERE sort_order = ${sortOrder}`;

test('a JSON number works where the format has a text', async () => {
  expect(await checkAfterEdit(buildPayloadEdit(70, { correctValue: 1000, caption: 2.5 }))).toEqual([]);
});

test('unknown keys are named at any depth, also in a payload that they make invalid', async () => {
  const changes = { hint: null, hnit: 'نَعُدُّ', commonErrors: [{ value: '1', feedback: 'لَا', audoi: '' }] };
  const findings = await checkAfterEdit(buildPayloadEdit(70, changes));
  expect(findings.flatMap((finding) => /(payload\S+): unknown key/.exec(finding)?.[1] ?? [])).toEqual([
    'payload.hnit',
    'payload.commonErrors.0.audoi',
  ]);
});

test.each([
  [
    /^lessons b0\S+ "شجرة الزيتون": step 4 \(steps \S+\): payload.options: duplicate option "ي"$/,
    buildPayloadEdit(40, { options: ['ي', 'ب', 'ي'].map((text, index) => ({ id: 'abc'[index], text })) }),
  ],
  [
    /step 4 .*payload.correctOptionId: must be the id of an option/,
    buildPayloadEdit(40, { correctOptionId: 'z' }),
  ],
  [
    /step 7 .*payload.correctValue: must be an unambiguous number/,
    buildPayloadEdit(70, { correctValue: 'نصف' }),
  ],
  [
    /step 1 .*payload.transcript: spoken Arabic is not vowelled/,
    buildPayloadEdit(10, { transcript: 'يمتص الجذر الماء' }),
  ],
  [
    /step 1 .*payload.image: missing media: \/media\/absent.webp/,
    buildPayloadEdit(10, { image: '/media/absent.webp' }),
  ],
  [
    /step 1 .*narration_audio: missing media/,
    `UPDATE steps SET narration_audio = '/media/olive' WHERE sort_order = 10`,
  ],
  [/step 2 .*media_url: missing media/, `UPDATE steps SET media_url = NULL WHERE kind = 'video'`],
  [
    /textbook_page_image: "page.webp" must start with \/media\//,
    `UPDATE lessons SET textbook_page_image = 'page.webp'`,
  ],
  [
    /too few questions.*"olive-tree" has 2 and needs 3/,
    `UPDATE steps SET archived_at = now() WHERE sort_order IN (40, 50)`,
  ],
  [
    /^skills a0\S+ prerequisite_skill_id: prerequisite cycle/,
    `UPDATE skills SET prerequisite_skill_id = id WHERE code = 'olive-tree'`,
  ],
])('the check reports %s', async (expectedPattern, sql) => {
  expect(await checkAfterEdit(sql)).toEqual([expect.stringMatching(expectedPattern)]);
});

test('publishing, correcting and unpublishing keep history and queued answers', async () => {
  const child = await family.createChild({ grade: 3 });
  const fetchLessonIds = async () =>
    (await family.api.get('/lessons?subject=science&grade=3')).map(({ id }) => id);
  const fetchSteps = () => family.api.get(`/lessons/${LESSON_ID}/steps`);
  expect(await fetchLessonIds()).not.toContain(LESSON_ID);

  await runSection('Publish');
  expect(await fetchLessonIds()).toContain(LESSON_ID);
  const steps = await fetchSteps();
  const questions = steps.filter(({ kind }) => kind === 'question');
  expect(new Set(steps.map(({ kind }) => kind)).size).toBe(6);
  expect(new Set(questions.map(({ payload }) => payload.type)).size).toBe(4);
  const [sentAnswer, ...queuedAnswers] = questions.map(({ id, payload }) =>
    buildAnswer(id, getExpectedAnswer(payload)),
  );
  const attempt = await family.startAttempt(child.id, LESSON_ID);
  await attempt.sendAnswers([sentAnswer]);

  await runSection('Correct wording');
  await runSection('Replace a question');
  const correctedSteps = await fetchSteps();
  expect(correctedSteps).toHaveLength(steps.length);
  expect(correctedSteps[3].id).toBe(steps[3].id);
  expect(correctedSteps[3].payload.hint).not.toBe(steps[3].payload.hint);
  expect(correctedSteps[6].payload.correctValue).toBe('10');
  expect(await checkAfterEdit('')).toEqual([]);

  await runSection('Unpublish');
  expect(await fetchLessonIds()).not.toContain(LESSON_ID);
  expect(await attempt.sendAnswers(queuedAnswers)).toEqual(['stored', 'stored', 'stored']);
  await attempt.complete();
  expect(await family.api.get(`/attempts?childId=${child.id}`)).toMatchObject([
    { id: attempt.id, status: 'completed' },
  ]);
  expect(await family.api.get(`/children/${child.id}/progress`)).toMatchObject({ points: 40 });
});

test('bank questions are served, and the views count their reports, misses and use without names', async () => {
  await runSection('Add bank questions');
  await runSection('Publish');
  expect(await checkAfterEdit('')).toEqual([]);
  const [question, ...otherQuestions] = await family.api.get(`/lessons/${LESSON_ID}/questions`);
  expect(otherQuestions).toHaveLength(5);
  const stepId = question.id;
  for (const value of ['7', '7', '1', '12']) {
    const { id: childId } = await family.createChild({ grade: 4 });
    const attempt = await family.startAttempt(childId, LESSON_ID, { kind: 'practice', stepIds: [stepId] });
    await attempt.sendAnswers([buildAnswer(stepId, { value }), buildAnswer(stepId, { value: '1' })]);
    await attempt.complete({ minutes: 3 });
    for (const isFromParent of [true, false])
      await family.api.post('/reports', { childId, stepId, reason: 'answer', revision: 0, isFromParent });
  }

  const [reports, misses, weeks] = (await runSection('Find mistakes')).map(({ rows }) => rows);

  expect(reports).toMatchObject([{ step_id: stepId, reason: 'answer', family_count: 1, parent_count: 1 }]);
  expect(misses).toMatchObject([{ step_id: stepId, missed_percent: 75, commonest_wrong_answer: '7' }]);
  expect(weeks.at(-1)).toMatchObject({ grade: 4, child_count: 4, minutes: '12', practice_count: 4 });
  expect(weeks.at(-1).week_start.getDay()).toBe(6);
  expect(JSON.stringify([reports, misses, weeks])).not.toMatch(new RegExp(`سلمى|نجمة|${family.id}`));
  await server.database.query(`UPDATE steps SET payload = payload || '{"hint": "نَضْرِبُ."}' WHERE id = $1`, [
    stepId,
  ]);
  expect((await runSection('Find mistakes'))[0].rows).toEqual([]);
});

test('clearing the hash restores an edited starter lesson', async () => {
  const lessonPath = 'science/grade-3/s1-plant-parts.yaml';
  const lessonDirectory = writeLessonDirectory({ [lessonPath]: buildLessonDocument() });
  const loadLesson = () => loadContent(server.database.url, { lessonDirectory });
  await loadLesson();
  await server.database.query(`UPDATE lessons SET title = 'Edited' WHERE source_key = $1`, [lessonPath]);
  expect(await loadLesson()).toMatchObject({ skipped: [lessonPath] });
  await runSection('Restore a starter lesson');
  expect(await loadLesson()).toMatchObject({ written: [lessonPath] });
});

test('the scheduled challenge is listed as upcoming', async () => {
  const child = await family.createChild({ grade: 3 });
  await runSection('Schedule a challenge');
  expect(await family.api.get(`/challenges?childId=${child.id}`)).toContainEqual(
    expect.objectContaining({ subjectId: 'science', status: 'upcoming' }),
  );
});
