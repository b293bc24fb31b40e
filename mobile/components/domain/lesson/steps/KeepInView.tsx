import { useContext, useEffect, useRef } from 'react';
import { View, type ViewProps } from '@/components/ui/View';
import { StepScrollContext } from './step-scroll';

/**
 * A view that the enclosing `StepScrollView` scrolls to when `isActive` turns true, and again whenever the
 * feedback or a rotation takes height from the step.
 */
export function KeepInView({ isActive = true, ...props }: ViewProps & { isActive?: boolean }) {
  const viewRef = useRef<View>(null);
  const stepScroll = useContext(StepScrollContext);
  useEffect(() => {
    if (isActive && viewRef.current) return stepScroll?.keepInView(viewRef.current);
  }, [isActive, stepScroll]);
  return <View {...props} ref={viewRef} />;
}
