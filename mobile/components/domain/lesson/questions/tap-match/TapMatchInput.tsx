import { hasSharedTarget, type MatchPair, type TapMatchQuestion } from '@sunbula/core';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import { memo, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { InputHelp } from '../InputHelp';
import { areShortNumbers, getMaxTextLength, shuffleBySeed } from '../item-layout';
import { getItemLabel, ItemCard } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';
import { GUTTER_WIDTH, LinkLines, type LinkStatus } from './LinkLines';
import { addLink, computeRowCenters, includesLink } from './links';

const ROW_GAP = 8;
/** A column's index is also the index of its item's id in a `MatchPair`. */
type ColumnIndex = 0 | 1;

function shuffleColumns({ sourceItems, targetItems }: TapMatchQuestion, seed: string) {
  return [
    shuffleBySeed(sourceItems, `${seed}:sources`),
    shuffleBySeed(targetItems, `${seed}:targets`),
  ] as const;
}

/** Tap one card in each column to link them. Tapping a linked card undoes its link. */
function TapMatchInput({
  question,
  seed,
  draft: { pairs },
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'tapMatch'>) {
  const { t } = useTranslation();
  const columns = useMemo(() => shuffleColumns(question, seed), [question, seed]);
  const [selection, setSelection] = useState<{ column: ColumnIndex; itemId: string }>();
  const [rowHeights, setRowHeights] = useState(() =>
    Array<number>(Math.max(columns[0].length, columns[1].length)).fill(0),
  );
  const rowCenters = computeRowCenters(rowHeights, ROW_GAP);
  const areTargetsShared = hasSharedTarget(question.correctPairs);
  const findRowIndex = (column: ColumnIndex, pair: MatchPair) =>
    columns[column].findIndex(({ id }) => id === pair[column]);

  function getLinkStatus(pair: MatchPair): LinkStatus {
    if (!lastAnswer || !includesLink(lastAnswer.pairs, pair)) return 'linked';
    return incorrectItemIds.includes(pair[0]) ? 'incorrect' : 'correct';
  }

  function handlePress(column: ColumnIndex, itemId: string) {
    if (isReadOnly) return;
    playHaptic('selection');
    if (selection && selection.column !== column) {
      setSelection(undefined);
      return onChange({
        pairs: addLink(
          pairs,
          column === 0 ? [itemId, selection.itemId] : [selection.itemId, itemId],
          areTargetsShared,
        ),
      });
    }
    setSelection(selection?.itemId === itemId ? undefined : { column, itemId });
    if (column === 0 || !areTargetsShared)
      onChange({ pairs: pairs.filter((pair) => pair[column] !== itemId) });
  }

  function renderCard(column: ColumnIndex, rowIndex: number) {
    const item = columns[column][rowIndex];
    if (!item) return null;
    const links = pairs.filter((pair) => pair[column] === item.id);
    const link = links.find((pair) => getLinkStatus(pair) !== 'correct') ?? links[0];
    const otherColumn = column === 0 ? 1 : 0;
    const linkedItemIndex = link ? findRowIndex(otherColumn, link) : -1;
    const linkedItem = columns[otherColumn][linkedItemIndex];
    const label = getItemLabel(item, rowIndex + 1, t);
    return (
      <ItemCard
        item={item}
        position={rowIndex + 1}
        label={
          linkedItem
            ? t('player.matchItem', { label, partner: getItemLabel(linkedItem, linkedItemIndex + 1, t) })
            : label
        }
        status={
          selection?.column === column && selection.itemId === item.id
            ? 'selected'
            : link && getLinkStatus(link)
        }
        isLarge={getMaxTextLength(columns[column]) <= 3 || areShortNumbers(columns[column])}
        layout={getMaxTextLength(columns[column]) > 4 ? 'narrow' : 'regular'}
        onPress={(itemId) => handlePress(column, itemId)}
        className="grow tablet:min-h-24"
      />
    );
  }

  const undoableLink = pairs.filter((pair) => getLinkStatus(pair) === 'linked').at(-1);
  return (
    <>
      <View style={{ gap: ROW_GAP }}>
        {rowHeights.map((_, rowIndex) => (
          <View
            key={rowIndex}
            className="flex-row"
            style={{ gap: GUTTER_WIDTH }}
            onLayout={({ nativeEvent: { layout } }) =>
              setRowHeights((heights) =>
                heights.map((height, index) => (index === rowIndex ? layout.height : height)),
              )
            }
          >
            <View className="flex-1">{renderCard(0, rowIndex)}</View>
            <View className="flex-1">{renderCard(1, rowIndex)}</View>
          </View>
        ))}
        <LinkLines
          lines={pairs.map((pair) => ({
            sourceY: rowCenters[findRowIndex(0, pair)] ?? 0,
            targetY: rowCenters[findRowIndex(1, pair)] ?? 0,
            status: getLinkStatus(pair),
          }))}
        />
      </View>
      {undoableLink && (
        <Button
          testID="match-undo"
          variant="outline"
          isPill
          icon={IconArrowBackUp}
          isDirectional
          label={t('player.undoLink')}
          onPress={() => onChange({ pairs: pairs.filter((pair) => pair !== undoableLink) })}
          className="self-center"
        />
      )}
      {pairs.length === 0 && <InputHelp text={t('player.matchHelp')} />}
    </>
  );
}

export const tapMatchView: QuestionView<'tapMatch'> = {
  Input: memo(TapMatchInput),
  hasCheckButton: true,
  createDraft: () => ({ pairs: [] }),
  listNumberedItems: shuffleColumns,
  listAnswerRows: ({ sourceItems, targetItems, correctPairs }) =>
    correctPairs.map(([sourceId, targetId]) => [
      ...selectItems(sourceItems, [sourceId]),
      ...selectItems(targetItems, [targetId]),
    ]),
};
