import IconVolume from '@tabler/icons-react-native/IconVolume';
import { IconButton } from '@/components/ui/IconButton';
import { Prerendered } from '@/components/ui/Prerendered';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Feedback } from '@/lib/lesson/feedback';
import { useSessionState } from '@/lib/lesson/hooks';
import { selectFeedback } from '@/lib/lesson/lesson-session';
import { ListenAgain } from '../../listening/ListenAgain';
import { VerdictIcon } from './VerdictMark';

function getTitleKey({ correction, phraseVariant }: Feedback) {
  if (correction?.stage === 'solution') return 'player.solutionTitle';
  return `player.${correction ? 'encouragement' : 'praise'}.variant${phraseVariant}` as const;
}

export function VerdictRow() {
  const { t } = useTranslation();
  const feedback = useSessionState(selectFeedback);
  const correction = feedback?.correction;
  const title = feedback && t(getTitleKey(feedback));
  useAnnouncement([title, correction?.feedback, correction?.guidance].filter(Boolean).join('. '));

  const playClips = usePlayClips();
  const clips = [correction?.feedbackAudio, correction?.guidanceAudio].filter(Boolean);
  const replayClips = useStableCallback(() => playClips(...clips));

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {feedback && <VerdictIcon key={feedback.verdict} verdict={feedback.verdict} />}
      <Text
        variant="heading"
        color={correction ? 'danger-text' : 'success-text'}
        className="grow basis-[5rem]"
      >
        {title}
      </Text>
      {feedback?.verdict === 'correct' && (
        <Text
          variant="label"
          color="gold-text"
          className="rounded-full border border-gold-border bg-gold-background px-3"
        >
          {`+${t('common.number', { value: feedback.points })}`}
        </Text>
      )}
      <Prerendered isVisible={clips.length > 0}>
        <IconButton icon={IconVolume} label={t('player.replay')} onPress={replayClips} />
      </Prerendered>
      {correction && feedback.step.payload.sourceSentence && <ListenAgain question={feedback.step} />}
    </View>
  );
}
