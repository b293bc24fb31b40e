import type { QuestionItem } from '@sunbula/core';
import { useMemo } from 'react';
import { Grid, type ColumnCount } from '@/components/ui/Grid';
import { areShortNumbers, getMaxTextLength, usePictureScale, useShuffledItems } from '../item-layout';
import { ItemCard, type CardStatus, type ItemCardProps } from '../ItemCard';

function getColumnCount(options: readonly QuestionItem[], maxTextLength: number): ColumnCount {
  const hasAudio = options.some(({ audio }) => audio);
  if (maxTextLength > (hasAudio ? 4 : 9)) return 1;
  const isCompact =
    maxTextLength <= 3 && !hasAudio && !options.some(({ picture, image }) => picture ?? image);
  if (options.length !== 3) return 2;
  if (isCompact) return 3;
  return maxTextLength > 0 ? 1 : 2;
}

function computeLayout(options: readonly QuestionItem[]) {
  const maxTextLength = getMaxTextLength(options);
  const columnCount = getColumnCount(options, maxTextLength);
  const isLarge = maxTextLength <= (columnCount === 1 ? 9 : 6) || areShortNumbers(options, columnCount);
  return { columnCount, isLarge };
}

interface OptionGridProps extends Pick<ItemCardProps, 'onPress' | 'onPressIn'> {
  options: readonly QuestionItem[];
  seed: string;
  statuses: Partial<Record<string, CardStatus>>;
}

export function OptionGrid({ options: items, seed, statuses, ...handlers }: OptionGridProps) {
  const options = useShuffledItems(items, seed);
  const { columnCount, isLarge } = useMemo(() => computeLayout(options), [options]);
  const pictureScale = usePictureScale();
  return (
    <Grid columnCount={columnCount} className="justify-center">
      {options.map((option, index) => (
        <ItemCard
          key={option.id}
          item={option}
          position={index + 1}
          status={statuses[option.id]}
          isLarge={isLarge}
          pictureScale={pictureScale}
          layout={columnCount === 1 ? 'wide' : 'regular'}
          {...handlers}
          className={columnCount > 1 ? 'min-h-19 grow tablet:min-h-32' : 'grow tablet:min-h-22'}
        />
      ))}
    </Grid>
  );
}
