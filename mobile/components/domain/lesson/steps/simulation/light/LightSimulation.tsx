import type { SimulationProps } from '../simulation-view';
import { EclipseExperiment } from './EclipseExperiment';
import { ShadowExperiment } from './ShadowExperiment';

export function LightSimulation({ config, stepProps }: SimulationProps<'light'>) {
  const Experiment = config.experiment === 'shadow' ? ShadowExperiment : EclipseExperiment;
  return <Experiment stepProps={stepProps} />;
}
