import { findSourceText, getSentenceRange, type StepOf } from '@sunbula/core';
import IconEar from '@tabler/icons-react-native/IconEar';
import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import { IconButton } from '@/components/ui/IconButton';
import { usePlayback, usePlaybackStatus } from '@/lib/audio/hooks';
import { isRunning } from '@/lib/audio/playback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSessionSteps } from '@/lib/lesson/hooks';
import { ContentText } from '../../content/ContentText';

/**
 * Plays the question's `sourceSentence`. If the audio fails, or has no timings and so plays whole,
 * the sentence is also shown, on its own line of the parent's wrapping row.
 */
export function ListenAgain({ question }: { question: StepOf<'question'> }) {
  const { t } = useTranslation();
  const { step, sentenceIndex = -1 } = findSourceText(useSessionSteps(), question) ?? {};
  const playback = usePlayback(step?.mediaUrl);
  const status = usePlaybackStatus(playback);
  const sentence = step?.payload.sentences[sentenceIndex];
  if (!step || !sentence) return null;

  const range = getSentenceRange(step.payload.sentences, sentenceIndex);
  const isPlaying = isRunning(status);
  return (
    <>
      <IconButton
        testID="listen-again"
        variant="gold"
        icon={isPlaying ? IconPlayerPauseFilled : IconEar}
        label={t('listening.listenAgain')}
        onPress={() =>
          isPlaying ? playback.pause() : playback.play({ fromMs: range?.startMs ?? 0, toMs: range?.endMs })
        }
      />
      {(status === 'failed' || (!range && status !== 'idle')) && (
        <ContentText
          testID="source-sentence"
          text={sentence.text}
          className="w-full rounded-md bg-gold-background px-2"
        />
      )}
    </>
  );
}
