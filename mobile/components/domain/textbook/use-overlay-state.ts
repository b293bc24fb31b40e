import { resolveTextbookView, type TextbookView } from '@sunbula/core';
import { useCallback, useEffect, useState } from 'react';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useLessonSession } from '@/lib/lesson/hooks';
import type { Media } from '@/lib/offline/media';
import { useServices } from '@/lib/services';

/** An overlay that no release has opened within this time is discarded. */
const PREPARATION_TIMEOUT_MS = 2000;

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

/** The overlay of the displayed step. It is prepared while the finger is down, and opens on release. */
export function useOverlayState() {
  const { lesson, steps, store } = useLessonSession();
  const { media } = useServices();
  const [overlay, setOverlay] = useState<{ stepIndex: number; view: TextbookView; isOpen: boolean }>();

  async function mountOverlay(isOpen: boolean): Promise<void> {
    const { stepIndex } = store.getState();
    if (overlay?.stepIndex === stepIndex) return setOverlay({ ...overlay, isOpen: isOpen || overlay.isOpen });
    const stepView = resolveTextbookView(lesson, steps[stepIndex]?.payload.textbook);
    if (!stepView) return;
    const view = await resolveCachedPage(stepView, media);
    // The preparation of a quick tap can finish after its opening.
    setOverlay((current) => (current?.isOpen ? current : { stepIndex, view, isOpen }));
  }

  const closeOverlay = useCallback(() => setOverlay(undefined), []);
  useEffect(() => {
    if (!overlay || overlay.isOpen) return;
    const timer = setTimeout(closeOverlay, PREPARATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [overlay, closeOverlay]);

  return {
    overlay,
    prepareOverlay: useStableCallback(() => mountOverlay(false)),
    openOverlay: useStableCallback(() => {
      pauseAudio();
      return mountOverlay(true);
    }),
    closeOverlay,
  };
}
