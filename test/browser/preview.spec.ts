import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { stringify } from 'yaml';
import { readValidLessonFiles } from '../../content/src/lesson-file/read-lesson-files';
import { listTextDefects } from '../../dev/preview/layout-defects';
import { writePreviewSheets } from '../../dev/preview/preview-lessons';

const HELP = { hint: 'نَعُدُّ.', solution: 'نَعُدُّ.' };
const DRAFT = {
  title: 'العدّ',
  semester: 1,
  unit: 1,
  order: 1,
  image: '🍎',
  skills: [{ code: 'counting', title: 'العدّ', tip: 'عدّوا معًا.' }],
  steps: [
    { explain: 'نَعُدُّ.', image: '🍎🍎' },
    { number: 'سُؤَالٌ طَوِيلٌ جِدًّا. '.repeat(30), answer: 2, ...HELP },
  ],
  bank: [{ template: 'sum', vars: { a: '1..20' }, number: '$a + ١', answer: '${a + 1}', ...HELP }],
  page: { rule: 'أَعُدُّ.', example: { text: '١' }, exercises: [{ text: 'أَعُدُّ' }] },
};

test('a draft without speech gets one sheet of its screens, and its oversized question is reported', async ({}, testInfo) => {
  const directory = testInfo.outputPath();
  mkdirSync(path.join(directory, 'mathematics/grade-3'), { recursive: true });
  writeFileSync(path.join(directory, 'mathematics/grade-3/draft.yaml'), stringify(DRAFT));
  const sheets = [];
  await writePreviewSheets(readValidLessonFiles(directory), {
    mediaDirectory: directory,
    outputDirectory: directory,
    colorScheme: 'light',
    onSheet: (sheetPath, defects) => sheets.push({ sheetPath, defects }),
  });
  expect(sheets.map(({ defects }) => defects)).toEqual([
    [expect.stringMatching(/draft.yaml: step 2: .* taller than the screen/)],
  ]);
  // Two steps, the template and the sample page.
  expect(Math.floor((await sharp(sheets[0].sheetPath).metadata()).width / 360)).toBe(4);
});

test('clipped and overlapping words are reported', async ({ page }) => {
  await page.setContent(`<p>whole</p><p style="width: 12px; overflow: hidden">clipped</p>
    <p style="margin-bottom: -30px">under</p><p>over</p>`);
  expect(await listTextDefects(page.locator('body'))).toEqual([
    '"clipped" is clipped',
    '"under" overlaps "over"',
  ]);
});
