import {
  COLUMN_OPERATORS,
  getCellId,
  type ColumnArithmeticAnswer,
  type ColumnCell,
  type ColumnLayout,
  type ColumnProblem,
  type EntryCell,
  type GridPosition,
} from '@sunbula/core';
import clsx from 'clsx';
import { useWindowDimensions } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import type { ColorName } from '@/lib/theme';
import { useNumberScript } from '../Keypad';
import { Slot, type SlotStatus } from '../Slot';
import { useCellLabels } from './use-cell-labels';
import { listBorrowedValues, listVisibleRows } from './worksheet';

const [MIN_ROW_HEIGHT, MAX_CELL_SIZE, CARRY_SIZE] = [36, 56, 28];
const [CELL_GAP, SEPARATOR_GAP] = [4, 10];
/** A row that is only read needs less height than one that is tapped. */
const PRINTED_ROW_RATIO = 0.7;
/** The player's header and footer, a short prompt and the keypad. */
const RESERVED_HEIGHT = 410;
/** The screen's and the card's padding. */
const RESERVED_WIDTH = 64;

interface ColumnGridProps {
  problem: ColumnProblem;
  layout: ColumnLayout;
  answer: ColumnArithmeticAnswer;
  /** Its sources are highlighted. */
  activeCell?: EntryCell;
  activeCarryCell?: ColumnCell;
  getStatus(cell: EntryCell): SlotStatus;
  /** Without these the grid only displays `answer`. */
  onPressCell?(cell: EntryCell): void;
  onPressCarry?(cell: ColumnCell): void;
}

