import { hasQuotation } from '@sunbula/core';
import IconAlignJustified from '@tabler/icons-react-native/IconAlignJustified';
import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import clsx from 'clsx';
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
import { Sunbird } from '../../../guide/Sunbird';
import { Caption } from '../../content/Caption';
import { ContentPicture } from '../../content/ContentPicture';
import { ContentText } from '../../content/ContentText';
import { SteppedPicture } from '../../content/picture/SteppedPicture';
import { KeepInView } from '../KeepInView';
import type { StepViewProps } from '../step-view';
import { StepScrollView } from '../StepScrollView';
import { KeyWords } from './KeyWords';
import { NarratedPicture } from './NarratedPicture';

/** Under a full-size picture, a longer caption would push the controls off a small screen. */
const LONG_CAPTION_LENGTH = 120;

function NarrationHeading({ text }: { text: string }) {
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      className="flex-row items-center gap-2 border-b border-border"
    >
      <Sunbird pose="explaining" size={44} />
      <ContentText testID="narration-heading" text={text} color="accent-text" className="shrink" />
    </View>
  );
}

export function NarrationStep({ step, stepIndex }: StepViewProps<'narration'>) {
  const { t } = useTranslation();
  const session = useLessonSession();
  const { heading, transcript, picture, image, caption, keyWords, cuesMs } = step.payload;
  const playback = usePlayback(step.narrationAudio);
  const status = usePlaybackStatus(playback);
  const isPlaying = isRunning(status);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(!step.narrationAudio);
  const [hasBeenActive, setHasBeenActive] = useState(false);
  const completeStepLater = useDelayedCompletion(stepIndex);
  // A play button under a verse would suggest a recitation, so the verse comes last.
  const verseText = caption && hasQuotation(caption) ? caption : undefined;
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

  useStepActivation(stepIndex, () => {
    setHasBeenActive(true);
    return playNarration(0);
  });

  function renderPicture() {
    const hasLongText = keyWords || (caption?.length ?? 0) > LONG_CAPTION_LENGTH;
    const maxHeightRatio = hasLongText ? 0.18 : caption ? 0.29 : 0.38;
    const followsAudio = step.narrationAudio && (isPlaying || status === 'ended' || !isTranscriptOpen);
    if (picture && followsAudio)
      return <NarratedPicture {...{ picture, cuesMs, playback, maxHeightRatio }} />;
    if (picture) return <SteppedPicture {...{ picture, maxHeightRatio }} isActive={hasBeenActive} />;
    if (image || keyWords || caption) return <ContentPicture {...{ image, maxHeightRatio }} />;
    return (
      <View className="items-center">
        <Illustration name="teacher" size={128} />
      </View>
    );
  }

  return (
    <StepScrollView>
      <Card className={clsx('gap-2 px-3 pb-3 pt-1', !verseText && 'grow')}>
        {heading || verseText ? <NarrationHeading text={heading ?? t('speech.explanation')} /> : null}
        <View className="grow justify-center gap-2">
          {renderPicture()}
          {caption && !verseText ? <Caption text={caption} glyphVariant="glyphLarge" /> : null}
          {keyWords && <KeyWords keyWords={keyWords} playback={playback} />}
        </View>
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
        {isTranscriptOpen && (
          <KeepInView isActive={step.narrationAudio !== null}>
            <ContentText testID="transcript-text" text={transcript} />
          </KeepInView>
        )}
      </Card>
      {verseText ? <Caption text={verseText} /> : null}
      {isPlaying && <KeepAwake />}
    </StepScrollView>
  );
}
