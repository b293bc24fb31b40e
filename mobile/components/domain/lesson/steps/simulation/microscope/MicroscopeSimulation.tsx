import {
  getNextMicroscopeAction,
  INITIAL_MICROSCOPE,
  MAX_FOCUS,
  MICROSCOPE_OBJECTIVES,
  type MicroscopeState,
} from '@sunbula/core';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconRectangle from '@tabler/icons-react-native/IconRectangle';
import { useState } from 'react';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ChoiceButtons, ToggleButton } from '../parts/ChoiceButtons';
import { LevelSlider } from '../parts/LevelSlider';
import { SimulationFrame } from '../parts/SimulationFrame';
import type { SimulationProps } from '../simulation-view';
import { Eyepiece } from './Eyepiece';
import { MicroscopeDrawing } from './MicroscopeDrawing';

export function MicroscopeSimulation({ config, stepProps }: SimulationProps<'microscope'>) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const [state, setState] = useState(INITIAL_MICROSCOPE);
  const { isSlidePlaced, isLightOn } = state;
  const [isDragging, setIsDragging] = useState(false);
  const nextAction = getNextMicroscopeAction(state, config);

  function updateState(changes: Partial<MicroscopeState>, isFinal = true) {
    setState({ ...state, ...changes });
    setIsDragging(!isFinal);
  }

  return (
    <SimulationFrame
      stepProps={stepProps}
      guidance={t(`simulations.${nextAction ?? 'sharpImage'}`, { value: config.targetObjective })}
      isGoalReached={!nextAction && !isDragging}
    >
      <View aria-hidden className="flex-row items-center justify-center gap-2 rounded-lg bg-panel p-2">
        <View className="aspect-[0.625] flex-[3]" style={{ maxWidth: 144 * scale }}>
          <MicroscopeDrawing state={state} />
        </View>
        <Eyepiece state={state} slide={config.slide} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ToggleButton
          testID="microscope-slide"
          icon={IconRectangle}
          label={t('simulations.slide')}
          isChecked={isSlidePlaced}
          onPress={() => updateState({ isSlidePlaced: !isSlidePlaced })}
        />
        <ToggleButton
          testID="microscope-light"
          icon={IconBulb}
          label={t('simulations.light')}
          isChecked={isLightOn}
          onPress={() => updateState({ isLightOn: !isLightOn })}
        />
      </View>
      <ChoiceButtons
        testID="microscope-objective"
        label={t('simulations.lens')}
        choices={MICROSCOPE_OBJECTIVES}
        selectedChoice={state.objective}
        getLabel={(value) => t('simulations.objective', { value })}
        onSelect={(objective) => updateState({ objective })}
      />
      <LevelSlider
        testID="microscope-focus"
        label={t('simulations.focus')}
        value={state.focus}
        maxValue={MAX_FOCUS}
        onChange={(focus, isFinal) => updateState({ focus }, isFinal)}
      />
    </SimulationFrame>
  );
}
