import { MATERIALS } from '@sunbula/core';
import { useTranslation } from '@/lib/hooks/use-translation';
import { MaterialDrawing } from '../parts/MaterialDrawing';
import { PredictionExperiment } from '../parts/PredictionExperiment';
import { Scene } from '../parts/Scene';
import type { SimulationProps } from '../simulation-view';
import { Bulb, PowerSupply, Wire } from './CircuitParts';
import { WiringExperiment } from './WiringExperiment';

const PREDICTIONS = ['lights', 'staysDark'] as const;

export function CircuitSimulation({ config, stepProps }: SimulationProps<'circuit'>) {
  const { t } = useTranslation();
  if (config.experiment === 'wiring') return <WiringExperiment stepProps={stepProps} />;
  return (
    <PredictionExperiment
      stepProps={stepProps}
      trials={MATERIALS}
      choices={PREDICTIONS}
      getChoiceLabel={(choice) => t(`experiments.circuit.${choice}`)}
      describeTrial={({ id, isConductor }, choice) => ({
        request: t('experiments.circuit.requests.conductor', { material: t(`experiments.materials.${id}`) }),
        explanation: t(`experiments.circuit.explanations.${isConductor ? 'conductor' : 'insulator'}`),
        isCorrect: isConductor === (choice === 'lights'),
      })}
      renderScene={(material, choice) => {
        const hasCurrent = choice !== undefined && material.isConductor;
        const name = t(`experiments.materials.${material.id}`);
        return (
          <Scene height={180} description={name} labels={[{ x: 205, y: 92, text: name }]}>
            <PowerSupply top={58} isClosed={choice !== undefined} hasCurrent={hasCurrent} />
            <Wire path="M40 58H168M244 58H280" hasCurrent={hasCurrent} />
            <Bulb x={100} y={58} power={Number(hasCurrent)} />
            <MaterialDrawing material={material} x={206} y={58} />
          </Scene>
        );
      }}
    />
  );
}
