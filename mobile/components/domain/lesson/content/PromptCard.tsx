import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/View';
import { usePlayback } from '@/lib/audio/hooks';
import { useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import { Caption } from './Caption';
import { ContentPicture } from './ContentPicture';
import { ContentText } from './ContentText';
import type { PictureSource } from './picture/PictureView';
import { ReadAloudButton } from './ReadAloudButton';
import { SpeakerButton } from './SpeakerButton';

interface PromptCardProps extends PictureSource {
  stepIndex: number;
  text: string;
  audio: string | null;
  caption?: string;
  /** Called after the prompt was spoken on entering, unless another sound interrupted it. */
  onSpoken?(): void;
}

/** A prompt or instruction, spoken on entering an uncompleted step. */
export const PromptCard = memo(function PromptCard({
  stepIndex,
  text,
  audio,
  picture,
  image,
  caption,
  onSpoken,
}: PromptCardProps) {
  const { store } = useLessonSession();
  const playback = usePlayback(audio);
  useStepActivation(stepIndex, async () => {
    if (store.getState().stepStates[stepIndex]?.isCompleted) return;
    if (!audio || (await playback.play({ fromMs: 0 })) !== 'paused') onSpoken?.();
  });
  return (
    <Card className="gap-1 px-3 py-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {audio ? (
          <SpeakerButton testID="prompt-audio" playback={playback} className="self-start" />
        ) : (
          <ReadAloudButton testID="prompt-read-aloud" variant="accent" text={text} className="self-start" />
        )}
        <ContentText testID="prompt-text" text={text} className="shrink grow basis-[10rem]" />
      </View>
      <ContentPicture picture={picture} image={image} isCompact />
      {caption ? <Caption text={caption} /> : null}
    </Card>
  );
});
