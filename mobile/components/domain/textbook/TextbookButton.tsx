import { resolveTextbookView, type LessonDetail, type TextbookView } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { memo, useCallback, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useDisplayedStep, useLessonSession } from '@/lib/lesson/hooks';
import { selectDisplayedStep } from '@/lib/lesson/session-state';
import type { Media } from '@/lib/offline/media';
import { useServices } from '@/lib/services';
import { TextbookOverlay } from './TextbookOverlay';

/** Whether the displayed step has a page. Re-renders its caller only when that changes. */
export function useHasTextbookPage(): boolean {
  const { getLesson } = useLessonSession();
  return useDisplayedStep(
    (step) => resolveTextbookView(getLesson(step), step.payload.textbook) !== undefined,
  );
}

/** Gives a cached step page its local URI, so that the overlay's first render already requests the image. */
async function resolveCachedPage(view: TextbookView, media: Media): Promise<TextbookView> {
  const stepPage = view.pages[view.stepPageIndex];
  if (!stepPage || !media.isCached(stepPage.imageUrl)) return view;
  const localPage = {
    ...stepPage,
    imageUrl: await media.resolveUri(stepPage.imageUrl),
    placeholder: undefined,
  };
  return { ...view, pages: view.pages.map((page) => (page === stepPage ? localPage : page)) };
}

interface TextbookButtonProps extends Pick<ButtonProps, 'label' | 'testID' | 'isPill' | 'className'> {
  isIconOnly?: boolean;
}

/** Opens the displayed step's page. The open state is local, so nothing else in the player re-renders. */
export const TextbookButton = memo(function TextbookButton({ isIconOnly, ...props }: TextbookButtonProps) {
  const { getLesson, store } = useLessonSession();
  const { media } = useServices();
  const [overlay, setOverlay] = useState<{ lesson: LessonDetail; view: TextbookView }>();
  const openOverlay = useCallback(async () => {
    pauseAudio();
    const step = selectDisplayedStep(store.getState());
    const lesson = getLesson(step);
    const view = resolveTextbookView(lesson, step.payload.textbook);
    if (view) setOverlay({ lesson, view: await resolveCachedPage(view, media) });
  }, [getLesson, store, media]);
  const closeOverlay = useCallback(() => setOverlay(undefined), []);
  const Control = isIconOnly ? IconButton : Button;
  return (
    <>
      <Control {...props} variant="gold" icon={IconBook} onPress={openOverlay} />
      {overlay && <TextbookOverlay {...overlay} onClose={closeOverlay} />}
    </>
  );
});
