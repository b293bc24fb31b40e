import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getExpectedAnswer } from '@sunbula/core';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildAnswer } from '../../../test/support/api-client';
import {
  buildLessonDocument,
  createTemporaryDirectory,
  LESSON_PATH,
  SOURCE_STEPS,
  SUM_TEMPLATE,
  writeLessonDirectory,
} from '../../../test/support/lesson-files';
import { startTestServer } from '../../../test/support/server';
import { loadContent } from './load-content';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await runQuery('TRUNCATE lessons, skills, textbooks CASCADE');
});

const runQuery = (sql, values) => server.database.query(sql, values);
const loadFiles = (files, options) =>
  loadContent(server.database.url, { lessonDirectory: writeLessonDirectory(files), ...options });
const loadLesson = (overrides, stepOverrides) =>
  loadFiles({ [LESSON_PATH]: buildLessonDocument(overrides, stepOverrides) });
const readLessonRow = async () => (await runQuery('SELECT * FROM lessons'))[0];

function insertImportedPages() {
  return runQuery(
    `WITH book AS (
       INSERT INTO textbooks (subject_id, grade, semester, title) VALUES ('mathematics', 2, 1, 'Book') RETURNING id)
     INSERT INTO textbook_pages (image_url, textbook_id, page_index, printed_page, width, height, placeholder)
     SELECT '/media/textbooks/' || page, id, page, page, 1, 1, '' FROM book, generate_series(4, 5) AS page`,
  );
}

test('a repeated or concurrent load writes each lesson once', async () => {
  const reports = await Promise.all([loadLesson(), loadLesson()]);
  expect(reports.flatMap(({ written }) => written)).toEqual([LESSON_PATH]);
  const version = await runQuery('SELECT version FROM catalog_version');
  expect(await loadLesson()).toMatchObject({ written: [], unchanged: [LESSON_PATH] });
  expect(await runQuery('SELECT version FROM catalog_version')).toEqual(version);
});

test('an answer queued before a correction is graded against the archived question', async () => {
  await loadLesson();
  const family = await server.createFamily();
  const lesson = await readLessonRow();
  const oldStep = (await family.api.get(`/lessons/${lesson.id}/steps`))[6];

  await loadLesson({}, { number: { answer: '13' } });
  const attempt = await family.startAttempt((await family.createChild()).id, lesson.id);
  await attempt.sendAnswers([buildAnswer(oldStep.id, getExpectedAnswer(oldStep.payload))]);
  expect(await runQuery('SELECT step_id, is_correct FROM step_answers')).toEqual([
    { step_id: oldStep.id, is_correct: true },
  ]);
  const steps = await family.api.get(`/lessons/${lesson.id}/steps`);
  expect(steps).toHaveLength(9);
  expect(steps[6].payload.correctValue).toBe('13');

  await loadLesson();
  expect((await family.api.get(`/lessons/${lesson.id}/steps`))[6]).toEqual(oldStep);
});

test.each([
  `UPDATE lessons SET title = 'Edited'`,
  `UPDATE lessons SET published = false`,
  `UPDATE steps SET payload = payload || '{"hint": "Edited"}' WHERE sort_order = 4`,
  `DELETE FROM steps WHERE sort_order = 1`,
  `INSERT INTO steps (lesson_id, sort_order, kind) SELECT id, 20, 'video' FROM lessons`,
  `UPDATE skills SET parent_tip = 'Edited'`,
])('a lesson is skipped after %s, until its hash is cleared', async (sql) => {
  await loadLesson();
  await runQuery(sql);
  expect(await loadLesson({ unit: '7' })).toMatchObject({ written: [], skipped: [LESSON_PATH] });
  expect(await readLessonRow()).toMatchObject({ unit: 1 });

  await runQuery('UPDATE lessons SET source_hash = NULL');
  expect(await loadLesson({ unit: '7' })).toMatchObject({ written: [LESSON_PATH] });
  expect(await loadLesson({ unit: '7' })).toMatchObject({ unchanged: [LESSON_PATH] });
});

test.each(['/media/textbooks/4', '/media/own-page.webp'])(
  'the link to %s survives a correction',
  async (url) => {
    await loadLesson();
    await insertImportedPages();
    await runQuery('UPDATE lessons SET textbook_page_image = $1', [url]);
    await loadLesson({ title: 'Corrected' });
    expect(await readLessonRow()).toMatchObject({ title: 'Corrected', textbook_page_image: url });
  },
);

