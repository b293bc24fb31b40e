import { layOutAddition } from './addition';
import { layOutDivision } from './division';
import type { ColumnGrid } from './grid';
import { layOutMultiplication } from './multiplication';
import type { ColumnProblem } from './problem';
import { layOutSubtraction } from './subtraction';

export interface ColumnLayout extends ColumnGrid {
  rowCount: number;
  columnCount: number;
  lastStage: number;
}

const LAYOUT_FUNCTIONS = {
  addition: layOutAddition,
  subtraction: layOutSubtraction,
  multiplication: layOutMultiplication,
  division: layOutDivision,
};

/** Works `problem` on a grid as the textbooks set it. Questions and worked examples both draw the result. */
export function layOutColumns({ operation, operands }: ColumnProblem): ColumnLayout {
  const grid = LAYOUT_FUNCTIONS[operation](operands);
  const cells = [...grid.printedCells, ...grid.entryCells, ...grid.separators];
  return {
    ...grid,
    rowCount: Math.max(...cells.map(({ row }) => row)) + 1,
    columnCount: Math.max(...cells.map(({ column }) => column)) + 1,
    lastStage: Math.max(...cells.map(({ stage }) => stage)),
  };
}
