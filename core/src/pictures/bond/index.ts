import type { PictureKind } from '../arguments';
import { drawNumberNode } from '../number-node';
import { BLUE, GOLD } from '../palette';

/** A number and its parts. */
export const bond: PictureKind = {
  examples: ['bond 9 5 ?', 'bond 345 5 40 300'],
  draw(input, canvas) {
    const [whole = '', ...parts] = input.requireWords(3, 5);
    const radius = canvas.isCompact ? 20 : 28;
    const spacing = Math.min(3.6 * radius, Math.max(canvas.width / parts.length, 2.2 * radius));
    const parent = drawNumberNode(canvas, { id: 'whole', text: whole, center: [0, 0], radius, tone: GOLD });
    for (const [index, text] of parts.entries()) {
      canvas.beginStage();
      const x = canvas.directionSign * (index - (parts.length - 1) / 2) * spacing;
      drawNumberNode(canvas, { id: index + 1, text, center: [x, 2.8 * radius], radius, tone: BLUE, parent });
    }
    return `${whole} = ${parts.join(' + ')}`;
  },
};
