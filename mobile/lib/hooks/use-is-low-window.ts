import { useWindowDimensions } from 'react-native';
import { LOW_WINDOW } from '../theme';

/** The same condition as the class prefix `low:`. */
export function useIsLowWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LOW_WINDOW.minWidth && height <= LOW_WINDOW.maxHeight;
}
