import { createElement, type ComponentType } from 'react';
import type { StepViewProps } from '../step-view';
import { BarChartSimulation } from './bar-chart/BarChartSimulation';
import { CircuitSimulation } from './circuit/CircuitSimulation';
import { ClockSimulation } from './clock/ClockSimulation';
import { HeatingSimulation } from './heating/HeatingSimulation';
import { LightSimulation } from './light/LightSimulation';
import { MagnetsSimulation } from './magnets/MagnetsSimulation';
import { MeasuringSimulation } from './measuring/MeasuringSimulation';
import { MicroscopeSimulation } from './microscope/MicroscopeSimulation';
import { NumberLineSimulation } from './number-line/NumberLineSimulation';
import { PlantWaterSimulation } from './plant-water/PlantWaterSimulation';
import type { SimulationProps, SimulationType } from './simulation-view';

const SIMULATIONS: { [Type in SimulationType]: ComponentType<SimulationProps<Type>> } = {
  barChart: BarChartSimulation,
  circuit: CircuitSimulation,
  clock: ClockSimulation,
  heating: HeatingSimulation,
  light: LightSimulation,
  magnets: MagnetsSimulation,
  measuring: MeasuringSimulation,
  microscope: MicroscopeSimulation,
  numberLine: NumberLineSimulation,
  plantWater: PlantWaterSimulation,
};

function renderSimulation<Type extends SimulationType>(type: Type, props: SimulationProps<Type>) {
  return createElement<SimulationProps<Type>>(SIMULATIONS[type], props);
}

export function SimulationStep(stepProps: StepViewProps<'simulation'>) {
  const { type, config } = stepProps.step.payload;
  return renderSimulation(type, { config, stepProps });
}
