import { hasSharedTarget, type MatchPair, type TapMatchQuestion } from '@sunbula/core';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { AnswerCards } from '../AnswerCards';
import { areShortNumbers, getMaxTextLength, shuffleBySeed } from '../item-layout';
import { getItemLabel, ItemCard } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionAnswerProps } from '../question-view';
import { useRepeatedTapCheck } from '../use-repeated-tap-check';
import { LinkDrawing } from './LinkDrawing';
import { GUTTER_WIDTH, LinkLines } from './LinkLines';
import { addLink, computeRowCenters, getLinkStatus, type ColumnIndex } from './links';

function shuffleColumns({ sourceItems, targetItems }: TapMatchQuestion, seed: string) {
  return [
    shuffleBySeed(sourceItems, `${seed}:sources`),
    shuffleBySeed(targetItems, `${seed}:targets`),
  ] as const;
}

/** Tap one card in each column, or draw a line between them, to link them. Tapping a linked card undoes its link. */
export function TapMatchInput({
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
  const isRepeatedTap = useRepeatedTapCheck();
  const [selection, setSelection] = useState<{ column: ColumnIndex; itemId: string }>();
  const [rowHeights, setRowHeights] = useState(() =>
    Array<number>(Math.max(columns[0].length, columns[1].length)).fill(0),
  );
  const rowCenters = computeRowCenters(rowHeights);
  const areTargetsShared = hasSharedTarget(question.correctPairs);
  const findRowIndex = (column: ColumnIndex, pair: MatchPair) =>
    columns[column].findIndex(({ id }) => id === pair[column]);

  const getStatus = (pair: MatchPair) => getLinkStatus(pair, lastAnswer, incorrectItemIds);

  function linkItems(link: MatchPair) {
    playHaptic('selection');
    setSelection(undefined);
    onChange({ pairs: addLink(pairs, link, areTargetsShared) });
  }

  function linkRows(sourceRowIndex: number, targetRowIndex: number) {
    const [source, target] = [columns[0][sourceRowIndex], columns[1][targetRowIndex]];
    if (source && target) linkItems([source.id, target.id]);
  }

  function handlePress(column: ColumnIndex, itemId: string) {
    if (isReadOnly || isRepeatedTap(itemId, column)) return;
    if (selection && selection.column !== column)
      return linkItems(column === 0 ? [itemId, selection.itemId] : [selection.itemId, itemId]);
    playHaptic('selection');
    setSelection(selection?.itemId === itemId ? undefined : { column, itemId });
    if (column === 0 || !areTargetsShared)
      onChange({ pairs: pairs.filter((pair) => pair[column] !== itemId) });
  }

  function renderCard(column: ColumnIndex, rowIndex: number) {
    const item = columns[column][rowIndex];
    if (!item) return null;
    const links = pairs.filter((pair) => pair[column] === item.id);
    const link = links.find((pair) => getStatus(pair) !== 'correct') ?? links[0];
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
          selection?.column === column && selection.itemId === item.id ? 'selected' : link && getStatus(link)
        }
        isLarge={getMaxTextLength(columns[column]) <= 3 || areShortNumbers(columns[column])}
        layout={getMaxTextLength(columns[column]) > 4 ? 'narrow' : 'regular'}
        onPress={(itemId) => handlePress(column, itemId)}
        className="grow tablet:min-h-24"
      />
    );
  }

  const undoableLink = pairs.filter((pair) => getStatus(pair) === 'linked').at(-1);
  return (
    <>
      <LinkDrawing isEnabled={!isReadOnly} rowHeights={rowHeights} onLink={linkRows}>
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
            status: getStatus(pair),
          }))}
        />
      </LinkDrawing>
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
    </>
  );
}

export function TapMatchAnswer({
  question,
  answer,
  seed,
  incorrectItemIds,
}: QuestionAnswerProps<'tapMatch'>) {
  const rows = answer.pairs.map(([sourceId, targetId]) => [
    ...selectItems(question.sourceItems, [sourceId]),
    ...selectItems(question.targetItems, [targetId]),
  ]);
  return (
    <AnswerCards
      rows={rows}
      numberedLists={shuffleColumns(question, seed)}
      incorrectItemIds={incorrectItemIds}
    />
  );
}
