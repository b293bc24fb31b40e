import { createInitialOrder, type QuestionItem } from '@sunbula/core';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import clsx from 'clsx';
import { memo, useRef, useState, type KeyboardEvent } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Point } from '@/lib/touch/geometry';
import { AnswerCards } from '../AnswerCards';
import {
  areShortNumbers,
  getMaxTextLength,
  shuffleBySeed,
  useItemsDirection,
  useShuffledItems,
} from '../item-layout';
import { getItemLabel, ItemCard, type CardStatus } from '../ItemCard';
import { selectItems, type QuestionInputProps, type QuestionView } from '../question-view';
import { useRepeatedTapCheck } from '../use-repeated-tap-check';
import { Draggable } from './Draggable';
import { findDropIndex, moveItem, swapItems } from './reorder';

const MAX_ROW_TEXT_LENGTH = 10;
const MAX_ROW_DIGIT_COUNT = 12;

/** Words wrap like a sentence. Numbers that need more than one row go in a column, where they compare by place. */
function isRowLayout(items: readonly QuestionItem[]): boolean {
  const maxTextLength = getMaxTextLength(items);
  if (areShortNumbers(items)) return maxTextLength * items.length <= MAX_ROW_DIGIT_COUNT;
  return maxTextLength <= MAX_ROW_TEXT_LENGTH && !items.some(({ audio }) => audio);
}

/** Cards move by dragging, by tapping two of them, or with the arrow keys. */
function DragOrderInput({
  question,
  seed,
  draft,
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'dragOrder'>) {
  const { t } = useTranslation();
  const direction = useItemsDirection(question.items);
  const numberedItems = useShuffledItems(question.items, seed);
  const slotsRef = useRef(new Map<string, View | null>());
  const isRepeatedTap = useRepeatedTapCheck();
  const [selectedId, setSelectedId] = useState<string>();
  const [draggedId, setDraggedId] = useState<string>();
  const { order } = draft;
  const isRow = isRowLayout(question.items);

  function changeOrder(newOrder: string[]) {
    setSelectedId(undefined);
    playHaptic('selection');
    onChange({ order: newOrder });
  }

  function handlePress(itemId: string) {
    if (isReadOnly || isRepeatedTap(itemId)) return;
    if (selectedId === undefined) setSelectedId(itemId);
    else changeOrder(swapItems(order, selectedId, itemId));
  }

  function handleKeyDown(event: KeyboardEvent, index: number) {
    const forward = direction === 'rtl' ? -1 : 1;
    const offset = { ArrowRight: forward, ArrowLeft: -forward, ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!offset || isReadOnly) return;
    event.preventDefault();
    changeOrder(moveItem(order, index, Math.max(0, index + offset)));
  }

  function measureDropIndex(index: number, translation: Point) {
    return findDropIndex(
      order.flatMap((id) => slotsRef.current.get(id)?.getBoundingClientRect() ?? []),
      index,
      translation,
    );
  }

  function handleDrag(index: number, translation: Point) {
    setDraggedId(order[index]);
    setSelectedId(order[measureDropIndex(index, translation)]);
  }

  function handleDrop(index: number, translation: Point) {
    setDraggedId(undefined);
    changeOrder(moveItem(order, index, measureDropIndex(index, translation)));
  }

  /** A card keeps its mark until it leaves the position in which it was graded. */
  function getStatus(itemId: string, index: number): CardStatus {
    if (itemId === selectedId) return 'selected';
    if (lastAnswer?.order[index] !== itemId) return 'idle';
    return incorrectItemIds.includes(itemId) ? 'incorrect' : 'correct';
  }

  return (
    <DirectionView direction={direction} className={clsx('gap-1', !isRow && 'flex-row')}>
      <View className="self-start">
        <Icon icon={isRow ? IconArrowRight : IconArrowDown} color="accent-text" size={30} isDirectional />
      </View>
      <View className={clsx('gap-1.5', isRow ? 'flex-row flex-wrap' : 'flex-1')}>
        {selectItems(question.items, order).map((item, index) => {
          const position = numberedItems.indexOf(item) + 1;
          return (
            <View
              key={item.id}
              ref={(slot) => void slotsRef.current.set(item.id, slot)}
              collapsable={false}
              className={clsx('max-w-full grow', item.id === draggedId ? 'z-10' : 'z-0')}
              {...{ onKeyDown: (event: KeyboardEvent) => handleKeyDown(event, index) }}
            >
              <Draggable
                isEnabled={!isReadOnly}
                onDrag={(translation) => handleDrag(index, translation)}
                onDrop={(translation) => handleDrop(index, translation)}
              >
                <ItemCard
                  item={item}
                  position={position}
                  label={t('player.orderItem', {
                    label: getItemLabel(item, position, t),
                    position: index + 1,
                  })}
                  status={getStatus(item.id, index)}
                  isLarge={getMaxTextLength(question.items) <= 3 || areShortNumbers(question.items)}
                  layout={isRow ? 'regular' : 'wide'}
                  onPress={handlePress}
                  className={isRow ? 'min-h-22 grow tablet:min-h-32' : 'tablet:min-h-22'}
                />
              </Draggable>
            </View>
          );
        })}
      </View>
    </DirectionView>
  );
}

export const dragOrderView: QuestionView<'dragOrder'> = {
  Input: memo(DragOrderInput),
  hasCheckButton: true,
  createDraft: (question, random) => ({ order: createInitialOrder(question, random) }),
  getGesture: () => 'order',
  Answer: ({ question: { items }, answer, seed, incorrectItemIds }) => (
    <AnswerCards
      rows={[selectItems(items, answer.order)]}
      numberedLists={[shuffleBySeed(items, seed)]}
      incorrectItemIds={incorrectItemIds}
    />
  ),
};
