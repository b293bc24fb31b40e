import { existsSync } from 'node:fs';
import path from 'node:path';
import type { TextbookRegion } from '@sunbula/core';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { SamplePage } from '../compile/media-resolver';
import { ContentError } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { fitFontSize, runInBrowser, setBodyHtml } from '../rendering/browser';
import { pruneOutputDirectory, writeOutputFile, type GenerationSummary } from '../rendering/output-directory';
import { createPlaceholder } from '../rendering/placeholder';
import { PAGE_SIZE, PAGE_STYLE_SHEET, renderPageHtml } from './page-html';
import { getPageFileName, readPageManifest, writePageManifest } from './page-manifest';

const FONT_SIZE_RANGE = { min: 32, max: 58 };

async function measureRegions(page: Page): Promise<TextbookRegion[]> {
  const boxes = await page
    .locator('[data-region]')
    .evaluateAll((elements) =>
      elements.map((element): TextbookRegion => element.getBoundingClientRect().toJSON()),
    );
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
    throw new ContentError(`${lesson.path}: page: the content does not fit on one page; shorten it`);
  }
  const [rule, example, ...exercises] = await measureRegions(page);
  if (!rule || !example) throw new Error(`The page of ${lesson.path} has no rule or example region`);
  const screenshot = await page.screenshot();
  writeOutputFile(filePath, await sharp(screenshot).webp({ quality: 62 }).toBuffer());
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
): Promise<GenerationSummary> {
  const outputDirectory = path.join(mediaDirectory, 'pages');
  const lessonsByFileName = new Map(lessons.map((lesson) => [getPageFileName(lesson), lesson]));
  const manifest = new Map(
    [...readPageManifest(mediaDirectory)].filter(
      ([fileName]) => lessonsByFileName.has(fileName) && existsSync(path.join(outputDirectory, fileName)),
    ),
  );
  const missingPages = [...lessonsByFileName].filter(([fileName]) => !manifest.has(fileName));
  writePageManifest(manifest, mediaDirectory);
  if (missingPages.length > 0) {
    await runInBrowser({ viewport: PAGE_SIZE, styleSheet: PAGE_STYLE_SHEET }, async (page) => {
      for (const [fileName, lesson] of missingPages) {
        manifest.set(fileName, await generatePage(page, lesson, path.join(outputDirectory, fileName)));
        writePageManifest(manifest, mediaDirectory);
      }
    });
  }
  return {
    generatedCount: missingPages.length,
    unchangedCount: lessonsByFileName.size - missingPages.length,
    removedCount: pruneOutputDirectory(outputDirectory, manifest.keys()),
  };
}
