import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { toArabicIndicDigits } from '@sunbula/core';
import { loadContent } from '../../content/src/load/load-content';
import { CONTENT_LOAD_TIMEOUT_MS, expect, openLesson, signIn, test } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import { openTextbook, readPageImageBytes, REGION } from '../support/textbook';
import { readPageBarcode, writeTextbookPdf } from '../support/textbook-pdf';

let starterLessons;

test.beforeEach(async ({ database }) => {
  starterLessons = await database.query(
    `SELECT * FROM lessons WHERE (subject_id, grade, semester) = ('arabic', 4, 2) AND source_key IS NOT NULL
     ORDER BY unit, sort_order`,
  );
});

test.afterEach(async ({ database }) => {
  await database.query(`DELETE FROM textbooks WHERE (subject_id, grade, semester) = ('arabic', 4, 2)`);
  for (const { id, textbook_page_image: imageUrl } of starterLessons)
    await database.query('UPDATE lessons SET textbook_page_image = $2 WHERE id = $1', [id, imageUrl]);
});

async function expectPrintedPage(page, printedPage) {
  await expect(page.getByTestId('textbook-title')).toHaveText(
    `لغتنا الجميلة · صفحة ${toArabicIndicDigits(String(printedPage))}`,
  );
  expect(await readPageBarcode(await readPageImageBytes(page))).toBe(printedPage);
}

async function importBook(server, pageCount) {
  const filePath = await writeTextbookPdf(test.info().outputPath('book.pdf'), {
    pageCount,
    frontPageCount: 2,
  });
  const env = { ...process.env, DATABASE_URL: server.database.url, MEDIA_DIRECTORY: server.mediaDirectory };
  const command = 'run textbook:import -- --subject arabic --grade 4 --semester 2 --page-offset 2'.split(' ');
  const { stdout } = await promisify(execFile)('npm', [...command, '--title', 'لغتنا الجميلة', filePath], {
    env,
  });
  return stdout;
}

test('lessons open on their printed page of an imported 200-page book with two unnumbered front pages', async ({
  page,
  server,
  family,
  insertLesson,
}) => {
  test.slow();
  const step = buildQuestionStep();
  step.payload.textbook = { region: REGION };
  const lesson = await insertLesson({
    subjectId: 'arabic',
    grade: 4,
    semester: 2,
    printedPage: 10,
    steps: [step],
  });
  const stdout = await importBook(server, 200);
  expect(stdout).toContain('Page 100 of 200');
  expect(stdout).toContain('Imported 200 pages.\nPDF page 3 is printed page 1.');

  const child = await family.createChild({ grade: 4 });
  await signIn(page, family, child);
  await openLesson(page, lesson);
  await openTextbook(page);
  await expectPrintedPage(page, 10);
  await expect(page.getByTestId('textbook-region')).toBeVisible();
  await page.getByTestId('textbook-next').click();
  await expectPrintedPage(page, 11);
  await expect(page.getByTestId('textbook-region')).toHaveCount(0);
});

test("an imported page replaces a starter lesson's sample and its regions, also after content:load", async ({
  page,
  server,
  database,
  family,
}) => {
  test.setTimeout(CONTENT_LOAD_TIMEOUT_MS);
  await importBook(server, starterLessons[0].printed_page + 2);
  // Without its hash, content:load writes a starter lesson again, as it does after an edit.
  await database.query('UPDATE lessons SET source_hash = NULL WHERE id = $1', [starterLessons[0].id]);
  await loadContent(database.url);
  await signIn(page, family, await family.createChild({ grade: 4 }));
  await openLesson(page, starterLessons[0]);
  await openTextbook(page);
  await expectPrintedPage(page, starterLessons[0].printed_page);
  await expect(page.getByTestId(/textbook-(region|printed-page)/)).toHaveCount(0);
});
