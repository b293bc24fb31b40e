import 'intl-pluralrules';
import { readdirSync } from 'node:fs';
import { compactStrokes, createGlyphModel, listModelStrokes } from '@sunbula/core';
import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { hashSync } from 'bcryptjs';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Platform, StyleSheet, DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { WritingSurface } from '@/components/domain/lesson/questions/tracing/WritingSurface';
import { STALL_TIMEOUT_MS } from '@/lib/audio/playback';
import { nativeAdapters } from '@/lib/platform/native-adapters';
import { FONT_FAMILIES, THEMES } from '@/lib/theme';
import { CREDENTIALS } from '../../test/stand-in/sample-family';
import { CLIP_DURATION_MS } from '../../test/support/fake-audio-player';
import { buildHomeTaskStep, buildNarrationStep, buildQuestionStep } from '../../test/support/lessons';
import { addTimings } from '../../test/support/listening-audio';
import { createAppScenario, registerNativeStyles } from '../../test/support/native-app';
import {
  buildColumnStep,
  buildFillStep,
  buildLabelStep,
  buildMatchStep,
  buildNumericStep,
  buildOrderStep,
  buildRegionStep,
  buildSortStep,
  buildTapStep,
  buildTracingStep,
} from '../../test/support/questions';
import { buildSimulationStep, SIMULATION_SAMPLES } from '../../test/support/simulations';
import { createRootComponent } from './App';

const mockPlayers = [];

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'ar-xa-x-arz-local', language: 'ar' }],
}));
jest.mock('../global.css', () => ({}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-video', () => {
  const player = { play() {}, pause() {}, addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, disconnect() {} }) }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: () => Promise.resolve(),
  createAudioPlayer(source) {
    const { FakeAudioPlayer } = require('../../test/support/fake-audio-player');
    mockPlayers.push(new FakeAudioPlayer(String(source), require('react-native').Platform.OS));
    return mockPlayers.at(-1);
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const user = userEvent.setup();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const PIN = '0427';
const renderedScreenNames = new Set();
let consoleSpies;

async function settleScreen() {
  await advanceTime(300);
  for (const { type } of screen.UNSAFE_root.findAll(({ type }) => type?.name?.endsWith('Screen')))
    renderedScreenNames.add(type.name);
  expect(screen.queryAllByTestId('error-state').length).toBe(0);
}

/** The screens under the top one stay in the tree. */
async function pressControls(...testIds) {
  for (const testId of testIds) {
    await user.press(screen.getAllByTestId(testId).at(-1));
    await settleScreen();
  }
}

/** Replaces the `addEventListener` of `emitter`, and returns a function that lists the listeners of `eventName`. */
function observeListeners(emitter, eventName) {
  const listeners = new Set();
  emitter.addEventListener = (name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return () => [...listeners];
}
const listBackHandlers = observeListeners(BackHandler, 'hardwareBackPress');
const listAppStateListeners = observeListeners(AppState, 'change');

/** Returns false if the system would close the app. */
async function pressBack() {
  let isConsumed;
  await act(
    async () =>
      (isConsumed = listBackHandlers()
        .reverse()
        .some((handleBack) => handleBack())),
  );
  await settleScreen();
  return isConsumed;
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => listAppStateListeners().forEach((listener) => listener(state)));
  await settleScreen();
}

async function startApp(steps) {
  const scenario = await createAppScenario(steps);
  scenario.family.pinHash = hashSync(PIN, 4);
  const App = createRootComponent(scenario.services, nativeAdapters);
  render(<App />);
  await settleScreen();
  return scenario;
}

async function signIn() {
  fireEvent.changeText(screen.getByTestId('sign-in-email'), CREDENTIALS.email);
  fireEvent.changeText(screen.getByTestId('sign-in-password'), CREDENTIALS.password);
  await pressControls('sign-in-submit');
}

async function startLesson(steps) {
  const scenario = await startApp(steps);
  await signIn();
  await pressControls(`profile-${scenario.child.id}`, 'subject-mathematics', `lesson-${scenario.lesson.id}`);
  return scenario;
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  registerNativeStyles(Platform.OS);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  consoleSpies = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level).mockClear());
});

// NativeWind reports a class that remounts its component through `console.log`.
afterEach(() => expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]));

test('a pupil signs in and completes a lesson', async () => {
  const { childRecord } = await startLesson([
    buildNarrationStep(),
    buildQuestionStep(),
    buildNumericStep(),
    buildOrderStep(),
    buildMatchStep(),
  ]);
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
}, 180_000);

/** Sends the touch events of a phone's gesture handler to the tracing board. */
async function drawStrokes(strokes) {
  const { handlerTag } = getByGestureTestId('tracing');
  const scale = screen.UNSAFE_getByType(WritingSurface).props.size / 100;
  for (const stroke of compactStrokes(strokes, 8)) {
    const events = [[1, stroke[0]], ...stroke.slice(1).map((point) => [2, point]), [3, stroke.at(-1)]];
    for (const [eventType, [x, y]] of events) {
      const changedTouches = [{ id: 0, x: x * scale, y: y * scale }];
      act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, eventType, changedTouches }));
    }
  }
  await advanceTime(1000);
}

