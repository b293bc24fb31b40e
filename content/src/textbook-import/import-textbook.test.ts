import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CommandError, runWithConnection } from '@sunbula/runtime';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../../test/support/database';
import { buildLessonDocument, LESSON_PATH, writeLessonDirectory } from '../../../test/support/lesson-files';
import { readPageBarcode, writeTextbookPdf } from '../../../test/support/textbook-pdf';
import { loadContent } from '../load/load-content';
import { formatReport } from './command-line';
import { importTextbook } from './import-textbook';
import { obscureNumberedPages } from './page-urls';
import { MAX_FILE_MEGABYTES, MAX_PAGE_COUNT } from './pdf-file';

const REGION = { x: 0.1, y: 0.2, width: 0.5, height: 0.25 };
let database, directory, mediaDirectory, bookPath, secondEditionPath;

const writeBook = (name, options) => writeTextbookPdf(path.join(directory, name), options);
const toFilePath = (url) => path.join(mediaDirectory, url.replace('/media/', ''));
const readPages = () =>
  database.query('SELECT * FROM textbook_pages WHERE textbook_id IS NOT NULL ORDER BY page_index');
const listMediaPaths = async () => (await readdir(mediaDirectory, { recursive: true })).sort();

async function runImport(options = {}) {
  const client = await database.pool.connect();
  const defaults = { subjectId: 'arabic', grade: 2, semester: 1, pageOffset: 2, onProgress() {} };
  return importTextbook(client, { ...defaults, filePath: bookPath, mediaDirectory, ...options }).finally(() =>
    client.release(),
  );
}

async function insertLesson(title, printedPage, imageUrl = null, semester = 1) {
  const [{ id }] = await database.query(
    `INSERT INTO lessons (subject_id, grade, semester, unit, sort_order, title, printed_page, textbook_page_image)
     VALUES ('arabic', 2, $4, 1, (SELECT count(*) FROM lessons), $1, $2, $3) RETURNING id`,
    [title, printedPage, imageUrl, semester],
  );
  return id;
}

async function insertStep(lessonId, textbook) {
  const [{ id }] = await database.query(
    `INSERT INTO steps (lesson_id, sort_order, kind, payload) VALUES ($1, 1, 'narration', $2) RETURNING id`,
    [lessonId, { transcript: 'نص', textbook }],
  );
  return id;
}

async function insertSample(url) {
  await database.query(
    `INSERT INTO textbook_pages (image_url, width, height, placeholder) VALUES ($1, 1, 1, '')`,
    [url],
  );
  return url;
}

async function readLessonImage(lessonId) {
  return (await database.query('SELECT textbook_page_image AS url FROM lessons WHERE id = $1', [lessonId]))[0]
    .url;
}

async function readSnapshot() {
  const tables = ['textbooks', 'textbook_pages', 'lessons', 'steps'];
  const rows = await Promise.all(tables.map((table) => database.query(`SELECT * FROM ${table} ORDER BY 1`)));
  return { rows, mediaPaths: await listMediaPaths() };
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  directory = await mkdtemp(path.join(tmpdir(), 'sunbula-import-'));
  mediaDirectory = path.join(directory, 'media');
  bookPath = await writeBook('كتاب اللغة.pdf', { pageCount: 4, frontPageCount: 2 });
  secondEditionPath = await writeBook('second-edition.pdf', { pageCount: 1 });
});

beforeEach(async () => {
  await database.query('DELETE FROM lessons; DELETE FROM textbook_pages; DELETE FROM textbooks');
  await rm(mediaDirectory, { recursive: true, force: true });
  await mkdir(mediaDirectory);
});

afterAll(async () => {
  await database.drop();
  await rm(directory, { recursive: true });
});

