import {
  computeShadowScale,
  findShadowMistake,
  INITIAL_SHADOW,
  OBJECT_DISTANCES,
  OPACITIES,
  SHADOW_TASKS,
  type ShadowState,
} from '@sunbula/core';
import { Path, Rect } from 'react-native-svg';
import { DirectionView } from '@/components/layout/DirectionView';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ChoiceButtons } from '../parts/ChoiceButtons';
import { LevelSlider } from '../parts/LevelSlider';
import { Scene } from '../parts/Scene';
import { TaskFrame } from '../parts/TaskFrame';
import { useTasks } from '../parts/use-tasks';
import type { ExperimentProps } from '../simulation-view';

const MATERIAL_COLORS = { opaque: '#8A5A22', translucent: '#ECEFF1', transparent: '#B3E5FC66' };
const MATERIAL_NAMES = ['opaque', 'translucent', 'transparent'] as const;
const [LAMP_X, WALL_X, AXIS_Y, OBJECT_RADIUS] = [50, 290, 80, 16];

function ShadowScene({ state }: { state: ShadowState }) {
  const { t } = useTranslation();
  const scale = computeShadowScale(state);
  const objectX = LAMP_X + (WALL_X - LAMP_X) / scale;
  const shadowRadius = OBJECT_RADIUS * scale;
  const opacity = OPACITIES[state.material];
  return (
    <Scene height={160} description={t('experiments.light.shadowScale', { value: opacity && scale })}>
      <Rect width={320} height={160} fill="#1B2733" />
      <Path d={`M${LAMP_X} ${AXIS_Y}L${WALL_X} 2v156z`} fill="#FFE082" />
      <Rect x={WALL_X} y={2} width={30} height={156} fill="#FFFDE7" />
      <Path
        d={`M${objectX} ${AXIS_Y - OBJECT_RADIUS}L${WALL_X} ${AXIS_Y - shadowRadius}v${2 * shadowRadius}L${objectX} ${AXIS_Y + OBJECT_RADIUS}z`}
        fill="#1B2733"
        opacity={0.6 * opacity}
      />
      <Rect x={WALL_X} y={AXIS_Y - shadowRadius} width={30} height={2 * shadowRadius} opacity={opacity} />
      <Path d={`M${objectX} ${AXIS_Y + OBJECT_RADIUS}V156m-12 0h24`} stroke="#90A4AE" strokeWidth={2} />
      <Rect
        x={objectX - 5}
        y={AXIS_Y - OBJECT_RADIUS}
        width={10}
        height={2 * OBJECT_RADIUS}
        rx={2}
        fill={MATERIAL_COLORS[state.material]}
        stroke="#37474F"
      />
      <Path d="M6 72h26l18-8v32l-18-8H6z" fill="#EF5350" />
    </Scene>
  );
}

export function ShadowExperiment({ stepProps }: ExperimentProps) {
  const { t } = useTranslation();
  const tasks = useTasks(SHADOW_TASKS, INITIAL_SHADOW);
  const { state, task, changeState } = tasks;
  const mistake = findShadowMistake(state, task);
  return (
    <TaskFrame
      stepProps={stepProps}
      tasks={tasks}
      request={t(`experiments.light.requests.${task}`)}
      explanation={t(`experiments.light.explanations.${mistake ?? task}`)}
      isSolved={!mistake}
    >
      <ShadowScene state={state} />
      <DirectionView direction="ltr">
        <LevelSlider
          testID="light-distance"
          label={t('experiments.light.distance')}
          value={state.distanceIndex}
          maxValue={OBJECT_DISTANCES.length - 1}
          onChange={(distanceIndex) => changeState({ ...state, distanceIndex })}
        />
      </DirectionView>
      <ChoiceButtons
        testID="light"
        label={t('experiments.light.material')}
        choices={MATERIAL_NAMES}
        selectedChoice={state.material}
        getLabel={(material) => t(`experiments.light.${material}`)}
        onSelect={(material) => changeState({ ...state, material })}
      />
    </TaskFrame>
  );
}
