import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import sharp from 'sharp';
import { compileLesson, type CompiledLesson } from '../../content/src/compile/compile-lesson';
import { createMediaResolver } from '../../content/src/compile/generated-media';
import type { LessonFile } from '../../content/src/lesson-file/lesson-schema';
import { generatePages } from '../../content/src/pages/generate-pages';
import { generateImages } from '../../content/src/pictures/generate-images';
import { findChromiumPath } from '../../content/src/rendering/chromium-path';
import { writeOutputFile } from '../../content/src/rendering/output-directory';
import { CHROMIUM_ARGUMENTS } from '../chromium-arguments';
import { TEST_LOGIN } from '../test-logins';
import { captureScreen, VIEWPORT } from './capture-screen';
import { runWithPreviewServer } from './preview-server';
import { listPreviewScreens } from './screens';
import { renderSheet, type SheetCell } from './sheet';

/** Generates the pictures and pages of `files` in `mediaDirectory`, and compiles them without speech. */
export async function compileDrafts(files: LessonFile[], mediaDirectory: string) {
  await generateImages(files, mediaDirectory);
  await generatePages(files, mediaDirectory);
  const media = createMediaResolver(mediaDirectory);
  return files.map((file) => ({ file, draft: compileLesson(file, media) }));
}

async function openSubject(browser: Browser, appUrl: string, subjectId: string) {
  const page = await browser.newPage({
    viewport: VIEWPORT,
    isMobile: true,
    hasTouch: true,
    serviceWorkers: 'block',
    reducedMotion: 'reduce',
  });
  await page.goto(appUrl);
  await page.getByTestId('sign-in-email').fill(TEST_LOGIN.email);
  await page.getByTestId('sign-in-password').fill(TEST_LOGIN.password);
  for (const testId of ['sign-in-submit', /^profile-[\da-f-]{36}$/, `subject-${subjectId}`])
    await page.getByTestId(testId).first().press('Enter');
  return page;
}

async function renderPageCell({ samplePage }: CompiledLesson, mediaDirectory: string): Promise<SheetCell[]> {
  if (!samplePage) return [];
  const filePath = path.join(mediaDirectory, path.posix.relative('/media', samplePage.url));
  const { data, info } = await sharp(filePath)
    .resize(VIEWPORT.width)
    .png()
    .toBuffer({ resolveWithObject: true });
  return [{ title: 'page', image: data, height: info.height }];
}

interface PreviewOptions {
  mediaDirectory: string;
  outputDirectory: string;
  colorScheme: 'light' | 'dark';
  onSheet(sheetPath: string, defects: string[]): void;
}

export async function writePreviewSheets(
  files: LessonFile[],
  { mediaDirectory, outputDirectory, colorScheme, onSheet }: PreviewOptions,
): Promise<void> {
  const drafts = await compileDrafts(files, mediaDirectory);
  const browser = await chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS });
  await runWithPreviewServer(mediaDirectory, async ({ appUrl, publishLessons }) => {
    for (const { file, draft } of drafts) {
      const screens = listPreviewScreens(file, draft);
      await publishLessons(screens.map(({ lesson }) => lesson));
      const page = await openSubject(browser, appUrl, file.subjectId);
      await page.emulateMedia({ colorScheme });
      const cells: SheetCell[] = [];
      const defects: string[] = [];
      for (const screen of screens) {
        const capture = await captureScreen(page, screen);
        cells.push(capture);
        defects.push(...capture.defects.map((defect) => `${file.path}: ${screen.name}: ${defect}`));
      }
      await page.close();
      cells.push(...(await renderPageCell(draft, mediaDirectory)));
      const sheetPath = path.join(outputDirectory, file.path.replace(/yaml$/, 'png'));
      writeOutputFile(sheetPath, await renderSheet(cells, VIEWPORT.width));
      onSheet(sheetPath, defects);
    }
  }).finally(() => browser.close());
}
