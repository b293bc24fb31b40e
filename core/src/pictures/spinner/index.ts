import type { PictureKind } from '../arguments';
import type { Point } from '../drawing';
import { createArc, getPolarPoint } from '../geometry';
import { drawArrow, joinDescriptions, parseCaption } from '../marks';
import { COLORS, getSeriesTone, NAMED_COLORS } from '../palette';

const CENTER: Point = [0, 0];

/** Equal sectors. A colour is also written on its sector, for pupils who cannot tell colours apart. */
export const spinner: PictureKind = {
  examples: ['spinner red red blue yellow', 'spinner 1 2 3 4 5 🍎'],
  draw(input, canvas) {
    const words = input.requireWords(2, 10);
    const [radius, sweep] = [canvas.isCompact ? 62 : 86, 360 / words.length];
    for (const [index, word] of words.entries()) {
      const color = Object.entries(NAMED_COLORS).find(([name]) => name === word)?.[1];
      const outline = [CENTER, ...createArc(CENTER, radius, 90 - index * sweep, 90 - (index + 1) * sweep)];
      const middle = getPolarPoint(CENTER, 0.66 * radius, 90 - (index + 0.5) * sweep);
      const name = color ? canvas.selectText(color.ar, word) : canvas.getEmojiName(word);
      canvas.addPolygon(outline, { fill: color?.fill ?? getSeriesTone(index).tint, strokeWidth: 1.5 });
      if (parseCaption(word).emoji) canvas.addEmoji(word, middle, 0.34 * radius);
      else if (!color || sweep * radius > 3600) canvas.addLabel(name, middle, { size: color ? 16 : 22 });
      canvas.addRegion(
        index + 1,
        name,
        outline,
        getPolarPoint(CENTER, 0.9 * radius, 90 - (index + 0.5) * sweep),
      );
    }
    drawArrow(canvas, [CENTER, getPolarPoint(CENTER, 0.4 * radius, 90 - sweep / 2)], { strokeWidth: 3.5 });
    canvas.addCircle(CENTER, 5, { fill: COLORS.surface });
    return `${canvas.selectText('قرص دوّار', 'Spinner')}: ${joinDescriptions(
      canvas,
      canvas.regions.map(({ label }) => label),
    )}`;
  },
};
