import { parseRows, type PictureKind } from '../arguments';
import { PictureError } from '../drawing';
import { createCenteredBox, createRange, sumValues } from '../geometry';
import {
  describeCaption,
  drawCaption,
  joinDescriptions,
  measureCaptionHeight,
  parseCaption,
  type Caption,
} from '../marks';
import { BLUE } from '../palette';
import { CELL_STYLE } from '../series';
import { estimateTextWidth } from '../text-metrics';

const PADDING = 8;

/** Gives each column its longest word, then shares the remaining width among those that would wrap. */
function measureColumns(columns: Caption[][], size: number, maxWidth: number): number[] {
  const measureColumn = (cells: Caption[], splitText: (text: string) => string[]) =>
    PADDING +
    Math.max(
      24,
      ...cells.flatMap(({ emoji, text }) => [
        emoji ? 32 : 0,
        ...splitText(text).map((part) => estimateTextWidth(part, size)),
      ]),
    );
  const ranges = columns.map((cells) => ({
    min: measureColumn(cells, (text) => text.split(' ')),
    max: measureColumn(cells, (text) => [text]) + 24,
  }));
  const spareWidth = Math.max(0, maxWidth - sumValues(ranges.map(({ min }) => min)));
  const ratio = Math.min(1, spareWidth / sumValues(ranges.map(({ min, max }) => max - min)));
  return ranges.map(({ min, max }) => min + ratio * (max - min));
}

export const table: PictureKind = {
  examples: [
    'table الفاكهة | العدد / 🍎 | 5 / 🍌 | ?',
    'table العلامة | 7 | 8 | 9 | 10 / التكرار | 2 | 5 | 4 | 1 header column',
    'table الكسر | العشري | النسبة المئوية / 1/4 | 0.25 | 25% steps',
  ],
  options: ['header', 'steps'],
  draw(input, canvas) {
    const rows = parseRows(input.words, 8, 8).map((row) => row.map(parseCaption));
    const columnCount = rows[0]?.length ?? 0;
    if (rows.some(({ length }) => length !== columnCount))
      throw new PictureError(`every row must have ${columnCount} cells`);
    const header = input.getText('header') || 'row';
    if (!['row', 'column', 'none'].includes(header))
      throw new PictureError(`"header" must be row, column or none; got ${header}`);
    const columns = createRange(columnCount).map((index) => rows.flatMap((row) => row[index] ?? []));
    const size =
      [20, 18].find((candidate) => sumValues(measureColumns(columns, candidate, 0)) <= canvas.width) ?? 16;
    const widths = measureColumns(columns, size, canvas.width - 2);

    let top = 0;
    for (const [rowIndex, row] of rows.entries()) {
      if (input.hasFlag('steps')) canvas.stage = rowIndex;
      const height =
        PADDING +
        Math.max(
          26,
          ...row.map((cell, index) => measureCaptionHeight(cell, size, (widths[index] ?? 0) - PADDING)),
        );
      for (const [columnIndex, cell] of row.entries()) {
        const width = widths[columnIndex] ?? 0;
        const x = canvas.directionSign * (sumValues(widths.slice(0, columnIndex)) + width / 2);
        const box = createCenteredBox([x, top + height / 2], width, height);
        const isHeader = (header === 'row' && rowIndex === 0) || (header === 'column' && columnIndex === 0);
        canvas.addRectangle(box, isHeader ? { ...CELL_STYLE, fill: BLUE.tint } : CELL_STYLE);
        drawCaption(canvas, cell, createCenteredBox([x, top + height / 2], width - PADDING, height), size);
        canvas.addRegion(`${rowIndex + 1}-${columnIndex + 1}`, describeCaption(canvas, cell), box);
      }
      top += height;
    }
    return rows
      .map((row) =>
        joinDescriptions(
          canvas,
          row.map((cell) => describeCaption(canvas, cell)),
        ),
      )
      .join('. ');
  },
};
