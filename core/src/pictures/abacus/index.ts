import { parseInteger, type PictureKind } from '../arguments';
import { createCenteredBox, createRange } from '../geometry';
import { drawParagraph } from '../marks';
import { COLORS, getSeriesTone, ORANGE } from '../palette';
import { describePlaceCounts, getPlaceHeading, getPlaceName } from '../place-names';

const [BEAD_HEIGHT, ROD_HEIGHT] = [12, 120];

export const abacus: PictureKind = {
  examples: ['abacus 352', 'abacus 40729'],
  draw(input, canvas) {
    const digits = String(parseInteger(input.requireWords(1)[0], 'the number', 0, 999_999)).padStart(2, '0');
    const width = Math.max(46, Math.min(72, canvas.width / digits.length));
    const baseHeight = digits.length > 3 ? 50 : 32;
    const base = { x: -digits.length * width, y: 0, width: digits.length * width, height: baseHeight };
    canvas.addRectangle(base, { fill: ORANGE.tint, stroke: ORANGE.stroke }, 6);
    for (const [exponent, digit] of [...digits].reverse().entries()) {
      const x = -(exponent + 0.5) * width;
      canvas.stage = 0;
      canvas.addLine([x, -2], [x, -ROD_HEIGHT], { stroke: COLORS.muted, strokeWidth: 3 });
      drawParagraph(canvas, getPlaceHeading(canvas, exponent), [x, baseHeight / 2], width, {
        size: width < 56 ? 16 : 18,
      });
      const outline = { x: x - width / 2, y: -ROD_HEIGHT, width, height: ROD_HEIGHT + baseHeight };
      canvas.addRegion(10 ** exponent, getPlaceName(canvas, exponent), outline);
      canvas.stage = exponent;
      for (const index of createRange(Number(digit))) {
        const bead = createCenteredBox([x, -(index + 0.6) * BEAD_HEIGHT], 32, BEAD_HEIGHT);
        canvas.addRectangle(bead, { ...getSeriesTone(exponent), strokeWidth: 1.5 }, BEAD_HEIGHT / 2);
      }
    }
    return `${canvas.selectText('معداد', 'Abacus')}: ${describePlaceCounts(canvas, digits)}`;
  },
};
