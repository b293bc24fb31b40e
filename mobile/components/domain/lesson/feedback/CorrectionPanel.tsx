import type { StepOf } from '@sunbula/core';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { usePlayClips } from '@/lib/audio/hooks';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { Correction } from '@/lib/lesson/feedback';
import { useLessonSession } from '@/lib/lesson/hooks';
import { ListenAgain } from '../../listening/ListenAgain';
import { getStepDirection } from '../content/content-context';
import { ContentText } from '../content/ContentText';
import { ExpectedAnswer } from '../questions/ExpectedAnswer';
import { FeedbackHeading } from './FeedbackHeading';

const MAX_HEIGHT_RATIO = 0.32;

interface CorrectionPanelProps {
  step: StepOf<'question'>;
  correction: Correction;
  title: string;
}

/** Explains the mistake, then gives the hint or the worked solution. */
export function CorrectionPanel({ step, correction, title }: CorrectionPanelProps) {
  const { t } = useTranslation();
  const { lesson } = useLessonSession();
  const playClips = usePlayClips();
  const { height } = useWindowDimensions();
  const { feedback, feedbackAudio, stage, guidance, guidanceAudio } = correction;
  useAnnouncement([title, feedback, guidance].filter(Boolean).join('. '));

  return (
    <ScrollView
      testID="feedback-incorrect"
      role="alert"
      tabIndex={0}
      persistentScrollbar
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      <FeedbackHeading isCorrect={false} title={title}>
        {feedbackAudio || guidanceAudio ? (
          <IconButton
            icon={IconVolume}
            label={t('player.replay')}
            onPress={() => playClips(feedbackAudio, guidanceAudio)}
          />
        ) : null}
      </FeedbackHeading>
      {step.payload.sourceSentence && <ListenAgain question={step} />}
      <DirectionView direction={getStepDirection(step, lesson.subjectId)}>
        {feedback ? <ContentText text={feedback} /> : null}
        <View className="flex-row gap-2">
          <View className="pt-2">
            <Illustration name={stage === 'hint' ? 'bulb' : 'teacher'} size={30} />
          </View>
          <ContentText testID={`guidance-${stage}`} text={guidance} className="flex-1" />
        </View>
        {stage === 'solution' && !step.payload.solution && <ExpectedAnswer question={step.payload} />}
      </DirectionView>
    </ScrollView>
  );
}
