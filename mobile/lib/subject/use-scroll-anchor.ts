import { useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { View } from '@/components/ui/View';
import { useStableCallback } from '../hooks/use-stable-callback';

/** Scrolls once to `anchorRef`, a direct child of the scroll view, when `isReady` first becomes true. */
export function useScrollAnchor(isReady: boolean) {
  const scrollViewRef = useRef<ScrollView>(null);
  // Native views have the DOM's `offsetTop` too; React Native's public types omit it.
  const anchorRef = useRef<View & Pick<HTMLElement, 'offsetTop'>>(null);
  const isSettledRef = useRef(false);

  const scrollToAnchor = useStableCallback(() =>
    scrollViewRef.current?.scrollTo({ y: anchorRef.current?.offsetTop, animated: false }),
  );

  useLayoutEffect(() => {
    if (isReady && !isSettledRef.current) scrollToAnchor();
  }, [isReady, scrollToAnchor]);

  // A native scroll view clamps the offset until the new content is mounted.
  function settleOffset() {
    if (!isReady || isSettledRef.current) return;
    isSettledRef.current = true;
    scrollToAnchor();
  }

  return {
    anchorRef,
    scrollToAnchor,
    scrollViewProps: { ref: scrollViewRef, onContentSizeChange: settleOffset },
  };
}
