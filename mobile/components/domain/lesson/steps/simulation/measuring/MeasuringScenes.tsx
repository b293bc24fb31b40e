import { MEASURING_TOOLS } from '@sunbula/core';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTranslation } from '@/lib/hooks/use-translation';
import { Scene, type SceneLabel } from '../parts/Scene';

interface MeasuringSceneProps {
  value: number;
  /** The mark of the scale at which the measured object begins. */
  startMark: number;
  description: string;
}

const CENTIMETRE = 22.5;
const PENCIL_X = 60;
const VERTEX = { x: 160, y: 158 };
const PROTRACTOR_RADIUS = 142;

function listMarks({ interval, maxReading }: typeof MEASURING_TOOLS.ruler): number[] {
  return Array.from({ length: maxReading / interval + 1 }, (_, index) => index * interval);
}

export function RulerScene({ value, startMark, description }: MeasuringSceneProps) {
  const { t } = useTranslation();
  const marks = listMarks(MEASURING_TOOLS.ruler);
  const getX = (mark: number) => PENCIL_X + (mark - startMark) * CENTIMETRE;
  const length = value * CENTIMETRE;
  return (
    <Scene
      height={140}
      description={description}
      labels={marks.map((mark) => ({ x: getX(mark), y: 102, text: t('common.number', { value: mark }) }))}
    >
      <G transform={`translate(${PENCIL_X} 42)`}>
        <Rect y={-10} width={length - 20} height={20} fill="#F5A623" />
        <Rect y={-10} width={10} height={20} fill="#E5697D" />
        <Path d={`M${length - 20}-10l20 10-20 10z`} fill="#E3C9A0" />
        <Path d={`M${length - 8}-4l8 4-8 4z`} fill="#263238" />
        <Path d={`M0 10v18M${length} 0v28`} stroke="#C62828" strokeWidth={1.5} strokeDasharray="3 3" />
      </G>
      <Rect
        x={getX(0) - 11}
        y={70}
        width={10 * CENTIMETRE + 23}
        height={50}
        rx={4}
        fill="#FFFFFF"
        stroke="#546E7A"
      />
      <Path
        d={marks.map((mark) => `M${getX(mark)} 70v18${mark ? `M${getX(mark - 0.5)} 70v9` : ''}`).join('')}
        stroke="#263238"
        strokeWidth={1.5}
      />
    </Scene>
  );
}

export function ProtractorScene({ value, startMark, description }: MeasuringSceneProps) {
  const marks = listMarks(MEASURING_TOOLS.protractor);
  function getPoint(mark: number, radius: number) {
    const angle = ((mark - startMark) * Math.PI) / 180;
    return { x: VERTEX.x + radius * Math.cos(angle), y: VERTEX.y - radius * Math.sin(angle) };
  }
  const formatPoint = (mark: number, radius: number) => Object.values(getPoint(mark, radius)).join(' ');
  const formatRay = (mark: number, from: number, to: number) =>
    `M${formatPoint(mark, from)}L${formatPoint(mark, to)}`;
  // The books picture protractors with Western digits.
  const labels = marks
    .filter((mark) => mark % 30 === 0)
    .flatMap((mark): SceneLabel[] => [
      { ...getPoint(mark, 112), text: String(180 - mark) },
      { ...getPoint(mark, 76), text: String(mark), color: 'danger' },
    ]);
  return (
    <Scene height={210} description={description} labels={labels}>
      <Path
        d={`M${formatPoint(0, PROTRACTOR_RADIUS)}A${PROTRACTOR_RADIUS} ${PROTRACTOR_RADIUS} 0 0 0 ${formatPoint(180, PROTRACTOR_RADIUS)}z`}
        fill="#FFFFFF"
        stroke="#546E7A"
        strokeWidth={1.5}
      />
      <Path
        d={formatRay(startMark, 0, 155) + formatRay(startMark + value, 0, 155)}
        stroke="#64B5F6"
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d={marks.map((mark) => formatRay(mark, mark % 30 === 0 ? 129 : 134, PROTRACTOR_RADIUS)).join('')}
        stroke="#263238"
        strokeWidth={1.5}
      />
      <Circle cx={VERTEX.x} cy={VERTEX.y} r={4} fill="#1565C0" />
    </Scene>
  );
}
