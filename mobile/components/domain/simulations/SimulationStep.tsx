import { createElement, type ComponentType } from 'react';
import { effectsClips } from '@/assets/audio/effects';
import { Column } from '@/components/layout/Column';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { usePlayClips } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useLessonSession, useStepState } from '@/lib/lesson/hooks';
import { PromptCard } from '../lesson/content/PromptCard';
import type { StepViewProps } from '../lesson/steps/step-view';
import { StepScrollView } from '../lesson/steps/StepScrollView';
import { BarChartSimulation } from './bar-chart/BarChartSimulation';
import { MicroscopeSimulation } from './microscope/MicroscopeSimulation';
import { NumberLineSimulation } from './number-line/NumberLineSimulation';
import { PlantWaterSimulation } from './plant-water/PlantWaterSimulation';
import type { SimulationProps, SimulationType } from './simulation-view';

const SIMULATIONS: { [Type in SimulationType]: ComponentType<SimulationProps<Type>> } = {
  microscope: MicroscopeSimulation,
  plantWater: PlantWaterSimulation,
  barChart: BarChartSimulation,
  numberLine: NumberLineSimulation,
};

function renderSimulation<Type extends SimulationType>(type: Type, props: SimulationProps<Type>) {
  return createElement<SimulationProps<Type>>(SIMULATIONS[type], props);
}

/** The simulation stays usable after its goal, so that the pupil can keep exploring. */
export function SimulationStep({ step, stepIndex }: StepViewProps<'simulation'>) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const session = useLessonSession();
  const playClips = usePlayClips();
  const { isCompleted } = useStepState(stepIndex);
  const { type, instruction, config } = step.payload;

  const onGoalReached = useStableCallback(() => {
    if (isCompleted) return;
    session.completeStep(stepIndex);
    playHaptic('correct');
    void playClips(effectsClips.correct);
  });

  return (
    <>
      <StepScrollView>
        <PromptCard stepIndex={stepIndex} text={instruction} audio={step.narrationAudio} />
        <InterfaceView>
          <Card className="gap-3">{renderSimulation(type, { config, onGoalReached })}</Card>
        </InterfaceView>
      </StepScrollView>
      {/* Outside the scroll view, it shows without moving what the pupil has just achieved. */}
      {isCompleted && (
        <Column className="py-2">
          <Notice
            testID="simulation-goal"
            tone="success"
            message={t(isNarrow ? 'simulations.goalReachedShort' : 'simulations.goalReached')}
          />
        </Column>
      )}
    </>
  );
}
