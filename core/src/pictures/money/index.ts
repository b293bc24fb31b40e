import { parseChoice, parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { createCenteredBox, getCenter } from '../geometry';
import { getCellBox, joinDescriptions } from '../marks';
import { getSeriesTone, GOLD } from '../palette';

type UnitNames = [singular: string, plural: string, english: string];

const SHEKEL: UnitNames = ['شيكل', 'شواكل', 'NIS'];
const CURRENCIES: Record<string, { note: UnitNames; coin: UnitNames }> = {
  dinar: { note: ['دينار', 'دنانير', 'JD'], coin: ['قرش', 'قروش', 'pt'] },
  shekel: { note: SHEKEL, coin: SHEKEL },
};
/** Each denomination keeps its colour in every picture. */
const DENOMINATIONS = [100, 10, 1, 5, 50, 20];
const [NOTE_WIDTH, PIECE_HEIGHT, GAP] = [90, 56, 6];

function getUnitName(canvas: Canvas, value: number, [singular, plural, english]: UnitNames): string {
  return canvas.selectText(value >= 3 && value <= 10 ? plural : singular, english);
}

/** Play money: notes, then coins. */
export const money: PictureKind = {
  examples: ['money 20 5 1 coins 50 10', 'money coins 10 5 2 1 currency shekel'],
  options: ['coins', 'currency'],
  draw(input, canvas) {
    const currency = parseChoice(input.getText('currency') || 'dinar', 'the currency', CURRENCIES);
    parseInteger(input.words.length + input.getWords('coins').length, 'the number of notes and coins', 1, 12);
    let top = 0;
    for (const type of ['note', 'coin'] as const) {
      const words = type === 'note' ? input.words : input.getWords('coins');
      const [width, radius] = type === 'note' ? [NOTE_WIDTH, 6] : [PIECE_HEIGHT, PIECE_HEIGHT / 2];
      const rowLength = Math.min(words.length, Math.floor(canvas.width / (width + GAP))) || 1;
      for (const [index, word] of words.entries()) {
        const value = parseInteger(word, `a ${type}'s value`, 1, 200);
        const tone = type === 'note' ? getSeriesTone(DENOMINATIONS.indexOf(value)) : GOLD;
        const [cellX, cellY] = getCenter(
          getCellBox(canvas, index, rowLength, width + GAP, PIECE_HEIGHT + GAP),
        );
        const [x, y] = [cellX - (canvas.directionSign * rowLength * (width + GAP)) / 2, top + cellY];
        const box = createCenteredBox([x, y], width, PIECE_HEIGHT);
        const unit = getUnitName(canvas, value, currency[type]);
        canvas.addRectangle(box, { ...tone, strokeWidth: 1.5 }, radius);
        canvas.addRectangle(
          createCenteredBox([x, y], type === 'note' ? width - 22 : width - 7, PIECE_HEIGHT - 7),
          { fill: tone.tint, stroke: 'none' },
          24,
        );
        canvas.addLabel(value, [x, y - 10], { size: 23 });
        canvas.addLabel(unit, [x, y + 10], { size: 16 });
        canvas.addRegion(canvas.regions.length + 1, `${value} ${unit}`, box);
      }
      top += Math.ceil(words.length / rowLength) * (PIECE_HEIGHT + GAP);
    }
    return joinDescriptions(
      canvas,
      canvas.regions.map(({ label }) => label),
    );
  },
};
