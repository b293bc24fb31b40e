import { listEmoji, parseInteger, splitWordList, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { parseEmojiGroups } from '../emoji';
import { createCenteredBox } from '../geometry';
import { createPoints, joinDescriptions } from '../marks';
import { BLUE, COLORS, GOLD } from '../palette';
import { estimateTextHeight, estimateTextWidth } from '../text-metrics';

const [PAN_WIDTH, ARM_LENGTH, TILT_HEIGHT] = [134, 78, 13];

const isEmoji = (word: string) => listEmoji(word).length > 0;

/** Stacks emoji and labelled weights on the pan at the given point. Returns the stack's height. */
function drawLoad(canvas: Canvas, items: string[], [panX, panY]: Point): number {
  const weights = items.filter((item) => !isEmoji(item));
  const emojiSize = items.length <= 2 ? 52 : 32;
  const width = Math.max(emojiSize, ...weights.map((text) => estimateTextWidth(text, 17) + 14));
  const height = Math.max(emojiSize, ...weights.map((text) => estimateTextHeight(text, 17) + 14));
  const rowLength = Math.max(1, Math.floor(PAN_WIDTH / width));
  for (const [index, item] of items.entries()) {
    const rowIndex = Math.floor(index / rowLength);
    const rowItemCount = Math.min(rowLength, items.length - rowIndex * rowLength);
    const [x, bottom] = [
      panX + ((index % rowLength) - (rowItemCount - 1) / 2) * width,
      panY - rowIndex * height - 1,
    ];
    if (isEmoji(item)) {
      canvas.addEmoji(item, [x, bottom - emojiSize / 2], emojiSize);
      continue;
    }
    const bodyHeight = estimateTextHeight(item, 17) + 7;
    const style = { ...BLUE, fill: BLUE.tint, strokeWidth: 1.5 };
    canvas.addRectangle(createCenteredBox([x, bottom - bodyHeight - 3], 14, 6), style);
    canvas.addPolygon(
      createPoints('-1,0 -0.86,-1 0.86,-1 1,0', [x, bottom], width / 2 - 1, bodyHeight),
      style,
    );
    canvas.addLabel(item, [x, bottom - bodyHeight / 2], { size: 17 });
  }
  return Math.ceil(items.length / rowLength) * height;
}

/** A balance with two pans. */
export const scales: PictureKind = {
  examples: ['scales 🍉 | "2 كغم" "1 كغم"', 'scales 🍎*3 | 🍓 heavier 1'],
  options: ['heavier'],
  draw(input, canvas) {
    const pans = splitWordList(input.words, '|').map((words) =>
      words.flatMap((word) => (isEmoji(word) ? parseEmojiGroups([word]).flat() : word)),
    );
    parseInteger(pans.length, 'the number of pans', 2, 2);
    const heavierPan = input.getInteger('heavier', 0, 0, 2);
    const descriptions = pans.map((items, index) => {
      parseInteger(items.length, 'the number of things in a pan', 0, 10);
      const x = canvas.directionSign * (2 * index - 1) * ARM_LENGTH;
      const y = heavierPan && (heavierPan === index + 1 ? TILT_HEIGHT : -TILT_HEIGHT);
      canvas.addPolyline(
        [
          [0, 0],
          [x, y],
          [x, y - 16],
        ],
        { stroke: COLORS.muted, strokeWidth: 5 },
      );
      canvas.addPolygon(createPoints('-1,0 1,0 0.8,1 -0.8,1', [x, y - 26], PAN_WIDTH / 2, 10), GOLD);
      const height = drawLoad(canvas, items, [x, y - 26]) + 14;
      const description =
        items.map((item) => canvas.getEmojiName(item)).join(' + ') ||
        canvas.selectText('كفة فارغة', 'empty pan');
      canvas.addRegion(index + 1, description, {
        x: x - PAN_WIDTH / 2,
        y: y - 14 - height,
        width: PAN_WIDTH,
        height,
      });
      return (
        description + (heavierPan === index + 1 ? canvas.selectText(' (الكفة النازلة)', ' (lower pan)') : '')
      );
    });
    canvas.addPolygon(createPoints('0,-4 18,28 44,28 44,36 -44,36 -44,28 -18,28'), GOLD);
    canvas.addDot([0, 0], 5);
    return `${canvas.selectText('ميزان', 'Scales')}: ${joinDescriptions(canvas, descriptions)}`;
  },
};
