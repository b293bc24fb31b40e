import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getClipId, writeClipManifest } from '../../content/src/audio/clip-manifest';
import { compileLesson } from '../../content/src/compile/compile-lesson';
import { createMediaResolver } from '../../content/src/compile/generated-media';
import { generatePages } from '../../content/src/pages/generate-pages';
import { drawPicture } from '../../content/src/pictures/draw-picture';
import { generateImages } from '../../content/src/pictures/generate-images';
import { parsePicture } from '../../content/src/pictures/parse-picture';
import { renderText } from '../../content/src/rendering/html';
import { generateVideos } from '../../content/src/video/generate-videos';
import { listFrames } from '../../content/src/video/slide-frames';
import {
  buildLessonDocument,
  createTemporaryDirectory,
  LESSON_PATH,
  parseLesson,
} from '../support/lesson-files';

const SLIDE = { explain: 'أَهْلًا.', image: '🍎🍎', caption: 'caption-text' };
const hasFfmpeg = !spawnSync('ffmpeg', ['-version']).error;

const parseVideoLesson = () =>
  parseLesson(buildLessonDocument({ steps: [{ video: [SLIDE, SLIDE, SLIDE] }] }));
const toFilePath = (mediaDirectory, url) => path.join(mediaDirectory, url.replace('/media/', ''));

test("emoji follow the book's direction and wrap after five", () => {
  const listPositions = (language) =>
    drawPicture({ picture: parsePicture('🍎'.repeat(7)), layout: 'wide', language }).elements.map(
      (element) => {
        const [, x, y] = /^<svg x="(.*?)" y="(.*?)"/.exec(element).map(Number);
        return { x, y };
      },
    );
  const [arabic, english] = [listPositions('ar'), listPositions('en')];
  expect(arabic[0].x).toBeGreaterThan(arabic[1].x);
  expect(english[0].x).toBeLessThan(english[1].x);
  expect(arabic.filter(({ y }) => y === arabic[0].y)).toHaveLength(5);
  expect(arabic[5].x).toBe(arabic[0].x);
});

test('lesson text stays text in a page, and fractions stack', () => {
  expect(renderText('<b>&amp;', 'english')).toContain('&lt;b>&amp;amp;');
  expect(renderText('٣/٤', 'mathematics')).toContain(
    '<span class="fraction"><span>٣</span><span>٤</span></span>',
  );
});

test("images are transparent, generated once, and pruned without touching an editor's file", async () => {
  const mediaDirectory = createTemporaryDirectory();
  const lesson = parseLesson();
  expect(await generateImages([lesson], mediaDirectory)).toMatchObject({ generatedCount: 5 });
  const { imageUrl } = compileLesson(lesson, createMediaResolver(mediaDirectory));
  expect(await sharp(toFilePath(mediaDirectory, imageUrl)).metadata()).toMatchObject({
    format: 'webp',
    hasAlpha: true,
  });
  expect(await generateImages([lesson], mediaDirectory)).toMatchObject({
    generatedCount: 0,
    unchangedCount: 5,
  });

  writeFileSync(path.join(mediaDirectory, 'images', 'own.webp'), '');
  expect(await generateImages([], mediaDirectory)).toMatchObject({ removedCount: 5 });
  expect(readdirSync(path.join(mediaDirectory, 'images'))).toEqual(['own.webp']);
});

test('steps get their regions from the layout of the sample page', async () => {
  const mediaDirectory = createTemporaryDirectory();
  const lesson = parseLesson();
  await generatePages([lesson], mediaDirectory);
  const { samplePage, steps } = compileLesson(lesson, createMediaResolver(mediaDirectory));
  const { width, height } = await sharp(toFilePath(mediaDirectory, samplePage.url)).metadata();
  expect(samplePage).toMatchObject({
    width,
    height,
    placeholder: expect.stringMatching(/^data:image\/webp/),
  });

  // The rule, the example and the two exercises, from top to bottom.
  let previousBottom = 0;
  for (const stepIndex of [0, 1, 3, 4]) {
    const { pageImage, region } = steps[stepIndex].payload.textbook;
    expect(pageImage).toBe(samplePage.url);
    expect(region.y).toBeGreaterThan(previousBottom);
    previousBottom = region.y + region.height;
  }
  expect(previousBottom).toBeLessThan(1);
  expect(await generatePages([lesson], mediaDirectory)).toMatchObject({
    generatedCount: 0,
    unchangedCount: 1,
  });
});

test('a slide adds its emoji and then its caption', () => {
  const lesson = parseVideoLesson();
  const frames = listFrames({
    lesson,
    slides: lesson.steps[0].slides.slice(0, 1),
    clips: [{ durationMs: 3000 }],
  });
  expect(frames.map(({ html }) => [html.match(/<svg x=/g).length, html.includes(SLIDE.caption)])).toEqual([
    [1, false],
    [2, false],
    [2, true],
  ]);
});

test('a video without clips is skipped, and its step still compiles', async () => {
  const mediaDirectory = createTemporaryDirectory();
  const lesson = parseVideoLesson();
  expect(await generateVideos([lesson], mediaDirectory)).toMatchObject({
    generatedCount: 0,
    skippedPaths: [LESSON_PATH],
  });
  expect(compileLesson(lesson, createMediaResolver(mediaDirectory)).steps).toMatchObject([
    { kind: 'video', mediaUrl: null },
  ]);
});

// ffmpeg is a prerequisite of the generators only, and not of the test suite.
test.runIf(hasFfmpeg)('a video is H.264 and AAC of equal length, with its index first', async () => {
  const mediaDirectory = createTemporaryDirectory();
  const audioDirectory = path.join(mediaDirectory, 'audio');
  mkdirSync(audioDirectory);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'sine=duration=0.7',
    path.join(audioDirectory, 'a.mp3'),
  ]);
  const entry = { fileName: 'a.mp3', durationMs: 700, source: 'generated' };
  writeClipManifest(new Map([[getClipId({ text: SLIDE.explain }), entry]]), audioDirectory);

  const lesson = parseVideoLesson();
  await generateVideos([lesson], mediaDirectory);
  const filePath = toFilePath(
    mediaDirectory,
    compileLesson(lesson, createMediaResolver(mediaDirectory)).steps[0].mediaUrl,
  );
  const { streams } = JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', filePath]),
  );
  expect(streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
  for (const { duration } of streams) expect(Math.abs(duration - 6)).toBeLessThan(0.15);
  const bytes = readFileSync(filePath);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});
