import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listMediaReferences, pictureSchema } from '@sunbula/core';
import { drawPicture, findRegionAt, PICTURE_KINDS, selectVisible } from '@sunbula/core/pictures';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import {
  buildLessonDocument,
  createTemporaryDirectory,
  parseLesson,
} from '../../../test/support/lesson-files';
import { checkPictures } from '../check/check-pictures';
import { checkPictureLegibility } from '../check/rules/picture-legibility';
import { compileLesson } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import { ILLUSTRATION_DIRECTORY } from '../paths';
import { generateImages } from './generate-images';
import { parseIllustration } from './illustration/load-illustration';
import { MAP_DEFINITIONS } from './map/map-definitions';
import { parsePicture } from './parse-picture';
import { resolvePicture } from './resolve-picture';

const MANUAL = readFileSync(new URL('../../../docs/lesson-pictures.md', import.meta.url), 'utf8');

const resolveSource = (source) =>
  pictureSchema.parse(resolvePicture(source, 'ar', EMPTY_MEDIA_RESOLVER.getImageUrl));
const drawSource = (source) => drawPicture(resolveSource(source));
const parseSteps = (...steps) => parseLesson(buildLessonDocument({ steps }));

test('the manual names every kind, and each of its examples draws', () => {
  const firstCells = MANUAL.slice(0, MANUAL.indexOf('## Maps')).match(/^\| `(?![?_"]).*?(?= \| )/gm);
  const sources = firstCells
    .flatMap((cell) => cell.match(/`.*?`/g))
    .map((code) => code.slice(1, -1).replaceAll('\\|', '|'));
  for (const source of sources) expect(parsePicture(source).stageCount).toBeGreaterThan(0);
  for (const name of PICTURE_KINDS.keys()) expect(MANUAL).toMatch(name === 'emoji' ? name : `\`${name}`);
});

test("the manual's illustration splits into layers, labels and regions", async () => {
  const { title, layers, labels, regions } = parseIllustration(
    /```xml\n(.*?)```/s.exec(MANUAL)[1],
    'example',
  );
  expect(title).toBe('نبات تحت الشمس');
  expect(labels).toMatchObject([
    { text: 'السَّاقُ', regionId: 'stem', leader: [expect.anything(), [150, 130]] },
  ]);
  expect(
    [
      [152, 90],
      [250, 45],
      [20, 20],
    ].map((point) => findRegionAt(regions, point, 0)?.label),
  ).toEqual(['السَّاقُ', 'الشمس', undefined]);
  expect(layers.map(({ stage }) => stage)).toEqual([undefined, 1]);
  const readOpacities = async ({ file }) => {
    const pixels = await sharp(Buffer.from(file.readContent())).extractChannel('alpha').raw().toBuffer();
    return [pixels[100 * 300 + 150], pixels[45 * 300 + 250]];
  };
  expect(await Promise.all(layers.map(readOpacities))).toEqual([
    [255, 0],
    [0, 255],
  ]);
});

test('labels and regions follow transforms and the origin of the viewBox', () => {
  const body =
    '<g transform="translate(100 50) scale(2)" data-region="cell"><rect width="20" height="10"/><text x="5" y="3" font-size="10">خلية</text></g>';
  const { labels, regions } = parseIllustration(`\uFEFF<svg viewBox="-10 0 300 200">${body}</svg>`, 'cell');
  expect(labels).toMatchObject([{ x: 120, y: 50, size: 20 }]);
  expect(regions).toMatchObject([{ x: 130, y: 60 }]);
});

test.each([
  ['<svg viewBox="0 0 9 9"><script>1</script></svg>', 'is a script'],
  ['<svg viewBox="0 0 9 9"><image href="photo.png"/></svg>', 'a link to another file'],
  ['<svg viewBox="0 0 9 9"><rect width=5></svg>', 'not well-formed'],
  ['<svg><rect/></svg>', 'needs a viewBox'],
  [
    '<svg viewBox="0 0 9 9"><rect data-region="a" width="5" height="5"/></svg>',
    'needs a <text> or a data-label',
  ],
  ['', 'not well-formed'],
])('the illustration %s is rejected', (markup, message) => {
  expect(() => parseIllustration(markup, 'draft')).toThrow(message);
});

test('a hidden or asked name is neither drawn nor described', () => {
  const drawing = drawSource('svg plant-parts hide stem ask root number leaf flower');
  expect(drawing.labels.map(({ text }) => text)).toEqual(['٢', '١', 'الثَّمَرَةُ', '؟']);
  expect(drawing.description).toBe('أجزاء النبات، الثَّمَرَةُ');
});

test('every group of every map draws from a small payload whose files are listed for download', () => {
  for (const [name, { groups }] of Object.entries(MAP_DEFINITIONS)) {
    for (const [group, ids] of Object.entries(groups)) {
      const picture = resolveSource(`map ${name} ${group}`);
      const { regions, images } = drawPicture(picture);
      expect(JSON.stringify(picture).length).toBeLessThan(8000);
      expect(regions.map(({ x, y }) => findRegionAt(regions, [x, y], 2)?.id)).toEqual(ids.split(' '));
      expect(listMediaReferences(picture).map(({ url }) => url)).toEqual(
        selectVisible(images).map(({ url }) => url),
      );
    }
  }
});

