import { parseCells, type PictureKind } from '../arguments';
import { drawNodeChain, measureNodeHeight } from '../caption-node';
import { createCenteredBox } from '../geometry';
import { parseCaption } from '../marks';
import { getSeriesTone } from '../palette';
import { estimateTextWidth, wrapText } from '../text-metrics';

const GAP = 22;

/** A process or a food chain. Rows alternate in direction, so that every arrow is short. */
export const flow: PictureKind = {
  examples: [
    'flow 🌿 عشب | 🦗 جرادة | 🐸 ضفدع | 🐍 ?',
    'flow الفم | المريء | المعدة | الأمعاء الدقيقة | الأمعاء الغليظة',
  ],
  draw(input, canvas) {
    const captions = parseCells(input.words, 2, 8).map(parseCaption);
    const getWidth = (count: number) =>
      Math.min((canvas.width - 2 + GAP) / count - GAP, count === 1 ? 260 : 120);
    const fitsColumns = (count: number) =>
      captions.every(({ text }) => {
        const lines = wrapText(text, 18, getWidth(count) - 10);
        return lines.length <= 2 && lines.every((line) => estimateTextWidth(line, 18) <= getWidth(count) - 4);
      });
    const columnCount =
      (captions.length === 4 ? [4, 2] : [Math.min(captions.length, 3), 2]).find(fitsColumns) ?? 1;
    const width = getWidth(columnCount);
    const height = measureNodeHeight(captions, width);
    const nodes = captions.map((caption, index) => {
      const rowIndex = Math.floor(index / columnCount);
      const columnIndex = rowIndex % 2 === 0 ? index % columnCount : columnCount - 1 - (index % columnCount);
      const box = createCenteredBox(
        [canvas.directionSign * columnIndex * (width + GAP), rowIndex * (height + GAP)],
        width,
        height,
      );
      return { caption, box, tone: getSeriesTone(index) };
    });
    return drawNodeChain(canvas, nodes);
  },
};
