import { listModelStrokes, type GlyphModel, type Stroke } from '@sunbula/core';
import { useEffect, useMemo, useState } from 'react';
import { View } from '@/components/ui/View';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { FINGERTIP, PointingHand } from '../gestures/PointingHand';
import { InkLayer } from './BoardLayers';
import { sliceStrokes } from './pen-moves';

const HAND_SIZE = 52;
const FRAME_INTERVAL_MS = 33;
const POINT_DURATION_MS = 16;
/** The pen rests for the time of this many points before each stroke, and after the last. */
const PAUSE_POINT_COUNT = 30;

function countWrittenPoints(strokes: Stroke[], elapsedMs: number): number {
  let remainingCount = Math.floor(elapsedMs / POINT_DURATION_MS);
  return strokes.reduce((count, { length }) => {
    const writtenCount = Math.min(Math.max(remainingCount - PAUSE_POINT_COUNT, 0), length);
    remainingCount -= PAUSE_POINT_COUNT + length;
    return count + writtenCount;
  }, 0);
}

/** A hand writes the glyph once, in its stroke order. */
export function StrokeDemonstration({ model, onEnd }: { model: GlyphModel; onEnd(): void }) {
  const strokes = useMemo(() => listModelStrokes(model), [model]);
  const [pointCount, setPointCount] = useState(0);
  const handleEnd = useStableCallback(onEnd);
  useEffect(() => {
    const startMs = performance.now();
    const durationMs = POINT_DURATION_MS * (strokes.flat().length + PAUSE_POINT_COUNT * (strokes.length + 1));
    const interval = setInterval(() => {
      const elapsedMs = performance.now() - startMs;
      if (elapsedMs > durationMs) handleEnd();
      else setPointCount(countWrittenPoints(strokes, elapsedMs));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [strokes, handleEnd]);

  const writtenStrokes = sliceStrokes(strokes, Math.max(pointCount, 1));
  const [x = 0, y = 0] = writtenStrokes.at(-1)?.at(-1) ?? [];
  return (
    <>
      <InkLayer testID="tracing-demonstration" strokes={writtenStrokes} color="gold" />
      <View
        className="pointer-events-none absolute"
        style={{
          left: `${x}%`,
          top: `${y}%`,
          marginLeft: -FINGERTIP.x * HAND_SIZE,
          marginTop: -FINGERTIP.y * HAND_SIZE,
        }}
      >
        <PointingHand size={HAND_SIZE} />
      </View>
    </>
  );
}
