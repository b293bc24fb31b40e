import type { Picture } from '@sunbula/core';
import { listStageStartsMs } from '@sunbula/core/pictures';
import { View } from '@/components/ui/View';
import type { Playback } from '@/lib/audio/playback';
import { ContentPicture } from '../../content/ContentPicture';
import { StageDots } from '../../content/picture/StageDots';
import { useDrawing } from '../../content/picture/use-drawing';
import { usePassedCueCount } from './use-passed-cue-count';

interface NarratedPictureProps {
  picture: Picture;
  cuesMs: number[] | undefined;
  playback: Playback;
  maxHeightRatio: number;
}

/** A picture that builds up as the narration reaches each cue. */
export function NarratedPicture({ picture, cuesMs = [], playback, maxHeightRatio }: NarratedPictureProps) {
  const stageCount = useDrawing(picture)?.stageCount ?? 1;
  const stage = usePassedCueCount(playback, listStageStartsMs(cuesMs, stageCount));
  return (
    <View className="gap-2">
      <ContentPicture picture={picture} stage={stage} maxHeightRatio={maxHeightRatio} />
      {stageCount > 1 && <StageDots stage={stage} stageCount={stageCount} />}
    </View>
  );
}
