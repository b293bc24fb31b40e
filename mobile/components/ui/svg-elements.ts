import { Platform } from 'react-native';
import NativeSvg, { Path as NativePath } from 'react-native-svg';

/** In a browser, plain elements mount several times faster than react-native-svg's components. */
export const [Svg, Path] = Platform.OS === 'web' ? (['svg', 'path'] as const) : [NativeSvg, NativePath];
