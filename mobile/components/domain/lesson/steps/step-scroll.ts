import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { View } from '@/components/ui/View';
import { useDebouncedCallback } from '@/lib/hooks/use-debounced-callback';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { computeRevealDistance } from './reveal-distance';

interface StepScroll {
  /** Returns a function that stops keeping `view` in view. */
  keepInView(view: View): () => void;
  scrollBy(distance: number): void;
}

export const StepScrollContext = createContext<StepScroll | null>(null);

/** The scroll commands of a scroll view whose only child holds `contentRef`. */
export function useStepScroll(scrollViewRef: RefObject<ScrollView | null>, revealDelayMs: number) {
  const isMotionReduced = useReducedMotion();
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const keptViewsRef = useRef(new Set<View>());

  const scrollBy = useStableCallback((distance: number, isAnimated: boolean = !isMotionReduced) =>
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, viewportRef.current.offset + distance),
      animated: isAnimated,
    }),
  );

  const revealViews = useDebouncedCallback(() => {
    const { offset, height } = viewportRef.current;
    if (!contentRef.current || keptViewsRef.current.size === 0 || height === 0) return;
    const top = contentRef.current.getBoundingClientRect().top + offset;
    const targets = [...keptViewsRef.current].map((view) => view.getBoundingClientRect());
    scrollBy(computeRevealDistance({ top, bottom: top + height }, targets), false);
  }, revealDelayMs);

  const keepInView = useStableCallback((view: View) => {
    keptViewsRef.current.add(view);
    revealViews();
    return () => void keptViewsRef.current.delete(view);
  });

  function setViewport(changes: Partial<typeof viewportRef.current>) {
    if ((changes.height ?? Infinity) < (viewportRef.current.height || Infinity)) revealViews();
    Object.assign(viewportRef.current, changes);
  }

  const stepScroll: StepScroll = useMemo(() => ({ keepInView, scrollBy }), [keepInView, scrollBy]);
  return { stepScroll, contentRef, setViewport, revealViews };
}
