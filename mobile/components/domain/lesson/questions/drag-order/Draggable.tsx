import { useMemo, type PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';

/** Less than the pager's swipe threshold, so that the card takes the gesture. */
const ACTIVATION_DISTANCE = 7;
const NO_TRANSLATION = { x: 0, y: 0 };

interface DraggableProps extends PropsWithChildren {
  isEnabled: boolean;
  onDrag(translation: typeof NO_TRANSLATION): void;
  onDrop(translation: typeof NO_TRANSLATION): void;
}

export function Draggable({ isEnabled, onDrag, onDrop, children }: DraggableProps) {
  const origin = useSharedValue(NO_TRANSLATION);
  const translation = useSharedValue(NO_TRANSLATION);
  const handleDrag = useStableCallback(onDrag);
  const handleDrop = useStableCallback(onDrop);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .minDistance(ACTIVATION_DISTANCE)
        .onBegin(({ absoluteX, absoluteY }) => origin.set({ x: absoluteX, y: absoluteY }))
        .onUpdate(({ absoluteX, absoluteY }) => {
          translation.set({ x: absoluteX - origin.get().x, y: absoluteY - origin.get().y });
          scheduleOnRN(handleDrag, translation.get());
        })
        .onEnd((_event, isSuccess) => {
          scheduleOnRN(handleDrop, isSuccess ? translation.get() : NO_TRANSLATION);
          translation.set(NO_TRANSLATION);
        }),
    [isEnabled, origin, translation, handleDrag, handleDrop],
  );
  const style = useAnimatedStyle(() => ({
    flexGrow: 1,
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
