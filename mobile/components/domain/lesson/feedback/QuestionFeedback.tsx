import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { describeCorrection, getPhraseVariant } from '@/lib/lesson/feedback';
import { useStepState } from '@/lib/lesson/hooks';
import { summarizeAttempt } from '@sunbula/core';
import type { StepViewProps } from '../steps/step-view';
import { CorrectionPanel } from './CorrectionPanel';
import { FeedbackHeading } from './FeedbackHeading';

function PraisePanel({ title, points }: { title: string; points: number }) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View testID="feedback-correct" role="alert">
      <FeedbackHeading isCorrect title={title}>
        <Text
          variant="label"
          color="gold-text"
          className="rounded-full border border-gold-border bg-gold-background px-3"
        >
          {`+${t('common.number', { value: points })}`}
        </Text>
      </FeedbackHeading>
    </View>
  );
}

export function QuestionFeedback({ step, stepIndex }: StepViewProps<'question'>) {
  const { t } = useTranslation();
  const { tries, invalidReason } = useStepState(stepIndex);
  if (invalidReason)
    return <Notice testID="answer-prompt" tone="gold" message={t(`player.invalid.${invalidReason}`)} />;
  if (tries.length === 0) return null;

  const variant = getPhraseVariant(stepIndex, tries.length);
  const correction = describeCorrection(step.payload, tries);
  if (!correction)
    return (
      <PraisePanel
        title={t(`player.praise.variant${variant}`)}
        points={summarizeAttempt([step], tries).points}
      />
    );
  const title =
    correction.stage === 'solution' ? t('player.solutionTitle') : t(`player.encouragement.variant${variant}`);
  return <CorrectionPanel key={tries.length} step={step} correction={correction} title={title} />;
}
