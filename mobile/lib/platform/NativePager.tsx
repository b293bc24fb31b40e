import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import { View } from '@/components/ui/View';
import type { PagerProps } from './adapters';

/** Pages beyond `lastReachableIndex` are not children of the pager, so no swipe can reach them. */
export function NativePager({ index, lastReachableIndex, direction, onIndexChange, renderPage }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  const displayedIndexRef = useRef(index);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (displayedIndexRef.current === index) return;
    displayedIndexRef.current = index;
    if (isReducedMotion) pagerRef.current?.setPageWithoutAnimation(index);
    else pagerRef.current?.setPage(index);
  }, [index, isReducedMotion]);

  return (
    <PagerView
      ref={pagerRef}
      testID="native-pager"
      style={{ flex: 1 }}
      initialPage={initialIndex}
      layoutDirection={direction}
      onPageSelected={({ nativeEvent: { position } }) => {
        displayedIndexRef.current = position;
        if (position !== index) onIndexChange(position);
      }}
    >
      {Array.from({ length: lastReachableIndex + 1 }, (_, pageIndex) => (
        <View key={pageIndex} collapsable={false} aria-hidden={pageIndex !== index}>
          {Math.abs(pageIndex - index) <= 1 && renderPage(pageIndex)}
        </View>
      ))}
    </PagerView>
  );
}
