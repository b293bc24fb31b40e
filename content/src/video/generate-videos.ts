import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { findClip, readClipManifest } from '../audio/clip-manifest';
import { ContentError } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { fitFontSize, runInBrowser, setBodyHtml } from '../rendering/browser';
import { pruneOutputDirectory, writeOutputFile, type GenerationSummary } from '../rendering/output-directory';
import { encodeVideo, type TimedFile } from './encode-video';
import { listFrames, SLIDE_STYLE_SHEET, VIDEO_SIZE } from './slide-frames';
import { getVideoFileName, type VideoRequest } from './video-file-name';

const CAPTION_FONT_SIZE_RANGE = { min: 30, max: 96 };

export interface VideoSummary extends GenerationSummary {
  /** The lessons whose video lacks a narration clip. */
  skippedPaths: string[];
}

async function renderVideo(page: Page, request: VideoRequest, audioDirectory: string): Promise<Buffer> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'sunbula-video-'));
  try {
    const frames: TimedFile[] = [];
    for (const [index, { html, durationMs }] of listFrames(request).entries()) {
      await setBodyHtml(page, html);
      if (!(await fitFontSize(page, '.caption', CAPTION_FONT_SIZE_RANGE))) {
        throw new ContentError(
          `${request.lesson.path}: video: a caption does not fit on its slide; shorten it`,
        );
      }
      const filePath = path.join(workingDirectory, `${index}.png`);
      await page.screenshot({ path: filePath });
      frames.push({ filePath, durationMs });
    }
    const clips = request.clips.map(({ url, durationMs }) => ({
      filePath: path.resolve(audioDirectory, path.basename(url)),
      durationMs,
    }));
    return await encodeVideo(frames, clips, workingDirectory);
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}

export async function generateVideos(lessons: LessonFile[], mediaDirectory: string): Promise<VideoSummary> {
  const outputDirectory = path.join(mediaDirectory, 'videos');
  const audioDirectory = path.join(mediaDirectory, 'audio');
  const clipManifest = readClipManifest(audioDirectory);
  const requests = new Map<string, VideoRequest>();
  const skippedPaths: string[] = [];
  for (const lesson of lessons) {
    for (const { slides } of lesson.steps.filter((step) => step.kind === 'video')) {
      const clips = slides.flatMap(({ explain }) => findClip(clipManifest, { text: explain.speech }) ?? []);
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
          await renderVideo(page, request, audioDirectory),
        );
      }
    });
  }
  return {
    generatedCount: missingRequests.length,
    unchangedCount: requests.size - missingRequests.length,
    removedCount: pruneOutputDirectory(outputDirectory, requests.keys()),
    skippedPaths,
  };
}
