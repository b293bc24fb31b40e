import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { DirectionView } from '@/components/layout/DirectionView';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { FINGERTIP, PointingHand } from './PointingHand';
import { SCENE_HEIGHT, SCENE_WIDTH, TILE_SIZE, type Scene } from './scenes';

const HAND_SIZE = 26;
const CYCLE_DURATION_MS = 2200;
const CYCLE_COUNT = 5;
/** The parts of a cycle at which the hand presses, the move starts, and the move ends. */
const [PRESS_TIME, MOVE_START_TIME, MOVE_END_TIME] = [0.2, 0.3, 0.7];

/** Plays `scene` when mounted with `isPlaying`. At rest, and under reduced motion, it shows the last frame. */
export function GestureScene({ scene, isPlaying }: { scene: Scene; isPlaying: boolean }) {
  const { cards, slots, from, to, isDrag, isLine } = scene;
  const colors = useThemeColors();
  const isAnimated = !useReducedMotion() && isPlaying;
  const time = useSharedValue(1);
  useEffect(() => {
    time.set(isAnimated ? 0 : 1);
    if (isAnimated)
      time.set(
        withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), CYCLE_COUNT),
      );
    return () => cancelAnimation(time);
  }, [isAnimated, time]);

  function getTranslation(isMoving: boolean, cycleTime: number) {
    'worklet';
    const ratio = isMoving ? interpolate(cycleTime, [MOVE_START_TIME, MOVE_END_TIME], [0, 1], 'clamp') : 0;
    return [{ translateX: (to[0] - from[0]) * ratio }, { translateY: (to[1] - from[1]) * ratio }];
  }
  const tileStyle = useAnimatedStyle(() => ({
    opacity: time.get() < PRESS_TIME ? 0 : 1,
    transform: getTranslation(!isLine, time.get()),
  }));
  const handStyle = useAnimatedStyle(() => ({
    transform: [
      ...getTranslation(Boolean(isDrag), time.get()),
      { scale: interpolate(time.get(), [0, PRESS_TIME], [1.4, 1], 'clamp') },
    ],
  }));

  return (
    <DirectionView aria-hidden testID="gesture-scene" direction="ltr" className="pointer-events-none">
      <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT}>
        <Path
          d={`M${from}L${to}`}
          stroke={colors['gold-border']}
          strokeWidth={3}
          strokeDasharray={isLine ? undefined : [3, 3]}
        />
        {[...cards, ...slots].map(([x, y], index) => (
          <Rect
            key={index}
            x={x - TILE_SIZE / 2}
            y={y - TILE_SIZE / 2}
            width={TILE_SIZE}
            height={TILE_SIZE}
            rx={5}
            fill={colors.card}
            stroke={colors['input-border']}
            strokeWidth={1.5}
            strokeDasharray={index < cards.length ? undefined : [3, 2]}
          />
        ))}
      </Svg>
      <Animated.View
        style={[
          { position: 'absolute', left: from[0] - TILE_SIZE / 2, top: from[1] - TILE_SIZE / 2 },
          { width: TILE_SIZE, height: TILE_SIZE, borderRadius: 5, backgroundColor: colors.highlight },
          tileStyle,
        ]}
      />
      <Animated.View
        testID="gesture-hand"
        style={[
          {
            position: 'absolute',
            left: from[0] - FINGERTIP.x * HAND_SIZE,
            top: from[1] - FINGERTIP.y * HAND_SIZE,
          },
          handStyle,
        ]}
      >
        <PointingHand size={HAND_SIZE} />
      </Animated.View>
    </DirectionView>
  );
}
