import {
  getCellId,
  layOutColumns,
  toWesternDigits,
  type ColumnArithmeticAnswer,
  type ColumnCell,
  type EntryCell,
} from '@sunbula/core';
import { useMemo } from 'react';
import { playHaptic } from '@/lib/haptics';
import type { QuestionInputProps } from '../question-view';
import { useRepeatedTapCheck } from '../use-repeated-tap-check';
import { useSelection } from '../use-selection';
import { findNextIndex, moveSeparator, setCellText, toggleBorrow } from './worksheet';

/** The cursor and the edits of a column question. After an incorrect try the cursor is on the mistake. */
export function useWorksheet({
  question,
  draft,
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'columnArithmetic'>) {
  const layout = useMemo(() => layOutColumns(question), [question]);
  const { entryCells } = layout;
  const { digits, carries } = draft;
  const isRepeatedTap = useRepeatedTapCheck();
  const [cursor, setCursor] = useSelection<{ index: number; carryCell?: ColumnCell }>(lastAnswer);
  const incorrectIndex = entryCells.findIndex((cell) => incorrectItemIds.includes(getCellId(cell)));
  const index = cursor?.index ?? (incorrectIndex === -1 ? findNextIndex(layout, digits) : incorrectIndex);
  const activeCell = entryCells[index];

  function applyEdit(changes: Partial<ColumnArithmeticAnswer>, nextIndex = index) {
    if (isReadOnly) return;
    playHaptic('selection');
    setCursor({ index: nextIndex });
    onChange({ ...draft, ...changes });
  }

  return {
    layout,
    activeCell,
    activeCarryCell: cursor?.carryCell,
    incorrectIndex,
    hasCursorMoved: cursor !== undefined,
    selectCell: (cell: EntryCell) => applyEdit({}, entryCells.indexOf(cell)),
    placeSeparator: () =>
      applyEdit({ separatorColumn: moveSeparator(layout, draft.separatorColumn, activeCell) }),

    writeDigit(character: string) {
      const digit = toWesternDigits(character);
      if (cursor?.carryCell)
        applyEdit({ carries: setCellText(carries, cursor.carryCell, digit.replace('0', '')) });
      else if (activeCell) applyEdit({ digits: setCellText(digits, activeCell, digit) }, index + 1);
    },

    deleteDigit() {
      if (cursor?.carryCell) return applyEdit({ carries: setCellText(carries, cursor.carryCell, undefined) });
      const cell = activeCell && getCellId(activeCell) in digits ? activeCell : entryCells[index - 1];
      if (cell) applyEdit({ digits: setCellText(digits, cell, undefined) }, entryCells.indexOf(cell));
    },

    /** A borrow, and the carry of two addends, can only be 1, so a tap toggles it. Any other carry is typed. */
    pressCarryCell(carryCell: ColumnCell) {
      const cellId = getCellId(carryCell);
      if (isRepeatedTap(cellId)) return;
      if (question.operation === 'subtraction')
        applyEdit({ carries: toggleBorrow(layout, carries, carryCell) });
      else if (question.operation === 'addition' && question.operands.length === 2)
        applyEdit({ carries: setCellText(carries, carryCell, carries?.[cellId] ? undefined : '1') });
      else setCursor({ index, carryCell });
    },
  };
}
