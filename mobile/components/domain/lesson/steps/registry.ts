import type { StepKind } from '@sunbula/core';
import { createElement, type ComponentType } from 'react';
import { ListeningStep } from './listening/ListeningStep';
import { SimulationStep } from './simulation/SimulationStep';
import { HomeTaskStep } from './home-task/HomeTaskStep';
import { NarrationStep } from './narration/NarrationStep';
import { QuestionStep } from './question/QuestionStep';
import type { StepViewProps } from './step-view';
import { VideoStep } from './video/VideoStep';

const STEP_VIEWS: { [Kind in StepKind]: ComponentType<StepViewProps<Kind>> } = {
  narration: NarrationStep,
  video: VideoStep,
  listening: ListeningStep,
  question: QuestionStep,
  simulation: SimulationStep,
  homeTask: HomeTaskStep,
};

export function renderStepView<Kind extends StepKind>(kind: Kind, props: StepViewProps<Kind>) {
  return createElement<StepViewProps<Kind>>(STEP_VIEWS[kind], props);
}
