import { useWindowDimensions } from 'react-native';
import { MIN_TABLET_SIDE } from '../theme';

const TABLET_SCALE = 1.5;

/** The factor for pictures, tiles and drawings: 1 on a phone in either orientation, more on a tablet. */
export function useDrawingScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE ? TABLET_SCALE : 1;
}
