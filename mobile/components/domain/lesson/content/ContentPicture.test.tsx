import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { NativePlatform } from '../../../../../test/support/native-platform';
import { ContentPicture } from './ContentPicture';
import { STAGE_DURATION_MS, SteppedPicture } from './picture/SteppedPicture';

const mockStatus = { isOnline: true };

jest.mock('@/lib/offline/hooks', () => ({ useMediaUri: (url) => url }));
jest.mock('@/lib/sync/hooks', () => ({ useSyncStatus: () => mockStatus }));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getImage = () => screen.getByTestId('picture-file');

beforeEach(() => jest.useFakeTimers());

test('an image keeps its size when Android reports ever smaller downsampled bitmaps', () => {
  const styles = [
    [720, 450],
    [297, 186],
  ].map(([width, height]) => {
    render(<ContentPicture image="/media/heart.webp" label="القلب" isCompact />);
    fireEvent(getImage(), 'load', { source: { width, height } });
    const { style } = getImage().props;
    fireEvent(getImage(), 'load', { source: { width: 115, height: 72 } });
    expect(getImage().props.style).toEqual(style);
    return StyleSheet.flatten(style);
  });
  expect(styles[1]).toEqual({ ...styles[0], aspectRatio: expect.closeTo(1.6) });
});

test('a failed image shows its label, and is requested again after reconnecting', async () => {
  const createPicture = () => <ContentPicture image="/media/heart.webp" label="القلب" />;
  mockStatus.isOnline = false;
  render(createPicture());
  const failedImage = getImage();
  fireEvent(failedImage, 'error');
  await advanceTime(60_000);
  expect(screen.getByTestId('picture-failed')).toHaveTextContent(/القلب/);
  expect(getImage() === failedImage).toBe(true);

  mockStatus.isOnline = true;
  screen.rerender(createPicture());
  await advanceTime(1000);
  expect(getImage() === failedImage).toBe(false);
  fireEvent(getImage(), 'load', { source: { width: 720, height: 450 } });
  expect(screen.queryByTestId('picture-failed')).toBeNull();
});

test('a kind that this version lacks gives a message instead of an error', () => {
  render(<ContentPicture picture={{ source: 'hologram 3' }} />);
  expect(screen.getByText(/تعذّر عرض الصورة/)).toBeOnTheScreen();
});

test("a tappable region's name is hidden until it is answered correctly", () => {
  const region = {
    id: 'root',
    label: 'الجذر',
    x: 50,
    y: 50,
    polygons: [
      [
        [0, 0],
        [99, 0],
        [50, 99],
      ],
    ],
  };
  const labels = [{ text: 'الجذر', x: 200, y: 50, size: 20, regionId: 'root' }];
  const picture = {
    source: 'svg plant',
    diagrams: [{ title: 'نبات', width: 300, height: 100, layers: [], labels, regions: [region] }],
  };
  const onPress = jest.fn();
  const createPicture = (statuses) => (
    <ContentPicture picture={picture} targets={{ regionIds: ['root'], statuses, onPress }} />
  );
  render(createPicture({}), { wrapper: NativePlatform });
  expect(screen.queryByText(/الجذر/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'الجذر' }));
  expect(onPress).toHaveBeenCalledWith('root');
  screen.rerender(createPicture({ root: 'correct' }));
  expect(screen.getByText(/الجذر/).props.allowFontScaling).toBe(false);
});

test('a picture without a voice runs through its stages until a button is pressed', async () => {
  render(<SteppedPicture picture={{ source: 'flow بذرة | بادرة | شجرة' }} />, { wrapper: NativePlatform });
  expect(screen.queryByText(/بادرة/)).toBeNull();
  await advanceTime(STAGE_DURATION_MS);
  expect(screen.getByText(/بادرة/)).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('picture-previous'));
  await advanceTime(5 * STAGE_DURATION_MS);
  expect(screen.getByTestId('picture-stage')).toHaveAccessibleName('الخطوة ١ من ٣');
});
