import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CommandError } from '@sunbula/runtime';
import type { Page } from 'playwright-core';
import { findClip, readClipStore } from '../audio/clip-store';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { fitFontSize, runInBrowser, setBodyHtml } from '../rendering/browser';
import {
  listUnusedPaths,
  writeOutputFile,
  type GenerationOptions,
  type GenerationSummary,
} from '../rendering/output-directory';
import { encodeVideo, type TimedFile } from './encode-video';
import { listFrames, SLIDE_STYLE_SHEET, VIDEO_SIZE } from './slide-frames';
import { getVideoFileName, type VideoRequest } from './video-file-name';

const CAPTION_FONT_SIZE_RANGE = { min: 30, max: 96 };

export interface VideoSummary extends GenerationSummary {
  /** The lessons whose video lacks a narration clip. */
  skippedPaths: string[];
}

async function renderVideo(page: Page, request: VideoRequest, mediaDirectory: string): Promise<Buffer> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'sunbula-video-'));
  try {
    const frames: TimedFile[] = [];
    for (const [index, { html, durationMs }] of listFrames(request).entries()) {
      await setBodyHtml(page, html);
      if (!(await fitFontSize(page, '.caption', CAPTION_FONT_SIZE_RANGE))) {
        throw new CommandError(
          `${request.lesson.path}: video: a caption does not fit on its slide; shorten it`,
        );
      }
      const filePath = path.join(workingDirectory, `${index}.png`);
      await page.screenshot({ path: filePath });
      frames.push({ filePath, durationMs });
    }
    const clips = request.clips.map(({ url, durationMs }) => ({
      filePath: path.resolve(mediaDirectory, path.posix.relative('/media', url)),
      durationMs,
    }));
    return await encodeVideo(frames, clips, workingDirectory);
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}

export async function generateVideos(
  lessons: LessonFile[],
  mediaDirectory: string,
  { isPartial }: GenerationOptions = {},
): Promise<VideoSummary> {
  const outputDirectory = path.join(mediaDirectory, 'videos');
  const clipStore = readClipStore(mediaDirectory);
  const requests = new Map<string, VideoRequest>();
  const skippedPaths: string[] = [];
  for (const lesson of lessons) {
    for (const { slides } of lesson.steps.filter((step) => step.kind === 'video')) {
      const clips = slides.flatMap(({ explain }) => findClip(clipStore, { text: explain.speech }) ?? []);
      const request = { lesson, slides, clips };
      if (clips.length === slides.length) requests.set(getVideoFileName(request), request);
      else skippedPaths.push(lesson.path);
    }
  }

  const missingRequests = [...requests].filter(
    ([fileName]) => !existsSync(path.join(outputDirectory, fileName)),
  );
  if (missingRequests.length > 0) {
    await runInBrowser({ viewport: VIDEO_SIZE, styleSheet: SLIDE_STYLE_SHEET }, async (page) => {
      for (const [fileName, request] of missingRequests) {
        writeOutputFile(
          path.join(outputDirectory, fileName),
          await renderVideo(page, request, mediaDirectory),
        );
      }
    });
  }
  return {
    generatedCount: missingRequests.length,
    unchangedCount: requests.size - missingRequests.length,
    unusedPaths: isPartial ? [] : listUnusedPaths(outputDirectory, requests.keys()),
    skippedPaths,
  };
}
