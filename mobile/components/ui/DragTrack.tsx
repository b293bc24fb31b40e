import { useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { View } from './View';

/** Less than the pager's swipe threshold, so that the track takes the gesture. */
const ACTIVATION_DISTANCE = 4;

type Point = Record<'x' | 'y', number>;

interface DragTrackProps extends ViewProps {
  axis: 'x' | 'y';
  maxTapDurationMs?: number;
  /** `ratio` runs from 0 at the left or top edge to 1. `isFinal` marks a tap or the end of a drag. */
  onPoint(ratio: number, isFinal: boolean): void;
  /** Replaces the final `onPoint` of a drag that the system interrupts. */
  onCancel?(): void;
}

/** Reports where along one axis it is tapped or dragged. */
export function DragTrack({ axis, maxTapDurationMs = 2000, onPoint, onCancel, ...props }: DragTrackProps) {
  const [length, setLength] = useState(1);
  const reportPoint = useStableCallback((point: Point, isFinal: boolean) =>
    onPoint(Math.min(1, Math.max(0, point[axis] / length)), isFinal),
  );
  const endGesture = useStableCallback((point: Point, isSuccess: boolean) =>
    !isSuccess && onCancel ? onCancel() : reportPoint(point, true),
  );
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(ACTIVATION_DISTANCE)
          .onUpdate((event) => reportPoint(event, false))
          .onEnd(endGesture),
        Gesture.Tap().runOnJS(true).maxDuration(maxTapDurationMs).onEnd(endGesture),
      ),
    [reportPoint, endGesture, maxTapDurationMs],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...props}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setLength(Math.max(1, axis === 'x' ? layout.width : layout.height))
        }
      />
    </GestureDetector>
  );
}
