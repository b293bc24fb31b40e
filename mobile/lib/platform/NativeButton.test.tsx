import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DragArea } from '@/components/ui/DragArea';
import { DOUBLE_TAP_GUARD_MS } from '../touch/press-tracker';
import { NativeButton, NativeTouchRoot } from './NativeButton';

const user = userEvent.setup();
const onPress = jest.fn();
const onDrop = jest.fn();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (testId) => user.press(screen.getByTestId(testId));

/** Returns the gesture callbacks of the drag area and of its buttons `a` and `b`. */
function renderButtons() {
  render(
    <NativeTouchRoot>
      <DragArea testID="area" onDrop={onDrop}>
        {['a', 'b'].map((id) => (
          <NativeButton key={id} testID={id} onPress={() => onPress(id)} />
        ))}
      </DragArea>
    </NativeTouchRoot>,
  );
  return screen.UNSAFE_getAllByType(GestureDetector).map(({ props }) => props.gesture.handlers);
}

beforeAll(() => jest.useFakeTimers());
afterEach(async () => {
  await advanceTime(1000);
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a button takes repeated taps, and one that replaces it under the finger ignores the next', async () => {
  jest.spyOn(View.prototype, 'getBoundingClientRect').mockReturnValue({ x: 0, y: 0, width: 56, height: 56 });
  renderButtons();
  for (const testId of 'aab') await pressButton(testId);
  await advanceTime(DOUBLE_TAP_GUARD_MS);
  await pressButton('b');
  expect(onPress.mock.calls.join()).toBe('a,a,b');
});

test('adjacent buttons take taps in quick succession', async () => {
  renderButtons();
  for (const testId of 'aba') await pressButton(testId);
  expect(onPress.mock.calls.join()).toBe('a,b,a');
});

test('beside a thumb that rests on one button, a tap presses only the other', () => {
  const [, thumb, finger] = renderButtons();
  const event = { changedTouches: [{ absoluteX: 100, absoluteY: 100 }] };
  thumb.onTouchesDown(event);
  // Android sends the second finger's touch events to the first finger's view.
  fireEvent(screen.getByTestId('area'), 'touchStart', { nativeEvent: { touches: [{}, {}] } });
  finger.onTouchesDown(event);
  finger.onTouchesUp(event);
  thumb.onTouchesUp(event);
  fireEvent.press(screen.getByTestId('a'));
  fireEvent(screen.getByTestId('area'), 'touchEnd', { nativeEvent: { touches: [] } });
  expect(onPress.mock.calls.join()).toBe('b');
});

test.each([
  [8, 1, 0],
  [40, 0, 1],
])('a press that moves %i points in a drag area is %i tap and %i drag', (distance, tapCount, dragCount) => {
  const [area] = renderButtons();
  area.onBegin({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  fireEvent(screen.getByTestId('a'), 'pressIn', { nativeEvent: { pageX: 0, pageY: 0 } });
  area.onUpdate({ absoluteX: distance, absoluteY: 0 });
  area.onEnd({ absoluteX: distance, absoluteY: 0 }, true);
  expect([onPress.mock.calls.length, onDrop.mock.calls.length]).toEqual([tapCount, dragCount]);
});