test.each([
  [
    'palestine terrain',
    { gaza: 'coastal-plain', nablus: 'highlands', jericho: 'jordan-valley', beersheba: 'naqab' },
  ],
  ['world continents', { riyadh: 'asia', khartoum: 'africa' }],
  ['arab-world lands', { damascus: 'levant', baghdad: 'iraq', medina: 'arabian-peninsula', cairo: 'egypt' }],
])('on the map %s, each city lies in its area', (source, expectedAreas) => {
  const areas = drawSource(`map ${source}`).regions;
  for (const [city, area] of Object.entries(expectedAreas)) {
    const { x, y } = drawSource(`map ${source} ${city}`).regions.at(-1);
    expect(findRegionAt(areas, [x, y], 1)?.id).toBe(area);
  }
});

test("an editor's photograph is upright, reduced and without metadata, and an unreadable file is named", async () => {
  const directory = mkdtempSync(path.join(ILLUSTRATION_DIRECTORY, 'test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const directoryName = path.basename(directory);
  await sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'green' } })
    .withMetadata({ orientation: 6 })
    .toFile(path.join(directory, 'olive tree.JPG'));
  const lesson = parseSteps({ explain: 'شَجَرَةٌ.', image: `file "${directoryName}/olive tree.JPG" شجرة زيتون` });
  const mediaDirectory = createTemporaryDirectory();
  await generateImages([lesson], mediaDirectory);
  const { description, images } = drawPicture(
    compileLesson(lesson, EMPTY_MEDIA_RESOLVER).steps[0].payload.picture,
  );
  const { width, height, exif } = await sharp(images[0].url.replace('/media', mediaDirectory)).metadata();
  expect([description, width, height, exif]).toEqual(['شجرة زيتون', 540, 1080, undefined]);
  expect(images[0].height / images[0].width).toBeCloseTo(2);

  writeFileSync(path.join(directory, 'notes.png'), 'not an image');
  expect(() => parsePicture(`file ${directoryName}/notes.png`)).toThrow('notes.png is not a readable');
  expect(() => parsePicture('file ../outside.png')).toThrow('is outside content/illustrations');
});

test('cues and key words are timed from the spoken words, and a cue changes neither text nor clip', () => {
  const step = {
    example: '((١٢|اثْنَا عَشَرَ)) ((+)) وَالتُّفَّاحَةُ هُنَا.',
    image: '🍎 + 🍎 steps',
    words: ['🍎 تُفَّاحَةٌ'],
  };
  const compileWithClip = (clip) =>
    compileLesson(parseSteps(step), { ...EMPTY_MEDIA_RESOLVER, findClip: () => clip }).steps[0].payload;
  const words = [0, 300, 900, 1500].map((startMs) => ({ startMs }));
  expect(compileWithClip({ durationMs: 4000, words })).toMatchObject({
    heading: 'مِثَالٌ',
    cuesMs: [900],
    keyWords: [{ startMs: 900, picture: { source: '🍎' } }],
  });
  expect(compileWithClip({ durationMs: 4000 }).cuesMs).toEqual([2000]);
  expect(compileWithClip(undefined).cuesMs).toBeUndefined();
  expect(parseSteps(step).steps[0].text).toMatchObject(
    parseSteps({ example: step.example.replace('((+)) ', '') }).steps[0].text,
  );
  expect(() => parseSteps({ ...step, image: '🍎' })).toThrow('the picture has 0 stages after its first');
});

test("an invalid source in an editor's payload is a finding", () => {
  expect(
    checkPictures({ picture: { source: 'dice 3' }, options: [{ picture: { source: 'dice 7' } }] }),
  ).toMatchObject([
    { field: 'payload.options.0.picture.source', message: expect.stringContaining('a face must be one of') },
  ]);
});

test('a picture whose labels would be too small on a phone is a finding', () => {
  const lesson = parseSteps(
    { explain: 'سَاعَةٌ.', image: 'clock 1 & clock 2', words: ['<clock 3> سَاعَةٌ'] },
    { explain: 'سَاعَاتٌ.', image: 'clock 1 & clock 2 & clock 3', words: ['<svg plant-parts> نَبَاتٌ'] },
  );
  expect(checkPictureLegibility(lesson)).toMatchObject([
    { stepNumber: 2, field: 'image' },
    { stepNumber: 2, field: 'words' },
  ]);
});

test("a cell's second emoji, which would be drawn as text, is a finding", () => {
  const lesson = parseSteps(
    { explain: 'شَجَرَةٌ.', image: 'flow 🌱 نبتة | 🌳 شجرة' },
    { explain: 'أَشْجَارٌ.', image: 'flow 🌱 نبتة | 🌳🌳 أشجار' },
  );
  expect(checkPictureLegibility(lesson)).toMatchObject([
    { stepNumber: 2, message: expect.stringContaining('has an emoji') },
  ]);
});
