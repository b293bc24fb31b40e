import { parseChoice, parseInteger, type PictureKind } from '../arguments';
import { createRange, getCenter } from '../geometry';
import { drawCounter, drawCross, getCellBox } from '../marks';
import { BLUE, COLORS, GOLD } from '../palette';

const FRAME_GAP = 12;

/** Ten frames. */
export const frame: PictureKind = {
  examples: ['frame 7', 'frame 8 + 5', 'frame 13 - 4'],
  draw(input, canvas) {
    const [firstText, operator, secondText] = input.requireWords(1, 3);
    const firstCount = parseInteger(firstText, 'the number', 0, 20);
    const change = operator
      ? parseChoice(operator, 'the operator', { '+': 1, '-': -1, '−': -1 }) *
        parseInteger(secondText, 'the second number', 0, 20)
      : 0;
    const total = parseInteger(firstCount + change, 'the result', 0, 20);
    const frameCount = Math.max(firstCount, total) > 10 ? 2 : 1;
    const size = Math.min(frameCount === 1 ? 46 : 36, canvas.width / 5);
    const centers = createRange(10 * frameCount).map((index) => {
      const box = getCellBox(canvas, index, 5, size);
      box.y += index < 10 ? 0 : FRAME_GAP;
      canvas.addRectangle(box, { fill: COLORS.surface, stroke: COLORS.muted });
      return getCenter(box);
    });
    for (const center of centers.slice(0, firstCount)) drawCounter(canvas, undefined, center, size, BLUE);
    if (change !== 0) canvas.beginStage();
    for (const [index, center] of centers.entries()) {
      // Crossing ten is a stage of its own.
      if (index === 10 && firstCount < 10 && total > 10) canvas.beginStage();
      if (index >= firstCount && index < total) drawCounter(canvas, undefined, center, size, GOLD);
      if (index >= total && index < firstCount) drawCross(canvas, center, 0.6 * size);
    }
    return `${canvas.selectText('إطار العشرة', 'Ten frame')}: ${input.words.join(' ')}`;
  },
};