test('a new lesson and a corrected page number link to the imported book', async () => {
  await insertImportedPages();
  await loadLesson();
  expect(await readLessonRow()).toMatchObject({ textbook_page_image: '/media/textbooks/4' });
  await loadLesson({ printedPage: '5' });
  expect(await readLessonRow()).toMatchObject({ textbook_page_image: '/media/textbooks/5' });
});

test('a removed file unpublishes its lesson, and a restored file publishes it again', async () => {
  await loadLesson();
  expect(await loadFiles({})).toMatchObject({ unpublished: [LESSON_PATH] });
  expect(await readLessonRow()).toMatchObject({ published: false });
  await loadLesson();
  expect(await readLessonRow()).toMatchObject({ published: true });
});

test("an editor's skill with the same code is reused", async () => {
  const skills = await runQuery(
    `INSERT INTO skills (subject_id, grade, code, title) VALUES ('mathematics', 2, 'counting', 'Own') RETURNING id`,
  );
  await loadLesson();
  expect(await runQuery(`SELECT DISTINCT skill_id AS id FROM steps WHERE kind = 'question'`)).toEqual(skills);
});

test('an invalid file changes nothing', async () => {
  await loadLesson();
  const lesson = await readLessonRow();
  await expect(loadFiles({ [LESSON_PATH]: 'title: [' })).rejects.toThrow(LESSON_PATH);
  await expect(loadLesson({ title: 'New' }, { number: { answer: 'نصف' } })).rejects.toThrow('step 7');
  expect(await readLessonRow()).toEqual(lesson);
});

test('another media directory receives the starter media', async () => {
  const mediaDirectory = createTemporaryDirectory();
  await loadFiles({}, { mediaDirectory });
  expect(readdirSync(path.join(mediaDirectory, 'pages'))).toContainEqual(expect.stringMatching(/\.webp$/));
});

test('a bank is loaded outside the sequence, and an unchanged one is not written again', async () => {
  const overrides = { steps: [SOURCE_STEPS.explain, { ask: 'sum' }], bank: [SUM_TEMPLATE] };
  await loadLesson(overrides);
  const { api } = await server.createFamily();
  const { id } = await readLessonRow();
  expect(await api.get(`/lessons/${id}/steps`)).toHaveLength(2);
  expect((await api.get(`/lessons/${id}/questions`)).map(({ templateKey }) => templateKey)).toEqual(
    Array(13).fill('sum'),
  );
  expect(await loadLesson(overrides)).toMatchObject({ unchanged: [LESSON_PATH] });
});

test('questions with the same answer keep their ids through any insertion, removal and reordering', async () => {
  const prompts = ['٥ + ٧', '٦ + ٦', 'كَمْ شَهْرًا فِي السَّنَةِ؟', 'كَمْ حَرْفًا لِلْمُكَعَّبِ؟'];
  const promptsById = new Map();
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(prompts, { minLength: 1 }), async (selectedPrompts) => {
      await loadLesson({ steps: selectedPrompts.map((number) => ({ ...SOURCE_STEPS.number, number })) });
      for (const { id, prompt } of await runQuery(`SELECT id, payload ->> 'prompt' AS prompt FROM steps`)) {
        expect(promptsById.get(id) ?? prompt).toBe(prompt);
        promptsById.set(id, prompt);
      }
    }),
    {
      seed: 1,
      numRuns: 12,
      examples: [[prompts.slice(0, 1)], [prompts.slice(1, 2)], [prompts.toReversed()]],
    },
  );
  expect(promptsById.size).toBe(prompts.length);
});

test('a reworded question keeps its id beside an inserted one with the same answer', async () => {
  const { number } = SOURCE_STEPS;
  await loadLesson({ steps: [number] });
  const [{ id }] = await runQuery('SELECT id FROM steps');
  await loadLesson({
    steps: [
      { ...number, number: 'سُؤَالٌ آخَرُ؟', solution: 'حَلٌّ آخَرُ.' },
      { ...number, number: 'كَمِ الْعَدَدُ؟' },
    ],
  });
  expect(await runQuery('SELECT sort_order FROM steps WHERE id = $1', [id])).toEqual([{ sort_order: 2 }]);
});
