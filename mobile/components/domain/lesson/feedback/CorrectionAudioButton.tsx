import IconVolume from '@tabler/icons-react-native/IconVolume';
import { IconButton } from '@/components/ui/IconButton';
import { usePlayClips } from '@/lib/audio/hooks';
import type { ClipSource } from '@/lib/audio/playback';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Feedback } from '@/lib/lesson/feedback';
import { ReadAloudButton } from '../content/ReadAloudButton';

interface CorrectionAudioButtonProps {
  correction: NonNullable<Feedback['correction']>;
  mistakeClip?: ClipSource;
}

/** Replays a correction's clips. If a part of it has none, the device's voice reads all of it. */
export function CorrectionAudioButton({ correction, mistakeClip }: CorrectionAudioButtonProps) {
  const { t } = useTranslation();
  const playClips = usePlayClips();
  const { mistake, feedback, feedbackAudio, guidance, guidanceAudio } = correction;
  const clips = [mistakeClip, feedbackAudio, guidanceAudio].filter(Boolean);
  const replayButton =
    clips.length > 0 ? (
      <IconButton icon={IconVolume} label={t('player.replay')} onPress={() => playClips(...clips)} />
    ) : null;
  if (guidanceAudio && (feedbackAudio || !feedback)) return replayButton;
  const text = [mistake && t(`questions.mistakes.${mistake}`), feedback, guidance].join('\n');
  return <ReadAloudButton testID="feedback-read-aloud" text={text} fallback={replayButton} />;
}
