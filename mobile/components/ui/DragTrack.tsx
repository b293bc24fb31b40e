import { useMemo, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';

interface DragTrackProps extends ViewProps {
  axis: 'x' | 'y';
  /** `ratio` runs from 0 at the left or top edge to 1. `isFinal` marks a tap or the end of a drag. */
  onPoint(ratio: number, isFinal: boolean): void;
}

/** Reports where along one axis it is tapped or dragged. It takes the gesture from the pager. */
export function DragTrack({ axis, onPoint, ...props }: DragTrackProps) {
  const [length, setLength] = useState(1);
  const reportPoint = useStableCallback((point: { x: number; y: number }, isFinal: boolean) =>
    onPoint(Math.min(1, Math.max(0, point[axis] / length)), isFinal),
  );
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(4)
          .onUpdate((event) => reportPoint(event, false))
          .onEnd((event) => reportPoint(event, true)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDuration(2000)
          .onEnd((event) => reportPoint(event, true)),
      ),
    [reportPoint],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...props}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setLength(axis === 'x' ? layout.width : layout.height)}
      />
    </GestureDetector>
  );
}
