import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { DragArea, type Drag } from '@/components/ui/DragArea';
import type { Point } from '@/lib/touch/geometry';

const NO_TRANSLATION = { x: 0, y: 0 };

interface DraggableProps extends PropsWithChildren {
  isEnabled: boolean;
  onDrag(translation: Point): void;
  onDrop(translation: Point): void;
}

export function Draggable({ isEnabled, onDrag, onDrop, children }: DraggableProps) {
  const offset = useSharedValue(NO_TRANSLATION);
  const style = useAnimatedStyle(() => ({
    flexGrow: 1,
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  function moveCard({ translation }: Drag) {
    offset.set(translation);
    onDrag(translation);
  }

  function dropCard(translation: Point) {
    onDrop(translation);
    offset.set(NO_TRANSLATION);
  }

  return (
    <DragArea
      isEnabled={isEnabled}
      onDrag={moveCard}
      onDrop={({ translation }) => dropCard(translation)}
      onCancel={() => dropCard(NO_TRANSLATION)}
      className="grow"
    >
      <Animated.View style={style}>{children}</Animated.View>
    </DragArea>
  );
}
