import { describe, expect, test } from 'vitest';
import { createLogger } from '../../server/src/logger';
import { buildNarrationStep, buildQuestionStep, insertLesson, insertRow } from '../support/lessons';
import { createScenario, startFileServer } from './fixture';

const logEntries = [];
const logger = createLogger('warn', { write: (line) => logEntries.push(JSON.parse(line)) });
const { server, database } = await startFileServer({ logger });
const { api, token } = await server.createFamily();

const listTitles = async (subject) =>
  (await api.get(`/lessons?subject=${subject}&grade=2`)).map(({ title }) => title);
const CORE_SUBJECT_IDS = ['arabic', 'mathematics', 'english', 'islamic'];

test.each([
  [2, CORE_SUBJECT_IDS],
  [3, [...CORE_SUBJECT_IDS, 'science']],
  [5, [...CORE_SUBJECT_IDS, 'science', 'social']],
])('grade %i has its own subjects', async (grade, expectedIds) => {
  expect((await api.get(`/subjects?grade=${grade}`)).map(({ id }) => id)).toEqual(expectedIds);
});

describe('console edits', () => {
  test('published lessons sort by semester, unit and order', async () => {
    for (const [title, semester, unit, sortOrder] of [
      ['d', 2, 1, 1],
      ['c', 1, 10, 1],
      ['b', 1, 2, 5],
      ['a', 1, 2, 3],
    ])
      await insertLesson(database, { subjectId: 'english', title, semester, unit, sortOrder });
    await insertLesson(database, { subjectId: 'english', published: false });
    expect(await listTitles('english')).toEqual(['a', 'b', 'c', 'd']);
  });

  test.each(['gzip', 'identity'])(
    'the ETag of steps in %s encoding matches until an edit',
    async (encoding) => {
      const lesson = await insertLesson(database);
      const fetchSteps = (etag) =>
        fetch(`${server.url}/lessons/${lesson.id}/steps`, {
          // By default, fetch adds `no-cache` to a conditional request, which prevents a 304.
          headers: {
            Authorization: `Bearer ${token}`,
            'Accept-Encoding': encoding,
            'If-None-Match': etag,
            'Cache-Control': 'max-age=0',
          },
        });
      const response = await fetchSteps('"none"');
      const etag = response.headers.get('ETag');
      expect(response.headers.get('Content-Encoding') ?? 'identity').toBe(encoding);
      expect(await response.json()).toMatchObject({ data: [{ id: lesson.steps[0].id }] });
      expect((await fetchSteps(etag)).status).toBe(304);

      await database.query('UPDATE steps SET sort_order = 9 WHERE lesson_id = $1', [lesson.id]);
      expect(await (await fetchSteps(etag)).json()).toMatchObject({ data: [{ order: 9 }] });
    },
  );

  test('the next request serves an edit', async () => {
    const lesson = await insertLesson(database, { steps: [buildNarrationStep()] });
    await api.get(`/lessons/${lesson.id}/steps`);

    await database.query(
      `UPDATE steps SET payload = '{"transcript": "جديد", "image": null}' WHERE lesson_id = $1`,
      [lesson.id],
    );
    expect((await api.get(`/lessons/${lesson.id}/steps`))[0].payload).toEqual({ transcript: 'جديد' });

    await database.query('UPDATE lessons SET published = false WHERE id = $1', [lesson.id]);
    expect((await api.sendRequest('GET', `/lessons/${lesson.id}`)).status).toBe(404);
  });

  test('a lesson with an invalid step is logged and unlisted until it is corrected', async () => {
    const { payload } = buildQuestionStep();
    const steps = [buildQuestionStep({ payload: { ...payload, correctOptionId: 'unknown' } })];
    const lesson = await insertLesson(database, { subjectId: 'islamic', title: 'corrected', steps });
    await insertLesson(database, { subjectId: 'islamic', title: 'valid' });

    expect(await listTitles('islamic')).toEqual(['valid']);
    expect(logEntries).toMatchObject([
      { stepId: lesson.steps[0].id, reason: expect.stringContaining('correctOptionId') },
    ]);

    await database.query('UPDATE steps SET payload = $2 WHERE lesson_id = $1', [lesson.id, payload]);
    expect(await listTitles('islamic')).toEqual(['corrected', 'valid']);
  });

  test('bank questions are outside the sequence, and an invalid one hides only itself', async () => {
    const bankFields = { isBankQuestion: true, templateKey: 'sum', narrationAudio: '/media/bank.mp3' };
    const { id, steps } = await insertLesson(database, {
      steps: [
        buildQuestionStep(),
        buildQuestionStep(bankFields),
        buildQuestionStep({ ...bankFields, payload: {} }),
      ],
    });

    expect(await api.get(`/lessons/${id}/steps`)).toMatchObject([{ id: steps[0].id }]);
    expect(await api.get(`/lessons/${id}/questions`)).toMatchObject([{ id: steps[1].id, ...bankFields }]);
    expect(await api.get(`/lessons/${id}/media`)).toMatchObject([{ url: bankFields.narrationAudio }]);
  });

  test('a lesson can be deleted only while it has no attempts', async () => {
    const deleteLesson = ({ id }) => database.query('DELETE FROM lessons WHERE id = $1', [id]);
    const unusedLesson = await insertLesson(database);
    await deleteLesson(unusedLesson);
    expect(await database.query('SELECT FROM steps WHERE lesson_id = $1', [unusedLesson.id])).toEqual([]);
    await expect(deleteLesson((await createScenario(server)).lesson)).rejects.toThrow('foreign key');
  });
});

test('a lesson includes its sample page, and its printed page with the neighbours', async () => {
  const book = await insertRow(database, 'textbooks', {
    subjectId: 'arabic',
    grade: 2,
    semester: 1,
    title: 'لغتنا الجميلة',
  });
  const insertPage = (page) =>
    insertRow(database, 'textbook_pages', { width: 8, height: 11, placeholder: 'data:,', ...page });
  for (let pageIndex = 0; pageIndex < 12; pageIndex++)
    await insertPage({
      imageUrl: `/media/${pageIndex}.webp`,
      textbookId: book.id,
      pageIndex,
      printedPage: pageIndex + 1,
    });
  await insertPage({ imageUrl: '/media/sample.webp' });
  const lesson = await insertLesson(database, {
    subjectId: 'arabic',
    printedPage: 6,
    textbookPageImage: '/media/sample.webp',
  });

  const { textbookTitle, textbookPages } = await api.get(`/lessons/${lesson.id}`);

  expect(textbookTitle).toBe(book.title);
  expect(textbookPages.map(({ printedPage }) => printedPage).join()).toContain('5,6,7');
  expect(textbookPages.filter(({ isSample }) => isSample)).toMatchObject([
    { imageUrl: '/media/sample.webp' },
  ]);
});

test('the media list has the size of each file inside the media directory', async () => {
  const byteSizesByUrl = {
    [encodeURI(await server.addMediaFile('صوت.mp3', '12345'))]: 5,
    '/media/missing.mp3': null,
    [`/media/../../..${process.execPath}`]: null,
    'https://media.example.test/a.mp3': null,
  };
  const steps = Object.keys(byteSizesByUrl).map((narrationAudio) => buildNarrationStep({ narrationAudio }));
  const files = await api.get(`/lessons/${(await insertLesson(database, { steps })).id}/media`);
  expect(Object.fromEntries(files.map(({ url, byteSize }) => [url, byteSize]))).toEqual(byteSizesByUrl);
});
