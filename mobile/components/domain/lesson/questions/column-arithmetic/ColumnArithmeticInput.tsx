import {
  findEntrySeparator,
  getCellId,
  isLongCalculation,
  layOutColumns,
  type EntryCell,
} from '@sunbula/core';
import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import IconCircleArrowUp from '@tabler/icons-react-native/IconCircleArrowUp';
import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { DigitKeys, Key, useNumberScript } from '../Keypad';
import type { QuestionInputProps, QuestionView } from '../question-view';
import type { SlotStatus } from '../Slot';
import { StatusAnnouncement } from '../StatusAnnouncement';
import { ColumnGrid } from './ColumnGrid';
import { useCellLabels } from './use-cell-labels';
import { useWorksheet } from './use-worksheet';
import { findCarryCell } from './worksheet';

function ColumnArithmeticInput(props: QuestionInputProps<'columnArithmetic'>) {
  const { question, draft, verdict, lastAnswer, isReadOnly } = props;
  const { t } = useTranslation();
  const toScript = useNumberScript();
  const worksheet = useWorksheet(props);
  const { layout, activeCarryCell, incorrectIndex } = worksheet;
  const activeCell = isReadOnly ? undefined : worksheet.activeCell;
  const { getCellLabel } = useCellLabels(layout, draft);
  const writeDigit = useStableCallback(worksheet.writeDigit);
  const isSubtraction = question.operation === 'subtraction';
  const carryCell = findCarryCell(layout, activeCell);

  /** The last try confirms the cells before its first mistake, and says nothing of those after it. */
  function getStatus(cell: EntryCell): SlotStatus {
    const digit = draft.digits[getCellId(cell)];
    const index = layout.entryCells.indexOf(cell);
    const isGraded = digit !== undefined && digit === lastAnswer?.digits[getCellId(cell)];
    if (isGraded && index === incorrectIndex) return 'incorrect';
    if (cell === activeCell && !activeCarryCell && !verdict) return 'selected';
    if (isGraded && (incorrectIndex === -1 || index < incorrectIndex)) return 'correct';
    return digit ? 'linked' : 'empty';
  }

  function renderActionKey() {
    if (findEntrySeparator(layout)) {
      const decimalCount = layout.columnCount - 2 - (draft.separatorColumn ?? layout.columnCount - 2);
      const label = t('questions.columns.separator', { decimalCount });
      return (
        <Key
          testID="key-separator"
          aria-label={label}
          character={toScript('.')}
          onPress={worksheet.placeSeparator}
        />
      );
    }
    return (
      layout.carryCells.length > 0 && (
        <Key
          testID="key-carry"
          aria-label={t(`questions.columns.${isSubtraction ? 'borrow' : 'carry'}`)}
          disabled={!carryCell}
          onPress={() => carryCell && worksheet.pressCarryCell(carryCell)}
        >
          <Icon icon={isSubtraction ? IconArrowForwardUp : IconCircleArrowUp} color="accent-text" size={30} />
        </Key>
      )
    );
  }

  return (
    <>
      <Card className="px-2 py-1.5">
        <ColumnGrid
          {...{ layout, activeCell, activeCarryCell, getStatus }}
          problem={question}
          answer={draft}
          onPressCell={isReadOnly ? undefined : worksheet.selectCell}
          onPressCarry={isReadOnly ? undefined : worksheet.pressCarryCell}
        />
      </Card>
      {!isReadOnly && (
        <View className="-mx-3.5 flex-row gap-1">
          <View className="flex-[5.29] gap-1">
            <DigitKeys onPress={writeDigit} />
          </View>
          <View className="flex-1 gap-1">
            <Key
              testID="key-backspace"
              aria-label={t('player.keys.backspace')}
              onPress={worksheet.deleteDigit}
            >
              <Icon icon={IconBackspace} />
            </Key>
            {renderActionKey()}
          </View>
        </View>
      )}
      <StatusAnnouncement message={activeCell && worksheet.hasCursorMoved ? getCellLabel(activeCell) : ''} />
    </>
  );
}

export const columnArithmeticView: QuestionView<'columnArithmetic'> = {
  Input: memo(ColumnArithmeticInput),
  Answer: ({ question, answer, incorrectItemIds }) => (
    <ColumnGrid
      problem={question}
      layout={layOutColumns(question)}
      answer={answer}
      getStatus={(cell) => (incorrectItemIds.includes(getCellId(cell)) ? 'incorrect' : 'idle')}
    />
  ),
  hasCheckButton: true,
  minInputHeight: 340,
  createDraft: () => ({ digits: {} }),
  // Long multiplication and division need the height, and their pupils have met the grid before.
  getGesture: (question) => (isLongCalculation(question) ? undefined : 'columns'),
};
