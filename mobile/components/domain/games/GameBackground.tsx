import Svg, { Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

const CLOUD_PATH = 'M16 40a16 16 0 0 1 2-32a22 22 0 0 1 40-4a18 18 0 0 1 14 36Z';
const CLOUD_TRANSFORMS = [
  'translate(-18 170)',
  'translate(310 140) scale(0.8)',
  'translate(330 330)',
  'translate(10 420) scale(0.7)',
  'translate(250 590) scale(0.9)',
];

/** The sky and hills behind a game screen. It fills its parent. */
export function GameBackground() {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-sky">
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 390 700" preserveAspectRatio="xMidYMin slice">
          {CLOUD_TRANSFORMS.map((transform) => (
            <Path key={transform} d={CLOUD_PATH} transform={transform} fill={colors.cloud} />
          ))}
        </Svg>
      </View>
      <Svg width="100%" height={110} viewBox="0 0 390 110" preserveAspectRatio="none">
        <Path d="M0 40Q90-20 210 44T390 20V110H0Z" fill={colors.grass} opacity={0.5} />
        <Path d="M0 78Q110 44 220 70T390 58V110H0Z" fill={colors.grass} />
      </Svg>
    </View>
  );
}
