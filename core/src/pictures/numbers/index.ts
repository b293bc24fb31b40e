import { parseInteger, type PictureKind } from '../arguments';
import { createRange, getCenter } from '../geometry';
import { drawValue, getCellBox, joinDescriptions } from '../marks';
import { BLUE, COLORS, GOLD } from '../palette';
import { estimateTextWidth, fitTextSize } from '../text-metrics';

/** A number chart, such as the hundred square. */
export const numbers: PictureKind = {
  examples: [
    'numbers 1 30 multiples 3 4',
    'numbers 21 30 columns 5 mark 24 ask 27',
    'numbers 100 1000 by 100',
  ],
  options: ['by', 'columns', 'mark', 'multiples', 'ask'],
  draw(input, canvas) {
    const [min = 0, max = 0] = input
      .requireWords(2)
      .map((word) => parseInteger(word, 'an end of the chart', 0, 99_999));
    const interval = input.getInteger('by', 1, 1, 10_000);
    const count = parseInteger((max - min) / interval + 1, 'the cell count', 2, 100);
    const minWidth = estimateTextWidth(canvas.formatText(max), 16) + 1;
    const columnCount = input.getInteger(
      'columns',
      Math.min(count, 10 * minWidth > canvas.width ? 5 : 10),
      1,
      10,
    );
    const width = Math.max(minWidth, Math.min(56, canvas.width / columnCount));
    const height = Math.min(width, 44);
    const askedValues = input.getValues('ask', min, max);
    const cells = createRange(count).map((index) => ({
      value: min + index * interval,
      box: getCellBox(canvas, index, columnCount, width, height),
    }));
    const size = Math.max(16, fitTextSize([canvas.formatText(max)], width - 9, 0.62 * height));
    for (const { value, box } of cells) {
      const text = askedValues.includes(value) ? '?' : value;
      canvas.addRectangle(box, { fill: COLORS.surface, stroke: COLORS.grid, strokeWidth: 1 });
      drawValue(canvas, text, getCenter(box), { size });
      canvas.addRegion(value, text, box);
    }

    const markedValues = input.getValues('mark', min, max);
    const cellSets = [
      cells.filter(({ value }) => markedValues.includes(value)),
      ...input
        .getValues('multiples', 1, max)
        .map((factor) => cells.filter(({ value }) => value % factor === 0)),
    ].filter(({ length }) => length > 0);
    parseInteger(cellSets.length, 'the number of marked sets', 0, 2);
    for (const [index, cellSet] of cellSets.entries()) {
      canvas.beginStage();
      for (const { box } of cellSet) {
        if (index === 0) canvas.addRectangle(box, { ...GOLD, strokeWidth: 1 });
        else canvas.addCircle(getCenter(box), height / 2 - 1.5, { stroke: BLUE.stroke });
      }
    }
    return joinDescriptions(canvas, [
      canvas.selectText(`الأعداد من ${min} إلى ${max}`, `The numbers from ${min} to ${max}`),
      ...cellSets.map(
        (set) =>
          `${canvas.selectText('المحدَّد', 'marked')}: ${joinDescriptions(
            canvas,
            set.map(({ value }) => String(value)),
          )}`,
      ),
    ]);
  },
};
