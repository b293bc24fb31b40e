import IconChevronsDown from '@tabler/icons-react-native/IconChevronsDown';
import { useRef, useState, type RefObject } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { TOUCH_TARGET_SIZE } from '@/lib/theme';

/** With less than this below the viewport, the last card or line is partly visible. */
const MIN_HIDDEN_HEIGHT = 44;

function ScrollDownButton({ onPress }: { onPress(isAnimated: boolean): void }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      testID="scroll-down"
      aria-label={t('player.scrollDown')}
      onPress={() => onPress(!isMotionReduced)}
      // Only the transparent top of the touch target overlaps the step.
      className="-mt-6 h-touch w-32 items-center justify-end self-center pb-0.5"
    >
      <View className="rounded-full bg-accent px-8">
        <Icon icon={IconChevronsDown} color="white" size={28} />
      </View>
    </Touchable>
  );
}

interface StepScrollViewProps extends Pick<ScrollViewProps, 'children' | 'onLayout' | 'onContentSizeChange'> {
  ref?: RefObject<ScrollView | null>;
  /** The height of trailing content that the pupil does not need in order to complete the step. */
  optionalHeight?: number;
}

/**
 * Scrolls a step vertically and leaves horizontal swipes to the pager. A step that is taller than
 * the screen shows a button until its first scroll.
 */
export function StepScrollView({
  children,
  ref,
  optionalHeight = 0,
  onLayout,
  onContentSizeChange,
}: StepScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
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
    onLayout?.(event);
  }

  function handleContentSizeChange(contentWidth: number, contentHeight: number) {
    updateMetrics({ contentHeight: contentHeight - optionalHeight });
    onContentSizeChange?.(contentWidth, contentHeight);
  }

  function scrollDown(isAnimated: boolean) {
    const y = metricsRef.current.viewportHeight - TOUCH_TARGET_SIZE;
    scrollViewRef.current?.scrollTo({ y, animated: isAnimated });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        // A step without controls must still scroll by keyboard.
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        className="web:touch-pan-y"
        contentContainerClassName="grow"
        scrollsChildToFocus={false}
        scrollEventThrottle={100}
        onLayout={handleLayout}
        onContentSizeChange={handleContentSizeChange}
        onScroll={() => updateMetrics({ hasScrolled: true })}
      >
        <Column className="grow gap-3 pb-3">{children}</Column>
      </ScrollView>
      {isButtonVisible && <ScrollDownButton onPress={scrollDown} />}
    </>
  );
}
