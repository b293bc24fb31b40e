import { useCallback, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { View } from '@/components/ui/View';
import { runAfterPaint } from '../run-after-paint';

/** Auto-scroll is suspended for this long after the pupil scrolls. */
const MANUAL_SCROLL_TIMEOUT_MS = 2000;
/** The share of the free viewport height that is left above a revealed view. */
const TOP_MARGIN_RATIO = 0.25;

/** `revealView` is a ref callback: the descendant of `contentRef` that holds it is kept in the viewport. */
export function useAutoScroll() {
  const isReducedMotion = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0, suspendedUntilMs: 0 });

  // Measures on demand: in the browser `onLayout` misses a view that moves without resizing.
  const scrollToTarget = useCallback(() => {
    runAfterPaint(() => {
      if (!contentRef.current || !targetRef.current) return;
      const { top: targetTop, height } = targetRef.current.getBoundingClientRect();
      const top = targetTop - contentRef.current.getBoundingClientRect().top;
      const viewport = viewportRef.current;
      const visibleHeight =
        Math.min(top + height, viewport.offset + viewport.height) - Math.max(top, viewport.offset);
      const requiredHeight = height > viewport.height ? viewport.height * TOP_MARGIN_RATIO : height;
      if (viewport.height === 0 || Math.ceil(visibleHeight) >= requiredHeight) return;
      const topMargin = Math.max(0, viewport.height - height) * TOP_MARGIN_RATIO;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - topMargin), animated: !isReducedMotion });
    });
  }, [isReducedMotion]);

  const revealView = useCallback(
    (view: View | null) => {
      targetRef.current = view;
      if (performance.now() >= viewportRef.current.suspendedUntilMs) scrollToTarget();
    },
    [scrollToTarget],
  );

  function suspendAutoScroll() {
    viewportRef.current.suspendedUntilMs = performance.now() + MANUAL_SCROLL_TIMEOUT_MS;
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToTarget();
    },
    ...(Platform.OS === 'web'
      ? { onTouchMove: suspendAutoScroll, onWheel: suspendAutoScroll }
      : { onScrollBeginDrag: suspendAutoScroll, onScrollEndDrag: suspendAutoScroll }),
  };
  return { scrollViewRef, contentRef, scrollViewProps, revealView };
}
