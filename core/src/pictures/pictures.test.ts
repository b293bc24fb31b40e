import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toArabicIndicDigits, toWesternDigits } from '../text/digits';
import {
  drawPicture,
  findRegionAt,
  getBearing,
  getDistance,
  listStageStartsMs,
  PICTURE_KINDS,
  PictureError,
  selectVisible,
} from '.';

const EXAMPLES = [...PICTURE_KINDS.values()]
  .filter((kind) => !kind.needsDiagram)
  .flatMap((kind) => kind.examples);

const drawSource = (source, language = 'ar', layout = 'wide') => drawPicture({ source, language }, layout);
const listTexts = (drawing, stage) =>
  selectVisible(drawing.labels, stage).map(({ text }) => toWesternDigits(text));
function getRegionPoint({ regions }, id) {
  const { x, y } = regions.find((region) => region.id === id);
  return [x, y];
}
/** Returns the labels row by row, each row from the left. */
function readRows(drawing, stage) {
  const labels = selectVisible(drawing.labels, stage).sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
  return [...new Set(labels.map(({ y }) => y))].map((y) =>
    toWesternDigits(
      labels
        .filter((label) => label.y === y)
        .map(({ text }) => text)
        .join(''),
    ),
  );
}

describe.each(EXAMPLES)('%s', (source) => {
  test.each(['ar', 'en'])('is legible at 360 pt, described, and has distinct regions in %s', (language) => {
    const { width, height, labels, regions, description } = drawSource(source, language);
    const scale = Math.min(1, 300 / width);
    expect(height * scale).toBeLessThan(280);
    for (const { size } of labels) expect(size * scale).toBeGreaterThanOrEqual(15.5);
    for (const { x, y } of [...labels, ...regions])
      expect(x >= 0 && x <= width && y >= 0 && y <= height).toBe(true);
    expect(new Set(regions.map(({ id }) => id)).size).toBe(regions.length);
    expect(description).toMatch(/\S/);
  });

  test('draws the same from Arabic-Indic digits, direction marks and extra spaces', () => {
    const typedSource = toArabicIndicDigits(source.replace(/(\d)\.(\d)/g, '$1٫$2'))
      .replace(' ', '\u200F  ')
      .replaceAll('?', '؟');
    const { shapes, labels } = drawSource(source);
    expect(drawSource(typedSource)).toMatchObject({ shapes, labels });
  });
});

test('a source with any word replaced draws finite geometry or throws a PictureError', () => {
  const words = [
    '',
    '0',
    '1',
    '-3',
    '2.5',
    '7/0',
    '99',
    '999999999',
    '?',
    '_',
    '|',
    '/',
    ';',
    '"',
    'constructor',
    'نص',
    '🍎',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...EXAMPLES),
      fc.nat(),
      fc.constantFrom(...words),
      fc.boolean(),
      (example, position, word, isCompact) => {
        const tokens = example.split(' ');
        tokens[position % tokens.length] = word;
        let drawing;
        try {
          drawing = drawSource(tokens.join(' '), 'ar', isCompact ? 'compact' : 'wide');
        } catch (error) {
          return error instanceof PictureError;
        }
        return drawing.width > 0 && !/NaN|Infinity|null|undefined/.test(JSON.stringify(drawing));
      },
    ),
    { seed: 3, numRuns: 4000 },
  );
});

test("emoji follow the book's direction and wrap after five", () => {
  const emoji = { '🍎': { image: '/media/apple.svg', name: 'تفاحة' } };
  const [arabic, english] = ['ar', 'en'].map((language) => drawPicture({ source: '🍎*7', language, emoji }));
  expect(arabic.images[0].x).toBeGreaterThan(arabic.images[1].x);
  expect(english.images[0].x).toBeLessThan(english.images[1].x);
  expect(arabic.images.filter(({ y }) => y === arabic.images[0].y)).toHaveLength(5);
  expect(arabic.description).toBe('تفاحة (٧)');
});

test('a worked sum adds one column and its carry per stage, and a problem shows no result', () => {
  const drawing = drawSource('column 357 + 128 =');
  expect([0, 1, 3].map((stage) => readRows(drawing, stage))).toEqual([
    ['357', '128'],
    ['1', '357', '128', '5'],
    ['1', '357', '128', '485'],
  ]);
  expect(drawSource('column 357 + 128')).toMatchObject({ stageCount: 1, description: '٣٥٧ + ١٢٨' });
  expect(readRows(drawSource('column 357 + 128 = 475'))).toEqual(['357', '128', '475']);
  expect(readRows(drawSource('column 75 ÷ 4 ='))).toEqual(['18', '475', '4', '35', '32', '3']);
});

