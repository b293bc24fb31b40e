import { listEmoji, parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { PictureError, type Point } from '../drawing';
import { createCenteredBox } from '../geometry';
import { drawCross, drawOperator, joinDescriptions } from '../marks';
import { balanceRows, createBlock, getGap, isOperator, measureRow } from './layout';

const MAX_EMOJI_COUNT = 30;
const OPERATOR_ALIASES: Partial<Record<string, string>> = { '-': '−' };
const ROW_GAP = 0.2;
const WIDE_LIMITS = { maxRowWidth: 7.8, maxCellSize: 80, maxSingleCellSize: 116 };
const COMPACT_LIMITS = { maxRowWidth: 3.9, maxCellSize: 52, maxSingleCellSize: 76 };

/** Returns the groups of `words`: each is a run of emoji, or one operator. `🍎*3` repeats an emoji. */
export function parseEmojiGroups(words: string[]): string[][] {
  const groups: string[][] = [];
  for (const word of words) {
    let group: string[] = [];
    groups.push(group);
    for (let rest = word; rest;) {
      const [emoji] = listEmoji(rest);
      if (emoji && rest.startsWith(emoji)) {
        const [suffix = '', count = 1] = /^\*(\d+)/.exec(rest.slice(emoji.length)) ?? [];
        group.push(...Array<string>(parseInteger(count, 'the emoji count', 0, MAX_EMOJI_COUNT)).fill(emoji));
        rest = rest.slice(emoji.length + suffix.length);
        continue;
      }
      const operator = OPERATOR_ALIASES[rest.charAt(0)] ?? rest.charAt(0);
      if (!isOperator(operator)) throw new PictureError(`"${rest}" is not a Noto emoji or an operator`);
      groups.push([operator], (group = []));
      rest = rest.slice(1);
    }
  }
  return groups.filter(({ length }) => length > 0);
}

function describeSymbols(canvas: Canvas, symbols: string[]): string {
  const descriptions = [...new Set(symbols)].map((symbol) => {
    const count = symbols.filter((other) => other === symbol).length;
    return canvas.getEmojiName(symbol) + (count > 1 ? ` (${count})` : '');
  });
  return joinDescriptions(canvas, descriptions);
}

export const emoji: PictureKind = {
  examples: ['🍎🍎🍎 + 🍎🍎 = ?', '🐟*7 cross 3', '🐤*4 + 🐤*3 steps', '🦋'],
  options: ['cross', 'steps'],
  draw(input, canvas) {
    const groups = parseEmojiGroups(input.words);
    const emojiCount = groups.flat().filter((symbol) => !isOperator(symbol)).length;
    parseInteger(emojiCount, 'the emoji count', 1, MAX_EMOJI_COUNT);
    const limits = canvas.isCompact ? COMPACT_LIMITS : WIDE_LIMITS;
    const blocks = groups.map((symbols) => createBlock(symbols, canvas.isCompact));
    const rows = balanceRows(blocks, limits.maxRowWidth);
    const width = Math.max(...rows.map((row) => measureRow(row).width));
    const cellSize =
      width === 1 ? limits.maxSingleCellSize : Math.min(limits.maxCellSize, canvas.width / width);
    const toPoint = (x: number, y: number): Point => [canvas.directionSign * x * cellSize, y * cellSize];

    const centers: Point[] = [];
    let top = 0;
    for (const row of rows) {
      const middle = top + measureRow(row).height / 2;
      let offset = 0;
      for (const [blockIndex, block] of row.entries()) {
        const { symbols, columnCount } = block;
        const previous = blocks[blocks.indexOf(block) - 1];
        if (input.hasFlag('steps') && previous && !isOperator(previous.symbols[0])) canvas.beginStage();
        offset += getGap(row[blockIndex - 1], block);
        const blockCenter = toPoint(offset + block.width / 2, middle);
        if (isOperator(symbols[0])) drawOperator(canvas, symbols.join(''), blockCenter, 0.42 * cellSize);
        else {
          for (const [index, symbol] of symbols.entries()) {
            const y = middle - block.height / 2 + Math.floor(index / columnCount) + 0.5;
            const center = toPoint(offset + (index % columnCount) + 0.5, y);
            canvas.addEmoji(symbol, center, 0.94 * cellSize);
            centers.push(center);
          }
          const box = createCenteredBox(blockCenter, block.width * cellSize, block.height * cellSize);
          canvas.addRegion(canvas.regions.length + 1, describeSymbols(canvas, symbols), box);
        }
        offset += block.width;
      }
      top += measureRow(row).height + ROW_GAP;
    }

    const crossedCount = input.getInteger('cross', 0, 0, emojiCount);
    if (crossedCount > 0) canvas.beginStage();
    for (const center of centers.slice(emojiCount - crossedCount)) drawCross(canvas, center, 0.76 * cellSize);
    return joinDescriptions(canvas, [
      ...groups.map((symbols) => describeSymbols(canvas, symbols)),
      crossedCount > 0 && `${canvas.selectText('المشطوب', 'crossed out')} (${crossedCount})`,
    ]);
  },
};
