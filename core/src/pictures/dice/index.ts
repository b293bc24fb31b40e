import { parseChoice, type PictureKind } from '../arguments';
import { createCenteredBox, getCenter } from '../geometry';
import { createPoints, getCellBox, joinDescriptions } from '../marks';
import { COLORS } from '../palette';

const PIPS = {
  1: '0,0',
  2: '-1,1 1,-1',
  3: '-1,1 0,0 1,-1',
  4: '-1,-1 1,-1 -1,1 1,1',
  5: '-1,-1 1,-1 0,0 -1,1 1,1',
  6: '-1,-1 1,-1 -1,0 1,0 -1,1 1,1',
};

export const dice: PictureKind = {
  examples: ['dice 3 5', 'dice 1 2 3 4 5 6'],
  draw(input, canvas) {
    const words = input.requireWords(1, 6);
    for (const [index, word] of words.entries()) {
      const center = getCenter(getCellBox(canvas, index, words.length === 4 ? 2 : 3, 72));
      const box = createCenteredBox(center, 62);
      canvas.addRectangle(box, { fill: COLORS.surface }, 12);
      for (const pip of createPoints(parseChoice(word, 'a face', PIPS), center, 16)) canvas.addDot(pip, 5.5);
      canvas.addRegion(index + 1, word, box);
    }
    return `${canvas.selectText('حجر نرد', 'Dice')}: ${joinDescriptions(canvas, words)}`;
  },
};
