import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Screen } from './Screen';

test('on Android the content ends at the top of the keyboard, whatever is above the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  const [pageY, keyboardY] = [60, 400];
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 0, left: 0 }}>
      <Screen testID="screen" header={null} />
    </SafeAreaInsetsContext>,
  );
  jest.spyOn(View.prototype, 'getBoundingClientRect').mockReturnValue({ top: pageY });
  const paddedView = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  for (const view of [screen.getByTestId('screen'), paddedView])
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout } });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: keyboardY } }),
  );
  expect(paddedView).toHaveStyle({ paddingBottom: pageY + layout.height - keyboardY });
});
