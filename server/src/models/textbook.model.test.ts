import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildNarrationStep, insertLesson, insertRow } from '../../../test/support/lessons';
import { startTestServer } from '../../../test/support/server';

let server, family;

beforeAll(async () => {
  server = await startTestServer();
  family = await server.createFamily();
});
afterAll(() => server.close());

const insertPage = (row) =>
  insertRow(server.database, 'textbook_pages', { width: 16, height: 22, placeholder: '', ...row });

async function insertSampleLesson(grade, printedPage, overrides = {}) {
  const { image_url: textbookPageImage } = await insertPage({ imageUrl: `/sample-${grade}-${printedPage}` });
  return insertLesson(server.database, { grade, printedPage, textbookPageImage, ...overrides });
}

async function readPrintedPages(lesson, isSample) {
  const { textbookPages } = await family.api.get(`/lessons/${lesson.id}`);
  return textbookPages.filter((page) => page.isSample === isSample).map((page) => page.printedPage);
}

it('lists the samples of the adjacent published lessons in book order', async () => {
  const lessons = [];
  for (const printedPage of [2, 8, 14, 20, 26, 32])
    lessons.push(await insertSampleLesson(1, printedPage, { published: printedPage !== 20 }));
  expect(await readPrintedPages(lessons[0], true)).toEqual([2, 8]);
  expect(await readPrintedPages(lessons[2], true)).toEqual([8, 14, 26]);
});

it("lists two imported pages on each side of the lesson's and the steps' pages, and no adjacent sample", async () => {
  const book = await insertRow(server.database, 'textbooks', {
    subjectId: 'mathematics',
    grade: 2,
    semester: 1,
    title: 'Book',
  });
  for (let pageIndex = 0; pageIndex < 12; pageIndex++)
    await insertPage({
      imageUrl: `/page-${pageIndex}`,
      textbookId: book.id,
      pageIndex,
      printedPage: pageIndex || null,
    });
  const steps = [buildNarrationStep({ payload: { transcript: 'نص', textbook: { pageImage: '/page-10' } } })];
  const lesson = await insertSampleLesson(2, 2, { steps });
  await insertSampleLesson(2, 6);
  expect(await readPrintedPages(lesson, false)).toEqual([null, 1, 2, 3, 4, 8, 9, 10, 11]);
  expect(await readPrintedPages(lesson, true)).toHaveLength(1);
});
