import { useState } from 'react';
import type { Point } from '@/lib/touch/geometry';
import { DragArea } from './DragArea';
import type { ViewProps } from './View';

interface DragTrackProps extends ViewProps {
  axis: 'x' | 'y';
  /** `ratio` runs from 0 at the left or top edge to 1. `isFinal` marks a tap or the end of a drag. */
  onPoint(ratio: number, isFinal: boolean): void;
  /** Replaces the final `onPoint` of a drag that the system interrupts. */
  onCancel?(): void;
}

/** Reports where along one axis it is tapped or dragged. A swipe across a horizontal track scrolls. */
export function DragTrack({ axis, onPoint, ...props }: DragTrackProps) {
  const [length, setLength] = useState(1);
  const toRatio = (point: Point) => Math.min(1, Math.max(0, point[axis] / length));
  return (
    <DragArea
      {...props}
      isHorizontal={axis === 'x'}
      minDistance={0}
      onDrag={({ point }) => onPoint(toRatio(point), false)}
      onDrop={({ point }) => onPoint(toRatio(point), true)}
      onTap={(point) => onPoint(toRatio(point), true)}
      onLayout={({ nativeEvent: { layout } }) =>
        setLength(Math.max(1, axis === 'x' ? layout.width : layout.height))
      }
    />
  );
}
