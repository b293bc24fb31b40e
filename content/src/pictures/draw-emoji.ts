import type { Language } from '@sunbula/core';
import type { PictureLayout } from './image-request';
import { isOperator, type PictureOf } from './parse-picture';
import { drawEmoji, drawOperator, type Drawing } from './svg';

/** A group of symbols on a grid. Sizes are in cells; one emoji is one cell. */
interface Block {
  symbols: string[];
  columnCount: number;
  width: number;
  height: number;
}

const OPERATOR_WIDTH = 0.5;
const LAYOUT_LIMITS = {
  wide: { maxRowWidth: 6.6, maxCellSize: 176, maxSingleCellSize: 288, maxImageWidth: 720 },
  compact: { maxRowWidth: 3.9, maxCellSize: 112, maxSingleCellSize: 176, maxImageWidth: 360 },
};

/** Long runs wrap after five, as on a ten frame, so that a pupil can count them. */
function getColumnCount(symbolCount: number, layout: PictureLayout): number {
  const hasTwoShortRows = layout === 'compact' && symbolCount >= 4 && symbolCount <= 6;
  return hasTwoShortRows ? Math.ceil(symbolCount / 2) : Math.min(symbolCount, 5);
}

function createBlock(symbols: string[], layout: PictureLayout): Block {
  const columnCount = getColumnCount(symbols.length, layout);
  const width = isOperator(symbols[0]) ? OPERATOR_WIDTH : columnCount;
  return { symbols, columnCount, width, height: Math.ceil(symbols.length / columnCount) };
}

function getGap(previous: Block | undefined, next: Block): number {
  if (!previous) return 0;
  if (isOperator(previous.symbols[0]) || isOperator(next.symbols[0])) return 0.08;
  return previous.symbols.length > 1 || next.symbols.length > 1 ? 0.45 : 0.12;
}

function measureRow(blocks: Block[]): { width: number; height: number } {
  return {
    width: blocks.reduce((sum, block, index) => sum + getGap(blocks[index - 1], block) + block.width, 0),
    height: Math.max(...blocks.map(({ height }) => height)),
  };
}

/** An operator wraps together with the operand that follows it. */
function wrapBlocks(blocks: Block[], maxRowWidth: number): Block[][] {
  const rows: Block[][] = [];
  let pendingBlocks: Block[] = [];
  for (const block of blocks) {
    pendingBlocks.push(block);
    if (isOperator(block.symbols[0]) && block !== blocks.at(-1)) continue;
    const row = rows.at(-1);
    if (row && measureRow([...row, ...pendingBlocks]).width <= maxRowWidth) row.push(...pendingBlocks);
    else rows.push(pendingBlocks);
    pendingBlocks = [];
  }
  return rows;
}

/** Wraps at the smallest width that needs no more rows than `maxRowWidth` does. */
function balanceRows(blocks: Block[], maxRowWidth: number): Block[][] {
  const rows = wrapBlocks(blocks, maxRowWidth);
  for (let width = 1; width < maxRowWidth; width += 0.25) {
    const candidate = wrapBlocks(blocks, width);
    if (candidate.length === rows.length) return candidate;
  }
  return rows;
}

export function drawEmojiGroups(
  { groups }: PictureOf<'emoji'>,
  language: Language,
  layout: PictureLayout,
): Drawing {
  const limits = LAYOUT_LIMITS[layout];
  const rows = balanceRows(
    groups.map((symbols) => createBlock(symbols, layout)),
    limits.maxRowWidth,
  );
  const width = Math.max(...rows.map((row) => measureRow(row).width));
  const cellSize =
    width === 1 ? limits.maxSingleCellSize : Math.min(limits.maxCellSize, limits.maxImageWidth / width);
  const rowGap = 0.2;

  const elements: string[] = [];
  let top = 0;
  for (const row of rows) {
    const rowSize = measureRow(row);
    let offset = 0;
    for (const [blockIndex, block] of row.entries()) {
      offset += getGap(row[blockIndex - 1], block);
      for (const [index, symbol] of block.symbols.entries()) {
        const center = offset + (index % block.columnCount) + Math.min(block.width, 1) / 2;
        const x = cellSize * (language === 'ar' ? width - center : center);
        const y =
          cellSize *
          (top + (rowSize.height - block.height) / 2 + Math.floor(index / block.columnCount) + 0.5);
        elements.push(
          isOperator(symbol)
            ? drawOperator(symbol, x, y, 0.42 * cellSize, language)
            : drawEmoji(symbol, x, y, 0.94 * cellSize),
        );
      }
      offset += block.width;
    }
    top += rowSize.height + rowGap;
  }
  return { width: width * cellSize, height: (top - rowGap) * cellSize, elements, initialElementCount: 1 };
}
