import { parseInteger, type PictureKind } from '../arguments';
import { drawCuboid } from '../cuboid';
import { createRange } from '../geometry';
import { drawGridLines } from '../marks';
import { getSeriesTone } from '../palette';
import { describePlaceCounts, getPlaceName } from '../place-names';

const [BLOCK_GAP, PLACE_GAP] = [5, 16];

/** By place, from the ones: a block's size in units, and how many blocks stand in one row. */
const BLOCK_SHAPES = [
  { width: 1, height: 1, getRowLength: (count: number) => Math.ceil(count / 5) },
  { width: 1, height: 10, getRowLength: (count: number) => count },
  { width: 10, height: 10, getRowLength: (count: number) => (count === 4 ? 2 : Math.min(count, 3)) },
  { width: 14, height: 13, getRowLength: (count: number) => Math.ceil(Math.sqrt(count)) },
];

/** The ones are on the right in both languages, as in the numeral. */
export const blocks: PictureKind = {
  examples: ['blocks 345', 'blocks 27', 'blocks 1203'],
  draw(input, canvas) {
    const digits = String(parseInteger(input.requireWords(1)[0], 'the number', 1, 9999));
    const unitSize = digits.length <= 2 && !canvas.isCompact ? 14 : 9;
    let right = 0;
    for (const [exponent, shape] of BLOCK_SHAPES.entries()) {
      const count = Number(digits.at(-1 - exponent) ?? 0);
      if (count === 0) continue;
      if (right < 0) canvas.beginStage();
      const rowLength = shape.getRowLength(count);
      const tone = getSeriesTone(exponent);
      const [width, height] = [shape.width * unitSize, shape.height * unitSize];
      const left = right - rowLength * (width + BLOCK_GAP);
      const getTop = (index: number) => -(Math.floor(index / rowLength) + 1) * (height + BLOCK_GAP);
      for (const index of createRange(count)) {
        const box = { x: left + (index % rowLength) * (width + BLOCK_GAP), y: getTop(index), width, height };
        if (exponent === 3) drawCuboid(canvas, [box.x, box.y + height], [10, 10, 10], unitSize, tone, true);
        else {
          canvas.addRectangle(box, { ...tone, strokeWidth: 1.5 });
          drawGridLines(canvas, box, shape.width, shape.height, { stroke: tone.stroke, strokeWidth: 0.7 });
        }
      }
      const top = getTop(count - 1) - BLOCK_GAP;
      const outline = { x: left - BLOCK_GAP, y: top, width: right - left + BLOCK_GAP, height: -top };
      canvas.addRegion(10 ** exponent, getPlaceName(canvas, exponent), outline);
      right = left - PLACE_GAP;
    }
    return describePlaceCounts(canvas, digits);
  },
};
