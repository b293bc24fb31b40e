import type { Picture } from '@sunbula/core';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { useIsLowWindow } from '@/lib/hooks/use-is-low-window';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ContentPicture } from '../ContentPicture';
import { StageDots } from './StageDots';
import { useDrawing } from './use-drawing';

export const STAGE_DURATION_MS = 1600;
/** A picture up to this width fits between its two buttons on a 360 pt screen. */
const MAX_FLANKED_WIDTH = 190;

interface SteppedPictureProps {
  picture: Picture;
  maxHeightRatio?: number;
  /** False holds the first stage, while the picture is off screen. */
  isActive?: boolean;
}

/** Runs through a picture's stages once, until the pupil takes over with its buttons. Reduced motion starts at the end. */
export function SteppedPicture({ picture, maxHeightRatio, isActive = true }: SteppedPictureProps) {
  const { t } = useTranslation();
  const isLowWindow = useIsLowWindow();
  const drawing = useDrawing(picture);
  const stageCount = drawing?.stageCount ?? 1;
  // The stage after the last one is the finished picture, without a highlight.
  const initialStage = useReducedMotion() ? stageCount : 0;
  const [{ stage, isManual }, setPosition] = useState({ stage: initialStage, isManual: false });
  const lastStage = stageCount - 1;
  const showStage = (nextStage: number) => setPosition({ stage: nextStage, isManual: true });

  useEffect(() => {
    if (!isActive || isManual || lastStage === 0 || stage > lastStage) return;
    const timer = setTimeout(() => setPosition({ stage: stage + 1, isManual }), STAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isActive, isManual, stage, lastStage]);

  const stagePicture = <ContentPicture picture={picture} stage={stage} maxHeightRatio={maxHeightRatio} />;
  if (!drawing || lastStage === 0) return stagePicture;
  const isBetweenButtons = drawing.width <= MAX_FLANKED_WIDTH && !isLowWindow;
  return (
    <View className="gap-1">
      {!isBetweenButtons && stagePicture}
      <View className="flex-row items-center gap-1.5">
        <IconButton
          testID="picture-previous"
          icon={IconChevronLeft}
          isDirectional
          label={t('pictures.previousStage')}
          disabled={stage === 0}
          onPress={() => showStage(Math.min(stage, lastStage) - 1)}
        />
        <View className="flex-1 gap-1.5">
          {isBetweenButtons && stagePicture}
          <StageDots stage={stage} stageCount={stageCount} />
        </View>
        <IconButton
          testID="picture-next"
          icon={stage < lastStage ? IconChevronRight : IconRotate}
          isDirectional={stage < lastStage}
          label={t(stage < lastStage ? 'pictures.nextStage' : 'pictures.restartStages')}
          onPress={() => showStage(stage < lastStage ? stage + 1 : 0)}
        />
      </View>
    </View>
  );
}
