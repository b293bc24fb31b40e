import {
  addWaterDrop,
  advanceWater,
  getPlantPart,
  INITIAL_PLANT,
  MAX_SUNLIGHT,
  PLANT_PARTS,
} from '@sunbula/core';
import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import clsx from 'clsx';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { LevelSlider } from '../LevelSlider';
import type { SimulationProps } from '../simulation-view';
import { PlantScene } from './PlantScene';

const FRAME_INTERVAL_MS = 50;

export function PlantWaterSimulation({
  config: { targetDropCount },
  onGoalReached,
}: SimulationProps<'plantWater'>) {
  const { t } = useTranslation();
  const [state, setState] = useState(INITIAL_PLANT);
  const isFlowing = state.dropPositions.length > 0;
  const isGoalReached = state.arrivedCount >= targetDropCount;

  useEffect(() => {
    if (!isFlowing) return;
    const timer = setInterval(
      () => setState((current) => advanceWater(current, FRAME_INTERVAL_MS)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFlowing]);
  useEffect(() => {
    if (isGoalReached) onGoalReached();
  }, [isGoalReached, onGoalReached]);

  return (
    <>
      <View className="h-56 flex-row gap-2">
        <View className="flex-col-reverse justify-around">
          {PLANT_PARTS.map((part) => {
            const hasWater = state.dropPositions.some((position) => getPlantPart(position) === part);
            return (
              <Text
                key={part}
                variant="label"
                color={hasWater ? 'white' : 'muted'}
                isCentered
                className={clsx('rounded-md px-2 py-1', hasWater ? 'bg-accent' : 'bg-inset')}
              >
                {t(`simulations.${part}`)}
              </Text>
            );
          })}
        </View>
        <View aria-hidden className="flex-1 overflow-hidden rounded-lg">
          <PlantScene state={state} />
        </View>
      </View>
      <Button
        testID="plant-water"
        variant="accent"
        icon={IconDroplet}
        label={t('simulations.water')}
        onPress={() => setState(addWaterDrop)}
      />
      <Text isCentered aria-live="polite">
        {t('simulations.arrivedDrops', {
          current: Math.min(state.arrivedCount, targetDropCount),
          total: targetDropCount,
        })}
      </Text>
      <LevelSlider
        testID="plant-sunlight"
        label={t('simulations.sunlight')}
        value={state.sunlight}
        maxValue={MAX_SUNLIGHT}
        onChange={(sunlight) => setState((current) => ({ ...current, sunlight }))}
      />
    </>
  );
}
