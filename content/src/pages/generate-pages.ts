import path from 'node:path';
import type { TextbookRegion } from '@sunbula/core';
import type { Box } from '@sunbula/core/pictures';
import { CommandError } from '@sunbula/runtime';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { SamplePage } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { fitFontSize, runInBrowser, setBodyHtml } from '../rendering/browser';
import { SUBJECT_COLORS } from '../rendering/html';
import {
  listUnusedPaths,
  writeOutputFile,
  type GenerationOptions,
  type GenerationSummary,
} from '../rendering/output-directory';
import { createPlaceholder } from '../rendering/placeholder';
import { encodePage } from './encode-page';
import { PAGE_SIZE, PAGE_STYLE_SHEET, renderPageHtml } from './page-html';
import { findSamplePage, getPagePaths } from './page-files';

const FONT_SIZE_RANGE = { min: 32, max: 52 };

function measureBoxes(page: Page, selector: string): Promise<Box[]> {
  return page
    .locator(selector)
    .evaluateAll((elements) => elements.map((element): Box => element.getBoundingClientRect().toJSON()));
}

async function measureRegions(page: Page): Promise<TextbookRegion[]> {
  const boxes = await measureBoxes(page, '[data-region]');
  const toFraction = (length: number, total: number) => Number((length / total).toFixed(4));
  return boxes.map(({ x, y, width, height }) => ({
    x: toFraction(x, PAGE_SIZE.width),
    y: toFraction(y, PAGE_SIZE.height),
    width: toFraction(width, PAGE_SIZE.width),
    height: toFraction(height, PAGE_SIZE.height),
  }));
}

async function generatePage(page: Page, lesson: LessonFile, filePath: string): Promise<SamplePage> {
  await setBodyHtml(page, renderPageHtml(lesson));
  if (!(await fitFontSize(page, 'main', FONT_SIZE_RANGE))) {
    throw new CommandError(`${lesson.path}: page: the content does not fit on one page; shorten it`);
  }
  const [rule, example, ...exercises] = await measureRegions(page);
  if (!rule || !example) throw new Error(`The page of ${lesson.path} has no rule or example region`);
  const screenshot = await page.screenshot();
  writeOutputFile(
    filePath,
    await encodePage(screenshot, await measureBoxes(page, '.picture'), SUBJECT_COLORS[lesson.subjectId]),
  );
  return {
    url: `/media/pages/${path.basename(filePath)}`,
    ...PAGE_SIZE,
    placeholder: await createPlaceholder(sharp(screenshot)),
    regions: { rule, example, exercises },
  };
}

export async function generatePages(
  lessons: LessonFile[],
  mediaDirectory: string,
  { isPartial }: GenerationOptions = {},
): Promise<GenerationSummary> {
  const requests = lessons.map((lesson) => ({ lesson, ...getPagePaths(lesson, mediaDirectory) }));
  const distinctRequests = [...new Map(requests.map((request) => [request.imagePath, request])).values()];
  const missingRequests = distinctRequests.filter(({ lesson }) => !findSamplePage(lesson, mediaDirectory));
  if (missingRequests.length > 0) {
    await runInBrowser({ viewport: PAGE_SIZE, styleSheet: PAGE_STYLE_SHEET }, async (page) => {
      for (const { lesson, imagePath, metadataPath } of missingRequests)
        writeOutputFile(metadataPath, `${JSON.stringify(await generatePage(page, lesson, imagePath))}\n`);
    });
  }
  const usedFileNames = requests.flatMap(({ imagePath, metadataPath }) => [
    path.basename(imagePath),
    path.basename(metadataPath),
  ]);
  return {
    generatedCount: missingRequests.length,
    unchangedCount: distinctRequests.length - missingRequests.length,
    unusedPaths: isPartial ? [] : listUnusedPaths(path.join(mediaDirectory, 'pages'), usedFileNames),
  };
}