it('links lessons by printed page and reports each one that it cannot link', async () => {
  const linkedId = await insertLesson('linked', 2, await insertSample('/media/sample-1.webp'));
  const outOfRangeId = await insertLesson('out of range', 40, await insertSample('/media/sample-2.webp'));
  await insertLesson('unnumbered', null);
  const customId = await insertLesson('custom', 1, '/media/scan.jpg');
  const otherSemesterId = await insertLesson('other semester', 1, null, 2);
  const progress = [];

  const report = await runImport({ onProgress: (...counts) => progress.push(counts.join('/')) });

  expect(progress).toEqual(['1/4', '2/4', '3/4', '4/4']);
  expect(report).toMatchObject({
    linkedCount: 1,
    unlinkedLessons: [
      { title: 'out of range', reason: 'the PDF has no printed page 40' },
      { title: 'unnumbered', reason: 'it has no printed_page; add it to a --page-list' },
      { title: 'custom', reason: 'it keeps its own textbook_page_image /media/scan.jpg' },
    ],
  });
  expect((await readPages()).map((page) => page.printed_page)).toEqual([null, null, 1, 2]);
  expect(await readPageBarcode(toFilePath(await readLessonImage(linkedId)))).toBe(2);
  expect(await Promise.all([outOfRangeId, customId, otherSemesterId].map(readLessonImage))).toEqual([
    '/media/sample-2.webp',
    '/media/scan.jpg',
    null,
  ]);
});

it('renders scanned, rotated and mixed-size pages upright, in their shape and colours', async () => {
  const pageOptions = [{}, { rotation: 90 }, { size: [200, 200] }, { size: [14_400, 720] }];
  const filePath = await writeBook('mixed.pdf', {
    pageCount: 4,
    isScanned: true,
    getPageOptions: (index) => pageOptions[index],
  });
  await runImport({ filePath, pageOffset: 0 });

  const pages = await readPages();
  expect(pages.map(({ width, height }) => (width / height).toFixed(1))).toEqual([
    '0.7',
    '1.4',
    '1.0',
    '20.0',
  ]);
  expect(pages[3].width).toBe(4096);
  expect(
    await readPageBarcode(await sharp(toFilePath(pages[1].image_url)).rotate(-90).jpeg().toBuffer()),
  ).toBe(2);
  const readPixel = (top) =>
    sharp(toFilePath(pages[0].image_url)).extract({ left: 200, top, width: 1, height: 1 }).raw().toBuffer();
  const [bannerRed, , bannerBlue] = await readPixel(220);
  expect(bannerBlue - bannerRed).toBeGreaterThan(150);
  expect((await readPixel(2150))[0]).toBeLessThan(250);
  expect(pages[0].placeholder).toMatch(/^data:image\/webp;base64,.{50,2000}$/);
});

it('changes nothing and renders nothing when repeated', async () => {
  await insertStep(await insertLesson('lesson', 1), { region: REGION });
  await runImport({ title: 'لغتنا الجميلة' });
  const snapshot = await readSnapshot();
  const filePath = toFilePath((await readPages())[0].image_url);
  const { mtimeMs } = await stat(filePath);

  expect(await runImport()).toMatchObject({ linkedCount: 1, hiddenRegionStepIds: [] });
  expect(await readSnapshot()).toEqual(snapshot);
  expect((await stat(filePath)).mtimeMs).toBe(mtimeMs);
});

it('relinks lessons when the offset is corrected', async () => {
  const lessonId = await insertLesson('lesson', 2);
  await runImport({ pageOffset: -1 });
  expect((await readPages()).map((page) => page.printed_page)).toEqual([2, 3, 4, 5]);
  await runImport({ pageOffset: 2 });
  expect(await readPageBarcode(toFilePath(await readLessonImage(lessonId)))).toBe(2);
});

it('ties regions to the replaced edition, and keeps only its files that a step names', async () => {
  const lessonId = await insertLesson('lesson', 1);
  const droppedId = await insertLesson('dropped', 2);
  await runImport();
  const [, , firstUrl, secondUrl] = (await readPages()).map((page) => page.image_url);
  const stepId = await insertStep(lessonId, { region: REGION });
  await insertStep(lessonId, { pageImage: secondUrl, region: REGION });

  const report = await runImport({ filePath: secondEditionPath, pageOffset: 0 });

  expect(report.hiddenRegionStepIds).toEqual([stepId]);
  const [{ payload }] = await database.query('SELECT payload FROM steps WHERE id = $1', [stepId]);
  expect(payload.textbook).toEqual({ region: REGION, regionSource: firstUrl });
  expect(await readLessonImage(droppedId)).toBeNull();
  const imageUrls = (await listMediaPaths())
    .filter((name) => name.endsWith('.webp'))
    .map((name) => `/media/${name}`);
  expect(imageUrls).toEqual([firstUrl, secondUrl, await readLessonImage(lessonId)].sort());
});

