import IconChevronsDown from '@tabler/icons-react-native/IconChevronsDown';
import { useRef, useState, type RefObject } from 'react';
import {
  ScrollView,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { TOUCH_TARGET_SIZE } from '@/lib/theme';
import { StepScrollContext, useStepScroll } from './step-scroll';

/** With less than this below the viewport, the last card or line is partly visible. */
const MIN_HIDDEN_HEIGHT = 44;

function ScrollDownButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="scroll-down"
      aria-label={t('player.scrollDown')}
      onPress={onPress}
      // Only the transparent top of the touch target overlaps the step.
      className="-mt-6 h-touch w-32 items-center justify-end self-center pb-0.5"
    >
      <View className="rounded-full bg-accent px-8">
        <Icon icon={IconChevronsDown} color="white" size={28} />
      </View>
    </Touchable>
  );
}

interface StepScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
  /** The height of trailing content that the pupil does not need in order to complete the step. */
  optionalHeight?: number;
  /** Postpones the scrolling of `KeepInView`. */
  revealDelayMs?: number;
}

/**
 * Scrolls a step vertically and leaves horizontal swipes to the pager. A step that is taller than
 * the screen shows a button until its first scroll.
 */
export function StepScrollView({
  children,
  ref,
  optionalHeight = 0,
  revealDelayMs = 0,
  ...props
}: StepScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
  const { stepScroll, contentRef, setViewport, revealViews } = useStepScroll(scrollViewRef, revealDelayMs);
  const metricsRef = useRef({ viewportHeight: 0, contentHeight: 0, hasScrolled: false });
  const [isButtonVisible, setIsButtonVisible] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    const { viewportHeight, contentHeight, hasScrolled } = Object.assign(metricsRef.current, changes);
    setIsButtonVisible(
      !hasScrolled && viewportHeight > 0 && contentHeight - viewportHeight > MIN_HIDDEN_HEIGHT,
    );
  }

  function handleLayout(event: LayoutChangeEvent) {
    // The button and the feedback panel shrink the viewport; ignoring that keeps a render off the answer's path.
    const { height } = event.nativeEvent.layout;
    if (height > metricsRef.current.viewportHeight) updateMetrics({ viewportHeight: height });
    setViewport({ height });
    props.onLayout?.(event);
  }

  function handleContentSizeChange(contentWidth: number, contentHeight: number) {
    updateMetrics({ contentHeight: contentHeight - optionalHeight });
    revealViews();
    props.onContentSizeChange?.(contentWidth, contentHeight);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    updateMetrics({ hasScrolled: true });
    setViewport({ offset: event.nativeEvent.contentOffset.y });
    props.onScroll?.(event);
  }

  return (
    <StepScrollContext value={stepScroll}>
      <ScrollView
        scrollEventThrottle={100}
        {...props}
        ref={scrollViewRef}
        // A step without controls must still scroll by keyboard.
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        className="web:touch-pan-y"
        contentContainerClassName="grow"
        scrollsChildToFocus={false}
        onLayout={handleLayout}
        onContentSizeChange={handleContentSizeChange}
        onScroll={handleScroll}
      >
        <Column ref={contentRef} className="grow gap-3 pb-3 low:pt-2">
          {children}
        </Column>
      </ScrollView>
      {isButtonVisible && (
        <ScrollDownButton
          onPress={() => stepScroll.scrollBy(metricsRef.current.viewportHeight - TOUCH_TARGET_SIZE)}
        />
      )}
    </StepScrollContext>
  );
}
