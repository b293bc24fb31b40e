import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAudioSession } from '@/lib/audio/hooks';
import { addTimings } from '../../../../../../test/support/listening-audio';
import { NativePlatform } from '../../../../../../test/support/native-platform';
import { ListeningReader } from './ListeningReader';

const mockPlayers = [];
const mockServices = { media: { resolveUri: async (url) => url } };

jest.mock('@/lib/services', () => ({ useServices: () => mockServices }));
jest.mock('@/components/ui/Text', () => ({ Text: jest.fn(jest.requireActual('@/components/ui/Text').Text) }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: () => Promise.resolve(),
  createAudioPlayer(source) {
    const { FakeAudioPlayer } = require('../../../../../../test/support/fake-audio-player');
    mockPlayers.push(new FakeAudioPlayer(source, 'android'));
    return mockPlayers.at(-1);
  },
}));

const WORDS = ['قَطَفْنَا', 'الزَّيْتُونَ', 'مَعًا.'];
const STEP = {
  mediaUrl: '/media/text.mp3',
  payload: { sentences: addTimings(Array(20).fill(WORDS.join(' '))) },
};

function ReaderScreen() {
  useAudioSession();
  return <ListeningReader step={STEP} isActive isTextVisible />;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

// Pooled players outlive a test, and so must their timers.
beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  render(<ReaderScreen />, { wrapper: NativePlatform });
  fireEvent.press(screen.getByTestId('listening-sentence-1'));
  await advanceTime(200);
});

test('the current sentence is a selected button of whole, unnested words', () => {
  const sentence = screen.getByRole('button', { selected: true });
  expect(sentence).toHaveAccessibleName(`٢. ${WORDS.join(' ')}`);
  const texts = sentence.findAll(({ type }) => type === 'Text');
  expect(texts.map(({ children }) => children.join(''))).toEqual(WORDS.map((word) => `\u200F${word}`));
});

test('a word boundary renders only the two words that change', async () => {
  Text.mockClear();
  await advanceTime(440);
  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual(WORDS.slice(0, 2));
});

test('backgrounding releases the player, which the system would otherwise resume', async () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  const player = mockPlayers.find(({ isPlayRequested }) => isPlayRequested);
  player.isPlayRequested = false;
  await act(async () => handleAppState('background'));
  await act(async () => handleAppState('active'));
  await advanceTime(1000);
  expect(player.isReleased).toBe(true);
  expect(within(screen.getByTestId('spoken-word')).getByText(WORDS[0], { exact: false })).toBeOnTheScreen();
});
