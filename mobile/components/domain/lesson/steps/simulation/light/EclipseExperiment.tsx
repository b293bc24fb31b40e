import { computeMoonOffset, ECLIPSES, findEclipse, MOON_POSITION_COUNT } from '@sunbula/core';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTranslation } from '@/lib/hooks/use-translation';
import { LevelSlider } from '../parts/LevelSlider';
import { Scene } from '../parts/Scene';
import { TaskFrame } from '../parts/TaskFrame';
import { useTasks } from '../parts/use-tasks';
import type { ExperimentProps } from '../simulation-view';

const EARTH = { x: 205, y: 100, radius: 24 };
const ORBIT_RADIUS = 76;
const MOON_RADIUS = 11;

/** The cone of shadow behind a body that is lit from the left. */
function Umbra({ x, y, radius }: typeof EARTH) {
  return (
    <Path
      d={`M${x} ${y - radius}l${7.5 * radius} ${radius}L${x} ${y + radius}z`}
      fill="#04070D"
      opacity={0.7}
    />
  );
}

function EclipseScene({ positionIndex }: { positionIndex: number }) {
  const { t } = useTranslation();
  const offset = computeMoonOffset(positionIndex);
  const moon = {
    x: EARTH.x + ORBIT_RADIUS * offset.x,
    y: EARTH.y + ORBIT_RADIUS * offset.y,
    radius: MOON_RADIUS,
  };
  return (
    <Scene
      height={200}
      description={t(`experiments.light.alignments.${findEclipse(positionIndex) ?? 'noEclipse'}`)}
      labels={[
        { x: 38, y: 100, text: t('experiments.light.sun') },
        { x: EARTH.x, y: 140, text: t('experiments.light.earth'), color: 'white' },
      ]}
    >
      <Rect width={320} height={200} fill="#31476B" />
      <Circle cx={10} cy={100} r={80} fill="#FFC107" opacity={0.25} />
      <Circle cx={10} cy={100} r={68} fill="#FFCA28" />
      <Circle cx={EARTH.x} cy={EARTH.y} r={ORBIT_RADIUS} fill="none" stroke="#9FB3D1" strokeDasharray="3 6" />
      <Circle cx={EARTH.x} cy={EARTH.y} r={EARTH.radius} fill="#42A5F5" />
      <Path d="M192 84q12-8 16 2t-6 12 2 16q-10 2-11-10t-1-20M214 104q9-6 11 2t-9 12z" fill="#66BB6A" />
      <Circle cx={moon.x} cy={moon.y} r={moon.radius} fill="#ECEFF1" />
      <Umbra {...moon} />
      <Umbra {...EARTH} />
    </Scene>
  );
}

export function EclipseExperiment({ stepProps }: ExperimentProps) {
  const { t } = useTranslation();
  const tasks = useTasks(ECLIPSES, 0, { isResetPerTask: true });
  const eclipse = findEclipse(tasks.state);
  return (
    <TaskFrame
      stepProps={stepProps}
      tasks={tasks}
      request={t(`experiments.light.requests.${tasks.task}`)}
      explanation={t(`experiments.light.explanations.${eclipse ?? 'noEclipse'}`)}
      isSolved={eclipse === tasks.task}
    >
      <EclipseScene positionIndex={tasks.state} />
      <LevelSlider
        testID="moon-position"
        label={t('experiments.light.moonPosition')}
        value={tasks.state}
        maxValue={MOON_POSITION_COUNT - 1}
        onChange={tasks.changeState}
      />
    </TaskFrame>
  );
}
