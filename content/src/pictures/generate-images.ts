import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { compileLesson } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { runInBrowser, setBodyHtml } from '../rendering/browser';
import { pruneOutputDirectory, writeOutputFile, type GenerationSummary } from '../rendering/output-directory';
import { drawPicture, toSvgMarkup } from './draw-picture';
import { getImageFileName, type ImageRequest } from './image-request';

function collectImageRequests(lessons: LessonFile[]): Map<string, ImageRequest> {
  const requests = new Map<string, ImageRequest>();
  const getImageUrl = (request: ImageRequest) => {
    requests.set(getImageFileName(request), request);
    return EMPTY_MEDIA_RESOLVER.getImageUrl(request);
  };
  for (const lesson of lessons) compileLesson(lesson, { ...EMPTY_MEDIA_RESOLVER, getImageUrl });
  return requests;
}

async function renderImage(page: Page, request: ImageRequest): Promise<Buffer> {
  const drawing = drawPicture(request);
  await setBodyHtml(page, toSvgMarkup(drawing));
  const clip = { x: 0, y: 0, width: Math.ceil(drawing.width), height: Math.ceil(drawing.height) };
  const screenshot = await page.screenshot({ clip, fullPage: true, omitBackground: true });
  return sharp(screenshot).webp({ quality: 70, alphaQuality: 60, smartSubsample: true }).toBuffer();
}

export async function generateImages(
  lessons: LessonFile[],
  mediaDirectory: string,
): Promise<GenerationSummary> {
  const outputDirectory = path.join(mediaDirectory, 'images');
  const requests = collectImageRequests(lessons);
  const missingRequests = [...requests].filter(
    ([fileName]) => !existsSync(path.join(outputDirectory, fileName)),
  );
  if (missingRequests.length > 0) {
    await runInBrowser({ viewport: { width: 800, height: 600 } }, async (page) => {
      for (const [fileName, request] of missingRequests) {
        writeOutputFile(path.join(outputDirectory, fileName), await renderImage(page, request));
      }
    });
  }
  return {
    generatedCount: missingRequests.length,
    unchangedCount: requests.size - missingRequests.length,
    removedCount: pruneOutputDirectory(outputDirectory, requests.keys()),
  };
}