test('blanks, targets, labels, groups, columns, fractions and a trace are corrected and completed', async () => {
  const toOptions = (ids) => [...ids].map((id) => `option-${id}`);
  const questions = [
    [buildFillStep(), toOptions('cb'), toOptions('a')],
    [buildTapStep(), toOptions('ab'), toOptions('ad')],
    [buildRegionStep(), toOptions('1'), toOptions('2')],
    [buildLabelStep(), toOptions('cb'), toOptions('a')],
    [buildSortStep(), toOptions('axbycy'), toOptions('bx')],
    [buildColumnStep(), ['key-5', 'key-7', 'key-4'], ['key-8']],
    [
      buildNumericStep({ correctValue: '1/3' }),
      ['key-1', 'key-next-box', 'key-4'],
      ['box-denominator', 'key-3'],
    ],
  ];
  const { steps, childRecord } = await startLesson([
    ...questions.map(([step]) => step),
    buildTracingStep('ب'),
  ]);
  for (const [index, [, incorrectTestIds, correctingTestIds]] of questions.entries()) {
    for (const [verdict, testIds] of Object.entries({
      incorrect: incorrectTestIds,
      correct: correctingTestIds,
    })) {
      const stepView = within(screen.getByTestId(`step-${steps[index].id}`));
      for (const testId of testIds) await user.press(stepView.getByTestId(testId));
      await pressControls('answer-submit');
      expect(screen.getByTestId(`feedback-${verdict}`)).toBeOnTheScreen();
      expect(screen.queryAllByTestId('mark-incorrect', { hidden: true }).length).toBe(
        verdict === 'incorrect' ? 1 : 0,
      );
    }
    await pressControls('step-next');
  }

  const [line, dot] = listModelStrokes(createGlyphModel('ب'));
  await drawStrokes([line.toReversed()]);
  expect(screen.getByTestId('mistake-strokeStart')).toBeOnTheScreen();
  await drawStrokes([line, dot]);
  expect(screen.queryAllByTestId('tracing-guide').length).toBe(0);
  await drawStrokes([line, dot]);
  await pressControls('answer-submit', 'step-next');

  await advanceTime(2000);
  expect(screen.getAllByTestId('expected-answer').length).toBe(steps.length);
  expect(childRecord.answers.size).toBe(2 * steps.length);
}, 180_000);

test('a text of grade 1 starts by itself and pauses in the background; Back closes one layer at a time', async () => {
  const listAudibleSources = () =>
    mockPlayers.filter(({ isAudible }) => isAudible).map(({ source }) => source);
  const { steps, lesson } = await startLesson([
    {
      kind: 'listening',
      mediaUrl: '/media/text.mp3',
      payload: { sentences: addTimings(['ذَهَبْنَا إِلَى الْحَقْلِ.']) },
    },
    { kind: 'video', mediaUrl: '/media/video.mp4', payload: {} },
    buildHomeTaskStep(),
    buildSimulationStep(SIMULATION_SAMPLES[0]),
  ]);
  await advanceTime(CLIP_DURATION_MS + 500);
  expect(listAudibleSources()).toEqual([expect.stringContaining('text.mp3')]);
  await setAppState('background');
  await setAppState('active');
  expect(listAudibleSources()).toEqual([]);
  await pressControls('listening-play');
  await advanceTime(CLIP_DURATION_MS);

  await pressControls('step-next');
  await settleScreen();
  await advanceTime(STALL_TIMEOUT_MS + 1000);
  await pressControls('video-skip', 'home-task-add', 'step-next', 'textbook-button');
  expect(screen.getByTestId('textbook-overlay')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryAllByTestId('textbook-overlay').length).toBe(0);
  expect(screen.getByTestId(`step-${steps[3].id}`)).toBeOnTheScreen();
  for (const testId of [`lesson-${lesson.id}`, 'continue-card', 'profile-parent']) {
    expect(await pressBack()).toBe(true);
    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  }
  expect(await pressBack()).toBe(false);
}, 180_000);

test('every screen renders, and the parent area locks in the background', async () => {
  const { child, lesson, steps, childRecord } = await startApp([buildQuestionStep()]);
  expect(screen.getByTestId('sign-in-submit')).toHaveStyle({ backgroundColor: THEMES.light.primary });
  // Without the space, Android 15 can wrap a label's last word out of sight.
  expect(screen.getByTestId('sign-in-submit').findByType('Text').children.at(-1) === ' ').toBe(
    Platform.OS === 'android',
  );
  await pressControls(
    'sign-up-link',
    'privacy-link',
    'back-button',
    'back-button',
    'reset-link',
    'back-button',
  );
  await signIn();
  await pressControls(
    `profile-${child.id}`,
    'subject-mathematics',
    `lesson-${lesson.id}`,
    'option-b',
    'option-a',
    'step-next',
  );
  await pressControls(
    'back-button',
    'back-button',
    'tab-Challenges',
    'tab-HomeTasks',
    'tab-Home',
    'field-strip',
    'back-button',
    'games-card',
    'game-letters',
  );

  // Native text clips a vowel mark that is outside its line box.
  const { fontSize, lineHeight } = StyleSheet.flatten(screen.getAllByText(/\u064F/).at(-1).props.style);
  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.9);
  await pressControls(
    'floor-1',
    'option-0',
    'back-button',
    'back-button',
    'back-button',
    'switch-profile',
    'profile-parent',
  );

  fireEvent.changeText(screen.getByTestId('pin-input'), PIN);
  await settleScreen();
  await pressControls(`history-${[...childRecord.attempts.keys()][0]}`);
  expect(screen.getByTestId(`missed-${steps[0].id}`)).toBeOnTheScreen();
  await pressControls(
    'back-button',
    'child-settings',
    'back-button',
    'account-settings',
    'change-pin',
    'back-button',
    'settings-add-child',
  );
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByTestId('pin-input')).toBeOnTheScreen();

  // The first child's screen is `NewChildScreen` outside the parent area.
  const screenNames = readdirSync(__dirname, { recursive: true }).flatMap(
    (name) => /\w+Screen(?=\.tsx)/.exec(name) ?? [],
  );
  expect(
    screenNames.filter((name) => !renderedScreenNames.has(name.replace('AddChild', 'NewChild'))),
  ).toEqual([]);
}, 180_000);
