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
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { LevelSlider } from '../LevelSlider';
import type { SimulationProps } from '../simulation-view';
import { Eyepiece } from './Eyepiece';
import { MicroscopeDrawing } from './MicroscopeDrawing';

function ToggleButton({ isChecked, ...props }: ButtonProps & { isChecked: boolean }) {
  return (
    <Button
      role="switch"
      {...props}
      aria-checked={isChecked}
      variant={isChecked ? 'accent' : 'outline'}
      className="grow"
    />
  );
}

export function MicroscopeSimulation({ config, onGoalReached }: SimulationProps<'microscope'>) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const [state, setState] = useState(INITIAL_MICROSCOPE);
  const { isSlidePlaced, isLightOn } = state;

  function updateState(changes: Partial<MicroscopeState>) {
    const nextState = { ...state, ...changes };
    setState(nextState);
    if (!getNextMicroscopeAction(nextState, config)) onGoalReached();
  }

  return (
    <>
      <Text variant="label" color="accent-text" isCentered aria-live="polite">
        {t(`simulations.${getNextMicroscopeAction(state, config) ?? 'sharpImage'}`, {
          value: config.targetObjective,
        })}
      </Text>
      <View aria-hidden className="-mx-2 flex-row items-center justify-center gap-2 rounded-lg bg-panel p-2">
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
      <View role="radiogroup" aria-label={t('simulations.lens')} className="flex-row flex-wrap gap-2">
        {MICROSCOPE_OBJECTIVES.map((objective) => (
          <ToggleButton
            key={objective}
            testID={`microscope-objective-${objective}`}
            role="radio"
            label={t('simulations.objective', { value: objective })}
            isChecked={objective === state.objective}
            onPress={() => updateState({ objective })}
          />
        ))}
      </View>
      <LevelSlider
        testID="microscope-focus"
        label={t('simulations.focus')}
        value={state.focus}
        maxValue={MAX_FOCUS}
        onChange={(focus) => updateState({ focus })}
      />
    </>
  );
}
