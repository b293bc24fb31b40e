import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/View';
import { usePlayback } from '@/lib/audio/hooks';
import { useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import { Caption } from './Caption';
import { ContentPicture } from './ContentPicture';
import { ContentText } from './ContentText';
import { SpeakerButton } from './SpeakerButton';

interface PromptCardProps {
  stepIndex: number;
  text: string;
  audio: string | null;
  image?: string;
  caption?: string;
}

/** A prompt or instruction, spoken on entering an uncompleted step. */
export const PromptCard = memo(function PromptCard({
  stepIndex,
  text,
  audio,
  image,
  caption,
}: PromptCardProps) {
  const { store } = useLessonSession();
  const playback = usePlayback(audio);
  useStepActivation(
    stepIndex,
    () => audio && !store.getState().stepStates[stepIndex]?.isCompleted && playback.play({ fromMs: 0 }),
  );
  return (
    <Card className="gap-1 px-3 py-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {audio ? <SpeakerButton testID="prompt-audio" playback={playback} className="self-start" /> : null}
        <ContentText testID="prompt-text" text={text} className="shrink grow basis-[10rem]" />
      </View>
      {image ? <ContentPicture url={image} isCompact /> : null}
      {caption ? <Caption text={caption} /> : null}
    </Card>
  );
});
