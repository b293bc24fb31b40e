import IconAlignJustified from '@tabler/icons-react-native/IconAlignJustified';
import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/View';
import { usePlayback, usePlaybackStatus } from '@/lib/audio/hooks';
import { isRunning } from '@/lib/audio/playback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useDelayedCompletion, useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import { Caption } from '../../content/Caption';
import { ContentPicture } from '../../content/ContentPicture';
import { ContentText } from '../../content/ContentText';
import type { StepViewProps } from '../step-view';
import { StepScrollView } from '../StepScrollView';

/** Under a full-size picture, a longer caption would push the controls off a small screen. */
const LONG_CAPTION_LENGTH = 120;

export function NarrationStep({ step, stepIndex }: StepViewProps<'narration'>) {
  const { t } = useTranslation();
  const session = useLessonSession();
  const { transcript, image, caption } = step.payload;
  const playback = usePlayback(step.narrationAudio);
  const status = usePlaybackStatus(playback);
  const isPlaying = isRunning(status);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(!step.narrationAudio);
  const completeStepLater = useDelayedCompletion(stepIndex);
  const TranscriptButton = useWidthClass() === 'regular' ? Button : IconButton;

  function openTranscript() {
    setIsTranscriptOpen(true);
    session.completeStep(stepIndex);
  }

  async function playNarration(fromMs?: number) {
    const outcome = await playback.play({ fromMs });
    if (outcome === 'ended') session.completeStep(stepIndex);
    if (outcome !== 'failed') return;
    setIsTranscriptOpen(true);
    completeStepLater();
  }

  useStepActivation(stepIndex, () => playNarration(0));

  return (
    <StepScrollView>
      <Card className="grow justify-center gap-3 px-3">
        {image ? (
          <ContentPicture url={image} isCompact={(caption?.length ?? 0) > LONG_CAPTION_LENGTH} />
        ) : (
          <View className="items-center">
            <Illustration name="teacher" size={128} />
          </View>
        )}
        {caption ? <Caption text={caption} glyphVariant="glyphLarge" /> : null}
        <View className="flex-row flex-wrap items-center justify-center gap-3">
          {step.narrationAudio ? (
            <>
              <IconButton
                testID="narration-replay"
                icon={IconRotate}
                label={t('player.replay')}
                onPress={() => playNarration(0)}
              />
              <IconButton
                testID="narration-play"
                variant="accent"
                icon={isPlaying ? IconPlayerPauseFilled : IconPlayerPlayFilled}
                label={t(isPlaying ? 'player.pause' : 'player.listen')}
                onPress={() => (isPlaying ? playback.pause() : playNarration())}
                className="h-18 w-18"
              />
            </>
          ) : null}
          <TranscriptButton
            testID="transcript-button"
            variant={isTranscriptOpen ? 'gold' : 'outline'}
            isPill
            icon={IconAlignJustified}
            label={t('player.transcript')}
            aria-expanded={isTranscriptOpen}
            onPress={openTranscript}
          />
        </View>
        {status === 'failed' && step.narrationAudio ? (
          <Notice tone="gold" message={t('player.audioFailed')} />
        ) : null}
        {isTranscriptOpen && <ContentText testID="transcript-text" text={transcript} />}
      </Card>
      {isPlaying && <KeepAwake />}
    </StepScrollView>
  );
}
