import { resolveTextbookView } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { memo, useMemo } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { TextbookOverlay } from './TextbookOverlay';
import { useOverlayState } from './use-overlay-state';

/** Whether the displayed step has a page. Re-renders its caller only when that changes. */
export function useHasTextbookPage(): boolean {
  const { lesson, steps } = useLessonSession();
  const hasPageByStep = useMemo(
    () => steps.map(({ payload }) => resolveTextbookView(lesson, payload.textbook) !== undefined),
    [lesson, steps],
  );
  return useSessionState(({ stepIndex }) => hasPageByStep[stepIndex] ?? false);
}

interface TextbookButtonProps extends Pick<ButtonProps, 'label' | 'testID' | 'isPill' | 'className'> {
  isIconOnly?: boolean;
}

/** Opens the displayed step's page. The open state is local, so nothing else in the player re-renders. */
export const TextbookButton = memo(function TextbookButton({ isIconOnly, ...props }: TextbookButtonProps) {
  const { lesson } = useLessonSession();
  const { overlay, prepareOverlay, openOverlay, closeOverlay } = useOverlayState();
  const Control = isIconOnly ? IconButton : Button;
  return (
    <>
      <Control {...props} variant="gold" icon={IconBook} onPressIn={prepareOverlay} onPress={openOverlay} />
      {overlay && (
        <TextbookOverlay lesson={lesson} view={overlay.view} isOpen={overlay.isOpen} onClose={closeOverlay} />
      )}
    </>
  );
});
