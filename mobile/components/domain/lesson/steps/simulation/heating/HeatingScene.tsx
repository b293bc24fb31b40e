import { computeWaterState, PHASES } from '@sunbula/core';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTranslation } from '@/lib/hooks/use-translation';
import { Scene } from '../parts/Scene';

const ICE_CUBES = [
  [66, 110],
  [128, 110],
  [97, 110],
  [81, 83],
  [112, 83],
  [97, 56],
];
const VAPOUR_PARTICLES = [
  [72, 36],
  [140, 42],
  [106, 52],
  [84, 68],
  [148, 74],
  [118, 88],
  [70, 98],
  [146, 112],
  [98, 116],
  [76, 128],
];

export function HeatingScene({ heat, isHeating }: { heat: number; isHeating: boolean | undefined }) {
  const { t } = useTranslation();
  const water = computeWaterState(heat);
  const temperature = t(
    water.temperature < 0 ? 'experiments.heating.belowZero' : 'experiments.heating.temperature',
    { value: Math.abs(water.temperature) },
  );
  const phaseNames = PHASES.filter((phase) => water[phase] > 0)
    .map((phase) => t(`experiments.heating.${phase}`))
    .join(' + ');
  const getMarkY = (degrees: number) => 122 - 0.9 * degrees;
  return (
    <Scene
      height={190}
      description={`${phaseNames}, ${temperature}`}
      labels={[
        { x: 262, y: 64, text: temperature },
        { x: 262, y: 104, text: phaseNames },
      ]}
    >
      <Rect x={58} y={138 - 50 * water.liquid} width={104} height={50 * water.liquid} fill="#4DA8F0" />
      {ICE_CUBES.slice(0, ICE_CUBES.length * water.solid).map(([x, y], index) => (
        <Rect
          key={index}
          x={x}
          y={y}
          width={27}
          height={27}
          rx={5}
          fill="#F1FBFF"
          stroke="#4FA3D1"
          strokeWidth={2}
        />
      ))}
      {VAPOUR_PARTICLES.slice(0, VAPOUR_PARTICLES.length * water.gas).map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={4} fill="#4DA8F0" opacity={0.7} />
      ))}
      <Rect x={56} y={22} width={108} height={118} rx={6} fill="none" stroke="#546E7A" strokeWidth={4} />
      <Path
        d="M50 20h120M110 20v-8M46 143h128M58 143l-8 40M162 143l8 40"
        stroke="#37474F"
        strokeWidth={5}
        strokeLinecap="round"
      />
      {isHeating === true && (
        <Path d="M110 148c4 10 15 12 15 23a15 13 0 0 1-30 0c0-6 5-8 6-13 4 3 9 0 9-10z" fill="#F4511E" />
      )}
      {isHeating === false && (
        <Path
          d="M110 151v32M96 159l28 16M96 175l28-16"
          stroke="#1E88E5"
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
      <Path d="M194 18v122" stroke="#546E7A" strokeWidth={15} strokeLinecap="round" />
      <Path d="M194 18v122" stroke="#FFFFFF" strokeWidth={11} strokeLinecap="round" />
      <Path
        d={[0, 25, 50, 75, 100].map((degrees) => `M179 ${getMarkY(degrees)}h8`).join('')}
        stroke="#37474F"
        strokeWidth={2}
      />
      <Path d={`M194 146V${getMarkY(water.temperature)}`} stroke="#C62828" strokeWidth={6} />
      <Circle cx={194} cy={150} r={11} fill="#C62828" />
    </Scene>
  );
}
