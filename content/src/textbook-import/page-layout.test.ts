import { expect, test } from 'vitest';
import { listBookPages, numberPages } from './page-layout';

/** A label in square brackets is a spread's. */
function buildPdfPages(labels: string) {
  return labels.split(' ').map((label) => ({
    width: label.startsWith('[') ? 1190 : 595,
    height: 842,
    label: label.replace(/[[\]]/g, ''),
  }));
}

test.each([
  ['i ii 1 2', [null, null, 1, 2]],
  ['أ ب ١ ٢', [null, null, 1, 2]],
  ['1 i 1 2', [null, null, 1, 2]],
  ['5 6 plate 7 10', [5, 6, null, 7, 10]],
  ['A B', [1, 2]],
  ['i [2-3] [4-5] 6', [1, 2, 3, 4, 5, 6]],
  ['i [ii] [1] [2]', [null, null, null, 1, 2, 3, 4]],
])('the labels %s number the pages %j', (labels, expected) => {
  expect(numberPages(listBookPages(buildPdfPages(labels), 'rtl'))).toEqual(expected);
});

test('landscape pages without a single page need a mode, and English books split left to right', () => {
  const pdfPages = buildPdfPages('[1] [2]');
  const listSides = (mode) => listBookPages(pdfPages, 'ltr', mode).map(({ side }) => side);
  expect(() => listSides(undefined)).toThrow('double-page spreads');
  expect(listSides('keep')).toEqual([undefined, undefined]);
  expect(listSides('split')).toEqual(['left', 'right', 'left', 'right']);
});