async function writeEditedBook(options, transformText) {
  const filePath = await writeBook('edited.pdf', options);
  await writeFile(filePath, transformText(await readFile(filePath, 'latin1')), 'latin1');
  return filePath;
}

it('takes the offset from the page labels', async () => {
  const lessonId = await insertLesson('lesson', 1);
  const filePath = await writeEditedBook({ pageCount: 3, frontPageCount: 2 }, (text) =>
    text.replace('/Type /Catalog', '$& /PageLabels << /Nums [0 << /S /r >> 2 << /S /D >>] >>'),
  );
  expect(formatReport(await runImport({ filePath, pageOffset: undefined }))).toContain(
    'PDF page 3 is printed page 1.',
  );
  expect(await readPageBarcode(toFilePath(await readLessonImage(lessonId)))).toBe(1);
});

it('splits a double-page spread right to left', async () => {
  const getPageOptions = (index) => (index === 1 ? { size: [1190, 842] } : {});
  await runImport({
    filePath: await writeBook('spread.pdf', { pageCount: 2, getPageOptions }),
    pageOffset: undefined,
  });
  const pages = await readPages();
  expect(pages.map((page) => [page.printed_page, page.width < page.height])).toEqual([
    [1, true],
    [2, true],
    [3, true],
  ]);
  // The spread's one bar is in its left half, where it covers two cells.
  expect(await Promise.all(pages.map((page) => readPageBarcode(toFilePath(page.image_url))))).toEqual([
    1, 0, 12,
  ]);
});

it('reports a blank page, and leaves its lesson the sample', async () => {
  const lessonId = await insertLesson('lesson', 2, await insertSample('/media/sample.webp'));
  const getPageOptions = (index) => ({ isBlank: index === 1 });
  const filePath = await writeBook('blank.pdf', { pageCount: 2, isScanned: true, getPageOptions });

  const report = formatReport(await runImport({ filePath, pageOffset: 0 }));

  expect(report).toMatch(/blank PDF pages: 2\.\nLinked 0 of 1.*printed page 2 is blank/s);
  expect(await readLessonImage(lessonId)).toBe('/media/sample.webp');
  expect((await readPages()).map((page) => page.printed_page)).toEqual([1, null]);
});

it('links a lesson from a page list, which survives content:load and an import without the list', async () => {
  const loadLesson = (overrides) =>
    loadContent(database.url, {
      lessonDirectory: writeLessonDirectory({
        [LESSON_PATH]: buildLessonDocument({ printedPage: undefined, ...overrides }),
      }),
    });
  await loadLesson({});
  const [{ id, title }] = await database.query('SELECT id, title FROM lessons');
  const pageListPath = path.join(directory, 'pages.csv');
  await writeFile(pageListPath, `${title},2\nمراجعة,9`);

  const report = await runImport({ subjectId: 'mathematics', pageListPath });
  expect(formatReport(report)).toMatch(/Linked 1 of 1.*Not used: --page-list line 2/s);
  expect(await loadLesson({ title: 'العدّ حتى ٩' })).toMatchObject({ written: [LESSON_PATH], skipped: [] });
  expect(await readPageBarcode(toFilePath(await readLessonImage(id)))).toBe(2);
  await runImport({ subjectId: 'mathematics', pageOffset: 1 });
  expect(await readPageBarcode(toFilePath(await readLessonImage(id)))).toBe(1);
});

it('gives pages unrelated names, also those that release 1.1.0 numbered', async () => {
  const lessonId = await insertLesson('lesson', 1);
  await runImport();
  const urls = (await readPages()).map((page) => page.image_url);
  for (const url of urls) expect(path.basename(url)).toMatch(/^[0-9a-f]{32}\.webp$/);
  await insertStep(lessonId, { pageImage: urls[3], regionSource: urls[2] });
  const snapshot = await readSnapshot();
  for (const [index, url] of urls.entries()) {
    const values = [url, `${path.dirname(url)}/000${index + 1}.webp`];
    await rename(...values.map(toFilePath));
    await database.query('UPDATE textbook_pages SET image_url = $2 WHERE image_url = $1', values);
    await database.query(
      'UPDATE lessons SET textbook_page_image = $2 WHERE textbook_page_image = $1',
      values,
    );
    await database.query('UPDATE steps SET payload = replace(payload::text, $1, $2)::jsonb', values);
  }

  await runWithConnection(database.url, (client) => obscureNumberedPages(client, mediaDirectory));

  expect(await readSnapshot()).toEqual(snapshot);
});

