import Svg, { Circle, Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

export function TowerRoof() {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="aspect-[2] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 300 150">
        <Path d="M150 44V4" stroke={colors.gold} strokeWidth={4} strokeLinecap="round" />
        <Path d="M152 5L188 16L152 28Z" fill={colors.highlight} />
        <Path d="M66 128C60 72 122 62 150 36C178 62 240 72 234 128Z" fill={colors.accent} />
        <Path d="M112 128Q108 78 150 36Q192 78 188 128Z" fill={colors.white} opacity={0.18} />
        <Path
          d={`M2 148V104${'h40v20h24v-20'.repeat(4)}h40V148Z`}
          fill={colors.stone}
          stroke={colors['stone-border']}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** Three courses of stone that fill their parent. */
export function StoneWall() {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 300 90" preserveAspectRatio="none">
        <Path
          d={`M0 30H300M0 60H300M30 0${'v30m0 30v30m30-60v30m30-60'.repeat(5)}`}
          fill="none"
          stroke={colors['stone-border']}
          strokeWidth={1.5}
          opacity={0.45}
        />
      </Svg>
    </View>
  );
}

export function TowerDoor() {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="mx-3 items-center border-x-4 border-stone-border bg-stone pt-3">
      <StoneWall />
      <View>
        <Svg width={72} height={68}>
          <Path
            d="M2 70V36a34 34 0 0 1 68 0V70"
            fill={colors.accent}
            stroke={colors['stone-border']}
            strokeWidth={4}
          />
          <Path d="M36 4V68" stroke={colors.ink} strokeWidth={2} opacity={0.4} />
          {[28, 44].map((cx) => (
            <Circle key={cx} cx={cx} cy={44} r={3} fill={colors.highlight} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
