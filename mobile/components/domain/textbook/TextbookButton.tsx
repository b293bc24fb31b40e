import { resolveTextbookView, type TextbookView } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { memo, useCallback, useMemo, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { TextbookOverlay } from './TextbookOverlay';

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
  const { lesson, steps, store } = useLessonSession();
  const [view, setView] = useState<TextbookView>();
  const openOverlay = useCallback(() => {
    pauseAudio();
    setView(resolveTextbookView(lesson, steps[store.getState().stepIndex]?.payload.textbook));
  }, [lesson, steps, store]);
  const closeOverlay = useCallback(() => setView(undefined), []);
  const Control = isIconOnly ? IconButton : Button;
  return (
    <>
      <Control {...props} variant="gold" icon={IconBook} onPress={openOverlay} />
      {view && <TextbookOverlay lesson={lesson} view={view} onClose={closeOverlay} />}
    </>
  );
});
