import { parseRows, type PictureKind } from '../arguments';
import { createCenteredBox, getCenter, sumValues } from '../geometry';
import { createPoints, drawValue, joinDescriptions } from '../marks';
import { COLORS, getSeriesTone } from '../palette';
import { estimateTextHeight, estimateTextWidth, fitTextSize } from '../text-metrics';

/** A bar model. Parts are proportional to their values if these are known, and equal otherwise. */
export const tape: PictureKind = {
  examples: [
    'tape 35 | ? total 60',
    'tape 5 | 5 / 5 | 5 | 5 names سلمى أحمد',
    'tape 20 | 20 | 20 | 20 shade 1 total 80',
  ],
  options: ['total', 'names', 'shade'],
  draw(input, canvas) {
    const rows = parseRows(input.words, 4, 12);
    const names = input.getWords('names');
    const cells = rows.flat();
    const sumKnownValues = (row: string[]) => sumValues(row.map((cell) => Number(cell) || 0));
    // Unknown parts fill their bar up to the total, or in a comparison up to the longest bar.
    const openRow = rows.find((row) => !row.every(Number)) ?? [];
    const barValue =
      rows.length === 1 ? Number(input.getText('total')) : Math.max(...rows.map(sumKnownValues));
    const remainder = rows.length === 1 || openRow.some(Number) ? barValue - sumKnownValues(openRow) : NaN;
    const getValue = (cell: string) =>
      Number(cell) || remainder / openRow.filter((part) => !Number(part)).length;
    const values = cells.map(getValue);
    // A small part keeps room for its label.
    const getWeight = (cell: string) =>
      values.every((value) => value > 0) ? Math.max(getValue(cell), Math.max(...values) / 4) : 1;
    const nameWidth = Math.max(0, ...names.map((name) => estimateTextWidth(name, 18) + 12));
    const unitWidth =
      (Math.max(canvas.width - nameWidth, 100) - 2) /
      Math.max(...rows.map((row) => sumValues(row.map(getWeight))));
    const height = Math.max(...cells.map((cell) => estimateTextHeight(cell, 22))) + 10;
    const shadedCount = input.getInteger('shade', Infinity, 0, 12);

    for (const [rowIndex, row] of rows.entries()) {
      canvas.stage = rowIndex;
      const [y, tone] = [rowIndex * (height + 8), getSeriesTone(rowIndex + 1)];
      canvas.addLabel(names[rowIndex] ?? '', [(-canvas.directionSign * nameWidth) / 2, y], { size: 18 });
      let offset = 0;
      for (const [index, cell] of row.entries()) {
        const width = getWeight(cell) * unitWidth;
        const box = createCenteredBox([canvas.directionSign * (offset + width / 2), y], width, height);
        canvas.addRectangle(box, { ...tone, fill: index < shadedCount ? tone.fill : COLORS.surface });
        drawValue(canvas, cell, getCenter(box), { size: Math.max(16, fitTextSize([cell], width - 4, 22)) });
        canvas.addRegion(`${rowIndex + 1}-${index + 1}`, cell || index + 1, box);
        offset += width;
      }
      if (rowIndex > 0 || !input.hasOption('total')) continue;
      const [endX, top] = [canvas.directionSign * offset, -height / 2 - 5];
      canvas.addPolyline(createPoints('0,0 0,-1 0.48,-1 0.5,-2 0.52,-1 1,-1 1,0', [0, top], endX, 6));
      const total = input.getText('total');
      drawValue(canvas, total, [endX / 2, top - 15 - estimateTextHeight(total, 22) / 2], { size: 22 });
    }
    return joinDescriptions(canvas, [
      ...rows.map(
        (row, index) =>
          `${names[index] ?? canvas.selectText('شريط', 'Bar')}: ${row.map((cell) => cell || '☐').join(' + ')}`,
      ),
      input.hasOption('total') && `${canvas.selectText('الكل', 'total')} ${input.getText('total')}`,
    ]);
  },
};
