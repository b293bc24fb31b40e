import {
  compactStrokes,
  createGlyphModel,
  gradeTracing,
  listModelStrokes,
  TRACEABLE_GLYPHS,
} from '@sunbula/core';
import { expect, test } from 'vitest';
import { listPenMoves, sliceStrokes } from './pen-moves';
import { createStrokeRecorder } from './stroke-recorder';

test.each([
  ['ب', 'down left up dot'],
  ['L', 'down right'],
  ['٦', 'right down'],
])('%s is written with the keys %s', (glyph, expectedKeys) => {
  expect(
    listPenMoves(createGlyphModel(glyph))
      .map(({ direction }) => direction)
      .join(' '),
  ).toBe(expectedKeys);
});

test('the keys write every glyph, and no part of it is graded as a mistake on the way', () => {
  const failures = TRACEABLE_GLYPHS.flatMap((glyph) => {
    const model = createGlyphModel(glyph);
    const results = listPenMoves(model).map(({ pointCount }) => {
      const strokes = compactStrokes(sliceStrokes(listModelStrokes(model), pointCount));
      const { mistake, reason } = gradeTracing({ glyph }, { strokes, isGuided: true });
      return `${mistake ?? reason} `;
    });
    return /^(empty )*(unfinishedStroke )*(missingDots )*incomplete/.test(results.join(''))
      ? []
      : `${glyph} ${results.join('')}`;
  });
  expect(failures).toEqual([]);
});

test('a thumb that rests on the board while a finger writes leaves no mark', () => {
  const recorder = createStrokeRecorder();
  const line = [
    [50, 10],
    [50, 60],
  ];
  recorder.addPoint(1, [5, 95]);
  for (const point of line) recorder.addPoint(2, point);
  expect(recorder.endStroke(2)).toEqual(line);
  recorder.addPoint(1, [7, 94]);
  recorder.addPoint(3, [50, 80]);
  expect(recorder.endStroke(3)).toEqual([[50, 80]]);
  expect(recorder.endStroke(1)).toBeUndefined();
});
