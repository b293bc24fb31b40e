import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { generateClip } from '../../content/src/audio/generate-clips';
import { compileLesson } from '../../content/src/compile/compile-lesson';
import { createMediaResolver } from '../../content/src/compile/generated-media';
import { generatePages } from '../../content/src/pages/generate-pages';
import { generateImages } from '../../content/src/pictures/generate-images';
import { renderText } from '../../content/src/rendering/html';
import { generateVideos } from '../../content/src/video/generate-videos';
import { listFrames } from '../../content/src/video/slide-frames';
import {
  buildLessonDocument,
  createTemporaryDirectory,
  LESSON_PATH,
  parseLesson,
} from '../support/lesson-files';
import { createToneVoices } from '../support/speech';

const SLIDE = { explain: 'أَهْلًا.', image: '🍎🍎', caption: 'caption-text' };

const parseVideoLesson = () =>
  parseLesson(buildLessonDocument({ steps: [{ video: [SLIDE, SLIDE, SLIDE] }] }));
const toFilePath = (mediaDirectory, url) => path.join(mediaDirectory, url.replace('/media/', ''));

test('lesson text stays text in a page, and fractions stack', () => {
  expect(renderText('<b>&amp;', 'english')).toContain('&lt;b>&amp;amp;');
  expect(renderText('٣/٤', 'mathematics')).toContain(
    '<span class="fraction"><span>٣</span><span>٤</span></span>',
  );
});

test("images are transparent, generated once, and pruned without touching an editor's file", async () => {
  const mediaDirectory = createTemporaryDirectory();
  const lesson = parseLesson();
  expect(await generateImages([lesson], mediaDirectory)).toMatchObject({ generatedCount: 2 });
  const { imageUrl } = compileLesson(lesson, createMediaResolver(mediaDirectory));
  expect(await sharp(toFilePath(mediaDirectory, imageUrl)).metadata()).toMatchObject({
    format: 'svg',
    hasAlpha: true,
  });
  expect(await generateImages([lesson], mediaDirectory)).toMatchObject({
    generatedCount: 0,
    unchangedCount: 2,
  });

  expect(await generateImages([], mediaDirectory, { isPartial: true })).toMatchObject({ unusedPaths: [] });
  writeFileSync(path.join(mediaDirectory, 'images', 'own.webp'), '');
  const { unusedPaths } = await generateImages([], mediaDirectory);
  expect(unusedPaths.map((filePath) => path.extname(filePath))).toEqual(['.svg', '.svg']);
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

test("a slide's picture builds up at its cues", () => {
  const slide = { ...SLIDE, explain: 'تُفَّاحَةٌ ((+)) وَتُفَّاحَتَانِ.', image: '🍎 + 🍎🍎 steps' };
  const lesson = parseLesson(buildLessonDocument({ steps: [{ video: [slide, SLIDE, SLIDE] }] }));
  const frames = listFrames({
    lesson,
    slides: lesson.steps[0].slides.slice(0, 1),
    clips: [{ durationMs: 3000, words: [{ startMs: 0 }, { startMs: 1200 }] }],
  });
  expect(frames.map(({ html, durationMs }) => [html.match(/<img/g).length, durationMs])).toEqual([
    [1, 400 + 1200],
    [3, 1800 + 900],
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

test('a video is H.264 and AAC of equal length, with its index first', async () => {
  const mediaDirectory = createTemporaryDirectory();
  // A word of 580 ms makes a clip of 700 ms.
  await generateClip(mediaDirectory, { text: SLIDE.explain }, createToneVoices({ wordMs: 580 }));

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
