import 'intl-pluralrules';
import '@/lib/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PlatformContext } from '@/lib/platform/adapters';
import { nativeAdapters } from '@/lib/platform/native-adapters';
import { TextbookOverlay } from './TextbookOverlay';

jest.mock('@/lib/offline/hooks', () => ({ useMediaUri: (url) => `file://${url}` }));
jest.mock('@/lib/hooks/use-active-child', () => ({ useActiveChild: () => ({ grade: 1 }) }));
jest.mock('@/lib/services', () => ({ useServices: () => ({ queryClient: { getQueryData: () => [] } }) }));
jest.mock('@/lib/sync/hooks', () => ({ useSyncStatus: () => ({ isOnline: true }) }));

const page = { imageUrl: '/page.webp', printedPage: 10, isSample: false, width: 1600, height: 2200 };
const onClose = jest.fn();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(async () => {
  jest.useFakeTimers();
  render(
    <PlatformContext value={nativeAdapters}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <TextbookOverlay
          lesson={{ subjectId: 'arabic' }}
          view={{ pages: [page], stepPageIndex: 0 }}
          onClose={onClose}
        />
      </SafeAreaInsetsContext>
    </PlatformContext>,
  );
  fireEvent(screen.getByTestId('textbook-viewport'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  await advanceTime(1000);
});

test("a pinch is a worklet under the modal's own gesture root, and zooms", async () => {
  const detector = screen
    .UNSAFE_getByType(Modal)
    .findByType(GestureHandlerRootView)
    .findByProps({ testID: 'textbook-viewport' })
    .findByType(GestureDetector);
  const gestures = detector.props.gesture.toGestureArray();
  expect(gestures.map(({ handlers }) => handlers.isWorklet.every(Boolean))).toEqual([true, true, true]);

  expect(screen.getByTestId('textbook-zoom-out')).toBeDisabled();
  const pinch = gestures.find(({ handlerName }) => handlerName === 'PinchGestureHandler');
  fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1.5 }, { scale: 2 }]);
  await advanceTime(100);
  expect(screen.getByTestId('textbook-zoom-out')).toBeEnabled();
});

test("Android's Back and VoiceOver's escape gesture close the overlay", () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  fireEvent(screen.getByTestId('textbook-overlay'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('an image that never loads offers a retry after the timeout', async () => {
  expect(screen.queryByTestId('textbook-retry')).toBeNull();
  await advanceTime(15_000);
  fireEvent.press(screen.getByTestId('textbook-retry'));
  expect(screen.getByTestId('textbook-page')).toBeOnTheScreen();
});
