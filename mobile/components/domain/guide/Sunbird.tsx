import { memo, useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { SunbirdDrawing, type SunbirdPose } from './SunbirdDrawing';

const HOP_COUNT = 3;
const HOP_HEIGHT = 8;
const RISE_DURATION_MS = 220;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

function HoppingView({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    if (!isMotionReduced)
      offset.set(withRepeat(withTiming(-HOP_HEIGHT, { duration: RISE_DURATION_MS }), 2 * HOP_COUNT, true));
  }, [isMotionReduced, offset]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

interface SunbirdProps {
  pose: SunbirdPose;
  size: number;
  /** Hops a few times when it appears, unless the user prefers reduced motion. */
  isHopping?: boolean;
}

/** The pupil's guide. It is decorative, and faces the text that follows it. */
export const Sunbird = memo(function Sunbird({ pose, size, isHopping }: SunbirdProps) {
  const drawing = <SunbirdDrawing pose={pose} size={size} />;
  return (
    <View
      testID={`sunbird-${pose}`}
      aria-hidden
      className="pointer-events-none"
      style={useDirection() === 'rtl' ? MIRRORED_STYLE : undefined}
    >
      {isHopping ? <HoppingView>{drawing}</HoppingView> : drawing}
    </View>
  );
});
