import { parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { createCenteredBox, createRange } from '../geometry';
import { createPoints } from '../marks';
import { BLUE, COLORS, GOLD, ORANGE } from '../palette';

function drawPencil(canvas: Canvas, left: number, right: number): void {
  const [y, tipLength] = [-18, Math.min(20, (right - left) / 2)];
  for (const x of [left, right]) canvas.addLine([x, y], [x, 0], { stroke: COLORS.accent, strokeWidth: 1.2 });
  canvas.addRectangle(
    { x: left, y: y - 8, width: right - left - tipLength, height: 16 },
    { ...BLUE, strokeWidth: 1.2 },
  );
  canvas.addPolygon(createPoints('0,0 -1,-1 -1,1', [right, y], tipLength, 8), {
    ...ORANGE,
    fill: ORANGE.tint,
    strokeWidth: 1.2,
  });
  canvas.addPolygon(createPoints('0,0 -1,-1 -1,1', [right, y], tipLength / 3, 8 / 3), {
    fill: COLORS.ink,
    stroke: 'none',
  });
}

/** A centimetre ruler, not to scale, with a pencil on it. */
export const ruler: PictureKind = {
  examples: ['ruler 10 to 7', 'ruler 6 from 1 to 4.5', 'ruler 15'],
  options: ['from', 'to'],
  draw(input, canvas) {
    const length = parseInteger(input.requireWords(1)[0], 'the length', 2, 20);
    const unitWidth = (canvas.width - 28) / length;
    const divisionCount = unitWidth >= 32 ? 10 : 2;
    const labelInterval = [1, 2].find((interval) => interval * unitWidth >= (length < 10 ? 14 : 21)) ?? 5;
    canvas.addRectangle(
      { x: -13, y: 0, width: canvas.width - 2, height: 62 },
      { ...GOLD, fill: GOLD.tint },
      5,
    );
    for (const index of createRange(length * divisionCount + 1)) {
      const value = index / divisionCount;
      const x = value * unitWidth;
      const isWhole = Number.isInteger(value);
      canvas.addLine([x, 0], [x, isWhole ? 16 : value % 0.5 === 0 ? 11 : 6], {
        strokeWidth: isWhole ? 1.5 : 1,
      });
      if (value % labelInterval === 0) canvas.addLabel(value, [x, 29], { size: 18 });
      if (isWhole) canvas.addRegion(value, value, createCenteredBox([x, 21], Math.min(unitWidth, 26), 42));
    }
    canvas.addLabel(canvas.selectText('سم', 'cm'), [8, 47], { size: 16, color: COLORS.muted });
    const description = canvas.selectText(`مسطرة طولها ${length} سم`, `A ruler of ${length} cm`);
    if (!input.hasOption('to')) return description;
    const start = input.getValue('from', 0, 0, length);
    const end = input.getValue('to', length, start + 0.1, length);
    drawPencil(canvas, start * unitWidth, end * unitWidth);
    return (
      description +
      canvas.selectText(`، عليها قلم من ${start} إلى ${end}`, ` with a pencil from ${start} to ${end}`)
    );
  },
};
