import { Children, type PropsWithChildren } from 'react';
import { View } from './View';

/** Lays out its children in equal columns; a child with `grow` takes the height of its row. */
export function Grid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="p-1.5" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
