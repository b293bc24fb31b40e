import { TRACING_SIZE, type Stroke } from '@sunbula/core';
import { useMemo, useState } from 'react';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
import { View } from '@/components/ui/View';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { InkLayer } from './BoardLayers';
import { createStrokeRecorder } from './stroke-recorder';

interface WritingSurfaceProps {
  /** The side of the board, in points. */
  size: number;
  onTouch(): void;
  onStroke(stroke: Stroke): void;
}

/** Covers the board, draws the stroke in progress and reports each finished one. */
export function WritingSurface({ size, onTouch, onStroke }: WritingSurfaceProps) {
  const [recorder] = useState(createStrokeRecorder);
  const [strokes, setStrokes] = useState<Stroke[]>([]);

  const addPoints = useStableCallback(({ changedTouches }: GestureTouchEvent) => {
    if (recorder.listPointerIds().length === 0) onTouch();
    for (const { id, x, y } of changedTouches)
      recorder.addPoint(id, [(x / size) * TRACING_SIZE, (y / size) * TRACING_SIZE]);
    setStrokes(recorder.listStrokes());
  });
  const endStrokes = useStableCallback((pointerIds: number[]) => {
    for (const stroke of pointerIds.map(recorder.endStroke)) if (stroke) onStroke(stroke);
    setStrokes(recorder.listStrokes());
  });
  // The pan only claims the touch from the step's scrolling and the pager; the points come per finger.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('tracing')
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(addPoints)
        .onTouchesMove(addPoints)
        .onTouchesUp(({ changedTouches }) => endStrokes(changedTouches.map(({ id }) => id)))
        .onTouchesCancelled(() => endStrokes(recorder.listPointerIds())),
    [addPoints, endStrokes, recorder],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="tracing-surface" collapsable={false} data-drag-area className="absolute inset-0">
        <InkLayer strokes={strokes} color="accent-text" />
      </View>
    </GestureDetector>
  );
}
