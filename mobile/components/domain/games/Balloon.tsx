import { useEffect, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { getSeriesColor, mixColors } from '@/lib/theme';

const FLOAT_DISTANCE = 64;
const CAUGHT_SCALE = 1.3;

/** `index` selects the colour, the speed and the initial direction. */
export function Balloon({
  index,
  isCaught,
  children,
}: PropsWithChildren<{ index: number; isCaught: boolean }>) {
  const colors = useThemeColors();
  const color = getSeriesColor(index);
  const startOffset = (index % 2) * FLOAT_DISTANCE;
  const offset = useSharedValue(startOffset);
  useEffect(() => {
    offset.set(
      withRepeat(withTiming(FLOAT_DISTANCE - startOffset, { duration: 1900 + index * 350 }), -1, true),
    );
  }, [index, offset, startOffset]);
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isCaught) scale.set(withTiming(CAUGHT_SCALE));
  }, [isCaught, scale]);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }, { scale: scale.get() }],
  }));

  return (
    <View style={{ paddingBottom: FLOAT_DISTANCE }}>
      <Animated.View style={style}>
        <View className="aspect-[0.8] justify-center pb-3">
          <View aria-hidden className="absolute inset-0">
            <Svg width="100%" height="100%" viewBox="0 0 80 100">
              <Path d="M40 88L47 100H33Z" fill={color} />
              <Path
                d="M40 92C20 88 2 66 2 40a38 38 0 0 1 76 0C78 66 60 88 40 92Z"
                fill={mixColors(color, colors.white, 0.5)}
                stroke={color}
                strokeWidth={3}
              />
              <Path
                d="M12 32Q15 17 28 12"
                fill="none"
                stroke={colors.white}
                strokeWidth={4}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          {children}
        </View>
        <View aria-hidden className="self-center">
          <Svg width={20} height={60}>
            <Path d="M10 0Q0 15 10 30T10 60" fill="none" stroke={colors.muted} strokeWidth={1.5} />
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}
