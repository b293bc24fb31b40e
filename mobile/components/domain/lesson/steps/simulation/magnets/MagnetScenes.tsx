import { computeMagneticForce, type Material, type Pole, type POLE_TASKS } from '@sunbula/core';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTranslation } from '@/lib/hooks/use-translation';
import { MaterialDrawing } from '../parts/MaterialDrawing';
import { Scene, type SceneLabel } from '../parts/Scene';

const POLE_COLORS = { north: '#C62828', south: '#1565C0' };
const OPPOSITE_POLES = { north: 'south', south: 'north' } as const;
const POLE_LENGTH = 40;
/** The centre of the cart under each force. */
const CART_POSITIONS = { attraction: 132, repulsion: 272, none: 202 };

export function MaterialScene({ material, isLowered }: { material: Material; isLowered: boolean }) {
  const { t } = useTranslation();
  const name = t(`experiments.materials.${material.id}`);
  return (
    <Scene height={180} description={name} labels={[{ x: 160, y: 165, text: name }]}>
      <Rect y={150} width={320} height={30} fill="#E3C9A0" />
      <G transform={`translate(160 ${isLowered ? 84 : 68})`} fill="none" strokeWidth={18}>
        <Path d="M-24 0v-30a24 24 0 0 1 24-24" stroke={POLE_COLORS.north} />
        <Path d="M24 0v-30a24 24 0 0 0-24-24" stroke={POLE_COLORS.south} />
        <Path d="M-24 0v-12M24 0v-12" stroke="#B0BEC5" />
      </G>
      <MaterialDrawing material={material} x={160} y={isLowered && material.isMagnetic ? 91 : 138} />
    </Scene>
  );
}

export function PoleScene({ task, pole }: { task: (typeof POLE_TASKS)[number]; pole: Pole | undefined }) {
  const { t } = useTranslation();
  const cartX = CART_POSITIONS[pole ? computeMagneticForce(pole, task.cartPole) : 'none'];
  const magnets = [
    { x: cartX, leftPole: task.cartPole },
    ...(pole ? [{ x: 50, leftPole: OPPOSITE_POLES[pole] }] : []),
  ];
  const halves = magnets.flatMap(({ x, leftPole }) => [
    { x: x - POLE_LENGTH / 2, pole: leftPole },
    { x: x + POLE_LENGTH / 2, pole: OPPOSITE_POLES[leftPole] },
  ]);
  const labels: SceneLabel[] = halves.map(({ x, pole }) => ({
    x,
    y: 88,
    color: 'white',
    text: t(`experiments.magnets.initials.${pole}`),
  }));
  return (
    <Scene
      height={160}
      description={t('experiments.magnets.cart', { pole: t(`experiments.magnets.${task.cartPole}`) })}
      labels={labels}
    >
      <Rect y={136} width={320} height={24} fill="#E3C9A0" />
      <Path
        transform={`translate(${CART_POSITIONS[task.force]} 38)`}
        d="M0-20l6 13 14 2-10 10 2 14L0 12l-12 7 2-14-10-10 14-2z"
        fill="#F5B82E"
        stroke="#A87400"
        strokeLinejoin="round"
      />
      {!pole && (
        <Rect
          x={10}
          y={72}
          width={80}
          height={32}
          fill="none"
          stroke="#546E7A"
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      )}
      {halves.map(({ x, pole }) => (
        <Rect
          key={x}
          x={x - POLE_LENGTH / 2}
          y={72}
          width={POLE_LENGTH}
          height={32}
          fill={POLE_COLORS[pole]}
        />
      ))}
      <Rect x={cartX - 38} y={104} width={76} height={14} rx={4} fill="#8A5A22" />
      {[-22, 22].map((offset) => (
        <Circle
          key={offset}
          cx={cartX + offset}
          cy={124}
          r={9}
          fill="#CFD8DC"
          stroke="#263238"
          strokeWidth={6}
        />
      ))}
    </Scene>
  );
}
