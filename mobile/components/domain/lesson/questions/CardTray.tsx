import type { QuestionItem } from '@sunbula/core';
import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { getMaxTextLength, useItemsDirection } from './item-layout';
import { ItemCard, type ItemCardProps } from './ItemCard';

const MAX_LARGE_TEXT_LENGTH = 3;

interface CardTrayProps extends PropsWithChildren {
  items: QuestionItem[];
  usedItemIds: readonly (string | null)[];
  /** The card that passes over the others when dragged. */
  raisedItemId?: string;
  renderCard(props: Pick<ItemCardProps, 'item' | 'position' | 'isLarge' | 'className'>): ReactNode;
}

/** Cards to choose from. A used card leaves a gap of its size, so that no other moves under the finger. */
export function CardTray({ items, usedItemIds, raisedItemId, renderCard, children }: CardTrayProps) {
  const isLarge =
    getMaxTextLength(items) <= MAX_LARGE_TEXT_LENGTH &&
    items.every(({ picture, image }) => !picture && !image);
  return (
    <DirectionView
      direction={useItemsDirection(items)}
      className="z-10 flex-row flex-wrap justify-center gap-2"
    >
      {items.map((item, index) => {
        const cardProps = { item, position: index + 1, isLarge, className: 'grow' };
        const isUsed = usedItemIds.includes(item.id);
        return (
          <View
            key={item.id}
            className={clsx(
              'max-w-full rounded-lg',
              isUsed && 'bg-inset',
              item.id === raisedItemId && 'z-10',
            )}
          >
            {isUsed ? (
              <View aria-hidden className="pointer-events-none opacity-0 web:invisible">
                <ItemCard {...cardProps} />
              </View>
            ) : (
              renderCard(cardProps)
            )}
          </View>
        );
      })}
      {children}
    </DirectionView>
  );
}
