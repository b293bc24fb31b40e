import { computeHandAngles, turnClockHand } from '@sunbula/core';
import { useRef, useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { DragArea } from '@/components/ui/DragArea';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getDistance, type Point } from '@/lib/touch/geometry';
import { Scene, SCENE_WIDTH } from '../parts/Scene';

const HEIGHT = 210;
const HANDS = {
  minute: { length: 66, width: 5, color: '#1565C0' },
  hour: { length: 42, width: 9, color: '#C62828' },
};
const HAND_NAMES = ['minute', 'hour'] as const;
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Returns the offset from the centre at `angle` degrees clockwise from 12. */
function getDialPoint(angle: number, radius: number): Point {
  return { x: radius * Math.sin((angle * Math.PI) / 180), y: -radius * Math.cos((angle * Math.PI) / 180) };
}

export function ClockFace({ time, onChange }: { time: number; onChange(time: number): void }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(HEIGHT);
  const draggedHandRef = useRef<keyof typeof HANDS>('minute');
  const angles = computeHandAngles(time);
  const toDialPoint = ({ x, y }: Point) => ({ x: (x / size - 0.5) * HEIGHT, y: (y / size - 0.5) * HEIGHT });

  function selectHand(origin: Point) {
    const getTipDistance = (hand: keyof typeof HANDS) =>
      getDistance(toDialPoint(origin), getDialPoint(angles[hand], HANDS[hand].length));
    draggedHandRef.current = getTipDistance('hour') < getTipDistance('minute') ? 'hour' : 'minute';
  }

  function turnHand(point: Point) {
    const { x, y } = toDialPoint(point);
    onChange(turnClockHand(time, draggedHandRef.current, (Math.atan2(x, -y) * 180) / Math.PI));
  }

  const labels = HOURS.map((value) => {
    const { x, y } = getDialPoint(30 * value, 79);
    return { x: SCENE_WIDTH / 2 + x, y: HEIGHT / 2 + y, text: t('common.number', { value }) };
  });
  return (
    <View className="items-center">
      <Scene
        height={HEIGHT}
        description={t('experiments.clock.time', { hour: Math.floor(time / 60) || 12, minute: time % 60 })}
        labels={labels}
      >
        <G transform={`translate(${SCENE_WIDTH / 2} ${HEIGHT / 2})`} strokeLinecap="round">
          <Circle r={100} fill="#FFFFFF" stroke="#C9952A" strokeWidth={6} />
          {HOURS.map((hour) => (
            <Path
              key={hour}
              transform={`rotate(${30 * hour})`}
              d="M0-96v4"
              stroke="#37474F"
              strokeWidth={2.5}
            />
          ))}
          {HAND_NAMES.map((hand) => (
            <Path
              key={hand}
              transform={`rotate(${angles[hand]})`}
              d={`M0 0v${-HANDS[hand].length}`}
              stroke={HANDS[hand].color}
              strokeWidth={HANDS[hand].width}
            />
          ))}
          <Circle r={7} fill="#263238" />
        </G>
      </Scene>
      <DragArea
        testID="clock-face"
        aria-hidden
        minDistance={0}
        className="absolute aspect-square h-full"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height || HEIGHT)}
        onDragStart={({ origin }) => selectHand(origin)}
        onDrag={({ point }) => turnHand(point)}
      />
    </View>
  );
}