export function ColumnGrid({
  problem,
  layout,
  answer,
  activeCell,
  activeCarryCell,
  getStatus,
  onPressCell,
  onPressCarry,
}: ColumnGridProps) {
  const toScript = useNumberScript();
  const isArabic = useDirection() === 'rtl';
  const { getCellLabel, getCarryLabel } = useCellLabels(layout, answer);
  const { printedCells, entryCells, carryCells, separators, rules, bracket, columnCount } = layout;
  const { digits, carries = {}, separatorColumn } = answer;
  const borrowedValues =
    problem.operation === 'subtraction' ? listBorrowedValues(layout, carries) : undefined;

  const { width, height } = useWindowDimensions();
  const maxCellSize = MAX_CELL_SIZE * useDrawingScale();
  const availableHeight = Math.max(height - RESERVED_HEIGHT, 5 * MIN_ROW_HEIGHT);
  const focusCell = activeCell ?? entryCells.at(-1);
  if (!focusCell) return null;
  const rows = listVisibleRows(
    layout,
    focusCell,
    onPressCell ? Math.floor(availableHeight / MIN_ROW_HEIGHT) : Infinity,
  );
  const rowHeight = Math.min(Math.max(availableHeight / rows.length, MIN_ROW_HEIGHT), maxCellSize);
  const cellWidth = Math.min(
    (Math.min(width, height) - RESERVED_WIDTH) / columnCount,
    maxCellSize,
    1.4 * rowHeight,
  );
  const digitSize = Math.min(rowHeight * 0.92, cellWidth * 1.1, maxCellSize * 0.75);
  // The cells of a later subtraction would reveal how many digits its numbers have.
  const isStageShown = ({ stage }: { stage: number }) =>
    !bracket ||
    stage <= focusCell.stage ||
    entryCells.some((cell) => cell.stage >= stage && getCellId(cell) in digits);

  function renderText(text: string, size: number, color?: ColorName) {
    // Arabic-Indic digits are smaller than Western ones of the same size.
    const fontSize = isArabic ? size : 0.75 * size;
    return (
      <View aria-hidden className="pointer-events-none absolute -inset-6 items-center justify-center">
        <Text
          variant={isArabic ? 'glyph' : 'figure'}
          color={color}
          style={{ fontSize, lineHeight: 1.6 * fontSize, marginTop: isArabic ? 0.14 * fontSize : 0 }}
        >
          {toScript(text)}
        </Text>
      </View>
    );
  }

  function renderHighlight(cell: ColumnCell) {
    if (!activeCell?.sources.includes(cell)) return null;
    const isIncorrect = getStatus(activeCell) === 'incorrect';
    return (
      <View
        className={clsx(
          'absolute inset-0',
          'role' in cell && 'rounded-sm',
          isIncorrect ? 'bg-danger-background' : 'bg-gold-background',
        )}
      />
    );
  }

  function getRowHeight(row: number): number {
    if (entryCells.some((cell) => cell.row === row)) return rowHeight;
    return printedCells.some((cell) => cell.row === row)
      ? Math.min(rowHeight, PRINTED_ROW_RATIO * maxCellSize)
      : CARRY_SIZE;
  }

  function renderCarry(cell: ColumnCell) {
    const text = String((borrowedValues ? borrowedValues[cell.column] : carries[getCellId(cell)]) ?? '');
    const isEditable = onPressCarry && !(borrowedValues && cell.column === borrowedValues.length - 1);
    return (
      (text !== '' || isEditable) && (
        <Slot
          testID={`carry-${getCellId(cell)}`}
          label={getCarryLabel(cell, borrowedValues ? 'borrow' : 'carry', text)}
          status={cell === activeCarryCell ? 'selected' : text ? 'linked' : 'empty'}
          onPress={isEditable ? () => onPressCarry(cell) : undefined}
          className="rounded-full border"
          style={{ width: CARRY_SIZE, height: CARRY_SIZE }}
        >
          {renderText(text, text.length > 1 ? 21 : 24, 'accent-text')}
        </Slot>
      )
    );
  }

  function renderEntry(cell: EntryCell) {
    const status = getStatus(cell);
    const digit = digits[getCellId(cell)];
    return (
      (digit !== undefined || onPressCell) && (
        <Slot
          testID={`cell-${getCellId(cell)}`}
          label={getCellLabel(cell)}
          status={status}
          hasMark={status === 'incorrect' || cell === entryCells[0]}
          onPress={onPressCell && (() => onPressCell(cell))}
          className={clsx('rounded-sm', status === 'selected' ? 'border-[3px]' : 'border-2')}
          style={{
            width: cellWidth - (separators.length > 0 ? SEPARATOR_GAP : CELL_GAP),
            height: rowHeight - CELL_GAP,
          }}
        >
          {renderHighlight(cell)}
          {renderText(digit ?? '', digitSize, status === 'incorrect' ? 'danger-text' : 'accent-text')}
        </Slot>
      )
    );
  }

  function renderCell(row: number, column: number) {
    const isHere = (position?: GridPosition) => position?.row === row && position.column === column;
    const printedCell = printedCells.find((cell) => isHere(cell) && isStageShown(cell));
    const entryCell = entryCells.find(
      (cell) => isHere(cell) && (cell.role === 'quotient' || isStageShown(cell)),
    );
    const carryCell = carryCells.find(isHere);
    const isStruck = row === 1 && borrowedValues?.[column] !== undefined;
    const hasSeparator = separators.some((separator) =>
      separator.stage > 0 ? separator.row === row && separatorColumn === column : isHere(separator),
    );
    const hasRule = rules.some(
      (rule) =>
        rule.row === row && rule.startColumn <= column && column <= rule.endColumn && isStageShown(rule),
    );
    return (
      <View
        key={column}
        className="items-center justify-center"
        style={{ width: cellWidth, zIndex: columnCount - column }}
      >
        {printedCell && renderHighlight(printedCell)}
        {hasRule && <View className="absolute inset-x-0 -bottom-1 h-0.5 bg-foreground" />}
        {isHere(bracket) && <View className="absolute -bottom-1 -top-1 start-0 w-0.5 bg-foreground" />}
        {printedCell && renderText(printedCell.text, digitSize, isStruck ? 'muted' : undefined)}
        {isStruck && (
          <View className="h-0.5 w-7 bg-danger-border" style={{ transform: [{ rotate: '-45deg' }] }} />
        )}
        {entryCell && renderEntry(entryCell)}
        {carryCell && renderCarry(carryCell)}
        {hasSeparator && (
          <View testID={`separator-${row}-${column}`} className="absolute inset-y-0 end-0 w-0">
            {renderText(isArabic ? ',' : '.', 1.2 * digitSize)}
          </View>
        )}
      </View>
    );
  }

  const expression = toScript(problem.operands.join(` ${COLUMN_OPERATORS[problem.operation]} `));
  return (
    <DirectionView testID="column-grid" direction="ltr" className="self-center">
      <View accessible role="img" aria-label={expression} className="absolute inset-0" />
      {rows.map((row) => (
        <View
          key={row}
          className={clsx('flex-row', rules.some((rule) => rule.row === row) && 'mb-1.5')}
          style={{ height: getRowHeight(row) }}
        >
          {Array.from({ length: columnCount }, (_, column) => renderCell(row, column))}
        </View>
      ))}
    </DirectionView>
  );
}
