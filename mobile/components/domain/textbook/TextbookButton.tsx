import { resolveTextbookView, type TextbookView } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { memo, useCallback, useMemo, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import type { Media } from '@/lib/offline/media';
import { useServices } from '@/lib/services';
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
  const { lesson, steps, store } = useLessonSession();
  const { media } = useServices();
  const [view, setView] = useState<TextbookView>();
  const openOverlay = useCallback(async () => {
    pauseAudio();
    const stepView = resolveTextbookView(lesson, steps[store.getState().stepIndex]?.payload.textbook);
    if (stepView) setView(await resolveCachedPage(stepView, media));
  }, [lesson, steps, store, media]);
  const closeOverlay = useCallback(() => setView(undefined), []);
  const Control = isIconOnly ? IconButton : Button;
  return (
    <>
      <Control {...props} variant="gold" icon={IconBook} onPress={openOverlay} />
      {view && <TextbookOverlay lesson={lesson} view={view} onClose={closeOverlay} />}
    </>
  );
});
