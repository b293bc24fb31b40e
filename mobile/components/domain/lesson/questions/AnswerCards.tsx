import type { QuestionItem } from '@sunbula/core';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { useItemsDirection } from './item-layout';
import { ItemCard } from './ItemCard';

interface AnswerCardsProps {
  rows: QuestionItem[][];
  incorrectItemIds: string[];
  /** The lists by whose order the input numbers the cards that have only audio. */
  numberedLists?: readonly QuestionItem[][];
}

function AnswerRow({
  items,
  incorrectItemIds,
  numberedLists = [],
}: Omit<AnswerCardsProps, 'rows'> & { items: QuestionItem[] }) {
  const getPosition = (item: QuestionItem) =>
    (numberedLists.find((list) => list.includes(item)) ?? items).indexOf(item) + 1;
  return (
    <DirectionView direction={useItemsDirection(items)} className="flex-row flex-wrap justify-center gap-2">
      {items.map((item, index) => (
        // Without this column, Yoga widens each card to a whole line, because the card's body grows.
        <View key={index} className="max-w-full">
          <ItemCard
            item={item}
            hasBadgePadding
            position={getPosition(item)}
            status={incorrectItemIds.includes(item.id) ? 'incorrect' : undefined}
            className={(item.picture || item.image) && items.length < 3 ? 'min-w-32 grow' : 'grow'}
          />
        </View>
      ))}
    </DirectionView>
  );
}

/** An answer as rows of read-only cards. */
export function AnswerCards({ rows, ...props }: AnswerCardsProps) {
  return rows.map((items, index) => <AnswerRow key={index} items={items} {...props} />);
}
