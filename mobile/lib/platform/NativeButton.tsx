import { useContext, useImperativeHandle, useMemo, useRef, type PropsWithChildren } from 'react';
import { Pressable, type GestureResponderEvent, type View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import type { TouchableProps } from '@/components/ui/Touchable';
import { useStableCallback } from '../hooks/use-stable-callback';
import { DragAreaContext } from '../touch/drag-area-context';
import { getDistanceToRectangle, type Point } from '../touch/geometry';
import { createPressTracker, DOUBLE_TAP_GUARD_MS } from '../touch/press-tracker';

/** Gesture Handler's events have their own queue, and can arrive after React Native's for the same touch. */
const EVENT_DELAY_MS = 100;
const UNREACHABLE_DISTANCE = 100_000;

const tracker = createPressTracker<object>();
/** Whether a second finger has touched the screen since the first one did. */
let isMultiTouch = false;
let resetTimer: ReturnType<typeof setTimeout> | undefined;
let lastPress: { buttonId: object; point: Point; timeMs: number } | undefined;

function handleTouchStart({ nativeEvent: { touches } }: GestureResponderEvent) {
  clearTimeout(resetTimer);
  isMultiTouch = touches.length > 1;
}

function handleTouchEnd({ nativeEvent: { touches } }: GestureResponderEvent) {
  if (isMultiTouch && touches.length === 0)
    resetTimer = setTimeout(() => (isMultiTouch = false), EVENT_DELAY_MS);
}

function recordPress(buttonId: object, point: Point) {
  lastPress = { buttonId, point, timeMs: performance.now() };
}

export function NativeTouchRoot({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={handleTouchEnd}
    >
      {children}
    </GestureHandlerRootView>
  );
}

function listPoints({ changedTouches }: GestureTouchEvent): Point[] {
  return changedTouches.map(({ absoluteX, absoluteY }) => ({ x: absoluteX, y: absoluteY }));
}

/**
 * `Pressable` serves one finger and screen readers. It follows only the first finger on the screen, so
 * beside a resting thumb the taps come from a gesture that observes touches and never activates.
 */
export function NativeButton({ ref, isKey, onPress, onPressIn, ...props }: TouchableProps) {
  const viewRef = useRef<View>(null);
  const touchRef = useRef<{ point: Point; isSecondTap: boolean }>(undefined);
  const registerPress = useContext(DragAreaContext);
  useImperativeHandle(ref, () => viewRef.current as View, []);

  function startTouch(point: Point) {
    const isSecondTap =
      lastPress !== undefined &&
      lastPress.buttonId !== viewRef &&
      performance.now() - lastPress.timeMs < DOUBLE_TAP_GUARD_MS &&
      viewRef.current !== null &&
      getDistanceToRectangle(lastPress.point, viewRef.current.getBoundingClientRect()) === 0;
    touchRef.current = { point, isSecondTap };
    onPressIn?.();
  }

  const completePress = useStableCallback(() => {
    const touch = touchRef.current;
    touchRef.current = undefined;
    if (touch?.isSecondTap || props.disabled) return;
    if (touch) recordPress(viewRef, touch.point);
    onPress?.();
  });

  const handleTouchesDown = useStableCallback((event: GestureTouchEvent) => {
    for (const point of listPoints(event)) tracker.startPress(viewRef, point, isKey);
  });
  const handleTouchesUp = useStableCallback((event: GestureTouchEvent) => {
    for (const point of listPoints(event)) {
      tracker.movePress(viewRef, point);
      if (!tracker.releasePress(viewRef) || !isMultiTouch || props.disabled) continue;
      startTouch(point);
      completePress();
    }
  });
  const touchObserver = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(UNREACHABLE_DISTANCE)
        .onTouchesDown(handleTouchesDown)
        .onTouchesUp(handleTouchesUp),
    [handleTouchesDown, handleTouchesUp],
  );

  return (
    <GestureDetector gesture={touchObserver}>
      <Pressable
        {...props}
        ref={viewRef}
        onPressIn={({ nativeEvent: { pageX, pageY } }) => {
          startTouch({ x: pageX, y: pageY });
          registerPress?.(completePress);
        }}
        onPress={() => isMultiTouch || completePress()}
      />
    </GestureDetector>
  );
}
