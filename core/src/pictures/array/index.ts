import { parseInteger, parseOptionalEmoji, type PictureKind } from '../arguments';
import { createRange, getCenter } from '../geometry';
import { drawCounter, getCellBox } from '../marks';
import { BLUE, GOLD } from '../palette';

export const array: PictureKind = {
  examples: ['array 3 4', 'array 2 5 🌳 steps', 'array 4 7 split 5'],
  options: ['steps', 'split'],
  draw(input, canvas) {
    const [rowText, columnText, emojiText] = input.requireWords(2, 3);
    const rowCount = parseInteger(rowText, 'the row count', 1, emojiText ? 10 : 20);
    const columnCount = parseInteger(columnText, 'the column count', 1, emojiText ? 10 : 20);
    const emoji = parseOptionalEmoji(emojiText);
    const splitIndex = input.getInteger('split', columnCount, 1, columnCount);
    const size = Math.min(44, canvas.width / columnCount, 200 / rowCount);
    for (const rowIndex of createRange(rowCount)) {
      if (input.hasFlag('steps')) canvas.stage = rowIndex;
      for (const columnIndex of createRange(columnCount)) {
        const center = getCenter(getCellBox(canvas, rowIndex * columnCount + columnIndex, columnCount, size));
        drawCounter(canvas, emoji, center, size, columnIndex < splitIndex ? BLUE : GOLD);
      }
      const label = `${canvas.selectText('الصف', 'row')} ${rowIndex + 1}`;
      canvas.addRegion(rowIndex + 1, label, getCellBox(canvas, rowIndex, 1, columnCount * size, size));
    }
    return `${rowCount} × ${columnCount}`;
  },
};
