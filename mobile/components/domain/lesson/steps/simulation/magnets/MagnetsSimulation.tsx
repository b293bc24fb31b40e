import { computeMagneticForce, MATERIALS, POLE_TASKS, POLES } from '@sunbula/core';
import { useTranslation } from '@/lib/hooks/use-translation';
import { PredictionExperiment } from '../parts/PredictionExperiment';
import type { SimulationProps } from '../simulation-view';
import { MaterialScene, PoleScene } from './MagnetScenes';

const PREDICTIONS = ['attracts', 'leaves'] as const;

export function MagnetsSimulation({ config, stepProps }: SimulationProps<'magnets'>) {
  const { t } = useTranslation();
  return config.experiment === 'materials' ? (
    <PredictionExperiment
      stepProps={stepProps}
      trials={MATERIALS}
      choices={PREDICTIONS}
      getChoiceLabel={(choice) => t(`experiments.magnets.${choice}`)}
      describeTrial={({ id, isMagnetic }, choice) => ({
        request: t('experiments.magnets.requests.material', { material: t(`experiments.materials.${id}`) }),
        explanation: t(`experiments.magnets.explanations.${isMagnetic ? 'magnetic' : 'notMagnetic'}`),
        isCorrect: isMagnetic === (choice === 'attracts'),
      })}
      renderScene={(material, choice) => (
        <MaterialScene material={material} isLowered={choice !== undefined} />
      )}
    />
  ) : (
    <PredictionExperiment
      stepProps={stepProps}
      trials={POLE_TASKS}
      choices={POLES}
      getChoiceLabel={(pole) => t(`experiments.magnets.${pole}`)}
      describeTrial={({ cartPole, force }, pole = cartPole) => ({
        request: t(`experiments.magnets.requests.${force}`),
        explanation: t(`experiments.magnets.explanations.${computeMagneticForce(pole, cartPole)}`),
        isCorrect: computeMagneticForce(pole, cartPole) === force,
      })}
      renderScene={(task, pole) => <PoleScene task={task} pole={pole} />}
    />
  );
}
