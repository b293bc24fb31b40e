import 'intl-pluralrules';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { addNativeBackHandler } from '@/lib/platform/native-back';
import { NativeModal } from '@/lib/platform/NativeModal';
import { NativePager } from '@/lib/platform/NativePager';
import { FONT_FAMILIES, THEMES } from '@/lib/theme';
import { CREDENTIALS } from '../../test/stand-in/sample-family';
import { buildNarrationStep, buildQuestionStep } from '../../test/support/lessons';
import { createAppScenario, registerNativeStyles } from '../../test/support/native-app';
import { buildMatchStep, buildNumericStep, buildOrderStep } from '../../test/support/questions';
import { createRootComponent } from './App';

jest.mock('../global.css', () => ({}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: () => Promise.resolve(),
  createAudioPlayer(source) {
    const { FakeAudioPlayer } = require('../../test/support/fake-audio-player');
    return new FakeAudioPlayer(String(source), 'ios');
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const user = userEvent.setup();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressControls(...testIds) {
  for (const testId of testIds) {
    await user.press(screen.getByTestId(testId));
    await advanceTime(300);
  }
}

test('a pupil signs in and completes a lesson with every question type on the native root', async () => {
  registerNativeStyles(Platform.OS);
  jest.useFakeTimers();
  const consoleSpies = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  const { services, lesson, child, childRecord } = await createAppScenario([
    buildNarrationStep(),
    buildQuestionStep(),
    buildNumericStep(),
    buildOrderStep(),
    buildMatchStep(),
  ]);
  const App = createRootComponent(services, {
    Modal: NativeModal,
    Pager: NativePager,
    addBackHandler: addNativeBackHandler,
  });
  render(<App />);
  await advanceTime(300);

  expect(screen.getByTestId('sign-in-submit')).toHaveStyle({ backgroundColor: THEMES.light.primary });
  fireEvent.changeText(screen.getByTestId('sign-in-email'), CREDENTIALS.email);
  fireEvent.changeText(screen.getByTestId('sign-in-password'), CREDENTIALS.password);
  await pressControls('sign-in-submit', `profile-${child.id}`, 'subject-mathematics', `lesson-${lesson.id}`);

  await advanceTime(300);
  expect(useKeepAwake).toHaveBeenCalled();
  await pressControls('transcript-button', 'step-next');
  expect(screen.getByTestId('prompt-text')).toHaveStyle({
    direction: 'rtl',
    fontFamily: FONT_FAMILIES.naskh,
    fontSize: 24,
    lineHeight: 46,
  });
  await pressControls('option-b');
  expect(screen.getByTestId('feedback-incorrect')).toBeOnTheScreen();
  await pressControls('option-a', 'step-next');

  await pressControls('key-5', 'key-6', 'answer-submit', 'step-next');

  for (const [index, expectedTestId] of ['option-a', 'option-b'].entries()) {
    const { testID } = screen.getAllByTestId(/^option-/)[index].props;
    if (testID !== expectedTestId) await pressControls(testID, expectedTestId);
  }
  await pressControls('answer-submit', 'step-next');

  await pressControls('option-a');
  expect(screen.getByTestId('option-a')).toBeSelected();
  await pressControls(...[...'xbycz'].map((id) => `option-${id}`), 'answer-submit', 'step-next');

  expect(screen.getByTestId('result-score')).toHaveTextContent(/٧٥٪/);
  await advanceTime(2000);
  expect(childRecord.answers.size).toBe(5);
  expect([...childRecord.attempts.values()]).toMatchObject([{ status: 'completed' }]);
  // NativeWind reports a class that remounts its component through `console.log`.
  expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
}, 180_000);