it('serializes concurrent imports of one book', async () => {
  await Promise.all([runImport(), runImport({ filePath: secondEditionPath, pageOffset: 0 })]);
  const fileUrls = (await listMediaPaths())
    .filter((name) => name.includes('.'))
    .map((name) => `/media/${name}`);
  expect((await readPages()).map((page) => page.image_url).sort()).toEqual(fileUrls);
});

it('keeps the previous book when the process is killed, and completes on the next run', async () => {
  const lessonId = await insertLesson('lesson', 1);
  await runImport({ filePath: secondEditionPath, pageOffset: 0 });
  const { rows } = await readSnapshot();
  // The lock stops the import at its transaction at the latest, however fast the machine is.
  const lockClient = await database.pool.connect();
  await lockClient.query('BEGIN; LOCK textbooks IN EXCLUSIVE MODE');
  const child = spawn(
    process.execPath,
    [
      '--import=tsx',
      'content/src/cli/import-textbook.ts',
      bookPath,
      '--subject=arabic',
      '--grade=2',
      '--semester=1',
    ],
    { env: { ...process.env, DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory } },
  );
  expect(String(await once(child.stdout, 'data'))).toContain('1 of 4');
  child.kill('SIGKILL');
  await once(child, 'exit');
  await lockClient.query('ROLLBACK');
  lockClient.release();

  expect((await readSnapshot()).rows).toEqual(rows);
  expect(await readPageBarcode(toFilePath(await readLessonImage(lessonId)))).toBe(1);
  await runImport();
  const pages = await readPages();
  expect(await Promise.all(pages.map((page) => readPageBarcode(toFilePath(page.image_url))))).toEqual([
    0, 0, 1, 2,
  ]);
  expect((await listMediaPaths()).filter((name) => name.includes('.'))).toHaveLength(4);
});

describe('rejected input', () => {
  async function writeVariant(transformText) {
    const filePath = path.join(directory, 'variant.pdf');
    await writeFile(filePath, transformText(await readFile(bookPath, 'latin1')), 'latin1');
    return { filePath };
  }

  async function writeOversizedFile() {
    const options = await writeVariant((text) => text);
    await truncate(options.filePath, (MAX_FILE_MEGABYTES + 1) * 1e6);
    return options;
  }

  const writeEncryptedFile = async () => ({
    filePath: await writeBook('variant.pdf', { pageCount: 1, documentOptions: { userPassword: 'secret' } }),
  });
  const breakLastPage = (text) => text.replace(/(\/Kids \[.*) \d\d 0 R\]/, '$1 99 0 R]');

  it.each([
    ['is encrypted', writeEncryptedFile],
    ['is damaged: it is truncated', () => writeVariant((text) => text.slice(0, text.length * 0.9))],
    ['is damaged: its structure', () => writeVariant(() => '%PDF-1.7\nunreadable\n%%EOF')],
    ['is damaged: PDF page 4 cannot be read', () => writeVariant(breakLastPage)],
    ['is blank or lacks its text', () => writeVariant((text) => text.replace('/FontFile2', '/Stripped2'))],
    ['is not a PDF', () => writeVariant(() => '<html>Sign in to download</html>')],
    ['the file is empty', () => writeVariant(() => '')],
    ['is too large: it has 301 MB', writeOversizedFile],
    [
      'is too large: it has 1001 pages',
      () => writeVariant((text) => text.replace('/Count 4', `/Count ${MAX_PAGE_COUNT + 1}`)),
    ],
    ['the file does not exist', () => ({ filePath: path.join(directory, 'missing.pdf') })],
    ['is not a file', () => ({ filePath: directory })],
    ["must be less than the PDF's page count, 4", () => ({ pageOffset: 4 })],
    ['must be one of: arabic, mathematics', () => ({ subjectId: 'math' })],
    ['must be from 3 to 6 for science', () => ({ subjectId: 'science' })],
  ])('reports "%s" and changes nothing', async (message, createOptions) => {
    await insertLesson('lesson', 1);
    const snapshot = await readSnapshot();
    const error = await runImport(await createOptions()).catch((reason) => reason);
    expect(error).toBeInstanceOf(CommandError);
    expect(error.message).toContain(message);
    expect(await readSnapshot()).toEqual(snapshot);
  });
});
