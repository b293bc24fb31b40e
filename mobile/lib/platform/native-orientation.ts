import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import { MIN_TABLET_SIDE } from '../theme';

/** `app.json` locks the app to portrait. iOS exempts iPads from that, and Android exempts no tablet. */
export function unlockTabletRotation(): void {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS === 'android' && Math.min(width, height) >= MIN_TABLET_SIDE) void unlockAsync();
}
