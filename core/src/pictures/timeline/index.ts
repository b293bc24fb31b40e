import { parseRows, type PictureKind } from '../arguments';
import { drawNode, measureNodeHeight } from '../caption-node';
import { PictureError } from '../drawing';
import { createCenteredBox } from '../geometry';
import { drawArrow, drawParagraph, measureParagraphHeight, parseCaption } from '../marks';
import { COLORS, getSeriesTone } from '../palette';
import { estimateTextWidth } from '../text-metrics';

const [AXIS_GAP, ROW_GAP] = [14, 6];

/** Events from the top down, evenly spaced: a phone has no room for their names side by side. */
export const timeline: PictureKind = {
  examples: ['timeline 610م | البعثة / 622م | الهجرة إلى المدينة / ? | فتح مكة / 636م | معركة اليرموك'],
  draw(input, canvas) {
    const rows = parseRows(input.words, 7, 2);
    if (rows.some(({ length }) => length !== 2)) throw new PictureError('each row must be "date | event"');
    const dateWidth = Math.min(
      104,
      Math.max(30, ...rows.map(([date = '']) => estimateTextWidth(date, 18) + 2)),
    );
    const width = Math.max(120, Math.min(200, canvas.width - dateWidth - 2 * AXIS_GAP));
    let bottom = 0;
    const events = rows.map(([date = '', text = '']) => {
      const caption = parseCaption(text);
      const height = Math.max(
        measureNodeHeight([caption], width),
        measureParagraphHeight(date, 18, dateWidth),
      );
      bottom += height + ROW_GAP;
      return { date, caption, height, y: bottom - ROW_GAP - height / 2 };
    });
    drawArrow(
      canvas,
      [
        [0, 0],
        [0, bottom + 6],
      ],
      { stroke: COLORS.muted, strokeWidth: 3 },
    );
    for (const [index, { date, caption, height, y }] of events.entries()) {
      const tone = getSeriesTone(index);
      canvas.stage = index;
      canvas.addCircle([0, y], 6.5, tone);
      drawParagraph(canvas, date, [-canvas.directionSign * (AXIS_GAP + dateWidth / 2), y], dateWidth, {
        size: 18,
      });
      drawNode(
        canvas,
        caption,
        createCenteredBox([canvas.directionSign * (AXIS_GAP + width / 2), y], width, height),
        tone,
      );
    }
    return rows.map((row) => row.join(': ')).join('. ');
  },
};
