import clsx from 'clsx';
import { Children, type PropsWithChildren } from 'react';
import { View } from './View';

/** A third is rounded down, because Yoga would wrap three cells whose rounded widths exceed the row. */
const CELL_CLASSES = { 1: 'w-full', 2: 'w-1/2', 3: 'w-[33.33%]', 4: 'w-1/4', 6: 'w-[16.66%]' };

export type ColumnCount = keyof typeof CELL_CLASSES;

interface GridProps extends PropsWithChildren {
  columnCount: ColumnCount;
  className?: string;
}

/** Lays out its children in equal columns; a child with `grow` takes the height of its row. */
export function Grid({ columnCount, className, children }: GridProps) {
  const cellClassName = clsx('p-1.5', CELL_CLASSES[columnCount]);
  return (
    <View className={clsx('-m-1.5 flex-row flex-wrap', className)}>
      {Children.map(children, (child) => child && <View className={cellClassName}>{child}</View>)}
    </View>
  );
}
