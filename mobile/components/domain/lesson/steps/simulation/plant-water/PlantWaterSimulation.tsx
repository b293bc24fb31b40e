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
import { DirectionView } from '@/components/layout/DirectionView';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { LevelSlider } from '../parts/LevelSlider';
import { SimulationFrame } from '../parts/SimulationFrame';
import type { SimulationProps } from '../simulation-view';
import { PlantScene } from './PlantScene';

const FRAME_INTERVAL_MS = 50;

export function PlantWaterSimulation({
  config: { targetDropCount },
  stepProps,
}: SimulationProps<'plantWater'>) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const [state, setState] = useState(INITIAL_PLANT);
  const isFlowing = state.dropPositions.length > 0;

  useEffect(() => {
    if (!isFlowing) return;
    const timer = setInterval(
      () => setState((current) => advanceWater(current, FRAME_INTERVAL_MS)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFlowing]);

  return (
    <SimulationFrame
      stepProps={stepProps}
      guidance={t('simulations.arrivedDrops', {
        current: Math.min(state.arrivedCount, targetDropCount),
        total: targetDropCount,
      })}
      isGoalReached={state.arrivedCount >= targetDropCount}
    >
      <DirectionView
        direction="ltr"
        className="flex-col-reverse items-start justify-around overflow-hidden rounded-lg px-2"
        style={{ height: 224 * scale }}
      >
        <View aria-hidden className="absolute inset-0">
          <PlantScene state={state} targetDropCount={targetDropCount} />
        </View>
        {PLANT_PARTS.map((part) => {
          const hasWater = state.dropPositions.some((position) => getPlantPart(position) === part);
          return (
            <View
              key={part}
              className={clsx('min-w-17 rounded-md px-2 py-1', hasWater ? 'bg-highlight' : 'bg-white')}
            >
              <Text variant="figure" color="ink" isCentered>
                {t(`simulations.${part}`)}
              </Text>
            </View>
          );
        })}
      </DirectionView>
      <Button
        testID="plant-water"
        variant="accent"
        icon={IconDroplet}
        label={t('simulations.water')}
        onPress={() => setState(addWaterDrop)}
      />
      <LevelSlider
        testID="plant-sunlight"
        label={t('simulations.sunlight')}
        value={state.sunlight}
        maxValue={MAX_SUNLIGHT}
        onChange={(sunlight) => setState((current) => ({ ...current, sunlight }))}
      />
    </SimulationFrame>
  );
}
