import type { PropsWithChildren } from 'react';
import Svg from 'react-native-svg';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import type { ColorName } from '@/lib/theme';

export const SCENE_WIDTH = 320;

export interface SceneLabel {
  /** The label's centre. */
  x: number;
  y: number;
  text: string;
  color?: ColorName;
}

interface SceneProps extends PropsWithChildren {
  height: number;
  /** What a screen reader says. */
  description: string;
  labels?: SceneLabel[];
}

/** An SVG drawing of SCENE_WIDTH by `height` units, the same in both text directions. */
export function Scene({ height, description, labels = [], children }: SceneProps) {
  const direction = useDirection();
  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={description}
      className="pointer-events-none w-full overflow-hidden rounded-lg bg-panel"
      style={{ aspectRatio: SCENE_WIDTH / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${height}`}>
        {children}
      </Svg>
      {labels.map(({ x, y, text, color = 'ink' }, index) => (
        <View
          key={index}
          className="absolute -ml-[70px] -mt-[13px] w-[140px] items-center"
          style={{ left: `${(100 * x) / SCENE_WIDTH}%`, top: `${(100 * y) / height}%` }}
        >
          <Text variant="figure" color={color} direction={direction} isCentered>
            {text}
          </Text>
        </View>
      ))}
    </DirectionView>
  );
}
