import type { MatchPair, QuestionItem, TapMatchQuestion } from '@sunbula/core';
import clsx from 'clsx';
import { useRef, useState, type Ref } from 'react';
import { Grid } from '@/components/ui/Grid';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getDistanceToRectangle, type Point } from '@/lib/touch/geometry';
import { CardTray } from '../CardTray';
import { Draggable } from '../drag-order/Draggable';
import { useShuffledItems } from '../item-layout';
import { getItemLabel, ItemCard, type CardStatus } from '../ItemCard';
import { selectItems, type QuestionAnswerProps, type QuestionInputProps } from '../question-view';
import { Slot } from '../Slot';
import { useRepeatedTapCheck } from '../use-repeated-tap-check';
import { useSelection } from '../use-selection';
import { ItemContent } from './ItemContent';
import { addLink, getLinkStatus } from './links';

interface GroupProps {
  question: TapMatchQuestion;
  group: QuestionItem;
  pairs: MatchPair[];
  isHighlighted?: boolean;
  ref?: Ref<View>;
  getStatus(pair: MatchPair): CardStatus;
  /** `itemId` is the member that was tapped, if any. */
  onPress?(itemId?: string): void;
}

function Group({ question, group, pairs, isHighlighted, ref, getStatus, onPress }: GroupProps) {
  const { t } = useTranslation();
  const { sourceItems, targetItems } = question;
  const groupLabel = getItemLabel(group, targetItems.indexOf(group) + 1, t);
  const memberIds = pairs.filter(([, targetId]) => targetId === group.id).map(([sourceId]) => sourceId);
  return (
    <View
      ref={ref}
      collapsable={false}
      testID={`group-${group.id}`}
      className={clsx(
        'grow rounded-lg border-2',
        isHighlighted ? 'border-gold-border bg-gold-background' : 'border-dashed border-input-border',
      )}
    >
      {onPress && (
        <Touchable
          testID={`option-${group.id}`}
          aria-label={groupLabel}
          onPress={() => onPress()}
          className="z-10 -mb-touch h-touch"
        />
      )}
      <View
        aria-hidden={Boolean(onPress)}
        className="min-h-touch flex-row flex-wrap items-center justify-center gap-x-1 rounded-t-[14px] border-b-2 border-border bg-card"
      >
        <ItemContent item={group} label={groupLabel} />
      </View>
      {onPress && (
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress()}
          className="absolute inset-0"
        />
      )}
      <View className="min-h-18 flex-row flex-wrap content-start justify-center gap-1.5 px-1 py-2 native:pointer-events-box-none web:pointer-events-none">
        {selectItems(sourceItems, memberIds).map((item) => {
          const label = getItemLabel(item, sourceItems.indexOf(item) + 1, t);
          return (
            <Slot
              key={item.id}
              testID={`option-${item.id}`}
              label={t('questions.groupMember', { label, group: groupLabel })}
              status={getStatus([item.id, group.id])}
              onPress={onPress && (() => onPress(item.id))}
              className="pointer-events-auto min-h-touch min-w-touch max-w-full rounded-md border-2 px-1"
            >
              <ItemContent item={item} label={label} />
            </Slot>
          );
        })}
      </View>
    </View>
  );
}

const getColumnCount = ({ targetItems }: TapMatchQuestion) => (targetItems.length === 3 ? 3 : 2);

/** A card is dragged to its group, or tapped and then the group. A tap on a sorted card takes it out. */
export function GroupsInput({
  question,
  seed,
  draft: { pairs },
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'tapMatch'>) {
  const items = useShuffledItems(question.sourceItems, seed);
  const playClips = usePlayClips();
  const isRepeatedTap = useRepeatedTapCheck();
  const viewsRef = useRef(new Map<QuestionItem, View | null>());
  const [selectedId, setSelectedId] = useSelection<string>(lastAnswer);
  const [hoveredGroup, setHoveredGroup] = useState<QuestionItem>();

  function moveItem(itemId: string, group: QuestionItem | undefined) {
    playHaptic('selection');
    setSelectedId(group ? undefined : itemId);
    setHoveredGroup(undefined);
    onChange({
      pairs: group
        ? addLink(pairs, [itemId, group.id], true)
        : pairs.filter(([sourceId]) => sourceId !== itemId),
    });
  }

  function pressGroup(group: QuestionItem, memberId: string | undefined) {
    // The second tap of a double tap would take out the card that the first one put in.
    if (isReadOnly || (isRepeatedTap(group.id, lastAnswer) && !selectedId)) return;
    if (selectedId) moveItem(selectedId, group);
    else if (memberId) moveItem(memberId, undefined);
    else void playClips(group.audio);
  }

  function findGroupUnder(item: QuestionItem, translation: Point): QuestionItem | undefined {
    const card = viewsRef.current.get(item)?.getBoundingClientRect();
    if (!card) return undefined;
    const center = {
      x: card.x + card.width / 2 + translation.x,
      y: card.y + card.height / 2 + translation.y,
    };
    return question.targetItems.find((group) => {
      const bounds = viewsRef.current.get(group)?.getBoundingClientRect();
      return bounds && getDistanceToRectangle(center, bounds) === 0;
    });
  }

  function dragItem(item: QuestionItem, translation: Point) {
    if (selectedId !== item.id) setSelectedId(item.id);
    setHoveredGroup(findGroupUnder(item, translation));
  }

  return (
    <>
      {(!lastAnswer || pairs.length < items.length) && (
        <CardTray
          items={items}
          usedItemIds={pairs.map(([sourceId]) => sourceId)}
          raisedItemId={selectedId}
          renderCard={({ item, ...props }) => (
            <View ref={(view) => void viewsRef.current.set(item, view)} collapsable={false} className="grow">
              <Draggable
                isEnabled={!isReadOnly}
                onDrag={(translation) => dragItem(item, translation)}
                onDrop={(translation) => moveItem(item.id, findGroupUnder(item, translation))}
              >
                <ItemCard
                  {...props}
                  item={item}
                  status={item.id === selectedId ? 'selected' : 'idle'}
                  onPress={setSelectedId}
                />
              </Draggable>
            </View>
          )}
        />
      )}
      <Grid columnCount={getColumnCount(question)}>
        {question.targetItems.map((group) => (
          <Group
            key={group.id}
            {...{ question, group, pairs }}
            ref={(view) => void viewsRef.current.set(group, view)}
            isHighlighted={hoveredGroup ? group === hoveredGroup : selectedId !== undefined}
            getStatus={(pair) => getLinkStatus(pair, lastAnswer, incorrectItemIds)}
            onPress={(memberId) => pressGroup(group, memberId)}
          />
        ))}
      </Grid>
    </>
  );
}

export function GroupsAnswer({
  question,
  answer: { pairs },
  incorrectItemIds,
}: QuestionAnswerProps<'tapMatch'>) {
  return (
    <Grid columnCount={getColumnCount(question)}>
      {question.targetItems.map((group) => (
        <Group
          key={group.id}
          {...{ question, group, pairs }}
          getStatus={([sourceId]) => (incorrectItemIds.includes(sourceId) ? 'incorrect' : 'idle')}
        />
      ))}
    </Grid>
  );
}
