import { parseCells, type PictureKind } from '../arguments';
import { createCenteredBox } from '../geometry';
import { drawParagraph, joinDescriptions, measureParagraphHeight } from '../marks';
import { COLORS } from '../palette';
import { estimateTextWidth, fitTextSize } from '../text-metrics';

/** Lines of working, one per stage. */
export const text: PictureKind = {
  examples: [
    'text 3 + 4 × 2^3 | = 3 + 4 × 8 | = 35',
    'text 2 1/3 = 7/3',
    'text √49 = 7 | 3س + 25% | 2 : 3 | 60° | 5000000',
  ],
  draw(input, canvas) {
    const lines = parseCells(input.words, 1, 6);
    const size = Math.max(20, fitTextSize(lines, canvas.width - 16, lines.length > 2 ? 24 : 28));
    let top = 0;
    for (const [index, line] of lines.entries()) {
      canvas.stage = index;
      const height = Math.max(measureParagraphHeight(line, size, canvas.width), size) + 4;
      const box = createCenteredBox(
        [0, top + height / 2],
        Math.min(canvas.width, estimateTextWidth(line, size) + 24),
        height,
      );
      if (lines.length > 1)
        canvas.drawTransient(() => canvas.addRectangle(box, { fill: COLORS.highlight, stroke: 'none' }, 8));
      drawParagraph(canvas, line, [0, top + height / 2], canvas.width, { size });
      canvas.addRegion(index + 1, line, box);
      top += height;
    }
    return joinDescriptions(canvas, lines);
  },
};
