/** A group of symbols on a grid. Sizes are in cells; one emoji is one cell. */
interface Block {
  symbols: string[];
  columnCount: number;
  width: number;
  height: number;
}

const OPERATOR_WIDTH = 0.56;
const OPERATORS = ['+', '−', '×', '÷', '=', '?', '→', '<', '>'];

export function isOperator(symbol: string | undefined): boolean {
  return OPERATORS.includes(symbol ?? '');
}

/** Long runs wrap after five, as on a ten frame, so that a pupil can count them. */
function getColumnCount(symbolCount: number, isCompact: boolean): number {
  const hasTwoShortRows = isCompact && symbolCount >= 4 && symbolCount <= 6;
  return hasTwoShortRows ? Math.ceil(symbolCount / 2) : Math.min(symbolCount, 5);
}

export function createBlock(symbols: string[], isCompact: boolean): Block {
  const columnCount = getColumnCount(symbols.length, isCompact);
  const width = isOperator(symbols[0]) ? OPERATOR_WIDTH : columnCount;
  return { symbols, columnCount, width, height: Math.ceil(symbols.length / columnCount) };
}

export function getGap(previous: Block | undefined, next: Block): number {
  if (!previous) return 0;
  if (isOperator(previous.symbols[0]) || isOperator(next.symbols[0])) return 0.08;
  return previous.symbols.length > 1 || next.symbols.length > 1 ? 0.45 : 0.12;
}

export function measureRow(blocks: Block[]): { width: number; height: number } {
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
export function balanceRows(blocks: Block[], maxRowWidth: number): Block[][] {
  const rows = wrapBlocks(blocks, maxRowWidth);
  for (let width = 1; width < maxRowWidth; width += 0.25) {
    const candidate = wrapBlocks(blocks, width);
    if (candidate.length === rows.length) return candidate;
  }
  return rows;
}
