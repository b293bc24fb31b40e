import clsx from 'clsx';
import { useCallback, useMemo, useRef } from 'react';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { DragAreaContext } from '@/lib/touch/drag-area-context';
import { MAX_TAP_DISTANCE, type Point } from '@/lib/touch/geometry';
import { View, type ViewProps } from './View';

/** Less than the threshold of a phone's scroll view and pager, so that the area takes the gesture. */
const ACTIVATION_DISTANCE = 4;
const MAX_TAP_DURATION_MS = 3000;

/** `origin` and `point` count from the area's top left corner in both text directions. */
export interface Drag {
  origin: Point;
  point: Point;
  translation: Point;
}

export interface DragAreaProps extends ViewProps {
  isEnabled?: boolean;
  /** Leaves a gesture that starts vertically to the scroll view. */
  isHorizontal?: boolean;
  /** A touch that stays within this distance is a tap. */
  minDistance?: number;
  onDragStart?(drag: Drag): void;
  onDrag?(drag: Drag): void;
  onDrop?(drag: Drag): void;
  /** Replaces `onDrop` when the system or a second finger interrupts the drag. */
  onCancel?(): void;
  /** For an area without buttons; a button inside the area receives its own taps. */
  onTap?(point: Point): void;
}

/** A drag that starts inside it neither turns the page nor scrolls. */
export function DragArea({
  isEnabled = true,
  isHorizontal = false,
  minDistance = MAX_TAP_DISTANCE,
  onDragStart,
  onDrag,
  onDrop,
  onCancel,
  onTap,
  ...props
}: DragAreaProps) {
  const touchRef = useRef({ origin: { x: 0, y: 0 }, absoluteX: 0, absoluteY: 0, isDragging: false });
  const completePressRef = useRef<() => void>(undefined);
  const registerPress = useCallback((completePress: () => void) => {
    completePressRef.current = completePress;
  }, []);

  // The event's own translation omits the movement before the activation.
  function toDrag({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): Drag {
    const { origin, ...start } = touchRef.current;
    const translation = { x: absoluteX - start.absoluteX, y: absoluteY - start.absoluteY };
    return { origin, translation, point: { x: origin.x + translation.x, y: origin.y + translation.y } };
  }

  const beginTouch = useStableCallback(({ x, y, absoluteX, absoluteY }: PanGestureHandlerEventPayload) => {
    touchRef.current = { origin: { x, y }, absoluteX, absoluteY, isDragging: false };
  });
  const moveTouch = useStableCallback((event: PanGestureHandlerEventPayload) => {
    const drag = toDrag(event);
    if (!touchRef.current.isDragging) {
      if (Math.hypot(drag.translation.x, drag.translation.y) <= minDistance) return;
      touchRef.current.isDragging = true;
      onDragStart?.(drag);
    }
    onDrag?.(drag);
  });
  const endTouch = useStableCallback((event: PanGestureHandlerEventPayload, isReleased: boolean) => {
    const { origin, isDragging } = touchRef.current;
    if (isDragging) return isReleased ? onDrop?.(toDrag(event)) : onCancel?.();
    if (isReleased) (completePressRef.current ?? onTap)?.(origin);
  });
  const clearPress = useStableCallback(() => void (completePressRef.current = undefined));
  const reportTap = useStableCallback(({ x, y }: Point) => onTap?.({ x, y }));

  const isTappable = onTap !== undefined;
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isEnabled)
      .maxPointers(1)
      .onBegin(beginTouch)
      .onStart(moveTouch)
      .onUpdate(moveTouch)
      .onEnd(endTouch)
      .onFinalize(clearPress);
    if (isHorizontal)
      pan
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE]);
    else pan.minDistance(ACTIVATION_DISTANCE);
    if (!isTappable || !isEnabled) return pan;
    const tap = Gesture.Tap().runOnJS(true).maxDuration(MAX_TAP_DURATION_MS).maxDistance(MAX_TAP_DISTANCE);
    return Gesture.Race(pan, tap.onStart(reportTap));
  }, [isEnabled, isHorizontal, isTappable, beginTouch, moveTouch, endTouch, clearPress, reportTap]);

  return (
    <DragAreaContext value={registerPress}>
      <GestureDetector gesture={gesture} touchAction={isHorizontal ? 'pan-y' : 'none'}>
        <View
          {...props}
          collapsable={false}
          data-drag-area={isEnabled || undefined}
          className={clsx(props.className, !isEnabled && 'web:!touch-pan-y')}
        />
      </GestureDetector>
    </DragAreaContext>
  );
}