test('the last row of a worked column is its result', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 9999 }), fc.integer({ min: 1, max: 99 }), (first, second) => {
      for (const [operator, result] of [
        ['+', first + second],
        ['-', first - second],
        ['×', first * second],
      ]) {
        const drawing = drawSource(`column ${first} ${operator} ${second} = ${result}`);
        expect(readRows(drawing).at(-1)).toBe(String(result));
        expect(drawing.stageCount).toBeGreaterThan(1);
      }
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('a triangle has the angles that label it, and the proportions of its sides', () => {
  const angleArbitrary = fc.integer({ min: 15, max: 80 });
  const listVertices = (source) =>
    [1, 2, 3].map((index) => getRegionPoint(drawSource(source), `vertex-${index}`));
  fc.assert(
    fc.property(angleArbitrary, angleArbitrary, (firstAngle, secondAngle) => {
      const [first, second, third] = listVertices(`shape triangle angles ${firstAngle} ${secondAngle} ?`);
      expect(getBearing(first, third)).toBeCloseTo(firstAngle, 1);
      expect(180 - getBearing(second, third)).toBeCloseTo(secondAngle, 1);
    }),
    { seed: 5, numRuns: 100 },
  );
  const [first, second, third] = listVertices('shape triangle 4 5 3');
  expect(getDistance(second, third) / getDistance(first, second)).toBeCloseTo(5 / 4);
});

test.each(['ar', 'en'])('a clock runs clockwise and a number line rises to the right in %s', (language) => {
  const clock = drawSource('clock 3:30', language);
  const getHandBearing = (id) => getBearing([clock.width / 2, clock.height / 2], getRegionPoint(clock, id));
  expect(getHandBearing('hour')).toBeCloseTo(-15, 1);
  expect(getHandBearing('minute')).toBeCloseTo(-90, 1);
  expect(readRows(drawSource('line 1 5', language))).toEqual(['12345']);
});

test.each([
  ['line 10 15 ask 13', '13'],
  ['factors 42 ask 7', '7'],
  ['numbers 21 30 ask 27', '27'],
])('%s neither shows nor says the asked value', (source, value) => {
  const drawing = drawSource(source);
  expect(listTexts(drawing)).toContain('؟');
  expect(listTexts(drawing)).not.toContain(value);
  expect(toWesternDigits(drawing.description)).not.toContain(value);
});

test('rows add to a picture, frames replace it, and its parts become its regions', () => {
  const drawing = drawSource('text 1 ; text 2 | 3 ~ text 4 & text 5');
  expect([0, 1, 2, 3].map((stage) => listTexts(drawing, stage).join(''))).toEqual(['1', '12', '123', '45']);
  expect(getRegionPoint(drawing, '1')[0]).toBeGreaterThan(getRegionPoint(drawing, '2')[0]);
});

test('a tap goes to the smallest region under it, else to a near one', () => {
  const drawing = drawSource('shape square');
  const [x, y] = getRegionPoint(drawing, 'side-1');
  expect([-2, -40, 20, 60].map((offset) => findRegionAt(drawing.regions, [x, y + offset], 28)?.id)).toEqual([
    'side-1',
    'inside',
    'side-1',
    undefined,
  ]);
});

test.each([
  ['shape triangle 1 2 5', 'no triangle has the sides'],
  ['shape parallelogram angles 60 100', 'no parallelogram has the angles'],
  ['clock 3:75', 'the minute must be an integer from 0 to 59, got 75 (example: clock 3:30)'],
  ['clock 3:30 highlight second', 'the region must be one of hour, minute'],
  ['table a | b / c', 'every row must have 2 cells'],
  ['fraktion 1/2', 'unknown picture "fraktion"'],
])('%s is rejected with its cause', (source, message) => {
  expect(() => drawSource(source)).toThrow(message);
});

test('stages without a cue follow the last cue', () => {
  expect(listStageStartsMs([2000], 4)).toEqual([2000, 2700, 3400]);
  expect(listStageStartsMs([], 2)).toEqual([700]);
});

test('in a comparison of bars, the unknown part is the difference', () => {
  const widths = drawSource('tape 360 / 240 | ?').regions.map(({ polygons }) => {
    const xValues = polygons.flat().map(([x]) => x);
    return Math.max(...xValues) - Math.min(...xValues);
  });
  expect(widths.map((width) => Math.round((360 * width) / widths[0]))).toEqual([360, 240, 120]);
});

test('a decimal region id takes any separator', () => {
  expect(drawSource('places 3.14 highlight ٠٫٠١')).toEqual(drawSource('places 3.14 highlight 0.01'));
});
