import {
  COLUMN_OPERATORS,
  getCellId,
  type ColumnArithmeticAnswer,
  type ColumnCell,
  type ColumnLayout,
  type EntryCell,
} from '@sunbula/core';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useNumberScript } from '../Keypad';

const OPERATORS_BY_ROLE: Partial<Record<EntryCell['role'], string>> = {
  sum: COLUMN_OPERATORS.addition,
  difference: COLUMN_OPERATORS.subtraction,
  product: COLUMN_OPERATORS.multiplication,
  quotient: COLUMN_OPERATORS.division,
};

/** Writes what a sighted pupil sees highlighted for `cell`, such as `7 + 8` or `35 ÷ 4`. */
function describeSources(
  { printedCells, bracket }: ColumnLayout,
  { digits }: ColumnArithmeticAnswer,
  cell: EntryCell,
): string {
  const numbers = new Map<string, string[]>();
  for (const source of cell.sources) {
    const sourceId = getCellId(source);
    const key = `${source.row} ${source.column < (bracket?.column ?? 0)}`;
    const digitsByColumn = numbers.get(key) ?? [];
    digitsByColumn[source.column] =
      digits[sourceId] ?? printedCells.find((other) => getCellId(other) === sourceId)?.text ?? '';
    numbers.set(key, digitsByColumn);
  }
  return [...numbers.values()]
    .map((digitsByColumn) => digitsByColumn.join(''))
    .join(` ${OPERATORS_BY_ROLE[cell.role]} `);
}

/** What a screen reader says for the cells of a worksheet. */
export function useCellLabels(layout: ColumnLayout, answer: ColumnArithmeticAnswer) {
  const { t } = useTranslation();
  const toScript = useNumberScript();

  function createLabel({ column }: ColumnCell, role: string, text: string | undefined, sources?: string) {
    // The last column holds the operators.
    const position = t('questions.columns.position', { position: layout.columnCount - 1 - column });
    const name = [role, position, sources].filter(Boolean).join(t('common.listSeparator'));
    return t('questions.slot', { name, value: text ? toScript(text) : t('questions.empty') });
  }

  return {
    getCellLabel: (cell: EntryCell) =>
      createLabel(
        cell,
        t(`questions.columns.${cell.role}`),
        answer.digits[getCellId(cell)],
        toScript(describeSources(layout, answer, cell)),
      ),
    getCarryLabel: (cell: ColumnCell, kind: 'carry' | 'borrow', text: string) =>
      createLabel(cell, t(`questions.columns.${kind}`), text),
  };
}
