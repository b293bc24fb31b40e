import clsx from 'clsx';
import {
  memo,
  startTransition,
  useEffect,
  useRef,
  useState,
  type PointerEvent,
  type PropsWithChildren,
} from 'react';
import { runAfterPaint } from '../run-after-paint';
import type { Point } from '../touch/geometry';
import type { PagerProps } from './adapters';

const SWIPE_DISTANCE = 60;
const PRERENDER_DELAY_MS = 100;

/** A text field needs drags for selection. */
function handlesOwnDrags(target: EventTarget): boolean {
  return target instanceof Element && target.matches('input, video, [data-drag-area]');
}

/**
 * An invisible page still receives layout events, but showing it restyles every descendant. Showing a page
 * hidden by `content-visibility` restyles none.
 */
const PAGE_CLASSES = {
  displayed: '',
  reachable:
    'translate-y-[200vh] [content-visibility:hidden] [@supports_not_(content-visibility:hidden)]:invisible',
  unreachable: 'invisible translate-y-[200vh]',
};

function Page({ state, children }: PropsWithChildren<{ state: keyof typeof PAGE_CLASSES }>) {
  const pageRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // The browser updates hidden content only for a measurement.
    if (state === 'reachable')
      return runAfterPaint(() => pageRef.current?.firstElementChild?.getBoundingClientRect());
  }, [state]);
  return (
    <div ref={pageRef} className={clsx('absolute inset-0 flex flex-col contain-strict', PAGE_CLASSES[state])}>
      {children}
    </div>
  );
}

/**
 * react-native-pager-view has no browser build. This pager shows one page and lays out the following
 * one invisibly, so that Next only has to paint it.
 */
export const BrowserPager = memo(function BrowserPager({
  index,
  lastReachableIndex,
  pageCount,
  direction,
  onIndexChange,
  renderPage,
}: PagerProps) {
  const [settledIndex, setSettledIndex] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledIndex(index)), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const swipeOriginsRef = useRef(new Map<number, Point>());

  function startSwipe({ pointerId, clientX, clientY, nativeEvent, currentTarget }: PointerEvent) {
    // React also bubbles events from a step's modal, which is outside the pager in the DOM.
    const path = nativeEvent.composedPath();
    const innerPath = path.slice(0, path.indexOf(currentTarget) + 1);
    if (innerPath.length === 0 || innerPath.some(handlesOwnDrags)) swipeOriginsRef.current.delete(pointerId);
    else swipeOriginsRef.current.set(pointerId, { x: clientX, y: clientY });
  }

  function endSwipe({ pointerId, clientX, clientY }: PointerEvent) {
    const origin = swipeOriginsRef.current.get(pointerId);
    swipeOriginsRef.current.delete(pointerId);
    if (!origin) return;
    const distanceX = clientX - origin.x;
    if (Math.abs(distanceX) < Math.max(SWIPE_DISTANCE, Math.abs(clientY - origin.y))) return;
    const targetIndex = index + Math.sign(distanceX) * (direction === 'rtl' ? 1 : -1);
    if (targetIndex >= 0 && targetIndex <= lastReachableIndex) onIndexChange(targetIndex);
  }

  function getPageState(pageIndex: number) {
    if (pageIndex === index) return 'displayed';
    return pageIndex <= lastReachableIndex ? 'reachable' : 'unreachable';
  }

  const mountedIndexes = [
    ...new Set(settledIndex === undefined ? [index] : [index, settledIndex, settledIndex + 1]),
  ]
    .filter((pageIndex) => pageIndex < pageCount)
    .sort((left, right) => left - right);
  return (
    <div
      className="relative flex-1 touch-pan-y touch-pinch-zoom select-none overflow-hidden supports-[overflow:clip]:overflow-clip"
      onPointerDown={startSwipe}
      onPointerUp={endSwipe}
      onPointerCancel={({ pointerId }) => swipeOriginsRef.current.delete(pointerId)}
    >
      {mountedIndexes.map((pageIndex) => (
        <Page key={pageIndex} state={getPageState(pageIndex)}>
          {renderPage(pageIndex)}
        </Page>
      ))}
    </div>
  );
});
