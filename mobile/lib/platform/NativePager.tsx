import { MAX_FOLLOW_UP_COUNT } from '@sunbula/core';
import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import { View } from '@/components/ui/View';
import { useStableCallback } from '../hooks/use-stable-callback';
import type { PagerProps } from './adapters';

/**
 * iOS recreates the pager when its number of children changes, so that number is constant. The pages
 * beyond `lastReachableIndex` are empty, and a swipe to one of them springs back.
 */
export function NativePager({
  index,
  lastReachableIndex,
  pageCount,
  direction,
  onIndexChange,
  renderPage,
}: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initial] = useState({ index, childCount: pageCount + MAX_FOLLOW_UP_COUNT });
  const displayedIndexRef = useRef(index);
  const isDraggingRef = useRef(false);
  const isReducedMotion = useReducedMotion();

  const showCurrentPage = useStableCallback(() => {
    if (displayedIndexRef.current === index || isDraggingRef.current) return;
    displayedIndexRef.current = index;
    if (isReducedMotion) pagerRef.current?.setPageWithoutAnimation(index);
    else pagerRef.current?.setPage(index);
  });
  useEffect(showCurrentPage, [showCurrentPage, index]);

  function leaveUnreachablePage() {
    if (displayedIndexRef.current > lastReachableIndex) showCurrentPage();
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="native-pager"
      style={{ flex: 1 }}
      initialPage={initial.index}
      layoutDirection={direction}
      onPageSelected={({ nativeEvent: { position } }) => {
        displayedIndexRef.current = position;
        if (position !== index && position <= lastReachableIndex) onIndexChange(position);
        leaveUnreachablePage();
      }}
      onPageScrollStateChanged={({ nativeEvent: { pageScrollState } }) => {
        isDraggingRef.current = pageScrollState === 'dragging';
        leaveUnreachablePage();
      }}
    >
      {Array.from({ length: Math.max(pageCount, initial.childCount) }, (_, pageIndex) => (
        <View key={pageIndex} collapsable={false} aria-hidden={pageIndex !== index}>
          {Math.abs(pageIndex - index) <= 1 && pageIndex <= lastReachableIndex && renderPage(pageIndex)}
        </View>
      ))}
    </PagerView>
  );
}
